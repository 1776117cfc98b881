import {
  formatPolynomial,
  formatTerms,
  getGreatestCommonDivisor,
  type Random,
  sumValues,
} from '../../../generation'
import { drawSigned } from './secondary-draws'
import {
  evaluatePolynomial,
  formatFactor,
  formatLinear,
  formatProduct,
  formatScaled,
  formatSigned,
  formatSum,
  substituteValue,
} from './secondary-notation'
import {
  EXPAND,
  FACTORISE,
  SIMPLIFY,
  suggestFactor,
  suggestFirstStep,
  suggestFormula,
  suggestSubstitution,
} from './secondary-prompts'
import { type Question } from './secondary-skill'

export function askExpansion(random: Random, isSigned: boolean): Question {
  const [k, a, b] = [
    isSigned ? random.integer(-7, -2) : random.integer(2, 9),
    random.integer(1, 5),
    isSigned ? random.nonZero(-9, 9) : random.integer(2, 9),
  ]
  const expression = `${k}(${formatLinear(a, b)})`
  return {
    prompt: [EXPAND, expression],
    answer: formatLinear(k * a, k * b),
    distractors: [
      formatLinear(k * a, b),
      formatLinear(k * a, isSigned ? -k * b : k + b),
      formatLinear(a, k * b),
    ],
    hint: `أضرب كل حد داخل القوسين في $${k}$. | Multiplie chaque terme de la parenthèse par $${k}$. | Multiply each term in the brackets by $${k}$.`,
    calculation: `${expression} = ${k} × ${formatScaled(a, 'x')} + ${formatProduct(k, b)}`,
  }
}

export function askCommonFactor(random: Random): Question | undefined {
  const [k, a, b] = [random.integer(2, 9), random.integer(1, 5), random.nonZero(-7, 7)]
  if (getGreatestCommonDivisor(a, b) > 1) return undefined
  const expression = formatLinear(k * a, k * b)
  const formatOption = (slope: number, intercept: number) =>
    `${k}(${formatLinear(slope, intercept)})`
  return {
    prompt: [FACTORISE, expression],
    answer: formatOption(a, b),
    distractors: [formatOption(a, k * b), formatOption(a, -b), formatOption(k * a, b)],
    hint: `أكتب ${k * a} و ${Math.abs(k * b)} على شكل جداءين لهما عامل مشترك، ثم أتحقق بالنشر. | Écris ${k * a} et ${Math.abs(k * b)} avec un facteur commun, puis vérifie en développant. | Write ${k * a} and ${Math.abs(k * b)} with a common factor, then check by expanding.`,
    calculation: `${expression} = ${k} × ${formatScaled(a, 'x')} ${formatSigned(Math.sign(b) * k)} × ${Math.abs(b)}`,
  }
}

export function askLikeTerms(random: Random): Question {
  const [a, b, c, d] = drawSigned(random, 4, 9)
  const expression = formatTerms([a, 'x'], [b, ''], [c, 'x'], [d, ''])
  return {
    prompt: [SIMPLIFY, expression],
    answer: formatLinear(a + c, b + d),
    distractors: [
      formatLinear(a - c, b + d),
      formatLinear(a + c, b - d),
      formatLinear(a + b + c + d, 0),
    ],
    hint: suggestFirstStep(formatTerms([a, 'x'], [c, 'x'])),
    calculation: `${expression} = (${formatSum(a, c)})x + (${formatSum(b, d)})`,
  }
}

export function askExpressionValue(random: Random, coefficients: number[], x: number): Question {
  const expression = formatPolynomial(coefficients)
  const evaluate = (value: number) => evaluatePolynomial(coefficients, value)
  return {
    prompt: [
      `أحسب قيمة $A$ من أجل $x = ${x}$: | Calcule $A$ pour $x = ${x}$ : | Find $A$ when $x = ${x}$:`,
      `A = ${expression}`,
    ],
    number: evaluate(x),
    distractors: [
      sumValues(coefficients) + x,
      sumValues(coefficients) * x,
      evaluate(x + random.pick([1, -1])),
      evaluate(-x),
    ],
    hint: suggestSubstitution(x),
    calculation: `A = ${substituteValue(expression, x)}`,
  }
}

