order: 1
title: "أَتْبَعُ بَرْنامَجاً | Suivre un programme | Following a program"
remedial: coding-1-arrows-on-a-grid
explanation: "الْبَرْنامَجُ قائِمَةُ تَعْليماتٍ. يُنَفِّذُها الرّوبوتُ بِالتَّرْتيبِ، مِنَ الْيَسارِ إِلى الْيَمينِ، وَكُلُّ سَهْمٍ خانَةٌ واحِدَةٌ. | Un programme est une liste d’instructions. Le robot les exécute dans l’ordre, de gauche à droite. Chaque flèche vaut une case. | A program is a list of instructions. The robot runs them in order, from left to right. Each arrow is one square."
example: "الْبَرْنامَجُ $→ → ↓$ يَعْني: خانَتانِ إِلى الْيَمينِ، ثُمَّ خانَةٌ إِلى الْأَسْفَلِ. | Le programme $→ → ↓$ veut dire : deux cases à droite, puis une case en bas. | The program $→ → ↓$ means two squares right, then one square down."
picture: robot
tables:
  shortTrips:
    columns: [row1, row2, row3, row4, code, program, icon, fruit]
    rows:
      - [".....", ".....", "...A.", ".R.CB", "→ →", "→ →", carrot, "الْجَزَرَةُ | la carotte | the carrot"]
      - ["RB...", ".CA..", ".....", ".....", "↓ →", "↓ →", carrot, "الْجَزَرَةُ | la carotte | the carrot"]
      - ["BCA..", "..R..", ".....", ".....", "← ↑", "← ↑", carrot, "الْجَزَرَةُ | la carotte | the carrot"]
      - [".....", ".BC..", ".A...", "R....", "↑ ↑ →", "↑ ↑ →", banana, "الْمَوْزَةُ | la banane | the banana"]
      - ["...R.", "BAC..", ".....", ".....", "← ← ↓", "← ← ↓", red-apple, "التُّفّاحَةُ | la pomme | the apple"]
  readings:
    columns: [code, position, icon, direction, difficulty1]
    rows:
      - ["→ ↓ ←", 1, right-arrow, "إِلى الْيَمينِ | vers la droite | right", 1]
      - ["↑ → ↓", 2, right-arrow, "إِلى الْيَمينِ | vers la droite | right", 1]
      - ["↓ ↓ ← ↑", 3, left-arrow, "إِلى الْيَسارِ | vers la gauche | left", 1]
      - ["→ → ↑ ↑ → ↓", 6, down-arrow, "إِلى الْأَسْفَلِ | vers le bas | down", 2]
      - ["← ↑ ← ↓ ↓", 2, up-arrow, "إِلى الْأَعْلى | vers le haut | up", 2]
  routes:
    columns: [row1, row2, row3, row4, program, wrong1, wrong2, difficulty1]
    rows:
      - ["....X", "....S", "..R..", "..X..", "→ → ↑", "→ → ↓", "→ ↑ ↑", 2]
      - [".....", ".....", "X.RX.", "S....", "↓ ← ←", "↓ ↓ ←", "↓ ← ↑", 2]
      - [".....", ".....", ".R.S.", ".X.X.", "↑ → → ↓", "↑ → → ↑", "↓ → → ↓", 2]
      - ["....X", "..X.R", ".....", "..S..", "← ↓ ↓ ←", "← ↓ ← ←", "← ← ↓ ←", 2]
      - ["..X..", "...S.", ".....", "R.X..", "→ ↑ ↑ → →", "← ↑ ↑ → →", "→ ↑ ↑ ↑ →", 3]
  mazes:
    columns: [row1, row2, row3, row4, program, steps, icon1, move1, icon2, move2, icon3, move3]
    rows:
      - - "#R..#"
        - "###.#"
        - "###.S"
        - "#####"
        - "→ → ↓ ↓ →"
        - 5
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
        - down-arrow
        - "إِلى الْأَسْفَلِ | vers le bas | down"
      - - "#####"
        - "....#"
        - "S##.#"
        - "###R#"
        - "↑ ↑ ← ← ← ↓"
        - 6
        - up-arrow
        - "إِلى الْأَعْلى | vers le haut | up"
        - up-arrow
        - "إِلى الْأَعْلى | vers le haut | up"
        - left-arrow
        - "إِلى الْيَسارِ | vers la gauche | left"
      - - "R####"
        - "...##"
        - "##..S"
        - "#####"
        - "↓ → → ↓ → →"
        - 6
        - down-arrow
        - "إِلى الْأَسْفَلِ | vers le bas | down"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
  tracks:
    columns: [start, code, end, trace, difficulty1]
    rows:
      - [2, "→ → →", 5, "2, 3, 4, 5", 3]
      - [6, "← ←", 4, "6, 5, 4", 4]
      - [3, "→ → ←", 4, "3, 4, 5, 4", 4]
      - [5, "← ← ← →", 3, "5, 4, 3, 2, 3", 4]
      - [1, "→ → → ← → →", 5, "1, 2, 3, 4, 3, 4, 5", 4]
  turns:
    columns: [row1, row2, row3, row4, first, second, third, icon1, move1, icon2, move2, icon3, move3, difficulty1]
    rows:
      - - "R..##"
        - "##.##"
        - "##.##"
        - "#S.##"
        - "→ →"
        - "↓ ↓ ↓"
        - "←"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
        - down-arrow
        - "إِلى الْأَسْفَلِ | vers le bas | down"
        - left-arrow
        - "إِلى الْيَسارِ | vers la gauche | left"
        - 4
      - - "#####"
        - "#...."
        - "#.##S"
        - "#R###"
        - "↑ ↑"
        - "→ → →"
        - "↓"
        - up-arrow
        - "إِلى الْأَعْلى | vers le haut | up"
        - right-arrow
        - "إِلى الْيَمينِ | vers la droite | right"
        - down-arrow
        - "إِلى الْأَسْفَلِ | vers le bas | down"
        - 5
      - - "####R"
        - "####."
        - "##S#."
        - "##..."
        - "↓ ↓ ↓"
        - "← ←"
        - "↑"
        - down-arrow
        - "إِلى الْأَسْفَلِ | vers le bas | down"
        - left-arrow
        - "إِلى الْيَسارِ | vers la gauche | left"
        - up-arrow
        - "إِلى الْأَعْلى | vers le haut | up"
        - 5
  longTrips:
    columns: [row1, row2, row3, row4, code, program, icon, fruit]
    rows:
      - ["R....", ".B...", "AC...", ".....", "→ → ↓ ↓ ←", "→ → ↓ ↓ ←", carrot, "الْجَزَرَةُ | la carotte | the carrot"]
      - ["...B.", "...AC", ".....", "R....", "↑ → ↑ → →", "↑ → ↑ → →", red-apple, "التُّفّاحَةُ | la pomme | the apple"]
      - ["...A.", "...CB", ".....", "....R", "← ← ↑ ↑ →", "← ← ↑ ↑ →", carrot, "الْجَزَرَةُ | la carotte | the carrot"]
      - ["....C", "....A", ".R..B", ".....", "↓ → → ↑ ↑ →", "↓ → → ↑ ↑ →", red-apple, "التُّفّاحَةُ | la pomme | the apple"]
      - [".....", "C....", "B....", "A..R.", "↑ ↑ ← ← ↓ ←", "↑ ↑ ← ← ↓ ←", banana, "الْمَوْزَةُ | la banane | the banana"]
      - [".....", ".R...", ".B...", "CA...", "→ ↓ → ↓ ← ←", "→ ↓ → ↓ ← ←", red-apple, "التُّفّاحَةُ | la pomme | the apple"]
