order: 6
grades: [3, 6]
title: "شَجَرَةٌ لِلْغَدِ | Un arbre pour demain | A Tree for Tomorrow"
setting: "سوسُ | Le Souss | The Souss"
coverPage: 1
pages:
  - scene: { name: argan-grove, x: 430 }
    layers: [emoji/goat 170 290 110 flip, emoji/goat 380 260 105, emoji/goat 270 180 95, atlas-think 560 580 320 flip, bellarj-idle 720 575 290 flip]
    ar: 'في سَهْلِ سوسَ، فَرَكَ أَطْلَسُ عَيْنَيْهِ: «ماعِزٌ فَوْقَ شَجَرَةٍ!» ضَحِكَ بَلّارِجُ: «هَذِهِ شَجَرَةُ الْأَرْكانِ، وَالْماعِزُ يَتَسَلَّقُها لِيَأْكُلَ ثِمارَها.»'
    fr: Dans la plaine du Souss, Atlas se frotte les yeux. « Des chèvres dans un arbre ! » Bellarj éclate de rire. « C'est un arganier. Elles y grimpent pour manger ses fruits. »
    en: On the Souss plain, Atlas rubbed his eyes. “Goats in a tree!” Bellarj laughed. “That's an argan tree. They climb it to eat its fruit.”
  - scene: { name: argan-grove, x: 300, zoom: 1.6 }
    layers: [zahra-idle 190 580 330, nour-encourage 610 580 360]
    ar: 'اِسْتَراحَ الْأَصْدِقاءُ في ظِلِّها. قالَتْ زَهْرَةُ: «جُذورُها تَنْزِلُ عَميقًا بَحْثًا عَنِ الْماءِ، وَتُمْسِكُ التُّرْبَةَ فَلا تَحْمِلُها الرّيحُ.»'
    fr: Les amis se reposent à son ombre. « Ses racines descendent très loin pour chercher l'eau, explique Zahra. Elles retiennent la terre, et le vent ne peut pas l'emporter. »
    en: The friends rested in its shade. “Its roots go deep down to find water,” said Zahra. “They hold the soil, so the wind cannot carry it away.”
  - scene: { name: argan-grove, x: 800, zoom: 1.3 }
    layers: [sapling 500 575 300, atlas-celebrate 230 580 380, emoji/bucket 690 570 110]
    ar: 'قَرَّرَ أَطْلَسُ أَنْ تَكونَ لَهُ شَجَرَةٌ. غَرَسَ شَتْلَةً صَغيرَةً وَسَقاها، ثُمَّ أَعْلَنَ: «غَدًا سَأَنامُ في ظِلِّها!»'
    fr: "Atlas veut son arbre à lui. Il met en terre un jeune plant, l'arrose et annonce fièrement : « Demain, je ferai la sieste à son ombre ! »"
    en: Atlas wanted a tree of his own. He planted a seedling, watered it and announced, “Tomorrow I shall nap in its shade!”
  - scene: { name: argan-grove, x: 700, zoom: 1.5 }
    layers: [sapling 390 575 260, emoji/goat 590 570 250, atlas-think 160 580 350]
    ar: في الصَّباحِ، لَمْ تَكْبُرِ الشَّتْلَةُ شَيْئًا. وَالْأَسْوَأُ أَنَّ عَنْزَةً جائِعَةً كانَتْ تَشُمُّ أَوْراقَها الطَّرِيَّةَ!
    fr: Le lendemain, le plant n'a pas grandi d'un poil. Pire encore, une chèvre affamée renifle ses feuilles tendres !
    en: By morning, the seedling had not grown at all. Worse still, a hungry goat was sniffing its tender leaves!
  - scene: { name: argan-grove, x: 860, zoom: 1.1 }
    layers: [emoji/goat 750 490 100, fenced-sapling 400 580 310, nour-idle 150 580 300, bellarj-encourage 620 585 300 flip]
    ar: 'جَمَعَ الْأَصْدِقاءُ أَغْصانًا يابِسَةً وَبَنَوْا حَوْلَها سِياجًا. قالَ بَلّارِجُ: «سَتَحْتاجُ إِلى سَنَواتٍ طَويلَةٍ قَبْلَ أَنْ تُعْطِيَ ظِلًّا.»'
    fr: Les amis ramassent des branches sèches et construisent une clôture. « Il lui faudra de longues années avant de donner de l'ombre », prévient Bellarj.
    en: The friends gathered dry branches and built a fence around it. “It will need many years before it gives any shade,” warned Bellarj.
  - scene: { name: argan-grove, lighting: dusk, x: 380, zoom: 1.15 }
    layers: [atlas-think 480 580 340, zahra-encourage 170 585 280]
    ar: 'تَنَهَّدَ أَطْلَسُ: «سَنَواتٌ؟ سَنَكونُ قَدْ رَحَلْنا! فَما الْفائِدَةُ؟» سَأَلَتْهُ زَهْرَةُ: «وَالشَّجَرَةُ الَّتي اسْتَرَحْتَ تَحْتَها أَمْسِ، مَنْ حَماها وَهِيَ صَغيرَةٌ؟»'
    fr: "« Des années ? soupire Atlas. Nous serons partis ! Alors, à quoi bon ? » Zahra lui demande : « Et l'arbre qui t'a abrité hier, qui l'a protégé quand il était petit ? »"
    en: “Years?” sighed Atlas. “We'll be far away by then! What's the use?” Zahra asked him, “And the tree you rested under yesterday, who protected it when it was small?”
  - scene: { name: argan-grove, lighting: night, x: 760, zoom: 1.1 }
    layers: [fenced-sapling 430 575 300, lantern-lit 610 575 180, atlas-encourage 190 580 350]
    ar: 'لَمْ يَعْرِفْ أَطْلَسُ الْجَوابَ، لَكِنَّهُ فَهِمَ. أَضاءَ فانوسًا قُرْبَ السِّياجِ، وَكَتَبَ عَلى حَجَرٍ: «هَذا الظِّلُّ هَدِيَّةٌ لِمَنْ يَأْتي بَعْدَنا.»'
    fr: "Atlas ne le saura jamais, mais il a compris. Il allume une lanterne près de la clôture et écrit sur une pierre : « Cette ombre est un cadeau pour ceux qui viendront après nous. »"
    en: Atlas would never know, but he understood. He lit a lantern by the fence and wrote on a stone, “This shade is a gift for whoever comes after us.”
