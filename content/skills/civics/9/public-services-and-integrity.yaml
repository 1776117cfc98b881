order: 3
title: "المرفق العمومي وتخليق الحياة العامة | Services publics et intégrité | Public services and integrity"
remedial: civics-5-public-services
explanation: "يخدم المرفق العمومي المصلحة العامة وفق المساواة والاستمرارية والشفافية. ويضر الفساد بالجميع، لذلك تجب حماية المال العام والتبليغ عن الرشوة. | Le service public sert l’intérêt général avec égalité, continuité et transparence. La corruption nuit à tous : il faut protéger l’argent public et la signaler. | Public services serve the common good with equality, continuity and transparency. Corruption harms everyone, so public money must be protected and bribery reported."
example: "رسم محدد بوصل أداء قانوني، ومبلغ خفي لتسريع ملف رشوة. | Un tarif officiel avec reçu est légal ; une somme cachée pour accélérer un dossier est un pot-de-vin. | An official fee with a receipt is legal; a hidden payment to speed up a file is a bribe."
picture: office-building
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["المساواة | L’égalité | Equality", "معاملة المرتفقين دون تفضيل | Traiter les usagers sans préférence | Treating users without preference", "لا تهم المكانة ولا الثروة. | Ni le rang ni la fortune ne comptent. | Rank and wealth do not count."]
      - ["الاستمرارية | La continuité | Continuity", "تقديم الخدمة دون انقطاع | Assurer le service sans interruption | Providing a service without a break", "الحاجات لا تتوقف. | Les besoins ne s’arrêtent pas. | Needs do not stop."]
      - ["الشفافية | La transparence | Transparency", "إتاحة المعلومات للعموم | Rendre l’information publique | Making information public", "نقيض التكتم. | Elle s’oppose au secret. | It is the opposite of secrecy."]
      - ["التكيف | L’adaptabilité | Adaptability", "تطوير الخدمة مع تغير الحاجات | Faire évoluer le service avec les besoins | Updating a service as needs change", "نقيض الجمود. | Elle s’oppose à l’immobilisme. | It is the opposite of standing still."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الرشوة | Le pot-de-vin | Bribery", "مقابل غير مشروع لقضاء غرض | Un paiement illégal contre une faveur | An illegal payment for a favour", "فيها من يعطي ومن يأخذ. | L’un donne, l’autre reçoit. | One gives and another takes."]
      - ["الاختلاس | Le détournement de fonds | Embezzlement", "استيلاء المسؤول على مال مؤتمن عليه | L’appropriation d’un argent confié | Taking money placed in one’s care", "ينقص الصندوق. | La caisse se vide. | The funds go missing."]
      - ["المحسوبية | Le népotisme | Nepotism", "منح المناصب للأقارب | L’attribution de postes à ses proches | Giving posts to relatives", "تغلب القرابة الكفاءة. | La parenté passe avant la compétence. | Family outweighs ability."]
      - ["التخريب | Le vandalisme | Vandalism", "إتلاف الممتلكات عمدا | La dégradation volontaire de biens | Deliberate damage to property", "تلزم بعده إصلاحات. | Il oblige à réparer. | Repairs must follow."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["يستعمل موظف سيارة المصلحة في عطلته. | Un agent part en vacances en voiture de service. | An official takes a work car on holiday.", "يدفع الجميع وينتفع واحد. | Tous paient, un seul profite. | All pay and one benefits.", "مصلحة خاصة | Un intérêt privé | A private interest", "المصلحة العامة | L’intérêt général | The public interest"]
      - ["تختار جماعة أفضل عرض بعد منافسة مفتوحة. | Une commune retient la meilleure offre après concurrence. | A council picks the best bid in an open contest.", "يصرف المال بنجاعة. | L’argent est bien employé. | Money is well spent.", "المصلحة العامة | L’intérêt général | The public interest", "مصلحة خاصة | Un intérêt privé | A private interest"]
      - ["يُعبِّد منتخَب الطريق إلى ضيعته وحدها. | Un élu ne fait goudronner que l’accès à sa ferme. | A councillor paves only the road to his farm.", "لا يستفيد باقي السكان. | Les autres habitants n’y gagnent rien. | Other residents gain nothing.", "مصلحة خاصة | Un intérêt privé | A private interest", "المصلحة العامة | L’intérêt général | The public interest"]
      - ["تبلغ تلميذة عن تسرب ماء في المؤسسة. | Une élève signale une fuite au collège. | A pupil reports a leak at school.", "تحمي موردا مشتركا. | Elle protège un bien commun. | She protects a shared resource.", "المصلحة العامة | L’intérêt général | The public interest", "مصلحة خاصة | Un intérêt privé | A private interest"]
      - ["يخفي تاجر مبيعاته عن إدارة الضرائب. | Un commerçant cache ses ventes au fisc. | A trader hides sales from the tax office.", "يحتفظ بما يمول المدارس. | Il garde ce qui financerait des écoles. | He keeps what would fund schools.", "مصلحة خاصة | Un intérêt privé | A private interest", "المصلحة العامة | L’intérêt général | The public interest"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تستقبل المستعجلات المرضى ليلا وفي الأعياد. | Les urgences ouvrent la nuit et les jours fériés. | Emergency wards open at night and on holidays.", "أي مبدأ يطبق هنا؟ | Quel principe s’applique ici ? | Which principle is applied here?", "الاستمرارية | La continuité | Continuity", "تقديم الخدمة دون انقطاع | Assurer le service sans interruption | Providing a service without a break", "الحاجات لا تتوقف. | Les besoins ne s’arrêtent pas. | Needs do not stop.", "الشفافية | La transparence | Transparency", "التكيف | L’adaptabilité | Adaptability"]
      - [4, "تنشر جماعة تفاصيل نفقاتها. | Une commune publie le détail de ses dépenses. | A council publishes its spending in detail.", "أي مبدأ يطبق هنا؟ | Quel principe s’applique ici ? | Which principle is applied here?", "الشفافية | La transparence | Transparency", "إتاحة المعلومات للعموم | Rendre l’information publique | Making information public", "نقيض التكتم. | Elle s’oppose au secret. | It is the opposite of secrecy.", "التكيف | L’adaptabilité | Adaptability", "المساواة | L’égalité | Equality"]
      - [4, "ينتظر رجل أعمال معروف دوره مثل غيره. | Un homme d’affaires connu attend son tour comme chacun. | A well-known businessman waits his turn like everyone.", "أي مبدأ يطبق هنا؟ | Quel principe s’applique ici ? | Which principle is applied here?", "المساواة | L’égalité | Equality", "معاملة المرتفقين دون تفضيل | Traiter les usagers sans préférence | Treating users without preference", "لا تهم المكانة ولا الثروة. | Ni le rang ni la fortune ne comptent. | Rank and wealth do not count.", "الاستمرارية | La continuité | Continuity", "الشفافية | La transparence | Transparency"]
      - [4, "يطلب عون 200 درهم ليتغاضى عن مخالفة. | Un agent demande 200 dirhams pour oublier une infraction. | An officer asks for 200 dirhams to overlook an offence.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الرشوة | Le pot-de-vin | Bribery", "مقابل غير مشروع لقضاء غرض | Un paiement illégal contre une faveur | An illegal payment for a favour", "فيها من يعطي ومن يأخذ. | L’un donne, l’autre reçoit. | One gives and another takes.", "الاختلاس | Le détournement de fonds | Embezzlement", "المحسوبية | Le népotisme | Nepotism"]
      - [4, "يحول محاسب ميزانية المطعم المدرسي إلى حسابه. | Un comptable vire le budget de la cantine sur son compte. | An accountant moves the canteen budget to his own account.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاختلاس | Le détournement de fonds | Embezzlement", "استيلاء المسؤول على مال مؤتمن عليه | L’appropriation d’un argent confié | Taking money placed in one’s care", "ينقص الصندوق. | La caisse se vide. | The funds go missing.", "المحسوبية | Le népotisme | Nepotism", "التخريب | Le vandalisme | Vandalism"]
      - [5, "يوظف مدير ابن عمه ويتجاهل الناجحين في المباراة. | Un directeur recrute son cousin au lieu des lauréats du concours. | A director hires his cousin over those who passed the exam.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "المحسوبية | Le népotisme | Nepotism", "منح المناصب للأقارب | L’attribution de postes à ses proches | Giving posts to relatives", "تغلب القرابة الكفاءة. | La parenté passe avant la compétence. | Family outweighs ability.", "التخريب | Le vandalisme | Vandalism", "الرشوة | Le pot-de-vin | Bribery"]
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
    prompt: "أي مصلحة يخدمها هذا التصرف؟\n{statement} | Quel intérêt cet acte sert-il ?\n{statement} | Whose interest does this act serve?\n{statement}"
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
    prompt: "يطلب موظف مالا مقابل وثيقة مجانية. ما التصرف السليم؟ | Un agent réclame de l’argent pour un document gratuit. Que faire ? | An official wants money for a free document. What is the right response?"
    answer: "الرفض والتبليغ | Refuser et le signaler | Refuse and report it"
    distractors: ["التفاوض على مبلغ أقل | Négocier une somme moindre | Bargain for a lower sum", "تقديم هدية بدل المال | Offrir plutôt un cadeau | Offer a gift instead"]
    hint: "هل يغير المبلغ طبيعة الفعل؟ | Le montant change-t-il la nature de l’acte ? | Does the amount change the act?"
    explanation: "الرشوة جريمة مهما كان شكلها، والتبليغ يحمي باقي المرتفقين. | La corruption est un délit sous toute forme ; la signaler protège les autres. | Bribery is a crime in any form; reporting it protects others."
  - difficulty: 5
    prompt: "كيف تقلص الرقمنة الرشوة؟ | Comment le numérique réduit-il la corruption ? | How can online services reduce bribery?"
    answer: "تترك أثرا لكل إجراء | Chaque démarche laisse une trace | Every step leaves a record"
    distractors: ["تخفي الرسوم عن المرتفق | Les tarifs deviennent secrets | Fees are kept from users", "تزيد عدد الوسطاء | Les intermédiaires se multiplient | Go-betweens multiply"]
    hint: "يحتاج الفساد إلى الخفاء. | La corruption a besoin du secret. | Corruption needs secrecy."
    explanation: "يصير الأجل والثمن معروفين وقابلين للمراقبة. | Délais et tarifs deviennent connus et vérifiables. | Deadlines and fees become known and checkable."
  - difficulty: 5
    prompt: "تتنافس شركة أخت عضو في لجنة على صفقة. ماذا عليه أن يفعل؟ | Un membre d’une commission apprend que la société de sa sœur vise le marché public. Que doit-il faire ? | A panel member’s sister is bidding for the public contract. What should he do?"
    answer: "يصرح بذلك وينسحب | Le déclarer et se retirer | Declare it and step aside"
    distractors: ["يصوت دون إخبار أحد | Voter sans rien dire | Vote and say nothing", "يطلعها على عروض الآخرين | Lui montrer les autres offres | Show her the other bids"]
    hint: "هل يمكنه الحياد؟ | Peut-il être impartial ? | Can he be impartial?"
    explanation: "هذا تضارب مصالح، والانسحاب يحفظ نزاهة القرار. | C’est un conflit d’intérêts : se retirer protège la décision. | This is a conflict of interest; stepping aside protects the decision."
  - difficulty: 5
    prompt: "«المدرسة العمومية مجانية، فإتلافها لا يكلف أحدا.» ما الخطأ؟ | « L’école publique est gratuite : l’abîmer ne coûte rien. » Où est l’erreur ? | “State school is free, so damaging it costs nothing.” What is wrong here?"
    answer: "يمولها دافعو الضرائب | Les contribuables la financent | Taxpayers fund it"
    distractors: ["يملكها المدير شخصيا | Le directeur en est propriétaire | The head owns it", "تصلحها الشركات مجانا | Les entreprises réparent gratuitement | Firms repair it for free"]
    hint: "من أين تأتي ميزانيتها؟ | D’où vient son budget ? | Where does its budget come from?"
    explanation: "ما يصرف على الإصلاح ينقص من خدمات أخرى. | L’argent des réparations manque à d’autres services. | Money spent on repairs is lost to other services."
  - difficulty: 5
    prompt: "أي مؤسسة تفحص صرف المال العام؟ | Quelle institution vérifie l’emploi de l’argent public ? | Which body audits how public money is spent?"
    answer: "المجلس الأعلى للحسابات | La Cour des comptes | The Court of Auditors"
    distractors: ["المحكمة الدستورية | La Cour constitutionnelle | The Constitutional Court", "المحكمة التجارية | Le tribunal de commerce | The commercial court"]
    hint: "يراجع قضاتها الميزانيات. | Ses magistrats examinent les budgets. | Its judges examine budgets."
    explanation: "يراقب مالية الأجهزة العمومية وينشر تقاريره. | Elle contrôle les finances publiques et publie ses rapports. | It audits public finances and publishes its reports."
  - difficulty: 5
    prompt: "لماذا يحمي القانون المبلغين عن الفساد؟ | Pourquoi la loi protège-t-elle ceux qui signalent la corruption ? | Why does the law protect people who report corruption?"
    answer: "ليتكلموا دون خوف من الانتقام | Pour qu’ils ne craignent pas de représailles | So they need not fear revenge"
    distractors: ["ليعاقبوا المتهم بأنفسهم | Pour qu’ils punissent eux-mêmes le suspect | So they can punish the suspect", "ليتهموا من شاؤوا كذبا | Pour qu’ils puissent accuser à tort | So they can make false claims"]
    hint: "ما الذي يدفع الشاهد إلى الصمت؟ | Qu’est-ce qui fait taire un témoin ? | What keeps a witness silent?"
    explanation: "يتم الفساد خفية، فلا يكشف غالبا إلا بالشهود. | Cachée, la corruption n’est souvent révélée que par des témoins. | Corruption is hidden, so it often takes witnesses to expose it."
  - difficulty: 5
    prompt: "كلف التخريب مؤسسة 18 000 درهم. كم كتابا بثمن 60 درهما كان يمكن شراؤه؟ | Le vandalisme coûte 18 000 dirhams à un collège. Combien de livres à 60 dirhams aurait-on pu acheter ? | Vandalism costs a school 18,000 dirhams. How many 60-dirham books could that have bought?"
    number: 300
    hint: "أقسم الكلفة على ثمن الكتاب. | Divise le coût par le prix d’un livre. | Divide the cost by one book’s price."
    explanation: "$18 000 ÷ 60 = 300$"
