import { defineForm, defineSkill, phrase } from '../../../generation'
import { SILENT_PICTURES } from '../forms/counting'
import {
  BASIC_SHAPES,
  CIRCLE,
  COLORS,
  countCorners,
  countShapes,
  createShapeOption,
  describeShape,
  drawShape,
  findShape,
  type Shape,
  SQUARE,
  TRIANGLE,
} from '../forms/shapes'

const OBJECTS: [icon: string, name: string, shape: Shape][] = [
  ['soccer-ball', 'الْكُرَةُ | le ballon | the ball', CIRCLE],
  ['coin', 'الْقِطْعَةُ النَّقْدِيَّةُ | la pièce | the coin', CIRCLE],
  ['wheel', 'الْعَجَلَةُ | la roue | the wheel', CIRCLE],
  ['cookie', 'الْكَعْكَةُ | le biscuit | the biscuit', CIRCLE],
  ['pizza', 'قِطْعَةُ الْبيتْزا | la part de pizza | the slice of pizza', TRIANGLE],
  ['warning', 'الْعَلامَةُ | le panneau | the sign', TRIANGLE],
  ['triangular-ruler', 'الْمِزْواةُ | l’équerre | the set square', TRIANGLE],
  ['window', 'النّافِذَةُ | la fenêtre | the window', SQUARE],
  ['framed-picture', 'اللَّوْحَةُ | le tableau | the painting', SQUARE],
]

const listOtherShapes = (shape: Shape) => BASIC_SHAPES.filter((other) => other !== shape)

export default defineSkill({
  order: 3,
  title: 'الدّائِرَةُ وَالْمُرَبَّعُ وَالْمُثَلَّثُ | Rond, carré, triangle | Circle, square, triangle',
  explanation:
    'الدّائِرَةُ مُسْتَديرَةٌ بِلا رُؤوسٍ. لِلْمُثَلَّثِ 3 أَضْلاعٍ. لِلْمُرَبَّعِ 4 أَضْلاعٍ مُتَقايِسَةٍ. | Le rond n’a pas de coin. Le triangle a 3 côtés. Le carré a 4 côtés de même longueur. | A circle has no corners. A triangle has 3 sides. A square has 4 equal sides.',
  example:
    'أَعُدُّ أَضْلاعَ الشَّكْلِ الْأَخْضَرِ: 1، 2، 3. إِنَّهُ مُثَلَّثٌ. | Je compte les côtés de la forme verte : 1, 2, 3. C’est un triangle. | I count the sides of the green shape: 1, 2, 3. It is a triangle.',
  picture: [drawShape(CIRCLE, 'red'), drawShape(TRIANGLE, 'green'), drawShape(SQUARE, 'blue')],
  forms: {
    sameShape: defineForm([1, 3], (random, difficulty) => {
      const shape = random.pick(BASIC_SHAPES)
      return {
        prompt: 'أَيْنَ الشَّكْلُ نَفْسُهُ؟ | Où est la même forme ? | Where is the same shape?',
        picture: drawShape(shape, 'purple'),
        answer: createShapeOption(random, shape, difficulty > 1),
        distractors: listOtherShapes(shape).map((other) =>
          createShapeOption(random, other, difficulty > 1),
        ),
        ...SILENT_PICTURES,
        hint: `اللَّوْنُ لا يَهُمُّ. إِنَّهُ ${shape.clue}. | La couleur ne compte pas. Cherche ${shape.clue}. | The colour does not matter. Look for ${shape.clue}.`,
        explanation: describeShape(shape),
      }
    }),
    findShape: defineForm([1, 2, 5], (random, difficulty) =>
      findShape(random, BASIC_SHAPES, difficulty === 5),
    ),
    object: defineForm([2, 3], (random) => {
      const [icon, name, shape] = random.pick(OBJECTS)
      return {
        prompt: `أَيَّ شَكْلٍ تُشْبِهُ ${phrase(name)}؟ | À quelle forme ressemble ${phrase(name)} ? | Which shape does ${phrase(name)} look like?`,
        picture: icon,
        answer: { picture: drawShape(shape, 'blue'), text: shape.name },
        distractors: listOtherShapes(shape).map((other) => ({
          picture: drawShape(other, 'blue'),
          text: other.name,
        })),
        hideOptionText: true,
        hint: 'أُمَرِّرُ إِصْبَعي حَوْلَ الصّورَةِ: كَمْ رَأْسًا أَجِدُ؟ | Fais le tour du dessin avec ton doigt : combien de coins trouves-tu ? | Trace round the picture with your finger: how many corners do you find?',
        explanation: describeShape(shape),
        explanationPicture: [icon, drawShape(shape, 'blue')],
      }
    }),
    oddShape: defineForm([4, 5], (random) => {
      const [odd, common] = random.sample(BASIC_SHAPES, 2)
      return {
        prompt:
          'أَيُّ شَكْلٍ لا يُشْبِهُ الْأَشْكالَ الْأُخْرى؟ | Quelle forme n’est pas comme les autres ? | Which shape is not like the others?',
        answer: createShapeOption(random, odd, false),
        distractors: random
          .sample(COLORS, 3)
          .map(({ id }) => ({ picture: drawShape(common, id), text: common.name })),
        ...SILENT_PICTURES,
        hint: 'لا أَنْظُرُ إِلى اللَّوْنِ. أَعُدُّ رُؤوسَ كُلِّ شَكْلٍ. | Oublie la couleur. Compte les coins de chaque forme. | Forget the colour. Count the corners of each shape.',
        explanation: `كُلُّها مِنَ ${common.plural}، إِلّا ${odd.name}َ. | Il y a trois ${common.plural} et un seul ${odd.name}. | There are three ${common.plural} and only one ${odd.name}.`,
      }
    }),
    corners: defineForm([4], (random) => {
      const { id, cornerCount } = random.pick([TRIANGLE, SQUARE])
      return countCorners(random, id, cornerCount)
    }),
    count: defineForm([4, 5], (random, difficulty) => countShapes(random, difficulty, false)),
  },
})
