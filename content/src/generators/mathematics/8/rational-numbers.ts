import { byDifficulty, fraction, reduceFraction } from '../../../generation'
import {
  askFractionOrder,
  askFractionProduct,
  askFractionSum,
  askMissingNumerator,
  askMixedFractions,
  askReduction,
  drawFraction,
} from '../forms/secondary-fractions'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 1,
  title:
    'الأعداد الجذرية والعمليات عليها | Nombres rationnels et opérations | Rational numbers and their operations',
  remedial: 'mathematics-7-fractions',
  explanation:
    'العدد الجذري هو خارج عددين صحيحين نسبيين، والمقام غير منعدم. نحسب به كما نحسب بالكسور، مع احترام قاعدة الإشارات. القسمة على عدد هي الضرب في مقلوبه. | Un nombre rationnel est le quotient de deux entiers relatifs, le second non nul. On calcule comme avec des fractions, en respectant la règle des signes. Diviser par un nombre, c’est multiplier par son inverse. | A rational number is a quotient of two integers, with a non-zero denominator. Calculate as with fractions, following the rule of signs. Dividing by a number means multiplying by its reciprocal.',
  example: `${fraction(-2, 3)} ÷ ${fraction(5, 7)} = ${fraction(-2, 3)} × ${fraction(7, 5)} = -${fraction(14, 15)}`,
  forms: {
    reduce: defineQuestion([1], (random) => askReduction(random, true)),
    missingNumerator: defineQuestion([1, 2], (random) => askMissingNumerator(random, true)),
    reciprocal: defineQuestion([1, 2], (random) => {
      const [a, b] = drawFraction(random, true)
      const value = reduceFraction(a, b)
      return {
        prompt: `ما مقلوب $${value}$؟ | Quel est l’inverse de $${value}$ ? | What is the reciprocal of $${value}$?`,
        answer: reduceFraction(b, a),
        distractors: [reduceFraction(-a, b), reduceFraction(-b, a), value],
        check: `1 / (${value})`,
        hint: `جداء $${value}$ ومقلوبه يساوي 1. | Le produit de $${value}$ par son inverse vaut 1. | $${value}$ times its reciprocal equals 1.`,
        explanation: `${fraction(a, b)} × ${fraction(b, a)} = 1`,
      }
    }),
    sum: defineQuestion([2, 3, 4, 5], (random, difficulty) => {
      const [b, d] = random.integers(2, 3, 9)
      return askFractionSum(random, true, [b, byDifficulty(difficulty, [b, b, 2 * b, d, d])])
    }),
    product: defineQuestion([2, 3], (random) => askFractionProduct(random, true, '×')),
    quotient: defineQuestion([3, 4, 5], (random) => askFractionProduct(random, true, '÷')),
    order: defineQuestion([4, 5], (random) => askFractionOrder(random, true)),
    mixed: defineQuestion([5], (random) => askMixedFractions(random, true)),
  },
})
