import { fraction, parenthesize, type Random, roundFloat } from '../../../generation'
import { formatPower } from './secondary-notation'
import { CALCULATE, suggestFormula } from './secondary-prompts'
import { type Question } from './secondary-skill'

const ASK_EXPONENT = 'أحدد الأس $n$: | Détermine l’exposant $n$ : | Find the exponent $n$:'

function drawExponents(random: Random, isSigned: boolean): [number, number] {
  const [m, p] = random.integers(2, 2, 9)
  return isSigned ? [random.pick([m, -m]), -p] : [Math.max(m, p), Math.min(m, p)]
}

export function askPowerRule(
  random: Random,
  rule: 'product' | 'quotient' | 'power',
  isSigned: boolean,
): Question {
  const [base, [m, p]] = [random.pick([2, 3, 5, 7, 10]), drawExponents(random, isSigned)]
  const [first, second] = [formatPower(base, m), formatPower(base, p)]
  const { expression, operator, number, identity } = {
    product: {
      expression: `${first} × ${second}`,
      operator: '+',
      number: m + p,
      identity: 'a^m × a^p = a^{m+p}',
    },
    quotient: {
      expression: fraction(first, second),
      operator: '-',
      number: m - p,
      identity: `${fraction('a^m', 'a^p')} = a^{m-p}`,
    },
    power: {
      expression: `(${first})^{${p}}`,
      operator: '×',
      number: m * p,
      identity: '(a^m)^p = a^{m × p}',
    },
  }[rule]
  return {
    prompt: [ASK_EXPONENT, `${expression} = ${base}^n`],
    number,
    distractors: [m * p, m + p, m - p, p - m],
    check: `log(${expression}, ${base})`,
    hint: suggestFormula(identity),
    calculation: `n = ${m} ${operator} ${parenthesize(p)}`,
  }
}

export function askCombinedPowers(random: Random, isSigned: boolean): Question {
  const [base, [m, p], [k, q]] = [
    random.pick([2, 3, 5, 10]),
    drawExponents(random, isSigned),
    random.integers(2, 2, 4),
  ]
  const expression = fraction(
    `(${formatPower(base, m)})^{${k}} × ${formatPower(base, q)}`,
    formatPower(base, p),
  )
  return {
    prompt: [ASK_EXPONENT, `${expression} = ${base}^n`],
    number: m * k + q - p,
    check: `log(${expression}, ${base})`,
    hint: `أكتب البسط أولا على شكل قوة واحدة للعدد ${base}. | Écris d’abord le numérateur comme une seule puissance de ${base}. | First write the numerator as one power of ${base}.`,
    calculation: `n = ${m} × ${k} + ${q} - ${parenthesize(p)}`,
  }
}

export function askScientificNotation(random: Random, isSmall: boolean): Question {
  const [mantissa, exponent] = [
    random.decimal(1.1, 9.9, isSmall ? 1 : 2),
    isSmall ? random.integer(-5, -2) : random.integer(3, 7),
  ]
  const value = roundFloat(mantissa * 10 ** exponent)
  const formatOption = (power: number) => `${mantissa} × 10^{${power}}`
  return {
    prompt: [
      'ما الكتابة العلمية لهذا العدد؟ | Quelle est l’écriture scientifique de ce nombre ? | What is this number in scientific notation?',
      String(value),
    ],
    answer: formatOption(exponent),
    distractors: [-exponent, exponent - 1, exponent + (isSmall ? -2 : 1)].map(formatOption),
    hint: `بكم رتبة نزيح الفاصلة لننتقل من ${mantissa} إلى ${value}؟ وفي أي اتجاه؟ | De combien de rangs, et dans quel sens, la virgule bouge-t-elle de ${mantissa} à ${value} ? | How many places, and which way, does the point move from ${mantissa} to ${value}?`,
    calculation: `${value} = ${mantissa} × ${roundFloat(10 ** exponent)}`,
  }
}

export function askScientificProduct(random: Random): Question | undefined {
  const [[a, b], [m, p]] = [random.integers(2, 3, 9), drawExponents(random, true)]
  if ([-1, 0, 1].includes(m + p) || m + p === -2) return undefined
  const expression = `${a} × 10^{${m}} × ${b} × 10^{${p}}`
  const formatOption = (power: number) => `${(a * b) / 10} × 10^{${power}}`
  return {
    prompt: [
      'أعطي الكتابة العلمية: | Donne l’écriture scientifique : | Write in scientific notation:',
      expression,
    ],
    answer: formatOption(m + p + 1),
    distractors: [m + p, m + p - 1, m - p + 1].filter((power) => power !== 1).map(formatOption),
    check: `abs(option / (${expression}) - 1) < 1e-9`,
    hint: `أحسب $${a} × ${b}$، ثم أكتب النتيجة برقم واحد قبل الفاصلة. | Calcule $${a} × ${b}$, puis garde un seul chiffre avant la virgule. | Work out $${a} × ${b}$, then keep one digit before the point.`,
    calculation: `${expression} = ${a * b} × 10^{${m + p}}`,
  }
}

export function askSignedPower(random: Random): Question | undefined {
  const [base, exponent] = [random.integer(2, 9), random.integer(2, 5)]
  if (base ** exponent > 250) return undefined
  const value = (-base) ** exponent
  return {
    prompt: [CALCULATE, formatPower(-base, exponent)],
    number: value,
    distractors: [-value, -base * exponent, base * exponent],
    hint: `هل الأس ${exponent} زوجي أم فردي؟ | L’exposant ${exponent} est-il pair ou impair ? | Is the exponent ${exponent} even or odd?`,
    explanation:
      value > 0
        ? 'الأس زوجي، فالقوة موجبة. | L’exposant est pair : la puissance est positive. | The exponent is even, so the power is positive.'
        : 'الأساس سالب والأس فردي، فالقوة سالبة. | La base est négative et l’exposant impair : la puissance est négative. | The base is negative and the exponent odd, so the power is negative.',
    calculation: `${formatPower(-base, exponent)} = ${value < 0 ? '-' : ''}${formatPower(base, exponent)}`,
  }
}
