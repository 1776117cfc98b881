import { createInvariantPlural, defineMessages } from '@/i18n/defineMessages'

export const childTotalMessages = defineMessages('childTotals', {
  streak: {
    ar: createInvariantPlural('أيام متتالية'),
    fr: { one: 'jour de suite', other: 'jours de suite' },
    en: { one: 'day streak', other: 'day streak' },
  },
  points: { ar: 'النقاط', fr: 'points', en: 'points' },
  mastered: {
    ar: createInvariantPlural('مهارات متقنة'),
    fr: { one: 'maîtrisée', other: 'maîtrisées' },
    en: { one: 'mastered', other: 'mastered' },
  },
})
