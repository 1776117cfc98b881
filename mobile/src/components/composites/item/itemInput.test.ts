import { parseNumberAnswer } from '@fanous/domain'
import fc from 'fast-check'

import { moveOption, toggleWord, typeCharacter } from './answerDraft'
import { splitIntoWords } from './splitIntoWords'
import { splitPrompt } from './splitPrompt'

const SEEDED = { seed: 1, numRuns: 200 }

test('any keys that include a digit type a valid number', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'0123456789.-'), { maxLength: 30 }), (keys) => {
      expect(parseNumberAnswer([...keys, '1'].reduce(typeCharacter, ''))).not.toBeNull()
    }),
    SEEDED,
  )
})

test('moving options never repeats one', () => {
  const move = fc.tuple(fc.constantFrom(...'0123'), fc.option(fc.nat(5)))
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const draft = moves.reduce<string[]>(
        (current, [value, position]) => moveOption(current, value, position),
        [],
      )
      expect(draft).toEqual([...new Set(draft)])
    }),
    SEEDED,
  )
})

test('tapping one word too many releases the earliest', () => {
  expect(toggleWord(['1', '4'], '2', 2)).toEqual(['4', '2'])
})

test('a formula keeps its punctuation, and an isolated run stays one word', () => {
  const lines = splitIntoWords([
    { type: 'text', text: 'أحسب \u20668 - 3\u2069 ثم\n' },
    { type: 'formula', text: 'x + 1', pictureId: 'p' },
    { type: 'text', text: '. تم' },
  ])

  const actual = lines.map((words) => words.map((spans) => spans.map(({ text }) => text).join('')))
  expect(actual).toEqual([
    ['أحسب', '\u20668 - 3\u2069', 'ثم'],
    ['x + 1.', 'تم'],
  ])
})

test('a prompt splits at its first line break only', () => {
  const { lead, body } = splitPrompt({ text: 'Calcule :\n2 + 3\n4 + 1' })

  expect([lead.text, body?.text]).toEqual(['Calcule :', '2 + 3\n4 + 1'])
})
