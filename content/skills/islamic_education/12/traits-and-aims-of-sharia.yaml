order: 4
title: "خصائص الشريعة ومقاصدها | Caractères et finalités de la charia | Traits and aims of the sharia"
remedial: islamic_education-10-worship-and-hajj
explanation: "*مقاصد الشريعة* غاياتها في جلب المصالح ودفع المفاسد. وهي مراتب: *ضروريات* (الدين والنفس والعقل والنسل والمال)، *وحاجيات* ترفع الحرج، *وتحسينيات* تجمّل الحياة. ومن خصائص الشريعة الربانية والشمول واليسر، والجمع بين الثبات والمرونة. | Les *finalités de la charia* sont de procurer le bien et d’écarter le mal. Elles ont trois degrés : *l’indispensable* (religion, vie, raison, descendance, biens), *le nécessaire*, qui lève la gêne, et *l’embellissement*. La charia se caractérise par sa source divine, sa globalité, sa facilité, et l’union de la constance et de la souplesse. | The *aims of the sharia* are to bring benefit and avert harm. They have three levels: *essentials* (religion, life, mind, lineage, property), *needs* that lift hardship, and *refinements*. Its traits include divine origin, breadth, ease, and constancy joined with flexibility."
example: "الأكل لبقاء الحياة ضروري، والفطر في السفر حاجي، وآداب المائدة تحسينية. | Manger pour vivre est indispensable, rompre le jeûne en voyage lève une gêne, et les manières de table embellissent. | Eating to live is essential, breaking a fast on a journey meets a need, and table manners are a refinement."
picture: balance-scale
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["حفظ الدين | Préserver la religion | Protecting religion", "صيانة العقيدة والشعائر | sauvegarder la foi et le culte | safeguarding belief and worship", "يتعلق بصلة الإنسان بربه. | Cela touche au lien avec Allah. | It concerns one’s bond with Allah.", "تُبنى المساجد ويُعلَّم الناس الصلاة. | On bâtit des mosquées et on enseigne la prière. | Mosques are built and people are taught to pray.", "حفظ العقل | Préserver la raison | Protecting the mind", "حفظ النسل | Préserver la descendance | Protecting lineage", "صيانة قدرة الإنسان على الفهم والتمييز | sauvegarder la capacité de comprendre et de juger | safeguarding the ability to understand and judge", "صيانة الأسرة والأنساب | sauvegarder la famille et la filiation | safeguarding family and parentage"]
      - ["حفظ النفس | Préserver la vie | Protecting life", "صيانة الإنسان من القتل والهلاك | protéger l’être humain du meurtre et du péril | guarding people from killing and danger", "من أجله شُرع التداوي. | C’est pourquoi l’on se soigne. | It is why we seek treatment.", "يُلزم راكب الدراجة النارية بوضع الخوذة كي لا يموت في حادث. | Le casque est imposé aux motards pour éviter des morts. | Motorcyclists must wear helmets to prevent deaths.", "حفظ المال | Préserver les biens | Protecting property", "حفظ النسل | Préserver la descendance | Protecting lineage", "صيانة الثروة من الضياع والاعتداء | protéger les richesses de la perte et du vol | guarding wealth from loss and theft", "صيانة الأسرة والأنساب | sauvegarder la famille et la filiation | safeguarding family and parentage"]
      - ["حفظ العقل | Préserver la raison | Protecting the mind", "صيانة قدرة الإنسان على الفهم والتمييز | sauvegarder la capacité de comprendre et de juger | safeguarding the ability to understand and judge", "يتعلق بمناط التكليف. | Cela touche à ce qui rend responsable. | It concerns what makes us accountable.", "تنظم جمعية دروسا لمحو الأمية وتنمية التفكير النقدي. | Une association enseigne la lecture et l’esprit critique. | An association teaches literacy and critical thinking.", "حفظ النفس | Préserver la vie | Protecting life", "حفظ المال | Préserver les biens | Protecting property", "صيانة الإنسان من القتل والهلاك | protéger l’être humain du meurtre et du péril | guarding people from killing and danger", "صيانة الثروة من الضياع والاعتداء | protéger les richesses de la perte et du vol | guarding wealth from loss and theft"]
      - ["حفظ النسل | Préserver la descendance | Protecting lineage", "صيانة الأسرة والأنساب | sauvegarder la famille et la filiation | safeguarding family and parentage", "به تستمر الأجيال. | Les générations en dépendent. | Future generations depend on it.", "يُوثق الزواج لتثبت بنوة الأطفال. | On enregistre le mariage pour établir la filiation des enfants. | Marriage is registered so that children’s parentage is established.", "حفظ الدين | Préserver la religion | Protecting religion", "حفظ العقل | Préserver la raison | Protecting the mind", "صيانة العقيدة والشعائر | sauvegarder la foi et le culte | safeguarding belief and worship", "صيانة قدرة الإنسان على الفهم والتمييز | sauvegarder la capacité de comprendre et de juger | safeguarding the ability to understand and judge"]
      - ["حفظ المال | Préserver les biens | Protecting property", "صيانة الثروة من الضياع والاعتداء | protéger les richesses de la perte et du vol | guarding wealth from loss and theft", "من أجله مُنع التبذير. | C’est pourquoi le gaspillage est interdit. | It is why waste is forbidden.", "يكتب شريكان الدَّين ويُشهدان عليه. | Deux associés mettent une dette par écrit devant témoins. | Two partners record a debt before witnesses.", "حفظ الدين | Préserver la religion | Protecting religion", "حفظ النسل | Préserver la descendance | Protecting lineage", "صيانة العقيدة والشعائر | sauvegarder la foi et le culte | safeguarding belief and worship", "صيانة الأسرة والأنساب | sauvegarder la famille et la filiation | safeguarding family and parentage"]
      - ["اليسر | La facilité | Ease", "رفع الحرج عن المكلف | épargner au fidèle une gêne excessive | sparing people undue hardship", "منه جاءت الرخص. | Les dispenses en découlent. | Concessions flow from it.", "يصلي مريض جالسا لأن القيام يشق عليه. | Un malade prie assis, car rester debout lui est pénible. | A sick man prays seated because standing is too hard.", "الشمول | La globalité | Comprehensiveness", "حفظ العقل | Préserver la raison | Protecting the mind", "استيعاب جميع مجالات الحياة | embrasser tous les domaines de la vie | covering every area of life", "استيعاب المستجدات بالاجتهاد | intégrer les nouveautés par l’ijtihad | meeting new situations through ijtihad"]
      - ["الشمول | La globalité | Comprehensiveness", "استيعاب جميع مجالات الحياة | embrasser tous les domaines de la vie | covering every area of life", "لا تقتصر الأحكام على المسجد. | Les règles dépassent la mosquée. | Its rulings reach beyond the mosque.", "يجد قارئ في كتاب فقه واحد أبواب الطهارة والبيع والأسرة والقضاء. | Un même livre de droit traite de pureté, de vente, de famille et de justice. | One law book has chapters on purity, sales, family and courts.", "اليسر | La facilité | Ease", "المرونة | La souplesse | Flexibility", "رفع الحرج عن المكلف | épargner au fidèle une gêne excessive | sparing people undue hardship", "استيعاب المستجدات بالاجتهاد | intégrer les nouveautés par l’ijtihad | meeting new situations through ijtihad"]
      - ["المرونة | La souplesse | Flexibility", "استيعاب المستجدات بالاجتهاد | intégrer les nouveautés par l’ijtihad | meeting new situations through ijtihad", "تقابل الثبات وتكمله. | Elle complète la constance. | It complements constancy.", "يبقى مبدأ التراضي في البيع، وتُقبل صورته الإلكترونية الحديثة. | Le consentement reste exigé dans la vente, mais peut désormais se donner en ligne. | Consent is still required in a sale, but may now be given online.", "الشمول | La globalité | Comprehensiveness", "حفظ الدين | Préserver la religion | Protecting religion", "استيعاب جميع مجالات الحياة | embrasser tous les domaines de la vie | covering every area of life", "صيانة العقيدة والشعائر | sauvegarder la foi et le culte | safeguarding belief and worship"]
