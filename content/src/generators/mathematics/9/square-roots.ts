import { formatTerms, fraction, reduceFraction, roundFloat } from '../../../generation'
import { formatRatio, formatRoot, formatScaled, simplifyRoot } from '../forms/secondary-notation'
import { CALCULATE, SIMPLIFY, SORT_ASCENDING, suggestFormula } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

const SQUARE_FREE = [2, 3, 5, 6, 7]

function suggestSquareFactor(radicand: number): string {
  return `أبحث عن مربع كامل يقسم ${radicand}. | Cherche un carré parfait qui divise ${radicand}. | Look for a perfect square that divides ${radicand}.`
}

export default defineSecondarySkill({
  order: 1,
  title: 'الجذور المربعة | Racines carrées | Square roots',
  remedial: 'mathematics-8-powers',
  explanation:
    'الجذر المربع لعدد موجب $a$ هو العدد الموجب الذي مربعه $a$. جذر جداء عددين موجبين هو جداء جذريهما، لكن هذا لا يصح للمجموع. | La racine carrée d’un nombre positif $a$ est le nombre positif dont le carré est $a$. La racine d’un produit de nombres positifs est le produit des racines, mais c’est faux pour une somme. | The square root of a positive number $a$ is the positive number whose square is $a$. The root of a product of positive numbers is the product of their roots, but this fails for a sum.',
  example: `${formatRoot(50)} = ${formatRoot('25 × 2')} = 5${formatRoot(2)}`,
  forms: {
    perfectSquare: defineQuestion([1, 2], (random, difficulty) => {
      const root = difficulty === 1 ? random.integer(3, 14) : random.decimal(0.2, 1.3, 1)
      const square = roundFloat(root ** 2)
      return {
        prompt: [CALCULATE, formatRoot(square)],
        number: root,
        distractors: [square / 2, -root, 2 * root],
        hint: `ما العدد الموجب الذي مربعه ${square}؟ | Quel nombre positif a pour carré ${square} ? | Which positive number has the square ${square}?`,
        calculation: `${formatRoot(square)} = ${formatRoot(`${root}^2`)}`,
      }
    }),
    square: defineQuestion([1, 2], (random, difficulty) => {
      const [k, radicand] = [
        difficulty === 1 ? 1 : random.integer(2, 5),
        random.pick([...SQUARE_FREE, 10, 11, 13]),
      ]
      const expression = `(${simplifyRoot(radicand, k)})^2`
      return {
        prompt: [CALCULATE, expression],
        number: k * k * radicand,
        distractors: [radicand ** 2, 2 * radicand, radicand / 2],
        hint: suggestFormula(
          k === 1 ? `${formatRoot('a')} × ${formatRoot('a')} = a` : '(ab)^2 = a^2 × b^2',
        ),
        calculation: `${expression} = ${k === 1 ? `${formatRoot(radicand)} × ${formatRoot(radicand)}` : `${k}^2 × ${radicand}`}`,
      }
    }),
    product: defineQuestion([1, 2, 3], (random, difficulty) => {
      const [k, radicand] = [random.integer(2, 2 + difficulty), random.pick(SQUARE_FREE)]
      const [large, isProduct] = [k * k * radicand, difficulty === 1 || random.boolean()]
      const expression = isProduct
        ? `${formatRoot(radicand)} × ${formatRoot(large)}`
        : fraction(formatRoot(large), formatRoot(radicand))
      const value = isProduct ? k * radicand : k
      return {
        prompt: [CALCULATE, expression],
        number: value,
        distractors: [value ** 2, large + radicand, value ** 2 / 2],
        hint: `أضع ${large} و ${radicand} تحت جذر واحد. | Réunis ${large} et ${radicand} sous un seul radical. | Put ${large} and ${radicand} under one root sign.`,
        calculation: `${expression} = ${formatRoot(value ** 2)}`,
      }
    }),
    simplify: defineQuestion([3, 4], (random) => {
      const [k, radicand] = [random.integer(2, 7), random.pick(SQUARE_FREE)]
      const value = k * k * radicand
      return {
        prompt: [SIMPLIFY, formatRoot(value)],
        answer: simplifyRoot(value),
        distractors: [
          simplifyRoot(radicand, k * k),
          simplifyRoot(k, radicand),
          simplifyRoot(radicand, k + 1),
          simplifyRoot(radicand, 2 * k),
        ],
        hint: suggestSquareFactor(value),
        calculation: `${formatRoot(value)} = ${formatRoot(`${k * k} × ${radicand}`)}`,
      }
    }),
    sum: defineQuestion([4, 5], (random) => {
      const [radicand, [a, b], k] = [
        random.pick([2, 3, 5]),
        random.integers(2, 2, 5),
        random.nonZero(-3, 3),
      ]
      if (a + k * b === 0) return undefined
      const [expression, root] = [
        formatTerms([1, formatRoot(a * a * radicand)], [k, formatRoot(b * b * radicand)]),
        formatRoot(radicand),
      ]
      return {
        prompt: [SIMPLIFY, expression],
        answer: formatScaled(a + k * b, root),
        distractors: [a * a + k * b * b, a - k * b, a + k, a * b].map((coefficient) =>
          formatScaled(coefficient, root),
        ),
        hint: suggestSquareFactor(a * a * radicand),
        calculation: `${expression} = ${formatTerms([a, root], [k * b, root])}`,
      }
    }),
    rationalise: defineQuestion([3, 4], (random) => {
      const [a, radicand] = [random.integer(2, 12), random.pick(SQUARE_FREE)]
      const root = formatRoot(radicand)
      return {
        prompt: [
          'أحذف الجذر من المقام: | Écris sans radical au dénominateur : | Rationalise the denominator:',
          fraction(a, root),
        ],
        answer: formatRatio(a, radicand, root),
        distractors: [
          formatScaled(a, root),
          reduceFraction(a, radicand),
          formatRatio(1, a, root),
          formatRatio(a, radicand ** 2, root),
        ],
        hint: `أضرب البسط والمقام في $${root}$. | Multiplie le numérateur et le dénominateur par $${root}$. | Multiply top and bottom by $${root}$.`,
        calculation: `${fraction(a, root)} = ${fraction(`${a}${root}`, radicand)}`,
      }
    }),
    conjugate: defineQuestion([5], (random) => {
      const [radicand, b, k] = [
        random.pick([5, 6, 7, 10, 11]),
        random.integer(1, 2),
        random.integer(1, 3),
      ]
      const [root, difference] = [formatRoot(radicand), radicand - b * b]
      const expression = fraction(k * difference, `${root} + ${b}`)
      const formatOption = (scale: number, sign: number) =>
        formatTerms([scale, root], [sign * scale * b, ''])
      return {
        prompt: [
          'أحذف الجذر من المقام: | Écris sans radical au dénominateur : | Rationalise the denominator:',
          expression,
        ],
        answer: formatOption(k, -1),
        distractors: [
          formatOption(k, 1),
          formatOption(k * difference, -1),
          formatOption(-k, -1),
          formatOption(k + 1, 1),
        ],
        hint: suggestFormula('(a + b)(a - b) = a^2 - b^2'),
        calculation: `${expression} = ${fraction(formatScaled(k * difference, `(${root} - ${b})`), `${radicand} - ${b * b}`)}`,
      }
    }),
    order: defineQuestion([5], (random) => {
      const squares = random
        .sample([8, 12, 16, 18, 20, 24, 25, 27, 28, 32, 36, 45], 4)
        .toSorted((first, second) => first - second)
      return {
        prompt: SORT_ASCENDING,
        sequence: squares.map((square) => simplifyRoot(square)),
        check: 'ascending',
        hint: 'الأعداد الموجبة مرتبة مثل مربعاتها. | Des nombres positifs sont rangés comme leurs carrés. | Positive numbers are in the same order as their squares.',
        explanation: squares.map((square) => `${simplifyRoot(square)} = ${formatRoot(square)}`),
      }
    }),
  },
})
