import type { Point } from '../pictures/svg'
import { roundFloat } from '../text/localize'
import { createRange } from '../utilities'

export function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? Math.abs(first) : getGreatestCommonDivisor(second, first % second)
}

/** Wraps TeX in its delimiters. */
export function tex(source: string): string {
  return `$$${source}$$`
}

/** Returns the TeX of a fraction as given. */
export function fraction(numerator: number | string, denominator: number | string): string {
  return `\\frac{${numerator}}{${denominator}}`
}

/** Returns the TeX of a fraction in lowest terms with its sign in front, or of an integer. */
export function reduceFraction(numerator: number, denominator: number): string {
  const divisor = getGreatestCommonDivisor(numerator, denominator)
  const [top, bottom] = [Math.abs(numerator / divisor), Math.abs(denominator / divisor)]
  return (numerator * denominator < 0 ? '-' : '') + (bottom === 1 ? top : fraction(top, bottom))
}

/** Puts a negative number in parentheses. */
export function parenthesize(value: number): string {
  return value < 0 ? `(${value})` : String(value)
}

/** Returns a sum such as `2x - y + 3` from coefficients and symbols, without zero terms. */
export function formatTerms(...terms: [coefficient: number, symbol: string][]): string {
  const text = terms
    .filter(([coefficient]) => coefficient !== 0)
    .map(([coefficient, symbol]) => {
      const magnitude =
        Math.abs(coefficient) === 1 && symbol ? '' : roundFloat(Math.abs(coefficient))
      return `${coefficient < 0 ? '-' : '+'} ${magnitude}${symbol}`
    })
    .join(' ')
  return text.replace(/^\+ /, '').replace(/^- /, '-') || '0'
}

/** Returns the TeX of a polynomial from its coefficients, highest degree first. */
export function formatPolynomial(coefficients: number[], variable = 'x'): string {
  return formatTerms(
    ...coefficients.map((coefficient, index): [number, string] => {
      const degree = coefficients.length - 1 - index
      return [coefficient, ['', variable][degree] ?? `${variable}^{${degree}}`]
    }),
  )
}

/** Returns the points of a curve for a `graph` picture, leaving out non-finite values. */
export function sampleCurve(getY: (x: number) => number, from: number, to: number): Point[] {
  const segmentCount = 80
  return createRange(segmentCount + 1)
    .map((index) => from + ((to - from) * index) / segmentCount)
    .map((x): Point => [Number(x.toPrecision(5)), Number(getY(x).toPrecision(5))])
    .filter(([, y]) => Number.isFinite(y))
}

/** Returns the point at `distance` from `origin`, `degrees` anticlockwise from the x axis. */
export function getPolarPoint(degrees: number, distance: number, [x, y]: Point = [0, 0]): Point {
  const radians = (degrees * Math.PI) / 180
  const round = (value: number) => Math.round(value * 1000) / 1000
  return [round(x + distance * Math.cos(radians)), round(y + distance * Math.sin(radians))]
}
