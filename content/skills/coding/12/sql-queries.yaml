order: 2
title: "قواعد المعطيات ولغة SQL | Bases de données et requêtes SQL | Databases and SQL queries"
remedial: "coding-8-spreadsheet-formulas"
picture: "file-cabinet"
explanation: "يختار `SELECT` الأعمدة، و`FROM` الجدول، و`WHERE` الأسطر. يجمع `GROUP BY` الأسطر في مجموعات ويصفيها `HAVING`، ويرتب `ORDER BY` النتيجة. تلخص `COUNT` و`SUM` و`AVG` عدة أسطر في قيمة واحدة. | `SELECT` choisit les colonnes, `FROM` la table et `WHERE` les lignes. `GROUP BY` forme des groupes, que `HAVING` filtre, et `ORDER BY` trie le résultat. `COUNT`, `SUM` et `AVG` résument plusieurs lignes en une valeur. | `SELECT` picks the columns, `FROM` the table and `WHERE` the rows. `GROUP BY` forms groups, which `HAVING` filters, and `ORDER BY` sorts the result. `COUNT`, `SUM` and `AVG` reduce several rows to one value."
example: "يعيد هذا الاستعلام أسماء التلاميذ الذين حصلوا على 10 أو أكثر. | Cette requête renvoie le nom des élèves qui ont au moins 10. | This query returns the names of the students with at least 10."
code: |-
  SELECT name FROM students
  WHERE mark >= 10;
