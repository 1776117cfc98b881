import {
  formatPolynomial,
  formatTerms,
  fraction,
  parenthesize,
  phrase,
  type Random,
} from '../../../generation'
import { createDerivativeCheck, createLimitCheck } from './secondary-checks'
import { createGraph, drawBounds, drawSigned } from './secondary-draws'
import {
  formatFactor,
  formatGroup,
  formatInterval,
  formatLimit,
  formatLinear,
  formatPower,
  formatScaled,
  formatSigned,
  formatTuple,
  substituteValue,
} from './secondary-notation'
import { askValue, joinFormulas, suggestFirstStep, suggestFormula } from './secondary-prompts'
import { type Question } from './secondary-skill'

export function askDerivative(expression: string): Pick<Question, 'prompt' | 'check'> {
  return {
    prompt: [`f(x) = ${expression}`, askValue("f'(x)")],
    check: createDerivativeCheck(expression),
  }
}

export function askPolynomialDerivative(random: Random, degree: 2 | 3): Question {
  const [a, b, c] = drawSigned(random, 3, 7)
  const [expression, derivative] =
    degree === 2
      ? [
          [a, b, c],
          [2 * a, b],
        ]
      : [
          [a, b, c, 1],
          [3 * a, 2 * b, c],
        ]
  const distractors =
    degree === 2
      ? [
          [a, b],
          [2 * a, b + c],
          [2 * a, 0],
        ]
      : [
          [a, b, c],
          [3 * a, b, c],
          [3 * a, 2 * b, c + 1],
        ]
  return {
    ...askDerivative(formatPolynomial(expression)),
    answer: formatPolynomial(derivative),
    distractors: distractors.map((mistake) => formatPolynomial(mistake)),
    hint: `أشتق حدا حدا، بدءا من $${formatScaled(a, `x^${degree}`)}$. مشتقة الثابتة منعدمة. | Dérive terme à terme, en commençant par $${formatScaled(a, `x^${degree}`)}$. Une constante a une dérivée nulle. | Differentiate term by term, starting with $${formatScaled(a, `x^${degree}`)}$. A constant has derivative zero.`,
    calculation: `f'(x) = ${degree === 2 ? `${a} × 2x ${formatSigned(b)}` : `${a} × 3x^2 ${formatSigned(b)} × 2x ${formatSigned(c)}`}`,
  }
}

export function askQuotientDerivative(random: Random): Question | undefined {
  const [a, b, d] = drawSigned(random, 3, 6)
  if (a * d === b || a * d === -b) return undefined
  const square = `${formatFactor(-d)}^2`
  return {
    ...askDerivative(fraction(formatLinear(a, b), formatLinear(1, d))),
    answer: fraction(a * d - b, square),
    distractors: [
      fraction(b - a * d, square),
      fraction(a * d + b, square),
      fraction(a * d - b, formatLinear(1, d)),
    ],
    hint: suggestFormula(`${formatGroup(fraction('u', 'v'))}' = ${fraction("u'v - uv'", 'v^2')}`),
    calculation: `f'(x) = ${fraction(`${formatScaled(a, formatFactor(-d))} - (${formatLinear(a, b)})`, square)}`,
  }
}

export function askPowerDerivative(random: Random): Question {
  const [a, b, n] = [random.integer(2, 5), random.nonZero(-6, 6), random.integer(3, 6)]
  const base = `(${formatLinear(a, b)})`
  const power = formatPower(base, n - 1)
  return {
    ...askDerivative(formatPower(base, n)),
    answer: `${a * n}${power}`,
    distractors: [`${n}${power}`, `${a * n}${formatPower(base, n)}`, `${a}${power}`],
    hint: suggestFormula(`(u^${n})' = ${n}u'u^${n - 1}`),
    calculation: `f'(x) = ${n} × ${a} × ${power}`,
  }
}

export function askTangent(random: Random): Question {
  const [b, c, x] = drawSigned(random, 3, 4)
  const [slope, y, expression] = [2 * x + b, x * x + b * x + c, formatPolynomial([1, b, c])]
  return {
    prompt: [
      `f(x) = ${expression}`,
      `معادلة المماس في النقطة ذات الأفصول $${x}$ هي $y = ___$. | La tangente au point d’abscisse $${x}$ a pour équation $y = ___$. | The tangent at $x = ${x}$ has equation $y = ___$.`,
    ],
    answer: formatLinear(slope, y - slope * x),
    distractors: [
      formatLinear(slope, y),
      formatLinear(slope, y + slope * x),
      formatLinear(y, slope - y * x),
      formatLinear(2, b),
    ],
    check: `derivative("${expression}", "x").evaluate({x: ${x}}) * (x - (${x})) + ${substituteValue(expression, x)}`,
    hint: suggestFormula(`y = f'(${x})${formatFactor(x)} + f(${x})`),
    explanation: [
      `f'(x) = ${formatLinear(2, b)}`,
      joinFormulas(`f'(${x}) = ${slope}`, `f(${x}) = ${y}`),
    ],
    calculation: `y = ${formatTerms([slope, formatFactor(x)], [y, ''])}`,
  }
}

