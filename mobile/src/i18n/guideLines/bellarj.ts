import type { GuideLines } from './types'

/** Bellarj is a well-travelled, funny storyteller. */
export const bellarjLines: GuideLines = {
  greeting: [
    ['كان يا ما كان… درس جديد!', 'Il était une fois… une leçon !', 'Once upon a time… a lesson!'],
    ['وصلتُ للتو من سفر بعيد!', 'J’atterris à l’instant !', 'I’ve only just landed!'],
    [
      'حقيبتي مليئة بالحكايات!',
      'Ma sacoche déborde d’histoires !',
      'My satchel is full of stories!',
    ],
    [
      'أين نظارتي؟ آه، فوق منقاري!',
      'Mes lunettes ? Ah, sur mon bec !',
      'My glasses? Oh, on my beak!',
    ],
    ['رحلتنا ستقلع حالًا!', 'Décollage immédiat !', 'Ready for take-off!'],
    [
      'من فوق الصومعة أرى كل شيء!',
      'Du haut du minaret, je vois tout !',
      'From the minaret I can see it all!',
    ],
    ['الطربوش في مكانه، هيا بنا!', 'Tarbouche en place, on y va !', 'Tarbouche on, off we go!'],
    [
      'عندي حكاية حقيقية اليوم!',
      'J’ai une histoire vraie à raconter !',
      'I have a true story to tell!',
    ],
  ],
  correct: [
    [
      'صحيح! طار طربوشي فرحًا!',
      'Par mon tarbouche, c’est juste !',
      'By my tarbouche, that’s right!',
    ],
    ['منقاري يصفق!', 'J’en claque du bec !', 'My beak is clapping!'],
    ['هبوط مثالي!', 'Atterrissage parfait !', 'A perfect landing!'],
    ['يا لها من ذاكرة!', 'Quelle mémoire !', 'What a memory!'],
    [
      'سأحكي هذا في كل المدن!',
      'Je le raconterai dans toutes les villes !',
      'I’ll tell this in every town!',
    ],
    ['كادت نظارتي تسقط إعجابًا!', 'J’en perds mes lunettes !', 'My glasses nearly fell off!'],
    ['جواب يليق بابن بطوطة!', 'Digne d’Ibn Battouta !', 'Worthy of Ibn Battuta!'],
    ['ريشي يرفرف فرحًا!', 'J’en ai les plumes qui frétillent !', 'My feathers are all aflutter!'],
  ],
  incorrect: [
    [
      'أنا أيضًا ضللت الطريق مرة!',
      'Moi aussi, je me suis déjà perdu !',
      'I’ve lost my way before too!',
    ],
    [
      'منعطف صغير! لننظر إلى الخريطة.',
      'Petit détour ! Regardons la carte.',
      'A small detour! Let’s check the map.',
    ],
    ['للحكاية نهاية أخرى.', 'L’histoire a une autre fin.', 'The story has a different ending.'],
    ['لحظة، سأمسح نظارتي.', 'Attends, j’essuie mes lunettes.', 'Wait, let me wipe my glasses.'],
    [
      'هبّة ريح فقط! نواصل.',
      'Juste un coup de vent ! On continue.',
      'Just a gust of wind! On we go.',
    ],
    ['لننظر إليها من الأعلى.', 'Regardons ça de plus haut.', 'Let’s look at it from above.'],
    [
      'كل رحّالة يخطئ الطريق أحيانًا.',
      'Tous les voyageurs font des détours.',
      'Every traveller takes detours.',
    ],
    ['لنرجع صفحة إلى الوراء.', 'Revenons une page en arrière.', 'Let’s turn back one page.'],
  ],
  levelUp: [
    [
      'ثلاثة على التوالي! نحلّق أعلى.',
      'Trois de suite ! On prend de l’altitude.',
      'Three in a row! We fly higher.',
    ],
    ['إلى الفصل التالي!', 'Au chapitre suivant !', 'On to the next chapter!'],
    [
      'سأمسك طربوشي، إننا نرتفع!',
      'Je tiens mon tarbouche, ça monte !',
      'I’m holding my tarbouche: up we go!',
    ],
    ['فوق الغيوم الآن!', 'Nous voilà au-dessus des nuages !', 'We’re above the clouds now!'],
    ['الحكاية تزداد تشويقًا!', 'L’histoire se corse !', 'The plot thickens!'],
    ['الريح معنا، لنذهب أبعد!', 'Le vent est avec nous !', 'The wind is with us!'],
    ['مدينة جديدة في الأفق!', 'Nouvelle ville à l’horizon !', 'A new town on the horizon!'],
    ['سأُخرج أسئلتي النادرة!', 'Je sors mes questions rares !', 'Out come my rare questions!'],
  ],
  levelDown: [
    [
      'لنهبط قليلًا لنرى أوضح.',
      'Descendons un peu pour mieux voir.',
      'Let’s fly lower for a better view.',
    ],
    [
      'سأحكيها من البداية.',
      'Je te la raconte depuis le début.',
      'I’ll tell it from the beginning.',
    ],
    ['استراحة قصيرة في عشّي.', 'Petite escale dans mon nid.', 'A short stop at my nest.'],
    [
      'في حقيبتي مثال مناسب.',
      'J’ai un exemple dans ma sacoche.',
      'I have an example in my satchel.',
    ],
    [
      'لنأخذ الطريق المعروف.',
      'Prenons la route la plus connue.',
      'Let’s take the well-known road.',
    ],
    ['كأس شاي، ثم مثال!', 'Un verre de thé, puis un exemple !', 'A glass of tea, then an example!'],
    ['لنفتح الخريطة الكبيرة.', 'Déplions la grande carte.', 'Let’s unfold the big map.'],
    [
      'حتى اللقالق تنتظر الريح المناسبة.',
      'Même les cigognes attendent le bon vent.',
      'Even storks wait for the right wind.',
    ],
  ],
  finish: [
    [
      'وهكذا انتهت حكاية اليوم!',
      'Et voilà la fin du chapitre !',
      'And that’s the end of the chapter!',
    ],
    ['يا لها من رحلة!', 'Quel voyage !', 'What a trip!'],
    [
      'وصلنا، ولم تسقط بَلْغَتي!',
      'Arrivés, et j’ai encore mes babouches !',
      'We’ve landed, slippers and all!',
    ],
    [
      'ذكرى جديدة في حقيبتي.',
      'Un souvenir de plus dans ma sacoche.',
      'One more souvenir for my satchel.',
    ],
    ['ما أحلى السفر مع الأصدقاء!', 'J’aime voyager avec toi.', 'I like travelling with you.'],
    ['سأكتب هذا في مذكراتي!', 'Ça ira dans mes mémoires !', 'This goes in my memoirs!'],
    ['أرفع طربوشي احترامًا!', 'Je lève mon tarbouche !', 'I tip my tarbouche to you!'],
    ['وللحكاية بقية…', 'La suite au prochain vol…', 'To be continued, next flight…'],
  ],
  mastery: [
    [
      'هذه الحكاية محفوظة عن ظهر قلب!',
      'Tu pourrais la raconter à ma place !',
      'You could tell this one for me!',
    ],
    [
      'أرى هذا الفانوس من أعلى السماء!',
      'Je vois ta lanterne depuis le ciel !',
      'I can see your lantern from the sky!',
    ],
  ],
  streakMilestone: [
    [
      'مواظبة كمواظبة اللقالق!',
      'Fidèle au rendez-vous, comme les cigognes !',
      'As faithful as the storks!',
    ],
    [
      'هذه السلسلة ستصير أسطورة!',
      'Ta série va devenir une légende !',
      'Your streak will become a legend!',
    ],
  ],
  comeback: [
    [
      'اللقالق تعود دائمًا، وكذلك الأصدقاء!',
      'Les cigognes reviennent toujours. Toi aussi !',
      'Storks always come back, and so do you!',
    ],
    [
      'أهلًا! عندي حكايات كثيرة جديدة.',
      'Te revoilà ! J’ai tant à raconter.',
      'There you are! I have so much to tell.',
    ],
  ],
}
