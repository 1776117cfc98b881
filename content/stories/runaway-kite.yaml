order: 2
grades: [0, 2]
title: "الطَّيّارَةُ الْهارِبَةُ | Le cerf-volant s'envole | The Runaway Kite"
setting: "الصَّويرَةُ | Essaouira | Essaouira"
coverPage: 1
pages:
  - scene: { name: harbor, x: 620 }
    layers: [kite-string 470 440 250, kite 590 290 260 rotate 20, atlas-celebrate 270 580 380]
    ar: في مَدينَةِ الصَّويرَةِ، صَنَعَ أَطْلَسُ طَيّارَةً مِنْ وَرَقٍ. طارَتْ عالِيًا، عالِيًا!
    fr: À Essaouira, Atlas a fabriqué un cerf-volant. Il monte haut, très haut !
    en: In Essaouira, Atlas made a kite. Up it went, high, high in the sky!
  - scene: { name: harbor, x: 760, zoom: 1.15 }
    layers: [wind 400 290 280, kite 660 220 180 rotate 50, atlas-think 190 580 370]
    ar: 'فَجْأَةً، شَدَّتِ الرّيحُ الْخَيْطَ مِنْ يَدِهِ. صاحَ أَطْلَسُ: «عُودي يا طَيّارَتي!»'
    fr: Soudain, le vent lui arrache la ficelle. « Reviens, cerf-volant ! » crie Atlas.
    en: Suddenly the wind pulled the string from his paw. “Come back, kite!” cried Atlas.
  - scene: { name: harbor, x: 260, zoom: 1.25 }
    layers: [kite 640 190 170 rotate 30, nour-celebrate 400 490 350 rotate 12]
    ar: قَفَزَ نورٌ قَفْزَةً كَبيرَةً. هوبْ! لَكِنَّ الطَّيّارَةَ كانَتْ أَعْلى.
    fr: Nour fait un grand bond. Hop ! Mais le cerf-volant est trop haut.
    en: Nour jumped as high as he could. Hop! But the kite was higher.
  - scene: { name: harbor, x: 900, zoom: 1.35, y: 290 }
    layers: [wind 130 330 190, bellarj-celebrate 340 380 320 rotate 25, kite 660 250 200 rotate 60]
    ar: طارَ بَلّارِجُ فَوْقَ الْقَوارِبِ الزَّرْقاءِ. رَفْ، رَفْ! لَكِنَّ الطَّيّارَةَ كانَتْ أَسْرَعَ.
    fr: Bellarj vole au-dessus des barques bleues. Flap, flap ! Mais le cerf-volant est trop rapide.
    en: Bellarj flew over the blue boats. Flap, flap! But the kite was faster.
  - scene: { name: harbor, x: 700, zoom: 1.2 }
    layers: [kite-string 490 572 380, kite 660 290 220 rotate 15, zahra-encourage 270 580 380]
    ar: أَمّا زَهْرَةُ فَنَظَرَتْ إِلى الْأَرْضِ. رَأَتْ طَرَفَ الْخَيْطِ يَمُرُّ، فَوَضَعَتْ قَدَمَها عَلَيْهِ. طَقْ!
    fr: Zahra, elle, regarde par terre. Elle voit passer le bout de la ficelle. Elle pose sa patte dessus. Toc !
    en: But Zahra looked down. She saw the end of the string slide by, and she put her foot on it. Got it!
  - scene: { name: harbor, lighting: dusk, x: 720 }
    layers: [kite-string 470 490 290, kite 600 300 230 rotate 15, nour-encourage 100 570 250, zahra-celebrate 300 580 260, atlas-celebrate 540 580 260, bellarj-encourage 710 570 260 flip]
    ar: 'ضَحِكَ أَطْلَسُ: «شُكْرًا يا زَهْرَةُ! الْآنَ دَوْرُكِ.» وَلَعِبَ الْأَصْدِقاءُ حَتّى غابَتِ الشَّمْسُ.'
    fr: « Merci, Zahra ! À ton tour ! » dit Atlas en riant. Et les amis jouent jusqu'au coucher du soleil.
    en: “Thank you, Zahra! Your turn!” laughed Atlas. And the friends played until the sun went down.
quiz:
  - difficulty: 1
    prompt: "ماذا صَنَعَ أَطْلَسُ؟ | Qu'a fabriqué Atlas ? | What did Atlas make?"
    answer: ":kite: طَيّارَةً | un cerf-volant | a kite"
    distractors: [":sailboat: قارِبًا | un bateau | a boat", ":drum: طَبْلًا | un tambour | a drum"]
    hint: "لَها خَيْطٌ طَويلٌ. | Il a une longue ficelle. | It has a long string."
    explanation: "صَنَعَ أَطْلَسُ طَيّارَةً مِنْ وَرَقٍ. | Atlas a fabriqué un cerf-volant. | Atlas made a kite that flew high."
  - difficulty: 1
    prompt: "ما لَوْنُ الْقَوارِبِ؟ | De quelle couleur sont les barques ? | What colour are the boats?"
    answer: ":blue-circle: أَزْرَقُ | bleues | blue"
    distractors: [":red-circle: أَحْمَرُ | rouges | red", ":green-circle: أَخْضَرُ | vertes | green"]
    hint: "إِنَّهُ لَوْنُ الْبَحْرِ. | C'est la couleur de la mer. | It is the colour of the sea."
    explanation: "طارَ بَلّارِجُ فَوْقَ الْقَوارِبِ الزَّرْقاءِ. | Bellarj vole au-dessus des barques bleues. | Bellarj flew over the blue boats."
  - difficulty: 2
    prompt: "بِماذا أَوْقَفَتْ زَهْرَةُ الْخَيْطَ؟ | Avec quoi Zahra arrête-t-elle la ficelle ? | What did Zahra use to stop the string?"
    answer: ":paw-prints: بِقَدَمِها | sa patte | her foot"
    distractors: [":rock: بِحَجَرٍ | une pierre | a stone", ":basket: بِسَلَّةٍ | un panier | a basket"]
    hint: "تَمْشي بِها. | Elle s'en sert pour marcher. | She walks with it."
    explanation: "وَضَعَتْ زَهْرَةُ قَدَمَها عَلى طَرَفِ الْخَيْطِ. | Zahra pose sa patte sur le bout de la ficelle. | Zahra put her foot on the end of the string."
