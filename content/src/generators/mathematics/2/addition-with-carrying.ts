import {
  byDifficulty,
  defineForm,
  defineSkill,
  type Difficulty,
  type Random,
} from '../../../generation'
import {
  addThroughTen,
  calculateInColumns,
  chooseResult,
  countCarries,
  findMissingTerm,
} from '../forms/columns'
import { drawSalesTable, totalSales } from '../forms/data'
import { solveStory, tellAddition } from '../forms/stories'

/** Draws two terms whose sum has the number of carries that `difficulty` calls for. */
function drawTerms(random: Random, difficulty: Difficulty): [number, number] {
  const [firstMax, secondMin, secondMax] = byDifficulty(difficulty, [
    [49, 3, 9],
    [59, 12, 39],
    [499, 12, 89],
    [599, 105, 399],
    [599, 105, 399],
  ])
  const [first, second] = [
    random.integer(firstMax > 99 ? 105 : 12, firstMax),
    random.integer(secondMin, secondMax),
  ]
  return countCarries(first, '+', second) === (difficulty === 5 ? 2 : 1)
    ? [first, second]
    : drawTerms(random, difficulty)
}

export default defineSkill({
  order: 3,
  title: 'الْجَمْعُ بِالِاحْتِفاظِ | L’addition avec retenue | Addition with carrying',
  remedial: 'mathematics-1-two-digit-addition',
  explanation:
    'أَضَعُ الْوَحَداتِ تَحْتَ الْوَحَداتِ، وَأَبْدَأُ مِنَ الْيَمينِ. إِذا كانَ الْمَجْموعُ أَكْبَرَ مِنْ 9، أَحْتَفِظُ بِـ 1 لِلرُّتْبَةِ الْمُوالِيَةِ. | On aligne les unités et on commence à droite. Quand une colonne dépasse 9, on retient 1 pour la colonne suivante. | Line up the ones and start on the right. When a column makes more than 9, carry 1 to the next column.',
  example:
    '$8 + 5 = 13$: أَكْتُبُ 3 وَأَحْتَفِظُ بِـ 1. ثُمَّ $4 + 2 + 1 = 7$. الْمَجْموعُ 73. | $8 + 5 = 13$ : j’écris 3 et je retiens 1. Puis $4 + 2 + 1 = 7$. La somme est 73. | $8 + 5 = 13$: write 3 and carry 1. Then $4 + 2 + 1 = 7$. The sum is 73.',
  picture: { type: 'columnOperation', operands: [48, 25], operator: '+', solved: true },
  forms: {
    makeTen: defineForm([1], (random) => addThroughTen(random.integer(6, 9), random.integer(3, 9))),
    columns: defineForm([1, 2, 3, 4, 5], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      return calculateInColumns(first, '+', second)
    }),
    result: defineForm([1, 2, 3, 4, 5], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      return chooseResult(first, '+', second)
    }),
    story: defineForm([2, 3, 4, 5], (random, difficulty) =>
      solveStory(tellAddition(random, ...drawTerms(random, difficulty))),
    ),
    missingTerm: defineForm([4, 5], (random) => {
      const [first, second] = drawTerms(random, 2)
      return findMissingTerm(first, '+', second, false)
    }),
    table: defineForm([5], (random) => totalSales(drawSalesTable(random, 15, 89))),
  },
})
