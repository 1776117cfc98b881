order: 2
title: "الْأَسْهُمُ عَلى الشَّبَكَةِ | Les flèches sur la grille | Arrows on a grid"
explanation: "كُلُّ سَهْمٍ يُحَرِّكُ الرّوبوتَ خانَةً واحِدَةً. نَقْرَأُ الْأَسْهُمَ مِنَ الْيَسارِ إِلى الْيَمينِ. | Chaque flèche déplace le robot d’une case. On lit les flèches de gauche à droite. | Each arrow moves the robot one square. We read the arrows from left to right."
example: "النَّجْمَةُ عَلى بُعْدِ خانَتَيْنِ يَميناً: أُعْطي الرّوبوتَ سَهْمَيْنِ إِلى الْيَمينِ. | L’étoile est à deux cases à droite : je donne deux flèches vers la droite. | The star is two squares to the right, so I give two right arrows."
picture: robot
tables:
  lines:
    columns: [row1, row2, row3, row4, icon, direction, steps, program]
    rows:
      - [".RS..", ".....", ".....", ".....", right-arrow, "إِلى الْيَمينِ | vers la droite | right", 1, "→"]
      - ["...S.", "...R.", ".....", ".....", up-arrow, "إِلى الْأَعْلى | vers le haut | up", 1, "↑"]
      - [".....", ".....", "SR...", ".....", left-arrow, "إِلى الْيَسارِ | vers la gauche | left", 1, "←"]
      - [".....", ".R...", ".S...", ".....", down-arrow, "إِلى الْأَسْفَلِ | vers le bas | down", 1, "↓"]
      - [".....", "R..S.", ".....", ".....", right-arrow, "إِلى الْيَمينِ | vers la droite | right", 3, "→ → →"]
      - [".....", "...S.", ".....", "...R.", up-arrow, "إِلى الْأَعْلى | vers le haut | up", 2, "↑ ↑"]
      - [".....", ".....", ".....", "S...R", left-arrow, "إِلى الْيَسارِ | vers la gauche | left", 4, "← ← ← ←"]
      - ["...R.", ".....", ".....", "...S.", down-arrow, "إِلى الْأَسْفَلِ | vers le bas | down", 3, "↓ ↓ ↓"]
  distances:
    columns: [row1, row2, row3, row4, icon, direction, steps, program]
    rows:
      - [".....", ".....", ".....", ".R.S.", right-arrow, "إِلى الْيَمينِ | vers la droite | right", 2, "→ →"]
      - [".....", "....R", ".....", "....S", down-arrow, "إِلى الْأَسْفَلِ | vers le bas | down", 2, "↓ ↓"]
      - [".....", ".S..R", ".....", ".....", left-arrow, "إِلى الْيَسارِ | vers la gauche | left", 3, "← ← ←"]
      - ["..S..", ".....", ".....", "..R..", up-arrow, "إِلى الْأَعْلى | vers le haut | up", 3, "↑ ↑ ↑"]
      - [".....", "R...S", ".....", ".....", right-arrow, "إِلى الْيَمينِ | vers la droite | right", 4, "→ → → →"]
  trips:
    columns: [row1, row2, row3, row4, code, program, icon, fruit, difficulty1]
    rows:
      - [".....", ".....", "..B..", ".RCA.", "→", "→", carrot, "الْجَزَرَةُ | la carotte | the carrot", 2]
      - ["....R", "...CA", "....B", ".....", "↓", "↓", red-apple, "التُّفّاحَةُ | la pomme | the apple", 3]
      - [".....", "..A..", ".CB.R", ".....", "← ←", "← ←", banana, "الْمَوْزَةُ | la banane | the banana", 3]
      - ["....A", "...CB", ".....", "....R", "↑ ↑", "↑ ↑", banana, "الْمَوْزَةُ | la banane | the banana", 3]
      - [".....", ".....", "..R..", "..CAB", "→ ↓", "→ ↓", red-apple, "التُّفّاحَةُ | la pomme | the apple", 3]
      - [".....", "..BC.", "...AR", ".....", "↑ ←", "↑ ←", carrot, "الْجَزَرَةُ | la carotte | the carrot", 3]
  mazes:
    columns: [row1, row2, row3, row4, program, steps, icon1, move1, icon2, move2, icon3, move3]
    rows:
      - - "#####"
        - "#####"
        - "#R.##"
        - "##.S#"
        - "→ ↓ →"
        - 3
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
        - down-arrow
        - "إِلى الْأَسْفَلِ | vers le bas | down"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
      - - "..S##"
        - "R####"
        - "#####"
        - "#####"
        - "↑ → →"
        - 3
        - up-arrow
        - "إِلى الْأَعْلى | vers le haut | up"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
      - - "..R##"
        - ".####"
        - "S####"
        - "#####"
        - "← ← ↓ ↓"
        - 4
        - left-arrow
        - "إِلى الْيَسارِ | vers la gauche | left"
        - left-arrow
        - "إِلى الْيَسارِ | vers la gauche | left"
        - down-arrow
        - "إِلى الْأَسْفَلِ | vers le bas | down"
      - - "R####"
        - "...S#"
        - "#####"
        - "#####"
        - "↓ → → →"
        - 4
        - down-arrow
        - "إِلى الْأَسْفَلِ | vers le bas | down"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
      - - "##.S#"
        - "##.##"
        - "R..##"
        - "#####"
        - "→ → ↑ ↑ →"
        - 5
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
        - up-arrow
        - "إِلى الْأَعْلى | vers le haut | up"
  routes:
    columns: [row1, row2, row3, row4, program, wrong1, wrong2]
    rows:
      - [".S...", "R....", ".....", ".....", "→ ↑", "← ↑", "→ ↓"]
      - [".....", ".....", "..R..", ".S...", "↓ ←", "↑ ←", "↓ →"]
      - [".....", ".R...", "...S.", ".....", "→ → ↓", "→ ↓ ↓", "↓ → ↓"]
      - ["S....", ".....", ".R...", ".....", "↑ ↑ ←", "↑ ↑ ↑", "← ↑ ←"]
      - ["....R", ".....", "...S.", ".....", "← ↓ ↓", "← ↓ →", "← ← ↓"]
      - [".....", ".....", "....S", "..R..", "↑ → →", "↑ → ↑", "↑ ↑ →"]
      - ["S....", "..R..", ".....", ".....", "← ← ↑", "↑ ← ↑", "← ↑ ↑"]
      - [".....", "...R.", ".....", "....S", "↓ ↓ →", "↓ → →", "↓ ↓ ←"]
