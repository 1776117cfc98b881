order: 3
title: "الإحداثيات والشخصيات | Coordonnées et lutins | Coordinates and sprites"
remedial: coding-5-variables
explanation: "يحدَّد موضع الشخصية على الشاشة بعددين: $x$ أفقيا ثم $y$ عموديا. هنا يزيد $x$ نحو اليمين، ويزيد $y$ نحو الأعلى. | La position d’un lutin (un personnage) est donnée par deux nombres : x à l’horizontale, puis y à la verticale. Ici, x augmente vers la droite et y vers le haut. | A sprite’s position is given by two numbers: x across, then y up. Here x grows to the right and y grows upwards."
example: "الشخصية في $(2 ; 1)$. أضيف 3 إلى $x$، فتتحرك يمينا إلى $(5 ; 1)$. | Le lutin est en $(2 ; 1)$. J’ajoute 3 à x : il va à droite, en $(5 ; 1)$. | A sprite is at $(2, 1)$. I add 3 to x, and it moves right to $(5, 1)$."
picture: video-game
tables:
  positions:
    columns: [row1, row2, row3, row4, "x", "y"]
    rows:
      - ["4.....", "3.....", "2.....", "1..R..", 3, 1]
      - ["4.....", "3.....", "2....R", "1.....", 5, 2]
      - ["4.R...", "3.....", "2.....", "1.....", 2, 4]
      - ["4.....", "3R....", "2.....", "1.....", 1, 3]
      - ["4.....", "3.....", "2...R.", "1.....", 4, 2]
      - ["4R....", "3.....", "2.....", "1.....", 1, 4]
      - ["4..R..", "3.....", "2.....", "1.....", 3, 4]
      - ["4.....", "3.....", "2.....", "1...R.", 4, 1]
  directions:
    columns: [code, icon, direction, axis, change]
    rows:
      - ["x = x + 1", right-arrow, "إلى اليمين | vers la droite | right", "x", "يزيد | augmente | increases"]
      - ["y = y + 1", up-arrow, "إلى الأعلى | vers le haut | up", "y", "يزيد | augmente | increases"]
      - ["x = x - 1", left-arrow, "إلى اليسار | vers la gauche | left", "x", "ينقص | diminue | decreases"]
      - ["y = y - 1", down-arrow, "إلى الأسفل | vers le bas | down", "y", "ينقص | diminue | decreases"]
  targets:
    columns: [row1, row2, row3, row4, "x", "y", icon, fruit, difficulty1]
    rows:
      - ["4.....", "3.A..C", "2..B..", "1.....", 2, 3, red-apple, "التفاحة | la pomme | the apple", 2]
      - ["4C....", "3.....", "2.....", "1...BA", 4, 1, banana, "الموزة | la banane | the banana", 2]
      - ["4.....", "3.....", "2C...B", "1.A...", 1, 2, carrot, "الجزرة | la carotte | the carrot", 3]
      - ["4.....", "3.A...", "2..B.C", "1.....", 3, 2, banana, "الموزة | la banane | the banana", 3]
  gaps:
    columns: [row1, row2, row3, row4, axis, start, end, gap, difficulty1]
    rows:
      - ["4.....", "3.....", "2R...S", "1.....", "x", 1, 5, 4, 3]
      - ["4..S..", "3.....", "2.....", "1..R..", "y", 1, 4, 3, 3]
      - ["4.....", "3....S", "2.....", "1.R...", "x", 2, 5, 3, 3]
      - ["4...S.", "3.....", "2R....", "1.....", "y", 2, 4, 2, 4]
  moves:
    columns: [code, "x", "y", wrongX, wrongY, sumX, sumY, difficulty1]
    rows:
      - ["x = 2\ny = 1\nx = x + 3\ny = y + 2", 5, 3, 4, 4, "2 + 3", "1 + 2", 4]
      - ["x = 6\ny = 4\ny = y + 5\nx = x - 2", 4, 9, 11, 2, "6 - 2", "4 + 5", 4]
      - ["x = 10\ny = 20\nx = x + 5\ny = y - 8", 15, 12, 2, 25, "10 + 5", "20 - 8", 4]
      - ["x = 8\ny = 7\nx = x + 4\ny = y - 3\nx = x - 1", 11, 4, 5, 10, "8 + 4 - 1", "7 - 3", 4]
      - ["x = 30\ny = 15\ny = y + 10\nx = x - 10\ny = y + 10", 20, 35, 50, 5, "30 - 10", "15 + 10 + 10", 5]
      - ["x = 5\ny = 9\ny = y - 2\nx = x + 6\ny = y - 2", 11, 5, 1, 15, "5 + 6", "9 - 2 - 2", 5]
  runs:
    columns: [start, step, count, end]
    rows:
      - [0, 10, 6, 60]
      - [20, 5, 8, 60]
      - [15, 12, 5, 75]
  edges:
    columns: [start, step, edge, count]
    rows:
      - [40, 20, 200, 8]
      - [10, 15, 100, 6]
