order: 9
grades: [3, 6]
title: "النَّجْمُ الَّذي لا يَتَحَرَّكُ | L'étoile qui ne bouge pas | The Star That Stays Still"
setting: "مَرْزوكَةُ | Merzouga | Merzouga"
clip: stars
coverPage: 5
pages:
  - scene: { name: desert, x: 700 }
    layers: [emoji/camel 660 570 250, bellarj-encourage 400 580 340, atlas-idle 150 580 290]
    ar: 'غادَرَ الْأَصْدِقاءُ الْقَصَبَةَ وَساروا نَحْوَ الْجَنوبِ بَيْنَ كُثْبانِ مَرْزوكَةَ. قالَ بَلّارِجُ مُفْتَخِرًا: «لا حاجَةَ إِلى بَوْصَلَةٍ. سَنَعودُ عَلى آثارِ أَقْدامِنا!»'
    fr: Les amis quittent la kasbah et marchent vers le sud, dans les dunes de Merzouga. « Pas besoin de boussole, se vante Bellarj. Pour rentrer, nous suivrons nos traces ! »
    en: The friends left the kasbah and walked south into the dunes of Merzouga. “No need for a compass,” boasted Bellarj. “We'll follow our footprints back!”
  - scene: { name: desert, lighting: dusk, x: 500, zoom: 1.6 }
    layers: [wind 160 300 300, wind 640 400 260, bellarj-think 400 580 400 rotate 6]
    ar: لَكِنَّ الرّيحَ هَبَّتْ عِنْدَ الْغُروبِ، وَمَسَحَتِ الْآثارَ كَما تُمْسَحُ السَّبّورَةُ. وَلِأَوَّلِ مَرَّةٍ، لَمْ يَجِدْ بَلّارِجُ ما يَقولُهُ.
    fr: Mais au coucher du soleil, le vent se lève. Il efface les traces comme on efface un tableau. Pour la première fois, Bellarj ne trouve rien à dire.
    en: But at sunset the wind rose. It wiped away the footprints like chalk from a board. For the first time ever, Bellarj had nothing to say.
  - scene: { name: desert, lighting: night, x: 520, zoom: 1.5 }
    layers: [atlas-think 170 580 330, zahra-encourage 400 590 260, nour-idle 640 580 340 flip]
    ar: 'حَلَّ اللَّيْلُ. اِقْتَرَحَ أَطْلَسُ أَنْ يَتْبَعوا أَلْمَعَ نَجْمٍ، فَقالَ نورٌ: «أَنا ابْنُ الصَّحْراءِ. النُّجومُ تَدورُ طَوالَ اللَّيْلِ، إِلّا واحِدًا يَكادُ لا يَتَحَرَّكُ.»'
    fr: La nuit tombe. Atlas propose de suivre l'étoile la plus brillante. « Je suis né dans le désert, dit Nour. Les étoiles tournent toute la nuit. Une seule reste presque immobile. »
    en: Night fell. Atlas wanted to follow the brightest star. “I was born in the desert,” said Nour. “The stars turn all night long. Only one of them hardly moves.”
  - scene: { name: desert, lighting: night, x: 480, zoom: 1.2, y: 270 }
    layers: [big-dipper 600 390 760, nour-encourage 650 600 330]
    ar: «اِبْحَثوا أَوَّلًا عَنْ سَبْعَةِ نُجومٍ تُشْبِهُ مِغْرَفَةَ الْحَريرَةِ. إِنَّها جُزْءٌ مِنَ الدُّبِّ الْأَكْبَرِ.» رَفَعَ الْجَميعُ رُؤوسَهُمْ، وَكانَتْ زَهْرَةُ أَوَّلَ مَنْ رَآها.
    fr: « Cherchez d'abord sept étoiles en forme de louche à harira. Elles font partie de la Grande Ourse. » Tous lèvent la tête. Zahra est la première à les voir.
    en: “First, look for seven stars shaped like a soup ladle. They are part of the Great Bear.” Everyone looked up. Zahra was the first to spot them.
  - scene: { name: desert, lighting: night, x: 440, zoom: 1.1, y: 280 }
    layers: [pole-star 400 430 460, nour-celebrate 640 590 300, zahra-idle 150 595 240]
    ar: «خُذوا الْمَسافَةَ بَيْنَ النَّجْمَيْنِ في طَرَفِ الْمِغْرَفَةِ، وَمُدّوها خَمْسَ مَرّاتٍ. ها هُوَ النَّجْمُ الْقُطْبِيُّ! لَيْسَ أَلْمَعَ النُّجومِ، لَكِنَّهُ يَدُلُّ دائِمًا عَلى الشَّمالِ.»
    fr: « Prenez l'écart entre les deux étoiles du bout de la louche, et prolongez-le cinq fois. Voici l'étoile Polaire ! Ce n'est pas la plus brillante, mais elle indique toujours le nord. »
    en: “Take the gap between the two stars at the end of the bowl, and go on five times as far. There's the Pole Star! It isn't the brightest, but it always shows north.”
  - scene: { name: desert, lighting: night, x: 600, zoom: 1.25 }
    layers: [bright-star 620 120 70, bellarj-idle 110 575 270, zahra-idle 290 590 210, atlas-celebrate 530 580 320]
    ar: 'فَكَّرَ أَطْلَسُ: «سِرْنا نَحْوَ الْجَنوبِ، إِذَنْ نَعودُ نَحْوَ الشَّمالِ!» وَساروا وَالنَّجْمُ أَمامَهُمْ، كَثيبًا بَعْدَ كَثيبٍ.'
    fr: Atlas réfléchit. « Nous avons marché vers le sud, donc il faut revenir vers le nord ! » Et ils marchent face à l'étoile, dune après dune.
    en: Atlas worked it out. “We came south, so we must go back north!” And they walked towards the star, dune after dune.
  - scene: { name: desert, lighting: night, x: 930, zoom: 1.6 }
    layers: [lantern-lit 430 470 150, bellarj-celebrate 170 585 340, nour-encourage 660 585 320]
    ar: 'أَخيرًا ظَهَرَتِ الْقَصَبَةُ. عَلَّقوا فانوسًا عَلى بابِها لِلْمُسافِرينَ، وَقالَ بَلّارِجُ: «سَأَحْكي هَذِهِ الْقِصَّةَ لِلْجَميعِ. وَفي الْمَرَّةِ الْقادِمَةِ، سَآخُذُ الْبَوْصَلَةَ!»'
    fr: Enfin, la kasbah apparaît. Ils accrochent une lanterne à sa porte pour les voyageurs. « Je raconterai cette histoire partout, dit Bellarj. Et la prochaine fois, je prends la boussole ! »
    en: At last the kasbah appeared. They hung a lantern on its door for other travellers. “I shall tell this story everywhere,” said Bellarj. “And next time, I'm bringing the compass!”
