import { formatPolynomial, fraction, type Random, reduceFraction } from '../../../generation'
import { createLimitCheck } from './secondary-checks'
import { drawSigned } from './secondary-draws'
import {
  formatCall,
  formatFactor,
  formatInfinity,
  formatLimit,
  formatLinear,
  formatPower,
  formatRoot,
  formatScaled,
} from './secondary-notation'
import { CALCULATE_LIMIT, suggestFactor, suggestFormula } from './secondary-prompts'
import { type Question } from './secondary-skill'

export function askRationalLimit(random: Random, variable = 'x'): Question {
  const [[a, b, c], d, degreeGap] = [
    drawSigned(random, 3, 7),
    random.integer(2, 6),
    random.pick([0, 0, 0, 1, -1]),
  ]
  const expression = fraction(
    formatPolynomial(degreeGap < 0 ? [a, b] : [a, b, 0], variable),
    formatPolynomial(degreeGap > 0 ? [d, Math.abs(c)] : [d, 0, Math.abs(c)], variable),
  )
  const leading = fraction(
    formatScaled(a, formatPower(variable, degreeGap < 0 ? 1 : 2)),
    formatScaled(d, formatPower(variable, degreeGap > 0 ? 1 : 2)),
  )
  return {
    prompt: [CALCULATE_LIMIT, formatLimit('+∞', expression, variable)],
    answer: degreeGap === 0 ? reduceFraction(a, d) : degreeGap < 0 ? 0 : formatInfinity(a),
    distractors: [
      reduceFraction(a, d),
      0,
      formatInfinity(a),
      reduceFraction(b, Math.abs(c)),
      formatInfinity(-a),
    ],
    check: degreeGap > 0 ? undefined : createLimitCheck(expression.replaceAll(variable, 'x'), 1e7),
    hint: `أحتفظ بالحد الأعلى درجة في البسط وفي المقام: $${leading}$. | Garde les termes de plus haut degré : $${leading}$. | Keep only the terms of highest degree: $${leading}$.`,
    explanation:
      'عند اللانهاية، النهاية هي نهاية خارج الحدين الأعلى درجة. | À l’infini, la limite est celle du quotient des termes de plus haut degré. | At infinity, the limit is that of the ratio of the leading terms.',
    calculation: formatLimit('+∞', leading, variable),
  }
}

export function askFactoredLimit(random: Random): Question {
  const [a, b] = drawSigned(random, 2, 6)
  const numerator = formatPolynomial([1, -a - b, a * b])
  const expression = fraction(numerator, formatLinear(1, -a))
  return {
    prompt: [CALCULATE_LIMIT, formatLimit(a, expression)],
    number: a - b,
    distractors: [0, a + b, 1, b - a],
    check: createLimitCheck(expression, a + 1e-5),
    hint: suggestFactor(formatFactor(a)),
    explanation: `${numerator} = ${formatFactor(a)}${formatFactor(b)}`,
    calculation: formatLimit(a, formatFactor(b)),
  }
}

export function askConjugateLimit(random: Random): Question | undefined {
  const [root, a] = [random.integer(2, 5), random.nonZero(-3, 8)]
  if (a === root ** 2) return undefined
  const radical = formatRoot(formatLinear(1, root ** 2 - a))
  const expression = fraction(`${radical} - ${root}`, formatLinear(1, -a))
  return {
    prompt: [CALCULATE_LIMIT, formatLimit(a, expression)],
    answer: fraction(1, 2 * root),
    distractors: [fraction(1, root), 0, 2 * root],
    check: createLimitCheck(expression, a + 1e-5),
    hint: `أضرب البسط والمقام في المرافق $${radical} + ${root}$. | Multiplie en haut et en bas par le conjugué $${radical} + ${root}$. | Multiply top and bottom by the conjugate $${radical} + ${root}$.`,
    explanation: `بعد الضرب في المرافق نختزل بالعامل $${formatLinear(1, -a)}$. | Avec le conjugué, on simplifie par $${formatLinear(1, -a)}$. | After using the conjugate, $${formatLinear(1, -a)}$ cancels.`,
    calculation: formatLimit(a, fraction(1, `${radical} + ${root}`)),
  }
}

export function askTrigonometricLimit(random: Random): Question {
  const [[a, b], name] = [random.integers(2, 2, 9), random.pick(['sin', 'tan'])]
  const call = formatCall(name, `${a}x`)
  return {
    prompt: [CALCULATE_LIMIT, formatLimit(0, fraction(call, `${b}x`))],
    answer: reduceFraction(a, b),
    distractors: [reduceFraction(b, a), 1, 0],
    check: createLimitCheck(fraction(call, `${b}x`), 1e-5),
    hint: suggestFormula(`${formatLimit(0, fraction(formatCall(name, 't'), 't'), 't')} = 1`),
    explanation: `${fraction(call, `${b}x`)} = ${fraction(a, b)} × ${fraction(call, `${a}x`)}`,
    calculation: `${fraction(a, b)} × 1`,
  }
}
