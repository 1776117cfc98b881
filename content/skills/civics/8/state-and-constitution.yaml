order: 1
title: "الدولة والدستور | L’État et la Constitution | The state and the constitution"
remedial: civics-7-equality-and-justice
explanation: "تقوم الدولة على شعب وإقليم وسلطة ذات سيادة. والدستور أسمى قوانينها: ينظم السلط ويضمن الحقوق. ويعرّف دستور 2011م المغرب بأنه ملكية دستورية ديمقراطية برلمانية واجتماعية. | Un État réunit une population, un territoire et un pouvoir souverain. Sa loi suprême, la Constitution, organise les pouvoirs et garantit les droits. Celle de 2011 définit le Maroc comme une monarchie constitutionnelle, démocratique, parlementaire et sociale. | A state has a people, a territory and sovereign power. Its highest law, the constitution, organises powers and guarantees rights. The 2011 text defines Morocco as a constitutional, democratic, parliamentary and social monarchy."
example: "إذا خالف قانون الدستور، فالدستور هو الذي يعلو. | Si une loi contredit la Constitution, c’est la Constitution qui l’emporte. | If a law conflicts with the constitution, the constitution prevails."
picture: scroll
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الإقليم | Le territoire | Territory", "المجال الذي تحكمه الدولة | L’espace que gouverne un État | The space a state governs", "يشمل البر والبحر والجو. | Il comprend terre, mer et ciel. | It includes land, sea and sky."]
      - ["الجنسية | La nationalité | Nationality", "رابطة قانونية بين الفرد والدولة | Le lien juridique entre une personne et un État | The legal bond between a person and a state", "يدل عليها جواز السفر. | Le passeport l’indique. | A passport shows it."]
      - ["السيادة | La souveraineté | Sovereignty", "سلطة عليا لا تخضع لدولة أخرى | Le pouvoir suprême, libre de tout autre État | Supreme power, free of any other state", "تنقص تحت الاستعمار. | La colonisation la confisque. | Colonial rule takes it away."]
      - ["الاستفتاء | Le référendum | A referendum", "تصويت الشعب على نص | Le vote du peuple sur un texte | A public vote on a text", "الجواب فيه نعم أو لا. | On répond par oui ou par non. | The answer is yes or no."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["سمو الدستور | La suprématie constitutionnelle | Constitutional supremacy", "خضوع كل القوانين للنص الأعلى | Toutes les lois obéissent au texte fondamental | All laws must obey the founding text", "للقواعد درجات. | Les règles ont des rangs. | Rules have ranks."]
      - ["فصل السلط | La séparation des pouvoirs | Separation of powers", "توزيع التشريع والتنفيذ والقضاء | Légiférer, exécuter et juger sont confiés à des organes distincts | Law-making, governing and judging are kept apart", "يمنع الاستبداد. | Elle prévient l’arbitraire. | It guards against tyranny."]
      - ["اللامركزية | La décentralisation | Decentralisation", "نقل اختصاصات إلى مجالس محلية منتخبة | Des compétences confiées à des élus locaux | Responsibilities handed to elected local councils", "تقرب القرار من السكان. | Elle rapproche la décision des habitants. | It brings decisions closer to people."]
      - ["ربط المسؤولية بالمحاسبة | La reddition des comptes | Accountability", "مساءلة المسؤول عن تدبيره | Tout responsable répond de sa gestion | Officials must answer for their work", "المنصب ليس امتيازا. | Une fonction n’est pas un privilège. | Office is not a privilege."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["الحصول على المعلومات | Accéder à l’information | Accessing information", "يمكن طلبها من الإدارة. | On peut le demander à l’administration. | It can be requested from public bodies.", "حق للمواطن | Un droit du citoyen | A citizen’s right", "واجب على المواطن | Un devoir du citoyen | A citizen’s duty"]
      - ["أداء الضرائب | Payer l’impôt | Paying tax", "يساهم كل فرد حسب قدرته. | Chacun contribue selon ses moyens. | Each contributes according to means.", "واجب على المواطن | Un devoir du citoyen | A citizen’s duty", "حق للمواطن | Un droit du citoyen | A citizen’s right"]
      - ["العلاج | Être soigné | Receiving health care", "تعمل الدولة على تيسيره. | L’État doit en faciliter l’accès. | The state must help provide it.", "حق للمواطن | Un droit du citoyen | A citizen’s right", "واجب على المواطن | Un devoir du citoyen | A citizen’s duty"]
      - ["احترام القانون | Respecter la loi | Obeying the law", "ليس اختياريا. | Ce n’est pas facultatif. | It is not optional.", "واجب على المواطن | Un devoir du citoyen | A citizen’s duty", "حق للمواطن | Un droit du citoyen | A citizen’s right"]
      - ["سرية المراسلات | Le secret de ses communications | Private communications", "ضمانة تحمي الفرد. | Cette garantie protège l’individu. | This safeguard protects the individual.", "حق للمواطن | Un droit du citoyen | A citizen’s right", "واجب على المواطن | Un devoir du citoyen | A citizen’s duty"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "في فاتح يوليوز 2011م، قال الناخبون كلمتهم في مشروع الدستور. | Le 1er juillet 2011, les électeurs se prononcent sur le projet de Constitution. | On 1 July 2011, voters decide on the draft Constitution.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاستفتاء | Le référendum | A referendum", "تصويت الشعب على نص | Le vote du peuple sur un texte | A public vote on a text", "الجواب فيه نعم أو لا. | On répond par oui ou par non. | The answer is yes or no.", "الإقليم | Le territoire | Territory", "الجنسية | La nationalité | Nationality"]
      - [4, "تُعَدّ الطفلة المولودة بمدريد من أم مغربية مواطنة مغربية. | Née à Madrid d’une mère marocaine, une enfant est marocaine. | A girl born in Madrid to a Moroccan mother is Moroccan.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الجنسية | La nationalité | Nationality", "رابطة قانونية بين الفرد والدولة | Le lien juridique entre une personne et un État | The legal bond between a person and a state", "يدل عليها جواز السفر. | Le passeport l’indique. | A passport shows it.", "السيادة | La souveraineté | Sovereignty", "الاستفتاء | Le référendum | A referendum"]
      - [4, "تختار دولة حلفاءها دون إذن من أحد. | Un État choisit ses alliés sans demander d’autorisation. | A state chooses its allies without anyone’s permission.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "السيادة | La souveraineté | Sovereignty", "سلطة عليا لا تخضع لدولة أخرى | Le pouvoir suprême, libre de tout autre État | Supreme power, free of any other state", "تنقص تحت الاستعمار. | La colonisation la confisque. | Colonial rule takes it away.", "الجنسية | La nationalité | Nationality", "الاستفتاء | Le référendum | A referendum"]
      - [4, "تلغى مادة من قانون لأنها تمس حرية يضمنها النص الأساسي. | Un article de loi est écarté, car il viole une liberté du texte fondamental. | A clause is struck out for violating a freedom in the founding text.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "سمو الدستور | La suprématie constitutionnelle | Constitutional supremacy", "خضوع كل القوانين للنص الأعلى | Toutes les lois obéissent au texte fondamental | All laws must obey the founding text", "للقواعد درجات. | Les règles ont des rangs. | Rules have ranks.", "اللامركزية | La décentralisation | Decentralisation", "ربط المسؤولية بالمحاسبة | La reddition des comptes | Accountability"]
      - [4, "يقرر مجلس الجهة برنامج تنميتها. | Un conseil régional décide de son programme de développement. | A regional council decides its development programme.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "اللامركزية | La décentralisation | Decentralisation", "نقل اختصاصات إلى مجالس محلية منتخبة | Des compétences confiées à des élus locaux | Responsibilities handed to elected local councils", "تقرب القرار من السكان. | Elle rapproche la décision des habitants. | It brings decisions closer to people.", "ربط المسؤولية بالمحاسبة | La reddition des comptes | Accountability", "سمو الدستور | La suprématie constitutionnelle | Constitutional supremacy"]
      - [5, "لا يحق لوزير أن يملي حكما على قاض. | Un ministre ne peut pas dicter un jugement. | A minister may not dictate a verdict.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "فصل السلط | La séparation des pouvoirs | Separation of powers", "توزيع التشريع والتنفيذ والقضاء | Légiférer, exécuter et juger sont confiés à des organes distincts | Law-making, governing and judging are kept apart", "يمنع الاستبداد. | Elle prévient l’arbitraire. | It guards against tyranny.", "اللامركزية | La décentralisation | Decentralisation", "ربط المسؤولية بالمحاسبة | La reddition des comptes | Accountability"]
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
    prompt: "ماذا يمثل هذا في الدستور؟\n{statement} | Selon la Constitution, de quoi s’agit-il ?\n{statement} | What is this under the Constitution?\n{statement}"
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
    prompt: "لماذا يصعب تعديل الدستور أكثر من القانون العادي؟ | Pourquoi la Constitution est-elle plus difficile à modifier qu’une loi ? | Why is a constitution harder to change than a law?"
    answer: "لحماية القواعد الأساسية | Pour protéger les règles essentielles | To protect the basic rules"
    distractors: ["لأن نصه سري | Parce que son texte est secret | Because its text is secret", "لأن دولا أخرى تضعه | Parce que d’autres États l’écrivent | Because other states write it"]
    hint: "تتغير الأغلبيات مع كل انتخاب. | Les majorités changent à chaque élection. | Majorities change with elections."
    explanation: "لا ينبغي أن تتقلب الحقوق والمؤسسات مع كل أغلبية. | Droits et institutions ne doivent pas varier à chaque majorité. | Rights and institutions should not shift with each majority."
  - difficulty: 5
    prompt: "أي وضع يجسد دولة الحق والقانون؟ | Quelle situation illustre l’État de droit ? | Which situation shows the rule of law?"
    answer: "مواطن يكسب دعوى ضد إدارة | Un citoyen gagne contre une administration | A citizen wins against a public body"
    distractors: ["إدارة تتجاهل حكما قضائيا | Une administration ignore un jugement | A public body ignores a court ruling", "موظف يخترع غرامة جديدة | Un agent invente une nouvelle amende | An official invents a new fine"]
    hint: "هل تخضع السلطة للقانون؟ | Le pouvoir obéit-il à la loi ? | Is power bound by law?"
    explanation: "يلزم القانون السلطات كما يلزم الأفراد. | La loi s’impose aux autorités comme aux individus. | Law binds authorities as well as individuals."
  - difficulty: 5
    prompt: "ما الفرق بين الدولة والحكومة؟ | Quelle différence y a-t-il entre État et gouvernement ? | How do state and government differ?"
    answer: "الدولة تستمر والحكومات تتغير | L’État dure, les gouvernements passent | The state lasts; governments change"
    distractors: ["الحكومة تستمر والدولة تتغير | Le gouvernement dure, l’État passe | The government lasts; states change", "الدولة جزء من الحكومة | L’État est une partie du gouvernement | The state is part of the government"]
    hint: "ماذا يتغير بعد الانتخابات؟ | Que change une élection ? | What does an election change?"
    explanation: "الحكومة فريق يدبر شؤون الدولة لمدة محددة. | Le gouvernement gère l’État pour une durée limitée. | A government runs the state for a limited term."
  - difficulty: 5
    prompt: "تضع إدارة لافتات بالعربية وبحرف تيفيناغ. أي مقتضى تطبق؟ | Une administration affiche ses panneaux en arabe et en tifinagh. Quelle disposition applique-t-elle ? | An office puts up signs in Arabic and Tifinagh. Which provision is it applying?"
    answer: "وجود لغتين رسميتين | Les deux langues officielles | Two official languages"
    distractors: ["حرية تأسيس الأحزاب | La liberté des partis | Freedom to form parties", "استقلال القضاء | L’indépendance des juges | Independence of judges"]
    hint: "ماذا يكتب بتيفيناغ؟ | Qu’écrit-on en tifinagh ? | What is written in Tifinagh?"
    explanation: "جعل دستور 2011م الأمازيغية لغة رسمية إلى جانب العربية. | Depuis 2011, l’amazighe est langue officielle avec l’arabe. | Since 2011, Amazigh has been official alongside Arabic."
  - difficulty: 5
    prompt: "في بلد متخيل، تضع هيئة واحدة القوانين وتنفذها وتحاكم الناس. ما الخطر؟ | Dans un pays imaginaire, un seul organe fait les lois, les applique et juge. Quel est le risque ? | In an imaginary country, one body makes laws, applies them and judges. What is the risk?"
    answer: "تعسف بلا رقيب | Des abus sans contrôle | Unchecked abuse"
    distractors: ["كثرة السلط المضادة | Trop de contre-pouvoirs | Too many checks", "استقلال زائد للقضاة | Des juges trop indépendants | Overly independent judges"]
    hint: "إلى من يشتكي المظلوم؟ | À qui une victime se plaindrait-elle ? | Who could a victim complain to?"
    explanation: "حين تنفصل السلط تراقب كل واحدة الأخرى. | Séparés, les pouvoirs se limitent les uns les autres. | When powers are separate, each limits the others."
  - difficulty: 5
    prompt: "صدر أول دستور مغربي سنة 1962م. كم سنة تفصله عن دستور 2011م؟ | La première Constitution marocaine date de 1962. Combien d’années la séparent de celle de 2011 ? | Morocco’s first constitution dates from 1962. How many years separate it from that of 2011?"
    number: 49
    hint: "أطرح التاريخ الأقدم. | Soustrais la date la plus ancienne. | Subtract the earlier date."
    explanation: "$2011 - 1962 = 49$"
  - difficulty: 5
    prompt: "أرتب النصوص من الأعلى إلى الأدنى. | Range ces textes du plus élevé au moins élevé. | Order these texts from highest to lowest rank."
    sequence: ["الدستور | Constitution | Constitution", "القانون | Loi | Act of Parliament", "المرسوم | Décret | Government decree", "قرار جماعي | Arrêté communal | Local by-law"]
    hint: "يحترم كل نص ما فوقه. | Chaque texte respecte ceux du dessus. | Each text must respect those above."
    explanation: "يطبق المرسوم القانون، ويخضع القانون للدستور، ويحترمها القرار المحلي جميعا. | Le décret applique la loi, soumise à la Constitution ; l’arrêté les respecte tous. | Decrees apply acts, acts obey the constitution, and by-laws respect them all."
