import { type Language, LANGUAGES, type LocalizedString, toMasteryPercent } from '@fanous/domain'

/** `ar-MA` gives Western digits and Moroccan month names. */
const LOCALES: LocalizedString = { ar: 'ar-MA-u-nu-latn', fr: 'fr-FR', en: 'en-GB' }

/** Each language's name in that language. */
export const LANGUAGE_NAMES: LocalizedString = { ar: 'العربية', fr: 'Français', en: 'English' }

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))

const GRADE_NAMES: Record<Language, string[]> = {
  ar: [
    'التعليم الأولي',
    'الأولى ابتدائي',
    'الثانية ابتدائي',
    'الثالثة ابتدائي',
    'الرابعة ابتدائي',
    'الخامسة ابتدائي',
    'السادسة ابتدائي',
    'الأولى إعدادي',
    'الثانية إعدادي',
    'الثالثة إعدادي',
    'الجذع المشترك',
    'الأولى باكالوريا',
    'الثانية باكالوريا',
  ],
  fr: [
    'Préscolaire',
    '1re année primaire',
    '2e année primaire',
    '3e année primaire',
    '4e année primaire',
    '5e année primaire',
    '6e année primaire',
    '1re année collège',
    '2e année collège',
    '3e année collège',
    'Tronc commun',
    '1re année bac',
    '2e année bac',
  ],
  en: [
    'Preschool',
    'Primary 1',
    'Primary 2',
    'Primary 3',
    'Primary 4',
    'Primary 5',
    'Primary 6',
    'Middle school 1',
    'Middle school 2',
    'Middle school 3',
    'Common core',
    'Baccalaureate 1',
    'Baccalaureate 2',
  ],
}

/** Returns the Moroccan name of a grade from 0 to 12. */
export function formatGrade(grade: number, language: Language): string {
  return GRADE_NAMES[language][grade] ?? String(grade)
}

/** Groups thousands with a no-break space, as Moroccan textbooks do. */
export function formatInteger(value: number | string): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '\u00A0')
}

/** Formats a ratio from 0 to 1, rounded by `toMasteryPercent`. */
export function formatPercent(ratio: number, language: Language): string {
  const percent = toMasteryPercent(ratio)
  return language === 'fr' ? `${percent}\u00A0%` : `${percent}%`
}

/** Formats seconds as `m:ss`. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`
}

const dateFormats = new Map<string, Intl.DateTimeFormat>()

function getDateFormat(
  language: Language,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = language + JSON.stringify(options)
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(LOCALES[language], options)
  dateFormats.set(key, format)
  return format
}

/** Formats a `yyyy-mm-dd` date, which belongs to no time zone. */
export function formatDate(
  localDate: string,
  language: Language,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'long' },
): string {
  return getDateFormat(language, { ...options, timeZone: 'UTC' }).format(
    new Date(`${localDate}T12:00:00Z`),
  )
}

/** Formats the time of day in the device's time zone. */
export function formatTime(instant: Date, language: Language): string {
  return getDateFormat(language, { hour: '2-digit', minute: '2-digit', hour12: false }).format(
    instant,
  )
}

/** Adds zero-width spaces, so that a long address wraps at its separators instead of inside a word. */
export function formatEmailAddress(address: string): string {
  return address.replace(/[@._+]/g, '\u200B$&')
}
