import { createTranslate, defineMessages } from '@/i18n/defineMessages'

export const quranMessages = defineMessages('quran', {
  title: { ar: 'القرآن الكريم', fr: 'Le Coran', en: 'The Quran' },
  selection: { ar: 'الفاتحة وجزء عمّ', fr: 'Al-Fatiha et Juz ‘Amma', en: 'Al-Fatiha and Juz ‘Amma' },
  reading: { ar: 'الرواية', fr: 'Lecture', en: 'Reading' },
  hafs: { ar: 'رواية حفص', fr: 'Lecture de Hafs', en: 'Hafs reading' },
  warsh: { ar: 'رواية ورش', fr: 'Lecture de Warsh', en: 'Warsh reading' },
  surah: { ar: 'سورة {{name}}', fr: 'Sourate {{name}}', en: 'Surah {{name}}' },
  hasRecitation: { ar: 'مع التلاوة', fr: 'avec récitation', en: 'with recitation' },
  verse: { ar: 'الآية {{verse}}', fr: 'Verset {{verse}}', en: 'Verse {{verse}}' },
  basmala: { ar: 'البسملة', fr: 'Basmala', en: 'Basmala' },
  previousVerse: { ar: 'الآية السابقة', fr: 'Verset précédent', en: 'Previous verse' },
  nextVerse: { ar: 'الآية التالية', fr: 'Verset suivant', en: 'Next verse' },
  play: { ar: 'تشغيل التلاوة', fr: 'Écouter la récitation', en: 'Play the recitation' },
  pause: { ar: 'إيقاف مؤقت', fr: 'Pause', en: 'Pause' },
  repeatVerse: { ar: 'تكرار الآية', fr: 'Répéter le verset', en: 'Repeat the verse' },
  finish: { ar: 'أتممتُ السورة', fr: 'J’ai fini la sourate', en: 'I have finished' },
  finished: {
    ar: 'أتممتُ السورة، والحمد لله.',
    fr: 'Tu as lu toute la sourate.',
    en: 'You have read the whole surah.',
  },
  noRecitation: {
    ar: 'لا تتوفر تلاوة مسجّلة. أقرأ آية بعد آية.',
    fr: 'Pas de récitation enregistrée. Lis verset par verset.',
    en: 'There is no recorded recitation. Read verse by verse.',
  },
  playbackFailed: {
    ar: 'تعذّر تشغيل التلاوة. يمكن متابعة القراءة آية بعد آية.',
    fr: 'La récitation ne se charge pas. Tu peux lire verset par verset.',
    en: 'The recitation did not load. You can read verse by verse.',
  },
  reciter: { ar: 'بصوت {{name}}', fr: 'Récitation : {{name}}', en: 'Recited by {{name}}' },
  textSource: { ar: 'مصدر النص', fr: 'Source du texte', en: 'Source of the text' },
})

/** The ornamental titles are in Arabic whatever the interface language. */
export const tArabic = createTranslate(quranMessages, 'ar')
