import { defineMessages } from '@/i18n/defineMessages'

export const parentMessages = defineMessages('parent', {
  title: { ar: 'أطفالي', fr: 'Mes enfants', en: 'My children' },
  account: { ar: 'الحساب', fr: 'Compte', en: 'Account' },
  emptyTitle: {
    ar: 'إضافة طفلكم الأول',
    fr: 'Ajoutez votre premier enfant',
    en: 'Add your first child',
  },
  emptyBody: {
    ar: 'يكفي الاسم والمستوى. الدخول برمز سري، دون بريد إلكتروني ولا رقم هاتف.',
    fr: 'Un prénom et un niveau suffisent. Votre enfant entre avec un code secret, sans e-mail ni numéro de téléphone.',
    en: 'A name and a level are enough. Your child signs in with a secret code, with no e-mail or phone number.',
  },
  addChild: { ar: 'إضافة طفل', fr: 'Ajouter un enfant', en: 'Add child' },
  childLimit: {
    ar: 'الحد الأقصى {{limit}} طفلًا في الحساب الواحد.',
    fr: 'Un compte peut avoir {{limit}} enfants au maximum.',
    en: 'An account can have at most {{limit}} children.',
  },
  todayTitle: { ar: 'حصيلة اليوم', fr: 'Le bilan du jour', en: 'Today at a glance' },
  noneActiveToday: {
    ar: 'لا نشاط حتى الآن. درس واحد يكفي لإضاءة الفانوس.',
    fr: 'Rien pour l’instant. Une leçon suffit pour allumer la lanterne.',
    en: 'Nothing yet. One lesson is enough to light the lantern.',
  },
  someActiveToday: {
    ar: 'أُضيء فانوس اليوم لدى {{active}} من أصل {{total}} من أطفالكم.',
    fr: 'La lanterne est allumée pour {{active}} de vos {{total}} enfants.',
    en: '{{active}} of your {{total}} children learned today.',
  },
  allActiveToday: {
    ar: 'أُضيء فانوس اليوم. كلمة تشجيع منكم تصنع الفرق!',
    fr: 'La lanterne du jour est allumée. Un bravo fera plaisir !',
    en: 'Today’s lantern is lit. A word of praise goes a long way!',
  },
  activeToday: { ar: 'آخر نشاط: اليوم', fr: 'Activité aujourd’hui', en: 'Active today' },
  activeYesterday: {
    ar: 'آخر نشاط: أمس',
    fr: 'Dernière activité hier',
    en: 'Last active yesterday',
  },
  activeOnDate: {
    ar: 'آخر نشاط: {{date}}',
    fr: 'Dernière activité le {{date}}',
    en: 'Last active {{date}}',
  },
  averageMastery: { ar: 'نسبة الإتقان', fr: 'Maîtrise', en: 'Mastery' },
  supportSkills: {
    ar: {
      zero: 'لا مهارة تحتاج إلى دعم',
      one: 'مهارة واحدة تحتاج إلى دعم',
      two: 'مهارتان تحتاجان إلى دعم',
      few: '{{count}} مهارات تحتاج إلى دعم',
      many: '{{count}} مهارة تحتاج إلى دعم',
      other: '{{count}} مهارة تحتاج إلى دعم',
    },
    fr: { one: '{{count}} compétence à renforcer', other: '{{count}} compétences à renforcer' },
    en: { one: '{{count}} skill needs support', other: '{{count}} skills need support' },
  },
  struggling: {
    ar: 'الدرسان الأخيران كانا صعبين',
    fr: 'Les deux dernières leçons ont été difficiles',
    en: 'The last two lessons were hard',
  },
  handOver: { ar: 'تسليم الجهاز', fr: 'Prêter l’appareil', en: 'Hand over' },
  choosePinTitle: { ar: 'اختيار رقم سري للكبار', fr: 'Choisissez un code PIN', en: 'Choose a PIN' },
  repeatPinTitle: {
    ar: 'إعادة إدخال الرقم السري',
    fr: 'Tapez-le une seconde fois',
    en: 'Type it once more',
  },
  pinHelp: {
    ar: 'أربعة أرقام للعودة إلى فضائكم، حتى لا يغيّر الطفل الإعدادات.',
    fr: 'Quatre chiffres pour revenir à votre espace, sans que l’enfant y ait accès.',
    en: 'Four digits that bring you back here and keep your child out.',
  },
  pinMismatch: {
    ar: 'الرقمان غير متطابقين. يلزم البدء من جديد.',
    fr: 'Les deux codes sont différents. Recommencez.',
    en: 'The two PINs differ. Start again.',
  },
  showCode: { ar: 'عرض الرمز', fr: 'Voir le code', en: 'Show code' },
  newCode: { ar: 'رمز جديد', fr: 'Nouveau code', en: 'New code' },
  newCodeHelp: {
    ar: 'عند ضياع الرمز أو اطّلاع الغير عليه',
    fr: 'S’il est perdu ou divulgué',
    en: 'If the code is lost or was shared',
  },
  newCodeTitle: { ar: 'إصدار رمز جديد؟', fr: 'Créer un nouveau code ?', en: 'Issue a new code?' },
  newCodeWarning: {
    ar: 'سيتوقف رمز {{name}} الحالي فورًا ويُسجَّل الخروج من كل الأجهزة، مع بقاء التقدّم محفوظًا.',
    fr: '{{name}} ne pourra plus utiliser son code actuel et ses appareils seront aussitôt déconnectés. Ses progrès sont conservés.',
    en: '{{name}}’s current code stops working at once and their devices are signed out. Their progress is kept.',
  },
  issueCode: { ar: 'إصدار الرمز', fr: 'Créer le code', en: 'Issue the code' },
  createCode: {
    ar: 'إضافة وعرض الرمز',
    fr: 'Ajouter et voir le code',
    en: 'Add and show the code',
  },
  codeTitle: { ar: 'رمز الدخول', fr: 'Code d’accès', en: 'Access code' },
  codeOwner: {
    ar: 'رمز دخول {{name}}',
    fr: 'Code secret pour {{name}}',
    en: '{{name}}’s secret code',
  },
  codeShownOnce: {
    ar: 'يلزم تدوين الرمز الآن، فلن يُعرض مجددًا. عند ضياعه يمكن إصدار رمز جديد.',
    fr: 'Notez ce code maintenant : il ne sera plus affiché. S’il est perdu, vous pourrez en créer un autre.',
    en: 'Write this code down now: it will not be shown again. If it is lost, you can issue another.',
  },
  codeStepOpen: {
    ar: 'فتح فانوس على جهاز الطفل',
    fr: 'Ouvrez Fanous sur l’appareil de l’enfant',
    en: 'Open Fanous on your child’s device',
  },
  codeStepEnter: {
    ar: 'الضغط على «أنا طفل أو طفلة»، ثم إدخال الرمز',
    fr: 'Touchez « Je suis un enfant », puis tapez le code',
    en: 'Tap “I’m a child”, then type the code',
  },
  codeNoted: { ar: 'دوّنت الرمز', fr: 'J’ai noté le code', en: 'I have noted the code' },
  codeGoneTitle: {
    ar: 'لم يعد الرمز محفوظًا هنا',
    fr: 'Ce code n’est plus affiché',
    en: 'This code is no longer shown',
  },
  codeGoneBody: {
    ar: 'يمكن إصدار رمز جديد من بطاقة الطفل.',
    fr: 'Vous pouvez en créer un nouveau depuis la carte de l’enfant.',
    en: 'You can issue a new one from the child’s card.',
  },
  settingsTitle: { ar: 'الإعدادات', fr: 'Réglages', en: 'Settings' },
  childGoneTitle: {
    ar: 'هذا الملف لم يعد موجودًا',
    fr: 'Ce profil n’existe plus',
    en: 'This profile no longer exists',
  },
  childGoneBody: {
    ar: 'ربما حُذف من جهاز آخر.',
    fr: 'Il a peut-être été supprimé depuis un autre appareil.',
    en: 'It may have been deleted from another device.',
  },
  backToChildren: { ar: 'العودة إلى أطفالي', fr: 'Voir mes enfants', en: 'Back to my children' },
  saved: { ar: 'تم حفظ التعديلات.', fr: 'Modifications enregistrées.', en: 'Changes saved.' },
  deleteChild: { ar: 'حذف الملف', fr: 'Supprimer ce profil', en: 'Delete this profile' },
  deleteChildHelp: {
    ar: 'مع كل النتائج والأوسمة',
    fr: 'Avec tous ses résultats et ses badges',
    en: 'With all its results and badges',
  },
  deleteChildTitle: {
    ar: 'حذف ملف {{name}}؟',
    fr: 'Supprimer le profil « {{name}} » ?',
    en: 'Delete {{name}}’s profile?',
  },
  deleteChildWarning: {
    ar: 'يتوقف الرمز فورًا، ويُمحى الملف والنتائج والنقاط والأوسمة نهائيًا خلال يوم واحد. تُمحى الرسومات من كل جهاز عند اتصاله. لا يمكن التراجع.',
    fr: 'Le code cesse aussitôt de fonctionner. Le profil, les résultats, les points et les badges sont effacés sous 24 heures, et les dessins dès que l’appareil se connecte. C’est définitif.',
    en: 'The code stops working at once. The profile, results, points and badges are erased within a day, and drawings when the device next connects. This cannot be undone.',
  },
  childDeleted: {
    ar: 'تم حذف ملف {{name}}.',
    fr: 'Le profil « {{name}} » a été supprimé.',
    en: '{{name}}’s profile was deleted.',
  },
})