items:
  - table: shortTrips
    difficulty: 1
    prompt: "يَتْبَعُ الرّوبوتُ الْبَرْنامَجَ. أَيْنَ يَتَوَقَّفُ؟ | Le robot suit le programme. Où s’arrête-t-il ? | The robot follows the program. Where does it stop?"
    answer: ":{icon}: {fruit}"
    distractors: 2
    hint: "أَضَعُ إِصْبَعي عَلى الرّوبوتِ، وَأُحَرِّكُهُ خانَةً لِكُلِّ سَهْمٍ. | Pose ton doigt sur le robot et avance d’une case par flèche. | Put a finger on the robot and move one square per arrow."
    explanation: "في نِهايَةِ الطَّريقِ ${program}$ توجَدُ {fruit}. | Au bout du trajet ${program}$, il y a {fruit}. | At the end of the path ${program}$ is {fruit}."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
  - table: readings
    difficulty: "{difficulty1}"
    prompt: "إِلى أَيْنَ يَتَحَرَّكُ الرّوبوتُ في التَّعْليمَةِ رَقْمِ {position}؟ | Où va le robot à l’instruction numéro {position} ? | Which way does the robot go at instruction number {position}?"
    answer: ":{icon}: {direction}"
    distractors: 2
    hint: "أَعُدُّ الْأَسْهُمَ مِنَ الْيَسارِ حَتّى {position}. | Compte les flèches depuis la gauche jusqu’à {position}. | Count the arrows from the first one up to {position}."
    explanation: "السَّهْمُ رَقْمُ {position} يُشيرُ {direction}. | La flèche numéro {position} pointe {direction}. | Arrow number {position} points {direction}."
    code: "{code}"
    leftToRightOptions: true
  - table: routes
    difficulty: "{difficulty1}"
    prompt: "أَيُّ بَرْنامَجٍ يوصِلُ إِلى النَّجْمَةِ دونَ لَمْسِ صَخْرَةٍ؟ | Quel programme mène à l’étoile sans toucher de rocher ? | Which program reaches the star without hitting a rock?"
    answer: "{program}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أُجَرِّبُ كُلَّ بَرْنامَجٍ بِإِصْبَعي، سَهْماً سَهْماً. | Essaie chaque programme avec ton doigt, flèche par flèche. | Try each program with your finger, arrow by arrow."
    explanation: "الْبَرْنامَجُ ${program}$ وَحْدَهُ يَنْتَهي عِنْدَ النَّجْمَةِ. | Seul ${program}$ se termine sur l’étoile. | Only ${program}$ ends on the star."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    leftToRightOptions: true
  - table: mazes
    difficulty: 3
    prompt: "كَمْ سَهْماً يَلْزَمُ لِبُلوغِ النَّجْمَةِ عَبْرَ الْخاناتِ الْبَيْضاءِ؟ | Combien de flèches faut-il pour atteindre l’étoile par les cases blanches ? | How many arrows are needed to reach the star on white squares?"
    number: "{steps}"
    hint: "أَبْدَأُ {move1}، وَلا أَعُدُّ خانَةَ الْبِدايَةِ. | Pars {move1}, sans compter la case de départ. | Start by going {move1}. Do not count the start square."
    explanation: "الْبَرْنامَجُ هُوَ ${program}$. | Le programme est ${program}$. | The program is ${program}$."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
  - table: tracks
    difficulty: "{difficulty1}"
    prompt: "الرّوبوتُ في الْخانَةِ {start}. في أَيِّ خانَةٍ يَتَوَقَّفُ؟ | Le robot est sur la case {start}. Sur quelle case s’arrête-t-il ? | The robot is on square {start}. Which square does it stop on?"
    number: "{end}"
    hint: "أَضَعُ إِصْبَعي عَلى {start} وَأَتْبَعُ الْأَسْهُمَ. | Pose ton doigt sur {start} et suis les flèches. | Put your finger on {start} and follow the arrows."
    explanation: "يَمُرُّ بِالْخاناتِ ${trace}$. | Il passe par les cases ${trace}$. | It goes through squares ${trace}$."
    picture: { type: grid, rows: ["1234567"] }
    code: "{code}"
  - table: turns
    difficulty: "{difficulty1}"
    prompt: "أُرَتِّبُ الْقِطَعَ لِيَصِلَ الرّوبوتُ إِلى النَّجْمَةِ عَبْرَ الْخاناتِ الْبَيْضاءِ. | Range les blocs pour mener le robot à l’étoile par les cases blanches. | Order the blocks to take the robot to the star on white squares."
    sequence: ["{first}", "{second}", "{third}"]
    hint: "أَيُّ خانَةٍ بَيْضاءَ تُجاوِرُ الرّوبوتَ؟ | Quelle case blanche touche le robot ? | Which white square is next to the robot?"
    explanation: "يَسيرُ {move1}، ثُمَّ {move2}، ثُمَّ {move3}. | Il va {move1}, puis {move2}, puis {move3}. | It goes {move1}, then {move2}, then {move3}."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    leftToRightOptions: true
  - table: longTrips
    difficulty: 5
    prompt: "يَتْبَعُ الرّوبوتُ الْبَرْنامَجَ. أَيْنَ يَتَوَقَّفُ؟ | Le robot suit le programme. Où s’arrête-t-il ? | The robot follows the program. Where does it stop?"
    answer: ":{icon}: {fruit}"
    distractors: 2
    hint: "أَضَعُ إِصْبَعي عَلى الرّوبوتِ، وَأُحَرِّكُهُ خانَةً لِكُلِّ سَهْمٍ. | Pose ton doigt sur le robot et avance d’une case par flèche. | Put a finger on the robot and move one square per arrow."
    explanation: "في نِهايَةِ الطَّريقِ ${program}$ توجَدُ {fruit}. | Au bout du trajet ${program}$, il y a {fruit}. | At the end of the path ${program}$ is {fruit}."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
