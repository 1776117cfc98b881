order: 2
title: "إذا… وإلا… | Si… sinon… | If-else"
remedial: coding-3-if-then-rules
explanation: "يختار البرنامج بين طريقين: إذا صح الشرط نفذ ما تحت `if`، وإلا نفذ ما تحت `else`. لا ينفذ الاثنين معا أبدا. | Le programme choisit entre deux chemins : si la condition est vraie, il exécute ce qui est sous `if` (si), sinon ce qui est sous `else` (sinon). Jamais les deux. | A program chooses between two paths: if the condition is true it runs what is under `if`, otherwise what is under `else`. It never runs both."
example: "إذا كان `a = 5`، فالشرط `a > 5` خاطئ، وينفذ البرنامج ما تحت `else`. | Avec `a = 5`, la condition `a > 5` est fausse : le programme exécute ce qui est sous `else`. | With `a = 5`, the condition `a > 5` is false, so the program runs what is under `else`."
picture: shuffle-tracks-button
tables:
  tests:
    columns: [value, test, verdict, filled]
    rows:
      - [8, "a > 3", "صحيح | vraie | true", "8 > 3"]
      - [2, "a > 6", "خاطئ | fausse | false", "2 > 6"]
      - [4, "a < 10", "صحيح | vraie | true", "4 < 10"]
      - [15, "a < 12", "خاطئ | fausse | false", "15 < 12"]
      - [7, "a > 7", "خاطئ | fausse | false", "7 > 7"]
  stories:
    columns: [icon, rule, question, right, wrong, filled, verdict, difficulty1]
    rows:
      - - thermometer
        - "إذا تجاوزت الحرارة 28 درجة تدور المروحة، وإلا تتوقف. | Si la température dépasse 28 °C, le ventilateur tourne, sinon il s’arrête. | If it is above 28 °C the fan spins, else it stops."
        - "الحرارة 33 درجة. ماذا تفعل المروحة؟ | Il fait 33 °C. Que fait le ventilateur ? | It is 33 °C. What does the fan do?"
        - "تدور | il tourne | it spins"
        - "تتوقف | il s’arrête | it stops"
        - "33 > 28"
        - "صحيح | vraie | true"
        - 1
      - - thermometer
        - "إذا تجاوزت الحرارة 28 درجة تدور المروحة، وإلا تتوقف. | Si la température dépasse 28 °C, le ventilateur tourne, sinon il s’arrête. | If it is above 28 °C the fan spins, else it stops."
        - "الحرارة 19 درجة. ماذا تفعل المروحة؟ | Il fait 19 °C. Que fait le ventilateur ? | It is 19 °C. What does the fan do?"
        - "تتوقف | il s’arrête | it stops"
        - "تدور | il tourne | it spins"
        - "19 > 28"
        - "خاطئ | fausse | false"
        - 1
      - - ticket
        - "إذا كان العمر أقل من 12 سنة فالتذكرة بـ5 دراهم، وإلا فبـ10 دراهم. | Si l’âge est inférieur à 12 ans, le billet coûte 5 DH, sinon 10 DH. | If the age is under 12 a ticket costs 5 DH, else 10 DH."
        - "عمر سلمى 9 سنوات. كم تدفع؟ | Salma a 9 ans. Combien paie-t-elle ? | Salma is 9. What does she pay?"
        - "$5 DH$"
        - "$10 DH$"
        - "9 < 12"
        - "صحيح | vraie | true"
        - 1
      - - ticket
        - "إذا كان العمر أقل من 12 سنة فالتذكرة بـ5 دراهم، وإلا فبـ10 دراهم. | Si l’âge est inférieur à 12 ans, le billet coûte 5 DH, sinon 10 DH. | If the age is under 12 a ticket costs 5 DH, else 10 DH."
        - "عمر آدم 12 سنة. كم يدفع؟ | Adam a 12 ans. Combien paie-t-il ? | Adam is 12. What does he pay?"
        - "$10 DH$"
        - "$5 DH$"
        - "12 < 12"
        - "خاطئ | fausse | false"
        - 2
      - - thermometer
        - "إذا تجاوزت الحرارة 28 درجة تدور المروحة، وإلا تتوقف. | Si la température dépasse 28 °C, le ventilateur tourne, sinon il s’arrête. | If it is above 28 °C the fan spins, else it stops."
        - "الحرارة 28 درجة بالضبط. ماذا تفعل المروحة؟ | Il fait exactement 28 °C. Que fait le ventilateur ? | It is exactly 28 °C. What does the fan do?"
        - "تتوقف | il s’arrête | it stops"
        - "تدور | il tourne | it spins"
        - "28 > 28"
        - "خاطئ | fausse | false"
        - 2
  branches:
    columns: [code, value, filled, verdict, branch, difficulty1]
    rows:
      - ["a = 9\nif a > 5:\n    print(1)\nelse:\n    print(2)", 1, "9 > 5", "صحيح | vraie | true", if, 2]
      - ["a = 3\nif a > 5:\n    print(10)\nelse:\n    print(20)", 20, "3 > 5", "خاطئ | fausse | false", else, 2]
      - ["a = 6\nif a < 8:\n    print(100)\nelse:\n    print(0)", 100, "6 < 8", "صحيح | vraie | true", if, 2]
      - ["a = 10\nif a < 10:\n    print(4)\nelse:\n    print(7)", 7, "10 < 10", "خاطئ | fausse | false", else, 2]
      - ["a = 14\nif a > 11:\n    print(a + 1)\nelse:\n    print(a - 1)", 15, "14 > 11", "صحيح | vraie | true", if, 3]
      - ["a = 20\nif a < 15:\n    print(a + 5)\nelse:\n    print(a - 5)", 15, "20 < 15", "خاطئ | fausse | false", else, 3]
  inputs:
    columns: [test, right, wrong1, wrong2, difficulty1]
    rows:
      - ["a > 10", 6, 12, 30, 3]
      - ["a < 20", 25, 19, 2, 4]
      - ["a > 50", 50, 51, 100, 4]
  conditions:
    columns: [goal, right, wrong1, wrong2, sample]
    rows:
      - - "يفوز اللاعب إذا تجاوز 100 نقطة. | Le joueur gagne s’il dépasse 100 points. | A player wins with more than 100 points."
        - "score > 100"
        - "score < 100"
        - "score > 10"
        - "50, 100, 101"
      - - "تنتهي اللعبة إذا نزلت النتيجة تحت 5. | La partie s’arrête si le score descend sous 5. | The game ends if the score drops below 5."
        - "score < 5"
        - "score > 5"
        - "score < 6"
        - "4, 5, 6"
      - - "ينجح من حصل على 10 نقط أو أكثر، والنقط أعداد صحيحة. | On réussit avec 10 points ou plus. Les points sont des entiers. | A pass is 10 points or more. Points are whole numbers."
        - "score > 9"
        - "score > 10"
        - "score < 10"
        - "9, 10, 11"
  advanced:
    columns: [code, value, filled, verdict, branch]
    rows:
      - ["a = 7\nb = 12\nif a > b:\n    print(a)\nelse:\n    print(b)", 12, "7 > 12", "خاطئ | fausse | false", else]
      - ["a = 15\nb = 9\nif a > b:\n    print(a - b)\nelse:\n    print(b - a)", 6, "15 > 9", "صحيح | vraie | true", if]
      - ["a = 8\na = a + 4\nif a > 10:\n    print(a)\nelse:\n    print(0)", 12, "12 > 10", "صحيح | vraie | true", if]
      - ["score = 40\nif score < 50:\n    score = score + 20\nelse:\n    score = 0\nprint(score)", 60, "40 < 50", "صحيح | vraie | true", if]
      - ["a = 6\nb = 4\nif a + b > 10:\n    print(a)\nelse:\n    print(b)", 4, "6 + 4 > 10", "خاطئ | fausse | false", else]
      - ["x = 30\nx = x - 12\nif x < 20:\n    print(x + 1)\nelse:\n    print(x - 1)", 19, "18 < 20", "صحيح | vraie | true", if]
      - ["a = 5\nif a > 5:\n    a = a + 10\nelse:\n    a = a + 1\nprint(a + a)", 12, "5 > 5", "خاطئ | fausse | false", else]
      - ["a = 9\nb = a - 3\nif b > 7:\n    b = 0\nelse:\n    b = b + a\nprint(b)", 15, "6 > 7", "خاطئ | fausse | false", else]
