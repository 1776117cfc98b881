order: 4
title: "أشجار القرار | Les arbres de décision | Decision trees"
remedial: coding-5-if-else
explanation: "شجرة القرار سلسلة أسئلة جوابها نعم أو لا. نبدأ من السؤال الأعلى ونتبع الفروع حتى نبلغ ورقة فيها القرار. يستطيع الذكاء الاصطناعي بناءها من الأمثلة باختيار أفضل الأسئلة للفصل بينها. | Un arbre de décision est une suite de questions à réponse oui ou non. On part du haut et on suit les branches jusqu’à une feuille, qui donne la décision. Une IA peut le construire en choisissant les questions qui séparent le mieux ses exemples. | A decision tree is a series of yes-or-no questions. We start at the top and follow the branches to a leaf, which gives the decision. An AI can build one by choosing the questions that best separate its examples."
example: "هل له ريش؟ نعم. هل يسبح؟ لا. القرار: دجاجة. | A-t-il des plumes ? Oui. Nage-t-il ? Non. Décision : poule. | Does it have feathers? Yes. Does it swim? No. Decision: hen."
picture: deciduous-tree
tables:
  animals:
    columns: [description, leaf, path, difficulty1]
    rows:
      - ["له ريش ويسبح | a des plumes et nage | has feathers and swims", "بطة | canard | duck", "نعم، ثم نعم | oui, puis oui | yes, then yes", 1]
      - ["له ريش ولا يسبح | a des plumes et ne nage pas | has feathers and does not swim", "دجاجة | poule | hen", "نعم، ثم لا | oui, puis non | yes, then no", 1]
      - - "بلا ريش وله زعانف | n’a pas de plumes et a des nageoires | has no feathers and has fins"
        - "سمكة | poisson | fish"
        - "لا، ثم نعم | non, puis oui | no, then yes"
        - 2
      - ["بلا ريش ولا زعانف | n’a ni plumes ni nageoires | has no feathers and no fins", "قط | chat | cat", "لا، ثم لا | non, puis non | no, then no", 2]
  oranges:
    columns: [state, mass, leaf, fact]
    rows:
      - - "سليمة | saine | good"
        - 200
        - "السوق | marché | market"
        - "ليست فاسدة، وكتلتها تفوق $150 g$. | Elle n’est pas pourrie et dépasse 150 g. | It is not rotten and is over 150 g."
      - - "سليمة | saine | good"
        - 90
        - "عصير | jus | juice"
        - "ليست فاسدة، وكتلتها أقل من $150 g$. | Elle n’est pas pourrie et pèse moins de 150 g. | It is not rotten and is under 150 g."
      - - "فاسدة | pourrie | rotten"
        - 220
        - "استبعاد | jeter | discard"
        - "هي فاسدة، فلا نسأل عن كتلتها. | Elle est pourrie : sa masse ne compte pas. | It is rotten, so its mass is never asked."
      - ["سليمة | saine | good", 150, "عصير | jus | juice", "كتلتها تساوي $150 g$ ولا تفوقها. | Elle pèse 150 g, mais pas plus. | It is 150 g, but not more."]
  batches:
    columns: [list, total, kept]
    rows:
      - ["120 180 160 90", 2, "180, 160"]
      - ["200 150 151 175 140", 3, "200, 151, 175"]
      - ["105 149 150 210 115", 1, 210]
  splits:
    columns: [pair, right, wrong1, wrong2, difficulty1]
    rows:
      - - "الدراجة والسيارة | un vélo et une voiture | a bicycle and a car"
        - "هل لها أبواب؟ | A-t-il des portes ? | Does it have doors?"
        - "هل لها عجلات؟ | A-t-il des roues ? | Does it have wheels?"
        - "هل لها أجنحة؟ | A-t-il des ailes ? | Does it have wings?"
        - 3
      - - "النحلة والعصفور | une abeille et un moineau | a bee and a sparrow"
        - "هل له ريش؟ | A-t-il des plumes ? | Does it have feathers?"
        - "هل يطير؟ | Sait-il voler ? | Is it able to fly?"
        - "هل له زعانف؟ | A-t-il des nageoires ? | Does it have any fins?"
        - 3
      - - "المربع والمثلث | un carré et un triangle | a square and a triangle"
        - "هل له 4 أضلاع؟ | A-t-il 4 côtés ? | Does it have 4 sides?"
        - "هل له زوايا؟ | A-t-il des angles ? | Does it have corners?"
        - "هل هو مستدير؟ | Est-il rond ? | Is it round?"
        - 4
  surprises:
    columns: [icon, name, leaf, path]
    rows:
      - - dolphin
        - "دلفينا | un dauphin | a dolphin"
        - "سمكة | poisson | fish"
        - "لا ريش له، وله زعانف | Il n’a pas de plumes, mais a des nageoires | It has no feathers but has fins"
      - [swan, "إوزة تسبح | un cygne | a swan", "بطة | canard | duck", "لها ريش وتسبح | Il a des plumes et nage | It has feathers and swims"]
      - [horse, "حصانا | un cheval | a horse", "قط | chat | cat", "لا ريش له ولا زعانف | Il n’a ni plumes ni nageoires | It has no feathers and no fins"]
  thresholds:
    columns: [small1, small2, large1, large2, right, wrong1, wrong2]
    rows:
      - [2, 3, 6, 8, 4, 1, 7]
      - [10, 14, 19, 25, 16, 12, 20]
      - [35, 48, 55, 70, 50, 40, 60]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "تسمي شجرةٌ الدلفينَ «سمكة». أي سؤال نضيف لتصحيحها؟ | Un arbre classe le dauphin « poisson ». Quelle question ajouter ? | A tree calls a dolphin a “fish”. Which question should we add?"
        - "هل يرضع صغاره؟ | Allaite-t-il ses petits ? | Does it suckle its young?"
        - "هل يعيش في الماء؟ | Vit-il toujours dans l’eau ? | Does it always live in water?"
        - "هل له ذيل؟ | A-t-il une queue ? | Does it have a tail?"
        - "فيم يختلف عن السردين؟ | En quoi diffère-t-il de la sardine ? | How does it differ from a sardine?"
        - "الإرضاع يميز الثدييات عن الأسماك. | L’allaitement distingue les mammifères des poissons. | Suckling separates mammals from fish."
      - - "كيف يختار الذكاء الاصطناعي السؤال الأول في الشجرة؟ | Comment une IA choisit-elle la première question de l’arbre ? | How does an AI choose a tree’s first question?"
        - "الأفضل فصلا للأمثلة | celle qui trie le mieux | the one that sorts best"
        - "الأقصر في الكتابة | celle qui est la plus courte | the one with fewest words"
        - "ما جوابه نعم دائما | celle qui donne toujours oui | the one that is always yes"
        - "ما فائدة السؤال؟ | À quoi sert une question ? | What is a question for?"
        - "يجرب الأسئلة على أمثلته ويحتفظ بما يفصل الأنواع أكثر. | Elle essaie les questions sur ses exemples et garde celle qui les sépare le mieux. | It tries questions on its examples and keeps the one that separates them best."
      - - "ما ميزة شجرة القرار الصغيرة؟ | Quel est l’avantage d’un petit arbre de décision ? | What is an advantage of a small decision tree?"
        - "نفهم سبب قرارها | on comprend sa décision | we can see why it decides"
        - "لا تخطئ أبدا | il ne se trompe jamais | it never makes a mistake"
        - "تعرف كل الحالات | il connaît tous les cas | it knows every possible case"
        - "هل نستطيع قراءة أسئلتها؟ | Peut-on lire ses questions ? | Can we read its questions?"
        - "الطريق من القمة إلى الورقة يشرح القرار. | Le chemin suivi explique la décision. | The path to the leaf explains the decision."
