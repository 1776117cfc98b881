order: 3
title: "الحديبية وفتح مكة وعثمان رضي الله عنه | Houdaybiya, La Mecque et Othmane (qu’Allah l’agrée) | Hudaybiyya, Mecca and Uthman (may Allah be pleased with him)"
remedial: islamic_education-10-badr-uhud-and-umar
explanation: "عقد النبي صلى الله عليه وسلم *صلح الحديبية* سنة 6هـ، فانتشر الإسلام في السلم. ولما نقضته قريش *فتح مكة* سنة 8هـ وعفا عن أهلها. وكان *عثمان بن عفان* رضي الله عنه سفيره في الحديبية، وعُرف بالحياء والبذل. | En l’an 6, le Prophète (paix et salut sur lui) conclut *la trêve de Houdaybiya*, et l’islam se répandit dans la paix. Qouraych l’ayant rompue, il *entra à La Mecque* en l’an 8 et pardonna. *Othmane* (qu’Allah l’agrée), son émissaire à Houdaybiya, est connu pour sa pudeur et sa générosité. | In 6 AH the Prophet (peace be upon him) made the *treaty of Hudaybiyya*, and Islam spread in peace. When Quraysh broke it, he *entered Mecca* in 8 AH and forgave its people. *Uthman* (may Allah be pleased with him), his envoy at Hudaybiyya, was known for modesty and generosity."
example: "قَبِل النبي صلى الله عليه وسلم تأجيل العمرة عاما ليكسب هدنة: تنازل محدود من أجل مصلحة أكبر. | Le Prophète (paix et salut sur lui) accepta de reporter la omra d’un an pour obtenir la paix : une concession limitée pour un plus grand bien. | The Prophet (peace be upon him) put off the umra for a year to gain a truce: a limited concession for a greater good."
picture: dove
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["صلح الحديبية | La trêve de Houdaybiya | The treaty of Hudaybiyya", "اتفاق على وقف الحرب عشر سنين | un accord suspendant la guerre pour dix ans | an agreement to halt war for ten years", "فاوض فيه سهيل بن عمرو. | Souhayl ibn Amr en fut le négociateur. | Suhayl ibn Amr negotiated it.", "يعترض مبعوث قريش على صيغة الكتاب، فتُعدل. | L’envoyé de Qouraych conteste une formule du document, et on la modifie. | The envoy of Quraysh objects to a document’s wording, and it is changed.", "بيعة الرضوان | Le serment d’Ar-Ridwan | The pledge of Ridwan", "فتح مكة | La conquête de La Mecque | The conquest of Mecca", "عهد الصحابة على الثبات تحت الشجرة | l’engagement des Compagnons sous l’arbre | the Companions’ vow under the tree", "دخول البلد الحرام سنة 8هـ بعد نقض العهد | l’entrée dans la ville sainte en l’an 8, après la rupture du pacte | entering the holy city in 8 AH after the pact was broken"]
      - ["بيعة الرضوان | Le serment d’Ar-Ridwan | The pledge of Ridwan", "عهد الصحابة على الثبات تحت الشجرة | l’engagement des Compagnons sous l’arbre | the Companions’ vow under the tree", "سببها إشاعة. | Une rumeur en fut la cause. | A rumour caused it.", "يتأخر السفير ويشاع قتله، فتمتد الأيدي متعاهدة. | L’émissaire tarde, on le dit tué, et les mains se tendent pour jurer. | The envoy is late and said to be dead, and hands reach out to swear.", "عمرة القضاء | La omra différée | The deferred umra", "فتح مكة | La conquête de La Mecque | The conquest of Mecca", "زيارة البيت سنة 7هـ تنفيذا للاتفاق | la visite de la Kaaba en l’an 7, selon l’accord | the visit to the Kaaba in 7 AH, as agreed", "دخول البلد الحرام سنة 8هـ بعد نقض العهد | l’entrée dans la ville sainte en l’an 8, après la rupture du pacte | entering the holy city in 8 AH after the pact was broken"]
      - ["عمرة القضاء | La omra différée | The deferred umra", "زيارة البيت سنة 7هـ تنفيذا للاتفاق | la visite de la Kaaba en l’an 7, selon l’accord | the visit to the Kaaba in 7 AH, as agreed", "جاءت بعد عام من المنع. | Elle suit d’un an le refus. | It came a year after the refusal.", "يدخل المسلمون الحرم ثلاثة أيام، ثم يغادرون كما اشتُرط. | Les musulmans passent trois jours au sanctuaire, puis repartent comme convenu. | The Muslims spend three days at the sanctuary, then leave as stipulated.", "فتح مكة | La conquête de La Mecque | The conquest of Mecca", "بيعة الرضوان | Le serment d’Ar-Ridwan | The pledge of Ridwan", "دخول البلد الحرام سنة 8هـ بعد نقض العهد | l’entrée dans la ville sainte en l’an 8, après la rupture du pacte | entering the holy city in 8 AH after the pact was broken", "عهد الصحابة على الثبات تحت الشجرة | l’engagement des Compagnons sous l’arbre | the Companions’ vow under the tree"]
      - ["فتح مكة | La conquête de La Mecque | The conquest of Mecca", "دخول البلد الحرام سنة 8هـ بعد نقض العهد | l’entrée dans la ville sainte en l’an 8, après la rupture du pacte | entering the holy city in 8 AH after the pact was broken", "كان في رمضان. | C’était en ramadan. | It was in Ramadan.", "تُزال الأصنام، ويؤذن بلال رضي الله عنه فوق الكعبة. | Les idoles sont ôtées, et Bilal (qu’Allah l’agrée) appelle à la prière sur la Kaaba. | The idols are removed, and Bilal (may Allah be pleased with him) calls to prayer from the Kaaba.", "عمرة القضاء | La omra différée | The deferred umra", "صلح الحديبية | La trêve de Houdaybiya | The treaty of Hudaybiyya", "زيارة البيت سنة 7هـ تنفيذا للاتفاق | la visite de la Kaaba en l’an 7, selon l’accord | the visit to the Kaaba in 7 AH, as agreed", "اتفاق على وقف الحرب عشر سنين | un accord suspendant la guerre pour dix ans | an agreement to halt war for ten years"]
      - ["مراسلة الملوك | Les lettres aux souverains | The letters to rulers", "تبليغ الدعوة خارج الجزيرة بالكتب | porter l’appel hors d’Arabie par écrit | taking the call beyond Arabia in writing", "أتاحتها الهدنة. | La trêve le permit. | The truce made it possible.", "يُتخذ خاتم، وينطلق السفراء إلى هرقل وكسرى. | On grave un sceau, et des envoyés partent vers Héraclius et Chosroès. | A seal is made, and envoys leave for Heraclius and Khosrow.", "توحيد المصاحف | L’unification des copies du Coran | Standardising the Quran copies", "بيعة الرضوان | Le serment d’Ar-Ridwan | The pledge of Ridwan", "نسخ مصحف مرجعي وإرساله إلى الأمصار | copier un exemplaire de référence pour les provinces | copying a reference text for the provinces", "عهد الصحابة على الثبات تحت الشجرة | l’engagement des Compagnons sous l’arbre | the Companions’ vow under the tree"]
      - ["بئر رومة | Le puits de Rouma | The well of Ruma", "مورد ماء اشتراه عثمان رضي الله عنه للناس | un point d’eau acheté pour tous par Othmane (qu’Allah l’agrée) | a water source Uthman (may Allah be pleased with him) bought for all", "مثال مبكر للوقف. | C’est l’un des premiers waqfs. | It is an early endowment.", "تشتري محسنة عقارا وتحبسه لينتفع به سكان قريتها على الدوام. | Une bienfaitrice achète un bien et le met pour toujours au service de son village. | A benefactor buys a property and dedicates it to her village for ever.", "تجهيز جيش العسرة | L’équipement de l’armée de Tabouk | Equipping the army of Tabuk", "توحيد المصاحف | L’unification des copies du Coran | Standardising the Quran copies", "إنفاق عثمان رضي الله عنه على حملة في وقت ضيق | le financement par Othmane (qu’Allah l’agrée) d’une expédition en temps de disette | Uthman (may Allah be pleased with him) funding an expedition in hard times", "نسخ مصحف مرجعي وإرساله إلى الأمصار | copier un exemplaire de référence pour les provinces | copying a reference text for the provinces"]
      - ["تجهيز جيش العسرة | L’équipement de l’armée de Tabouk | Equipping the army of Tabuk", "إنفاق عثمان رضي الله عنه على حملة في وقت ضيق | le financement par Othmane (qu’Allah l’agrée) d’une expédition en temps de disette | Uthman (may Allah be pleased with him) funding an expedition in hard times", "كان في حر شديد سنة 9هـ. | C’était en pleine chaleur, en l’an 9. | It was in fierce heat in 9 AH.", "يواجه البلد خطرا طارئا وخزينته فارغة، فيموّل تاجر الدفاع عنه. | Le pays, menacé, a ses caisses vides, et un commerçant finance sa défense. | A country faces a sudden threat with an empty treasury, and a merchant funds its defence.", "بئر رومة | Le puits de Rouma | The well of Ruma", "توحيد المصاحف | L’unification des copies du Coran | Standardising the Quran copies", "مورد ماء اشتراه عثمان رضي الله عنه للناس | un point d’eau acheté pour tous par Othmane (qu’Allah l’agrée) | a water source Uthman (may Allah be pleased with him) bought for all", "نسخ مصحف مرجعي وإرساله إلى الأمصار | copier un exemplaire de référence pour les provinces | copying a reference text for the provinces"]
      - ["توحيد المصاحف | L’unification des copies du Coran | Standardising the Quran copies", "نسخ مصحف مرجعي وإرساله إلى الأمصار | copier un exemplaire de référence pour les provinces | copying a reference text for the provinces", "أشرف عليه زيد بن ثابت رضي الله عنه. | Zayd ibn Thabit (qu’Allah l’agrée) y travailla. | Zayd ibn Thabit (may Allah be pleased with him) worked on it.", "تخشى مؤسسة اختلاف فروعها، فتوزع عليها نسخا من أصل موثق. | Pour éviter les désaccords, une institution distribue à ses antennes un même texte certifié. | To prevent disputes, an institution sends its branches one certified text.", "بئر رومة | Le puits de Rouma | The well of Ruma", "تجهيز جيش العسرة | L’équipement de l’armée de Tabouk | Equipping the army of Tabuk", "مورد ماء اشتراه عثمان رضي الله عنه للناس | un point d’eau acheté pour tous par Othmane (qu’Allah l’agrée) | a water source Uthman (may Allah be pleased with him) bought for all", "إنفاق عثمان رضي الله عنه على حملة في وقت ضيق | le financement par Othmane (qu’Allah l’agrée) d’une expédition en temps de disette | Uthman (may Allah be pleased with him) funding an expedition in hard times"]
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
    prompt: "أرتب الأحداث زمنيا. | Range ces événements dans le temps. | Put these events in order."
    sequence: ["بيعة الرضوان | Le serment d’Ar-Ridwan | The pledge of Ridwan", "توقيع الصلح | La signature de la trêve | Signing the treaty", "عمرة القضاء | La omra différée | The deferred umra", "فتح مكة | La conquête de La Mecque | The conquest of Mecca"]
    hint: "ثبات المسلمين دفع قريشا إلى التفاوض. | La fermeté des musulmans poussa Qouraych à négocier. | The Muslims’ resolve pushed Quraysh to negotiate."
    explanation: "البيعة ثم الصلح سنة 6هـ، والعمرة سنة 7هـ، والفتح سنة 8هـ. | Serment puis trêve en l’an 6, omra en l’an 7, conquête en l’an 8. | Pledge then treaty in 6 AH, umra in 7 AH and conquest in 8 AH."
  - difficulty: 3
    prompt: "لماذا خرج المسلمون نحو مكة سنة 6هـ؟ | Pourquoi les musulmans partirent-ils vers La Mecque en l’an 6 ? | Why did the Muslims set out for Mecca in 6 AH?"
    answer: "لأداء العمرة | Pour faire la omra | To perform umra"
    distractors: ["لحصار قريش | Pour assiéger Qouraych | To besiege Quraysh", "لاعتراض قافلة | Pour saisir une caravane | To stop a caravan"]
    hint: "ساقوا معهم الهدي. | Ils menaient des bêtes d’offrande. | They brought sacrificial animals."
    explanation: "خرجوا محرمين مسالمين، فمنعتهم قريش. | Ils venaient en pèlerins pacifiques, et Qouraych les arrêta. | They came as peaceful pilgrims, and Quraysh stopped them."
  - difficulty: 3
    prompt: "كيف نقضت قريش صلح الحديبية؟ | Comment Qouraych rompit-elle la trêve de Houdaybiya ? | How did Quraysh break the treaty of Hudaybiyya?"
    answer: "أعانت بني بكر على خزاعة | En aidant Bakr contre Khouzaa | By helping Bakr against Khuzaa"
    distractors: ["منعت عمرة القضاء | En empêchant la omra de l’an 7 | By blocking the umra of 7 AH", "حاصرت المدينة شهرا | En assiégeant Médine un mois | By besieging Medina for a month"]
    hint: "شمل الصلح حلفاء الطرفين. | La trêve couvrait les alliés. | The treaty covered each side’s allies."
    explanation: "كانت خزاعة حليفة للمسلمين، فالاعتداء عليها نقض للعهد. | Khouzaa était alliée aux musulmans : l’attaquer violait le pacte. | Khuzaa was allied to the Muslims, so attacking it broke the pact."
  - difficulty: 3
    prompt: "لماذا لُقب عثمان رضي الله عنه بذي النورين؟ | Pourquoi Othmane (qu’Allah l’agrée) est-il appelé « l’homme aux deux lumières » ? | Why is Uthman (may Allah be pleased with him) called “he of the two lights”?"
    answer: "تزوج ابنتين للنبي صلى الله عليه وسلم تباعا | Il épousa tour à tour deux filles du Prophète (paix et salut sur lui) | He married two daughters of the Prophet (peace be upon him) in turn"
    distractors: ["صلى مع النبي صلى الله عليه وسلم إلى القبلتين | Il pria avec le Prophète (paix et salut sur lui) vers les deux qiblas | He prayed with the Prophet (peace be upon him) towards both qiblas", "بايع النبي صلى الله عليه وسلم في العقبتين | Il prêta au Prophète (paix et salut sur lui) les deux serments d’Aqaba | He gave the Prophet (peace be upon him) both pledges of Aqaba"]
    hint: "اللقب يتعلق بالمصاهرة. | Ce surnom évoque un lien de famille. | The title concerns a family tie."
    explanation: "تزوج رقية، ثم أم كلثوم بعد وفاتها، رضي الله عنهما. | Il épousa Rouqayya puis, après sa mort, Oum Kalthoum (qu’Allah les agrée). | He married Ruqayya and, after her death, Umm Kulthum (may Allah be pleased with them)."
  - difficulty: 3
    prompt: "ماذا اقترحت أم سلمة رضي الله عنها حين تأخر الصحابة في التحلل بالحديبية؟ | Que conseilla Oum Salama (qu’Allah l’agrée) quand les Compagnons tardaient à se désacraliser à Houdaybiya ? | What did Umm Salama (may Allah be pleased with her) advise when the Companions delayed leaving ihram at Hudaybiyya?"
    answer: "أن يبدأ النبي صلى الله عليه وسلم بنفسه | Que le Prophète (paix et salut sur lui) commence lui-même | That the Prophet (peace be upon him) go first"
    distractors: ["أن يلغي النبي صلى الله عليه وسلم الصلح | Que le Prophète (paix et salut sur lui) annule la trêve | That the Prophet (peace be upon him) cancel the treaty", "أن يعاقبهم النبي صلى الله عليه وسلم | Que le Prophète (paix et salut sur lui) les sanctionne | That the Prophet (peace be upon him) punish them"]
    hint: "الفعل أبلغ من القول. | Un acte convainc mieux qu’un discours. | Actions speak louder than words."
    explanation: "نحر وحلق فتبعوه، وكانت مشورتها حلا للأزمة. | Il donna l’exemple et tous suivirent : son conseil dénoua la crise. | He set the example and all followed: her advice ended the crisis."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nأي حدث أو عمل يوافق هذا المشهد أو يشبهه؟ | {case}\nQuel événement ou quelle œuvre cette scène évoque-t-elle ? | {case}\nWhich event or deed does this scene show or resemble?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nأي حدث أو عمل يوافق هذا المشهد أو يشبهه؟ | {case}\nQuel événement ou quelle œuvre cette scène évoque-t-elle ? | {case}\nWhich event or deed does this scene show or resemble?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    picture: { type: barChart, bars: [["6 هـ | An 6 | 6 AH", 1400], ["8 هـ | An 8 | 8 AH", 10000]] }
    prompt: "يبين المبيان العدد التقريبي لمرافقي النبي صلى الله عليه وسلم في الحديبية ثم في الفتح. أي استنتاج يدعمه؟ | Le graphique donne le nombre approximatif de musulmans à Houdaybiya, puis à la conquête. Quelle conclusion appuie-t-il ? | The chart shows roughly how many Muslims were at Hudaybiyya and at the conquest. Which conclusion does it support?"
    answer: "خدم السلم انتشار الدعوة | La paix a favorisé l’appel | Peace helped the call to spread"
    distractors: ["أوقفت الهدنة نمو المسلمين | La trêve a arrêté leur essor | The truce halted their growth", "أضعف الصلح ثقة القبائل | L’accord a éloigné les tribus | The treaty drove the tribes away"]
    hint: "ما الذي ساد بين التاريخين؟ | Quelle situation régnait entre les deux dates ? | What prevailed between the two dates?"
    explanation: "أمن الناس فتحاوروا، فتضاعف العدد نحو سبع مرات. | La sécurité permit le dialogue, et l’effectif fut multiplié par sept environ. | Safety allowed dialogue, and the number grew about sevenfold."
  - difficulty: 5
    prompt: "قَبِل النبي صلى الله عليه وسلم كتابة اسمه في الصلح دون صفة الرسالة. أي مهارة تفاوضية في ذلك؟ | Le Prophète (paix et salut sur lui) accepta que l’accord porte son nom sans son titre. Quelle qualité de négociateur montre-t-il ? | The Prophet (peace be upon him) let the treaty bear his name without his title. Which negotiating skill is this?"
    answer: "المرونة في الشكل مع حفظ الجوهر | Céder sur la forme, pas sur le fond | Yielding on form, not substance"
    distractors: ["التخلي عن المبدأ عند الضغط | Renoncer au principe sous pression | Dropping a principle under pressure", "التوقيع مع نية النقض | Signer en pensant se dédire | Signing while meaning to renege"]
    hint: "هل غيّر حذف الصفة حقيقتها؟ | Omettre le titre changeait-il la réalité ? | Did omitting the title change the truth?"
    explanation: "لم يعطل السلم من أجل عبارة، وبقي على رسالته. | Il ne sacrifia pas la paix à une formule, et sa mission resta entière. | He did not lose peace over a phrase, and his mission stood."
  - difficulty: 5
    prompt: "رد النبي صلى الله عليه وسلم أبا جندل رضي الله عنه التزاما بالشرط رغم تألمه. من يقتدي به؟ | Malgré sa peine, le Prophète (paix et salut sur lui) renvoya Abou Jandal (qu’Allah l’agrée), comme le voulait l’accord. Qui suit cet exemple ? | Though pained, the Prophet (peace be upon him) sent Abu Jandal (may Allah be pleased with him) back as the treaty required. Who follows this example?"
    answer: "من يفي بعقد صار مكلفا له | Celui qui honore un contrat devenu coûteux | One who honours a contract that has become costly"
    distractors: ["من يفي بالعقد ما دام رابحا منه | Celui qui tient parole tant qu’il y trouve profit | One who keeps his word as long as it pays", "من يتجنب كل التزام | Celui qui évite de prendre tout engagement | One who avoids making any commitment"]
    hint: "متى يُختبر الصدق في العهد؟ | Quand une promesse est-elle mise à l’épreuve ? | When is a promise really tested?"
    explanation: "الوفاء مبدأ لا يتغير بتغير المصلحة. | La fidélité ne varie pas avec l’intérêt. | Keeping faith does not shift with self-interest."
  - difficulty: 5
    prompt: "أعلن النبي صلى الله عليه وسلم يوم الفتح الأمان لمن دخل دار أبي سفيان أو أغلق بابه. ما الغاية؟ | À la conquête, le Prophète (paix et salut sur lui) garantit la sécurité à qui restait chez soi ou chez Abou Soufyan. Dans quel but ? | At the conquest the Prophet (peace be upon him) promised safety to anyone at home or in Abu Sufyan’s house. Why?"
    answer: "حقن الدماء وتأليف القلوب | Épargner des vies et rallier les cœurs | To spare lives and win hearts"
    distractors: ["جمع الخصوم لمعاقبتهم | Regrouper les ennemis pour les punir | To gather enemies for punishment", "إحصاء البيوت لمصادرتها | Recenser les maisons à confisquer | To list houses for seizure"]
    hint: "كيف عامل أهل مكة بعد ذلك؟ | Comment traita-t-il ensuite les Mecquois ? | How did he then treat the Meccans?"
    explanation: "أعطى الناس مخرجا كريما، ثم عفا عن عامتهم. | Il offrit une issue digne, puis accorda un large pardon. | He gave people a dignified way out, then a broad pardon."
  - difficulty: 5
    prompt: "كان عثمان رضي الله عنه شديد الحياء، وقَبِل السفارة إلى قريش رغم خطرها. ماذا أستنتج؟ | Très pudique, Othmane (qu’Allah l’agrée) accepta pourtant une ambassade dangereuse. Qu’en déduis-tu ? | Uthman (may Allah be pleased with him) was deeply modest, yet accepted a dangerous mission. What follows?"
    answer: "الحياء لا يمنع الشجاعة | La pudeur n’empêche pas le courage | Modesty does not prevent courage"
    distractors: ["الحياء هو الخوف من الناس | La pudeur est la peur des autres | Modesty is fear of other people", "المسؤولية تقتضي ترك الحياء | Agir exige de perdre sa pudeur | Duty means giving up modesty"]
    hint: "أميز الحياء من الخجل. | Distingue pudeur et timidité. | Tell modesty from shyness."
    explanation: "الحياء يمنع من القبيح، ولا يمنع من أداء الواجب. | La pudeur retient du mal, pas du devoir. | Modesty holds one back from wrong, not from duty."
