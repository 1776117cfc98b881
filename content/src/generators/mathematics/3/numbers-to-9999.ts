import { defineForm, defineSkill } from '../../../generation'
import { drawSalesChart, readSales } from '../forms/data'
import {
  compareNumbers,
  drawCloseNumbers,
  findNeighbor,
  orderNumbers,
  readNumberLine,
  roundNumber,
} from '../forms/ordering'
import {
  arrangeDigits,
  askDigit,
  askDigitValue,
  composeNumber,
  countGroups,
  writeInDigits,
} from '../forms/place-value'

export default defineSkill({
  order: 1,
  title: 'الْأَعْدادُ إِلى 9999 | Les nombres jusqu’à 9999 | Numbers to 9999',
  remedial: 'mathematics-2-numbers-to-999',
  explanation:
    'عَشْرُ مِئاتٍ تُكَوِّنُ أَلْفًا. في عَدَدٍ مِنْ أَرْبَعَةِ أَرْقامٍ نَقْرَأُ الْآلافَ أَوَّلًا. الصِّفْرُ يَحْفَظُ مَكانَ الرُّتْبَةِ الْفارِغَةِ. | Dix centaines font un millier. Dans un nombre à quatre chiffres, on lit d’abord les milliers. Un zéro garde la place d’un rang vide. | Ten hundreds make a thousand. In a four-digit number, we read the thousands first. A zero holds the place of an empty column.',
  example:
    '$3052 = 3000 + 50 + 2$: رَقْمُ الْمِئاتِ هُوَ 0. | $3052 = 3000 + 50 + 2$ : le chiffre des centaines est 0. | $3052 = 3000 + 50 + 2$: the hundreds digit is 0.',
  picture: {
    type: 'table',
    rows: [
      ['1000', '100', '10', '1'],
      [3, 0, 5, 2],
    ],
  },
  forms: {
    compose: defineForm([1, 2, 4], (random, difficulty) =>
      composeNumber(
        random.integer(1100, 9990, difficulty === 1 ? 100 : 1),
        difficulty === 4 ? random : undefined,
      ),
    ),
    digit: defineForm([1, 2], (random) => askDigit(random, random.integer(1023, 9876))),
    compare: defineForm([1, 3], (random, difficulty) =>
      compareNumbers(drawCloseNumbers(random, 2, 4, difficulty - 1)),
    ),
    chart: defineForm([1], (random) => readSales(random, drawSalesChart(random, 200))),
    digitValue: defineForm([2, 3], (random) => askDigitValue(random, random.integer(1023, 9876))),
    words: defineForm([3, 5], (random, difficulty) =>
      writeInDigits(
        difficulty === 3
          ? random.integer(1100, 9990, 10)
          : random.integer(1, 9) * 1000 + random.integer(1, 199),
      ),
    ),
    numberLine: defineForm([3, 4], (random, difficulty) =>
      readNumberLine(random, random.integer(1000, 8000, 1000), difficulty === 3 ? 100 : 10),
    ),
    order: defineForm([4, 5], (random) =>
      orderNumbers(drawCloseNumbers(random, 4, 4, 1), random.boolean()),
    ),
    neighbor: defineForm([4], (random) => findNeighbor(random.integer(1100, 9900, 100), false)),
    hundreds: defineForm([5], (random) => countGroups(random.integer(1120, 9870), 2)),
    cards: defineForm([5], (random) => arrangeDigits(random, 4)),
    round: defineForm([5], (random) =>
      roundNumber(random.integer(1120, 8870), random.integer(2, 3)),
    ),
  },
})
