import { evaluate, isComplex, isUnit, type Unit } from 'mathjs'

const UNIT_NAMES: Record<string, string> = {
  h: 'hour',
  min: 'minute',
  t: 'tonne',
  ha: 'hectare',
  'km/h': 'km/hour',
}
const QUANTITY =
  /(\d+(?:\.\d+)?) (km\/h|m\/s|(?:[kdcm]?m)(?:\^[23])?|[km]?g|[dcm]?L|min|ha|[hst])(?![\w(/^])/g
const KNOWN_NAMES = /unit\([^)]*\)|\b(?:sqrt|nthRoot|pi|log|exp|sin|cos|tan|deg|e)\b/g
const GROUP = '\\{([^{}]*)\\}'
const TOLERANCE = 1e-9

/** Rewrites TeX groups from the innermost outwards. */
function convertGroups(source: string): string {
  const converted = source
    .replace(new RegExp(`\\\\[dt]?frac${GROUP}${GROUP}`), '(($1)/($2))')
    .replace(new RegExp(`\\\\sqrt\\[(\\d+)\\]${GROUP}`), ' nthRoot($2, $1)')
    .replace(new RegExp(`\\\\sqrt${GROUP}`), ' sqrt($1)')
    .replace(new RegExp(`\\\\(?:text|mathrm)${GROUP}`), '$1')
    .replace(new RegExp(`\\^${GROUP}`), '^($1)')
  return converted === source ? source : convertGroups(converted)
}

/** Converts an English plain or TeX formula to mathjs syntax. */
export function toExpression(formula: string): string {
  return convertGroups(formula.replaceAll('$', '').replace(/(?<=\d)\u00A0(?=\d{3})/g, ''))
    .replace(/\\left|\\right/g, '')
    .replace(/\\[,; ]/g, ' ')
    .replace(/\\times|\\cdot|×/g, '*')
    .replace(/\\div|÷/g, '/')
    .replace(/\\le(?:q(?:slant)?)?\b/g, '≤')
    .replace(/\\ge(?:q(?:slant)?)?\b/g, '≥')
    .replace(/\\ln/g, ' log')
    .replace(/\\(pi|exp|sin|cos|tan)/g, ' $1 ')
    .replace(/\b(log|exp|sin|cos|tan) +\(/g, '$1(')
    .replace(/\b([a-z])\(/g, '$1*(')
    .replace(/√(\d+)/g, ' sqrt($1)')
    .replaceAll('π', ' pi ')
    .replaceAll('−', '-')
    .replaceAll('²', '^2')
    .replaceAll('³', '^3')
    .replace(/(\d+(?:\.\d+)?) ?\\?%/g, '($1/100)')
    .replace(/(?<=(?:sin|cos|tan)\(\d+)(?:°|\^\\circ)/g, ' deg')
    .replace(/ DH|°/g, '')
    .replace(
      QUANTITY,
      (_, amount: string, unit: string) => `unit(${amount}, "${UNIT_NAMES[unit] ?? unit}")`,
    )
}

/** Returns undefined when `expression` is not valid mathjs. */
export function tryEvaluate(expression: string, scope: object = {}): unknown {
  try {
    return evaluate(expression, { ...scope })
  } catch {
    return undefined
  }
}

/** Returns the sign of `left` − `right`, or NaN. A quantity compares with a bare number by its amount. */
export function compareValues(left: unknown, right: unknown): number {
  if (isComplex(left) || isComplex(right)) {
    return Number(tryEvaluate('abs(left - right)', { left, right })) < TOLERANCE ? 0 : NaN
  }
  const toNumber = (value: unknown) => {
    if (isUnit(value))
      return isUnit(left) && isUnit(right) ? (value as Unit).value : (value as Unit).toNumber()
    return typeof value === 'number' ? value : NaN
  }
  const [first, second] = [toNumber(left), toNumber(right)]
  return Math.abs(first - second) <=
    TOLERANCE * Math.min(Math.max(Math.abs(first), Math.abs(second), 1e-6), 1e6)
    ? 0
    : Math.sign(first - second)
}

const ACCEPTED_SIGNS: Record<string, number[]> = {
  '=': [0],
  '<': [-1],
  '>': [1],
  '≤': [-1, 0],
  '≥': [0, 1],
}

/** Evaluates a chain of relations between constants. Returns undefined for any other formula. */
export function evaluateStatement(
  formula: string,
): { isTrue: boolean; values: unknown[] } | undefined {
  const expression = toExpression(formula)
  if (/[A-Za-z_;,:]/.test(expression.replace(KNOWN_NAMES, ''))) return undefined
  const values = expression.split(/[=<>≤≥]/).map((side) => tryEvaluate(side))
  const relations = expression.match(/[=<>≤≥]/g)
  if (!relations || values.includes(undefined)) return undefined
  const isTrue = relations.every((relation, index) =>
    ACCEPTED_SIGNS[relation]?.includes(compareValues(values[index], values[index + 1])),
  )
  return { isTrue, values }
}

export function listFormulas(text: string | number | undefined): string[] {
  return String(text ?? '').match(/\$\$.+?\$\$|\$[^$]+\$/gs) ?? []
}
