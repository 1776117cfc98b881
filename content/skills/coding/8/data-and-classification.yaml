order: 5
title: "المعطيات والتصنيف | Jeux de données et classification | Data sets and classification"
remedial: "coding-7-what-ai-can-do"
picture: "bar-chart"
explanation: "في جدول المعطيات، كل سطر مثال. الخصائص تصف المثال، والوسم هو الفئة التي نريد التنبؤ بها. يبحث المصنف عن قاعدة تربط الخصائص بالوسم، ودقته هي نسبة أجوبته الصحيحة. | Dans un jeu de données, chaque ligne est un exemple. Les caractéristiques le décrivent, et l’étiquette est la classe à prédire. Un classifieur cherche une règle qui relie les deux ; son exactitude est sa part de bonnes réponses. | In a data set, each row is an example. Features describe it, and the label is the class to predict. A classifier looks for a rule that links the two; its accuracy is its share of right answers."
example: "قاعدة «برتقال إذا تجاوزت الكتلة 110 g» تصنف فاكهة كتلتها 150 g برتقالا. | La règle « orange si la masse dépasse 110 g » classe un fruit de 150 g en orange. | The rule “orange if the mass is over 110 g” labels a 150 g fruit as an orange."
items:
  - table:
      columns: [level, question, clue, fact, result]
      rows:
        - - 1
          - "كم مثالا في هذا الجدول؟ | Combien d’exemples contient ce tableau ? | How many examples are in this table?"
          - "سطر العناوين ليس مثالا. | La ligne des titres n’est pas un exemple. | The header row is not an example."
          - "خمسة أسطر تصف خمس فواكه. | Cinq lignes décrivent cinq fruits. | Five rows describe five fruits."
          - 5
        - - 1
          - "كم فئة مختلفة في هذا الجدول؟ | Combien de classes différentes y a-t-il ? | How many different classes are there?"
          - "أنظر إلى عمود الوسم. | Regarde la colonne des étiquettes. | Look at the label column."
          - "الفئتان هما الكليمونتين والبرتقال. | Les classes sont clémentine et orange. | The classes are clementine and orange."
          - 2
        - - 1
          - "كم مثالا يحمل الوسم «برتقال»؟ | Combien d’exemples portent l’étiquette « orange » ? | How many examples have the label “orange”?"
          - "أقرأ عمود الوسم سطرا سطرا. | Lis la colonne des étiquettes, ligne par ligne. | Read the label column row by row."
          - "هي الفواكه ذات الكتل 190 و160 و125. | Ce sont les fruits de 190, 160 et 125 g. | They are the fruits of 190, 160 and 125 g."
          - 3
        - - 2
          - "كم خاصية تصف كل فاكهة؟ | Combien de caractéristiques décrivent chaque fruit ? | How many features describe each fruit?"
          - "ما نريد التنبؤ به ليس خاصية. | Ce qu’on veut prédire n’est pas une caractéristique. | What we want to predict is not a feature."
          - "الكتلة والقطر خاصيتان، والعمود الثالث هو الوسم. | La masse et le diamètre ; la troisième colonne est l’étiquette. | Mass and width; the third column is the label."
          - 2
    difficulty: "{level}"
    prompt: "{question}"
    picture: { type: "table", rows: [["الكتلة (g) | Masse (g) | Mass (g)", "القطر (cm) | Diamètre (cm) | Width (cm)", "الوسم | Étiquette | Label"], [70, 5, "كليمونتين | clémentine | clementine"], [190, 8, "برتقال | orange | orange"], [95, 6, "كليمونتين | clémentine | clementine"], [160, 7, "برتقال | orange | orange"], [125, 6, "برتقال | orange | orange"]] }
    number: "{result}"
    hint: "{clue}"
    explanation: "{fact}"
  - table:
      columns: [level, feature, right, wrong, fact]
      rows:
        - - 1
          - "لون الزيتونة: أخضر أو أسود | la couleur d’une olive, verte ou noire | an olive’s colour, green or black"
          - "فئوية | catégorielle | categorical"
          - "عددية | numérique | numerical"
          - "القيم أسماء فئات، لا قياسات. | Les valeurs sont des noms, pas des mesures. | The values are names, not measurements."
        - - 1
          - "طول السمكة | la longueur d’un poisson | a fish’s length"
          - "عددية | numérique | numerical"
          - "فئوية | catégorielle | categorical"
          - "الطول قياس يمكن حساب معدله. | Une longueur est une mesure, dont on peut faire la moyenne. | A length is a measurement that can be averaged."
        - - 1
          - "مدة الأغنية | la durée d’une chanson | a song’s duration"
          - "عددية | numérique | numerical"
          - "فئوية | catégorielle | categorical"
          - "المدة تقاس بالثواني. | Une durée se mesure en secondes. | A duration is measured in seconds."
        - - 3
          - "الرمز البريدي للمدينة | le code postal d’une ville | a town’s postcode"
          - "فئوية | catégorielle | categorical"
          - "عددية | numérique | numerical"
          - "يكتب بالأرقام، لكنه اسم: لا معنى لمعدل رمزين. | Il s’écrit en chiffres, mais c’est un nom : sa moyenne n’a pas de sens. | It is written in digits, but it is a name: its mean makes no sense."
    difficulty: "{level}"
    prompt: "ما نوع هذه الخاصية: {feature}؟ | De quel type est cette caractéristique : {feature} ? | What type of feature is {feature}?"
    answer: "{right}"
    distractors: ["{wrong}"]
    hint: "هل لحساب معدل هذه القيم معنى؟ | La moyenne de ces valeurs aurait-elle un sens ? | Would the mean of these values make sense?"
    explanation: "{fact}"
  - table:
      columns: [level, mass, sign, right, wrong]
      rows:
        - [1, 140, ">", "برتقال | orange | orange", "كليمونتين | clémentine | clementine"]
        - [1, 85, "<", "كليمونتين | clémentine | clementine", "برتقال | orange | orange"]
        - [2, 110, "=", "كليمونتين | clémentine | clementine", "برتقال | orange | orange"]
    difficulty: "{level}"
    prompt: "القاعدة: برتقال إذا كانت الكتلة أكبر قطعا من 110 g، وإلا فكليمونتين. كيف تصنف فاكهة كتلتها {mass} g؟ | Règle : orange si la masse dépasse strictement 110 g, sinon clémentine. Quelle classe pour un fruit de {mass} g ? | Rule: orange if the mass is strictly over 110 g, otherwise clementine. Which class does a {mass} g fruit get?"
    answer: "{right}"
    distractors: ["{wrong}"]
    hint: "هل يتجاوز {mass} العتبة؟ | {mass} dépasse-t-il le seuil ? | Is {mass} above the threshold?"
    explanation: "${mass} {sign} 110$، فالفئة: {right}. | ${mass} {sign} 110$, donc : {right}. | ${mass} {sign} 110$, so: {right}."
  - table:
      columns: [level, goal, right, wrong1, wrong2, fact]
      rows:
        - - 2
          - "هل الرسالة مزعجة | si un message est un spam | whether a message is spam"
          - "كلمات الرسالة | les mots du message | the words in the message"
          - "لون هاتف المستلم | la couleur du téléphone | the colour of the phone"
          - "مستوى البطارية | le niveau de la batterie | the battery level"
          - "تتكرر كلمات معينة في الرسائل المزعجة. | Certains mots reviennent souvent dans les spams. | Certain words keep appearing in spam."
        - - 2
          - "هل الطماطم ناضجة | si une tomate est mûre | whether a tomato is ripe"
          - "لون قشرتها | la couleur de sa peau | the colour of its skin"
          - "رقم صندوقها | le numéro de sa caisse | the number of its crate"
          - "اسم مصورها | le nom du photographe | the photographer’s name"
          - "يتغير اللون مع النضج. | La couleur change avec la maturité. | Colour changes with ripeness."
        - - 2
          - "هل يحتاج الحقل إلى السقي | s’il faut arroser un champ | whether a field needs watering"
          - "رطوبة التربة | l’humidité du sol | the soil moisture"
          - "لون السياج | la couleur de la clôture | the colour of the fence"
          - "اسم القطعة | le nom de la parcelle | the name of the plot"
          - "التربة الجافة تدل على نقص الماء. | Un sol sec signale un manque d’eau. | Dry soil shows a lack of water."
    difficulty: "{level}"
    prompt: "نريد أن نعرف {goal}. أي خاصية أنفع؟ | On veut prédire {goal}. Quelle caractéristique est la plus utile ? | We want to predict {goal}. Which feature is the most useful?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أبحث عما تختلف قيمته من فئة إلى أخرى. | Cherche ce qui change d’une classe à l’autre. | Look for what differs from one class to the other."
    explanation: "{fact}"
  - table:
      columns: [level, threshold, fact, result]
      rows:
        - [3, 130, "برتقالة 125 g تصنف كليمونتين. | L’orange de 125 g est classée clémentine. | The 125 g orange is labelled a clementine.", 1]
        - - 3
          - 170
          - "برتقالتا 125 g و160 g تصنفان كليمونتين. | Les oranges de 125 g et 160 g sont classées clémentines. | The 125 g and 160 g oranges are labelled clementines."
          - 2
        - - 4
          - 60
          - "كل الفواكه تصنف برتقالا، ومنها حبتا الكليمونتين. | Tout est classé orange, y compris les deux clémentines. | Everything is labelled orange, including both clementines."
          - 2
    difficulty: "{level}"
    prompt: "القاعدة: برتقال إذا تجاوزت الكتلة {threshold} g، وإلا فكليمونتين. كم خطأ ترتكب في هذا الجدول؟ | Règle : orange si la masse dépasse {threshold} g, sinon clémentine. Combien d’erreurs fait-elle ici ? | Rule: orange if the mass is over {threshold} g, otherwise clementine. How many mistakes does it make here?"
    picture: { type: "table", rows: [["الكتلة (g) | Masse (g) | Mass (g)", "القطر (cm) | Diamètre (cm) | Width (cm)", "الوسم | Étiquette | Label"], [70, 5, "كليمونتين | clémentine | clementine"], [190, 8, "برتقال | orange | orange"], [95, 6, "كليمونتين | clémentine | clementine"], [160, 7, "برتقال | orange | orange"], [125, 6, "برتقال | orange | orange"]] }
    number: "{result}"
    hint: "أقارن كل كتلة بالعدد {threshold}، ثم أراجع الوسم. | Compare chaque masse à {threshold}, puis regarde l’étiquette. | Compare each mass with {threshold}, then check the label."
    explanation: "{fact}"
  - difficulty: 3
    prompt: "أي سطر فيه خطأ واضح في الإدخال؟ | Quelle ligne contient une erreur de saisie évidente ? | Which row has an obvious data-entry error?"
    picture: { type: "table", rows: [["#", "الكتلة (g) | Masse (g) | Mass (g)", "الوسم | Étiquette | Label"], ["A", 180, "برتقال | orange | orange"], ["B", 75, "كليمونتين | clémentine | clementine"], ["C", 17000, "برتقال | orange | orange"], ["D", 90, "كليمونتين | clémentine | clementine"]] }
    answer: "C"
    distractors: ["A", "B", "D"]
    hint: "أقارن رتبة قدر القيم. | Compare les ordres de grandeur. | Compare the rough sizes of the values."
    explanation: "لا توجد برتقالة كتلتها 17 kg. يجب التحقق من القيمة قبل التدريب. | Une orange ne pèse pas 17 kg : il faut vérifier la valeur avant l’entraînement. | No orange weighs 17 kg: the value must be checked before training."
  - difficulty: 3
    prompt: "أي مهمة هي تصنيف؟ | Quelle tâche est une classification ? | Which task is classification?"
    answer: "تحديد لغة رسالة | trouver la langue d’un message | naming a message’s language"
    distractors:
      - "تقدير ثمن شقة | estimer le prix d’un appartement | estimating a flat’s price"
      - "توقع درجة حرارة الغد | prévoir la température de demain | forecasting tomorrow’s temperature"
    hint: "أبحث عن جواب يختار من لائحة. | Cherche une réponse choisie dans une liste. | Look for an answer chosen from a list."
    explanation: "اللغة فئة، أما الثمن ودرجة الحرارة فعددان. | Une langue est une classe ; un prix et une température sont des nombres. | A language is a class; a price and a temperature are numbers."
  - table:
      columns: [level, a, b, c, d, correct, total, result]
      rows:
        - [4, 18, 2, 3, 17, 35, 40, 87.5]
        - [4, 22, 3, 2, 23, 45, 50, 90]
        - [4, 7, 3, 1, 9, 16, 20, 80]
        - [5, 40, 20, 5, 35, 75, 100, 75]
    difficulty: "{level}"
    prompt: "الأسطر هي الفئة الحقيقية، والأعمدة جواب النموذج. ما النسبة المئوية للأجوبة الصحيحة؟ | Les lignes donnent la vraie classe, les colonnes la réponse du modèle. Quel est le pourcentage de bonnes réponses ? | Rows give the true class, columns the model’s answer. What percentage of answers are right?"
    unit: "%"
    picture: { type: "table", rows: [["الحقيقة | Réel | True", "A", "B"], ["A", "{a}", "{b}"], ["B", "{c}", "{d}"]] }
    number: "{result}"
    hint: "الجواب صحيح حين يتطابق السطر والعمود. | Une réponse est juste quand la ligne et la colonne portent la même classe. | An answer is right when the row and the column name the same class."
    explanation: "${a} + {d} = {correct}$\n${correct} ÷ {total} × 100 = {result}$"
  - difficulty: 4
    prompt: "نصنف برتقالا كل فاكهة تتجاوز عتبة معينة. أي عتبة لا تعطي أي خطأ هنا؟ | On classe en orange tout fruit au-dessus d’un seuil. Quel seuil ne fait aucune erreur ici ? | Any fruit above a threshold is labelled orange. Which threshold makes no mistake here?"
    picture: { type: "table", rows: [["الكتلة (g) | Masse (g) | Mass (g)", "القطر (cm) | Diamètre (cm) | Width (cm)", "الوسم | Étiquette | Label"], [70, 5, "كليمونتين | clémentine | clementine"], [190, 8, "برتقال | orange | orange"], [95, 6, "كليمونتين | clémentine | clementine"], [160, 7, "برتقال | orange | orange"], [125, 6, "برتقال | orange | orange"]] }
    answer: "110 g"
    distractors: ["80 g", "140 g"]
    hint: "أبحث عن أثقل كليمونتين وأخف برتقالة. | Repère la clémentine la plus lourde et l’orange la plus légère. | Find the heaviest clementine and the lightest orange."
    explanation: "يجب أن تقع العتبة بين 95 g و125 g. | Le seuil doit être entre 95 g et 125 g. | The threshold must lie between 95 g and 125 g."
  - difficulty: 4
    prompt: "أرتب مراحل مشروع تصنيف. | Ordonne les étapes d’un projet de classification. | Order the steps of a classification project."
    sequence:
      - "جمع المعطيات | collecter les données | collect the data"
      - "تصحيح القيم الخاطئة | corriger les valeurs fausses | fix the wrong values"
      - "تدريب المصنف | entraîner le classifieur | train the classifier"
      - "قياس دقته | mesurer son exactitude | measure its accuracy"
    hint: "يتعلم النموذج من الأخطاء الموجودة في المعطيات أيضا. | Un modèle apprend aussi les erreurs de ses données. | A model learns the errors in its data too."
    explanation: "ننظف المعطيات قبل التدريب، ونقيس الدقة في الأخير. | On nettoie les données avant d’entraîner, et on évalue à la fin. | Clean the data before training, and evaluate last."
  - table:
      columns: [level, good, bad, total, result]
      rows:
        - [5, 190, 10, 200, 95]
        - [5, 490, 10, 500, 98]
    difficulty: "{level}"
    prompt: "في الاختبار {good} تمرة سليمة و{bad} تمرات فاسدة. يجيب نموذج دائما «سليمة». ما النسبة المئوية لأجوبته الصحيحة؟ | Un test compte {good} dattes saines et {bad} abîmées. Un modèle répond toujours « saine ». Quel est son pourcentage de bonnes réponses ? | A test has {good} good dates and {bad} spoiled ones. A model always answers “good”. What percentage does it get right?"
    unit: "%"
    number: "{result}"
    hint: "على أي تمور يصيب هذا الجواب؟ | Pour quelles dattes cette réponse est-elle juste ? | For which dates is that answer right?"
    explanation: "${good} ÷ {total} × 100 = {result}$. نسبة عالية، مع أنه لا يكشف أي تمرة فاسدة. | ${good} ÷ {total} × 100 = {result}$. Un score élevé, sans détecter une seule datte abîmée. | ${good} ÷ {total} × 100 = {result}$. A high score, without finding a single spoiled date."
  - difficulty: 5
    prompt: "لماذا لا يكفي القطر وحده لتصنيف هذه الفواكه دون خطأ؟ | Pourquoi le diamètre seul ne peut-il pas classer ces fruits sans erreur ? | Why can width alone not classify these fruits without a mistake?"
    picture: { type: "table", rows: [["الكتلة (g) | Masse (g) | Mass (g)", "القطر (cm) | Diamètre (cm) | Width (cm)", "الوسم | Étiquette | Label"], [70, 5, "كليمونتين | clémentine | clementine"], [190, 8, "برتقال | orange | orange"], [95, 6, "كليمونتين | clémentine | clementine"], [160, 7, "برتقال | orange | orange"], [125, 6, "برتقال | orange | orange"]] }
    answer: "قيمة واحدة توجد في الفئتين | une valeur est dans les deux classes | one value occurs in both classes"
    distractors:
      - "قيمه أصغر من قيم الكتلة | ses valeurs sont trop petites | its values are too small"
      - "لأنه خاصية فئوية | c’est une donnée catégorielle | it is a categorical feature"
    hint: "أقارن السطرين الثالث والخامس. | Compare le troisième fruit et le cinquième. | Compare the third fruit with the fifth."
    explanation: "لكليمونتين وبرتقالة القطر نفسه 6 cm، فتعطيهما القاعدة الجواب نفسه. | Une clémentine et une orange font 6 cm : toute règle leur donne la même réponse. | A clementine and an orange are both 6 cm, so any rule gives them the same answer."
  - difficulty: 5
    prompt: "وضع متطوع الوسم «كلب» خطأً على ثلث صور القطط. ما أفضل علاج؟ | Un bénévole a étiqueté « chien » un tiers des photos de chats. Quel est le meilleur remède ? | A volunteer labelled a third of the cat photos “dog”. What is the best remedy?"
    answer: "تصحيح الوسوم وإعادة التدريب | corriger, puis réentraîner | fix the labels and retrain"
    distractors:
      - "إطالة التدريب على الصور نفسها | entraîner plus longtemps | train for longer on the same data"
      - "استعمال حاسوب أسرع | prendre un ordinateur plus rapide | use a faster computer"
    hint: "ما الذي يعتبره النموذج حقيقة؟ | Qu’est-ce que le modèle prend pour la vérité ? | What does the model take as the truth?"
    explanation: "يقلد النموذج الوسوم، وإن كانت خاطئة. | Un modèle imite les étiquettes, même fausses. | A model copies its labels, even wrong ones."
  - table:
      columns: [level, mass, width, fact, right, wrong1, wrong2]
      rows:
        - - 5
          - 150
          - 5
          - "الكتلة تتجاوز 110، والقطر لا يتجاوز 6. | La masse dépasse 110, mais le diamètre ne dépasse pas 6. | The mass is over 110, but the width is not over 6."
          - "B"
          - "A"
          - "C"
        - - 5
          - 100
          - 7
          - "الكتلة لا تتجاوز 110، فلا يفحص القطر. | La masse ne dépasse pas 110 : le diamètre n’est pas testé. | The mass is not over 110, so the width is never tested."
          - "C"
          - "A"
          - "B"
    difficulty: "{level}"
    prompt: "هذه شجرة قرار مكتوبة بلغة بايثون. أي فئة تعرض؟ | Voici un arbre de décision écrit en Python. Quelle classe affiche-t-il ? | This is a decision tree written in Python. Which class does it print?"
    code: |-
      mass = {mass}
      width = {width}
      if mass > 110:
          if width > 6:
              print("A")
          else:
              print("B")
      else:
          print("C")
    runs: python
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أبدأ بالشرط الأول، وأتبع الإزاحة. | Commence par la première condition et suis les décalages. | Start with the first condition and follow the indentation."
    explanation: "{fact}"
  - difficulty: 5
    prompt: "يبين المبيان عدد صور التدريب لكل فئة. ما أقل عدد من الصور نضيفه لتتساوى الفئات دون حذف؟ | Voici le nombre de photos d’entraînement par classe. Combien en ajouter au minimum pour égaliser les classes sans en supprimer ? | The chart shows the training photos per class. What is the fewest to add to balance the classes without deleting any?"
    picture: { type: "barChart", bars: [["A", 90], ["B", 50], ["C", 20]] }
    number: 110
    hint: "أرفع كل فئة إلى مستوى أكبرها. | Amène chaque classe au niveau de la plus grande. | Bring each class up to the largest one."
    explanation: "$(90 - 50) + (90 - 20) = 110$"
