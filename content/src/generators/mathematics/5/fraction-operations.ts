import {
  BOYS,
  defineForm,
  defineSkill,
  fraction,
  GIRLS,
  type Random,
  tex,
} from '../../../generation'
import {
  addFractions,
  compareFractions,
  completeEquivalentFraction,
  drawFraction,
  formatFraction,
  type Fraction,
  offerFractions,
  readFraction,
  simplifyFraction,
  takeFractionOf,
} from '../forms/primary-fractions'

const drawOperator = (random: Random) => random.pick(['+', '-'] as const)

/** The second denominator is `factor` times the first. */
function drawPair(random: Random, factor: number): [Fraction, Fraction] {
  const denominator = random.pick(factor === 1 ? [5, 7, 8, 9, 11] : [2, 3, 4, 5])
  return [drawFraction(random, [denominator]), drawFraction(random, [denominator * factor])]
}

export default defineSkill({
  order: 6,
  title: 'العمليات على الكسور | Opérations sur les fractions | Calculating with fractions',
  remedial: 'mathematics-4-decimals',
  explanation:
    'لا يتغير الكسر إذا ضربنا بسطه ومقامه في العدد نفسه. لجمع كسرين أو طرحهما نوحد المقامين، ثم نحسب بالبسطين فقط. | Une fraction ne change pas quand on multiplie son numérateur et son dénominateur par un même nombre. Pour additionner ou soustraire, on met au même dénominateur, puis on calcule avec les numérateurs. | A fraction keeps its value when its top and bottom are multiplied by the same number. To add or subtract, use a common denominator, then work with the numerators.',
  example: tex(
    `${fraction(1, 2)} + ${fraction(1, 6)} = ${fraction(3, 6)} + ${fraction(1, 6)} = ${fraction(4, 6)}`,
  ),
  picture: { type: 'fraction', numerator: 3, added: 1, denominator: 6 },
  forms: {
    read: defineForm([1], (random) => readFraction(random, drawFraction(random, [3, 4, 5, 6, 8]))),
    compare: defineForm([1, 3], (random, difficulty) =>
      compareFractions(...drawPair(random, difficulty === 1 ? 1 : 2)),
    ),
    add: defineForm([1, 2, 4, 5], (random, difficulty) => {
      const [left, right] = drawPair(random, difficulty < 3 ? 1 : random.integer(2, difficulty - 2))
      return addFractions(left, difficulty === 1 ? '+' : drawOperator(random), right)
    }),
    equivalent: defineForm([2, 3], (random, difficulty) =>
      completeEquivalentFraction(
        drawFraction(random, [2, 3, 4, 5]),
        random.integer(2, 2 * difficulty),
      ),
    ),
    simplify: defineForm([3, 4], (random, difficulty) =>
      simplifyFraction(drawFraction(random, [3, 4, 5, 7]), random.integer(2, 2 * difficulty - 2)),
    ),
    fractionOf: defineForm([2, 4, 5], (random, difficulty) =>
      takeFractionOf(
        random,
        difficulty === 2 ? [1, random.integer(2, 5)] : drawFraction(random, [3, 4, 5, 8]),
        random.integer(2 * difficulty, 5 * difficulty),
      ),
    ),
    remaining: defineForm([5], (random) => {
      const [[a, b], [c, d]] = drawPair(random, 2)
      const [eaten, girl, boy] = [2 * a + c, random.pick(GIRLS), random.pick(BOYS)]
      if (eaten >= d) return undefined
      const [first, second] = [formatFraction([a, b]), formatFraction([c, d])]
      return {
        prompt: `أكل ${boy} ${first} فطيرة، وأكلت ${girl} ${second} الفطيرة نفسها. ما الكسر الذي *بقي*؟ | ${boy} mange ${first} d’une harcha, et ${girl} ${second} de cette même harcha. Quelle fraction *reste-t-il* ? | ${boy} eats ${first} of a flatbread, and ${girl} eats ${second} of it. What fraction is *left*?`,
        ...offerFractions(
          [d - eaten, d],
          [
            [eaten, d],
            [d - a - c, d],
            [a + c, b + d],
            [d - c, d],
          ],
        ),
        hint: `أكتب الفطيرة كلها وما أكل منها بالمقام ${d}. | Écris le tout et les parts mangées avec le dénominateur ${d}. | Write the whole and the parts eaten with the denominator ${d}.`,
        explanation: tex(
          `${fraction(d, d)} - ${fraction(2 * a, d)} - ${fraction(c, d)} = ${fraction(d - eaten, d)}`,
        ),
        explanationPicture: {
          type: 'fraction',
          numerator: 2 * a,
          added: c,
          denominator: d,
          shape: 'disc',
        },
        check: `1 - ${a}/${b} - ${c}/${d}`,
      }
    }),
  },
})
