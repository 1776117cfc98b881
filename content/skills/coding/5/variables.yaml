order: 1
title: "المتغيرات | Les variables | Variables"
remedial: coding-4-events-and-blocks
explanation: "المتغير علبة لها اسم وتحفظ قيمة واحدة. العلامة `=` تضع فيه قيمة جديدة مكان القديمة، و`print` تعرض قيمته. تُنفَّذ الأسطر من الأعلى إلى الأسفل. | Une variable est une boîte qui a un nom et garde une seule valeur. Le signe `=` y range une nouvelle valeur à la place de l’ancienne, et `print` l’affiche. Les lignes s’exécutent de haut en bas. | A variable is a named box that holds one value. The `=` sign puts a new value in place of the old one, and `print` shows it. Lines run from top to bottom."
example: "بعد `a = 3` ثم `a = a + 2`، تصير قيمة `a` هي 5. | Après `a = 3` puis `a = a + 2`, la variable `a` vaut 5. | After `a = 3` and then `a = a + 2`, the variable `a` holds 5."
picture: package
tables:
  reads:
    columns: [code, name, value]
    rows:
      - ["a = 7\nprint(a)", "a", 7]
      - ["a = 4\nb = 9\nprint(a)", "a", 4]
      - ["x = 12\ny = 5\nprint(y)", "y", 5]
      - ["a = 8\nb = 3\nc = 6\nprint(b)", "b", 3]
  stores:
    columns: [name, value, other]
    rows:
      - [score, 10, 1]
      - [age, 11, 0]
      - [points, 25, 52]
  changes:
    columns: [icon, game, name, wrong1, wrong2, nameCapitalized, difficulty1]
    rows:
      - - soccer-ball
        - "مباراة كرة | un match de football | a football match"
        - "عدد الأهداف | le nombre de buts | the number of goals"
        - "طول الملعب | la longueur du terrain | the length of the pitch"
        - "عدد الفرق | le nombre d’équipes | the number of teams"
        - "عدد الأهداف | Le nombre de buts | The number of goals"
        - 1
      - - racing-car
        - "سباق سيارات | une course de voitures | a car race"
        - "الوقت المنقضي | le temps écoulé | the time so far"
        - "طول الحلبة | la longueur du circuit | the length of the track"
        - "اسم اللعبة | le nom du jeu | the name of the game"
        - "الوقت المنقضي | Le temps écoulé | The time so far"
        - 2
  overwrites:
    columns: [code, value]
    rows:
      - ["a = 2\na = 9\nprint(a)", 9]
      - ["score = 15\nscore = 0\nprint(score)", 0]
      - ["x = 6\nx = 20\nx = 4\nprint(x)", 4]
  updates:
    columns: [code, value, sum, difficulty1]
    rows:
      - ["a = 5\nb = 3\nprint(a + b)", 8, "5 + 3 = 8", 2]
      - ["score = 10\nscore = score + 5\nprint(score)", 15, "10 + 5 = 15", 2]
      - ["points = 9\npoints = points - 2\nprint(points)", 7, "9 - 2 = 7", 3]
      - ["a = 20\nb = a - 6\nprint(b)", 14, "20 - 6 = 14", 3]
      - ["x = 7\nx = x + x\nprint(x)", 14, "7 + 7 = 14", 3]
  edits:
    columns: [goal, right, wrong1, wrong2, fact, difficulty1]
    rows:
      - - "يربح اللاعب 3 نقط إضافية. | Le joueur gagne 3 points de plus. | The player gains 3 more points."
        - "score = score + 3"
        - "score = 3"
        - "score = score - 3"
        - "نضيف 3 إلى القيمة القديمة. | On ajoute 3 à l’ancienne valeur. | We add 3 to the old value."
        - 3
      - - "يخسر اللاعب نقطة واحدة. | Le joueur perd un point. | The player loses one point."
        - "score = score - 1"
        - "score = 1 - score"
        - "score = 1"
        - "نطرح 1 من القيمة القديمة. | On enlève 1 à l’ancienne valeur. | We take 1 from the old value."
        - 3
      - - "تعود النتيجة إلى الصفر. | Le score revient à zéro. | The score goes back to zero."
        - "score = 0"
        - "score = score - 0"
        - "score = score + 0"
        - "نعوض القيمة القديمة بالصفر. | On remplace l’ancienne valeur par zéro. | We replace the old value with zero."
        - 4
      - - "تتضاعف النتيجة. | Le score double. | The score doubles."
        - "score = score + score"
        - "score = score + 2"
        - "score = 2"
        - "الضعف هو القيمة مضافة إلى نفسها. | Doubler, c’est ajouter la valeur à elle-même. | Doubling adds the value to itself."
        - 4
  builds:
    columns: [first, second, third, value]
    rows:
      - ["a = 4", "b = a + 6", "print(b)", 10]
      - ["x = 9", "x = x - 2", "print(x)", 7]
      - ["n = 8", "total = n + n", "print(total)", 16]
  traces:
    columns: [code, value, steps]
    rows:
      - ["score = 0\nscore = score + 10\nscore = score - 3\nprint(score)", 7, "score: 0, 10, 7"]
      - ["a = 2\na = a + a\na = a + a\nprint(a)", 8, "a: 2, 4, 8"]
      - ["a = 5\nb = a\na = 9\nprint(b)", 5, "a = 9, b = 5"]
      - ["x = 8\ny = 3\nx = x + y\nprint(x + y)", 14, "x = 11, y = 3"]
      - ["a = 10\nb = a + 5\na = 1\nprint(a + b)", 16, "a = 1, b = 15"]
      - ["score = 6\nbonus = 4\nscore = score + bonus\nscore = score + bonus\nprint(score)", 14, "score: 6, 10, 14"]
      - ["a = 3\nb = 7\na = b\nb = a\nprint(a + b)", 14, "a = 7, b = 7"]
      - ["x = 12\ny = x - 4\nx = x - y\nprint(x)", 4, "y = 8, x = 4"]
