import type { Language } from '@fanous/domain'
import { z } from 'zod'

import { formatDecimal, localizeText, PICTURE_PREFIX, splitAtBars } from '../text/localize'
import { createRange, mapStrings, sortByHash } from '../utilities'
import { type TableSource, tableSchema } from './schema'

type Fields = Record<string, unknown>
type Translate = (text: string) => string

/** One item of a skill: a single item, or one row of a template. */
export interface ItemVariant {
  rowNumber?: number
  /** Returns the item's fields in `language`. */
  localize(language: Language): Fields
  /** Returns the words that would be shown unchanged in every language. */
  findUntranslatedText(): string | undefined
}

const TEXT_FIELDS = [
  'prompt',
  'hint',
  'explanation',
  'passage',
  'listen',
  'answer',
  'distractors',
  'sequence',
  'sentence',
]
const VERBATIM_FIELDS = ['code', 'check']
const NEUTRAL_MARKUP = /`[^`]*`|\$\$.+?\$\$|\$[^$]*\$|\{\w+\}|::.*?\]\]/gs
const WORD = /[\u0621-\u064A]\p{M}*[\u0621-\u064A]|\p{Ll}{4}/u

const templateSchema = z.looseObject({
  table: z.union([z.string(), tableSchema]).optional(),
  rows: z.tuple([z.int().min(1), z.int().min(1)]).optional(),
})

function hasWords(text: string): boolean {
  return WORD.test(text.replace(PICTURE_PREFIX, '').replace(NEUTRAL_MARKUP, ''))
}

function fillTemplate(
  template: unknown,
  row: Fields,
  translate: Translate,
  language: Language,
): unknown {
  return mapStrings(template, (source, key) => {
    const isVerbatim = VERBATIM_FIELDS.includes(key)
    const translateText = isVerbatim ? (text: string) => text : translate
    const text = translateText(source)
    const cell = row[/^\{(\w+)\}$/.exec(text)?.[1] ?? '']
    // A cell that is a list or a picture replaces the whole value.
    if (typeof cell === 'object' && cell !== null) return mapStrings(cell, translate)
    return text.replace(/\{(\w+)\}/g, (placeholder, column: string) => {
      if (!Object.hasOwn(row, column)) return placeholder
      const value = row[column]
      if (typeof value === 'number') return formatDecimal(value, isVerbatim ? 'en' : language)
      if (typeof value !== 'string')
        throw new Error(`cell "${column}" must be a quoted text, found ${JSON.stringify(value)}`)
      return translateText(value)
    })
  })
}

function createVariant(template: Fields, row: Fields, otherRows: Fields[]): ItemVariant {
  return {
    localize(language) {
      const fill = (value: unknown, cells: Fields) =>
        fillTemplate(value, cells, (text) => localizeText(text, language), language)
      const fields = fill(template, row) as Fields
      if (typeof template.distractors !== 'number') return fields
      const answers = new Map<string, unknown>()
      for (const otherRow of otherRows) {
        const answer = fill(template.answer, otherRow)
        answers.set(JSON.stringify(answer), answer)
        answers.delete(JSON.stringify(fields.answer))
        if (answers.size === template.distractors) break
      }
      return { ...fields, distractors: [...answers.values()] }
    },
    findUntranslatedText() {
      const keepShared = (text: string) => (splitAtBars(text).length > 1 ? '' : text)
      const values = TEXT_FIELDS.flatMap((name) =>
        fillTemplate(template[name], row, keepShared, 'en'),
      )
      return values
        .map((value) => (typeof value === 'object' ? (value as Fields | null)?.text : value))
        .find((value): value is string => typeof value === 'string' && hasWords(value))
    },
  }
}

/** Returns the item itself, or one variant for each selected row of its table. */
export function expandItem(source: Fields, tables: Record<string, TableSource>): ItemVariant[] {
  const { table: tableField, rows: rowRange, ...template } = templateSchema.parse(source)
  if (tableField === undefined) return [createVariant(template, {}, [])]
  const table = typeof tableField === 'string' ? tables[tableField] : tableField
  if (!table) throw new Error(`unknown table "${String(tableField)}"`)
  const rows = table.rows.map((cells, index) => {
    if (cells.length !== table.columns.length) {
      throw new Error(
        `table row ${index + 1} has ${cells.length} cells, expected ${table.columns.length}`,
      )
    }
    return Object.fromEntries(
      table.columns.map((column, columnIndex) => [column, cells[columnIndex]]),
    )
  })
  const [first, last] = rowRange ?? [1, rows.length]
  if (first > last || last > rows.length)
    throw new Error(`rows [${first}, ${last}] are outside the table's ${rows.length} rows`)
  const selected = createRange(last - first + 1, first)
  const unselected = createRange(rows.length, 1).filter(
    (rowNumber) => !selected.includes(rowNumber),
  )
  const getRow = (rowNumber: number) => rows[rowNumber - 1] ?? {}
  return selected.map((rowNumber) => {
    // Distractors come from the selected rows, and from the others only when those run out.
    const otherRows = [...sortByHash(selected, [template.prompt, rowNumber]), ...unselected].map(
      getRow,
    )
    return { ...createVariant(template, getRow(rowNumber), otherRows), rowNumber }
  })
}
