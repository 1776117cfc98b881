order: 3
title: "تصحيح الأخطاء | Le débogage | Debugging"
remedial: coding-2-find-the-wrong-step
explanation: "الخلل يجعل البرنامج يفعل غير ما نريد. أقارن النتيجة المنتظرة بالنتيجة الفعلية، وأتتبع الأسطر حتى أجد السبب. ثم أغيّر شيئا واحدا وأجرب من جديد. | Un bug fait faire au programme autre chose que prévu. Je compare le résultat attendu au résultat obtenu, et je suis les lignes pour trouver la cause. Je change une seule chose, puis je teste de nouveau. | A bug makes a program do something we did not intend. I compare the expected result with the actual one and trace the lines to find the cause. I change one thing, then test again."
example: "أريد مجموع 5 و3 فأحصل على 2. السبب هو `a - b` بدل `a + b`. | Je veux la somme de 5 et 3, mais j’obtiens 2. La cause : `a - b` au lieu de `a + b`. | I want the sum of 5 and 3 but get 2. The cause is `a - b` instead of `a + b`."
picture: lady-beetle
tables:
  bugs:
    columns: [row1, row2, row3, row4, code, program, position, icon, direction]
    rows:
      - ["#####", "R..##", "##.##", "##S##", "→ ← ↓ ↓", "→ → ↓ ↓", 2, right-arrow, "إلى اليمين | vers la droite | right"]
      - ["#####", "S####", "...##", "##R##", "↑ ← ↑ ↑", "↑ ← ← ↑", 3, left-arrow, "إلى اليسار | vers la gauche | left"]
      - ["#####", "#R###", "#...#", "###.S", "↓ → → ↓ ↓", "↓ → → ↓ →", 5, right-arrow, "إلى اليمين | vers la droite | right"]
      - ["#S..#", "###.#", "###.R", "#####", "← ↑ ↑ ← ↓", "← ↑ ↑ ← ←", 5, left-arrow, "إلى اليسار | vers la gauche | left"]
      - ["#####", "##..S", "##.##", "R..##", "→ → ↑ ← → →", "→ → ↑ ↑ → →", 4, up-arrow, "إلى الأعلى | vers le haut | up"]
      - ["#####", "#S#R#", "#.#.#", "#...#", "↓ ↓ ← ← ↑ →", "↓ ↓ ← ← ↑ ↑", 6, up-arrow, "إلى الأعلى | vers le haut | up"]
  loops:
    columns: [row1, row2, row3, row4, code, program, total, given, difficulty1]
    rows:
      - [".....", "R...S", ".....", ".....", "5 × (→)", "→ → → →", 4, 5, 1]
      - ["R....", ".....", ".....", "...S.", "2 × (→ ↓)", "→ ↓ → ↓ → ↓", 3, 2, 1]
      - [".....", "..S..", ".....", "....R", "4 × (← ↑)", "← ↑ ← ↑", 2, 4, 2]
      - [".....", "....S", ".....", "R....", "3 × (→ → ↑)", "→ → ↑ → → ↑", 2, 3, 2]
  actuals:
    columns: [code, expected, value, fact]
    rows:
      - ["a = 10\nb = 4\nprint(a - b)", 14, 6, "كُتب `-` بدل `+`. | On a écrit `-` au lieu de `+`. | It has `-` instead of `+`."]
      - - "score = 20\nscore = 5\nprint(score)"
        - 25
        - 5
        - "السطر الثاني يعوض القيمة ولا يضيف إليها. | La deuxième ligne remplace au lieu d’ajouter. | The second line replaces instead of adding."
      - ["a = 8\nprint(a)\na = a + 1", 9, 8, "العرض جاء قبل الإضافة. | L’affichage arrive avant l’addition. | It prints before it adds."]
      - ["a = 7\nb = 2\nprint(a + a)", 9, 14, "كُتب `a` مكان `b`. | On a écrit `a` à la place de `b`. | It has `a` in place of `b`."]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "برنامجي لا يعمل كما أريد. بماذا أبدأ؟ | Mon programme ne fait pas ce que je veux. Par quoi commencer ? | My program does not do what I want. Where do I start?"
        - "أتتبعه خطوة خطوة | le suivre pas à pas | trace it step by step"
        - "أمسحه كله | tout effacer d’un coup | delete the whole thing"
        - "أغيّر أسطرا عشوائيا | changer des lignes au hasard | change lines at random"
        - "يجب أن أعرف مكان الخلل. | Il faut savoir où est le bug. | You need to know where the bug is."
        - "التتبع يبين أول سطر تنحرف عنده النتيجة. | On voit ainsi la première ligne qui dévie. | Tracing shows the first line that goes wrong."
      - - "لماذا أغيّر شيئا واحدا في كل مرة؟ | Pourquoi changer une seule chose à la fois ? | Why change only one thing at a time?"
        - "لأعرف أثر كل تغيير | pour voir son effet | to see its effect"
        - "ليصير البرنامج أقصر | pour raccourcir le code | to shorten the code"
        - "لأوفر البطارية | pour économiser la batterie | to save the battery"
        - "لو غيّرت ثلاثة، فأيها أصلح الخلل؟ | Avec trois changements, lequel a réparé ? | With three changes, which one was the fix?"
        - "هكذا أعرف بالضبط ما أصلح وما أفسد. | On sait ainsi ce qui répare et ce qui casse. | That way we know what helps and what breaks."
      - - "كيف أعرف قيمة متغير وسط البرنامج؟ | Comment connaître la valeur d’une variable au milieu du programme ? | How can I see a variable’s value halfway through?"
        - "أعرضها هناك | l’afficher à cet endroit | print it there"
        - "أغيّر اسمها | changer son nom | rename it"
        - "أحذف المتغير | supprimer la variable | delete it"
        - "أفكر في `print`. | Pense à l’instruction qui montre un résultat. | Think of the instruction that shows a result."
        - "عرض القيم يبين أين تصير خاطئة. | Afficher les valeurs montre où elles deviennent fausses. | Printing values shows where they go wrong."
      - - "نجح برنامجي مع عدد واحد. ماذا أستنتج؟ | Mon programme marche avec un nombre. Que conclure ? | My program works with one number. What can I conclude?"
        - "يلزم تجريب أعداد أخرى | il faut d’autres tests | more tests are needed"
        - "لا خلل فيه أبدا | il n’a sûrement aucun bug | it surely has no bugs"
        - "سينجح مع كل الأعداد | il marche avec tous les nombres | it works for all numbers"
        - "هل مر الاختبار بكل الفروع؟ | Ce test passe-t-il par toutes les branches ? | Did that test try every branch?"
        - "قد لا يظهر الخلل إلا في حالات خاصة. | Un bug peut n’apparaître que dans certains cas. | A bug may show up only in certain cases."
  orders:
    columns: [code, first, second, third, value]
    rows:
      - ["print(b)\na = 3\nb = a + 2", "a = 3", "b = a + 2", "print(b)", 5]
      - ["x = x + 4\nx = 6\nprint(x)", "x = 6", "x = x + 4", "print(x)", 10]
  lines:
    columns: [goal, code, position, fix, difficulty1]
    rows:
      - ["مجموع 12 و8 | la somme de 12 et 8 | the sum of 12 and 8", "a = 12\nb = 8\nc = a - b\nprint(c)", 3, "c = a + b", 4]
      - ["مجموع 15 و6 | la somme de 15 et 6 | the sum of 15 and 6", "a = 15\nb = 9\nc = a + b\nprint(c)", 2, "b = 6", 4]
      - ["الفرق بين 30 و12 | la différence entre 30 et 12 | 30 minus 12", "a = 30\nb = 12\nc = a - b\nprint(b)", 4, "print(c)", 4]
      - ["ضعف 14 | le double de 14 | twice 14", "a = 41\nb = a + a\nprint(b)", 1, "a = 14", 5]
      - - "نتيجة تبدأ من 10 وتربح 5 ثم تخسر 2 | un score qui part de 10, gagne 5, puis perd 2 | a score that starts at 10, gains 5 and then loses 2"
        - "score = 10\nscore = 5\nscore = score - 2\nprint(score)"
        - 2
        - "score = score + 5"
        - 5
  limits:
    columns: [limit, above, below]
    rows:
      - [10, 14, 3]
      - [50, 51, 49]
  repairs:
    columns: [goal, code, right, wrong1, wrong2, sample]
    rows:
      - - "أكبر العددين | le plus grand des deux nombres | the larger number"
        - "if a < b:\n    print(a)\nelse:\n    print(b)"
        - "if a > b:"
        - "if b > a:"
        - "if a > 0:"
        - "a = 2, b = 9"
      - - "أصغر العددين | le plus petit des deux nombres | the smaller number"
        - "if a > b:\n    print(a)\nelse:\n    print(b)"
        - "if a < b:"
        - "if b < a:"
        - "if a > 0:"
        - "a = 9, b = 2"
      - - "1 إذا تجاوز المجموع 20، و0 في غير ذلك | 1 si la somme dépasse 20, et 0 sinon | 1 if the sum is over 20, and 0 otherwise"
        - "if a - b > 20:\n    print(1)\nelse:\n    print(0)"
        - "if a + b > 20:"
        - "if a + b < 20:"
        - "if b - a > 20:"
        - "a = 15, b = 10"
      - - "الفرق بين الأكبر والأصغر | le grand nombre moins le petit | the larger number minus the smaller"
        - "if a > 0:\n    print(a - b)\nelse:\n    print(b - a)"
        - "if a > b:"
        - "if a < b:"
        - "if b > 0:"
        - "a = 3, b = 8"
