import { defineForm, defineSkill } from '../../../generation'
import { applyOperator, calculateInColumns, estimateResult } from '../forms/columns'
import { averageSales, drawSalesChart, totalSales } from '../forms/data'
import {
  divideDecimal,
  multiplyDecimals,
  askDecimalPoint,
  shiftDecimal,
} from '../forms/decimal-arithmetic'
import { askResult } from '../forms/prompts'

export default defineSkill({
  order: 1,
  title:
    'العمليات على الأعداد الصحيحة والعشرية | Opérations sur les entiers et les décimaux | Calculating with whole numbers and decimals',
  remedial: 'mathematics-5-decimal-operations',
  explanation:
    'أقدر النتيجة قبل الحساب. للقسمة على عدد عشري أضرب المقسوم والمقسوم عليه في 10 أو 100 حتى يصبح المقسوم عليه صحيحا. ما بين قوسين يحسب أولا. | On estime le résultat avant de calculer. Pour diviser par un décimal, on multiplie les deux nombres par 10 ou 100 afin d’avoir un diviseur entier. Les parenthèses se calculent en premier. | Estimate the result before you calculate. To divide by a decimal, multiply both numbers by 10 or 100 so that the divisor is whole. Brackets come first.',
  example: '$7.2 ÷ 0.6 = 72 ÷ 6 = 12$',
  forms: {
    add: defineForm([1, 2], (random, difficulty) =>
      calculateInColumns(
        random.decimal(45, 480, 1),
        difficulty === 1 ? '+' : '−',
        random.decimal(8, 39, difficulty + 1),
      ),
    ),
    shift: defineForm([1, 2], (random, difficulty) =>
      shiftDecimal(
        random.decimal(2, 480, 3 - difficulty),
        random.integer(1, 4 - difficulty),
        difficulty === 1,
      ),
    ),
    estimate: defineForm([1, 3], (random) =>
      estimateResult(random.decimal(18, 82, 1), '×', random.decimal(19, 52, 1), 10),
    ),
    chart: defineForm([1, 3], (random, difficulty) =>
      difficulty === 1
        ? totalSales(drawSalesChart(random, 25))
        : averageSales(drawSalesChart(random, 50)),
    ),
    placePoint: defineForm([2, 4], (random, difficulty) =>
      askDecimalPoint(random.decimal(1, 9, difficulty / 2), random.decimal(1, 8, 1)),
    ),
    multiply: defineForm([3, 4, 5], (random, difficulty) =>
      multiplyDecimals(
        random.decimal(2, 6 * difficulty, difficulty === 5 ? 2 : 1),
        random.decimal(1, 6, 1),
      ),
    ),
    divide: defineForm([3, 4, 5], (random, difficulty) =>
      difficulty === 3
        ? divideDecimal(random.integer(4, 12), random.decimal(1, 15, 1))
        : divideDecimal(random.decimal(0, difficulty === 4 ? 1 : 4, 1), random.integer(6, 48)),
    ),
    brackets: defineForm([4, 5], (random, difficulty) => {
      const [first, second, factor] = [
        random.decimal(6, 19, 1),
        random.decimal(1, 5, difficulty - 3),
        random.integer(3, 8),
      ]
      const operator = random.pick(['+', '−'] as const)
      const inner = applyOperator(first, operator, second)
      return {
        prompt: askResult(`(${first} ${operator} ${second}) × ${factor}`),
        number: inner * factor,
        hint: `أبدأ بما بين القوسين: $${first} ${operator} ${second}$. | Commence par les parenthèses : $${first} ${operator} ${second}$. | Start with the brackets: $${first} ${operator} ${second}$.`,
        explanation: `$${first} ${operator} ${second} = ${inner}$\n$${inner} × ${factor} = ${inner * factor}$`,
      }
    }),
    bottles: defineForm([5], (random) => {
      const [capacity, bottleCount] = [random.pick([0.75, 1.5, 2.5]), random.integer(12, 60, 4)]
      return {
        ...divideDecimal(capacity, bottleCount),
        prompt: `نملأ قنينات سعتها ${capacity} L بـ ${capacity * bottleCount} L من زيت الزيتون. كم قنينة نملأ؟ | On verse ${capacity * bottleCount} L d’huile d’olive dans des bouteilles de ${capacity} L. Combien de bouteilles remplit-on ? | We pour ${capacity * bottleCount} L of olive oil into ${capacity} L bottles. How many bottles do we fill?`,
      }
    }),
  },
})
