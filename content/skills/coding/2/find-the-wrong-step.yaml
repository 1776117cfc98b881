order: 2
title: "أَجِدُ الْخَطَأَ | Trouver l’erreur | Finding the wrong step"
remedial: coding-1-order-the-steps
explanation: "تَعْليمَةٌ واحِدَةٌ خاطِئَةٌ تُفْسِدُ الْبَرْنامَجَ. أُجَرِّبُهُ خُطْوَةً خُطْوَةً، وَأَتَوَقَّفُ عِنْدَ الْخَطَإِ، ثُمَّ أُصَحِّحُهُ. | Une seule instruction fausse gâche un programme. Je le teste pas à pas, je m’arrête à l’erreur, puis je la corrige. | One wrong instruction spoils a program. I test it step by step, stop at the mistake and fix it."
example: "النَّجْمَةُ عَلى بُعْدِ ثَلاثِ خاناتٍ يَميناً، وَالْبَرْنامَجُ $→ ↑ →$. السَّهْمُ الثّاني خاطِئٌ، وَالصَّوابُ $→ → →$. | L’étoile est à trois cases à droite. Dans $→ ↑ →$, la deuxième flèche est fausse : il faut $→ → →$. | The star is three squares to the right. In $→ ↑ →$ the second arrow is wrong: it should be $→ → →$."
picture: lady-beetle
tables:
  tasks:
    columns: [icon, task, wrong, right1, right2, clue, fact]
    rows:
      - - soap
        - "لِغَسْلِ الْيَدَيْنِ | pour se laver les mains | to wash hands"
        - "أَلْمِسُ التُّرابَ | toucher la terre | touch the soil"
        - "أَفْرُكُ بِالصّابونِ | frotter avec du savon | rub with soap"
        - "أَشْطُفُ بِالْماءِ | rincer à l’eau | rinse with water"
        - "أَيُّ خُطْوَةٍ لا تُنَظِّفُ؟ | Quelle étape ne nettoie pas ? | Which step does not clean?"
        - "التُّرابُ يُوَسِّخُ الْيَدَيْنِ. | La terre salit les mains. | Soil makes hands dirty."
      - - teapot
        - "لِتَحْضيرِ الشّايِ | pour faire du thé | to make tea"
        - "أُضيفُ الْمِلْحَ | ajouter du sel | add salt"
        - "أُسَخِّنُ الْماءَ | chauffer l’eau | heat water"
        - "أُضيفُ النَّعْناعَ | ajouter de la menthe | add mint"
        - "أُفَكِّرُ في الطَّعْمِ. | Pense au goût. | Think about the taste."
        - "نَضَعُ في الشّايِ السُّكَّرَ لا الْمِلْحَ. | On met du sucre dans le thé, pas du sel. | Tea takes sugar, not salt."
      - - seedling
        - "لِزَرْعِ بَذْرَةٍ | pour planter une graine | to plant a seed"
        - "أَطْحَنُ الْبَذْرَةَ | écraser la graine | crush the seed"
        - "أَحْفِرُ حُفْرَةً | creuser un trou | dig a hole"
        - "أَسْقي التُّرابَ | arroser la terre | water the soil"
        - "يَجِبُ أَنْ تَبْقى حَيَّةً. | Elle doit rester vivante. | It must stay alive."
        - "الْبَذْرَةُ الْمَطْحونَةُ لا تَنْبُتُ. | Une graine écrasée ne germe pas. | A crushed seed will not grow."
      - - children-crossing
        - "لِعُبورِ الطَّريقِ | pour traverser la rue | to cross the road"
        - "أُغْمِضُ عَيْنَيَّ | fermer les yeux | close my eyes"
        - "أَقِفُ عَلى الرَّصيفِ | s’arrêter au bord | stop at the kerb"
        - "أَنْظُرُ يَساراً وَيَميناً | regarder des deux côtés | look both ways"
        - "أَيُّ خُطْوَةٍ خَطيرَةٌ؟ | Quelle étape est dangereuse ? | Which step is dangerous?"
        - "يَجِبُ أَنْ أَرى السَّيّاراتِ. | Il faut voir les voitures. | I must see the cars."
      - - backpack
        - "لِتَحْضيرِ الْمِحْفَظَةِ | pour préparer le cartable | to pack a school bag"
        - "أَصُبُّ فيها الْماءَ | y verser de l’eau | pour water in"
        - "أَضَعُ الدَّفاتِرَ | y mettre les cahiers | put books in"
        - "أُغْلِقُها | le fermer | close it"
        - "ما الَّذي يُفْسِدُ الْوَرَقَ؟ | Qu’est-ce qui abîme le papier ? | What ruins paper?"
        - "الْماءُ يُبَلِّلُ الدَّفاتِرَ. | L’eau mouille les cahiers. | Water soaks the books."
  shortGaps:
    columns: [row1, row2, row3, row4, code, program, icon, direction, difficulty1]
    rows:
      - ["#####", "#####", "R..S#", "#####", "→ ? →", "→ → →", right-arrow, "إِلى الْيَمينِ | vers la droite | right", 1]
      - ["###R#", "###.#", "###.S", "#####", "↓ ↓ ?", "↓ ↓ →", right-arrow, "إِلى الْيَمينِ | vers la droite | right", 1]
      - ["#####", "##S##", "##..R", "#####", "? ← ↑", "← ← ↑", left-arrow, "إِلى الْيَسارِ | vers la gauche | left", 1]
      - ["#####", "#####", "##..S", "##R##", "? → →", "↑ → →", up-arrow, "إِلى الْأَعْلى | vers le haut | up", 2]
      - ["#####", "#####", "####R", "##S..", "? ← ←", "↓ ← ←", down-arrow, "إِلى الْأَسْفَلِ | vers le bas | down", 2]
  shortBugs:
    columns: [row1, row2, row3, row4, code, program, position, icon, direction, difficulty1]
    rows:
      - ["#####", "#####", "R..##", "##S##", "← → ↓", "→ → ↓", 1, right-arrow, "إِلى الْيَمينِ | vers la droite | right", 2]
      - ["#####", "###S.", "####.", "####R", "↓ ↑ ←", "↑ ↑ ←", 1, up-arrow, "إِلى الْأَعْلى | vers le haut | up", 2]
      - ["#####", ".R###", ".####", "S####", "← ↓ ↑", "← ↓ ↓", 3, down-arrow, "إِلى الْأَسْفَلِ | vers le bas | down", 2]
      - ["#####", "#####", "#..S#", "R.###", "← ↑ → →", "→ ↑ → →", 1, right-arrow, "إِلى الْيَمينِ | vers la droite | right", 2]
      - ["#R###", "#.###", "#..S#", "#####", "← ↓ → →", "↓ ↓ → →", 1, down-arrow, "إِلى الْأَسْفَلِ | vers le bas | down", 3]
      - ["##S##", "##.##", "##..R", "#####", "← ↓ ↑ ↑", "← ← ↑ ↑", 2, left-arrow, "إِلى الْيَسارِ | vers la gauche | left", 3]
  swaps:
    columns: [task, step1, step2, step3, clue, fact, difficulty1]
    rows:
      - - "لَبِسَ الرّوبوتُ الْحِذاءَ قَبْلَ الْجَوارِبِ. | Le robot a mis ses chaussures avant ses chaussettes. | The robot put on shoes before socks."
        - "يَلْبَسُ الْجَوارِبَ | mettre les chaussettes | put on socks"
        - "يَلْبَسُ الْحِذاءَ | mettre les chaussures | put on shoes"
        - "يَرْبِطُ الْخَيْطَ | nouer les lacets | tie the laces"
        - "ماذا يَكونُ في الدّاخِلِ؟ | Qu’est-ce qui va dessous ? | What goes underneath?"
        - "الْجَوارِبُ تَدْخُلُ في الْحِذاءِ. | Les chaussettes vont dans les chaussures. | Socks go inside shoes."
        - 3
      - - "حاوَلَ الرّوبوتُ الصَّبَّ مِنْ قِنّينَةٍ مُغْلَقَةٍ. | Le robot a voulu verser avec la bouteille fermée. | The robot tried to pour from a closed bottle."
        - "يَفْتَحُ الْقِنّينَةَ | ouvrir la bouteille | open the bottle"
        - "يَصُبُّ الْماءَ | verser l’eau | pour the water"
        - "يُقَدِّمُ الْكَأْسَ الْمَمْلوءَةَ | servir le verre plein | serve the full glass"
        - "ما الَّذي مَنَعَ الْماءَ؟ | Qu’est-ce qui bloquait l’eau ? | What stopped the water?"
        - "لا يَسيلُ الْماءُ إِلّا بَعْدَ الْفَتْحِ. | L’eau ne coule qu’après l’ouverture. | Water flows only once it is open."
        - 3
      - - "خَبَزَ الرّوبوتُ الدَّقيقَ دونَ عَجْنٍ. | Le robot a cuit la farine sans la pétrir. | The robot baked flour without kneading."
        - "يَخْلِطُ الدَّقيقَ بِالْماءِ | mélanger farine et eau | mix flour and water"
        - "يَعْجِنُ | pétrir la pâte | knead the dough"
        - "يَخْبِزُ في الْفُرْنِ | cuire au four | bake it"
        - "كَيْفَ نَحْصُلُ عَلى الْعَجينِ؟ | Comment obtient-on la pâte ? | How do we get dough?"
        - "نُحَضِّرُ الْعَجينَ قَبْلَ خَبْزِهِ. | On prépare la pâte avant de la cuire. | Dough is made before it is baked."
        - 3
      - - "أَغْلَقَ الرّوبوتُ الْعُلْبَةَ وَهِيَ فارِغَةٌ. | Le robot a fermé la boîte cadeau encore vide. | The robot closed the gift box while it was empty."
        - "يَضَعُ الْهَدِيَّةَ | mettre le cadeau | put the gift in"
        - "يُغْلِقُ الْعُلْبَةَ | fermer la boîte | close the box"
        - "يَرْبِطُ الشَّريطَ حَوْلَها | nouer le ruban autour | tie a ribbon round it"
        - "ماذا نَسِيَ؟ | Qu’a-t-il oublié ? | What did it forget?"
        - "نَمْلَأُ الْعُلْبَةَ قَبْلَ إِغْلاقِها. | On remplit la boîte avant de la fermer. | We fill the box before closing it."
        - 4
  longGaps:
    columns: [row1, row2, row3, row4, code, program, icon, direction]
    rows:
      - ["#R..#", "###.#", "###.S", "#####", "? → ↓ ↓ →", "→ → ↓ ↓ →", right-arrow, "إِلى الْيَمينِ | vers la droite | right"]
      - ["#S.##", "##...", "####R", "#####", "↑ ← ← ? ←", "↑ ← ← ↑ ←", up-arrow, "إِلى الْأَعْلى | vers le haut | up"]
      - ["#R###", "#....", "####S", "#####", "↓ ? → → ↓", "↓ → → → ↓", right-arrow, "إِلى الْيَمينِ | vers la droite | right"]
      - ["#####", "S..##", "##.##", "##.R#", "← ↑ ? ← ←", "← ↑ ↑ ← ←", up-arrow, "إِلى الْأَعْلى | vers le haut | up"]
  longBugs:
    columns: [row1, row2, row3, row4, code, program, position, icon, direction]
    rows:
      - ["#####", "#R.##", "##.##", "##..S", "→ ↓ ↓ → ←", "→ ↓ ↓ → →", 5, right-arrow, "إِلى الْيَمينِ | vers la droite | right"]
      - ["#####", "...##", ".#S##", "R####", "↑ → → → ↓", "↑ ↑ → → ↓", 2, up-arrow, "إِلى الْأَعْلى | vers le haut | up"]
      - ["##..R", "##.##", "S..##", "#####", "← ← ↓ ↓ ← ↓", "← ← ↓ ↓ ← ←", 6, left-arrow, "إِلى الْيَسارِ | vers la gauche | left"]
      - ["R#S##", ".#.##", "...##", "#####", "↓ ↓ → → ↑ →", "↓ ↓ → → ↑ ↑", 6, up-arrow, "إِلى الْأَعْلى | vers le haut | up"]
      - ["#####", "##..S", "##.##", "R..##", "→ → ↑ ↑ → ←", "→ → ↑ ↑ → →", 6, right-arrow, "إِلى الْيَمينِ | vers la droite | right"]
      - ["#####", "#....", "#.##R", "#S###", "↑ ← ← ↓ ↓ ↓", "↑ ← ← ← ↓ ↓", 4, left-arrow, "إِلى الْيَسارِ | vers la gauche | left"]
      - ["###R#", "#...#", "S.###", "#####", "↑ ← ← ↓ ←", "↓ ← ← ↓ ←", 1, down-arrow, "إِلى الْأَسْفَلِ | vers le bas | down"]
      - ["#####", "#...#", "#.#S#", "R.###", "→ ↑ ↑ ↓ → ↓", "→ ↑ ↑ → → ↓", 4, right-arrow, "إِلى الْيَمينِ | vers la droite | right"]
