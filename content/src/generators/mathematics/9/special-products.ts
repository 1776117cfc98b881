import { formatPolynomial, getGreatestCommonDivisor } from '../../../generation'
import { askDifferenceOfSquares, askSquareExpansion } from '../forms/secondary-expressions'
import { formatLinear, formatScaled } from '../forms/secondary-notation'
import { askCombinedPowers, askPowerRule, askScientificProduct } from '../forms/secondary-powers'
import { askValue, EXPAND, FACTORISE, suggestFormula } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 2,
  title:
    'المتطابقات الهامة والقوى | Identités remarquables et puissances | Special products and powers',
  remedial: 'mathematics-8-algebraic-expressions',
  explanation: [
    'ثلاث متطابقات تفيد في النشر والتعميل: | Trois identités servent à développer et à factoriser : | Three identities help to expand and to factorise:',
    '(a + b)^2 = a^2 + 2ab + b^2',
    '(a - b)^2 = a^2 - 2ab + b^2',
    '(a - b)(a + b) = a^2 - b^2',
  ],
  example: '(2x + 3)^2 = (2x)^2 + 2 × 2x × 3 + 3^2 = 4x^2 + 12x + 9',
  forms: {
    square: defineQuestion([1, 3, 5], (random, difficulty) =>
      askSquareExpansion(random, difficulty === 1 ? 1 : random.integer(2, 5)),
    ),
    conjugates: defineQuestion([1, 2], (random, difficulty) => {
      const [a, b] = [difficulty === 1 ? 1 : random.integer(2, 6), random.integer(3, 11)]
      const expression = `(${formatLinear(a, -b)})(${formatLinear(a, b)})`
      return {
        prompt: [EXPAND, expression],
        answer: formatPolynomial([a * a, 0, -b * b]),
        distractors: [
          [a * a, 0, b * b],
          [a * a, -2 * a * b, b * b],
          [a, 0, -b * b],
          [a * a, 0, -2 * b],
        ].map((mistake) => formatPolynomial(mistake)),
        hint: suggestFormula('(a - b)(a + b) = a^2 - b^2'),
        calculation: `${expression} = ${a === 1 ? 'x' : `(${a}x)`}^2 - ${b}^2`,
      }
    }),
    powerRule: defineQuestion([1, 2], (random, difficulty) =>
      askPowerRule(random, random.pick(['product', 'quotient', 'power']), difficulty > 1),
    ),
    middleTerm: defineQuestion([2, 4], (random, difficulty) => {
      const [a, b] = [difficulty === 2 ? 1 : random.integer(2, 5), random.integer(2, 9)]
      return {
        prompt: [
          `(${formatLinear(a, b)})^2 = ${formatScaled(a * a, 'x^2')} + kx + ${b * b}`,
          askValue('k'),
        ],
        number: 2 * a * b,
        check: `(${a}x + ${b})^2 == ${a * a}x^2 + option * x + ${b * b}`,
        hint: `الحد الأوسط هو ضعف جداء $${formatScaled(a, 'x')}$ و ${b}. | Le terme du milieu est le double produit de $${formatScaled(a, 'x')}$ et ${b}. | The middle term is twice the product of $${formatScaled(a, 'x')}$ and ${b}.`,
        calculation: `k = 2 × ${a} × ${b}`,
      }
    }),
    differenceOfSquares: defineQuestion([2, 4, 5], (random, difficulty) =>
      askDifferenceOfSquares(random, difficulty === 2 ? 1 : random.integer(2, 7)),
    ),
    perfectSquare: defineQuestion([3, 5], (random, difficulty) => {
      const [a, b] = [difficulty === 3 ? 1 : random.integer(2, 5), random.nonZero(-9, 9)]
      if (getGreatestCommonDivisor(a, b) > 1) return undefined
      const [expression, term] = [formatPolynomial([a * a, 2 * a * b, b * b]), formatScaled(a, 'x')]
      return {
        prompt: [FACTORISE, expression],
        answer: `(${formatLinear(a, b)})^2`,
        distractors: [
          `(${formatLinear(a, -b)})^2`,
          `(${formatLinear(a, -b)})(${formatLinear(a, b)})`,
          `(${formatLinear(a, 2 * b)})^2`,
        ],
        check: expression,
        hint: `أحدد المربعين $${formatScaled(a * a, 'x^2')}$ و ${b * b}، ثم أنظر إلى إشارة الحد الأوسط. | Repère les carrés $${formatScaled(a * a, 'x^2')}$ et ${b * b}, puis le signe du double produit. | Spot the squares $${formatScaled(a * a, 'x^2')}$ and ${b * b}, then the sign of the middle term.`,
        calculation: `${a === 1 ? 'x' : `(${term})`}^2 ${b > 0 ? '+' : '-'} 2 × ${term} × ${Math.abs(b)} + ${Math.abs(b)}^2`,
      }
    }),
    mentalProduct: defineQuestion([3, 4], (random) => {
      const [a, b] = [random.integer(30, 100, 10), random.integer(1, 4)]
      return {
        prompt: [
          'أحسب باستعمال متطابقة هامة: | Calcule avec une identité remarquable : | Use an identity to work out:',
          `${a - b} × ${a + b}`,
        ],
        number: a * a - b * b,
        distractors: [a * a + b * b, a * a, a * a - 2 * b, a * a - b],
        hint: `${a - b} × ${a + b} = (${a} - ${b})(${a} + ${b})`,
        calculation: `${a - b} × ${a + b} = ${a}^2 - ${b}^2`,
      }
    }),
    scientificProduct: defineQuestion([4], askScientificProduct),
    combinedPowers: defineQuestion([5], (random) => askCombinedPowers(random, true)),
  },
})