items:
  - table: lines
    difficulty: 1
    prompt: "أَيُّ سَهْمٍ يُقَرِّبُ الرّوبوتَ مِنَ النَّجْمَةِ؟ | Quelle flèche rapproche le robot de l’étoile ? | Which arrow takes the robot towards the star?"
    answer: ":{icon}: {direction}"
    distractors: 2
    hint: "أُحَرِّكُ إِصْبَعي مِنَ الرّوبوتِ إِلى النَّجْمَةِ. | Glisse ton doigt du robot à l’étoile. | Slide your finger from the robot to the star."
    explanation: "يَتَحَرَّكُ الرّوبوتُ {direction} لِيَصِلَ إِلى النَّجْمَةِ. | Le robot va {direction} pour atteindre l’étoile. | The robot goes {direction} to reach the star."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    hideOptionText: true
    leftToRightOptions: true
  - table: distances
    difficulty: 2
    prompt: "كَمْ خُطْوَةً يَحْتاجُ الرّوبوتُ لِيَصِلَ إِلى النَّجْمَةِ؟ | Combien de pas faut-il au robot pour atteindre l’étoile ? | How many steps does the robot need to reach the star?"
    number: "{steps}"
    hint: "أَعُدُّ {direction}، وَلا أَعُدُّ خانَةَ الرّوبوتِ. | Compte {direction}, sans la case du robot. | Count {direction}. Do not count the robot’s square."
    explanation: "كُلُّ خانَةٍ خُطْوَةٌ. عَدَدُ الْخُطُواتِ {direction}: {steps}. | Un pas par case : {steps} pas {direction}. | One step per square: {steps} steps {direction}."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
  - table: trips
    difficulty: "{difficulty1}"
    prompt: "يَتْبَعُ الرّوبوتُ الْبَرْنامَجَ. أَيْنَ يَتَوَقَّفُ؟ | Le robot suit le programme. Où s’arrête-t-il ? | The robot follows the program. Where does it stop?"
    answer: ":{icon}: {fruit}"
    distractors: 2
    hint: "أَضَعُ إِصْبَعي عَلى الرّوبوتِ، وَأُحَرِّكُهُ خانَةً لِكُلِّ سَهْمٍ. | Pose ton doigt sur le robot et avance d’une case par flèche. | Put a finger on the robot and move one square per arrow."
    explanation: "في نِهايَةِ الطَّريقِ توجَدُ {fruit}. | Au bout du trajet, il y a {fruit}. | At the end of the path is {fruit}."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
    hideOptionText: true
  - table: mazes
    difficulty: 4
    prompt: "يَمْشي الرّوبوتُ عَلى الْخاناتِ الْبَيْضاءِ. كَمْ خُطْوَةً إِلى النَّجْمَةِ؟ | Le robot marche sur les cases blanches. Combien de pas jusqu’à l’étoile ? | The robot walks on white squares. How many steps to the star?"
    number: "{steps}"
    hint: "أَبْدَأُ {move1}، وَأَعُدُّ كُلَّ خانَةٍ أَدْخُلُها. | Pars {move1} et compte chaque case où tu entres. | Start by going {move1} and count each square you enter."
    explanation: "الطَّريقُ هُوَ ${program}$، وَعَدَدُ أَسْهُمِهِ {steps}. | Le chemin ${program}$ a {steps} flèches. | The path ${program}$ has {steps} arrows."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
  - table: routes
    difficulty: 5
    prompt: "أَيُّ بَرْنامَجٍ يوصِلُ الرّوبوتَ إِلى النَّجْمَةِ؟ | Quel programme mène le robot à l’étoile ? | Which program takes the robot to the star?"
    answer: "{program}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أُجَرِّبُ كُلَّ بَرْنامَجٍ بِإِصْبَعي، سَهْماً سَهْماً. | Essaie chaque programme avec ton doigt, flèche par flèche. | Try each program with your finger, arrow by arrow."
    explanation: "الْبَرْنامَجُ ${program}$ وَحْدَهُ يَنْتَهي عِنْدَ النَّجْمَةِ. | Seul ${program}$ se termine sur l’étoile. | Only ${program}$ ends on the star."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    leftToRightOptions: true