quiz:
  - difficulty: 2
    prompt: "لِماذا تاهَ الْأَصْدِقاءُ؟ | Pourquoi les amis se perdent-ils ? | Why did the friends get lost?"
    answer: "مَسَحَتِ الرّيحُ آثارَهُمْ. | Le vent efface leurs traces. | The wind wiped out their tracks."
    distractors: ["اِنْكَسَرَتْ بَوْصَلَتُهُمْ. | Leur boussole est cassée. | Their compass was broken.", "اِنْطَفَأَ فانوسُ نورٍ. | La lanterne de Nour s'éteint. | Nour's lantern had gone out."]
    hint: "ماذا حَدَثَ عِنْدَ الْغُروبِ؟ | Que se passe-t-il au coucher du soleil ? | What happened at sunset?"
    explanation: "أَرادوا الْعَوْدَةَ عَلى آثارِهِمْ، لَكِنَّ الرّيحَ مَسَحَتْها. | Ils comptaient suivre leurs traces, mais le vent les a effacées. | They meant to follow their footprints, but the wind erased them."
  - difficulty: 2
    prompt: "عَلى أَيِّ جِهَةٍ يَدُلُّ النَّجْمُ الْقُطْبِيُّ؟ | Quelle direction indique l'étoile Polaire ? | Which direction does the Pole Star show?"
    answer: "الشَّمالِ | le nord | north"
    distractors: ["الْجَنوبِ | le sud | south", "الشَّرْقِ | l'est | east", "الْغَرْبِ | l'ouest | west"]
    hint: "إِنَّها جِهَةُ طَريقِ الْعَوْدَةِ. | C'est la direction du retour. | It is the way they went back."
    explanation: "يَبْقى النَّجْمُ الْقُطْبِيُّ في جِهَةِ الشَّمالِ طَوالَ اللَّيْلِ. | L'étoile Polaire reste au nord toute la nuit. | The Pole Star stays in the north all night."
  - difficulty: 4
    prompt: "لِماذا لَمْ يَتْبَعوا أَلْمَعَ نَجْمٍ؟ | Pourquoi ne pas suivre l'étoile la plus brillante ? | Why not follow the brightest star?"
    answer: "لِأَنَّ مَكانَهُ يَتَغَيَّرُ. | Elle change de place. | It moves across the sky."
    distractors: ["لِأَنَّ السُّحُبَ تُخْفيهِ. | Les nuages la cachent. | Clouds were hiding it.", "لِأَنَّهُ بَعيدٌ جِدًّا. | Elle est trop loin. | It is much too far away."]
    hint: "ماذا تَفْعَلُ النُّجومُ طَوالَ اللَّيْلِ؟ | Que font les étoiles toute la nuit ? | What do the stars do all night?"
    explanation: "تَبْدو النُّجومُ وَهِيَ تَدورُ حَوْلَ النَّجْمِ الْقُطْبِيِّ، لِأَنَّ الْأَرْضَ تَدورُ. | Comme la Terre tourne, les étoiles semblent tourner autour de la Polaire. | Because the Earth spins, the stars seem to turn around the Pole Star."