items:
  - table: positions
    rows: [1, 2]
    difficulty: 1
    prompt: "أقرأ $x$ في الأسفل. ما قيمة $x$ للروبوت؟ | On lit x en bas. Quelle est la valeur de x pour le robot ? | Read x along the bottom. What is the robot’s x?"
    number: "{x}"
    hint: "أنزل بإصبعي من الروبوت إلى الأعداد. | Descends du robot jusqu’aux nombres. | Go down from the robot to the numbers."
    explanation: "الروبوت في العمود {x}. | Le robot est dans la colonne {x}. | The robot is in column {x}."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}", ".12345"], legend: { R: robot, S: star, A: red-apple, B: banana, C: carrot } }
  - table: positions
    rows: [3, 4]
    difficulty: 1
    prompt: "أقرأ $y$ على اليسار. ما قيمة $y$ للروبوت؟ | On lit y à gauche. Quelle est la valeur de y pour le robot ? | Read y on the left. What is the robot’s y?"
    number: "{y}"
    hint: "أتحرك بإصبعي من الروبوت نحو اليسار. | Va du robot vers la gauche. | Go left from the robot to the numbers."
    explanation: "الروبوت في السطر {y}. | Le robot est sur la ligne {y}. | The robot is in row {y}."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}", ".12345"], legend: { R: robot, S: star, A: red-apple, B: banana, C: carrot } }
  - table: directions
    difficulty: 1
    prompt: "إلى أين تتحرك الشخصية بهذا السطر؟ | Où va le lutin avec cette ligne ? | Which way does this line move the sprite?"
    answer: ":{icon}: {direction}"
    distractors: 3
    hint: "هل ${axis}$ أفقي أم عمودي؟ وهل يزيد أم ينقص؟ | {axis} est-il horizontal ou vertical ? Augmente-t-il ? | Is {axis} horizontal or vertical? Does it grow or shrink?"
    explanation: "{change} ${axis}$، فتتحرك {direction}. | {axis} {change} : le lutin va {direction}. | {axis} {change}, so the sprite moves {direction}."
    code: "{code}"
    leftToRightOptions: true
  - table: positions
    rows: [5, 8]
    difficulty: 2
    prompt: "ما إحداثيتا الروبوت $(x ; y)$؟ | Quelles sont les coordonnées $(x ; y)$ du robot ? | What are the robot’s coordinates $(x, y)$?"
    answer: "$({x} ; {y})$ | $({x} ; {y})$ | $({x}, {y})$"
    distractors: ["$({y} ; {x})$ | $({y} ; {x})$ | $({y}, {x})$", "$({x} ; {x})$ | $({x} ; {x})$ | $({x}, {x})$"]
    hint: "أقرأ العمود أولا ثم السطر. | Lis d’abord la colonne, puis la ligne. | Read the column first, then the row."
    explanation: "العمود {x} والسطر {y}، ونكتب $x$ أولا. | Colonne {x}, ligne {y} : on écrit x en premier. | Column {x}, row {y}, and x is written first."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}", ".12345"], legend: { R: robot, S: star, A: red-apple, B: banana, C: carrot } }
    leftToRightOptions: true
  - table: targets
    difficulty: "{difficulty1}"
    prompt: "ماذا يوجد في الموضع $({x} ; {y})$؟ | Qu’y a-t-il en $({x} ; {y})$ ? | What is at $({x}, {y})$?"
    answer: ":{icon}: {fruit}"
    distractors: 2
    hint: "أجد العمود {x} ثم أصعد. | Trouve la colonne {x}, puis monte. | Find column {x}, then go up."
    explanation: "عند تقاطع العمود {x} والسطر {y} توجد {fruit}. | À la colonne {x} et à la ligne {y}, il y a {fruit}. | At column {x} and row {y} is {fruit}."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}", ".12345"], legend: { R: robot, S: star, A: red-apple, B: banana, C: carrot } }
  - table: gaps
    difficulty: "{difficulty1}"
    prompt: "يجب أن يصل الروبوت إلى النجمة. كم نضيف إلى ${axis}$؟ | Le robot doit rejoindre l’étoile. Combien ajouter à {axis} ? | The robot must reach the star. How much do we add to {axis}?"
    number: "{gap}"
    hint: "أقارن قيمتي ${axis}$ للروبوت وللنجمة. | Compare le {axis} du robot et celui de l’étoile. | Compare the robot’s {axis} with the star’s."
    explanation: "${end} - {start} = {gap}$"
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}", ".12345"], legend: { R: robot, S: star, A: red-apple, B: banana, C: carrot } }
  - table: moves
    difficulty: "{difficulty1}"
    prompt: "أين الشخصية في نهاية البرنامج؟ | Où est le lutin à la fin du programme ? | Where is the sprite at the end of the program?"
    answer: "$({x} ; {y})$ | $({x} ; {y})$ | $({x}, {y})$"
    distractors: ["$({y} ; {x})$ | $({y} ; {x})$ | $({y}, {x})$", "$({wrongX} ; {wrongY})$ | $({wrongX} ; {wrongY})$ | $({wrongX}, {wrongY})$"]
    hint: "أتتبع $x$ وحده، ثم $y$ وحده. | Suis x tout seul, puis y tout seul. | Track x on its own, then y on its own."
    explanation: "$x = {sumX} = {x}$\n$y = {sumY} = {y}$"
    code: "{code}"
    leftToRightOptions: true
  - table: runs
    difficulty: 5
    prompt: "تبدأ الشخصية من $x = {start}$. نكرر {count} مرات: نضيف {step} إلى $x$. ما قيمة $x$ في النهاية؟ | Le lutin part de $x = {start}$. On répète {count} fois : ajouter {step} à x. Que vaut x à la fin ? | A sprite starts at $x = {start}$. We repeat {count} times: add {step} to x. What is x at the end?"
    number: "{end}"
    hint: "أحسب المسافة المقطوعة، ولا أنسى البداية. | Calcule le déplacement, sans oublier le départ. | Find the distance moved, and remember the start."
    explanation: "${start} + {count} × {step} = {end}$"
  - table: edges
    difficulty: 5
    prompt: "الكرة في $y = {start}$، وكل ضغطة تضيف {step} إلى $y$. كم ضغطة لبلوغ $y = {edge}$؟ | La balle est en $y = {start}$. Chaque appui ajoute {step} à y. Combien d’appuis pour atteindre $y = {edge}$ ? | A ball is at $y = {start}$. Each key press adds {step} to y. How many presses reach $y = {edge}$?"
    number: "{count}"
    hint: "أحسب أولا المسافة من {start} إلى {edge}. | Calcule d’abord la distance de {start} à {edge}. | First find the distance from {start} to {edge}."
    explanation: "$({edge} - {start}) ÷ {step} = {count}$"
    picture: soccer-ball
  - difficulty: 5
    prompt: "أرتب المواضع من أقصى اليسار إلى أقصى اليمين. | Range ces positions de la plus à gauche à la plus à droite. | Order these positions from furthest left to furthest right."
    sequence: ["$(1 ; 8)$ | $(1 ; 8)$ | $(1, 8)$", "$(3 ; 2)$ | $(3 ; 2)$ | $(3, 2)$", "$(6 ; 9)$ | $(6 ; 9)$ | $(6, 9)$", "$(7 ; 4)$ | $(7 ; 4)$ | $(7, 4)$"]
    hint: "أي العددين أفقي؟ | Quel nombre est horizontal ? | Which number is horizontal?"
    explanation: "نقارن قيم $x$ فقط: $1 < 3 < 6 < 7$. | On compare seulement les x : $1 < 3 < 6 < 7$. | We compare only the x values: $1 < 3 < 6 < 7$."
    leftToRightOptions: true
