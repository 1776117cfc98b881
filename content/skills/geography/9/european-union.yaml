order: 2
title: "الاتحاد الأوروبي | L’Union européenne | The European Union"
explanation: "بدأ البناء الأوروبي بست دول، وصار قوة تجارية كبرى بسوق موحدة ومؤسسات مشتركة. ويواجه الاتحاد شيخوخة السكان والفوارق بين الجهات. | Née à six, l’Union est devenue une grande puissance commerciale, dotée d’un marché unique et d’institutions communes. Elle fait face au vieillissement et aux écarts régionaux. | Starting with six states, the Union became a major trading power with a single market and shared institutions. It faces ageing and regional gaps."
example: "تنقل شاحنة سلعا من إسبانيا إلى ألمانيا دون رسوم جمركية بفضل السوق الموحدة. | Un camion va d’Espagne en Allemagne sans droits de douane grâce au marché unique. | A lorry goes from Spain to Germany duty-free thanks to the single market."
picture: handshake
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["المفوضية الأوروبية | La Commission | The Commission", "هيئة تقترح القوانين وتتابع تطبيقها | L’institution qui propose les lois et suit leur application | The body that proposes and enforces laws", "هي الجهاز التنفيذي. | C’est l’exécutif. | It is the executive."]
      - ["البرلمان الأوروبي | Le Parlement | The Parliament", "هيئة ينتخبها المواطنون مباشرة | L’institution élue par les citoyens | The body elected by citizens", "مقره ستراسبورغ. | Il siège à Strasbourg. | It sits in Strasbourg."]
      - ["البنك المركزي الأوروبي | La Banque centrale | The Central Bank", "هيئة تدير العملة الموحدة | L’institution qui gère la monnaie unique | The body that runs the single currency", "مقره فرانكفورت. | Elle siège à Francfort. | It is based in Frankfurt."]
      - ["محكمة العدل | La Cour de justice | The Court of Justice", "هيئة تفصل في نزاعات قانون الاتحاد | L’institution qui tranche les litiges européens | The body that settles disputes over EU law", "تتألف من قضاة. | Des juges la composent. | It is made up of judges."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["فضاء شنغن | L’espace Schengen | The Schengen area", "مجال للسفر دون مراقبة حدودية داخلية | Une zone de voyage sans contrôles internes | A travel zone without internal checks", "يهم الأشخاص. | Il concerne les personnes. | It concerns people."]
      - ["منطقة الأورو | La zone euro | The eurozone", "دول تتقاسم عملة واحدة | Les États qui partagent une monnaie | The states that share one currency", "تغني عن الصرف. | Le change y est inutile. | No money needs changing."]
      - ["السياسة الفلاحية المشتركة | La PAC | The CAP", "دعم أوروبي للمزارعين | Le soutien européen aux agriculteurs | European support for farmers", "هدفها ضمان الغذاء. | Elle vise à garantir l’alimentation. | It aims to secure food."]
      - ["سياسة التماسك | La politique de cohésion | Cohesion policy", "تمويل الجهات الأقل نموا | L’aide aux régions moins développées | Funding for less developed regions", "تقلص الفوارق. | Elle réduit les écarts. | It narrows gaps."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يصوت نواب من مختلف الدول على الميزانية. | Des députés de tous les États votent le budget. | Members from every state vote on the budget.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "البرلمان الأوروبي | Le Parlement | The Parliament", "هيئة ينتخبها المواطنون مباشرة | L’institution élue par les citoyens | The body elected by citizens", "مقره ستراسبورغ. | Il siège à Strasbourg. | It sits in Strasbourg.", "البنك المركزي الأوروبي | La Banque centrale | The Central Bank", "محكمة العدل | La Cour de justice | The Court of Justice"]
      - [4, "يُرفع سعر الفائدة لكبح الغلاء. | Les taux d’intérêt sont relevés contre l’inflation. | Interest rates are raised to curb inflation.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "البنك المركزي الأوروبي | La Banque centrale | The Central Bank", "هيئة تدير العملة الموحدة | L’institution qui gère la monnaie unique | The body that runs the single currency", "مقره فرانكفورت. | Elle siège à Francfort. | It is based in Frankfurt.", "محكمة العدل | La Cour de justice | The Court of Justice", "المفوضية الأوروبية | La Commission | The Commission"]
      - [4, "تعبر طالبة من فرنسا إلى بلجيكا دون فحص جوازها. | Une étudiante passe de France en Belgique sans montrer de passeport. | A student goes from France to Belgium with no passport check.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "فضاء شنغن | L’espace Schengen | The Schengen area", "مجال للسفر دون مراقبة حدودية داخلية | Une zone de voyage sans contrôles internes | A travel zone without internal checks", "يهم الأشخاص. | Il concerne les personnes. | It concerns people.", "منطقة الأورو | La zone euro | The eurozone", "السياسة الفلاحية المشتركة | La PAC | The CAP"]
      - [4, "يدفع سائح بالأوراق نفسها في لشبونة وروما. | Un touriste paie avec les mêmes billets à Lisbonne et à Rome. | A tourist pays with the same notes in Lisbon and Rome.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "منطقة الأورو | La zone euro | The eurozone", "دول تتقاسم عملة واحدة | Les États qui partagent une monnaie | The states that share one currency", "تغني عن الصرف. | Le change y est inutile. | No money needs changing.", "السياسة الفلاحية المشتركة | La PAC | The CAP", "سياسة التماسك | La politique de cohésion | Cohesion policy"]
      - [4, "يتلقى منتج قمح منحة عن كل هكتار. | Un céréalier reçoit une aide par hectare. | A wheat grower gets a payment per hectare.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "السياسة الفلاحية المشتركة | La PAC | The CAP", "دعم أوروبي للمزارعين | Le soutien européen aux agriculteurs | European support for farmers", "هدفها ضمان الغذاء. | Elle vise à garantir l’alimentation. | It aims to secure food.", "سياسة التماسك | La politique de cohésion | Cohesion policy", "فضاء شنغن | L’espace Schengen | The Schengen area"]
      - [5, "يمول الاتحاد طريقا سيارا في إقليم فقير برومانيا. | L’Union finance une autoroute dans une région pauvre de Roumanie. | The Union funds a motorway in a poor part of Romania.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "سياسة التماسك | La politique de cohésion | Cohesion policy", "تمويل الجهات الأقل نموا | L’aide aux régions moins développées | Funding for less developed regions", "تقلص الفوارق. | Elle réduit les écarts. | It narrows gaps.", "فضاء شنغن | L’espace Schengen | The Schengen area", "منطقة الأورو | La zone euro | The eurozone"]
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
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1951؟ | Quel événement date de 1951 ? | Which event dates from 1951?"
    answer: "معاهدة الفحم والصلب | Traité charbon-acier | Coal and steel treaty"
    distractors: ["معاهدة ماستريخت | Traité de Maastricht | Maastricht Treaty", "خروج المملكة المتحدة | Départ du Royaume-Uni | United Kingdom leaves"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1992: معاهدة ماستريخت | Ce repère permet d’écarter un événement.\n1992 : Traité de Maastricht | This date rules out one event.\n1992: Maastricht Treaty"
    explanation: "1951: معاهدة الفحم والصلب\n1992: معاهدة ماستريخت\n2020: خروج المملكة المتحدة | 1951 : Traité charbon-acier\n1992 : Traité de Maastricht\n2020 : Départ du Royaume-Uni | 1951: Coal and steel treaty\n1992: Maastricht Treaty\n2020: United Kingdom leaves"
    picture: {"type": "timeline", "events": [[1951, "?"], [1992, "…"], [2020, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 2002؟ | Quel événement date de 2002 ? | Which event dates from 2002?"
    answer: "تداول أوراق الأورو | Arrivée des billets en euros | Euro notes introduced"
    distractors: ["معاهدة روما | Traité de Rome | Treaty of Rome", "خروج المملكة المتحدة | Départ du Royaume-Uni | United Kingdom leaves"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1957: معاهدة روما | Ce repère permet d’écarter un événement.\n1957 : Traité de Rome | This date rules out one event.\n1957: Treaty of Rome"
    explanation: "1957: معاهدة روما\n2002: تداول أوراق الأورو\n2020: خروج المملكة المتحدة | 1957 : Traité de Rome\n2002 : Arrivée des billets en euros\n2020 : Départ du Royaume-Uni | 1957: Treaty of Rome\n2002: Euro notes introduced\n2020: United Kingdom leaves"
    picture: {"type": "timeline", "events": [[1957, "…"], [2002, "?"], [2020, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1992؟ | Quel événement date de 1992 ? | Which event dates from 1992?"
    answer: "معاهدة ماستريخت | Traité de Maastricht | Maastricht Treaty"
    distractors: ["معاهدة روما | Traité de Rome | Treaty of Rome", "تداول أوراق الأورو | Arrivée des billets en euros | Euro notes introduced"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1957: معاهدة روما | Ce repère permet d’écarter un événement.\n1957 : Traité de Rome | This date rules out one event.\n1957: Treaty of Rome"
    explanation: "1957: معاهدة روما\n1992: معاهدة ماستريخت\n2002: تداول أوراق الأورو | 1957 : Traité de Rome\n1992 : Traité de Maastricht\n2002 : Arrivée des billets en euros | 1957: Treaty of Rome\n1992: Maastricht Treaty\n2002: Euro notes introduced"
    picture: {"type": "timeline", "events": [[1957, "…"], [1992, "?"], [2002, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معاهدة الفحم والصلب | Traité charbon-acier | Coal and steel treaty", "معاهدة روما | Traité de Rome | Treaty of Rome", "خروج المملكة المتحدة | Départ du Royaume-Uni | United Kingdom leaves"]
    hint: "أستعين بهذا التاريخ:\n1957: معاهدة روما | Aide-toi de ce repère.\n1957 : Traité de Rome | Use this date as a guide.\n1957: Treaty of Rome"
    explanation: "1951: معاهدة الفحم والصلب\n1957: معاهدة روما\n2020: خروج المملكة المتحدة | 1951 : Traité charbon-acier\n1957 : Traité de Rome\n2020 : Départ du Royaume-Uni | 1951: Coal and steel treaty\n1957: Treaty of Rome\n2020: United Kingdom leaves"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معاهدة الفحم والصلب | Traité charbon-acier | Coal and steel treaty", "معاهدة ماستريخت | Traité de Maastricht | Maastricht Treaty", "تداول أوراق الأورو | Arrivée des billets en euros | Euro notes introduced"]
    hint: "أستعين بهذا التاريخ:\n1992: معاهدة ماستريخت | Aide-toi de ce repère.\n1992 : Traité de Maastricht | Use this date as a guide.\n1992: Maastricht Treaty"
    explanation: "1951: معاهدة الفحم والصلب\n1992: معاهدة ماستريخت\n2002: تداول أوراق الأورو | 1951 : Traité charbon-acier\n1992 : Traité de Maastricht\n2002 : Arrivée des billets en euros | 1951: Coal and steel treaty\n1992: Maastricht Treaty\n2002: Euro notes introduced"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معاهدة الفحم والصلب | Traité charbon-acier | Coal and steel treaty", "معاهدة روما | Traité de Rome | Treaty of Rome", "معاهدة ماستريخت | Traité de Maastricht | Maastricht Treaty", "تداول أوراق الأورو | Arrivée des billets en euros | Euro notes introduced"]
    hint: "أستعين بهذا التاريخ:\n1957: معاهدة روما | Aide-toi de ce repère.\n1957 : Traité de Rome | Use this date as a guide.\n1957: Treaty of Rome"
    explanation: "1951: معاهدة الفحم والصلب\n1957: معاهدة روما\n1992: معاهدة ماستريخت\n2002: تداول أوراق الأورو | 1951 : Traité charbon-acier\n1957 : Traité de Rome\n1992 : Traité de Maastricht\n2002 : Arrivée des billets en euros | 1951: Coal and steel treaty\n1957: Treaty of Rome\n1992: Maastricht Treaty\n2002: Euro notes introduced"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معاهدة روما | Traité de Rome | Treaty of Rome", "معاهدة ماستريخت | Traité de Maastricht | Maastricht Treaty", "تداول أوراق الأورو | Arrivée des billets en euros | Euro notes introduced", "خروج المملكة المتحدة | Départ du Royaume-Uni | United Kingdom leaves"]
    hint: "أستعين بهذا التاريخ:\n1992: معاهدة ماستريخت | Aide-toi de ce repère.\n1992 : Traité de Maastricht | Use this date as a guide.\n1992: Maastricht Treaty"
    explanation: "1957: معاهدة روما\n1992: معاهدة ماستريخت\n2002: تداول أوراق الأورو\n2020: خروج المملكة المتحدة | 1957 : Traité de Rome\n1992 : Traité de Maastricht\n2002 : Arrivée des billets en euros\n2020 : Départ du Royaume-Uni | 1957: Treaty of Rome\n1992: Maastricht Treaty\n2002: Euro notes introduced\n2020: United Kingdom leaves"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا بدأ التعاون الأوروبي بالفحم والصلب؟ | Pourquoi la construction européenne commence-t-elle par le charbon et l’acier ? | Why did European cooperation start with coal and steel?"
    answer: "لمنع حرب جديدة | Pour empêcher une nouvelle guerre | To prevent another war"
    distractors: ["لمحاربة الاحترار | Pour lutter contre le réchauffement | To fight global warming", "لمنافسة الصين | Pour concurrencer la Chine | To compete with China"]
    hint: "بهما يصنع السلاح. | Ils servent à fabriquer les armes. | Weapons are made with them."
    explanation: "ربط التدبير المشترك مصالح فرنسا وألمانيا. | Leur gestion commune lie la France et l’Allemagne. | Joint management tied France and Germany together."
  - difficulty: 5
    prompt: "تصنع أجزاء إيرباص في عدة دول وتجمع في تولوز. علام يدل ذلك؟ | Les pièces d’Airbus viennent de plusieurs pays et sont assemblées à Toulouse. Qu’illustre ce cas ? | Airbus parts come from several countries and are assembled in Toulouse. What does this show?"
    answer: "الاندماج الصناعي | L’intégration industrielle | Industrial integration"
    distractors: ["اكتفاء كل دولة بذاتها | L’autosuffisance de chaque État | Each state’s self-sufficiency", "ارتفاع الرسوم الداخلية | Des douanes internes élevées | High internal duties"]
    hint: "هل تصنع دولة الطائرة وحدها؟ | Un seul pays fait-il l’avion ? | Does one country make the plane?"
    explanation: "تتقاسم الدول المهارات والكلفة. | Les pays partagent compétences et coûts. | The countries share skills and costs."
  - difficulty: 5
    prompt: "ما أثر انخفاض الولادات وطول العمر؟ | Quel est l’effet d’une faible natalité et d’une vie plus longue ? | What follows from fewer births and longer lives?"
    answer: "صعوبة تمويل التقاعد | Des retraites plus dures à financer | Pensions are harder to fund"
    distractors: ["اكتظاظ المدارس الابتدائية | Des écoles primaires surchargées | Primary schools overflow", "تراجع نفقات الصحة | Des dépenses de santé en baisse | Health spending falls"]
    hint: "أقارن النشيطين بالمسنين. | Compare actifs et personnes âgées. | Compare workers and older people."
    explanation: "يقل عدد المساهمين عن كل متقاعد. | Il y a moins de cotisants par retraité. | There are fewer contributors per pensioner."
  - difficulty: 5
    prompt: "ما نقطة ضعف الاقتصاد الأوروبي؟ | Quelle est une faiblesse de l’économie européenne ? | What is a weakness of Europe’s economy?"
    answer: "استيراد معظم النفط والغاز | Importer l’essentiel des hydrocarbures | Importing most oil and gas"
    distractors: ["قلة الموانئ والطرق | Manquer de ports et de routes | Having few ports and roads", "ضعف تكوين العمال | Avoir des actifs peu formés | Having poorly trained workers"]
    hint: "أفكر في باطن الأرض. | Pense au sous-sol. | Think of what lies underground."
    explanation: "تجعله التبعية الطاقية عرضة لتقلب الأسعار. | La dépendance énergétique l’expose aux variations des prix. | Energy dependence exposes it to price swings."
  - difficulty: 5
    prompt: "ماذا تكسب شركة إسبانية تبيع في ألمانيا من الأورو؟ | Qu’apporte l’euro à une firme espagnole qui vend en Allemagne ? | How does the euro help a Spanish firm selling in Germany?"
    answer: "تتجنب تكاليف الصرف | Elle évite les frais de change | It avoids exchange costs"
    distractors: ["تعفى من كل الضرائب | Elle ne paie plus d’impôts | It pays no more taxes", "تتخلص من المنافسين | Elle n’a plus de concurrents | It has no more rivals"]
    hint: "بأي عملة يدفع زبونها؟ | Dans quelle monnaie paie son client ? | Which currency does its customer use?"
    explanation: "تزيل العملة الواحدة عمولات التحويل وتقلب سعر الصرف. | Une seule monnaie supprime commissions et risque de change. | One currency removes conversion fees and exchange-rate risk."
