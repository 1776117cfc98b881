order: 5
grades: [0, 2]
title: "زَهْرَةُ وَالثَّلْجُ | Zahra dans la neige | Zahra in the Snow"
setting: "إِفْرانُ | Ifrane | Ifrane"
coverPage: 3
pages:
  - scene: { name: cedar-forest, x: 600 }
    layers: [zahra-idle 110 540 170, nour-celebrate 400 570 300 rotate 8, atlas-celebrate 650 575 320 rotate 10]
    ar: غَطّى الثَّلْجُ غابَةَ الْأَرْزِ. جَرى نورٌ وَأَطْلَسُ بِسُرْعَةٍ. وَمَشَتْ زَهْرَةُ عَلى مَهْلٍ.
    fr: La neige couvre la forêt de cèdres. Nour et Atlas courent vite, vite. Zahra marche tout doucement.
    en: Snow covered the cedar forest. Nour and Atlas ran fast, fast, fast. Zahra walked slowly.
  - scene: { name: cedar-forest, x: 300, zoom: 1.4 }
    layers: [rock 580 560 330, emoji/monkey 580 420 190, zahra-encourage 230 580 370]
    ar: رَأَتْ زَهْرَةُ قِرْدًا فَوْقَ صَخْرَةٍ. «صَباحَ الْخَيْرِ أَيُّها الْقِرْدُ!»
    fr: Zahra voit un singe sur un rocher. « Bonjour, singe ! »
    en: Zahra saw a monkey on a rock. “Good morning, monkey!”
  - scene: { name: cedar-forest, x: 880, zoom: 1.3 }
    layers: [emoji/snowman-without-snow 590 570 290, zahra-celebrate 240 580 380]
    ar: ثُمَّ رَأَتْ رَجُلَ ثَلْجٍ أَنْفُهُ جَزَرَةٌ. «صَباحَ الْخَيْرِ يا رَجُلَ الثَّلْجِ!»
    fr: Puis elle voit un bonhomme de neige au nez de carotte. « Bonjour, bonhomme de neige ! »
    en: Then she saw a snowman with a carrot nose. “Good morning, snowman!”
  - scene: { name: cedar-forest, lighting: dusk, x: 620, zoom: 1.25 }
    layers: [nour-think 230 580 370, atlas-think 580 580 360 flip]
    ar: 'جاءَ الْمَساءُ. قالَ أَطْلَسُ: «أَيْنَ طَريقُ الْعَوْدَةِ؟ جَرَيْنا وَلَمْ نَرَ شَيْئًا!»'
    fr: Le soir arrive. « Où est le chemin du retour ? demande Atlas. On a couru sans rien regarder ! »
    en: Evening came. “Which way is home?” asked Atlas. “We ran so fast, we didn't see a thing!”
  - scene: { name: cedar-forest, lighting: dusk, x: 800 }
    layers: [rock 720 490 130, emoji/monkey 720 436 80, emoji/snowman-without-snow 590 530 140, atlas-idle 90 570 230, nour-idle 240 575 240, zahra-encourage 430 590 260]
    ar: 'اِبْتَسَمَتْ زَهْرَةُ: «اِتْبَعاني! أَوَّلًا رَجُلُ الثَّلْجِ، ثُمَّ الْقِرْدُ، ثُمَّ الْبَيْتُ.»'
    fr: Zahra sourit. « Suivez-moi ! D'abord le bonhomme de neige, ensuite le singe, et puis la maison. »
    en: Zahra smiled. “Follow me! First the snowman, then the monkey, and then home.”
  - scene: { name: cedar-forest, lighting: night, x: 500, zoom: 1.1 }
    layers: [tent 400 500 380, bellarj-encourage 100 575 270, zahra-celebrate 270 590 210, teapot 410 590 120, atlas-idle 550 580 240, nour-celebrate 700 585 250]
    ar: 'كانَ بَلّارِجُ يَنْتَظِرُهُمْ بِشايٍ ساخِنٍ. قالَ: «مَنْ يَمْشي عَلى مَهْلٍ يَرى الْكَثيرَ!»'
    fr: Bellarj les attend avec du thé bien chaud. « Qui marche doucement voit beaucoup de choses ! » dit-il.
    en: Bellarj was waiting with hot tea. “Walk slowly,” he said, “and you see so much!”
quiz:
  - difficulty: 1
    prompt: "مَنْ كانَ فَوْقَ الصَّخْرَةِ؟ | Qui est sur le rocher ? | Who was on the rock?"
    answer: ":monkey: قِرْدٌ | un singe | a monkey"
    distractors: [":goat: عَنْزَةٌ | une chèvre | a goat", ":owl: بومَةٌ | un hibou | an owl"]
    hint: "يُحِبُّ تَسَلُّقَ الْأَشْجارِ. | Il adore grimper aux arbres. | He loves to climb trees."
    explanation: "رَأَتْ زَهْرَةُ قِرْدًا فَوْقَ صَخْرَةٍ. | Zahra dit bonjour au singe sur le rocher. | Zahra greeted the monkey on the rock."
  - difficulty: 1
    prompt: "مِمَّ صُنِعَ أَنْفُ رَجُلِ الثَّلْجِ؟ | Qu'est-ce qui sert de nez au bonhomme de neige ? | What was the snowman's nose?"
    answer: ":carrot: مِنْ جَزَرَةٍ | une carotte | a carrot"
    distractors: [":tomato: مِنْ طَماطِمَ | une tomate | a tomato", ":potato: مِنْ بَطاطِسَ | une pomme de terre | a potato"]
    hint: "يُحِبُّها الْأَرْنَبُ. | Les lapins en mangent. | Rabbits like to eat it."
    explanation: "أَنْفُ رَجُلِ الثَّلْجِ جَزَرَةٌ. | Le bonhomme a un nez de carotte. | The snowman had a carrot nose."
  - difficulty: 2
    prompt: "مَنْ عَرَفَ طَريقَ الْعَوْدَةِ؟ | Qui retrouve le chemin ? | Who knew the way home?"
    answer: ":turtle: زَهْرَةُ | Zahra | Zahra"
    distractors: [":lion: أَطْلَسُ | Atlas | Atlas", ":fox: نورٌ | Nour | Nour"]
    hint: "مَنْ مَشى عَلى مَهْلٍ؟ | Qui a marché doucement ? | Who walked slowly?"
    explanation: "مَشَتْ زَهْرَةُ عَلى مَهْلٍ، فَتَذَكَّرَتْ كُلَّ ما رَأَتْهُ. | Zahra a pris le temps de tout regarder. | Zahra took the time to look at everything."
