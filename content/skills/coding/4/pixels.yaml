order: 3
title: "الْبِكْسِلاتُ | Les pixels | Pixels"
remedial: coding-2-parts-of-a-computer
explanation: "الصّورَةُ الرَّقْمِيَّةُ شَبَكَةٌ مِنْ مُرَبَّعاتٍ صَغيرَةٍ اسْمُها الْبِكْسِلاتُ. يَحْفَظُ الْحاسوبُ لَوْنَ كُلِّ بِكْسِلٍ بِعَدَدٍ: هُنا 1 لِلْمُلَوَّنِ وَ0 لِلْأَبْيَضِ، مِنَ الْيَسارِ إِلى الْيَمينِ. | Une image numérique est une grille de petits carrés, les pixels. L’ordinateur note la couleur de chacun par un nombre : ici 1 pour coloré et 0 pour blanc, de gauche à droite. | A digital picture is a grid of tiny squares called pixels. A computer stores each one’s colour as a number: here 1 for coloured and 0 for white, from left to right."
example: "السَّطْرُ $1 0 0 1$ يَعْني: مُلَوَّنٌ، أَبْيَضُ، أَبْيَضُ، مُلَوَّنٌ. | La ligne $1 0 0 1$ veut dire : coloré, blanc, blanc, coloré. | The row $1 0 0 1$ means coloured, white, white, coloured."
picture: framed-picture
tables:
  images:
    columns: [row1, row2, row3, row4, total, sum]
    rows:
      - ["#...", "#...", "#...", "###.", 6, "1 + 1 + 1 + 3 = 6"]
      - ["###.", ".#..", ".#..", "....", 5, "3 + 1 + 1 + 0 = 5"]
      - [".##.", "#..#", "#..#", ".##.", 8, "2 + 2 + 2 + 2 = 8"]
      - [".#.#.", "#####", ".###.", "..#..", 11, "2 + 5 + 3 + 1 = 11"]
  lines:
    columns: [row, code, wrong1, wrong2, difficulty1]
    rows:
      - ["#..", "1 0 0", "0 1 1", "0 0 1", 1]
      - ["##.#", "1 1 0 1", "0 0 1 0", "1 0 1 1", 1]
      - [".#..#", "0 1 0 0 1", "1 0 1 1 0", "1 0 0 1 0", 1]
      - ["###..", "1 1 1 0 0", "0 0 0 1 1", "1 1 0 0 1", 1]
      - [".##.#.", "0 1 1 0 1 0", "1 0 0 1 0 1", "1 1 0 1 0 0", 2]
  sizes:
    columns: [width, height, total]
    rows:
      - [5, 4, 20]
      - [8, 8, 64]
      - [10, 7, 70]
  letters:
    columns: [code, letter, wrong1, wrong2, row1, row2, row3, difficulty1]
    rows:
      - ["1 1 1\n0 1 0\n0 1 0", "T", "L", "H", "###", ".#.", ".#.", 2]
      - ["1 0 0\n1 0 0\n1 1 1", "L", "T", "U", "#..", "#..", "###", 2]
      - ["1 0 1\n1 1 1\n1 0 1", "H", "U", "O", "#.#", "###", "#.#", 3]
      - ["1 0 1\n1 0 1\n1 1 1", "U", "O", "H", "#.#", "#.#", "###", 3]
  stacks:
    columns: [row1, row2, row3, row4, code1, code2, code3, code4]
    rows:
      - ["#...", "##..", "###.", "####", "1 0 0 0", "1 1 0 0", "1 1 1 0", "1 1 1 1"]
      - [".##.", "####", "#..#", "..#.", "0 1 1 0", "1 1 1 1", "1 0 0 1", "0 0 1 0"]
      - ["#..#", ".##.", ".#..", "##.#", "1 0 0 1", "0 1 1 0", "0 1 0 0", "1 1 0 1"]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أُكَبِّرُ صورَةً رَقْمِيَّةً كَثيراً. ماذا أَرى؟ | Je zoome très fort sur une photo. Que vois-je ? | I zoom far into a photo. What do I see?"
        - "مُرَبَّعاتٍ مُلَوَّنَةً | des carrés de couleur | coloured squares"
        - "تَفاصيلَ جَديدَةً دائِماً | toujours plus de détails | more and more detail"
        - "حُروفاً صَغيرَةً | de petites lettres | tiny letters"
        - "الصّورَةُ مِثْلُ الزَّلّيجِ. | Une image est comme un zellige. | A picture is like a mosaic."
        - "الْبِكْسِلُ أَصْغَرُ جُزْءٍ في الصّورَةِ. | Le pixel est la plus petite partie de l’image. | A pixel is the smallest part of a picture."
      - - "أَيُّ شَبَكَةٍ تَرْسُمُ وَجْهاً أَوْضَحَ؟ | Quelle grille donne le visage le plus net ? | Which grid gives the sharpest face?"
        - "$100 × 100$"
        - "$10 × 10$"
        - "$30 × 30$"
        - "أَيْنَ الْبِكْسِلاتُ أَكْثَرُ؟ | Où y a-t-il le plus de pixels ? | Which has most pixels?"
        - "بِكْسِلاتٌ أَكْثَرُ تُعْطي تَفاصيلَ أَكْثَرَ. | Plus de pixels, c’est plus de détails. | More pixels give more detail."
      - - "ما الْأَضْواءُ الثَّلاثَةُ الَّتي تَمْزُجُها الشّاشَةُ؟ | Quelles sont les trois lumières mélangées par un écran ? | Which three lights does a screen mix?"
        - "أَحْمَرُ وَأَخْضَرُ وَأَزْرَقُ | rouge, vert, bleu | red, green, blue"
        - "أَحْمَرُ وَأَصْفَرُ وَأَسْوَدُ | rouge, jaune, noir | red, yellow, black"
        - "أَبْيَضُ وَرَمادِيٌّ وَأَسْوَدُ | blanc, gris, noir | white, grey, black"
        - "لا يوجَدُ ضَوْءٌ أَسْوَدُ. | Le noir n’est pas une lumière. | Black is not a light."
        - "بِتَغْييرِ قُوَّةِ هَذِهِ الْأَضْواءِ نَحْصُلُ عَلى الْأَلْوانِ الْأُخْرى. | En dosant ces trois lumières, on obtient les autres couleurs. | Varying these three lights makes the other colours."
      - - "كَيْفَ يَحْفَظُ الْحاسوبُ لَوْنَ الْبِكْسِلِ؟ | Comment l’ordinateur garde-t-il la couleur d’un pixel ? | How does a computer store a pixel’s colour?"
        - "بِأَعْدادٍ | avec des nombres | as numbers"
        - "بِالْحِبْرِ | avec de l’encre | as ink"
        - "بِالْأَصْواتِ | avec des sons | as sounds"
        - "أَتَذَكَّرُ 0 وَ1. | Pense aux 0 et aux 1. | Think of 0 and 1."
        - "لِكُلِّ لَوْنٍ رَمْزٌ عَدَدِيٌّ. | Chaque couleur a un code chiffré. | Each colour has a number code."
      - - "لِماذا تَشْغَلُ الصّورَةُ الدَّقيقَةُ ذاكِرَةً أَكْبَرَ؟ | Pourquoi une image très détaillée prend-elle plus de mémoire ? | Why does a very detailed picture use more memory?"
        - "بِكْسِلاتُها أَكْثَرُ | elle a plus de pixels | it has more pixels"
        - "بِكْسِلاتُها أَكْبَرُ | ses pixels sont plus gros | its pixels are bigger"
        - "اسْمُها أَطْوَلُ | son nom est plus long | its name is longer"
        - "ماذا يَجِبُ أَنْ يُحْفَظَ؟ | Que faut-il enregistrer ? | What has to be stored?"
        - "كُلُّ بِكْسِلٍ يَحْتاجُ إِلى رَمْزِهِ. | Chaque pixel a besoin de son code. | Each pixel needs its own code."
  errors:
    columns: [row1, row2, row3, row4, code, position, correct]
    rows:
      - [".##.", "#..#", "####", "#..#", "0 1 1 0\n1 0 0 1\n1 0 1 1\n1 0 0 1", 3, "1 1 1 1"]
      - ["####", "...#", "..#.", ".#..", "1 1 1 1\n1 0 0 1\n0 0 1 0\n0 1 0 0", 2, "0 0 0 1"]
      - ["#..#", "##.#", "#.##", "#..#", "1 0 0 1\n1 1 0 1\n1 0 1 1\n1 0 1 1", 4, "1 0 0 1"]
      - ["..#.", ".##.", "..#.", ".###", "0 0 1 1\n0 1 1 0\n0 0 1 0\n0 1 1 1", 1, "0 0 1 0"]
  runs:
    columns: [row, code, wrong1, wrong2]
    rows:
      - [".###....", "1, 3, 4", "4, 3, 1", "1, 4, 3"]
      - ["...##..", "3, 2, 2", "2, 2, 3", "3, 3, 1"]
      - ["..####...", "2, 4, 3", "3, 4, 2", "2, 5, 2"]
      - ["....#...", "4, 1, 3", "3, 1, 4", "4, 2, 2"]
