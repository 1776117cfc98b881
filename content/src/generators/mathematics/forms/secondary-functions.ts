import {
  formatPolynomial,
  formatTerms,
  fraction,
  type Random,
  sumValues,
} from '../../../generation'
import { createGraph, drawSigned } from './secondary-draws'
import {
  evaluatePolynomial,
  formatCall,
  formatFactor,
  formatInterval,
  formatLinear,
  formatRoot,
  formatSet,
  formatTuple,
  substituteValue,
} from './secondary-notation'
import { askValue, suggestFirstStep, suggestSubstitution } from './secondary-prompts'
import { type Question } from './secondary-skill'

export const CURVE_INTRODUCTION =
  'هذا منحنى الدالة $f$. | Voici la courbe de la fonction $f$. | This is the graph of the function $f$.'
const ASK_DOMAIN =
  'أحدد مجموعة تعريف الدالة: | Détermine l’ensemble de définition de la fonction : | Find the domain of the function:'

export function askQuotientDomain(random: Random): Question {
  const [a, b] = drawSigned(random, 2, 9)
  const formatDomain = (...values: number[]) => `ℝ \\setminus ${formatSet(...values)}`
  return {
    prompt: [ASK_DOMAIN, `f(x) = ${fraction(formatLinear(1, -b), formatLinear(1, -a))}`],
    answer: formatDomain(a),
    distractors: [formatDomain(-a), formatDomain(b), formatDomain(a, b)],
    hint: `متى ينعدم المقام $${formatLinear(1, -a)}$؟ | Quand le dénominateur $${formatLinear(1, -a)}$ s’annule-t-il ? | When is the denominator $${formatLinear(1, -a)}$ zero?`,
    explanation: [
      'يجب ألا ينعدم المقام. | Le dénominateur ne doit pas s’annuler. | The denominator must not be zero.',
      `${formatLinear(1, -a)} ≠ 0 ⇔ x ≠ ${a}`,
    ],
  }
}

/** The domain of the square root or logarithm of a linear expression. */
export function askHalfLineDomain(random: Random, name: 'sqrt' | 'ln'): Question {
  const [slope, root] = [random.nonZero(-3, 4), random.nonZero(-6, 6)]
  const argument = formatLinear(slope, -slope * root)
  const [brackets, otherBrackets, above, below] =
    name === 'ln' ? ['][', '[]', '>', '<'] : ['[]', '][', '≥', '≤']
  const formatHalfLine = (direction: number, bound: number, ends = brackets) =>
    direction > 0 ? formatInterval(bound, Infinity, ends) : formatInterval(-Infinity, bound, ends)
  return {
    prompt: [
      ASK_DOMAIN,
      `f(x) = ${name === 'ln' ? formatCall(name, argument) : formatRoot(argument)}`,
    ],
    answer: formatHalfLine(slope, root),
    distractors: [
      formatHalfLine(-slope, root),
      formatHalfLine(slope, -root),
      formatHalfLine(slope, root, otherBrackets),
    ],
    hint: `ما الشرط على إشارة $${argument}$؟ | Quelle condition porte sur le signe de $${argument}$ ? | What must the sign of $${argument}$ be?`,
    explanation: [
      'الدالة معرفة إذا وفقط إذا كان: | La fonction est définie si et seulement si : | The function is defined exactly when:',
      `${argument} ${above} 0 ⇔ x ${slope > 0 ? above : below} ${root}`,
    ],
  }
}

export function askImage(random: Random, coefficients: number[]): Question {
  const [expression, x] = [formatPolynomial(coefficients), random.nonZero(-4, 5)]
  const evaluate = (value: number) => evaluatePolynomial(coefficients, value)
  return {
    prompt: [`f(x) = ${expression}`, askValue(`f(${x})`)],
    number: evaluate(x),
    distractors: [evaluate(-x), -evaluate(x), sumValues(coefficients) + x, evaluate(x + 1)],
    hint: suggestSubstitution(x),
    calculation: `f(${x}) = ${substituteValue(expression, x)}`,
  }
}

export function readImage(random: Random, getY: (x: number) => number): Question | undefined {
  const x = random.nonZero(-4, 4)
  const y = getY(x)
  if (!Number.isInteger(y) || Math.abs(y) > 4) return undefined
  return {
    prompt: [CURVE_INTRODUCTION, `أقرأ $f(${x})$. | Lis $f(${x})$. | Read off $f(${x})$.`],
    picture: createGraph([getY]),
    number: y,
    distractors: [-y, x, y + 1, y - 1],
    hint: `أنطلق من $${x}$ على محور الأفاصيل وأتجه رأسيا نحو المنحنى. | Pars de $${x}$ sur l’axe des abscisses et rejoins la courbe verticalement. | Start at $${x}$ on the x-axis and move vertically to the graph.`,
    explanation: `يمر المنحنى من النقطة $${formatTuple(x, y)}$، إذن $f(${x}) = ${y}$. | La courbe passe par le point $${formatTuple(x, y)}$, donc $f(${x}) = ${y}$. | The graph passes through $${formatTuple(x, y)}$, so $f(${x}) = ${y}$.`,
  }
}

