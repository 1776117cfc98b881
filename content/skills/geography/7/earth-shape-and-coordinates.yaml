order: 1
title: "شكل الأرض والإحداثيات | La forme de la Terre et les coordonnées | The Earth’s shape and coordinates"
remedial: geography-6-maps-and-charts
explanation: "الأرض كرة مفلطحة قليلا عند القطبين. نحدد موقع أي مكان بعرضه، شمال خط الاستواء أو جنوبه، وبطوله، شرق خط غرينتش أو غربه. | La Terre est une sphère un peu aplatie aux pôles. On repère un lieu par sa latitude, au nord ou au sud de l’équateur, et sa longitude, à l’est ou à l’ouest de Greenwich. | The Earth is a sphere, slightly flattened at the poles. A place is located by its latitude, north or south of the equator, and its longitude, east or west of Greenwich."
example: "تقع الرباط تقريبا عند 34 درجة شمالا و7 درجات غربا. | Rabat est à environ 34° nord et 7° ouest. | Rabat is at about 34° north and 7° west."
picture: globe-with-meridians
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["خط الاستواء | L’équateur | The equator", "دائرة العرض صفر | Le parallèle zéro | The zero line of latitude", "يبعد عن القطبين بالمسافة نفسها. | Il est à égale distance des pôles. | It is equally far from both poles."]
      - ["خط غرينتش | Le méridien de Greenwich | The Greenwich meridian", "خط الطول صفر | L’origine des longitudes | The zero line of longitude", "يمر بلندن. | Il passe par Londres. | It runs through London."]
      - ["مدار السرطان | Le tropique du Cancer | The Tropic of Cancer", "دائرة عند نحو 23 درجة شمالا | Le parallèle proche de 23° nord | The parallel near 23° north", "يعبر الصحراء الكبرى. | Il traverse le Sahara. | It crosses the Sahara."]
      - ["مدار الجدي | Le tropique du Capricorne | The Tropic of Capricorn", "دائرة عند نحو 23 درجة جنوبا | Le parallèle proche de 23° sud | The parallel near 23° south", "يعبر أستراليا. | Il traverse l’Australie. | It crosses Australia."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["المجسم الكروي | Le globe | A globe", "نموذج مصغر مستدير للأرض | Un modèle réduit et rond de la Terre | A small round model of the Earth", "يدور حول محور. | Il tourne sur un axe. | It spins on an axis."]
      - ["خريطة العالم | Le planisphère | A world map", "تمثيل مسطح للأرض كلها | Une image plane de toute la Terre | A flat picture of the whole Earth", "يمكن طيها أو تعليقها. | On peut le plier ou l’afficher. | It can be folded or pinned up."]
      - ["المقياس | L’échelle | The scale", "نسبة المسافة المرسومة إلى الحقيقية | Le rapport entre distances dessinée et réelle | The ratio of drawn to real distance", "يكون عدديا أو خطيا. | Elle est numérique ou graphique. | It is a ratio or a bar."]
      - ["المفتاح | La légende | The key", "شرح الرموز والألوان | L’explication des signes et des couleurs | The guide to symbols and colours", "يوضع في إطار جانبي. | Elle figure dans un encadré. | It sits in a side box."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["دكار | Dakar | Dakar", "تقع بين خط الاستواء ومدار السرطان. | Elle est entre l’équateur et le tropique du Cancer. | It is between the equator and the Tropic of Cancer.", "الشمالي | Nord | Northern", "الجنوبي | Sud | Southern"]
      - ["ساو باولو | São Paulo | São Paulo", "يمر بها مدار الجدي. | Le tropique du Capricorne y passe. | The Tropic of Capricorn runs through it.", "الجنوبي | Sud | Southern", "الشمالي | Nord | Northern"]
      - ["أوسلو | Oslo | Oslo", "تقع في أوروبا. | Elle est en Europe. | It is in Europe.", "الشمالي | Nord | Northern", "الجنوبي | Sud | Southern"]
      - ["سيدني | Sydney | Sydney", "يحل صيفها في دجنبر. | L’été y commence en décembre. | Its summer starts in December.", "الجنوبي | Sud | Southern", "الشمالي | Nord | Northern"]
      - ["مكة المكرمة | La Mecque | Mecca", "تقع قرب مدار السرطان. | Elle est proche du tropique du Cancer. | It is near the Tropic of Cancer.", "الشمالي | Nord | Northern", "الجنوبي | Sud | Southern"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تعبر سفينة من النصف الشمالي إلى النصف الجنوبي. | Un navire passe de l’hémisphère nord à l’hémisphère sud. | A ship passes from the northern to the southern hemisphere.", "أي خط تعبره؟ | Quelle ligne franchit-il ? | Which line does it cross?", "خط الاستواء | L’équateur | The equator", "دائرة العرض صفر | Le parallèle zéro | The zero line of latitude", "يبعد عن القطبين بالمسافة نفسها. | Il est à égale distance des pôles. | It is equally far from both poles.", "خط غرينتش | Le méridien de Greenwich | The Greenwich meridian", "مدار السرطان | Le tropique du Cancer | The Tropic of Cancer"]
      - [4, "تنتقل طائرة من درجة واحدة غربا إلى درجة واحدة شرقا. | Un avion passe de 1° ouest à 1° est. | A plane goes from 1° west to 1° east.", "أي خط تعبره؟ | Quelle ligne franchit-il ? | Which line does it cross?", "خط غرينتش | Le méridien de Greenwich | The Greenwich meridian", "خط الطول صفر | L’origine des longitudes | The zero line of longitude", "يمر بلندن. | Il passe par Londres. | It runs through London.", "مدار السرطان | Le tropique du Cancer | The Tropic of Cancer", "مدار الجدي | Le tropique du Capricorne | The Tropic of Capricorn"]
      - [4, "قرب الداخلة، تكون الشمس عمودية ظهر 21 يونيو. | Près de Dakhla, le Soleil est au zénith le 21 juin. | Near Dakhla, the Sun is overhead on 21 June.", "أي خط يمر هناك؟ | Quelle ligne y passe ? | Which line runs there?", "مدار السرطان | Le tropique du Cancer | The Tropic of Cancer", "دائرة عند نحو 23 درجة شمالا | Le parallèle proche de 23° nord | The parallel near 23° north", "يعبر الصحراء الكبرى. | Il traverse le Sahara. | It crosses the Sahara.", "مدار الجدي | Le tropique du Capricorne | The Tropic of Capricorn", "خط الاستواء | L’équateur | The equator"]
      - [4, "يحول أمين 3 سنتيمترات على الورقة إلى كيلومترات. | Amine convertit 3 cm sur le papier en kilomètres. | Amine turns 3 cm on paper into kilometres.", "ماذا يستعمل؟ | Qu’utilise-t-il ? | What does he use?", "المقياس | L’échelle | The scale", "نسبة المسافة المرسومة إلى الحقيقية | Le rapport entre distances dessinée et réelle | The ratio of drawn to real distance", "يكون عدديا أو خطيا. | Elle est numérique ou graphique. | It is a ratio or a bar.", "المفتاح | La légende | The key", "المجسم الكروي | Le globe | A globe"]
      - [4, "تبحث سلمى عن معنى مثلث أسود على خريطة. | Salma cherche le sens d’un triangle noir sur une carte. | Salma wants to know what a black triangle on a map means.", "ماذا تراجع؟ | Que doit-elle consulter ? | What should she check?", "المفتاح | La légende | The key", "شرح الرموز والألوان | L’explication des signes et des couleurs | The guide to symbols and colours", "يوضع في إطار جانبي. | Elle figure dans un encadré. | It sits in a side box.", "المجسم الكروي | Le globe | A globe", "خريطة العالم | Le planisphère | A world map"]
      - [5, "تريد مريم رؤية القارات دون تشويه أشكالها ومساحاتها. | Meryem veut voir les continents sans aucune déformation. | Meryem wants to see the continents with no distortion.", "ماذا تستعمل؟ | Que doit-elle utiliser ? | What should she use?", "المجسم الكروي | Le globe | A globe", "نموذج مصغر مستدير للأرض | Un modèle réduit et rond de la Terre | A small round model of the Earth", "يدور حول محور. | Il tourne sur un axe. | It spins on an axis.", "خريطة العالم | Le planisphère | A world map", "المقياس | L’échelle | The scale"]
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
    prompt: "في أي نصف من الأرض تقع هذه المدينة؟\n{statement} | Dans quel hémisphère est cette ville ?\n{statement} | Which hemisphere is this city in?\n{statement}"
    answer: "{answer}"
    distractors: ["{distractor}"]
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
    prompt: "أي نقطة تقع عند 20 درجة شمالا و30 درجة غربا؟ | Quel point est à 20° nord et 30° ouest ? | Which point is at 20° north, 30° west?"
    answer: "A"
    distractors: ["B", "C"]
    hint: "أنطلق من تقاطع الخطين الغليظين. | Pars du croisement des traits épais. | Start where the thick lines cross."
    explanation: "الشمال فوق خط الاستواء، والغرب يسار خط غرينتش. | Le nord est au-dessus de l’équateur, l’ouest à gauche de Greenwich. | North is above the equator, and west is left of Greenwich."
    picture: "drawing/geography/coordinate-grid"
  - difficulty: 5
    prompt: "ما المشترك بين النقطتين A وC؟ | Qu’ont en commun les points A et C ? | What do points A and C share?"
    answer: "خط الطول | Leur longitude | Their longitude"
    distractors: ["دائرة العرض | Leur latitude | Their latitude", "فصول السنة | Leurs saisons | Their seasons"]
    hint: "أتتبع الخط الذي يصلهما. | Suis la ligne qui les relie. | Follow the line joining them."
    explanation: "تقع كلتاهما عند 30 درجة غربا، في نصفين مختلفين. | Tous deux sont à 30° ouest, de part et d’autre de l’équateur. | Both are at 30° west, on opposite sides of the equator."
    picture: "drawing/geography/coordinate-grid"
  - difficulty: 5
    prompt: "أي ملاحظة تدل على كروية الأرض؟ | Quelle observation montre que la Terre est ronde ? | Which observation shows the Earth is round?"
    answer: "ظلها على القمر دائري دائما | Son ombre sur la Lune est toujours ronde | Its shadow on the Moon is always round"
    distractors: ["قمم جبالها باردة دائما | Ses hauts sommets sont toujours froids | Its highest peaks are always cold", "مياه محيطاتها مالحة دائما | L’eau de ses océans est toujours salée | The water in its oceans is always salty"]
    hint: "أفكر في الخسوف. | Pense aux éclipses. | Think of eclipses."
    explanation: "الكرة وحدها تلقي ظلا دائريا من كل اتجاه. | Seule une sphère projette un cercle dans toutes les directions. | Only a sphere casts a circle from every direction."
  - difficulty: 5
    prompt: "إفريقيا أكبر من غرينلاند بنحو 14 مرة. لماذا تتقاربان حجما في بعض الخرائط؟ | L’Afrique est 14 fois plus vaste que le Groenland. Pourquoi semblent-ils égaux sur certaines cartes ? | Africa is 14 times larger than Greenland. Why do some maps show them alike?"
    answer: "الإسقاط يكبر المناطق القطبية | La projection agrandit les zones polaires | The projection enlarges polar areas"
    distractors: ["الإسقاط يكبر المناطق الاستوائية | La projection agrandit les zones équatoriales | The projection enlarges equatorial areas", "الجليد يوسع الجزيرة كل سنة | La glace agrandit l’île chaque année | Ice enlarges the island every year"]
    hint: "أتخيل تسطيح قشرة برتقالة. | Imagine une peau d’orange aplatie. | Imagine flattening orange peel."
    explanation: "يمدد إسقاط مركاتور المساحات كلما ابتعدنا عن خط الاستواء. | La projection de Mercator étire les surfaces loin de l’équateur. | The Mercator projection stretches areas far from the equator."
  - difficulty: 5
    prompt: "كم درجة طول تفصل بين A وB؟ | Combien de degrés de longitude séparent A et B ? | How many degrees of longitude separate A and B?"
    number: 60
    hint: "النقطتان على جانبي خط غرينتش. | Ils sont de part et d’autre de Greenwich. | They are on opposite sides of Greenwich."
    explanation: "$30 + 30 = 60$"
    picture: "drawing/geography/coordinate-grid"
  - difficulty: 5
    prompt: "يمثل السنتيمتر 50 كيلومترا. كم كيلومترا تمثل 7 سنتيمترات؟ | 1 cm représente 50 km. Combien de km représentent 7 cm ? | 1 cm stands for 50 km. How many km do 7 cm stand for?"
    number: 350
    hint: "لكل سنتيمتر القيمة نفسها. | Chaque centimètre a la même valeur. | Each centimetre has the same value."
    explanation: "$7 × 50 = 350$"
  - difficulty: 5
    prompt: "أرتب من الشمال إلى الجنوب. | Range du nord au sud. | Order from north to south."
    sequence: ["الدائرة القطبية الشمالية | Cercle arctique | Arctic Circle", "مدار السرطان | Tropique du Cancer | Tropic of Cancer", "خط الاستواء | Équateur | Equator", "مدار الجدي | Tropique du Capricorne | Tropic of Capricorn"]
    hint: "يقع الخط صفر بين المدارين. | Le parallèle zéro est entre les tropiques. | The zero line is between the tropics."
    explanation: "عروضها تقريبا: 66 شمالا، 23 شمالا، 0، ثم 23 جنوبا. | Leurs latitudes sont d’environ 66° nord, 23° nord, 0° et 23° sud. | Their latitudes are about 66° north, 23° north, 0° and 23° south."