items:
  - table: reads
    difficulty: 1
    prompt: "ما العدد الذي يعرضه البرنامج؟ | Quel nombre le programme affiche-t-il ? | What number does the program show?"
    number: "{value}"
    hint: "أبحث عن السطر الذي يملأ `{name}`. | Cherche la ligne qui remplit `{name}`. | Find the line that fills `{name}`."
    explanation: "يعرض `print` قيمة `{name}`، وهي {value}. | `print` affiche la valeur de `{name}` : {value}. | `print` shows the value of `{name}`, which is {value}."
    code: "{code}"
    runs: python
  - table: stores
    difficulty: 1
    prompt: "أي سطر يضع {value} في المتغير `{name}`؟ | Quelle ligne range {value} dans la variable `{name}` ? | Which line puts {value} in the variable `{name}`?"
    answer: "`{name} = {value}`"
    distractors: ["`{value} = {name}`", "`{name} + {value}`"]
    hint: "اسم المتغير يُكتب أولا، على اليسار. | Le nom de la variable s’écrit en premier. | The variable’s name is written first."
    explanation: "الاسم على يسار `=`، والقيمة على يمينها. | Le nom est à gauche de `=`, la valeur à droite. | The name goes left of `=` and the value goes right."
    leftToRightOptions: true
  - table: changes
    difficulty: "{difficulty1}"
    prompt: "أبرمج {game}. أي قيمة تتغير أثناء اللعب وتحتاج إلى متغير؟ | Je programme {game}. Quelle valeur change pendant la partie et demande une variable ? | I am coding {game}. Which value changes during play and needs a variable?"
    answer: "{name}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أقارن بداية اللعب بنهايته. | Compare le début et la fin de la partie. | Compare the start and the end of the game."
    explanation: "يتغير {name}، فنحفظه في متغير ونحدّثه. | {nameCapitalized} change : on le garde dans une variable. | {nameCapitalized} changes, so we keep it in a variable."
    picture: "{icon}"
  - table: overwrites
    difficulty: 2
    prompt: "ما العدد الذي يعرضه البرنامج؟ | Quel nombre le programme affiche-t-il ? | What number does the program show?"
    number: "{value}"
    hint: "العلبة لا تحفظ إلا قيمة واحدة. | La boîte ne garde qu’une valeur. | The box holds only one value."
    explanation: "كل قيمة جديدة تمحو السابقة، فتبقى {value}. | Chaque nouvelle valeur efface l’ancienne : il reste {value}. | Each new value replaces the last, leaving {value}."
    code: "{code}"
    runs: python
  - table: updates
    difficulty: "{difficulty1}"
    prompt: "ما العدد الذي يعرضه البرنامج؟ | Quel nombre le programme affiche-t-il ? | What number does the program show?"
    number: "{value}"
    hint: "أعوض كل اسم في الحساب بقيمته الحالية. | Dans le calcul, remplace chaque nom par sa valeur actuelle. | In the calculation, replace each name with its current value."
    explanation: "نعوض بالقيم: ${sum}$. | Avec les valeurs : ${sum}$. | With the values filled in: ${sum}$."
    code: "{code}"
    runs: python
  - table: edits
    difficulty: "{difficulty1}"
    prompt: "{goal} أي سطر يناسب؟ | {goal} Quelle ligne convient ? | {goal} Which line does that?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "أجرب كل سطر بنتيجة قيمتها 10. | Essaie chaque ligne avec un score de 10. | Try each line with a score of 10."
    explanation: "{fact}"
    leftToRightOptions: true
  - table: builds
    difficulty: 4
    prompt: "أرتب الأسطر ليعرض البرنامج {value}. | Range les lignes pour que le programme affiche {value}. | Order the lines so that the program shows {value}."
    sequence: ["`{first}`", "`{second}`", "`{third}`"]
    hint: "يجب ملء المتغير قبل استعماله. | Il faut remplir une variable avant de l’utiliser. | A variable must be filled before it is used."
    explanation: "نبدأ بـ`{first}`، ثم نحسب، ثم نعرض. | On commence par `{first}`, puis on calcule et on affiche. | Start with `{first}`, then calculate, then show."
    leftToRightOptions: true
  - table: traces
    difficulty: 5
    prompt: "ما العدد الذي يعرضه البرنامج؟ | Quel nombre le programme affiche-t-il ? | What number does the program show?"
    number: "{value}"
    hint: "أكتب القيم بعد كل سطر. لا يتغير إلا المتغير الذي على يسار `=`. | Note les valeurs après chaque ligne. Seule la variable à gauche de `=` change. | Write the values after each line. Only the variable left of `=` changes."
    explanation: "بالتتبع نجد `{steps}`، فيعرض {value}. | En suivant les lignes, on trouve `{steps}`. Il affiche {value}. | Tracing gives `{steps}`, so it shows {value}."
    code: "{code}"
    runs: python
