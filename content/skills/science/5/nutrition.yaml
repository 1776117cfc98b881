order: 2
title: "التغذية والسلاسل الغذائية | Nutrition et chaînes alimentaires | Nutrition and food chains"
remedial: science-4-balanced-meals
explanation: "يصنع النبات الأخضر غذاءه بالضوء، فهو منتج. الحيوانات مستهلكة: عاشبة أو لاحمة أو قارتة. في السلسلة الغذائية يعني السهم «يؤكل من طرف». | Une plante verte fabrique sa nourriture grâce à la lumière : c’est un producteur. Les animaux sont des consommateurs herbivores, carnivores ou omnivores. Dans une chaîne alimentaire, la flèche signifie « est mangé par ». | A green plant makes its food using light, so it is a producer. Animals are consumers: herbivores, carnivores or omnivores. In a food chain, the arrow means “is eaten by”."
example: "العشب يأكله الأرنب، والأرنب يأكله الثعلب: العشب منتج، والأرنب والثعلب مستهلكان. | L’herbe est mangée par le lapin, mangé par le renard : un producteur et deux consommateurs. | Grass is eaten by a rabbit, which is eaten by a fox: one producer and two consumers."
picture: herb
tables:
  diets:
    columns: [icon, name, food, diet, foodCapitalized]
    rows:
      - - camel
        - "الجمل | Le dromadaire | A camel"
        - "الأعشاب وأوراق الشجيرات | des herbes et des feuilles | grasses and leaves"
        - "عاشب | herbivore | a herbivore"
        - "الأعشاب وأوراق الشجيرات | Des herbes et des feuilles | Grasses and leaves"
      - - owl
        - "البوم | Le hibou | An owl"
        - "الفئران والعصافير | des souris et des oiseaux | mice and small birds"
        - "لاحم | carnivore | a carnivore"
        - "الفئران والعصافير | Des souris et des oiseaux | Mice and small birds"
      - - rooster
        - "الديك | Le coq | A rooster"
        - "الحبوب والديدان | des graines et des vers | seeds and worms"
        - "قارت | omnivore | an omnivore"
        - "الحبوب والديدان | Des graines et des vers | Seeds and worms"
      - - cricket
        - "الجراد | Le criquet | A locust"
        - "الأوراق والسيقان | des feuilles et des tiges | leaves and stems"
        - "عاشب | herbivore | a herbivore"
        - "الأوراق والسيقان | Des feuilles et des tiges | Leaves and stems"
      - - shark
        - "القرش الأبيض | Le requin blanc | A great white shark"
        - "الأسماك والفقمات | des poissons et des phoques | fish and seals"
        - "لاحم | carnivore | a carnivore"
        - "الأسماك والفقمات | Des poissons et des phoques | Fish and seals"
      - - monkey
        - "قرد المكاك | Le singe magot | A Barbary macaque"
        - "الثمار والحشرات | des fruits et des insectes | fruit and insects"
        - "قارت | omnivore | an omnivore"
        - "الثمار والحشرات | Des fruits et des insectes | Fruit and insects"
  chains:
    columns: [plant, grazer, hunter, top, plantIcon, grazerIcon, hunterIcon, plantCapitalized, grazerCapitalized, difficulty1]
    rows:
      - - "القمح | le blé | wheat"
        - "الفأر | la souris | the mouse"
        - "الثعبان | le serpent | the snake"
        - "العقاب | l’aigle | the eagle"
        - sheaf-of-rice
        - mouse
        - snake
        - "القمح | Le blé | Wheat"
        - "الفأر | La souris | The mouse"
        - 1
      - - "العشب | l’herbe | grass"
        - "الجراد | le criquet | the locust"
        - "الضفدع | la grenouille | the frog"
        - "اللقلق | la cigogne | the stork"
        - herb
        - cricket
        - frog
        - "العشب | L’herbe | Grass"
        - "الجراد | Le criquet | The locust"
        - 1
      - - "الخس | la laitue | lettuce"
        - "الحلزون | l’escargot | the snail"
        - "القنفذ | le hérisson | the hedgehog"
        - "الثعلب | le renard | the fox"
        - leafy-green
        - snail
        - hedgehog
        - "الخس | La laitue | Lettuce"
        - "الحلزون | L’escargot | The snail"
        - 2
      - - "الملفوف | le chou | cabbage"
        - "اليسروع | la chenille | the caterpillar"
        - "العصفور | la mésange | the small bird"
        - "الصقر | le faucon | the falcon"
        - leafy-green
        - bug
        - bird
        - "الملفوف | Le chou | Cabbage"
        - "اليسروع | La chenille | The caterpillar"
        - 2
  teeth:
    columns: [part, role, clue, partCapitalized]
    rows:
      - - "الأنياب الطويلة الحادة | de longs crocs pointus | long, sharp fangs"
        - "تمزيق اللحم | déchirer la viande | tearing meat"
        - "نجدها عند الأسد. | Le lion en a. | A lion has them."
        - "الأنياب الطويلة الحادة | De longs crocs pointus | Long, sharp fangs"
      - - "الأضراس العريضة المسطحة | de larges molaires plates | wide, flat molars"
        - "طحن العشب | broyer l’herbe | grinding grass"
        - "نجدها عند البقرة. | La vache en a. | A cow has them."
        - "الأضراس العريضة المسطحة | De larges molaires plates | Wide, flat molars"
      - - "المناقير القصيرة السميكة | des becs courts et épais | short, thick beaks"
        - "كسر البذور | casser les graines | cracking seeds"
        - "نجدها عند الدوري. | Les moineaux en ont. | Sparrows have them."
        - "المناقير القصيرة السميكة | Des becs courts et épais | Short, thick beaks"
      - - "الخراطيم الدقيقة الملفوفة | de fines trompes enroulées | thin, coiled tongues"
        - "امتصاص الرحيق | boire le nectar | sipping nectar"
        - "نجدها عند الفراشات. | Les papillons en ont. | Butterflies have them."
        - "الخراطيم الدقيقة الملفوفة | De fines trompes enroulées | Thin, coiled tongues"
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "ماذا تمتص الجذور من التربة؟ | Que puisent les racines dans le sol ? | What do roots take from the soil?"
        - "الماء والأملاح المعدنية | eau et sels minéraux | water and minerals"
        - "السكر والنشا الجاهزين | sucre et amidon tout prêts | ready-made sugar"
        - "الضوء وحرارة الشمس | lumière et chaleur | light and warmth"
        - "أفكر في السقي والسماد. | Pense à l’arrosage et à l’engrais. | Think of watering and fertiliser."
        - "يأخذ النبات مواد معدنية ويصنع منها غذاءه. | La plante prend des matières minérales et fabrique sa nourriture. | The plant takes in minerals and makes its own food."
        - 4
      - - "نبتة مسقية بقيت أسابيع في خزانة مظلمة فاصفرّت. ماذا نقصها؟ | Une plante arrosée jaunit après des semaines dans un placard. Que lui a-t-il manqué ? | A watered plant turns yellow after weeks in a cupboard. What did it lack?"
        - "الضوء | la lumière | light"
        - "الماء | l’eau | water"
        - "التربة | la terre | soil"
        - "ما الذي لا يدخل الخزانة؟ | Qu’est-ce qui n’entre pas dans un placard fermé ? | What cannot get into a closed cupboard?"
        - "دون ضوء لا تصنع الأوراق الغذاء. | Sans lumière, les feuilles ne fabriquent pas de nourriture. | Without light, leaves cannot make food."
        - 4
      - - "أي غاز تأخذه الأوراق لصنع الغذاء؟ | Quel gaz les feuilles prennent-elles pour fabriquer leur nourriture ? | Which gas do leaves take in to make food?"
        - "ثنائي أكسيد الكربون | le dioxyde de carbone | carbon dioxide"
        - "الأكسجين | l’oxygène | oxygen"
        - "الآزوت | l’azote | nitrogen"
        - "نطرحه في الزفير. | Nous en rejetons en expirant. | Our bodies make it and breathe it out."
        - "في الضوء تأخذ الأوراق هذا الغاز وتطرح الأكسجين. | À la lumière, elles l’absorbent et rejettent de l’oxygène. | In light they take it in and give out oxygen."
        - 5
      - - "ماذا يعني السهم في السلسلة الغذائية؟ | Que signifie la flèche d’une chaîne alimentaire ? | What does the arrow in a food chain mean?"
        - "يؤكل من طرف | est mangé par | is eaten by"
        - "يعيش بجانب | vit à côté de | lives next to"
        - "يتحول إلى | se change en | turns into"
        - "يتبع السهم انتقال الغذاء. | Elle suit le trajet de la nourriture. | It follows where the food goes."
        - "يتجه السهم من المأكول إلى الآكل. | Elle va du mangé vers le mangeur. | It points from the food to the eater."
        - 5
      - - "من يحلل الأوراق الميتة ويعيد الأملاح إلى التربة؟ | Qui décompose les feuilles mortes et rend les sels minéraux au sol ? | What breaks down dead leaves and returns minerals to the soil?"
        - "الفطريات | les champignons | fungi"
        - "الطيور الجارحة | les rapaces | birds of prey"
        - "الأشجار | les arbres | trees"
        - "تنمو على الخشب المتعفن. | Ils poussent sur le bois pourri. | They grow on rotting wood."
        - "الفطريات والبكتيريا كائنات محلِّلة. | Champignons et bactéries sont des décomposeurs. | Fungi and bacteria are decomposers."
        - 5
      - - "ما مصدر الطاقة الأول لسلسلة غذائية في الغابة؟ | Quelle est la première source d’énergie d’une chaîne en forêt ? | What is the first source of energy for a forest food chain?"
        - "الشمس | le Soleil | the Sun"
        - "التربة | le sol | the soil"
        - "الريح | le vent | the wind"
        - "ماذا تلتقط الأوراق؟ | Que captent les feuilles ? | What do leaves capture?"
        - "يخزن النبات طاقة الضوء في غذائه، فتنتقل إلى الحيوانات. | Les plantes stockent l’énergie de la lumière, qui passe aux animaux. | Plants store energy from light, and it passes to animals."
        - 5
      - - "لأختبر أثر الضوء على نبتتين، ماذا أغيّر بينهما؟ | Pour tester l’effet de la lumière sur deux plantes, que dois-je changer ? | To test the effect of light on two plants, what should differ?"
        - "الضوء فقط | la lumière seulement | only the light"
        - "الضوء والماء | la lumière et l’eau | light and water"
        - "نوع النبتة فقط | l’espèce seulement | only the kind of plant"
        - "يجب أن يكون للنتيجة سبب واحد. | Le résultat doit avoir une seule cause. | The result must have a single cause."
        - "في التجربة نغيّر عاملا واحدا ونثبّت الباقي. | On change un seul facteur à la fois. | A fair test changes one thing at a time."
        - 5
  effects:
    columns: [plantIcon, grazerIcon, hunterIcon, question, right, wrong, clue, fact]
    rows:
      - - sheaf-of-rice
        - mouse
        - snake
        - "اختفت الثعابين. ماذا يحدث أولا لعدد الفئران؟ | Les serpents disparaissent. Comment évolue d’abord le nombre de souris ? | The snakes vanish. What happens first to the number of mice?"
        - "يزداد | il augmente | it rises"
        - "ينقص | il diminue | it falls"
        - "من كان يأكلها؟ | Qui les mangeait ? | Who was eating them?"
        - "دون مفترس تتكاثر الفئران. | Sans prédateur, les souris se multiplient. | With no predator, mice multiply."
      - - herb
        - rabbit
        - fox
        - "أتلف الجفاف العشب. ماذا يحدث لعدد الثعالب؟ | La sécheresse détruit l’herbe. Comment évolue le nombre de renards ? | Drought kills the grass. What happens to the number of foxes?"
        - "ينقص | il diminue | it falls"
        - "يزداد | il augmente | it rises"
        - "أبدأ بأثر ذلك على الأرانب. | Pense d’abord aux lapins. | Think about the rabbits first."
        - "تقل الأرانب، فيقل غذاء الثعالب. | Moins de lapins, donc moins de nourriture pour les renards. | Fewer rabbits means less food for foxes."
      - - leafy-green
        - snail
        - hedgehog
        - "كثرت القنافذ. ماذا يحدث لعدد رؤوس الخس السليمة؟ | Les hérissons se multiplient. Comment évolue le nombre de laitues intactes ? | Hedgehogs multiply. What happens to the number of uneaten lettuces?"
        - "يزداد | il augmente | it rises"
        - "ينقص | il diminue | it falls"
        - "أبدأ بأثر ذلك على الحلزون. | Pense d’abord aux escargots. | Think about the snails first."
        - "يقل الحلزون، فيَسلم خس أكثر. | Moins d’escargots, donc moins de laitues mangées. | Fewer snails means fewer lettuces are eaten."
