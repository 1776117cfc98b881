order: 4
title: "دولة الأدارسة | Les Idrissides | The Idrisids"
remedial: history-5-ancient-morocco
explanation: "وصل إدريس الأول من المشرق إلى وليلي سنة 788م، وبايعته قبيلة أوربة. فقامت دولة إسلامية مستقلة عن العباسيين، صارت عاصمتها فاس. | Venu d’Orient, Idris Ier arrive à Volubilis en 788 et la tribu des Awraba le choisit pour chef. Ainsi naît un État musulman indépendant des Abbassides, dont Fès devient la capitale. | Idris I came from the East to Volubilis in 788, and the Awraba tribe chose him as leader. A Muslim state independent of the Abbasids was born, and Fez became its capital."
example: "أسست فاطمة الفهرية جامع القرويين بفاس سنة 859م. | Fatima al-Fihriya fonde la mosquée Al Quaraouiyine à Fès en 859. | Fatima al-Fihriya founded Al Quaraouiyine mosque in Fez in 859."
picture: "mosque"
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["إدريس الأول | Idris Ier | Idris I", "مؤسس دولة الأدارسة، جاء من المشرق | Le fondateur de l’État idrisside, venu d’Orient | The Idrisid state’s founder, from the East", "ضريحه في جبل زرهون. | Son mausolée est sur le Zerhoun. | His shrine is on Mount Zerhoun.", "إدريس الثاني | Idris II | Idris II", "هارون الرشيد | Haroun al-Rachid | Harun al-Rashid"]
      - ["أَوْرَبَة | Les Awraba | The Awraba", "قبيلة أمازيغية ساندت الأدارسة | La tribu amazighe alliée des Idrissides | The Amazigh tribe that backed the Idrisids", "كان أفرادها يعيشون حول وليلي. | Ses membres vivaient autour de Volubilis. | Its members lived around Volubilis.", "صنهاجة | Les Sanhaja | The Sanhaja", "مصمودة | Les Masmouda | The Masmuda"]
      - ["فاس | Fès | Fez", "المدينة التي بناها الأدارسة عاصمة لهم | La capitale bâtie par les Idrissides | The capital the Idrisids built", "تشتهر بأزقتها ودور الدباغة. | Elle est connue pour ses ruelles et ses tanneries. | It is known for its lanes and tanneries.", "مراكش | Marrakech | Marrakesh", "الرباط | Rabat | Rabat"]
      - ["فاطمة الفهرية | Fatima al-Fihriya | Fatima al-Fihriya", "مؤسِّسة جامع القرويين | La fondatrice d’Al Quaraouiyine | The founder of Al Quaraouiyine", "أنفقت إرثها في البناء. | Elle a consacré son héritage à un chantier. | She spent her inheritance on a building.", "كنزة | Kenza | Kenza", "زينب النفزاوية | Zaynab Nefzaouia | Zaynab al-Nafzawiyya"]
      - ["البيعة | La bay’a | The bay’a", "عهد بالطاعة يقدم للحاكم | Un serment de fidélité au souverain | An oath of loyalty to a ruler", "بها يعترف الناس بأميرهم. | Par elle, on reconnaît son chef. | With it, people recognise their leader.", "الزكاة | La zakat | Zakat", "الهجرة | L’hégire | The hijra"]
      - ["كنزة | Kenza | Kenza", "أم إدريس الثاني | La mère d’Idris II | The mother of Idris II", "هي أمازيغية تزوجها مؤسس الدولة. | Cette Amazighe a épousé le fondateur. | This Amazigh woman married the founder.", "فاطمة الفهرية | Fatima al-Fihriya | Fatima al-Fihriya", "زينب النفزاوية | Zaynab Nefzaouia | Zaynab al-Nafzawiyya"]
      - ["العباسيون | Les Abbassides | The Abbasids", "خلفاء حكموا من بغداد | Les califes de Bagdad | The caliphs of Baghdad", "منهم هارون الرشيد. | Haroun al-Rachid est l’un d’eux. | Harun al-Rashid was one of them.", "الأمويون | Les Omeyyades | The Umayyads", "الفاطميون | Les Fatimides | The Fatimids"]
      - ["راشد | Rachid | Rashid", "رفيق إدريس الأول في رحلته | Le compagnon de voyage d’Idris Ier | Idris I’s travelling companion", "رعى الأمير الصغير بعد موت أبيه. | Il veille sur le jeune prince orphelin. | He looked after the young orphaned prince.", "إدريس الثاني | Idris II | Idris II", "هارون الرشيد | Haroun al-Rachid | Harun al-Rashid"]
  rulers:
    columns: [situation, answer, distractor, otherDistractor, clue]
    rows:
      - ["نجا من معركة فخ قرب مكة. | Il survit à la bataille de Fakh, près de La Mecque. | He survived the Battle of Fakh near Mecca.", "إدريس الأول | Idris Ier | Idris I", "إدريس الثاني | Idris II | Idris II", "محمد بن إدريس | Mohammed ben Idris | Muhammad ibn Idris", "وقعت المعركة قبل قيام الدولة. | La bataille a lieu avant la naissance de l’État. | The battle came before the state began."]
      - ["ولد بعد وفاة أبيه مؤسس الدولة. | Il naît après la mort de son père, fondateur de l’État. | He was born after his father, the founder, died.", "إدريس الثاني | Idris II | Idris II", "إدريس الأول | Idris Ier | Idris I", "راشد | Rachid | Rashid", "أمه هي كنزة. | Sa mère est Kenza. | His mother was Kenza."]
      - ["بايعته أوربة أول إمام لها. | Les Awraba en font leur premier imam. | The Awraba made him their first imam.", "إدريس الأول | Idris Ier | Idris I", "إدريس الثاني | Idris II | Idris II", "هارون الرشيد | Haroun al-Rachid | Harun al-Rashid", "كان قد وصل لتوه من المشرق. | Il venait d’arriver d’Orient. | He had just arrived from the East."]
      - ["وسع فاس واستقر فيها. | Il agrandit Fès et s’y installe. | He enlarged Fez and settled there.", "إدريس الثاني | Idris II | Idris II", "يوبا الثاني | Juba II | Juba II", "هارون الرشيد | Haroun al-Rachid | Harun al-Rashid", "ضريحه في قلب المدينة. | Son mausolée est au cœur de la ville. | His shrine is in the heart of the city."]
      - ["كان خليفة في بغداد عند قيام دولة الأدارسة. | Il est calife à Bagdad quand naît l’État idrisside. | He was caliph in Baghdad when the Idrisid state began.", "هارون الرشيد | Haroun al-Rachid | Harun al-Rashid", "إدريس الأول | Idris Ier | Idris I", "طارق بن زياد | Tariq ibn Ziyad | Tariq ibn Ziyad", "هو من العباسيين. | C’est un Abbasside. | He was an Abbasid."]
      - ["قسم حكم الأقاليم بين إخوته بعد سنة 828م. | Après 828, il partage les provinces entre ses frères. | After 828, he shared the provinces among his brothers.", "محمد بن إدريس | Mohammed ben Idris | Muhammad ibn Idris", "إدريس الأول | Idris Ier | Idris I", "يوسف بن تاشفين | Youssef ben Tachfine | Yusuf ibn Tashfin", "هو حفيد مؤسس الدولة. | C’est le petit-fils du fondateur. | He was the founder’s grandson."]
  dates:
    columns: [question, answer, clue, fact]
    rows:
      - ["كم سنة بين وصول إدريس الأول ووفاة إدريس الثاني؟ | Combien d’années séparent l’arrivée d’Idris Ier et la mort d’Idris II ? | How many years passed between Idris I’s arrival and Idris II’s death?", "40", "أحسب الفرق بين التاريخين الأولين. | Calcule l’écart entre les deux premières dates. | Find the gap between the first two dates.", "$828 - 788 = 40$"]
      - ["كم سنة بين وصول إدريس الأول وتأسيس القرويين؟ | Combien d’années séparent l’arrivée d’Idris Ier et la fondation d’Al Quaraouiyine ? | How many years passed between Idris I’s arrival and the founding of Al Quaraouiyine?", "71", "أحسب الفرق بين أول تاريخ وآخر تاريخ. | Calcule l’écart entre la première et la dernière date. | Subtract the first date from the last.", "$859 - 788 = 71$"]
      - ["في أي قرن ميلادي تأسس جامع القرويين؟ | En quel siècle Al Quaraouiyine est-elle fondée ? | In which century was Al Quaraouiyine founded?", "9", "أضيف واحدا إلى عدد المئات. | Ajoute un au nombre de centaines. | Add one to the number of hundreds.", "يمتد القرن التاسع من 801 إلى 900. | Le 9e siècle va de 801 à 900. | The 9th century runs from 801 to 900."]
      - ["في أي قرن ميلادي وصل إدريس الأول إلى المغرب؟ | En quel siècle Idris Ier arrive-t-il au Maroc ? | In which century did Idris I reach Morocco?", "8", "أقرأ السنة، ثم أضيف واحدا إلى عدد المئات. | Lis l’année, puis ajoute un au nombre de centaines. | Read the year, then add one to the hundreds.", "يمتد القرن الثامن من 701 إلى 800. | Le 8e siècle va de 701 à 800. | The 8th century runs from 701 to 800."]
      - ["كم سنة مرت بين وفاة إدريس الثاني وتأسيس القرويين؟ | Combien d’années séparent la mort d’Idris II et la fondation d’Al Quaraouiyine ? | How many years passed between Idris II’s death and the founding of Al Quaraouiyine?", "31", "أحسب الفرق بين التاريخين الأخيرين. | Calcule l’écart entre les deux dernières dates. | Find the gap between the last two dates.", "$859 - 828 = 31$"]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["لماذا غادر إدريس الأول المشرق؟ | Pourquoi Idris Ier quitte-t-il l’Orient ? | Why did Idris I leave the East?", "فرارا من العباسيين | Pour fuir les Abbassides | To escape the Abbasids", "بحثا عن الذهب | Pour chercher de l’or | To look for gold", "لمحاربة الرومان | Pour combattre les Romains | To fight the Romans", "أتذكر ما جرى في معركة فخ. | Pense à la bataille de Fakh. | Think of the Battle of Fakh.", "هزم أهله في فخ سنة 786م، فلجأ إلى المغرب. | Les siens sont vaincus à Fakh en 786 : il se réfugie au Maroc. | His family was defeated at Fakh in 786, so he fled to Morocco."]
      - ["ما الذي ميز موقع فاس؟ | Quel était l’atout du site de Fès ? | What was good about the site of Fez?", "وفرة المياه | Son eau abondante | Plenty of water", "ميناؤه البحري | Son port de mer | Its seaport", "واحاته الصحراوية | Ses oasis sahariennes | Its desert oases", "تقع فاس في الداخل، قرب سهل سايس. | Fès est à l’intérieur, près du Saïss. | Fez is inland, by the Saiss plain.", "وفر النهر والعيون الماء للسكان والحرف. | La rivière et les sources alimentaient habitants et artisans. | The river and springs supplied homes and crafts."]
      - ["من أين جاءت الأسر التي سميت باسمها عدوة القرويين؟ | D’où venaient les familles du quartier Al Quaraouiyine ? | Where did the families of the Quaraouiyine quarter come from?", "القيروان | De Kairouan | Kairouan", "قرطبة | De Cordoue | Cordoba", "القاهرة | Du Caire | Cairo", "هي مدينة في تونس الحالية. | C’est une ville de l’actuelle Tunisie. | It is a city in today’s Tunisia.", "سكن القادمون من القيروان ضفة، والأندلسيون الضفة الأخرى. | Les Kairouanais habitaient une rive, les Andalous l’autre. | People from Kairouan lived on one bank and Andalusians on the other."]
      - ["ضرب الأدارسة دراهم باسمهم. علام يدل ذلك؟ | Les Idrissides frappent des dirhams à leur nom. Qu’est-ce que cela montre ? | The Idrisids made dirhams in their own name. What does this show?", "استقلال دولتهم | Leur indépendance | Their independence", "تبعيتهم لبغداد | Leur soumission à Bagdad | Their obedience to Baghdad", "توقف التجارة | L’arrêt du commerce | The end of trade", "من يحق له وضع اسمه على النقود؟ | Qui peut mettre son nom sur la monnaie ? | Who may put a name on coins?", "سك النقود من علامات السيادة. | Frapper monnaie est un signe de souveraineté. | Making coins is a sign of self-rule."]
      - ["ما الذي أضعف دولة الأدارسة؟ | Qu’est-ce qui a affaibli l’État idrisside ? | What weakened the Idrisid state?", "تقسيمها بين الأمراء | Son partage entre les princes | Its division among princes", "بناء مدينة فاس | La construction de Fès | The building of Fez", "هجوم الفينيقيين | Une attaque des Phéniciens | A Phoenician attack", "أفكر في ما حدث بعد إدريس الثاني. | Pense à ce qui suit la mort d’Idris II. | Think of what followed Idris II’s death.", "أدى التقسيم إلى نزاعات بين الإخوة. | Le partage a provoqué des conflits entre frères. | The division led to quarrels between brothers."]
      - ["في أي مدينة بويع إدريس الأول؟ | Dans quelle ville Idris Ier reçoit-il la bay’a ? | In which town did Idris I receive the oath of loyalty?", "وليلي | Volubilis | Volubilis", "مراكش | Marrakech | Marrakesh", "الرباط | Rabat | Rabat", "هي مدينة عرفها الرومان من قبل. | Les Romains y avaient vécu. | The Romans had lived there.", "كانت وليلي مركز قبيلة أوربة. | Volubilis était le centre des Awraba. | Volubilis was the centre of the Awraba."]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{definition} | De qui ou de quoi s’agit-il ?\n{definition} | Who or what is this?\n{definition}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*: {definition}. | *{term}*\n{definition}. | *{term}*\n{definition}."
  - table: terms
    rows: [1, 5]
    difficulty: 2
    prompt: "أختار الوصف الصحيح:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 2
    hint: "{clue}"
    explanation: "{definition}. {clue}"
  - table: rulers
    difficulty: 3
    prompt: "من المقصود؟\n{situation} | De qui parle-t-on ?\n{situation} | Who is this?\n{situation}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: dates
    difficulty: 4
    prompt: "{question}"
    picture: { type: timeline, events: [[788, "وصول إدريس الأول | Arrivée d’Idris Ier | Idris I arrives"], [828, "وفاة إدريس الثاني | Mort d’Idris II | Idris II dies"], [859, "القرويين | Al Quaraouiyine | Al Quaraouiyine"]] }
    number: "{answer}"
    hint: "{clue}"
    explanation: "{fact}"
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range les événements du plus ancien au plus récent. | Order the events from earliest to latest."
    sequence: ["معركة فخ | la bataille de Fakh | the Battle of Fakh", "بيعة إدريس الأول | la bay’a d’Idris Ier | the oath to Idris I", "حكم إدريس الثاني | le règne d’Idris II | the reign of Idris II", "تأسيس القرويين | la fondation d’Al Quaraouiyine | the founding of Al Quaraouiyine"]
    hint: "أبدأ بما وقع في المشرق. | Commence par ce qui se passe en Orient. | Start with what happened in the East."
    explanation: "وقعت معركة فخ سنة 786م، وتأسس جامع القرويين سنة 859م بعد وفاة إدريس الثاني. | Fakh date de 786. Al Quaraouiyine est fondée en 859, après la mort d’Idris II. | Fakh was in 786. Al Quaraouiyine was founded in 859, after Idris II died."
  - difficulty: 5
    prompt: "أرتب محطات رحلة إدريس الأول من الشرق إلى الغرب. | Range les étapes du voyage d’Idris Ier, d’est en ouest. | Order the stages of Idris I’s journey from east to west."
    sequence: ["الحجاز | le Hedjaz | the Hejaz", "مصر | l’Égypte | Egypt", "تلمسان | Tlemcen | Tlemcen", "وليلي | Volubilis | Volubilis"]
    hint: "انطلق من نواحي مكة. | Il part des environs de La Mecque. | He set out from near Mecca."
    explanation: "غادر الجزيرة العربية، وعبر شمال إفريقيا حتى المغرب. | Il quitte l’Arabie et traverse l’Afrique du Nord jusqu’au Maroc. | He left Arabia and crossed North Africa to Morocco."
