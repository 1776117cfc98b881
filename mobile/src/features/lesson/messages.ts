import { defineMessages } from '@/i18n/defineMessages'

export const lessonMessages = defineMessages('lesson', {
  leave: { ar: 'الخروج من الدرس', fr: 'Quitter la leçon', en: 'Leave the lesson' },
  progress: { ar: 'التقدم في الدرس', fr: 'Avancement de la leçon', en: 'Lesson progress' },
  level: { ar: 'المستوى {{level}}', fr: 'Niveau {{level}}', en: 'Level {{level}}' },
  levelUp: { ar: 'المستوى {{level}}!', fr: 'Niveau {{level}} !', en: 'Level {{level}}!' },
  secondChance: { ar: 'فرصة ثانية', fr: 'Deuxième chance', en: 'Second chance' },
  check: { ar: 'أتحقّق', fr: 'Vérifier', en: 'Check' },
  hint: { ar: 'تلميح', fr: 'Indice', en: 'Hint' },
  thanks: { ar: 'شكرًا!', fr: 'Merci !', en: 'Thanks!' },
  options: { ar: 'خيارات', fr: 'Options', en: 'Options' },
  explanation: { ar: 'أتعلّم', fr: 'Je découvre', en: 'The idea' },
  example: { ar: 'مثال', fr: 'Un exemple', en: 'An example' },
  reviewExplanation: {
    ar: 'مراجعة الشرح',
    fr: 'Revoir l’explication',
    en: 'See the explanation again',
  },
  start: { ar: 'هيا نبدأ!', fr: 'C’est parti !', en: 'Let’s go!' },
  report: { ar: 'في هذا السؤال مشكلة', fr: 'Signaler cette question', en: 'Report this question' },
  wrong_answer: {
    ar: 'الجواب يبدو خاطئًا',
    fr: 'La réponse me semble fausse',
    en: 'The answer seems wrong',
  },
  unclear: {
    ar: 'السؤال غير واضح',
    fr: 'La question n’est pas claire',
    en: 'The question is unclear',
  },
  picture_or_sound: {
    ar: 'مشكلة في الصورة أو الصوت',
    fr: 'L’image ou le son ne va pas',
    en: 'The picture or sound is wrong',
  },
  reportSaved: {
    ar: 'شكرًا! سنراجع هذا السؤال.',
    fr: 'Merci ! Nous allons revoir cette question.',
    en: 'Thank you! We will check this question.',
  },
  praise: { ar: 'رائع يا {{name}}!', fr: 'Bravo, {{name}} !', en: 'Well done, {{name}}!' },
  effort: {
    ar: 'مجهود طيب يا {{name}}!',
    fr: 'Bel effort, {{name}} !',
    en: 'Good effort, {{name}}!',
  },
  mastered: { ar: 'مهارة متقنة', fr: 'Compétence maîtrisée', en: 'Skill mastered' },
  skillOpened: {
    ar: 'فانوس جديد مفتوح',
    fr: 'Nouvelle lanterne ouverte',
    en: 'New lantern opened',
  },
  playAgain: { ar: 'درس آخر', fr: 'Encore une leçon', en: 'One more lesson' },
  soundNeededTitle: {
    ar: 'هذا الدرس يحتاج إلى الصوت',
    fr: 'Cette leçon a besoin du son',
    en: 'This lesson needs sound',
  },
  soundNeededBody: {
    ar: 'أطلب المساعدة من شخص كبير.',
    fr: 'Demande de l’aide à un adulte.',
    en: 'Ask an adult to help.',
  },
  unavailableTitle: {
    ar: 'هذا الدرس غير متوفر',
    fr: 'Cette leçon n’est pas disponible',
    en: 'This lesson is not available',
  },
  unavailableBody: {
    ar: 'في المسار دروس أخرى.',
    fr: 'D’autres leçons t’attendent sur le parcours.',
    en: 'There are other lessons on the path.',
  },
  skipTest: { ar: 'اختبار التخطي', fr: 'Test de passage', en: 'Skip test' },
  skipTestPassed: { ar: 'نجاح في الاختبار!', fr: 'Test réussi !', en: 'Test passed!' },
  skipTestPassedBody: {
    ar: 'الطريق مفتوح إلى: {{title}}',
    fr: 'Tu peux commencer : {{title}}',
    en: 'You can start: {{title}}',
  },
  skipTestFailed: { ar: 'ليس هذه المرة', fr: 'Pas cette fois', en: 'Not this time' },
  skipTestFailedBody: {
    ar: 'بعض التدريب على الدروس السابقة سيفتح الطريق.',
    fr: 'Un peu d’entraînement sur les leçons d’avant, et ça passera.',
    en: 'A little practice on the earlier lessons will get you there.',
  },
})
