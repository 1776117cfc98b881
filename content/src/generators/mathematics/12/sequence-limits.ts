import { formatPolynomial, fraction, reduceFraction } from '../../../generation'
import { createLimitCheck, createSolutionCheck } from '../forms/secondary-checks'
import { drawSigned } from '../forms/secondary-draws'
import { drawFraction } from '../forms/secondary-fractions'
import { askRationalLimit } from '../forms/secondary-limits'
import {
  formatGroup,
  formatInfinity,
  formatLimit,
  formatLinear,
  formatRoot,
  formatScaled,
  formatSigned,
  formatSystem,
} from '../forms/secondary-notation'
import {
  askValue,
  CALCULATE_LIMIT,
  SOLVE_EQUATION,
  suggestFactor,
  suggestFirstStep,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

function formatSequenceLimit(expression: string): string {
  return formatLimit('+∞', expression, 'n')
}

function createSequenceCheck(expression: string, sample: number): string {
  return createLimitCheck(expression.replace(/(?<![a-z])n/g, 'x'), sample)
}

export default defineSecondarySkill({
  order: 3,
  title: 'نهايات المتتاليات | Limites de suites | Limits of sequences',
  remedial: 'mathematics-11-sequences',
  explanation:
    'تؤول $q^n$ إلى 0 إذا كان $-1 < q < 1$، وإلى $+∞$ إذا كان $q > 1$. كل متتالية تزايدية ومكبورة متقاربة. إذا تقاربت متتالية تحقق $u_{n+1} = f(u_n)$ وكانت $f$ متصلة، فنهايتها حل للمعادلة $f(x) = x$. | $q^n$ tend vers 0 si $-1 < q < 1$, et vers $+∞$ si $q > 1$. Toute suite croissante et majorée converge. Si une suite vérifiant $u_{n+1} = f(u_n)$ converge, avec $f$ continue, sa limite est solution de $f(x) = x$. | $q^n$ tends to 0 when $-1 < q < 1$, and to $+∞$ when $q > 1$. An increasing sequence that is bounded above converges. If a sequence with $u_{n+1} = f(u_n)$ converges and $f$ is continuous, its limit solves $f(x) = x$.',
  example: `${formatSequenceLimit('(3 + 2 × 0.5^n)')} = 3 + 2 × 0 = 3`,
  forms: {
    reference: defineQuestion([1], (random) => {
      const [[a, b], denominator] = [
        drawSigned(random, 2, 9),
        random.pick(['n', 'n^2', formatRoot('n')]),
      ]
      const expression = `${a} ${b > 0 ? '+' : '-'} ${fraction(Math.abs(b), denominator)}`
      return {
        prompt: [CALCULATE_LIMIT, formatSequenceLimit(formatGroup(expression))],
        number: a,
        distractors: [a + b, 0, formatInfinity(b)],
        check: createSequenceCheck(expression, 1e10),
        hint: `ماذا يحدث للعدد $${fraction(Math.abs(b), denominator)}$ عندما يكبر $n$؟ | Que devient $${fraction(Math.abs(b), denominator)}$ quand $n$ grandit ? | What happens to $${fraction(Math.abs(b), denominator)}$ as $n$ grows?`,
        explanation: `${formatSequenceLimit(fraction(Math.abs(b), denominator))} = 0`,
        calculation: `${a} ${b > 0 ? '+' : '-'} 0`,
      }
    }),
    geometric: defineQuestion([1, 2], (random, difficulty) => {
      const [[p, q], k] = [drawFraction(random), difficulty === 1 ? 1 : random.integer(-6, -2)]
      const power = `${formatGroup(fraction(p, q))}^n`
      return {
        prompt: [CALCULATE_LIMIT, formatSequenceLimit(formatScaled(k, power))],
        answer: p < q ? 0 : formatInfinity(k),
        distractors: [0, formatInfinity(k), k, formatInfinity(-k)],
        hint: `أقارن $${fraction(p, q)}$ بالعدد 1. | Compare $${fraction(p, q)}$ à 1. | Compare $${fraction(p, q)}$ with 1.`,
        explanation: [
          p < q ? `-1 < ${fraction(p, q)} < 1` : `${fraction(p, q)} > 1`,
          `${formatSequenceLimit(power)} = ${p < q ? 0 : '+∞'}`,
          k < 0 &&
            `ثم نضرب في $${k}$. | On multiplie ensuite par $${k}$. | Then multiply by $${k}$.`,
        ],
      }
    }),
    shiftedGeometric: defineQuestion([1, 2, 3], (random, difficulty) => {
      const [[a, b, c], ratio] = [drawSigned(random, 3, 9, 2), random.decimal(0.2, 0.9, 1)]
      const numerator = `${a} ${formatSigned(b)} × ${ratio}^n`
      const [expression, divisor] =
        difficulty === 3
          ? [fraction(numerator, `${Math.abs(c)} + ${ratio}^n`), Math.abs(c)]
          : [`(${numerator})`, 1]
      return {
        prompt: [CALCULATE_LIMIT, formatSequenceLimit(expression)],
        ...(difficulty === 3 ? { answer: reduceFraction(a, divisor) } : { number: a }),
        distractors: [
          b,
          reduceFraction(a + b, difficulty === 3 ? divisor + 1 : 1),
          0,
          formatInfinity(b),
        ],
        check: createSequenceCheck(expression, 500),
        hint: suggestFirstStep(formatSequenceLimit(`${ratio}^n`)),
        explanation: `-1 < ${ratio} < 1 ⇒ ${formatSequenceLimit(`${ratio}^n`)} = 0`,
        calculation:
          difficulty === 3 ? fraction(`${a} + 0`, `${divisor} + 0`) : `${a} ${formatSigned(b)} × 0`,
      }
    }),
    rational: defineQuestion([2, 3], (random) => askRationalLimit(random, 'n')),
    squeeze: defineQuestion([3, 4], (random) => {
      const [a, b, term] = [
        random.integer(2, 9),
        random.pick([1, 2, 4, 5]),
        random.pick(['\\sin(n)', '\\cos(n)', '(-1)^n']),
      ]
      const denominator = formatScaled(b, 'n')
      const expression = fraction(`${a}n + ${term}`, denominator)
      return {
        prompt: [`u_n = ${expression}`, askValue(formatSequenceLimit('u_n'))],
        number: a / b,
        distractors: [(a + 1) / b, 0, '+∞'],
        check: createSequenceCheck(expression, 1e6),
        hint: suggestFormula(`-1 ≤ ${term} ≤ 1`),
        explanation: [
          `${fraction(`${a}n - 1`, denominator)} ≤ u_n ≤ ${fraction(`${a}n + 1`, denominator)}`,
          `يؤول الطرفان إلى ${a / b}، فكذلك $u_n$. | Les deux bornes tendent vers ${a / b}, donc $u_n$ aussi. | Both bounds tend to ${a / b}, so $u_n$ does too.`,
        ],
      }
    }),
    fixedPoint: defineQuestion([4, 5], (random) => {
      const [[p, q], k] = [drawFraction(random, false, random.integer(2, 5)), random.nonZero(-4, 5)]
      if (p >= q) return undefined
      const formatStep = (term: string) => `${fraction(p, q)}${term} ${formatSigned(k * (q - p))}`
      return {
        prompt: [
          `u_{n+1} = ${formatStep('u_n')}`,
          'المتتالية $(u_n)$ متقاربة. ما نهايتها؟ | La suite $(u_n)$ converge. Quelle est sa limite ? | The sequence $(u_n)$ converges. What is its limit?',
        ],
        number: k * q,
        check: createSolutionCheck(`x = ${formatStep('x')}`),
        hint: [SOLVE_EQUATION, `L = ${formatStep('L')}`],
        explanation: `${fraction(q - p, q)}L = ${k * (q - p)}`,
        calculation: 'L',
      }
    }),
    rootRecurrence: defineQuestion([5], (random) => {
      const [limit, other] = [random.integer(3, 7), random.integer(1, 2)]
      const [a, b] = [limit - other, limit * other]
      return {
        prompt: [
          formatSystem('u_0 = 0', `u_{n+1} = ${formatRoot(formatLinear(a, b, 'u_n'))}`),
          'المتتالية $(u_n)$ متقاربة. ما نهايتها؟ | La suite $(u_n)$ converge. Quelle est sa limite ? | The sequence $(u_n)$ converges. What is its limit?',
        ],
        number: limit,
        check: createSolutionCheck(`x = ${formatRoot(formatLinear(a, b))}`),
        hint: [SOLVE_EQUATION, `L = ${formatRoot(formatLinear(a, b, 'L'))}`],
        explanation: [
          `${formatPolynomial([1, -a, -b], 'L')} = 0`,
          `(L - ${limit})(L + ${other}) = 0`,
          `الحدود موجبة، إذن $L = ${limit}$. | Les termes sont positifs, donc $L = ${limit}$. | The terms are not negative, so $L = ${limit}$.`,
        ],
      }
    }),
    dominantPower: defineQuestion([4, 5], (random) => {
      const [small, large, [a, b], c] = [
        random.integer(2, 3),
        random.integer(4, 7),
        drawSigned(random, 2, 7, 2),
        random.integer(2, 6),
      ]
      const expression = fraction(
        `${a} × ${large}^n ${formatSigned(b)} × ${small}^n`,
        `${c} × ${large}^n + ${small}^n`,
      )
      return {
        prompt: [CALCULATE_LIMIT, formatSequenceLimit(expression)],
        answer: reduceFraction(a, c),
        distractors: [b, reduceFraction(a + b, c + 1), 0, formatInfinity(a)],
        check: createSequenceCheck(expression, 100),
        hint: suggestFactor(`${large}^n`),
        explanation: [
          `نقسم البسط والمقام على $${large}^n$. | On divise le numérateur et le dénominateur par $${large}^n$. | Divide top and bottom by $${large}^n$.`,
          `${formatSequenceLimit(`${formatGroup(reduceFraction(small, large))}^n`)} = 0`,
        ],
        calculation: fraction(`${a} + 0`, `${c} + 0`),
      }
    }),
    series: defineQuestion([5], (random) => {
      const [p, q] = drawFraction(random, false, random.integer(2, 7))
      if (p >= q) return undefined
      return {
        prompt: [
          'S_n = 1 + q + q^2 + … + q^n',
          `q = ${fraction(p, q)}`,
          askValue(formatSequenceLimit('S_n')),
        ],
        answer: reduceFraction(q, q - p),
        distractors: [reduceFraction(p, q - p), reduceFraction(q, q + p), '+∞'],
        check: `sum((${p} / ${q}) .^ (0:300))`,
        hint: suggestFormula(`S_n = ${fraction('1 - q^{n+1}', '1 - q')}`),
        explanation: `${formatSequenceLimit('q^{n+1}')} = 0`,
        calculation: `${formatSequenceLimit('S_n')} = ${fraction(1, `1 - ${fraction(p, q)}`)}`,
      }
    }),
  },
})
