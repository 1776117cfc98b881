import type { GuideLines } from './types'

/** Atlas is a bold experimenter, who treats a mistake as a clue. */
export const atlasLines: GuideLines = {
  greeting: [
    ['هيا إلى تجربة جديدة!', 'En avant pour une expérience !', 'Time for an experiment!'],
    ['عندي لغز، لنحلّه!', 'J’ai une énigme. On la résout ?', 'I have a puzzle. Shall we crack it?'],
    [
      'نجرّب، نلاحظ، ثم نفهم!',
      'On teste, on observe, on comprend !',
      'We test, we watch, we understand!',
    ],
    ['المختبر مفتوح!', 'Le labo est ouvert !', 'The lab is open!'],
    ['لا مسألة تخيف الأسود!', 'Aucun problème n’effraie un lion !', 'No problem scares a lion!'],
    ['قمة جديدة في انتظارنا!', 'Un nouveau sommet nous attend !', 'A new summit is waiting!'],
    ['لنبحث عن الأدلة!', 'Partons à la chasse aux indices !', 'Let’s hunt for clues!'],
    ['عندي فكرة، لنختبرها!', 'J’ai une idée. Vérifions-la !', 'I have an idea. Let’s test it!'],
  ],
  correct: [
    ['نجحت التجربة!', 'Expérience réussie !', 'The experiment worked!'],
    ['في الصميم!', 'En plein dans le mille !', 'Right on target!'],
    ['جواب يستحق زئيرًا!', 'Ça mérite un rugissement !', 'That deserves a roar!'],
    ['تفكير متين كالجبل!', 'Solide comme la montagne !', 'Solid as a mountain!'],
    ['تحققتُ منه: صحيح!', 'J’ai vérifié : c’est juste !', 'I checked: it’s right!'],
    ['لغز آخر محلول!', 'Une énigme de moins !', 'Another puzzle solved!'],
    ['يا لها من دقة!', 'Quelle précision !', 'What precision!'],
    ['سأسجّل هذا في دفتري!', 'Je note ça dans mon carnet !', 'That goes in my notebook!'],
  ],
  incorrect: [
    [
      'الخطأ دليل، لنتبعه!',
      'Une erreur, c’est un indice. Suivons-le !',
      'A mistake is a clue. Let’s follow it!',
    ],
    [
      'نتيجة مفاجئة! لنفحصها.',
      'Résultat surprenant ! Examinons-le.',
      'A surprising result! Let’s examine it.',
    ],
    [
      'العلماء يحاولون مرات كثيرة.',
      'Les savants essaient plein de fois.',
      'Scientists try many times.',
    ],
    [
      'لنفكك المسألة قطعة قطعة.',
      'Démontons le problème, pièce par pièce.',
      'Let’s take it apart, piece by piece.',
    ],
    ['أين اختبأ الفخ يا ترى؟', 'Où se cachait le piège ?', 'Where was the trap hiding?'],
    ['لنجرّب طريقة أخرى.', 'Essayons une autre méthode.', 'Let’s try another method.'],
    ['سأُخرج عدستي المكبرة!', 'Je sors ma loupe !', 'Out comes my magnifying glass!'],
    ['الآن نعرف أين نبحث.', 'Maintenant, on sait où chercher.', 'Now we know where to look.'],
  ],
  levelUp: [
    [
      'ثلاثة على التوالي! نتسلق أعلى.',
      'Trois de suite ! On grimpe.',
      'Three in a row! We climb higher.',
    ],
    [
      'حان وقت تجربة أكبر!',
      'Place à une plus grande expérience !',
      'Time for a bigger experiment!',
    ],
    ['القمة تقترب!', 'Le sommet se rapproche !', 'The summit is getting closer!'],
    ['تحدٍّ يليق بالأسود!', 'Voici un défi de lion !', 'Here comes a lion-sized challenge!'],
    ['لنرفع القوة درجة!', 'On augmente la puissance !', 'Let’s turn up the power!'],
    [
      'الطريقة ناجحة، لنذهب أبعد!',
      'Ta méthode marche. Allons plus loin !',
      'Your method works. Let’s go further!',
    ],
    ['فُتح لغز جديد!', 'Nouvelle énigme débloquée !', 'New puzzle unlocked!'],
    ['قفزة إلى الصخرة التالية!', 'Un bond jusqu’au rocher suivant !', 'A leap to the next rock!'],
  ],
  levelDown: [
    [
      'لنبدأ بتجربة أصغر.',
      'Commençons par une expérience plus petite.',
      'Let’s start with a smaller experiment.',
    ],
    [
      'لنرجع إلى المخيم ونراجع الخطة.',
      'Retour au camp pour revoir le plan.',
      'Back to camp to check the plan.',
    ],
    [
      'هذه طريقتي، خطوة خطوة.',
      'Voici ma méthode, étape par étape.',
      'Here’s my method, step by step.',
    ],
    ['لنثبّت الأساس أولًا.', 'Consolidons d’abord la base.', 'Let’s make the base solid first.'],
    [
      'عندي مثال في دفتري!',
      'J’ai un exemple dans mon carnet !',
      'I have an example in my notebook!',
    ],
    [
      'دليلان يكفيان لنفهم!',
      'Deux indices, c’est parfait pour comprendre !',
      'Two clues are just what we need!',
    ],
    [
      'لنصعد من ممر أسهل.',
      'Montons par un sentier plus facile.',
      'Let’s climb by an easier trail.',
    ],
    ['لنُعِد التجربة ببطء.', 'Refaisons l’expérience au ralenti.', 'Let’s replay it in slow motion.'],
  ],
  finish: [
    ['تمّت المهمة!', 'Mission accomplie !', 'Mission complete!'],
    [
      'دفتري مليء بالاكتشافات!',
      'Mon carnet est plein de découvertes !',
      'My notebook is full of discoveries!',
    ],
    ['تمرين رائع للدماغ!', 'Bel entraînement pour le cerveau !', 'Great training for the brain!'],
    [
      'نحن فريق باحثين حقيقي!',
      'On forme une vraie équipe de recherche !',
      'We make a real research team!',
    ],
    ['مرحلة أخرى من الصعود!', 'Une étape de plus vers le sommet !', 'One more stage of the climb!'],
    ['جرّبنا كل الأسئلة!', 'On a tout testé !', 'We tested every one!'],
    ['هذه شجاعة الأسود!', 'Ça, c’est un courage de lion !', 'That’s the courage of a lion!'],
    [
      'تجربتنا القادمة ستكون أروع!',
      'Vivement la prochaine expérience !',
      'I can’t wait for the next experiment!',
    ],
  ],
  mastery: [
    [
      'وصلنا إلى القمة! مهارة متقنة.',
      'Sommet atteint ! Tu maîtrises.',
      'Summit reached! You’ve mastered it.',
    ],
    [
      'ثبت بالتجربة: مهارة متقنة!',
      'C’est prouvé : tu sais le faire !',
      'It’s proven: you can do this!',
    ],
  ],
  streakMilestone: [
    [
      'تدريب كل يوم: هذا سر الأسود!',
      'S’entraîner chaque jour : le secret des lions !',
      'Daily training: the lions’ secret!',
    ],
    [
      'يا لها من سلسلة! سأسجّلها.',
      'Quelle série ! Je la note.',
      'What a streak! I’m writing it down.',
    ],
  ],
  comeback: [
    [
      'عاد الفريق! لنفتح المختبر.',
      'L’équipe est de retour ! Au labo !',
      'The team is back! To the lab!',
    ],
    [
      'احتفظت بأجمل لغز لهذا اليوم!',
      'Je t’ai gardé ma meilleure énigme !',
      'I saved my best puzzle for you!',
    ],
  ],
}
