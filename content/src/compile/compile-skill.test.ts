import { describe, expect, it } from 'vitest'

import { skillSchema } from '../source/schema'
import { compileSkill } from './compile-skill'
import { findPoolShortfalls } from './coverage'

const TEXT = 'نص | texte | text'
const BASE_ITEM = { difficulty: 1, prompt: TEXT, hint: TEXT, explanation: TEXT }

function compile(...items: object[]) {
  const source = skillSchema.parse({
    order: 1,
    title: TEXT,
    explanation: TEXT,
    example: TEXT,
    items: items.map((item) => ({ ...BASE_ITEM, ...item })),
  })
  const { errors, exercises } = compileSkill(source, {
    id: 'science-2-test',
    subjectId: 'science',
    grade: 2,
  })
  return { errors, items: exercises.find(({ file }) => file.language === 'fr')?.file.items ?? [] }
}

function getAnswerTexts(item: object): (string | undefined)[] {
  const [compiled] = compile(item).items
  return compiled?.answer.map((index) => compiled.options[Number(index)]?.text) ?? []
}

describe('compileSkill', () => {
  it('points the answer of a choice at its option', () => {
    expect(getAnswerTexts({ answer: 'جذر | racine | root', distractors: [1, 2, 3] })).toEqual([
      'racine',
    ])
  })

  it('lists the options of a sequence in the correct order', () => {
    expect(getAnswerTexts({ sequence: 'أ / ب / ج | un / deux / trois | a / b / c' })).toEqual([
      'un',
      'deux',
      'trois',
    ])
  })

  it('keeps punctuation with the word to tap', () => {
    expect(
      getAnswerTexts({ sentence: 'القط <ينام> | Le <petit chat> <dort> ? | It <sleeps>' }),
    ).toEqual(['petit', 'chat', 'dort\u00A0?'])
  })

  it('stores a number in canonical form', () => {
    expect(compile({ number: '12,50' }).items[0]?.answer).toEqual(['12.5'])
  })

  it('takes counted distractors from rows with other answers', () => {
    const table = {
      columns: ['n', 'parity'],
      rows: [
        [1, 'فردي | impair | odd'],
        [2, 'زوجي | pair | even'],
        [3, 'فردي | impair | odd'],
      ],
    }
    const { items } = compile({ table, prompt: '{n}', answer: '{parity}', distractors: 2 })
    expect(
      items.map(({ options }) =>
        options
          .map(({ text }) => text)
          .sort()
          .join(),
      ),
    ).toEqual(Array(3).fill('impair,pair'))
  })

  it('accepts options that differ by one Arabic vowel', () => {
    expect(compile({ answer: 'كَتَبَ | a | a', distractors: ['كُتِبَ | b | b'] }).errors).toEqual([])
  })

  it('keeps the id of an item whose hint and difficulty change', () => {
    expect(compile({ number: 1, difficulty: 2, hint: '2' }).items[0]?.id).toBe(
      compile({ number: 1 }).items[0]?.id,
    )
  })

  it('changes the id of an item whose distractors change', () => {
    expect(compile({ answer: 1, distractors: [2] }).items[0]?.id).not.toBe(
      compile({ answer: 1, distractors: [3] }).items[0]?.id,
    )
  })

  it.each<[string, object[], string]>([
    ['an unknown field', [{ number: 1, hnit: TEXT }], 'item 1: Unrecognized key'],
    ['a missing language', [{ number: 1, hint: 'Regarde bien.' }], 'item 1: missing languages'],
    ['a missing answer', [{ distractors: [1, 2] }], 'needs both answer and distractors'],
    [
      'equivalent options',
      [{ answer: '$$\\frac{2}{4}$$', distractors: ['0,50'] }],
      'equal or equivalent',
    ],
    [
      'a question repeated with other distractors',
      [
        { answer: 1, distractors: [2] },
        { answer: 1, distractors: [3] },
      ],
      'item 2: duplicate of item 1',
    ],
    [
      'an unknown column',
      [{ table: { columns: ['n'], rows: [[1]] }, prompt: '{m}', number: '{n}' }],
      'item 1 row 1: unfilled placeholder {m}',
    ],
    [
      'an emoji outside the allowlist',
      [{ number: 1, picture: 'beer-mug' }],
      'not in emoji-allowlist.txt',
    ],
  ])('reports %s', (_, items, expected) => {
    expect(compile(...items).errors.join()).toContain(expected)
  })
})

describe('findPoolShortfalls', () => {
  it('names each count rule that a pool breaks', () => {
    const items = [1, 2, 3, 4, 5].flatMap((difficulty) =>
      Array(6).fill({ difficulty, kind: 'choice' }),
    )
    expect(findPoolShortfalls(items, 'science', 2)).toEqual([
      '6 items at difficulty 1, expected at least 8',
      '6 items at difficulty 5, expected at least 8',
      '30 items, expected at least 32',
      'expected at least 2 item kinds',
    ])
  })
})
