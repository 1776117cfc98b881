import {
  byDifficulty,
  defineForm,
  defineSkill,
  type Difficulty,
  FOODS,
  type Random,
} from '../../../generation'
import { solveStory, tellMultiplication } from '../forms/stories'
import {
  chooseProduct,
  completeTable,
  countArray,
  findFactor,
  matchProduct,
  recallProduct,
} from '../forms/times-tables'

function drawFactors(random: Random, difficulty: Difficulty): [table: number, factor: number] {
  const tables = byDifficulty(difficulty, [
    [2, 3, 5],
    [4, 6],
    [6, 9],
    [7, 8],
    [6, 7, 8, 9],
  ])
  return [random.pick(tables), random.integer(difficulty === 5 ? 6 : 3, 9)]
}

export default defineSkill({
  order: 5,
  title: 'جَداوِلُ الضَّرْبِ إِلى 9 | Les tables jusqu’à 9 | Times tables to 9',
  remedial: 'mathematics-2-multiplication-tables',
  explanation:
    'تَرْتيبُ الْعامِلَيْنِ لا يُغَيِّرُ الْجُداءَ. لِأَجِدَ جُداءً صَعْبًا، أَقْسِمُهُ إِلى جُداءَيْنِ أَعْرِفُهُما. | L’ordre des facteurs ne change pas le produit. Pour retrouver un produit difficile, on le coupe en deux produits connus. | The order of the factors does not change the product. To find a hard product, split it into two that you know.',
  example:
    'لِحِسابِ $7 × 8$: $5 × 8 = 40$ وَ $2 × 8 = 16$، ثُمَّ $40 + 16 = 56$. | Pour $7 × 8$ : $5 × 8 = 40$ et $2 × 8 = 16$, puis $40 + 16 = 56$. | For $7 × 8$: $5 × 8 = 40$ and $2 × 8 = 16$, then $40 + 16 = 56$.',
  forms: {
    array: defineForm([1, 2], (random, difficulty) =>
      countArray(
        random.pick(FOODS).icon,
        random.integer(2, 4),
        random.integer(3 * difficulty, 2 + 3 * difficulty),
      ),
    ),
    choose: defineForm([1, 2, 3, 4], (random, difficulty) =>
      chooseProduct(...drawFactors(random, difficulty)),
    ),
    recall: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      recallProduct(...drawFactors(random, difficulty)),
    ),
    table: defineForm([2, 3], (random, difficulty) =>
      completeTable(random, drawFactors(random, difficulty)[0]),
    ),
    match: defineForm([4, 5], (random, difficulty) =>
      matchProduct(...drawFactors(random, difficulty)),
    ),
    factor: defineForm([4, 5], (random, difficulty) =>
      findFactor(...drawFactors(random, difficulty)),
    ),
    story: defineForm([3, 5], (random, difficulty) =>
      solveStory(tellMultiplication(random, ...drawFactors(random, difficulty))),
    ),
  },
})
