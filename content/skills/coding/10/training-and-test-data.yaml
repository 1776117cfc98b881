order: 5
title: "معطيات التدريب والاختبار | Données d’entraînement et de test | Training and test data"
remedial: "coding-9-bias-and-fairness"
picture: "chart-increasing"
explanation: "يتعلم النموذج من معطيات التدريب، ونختار إعداداته بمعطيات التحقق، ونقيمه في الأخير بمعطيات اختبار لم يرها. إذا نجح في التدريب وحده فقد أفرط في التعلم، وإذا فشل فيهما معا فتعلمه ناقص. | Un modèle apprend sur les données d’entraînement, se règle avec celles de validation, puis s’évalue sur des données de test jamais vues. S’il ne réussit qu’à l’entraînement, c’est du surapprentissage ; s’il échoue partout, du sous-apprentissage. | A model learns from training data, is tuned with validation data, and is finally assessed on test data it has never seen. Doing well only in training is overfitting; doing badly on both is underfitting."
example: "دقة $99 %$ في التدريب و$62 %$ في الاختبار: حفظ النموذج أمثلته ولم يعمم. | 99 % à l’entraînement et 62 % au test : le modèle a mémorisé ses exemples sans généraliser. | 99% in training and 62% on the test: the model memorised its examples and did not generalise."
items:
  - table:
      columns: [level, use, right, wrong1, wrong2, clue, fact]
      rows:
        - - 1
          - "يتعلم منها النموذج | servent à faire apprendre le modèle | does the model learn from"
          - "معطيات التدريب | les données d’entraînement | the training data"
          - "معطيات الاختبار | les données de test | the test data"
          - "معطيات التحقق | les données de validation | the validation data"
          - "تشبه التمارين المصححة. | Elles ressemblent à des exercices corrigés. | They are like worked exercises."
          - "يعدل النموذج وسائطه على معطيات التدريب وحدها. | Le modèle ajuste ses paramètres sur les seules données d’entraînement. | The model fits its parameters to the training data alone."
        - - 1
          - "نحتفظ بها للتقييم النهائي | sont réservées à l’évaluation finale | is kept for the final assessment"
          - "معطيات الاختبار | les données de test | the test data"
          - "معطيات التدريب | les données d’entraînement | the training data"
          - "معطيات التحقق | les données de validation | the validation data"
          - "تشبه موضوع الامتحان السري. | Elles ressemblent à un sujet d’examen secret. | It is like a secret exam paper."
          - "تبقى معطيات الاختبار جانبا لتمثل حالات جديدة. | Les données de test restent à part pour représenter des cas nouveaux. | Test data is set aside to stand for new cases."
        - - 2
          - "نقارن بها عدة إعدادات قبل التقييم النهائي | servent à comparer des réglages avant l’évaluation finale | is used to compare settings before the final assessment"
          - "معطيات التحقق | les données de validation | the validation data"
          - "معطيات الاختبار | les données de test | the test data"
          - "معطيات التدريب | les données d’entraînement | the training data"
          - "تشبه الامتحان التجريبي. | Elles ressemblent à un examen blanc. | It is like a mock exam."
          - "نختار بمعطيات التحقق، فيبقى الاختبار جديدا. | On choisit avec la validation, pour garder le test intact. | Choices are made on validation data, so the test stays unseen."
    difficulty: "{level}"
    prompt: "أي معطيات {use}؟ | Quelles données {use} ? | Which data {use}?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table:
      columns: [level, total, rate, result]
      rows:
        - [1, 500, 20, 100]
        - [1, 1200, 25, 300]
        - [1, 800, 10, 80]
    difficulty: "{level}"
    prompt: "لدينا {total} مثال، ونخصص ${rate} %$ منها للاختبار. ما عدد أمثلة الاختبار؟ | Sur {total} exemples, on en réserve {rate} % pour le test. Combien cela fait-il ? | Of {total} examples, {rate}% are kept for testing. How many is that?"
    number: "{result}"
    hint: "آخذ {rate} من كل مئة مثال. | Prends {rate} exemples sur chaque centaine. | Take {rate} out of every hundred examples."
    explanation: "${total} × {rate} ÷ 100 = {result}$"
  - table:
      columns: [level, correct, total, result]
      rows:
        - [1, 45, 50, 90]
        - [1, 150, 200, 75]
        - [1, 64, 80, 80]
    difficulty: "{level}"
    prompt: "أصاب نموذج في {correct} من أصل {total} في الاختبار. ما دقته بالنسبة المئوية؟ | Au test, un modèle a {correct} bonnes réponses sur {total}. Quelle est son exactitude, en % ? | On a test, a model gets {correct} of {total} right. What is its accuracy, in %?"
    unit: "%"
    number: "{result}"
    hint: "الدقة هي حصة الأجوبة الصحيحة. | L’exactitude est la part des bonnes réponses. | Accuracy is the share of right answers."
    explanation: "${correct} ÷ {total} × 100 = {result}$"
  - table:
      columns: [level, train, test, right, wrong1, wrong2, fact]
      rows:
        - - 2
          - 99
          - 61
          - "إفراط في التعلم | surapprentissage | overfitting"
          - "نقص في التعلم | sous-apprentissage | underfitting"
          - "تعميم جيد | bonne généralisation | good generalisation"
          - "الفارق كبير: حفظ النموذج أمثلته. | L’écart est grand : le modèle a mémorisé ses exemples. | The gap is large: the model memorised its examples."
        - - 2
          - 54
          - 53
          - "نقص في التعلم | sous-apprentissage | underfitting"
          - "إفراط في التعلم | surapprentissage | overfitting"
          - "تعميم جيد | bonne généralisation | good generalisation"
          - "النتيجتان قريبتان من الصدفة: لم يتعلم القاعدة. | Les deux scores sont proches du hasard : il n’a pas appris la règle. | Both scores are near chance: it has not learned the pattern."
        - - 2
          - 94
          - 93
          - "تعميم جيد | bonne généralisation | good generalisation"
          - "إفراط في التعلم | surapprentissage | overfitting"
          - "نقص في التعلم | sous-apprentissage | underfitting"
          - "النتيجتان عاليتان ومتقاربتان. | Les deux scores sont élevés et proches. | Both scores are high and close together."
    difficulty: "{level}"
    prompt: "مصنف لفئتين متوازنتين دقته ${train} %$ في التدريب و${test} %$ في الاختبار. ما التشخيص؟ | Sur deux classes équilibrées, un modèle obtient {train} % à l’entraînement et {test} % au test. Quel diagnostic ? | On two balanced classes, a model scores {train}% in training and {test}% on the test. What is the diagnosis?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أنظر إلى مستوى النتيجتين وإلى الفارق بينهما. | Regarde le niveau des deux scores, et leur écart. | Look at how high the two scores are, and at the gap."
    explanation: "{fact}"
  - difficulty: 2
    prompt: "أرتب مراحل العمل. | Ordonne les étapes du travail. | Order the steps of the work."
    sequence:
      - "تقسيم المعطيات | partager les données | split the data"
      - "تدريب عدة نماذج | entraîner plusieurs modèles | train several models"
      - "اختيار أحدها بالتحقق | en choisir un par validation | choose one by validation"
      - "تقييمه بالاختبار | l’évaluer sur le test | assess it on the test"
    hint: "لا يستعمل الاختبار إلا مرة واحدة. | Le test ne sert qu’une fois. | The test is used only once."
    explanation: "نعزل الاختبار منذ البداية، ولا نفتحه إلا بعد كل الاختيارات. | On isole le test dès le début, et on ne l’ouvre qu’après tous les choix. | The test is set aside first, and opened only after every choice is made."
  - table:
      columns: [level, labels, guesses, indexes, result]
      rows:
        - [3, "1, 0, 1, 1, 0", "1, 1, 1, 0, 0", "0 ; 2 ; 4", 3]
        - [3, "0, 0, 1, 0, 1", "0, 0, 1, 1, 1", "0 ; 1 ; 2 ; 4", 4]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      labels = [{labels}]
      guesses = [{guesses}]
      correct = 0
      for i in range(5):
          if labels[i] == guesses[i]:
              correct = correct + 1
      print(correct)
    runs: python
    number: "{result}"
    hint: "أقارن اللائحتين موضعا بموضع. | Compare les deux listes, position par position. | Compare the two lists, position by position."
    explanation: "يطابق التنبؤ الوسم في المؤشرات ${indexes}$. | La prédiction égale l’étiquette aux indices ${indexes}$. | The guess matches the label at indexes ${indexes}$."
  - table:
      columns: [level, a1, a2, b1, b2, c1, c2, right, wrong1, wrong2]
      rows:
        - [3, 100, 70, 91, 88, 75, 74, "B", "A", "C"]
        - [3, 80, 79, 99, 72, 90, 86, "C", "B", "A"]
    difficulty: "{level}"
    prompt: "هذه دقة ثلاثة نماذج بالنسبة المئوية. أيها نختار لحالات جديدة؟ | Voici l’exactitude de trois modèles, en %. Lequel choisir pour des cas nouveaux ? | These are the accuracies of three models, in %. Which should be chosen for new cases?"
    picture: { type: "table", rows: [["#", "التدريب | Entraînement | Training", "التحقق | Validation | Validation"], ["A", "{a1}", "{a2}"], ["B", "{b1}", "{b2}"], ["C", "{c1}", "{c2}"]] }
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أي عمود يقيس النتيجة على أمثلة لم يتعلم منها؟ | Quelle colonne porte sur des exemples non appris ? | Which column is about examples it did not learn from?"
    explanation: "للنموذج {right} أفضل نتيجة في التحقق. | {right} a le meilleur score de validation. | {right} has the best validation score."
  - table:
      columns: [level, tp, fn, fp, tn, result]
      rows:
        - [3, 40, 10, 6, 144, 6]
        - [4, 27, 3, 12, 158, 12]
    difficulty: "{level}"
    prompt: "هذه نتائج مرشح للرسائل المزعجة. كم إنذارا كاذبا أطلق؟ | Voici les résultats d’un filtre antispam. Combien de fausses alertes a-t-il données ? | These are a spam filter’s results. How many false alarms did it raise?"
    picture: { type: "table", rows: [["الحقيقة | Réel | True", "محجوبة | Bloqué | Blocked", "مقبولة | Accepté | Allowed"], ["مزعجة | Spam | Spam", "{tp}", "{fn}"], ["عادية | Normal | Normal", "{fp}", "{tn}"]] }
    number: "{result}"
    hint: "الإنذار الكاذب يحجب رسالة لا تستحق الحجب. | Une fausse alerte bloque un message qui ne le méritait pas. | A false alarm blocks a message that did not deserve it."
    explanation: "هي الرسائل العادية المحجوبة، وعددها {result}. | Ce sont les messages normaux bloqués : il y en a {result}. | They are the normal messages that were blocked: {result} of them."
  - table:
      columns: [level, drawing, result]
      rows:
        - - 4
          - { type: "graph", x: [0, 10], y: [0, 60], steps: [1, 10], axes: ["الدورة | époque | epoch", "الخطأ (%) | erreur (%) | error (%)"], curves: [[[0, 46], [1, 34.9], [2, 27.1], [3, 21.7], [4, 17.9], [5, 15.2], [6, 13.4], [7, 12], [8, 11.1], [9, 10.5], [10, 10]], [[0, 52], [1, 44], [2, 36], [3, 28], [4, 20], [5, 24], [6, 28], [7, 32], [8, 36], [9, 40], [10, 44]]] }
          - 4
        - - 4
          - { type: "graph", x: [0, 10], y: [0, 60], steps: [1, 10], axes: ["الدورة | époque | epoch", "الخطأ (%) | erreur (%) | error (%)"], curves: [[[0, 46], [1, 34.9], [2, 27.1], [3, 21.7], [4, 17.9], [5, 15.2], [6, 13.4], [7, 12], [8, 11.1], [9, 10.5], [10, 10]], [[0, 52], [1, 46.7], [2, 41.3], [3, 36], [4, 30.7], [5, 25.3], [6, 20], [7, 24], [8, 28], [9, 32], [10, 36]]] }
          - 6
    difficulty: "{level}"
    prompt: "المنحنى الأسفل لخطأ التدريب، والأعلى لخطأ التحقق. عند أي دورة يستحسن إيقاف التدريب؟ | La courbe du bas est l’erreur d’entraînement, celle du haut l’erreur de validation. À quelle époque vaut-il mieux s’arrêter ? | The lower curve is the training error, and the upper one the validation error. At which epoch is it best to stop?"
    picture: "{drawing}"
    number: "{result}"
    hint: "المهم هو الخطأ على أمثلة لم يتعلم منها. | Ce qui compte est l’erreur sur les exemples non appris. | What matters is the error on examples it did not learn from."
    explanation: "خطأ التحقق أدنى عند الدورة {result}، وبعدها يبدأ الإفراط في التعلم. | L’erreur de validation est minimale à l’époque {result} ; ensuite, le modèle surapprend. | Validation error is lowest at epoch {result}; after that, the model overfits."
  - difficulty: 4
    prompt: "الملف مرتب: 800 صورة قطط ثم 200 صورة كلاب. ندرب على أول 800. ماذا كان يجب أن نفعل؟ | Un fichier contient 800 photos de chats, puis 200 de chiens. On entraîne sur les 800 premières photos. Qu’aurait-il fallu faire ? | A file has 800 cat photos, then 200 dog photos. The first 800 photos are used for training. What should have been done?"
    answer: "خلط الصور قبل التقسيم | mélanger avant de partager | shuffle before splitting"
    distractors:
      - "التدريب على أول 700 | entraîner sur les 700 premières | train on the first 700"
      - "تدريب النموذج مدة أطول | entraîner plus longtemps | train for a longer time"
    hint: "كم كلبا رأى النموذج؟ | Combien de chiens le modèle a-t-il vus ? | How many dogs did the model see?"
    explanation: "لم ير أي كلب. الخلط يضع الفئتين في الجزأين. | Il n’en a vu aucun. Mélanger met les deux classes dans chaque partie. | It saw none. Shuffling puts both classes in each part."
  - difficulty: 4
    prompt: "أي إجراء يقلل عادة الإفراط في التعلم؟ | Quelle mesure réduit en général le surapprentissage ? | What usually reduces overfitting?"
    answer: "إضافة أمثلة متنوعة | ajouter des exemples variés | adding varied examples"
    distractors:
      - "تعقيد النموذج أكثر | rendre le modèle plus complexe | making the model more complex"
      - "تصغير معطيات الاختبار | réduire les données de test | shrinking the test data"
    hint: "ما الذي يجعل الحفظ أصعب؟ | Qu’est-ce qui rend le par-cœur plus difficile ? | What makes memorising harder?"
    explanation: "مع أمثلة أكثر تنوعا، لا ينجح إلا ما هو عام. | Avec plus d’exemples variés, seules les régularités générales fonctionnent. | With more varied examples, only general patterns work."
  - table:
      columns: [level, tp, fn, fp, tn, total, result]
      rows:
        - [5, 36, 4, 9, 151, 40, 90]
        - [5, 15, 10, 5, 170, 25, 60]
    difficulty: "{level}"
    prompt: "ما النسبة المئوية التي حجبها المرشح من الرسائل المزعجة فعلا؟ | Quel pourcentage des vrais spams le filtre a-t-il bloqué ? | What percentage of the real spam did the filter block?"
    unit: "%"
    picture: { type: "table", rows: [["الحقيقة | Réel | True", "محجوبة | Bloqué | Blocked", "مقبولة | Accepté | Allowed"], ["مزعجة | Spam | Spam", "{tp}", "{fn}"], ["عادية | Normal | Normal", "{fp}", "{tn}"]] }
    number: "{result}"
    hint: "أستعمل سطر الرسائل المزعجة فقط. | N’utilise que la ligne des spams. | Use only the spam row."
    explanation: "${tp} + {fn} = {total}$\n${tp} ÷ {total} × 100 = {result}$"
  - table:
      columns: [level, tp, fn, fp, tn, total, result]
      rows:
        - [5, 30, 5, 10, 155, 40, 75]
        - [5, 18, 2, 42, 138, 60, 30]
    difficulty: "{level}"
    prompt: "من بين الرسائل المحجوبة، ما النسبة المئوية للمزعجة فعلا؟ | Parmi les messages bloqués, quel pourcentage était vraiment du spam ? | Of the blocked messages, what percentage really was spam?"
    unit: "%"
    picture: { type: "table", rows: [["الحقيقة | Réel | True", "محجوبة | Bloqué | Blocked", "مقبولة | Accepté | Allowed"], ["مزعجة | Spam | Spam", "{tp}", "{fn}"], ["عادية | Normal | Normal", "{fp}", "{tn}"]] }
    number: "{result}"
    hint: "أستعمل عمود الرسائل المحجوبة فقط. | N’utilise que la colonne des messages bloqués. | Use only the blocked column."
    explanation: "${tp} + {fp} = {total}$\n${tp} ÷ {total} × 100 = {result}$"
  - difficulty: 5
    prompt: "نسخ من صور التدريب تسربت إلى الاختبار. ما أثر ذلك على الدقة المقاسة؟ | Des copies de photos d’entraînement se sont glissées dans le test. Quel effet sur l’exactitude mesurée ? | Copies of training photos slipped into the test. What does this do to the measured accuracy?"
    answer: "تصير متفائلة أكثر من اللازم | elle devient trop optimiste | it becomes too optimistic"
    distractors:
      - "تصير متشائمة أكثر من اللازم | elle devient trop pessimiste | it becomes too pessimistic"
      - "تصير أقرب إلى الواقع | elle devient plus réaliste | it becomes more realistic"
    hint: "أتخيل امتحانا رأيت أسئلته من قبل. | Imagine un examen dont tu as déjà vu les questions. | Imagine an exam whose questions you have seen."
    explanation: "يكفي الحفظ للنجاح في هذه الصور، فترتفع النتيجة دون تعميم. | La mémoire suffit pour ces photos : le score monte sans généralisation. | Memory is enough for those photos, so the score rises without generalisation."
  - difficulty: 5
    prompt: "نريد التنبؤ صباحا بتأخر قطار المساء. أي خاصية يجب حذفها من التدريب؟ | On veut prévoir le matin le retard d’un train du soir. Quelle donnée faut-il exclure de l’entraînement ? | We want to predict in the morning whether an evening train will be late. Which feature must be left out of training?"
    answer: "ساعة وصوله الفعلية | son heure d’arrivée réelle | its actual arrival time"
    distractors:
      - "ساعة انطلاقه المبرمجة | son heure de départ prévue | its planned departure time"
      - "توقعات الطقس | les prévisions météo | the weather forecast"
    hint: "ما الذي لن يكون معروفا وقت التنبؤ؟ | Qu’est-ce qui sera inconnu au moment de prévoir ? | What will be unknown when the prediction is made?"
    explanation: "ساعة الوصول تكشف الجواب ولا تتوفر صباحا: هذا تسرب للمعطيات. | L’heure d’arrivée révèle la réponse et manque le matin : c’est une fuite de données. | The arrival time gives away the answer and is unknown in the morning: this is data leakage."
  - difficulty: 5
    prompt: "يخطئ نموذج للأسعار أكثر فأكثر بعد خمس سنوات، دون أي تعديل عليه. ما السبب المرجح؟ | Cinq ans après, un modèle de prix se trompe de plus en plus, sans avoir été modifié. Pourquoi, sans doute ? | Five years on, an unchanged price model makes more and more mistakes. What is the likely reason?"
    answer: "تغير السوق | le marché a changé | the market has changed"
    distractors:
      - "تآكلت وسائطه | ses paramètres se sont usés | its parameters have worn out"
      - "نسي أمثلته | il a oublié ses exemples | it has forgotten its examples"
    hint: "النموذج ثابت. فما الذي يتحرك؟ | Le modèle est figé. Qu’est-ce qui évolue ? | The model is fixed. What is moving?"
    explanation: "لم تعد المعطيات الحالية تشبه معطيات التدريب، فيجب إعادة تدريبه. | Les données actuelles ne ressemblent plus à celles de l’entraînement : il faut le réentraîner. | Today’s data no longer resembles the training data, so it needs retraining."
  - difficulty: 5
    prompt: "في الاختبار 920 قطعة سليمة و80 معيبة. ما دقة نموذج يجيب دائما بالفئة الأكثر عددا؟ | Un test compte 920 pièces correctes et 80 défectueuses. Quelle est l’exactitude d’un modèle qui répond toujours la classe majoritaire ? | A test has 920 good parts and 80 faulty ones. How accurate is a model that always answers the majority class?"
    unit: "%"
    number: 92
    hint: "سيصيب في كل قطع فئة واحدة. | Il aura juste pour toutes les pièces d’une classe. | It will be right on every part of one class."
    explanation: "$920 ÷ 1000 × 100 = 92$. هذه هي النتيجة المرجعية التي نقارن بها أي نموذج. | $920 ÷ 1000 × 100 = 92$. C’est le score de référence auquel comparer tout modèle. | $920 ÷ 1000 × 100 = 92$. This is the baseline to compare any model with."
  - difficulty: 3
    prompt: "نقسم 2000 مثال: $70 %$ للتدريب، والباقي بالتساوي بين التحقق والاختبار. ما عدد أمثلة الاختبار؟ | Sur 2000 exemples, 70 % vont à l’entraînement, et le reste à parts égales à la validation et au test. Combien vont au test ? | Of 2000 examples, 70% go to training, and the rest equally to validation and test. How many go to the test?"
    number: 300
    hint: "أحسب الباقي أولا. | Calcule d’abord ce qui reste. | First work out what is left."
    explanation: "$2000 × 30 ÷ 100 = 600$\n$600 ÷ 2 = 300$"
