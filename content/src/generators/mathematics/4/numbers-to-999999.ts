import { defineForm, defineSkill } from '../../../generation'
import { findLargestPopulation } from '../forms/data'
import {
  compareNumbers,
  drawCloseNumbers,
  findNeighbor,
  orderNumbers,
  readNumberLine,
  roundNumber,
} from '../forms/ordering'
import {
  askDigit,
  askDigitValue,
  composeNumber,
  countGroups,
  writeInDigits,
} from '../forms/place-value'

export default defineSkill({
  order: 1,
  title: 'الْأَعْدادُ إِلى 999999 | Les nombres jusqu’à 999999 | Numbers to 999999',
  remedial: 'mathematics-3-numbers-to-9999',
  explanation:
    'أَجْمَعُ الْأَرْقامَ ثَلاثَةً ثَلاثَةً مِنَ الْيَمينِ: فَصْلُ الْوَحَداتِ، ثُمَّ فَصْلُ الْآلافِ. في كُلِّ فَصْلٍ وَحَداتٌ وَعَشَراتٌ وَمِئاتٌ. | On groupe les chiffres par trois depuis la droite : la classe des unités, puis celle des mille. Chaque classe a ses unités, ses dizaines et ses centaines. | Group the digits in threes from the right: the ones, then the thousands. Each group has its own ones, tens and hundreds.',
  example:
    'في $245018$ فَصْلُ الْآلافِ هُوَ 245: $245018 = 245 × 1000 + 18$. | Dans $245018$, la classe des mille est 245 : $245018 = 245 × 1000 + 18$. | In $245018$, the thousands group is 245: $245018 = 245 × 1000 + 18$.',
  forms: {
    compose: defineForm([1, 2, 4], (random, difficulty) =>
      composeNumber(
        random.integer(111, 999) * (difficulty === 1 ? 100 : 1000) +
          (difficulty === 4 ? random.integer(1, 9) : 0),
        difficulty === 4 ? random : undefined,
      ),
    ),
    digit: defineForm([1, 2], (random, difficulty) =>
      askDigit(random, random.integer(10234, difficulty === 1 ? 98765 : 987654)),
    ),
    compare: defineForm([1, 3], (random, difficulty) =>
      compareNumbers(drawCloseNumbers(random, 2, difficulty === 1 ? 5 : 6, difficulty - 1)),
    ),
    table: defineForm([2, 4], (random, difficulty) =>
      findLargestPopulation(random, drawCloseNumbers(random, 3, 6, difficulty - 2)),
    ),
    digitValue: defineForm([2, 3], (random) =>
      askDigitValue(random, random.integer(102345, 987654)),
    ),
    words: defineForm([3, 5], (random, difficulty) =>
      writeInDigits(
        random.integer(11, difficulty === 3 ? 99 : 999) * 1000 +
          (difficulty === 3 ? random.integer(100, 900, 50) : random.integer(2, 99)),
      ),
    ),
    numberLine: defineForm([3, 4], (random, difficulty) =>
      readNumberLine(random, random.integer(10000, 80000, 10000), difficulty === 3 ? 1000 : 100),
    ),
    order: defineForm([4, 5], (random) =>
      orderNumbers(drawCloseNumbers(random, 4, 6, 2), random.boolean()),
    ),
    thousands: defineForm([5], (random) => countGroups(random.integer(21200, 987000), 3)),
    round: defineForm([5], (random) => roundNumber(random.integer(21200, 487000), 3)),
    neighbor: defineForm([5], (random) =>
      findNeighbor(random.integer(110000, 990000, 10000), false),
    ),
  },
})
