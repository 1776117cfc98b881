import { byDifficulty, fraction } from '../../../generation'
import {
  askFractionOrder,
  askFractionProduct,
  askFractionSum,
  askMissingNumerator,
  askMixedFractions,
  askReduction,
  drawFraction,
} from '../forms/secondary-fractions'
import { suggestFirstStep } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 2,
  title: 'الأعداد الكسرية | Fractions | Fractions',
  remedial: 'mathematics-6-fraction-operations',
  explanation:
    'لا يتغير الكسر إذا ضربنا بسطه ومقامه في العدد نفسه غير المنعدم. للجمع أو الطرح نوحد المقامات، وللضرب نضرب البسط في البسط والمقام في المقام. | Une fraction ne change pas si l’on multiplie ses deux termes par un même nombre non nul. Pour additionner ou soustraire, on réduit au même dénominateur ; pour multiplier, on multiplie les numérateurs, puis les dénominateurs. | A fraction keeps its value when both its terms are multiplied by the same non-zero number. To add or subtract, use a common denominator; to multiply, multiply the numerators and then the denominators.',
  example: `${fraction(1, 2)} + ${fraction(1, 6)} = ${fraction(3, 6)} + ${fraction(1, 6)} = ${fraction(4, 6)} = ${fraction(2, 3)}`,
  picture: { type: 'fraction', numerator: 4, denominator: 6 },
  forms: {
    missingNumerator: defineQuestion([1, 2], (random) => askMissingNumerator(random, false)),
    reduce: defineQuestion([1, 2], (random) => askReduction(random, false)),
    sum: defineQuestion([1, 3, 4, 5], (random, difficulty) => {
      const [b, d] = random.integers(2, 3, 8)
      return askFractionSum(random, false, [b, byDifficulty(difficulty, [b, b, 2 * b, 3 * b, d])])
    }),
    product: defineQuestion([2, 3], (random) => askFractionProduct(random, false, '×')),
    order: defineQuestion([3, 4, 5], (random) => askFractionOrder(random, false)),
    mixed: defineQuestion([5], (random) => askMixedFractions(random, false)),
    remainder: defineQuestion([4, 5], (random) => {
      const [[a, b], share] = [drawFraction(random), random.integer(4, 15) * 10]
      if (a >= b) return undefined
      const [total, part] = [b * share, fraction(a, b)]
      return {
        prompt: `جنى فلاح ${total} kg من الزيتون، وباع $${part}$ المحصول. كم بقي له؟ | Un agriculteur récolte ${total} kg d’olives et en vend $${part}$. Combien lui en reste-t-il ? | A farmer harvests ${total} kg of olives and sells $${part}$ of them. How much is left?`,
        number: total - a * share,
        unit: 'kg',
        hint: suggestFirstStep(`${part} × ${total}`),
        calculation: `${total} - ${part} × ${total} = ${total} - ${a * share}`,
      }
    }),
  },
})
