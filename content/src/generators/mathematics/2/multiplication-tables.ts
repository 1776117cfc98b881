import {
  byDifficulty,
  defineForm,
  defineSkill,
  type Difficulty,
  type Random,
} from '../../../generation'
import { continueSequence } from '../forms/ordering'
import { solveStory, tellMultiplication } from '../forms/stories'
import {
  chooseProduct,
  completeTable,
  findFactor,
  matchProduct,
  recallProduct,
} from '../forms/times-tables'

function drawFactors(random: Random, difficulty: Difficulty): [table: number, factor: number] {
  const tables = byDifficulty(difficulty, [
    [2, 10],
    [2, 5, 10],
    [3, 4, 5],
    [3, 4, 6],
    [3, 4, 5, 6],
  ])
  return [random.pick(tables), random.integer(difficulty === 5 ? 4 : 2, 9)]
}

export default defineSkill({
  order: 6,
  title: 'جَداوِلُ الضَّرْبِ | Les tables de multiplication | Times tables',
  remedial: 'mathematics-2-repeated-addition',
  explanation:
    'في جَدْوَلِ 5 أُضيفُ 5 في كُلِّ مَرَّةٍ. إِذا نَسيتُ جُداءً، أَنْطَلِقُ مِنْ جُداءٍ أَعْرِفُهُ. | Dans la table de 5, on ajoute 5 à chaque fois. Si tu oublies un produit, pars d’un produit que tu connais. | In the 5 times table, we add 5 each time. If you forget a product, start from one you know.',
  example:
    'أَعْرِفُ أَنَّ $3 × 5 = 15$. أُضيفُ 5 فَأَجِدُ $4 × 5 = 20$. | Je sais que $3 × 5 = 15$. J’ajoute 5 : $4 × 5 = 20$. | I know that $3 × 5 = 15$. I add 5: $4 × 5 = 20$.',
  picture: {
    type: 'numberLine',
    from: 0,
    to: 20,
    step: 5,
    jumps: [0, 5, 10, 15].map((start) => [start, start + 5, '+5']),
  },
  forms: {
    choose: defineForm([1, 2, 3], (random, difficulty) =>
      chooseProduct(...drawFactors(random, difficulty)),
    ),
    recall: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      recallProduct(...drawFactors(random, difficulty)),
    ),
    skipCount: defineForm([1, 2], (random, difficulty) => {
      const [table, factor] = drawFactors(random, difficulty)
      return factor > 8 ? undefined : continueSequence(table * (factor - 1), table)
    }),
    table: defineForm([3, 4], (random, difficulty) =>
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
