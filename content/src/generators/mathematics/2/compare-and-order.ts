import { byDifficulty, defineForm, defineSkill, type Difficulty } from '../../../generation'
import { drawSalesChart, drawSalesTable, findBusiestDay } from '../forms/data'
import {
  compareNumbers,
  drawCloseNumbers,
  orderNumbers,
  pickBetween,
  pickExtreme,
} from '../forms/ordering'
import { arrangeDigits } from '../forms/place-value'

const getSharedDigitCount = (difficulty: Difficulty) => byDifficulty(difficulty, [0, 0, 1, 1, 1])

export default defineSkill({
  order: 2,
  title: 'مُقارَنَةُ الْأَعْدادِ وَتَرْتيبُها | Comparer et ranger | Compare and order',
  remedial: 'mathematics-1-compare-and-order',
  explanation:
    'لِمُقارَنَةِ عَدَدَيْنِ أُقارِنُ الْمِئاتِ، ثُمَّ الْعَشَراتِ، ثُمَّ الْوَحَداتِ. الرَّمْزُ يَنْفَتِحُ نَحْوَ الْعَدَدِ الْأَكْبَرِ. | Pour comparer deux nombres, on regarde les centaines, puis les dizaines, puis les unités. Le signe s’ouvre vers le plus grand. | To compare two numbers, look at the hundreds, then the tens, then the ones. The sign opens towards the larger number.',
  example:
    'في 352 وَ 348 الْمِئاتُ مُتَساوِيَةٌ، وَفي الْعَشَراتِ $5 > 4$. إِذَنْ $352 > 348$. | 352 et 348 ont les mêmes centaines. Aux dizaines, $5 > 4$. Donc $352 > 348$. | 352 and 348 have the same hundreds. In the tens, $5 > 4$. So $352 > 348$.',
  picture: {
    type: 'numberLine',
    from: 345,
    to: 355,
    labels: [345, 350, 355],
    marks: [
      [348, 348],
      [352, 352],
    ],
  },
  forms: {
    sign: defineForm([1, 2, 3, 5], (random, difficulty) =>
      compareNumbers(
        drawCloseNumbers(random, 2, difficulty === 1 ? 2 : 3, getSharedDigitCount(difficulty)),
      ),
    ),
    extreme: defineForm([1, 2, 3], (random, difficulty) =>
      pickExtreme(
        drawCloseNumbers(random, 3, 3, getSharedDigitCount(difficulty)),
        random.boolean(),
      ),
    ),
    order: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      orderNumbers(
        drawCloseNumbers(
          random,
          difficulty < 4 ? 3 : 4,
          difficulty === 1 ? 2 : 3,
          getSharedDigitCount(difficulty),
        ),
        difficulty < 4 || random.boolean(),
      ),
    ),
    chart: defineForm([1, 3], (random, difficulty) =>
      findBusiestDay(drawSalesChart(random, difficulty === 1 ? 10 : 100)),
    ),
    table: defineForm([2, 5], (random) => findBusiestDay(drawSalesTable(random, 140, 260))),
    between: defineForm([4, 5], (random) => {
      const low = random.integer(110, 950, 10)
      return pickBetween(random, low, low + 10)
    }),
    cards: defineForm([4, 5], (random) => arrangeDigits(random, 3)),
  },
})
