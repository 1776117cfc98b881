import { defineMessages } from '@/i18n/defineMessages'

export const assignmentMessages = defineMessages('schoolAssignments', {
  newAssignment: { ar: 'واجب جديد', fr: 'Nouveau devoir', en: 'New assignment' },
  emptyTitle: { ar: 'لا واجبات بعد', fr: 'Pas encore de devoir', en: 'No assignments yet' },
  emptyBody: {
    ar: 'المهارة المسنَدة تصبح النشاط الموالي للتلاميذ، حتى بدون اتصال.',
    fr: 'Une compétence donnée en devoir devient la prochaine activité des élèves, même hors ligne.',
    en: 'An assigned skill becomes the students’ next activity, even offline.',
  },
  skill: { ar: 'المهارة', fr: 'Compétence', en: 'Skill' },
  changeSkill: { ar: 'تغيير', fr: 'Changer', en: 'Change' },
  recipients: { ar: 'لمن؟', fr: 'Pour qui ?', en: 'For whom?' },
  wholeClass: { ar: 'القسم كله', fr: 'Toute la classe', en: 'Whole class' },
  chosenStudents: { ar: 'تلاميذ محددون', fr: 'Certains élèves', en: 'Chosen students' },
  dueDate: { ar: 'آخر أجل', fr: 'Pour quand ?', en: 'Due date' },
  noDueDate: { ar: 'بدون أجل', fr: 'Sans échéance', en: 'No due date' },
  tomorrow: { ar: 'غدًا', fr: 'Demain', en: 'Tomorrow' },
  dueOn: { ar: 'آخر أجل: {{date}}', fr: 'Pour le {{date}}', en: 'Due {{date}}' },
  overdue: { ar: 'انتهى الأجل يوم {{date}}', fr: 'Échu le {{date}}', en: 'Was due {{date}}' },
  completionRule: {
    ar: 'يُعدّ الواجب منجزًا بعد 3 دروس، أو عند إتقان المهارة.',
    fr: 'Le devoir est fait après 3 leçons, ou dès que la compétence est maîtrisée.',
    en: 'It counts as done after 3 lessons, or once the skill is mastered.',
  },
  submit: { ar: 'إسناد الواجب', fr: 'Donner le devoir', en: 'Assign' },
  created: { ar: 'تم إسناد الواجب.', fr: 'Le devoir est donné.', en: 'Assignment sent.' },
  doneCount: {
    ar: 'أنجزه {{done}} من {{total}}',
    fr: 'Fait : {{done}} sur {{total}}',
    en: '{{done}} of {{total}} done',
  },
  completed: { ar: 'منجَز', fr: 'Fait', en: 'Done' },
  started: {
    ar: 'الدروس: {{count}} من 3',
    fr: 'Leçons : {{count}} sur 3',
    en: '{{count}} of 3 lessons',
  },
  notStarted: { ar: 'في الانتظار', fr: 'Pas commencé', en: 'Not started' },
  closed: { ar: 'مغلق', fr: 'Clos', en: 'Closed' },
  withdraw: { ar: 'سحب الواجب', fr: 'Retirer le devoir', en: 'Withdraw assignment' },
  withdrawBody: {
    ar: 'لن يُقترح «{{skill}}» على التلاميذ كواجب، ويبقى تقدّمهم محفوظًا.',
    fr: '« {{skill}} » ne sera plus proposé comme devoir. Les progrès des élèves sont conservés.',
    en: '“{{skill}}” will no longer be offered as an assignment. Students keep their progress.',
  },
})
