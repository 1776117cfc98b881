import type { Language } from '@fanous/domain'

export type Direction = 'ltr' | 'rtl'

const ARABIC_LETTER = /[\u0621-\u064A]/
const ARABIC_VOWEL_MARKS = /[\u064B-\u0652]/g
const FIRST_LETTER_IS_ARABIC = /^[^A-Za-zÀ-ÿ]*[\u0621-\u064A]/

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr'
}

export function containsArabic(text: string): boolean {
  return ARABIC_LETTER.test(text)
}

/** An occasional shadda or tanwin fits the plain line height; fully vowelled text does not. */
export function getScript(text: string): 'latin' | 'arabic' | 'vocalized' {
  if (!containsArabic(text)) return 'latin'
  const markCount = text.match(ARABIC_VOWEL_MARKS)?.length ?? 0
  return markCount / text.length > 0.2 ? 'vocalized' : 'arabic'
}

/**
 * Android takes a paragraph's direction from its first letter. Returns the direction mark to put
 * before `text` where that letter would give the wrong one.
 */
export function getDirectionMark(text: string, direction: Direction): string {
  if (!containsArabic(text)) return ''
  const startsInArabic = FIRST_LETTER_IS_ARABIC.test(text)
  if (direction === 'rtl') return startsInArabic ? '' : '\u200F'
  return startsInArabic && /[A-Za-z]/.test(text) ? '\u200E' : ''
}

/** Typed text cannot hold isolates, so it takes the direction of its first letter, if it has one. */
export function getInputDirection(text: string, defaultDirection: Direction): Direction {
  if (FIRST_LETTER_IS_ARABIC.test(text)) return 'rtl'
  return /[A-Za-zÀ-ÿ]/.test(text) ? 'ltr' : defaultDirection
}

/** Wraps text of the other direction in Unicode isolates, so that it cannot reorder its sentence. */
export function isolateForeignText(text: string, direction: Direction): string {
  const isForeign = direction === 'rtl' ? /[A-Za-z]/.test(text) : containsArabic(text)
  return isForeign ? `\u2068${text}\u2069` : text
}

/**
 * True for text wholly in the other direction's script that starts or ends with a digit or a
 * punctuation mark. Unless isolated, `4 A` reads `A 4` in Arabic, and `Salma O.` reads `.Salma O`.
 */
export function needsIsolation(text: string, direction: Direction): boolean {
  const hasLatin = /[A-Za-z]/.test(text)
  const isForeign = hasLatin !== containsArabic(text) && hasLatin === (direction === 'rtl')
  return isForeign && /^[\d.(]|[\d.)]$/.test(text)
}
