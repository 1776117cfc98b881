import { defineMessages } from '@/i18n/defineMessages'

export const insightMessages = defineMessages('schoolInsights', {
  needs_support: { ar: 'للدعم', fr: 'À soutenir', en: 'Needs support' },
  in_progress: { ar: 'قيد التعلّم', fr: 'En cours', en: 'In progress' },
  mastered: { ar: 'متقَنة', fr: 'Maîtrisée', en: 'Mastered' },
  not_started: { ar: 'لم تبدأ', fr: 'Pas commencée', en: 'Not started' },
  skillRange: {
    ar: 'المهارات من {{first}} إلى {{last}} (من أصل {{total}})',
    fr: 'Compétences {{first}} à {{last}} sur {{total}}',
    en: 'Skills {{first}} to {{last}} of {{total}}',
  },
  skillPosition: {
    ar: 'المهارة {{first}} (من أصل {{total}})',
    fr: 'Compétence {{first}} sur {{total}}',
    en: 'Skill {{first}} of {{total}}',
  },
  previousSkills: { ar: 'المهارات السابقة', fr: 'Compétences précédentes', en: 'Previous skills' },
  nextSkills: { ar: 'المهارات الموالية', fr: 'Compétences suivantes', en: 'Next skills' },
  classAverage: { ar: 'متوسط القسم', fr: 'Moyenne', en: 'Average' },
  assignSkill: {
    ar: 'إسناد واجب: {{skill}}',
    fr: 'Donner en devoir : {{skill}}',
    en: 'Assign {{skill}}',
  },
  noSkillsTitle: {
    ar: 'لا مهارات لهذا المستوى بعد',
    fr: 'Pas encore de compétences à ce niveau',
    en: 'No skills for this grade yet',
  },
  noSkillsBody: {
    ar: 'يمكن التحقق من مستوى القسم في إعداداته.',
    fr: 'Vérifiez le niveau de la classe dans ses réglages.',
    en: 'Check the grade in the class settings.',
  },
  reviewInClass: {
    ar: 'للمراجعة في القسم: {{skill}}',
    fr: 'À revoir en classe : {{skill}}',
    en: 'Review in class: {{skill}}',
  },
  supportCount: {
    ar: {
      zero: 'لا أحد بحاجة إلى دعم',
      one: 'تلميذ(ة) بحاجة إلى دعم',
      two: 'تلميذان بحاجة إلى دعم',
      few: '{{count}} تلاميذ بحاجة إلى دعم',
      many: '{{count}} تلميذًا بحاجة إلى دعم',
      other: '{{count}} تلميذ بحاجة إلى دعم',
    },
    fr: {
      one: '{{count}} élève a besoin de soutien.',
      other: '{{count}} élèves ont besoin de soutien.',
    },
    en: { one: '{{count}} student needs support.', other: '{{count}} students need support.' },
  },
  groupsTitle: { ar: 'مجموعات الدعم', fr: 'Groupes de soutien', en: 'Support groups' },
  groupsHelp: {
    ar: 'إتقان دون النصف بعد 6 دروس على الأقل',
    fr: 'Moins de 50 % de maîtrise après au moins 6 leçons',
    en: 'Under 50% mastery after at least 6 lessons',
  },
  groupsEmpty: {
    ar: 'لا أحد بحاجة إلى دعم حاليًا.',
    fr: 'Personne n’a besoin de soutien pour le moment.',
    en: 'Nobody needs support right now.',
  },
  assignToGroup: { ar: 'إسناد واجب للمجموعة', fr: 'Donner en devoir', en: 'Assign to this group' },
  missedTitle: {
    ar: 'أسئلة كثرت فيها الأخطاء',
    fr: 'Questions les plus manquées',
    en: 'Most-missed questions',
  },
  missedHelp: {
    ar: 'خلال آخر 14 يومًا',
    fr: 'Sur les 14 derniers jours',
    en: 'In the last 14 days',
  },
  missedEmpty: {
    ar: 'لا أخطاء مسجّلة خلال آخر 14 يومًا.',
    fr: 'Aucune erreur sur les 14 derniers jours.',
    en: 'No mistakes in the last 14 days.',
  },
  missCount: {
    ar: 'الأخطاء: {{missed}} من {{total}}',
    fr: 'Erreurs : {{missed}} sur {{total}}',
    en: 'Missed {{missed}} of {{total}}',
  },
  commonWrongAnswer: {
    ar: 'الخطأ الشائع ({{count}})',
    fr: 'Erreur type ({{count}} fois)',
    en: 'Top mistake ({{count}}×)',
  },
  correctAnswer: { ar: 'الجواب الصحيح', fr: 'Bonne réponse', en: 'Correct answer' },
  inactiveTitle: {
    ar: 'بدون نشاط منذ أسبوع',
    fr: 'Sans activité depuis une semaine',
    en: 'Inactive for a week',
  },
  inactiveEmpty: {
    ar: 'شارك الجميع خلال هذا الأسبوع.',
    fr: 'Toute la classe a travaillé cette semaine.',
    en: 'Everyone has been active this week.',
  },
  lastActive: {
    ar: 'آخر نشاط: {{date}}',
    fr: 'Dernière activité le {{date}}',
    en: 'Last active on {{date}}',
  },
})