items:
  - table: animals
    difficulty: 1
    prompt: "حيوان {description}. ما قرار الشجرة؟ | Un animal {description}. Que décide l’arbre ? | An animal {description}. What does the tree decide?"
    answer: "{leaf}"
    distractors: 3
    hint: "أبدأ بالسؤال الأعلى وأتبع فرع جوابه. | Pars de la question du haut et suis la branche de ta réponse. | Start at the top question and follow the branch for your answer."
    explanation: "الجوابان: {path}، فنصل إلى «{leaf}». | Les réponses sont {path} : on arrive à « {leaf} ». | The answers are {path}, which leads to “{leaf}”."
    picture: drawing/coding/animal-tree
  - difficulty: 1
    prompt: "كم قرارا مختلفا يمكن أن تعطيه هذه الشجرة؟ | Combien de décisions différentes cet arbre peut-il donner ? | How many different decisions can this tree give?"
    number: 4
    hint: "أعد الأوراق في الأسفل. | Compte les feuilles, en bas. | Count the leaves at the bottom."
    explanation: "كل ورقة قرار، وللشجرة أربع أوراق. | Chaque feuille est une décision, et il y en a quatre. | Each leaf is a decision, and there are four."
    picture: drawing/coding/animal-tree
  - difficulty: 1
    prompt: "عن كم سؤالا نجيب للوصول إلى «سمكة»؟ | À combien de questions répond-on pour arriver à « poisson » ? | How many questions do we answer to reach “fish”?"
    number: 2
    hint: "أعد أسئلة طريق واحد فقط. | Compte les questions d’un seul chemin. | Count the questions on one path only."
    explanation: "نسأل عن الريش ثم عن الزعانف. | On demande les plumes, puis les nageoires. | We ask about feathers, then fins."
    picture: drawing/coding/animal-tree
  - table: animals
    difficulty: "{difficulty1}"
    prompt: "ما الجوابان اللذان يوصلان إلى «{leaf}»؟ | Quelles réponses mènent à « {leaf} » ? | Which answers lead to “{leaf}”?"
    answer: "{path}"
    distractors: 3
    hint: "أتتبع الخط من الأعلى حتى «{leaf}». | Suis le trait du haut jusqu’à « {leaf} ». | Trace the line from the top to “{leaf}”."
    explanation: "في هذه الشجرة، «{leaf}» حيوان {description}. | Pour cet arbre, « {leaf} » est un animal qui {description}. | In this tree, “{leaf}” is an animal that {description}."
    picture: drawing/coding/animal-tree
  - table: oranges
    difficulty: 2
    prompt: "برتقالة {state} كتلتها ${mass} g$. ما قرار آلة الفرز؟ | Une orange {state} pèse {mass} g. Que décide la machine ? | A {state} orange weighs {mass} g. What does the machine decide?"
    answer: "{leaf}"
    distractors: 2
    hint: "أبدأ بالسؤال الأعلى وأتبع فرع جوابه. | Pars de la question du haut et suis la branche de ta réponse. | Start at the top question and follow the branch for your answer."
    explanation: "{fact}"
    picture: drawing/coding/fruit-tree
  - table: batches
    difficulty: 3
    prompt: "هذه كتل برتقالات سليمة بالغرام. كم واحدة تذهب إلى السوق؟ | Voici les masses d’oranges saines, en grammes. Combien vont au marché ? | These are the masses of good oranges, in grams. How many go to market?"
    number: "{total}"
    hint: "أمرر كل برتقالة في الشجرة. | Fais passer chaque orange dans l’arbre. | Pass each orange through the tree."
    explanation: "ما يفوق $150 g$ هو: ${kept}$. | Dépassent 150 g : ${kept}$. | Over 150 g: ${kept}$."
    picture: drawing/coding/fruit-tree
    code: "{list}"
  - table: splits
    difficulty: "{difficulty1}"
    prompt: "أي سؤال يفصل بين {pair}؟ | Quelle question sépare {pair} ? | Which question separates {pair}?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أبحث عن سؤال يختلف جوابه بينهما. | Cherche une question aux deux réponses différentes. | Look for a question with a different answer for each."
    explanation: "السؤال «{right}» جوابه نعم لأحدهما ولا للآخر. | « {right} » donne oui pour l’un et non pour l’autre. | “{right}” is yes for one and no for the other."
  - difficulty: 4
    prompt: "أرتب مراحل استعمال شجرة قرار. | Range les étapes pour utiliser un arbre de décision. | Order the steps for using a decision tree."
    sequence: ["أجيب عن سؤال القمة | répondre à la question du haut | answer the top question", "أتبع فرع هذا الجواب | suivre la branche de cette réponse | follow that answer’s branch", "أجيب عن السؤال الموالي | répondre à la question suivante | answer the next question", "أقرأ الورقة | lire la feuille | read the leaf"]
    hint: "القرار في النهاية. | La décision vient à la fin. | The decision comes last."
    explanation: "كل جواب يحدد السؤال التالي حتى الورقة. | Chaque réponse mène à la question suivante, jusqu’à la feuille. | Each answer leads to the next question, down to a leaf."
  - table: surprises
    difficulty: 4
    prompt: "نعرض على الشجرة {name}، وهذا نوع لا تعرفه. ماذا تجيب؟ | On présente à l’arbre {name}, qu’il ne connaît pas. Que répond-il ? | We show the tree {name}, which it does not know. What does it answer?"
    answer: "{leaf}"
    distractors: 2
    hint: "أجيب عن الأسئلة وإن بدا القرار غريبا. | Réponds aux questions, même si la décision paraît étrange. | Answer the questions, even if the decision seems odd."
    explanation: "{path}، فتجيب «{leaf}» خطأ. الشجرة لا تعرف إلا أوراقها. | {path} : l’arbre répond à tort « {leaf} ». Il ne connaît que ses feuilles. | {path}, so the tree wrongly says “{leaf}”. It knows only its own leaves."
    picture: drawing/coding/animal-tree
  - table: thresholds
    difficulty: 5
    prompt: "يتعلم النظام من هذه الأمثلة. أي اختبار على الطول $x$ يفصل النوعين دون خطأ؟ | L’IA apprend sur ces exemples. Quel test sur la longueur x sépare les deux sortes sans erreur ? | An AI learns from these examples. Which test on length x separates the two kinds with no mistakes?"
    answer: "$x > {right}$"
    distractors: ["$x > {wrong1}$", "$x > {wrong2}$"]
    hint: "أنظر إلى أطول $A$ وأقصر $B$. | Regarde le plus long des A et le plus court des B. | Look at the longest A and the shortest B."
    explanation: "الحد {right} يقع بين {small2} و{large1}. | Le seuil {right} est entre {small2} et {large1}. | The limit {right} lies between {small2} and {large1}."
    picture: { type: table, rows: [["النوع | Sorte | Kind", "الطول | Longueur | Length"], ["A", "{small2}"], ["B", "{large2}"], ["A", "{small1}"], ["B", "{large1}"]] }
    leftToRightOptions: true
  - difficulty: 5
    prompt: "في كل طريق من شجرة 3 أسئلة، ولكل سؤال فرعان. كم ورقة فيها؟ | Chaque chemin d’un arbre a 3 questions, et chaque question a 2 branches. Combien a-t-il de feuilles ? | Every path in a tree has 3 questions, each with 2 branches. How many leaves does it have?"
    number: 8
    hint: "كل سؤال يضاعف عدد الطرق. | Chaque question double le nombre de chemins. | Each question doubles the number of paths."
    explanation: "$2 × 2 × 2 = 8$"
  - difficulty: 5
    prompt: "عندنا 16 صورة، وكل سؤال يستبعد نصف الباقي. كم سؤالا لتبقى صورة واحدة؟ | Il y a 16 images et chaque question élimine la moitié de celles qui restent. Combien de questions pour n’en garder qu’une ? | There are 16 pictures and each question rules out half of those left. How many questions leave just one?"
    number: 4
    hint: "أقسم على 2 وأعد المرات. | Divise par 2 et compte les étapes. | Halve it and count the steps."
    explanation: "يبقى 8، ثم 4، ثم 2، ثم 1. | Il en reste 8, puis 4, puis 2, puis 1. | That leaves 8, then 4, then 2, then 1."
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
