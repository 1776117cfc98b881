order: 2
title: "الجدول الحسابي: الخلايا والصيغ | Tableur : cellules et formules | Spreadsheet cells and formulas"
remedial: "coding-7-files-and-storage"
picture: { type: "table", rows: [["#", "A", "B", "C"], [1, 12, 4, 10], [2, 8, 6, 15], [3, 16, 2, 20]] }
explanation: "عنوان الخلية هو حرف عمودها ثم رقم سطرها. تبدأ الصيغة بالرمز `=` ويعاد حسابها كلما تغيرت خلاياها. عند نسخ صيغة تنزاح عناوينها، إلا ما ثبتناه بالرمز `$`. | L’adresse d’une cellule est la lettre de sa colonne, puis le numéro de sa ligne. Une formule commence par `=` et se recalcule quand ses cellules changent. À la recopie, ses adresses se décalent, sauf celles fixées par `$`. | A cell’s address is its column letter, then its row number. A formula starts with `=` and is recalculated when its cells change. When it is copied its addresses shift, except those fixed with `$`."
example: "الصيغة `=SOMME(A1:A3)` تعطي $12 + 8 + 16 = 36$. | `=SOMME(A1:A3)` donne $12 + 8 + 16 = 36$. | `=SUM(A1:A3)` gives $12 + 8 + 16 = 36$."
items:
  - table:
      columns: [level, column, row, result]
      rows:
        - [1, "B", 2, 6]
        - [1, "C", 1, 10]
        - [1, "A", 3, 16]
    difficulty: "{level}"
    prompt: "ما قيمة الخلية `{column}{row}`؟ | Que contient la cellule `{column}{row}` ? | What is in cell `{column}{row}`?"
    picture: { type: "table", rows: [["#", "A", "B", "C"], [1, 12, 4, 10], [2, 8, 6, 15], [3, 16, 2, 20]] }
    number: "{result}"
    hint: "الحرف يدل على العمود والرقم على السطر. | La lettre désigne la colonne, et le nombre la ligne. | The letter names the column, and the number the row."
    explanation: "عند تقاطع العمود {column} والسطر {row} نجد {result}. | À la colonne {column}, ligne {row}, on lit {result}. | Column {column}, row {row} holds {result}."
  - table:
      columns: [level, value, column, row, wrong1, wrong2]
      rows:
        - [1, 15, "C", 2, "B3", "2C"]
        - [1, 8, "A", 2, "B1", "2A"]
        - [1, 4, "B", 1, "A2", "1B"]
    difficulty: "{level}"
    prompt: "ما عنوان الخلية التي تحتوي على {value}؟ | Quelle est l’adresse de la cellule qui contient {value} ? | What is the address of the cell that holds {value}?"
    picture: { type: "table", rows: [["#", "A", "B", "C"], [1, 12, 4, 10], [2, 8, 6, 15], [3, 16, 2, 20]] }
    answer: "`{column}{row}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "من العدد {value} أصعد إلى حرف العمود، ثم أقرأ رقم السطر. | Depuis {value}, remonte à la lettre de la colonne, puis lis le numéro de ligne. | From {value}, go up to the column letter, then read the row number."
    explanation: "العمود {column} ثم السطر {row}. | D’abord la colonne {column}, puis la ligne {row}. | First column {column}, then row {row}."
  - difficulty: 1
    prompt: "بأي رمز تبدأ الصيغة في جدول حسابي؟ | Par quel signe commence une formule de tableur ? | Which sign starts a spreadsheet formula?"
    answer: "`=`"
    distractors: ["`#`", "`:`"]
    hint: "يعلن هذا الرمز أن الخلية تساوي نتيجة حساب. | Ce signe annonce que la cellule vaut le résultat d’un calcul. | This sign says the cell’s value is the result of a calculation."
    explanation: "بدون `=` يعتبر المحتوى نصا ولا يحسب. | Sans `=`, le contenu est pris pour du texte. | Without `=`, the content is treated as text."
  - table:
      columns: [level, formula, steps, result]
      rows:
        - [1, "=A1+B1", "12 + 4", 16]
        - [2, "=B2*C1", "6 × 10", 60]
        - [2, "=C3/B1", "20 ÷ 4", 5]
        - [3, "=A1+B1*B3", "12 + 4 × 2", 20]
        - [3, "=(A3-A2)/B3", "(16 - 8) ÷ 2", 4]
    difficulty: "{level}"
    prompt: "ما نتيجة الصيغة `{formula}`؟ | Que donne la formule `{formula}` ? | What does the formula `{formula}` give?"
    picture: { type: "table", rows: [["#", "A", "B", "C"], [1, 12, 4, 10], [2, 8, 6, 15], [3, 16, 2, 20]] }
    number: "{result}"
    hint: "أعوض كل عنوان في `{formula}` بقيمته، وأحترم الأسبقية. | Dans `{formula}`, remplace chaque adresse par sa valeur et respecte les priorités. | In `{formula}`, replace each address with its value, and follow the order of operations."
    explanation: "${steps} = {result}$"
  - table:
      columns: [level, formula, clue, steps, result]
      rows:
        - - 2
          - "=SOMME(B1:B3) | =SOMME(B1:B3) | =SUM(B1:B3)"
          - "النقطتان تعنيان: من خلية إلى خلية. | Les deux-points signifient « de … à … ». | The colon means “from … to …”."
          - "4 + 6 + 2"
          - 12
        - - 2
          - "=SOMME(A2:C2) | =SOMME(A2:C2) | =SUM(A2:C2)"
          - "هذا النطاق يمتد على سطر. | Cette plage suit une ligne. | This range runs along a row."
          - "8 + 6 + 15"
          - 29
        - - 3
          - "=MOYENNE(C1:C3) | =MOYENNE(C1:C3) | =AVERAGE(C1:C3)"
          - "أقسم المجموع على عدد الخلايا. | Divise la somme par le nombre de cellules. | Divide the total by the number of cells."
          - "(10 + 15 + 20) ÷ 3"
          - 15
        - - 4
          - "=SOMME(A1:B2) | =SOMME(A1:B2) | =SUM(A1:B2)"
          - "النطاق مستطيل محدد بركنيه. | La plage est un rectangle, donné par deux coins. | The range is a rectangle, given by two corners."
          - "12 + 4 + 8 + 6"
          - 30
        - [4, "=MAX(A1:A3)-MIN(B1:B3)", "أحسب كل دالة على حدة. | Calcule chaque fonction séparément. | Work out each function separately.", "16 - 2", 14]
    difficulty: "{level}"
    prompt: "ما نتيجة الصيغة `{formula}`؟ | Que donne la formule `{formula}` ? | What does the formula `{formula}` give?"
    picture: { type: "table", rows: [["#", "A", "B", "C"], [1, 12, 4, 10], [2, 8, 6, 15], [3, 16, 2, 20]] }
    number: "{result}"
    hint: "{clue}"
    explanation: "${steps} = {result}$"
  - table:
      columns: [level, range, columns, rows, result]
      rows:
        - [2, "A1:B3", 2, 3, 6]
        - [2, "A1:D2", 4, 2, 8]
        - [3, "B2:D6", 3, 5, 15]
        - [3, "C4:F9", 4, 6, 24]
    difficulty: "{level}"
    prompt: "كم خلية في النطاق `{range}`؟ | Combien de cellules compte la plage `{range}` ? | How many cells are in the range `{range}`?"
    number: "{result}"
    hint: "أعد أعمدة `{range}` وأسطره، مع الطرفين. | Compte les colonnes et les lignes de `{range}`, bornes comprises. | Count the columns and rows of `{range}`, including both ends."
    explanation: "عدد الأعمدة في عدد الأسطر: ${columns} × {rows} = {result}$. | Colonnes × lignes : ${columns} × {rows} = {result}$. | Columns × rows: ${columns} × {rows} = {result}$."
  - table:
      columns: [level, formula, source, target, right, wrong1, wrong2, fact]
      rows:
        - - 4
          - "=A1*B1"
          - "C1"
          - "C2"
          - "=A2*B2"
          - "=A1*B1"
          - "=B1*C1"
          - "نزلنا سطرا، فزاد رقم كل سطر بواحد. | On descend d’une ligne : chaque numéro augmente de 1. | One row down adds 1 to each row number."
        - - 4
          - "=A1+A2"
          - "A3"
          - "B3"
          - "=B1+B2"
          - "=A2+A3"
          - "=A1+A2"
          - "انتقلنا إلى العمود الموالي، فتقدم كل حرف. | On passe à la colonne suivante : chaque lettre avance. | One column across moves each letter on."
        - - 5
          - "=A2*$D$1"
          - "B2"
          - "B4"
          - "=A4*$D$1"
          - "=A4*$D$3"
          - "=A2*$D$1"
          - "`A2` ينزل سطرين، و`$D$1` مثبت. | `A2` descend de deux lignes ; `$D$1` est fixe. | `A2` moves down two rows; `$D$1` is fixed."
        - - 5
          - "=B1/$A$1"
          - "B2"
          - "D2"
          - "=D1/$A$1"
          - "=D1/$C$1"
          - "=B3/$A$1"
          - "`B1` يتقدم عمودين، و`$A$1` مثبت. | `B1` avance de deux colonnes ; `$A$1` est fixe. | `B1` moves on two columns; `$A$1` is fixed."
    difficulty: "{level}"
    prompt: "ننسخ `{formula}` من `{source}` إلى `{target}`. ماذا تصير؟ | On recopie `{formula}` de `{source}` en `{target}`. Que devient-elle ? | `{formula}` is copied from `{source}` to `{target}`. What does it become?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "ما الانتقال من `{source}` إلى `{target}`؟ | Quel est le déplacement de `{source}` à `{target}` ? | What is the move from `{source}` to `{target}`?"
    explanation: "{fact}"
  - difficulty: 4
    prompt: "ما أنسب مبيان لتمثيل تطور درجة الحرارة خلال شهر؟ | Quel graphique montre le mieux l’évolution de la température sur un mois ? | Which chart best shows how the temperature changes over a month?"
    answer: "منحنى | une courbe | a line chart"
    distractors: ["مبيان دائري | un diagramme circulaire | a pie chart"]
    hint: "هل نتتبع تغيرا في الزمن أم أجزاء من كل؟ | Suit-on un changement dans le temps, ou les parts d’un tout ? | Is this a change over time, or parts of a whole?"
    explanation: "المنحنى يبين التطور، والمبيان الدائري يبين الحصص. | Une courbe montre une évolution ; un diagramme circulaire montre des parts. | A line chart shows change; a pie chart shows shares."
  - table:
      columns: [level, formula, fact, result]
      rows:
        - - 5
          - "=SI(A2>=10;B2;C2) | =SI(A2>=10;B2;C2) | =IF(A2>=10,B2,C2)"
          - "الشرط خاطئ لأن `A2` تساوي 8، فنأخذ `C2`. | `A2` vaut 8 : la condition est fausse, on prend `C2`. | `A2` is 8, so the condition is false and `C2` is used."
          - 15
        - - 5
          - "=SI(C1>=10;A1*2;0) | =SI(C1>=10;A1*2;0) | =IF(C1>=10,A1*2,0)"
          - "الشرط صحيح لأن `C1` تساوي 10، فنحسب $12 × 2 = 24$. | `C1` vaut 10 : la condition est vraie, on calcule $12 × 2 = 24$. | `C1` is 10, so the condition is true: $12 × 2 = 24$."
          - 24
    difficulty: "{level}"
    prompt: "ما نتيجة الصيغة `{formula}`؟ | Que donne la formule `{formula}` ? | What does the formula `{formula}` give?"
    picture: { type: "table", rows: [["#", "A", "B", "C"], [1, 12, 4, 10], [2, 8, 6, 15], [3, 16, 2, 20]] }
    number: "{result}"
    hint: "إذا صح الشرط نأخذ القيمة الأولى بعده، وإلا فالثانية. | Si la condition est vraie, on prend la première valeur qui suit ; sinon, la seconde. | If the condition is true, take the first value after it; otherwise, the second."
    explanation: "{fact}"
  - table:
      columns: [level, value, sum, result]
      rows:
        - [5, 20, 24, 48]
        - [5, 5, 9, 18]
    difficulty: "{level}"
    prompt: "في `D1` الصيغة `=A1+B1`، وفي `D2` الصيغة `=D1*B3`. نكتب {value} في `A1`. كم تصير `D2`؟ | `D1` contient `=A1+B1`, et `D2` contient `=D1*B3`. On tape {value} dans `A1`. Que vaut alors `D2` ? | `D1` holds `=A1+B1`, and `D2` holds `=D1*B3`. You type {value} into `A1`. What is `D2` now?"
    picture: { type: "table", rows: [["#", "A", "B", "C"], [1, 12, 4, 10], [2, 8, 6, 15], [3, 16, 2, 20]] }
    number: "{result}"
    hint: "يعاد حساب `D1` أولا. | `D1` se recalcule en premier. | `D1` is recalculated first."
    explanation: "$D1 = {value} + 4 = {sum}$\n$D2 = {sum} × 2 = {result}$"
  - difficulty: 5
    prompt: "في `A1` نقطة معاملها 3، وفي `B1` نقطة معاملها 1. أي صيغة تعطي المعدل؟ | `A1` est une note de coefficient 3, et `B1` une note de coefficient 1. Quelle formule donne la moyenne ? | `A1` is a mark with weight 3, and `B1` a mark with weight 1. Which formula gives the weighted mean?"
    leftToRightOptions: true
    answer: "`=(A1*3+B1)/4`"
    distractors: ["`=(A1*3+B1)/2`", "`=A1*3+B1/4`"]
    hint: "أجرب الصيغ بنقطتين تساويان 10. | Essaie les formules avec deux notes de 10. | Try the formulas with two marks of 10."
    explanation: "نقسم المجموع المرجح كله على مجموع المعاملات. | On divise toute la somme pondérée par la somme des coefficients. | The whole weighted sum is divided by the sum of the weights."
  - difficulty: 5
    prompt: "تعرض الصيغة `=A1/B1` الخطأ `#DIV/0!`. ما السبب الممكن؟ | La formule `=A1/B1` affiche `#DIV/0!`. Quelle en est la cause possible ? | The formula `=A1/B1` shows `#DIV/0!`. What could cause this?"
    answer: "`B1` فارغة | `B1` est vide | `B1` is empty"
    distractors: ["`A1` فارغة | `A1` est vide | `A1` is empty", "`B1` سالبة | `B1` est négative | `B1` is negative"]
    hint: "أي قسمة مستحيلة؟ | Quelle division est impossible ? | Which division is impossible?"
    explanation: "الخلية الفارغة تحسب صفرا، ولا قسمة على صفر. | Une cellule vide compte pour zéro, et on ne divise pas par zéro. | An empty cell counts as zero, and you cannot divide by zero."
