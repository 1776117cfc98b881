import type { GuideLines } from './types'

/** Nour is curious and warm, and listens first. */
export const nourLines: GuideLines = {
  greeting: [
    ['هيا نضيء فانوسًا جديدًا!', 'On allume une lanterne ?', 'Shall we light a lantern?'],
    [
      'أذناي الكبيرتان جاهزتان للاستماع!',
      'Mes grandes oreilles sont prêtes !',
      'My big ears are ready!',
    ],
    ['ماذا سنكتشف اليوم يا ترى؟', 'Qu’allons-nous découvrir ?', 'What will we discover today?'],
    ['الفانوس معي، هيا بنا!', 'J’ai ma lanterne. En route !', 'I have my lantern. Let’s go!'],
    ['ما أجمل أن نلتقي!', 'Quel plaisir de te voir !', 'It’s so good to see you!'],
    [
      'عندي أسئلة كثيرة اليوم!',
      'J’ai plein de questions aujourd’hui !',
      'I’m full of questions today!',
    ],
    ['قليل من الضوء كل يوم!', 'Un peu de lumière chaque jour !', 'A little light every day!'],
    ['أسمع مغامرة تقترب!', 'J’entends une aventure arriver !', 'I can hear an adventure coming!'],
  ],
  correct: [
    ['هذا هو الجواب!', 'C’est exactement ça !', 'That’s exactly it!'],
    ['ازداد الفانوس ضوءًا!', 'La lanterne brille plus fort !', 'The lantern just got brighter!'],
    ['أذناي ترقصان فرحًا!', 'Mes oreilles dansent de joie !', 'My ears are dancing!'],
    ['يا له من انتباه!', 'Quelle belle attention !', 'What careful thinking!'],
    ['شرارة جديدة!', 'Une étincelle de plus !', 'One more spark!'],
    ['جواب واضح كضوء القمر!', 'Clair comme la lune !', 'Clear as moonlight!'],
    ['صحيح، ما أجمل هذا!', 'Juste ! J’adore ça.', 'Right! I love it.'],
    ['تعلمنا شيئًا معًا!', 'Tu m’apprends des choses !', 'I’m learning from you!'],
  ],
  incorrect: [
    ['لنستمع مرة أخرى معًا.', 'Écoutons encore, ensemble.', 'Let’s listen again together.'],
    [
      'هنا سر صغير، لنبحث عنه.',
      'Il y a un petit secret ici. Cherchons-le.',
      'There’s a little secret here. Let’s find it.',
    ],
    [
      'سأقرّب الفانوس لنرى جيدًا.',
      'J’approche ma lanterne pour mieux voir.',
      'I’ll bring my lantern closer.',
    ],
    ['أنا أيضًا أخطئ أحيانًا.', 'Moi aussi, je me trompe parfois.', 'I make mistakes too.'],
    [
      'سؤال ماكر! لنفهمه معًا.',
      'Quelle question rusée ! Regardons.',
      'What a tricky one! Let’s look.',
    ],
    [
      'كل محاولة تعلّمنا شيئًا.',
      'Chaque essai nous apprend quelque chose.',
      'Every try teaches us something.',
    ],
    ['لنرَ ما الذي فاتنا.', 'Voyons ce qui nous a échappé.', 'Let’s see what slipped past us.'],
    ['أنا هنا، وسنجد الطريق.', 'Je suis là, on va trouver.', 'I’m here, and we’ll work it out.'],
  ],
  levelUp: [
    ['ثلاثة على التوالي! نصعد.', 'Trois de suite ! On monte.', 'Three in a row! Up we go.'],
    ['هيا إلى الكثيب التالي!', 'En route vers la dune suivante !', 'On to the next dune!'],
    [
      'الشعلة تكبر، والتحدي أيضًا!',
      'La flamme grandit, le défi aussi !',
      'A bigger flame, a bigger challenge!',
    ],
    ['حان وقت سؤال أذكى!', 'Place à une question plus rusée !', 'Time for a trickier question!'],
    ['أسمع تحديًا جديدًا!', 'J’entends un nouveau défi !', 'I can hear a new challenge!'],
    ['ضوؤنا يصل أبعد الآن!', 'Ta lumière va plus loin !', 'Your light reaches further now!'],
    ['درجة أخرى نحو النجوم!', 'Une marche vers les étoiles !', 'One step nearer the stars!'],
    [
      'ماذا يوجد في الأعلى يا ترى؟',
      'Qu’y a-t-il plus haut ? Allons voir !',
      'What’s higher up? Let’s see!',
    ],
  ],
  levelDown: [
    ['لنأخذ طريقًا أسهل.', 'Prenons un chemin plus doux.', 'Let’s take a gentler path.'],
    [
      'هذا مثال ينير لنا الطريق.',
      'Voici un exemple pour y voir clair.',
      'Here’s an example to light the way.',
    ],
    [
      'خطوة إلى الوراء لنقفز أبعد.',
      'Un pas en arrière pour mieux sauter.',
      'One step back for a better jump.',
    ],
    [
      'لنبدأ من الشرارة الأولى.',
      'Repartons de la première étincelle.',
      'Let’s start from the first spark.',
    ],
    ['سأشرح بطريقة أخرى.', 'Je t’explique autrement.', 'Let me explain it another way.'],
    [
      'لنجلس قليلًا قرب الفانوس.',
      'Asseyons-nous près de la lanterne.',
      'Let’s sit by the lantern a moment.',
    ],
    ['هكذا تعلمتُها أنا.', 'Voici comment je l’ai appris.', 'This is how I learned it.'],
    ['السؤال القادم أخف.', 'La prochaine sera plus légère.', 'The next one will be lighter.'],
  ],
  finish: [
    ['وصلنا معًا إلى النهاية!', 'On est allés jusqu’au bout !', 'We made it to the end!'],
    ['ما أجمل هذه الرحلة!', 'Quelle belle balade !', 'What a lovely journey!'],
    [
      'كل درس يترك بعض الضوء.',
      'Chaque leçon laisse un peu de lumière.',
      'Every lesson leaves a little light.',
    ],
    ['سأحكي هذا لأصدقائي!', 'Je vais raconter ça à mes amis !', 'I can’t wait to tell my friends!'],
    ['أحببت التعلم اليوم!', 'J’ai adoré apprendre avec toi.', 'I loved learning with you.'],
    ['درس آخر في الحقيبة!', 'Une leçon de plus dans le sac !', 'Another lesson in the bag!'],
    [
      'سمعت أفكارًا جميلة اليوم.',
      'J’ai entendu de belles idées.',
      'I heard some great ideas today.',
    ],
    ['طريقنا يمتد خطوة خطوة.', 'Notre chemin avance, pas à pas.', 'Our path grows step by step.'],
  ],
  mastery: [
    ['الفانوس مضاء بالكامل!', 'Ta lanterne est toute allumée !', 'Your lantern is fully lit!'],
    [
      'هذا الضوء يُرى من بعيد!',
      'On voit ta lumière de très loin !',
      'Your light shows from far away!',
    ],
  ],
  streakMilestone: [
    [
      'يومًا بعد يوم، والشعلة لا تنطفئ!',
      'Jour après jour, ta flamme tient bon !',
      'Day after day, your flame keeps going!',
    ],
    [
      'موعدنا اليومي أجمل ما في يومي!',
      'J’adore notre rendez-vous de chaque jour !',
      'I love our daily meeting!',
    ],
  ],
  comeback: [
    [
      'ما أجمل العودة! الفانوس في انتظارنا.',
      'Te revoilà ! Ta lanterne t’attend.',
      'You’re back! Your lantern is waiting.',
    ],
    [
      'عرفت هذه الخطوات! أهلًا من جديد.',
      'J’ai reconnu tes pas ! Bon retour.',
      'I knew those footsteps! Welcome back.',
    ],
    ['لنكمل من حيث توقفنا.', 'On reprend là où on en était.', 'Let’s pick up where we left off.'],
  ],
}
