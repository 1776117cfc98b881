import { defineMessages } from '@/i18n/defineMessages'

/** Each badge criterion, keyed by its type. */
export const criteriaMessages = defineMessages('criteria', {
  points: {
    ar: {
      zero: '{{count}} نقطة',
      one: 'نقطة واحدة',
      two: 'نقطتان',
      few: '{{count}} نقاط',
      many: '{{count}} نقطة',
      other: '{{count}} نقطة',
    },
    fr: { one: 'Gagner {{count}} point', other: 'Gagner {{count}} points' },
    en: { one: 'Earn {{count}} point', other: 'Earn {{count}} points' },
  },
  streak: {
    ar: {
      zero: '{{count}} يوم',
      one: 'يوم واحد',
      two: 'يومان متتاليان',
      few: '{{count}} أيام متتالية',
      many: '{{count}} يومًا متتاليًا',
      other: '{{count}} يوم متتالٍ',
    },
    fr: { one: 'Apprendre {{count}} jour', other: '{{count}} jours de suite' },
    en: { one: 'Learn for {{count}} day', other: '{{count}} days in a row' },
  },
  mastered_skills: {
    ar: {
      zero: 'إتقان {{count}} مهارة',
      one: 'إتقان مهارة واحدة',
      two: 'إتقان مهارتين',
      few: 'إتقان {{count}} مهارات',
      many: 'إتقان {{count}} مهارة',
      other: 'إتقان {{count}} مهارة',
    },
    fr: { one: 'Maîtriser {{count}} compétence', other: 'Maîtriser {{count}} compétences' },
    en: { one: 'Master {{count}} skill', other: 'Master {{count}} skills' },
  },
  stories_read: {
    ar: {
      zero: 'قراءة {{count}} قصة',
      one: 'قراءة قصة واحدة',
      two: 'قراءة قصتين',
      few: 'قراءة {{count}} قصص',
      many: 'قراءة {{count}} قصة',
      other: 'قراءة {{count}} قصة',
    },
    fr: { one: 'Lire {{count}} histoire', other: 'Lire {{count}} histoires' },
    en: { one: 'Read {{count}} story', other: 'Read {{count}} stories' },
  },
})

export const compositeMessages = defineMessages('composites', {
  newBadge: { ar: 'وسام جديد!', fr: 'Nouveau badge !', en: 'New badge!' },
  pointsLabel: { ar: 'النقاط', fr: 'points', en: 'points' },
  correctLabel: { ar: 'أجوبة صحيحة', fr: 'réponses justes', en: 'correct' },
  streakLabel: {
    ar: {
      zero: 'الأيام المتتالية',
      one: 'الأيام المتتالية',
      two: 'الأيام المتتالية',
      few: 'أيام متتالية',
      many: 'يومًا متتاليًا',
      other: 'يوم متتالٍ',
    },
    fr: { one: 'jour de suite', other: 'jours de suite' },
    en: { one: 'day in a row', other: 'days in a row' },
  },
  sound: { ar: 'الصوت', fr: 'Son', en: 'Sound' },
  voiceHelpTitle: {
    ar: 'للكبار: تشغيل الصوت',
    fr: 'Pour l’adulte : activer la voix',
    en: 'For the adult: get the voice',
  },
  voiceMissing: {
    ar: 'لا يتوفر هذا الهاتف على صوت بهذه اللغة: {{language}}. يبقى النص ظاهرًا على الشاشة.',
    fr: 'Ce téléphone n’a pas de voix pour cette langue : {{language}}. Le texte reste affiché.',
    en: 'This phone has no voice for this language: {{language}}. The text stays on the screen.',
  },
  voiceStepsAndroid: {
    ar: 'الإعدادات ← تسهيل الاستخدام ← تحويل النص إلى كلام ← تثبيت البيانات الصوتية، ثم اختيار اللغة.',
    fr: 'Paramètres › Accessibilité › Synthèse vocale › Installer les données vocales, puis choisissez la langue.',
    en: 'Settings › Accessibility › Text-to-speech › Install voice data, then choose the language.',
  },
  voiceStepsIos: {
    ar: 'الإعدادات ← تسهيلات الاستخدام ← المحتوى المنطوق ← الأصوات، ثم تنزيل صوت بهذه اللغة.',
    fr: 'Réglages › Accessibilité › Contenu énoncé › Voix, puis téléchargez une voix de cette langue.',
    en: 'Settings › Accessibility › Spoken Content › Voices, then download a voice for the language.',
  },
  checkAgain: { ar: 'التحقق من جديد', fr: 'Vérifier à nouveau', en: 'Check again' },
  correctTitle: { ar: 'رائع!', fr: 'Bravo !', en: 'Well done!' },
  incorrectTitle: { ar: 'ليس بعد!', fr: 'Pas encore !', en: 'Not yet!' },
  understood: { ar: 'فهمت', fr: 'J’ai compris', en: 'Got it' },
  answerField: { ar: 'جوابي', fr: 'Ma réponse', en: 'My answer' },
  decimalSeparator: { ar: 'الفاصلة', fr: 'Virgule', en: 'Decimal point' },
  minusSign: { ar: 'ناقص', fr: 'Moins', en: 'Minus' },
  correctOption: { ar: 'جواب صحيح', fr: 'bonne réponse', en: 'correct answer' },
  incorrectOption: { ar: 'جواب غير صحيح', fr: 'réponse fausse', en: 'wrong answer' },
  position: { ar: 'الرتبة {{position}}', fr: 'position {{position}}', en: 'position {{position}}' },
  orderInstruction: {
    ar: 'أسحب البطاقات أو ألمسها بالترتيب',
    fr: 'Fais glisser ou touche dans l’ordre',
    en: 'Drag, or tap in order',
  },
  correctOrder: { ar: 'الترتيب الصحيح', fr: 'Le bon ordre', en: 'The right order' },
  wordsToTap: {
    ar: {
      zero: 'ألمس الكلمات',
      one: 'ألمس كلمة واحدة',
      two: 'ألمس كلمتين',
      few: 'ألمس {{count}} كلمات',
      many: 'ألمس {{count}} كلمة',
      other: 'ألمس {{count}} كلمة',
    },
    fr: { one: 'Touche {{count}} mot', other: 'Touche {{count}} mots' },
    en: { one: 'Tap {{count}} word', other: 'Tap {{count}} words' },
  },
  picture: { ar: 'صورة توضيحية', fr: 'Illustration', en: 'Picture' },
  fallbackLanguage: {
    ar: 'متوفر فقط بهذه اللغة: {{language}}',
    fr: 'Seulement en {{language}}',
    en: 'Only in {{language}}',
  },
})
