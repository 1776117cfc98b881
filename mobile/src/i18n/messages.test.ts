import { readdirSync } from 'node:fs'
import path from 'node:path'

import { LANGUAGES } from '@fanous/domain'

import {
  addFrenchElision,
  createTranslate,
  type Message,
  type MessageCatalog,
} from './defineMessages'
import { GUIDE_LINES, pickGuideLine } from './guideLines'
import { COMMON_GUIDE_EVENTS } from './guideLines/types'
import { commonMessages } from './messages'

const SOURCE_DIRECTORY = path.join(__dirname, '..')
const PLURAL_FORMS = {
  ar: ['few', 'many', 'one', 'other', 'two', 'zero'],
  fr: ['one', 'other'],
  en: ['one', 'other'],
}

const catalogs = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((file) => /messages\.ts$/i.test(file))
  .flatMap((file) =>
    Object.values<Partial<MessageCatalog<string>>>(
      jest.requireActual(path.join(SOURCE_DIRECTORY, file)),
    ),
  )
  .filter((value): value is MessageCatalog<string> => value.namespace !== undefined)

function listProblems(message: Message): string[] {
  const listPlaceholders = (text: unknown): string[] =>
    JSON.stringify(text).match(/\{\{(?!count)\w+\}\}/g) ?? []
  return LANGUAGES.flatMap((language) => {
    const text = message[language]
    const forms = typeof text === 'string' ? { other: text } : text
    if (Object.values(forms).some((form) => form.trim() === '')) return `${language} is empty`
    if (
      typeof text !== 'string' &&
      Object.keys(text).sort().join() !== PLURAL_FORMS[language].join()
    )
      return `${language} lacks a plural form`
    // A language may leave a value out: Arabic drops a name rather than assume a gender.
    return listPlaceholders(text)
      .filter((name) => !listPlaceholders(message.en).includes(name))
      .map((name) => `${language} has the unknown placeholder ${name}`)
  })
}

test.each(catalogs)('$namespace has every translation and plural form', ({ messages }) => {
  const actual = Object.entries(messages).flatMap(([key, message]) =>
    listProblems(message).map((problem) => `${key}: ${problem}`),
  )

  expect(actual).toEqual([])
})

test('no two catalogs share a namespace', () => {
  const namespaces = catalogs.map(({ namespace }) => namespace)

  expect(namespaces).toEqual([...new Set(namespaces)])
})

test('Arabic counts take their own plural forms', () => {
  const t = createTranslate(commonMessages, 'ar')

  expect([1, 2, 3, 11].map((count) => t('pointCount', { count }))).toEqual([
    'نقطة واحدة',
    'نقطتان',
    '3 نقاط',
    '11 نقطة',
  ])
})

test.each(['<b>&', '{{date}}', '$t(back)', '$& $1'])('the value %s stays text', (time) => {
  expect(createTranslate(commonMessages, 'en')('asOfTime', { time })).toBe(`As of ${time}`)
})

describe.each(Object.keys(GUIDE_LINES) as (keyof typeof GUIDE_LINES)[])('%s', (guideId) => {
  test('has 8 distinct lines in each language for each common event', () => {
    const counts = COMMON_GUIDE_EVENTS.flatMap((event) =>
      LANGUAGES.map(
        (_, index) => new Set(GUIDE_LINES[guideId][event].map((line) => line[index])).size,
      ),
    )

    expect(Math.min(...counts)).toBeGreaterThanOrEqual(8)
  })

  test('never says the same line twice running', () => {
    const lines = Array.from({ length: 100 }, () => pickGuideLine(guideId, 'mastery', 'fr'))

    expect(lines.filter((line, index) => line === lines[index - 1])).toEqual([])
  })
})

test.each([
  ['Le code de Adam', 'Le code d’Adam'],
  ['dès que Imane', 'dès qu’Imane'],
  ['Le code de Sami', 'Le code de Sami'],
  ['Le code Amal', 'Le code Amal'],
])('French elision turns "%s" into "%s"', (text, expected) => {
  expect(addFrenchElision(text)).toBe(expected)
})

test('a count is grouped by thousands', () => {
  const t = createTranslate(commonMessages, 'en')

  expect(t('pointCount', { count: 25_000 })).toBe('25\u00A0000 points')
})
