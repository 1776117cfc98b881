order: 2
title: التنفس في أوساط مختلفة | La respiration dans différents milieux | Respiration in different habitats
remedial: science-3-respiration
explanation: تأخذ الحيوانات والنباتات ثنائي الأكسجين وتطرح ثنائي أكسيد الكربون. تتم هذه التبادلات عبر الرئتين أو الغلاصم أو القصبات أو الجلد، وعبر الثغور في الأوراق. | Animaux et végétaux absorbent du dioxygène et rejettent du dioxyde de carbone. Ces échanges passent par des poumons, des branchies, des trachées ou la peau, et par les stomates des feuilles. | Animals and plants take in oxygen and give out carbon dioxide. The exchange happens through lungs, gills, tracheae or skin, and through the stomata of leaves.
example: 'يعيش الدلفين في الماء، لكنه يصعد إلى السطح لأن تنفسه رئوي. | Le dauphin vit dans l’eau, mais remonte à la surface : sa respiration est pulmonaire. | A dolphin lives in water but comes up to the surface because it breathes with lungs.'
picture: fish
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الشهيق | inspiration | inhalation
        - الشهيق | Inspiration | Inhalation
        - دخول الهواء إلى الرئتين | l’entrée de l’air dans les poumons | the entry of air into the lungs
        - ينتفخ الصدر خلاله. | La poitrine se gonfle alors. | The chest expands as it happens.
      - - الزفير | expiration | exhalation
        - الزفير | Expiration | Exhalation
        - خروج الهواء من الرئتين | la sortie de l’air des poumons | the exit of air from the lungs
        - به نطفئ شمعة. | Elle permet d’éteindre une bougie. | It lets you blow out a candle.
      - - الرغامى | trachée-artère | windpipe
        - الرغامى | Trachée-artère | Windpipe
        - أنبوب وحيد ينقل الهواء من الحنجرة | le conduit unique qui part du larynx | the single air tube below the larynx
        - تمتد على طول العنق. | Elle descend le long du cou. | It runs down the neck.
      - - القصبة الرئوية | bronche | bronchus
        - القصبة الرئوية | Bronche | Bronchus
        - أحد فرعين يدخل كل منهما رئة | l’un des deux conduits entrant dans les poumons | one of two branches entering the lungs
        - توجد واحدة يمنى وأخرى يسرى. | Il y en a une à droite et une à gauche. | There is a right one and a left one.
      - - السنخ الرئوي | alvéole | alveolus
        - السنخ الرئوي | Alvéole | Alveolus
        - كيس هوائي دقيق في الرئة | un minuscule sac d’air du poumon | a tiny air sac in the lung
        - تنتهي عنده أدق المسالك. | Les conduits les plus fins y aboutissent. | The finest tubes end there.
      - - الغلاصم | branchies | gills
        - الغلاصم | Branchies | Gills
        - أعضاء التنفس في الماء | les organes de la respiration dans l’eau | the organs for breathing in water
        - لونها أحمر عند السردين الطري. | Elles sont rouges chez une sardine fraîche. | They are red in a fresh sardine.
      - - الثغور | stomates | stomata
        - الثغور | Stomates | Stomata
        - فتحات مجهرية في بشرة الورقة | les pores microscopiques d’une feuille | the microscopic pores of a leaf
        - تحيط بكل منها خليتان خضراوان. | Deux cellules vertes bordent chacun d’eux. | Two green cells surround each one.
      - - ماء الجير | eau de chaux | limewater
        - ماء الجير | Eau de chaux | Limewater
        - كاشف ثنائي أكسيد الكربون | le réactif du dioxyde de carbone | the test reagent for carbon dioxide
        - يتعكر حين ننفخ فيه. | Ce liquide se trouble quand on y souffle. | It turns cloudy when you blow into it.
