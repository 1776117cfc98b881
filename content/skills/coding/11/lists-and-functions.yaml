order: 3
title: "اللوائح والدوال | Listes et fonctions | Lists and functions"
remedial: "coding-10-conditions-and-loops"
picture: "snake"
explanation: "تخزن اللائحة قيما مرتبة، ويبدأ مؤشرها من 0. يعطي `len` طولها، ويضيف `append` عنصرا في آخرها. المقطع `[a:b]` يتوقف قبل المؤشر `b`. إسناد لائحة إلى متغير آخر لا ينسخها. | Une liste range des valeurs dans l’ordre, avec des indices qui partent de 0. `len` donne sa longueur, et `append` ajoute à la fin. La tranche `[a:b]` s’arrête avant l’indice `b`. Affecter une liste à une autre variable ne la copie pas. | A list keeps values in order, with indexes that start at 0. `len` gives its length, and `append` adds to the end. The slice `[a:b]` stops before index `b`. Assigning a list to another variable does not copy it."
example: "المؤشر 1 يدل على العنصر الثاني، فيعرض البرنامج 15. | L’indice 1 désigne le deuxième élément : le programme affiche 15. | Index 1 is the second element, so the program prints 15."
code: |-
  marks = [12, 15, 9]
  print(marks[1])
