import { fraction, getPolarPoint, phrase, type Random } from '../../../generation'
import { createSolutionCheck } from './secondary-checks'
import { formatCall, formatInterval, formatRadians, formatRoot } from './secondary-notation'
import { askValue } from './secondary-prompts'
import { type Question } from './secondary-skill'

export type TrigonometricName = 'sin' | 'cos'

const [HALF, HALF_ROOT_2, HALF_ROOT_3] = [
  fraction(1, 2),
  fraction(formatRoot(2), 2),
  fraction(formatRoot(3), 2),
]
const EXACT_MAGNITUDES = ['0', HALF, HALF_ROOT_2, HALF_ROOT_3, '1']
export const COMMON_VALUES = [HALF, HALF_ROOT_3, `-${HALF}`, HALF_ROOT_2, `-${HALF_ROOT_3}`]

/** Returns the TeX of the sine or cosine of a multiple of 30° or 45°. */
export function formatExactValue(name: TrigonometricName, degrees: number): string {
  const value = Math[name]((degrees * Math.PI) / 180)
  return `${value < -0.1 ? '-' : ''}${EXACT_MAGNITUDES[Math.round(4 * value ** 2)]}`
}

export function createUnitCircle(degrees: number): Record<string, unknown> {
  return {
    type: 'figure',
    points: {
      O: [0, 0],
      I: [1, 0],
      J: [0, 1],
      k: [-1, 0],
      l: [0, -1],
      M: getPolarPoint(degrees, 1),
    },
    circles: [['O', 1]],
    segments: ['kI', 'lJ'],
    dashed: ['OM'],
  }
}

export function askExactValue(random: Random, angles: number[]): Question {
  const [[name, other], degrees] = [random.sample(['sin', 'cos'] as const, 2), random.pick(angles)]
  const angle = formatRadians(degrees, 180)
  const axis = phrase(
    name === 'cos' ? 'أفصول | l’abscisse | x-coordinate' : 'أرتوب | l’ordonnée | y-coordinate',
  )
  return {
    prompt: askValue(formatCall(name, angle)),
    picture: createUnitCircle(degrees),
    answer: formatExactValue(name, degrees),
    distractors: [
      formatExactValue(other, degrees),
      formatExactValue(name, degrees + 180),
      formatExactValue(other, degrees + 180),
      ...COMMON_VALUES,
    ],
    hint: `أبحث عن ${axis} النقطة $M$ وأنتبه إلى الإشارة. | Cherche ${axis} de $M$, avec son signe. | Look for the ${axis} of $M$, with its sign.`,
    explanation: `النقطة $M$ توافق $${degrees}°$، والمطلوب هو ${axis} هذه النقطة. | $M$ correspond à $${degrees}°$ ; on lit ${axis} de ce point. | $M$ is at $${degrees}°$; read the ${axis} of that point.`,
    calculation: formatCall(name, angle),
  }
}

/** Solves cos(x) = k on [0, π], or sin(x) = k on [−π/2, π/2]. */
export function askTrigonometricEquation(random: Random): Question {
  const name = random.pick(['sin', 'cos'] as const)
  const angles = name === 'cos' ? [30, 45, 60, 120, 135, 150] : [-60, -45, -30, 30, 45, 60]
  const degrees = random.pick(angles)
  const interval =
    name === 'cos'
      ? formatInterval(0, 'π')
      : formatInterval(formatRadians(-1, 2), formatRadians(1, 2))
  const value = formatExactValue(name, degrees)
  const equation = `${formatCall(name, 'x')} = ${value}`
  return {
    prompt: [
      `أحل في المجال $${interval}$: | Résous dans $${interval}$ : | Solve on $${interval}$:`,
      equation,
    ],
    answer: formatRadians(degrees, 180),
    distractors: random.shuffle(angles).map((angle) => formatRadians(angle, 180)),
    check: createSolutionCheck(equation),
    hint: `أضع $${value}$ على المحور المناسب في الدائرة المثلثية. | Place $${value}$ sur le bon axe du cercle trigonométrique. | Mark $${value}$ on the correct axis of the unit circle.`,
    explanation: [
      `${formatCall(name, formatRadians(degrees, 180))} = ${value}`,
      'وهو الحل الوحيد في هذا المجال. | C’est la seule solution dans cet intervalle. | It is the only solution in this interval.',
    ],
    explanationPicture: createUnitCircle(degrees),
  }
}