items:
  - table: terms
    difficulty: 1
    prompt: 'ما المصطلح الموافق للتعريف: «{definition}»؟ | Quel terme correspond à la définition « {definition} » ? | Which term matches the definition “{definition}”?'
    answer: '{name}'
    distractors: 3
    hint: '{clue}'
    explanation: '{name}: {definition}. {clue} | {nameCapitalized} : {definition}. {clue} | {nameCapitalized}: {definition}. {clue}'
  - table: terms
    rows:
      - 3
      - 8
    difficulty: 2
    prompt: ما المقصود بمصطلح *{name}*؟ | Que signifie le terme *{name}* ? | What does the term *{name}* mean?
    answer: '{definition}'
    distractors: 2
    hint: '{clue}'
    explanation: '{name}: {definition}. {clue} | {nameCapitalized} : {definition}. {clue} | {nameCapitalized}: {definition}. {clue}'
  - table:
      columns:
        - label
        - name
        - definition
        - clue
      rows:
        - - 1
          - الرغامى | trachée-artère | windpipe
          - أنبوب وحيد ينقل الهواء من الحنجرة | le conduit unique qui part du larynx | the single air tube below the larynx
          - تمتد على طول العنق. | Elle descend le long du cou. | It runs down the neck.
        - - 2
          - القصبة الرئوية | bronche | bronchus
          - أحد فرعين يدخل كل منهما رئة | l’un des deux conduits entrant dans les poumons | one of two branches entering the lungs
          - توجد واحدة يمنى وأخرى يسرى. | Il y en a une à droite et une à gauche. | There is a right one and a left one.
        - - 3
          - السنخ الرئوي | alvéole | alveolus
          - كيس هوائي دقيق في الرئة | un minuscule sac d’air du poumon | a tiny air sac in the lung
          - تنتهي عنده أدق المسالك. | Les conduits les plus fins y aboutissent. | The finest tubes end there.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 2
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/airways-and-lungs
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - distractor3
        - clue
        - fact
      rows:
        - - الجرادة | du criquet | a locust
          - قصبي | trachéenne | tracheae
          - جلدي | cutanée | its skin
          - رئوي | pulmonaire | lungs
          - غلصمي | branchiale | gills
          - على بطنها ثقوب صغيرة. | Son abdomen porte de petits orifices. | Its abdomen has small holes.
          - تنقل القصبات الهواء مباشرة إلى أعضاء الحشرة. | Les trachées mènent l’air directement aux organes de l’insecte. | Tracheae carry air straight to the insect’s organs.
        - - دودة الأرض | du ver de terre | an earthworm
          - جلدي | cutanée | its skin
          - رئوي | pulmonaire | lungs
          - غلصمي | branchiale | gills
          - قصبي | trachéenne | tracheae
          - تختنق إذا جف جسمها. | Il étouffe si son corps sèche. | It suffocates if its body dries out.
          - تعبر الغازات جلدها الرقيق الرطب. | Les gaz traversent sa peau fine et humide. | Gases cross its thin, moist skin.
        - - الحوت الأزرق | de la baleine | a whale
          - رئوي | pulmonaire | lungs
          - غلصمي | branchiale | gills
          - قصبي | trachéenne | tracheae
          - جلدي | cutanée | its skin
          - هو من الثدييات. | C’est un mammifère. | It is a mammal.
          - يصعد إلى السطح ليملأ رئتيه بالهواء. | Elle remonte remplir ses poumons d’air. | It surfaces to fill its lungs with air.
    difficulty: 3
    prompt: ما نوع التنفس عند {case}؟ | Quel est le type de respiration {case} ? | What does {case} breathe with?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
      - '{distractor3}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب مسار هواء الشهيق. | Range le trajet de l’air inspiré. | Order the path of inhaled air.
    sequence:
      - الأنف | nez | nose
      - الرغامى | trachée | windpipe
      - القصيبات | bronchioles | bronchioles
      - الأسناخ | alvéoles | alveoli
    hint: تضيق المسالك تدريجيا. | Les conduits sont de plus en plus fins. | The tubes get narrower and narrower.
    explanation: يمر الهواء في مسالك متفرعة حتى يبلغ الأسناخ. | L’air suit des conduits ramifiés jusqu’aux alvéoles. | Air follows branching tubes to the alveoli.
  - difficulty: 4
    prompt: أرتب مسار الماء عند تنفس السمكة. | Range le trajet de l’eau chez un poisson qui respire. | Order the path of water as a fish breathes.
    sequence:
      - الفم | bouche | mouth
      - الغلاصم | branchies | gills
      - الفتحتان الغلصميتان | ouïes | gill openings
    hint: يخرج الماء من جانبي الرأس. | L’eau sort sur les côtés de la tête. | Water leaves at the sides of the head.
    explanation: يدخل من الفم ويغمر الغلاصم ثم يخرج. | Elle entre par la bouche, baigne les branchies et sort par les ouïes. | It enters the mouth, washes over the gills and flows out.
  - difficulty: 4
    prompt: كم لترا من ثنائي الأكسجين يحتفظ به الجسم من 100 L من الهواء؟ | Sur 100 L d’air, combien de litres de dioxygène le corps garde-t-il ? | From 100 L of air, how many litres of oxygen does the body keep?
    number: 5
    unit: L
    hint: أقارن ما يدخل بما يخرج. | Compare ce qui entre et ce qui sort. | Compare what goes in with what comes out.
    explanation: $21 - 16 = 5$
    picture:
      type: table
      rows:
        - - الهواء | Air | Air
          - $O₂$
          - $CO₂$
        - - الشهيق | inspiré | inhaled
          - 21%
          - 0,04% | 0,04% | 0.04%
        - - الزفير | expiré | exhaled
          - 16%
          - 4%
  - difficulty: 4
    prompt: يبين المبيان ثنائي الأكسجين المذاب (mg/L) في حوض مغلق به سمكة. ماذا أستنتج؟ | Voici le dioxygène dissous (mg/L) dans un bocal fermé contenant un poisson. Que conclure ? | The chart shows dissolved oxygen (mg/L) in a sealed tank with a fish. What can you conclude?
    answer: تمتصه السمكة | le poisson en absorbe | the fish takes it in
    distractors:
      - تطرحه السمكة | le poisson en rejette | the fish gives it out
      - لا تستعمله السمكة | le poisson n’en utilise pas | the fish does not use it
    hint: أتتبع ارتفاع الأعمدة. | Suis la hauteur des barres. | Follow the height of the bars.
    explanation: تنخفض كميته لأن السمكة تتنفس. | Sa quantité baisse parce que le poisson respire. | The amount falls because the fish respires.
    picture:
      type: barChart
      bars:
        - - 0 min
          - 8
        - - 10 min
          - 7
        - - 20 min
          - 6
        - - 30 min
          - 5
  - difficulty: 4
    prompt: وُضعت بذور نابتة في إناء مغلق فتعكر ماء الجير. ماذا طرحت؟ | Des graines en germination troublent l’eau de chaux d’un bocal fermé. Qu’ont-elles rejeté ? | Germinating seeds turn limewater cloudy in a sealed jar. What did they give out?
    answer: $CO₂$
    distractors:
      - $O₂$
      - $N₂$
    hint: هو الغاز الذي يزداد في هواء الزفير. | C’est le gaz dont l’air expiré s’enrichit. | It is the gas that increases in exhaled air.
    explanation: تتنفس البذور فتطرح ثنائي أكسيد الكربون. | Les graines respirent et rejettent du dioxyde de carbone. | The seeds respire and give out carbon dioxide.
  - difficulty: 5
    prompt: أي عبارة ينفيها الجدول؟ | Quelle affirmation le tableau contredit-il ? | Which claim does the table contradict?
    answer: يستهلك الجسم كل أكسجين الشهيق | tout le dioxygène inspiré est utilisé | all inhaled oxygen is used
    distractors:
      - يطرح الجسم ثنائي أكسيد الكربون | du dioxyde de carbone est rejeté | carbon dioxide is given out
      - يتغير تركيب الهواء في الرئتين | l’air change dans les poumons | air changes in the lungs
    hint: أقرأ سطر الزفير. | Lis la ligne de l’air expiré. | Read the exhaled row.
    explanation: يبقى في هواء الزفير 16% من ثنائي الأكسجين. | L’air expiré contient encore 16 % de dioxygène. | Exhaled air still contains 16% oxygen.
    picture:
      type: table
      rows:
        - - الهواء | Air | Air
          - $O₂$
          - $CO₂$
        - - الشهيق | inspiré | inhaled
          - 21%
          - 0,04% | 0,04% | 0.04%
        - - الزفير | expiré | exhaled
          - 16%
          - 4%
  - difficulty: 5
    prompt: ينخفض ثنائي الأكسجين في الحوض بنفس الوتيرة. ما قيمته عند 50 min؟ | Le dioxygène du bocal baisse toujours au même rythme. Que vaut-il à 50 min ? | Oxygen in the tank keeps falling at the same rate. What is its value at 50 min?
    number: 3
    unit: mg/L
    hint: بكم ينخفض كل 10 دقائق؟ | De combien baisse-t-il en 10 min ? | How much does it fall every 10 min?
    explanation: 'ينقص بوحدة كل 10 دقائق: $5 - 2 = 3$. | Il perd une unité toutes les 10 min : $5 - 2 = 3$. | It loses one unit every 10 min: $5 - 2 = 3$.'
    picture:
      type: barChart
      bars:
        - - 0 min
          - 8
        - - 10 min
          - 7
        - - 20 min
          - 6
        - - 30 min
          - 5
  - difficulty: 5
    prompt: يضم إناء مغلق جرادة وماء الجير. ماذا يضم الإناء الشاهد؟ | Un bocal fermé contient un criquet et de l’eau de chaux. Que contient le bocal témoin ? | A sealed jar holds a locust and limewater. What does the control jar hold?
    answer: ماء الجير دون جرادة | de l’eau de chaux sans criquet | limewater and no locust
    distractors:
      - جرادة دون ماء الجير | un criquet sans eau de chaux | a locust and no limewater
      - جرادتين وماء الجير | deux criquets et de l’eau de chaux | two locusts and limewater
    hint: نحذف السبب المفترض ونبقي الكاشف. | On retire la cause supposée, pas le réactif. | Remove the suspected cause, not the reagent.
    explanation: إذا بقي ماء الجير صافيا في الشاهد فالجرادة سبب التعكر. | Si l’eau de chaux du témoin reste limpide, le trouble vient du criquet. | If the control stays clear, the locust caused the cloudiness.
  - difficulty: 5
    prompt: تصعد يرقة البعوض إلى السطح وتُخرج أنبوبا من الماء. ماذا تأخذ؟ | Une larve de moustique monte à la surface et sort un tube de l’eau. Que prélève-t-elle ? | A mosquito larva rises and pokes a tube out of the water. What is it taking in?
    answer: أكسجين الهواء | le dioxygène de l’air | oxygen from the air
    distractors:
      - الأكسجين المذاب | le dioxygène dissous | dissolved oxygen
      - بخار الماء | de la vapeur d’eau | water vapour
    hint: أين يوجد طرف الأنبوب؟ | Où est le bout du tube ? | Where is the tip of the tube?
    explanation: تعيش في الماء لكن تنفسها هوائي. | Elle vit dans l’eau, mais sa respiration est aérienne. | It lives in water but breathes air.
  - difficulty: 5
    prompt: متى تتنفس شجرة الزيتون؟ | Quand un olivier respire-t-il ? | When does an olive tree respire?
    answer: ليلا ونهارا | jour et nuit | day and night
    distractors:
      - ليلا فقط | la nuit seulement | only at night
      - نهارا فقط | le jour seulement | only by day
    hint: هل تتوقف حاجة الخلايا إلى الطاقة؟ | Ses cellules cessent-elles d’avoir besoin d’énergie ? | Do its cells ever stop needing energy?
    explanation: التنفس مستمر، لكن التركيب الضوئي يحجبه نهارا. | La respiration est permanente ; le jour, la photosynthèse la masque. | Respiration never stops; by day photosynthesis masks it.
  - difficulty: 5
    prompt: تُغلق فتحات صدر جرادة وبطنها ويبقى رأسها حرا، فتختنق. لماذا؟ | Un criquet dont les orifices du thorax et de l’abdomen sont bouchés étouffe, la tête libre. Pourquoi ? | A locust suffocates if the holes in its thorax and abdomen are blocked, though its head is free. Why?
    answer: لا يصل الهواء إلى قصباتها | l’air n’atteint plus ses trachées | air cannot reach its tracheae
    distractors:
      - لا يصل الهواء إلى رئتيها | l’air n’atteint plus ses poumons | air cannot reach its lungs
      - لا يصل الماء إلى غلاصمها | l’eau n’atteint plus ses branchies | water cannot reach its gills
    hint: الجرادة حشرة. | Le criquet est un insecte. | A locust is an insect.
    explanation: يدخل الهواء إلى القصبات من الفتحات التنفسية، لا من الفم. | L’air entre dans les trachées par les stigmates, pas par la bouche. | Air enters the tracheae through spiracles, not the mouth.
  - difficulty: 5
    prompt: يحتاج سمك التروتة إلى ماء غني بالأكسجين. أين أبحث عنه؟ | La truite exige une eau riche en dioxygène. Où la chercher ? | Trout need oxygen-rich water. Where would you look for them?
    answer: في نهر جبلي بارد | dans un torrent froid | in a cold stream
    distractors:
      - في بركة دافئة | dans une mare tiède | in a warm pond
      - قرب منبع ساخن | près d’une source chaude | near a hot spring
    hint: أبحث عن أكبر قيمة للأكسجين. | Cherche la plus forte teneur. | Find the highest oxygen value.
    explanation: الماء البارد يذيب كمية أكبر من ثنائي الأكسجين. | L’eau froide dissout davantage de dioxygène. | Cold water dissolves more oxygen.
    picture:
      type: table
      rows:
        - - الماء | Eau | Water
          - $O₂$ (mg/L)
        - - 10 °C
          - '11'
        - - 20 °C
          - '9'
        - - 28 °C
          - '8'
  - difficulty: 5
    prompt: ما المشترك بين الغلاصم والأسناخ الذي يسهل التبادلات؟ | Quel point commun des branchies et des alvéoles facilite les échanges ? | What do gills and alveoli share that helps gas exchange?
    answer: سطح واسع ورقيق | une surface grande et fine | a large, thin surface
    distractors:
      - سطح صغير ورقيق | une surface petite et fine | a small, thin surface
      - سطح واسع وسميك | une surface grande et épaisse | a large, thick surface
    hint: يجب أن يعبر غاز كثير بسرعة. | Beaucoup de gaz doit passer vite. | Plenty of gas must cross quickly.
    explanation: الاتساع يزيد كمية الغاز العابر، والرقة تسرع عبوره. | Plus la surface est grande et fine, mieux les gaz passent. | The larger and thinner the surface, the better gases cross.
