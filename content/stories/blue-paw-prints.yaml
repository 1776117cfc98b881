order: 3
grades: [0, 2]
title: "الْآثارُ الزَّرْقاءُ | Les traces bleues | The Blue Paw Prints"
setting: "شَفْشاوَنُ | Chefchaouen | Chefchaouen"
coverPage: 2
pages:
  - scene: { name: blue-town, x: 600 }
    layers: [bellarj-idle 170 575 320, zahra-idle 400 585 230, nour-celebrate 640 575 300]
    ar: في شَفْشاوَنَ، الْجُدْرانُ زَرْقاءُ، وَالْأَبْوابُ زَرْقاءُ. حَتّى الدَّرَجُ أَزْرَقُ!
    fr: À Chefchaouen, les murs sont bleus. Les portes sont bleues. Même l'escalier est bleu !
    en: In Chefchaouen, the walls are blue. The doors are blue. Even the steps are blue!
  - scene: { name: blue-town, x: 620, zoom: 1.5 }
    layers: [nour-think 240 580 400, emoji/cat 570 565 210]
    ar: '«مِياو!» سَمِعَ نورٌ قِطًّا صَغيرًا. قالَ الْقِطُّ: «أَيْنَ بَيْتي؟ كُلُّ الْبُيوتِ زَرْقاءُ!»'
    fr: « Miaou ! » Nour entend un chaton. « Où est ma maison ? Elles sont toutes bleues ! »
    en: “Miaow!” Nour heard a kitten. “Where is my house? They are all blue!”
  - scene: { name: blue-town, x: 930, zoom: 1.4 }
    layers: [emoji/cat 130 570 140 flip, atlas-think 350 580 340, bellarj-think 650 575 350 flip]
    ar: طَقْ، طَقْ! هَلْ هَذا بَيْتُكَ؟ لا. طَقْ، طَقْ! وَهَذا؟ لا، لا!
    fr: Toc, toc ! C'est ici ? Non. Toc, toc ! Et ici ? Non, non !
    en: Knock, knock! Is it this one? No. Knock, knock! This one? No, no!
  - scene: { name: blue-town, x: 560, zoom: 2.2 }
    layers: [paw-prints 440 590 260, zahra-encourage 180 570 350, emoji/cat 670 560 190 flip]
    ar: 'قالَتْ زَهْرَةُ: «اُنْظُروا! عَلى أَقْدامِهِ صِباغَةٌ. لَقَدْ تَرَكَ آثارًا عَلى الْأَرْضِ.»'
    fr: « Regardez ! dit Zahra. Il a de la peinture sous les pattes. Il a laissé des traces par terre. »
    en: “Look!” said Zahra. “There is paint on his paws. He has left prints on the ground.”
  - scene: { name: blue-town, x: 330, zoom: 1.3 }
    layers: [paint-pot 130 580 230, paw-prints 340 590 230, nour-idle 530 570 290 flip, atlas-idle 700 575 270]
    ar: تَبِعَ الْأَصْدِقاءُ الْآثارَ. واحِدٌ، اِثْنانِ، ثَلاثَةٌ... حَتّى وَصَلوا إِلى دَلْوِ الصِّباغَةِ.
    fr: Les amis suivent les traces. Une, deux, trois... Ils arrivent devant un pot de peinture.
    en: The friends followed the prints. One, two, three... all the way to a pot of paint.
  - scene: { name: blue-town, lighting: dusk, x: 250, zoom: 1.5 }
    layers: [emoji/cat 190 570 250 flip, emoji/cat 390 575 130, emoji/sparkling-heart 340 370 80, nour-celebrate 640 580 330]
    ar: 'وَهُناكَ كانَتْ أُمُّهُ تَنْتَظِرُهُ! قالَتْ: «أَهْلًا يا صَغيري. وَالْآنَ، إِلى الْحَمّامِ!»'
    fr: Et là, sa maman l'attend ! « Te voilà, mon petit. Et maintenant, au bain ! »
    en: And there was his mother! “Welcome home, little one. And now, bath time!”
quiz:
  - difficulty: 1
    prompt: "مَنْ أَضاعَ بَيْتَهُ؟ | Qui cherche sa maison ? | Who could not find his house?"
    answer: ":cat: الْقِطُّ | le chaton | the kitten"
    distractors: [":dog: الْجَرْوُ | le chiot | the puppy", ":rabbit: الْأَرْنَبُ | le lapin | the rabbit"]
    hint: "يَقولُ: مِياو! | Il dit : miaou ! | He says miaow!"
    explanation: "لَمْ يَعْرِفِ الْقِطُّ بَيْتَهُ، لِأَنَّ كُلَّ الْبُيوتِ زَرْقاءُ. | Le chaton est perdu, car toutes les maisons sont bleues. | The kitten was lost because all the houses are blue."
  - difficulty: 1
    prompt: "ماذا تَبِعَ الْأَصْدِقاءُ؟ | Que suivent les amis ? | What did the friends follow?"
    answer: ":paw-prints: الْآثارَ | des traces | paw prints"
    distractors: [":butterfly: فَراشَةً | un papillon | a butterfly", ":yarn: خَيْطًا | un fil | a thread"]
    hint: "رَأَتْها زَهْرَةُ عَلى الْأَرْضِ. | Zahra les a vues par terre. | Zahra saw them on the ground."
    explanation: "تَرَكَتْ أَقْدامُ الْقِطِّ آثارًا مِنَ الصِّباغَةِ. | Les pattes du chaton ont laissé des traces de peinture. | The kitten's paws left prints of paint."
  - difficulty: 2
    prompt: "إِلى أَيْنَ سَيَذْهَبُ الْقِطُّ في النِّهايَةِ؟ | Où va le chaton à la fin ? | Where must the kitten go at the end?"
    answer: ":bathtub: إِلى الْحَمّامِ | au bain | to the bath"
    distractors: [":bed: إِلى السَّريرِ | au lit | to bed", ":school: إِلى الْمَدْرَسَةِ | à l'école | to school"]
    hint: "أَقْدامُهُ مُتَّسِخَةٌ. | Ses pattes sont sales. | His paws are dirty."
    explanation: "سَيَغْسِلُ أَقْدامَهُ مِنَ الصِّباغَةِ. | Il faut laver ses pattes pleines de peinture. | The paint must be washed off his paws."