items:
  - table: tests
    difficulty: 1
    prompt: "قيمة `a` هي {value}. الشرط `{test}`… | `a` vaut {value}. La condition `{test}` est… | `a` is {value}. The condition `{test}` is…"
    answer: "{verdict}"
    distractors: 1
    hint: "أكتب {value} مكان `a`. | Écris {value} à la place de `a`. | Write {value} in place of `a`."
    explanation: "الشرط يصير `{filled}`، وهو {verdict}. | La condition devient `{filled}` : elle est {verdict}. | The condition becomes `{filled}`, which is {verdict}."
  - table: stories
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong}"]
    hint: "هل `{filled}`؟ | A-t-on `{filled}` ? | Is `{filled}`?"
    explanation: "الشرط `{filled}` {verdict}، فالنتيجة: {right}. | La condition `{filled}` est {verdict}, donc : {right}. | The condition `{filled}` is {verdict}, so: {right}."
    passage: "{rule}"
    picture: "{icon}"
  - table: branches
    difficulty: "{difficulty1}"
    prompt: "ما العدد الذي يعرضه البرنامج؟ | Quel nombre le programme affiche-t-il ? | What number does the program show?"
    number: "{value}"
    hint: "هل `{filled}`؟ أختار فرعا واحدا. | A-t-on `{filled}` ? Choisis une seule branche. | Is `{filled}`? Choose just one branch."
    explanation: "الشرط `{filled}` {verdict}، فينفذ ما تحت `{branch}` ويعرض {value}. | La condition `{filled}` est {verdict} : la branche `{branch}` donne {value}. | The condition `{filled}` is {verdict}, so the `{branch}` branch gives {value}."
    code: "{code}"
    runs: python
  - difficulty: 3
    prompt: "أرتب القاعدة: يعبر الروبوت عند الأخضر فقط. | Range la règle : le robot ne traverse qu’au vert. | Order the rule: the robot crosses only on green."
    sequence: ["إذا كان الضوء أخضر | si le feu est vert | if the light is green", "يعبر | traverser | cross", "وإلا | sinon | else", "ينتظر | attendre | wait"]
    hint: "أبدأ بالشرط. | Commence par la condition. | Start with the condition."
    explanation: "بعد الشرط يأتي فعله، وبعد «وإلا» الفعل الآخر. | La condition est suivie de son action, et « sinon » de l’autre. | The condition is followed by its action, and “else” by the other."
    picture: vertical-traffic-light
  - difficulty: 3
    prompt: "أرتب القاعدة: لا يفتح الباب إلا الرمز الصحيح. | Range la règle : seul le bon code ouvre la porte. | Order the rule: only the right code opens the door."
    sequence: ["إذا كان الرمز خاطئا | si le code est faux | if the code is wrong", "يرفض | refuser | refuse", "وإلا | sinon | else", "يفتح | ouvrir | open"]
    hint: "أقرأ الشرط بانتباه. | Lis bien la condition. | Read the condition carefully."
    explanation: "الشرط هنا يخص الرمز الخاطئ، فيأتي الفتح بعد «وإلا». | La condition parle du code faux : on ouvre dans « sinon ». | The condition is about a wrong code, so opening goes under “else”."
    picture: locked
  - table: inputs
    difficulty: "{difficulty1}"
    prompt: "أي قيمة لـ`a` تجعل البرنامج يعرض 0؟ | Quelle valeur de `a` fait afficher 0 ? | Which value of `a` makes the program show 0?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "يجب أن يكون `{test}` خاطئا. | Il faut que `{test}` soit fausse. | `{test}` must be false."
    explanation: "مع {right} يكون `{test}` خاطئا، فينفذ ما تحت `else`. | Avec {right}, `{test}` est fausse : on passe dans `else`. | With {right}, `{test}` is false, so `else` runs."
    code: "if {test}:\n    print(1)\nelse:\n    print(0)"
  - table: conditions
    difficulty: 4
    prompt: "{goal} أي شرط يناسب؟ | {goal} Quelle condition convient ? | {goal} Which condition fits?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "أجرب كل شرط بالقيم ${sample}$. | Teste chaque condition avec ${sample}$. | Test each condition with ${sample}$."
    explanation: "الشرط `{right}` وحده يعطي الجواب المطلوب مع ${sample}$. | Seule `{right}` donne le bon résultat pour ${sample}$. | Only `{right}` gives the right result for ${sample}$."
    leftToRightOptions: true
  - table: advanced
    difficulty: 5
    prompt: "ما العدد الذي يعرضه البرنامج؟ | Quel nombre le programme affiche-t-il ? | What number does the program show?"
    number: "{value}"
    hint: "أحسب القيم قبل فحص الشرط، ثم أنفذ فرعا واحدا وما بعده. | Calcule les valeurs avant le test, puis exécute une seule branche et la suite. | Work out the values before the test, then run one branch and what follows."
    explanation: "الشرط `{filled}` {verdict}، فينفذ فرع `{branch}`، والناتج {value}. | La condition `{filled}` est {verdict} : on passe par `{branch}` et on obtient {value}. | The condition `{filled}` is {verdict}, so `{branch}` runs and the result is {value}."
    code: "{code}"
    runs: python
