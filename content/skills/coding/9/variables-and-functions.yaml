order: 2
title: "المتغيرات والدوال في بايثون | Variables et fonctions en Python | Variables and functions in Python"
remedial: "coding-8-logo-loops-and-procedures"
picture: "snake"
explanation: "يحسب الإسناد `=` ما على يمينه، ثم يضع النتيجة في المتغير مكان قيمته القديمة. تعرف `def` دالة، وتأخذ وسائطها قيم الاستدعاء، ويعيد `return` نتيجتها. النص يكتب بين علامتي تنصيص. | L’affectation `=` calcule ce qui est à droite, puis range le résultat dans la variable, à la place de l’ancienne valeur. `def` définit une fonction ; ses paramètres prennent les valeurs de l’appel, et `return` renvoie son résultat. Un texte s’écrit entre guillemets. | The assignment `=` works out its right-hand side, then stores the result in the variable, replacing the old value. `def` defines a function; its parameters take the values in the call, and `return` gives back its result. Text is written in quotes."
example: "تأخذ `side` القيمة 5، فيعرض البرنامج 20. | `side` prend la valeur 5, donc le programme affiche 20. | `side` takes the value 5, so the program prints 20."
code: |-
  def get_perimeter(side):
      return 4 * side

  print(get_perimeter(5))
