order: 2
title: "التفاوت بين الشمال والجنوب | Les inégalités Nord-Sud | North-South inequality"
remedial: geography-11-development-and-its-measures
explanation: "ينتظم العالم في مراكز مهيمنة وأطراف متفاوتة الاندماج. ويجسد المجال المتوسطي هذا التفاوت في الدخل والتجارة والسكان، مع روابط قوية بين ضفتيه. | Le monde s’organise en centres dominants et en périphéries inégalement intégrées. La Méditerranée illustre ces écarts de revenus, d’échanges et de population, malgré des liens étroits entre ses rives. | The world is organised into dominant cores and unevenly integrated peripheries. The Mediterranean shows these gaps in income, trade and population, alongside close ties between its shores."
example: "أستراليا في النصف الجنوبي لكنها من «الشمال»: التقسيم اقتصادي. | L’Australie est dans l’hémisphère sud mais appartient au « Nord » : la limite est économique. | Australia is in the southern hemisphere but part of the “North”: the divide is economic."
picture: balance-scale
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الثالوث | La Triade | The Triad", "الأقطاب الثلاثة المهيمنة تقليديا | Les pôles traditionnellement dominants | The traditionally dominant centres", "منه اليابان. | Le Japon en fait partie. | Japan is part of it."]
      - ["القوى الصاعدة | Les puissances émergentes | Emerging powers", "دول كبيرة سريعة التصنيع | De grands pays en industrialisation rapide | Large, fast-industrialising countries", "منها الهند. | L’Inde en fait partie. | India is one."]
      - ["البلدان الأقل نموا | Les pays les moins avancés | Least developed countries", "دول ضعيفة الدخل وشديدة الهشاشة | Des États pauvres et très vulnérables | Low-income, highly vulnerable states", "منها النيجر. | Le Niger en fait partie. | Niger is one."]
      - ["الدول الريعية | Les États rentiers | Rentier states", "دول تعيش من تصدير المحروقات | Des pays vivant des hydrocarbures | Countries living off oil and gas", "منها الكويت. | Le Koweït en fait partie. | Kuwait is one."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["تدهور شروط التبادل | La dégradation des termes de l’échange | Worsening terms of trade", "تراجع أسعار الصادرات أمام الواردات | Les prix de vente reculent face aux prix d’achat | Export prices falling against import prices", "يلزم بيع أكثر لشراء الشيء نفسه. | Il faut vendre plus pour acheter autant. | More must be sold to buy the same."]
      - ["خدمة الدين | Le service de la dette | Debt service", "أداء الأقساط والفوائد | Le paiement du capital et des intérêts | Paying principal and interest", "تذهب إلى الدائنين. | Il va aux créanciers. | It goes to creditors."]
      - ["الفجوة الرقمية | La fracture numérique | The digital divide", "تفاوت الولوج إلى التكنولوجيا | L’accès inégal aux technologies | Unequal access to technology", "تقاس بنسبة المتصلين. | On la mesure au taux de connexion. | It is measured by who is online."]
      - ["تحويلات المهاجرين | Les transferts des migrants | Remittances", "أموال ترسل إلى بلد الأصل | L’argent envoyé au pays d’origine | Money sent to the home country", "تصل إلى الأسر مباشرة. | Ils vont directement aux familles. | They go straight to families."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["الغاز الطبيعي | Le gaz naturel | Natural gas", "توجد حقوله في الصحراء. | Les gisements sont sahariens. | The fields are in the Sahara.", "من الجنوب إلى الشمال | Du sud vers le nord | South to north", "من الشمال إلى الجنوب | Du nord vers le sud | North to south"]
      - ["الاستثمارات الصناعية | Les investissements industriels | Industrial investment", "تبحث الشركات عن كلفة أقل. | Les firmes cherchent des coûts plus bas. | Firms seek lower costs.", "من الشمال إلى الجنوب | Du nord vers le sud | North to south", "من الجنوب إلى الشمال | Du sud vers le nord | South to north"]
      - ["هجرة العمل | Les migrations de travail | Labour migration", "تجذبها الأجور الأعلى. | Les salaires élevés les attirent. | Higher wages attract it.", "من الجنوب إلى الشمال | Du sud vers le nord | South to north", "من الشمال إلى الجنوب | Du nord vers le sud | North to south"]
      - ["السياح | Les touristes | Tourists", "تقصد الأسر الميسورة الشمس. | Des ménages aisés cherchent le soleil. | Well-off households seek the sun.", "من الشمال إلى الجنوب | Du nord vers le sud | North to south", "من الجنوب إلى الشمال | Du sud vers le nord | South to north"]
      - ["الآلات المتطورة | Les machines de pointe | Advanced machinery", "تصنع حيث يتركز البحث. | Elles sont produites là où se fait la recherche. | It is made where research is concentrated.", "من الشمال إلى الجنوب | Du nord vers le sud | North to south", "من الجنوب إلى الشمال | Du sud vers le nord | South to north"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "بلد ضخم يطلق أقمارا ويصدر سيارات، وما يزال فيه فقر واسع. | Un pays géant lance des satellites et exporte des voitures, malgré une forte pauvreté. | A huge country launches satellites and exports cars, yet poverty is widespread.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "القوى الصاعدة | Les puissances émergentes | Emerging powers", "دول كبيرة سريعة التصنيع | De grands pays en industrialisation rapide | Large, fast-industrialising countries", "منها الهند. | L’Inde en fait partie. | India is one.", "البلدان الأقل نموا | Les pays les moins avancés | Least developed countries", "الدول الريعية | Les États rentiers | Rentier states"]
      - [4, "يعيش معظم سكان بلد من زراعة معاشية وبلا كهرباء. | La plupart des habitants vivent de cultures vivrières, sans électricité. | Most people live by subsistence farming, without electricity.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "البلدان الأقل نموا | Les pays les moins avancés | Least developed countries", "دول ضعيفة الدخل وشديدة الهشاشة | Des États pauvres et très vulnérables | Low-income, highly vulnerable states", "منها النيجر. | Le Niger en fait partie. | Niger is one.", "الدول الريعية | Les États rentiers | Rentier states", "الثالوث | La Triade | The Triad"]
      - [4, "كان الجرار يساوي 5 أطنان من البُن، وصار يساوي 12. | Un tracteur valait 5 tonnes de café ; il en vaut aujourd’hui 12. | A tractor once cost 5 tonnes of coffee; now it costs 12.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "تدهور شروط التبادل | La dégradation des termes de l’échange | Worsening terms of trade", "تراجع أسعار الصادرات أمام الواردات | Les prix de vente reculent face aux prix d’achat | Export prices falling against import prices", "يلزم بيع أكثر لشراء الشيء نفسه. | Il faut vendre plus pour acheter autant. | More must be sold to buy the same.", "خدمة الدين | Le service de la dette | Debt service", "الفجوة الرقمية | La fracture numérique | The digital divide"]
      - [4, "تدفع دولة للأبناك أكثر مما تنفق على الصحة. | Un État verse plus aux banques qu’à ses hôpitaux. | A state pays banks more than it spends on health.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "خدمة الدين | Le service de la dette | Debt service", "أداء الأقساط والفوائد | Le paiement du capital et des intérêts | Paying principal and interest", "تذهب إلى الدائنين. | Il va aux créanciers. | It goes to creditors.", "الفجوة الرقمية | La fracture numérique | The digital divide", "تحويلات المهاجرين | Les transferts des migrants | Remittances"]
      - [4, "يمول عامل في ميلانو دراسة أخته ببني ملال. | Un ouvrier de Milan paie les études de sa sœur à Béni Mellal. | A worker in Milan pays for his sister’s studies in Beni Mellal.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "تحويلات المهاجرين | Les transferts des migrants | Remittances", "أموال ترسل إلى بلد الأصل | L’argent envoyé au pays d’origine | Money sent to the home country", "تصل إلى الأسر مباشرة. | Ils vont directement aux familles. | They go straight to families.", "تدهور شروط التبادل | La dégradation des termes de l’échange | Worsening terms of trade", "خدمة الدين | Le service de la dette | Debt service"]
      - [5, "يتابع تلاميذ بلد دروسا عن بعد، ولا شبكة لتلاميذ بلد آخر. | Ici, les élèves étudient en ligne ; là, ils n’ont aucun réseau. | Pupils in one country study online; in another they have no network.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الفجوة الرقمية | La fracture numérique | The digital divide", "تفاوت الولوج إلى التكنولوجيا | L’accès inégal aux technologies | Unequal access to technology", "تقاس بنسبة المتصلين. | On la mesure au taux de connexion. | It is measured by who is online.", "تحويلات المهاجرين | Les transferts des migrants | Remittances", "تدهور شروط التبادل | La dégradation des termes de l’échange | Worsening terms of trade"]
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
    prompt: "ما الاتجاه الغالب لهذا التدفق في المتوسط؟\n{statement} | Quel est le sens dominant de ce flux en Méditerranée ?\n{statement} | Which way does this mostly flow in the Mediterranean?\n{statement}"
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
    prompt: "هذه بنية الأعمار في بلدين افتراضيين. أي تحد يواجه البلد B أكثر من A؟ | Voici la structure par âge de deux pays fictifs. Quel défi concerne B plus que A ? | These are the age structures of two imaginary countries. Which challenge does B face more than A?"
    answer: "إحداث مدارس ومناصب | Créer des écoles et des emplois | Creating schools and jobs"
    distractors: ["تمويل معاشات كثيرة | Financer de nombreuses retraites | Funding many pensions", "تعويض نقص الشباب | Compenser le manque de jeunes | Making up for too few youths"]
    hint: "أقارن بنية الأعمار (%). | Compare les structures par âge (%). | Compare the age structures (%)."
    explanation: "ثلث سكان B أطفال سيدرسون ثم يبحثون عن عمل. | Un tiers des habitants de B sont des enfants à former puis à employer. | A third of B’s people are children who will need schooling, then work."
    picture: {"type": "table", "rows": [["البلد | Pays | Country", "$0-14$", "$65+$"], ["A", "13 %", "24 %"], ["B", "33 %", "5 %"]]}
  - difficulty: 5
    prompt: "كيف يزيد بلد منتج للكاكاو حصته من القيمة؟ | Comment un producteur de cacao peut-il capter plus de valeur ? | How can a cocoa-growing country capture more value?"
    answer: "بتحويله محليا | En le transformant sur place | By processing it at home"
    distractors: ["بتصديره خاما فقط | En l’exportant uniquement brut | By exporting it only raw", "باستيراد الشوكولاتة | En important du chocolat | By importing chocolate"]
    hint: "أقارن ثمن الحبوب بثمن لوح الشوكولاتة. | Compare le prix des fèves et de la tablette. | Compare the price of beans and a bar."
    explanation: "تتكون معظم القيمة في التصنيع والتسويق. | L’essentiel de la valeur naît de l’industrie et de la vente. | Most value is created in manufacturing and marketing."
  - difficulty: 5
    prompt: "كيف قد يضر الدعم الفلاحي في الشمال بمزارعي الجنوب؟ | Comment les subventions agricoles du Nord peuvent-elles nuire au Sud ? | How can Northern farm subsidies hurt Southern farmers?"
    answer: "يخفض الأسعار العالمية | Elles tirent les cours vers le bas | They push world prices down"
    distractors: ["يقلص إنتاج الشمال | Elles réduisent la production du Nord | They cut Northern output", "يرفع أجور الجنوب | Elles augmentent les salaires du Sud | They raise Southern wages"]
    hint: "يستطيع المدعوم البيع بأقل من الكلفة. | Un producteur aidé peut vendre à perte. | A subsidised producer can sell below cost."
    explanation: "يصعب على غير المدعوم منافسة تلك الأسعار. | Un paysan sans aide peine à suivre ces prix. | Unsubsidised farmers struggle to match those prices."
  - difficulty: 5
    prompt: "ما المثال على التعاون جنوب جنوب؟ | Quel exemple relève de la coopération Sud-Sud ? | Which is an example of South-South cooperation?"
    answer: "المغرب يكوّن مهندسين سنغاليين | Le Maroc forme des ingénieurs sénégalais | Morocco trains Senegalese engineers"
    distractors: ["ألمانيا تمول محطة مغربية | L’Allemagne finance une centrale marocaine | Germany funds a Moroccan power plant", "اليابان تجهز ميناء في كينيا | Le Japon équipe un port du Kenya | Japan equips a port in Kenya"]
    hint: "أصنف طرفي كل اتفاق. | Classe les deux partenaires. | Classify both partners."
    explanation: "الطرفان معا من البلدان النامية. | Les deux partenaires sont des pays en développement. | Both partners are developing countries."
  - difficulty: 5
    prompt: "لماذا تطالب أفقر البلدان بتمويل مناخي؟ | Pourquoi les pays les plus pauvres demandent-ils une aide climatique ? | Why do the poorest countries ask for climate finance?"
    answer: "انبعاثاتها قليلة وأضرارها كبيرة | Ils émettent peu et subissent beaucoup | They emit little and suffer much"
    distractors: ["انبعاثاتها التاريخية هي الأكبر | Ils ont le plus émis dans l’histoire | They emitted the most in history", "الاحترار لا يمس الشمال | Le réchauffement épargne le Nord | Warming does not affect the North"]
    hint: "أقارن المسؤولية بالهشاشة. | Compare responsabilité et vulnérabilité. | Compare responsibility and vulnerability."
    explanation: "تتحمل آثار احترار لم تسهم فيه إلا قليلا. | Ils subissent un réchauffement auquel ils ont peu contribué. | They bear warming they did little to cause."
  - difficulty: 5
    prompt: "أي مثال يبين أن الانتماء إلى «الجنوب» قد يتغير؟ | Quel exemple montre qu’un pays peut sortir du « Sud » ? | Which example shows a country can leave the “South”?"
    answer: "كوريا الجنوبية | La Corée du Sud | South Korea"
    distractors: ["المملكة المتحدة | Le Royaume-Uni | The United Kingdom", "جنوب السودان | Le Soudan du Sud | South Sudan"]
    hint: "أبحث عن بلد كان فقيرا سنة 1960م وصار غنيا. | Cherche un pays pauvre en 1960 et riche aujourd’hui. | Find a country that was poor in 1960 and is rich now."
    explanation: "نقلها التعليم والصناعة التصديرية إلى مصاف الدول المتقدمة. | L’éducation et l’industrie exportatrice en ont fait un pays développé. | Education and export industry made it a developed country."
  - difficulty: 5
    prompt: "دخل الفرد 42 000 دولار في بلد و3500 في آخر. كم مرة يساوي الأول الثاني؟ | Le revenu par habitant est de 42 000 dollars ici, de 3 500 là. Quel est le rapport du premier au second ? | Income per head is 42,000 dollars in one country and 3,500 in another. How many times as large is the first?"
    number: 12
    hint: "المطلوب نسبة لا فرق. | On cherche un quotient, pas une différence. | Find a ratio, not a difference."
    explanation: "$42 000 ÷ 3500 = 12$"
