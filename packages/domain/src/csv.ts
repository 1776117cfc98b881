import Papa from 'papaparse'

import type { Language } from './catalog'

const BYTE_ORDER_MARK = '\ufeff'

/**
 * Returns CSV for Excel: the byte order mark selects UTF-8, and a text cell that could be read as
 * a formula gets a leading apostrophe. Excel splits on the list separator of the system's region,
 * which is a semicolon in French and in Moroccan Arabic.
 */
export function formatCsv(rows: (string | number | null)[][], language: Language): string {
  const delimiter = language === 'en' ? ',' : ';'
  const isText = (cell: unknown): boolean => typeof cell === 'string'
  const body = Papa.unparse(rows, { delimiter, quotes: isText, escapeFormulae: /^\s*[=+\-@\t\r]/ })
  return `${BYTE_ORDER_MARK}${body}\r\n`
}
