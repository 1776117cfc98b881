import Papa from 'papaparse'

import { findDuplicateIndexes, isNameTooLong, normalizeName } from './names'
import {
  type ColumnRole,
  extractName,
  getColumnRole,
  isDateCell,
  isGenderCell,
  isLabelCell,
  removeChatPrefix,
  replaceWordedDates,
} from './rosterCells'

/** The earlier one wins a tie: a cell may contain a comma, as in a mark of 14,5. */
const DELIMITERS = ['\t', ';', '؛', '|', ',', '،']

export interface Roster {
  names: string[]
  duplicateIndexes: number[]
  tooLongIndexes: number[]
}

/**
 * Extracts students' names from a list copied from Massar, a spreadsheet or a chat message. Every
 * other field (code, birth date, gender, birthplace, marks) is discarded.
 */
export function parseRoster(text: string): Roster {
  const names = readNames(splitRows(text)).filter((name) => name !== '')
  return {
    names,
    duplicateIndexes: findDuplicateIndexes(names),
    tooLongIndexes: names.flatMap((name, index) => (isNameTooLong(name) ? [index] : [])),
  }
}

function splitRows(text: string): string[][] {
  const lines = text
    .split(/\r\n|[\n\r\u2028]/)
    .map(removeChatPrefix)
    .map(replaceWordedDates)
    .filter((line) => normalizeName(line) !== '' && !/^\W?sep=.$/.test(line))
  const delimiter = selectDelimiter(lines)
  const parseRows = (input: string) => Papa.parse<string[]>(input, { delimiter })
  const { data, errors } = parseRows(lines.join('\n'))
  // An unmatched quote would otherwise swallow every following line.
  const rows = errors.length === 0 ? data : parseRows(lines.join('\n').replace(/"/g, '')).data
  const normalizedRows = rows.map((row) => row.map(normalizeName))
  return delimiter !== '\t' && isEnumeration(normalizedRows)
    ? normalizedRows.flat().map((cell) => [cell])
    : normalizedRows
}

/** Returns the delimiter that occurs in the most lines, so that a stray one in a cell is ignored. */
function selectDelimiter(lines: string[]): string {
  const lineCounts = DELIMITERS.map(
    (delimiter) => lines.filter((line) => line.includes(delimiter)).length,
  )
  return DELIMITERS[lineCounts.indexOf(Math.max(...lineCounts))]!
}

/** True for names separated by commas, as opposed to a table with one student in each row. */
function isEnumeration(rows: string[][]): boolean {
  const cells = rows.flat().filter((cell) => cell !== '')
  const isName = (cell: string) => extractName(cell) && !isGenderCell(cell) && !getColumnRole(cell)
  return (
    (rows.length === 1 || rows.some((row) => row.filter(Boolean).length > 2)) && cells.every(isName)
  )
}

function readNames(rows: string[][]): string[] {
  const headerIndex = rows.findIndex((row) => findNameColumns(row).length > 0)
  if (headerIndex === -1) return removeTitleRows(rows).map(readHeaderlessName)

  let nameColumns: number[] = []
  return rows.slice(headerIndex).map((row) => {
    // A list of several pages or classes repeats its header.
    const headerColumns = findNameColumns(row)
    if (headerColumns.length > 0) nameColumns = headerColumns
    if (headerColumns.length > 0 || row.some(isLabelCell)) return ''
    return joinNames(nameColumns.map((column) => row[column] ?? ''))
  })
}

/** Returns the indexes of a header's name columns, given name first, or none for any other row. */
function findNameColumns(row: string[]): number[] {
  const roles = row.map(getColumnRole)
  const findColumns = (...expectedRoles: ColumnRole[]): number[] => {
    const columns = expectedRoles.map((role) => roles.indexOf(role))
    return columns.includes(-1) ? [] : columns
  }
  const candidates = [
    findColumns('givenName', 'familyName'),
    findColumns('givenName', 'name'),
    findColumns('name', 'familyName'),
    findColumns('fullName'),
    findColumns('name'),
    findColumns('givenName'),
    findColumns('familyName'),
  ]
  return candidates.find((columns) => columns.length > 0) ?? []
}

/** Above a table whose first column holds no name, a row with only that column filled is a title. */
function removeTitleRows(rows: string[][]): string[][] {
  const tableStart = rows.findIndex((row) => row.slice(1).some(Boolean))
  const tableRows = rows.slice(Math.max(tableStart, 0))
  return tableRows.some(([firstCell = '']) => extractName(firstCell)) ? rows : tableRows
}

/** Keeps the first one or two adjacent text cells. Text right after a date is the birthplace. */
function readHeaderlessName(row: string[]): string {
  if (row.some(isLabelCell)) return ''
  const isText = (cell = '') => extractName(cell) !== '' && !isGenderCell(cell)
  const cells = row.filter((cell) => cell !== '')
  // In Massar's reversed layout, the birthplace comes first, right before the date and the gender.
  const isReversed =
    isText(cells[0]) &&
    isDateCell(cells[1] ?? '') &&
    isText(cells[3]) &&
    isGenderCell(cells[2] ?? '')
  const orderedCells = isReversed ? cells.reverse() : cells
  const start = orderedCells.findIndex((cell) => isText(cell))
  if (start === -1) return ''
  return joinNames(orderedCells.slice(start, start + 2).filter((cell) => isText(cell)))
}

function joinNames(cells: string[]): string {
  return cells.map(extractName).filter(Boolean).join(' ')
}
