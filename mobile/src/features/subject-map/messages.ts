import { defineMessages } from '@/i18n/defineMessages'

export const mapMessages = defineMessages('subjectMap', {
  masteredCount: {
    ar: 'الفوانيس:\u00A0{{count}}\u00A0من\u00A0{{total}}',
    fr: '{{count}}/{{total}}\u00A0lanternes',
    en: '{{count}}\u00A0of\u00A0{{total}}\u00A0lanterns',
  },
  changePath: { ar: 'اختيار المسار', fr: 'Choisir un parcours', en: 'Choose a path' },
  subject: { ar: 'المادة', fr: 'Matière', en: 'Subject' },
  grade: { ar: 'المستوى الدراسي', fr: 'Niveau', en: 'Level' },
  locked: { ar: 'مغلق', fr: 'fermée', en: 'locked' },
  available: { ar: 'متاح', fr: 'ouverte', en: 'available' },
  in_progress: { ar: 'قيد التعلم', fr: 'en cours', en: 'in progress' },
  mastered: { ar: 'متقن', fr: 'maîtrisée', en: 'mastered' },
  assigned: { ar: 'واجب', fr: 'Devoir', en: 'Assignment' },
  notDownloaded: { ar: 'يحتاج إلى الإنترنت', fr: 'Internet requis', en: 'Needs Internet' },
  lockedBody: {
    ar: 'ينفتح هذا الفانوس حين يصل ضوء «{{title}}» إلى {{percent}}.',
    fr: 'Cette lanterne s’ouvre quand « {{title}} » atteint {{percent}}.',
    en: 'This lantern opens when “{{title}}” reaches {{percent}}.',
  },
  practise: {
    ar: 'إلى الدرس المفتوح',
    fr: 'Aller à la leçon ouverte',
    en: 'Go to the open lesson',
  },
  skipTest: {
    ar: 'أعرف ما قبله: اختبار التخطي',
    fr: 'Je sais déjà : passer le test',
    en: 'I know this: take the skip test',
  },
  skipTestRule: {
    ar: '7 أجوبة صحيحة من 8 تفتح الفانوس.',
    fr: '7 bonnes réponses sur 8 ouvrent la lanterne.',
    en: '7 right answers out of 8 open the lantern.',
  },
  emptyTitle: {
    ar: 'لا دروس لهذا المستوى بعد',
    fr: 'Pas encore de leçons pour ce niveau',
    en: 'No lessons for this level yet',
  },
})
