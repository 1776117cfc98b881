import {
  byDifficulty,
  defineForm,
  defineSkill,
  type Difficulty,
  type Random,
} from '../../../generation'
import { chooseOperation, solveStory, tellDivision } from '../forms/stories'
import {
  askDivisionPart,
  chooseDivisionIdentity,
  countVehicles,
  divideExactly,
  findDividend,
} from '../forms/whole-division'

function drawDivision(random: Random, difficulty: Difficulty): [divisor: number, quotient: number] {
  const [maxDivisor, minQuotient, maxQuotient] = byDifficulty(difficulty, [
    [9, 3, 9],
    [4, 11, 24],
    [6, 13, 49],
    [8, 34, 124],
    [9, 54, 249],
  ])
  return [random.integer(3, maxDivisor), random.integer(minQuotient, maxQuotient)]
}

function drawInexactDivision(
  random: Random,
  difficulty: Difficulty,
): [dividend: number, divisor: number] {
  const [divisor, quotient] = drawDivision(random, difficulty)
  return [divisor * quotient + random.integer(1, divisor - 1), divisor]
}

export default defineSkill({
  order: 5,
  title: 'الْقِسْمَةُ | La division | Division',
  remedial: 'mathematics-3-division-as-sharing',
  explanation:
    'في الْقِسْمَةِ أَبْدَأُ مِنَ الْيَسارِ: أَقْسِمُ، أَضْرِبُ، أَطْرَحُ، ثُمَّ أُنْزِلُ الرَّقْمَ الْمُوالِيَ. الْباقي أَصْغَرُ دائِمًا مِنَ الْمَقْسومِ عَلَيْهِ. | Dans une division, on commence à gauche : on divise, on multiplie, on soustrait, puis on abaisse le chiffre suivant. Le reste est toujours plus petit que le diviseur. | In a division, start on the left: divide, multiply, subtract, then bring down the next digit. The remainder is always less than the divisor.',
  example:
    '$95 = 4 × 23 + 3$: الْخارِجُ 23 وَالْباقي 3. | $95 = 4 × 23 + 3$ : le quotient est 23 et le reste 3. | $95 = 4 × 23 + 3$: the quotient is 23 and the remainder is 3.',
  picture: { type: 'longDivision', dividend: 95, divisor: 4, solved: true },
  forms: {
    exact: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      divideExactly(...drawDivision(random, difficulty)),
    ),
    part: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      askDivisionPart(...drawInexactDivision(random, difficulty), random.boolean()),
    ),
    operation: defineForm([1], (random, difficulty) =>
      chooseOperation(tellDivision(random, ...drawDivision(random, difficulty))),
    ),
    identity: defineForm([2, 3, 5], (random, difficulty) =>
      chooseDivisionIdentity(...drawInexactDivision(random, difficulty === 5 ? 3 : 1)),
    ),
    story: defineForm([2, 3, 4, 5], (random, difficulty) =>
      solveStory(tellDivision(random, ...drawDivision(random, difficulty))),
    ),
    dividend: defineForm([4], (random) =>
      findDividend(random.integer(5, 9), random.integer(12, 35), random.integer(1, 4)),
    ),
    taxis: defineForm([5], (random) => countVehicles(random.integer(25, 80), 6)),
  },
})
