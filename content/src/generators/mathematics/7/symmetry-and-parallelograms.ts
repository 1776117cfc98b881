import { getPolarPoint } from '../../../generation'
import { formatAngle } from '../forms/secondary-notation'
import { askValue, joinFormulas } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

const PARALLELOGRAM =
  '$ABCD$ متوازي أضلاع. | $ABCD$ est un parallélogramme. | $ABCD$ is a parallelogram.'
const SHAPES = {
  rectangle: 'مستطيل | un rectangle | a rectangle',
  rhombus: 'معين | un losange | a rhombus',
  square: 'مربع | un carré | a square',
}

function createParallelogram(
  base: number,
  side: number,
  angle: number,
  hasDiagonals = false,
): Record<string, unknown> {
  const [x, y] = getPolarPoint(angle, side)
  const points = { A: [0, 0], B: [base, 0], C: [base + x, y], D: [x, y] }
  return hasDiagonals
    ? {
        type: 'figure',
        points: { ...points, O: [(base + x) / 2, y / 2] },
        polygons: ['ABCD'],
        dashed: ['AC', 'BD'],
      }
    : { type: 'figure', points, polygons: ['ABCD'] }
}

export default defineSecondarySkill({
  order: 7,
  title:
    'التماثل المركزي ومتوازي الأضلاع | Symétrie centrale et parallélogramme | Central symmetry and parallelograms',
  remedial: 'mathematics-7-angles-and-triangles',
  explanation:
    'تكون نقطتان متماثلتين بالنسبة إلى $O$ إذا كانت $O$ منتصف القطعة التي تصلهما. التماثل المركزي يحافظ على الأطوال والزوايا. في متوازي الأضلاع، للقطرين المنتصف نفسه وهو مركز تماثله. | Deux points sont symétriques par rapport à $O$ si $O$ est le milieu du segment qui les joint. Cette symétrie conserve longueurs et angles. Les diagonales d’un parallélogramme se coupent en leur milieu, son centre de symétrie. | Two points are symmetric about $O$ when $O$ is the midpoint between them. This symmetry keeps lengths and angles. The diagonals of a parallelogram bisect each other at its centre of symmetry.',
  example: [
    PARALLELOGRAM,
    'إذا كان $OA = 3$ فإن $AC = 2 × 3 = 6$. | Si $OA = 3$, alors $AC = 2 × 3 = 6$. | If $OA = 3$, then $AC = 2 × 3 = 6$.',
  ],
  picture: createParallelogram(5, 3, 65, true),
  forms: {
    image: defineQuestion([1, 2], (random) => {
      const [dx, dy] = [random.pick([-4, -3, 3, 4]), random.nonZero(-2, 2)]
      const [image, horizontal, vertical, shifted] = random.sample(['E', 'F', 'G', 'H'], 4)
      return {
        prompt:
          'ما مماثلة $A$ بالنسبة إلى $O$؟ | Quel est le symétrique de $A$ par rapport à $O$ ? | Which point is the image of $A$ in the symmetry about $O$?',
        picture: {
          type: 'figure',
          grid: [10, 6],
          points: {
            O: [5, 3],
            A: [5 + dx, 3 + dy],
            [image]: [5 - dx, 3 - dy],
            [horizontal]: [5 - dx, 3 + dy],
            [vertical]: [5 + dx, 3 - dy],
            [shifted]: [5 - dx + 2 * Math.sign(dx), 3 - dy],
          },
        },
        answer: image,
        distractors: [horizontal, vertical, shifted],
        hint: 'أعد المربعات من $A$ إلى $O$، ثم أكرر التنقل نفسه انطلاقا من $O$. | Compte les carreaux de $A$ à $O$, puis refais le même trajet depuis $O$. | Count the squares from $A$ to $O$, then repeat the same move from $O$.',
        explanation: `$O$ منتصف القطعة $[A${image}]$. | $O$ est le milieu de $[A${image}]$. | $O$ is the midpoint of $[A${image}]$.`,
      }
    }),
    distance: defineQuestion([1, 2], (random, difficulty) => {
      const length = difficulty === 1 ? random.integer(2, 12) : random.decimal(2, 8, 1)
      return {
        prompt: [
          '$B$ مماثلة $A$ بالنسبة إلى $O$. | $B$ est le symétrique de $A$ par rapport à $O$. | $B$ is the image of $A$ in the symmetry about $O$.',
          askValue('AB'),
        ],
        picture: {
          type: 'figure',
          points: { A: [0, 0], O: [3, 0.6], B: [6, 1.2] },
          segments: ['AB'],
          sides: { AO: `${length} cm` },
        },
        number: 2 * length,
        unit: 'cm',
        distractors: [length, length / 2, 3 * length],
        hint: 'أقارن $OB$ و $OA$. | Compare $OB$ et $OA$. | Compare $OB$ with $OA$.',
        explanation:
          '$O$ منتصف $[AB]$. | $O$ est le milieu de $[AB]$. | $O$ is the midpoint of $[AB]$.',
        calculation: `AB = 2 × ${length}`,
      }
    }),
    perimeter: defineQuestion([1, 3], (random, difficulty) => {
      const [base, side] = [
        random.integer(7, 11),
        difficulty === 1 ? random.integer(4, 6) : random.decimal(4, 6, 1),
      ]
      return {
        prompt: [PARALLELOGRAM, 'أحسب محيطه. | Calcule son périmètre. | Find its perimeter.'],
        picture: {
          ...createParallelogram(base, side, 62),
          sides: { AB: `${base} cm`, AD: `${side} cm` },
        },
        number: 2 * (base + side),
        unit: 'cm',
        distractors: [base + side, base * side, 2 * base + side],
        hint: 'أستنتج أولا $CD$ و $BC$. | Déduis d’abord $CD$ et $BC$. | First deduce $CD$ and $BC$.',
        explanation:
          'كل ضلعين متقابلين متقايسان. | Les côtés opposés ont la même longueur. | Opposite sides are equal.',
        calculation: `2 × (${base} + ${side})`,
      }
    }),
    diagonal: defineQuestion([2, 3], (random) => {
      const [short, long, vertex] = [
        random.integer(5, 8),
        random.integer(10, 13),
        random.pick(['A', 'B', 'C', 'D']),
      ]
      const [diagonal, length, other] = 'AC'.includes(vertex)
        ? ['AC', long, short]
        : ['BD', short, long]
      return {
        prompt: [
          PARALLELOGRAM,
          joinFormulas(`AC = ${long} cm`, `BD = ${short} cm`),
          askValue(`O${vertex}`),
        ],
        picture: createParallelogram(5, 3, 60, true),
        number: length / 2,
        unit: 'cm',
        distractors: [other / 2, length, 2 * length],
        hint: `أين تقع $O$ على القطر $[${diagonal}]$؟ | Où se trouve $O$ sur la diagonale $[${diagonal}]$ ? | Where is $O$ on the diagonal $[${diagonal}]$?`,
        explanation:
          'للقطرين المنتصف نفسه. | Les diagonales se coupent en leur milieu. | The diagonals bisect each other.',
        calculation: `O${vertex} = ${length} ÷ 2`,
      }
    }),
    angle: defineQuestion([3, 4, 5], (random) => {
      const [angle, name] = [random.integer(48, 78), random.pick(['ABC', 'BCD', 'CDA'])]
      const isOpposite = name === 'BCD'
      return {
        prompt: [PARALLELOGRAM, askValue(formatAngle(name))],
        picture: { ...createParallelogram(5, 3, angle), angles: { DAB: `${angle}°`, [name]: '?' } },
        number: isOpposite ? angle : 180 - angle,
        unit: '°',
        distractors: [angle, 180 - angle, 90 - angle, 360 - angle],
        hint: `هل هذه الزاوية والزاوية $${angle}°$ متقابلتان أم متتابعتان؟ | Cet angle et celui de $${angle}°$ sont-ils opposés ou consécutifs ? | Is this angle opposite the $${angle}°$ angle, or next to it?`,
        explanation: isOpposite
          ? 'الزاويتان المتقابلتان متقايستان. | Les angles opposés sont égaux. | Opposite angles are equal.'
          : 'الزاويتان المتتابعتان متكاملتان. | Deux angles consécutifs sont supplémentaires. | Neighbouring angles are supplementary.',
        calculation: `${formatAngle(name)} = ${isOpposite ? formatAngle('DAB') : `180° - ${angle}°`}`,
      }
    }),
    classify: defineQuestion([4, 5], (random, difficulty) => {
      const [length, [isEquiangular, isEquilateral]] = [
        random.integer(3, 12),
        random.pick([
          [true, false],
          [false, true],
          [true, true],
        ] as const),
      ]
      const [equalAngles, equalSides] =
        difficulty === 4
          ? [`${formatAngle('ABC')} = 90°`, `AB = BC = ${length} cm`]
          : [`AC = BD = ${length} cm`, '(AC) \\perp (BD)']
      const reasons =
        difficulty === 4
          ? ([
              'زاوية قائمة واحدة تجعله مستطيلا. | Un angle droit en fait un rectangle. | One right angle makes it a rectangle.',
              'تقايس ضلعين متتابعين يجعله معينا. | Deux côtés consécutifs égaux en font un losange. | Two equal adjacent sides make it a rhombus.',
            ] as const)
          : ([
              'تقايس القطرين يجعله مستطيلا. | Des diagonales égales en font un rectangle. | Equal diagonals make it a rectangle.',
              'تعامد القطرين يجعله معينا. | Des diagonales perpendiculaires en font un losange. | Perpendicular diagonals make it a rhombus.',
            ] as const)
      return {
        prompt: [
          PARALLELOGRAM,
          isEquiangular && equalAngles,
          isEquilateral && equalSides,
          'حسب هذه المعطيات وحدها، ما أدق وصف لهذا الرباعي؟ | D’après ces seules données, quelle est sa nature précise ? | From these facts alone, what is the most precise name for it?',
        ],
        answer:
          isEquiangular && isEquilateral
            ? SHAPES.square
            : isEquiangular
              ? SHAPES.rectangle
              : SHAPES.rhombus,
        distractors: Object.values(SHAPES),
        hint: 'أرسم عدة أشكال تحقق المعطيات: هل زواياها دائما قائمة؟ وهل أضلاعها دائما متقايسة؟ | Dessine plusieurs figures possibles : les angles sont-ils toujours droits ? Les côtés toujours égaux ? | Sketch several possible figures: are the angles always right? Are the sides always equal?',
        explanation: [
          isEquiangular && reasons[0],
          isEquilateral && reasons[1],
          isEquiangular &&
            isEquilateral &&
            'إذن هو مربع. | C’est donc un carré. | So it is a square.',
        ],
      }
    }),
    missingSide: defineQuestion([4, 5], (random) => {
      const [base, side] = [random.decimal(6, 12, 1), random.integer(3, 5)]
      const perimeter = 2 * (base + side)
      return {
        prompt: [
          `محيط متوازي الأضلاع $ABCD$ هو ${perimeter} cm. | Le parallélogramme $ABCD$ a un périmètre de ${perimeter} cm. | Parallelogram $ABCD$ has a perimeter of ${perimeter} cm.`,
          askValue('AB'),
        ],
        picture: { ...createParallelogram(base, side, 65), sides: { AB: '?', AD: `${side} cm` } },
        number: base,
        unit: 'cm',
        hint: '$AB + AD$ هو نصف المحيط. | $AB + AD$ est le demi-périmètre. | $AB + AD$ is half the perimeter.',
        calculation: `AB = ${perimeter} ÷ 2 - ${side}`,
      }
    }),
  },
})
