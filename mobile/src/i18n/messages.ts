import { defineMessages } from './defineMessages'

/** Messages that several features show. Arabic uses verbal nouns, which have no gender. */
export const commonMessages = defineMessages('common', {
  back: { ar: 'رجوع', fr: 'Retour', en: 'Back' },
  close: { ar: 'إغلاق', fr: 'Fermer', en: 'Close' },
  cancel: { ar: 'إلغاء', fr: 'Annuler', en: 'Cancel' },
  save: { ar: 'حفظ', fr: 'Enregistrer', en: 'Save' },
  delete: { ar: 'حذف', fr: 'Supprimer', en: 'Delete' },
  erase: { ar: 'مسح', fr: 'Effacer', en: 'Erase' },
  continue: { ar: 'متابعة', fr: 'Continuer', en: 'Continue' },
  retry: { ar: 'إعادة المحاولة', fr: 'Réessayer', en: 'Try again' },
  listen: { ar: 'استماع', fr: 'Écouter', en: 'Listen' },
  loading: { ar: 'جارٍ التحميل…', fr: 'Chargement…', en: 'Loading…' },
  showPassword: { ar: 'إظهار كلمة المرور', fr: 'Afficher le mot de passe', en: 'Show password' },
  hidePassword: { ar: 'إخفاء كلمة المرور', fr: 'Masquer le mot de passe', en: 'Hide password' },
  offlineTitle: { ar: 'لا يوجد اتصال', fr: 'Pas de connexion', en: 'No connection' },
  offlineBody: {
    ar: 'يلزم الاتصال بالإنترنت لعرض هذه الصفحة أول مرة.',
    fr: 'Il faut Internet pour afficher cette page la première fois.',
    en: 'This page needs the Internet the first time.',
  },
  errorTitle: { ar: 'تعذّر التحميل', fr: 'Le chargement a échoué', en: 'This did not load' },
  asOfTime: {
    ar: 'آخر تحديث على الساعة {{time}}',
    fr: 'Mis à jour à {{time}}',
    en: 'As of {{time}}',
  },
  asOfDate: {
    ar: 'آخر تحديث يوم {{date}} على الساعة {{time}}',
    fr: 'Mis à jour le {{date}} à {{time}}',
    en: 'As of {{date}}, {{time}}',
  },
  notUpToDate: { ar: 'تعذّر التحديث', fr: 'Mise à jour impossible', en: 'Could not refresh' },
  yesterday: { ar: 'أمس', fr: 'Hier', en: 'Yesterday' },
  noActivity: { ar: 'لا نشاط بعد', fr: 'Pas encore d’activité', en: 'No activity yet' },
  dayStreak: {
    ar: {
      zero: 'لا أيام متتالية بعد',
      one: 'يوم واحد',
      two: 'يومان متتاليان',
      few: '{{count}} أيام متتالية',
      many: '{{count}} يومًا متتاليًا',
      other: '{{count}} يوم متتالٍ',
    },
    fr: { one: '{{count}} jour de suite', other: '{{count}} jours de suite' },
    en: { one: '{{count}} day in a row', other: '{{count}} days in a row' },
  },
  pointCount: {
    ar: {
      zero: '{{count}} نقطة',
      one: 'نقطة واحدة',
      two: 'نقطتان',
      few: '{{count}} نقاط',
      many: '{{count}} نقطة',
      other: '{{count}} نقطة',
    },
    fr: { one: '{{count}} point', other: '{{count}} points' },
    en: { one: '{{count}} point', other: '{{count}} points' },
  },
})
