order: 1
title: "التربة وسط حي | Le sol, un milieu vivant | Soil as a habitat"
remedial: science-5-nutrition
explanation: "تتكون التربة من مواد معدنية ودبال وماء وهواء. تعيش فيها كائنات تحلل البقايا الميتة وتغذي النباتات. والغطاء النباتي يحميها من الانجراف. | Le sol contient des minéraux, de l’humus, de l’eau et de l’air. Des êtres vivants y décomposent les restes morts, ce qui nourrit les plantes. La végétation le protège de l’érosion. | Soil contains minerals, humus, water and air. Living things in it break down dead remains, which feeds plants. Plant cover protects it from erosion."
example: "تسقط ورقة، فتفتتها الديدان وتحللها الفطريات، فتصير دبالا. | Une feuille tombe, les vers la fragmentent, les champignons la décomposent : elle devient de l’humus. | A leaf falls, worms shred it and fungi rot it, so it becomes humus."
picture: worm
tables:
  parts:
    columns: [icon, name, origin, fact, nameCapitalized]
    rows:
      - [desert, "الرمل | le sable | sand", "معدني | minérale | mineral", "مصدره الصخور | Cela vient des roches | It comes from rock", "الرمل | Le sable | Sand"]
      - - fallen-leaf
        - "ورقة ميتة | une feuille morte | a dead leaf"
        - "عضوي | organique | organic"
        - "مصدر هذا العنصر كائن حي | Cela vient d’un être vivant | It comes from a living thing"
        - "ورقة ميتة | Une feuille morte | A dead leaf"
      - [rock, "الحصى | le gravier | gravel", "معدني | minérale | mineral", "مصدره الصخور | Cela vient des roches | It comes from rock", "الحصى | Le gravier | Gravel"]
      - - wood
        - "غصن متعفن | une branche pourrie | a rotten branch"
        - "عضوي | organique | organic"
        - "مصدر هذا العنصر كائن حي | Cela vient d’un être vivant | It comes from a living thing"
        - "غصن متعفن | Une branche pourrie | A rotten branch"
      - [amphora, "الطين | l’argile | clay", "معدني | minérale | mineral", "مصدره الصخور | Cela vient des roches | It comes from rock", "الطين | L’argile | Clay"]
      - - feather
        - "ريشة | une plume | a feather"
        - "عضوي | organique | organic"
        - "مصدر هذا العنصر كائن حي | Cela vient d’un être vivant | It comes from a living thing"
        - "ريشة | Une plume | A feather"
  layers:
    columns: [label, name, role, clue, nameCapitalized, difficulty1]
    rows:
      - - 1
        - "الفرش | la litière | the leaf litter"
        - "أوراق وأغصان ميتة ما زلنا نميزها | des feuilles et des brindilles mortes encore reconnaissables | dead leaves and twigs that can still be recognised"
        - "نمشي فوقه في الغابة. | On marche dessus en forêt. | We walk on it in a forest."
        - "الفرش | La litière | The leaf litter"
        - 1
      - - 2
        - "طبقة الدبال | la couche d’humus | the humus layer"
        - "مادة داكنة خصبة من بقايا متحللة | une matière sombre et fertile, faite de restes décomposés | dark, fertile matter made of rotted remains"
        - "هي الأغنى بالديدان. | C’est la plus riche en vers. | It has the most worms."
        - "طبقة الدبال | La couche d’humus | The humus layer"
        - 1
      - - 3
        - "الطبقة المعدنية | la couche minérale | the subsoil"
        - "رمل وطين وحصى مع قليل من المادة العضوية | du sable, de l’argile et des cailloux, avec peu de matière organique | sand, clay and stones with little organic matter"
        - "لونها فاتح وتقع فوق الصخر. | Elle est claire et repose sur la roche. | It is pale and rests on rock."
        - "الطبقة المعدنية | La couche minérale | The subsoil"
        - 2
      - - 4
        - "الصخرة الأم | la roche mère | the bedrock"
        - "كتلة صلبة تتفتت ببطء شديد | un bloc dur qui se fragmente très lentement | a hard mass that breaks up very slowly"
        - "هي في الأسفل. | Elle est tout en bas. | It is at the very bottom."
        - "الصخرة الأم | La roche mère | The bedrock"
        - 2
  dwellers:
    columns: [icon, name, role, clue]
    rows:
      - - worm
        - "دودة الأرض | le ver de terre | the earthworm"
        - "حفر أنفاق تهوّي التربة | creuser des galeries qui aèrent le sol | digging tunnels that let air in"
        - "تبتلع التراب وهي تتقدم. | Il avale la terre en avançant. | It swallows soil as it moves."
      - - brown-mushroom
        - "الفطر | le champignon | the fungus"
        - "تحليل الخشب الميت | décomposer le bois mort | rotting dead wood"
        - "خيوطه تغزو الجذوع الساقطة. | Ses filaments envahissent les souches. | Its threads spread through old stumps."
      - - spider
        - "العنكبوت | l’araignée | the spider"
        - "افتراس الحشرات الصغيرة | chasser les petits insectes | hunting small insects"
        - "هو لاحم. | Elle est carnivore. | It is a carnivore."
      - - deciduous-tree
        - "جذر الشجرة | la racine d’un arbre | a tree root"
        - "تثبيت التربة وامتصاص الماء | retenir la terre et puiser l’eau | holding soil and taking up water"
        - "يتفرع كالشبكة. | Elle se ramifie comme un filet. | It branches like a net."
  tests:
    columns: [test, result, clue]
    rows:
      - - "أضع تربة في الماء فتصعد فقاعات. | Je plonge une motte dans l’eau : des bulles montent. | I drop a clod in water and bubbles rise."
        - "الهواء | de l’air | air"
        - "الفقاعات غاز. | Les bulles sont du gaz. | Bubbles are gas."
      - - "أسخّن تربة بلطف فتتكوّن قطيرات على الغطاء. | Je chauffe doucement de la terre : de la buée se forme sur le couvercle. | I warm soil gently and mist forms on the lid."
        - "الماء | de l’eau | water"
        - "حدث تبخر ثم تكاثف. | Il y a évaporation, puis condensation. | Something evaporated, then condensed."
      - - "أحرق تربة جافة فتسودّ وتنبعث رائحة احتراق. | Je chauffe fort de la terre sèche : elle noircit et sent le brûlé. | I heat dry soil strongly: it blackens and smells burnt."
        - "مادة عضوية | de la matière organique | organic matter"
        - "الصخر لا يحترق. | La roche ne brûle pas. | Rock does not burn."
      - - "أسكب الخل على تربة مبللة فيحدث فوران. | Je verse du vinaigre sur de la terre mouillée : elle mousse. | I pour vinegar on wet soil and it fizzes."
        - "الكلس | du calcaire | limestone"
        - "يحدث الشيء نفسه مع الطباشير الطبيعي. | La craie réagit pareil. | Chalk does the same."
  drainage:
    columns: [soil, poured, drained, retained, difficulty1]
    rows:
      - ["رملية | sableux | sandy", 100, 80, 20, 3]
      - ["طينية | argileux | clay", 100, 35, 65, 4]
      - ["دبالية | humifère | humus-rich", 150, 65, 85, 4]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أي تربة ينفذ منها الماء أسرع؟ | Quel sol laisse passer l’eau le plus vite ? | Which soil lets water through fastest?"
        - "الرملية | le sol sableux | sandy soil"
        - "الطينية | le sol argileux | clay soil"
        - "الدبالية | le sol humifère | humus-rich soil"
        - "أين الفراغات أكبر؟ | Où les vides sont-ils les plus grands ? | Where are the gaps biggest?"
        - "بين حبات الرمل فراغات واسعة. | Il y a de grands vides entre les grains de sable. | Sand grains have wide gaps between them."
      - - "لماذا تنزل حيوانات التربة حين نضع فوقها مصباحا؟ | On place une lampe au-dessus de la terre. Pourquoi ses petits animaux s’enfoncent-ils ? | We put a lamp above some soil. Why do its small animals move deeper?"
        - "تهرب من الضوء والجفاف | ils fuient lumière et sécheresse | they avoid light and dryness"
        - "تبحث عن الضوء والدفء | ils cherchent lumière et chaleur | they seek light and warmth"
        - "تبحث عن صخور تأكلها | ils cherchent des roches à manger | they look for rocks to eat"
        - "كيف هو وسطها المعتاد؟ | Comment est leur milieu habituel ? | What is their usual home like?"
        - "تعيش في وسط مظلم رطب. | Ils vivent dans un milieu sombre et humide. | They live where it is dark and damp."
      - - "أي منحدر يفقد تربة أكثر عند المطر؟ | Quelle pente perd le plus de terre sous la pluie ? | Which slope loses most soil in rain?"
        - "حاد وعارٍ | raide et nue | steep and bare"
        - "حاد ومشجر | raide et boisée | steep and wooded"
        - "خفيف ومعشب | douce et herbeuse | gentle and grassy"
        - "أين يجري الماء دون عائق؟ | Où l’eau dévale-t-elle sans obstacle ? | Where does water rush with nothing in its way?"
        - "الماء السريع يجرف تربة لا تثبتها جذور. | L’eau rapide emporte la terre sans racines. | Fast water carries off soil that has no roots."
      - - "لماذا يبني فلاحو الأطلس المدرجات؟ | Pourquoi cultive-t-on en terrasses dans l’Atlas ? | Why do Atlas farmers build terraces?"
        - "لإبطاء جريان الماء | pour freiner l’eau | to slow the water"
        - "لتسريع جريان الماء | pour accélérer l’eau | to speed up the water"
        - "لإبعاد الديدان | pour éloigner les vers | to keep worms away"
        - "المدرج سطح مستوٍ. | Une terrasse est plate. | A terrace is flat."
        - "يتسرب الماء بدل أن يجرف التربة. | L’eau s’infiltre au lieu d’emporter la terre. | Water soaks in instead of washing soil away."
      - - "ندفن ورقتين: في تربة حية وفي تربة معقمة. أيهما تتحلل أسرع؟ | On enterre une feuille dans un sol vivant, une autre dans un sol stérilisé. Laquelle se décompose le plus vite ? | One leaf is buried in living soil and one in sterilised soil. Which rots faster?"
        - "التي في التربة الحية | celle du sol vivant | the one in living soil"
        - "التي في التربة المعقمة | celle du sol stérilisé | the one in sterilised soil"
        - "تتحللان بالسرعة نفسها | les deux pareil | both rot equally fast"
        - "ماذا يقتل التعقيم؟ | Que tue la stérilisation ? | What does sterilising kill?"
        - "التحلل من عمل البكتيريا والفطريات. | Bactéries et champignons font la décomposition. | Bacteria and fungi do the rotting."
      - - "ما الذي يغني التربة ويحفظ كائناتها؟ | Qu’est-ce qui enrichit le sol et préserve sa vie ? | What enriches soil and protects its life?"
        - "السماد العضوي | le compost | compost"
        - "كثرة المبيدات | les pesticides | pesticides"
        - "الرعي المفرط | le surpâturage | overgrazing"
        - "أبحث عما يصير دبالا. | Cherche ce qui devient de l’humus. | Look for what becomes humus."
        - "السماد العضوي يغذي المحلِّلات ثم النباتات. | Le compost nourrit les décomposeurs, puis les plantes. | Compost feeds decomposers, then plants."
      - - "لماذا نحمي التربة من الانجراف؟ | Pourquoi protéger le sol de l’érosion ? | Why protect soil from erosion?"
        - "تتكوّن خلال قرون | il met des siècles à se former | it takes centuries to form"
        - "تتجدد كل أسبوع | il se refait chaque semaine | it is renewed every week"
        - "تصنعها السحب | il est fabriqué par les nuages | it is made by the clouds"
        - "هل تتفتت الصخرة الأم بسرعة؟ | La roche se fragmente-t-elle vite ? | Does bedrock break up quickly?"
        - "تربة جرفتها عاصفة لا تعوض إلا بعد أجيال. | Un sol emporté met des générations à revenir. | Lost soil takes generations to return."
