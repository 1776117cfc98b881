order: 1
title: "المغرب العربي: الوحدة والتكامل | Le Maghreb : unité et complémentarité | The Maghreb: unity and complementarity"
remedial: geography-8-morocco-location-and-relief
explanation: "تجمع بلدان المغرب العربي الخمسة روابط التاريخ والدين واللغة، وتتكامل مواردها. أسست اتحادا بمراكش سنة 1989م، لكن التجارة بينها ما تزال ضعيفة. | Les cinq pays du Maghreb partagent histoire, religion et langues, et leurs ressources se complètent. Ils fondent une union à Marrakech en 1989, mais commercent encore peu entre eux. | The five Maghreb countries share history, religion and languages, and their resources complement each other. They founded a union in Marrakesh in 1989 but still trade little with each other."
example: "فوسفاط بلد وغاز بلد آخر يسمحان معا بصنع الأسمدة: هذا تكامل. | Le phosphate de l’un et le gaz de l’autre donnent des engrais : c’est la complémentarité. | One country’s phosphate and another’s gas make fertiliser: that is complementarity."
picture: globe-showing-europe-africa
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الجزائر | L’Algérie | Algeria", "أول منتج مغاربي للغاز | Le premier producteur maghrébin de gaz | The Maghreb’s top gas producer", "من حقولها حاسي الرمل. | Hassi R’Mel s’y trouve. | Hassi R’Mel is there."]
      - ["موريتانيا | La Mauritanie | Mauritania", "أول مصدر مغاربي لخام الحديد | Le premier exportateur maghrébin de minerai de fer | The Maghreb’s top iron ore exporter", "عاصمتها نواكشوط. | Sa capitale est Nouakchott. | Its capital is Nouakchott."]
      - ["ليبيا | La Libye | Libya", "صاحبة أكبر احتياطي نفطي إفريقي | Le pays aux premières réserves de pétrole d’Afrique | The holder of Africa’s largest oil reserves", "تجاور مصر. | Elle est voisine de l’Égypte. | It borders Egypt."]
      - ["تونس | La Tunisie | Tunisia", "أصغر بلدان المنطقة مساحة | Le plus petit pays de la région | The region’s smallest country", "من مدنها صفاقس. | Sfax s’y trouve. | Sfax is there."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["التكامل | La complémentarité | Complementarity", "امتلاك كل بلد ما ينقص الآخر | Chacun possède ce qui manque à l’autre | Each has what the other lacks", "ينشأ من اختلاف الموارد. | Elle naît de ressources différentes. | It comes from differing resources."]
      - ["المنافسة | La concurrence | Competition", "بيع المنتج نفسه للزبائن أنفسهم | Vendre le même produit aux mêmes clients | Selling the same product to the same buyers", "تنشأ من تشابه الصادرات. | Elle naît d’exportations semblables. | It comes from similar exports."]
      - ["التبعية الغذائية | La dépendance alimentaire | Food dependence", "الحاجة إلى الخارج لإطعام السكان | Le besoin d’importer pour se nourrir | The need to import in order to eat", "تزيد في سنوات الجفاف. | Elle augmente avec la sécheresse. | It grows in drought years."]
      - ["التركز الساحلي | La littoralisation | Coastal concentration", "تجمع السكان والأنشطة قرب البحر | Le regroupement des hommes et des activités près de la mer | People and business gathering by the sea", "يقابله فراغ الصحراء. | Elle contraste avec le vide saharien. | It contrasts with the empty Sahara."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["امتداد جبال الأطلس | La chaîne de l’Atlas | The Atlas mountains", "لم يصنعها الإنسان. | L’homme ne l’a pas créée. | People did not make them.", "طبيعي | Naturel | Natural", "تاريخي | Historique | Historical", "ثقافي | Culturel | Cultural"]
      - ["توحيد المنطقة في عهد الموحدين | L’unification almohade | Unification under the Almohads", "حدث يعود إلى القرن 12م. | Ce fait date du 12e siècle. | It happened in the 12th century.", "تاريخي | Historique | Historical", "طبيعي | Naturel | Natural", "ثقافي | Culturel | Cultural"]
      - ["العربية والأمازيغية | L’arabe et l’amazighe | Arabic and Amazigh", "بهما يعبر السكان اليوم. | Les habitants les parlent aujourd’hui. | People speak them today.", "ثقافي | Culturel | Cultural", "طبيعي | Naturel | Natural", "تاريخي | Historique | Historical"]
      - ["الصحراء الكبرى | Le Sahara | The Sahara", "مجال يحدده المناخ. | Le climat définit cet espace. | Climate defines this area.", "طبيعي | Naturel | Natural", "تاريخي | Historique | Historical", "ثقافي | Culturel | Cultural"]
      - ["مقاومة الاستعمار | La lutte contre la colonisation | The fight against colonial rule", "تجربة عاشتها أجيال سابقة. | Des générations passées l’ont vécue. | Past generations lived through it.", "تاريخي | Historique | Historical", "طبيعي | Naturel | Natural", "ثقافي | Culturel | Cultural"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يحمل قطار طويل الخام من الزويرات إلى الميناء. | Un long train porte le minerai de Zouérate au port. | A long train takes ore from Zouérat to port.", "أي بلد هو المقصود؟ | De quel pays s’agit-il ? | Which country is this about?", "موريتانيا | La Mauritanie | Mauritania", "أول مصدر مغاربي لخام الحديد | Le premier exportateur maghrébin de minerai de fer | The Maghreb’s top iron ore exporter", "عاصمتها نواكشوط. | Sa capitale est Nouakchott. | Its capital is Nouakchott.", "ليبيا | La Libye | Libya", "تونس | La Tunisie | Tunisia"]
      - [4, "تغادر ناقلات النفط خليج سرت. | Des pétroliers quittent le golfe de Syrte. | Oil tankers leave the Gulf of Sirte.", "أي بلد هو المقصود؟ | De quel pays s’agit-il ? | Which country is this about?", "ليبيا | La Libye | Libya", "صاحبة أكبر احتياطي نفطي إفريقي | Le pays aux premières réserves de pétrole d’Afrique | The holder of Africa’s largest oil reserves", "تجاور مصر. | Elle est voisine de l’Égypte. | It borders Egypt.", "تونس | La Tunisie | Tunisia", "الجزائر | L’Algérie | Algeria"]
      - [4, "يبادل بلد خضره بوقود جاره. | Un pays échange ses légumes contre le carburant d’un voisin. | A country swaps its vegetables for a neighbour’s fuel.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التكامل | La complémentarité | Complementarity", "امتلاك كل بلد ما ينقص الآخر | Chacun possède ce qui manque à l’autre | Each has what the other lacks", "ينشأ من اختلاف الموارد. | Elle naît de ressources différentes. | It comes from differing resources.", "المنافسة | La concurrence | Competition", "التبعية الغذائية | La dépendance alimentaire | Food dependence"]
      - [4, "يخفض بلدان أسعار فنادقهما لجذب السياح أنفسهم. | Deux pays baissent leurs prix pour attirer les mêmes touristes. | Two countries cut hotel prices to attract the same tourists.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "المنافسة | La concurrence | Competition", "بيع المنتج نفسه للزبائن أنفسهم | Vendre le même produit aux mêmes clients | Selling the same product to the same buyers", "تنشأ من تشابه الصادرات. | Elle naît d’exportations semblables. | It comes from similar exports.", "التبعية الغذائية | La dépendance alimentaire | Food dependence", "التركز الساحلي | La littoralisation | Coastal concentration"]
      - [4, "يأتي أكثر من نصف قمح بلد من قارات أخرى. | Plus de la moitié du blé d’un pays vient d’autres continents. | Over half a country’s wheat comes from other continents.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التبعية الغذائية | La dépendance alimentaire | Food dependence", "الحاجة إلى الخارج لإطعام السكان | Le besoin d’importer pour se nourrir | The need to import in order to eat", "تزيد في سنوات الجفاف. | Elle augmente avec la sécheresse. | It grows in drought years.", "التركز الساحلي | La littoralisation | Coastal concentration", "التكامل | La complémentarité | Complementarity"]
      - [5, "تنمو المصانع والأحياء حول الدار البيضاء ووهران وسوسة. | Usines et quartiers s’étendent autour de Casablanca, Oran et Sousse. | Factories and housing spread around Casablanca, Oran and Sousse.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التركز الساحلي | La littoralisation | Coastal concentration", "تجمع السكان والأنشطة قرب البحر | Le regroupement des hommes et des activités près de la mer | People and business gathering by the sea", "يقابله فراغ الصحراء. | Elle contraste avec le vide saharien. | It contrasts with the empty Sahara.", "التكامل | La complémentarité | Complementarity", "المنافسة | La concurrence | Competition"]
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
    prompt: "ما نوع هذا الرابط بين البلدان المغاربية؟\n{statement} | De quelle nature est ce lien entre pays maghrébins ?\n{statement} | What kind of link between Maghreb countries is this?\n{statement}"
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
    prompt: "ماذا أستنتج من وجهات صادرات هذا البلد المغاربي الافتراضي (%)؟ | Que déduire des clients de ce pays maghrébin fictif (en %) ? | What do this imaginary Maghreb country’s export markets (%) show?"
    answer: "الاندماج الإقليمي ضعيف | L’intégration régionale est faible | Regional integration is weak"
    distractors: ["الجيران أهم زبائنه | Ses voisins achètent le plus | Its neighbours buy the most", "أسواقه متوازنة | Ses marchés sont équilibrés | Its markets are balanced"]
    hint: "أقارن حصة الجيران بغيرها. | Compare la part des voisins aux autres. | Compare the neighbours’ share with the rest."
    explanation: "لا يشتري الجيران إلا 5%، مقابل 65% لأوروبا. | Les voisins n’achètent que 5 %, contre 65 % pour l’Europe. | Neighbours buy only 5%, against Europe’s 65%."
    picture: {"type": "barChart", "bars": [["أوروبا | Europe | Europe", 65], ["الجيران | Voisins | Neighbours", 5], ["آخرون | Autres | Others", 30]]}
  - difficulty: 5
    prompt: "ما فائدة سوق مغاربية موحدة لمصنع؟ | Qu’apporterait un marché maghrébin unifié à une usine ? | What would a single Maghreb market offer a factory?"
    answer: "زبائن أكثر | Davantage de clients | More customers"
    distractors: ["رسوم أعلى | Des taxes plus élevées | Higher duties", "منافسون أقل | Moins de concurrents | Fewer rivals"]
    hint: "يفوق سكان المنطقة 100 مليون. | La région dépasse 100 millions d’habitants. | The region has over 100 million people."
    explanation: "تتيح السوق الواسعة إنتاجا أكبر بكلفة أقل للوحدة. | Un grand marché permet de produire plus, à moindre coût unitaire. | A large market allows more output at a lower unit cost."
  - difficulty: 5
    prompt: "لماذا يفيد التفاوض الجماعي مع الاتحاد الأوروبي؟ | Pourquoi négocier ensemble avec l’Union européenne ? | Why negotiate jointly with the European Union?"
    answer: "للحصول على شروط أفضل | Pour obtenir de meilleures conditions | To obtain better terms"
    distractors: ["لاعتماد الأورو تلقائيا | Pour adopter automatiquement l’euro | To adopt the euro automatically", "لوقف التصدير إليه | Pour cesser d’y exporter | To stop exporting there"]
    hint: "أقارن وزن بلد بوزن خمسة. | Compare le poids d’un pays et de cinq. | Compare one country’s weight with five."
    explanation: "التكتل أقوى تفاوضا من بلدان متفرقة. | Un bloc pèse plus que des pays isolés. | A bloc carries more weight than separate countries."
  - difficulty: 5
    prompt: "أي مشكلة تستدعي تعاونا عابرا للحدود؟ | Quel problème exige une coopération entre États ? | Which problem needs cross-border cooperation?"
    answer: "غزو الجراد | Une invasion de criquets | A locust invasion"
    distractors: ["ازدحام وسط مدينة | Un centre-ville embouteillé | City-centre traffic", "إنارة حي سكني | L’éclairage d’un quartier | Street lighting"]
    hint: "أيها ينتقل من بلد لآخر؟ | Lequel se déplace d’un pays à l’autre ? | Which moves between countries?"
    explanation: "تعبر الأسراب الحدود، فلا تكفي مكافحتها في بلد واحد. | Les essaims ignorent les frontières : un pays seul ne suffit pas. | Swarms ignore borders, so one country cannot stop them."
  - difficulty: 5
    prompt: "ما التحدي الطبيعي المشترك بين البلدان المغاربية؟ | Quel défi naturel les pays du Maghreb partagent-ils ? | Which natural challenge do Maghreb countries share?"
    answer: "ندرة الماء والتصحر | Le manque d’eau et la désertification | Water scarcity and desertification"
    distractors: ["الأعاصير والأمطار الموسمية | Les cyclones et les pluies de mousson | Cyclones and heavy monsoon rains", "البراكين وذوبان الجليد | Les volcans et la fonte des glaciers | Volcanoes and melting glaciers"]
    hint: "أي مناخ يغطي معظم المنطقة؟ | Quel climat couvre l’essentiel de la région ? | Which climate covers most of the region?"
    explanation: "معظم الأراضي جافة أو شبه جافة. | La plupart des terres sont arides ou semi-arides. | Most of the land is arid or semi-arid."
  - difficulty: 5
    prompt: "يصدر بلد ما قيمته 50 مليارا، منها ملياران لجيرانه. ما نسبتهم (%)؟ | Un pays exporte pour 50 milliards, dont 2 vers ses voisins. Quelle est leur part (%) ? | A country exports 50 billion, 2 billion of it to neighbours. What is their share (%)?"
    number: 4
    hint: "أقسم الجزء على المجموع. | Divise la partie par le total. | Divide the part by the total."
    explanation: "$2 ÷ 50 × 100 = 4$"
  - difficulty: 5
    prompt: "أرتب العواصم من الغرب إلى الشرق. | Range ces capitales d’ouest en est. | Order these capitals from west to east."
    sequence: ["الرباط | Rabat | Rabat", "الجزائر | Alger | Algiers", "تونس | Tunis | Tunis", "طرابلس | Tripoli | Tripoli"]
    hint: "أنطلق من المحيط الأطلسي. | Pars de l’Atlantique. | Start from the Atlantic."
    explanation: "نتبع الساحل من المغرب إلى الجزائر فتونس فليبيا. | On suit la côte : Maroc, Algérie, Tunisie, Libye. | Follow the coast: Morocco, Algeria, Tunisia, Libya."
