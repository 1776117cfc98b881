import { type Language, LANGUAGES } from '@fanous/domain'

import { formatNumber, localizeText, splitAtBars, splitLanguages } from '../text/localize'

/** Private-use characters delimit a phrase, and mark a number that keeps its form. */
const PHRASE = /\uE000([^\uE000\uE002]*)\uE002/g
const PHRASE_SEPARATOR = '\uE001'
const VERBATIM_MARK = '\uE003'
const NUMBER = /(?<![\d#\uE003]|\d[.,]|#\w+)\d+(?:\.\d+)?/g
const ARABIC_VOWELS = /[\u064B-\u0652]/g
/** A template writes a space after وَ in case a digit follows; before a word it is attached. */
const DETACHED_CONJUNCTION = /(?<= )وَ (?=[\u0621-\u064A])/g
const LAST_VOWELLED_GRADE = 4

function resolvePhrases(text: string, language: Language): string {
  return text.replace(
    PHRASE,
    (_, content: string) => content.split(PHRASE_SEPARATOR)[LANGUAGES.indexOf(language)] ?? '',
  )
}

/** Turns "Arabic | French | English" into a value that can be interpolated into any text. */
export function phrase(text: string): string {
  const parts = LANGUAGES.map((language) => resolvePhrases(localizeText(text, language), language))
  return `\uE000${parts.join(PHRASE_SEPARATOR)}\uE002`
}

/** Joins texts language by language. */
export function joinTexts(texts: (string | false)[], separator = ' '): string {
  const parts = texts.filter((text) => text !== false).map(splitLanguages)
  return LANGUAGES.map((language) => parts.map((part) => part[language]).join(separator)).join(
    ' | ',
  )
}

/** Exempts a year or a code from thousands separators. */
export function verbatim(value: number | string): string {
  return `${VERBATIM_MARK}${value}`
}

function formatNumbers(text: string, language: Language): string {
  return text
    .replace(NUMBER, (digits) => {
      if (/^0\d/.test(digits)) return digits
      // Trailing zeros are deliberate, as in a price of 12.50.
      const [whole = '', decimals = ''] = digits.split('.')
      if (decimals.length > 10 || !decimals.endsWith('0'))
        return formatNumber(Number(digits), language)
      return `${formatNumber(Number(whole), language)}${language === 'en' ? '.' : ','}${decimals}`
    })
    .replaceAll(VERBATIM_MARK, '')
}

/** Resolves phrases, formats numbers, and removes the Arabic vowels that older pupils do without. */
export function finishText(text: string, grade: number): string {
  const parts = LANGUAGES.map((language) =>
    formatNumbers(resolvePhrases(localizeText(text, language), language), language).replace(
      DETACHED_CONJUNCTION,
      'وَ',
    ),
  ).map((part) => (grade > LAST_VOWELLED_GRADE ? part.replace(ARABIC_VOWELS, '') : part))
  const isShared =
    splitAtBars(text).length === 1 && !text.includes('\uE000') && new Set(parts).size === 1
  return isShared ? (parts[0] ?? '') : parts.join(' | ')
}
