order: 5
title: "الانحدار وأقرب الجيران | Régression et plus proches voisins | Regression and nearest neighbours"
remedial: "coding-10-training-and-test-data"
picture: { type: "graph", x: [0, 6], y: [0, 10], steps: [1, 1], points: { A: [2, 5], B: [4, 8], o: [0, 2], e: [5.33, 10] }, segments: ["oA", "AB", "Be"] }
explanation: "يتنبأ الانحدار الخطي بعدد بواسطة مستقيم $y = ax + b$، نختاره ليكون معدل مربعات الأخطاء أصغر ما يمكن. تصنف خوارزمية الجيران مثالا جديدا حسب أغلبية أقرب $k$ أمثلة إليه. | La régression linéaire prédit un nombre avec une droite $y = ax + b$, choisie pour rendre minimale la moyenne des carrés des erreurs. L’algorithme des $k$ plus proches voisins classe un nouvel exemple selon la majorité de ses $k$ voisins. | Linear regression predicts a number with a line $y = ax + b$, chosen to minimise the mean of the squared errors. The $k$-nearest-neighbours algorithm classifies a new example by the majority of its $k$ closest examples."
example: "مع $y = 2x + 5$ و$x = 3$ نتنبأ بالقيمة 11. إذا كانت القيمة الحقيقية 14، فمربع الخطأ $3² = 9$. | Avec $y = 2x + 5$ et $x = 3$, on prédit 11. Si la vraie valeur est 14, le carré de l’erreur vaut $3² = 9$. | With $y = 2x + 5$ and $x = 3$, the prediction is 11. If the true value is 14, the squared error is $3² = 9$."
items:
  - table:
      columns: [level, task, right, wrong, fact]
      rows:
        - - 1
          - "توقع محصول الزيتون بالطن | prévoir une récolte d’olives en tonnes | predicting an olive harvest in tonnes"
          - "انحدار | une régression | regression"
          - "تصنيف | une classification | classification"
          - "المحصول مقدار عددي. | La récolte est une quantité numérique. | The harvest is a numerical quantity."
        - - 1
          - "تحديد صنف تمرة | reconnaître la variété d’une datte | naming a date’s variety"
          - "تصنيف | une classification | classification"
          - "انحدار | une régression | regression"
          - "الصنف فئة من لائحة. | La variété est une classe prise dans une liste. | The variety is a class from a list."
        - - 1
          - "تقدير مدة رحلة | estimer la durée d’un trajet | estimating a journey time"
          - "انحدار | une régression | regression"
          - "تصنيف | une classification | classification"
          - "المدة مقدار عددي. | La durée est une quantité numérique. | A time is a numerical quantity."
        - - 2
          - "قراءة رقم مكتوب باليد من 0 إلى 9 | lire un chiffre manuscrit de 0 à 9 | reading a handwritten digit from 0 to 9"
          - "تصنيف | une classification | classification"
          - "انحدار | une régression | regression"
          - "الأرقام هنا عشر فئات، ولا معنى لجواب بين رقمين. | Les chiffres sont ici dix classes : une réponse entre deux n’a pas de sens. | The digits are ten classes here: an answer between two makes no sense."
    difficulty: "{level}"
    prompt: "ما نوع هذه المهمة: {task}؟ | De quel type est cette tâche : {task} ? | What kind of task is {task}?"
    answer: "{right}"
    distractors: ["{wrong}"]
    hint: "هل الجواب مقدار يقاس أم فئة تختار؟ | La réponse est-elle une quantité mesurée, ou une classe choisie ? | Is the answer a measured quantity, or a chosen class?"
    explanation: "{fact}"
  - table:
      columns: [level, a, b, x, result]
      rows:
        - [1, 4, 7, 5, 27]
        - [1, 3, 8, 12, 44]
        - [1, 6, 5, 8, 53]
    difficulty: "{level}"
    prompt: "يتنبأ النموذج $y = {a}x + {b}$ بثمن رحلة طولها $x$ كيلومتر. ما تنبؤه لرحلة {x} km؟ | Le modèle $y = {a}x + {b}$ prédit le prix d’une course de $x$ kilomètres. Que prédit-il pour {x} km ? | The model $y = {a}x + {b}$ predicts the fare for $x$ kilometres. What does it predict for {x} km?"
    unit: "DH"
    number: "{result}"
    hint: "أعوض $x$ بالعدد {x}. | Remplace $x$ par {x}. | Replace $x$ with {x}."
    explanation: "${a} × {x} + {b} = {result}$"
  - table:
      columns: [level, k, d1, d2, d3, d4, d5, c1, c2, c3, c4, c5, votes, right, wrong]
      rows:
        - [1, 1, 4, 7, 2, 9, 5, "A", "A", "B", "A", "A", "B", "B", "A"]
        - [1, 1, 6, 3, 8, 5, 1, "B", "B", "A", "B", "A", "A", "A", "B"]
        - [2, 3, 1, 6, 3, 8, 4, "A", "B", "B", "A", "B", "A ; B ; B", "B", "A"]
        - [2, 3, 7, 2, 9, 4, 3, "B", "A", "B", "A", "B", "A ; B ; A", "A", "B"]
        - [3, 5, 2, 5, 1, 7, 6, "A", "B", "A", "B", "B", "A ; A ; B ; B ; B", "B", "A"]
    difficulty: "{level}"
    prompt: "هذه مسافات مثال جديد إلى أمثلة معروفة. ما فئته بخوارزمية أقرب الجيران مع $k = {k}$؟ | Voici les distances d’un nouvel exemple aux exemples connus. Quelle classe lui donnent les plus proches voisins, avec $k = {k}$ ? | These are the distances from a new example to known ones. Which class do its nearest neighbours give it, with $k = {k}$?"
    picture: { type: "table", rows: [["المسافة | Distance | Distance", "{d1}", "{d2}", "{d3}", "{d4}", "{d5}"], ["الفئة | Classe | Class", "{c1}", "{c2}", "{c3}", "{c4}", "{c5}"]] }
    answer: "{right}"
    distractors: ["{wrong}"]
    hint: "أرتب المسافات تزايديا، وأحتفظ بعدد $k$ منها. | Range les distances dans l’ordre croissant et gardes-en $k$. | Sort the distances in ascending order and keep $k$ of them."
    explanation: "فئات الجيران المختارين: ${votes}$. النتيجة {right}. | Classes des voisins retenus : ${votes}$. Résultat : {right}. | Classes of the chosen neighbours: ${votes}$. Result: {right}."
  - table:
      columns: [level, a, b, x, real, guess, result]
      rows:
        - [2, 2, 3, 6, 19, 15, 4]
        - [2, 5, 1, 4, 30, 21, 9]
    difficulty: "{level}"
    prompt: "النموذج هو $y = {a}x + {b}$. لاحظنا القيمة {real} عند $x = {x}$. ما الفرق بين القيمة الملاحظة والتنبؤ؟ | Le modèle est $y = {a}x + {b}$. Pour $x = {x}$, on observe {real}. Quel est l’écart entre l’observation et la prédiction ? | The model is $y = {a}x + {b}$. At $x = {x}$, {real} is observed. What is the gap between observation and prediction?"
    number: "{result}"
    hint: "أحسب التنبؤ أولا. | Calcule d’abord la prédiction. | First work out the prediction."
    explanation: "${a} × {x} + {b} = {guess}$\n${real} - {guess} = {result}$"
  - table:
      columns: [level, drawing, dx, dy, result]
      rows:
        - [3, { type: "graph", x: [0, 11], y: [0, 8], points: { A: [1, 2], B: [4, 6] }, dashed: ["AB"] }, 3, 4, 5]
        - [3, { type: "graph", x: [0, 11], y: [0, 8], points: { A: [2, 1], B: [10, 7] }, dashed: ["AB"] }, 8, 6, 10]
    difficulty: "{level}"
    prompt: "لكل مثال خاصيتان هما إحداثيتاه. ما المسافة الأقليدية بين A وB؟ | Chaque exemple a deux caractéristiques, ses coordonnées. Quelle est la distance euclidienne entre A et B ? | Each example has two features, its coordinates. What is the Euclidean distance between A and B?"
    picture: "{drawing}"
    number: "{result}"
    hint: "أطبق مبرهنة فيثاغورس على فرقي الإحداثيات. | Applique le théorème de Pythagore aux écarts de coordonnées. | Apply Pythagoras’ theorem to the coordinate differences."
    explanation: "$√({dx}² + {dy}²) = {result}$"
  - table:
      columns: [level, drawing, a, b, x, result]
      rows:
        - - 3
          - { type: "graph", x: [0, 6], y: [0, 10], steps: [1, 1], points: { A: [2, 5], B: [4, 8], o: [0, 2], e: [5.33, 10] }, segments: ["oA", "AB", "Be"] }
          - 1.5
          - 2
          - 6
          - 11
        - - 4
          - { type: "graph", x: [0, 6], y: [0, 10], steps: [1, 1], points: { A: [2, 4], B: [4, 5], o: [0, 3], e: [6, 6] }, segments: ["oA", "AB", "Be"] }
          - 0.5
          - 3
          - 10
          - 8
        - - 4
          - { type: "graph", x: [0, 6], y: [0, 10], steps: [1, 1], points: { A: [2, 5], B: [4, 9], o: [0, 1], e: [4.5, 10] }, segments: ["oA", "AB", "Be"] }
          - 2
          - 1
          - 7
          - 15
    difficulty: "{level}"
    prompt: "يمر مستقيم الانحدار من A وB. ما تنبؤه عند $x = {x}$؟ | La droite de régression passe par A et B. Que prédit-elle pour $x = {x}$ ? | The regression line goes through A and B. What does it predict at $x = {x}$?"
    picture: "{drawing}"
    number: "{result}"
    hint: "أجد الميل والأرتوب عند الأصل انطلاقا من النقطتين. | Trouve la pente et l’ordonnée à l’origine avec les deux points. | Find the slope and the intercept from the two points."
    explanation: "$y = {a}x + {b}$\n${a} × {x} + {b} = {result}$"
  - difficulty: 3
    prompt: "لماذا نختار غالبا $k$ فرديا عندما توجد فئتان؟ | Avec deux classes, pourquoi choisit-on souvent $k$ impair ? | With two classes, why is $k$ often chosen odd?"
    answer: "لتفادي تعادل الأصوات | pour éviter une égalité | to avoid a tied vote"
    distractors:
      - "لتقصير المسافات | pour réduire les distances | to shorten the distances"
      - "لموازنة المعطيات | pour équilibrer les données | to balance the data"
    hint: "أجرب التصويت بأربعة جيران. | Essaie un vote à quatre voisins. | Try a vote with four neighbours."
    explanation: "لا ينقسم عدد فردي من الأصوات إلى نصفين متساويين. | Un nombre impair de voix ne se partage pas en deux moitiés égales. | An odd number of votes cannot split into two equal halves."
  - table:
      columns: [level, y1, y2, y3, p1, p2, p3, squares, result]
      rows:
        - [4, 10, 14, 20, 11, 12, 19, "1² + 2² + 1²", 2]
        - [4, 5, 9, 12, 5, 12, 9, "0² + 3² + 3²", 6]
        - [5, 20, 25, 31, 24, 24, 30, "4² + 1² + 1²", 6]
    difficulty: "{level}"
    prompt: "ما معدل مربعات أخطاء هذا النموذج؟ | Quelle est l’erreur quadratique moyenne (moyenne des carrés) de ce modèle ? | What is this model’s mean squared error?"
    picture: { type: "table", rows: [["الحقيقة | Réel | True", "{y1}", "{y2}", "{y3}"], ["التنبؤ | Prédit | Predicted", "{p1}", "{p2}", "{p3}"]] }
    number: "{result}"
    hint: "أحسب مربع كل فرق، ثم أحسب المعدل. | Élève chaque écart au carré, puis fais la moyenne. | Square each gap, then take the mean."
    explanation: "$({squares}) ÷ 3 = {result}$"
  - difficulty: 4
    prompt: "لماذا نربع الأخطاء قبل حساب معدلها؟ | Pourquoi élever les erreurs au carré avant d’en faire la moyenne ? | Why are the errors squared before they are averaged?"
    answer: "لئلا يلغي بعضها بعضا | pour qu’elles ne se compensent pas | so that they do not cancel out"
    distractors:
      - "لتصغير الأخطاء الكبيرة | pour atténuer les grosses erreurs | so that big errors count less"
      - "للحصول على أعداد صحيحة | pour obtenir des nombres entiers | so that they are whole numbers"
    hint: "ما معدل $+5$ و$-5$؟ | Quelle est la moyenne de $+5$ et $-5$ ? | What is the mean of $+5$ and $-5$?"
    explanation: "المربعات لا تكون سالبة، فلا يخفي خطأ خطأ معاكسا. | Un carré n’est jamais négatif : une erreur ne peut plus en masquer une autre. | Squares are never negative, so one error cannot hide another."
  - table:
      columns: [level, x, gaps, index, result]
      rows:
        - [5, 72, "22 ; 2 ; 18", 1, 5]
        - [5, 83, "33 ; 13 ; 7", 2, 8]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      areas = [50, 70, 90]
      rents = [3, 5, 8]
      gaps = [abs(area - {x})
              for area in areas]
      i = gaps.index(min(gaps))
      print(rents[i])
    runs: python
    number: "{result}"
    hint: "يبحث البرنامج عن أقرب مساحة إلى {x}. | Le programme cherche la surface la plus proche de {x}. | The program looks for the area closest to {x}."
    explanation: "المسافات ${gaps}$. أصغرها في المؤشر {index}، فالتنبؤ {result}. | Les distances sont ${gaps}$. La plus petite est à l’indice {index}, d’où {result}. | The distances are ${gaps}$. The smallest is at index {index}, giving {result}."
  - difficulty: 5
    prompt: "أي مستقيم يعطي أصغر مجموع لمربعات الأخطاء؟ | Quelle droite donne la plus petite somme des carrés des erreurs ? | Which line gives the smallest sum of squared errors?"
    picture: { type: "table", rows: [["x", 1, 2, 3], ["y", 3, 6, 7]] }
    answer: "$y = 2x + 1$"
    distractors: ["$y = 3x$", "$y = x + 2$"]
    hint: "أحسب التنبؤات الثلاثة لكل مستقيم. | Calcule les trois prédictions de chaque droite. | Work out the three predictions of each line."
    explanation: "المجموع 1 للمستقيم $2x + 1$، و4 للمستقيم $3x$، و8 للمستقيم $x + 2$. | La somme vaut 1 pour $2x + 1$, 4 pour $3x$ et 8 pour $x + 2$. | The sum is 1 for $2x + 1$, 4 for $3x$ and 8 for $x + 2$."
  - difficulty: 5
    prompt: "نموذج خطي تعلم الطول من أطفال بين 2 و10 سنوات، يتنبأ بطول 3 m لشخص في الأربعين. ما الخطأ؟ | Ajusté sur des enfants de 2 à 10 ans, un modèle linéaire prédit une taille de 3 m à 40 ans. Quelle est l’erreur ? | Fitted to children aged 2 to 10, a linear model predicts a height of 3 m at age 40. What went wrong?"
    answer: "استُعمل خارج مجال معطياته | il sert hors de son domaine | it was used outside its range"
    distractors:
      - "فيه وسائط كثيرة جدا | il a trop de paramètres | it has too many parameters"
      - "رأى أمثلة كثيرة جدا | il a vu trop d’exemples | it saw too many examples"
    hint: "هل رأى النموذج توقف النمو؟ | Le modèle a-t-il vu la croissance s’arrêter ? | Did the model see growth stop?"
    explanation: "المنحى الصحيح عند الأطفال لا يمتد إلى الكبار: هذا استكمال خارجي خاطئ. | La tendance vraie chez l’enfant ne se prolonge pas : c’est une extrapolation abusive. | A trend that holds for children does not continue: this is bad extrapolation."
  - difficulty: 5
    prompt: "نحسب المسافة بالعمر (من 18 إلى 60) والدخل (من 3000 إلى 30 000 درهم) دون توحيد السلم. ماذا يحدث؟ | Une distance utilise l’âge (18 à 60 ans) et le revenu (3000 à 30 000 DH), sans mise à l’échelle. Que se passe-t-il ? | A distance uses age (18 to 60) and income (3000 to 30 000 DH), with no scaling. What happens?"
    answer: "يهيمن الدخل | le revenu domine | income dominates"
    distractors: ["يهيمن العمر | l’âge domine | age dominates", "يتساوى تأثيرهما | ils pèsent autant | they count equally"]
    hint: "أقارن فرقا معتادا في كل خاصية. | Compare un écart courant pour chaque caractéristique. | Compare a typical gap in each feature."
    explanation: "فروق الدخل بالآلاف وفروق العمر بالعشرات، فيجب توحيد السلم. | Les écarts de revenu se comptent en milliers, ceux d’âge en dizaines : il faut normaliser. | Income gaps are in thousands and age gaps in tens, so the features must be scaled."
  - difficulty: 5
    prompt: "تتنبأ مبيعات المثلجات جيدا بعدد ضربات الشمس. ما أرجح تفسير؟ | Les ventes de glaces prédisent bien le nombre de coups de soleil. Quelle explication est la plus probable ? | Ice-cream sales are a good predictor of sunburn cases. What is the most likely explanation?"
    answer: "الجو المشمس يرفعهما معا | le soleil fait monter les deux | sunny weather raises both"
    distractors:
      - "المثلجات تضعف البشرة | les glaces fragilisent la peau | ice cream weakens the skin"
      - "العلاقة مجرد صدفة | ce lien est un pur hasard | the link is pure chance"
    hint: "أبحث عن متغير ثالث. | Cherche une troisième variable. | Look for a third variable."
    explanation: "للظاهرتين سبب مشترك: الارتباط لا يثبت السببية. | Les deux ont une cause commune : une corrélation ne prouve pas une causalité. | The two share a cause: correlation does not prove causation."
  - difficulty: 5
    prompt: "في التدريب 70 مثالا من A و30 من B. بماذا تتنبأ خوارزمية الجيران مع $k = 100$؟ | L’entraînement compte 70 exemples A et 30 exemples B. Que prédisent les plus proches voisins avec $k = 100$ ? | The training set has 70 A examples and 30 B. What does the nearest-neighbours method predict with $k = 100$?"
    answer: "دائما A | toujours A | always A"
    distractors: ["دائما B | toujours B | always B", "حسب موضع المثال | cela dépend du point | it depends on the point"]
    hint: "من يشارك في التصويت؟ | Qui participe au vote ? | Who takes part in the vote?"
    explanation: "تصوت كل الأمثلة في كل مرة، فتفوز الفئة الأكبر دائما. | Tous les exemples votent à chaque fois : la classe majoritaire gagne toujours. | Every example votes every time, so the larger class always wins."
  - difficulty: 3
    prompt: "أقرب ثلاث شقق ثمن كرائها 3000 و3400 و4100 درهم. بماذا يتنبأ معدل الجيران الثلاثة؟ | Les trois appartements les plus proches se louent 3000, 3400 et 4100 DH. Que prédit la moyenne des trois voisins ? | The three most similar flats rent for 3000, 3400 and 4100 DH. What does the mean of the three neighbours predict?"
    unit: "DH"
    number: 3500
    hint: "في الانحدار يعوض المعدل التصويت. | En régression, la moyenne remplace le vote. | In regression, a mean replaces the vote."
    explanation: "$(3000 + 3400 + 4100) ÷ 3 = 3500$"