items:
  - table: terms
    difficulty: 1
    prompt: "ما الذي يناسب هذا الوصف؟\n{meaning} | À quoi correspond cette description ?\n{meaning} | What matches this description?\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [3, 8]
    difficulty: 2
    prompt: "أختار الوصف الصحيح.\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 3
    prompt: "أرتب المصالح من الأعلى رتبة إلى الأدنى. | Range ces intérêts du plus important au moins important. | Order these interests from highest to lowest."
    sequence: ["إنقاذ غريق | Sauver une personne de la noyade | Saving a drowning person", "قصر الصلاة في السفر | Raccourcir la prière en voyage | Shortening prayer on a journey", "التطيب للجمعة | Se parfumer le vendredi | Wearing perfume on Friday"]
    hint: "ماذا يحدث لو فُقدت كل مصلحة؟ | Que se passe-t-il si chacun manque ? | What happens if each one is lost?"
    explanation: "الأول ضروري، والثاني حاجي، والثالث تحسيني. | Le premier est indispensable, le deuxième lève une gêne, le troisième embellit. | The first is essential, the second a need and the third a refinement."
  - difficulty: 3
    prompt: "من صاحب «الموافقات» في مقاصد الشريعة؟ | Qui a écrit « Al-Mouwafaqat », sur les finalités de la charia ? | Who wrote Al-Muwafaqat, on the aims of the sharia?"
    answer: "الشاطبي | Ach-Chatibi | Al-Shatibi"
    distractors: ["البخاري | Al-Boukhari | Al-Bukhari", "الإدريسي | Al-Idrissi | Al-Idrisi"]
    hint: "فقيه مالكي من غرناطة. | C’est un juriste malikite de Grenade. | He was a Maliki jurist of Granada."
    explanation: "فصّل أبو إسحاق الشاطبي نظرية المقاصد في هذا الكتاب. | Ach-Chatibi y a développé la théorie des finalités. | Al-Shatibi set out the theory of aims in this book."
  - difficulty: 3
    prompt: "ما معنى ربانية الشريعة؟ | Que signifie le caractère « rabbani » de la charia ? | What does it mean that the sharia is rabbani?"
    answer: "مصدرها الوحي | Sa source est la révélation | Its source is revelation"
    distractors: ["اجتهاد فقهائها لا يخطئ | Ses juristes sont infaillibles | Its jurists cannot err", "تقتصر على الشعائر | Elle se limite aux rites | It covers rituals only"]
    hint: "الكلمة منسوبة إلى الرب. | Le mot vient de « Rabb », le Seigneur. | The word comes from Rabb, the Lord."
    explanation: "أصولها من الله، أما فهم الفقهاء فجهد بشري. | Ses fondements viennent d’Allah, et leur compréhension reste humaine. | Its foundations are from Allah, while jurists’ understanding is human."
  - difficulty: 3
    prompt: "ماذا يترتب على فقد الحاجيات؟ | Qu’arrive-t-il si les intérêts du deuxième degré (hajiyyat) manquent ? | What happens when the needs (hajiyyat) are not met?"
    answer: "مشقة دون انهيار الحياة | La vie devient pénible | Life becomes hard"
    distractors: ["انهيار نظام الحياة كله | La vie entière s’effondre | Life collapses entirely", "نقص في الجمال فقط | Seule l’élégance en souffre | Only elegance suffers"]
    hint: "هي المرتبة الوسطى. | C’est le degré intermédiaire. | They are the middle level."
    explanation: "تستمر الحياة بدونها، لكن مع ضيق وحرج. | On peut vivre sans eux, mais dans la gêne. | Life goes on without them, but with hardship."
  - difficulty: 3
    prompt: "ألمس ما ليس من الضروريات الخمس. | Touche ce qui ne fait pas partie des cinq intérêts indispensables. | Tap what is not one of the five essentials."
    sentence: "النفس، العقل، <الزينة>، المال، الدين | vie, raison, <parure>, biens, religion | life, mind, <adornment>, property, religion"
    hint: "أيها تستقيم الحياة بدونه؟ | Duquel peut-on se passer ? | Which can life do without?"
    explanation: "الزينة من التحسينيات، والضروري الخامس هو النسل. | La parure embellit. Le cinquième intérêt est la descendance. | Adornment is a refinement. The fifth essential is lineage."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nما المقصد أو الخاصية الأبرز هنا؟ | {case}\nQuelle finalité ou quel caractère ressort le plus ? | {case}\nWhich aim or trait stands out most?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nما المقصد أو الخاصية الأبرز هنا؟ | {case}\nQuelle finalité ou quel caractère ressort le plus ? | {case}\nWhich aim or trait stands out most?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "تاه مسافر وأشرف على الموت، ولم يجد إلا طعاما محرما. ما الحكم الموافق للمقاصد؟ | Perdu et près de mourir, un voyageur ne trouve qu’un aliment interdit. Que dictent les finalités de la charia ? | Lost and near death, a traveller finds only forbidden food. What do the aims of the sharia require?"
    answer: "يأكل ما دام مضطرا | Manger tant que dure la nécessité | Eat while the necessity lasts"
    distractors: ["يمتنع ولو هلك | S’abstenir, quitte à mourir | Abstain even if he dies", "يحل له ذلك طول حياته | En manger ensuite toute sa vie | Treat it as lawful for life"]
    hint: "ما الذي أباح المحظور، وهل يدوم؟ | Qu’est-ce qui lève l’interdit, et pour combien de temps ? | What lifts the ban, and for how long?"
    explanation: "الضرورة تبيح المحظور حفظا للنفس، وتزول الإباحة بزوالها. | La nécessité lève l’interdit pour sauver la vie, et seulement tant qu’elle dure. | Necessity lifts the ban to save life, and only while it lasts."
  - difficulty: 5
    prompt: "نُزعت ملكية أرض بتعويض عادل لبناء المستشفى الوحيد في إقليم. أي قاعدة طُبقت؟ | Un terrain est exproprié, contre juste indemnité, pour l’unique hôpital d’une province. Quelle règle s’applique ? | Land is taken, with fair compensation, for a province’s only hospital. Which rule applies?"
    answer: "تقديم المصلحة العامة على الخاصة | L’intérêt général prime sur le privé | Public interest outweighs private"
    distractors: ["اليقين لا يزول بالشك | Le doute n’annule pas la certitude | Doubt does not remove certainty", "تقديم التحسيني على الضروري | L’agrément prime sur l’indispensable | Refinements outweigh essentials"]
    hint: "كم شخصا يتضرر، وكم ينتفع؟ | Combien y perdent, et combien y gagnent ? | How many lose, and how many gain?"
    explanation: "يُتحمل الضرر الخاص لدفع ضرر عام، ويُجبر بالتعويض. | On accepte un tort privé, indemnisé, pour éviter un tort général. | A private loss, compensated, is borne to avert a public one."
  - difficulty: 5
    prompt: "يدر مشروع أرباحا، لكنه يسمم ماء قرية. ما القرار المقاصدي؟ | Un projet rentable empoisonne l’eau d’un village. Que décider selon les finalités de la charia ? | A profitable project poisons a village’s water. What do the aims of the sharia call for?"
    answer: "وقفه حتى يزول ضرره | L’arrêter tant qu’il nuit | Stop it until it is harmless"
    distractors: ["استمراره لأن المال ضروري | Continuer, car l’argent est vital | Continue, as wealth is essential", "استمراره مع التصدق من ربحه | Continuer en faisant l’aumône | Continue and give some to charity"]
    hint: "أي ضروريين تعارضا؟ | Quels intérêts s’opposent ? | Which two essentials conflict?"
    explanation: "حفظ النفس مقدم على حفظ المال، ودرء المفسدة الأكبر أولى. | La vie passe avant les biens, et l’on écarte d’abord le plus grand mal. | Life comes before property, and the greater harm is averted first."
  - difficulty: 5
    prompt: "يحفظ الشرع المقصد بما يقيمه وبما يدفع عنه الفساد. أي حكمين يحققان الأمرين للمال؟ | On préserve un intérêt en le développant et en le défendant. Quelle paire de règles fait les deux pour les biens ? | An interest is protected by building it up and by defending it. Which pair does both for property?"
    answer: "إباحة التجارة وتحريم السرقة | Permettre le commerce, interdire le vol | Allowing trade and banning theft"
    distractors: ["تحريم الغصب وتحريم السرقة | Interdire la spoliation et le vol | Banning seizure and banning theft", "إباحة التجارة وإباحة الإجارة | Permettre le commerce et la location | Allowing trade and allowing rental"]
    hint: "أحتاج إلى حكم ينمي وحكم يحمي. | Il faut une règle qui fait croître et une qui protège. | One rule must grow it and one must guard it."
    explanation: "التجارة حفظ من جانب الوجود، ومنع السرقة حفظ من جانب العدم. | Le commerce produit la richesse, et l’interdit du vol empêche sa perte. | Trade creates wealth, and the ban on theft prevents its loss."
  - difficulty: 5
    prompt: "ظهر مخدر مصنّع لم يرد اسمه في النصوص. كيف يُعرف حكمه؟ | Une drogue de synthèse n’est nommée dans aucun texte. Comment établir son statut ? | A new synthetic drug is named in no text. How is its ruling found?"
    answer: "يُمنع لاشتراكه في علة إفساد العقل | Interdite, car elle altère la raison | Banned, as it impairs the mind"
    distractors: ["يُباح لأن اسمه لم يُذكر في أي نص شرعي | Permise, car aucun texte ne la nomme | Allowed, as no text gives its name", "يُمنع لأن كل جديد ممنوع | Interdite, comme toute nouveauté | Banned, like everything new"]
    hint: "هل يتعلق الحكم بالاسم أم بالأثر؟ | La règle tient-elle au nom ou à l’effet ? | Does a ruling follow the name or the effect?"
    explanation: "يدور الحكم مع علته، وبذلك تستوعب الشريعة المستجدات. | La règle suit sa raison d’être, ce qui permet de traiter les cas nouveaux. | A ruling follows its reason, which lets the law address new cases."
