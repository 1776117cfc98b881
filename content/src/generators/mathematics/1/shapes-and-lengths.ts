import { defineForm, defineSkill, phrase, type Random } from '../../../generation'
import { describeCount } from '../forms/counting'
import { appendFormula } from '../forms/prompts'
import {
  BASIC_SHAPES,
  COLORS,
  countCorners,
  countShapes,
  findShape,
  RECTANGLE,
} from '../forms/shapes'

const POLYGONS = { triangle: 3, rightTriangle: 3, square: 4, rectangle: 4, pentagon: 5, hexagon: 6 }

/** Pencils of different colors, from shortest to longest. */
function drawPencils(random: Random, lengths: number[]) {
  const sorted = lengths.toSorted((first, second) => first - second)
  return random.sample(COLORS, sorted.length).map(({ id, name }, index) => ({
    picture: { type: 'pencil', color: id, length: sorted[index] },
    text: phrase(`الْقَلَمُ ${name}ُ | le crayon ${name} | the ${name} pencil`),
  }))
}

const drawMeasuredPencil = (length: number, color: string) => ({
  type: 'pencil',
  cubes: true,
  length,
  color,
})

export default defineSkill({
  order: 7,
  title: 'الْأَشْكالُ وَالْأَطْوالُ | Formes et longueurs | Shapes and lengths',
  remedial: 'mathematics-0-shapes',
  explanation:
    'أَعْرِفُ الشَّكْلَ مِنْ أَضْلاعِهِ وَرُؤوسِهِ. لِأَقيسَ طولًا، أَضَعُ مُكَعَّباتٍ مُتَلاصِقَةً مِنْ بِدايَتِهِ إِلى نِهايَتِهِ. | On reconnaît une forme à ses côtés et à ses coins. Pour mesurer une longueur, on aligne des cubes d’un bout à l’autre. | We know a shape by its sides and corners. To measure a length, line up cubes from one end to the other.',
  example:
    'أَعُدُّ الْمُكَعَّباتِ تَحْتَ الْقَلَمِ: طولُهُ 5 مُكَعَّباتٍ. | Je compte les cubes sous le crayon : il mesure 5 cubes. | I count the cubes under the pencil: it is 5 cubes long.',
  picture: drawMeasuredPencil(5, 'blue'),
  forms: {
    findShape: defineForm([1, 2, 4], (random, difficulty) =>
      findShape(
        random,
        difficulty === 1 ? BASIC_SHAPES : [...BASIC_SHAPES, RECTANGLE],
        difficulty === 4,
      ),
    ),
    extreme: defineForm([1, 2], (random, difficulty) => {
      const pencils = drawPencils(
        random,
        difficulty === 1 ? [2, 5, 8] : random.sample([2, 4, 6, 8], 3),
      )
      const [answer, ...distractors] = difficulty === 1 ? pencils.toReversed() : pencils
      const extreme = phrase(
        difficulty === 1 ? 'الْأَطْوَلُ | long | longest' : 'الْأَقْصَرُ | court | shortest',
      )
      return {
        prompt: `أَيْنَ الْقَلَمُ *${extreme}*؟ | Où est le crayon le plus *${extreme}* ? | Where is the *${extreme}* pencil?`,
        answer,
        distractors,
        hideOptionText: true,
        hint: 'أُمَرِّرُ إِصْبَعي عَلى كُلِّ قَلَمٍ مِنْ بِدايَتِهِ إِلى رَأْسِهِ. | Suis chaque crayon avec ton doigt, jusqu’à sa pointe. | Run your finger along each pencil to its tip.',
        explanation: `${extreme} هُوَ ${answer?.text}. | Le plus ${extreme} est ${answer?.text}. | The ${extreme} is ${answer?.text}.`,
      }
    }),
    measure: defineForm([1, 2, 3], (random, difficulty) => {
      const length = random.integer(2 * difficulty, 2 + 2 * difficulty)
      return {
        prompt:
          'كَمْ مُكَعَّبًا طولُ الْقَلَمِ؟ | Combien de cubes mesure le crayon ? | How many cubes long is the pencil?',
        picture: drawMeasuredPencil(length, random.pick(COLORS).id),
        number: length,
        hint: 'أَعُدُّ الْمُكَعَّباتِ مِنْ بِدايَةِ الْقَلَمِ إِلى رَأْسِهِ. | Compte les cubes du début du crayon jusqu’à sa pointe. | Count the cubes from the end of the pencil to its tip.',
        explanation: describeCount(length),
      }
    }),
    corners: defineForm([3, 5], (random, difficulty) =>
      countCorners(
        random,
        ...random.pick(Object.entries(POLYGONS).slice(difficulty - 3, difficulty + 1)),
      ),
    ),
    order: defineForm([3, 4, 5], (random, difficulty) => {
      const sequence = drawPencils(random, random.sample([2, 4, 6, 8], difficulty === 5 ? 4 : 3))
      const names = sequence.map(({ text }) => text)
      return {
        prompt:
          'أُرَتِّبُ الْأَقْلامَ مِنَ الْأَقْصَرِ إِلى الْأَطْوَلِ. | Range les crayons du plus court au plus long. | Put the pencils in order, shortest first.',
        sequence,
        hideOptionText: true,
        hint: 'أَخْتارُ الْأَقْصَرَ، ثُمَّ الْأَقْصَرَ مِمّا بَقِيَ. | Prends le plus court, puis le plus court de ceux qui restent. | Take the shortest, then the shortest one left.',
        explanation: `أَوَّلًا ${names.join('، ثُمَّ ')}. | D’abord ${names.join(', puis ')}. | First ${names.join(', then ')}.`,
      }
    }),
    countShapes: defineForm([4, 5], (random, difficulty) =>
      countShapes(random, difficulty + 1, true),
    ),
    difference: defineForm([5], (random) => {
      const [short, gap] = [random.integer(2, 4), random.integer(1, 3)]
      return {
        prompt:
          'بِكَمْ مُكَعَّبًا يَزيدُ الْقَلَمُ الْأَزْرَقُ عَلى الْأَحْمَرِ؟ | Combien de cubes le crayon bleu mesure-t-il de plus que le rouge ? | How many cubes longer is the blue pencil than the red one?',
        picture: [drawMeasuredPencil(short + gap, 'blue'), drawMeasuredPencil(short, 'red')],
        number: gap,
        hint: 'أَقيسُ كُلَّ قَلَمٍ، ثُمَّ أَبْحَثُ عَنِ الْفَرْقِ. | Mesure chaque crayon, puis cherche l’écart. | Measure each pencil, then find the difference.',
        explanation: appendFormula(
          `طولُ الْأَزْرَقِ ${short + gap} وَطولُ الْأَحْمَرِ ${short}. | Le bleu mesure ${short + gap} cubes et le rouge ${short}. | The blue one is ${short + gap} cubes long and the red one ${short}.`,
          `${short + gap} − ${short} = ${gap}`,
        ),
      }
    }),
  },
})
