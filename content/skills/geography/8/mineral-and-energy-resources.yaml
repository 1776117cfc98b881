order: 2
title: "المعادن والطاقة في المغرب | Mines et énergie au Maroc | Minerals and energy in Morocco"
remedial: geography-6-natural-resources
explanation: "يملك المغرب أكبر احتياطي معروف من الفوسفاط ومعادن أخرى. لكنه يستورد معظم طاقته، لذلك يطور الطاقتين الشمسية والريحية. | Le Maroc détient les premières réserves connues de phosphate et divers métaux. Il importe l’essentiel de son énergie et développe donc le solaire et l’éolien. | Morocco holds the largest known phosphate reserves and various metals. It imports most of its energy, so it is developing solar and wind power."
example: "تحويل الفوسفاط إلى أسمدة يرفع ثمنه ويخلق فرص شغل. | Transformer le phosphate en engrais augmente sa valeur et crée des emplois. | Turning phosphate into fertiliser raises its value and creates jobs."
picture: pick
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["خريبكة | Khouribga | Khouribga", "أكبر مركز لاستخراج الفوسفاط | Le premier centre d’extraction de phosphate | The largest phosphate-mining centre", "تقع في حوض أولاد عبدون. | Le site est dans le bassin des Oulad Abdoun. | It is in the Oulad Abdoun basin."]
      - ["الجرف الأصفر | Jorf Lasfar | Jorf Lasfar", "ميناء ومركب للأسمدة | Un port et un complexe d’engrais | A port and fertiliser complex", "يقع قرب الجديدة. | Le site est près d’El Jadida. | It is near El Jadida."]
      - ["جرادة | Jerada | Jerada", "مدينة مناجم الفحم سابقا | L’ancienne ville du charbon | The former coal-mining town", "تقع جنوب وجدة. | La ville est au sud d’Oujda. | It is south of Oujda."]
      - ["ورزازات | Ouarzazate | Ouarzazate", "موقع مركب نور الشمسي | Le site du complexe solaire Noor | The site of the Noor solar complex", "تقع جنوب الأطلس الكبير. | La ville est au sud du Haut Atlas. | It is south of the High Atlas."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الاحتياطي | Les réserves | Reserves", "كمية معروفة قابلة للاستخراج | Les quantités connues et exploitables | Known amounts that can be mined", "ما زال في باطن الأرض. | Elles sont encore sous terre. | They are still underground."]
      - ["التثمين | La valorisation | Adding value", "تحويل الخام إلى منتج أغلى | La transformation du brut en produit plus cher | Turning ore into a higher-priced product", "يتم في المصانع. | Elle se fait en usine. | It happens in factories."]
      - ["التبعية الطاقية | La dépendance énergétique | Energy dependence", "الاعتماد على وقود مستورد | Le recours aux combustibles importés | Reliance on imported fuel", "تثقل الميزان التجاري. | Elle pèse sur la balance commerciale. | It weighs on the trade balance."]
      - ["إعادة التأهيل | La réhabilitation | Site restoration", "إصلاح الموقع بعد استغلاله | La remise en état d’une mine fermée | Repairing land after mining", "هدفها بيئي. | Son but est écologique. | Its aim is environmental."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["كوبالت بوازار | Le cobalt de Bou Azzer | Cobalt from Bou Azzer", "فلز يدخل في السبائك ولا يحرق. | Ce métal sert aux alliages et ne se brûle pas. | This metal goes into alloys and is not burned.", "خام غير طاقي | Un minerai non énergétique | A non-energy mineral", "طاقة أحفورية | Une énergie fossile | A fossil fuel", "طاقة متجددة | Une énergie renouvelable | Renewable energy"]
      - ["رياح طرفاية | Le vent de Tarfaya | Wind at Tarfaya", "لا تنفد بالاستعمال. | L’utiliser ne l’épuise pas. | Using it does not use it up.", "طاقة متجددة | Une énergie renouvelable | Renewable energy", "خام غير طاقي | Un minerai non énergétique | A non-energy mineral", "طاقة أحفورية | Une énergie fossile | A fossil fuel"]
      - ["الغاز الطبيعي | Le gaz naturel | Natural gas", "تكون خلال ملايين السنين ويحرق. | Formé en des millions d’années, il se brûle. | It formed over millions of years and is burned.", "طاقة أحفورية | Une énergie fossile | A fossil fuel", "خام غير طاقي | Un minerai non énergétique | A non-energy mineral", "طاقة متجددة | Une énergie renouvelable | Renewable energy"]
      - ["فضة إميضر | L’argent d’Imiter | Silver from Imiter", "فلز تصنع منه الحلي. | Ce métal sert en bijouterie. | This metal is used for jewellery.", "خام غير طاقي | Un minerai non énergétique | A non-energy mineral", "طاقة أحفورية | Une énergie fossile | A fossil fuel", "طاقة متجددة | Une énergie renouvelable | Renewable energy"]
      - ["كهرباء سد بين الويدان | L’électricité du barrage de Bin el Ouidane | Power from the Bin el Ouidane dam", "تملأ الأمطار البحيرة من جديد. | Les pluies remplissent de nouveau le lac. | Rain refills the lake.", "طاقة متجددة | Une énergie renouvelable | Renewable energy", "خام غير طاقي | Un minerai non énergétique | A non-energy mineral", "طاقة أحفورية | Une énergie fossile | A fossil fuel"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تشحن سفينة الحمض الفوسفوري نحو الهند. | Un navire charge de l’acide phosphorique pour l’Inde. | A ship loads phosphoric acid for India.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "الجرف الأصفر | Jorf Lasfar | Jorf Lasfar", "ميناء ومركب للأسمدة | Un port et un complexe d’engrais | A port and fertiliser complex", "يقع قرب الجديدة. | Le site est près d’El Jadida. | It is near El Jadida.", "جرادة | Jerada | Jerada", "ورزازات | Ouarzazate | Ouarzazate"]
      - [4, "تتبع آلاف المرايا حركة الشمس. | Des milliers de miroirs suivent le Soleil. | Thousands of mirrors track the Sun.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "ورزازات | Ouarzazate | Ouarzazate", "موقع مركب نور الشمسي | Le site du complexe solaire Noor | The site of the Noor solar complex", "تقع جنوب الأطلس الكبير. | La ville est au sud du Haut Atlas. | It is south of the High Atlas.", "خريبكة | Khouribga | Khouribga", "الجرف الأصفر | Jorf Lasfar | Jorf Lasfar"]
      - [4, "يرتفع سعر النفط عالميا فتزيد فاتورة البلاد. | Le cours du pétrole monte, et la facture du pays aussi. | World oil prices rise, and so does the country’s bill.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التبعية الطاقية | La dépendance énergétique | Energy dependence", "الاعتماد على وقود مستورد | Le recours aux combustibles importés | Reliance on imported fuel", "تثقل الميزان التجاري. | Elle pèse sur la balance commerciale. | It weighs on the trade balance.", "إعادة التأهيل | La réhabilitation | Site restoration", "الاحتياطي | Les réserves | Reserves"]
      - [4, "تردم حفر قديمة وتغرس بالزيتون. | D’anciennes fosses sont comblées et plantées d’oliviers. | Old pits are filled and planted with olives.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "إعادة التأهيل | La réhabilitation | Site restoration", "إصلاح الموقع بعد استغلاله | La remise en état d’une mine fermée | Repairing land after mining", "هدفها بيئي. | Son but est écologique. | Its aim is environmental.", "الاحتياطي | Les réserves | Reserves", "التثمين | La valorisation | Adding value"]
      - [4, "تصنع شركة أسلاكا بدل تصدير خام النحاس. | Une firme fabrique des câbles au lieu d’exporter du minerai. | A firm makes cables instead of exporting copper ore.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التثمين | La valorisation | Adding value", "تحويل الخام إلى منتج أغلى | La transformation du brut en produit plus cher | Turning ore into a higher-priced product", "يتم في المصانع. | Elle se fait en usine. | It happens in factories.", "التبعية الطاقية | La dépendance énergétique | Energy dependence", "إعادة التأهيل | La réhabilitation | Site restoration"]
      - [5, "يقدر الجيولوجيون ما بقي في منجم بالأطنان. | Des géologues estiment le tonnage restant d’un gisement. | Geologists estimate the tonnes left in a deposit.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاحتياطي | Les réserves | Reserves", "كمية معروفة قابلة للاستخراج | Les quantités connues et exploitables | Known amounts that can be mined", "ما زال في باطن الأرض. | Elles sont encore sous terre. | They are still underground.", "التثمين | La valorisation | Adding value", "التبعية الطاقية | La dépendance énergétique | Energy dependence"]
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
    prompt: "ما نوع هذا المورد؟\n{statement} | Quel est ce type de ressource ?\n{statement} | What type of resource is this?\n{statement}"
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
    prompt: "لماذا يهم الفوسفاط الأمن الغذائي العالمي؟ | Pourquoi le phosphate compte-t-il pour nourrir le monde ? | Why does phosphate matter for feeding the world?"
    answer: "يرفع مردود المحاصيل | Il accroît les rendements | It raises crop yields"
    distractors: ["يعوض مياه السقي | Il remplace l’irrigation | It replaces irrigation", "يشغل محركات الجرارات | Il fait rouler les tracteurs | It fuels tractor engines"]
    hint: "ماذا يصنع منه؟ | Qu’en fabrique-t-on ? | What is made from it?"
    explanation: "تمد الأسمدة النبات بالفوسفور الضروري لنموه. | Les engrais apportent le phosphore dont les plantes ont besoin. | Fertiliser gives plants the phosphorus they need."
  - difficulty: 5
    prompt: "ما خطر الاعتماد على تصدير خام واحد؟ | Quel risque court un pays qui exporte un seul minerai ? | What is the risk of exporting just one mineral?"
    answer: "تقلب مداخيله مع الأسعار | Ses recettes varient avec les cours | Income swings with prices"
    distractors: ["تضخم احتياطيه مع الوقت | Ses réserves gonflent avec le temps | Reserves swell over time", "كثرة صناعاته التحويلية | Ses usines se diversifient trop | Industry gets too varied"]
    hint: "من يحدد الثمن؟ | Qui fixe le prix ? | Who sets the price?"
    explanation: "يكفي انخفاض السعر العالمي لتتراجع المداخيل. | Une baisse du cours mondial suffit à réduire les recettes. | One fall in the world price cuts income."
  - difficulty: 5
    prompt: "لماذا تحتاج الطاقة الشمسية إلى التخزين؟ | Pourquoi faut-il stocker l’énergie solaire ? | Why does solar power need storage?"
    answer: "يستمر الطلب بعد الغروب | La demande continue la nuit | Demand continues after dark"
    distractors: ["ستنفد الشمس قريبا | Le Soleil s’épuisera bientôt | The Sun will soon run out", "يبلغ إنتاجها ذروته ليلا | Sa production culmine la nuit | Its output peaks at night"]
    hint: "متى نشعل المصابيح؟ | Quand allume-t-on les lampes ? | When do we switch on lights?"
    explanation: "لا يطابق وقت الإنتاج دائما وقت الاستهلاك. | Production et consommation n’ont pas les mêmes horaires. | Production and use do not always coincide."
  - difficulty: 5
    prompt: "سينفد منجم مدينة بعد 15 سنة. ما الحل الدائم للتشغيل؟ | La mine d’une ville sera épuisée dans 15 ans. Quelle solution durable pour l’emploi ? | A town’s mine will run out in 15 years. What protects jobs for the long term?"
    answer: "تنويع الأنشطة | Diversifier les activités | Diversifying the economy"
    distractors: ["تسريع الاستخراج | Accélérer l’extraction | Mining much faster", "تخفيض ثمن الخام | Baisser le prix du minerai | Cutting the ore’s price"]
    hint: "المعدن لا يتجدد. | Un minerai ne se renouvelle pas. | Ore does not renew itself."
    explanation: "توفر قطاعات أخرى الشغل بعد الإغلاق. | D’autres secteurs prennent le relais après la fermeture. | Other sectors provide work after closure."
  - difficulty: 5
    prompt: "لماذا توجد مصانع الأسمدة الكبرى على الساحل؟ | Pourquoi les grandes usines d’engrais sont-elles sur la côte ? | Why are the big fertiliser plants on the coast?"
    answer: "لتسهيل الاستيراد والتصدير | Pour importer et exporter facilement | To import and export easily"
    distractors: ["لأن الفوسفاط يستخرج من البحر | Parce que le phosphate est tiré de la mer | Because phosphate is mined at sea", "لأن الأسمدة تستعمل في الصيد | Parce que les engrais servent à la pêche | Because fertiliser is used in fishing"]
    hint: "يأتي الكبريت من الخارج. | Le soufre vient de l’étranger. | The sulphur comes from abroad."
    explanation: "تجلب السفن الكبريت والأمونياك وتحمل الأسمدة. | Les navires apportent soufre et ammoniac et emportent les engrais. | Ships bring sulphur and ammonia and take the fertiliser away."
  - difficulty: 5
    prompt: "في منجم 120 مليون طن، ويستخرج منه 4 ملايين سنويا. كم سنة يدوم؟ | Un gisement contient 120 millions de tonnes ; on en extrait 4 millions par an. Combien d’années durera-t-il ? | A deposit holds 120 million tonnes, and 4 million are mined yearly. How many years will it last?"
    number: 30
    hint: "أقسم الاحتياطي على الإنتاج السنوي. | Divise les réserves par la production annuelle. | Divide reserves by annual output."
    explanation: "$120 ÷ 4 = 30$"
  - difficulty: 5
    prompt: "أرتب مسار الفوسفاط. | Ordonne le parcours du phosphate. | Order the stages phosphate goes through."
    sequence: ["الاستخراج | Extraction | Mining", "غسل الخام | Lavage du minerai | Washing the ore", "صنع الأسمدة | Fabrication d’engrais | Making fertiliser", "تصدير الأسمدة | Exportation d’engrais | Exporting fertiliser"]
    hint: "ينقى الخام قبل تحويله. | On purifie avant de transformer. | Ore is cleaned before processing."
    explanation: "يستخرج ويغسل في الداخل، ثم يحول ويصدر من الساحل. | Extrait et lavé à l’intérieur, il est transformé puis exporté sur la côte. | It is mined and washed inland, then processed and exported on the coast."
