import { formatPolynomial, formatTerms, fraction, parenthesize } from '../../../generation'
import { createSolutionCheck } from '../forms/secondary-checks'
import { createGraph, drawSigned, PYTHAGOREAN_TRIPLES } from '../forms/secondary-draws'
import { formatRadians, formatRoot, formatSum, formatTuple } from '../forms/secondary-notation'
import {
  askValue,
  CALCULATE,
  joinFormulas,
  suggestFirstStep,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import { formatExactValue } from '../forms/secondary-trigonometry'

const SPECIAL_ARGUMENTS = [30, 45, 60, 120, 135, 150, -30, -45, -60, -120, -135]
const ASK_ALGEBRAIC_FORM =
  'أكتب على الشكل الجبري: | Écris sous forme algébrique : | Write in the form $a + bi$:'

function formatComplex(real: number, imaginary: number): string {
  return formatTerms([real, ''], [imaginary, 'i'])
}

/** Returns the number of argument `degrees` and modulus 2 × `scale`, as TeX. */
function formatSpecialNumber(degrees: number, scale: number): string {
  const formatPart = (value: number, suffix: string): [number, string] => {
    const radicand = Math.round(4 * value ** 2)
    return [Math.sign(value) * scale, suffix + (radicand === 1 ? '' : formatRoot(radicand))]
  }
  const radians = (degrees * Math.PI) / 180
  return formatTerms(formatPart(Math.cos(radians), ''), formatPart(Math.sin(radians), 'i'))
}

export default defineSecondarySkill({
  order: 5,
  title: 'الأعداد العقدية | Nombres complexes | Complex numbers',
  remedial: 'mathematics-11-trigonometric-formulas',
  explanation: `نحسب بالأعداد $z = a + bi$ كالمعتاد، مع $i^2 = -1$. معيار $z$ هو $${formatRoot('a^2 + b^2')}$ ومرافقه $a - bi$. في الجداء نضرب المعيارين ونجمع العمدتين. | On calcule avec $z = a + bi$ comme d’habitude, sachant que $i^2 = -1$. Son module est $${formatRoot('a^2 + b^2')}$ et son conjugué $a - bi$. Dans un produit, les modules se multiplient et les arguments s’ajoutent. | Calculate with $z = a + bi$ as usual, using $i^2 = -1$. Its modulus is $${formatRoot('a^2 + b^2')}$ and its conjugate is $a - bi$. In a product, moduli multiply and arguments add.`,
  example: '(1 + 2i)(3 - i) = 3 - i + 6i - 2i^2 = 5 + 5i',
  forms: {
    affix: defineQuestion([1], (random) => {
      const [a, b] = drawSigned(random, 2, 4, 2)
      return {
        prompt:
          'ما لحق النقطة $M$؟ | Quelle est l’affixe du point $M$ ? | Which complex number does point $M$ represent?',
        picture: createGraph([], { points: { M: [a, b] }, axes: ['Re', 'Im'] }),
        answer: formatComplex(a, b),
        distractors: [formatComplex(b, a), formatComplex(a, -b), formatComplex(-a, b)],
        hint: 'الأفصول هو الجزء الحقيقي، والأرتوب هو الجزء التخيلي. | L’abscisse est la partie réelle, l’ordonnée la partie imaginaire. | The x-coordinate is the real part, and the y-coordinate the imaginary part.',
        explanation: `M${formatTuple(a, b)} ⇒ z = ${formatComplex(a, b)}`,
      }
    }),
    difference: defineQuestion([1], (random) => {
      const [a, b, c, d] = drawSigned(random, 4, 8)
      const expression = `(${formatComplex(a, b)}) - (${formatComplex(c, d)})`
      return {
        prompt: [ASK_ALGEBRAIC_FORM, expression],
        answer: formatComplex(a - c, b - d),
        distractors: [
          formatComplex(a - c, b + d),
          formatComplex(a + c, b + d),
          formatComplex(a + c, b - d),
        ],
        hint: suggestFirstStep(`${a} - ${parenthesize(c)}`),
        calculation: `${expression} = (${formatSum(a, -c)}) + (${formatSum(b, -d)})i`,
      }
    }),
    modulus: defineQuestion([1, 2], (random) => {
      const [[p, q, modulus], [first, second]] = [
        random.pick(PYTHAGOREAN_TRIPLES.slice(0, 6)),
        drawSigned(random, 2, 2),
      ]
      const [a, b] = [Math.sign(first) * p, Math.sign(second) * q]
      return {
        prompt: [`z = ${formatComplex(a, b)}`, askValue('|z|')],
        number: modulus,
        distractors: [modulus ** 2, p + q, Math.abs(p - q)],
        check: `abs(${formatComplex(a, b)})`,
        hint: suggestFormula(`|a + bi| = ${formatRoot('a^2 + b^2')}`),
        calculation: `|z| = ${formatRoot(`${p * p} + ${q * q}`)} = ${formatRoot(modulus ** 2)}`,
      }
    }),
    product: defineQuestion([2, 3], (random) => {
      const [a, b, c, d] = drawSigned(random, 4, 5)
      const expression = `(${formatComplex(a, b)})(${formatComplex(c, d)})`
      return {
        prompt: [ASK_ALGEBRAIC_FORM, expression],
        answer: formatComplex(a * c - b * d, a * d + b * c),
        distractors: [
          formatComplex(a * c + b * d, a * d + b * c),
          formatComplex(a * c, b * d),
          formatComplex(a * c - b * d, a * d - b * c),
        ],
        hint: 'أنشر، ثم أعوض $i^2$ بالعدد $-1$. | Développe, puis remplace $i^2$ par $-1$. | Expand, then replace $i^2$ with $-1$.',
        calculation: `${expression} = ${formatTerms([a * c, ''], [a * d, 'i'], [b * c, 'i'], [b * d, 'i^2'])}`,
      }
    }),
    quotient: defineQuestion([3, 4], (random) => {
      const [[a, b], c, d] = [drawSigned(random, 2, 4), random.integer(1, 3), random.nonZero(-2, 2)]
      const [numerator, conjugate, norm] = [
        formatComplex(a * c - b * d, a * d + b * c),
        formatComplex(c, -d),
        c * c + d * d,
      ]
      const expression = fraction(numerator, formatComplex(c, d))
      return {
        prompt: [ASK_ALGEBRAIC_FORM, expression],
        answer: formatComplex(a, b),
        distractors: [formatComplex(a, -b), formatComplex(norm * a, norm * b), formatComplex(b, a)],
        hint: `أضرب البسط والمقام في مرافق $${formatComplex(c, d)}$. | Multiplie en haut et en bas par le conjugué de $${formatComplex(c, d)}$. | Multiply top and bottom by the conjugate of $${formatComplex(c, d)}$.`,
        calculation: `${expression} = ${fraction(`(${numerator})(${conjugate})`, `${c * c} + ${d * d}`)} = ${fraction(formatComplex(norm * a, norm * b), norm)}`,
      }
    }),
    argument: defineQuestion([3, 4, 5], (random, difficulty) => {
      const [degrees, scale] = [
        random.pick(SPECIAL_ARGUMENTS.slice(0, difficulty === 3 ? 3 : undefined)),
        random.integer(1, 3),
      ]
      const z = formatSpecialNumber(degrees, scale)
      return {
        prompt: [
          `z = ${z}`,
          'أي هذه الأعداد عمدة للعدد $z$؟ | Quel réel est un argument de $z$ ? | Which number is an argument of $z$?',
        ],
        answer: formatRadians(degrees, 180),
        distractors: [-degrees, 90 - degrees, Math.sign(degrees) * 180 - degrees, degrees - 180]
          .filter((angle) => (angle - degrees) % 360 !== 0)
          .map((angle) => formatRadians(angle, 180)),
        check: `arg(${z})`,
        hint: suggestFirstStep('|z|'),
        explanation: [
          `|z| = ${2 * scale}`,
          joinFormulas(
            `\\cos θ = ${formatExactValue('cos', degrees)}`,
            `\\sin θ = ${formatExactValue('sin', degrees)}`,
          ),
        ],
        calculation: 'θ',
      }
    }),
    equation: defineQuestion([2, 4, 5], (random, difficulty) => {
      const [a, b] = [
        difficulty === 2 ? 0 : random.nonZero(-4, 4),
        random.integer(difficulty === 2 ? 2 : 1, difficulty === 2 ? 9 : 5),
      ]
      const expression = formatPolynomial([1, -2 * a, a * a + b * b], 'z')
      return {
        prompt: [
          'أي هذه الأعداد حل لهذه المعادلة؟ | Quel nombre est solution de cette équation ? | Which number is a solution of this equation?',
          `${expression} = 0`,
        ],
        answer: formatComplex(a, b),
        distractors: [
          formatComplex(-a, b),
          formatComplex(2 * a, 2 * b),
          formatComplex(a, b * b),
          a - b,
        ],
        check: createSolutionCheck(`${expression} = 0`, 'z'),
        hint: suggestFirstStep('Δ'),
        explanation: `Δ = ${-4 * b * b} = (${2 * b}i)^2`,
        calculation: `z = ${fraction(formatComplex(2 * a, 2 * b), 2)}`,
      }
    }),
    power: defineQuestion([5], (random) => {
      const [degrees, n] = random.pick([
        [60, 3],
        [60, 6],
        [-60, 3],
        [30, 6],
        [-30, 6],
        [45, 4],
        [120, 3],
        [135, 4],
        [-45, 8],
      ] as const)
      const expression = `(${formatSpecialNumber(degrees, 1)})^{${n}}`
      const formatExponential = (angle: number) =>
        `e^{${angle < 0 ? '-' : ''}i${formatRadians(Math.abs(angle), 180)}}`
      return {
        prompt: [CALCULATE, expression],
        number: 2 ** n * (-1) ** ((degrees * n) / 180),
        check: expression,
        hint: suggestFormula('(re^{iθ})^n = r^n e^{inθ}'),
        explanation: `${formatSpecialNumber(degrees, 1)} = 2${formatExponential(degrees)}`,
        calculation: `2^${n} ${formatExponential(degrees * n)}`,
      }
    }),
    rotation: defineQuestion([5], (random) => {
      const [a, b, c, d] = drawSigned(random, 4, 5)
      const [centre, z] = [formatComplex(c, d), formatComplex(a, b)]
      return {
        prompt: `ما لحق صورة $M(${z})$ بالدوران الذي مركزه $A(${centre})$ وزاويته $${formatRadians(1, 2)}$؟ | Quelle est l’affixe de l’image de $M(${z})$ par la rotation de centre $A(${centre})$ et d’angle $${formatRadians(1, 2)}$ ? | What is the image of $M(${z})$ under the rotation about $A(${centre})$ through $${formatRadians(1, 2)}$?`,
        answer: formatComplex(c - b + d, d + a - c),
        distractors: [
          formatComplex(c + b - d, d - a + c),
          formatComplex(d - b, a - c),
          formatComplex(-b, a),
        ],
        check: `${centre} + exp(i * pi / 2) * (${z} - (${centre}))`,
        hint: suggestFormula("z' - z_A = i(z - z_A)"),
        explanation: `z - z_A = ${formatComplex(a - c, b - d)}`,
        calculation: `z' = ${centre} + i(${formatComplex(a - c, b - d)})`,
      }
    }),
  },
})