export function askInflection(random: Random): Question {
  const [a, [x, c]] = [random.nonZero(-2, 2), drawSigned(random, 2, 5)]
  const expression = formatPolynomial([a, -3 * a * x, c, 0])
  return {
    prompt: [
      `f(x) = ${expression}`,
      'ما أفصول نقطة انعطاف المنحنى؟ | Quelle est l’abscisse du point d’inflexion ? | What is the x-coordinate of the point of inflection?',
    ],
    number: x,
    distractors: [-x, 2 * x, 3 * x],
    check: `derivative(derivative("${expression}", "x"), "x").evaluate({x: option}) == 0`,
    hint: suggestFirstStep("f''(x)"),
    explanation: [
      `f'(x) = ${formatPolynomial([3 * a, -6 * a * x, c])}`,
      `f''(x) = ${formatLinear(6 * a, -6 * a * x)}`,
      `تنعدم المشتقة الثانية وتغير إشارتها عند $${x}$. | La dérivée seconde s’annule en $${x}$ en changeant de signe. | The second derivative changes sign at $${x}$.`,
    ],
  }
}

/** The interval on which a cubic varies in the opposite direction to its two ends. */
export function askCubicVariation(random: Random, isTableGiven: boolean): Question | undefined {
  const [[low, high], sign] = [drawBounds(random, 5), random.pick([1, -1])]
  if ((low + high) % 2 !== 0) return undefined
  const table = {
    type: 'variationTable',
    label: 'f′(x)',
    bounds: ['−∞', low, high, '+∞'],
    signs: [sign, -sign, sign],
  }
  const direction = phrase(
    sign > 0 ? 'تناقصية | décroissante | decreasing' : 'تزايدية | croissante | increasing',
  )
  return {
    prompt: [
      !isTableGiven &&
        `f(x) = ${formatPolynomial([sign, -1.5 * sign * (low + high), 3 * sign * low * high, 0])}`,
      `على أي مجال تكون $f$ ${direction}؟ | Sur quel intervalle $f$ est-elle ${direction} ? | On which interval is $f$ ${direction}?`,
    ],
    [isTableGiven ? 'picture' : 'explanationPicture']: table,
    answer: formatInterval(low, high),
    distractors: [
      formatInterval(high, Infinity),
      formatInterval(-Infinity, low),
      formatInterval(-high, -low),
    ],
    hint: `أبحث أين يكون $f'(x) ${sign > 0 ? '≤' : '≥'} 0$. | Cherche où $f'(x) ${sign > 0 ? '≤' : '≥'} 0$. | Find where $f'(x) ${sign > 0 ? '≤' : '≥'} 0$.`,
    explanation: [
      !isTableGiven && `f'(x) = ${3 * sign}${formatFactor(low)}${formatFactor(high)}`,
      `f'(x) ${sign > 0 ? '≤' : '≥'} 0 ⇔ ${low} ≤ x ≤ ${high}`,
      `إذن $f$ ${direction} على هذا المجال. | Donc $f$ est ${direction} sur cet intervalle. | So $f$ is ${direction} on this interval.`,
    ],
  }
}

export function askObliqueAsymptote(random: Random): Question {
  const [a, [b, pole, c]] = [random.integer(1, 3), drawSigned(random, 3, 5)]
  const expression = fraction(
    formatPolynomial([a, b - a * pole, c - b * pole]),
    formatLinear(1, -pole),
  )
  return {
    prompt: [
      `f(x) = ${expression}`,
      `المستقيم $y = ${formatScaled(a, 'x')} + b$ مقارب مائل للمنحنى. أحدد $b$. | La droite $y = ${formatScaled(a, 'x')} + b$ est asymptote à la courbe. Détermine $b$. | The line $y = ${formatScaled(a, 'x')} + b$ is an asymptote of the curve. Find $b$.`,
    ],
    number: b,
    distractors: [b - a * pole, -b, pole],
    check: createLimitCheck(`${expression} - ${a}x`, 1e5),
    hint: suggestFirstStep(`f(x) - ${formatScaled(a, 'x')}`),
    calculation: `b = ${formatLimit('+∞', `(f(x) - ${formatScaled(a, 'x')})`)} = ${formatLimit('+∞', fraction(formatLinear(b, c - b * pole), formatLinear(1, -pole)))}`,
  }
}

export function readSlope(random: Random): Question {
  const [slope, x, y, bend] = [
    random.nonZero(-3, 3),
    random.nonZero(-2, 2),
    random.nonZero(-2, 2),
    random.pick([0.5, -0.5]),
  ]
  const getTangent = (value: number) => y + slope * (value - x)
  return {
    prompt: `هذا منحنى $f$ ومماسه في $A$. أقرأ $f'(${x})$. | Voici la courbe de $f$ et sa tangente en $A$. Lis $f'(${x})$. | The graph shows $f$ and its tangent at $A$. Read off $f'(${x})$.`,
    picture: createGraph([(value) => getTangent(value) + bend * (value - x) ** 2, getTangent], {
      points: { A: [x, y], p: [x - 0.1, y - slope / 10], q: [x + 0.1, y + slope / 10] },
      segments: ['pq'],
    }),
    number: slope,
    distractors: [-slope, y, x, 0],
    hint: `$f'(${x})$ هو المعامل الموجه للمماس. | $f'(${x})$ est le coefficient directeur de la tangente. | $f'(${x})$ is the slope of the tangent.`,
    explanation: `يمر المماس من $A${formatTuple(x, y)}$ ومن $${formatTuple(x + 1, y + slope)}$. | La tangente passe par $A${formatTuple(x, y)}$ et par $${formatTuple(x + 1, y + slope)}$. | The tangent passes through $A${formatTuple(x, y)}$ and $${formatTuple(x + 1, y + slope)}$.`,
    calculation: `f'(${x}) = ${y + slope} - ${parenthesize(y)}`,
  }
}
