import { defineForm, defineSkill } from '../../../generation'
import { calculateInColumns, chooseResult } from '../forms/columns'
import {
  divideDecimal,
  multiplyDecimals,
  askDecimalPoint,
  priceByMass,
  shiftDecimal,
} from '../forms/decimal-arithmetic'

export default defineSkill({
  order: 5,
  title: 'العمليات على الأعداد العشرية | Opérations sur les décimaux | Calculating with decimals',
  remedial: 'mathematics-4-adding-decimals',
  explanation:
    'في الجمع والطرح أضع الفاصلة تحت الفاصلة. في الضرب أحسب بدون فاصلة، ثم أترك بعدها في الجداء عددا من الأرقام يساوي ما في العاملين معا. | Pour additionner ou soustraire, on aligne les virgules. Pour multiplier, on calcule sans virgule, puis on donne au produit autant de décimales que les deux facteurs en ont ensemble. | To add or subtract, line up the points. To multiply, ignore the points, then give the product as many decimal places as the two factors have together.',
  example:
    '$24 × 3 = 72$، إذن $2.4 × 0.3 = 0.72$. | $24 × 3 = 72$, donc $2.4 × 0.3 = 0.72$. | $24 × 3 = 72$, so $2.4 × 0.3 = 0.72$.',
  forms: {
    add: defineForm([1, 2], (random, difficulty) =>
      calculateInColumns(
        random.decimal(12, 49, 1),
        difficulty === 1 ? '+' : '−',
        random.decimal(2, 9, difficulty),
      ),
    ),
    chooseSum: defineForm([1], (random) =>
      chooseResult(
        random.decimal(5, 9, 1),
        random.pick(['+', '−'] as const),
        random.decimal(1, 4, 1),
      ),
    ),
    shift: defineForm([1, 2, 3, 4], (random, difficulty) =>
      shiftDecimal(
        random.decimal(1, 89, difficulty > 2 ? 1 : 2),
        difficulty % 2 ? 1 : random.integer(2, difficulty === 2 ? 3 : 2),
        difficulty < 3,
      ),
    ),
    byInteger: defineForm([2, 3], (random, difficulty) =>
      multiplyDecimals(random.decimal(1, 9, difficulty - 1), random.integer(3, 9)),
    ),
    placePoint: defineForm([3, 4, 5], (random, difficulty) =>
      askDecimalPoint(
        random.decimal(1, 9, difficulty === 5 ? 2 : 1),
        difficulty === 3 ? random.integer(12, 29) : random.decimal(1, 5, 1),
      ),
    ),
    byDecimal: defineForm([5], (random) =>
      multiplyDecimals(random.decimal(2, 19, 1), random.decimal(1, 5, 1)),
    ),
    divide: defineForm([4, 5], (random, difficulty) =>
      divideDecimal(random.integer(3, 9), random.decimal(1, 9, difficulty - 3)),
    ),
    market: defineForm([4, 5], (random, difficulty) =>
      priceByMass(
        random,
        random.integer(4, 12) + 0.5,
        random.integer(3, 6) + (difficulty === 5 ? random.pick([0.2, 0.4, 0.6]) : 0),
      ),
    ),
  },
})
