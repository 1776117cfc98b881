import {
  byDifficulty,
  defineForm,
  defineSkill,
  type Difficulty,
  type Random,
} from '../../../generation'
import { calculateInColumns, chooseResult, countCarries, estimateResult } from '../forms/columns'
import { solveStory, tellMultiplication } from '../forms/stories'
import { completeDistribution, multiplyByRoundNumber } from '../forms/times-tables'

function drawFactors(random: Random, difficulty: Difficulty): [number, '×', number] {
  const [min, max, maxFactor] = byDifficulty(difficulty, [
    [11, 44, 3],
    [13, 49, 5],
    [24, 98, 8],
    [112, 499, 6],
    [126, 989, 9],
  ])
  const [first, second] = [
    random.integer(min, max),
    random.integer(difficulty > 2 ? 3 : 2, maxFactor),
  ]
  return countCarries(first, '×', second) > 0 === difficulty > 1
    ? [first, '×', second]
    : drawFactors(random, difficulty)
}

export default defineSkill({
  order: 6,
  title: 'الضَّرْبُ عَمودِيًّا | La multiplication posée | Column multiplication',
  remedial: 'mathematics-3-multiplication-tables',
  explanation:
    'أَضْرِبُ الْوَحَداتِ، ثُمَّ الْعَشَراتِ، ثُمَّ الْمِئاتِ. أُضيفُ الِاحْتِفاظَ بَعْدَ الضَّرْبِ، لا قَبْلَهُ. | On multiplie les unités, puis les dizaines, puis les centaines. La retenue s’ajoute après la multiplication, pas avant. | Multiply the ones, then the tens, then the hundreds. Add what you carry after multiplying, not before.',
  example:
    '$7 × 3 = 21$: أَكْتُبُ 1 وَأَحْتَفِظُ بِـ 2. ثُمَّ $4 × 3 + 2 = 14$. الْجُداءُ 141. | $7 × 3 = 21$ : j’écris 1 et je retiens 2. Puis $4 × 3 + 2 = 14$. Le produit est 141. | $7 × 3 = 21$: write 1 and carry 2. Then $4 × 3 + 2 = 14$. The product is 141.',
  picture: { type: 'columnOperation', operands: [47, 3], operator: '×', solved: true },
  forms: {
    columns: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      calculateInColumns(...drawFactors(random, difficulty)),
    ),
    result: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      chooseResult(...drawFactors(random, difficulty)),
    ),
    round: defineForm([1, 2, 3], (random, difficulty) =>
      multiplyByRoundNumber(
        random.integer(3, difficulty === 1 ? 48 : 9),
        difficulty === 1 ? 1 : random.integer(2, 8),
        difficulty === 3 ? 2 : 1,
      ),
    ),
    distribute: defineForm([2, 4], (random, difficulty) =>
      completeDistribution(random.integer(12, 20 * difficulty), random.integer(3, 7)),
    ),
    story: defineForm([3, 4, 5], (random, difficulty) =>
      solveStory(
        tellMultiplication(
          random,
          random.integer(3, 8),
          random.integer(8 * difficulty - 10, 12 * difficulty * (difficulty - 2)),
        ),
      ),
    ),
    estimate: defineForm([5], (random, difficulty) =>
      estimateResult(...drawFactors(random, difficulty), 100),
    ),
  },
})
