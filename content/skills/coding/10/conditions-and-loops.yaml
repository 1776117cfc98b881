order: 4
title: "الخوارزميات: الشروط والحلقات | Algorithmes : conditions et boucles | Algorithms: conditions and loops"
remedial: "coding-9-variables-and-functions"
picture: "repeat-button"
explanation: "في سلسلة `if` و`elif` و`else` ينفذ أول فرع يتحقق شرطه فقط. تمر `for` على قيم `range(a, b)` من `a` إلى ما قبل `b`. تتكرر `while` ما دام شرطها صحيحا. | Dans une suite `if`, `elif`, `else`, seule la première branche dont la condition est vraie s’exécute. `for` parcourt `range(a, b)` de `a` inclus à `b` exclu. `while` se répète tant que sa condition est vraie. | In a chain of `if`, `elif` and `else`, only the first branch with a true condition runs. `for` goes through `range(a, b)` from `a` up to, but not including, `b`. `while` repeats as long as its condition is true."
example: "تأخذ `i` القيم 1 و2 و3، فيعرض البرنامج 6. | `i` vaut 1, 2, puis 3 : le programme affiche 6. | `i` is 1, 2, then 3, so the program prints 6."
code: |-
  total = 0
  for i in range(1, 4):
      total = total + i
  print(total)
