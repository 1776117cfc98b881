import { fraction, reduceFraction } from '../../../generation'
import { PYTHAGOREAN_TRIPLES } from '../forms/secondary-draws'
import {
  formatCall,
  formatInterval,
  formatRadians,
  formatSigned,
} from '../forms/secondary-notation'
import {
  askValue,
  joinFormulas,
  SIMPLIFY,
  suggestFormula,
  suggestSubstitution,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import {
  askExactValue,
  askTrigonometricEquation,
  createUnitCircle,
} from '../forms/secondary-trigonometry'

const ANGLES = [20, 30, 36, 45, 60, 72, 120, 135, 150, 210, 225, 240, 270, 300]
const ASSOCIATED_ANGLES = [
  { angle: '-x', cos: '\\cos(x)', sin: '-\\sin(x)', point: '(a ; -b)' },
  { angle: 'π - x', cos: '-\\cos(x)', sin: '\\sin(x)', point: '(-a ; b)' },
  { angle: 'π + x', cos: '-\\cos(x)', sin: '-\\sin(x)', point: '(-a ; -b)' },
  { angle: `${fraction('π', 2)} - x`, cos: '\\sin(x)', sin: '\\cos(x)', point: '(b ; a)' },
  { angle: `${fraction('π', 2)} + x`, cos: '-\\sin(x)', sin: '\\cos(x)', point: '(-b ; a)' },
]

export default defineSecondarySkill({
  order: 6,
  title: 'الحساب المثلثي | Calcul trigonométrique | Trigonometry',
  remedial: 'mathematics-9-trigonometry',
  explanation:
    'نصف دورة يساوي $π$ راديان، أي $180°$. على الدائرة المثلثية، إحداثيتا النقطة المرتبطة بالعدد $x$ هما $(\\cos x ; \\sin x)$. إضافة $2π$ لا تغير النقطة. | Un demi-tour vaut $π$ radians, soit $180°$. Sur le cercle trigonométrique, le point associé à $x$ a pour coordonnées $(\\cos x ; \\sin x)$. Ajouter $2π$ ne change pas le point. | A half turn is $π$ radians, or $180°$. On the unit circle, the point for $x$ has coordinates $(\\cos x ; \\sin x)$. Adding $2π$ gives the same point.',
  example: `${formatCall('cos', formatRadians(2, 3))} = -${formatCall('cos', formatRadians(1, 3))} = -${fraction(1, 2)}`,
  picture: createUnitCircle(120),
  forms: {
    toDegrees: defineQuestion([1, 2], (random) => {
      const degrees = random.pick(ANGLES)
      const radians = formatRadians(degrees, 180)
      return {
        prompt: `أحول $${radians}$ راديان إلى الدرجات. | Convertis $${radians}$ radians en degrés. | Convert $${radians}$ radians to degrees.`,
        number: degrees,
        unit: '°',
        distractors: [2 * degrees, degrees / 2, Math.abs(180 - degrees)],
        check: `(${radians}) * 180 / pi`,
        hint: suggestSubstitution('180°', 'π'),
        calculation: `${reduceFraction(degrees, 180)} × 180°`,
      }
    }),
    toRadians: defineQuestion([1, 2], (random) => {
      const degrees = random.pick(ANGLES)
      return {
        prompt: `أحول $${degrees}°$ إلى الراديان. | Convertis $${degrees}°$ en radians. | Convert $${degrees}°$ to radians.`,
        answer: formatRadians(degrees, 180),
        distractors: [
          formatRadians(degrees, 360),
          formatRadians(180, degrees),
          formatRadians(degrees, 90),
        ],
        hint: `ما الكسر الذي تمثله $${degrees}°$ من $180°$؟ | Quelle fraction de $180°$ représente $${degrees}°$ ? | What fraction of $180°$ is $${degrees}°$?`,
        calculation: `${fraction(degrees, 180)} × π`,
      }
    }),
    exactValue: defineQuestion([1, 3, 4], (random, difficulty) =>
      askExactValue(
        random,
        difficulty === 1
          ? [30, 45, 60]
          : difficulty === 3
            ? [120, 135, 150]
            : [-30, -45, -60, -120, -135, -150],
      ),
    ),
    arcLength: defineQuestion([2, 3], (random) => {
      const [radius, degrees] = [random.integer(4, 12, 2), random.pick([30, 45, 60, 120, 135])]
      const angle = formatRadians(degrees, 180)
      return {
        prompt: `في دائرة شعاعها ${radius}، ما طول القوس التي تحصرها زاوية مركزية قياسها $${angle}$؟ | Dans un cercle de rayon ${radius}, quelle est la longueur de l’arc intercepté par un angle au centre de $${angle}$ ? | In a circle of radius ${radius}, how long is the arc cut off by a central angle of $${angle}$?`,
        answer: formatRadians(radius * degrees, 180),
        distractors: [
          formatRadians(radius * degrees, 90),
          formatRadians(radius * degrees, 360),
          formatRadians(degrees, 180 * radius),
        ],
        hint: suggestFormula('L = R × α'),
        calculation: `L = ${radius} × ${angle}`,
      }
    }),
    associatedAngle: defineQuestion([3, 4], (random) => {
      const [associated, name] = [
        random.pick(ASSOCIATED_ANGLES),
        random.pick(['sin', 'cos'] as const),
      ]
      const { angle, point } = associated
      return {
        prompt: [SIMPLIFY, formatCall(name, angle)],
        answer: associated[name],
        distractors: ['\\cos(x)', '-\\cos(x)', '\\sin(x)', '-\\sin(x)'],
        hint: `أضع زاوية صغيرة $x$ ثم $${angle}$ على الدائرة المثلثية. | Place un petit angle $x$, puis $${angle}$, sur le cercle. | Mark a small angle $x$, then $${angle}$, on the unit circle.`,
        explanation: `إذا كانت $(a ; b)$ نقطة $x$، فإن نقطة $${angle}$ هي $${point}$. | Si $x$ a pour point $(a ; b)$, alors $${angle}$ a pour point $${point}$. | If the point for $x$ is $(a ; b)$, the point for $${angle}$ is $${point}$.`,
        calculation: formatCall(name, angle),
      }
    }),
    principalValue: defineQuestion([4, 5], (random) => {
      const [denominator, turnCount] = [random.pick([3, 4, 6]), random.nonZero(-4, 6)]
      const numerator = random.pick([1, -1]) * random.pick([1, denominator - 1])
      const angle = formatRadians(numerator + 2 * turnCount * denominator, denominator)
      const opposite = numerator - Math.sign(numerator) * denominator
      return {
        prompt: `ما القياس الرئيسي لزاوية موجهة قياسها $${angle}$؟ | Quelle est la mesure principale d’un angle orienté de $${angle}$ ? | What is the principal value of the directed angle $${angle}$?`,
        answer: formatRadians(numerator, denominator),
        distractors: [-numerator, opposite, -opposite].map((value) =>
          formatRadians(value, denominator),
        ),
        check: `atan2(sin(${angle}), cos(${angle}))`,
        hint: `أضيف أو أطرح دورات كاملة، $2π = ${fraction(`${2 * denominator}π`, denominator)}$، حتى أصل إلى $${formatInterval('-π', 'π', ']]')}$. | Ajoute ou retire des tours, $2π = ${fraction(`${2 * denominator}π`, denominator)}$, pour arriver dans $${formatInterval('-π', 'π', ']]')}$. | Add or remove whole turns, $2π = ${fraction(`${2 * denominator}π`, denominator)}$, to land in $${formatInterval('-π', 'π', ']]')}$.`,
        explanation: `${angle} = ${formatRadians(numerator, denominator)} ${formatSigned(2 * turnCount, 'π')}`,
      }
    }),
    equation: defineQuestion([5], askTrigonometricEquation),
    identity: defineQuestion([5], (random) => {
      const [a, b, c] = random.pick(PYTHAGOREAN_TRIPLES)
      return {
        prompt: [
          joinFormulas(`\\sin x = ${fraction(a, c)}`, `${fraction('π', 2)} < x < π`),
          askValue('\\cos x'),
        ],
        answer: reduceFraction(-b, c),
        distractors: [fraction(b, c), reduceFraction(a - c, c), reduceFraction(-a, b)],
        check: `cos(pi - asin(${a} / ${c}))`,
        hint: suggestFormula('\\cos^2 x + \\sin^2 x = 1'),
        explanation: [
          `\\cos^2 x = 1 - ${fraction(a * a, c * c)} = ${fraction(b * b, c * c)}`,
          'جيب التمام سالب في هذا المجال. | Le cosinus est négatif sur cet intervalle. | Cosine is negative on this interval.',
        ],
        calculation: '\\cos x',
      }
    }),
  },
})