items:
  - table: parts
    difficulty: 1
    prompt: "ما أصل {name} في التربة؟ | Dans le sol, {name} est de la matière… | In soil, {name} is…"
    answer: "{origin}"
    distractors: 1
    hint: "{name}: هل كان هذا العنصر جزءا من كائن حي؟ | {nameCapitalized} : cela a-t-il été vivant ? | Was {name} ever part of something alive?"
    explanation: "{fact}، فهو مكوّن {origin}. | {fact} : c’est de la matière {origin}. | {fact}, so it is {origin}."
    picture: "{icon}"
  - table: layers
    difficulty: "{difficulty1}"
    prompt: "ماذا يمثل الرقم {label} في مقطع التربة؟ | Que montre le numéro {label} sur cette coupe du sol ? | What does number {label} show in this soil profile?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name}: {role}. | {nameCapitalized} : {role}. | {nameCapitalized}: {role}."
    picture: drawing/science/soil-profile
  - table: dwellers
    difficulty: 2
    prompt: "ما أهم أدوار {name} في التربة؟ | Quel rôle principal joue {name} dans le sol ? | What is the main role of {name} in the soil?"
    answer: "{role}"
    distractors: 2
    hint: "{clue}"
    explanation: "دور {name} هو {role}. {clue} | Son rôle est de {role}. {clue} | Its role is {role}. {clue}"
    picture: "{icon}"
  - table: tests
    difficulty: 3
    prompt: "{test} ماذا تكشف التجربة في التربة؟ | {test} Ce test montre que le sol contient… | {test} This test shows that the soil contains…"
    answer: "{result}"
    distractors: 2
    hint: "{clue}"
    explanation: "{clue} إذن تحتوي التربة على {result}. | {clue} Le sol contient donc {result}. | {clue} So the soil contains {result}."
  - table: drainage
    difficulty: "{difficulty1}"
    prompt: "أسكب ${poured} mL$ من الماء على تربة {soil} جافة، فينزل منها ${drained} mL$. ما حجم الماء الذي احتفظت به؟ | Je verse {poured} mL d’eau sur un sol {soil} sec. Il en ressort {drained} mL. Quel volume a-t-il retenu ? | I pour {poured} mL of water on dry {soil} soil and {drained} mL drains out. How much did it hold?"
    number: "{retained}"
    hint: "ما لم ينزل بقي في التربة. | Ce qui n’est pas sorti est resté dans le sol. | What did not drain stayed in the soil."
    explanation: "${poured} - {drained} = {retained}$"
    unit: mL
    picture: droplet
  - difficulty: 4
    prompt: "أرتب طبقات التربة من السطح إلى العمق. | Range les couches du sol, de la surface vers le fond. | Order the soil layers from the surface down."
    sequence: ["الفرش | litière | leaf litter", "الدبال | humus | humus", "الطبقة المعدنية | couche minérale | subsoil", "الصخرة الأم | roche mère | bedrock"]
    hint: "أين تسقط الأوراق؟ | Où tombent les feuilles ? | Where do leaves land?"
    explanation: "تقل المادة العضوية كلما نزلنا. | La matière organique diminue avec la profondeur. | Organic matter decreases with depth."
    explanationPicture: drawing/science/soil-profile
  - difficulty: 4
    prompt: "أرتب من أصغر الحبيبات إلى أكبرها. | Range des grains les plus fins aux plus gros. | Order from the finest grains to the largest."
    sequence: ["الطين | argile | clay", "الرمل | sable | sand", "الحصى | gravier | gravel"]
    hint: "أيها لا نرى حبيباته؟ | Lequel a des grains invisibles ? | Which has grains too small to see?"
    explanation: "حبيبات الطين مجهرية، وحبات الرمل تُرى بالعين. | Les grains d’argile sont microscopiques, ceux du sable sont visibles. | Clay grains are microscopic and sand grains can be seen."
  - difficulty: 4
    prompt: "أرتب ما يحدث لورقة شجرة. | Mets dans l’ordre ce qui arrive à une feuille. | Order what happens to a leaf."
    sequence: ["تسقط على الأرض | Elle tombe au sol. | It falls.", "تفتتها الحيوانات الصغيرة | De petits animaux la fragmentent. | Small animals shred it.", "تصير دبالا | Elle devient de l’humus. | It becomes humus.", "تمتص الجذور أملاحها | Les racines puisent ses sels minéraux. | Roots take up its minerals."]
    hint: "الجذور تستفيد في النهاية. | Les racines en profitent à la fin. | Roots benefit last."
    explanation: "يعيد التحلل الأملاح المعدنية إلى النباتات. | La décomposition rend les sels minéraux aux plantes. | Decay returns minerals to plants."
  - difficulty: 5
    prompt: "ألمس ما يتحلل في التربة خلال أشهر. | Touche ce qui se décompose dans le sol en quelques mois. | Tap what rots in soil within months."
    sentence: "زجاج، <قشور>، بلاستيك، ألومنيوم | verre, <épluchures>, plastique, aluminium | glass, <peelings>, plastic, aluminium"
    hint: "أصله كائن حي. | Cela vient d’un être vivant. | It comes from a living thing."
    explanation: "تتغذى المحلِّلات على البقايا النباتية. | Les décomposeurs se nourrissent de restes végétaux. | Decomposers feed on plant remains."
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
