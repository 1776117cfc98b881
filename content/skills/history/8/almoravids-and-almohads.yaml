order: 2
title: "المرابطون والموحدون | Almoravides et Almohades | The Almoravids and Almohads"
remedial: history-6-almohads-and-marinids
explanation: "انطلق المرابطون من الصحراء في القرن 11م، وخلفهم الموحدون من الأطلس الكبير في القرن 12م. قامت الدولتان على دعوة دينية وقوة قبلية، وحكمتا المغرب والأندلس. | Les Almoravides partent du Sahara au 11e siècle, les Almohades du Haut Atlas au 12e. Fondés sur une réforme religieuse et une force tribale, leurs empires unissent le Maroc et al-Andalus. | The Almoravids came from the Sahara in the 11th century, the Almohads from the High Atlas in the 12th. Built on religious reform and tribal strength, both empires joined Morocco and al-Andalus."
example: "دعوة ابن تومرت وقوة مصمودة أنتجتا الدولة الموحدية. | La prédication d’Ibn Toumert et la force des Masmouda donnent l’État almohade. | Ibn Tumart’s preaching and Masmuda strength produced the Almohad state."
picture: castle
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["عبد الله بن ياسين | Abdallah ibn Yassine | Abdallah ibn Yasin", "صاحب الدعوة المرابطية | Le guide religieux des Almoravides | The Almoravids’ religious founder", "فقيه مالكي رحل إلى الصحراء. | Ce juriste malikite part au Sahara. | This Maliki jurist went to the Sahara."]
      - ["يوسف بن تاشفين | Youssef ibn Tachfine | Yusuf ibn Tashfin", "المنتصر في الزلاقة | Le vainqueur de Zallaqa | The victor of Zallaqa", "لقب بأمير المسلمين. | Il porte le titre d’émir des musulmans. | His title was Commander of the Muslims."]
      - ["ابن تومرت | Ibn Toumert | Ibn Tumart", "صاحب الدعوة الموحدية | Le guide religieux des Almohades | The Almohads’ religious founder", "لقب بالمهدي. | Il se proclame mahdi. | He was called the Mahdi."]
      - ["عبد المومن | Abd al-Moumen | Abd al-Mumin", "أول خليفة موحدي | Le premier calife almohade | The first Almohad caliph", "بلغت جيوشه إفريقية. | Ses armées atteignent l’Ifriqiya. | His armies reached Ifriqiya."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["مراكش | Marrakech | Marrakesh", "عاصمة الدولتين | La capitale des deux empires | The capital of both empires", "تقع في سهل الحوز. | Elle est dans le Haouz. | It lies in the Haouz plain."]
      - ["سجلماسة | Sijilmassa | Sijilmasa", "بوابة تجارة الصحراء | La porte du commerce saharien | The gateway to Saharan trade", "تقع في تافيلالت. | Elle est au Tafilalet. | It lies in Tafilalt."]
      - ["تينمل | Tinmel | Tinmel", "معقل الموحدين الجبلي | Le refuge montagnard des Almohades | The Almohads’ mountain base", "تقع في وادي نفيس. | Ce lieu est dans la vallée du N’fis. | It lies in the Nfis valley."]
      - ["إشبيلية | Séville | Seville", "مقر الموحدين بالأندلس | Le siège almohade en al-Andalus | The Almohad seat in al-Andalus", "يعبرها الوادي الكبير. | Le Guadalquivir la traverse. | The Guadalquivir runs through it."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "عالِم يجمع رجال صنهاجة في رباط ليعلمهم الدين. | Un savant instruit des Sanhaja dans un ribat. | A scholar teaches Sanhaja men in a ribat.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "عبد الله بن ياسين | Abdallah ibn Yassine | Abdallah ibn Yasin", "صاحب الدعوة المرابطية | Le guide religieux des Almoravides | The Almoravids’ religious founder", "فقيه مالكي رحل إلى الصحراء. | Ce juriste malikite part au Sahara. | This Maliki jurist went to the Sahara.", "يوسف بن تاشفين | Youssef ibn Tachfine | Yusuf ibn Tashfin", "ابن تومرت | Ibn Toumert | Ibn Tumart"]
      - [4, "يستنجد المعتمد بن عباد بأمير يعبر المضيق. | Al-Mutamid appelle à l’aide un émir qui passe le détroit. | Al-Mutamid calls on a ruler, who crosses the strait.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "يوسف بن تاشفين | Youssef ibn Tachfine | Yusuf ibn Tashfin", "المنتصر في الزلاقة | Le vainqueur de Zallaqa | The victor of Zallaqa", "لقب بأمير المسلمين. | Il porte le titre d’émir des musulmans. | His title was Commander of the Muslims.", "ابن تومرت | Ibn Toumert | Ibn Tumart", "عبد المومن | Abd al-Moumen | Abd al-Mumin"]
      - [4, "واعظ عائد من المشرق ينتقد المرابطين. | Revenu d’Orient, un prédicateur critique les Almoravides. | A preacher back from the East criticises the Almoravids.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "ابن تومرت | Ibn Toumert | Ibn Tumart", "صاحب الدعوة الموحدية | Le guide religieux des Almohades | The Almohads’ religious founder", "لقب بالمهدي. | Il se proclame mahdi. | He was called the Mahdi.", "عبد المومن | Abd al-Moumen | Abd al-Mumin", "عبد الله بن ياسين | Abdallah ibn Yassine | Abdallah ibn Yasin"]
      - [4, "تفرغ قافلة ذهبها في واحة بعد شهرين من السير. | Une caravane décharge son or dans une oasis après deux mois de route. | A caravan unloads gold at an oasis after two months’ travel.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "سجلماسة | Sijilmassa | Sijilmasa", "بوابة تجارة الصحراء | La porte du commerce saharien | The gateway to Saharan trade", "تقع في تافيلالت. | Elle est au Tafilalet. | It lies in Tafilalt.", "تينمل | Tinmel | Tinmel", "إشبيلية | Séville | Seville"]
      - [4, "تُشيَّد شمال المضيق صومعة تشبه الكتبية. | Un minaret semblable à la Koutoubia s’élève au nord du détroit. | A minaret like the Koutoubia rises north of the strait.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "إشبيلية | Séville | Seville", "مقر الموحدين بالأندلس | Le siège almohade en al-Andalus | The Almohad seat in al-Andalus", "يعبرها الوادي الكبير. | Le Guadalquivir la traverse. | The Guadalquivir runs through it.", "مراكش | Marrakech | Marrakesh", "سجلماسة | Sijilmassa | Sijilmasa"]
      - [5, "حاكم يوحد بلاد المغرب حتى المهدية سنة 1160م. | Un souverain unifie le Maghreb jusqu’à Mahdia en 1160. | A ruler unites the Maghreb as far as Mahdia in 1160.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "عبد المومن | Abd al-Moumen | Abd al-Mumin", "أول خليفة موحدي | Le premier calife almohade | The first Almohad caliph", "بلغت جيوشه إفريقية. | Ses armées atteignent l’Ifriqiya. | His armies reached Ifriqiya.", "عبد الله بن ياسين | Abdallah ibn Yassine | Abdallah ibn Yasin", "يوسف بن تاشفين | Youssef ibn Tachfine | Yusuf ibn Tashfin"]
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
    prompt: "أي حدث يوافق سنة 1086؟ | Quel événement date de 1086 ? | Which event dates from 1086?"
    answer: "معركة الزلاقة | Bataille de Zallaqa | Battle of Zallaqa"
    distractors: ["معركة الأرك | Bataille d’Alarcos | Battle of Alarcos", "دخول المرينيين مراكش | Prise de Marrakech par les Mérinides | Marinids take Marrakesh"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1195: معركة الأرك | Ce repère permet d’écarter un événement.\n1195 : Bataille d’Alarcos | This date rules out one event.\n1195: Battle of Alarcos"
    explanation: "1086: معركة الزلاقة\n1195: معركة الأرك\n1269: دخول المرينيين مراكش | 1086 : Bataille de Zallaqa\n1195 : Bataille d’Alarcos\n1269 : Prise de Marrakech par les Mérinides | 1086: Battle of Zallaqa\n1195: Battle of Alarcos\n1269: Marinids take Marrakesh"
    picture: {"type": "timeline", "events": [[1086, "?"], [1195, "…"], [1269, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1212؟ | Quel événement date de 1212 ? | Which event dates from 1212?"
    answer: "معركة العقاب | Bataille de Las Navas de Tolosa | Battle of Las Navas de Tolosa"
    distractors: ["دخول الموحدين مراكش | Prise de Marrakech par les Almohades | Almohads take Marrakesh", "دخول المرينيين مراكش | Prise de Marrakech par les Mérinides | Marinids take Marrakesh"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1147: دخول الموحدين مراكش | Ce repère permet d’écarter un événement.\n1147 : Prise de Marrakech par les Almohades | This date rules out one event.\n1147: Almohads take Marrakesh"
    explanation: "1147: دخول الموحدين مراكش\n1212: معركة العقاب\n1269: دخول المرينيين مراكش | 1147 : Prise de Marrakech par les Almohades\n1212 : Bataille de Las Navas de Tolosa\n1269 : Prise de Marrakech par les Mérinides | 1147: Almohads take Marrakesh\n1212: Battle of Las Navas de Tolosa\n1269: Marinids take Marrakesh"
    picture: {"type": "timeline", "events": [[1147, "…"], [1212, "?"], [1269, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1195؟ | Quel événement date de 1195 ? | Which event dates from 1195?"
    answer: "معركة الأرك | Bataille d’Alarcos | Battle of Alarcos"
    distractors: ["دخول الموحدين مراكش | Prise de Marrakech par les Almohades | Almohads take Marrakesh", "معركة العقاب | Bataille de Las Navas de Tolosa | Battle of Las Navas de Tolosa"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1147: دخول الموحدين مراكش | Ce repère permet d’écarter un événement.\n1147 : Prise de Marrakech par les Almohades | This date rules out one event.\n1147: Almohads take Marrakesh"
    explanation: "1147: دخول الموحدين مراكش\n1195: معركة الأرك\n1212: معركة العقاب | 1147 : Prise de Marrakech par les Almohades\n1195 : Bataille d’Alarcos\n1212 : Bataille de Las Navas de Tolosa | 1147: Almohads take Marrakesh\n1195: Battle of Alarcos\n1212: Battle of Las Navas de Tolosa"
    picture: {"type": "timeline", "events": [[1147, "…"], [1195, "?"], [1212, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معركة الزلاقة | Bataille de Zallaqa | Battle of Zallaqa", "دخول الموحدين مراكش | Prise de Marrakech par les Almohades | Almohads take Marrakesh", "دخول المرينيين مراكش | Prise de Marrakech par les Mérinides | Marinids take Marrakesh"]
    hint: "أستعين بهذا التاريخ:\n1147: دخول الموحدين مراكش | Aide-toi de ce repère.\n1147 : Prise de Marrakech par les Almohades | Use this date as a guide.\n1147: Almohads take Marrakesh"
    explanation: "1086: معركة الزلاقة\n1147: دخول الموحدين مراكش\n1269: دخول المرينيين مراكش | 1086 : Bataille de Zallaqa\n1147 : Prise de Marrakech par les Almohades\n1269 : Prise de Marrakech par les Mérinides | 1086: Battle of Zallaqa\n1147: Almohads take Marrakesh\n1269: Marinids take Marrakesh"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معركة الزلاقة | Bataille de Zallaqa | Battle of Zallaqa", "معركة الأرك | Bataille d’Alarcos | Battle of Alarcos", "معركة العقاب | Bataille de Las Navas de Tolosa | Battle of Las Navas de Tolosa"]
    hint: "أستعين بهذا التاريخ:\n1195: معركة الأرك | Aide-toi de ce repère.\n1195 : Bataille d’Alarcos | Use this date as a guide.\n1195: Battle of Alarcos"
    explanation: "1086: معركة الزلاقة\n1195: معركة الأرك\n1212: معركة العقاب | 1086 : Bataille de Zallaqa\n1195 : Bataille d’Alarcos\n1212 : Bataille de Las Navas de Tolosa | 1086: Battle of Zallaqa\n1195: Battle of Alarcos\n1212: Battle of Las Navas de Tolosa"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معركة الزلاقة | Bataille de Zallaqa | Battle of Zallaqa", "دخول الموحدين مراكش | Prise de Marrakech par les Almohades | Almohads take Marrakesh", "معركة الأرك | Bataille d’Alarcos | Battle of Alarcos", "معركة العقاب | Bataille de Las Navas de Tolosa | Battle of Las Navas de Tolosa"]
    hint: "أستعين بهذا التاريخ:\n1147: دخول الموحدين مراكش | Aide-toi de ce repère.\n1147 : Prise de Marrakech par les Almohades | Use this date as a guide.\n1147: Almohads take Marrakesh"
    explanation: "1086: معركة الزلاقة\n1147: دخول الموحدين مراكش\n1195: معركة الأرك\n1212: معركة العقاب | 1086 : Bataille de Zallaqa\n1147 : Prise de Marrakech par les Almohades\n1195 : Bataille d’Alarcos\n1212 : Bataille de Las Navas de Tolosa | 1086: Battle of Zallaqa\n1147: Almohads take Marrakesh\n1195: Battle of Alarcos\n1212: Battle of Las Navas de Tolosa"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["دخول الموحدين مراكش | Prise de Marrakech par les Almohades | Almohads take Marrakesh", "معركة الأرك | Bataille d’Alarcos | Battle of Alarcos", "معركة العقاب | Bataille de Las Navas de Tolosa | Battle of Las Navas de Tolosa", "دخول المرينيين مراكش | Prise de Marrakech par les Mérinides | Marinids take Marrakesh"]
    hint: "أستعين بهذا التاريخ:\n1195: معركة الأرك | Aide-toi de ce repère.\n1195 : Bataille d’Alarcos | Use this date as a guide.\n1195: Battle of Alarcos"
    explanation: "1147: دخول الموحدين مراكش\n1195: معركة الأرك\n1212: معركة العقاب\n1269: دخول المرينيين مراكش | 1147 : Prise de Marrakech par les Almohades\n1195 : Bataille d’Alarcos\n1212 : Bataille de Las Navas de Tolosa\n1269 : Prise de Marrakech par les Mérinides | 1147: Almohads take Marrakesh\n1195: Battle of Alarcos\n1212: Battle of Las Navas de Tolosa\n1269: Marinids take Marrakesh"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "ما المشترك بين نشأة المرابطين والموحدين؟ | Quel point commun ont les débuts des deux dynasties ? | What did the two dynasties’ beginnings share?"
    answer: "دعوة دينية تسندها قبائل | Une réforme soutenue par des tribus | A reform backed by tribes"
    distractors: ["ثورة تجار المدن | Une révolte de marchands citadins | A revolt by town merchants", "تعيين من خليفة بغداد | Une nomination par le calife | An appointment by the caliph"]
    hint: "من قاد البداية ومن حارب؟ | Qui guide, et qui combat ? | Who led, and who fought?"
    explanation: "ساندت صنهاجة ابن ياسين، ومصمودة ابن تومرت. | Les Sanhaja soutiennent Ibn Yassine, les Masmouda Ibn Toumert. | The Sanhaja backed Ibn Yasin, the Masmuda Ibn Tumart."
  - difficulty: 5
    prompt: "وجدت دنانير مرابطية في أوروبا. ماذا أستنتج؟ | Des dinars almoravides ont été trouvés en Europe. Qu’en déduis-tu ? | Almoravid dinars have been found across Europe. What follows?"
    answer: "كانت عملة موثوقة | Cette monnaie inspirait confiance | The coins were widely trusted"
    distractors: ["حكم المرابطون أوروبا | Les Almoravides gouvernaient l’Europe | The Almoravids ruled Europe", "كان ذهبهم أوروبيا | Leur or provenait de mines d’Europe | Their gold came from Europe"]
    hint: "تسافر النقود مع التجار. | Les pièces voyagent avec les marchands. | Coins travel with merchants."
    explanation: "راج الدينار لجودة ذهبه القادم من غرب إفريقيا. | Le dinar circule grâce à la qualité de son or ouest-africain. | The dinar spread thanks to its fine West African gold."
  - difficulty: 5
    prompt: "لماذا ضم ابن تاشفين إمارات الطوائف؟ | Pourquoi Ibn Tachfine annexe-t-il les taïfas ? | Why did Ibn Tashfin annex the taifa states?"
    answer: "لأن انقسامها يخدم قشتالة | Leurs divisions servent la Castille | Their divisions helped Castile"
    distractors: ["لأنها غزت المغرب | Elles ont envahi le Maroc | They had invaded Morocco", "لأنها بايعت الموحدين | Elles ont rallié les Almohades | They had joined the Almohads"]
    hint: "كيف كانت علاقة ملوكها ببعضهم؟ | Leurs rois s’entendent-ils ? | Did their kings get along?"
    explanation: "كان ملوكها يتحاربون ويدفعون الإتاوة لألفونسو السادس. | Leurs rois se combattent et paient tribut à Alphonse VI. | Their kings fought each other and paid tribute to Alfonso VI."
  - difficulty: 5
    prompt: "علام يدل اتخاذ الموحدين لقب الخليفة؟ | Que signifie le titre de calife pris par les Almohades ? | What did the Almohads’ title of caliph signal?"
    answer: "رفض سلطة العباسيين | Le refus de l’autorité abbasside | Rejection of Abbasid authority"
    distractors: ["التبعية لحكام بغداد | La soumission aux maîtres de Bagdad | Submission to Baghdad’s rulers", "التحالف مع الفاطميين | L’alliance avec les Fatimides | An alliance with the Fatimids"]
    hint: "هل فوق الخليفة حاكم؟ | Un calife a-t-il un supérieur ? | Does a caliph have a superior?"
    explanation: "اعترف المرابطون بالعباسيين، أما الموحدون فأعلنوا خلافة مستقلة. | Contrairement aux Almoravides, ils proclament leur propre califat. | Unlike the Almoravids, they proclaimed their own caliphate."
  - difficulty: 5
    prompt: "لماذا تعد سنة 1212م منعطفا؟ | Pourquoi l’année 1212 est-elle un tournant ? | Why was 1212 a turning point?"
    answer: "بدأ تراجع الموحدين | Le recul almohade commence | Almohad decline began"
    distractors: ["توحدت بلاد المغرب | Le Maghreb est unifié | The Maghreb was united", "سقطت دولة المرابطين | L’État almoravide tombe | The Almoravid state fell"]
    hint: "من انتصر في العقاب؟ | Qui gagne à Las Navas ? | Who won at Las Navas?"
    explanation: "بعد الهزيمة ضعفت الدولة وضاعت مدن أندلسية كبرى. | Après la défaite, l’État faiblit et perd de grandes villes andalouses. | After the defeat, the state weakened and lost major Andalusian cities."
