order: 4
title: "لوغو: التكرار والإجراءات | Logo : boucles et procédures | Logo: loops and procedures"
remedial: "coding-6-nested-loops"
picture: "turtle"
explanation: "في لوغو، `AV` يقدم السلحفاة و`RE` يرجعها، و`TD` يديرها يمينا و`TG` يسارا بالدرجات. `REPETE` يكرر ما بين المعقوفين. نعرف إجراء بين `POUR` و`FIN`، ثم نستدعيه باسمه. | En Logo, `AV` fait avancer la tortue et `RE` la fait reculer ; `TD` et `TG` la tournent à droite et à gauche, en degrés. `REPETE` répète ce qui est entre crochets. Une procédure se définit entre `POUR` et `FIN`, puis s’appelle par son nom. | In the French Logo used at school, `AV` moves the turtle forward and `RE` back; `TD` and `TG` turn it right and left, in degrees. `REPETE` repeats what is in brackets. A procedure is defined between `POUR` and `FIN`, then called by its name."
example: "يرسم هذا البرنامج مربعا: أربعة أضلاع ودورة كاملة، $4 × 90 = 360$. | Ce programme trace un carré : quatre côtés et un tour complet, $4 × 90 = 360$. | This program draws a square: four sides and one full turn, $4 × 90 = 360$."
code: |-
  REPETE 4 [AV 50 TD 90]
