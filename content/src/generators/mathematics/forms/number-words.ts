import { toCardinal as toEnglishWords } from 'n2words/en-GB'
import { toCardinal as toFrenchWords } from 'n2words/fr-FR'

import { phrase } from '../../../generation'

// n2words has no vowelled Arabic.
const UNITS = [
  '',
  'واحِدٌ',
  'اثْنانِ',
  'ثَلاثَةٌ',
  'أَرْبَعَةٌ',
  'خَمْسَةٌ',
  'سِتَّةٌ',
  'سَبْعَةٌ',
  'ثَمانِيَةٌ',
  'تِسْعَةٌ',
  'عَشَرَةٌ',
  'أَحَدَ عَشَرَ',
  'اثْنا عَشَرَ',
]
const TENS = ['', '', 'عِشْرونَ', 'ثَلاثونَ', 'أَرْبَعونَ', 'خَمْسونَ', 'سِتّونَ', 'سَبْعونَ', 'ثَمانونَ', 'تِسْعونَ']
const HUNDREDS = [
  '',
  'مِئَةٌ',
  'مِئَتانِ',
  'ثَلاثُمِئَةٍ',
  'أَرْبَعُمِئَةٍ',
  'خَمْسُمِئَةٍ',
  'سِتُّمِئَةٍ',
  'سَبْعُمِئَةٍ',
  'ثَمانِمِئَةٍ',
  'تِسْعُمِئَةٍ',
]
const SCALES = [
  { size: 1e9, stem: 'مِلْيار', plural: 'مَلاييرَ' },
  { size: 1e6, stem: 'مِلْيون', plural: 'مَلايينَ' },
  { size: 1e3, stem: 'أَلْف', plural: 'آلافٍ' },
]

function joinParts(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' وَ')
}

function spellBelowThousand(value: number): string {
  const rest = value % 100
  const teen = `${UNITS[rest - 10]?.replace('ٌ', 'َ')} عَشَرَ`
  const ending =
    rest <= 12
      ? [UNITS[rest]]
      : rest < 20
        ? [teen]
        : [UNITS[rest % 10], TENS[Math.floor(rest / 10)]]
  return joinParts([HUNDREDS[Math.floor(value / 100)], ...ending])
}

function spellScale(amount: number, stem: string, plural: string): string | undefined {
  if (amount === 0) return ''
  if (amount <= 2) return stem + (amount === 1 ? 'ٌ' : 'انِ')
  if (amount <= 10) return `${spellBelowThousand(amount).replace('ٌ', 'ُ')} ${plural}`
  return amount % 100 > 10 ? `${spellBelowThousand(amount)} ${stem}ًا` : undefined
}

/** Returns a phrase, or undefined for a group such as 102 thousand, whose Arabic wording varies. */
export function spellNumber(value: number): string | undefined {
  const groups = SCALES.map(({ size, stem, plural }) =>
    spellScale(Math.floor(value / size) % 1000, stem, plural),
  )
  if (groups.includes(undefined)) return undefined
  const arabic = joinParts([...groups, spellBelowThousand(value % 1000)])
  return phrase(`${arabic} | ${toFrenchWords(value)} | ${toEnglishWords(value)}`)
}
