/** Each function returns a `check` that mathjs evaluates numerically from the displayed TeX. */

function replaceVariable(expression: string, value: number | string, variable = 'x'): string {
  return `(${expression.replaceAll(variable, `(${value})`)})`
}

function createApproximation(expression: string): string {
  return `abs(option - (${expression})) < 0.002 * (1 + abs(option))`
}

/** `option` is a solution of `equation`. */
export function createSolutionCheck(equation: string, variable = 'x'): string {
  const sides = equation.split(' = ').map((side) => replaceVariable(side, 'option', variable))
  return `abs(${sides.join(' - ')}) < 1e-9`
}

/** `option` is close to the value of `expression` at `sample`, a point near the limit's target. */
export function createLimitCheck(expression: string, sample: number, variable = 'x'): string {
  return createApproximation(replaceVariable(expression, sample, variable))
}

/** `option` is the derivative of `expression`, or its value at `point`. */
export function createDerivativeCheck(expression: string, point: number | string = 'x'): string {
  const [after, before] = ['+', '-'].map((sign) =>
    replaceVariable(expression, `${point} ${sign} 1e-6`),
  )
  return createApproximation(`(${after} - ${before}) / 2e-6`)
}

/** `option` is the integral of `expression`, by the midpoint rule. */
export function createIntegralCheck(expression: string, from: number, to: number | string): string {
  const step = `((${to}) - (${from})) / 400`
  const integrand = replaceVariable(expression, `${from} + k * ${step}`)
  return createApproximation(`${step} * sum(map(range(0.5, 400), integrand(k) = ${integrand}))`)
}