items:
  - table:
      columns: [level, action, right, wrong1, wrong2, meaning]
      rows:
        - [1, "تتقدم 60 خطوة | avancer de 60 pas | move forward 60 steps", "AV 60", "RE 60", "TD 60", "avance"]
        - [1, "تدور يمينا 45 درجة | tourner à droite de 45 degrés | turn right 45 degrees", "TD 45", "TG 45", "AV 45", "tournedroite"]
        - [1, "ترجع 30 خطوة | reculer de 30 pas | move back 30 steps", "RE 30", "AV 30", "TG 30", "recule"]
        - [1, "تدور يسارا 90 درجة | tourner à gauche de 90 degrés | turn left 90 degrees", "TG 90", "TD 90", "RE 90", "tournegauche"]
    difficulty: "{level}"
    prompt: "أي أمر يجعل السلحفاة {action}؟ | Quelle commande fait {action} ? | Which command makes the turtle {action}?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "الأوامر اختصارات لكلمات فرنسية: avance، recule، droite، gauche. | Chaque commande abrège le nom de l’action. | The commands shorten French words: avance (forward), recule (back), droite (right), gauche (left)."
    explanation: "`{right}` اختصار للأمر `{meaning}`، والعدد يحدد المقدار. | `{right}` abrège `{meaning}`, et le nombre donne la quantité. | `{right}` is short for `{meaning}`, and the number says how much."
  - table:
      columns: [level, a, b, c, result]
      rows:
        - [1, 50, 20, 10, 40]
        - [1, 80, 30, 40, 90]
    difficulty: "{level}"
    prompt: "على بعد كم خطوة من نقطة الانطلاق تتوقف السلحفاة؟ | À combien de pas du départ la tortue s’arrête-t-elle ? | How many steps from the start does the turtle stop?"
    code: |-
      AV {a}
      RE {b}
      AV {c}
    number: "{result}"
    hint: "الأمر `RE` يرجع على الخط نفسه. | `RE` fait reculer sur la même ligne. | `RE` goes back along the same line."
    explanation: "${a} - {b} + {c} = {result}$"
  - table:
      columns: [level, count, side, angle, result]
      rows:
        - [1, 4, 30, 90, 120]
        - [1, 3, 50, 120, 150]
        - [2, 6, 25, 60, 150]
        - [2, 5, 40, 72, 200]
    difficulty: "{level}"
    prompt: "ما الطول الكلي للخط المرسوم؟ | Quelle est la longueur totale du tracé ? | What is the total length of the line drawn?"
    code: |-
      REPETE {count} [AV {side} TD {angle}]
    number: "{result}"
    hint: "الدوران لا يرسم شيئا. `AV` وحده يرسم هنا. | Tourner ne trace rien : seul `AV` dessine ici. | Turning draws nothing: only `AV` draws here."
    explanation: "${count} × {side} = {result}$"
  - table:
      columns: [level, count, angle, right, wrong1, wrong2]
      rows:
        - [2, 3, 120, "مثلث | un triangle | a triangle", "سداسي | un hexagone | a hexagon", "مربع | un carré | a square"]
        - [2, 6, 60, "سداسي | un hexagone | a hexagon", "مثلث | un triangle | a triangle", "خماسي | un pentagone | a pentagon"]
        - [2, 5, 72, "خماسي | un pentagone | a pentagon", "سداسي | un hexagone | a hexagon", "مربع | un carré | a square"]
    difficulty: "{level}"
    prompt: "ما الشكل الذي ترسمه السلحفاة؟ | Quelle figure trace la tortue ? | What shape does the turtle draw?"
    code: |-
      REPETE {count} [AV 40 TD {angle}]
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "كل تكرار يرسم ضلعا. | Chaque répétition trace un côté. | Each repeat draws one side."
    explanation: "عدد الأضلاع {count}، والشكل مغلق لأن ${count} × {angle} = 360$. | Il y a {count} côtés, et la figure se ferme car ${count} × {angle} = 360$. | There are {count} sides, and the shape closes because ${count} × {angle} = 360$."
  - difficulty: 2
    prompt: "ما الشكل الذي ترسمه السلحفاة؟ | Quelle figure trace la tortue ? | What shape does the turtle draw?"
    code: |-
      REPETE 2 [
        AV 30 TD 90
        AV 70 TD 90
      ]
    answer: "مستطيل غير مربع | un rectangle non carré | a non-square rectangle"
    distractors: ["مربع | un carré | a square", "مثلث | un triangle | a triangle"]
    hint: "كم ضلعا يرسم كل تكرار؟ وما أطوالها؟ | Combien de côtés trace chaque répétition, et de quelles longueurs ? | How many sides does each repeat draw, and how long are they?"
    explanation: "الأضلاع 30 و70 و30 و70، والزوايا قائمة. | Les côtés font 30, 70, 30 et 70, avec des angles droits. | The sides are 30, 70, 30 and 70, with right angles."
  - table:
      columns: [level, count, result]
      rows:
        - [3, 8, 45]
        - [3, 10, 36]
        - [3, 9, 40]
    difficulty: "{level}"
    prompt: "ما أصغر زاوية موجبة مكان `?` لرسم مضلع منتظم عدد أضلاعه {count}؟ | Quel plus petit angle positif remplace `?` pour tracer un polygone régulier à {count} côtés ? | What smallest positive angle replaces `?` to draw a regular polygon with {count} sides?"
    code: |-
      REPETE {count} [AV 30 TD ?]
    number: "{result}"
    hint: "تدور السلحفاة دورة كاملة في المجموع. | En tout, la tortue fait un tour complet. | In all, the turtle makes one full turn."
    explanation: "$360 ÷ {count} = {result}$"
  - table:
      columns: [level, drawing, right, wrong1, wrong2, fact]
      rows:
        - - 3
          - { type: "figure", grid: [6, 4], points: { A: [1, 0], b: [1, 3], c: [5, 3] }, segments: ["Ab", "bc"] }
          - "AV 3 TD 90 AV 4"
          - "AV 3 TG 90 AV 4"
          - "AV 4 TD 90 AV 3"
          - "تصعد 3 خطوات، ثم تدور يمينا وتتقدم 4. | Elle monte de 3, tourne à droite et avance de 4. | It goes up 3, turns right and goes 4."
        - - 3
          - { type: "figure", grid: [6, 4], points: { A: [5, 1], b: [3, 1], c: [3, 4] }, segments: ["Ab", "bc"] }
          - "TG 90 AV 2 TD 90 AV 3"
          - "TG 90 AV 2 TG 90 AV 3"
          - "TD 90 AV 2 TG 90 AV 3"
          - "تدور يسارا وتتقدم خطوتين، ثم تدور يمينا لتتجه نحو الأعلى. | Elle tourne à gauche, avance de 2, puis tourne à droite pour regarder vers le haut. | It turns left, goes 2, then turns right to face up again."
    difficulty: "{level}"
    prompt: "تنطلق السلحفاة من A متجهة نحو الأعلى، وكل مربع خطوة. أي برنامج يرسم هذا المسار؟ | La tortue part de A, tournée vers le haut. Un carreau vaut un pas. Quel programme trace ce chemin ? | The turtle starts at A, facing up. One square is one step. Which program draws this path?"
    picture: "{drawing}"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "اليمين واليسار بالنسبة للسلحفاة، لا بالنسبة إلي. | La droite et la gauche sont celles de la tortue. | Right and left are the turtle’s own."
    explanation: "{fact}"
  - table:
      columns: [level, side, result]
      rows:
        - [4, 25, 100]
        - [4, 60, 240]
    difficulty: "{level}"
    prompt: "ما محيط الشكل المرسوم؟ | Quel est le périmètre de la figure tracée ? | What is the perimeter of the shape drawn?"
    code: |-
      POUR CARRE :C
        REPETE 4 [AV :C TD 90]
      FIN
      CARRE {side}
    number: "{result}"
    hint: "يأخذ `:C` القيمة المكتوبة عند الاستدعاء. | `:C` prend la valeur écrite dans l’appel. | `:C` takes the value written in the call."
    explanation: "طول الضلع {side}: $4 × {side} = {result}$. | Le côté vaut {side} : $4 × {side} = {result}$. | The side is {side}: $4 × {side} = {result}$."
  - table:
      columns: [level, outer, inner, angle, turn, result]
      rows:
        - [4, 6, 4, 90, 60, 24]
        - [4, 8, 3, 120, 45, 24]
        - [5, 12, 5, 72, 30, 60]
    difficulty: "{level}"
    prompt: "كم مرة ينفذ الأمر `AV`؟ | Combien de fois `AV` est-il exécuté ? | How many times is `AV` run?"
    code: |-
      REPETE {outer} [
        REPETE {inner} [AV 20 TD {angle}]
        TD {turn}
      ]
    number: "{result}"
    hint: "الحلقة الداخلية تنفذ كاملة في كل دورة خارجية. | La boucle intérieure s’exécute en entier à chaque tour extérieur. | The inner loop runs in full on each outer pass."
    explanation: "${outer} × {inner} = {result}$"
  - difficulty: 4
    prompt: "ماذا ترسم السلحفاة إذا كتبنا هذه الأسطر فقط؟ | Que trace la tortue si on ne tape que ces lignes ? | What does the turtle draw if only these lines are typed?"
    code: |-
      POUR MOTIF
        REPETE 3 [AV 50 TD 120]
      FIN
    answer: "لا شيء | rien | nothing"
    distractors: ["مثلثا | un triangle | a triangle", "قطعة واحدة | un seul segment | one segment"]
    hint: "هل استدعي الإجراء؟ | La procédure est-elle appelée ? | Is the procedure called?"
    explanation: "التعريف يحفظ الإجراء فقط. يجب كتابة `MOTIF` لتنفيذه. | La définition ne fait qu’enregistrer la procédure. Il faut taper `MOTIF` pour l’exécuter. | A definition only stores the procedure. You must type `MOTIF` to run it."
  - table:
      columns: [level, first, second, a, b, result]
      rows:
        - [5, 10, 30, 30, 90, 120]
        - [5, 20, 25, 60, 75, 135]
    difficulty: "{level}"
    prompt: "ما الطول الكلي الذي تقطعه السلحفاة؟ | Quelle distance totale la tortue parcourt-elle ? | What total distance does the turtle travel?"
    code: |-
      POUR MARCHE :L
        AV :L TD 90
        AV :L * 2 TG 90
      FIN
      MARCHE {first}
      MARCHE {second}
    number: "{result}"
    hint: "أتتبع كل استدعاء بقيمته الخاصة. | Suis chaque appel avec sa propre valeur. | Follow each call with its own value."
    explanation: "كل استدعاء يقطع ثلاثة أضعاف `:L`: ${a} + {b} = {result}$. | Chaque appel parcourt trois fois `:L` : ${a} + {b} = {result}$. | Each call travels three times `:L`: ${a} + {b} = {result}$."
  - table:
      columns: [level, angle, result]
      rows:
        - [5, 24, 15]
        - [5, 20, 18]
    difficulty: "{level}"
    prompt: "ما أصغر عدد من التكرارات يغلق الشكل؟ | Quel est le plus petit nombre de répétitions qui ferme la figure ? | What is the smallest number of repeats that closes the shape?"
    code: |-
      REPETE ? [AV 10 TD {angle}]
    number: "{result}"
    hint: "يغلق الشكل بعد دورة كاملة. | La figure se ferme après un tour complet. | The shape closes after one full turn."
    explanation: "$360 ÷ {angle} = {result}$"
  - difficulty: 5
    prompt: "يريد أنس رسم مثلث متساوي الأضلاع، لكن الشكل لا يغلق. ما التصحيح؟ | Anas veut un triangle équilatéral, mais la figure ne se ferme pas. Quelle correction faut-il ? | Anas wants an equilateral triangle, but the shape does not close. What is the fix?"
    code: |-
      REPETE 3 [AV 80 TD 60]
    leftToRightOptions: true
    answer: "`TD 120`"
    distractors: ["`TG 60`", "`REPETE 6`"]
    hint: "السلحفاة تدور بالزاوية الخارجية. | La tortue tourne de l’angle extérieur. | The turtle turns through the exterior angle."
    explanation: "يلزم $360 ÷ 3 = 120$ درجة. أما ستة تكرارات فترسم سداسيا. | Il faut $360 ÷ 3 = 120$ degrés. Six répétitions donneraient un hexagone. | It needs $360 ÷ 3 = 120$ degrees. Six repeats would give a hexagon."
  - difficulty: 5
    prompt: "السلحفاة متجهة نحو الأعلى في البداية. إلى أين تتجه في النهاية؟ | Au départ, la tortue regarde vers le haut. Où regarde-t-elle à la fin ? | The turtle starts facing up. Which way does it face at the end?"
    code: |-
      REPETE 7 [AV 20 TD 90]
    answer: "نحو اليسار | vers la gauche | left"
    distractors: ["نحو اليمين | vers la droite | right", "نحو الأسفل | vers le bas | down", "نحو الأعلى | vers le haut | up"]
    hint: "أربعة أرباع دورة تعيدها إلى اتجاهها. | Quatre quarts de tour la ramènent à sa direction. | Four quarter turns bring it back to its heading."
    explanation: "$7 × 90 = 360 + 270$، وثلاثة أرباع دورة يمينا تعادل ربع دورة يسارا. | $7 × 90 = 360 + 270$ : trois quarts de tour à droite valent un quart de tour à gauche. | $7 × 90 = 360 + 270$, and three quarter turns right equal one quarter turn left."
  - difficulty: 5
    prompt: "`LC` يرفع القلم و`BC` ينزله. ما الطول الكلي للقطع المرسومة؟ | `LC` lève le crayon et `BC` le baisse. Quelle est la longueur totale des traits ? | `LC` lifts the pen and `BC` lowers it. What is the total length of the dashes?"
    code: |-
      REPETE 5 [
        BC AV 15
        LC AV 10
      ]
    number: 75
    hint: "لا أحسب التنقلات والقلم مرفوع. | Ne compte pas les déplacements crayon levé. | Do not count moves made with the pen up."
    explanation: "كل تكرار يرسم 15 خطوة فقط: $5 × 15 = 75$. | Chaque répétition ne trace que 15 pas : $5 × 15 = 75$. | Each repeat draws only 15 steps: $5 × 15 = 75$."
