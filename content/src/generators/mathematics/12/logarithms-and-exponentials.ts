import { formatPolynomial, formatTerms, fraction, reduceFraction } from '../../../generation'
import { createLimitCheck, createSolutionCheck } from '../forms/secondary-checks'
import { askDerivative } from '../forms/secondary-derivatives'
import { createGraph } from '../forms/secondary-draws'
import { askHalfLineDomain } from '../forms/secondary-functions'
import {
  formatCall,
  formatLimit,
  formatLinear,
  formatScaled,
  formatSigned,
} from '../forms/secondary-notation'
import {
  CALCULATE,
  CALCULATE_LIMIT,
  joinFormulas,
  SIMPLIFY,
  SOLVE_EQUATION,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

function formatLogarithm(argument: number | string): string {
  return formatCall('ln', argument)
}

export default defineSecondarySkill({
  order: 4,
  title:
    'الدوال اللوغاريتمية والأسية | Logarithmes et exponentielles | Logarithms and exponentials',
  remedial: 'mathematics-11-derivatives',
  explanation: `الدالتان $\\ln$ و $\\exp$ عكسيتان، و $\\ln x$ معرف من أجل $x > 0$. اللوغاريتم يحول الجداء إلى مجموع. ولدينا $(\\ln u)' = ${fraction("u'", 'u')}$ و $(e^u)' = u'e^u$. | Les fonctions $\\ln$ et $\\exp$ sont réciproques, et $\\ln x$ existe pour $x > 0$. Le logarithme transforme un produit en somme. On a $(\\ln u)' = ${fraction("u'", 'u')}$ et $(e^u)' = u'e^u$. | The functions $\\ln$ and $\\exp$ are inverses, and $\\ln x$ exists for $x > 0$. A logarithm turns a product into a sum. Also, $(\\ln u)' = ${fraction("u'", 'u')}$ and $(e^u)' = u'e^u$.`,
  example: 'e^{2x} = 5 ⇔ 2x = \\ln 5 ⇔ x = \\frac{\\ln 5}{2}',
  picture: createGraph([Math.exp, (x) => Math.log(Math.max(x, 0.001))], {
    texts: [
      [2.6, 4.3, 'exp'],
      [4.2, 2.2, 'ln'],
    ],
  }),
  forms: {
    inverse: defineQuestion([1], (random) => {
      const [a, b] = random.integers(2, 2, 9)
      const expression = `${formatLogarithm(`e^{${-a}}`)} + e^{${formatLogarithm(b)}}`
      return {
        prompt: [CALCULATE, expression],
        number: b - a,
        distractors: [a + b, -a * b, a - b],
        hint: suggestFormula('\\ln(e^x) = x'),
        calculation: `${expression} = ${-a} + ${b}`,
      }
    }),
    logarithmRules: defineQuestion([1, 2], (random, difficulty) => {
      const [a, b] = random.integers(2, 3, 9)
      const expression =
        difficulty === 1
          ? `${formatLogarithm(a)} + ${formatLogarithm(b)}`
          : `2${formatLogarithm(a)} + ${formatLogarithm(2 * b)} - ${formatLogarithm(b)}`
      return {
        prompt: [SIMPLIFY, expression],
        answer: formatLogarithm(difficulty === 1 ? a * b : 2 * a * a),
        distractors: (difficulty === 1
          ? [a + b, reduceFraction(a, b), `${a}^${b}`]
          : [2 * a + b, 4 * a, a * a + b]
        ).map(formatLogarithm),
        hint: suggestFormula(
          difficulty === 1 ? '\\ln a + \\ln b = \\ln(ab)' : 'n\\ln a = \\ln(a^n)',
        ),
        calculation: `${expression} = ${formatLogarithm(difficulty === 1 ? `${a} × ${b}` : fraction(`${a}^2 × ${2 * b}`, b))}`,
      }
    }),
    exponentialRules: defineQuestion([1, 2], (random) => {
      const [a, b, c] = random.integers(3, 2, 6)
      const [expression, formatOption] = [
        fraction(`e^{${a}x} × e^{${b}x}`, `e^{${c}x}`),
        (k: number) => `e^{${formatScaled(k, 'x')}}`,
      ]
      if (a + b === c) return undefined
      return {
        prompt: [SIMPLIFY, expression],
        answer: formatOption(a + b - c),
        distractors: [a + b + c, a * b - c, c - a - b].filter((k) => k !== 0).map(formatOption),
        check: `abs(option / ${expression} - 1) < 1e-9`,
        hint: suggestFormula('e^a × e^b = e^{a+b}'),
        calculation: `${expression} = e^{${a}x + ${b}x - ${c}x}`,
      }
    }),
    domain: defineQuestion([2, 3], (random) => askHalfLineDomain(random, 'ln')),
    equation: defineQuestion([2, 3, 4], (random) => {
      const [b, k, isLogarithm] = [random.nonZero(-6, 6), random.integer(2, 7), random.boolean()]
      const [argument, power, logarithm] = [formatLinear(1, b), `e^{${k}}`, formatLogarithm(k)]
      const [equation, value, mistake] = isLogarithm
        ? [`${formatLogarithm(argument)} = ${k}`, power, logarithm]
        : [`e^{${argument}} = ${k}`, logarithm, power]
      return {
        prompt: [SOLVE_EQUATION, equation],
        answer: `${value} ${formatSigned(-b)}`,
        distractors: [`${value} ${formatSigned(b)}`, `${mistake} ${formatSigned(-b)}`, k - b],
        check: createSolutionCheck(equation),
        hint: suggestFormula(isLogarithm ? '\\ln X = a ⇔ X = e^a' : 'e^X = a ⇔ X = \\ln a'),
        explanation: `${argument} = ${value}`,
        calculation: 'x',
      }
    }),
    logarithmDerivative: defineQuestion([3, 4], (random) => {
      const [a, b] = random.integers(2, 1, 7)
      const argument = formatPolynomial([a, 0, b])
      return {
        ...askDerivative(formatLogarithm(argument)),
        answer: fraction(`${2 * a}x`, argument),
        distractors: [
          fraction(1, argument),
          fraction(argument, `${2 * a}x`),
          fraction(formatScaled(a, 'x'), argument),
        ],
        hint: suggestFormula(`(\\ln u)' = ${fraction("u'", 'u')}`),
        explanation: joinFormulas(`u = ${argument}`, `u' = ${2 * a}x`),
        calculation: "f'(x)",
      }
    }),
    productDerivative: defineQuestion([4, 5], (random, difficulty) => {
      const [a, b, k] = [
        random.integer(1, 4),
        random.nonZero(-5, 5),
        difficulty === 4 ? 1 : random.pick([-1, 2, 3]),
      ]
      const power = `e^{${formatScaled(k, 'x')}}`
      if (a + k * b === 0) return undefined
      const formatOption = (slope: number, intercept: number) =>
        `(${formatLinear(slope, intercept)})${power}`
      return {
        ...askDerivative(formatOption(a, b)),
        answer: formatOption(k * a, a + k * b),
        distractors: [
          formatScaled(k * a, power),
          formatOption(a, a + b),
          formatOption(k * a, k * b),
          formatOption(-k * a, a - k * b),
        ],
        hint: suggestFormula("(uv)' = u'v + uv'"),
        calculation: `f'(x) = ${formatTerms([a, power], [k, formatOption(a, b)])}`,
      }
    }),
    limit: defineQuestion([4, 5], (random) => {
      const [a, b] = [random.integer(2, 9), random.pick([2, 4, 5])]
      const [expression, target, sample, rule, number] = random.pick([
        [
          fraction(`e^{${a}x} - 1`, `${b}x`),
          0,
          1e-6,
          `${formatLimit(0, fraction('e^t - 1', 't'), 't')} = 1`,
          a / b,
        ],
        [
          fraction(formatLogarithm(`1 + ${a}x`), `${b}x`),
          0,
          1e-6,
          `${formatLimit(0, fraction('\\ln(1 + t)', 't'), 't')} = 1`,
          a / b,
        ],
        [
          fraction(`${a}x + \\ln(x)`, `${b}x`),
          '+∞',
          1e8,
          `${formatLimit('+∞', fraction('\\ln x', 'x'))} = 0`,
          a / b,
        ],
        [`(${b}x e^{x} + ${a})`, '-∞', -50, `${formatLimit('-∞', 'xe^x')} = 0`, a],
      ] as const)
      return {
        prompt: [CALCULATE_LIMIT, formatLimit(target, expression)],
        number,
        check: createLimitCheck(expression, sample),
        hint: suggestFormula(rule),
        explanation: [rule, target === 0 && `t = ${a}x`],
        calculation:
          target === 0
            ? `${fraction(a, b)} × 1`
            : target === '+∞'
              ? `${fraction(a, b)} + 0`
              : `${b} × 0 + ${a}`,
      }
    }),
    quadratic: defineQuestion([5], (random) => {
      const [positive, negative] = random.integers(2, 2, 7)
      const equation = `${formatTerms([1, 'e^{2x}'], [negative - positive, 'e^{x}'], [-positive * negative, ''])} = 0`
      return {
        prompt: [SOLVE_EQUATION, equation],
        answer: formatLogarithm(positive),
        distractors: [formatLogarithm(negative), positive, `e^{${positive}}`],
        check: createSolutionCheck(equation),
        hint: 'أضع $X = e^x$، مع $X > 0$. | Pose $X = e^x$, avec $X > 0$. | Let $X = e^x$, with $X > 0$.',
        explanation: [`(e^x - ${positive})(e^x + ${negative}) = 0`, `e^x > 0 ⇒ e^x = ${positive}`],
        calculation: 'x',
      }
    }),
  },
})
