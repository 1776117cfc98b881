import { defineMessages } from '@/i18n/defineMessages'

export const rosterMessages = defineMessages('schoolRoster', {
  title: { ar: 'إضافة التلاميذ', fr: 'Ajouter des élèves', en: 'Add students' },
  listLabel: { ar: 'لائحة القسم', fr: 'Liste de la classe', en: 'Class list' },
  listHelp: {
    ar: 'اسم في كل سطر، أو خانات منسوخة من مسار أو Excel.',
    fr: 'Un nom par ligne, ou des cellules copiées depuis Massar ou Excel.',
    en: 'One name per line, or cells copied from Massar or Excel.',
  },
  listExample: {
    ar: 'سلمى الزروالي\nعمر التازي\n…',
    fr: 'Salma Zerouali\nOmar Tazi\n…',
    en: 'Salma Zerouali\nOmar Tazi\n…',
  },
  privacy: {
    ar: 'تُرسَل الأسماء فقط. رموز مسار وتواريخ الازدياد والنقط لا تغادر هذا الجهاز.',
    fr: 'Seuls les noms sont envoyés. Codes Massar, dates de naissance et notes ne quittent pas cet appareil.',
    en: 'Only names are sent. Massar codes, birth dates and marks never leave this device.',
  },
  noNames: {
    ar: 'لم يُعثر على أي اسم. يلزم نسخ عمود الأسماء أو كتابة اسم في كل سطر.',
    fr: 'Aucun nom trouvé. Copiez la colonne des noms, ou écrivez un nom par ligne.',
    en: 'No names found. Copy the column of names, or type one name per line.',
  },
  tooMany: {
    ar: 'عدد الأسماء {{total}}، والمقاعد المتبقية {{free}} من أصل {{limit}} في القسم.',
    fr: 'Noms dans la liste : {{total}}. Places restantes : {{free}}, sur {{limit}} par classe.',
    en: 'Names in the list: {{total}}. Room left: {{free}}, of {{limit}} per class.',
  },
  review: { ar: 'مراجعة الأسماء', fr: 'Vérifier les noms', en: 'Check the names' },
  reviewHelp: {
    ar: 'يمكن تصحيح أي اسم أو حذفه قبل الإضافة.',
    fr: 'Corrigez ou retirez un nom avant d’ajouter les élèves.',
    en: 'Correct or remove any name before adding the students.',
  },
  nameNumber: { ar: 'الاسم {{number}}', fr: 'Nom {{number}}', en: 'Name {{number}}' },
  name: { ar: 'الاسم', fr: 'Nom de l’élève', en: 'Student’s name' },
  removeName: {
    ar: 'حذف الاسم {{number}}',
    fr: 'Retirer le nom {{number}}',
    en: 'Remove name {{number}}',
  },
  addName: { ar: 'اسم آخر', fr: 'Un autre nom', en: 'Another name' },
  duplicate: {
    ar: 'اسم مكرر في اللائحة أو في القسم.',
    fr: 'Ce nom figure déjà dans la liste ou la classe.',
    en: 'This name is already in the list or the class.',
  },
  fixNames: {
    ar: {
      zero: 'يلزم تصحيح الأسماء: {{numbers}}',
      one: 'يلزم تصحيح الاسم رقم {{numbers}}',
      two: 'يلزم تصحيح الاسمين: {{numbers}}',
      few: 'يلزم تصحيح الأسماء: {{numbers}}',
      many: 'يلزم تصحيح الأسماء: {{numbers}}',
      other: 'يلزم تصحيح الأسماء: {{numbers}}',
    },
    fr: { one: 'Corrigez le nom n° {{numbers}}.', other: 'Corrigez les noms {{numbers}}.' },
    en: { one: 'Correct name {{numbers}}.', other: 'Correct names {{numbers}}.' },
  },
  submit: {
    ar: {
      zero: 'إضافة',
      one: 'إضافة تلميذ(ة)',
      two: 'إضافة تلميذين',
      few: 'إضافة {{count}} تلاميذ',
      many: 'إضافة {{count}} تلميذًا',
      other: 'إضافة {{count}} تلميذ',
    },
    fr: { one: 'Ajouter {{count}} élève', other: 'Ajouter {{count}} élèves' },
    en: { one: 'Add {{count}} student', other: 'Add {{count}} students' },
  },
  studentSettings: { ar: 'إعدادات التلميذ(ة)', fr: 'Réglages de l’élève', en: 'Student settings' },
  newCode: { ar: 'رمز دخول جديد', fr: 'Nouveau code', en: 'New code' },
  newCodeHelp: {
    ar: 'عند ضياع البطاقة أو انكشاف الرمز',
    fr: 'Si la carte est perdue ou le code connu des autres',
    en: 'If the card is lost or others know the code',
  },
  moveStudent: { ar: 'النقل إلى قسم آخر', fr: 'Changer de classe', en: 'Move to another class' },
  moveBody: {
    ar: 'يبقى التقدّم والرمز والمستوى كما هي، وتُغلق الواجبات الجارية.',
    fr: 'Les progrès, le code et le niveau sont conservés. Les devoirs en cours sont clos.',
    en: 'Progress, code and grade are kept. Open assignments are closed.',
  },
  moved: {
    ar: 'تم النقل إلى {{name}}.',
    fr: 'Nouvelle classe : {{name}}.',
    en: 'Moved to {{name}}.',
  },
  deleteStudent: { ar: 'حذف التلميذ(ة)', fr: 'Supprimer l’élève', en: 'Delete the student' },
  deleteBody: {
    ar: 'سيُمحى ملف {{name}} نهائيًا مع التقدّم والأوسمة، ويتوقف رمز الدخول فورًا.',
    fr: 'Le profil « {{name}} », ses progrès et ses badges seront effacés définitivement. Son code cesse aussitôt de fonctionner.',
    en: '{{name}}’s profile, progress and badges will be erased for good. The code stops working at once.',
  },
})
