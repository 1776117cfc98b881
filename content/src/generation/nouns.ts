import { phrase } from './phrases'

export interface Noun {
  /** Arabic, vowelled: the singular without its case ending, and the indefinite genitive plural. */
  ar: [singular: string, plural: string]
  fr: [singular: string, plural: string]
  en: [singular: string, plural: string]
  icon: string
}

export type ArabicCase = 'nominative' | 'accusative' | 'genitive'

/** `french` and `english` are "singular", or "singular/plural" when the plural does not add s. */
export function defineNoun(arabic: string, french: string, english: string, icon = ''): Noun {
  const split = (forms: string): [string, string] => {
    const [singular = '', plural = `${singular}s`] = forms.split('/')
    return [singular, plural]
  }
  return { ar: split(arabic), fr: split(french), en: split(english), icon }
}

function inflectArabic(stem: string, arabicCase: ArabicCase): string {
  if (arabicCase === 'accusative') return /(?:ة|اء)$/.test(stem) ? `${stem}ً` : `${stem}ًا`
  return stem + (arabicCase === 'nominative' ? 'ٌ' : 'ٍ')
}

function countInArabic(
  amount: number,
  [singular, plural]: Noun['ar'],
  arabicCase: ArabicCase,
): string {
  const one = singular.endsWith('ة') ? 'واحِدَة' : 'واحِد'
  if (amount === 1)
    return `${inflectArabic(singular, arabicCase)} ${inflectArabic(one, arabicCase)}`
  if (amount === 2) return singular.replace(/ة$/, 'ت') + (arabicCase === 'nominative' ? 'انِ' : 'َيْنِ')
  const category = new Intl.PluralRules('ar').select(amount)
  if (category === 'few') return `${amount} ${plural}`
  return `${amount} ${inflectArabic(singular, category === 'many' ? 'accusative' : 'genitive')}`
}

/** Returns a phrase such as "3 apples", with the noun in the form that the number requires. */
export function count(amount: number, noun: Noun, arabicCase: ArabicCase = 'nominative'): string {
  const french = noun.fr[amount < 2 ? 0 : 1]
  const english = noun.en[amount === 1 ? 0 : 1]
  return phrase(
    `${countInArabic(amount, noun.ar, arabicCase)} | ${amount} ${french} | ${amount} ${english}`,
  )
}

/** Returns the phrase that opens a question, such as "How many apples". */
export function howMany(noun: Noun): string {
  const french = /^[aeiouéœh]/.test(noun.fr[1]) ? `d’${noun.fr[1]}` : `de ${noun.fr[1]}`
  return phrase(
    `كَمْ ${inflectArabic(noun.ar[0], 'accusative')} | Combien ${french} | How many ${noun.en[1]}`,
  )
}

export const DIRHAM = defineNoun('دِرْهَم/دَراهِمَ', 'dirham', 'dirham')
export const PUPIL = defineNoun('تِلْميذ/تَلاميذَ', 'élève', 'pupil')
export const CHILD = defineNoun('طِفْل/أَطْفالٍ', 'enfant', 'child/children')
export const BOX = defineNoun('عُلْبَة/عُلَبٍ', 'boîte', 'box/boxes')
export const CRATE = defineNoun('صُنْدوق/صَناديقَ', 'caisse', 'crate')
export const DAY = defineNoun('يَوْم/أَيّامٍ', 'jour', 'day')
export const WEEK = defineNoun('أُسْبوع/أَسابيعَ', 'semaine', 'week')
export const HOUR = defineNoun('ساعَة/ساعاتٍ', 'heure', 'hour')
export const MINUTE = defineNoun('دَقيقَة/دَقائِقَ', 'minute', 'minute')
export const BOOK = defineNoun('كِتاب/كُتُبٍ', 'livre', 'book', 'closed-book')
export const PAGE = defineNoun('صَفْحَة/صَفَحاتٍ', 'page', 'page')
export const NOTEBOOK = defineNoun('دَفْتَر/دَفاتِرَ', 'cahier', 'notebook', 'notebook')
export const PENCIL = defineNoun('قَلَم/أَقْلامٍ', 'crayon', 'pencil', 'pencil')
export const ORANGE = defineNoun('بُرْتُقالَة/بُرْتُقالاتٍ', 'orange', 'orange', 'tangerine')
export const APPLE = defineNoun('تُفّاحَة/تُفّاحاتٍ', 'pomme', 'apple', 'red-apple')
export const EGG = defineNoun('بَيْضَة/بَيْضاتٍ', 'œuf', 'egg', 'egg')
export const TREE = defineNoun('شَجَرَة/أَشْجارٍ', 'arbre', 'tree', 'deciduous-tree')

export const FOODS = [
  ORANGE,
  APPLE,
  EGG,
  defineNoun('لَيْمونَة/لَيْموناتٍ', 'citron', 'lemon', 'lemon'),
  defineNoun('جَزَرَة/جَزَراتٍ', 'carotte', 'carrot', 'carrot'),
  defineNoun('إِجّاصَة/إِجّاصاتٍ', 'poire', 'pear', 'pear'),
]

/** Things that a child can own, give and share. */
export const BELONGINGS = [
  PENCIL,
  BOOK,
  defineNoun('بالون/بالوناتٍ', 'ballon', 'balloon', 'balloon'),
  defineNoun('صَدَفَة/صَدَفاتٍ', 'coquillage', 'shell', 'spiral-shell'),
  defineNoun('زَهْرَة/زَهَراتٍ', 'fleur', 'flower', 'tulip'),
  defineNoun('كَعْكَة/كَعَكاتٍ', 'biscuit', 'biscuit', 'cookie'),
]

export const ANIMALS = [
  defineNoun('سَمَكَة/سَمَكاتٍ', 'poisson', 'fish/fish', 'fish'),
  defineNoun('فَراشَة/فَراشاتٍ', 'papillon', 'butterfly/butterflies', 'butterfly'),
  defineNoun('كَتْكوت/كَتاكيتَ', 'poussin', 'chick', 'baby-chick'),
  defineNoun('جَمَل/جِمالٍ', 'dromadaire', 'camel', 'camel'),
  defineNoun('نَحْلَة/نَحَلاتٍ', 'abeille', 'bee', 'honeybee'),
  defineNoun('أَرْنَب/أَرانِبَ', 'lapin', 'rabbit', 'rabbit'),
]

/** The Arabic names are indeclinable, and the French ones need no elision. */
export const GIRLS = [
  'سَلْمى | Salma | Salma',
  'لَيْلى | Leïla | Leila',
  'هُدى | Houda | Houda',
  'لينا | Lina | Lina',
  'رانْيا | Rania | Rania',
].map(phrase)
export const BOYS = [
  'مُصْطَفى | Mustapha | Mustapha',
  'يَحْيى | Yahya | Yahya',
  'رِضا | Réda | Reda',
  'سامي | Sami | Sami',
  'زَكَرِيّا | Zakaria | Zakaria',
].map(phrase)
