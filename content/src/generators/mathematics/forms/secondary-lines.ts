import { fraction, type Random } from '../../../generation'
import { createSolutionCheck } from './secondary-checks'
import { createGraph, drawSigned } from './secondary-draws'
import { formatLinear, formatSum, formatTuple } from './secondary-notation'
import { SOLVE_EQUATION, suggestFormula } from './secondary-prompts'
import { type Question } from './secondary-skill'

export function askPreimage(random: Random, intercept: number): Question {
  const [slope, x] = drawSigned(random, 2, 8, 2)
  const [expression, y] = [formatLinear(slope, intercept), slope * x + intercept]
  return {
    prompt: [
      `f(x) = ${expression}`,
      `ما العدد الذي صورته $${y}$؟ | Quel nombre a pour image $${y}$ ? | Which number has the image $${y}$?`,
    ],
    number: x,
    distractors: [slope * y + intercept, -x, y - intercept - slope],
    check: createSolutionCheck(`${expression} = ${y}`),
    hint: [SOLVE_EQUATION, `${expression} = ${y}`],
    calculation: `x = ${fraction(formatSum(y, -intercept), slope)}`,
  }
}

export function askLinearCoefficient(random: Random): Question {
  const [x, slope] = [
    random.integer(2, 8, 2),
    random.pick([-4, -3, -2, -1.5, 0.5, 1.5, 2, 2.5, 3, 5]),
  ]
  return {
    prompt: `$f$ دالة خطية و $f(${x}) = ${slope * x}$. ما معاملها؟ | $f$ est linéaire et $f(${x}) = ${slope * x}$. Quel est son coefficient ? | $f(x) = ax$ and $f(${x}) = ${slope * x}$. What is the coefficient $a$?`,
    number: slope,
    distractors: [slope * x - x, 1 / slope, slope * x * x, -slope],
    hint: suggestFormula(`a × ${x} = ${slope * x}`),
    calculation: `a = ${fraction(slope * x, x)}`,
  }
}

export function readLine(random: Random, name: string, intercept: number): Question | undefined {
  const slope = random.nonZero(-3, 3)
  if (Math.abs(slope + intercept) > 4) return undefined
  const formatOption = (a: number, b: number) => `${name} = ${formatLinear(a, b)}`
  return {
    prompt:
      'أي صيغة توافق هذا المستقيم؟ | Quelle formule correspond à cette droite ? | Which formula matches this line?',
    picture: createGraph([(x) => slope * x + intercept]),
    answer: formatOption(slope, intercept),
    distractors: [
      formatOption(-slope, intercept),
      formatOption(intercept || 1, slope),
      formatOption(slope, -intercept),
      formatOption(2 * slope, intercept),
    ],
    hint: 'أقرأ الأرتوب عند $x = 0$، ثم عند $x = 1$. | Lis l’ordonnée pour $x = 0$, puis pour $x = 1$. | Read the height at $x = 0$, then at $x = 1$.',
    explanation: [
      `يمر المستقيم من $${formatTuple(0, intercept)}$ و $${formatTuple(1, slope + intercept)}$، فميله $${slope}$. | La droite passe par $${formatTuple(0, intercept)}$ et $${formatTuple(1, slope + intercept)}$ : sa pente est $${slope}$. | The line passes through $${formatTuple(0, intercept)}$ and $${formatTuple(1, slope + intercept)}$, so its slope is $${slope}$.`,
      formatOption(slope, intercept),
    ],
  }
}
