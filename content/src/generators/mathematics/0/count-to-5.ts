import { defineForm, defineSkill } from '../../../generation'
import {
  addOneMore,
  chooseCount,
  chooseTray,
  countObjects,
  countOneKind,
  fillNumberTrack,
  orderTrays,
  recognizeNumeral,
} from '../forms/counting'

export default defineSkill({
  order: 4,
  title: 'أَعُدُّ إِلى 5 | Compter jusqu’à 5 | Count to 5',
  explanation:
    'أَضَعُ إِصْبَعي عَلى كُلِّ شَيْءٍ مَرَّةً واحِدَةً وَأَعُدُّ. آخِرُ عَدَدٍ أَقولُهُ هُوَ الْجَوابُ. | Touche chaque objet une seule fois en comptant. Le dernier nombre que tu dis est la réponse. | Touch each thing once as you count. The last number you say is the answer.',
  example:
    'أَعُدُّ: 1، 2، 3. هذِهِ 3 بُرْتُقالاتٍ. | Je compte : 1, 2, 3. Il y a 3 oranges. | I count: 1, 2, 3. There are 3 oranges.',
  picture: { type: 'counters', icon: 'tangerine', count: 3 },
  forms: {
    chooseCount: defineForm([1, 2, 3], (random, difficulty) =>
      chooseCount(random, random.integer(difficulty, difficulty + 2), 5),
    ),
    chooseTray: defineForm([1, 2, 3, 5], (random, difficulty) =>
      chooseTray(random, random.integer(Math.min(difficulty, 4), Math.min(difficulty + 1, 5)), 5),
    ),
    numeral: defineForm([2, 3], (random) => recognizeNumeral(random.integer(1, 5), 5)),
    count: defineForm([4, 5], (random, difficulty) =>
      countObjects(random, random.integer(difficulty - 2, 5)),
    ),
    track: defineForm([4], (random) => fillNumberTrack(random, random.integer(1, 2))),
    oneMore: defineForm([4, 5], (random) => addOneMore(random, random.integer(2, 4))),
    oneKind: defineForm([5], (random) => countOneKind(random, random.integer(2, 4), 2)),
    order: defineForm([5], (random) => orderTrays(random, random.integers(3, 1, 5))),
  },
})
