import { formatTerms, fraction, parenthesize, type Random } from '../../../generation'
import { drawSigned } from './secondary-draws'
import { formatTuple, formatVector } from './secondary-notation'
import { askCoordinates, askValue, joinFormulas, suggestFormula } from './secondary-prompts'
import { type Question } from './secondary-skill'

export const ASK_VECTOR_SUM =
  'أبسط المجموع المتجهي: | Simplifie la somme de vecteurs : | Simplify the vector sum:'

export function askChasles(random: Random, termCount: 2 | 3, hasDifference = false): Question {
  const [a, b, c, d] = random.sample(['A', 'B', 'C', 'D', 'E', 'M'], 4)
  const [path, end] = termCount === 2 ? [[a + b, b + c], c] : [[a + b, b + c, c + d], d]
  const terms = termCount === 3 ? random.shuffle(path) : path
  const expression = formatTerms(
    ...terms.map((name): [number, string] =>
      hasDifference && name === b + c ? [-1, formatVector(c + b)] : [1, formatVector(name)],
    ),
  )
  return {
    prompt: [ASK_VECTOR_SUM, expression],
    answer: formatVector(a + end),
    distractors: [end + a, b + end, a + b, '0'].map(formatVector),
    hint: hasDifference
      ? suggestFormula(`-${formatVector(c + b)} = ${formatVector(b + c)}`)
      : `أضع المتجهات تباعا انطلاقا من $${a}$: أين أصل؟ | Mets les vecteurs bout à bout à partir de $${a}$ : où arrives-tu ? | Put the vectors end to end from $${a}$: where do you arrive?`,
    explanation:
      'حسب علاقة شال: | D’après la relation de Chasles : | By the triangle law (Chasles’s relation):',
    calculation: path.map(formatVector).join(' + '),
  }
}

export function describePoints(points: Record<string, readonly number[]>): string {
  return Object.entries(points)
    .map(([name, coordinates]) => name + formatTuple(...coordinates))
    .join(', ')
}

export function askVectorCoordinates(random: Random): Question {
  const [ax, ay, bx, by] = drawSigned(random, 4, 7)
  return {
    prompt: [describePoints({ A: [ax, ay], B: [bx, by] }), askCoordinates(formatVector('AB'))],
    answer: formatTuple(bx - ax, by - ay),
    distractors: [
      formatTuple(ax - bx, ay - by),
      formatTuple(ax + bx, ay + by),
      formatTuple(by - ay, bx - ax),
    ],
    hint: suggestFormula(`${formatVector('AB')}(x_B - x_A ; y_B - y_A)`),
    explanation: [
      `${bx} - ${parenthesize(ax)} = ${bx - ax}`,
      `${by} - ${parenthesize(ay)} = ${by - ay}`,
    ],
  }
}

export function askMidpoint(random: Random): Question {
  const [x, y, dx, dy] = drawSigned(random, 4, 5)
  const formatMean = (middle: number, offset: number) =>
    `${fraction(`${middle - offset} + ${parenthesize(middle + offset)}`, 2)} = ${middle}`
  return {
    prompt: [
      describePoints({ A: [x - dx, y - dy], B: [x + dx, y + dy] }),
      'ما إحداثيتا منتصف $[AB]$؟ | Quelles sont les coordonnées du milieu de $[AB]$ ? | What are the coordinates of the midpoint of $[AB]$?',
    ],
    answer: formatTuple(x, y),
    distractors: [formatTuple(dx, dy), formatTuple(2 * x, 2 * y), formatTuple(y, x)],
    hint: `أحسب معدل الأفصولين $${x - dx}$ و $${x + dx}$، ثم معدل الأرتوبين. | Fais la moyenne des abscisses $${x - dx}$ et $${x + dx}$, puis celle des ordonnées. | Average the x-coordinates $${x - dx}$ and $${x + dx}$, then the y-coordinates.`,
    explanation: [formatMean(x, dx), formatMean(y, dy)],
  }
}

export function askFourthVertex(random: Random): Question | undefined {
  const [[ax, bx, cx], [ay, by, cy]] = [drawSigned(random, 3, 5), drawSigned(random, 3, 5)]
  if ((bx - ax) * (cy - ay) === (by - ay) * (cx - ax)) return undefined
  return {
    prompt: [
      describePoints({ A: [ax, ay], B: [bx, by], C: [cx, cy] }),
      '$ABCD$ متوازي أضلاع. | $ABCD$ est un parallélogramme. | $ABCD$ is a parallelogram.',
      askCoordinates('D'),
    ],
    answer: formatTuple(ax + cx - bx, ay + cy - by),
    distractors: [
      formatTuple(bx + cx - ax, by + cy - ay),
      formatTuple(ax + bx - cx, ay + by - cy),
      formatTuple(cx - bx, cy - by),
    ],
    hint: suggestFormula(`${formatVector('AD')} = ${formatVector('BC')}`),
    explanation: [
      formatVector('BC') + formatTuple(cx - bx, cy - by),
      `${ax} + ${parenthesize(cx - bx)} = ${ax + cx - bx}`,
      `${ay} + ${parenthesize(cy - by)} = ${ay + cy - by}`,
    ],
  }
}

export function askVectorMultiple(random: Random, isSigned: boolean): Question | undefined {
  const [unit, k] = [
    random.integer(1, 2),
    random.pick(isSigned ? [-3, -2, -1, -0.5, 0.5, 1.5, 2.5] : [2, 3, 4, 5, 6]),
  ]
  const offset = k * unit
  if (!Number.isInteger(offset) || Math.abs(offset) > 8) return undefined
  const origin = 1 - Math.min(0, offset)
  return {
    prompt: [`${formatVector('AM')} = k${formatVector('AB')}`, askValue('k')],
    picture: {
      type: 'figure',
      grid: [origin + Math.max(unit, offset) + 1, 2],
      points: { A: [origin, 1], B: [origin + unit, 1], M: [origin + offset, 1] },
      lines: [offset < 0 ? 'MB' : offset < unit ? 'AB' : 'AM'],
    },
    number: k,
    distractors: [-k, k - 1, offset, k + 1],
    hint: 'أقارن $AM$ و $AB$ بحساب عدد المربعات، ثم أقارن المنحيين. | Compare $AM$ et $AB$ en carreaux, puis compare les sens. | Compare $AM$ with $AB$ in squares, then compare their directions.',
    explanation: [
      joinFormulas(`AM = ${Math.abs(offset)}`, `AB = ${unit}`),
      k > 0
        ? 'للمتجهتين المنحى نفسه. | Les deux vecteurs ont le même sens. | The two vectors point the same way.'
        : 'للمتجهتين منحيان متعاكسان. | Les deux vecteurs sont de sens contraires. | The two vectors point opposite ways.',
    ],
    calculation: `k = ${offset} ÷ ${unit}`,
  }
}
