import { fraction, getPolarPoint } from '../../../generation'
import { drawSigned } from '../forms/secondary-draws'
import {
  formatAngle,
  formatGroup,
  formatProduct,
  formatVector,
  simplifyRoot,
} from '../forms/secondary-notation'
import { askValue, suggestFormula } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import { formatExactValue } from '../forms/secondary-trigonometry'

const [U, V] = [formatVector('u'), formatVector('v')]
const PRODUCT = `${U} ⋅ ${V}`
const SIDE_PRODUCT = `${formatVector('AB')} ⋅ ${formatVector('AC')}`
const DEFINITION = `${SIDE_PRODUCT} = AB × AC × \\cos${formatAngle('A')}`
const COSINE_RULE = `BC^2 = AB^2 + AC^2 - 2${SIDE_PRODUCT}`

function createAngleFigure(
  ab: number,
  ac: number,
  degrees: number,
  fields: Record<string, unknown>,
): Record<string, unknown> {
  return {
    type: 'figure',
    points: { A: [0, 0], B: [ab, 0], C: getPolarPoint(degrees, ac) },
    sides: { AB: ab, AC: ac },
    angles: { BAC: `${degrees}°` },
    ...fields,
  }
}

export default defineSecondarySkill({
  order: 8,
  title: 'الجداء السلمي | Produit scalaire | Dot product',
  remedial: 'mathematics-10-trigonometry',
  explanation:
    'الجداء السلمي لمتجهتين عدد: جداء منظميهما في جيب تمام زاويتهما. ينعدم إذا كانتا متعامدتين. ومنه نستنتج مبرهنة الكاشي، وهي تعميم لمبرهنة فيتاغورس. | Le produit scalaire de deux vecteurs est un nombre : le produit de leurs normes par le cosinus de leur angle. Il est nul s’ils sont orthogonaux. Il donne le théorème d’Al-Kashi, qui généralise celui de Pythagore. | The dot product of two vectors is a number: the product of their lengths and the cosine of their angle. It is zero when they are orthogonal. It gives Al-Kashi’s law of cosines, which extends Pythagoras’s theorem.',
  example: `${SIDE_PRODUCT} = 4 × 3 × \\cos(60°) = 6`,
  picture: createAngleFigure(4, 3, 60, { vectors: ['AB', 'AC'] }),
  forms: {
    definition: defineQuestion([1, 2, 3], (random, difficulty) => {
      const [[ab, ac], degrees] = [
        random.integers(2, 4, 9),
        difficulty === 1 ? random.pick([60, 60, 90]) : random.pick([60, 120]),
      ]
      return {
        prompt: askValue(SIDE_PRODUCT),
        picture: createAngleFigure(ab, ac, degrees, { vectors: ['AB', 'AC'] }),
        number: (ab * ac * Math.sign(90 - degrees)) / 2,
        distractors: [ab * ac, (ab * ac) / 2, (-ab * ac) / 2, ab + ac],
        check: `round(${ab} * ${ac} * cos(${degrees} deg), 9)`,
        hint: suggestFormula(DEFINITION),
        explanation: `\\cos ${degrees}° = ${formatExactValue('cos', degrees)}`,
        calculation: `${ab} × ${ac} × ${degrees === 120 ? formatGroup(formatExactValue('cos', degrees)) : formatExactValue('cos', degrees)}`,
      }
    }),
    projection: defineQuestion([1, 2, 4], (random, difficulty) => {
      const [ab, offset, height] = [
        random.integer(3, 6),
        difficulty === 4 ? random.integer(-3, -1) : random.integer(1, 7),
        random.integer(2, 4),
      ]
      if (ab === offset) return undefined
      const origin = 1 - Math.min(0, offset)
      return {
        prompt: [
          'طول ضلع كل مربع هو 1. | Chaque carreau a pour côté 1. | Each square has side 1.',
          askValue(SIDE_PRODUCT),
        ],
        picture: {
          type: 'figure',
          grid: [origin + Math.max(ab, offset) + 1, height + 2],
          points: {
            A: [origin, 1],
            B: [origin + ab, 1],
            C: [origin + offset, 1 + height],
            H: [origin + offset, 1],
          },
          vectors: ['AB', 'AC'],
          dashed: ['CH'],
        },
        number: ab * offset,
        distractors: [ab * height, -ab * offset, ab + offset],
        hint: suggestFormula(`${SIDE_PRODUCT} = ${formatVector('AB')} ⋅ ${formatVector('AH')}`),
        explanation:
          '$H$ هي المسقط العمودي للنقطة $C$ على $(AB)$. | $H$ est le projeté orthogonal de $C$ sur $(AB)$. | $H$ is the orthogonal projection of $C$ onto $(AB)$.',
        calculation: offset > 0 ? `AB × AH = ${ab} × ${offset}` : `-AB × AH = -${ab} × ${-offset}`,
      }
    }),
    scaling: defineQuestion([1, 2], (random) => {
      const [p, q, value] = drawSigned(random, 3, 6, 2)
      return {
        prompt: [`${PRODUCT} = ${value}`, askValue(`(${p}${U}) ⋅ (${q}${V})`)],
        number: p * q * value,
        distractors: [(p + q) * value, -p * q * value, p * q],
        hint: suggestFormula(`(a${U}) ⋅ (b${V}) = ab(${PRODUCT})`),
        calculation: formatProduct(p, q, value),
      }
    }),
    angle: defineQuestion([3, 4], (random) => {
      const [ab, ac, degrees] = [
        random.integer(2, 8, 2),
        random.integer(3, 7),
        random.pick([30, 45, 60, 120, 135, 150]),
      ]
      const product = simplifyRoot(
        Math.round(4 * Math.cos((degrees * Math.PI) / 180) ** 2),
        (Math.sign(90 - degrees) * ab * ac) / 2,
      )
      return {
        prompt: [
          `AB = ${ab} ; AC = ${ac}`,
          `${SIDE_PRODUCT} = ${product}`,
          askValue(formatAngle('BAC')),
        ],
        number: degrees,
        unit: '°',
        distractors: [180 - degrees, 30, 60, 45, 120],
        check: `acos((${product}) / ${ab * ac}) * 180 / pi`,
        hint: suggestFormula(DEFINITION),
        explanation: `\\cos${formatAngle('BAC')} = ${fraction(product, `${ab} × ${ac}`)} = ${formatExactValue('cos', degrees)}`,
        calculation: formatAngle('BAC'),
      }
    }),
    expansion: defineQuestion([3, 5], (random) => {
      const [[u, v], value, sign] = [
        random.integers(2, 3, 7),
        random.nonZero(-9, 9),
        random.pick([1, -1]),
      ]
      const operator = sign > 0 ? '+' : '-'
      return {
        prompt: [
          `\\|${U}\\| = ${u} ; \\|${V}\\| = ${v} ; ${PRODUCT} = ${value}`,
          askValue(`(${U} ${operator} ${V})^2`),
        ],
        number: u * u + v * v + 2 * sign * value,
        distractors: [u * u + v * v, (u + sign * v) ** 2, u * u + v * v - 2 * sign * value],
        hint: suggestFormula(`(${U} ${operator} ${V})^2 = ${U}^2 ${operator} 2${PRODUCT} + ${V}^2`),
        calculation: `${u}^2 ${operator} ${formatProduct(2, value)} + ${v}^2`,
      }
    }),
    cosineRule: defineQuestion([4, 5], (random) => {
      const [[ab, ac], degrees] = [random.integers(2, 3, 8), random.pick([60, 120])]
      const term = Math.sign(degrees - 90) * ab * ac
      const square = ab * ab + ac * ac
      return {
        prompt: askValue('BC'),
        picture: createAngleFigure(ab, ac, degrees, { polygons: ['ABC'] }),
        answer: simplifyRoot(square + term),
        distractors: [square - term, square, square + 2 * term].map((value) => simplifyRoot(value)),
        check: `distance([${ab}, 0], [${ac} * cos(${degrees} deg), ${ac} * sin(${degrees} deg)])`,
        hint: suggestFormula(COSINE_RULE),
        explanation: `BC^2 = ${ab * ab} + ${ac * ac} - ${2 * ab * ac}\\cos(${degrees}°) = ${square + term}`,
        calculation: 'BC',
      }
    }),
    fromSides: defineQuestion([5], (random) => {
      const [ab, ac, bc] = random.integers(3, 4, 9)
      if (2 * Math.max(ab, ac, bc) >= ab + ac + bc) return undefined
      return {
        prompt: [`AB = ${ab} ; AC = ${ac} ; BC = ${bc}`, askValue(SIDE_PRODUCT)],
        number: (ab * ab + ac * ac - bc * bc) / 2,
        hint: suggestFormula(COSINE_RULE),
        calculation: `${SIDE_PRODUCT} = ${fraction(`${ab}^2 + ${ac}^2 - ${bc}^2`, 2)}`,
      }
    }),
  },
})
