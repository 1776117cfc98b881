import { defineMessages } from '@/i18n/defineMessages'

export const codeMessages = defineMessages('schoolCodes', {
  title: { ar: 'ورقة الرموز', fr: 'Feuille de codes', en: 'Code sheet' },
  shownOnce: {
    ar: 'يلزم طباعة هذه الرموز أو تدوينها الآن، فهي محفوظة على هذا الجهاز وحده.',
    fr: 'Imprimez ou notez ces codes maintenant : seul cet appareil les connaît.',
    en: 'Print or write down these codes now: only this device has them.',
  },
  print: { ar: 'طباعة', fr: 'Imprimer', en: 'Print' },
  sharePdf: { ar: 'إرسال PDF', fr: 'Partager', en: 'Share PDF' },
  outputFailed: {
    ar: 'تعذّر إعداد الورقة. الرموز ما زالت هنا، ويمكن إعادة المحاولة.',
    fr: 'La feuille n’a pas pu être préparée. Les codes sont toujours là : réessayez.',
    en: 'The sheet could not be prepared. The codes are still here, so try again.',
  },
  done: {
    ar: 'تمّت طباعتها أو تدوينها',
    fr: 'C’est imprimé ou noté',
    en: 'Printed or noted',
  },
  forgetTitle: {
    ar: 'مسح الرموز من هذا الجهاز؟',
    fr: 'Effacer les codes de cet appareil ?',
    en: 'Erase the codes from this device?',
  },
  forgetBody: {
    ar: 'تبقى الرموز صالحة، لكن لن يمكن عرضها مجددًا. عند ضياع بطاقة يمكن إصدار رمز جديد.',
    fr: 'Les codes restent valables, mais ne pourront plus être affichés. Une carte perdue se remplace par un nouveau code.',
    en: 'The codes stay valid but cannot be shown again. A lost card is replaced with a new code.',
  },
  forget: { ar: 'مسح الرموز', fr: 'Effacer les codes', en: 'Erase the codes' },
  reissueHelp: {
    ar: 'لا تُعرض الرموز إلا مرة واحدة. طباعة بطاقة من جديد تعني إصدار رمز جديد لمن يتم تحديدهم.',
    fr: 'Un code ne s’affiche qu’une fois. Pour réimprimer des cartes, choisissez les élèves qui recevront un nouveau code.',
    en: 'A code is shown only once. To print cards again, choose the students who get a new code.',
  },
  reissue: {
    ar: {
      zero: 'إصدار رموز جديدة',
      one: 'إصدار رمز جديد',
      two: 'إصدار رمزين جديدين',
      few: 'إصدار رموز جديدة',
      many: 'إصدار رموز جديدة',
      other: 'إصدار رموز جديدة',
    },
    fr: { one: 'Créer un nouveau code', other: 'Créer de nouveaux codes' },
    en: { one: 'Issue a new code', other: 'Issue new codes' },
  },
  singleReissueWarning: {
    ar: 'سيتوقف رمز {{name}} القديم فورًا ويُسجَّل الخروج من الأجهزة، مع بقاء التقدّم محفوظًا.',
    fr: 'L’ancien code de {{name}} cesse aussitôt de fonctionner et ses appareils sont déconnectés. Ses progrès sont conservés.',
    en: '{{name}}’s old code stops working at once and their devices are signed out. Progress is kept.',
  },
  reissueWarning: {
    ar: 'ستتوقف الرموز القديمة فورًا ويُسجَّل الخروج من الأجهزة، مع بقاء التقدّم محفوظًا. المعنيون: {{students}}.',
    fr: 'Les anciens codes cessent aussitôt de fonctionner et les appareils sont déconnectés. Les progrès sont conservés. Cela concerne {{students}}.',
    en: 'The old codes stop working at once and their devices are signed out. Progress is kept. This affects {{students}}.',
  },
  emptyTitle: { ar: 'لا رموز بعد', fr: 'Pas encore de codes', en: 'No codes yet' },
  emptyBody: {
    ar: 'تُنشأ الرموز عند إضافة التلاميذ إلى القسم.',
    fr: 'Les codes sont créés quand vous ajoutez des élèves à la classe.',
    en: 'Codes are created when you add students to the class.',
  },
  sheetHelp: {
    ar: 'تُقصّ البطاقات على الخط المتقطع، وتُسلَّم كل بطاقة على حدة.',
    fr: 'Découpez selon les pointillés et remettez sa carte à chaque élève.',
    en: 'Cut along the dashes and give each student their own card.',
  },
  cardHelp: {
    ar: 'رمزي السري للدخول إلى فانوس',
    fr: 'Mon code secret pour entrer dans Fanous',
    en: 'My secret code to open Fanous',
  },
})
