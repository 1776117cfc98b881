import { defineForm, defineSkill } from '../../../generation'
import { compareTrays, findMostInPictureData, orderTrays } from '../forms/counting'
import { compareNumbers, orderNumbers, pickBetween, pickExtreme } from '../forms/ordering'

export default defineSkill({
  order: 2,
  title: 'أُقارِنُ وَأُرَتِّبُ | Comparer et ranger | Compare and order',
  remedial: 'mathematics-0-more-and-fewer',
  explanation:
    'الْعَدَدُ الْأَكْبَرُ يَأْتي لاحِقًا عِنْدَما أَعُدُّ. رَمْزُ الْمُقارَنَةِ يَنْفَتِحُ دائِمًا نَحْوَ الْعَدَدِ الْأَكْبَرِ. | Le plus grand nombre vient plus loin quand on compte. Le signe s’ouvre toujours vers le plus grand. | The larger number comes later when we count. The sign always opens towards the larger number.',
  example:
    '3 يَأْتي قَبْلَ 7، إِذَنْ $3 < 7$. | 3 vient avant 7, donc $3 < 7$. | 3 comes before 7, so $3 < 7$.',
  picture: {
    type: 'numberLine',
    from: 0,
    to: 9,
    marks: [
      [3, 3],
      [7, 7],
    ],
  },
  forms: {
    trays: defineForm([1, 2], (random, difficulty) =>
      compareTrays(random, random.integers(difficulty + 1, 1, 8), random.boolean()),
    ),
    extreme: defineForm([1, 2, 3], (random, difficulty) =>
      pickExtreme(
        random.integers(difficulty + 1, 0, difficulty === 1 ? 6 : 9),
        difficulty === 1 || random.boolean(),
      ),
    ),
    chart: defineForm([1], (random) => findMostInPictureData(random, 7, true)),
    orderTrays: defineForm([2], (random) => orderTrays(random, random.integers(3, 1, 8))),
    table: defineForm([3], (random) => findMostInPictureData(random, 9, false)),
    sign: defineForm([3, 4, 5], (random) => compareNumbers(random.integers(2, 0, 9))),
    order: defineForm([3, 4, 5], (random, difficulty) =>
      orderNumbers(
        random.integers(difficulty === 3 ? 3 : 4, 0, 9),
        difficulty < 5 || random.boolean(),
      ),
    ),
    between: defineForm([4, 5], (random) => {
      const low = random.integer(1, 5)
      return pickBetween(random, low, low + random.integer(2, 3))
    }),
  },
})
