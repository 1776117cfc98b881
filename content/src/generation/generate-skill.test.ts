import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { localizeText } from '../text/localize'
import { defineForm, type Form } from './definition'
import { generateSkill } from './generate-skill'
import { formatPolynomial, reduceFraction } from './notation'
import { APPLE, count, DIRHAM } from './nouns'
import { finishText, verbatim } from './phrases'
import { createRandom } from './random'

const HELP = { hint: '0', explanation: '0' }

function generate(create: Form['create']): Record<string, unknown>[] {
  const definition = {
    order: 1,
    title: '',
    explanation: '',
    example: '',
    forms: { only: defineForm([1], create) },
  }
  return generateSkill(definition, { id: 'test', subjectId: 'mathematics', grade: 3 })
    .items as Record<string, unknown>[]
}

describe('generateSkill', () => {
  it('yields the same items on every run', () => {
    const create: Form['create'] = (random) => ({
      ...HELP,
      prompt: '?',
      number: random.integer(1, 1000),
    })
    expect(generate(create)).toEqual(generate(create))
  })

  it('stops when a form has no new question', () => {
    expect(
      generate((random) => ({ ...HELP, prompt: '?', number: random.integer(1, 3) })),
    ).toHaveLength(3)
  })

  it('drops distractors that are repeated, negative or equal to the answer', () => {
    const [item] = generate(() => ({
      ...HELP,
      prompt: '?',
      answer: 3,
      distractors: [3, 4, 4, -1, '6/2', 5, 6, 7],
    }))
    expect(item?.distractors).toEqual(['4', '5', '6'])
  })
})

describe('finishText', () => {
  it.each([
    [`$${0.1 + 0.2}$`, '$0,3$'],
    ['12345.50 DH', '12\u00A0345,50 DH'],
    [`en ${verbatim(1956)}`, 'en 1956'],
  ])('writes the numbers of "%s" for French', (text, expected) => {
    expect(localizeText(finishText(text, 3), 'fr')).toBe(expected)
  })

  it.each([
    [1, 'درهم واحد'],
    [2, 'درهمان'],
    [3, '3 دراهم'],
    [11, '11 درهما'],
    [100, '100 درهم'],
    [105, '105 دراهم'],
  ])('makes an Arabic noun agree with %i', (amount, expected) => {
    expect(localizeText(finishText(count(amount, DIRHAM), 5), 'ar')).toBe(expected)
  })

  it('keeps the vowels and the case of a feminine dual in grade 4', () => {
    expect(localizeText(finishText(count(2, APPLE, 'accusative'), 4), 'ar')).toBe('تُفّاحَتَيْنِ')
  })
})

describe('notation', () => {
  it('leaves out zero terms and unit coefficients', () => {
    expect(formatPolynomial([-1, 0, 1, -3])).toBe('-x^{3} + x - 3')
  })

  it('puts the sign of a reduced fraction in front', () => {
    expect(reduceFraction(6, -8)).toBe('-\\frac{3}{4}')
  })
})

describe('createRandom', () => {
  it('draws integers within the range, on the step', () => {
    fc.assert(
      fc.property(
        fc.string(),
        fc.integer({ min: -50, max: 50 }),
        fc.nat(100),
        fc.integer({ min: 1, max: 9 }),
        (seed, min, span, step) => {
          const actual = createRandom(seed).integer(min, min + span, step)
          return actual >= min && actual <= min + span && (actual - min) % step === 0
        },
      ),
      { seed: 1 },
    )
  })
})
