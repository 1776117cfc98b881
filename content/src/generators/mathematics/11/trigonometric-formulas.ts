import { formatTerms, fraction, reduceFraction } from '../../../generation'
import {
  formatCall,
  formatGroup,
  formatProduct,
  formatRadians,
  formatRoot,
  formatScaled,
  formatSigned,
} from '../forms/secondary-notation'
import {
  askValue,
  CALCULATE,
  joinFormulas,
  SIMPLIFY,
  suggestFactor,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import {
  askExactValue,
  askTrigonometricEquation,
  COMMON_VALUES,
  formatExactValue,
} from '../forms/secondary-trigonometry'

const ADDITION_FORMULAS = [
  { name: 'cos', sign: 1, rule: '\\cos(a)\\cos(b) - \\sin(a)\\sin(b)' },
  { name: 'cos', sign: -1, rule: '\\cos(a)\\cos(b) + \\sin(a)\\sin(b)' },
  { name: 'sin', sign: 1, rule: '\\sin(a)\\cos(b) + \\cos(a)\\sin(b)' },
  { name: 'sin', sign: -1, rule: '\\sin(a)\\cos(b) - \\cos(a)\\sin(b)' },
] as const

function fillRule(rule: string, a: string, b: string): string {
  return rule.replaceAll('(a)', formatGroup(a)).replaceAll('(b)', formatGroup(b))
}

function suggestAdditionFormula(a: string, b: string): string {
  return `أستعمل صيغة تحويل مع $a = ${a}$ و $b = ${b}$. | Utilise une formule d’addition avec $a = ${a}$ et $b = ${b}$. | Use an addition formula with $a = ${a}$ and $b = ${b}$.`
}

export default defineSecondarySkill({
  order: 5,
  title: 'الحساب المثلثي: صيغ التحويل | Formules de trigonométrie | Trigonometric formulas',
  remedial: 'mathematics-10-trigonometry',
  explanation:
    'تعطي صيغ التحويل الجيب وجيب التمام لمجموع زاويتين أو لفرقهما. بأخذ $a = b$ نجد $\\sin(2a) = 2\\sin(a)\\cos(a)$ و $\\cos(2a) = 2\\cos^2(a) - 1$. | Les formules d’addition donnent le sinus et le cosinus d’une somme ou d’une différence. Avec $a = b$, on obtient $\\sin(2a) = 2\\sin(a)\\cos(a)$ et $\\cos(2a) = 2\\cos^2(a) - 1$. | The addition formulas give the sine and cosine of a sum or difference. With $a = b$ they give $\\sin(2a) = 2\\sin(a)\\cos(a)$ and $\\cos(2a) = 2\\cos^2(a) - 1$.',
  example: [
    `\\cos(a + b) = ${ADDITION_FORMULAS[0].rule}`,
    `\\sin(a + b) = ${ADDITION_FORMULAS[2].rule}`,
  ],
  forms: {
    exactValue: defineQuestion([1], (random) => askExactValue(random, [30, 45, 60, 120, 135, 150])),
    recognise: defineQuestion([1, 2], (random) => {
      const [{ name, sign, rule }, b] = [random.pick(ADDITION_FORMULAS), random.integer(1, 3)]
      const a = b + random.integer(1, 4)
      const [first, second] = [formatScaled(a, 'x'), formatScaled(b, 'x')]
      const formatResult = (callee: string, direction: number) =>
        formatCall(callee, formatScaled(a + direction * b, 'x'))
      return {
        prompt: [SIMPLIFY, fillRule(rule, first, second)],
        answer: formatResult(name, sign),
        distractors: ADDITION_FORMULAS.map((other) => formatResult(other.name, other.sign)),
        check: fillRule(rule, first, second),
        hint: suggestAdditionFormula(first, second),
        explanation: `${rule} = ${formatCall(name, formatTerms([1, 'a'], [sign, 'b']))}`,
        calculation: formatCall(name, `${first} ${formatSigned(sign * b, 'x')}`),
      }
    }),
    evaluate: defineQuestion([2, 3], (random) => {
      const [{ name, sign, rule }, total, b] = [
        random.pick(ADDITION_FORMULAS),
        random.pick([30, 45, 60]),
        random.pick([10, 20, 25]),
      ]
      const a = total - sign * b
      return {
        prompt: [CALCULATE, fillRule(rule, `${a}°`, `${b}°`)],
        answer: formatExactValue(name, total),
        distractors: COMMON_VALUES,
        check: fillRule(rule, `${a}°`, `${b}°`),
        hint: suggestAdditionFormula(`${a}°`, `${b}°`),
        explanation: `${rule} = ${formatCall(name, formatTerms([1, 'a'], [sign, 'b']))}`,
        calculation: `a ${formatSigned(sign, 'b')} = ${total}° ⇒ ${formatCall(name, `${total}°`)}`,
      }
    }),
    doubleCosine: defineQuestion([3, 4, 5], (random, difficulty) => {
      const [name, p, q] = [
        difficulty === 3 ? 'cos' : random.pick(['sin', 'cos']),
        random.integer(1, 4),
        random.pick([3, 5, 7]),
      ]
      if (p >= q) return undefined
      const [sign, square] = [name === 'cos' ? 1 : -1, `${formatGroup(fraction(p, q))}^2`]
      return {
        prompt: [`\\${name}(x) = ${fraction(p, q)}`, askValue('\\cos(2x)')],
        answer: reduceFraction(sign * (2 * p * p - q * q), q * q),
        distractors: [
          reduceFraction(sign * (q * q - 2 * p * p), q * q),
          reduceFraction(2 * p, q),
          reduceFraction(sign * (p * p - q * q), q * q),
        ],
        check: `cos(2 * a${name}(${p} / ${q}))`,
        hint: suggestFormula(`\\cos(2x) = ${sign > 0 ? '2\\cos^2(x) - 1' : '1 - 2\\sin^2(x)'}`),
        calculation: `\\cos(2x) = ${sign > 0 ? `2 × ${square} - 1` : `1 - 2 × ${square}`}`,
      }
    }),
    doubleSine: defineQuestion([2, 4], (random) => {
      const [sine, cosine] = random.pick([
        [0.6, 0.8],
        [0.8, 0.6],
        [0.6, -0.8],
        [-0.8, 0.6],
        [-0.6, -0.8],
        [0.8, -0.6],
        [-0.6, 0.8],
        [-0.8, -0.6],
      ] as const)
      return {
        prompt: [joinFormulas(`\\sin(x) = ${sine}`, `\\cos(x) = ${cosine}`), askValue('\\sin(2x)')],
        number: 2 * sine * cosine,
        hint: suggestFormula('\\sin(2x) = 2\\sin(x)\\cos(x)'),
        calculation: `\\sin(2x) = ${formatProduct(2, sine, cosine)}`,
      }
    }),
    tangent: defineQuestion([4, 5], (random) => {
      const [a, b] = random.integers(2, 2, 7)
      return {
        prompt: [joinFormulas(`\\tan(a) = ${a}`, `\\tan(b) = ${b}`), askValue('\\tan(a + b)')],
        answer: reduceFraction(a + b, 1 - a * b),
        distractors: [a + b, reduceFraction(a + b, 1 + a * b), reduceFraction(a - b, 1 + a * b)],
        check: `tan(atan(${a}) + atan(${b}))`,
        hint: suggestFormula(
          `\\tan(a + b) = ${fraction('\\tan a + \\tan b', '1 - \\tan a \\tan b')}`,
        ),
        calculation: `\\tan(a + b) = ${fraction(`${a} + ${b}`, `1 - ${a} × ${b}`)}`,
      }
    }),
    equation: defineQuestion([3], askTrigonometricEquation),
    transform: defineQuestion([5], (random) => {
      const [k, sign, degrees] = [random.integer(1, 4), random.pick([1, -1]), random.pick([30, 60])]
      const [cosine, sine] =
        degrees === 30
          ? [`${formatRoot(3)}\\cos(x)`, '\\sin(x)']
          : ['\\cos(x)', `${formatRoot(3)}\\sin(x)`]
      const expression = formatTerms([k, cosine], [sign * k, sine])
      const formatResult = (direction: number, angle: number) =>
        `${2 * k}${formatCall('cos', `x ${formatSigned(direction, formatRadians(angle, 180))}`)}`
      return {
        prompt: [
          'أكتب على شكل جيب تمام واحد: | Écris à l’aide d’un seul cosinus : | Write as a single cosine:',
          expression,
        ],
        answer: formatResult(-sign, degrees),
        distractors: [
          formatResult(sign, degrees),
          formatResult(-sign, 90 - degrees),
          formatResult(sign, 90 - degrees),
        ],
        check: expression,
        hint: suggestFactor(2 * k),
        explanation: [
          `r = ${formatRoot(`${k * k} + ${3 * k * k}`)} = ${2 * k}`,
          joinFormulas(
            `\\cos α = ${formatExactValue('cos', degrees)}`,
            `\\sin α = ${formatExactValue('sin', sign * degrees)}`,
          ),
          `α = ${formatRadians(sign * degrees, 180)}`,
        ],
        calculation: 'r\\cos(x - α)',
      }
    }),
  },
})
