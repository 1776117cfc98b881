import {
  formatPolynomial,
  formatTerms,
  fraction,
  parenthesize,
  reduceFraction,
  sampleCurve,
} from '../../../generation'
import { createIntegralCheck } from '../forms/secondary-checks'
import { drawBounds, drawSigned } from '../forms/secondary-draws'
import { CURVE_INTRODUCTION } from '../forms/secondary-functions'
import {
  formatCall,
  formatInterval,
  formatLinear,
  formatPower,
  formatScaled,
} from '../forms/secondary-notation'
import {
  askValue,
  joinAlternatives,
  joinFormulas,
  SOLVE_EQUATION,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

const CALCULATE_INTEGRAL = 'أحسب التكامل: | Calcule l’intégrale : | Evaluate the integral:'

function formatIntegral(expression: string, from: number | string, to: number | string): string {
  return `\\int_{${from}}^{${to}} ${expression}\\,dx`
}

function formatBracket(primitive: string, from: number | string, to: number | string): string {
  return `\\left[${primitive}\\right]_{${from}}^{${to}}`
}

function suggestPrimitive(expression: string): string {
  return `أبحث عن دالة مشتقتها $${expression}$. | Cherche une fonction dont la dérivée est $${expression}$. | Look for a function whose derivative is $${expression}$.`
}

export default defineSecondarySkill({
  order: 6,
  title:
    'التكامل والمعادلات التفاضلية | Intégrales et équations différentielles | Integrals and differential equations',
  remedial: 'mathematics-12-derivatives',
  explanation: `إذا كانت $F$ دالة أصلية للدالة $f$ فإن $${formatIntegral('f(x)', 'a', 'b')} = F(b) - F(a)$. تكامل دالة موجبة هو المساحة تحت منحناها. حلول المعادلة $y' = ay$ هي الدوال $ke^{ax}$. | Si $F$ est une primitive de $f$, alors $${formatIntegral('f(x)', 'a', 'b')} = F(b) - F(a)$. L’intégrale d’une fonction positive est l’aire sous sa courbe. Les solutions de $y' = ay$ sont les fonctions $ke^{ax}$. | If $F$ is an antiderivative of $f$, then $${formatIntegral('f(x)', 'a', 'b')} = F(b) - F(a)$. The integral of a positive function is the area under its graph. The solutions of $y' = ay$ are the functions $ke^{ax}$.`,
  example: `${formatIntegral('2x', 1, 3)} = ${formatBracket('x^2', 1, 3)} = 9 - 1 = 8`,
  forms: {
    primitive: defineQuestion([1, 2], (random, difficulty) => {
      const [[a, b], n] = [drawSigned(random, 2, 6), difficulty + 1]
      const formatOption = (coefficient: number, degree: number, tail: number) =>
        formatTerms([coefficient, formatPower('x', degree)], [tail, 'x'])
      const expression = formatTerms([n * a, formatPower('x', n - 1)], [b, ''])
      return {
        prompt: [
          'أي دالة مما يلي أصلية للدالة $f$؟ | Quelle fonction est une primitive de $f$ ? | Which function is an antiderivative of $f$?',
          `f(x) = ${expression}`,
        ],
        answer: formatOption(a, n, b),
        distractors: [
          formatOption(n * a, n, b),
          formatTerms([a, `x^${n}`], [b, '']),
          formatPolynomial(n === 2 ? [n * a] : [2 * n * a, 0]),
        ],
        check: createIntegralCheck(expression, 0, 'x'),
        hint: suggestPrimitive(formatScaled(n * a, formatPower('x', n - 1))),
        explanation: `(${formatOption(a, n, b)})' = ${expression}`,
      }
    }),
    area: defineQuestion([1, 2], (random) => {
      const [from, to, left, right] = [
        random.integer(1, 2),
        random.integer(4, 5),
        ...random.integers(2, 1, 5),
      ]
      const getY = (x: number) => left + ((right - left) * (x - from)) / (to - from)
      return {
        prompt: [CURVE_INTRODUCTION, askValue(formatIntegral('f(x)', from, to))],
        picture: {
          type: 'graph',
          x: [0, 6],
          y: [0, 6],
          curves: [sampleCurve(getY, 0, 6)],
          points: { a: [from, 0], b: [to, 0], c: [to, right], d: [from, left] },
          polygons: ['abcd'],
        },
        number: ((left + right) * (to - from)) / 2,
        distractors: [
          (left + right) * (to - from),
          right - left,
          Math.max(left, right) * (to - from),
        ],
        hint: 'التكامل هو مساحة شبه المنحرف الملون. | L’intégrale est l’aire du trapèze coloré. | The integral is the area of the shaded trapezium.',
        calculation: `${fraction(`${left} + ${right}`, 2)} × ${to - from}`,
      }
    }),
    polynomial: defineQuestion([1, 3, 4], (random, difficulty) => {
      const [[b, c], a, from, to] = [
        drawSigned(random, 2, 4),
        difficulty === 1 ? 0 : random.integer(1, 2),
        difficulty === 4 ? random.pick([-2, -1, 1]) : 0,
        random.integer(2, 3),
      ]
      const [expression, getPrimitive] = [
        formatPolynomial([3 * a, 2 * b, c]),
        (x: number) => a * x ** 3 + b * x * x + c * x,
      ]
      return {
        prompt: [CALCULATE_INTEGRAL, formatIntegral(`(${expression})`, from, to)],
        number: getPrimitive(to) - getPrimitive(from),
        distractors: [
          3 * a * to * to + 2 * b * to,
          -getPrimitive(to),
          3 * a * to ** 3 + 2 * b * to * to + c * to,
          getPrimitive(to) - c * to,
        ],
        check: createIntegralCheck(expression, from, to),
        hint: suggestPrimitive(expression),
        calculation: `${formatBracket(formatPolynomial([a, b, c, 0]), from, to)} = ${getPrimitive(to)} - ${parenthesize(getPrimitive(from))}`,
      }
    }),
    exponential: defineQuestion([3, 4], (random) => {
      const [a, k] = [random.integer(2, 5), random.integer(1, 4)]
      const [expression, power] = [`${a * k}e^{${a}x}`, `e^{${a}}`]
      return {
        prompt: [CALCULATE_INTEGRAL, formatIntegral(expression, 0, 1)],
        answer: formatLinear(k, -k, power),
        distractors: [
          formatLinear(a * k, -a * k, power),
          formatLinear(a * a * k, -a * a * k, power),
          formatLinear(k, 0, power),
        ],
        check: `${k} * (exp(${a}) - exp(0))`,
        hint: suggestPrimitive(expression),
        calculation: formatBracket(formatScaled(k, `e^{${a}x}`), 0, 1),
      }
    }),
    logarithmic: defineQuestion([4, 5], (random) => {
      const [b, to] = [random.integer(1, 5), random.integer(1, 4)]
      const [expression, top] = [fraction('2x', `x^2 + ${b}`), to * to + b]
      return {
        prompt: [CALCULATE_INTEGRAL, formatIntegral(expression, 0, to)],
        answer: formatCall('ln', reduceFraction(top, b)),
        distractors: [
          formatCall('ln', top * b),
          `2${formatCall('ln', reduceFraction(top, b))}`,
          reduceFraction(2 * to, top),
          formatCall('ln', reduceFraction(b, top)),
        ],
        check: createIntegralCheck(expression, 0, to),
        hint: `ألاحظ الشكل $${fraction("u'", 'u')}$ حيث $u = x^2 + ${b}$. | Reconnais la forme $${fraction("u'", 'u')}$ avec $u = x^2 + ${b}$. | Recognise the form $${fraction("u'", 'u')}$ with $u = x^2 + ${b}$.`,
        calculation: `${formatBracket(`\\ln(x^2 + ${b})`, 0, to)} = \\ln(${top}) - \\ln(${b})`,
      }
    }),
    byParts: defineQuestion([5], (random) => {
      const [a, b] = [random.integer(1, 4), random.nonZero(-4, 5)]
      const factor = formatLinear(a, b)
      const expression = `(${factor})e^{x}`
      return {
        prompt: [CALCULATE_INTEGRAL, formatIntegral(expression, 0, 1)],
        answer: formatLinear(b, a - b, 'e'),
        distractors: [
          formatLinear(a + b, -b, 'e'),
          formatLinear(2 * a + b, -a - b, 'e'),
          formatLinear(b, -a - b, 'e'),
        ],
        check: createIntegralCheck(expression, 0, 1),
        hint: `أكامل بالأجزاء مع $u = ${factor}$ و $v' = e^x$. | Intègre par parties avec $u = ${factor}$ et $v' = e^x$. | Integrate by parts with $u = ${factor}$ and $v' = e^x$.`,
        calculation: `${formatBracket(expression, 0, 1)} - ${formatIntegral(formatScaled(a, 'e^x'), 0, 1)} = ${formatLinear(a + b, -b, 'e')} - ${formatScaled(a, '(e - 1)')}`,
      }
    }),
    firstOrder: defineQuestion([2, 3, 5], (random, difficulty) => {
      const [[a, k], constant] = [
        drawSigned(random, 2, 5, 2),
        difficulty === 5 ? random.nonZero(-4, 4) : 0,
      ]
      if (k + constant === 0) return undefined
      const formatOption = (scale: number, rate: number, offset: number) =>
        formatLinear(scale, offset, `e^{${formatScaled(rate, 'x')}}`)
      return {
        prompt: [
          joinFormulas(`y' = ${formatLinear(a, -a * constant, 'y')}`, `y(0) = ${k + constant}`),
          askValue('y(x)'),
        ],
        answer: formatOption(k, a, constant),
        distractors: [
          formatOption(k, -a, constant),
          formatOption(k + constant, a, constant),
          formatOption(a, k, constant),
          formatOption(1, a, k + constant - 1),
        ],
        hint:
          constant === 0
            ? suggestFormula("y' = ay ⇔ y = ke^{ax}")
            : suggestFormula(`y' = ay + b ⇔ y = ke^{ax} - ${fraction('b', 'a')}`),
        explanation: [
          `y = ${formatLinear(1, constant, `ke^{${a}x}`)}`,
          `y(0) = ${k + constant} ⇒ k = ${k}`,
        ],
      }
    }),
    secondOrder: defineQuestion([4, 5], (random) => {
      const [p, q] = drawBounds(random, 5)
      const formatOption = (first: number, second: number) =>
        `αe^{${formatScaled(first, 'x')}} + βe^{${formatScaled(second, 'x')}}`
      const characteristic = `${formatPolynomial([1, -p - q, p * q], 'r')} = 0`
      return {
        prompt: [
          'ما الحل العام لهذه المعادلة التفاضلية؟ | Quelle est la solution générale de cette équation différentielle ? | What is the general solution of this differential equation?',
          `${formatTerms([1, "y''"], [-p - q, "y'"], [p * q, 'y'])} = 0`,
        ],
        answer: formatOption(p, q),
        distractors: [formatOption(-q, -p), formatOption(p, -q), formatOption(-p, q)],
        hint: [SOLVE_EQUATION, characteristic],
        explanation: [
          characteristic,
          joinAlternatives(`r = ${p}`, `r = ${q}`),
          `y = ${formatOption(p, q)}`,
        ],
      }
    }),
    meanValue: defineQuestion([5], (random) => {
      const [c, to] = [random.nonZero(-6, 6), random.integer(2, 5)]
      const expression = formatPolynomial([3, 0, c])
      return {
        prompt: [
          `f(x) = ${expression}`,
          `ما القيمة المتوسطة للدالة $f$ على $${formatInterval(0, to)}$؟ | Quelle est la valeur moyenne de $f$ sur $${formatInterval(0, to)}$ ? | What is the mean value of $f$ on $${formatInterval(0, to)}$?`,
        ],
        number: to * to + c,
        check: createIntegralCheck(`(${expression}) / ${to}`, 0, to),
        hint: suggestFormula(`μ = ${fraction(1, 'b - a')}${formatIntegral('f(x)', 'a', 'b')}`),
        calculation: `μ = ${fraction(1, to)}${formatBracket(formatPolynomial([1, 0, c, 0]), 0, to)} = ${fraction(to ** 3 + c * to, to)}`,
      }
    }),
  },
})