items:
  - table: bugs
    difficulty: 1
    prompt: "يجب بلوغ النجمة عبر الخانات البيضاء. ما رقم السهم الخاطئ؟ | Il faut atteindre l’étoile par les cases blanches. Quel est le numéro de la flèche fausse ? | The robot must reach the star on white squares. Which arrow number is wrong?"
    number: "{position}"
    hint: "أنفذ الأسهم واحدا واحدا حتى أخرج عن الطريق. | Exécute les flèches une à une jusqu’à quitter le chemin. | Run the arrows one by one until you leave the path."
    explanation: "السهم {position} يجب أن يشير {direction}: ${program}$. | La flèche {position} doit pointer {direction} : ${program}$. | Arrow {position} should point {direction}: ${program}$."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
  - table: loops
    difficulty: "{difficulty1}"
    prompt: "لا يتوقف الروبوت عند النجمة. بأي عدد أعوض {given}؟ | Le robot ne s’arrête pas sur l’étoile. Par quel nombre remplacer {given} ? | The robot does not stop on the star. What number should replace {given}?"
    number: "{total}"
    hint: "أنفذ ما بين القوسين وأعد المرات حتى النجمة. | Exécute les parenthèses et compte les tours jusqu’à l’étoile. | Run the brackets and count the turns up to the star."
    explanation: "الطريق الصحيح ${program}$، وعدد تكراراته {total}. | Le bon trajet est ${program}$, soit {total} tours. | The right path is ${program}$, which is {total} turns."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
  - table: actuals
    difficulty: 2
    prompt: "ننتظر {expected}، لكن في البرنامج خللا. ماذا يعرض فعلا؟ | On attend {expected}, mais il y a un bug. Qu’affiche vraiment le programme ? | We expect {expected}, but there is a bug. What does the program really show?"
    number: "{value}"
    hint: "أنفذ المكتوب كما هو، لا ما نتمناه. | Exécute ce qui est écrit, pas ce qu’on espère. | Run what is written, not what we hope for."
    explanation: "{fact} لذلك يعرض {value}. | {fact} Il affiche donc {value}. | {fact} So it shows {value}."
    code: "{code}"
    runs: python
  - table: cases
    difficulty: 3
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 3
    prompt: "أرتب خطوات تصحيح خلل. | Range les étapes du débogage. | Order the steps of debugging."
    sequence: ["ألاحظ نتيجة خاطئة | constater un résultat faux | notice a wrong result", "أجد السطر المسؤول | trouver la ligne en cause | find the faulty line", "أصححه | la corriger | fix it", "أجرب من جديد | tester de nouveau | test again"]
    hint: "لا أصلح ما لم أجده. | On ne répare pas avant d’avoir trouvé. | You cannot fix what you have not found."
    explanation: "التجربة الأخيرة تؤكد أن التصحيح نجح. | Le dernier test confirme la correction. | The last test confirms the fix."
  - table: orders
    difficulty: 4
    prompt: "الأسطر صحيحة وترتيبها خاطئ. أرتبها ليعرض البرنامج {value}. | Les lignes sont justes, mais pas leur ordre. Range-les pour afficher {value}. | The lines are right but their order is wrong. Order them to show {value}."
    sequence: ["`{first}`", "`{second}`", "`{third}`"]
    hint: "أي سطر لا يحتاج إلى قيمة سابقة؟ | Quelle ligne n’a besoin d’aucune autre ? | Which line needs no earlier value?"
    explanation: "لا يُستعمل متغير قبل ملئه، فنبدأ بـ`{first}`. | Une variable doit d’abord être remplie : on commence par `{first}`. | A variable must be filled first, so start with `{first}`."
    code: "{code}"
    leftToRightOptions: true
  - table: lines
    difficulty: "{difficulty1}"
    prompt: "يجب أن يعرض البرنامج {goal}. ما رقم السطر الخاطئ؟ | Le programme doit afficher {goal}. Quel est le numéro de la ligne fausse ? | The program should show {goal}. Which line number is wrong?"
    number: "{position}"
    hint: "أقارن كل سطر بالمطلوب، من الأعلى. | Compare chaque ligne à la consigne, en partant du haut. | Check each line against the goal, from the top."
    explanation: "السطر {position} يجب أن يكون `{fix}`. | La ligne {position} devrait être `{fix}`. | Line {position} should be `{fix}`."
    code: "{code}"
  - table: limits
    difficulty: 5
    prompt: "يجب عرض 1 لكل عدد يساوي {limit} أو يفوقه، و0 لغيره. أي قيمة لـ`a` تكشف الخلل؟ | Il faut afficher 1 à partir de {limit} inclus, et 0 en dessous. Quelle valeur de `a` révèle le bug ? | It should show 1 for {limit} or more, and 0 otherwise. Which value of `a` reveals the bug?"
    answer: "{limit}"
    distractors: ["{above}", "{below}"]
    hint: "أقارن المنتظر بالفعلي لكل قيمة. | Compare l’attendu et l’obtenu pour chaque valeur. | Compare expected and actual for each value."
    explanation: "الشرط `{limit} > {limit}` خاطئ، فيعرض 0 بدل 1. | `{limit} > {limit}` est fausse : il affiche 0 au lieu de 1. | `{limit} > {limit}` is false, so it shows 0 instead of 1."
    code: "if a > {limit}:\n    print(1)\nelse:\n    print(0)"
  - table: repairs
    difficulty: 5
    prompt: "يجب عرض {goal}. بماذا أعوض السطر الأول؟ | Il faut afficher {goal}. Par quoi remplacer la première ligne ? | It should show {goal}. What should replace the first line?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "أجرب كل اقتراح مع `{sample}`. | Teste chaque proposition avec `{sample}`. | Test each choice with `{sample}`."
    explanation: "مع `{sample}`، السطر `{right}` وحده يختار الفرع الصحيح. | Avec `{sample}`, seule `{right}` choisit la bonne branche. | With `{sample}`, only `{right}` picks the right branch."
    code: "{code}"
    leftToRightOptions: true