export function askQuadraticExtremum(random: Random, isExpanded: boolean): Question {
  const [a, [h, k]] = [random.nonZero(-3, 3), drawSigned(random, 2, 5)]
  const canonical = formatTerms([a, `${formatFactor(h)}^2`], [k, ''])
  const expanded = formatPolynomial([a, -2 * a * h, a * h * h + k])
  return {
    prompt: [
      `f(x) = ${isExpanded ? expanded : canonical}`,
      a > 0
        ? 'ما القيمة الدنيا للدالة $f$؟ | Quelle est la valeur minimale de $f$ ? | What is the minimum value of $f$?'
        : 'ما القيمة القصوى للدالة $f$؟ | Quelle est la valeur maximale de $f$ ? | What is the maximum value of $f$?',
    ],
    number: k,
    distractors: [h, -k, -h],
    check: `${a > 0 ? 'min' : 'max'}(map(-9:9, image(x) = ${expanded}))`,
    hint: isExpanded
      ? suggestFirstStep(`x = -${fraction('b', '2a')}`)
      : `ما أصغر قيمة يأخذها $${formatFactor(h)}^2$؟ | Quelle est la plus petite valeur de $${formatFactor(h)}^2$ ? | What is the least value of $${formatFactor(h)}^2$?`,
    explanation: [
      `f(x) = ${canonical}`,
      `المربع موجب وينعدم عند $${h}$، فالمطراف هو $f(${h}) = ${k}$. | Le carré est positif et s’annule en $${h}$ : l’extremum est $f(${h}) = ${k}$. | The square is never negative and is zero at $${h}$, so the extremum is $f(${h}) = ${k}$.`,
    ],
  }
}

/** A variation table on a closed interval that rises, then falls, or the reverse. */
export function drawVariations(random: Random): {
  picture: Record<string, unknown>
  bounds: [number, number, number]
  values: [number, number, number]
  sign: number
} {
  const sign = random.pick([1, -1])
  const bounds: [number, number, number] = [
    random.integer(-7, -3),
    random.integer(-2, 2),
    random.integer(3, 8),
  ]
  const [first, last] = drawSigned(random, 2, 4)
  const values: [number, number, number] = [first, sign * random.integer(5, 9), last]
  return {
    picture: { type: 'variationTable', label: 'f(x)', bounds, values, signs: [sign, -sign] },
    bounds,
    values,
    sign,
  }
}

export function askIntervalImage(random: Random): Question {
  const {
    picture,
    bounds: [start, , end],
    values,
  } = drawVariations(random)
  const [low = 0, middle = 0, high = 0] = values.toSorted((first, second) => first - second)
  const interval = formatInterval(start, end)
  return {
    prompt: `هذا جدول تغيرات دالة متصلة $f$. ما صورة المجال $${interval}$؟ | Voici les variations d’une fonction continue $f$. Quelle est l’image de $${interval}$ ? | The table shows a continuous function $f$. What is the image of $${interval}$?`,
    picture,
    answer: formatInterval(low, high),
    distractors: [formatInterval(low, middle), formatInterval(middle, high), interval],
    hint: `أقارن القيم الثلاث في السطر الثاني، لا $f(${start})$ و $f(${end})$ فقط. | Compare les trois valeurs de la seconde ligne, pas seulement $f(${start})$ et $f(${end})$. | Compare all three values in the second row, not only $f(${start})$ and $f(${end})$.`,
    explanation: `تأخذ $f$ كل القيم بين قيمتها الدنيا $${low}$ وقيمتها القصوى $${high}$. | $f$ prend toutes les valeurs entre son minimum $${low}$ et son maximum $${high}$. | $f$ takes every value from its minimum $${low}$ to its maximum $${high}$.`,
  }
}

export function askSolutionCount(random: Random): Question | undefined {
  const { picture, values, sign } = drawVariations(random)
  const level = random.integer(-7, 7)
  if (values.includes(level)) return undefined
  const [first, turn, last] = values
  const number = [first, last].filter((value) => (value - level) * (turn - level) < 0).length
  return {
    prompt: `الدالة $f$ متصلة. ما عدد حلول المعادلة $f(x) = ${level}$؟ | $f$ est continue. Combien de solutions a l’équation $f(x) = ${level}$ ? | $f$ is continuous. How many solutions does $f(x) = ${level}$ have?`,
    picture,
    number,
    distractors: [0, 1, 2, 3],
    check: `sum(map([${first}, ${last}], crosses(value) = number(${sign} * value < ${sign * level} and ${sign * level} < ${sign * turn})))`,
    hint: `أتتبع كل سهم: هل يمر من القيمة $${level}$؟ | Suis chaque flèche : passe-t-elle par la valeur $${level}$ ? | Follow each arrow: does it pass through the value $${level}$?`,
    explanation: `تتغير $f$ من $${first}$ إلى $${turn}$ ثم إلى $${last}$. عدد الأسهم التي تمر من $${level}$ هو ${number}. | $f$ va de $${first}$ à $${turn}$, puis à $${last}$. Nombre de flèches qui passent par $${level}$ : ${number}. | $f$ goes from $${first}$ to $${turn}$, then to $${last}$. Number of arrows that pass through $${level}$: ${number}.`,
  }
}
