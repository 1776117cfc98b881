order: 1
title: "الحلقات المتداخلة | Les boucles imbriquées | Nested loops"
remedial: coding-4-drawing-with-loops
explanation: "يمكن أن نضع حلقة داخل حلقة. في كل دورة للحلقة الخارجية تُنفَّذ الحلقة الداخلية كاملة، فنضرب العددين. في بايثون يعني `for i in range(3)` «كرّر 3 مرات» الأسطر المزاحة تحته. | On peut mettre une boucle dans une boucle. À chaque tour de la boucle extérieure, la boucle intérieure s’exécute en entier : on multiplie. En Python, `for i in range(3)` répète 3 fois les lignes décalées en dessous. | A loop can go inside a loop. On each turn of the outer loop the inner loop runs in full, so we multiply. In Python, `for i in range(3)` repeats the indented lines below it 3 times."
example: "في $2 × (3 × (→) ↑)$ نحصل على $→ → → ↑ → → → ↑$: ستة أسهم إلى اليمين وسهمان إلى الأعلى. | $2 × (3 × (→) ↑)$ donne $→ → → ↑ → → → ↑$ : six flèches à droite et deux en haut. | $2 × (3 × (→) ↑)$ gives $→ → → ↑ → → → ↑$: six right arrows and two up arrows."
picture: repeat-button
tables:
  stories:
    columns: [icon, outer, inner, action, question, total]
    rows:
      - [seedling, 3, 4, "أغرس شتلة | planter un arbre | plant a tree", "كم شتلة تُغرس؟ | Combien d’arbres sont plantés ? | How many trees are planted?", 12]
      - [clapping-hands, 5, 3, "أصفق | applaudir | clap", "كم تصفيقة نسمع؟ | Combien de fois applaudit-on ? | How many claps are there?", 15]
      - [egg, 4, 6, "أعبّئ بيضة | ranger un œuf | pack an egg", "كم بيضة تُعبَّأ؟ | Combien d’œufs sont rangés ? | How many eggs are packed?", 24]
      - [blue-square, 7, 8, "أضع قطعة زليج | poser un zellige | lay a tile", "كم قطعة توضع؟ | Combien de zelliges sont posés ? | How many tiles are laid?", 56]
  expansions:
    columns: [code, program, wrong1, wrong2, unit, outer]
    rows:
      - ["2 × (2 × (→) ↑)", "→ → ↑ → → ↑", "→ → → → ↑", "→ ↑ → ↑", "→ → ↑", 2]
      - ["2 × (3 × (↓) →)", "↓ ↓ ↓ → ↓ ↓ ↓ →", "↓ ↓ ↓ ↓ ↓ ↓ →", "↓ → ↓ →", "↓ ↓ ↓ →", 2]
      - ["3 × (2 × (←) ↓)", "← ← ↓ ← ← ↓ ← ← ↓", "← ← ← ← ← ← ↓", "← ↓ ← ↓ ← ↓", "← ← ↓", 3]
      - ["2 × (3 × (↑) ←)", "↑ ↑ ↑ ← ↑ ↑ ↑ ←", "↑ ↑ ↑ ↑ ↑ ↑ ←", "↑ ← ↑ ←", "↑ ↑ ↑ ←", 2]
  tilings:
    columns: [row1, row2, row3, inner, total]
    rows:
      - ["#####", "#####", "#####", 5, 15]
      - ["#######", "#######", "#######", 7, 21]
      - ["####", "####", "####", 4, 12]
  trips:
    columns: [row1, row2, row3, row4, code, program, icon, fruit, difficulty1]
    rows:
      - [".....", "R...B", ".....", "...CA", "2 × (2 × (→) ↓)", "→ → ↓ → → ↓", red-apple, "التفاحة | la pomme | the apple", 2]
      - ["ABC..", ".....", "....R", ".....", "2 × (2 × (←) ↑)", "← ← ↑ ← ← ↑", red-apple, "التفاحة | la pomme | the apple", 2]
      - ["....C", "....B", "....A", "R....", "2 × (↑ 2 × (→))", "↑ → → ↑ → →", banana, "الموزة | la banane | the banana", 2]
      - ["....R", "B....", "A....", "C....", "2 × (↓ 2 × (←))", "↓ ← ← ↓ ← ←", red-apple, "التفاحة | la pomme | the apple", 3]
  steps:
    columns: [code, total, sum]
    rows:
      - ["3 × (4 × (→) ↑)", 15, "3 × (4 + 1) = 15"]
      - ["5 × (2 × (↓) → →)", 20, "5 × (2 + 2) = 20"]
      - ["2 × (3 × (→ ↑) →)", 14, "2 × (6 + 1) = 14"]
      - ["4 × (5 × (← ↓) ↓)", 44, "4 × (10 + 1) = 44"]
  shortcuts:
    columns: [program, code, wrong1, wrong2, unit, outer]
    rows:
      - ["→ → → → ↓ → → → → ↓", "2 × (4 × (→) ↓)", "4 × (2 × (→) ↓)", "2 × (4 × (→ ↓))", "→ → → → ↓", 2]
      - ["↑ ↑ → ↑ ↑ → ↑ ↑ →", "3 × (2 × (↑) →)", "2 × (3 × (↑) →)", "3 × (2 × (↑ →))", "↑ ↑ →", 3]
      - ["← ← ← ↑ ← ← ← ↑", "2 × (3 × (←) ↑)", "3 × (2 × (←) ↑)", "2 × (3 × (← ↑))", "← ← ← ↑", 2]
  missing:
    columns: [outer, total, inner]
    rows:
      - [4, 36, 9]
      - [6, 42, 7]
  programs:
    columns: [code, value, sum]
    rows:
      - ["n = 0\nfor i in range(2):\n    for j in range(3):\n        n = n + 1\nprint(n)", 6, "2 × 3 = 6"]
      - ["n = 0\nfor i in range(4):\n    for j in range(5):\n        n = n + 1\nprint(n)", 20, "4 × 5 = 20"]
      - ["n = 0\nfor i in range(3):\n    for j in range(3):\n        n = n + 2\nprint(n)", 18, "3 × 3 × 2 = 18"]
      - ["n = 10\nfor i in range(2):\n    for j in range(4):\n        n = n + 1\nprint(n)", 18, "10 + 2 × 4 = 18"]
      - ["n = 0\nfor i in range(3):\n    for j in range(2):\n        n = n + 1\n    n = n + 10\nprint(n)", 36, "3 × (2 + 10) = 36"]
      - ["n = 0\nfor i in range(2):\n    for j in range(5):\n        n = n + 2\n    n = n + 1\nprint(n)", 22, "2 × (5 × 2 + 1) = 22"]
      - ["n = 5\nfor i in range(4):\n    for j in range(2):\n        n = n + 3\nprint(n)", 29, "5 + 4 × 2 × 3 = 29"]
