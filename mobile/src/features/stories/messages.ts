import { defineMessages } from '@/i18n/defineMessages'

export const storyMessages = defineMessages('stories', {
  title: { ar: 'قصص', fr: 'Histoires', en: 'Stories' },
  greeting: {
    ar: 'في حقيبتي حكاية من كل مدينة. بأيها نبدأ؟',
    fr: 'Ma sacoche est pleine d’histoires. Choisis-en une !',
    en: 'My satchel is full of stories. Which one shall we read?',
  },
  language: { ar: 'لغة القصة', fr: 'Langue de l’histoire', en: 'Story language' },
  level: { ar: 'المستوى', fr: 'Niveau', en: 'Level' },
  early: { ar: 'من 4 إلى 7', fr: '4-7 ans', en: 'Ages 4-7' },
  primary: { ar: 'من 8 إلى 11', fr: '8-11 ans', en: 'Ages 8-11' },
  secondary: { ar: '12 سنة فأكثر', fr: '12 ans et +', en: 'Ages 12+' },
  emptyTitle: { ar: 'لا قصص هنا بعد', fr: 'Pas encore d’histoire ici', en: 'No stories here yet' },
  emptyBody: {
    ar: 'أجرّب لغة أخرى أو مستوى آخر.',
    fr: 'Essaie une autre langue ou un autre niveau.',
    en: 'Try another language or another level.',
  },
  alreadyRead: { ar: 'قرأتها', fr: 'Déjà lue', en: 'Read' },
  needsConnection: { ar: 'يلزم الإنترنت', fr: 'Il faut Internet', en: 'Needs the Internet' },
  pageNumber: {
    ar: 'الصفحة {{page}} من {{total}}',
    fr: 'Page {{page}} sur {{total}}',
    en: 'Page {{page}} of {{total}}',
  },
  previousPage: { ar: 'الصفحة السابقة', fr: 'Page précédente', en: 'Previous page' },
  nextPage: { ar: 'الصفحة التالية', fr: 'Page suivante', en: 'Next page' },
  wordTip: {
    ar: 'ألمس كلمة لأسمعها',
    fr: 'Touche un mot pour l’entendre',
    en: 'Tap a word to hear it',
  },
  theEnd: { ar: 'النهاية', fr: 'Fin', en: 'The end' },
  quizInvitation: {
    ar: 'والآن، أسئلة قليلة من بلارج!',
    fr: 'Et maintenant, les questions de Bellarj !',
    en: 'And now, Bellarj has a few questions!',
  },
  startQuiz: { ar: 'إلى الأسئلة', fr: 'Aux questions', en: 'Start the quiz' },
  replayClip: { ar: 'مشاهدة الفيلم', fr: 'Voir le film', en: 'Watch the film' },
  questionNumber: {
    ar: 'السؤال {{question}} من {{total}}',
    fr: 'Question {{question}} sur {{total}}',
    en: 'Question {{question}} of {{total}}',
  },
  backToStory: { ar: 'العودة إلى القصة', fr: 'Revenir à l’histoire', en: 'Back to the story' },
  hint: { ar: 'تلميح', fr: 'Indice', en: 'Hint' },
  check: { ar: 'تحقّق', fr: 'Vérifier', en: 'Check' },
  summaryTitle: { ar: 'قرأتُ قصة كاملة!', fr: 'Quelle belle lecture !', en: 'Wonderful reading!' },
  moreStories: { ar: 'قصص أخرى', fr: 'D’autres histoires', en: 'More stories' },
})
