import type { Item } from './catalog'

/** Code points of the zero of Arabic-Indic, Persian and full-width digits. */
const DIGIT_ZERO_CODE_POINTS = [0x0660, 0x06f0, 0xff10]

/** Replaces Arabic-Indic, Persian and full-width digits with 0-9. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) => {
    const offsets = DIGIT_ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero)
    return String(offsets.find((offset) => offset >= 0 && offset <= 9))
  })
}

/** Returns the canonical form of a typed number, such as `-3.5`, or null if `text` is not one. */
export function parseNumberAnswer(text: string): string | null {
  const compactText = normalizeDigits(text)
    .replace(/[\s\p{Cf}\u066c]/gu, '')
    .replace(/[\u2212\u2013]/g, '-')
  const match = /^([+-]?)(\d*)(?:[.,\u066b\u060c](\d*))?$/.exec(compactText)
  if (!match) return null
  const [, sign, integerDigits = '', fractionDigits = ''] = match
  if (integerDigits === '' && fractionDigits === '') return null

  const integerPart = integerDigits.replace(/^0+/, '') || '0'
  const fractionPart = fractionDigits.replace(/0+$/, '')
  const magnitude = fractionPart ? `${integerPart}.${fractionPart}` : integerPart
  return sign === '-' && magnitude !== '0' ? `-${magnitude}` : magnitude
}

/** Returns `answer` as the server compares it: the indexes of a `tapword` answer ascend. */
export function canonicalizeAnswer(item: Pick<Item, 'kind'>, answer: readonly string[]): string[] {
  return item.kind === 'tapword' ? [...answer].sort((a, b) => Number(a) - Number(b)) : [...answer]
}

/** `answer` holds option indexes in catalog order, or one result of `parseNumberAnswer`. */
export function isAnswerCorrect(
  item: Pick<Item, 'kind' | 'answer'>,
  answer: readonly string[],
): boolean {
  return (
    answer.length === item.answer.length &&
    canonicalizeAnswer(item, answer).every((value, index) => value === item.answer[index])
  )
}
