order: 2
title: "الملك والبرلمان والحكومة | Le Roi, le Parlement et le gouvernement | The King, Parliament and government"
explanation: "الملك رئيس الدولة، ويعين رئيس الحكومة من الحزب المتصدر لانتخابات مجلس النواب. يصوت البرلمان بمجلسيه على القوانين ويراقب الحكومة التي تنفذها. | Le Roi, chef de l’État, nomme le chef du gouvernement dans le parti arrivé en tête aux législatives. Le Parlement, formé de deux chambres, vote les lois et contrôle le gouvernement, qui les applique. | The King, as head of state, appoints the head of government from the party that comes first in legislative elections. The two-chamber Parliament passes laws and oversees the government, which applies them."
example: "تعد الحكومة مشروع الميزانية، ويصوت عليه البرلمان، ثم تنفذه الوزارات. | Le gouvernement prépare le budget, le Parlement le vote, les ministères l’exécutent. | The government drafts the budget, Parliament votes on it, and ministries carry it out."
picture: classical-building
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["مجلس النواب | La Chambre des représentants | The House of Representatives", "غرفة تنتخب بالاقتراع المباشر | L’assemblée élue au suffrage direct | The directly elected chamber", "ولايته خمس سنوات. | Son mandat dure cinq ans. | Its term is five years."]
      - ["مجلس المستشارين | La Chambre des conseillers | The House of Councillors", "غرفة تنتخب بالاقتراع غير المباشر | L’assemblée élue au suffrage indirect | The indirectly elected chamber", "ولايته ست سنوات. | Son mandat dure six ans. | Its term is six years."]
      - ["مجلس الحكومة | Le Conseil de gouvernement | The Government Council", "اجتماع الوزراء المعتاد لتدبير السياسات | La réunion ordinaire des ministres | The ministers’ regular meeting", "ينتمي إلى السلطة التنفيذية. | Il relève de l’exécutif. | It is part of the executive."]
      - ["المحكمة الدستورية | La Cour constitutionnelle | The Constitutional Court", "هيئة تراقب مطابقة القوانين للنص الأسمى | L’organe qui vérifie la conformité des lois | The body that checks whether laws are valid", "تتألف من 12 عضوا. | Elle compte 12 membres. | It has 12 members."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["مشروع القانون | Le projet de loi | A government bill", "نص تشريعي تقدمه الحكومة | Un texte déposé par le gouvernement | A draft law put forward by ministers", "يُعَدّ في وزارة. | Un ministère le prépare. | A ministry prepares it."]
      - ["مقترح القانون | La proposition de loi | A member’s bill", "نص تشريعي يقدمه برلمانيون | Un texte déposé par des parlementaires | A draft law put forward by legislators", "مصدره المنتخبون. | Elle vient des élus. | It comes from elected representatives."]
      - ["ملتمس الرقابة | La motion de censure | A censure motion", "تصويت لإسقاط الحكومة | Un vote pour renverser le gouvernement | A vote to bring down the government", "يؤدي قبوله إلى استقالة جماعية. | Son adoption entraîne une démission collective. | If passed, all ministers resign."]
      - ["لجنة تقصي الحقائق | La commission d’enquête | A committee of inquiry", "برلمانيون يجمعون معلومات عن قضية | Des élus chargés d’éclaircir une affaire | Legislators who investigate a matter", "تنتهي بتقرير. | Elle se conclut par un rapport. | It ends with a report."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["التصويت على قانون المالية | Voter la loi de finances | Voting on the budget law", "يوافق ممثلو الأمة على الضرائب. | Les élus de la nation consentent à l’impôt. | The nation’s representatives approve taxes.", "البرلمان | Au Parlement | Parliament’s", "الحكومة | Au gouvernement | The government’s", "المحاكم | Aux tribunaux | The courts’"]
      - ["تسيير الإدارات العمومية | Diriger les administrations | Running public departments", "هذا عمل تنفيذي. | C’est une tâche exécutive. | This is executive work.", "الحكومة | Au gouvernement | The government’s", "البرلمان | Au Parlement | Parliament’s", "المحاكم | Aux tribunaux | The courts’"]
      - ["الفصل في نزاع حول إرث | Trancher un litige d’héritage | Settling an inheritance dispute", "يلزم حكم يصدره قاض. | Il faut un jugement. | It takes a judge’s ruling.", "المحاكم | Aux tribunaux | The courts’", "البرلمان | Au Parlement | Parliament’s", "الحكومة | Au gouvernement | The government’s"]
      - ["إصدار مراسيم التطبيق | Prendre les décrets d’application | Issuing implementing decrees", "يوقعها الوزراء المعنيون بالعطف. | Les ministres concernés les contresignent. | The ministers concerned countersign them.", "الحكومة | Au gouvernement | The government’s", "البرلمان | Au Parlement | Parliament’s", "المحاكم | Aux tribunaux | The courts’"]
      - ["طرح الأسئلة الشفوية على الوزراء | Poser des questions orales aux ministres | Putting oral questions to ministers", "وسيلة رقابة بيد المنتخبين. | C’est un moyen de contrôle des élus. | It is an oversight tool of elected members.", "البرلمان | Au Parlement | Parliament’s", "الحكومة | Au gouvernement | The government’s", "المحاكم | Aux tribunaux | The courts’"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يختار المواطنون بأنفسهم 395 ممثلا. | Les citoyens choisissent eux-mêmes 395 élus. | Citizens themselves choose 395 members.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "مجلس النواب | La Chambre des représentants | The House of Representatives", "غرفة تنتخب بالاقتراع المباشر | L’assemblée élue au suffrage direct | The directly elected chamber", "ولايته خمس سنوات. | Son mandat dure cinq ans. | Its term is five years.", "مجلس المستشارين | La Chambre des conseillers | The House of Councillors", "مجلس الحكومة | Le Conseil de gouvernement | The Government Council"]
      - [4, "يختار منتخبو الجماعات والمهنيين والأجراء ممثليهم في البرلمان. | Élus locaux, professionnels et délégués des salariés désignent des parlementaires. | Local, professional and staff delegates choose members of Parliament.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "مجلس المستشارين | La Chambre des conseillers | The House of Councillors", "غرفة تنتخب بالاقتراع غير المباشر | L’assemblée élue au suffrage indirect | The indirectly elected chamber", "ولايته ست سنوات. | Son mandat dure six ans. | Its term is six years.", "مجلس الحكومة | Le Conseil de gouvernement | The Government Council", "مجلس النواب | La Chambre des représentants | The House of Representatives"]
      - [4, "يعرض وزير النقل نصا جديدا عن السلامة الطرقية. | Le ministre des Transports présente un texte sur la sécurité routière. | The transport minister presents a draft road-safety law.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "مشروع القانون | Le projet de loi | A government bill", "نص تشريعي تقدمه الحكومة | Un texte déposé par le gouvernement | A draft law put forward by ministers", "يُعَدّ في وزارة. | Un ministère le prépare. | A ministry prepares it.", "مقترح القانون | La proposition de loi | A member’s bill", "ملتمس الرقابة | La motion de censure | A censure motion"]
      - [4, "تودع نائبة نصا أعدته لحماية الواحات. | Une députée dépose son propre texte sur les oasis. | A legislator files her own draft law on protecting oases.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "مقترح القانون | La proposition de loi | A member’s bill", "نص تشريعي يقدمه برلمانيون | Un texte déposé par des parlementaires | A draft law put forward by legislators", "مصدره المنتخبون. | Elle vient des élus. | It comes from elected representatives.", "ملتمس الرقابة | La motion de censure | A censure motion", "لجنة تقصي الحقائق | La commission d’enquête | A committee of inquiry"]
      - [4, "يستمع نواب إلى شهود لفهم تعثر برنامج عمومي. | Des députés entendent des témoins sur l’échec d’un programme. | Legislators hear witnesses on a programme’s failure.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "لجنة تقصي الحقائق | La commission d’enquête | A committee of inquiry", "برلمانيون يجمعون معلومات عن قضية | Des élus chargés d’éclaircir une affaire | Legislators who investigate a matter", "تنتهي بتقرير. | Elle se conclut par un rapport. | It ends with a report.", "مشروع القانون | Le projet de loi | A government bill", "مقترح القانون | La proposition de loi | A member’s bill"]
      - [5, "يطلب نواب فحص قانون مصادق عليه لأنهم يرونه ماسا بحق أساسي. | Des députés contestent une loi votée, qu’ils jugent contraire à un droit fondamental. | Legislators challenge a passed law as breaching a basic right.", "أي جهة تفصل في الأمر؟ | Quelle instance doit trancher ? | Which body must rule on it?", "المحكمة الدستورية | La Cour constitutionnelle | The Constitutional Court", "هيئة تراقب مطابقة القوانين للنص الأسمى | L’organe qui vérifie la conformité des lois | The body that checks whether laws are valid", "تتألف من 12 عضوا. | Elle compte 12 membres. | It has 12 members.", "مجلس النواب | La Chambre des représentants | The House of Representatives", "مجلس المستشارين | La Chambre des conseillers | The House of Councillors"]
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
    prompt: "من يختص بهذه المهمة؟\n{statement} | À qui revient cette tâche ?\n{statement} | Whose task is this?\n{statement}"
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
    prompt: "من أي حزب يعين الملك رئيس الحكومة؟ | Dans quel parti le Roi nomme-t-il le chef du gouvernement ? | From which party does the King appoint the head of government?"
    answer: "الأول في انتخابات النواب | Le premier aux législatives | The winner of legislative elections"
    distractors: ["الأول في الانتخابات الجماعية | Le premier aux communales | The winner of local elections", "الأكثر عددا من المنخرطين | Celui qui a le plus d’adhérents | The one with the most members"]
    hint: "أي مجلس ينصب الحكومة؟ | Quelle chambre investit le gouvernement ? | Which chamber confirms the government?"
    explanation: "يربط الفصل 47 التعيين بنتائج انتخابات مجلس النواب. | L’article 47 lie ce choix à l’élection de la Chambre des représentants. | Article 47 ties the choice to the House of Representatives election."
  - difficulty: 5
    prompt: "في مجلس افتراضي من 100 مقعد، أي تحالف يملك الأغلبية المطلقة؟ | Dans cette assemblée fictive de 100 sièges, quelle alliance a la majorité absolue ? | In this imaginary 100-seat chamber, which alliance has an absolute majority?"
    answer: "$A + C$"
    distractors: ["$B + C$", "$A + D$"]
    hint: "يلزم أكثر من النصف. | Il faut plus de la moitié. | More than half is needed."
    explanation: "$38 + 22 = 60$، أما 50 مقعدا فلا تكفي. | $38 + 22 = 60$, alors que 50 sièges ne suffisent pas. | $38 + 22 = 60$, while 50 seats are not enough."
    picture: {"type": "table", "rows": [["الحزب | Parti | Party", "المقاعد | Sièges | Seats"], ["A", "38"], ["B", "28"], ["C", "22"], ["D", "12"]]}
  - difficulty: 5
    prompt: "ما دور المعارضة البرلمانية؟ | Quel est le rôle de l’opposition ? | What is the opposition’s role?"
    answer: "المراقبة واقتراح البدائل | Contrôler et proposer autre chose | To scrutinise and offer alternatives"
    distractors: ["تسيير نصف الوزارات | Diriger la moitié des ministères | To run half of the ministries", "إلغاء الأحكام القضائية | Annuler les décisions de justice | To overturn court judgments"]
    hint: "هي خارج الحكومة وداخل البرلمان. | Elle est au Parlement, pas au gouvernement. | It is in Parliament but not in government."
    explanation: "يضمن لها الدستور حقوقا في التشريع والرقابة. | La Constitution lui garantit des droits de contrôle et d’initiative. | The Constitution guarantees it rights to oversee and propose."
  - difficulty: 5
    prompt: "لماذا تحتاج الحكومة إلى أغلبية في مجلس النواب؟ | Pourquoi le gouvernement a-t-il besoin d’une majorité ? | Why does the government need a majority?"
    answer: "لنيل الثقة وتمرير القوانين | Pour être investi et faire voter ses lois | To win confidence and pass laws"
    distractors: ["لتعيين النواب الجدد | Pour nommer les nouveaux députés | To appoint the new legislators", "لإصدار الأحكام في القضايا | Pour juger les affaires importantes | To give verdicts in major cases"]
    hint: "من يصوت على برنامجها؟ | Qui vote son programme ? | Who votes on its programme?"
    explanation: "لا تنصب الحكومة إلا بعد موافقة النواب على برنامجها. | Il n’est investi qu’après l’approbation de son programme. | It takes office only once its programme is approved."
  - difficulty: 5
    prompt: "اختلف مجلسا البرلمان حول مشروع قانون عادي. لمن التصويت النهائي؟ | Les deux chambres divergent sur un projet de loi ordinaire. À qui revient le vote final ? | The two chambers disagree on an ordinary bill. Who has the final vote?"
    answer: "مجلس النواب | À la Chambre des représentants | The House of Representatives"
    distractors: ["مجلس المستشارين | À la Chambre des conseillers | The House of Councillors", "مجلس الحكومة | Au Conseil de gouvernement | The Government Council"]
    hint: "من ينتخبه المواطنون مباشرة؟ | Qui est élu directement par les citoyens ? | Which is directly elected by citizens?"
    explanation: "يمنح الدستور الكلمة الأخيرة للغرفة المنتخبة مباشرة. | La Constitution donne le dernier mot à la chambre élue directement. | The Constitution gives the directly elected chamber the last word."
  - difficulty: 5
    prompt: "يضم مجلس النواب 395 عضوا. ما أقل عدد يشكل الأغلبية المطلقة؟ | La Chambre compte 395 membres. Combien de voix faut-il au minimum pour la majorité absolue ? | The House has 395 members. What is the smallest absolute majority?"
    number: 198
    hint: "أبحث عن أول عدد صحيح يفوق النصف. | Cherche le premier entier au-dessus de la moitié. | Find the first whole number above half."
    explanation: "النصف 197,5، فيلزم 198 صوتا. | La moitié est 197,5 : il faut 198 voix. | Half is 197.5, so 198 votes are needed."
  - difficulty: 5
    prompt: "أرتب مسار القانون. | Ordonne le parcours d’une loi. | Order the stages of a law."
    sequence: ["إيداع النص | Dépôt du texte | The text is filed", "دراسته في اللجنة | Examen en commission | A committee studies it", "التصويت النهائي | Vote définitif | The final vote", "إصدار الأمر بتنفيذه | Promulgation | Promulgation", "نشره في الجريدة الرسمية | Publication au Bulletin officiel | Official publication"]
    hint: "يناقش النص قبل اعتماده، ويعلن في الأخير. | On discute avant d’adopter, et on publie en dernier. | Debate precedes adoption, and publication is last."
    explanation: "بعد الدراسة والتصويت، يصدر الملك الأمر بالتنفيذ ثم ينشر القانون. | Après l’examen et le vote, le Roi promulgue la loi, qui est publiée. | After study and voting, the King promulgates the law, which is then published."
