import {
  byDifficulty,
  defineForm,
  defineSkill,
  type Difficulty,
  type Random,
} from '../../../generation'
import { calculateInColumns, chooseResult, countCarries, findMissingTerm } from '../forms/columns'
import { compareSales, drawSalesChart, drawSalesTable } from '../forms/data'
import { askResult } from '../forms/prompts'
import { chooseOperation, solveStory, tellSubtraction } from '../forms/stories'

/** Draws two terms whose difference has the number of carries that `difficulty` calls for. */
function drawTerms(random: Random, difficulty: Difficulty): [number, number] {
  const [firstMax, secondMin, secondMax] = byDifficulty(difficulty, [
    [59, 3, 9],
    [98, 12, 59],
    [599, 12, 89],
    [950, 105, 599],
    [950, 105, 599],
  ])
  const [first, second] = [
    random.integer(firstMax > 99 ? 210 : 21, firstMax),
    random.integer(secondMin, secondMax),
  ]
  const isSuitable =
    first > second + 9 && countCarries(first, '−', second) === (difficulty === 5 ? 2 : 1)
  return isSuitable ? [first, second] : drawTerms(random, difficulty)
}

export default defineSkill({
  order: 4,
  title: 'الطَّرْحُ بِالِاحْتِفاظِ | La soustraction avec retenue | Subtraction with borrowing',
  remedial: 'mathematics-1-subtraction',
  explanation:
    'أَبْدَأُ بِالْوَحَداتِ. إِذا كانَ الرَّقْمُ الْعُلْوِيُّ أَصْغَرَ، أُضيفُ إِلَيْهِ 10، وَأُضيفُ 1 إِلى الرَّقْمِ السُّفْلِيِّ في الرُّتْبَةِ الْمُوالِيَةِ. | On commence par les unités. Si le chiffre du haut est trop petit, on lui ajoute 10, et on ajoute 1 en bas dans la colonne suivante. | Start with the ones. If the top digit is too small, add 10 to it, and add 1 to the bottom digit of the next column.',
  example:
    '$12 − 7 = 5$ وَأَحْتَفِظُ بِـ 1. ثُمَّ $5 − (2 + 1) = 2$. الْفَرْقُ 25. | $12 − 7 = 5$ et je retiens 1. Puis $5 − (2 + 1) = 2$. La différence est 25. | $12 − 7 = 5$, carry 1. Then $5 − (2 + 1) = 2$. The difference is 25.',
  picture: { type: 'columnOperation', operands: [52, 27], operator: '−', solved: true },
  forms: {
    backThroughTen: defineForm([1], (random) => {
      const units = random.integer(1, 6)
      const [first, second] = [10 + units, random.integer(units + 1, 9)]
      const steps = [`$${first} − ${units} = 10$`, `$10 − ${second - units} = ${first - second}$`]
      return {
        prompt: askResult(`${first} − ${second}`),
        picture: { type: 'tenFrames', counts: [first], crossed: second },
        number: first - second,
        hint: 'أَعُدُّ الْأَقْراصَ غَيْرَ الْمَشْطوبَةِ. | Compte les jetons qui ne sont pas barrés. | Count the counters that are not crossed out.',
        explanation: `${steps.join('، ثُمَّ ')}. | ${steps.join(', puis ')}. | ${steps.join(', then ')}.`,
      }
    }),
    columns: defineForm([1, 2, 3, 4, 5], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      return calculateInColumns(first, '−', second)
    }),
    result: defineForm([1, 2, 3, 4, 5], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      return chooseResult(first, '−', second)
    }),
    story: defineForm([2, 3, 4, 5], (random, difficulty) =>
      solveStory(tellSubtraction(random, ...drawTerms(random, difficulty))),
    ),
    operation: defineForm([3], (random) =>
      chooseOperation(tellSubtraction(random, ...drawTerms(random, 2))),
    ),
    chart: defineForm([4], (random) => compareSales(random, drawSalesChart(random, 5))),
    table: defineForm([5], (random) => compareSales(random, drawSalesTable(random, 25, 195))),
    missingTerm: defineForm([5], (random) => {
      const [first, second] = drawTerms(random, 2)
      return findMissingTerm(first, '−', second, random.boolean())
    }),
  },
})