items:
  - table:
      columns: [level, price, sign, fact, result]
      rows:
        - [1, 250, ">", "يتحقق الشرط فنطرح 30. | La condition est vraie : on retire 30. | The condition is true, so 30 is taken off.", 220]
        - - 1
          - 180
          - "<"
          - "لا يتحقق الشرط فلا يتغير الثمن. | La condition est fausse : le prix ne change pas. | The condition is false, so the price stays."
          - 180
        - - 2
          - 200
          - "="
          - "المقارنة قطعية، فلا يتحقق الشرط. | L’inégalité est stricte : la condition est fausse. | The comparison is strict, so the condition is false."
          - 200
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      price = {price}
      if price > 200:
          price = price - 30
      print(price)
    runs: python
    number: "{result}"
    hint: "السطر المزاح لا ينفذ إلا إذا تحقق الشرط. | La ligne décalée ne s’exécute que si la condition est vraie. | The indented line runs only if the condition is true."
    explanation: "${price} {sign} 200$. {fact}"
  - table:
      columns: [level, arguments, result, wrong1, wrong2]
      rows:
        - [1, "3", "0 1 2", "1 2 3", "0 1 2 3"]
        - [1, "2, 6", "2 3 4 5", "2 3 4 5 6", "3 4 5 6"]
        - [2, "1, 10, 3", "1 4 7", "1 4 7 10", "3 6 9"]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      for i in range({arguments}):
          print(i, end=" ")
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "تبدأ `range` من صفر إن لم نحدد البداية، وتتوقف قبل النهاية. العدد الثالث هو الخطوة. | `range` part de zéro par défaut et s’arrête avant sa borne. Un troisième nombre donne le pas. | `range` starts at zero by default and stops before its end. A third number is the step."
    explanation: "تعطي `range({arguments})` القيم `{result}`، دون حد النهاية. | `range({arguments})` donne `{result}` ; la borne de fin est exclue. | `range({arguments})` gives `{result}`; the end value is left out."
  - table:
      columns: [level, count, step, result]
      rows:
        - [1, 4, 5, 20]
        - [1, 6, 3, 18]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      total = 0
      for i in range({count}):
          total = total + {step}
      print(total)
    runs: python
    number: "{result}"
    hint: "كم مرة ينفذ السطر المزاح؟ | Combien de fois la ligne décalée s’exécute-t-elle ? | How many times does the indented line run?"
    explanation: "${count} × {step} = {result}$"
  - table:
      columns: [level, age, test, fact, result, wrong]
      rows:
        - - 1
          - 15
          - "age == 15"
          - "الرمز `==` يختبر التساوي، والقيمتان متساويتان. | `==` teste l’égalité, et les deux valeurs sont égales. | `==` tests equality, and the two values are equal."
          - "True"
          - "False"
        - - 1
          - 16
          - "age != 16"
          - "الرمز `!=` يعني «يخالف»، والقيمتان متساويتان. | `!=` signifie « différent de », or les valeurs sont égales. | `!=` means “not equal”, but the values are equal."
          - "False"
          - "True"
        - - 2
          - 19
          - "age > 12 and age < 18"
          - "يتطلب `and` صحة الشرطين، والثاني خاطئ. | `and` exige les deux conditions ; la seconde est fausse. | `and` needs both conditions, and the second is false."
          - "False"
          - "True"
        - - 2
          - 70
          - "age < 6 or age > 60"
          - "يكفي `or` شرط واحد، والثاني صحيح. | Pour `or`, une condition suffit ; la seconde est vraie. | `or` needs just one condition, and the second is true."
          - "True"
          - "False"
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      age = {age}
      print({test})
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong}`"]
    hint: "أعوض `age` بالقيمة {age} في كل مقارنة. | Remplace `age` par {age} dans chaque comparaison. | Replace `age` with {age} in each comparison."
    explanation: "{fact}"
  - table:
      columns: [level, mark, fact, result, wrong1, wrong2]
      rows:
        - - 2
          - 17
          - "الشرط الأول صحيح، فلا تفحص الفروع الأخرى. | La première condition est vraie : les autres branches sont ignorées. | The first condition is true, so the other branches are skipped."
          - "A"
          - "B"
          - "A B"
        - - 3
          - 12
          - "الشرط الأول خاطئ، والثاني يقبل التساوي. | La première condition est fausse ; la seconde accepte l’égalité. | The first condition is false; the second allows equality."
          - "B"
          - "C"
          - "B C"
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      mark = {mark}
      if mark >= 16:
          print("A")
      elif mark >= 12:
          print("B")
      else:
          print("C")
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "أختبر الشروط بالترتيب، وأتوقف عند أول شرط صحيح. | Teste les conditions dans l’ordre et arrête-toi à la première vraie. | Test the conditions in order and stop at the first true one."
    explanation: "{fact}"
  - table:
      columns: [level, start, end, sum, result]
      rows:
        - [3, 1, 6, "1 + 2 + 3 + 4 + 5", 15]
        - [3, 4, 8, "4 + 5 + 6 + 7", 22]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      total = 0
      for i in range({start}, {end}):
          total = total + i
      print(total)
    runs: python
    number: "{result}"
    hint: "أكتب قيم `i`، دون {end}. | Écris les valeurs de `i`, sans {end}. | List the values of `i`, leaving out {end}."
    explanation: "${sum} = {result}$"
  - table:
      columns: [level, start, limit, trace, result]
      rows:
        - [3, 1, 20, "1 → 2 → 4 → 8 → 16 → 32", 32]
        - [3, 3, 24, "3 → 6 → 12 → 24", 24]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      n = {start}
      while n < {limit}:
          n = n * 2
      print(n)
    runs: python
    number: "{result}"
    hint: "تتوقف الحلقة عندما يصير الشرط خاطئا. | La boucle s’arrête quand la condition devient fausse. | The loop stops when the condition becomes false."
    explanation: "${trace}$"
  - table:
      columns: [level, end, divisor, values, result]
      rows:
        - [4, 20, 3, "3 ; 6 ; 9 ; 12 ; 15 ; 18", 6]
        - [4, 25, 5, "5 ; 10 ; 15 ; 20", 4]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      count = 0
      for n in range(1, {end}):
          if n % {divisor} == 0:
              count = count + 1
      print(count)
    runs: python
    number: "{result}"
    hint: "الباقي المنعدم يعني أن `n` مضاعف للعدد {divisor}. | Un reste nul signifie que `n` est un multiple de {divisor}. | A zero remainder means `n` is a multiple of {divisor}."
    explanation: "القيم المعدودة: ${values}$. | Valeurs comptées : ${values}$. | Values counted: ${values}$."
  - table:
      columns: [level, start, deposit, goal, trace, result]
      rows:
        - [4, 100, 60, 300, "100 → 160 → 220 → 280 → 340", 4]
        - [4, 50, 75, 275, "50 → 125 → 200 → 275", 3]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      savings = {start}
      months = 0
      while savings < {goal}:
          savings = savings + {deposit}
          months = months + 1
      print(months)
    runs: python
    number: "{result}"
    hint: "أتتبع `savings`، وأعد الدورات. | Suis `savings` et compte les tours. | Track `savings` and count the passes."
    explanation: "${trace}$\nعدد الدورات {result}. | ${trace}$\nCela fait {result} tours. | ${trace}$\nThat is {result} passes."
  - difficulty: 4
    prompt: "لماذا لا تتوقف هذه الحلقة؟ | Pourquoi cette boucle ne s’arrête-t-elle pas ? | Why does this loop never stop?"
    code: |-
      n = 7
      while n != 0:
          n = n - 2
    answer: "`n` تتخطى الصفر | `n` saute la valeur zéro | `n` skips over zero"
    distractors:
      - "`n` لا تتغير أبدا | `n` ne change jamais | `n` never changes"
      - "`n` تزداد في كل دورة | `n` augmente à chaque tour | `n` grows on each pass"
    hint: "أكتب القيم الست الأولى للمتغير. | Écris les six premières valeurs de la variable. | Write down the first six values of the variable."
    explanation: "القيم هي $7 ; 5 ; 3 ; 1 ; -1$ وهكذا. الشرط `n > 0` يوقفها. | Les valeurs sont $7 ; 5 ; 3 ; 1 ; -1$, etc. La condition `n > 0` l’arrêterait. | The values are $7 ; 5 ; 3 ; 1 ; -1$ and so on. The condition `n > 0` would stop it."
  - table:
      columns: [level, value, sum, result]
      rows:
        - [5, 472, "2 + 7 + 4", 13]
        - [5, 9051, "1 + 5 + 0 + 9", 15]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      n = {value}
      total = 0
      while n > 0:
          total = total + n % 10
          n = n // 10
      print(total)
    runs: python
    number: "{result}"
    hint: "يعطي `n % 10` رقم الوحدات، ويحذفه `n // 10`. | `n % 10` donne le chiffre des unités, et `n // 10` le supprime. | `n % 10` gives the last digit, and `n // 10` removes it."
    explanation: "تجمع الخوارزمية الأرقام: ${sum} = {result}$. | L’algorithme additionne les chiffres : ${sum} = {result}$. | The algorithm adds the digits: ${sum} = {result}$."
  - table:
      columns: [level, a, b, trace, result]
      rows:
        - [5, 48, 18, "(48 ; 18) → (18 ; 12) → (12 ; 6) → (6 ; 0)", 6]
        - [5, 35, 21, "(35 ; 21) → (21 ; 14) → (14 ; 7) → (7 ; 0)", 7]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      a = {a}
      b = {b}
      while b != 0:
          remainder = a % b
          a = b
          b = remainder
      print(a)
    runs: python
    number: "{result}"
    hint: "أكتب `a` و`b` في جدول بعد كل دورة. | Note `a` et `b` dans un tableau après chaque tour. | Write `a` and `b` in a table after each pass."
    explanation: "هذه خوارزمية أقليدس للقاسم المشترك الأكبر:\n${trace}$ | C’est l’algorithme d’Euclide, qui donne le PGCD :\n${trace}$ | This is Euclid’s algorithm for the greatest common divisor:\n${trace}$"
  - table:
      columns: [level, end, sum, result]
      rows:
        - [5, 4, "0 + 1 + 2 + 3", 6]
        - [5, 6, "0 + 1 + 2 + 3 + 4 + 5", 15]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      count = 0
      for i in range({end}):
          for j in range(i):
              count = count + 1
      print(count)
    runs: python
    number: "{result}"
    hint: "عدد دورات الحلقة الداخلية يتغير مع `i`. | Le nombre de tours de la boucle intérieure dépend de `i`. | The number of inner passes depends on `i`."
    explanation: "${sum} = {result}$"
  - difficulty: 5
    prompt: "يجب أن يحسب البرنامج $1 × 2 × 3 × 4 × 5$، لكنه يعرض 0. أي سطر يصلحه؟ | Ce programme doit calculer $1 × 2 × 3 × 4 × 5$, mais il affiche 0. Quelle ligne le corrige ? | This program should work out $1 × 2 × 3 × 4 × 5$, but it prints 0. Which line fixes it?"
    code: |-
      product = 0
      for i in range(1, 6):
          product = product * i
      print(product)
    leftToRightOptions: true
    answer: "`product = 1`"
    distractors: ["`for i in range(6):`", "`product = product + i`"]
    hint: "أتتبع أول عملية ضرب. | Regarde la toute première multiplication. | Look at the very first multiplication."
    explanation: "الضرب في صفر يعطي صفرا. يبدأ الجداء من 1. | Multiplier par zéro donne zéro : un produit s’initialise à 1. | Multiplying by zero gives zero: a product starts at 1."
  - difficulty: 5
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      x = 8
      if x > 5:
          x = x - 4
      if x < 5:
          x = x * 3
      print(x)
    runs: python
    leftToRightOptions: true
    answer: "`12`"
    distractors: ["`4`", "`24`", "`8`"]
    hint: "الشرطان مستقلان، والثاني يرى القيمة الجديدة. | Les deux tests sont indépendants, et le second voit la nouvelle valeur. | The two tests are separate, and the second sees the new value."
    explanation: "$8 - 4 = 4$\n$4 × 3 = 12$"
  - difficulty: 3
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      for i in range(3):
          square = i * i
      print(square)
    runs: python
    leftToRightOptions: true
    answer: "`4`"
    distractors: ["`0 1 4`", "`9`"]
    hint: "هل `print` داخل الحلقة؟ | `print` est-il dans la boucle ? | Is `print` inside the loop?"
    explanation: "ينفذ `print` مرة واحدة بعد الحلقة، وآخر قيمة للمتغير `i` هي 2. | `print` s’exécute une fois, après la boucle ; `i` vaut alors 2. | `print` runs once, after the loop, when `i` is 2."
