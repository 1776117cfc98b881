import type { GuideLines } from './types'

/** The lines of lessons that have no guide. */
export const neutralLines: GuideLines = {
  greeting: [
    ['لنبدأ الدرس.', 'Commençons la leçon.', 'Let’s begin the lesson.'],
    ['نقرأ الشرح أولًا.', 'Lisons d’abord l’explication.', 'Let’s read the explanation first.'],
  ],
  correct: [
    ['جواب صحيح.', 'C’est la bonne réponse.', 'That is the right answer.'],
    ['هذا صحيح.', 'C’est juste.', 'That is correct.'],
    ['نعم، هذا هو الجواب.', 'Oui, c’est bien cela.', 'Yes, that is it.'],
  ],
  incorrect: [
    [
      'لا بأس، لنقرأ الشرح.',
      'Ce n’est pas grave. Lisons l’explication.',
      'That’s all right. Let’s read why.',
    ],
    ['بالمحاولة نتعلم.', 'On apprend en essayant.', 'We learn by trying.'],
  ],
  levelUp: [
    [
      'ثلاثة أجوبة صحيحة على التوالي.',
      'Trois bonnes réponses de suite.',
      'Three right answers in a row.',
    ],
    ['ننتقل إلى أسئلة أعمق.', 'Passons à des questions plus fines.', 'On to deeper questions.'],
  ],
  levelDown: [
    ['لنراجع المثال.', 'Revoyons l’exemple.', 'Let’s go over the example.'],
    ['لنبدأ بسؤال أسهل.', 'Reprenons plus simplement.', 'Let’s take it more simply.'],
  ],
  finish: [
    ['اكتمل الدرس.', 'La leçon est terminée.', 'The lesson is complete.'],
    [
      'كل درس خطوة إلى الأمام.',
      'Chaque leçon est un pas en avant.',
      'Every lesson is a step forward.',
    ],
  ],
  mastery: [
    ['مهارة متقنة.', 'Tu maîtrises cette leçon.', 'You have mastered this lesson.'],
    ['الفانوس مضاء بالكامل.', 'Ta lanterne est toute allumée.', 'Your lantern is fully lit.'],
  ],
  streakMilestone: [
    ['ما أجمل المواظبة!', 'Quelle belle régularité !', 'What fine regularity!'],
    ['يومًا بعد يوم نتقدم.', 'Jour après jour, tu avances.', 'Day after day, you move forward.'],
  ],
  comeback: [
    ['أهلًا من جديد.', 'Bon retour.', 'Welcome back.'],
    ['لنكمل من حيث توقفنا.', 'Reprenons là où nous en étions.', 'Let’s pick up where we left off.'],
  ],
}
