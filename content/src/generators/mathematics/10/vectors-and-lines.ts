import { formatTerms, fraction, getGreatestCommonDivisor } from '../../../generation'
import { drawSigned } from '../forms/secondary-draws'
import {
  formatFactor,
  formatProduct,
  formatSigned,
  formatSystem,
  formatTuple,
  formatVector,
} from '../forms/secondary-notation'
import {
  askCoordinates,
  askValue,
  joinFormulas,
  suggestFirstStep,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import { askChasles, askVectorCoordinates, askVectorMultiple } from '../forms/secondary-vectors'

const [U, V] = [formatVector('u'), formatVector('v')]
const DETERMINANT = `\\det(${U}, ${V})`

function formatLine(a: number, b: number, c: number): string {
  return `${formatTerms([a, 'x'], [b, 'y'], [c, ''])} = 0`
}

export default defineSecondarySkill({
  order: 3,
  title:
    'المتجهات والمستقيم في المستوى | Vecteurs et droites du plan | Vectors and lines in the plane',
  remedial: 'mathematics-9-coordinates-and-lines',
  explanation: `تكون متجهتان مستقيميتين إذا انعدمت محددتهما $xy' - x'y$. المستقيم $ax + by + c = 0$ موجه بالمتجهة $${U}(-b ; a)$. | Deux vecteurs sont colinéaires si leur déterminant $xy' - x'y$ est nul. La droite $ax + by + c = 0$ a pour vecteur directeur $${U}(-b ; a)$. | Two vectors are collinear when their determinant $xy' - x'y$ is zero. The line $ax + by + c = 0$ has direction vector $${U}(-b ; a)$.`,
  example: [joinFormulas(`${U}(2 ; 3)`, `${V}(4 ; 6)`), `${DETERMINANT} = 2 × 6 - 4 × 3 = 0`],
  forms: {
    coordinates: defineQuestion([1], askVectorCoordinates),
    multiple: defineQuestion([1, 2], (random) => askVectorMultiple(random, true)),
    chasles: defineQuestion([1, 2], (random, difficulty) => askChasles(random, 3, difficulty > 1)),
    combination: defineQuestion([2, 3], (random) => {
      const [[a, b, c, d], [p, q]] = [drawSigned(random, 4, 5), random.integers(2, 2, 4)]
      return {
        prompt: [
          joinFormulas(U + formatTuple(a, b), V + formatTuple(c, d)),
          askCoordinates(`${p}${U} - ${q}${V}`),
        ],
        answer: formatTuple(p * a - q * c, p * b - q * d),
        distractors: [
          formatTuple(p * a + q * c, p * b + q * d),
          formatTuple(p * a - q * c, p * b + q * d),
          formatTuple(a - c, b - d),
        ],
        hint: suggestFirstStep(`${p}${U}`),
        explanation: [
          `${formatProduct(p, a)} - ${formatProduct(q, c)} = ${p * a - q * c}`,
          `${formatProduct(p, b)} - ${formatProduct(q, d)} = ${p * b - q * d}`,
        ],
      }
    }),
    determinant: defineQuestion([2, 3], (random) => {
      const [a, b, c, d] = drawSigned(random, 4, 7)
      return {
        prompt: [joinFormulas(U + formatTuple(a, b), V + formatTuple(c, d)), askValue(DETERMINANT)],
        number: a * d - b * c,
        distractors: [a * d + b * c, a * c + b * d, b * c - a * d],
        check: `det([[${a}, ${c}], [${b}, ${d}]])`,
        hint: suggestFormula(`${DETERMINANT} = xy' - x'y`),
        calculation: `${formatProduct(a, d)} - ${formatProduct(c, b)}`,
      }
    }),
    directionVector: defineQuestion([3, 4], (random) => {
      const [a, [b, c]] = [random.integer(1, 6), drawSigned(random, 2, 7)]
      if (a === Math.abs(b)) return undefined
      return {
        prompt: [
          'أي متجهة توجه هذا المستقيم؟ | Quel vecteur dirige cette droite ? | Which vector is a direction vector of this line?',
          formatLine(a, b, c),
        ],
        answer: formatTuple(-b, a),
        distractors: [formatTuple(a, b), formatTuple(b, a), formatTuple(a, -b)],
        hint: `أبحث عن تنقل لا يغير قيمة $${formatTerms([a, 'x'], [b, 'y'])}$. | Cherche un déplacement qui ne change pas $${formatTerms([a, 'x'], [b, 'y'])}$. | Look for a move that leaves $${formatTerms([a, 'x'], [b, 'y'])}$ unchanged.`,
        explanation: [joinFormulas(`a = ${a}`, `b = ${b}`), `(-b ; a) = ${formatTuple(-b, a)}`],
      }
    }),
    collinear: defineQuestion([4, 5], (random) => {
      const [[a, b], [p, q]] = [drawSigned(random, 2, 4), drawSigned(random, 2, 3)]
      return {
        prompt: [
          joinFormulas(U + formatTuple(p * a, p * b), V + formatTuple('m', q * b)),
          'ما قيمة $m$ التي تجعلهما مستقيميتين؟ | Pour quel $m$ sont-ils colinéaires ? | For which $m$ are they collinear?',
        ],
        number: q * a,
        hint: suggestFormula(`${DETERMINANT} = 0`),
        explanation: `${formatProduct(p * a, q * b)} ${formatSigned(-p * b, 'm')} = 0`,
        calculation: `m = ${fraction(formatProduct(p * a, q * b), p * b)}`,
      }
    }),
    equation: defineQuestion([5], (random) => {
      const [a, [b, x, y]] = [random.integer(1, 5), drawSigned(random, 3, 5)]
      const c = -a * x - b * y
      if (getGreatestCommonDivisor(a, b) > 1 || a === Math.abs(b) || c === 0) return undefined
      return {
        prompt: `ما معادلة المستقيم المار من $A${formatTuple(x, y)}$ والموجه بالمتجهة $${U + formatTuple(-b, a)}$؟ | Quelle est une équation de la droite passant par $A${formatTuple(x, y)}$ et dirigée par $${U + formatTuple(-b, a)}$ ? | Which equation gives the line through $A${formatTuple(x, y)}$ with direction $${U + formatTuple(-b, a)}$?`,
        answer: formatLine(a, b, c),
        distractors: [
          formatLine(a, b, -c),
          formatLine(-b, a, b * x - a * y),
          formatLine(a, -b, b * y - a * x),
        ],
        hint: suggestFormula(`\\det(${formatVector('AM')}, ${U}) = 0`),
        explanation: [
          `${formatTerms([a, formatFactor(x)], [b, formatFactor(y, 'y')])} = 0`,
          formatLine(a, b, c),
        ],
      }
    }),
    parametric: defineQuestion([4, 5], (random) => {
      const [x, y, a, b, t] = drawSigned(random, 5, 6)
      return {
        prompt: [
          formatSystem(
            `x = ${formatTerms([x, ''], [a, 't'])}`,
            `y = ${formatTerms([y, ''], [b, 't'])}`,
          ),
          `ما أرتوب نقطة هذا المستقيم التي أفصولها $${x + a * t}$؟ | Quelle est l’ordonnée du point de cette droite d’abscisse $${x + a * t}$ ? | Which value of $y$ goes with $x = ${x + a * t}$ on this line?`,
        ],
        number: y + b * t,
        check: `${y} + (${b}) * (${x + a * t} - (${x})) / (${a})`,
        hint: suggestFirstStep('t'),
        explanation: `${formatTerms([x, ''], [a, 't'])} = ${x + a * t} ⇔ t = ${t}`,
        calculation: `y = ${y} + ${formatProduct(b, t)}`,
      }
    }),
  },
})
