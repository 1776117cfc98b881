import {
  byDifficulty,
  defineForm,
  defineSkill,
  type Difficulty,
  type Random,
} from '../../../generation'
import { averageSales, drawSalesChart } from '../forms/data'
import { solveStory, tellDivision } from '../forms/stories'
import {
  askDivisionPart,
  chooseDivisionIdentity,
  countVehicles,
  divideExactly,
  findDividend,
} from '../forms/whole-division'

function drawDivision(random: Random, difficulty: Difficulty): [divisor: number, quotient: number] {
  const [minDivisor, maxDivisor, minQuotient, maxQuotient] = byDifficulty(difficulty, [
    [3, 6, 12, 39],
    [6, 9, 42, 159],
    [11, 25, 3, 9],
    [12, 25, 12, 48],
    [21, 48, 23, 124],
  ])
  return [random.integer(minDivisor, maxDivisor), random.integer(minQuotient, maxQuotient)]
}

function drawInexactDivision(
  random: Random,
  difficulty: Difficulty,
): [dividend: number, divisor: number] {
  const [divisor, quotient] = drawDivision(random, difficulty)
  return [divisor * quotient + random.integer(1, divisor - 1), divisor]
}

export default defineSkill({
  order: 2,
  title: 'القسمة الإقليدية | La division euclidienne | Long division',
  remedial: 'mathematics-4-division',
  explanation:
    'المقسوم يساوي المقسوم عليه في الخارج زائد الباقي، والباقي أصغر من المقسوم عليه. إذا كان للمقسوم عليه رقمان، أكتب أولا بعض مضاعفاته. | Le dividende est égal au diviseur fois le quotient, plus le reste, et le reste est plus petit que le diviseur. Avec un diviseur à deux chiffres, on écrit d’abord quelques-uns de ses multiples. | The dividend equals the divisor times the quotient, plus a remainder that is less than the divisor. With a two-digit divisor, first list a few of its multiples.',
  example:
    '$389 = 12 × 32 + 5$: الخارج 32 والباقي 5. | $389 = 12 × 32 + 5$ : le quotient est 32 et le reste 5. | $389 = 12 × 32 + 5$: the quotient is 32 and the remainder is 5.',
  picture: { type: 'longDivision', dividend: 389, divisor: 12, solved: true },
  forms: {
    exact: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      divideExactly(...drawDivision(random, difficulty)),
    ),
    part: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      askDivisionPart(...drawInexactDivision(random, difficulty), random.boolean()),
    ),
    identity: defineForm([1, 3, 4], (random, difficulty) =>
      chooseDivisionIdentity(...drawInexactDivision(random, difficulty)),
    ),
    story: defineForm([1, 2, 4, 5], (random, difficulty) =>
      solveStory(tellDivision(random, ...drawDivision(random, difficulty))),
    ),
    chart: defineForm([2], (random) => averageSales(drawSalesChart(random, 20))),
    dividend: defineForm([3, 5], (random, difficulty) =>
      findDividend(...drawDivision(random, difficulty === 3 ? 3 : 4), random.integer(2, 10)),
    ),
    coaches: defineForm([5], (random) =>
      countVehicles(random.integer(130, 480), random.pick([35, 45, 48, 52])),
    ),
  },
})
