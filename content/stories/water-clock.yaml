order: 8
grades: [3, 6]
title: "ساعَةُ الْماءِ | L'horloge à eau | The Water Clock"
setting: "واحَةُ دَرْعَةَ | La vallée du Drâa | The Draa Valley"
coverPage: 2
pages:
  - scene: { name: oasis, x: 640 }
    layers: [emoji/donkey 140 560 200 flip, emoji/camel 660 560 250, nour-think 390 585 290]
    ar: 'وَصَلَ الْأَصْدِقاءُ إِلى الْواحَةِ، فَوَجَدوا جارَيْنِ يَتَخاصَمانِ. صاحَ الْحِمارُ: «الْجَمَلُ يَأْخُذُ ماءً أَكْثَرَ مِنّي!» وَرَدَّ الْجَمَلُ: «لَمْ آخُذْ إِلّا حِصَّتي!»'
    fr: À l'oasis, les amis trouvent deux voisins en pleine dispute. « Le dromadaire prend plus d'eau que moi ! » crie l'âne. « Je ne prends que ma part ! » répond le dromadaire.
    en: At the oasis, the friends found two neighbours quarrelling. “The camel takes more water than I do!” cried the donkey. “I only take my share!” said the camel.
  - scene: { name: oasis, x: 820, zoom: 1.4 }
    layers: [water-clock 530 580 380, bellarj-idle 190 580 400]
    ar: 'شَرَحَ بَلّارِجُ: «هُنا يُقاسُ الْماءُ بِالْوَقْتِ. لِكُلِّ فَلّاحٍ إِناءٌ نُحاسِيٌّ مَثْقوبٌ يَطْفو في حَوْضٍ. يَمْتَلِئُ شَيْئًا فَشَيْئًا، وَحينَ يَغْرَقُ يَنْتَهي دَوْرُهُ في السَّقْيِ.»'
    fr: « Ici, on mesure l'eau avec le temps, explique Bellarj. Chacun pose son bol de cuivre percé sur un bassin. Le bol se remplit peu à peu. Quand il coule, le tour d'arrosage est fini. »
    en: “Here, water is measured by time,” Bellarj explained. “Each farmer floats a copper bowl with a hole in it. Slowly it fills. When it sinks, his turn to water is over.”
  - scene: { name: oasis, x: 300, zoom: 1.3 }
    layers: [copper-bowl 330 585 170, copper-bowl 480 585 170, emoji/donkey 130 560 210 flip, nour-encourage 670 580 320]
    ar: 'كانَ الْإِناءانِ مُتَشابِهَيْنِ تَمامًا. هَمَسَ الْحِمارُ: «لا بُدَّ أَنَّهُ يَغُشُّ.» قالَ نورٌ: «لا نَتَّهِمُ أَحَدًا قَبْلَ أَنْ نَتَحَقَّقَ.»'
    fr: Les deux bols se ressemblent comme deux gouttes d'eau. « Il triche, c'est sûr », murmure l'âne. « N'accusons personne avant d'avoir vérifié », dit Nour.
    en: The two bowls looked exactly alike. “He must be cheating,” muttered the donkey. “Let's not accuse anyone until we have checked,” said Nour.
  - scene: { name: oasis, x: 560, zoom: 1.5 }
    layers: [water-clock 150 585 260, water-clock 650 585 260, atlas-think 400 575 360]
    ar: وَضَعَ أَطْلَسُ الْإِناءَيْنِ عَلى الْماءِ في اللَّحْظَةِ نَفْسِها. غَرِقَ إِناءُ الْحِمارِ بَعْدَ 10 دَقائِقَ، أَمّا إِناءُ الْجَمَلِ فَلَمْ يَغْرَقْ إِلّا بَعْدَ 15 دَقيقَةً!
    fr: Atlas pose les deux bols sur l'eau au même instant. Celui de l'âne coule au bout de 10 minutes. Celui du dromadaire ne coule qu'au bout de 15 minutes !
    en: Atlas set both bowls on the water at the same moment. The donkey's bowl sank after 10 minutes. The camel's bowl took 15!
  - scene: { name: oasis, x: 950, zoom: 2 }
    layers: [blocked-bowl 560 580 420, zahra-think 190 580 360]
    ar: 'اِقْتَرَبَتْ زَهْرَةُ وَنَظَرَتْ طَويلًا. «وَجَدْتُ الْمُذْنِبَ! حَبَّةُ رَمْلٍ تَسُدُّ جُزْءًا مِنَ الثُّقْبِ، فَيَدْخُلُ الْماءُ بِبُطْءٍ.»'
    fr: Zahra s'approche et observe longuement. « Voilà le coupable ! Un grain de sable bouche une partie du trou, alors l'eau entre plus lentement. »
    en: Zahra came close and took a long look. “Here is the culprit! A grain of sand is blocking part of the hole, so the water comes in more slowly.”
  - scene: { name: oasis, x: 480, zoom: 1.15 }
    layers: [emoji/donkey 210 570 240 flip, emoji/camel 590 570 310, emoji/sparkling-heart 385 340 80, copper-bowl 390 590 130]
    ar: 'خَفَضَ الْحِمارُ أُذُنَيْهِ: «سامِحْني، لَقَدْ ظَلَمْتُكَ.» قالَ الْجَمَلُ: «وَأَنا أَخَذْتُ ماءً زائِدًا دونَ أَنْ أَدْرِيَ. غَدًا أَسْقي نَخيلَكَ مِنْ حِصَّتي.»'
    fr: L'âne baisse les oreilles. « Pardon, je t'ai accusé à tort. » « Et moi, j'ai pris trop d'eau sans le savoir, dit le dromadaire. Demain, ma part ira à tes palmiers. »
    en: The donkey's ears drooped. “I'm sorry. I was wrong to accuse you.” “And I took too much without knowing,” said the camel. “Tomorrow my share goes to your palms.”
  - scene: { name: oasis, lighting: night, x: 760 }
    layers: [emoji/camel 690 540 200, emoji/donkey 540 560 150, water-clock 380 590 180, lantern-lit 270 585 140, nour-celebrate 130 580 290]
    ar: مُنْذُ ذَلِكَ الْيَوْمِ، صارَ الْجارانِ يَسْتَعْمِلانِ إِناءً واحِدًا، وَيُنَظِّفانِهِ مَعًا كُلَّ مَساءٍ عَلى ضَوْءِ الْفانوسِ.
    fr: Depuis ce jour, les deux voisins se servent du même bol. Et chaque soir, ils le nettoient ensemble à la lumière de la lanterne.
    en: From that day on, the two neighbours used the same bowl. And every evening they cleaned it together by the light of the lantern.
