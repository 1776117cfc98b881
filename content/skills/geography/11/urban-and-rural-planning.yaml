order: 3
title: "التهيئة الحضرية والقروية | L’aménagement urbain et rural | Urban and rural planning"
explanation: "تسعى تهيئة التراب إلى توزيع متوازن للسكان والأنشطة والتجهيزات. تعاني المدن المغربية ضغط السكن والنقل، وتعاني بواد كثيرة العزلة ونقص الخدمات. | L’aménagement cherche à équilibrer habitants, activités et équipements. Les villes marocaines manquent de logements et de transports ; bien des campagnes souffrent d’isolement. | Planning aims to balance people, activities and facilities. Moroccan cities face housing and transport pressure, while many rural areas are isolated and short of services."
example: "طريق قروية جديدة تقرب المدرسة والسوق، فتحسن التمدرس والدخل. | Une route rurale rapproche l’école et le souk : scolarité et revenus progressent. | A rural road brings school and market closer, improving education and income."
picture: cityscape
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["التمدد الحضري | L’étalement urbain | Urban sprawl", "زحف البناء على الضواحي | L’avancée du bâti en périphérie | Building spreading at the city’s edge", "يستهلك الأراضي الفلاحية. | Il consomme des terres agricoles. | It eats up farmland."]
      - ["السكن غير اللائق | L’habitat insalubre | Substandard housing", "مساكن تفتقر إلى شروط الصحة | Des logements dangereux pour la santé | Homes that endanger health", "دور الصفيح مثال له. | Le bidonville en est un exemple. | Shanty towns are an example."]
      - ["المضاربة العقارية | La spéculation foncière | Land speculation", "احتجاز الأرض انتظارا لغلائها | Garder un terrain jusqu’à ce que son prix monte | Holding land until its price rises", "تبحث عن ربح دون إنتاج. | Elle vise un gain sans produire. | It seeks gain without producing."]
      - ["العزلة | L’enclavement | Isolation", "صعوبة الوصول إلى مجال | La difficulté d’accès à un territoire | Difficulty in reaching an area", "تكثر في الجبال. | Il est fréquent en montagne. | It is common in mountains."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["تصميم التهيئة | Le plan d’aménagement | A zoning plan", "وثيقة تحدد استعمال كل قطعة | Le document fixant l’usage de chaque terrain | A document setting each plot’s use", "تمنح رخص البناء وفقه. | Les permis doivent le respecter. | Building permits must follow it."]
      - ["رد الاعتبار | La réhabilitation | Rehabilitation", "إصلاح نسيج قديم دون هدمه | La remise en état du bâti ancien | Repairing old districts without demolition", "يحفظ التراث. | Elle préserve le patrimoine. | It preserves heritage."]
      - ["المدينة الجديدة | La ville nouvelle | A new town", "قطب حضري ينشأ بقرار | Un pôle urbain créé de toutes pièces | An urban centre built from scratch", "تامسنا مثال لها. | Tamesna en est une. | Tamesna is one."]
      - ["ضم الأراضي | Le remembrement | Land consolidation", "تجميع قطع فلاحية متفرقة | Le regroupement de parcelles dispersées | Joining up scattered fields", "يسهل المكننة. | Il facilite la mécanisation. | It makes machinery easier to use."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["تمديد خط الترامواي | Prolonger un tramway | Extending a tram line", "يقصر زمن الرحلات. | Les trajets raccourcissent. | Journeys get shorter.", "التنقل | La mobilité | Mobility", "السكن | Le logement | Housing", "البيئة | L’environnement | The environment"]
      - ["برنامج «مدن بدون صفيح» | Le programme « Villes sans bidonvilles » | The “Cities without Slums” programme", "تحصل الأسر على شقق أو بقع. | Les familles reçoivent un appartement ou un lot. | Families receive flats or plots.", "السكن | Le logement | Housing", "التنقل | La mobilité | Mobility", "البيئة | L’environnement | The environment"]
      - ["محطة لمعالجة المياه العادمة | Une station d’épuration | A sewage treatment plant", "تحمي النهر من التلوث. | Elle protège l’oued de la pollution. | It protects the river from pollution.", "البيئة | L’environnement | The environment", "التنقل | La mobilité | Mobility", "السكن | Le logement | Housing"]
      - ["قنطرة تصل دوارا بالطريق | Un pont vers un douar | A bridge to a village", "يصير العبور ممكنا طوال السنة. | On peut passer toute l’année. | People can cross all year.", "التنقل | La mobilité | Mobility", "السكن | Le logement | Housing", "البيئة | L’environnement | The environment"]
      - ["إغلاق مطرح عشوائي | Fermer une décharge sauvage | Closing an illegal dump", "يتوقف تلوث التربة. | Le sol cesse d’être pollué. | Soil pollution stops.", "البيئة | L’environnement | The environment", "التنقل | La mobilité | Mobility", "السكن | Le logement | Housing"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تعوض التجزئات بساتين على بعد 15 كيلومترا من المركز. | Des lotissements remplacent des vergers à 15 km du centre. | Housing estates replace orchards 15 km from the centre.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التمدد الحضري | L’étalement urbain | Urban sprawl", "زحف البناء على الضواحي | L’avancée du bâti en périphérie | Building spreading at the city’s edge", "يستهلك الأراضي الفلاحية. | Il consomme des terres agricoles. | It eats up farmland.", "السكن غير اللائق | L’habitat insalubre | Substandard housing", "المضاربة العقارية | La spéculation foncière | Land speculation"]
      - [4, "يترك مالك بقعة مجهزة فارغة عشر سنوات ليضاعف ثمنها. | Un propriétaire laisse un lot vide dix ans pour le revendre le double. | An owner leaves a plot empty for ten years to sell at double.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "المضاربة العقارية | La spéculation foncière | Land speculation", "احتجاز الأرض انتظارا لغلائها | Garder un terrain jusqu’à ce que son prix monte | Holding land until its price rises", "تبحث عن ربح دون إنتاج. | Elle vise un gain sans produire. | It seeks gain without producing.", "العزلة | L’enclavement | Isolation", "التمدد الحضري | L’étalement urbain | Urban sprawl"]
      - [4, "تقطع الثلوج المسلك الوحيد إلى دوار. | La neige coupe l’unique piste d’un douar. | Snow cuts a village’s only track.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "العزلة | L’enclavement | Isolation", "صعوبة الوصول إلى مجال | La difficulté d’accès à un territoire | Difficulty in reaching an area", "تكثر في الجبال. | Il est fréquent en montagne. | It is common in mountains.", "التمدد الحضري | L’étalement urbain | Urban sprawl", "السكن غير اللائق | L’habitat insalubre | Substandard housing"]
      - [4, "ترمم فنادق فاس العتيقة ويعود إليها الحرفيون. | Les fondouks de Fès sont restaurés et les artisans reviennent. | Fez’s old inns are restored and artisans return.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "رد الاعتبار | La réhabilitation | Rehabilitation", "إصلاح نسيج قديم دون هدمه | La remise en état du bâti ancien | Repairing old districts without demolition", "يحفظ التراث. | Elle préserve le patrimoine. | It preserves heritage.", "المدينة الجديدة | La ville nouvelle | A new town", "ضم الأراضي | Le remembrement | Land consolidation"]
      - [4, "يُرفض مشروع مصنع لأن الأرض مخصصة لحديقة. | Une usine est refusée, car le terrain est réservé à un parc. | A factory is refused because the land is reserved for a park.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "تصميم التهيئة | Le plan d’aménagement | A zoning plan", "وثيقة تحدد استعمال كل قطعة | Le document fixant l’usage de chaque terrain | A document setting each plot’s use", "تمنح رخص البناء وفقه. | Les permis doivent le respecter. | Building permits must follow it.", "رد الاعتبار | La réhabilitation | Rehabilitation", "المدينة الجديدة | La ville nouvelle | A new town"]
      - [5, "يبادل فلاح ست قطع صغيرة بحقل واحد مساو لها. | Un paysan échange six lopins contre un seul champ équivalent. | A farmer swaps six small plots for one equal field.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "ضم الأراضي | Le remembrement | Land consolidation", "تجميع قطع فلاحية متفرقة | Le regroupement de parcelles dispersées | Joining up scattered fields", "يسهل المكننة. | Il facilite la mécanisation. | It makes machinery easier to use.", "تصميم التهيئة | Le plan d’aménagement | A zoning plan", "رد الاعتبار | La réhabilitation | Rehabilitation"]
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
    prompt: "ما المجال الذي يستهدفه هذا الإجراء أولا؟\n{statement} | Quel domaine cette action vise-t-elle d’abord ?\n{statement} | Which area does this action mainly target?\n{statement}"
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
    prompt: "بنيت مدينة جديدة بلا فرص شغل. ما النتيجة المرجحة؟ | Une ville nouvelle est bâtie sans emplois. Quel est l’effet probable ? | A new town is built without jobs. What is the likely result?"
    answer: "تنقلات يومية طويلة | De longues navettes quotidiennes | Long daily commutes"
    distractors: ["تراجع ازدحام الطرق | Des routes moins encombrées | Less crowded roads", "استقلال اقتصادي سريع | Une autonomie économique rapide | Quick economic independence"]
    hint: "أين سيعمل سكانها؟ | Où travailleront ses habitants ? | Where will residents work?"
    explanation: "تصير مدينة للنوم تابعة لجارتها الكبرى. | Elle devient une cité-dortoir. | It becomes a dormitory town."
  - difficulty: 5
    prompt: "لماذا تعود أسر أعيد إسكانها بعيدا إلى حيها القديم؟ | Pourquoi des familles relogées loin reviennent-elles dans leur ancien quartier ? | Why do some families rehoused far away move back?"
    answer: "فقدت قرب العمل | Elles ont perdu l’accès à l’emploi | They lost access to work"
    distractors: ["صارت مواصلاتها أرخص | Leurs trajets coûtent moins cher | Their travel became cheaper", "تحسنت خدماتها كثيرا | Leurs services se sont améliorés | Their services got much better"]
    hint: "السكن ليس جدرانا فقط. | Habiter, ce n’est pas qu’un toit. | A home is more than a roof."
    explanation: "تنجح إعادة الإسكان حين يرافقها النقل والشغل والمدارس. | Le relogement réussit avec transports, emplois et écoles. | Rehousing works when transport, jobs and schools come too."
  - difficulty: 5
    prompt: "كيف نخفف التركز على محور القنيطرة والدار البيضاء؟ | Comment réduire la concentration sur l’axe Kénitra-Casablanca ? | How can concentration on the Kenitra-Casablanca axis be eased?"
    answer: "بدعم أقطاب داخلية | En soutenant des pôles intérieurs | By backing inland centres"
    distractors: ["بنقل الجامعات إليه | En y transférant les universités | By moving universities there", "بحصر الاستثمار فيه | En lui réservant les investissements | By investing only there"]
    hint: "يتبع السكان فرص الشغل. | Les habitants suivent les emplois. | People follow jobs."
    explanation: "توفر المدن الجهوية بدائل قريبة للعمل والدراسة. | Des villes régionales offrent emplois et études sur place. | Regional cities offer work and study nearby."
  - difficulty: 5
    prompt: "أي هذه الدواوير الافتراضية له الأولوية في فك العزلة، حسب عدد المستفيدين لكل كيلومتر من الطريق؟ | Lequel de ces douars fictifs relier d’abord, selon le nombre d’habitants desservis par km de route ? | Which of these imaginary villages should be linked first, by people served per km of road?"
    answer: "C"
    distractors: ["A", "B"]
    hint: "أقسم السكان على طول الطريق. | Divise les habitants par la longueur de route. | Divide people by road length."
    explanation: "النسب بالترتيب: 100 ثم 150 ثم 200. | Les rapports sont, dans l’ordre, 100, 150 et 200. | In order, the ratios are 100, 150 and 200."
    picture: {"type": "table", "rows": [["الدوار | Douar | Village", "السكان | Habitants | People", "$km$"], ["A", "1200", "12"], ["B", "300", "2"], ["C", "800", "4"]]}
  - difficulty: 5
    prompt: "لماذا يمنع البناء في مجرى واد جاف؟ | Pourquoi interdire de bâtir dans le lit d’un oued sec ? | Why ban building in a dry riverbed?"
    answer: "قد يفيض فجأة | Il peut subir une crue soudaine | It can flood suddenly"
    distractors: ["تكثر فيه الزلازل | Les séismes y sont plus fréquents | It has more earthquakes", "يشتد فيه الجفاف | La sécheresse y est plus forte | Droughts are worse there"]
    hint: "أفكر في العواصف الرعدية. | Pense aux orages. | Think of thunderstorms."
    explanation: "يستعيد الوادي مجراه ولو بعد سنوات. | L’oued reprend son lit, même après des années. | A river reclaims its bed, even after years."
  - difficulty: 5
    prompt: "انتقل سكان مدينة من 80 000 إلى 100 000 نسمة. ما نسبة الزيادة (%)؟ | Une ville passe de 80 000 à 100 000 habitants. Quelle est la hausse (%) ? | A town grows from 80,000 to 100,000 people. What is the increase (%)?"
    number: 25
    hint: "أنسب الزيادة إلى العدد الأول. | Rapporte la hausse à la valeur de départ. | Compare the rise with the starting figure."
    explanation: "$20 000 ÷ 80 000 × 100 = 25$"
  - difficulty: 5
    prompt: "أرتب مراحل مشروع للتهيئة. | Ordonne les étapes d’un projet d’aménagement. | Order the stages of a planning project."
    sequence: ["تشخيص الحاجات | Diagnostic des besoins | Assessing needs", "اختيار المشروع | Choix du projet | Choosing the project", "إنجاز الأشغال | Réalisation des travaux | Carrying out the works", "تقييم النتائج | Bilan des résultats | Evaluating results"]
    hint: "نفهم المشكلة قبل حلها. | On comprend avant d’agir. | Understand before acting."
    explanation: "يوجه التشخيص الاختيار، ويقيس التقييم أثر ما أنجز. | Le diagnostic guide le choix ; le bilan mesure l’effet des travaux. | Assessment guides the choice; evaluation measures the effect."
