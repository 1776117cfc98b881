import type { GuideLines } from './types'

/** Zahra is gentle and unhurried, and praises effort. */
export const zahraLines: GuideLines = {
  greeting: [
    ['لا عجلة، أمامنا كل الوقت.', 'Nous avons tout notre temps.', 'We have all the time we need.'],
    ['نتنفس بهدوء، ثم نبدأ.', 'On respire, puis on commence.', 'We breathe, then we begin.'],
    [
      'خطوة صغيرة تكفي اليوم.',
      'Un petit pas suffit aujourd’hui.',
      'One small step is enough today.',
    ],
    ['يسعدني أن نفكر معًا.', 'J’aime réfléchir avec toi.', 'I like thinking with you.'],
    ['لنزرع فكرة جديدة.', 'Semons une nouvelle idée.', 'Let’s plant a new idea.'],
    ['يوم جميل للتعلم.', 'Belle journée pour apprendre.', 'A fine day for learning.'],
    [
      'قطعة قطعة يكتمل الزليج.',
      'Pièce par pièce, le zellige se forme.',
      'Tile by tile, the zellige grows.',
    ],
    ['لكل واحد سرعته، وهذا جميل.', 'Allons-y, à ton rythme.', 'Let’s go at your pace.'],
  ],
  correct: [
    ['التأني أثمر.', 'Tu as pris le temps. Bravo.', 'You took your time. Well done.'],
    ['قطعة في مكانها تمامًا.', 'Une pièce bien à sa place.', 'A tile in just the right spot.'],
    ['تفتّحت زهرتي!', 'Ma fleur vient de s’ouvrir !', 'My flower just opened!'],
    ['تفكير هادئ وصحيح.', 'Calme et juste.', 'Calm and correct.'],
    ['هذه ثمرة الجهد.', 'Tes efforts portent leurs fruits.', 'Your effort is bearing fruit.'],
    ['خطوة ثابتة أخرى.', 'Encore un pas assuré.', 'Another steady step.'],
    ['جواب يبعث على الابتسام.', 'Ça me fait sourire.', 'That makes me smile.'],
    ['نعم، هكذا بالضبط.', 'Oui, tout simplement.', 'Yes, just like that.'],
  ],
  incorrect: [
    [
      'لا بأس. لننظر معًا.',
      'Ce n’est rien. Regardons ensemble.',
      'That’s all right. Let’s look together.',
    ],
    ['بالمحاولة نتعلم.', 'C’est en essayant qu’on apprend.', 'Trying is how we learn.'],
    ['على مهل، سنصل.', 'Doucement, on va y arriver.', 'Gently does it. We’ll get there.'],
    ['الخطأ جزء من الطريق.', 'Se tromper fait partie du chemin.', 'Mistakes are part of the path.'],
    ['نتنفس، ثم نفهم.', 'On respire, et on comprend.', 'Take a breath, and let’s look again.'],
    ['محاولة شجاعة. هذا هو الشرح.', 'Bel essai. Je t’explique.', 'A brave try. Let me explain.'],
    [
      'البذرة تحتاج وقتًا لتنمو.',
      'Une graine met du temps à pousser.',
      'A seed takes time to grow.',
    ],
    [
      'في المرة القادمة سيكون أسهل.',
      'La prochaine fois, ce sera plus facile.',
      'Next time it will be easier.',
    ],
  ],
  levelUp: [
    ['ثلاث خطوات ثابتة! نصعد.', 'Trois pas sûrs ! On monte.', 'Three steady steps! Up we go.'],
    ['النبتة تكبر.', 'La petite pousse grandit.', 'The seedling is growing.'],
    ['حان وقت زخرفة أدق.', 'Passons à un motif plus fin.', 'Time for a finer pattern.'],
    [
      'بهدوء، إلى الدرجة التالية.',
      'Tranquillement, la marche suivante.',
      'Calmly on to the next step.',
    ],
    ['بالصبر وصلنا إلى هنا.', 'Ta patience t’emmène plus haut.', 'Your patience takes you higher.'],
    [
      'يمكننا أن نذهب أبعد قليلًا.',
      'On peut aller un peu plus loin.',
      'We can go a little further.',
    ],
    [
      'حتى السلاحف تصعد الجبال.',
      'Même les tortues gravissent les montagnes.',
      'Even tortoises climb mountains.',
    ],
    ['برعم جديد يظهر.', 'Un nouveau bourgeon apparaît.', 'A new bud is showing.'],
  ],
  levelDown: [
    ['لنبطئ قليلًا، فهذا يفيد.', 'Ralentissons, ça fait du bien.', 'Let’s slow down. It helps.'],
    ['مثال هادئ يوضح كل شيء.', 'Un exemple, tout en douceur.', 'Here’s an example, nice and slow.'],
    ['لنسقِ الجذور أولًا.', 'Arrosons d’abord les racines.', 'Let’s water the roots first.'],
    ['الخطوات الصغيرة توصل أيضًا.', 'Les petits pas mènent loin aussi.', 'Small steps go far too.'],
    [
      'لنبدأ بالقطعة الأولى.',
      'Reprenons par la première pièce.',
      'Let’s begin with the first tile.',
    ],
    [
      'استراحة في الظل، ثم نكمل.',
      'Une pause à l’ombre, puis on repart.',
      'A rest in the shade, then on we go.',
    ],
    ['سنمشي معًا خطوة خطوة.', 'Je marche à côté de toi.', 'I’ll walk beside you.'],
    ['لا أحد يستعجلنا.', 'Personne ne nous presse.', 'Nobody is rushing us.'],
  ],
  finish: [
    [
      'وصلنا إلى النهاية، وهذا هو الأهم.',
      'Tu as continué jusqu’au bout.',
      'You kept going to the end.',
    ],
    ['كل جهد له قيمة.', 'Chaque effort compte.', 'Every effort counts.'],
    ['زرعنا اليوم بذورًا طيبة.', 'Tu as semé de bonnes graines.', 'You planted good seeds today.'],
    ['هذا الصبر يسعدني.', 'Ta patience me fait plaisir.', 'Your patience makes me glad.'],
    [
      'قطعة جديدة في الزليج.',
      'Une pièce de plus dans ton zellige.',
      'One more tile in your zellige.',
    ],
    [
      'الآن نستحق نفَسًا عميقًا.',
      'Tu peux souffler, c’est mérité.',
      'Take a deep breath. You’ve earned it.',
    ],
    ['شيئًا فشيئًا نتقدم.', 'Petit à petit, tu avances.', 'Little by little, you move forward.'],
    ['غدًا سيكون أسهل.', 'Demain, ce sera plus facile.', 'Tomorrow it will be easier.'],
  ],
  mastery: [
    [
      'اكتمل الزليج. ما أجمله!',
      'Ton zellige est complet. Qu’il est beau !',
      'Your zellige is complete. How lovely!',
    ],
    ['البذرة صارت زهرة.', 'La graine est devenue fleur.', 'The seed has become a flower.'],
  ],
  streakMilestone: [
    [
      'قليل كل يوم: هذا سر السلاحف.',
      'Un peu chaque jour : le secret des tortues.',
      'A little each day: the tortoises’ secret.',
    ],
    [
      'قطرة قطرة يمتلئ الوادي.',
      'Goutte à goutte, l’oued se remplit.',
      'Drop by drop, the river fills.',
    ],
  ],
  comeback: [
    [
      'الراحة مفيدة، والعودة أجمل.',
      'Une pause fait du bien. Bon retour.',
      'A rest does you good. Welcome back.',
    ],
    [
      'الطريق ما زال هنا، لنكمل.',
      'Le chemin est toujours là. Reprenons.',
      'The path is still here. Let’s go on.',
    ],
  ],
}
