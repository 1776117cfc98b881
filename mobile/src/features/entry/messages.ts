import { defineMessages } from '@/i18n/defineMessages'

export const entryMessages = defineMessages('entry', {
  language: { ar: 'اللغة', fr: 'Langue', en: 'Language' },
  tagline: {
    ar: 'كل يوم فانوس جديد يضيء!',
    fr: 'Allume ta lanterne, chaque jour !',
    en: 'Light your lantern, every day!',
  },
  welcome: { ar: 'مرحبًا! من هنا؟', fr: 'Bienvenue ! Qui es-tu ?', en: 'Welcome! Who are you?' },
  child: { ar: 'أنا طفل أو طفلة', fr: 'Je suis un enfant', en: 'I’m a child' },
  parent: { ar: 'ولي الأمر', fr: 'Parent', en: 'Parent' },
  school: { ar: 'المدرسة', fr: 'École', en: 'School' },
  codeTitle: { ar: 'رمزي السري', fr: 'Mon code', en: 'My code' },
  codePrompt: {
    ar: 'أكتب رمزي السري لأدخل!',
    fr: 'Tape ton code secret pour entrer !',
    en: 'Type your secret code to come in!',
  },
  codeInvalid: {
    ar: 'هذا الرمز غير صحيح. أتحقق من كل حرف.',
    fr: 'Ce code ne marche pas. Vérifie chaque lettre.',
    en: 'That code doesn’t work. Check each letter.',
  },
  codeOffline: {
    ar: 'أول دخول بهذا الرمز يحتاج إلى الإنترنت.',
    fr: 'Il faut Internet la première fois avec ce code.',
    en: 'This code needs the Internet the first time.',
  },
  codeLocked: {
    ar: 'استراحة قصيرة! أطلب رمزي من شخص كبير.',
    fr: 'Petite pause ! Demande ton code à un adulte.',
    en: 'Time for a break! Ask an adult for your code.',
  },
  codeField: { ar: 'الرمز المكتوب', fr: 'Code saisi', en: 'Code typed' },
  enter: { ar: 'دخول', fr: 'Entrer', en: 'Enter' },
  retryIn: { ar: 'المحاولة من جديد بعد', fr: 'Nouvel essai dans', en: 'Try again in' },
  pinTitle: { ar: 'فضاء ولي الأمر', fr: 'Espace parent', en: 'Parent area' },
  pinPrompt: { ar: 'يُرجى إدخال الرقم السري', fr: 'Saisissez votre code PIN', en: 'Enter your PIN' },
  pinWrong: { ar: 'الرقم السري غير صحيح.', fr: 'Code PIN incorrect.', en: 'Wrong PIN.' },
  pinForgotten: {
    ar: 'الدخول بكلمة المرور',
    fr: 'Utiliser mon mot de passe',
    en: 'Use my password instead',
  },
})