items:
  - table:
      columns: [level, values, index, rank, result]
      rows:
        - [1, "14, 9, 17, 11", 2, 3, 17]
        - [1, "8, 13, 16, 10", 0, 1, 8]
        - [1, "7, 18, 12, 15", 3, 4, 15]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      marks = [{values}]
      print(marks[{index}])
    runs: python
    number: "{result}"
    hint: "يبدأ عد المؤشرات من الصفر. | Les indices commencent à zéro. | Indexes start at zero."
    explanation: "المؤشر {index} هو العنصر رقم {rank}، أي {result}. | L’indice {index} désigne l’élément numéro {rank}, soit {result}. | Index {index} is element number {rank}, which is {result}."
  - table:
      columns: [level, values, added, length, result]
      rows:
        - [1, "4, 8, 1", 9, 3, 4]
        - [1, "5, 5, 2, 7", 5, 4, 5]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      goals = [{values}]
      goals.append({added})
      print(len(goals))
    runs: python
    number: "{result}"
    hint: "يعد `len` العناصر، بما فيها المكررة. | `len` compte les éléments, même répétés. | `len` counts the elements, repeats included."
    explanation: "يضيف `append` عنصرا واحدا: ${length} + 1 = {result}$. | `append` ajoute un élément : ${length} + 1 = {result}$. | `append` adds one element: ${length} + 1 = {result}$."
  - table:
      columns: [level, values, call, clue, steps, result]
      rows:
        - [1, "6, 3, 11", "sum(sales)", "يجمع `sum` كل العناصر. | `sum` additionne tous les éléments. | `sum` adds all the elements.", "6 + 3 + 11", 20]
        - - 1
          - "9, 25, 14"
          - "max(sales) - min(sales)"
          - "أحدد أكبر قيمة وأصغر قيمة. | Repère la plus grande valeur et la plus petite. | Find the largest and smallest values."
          - "25 - 9"
          - 16
        - [2, "10, 14, 18", "sum(sales) / len(sales)", "هذا حساب المعدل. | C’est le calcul d’une moyenne. | This works out a mean.", "42 ÷ 3", 14]
        - - 2
          - "5, 8, 2, 7"
          - "sales[0] + sales[-1]"
          - "المؤشر السالب يعد من النهاية. | Un indice négatif compte depuis la fin. | A negative index counts from the end."
          - "5 + 7"
          - 12
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      sales = [{values}]
      print({call})
    runs: python
    number: "{result}"
    hint: "{clue}"
    explanation: "${steps} = {result}$"
  - difficulty: 1
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      stock = [3, 6, 9]
      stock[1] = 0
      print(stock)
    runs: python
    leftToRightOptions: true
    answer: "`[3, 0, 9]`"
    distractors: ["`[0, 6, 9]`", "`[3, 0, 6, 9]`"]
    hint: "الإسناد يعوض عنصرا موجودا. | L’affectation remplace un élément existant. | The assignment replaces an existing element."
    explanation: "المؤشر 1 هو العنصر الثاني، ولا يتغير الطول. | L’indice 1 est le deuxième élément ; la longueur ne change pas. | Index 1 is the second element, and the length does not change."
  - table:
      columns: [level, slice, indexes, result, wrong1, wrong2]
      rows:
        - [2, "1:3", "1 ; 2", "[20, 30]", "[20, 30, 40]", "[10, 20, 30]"]
        - [2, ":2", "0 ; 1", "[10, 20]", "[10, 20, 30]", "[30, 40, 50]"]
        - [2, "3:", "3 ; 4", "[40, 50]", "[30, 40, 50]", "[10, 20, 30]"]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      data = [10, 20, 30, 40, 50]
      print(data[{slice}])
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "البداية مشمولة والنهاية لا. الحد الغائب هو طرف اللائحة. | Le début est inclus, la fin exclue. Une borne absente est le bout de la liste. | The start is included and the end is not. A missing bound is the end of the list."
    explanation: "يأخذ المقطع المؤشرات ${indexes}$. | La tranche prend les indices ${indexes}$. | The slice takes indexes ${indexes}$."
  - table:
      columns: [level, values, kept, result]
      rows:
        - [3, "12, 7, 10, 15, 9", "12 ; 10 ; 15", 3]
        - [3, "8, 19, 4, 11, 6", "19 ; 11", 2]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def count_passes(marks):
          count = 0
          for mark in marks:
              if mark >= 10:
                  count += 1
          return count

      marks = [{values}]
      print(count_passes(marks))
    runs: python
    number: "{result}"
    hint: "أختبر الشرط على كل عنصر. | Teste la condition sur chaque élément. | Test the condition on each element."
    explanation: "النقط التي تحقق الشرط: ${kept}$. | Notes qui vérifient la condition : ${kept}$. | Marks that meet the condition: ${kept}$."
  - table:
      columns: [level, expression, fact, result, wrong1, wrong2]
      rows:
        - - 3
          - "[x * x for x in a]"
          - "يعوض كل عنصر بمربعه. | Chaque élément est remplacé par son carré. | Each element is replaced by its square."
          - "[1, 4, 9]"
          - "[2, 4, 6]"
          - "[0, 1, 4]"
        - - 3
          - "[x for x in a if x != 2]"
          - "يحتفظ الشرط بالعناصر المخالفة للعدد 2. | La condition garde les éléments différents de 2. | The condition keeps the elements that are not 2."
          - "[1, 3]"
          - "[2]"
          - "[1, 2]"
        - - 4
          - "a * 2"
          - "ضرب لائحة في عدد يكررها، ولا يضرب عناصرها. | Multiplier une liste la répète, sans multiplier ses éléments. | Multiplying a list repeats it; it does not multiply the elements."
          - "[1, 2, 3, 1, 2, 3]"
          - "[2, 4, 6]"
          - "[1, 1, 2, 2, 3, 3]"
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      a = [1, 2, 3]
      print({expression})
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "هل تعمل `{expression}` على كل عنصر أم على اللائحة كلها؟ | `{expression}` agit-il sur chaque élément, ou sur la liste entière ? | Does `{expression}` act on each element, or on the whole list?"
    explanation: "{fact}"
  - difficulty: 3
    prompt: "أي تعبير يسبب الخطأ `IndexError`؟ | Quelle expression provoque une `IndexError` ? | Which expression raises an `IndexError`?"
    code: |-
      days = [31, 28, 31, 30]
    leftToRightOptions: true
    answer: "`days[4]`"
    distractors: ["`days[3]`", "`days[-4]`", "`days[0]`"]
    hint: "ما أكبر مؤشر في هذه اللائحة؟ | Quel est le plus grand indice de cette liste ? | What is the largest index of this list?"
    explanation: "المؤشرات من 0 إلى 3، أو من $-4$ إلى $-1$. | Les indices vont de 0 à 3, ou de $-4$ à $-1$. | The indexes run from 0 to 3, or from $-4$ to $-1$."
  - table:
      columns: [level, row, column, line, result]
      rows:
        - [4, 1, 2, "[4, 5, 6]", 6]
        - [4, 2, 0, "[7, 8, 9]", 7]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      grid = [[1, 2, 3],
              [4, 5, 6],
              [7, 8, 9]]
      print(grid[{row}][{column}])
    runs: python
    number: "{result}"
    hint: "المؤشر الأول يختار السطر. | Le premier indice choisit la ligne. | The first index picks the row."
    explanation: "`grid[{row}]` هي `{line}`، وفي مؤشرها {column} نجد {result}. | `grid[{row}]` vaut `{line}`, dont l’indice {column} contient {result}. | `grid[{row}]` is `{line}`, and its index {column} holds {result}."
  - table:
      columns: [level, copy, fact, result, wrong1, wrong2]
      rows:
        - - 4
          - "a"
          - "الاسمان يدلان على اللائحة نفسها. | Les deux noms désignent la même liste. | Both names refer to the same list."
          - "[1, 2, 3]"
          - "[1, 2]"
          - "[3, 1, 2]"
        - - 4
          - "a.copy()"
          - "`b` لائحة مستقلة، فلا تتغير `a`. | `b` est une liste indépendante : `a` ne change pas. | `b` is a separate list, so `a` does not change."
          - "[1, 2]"
          - "[1, 2, 3]"
          - "[3, 1, 2]"
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      a = [1, 2]
      b = {copy}
      b.append(3)
      print(a)
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "كم لائحة توجد في الذاكرة؟ | Combien de listes y a-t-il en mémoire ? | How many lists are there in memory?"
    explanation: "{fact}"
  - table:
      columns: [level, values, result]
      rows:
        - [5, "4, 7, 9", 4]
        - [5, "12, 5, 8", 12]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def get_total(values):
          total = 0
          for value in values:
              total += value
              return total

      print(get_total([{values}]))
    runs: python
    number: "{result}"
    hint: "أنتبه إلى إزاحة `return`. | Regarde l’indentation de `return`. | Look at how `return` is indented."
    explanation: "`return` داخل الحلقة، فتتوقف الدالة بعد العنصر الأول {result}. | `return` est dans la boucle : la fonction s’arrête après le premier élément, {result}. | `return` is inside the loop, so the function stops after the first element, {result}."
  - table:
      columns: [level, values, pairs, result]
      rows:
        - [5, "18, 21, 21, 19, 24", "18 → 21 ; 19 → 24", 2]
        - [5, "9, 12, 15, 11, 13", "9 → 12 ; 12 → 15 ; 11 → 13", 3]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      t = [{values}]
      rises = 0
      for i in range(1, len(t)):
          if t[i] > t[i - 1]:
              rises += 1
      print(rises)
    runs: python
    number: "{result}"
    hint: "أقارن كل عنصر بالذي قبله. | Compare chaque élément au précédent. | Compare each element with the one before."
    explanation: "الارتفاعات: ${pairs}$. | Les hausses : ${pairs}$. | The rises: ${pairs}$."
  - table:
      columns: [level, values, result, wrong1, wrong2, sums]
      rows:
        - [5, "2, 5, 1, 4", "[2, 7, 8, 12]", "[2, 7, 6, 5]", "[7, 6, 5, 4]", "2 + 5 = 7 ; 7 + 1 = 8 ; 8 + 4 = 12"]
        - [5, "3, 1, 6, 2", "[3, 4, 10, 12]", "[3, 4, 7, 8]", "[4, 7, 8, 2]", "3 + 1 = 4 ; 4 + 6 = 10 ; 10 + 2 = 12"]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      t = [{values}]
      for i in range(1, len(t)):
          t[i] = t[i] + t[i - 1]
      print(t)
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "كل دورة تستعمل القيمة التي عدلتها الدورة السابقة. | Chaque tour utilise la valeur modifiée au tour précédent. | Each pass uses the value changed by the pass before."
    explanation: "نحصل على المجاميع المتراكمة:\n${sums}$ | On obtient les sommes cumulées :\n${sums}$ | This gives the running totals:\n${sums}$"
  - difficulty: 5
    prompt: "يجب أن تعيد الدالة أكبر عنصر. أي لائحة تكشف خطأها؟ | Cette fonction doit renvoyer le plus grand élément. Quelle liste révèle son erreur ? | This function should return the largest element. Which list reveals its bug?"
    code: |-
      def find_max(values):
          best = 0
          for value in values:
              if value > best:
                  best = value
          return best
    leftToRightOptions: true
    answer: "`[-4, -2, -7]`"
    distractors: ["`[-4, 2, -7]`", "`[9, 2, 7]`", "`[0, 0, 0]`"]
    hint: "متى لا يتحقق الشرط أبدا، ويكون الجواب خاطئا؟ | Quand la condition n’est-elle jamais vraie, avec un résultat faux ? | When is the condition never true, leaving a wrong result?"
    explanation: "إذا كانت كل القيم سالبة أعادت 0. يجب البدء من `values[0]`. | Si tout est négatif, elle renvoie 0. Il faut partir de `values[0]`. | If every value is negative it returns 0. It should start from `values[0]`."
  - difficulty: 5
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def add_mark(marks):
          marks.append(20)
          marks = []

      saved = [11]
      add_mark(saved)
      print(saved)
    runs: python
    leftToRightOptions: true
    answer: "`[11, 20]`"
    distractors: ["`[11]`", "`[]`"]
    hint: "أميز بين تعديل لائحة وإعادة إسناد اسم محلي. | Distingue modifier une liste et réaffecter un nom local. | Tell apart changing a list and reassigning a local name."
    explanation: "يعدل `append` اللائحة المشتركة، أما الإسناد فيغير الاسم المحلي فقط. | `append` modifie la liste partagée ; l’affectation ne change que le nom local. | `append` changes the shared list; the assignment changes only the local name."
  - difficulty: 3
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      cities = ["Fes", "Safi"]
      print(cities[1][0])
    runs: python
    leftToRightOptions: true
    answer: "`S`"
    distractors: ["`F`", "`e`", "`Safi`"]
    hint: "للنص مؤشرات مثل اللائحة. | Un texte a des indices, comme une liste. | Text has indexes, like a list."
    explanation: "`cities[1]` هو `Safi`، وحرفه الأول مؤشره 0. | `cities[1]` vaut `Safi`, et sa première lettre a l’indice 0. | `cities[1]` is `Safi`, and its first letter has index 0."
