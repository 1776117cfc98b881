import { defineMessages } from '@/i18n/defineMessages'

export const badgeMessages = defineMessages('badges', {
  title: { ar: 'أوسمتي', fr: 'Mes badges', en: 'My badges' },
  earnedCount: {
    ar: '{{count}} من {{total}}',
    fr: '{{count}} sur {{total}}',
    en: '{{count}} of {{total}}',
  },
  nextBadge: { ar: 'الوسام الأقرب', fr: 'Bientôt à toi', en: 'Almost yours' },
  earned: { ar: 'مكتسَب', fr: 'Obtenu', en: 'Earned' },
  points: { ar: 'النقاط', fr: 'Points', en: 'Points' },
  streak: { ar: 'الأيام المتتالية', fr: 'Jours de suite', en: 'Streaks' },
  mastered_skills: { ar: 'الفوانيس المضاءة', fr: 'Lanternes allumées', en: 'Lanterns lit' },
  stories_read: { ar: 'القصص', fr: 'Histoires', en: 'Stories' },
})