export function askDoubleExpansion(random: Random, maxSlope: number): Question {
  const [a, c, [b, d]] = [
    random.integer(1, maxSlope),
    random.integer(1, maxSlope),
    drawSigned(random, 2, 7),
  ]
  const expression = `(${formatLinear(a, b)})(${formatLinear(c, d)})`
  return {
    prompt: [EXPAND, expression],
    answer: formatPolynomial([a * c, a * d + b * c, b * d]),
    distractors: [
      [a * c, 0, b * d],
      [a * c, a * d + b * c, -b * d],
      [a * c, a * d - b * c, b * d],
    ].map((mistake) => formatPolynomial(mistake)),
    hint: `أضرب $${formatScaled(a, 'x')}$ ثم $${b}$ في كل حد من القوس الثاني. | Multiplie $${formatScaled(a, 'x')}$, puis $${b}$, par chaque terme de la seconde parenthèse. | Multiply $${formatScaled(a, 'x')}$, then $${b}$, by each term of the second bracket.`,
    calculation: `${expression} = ${formatTerms([a * c, 'x^2'], [a * d, 'x'], [b * c, 'x'], [b * d, ''])}`,
  }
}

export function askSquareExpansion(random: Random, a: number): Question {
  const b = random.nonZero(-9, 9)
  const [expression, operator, term] = [
    `(${formatLinear(a, b)})^2`,
    b > 0 ? '+' : '-',
    formatScaled(a, 'x'),
  ]
  return {
    prompt: [EXPAND, expression],
    answer: formatPolynomial([a * a, 2 * a * b, b * b]),
    distractors: [
      [a * a, 0, b * Math.abs(b)],
      [a * a, a * b, b * b],
      [a, 2 * a * b, b * b],
      [a * a, -2 * a * b, b * b],
    ].map((mistake) => formatPolynomial(mistake)),
    hint: suggestFormula(`(a ${operator} b)^2 = a^2 ${operator} 2ab + b^2`),
    calculation: `${expression} = ${a === 1 ? 'x' : `(${term})`}^2 ${operator} 2 × ${term} × ${Math.abs(b)} + ${Math.abs(b)}^2`,
  }
}

export function askDifferenceOfSquares(random: Random, a: number): Question | undefined {
  const b = random.integer(2, 10)
  if (getGreatestCommonDivisor(a, b) > 1) return undefined
  const expression = formatPolynomial([a * a, 0, -b * b])
  const formatConjugates = (slope: number, intercept: number) =>
    `(${formatLinear(slope, -intercept)})(${formatLinear(slope, intercept)})`
  return {
    prompt: [FACTORISE, expression],
    answer: formatConjugates(a, b),
    distractors: [
      `(${formatLinear(a, -b)})^2`,
      formatConjugates(a * a, b),
      formatConjugates(a, b * b),
      `(${formatLinear(a, b)})^2`,
    ],
    hint: `ما العدد الذي مربعه ${b * b}؟ أفكر في $a^2 - b^2$. | De quel nombre ${b * b} est-il le carré ? Pense à $a^2 - b^2$. | ${b * b} is the square of which number? Think of $a^2 - b^2$.`,
    calculation: `${expression} = ${a === 1 ? 'x' : `(${a}x)`}^2 - ${b}^2`,
  }
}

export function askCommonBracket(random: Random): Question | undefined {
  const [[a, c], [root, b, d]] = [random.integers(2, 1, 5), drawSigned(random, 3, 6)]
  if (a < c) return undefined
  const [factor, first, second, sign] = [
    formatFactor(root),
    formatLinear(a, b),
    formatLinear(c, d),
    random.pick([1, -1]),
  ]
  const operator = sign > 0 ? '+' : '-'
  const expression = `${factor}(${first}) ${operator} ${factor}(${second})`
  const formatOption = (slope: number, intercept: number) =>
    `${factor}(${formatLinear(slope, intercept)})`
  return {
    prompt: [FACTORISE, expression],
    answer: formatOption(a + sign * c, b + sign * d),
    distractors: [
      formatOption(a + sign * c, b - sign * d),
      formatOption(a - sign * c, b - sign * d),
      formatOption(a - sign * c, b + sign * d),
    ],
    check: expression,
    hint: suggestFactor(factor),
    calculation: `${factor}(${first} ${operator} (${second}))`,
  }
}
