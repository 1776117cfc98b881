order: 4
title: "البحث والترتيب | Recherche et tri | Searching and sorting"
remedial: "coding-11-lists-and-functions"
picture: "magnifying-glass-tilted-left"
explanation: "يفحص البحث التسلسلي العناصر واحدا واحدا. البحث الثنائي يفحص وسط لائحة مرتبة ويستبعد نصفها في كل مرحلة. الترتيب بالاختيار يضع أصغر عنصر متبق في مكانه، والترتيب بالفقاعات يبدل الجارين غير المرتبين. | La recherche séquentielle examine les éléments un à un. La recherche dichotomique teste le milieu d’une liste triée et en élimine la moitié à chaque étape. Le tri par sélection place le plus petit élément restant ; le tri à bulles échange les voisins mal rangés. | Linear search checks the elements one by one. Binary search tests the middle of a sorted list and rules out half at each step. Selection sort moves the smallest remaining element into position; bubble sort swaps neighbours that are out of order."
example: "للبحث عن 21 في `[3, 8, 12, 17, 21, 26, 30]` نفحص 17 ثم 26 ثم 21. | Pour chercher 21 dans `[3, 8, 12, 17, 21, 26, 30]`, on teste 17, puis 26, puis 21. | To find 21 in `[3, 8, 12, 17, 21, 26, 30]`, test 17, then 26, then 21."
items:
  - table:
      columns: [level, values, target, seen, result]
      rows:
        - [1, "9, 4, 15, 7, 12", 7, "9 ; 4 ; 15 ; 7", 4]
        - [1, "20, 6, 11, 8, 14", 6, "20 ; 6", 2]
        - [1, "13, 2, 18, 10, 16", 16, "13 ; 2 ; 18 ; 10 ; 16", 5]
    difficulty: "{level}"
    prompt: "كم عنصرا يفحص بحث تسلسلي من بداية اللائحة حتى يجد {target}؟ | Combien d’éléments une recherche séquentielle examine-t-elle, depuis le début, pour trouver {target} ? | How many elements does a linear search check, from the start, to find {target}?"
    code: |-
      [{values}]
    number: "{result}"
    hint: "أعد العنصر {target} أيضا. | Compte aussi l’élément {target}. | Count the element {target} too."
    explanation: "العناصر المفحوصة: ${seen}$. | Éléments examinés : ${seen}$. | Elements checked: ${seen}$."
  - table:
      columns: [level, values, result, wrong1, wrong2]
      rows:
        - [1, "12, 5, 9", "[5, 9, 12]", "[12, 9, 5]", "[12, 5, 9]"]
        - [1, "4, 1, 4, 2", "[1, 2, 4, 4]", "[1, 2, 4]", "[4, 4, 2, 1]"]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      print(sorted([{values}]))
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "ما الترتيب الذي تعتمده `sorted` افتراضيا؟ | Dans quel ordre `sorted` range-t-il par défaut ? | Which order does `sorted` use by default?"
    explanation: "ترتب `sorted` تزايديا وتحتفظ بكل العناصر. | `sorted` trie dans l’ordre croissant et garde tous les éléments. | `sorted` sorts in ascending order and keeps every element."
  - table:
      columns: [level, values, side, result]
      rows:
        - [1, "2, 5, 9, 14, 20", 2, 9]
        - [1, "4, 6, 11, 15, 23, 28, 40", 3, 15]
    difficulty: "{level}"
    prompt: "ما أول قيمة يفحصها بحث ثنائي في هذه اللائحة؟ | Quelle valeur une recherche dichotomique teste-t-elle en premier ? | Which value does a binary search test first?"
    code: |-
      [{values}]
    number: "{result}"
    hint: "يقسم هذا البحث اللائحة إلى نصفين متساويين. | Cette recherche coupe la liste en deux moitiés égales. | This search cuts the list into two equal halves."
    explanation: "القيمة {result} في الوسط: عدد العناصر في كل جهة {side}. | {result} est au milieu, avec {side} éléments de chaque côté. | {result} is in the middle, with {side} elements on each side."
  - difficulty: 1
    prompt: "ما الشرط اللازم لاستعمال البحث الثنائي؟ | Que faut-il pour utiliser la recherche dichotomique ? | What does binary search require?"
    answer: "لائحة مرتبة | une liste triée | a sorted list"
    distractors: ["طول زوجي | une longueur paire | an even length", "قيم موجبة | des valeurs positives | positive values"]
    hint: "كيف نعرف أي نصف نستبعد؟ | Comment sait-on quelle moitié éliminer ? | How do you know which half to rule out?"
    explanation: "الترتيب يضمن أن القيم الأصغر توجد كلها في جهة واحدة. | L’ordre garantit que les valeurs plus petites sont toutes du même côté. | Order guarantees that the smaller values are all on one side."
  - table:
      columns: [level, values, target, fact, result]
      rows:
        - [2, "6, 2, 9, 4", 9, "توجد القيمة 9 في المؤشر 2. | 9 se trouve à l’indice 2. | 9 is at index 2.", 2]
        - - 2
          - "5, 8, 3, 8"
          - 8
          - "تتوقف الدالة عند أول ظهور، في المؤشر 1. | La fonction s’arrête à la première occurrence, d’indice 1. | The function stops at the first match, at index 1."
          - 1
        - - 3
          - "7, 1, 4"
          - 5
          - "القيمة غائبة، فتنتهي الحلقة وينفذ آخر `return`. | La valeur est absente : la boucle finit et le dernier `return` s’exécute. | The value is absent, so the loop ends and the last `return` runs."
          - -1
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def find_index(values, target):
          for i in range(len(values)):
              if values[i] == target:
                  return i
          return -1

      data = [{values}]
      print(find_index(data, {target}))
    runs: python
    number: "{result}"
    hint: "تعيد الدالة مؤشرا، وتتوقف عند أول `return` تنفذه. | La fonction renvoie un indice et s’arrête au premier `return` exécuté. | The function returns an index, and stops at the first `return` it runs."
    explanation: "{fact}"
  - table:
      columns: [level, values, least, first, right, wrong1, wrong2]
      rows:
        - [2, "7, 4, 9, 2", 2, 7, "[2, 4, 9, 7]", "[2, 7, 4, 9]", "[4, 7, 2, 9]"]
        - [2, "8, 6, 1, 5", 1, 8, "[1, 6, 8, 5]", "[1, 8, 6, 5]", "[6, 1, 5, 8]"]
    difficulty: "{level}"
    prompt: "نرتب تزايديا بالاختيار، بدءا بأصغر عنصر. كيف تصير اللائحة بعد أول تبديل؟ | On fait un tri par sélection du minimum. Que devient la liste après le premier échange ? | A selection sort places the minimum first. What is the list after the first swap?"
    code: |-
      [{values}]
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "لا يتغير إلا موضعا عنصرين. | Seuls deux éléments changent de place. | Only two elements move."
    explanation: "نبدل أصغر عنصر {least} مع العنصر الأول {first}. | On échange le minimum, {least}, avec le premier élément, {first}. | The minimum, {least}, is swapped with the first element, {first}."
  - difficulty: 2
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      t = [5, 8, 3]
      t[0], t[2] = t[2], t[0]
      print(t)
    runs: python
    leftToRightOptions: true
    answer: "`[3, 8, 5]`"
    distractors: ["`[3, 8, 3]`", "`[3, 5, 8]`"]
    hint: "تقرأ القيمتان على اليمين قبل أي إسناد. | Les deux valeurs de droite sont lues avant toute affectation. | Both values on the right are read before any assignment."
    explanation: "يبدل هذا السطر العنصرين الأول والأخير. | Cette ligne échange le premier élément et le dernier. | This line swaps the first and last elements."
  - table:
      columns: [level, target, first, second, third]
      rows:
        - [3, 12, 17, 8, 12]
        - [3, 30, 17, 26, 30]
    difficulty: "{level}"
    prompt: "أرتب القيم التي يفحصها بحث ثنائي عن {target}، حسب ترتيب فحصها. | Dans quel ordre une recherche dichotomique de {target} teste-t-elle ces valeurs ? | In what order does a binary search for {target} test these values?"
    code: |-
      [3, 8, 12, 17, 21, 26, 30]
    sequence: ["{first}", "{second}", "{third}"]
    hint: "أفحص الوسط، ثم وسط النصف الذي قد يوجد فيه {target}. | Teste le milieu, puis le milieu de la moitié qui peut contenir {target}. | Test the middle, then the middle of the half that could hold {target}."
    explanation: "${first} → {second} → {third}$"
  - table:
      columns: [level, values, inserted, right, wrong1, wrong2]
      rows:
        - [3, "3, 7, 9, 5, 1", 5, "[3, 5, 7, 9, 1]", "[3, 5, 9, 7, 1]", "[1, 3, 7, 9, 5]"]
        - [3, "4, 6, 8, 2, 5", 2, "[2, 4, 6, 8, 5]", "[2, 6, 8, 4, 5]", "[4, 6, 2, 8, 5]"]
    difficulty: "{level}"
    prompt: "في ترتيب بالإدراج، العناصر الثلاثة الأولى مرتبة. كيف تصير اللائحة بعد إدراج العنصر الرابع؟ | Dans un tri par insertion, les trois premiers éléments sont triés. Que devient la liste après l’insertion du quatrième ? | In an insertion sort, the first three elements are sorted. What is the list after the fourth is inserted?"
    code: |-
      [{values}]
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "أزيح العناصر الأكبر من {inserted} بموضع واحد. | Décale d’un cran les éléments plus grands que {inserted}. | Shift the elements larger than {inserted} along by one."
    explanation: "يأخذ {inserted} مكانه بين العناصر المرتبة، ولا يتحرك العنصر الأخير. | {inserted} prend sa place dans la partie triée ; le dernier élément ne bouge pas. | {inserted} takes its position in the sorted part; the last element does not move."
  - table:
      columns: [level, values, largest, result, wrong1, wrong2]
      rows:
        - [4, "5, 3, 8, 1", 8, "[3, 5, 1, 8]", "[1, 3, 5, 8]", "[3, 5, 8, 1]"]
        - [4, "9, 4, 6, 2", 9, "[4, 6, 2, 9]", "[2, 4, 6, 9]", "[4, 9, 2, 6]"]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      t = [{values}]
      for i in range(3):
          a, b = t[i], t[i + 1]
          if a > b:
              t[i], t[i + 1] = b, a
      print(t)
    runs: python
    answer: "`{result}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "أعيد كتابة اللائحة بعد كل مقارنة. هناك مرور واحد فقط. | Réécris la liste après chaque comparaison. Il n’y a qu’un passage. | Rewrite the list after each comparison. There is only one pass."
    explanation: "مرور واحد من الترتيب بالفقاعات يوصل أكبر عنصر {largest} إلى النهاية، ولا يرتب الباقي. | Un passage du tri à bulles amène le maximum, {largest}, à la fin, sans trier le reste. | One bubble-sort pass takes the maximum, {largest}, to the end, without sorting the rest."
  - table:
      columns: [level, count, trace, result]
      rows:
        - [3, 7, "7 → 3 → 1", 3]
        - [4, 15, "15 → 7 → 3 → 1", 4]
        - [4, 63, "63 → 31 → 15 → 7 → 3 → 1", 6]
        - [5, 100, "100 → 50 → 25 → 12 → 6 → 3 → 1", 7]
    difficulty: "{level}"
    prompt: "كم عنصرا يفحص البحث الثنائي على الأكثر في لائحة طولها {count}؟ | Combien d’éléments une recherche dichotomique teste-t-elle au plus dans une liste de {count} ? | At most, how many elements does a binary search test in a list of {count}?"
    number: "{result}"
    hint: "كل فحص يستبعد الوسط وأحد النصفين. | Chaque test élimine le milieu et une moitié. | Each test rules out the middle and one half."
    explanation: "عدد المرشحين قبل كل فحص:\n${trace}$ | Candidats avant chaque test :\n${trace}$ | Candidates before each test:\n${trace}$"
  - difficulty: 4
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      print(sorted(["9", "10", "2"]))
    runs: python
    leftToRightOptions: true
    answer: "`['10', '2', '9']`"
    distractors: ["`['2', '9', '10']`", "`['10', '9', '2']`"]
    hint: "هذه نصوص، لا أعداد. | Ce sont des textes, pas des nombres. | These are texts, not numbers."
    explanation: "تقارن النصوص محرفا بمحرف، و`1` يسبق `2`. | Les textes se comparent caractère par caractère, et `1` précède `2`. | Texts are compared character by character, and `1` comes before `2`."
  - table:
      columns: [level, target, seen, result]
      rows:
        - [5, 26, "17 → 26", 2]
        - [5, 10, "17 → 8 → 12", 3]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      t = [3, 8, 12, 17, 21, 26, 30]
      low, high, steps = 0, 6, 0
      while low <= high:
          mid = (low + high) // 2
          steps += 1
          if t[mid] == {target}:
              break
          if t[mid] < {target}:
              low = mid + 1
          else:
              high = mid - 1
      print(steps)
    runs: python
    number: "{result}"
    hint: "أكتب `low` و`high` و`mid` في كل دورة. | Note `low`, `high` et `mid` à chaque tour. | Write down `low`, `high` and `mid` on each pass."
    explanation: "القيم المفحوصة: ${seen}$. | Valeurs testées : ${seen}$. | Values tested: ${seen}$."
  - table:
      columns: [level, count, sum, result]
      rows:
        - [5, 5, "4 + 3 + 2 + 1", 10]
        - [5, 8, "7 + 6 + 5 + 4 + 3 + 2 + 1", 28]
    difficulty: "{level}"
    prompt: "كم مقارنة بين العناصر ينجز الترتيب بالاختيار في لائحة طولها {count}؟ | Combien de comparaisons d’éléments fait un tri par sélection sur une liste de {count} ? | How many element comparisons does selection sort make on a list of {count}?"
    number: "{result}"
    hint: "إيجاد أصغر عنصر يتطلب مقارنات أقل بواحد من عدد العناصر المتبقية. | Trouver un minimum demande une comparaison de moins que d’éléments restants. | Finding a minimum takes one comparison fewer than the elements left."
    explanation: "${sum} = {result}$"
  - table:
      columns: [level, values, pairs, result]
      rows:
        - [5, "4, 3, 1, 2", "(4 ; 3) (4 ; 1) (4 ; 2) (3 ; 1) (3 ; 2)", 5]
        - [5, "2, 5, 1, 4", "(2 ; 1) (5 ; 1) (5 ; 4)", 3]
    difficulty: "{level}"
    prompt: "كم تبديلا ينجز الترتيب بالفقاعات لترتيب هذه اللائحة تزايديا؟ | Combien d’échanges le tri à bulles fait-il pour ranger cette liste dans l’ordre croissant ? | How many swaps does bubble sort make to put this list in ascending order?"
    code: |-
      [{values}]
    number: "{result}"
    hint: "كل تبديل يصحح زوجا واحدا من العناصر المعكوسة. | Chaque échange corrige une seule paire mal ordonnée. | Each swap fixes exactly one pair that is out of order."
    explanation: "الأزواج المعكوسة: ${pairs}$. | Paires mal ordonnées : ${pairs}$. | Pairs out of order: ${pairs}$."
  - difficulty: 5
    prompt: "نبحث مرة واحدة فقط عن اسم في لائحة طويلة غير مرتبة. ما أسرع طريقة صحيحة؟ | On cherche une seule fois un nom dans une longue liste non triée. Quelle méthode correcte est la plus rapide ? | A name is looked up just once in a long unsorted list. Which correct method is fastest?"
    answer: "بحث تسلسلي مباشرة | une recherche séquentielle | a linear search straight away"
    distractors:
      - "ترتيب ثم بحث ثنائي | un tri, puis une dichotomie | a sort, then a binary search"
      - "بحث ثنائي مباشرة | une dichotomie sans trier | a binary search straight away"
    hint: "للترتيب كلفة أيضا. | Trier a aussi un coût. | Sorting has a cost too."
    explanation: "الترتيب وحده يفحص كل العناصر، فلا يفيد إلا إذا تكرر البحث. | Le tri examine déjà tous les éléments : il n’est rentable que pour des recherches répétées. | Sorting already examines every element, so it pays off only for repeated searches."
