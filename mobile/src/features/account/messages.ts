import { defineMessages } from '@/i18n/defineMessages'

export const accountMessages = defineMessages('account', {
  title: { ar: 'الحساب', fr: 'Compte', en: 'Account' },
  parent: { ar: 'حساب وليّ الأمر', fr: 'Compte parent', en: 'Parent account' },
  school_admin: { ar: 'حساب إدارة المدرسة', fr: 'Compte école', en: 'School account' },
  language: {
    ar: 'لغة التطبيق والرسائل',
    fr: 'Langue de l’application et des e-mails',
    en: 'Language of the app and e-mails',
  },
  changePassword: { ar: 'تغيير كلمة المرور', fr: 'Changer le mot de passe', en: 'Change password' },
  currentPassword: { ar: 'كلمة المرور الحالية', fr: 'Mot de passe actuel', en: 'Current password' },
  newPassword: { ar: 'كلمة المرور الجديدة', fr: 'Nouveau mot de passe', en: 'New password' },
  changePasswordHelp: {
    ar: 'سيُسجَّل خروجكم من الأجهزة الأخرى. رموز الأطفال لا تتغيّر.',
    fr: 'Vos autres appareils seront déconnectés. Les codes des enfants ne changent pas.',
    en: 'Your other devices will be signed out. Children’s codes do not change.',
  },
  passwordChanged: {
    ar: 'تم تغيير كلمة المرور.',
    fr: 'Mot de passe changé.',
    en: 'Password changed.',
  },
  exportData: { ar: 'تصدير كل البيانات', fr: 'Exporter toutes les données', en: 'Export all data' },
  exportDataHelp: {
    ar: 'ملف واحد بكل ما نحفظه',
    fr: 'Réunies dans un seul fichier',
    en: 'One file with everything we store',
  },
  exporting: { ar: 'جارٍ إعداد الملف…', fr: 'Préparation du fichier…', en: 'Preparing the file…' },
  privacy: { ar: 'إشعار الخصوصية', fr: 'Avis de confidentialité', en: 'Privacy notice' },
  about: { ar: 'عن فانوس', fr: 'À propos de Fanous', en: 'About Fanous' },
  signOut: { ar: 'تسجيل الخروج', fr: 'Se déconnecter', en: 'Sign out' },
  signOutTitle: { ar: 'تسجيل الخروج؟', fr: 'Se déconnecter ?', en: 'Sign out?' },
  signOutBody: {
    ar: 'ستُمسح لوحات التتبّع من هذا الجهاز. يبقى بإمكان الأطفال متابعة التعلّم عليه.',
    fr: 'Vos tableaux de bord seront effacés de cet appareil. Les enfants pourront continuer à y apprendre.',
    en: 'Your dashboards will be erased from this device. Children can keep learning on it.',
  },
  pendingCodesWarning: {
    ar: 'على هذا الجهاز رموز دخول لم يُؤكَّد تدوينها، ولن يمكن عرضها بعد الخروج.',
    fr: 'Des codes d’accès n’ont pas encore été notés. Ils ne pourront plus être affichés.',
    en: 'Some access codes have not been noted yet. They cannot be shown again.',
  },
  deleteAccount: { ar: 'حذف الحساب', fr: 'Supprimer le compte', en: 'Delete account' },
  deleteAccountHelp: {
    ar: 'مع كل البيانات، نهائيًا',
    fr: 'Avec toutes ses données',
    en: 'With all its data, for good',
  },
  deletionTitle: { ar: 'ما الذي سيُحذف', fr: 'Ce qui sera supprimé', en: 'What will be deleted' },
  deletesAccount: {
    ar: 'حسابكم وبريدكم الإلكتروني',
    fr: 'Votre compte et votre adresse e-mail',
    en: 'Your account and e-mail address',
  },
  deletesChildren: {
    ar: 'ملفات كل أطفالكم ورموز دخولهم',
    fr: 'Les profils et les codes de tous vos enfants',
    en: 'All your children’s profiles and codes',
  },
  deletesResults: {
    ar: 'نتائجهم ونقاطهم وأوسمتهم',
    fr: 'Leurs résultats, leurs points et leurs badges',
    en: 'Their results, points and badges',
  },
  deletesSchool: {
    ar: 'مؤسسة «{{name}}» وكل أقسامها وتلاميذها، إذ لا يديرها غيركم',
    fr: '« {{name}} », ses classes et tous ses élèves, car vous êtes la seule personne à l’administrer',
    en: '“{{name}}”, its classes and all its students, because you are its only administrator',
  },
  keepsSchool: {
    ar: 'تبقى مؤسسة «{{name}}» وتلاميذها لدى باقي المشرفين.',
    fr: '« {{name}} » et ses élèves restent aux autres administrateurs.',
    en: '“{{name}}” and its students stay with the other administrators.',
  },
  deletionTiming: {
    ar: 'يتوقف الدخول فورًا، ويُمحى كل شيء خلال يوم واحد. لا يمكن التراجع.',
    fr: 'L’accès est coupé aussitôt et tout est effacé sous 24 heures. C’est définitif.',
    en: 'Access ends at once and everything is erased within a day. This cannot be undone.',
  },
  passwordToConfirm: {
    ar: 'كلمة المرور للتأكيد',
    fr: 'Mot de passe, pour confirmer',
    en: 'Password, to confirm',
  },
  deleteForGood: { ar: 'حذف نهائي', fr: 'Supprimer définitivement', en: 'Delete for good' },
  accountDeleted: {
    ar: 'تم حذف الحساب. ستُمحى البيانات خلال يوم واحد.',
    fr: 'Compte supprimé. Les données seront effacées sous 24 heures.',
    en: 'Account deleted. Its data will be erased within a day.',
  },
})
