order: 3
title: "منجزات الأدارسة والمرابطين | L’œuvre des Idrissides et des Almoravides | Idrisid and Almoravid achievements"
remedial: history-5-idrisids
explanation: "بنى الأدارسة فاس، فصارت مركزا للعلم والحرف. وفي القرن 11م جاء المرابطون من الصحراء، فأسسوا مراكش ووحدوا المغرب وضموا الأندلس. | Les Idrissides bâtissent Fès, centre de savoir et d’artisanat. Au 11e siècle, les Almoravides, venus du Sahara, fondent Marrakech, unifient le Maroc et s’étendent en Andalousie. | The Idrisids built Fez, a centre of learning and crafts. In the 11th century, the Almoravids came from the Sahara, founded Marrakesh, united Morocco and took over al-Andalus."
example: "انتصر يوسف بن تاشفين في معركة الزلاقة بالأندلس سنة 1086م. | Youssef ben Tachfine remporte la bataille de Zallaqa, en Andalousie, en 1086. | Yusuf ibn Tashfin won the Battle of Zallaqa in al-Andalus in 1086."
picture: ["camel", "coin", "mosque"]
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["يوسف بن تاشفين | Youssef ben Tachfine | Yusuf ibn Tashfin", "أمير مرابطي وحد المغرب والأندلس | L’émir almoravide qui unit le Maroc et l’Andalousie | The Almoravid ruler who united Morocco and al-Andalus", "لقب بأمير المسلمين. | On l’appelait « émir des musulmans ». | He was called Commander of the Muslims.", "إدريس الثاني | Idris II | Idris II", "يعقوب المنصور | Yacoub al-Mansour | Yaqub al-Mansur"]
      - ["مراكش | Marrakech | Marrakesh", "عاصمة المرابطين | La capitale des Almoravides | The Almoravid capital", "هي المدينة الحمراء. | C’est la ville ocre. | It is the red city.", "فاس | Fès | Fez", "الرباط | Rabat | Rabat"]
      - ["الزلاقة | Zallaqa | Zallaqa", "معركة وقعت في الأندلس سنة 1086م | Une bataille de 1086 en Andalousie | A battle in al-Andalus in 1086", "هزم فيها ألفونسو السادس. | Alphonse VI y est vaincu. | Alfonso VI was defeated there.", "الأرك | Alarcos | Alarcos", "فخ | Fakh | Fakh"]
      - ["الخطارات | Les khettaras | Khettaras", "قنوات باطنية لجلب الماء | Des galeries souterraines pour l’eau | Underground water channels", "بها سقيت البساتين. | Elles irriguaient les jardins. | They fed the gardens.", "النواعير | Les norias | Norias", "المطفيات | Les citernes | Cisterns"]
      - ["سجلماسة | Sijilmassa | Sijilmasa", "مدينة القوافل في تافيلالت | La cité caravanière du Tafilalet | The caravan city of Tafilalt", "كانت باب الصحراء. | C’était la porte du désert. | It was the gateway to the desert.", "طنجة | Tanger | Tangier", "وليلي | Volubilis | Volubilis"]
      - ["صنهاجة | Les Sanhaja | The Sanhaja", "القبائل التي ينحدر منها المرابطون | Les tribus dont sont issus les Almoravides | The tribes the Almoravids came from", "كان رجالها يضعون اللثام. | Leurs hommes portaient un voile. | Their men wore face veils.", "أَوْرَبَة | Les Awraba | The Awraba", "مصمودة | Les Masmouda | The Masmuda"]
      - ["القرويين | Al Quaraouiyine | Al Quaraouiyine", "جامع ومركز علمي في فاس | Une mosquée-université de Fès | A mosque and university in Fez", "أسسته فاطمة الفهرية. | Fatima al-Fihriya l’a fondée. | Fatima al-Fihriya founded it.", "الكتبية | La Koutoubia | The Koutoubia", "صومعة حسان | La tour Hassan | Hassan Tower"]
      - ["الدينار | Le dinar | The dinar", "عملة من الذهب | Une monnaie d’or | A gold coin", "كان التجار يدفعون به أثمان السلع الغالية. | Les marchands s’en servaient pour les gros achats. | Merchants used it for large purchases.", "الدرهم | Le dirham | The dirham", "الفلس | Le fels | The fals"]
  achievements:
    columns: [situation, answer, distractor, clue]
    rows:
      - ["تأسيس فاس | La fondation de Fès | The founding of Fez", "الأدارسة | Les Idrissides | The Idrisids", "المرابطون | Les Almoravides | The Almoravids", "يعود ذلك إلى نحو سنة 800م. | Cela remonte aux environs de l’an 800. | This goes back to about the year 800."]
      - ["تأسيس مراكش | La fondation de Marrakech | The founding of Marrakesh", "المرابطون | Les Almoravides | The Almoravids", "الأدارسة | Les Idrissides | The Idrisids", "بناها قادمون من الصحراء. | Ses bâtisseurs venaient du Sahara. | Its builders came from the Sahara."]
      - ["الانتصار في الزلاقة | La victoire de Zallaqa | The victory at Zallaqa", "المرابطون | Les Almoravides | The Almoravids", "الأدارسة | Les Idrissides | The Idrisids", "وقعت المعركة في القرن 11م. | La bataille date du 11e siècle. | The battle was in the 11th century."]
      - ["تأسيس جامع الأندلسيين بفاس | La fondation de la mosquée des Andalous à Fès | The founding of the Andalusian Mosque in Fez", "الأدارسة | Les Idrissides | The Idrisids", "المرابطون | Les Almoravides | The Almoravids", "أسسته مريم أخت فاطمة الفهرية. | Mariam, sœur de Fatima al-Fihriya, l’a fondée. | Mariam, Fatima al-Fihriya’s sister, founded it."]
      - ["بناء أول سور لمراكش | Les premiers remparts de Marrakech | The first walls of Marrakesh", "المرابطون | Les Almoravides | The Almoravids", "الأدارسة | Les Idrissides | The Idrisids", "أمر به علي بن يوسف بن تاشفين. | Ali, fils de Youssef ben Tachfine, les fait bâtir. | Ali, son of Yusuf ibn Tashfin, ordered them."]
      - ["ضرب الدراهم في وليلي | Les dirhams frappés à Volubilis | Dirhams made at Volubilis", "الأدارسة | Les Idrissides | The Idrisids", "المرابطون | Les Almoravides | The Almoravids", "كانت وليلي أول مركز لحكمهم. | Volubilis fut leur premier centre de pouvoir. | Volubilis was their first seat of power."]
  people:
    columns: [situation, answer, clue]
    rows:
      - ["فقيه أطلق دعوة المرابطين | Le savant qui lance le mouvement almoravide | The scholar who started the Almoravid movement", "عبد الله بن ياسين | Abdallah ben Yassine | Abdallah ibn Yasin", "علّم قبائل الصحراء أمور الدين. | Il enseigne la religion aux tribus du désert. | He taught religion to the desert tribes."]
      - ["أمير مرابطي وسع جامع القرويين | L’émir almoravide qui agrandit Al Quaraouiyine | The Almoravid ruler who enlarged Al Quaraouiyine", "علي بن يوسف | Ali ben Youssef | Ali ibn Yusuf", "خلف أباه سنة 1106م. | Il succède à son père en 1106. | He succeeded his father in 1106."]
      - ["حاكم جعل فاس عاصمة مزدهرة في القرن 9م | Le souverain qui fait prospérer Fès au 9e siècle | The ruler who made Fez thrive in the 9th century", "إدريس الثاني | Idris II | Idris II", "هو ابن كنزة. | C’est le fils de Kenza. | He was Kenza’s son."]
      - ["ملك إشبيلية الذي استنجد بالمرابطين | Le roi de Séville qui appelle les Almoravides à l’aide | The king of Seville who asked the Almoravids for help", "المعتمد بن عباد | Al-Mutamid ibn Abbad | Al-Mutamid ibn Abbad", "كان شاعرا، ودفن في أغمات. | Ce poète est enterré à Aghmat. | He was a poet and is buried at Aghmat."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["من أين جاء ذهب الدنانير المرابطية؟ | D’où venait l’or des dinars almoravides ? | Where did the gold for Almoravid dinars come from?", "من غرب إفريقيا | D’Afrique de l’Ouest | West Africa", "من أمريكا الجنوبية | D’Amérique du Sud | South America", "من شمال أوروبا | D’Europe du Nord | Northern Europe", "كان يصل على ظهور الجمال. | Il arrivait à dos de dromadaire. | It arrived on camels.", "حملت القوافل الذهب عبر الصحراء إلى سجلماسة. | Les caravanes traversaient le Sahara jusqu’à Sijilmassa. | Caravans carried it across the Sahara to Sijilmasa."]
      - ["لماذا عبر يوسف بن تاشفين إلى الأندلس سنة 1086م؟ | Pourquoi Youssef ben Tachfine passe-t-il en Andalousie en 1086 ? | Why did Yusuf ibn Tashfin cross to al-Andalus in 1086?", "لنجدة ملوك الطوائف | Pour secourir les rois des taïfas | To help the taifa kings", "للفرار من الموحدين | Pour échapper aux Almohades | To escape the Almohads", "لبناء عاصمة جديدة | Pour bâtir une nouvelle capitale | To build a new capital", "سقطت طليطلة قبل ذلك بسنة. | Tolède était tombée un an plus tôt. | Toledo had fallen a year earlier.", "طلب أمراء الأندلس عونه ضد قشتالة. | Les princes andalous l’ont appelé contre la Castille. | The Andalusian rulers asked for help against Castile."]
      - ["ما فائدة مرور ماء الخطارات تحت الأرض؟ | Pourquoi l’eau des khettaras circule-t-elle sous terre ? | Why is it useful that khettara water runs underground?", "يقل تبخره | Elle s’évapore moins | Less of it evaporates", "يصير مالحا | Elle devient salée | It becomes salty", "يصعد إلى الجبل | Elle remonte la pente | It flows uphill", "أفكر في شمس مراكش صيفا. | Pense au soleil de Marrakech en été. | Think of the summer sun in Marrakesh.", "ينحدر الماء نحو المدينة بعيدا عن الحرارة. | L’eau descend vers la ville à l’abri de la chaleur. | Water runs down to the city away from the heat."]
      - ["أي مذهب فقهي رسخه المرابطون؟ | Quel rite les Almoravides ont-ils consolidé ? | Which school of law did the Almoravids strengthen?", "المالكي | Le rite malékite | The Maliki school", "الحنفي | Le rite hanafite | The Hanafi school", "الشافعي | Le rite chaféite | The Shafii school", "هو مذهب المغرب إلى اليوم. | C’est encore celui du Maroc. | It is still Morocco’s school.", "ساعد المذهب المالكي على توحيد البلاد. | Le rite malékite a contribué à unifier le pays. | The Maliki school helped to unite the country."]
      - ["أي معلمة مرابطية ما زالت قائمة في مراكش؟ | Quel monument almoravide subsiste à Marrakech ? | Which Almoravid monument still stands in Marrakesh?", "القبة | La Qoubba | The Qubba", "قصر البديع | Le palais El Badi | El Badi Palace", "قصر الباهية | Le palais de la Bahia | Bahia Palace", "هي بناء صغير كان مخصصا للوضوء. | Ce petit édifice servait aux ablutions. | This small building was used for ablutions.", "بنيت القبة في القرن 12م، والقصران بعدها بقرون. | La Qoubba date du 12e siècle. Les deux palais sont bien plus récents. | The Qubba dates from the 12th century. Both palaces are far later."]
      - ["ما المشترك بين الأدارسة والمرابطين؟ | Quel est le point commun entre Idrissides et Almoravides ? | What do the Idrisids and Almoravids have in common?", "أسس كل منهما عاصمة | Ils ont fondé une capitale | Each founded a capital", "جاء كلاهما من الصحراء | Ils sont venus du Sahara | Both came from the Sahara", "حكما في القرن نفسه | Ils ont régné au même siècle | Both ruled in the same century", "أفكر في مدينتين مشهورتين. | Pense à deux villes célèbres. | Think of two famous cities.", "أسس الأدارسة فاس، وأسس المرابطون مراكش. | Les uns ont fondé Fès, les autres Marrakech. | One founded Fez and the other Marrakesh."]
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
  - table: achievements
    difficulty: 3
    prompt: "إلى عهد من يعود هذا المنجز؟\n{situation} | De quelle dynastie date cette réalisation ?\n{situation} | Which dynasty does this date from?\n{situation}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: people
    difficulty: 4
    prompt: "من هذه الشخصية؟\n{situation} | Qui est ce personnage ?\n{situation} | Who is this person?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - difficulty: 4
    prompt: "من هي زوجة يوسف بن تاشفين ومستشارته؟ | Qui est l’épouse et la conseillère de Youssef ben Tachfine ? | Who was the wife and adviser of Yusuf ibn Tashfin?"
    answer: "زينب النفزاوية | Zaynab Nefzaouia | Zaynab al-Nafzawiyya"
    distractors: ["فاطمة الفهرية | Fatima al-Fihriya | Fatima al-Fihriya", "كنزة الأوربية | Kenza al-Awrabiya | Kenza al-Awrabiya"]
    hint: "هي من أغمات، ولم تعش في عهد الأدارسة. | Cette femme d’Aghmat n’a pas vécu sous les Idrissides. | This woman from Aghmat did not live under the Idrisids."
    explanation: "عرفت زينب النفزاوية بذكائها، أما فاطمة وكنزة فعاشتا في عهد الأدارسة. | Zaynab Nefzaouia était réputée pour son intelligence. Fatima et Kenza ont vécu sous les Idrissides. | Zaynab al-Nafzawiyya was known for her intelligence. Fatima and Kenza lived under the Idrisids."
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range les événements du plus ancien au plus récent. | Order the events from earliest to latest."
    sequence: ["تأسيس فاس | la fondation de Fès | the founding of Fez", "تأسيس القرويين | la fondation d’Al Quaraouiyine | the founding of Al Quaraouiyine", "تأسيس مراكش | la fondation de Marrakech | the founding of Marrakesh", "معركة الزلاقة | la bataille de Zallaqa | the Battle of Zallaqa"]
    hint: "استقر المرابطون في عاصمتهم قبل العبور إلى الأندلس. | Les Almoravides ont leur capitale avant de passer en Andalousie. | The Almoravids had their capital before crossing to al-Andalus."
    explanation: "سبقت فاس جامعها (859م)، وسبقت مراكش معركة الزلاقة (1086م). | Fès précède sa mosquée (859), et Marrakech précède Zallaqa (1086). | Fez came before its mosque (859), and Marrakesh before Zallaqa (1086)."
  - difficulty: 5
    prompt: "أرتب طريق الذهب من الجنوب إلى الشمال. | Range la route de l’or du sud au nord. | Order the gold route from south to north."
    sequence: ["مملكة غانا | le royaume du Ghana | the kingdom of Ghana", "سجلماسة | Sijilmassa | Sijilmasa", "فاس | Fès | Fez", "الأندلس | l’Andalousie | al-Andalus"]
    hint: "يعبر الذهب الصحراء أولا، ثم البحر. | L’or traverse d’abord le désert, puis la mer. | The gold crosses the desert first, then the sea."
    explanation: "ربط المغرب بين غرب إفريقيا وأوروبا. | Le Maroc reliait l’Afrique de l’Ouest à l’Europe. | Morocco linked West Africa with Europe."