quiz:
  - difficulty: 2
    prompt: "لِماذا يَتَسَلَّقُ الْماعِزُ شَجَرَةَ الْأَرْكانِ؟ | Pourquoi les chèvres grimpent-elles dans l'arganier ? | Why do the goats climb the argan tree?"
    answer: "لِيَأْكُلَ ثِمارَها | pour manger ses fruits | to eat its fruit"
    distractors: ["لِيَنامَ في ظِلِّها | pour dormir à l'ombre | to sleep in the shade", "لِيَهْرُبَ مِنَ الرّيحِ | pour fuir le vent | to escape the wind"]
    hint: "إِنَّهُ جائِعٌ. | Elles ont faim. | They are hungry."
    explanation: "قالَ بَلّارِجُ إِنَّ الْماعِزَ يَتَسَلَّقُها لِيَأْكُلَ ثِمارَها. | Bellarj explique qu'elles vont chercher les fruits. | Bellarj explains that they go up for the fruit."
  - difficulty: 3
    prompt: "أُرَتِّبُ الْأَحْداثَ. | Remets l'histoire dans l'ordre. | Put the story in order."
    sequence: ["غَرَسَ أَطْلَسُ شَتْلَةً. | Atlas plante un arbre. | Atlas plants a seedling.", "اِقْتَرَبَتْ عَنْزَةٌ. | Une chèvre s'approche. | A goat comes near.", "بَنى الْأَصْدِقاءُ سِياجًا. | Les amis font une clôture. | The friends build a fence.", "كَتَبَ أَطْلَسُ عَلى حَجَرٍ. | Atlas écrit sur une pierre. | Atlas writes on a stone."]
    hint: "لِماذا احْتاجوا إِلى السِّياجِ؟ | Pourquoi faut-il une clôture ? | Why was the fence needed?"
    explanation: "بَنَوُا السِّياجَ بَعْدَ مَجيءِ الْعَنْزَةِ، وَكَتَبَ أَطْلَسُ في النِّهايَةِ. | La clôture vient après la chèvre, et la pierre à la fin. | The fence comes after the goat, and the stone comes last."
  - difficulty: 4
    prompt: "ماذا فَهِمَ أَطْلَسُ؟ | Qu'a compris Atlas ? | What did Atlas understand?"
    answer: "نَغْرِسُ لِمَنْ يَأْتي بَعْدَنا. | On plante aussi pour les autres. | We also plant for others."
    distractors: ["الْأَشْجارُ تَكْبُرُ في لَيْلَةٍ. | Un arbre pousse en une nuit. | A tree grows in one night.", "لا فائِدَةَ مِنْ شَجَرَةٍ صَغيرَةٍ. | Un petit arbre ne sert à rien. | A small tree is of no use."]
    hint: "أَتَذَكَّرُ ما كَتَبَهُ عَلى الْحَجَرِ. | Pense à ce qu'il écrit sur la pierre. | Think of what he wrote on the stone."
    explanation: "اِسْتَراحَ تَحْتَ شَجَرَةٍ حَماها غَيْرُهُ، فَتَرَكَ شَجَرَةً لِغَيْرِهِ. | Il a profité d'un arbre protégé par d'autres ; il en offre un à son tour. | He enjoyed a tree that others had protected, so he leaves one in turn."
