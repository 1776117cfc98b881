order: 4
grades: [0, 2]
title: "ثَلاثُ بُرْتُقالاتٍ | Trois oranges pour quatre | Three Oranges for Four"
setting: "مُرّاكُشُ | Marrakech | Marrakesh"
coverPage: 2
pages:
  - scene: { name: souk, x: 440 }
    layers: [zahra-idle 120 585 220, nour-idle 320 580 270, bellarj-think 520 580 290, atlas-idle 690 580 260]
    ar: الْجَوُّ حارٌّ في سوقِ مُرّاكُشَ. الْأَصْدِقاءُ الْأَرْبَعَةُ يَشْعُرونَ بِالْعَطَشِ.
    fr: Il fait chaud au souk de Marrakech. Les quatre amis ont soif.
    en: It was hot in the souk of Marrakesh. The four friends were thirsty.
  - scene: { name: souk, x: 640, zoom: 1.4 }
    layers: [atlas-celebrate 210 580 400, orange 470 575 130, orange 590 575 130, orange 710 575 130]
    ar: اِشْتَرى أَطْلَسُ بُرْتُقالاتٍ كَبيرَةً. واحِدَةٌ، اِثْنَتانِ، ثَلاثٌ!
    fr: Atlas achète de grosses oranges. Une, deux, trois !
    en: Atlas bought some big oranges. One, two, three!
  - scene: { name: souk, x: 800 }
    layers: [nour-idle 110 520 240, zahra-idle 290 530 210, bellarj-idle 470 520 260, orange 110 590 80, orange 290 590 80, orange 470 590 80, atlas-think 680 585 310]
    ar: واحِدَةٌ لِنورٍ، وَواحِدَةٌ لِزَهْرَةَ، وَواحِدَةٌ لِبَلّارِجَ. وَأَطْلَسُ؟ لَمْ يَبْقَ لَهُ شَيْءٌ!
    fr: Une pour Nour, une pour Zahra, une pour Bellarj. Et pour Atlas ? Il n'en reste plus !
    en: One for Nour, one for Zahra, one for Bellarj. And for Atlas? There was none left!
  - scene: { name: souk, x: 220, zoom: 1.5 }
    layers: [nour-encourage 210 580 380, orange 420 580 110, atlas-idle 620 580 360]
    ar: 'قالَ نورٌ: «خُذْ بُرْتُقالَتي.» قالَ أَطْلَسُ: «شُكْرًا! وَلَكِنْ، مَاذا يَبْقى لَكَ أَنْتَ؟»'
    fr: « Prends la mienne », dit Nour. « Merci ! répond Atlas. Mais alors, toi, tu n'auras rien. »
    en: “Take mine,” said Nour. “Thank you!” said Atlas. “But then you will have none.”
  - scene: { name: souk, x: 980, zoom: 1.5 }
    layers: [atlas-encourage 400 540 380, emoji/light-bulb 590 220 110, orange 130 580 120, orange 230 590 120, orange 180 510 120, juice 660 585 170]
    ar: 'فَكَّرَ أَطْلَسُ، ثُمَّ صاحَ: «عِنْدي فِكْرَةٌ! لِنَعْصِرِ الْبُرْتُقالَ كُلَّهُ!»'
    fr: Atlas réfléchit. « J'ai une idée ! Pressons toutes les oranges ! »
    en: Atlas thought hard. “I have an idea! Let's squeeze all the oranges!”
  - scene: { name: souk, lighting: dusk, x: 600 }
    layers: [nour-celebrate 120 510 250, zahra-celebrate 310 515 220, atlas-celebrate 500 510 250, bellarj-celebrate 690 510 260 flip, juice 120 590 95, juice 310 590 95, juice 500 590 95, juice 690 590 95]
    ar: ثَلاثُ بُرْتُقالاتٍ صارَتْ أَرْبَعَ كُؤوسٍ مِنَ الْعَصيرِ. كَأْسٌ لِكُلِّ صَديقٍ. ما أَلَذَّهُ!
    fr: Avec trois oranges, voilà quatre verres de jus. Un verre pour chaque ami. Quel délice !
    en: Three oranges made four glasses of juice. One glass for each friend. Delicious!
quiz:
  - difficulty: 1
    prompt: "ماذا اشْتَرى أَطْلَسُ؟ | Qu'achète Atlas ? | What did Atlas buy?"
    answer: ":tangerine: بُرْتُقالًا | des oranges | oranges"
    distractors: [":red-apple: تُفّاحًا | des pommes | apples", ":banana: مَوْزًا | des bananes | bananas"]
    hint: "فاكِهَةٌ مُسْتَديرَةٌ نُقَشِّرُها. | Ce fruit est rond et s'épluche. | This fruit is round and we peel it."
    explanation: "اِشْتَرى أَطْلَسُ ثَلاثَ بُرْتُقالاتٍ. | Atlas achète trois grosses oranges. | Atlas bought three big oranges."
  - difficulty: 1
    prompt: "ماذا صَنَعَ الْأَصْدِقاءُ؟ | Que préparent les amis ? | What did the friends make?"
    answer: ":cup-with-straw: عَصيرًا | du jus | juice"
    distractors: [":shortcake: كَعْكَةً | un gâteau | a cake", ":teapot: شايًا | du thé | tea"]
    hint: "لَقَدْ عَصَروا الْفاكِهَةَ. | Ils pressent les fruits. | They squeezed the fruit."
    explanation: "عَصَروا الْبُرْتُقالَ لِيَتَقاسَموهُ. | Ils pressent les oranges pour les partager. | They squeezed the oranges to share them."
  - difficulty: 2
    prompt: "كَمْ كَأْسًا مَلَأَ الْأَصْدِقاءُ؟ | Combien de verres remplissent-ils ? | How many glasses did they fill?"
    answer: "4"
    distractors: ["3", "5"]
    hint: "كَأْسٌ لِكُلِّ صَديقٍ. | Il y a un verre pour chaque ami. | There is one glass for each friend."
    explanation: "أَرْبَعَةُ أَصْدِقاءَ، إِذَنْ أَرْبَعُ كُؤوسٍ. | Quatre amis, donc quatre verres. | Four friends need four glasses."
