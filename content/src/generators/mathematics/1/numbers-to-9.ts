import { defineForm, defineSkill } from '../../../generation'
import {
  addOneMore,
  chooseCount,
  chooseTray,
  countObjects,
  countOneKind,
  countTenFrame,
  fillNumberTrack,
  readPictureData,
  recognizeNumeral,
} from '../forms/counting'
import { findNeighbor } from '../forms/ordering'

export default defineSkill({
  order: 1,
  title: 'الْأَعْدادُ مِنْ 0 إِلى 9 | Les nombres de 0 à 9 | Numbers 0 to 9',
  remedial: 'mathematics-0-count-to-10',
  explanation:
    'الْعَدَدُ يُخْبِرُني كَمْ يوجَدُ مِنَ الْأَشْياءِ. عِنْدَما لا يوجَدُ شَيْءٌ أَكْتُبُ 0. كُلُّ عَدَدٍ يَزيدُ بِواحِدٍ عَلى الَّذي قَبْلَهُ. | Un nombre dit combien il y a de choses. Quand il n’y a rien, on écrit 0. Chaque nombre vaut un de plus que celui d’avant. | A number tells how many things there are. When there is nothing, we write 0. Each number is one more than the one before.',
  example:
    'في السَّطْرِ الْأَوَّلِ 5 أَقْراصٍ. أُكْمِلُ: 6، 7. الْعَدَدُ هُوَ 7. | Il y a 5 jetons en haut. Je continue : 6, 7. Le nombre est 7. | There are 5 counters on top. I go on: 6, 7. The number is 7.',
  picture: { type: 'tenFrames', counts: [7] },
  forms: {
    chooseCount: defineForm([1, 2], (random, difficulty) =>
      chooseCount(random, random.integer(2 * difficulty - 1, 3 + 2 * difficulty), 9),
    ),
    chooseTray: defineForm([1, 2, 3], (random, difficulty) =>
      chooseTray(random, random.integer(2 * difficulty, 3 + 2 * difficulty), 9),
    ),
    numeral: defineForm([1, 2], (random, difficulty) =>
      recognizeNumeral(random.integer(4 * difficulty - 3, 1 + 4 * difficulty), 9),
    ),
    count: defineForm([3, 4], (random) => countObjects(random, random.pick([0, 5, 6, 7, 8, 9]))),
    tenFrame: defineForm([3], (random) => countTenFrame(random.integer(4, 9))),
    track: defineForm([3, 4, 5], (random) => fillNumberTrack(random, random.integer(0, 6))),
    oneKind: defineForm([4, 5], (random) => {
      const amount = random.integer(4, 8)
      return countOneKind(random, amount, 10 - amount)
    }),
    neighbor: defineForm([4, 5], (random, difficulty) =>
      findNeighbor(random.integer(1, 8), difficulty === 4),
    ),
    chart: defineForm([5], (random) => readPictureData(random, 8, true)),
    oneMore: defineForm([5], (random) => addOneMore(random, random.integer(5, 8))),
  },
})
