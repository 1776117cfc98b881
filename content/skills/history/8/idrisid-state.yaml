order: 1
title: "قيام الدولة الإدريسية | La naissance de l’État idrisside | The rise of the Idrisid state"
remedial: history-7-phoenicians-and-amazigh-kingdoms
explanation: "لجأ إدريس بن عبد الله إلى المغرب، فبايعته قبيلة أَوْرَبَة بوليلي. أسس دولة مستقلة عن العباسيين، وصارت فاس عاصمتها في عهد ابنه. | Réfugié au Maroc, Idris reçoit l’allégeance des Awraba à Volubilis. Il fonde un État indépendant des Abbassides, dont Fès devient la capitale sous son fils. | Idris fled to Morocco, where the Awraba pledged allegiance to him at Volubilis. He founded a state independent of the Abbasids, and Fez became its capital under his son."
example: "درهم يحمل اسم إدريس لا اسم الخليفة العباسي دليل على الاستقلال. | Un dirham au nom d’Idris, et non du calife abbasside, prouve l’indépendance. | A dirham naming Idris, not the Abbasid caliph, proves independence."
picture: mosque
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["إدريس الأول | Idris Ier | Idris I", "مؤسس الدولة الإدريسية | Le fondateur de la dynastie idrisside | The founder of the Idrisid dynasty", "قدم من الحجاز. | Il vient du Hedjaz. | He came from the Hejaz."]
      - ["إدريس الثاني | Idris II | Idris II", "الأمير الذي وسع فاس واستقر بها | Le souverain qui agrandit Fès et s’y fixe | The ruler who enlarged Fez and settled there", "أمه كنزة الأَوْرَبِيَّة. | Sa mère est Kenza. | His mother was Kenza."]
      - ["راشد | Rachid | Rashid", "الوصي على الأمير الصغير | Le régent du jeune prince | The young prince’s regent", "رافق مولاه في رحلة الفرار. | Il a suivi son maître en exil. | He followed his master into exile."]
      - ["محمد بن إدريس | Mohammed ben Idris | Muhammad ibn Idris", "الأمير الذي قسم البلاد بين إخوته | Le souverain qui partage le pays entre ses frères | The ruler who split the land among his brothers", "هو حفيد المؤسس. | C’est le petit-fils du fondateur. | He was the founder’s grandson."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["البيعة | La bay‘a | The bay‘a", "عهد بالطاعة بين الأمة والحاكم | Le serment d’allégeance au souverain | The oath of allegiance to a ruler", "منها يستمد الحكم شرعيته. | Elle rend le pouvoir légitime. | It makes rule legitimate."]
      - ["السكة | Le monnayage | Coinage", "ضرب النقود باسم الحاكم | La frappe de pièces au nom du souverain | Striking money in a ruler’s name", "تستعمل فيها الفضة. | On y emploie l’argent. | Silver was used for it."]
      - ["العمران | L’urbanisation | Urban growth", "بناء المدن وتوسعها | La construction et l’essor des villes | The building and spread of towns", "تظهر أحياء وأسواق جديدة. | Quartiers et souks apparaissent. | New districts and markets appear."]
      - ["الوقف | Le habous | A waqf", "مِلْك يُحبَّس للمنفعة العامة | Un bien consacré à l’intérêt général | Property set aside for the public good", "لا يباع ولا يورث. | Il ne se vend ni ne s’hérite. | It cannot be sold or inherited."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يجتمع شيوخ القبائل ويتعهدون بنصرة الإمام. | Les chefs de tribu promettent fidélité à l’imam. | Tribal chiefs promise loyalty to the imam.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "البيعة | La bay‘a | The bay‘a", "عهد بالطاعة بين الأمة والحاكم | Le serment d’allégeance au souverain | The oath of allegiance to a ruler", "منها يستمد الحكم شرعيته. | Elle rend le pouvoir légitime. | It makes rule legitimate.", "السكة | Le monnayage | Coinage", "العمران | L’urbanisation | Urban growth"]
      - [4, "عثر على درهم نقش عليه اسم وليلي. | On découvre un dirham marqué du nom de Walila. | A dirham stamped “Walila” is found.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "السكة | Le monnayage | Coinage", "ضرب النقود باسم الحاكم | La frappe de pièces au nom du souverain | Striking money in a ruler’s name", "تستعمل فيها الفضة. | On y emploie l’argent. | Silver was used for it.", "العمران | L’urbanisation | Urban growth", "الوقف | Le habous | A waqf"]
      - [4, "يشيد القادمون من قرطبة حيا على ضفة الوادي. | Des Cordouans bâtissent un quartier au bord de l’oued. | Arrivals from Cordoba build a riverside district.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "العمران | L’urbanisation | Urban growth", "بناء المدن وتوسعها | La construction et l’essor des villes | The building and spread of towns", "تظهر أحياء وأسواق جديدة. | Quartiers et souks apparaissent. | New districts and markets appear.", "الوقف | Le habous | A waqf", "البيعة | La bay‘a | The bay‘a"]
      - [4, "يخصص تاجر كراء دكانه لصيانة مسجد إلى الأبد. | Un marchand affecte pour toujours un loyer à une mosquée. | A merchant gives a shop’s rent to a mosque for ever.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الوقف | Le habous | A waqf", "مِلْك يُحبَّس للمنفعة العامة | Un bien consacré à l’intérêt général | Property set aside for the public good", "لا يباع ولا يورث. | Il ne se vend ni ne s’hérite. | It cannot be sold or inherited.", "البيعة | La bay‘a | The bay‘a", "السكة | Le monnayage | Coinage"]
      - [4, "ناج من معركة قرب مكة يجد حلفاء ويصبح إماما بالمغرب. | Un rescapé d’une bataille près de La Mecque devient imam au Maroc. | A survivor of a battle near Mecca becomes imam in Morocco.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "إدريس الأول | Idris Ier | Idris I", "مؤسس الدولة الإدريسية | Le fondateur de la dynastie idrisside | The founder of the Idrisid dynasty", "قدم من الحجاز. | Il vient du Hedjaz. | He came from the Hejaz.", "إدريس الثاني | Idris II | Idris II", "راشد | Rachid | Rashid"]
      - [5, "طفل ولد بعد اغتيال أبيه يُبايَع في نحو الحادية عشرة. | Né après l’assassinat de son père, un enfant est proclamé imam vers onze ans. | A child born after his father’s murder is proclaimed imam at about eleven.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "إدريس الثاني | Idris II | Idris II", "الأمير الذي وسع فاس واستقر بها | Le souverain qui agrandit Fès et s’y fixe | The ruler who enlarged Fez and settled there", "أمه كنزة الأَوْرَبِيَّة. | Sa mère est Kenza. | His mother was Kenza.", "راشد | Rachid | Rashid", "محمد بن إدريس | Mohammed ben Idris | Muhammad ibn Idris"]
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
    prompt: "أي حدث يوافق سنة 786؟ | Quel événement date de 786 ? | Which event dates from 786?"
    answer: "معركة فخ | Bataille de Fakh | Battle of Fakhkh"
    distractors: ["بيعة إدريس الثاني | Allégeance à Idris II | Idris II is proclaimed", "تأسيس جامع القرويين | Fondation d’Al Quaraouiyine | Al Quaraouiyine is founded"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n803: بيعة إدريس الثاني | Ce repère permet d’écarter un événement.\n803 : Allégeance à Idris II | This date rules out one event.\n803: Idris II is proclaimed"
    explanation: "786: معركة فخ\n803: بيعة إدريس الثاني\n859: تأسيس جامع القرويين | 786 : Bataille de Fakh\n803 : Allégeance à Idris II\n859 : Fondation d’Al Quaraouiyine | 786: Battle of Fakhkh\n803: Idris II is proclaimed\n859: Al Quaraouiyine is founded"
    picture: {"type": "timeline", "events": [[786, "?"], [803, "…"], [859, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 828؟ | Quel événement date de 828 ? | Which event dates from 828?"
    answer: "وفاة إدريس الثاني | Mort d’Idris II | Death of Idris II"
    distractors: ["وصول إدريس الأول إلى وليلي | Arrivée d’Idris Ier à Volubilis | Idris I reaches Volubilis", "تأسيس جامع القرويين | Fondation d’Al Quaraouiyine | Al Quaraouiyine is founded"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n788: وصول إدريس الأول إلى وليلي | Ce repère permet d’écarter un événement.\n788 : Arrivée d’Idris Ier à Volubilis | This date rules out one event.\n788: Idris I reaches Volubilis"
    explanation: "788: وصول إدريس الأول إلى وليلي\n828: وفاة إدريس الثاني\n859: تأسيس جامع القرويين | 788 : Arrivée d’Idris Ier à Volubilis\n828 : Mort d’Idris II\n859 : Fondation d’Al Quaraouiyine | 788: Idris I reaches Volubilis\n828: Death of Idris II\n859: Al Quaraouiyine is founded"
    picture: {"type": "timeline", "events": [[788, "…"], [828, "?"], [859, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 803؟ | Quel événement date de 803 ? | Which event dates from 803?"
    answer: "بيعة إدريس الثاني | Allégeance à Idris II | Idris II is proclaimed"
    distractors: ["وصول إدريس الأول إلى وليلي | Arrivée d’Idris Ier à Volubilis | Idris I reaches Volubilis", "وفاة إدريس الثاني | Mort d’Idris II | Death of Idris II"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n788: وصول إدريس الأول إلى وليلي | Ce repère permet d’écarter un événement.\n788 : Arrivée d’Idris Ier à Volubilis | This date rules out one event.\n788: Idris I reaches Volubilis"
    explanation: "788: وصول إدريس الأول إلى وليلي\n803: بيعة إدريس الثاني\n828: وفاة إدريس الثاني | 788 : Arrivée d’Idris Ier à Volubilis\n803 : Allégeance à Idris II\n828 : Mort d’Idris II | 788: Idris I reaches Volubilis\n803: Idris II is proclaimed\n828: Death of Idris II"
    picture: {"type": "timeline", "events": [[788, "…"], [803, "?"], [828, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معركة فخ | Bataille de Fakh | Battle of Fakhkh", "وصول إدريس الأول إلى وليلي | Arrivée d’Idris Ier à Volubilis | Idris I reaches Volubilis", "تأسيس جامع القرويين | Fondation d’Al Quaraouiyine | Al Quaraouiyine is founded"]
    hint: "أستعين بهذا التاريخ:\n788: وصول إدريس الأول إلى وليلي | Aide-toi de ce repère.\n788 : Arrivée d’Idris Ier à Volubilis | Use this date as a guide.\n788: Idris I reaches Volubilis"
    explanation: "786: معركة فخ\n788: وصول إدريس الأول إلى وليلي\n859: تأسيس جامع القرويين | 786 : Bataille de Fakh\n788 : Arrivée d’Idris Ier à Volubilis\n859 : Fondation d’Al Quaraouiyine | 786: Battle of Fakhkh\n788: Idris I reaches Volubilis\n859: Al Quaraouiyine is founded"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معركة فخ | Bataille de Fakh | Battle of Fakhkh", "بيعة إدريس الثاني | Allégeance à Idris II | Idris II is proclaimed", "وفاة إدريس الثاني | Mort d’Idris II | Death of Idris II"]
    hint: "أستعين بهذا التاريخ:\n803: بيعة إدريس الثاني | Aide-toi de ce repère.\n803 : Allégeance à Idris II | Use this date as a guide.\n803: Idris II is proclaimed"
    explanation: "786: معركة فخ\n803: بيعة إدريس الثاني\n828: وفاة إدريس الثاني | 786 : Bataille de Fakh\n803 : Allégeance à Idris II\n828 : Mort d’Idris II | 786: Battle of Fakhkh\n803: Idris II is proclaimed\n828: Death of Idris II"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معركة فخ | Bataille de Fakh | Battle of Fakhkh", "وصول إدريس الأول إلى وليلي | Arrivée d’Idris Ier à Volubilis | Idris I reaches Volubilis", "بيعة إدريس الثاني | Allégeance à Idris II | Idris II is proclaimed", "وفاة إدريس الثاني | Mort d’Idris II | Death of Idris II"]
    hint: "أستعين بهذا التاريخ:\n788: وصول إدريس الأول إلى وليلي | Aide-toi de ce repère.\n788 : Arrivée d’Idris Ier à Volubilis | Use this date as a guide.\n788: Idris I reaches Volubilis"
    explanation: "786: معركة فخ\n788: وصول إدريس الأول إلى وليلي\n803: بيعة إدريس الثاني\n828: وفاة إدريس الثاني | 786 : Bataille de Fakh\n788 : Arrivée d’Idris Ier à Volubilis\n803 : Allégeance à Idris II\n828 : Mort d’Idris II | 786: Battle of Fakhkh\n788: Idris I reaches Volubilis\n803: Idris II is proclaimed\n828: Death of Idris II"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["وصول إدريس الأول إلى وليلي | Arrivée d’Idris Ier à Volubilis | Idris I reaches Volubilis", "بيعة إدريس الثاني | Allégeance à Idris II | Idris II is proclaimed", "وفاة إدريس الثاني | Mort d’Idris II | Death of Idris II", "تأسيس جامع القرويين | Fondation d’Al Quaraouiyine | Al Quaraouiyine is founded"]
    hint: "أستعين بهذا التاريخ:\n803: بيعة إدريس الثاني | Aide-toi de ce repère.\n803 : Allégeance à Idris II | Use this date as a guide.\n803: Idris II is proclaimed"
    explanation: "788: وصول إدريس الأول إلى وليلي\n803: بيعة إدريس الثاني\n828: وفاة إدريس الثاني\n859: تأسيس جامع القرويين | 788 : Arrivée d’Idris Ier à Volubilis\n803 : Allégeance à Idris II\n828 : Mort d’Idris II\n859 : Fondation d’Al Quaraouiyine | 788: Idris I reaches Volubilis\n803: Idris II is proclaimed\n828: Death of Idris II\n859: Al Quaraouiyine is founded"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا كان موقع فاس ملائما لعاصمة؟ | Pourquoi le site de Fès convient-il à une capitale ? | Why did the site of Fez suit a capital?"
    answer: "ماء وافر وملتقى طرق | De l’eau et un carrefour | Water and a crossroads"
    distractors: ["ميناء عميق ومحمي | Un port profond et abrité | A deep, sheltered harbour", "واحة قرب مناجم الذهب | Une oasis près de mines d’or | An oasis near gold mines"]
    hint: "تقع المدينة في سهل سايس. | La ville est dans le Saïss. | The city lies in the Saïss plain."
    explanation: "جمعت بين العيون والأراضي الخصبة وطرق القوافل. | Elle réunit sources, terres fertiles et routes caravanières. | It had springs, fertile land and caravan routes."
  - difficulty: 5
    prompt: "ماذا تكشف تسمية عدوتي الأندلس والقرويين؟ | Que révèlent les noms des rives des Andalous et des Kairouanais ? | What do the names of the Andalusian and Kairouanese quarters reveal?"
    answer: "استقبلت فاس مهاجرين | Fès accueille des migrants | Fez took in migrants"
    distractors: ["حكمت فاس الأندلس | Fès gouverne al-Andalus | Fez ruled al-Andalus", "خضعت فاس للقيروان | Fès obéit à Kairouan | Fez obeyed Kairouan"]
    hint: "بمن يسمى الحي عادة؟ | D’où vient souvent le nom d’un quartier ? | Who is a quarter often named after?"
    explanation: "سكنتهما أسر وافدة من قرطبة والقيروان. | Des familles de Cordoue et de Kairouan s’y installent. | Families from Cordoba and Kairouan settled there."
  - difficulty: 5
    prompt: "ما نتيجة تقسيم الأقاليم بين أبناء إدريس الثاني؟ | Quel est l’effet du partage entre les fils d’Idris II ? | What came of dividing the land among Idris II’s sons?"
    answer: "ضعف السلطة المركزية | Le pouvoir central faiblit | Central power weakened"
    distractors: ["فتح بلاد الأندلس | Al-Andalus est conquise | Al-Andalus was conquered", "نقل العاصمة إلى مراكش | Marrakech devient capitale | Marrakesh became capital"]
    hint: "صار لكل أمير موارده. | Chaque prince a ses ressources. | Each prince had his own resources."
    explanation: "تنافس الإخوة فتفككت الوحدة. | Les rivalités entre frères brisent l’unité. | Rivalry between brothers broke the unity."
  - difficulty: 5
    prompt: "لماذا أقلقت الدولة الإدريسية هارون الرشيد؟ | Pourquoi l’État idrisside inquiète-t-il Haroun al-Rachid ? | Why did the Idrisid state worry Harun al-Rashid?"
    answer: "تنازعه شرعية الحكم | Il conteste sa légitimité | It challenged his legitimacy"
    distractors: ["تحاصر عاصمته بغداد | Il assiège sa capitale | It besieged his capital", "تتحكم في الخليج | Il contrôle le Golfe | It controlled the Gulf"]
    hint: "أفكر في نسب إدريس. | Pense à l’ascendance d’Idris. | Think about Idris’s ancestry."
    explanation: "كان إدريس من آل البيت ولم يعترف بالعباسيين. | Descendant de la famille du Prophète, Idris ne reconnaît pas les Abbassides. | Descended from the Prophet’s family, Idris did not recognise the Abbasids."
  - difficulty: 5
    prompt: "أي قوتين تنافستا على المغرب في القرن 10م؟ | Quelles puissances se disputent le Maroc au 10e siècle ? | Which powers competed for Morocco in the 10th century?"
    answer: "الفاطميون وأمويو الأندلس | Fatimides et Omeyyades de Cordoue | Fatimids and Umayyads of Cordoba"
    distractors: ["العثمانيون والبرتغاليون | Ottomans et Portugais | Ottomans and Portuguese", "المرابطون وملوك الطوائف | Almoravides et rois des taïfas | Almoravids and taifa kings"]
    hint: "إحداهما في إفريقية والأخرى شمال المضيق. | L’une est en Ifriqiya, l’autre au nord du détroit. | One was in Ifriqiya, the other north of the strait."
    explanation: "عجل صراع الخلافتين بسقوط الأدارسة. | La lutte des deux califats précipite la chute des Idrissides. | The two caliphates’ struggle hastened the Idrisids’ fall."
