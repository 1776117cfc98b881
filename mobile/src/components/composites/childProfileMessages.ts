import { defineMessages } from '@/i18n/defineMessages'

export const childProfileMessages = defineMessages('childProfile', {
  name: { ar: 'الاسم الشخصي', fr: 'Prénom', en: 'First name' },
  nameHelp: {
    ar: 'يكفي الاسم الشخصي أو اسم مستعار.',
    fr: 'Un prénom ou un surnom suffit.',
    en: 'A first name or a nickname is enough.',
  },
  nameRequired: { ar: 'يلزم إدخال اسم.', fr: 'Saisissez un prénom.', en: 'Enter a name.' },
  nameTooLong: {
    ar: 'الحد الأقصى {{limit}} حرفًا.',
    fr: '{{limit}} caractères au maximum.',
    en: 'Use at most {{limit}} characters.',
  },
  grade: { ar: 'المستوى الدراسي', fr: 'Niveau', en: 'School level' },
  gradeRequired: {
    ar: 'يلزم اختيار المستوى الدراسي.',
    fr: 'Choisissez un niveau.',
    en: 'Choose a school level.',
  },
  preschool: { ar: 'أولي', fr: 'Préscolaire', en: 'Preschool' },
  primary: { ar: 'ابتدائي', fr: 'Primaire', en: 'Primary' },
  middle: { ar: 'إعدادي', fr: 'Collège', en: 'Middle' },
  high: { ar: 'تأهيلي', fr: 'Lycée', en: 'High' },
  commonCore: { ar: 'جذع مشترك', fr: 'Tronc commun', en: 'Common core' },
  firstBaccalaureate: { ar: 'أولى باك', fr: '1re bac', en: 'Bac 1' },
  secondBaccalaureate: { ar: 'ثانية باك', fr: '2e bac', en: 'Bac 2' },
  contentLanguage: { ar: 'لغة الدروس', fr: 'Langue des leçons', en: 'Lesson language' },
  quran: { ar: 'قراءة القرآن الكريم', fr: 'Lecture du Coran', en: 'Quran reading' },
  quranHelp: {
    ar: 'سور قصيرة، دون نقاط ولا تقييم.',
    fr: 'Des sourates courtes, sans points ni note.',
    en: 'Short surahs, with no points or score.',
  },
  accessCode: {
    ar: 'رمز الدخول: {{characters}}',
    fr: 'Code d’accès : {{characters}}',
    en: 'Access code: {{characters}}',
  },
})
