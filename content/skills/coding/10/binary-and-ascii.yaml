order: 1
title: "ترميز المعلومات: الثنائي وASCII | Coder l’information : binaire et ASCII | Encoding information: binary and ASCII"
remedial: "coding-9-networks"
picture: "input-numbers"
explanation: "يمثل الحاسوب كل معلومة ببتات، وتسمح $n$ بتات بكتابة $2ⁿ$ رمزا. يعطي ASCII عددا لكل حرف: 65 للحرف `A` و97 للحرف `a`، والحروف الموالية بالترتيب. في بايثون، تعطي `ord` رمز الحرف، و`chr` العكس. | Un ordinateur représente tout par des bits ; $n$ bits permettent $2ⁿ$ codes. L’ASCII donne un nombre à chaque caractère : 65 pour `A`, 97 pour `a`, puis les lettres se suivent. En Python, `ord` donne le code d’un caractère et `chr` fait l’inverse. | A computer represents everything with bits; $n$ bits allow $2ⁿ$ codes. ASCII gives each character a number: 65 for `A`, 97 for `a`, and the other letters follow in order. In Python, `ord` gives a character’s code and `chr` does the reverse."
example: "البايت `01000011` يساوي $64 + 2 + 1 = 67$، وهو رمز الحرف `C`. | L’octet `01000011` vaut $64 + 2 + 1 = 67$ : c’est le code de `C`. | The byte `01000011` is $64 + 2 + 1 = 67$, the code for `C`."
items:
  - table:
      columns: [level, bits, sum, result]
      rows:
        - [1, "1011", "8 + 2 + 1", 11]
        - [1, "10010", "16 + 2", 18]
        - [1, "11101", "16 + 8 + 4 + 1", 29]
        - [2, "01001100", "64 + 8 + 4", 76]
        - [2, "10100101", "128 + 32 + 4 + 1", 165]
    difficulty: "{level}"
    prompt: "ما القيمة العشرية للعدد الثنائي `{bits}`؟ | Que vaut le nombre binaire `{bits}` en décimal ? | What is the binary number `{bits}` in decimal?"
    number: "{result}"
    hint: "في `{bits}`، قيم المنازل من اليمين هي قوى العدد 2. | Dans `{bits}`, les positions valent les puissances de 2, depuis la droite. | In `{bits}`, the places are powers of 2, from the right."
    explanation: "${sum} = {result}$"
  - table:
      columns: [level, letter, gap, result]
      rows:
        - [1, "D", 3, 68]
        - [1, "H", 7, 72]
    difficulty: "{level}"
    prompt: "رمز `A` في ASCII هو 65. ما رمز `{letter}`؟ | Le code ASCII de `A` est 65. Quel est celui de `{letter}` ? | The ASCII code of `A` is 65. What is the code of `{letter}`?"
    number: "{result}"
    hint: "كم خطوة من `A` إلى `{letter}` في الأبجدية؟ | Combien de pas de `A` à `{letter}` dans l’alphabet ? | How many steps is it from `A` to `{letter}` in the alphabet?"
    explanation: "$65 + {gap} = {result}$"
  - table:
      columns: [level, count, power, result]
      rows:
        - [1, 4, "2⁴", 16]
        - [1, 5, "2⁵", 32]
        - [2, 8, "2⁸", 256]
    difficulty: "{level}"
    prompt: "كم رمزا مختلفا نكتب بـ {count} بتات؟ | Combien de codes différents écrit-on sur {count} bits ? | How many different codes can {count} bits make?"
    number: "{result}"
    hint: "كل بت إضافي يضاعف عدد الرموز. | Chaque bit de plus double le nombre de codes. | Each extra bit doubles the number of codes."
    explanation: "${power} = {result}$"
  - difficulty: 1
    prompt: "أي جزء من المعالج ينجز العمليات الحسابية؟ | Quelle partie du processeur fait les calculs ? | Which part of the processor does the calculations?"
    answer: "وحدة الحساب والمنطق | l’unité arithmétique et logique | the arithmetic logic unit"
    distractors:
      - "وحدة التحكم في التعليمات | l’unité de commande | the instruction control unit"
      - "ناقل العناوين | le bus d’adresses | the address bus"
    hint: "هي التي تقارن القيم أيضا. | C’est aussi elle qui compare les valeurs. | It also compares values."
    explanation: "وحدة التحكم تنظم التنفيذ، والناقل ينقل، ووحدة الحساب والمنطق تحسب. | L’unité de commande organise, le bus transporte, et l’UAL calcule. | The control unit directs, the bus carries, and the ALU calculates."
  - table:
      columns: [level, text, count, result]
      rows:
        - [2, "Bac 2027", 8, 64]
        - [2, "Salam !", 7, 56]
    difficulty: "{level}"
    prompt: "يشغل كل محرف بايتا واحدا. كم بتا يشغل النص `{text}`؟ | Chaque caractère occupe un octet. Combien de bits occupe `{text}` ? | Each character takes one byte. How many bits does `{text}` take?"
    number: "{result}"
    hint: "الفراغ محرف أيضا. | L’espace est aussi un caractère. | A space is a character too."
    explanation: "عدد المحارف {count}: ${count} × 8 = {result}$. | Il y a {count} caractères : ${count} × 8 = {result}$. | There are {count} characters: ${count} × 8 = {result}$."
  - table:
      columns: [level, value, sum, right, wrong1, wrong2]
      rows:
        - [3, 37, "32 + 4 + 1", "100101", "101001", "100111"]
        - [3, 43, "32 + 8 + 2 + 1", "101011", "110101", "101101"]
        - [3, 77, "64 + 8 + 4 + 1", "1001101", "1011001", "1001111"]
    difficulty: "{level}"
    prompt: "كيف يكتب {value} في النظام الثنائي؟ | Comment s’écrit {value} en binaire ? | How is {value} written in binary?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "أطرح من {value} أكبر قوة ممكنة للعدد 2، ثم أكرر. | Retire de {value} la plus grande puissance de 2 possible, puis recommence. | Take the largest possible power of 2 from {value}, then repeat."
    explanation: "${value} = {sum}$"
  - table:
      columns: [level, letter, shift, result, wrong1, wrong2]
      rows:
        - [3, "F", 3, "I", "H", "F3"]
        - [3, "m", 2, "o", "O", "n"]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      code = ord("{letter}")
      print(chr(code + {shift}))
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "تحول `ord` الحرف إلى عدد، وتعيده `chr` حرفا. | `ord` passe de la lettre au nombre, et `chr` du nombre à la lettre. | `ord` turns a letter into a number, and `chr` turns it back."
    explanation: "إضافة {shift} إلى الرمز تنقلنا في الأبجدية من `{letter}` إلى `{result}`. | Ajouter {shift} au code fait passer de `{letter}` à `{result}`. | Adding {shift} to the code moves from `{letter}` to `{result}`."
  - table:
      columns: [level, count, low, high, result]
      rows:
        - [4, 26, 16, 32, 5]
        - [4, 100, 64, 128, 7]
    difficulty: "{level}"
    prompt: "ما أقل عدد من البتات يلزم لترميز رموز مختلفة عددها {count}، بطول ثابت؟ | Combien de bits faut-il au minimum pour coder {count} symboles, tous sur la même longueur ? | What is the fewest bits that can encode {count} symbols, all with the same length?"
    number: "{result}"
    hint: "أبحث عن أول قوة للعدد 2 تبلغ {count}. | Cherche la première puissance de 2 qui atteint {count}. | Find the first power of 2 that reaches {count}."
    explanation: "${low} < {count} ≤ {high}$\n$$2^{{result}} = {high}$$"
  - table:
      columns: [level, a, b, x, y, total, right, wrong1, wrong2]
      rows:
        - [4, "1011", "110", 11, 6, 17, "10001", "1111", "10011"]
        - [4, "1101", "101", 13, 5, 18, "10010", "1101", "10100"]
    difficulty: "{level}"
    prompt: "ما مجموع العددين الثنائيين `{a}` و`{b}`؟ | Quelle est la somme des nombres binaires `{a}` et `{b}` ? | What is the sum of the binary numbers `{a}` and `{b}`?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "في الثنائي، واحد زائد واحد يعطي صفرا مع الاحتفاظ بواحد. | En binaire, un plus un donne zéro, avec une retenue. | In binary, one plus one gives zero, carry one."
    explanation: "${x} + {y} = {total}$، ويكتب `{right}`. | ${x} + {y} = {total}$, qui s’écrit `{right}`. | ${x} + {y} = {total}$, which is written `{right}`."
  - difficulty: 4
    prompt: "لماذا يحتاج النص العربي إلى Unicode بدل ASCII؟ | Pourquoi un texte arabe demande-t-il Unicode plutôt que l’ASCII ? | Why does Arabic text need Unicode rather than ASCII?"
    answer: "رموز ASCII لا تشمل حروفه | l’ASCII n’a pas ses lettres | ASCII lacks its letters"
    distractors:
      - "ASCII يرمز الأرقام فقط | l’ASCII ne code que des chiffres | ASCII encodes only digits"
      - "Unicode لا يستعمل البتات | Unicode se passe de bits | Unicode does not use bits"
    hint: "كم رمزا تعطي 7 بتات؟ | Combien de codes donnent 7 bits ? | How many codes do 7 bits give?"
    explanation: "في ASCII 128 رمزا فقط. أما Unicode فيشمل العربية وتيفيناغ وغيرهما. | L’ASCII n’a que 128 codes ; Unicode couvre l’arabe, le tifinagh et bien d’autres écritures. | ASCII has only 128 codes; Unicode covers Arabic, Tifinagh and many other scripts."
  - table:
      columns: [level, width, height, depth, bytes, result]
      rows:
        - [5, 200, 100, 24, 3, 60]
        - [5, 400, 300, 8, 1, 120]
    difficulty: "{level}"
    prompt: "صورة غير مضغوطة أبعادها ${width} × {height}$ بكسل، وعدد البتات لكل بكسل {depth}. ما حجمها بالكيلوبايت (1000 بايت)؟ | Une image non compressée de ${width} × {height}$ pixels utilise {depth} bits par pixel. Quelle est sa taille en ko (1000 octets) ? | An uncompressed ${width} × {height}$ pixel image uses {depth} bits per pixel. What is its size in kB (1000 bytes)?"
    number: "{result}"
    hint: "أحسب عدد البكسلات، وعدد البايتات لكل بكسل. | Calcule le nombre de pixels, et le nombre d’octets par pixel. | Find the number of pixels, and the bytes per pixel."
    explanation: "${depth} ÷ 8 = {bytes}$\n${width} × {height} × {bytes} ÷ 1000 = {result}$"
  - table:
      columns: [level, hex, high, low, result]
      rows:
        - [5, "2F", 2, 15, 47]
        - [5, "A3", 10, 3, 163]
    difficulty: "{level}"
    prompt: "ما القيمة العشرية للعدد الست عشري `{hex}`؟ | Que vaut le nombre hexadécimal `{hex}` en décimal ? | What is the hexadecimal number `{hex}` in decimal?"
    number: "{result}"
    hint: "الأساس 16، والحروف من A إلى F تساوي من 10 إلى 15. | La base est 16, et les lettres A à F valent 10 à 15. | The base is 16, and the letters A to F are worth 10 to 15."
    explanation: "${high} × 16 + {low} = {result}$"
  - table:
      columns: [level, word, shift, fact, result, wrong1, wrong2]
      rows:
        - [5, "BAC", 2, "B → D, A → C, C → E", "DCE", "CBD", "DAC"]
        - [5, "FES", 1, "F → G, E → F, S → T", "GFT", "EDR", "GES"]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      secret = ""
      for letter in "{word}":
          code = ord(letter) + {shift}
          secret = secret + chr(code)
      print(secret)
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "تعالج الحلقة كل حرف بالطريقة نفسها. | La boucle traite chaque lettre de la même façon. | The loop treats every letter the same way."
    explanation: "${fact}$"
  - difficulty: 5
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      print(min("ali", "Zineb", "Omar"))
    runs: python
    leftToRightOptions: true
    answer: "`Omar`"
    distractors: ["`ali`", "`Zineb`"]
    hint: "يقارن بايثون رموز الحروف الأولى. | Python compare les codes des premières lettres. | Python compares the codes of the first letters."
    explanation: "الحروف الكبيرة تسبق الصغيرة: رمز `O` هو 79، و`Z` هو 90، و`a` هو 97. | Les majuscules précèdent les minuscules : `O` vaut 79, `Z` 90 et `a` 97. | Capitals come before small letters: `O` is 79, `Z` is 90 and `a` is 97."
  - difficulty: 5
    prompt: "عداد على بايت واحد بلا إشارة يساوي 250. نضيف 10، ويضيع كل بت زائد. ما قيمته الآن؟ | Un compteur sur un octet non signé vaut 250. On ajoute 10, et tout bit en trop est perdu. Que vaut-il ? | A counter in one unsigned byte is 250. You add 10, and any extra bit is lost. What is it now?"
    number: 4
    hint: "ماذا يأتي بعد أكبر قيمة يحملها بايت؟ | Qu’y a-t-il après la plus grande valeur d’un octet ? | What comes after the largest value a byte can hold?"
    explanation: "يضيع البت التاسع الذي قيمته 256: $260 - 256 = 4$. | Le neuvième bit, qui vaut 256, est perdu : $260 - 256 = 4$. | The ninth bit, worth 256, is lost: $260 - 256 = 4$."
  - difficulty: 3
    prompt: "أرتب دورة تنفيذ تعليمة في المعالج. | Ordonne le cycle d’une instruction dans le processeur. | Order the cycle of an instruction in the processor."
    sequence:
      - "جلبها من الذاكرة | la lire en mémoire | fetch it from memory"
      - "فك ترميزها | la décoder | decode it"
      - "تنفيذها | l’exécuter | execute it"
    hint: "التعليمة أيضا سلسلة بتات مخزنة. | Une instruction est aussi une suite de bits stockée. | An instruction is also a stored string of bits."
    explanation: "يقرأ المعالج البتات، ويحدد معناها، ثم ينفذ العملية. | Le processeur lit les bits, en trouve le sens, puis fait l’opération. | The processor reads the bits, works out their meaning, then does the operation."