items:
  - table:
      columns: [level, role, right, wrong1, wrong2, clue]
      rows:
        - - 1
          - "يحتفظ بالأسطر التي تحقق شرطا | garde les lignes qui vérifient une condition | keeps the rows that meet a condition"
          - "WHERE"
          - "FROM"
          - "ORDER BY"
          - "تليه مقارنة. | Il est suivi d’une comparaison. | It is followed by a comparison."
        - - 1
          - "يحدد الجدول المقروء | désigne la table à lire | names the table to read"
          - "FROM"
          - "WHERE"
          - "SELECT"
          - "يدل على مصدر المعطيات. | Il indique l’origine des données. | It gives the source of the data."
        - - 1
          - "يرتب النتيجة | trie le résultat | sorts the result"
          - "ORDER BY"
          - "GROUP BY"
          - "SELECT"
          - "قد يليه `DESC`. | Il peut être suivi de `DESC`. | It can be followed by `DESC`."
        - - 1
          - "يضيف سطرا إلى جدول | ajoute une ligne à une table | adds a row to a table"
          - "INSERT"
          - "UPDATE"
          - "SELECT"
          - "لا يغير الأسطر الموجودة. | Il ne touche pas aux lignes existantes. | It leaves existing rows alone."
    difficulty: "{level}"
    prompt: "أي أمر {role}؟ | Quel mot-clé {role} ? | Which keyword {role}?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "{clue}"
    explanation: "`{right}` هو الذي {role}. | C’est `{right}` qui {role}. | It is `{right}` that {role}."
  - table:
      columns: [level, condition, names, result]
      rows:
        - [1, "city = 'Fes'", "Amine, Omar, Rim", 3]
        - [1, "mark > 14", "Hind, Rim", 2]
        - [1, "mark <= 12", "Amine, Omar, Yassir", 3]
        - [1, "city <> 'Safi'", "Amine, Omar, Salma, Rim", 4]
        - [2, "city = 'Fes' AND mark >= 10", "Amine, Rim", 2]
        - [2, "city = 'Safi' OR mark > 15", "Hind, Rim, Yassir", 3]
        - [2, "NOT city = 'Oujda'", "Amine, Hind, Omar, Rim, Yassir", 5]
        - [3, "mark BETWEEN 10 AND 15", "Amine, Salma, Yassir", 3]
        - [3, "city IN ('Fes', 'Oujda')", "Amine, Omar, Salma, Rim", 4]
    difficulty: "{level}"
    prompt: "هذا جدول `students`. كم سطرا يعيد الاستعلام؟ | Voici la table `students`. Combien de lignes renvoie la requête ? | This is the table `students`. How many rows does the query return?"
    code: |-
      SELECT name FROM students
      WHERE {condition};
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    number: "{result}"
    hint: "أختبر `{condition}` على كل سطر. | Teste `{condition}` sur chaque ligne. | Test `{condition}` on each row."
    explanation: "يحقق الشرط: `{names}`. | Vérifient la condition : `{names}`. | These meet the condition: `{names}`."
  - table:
      columns: [level, call, condition, clue, steps, result]
      rows:
        - [2, "SUM(mark)", "city = 'Safi'", "أصفي الأسطر، ثم أجمع. | Filtre les lignes, puis additionne. | Filter the rows, then add.", "17 + 11", 28]
        - - 3
          - "AVG(mark)"
          - "city = 'Fes'"
          - "أحسب معدل الأسطر المحتفظ بها فقط. | Fais la moyenne des seules lignes gardées. | Take the mean of the kept rows only."
          - "(12 + 8 + 16) ÷ 3"
          - 12
        - - 3
          - "MAX(mark) - MIN(mark)"
          - "city <> 'Fes'"
          - "أستبعد أسطر فاس أولا. | Écarte d’abord les lignes de Fès. | First leave out the Fez rows."
          - "17 - 11"
          - 6
    difficulty: "{level}"
    prompt: "هذا جدول `students`. ماذا يعيد الاستعلام؟ | Voici la table `students`. Que renvoie la requête ? | This is the table `students`. What does the query return?"
    code: |-
      SELECT {call}
      FROM students
      WHERE {condition};
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    number: "{result}"
    hint: "{clue}"
    explanation: "${steps} = {result}$"
  - difficulty: 2
    prompt: "أرتب أجزاء الاستعلام كما تكتب. | Range les parties de la requête dans l’ordre d’écriture. | Put the parts of the query in the order they are written."
    leftToRightOptions: true
    sequence: ["`SELECT name`", "`FROM students`", "`WHERE mark > 10`", "`ORDER BY name`"]
    hint: "أحدد ما أريد، ثم من أين، ثم بأي شرط. | Dis ce que tu veux, d’où, puis à quelle condition. | Say what you want, from where, then on what condition."
    explanation: "الأعمدة، ثم الجدول، ثم الشرط، ثم الترتيب. | Les colonnes, la table, la condition, puis le tri. | Columns, table, condition, then sorting."
  - difficulty: 2
    prompt: "أي عمود يصلح مفتاحا أساسيا لجدول التلاميذ؟ | Quelle colonne convient comme clé primaire d’une table d’élèves ? | Which column suits as the primary key of a table of students?"
    answer: "رقم التسجيل | le numéro d’inscription | the enrolment number"
    distractors:
      - "الاسم العائلي | le nom de famille | the family name"
      - "تاريخ الازدياد | la date de naissance | the date of birth"
    hint: "هل يمكن أن يشترك تلميذان في القيمة نفسها؟ | Deux élèves peuvent-ils avoir la même valeur ? | Could two students share the same value?"
    explanation: "يجب أن يميز المفتاح الأساسي كل سطر دون تكرار. | Une clé primaire doit identifier chaque ligne, sans doublon. | A primary key must identify each row, with no duplicates."
  - difficulty: 3
    prompt: "هذا جدول `students`. كم سطرا يعيد الاستعلام؟ | Voici la table `students`. Combien de lignes renvoie la requête ? | This is the table `students`. How many rows does the query return?"
    code: |-
      SELECT DISTINCT city
      FROM students;
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    number: 3
    hint: "يحذف `DISTINCT` التكرارات. | `DISTINCT` supprime les doublons. | `DISTINCT` removes duplicates."
    explanation: "تظهر كل مدينة مرة واحدة: `Fes`, `Safi`, `Oujda`. | Chaque ville figure une fois : `Fes`, `Safi`, `Oujda`. | Each city appears once: `Fes`, `Safi`, `Oujda`."
  - table:
      columns: [level, condition, order, right, wrong1, wrong2, fact]
      rows:
        - [4, "city = 'Fes'", "mark DESC", "Rim", "Omar", "Hind", "أعلى نقطة في فاس هي 16. | La meilleure note de Fès est 16. | The top mark in Fez is 16."]
        - - 4
          - "mark >= 10"
          - "mark"
          - "Yassir"
          - "Omar"
          - "Hind"
          - "الترتيب تزايدي افتراضيا، وأصغر نقطة متبقية هي 11. | Le tri est croissant par défaut, et la plus petite note gardée est 11. | Sorting is ascending by default, and the lowest mark kept is 11."
    difficulty: "{level}"
    prompt: "هذا جدول `students`. ماذا يعيد الاستعلام؟ | Voici la table `students`. Que renvoie la requête ? | This is the table `students`. What does the query return?"
    code: |-
      SELECT name FROM students
      WHERE {condition}
      ORDER BY {order}
      LIMIT 1;
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "أصفي، ثم أرتب، ثم آخذ السطر الأول. | Filtre, trie, puis prends la première ligne. | Filter, sort, then take the first row."
    explanation: "{fact}"
  - table:
      columns: [level, condition, groups, result]
      rows:
        - [4, "COUNT(*) >= 2", "Fes : 3 ; Safi : 2 ; Oujda : 1", 2]
        - [5, "AVG(mark) > 13", "Fes : 12 ; Safi : 14 ; Oujda : 14", 2]
        - [5, "MIN(mark) >= 12", "Fes : 8 ; Safi : 11 ; Oujda : 14", 1]
    difficulty: "{level}"
    prompt: "هذا جدول `students`. كم سطرا يعيد الاستعلام؟ | Voici la table `students`. Combien de lignes renvoie la requête ? | This is the table `students`. How many rows does the query return?"
    code: |-
      SELECT city FROM students
      GROUP BY city
      HAVING {condition};
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    number: "{result}"
    hint: "يفحص `HAVING` كل مدينة، لا كل تلميذ. | `HAVING` teste chaque ville, pas chaque élève. | `HAVING` tests each city, not each student."
    explanation: "${groups}$\nعدد المدن التي تحقق الشرط {result}. | ${groups}$\nVilles qui vérifient la condition : {result}. | ${groups}$\nCities that meet the condition: {result}."
  - difficulty: 4
    prompt: "هذا جدول `students`. ماذا يعيد الاستعلام الأخير؟ | Voici la table `students`. Que renvoie la dernière requête ? | This is the table `students`. What does the last query return?"
    code: |-
      DELETE FROM students
      WHERE mark < 12;
      SELECT COUNT(*) FROM students;
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    number: 4
    hint: "يحذف `DELETE` الأسطر التي تحقق الشرط. | `DELETE` supprime les lignes qui vérifient la condition. | `DELETE` removes the rows that meet the condition."
    explanation: "يحذف سطرا `Omar` و`Yassir`: $6 - 2 = 4$. | `Omar` et `Yassir` sont supprimés : $6 - 2 = 4$. | `Omar` and `Yassir` are deleted: $6 - 2 = 4$."
  - difficulty: 4
    prompt: "ماذا يفعل هذا الأمر؟ | Que fait cette instruction ? | What does this statement do?"
    code: |-
      UPDATE students
      SET mark = 20;
    answer: "يغير نقط كل التلاميذ | elle change toutes les notes | it changes every mark"
    distractors:
      - "يغير النقطة الأولى فقط | elle change la première note | it changes the first mark"
      - "يضيف تلميذا جديدا | elle ajoute un nouvel élève | it adds a new student"
    hint: "ما الذي يحدد الأسطر المعنية عادة؟ | Qu’est-ce qui limite d’habitude les lignes touchées ? | What usually limits the rows affected?"
    explanation: "بدون `WHERE` يطبق `UPDATE` على الجدول كله. | Sans `WHERE`, `UPDATE` s’applique à toute la table. | Without `WHERE`, `UPDATE` applies to the whole table."
  - difficulty: 5
    prompt: "هذا جدول `students`. ماذا يعيد الاستعلام الأخير؟ | Voici la table `students`. Que renvoie la dernière requête ? | This is the table `students`. What does the last query return?"
    code: |-
      UPDATE students
      SET mark = mark + 2
      WHERE city = 'Fes';
      SELECT MAX(mark) FROM students;
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    number: 18
    hint: "لا تتغير إلا أسطر مدينة واحدة. | Seules les lignes d’une ville changent. | Only one city’s rows change."
    explanation: "تصير نقط فاس 14 و10 و18، فتتجاوز نقطة `Rim` النقطة 17. | Les notes de Fès deviennent 14, 10 et 18 : `Rim` dépasse 17. | The Fez marks become 14, 10 and 18, so `Rim` passes 17."
  - difficulty: 5
    prompt: "هذا جدول `students`. كم سطرا يعيد الاستعلام؟ | Voici la table `students`. Combien de lignes renvoie la requête ? | This is the table `students`. How many rows does the query return?"
    code: |-
      SELECT name FROM students
      WHERE mark > (
        SELECT AVG(mark)
        FROM students
      );
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    number: 3
    hint: "أحسب الاستعلام الداخلي أولا. | Calcule d’abord la sous-requête. | Work out the inner query first."
    explanation: "المعدل $78 ÷ 6 = 13$، وتتجاوزه النقط 17 و14 و16. | La moyenne est $78 ÷ 6 = 13$ ; 17, 14 et 16 la dépassent. | The mean is $78 ÷ 6 = 13$, and 17, 14 and 16 are above it."
  - difficulty: 5
    prompt: "هذا جدول `students`. كم سطرا يعيد الاستعلام؟ | Voici la table `students`. Combien de lignes renvoie la requête ? | This is the table `students`. How many rows does the query return?"
    code: |-
      SELECT name FROM students
      WHERE city = 'Fes'
        OR city = 'Safi'
        AND mark > 15;
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    number: 4
    hint: "للعامل `AND` أسبقية على `OR`. | `AND` est prioritaire sur `OR`. | `AND` binds more tightly than `OR`."
    explanation: "نأخذ تلاميذ فاس الثلاثة، ومن آسفي `Hind` وحدها. | On garde les trois élèves de Fès, et seulement `Hind` à Safi. | All three Fez students are kept, and only `Hind` from Safi."
  - difficulty: 5
    prompt: "هذا جدول `students`. في الجدول `trips` سطران لمدينة `Safi` وسطر لمدينة `Oujda` فقط. كم سطرا يعيد الربط؟ | Voici la table `students`. La table `trips` n’a que deux lignes pour `Safi` et une pour `Oujda`. Combien de lignes renvoie la jointure ? | This is the table `students`. The table `trips` has only two rows for `Safi` and one for `Oujda`. How many rows does the join return?"
    code: |-
      SELECT name FROM students
      JOIN trips
      ON students.city = trips.city;
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    number: 5
    hint: "يقرن كل تلميذ بكل رحلة من مدينته. | Chaque élève est associé à chaque sortie de sa ville. | Each student is paired with each trip of the same city."
    explanation: "آسفي: $2 × 2 = 4$، ووجدة سطر واحد، ولا شيء لفاس. المجموع 5. | Safi : $2 × 2 = 4$ ; Oujda : 1 ; Fès : aucune. Total : 5. | Safi: $2 × 2 = 4$; Oujda: 1; Fez: none. Total: 5."
  - difficulty: 5
    prompt: "هذا جدول `students`. ماذا يعيد الاستعلام الأخير؟ | Voici la table `students`. Que renvoie la dernière requête ? | This is the table `students`. What does the last query return?"
    code: |-
      INSERT INTO students
      VALUES ('Ali', 'Fes', NULL);
      SELECT COUNT(mark)
      FROM students;
    picture: { type: "table", rows: [["name", "city", "mark"], ["Amine", "Fes", 12], ["Hind", "Safi", 17], ["Omar", "Fes", 8], ["Salma", "Oujda", 14], ["Rim", "Fes", 16], ["Yassir", "Safi", 11]] }
    number: 6
    hint: "هل تعد `COUNT(mark)` القيم الغائبة؟ | `COUNT(mark)` compte-t-il les valeurs absentes ? | Does `COUNT(mark)` count missing values?"
    explanation: "في الجدول 7 أسطر، لكن `COUNT(mark)` تتجاهل `NULL`. | La table a 7 lignes, mais `COUNT(mark)` ignore `NULL`. | The table has 7 rows, but `COUNT(mark)` ignores `NULL`."
  - difficulty: 5
    prompt: "يبحث موقع عن اسم يكتبه المستعمل. كيف نمنع تنفيذ هذا النص كأمر SQL؟ | Un site cherche un nom saisi par l’utilisateur. Comment éviter que ce texte soit exécuté comme du SQL ? | A site searches for a name that the user types. How do you stop that text from being run as SQL?"
    answer: "بتمريره وسيطا للاستعلام | le passer en paramètre | pass it as a parameter"
    distractors:
      - "بإلصاقه بنص الاستعلام | le coller dans la requête | paste it into the query"
      - "بتحويله إلى حروف كبيرة | le mettre en majuscules | convert it to capitals"
    hint: "يجب الفصل بين الأوامر والمعطيات. | Il faut séparer le code et les données. | Code and data must be kept apart."
    explanation: "في الاستعلام ذي الوسائط تبقى القيمة معطى، مهما كان محتواها. | Dans une requête paramétrée, la valeur reste une donnée, quel que soit son contenu. | In a parameterised query, the value stays data, whatever it contains."