items:
  - table: diets
    difficulty: 1
    prompt: "يأكل {name} {food}. ما نظامه الغذائي؟ | {name} mange {food}. Il est… | {name} eats {food}. It is…"
    answer: "{diet}"
    distractors: 2
    hint: "{food}: نبات أم حيوان أم هما معا؟ | « {foodCapitalized} » : végétaux, animaux, ou les deux ? | “{foodCapitalized}”: plants, animals or both?"
    explanation: "{name} {diet} لأنه يأكل {food}. | {name} est {diet}, car il mange {food}. | {name} is {diet} because it eats {food}."
    picture: "{icon}"
  - table: chains
    difficulty: "{difficulty1}"
    prompt: "من المنتج في هذه السلسلة؟ | Qui est le producteur dans cette chaîne ? | Which is the producer in this chain?"
    answer: "{plant}"
    distractors: ["{grazer}", "{hunter}"]
    hint: "من يصنع غذاءه بنفسه؟ | Qui fabrique sa propre nourriture ? | Which makes its own food?"
    explanation: "{plant} نبات أخضر يصنع غذاءه بالضوء. | {plantCapitalized} est une plante verte : elle se nourrit grâce à la lumière. | {plantCapitalized} is a green plant that makes food using light."
    picture: { type: flow, steps: ["{plantIcon}", "{grazerIcon}", "{hunterIcon}"] }
  - table: teeth
    difficulty: 2
    prompt: "ما وظيفة {part}؟ | À quoi servent {part} ? | What are {part} for?"
    answer: "{role}"
    distractors: 2
    hint: "{clue}"
    explanation: "{part} مناسبة لوظيفة {role}. {clue} | {partCapitalized} permettent de {role}. {clue} | {partCapitalized} are suited to {role}. {clue}"
  - table: chains
    difficulty: 3
    prompt: "أرتب السلسلة الغذائية ذات الحلقات الأربع بدءا من المنتج. | Range cette chaîne à quatre maillons en partant du producteur. | Order this four-link food chain, starting with the producer."
    sequence: ["{plant}", "{grazer}", "{hunter}", "{top}"]
    hint: "بعد النبات يأتي من يأكله. | Après la plante vient celui qui la mange. | After the plant comes the animal that eats it."
    explanation: "{plant} غذاء {grazer}، ثم يأتي {hunter}، وأخيرا {top}. | {grazerCapitalized} mange {plant}. Viennent ensuite {hunter}, puis {top}. | {grazerCapitalized} eats {plant}. Next comes {hunter}, then {top}."
  - difficulty: 3
    prompt: "كم مستهلكا في هذه السلسلة؟ | Combien y a-t-il de consommateurs dans cette chaîne ? | How many consumers are in this chain?"
    number: 3
    hint: "المستهلك يأكل كائنا آخر. | Un consommateur mange un autre être vivant. | A consumer eats another living thing."
    explanation: "العشب منتج، والحيوانات الثلاثة مستهلكة. | L’herbe produit, les trois animaux consomment. | The grass produces and the three animals consume."
    picture: { type: flow, steps: [herb, cricket, frog, snake] }
  - difficulty: 4
    prompt: "تأكل بومة 4 فئران كل ليلة. كم فأرا تأكل في أسبوع؟ | Un hibou mange 4 souris par nuit. Combien en mange-t-il en une semaine ? | An owl eats 4 mice a night. How many does it eat in a week?"
    number: 28
    hint: "في الأسبوع سبع ليال. | Une semaine compte sept nuits. | A week has seven nights."
    explanation: "$4 × 7 = 28$. هكذا تحمي البومة المحاصيل. | $4 × 7 = 28$. Le hibou protège ainsi les récoltes. | $4 × 7 = 28$. That is how owls protect crops."
    picture: owl
  - difficulty: 4
    prompt: "ألمس الفريسة. | Touche la proie. | Tap the prey."
    sentence: "يصطاد الفنك <اليربوع> في الصحراء. | Le fennec chasse la <gerboise> dans le désert. | The fennec hunts the <jerboa> in the desert."
    hint: "الفريسة هي التي تؤكل. | La proie est mangée. | Prey gets eaten."
    explanation: "الفنك مفترس واليربوع فريسته. | Le fennec est le prédateur, la gerboise sa proie. | The fennec is the predator and the jerboa is its prey."
  - difficulty: 4
    prompt: "ألمس المفترس. | Touche le prédateur. | Tap the predator."
    sentence: "يهرب السردين من <الدلفين> بين الطحالب. | La sardine fuit le <dauphin> parmi les algues. | The sardine flees the <dolphin> among the seaweed."
    hint: "المفترس هو الذي يطارد. | Le prédateur chasse. | A predator hunts."
    explanation: "الدلفين يصطاد السردين ليأكله. | Le dauphin chasse la sardine pour la manger. | The dolphin hunts the sardine for food."
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: effects
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong}", "لا يتغير | il ne change pas | it stays the same"]
    hint: "{clue}"
    explanation: "{fact}"
    picture: { type: flow, steps: ["{plantIcon}", "{grazerIcon}", "{hunterIcon}"] }