quiz:
  - difficulty: 2
    prompt: "ماذا يَقيسُ الْإِناءُ الْمَثْقوبُ؟ | Que mesure le bol percé ? | What does the bowl with a hole measure?"
    answer: "مُدَّةَ السَّقْيِ | la durée de l'arrosage | the length of a turn"
    distractors: ["حَرارَةَ الْماءِ | la température de l'eau | the warmth of the water", "عُمْقَ الْحَوْضِ | la profondeur du bassin | the depth of the basin"]
    hint: "إِنَّهُ نَوْعٌ مِنَ السّاعاتِ. | C'est une sorte d'horloge. | It is a kind of clock."
    explanation: "حينَ يَغْرَقُ الْإِناءُ يَنْتَهي دَوْرُ الْفَلّاحِ. | Quand le bol coule, le tour est fini. | When the bowl sinks, the turn is over."
  - difficulty: 3
    prompt: "غَرِقَ إِناءٌ بَعْدَ 10 دَقائِقَ وَالْآخَرُ بَعْدَ 15 دَقيقَةً. ما الْفَرْقُ بِالدَّقائِقِ؟ | Un bol coule en 10 minutes, l'autre en 15. Quel est l'écart, en minutes ? | One bowl sank in 10 minutes and the other in 15. How many minutes longer is that?"
    number: 5
    hint: "أَطْرَحُ الْمُدَّةَ الْأَقْصَرَ مِنَ الْأَطْوَلِ. | Soustrais la plus courte durée. | Take away the shorter time."
    explanation: "الْفَرْقُ هُوَ $15 - 10 = 5$. | L'écart est de $15 - 10 = 5$ minutes. | The difference is $15 - 10 = 5$ minutes."
  - difficulty: 4
    prompt: "لِماذا تَأَخَّرَ إِناءُ الْجَمَلِ في الْغَرَقِ؟ | Pourquoi le bol du dromadaire coulait-il plus tard ? | Why did the camel's bowl sink later?"
    answer: "كانَ الرَّمْلُ يُضَيِّقُ ثُقْبَهُ. | Du sable gênait le passage de l'eau. | Sand made its hole smaller."
    distractors: ["كانَ الْجَمَلُ يُفْرِغُهُ سِرًّا. | Le dromadaire le vidait en cachette. | The camel secretly emptied it.", "كانَ أَكْبَرَ مِنَ الْإِناءِ الْآخَرِ. | Il était plus grand que l'autre bol. | It was bigger than the other bowl."]
    hint: "ماذا وَجَدَتْ زَهْرَةُ؟ | Qu'a trouvé Zahra ? | What did Zahra find?"
    explanation: "سَدَّتْ حَبَّةُ رَمْلٍ جُزْءًا مِنَ الثُّقْبِ، وَلَمْ يَغُشَّ أَحَدٌ. | Un grain de sable bouchait en partie le trou : personne ne trichait. | A grain of sand partly blocked the hole. Nobody was cheating."
