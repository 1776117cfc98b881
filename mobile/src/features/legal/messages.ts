import { defineMessages } from '@/i18n/defineMessages'

export const legalMessages = defineMessages('legal', {
  privacyTitle: { ar: 'الخصوصية', fr: 'Confidentialité', en: 'Privacy' },
  version: {
    ar: 'الإصدار \u2066{{version}}\u2069',
    fr: 'Version {{version}}',
    en: 'Version {{version}}',
  },
  aboutTitle: { ar: 'عن فانوس', fr: 'À propos', en: 'About' },
  appName: { ar: 'فانوس', fr: 'Fanous', en: 'Fanous' },
  description: {
    ar: 'دروس تتكيّف مع مستوى كل طفل، بالعربية والفرنسية والإنجليزية، وفق المنهاج الوطني المغربي.',
    fr: 'Des leçons qui s’adaptent à chaque enfant, en arabe, en français et en anglais, et qui suivent le programme national marocain.',
    en: 'Lessons that adapt to each child, in Arabic, French and English, following the Moroccan national curriculum.',
  },
  contentOrigin: {
    ar: 'كُتبت الدروس بالذكاء الاصطناعي ولم يراجعها مدرّسون. يمكن الإبلاغ عن أي خطأ من داخل التمرين.',
    fr: 'Les leçons ont été rédigées par une IA et n’ont pas été relues par des enseignants. Une erreur se signale depuis l’exercice.',
    en: 'The lessons were written by an AI model and have not been checked by teachers. A mistake can be reported from the exercise.',
  },
  contentCredits: { ar: 'النصوص والصور', fr: 'Textes et images', en: 'Texts and pictures' },
  libraries: {
    ar: 'البرمجيات الحرة والخطوط',
    fr: 'Logiciels libres et polices',
    en: 'Open-source software and fonts',
  },
  libraryCount: {
    ar: {
      zero: 'لا مكوّنات',
      one: 'مكوّن واحد',
      two: 'مكوّنان',
      few: '{{count}} مكوّنات',
      many: '{{count}} مكوّنًا',
      other: '{{count}} مكوّن',
    },
    fr: { one: '{{count}} composant', other: '{{count}} composants' },
    en: { one: '{{count}} component', other: '{{count}} components' },
  },
  quranText: {
    ar: 'نص القرآن الكريم برواية حفص',
    fr: 'Texte du Coran (Hafs)',
    en: 'Quran text (Hafs)',
  },
  quranModification: {
    ar: 'أُعيد ترميز بعض العلامات لتلائم الخط.',
    fr: 'Certains signes sont réencodés pour la police.',
    en: 'Some marks are re-encoded for the font.',
  },
  illustrations: { ar: 'الصور التوضيحية', fr: 'Illustrations', en: 'Illustrations' },
  icons: { ar: 'الأيقونات', fr: 'Icônes', en: 'Icons' },
  flags: { ar: 'الأعلام', fr: 'Drapeaux', en: 'Flags' },
  formulas: { ar: 'الصيغ الرياضية', fr: 'Formules', en: 'Formulas' },
  symbols: { ar: 'رموز الأشكال', fr: 'Symboles des figures', en: 'Symbols in figures' },
})
