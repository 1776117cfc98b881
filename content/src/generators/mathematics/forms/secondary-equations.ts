import { formatTerms, fraction, parenthesize, type Random } from '../../../generation'
import { createSolutionCheck } from './secondary-checks'
import { drawSigned } from './secondary-draws'
import { formatFactor, formatLinear, formatScaled, formatSum } from './secondary-notation'
import { SOLVE_EQUATION, SOLVE_INEQUALITY } from './secondary-prompts'
import { type Question } from './secondary-skill'

export const INEQUALITY_REVERSALS = { '<': '>', '>': '<', '≤': '≥', '≥': '≤' } as const

export function suggestAdding(value: number, symbol = ''): string {
  const term = formatScaled(Math.abs(value), symbol)
  return value > 0
    ? `أضيف $${term}$ إلى الطرفين. | Ajoute $${term}$ aux deux membres. | Add $${term}$ to both sides.`
    : `أطرح $${term}$ من الطرفين. | Retranche $${term}$ aux deux membres. | Subtract $${term}$ from both sides.`
}

/** Solves `a`x + `b` = `c`x + d, where d makes `solution` the solution. */
export function askLinearEquation(solution: number, a: number, b: number, c = 0): Question {
  const d = (a - c) * solution + b
  const equation = `${formatLinear(a, b)} = ${formatLinear(c, d)}`
  const division = `أقسم الطرفين على $${a}$. | Divise les deux membres par $${a}$. | Divide both sides by $${a}$.`
  return {
    prompt: [SOLVE_EQUATION, equation],
    number: solution,
    distractors: [(d + b) / (a - c), -solution, d - b - a, d - b, d * a],
    check: createSolutionCheck(equation),
    hint: c !== 0 ? suggestAdding(-c, 'x') : b !== 0 ? suggestAdding(-b) : division,
    explanation: [
      b !== 0 && `${formatTerms([a, 'x'], [-c, 'x'])} = ${formatSum(d, -b)}`,
      a - c === 1 ? `x = ${solution}` : `x = ${d - b} ÷ ${parenthesize(a - c)} = ${solution}`,
    ],
  }
}

export function askBracketEquation(random: Random): Question | undefined {
  const [k, [b, c, solution]] = [random.integer(2, 6), drawSigned(random, 3, 7)]
  if (k === c) return undefined
  const d = (k - c) * solution + k * b
  const equation = `${k}${formatFactor(-b)} = ${formatLinear(c, d)}`
  return {
    prompt: [SOLVE_EQUATION, equation],
    number: solution,
    distractors: [-solution, (d - b) / (k - c), (d + k * b) / (k - c), d - k * b],
    check: createSolutionCheck(equation),
    hint: `أنشر أولا $${k}${formatFactor(-b)}$. | Développe d’abord $${k}${formatFactor(-b)}$. | First expand $${k}${formatFactor(-b)}$.`,
    explanation: [
      `${formatLinear(k, k * b)} = ${formatLinear(c, d)}`,
      `${formatScaled(k - c, 'x')} = ${d - k * b}`,
      k - c !== 1 && `x = ${solution}`,
    ],
  }
}

export function askFractionEquation(random: Random): Question | undefined {
  const [[p, q], [k, solution]] = [random.integers(2, 2, 5), drawSigned(random, 2, 7)]
  const [b, d] = [k * p - solution, k * q - solution]
  if (b === 0 || d === 0) return undefined
  const equation = `${fraction(formatLinear(1, b), p)} = ${fraction(formatLinear(1, d), q)}`
  return {
    prompt: [SOLVE_EQUATION, equation],
    number: solution,
    check: createSolutionCheck(equation),
    hint: `أضرب الطرفين في ${p * q}. | Multiplie les deux membres par ${p * q}. | Multiply both sides by ${p * q}.`,
    explanation: [
      `${q}${formatFactor(-b)} = ${p}${formatFactor(-d)}`,
      `${formatScaled(q - p, 'x')} = ${p * d - q * b}`,
      q - p !== 1 && `x = ${solution}`,
    ],
  }
}

export function askLinearInequality(random: Random, a: number, c = 0): Question {
  const [[b, bound], sign] = [drawSigned(random, 2, 8), random.pick(['<', '>', '≤', '≥'] as const)]
  const [slope, d] = [a - c, (a - c) * bound + b]
  const direction = slope > 0 ? sign : INEQUALITY_REVERSALS[sign]
  const reverse = INEQUALITY_REVERSALS[direction]
  return {
    prompt: [SOLVE_INEQUALITY, `${formatLinear(a, b)} ${sign} ${formatLinear(c, d)}`],
    answer: `x ${direction} ${bound}`,
    distractors: [`x ${reverse} ${bound}`, `x ${direction} ${-bound}`, `x ${reverse} ${-bound}`],
    hint: c === 0 ? suggestAdding(-b) : suggestAdding(-c, 'x'),
    explanation: [
      `${formatScaled(slope, 'x')} ${sign} ${formatSum(d, -b)}`,
      slope < 0 &&
        `القسمة على العدد السالب $${slope}$ تعكس الترتيب. | Diviser par le nombre négatif $${slope}$ change le sens. | Dividing by the negative number $${slope}$ reverses the sign.`,
      `x ${direction} ${bound}`,
    ],
  }
}

export function askMembershipProblem(random: Random): Question {
  const [fee, price, sessionCount] = [
    random.integer(50, 150, 10),
    random.integer(15, 40, 5),
    random.integer(4, 15),
  ]
  const total = fee + price * sessionCount
  return {
    prompt: `ثمن الانخراط في ناد ${fee} DH، وثمن كل حصة ${price} DH. دفع عمر ${total} DH في المجموع. ما عدد الحصص؟ | Dans un club, l’inscription coûte ${fee} DH et chaque séance ${price} DH. Omar a payé ${total} DH en tout. Combien de séances a-t-il faites ? | A club charges ${fee} DH to join and ${price} DH a session. Omar paid ${total} DH in all. How many sessions did he attend?`,
    number: sessionCount,
    hint: `ليكن $x$ عدد الحصص: ثمنها $${price}x$. | Note $x$ le nombre de séances : elles coûtent $${price}x$. | Let $x$ be the number of sessions: they cost $${price}x$.`,
    explanation: `${price}x + ${fee} = ${total}`,
    calculation: `x = (${total} - ${fee}) ÷ ${price}`,
  }
}
