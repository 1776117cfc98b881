import { getPolarPoint, phrase } from '../../../generation'
import { drawVertexNames } from '../forms/secondary-draws'
import { formatAngle } from '../forms/secondary-notation'
import { askValue, suggestFirstStep } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

function createTriangle(
  [a, b, c]: readonly [string, string, string],
  angleB: number,
  angleC: number,
): Record<string, unknown> {
  const toSine = (degrees: number) => Math.sin((degrees * Math.PI) / 180)
  const apex = getPolarPoint(angleB, (5 * toSine(angleC)) / toSine(angleB + angleC))
  return { type: 'figure', points: { [a]: apex, [b]: [0, 0], [c]: [5, 0] }, polygons: [a + b + c] }
}

const ANGLE_SUM =
  'مجموع زوايا المثلث هو $180°$. | La somme des angles d’un triangle vaut $180°$. | The angles of a triangle add up to $180°$.'

export default defineSecondarySkill({
  order: 3,
  title: 'الزوايا والمثلثات | Angles et triangles | Angles and triangles',
  remedial: 'mathematics-6-angles-and-symmetry',
  explanation:
    'مجموع زاويتين متتامتين $90°$، ومجموع زاويتين متكاملتين $180°$. مجموع زوايا المثلث $180°$، وكل ضلع فيه أصغر من مجموع الضلعين الآخرين. | Deux angles complémentaires font $90°$, deux angles supplémentaires $180°$. Dans un triangle, la somme des angles vaut $180°$ et chaque côté est plus court que la somme des deux autres. | Complementary angles add up to $90°$ and supplementary angles to $180°$. In a triangle the angles add up to $180°$, and each side is shorter than the other two together.',
  example: `${formatAngle('BAC')} = 180° - 60° - 50° = 70°`,
  picture: { ...createTriangle(['A', 'B', 'C'], 60, 50), angles: { ABC: '60°', ACB: '50°' } },
  forms: {
    adjacent: defineQuestion([1, 2], (random) => {
      const total = random.pick([90, 180])
      const angle = random.integer(30, total - 30)
      const relation = phrase(
        total === 90
          ? 'متتامتان | complémentaires | complementary'
          : 'متكاملتان | supplémentaires | supplementary',
      )
      return {
        prompt: [
          `الزاويتان الملونتان ${relation}. | Les deux angles colorés sont ${relation}. | The two coloured angles are ${relation}.`,
          askValue(formatAngle('BOC')),
        ],
        picture: {
          type: 'figure',
          points: { O: [0, 0], A: [4, 0], B: getPolarPoint(angle, 4), C: getPolarPoint(total, 4) },
          segments: ['AOC', 'OB'],
          angles: { AOB: `${angle}°`, BOC: '?' },
        },
        number: total - angle,
        unit: '°',
        distractors: [270 - total - angle, angle, total - angle + 10, total + angle],
        hint: `ما مجموع الزاويتين معا، أي قياس $${formatAngle('AOC')}$؟ | Combien mesurent les deux angles réunis, c’est-à-dire $${formatAngle('AOC')}$ ? | What do the two angles make together, that is $${formatAngle('AOC')}$?`,
        calculation: `${formatAngle('BOC')} = ${total}° - ${angle}°`,
      }
    }),
    vertical: defineQuestion([1], (random) => {
      const angle = random.integer(35, 80)
      return {
        prompt: [
          'يتقاطع المستقيمان في $O$. | Les deux droites se coupent en $O$. | The two lines cross at $O$.',
          askValue(formatAngle('COD')),
        ],
        picture: {
          type: 'figure',
          points: {
            O: [0, 0],
            A: getPolarPoint(-angle / 2, 4),
            B: getPolarPoint(angle / 2, 4),
            C: getPolarPoint(180 - angle / 2, 4),
            D: getPolarPoint(180 + angle / 2, 4),
          },
          lines: ['AC', 'BD'],
          angles: { AOB: `${angle}°`, COD: '?' },
        },
        number: angle,
        unit: '°',
        distractors: [180 - angle, 90 - angle, 2 * angle],
        hint: `ما وضع هذه الزاوية بالنسبة إلى الزاوية $${angle}°$؟ | Comment cet angle est-il placé par rapport à celui de $${angle}°$ ? | How does this angle sit compared with the $${angle}°$ angle?`,
        explanation:
          'الزاويتان المتقابلتان بالرأس متقايستان. | Deux angles opposés par le sommet sont égaux. | Vertically opposite angles are equal.',
        calculation: `${formatAngle('COD')} = ${formatAngle('AOB')}`,
      }
    }),
    thirdAngle: defineQuestion([1, 2, 3], (random, difficulty) => {
      const [a, b, c] = drawVertexNames(random)
      const [first, second] = [
        random.integer(40, 70, difficulty === 1 ? 10 : 1),
        random.integer(35, 60, difficulty === 3 ? 1 : 5),
      ]
      return {
        prompt: askValue(formatAngle(b + a + c)),
        picture: {
          ...createTriangle([a, b, c], first, second),
          angles: { [a + b + c]: `${first}°`, [a + c + b]: `${second}°`, [b + a + c]: '?' },
        },
        number: 180 - first - second,
        unit: '°',
        distractors: [first + second, 180 - first, 190 - first - second],
        hint: suggestFirstStep(`${first}° + ${second}°`),
        explanation: ANGLE_SUM,
        calculation: `180° - (${first}° + ${second}°)`,
      }
    }),
    rightTriangle: defineQuestion([2, 3], (random) => {
      const [[a, b, c], angle] = [drawVertexNames(random), random.integer(28, 62)]
      return {
        prompt: askValue(formatAngle(a + c + b)),
        picture: {
          ...createTriangle([a, b, c], angle, 90 - angle),
          rightAngles: [b + a + c],
          angles: { [a + b + c]: `${angle}°`, [a + c + b]: '?' },
        },
        number: 90 - angle,
        unit: '°',
        distractors: [180 - angle, angle, 100 - angle],
        hint: `ماذا يعني الرمز المرسوم عند $${a}$؟ | Que signifie le codage en $${a}$ ? | What does the mark at $${a}$ mean?`,
        explanation: ANGLE_SUM,
        calculation: `180° - 90° - ${angle}°`,
      }
    }),
    isosceles: defineQuestion([3, 4, 5], (random, difficulty) => {
      const [[a, b, c], base] = [drawVertexNames(random), random.integer(35, 68)]
      const [apex, isApexGiven] = [180 - 2 * base, difficulty > 3]
      return {
        prompt: [
          `المثلث $${a + b + c}$ متساوي الساقين رأسه $${a}$. | $${a + b + c}$ est isocèle en $${a}$. | $${a + b + c}$ is isosceles with apex $${a}$.`,
          askValue(formatAngle(isApexGiven ? a + b + c : b + a + c)),
        ],
        picture: {
          ...createTriangle([a, b, c], base, base),
          ticks: { [a + b]: 1, [a + c]: 1 },
          angles: {
            [b + a + c]: isApexGiven ? `${apex}°` : '?',
            [a + b + c]: isApexGiven ? '?' : `${base}°`,
          },
        },
        number: isApexGiven ? base : apex,
        unit: '°',
        distractors: [180 - base, base, 90 - base],
        hint: `أقارن الزاويتين عند $${b}$ و $${c}$. | Compare les angles en $${b}$ et en $${c}$. | Compare the angles at $${b}$ and $${c}$.`,
        explanation:
          'زاويتا القاعدة متقايستان. | Les angles à la base sont égaux. | The base angles are equal.',
        calculation: isApexGiven ? `(180° - ${apex}°) ÷ 2` : `180° - 2 × ${base}°`,
      }
    }),
    inequality: defineQuestion([4, 5], (random) => {
      const [short, long] = [random.integer(3, 6), random.integer(9, 14)]
      const third = long + random.nonZero(1 - short, short - 1)
      return {
        prompt: `طولا ضلعين في مثلث هما ${short} cm و ${long} cm. أي طول ممكن للضلع الثالث؟ | Deux côtés d’un triangle mesurent ${short} cm et ${long} cm. Quelle longueur est possible pour le troisième ? | Two sides of a triangle are ${short} cm and ${long} cm. Which length is possible for the third?`,
        answer: third,
        unit: 'cm',
        distractors: random.sample(
          [long + short + 1, long - short - 1, long + short + 3, long - short - 2],
          3,
        ),
        check: `${long - short} < number(option, cm) < ${long + short}`,
        hint: `أحسب مجموع ${long} و ${short} وفرقهما. | Calcule la somme et la différence de ${long} et ${short}. | Work out the sum and the difference of ${long} and ${short}.`,
        explanation: [
          'الضلع الثالث محصور بين فرق الضلعين ومجموعهما. | Le troisième côté est compris entre la différence et la somme des deux autres. | The third side lies between the difference and the sum of the other two.',
          `${long} - ${short} < ${third} < ${long} + ${short}`,
        ],
      }
    }),
    exterior: defineQuestion([4, 5], (random) => {
      const [first, second] = [random.integer(45, 70), random.integer(40, 65)]
      const triangle = createTriangle(['A', 'B', 'C'], first, second)
      return {
        prompt: [
          'النقط $B$ و $C$ و $D$ مستقيمية. | $B$, $C$ et $D$ sont alignés. | $B$, $C$ and $D$ lie on one line.',
          askValue(formatAngle('ACD')),
        ],
        picture: {
          ...triangle,
          points: { ...(triangle.points as object), D: [7.5, 0] },
          segments: ['CD'],
          angles: { ABC: `${first}°`, BAC: `${180 - first - second}°`, ACD: '?' },
        },
        number: 180 - second,
        unit: '°',
        check: `${first} + ${180 - first - second}`,
        hint: suggestFirstStep(formatAngle('ACB')),
        explanation: `${formatAngle('ACB')} = 180° - ${first}° - ${180 - first - second}° = ${second}°`,
        calculation: `${formatAngle('ACD')} = 180° - ${second}°`,
      }
    }),
  },
})
