import { describe, expect, it } from 'vitest'

import type { ItemSource } from '../source/schema'
import { verifyItem } from './verify-item'

function verify(fields: Partial<ItemSource>) {
  return verifyItem({
    difficulty: 1,
    prompt: 'Answer.',
    hint: 'Think.',
    explanation: 'Because.',
    ...fields,
  })
}

describe('verifyItem', () => {
  it.each<[string, Partial<ItemSource>, string]>([
    [
      'a number that does not fill the blank',
      { prompt: '$7 × 8 = ___$', number: 54 },
      'answer 54 is incorrect',
    ],
    [
      'an incorrect unit conversion',
      { prompt: '$3 m² = ___ dm²$', number: 30 },
      'answer 30 is incorrect',
    ],
    [
      'an incorrect sign',
      { prompt: '$2 kg ___ 300 g$', answer: '<', distractors: ['='] },
      'answer < is incorrect',
    ],
    [
      'a false step',
      { explanation: '$$\\frac{1}{2} + \\frac{1}{3} = \\frac{2}{5}$$', number: 1 },
      'false statement',
    ],
    [
      'a second correct option',
      { check: 'option mod 3 == 0', answer: 9, distractors: [12] },
      'distractor 12 is correct',
    ],
    [
      'an incorrect expansion',
      { check: '(x-2)*(x-3)', answer: '$$x^{2} - 5x - 6$$', distractors: [1] },
      'is incorrect',
    ],
    [
      'an unsorted sequence',
      { check: 'ascending', sequence: ['1.5', '1.25', '2'] },
      'not ascending',
    ],
  ])('rejects %s', (_, fields, expected) => {
    expect(verify(fields).errors.join()).toContain(expected)
  })

  it.each<[string, Partial<ItemSource>]>([
    ['a mixed measure', { prompt: '$2 h + 5 min = ___ min$', number: 125 }],
    [
      'an expansion',
      { check: '(x-2)*(x-3)', answer: '$$x^{2} - 5x + 6$$', distractors: ['$$x^{2} + 6$$'] },
    ],
    [
      'a word problem whose explanation reaches the answer',
      { explanation: '$1\u00A0200 ÷ 4 = 300$', number: 300 },
    ],
  ])('recomputes %s', (_, fields) => {
    expect(verify(fields)).toEqual({ errors: [], isRecomputed: true })
  })

  it('reports an answer that the explanation never reaches as not recomputed', () => {
    expect(verify({ explanation: '$3 + 4 = 7$', number: 8 }).isRecomputed).toBe(false)
  })
})
