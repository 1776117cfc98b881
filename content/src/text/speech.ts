import type { Language } from '@fanous/domain'

import { localizeText } from './localize'
import {
  AMBIGUOUS_UNIT_WORDS,
  ARROW_WORDS,
  FRACTION_WORDS,
  STRUCTURE_WORDS,
  SYMBOL_WORDS,
  UNIT_PATTERN,
  UNIT_WORDS,
} from './vocabulary'

const SYMBOL = new RegExp(`[${Object.keys(SYMBOL_WORDS).join('')}]`, 'g')
// A one-letter unit needs a space before it: "2t" is a product and "1990s" is a decade.
const QUANTITY = new RegExp(
  `(\\d+(?:[,.]\\d+)?|_{3})(?: |(?![A-Za-z](?![A-Za-z/²³])))(${UNIT_PATTERN})(?![A-Za-zÀ-ÿ’'(₀-₉]|[²³]?[⁺⁻](?![¹²³]))`,
  'g',
)
const FINAL_QUANTITY = new RegExp(
  `(?<=^|= )([−-]?\\d+(?:[,.]\\d+)?(?: × 10[⁻⁰¹²³⁴-⁹]+)?) ([${Object.keys(AMBIGUOUS_UNIT_WORDS).join('')}])$`,
)
// A superscript sign ends a charge, as in "O²⁻", and starts an exponent, as in "s⁻¹".
const ION_CHARGE = /[²³⁴]?[⁺⁻](?![⁰¹²³⁴-⁹ⁿ])/g
// Other arrows list the steps of a path, and are spoken as pauses.
const REACTION = /[+₀-₉⁺⁻].*→|→.*[+₀-₉⁺⁻]/
const FRACTION = /(?<![\d/,.])(\d+)\/(\d+)(?![\d/]|[,.]\d)/g
const EXPONENT = /[⁻⁰¹²³⁴-⁹]{2,}|[⁰¹⁴-⁹ⁿ]/g
const INTERVAL = /([[\]])([^[\];]+);([^[\];]+)([[\]])/g
const BLANK = /_{3,}/g

export function getStructureWord(name: keyof typeof STRUCTURE_WORDS, language: Language): string {
  return localizeText(STRUCTURE_WORDS[name], language)
}

export function speakFraction(numerator: number, denominator: number, language: Language): string {
  const names = FRACTION_WORDS[denominator]
  const hasName = language !== 'ar' || numerator === 1 || (numerator >= 3 && numerator <= 10)
  if (!names || !hasName) return `${numerator} ${getStructureWord('over', language)} ${denominator}`
  const name = localizeText(names[numerator === 1 ? 0 : 1], language)
  return language === 'ar' && numerator === 1 ? name : `${numerator} ${name}`
}

function speakQuantity(amount: string, unit: string, language: Language): string {
  const value = Number(amount.replace(',', '.'))
  const isSingular = language === 'fr' ? value < 2 : value === 1
  const name = localizeText(UNIT_WORDS[unit] ?? AMBIGUOUS_UNIT_WORDS[unit] ?? unit, language)
  return `${amount} ${name.replaceAll('(s)', isSingular ? '' : 's')}`
}

/** A voice skips brackets, so each bound is followed by whether it belongs to the interval. */
function speakIntervals(text: string, language: Language): string {
  const getWord = (name: keyof typeof STRUCTURE_WORDS): string => getStructureWord(name, language)
  const speakBound = (bound: string, isIncluded: boolean): string =>
    `${bound} ${getWord(isIncluded ? 'included' : 'excluded')}`
  return text.replace(
    INTERVAL,
    (_, opening: string, lower: string, upper: string, closing: string) =>
      [
        getWord('interval'),
        getWord('from'),
        speakBound(lower, opening === '['),
        getWord('to'),
        speakBound(upper, closing === ']'),
      ].join(' '),
  )
}

/** Replaces operators, fractions, units and blanks by words. A formula's blank is a question. */
export function speakText(text: string, language: Language, isFormula: boolean): string {
  const pad = (words = ''): string => ` ${localizeText(words, language)} `
  const hasOnlyArrows = /^[\s,←-↓]+$/.test(text)
  const isReaction = isFormula && REACTION.test(text)
  return (isFormula ? speakIntervals(text, language) : text)
    .replace(/(?<![\d,.])\d{1,3}(?:[ \u00A0]\d{3})+(?!\d)/g, (digits) => digits.replace(/\s/g, ''))
    .replaceAll('\u00A0', ' ')
    .replace(QUANTITY, (_, amount: string, unit: string) => speakQuantity(amount, unit, language))
    .replace(FINAL_QUANTITY, (quantity, amount: string, unit: string) =>
      isFormula ? speakQuantity(amount, unit, language) : quantity,
    )
    .replace(ION_CHARGE, (charge) => ` ${charge.normalize('NFKC')}`)
    .replace(FRACTION, (_, top: string, bottom: string) =>
      speakFraction(Number(top), Number(bottom), language),
    )
    .replace(EXPONENT, (exponent) => pad(STRUCTURE_WORDS.power) + exponent.normalize('NFKC'))
    .replace(/[₀-₉]+/g, (digits) => ` ${digits.normalize('NFKC')} `)
    .replace(/(?<=^|[ (])-(?=\d)|(?<=\d )-(?= \d)/g, '−')
    .replace(/ - /g, isFormula ? ' − ' : ' - ')
    .replace(/\//g, isFormula ? pad(STRUCTURE_WORDS.over) : '/')
    .replace(SYMBOL, (symbol) => pad(SYMBOL_WORDS[symbol]))
    .replace(/→/g, isReaction ? pad(STRUCTURE_WORDS.gives) : '→')
    .replace(/[←-↓]/g, (arrow) => (hasOnlyArrows ? pad(ARROW_WORDS[arrow]) : ', '))
    .replace(BLANK, isFormula ? pad(STRUCTURE_WORDS.blank) : '…')
}

export function collapseSpaces(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.،])/g, '')
    .trim()
}
