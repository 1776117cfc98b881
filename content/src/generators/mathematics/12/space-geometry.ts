import { formatPolynomial, formatTerms, fraction, type Random } from '../../../generation'
import { drawSigned } from '../forms/secondary-draws'
import {
  formatFactor,
  formatLinear,
  formatProduct,
  formatRoot,
  formatSigned,
  formatSum,
  formatSystem,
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
import { drawRightSides } from '../forms/secondary-triangles'
import { describePoints } from '../forms/secondary-vectors'

const [U, V] = [formatVector('u'), formatVector('v')]
const DIRECT_FRAME =
  'في معلم متعامد ممنظم مباشر: | Dans un repère orthonormé direct : | In a right-handed orthonormal system:'
const INTEGER_NORMS = [
  [1, 2, 2, 3],
  [2, 1, 2, 3],
  [2, 2, 1, 3],
  [2, 3, 6, 7],
  [6, 2, 3, 7],
  [1, 4, 8, 9],
  [4, 4, 7, 9],
] as const

function formatPlane([a, b, c]: readonly [number, number, number], d: number): string {
  return `${formatTerms([a, 'x'], [b, 'y'], [c, 'z'], [d, ''])} = 0`
}

/** Returns the coordinates of a vector, followed by its norm, which is an integer. */
function drawIntegerNorm(random: Random): [number, number, number, number] {
  const [a, b, c, norm] = random.pick(INTEGER_NORMS)
  return [a, b * random.pick([1, -1]), c * random.pick([1, -1]), norm]
}

export default defineSecondarySkill({
  order: 7,
  title: 'الهندسة الفضائية | Géométrie dans l’espace | Geometry in space',
  remedial: 'mathematics-11-barycentre-and-dot-product',
  explanation: `في معلم متعامد ممنظم، $${U} ⋅ ${V} = xx' + yy' + zz'$. المتجهة $${formatVector('n')}(a ; b ; c)$ منظمية على المستوى $ax + by + cz + d = 0$. الجداء المتجهي لمتجهتين عمودي على كل منهما. | En repère orthonormé, $${U} ⋅ ${V} = xx' + yy' + zz'$. Le vecteur $${formatVector('n')}(a ; b ; c)$ est normal au plan $ax + by + cz + d = 0$. Le produit vectoriel de deux vecteurs est orthogonal à chacun d’eux. | In orthonormal axes, $${U} ⋅ ${V} = xx' + yy' + zz'$. The vector $${formatVector('n')}(a ; b ; c)$ is normal to the plane $ax + by + cz + d = 0$. The cross product of two vectors is orthogonal to both.`,
  example: [joinFormulas(`${U}(1 ; 2 ; -1)`, `${V}(3 ; 0 ; 3)`), `${U} ⋅ ${V} = 3 + 0 - 3 = 0`],
  forms: {
    dotProduct: defineQuestion([1, 2], (random) => {
      const [[a, b, c], [d, e, f]] = [drawSigned(random, 3, 5), drawSigned(random, 3, 5)]
      return {
        prompt: [
          ORTHONORMAL,
          joinFormulas(U + formatTuple(a, b, c), V + formatTuple(d, e, f)),
          askValue(`${U} ⋅ ${V}`),
        ],
        number: a * d + b * e + c * f,
        distractors: [a * d + b * e, a * d - b * e + c * f, a + b + c + d + e + f],
        check: `dot([${a}, ${b}, ${c}], [${d}, ${e}, ${f}])`,
        hint: suggestFormula(`${U} ⋅ ${V} = xx' + yy' + zz'`),
        calculation: `${U} ⋅ ${V} = ${formatSum(a * d, b * e, c * f)}`,
      }
    }),
    distance: defineQuestion([1, 2], (random) => {
      const [[a, b, c, norm], [x, y, z]] = [drawIntegerNorm(random), drawSigned(random, 3, 4)]
      return {
        prompt: [
          ORTHONORMAL,
          describePoints({ A: [x, y, z], B: [x + a, y + b, z + c] }),
          askValue('AB'),
        ],
        number: norm,
        distractors: [norm ** 2, a + Math.abs(b) + Math.abs(c), norm + 1],
        hint: askCoordinates(formatVector('AB')),
        explanation: formatVector('AB') + formatTuple(a, b, c),
        calculation: `AB = ${formatRoot(`${a * a} + ${b * b} + ${c * c}`)}`,
      }
    }),
    normal: defineQuestion([1], (random) => {
      const [a, b, c, d] = drawSigned(random, 4, 7)
      return {
        prompt: [
          ORTHONORMAL,
          formatPlane([a, b, c], d),
          'أي هذه المتجهات منظمية على هذا المستوى؟ | Quel vecteur est normal à ce plan ? | Which vector is normal to this plane?',
        ],
        answer: formatTuple(a, b, c),
        distractors: [formatTuple(b, c, d), formatTuple(a, -b, c), formatTuple(-b, a, 0)],
        hint: `الثابتة $${d}$ لا تؤثر في اتجاه المستوى. | La constante $${d}$ ne change pas la direction du plan. | The constant $${d}$ does not affect the direction of the plane.`,
        explanation: [
          'نقرأ معاملات $x$ و $y$ و $z$. | On lit les coefficients de $x$, $y$ et $z$. | Read the coefficients of $x$, $y$ and $z$.',
          formatVector('n') + formatTuple(a, b, c),
        ],
      }
    }),
    plane: defineQuestion([2, 3], (random) => {
      const [[a, b, c], [x, y, z]] = [drawSigned(random, 3, 4), drawSigned(random, 3, 4)]
      const [total, left] = [a * x + b * y + c * z, formatTerms([a, 'x'], [b, 'y'], [c, 'z'])]
      return {
        prompt: [
          `${left} + d = 0`,
          `يمر هذا المستوى من $A${formatTuple(x, y, z)}$. أحدد $d$. | Ce plan passe par $A${formatTuple(x, y, z)}$. Détermine $d$. | This plane passes through $A${formatTuple(x, y, z)}$. Find $d$.`,
        ],
        number: -total,
        distractors: [total, -a * x - b * y, -x - y - z],
        check: `dot([${a}, ${b}, ${c}], [${x}, ${y}, ${z}]) + option == 0`,
        hint: 'إحداثيات $A$ تحقق معادلة المستوى. | Les coordonnées de $A$ vérifient l’équation du plan. | The coordinates of $A$ satisfy the equation of the plane.',
        explanation: `${formatSum(a * x, b * y, c * z)} + d = 0`,
        calculation: 'd',
      }
    }),
    sphereCentre: defineQuestion([3, 4], (random) => {
      const [[a, b, c], radius] = [drawSigned(random, 3, 4), random.integer(2, 6)]
      return {
        prompt: [
          ORTHONORMAL,
          `x^2 + y^2 + z^2 ${[formatSigned(-2 * a, 'x'), formatSigned(-2 * b, 'y'), formatSigned(-2 * c, 'z')].join(' ')} = ${radius ** 2 - a * a - b * b - c * c}`,
          'ما مركز هذه الفلكة؟ | Quel est le centre de cette sphère ? | What is the centre of this sphere?',
        ],
        answer: formatTuple(a, b, c),
        distractors: [
          formatTuple(-a, -b, -c),
          formatTuple(2 * a, 2 * b, 2 * c),
          formatTuple(-2 * a, -2 * b, -2 * c),
        ],
        hint: suggestFormula(
          `${formatPolynomial([1, -2 * a, 0])} = ${formatFactor(a)}^2 - ${a * a}`,
        ),
        explanation: `${formatFactor(a)}^2 + ${formatFactor(b, 'y')}^2 + ${formatFactor(c, 'z')}^2 = ${radius ** 2}`,
      }
    }),
    crossProduct: defineQuestion([3, 4, 5], (random) => {
      const [[a, b, c], [d, e, f]] = [drawSigned(random, 3, 3), drawSigned(random, 3, 4)]
      const [x, y, z] = [b * f - c * e, c * d - a * f, a * e - b * d]
      if (x * y * z === 0) return undefined
      return {
        prompt: [
          DIRECT_FRAME,
          joinFormulas(U + formatTuple(a, b, c), V + formatTuple(d, e, f)),
          `أحسب الجداء المتجهي [[$${U} ∧ ${V}$::للمتجهتين]]. | Calcule le produit vectoriel [[$${U} ∧ ${V}$::de u par v]]. | Find the cross product [[$${U} ∧ ${V}$::of u and v]].`,
        ],
        answer: formatTuple(x, y, z),
        distractors: [
          formatTuple(x, -y, z),
          formatTuple(-x, -y, -z),
          formatTuple(a * d, b * e, c * f),
        ],
        hint: suggestFormula("(yz' - zy' ; zx' - xz' ; xy' - yx')"),
        explanation: [
          `${formatProduct(b, f)} - ${formatProduct(c, e)} = ${x}`,
          `${formatProduct(c, d)} - ${formatProduct(a, f)} = ${y}`,
          `${formatProduct(a, e)} - ${formatProduct(b, d)} = ${z}`,
        ],
      }
    }),
    planeDistance: defineQuestion([4, 5], (random) => {
      const [[a, b, c, norm], [x, y, z], offset] = [
        drawIntegerNorm(random),
        drawSigned(random, 3, 3),
        random.nonZero(-4, 4),
      ]
      const d = offset * norm - a * x - b * y - c * z
      return {
        prompt: [
          ORTHONORMAL,
          formatPlane([a, b, c], d),
          `ما مسافة $A${formatTuple(x, y, z)}$ عن هذا المستوى؟ | Quelle est la distance de $A${formatTuple(x, y, z)}$ à ce plan ? | How far is $A${formatTuple(x, y, z)}$ from this plane?`,
        ],
        number: Math.abs(offset),
        check: `abs(dot([${a}, ${b}, ${c}, ${d}], [${x}, ${y}, ${z}, 1])) / norm([${a}, ${b}, ${c}])`,
        hint: suggestFormula(fraction('|ax_A + by_A + cz_A + d|', formatRoot('a^2 + b^2 + c^2'))),
        calculation: `${fraction(`|{${formatSum(a * x, b * y, c * z, d)}}|`, formatRoot(`${a * a} + ${b * b} + ${c * c}`))} = ${fraction(Math.abs(offset * norm), norm)}`,
      }
    }),
    section: defineQuestion([5], (random) => {
      const [radius, distance, sphereRadius] = drawRightSides(random)
      const height = random.nonZero(-4, 4)
      return {
        prompt: [
          ORTHONORMAL,
          `x^2 + y^2 + ${formatFactor(height, 'z')}^2 = ${sphereRadius ** 2}`,
          `يقطع المستوى $z = ${height + distance}$ هذه الفلكة وفق دائرة. ما شعاعها؟ | Le plan $z = ${height + distance}$ coupe cette sphère selon un cercle. Quel est son rayon ? | The plane $z = ${height + distance}$ cuts this sphere in a circle. What is its radius?`,
        ],
        number: radius,
        hint: suggestFormula('r^2 + d^2 = R^2'),
        explanation: joinFormulas(`R = ${sphereRadius}`, `d = ${distance}`),
        calculation: `r = ${formatRoot(`${sphereRadius ** 2} - ${distance ** 2}`)}`,
        explanationPicture: {
          type: 'figure',
          points: { o: [0, 0], h: [0, 3], m: [4, 3], p: [-4, 3] },
          circles: [['o', 5]],
          lines: ['pm'],
          dashed: ['hom'],
          rightAngles: ['ohm'],
          sides: { oh: 'd', om: 'R', hm: 'r' },
        },
      }
    }),
    lineIntersection: defineQuestion([5], (random) => {
      const [[a, b, c], [x, y, z], t] = [
        drawSigned(random, 3, 3),
        drawSigned(random, 3, 4),
        random.nonZero(-3, 3),
      ]
      const [rate, start] = [a + b + c, x + y + z]
      if (rate === 0) return undefined
      const plane = formatPlane([1, 1, 1], -start - rate * t)
      return {
        prompt: [
          formatSystem(
            `x = ${formatTerms([x, ''], [a, 't'])}`,
            `y = ${formatTerms([y, ''], [b, 't'])}`,
            `z = ${formatTerms([z, ''], [c, 't'])}`,
          ),
          `عند أي قيمة للبارامتر $t$ يقطع هذا المستقيم المستوى $${plane}$؟ | Pour quelle valeur de $t$ cette droite coupe-t-elle le plan $${plane}$ ? | For which value of $t$ does this line meet the plane $${plane}$?`,
        ],
        number: t,
        check: `sum([${x}, ${y}, ${z}] + option * [${a}, ${b}, ${c}]) == ${start + rate * t}`,
        hint: 'أعوض $x$ و $y$ و $z$ بتعابيرها في معادلة المستوى. | Remplace $x$, $y$ et $z$ par leurs expressions dans l’équation du plan. | Substitute the expressions for $x$, $y$ and $z$ into the plane’s equation.',
        explanation: `${formatLinear(rate, -rate * t, 't')} = 0`,
        calculation: 't',
      }
    }),
  },
})
