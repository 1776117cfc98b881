import { fraction, phrase, reduceFraction } from '../../../generation'
import { formatAngle } from '../forms/secondary-notation'
import {
  askValue,
  joinFormulas,
  suggestFirstStep,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import { askThalesLength, createThalesFigure } from '../forms/secondary-triangles'

const TRIANGLE = { A: [1.4, 3.6], B: [0, 0], C: [6, 0] }
const MIDPOINTS =
  '$M$ منتصف $[AB]$ و $N$ منتصف $[AC]$. | $M$ et $N$ sont les milieux de $[AB]$ et $[AC]$. | $M$ and $N$ are the midpoints of $[AB]$ and $[AC]$.'
const MIDPOINT_FIGURE = createThalesFigure(0.5, { ticks: { AM: 1, MB: 1, AN: 2, NC: 2 } })
const SPECIAL_LINES = [
  {
    name: 'ارتفاع | une hauteur | an altitude',
    plural: 'ارتفاعات | hauteurs | altitudes',
    centre: 'مركز التعامد | l’orthocentre | the orthocentre',
    definition:
      'الارتفاع يمر من رأس ويعامد الضلع المقابل له. | Une hauteur passe par un sommet, perpendiculairement au côté opposé. | An altitude goes through a vertex, at right angles to the opposite side.',
    fields: { points: { ...TRIANGLE, h: [1.4, 0] }, dashed: ['Ah'], rightAngles: ['AhC'] },
  },
  {
    name: 'متوسط | une médiane | a median',
    plural: 'متوسطات | médianes | medians',
    centre: 'مركز الثقل | le centre de gravité | the centroid',
    definition:
      'المتوسط يصل رأسا بمنتصف الضلع المقابل له. | Une médiane joint un sommet au milieu du côté opposé. | A median joins a vertex to the midpoint of the opposite side.',
    fields: { points: { ...TRIANGLE, h: [3, 0] }, dashed: ['Ah'], ticks: { Bh: 2, hC: 2 } },
  },
  {
    name: 'واسط | une médiatrice | a perpendicular bisector',
    plural: 'واسطات | médiatrices | perpendicular bisectors',
    centre: 'مركز الدائرة المحيطة | le centre du cercle circonscrit | the circumcentre',
    definition:
      'الواسط يعامد ضلعا في منتصفه. | Une médiatrice est perpendiculaire à un côté en son milieu. | A perpendicular bisector crosses a side at right angles at its midpoint.',
    fields: {
      points: { ...TRIANGLE, h: [3, 0], p: [3, 3.6], q: [3, -0.6] },
      dashed: ['pq'],
      rightAngles: ['phC'],
      ticks: { Bh: 2, hC: 2 },
    },
  },
  {
    name: 'منصف | une bissectrice | an angle bisector',
    plural: 'منصفات | bissectrices | angle bisectors',
    centre: 'مركز الدائرة المحاطة | le centre du cercle inscrit | the incentre',
    definition:
      'المنصف يقسم زاوية إلى زاويتين متقايستين. | Une bissectrice partage un angle en deux angles égaux. | An angle bisector splits an angle into two equal angles.',
    fields: {
      points: { ...TRIANGLE, h: [3.23, 2.17] },
      dashed: ['Bh'],
      angles: { ABh: '34°', hBC: '34°' },
    },
  },
]

export default defineSecondarySkill({
  order: 3,
  title:
    'المنتصفات والمستقيمات الهامة في المثلث | Milieux et droites remarquables | Midpoints and special lines of a triangle',
  remedial: 'mathematics-7-angles-and-triangles',
  explanation:
    'القطعة التي تصل منتصفي ضلعين توازي الضلع الثالث وطولها نصف طوله. تتلاقى المتوسطات في مركز الثقل، الذي يقع على ثلثي كل متوسط انطلاقا من الرأس. | Le segment qui joint les milieux de deux côtés est parallèle au troisième et en mesure la moitié. Les médianes se coupent au centre de gravité, aux deux tiers de chacune en partant du sommet. | The segment joining the midpoints of two sides is parallel to the third side and half as long. The medians meet at the centroid, two thirds of the way along each from its vertex.',
  example: [MIDPOINTS, 'BC = 8', 'MN = 8 ÷ 2 = 4'],
  picture: MIDPOINT_FIGURE,
  forms: {
    recognise: defineQuestion([1], (random) => {
      const { name, definition, fields } = random.pick(SPECIAL_LINES)
      return {
        prompt:
          'ماذا يمثل الخط المتقطع في المثلث $ABC$؟ | Que représente la droite en pointillés pour le triangle $ABC$ ? | What is the dashed line in triangle $ABC$?',
        picture: { type: 'figure', polygons: ['ABC'], ...fields },
        answer: name,
        distractors: SPECIAL_LINES.map((line) => line.name),
        hint: 'أقرأ رموز الشكل: زاوية قائمة؟ منتصف؟ زاويتان متقايستان؟ | Lis le codage : angle droit, milieu, angles égaux ? | Read the marks: a right angle, a midpoint, equal angles?',
        explanation: definition,
      }
    }),
    midsegment: defineQuestion([1, 2], (random, difficulty) => {
      const [half, isHalfAsked] = [
        difficulty === 1 ? random.integer(2, 14) : random.decimal(2, 9, 1),
        random.boolean(),
      ]
      return {
        prompt: [
          MIDPOINTS,
          isHalfAsked ? `BC = ${2 * half} cm` : `MN = ${half} cm`,
          askValue(isHalfAsked ? 'MN' : 'BC'),
        ],
        picture: MIDPOINT_FIGURE,
        number: isHalfAsked ? half : 2 * half,
        unit: 'cm',
        distractors: isHalfAsked ? [4 * half, 2 * half, half / 2] : [half / 2, half, 3 * half],
        hint: 'أستعمل خاصية القطعة الواصلة بين منتصفي ضلعين لمقارنة $MN$ و $BC$. | Utilise le théorème des milieux pour comparer $MN$ et $BC$. | Use the midpoint theorem to compare $MN$ with $BC$.',
        explanation: 'BC = 2 × MN',
        calculation: isHalfAsked ? `MN = ${2 * half} ÷ 2` : `BC = 2 × ${half}`,
      }
    }),
    centre: defineQuestion([2, 3], (random) => {
      const { plural, centre, definition } = random.pick(SPECIAL_LINES)
      const lines = phrase(plural)
      return {
        prompt: `ما اسم نقطة تلاقي ${lines} المثلث؟ | Quel est le point de concours des ${lines} d’un triangle ? | Where do the ${lines} of a triangle meet?`,
        answer: centre,
        distractors: SPECIAL_LINES.map((line) => line.centre),
        hint: definition,
        explanation: `تتلاقى ${lines} المثلث في نقطة واحدة هي ${phrase(centre)}. | Les trois ${lines} se coupent en un même point : ${phrase(centre)}. | The three ${lines} meet at one point: ${phrase(centre)}.`,
      }
    }),
    perimeter: defineQuestion([2, 3, 4], (random) => {
      const [ab, ac, bc] = [random.integer(6, 9), random.integer(10, 12), random.integer(13, 15)]
      return {
        prompt: [
          MIDPOINTS,
          `AB = ${ab} ; AC = ${ac} ; BC = ${bc}`,
          'أحسب محيط المثلث $AMN$. | Calcule le périmètre de $AMN$. | Find the perimeter of $AMN$.',
        ],
        picture: MIDPOINT_FIGURE,
        number: (ab + ac + bc) / 2,
        distractors: [ab + ac + bc, (ab + ac) / 2 + bc, (ab + ac) / 2],
        hint: suggestFirstStep('MN'),
        explanation:
          'كل ضلع في $AMN$ نصف ضلع في $ABC$. | Chaque côté de $AMN$ est la moitié d’un côté de $ABC$. | Each side of $AMN$ is half a side of $ABC$.',
        calculation: `${ab / 2} + ${ac / 2} + ${bc / 2}`,
      }
    }),
    centroid: defineQuestion([3, 4, 5], (random, difficulty) => {
      const third = random.integer(3, 16) / (difficulty === 3 ? 1 : 2)
      const [given, asked] = random.sample(
        [
          { name: 'AI', share: 3 },
          { name: 'AG', share: 2 },
          { name: 'GI', share: 1 },
        ],
        2,
      )
      const length = given.share * third
      return {
        prompt: [
          '$G$ مركز ثقل المثلث $ABC$. | $G$ est le centre de gravité de $ABC$. | $G$ is the centroid of $ABC$.',
          `${given.name} = ${length} cm`,
          askValue(asked.name),
        ],
        picture: {
          type: 'figure',
          points: { ...TRIANGLE, I: [3, 0], G: [2.467, 1.2] },
          polygons: ['ABC'],
          segments: ['AGI'],
          ticks: { BI: 2, IC: 2 },
        },
        number: asked.share * third,
        unit: 'cm',
        distractors: [length / 2, 2 * length, length / 3, 3 * length, length],
        hint: suggestFormula(`AG = ${fraction(2, 3)}AI`),
        calculation: `${asked.name} = ${reduceFraction(asked.share, given.share)} × ${given.name} = ${reduceFraction(asked.share, given.share)} × ${length}`,
      }
    }),
    parallel: defineQuestion([4, 5], (random) =>
      askThalesLength(random, random.pick(['AN', 'MN'])),
    ),
    incentre: defineQuestion([5], (random) => {
      const [b, c] = [random.integer(56, 76, 2), random.integer(32, 48, 2)]
      return {
        prompt: [
          '$I$ مركز الدائرة المحاطة بالمثلث $ABC$. | $I$ est le centre du cercle inscrit dans $ABC$. | $I$ is the incentre of $ABC$.',
          joinFormulas(`${formatAngle('ABC')} = ${b}°`, `${formatAngle('ACB')} = ${c}°`),
          askValue(formatAngle('BIC')),
        ],
        picture: {
          type: 'figure',
          points: { ...TRIANGLE, I: [2.01, 1.376] },
          polygons: ['ABC'],
          dashed: ['BIC'],
        },
        number: 180 - (b + c) / 2,
        unit: '°',
        hint: '$[BI)$ و $[CI)$ منصفان لزاويتين. | $[BI)$ et $[CI)$ sont des bissectrices. | $[BI)$ and $[CI)$ are angle bisectors.',
        calculation: `180° - ${b}° ÷ 2 - ${c}° ÷ 2`,
      }
    }),
  },
})
