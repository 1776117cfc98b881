order: 4
title: "الشبكات العصبية والنماذج اللغوية | Réseaux de neurones et modèles de langue | Neural networks and language models"
remedial: "coding-11-regression-and-neighbours"
picture: { type: "figure", points: { a: [0, 2], b: [0, -2], c: [5, 0], d: [8.5, 0], e: [0.85, 1.66], f: [4.15, 0.34], g: [0.85, -1.66], h: [4.15, -0.34], i: [5.9, 0] }, circles: [["a", 0.9], ["b", 0.9], ["c", 0.9]], vectors: ["ef", "gh", "id"], texts: [[0, 2, 3], [0, -2, 2], [5, 0, "+"], [2.8, 1.8, "× 4"], [2.8, -1.8, "× 5"], [9, 0, "?"]] }
explanation: "يحسب العصبون مجموعا مرجحا لمدخلاته، ويضيف انحيازا، ثم يطبق دالة تنشيط مثل ReLU التي تعوض القيم السالبة بصفر. يعدل التدريب الأوزان لتقليل الخطأ. النموذج اللغوي شبكة تتنبأ بالوحدة النصية الموالية، ونصه المرجح ليس دائما صحيحا. | Un neurone fait la somme pondérée de ses entrées, ajoute un biais, puis applique une activation comme ReLU, qui remplace les négatifs par zéro. L’entraînement ajuste les poids pour réduire l’erreur. Un modèle de langue est un réseau qui prédit le fragment de texte (token) suivant : son texte est probable, pas forcément vrai. | A neuron takes a weighted sum of its inputs, adds a bias, then applies an activation such as ReLU, which replaces negatives with zero. Training adjusts the weights to reduce the error. A language model is a network that predicts the next piece of text (token): its text is likely, not necessarily true."
example: "المدخلان 3 و2، والوزنان 4 و5: المجموع المرجح $3 × 4 + 2 × 5 = 22$. | Entrées 3 et 2, poids 4 et 5 : la somme pondérée vaut $3 × 4 + 2 × 5 = 22$. | Inputs 3 and 2, weights 4 and 5: the weighted sum is $3 × 4 + 2 × 5 = 22$."
items:
  - table:
      columns: [level, drawing, steps, result]
      rows:
        - - 1
          - { type: "figure", points: { a: [0, 2], b: [0, -2], c: [5, 0], d: [8.5, 0], e: [0.85, 1.66], f: [4.15, 0.34], g: [0.85, -1.66], h: [4.15, -0.34], i: [5.9, 0] }, circles: [["a", 0.9], ["b", 0.9], ["c", 0.9]], vectors: ["ef", "gh", "id"], texts: [[0, 2, 2], [0, -2, 5], [5, 0, "+"], [2.8, 1.8, "× 3"], [2.8, -1.8, "× 4"], [9, 0, "?"]] }
          - "2 × 3 + 5 × 4"
          - 26
        - - 1
          - { type: "figure", points: { a: [0, 2], b: [0, -2], c: [5, 0], d: [8.5, 0], e: [0.85, 1.66], f: [4.15, 0.34], g: [0.85, -1.66], h: [4.15, -0.34], i: [5.9, 0] }, circles: [["a", 0.9], ["b", 0.9], ["c", 0.9]], vectors: ["ef", "gh", "id"], texts: [[0, 2, 1], [0, -2, 4], [5, 0, "+"], [2.8, 1.8, "× 6"], [2.8, -1.8, "× 2"], [9, 0, "?"]] }
          - "1 × 6 + 4 × 2"
          - 14
        - - 1
          - { type: "figure", points: { a: [0, 2], b: [0, -2], c: [5, 0], d: [8.5, 0], e: [0.85, 1.66], f: [4.15, 0.34], g: [0.85, -1.66], h: [4.15, -0.34], i: [5.9, 0] }, circles: [["a", 0.9], ["b", 0.9], ["c", 0.9]], vectors: ["ef", "gh", "id"], texts: [[0, 2, 6], [0, -2, 3], [5, 0, "+"], [2.8, 1.8, "× 2"], [2.8, -1.8, "× 5"], [9, 0, "?"]] }
          - "6 × 2 + 3 × 5"
          - 27
    difficulty: "{level}"
    prompt: "ما المجموع المرجح الذي يحسبه هذا العصبون؟ | Quelle somme pondérée calcule ce neurone ? | What weighted sum does this neuron compute?"
    picture: "{drawing}"
    number: "{result}"
    hint: "أضرب كل مدخل في وزن سهمه. | Multiplie chaque entrée par le poids de sa flèche. | Multiply each input by the weight on its arrow."
    explanation: "${steps} = {result}$"
  - table:
      columns: [level, value, fact, result]
      rows:
        - [1, -4, "المدخل سالب، فتعيد ReLU صفرا. | L’entrée est négative : ReLU renvoie zéro. | The input is negative, so ReLU returns zero.", 0]
        - - 1
          - 7
          - "المدخل موجب، فتتركه ReLU كما هو. | L’entrée est positive : ReLU la laisse inchangée. | The input is positive, so ReLU leaves it unchanged."
          - 7
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      def apply_relu(z):
          return max(0, z)

      print(apply_relu({value}))
    runs: python
    number: "{result}"
    hint: "أقارن المدخل بالصفر. | Compare l’entrée à zéro. | Compare the input with zero."
    explanation: "{fact}"
  - difficulty: 1
    prompt: "ماذا يعدل التدريب في شبكة عصبية؟ | Que modifie l’entraînement d’un réseau de neurones ? | What does training change in a neural network?"
    answer: "الأوزان | les poids | the weights"
    distractors: ["الوسوم | les étiquettes | the labels", "المدخلات | les entrées | the inputs"]
    hint: "أبحث عن أعداد تنتمي إلى النموذج، لا إلى المعطيات. | Cherche des nombres qui appartiennent au modèle, pas aux données. | Look for numbers that belong to the model, not to the data."
    explanation: "المعطيات ثابتة، وتتغير الأوزان والانحيازات لتقليل الخطأ. | Les données sont fixées ; les poids et les biais changent pour réduire l’erreur. | The data is fixed; the weights and biases change to reduce the error."
  - difficulty: 1
    prompt: "ماذا يحسب نموذج لغوي في كل خطوة؟ | Que calcule un modèle de langue à chaque étape ? | What does a language model compute at each step?"
    answer: "احتمالات الوحدة الموالية | les probabilités du token suivant | probabilities for the next token"
    distractors:
      - "برهانا على صحة الجملة | une preuve que la phrase est vraie | a proof that the sentence is true"
      - "عنوان الصفحة المصدر | l’adresse de la page d’origine | the address of the source page"
    hint: "يبنى النص جزءا بعد جزء. | Le texte se construit morceau par morceau. | The text is built piece by piece."
    explanation: "يعطي احتمالا لكل تتمة ممكنة، ثم تختار واحدة وتتكرر العملية. | Il donne une probabilité à chaque suite possible ; on en choisit une, puis on recommence. | It gives each possible continuation a probability; one is picked, and the process repeats."
  - difficulty: 1
    prompt: "ماذا تقيس دالة الخسارة؟ | Que mesure la fonction de perte ? | What does the loss function measure?"
    answer: "خطأ التنبؤات | l’erreur des prédictions | the prediction error"
    distractors:
      - "مدة التدريب | la durée de l’entraînement | the training time"
      - "المعطيات المفقودة | les données manquantes | the missing data"
    hint: "يسعى التدريب إلى تصغيرها. | L’entraînement cherche à la rendre minimale. | Training tries to make it small."
    explanation: "تقارن مخرجات الشبكة بالأجوبة المنتظرة. | Elle compare les sorties du réseau aux réponses attendues. | It compares the network’s outputs with the expected answers."
  - table:
      columns: [level, x1, x2, bias, total, result]
      rows:
        - [2, 4, 1, 2, 7, 7]
        - [2, 1, 3, 1, -6, 0]
        - [2, 6, 2, 3, 9, 9]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      x1, x2 = {x1}, {x2}
      z = 2 * x1 - 3 * x2 + {bias}
      print(max(0, z))
    runs: python
    number: "{result}"
    hint: "أحسب `z`، ثم أطبق دالة التنشيط. | Calcule `z`, puis applique l’activation. | Work out `z`, then apply the activation."
    explanation: "$2 × {x1} - 3 × {x2} + {bias} = {total}$\n$ReLU({total}) = {result}$"
  - table:
      columns: [level, a, b, c, total, result]
      rows:
        - [2, 30, 15, 5, 50, 60]
        - [2, 8, 10, 2, 20, 40]
    difficulty: "{level}"
    prompt: "هذه كل الكلمات التي تلت «شاي» في نص. ما احتمال «أخضر» بعدها، بالنسبة المئوية؟ | Voici tous les mots qui suivent « thé » dans un texte. Quelle est la probabilité de « vert » après « thé », en % ? | These are all the words that follow “tea” in a text. What is the probability of “leaves” after “tea”, in %?"
    unit: "%"
    picture: { type: "table", rows: [["الكلمة الموالية | Mot suivant | Next word", "العدد | Nombre | Count"], ["أخضر | vert | leaves", "{a}"], ["ساخن | chaud | bags", "{b}"], ["أسود | noir | time", "{c}"]] }
    number: "{result}"
    hint: "أقسم عدد مرات هذه الكلمة على المجموع. | Divise le nombre d’apparitions de ce mot par le total. | Divide this word’s count by the total."
    explanation: "${a} ÷ {total} × 100 = {result}$"
  - table:
      columns: [level, inputs, neurons, weights, result]
      rows:
        - [3, 4, 3, 12, 15]
        - [3, 10, 8, 80, 88]
    difficulty: "{level}"
    prompt: "طبقة تامة الربط عدد مدخلاتها {inputs} وعدد عصبوناتها {neurons}، ولكل عصبون انحياز. ما عدد وسائطها؟ | Une couche entièrement connectée a {inputs} entrées et {neurons} neurones, chacun avec un biais. Combien a-t-elle de paramètres ? | A fully connected layer has {inputs} inputs and {neurons} neurons, each with a bias. How many parameters does it have?"
    number: "{result}"
    hint: "لكل رابط بين مدخل وعصبون وزن. | Chaque lien entre une entrée et un neurone a un poids. | Every link from an input to a neuron has a weight."
    explanation: "${inputs} × {neurons} = {weights}$\n${weights} + {neurons} = {result}$"
  - difficulty: 3
    prompt: "أرتب مراحل خطوة تدريب واحدة. | Ordonne les calculs d’une étape d’entraînement. | Order the calculations in one training step."
    sequence:
      - "حساب التنبؤ | calculer la prédiction | compute the prediction"
      - "قياس الخسارة | mesurer la perte | measure the loss"
      - "حساب التدرجات | calculer les gradients | compute the gradients"
      - "تعديل الأوزان | mettre à jour les poids | update the weights"
    hint: "كل مرحلة تحتاج إلى نتيجة سابقتها. | Chaque calcul a besoin du précédent. | Each calculation needs the one before."
    explanation: "تقارن الخسارة التنبؤ بالهدف، وتدل تدرجاتها على كيفية تعديل الأوزان. | La perte compare la prédiction à la cible, et ses gradients disent comment corriger les poids. | The loss compares the prediction with the target, and its gradients say how to change the weights."
  - table:
      columns: [level, threshold, right, wrong1, wrong2, fact]
      rows:
        - - 3
          - 2
          - "AND"
          - "OR"
          - "XOR"
          - "لا يبلغ المجموع 2 إلا إذا ساوى المدخلان 1. | La somme n’atteint 2 que si les deux entrées valent 1. | The sum reaches 2 only when both inputs are 1."
        - - 3
          - 1
          - "OR"
          - "AND"
          - "XOR"
          - "يكفي أن يساوي أحد المدخلين 1، أو كلاهما. | Il suffit qu’une entrée vaille 1, ou les deux. | It is enough for one input to be 1, or both."
    difficulty: "{level}"
    prompt: "مدخلا عصبون يساويان 0 أو 1. يخرج 1 إذا كان $x + y ≥ {threshold}$، وإلا 0. أي عملية منطقية ينجز؟ | Les deux entrées d’un neurone valent 0 ou 1. Il sort 1 si $x + y ≥ {threshold}$, sinon 0. Quelle opération logique réalise-t-il ? | A neuron’s two inputs are 0 or 1. It outputs 1 if $x + y ≥ {threshold}$, otherwise 0. Which logic operation is this?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "أجرب الحالات الأربع للمدخلين. | Essaie les quatre combinaisons d’entrées. | Try the four combinations of inputs."
    explanation: "{fact}"
  - table:
      columns: [level, weight, rate, gradient, shown, result]
      rows:
        - [4, 2, 0.1, 4, "4", 1.6]
        - [4, 1, 0.5, -3, "(-3)", 2.5]
    difficulty: "{level}"
    prompt: "الوزن ${weight}$، ومشتقة الخسارة بالنسبة إليه ${gradient}$، ومعدل التعلم ${rate}$. ما الوزن بعد خطوة من النزول بالتدرج؟ | Un poids vaut ${weight}$, la dérivée de la perte par rapport à lui ${gradient}$, et le taux d’apprentissage ${rate}$. Que vaut le poids après un pas de descente de gradient ? | A weight is ${weight}$, the loss’s derivative with respect to it is ${gradient}$, and the learning rate is ${rate}$. What is the weight after one step of gradient descent?"
    number: "{result}"
    hint: "أتحرك عكس إشارة المشتقة، بمقدار جدائها في معدل التعلم. | Avance à l’opposé de la dérivée, de son produit par le taux. | Move against the derivative, by its product with the rate."
    explanation: "${weight} - {rate} × {shown} = {result}$"
  - difficulty: 4
    prompt: "احتمال الكلمة الأولى 0,5، واحتمال الثانية علما بالأولى 0,4. ما احتمال توليدهما معا؟ | Le premier mot a une probabilité de 0,5, et le second, sachant le premier, de 0,4. Quelle est la probabilité de générer les deux ? | The first word has probability 0.5, and the second, given the first, 0.4. What is the probability of generating both?"
    number: 0.2
    hint: "أتبع فرعا من شجرة الاحتمالات. | Suis une branche d’un arbre de probabilités. | Follow one branch of a probability tree."
    explanation: "$0,5 × 0,4 = 0,2$ | $0,5 × 0,4 = 0,2$ | $0.5 × 0.4 = 0.2$"
  - difficulty: 4
    prompt: "يذكر نموذج لغوي مرجعا مقنعا لا وجود له. لماذا؟ | Un modèle de langue cite un livre crédible qui n’existe pas. Pourquoi ? | A language model cites a convincing book that does not exist. Why?"
    answer: "ولّد نصا مرجحا دون تحقق | il a généré un texte plausible | it generated plausible text"
    distractors:
      - "اطلع على كتاب سري | il a consulté un livre secret | it consulted a secret book"
      - "كان الاتصال بطيئا | la connexion était trop lente | the connection was too slow"
    hint: "على أي مهمة تدرب؟ | À quelle tâche a-t-il été entraîné ? | What task was it trained on?"
    explanation: "تعلم شكل المراجع، فيمكنه تركيب مرجع وهمي: هذه هلوسة. | Il a appris la forme d’une référence et peut en composer une fausse : c’est une hallucination. | It learned what references look like and can compose a false one: a hallucination."
  - difficulty: 4
    prompt: "نرفع «درجة الحرارة» عند توليد نص. ما الأثر؟ | On augmente la « température » lors de la génération d’un texte. Quel est l’effet ? | The “temperature” is raised when generating text. What is the effect?"
    answer: "أجوبة أكثر تنوعا | des réponses plus variées | more varied answers"
    distractors:
      - "معارف أحدث | des connaissances plus récentes | more recent knowledge"
      - "وقائع أدق | des faits plus exacts | more accurate facts"
    hint: "هذا الإعداد يؤثر في السحب، لا في الأوزان. | Ce réglage agit sur le tirage, pas sur les poids. | This setting affects the sampling, not the weights."
    explanation: "تتقارب الاحتمالات، فتسحب الوحدات النادرة أكثر. | Les probabilités se rapprochent : les tokens rares sortent plus souvent. | The probabilities become more even, so rare tokens are drawn more often."
  - table:
      columns: [level, x1, x2, h1, h2, result]
      rows:
        - [5, 5, 2, 3, 6, 15]
        - [5, 1, 4, 0, 4, 4]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      x1, x2 = {x1}, {x2}
      h1 = max(0, x1 - x2)
      h2 = max(0, x1 + x2 - 1)
      print(3 * h1 + h2)
    runs: python
    number: "{result}"
    hint: "أحسب الطبقة الخفية أولا، مع دالة التنشيط. | Calcule d’abord la couche cachée, avec son activation. | First work out the hidden layer, with its activation."
    explanation: "`h1 = {h1}`\n`h2 = {h2}`\n$3 × {h1} + {h2} = {result}$"
  - table:
      columns: [level, start, first, result]
      rows:
        - [5, 11, 7, 5]
        - [5, -5, -1, 1]
    difficulty: "{level}"
    prompt: "ماذا يعرض هذا البرنامج؟ | Qu’affiche ce programme ? | What does this program print?"
    code: |-
      w = {start}
      for step in range(2):
          gradient = 2 * (w - 3)
          w = w - 0.25 * gradient
      print(w)
    runs: python
    number: "{result}"
    hint: "أعيد حساب التدرج بالوزن الجديد في الدورة الثانية. | Au second tour, recalcule le gradient avec le nouveau poids. | On the second pass, recompute the gradient with the new weight."
    explanation: "كل خطوة تنصف البعد عن 3، حيث الخسارة أدنى:\n${start} → {first} → {result}$ | Chaque pas divise par deux l’écart à 3, où la perte est minimale :\n${start} → {first} → {result}$ | Each step halves the gap to 3, where the loss is lowest:\n${start} → {first} → {result}$"
  - difficulty: 5
    prompt: "تتأرجح الخسارة وتكبر في كل خطوة. ماذا نجرب أولا؟ | La perte oscille et grandit au fil des pas. Qu’essayer d’abord ? | The loss swings and grows as training goes on. What should be tried first?"
    answer: "خفض معدل التعلم | baisser le taux d’apprentissage | lower the learning rate"
    distractors:
      - "رفع معدل التعلم | monter le taux d’apprentissage | raise the learning rate"
      - "تصغير معطيات الاختبار | réduire les données de test | shrink the test data"
    hint: "أتخيل خطوات تقفز فوق قعر الوادي. | Imagine des pas qui sautent par-dessus le fond d’une vallée. | Picture steps that jump over the bottom of a valley."
    explanation: "الخطوات الكبيرة تتجاوز القيمة الدنيا وتبتعد عنها. | Des pas trop grands dépassent le minimum et s’en éloignent. | Steps that are too large overshoot the minimum and move away from it."
  - difficulty: 5
    prompt: "نركب الطبقتين $h = 2x + 1$ و$y = 3h - 4$ دون دالة تنشيط. ماذا تحسب الشبكة؟ | On enchaîne les couches $h = 2x + 1$ et $y = 3h - 4$, sans activation. Que calcule le réseau ? | The layers $h = 2x + 1$ and $y = 3h - 4$ are chained with no activation. What does the network compute?"
    answer: "$y = 6x - 1$"
    distractors: ["$y = 6x - 3$", "$y = 5x - 3$", "$y = 6x² - 4$"]
    hint: "أعوض $h$ بتعبيرها في الطبقة الثانية. | Remplace $h$ par son expression dans la seconde couche. | Substitute the expression for $h$ into the second layer."
    explanation: "$3(2x + 1) - 4 = 6x - 1$. بدون تنشيط تبقى الشبكة دالة تآلفية مهما كثرت طبقاتها. | $3(2x + 1) - 4 = 6x - 1$. Sans activation, le réseau reste affine, quel que soit le nombre de couches. | $3(2x + 1) - 4 = 6x - 1$. Without activations, the network stays a straight line, however many layers it has."
  - difficulty: 5
    prompt: "نافذة سياق نموذج 8000 وحدة. نحجز 2000 للتعليمات والجواب. كم صفحة من 400 وحدة يتسع لها الباقي؟ | La fenêtre de contexte d’un modèle est de 8000 tokens. On en réserve 2000 à la consigne et à la réponse. Combien de pages de 400 tokens tiennent dans le reste ? | A model’s context window is 8000 tokens, with 2000 kept for the instructions and answer. How many 400-token pages fit in the rest?"
    number: 15
    hint: "تشمل النافذة المدخل والمخرج معا. | La fenêtre contient à la fois l’entrée et la sortie. | The window holds both the input and the output."
    explanation: "$(8000 - 2000) ÷ 400 = 15$"
  - difficulty: 5
    prompt: "ينجح نموذج في امتحانات قديمة منشورة، ويفشل في تمارين جديدة بالمستوى نفسه. ما أرجح تفسير؟ | Un modèle réussit d’anciens examens publiés, mais rate des exercices inédits de même niveau. Quelle explication est la plus probable ? | A model aces old published exams but fails new exercises of the same level. What is the most likely explanation?"
    answer: "تدرب على تصحيحاتها | il a appris leurs corrigés | it trained on their solutions"
    distractors:
      - "ينقصه وقت للحساب | il manque de temps de calcul | it lacks computing time"
      - "نافذة سياقه كبيرة جدا | son contexte est trop grand | its context is too large"
    hint: "ما الفرق الوحيد بين المجموعتين؟ | Quelle est la seule différence entre les deux séries ? | What is the only difference between the two sets?"
    explanation: "ما نشر قد يدخل معطيات التدريب، فيقيس الامتحان الحفظ لا التعميم. | Ce qui est publié peut entrer dans l’entraînement : l’examen mesure alors la mémoire. | Published material can end up in training, so the exam measures memory."
  - difficulty: 2
    prompt: "يعطي نموذج لثلاث تتمات، هي الوحيدة الممكنة، الاحتمالات $55 %$ و$30 %$ و$p$. ما قيمة $p$؟ | Un modèle donne aux trois seules suites possibles les probabilités 55 %, 30 % et $p$. Que vaut $p$ ? | A model gives the only three possible continuations the probabilities 55%, 30% and $p$. What is $p$?"
    unit: "%"
    number: 15
    hint: "ما مجموع احتمالات كل الإمكانيات؟ | Que vaut la somme des probabilités de toutes les issues ? | What do the probabilities of all outcomes add up to?"
    explanation: "$100 - 55 - 30 = 15$"
