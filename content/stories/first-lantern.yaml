order: 1
grades: [0, 2]
title: "الْفانوسُ الْأَوَّلُ | La première lanterne | The First Lantern"
setting: "فاسُ | Fès | Fez"
clip: lanterns
coverPage: 6
pages:
  - scene: { name: medina, lighting: night, x: 600 }
    layers: [wind 190 300 300, wind 600 360 200, lantern-dark 170 570 220, lantern-dark 400 580 270, lantern-dark 630 570 220]
    ar: ذاتَ لَيْلَةٍ، هَبَّتْ ريحٌ قَوِيَّةٌ. هُووو! فَانْطَفَأَتْ فَوانيسُ الْمَدينَةِ.
    fr: Une nuit, un grand vent souffle. Houuu ! Les lanternes de la ville s'éteignent.
    en: One night, a big wind blew. Whoosh! The lanterns of the city went out.
  - scene: { name: medina, lighting: night, x: 260, zoom: 1.6 }
    layers: [nour-idle 400 580 480]
    ar: بَقِيَ فانوسٌ صَغيرٌ واحِدٌ مُضيئًا. إِنَّهُ فانوسُ الْفَنَكِ نورٍ.
    fr: Une seule petite lanterne brille encore. C'est celle de Nour, le fennec.
    en: Just one little lantern was still shining. It belonged to Nour the fennec.
  - scene: { name: medina, lighting: night, x: 900, zoom: 1.3 }
    layers: [zahra-think 200 570 330, lantern-dark 400 570 160, nour-think 610 570 370 flip]
    ar: 'قالَتِ السُّلَحْفاةُ زَهْرَةُ: «لا أَرى بَيْتي. هَلْ تُعْطيني قَليلًا مِنَ الضَّوْءِ؟» فَكَّرَ نورٌ: «وَإِذا نَقَصَ ضَوْئي؟»'
    fr: "« Je ne vois plus ma maison, dit Zahra la tortue. Tu me donnes un peu de lumière ? » Nour hésite : « Et si ma flamme devient toute petite ? »"
    en: "“I can't see my house,” said Zahra the tortoise. “May I have a little light?” Nour wondered, “What if my flame gets smaller?”"
  - scene: { name: medina, lighting: night, x: 950, zoom: 1.7 }
    layers: [zahra-celebrate 180 575 340, lantern-lit 395 575 230, nour-encourage 630 575 390 flip]
    ar: أَشْعَلَ نورٌ فانوسَ زَهْرَةَ. يا لَلْعَجَبِ! لَمْ يَنْقُصْ ضَوْؤُهُ. صارَ هُناكَ ضَوْءانِ!
    fr: Nour allume la lanterne de Zahra. Surprise ! Sa flamme est toujours aussi grande. Maintenant, il y a deux lumières !
    en: Nour lit Zahra's lantern. Surprise! His flame was just as big as before. Now there were two lights!
  - scene: { name: medina, x: 330, zoom: 1.2 }
    layers: [atlas-celebrate 170 570 340, lantern-lit 340 575 180, lantern-lit 480 575 180, bellarj-celebrate 650 570 350 flip]
    ar: جاءَ الشِّبْلُ أَطْلَسُ، ثُمَّ جاءَ اللَّقْلَقُ بَلّارِجُ. ثَلاثَةُ أَضْواءٍ! أَرْبَعَةُ أَضْواءٍ!
    fr: Voici Atlas le lionceau, puis Bellarj la cigogne. Trois lumières ! Quatre lumières !
    en: Along came Atlas the lion cub, then Bellarj the stork. Three lights! Four lights!
  - scene: { name: medina, x: 600 }
    layers: [bellarj-celebrate 110 565 270, zahra-encourage 290 580 220, atlas-celebrate 690 570 260, nour-celebrate 490 585 290]
    ar: 'أَضاءَتِ الْمَدينَةُ كُلُّها. قالَ نورٌ: «الضَّوْءُ يَكْبُرُ حينَ نَتَقاسَمُهُ. هَيّا نُضِئْ كُلَّ فَوانيسِ الْمَغْرِبِ!»'
    fr: Toute la ville brille. « La lumière grandit quand on la partage, dit Nour. Allons rallumer toutes les lanternes du Maroc ! »
    en: The whole city glowed. “Light grows when we share it,” said Nour. “Let's go and light every lantern in Morocco!”
quiz:
  - difficulty: 1
    prompt: "ما الَّذي أَطْفَأَ الْفَوانيسَ؟ | Qu'est-ce qui a éteint les lanternes ? | What put the lanterns out?"
    answer: ":wind-face: الرّيحُ | le vent | the wind"
    distractors: [":cloud-with-rain: الْمَطَرُ | la pluie | the rain", ":snowflake: الثَّلْجُ | la neige | the snow"]
    hint: "كانَ صَوْتُها: هُووو! | On a entendu : houuu ! | It went whoosh!"
    explanation: "هَبَّتْ ريحٌ قَوِيَّةٌ فَانْطَفَأَتِ الْفَوانيسُ. | Un grand vent a soufflé sur les lanternes. | A big wind blew the lanterns out."
  - difficulty: 1
    prompt: "مَنْ طَلَبَ الضَّوْءَ أَوَّلًا؟ | Qui demande de la lumière en premier ? | Who asked for light first?"
    answer: ":turtle: السُّلَحْفاةُ | la tortue | the tortoise"
    distractors: [":lion: الشِّبْلُ | le lionceau | the lion cub", ":cat: الْقِطُّ | le chat | the cat"]
    hint: "تَحْمِلُ دِرْعًا عَلى ظَهْرِها. | Elle a une carapace. | She has a shell."
    explanation: "لَمْ تَرَ السُّلَحْفاةُ زَهْرَةُ بَيْتَها في الظَّلامِ. | Zahra la tortue ne voyait plus sa maison. | Zahra the tortoise could not see her house."
  - difficulty: 2
    prompt: "كَمْ صَديقًا سَيُسافِرُ لِإِضاءَةِ الْفَوانيسِ؟ | Combien d'amis partent rallumer les lanternes ? | How many friends set off to light the lanterns?"
    answer: "4"
    distractors: ["2", "3"]
    hint: "أَعُدُّ: نورٌ، زَهْرَةُ، أَطْلَسُ، بَلّارِجُ. | Compte : Nour, Zahra, Atlas, Bellarj. | Count them: Nour, Zahra, Atlas, Bellarj."
    explanation: "نورٌ وَزَهْرَةُ وَأَطْلَسُ وَبَلّارِجُ أَرْبَعَةُ أَصْدِقاءَ. | Nour, Zahra, Atlas et Bellarj sont quatre amis. | Nour, Zahra, Atlas and Bellarj are four friends."
