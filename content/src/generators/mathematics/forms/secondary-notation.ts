import {
  formatPolynomial,
  formatTerms,
  fraction,
  getGreatestCommonDivisor,
} from '../../../generation'

type Term = number | string

export function formatLinear(slope: number, intercept: number, variable = 'x'): string {
  return formatPolynomial([slope, intercept], variable)
}

/** Returns `(x - root)`, or `x` when `root` is 0. */
export function formatFactor(root: number, variable = 'x'): string {
  return root === 0 ? variable : `(${formatLinear(1, -root, variable)})`
}

/** Returns a product such as `3x`, without a coefficient of 1 or −1. */
export function formatScaled(coefficient: number, symbol: string): string {
  return formatTerms([coefficient, symbol])
}

/** Returns a term that continues a sum, such as `+ 3x` or `- 2`. */
export function formatSigned(coefficient: number, symbol = ''): string {
  return `${coefficient < 0 ? '-' : '+'} ${formatScaled(Math.abs(coefficient), symbol)}`
}

export function formatPower(base: Term, exponent: Term): string {
  const text = typeof base === 'number' && base < 0 ? `(${base})` : String(base)
  return exponent === 1 ? text : `${text}^{${exponent}}`
}

export function formatRoot(radicand: Term): string {
  return `\\sqrt{${radicand}}`
}

/** Returns `coefficient` × √`radicand` with every square factor taken out of the root. */
export function simplifyRoot(radicand: number, coefficient = 1): string {
  let factor = Math.floor(Math.sqrt(radicand))
  while (radicand % factor ** 2 > 0) factor--
  const remainder = radicand / factor ** 2
  return formatScaled(coefficient * factor, remainder === 1 ? '' : formatRoot(remainder))
}

/** Returns `numerator` × `symbol` ÷ `denominator` in lowest terms. */
export function formatRatio(numerator: number, denominator: number, symbol: string): string {
  const divisor = getGreatestCommonDivisor(numerator, denominator)
  const top = formatScaled(Math.abs(numerator / divisor), symbol)
  const bottom = Math.abs(denominator / divisor)
  return (numerator * denominator < 0 ? '-' : '') + (bottom === 1 ? top : fraction(top, bottom))
}

export function formatRadians(numerator: number, denominator: number): string {
  return formatRatio(numerator, denominator, 'π')
}

/** Returns a call such as `\cos(x)`, with parentheses as tall as `argument`. */
export function formatCall(name: string, argument: Term): string {
  return `\\${name}${formatGroup(argument)}`
}

export function formatGroup(content: Term): string {
  return String(content).includes('\\frac') ? `\\left(${content}\\right)` : `(${content})`
}

export function formatTuple(...coordinates: Term[]): string {
  return formatGroup(coordinates.join(' ; '))
}

export function formatVector(name: string): string {
  return name.length === 1 ? `\\vec{${name}}` : `\\overrightarrow{${name}}`
}

export function formatAngle(name: string): string {
  return `\\widehat{${name}}`
}

/** `brackets` is one of `[]`, `][`, `[[` and `]]`. An infinite bound is always open. */
export function formatInterval(low: Term, high: Term, brackets = '[]'): string {
  const start = low === -Infinity ? ']-∞' : `${brackets[0]}${low}`
  const end = high === Infinity ? '+∞\\right[' : `${high}\\right${brackets[1]}`
  return `\\left${start} ; ${end}`
}

export function formatSet(...elements: number[]): string {
  return `\\{${elements.toSorted((first, second) => first - second).join(' ; ')}\\}`
}

export function formatSystem(...equations: string[]): string {
  return `\\begin{cases}${equations.join(' \\\\ ')}\\end{cases}`
}

export function formatInfinity(sign: number): string {
  return sign > 0 ? '+∞' : '-∞'
}

export function formatLimit(target: Term, expression: string, variable = 'x'): string {
  return `\\lim_{${variable} → ${target}} ${expression}`
}

/** Returns a sum of values with the sign of each as its operator, such as `3 - 2 + 5`. */
export function formatSum(...values: number[]): string {
  return formatTerms(...values.map((value): [number, string] => [value, '']))
}

export function formatProduct(...factors: number[]): string {
  return factors.map((factor) => (factor < 0 ? `(${factor})` : factor)).join(' × ')
}

/** `coefficients` start at the highest degree. */
export function evaluatePolynomial(coefficients: number[], x: number): number {
  return coefficients.reduce((sum, coefficient) => sum * x + coefficient, 0)
}

/** Writes `value` in place of `variable`, as a pupil would: `2x^2` becomes `2 × (-3)^2`. */
export function substituteValue(expression: string, value: number, variable = 'x'): string {
  return expression
    .replace(new RegExp(`(?<=\\d)${variable}`, 'g'), ` × ${variable}`)
    .replaceAll(variable, value < 0 ? `(${value})` : String(value))
}
