import { ANIMALS, count, defineForm, defineSkill, FOODS, howMany } from '../../../generation'
import {
  compareTrays,
  createTray,
  findMostInPictureData,
  orderTrays,
  SILENT_PICTURES,
} from '../forms/counting'

export default defineSkill({
  order: 6,
  title: 'أَكْثَرُ، أَقَلُّ، بِقَدْرِ | Plus, moins, autant | More, fewer, as many',
  remedial: 'mathematics-0-count-to-5',
  explanation:
    'لِأُقارِنَ مَجْموعَتَيْنِ، أَعُدُّ كُلَّ واحِدَةٍ. الْعَدَدُ الَّذي أَقولُهُ لاحِقًا عِنْدَ الْعَدِّ هُوَ الْأَكْثَرُ. | Pour comparer deux groupes, compte chacun. Le nombre qui vient plus loin quand tu comptes, c’est celui qui en a le plus. | To compare two groups, count each one. The number that comes later when you count is more.',
  example:
    'هُنا تُفّاحَتانِ، وَهُنا 4 تُفّاحاتٍ. 4 أَكْثَرُ مِنْ 2. | Ici 2 pommes, là 4 pommes. 4, c’est plus que 2. | Here are 2 apples, and there are 4 apples. 4 is more than 2.',
  picture: { type: 'groups', icon: 'red-apple', counts: [2, 4] },
  forms: {
    obvious: defineForm([1, 2], (random, difficulty) =>
      compareTrays(random, [random.integer(1, 2), random.integer(4, 6)], difficulty === 1),
    ),
    chart: defineForm([1, 3], (random, difficulty) =>
      findMostInPictureData(random, 4 + difficulty, true),
    ),
    close: defineForm([3, 4, 5], (random, difficulty) =>
      compareTrays(random, random.integers(3, difficulty - 2, difficulty + 3), random.boolean()),
    ),
    asMany: defineForm([2, 3, 4, 5], (random, difficulty) => {
      const [amount, model, noun] = [
        random.integer(difficulty, difficulty + 2),
        random.pick(ANIMALS),
        random.pick(FOODS),
      ]
      return {
        prompt:
          'أَيُّ صَحْنٍ فيهِ أَشْياءُ *بِقَدْرِ* الْحَيَواناتِ؟ | Sur quel plateau y a-t-il *autant* de choses que d’animaux ? | Which tray has *as many* things as there are animals?',
        picture: { type: 'counters', icon: model.icon, count: amount },
        answer: createTray(noun, amount, amount + 1),
        distractors: [amount - 1, amount + 1].map((other) => createTray(noun, other, amount + 1)),
        ...SILENT_PICTURES,
        hint: 'أَعُدُّ الْحَيَواناتِ، ثُمَّ أَبْحَثُ عَنِ الْعَدَدِ نَفْسِهِ. | Compte les animaux, puis cherche le même nombre. | Count the animals, then look for the same number.',
        explanation: `${count(amount, model)} وَ ${count(amount, noun)}: الْعَدَدُ نَفْسُهُ. | ${count(amount, model)} et ${count(amount, noun)} : c’est le même nombre. | ${count(amount, model)} and ${count(amount, noun)}: the same number.`,
      }
    }),
    order: defineForm([4, 5], (random, difficulty) =>
      orderTrays(random, random.integers(3, 1, difficulty + 3)),
    ),
    equalize: defineForm([5], (random) => {
      const [noun, small, gap] = [random.pick(FOODS), random.integer(2, 4), random.integer(1, 2)]
      return {
        prompt: `${howMany(noun)} أُضيفُ لِيَتَساوى الصَّحْنانِ؟ | ${howMany(noun)} faut-il ajouter pour en avoir autant sur les deux plateaux ? | ${howMany(noun)} must we add to make the trays equal?`,
        picture: { type: 'groups', icon: noun.icon, counts: [small + gap, small] },
        number: gap,
        hint: `أَعُدُّ عَلى أَصابِعي بَعْدَ ${small} حَتّى أَصِلَ إِلى ${small + gap}. | Compte sur tes doigts après ${small}, jusqu’à ${small + gap}. | Count on your fingers after ${small}, up to ${small + gap}.`,
        explanation: `أُضيفُ ${gap} إِلى ${small} فَأَحْصُلُ عَلى ${small + gap}. | ${small} et encore ${gap}, cela fait ${small + gap}. | ${small} and ${gap} more make ${small + gap}.`,
        check: `${small + gap} - ${small}`,
      }
    }),
  },
})
