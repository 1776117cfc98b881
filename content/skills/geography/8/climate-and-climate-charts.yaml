order: 3
title: "مناخ المغرب والمبيان المناخي | Le climat du Maroc et ses diagrammes | Morocco’s climate and climate charts"
remedial: geography-5-climate-rivers-and-dams
explanation: "تقل الأمطار في المغرب عموما من الشمال إلى الجنوب ومن الغرب إلى الشرق. ويتأثر المناخ بالعرض والارتفاع والبعد عن البحر. | Au Maroc, les pluies diminuent en général du nord au sud et d’ouest en est. Le climat dépend de la latitude, de l’altitude et de la distance à la mer. | In Morocco, rainfall generally drops from north to south and from west to east. Climate depends on latitude, altitude and distance from the sea."
example: "حرارة أحر شهر 28 درجة وأبرد شهر 12: المدى الحراري 16 درجة. | Le mois le plus chaud est à 28 °C, le plus froid à 12 °C : l’amplitude est de 16 °C. | The hottest month is 28 °C and the coldest 12 °C: the range is 16 °C."
picture: sun-behind-rain-cloud
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["المناخ المتوسطي | Le climat méditerranéen | Mediterranean climate", "شتاء معتدل ممطر وصيف جاف | Hiver doux et pluvieux, été sec | Mild wet winters and dry summers", "يسود في طنجة. | C’est celui de Tanger. | Tangier has it."]
      - ["المناخ الجبلي | Le climat montagnard | Mountain climate", "شتاء بارد ومثلج | Hiver froid et neigeux | Cold, snowy winters", "يسود في إفران. | C’est celui d’Ifrane. | Ifrane has it."]
      - ["المناخ الصحراوي | Le climat désertique | Desert climate", "أمطار نادرة جدا طوال السنة | Pluies très rares toute l’année | Almost no rain all year", "يسود في زاكورة. | C’est celui de Zagora. | Zagora has it."]
      - ["المناخ شبه الجاف | Le climat semi-aride | Semi-arid climate", "أمطار قليلة تكفي لنبات السهوب | Pluies faibles, suffisantes pour la steppe | Low rainfall, enough for steppe plants", "يسود في مراكش. | C’est celui de Marrakech. | Marrakesh has it."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الشرقي | Le chergui | The chergui", "ريح حارة وجافة | Un vent chaud et sec | A hot, dry wind", "يهب من الصحراء. | Il vient du Sahara. | It blows from the Sahara."]
      - ["مرتفع الآصور | L’anticyclone des Açores | The Azores High", "ضغط جوي يجلب الاستقرار | Un système de pression qui stabilise le temps | A pressure system that brings settled weather", "يتمركز فوق الأطلسي. | Il est centré sur l’Atlantique. | It sits over the Atlantic."]
      - ["تيار الكناري | Le courant des Canaries | The Canary Current", "مياه باردة تحاذي الساحل | Des eaux froides longeant la côte | Cold water flowing along the coast", "يلطف صيف الصويرة. | Il rafraîchit Essaouira. | It cools Essaouira."]
      - ["المنخفض الأطلسي | La dépression atlantique | An Atlantic depression", "اضطراب جوي يحمل الأمطار | Une perturbation porteuse de pluie | A weather system that brings rain", "يكثر في الشتاء. | Elle est fréquente en hiver. | It is common in winter."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["إفران أبرد من فاس. | Ifrane est plus froide que Fès. | Ifrane is colder than Fez.", "تقع إفران على نحو 1650 مترا. | Ifrane est à environ 1 650 m. | Ifrane stands at about 1,650 m.", "الارتفاع | L’altitude | Altitude", "البعد عن البحر | La distance à la mer | Distance from the sea", "الموقع العرضي | La latitude | Latitude"]
      - ["صيف مراكش أحر من صيف الصويرة. | L’été est plus chaud à Marrakech qu’à Essaouira. | Summer is hotter in Marrakesh than in Essaouira.", "لا يصل النسيم الساحلي إلى الحوز. | La brise côtière n’atteint pas le Haouz. | Coastal breezes do not reach the Haouz.", "البعد عن البحر | La distance à la mer | Distance from the sea", "الارتفاع | L’altitude | Altitude", "الموقع العرضي | La latitude | Latitude"]
      - ["شتاء الداخلة أدفأ من شتاء طنجة. | L’hiver est plus doux à Dakhla qu’à Tanger. | Winter is warmer in Dakhla than in Tangier.", "كلتاهما ساحلية، لكن إحداهما قرب المدار. | Toutes deux sont côtières, mais l’une est près du tropique. | Both are coastal, but one is near the tropic.", "الموقع العرضي | La latitude | Latitude", "الارتفاع | L’altitude | Altitude", "البعد عن البحر | La distance à la mer | Distance from the sea"]
      - ["يسقط الثلج في أوكايمدن ولا يسقط في الحوز. | Il neige à l’Oukaïmeden, pas dans le Haouz. | It snows at Oukaimeden but not in the Haouz.", "يبرد الهواء كلما صعدنا. | L’air refroidit quand on monte. | Air cools as you climb.", "الارتفاع | L’altitude | Altitude", "البعد عن البحر | La distance à la mer | Distance from the sea", "الموقع العرضي | La latitude | Latitude"]
      - ["المدى الحراري في فاس أكبر منه في الرباط. | L’amplitude thermique est plus forte à Fès qu’à Rabat. | Fez has a wider temperature range than Rabat.", "يسخن الماء ويبرد أبطأ من اليابسة. | L’eau chauffe et refroidit moins vite que la terre. | Water warms and cools more slowly than land.", "البعد عن البحر | La distance à la mer | Distance from the sea", "الارتفاع | L’altitude | Altitude", "الموقع العرضي | La latitude | Latitude"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تسجل محطة 50 ملم من المطر في السنة وصيفا لاهبا. | Une station reçoit 50 mm par an, avec un été torride. | A station gets 50 mm of rain a year and scorching summers.", "ما هذا المناخ؟ | Quel est ce climat ? | Which climate is this?", "المناخ الصحراوي | Le climat désertique | Desert climate", "أمطار نادرة جدا طوال السنة | Pluies très rares toute l’année | Almost no rain all year", "يسود في زاكورة. | C’est celui de Zagora. | Zagora has it.", "المناخ شبه الجاف | Le climat semi-aride | Semi-arid climate", "المناخ المتوسطي | Le climat méditerranéen | Mediterranean climate"]
      - [4, "يشتد الصقيع في يناير وتفتح كاسحة الثلوج الطريق. | En janvier, il gèle et le chasse-neige dégage la route. | In January it freezes and a snowplough clears the road.", "ما هذا المناخ؟ | Quel est ce climat ? | Which climate is this?", "المناخ الجبلي | Le climat montagnard | Mountain climate", "شتاء بارد ومثلج | Hiver froid et neigeux | Cold, snowy winters", "يسود في إفران. | C’est celui d’Ifrane. | Ifrane has it.", "المناخ الصحراوي | Le climat désertique | Desert climate", "المناخ شبه الجاف | Le climat semi-aride | Semi-arid climate"]
      - [4, "تسجل محطة 700 ملم سنويا، و12 درجة في يناير، ولا مطر في يوليوز. | Une station reçoit 700 mm par an, avec 12 °C en janvier et un juillet sec. | A station has 700 mm a year, 12 °C in January and a dry July.", "ما هذا المناخ؟ | Quel est ce climat ? | Which climate is this?", "المناخ المتوسطي | Le climat méditerranéen | Mediterranean climate", "شتاء معتدل ممطر وصيف جاف | Hiver doux et pluvieux, été sec | Mild wet winters and dry summers", "يسود في طنجة. | C’est celui de Tanger. | Tangier has it.", "المناخ الجبلي | Le climat montagnard | Mountain climate", "المناخ الصحراوي | Le climat désertique | Desert climate"]
      - [4, "تقفز الحرارة إلى 45 درجة ويمتلئ الجو بالغبار. | Il fait soudain 45 °C et l’air se charge de poussière. | It suddenly hits 45 °C and dust fills the air.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الشرقي | Le chergui | The chergui", "ريح حارة وجافة | Un vent chaud et sec | A hot, dry wind", "يهب من الصحراء. | Il vient du Sahara. | It blows from the Sahara.", "تيار الكناري | Le courant des Canaries | The Canary Current", "المنخفض الأطلسي | La dépression atlantique | An Atlantic depression"]
      - [4, "ينخفض الضغط وتصل سحب كثيفة من الغرب. | La pression baisse et d’épais nuages arrivent de l’ouest. | Pressure drops and thick clouds arrive from the west.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "المنخفض الأطلسي | La dépression atlantique | An Atlantic depression", "اضطراب جوي يحمل الأمطار | Une perturbation porteuse de pluie | A weather system that brings rain", "يكثر في الشتاء. | Elle est fréquente en hiver. | It is common in winter.", "الشرقي | Le chergui | The chergui", "مرتفع الآصور | L’anticyclone des Açores | The Azores High"]
      - [5, "تبقى السماء صافية أسابيع وتنحرف الأمطار نحو شمال أوروبا. | Le ciel reste clair des semaines ; les pluies sont déviées vers le nord. | Skies stay clear for weeks as rain is steered north.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "مرتفع الآصور | L’anticyclone des Açores | The Azores High", "ضغط جوي يجلب الاستقرار | Un système de pression qui stabilise le temps | A pressure system that brings settled weather", "يتمركز فوق الأطلسي. | Il est centré sur l’Atlantique. | It sits over the Atlantic.", "تيار الكناري | Le courant des Canaries | The Canary Current", "المنخفض الأطلسي | La dépression atlantique | An Atlantic depression"]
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
    prompt: "أي عامل يفسر هذا الفرق أساسا؟\n{statement} | Quel facteur explique surtout cet écart ?\n{statement} | Which factor mainly explains this difference?\n{statement}"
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
    prompt: "متى تشتد الحاجة إلى السقي حسب تساقطات هذه المحطة الافتراضية (ملم)؟ | D’après les pluies de cette station fictive (mm), quand faut-il le plus irriguer ? | Given this imaginary station’s rainfall (mm), when is irrigation most needed?"
    answer: "في الصيف | En été | In summer"
    distractors: ["في الشتاء | En hiver | In winter", "في الخريف | En automne | In autumn"]
    hint: "أبحث عن أقصر عمود. | Cherche la barre la plus courte. | Find the shortest bar."
    explanation: "يوليوز أقل الأشهر المعروضة مطرا، وفيه يشتد التبخر. | Juillet est le mois le plus sec, et l’évaporation y est forte. | July is the driest month, and evaporation is high."
    picture: {"type": "barChart", "bars": [["يناير | Janv. | Jan", 90], ["أبريل | Avr. | Apr", 60], ["يوليوز | Juil. | Jul", 10], ["أكتوبر | Oct. | Oct", 50]]}
  - difficulty: 5
    prompt: "يكون الشهر جافا إذا قلت أمطاره عن ضعف حرارته. أي شهر جاف في هذه المحطة الافتراضية؟ | Un mois est sec si ses pluies sont inférieures au double de sa température. Lequel est sec dans cette station fictive ? | A month is dry if its rainfall is under twice its temperature. Which is dry at this imaginary station?"
    answer: "ماي | Mai | May"
    distractors: ["مارس | Mars | March", "نونبر | Novembre | November"]
    hint: "أضاعف حرارة كل شهر ثم أقارن. | Double chaque température, puis compare. | Double each temperature, then compare."
    explanation: "في ماي: $30 < 2 × 20$. | En mai : $30 < 2 × 20$. | In May: $30 < 2 × 20$."
    picture: {"type": "table", "rows": [["الشهر | Mois | Month", "$°C$", "$mm$"], ["مارس | Mars | March", "13", "29"], ["ماي | Mai | May", "20", "30"], ["نونبر | Novembre | November", "15", "55"]]}
  - difficulty: 5
    prompt: "لماذا يتقلب محصول القمح بالمغرب من سنة لأخرى؟ | Pourquoi la récolte de blé varie-t-elle tant au Maroc ? | Why does Morocco’s wheat harvest vary so much?"
    answer: "يعتمد على أمطار غير منتظمة | Elle dépend de pluies irrégulières | It depends on irregular rain"
    distractors: ["يزرع أساسا في الواحات | Elle vient surtout des oasis | It comes mostly from oases", "يتغير طول النهار كل سنة | La durée du jour change chaque année | Day length changes every year"]
    hint: "معظم الحقول بورية. | La plupart des champs sont en bour. | Most fields are not irrigated."
    explanation: "تتناوب السنوات الرطبة والجافة. | Années humides et années sèches alternent. | Wet and dry years alternate."
  - difficulty: 5
    prompt: "ما المدى الحراري السنوي لهذه المحطة الافتراضية بالدرجات؟ | Quelle est l’amplitude thermique annuelle de cette station fictive, en °C ? | What is this imaginary station’s annual temperature range, in °C?"
    number: 19
    hint: "أستعمل أعلى قيمة وأدناها. | Utilise les valeurs extrêmes. | Use the highest and lowest values."
    explanation: "$28 - 9 = 19$"
    picture: {"type": "table", "rows": [["الشهر | Mois | Month", "$°C$"], ["يناير | Janvier | January", "9"], ["أبريل | Avril | April", "16"], ["يوليوز | Juillet | July", "28"], ["أكتوبر | Octobre | October", "20"]]}
  - difficulty: 5
    prompt: "تنخفض الحرارة 6 درجات كل 1000 متر. إذا كانت 25 درجة على ارتفاع 500 متر، فكم تكون على 2500 متر؟ | On perd 6 °C tous les 1 000 m. Il fait 25 °C à 500 m. Combien fait-il à 2 500 m ? | Air cools 6 °C per 1,000 m. It is 25 °C at 500 m. What is the temperature at 2,500 m, in °C?"
    number: 13
    hint: "أحسب أولا فارق الارتفاع. | Calcule d’abord le dénivelé. | First find the height difference."
    explanation: "نصعد 2000 متر: $25 - 2 × 6 = 13$. | On monte de 2 000 m : $25 - 2 × 6 = 13$. | The climb is 2,000 m: $25 - 2 × 6 = 13$."
  - difficulty: 5
    prompt: "يبين الجدول أمطار محطة افتراضية في كل فصل. ما مجموعها السنوي بالملم؟ | Voici les pluies d’une station fictive par saison. Quel est le total annuel, en mm ? | The table shows an imaginary station’s rainfall by season. What is the annual total, in mm?"
    number: 410
    hint: "تجمع التساقطات ولا يحسب متوسطها. | Les pluies s’additionnent : ce n’est pas une moyenne. | Rainfall is added up, not averaged."
    explanation: "$190 + 110 + 10 + 100 = 410$"
    picture: {"type": "table", "rows": [["الفصل | Saison | Season", "$mm$"], ["الشتاء | Hiver | Winter", "190"], ["الربيع | Printemps | Spring", "110"], ["الصيف | Été | Summer", "10"], ["الخريف | Automne | Autumn", "100"]]}
  - difficulty: 5
    prompt: "أرتب المدن من الأكثر مطرا إلى الأقل. | Range ces villes de la plus arrosée à la plus sèche. | Order these cities from wettest to driest."
    sequence: ["طنجة | Tanger | Tangier", "الدار البيضاء | Casablanca | Casablanca", "أكادير | Agadir | Agadir", "الداخلة | Dakhla | Dakhla"]
    hint: "أتتبع الساحل على الخريطة. | Suis la côte sur une carte. | Follow the coast on a map."
    explanation: "تقل الأمطار كلما اتجهنا جنوبا. | Les pluies diminuent vers le sud. | Rainfall decreases southward."
