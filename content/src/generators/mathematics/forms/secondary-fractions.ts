import {
  fraction,
  getGreatestCommonDivisor,
  parenthesize,
  type Random,
  reduceFraction,
} from '../../../generation'
import { formatProduct } from './secondary-notation'
import { CALCULATE_FRACTION, COMPLETE, SORT_ASCENDING, suggestFirstStep } from './secondary-prompts'
import { type Question } from './secondary-skill'

/** Returns a fraction in lowest terms that is not an integer. */
export function drawFraction(
  random: Random,
  isSigned = false,
  denominator = random.integer(2, 9),
): [number, number] {
  const numerator = random.integer(1, 9)
  if (getGreatestCommonDivisor(numerator, denominator) > 1)
    return drawFraction(random, isSigned, denominator)
  return [isSigned && random.boolean() ? -numerator : numerator, denominator]
}

export function askReduction(random: Random, isSigned: boolean): Question {
  const [[a, b], k] = [drawFraction(random, isSigned), random.integer(2, 9)]
  const sign = isSigned ? -1 : 1
  const source = fraction(sign * k * a, sign * k * b)
  return {
    prompt: ['أختزل إلى أقصى حد: | Rends irréductible : | Write in lowest terms:', source],
    answer: reduceFraction(a, b),
    distractors: [
      reduceFraction(sign * a, b),
      reduceFraction(b, a),
      reduceFraction(a, k * b),
      reduceFraction(k * a, b),
    ],
    hint: `أبحث عن قاسم مشترك للعددين ${Math.abs(k * a)} و ${k * b}. | Cherche un diviseur commun à ${Math.abs(k * a)} et ${k * b}. | Look for a common factor of ${Math.abs(k * a)} and ${k * b}.`,
    calculation: `${source} = ${fraction(formatProduct(sign * k, a), formatProduct(sign * k, b))}`,
  }
}

export function askFractionSum(
  random: Random,
  isSigned: boolean,
  denominators: readonly [number, number],
): Question | undefined {
  const [[a, b], [c, d], sign] = [
    drawFraction(random, isSigned, denominators[0]),
    drawFraction(random, isSigned, denominators[1]),
    random.pick([1, -1]),
  ]
  const common = (b * d) / getGreatestCommonDivisor(b, d)
  const [left, right, operator] = [(a * common) / b, (c * common) / d, sign > 0 ? '+' : '-']
  if (isSigned ? a > 0 && c > 0 : left + sign * right <= 0) return undefined
  const expression = `${fraction(a, b)} ${operator} ${fraction(c, d)}`
  const mistakes = [
    [a + sign * c, b + d],
    [left - sign * right, common],
    [a + sign * c, common],
    [a * c, b * d],
  ] as const
  return {
    prompt: [CALCULATE_FRACTION, expression],
    answer: reduceFraction(left + sign * right, common),
    distractors: mistakes
      .filter(([top]) => isSigned || top > 0)
      .map(([top, bottom]) => reduceFraction(top, bottom)),
    hint:
      b === d
        ? `أحتفظ بالمقام ${b}. | Garde le dénominateur ${b}. | Keep the denominator ${b}.`
        : `أوحد المقامين على ${common}. | Réduis au même dénominateur, ${common}. | Use the common denominator ${common}.`,
    calculation: `${expression} = ${fraction(`${left} ${operator} ${parenthesize(right)}`, common)}`,
  }
}

export function askFractionProduct(
  random: Random,
  isSigned: boolean,
  operator: '×' | '÷',
): Question | undefined {
  const [[a, b], [c, d]] = [drawFraction(random, isSigned), drawFraction(random, isSigned)]
  if (b === d || (isSigned && a > 0 && c > 0)) return undefined
  const [top, bottom] = operator === '×' ? [c, d] : [d, c]
  const expression = `${fraction(a, b)} ${operator} ${fraction(c, d)}`
  return {
    prompt: [CALCULATE_FRACTION, expression],
    answer: reduceFraction(a * top, b * bottom),
    distractors: [
      reduceFraction(a * bottom, b * top),
      reduceFraction((isSigned ? -a : a) * top, b * bottom),
      reduceFraction(a + c, b + d),
      reduceFraction(b * bottom, a * top),
    ],
    hint:
      operator === '×'
        ? suggestFirstStep(formatProduct(a, c))
        : `أضرب في مقلوب $${fraction(c, d)}$. | Multiplie par l’inverse de $${fraction(c, d)}$. | Multiply by the reciprocal of $${fraction(c, d)}$.`,
    calculation: `${expression} = ${fraction(formatProduct(a, top), formatProduct(b, bottom))}`,
  }
}

export function askMixedFractions(random: Random, isSigned: boolean): Question | undefined {
  const [[a, b], [c, d], [e, f]] = [
    drawFraction(random, isSigned, random.integer(2, 6)),
    drawFraction(random, isSigned, random.integer(2, 3)),
    drawFraction(random, false, random.integer(2, 5)),
  ]
  const common = d * f
  if (common % b !== 0) return undefined
  const product = `${fraction(c, d)} × ${fraction(e, f)}`
  const left = (a * common) / b
  return {
    prompt: [CALCULATE_FRACTION, `${fraction(a, b)} + ${product}`],
    answer: reduceFraction(left + c * e, common),
    distractors: [
      reduceFraction((a * d + c * b) * e, b * common),
      reduceFraction(a + c * e, b + common),
      reduceFraction(a * c * e, b * common),
    ],
    hint: suggestFirstStep(product),
    calculation: `${fraction(a, b)} + ${product} = ${fraction(left, common)} + ${fraction(c * e, common)}`,
  }
}

export function askMissingNumerator(random: Random, isSigned: boolean): Question {
  const [[a, b], k] = [
    drawFraction(random, isSigned),
    isSigned ? random.integer(-7, -2) : random.integer(2, 9),
  ]
  return {
    prompt: [COMPLETE, `${fraction(a, b)} = ${fraction('___', k * b)}`],
    number: k * a,
    hint: `في كم نضرب ${b} لنحصل على $${k * b}$؟ | Par combien multiplie-t-on ${b} pour obtenir $${k * b}$ ? | What do you multiply ${b} by to get $${k * b}$?`,
    explanation: `${fraction(a, b)} = ${fraction(formatProduct(a, k), formatProduct(b, k))} = ${fraction(k * a, k * b)}`,
  }
}

export function askFractionOrder(random: Random, isSigned: boolean): Question {
  const common = random.pick([12, 18, 20, 24])
  const numerators = random
    .integers(isSigned ? 4 : 3, isSigned ? -common : 1, isSigned ? 3 : common + 4)
    .toSorted((first, second) => first - second)
  return {
    prompt: SORT_ASCENDING,
    sequence: numerators.map((numerator) => reduceFraction(numerator, common)),
    check: 'ascending',
    hint: `أكتب كل الأعداد بالمقام ${common}. | Écris tous les nombres avec le dénominateur ${common}. | Write every number with denominator ${common}.`,
    explanation: numerators.map((numerator) => fraction(numerator, common)).join(' < '),
  }
}
