order: 1
title: "العولمة: الآليات والفاعلون | La mondialisation : mécanismes et acteurs | Globalisation: mechanisms and actors"
remedial: geography-11-development-and-its-measures
explanation: "العولمة ترابط متزايد بين الاقتصادات عبر تدفق السلع والرساميل والمعلومات والأشخاص. تحركها الشركات والدول والمنظمات، ولا تستفيد منها المجالات بالتساوي. | La mondialisation relie les économies par des flux de biens, de capitaux, d’informations et de personnes. Firmes, États et organisations l’animent, et les territoires en profitent inégalement. | Globalisation links economies through flows of goods, capital, information and people. Firms, states and organisations drive it, and places benefit unequally."
example: "سيارة تصمم في فرنسا وتركب في طنجة وتباع في إسبانيا: سلسلة قيمة عالمية. | Une voiture conçue en France, montée à Tanger et vendue en Espagne illustre une chaîne de valeur mondiale. | A car designed in France, built in Tangier and sold in Spain shows a global value chain."
picture: globe-with-meridians
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["منظمة التجارة العالمية | L’OMC | The WTO", "هيئة تضع قواعد المبادلات بين الدول | L’instance qui fixe les règles des échanges | The body that sets the rules for exchanging goods", "وقع اتفاق إنشائها بمراكش. | Son acte fondateur est signé à Marrakech. | Its founding agreement was signed in Marrakesh."]
      - ["صندوق النقد الدولي | Le FMI | The IMF", "هيئة تقرض الدول عند أزمات الأداء | L’instance qui prête aux États en crise de paiements | The body that lends to states in payment crises", "يشترط غالبا إصلاحات. | Il exige souvent des réformes. | It often requires reforms."]
      - ["البنك الدولي | La Banque mondiale | The World Bank", "هيئة دولية تقرض لمشاريع تنموية طويلة الأمد | L’instance qui prête pour des projets de développement | The body that lends for long-term development projects", "هدفه المعلن تقليص الفقر. | Son but affiché est de réduire la pauvreté. | Its stated aim is reducing poverty."]
      - ["المنظمة غير الحكومية | Une ONG | An NGO", "جمعية مستقلة لا تسعى إلى الربح | Une association indépendante sans but lucratif | An independent non-profit body", "تنتمي إلى المجتمع المدني. | Elle relève de la société civile. | It belongs to civil society."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["ترحيل الأنشطة | La délocalisation | Offshoring", "نقل الإنتاج إلى بلد آخر | Le transfert d’une production à l’étranger | Moving production abroad", "دافعه خفض الكلفة. | Elle vise à baisser les coûts. | It aims to cut costs."]
      - ["النقل بالحاويات | La conteneurisation | Containerisation", "شحن السلع في صناديق موحدة | Le transport en caisses standardisées | Shipping goods in standard boxes", "يسرع العمل في الموانئ. | Elle accélère le travail portuaire. | It speeds up port work."]
      - ["تحرير المبادلات | Le libre-échange | Free trade", "إزالة الحواجز الجمركية | La suppression des barrières douanières | The removal of customs barriers", "نقيض الحمائية. | Il s’oppose au protectionnisme. | It is the opposite of protectionism."]
      - ["التنميط الثقافي | L’uniformisation culturelle | Cultural homogenisation", "تشابه الأذواق وأنماط العيش | La convergence des goûts et des modes de vie | Tastes and lifestyles growing alike", "يهدد الخصوصيات المحلية. | Elle menace les particularités locales. | It threatens local distinctiveness."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["شراء أسهم في بورصة أجنبية | Un achat d’actions à l’étranger | Buying shares abroad", "ينتقل المال بحثا عن مردود. | L’argent cherche un rendement. | Money moves in search of returns.", "رساميل | Capitaux | Capital", "سلع | Marchandises | Goods", "معلومات | Informations | Information"]
      - ["شحنة أسمدة إلى البرازيل | Une cargaison d’engrais pour le Brésil | A fertiliser cargo for Brazil", "حمولة مادية تعبر الجمارك. | Ce chargement matériel passe la douane. | A physical load clears customs.", "سلع | Marchandises | Goods", "رساميل | Capitaux | Capital", "معلومات | Informations | Information"]
      - ["بث مباراة عبر القارات | Un match diffusé sur tous les continents | A match broadcast worldwide", "تنتقل صور وأصوات. | Des images et des sons circulent. | Pictures and sound travel.", "معلومات | Informations | Information", "سلع | Marchandises | Goods", "رساميل | Capitaux | Capital"]
      - ["قرض دولي لبناء سد | Un prêt international pour un barrage | An international loan for a dam", "مبلغ يرد بفوائد. | La somme est remboursée avec intérêts. | The sum is repaid with interest.", "رساميل | Capitaux | Capital", "سلع | Marchandises | Goods", "معلومات | Informations | Information"]
      - ["رسائل عبر كابل بحري | Des courriels dans un câble sous-marin | Emails in an undersea cable", "تنتقل معطيات رقمية. | Des données numériques circulent. | Digital data travels.", "معلومات | Informations | Information", "سلع | Marchandises | Goods", "رساميل | Capitaux | Capital"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تشتكي دولة من رسوم تراها غير قانونية على صلبها. | Un État porte plainte contre des taxes sur son acier. | A state files a complaint over duties on its steel.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "منظمة التجارة العالمية | L’OMC | The WTO", "هيئة تضع قواعد المبادلات بين الدول | L’instance qui fixe les règles des échanges | The body that sets the rules for exchanging goods", "وقع اتفاق إنشائها بمراكش. | Son acte fondateur est signé à Marrakech. | Its founding agreement was signed in Marrakesh.", "صندوق النقد الدولي | Le FMI | The IMF", "البنك الدولي | La Banque mondiale | The World Bank"]
      - [4, "تنفد عملة بلد الصعبة فيطلب دعما عاجلا. | À court de devises, un pays demande une aide d’urgence. | Out of foreign currency, a country seeks emergency support.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "صندوق النقد الدولي | Le FMI | The IMF", "هيئة تقرض الدول عند أزمات الأداء | L’instance qui prête aux États en crise de paiements | The body that lends to states in payment crises", "يشترط غالبا إصلاحات. | Il exige souvent des réformes. | It often requires reforms.", "البنك الدولي | La Banque mondiale | The World Bank", "المنظمة غير الحكومية | Une ONG | An NGO"]
      - [4, "يطلق متطوعون حملة دولية ضد تشغيل الأطفال. | Des bénévoles font campagne contre le travail des enfants. | Volunteers campaign against child labour.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "المنظمة غير الحكومية | Une ONG | An NGO", "جمعية مستقلة لا تسعى إلى الربح | Une association indépendante sans but lucratif | An independent non-profit body", "تنتمي إلى المجتمع المدني. | Elle relève de la société civile. | It belongs to civil society.", "منظمة التجارة العالمية | L’OMC | The WTO", "صندوق النقد الدولي | Le FMI | The IMF"]
      - [4, "تغلق شركة مركز نداء في مدينة ليون وتفتحه بفاس. | Une firme ferme un centre d’appels à Lyon et le rouvre à Fès. | A firm closes a call centre in Lyon and reopens it in Fez.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "ترحيل الأنشطة | La délocalisation | Offshoring", "نقل الإنتاج إلى بلد آخر | Le transfert d’une production à l’étranger | Moving production abroad", "دافعه خفض الكلفة. | Elle vise à baisser les coûts. | It aims to cut costs.", "النقل بالحاويات | La conteneurisation | Containerisation", "التنميط الثقافي | L’uniformisation culturelle | Cultural homogenisation"]
      - [4, "تنتقل الحمولة من السفينة إلى القطار دون تفريغ محتواها. | Un chargement passe du navire au train sans être déballé. | A load goes from ship to train without unpacking.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "النقل بالحاويات | La conteneurisation | Containerisation", "شحن السلع في صناديق موحدة | Le transport en caisses standardisées | Shipping goods in standard boxes", "يسرع العمل في الموانئ. | Elle accélère le travail portuaire. | It speeds up port work.", "تحرير المبادلات | Le libre-échange | Free trade", "التنميط الثقافي | L’uniformisation culturelle | Cultural homogenisation"]
      - [5, "يلبس شباب سيول والرباط وليما العلامات نفسها. | À Séoul, Rabat et Lima, les jeunes portent les mêmes marques. | Young people in Seoul, Rabat and Lima wear the same brands.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التنميط الثقافي | L’uniformisation culturelle | Cultural homogenisation", "تشابه الأذواق وأنماط العيش | La convergence des goûts et des modes de vie | Tastes and lifestyles growing alike", "يهدد الخصوصيات المحلية. | Elle menace les particularités locales. | It threatens local distinctiveness.", "ترحيل الأنشطة | La délocalisation | Offshoring", "النقل بالحاويات | La conteneurisation | Containerisation"]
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
    prompt: "ما نوع هذا التدفق؟\n{statement} | De quel type est ce flux ?\n{statement} | What type of flow is this?\n{statement}"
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
    prompt: "يبين المبيان توزيع ثمن هاتف افتراضي (%). ماذا أستنتج؟ | Voici la répartition du prix d’un téléphone fictif (%). Qu’en déduis-tu ? | This is how an imaginary phone’s price is split (%). What follows?"
    answer: "التركيب يدر أقل قيمة | L’assemblage rapporte le moins | Assembly earns the least"
    distractors: ["بلد التركيب يربح أكثر | Le pays assembleur gagne le plus | The assembling country gains most", "تتساوى قيمة المراحل | Toutes les étapes se valent | All stages earn the same"]
    hint: "أقارن العمل اليدوي بالابتكار. | Compare le travail manuel et l’innovation. | Compare manual work with innovation."
    explanation: "تتركز القيمة في التصميم والمكونات، لذلك تسعى الدول إلى الارتقاء في السلسلة. | La valeur va à la conception et aux composants, d’où l’intérêt de monter en gamme. | Value goes to design and parts, so countries try to move up the chain."
    picture: {"type": "barChart", "bars": [["تصميم | Conception | Design", 55], ["مكونات | Pièces | Parts", 40], ["تركيب | Montage | Assembly", 5]]}
  - difficulty: 5
    prompt: "سدت سفينة قناة السويس سنة 2021م فتأخرت مصانع بعيدة. ماذا يكشف ذلك؟ | En 2021, un navire bloque le canal de Suez et retarde des usines lointaines. Que révèle ce fait ? | In 2021, a ship blocked the Suez Canal and delayed distant factories. What does this reveal?"
    answer: "هشاشة سلاسل التوريد | La fragilité des chaînes logistiques | The fragility of supply chains"
    distractors: ["اكتفاء المصانع بذاتها | L’autosuffisance des usines | The self-sufficiency of factories", "تراجع دور النقل البحري | Le déclin du transport maritime | The decline of sea transport"]
    hint: "من أين تأتي قطعها؟ | D’où viennent leurs pièces ? | Where do their parts come from?"
    explanation: "يعتمد الإنتاج على ممرات قليلة ومخزونات صغيرة. | La production dépend de rares passages et de stocks réduits. | Production relies on a few routes and small stocks."
  - difficulty: 5
    prompt: "ما الذي يجعل مدينة «عالمية»؟ | Qu’est-ce qui fait une ville mondiale ? | What makes a city a global city?"
    answer: "وظائف القرار والمال | Ses fonctions de commandement | Its role in decisions and finance"
    distractors: ["عدد سكانها وحده | Sa seule population | Its population alone", "اتساع مساحتها المبنية | L’étendue de son bâti | The size of its built area"]
    hint: "لندن أقل سكانا من دكا. | Londres est moins peuplée que Dacca. | London has fewer people than Dhaka."
    explanation: "تتركز فيها المقرات والبورصات وشبكات الاتصال. | Elle concentre sièges sociaux, Bourses et réseaux. | It concentrates head offices, exchanges and networks."
  - difficulty: 5
    prompt: "بماذا يطالب أنصار العولمة البديلة؟ | Que réclament les altermondialistes ? | What do alter-globalisation activists demand?"
    answer: "ضوابط اجتماعية وبيئية | Des règles sociales et écologiques | Social and environmental rules"
    distractors: ["إلغاء ضرائب الشركات | La fin de l’impôt sur les firmes | An end to taxes on companies", "وقف كل اتصال بين الشعوب | L’arrêt de tout contact entre peuples | An end to contact between peoples"]
    hint: "شعارهم «عالم آخر ممكن». | Leur slogan : « Un autre monde est possible ». | Their slogan is “Another world is possible”."
    explanation: "ينتقدون الشكل الليبرالي للعولمة لا التبادل نفسه. | Ils critiquent sa forme libérale, pas l’échange lui-même. | They criticise its free-market form, not exchange itself."
  - difficulty: 5
    prompt: "أي واقعة تبين أن الدول ما تزال فاعلا قويا؟ | Quel fait montre que les États restent des acteurs puissants ? | Which fact shows states are still powerful actors?"
    answer: "تقييد تصدير الرقائق بقانون | Une loi limite l’export de puces | A law restricts chip exports"
    distractors: ["انتشار أغنية على الإنترنت | Une chanson fait le tour du Web | A song spreads across the web", "اندماج شركتين خاصتين | Deux firmes privées fusionnent | Two private firms merge"]
    hint: "من يملك سلطة الإلزام؟ | Qui peut contraindre ? | Who can compel?"
    explanation: "تستطيع الدول فتح التدفقات أو إغلاقها. | Les États peuvent ouvrir ou fermer les flux. | States can open or close flows."
  - difficulty: 5
    prompt: "ما الذي يجذب صناعة السيارات إلى طنجة؟ | Qu’est-ce qui attire l’industrie automobile à Tanger ? | What draws car makers to Tangier?"
    answer: "ميناء قريب من أوروبا وكلفة تنافسية | Un port proche de l’Europe et des coûts modérés | A port near Europe and moderate costs"
    distractors: ["مناجم حديد وحقول نفط مجاورة | Des mines de fer et des champs de pétrole voisins | Nearby iron mines and large oil fields", "رسوم مرتفعة على كل الصادرات | Des taxes élevées sur toutes les exportations | High duties on all of its exports"]
    hint: "أين تباع معظم هذه السيارات؟ | Où ces voitures sont-elles surtout vendues ? | Where are most of these cars sold?"
    explanation: "تختار الشركات مواقعها حسب الكلفة والوصول إلى الأسواق. | Les firmes choisissent selon les coûts et l’accès aux marchés. | Firms choose sites by cost and access to markets."
  - difficulty: 5
    prompt: "ناتج بلد 200 مليار، وصادراته 70 ووارداته 90. كم تمثل مبادلاته مجتمعة من الناتج (%)؟ | PIB : 200 milliards ; exportations : 70 ; importations : 90. Quelle part du PIB représente la somme des échanges (%) ? | GDP is 200 billion, exports 70 and imports 90. What is total trade as a share of GDP (%)?"
    number: 80
    hint: "أجمع التدفقين أولا. | Additionne d’abord les deux flux. | First add both flows."
    explanation: "$(70 + 90) ÷ 200 × 100 = 80$"
