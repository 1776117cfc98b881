import { ANIMALS, defineForm, defineSkill, phrase } from '../../../generation'
import { COUNTABLES, SILENT_PICTURES } from '../forms/counting'
import { BASIC_SHAPES, COLORS, drawShape, SQUARE, TRIANGLE } from '../forms/shapes'

const SIZES = [
  { scale: 1, name: phrase('الْكَبير | grand | big') },
  { scale: 0.5, name: phrase('الصَّغير | petit | small') },
]
const SIZE_NAMES = [
  'صَغيرٌ جِدًّا | tout petit | tiny',
  'صَغيرٌ | petit | small',
  'مُتَوَسِّطٌ | moyen | medium',
  'كَبيرٌ | grand | big',
]

/** From smallest to biggest. */
function createSizeOptions(icon: string, length: number) {
  return [0.3, 0.48, 0.72, 1]
    .map((scale, index) => ({ picture: { type: 'scaled', icon, scale }, text: SIZE_NAMES[index] }))
    .slice(-length)
}

export default defineSkill({
  order: 1,
  title: 'الْأَلْوانُ وَالْأَحْجامُ | Couleurs et tailles | Colours and sizes',
  explanation:
    'أَنْظُرُ إِلى اللَّوْنِ: أَحْمَرُ، أَزْرَقُ، أَصْفَرُ، أَخْضَرُ. ثُمَّ أَنْظُرُ إِلى الْحَجْمِ: صَغيرٌ أَوْ كَبيرٌ. | Regarde la couleur : rouge, bleu, jaune ou vert. Puis regarde la taille : petit ou grand. | Look at the colour: red, blue, yellow or green. Then look at the size: small or big.',
  example:
    'هذا مُرَبَّعٌ أَحْمَرُ كَبيرٌ، وَهذا مُرَبَّعٌ أَزْرَقُ صَغيرٌ. | Voici un grand carré rouge et un petit carré bleu. | Here is a big red square and a small blue square.',
  picture: [drawShape(SQUARE, 'red'), drawShape(SQUARE, 'blue', 0.5)],
  forms: {
    nameColor: defineForm([1, 2], (random, difficulty) => {
      const [[color, ...others], shape] = [random.sample(COLORS, 4), random.pick(BASIC_SHAPES)]
      return {
        prompt: `أَيْنَ اللَّوْنُ *${color.name}ُ*؟ | Où est le *${color.name}* ? | Which one is *${color.name}*?`,
        answer: { picture: drawShape(shape, color.id), text: color.name },
        distractors: others
          .slice(0, difficulty + 1)
          .map(({ id, name }) => ({ picture: drawShape(shape, id), text: name })),
        ...SILENT_PICTURES,
        hint: `إِنَّهُ لَوْنُ ${color.example}. | C’est la couleur ${color.example}. | It is the colour of ${color.example}.`,
        explanation: `${color.name}ُ هُوَ لَوْنُ ${color.example}. | Le ${color.name} est la couleur ${color.example}. | The colour of ${color.example} is ${color.name}.`,
        explanationPicture: [color.icon, { type: 'color', color: color.id }],
      }
    }),
    size: defineForm([1, 2, 3], (random, difficulty) => {
      const isBiggest = difficulty === 1 || (difficulty === 3 && random.boolean())
      const options = createSizeOptions(random.pick(ANIMALS).icon, difficulty === 3 ? 4 : 3)
      const [answer, ...distractors] = isBiggest ? options.toReversed() : options
      const [extreme, room] = [
        phrase(isBiggest ? 'الْأَكْبَرُ | grand | biggest' : 'الْأَصْغَرُ | petit | smallest'),
        phrase(isBiggest ? 'أَكْبَرَ | plus | most' : 'أَصْغَرَ | moins | least'),
      ]
      return {
        prompt: `أَيْنَ الْحَيَوانُ *${extreme}*؟ | Où est le plus *${extreme}* animal ? | Where is the *${extreme}* animal?`,
        answer,
        distractors,
        ...SILENT_PICTURES,
        hint: `أَيُّها يَأْخُذُ ${room} مَكانٍ؟ | Lequel prend le ${room} de place ? | Which one takes up the ${room} room?`,
        explanation: `${extreme} هُوَ الَّذي يَأْخُذُ ${room} مَكانٍ. | Le plus ${extreme} prend le ${room} de place. | The ${extreme} one takes up the ${room} room.`,
      }
    }),
    sameColor: defineForm([2, 3], (random) => {
      const [[color, ...others], [model, shape]] = [
        random.sample(COLORS, 3),
        random.sample(BASIC_SHAPES, 2),
      ]
      return {
        prompt:
          'أَيُّ شَكْلٍ لَهُ اللَّوْنُ نَفْسُهُ؟ | Quelle forme a la même couleur ? | Which shape has the same colour?',
        picture: drawShape(model, color.id),
        answer: { picture: drawShape(shape, color.id), text: color.name },
        distractors: others.map(({ id, name }) => ({ picture: drawShape(model, id), text: name })),
        ...SILENT_PICTURES,
        hint: 'أَنْظُرُ إِلى اللَّوْنِ فَقَطْ، لا إِلى الشَّكْلِ. | Regarde seulement la couleur, pas la forme. | Look only at the colour, not the shape.',
        explanation: `لِلشَّكْلَيْنِ اللَّوْنُ نَفْسُهُ: ${color.name}ُ. | Les deux formes ont la même couleur : le ${color.name}. | Both shapes are ${color.name}.`,
      }
    }),
    orderSizes: defineForm([4, 5], (random, difficulty) => ({
      prompt:
        'أُرَتِّبُ مِنَ الْأَصْغَرِ إِلى الْأَكْبَرِ. | Range du plus petit au plus grand. | Put them in order, smallest first.',
      sequence: createSizeOptions(random.pick(COUNTABLES).icon, difficulty - 1),
      ...SILENT_PICTURES,
      hint: 'أَخْتارُ الْأَصْغَرَ، ثُمَّ الْأَصْغَرَ مِمّا بَقِيَ. | Prends le plus petit, puis le plus petit de ceux qui restent. | Take the smallest, then the smallest one left.',
      explanation:
        'كُلُّ صورَةٍ أَكْبَرُ مِنَ الَّتي قَبْلَها. | Chaque dessin est plus grand que celui d’avant. | Each picture is bigger than the one before.',
    })),
    colorAndSize: defineForm([4, 5], (random, difficulty) => {
      const [[color, otherColor], [size, otherSize], shape] = [
        random.sample(COLORS, 2),
        random.sample(SIZES, 2),
        random.pick([SQUARE, TRIANGLE]),
      ]
      const createOption = (optionColor: typeof color, optionSize: typeof size) => ({
        picture: drawShape(shape, optionColor.id, optionSize.scale),
        text: phrase(
          `${shape.name}ُ ${optionColor.name}ُ ${optionSize.name}ُ | le ${optionSize.name} ${shape.name} ${optionColor.name} | the ${optionSize.name} ${optionColor.name} ${shape.name}`,
        ),
      })
      const answer = createOption(color, size)
      return {
        prompt: `أَيْنَ *${answer.text}*؟ | Où est *${answer.text}* ? | Where is *${answer.text}*?`,
        answer,
        distractors: [
          createOption(color, otherSize),
          createOption(otherColor, size),
          createOption(otherColor, otherSize),
        ].slice(0, difficulty - 2),
        ...SILENT_PICTURES,
        hint: `أَبْحَثُ أَوَّلًا عَنْ لَوْنِ ${color.example}، ثُمَّ أَنْظُرُ إِلى الْحَجْمِ. | Cherche d’abord la couleur ${color.example}, puis regarde la taille. | First find the colour of ${color.example}, then look at the size.`,
        explanation: `هذا هُوَ ${answer.text}: لَوْنُهُ وَحَجْمُهُ صَحيحانِ. | Voici ${answer.text} : il a la bonne couleur et la bonne taille. | This is ${answer.text}: it has the right colour and the right size.`,
        explanationPicture: answer.picture,
      }
    }),
    oddColor: defineForm([5], (random) => {
      const [[odd, common], [shape, ...others]] = [
        random.sample(COLORS, 2),
        random.sample(BASIC_SHAPES, 3),
      ]
      return {
        prompt:
          'أَيُّ شَكْلٍ لَوْنُهُ مُخْتَلِفٌ؟ | Quelle forme n’a pas la même couleur que les autres ? | Which shape has a different colour?',
        answer: { picture: drawShape(shape, odd.id), text: odd.name },
        distractors: [shape, ...others].map((other) => ({
          picture: drawShape(other, common.id),
          text: common.name,
        })),
        ...SILENT_PICTURES,
        hint: 'ثَلاثَةُ أَشْكالٍ لَها اللَّوْنُ نَفْسُهُ. | Trois formes ont la même couleur. | Three shapes have the same colour.',
        explanation: `شَكْلٌ واحِدٌ فَقَطْ لَهُ اللَّوْنُ ${odd.name}ُ. | Une seule forme est coloriée en ${odd.name}. | Only one shape is ${odd.name}.`,
      }
    }),
  },
})