items:
  - table: stories
    difficulty: 1
    prompt: "{question}"
    number: "{total}"
    hint: "كل دورة خارجية تنفذ الفعل {inner} مرات. | Chaque tour extérieur fait l’action {inner} fois. | Each outer turn does the action {inner} times."
    explanation: "${outer} × {inner} = {total}$"
    passage: "أكرر {outer} مرات: (أكرر {inner} مرات: {action}). | Répéter {outer} fois : (répéter {inner} fois : {action}). | Repeat {outer} times: (repeat {inner} times: {action})."
    picture: "{icon}"
  - table: expansions
    difficulty: 1
    prompt: "ما الأسهم التي ينفذها هذا البرنامج؟ | Quelles flèches ce programme exécute-t-il ? | Which arrows does this program run?"
    answer: "{program}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أفك الحلقة الداخلية أولا. | Déplie d’abord la boucle intérieure. | Unfold the inner loop first."
    explanation: "الدورة الواحدة هي ${unit}$، وعدد الدورات {outer}. | Un tour donne ${unit}$, répété {outer} fois. | One turn gives ${unit}$, repeated {outer} times."
    code: "{code}"
    leftToRightOptions: true
  - table: tilings
    difficulty: 2
    prompt: "ما العدد الناقص لتلوين هذا المستطيل؟ | Quel nombre manque pour colorier ce rectangle ? | Which number is missing to colour this rectangle?"
    number: "{inner}"
    hint: "الحلقة الداخلية تلوّن سطرا واحدا. | La boucle intérieure colorie une ligne. | The inner loop colours one row."
    explanation: "في كل سطر {inner} خانات: $3 × {inner} = {total}$. | Chaque ligne a {inner} cases : $3 × {inner} = {total}$. | Each row has {inner} squares: $3 × {inner} = {total}$."
    passage: "أكرر 3 مرات: (أكرر ___ مرات: ألوّن خانة)، ثم أنتقل إلى السطر التالي في نهاية كل دورة. | Répéter 3 fois : (répéter ___ fois : colorier une case), avec un passage à la ligne après chaque tour. | Repeat 3 times: (repeat ___ times: colour a square), starting a new row after each turn."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}"] }
  - table: trips
    difficulty: "{difficulty1}"
    prompt: "أين يتوقف الروبوت؟ | Où le robot s’arrête-t-il ? | Where does the robot stop?"
    answer: ":{icon}: {fruit}"
    distractors: 2
    hint: "أكتب أسهم دورة خارجية واحدة، ثم أكررها. | Écris les flèches d’un tour extérieur, puis répète-les. | Write the arrows of one outer turn, then repeat them."
    explanation: "يسير هكذا: ${program}$، وهناك {fruit}. | Il fait ${program}$ et arrive sur {fruit}. | It goes ${program}$ and lands on {fruit}."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
  - table: steps
    difficulty: 3
    prompt: "كم خطوة يخطو الروبوت في المجموع؟ | Combien de pas le robot fait-il en tout ? | How many steps does the robot take in all?"
    number: "{total}"
    hint: "أعد خطوات دورة خارجية واحدة. | Compte les pas d’un seul tour extérieur. | Count the steps in one outer turn."
    explanation: "${sum}$"
    code: "{code}"
  - table: shortcuts
    difficulty: 4
    prompt: "أي برنامج يعطي هذه الأسهم نفسها؟ | Quel programme donne exactement ces flèches ? | Which program gives exactly these arrows?"
    answer: "{code}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أجد المجموعة المتكررة، ثم التكرار الذي بداخلها. | Trouve le groupe répété, puis la répétition à l’intérieur. | Find the repeated group, then the repeat inside it."
    explanation: "المجموعة ${unit}$، وعدد مراتها {outer}. | Le groupe ${unit}$ revient {outer} fois. | The group ${unit}$ comes {outer} times."
    code: "{program}"
    leftToRightOptions: true
  - table: missing
    difficulty: 4
    prompt: "نريد {total} نجمة في المجموع. ما العدد الناقص؟ | On veut {total} étoiles en tout. Quel nombre manque ? | We want {total} stars in all. Which number is missing?"
    number: "{inner}"
    hint: "أوزع {total} على الدورات الخارجية. | Partage {total} entre les tours extérieurs. | Share {total} between the outer turns."
    explanation: "${total} ÷ {outer} = {inner}$"
    passage: "أكرر {outer} مرات: (أكرر ___ مرات: أرسم نجمة). | Répéter {outer} fois : (répéter ___ fois : dessiner une étoile). | Repeat {outer} times: (repeat ___ times: draw a star)."
    picture: star
  - table: programs
    difficulty: 5
    prompt: "ما العدد الذي يعرضه البرنامج؟ | Quel nombre le programme affiche-t-il ? | What number does the program show?"
    number: "{value}"
    hint: "إزاحة السطر تبين حلقته. أحسب ما تضيفه دورة خارجية واحدة. | Le décalage d’une ligne indique sa boucle. Calcule ce qu’ajoute un tour extérieur. | A line’s indent shows its loop. Work out what one outer turn adds."
    explanation: "${sum}$"
    code: "{code}"
    runs: python
  - difficulty: 5
    prompt: "ما العدد الذي يعرضه البرنامج؟ | Quel nombre le programme affiche-t-il ? | What number does the program show?"
    number: 7
    hint: "هل الحلقة الثانية داخل الأولى؟ | La seconde boucle est-elle dans la première ? | Is the second loop inside the first?"
    explanation: "الحلقتان متتاليتان لا متداخلتان: $3 + 4 = 7$. | Les boucles se suivent sans être imbriquées : $3 + 4 = 7$. | The loops follow each other and are not nested: $3 + 4 = 7$."
    code: "n = 0\nfor i in range(3):\n    n = n + 1\nfor j in range(4):\n    n = n + 1\nprint(n)"
    runs: python