items:
  - table: tasks
    difficulty: 1
    prompt: "هَذا بَرْنامَجٌ {task}. ما الْخُطْوَةُ الْخاطِئَةُ؟ | Voici un programme {task}. Quelle étape est fausse ? | Here is a program {task}. Which step is wrong?"
    answer: "{wrong}"
    distractors: ["{right1}", "{right2}"]
    hint: "{clue}"
    explanation: "{fact}"
    picture: "{icon}"
  - table: shortGaps
    difficulty: "{difficulty1}"
    prompt: "أَيُّ سَهْمٍ يَنْقُصُ لِبُلوغِ النَّجْمَةِ؟ | Quelle flèche manque pour atteindre l’étoile ? | Which arrow is missing to reach the star?"
    answer: ":{icon}: {direction}"
    distractors: 2
    hint: "أَتْبَعُ الْبَرْنامَجَ حَتّى الْفَراغِ، ثُمَّ أَبْحَثُ عَنِ الْخانَةِ الْبَيْضاءِ التّالِيَةِ. | Suis le programme jusqu’au trou, puis cherche la case blanche suivante. | Follow the program to the gap, then find the next white square."
    explanation: "الْبَرْنامَجُ الْكامِلُ: ${program}$. | Le programme complet est ${program}$. | The full program is ${program}$."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
    leftToRightOptions: true
  - table: shortBugs
    difficulty: "{difficulty1}"
    prompt: "يَجِبُ بُلوغُ النَّجْمَةِ عَبْرَ الْخاناتِ الْبَيْضاءِ. ما رَقْمُ السَّهْمِ الْخاطِئِ؟ | Il faut atteindre l’étoile par les cases blanches. Quel est le numéro de la flèche fausse ? | The robot must reach the star on white squares. Which arrow number is wrong?"
    number: "{position}"
    hint: "أَتْبَعُ الْأَسْهُمَ مِنَ الْيَسارِ، وَأَتَوَقَّفُ حينَ أَتْرُكُ الطَّريقَ إِلى النَّجْمَةِ. | Suis les flèches depuis la gauche. Arrête-toi quand tu ne vas plus vers l’étoile. | Follow the arrows in order. Stop when you leave the way to the star."
    explanation: "السَّهْمُ {position} يَجِبُ أَنْ يُشيرَ {direction}: ${program}$. | La flèche {position} doit pointer {direction} : ${program}$. | Arrow {position} should point {direction}: ${program}$."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
  - table: swaps
    difficulty: "{difficulty1}"
    prompt: "{task} أُصَحِّحُ التَّرْتيبَ. | {task} Corrige l’ordre. | {task} Fix the order."
    sequence: ["{step1}", "{step2}", "{step3}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: longGaps
    difficulty: 4
    prompt: "أَيُّ سَهْمٍ يَنْقُصُ لِبُلوغِ النَّجْمَةِ؟ | Quelle flèche manque pour atteindre l’étoile ? | Which arrow is missing to reach the star?"
    answer: ":{icon}: {direction}"
    distractors: 2
    hint: "أَتْبَعُ الْبَرْنامَجَ حَتّى الْفَراغِ، ثُمَّ أَبْحَثُ عَنِ الْخانَةِ الْبَيْضاءِ التّالِيَةِ. | Suis le programme jusqu’au trou, puis cherche la case blanche suivante. | Follow the program to the gap, then find the next white square."
    explanation: "الْبَرْنامَجُ الْكامِلُ: ${program}$. | Le programme complet est ${program}$. | The full program is ${program}$."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
    leftToRightOptions: true
  - table: longBugs
    rows: [1, 4]
    difficulty: 5
    prompt: "يَجِبُ بُلوغُ النَّجْمَةِ عَبْرَ الْخاناتِ الْبَيْضاءِ. ما رَقْمُ السَّهْمِ الْخاطِئِ؟ | Il faut atteindre l’étoile par les cases blanches. Quel est le numéro de la flèche fausse ? | The robot must reach the star on white squares. Which arrow number is wrong?"
    number: "{position}"
    hint: "أَتْبَعُ الْأَسْهُمَ مِنَ الْيَسارِ، وَأَتَوَقَّفُ حينَ أَتْرُكُ الطَّريقَ إِلى النَّجْمَةِ. | Suis les flèches depuis la gauche. Arrête-toi quand tu ne vas plus vers l’étoile. | Follow the arrows in order. Stop when you leave the way to the star."
    explanation: "السَّهْمُ {position} يَجِبُ أَنْ يُشيرَ {direction}: ${program}$. | La flèche {position} doit pointer {direction} : ${program}$. | Arrow {position} should point {direction}: ${program}$."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
  - table: longBugs
    rows: [5, 8]
    difficulty: 5
    prompt: "سَهْمٌ واحِدٌ خاطِئٌ. بِأَيِّ سَهْمٍ أُعَوِّضُهُ لِأَبْلُغَ النَّجْمَةَ عَبْرَ الْخاناتِ الْبَيْضاءِ؟ | Une flèche est fausse. Par laquelle la remplacer pour atteindre l’étoile par les cases blanches ? | One arrow is wrong. What should replace it to reach the star on white squares?"
    answer: ":{icon}: {direction}"
    distractors: 2
    hint: "أَتْبَعُ الْأَسْهُمَ مِنَ الْيَسارِ، وَأَتَوَقَّفُ حينَ أَتْرُكُ الطَّريقَ إِلى النَّجْمَةِ. | Suis les flèches depuis la gauche. Arrête-toi quand tu ne vas plus vers l’étoile. | Follow the arrows in order. Stop when you leave the way to the star."
    explanation: "السَّهْمُ {position} يَجِبُ أَنْ يُشيرَ {direction}: ${program}$. | La flèche {position} doit pointer {direction} : ${program}$. | Arrow {position} should point {direction}: ${program}$."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
    leftToRightOptions: true
