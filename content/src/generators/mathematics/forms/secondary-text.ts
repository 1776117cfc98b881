import { joinTexts, tex } from '../../../generation'

/** Lines of a text. A line is a trilingual sentence, or a TeX formula without delimiters. */
export type Lines = string | (string | false)[]

const SENTENCE = /[\u0621-\u064A]/
const PLAIN_FORMULA = /^[A-Za-z\d +−×÷=<>≤≥≠≈().,;′[\]²³°%]*$/
/** About 320 dp of typeset characters. */
const MAX_LINE_LENGTH = 35

export function isSentence(line: string): boolean {
  return SENTENCE.test(line)
}

function convertToPlainText(source: string): string {
  return source
    .replace(/\^(?:2|\{2\})/g, '²')
    .replace(/\^(?:3|\{3\})/g, '³')
    .replaceAll('-', '−')
    .replaceAll("'", '′')
}

export function needsTypesetting(source: string): boolean {
  return !PLAIN_FORMULA.test(convertToPlainText(source).replaceAll('___', ''))
}

/** Prefers a plain run, because each typeset formula adds a picture to the download. */
export function delimitFormula(source: string, isTypeset = needsTypesetting(source)): string {
  if (!isTypeset) return `$${convertToPlainText(source)}$`
  // MathJax sets a bare ° as an operator, which removes the space that follows it.
  return tex(source.replaceAll(' ; ', '\\,;\\,').replaceAll('°', '\\mathrm{°}'))
}

function estimateLength(source: string): number {
  const flattened = source
    .replace(/\\lim_\{[^{}]*(?:\{[^{}]*\})?\}/g, 'limit')
    .replace(/[_^]\{([^{}]*)\}/g, (_, script: string) => script.replaceAll(' ', ''))
    .replace(/\\(?:overrightarrow|widehat|overline|vec)\{([^{}]*)\}/g, '$1')
    .replace(/\\sqrt(?:\[\d\])?\{([^{}]*)\}/g, 'rt$1')
    .replace(/\\frac\{([^{}]*)\}\{([^{}]*)\}/g, (_, top: string, bottom: string) =>
      top.length > bottom.length ? `${top} ` : `${bottom} `,
    )
  return flattened === source
    ? source.replace(/\\left|\\right|[\\^_]/g, '').length
    : estimateLength(flattened)
}

/** Breaks a chain of equalities before an equals sign wherever a line would be too wide. */
function wrapFormula(source: string): string[] {
  if (/\\begin|[;⇒⇔]/.test(source)) return [source]
  const [first = '', ...sides] = source.split(' = ')
  const lines = [first]
  for (const side of sides) {
    const extended = `${lines.at(-1)} = ${side}`
    if (estimateLength(extended) > MAX_LINE_LENGTH) lines.push(`= ${side}`)
    else lines[lines.length - 1] = extended
  }
  return lines
}

/** Joins `lines` into one trilingual text. A sentence holds its TeX in `$…$`. */
export function formatLines(lines: Lines): string {
  const texts = [lines]
    .flat()
    .filter((line) => line !== false)
    .flatMap((line) =>
      isSentence(line)
        ? line.replace(/\$([^$]+)\$/g, (_, source: string) => delimitFormula(source))
        : wrapFormula(line).map((part) => delimitFormula(part, needsTypesetting(line))),
    )
  return joinTexts(texts, '\n')
}
