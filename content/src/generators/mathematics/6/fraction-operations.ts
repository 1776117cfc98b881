import { defineForm, defineSkill, fraction, type Random, tex } from '../../../generation'
import {
  addFractions,
  compareFractions,
  completeEquivalentFraction,
  drawFraction,
  formatFraction,
  formatWithReduction,
  type Fraction,
  offerFractions,
  simplifyFraction,
  takeFractionOf,
} from '../forms/primary-fractions'
import { appendFormula } from '../forms/prompts'

const DENOMINATORS = [2, 3, 4, 5, 6, 7]

function drawUnlikePair(random: Random): [Fraction, Fraction] {
  const [first, second] = random.sample(DENOMINATORS, 2)
  return [drawFraction(random, [first]), drawFraction(random, [second])]
}

const askFraction = (expression: string) =>
  appendFormula('أحسب: | Calcule : | Work out:', tex(expression))

export default defineSkill({
  order: 4,
  title:
    'العمليات الأربع على الكسور | Les quatre opérations sur les fractions | The four operations on fractions',
  remedial: 'mathematics-5-fraction-operations',
  explanation:
    'للجمع والطرح نوحد المقامات. للضرب نضرب البسط في البسط والمقام في المقام. للقسمة على كسر نضرب في مقلوبه. | Pour additionner ou soustraire, on met au même dénominateur. Pour multiplier, on multiplie les numérateurs entre eux et les dénominateurs entre eux. Diviser par une fraction, c’est multiplier par son inverse. | To add or subtract, use a common denominator. To multiply, multiply the numerators and multiply the denominators. To divide by a fraction, multiply by its reciprocal.',
  example: tex(
    `${fraction(2, 3)} \\div ${fraction(5, 7)} = ${fraction(2, 3)} \\times ${fraction(7, 5)} = ${fraction(14, 15)}`,
  ),
  forms: {
    equivalent: defineForm([1], (random) =>
      completeEquivalentFraction(drawFraction(random, DENOMINATORS), random.integer(2, 7)),
    ),
    simplify: defineForm([1, 2], (random, difficulty) =>
      simplifyFraction(drawFraction(random, [3, 4, 5, 7, 8]), random.integer(2, 4 * difficulty)),
    ),
    addLike: defineForm([1], (random) => {
      const denominator = random.pick([7, 9, 11, 13])
      return addFractions(
        drawFraction(random, [denominator]),
        random.pick(['+', '-'] as const),
        drawFraction(random, [denominator]),
      )
    }),
    multiply: defineForm([2, 3], (random, difficulty) => {
      const [[a, b], [c, d]] =
        difficulty === 2
          ? [[random.integer(2, 6), 1] as const, drawFraction(random, [5, 7, 9])]
          : drawUnlikePair(random)
      const expression = `${b === 1 ? a : fraction(a, b)} \\times ${fraction(c, d)}`
      return {
        prompt: askFraction(expression),
        ...offerFractions(
          [a * c, b * d],
          b === 1
            ? [
                [a * c, a * d],
                [a + c, d],
                [c, a * d],
              ]
            : [
                [a + c, b + d],
                [a * d, b * c],
                [a * c, b + d],
                [a + c, b * d],
              ],
        ),
        hint:
          b === 1
            ? `أضرب البسط وحده في ${a}. | Multiplie seulement le numérateur par ${a}. | Multiply only the numerator by ${a}.`
            : 'أضرب البسطين، ثم أضرب المقامين. | Multiplie les numérateurs, puis les dénominateurs. | Multiply the numerators, then the denominators.',
        explanation: tex(
          `${fraction(`${a} \\times ${c}`, b === 1 ? d : `${b} \\times ${d}`)} = ${formatWithReduction([a * c, b * d])}`,
        ),
        check: expression,
      }
    }),
    compare: defineForm([2, 3], (random) => compareFractions(...drawUnlikePair(random))),
    add: defineForm([3, 4, 5], (random, difficulty) => {
      const [left, right] = drawUnlikePair(random)
      return addFractions(left, difficulty === 3 ? '+' : random.pick(['+', '-'] as const), right)
    }),
    divide: defineForm([4, 5], (random) => {
      const [[a, b], [c, d]] = drawUnlikePair(random)
      if (b * c === 1 || (a * d) % (b * c) === 0) return undefined
      const expression = `${fraction(a, b)} \\div ${fraction(c, d)}`
      return {
        prompt: askFraction(expression),
        ...offerFractions(
          [a * d, b * c],
          [
            [a * c, b * d],
            [b * c, a * d],
            [b * d, a * c],
            [a + d, b + c],
          ],
        ),
        hint: `أضرب في مقلوب ${formatFraction([c, d])}. | Multiplie par l’inverse de ${formatFraction([c, d])}. | Multiply by the reciprocal of ${formatFraction([c, d])}.`,
        explanation: tex(
          `${fraction(a, b)} \\times ${fraction(d, c)} = ${formatWithReduction([a * d, b * c])}`,
        ),
        check: expression,
      }
    }),
    fractionOf: defineForm([4], (random) =>
      takeFractionOf(random, drawFraction(random, [5, 6, 8, 9]), random.integer(15, 60, 5)),
    ),
    findWhole: defineForm([5], (random) => {
      const [[numerator, denominator], share] = [
        drawFraction(random, [4, 5, 7, 8]),
        random.integer(12, 45, 3),
      ]
      if (numerator === 1) return undefined
      const [part, covered] = [formatFraction([numerator, denominator]), numerator * share]
      return {
        prompt: `قطعت حافلة ${covered} km، أي ${part} المسافة. ما المسافة كلها؟ | Un car a parcouru ${covered} km, soit les ${part} du trajet. Quelle est la longueur du trajet ? | A coach has covered ${covered} km, which is ${part} of its journey. How long is the whole journey?`,
        picture: { type: 'fraction', numerator, denominator },
        number: denominator * share,
        unit: 'km',
        hint: `الأجزاء الملونة تمثل ${covered} km. كم يمثل جزء واحد؟ | Les parts coloriées représentent ${covered} km. Que vaut une seule part ? | The coloured parts stand for ${covered} km. How much is one part?`,
        explanation: `$${covered} ÷ ${numerator} = ${share}$\n$${denominator} × ${share} = ${denominator * share}$`,
        check: `${covered} / (${numerator} / ${denominator})`,
      }
    }),
  },
})
