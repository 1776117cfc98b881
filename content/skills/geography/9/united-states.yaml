order: 3
title: "الولايات المتحدة: قوة اقتصادية | La puissance des États-Unis | The United States: an economic power"
explanation: "تستند قوة الولايات المتحدة إلى مجال غني وشركات كبرى وبحث علمي والدولار. لكنها تعرف عجزا تجاريا وفوارق اجتماعية ومشاكل بيئية. | La puissance américaine repose sur un territoire riche, de grandes firmes, la recherche et le dollar. Le pays connaît aussi déficit commercial, inégalités et problèmes écologiques. | US power rests on a rich territory, large firms, research and the dollar. The country also has a trade deficit, inequality and environmental problems."
example: "يشتغل في الفلاحة أقل من 2% من النشيطين، لكن المكننة تجعل الإنتاج ضخما. | Moins de 2 % des actifs sont agriculteurs, mais la mécanisation rend la production énorme. | Under 2% of workers farm, yet machinery makes output huge."
picture: statue-of-liberty
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الميغالوبوليس | La Mégalopolis | The Megalopolis", "شريط حضري من بوسطن إلى واشنطن | Le ruban urbain de Boston à Washington | The urban strip from Boston to Washington", "تتوسطها نيويورك. | New York en est le cœur. | New York is its heart."]
      - ["وادي السيليكون | La Silicon Valley | Silicon Valley", "قطب المعلوميات بكاليفورنيا | Le pôle informatique de Californie | California’s computing hub", "يقع قرب سان فرانسيسكو. | Elle est près de San Francisco. | It is near San Francisco."]
      - ["السهول الكبرى | Les Grandes Plaines | The Great Plains", "مجال الحبوب والماشية في الوسط | L’espace central des céréales et du bétail | The central grain and cattle lands", "تمتد شرق جبال الروكي. | Elles sont à l’est des Rocheuses. | They lie east of the Rockies."]
      - ["حزام الصدأ | La Rust Belt | The Rust Belt", "منطقة صناعات قديمة متراجعة | La région des vieilles industries en crise | The region of declining old industries", "يحاذي البحيرات الكبرى. | Elle borde les Grands Lacs. | It borders the Great Lakes."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الشركة متعددة الجنسيات | La multinationale | A multinational", "مقاولة لها فروع في بلدان كثيرة | Une firme implantée dans de nombreux pays | A firm with branches in many countries", "لها مقر رئيسي وفروع. | Elle a un siège et des filiales. | It has a head office and subsidiaries."]
      - ["القوة الناعمة | Le soft power | Soft power", "تأثير بالثقافة والجاذبية | L’influence par la culture | Influence through culture", "لا تستعمل الإكراه. | Il n’use pas de contrainte. | It uses no force."]
      - ["العجز التجاري | Le déficit commercial | A trade deficit", "واردات تفوق الصادرات | Des importations supérieures aux exportations | Imports that exceed exports", "يكون الميزان سالبا. | Le solde est négatif. | The balance is negative."]
      - ["استقطاب الأدمغة | L’attraction des cerveaux | Brain gain", "جلب الكفاءات الأجنبية | L’accueil de talents étrangers | Drawing in foreign talent", "تسهم فيه الجامعات. | Les universités y contribuent. | Universities help drive it."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["حقول نفط تكساس | Le pétrole du Texas | Texas oil fields", "توجد في باطن الأرض. | Il vient du sous-sol. | They lie underground.", "طبيعي | Naturel | Natural", "بشري | Humain | Human", "مالي | Financier | Financial"]
      - ["يد عاملة مؤهلة | Une main-d’œuvre qualifiée | A skilled workforce", "يتعلق الأمر بالسكان وتكوينهم. | Il s’agit des habitants et de leur formation. | This is about people and their training.", "بشري | Humain | Human", "طبيعي | Naturel | Natural", "مالي | Financier | Financial"]
      - ["بورصة وول ستريت | La Bourse de Wall Street | The Wall Street exchange", "تجمع فيها الشركات الرساميل. | Les firmes y lèvent des capitaux. | Firms raise capital there.", "مالي | Financier | Financial", "طبيعي | Naturel | Natural", "بشري | Humain | Human"]
      - ["نهر المسيسيبي | Le Mississippi | The Mississippi", "وجد قبل تعمير البلاد. | Il existait avant le peuplement. | It was there before settlement.", "طبيعي | Naturel | Natural", "بشري | Humain | Human", "مالي | Financier | Financial"]
      - ["الدولار عملة احتياط | Le dollar, monnaie de réserve | The dollar as a reserve currency", "تحتفظ به الأبناك المركزية. | Les banques centrales en détiennent. | Central banks hold it.", "مالي | Financier | Financial", "طبيعي | Naturel | Natural", "بشري | Humain | Human"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يؤسس خريجان من ستانفورد مقاولة للبرمجيات بجوار جامعتهما. | Deux diplômés de Stanford créent une start-up près du campus. | Two Stanford graduates found a start-up near campus.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "وادي السيليكون | La Silicon Valley | Silicon Valley", "قطب المعلوميات بكاليفورنيا | Le pôle informatique de Californie | California’s computing hub", "يقع قرب سان فرانسيسكو. | Elle est près de San Francisco. | It is near San Francisco.", "السهول الكبرى | Les Grandes Plaines | The Great Plains", "حزام الصدأ | La Rust Belt | The Rust Belt"]
      - [4, "تغلق مصانع سيارات في ديترويت ويرحل السكان. | À Detroit, des usines ferment et les habitants partent. | Detroit car plants close and residents leave.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "حزام الصدأ | La Rust Belt | The Rust Belt", "منطقة صناعات قديمة متراجعة | La région des vieilles industries en crise | The region of declining old industries", "يحاذي البحيرات الكبرى. | Elle borde les Grands Lacs. | It borders the Great Lakes.", "الميغالوبوليس | La Mégalopolis | The Megalopolis", "وادي السيليكون | La Silicon Valley | Silicon Valley"]
      - [4, "تحصد آلات آلاف الهكتارات في كانساس. | Des machines moissonnent des milliers d’hectares au Kansas. | Machines harvest thousands of hectares in Kansas.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "السهول الكبرى | Les Grandes Plaines | The Great Plains", "مجال الحبوب والماشية في الوسط | L’espace central des céréales et du bétail | The central grain and cattle lands", "تمتد شرق جبال الروكي. | Elles sont à l’est des Rocheuses. | They lie east of the Rockies.", "حزام الصدأ | La Rust Belt | The Rust Belt", "الميغالوبوليس | La Mégalopolis | The Megalopolis"]
      - [4, "يقلد شباب العالم أبطال أفلام هوليوود. | Partout, des jeunes imitent les héros de Hollywood. | Young people everywhere copy Hollywood heroes.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "القوة الناعمة | Le soft power | Soft power", "تأثير بالثقافة والجاذبية | L’influence par la culture | Influence through culture", "لا تستعمل الإكراه. | Il n’use pas de contrainte. | It uses no force.", "العجز التجاري | Le déficit commercial | A trade deficit", "استقطاب الأدمغة | L’attraction des cerveaux | Brain gain"]
      - [4, "تستقر باحثة مغربية في مختبر ببوسطن. | Une chercheuse marocaine rejoint un laboratoire de Boston. | A Moroccan researcher joins a Boston laboratory.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "استقطاب الأدمغة | L’attraction des cerveaux | Brain gain", "جلب الكفاءات الأجنبية | L’accueil de talents étrangers | Drawing in foreign talent", "تسهم فيه الجامعات. | Les universités y contribuent. | Universities help drive it.", "الشركة متعددة الجنسيات | La multinationale | A multinational", "القوة الناعمة | Le soft power | Soft power"]
      - [5, "تملك شركة أمريكية مصانع في آسيا ومتاجر في أوروبا. | Une marque américaine a des usines en Asie et des magasins en Europe. | A US brand owns factories in Asia and shops in Europe.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الشركة متعددة الجنسيات | La multinationale | A multinational", "مقاولة لها فروع في بلدان كثيرة | Une firme implantée dans de nombreux pays | A firm with branches in many countries", "لها مقر رئيسي وفروع. | Elle a un siège et des filiales. | It has a head office and subsidiaries.", "العجز التجاري | Le déficit commercial | A trade deficit", "استقطاب الأدمغة | L’attraction des cerveaux | Brain gain"]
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
    prompt: "ما نوع عامل القوة هذا؟\n{statement} | De quel type est cet atout ?\n{statement} | What type of strength is this?\n{statement}"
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
    prompt: "ماذا يبين هذا التوزيع التقريبي للنشيطين (%)؟ | Que montre cette répartition approximative des actifs (%) ? | What does this approximate split of workers (%) show?"
    answer: "هيمنة القطاع الثالث | Le tertiaire domine | The tertiary sector dominates"
    distractors: ["ضعف الإنتاج الفلاحي | L’agriculture produit peu | Farming produces little", "هيمنة القطاع الثاني | Le secondaire domine | The secondary sector dominates"]
    hint: "يقيس المبيان التشغيل لا الإنتاج. | Le graphique mesure l’emploi, pas la production. | The chart measures jobs, not output."
    explanation: "يعمل نحو أربعة من كل خمسة في الخدمات. | Environ quatre actifs sur cinq sont dans les services. | About four in five work in services."
    picture: {"type": "barChart", "bars": [["فلاحة | Agriculture | Farming", 2], ["صناعة | Industrie | Industry", 19], ["خدمات | Services | Services", 79]]}
  - difficulty: 5
    prompt: "لماذا يجذب حزام الشمس المقاولات؟ | Pourquoi la Sun Belt attire-t-elle les entreprises ? | Why does the Sun Belt attract firms?"
    answer: "مناخ معتدل وصناعات جديدة | Hivers doux et activités nouvelles | Mild winters and new industries"
    distractors: ["مناجم فحم ومصانع صلب قديمة | Charbon et vieilles aciéries | Coal mines and old steelworks", "قربه من حدود كندا | Proximité de la frontière canadienne | Closeness to the Canadian border"]
    hint: "يمتد من كاليفورنيا إلى فلوريدا. | Elle va de la Californie à la Floride. | It runs from California to Florida."
    explanation: "يجمع جودة العيش والتكنولوجيا والانفتاح على المكسيك والهادئ. | Elle allie cadre de vie, haute technologie et ouverture sur le Mexique. | It combines lifestyle, high technology and access to Mexico."
  - difficulty: 5
    prompt: "ما الكلفة البيئية للسقي المكثف في السهول الكبرى؟ | Quel est le coût écologique de l’irrigation dans les Grandes Plaines ? | What is the environmental cost of irrigating the Great Plains?"
    answer: "استنزاف المياه الجوفية | L’épuisement des nappes | Groundwater depletion"
    distractors: ["تزايد الأعاصير البحرية | La multiplication des ouragans | More ocean hurricanes", "توسع الغابات | L’avancée des forêts | Spreading forests"]
    hint: "من أين يضخ الماء؟ | Où l’eau est-elle pompée ? | Where is the water pumped from?"
    explanation: "يفوق الضخ ما تعوضه الأمطار. | On pompe plus que la pluie ne renouvelle. | Pumping exceeds what rain replaces."
  - difficulty: 5
    prompt: "لماذا لا يكفي متوسط الدخل المرتفع لوصف المجتمع؟ | Pourquoi un revenu moyen élevé décrit-il mal la société ? | Why is a high average income not the whole story?"
    answer: "يخفي الفوارق | Il masque les inégalités | It hides inequality"
    distractors: ["يستثني الأغنياء | Il exclut les plus riches | It leaves out the rich", "يحسب بالدولار | Il est calculé en dollars | It is counted in dollars"]
    hint: "هل يكسب الجميع المتوسط؟ | Tout le monde gagne-t-il la moyenne ? | Does everyone earn the average?"
    explanation: "ترفع الثروات الكبرى المتوسط رغم وجود ملايين الفقراء. | Les grandes fortunes tirent la moyenne malgré des millions de pauvres. | Great fortunes lift the average despite millions in poverty."
  - difficulty: 5
    prompt: "لماذا تستقر مقاولات التكنولوجيا قرب الجامعات الكبرى؟ | Pourquoi les firmes de pointe s’installent-elles près des universités ? | Why do high-tech firms settle near major universities?"
    answer: "للاستفادة من البحث والخريجين | Pour la recherche et les diplômés | For research and graduates"
    distractors: ["لرخص الأراضي والأجور | Pour les terrains et salaires bas | For cheap land and low wages", "لوفرة الفحم والحديد | Pour le charbon et le minerai de fer | For plentiful coal and iron"]
    hint: "ما أهم مورد لشركة برمجيات؟ | Quelle est la ressource clé d’un éditeur de logiciels ? | What is a software firm’s key resource?"
    explanation: "يقوم الابتكار على المعرفة والكفاءات. | L’innovation repose sur le savoir et les compétences. | Innovation rests on knowledge and skills."
  - difficulty: 5
    prompt: "صادرات بلد 2000 مليار ووارداته 3100 مليار. كم مليارا يبلغ عجزه؟ | Un pays exporte pour 2 000 milliards et importe pour 3 100. Quel est son déficit, en milliards ? | A country exports 2,000 billion and imports 3,100 billion. What is its deficit, in billions?"
    number: 1100
    hint: "أحسب ما لا تغطيه الصادرات. | Cherche ce que les ventes ne couvrent pas. | Find what exports do not cover."
    explanation: "$3100 - 2000 = 1100$"
  - difficulty: 5
    prompt: "أرتب التضاريس من الشرق إلى الغرب. | Range ces reliefs d’est en ouest. | Order these landforms from east to west."
    sequence: ["السهل الأطلسي | Plaine atlantique | Atlantic plain", "جبال الأبلاش | Appalaches | Appalachians", "السهول الكبرى | Grandes Plaines | Great Plains", "جبال الروكي | Rocheuses | Rockies"]
    hint: "الجبال الأعلى في الغرب. | Les plus hautes montagnes sont à l’ouest. | The highest mountains are in the west."
    explanation: "تقع السهول الوسطى بين جبال قديمة شرقا وحديثة غربا. | Les plaines centrales séparent de vieilles montagnes à l’est et de jeunes à l’ouest. | Central plains separate old mountains in the east from young ones in the west."
