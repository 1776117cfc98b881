order: 2
title: "المغرب: الموارد الطبيعية والبشرية | Ressources naturelles et humaines du Maroc | Morocco’s natural and human resources"
remedial: geography-8-mineral-and-energy-resources
explanation: "يملك المغرب فوسفاطا وثروة بحرية وساكنة نشيطة كبيرة. لكن ندرة الماء وتدهور التربة وبطالة الشباب تفرض تدبيرا مستداما. | Le Maroc dispose de phosphate, de ressources marines et d’une population nombreuse en âge de travailler. Rareté de l’eau, sols dégradés et chômage des jeunes imposent une gestion durable. | Morocco has phosphate, marine resources and a large working-age population. Water scarcity, degraded soil and youth unemployment call for sustainable management."
example: "إذا تضاعف السكان وبقي الماء ثابتا، انخفض نصيب الفرد إلى النصف. | Si la population double à ressource égale, l’eau par habitant est divisée par deux. | If population doubles and water stays the same, each person’s share halves."
picture: droplet
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الإجهاد المائي | Le stress hydrique | Water stress", "طلب على الماء يفوق المتاح | Une demande d’eau supérieure à la ressource | Demand for water beyond supply", "يشتد مع الجفاف. | La sécheresse l’aggrave. | Drought worsens it."]
      - ["التوحل | L’envasement | Silting", "تراكم الرواسب في السدود | Le dépôt de sédiments dans les barrages | Sediment building up behind dams", "سببه انجراف السفوح. | Il vient de l’érosion des versants. | Eroding slopes cause it."]
      - ["التملح | La salinisation | Salinisation", "تزايد الأملاح في التربة أو الماء | L’accumulation de sel dans le sol ou l’eau | Salt building up in soil or water", "يهدد الفرشات الساحلية. | Elle menace les nappes côtières. | It threatens coastal aquifers."]
      - ["الرعي الجائر | Le surpâturage | Overgrazing", "قطعان تفوق طاقة المرعى | Trop de bêtes pour un parcours | Too many animals for the land", "لا يتجدد العشب. | L’herbe ne repousse plus. | Grass cannot regrow."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الهبة الديمغرافية | L’aubaine démographique | The demographic dividend", "ارتفاع حصة من هم في سن العمل | Une forte part d’habitants en âge de travailler | A high share of people of working age", "فرصة مؤقتة. | C’est une chance temporaire. | It is a temporary chance."]
      - ["الشيخوخة | Le vieillissement | Ageing", "تزايد حصة المسنين | La hausse de la part des aînés | A rising share of older people", "ترتبط بطول العمر. | Il tient à la longévité. | It comes with longer lives."]
      - ["هجرة الكفاءات | La fuite des cerveaux | Brain drain", "رحيل المؤهلين إلى الخارج | Le départ des diplômés à l’étranger | Skilled people leaving the country", "يستفيد غيرنا من تكوينهم. | Leur formation profite à d’autres pays. | Other countries gain from their training."]
      - ["الهجرة القروية | L’exode rural | Rural exodus", "الانتقال من البوادي إلى المدن | Le départ des campagnes vers les villes | Moving from countryside to town", "تتم داخل البلد. | Il se fait à l’intérieur du pays. | It happens within the country."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["محطة تحلية بأكادير | Une usine de dessalement à Agadir | A desalination plant in Agadir", "يصير ماء البحر قابلا للاستعمال. | L’eau de mer devient utilisable. | Seawater becomes usable.", "يزيد العرض | Elle augmente l’offre | It increases supply", "يقلص الطلب | Elle réduit la demande | It reduces demand"]
      - ["زراعات أقل استهلاكا للماء | Des cultures plus sobres | Less thirsty crops", "يحتاج الحقل إلى سقي أقل. | Le champ a moins besoin d’irrigation. | The field needs less irrigation.", "يقلص الطلب | Elle réduit la demande | It reduces demand", "يزيد العرض | Elle augmente l’offre | It increases supply"]
      - ["بناء سد تلي | Un barrage collinaire | A small hill dam", "يحجز ماء كان يضيع. | Il retient une eau qui se perdait. | It holds water that was lost.", "يزيد العرض | Elle augmente l’offre | It increases supply", "يقلص الطلب | Elle réduit la demande | It reduces demand"]
      - ["تسعيرة ترتفع مع الاستهلاك | Un tarif progressif | Prices that rise with use", "تدفع الأسر إلى الاقتصاد. | Il pousse les ménages à économiser. | They push households to save.", "يقلص الطلب | Elle réduit la demande | It reduces demand", "يزيد العرض | Elle augmente l’offre | It increases supply"]
      - ["حصاد الضباب | Des filets à brouillard | Fog-catching nets", "يُلتقط مورد جديد من الهواء. | Ils captent une ressource nouvelle. | They tap a new source.", "يزيد العرض | Elle augmente l’offre | It increases supply", "يقلص الطلب | Elle réduit la demande | It reduces demand"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تفقد حقينة سد خُمس سعتها رغم سلامة جدارها. | Une retenue perd un cinquième de sa capacité, sans aucune fissure. | A reservoir loses a fifth of its capacity with its wall intact.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التوحل | L’envasement | Silting", "تراكم الرواسب في السدود | Le dépôt de sédiments dans les barrages | Sediment building up behind dams", "سببه انجراف السفوح. | Il vient de l’érosion des versants. | Eroding slopes cause it.", "التملح | La salinisation | Salinisation", "الرعي الجائر | Le surpâturage | Overgrazing"]
      - [4, "يتسرب ماء البحر إلى آبار اشتوكة. | L’eau de mer s’infiltre dans les puits de Chtouka. | Seawater seeps into the wells of Chtouka.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التملح | La salinisation | Salinisation", "تزايد الأملاح في التربة أو الماء | L’accumulation de sel dans le sol ou l’eau | Salt building up in soil or water", "يهدد الفرشات الساحلية. | Elle menace les nappes côtières. | It threatens coastal aquifers.", "الرعي الجائر | Le surpâturage | Overgrazing", "الإجهاد المائي | Le stress hydrique | Water stress"]
      - [4, "تتعرى سهوب الشرق بعد تضاعف أعداد الأغنام. | La steppe de l’Oriental se dénude quand les troupeaux doublent. | The eastern steppe turns bare as flocks double.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الرعي الجائر | Le surpâturage | Overgrazing", "قطعان تفوق طاقة المرعى | Trop de bêtes pour un parcours | Too many animals for the land", "لا يتجدد العشب. | L’herbe ne repousse plus. | Grass cannot regrow.", "التوحل | L’envasement | Silting", "التملح | La salinisation | Salinisation"]
      - [4, "يستقر أطباء تكونوا بالرباط في ألمانيا. | Des médecins formés à Rabat s’installent en Allemagne. | Doctors trained in Rabat settle in Germany.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "هجرة الكفاءات | La fuite des cerveaux | Brain drain", "رحيل المؤهلين إلى الخارج | Le départ des diplômés à l’étranger | Skilled people leaving the country", "يستفيد غيرنا من تكوينهم. | Leur formation profite à d’autres pays. | Other countries gain from their training.", "الهجرة القروية | L’exode rural | Rural exodus", "الهبة الديمغرافية | L’aubaine démographique | The demographic dividend"]
      - [4, "يتناقص الأطفال وما يزال المسنون قلة، فيخف عبء الإعالة. | Moins d’enfants, encore peu d’aînés : la charge des actifs s’allège. | With fewer children and still few elders, workers support fewer people.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الهبة الديمغرافية | L’aubaine démographique | The demographic dividend", "ارتفاع حصة من هم في سن العمل | Une forte part d’habitants en âge de travailler | A high share of people of working age", "فرصة مؤقتة. | C’est une chance temporaire. | It is a temporary chance.", "الشيخوخة | Le vieillissement | Ageing", "هجرة الكفاءات | La fuite des cerveaux | Brain drain"]
      - [5, "يتزايد المتقاعدون أسرع من المساهمين في الصناديق. | Les retraités augmentent plus vite que les cotisants. | Pensioners increase faster than contributors.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الشيخوخة | Le vieillissement | Ageing", "تزايد حصة المسنين | La hausse de la part des aînés | A rising share of older people", "ترتبط بطول العمر. | Il tient à la longévité. | It comes with longer lives.", "هجرة الكفاءات | La fuite des cerveaux | Brain drain", "الهجرة القروية | L’exode rural | Rural exodus"]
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
    prompt: "كيف يعالج هذا الإجراء نقص الماء؟\n{statement} | Comment cette mesure répond-elle au manque d’eau ?\n{statement} | How does this measure address water shortage?\n{statement}"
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
    prompt: "حسب هذا التوزيع التقريبي لاستعمال الماء (%)، أين يعطي اقتصاد العُشر أكبر أثر؟ | D’après ces usages de l’eau (%, environ), où une économie d’un dixième pèse-t-elle le plus ? | Given these approximate water uses (%), where would saving a tenth matter most?"
    answer: "في السقي | Dans l’irrigation | In irrigation"
    distractors: ["في المنازل | Dans les foyers | In homes", "في المصانع | Dans les usines | In factories"]
    hint: "أحسب عُشر كل عمود. | Calcule le dixième de chaque barre. | Take a tenth of each bar."
    explanation: "عُشر استهلاك الفلاحة يقارب استهلاك المنازل كله. | Un dixième de l’eau agricole approche toute l’eau domestique. | A tenth of farm use nearly equals all household use."
    picture: {"type": "barChart", "bars": [["فلاحة | Agriculture | Farming", 87], ["منازل | Foyers | Homes", 10], ["صناعة | Industrie | Industry", 3]]}
  - difficulty: 5
    prompt: "ما هدف الراحة البيولوجية في الصيد؟ | À quoi sert le repos biologique dans la pêche ? | What is a closed fishing season for?"
    answer: "السماح بتكاثر الأنواع | Laisser les espèces se reproduire | Letting species breed"
    distractors: ["صيانة سفن الأسطول | Réparer les navires de la flotte | Repairing the fleet’s boats", "رفع الصادرات فورا | Accroître aussitôt les exportations | Raising exports at once"]
    hint: "قد ينفد مورد متجدد. | Une ressource renouvelable peut s’épuiser. | A renewable resource can run out."
    explanation: "يتجدد المخزون إذا توقف الصيد في فترة التوالد. | Le stock se renouvelle si l’on ne pêche pas pendant la ponte. | Stocks recover if fishing stops during spawning."
  - difficulty: 5
    prompt: "اعتمد فلاح التنقيط ثم ضاعف مساحته ثلاث مرات. ما الخطر؟ | Un agriculteur passe au goutte-à-goutte, puis triple sa surface. Quel est le risque ? | A farmer adopts drip irrigation, then triples his area. What is the risk?"
    answer: "ارتفاع الضخ الإجمالي | Pomper davantage au total | Pumping more overall"
    distractors: ["ارتفاع الاستهلاك في الهكتار | Consommer plus par hectare | Using more per hectare", "فيضان الفرشة المائية | Faire déborder la nappe | Overfilling the aquifer"]
    hint: "أميز بين الهكتار والضيعة كلها. | Distingue l’hectare et la ferme entière. | Separate one hectare from the whole farm."
    explanation: "قد يلغي توسيع المساحة ما اقتصد في كل هكتار. | L’extension peut annuler l’économie faite par hectare. | Expansion can cancel the saving per hectare."
  - difficulty: 5
    prompt: "متى تصير كثرة الشباب مكسبا اقتصاديا؟ | Quand une jeunesse nombreuse devient-elle un atout ? | When does a large young population become an asset?"
    answer: "إذا توفر التكوين والشغل | Si elle est formée et employée | When it is trained and employed"
    distractors: ["إذا غادروا المدرسة مبكرا | Si elle quitte l’école tôt | When it leaves school early", "إذا تراجع عمل النساء | Si les femmes travaillent moins | When fewer women work"]
    hint: "العدد وحده لا ينتج. | Le nombre seul ne produit rien. | Numbers alone produce nothing."
    explanation: "دون مهارات ومناصب تتحول الفرصة إلى بطالة. | Sans compétences ni emplois, l’aubaine devient chômage. | Without skills and jobs, the chance turns into unemployment."
  - difficulty: 5
    prompt: "كيف يطيل تشجير السفوح عمر السد؟ | Comment le reboisement prolonge-t-il la vie d’un barrage ? | How does planting trees on slopes extend a dam’s life?"
    answer: "يقلل الرواسب الواصلة إليه | Il réduit l’arrivée de sédiments | It reduces incoming sediment"
    distractors: ["يسرع جريان السيول نحوه | Il accélère le ruissellement | It speeds up surface runoff", "يزيل الملح من مياهه | Il retire le sel de la retenue | It removes salt from the lake"]
    hint: "ماذا تفعل الجذور؟ | Que font les racines ? | What do roots do?"
    explanation: "تثبت الأشجار التربة فيتباطأ التوحل. | Les arbres fixent le sol et ralentissent l’envasement. | Trees hold the soil and slow silting."
  - difficulty: 5
    prompt: "لبلد 24 مليار متر مكعب من الماء سنويا و40 مليون نسمة. كم مترا مكعبا للفرد؟ | Un pays a 24 milliards de m³ d’eau par an et 40 millions d’habitants. Combien de m³ par personne ? | A country has 24 billion m³ of water a year and 40 million people. How many m³ each?"
    number: 600
    hint: "أحول الملايير إلى ملايين. | Convertis les milliards en millions. | Convert billions to millions."
    explanation: "$24 000 ÷ 40 = 600$"
  - difficulty: 5
    prompt: "في مدينة 170 000 مشتغل و30 000 عاطل. ما معدل البطالة (%)؟ | Une ville compte 170 000 actifs occupés et 30 000 chômeurs. Quel est le taux de chômage (%) ? | A city has 170,000 employed and 30,000 unemployed people. What is the unemployment rate (%)?"
    number: 15
    hint: "تشمل الساكنة النشيطة العاطلين. | Les chômeurs font partie des actifs. | The labour force includes the unemployed."
    explanation: "$30 000 ÷ 200 000 × 100 = 15$"
