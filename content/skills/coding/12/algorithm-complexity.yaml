order: 1
title: "تعقيد الخوارزميات | Complexité des algorithmes | Algorithm complexity"
remedial: "coding-11-searching-and-sorting"
picture: "stopwatch"
explanation: "يصف التعقيد كيف ينمو عدد العمليات مع حجم المعطيات $n$. نحتفظ بالحد المهيمن دون معامله، ونذكر أدق رتبة: $O(1)$ ثابت، $O(log n)$ لوغاريتمي، $O(n)$ خطي، $O(n²)$ تربيعي، $O(2ⁿ)$ أسي. | La complexité décrit comment le nombre d’opérations croît avec la taille $n$ des données. On garde le terme dominant, sans son coefficient, et on donne l’ordre le plus précis : $O(1)$ constant, $O(log n)$ logarithmique, $O(n)$ linéaire, $O(n²)$ quadratique, $O(2ⁿ)$ exponentiel. | Complexity describes how the number of operations grows with the input size $n$. Keep the dominant term without its coefficient, and give the tightest order: $O(1)$ constant, $O(log n)$ logarithmic, $O(n)$ linear, $O(n²)$ quadratic, $O(2ⁿ)$ exponential."
example: "خوارزمية تنجز $3n² + 5n$ عملية هي من رتبة $O(n²)$: إذا تضاعف $n$ ضربت مدتها في 4 تقريبا. | Un algorithme de $3n² + 5n$ opérations est en $O(n²)$ : si $n$ double, sa durée est à peu près multipliée par 4. | An algorithm with $3n² + 5n$ operations is $O(n²)$: if $n$ doubles, its time is multiplied by about 4."
items:
  - table:
      columns: [level, size, result]
      rows:
        - [1, 12, 24]
        - [1, 50, 100]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      n = {size}
      count = 0
      for i in range(n):
          count += 1
      for j in range(n):
          count += 1
      print(count)
    runs: python
    number: "{result}"
    hint: "الحلقتان متتاليتان، لا متداخلتان. | Les boucles se suivent, sans être imbriquées. | The loops follow each other; they are not nested."
    explanation: "نجمع الكلفتين: ${size} + {size} = {result}$. | Les coûts s’additionnent : ${size} + {size} = {result}$. | The costs add up: ${size} + {size} = {result}$."
  - table:
      columns: [level, size, result]
      rows:
        - [1, 6, 36]
        - [1, 20, 400]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      n = {size}
      count = 0
      for i in range(n):
          for j in range(n):
              count += 1
      print(count)
    runs: python
    number: "{result}"
    hint: "تعاد الحلقة الداخلية كاملة مع كل قيمة للمتغير `i`. | La boucle intérieure recommence pour chaque `i`. | The inner loop starts again for every `i`."
    explanation: "نضرب الكلفتين: ${size} × {size} = {result}$. | Les coûts se multiplient : ${size} × {size} = {result}$. | The costs multiply: ${size} × {size} = {result}$."
  - table:
      columns: [level, cost, term, right, wrong1, wrong2]
      rows:
        - [1, "5n + 20", "5n", "$O(n)$", "$O(1)$", "$O(n²)$"]
        - [1, "n² + 100n", "n²", "$O(n²)$", "$O(n)$", "$O(n³)$"]
        - [2, "4n + 7 log n", "4n", "$O(n)$", "$O(log n)$", "$O(n log n)$"]
        - [2, "2ⁿ + n³", "2ⁿ", "$O(2ⁿ)$", "$O(n³)$", "$O(n²)$"]
    difficulty: "{level}"
    prompt: "تنجز خوارزمية ${cost}$ عملية. ما أدق رتبة لتعقيدها؟ | Un algorithme fait ${cost}$ opérations. Quel ordre décrit le mieux sa complexité ? | An algorithm does ${cost}$ operations. Which order best describes its complexity?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أقارن حدود ${cost}$ عندما يكون $n$ كبيرا جدا. | Compare les termes de ${cost}$ pour $n$ très grand. | Compare the terms of ${cost}$ for very large $n$."
    explanation: "الحد المهيمن هو ${term}$، فالرتبة {right}. | Le terme dominant est ${term}$, d’où {right}. | The dominant term is ${term}$, which gives {right}."
  - table:
      columns: [level, task, right, wrong1, wrong2, fact]
      rows:
        - - 1
          - "قراءة عنصر بمؤشره | lire un élément par son indice | reading an element by its index"
          - "$O(1)$"
          - "$O(n)$"
          - "$O(log n)$"
          - "نصل إلى العنصر مباشرة مهما كان الطول. | L’accès est direct, quelle que soit la longueur. | Access is direct, whatever the length."
        - - 1
          - "إيجاد أكبر عنصر دون ترتيب مسبق | trouver le maximum sans tri préalable | finding the maximum, unsorted"
          - "$O(n)$"
          - "$O(1)$"
          - "$O(n²)$"
          - "يجب فحص كل عنصر مرة واحدة. | Il faut examiner chaque élément une fois. | Each element must be checked once."
        - - 2
          - "البحث الثنائي | faire une recherche dichotomique | a binary search"
          - "$O(log n)$"
          - "$O(n)$"
          - "$O(1)$"
          - "كل مرحلة تقسم عدد المرشحين على اثنين. | Chaque étape divise les candidats par deux. | Each step halves the candidates."
        - - 2
          - "الترتيب بالاختيار | faire un tri par sélection | a selection sort"
          - "$O(n²)$"
          - "$O(n)$"
          - "$O(log n)$"
          - "نعيد فحص ما تبقى من اللائحة لكل موضع. | Pour chaque position, on parcourt le reste de la liste. | For each position, the rest of the list is scanned."
        - - 3
          - "الترتيب بالدمج | faire un tri fusion | a merge sort"
          - "$O(n log n)$"
          - "$O(n)$"
          - "$O(n²)$"
          - "عدد مستويات التقسيم لوغاريتمي، ودمج كل مستوى خطي. | Il y a un nombre logarithmique de niveaux, chacun de coût linéaire. | There is a logarithmic number of levels, each with linear cost."
    difficulty: "{level}"
    prompt: "في لائحة طولها $n$، ما أدق رتبة لتعقيد {task} في أسوأ الحالات؟ | Sur une liste de taille $n$, quel ordre décrit le mieux le pire cas pour {task} ? | On a list of size $n$, which order best describes the worst case of {task}?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "كم مرة نفحص كل عنصر؟ وهل نفحصها كلها؟ | Examine-t-on tous les éléments, et combien de fois ? | Is every element examined, and how many times?"
    explanation: "{fact}"
  - difficulty: 2
    prompt: "أرتب من الأبطأ نموا إلى الأسرع نموا. | Range de la croissance la plus lente à la plus rapide. | Order from slowest-growing to fastest-growing."
    sequence: ["$log n$", "$n$", "$n log n$", "$n²$", "$2ⁿ$"]
    hint: "أجرب $n = 16$، واللوغاريتم ذا الأساس 2. | Essaie $n = 16$, avec le logarithme de base 2. | Try $n = 16$, with the base-2 logarithm."
    explanation: "$4 < 16 < 64 < 256 < 65 536$"
  - table:
      columns: [level, size, trace, result]
      rows:
        - [3, 32, "32 → 16 → 8 → 4 → 2 → 1", 5]
        - [3, 100, "100 → 50 → 25 → 12 → 6 → 3 → 1", 6]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      n = {size}
      steps = 0
      while n > 1:
          n = n // 2
          steps += 1
      print(steps)
    runs: python
    number: "{result}"
    hint: "أعد القسمات الصحيحة حتى أصل إلى 1. | Compte les divisions entières jusqu’à 1. | Count the integer divisions down to 1."
    explanation: "${trace}$\nعدد المراحل {result}. | ${trace}$\nCela fait {result} étapes. | ${trace}$\nThat is {result} steps."
  - table:
      columns: [level, cost, seconds, factor, growth, result]
      rows:
        - [3, "n", 3, 10, "10", 30]
        - [3, "n²", 2, 3, "3²", 18]
        - [4, "n²", 5, 10, "10²", 500]
        - [4, "n³", 4, 2, "2³", 32]
    difficulty: "{level}"
    prompt: "تتناسب مدة برنامج مع ${cost}$، وتساوي الآن {seconds} s. كم تصير إذا ضربنا $n$ في {factor}؟ | La durée d’un programme, proportionnelle à ${cost}$, est de {seconds} s. Que devient-elle si $n$ est multiplié par {factor} ? | A program’s time is proportional to ${cost}$ and is now {seconds} s. What is it if $n$ is multiplied by {factor}?"
    unit: "s"
    number: "{result}"
    hint: "أعوض $n$ بالتعبير ${factor}n$ في ${cost}$. | Remplace $n$ par ${factor}n$ dans ${cost}$. | Replace $n$ with ${factor}n$ in ${cost}$."
    explanation: "${seconds} × {growth} = {result}$"
  - difficulty: 4
    prompt: "ما أدق رتبة للتعقيد الزمني بدلالة `n`؟ | Quel ordre décrit le mieux la complexité en temps, en fonction de `n` ? | Which order best describes the time complexity in terms of `n`?"
    code: |-
      total = 0
      for i in range(n):
          for j in range(10):
              total += j
    answer: "$O(n)$"
    distractors: ["$O(n²)$", "$O(log n)$"]
    hint: "هل يتعلق طول الحلقة الداخلية بالمتغير `n`؟ | La boucle intérieure dépend-elle de `n` ? | Does the inner loop depend on `n`?"
    explanation: "عدد الدورات $10n$، والمعامل الثابت لا يغير الرتبة. | Il y a $10n$ tours, et un facteur constant ne change pas l’ordre. | There are $10n$ passes, and a constant factor does not change the order."
  - difficulty: 4
    prompt: "ما أدق رتبة للتعقيد الزمني بدلالة `n`؟ | Quel ordre décrit le mieux la complexité en temps, en fonction de `n` ? | Which order best describes the time complexity in terms of `n`?"
    code: |-
      total = 0
      for i in range(n):
          for j in range(i):
              total += j
    answer: "$O(n²)$"
    distractors: ["$O(n)$", "$O(n log n)$"]
    hint: "أجمع عدد الدورات الداخلية لكل `i`. | Additionne les tours intérieurs pour chaque `i`. | Add up the inner passes for each `i`."
    explanation: "المجموع $n(n - 1)/2$، وحدّه المهيمن تربيعي. | La somme vaut $n(n - 1)/2$, dont le terme dominant est quadratique. | The total is $n(n - 1)/2$, whose dominant term is quadratic."
  - difficulty: 4
    prompt: "هذا عدد عمليات خوارزمية. أي تعقيد يصفه بدقة أكبر؟ | Voici le nombre d’opérations d’un algorithme. Quelle complexité le décrit le mieux ? | These are an algorithm’s operation counts. Which complexity fits best?"
    picture: { type: "table", rows: [["n", "العمليات | Opérations | Operations"], [1000, 10], [2000, 11], [4000, 12], [8000, 13]] }
    answer: "$O(log n)$"
    distractors: ["$O(n)$", "$O(1)$"]
    hint: "ماذا يحدث كلما تضاعف $n$؟ | Que se passe-t-il chaque fois que $n$ double ? | What happens each time $n$ doubles?"
    explanation: "مضاعفة الحجم تضيف عملية واحدة فقط: نمو لوغاريتمي. | Doubler la taille n’ajoute qu’une opération : la croissance est logarithmique. | Doubling the size adds just one operation: growth is logarithmic."
  - difficulty: 5
    prompt: "ما أدق رتبة للتعقيد الزمني بدلالة `n`؟ | Quel ordre décrit le mieux la complexité en temps, en fonction de `n` ? | Which order best describes the time complexity in terms of `n`?"
    code: |-
      for i in range(n):
          k = 1
          while k < n:
              k = k * 2
    answer: "$O(n log n)$"
    distractors: ["$O(n²)$", "$O(n)$"]
    hint: "كم مضاعفة تلزم لبلوغ `n`؟ | Combien de doublements faut-il pour atteindre `n` ? | How many doublings does it take to reach `n`?"
    explanation: "الحلقة الداخلية لوغاريتمية، وتتكرر $n$ مرة. | La boucle intérieure est logarithmique, et se répète $n$ fois. | The inner loop is logarithmic, and it is repeated $n$ times."
  - difficulty: 5
    prompt: "في اللائحة `names` عناصر عددها `n`. ما التعقيد في أسوأ الحالات؟ | La liste `names` a `n` éléments. Quelle est la complexité dans le pire cas ? | The list `names` has `n` elements. What is the worst-case complexity?"
    code: |-
      seen = []
      for name in names:
          if name not in seen:
              seen.append(name)
    answer: "$O(n²)$"
    distractors: ["$O(n)$", "$O(log n)$"]
    hint: "كيف يبحث `in` في لائحة؟ | Comment `in` cherche-t-il dans une liste ? | How does `in` search a list?"
    explanation: "يخفي `in` بحثا تسلسليا داخل الحلقة. استعمال `set` يجعل الكلفة خطية في المتوسط. | `in` cache une recherche séquentielle dans la boucle. Un `set` rendrait le coût linéaire en moyenne. | `in` hides a linear search inside the loop. A `set` would make the cost linear on average."
  - table:
      columns: [level, size, trace, result]
      rows:
        - [5, 3, "1 → 3 → 7 → 15", 15]
        - [5, 5, "1 → 3 → 7 → 15 → 31 → 63", 63]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def count_calls(n):
          if n == 0:
              return 1
          left = count_calls(n - 1)
          right = count_calls(n - 1)
          return 1 + left + right

      print(count_calls({size}))
    runs: python
    number: "{result}"
    hint: "أحسب النتيجة من أجل 0، ثم 1، ثم 2. | Calcule le résultat pour 0, puis 1, puis 2. | Work out the result for 0, then 1, then 2."
    explanation: "كل مستوى يضاعف العدد ويضيف واحدا، فالنمو أسي:\n${trace}$ | Chaque niveau double le total et ajoute 1 ; la croissance est exponentielle :\n${trace}$ | Each level doubles the total and adds 1, so growth is exponential:\n${trace}$"
  - table:
      columns: [level, a, b, result]
      rows:
        - [5, 400, 2, 200]
        - [5, 600, 4, 150]
    difficulty: "{level}"
    prompt: "كلفة الخوارزمية A هي ${a}n$، وكلفة B هي ${b}n²$. عند أي حجم موجب قطعا تتساوى الكلفتان؟ | L’algorithme A coûte ${a}n$, et B coûte ${b}n²$. Pour quelle taille non nulle les coûts sont-ils égaux ? | Algorithm A costs ${a}n$, and B costs ${b}n²$. At what non-zero size are the costs equal?"
    number: "{result}"
    hint: "أكتب المعادلة وأختزل بالعدد $n$. | Écris l’équation et simplifie par $n$. | Write the equation and divide by $n$."
    explanation: "$n = {a} ÷ {b} = {result}$. بعد هذا الحجم تصير A أسرع. | $n = {a} ÷ {b} = {result}$. Au-delà, A est plus rapide. | $n = {a} ÷ {b} = {result}$. Beyond that, A is faster."
  - difficulty: 5
    prompt: "تتناسب مدة برنامج مع $2ⁿ$، وتساوي ثانية واحدة عند $n = 30$. كم ثانية تلزم عند $n = 40$؟ | La durée d’un programme est proportionnelle à $2ⁿ$ et vaut 1 s pour $n = 30$. Combien de secondes pour $n = 40$ ? | A program’s time is proportional to $2ⁿ$ and is 1 s at $n = 30$. How many seconds is it at $n = 40$?"
    number: 1024
    hint: "كل وحدة تضاف إلى $n$ تضاعف المدة. | Chaque unité ajoutée à $n$ double la durée. | Each unit added to $n$ doubles the time."
    explanation: "$2¹⁰ = 1024$"
  - difficulty: 5
    prompt: "تعالج خوارزمية تربيعية 5000 عنصر في دقيقة. كم عنصرا تعالج في دقيقة بحاسوب أسرع 100 مرة؟ | Un algorithme quadratique traite 5000 éléments en une minute. Combien en traite-t-il en une minute sur une machine 100 fois plus rapide ? | A quadratic algorithm handles 5000 elements in a minute. How many does it handle in a minute on a machine 100 times faster?"
    number: 50000
    hint: "الذي يضرب في 100 هو $n²$، لا $n$. | C’est $n²$ qui est multiplié par 100, pas $n$. | It is $n²$ that is multiplied by 100, not $n$."
    explanation: "$√100 = 10$\n$5000 × 10 = 50 000$"
  - difficulty: 3
    prompt: "ما أسوأ حالة للبحث التسلسلي؟ | Quel est le pire cas d’une recherche séquentielle ? | What is the worst case for a linear search?"
    answer: "القيمة غائبة | la valeur est absente | the value is absent"
    distractors:
      - "القيمة في الوسط | la valeur est au milieu | the value is in the middle"
      - "القيمة في البداية | la valeur est au début | the value is first"
    hint: "متى لا يمكن التوقف مبكرا؟ | Quand ne peut-on pas s’arrêter tôt ? | When can it not stop early?"
    explanation: "لإثبات غياب قيمة يجب فحص كل العناصر. | Pour prouver une absence, il faut examiner tous les éléments. | To prove a value is absent, every element must be checked."
