import {
  defineForm,
  defineSkill,
  getPolarPoint,
  joinTexts,
  phrase,
  type Point,
} from '../../../generation'
import { ASK_MARKED_ANGLE, findIsoscelesAngle, readProtractor } from '../forms/plane-figures'
import { type NumberItem } from '../forms/prompts'

const SYMMETRY_AXES: [shape: string, name: string, axisCount: number, reason: string][] = [
  [
    'square',
    'المربع | un carré | a square',
    4,
    'قطراه، والمستقيمان الماران من منتصفات أضلاعه المتقابلة | ses deux diagonales et les deux droites qui joignent les milieux des côtés opposés | its two diagonals and the two lines through the midpoints of opposite sides',
  ],
  [
    'rectangle',
    'هذا المستطيل | ce rectangle | this rectangle',
    2,
    'المستقيمان الماران من منتصفات أضلاعه المتقابلة | les deux droites qui joignent les milieux des côtés opposés | the two lines through the midpoints of opposite sides',
  ],
  [
    'rhombus',
    'هذا المعين | ce losange | this rhombus',
    2,
    'حاملا قطريه | ses deux diagonales | its two diagonals',
  ],
  [
    'triangle',
    'المثلث المتساوي الأضلاع | un triangle équilatéral | an equilateral triangle',
    3,
    'محور يمر من كل رأس | une droite par sommet | one line through each vertex',
  ],
  [
    'pentagon',
    'الخماسي المنتظم | un pentagone régulier | a regular pentagon',
    5,
    'محور يمر من كل رأس | une droite par sommet | one line through each vertex',
  ],
  [
    'hexagon',
    'السداسي المنتظم | un hexagone régulier | a regular hexagon',
    6,
    'ثلاثة تمر من الرؤوس وثلاثة من منتصفات الأضلاع | trois par les sommets et trois par les milieux des côtés | three through vertices and three through midpoints of sides',
  ],
]

/** Two adjacent angles that add up to `total`. */
function splitAngle(total: number, known: number): NumberItem {
  const whole = phrase(
    total === 90 ? 'قائمة | droit | a right angle' : 'مستقيمية | plat | a straight angle',
  )
  return {
    prompt: joinTexts([
      `الزاوية $AOC$ ${whole}. | L’angle $AOC$ est ${whole}. | Angle $AOC$ is ${whole}.`,
      ASK_MARKED_ANGLE,
    ]),
    picture: {
      type: 'figure',
      points: { O: [0, 0], A: [4, 0], B: getPolarPoint(known, 4), C: getPolarPoint(total, 4) },
      segments: ['AOC', 'OB'],
      angles: { AOB: `${known}°`, BOC: '?' },
    },
    number: total - known,
    unit: '°',
    hint: `مجموع الزاويتين ${total}°. | Les deux angles font ${total}° ensemble. | The two angles make ${total}° together.`,
    explanation: `$${total}° − ${known}° = ${total - known}°$`,
  }
}

