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

export default defineSkill({
  order: 5,
  title: 'أَعُدُّ إِلى 10 | Compter jusqu’à 10 | Count to 10',
  remedial: 'mathematics-0-count-to-5',
  explanation:
    'بَعْدَ 5 أُكْمِلُ الْعَدَّ: 6، 7، 8، 9، 10. في يَدَيَّ 10 أَصابِعَ. | Après 5, on continue : 6, 7, 8, 9, 10. Tes deux mains ont 10 doigts. | After 5, we go on: 6, 7, 8, 9, 10. Your two hands have 10 fingers.',
  example:
    'في السَّطْرِ الْأَوَّلِ 5 سَمَكاتٍ. أُكْمِلُ: 6، 7. هذِهِ 7 سَمَكاتٍ. | Il y a 5 poissons en haut. Je continue : 6, 7. Il y a 7 poissons. | There are 5 fish on top. I go on: 6, 7. There are 7 fish.',
  picture: { type: 'counters', icon: 'fish', count: 7 },
  forms: {
    chooseCount: defineForm([1, 2, 3], (random, difficulty) =>
      chooseCount(random, random.integer(4 + difficulty, 6 + difficulty), 10),
    ),
    chooseTray: defineForm([1, 3, 5], (random, difficulty) =>
      chooseTray(random, random.integer(3 + difficulty, 5 + difficulty), 10),
    ),
    numeral: defineForm([2], (random) => recognizeNumeral(random.integer(6, 10), 10)),
    tenFrame: defineForm([3, 4], (random) => countTenFrame(random.integer(6, 10))),
    count: defineForm([4, 5], (random) => countObjects(random, random.integer(7, 10))),
    track: defineForm([4, 5], (random) => fillNumberTrack(random, random.integer(4, 7))),
    table: defineForm([4], (random) => readPictureData(random, 10, false)),
    oneMore: defineForm([5], (random) => addOneMore(random, random.integer(5, 9))),
    oneKind: defineForm([5], (random) => {
      const amount = random.integer(6, 8)
      return countOneKind(random, amount, 10 - amount)
    }),
  },
})
