order: 2
title: "النطاقات المناخية والغطاء النباتي | Zones climatiques et végétation | Climate zones and vegetation"
remedial: geography-8-climate-and-climate-charts
explanation: "تنقسم الأرض حسب العروض إلى نطاقات حارة ومعتدلة وباردة. وتحدد الحرارة والتساقطات الغطاء النباتي لكل وسط. | La latitude partage la Terre en zones chaude, tempérées et froides. Températures et précipitations déterminent la végétation de chaque milieu. | Latitude divides the Earth into hot, temperate and cold zones. Temperature and rainfall determine each region’s vegetation."
example: "حرارة قرب 26 درجة وأمطار كل شهر: مناخ استوائي وغابة كثيفة. | Environ 26 °C et de la pluie chaque mois : climat équatorial et forêt dense. | About 26 °C and rain every month: an equatorial climate with rainforest."
picture: deciduous-tree
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["المناخ الاستوائي | Le climat équatorial | Equatorial climate", "حار وممطر طوال السنة | Chaud et pluvieux toute l’année | Hot and rainy all year", "يسود في حوض الكونغو. | Il règne dans le bassin du Congo. | The Congo basin has it."]
      - ["المناخ المداري | Le climat tropical | Tropical wet-dry climate", "حار بفصل ممطر وآخر جاف | Chaud, avec saison humide et saison sèche | Hot, with a rainy and a dry season", "يسود في جنوب مالي. | Il règne dans le sud du Mali. | Southern Mali has it."]
      - ["المناخ المحيطي | Le climat océanique | Oceanic climate", "معتدل ورطب في كل الفصول | Doux et humide en toute saison | Mild and damp in every season", "يسود في إيرلندا. | Il règne en Irlande. | Ireland has it."]
      - ["المناخ القاري | Le climat continental | Continental climate", "شتاء قارس وصيف دافئ | Hiver glacial et été chaud | Freezing winters and warm summers", "يسود في موسكو. | Il règne à Moscou. | Moscow has it."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["السافانا | La savane | Savanna", "حشائش عالية وأشجار متفرقة | De hautes herbes et des arbres épars | Tall grass and scattered trees", "تعيش فيها الزرافات. | Les girafes y vivent. | Giraffes live there."]
      - ["التايغا | La taïga | Taiga", "غابة مخروطيات شمالية | Une forêt boréale de conifères | Northern conifer forest", "تغطي جزءا كبيرا من سيبيريا. | Elle couvre une grande partie de la Sibérie. | It covers much of Siberia."]
      - ["التوندرا | La toundra | Tundra", "طحالب وأشنات بلا أشجار | Des mousses et des lichens, sans arbres | Mosses and lichens, with no trees", "تحاذي الجليد القطبي. | Elle borde les glaces polaires. | It borders the polar ice."]
      - ["الأحراش المتوسطية | Le maquis | Maquis", "شجيرات تتحمل جفاف الصيف | Des arbustes adaptés à l’été sec | Shrubs suited to dry summers", "توجد في سفوح الريف. | On le trouve dans le Rif. | It grows in the Rif."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["الأمازون | L’Amazonie | The Amazon", "يقع بين المدارين. | Elle est entre les tropiques. | It lies between the tropics.", "الحار | La zone chaude | The hot zone", "المعتدل | La zone tempérée | The temperate zone", "البارد | La zone froide | The cold zone"]
      - ["شمال غرينلاند | Le nord du Groenland | Northern Greenland", "يقع وراء الدائرة القطبية. | Il est au-delà du cercle polaire. | It lies beyond the polar circle.", "البارد | La zone froide | The cold zone", "الحار | La zone chaude | The hot zone", "المعتدل | La zone tempérée | The temperate zone"]
      - ["نيوزيلندا | La Nouvelle-Zélande | New Zealand", "تقع قرب 40 درجة جنوبا. | Elle est vers 40° sud. | It lies near 40° south.", "المعتدل | La zone tempérée | The temperate zone", "الحار | La zone chaude | The hot zone", "البارد | La zone froide | The cold zone"]
      - ["إندونيسيا | L’Indonésie | Indonesia", "يعبرها خط الاستواء. | L’équateur la traverse. | The equator crosses it.", "الحار | La zone chaude | The hot zone", "المعتدل | La zone tempérée | The temperate zone", "البارد | La zone froide | The cold zone"]
      - ["شمال إيطاليا | L’Italie du Nord | Northern Italy", "يقع قرب 45 درجة شمالا. | Elle est vers 45° nord. | It lies near 45° north.", "المعتدل | La zone tempérée | The temperate zone", "الحار | La zone chaude | The hot zone", "البارد | La zone froide | The cold zone"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "27 درجة كل شهر، ولا يقل مطر أي شهر عن 150 ملم. | 27 °C chaque mois, et jamais moins de 150 mm de pluie. | Every month has 27 °C and at least 150 mm of rain.", "ما هذا المناخ؟ | Quel est ce climat ? | Which climate is this?", "المناخ الاستوائي | Le climat équatorial | Equatorial climate", "حار وممطر طوال السنة | Chaud et pluvieux toute l’année | Hot and rainy all year", "يسود في حوض الكونغو. | Il règne dans le bassin du Congo. | The Congo basin has it.", "المناخ المداري | Le climat tropical | Tropical wet-dry climate", "المناخ المحيطي | Le climat océanique | Oceanic climate"]
      - [4, "15 درجة تحت الصفر في يناير و21 درجة في يوليوز. | 15 °C sous zéro en janvier, 21 °C en juillet. | January is 15 °C below zero, and July is 21 °C.", "ما هذا المناخ؟ | Quel est ce climat ? | Which climate is this?", "المناخ القاري | Le climat continental | Continental climate", "شتاء قارس وصيف دافئ | Hiver glacial et été chaud | Freezing winters and warm summers", "يسود في موسكو. | Il règne à Moscou. | Moscow has it.", "المناخ الاستوائي | Le climat équatorial | Equatorial climate", "المناخ المداري | Le climat tropical | Tropical wet-dry climate"]
      - [4, "7 درجات في يناير و16 في يوليوز، ومطر كل شهر. | 7 °C en janvier, 16 °C en juillet, de la pluie chaque mois. | 7 °C in January, 16 °C in July, and rain every month.", "ما هذا المناخ؟ | Quel est ce climat ? | Which climate is this?", "المناخ المحيطي | Le climat océanique | Oceanic climate", "معتدل ورطب في كل الفصول | Doux et humide en toute saison | Mild and damp in every season", "يسود في إيرلندا. | Il règne en Irlande. | Ireland has it.", "المناخ القاري | Le climat continental | Continental climate", "المناخ الاستوائي | Le climat équatorial | Equatorial climate"]
      - [4, "تفوق الحرارة دائما 24 درجة، وتسقط الأمطار من يونيو إلى أكتوبر فقط. | Toujours plus de 24 °C ; il ne pleut que de juin à octobre. | It is always above 24 °C and rains only from June to October.", "ما هذا المناخ؟ | Quel est ce climat ? | Which climate is this?", "المناخ المداري | Le climat tropical | Tropical wet-dry climate", "حار بفصل ممطر وآخر جاف | Chaud, avec saison humide et saison sèche | Hot, with a rainy and a dry season", "يسود في جنوب مالي. | Il règne dans le sud du Mali. | Southern Mali has it.", "المناخ المحيطي | Le climat océanique | Oceanic climate", "المناخ القاري | Le climat continental | Continental climate"]
      - [4, "صيف لا يتجاوز 8 درجات وتربة متجمدة تمنع الجذور العميقة. | L’été ne dépasse pas 8 °C et le sol gelé bloque les racines. | Summer stays under 8 °C and frozen soil blocks deep roots.", "ما الغطاء النباتي هنا؟ | Quelle est cette végétation ? | Which vegetation is this?", "التوندرا | La toundra | Tundra", "طحالب وأشنات بلا أشجار | Des mousses et des lichens, sans arbres | Mosses and lichens, with no trees", "تحاذي الجليد القطبي. | Elle borde les glaces polaires. | It borders the polar ice.", "الأحراش المتوسطية | Le maquis | Maquis", "السافانا | La savane | Savanna"]
      - [5, "تحد أوراق صغيرة صلبة من فقدان الماء في منطقة شتاؤها معتدل ممطر. | De petites feuilles dures économisent l’eau, sous un hiver doux et pluvieux. | Small, tough leaves save water in a land of mild, wet winters.", "ما الغطاء النباتي هنا؟ | Quelle est cette végétation ? | Which vegetation is this?", "الأحراش المتوسطية | Le maquis | Maquis", "شجيرات تتحمل جفاف الصيف | Des arbustes adaptés à l’été sec | Shrubs suited to dry summers", "توجد في سفوح الريف. | On le trouve dans le Rif. | It grows in the Rif.", "السافانا | La savane | Savanna", "التايغا | La taïga | Taiga"]
items:
  - table: terms
    difficulty: 1
    prompt: "ما الذي يوافق هذا الوصف؟\n{definition} | À quoi correspond cette description ?\n{definition} | What matches this description?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*\n{definition}."
  - table: terms
    rows: [1, 3]
    difficulty: 2
    prompt: "أختار الوصف المناسب:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 3
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - table: relatedTerms
    difficulty: 1
    prompt: "ما الذي يوافق هذا الوصف؟\n{definition} | À quoi correspond cette description ?\n{definition} | What matches this description?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*\n{definition}."
  - table: relatedTerms
    rows: [1, 3]
    difficulty: 2
    prompt: "أختار الوصف المناسب:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 3
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - table: classifications
    difficulty: 3
    prompt: "في أي نطاق يقع هذا المجال؟\n{statement} | Dans quelle zone est cet espace ?\n{statement} | Which zone is this area in?\n{statement}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{answer}*\n{clue}"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا تقل الحرارة نحو القطبين؟ | Pourquoi fait-il plus froid vers les pôles ? | Why is it colder towards the poles?"
    answer: "تصل الأشعة مائلة | Les rayons y sont obliques | Sunlight arrives at a low angle"
    distractors: ["الشمس أبعد عنهما بكثير | Le Soleil y est bien plus loin | The Sun is much farther away", "الأمطار فيهما أغزر | Il y pleut bien davantage | Far more rain falls there"]
    hint: "أميل مصباحا يدويا فوق طاولة. | Incline une lampe sur une table. | Tilt a torch over a table."
    explanation: "تتوزع الطاقة نفسها على مساحة أكبر. | La même énergie s’étale sur une plus grande surface. | The same energy spreads over a larger area."
  - difficulty: 5
    prompt: "لماذا توجد صحار كبرى قرب المدارين؟ | Pourquoi de grands déserts longent-ils les tropiques ? | Why do great deserts lie near the tropics?"
    answer: "يهبط الهواء فيجف | L’air y descend et s’assèche | Air sinks there and dries"
    distractors: ["يصعد الهواء فيبرد | L’air y monte et refroidit | Air rises there and cools", "يمنع الرمل التبخر | Le sable y bloque l’évaporation | Sand stops evaporation there"]
    hint: "تسود هناك ضغوط مرتفعة. | Les hautes pressions y dominent. | High pressure dominates there."
    explanation: "يسخن الهواء الهابط فلا تتكون السحب. | En descendant, l’air se réchauffe et les nuages ne se forment pas. | Sinking air warms, so clouds do not form."
  - difficulty: 5
    prompt: "أين يمكن أن تقع هذه المحطة الافتراضية؟ | Où pourrait se trouver cette station fictive ? | Where could this imaginary station be?"
    answer: "في العروض الوسطى الجنوبية | Aux latitudes moyennes sud | In the southern mid-latitudes"
    distractors: ["في العروض الوسطى الشمالية | Aux latitudes moyennes nord | In the northern mid-latitudes", "في سهل على خط الاستواء | Dans une plaine équatoriale | On an equatorial lowland"]
    hint: "متى يحل صيفها؟ | Quand est son été ? | When is its summer?"
    explanation: "يناير حار ويوليوز بارد: الفصول معكوسة. | Janvier est chaud et juillet frais : les saisons sont inversées. | January is warm and July cool: the seasons are reversed."
    picture: {"type": "table", "rows": [["الشهر | Mois | Month", "$°C$", "$mm$"], ["يناير | Janvier | January", "22", "15"], ["يوليوز | Juillet | July", "12", "85"]]}
  - difficulty: 5
    prompt: "لماذا يغطي الثلج قمة كليمنجارو رغم قربها من خط الاستواء؟ | Pourquoi neige-t-il sur le Kilimandjaro, si près de l’équateur ? | Why does it snow on Kilimanjaro, so near the equator?"
    answer: "بسبب الارتفاع | À cause de l’altitude | Because of its altitude"
    distractors: ["بسبب تيار بارد | À cause d’un courant froid | Because of a cold current", "بسبب ليل طويل | À cause de longues nuits | Because of long nights"]
    hint: "تقارب القمة 5900 متر. | Le sommet approche 5 900 m. | The summit is near 5,900 m."
    explanation: "تنخفض الحرارة نحو 6 درجات كل 1000 متر. | On perd environ 6 °C tous les 1 000 m. | Air cools about 6 °C every 1,000 m."
  - difficulty: 5
    prompt: "لماذا شتاء غرب أوروبا أدفأ من شتاء شرق كندا في العرض نفسه؟ | À latitude égale, pourquoi l’hiver est-il plus doux en Europe de l’Ouest qu’au Québec ? | At equal latitude, why is winter milder in western Europe than in Quebec?"
    answer: "رياح غربية من محيط دافئ | Des vents d’ouest venus d’un océan tiède | Westerlies off a mild ocean"
    distractors: ["أشعة شمس أكثر عمودية | Des rayons solaires plus verticaux | More direct rays of sunlight", "رياح شرقية من سيبيريا | Des vents d’est venus de Sibérie | Easterlies from inland Siberia"]
    hint: "ما الذي يوجد غرب كل منطقة؟ | Qu’y a-t-il à l’ouest de chaque région ? | What lies west of each region?"
    explanation: "تنقل الرياح دفء الأطلسي إلى أوروبا. | Les vents apportent la douceur de l’Atlantique. | Winds carry the Atlantic’s warmth to Europe."
  - difficulty: 5
    prompt: "لماذا تبقى الغابة الاستوائية خضراء طوال السنة؟ | Pourquoi la forêt équatoriale est-elle toujours verte ? | Why is the rainforest green all year?"
    answer: "لا فصل باردا فيها ولا جافا | Elle n’a ni saison froide ni saison sèche | It has no cold or dry season"
    distractors: ["أشجارها من المخروطيات | Ses arbres sont surtout des conifères | Its trees are mostly conifers", "لا تغرب فيها الشمس صيفا | Le Soleil ne s’y couche pas en été | The Sun never sets in summer"]
    hint: "متى تسقط أوراق الأشجار عادة؟ | Quand les arbres perdent-ils leurs feuilles ? | When do trees usually shed leaves?"
    explanation: "تسمح الحرارة والرطوبة الدائمتان بنمو متواصل. | Chaleur et humidité constantes permettent une croissance continue. | Constant heat and moisture allow continuous growth."
  - difficulty: 5
    prompt: "أرتب الأوساط من خط الاستواء نحو الشمال. | Range ces milieux de l’équateur vers le nord. | Order these environments from the equator northward."
    sequence: ["الغابة الاستوائية | Forêt dense | Rainforest", "السافانا | Savane | Savanna", "الصحراء الحارة | Désert chaud | Hot desert", "التايغا | Taïga | Taiga", "التوندرا | Toundra | Tundra"]
    hint: "يزيد الجفاف أولا ثم البرد. | La sécheresse augmente d’abord, puis le froid. | Dryness increases first, then cold."
    explanation: "تقل الأمطار حتى المدار، ثم يزيل البرد الأشجار قرب القطب. | Les pluies baissent jusqu’au tropique ; près du pôle, le froid élimine les arbres. | Rain decreases up to the tropic; near the pole, cold removes the trees."
