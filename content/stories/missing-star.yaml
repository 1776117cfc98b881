order: 7
grades: [3, 6]
title: "النَّجْمَةُ الْمَفْقودَةُ | L'étoile manquante | The Missing Star"
setting: "مَكْناسُ | Meknès | Meknes"
coverPage: 7
pages:
  - scene: { name: courtyard, x: 600 }
    layers: [zellige-gap 400 408 196, bellarj-idle 130 580 320, nour-think 660 580 310 flip, emoji/cat 400 580 130]
    ar: 'في دارٍ قَديمَةٍ بِمَكْناسَ، كانَ الْجَميعُ يَسْتَعِدُّ لِحَفْلِ الْمَساءِ. وَفَجْأَةً: طَراخْ! قَفَزَ الْقِطُّ، فَسَقَطَتْ قِطْعَةٌ مِنْ لَوْحَةِ الزَّليجِ وَتَفَتَّتَتْ.'
    fr: Dans une vieille maison de Meknès, on prépare la fête du soir. Soudain, patatras ! Le chat bondit, et une pièce du panneau de zellige tombe en miettes.
    en: In an old house in Meknes, everyone was getting ready for the evening party. Suddenly, crash! The cat leapt, and a piece of the zellige panel fell and shattered.
  - scene: { name: courtyard, x: 210, zoom: 1.75 }
    layers: [zellige-gap 530 540 420, atlas-think 170 580 360]
    ar: 'بَقِيَ في وَسَطِ اللَّوْحَةِ ثُقْبٌ غَريبُ الشَّكْلِ. عَدَّ أَطْلَسُ رُؤوسَهُ: «ثَمانِيَةٌ! سَأَصْنَعُ قِطْعَةً جَديدَةً في دَقيقَةٍ.»'
    fr: Au milieu du panneau, il reste un trou à la forme étrange. Atlas compte ses pointes. « Huit ! Je vais refaire cette pièce en une minute. »
    en: A strangely shaped hole was left in the middle. Atlas counted its points. “Eight! I'll make a new piece in a minute.”
  - scene: { name: courtyard, x: 1000, zoom: 1.7 }
    layers: [tile-circle 130 610 190, tile-triangle 290 610 190, atlas-idle 560 580 370]
    ar: 'جَرَّبَ قُرْصًا، فَبَقِيَتِ الرُّؤوسُ فارِغَةً. وَجَرَّبَ مُثَلَّثًا، فَكانَ أَسْوَأَ. قالَ: «حَسَنًا، صِرْتُ أَعْرِفُ شَكْلَيْنِ لا يَصْلُحانِ!»'
    fr: Il essaie un disque, mais les pointes restent vides. Il essaie un triangle, c'est encore pire. « Parfait, dit-il. Je connais déjà deux formes qui ne vont pas ! »
    en: He tried a circle, but the points stayed empty. He tried a triangle, which was even worse. “Good,” he said. “Now I know two shapes that don't work!”
  - scene: { name: courtyard, x: 930, zoom: 2 }
    layers: [tile-square 400 600 230, nour-encourage 150 580 340, atlas-think 650 580 340]
    ar: 'ثُمَّ جَرَّبَ مُرَبَّعًا. لاحَظَ نورٌ شَيْئًا: «لَقَدْ مَلَأَ أَرْبَعَةَ رُؤوسٍ بِالضَّبْطِ، وَبَقِيَتْ أَرْبَعَةٌ. خَطَؤُكَ هَذا نِصْفُ الْحَلِّ!»'
    fr: Puis il essaie un carré. Nour remarque quelque chose. « Il remplit exactement quatre pointes, et il en reste quatre. Ton erreur, c'est la moitié de la solution ! »
    en: Next he tried a square. Nour noticed something. “It fills exactly four points, and four are left. Your mistake is half the answer!”
  - scene: { name: courtyard, x: 240, zoom: 1.8 }
    layers: [zahra-encourage 400 590 560]
    ar: 'قالَتْ زَهْرَةُ: «اُنْظُرا إِلى النَّجْمَةِ الَّتي عَلى دِرْعي. كانَتْ جَدَّتي تَقولُ: إِنَّهُما تَوْأَمانِ، أَحَدُهُما جالِسٌ وَالْآخَرُ يَرْقُصُ.»'
    fr: "« Regardez l'étoile sur ma carapace, dit Zahra. Ma grand-mère disait : ce sont des jumeaux, l'un est assis et l'autre danse. »"
    en: "“Look at the star on my shell,” said Zahra. “My grandmother used to say: they are twins, one sitting and one dancing.”"
  - scene: { name: courtyard, x: 1100, zoom: 2.6, y: 260 }
    layers: [crossed-squares 560 500 400, atlas-celebrate 170 620 400]
    ar: 'صاحَ أَطْلَسُ: «مُرَبَّعانِ!» قَصَّ مُرَبَّعَيْنِ مُتَقايِسَيْنِ مِنَ الْوَرَقِ، وَوَضَعَ أَحَدَهُما فَوْقَ الْآخَرِ، ثُمَّ أَدارَهُ بِبُطْءٍ. فَظَهَرَتْ نَجْمَةٌ بِثَمانِيَةِ رُؤوسٍ!'
    fr: « Deux carrés ! » s'écrie Atlas. Il découpe deux carrés de papier identiques, les pose l'un sur l'autre et fait lentement tourner celui du dessus. Une étoile à huit pointes apparaît !
    en: “Two squares!” cried Atlas. He cut out two matching paper squares, laid one on the other and slowly turned the top one. A star with eight points appeared!
  - scene: { name: courtyard, lighting: dusk, x: 600 }
    layers: [zellige-panel 400 500 330, lantern-lit 400 595 120, nour-celebrate 130 580 290, atlas-encourage 670 580 290]
    ar: نَقَلَ صانِعُ الزَّليجِ الشَّكْلَ عَلى قِطْعَةٍ صَفْراءَ وَنَحَتَها بِمِطْرَقَتِهِ، فَدَخَلَتْ في مَكانِها تَمامًا. وَفي الْمَساءِ، لَمْ يَعْرِفْ أَحَدٌ السِّرَّ... إِلّا الْقِطَّ.
    fr: Le maître zelligeur reporte le modèle sur un carreau jaune et le taille au marteau. La pièce entre parfaitement. Le soir, aucun invité ne se doute de rien... et le chat garde le secret.
    en: The zellige maker traced the shape on a yellow tile and chipped it out with his hammer. It fitted perfectly. That evening, no guest noticed a thing... and the cat kept the secret.
