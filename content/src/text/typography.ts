import type { Language } from '@fanous/domain'

import { ARABIC_LETTER } from './localize'
import { UNIT_PATTERN } from './vocabulary'

const NO_BREAK_SPACE = '\u00A0'
const MAX_UNBREAKABLE_RUN_LENGTH = 22
const QUANTITY = new RegExp(
  `\\d(?:[\\d\\u00A0,.]*\\d)?[ \\u00A0]?(?:${UNIT_PATTERN})(?![A-Za-zÀ-ÿ’'])`,
  'g',
)
const OPERAND = '[0-9A-Za-z)²³_]'
const BARE_FORMULA = new RegExp(
  `${OPERAND} ?[+−×÷=<>≤≥≠] ?[0-9A-Za-z(_]|(?<!\\d{3})\\d - \\d|(?:^|[ (])[-−]\\d`,
)

export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`
}

export function removeIsolates(text: string): string {
  return text.replace(/[\u2066-\u2069]/g, '')
}

function joinDigitGroups(text: string): string {
  return text.replace(/(?<![\d,.])\d{1,3}(?: \d{3})+(?!\d)/g, (digits) =>
    digits.replaceAll(' ', NO_BREAK_SPACE),
  )
}

/** Typesets the content of `$…$`, and a text that has no words. */
export function formatRun(text: string): string {
  const run = joinDigitGroups(text).replace(/(?<=^|[ (=;[])-(?=[ \d(a-z√])/g, '−')
  return run.length <= MAX_UNBREAKABLE_RUN_LENGTH ? run.replaceAll(' ', NO_BREAK_SPACE) : run
}

/** Typesets prose. In Arabic prose, quantities such as `12 cm` are isolated. */
export function formatProse(text: string, language: Language, isRightToLeft: boolean): string {
  const prose = joinDigitGroups(text).replace(QUANTITY, (quantity) => {
    const joined = quantity.replace(' ', NO_BREAK_SPACE)
    return isRightToLeft ? isolateLeftToRight(joined) : joined
  })
  if (language === 'ar') return prose
  const withApostrophes = prose.replaceAll("'", '’')
  if (language === 'en') return withApostrophes
  return withApostrophes
    .replace(/ (?=[?!:;»])|(?<=«) /g, NO_BREAK_SPACE)
    .replace(/(?<=\p{L})(?=[?!;»])|(?<=«)(?=\p{L})/gu, NO_BREAK_SPACE)
}

/** Throws when Arabic prose holds a formula that the bidirectional algorithm would reorder. */
export function assertNoBareFormula(prose: string): void {
  const match = BARE_FORMULA.exec(prose)
  if (match) throw new Error(`formula "${match[0].trim()}" in Arabic text must be inside $…$`)
}

export function hasArabicLetter(text: string): boolean {
  return ARABIC_LETTER.test(text)
}