export default defineSkill({
  order: 3,
  title: 'الزوايا والتماثل المحوري | Angles et symétrie axiale | Angles and line symmetry',
  remedial: 'mathematics-5-angles-and-triangles',
  explanation:
    'قياس الزاوية المستقيمية 180°، والمنصف يقسم الزاوية إلى زاويتين متقايستين. مماثل نقطة يوجد في الجهة الأخرى من المحور وعلى المسافة نفسها. التماثل يحافظ على الأطوال والزوايا. | Un angle plat mesure 180°, et une bissectrice partage un angle en deux angles égaux. Le symétrique d’un point est de l’autre côté de l’axe, à la même distance. La symétrie conserve les longueurs et les angles. | A straight angle is 180°, and a bisector splits an angle into two equal angles. The reflection of a point is on the other side of the line, at the same distance. Reflection keeps lengths and angles.',
  example:
    'تبعد A عن المحور بثلاث خانات، ومماثلتها B تبعد عنه بثلاث خانات في الجهة الأخرى. | A est à trois carreaux de l’axe ; son symétrique B est à trois carreaux de l’autre côté. | A is three squares from the line; its reflection B is three squares away on the other side.',
  picture: {
    type: 'figure',
    grid: [8, 4],
    points: { A: [1, 2], B: [7, 2], p: [4, 0], q: [4, 4] },
    dashed: ['pq'],
    segments: ['AB'],
  },
  forms: {
    protractor: defineForm([1], (random) => readProtractor(random.integer(20, 160, 5))),
    axes: defineForm([1, 3], (random, difficulty) => {
      const [shape, name, number, reason] = random.pick(
        difficulty === 1 ? SYMMETRY_AXES.slice(0, 3) : SYMMETRY_AXES.slice(3),
      )
      return {
        prompt: `ما عدد محاور تماثل ${phrase(name)}؟ | Combien d’axes de symétrie a ${phrase(name)} ? | How many lines of symmetry does ${phrase(name)} have?`,
        picture: { type: 'shape', shape, color: 'blue' },
        number,
        hint: 'أتخيل كل طي يجعل نصفي الشكل ينطبقان تماما. | Imagine tous les pliages qui superposent exactement les deux moitiés. | Imagine every fold that makes the two halves match exactly.',
        explanation: `عددها ${number}: ${phrase(reason)}. | Il y en a ${number} : ${phrase(reason)}. | There are ${number}: ${phrase(reason)}.`,
      }
    }),
    complement: defineForm([1, 2], (random, difficulty) =>
      splitAngle(90, random.integer(25, 65, difficulty === 1 ? 5 : 1)),
    ),
    supplement: defineForm([2, 3], (random, difficulty) =>
      splitAngle(180, random.integer(35, 145, difficulty === 2 ? 10 : 3)),
    ),
    reflect: defineForm([2, 3, 4, 5], (random, difficulty) => {
      const [distance, offset, isVertical] = [
        random.integer(2, 3),
        random.integer(2, 4),
        difficulty < 4 || random.boolean(),
      ]
      const getPoint = (across: number, along: number): Point =>
        isVertical ? [4 + across, along + 1] : [along + 1, 4 + across]
      const [answer, ...others] = random.sample(['B', 'C', 'D', 'E'], 4)
      const points = {
        A: getPoint(-distance, offset),
        p: getPoint(0, -1),
        q: getPoint(0, 7),
        [answer]: getPoint(distance, offset),
        [others[0]]: getPoint(distance - 1, offset),
        [others[1]]: getPoint(distance, offset + 2),
        [others[2]]: getPoint(distance + 1, offset - 2),
      }
      const picture = {
        type: 'figure',
        grid: [8, 8],
        points: Object.fromEntries(Object.entries(points).sort()),
        dashed: ['pq'],
      }
      return {
        prompt:
          'ما مماثلة النقطة A بالنسبة للمحور الأحمر؟ | Quel est le symétrique du point A par rapport à l’axe rouge ? | Which point is the reflection of A in the red line?',
        picture,
        answer,
        distractors: others,
        hint: 'أعد الخانات من A إلى المحور عموديا عليه، ثم أواصل بالعدد نفسه. | Compte les carreaux de A à l’axe, perpendiculairement, puis continue d’autant. | Count the squares from A straight to the line, then go the same number beyond it.',
        explanation: `A و ${answer} على المستقيم نفسه العمودي على المحور، وعلى المسافة نفسها منه: ${distance}. | A et ${answer} sont sur une même perpendiculaire à l’axe, à ${distance} carreaux de chaque côté. | A and ${answer} are on a line perpendicular to the mirror line, ${distance} squares away on each side.`,
        explanationPicture: { ...picture, segments: [`A${answer}`] },
      }
    }),
    bisector: defineForm([4], (random) => {
      const half = random.integer(26, 68)
      return {
        prompt: joinTexts([
          `$[OB)$ منصف الزاوية $AOC$ التي قياسها ${2 * half}°. | $[OB)$ est la bissectrice de l’angle $AOC$, qui mesure ${2 * half}°. | $[OB)$ bisects angle $AOC$, which is ${2 * half}°.`,
          ASK_MARKED_ANGLE,
        ]),
        picture: {
          type: 'figure',
          points: {
            O: [0, 0],
            A: [4, 0],
            B: getPolarPoint(half, 4),
            C: getPolarPoint(2 * half, 4),
          },
          segments: ['AOC'],
          dashed: ['OB'],
          angles: { AOB: '?' },
        },
        number: half,
        unit: '°',
        hint: `المنصف يقسم ${2 * half}° إلى جزأين متساويين. | La bissectrice partage ${2 * half}° en deux parts égales. | The bisector splits ${2 * half}° into two equal parts.`,
        explanation: `$${2 * half}° ÷ 2 = ${half}°$`,
      }
    }),
    isosceles: defineForm([4, 5], (random, difficulty) =>
      findIsoscelesAngle(random.integer(36, 72), difficulty === 4),
    ),
    kite: defineForm([5], (random) => {
      const [short, long] = [random.decimal(3, 4, 1), random.decimal(5, 7, 1)]
      const [top, bottom] = [short, long].map((side) => Math.sqrt(side ** 2 - 2.5 ** 2).toFixed(2))
      return {
        prompt:
          '$(AC)$ محور تماثل للرباعي $ABCD$. ما محيطه؟ | $(AC)$ est un axe de symétrie du quadrilatère $ABCD$. Quel est son périmètre ? | $(AC)$ is a line of symmetry of the quadrilateral $ABCD$. What is its perimeter?',
        picture: {
          type: 'figure',
          points: { A: [-Number(top), 0], B: [0, 2.5], C: [Number(bottom), 0], D: [0, -2.5] },
          polygons: ['ABCD'],
          dashed: ['AC'],
          sides: { AB: `${short} cm`, BC: `${long} cm` },
        },
        number: 2 * (short + long),
        unit: 'cm',
        hint: 'D مماثلة B، والتماثل يحافظ على الأطوال. | D est le symétrique de B, et la symétrie conserve les longueurs. | D is the reflection of B, and reflection keeps lengths.',
        explanation: `$AD = AB = ${short} cm$\n$DC = BC = ${long} cm$\n$2 × (${short} + ${long}) = ${2 * (short + long)}$`,
      }
    }),
  },
})
