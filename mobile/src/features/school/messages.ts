import { createInvariantPlural, defineMessages } from '@/i18n/defineMessages'

/** Messages that several school screens show. */
export const schoolMessages = defineMessages('school', {
  studentCount: {
    ar: {
      zero: 'لا تلاميذ',
      one: 'تلميذ واحد',
      two: 'تلميذان',
      few: '{{count}} تلاميذ',
      many: '{{count}} تلميذًا',
      other: '{{count}} تلميذ',
    },
    fr: { one: '{{count}} élève', other: '{{count}} élèves' },
    en: { one: '{{count}} student', other: '{{count}} students' },
  },
  /** Interpolation isolates a name in the other script, which would reorder the line. */
  pair: {
    ar: '{{first}} · {{second}}',
    fr: '{{first}} · {{second}}',
    en: '{{first}} · {{second}}',
  },
  students: { ar: 'التلاميذ', fr: 'Élèves', en: 'Students' },
  averageMastery: { ar: 'متوسط الإتقان', fr: 'maîtrise moyenne', en: 'average mastery' },
  needSupport: {
    ar: createInvariantPlural('بحاجة إلى دعم'),
    fr: { one: 'à soutenir', other: 'à soutenir' },
    en: { one: 'needs support', other: 'need support' },
  },
  className: { ar: 'اسم القسم', fr: 'Nom de la classe', en: 'Class name' },
  classNameExample: { ar: 'مثال: الرابع أ', fr: 'Par exemple : 4 A', en: 'For example: 4 A' },
  required: {
    ar: 'هذه الخانة إلزامية.',
    fr: 'Ce champ est obligatoire.',
    en: 'This field is required.',
  },
  tooLong: {
    ar: 'الحد الأقصى للحروف هو {{limit}}.',
    fr: '{{limit}} caractères au maximum.',
    en: 'At most {{limit}} characters.',
  },
  saved: { ar: 'تم حفظ التغييرات.', fr: 'Modifications enregistrées.', en: 'Changes saved.' },
  selectAll: { ar: 'تحديد الكل', fr: 'Tout sélectionner', en: 'Select all' },
  selectedCount: {
    ar: 'المحدَّد: {{selected}} من {{total}}',
    fr: 'Sélection : {{selected}} sur {{total}}',
    en: '{{selected}} of {{total}} selected',
  },
  searchClasses: { ar: 'البحث عن قسم', fr: 'Chercher une classe', en: 'Search classes' },
  noMatch: {
    ar: 'لا يوجد اسم يطابق «{{query}}».',
    fr: 'Aucun nom ne contient « {{query}} ».',
    en: 'No name contains “{{query}}”.',
  },
  showMore: {
    ar: 'عرض المزيد ({{count}})',
    fr: 'Afficher la suite ({{count}})',
    en: 'Show {{count}} more',
  },
  subject: { ar: 'المادة', fr: 'Matière', en: 'Subject' },
})
