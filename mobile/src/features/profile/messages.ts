import { defineMessages } from '@/i18n/defineMessages'

export const profileMessages = defineMessages('profile', {
  title: { ar: 'حسابي', fr: 'Mon profil', en: 'My profile' },
  points: { ar: 'النقاط', fr: 'points', en: 'points' },
  longestStreak: { ar: 'أطول سلسلة', fr: 'meilleure série', en: 'best streak' },
  masteredSkills: { ar: 'الفوانيس', fr: 'lanternes', en: 'lanterns' },
  switchChild: { ar: 'تغيير المستخدم', fr: 'Changer d’utilisateur', en: 'Switch user' },
  remember: { ar: 'تذكُّري على هذا الهاتف', fr: 'Se souvenir de moi', en: 'Remember me' },
  rememberHelp: {
    ar: 'أعود بلمسة واحدة، دون كتابة الرمز.',
    fr: 'Reviens d’un seul geste, sans ton code.',
    en: 'Come back with one tap, without your code.',
  },
  story: { ar: 'حكاية الفوانيس', fr: 'L’histoire des lanternes', en: 'The story of the lanterns' },
  about: { ar: 'عن فانوس', fr: 'À propos de Fanous', en: 'About Fanous' },
  voiceMissing: {
    ar: 'صوت غير مثبت: {{language}}',
    fr: 'Voix à installer : {{language}}',
    en: 'Voice to install: {{language}}',
  },
  offlineTitle: { ar: 'الدروس دون إنترنت', fr: 'Leçons hors ligne', en: 'Offline lessons' },
  idle: { ar: 'في انتظار الاتصال', fr: 'En attente de connexion', en: 'Waiting for a connection' },
  downloading: {
    ar: 'جارٍ التحميل: {{done}} من {{total}}',
    fr: 'Téléchargement : {{done}} sur {{total}}',
    en: 'Downloading: {{done}} of {{total}}',
  },
  complete: {
    ar: 'كل شيء جاهز على الهاتف',
    fr: 'Tout est prêt sur le téléphone',
    en: 'Everything is on the phone',
  },
  interrupted: {
    ar: 'الجاهز: {{done}} من {{total}}. الباقي عند عودة الإنترنت.',
    fr: 'Prêtes : {{done}} sur {{total}}. La suite arrivera avec Internet.',
    en: '{{done}} of {{total}} ready. The rest need the Internet.',
  },
  storage_full: {
    ar: 'ذاكرة الهاتف ممتلئة. يلزم توفير بعض المساحة.',
    fr: 'Le téléphone est plein. Il faut libérer de la place.',
    en: 'The phone is full. Free up some space.',
  },
  syncTitle: { ar: 'حفظ التقدم', fr: 'Sauvegarde', en: 'Saved progress' },
  synced: {
    ar: 'تم إرسال كل الأنشطة',
    fr: 'Toutes tes activités sont envoyées',
    en: 'All your activities have been sent',
  },
  pending: {
    ar: {
      zero: 'لا أنشطة في الانتظار',
      one: 'نشاط واحد ينتظر الإنترنت',
      two: 'نشاطان ينتظران الإنترنت',
      few: '{{count}} أنشطة تنتظر الإنترنت',
      many: '{{count}} نشاطًا تنتظر الإنترنت',
      other: '{{count}} نشاط ينتظر الإنترنت',
    },
    fr: {
      one: '{{count}} activité attend Internet',
      other: '{{count}} activités attendent Internet',
    },
    en: {
      one: '{{count}} activity is waiting for the Internet',
      other: '{{count}} activities are waiting for the Internet',
    },
  },
  remove: {
    ar: 'إزالة حسابي من هذا الهاتف',
    fr: 'Retirer mon profil du téléphone',
    en: 'Remove my profile from this phone',
  },
  removeConfirm: { ar: 'إزالة', fr: 'Retirer', en: 'Remove' },
  removeBody: {
    ar: 'تبقى النقاط والفوانيس محفوظة وتعود مع الرمز السري. أما الرسومات فتُحذف نهائيًا.',
    fr: 'Tes points et tes lanternes sont gardés, et reviennent avec ton code. Tes dessins seront effacés pour toujours.',
    en: 'Your points and lanterns are kept, and come back with your code. Your drawings will be erased for good.',
  },
  removeBlocked: {
    ar: 'هناك أنشطة لم تُرسل بعد. يلزم الاتصال بالإنترنت أولًا حتى لا تضيع.',
    fr: 'Des activités n’ont pas encore été envoyées. Connecte-toi d’abord à Internet pour ne pas les perdre.',
    en: 'Some activities have not been sent yet. Connect to the Internet first, so that they are not lost.',
  },
})
