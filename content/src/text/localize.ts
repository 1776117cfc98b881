import type { Language, LocalizedString } from '@fanous/domain'

import { memoize } from '../utilities'

export const ARABIC_LETTER = /[\u0621-\u064A]/
/** The `:name:` picture prefix of an option. */
export const PICTURE_PREFIX = /^:([\w/{}-]+):(?:\s+|$)/

const SEPARATOR_OR_VERBATIM = /`[^`]*`|\$\$.+?\$\$|(?<= )\|(?= |$)/gs

/** Splits at each bar that has spaces around it and is outside inline code and TeX. */
export function splitAtBars(text: string): string[] {
  if (!text.includes(' |')) return [text]
  return text
    .replace(SEPARATOR_OR_VERBATIM, (match) => (match === '|' ? '\0' : match))
    .split('\0')
    .map((part) => part.trim())
}

/** Parses "Arabic | French | English". A picture prefix applies to all three. */
export function splitLanguages(text: string): LocalizedString {
  const prefix = PICTURE_PREFIX.exec(text)?.[0] ?? ''
  const parts = splitAtBars(text.slice(prefix.length))
  if (parts.length === 1) return { ar: text, fr: text, en: text }
  if (parts.length !== 3) {
    throw new Error(`expected 3 languages separated by " | ", found ${parts.length}: "${text}"`)
  }
  const [ar = '', fr = '', en = ''] = parts.map((part) =>
    PICTURE_PREFIX.test(part) ? part : prefix + part,
  )
  if (!ARABIC_LETTER.test(ar) && ARABIC_LETTER.test(fr + en)) {
    throw new Error(`expected the order Arabic | French | English: "${text}"`)
  }
  return { ar, fr, en }
}

const getLanguages = memoize(splitLanguages)

export function localizeText(text: string, language: Language): string {
  return getLanguages(text)[language]
}

/** Removes binary floating-point error, such as that of 0.1 + 0.2. */
export function roundFloat(value: number): number {
  return Number(value.toPrecision(13)) + 0
}

/** Writes a decimal comma in Arabic and French, and a point in English. */
export function formatDecimal(value: number, language: Language): string {
  const text = String(roundFloat(value))
  return language === 'en' ? text : text.replace('.', ',')
}

/** Like `formatDecimal`, with thousands separated by a no-break space. */
export function formatNumber(value: number, language: Language): string {
  return formatDecimal(value, language).replace(/\d+/, (digits) =>
    digits.replace(/\B(?=(\d{3})+$)/g, '\u00A0'),
  )
}