quiz:
  - difficulty: 2
    prompt: "كَمْ رَأْسًا لِلنَّجْمَةِ؟ | Combien de pointes a l'étoile ? | How many points does the star have?"
    number: 8
    hint: "مَلَأَ الْمُرَبَّعُ أَرْبَعَةً، وَبَقِيَتْ أَرْبَعَةٌ. | Le carré en remplit quatre, et il en reste quatre. | The square filled four, and four were left."
    explanation: "لِكُلِّ مُرَبَّعٍ أَرْبَعَةُ رُؤوسٍ: $4 + 4 = 8$. | Chaque carré donne quatre pointes : $4 + 4 = 8$. | Each square gives four points: $4 + 4 = 8$."
  - difficulty: 3
    prompt: "أُرَتِّبُ الْأَشْكالَ كَما جَرَّبَها أَطْلَسُ. | Range les essais d'Atlas dans l'ordre. | Put Atlas's tries in order."
    sequence: ["قُرْصٌ | un disque | a circle", "مُثَلَّثٌ | un triangle | a triangle", "مُرَبَّعٌ واحِدٌ | un carré | one square", "مُرَبَّعانِ | deux carrés | two squares"]
    hint: "بَدَأَ بِشَكْلٍ لا رُؤوسَ لَهُ. | Il commence par une forme sans pointe. | He began with a shape that has no corners."
    explanation: "جَرَّبَ الْقُرْصَ، فَالْمُثَلَّثَ، فَالْمُرَبَّعَ، ثُمَّ نَجَحَ بِمُرَبَّعَيْنِ. | Après le disque, le triangle et le carré, il réussit avec deux carrés. | After the circle, the triangle and the square, two squares worked."
  - difficulty: 4
    prompt: "مَنِ «التَّوْأَمُ الَّذي يَرْقُصُ»؟ | Qui est « le jumeau qui danse » ? | Who is “the dancing twin”?"
    answer: "الْمُرَبَّعُ الَّذي دارَ | le carré qui a tourné | the square that was turned"
    distractors: ["الْقِطُّ الَّذي قَفَزَ | le chat qui a bondi | the cat that leapt up", "الْقِطْعَةُ الَّتي سَقَطَتْ | la pièce qui est tombée | the piece that fell down"]
    hint: "التَّوْأَمانِ شَكْلانِ مُتَشابِهانِ تَمامًا. | Les jumeaux sont deux formes identiques. | The twins are two matching shapes."
    explanation: "مُرَبَّعٌ يَبْقى ثابِتًا، وَالْآخَرُ يَدورُ كَأَنَّهُ يَرْقُصُ. | Un carré reste immobile ; l'autre tourne comme s'il dansait. | One square stays still, and the other turns as if dancing."