items:
  - table: images
    difficulty: 1
    prompt: "كَمْ بِكْسِلاً مُلَوَّناً في الصّورَةِ؟ | Combien de pixels sont colorés ? | How many pixels are coloured?"
    number: "{total}"
    hint: "أَعُدُّ سَطْراً سَطْراً. | Compte ligne par ligne. | Count row by row."
    explanation: "سَطْراً سَطْراً: ${sum}$. | Ligne par ligne : ${sum}$. | Row by row: ${sum}$."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
  - table: lines
    difficulty: "{difficulty1}"
    prompt: "الْمُلَوَّنُ 1 وَالْأَبْيَضُ 0. ما رَمْزُ هَذا السَّطْرِ مِنَ الْيَسارِ إِلى الْيَمينِ؟ | Coloré vaut 1, blanc vaut 0. Quel est le code de cette ligne ? | Coloured is 1 and white is 0. What is the code for this row?"
    answer: "`{code}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "أَبْدَأُ بِالْبِكْسِلِ الْأَيْسَرِ. | Commence par le pixel de gauche. | Start with the leftmost pixel."
    explanation: "نَكْتُبُ رَقْماً لِكُلِّ بِكْسِلٍ بِالتَّرْتيبِ: `{code}`. | On écrit un chiffre par pixel, dans l’ordre : `{code}`. | We write one digit per pixel, in order: `{code}`."
    picture: { type: grid, rows: ["{row}"] }
    leftToRightOptions: true
  - table: sizes
    difficulty: 2
    prompt: "في صورَةٍ {height} أَسْطُرٍ، وَفي كُلِّ سَطْرٍ {width} بِكْسِلاتٍ. كَمْ بِكْسِلاً فيها؟ | Une image a {height} lignes de {width} pixels. Combien a-t-elle de pixels ? | A picture has {height} rows of {width} pixels. How many pixels does it have?"
    number: "{total}"
    hint: "كُلُّ الْأَسْطُرِ لَها الطّولُ نَفْسُهُ. | Toutes les lignes ont la même longueur. | Every row is the same length."
    explanation: "${height} × {width} = {total}$"
  - table: letters
    difficulty: "{difficulty1}"
    prompt: "أُلَوِّنُ كُلَّ 1. أَيُّ حَرْفٍ يَظْهَرُ؟ | Je colorie chaque 1. Quelle lettre apparaît ? | I colour every 1. Which letter appears?"
    answer: "{letter}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أَتَتَبَّعُ الرَّقْمَ 1 بِإِصْبَعي وَأَتْرُكُ الْأَصْفارَ. | Suis les 1 du doigt et oublie les 0. | Trace the 1s with your finger and ignore the 0s."
    explanation: "الْبِكْسِلاتُ الْمُلَوَّنَةُ تَرْسُمُ الْحَرْفَ ${letter}$. | Les pixels colorés dessinent un {letter}. | The coloured pixels draw the letter {letter}."
    code: "{code}"
    explanationPicture: { type: grid, rows: ["{row1}", "{row2}", "{row3}"] }
  - table: stacks
    difficulty: 3
    prompt: "الْمُلَوَّنُ 1. أُرَتِّبُ رُموزَ الْأَسْطُرِ مِنَ الْأَعْلى إِلى الْأَسْفَلِ. | Coloré vaut 1. Range les codes des lignes de haut en bas. | Coloured is 1. Order the row codes from top to bottom."
    sequence: ["`{code1}`", "`{code2}`", "`{code3}`", "`{code4}`"]
    hint: "أَقْرَأُ السَّطْرَ الْأَعْلى مِنَ الْيَسارِ. | Lis la ligne du haut depuis la gauche. | Read the top row from the left."
    explanation: "السَّطْرُ الْأَعْلى `{code1}`، وَالْأَسْفَلُ `{code4}`. | La ligne du haut est `{code1}`, celle du bas `{code4}`. | The top row is `{code1}` and the bottom row is `{code4}`."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    leftToRightOptions: true
  - table: cases
    difficulty: 4
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: errors
    difficulty: 5
    prompt: "الْمُلَوَّنُ 1. في الرَّمْزِ خَطَأٌ واحِدٌ. ما رَقْمُ سَطْرِهِ مِنَ الْأَعْلى؟ | Coloré vaut 1. Le code a une erreur. À quelle ligne, en partant du haut ? | Coloured is 1. The code has one error. In which row, counting from the top?"
    number: "{position}"
    hint: "أُقارِنُ كُلَّ سَطْرٍ بِالصّورَةِ. | Compare chaque ligne avec l’image. | Compare each row with the picture."
    explanation: "السَّطْرُ {position} يَجِبُ أَنْ يَكونَ `{correct}`. | La ligne {position} devrait être `{correct}`. | Row {position} should be `{correct}`."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
  - table: runs
    difficulty: 5
    prompt: "لِلِاخْتِصارِ نَعُدُّ مِنَ الْيَسارِ الْبِكْسِلاتِ الْبَيْضاءَ، ثُمَّ الْمُلَوَّنَةَ، ثُمَّ الْبَيْضاءَ. ما رَمْزُ السَّطْرِ؟ | Pour abréger, on compte depuis la gauche les pixels blancs, les colorés, puis les blancs. Quel est le code ? | To save space we count from the left: white, coloured, then white pixels. What is the code?"
    answer: "`{code}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "أَعُدُّ كُلَّ مَجْموعَةٍ حَتّى يَتَغَيَّرَ اللَّوْنُ. | Compte jusqu’à chaque changement de couleur. | Count until the colour changes each time."
    explanation: "أَطْوالُ الْمَجْموعاتِ الثَّلاثِ هِيَ `{code}`. | Les trois groupes mesurent `{code}`. | The three groups have lengths `{code}`."
    picture: { type: grid, rows: ["{row}"] }
    leftToRightOptions: true
