import { defineMessages } from '@/i18n/defineMessages'

export const childTotalMessages = defineMessages('childTotals', {
  streak: {
    ar: {
      zero: 'أيام متتالية',
      one: 'أيام متتالية',
      two: 'أيام متتالية',
      few: 'أيام متتالية',
      many: 'أيام متتالية',
      other: 'أيام متتالية',
    },
    fr: { one: 'jour de suite', other: 'jours de suite' },
    en: { one: 'day streak', other: 'day streak' },
  },
  points: { ar: 'النقاط', fr: 'points', en: 'points' },
  mastered: {
    ar: {
      zero: 'مهارات متقنة',
      one: 'مهارات متقنة',
      two: 'مهارات متقنة',
      few: 'مهارات متقنة',
      many: 'مهارات متقنة',
      other: 'مهارات متقنة',
    },
    fr: { one: 'maîtrisée', other: 'maîtrisées' },
    en: { one: 'mastered', other: 'mastered' },
  },
})
