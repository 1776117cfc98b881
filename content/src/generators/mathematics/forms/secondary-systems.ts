import { formatTerms, getGreatestCommonDivisor, type Random } from '../../../generation'
import { drawSigned } from './secondary-draws'
import { formatScaled, formatSum, formatSystem, formatTuple } from './secondary-notation'
import { type Question } from './secondary-skill'

export function formatEquation(a: number, b: number, total: number): string {
  return `${formatTerms([a, 'x'], [b, 'y'])} = ${total}`
}

/** Asks for x, or for the pair, in a system whose rows are `[a, b]` and `[c, d]`. */
export function askSystem(
  random: Random,
  [a, b, c, d]: readonly [number, number, number, number],
  isPair: boolean,
): Question | undefined {
  const [x, y] = drawSigned(random, 2, 7)
  if (a * d === b * c) return undefined
  const [first, second] = [a * x + b * y, c * x + d * y]
  const divisor = getGreatestCommonDivisor(b, d)
  const [p, q] = [Math.abs(d) / divisor, (-Math.sign(d) * b) / divisor]
  const combination = formatTerms([p, 'E_1'], [q, 'E_2'])
  const system = formatSystem(formatEquation(a, b, first), formatEquation(c, d, second))
  const response = isPair
    ? {
        answer: formatTuple(x, y),
        distractors: [formatTuple(x + b, y - a), formatTuple(y, x), formatTuple(x - d, y + c)],
      }
    : {
        number: x,
        distractors: [y, -x, (p * a + q * c) * x, x + b],
        check: `abs(det([[${first}, ${b}], [${second}, ${d}]]) / det([[${a}, ${b}], [${c}, ${d}]]) - option) < 1e-9`,
      }
  return {
    prompt: [
      isPair
        ? 'ما الزوج $(x ; y)$ الذي يحقق النظمة؟ | Quel couple $(x ; y)$ est solution du système ? | Which pair $(x ; y)$ solves the system?'
        : 'أحدد $x$ في هذه النظمة: | Détermine $x$ dans ce système : | Find $x$ in this system:',
      system,
    ],
    ...response,
    hint: `أسمي المعادلتين $E_1$ و $E_2$، ثم أحسب $${combination}$ لحذف $y$. | Appelle les équations $E_1$ et $E_2$, puis calcule $${combination}$ pour éliminer $y$. | Call the equations $E_1$ and $E_2$, then work out $${combination}$ to eliminate $y$.`,
    explanation: [
      `${formatScaled(p * a + q * c, 'x')} = ${formatSum(p * first, q * second)}`,
      `x = ${x}`,
      isPair && `${formatScaled(b, 'y')} = ${formatSum(first, -a * x)}`,
      isPair && `y = ${y}`,
    ],
  }
}
