order: 1
title: "التنمية ومؤشراتها | Le développement et sa mesure | Development and its measures"
remedial: geography-10-population-distribution
explanation: "النمو زيادة في الإنتاج، أما التنمية فتحسن دائم في ظروف العيش. يجمع مؤشر التنمية البشرية الصحة والتعليم والدخل، وتتراوح قيمته بين 0 و1. | La croissance est une hausse de la production ; le développement, une amélioration durable des conditions de vie. L’IDH combine santé, éducation et revenu, entre 0 et 1. | Growth is a rise in output; development is a lasting improvement in living conditions. The HDI combines health, education and income on a scale of 0 to 1."
example: "بلدان لهما الدخل نفسه: الأفضل صحة وتعليما هو الأعلى في المؤشر. | À revenu égal, le pays le mieux soigné et le mieux instruit a l’IDH le plus élevé. | At equal income, the healthier, better-educated country has the higher HDI."
picture: chart-increasing
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الناتج الداخلي للفرد | Le PIB par habitant | GDP per capita", "الإنتاج مقسوما على عدد السكان | La production divisée par la population | Output divided by population", "يعبر عنه بالنقود. | Il s’exprime en monnaie. | It is stated in money."]
      - ["مؤشر التنمية البشرية | L’IDH | The HDI", "مقياس يجمع الصحة والتعليم والدخل | Une mesure alliant santé, éducation et revenu | A measure of health, education and income", "تنشره الأمم المتحدة منذ 1990م. | L’ONU le publie depuis 1990. | The UN has published it since 1990."]
      - ["معامل جيني | L’indice de Gini | The Gini index", "مقياس لتفاوت الدخول | Une mesure des écarts de revenus | A measure of income gaps", "الصفر فيه مساواة تامة. | Zéro y signifie l’égalité parfaite. | Zero means perfect equality."]
      - ["البصمة البيئية | L’empreinte écologique | The ecological footprint", "المساحة اللازمة لنمط عيش | La surface qu’exige un mode de vie | The area a way of life requires", "تقاس بالهكتارات. | Elle se mesure en hectares. | It is measured in hectares."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["النمو الاقتصادي | La croissance | Economic growth", "ارتفاع حجم الإنتاج | La hausse du volume produit | A rise in the amount produced", "مفهوم كمي فقط. | C’est une notion purement quantitative. | It is purely about quantity."]
      - ["التنمية المستدامة | Le développement durable | Sustainable development", "تلبية حاجاتنا دون الإضرار بالأجيال المقبلة | Répondre à nos besoins sans léser nos descendants | Meeting our needs without harming future generations", "عرّفها تقرير برونتلاند. | Le rapport Brundtland le définit. | The Brundtland report defined it."]
      - ["اقتصاد الريع | L’économie de rente | A rentier economy", "العيش من عائدات مورد طبيعي | Vivre des recettes d’une ressource naturelle | Living off income from a natural resource", "يفتقر إلى التنويع. | Elle est peu diversifiée. | It lacks diversity."]
      - ["القطاع غير المهيكل | Le secteur informel | The informal sector", "أنشطة غير مصرح بها | Des activités non déclarées | Undeclared economic activity", "يغيب جزئيا عن الإحصاءات. | Il échappe en partie aux statistiques. | Statistics partly miss it."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["أمد الحياة | L’espérance de vie | Life expectancy", "يرتفع بالعلاج والتغذية. | Soins et alimentation la font progresser. | Care and diet raise it.", "الصحة | La santé | Health", "التعليم | L’éducation | Education", "مستوى الدخل | Le revenu | Income"]
      - ["نسبة الأمية | Le taux d’analphabétisme | The illiteracy rate", "تهم القراءة والكتابة. | Il concerne la lecture et l’écriture. | It concerns reading and writing.", "التعليم | L’éducation | Education", "الصحة | La santé | Health", "مستوى الدخل | Le revenu | Income"]
      - ["القدرة الشرائية | Le pouvoir d’achat | Purchasing power", "تقارن الأجور بالأسعار. | Il compare salaires et prix. | It compares pay with prices.", "مستوى الدخل | Le revenu | Income", "الصحة | La santé | Health", "التعليم | L’éducation | Education"]
      - ["وفيات الرضع | La mortalité infantile | Infant mortality", "يخفضها التلقيح. | Les vaccins la réduisent. | Vaccines reduce it.", "الصحة | La santé | Health", "التعليم | L’éducation | Education", "مستوى الدخل | Le revenu | Income"]
      - ["نسبة الهدر المدرسي | Le taux de décrochage | The dropout rate", "تحصي من يغادرون الأقسام. | Il compte ceux qui quittent la classe. | It counts those who leave class.", "التعليم | L’éducation | Education", "الصحة | La santé | Health", "مستوى الدخل | Le revenu | Income"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تريد باحثة معرفة ما إذا اتسعت الهوة بين الأغنياء والفقراء. | Une chercheuse veut savoir si le fossé riches-pauvres s’élargit. | A researcher asks whether the rich-poor gap is widening.", "ما المؤشر المعني؟ | Quel indicateur est en jeu ? | Which indicator is involved?", "معامل جيني | L’indice de Gini | The Gini index", "مقياس لتفاوت الدخول | Une mesure des écarts de revenus | A measure of income gaps", "الصفر فيه مساواة تامة. | Zéro y signifie l’égalité parfaite. | Zero means perfect equality.", "البصمة البيئية | L’empreinte écologique | The ecological footprint", "الناتج الداخلي للفرد | Le PIB par habitant | GDP per capita"]
      - [4, "لو عاش الجميع مثل هذا البلد لاحتجنا إلى أربعة كواكب. | Si tous vivaient comme ce pays, il faudrait quatre planètes. | If all lived like this country, we would need four planets.", "ما المؤشر المعني؟ | Quel indicateur est en jeu ? | Which indicator is involved?", "البصمة البيئية | L’empreinte écologique | The ecological footprint", "المساحة اللازمة لنمط عيش | La surface qu’exige un mode de vie | The area a way of life requires", "تقاس بالهكتارات. | Elle se mesure en hectares. | It is measured in hectares.", "الناتج الداخلي للفرد | Le PIB par habitant | GDP per capita", "مؤشر التنمية البشرية | L’IDH | The HDI"]
      - [4, "يتقدم بلد في الترتيب بفضل طول العمر والتمدرس، رغم ثبات دخله. | À revenu constant, un pays gagne des rangs grâce à l’école et à la longévité. | With income flat, a country climbs the ranking through schooling and longer lives.", "ما المؤشر المعني؟ | Quel indicateur est en jeu ? | Which indicator is involved?", "مؤشر التنمية البشرية | L’IDH | The HDI", "مقياس يجمع الصحة والتعليم والدخل | Une mesure alliant santé, éducation et revenu | A measure of health, education and income", "تنشره الأمم المتحدة منذ 1990م. | L’ONU le publie depuis 1990. | The UN has published it since 1990.", "معامل جيني | L’indice de Gini | The Gini index", "البصمة البيئية | L’empreinte écologique | The ecological footprint"]
      - [4, "يمول تصدير النفط الخام 85% من ميزانية دولة. | Le pétrole brut finance 85 % du budget d’un État. | Crude oil funds 85% of a state’s budget.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "اقتصاد الريع | L’économie de rente | A rentier economy", "العيش من عائدات مورد طبيعي | Vivre des recettes d’une ressource naturelle | Living off income from a natural resource", "يفتقر إلى التنويع. | Elle est peu diversifiée. | It lacks diversity.", "القطاع غير المهيكل | Le secteur informel | The informal sector", "النمو الاقتصادي | La croissance | Economic growth"]
      - [4, "يعمل بائع متجول دون سجل تجاري ولا تغطية اجتماعية. | Un vendeur ambulant travaille sans registre ni couverture sociale. | A street seller works with no registration or social cover.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "القطاع غير المهيكل | Le secteur informel | The informal sector", "أنشطة غير مصرح بها | Des activités non déclarées | Undeclared economic activity", "يغيب جزئيا عن الإحصاءات. | Il échappe en partie aux statistiques. | Statistics partly miss it.", "النمو الاقتصادي | La croissance | Economic growth", "التنمية المستدامة | Le développement durable | Sustainable development"]
      - [5, "يحدد الصيادون حصصا تسمح بتجدد السمك وتحفظ دخلهم. | Des pêcheurs fixent des quotas qui préservent les stocks et leur revenu. | Fishers set quotas that protect both stocks and income.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التنمية المستدامة | Le développement durable | Sustainable development", "تلبية حاجاتنا دون الإضرار بالأجيال المقبلة | Répondre à nos besoins sans léser nos descendants | Meeting our needs without harming future generations", "عرّفها تقرير برونتلاند. | Le rapport Brundtland le définit. | The Brundtland report defined it.", "اقتصاد الريع | L’économie de rente | A rentier economy", "القطاع غير المهيكل | Le secteur informel | The informal sector"]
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
    prompt: "أي بُعد من التنمية يقيسه هذا المؤشر؟\n{statement} | Quelle dimension cet indicateur mesure-t-il ?\n{statement} | Which dimension does this indicator measure?\n{statement}"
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
    prompt: "ماذا يبين جدول هذين البلدين الافتراضيين؟ | Que montre ce tableau de deux pays fictifs ? | What does this table of two imaginary countries show?"
    answer: "الدخل وحده لا يحدد التنمية | Le revenu ne fait pas tout | Income is not everything"
    distractors: ["الأغنى دائما أكثر تنمية | Le plus riche est le plus développé | The richer is more developed", "للبلدين مستوى التنمية نفسه | Les deux pays sont à égalité | The two countries are level"]
    hint: "أقارن ترتيب البلدين في العمودين. | Compare le classement dans chaque colonne. | Compare the ranking in each column."
    explanation: "البلد B أقل دخلا، لكن صحته أو تعليمه أفضل. | B est moins riche, mais fait mieux en santé ou en éducation. | B is poorer but does better in health or education."
    picture: {"type": "table", "rows": [["البلد | Pays | Country", "دخل الفرد | Revenu | Income", "المؤشر | IDH | HDI"], ["A", "18 000", "0,65 | 0,65 | 0.65"], ["B", "12 000", "0,78 | 0,78 | 0.78"]]}
  - difficulty: 5
    prompt: "زاد الناتج 2% والسكان 3%. ماذا حدث لنصيب الفرد؟ | Le PIB croît de 2 % et la population de 3 %. Que devient le PIB par habitant ? | GDP grows 2% and population 3%. What happens to GDP per capita?"
    answer: "انخفض بنحو 1% | Il baisse d’environ 1 % | It falls by about 1%"
    distractors: ["ارتفع بنحو 1% | Il monte d’environ 1 % | It rises by about 1%", "ارتفع بنحو 5% | Il monte d’environ 5 % | It rises by about 5%"]
    hint: "أيهما أسرع، البسط أم المقام؟ | Qui croît le plus vite, numérateur ou dénominateur ? | Which grows faster, numerator or denominator?"
    explanation: "ينمو السكان أسرع من الإنتاج، فتقل حصة كل فرد. | La population croît plus vite que la production : chaque part diminue. | Population outgrows output, so each share shrinks."
  - difficulty: 5
    prompt: "ما الذي لا يظهره مؤشر التنمية البشرية الوطني؟ | Que ne montre pas l’IDH d’un pays ? | What does a country’s HDI not show?"
    answer: "الفوارق بين الجهات | Les écarts entre régions | Gaps between regions"
    distractors: ["مستوى التمدرس العام | Le niveau de scolarisation | Overall schooling levels", "طول العمر المتوسط | La longévité moyenne | Average length of life"]
    hint: "هو مبني على متوسطات. | Il repose sur des moyennes. | It is built on averages."
    explanation: "قد يخفي المتوسط تفاوتا كبيرا بين المدن والقرى. | Une moyenne peut cacher de forts écarts entre villes et campagnes. | An average can hide wide gaps between town and country."
  - difficulty: 5
    prompt: "لماذا لم يعد تقسيم «شمال وجنوب» كافيا؟ | Pourquoi l’opposition Nord-Sud ne suffit-elle plus ? | Why is the North-South divide no longer enough?"
    answer: "صار الجنوب شديد التنوع | Le Sud est devenu très divers | The South has become very varied"
    distractors: ["اختفى الفقر من العالم | La pauvreté a disparu du monde | Poverty has vanished worldwide", "توقف نمو كل دول الجنوب | Tout le Sud a cessé de croître | The whole South stopped growing"]
    hint: "أقارن الصين بالنيجر. | Compare la Chine et le Niger. | Compare China with Niger."
    explanation: "يضم الجنوب قوى صاعدة ودولا نفطية وبلدانا أقل نموا. | Il réunit émergents, États pétroliers et pays les moins avancés. | It includes emerging powers, oil states and least developed countries."
  - difficulty: 5
    prompt: "أي مشروع يحسن التنمية البشرية في قرية مباشرة؟ | Quel projet améliore directement le développement humain d’un village ? | Which project directly improves a village’s human development?"
    answer: "نقل مدرسي ومستوصف | Un bus scolaire et un dispensaire | A school bus and a clinic"
    distractors: ["منجم آلي يصدر أرباحه | Une mine automatisée aux profits exportés | An automated mine exporting profits", "واجهة جديدة لمقر الجماعة | Une façade neuve pour la mairie | A new front for the town hall"]
    hint: "أتذكر أبعاد المؤشر. | Rappelle-toi les dimensions de l’IDH. | Recall the HDI’s dimensions."
    explanation: "يرفع المشروع التمدرس والصحة معا. | Il agit à la fois sur l’éducation et la santé. | It improves both schooling and health."
  - difficulty: 5
    prompt: "لماذا تقارن الدخول حسب تعادل القدرة الشرائية؟ | Pourquoi compare-t-on les revenus en parité de pouvoir d’achat ? | Why are incomes compared at purchasing power parity?"
    answer: "لاختلاف الأسعار بين البلدان | Les prix varient selon les pays | Prices differ between countries"
    distractors: ["لاختلاف مساحات البلدان | Les superficies varient selon les pays | Areas differ between countries", "لاختلاف أعمار السكان | Les âges varient selon les pays | Ages differ between countries"]
    hint: "ماذا يشتري دولار في الرباط وفي زيورخ؟ | Qu’achète un dollar à Rabat et à Zurich ? | What does a dollar buy in Rabat and in Zurich?"
    explanation: "لا يوفر المبلغ نفسه مستوى العيش نفسه في كل مكان. | Une même somme n’offre pas partout le même niveau de vie. | The same sum does not buy the same living standard everywhere."
  - difficulty: 5
    prompt: "ناتج بلد 120 مليار دولار وسكانه 30 مليونا. كم دولارا نصيب الفرد؟ | Un pays a un PIB de 120 milliards de dollars et 30 millions d’habitants. Quel est son PIB par habitant, en dollars ? | A country has a GDP of 120 billion dollars and 30 million people. What is its GDP per capita, in dollars?"
    number: 4000
    hint: "المليار ألف مليون. | Un milliard vaut mille millions. | A billion is a thousand million."
    explanation: "بالملايين: $120 000 ÷ 30 = 4000$. | En millions : $120 000 ÷ 30 = 4000$. | In millions: $120 000 ÷ 30 = 4000$."