items:
  - table:
      columns: [level, price, count, result]
      rows:
        - [1, 6, 4, 24]
        - [1, 15, 3, 45]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      price = {price}
      count = {count}
      print(price * count)
    runs: python
    number: "{result}"
    hint: "أعوض كل اسم بقيمته. الرمز `*` يعني الضرب. | Remplace chaque nom par sa valeur ; `*` multiplie. | Replace each name with its value; `*` multiplies."
    explanation: "${price} × {count} = {result}$"
  - table:
      columns: [level, first, result]
      rows:
        - [1, 12, 7]
        - [1, 3, 18]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      score = {first}
      score = {result}
      print(score)
    runs: python
    number: "{result}"
    hint: "لا يحمل المتغير إلا قيمة واحدة في كل لحظة. | Une variable n’a qu’une valeur à la fois. | A variable holds one value at a time."
    explanation: "الإسناد الثاني يعوض {first} بالقيمة {result}. | La seconde affectation remplace {first} par {result}. | The second assignment replaces {first} with {result}."
  - table:
      columns: [level, value, right, wrong1, wrong2, fact]
      rows:
        - [1, "14", "int", "float", "str", "عدد صحيح بدون نقطة عشرية. | C’est un entier, sans point décimal. | It is a whole number, with no decimal point."]
        - [1, "13.5", "float", "int", "str", "النقطة تدل على عدد عشري. | Le point indique un nombre décimal. | The point marks a decimal number."]
        - - 2
          - "\"20\""
          - "str"
          - "int"
          - "float"
          - "ما بين علامتي التنصيص نص، وإن كان أرقاما. | Entre guillemets, même des chiffres forment un texte. | In quotes, even digits are text."
    difficulty: "{level}"
    prompt: "ما نوع القيمة `{value}`؟ | Quel est le type de `{value}` ? | What is the type of `{value}`?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "هل في `{value}` علامتا تنصيص أو نقطة؟ | `{value}` a-t-il des guillemets ou un point ? | Does `{value}` have quotes or a point?"
    explanation: "{fact}"
  - table:
      columns: [level, start, gain, result]
      rows:
        - [1, 10, 5, 15]
        - [1, 8, 9, 17]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      points = {start}
      points = points + {gain}
      print(points)
    runs: python
    number: "{result}"
    hint: "أحسب الطرف الأيمن بالقيمة القديمة. | Calcule le membre de droite avec l’ancienne valeur. | Work out the right-hand side with the old value."
    explanation: "${start} + {gain} = {result}$"
  - table:
      columns: [level, a, b, result, wrong1, wrong2]
      rows:
        - [2, 3, 4, "34", "7", "12"]
        - [2, 10, 2, "102", "12", "20"]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      a = "{a}"
      b = "{b}"
      print(a + b)
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "أنتبه إلى علامات التنصيص. | Regarde les guillemets. | Notice the quotes."
    explanation: "بين نصين، يلصق `+` أحدهما بالآخر. | Entre deux textes, `+` les met bout à bout. | Between two texts, `+` joins them end to end."
  - table:
      columns: [level, value, result]
      rows:
        - [2, 7, 21]
        - [2, 12, 36]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def get_triple(number):
          return 3 * number

      print(get_triple({value}))
    runs: python
    number: "{result}"
    hint: "يأخذ الوسيط `number` القيمة {value}. | Le paramètre `number` prend la valeur {value}. | The parameter `number` takes the value {value}."
    explanation: "$3 × {value} = {result}$"
  - table:
      columns: [level, total, hours, minutes, result, wrong1, wrong2]
      rows:
        - [3, 135, 2, 15, "2 15", "15 2", "2 25"]
        - [3, 200, 3, 20, "3 20", "20 3", "3 33"]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      minutes = {total}
      print(minutes // 60, minutes % 60)
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "يعطي `//` الخارج الصحيح، ويعطي `%` الباقي. | `//` donne le quotient entier, et `%` le reste. | `//` gives the whole quotient, and `%` the remainder."
    explanation: "${total} = 60 × {hours} + {minutes}$"
  - table:
      columns: [level, start, new, result]
      rows:
        - [3, 5, 9, 10]
        - [3, 8, 1, 16]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      a = {start}
      b = a * 2
      a = {new}
      print(b)
    runs: python
    number: "{result}"
    hint: "متى حسبت قيمة `b`؟ | À quel moment `b` est-il calculé ? | When is `b` worked out?"
    explanation: "حسبت `b` عندما كانت `a` تساوي {start}، ولا تتغير بعد ذلك. | `b` a été calculé quand `a` valait {start} ; il ne change plus ensuite. | `b` was worked out when `a` was {start}, and it does not change afterwards."
  - difficulty: 3
    prompt: "أرتب الأسطر ليعرض البرنامج الثمن بعد التخفيض. | Ordonne les lignes pour afficher le prix réduit. | Order the lines to print the reduced price."
    leftToRightOptions: true
    sequence: ["`price = 80`", "`cut = price / 4`", "`due = price - cut`", "`print(due)`"]
    hint: "يجب تعريف المتغير قبل استعماله. | Une variable doit exister avant d’être utilisée. | A variable must exist before it is used."
    explanation: "`cut` يحتاج إلى `price`، و`due` يحتاج إليهما معا. | `cut` dépend de `price`, et `due` dépend des deux. | `cut` needs `price`, and `due` needs both."
  - table:
      columns: [level, a, b, result]
      rows:
        - [4, 3, 20, 14]
        - [4, 8, 50, 34]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def get_change(paid, price):
          return paid - 2 * price

      price = {a}
      paid = {b}
      print(get_change(paid, price))
    runs: python
    number: "{result}"
    hint: "أربط كل وسيط بقيمته، والضرب قبل الطرح. | Associe chaque paramètre à sa valeur ; la multiplication passe d’abord. | Match each parameter to its value; multiply first."
    explanation: "${b} - 2 × {a} = {result}$"
  - table:
      columns: [level, a, b, result, wrong1, wrong2]
      rows:
        - [4, 4, 9, "9 9", "9 4", "4 4"]
        - [4, 7, 2, "2 2", "2 7", "7 7"]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      a = {a}
      b = {b}
      a = b
      b = a
      print(a, b)
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "أكتب قيمتي المتغيرين بعد كل سطر. | Note les deux valeurs après chaque ligne. | Write down both values after each line."
    explanation: "يمحو `a = b` القيمة {a}. التبديل يحتاج إلى متغير ثالث. | `a = b` efface {a}. Pour échanger ainsi, il faudrait une troisième variable. | `a = b` wipes out {a}. Swapping this way needs a third variable."
  - difficulty: 4
    prompt: "يتوقف هذا البرنامج بخطأ عند إدخال 14. بماذا نعوض السطر الأول؟ | Ce programme s’arrête sur une erreur quand on tape 14. Par quoi remplacer la première ligne ? | This program stops with an error when 14 is typed. What should replace the first line?"
    code: |-
      age = input()
      print(age + 1)
    leftToRightOptions: true
    answer: "`age = int(input())`"
    distractors: ["`age = str(input())`", "`age = input(int)`"]
    hint: "ما نوع القيمة التي تعيدها `input`؟ | Quel type de valeur renvoie `input` ? | What type of value does `input` return?"
    explanation: "تعيد `input` نصا، وتحوله `int` إلى عدد صحيح. | `input` renvoie un texte, que `int` convertit en entier. | `input` returns text, which `int` converts to a whole number."
  - table:
      columns: [level, value, middle, result]
      rows:
        - [5, 3, 7, 15]
        - [5, 5, 11, 23]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def get_next(n):
          return 2 * n + 1

      print(get_next(get_next({value})))
    runs: python
    number: "{result}"
    hint: "أبدأ بالاستدعاء الداخلي. | Commence par l’appel intérieur. | Start with the inner call."
    explanation: "$2 × {value} + 1 = {middle}$\n$2 × {middle} + 1 = {result}$"
  - table:
      columns: [level, result, bonus]
      rows:
        - [5, 10, 5]
        - [5, 14, 2]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def add_bonus(mark):
          mark = mark + {bonus}
          return mark

      mark = {result}
      add_bonus(mark)
      print(mark)
    runs: python
    number: "{result}"
    hint: "هل حفظت نتيجة الاستدعاء في متغير؟ | Le résultat de l’appel est-il rangé quelque part ? | Is the result of the call stored anywhere?"
    explanation: "`mark` داخل الدالة متغير محلي، والنتيجة أهملت، فتبقى القيمة {result}. | Dans la fonction, `mark` est local, et le résultat est ignoré : il reste {result}. | Inside the function `mark` is local, and the result is ignored, so it stays {result}."
  - table:
      columns: [level, value, steps, result]
      rows:
        - [5, 4, "4 + 3 + 2 + 1 + 0", 10]
        - [5, 6, "6 + 5 + 4 + 3 + 2 + 1 + 0", 21]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def sum_to(n):
          if n == 0:
              return 0
          return n + sum_to(n - 1)

      print(sum_to({value}))
    runs: python
    number: "{result}"
    hint: "تستدعي الدالة نفسها حتى تصل إلى الصفر. | La fonction s’appelle elle-même jusqu’à zéro. | The function calls itself until it reaches zero."
    explanation: "${steps} = {result}$"
  - table:
      columns: [level, a, b, result]
      rows:
        - [5, 3, 8, -5]
        - [5, 9, 2, 7]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def subtract_pair(a, b):
          return a - b

      b = {a}
      a = {b}
      print(subtract_pair(b, a))
    runs: python
    number: "{result}"
    hint: "المهم هو ترتيب القيم في الاستدعاء، لا أسماؤها. | C’est l’ordre dans l’appel qui compte, pas les noms. | The order in the call matters, not the names."
    explanation: "الوسيط الأول يأخذ {a} والثاني {b}: ${a} - {b} = {result}$. | Le premier paramètre reçoit {a}, le second {b} : ${a} - {b} = {result}$. | The first parameter gets {a} and the second {b}: ${a} - {b} = {result}$."
  - difficulty: 5
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def get_area(side):
          area = side * side

      print(get_area(4))
    runs: python
    leftToRightOptions: true
    answer: "`None`"
    distractors: ["`16`", "`area`"]
    hint: "ماذا تعيد الدالة؟ | Que renvoie la fonction ? | What does the function give back?"
    explanation: "بدون `return` تعيد الدالة `None`، ويضيع الحساب. | Sans `return`, une fonction renvoie `None` et le calcul est perdu. | Without `return`, a function gives back `None` and the calculation is lost."
