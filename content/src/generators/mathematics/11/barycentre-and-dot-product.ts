import { formatPolynomial, formatTerms, fraction, reduceFraction } from '../../../generation'
import { drawSigned } from '../forms/secondary-draws'
import {
  formatFactor,
  formatLinear,
  formatProduct,
  formatRoot,
  formatScaled,
  formatSum,
  formatTuple,
  formatVector,
} from '../forms/secondary-notation'
import {
  askCoordinates,
  askValue,
  joinFormulas,
  ORTHONORMAL,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

const [U, V] = [formatVector('u'), formatVector('v')]

function describeBarycentre(a: number, b: number): string {
  const [first, second] = [formatTuple('A', a), formatTuple('B', b)]
  return `$G$ مرجح $${first}$ و $${second}$. | $G$ est le barycentre de $${first}$ et $${second}$. | $G$ is the barycentre of $${first}$ and $${second}$.`
}

export default defineSecondarySkill({
  order: 4,
  title:
    'المرجح وتحليلية الجداء السلمي | Barycentre et produit scalaire | Barycentre and dot product',
  remedial: 'mathematics-10-dot-product',
  explanation: `إحداثيات المرجح معدل متزن لإحداثيات النقط. في معلم متعامد ممنظم لدينا $${U} ⋅ ${V} = xx' + yy'$، وينعدم هذا الجداء إذا تعامدت المتجهتان. | Les coordonnées d’un barycentre sont les moyennes pondérées de celles des points. En repère orthonormé, $${U} ⋅ ${V} = xx' + yy'$ ; ce produit est nul pour des vecteurs orthogonaux. | A barycentre’s coordinates are weighted means of the points’ coordinates. In orthonormal axes, $${U} ⋅ ${V} = xx' + yy'$, which is zero for orthogonal vectors.`,
  example: [
    describeBarycentre(1, 2),
    `${formatVector('AG')} = ${fraction(2, '1 + 2')}${formatVector('AB')} = ${fraction(2, 3)}${formatVector('AB')}`,
  ],
  forms: {
    dotProduct: defineQuestion([1, 2], (random) => {
      const [a, b, c, d] = drawSigned(random, 4, 7)
      return {
        prompt: [
          ORTHONORMAL,
          joinFormulas(U + formatTuple(a, b), V + formatTuple(c, d)),
          askValue(`${U} ⋅ ${V}`),
        ],
        number: a * c + b * d,
        distractors: [a * d - b * c, a * c - b * d, a * b + c * d],
        hint: suggestFormula(`${U} ⋅ ${V} = xx' + yy'`),
        calculation: `${formatProduct(a, c)} + ${formatProduct(b, d)}`,
      }
    }),
    position: defineQuestion([1, 3], (random, difficulty) => {
      const [a, b] = difficulty === 1 ? random.integers(2, 1, 6) : drawSigned(random, 2, 6)
      const relation = `${formatVector('AG')} = k${formatVector('AB')}`
      return {
        prompt: [describeBarycentre(a, b), relation, askValue('k')],
        answer: reduceFraction(b, a + b),
        distractors: [reduceFraction(a, a + b), reduceFraction(b, a), reduceFraction(a, b)],
        hint: suggestFormula(
          `${formatTerms([a, formatVector('GA')], [b, formatVector('GB')])} = ${formatVector('0')}`,
        ),
        explanation:
          'نقسم وزن $B$ على مجموع الوزنين. | On divise le poids de $B$ par la somme des poids. | Divide the weight of $B$ by the sum of the weights.',
        calculation: `k = ${fraction(b, formatSum(a, b))}`,
      }
    }),
    weight: defineQuestion([1, 2], (random) => {
      const [left, right] = random.integers(2, 1, 5)
      const scale = random.integer(1, 3)
      return {
        prompt: `$G$ مرجح $(A ; ${right * scale})$ و $(B ; b)$. أحدد $b$. | $G$ est le barycentre de $(A ; ${right * scale})$ et $(B ; b)$. Détermine $b$. | $G$ is the barycentre of $(A ; ${right * scale})$ and $(B ; b)$. Find $b$.`,
        picture: {
          type: 'figure',
          grid: [left + right + 2, 2],
          points: { A: [1, 1], G: [1 + left, 1], B: [1 + left + right, 1] },
          segments: ['AB'],
        },
        number: left * scale,
        distractors: [right * scale, (left + right) * scale, -left * scale],
        hint: suggestFormula(`${right * scale} × GA = b × GB`),
        explanation: joinFormulas(`GA = ${left}`, `GB = ${right}`),
        calculation: `b = ${fraction(`${right * scale} × ${left}`, right)}`,
      }
    }),
    coordinates: defineQuestion([3, 4, 5], (random) => {
      const [[a, b], [x, y], [dx, dy]] = [
        random.integers(2, 1, 4),
        drawSigned(random, 2, 4),
        drawSigned(random, 2, 2),
      ]
      const [ax, ay, bx, by] = [x - b * dx, y - b * dy, x + a * dx, y + a * dy]
      const formatMean = (first: number, second: number) =>
        fraction(`${formatProduct(a, first)} + ${formatProduct(b, second)}`, a + b)
      return {
        prompt: [
          joinFormulas(`A${formatTuple(ax, ay)}`, `B${formatTuple(bx, by)}`),
          describeBarycentre(a, b),
          askCoordinates('G'),
        ],
        answer: formatTuple(x, y),
        distractors: [
          formatTuple(ax + a * dx, ay + a * dy),
          formatTuple((a + b) * x, (a + b) * y),
          formatTuple(y, x),
        ],
        hint: suggestFormula(
          `x_G = ${fraction(formatTerms([a, 'x_A'], [b, 'x_B']), `${a} + ${b}`)}`,
        ),
        explanation: [`${formatMean(ax, bx)} = ${x}`, `${formatMean(ay, by)} = ${y}`],
      }
    }),
    orthogonality: defineQuestion([2, 3, 4], (random) => {
      const [a, b, k] = drawSigned(random, 3, 5)
      const equation = `${formatLinear(a, a * b * k, 'x')} = 0`
      return {
        prompt: [
          ORTHONORMAL,
          joinFormulas(U + formatTuple(a, b), V + formatTuple('x', a * k)),
          'ما قيمة $x$ التي تجعلهما متعامدتين؟ | Pour quel $x$ sont-ils orthogonaux ? | For which $x$ are they orthogonal?',
        ],
        number: -b * k,
        distractors: [b * k, -a * k, -b],
        check: `dot([${a}, ${b}], [option, ${a * k}]) == 0`,
        hint: suggestFormula(`${U} ⋅ ${V} = 0`),
        explanation: [
          `${formatScaled(a, 'x')} + ${formatProduct(b, a * k)} = 0`,
          equation,
          `x = ${-b * k}`,
        ],
      }
    }),
    circleRadius: defineQuestion([4, 5], (random) => {
      const [[a, b], radius] = [drawSigned(random, 2, 5), random.integer(2, 7)]
      const c = a * a + b * b - radius ** 2
      return {
        prompt: [
          ORTHONORMAL,
          `${formatTerms([1, 'x^2'], [1, 'y^2'], [-2 * a, 'x'], [-2 * b, 'y'], [c, ''])} = 0`,
          'ما شعاع هذه الدائرة؟ | Quel est le rayon de ce cercle ? | What is the radius of this circle?',
        ],
        number: radius,
        check: `sqrt(${a * a} + ${b * b} - (${c}))`,
        hint: suggestFormula(
          `${formatPolynomial([1, -2 * a, 0])} = ${formatFactor(a)}^2 - ${a * a}`,
        ),
        explanation: `${formatFactor(a)}^2 + ${formatFactor(b, 'y')}^2 = ${radius ** 2}`,
        calculation: `R = ${formatRoot(radius ** 2)}`,
      }
    }),
    distance: defineQuestion([5], (random) => {
      const [[a, b], [x, y, c]] = [
        random.pick([
          [3, 4],
          [4, -3],
          [3, -4],
          [4, 3],
        ] as const),
        drawSigned(random, 3, 6),
      ]
      const value = a * x + b * y + c
      if (value === 0) return undefined
      return {
        prompt: [
          ORTHONORMAL,
          `(D)\\colon ${formatTerms([a, 'x'], [b, 'y'], [c, ''])} = 0`,
          `أحسب مسافة $A${formatTuple(x, y)}$ عن $(D)$. | Calcule la distance de $A${formatTuple(x, y)}$ à $(D)$. | Find the distance from $A${formatTuple(x, y)}$ to $(D)$.`,
        ],
        number: Math.abs(value) / 5,
        check: `distance([${x}, ${y}], [${a}, ${b}, ${c}])`,
        hint: suggestFormula(`d = ${fraction('|ax_A + by_A + c|', formatRoot('a^2 + b^2'))}`),
        calculation: `d = ${fraction(`|${formatSum(a * x, b * y, c)}|`, formatRoot(`${a * a} + ${b * b}`))} = ${fraction(Math.abs(value), 5)}`,
      }
    }),
  },
})
