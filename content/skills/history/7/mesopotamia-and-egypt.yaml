order: 1
title: "بلاد الرافدين ومصر القديمة | La Mésopotamie et l’Égypte | Mesopotamia and Egypt"
remedial: history-6-historical-method
explanation: "قامت أولى الحضارات على ضفاف دجلة والفرات والنيل. أتاح فائض الزراعة ظهور المدن والدولة والكتابة. | Les premières civilisations naissent au bord du Tigre, de l’Euphrate et du Nil. Les surplus agricoles permettent l’essor des villes, de l’État et de l’écriture. | The first civilisations arose along the Tigris, Euphrates and Nile. Farm surpluses made cities, states and writing possible."
example: "لوح طيني عليه علامات كالمسامير مصدره غالبا بلاد الرافدين. | Une tablette d’argile aux signes en clous vient en général de Mésopotamie. | A clay tablet with wedge marks usually comes from Mesopotamia."
picture: scroll
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الكتابة المسمارية | Le cunéiforme | Cuneiform", "كتابة ابتكرها السومريون | L’écriture inventée par les Sumériens | The script invented by the Sumerians", "تطبع علاماتها على الطين. | Ses signes s’impriment dans l’argile. | Its signs are pressed into clay."]
      - ["الهيروغليفية | Les hiéroglyphes | Hieroglyphs", "كتابة المعابد المصرية | L’écriture des temples égyptiens | The script of Egyptian temples", "فك شامبليون رموزها. | Champollion les a déchiffrés. | Champollion deciphered this script."]
      - ["البردي | Le papyrus | Papyrus", "مادة نباتية يكتب عليها | Un support d’écriture végétal | A writing material made from a plant", "ينبت على ضفاف النيل. | Il pousse au bord du Nil. | It grows beside the Nile."]
      - ["شريعة حمورابي | Le code de Hammurabi | Hammurabi’s code", "مجموعة قوانين بابلية | Un recueil de lois babylonien | A set of Babylonian laws", "تحدد العقوبات. | Il fixe des peines. | It sets punishments."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الزقورة | La ziggourat | The ziggurat", "برج ديني مدرج ببلاد الرافدين | Une tour religieuse de Mésopotamie | A religious tower in Mesopotamia", "يعلوها معبد. | Un temple la couronne. | A shrine crowned it."]
      - ["الهرم | La pyramide | The pyramid", "قبر ملكي ضخم في مصر | Un immense tombeau royal égyptien | A huge Egyptian royal tomb", "أشهر أمثلته بالجيزة. | Gizeh en offre un exemple. | Giza has famous examples."]
      - ["المسلة | L’obélisque | The obelisk", "عمود مدبب من حجر واحد | Un pilier pointu d’un seul bloc | A pointed pillar cut from one block", "تنصب عند مدخل المعبد. | Il se dresse devant un temple. | It stood at a temple gate."]
      - ["التابوت | Le sarcophage | The sarcophagus", "صندوق يحفظ جسد الميت | Un coffre abritant un défunt | A chest that holds a body", "توضع فيه المومياء. | On y dépose la momie. | The mummy was laid in it."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["مدينة أور | La ville d’Ur | The city of Ur", "تقع قرب الفرات. | Elle est près de l’Euphrate. | It lies near the Euphrates.", "بلاد الرافدين | La Mésopotamie | Mesopotamia", "مصر القديمة | L’Égypte | Egypt"]
      - ["رمسيس الثاني | Ramsès II | Ramesses II", "حمل لقب فرعون. | C’est un pharaon. | He was a pharaoh.", "مصر القديمة | L’Égypte | Egypt", "بلاد الرافدين | La Mésopotamie | Mesopotamia"]
      - ["ملحمة جلجامش | L’épopée de Gilgamesh | The Epic of Gilgamesh", "بطلها ملك سومري. | Son héros est un roi sumérien. | Its hero is a Sumerian king.", "بلاد الرافدين | La Mésopotamie | Mesopotamia", "مصر القديمة | L’Égypte | Egypt"]
      - ["معبد الكرنك | Le temple de Karnak | Karnak temple", "يطل على النيل. | Il borde le Nil. | It stands by the Nile.", "مصر القديمة | L’Égypte | Egypt", "بلاد الرافدين | La Mésopotamie | Mesopotamia"]
      - ["مكتبة نينوى | La bibliothèque de Ninive | The library of Nineveh", "أنشئت على ضفة دجلة. | Elle bordait le Tigre. | It stood by the Tigris.", "بلاد الرافدين | La Mésopotamie | Mesopotamia", "مصر القديمة | L’Égypte | Egypt"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يضغط كاتب بقصبة على لوح رطب ليحصي الغنم. | Un scribe enfonce un roseau dans une tablette humide. | A scribe presses a reed into a wet tablet.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الكتابة المسمارية | Le cunéiforme | Cuneiform", "كتابة ابتكرها السومريون | L’écriture inventée par les Sumériens | The script invented by the Sumerians", "تطبع علاماتها على الطين. | Ses signes s’impriment dans l’argile. | Its signs are pressed into clay.", "الهيروغليفية | Les hiéroglyphes | Hieroglyphs", "البردي | Le papyrus | Papyrus"]
      - [4, "يبحث قاض عن جزاء بنّاء انهار البيت الذي شيده. | Un juge cherche la sanction d’un maçon dont l’ouvrage s’est écroulé. | A judge looks up the penalty for a builder whose house fell.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "شريعة حمورابي | Le code de Hammurabi | Hammurabi’s code", "مجموعة قوانين بابلية | Un recueil de lois babylonien | A set of Babylonian laws", "تحدد العقوبات. | Il fixe des peines. | It sets punishments.", "الكتابة المسمارية | Le cunéiforme | Cuneiform", "الهيروغليفية | Les hiéroglyphes | Hieroglyphs"]
      - [4, "يضغط صانع شرائح من السيقان ثم يجففها. | Un artisan presse des lamelles de tiges, puis les sèche. | A worker presses strips of stem and dries them.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "البردي | Le papyrus | Papyrus", "مادة نباتية يكتب عليها | Un support d’écriture végétal | A writing material made from a plant", "ينبت على ضفاف النيل. | Il pousse au bord du Nil. | It grows beside the Nile.", "شريعة حمورابي | Le code de Hammurabi | Hammurabi’s code", "الكتابة المسمارية | Le cunéiforme | Cuneiform"]
      - [4, "يصعد كاهن في أور درج بناء من الآجر. | À Ur, un prêtre gravit un édifice de briques. | In Ur, a priest climbs a brick building.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الزقورة | La ziggourat | The ziggurat", "برج ديني مدرج ببلاد الرافدين | Une tour religieuse de Mésopotamie | A religious tower in Mesopotamia", "يعلوها معبد. | Un temple la couronne. | A shrine crowned it.", "الهرم | La pyramide | The pyramid", "المسلة | L’obélisque | The obelisk"]
      - [4, "تقرأ باحثة على جدار علامات على شكل طيور وعيون. | Une chercheuse déchiffre des signes en forme d’oiseaux et d’yeux. | A researcher reads signs shaped like birds and eyes.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الهيروغليفية | Les hiéroglyphes | Hieroglyphs", "كتابة المعابد المصرية | L’écriture des temples égyptiens | The script of Egyptian temples", "فك شامبليون رموزها. | Champollion les a déchiffrés. | Champollion deciphered this script.", "البردي | Le papyrus | Papyrus", "شريعة حمورابي | Le code de Hammurabi | Hammurabi’s code"]
      - [5, "يكدس العمال آلاف الكتل لإعداد مدفن خوفو. | Des ouvriers empilent des milliers de blocs pour Khéops. | Workers stack thousands of blocks for Khufu.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الهرم | La pyramide | The pyramid", "قبر ملكي ضخم في مصر | Un immense tombeau royal égyptien | A huge Egyptian royal tomb", "أشهر أمثلته بالجيزة. | Gizeh en offre un exemple. | Giza has famous examples.", "الزقورة | La ziggourat | The ziggurat", "المسلة | L’obélisque | The obelisk"]
      - [5, "ينقل قارب قطعة غرانيت طولها 23 مترا لتنصب بالأقصر. | Un bloc de granit de 23 m est transporté pour être dressé à Louxor. | A 23 m granite shaft is shipped to be raised at Luxor.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "المسلة | L’obélisque | The obelisk", "عمود مدبب من حجر واحد | Un pilier pointu d’un seul bloc | A pointed pillar cut from one block", "تنصب عند مدخل المعبد. | Il se dresse devant un temple. | It stood at a temple gate.", "التابوت | Le sarcophage | The sarcophagus", "الزقورة | La ziggourat | The ziggurat"]
      - [5, "يرفع منقبون غطاء فيجدون جسدا ملفوفا بالكتان. | Sous un couvercle, on découvre un corps enveloppé de lin. | Under a lid, diggers find a body wrapped in linen.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "التابوت | Le sarcophage | The sarcophagus", "صندوق يحفظ جسد الميت | Un coffre abritant un défunt | A chest that holds a body", "توضع فيه المومياء. | On y dépose la momie. | The mummy was laid in it.", "الزقورة | La ziggourat | The ziggurat", "المسلة | L’obélisque | The obelisk"]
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
    prompt: "إلى أي حضارة ينتمي ما يلي؟\n{statement} | À quelle civilisation cela appartient-il ?\n{statement} | Which civilisation does this belong to?\n{statement}"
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
    prompt: "لماذا انتظر المصريون فيضان النيل؟ | Pourquoi les Égyptiens attendaient-ils la crue ? | Why did Egyptians await the flood?"
    answer: "يخصب الحقول | Elle fertilisait les champs | It enriched the fields"
    distractors: ["يجفف المحاصيل | Elle séchait les récoltes | It dried the harvest", "يجلب المعادن | Elle apportait du cuivre | It brought copper"]
    hint: "ماذا يترك الماء بعد انحساره؟ | Que laisse l’eau en se retirant ? | What does the water leave behind?"
    explanation: "يرسب الفيضان طميا خصبا. | La crue déposait un limon fertile. | The flood left fertile silt."
  - difficulty: 5
    prompt: "تختلف عقوبة الفعل نفسه في بابل بين الحر والعبد. ماذا أستنتج؟ | À Babylone, un même acte est puni différemment pour un homme libre et pour un esclave. Qu’en déduis-tu ? | In Babylon, free people and slaves got different penalties for one act. What follows?"
    answer: "المجتمع طبقي | La société est inégale | Society was unequal"
    distractors: ["القوانين شفوية | Les lois sont orales | Laws were unwritten", "الملك منتخب | Le roi est élu | The king was elected"]
    hint: "أقارن وضع الشخصين. | Compare les deux statuts. | Compare the two people’s status."
    explanation: "كانت الحقوق تتبع المكانة الاجتماعية. | Les droits dépendaient du rang social. | Rights depended on social rank."
  - difficulty: 5
    prompt: "تضم القبور المصرية طعاما وأثاثا. علام يدل ذلك؟ | Que révèlent les vivres et meubles des tombes égyptiennes ? | What do food and furniture in Egyptian tombs show?"
    answer: "الاعتقاد بالبعث | La croyance en l’au-delà | Belief in an afterlife"
    distractors: ["الخوف من الفيضان | La crainte des crues | Fear of the floods", "نشاط الأسواق | L’activité des marchés | Busy local markets"]
    hint: "لمن وضعت هذه الأشياء؟ | À qui sont-ils destinés ? | Who were they meant for?"
    explanation: "اعتقدوا أن الميت سيحتاجها في حياة ثانية. | Le défunt devait s’en servir dans une autre vie. | The dead were to use them in another life."
  - difficulty: 5
    prompt: "كم سنة حكم حمورابي، من 1792 إلى 1750 ق.م؟ | Hammurabi règne de 1792 à 1750 av. J.-C. Combien d’années ? | Hammurabi ruled from 1792 to 1750 BCE. How many years is that?"
    number: 42
    hint: "تتناقص السنوات قبل الميلاد. | Avant J.-C., on compte à rebours. | BCE years count down."
    explanation: "$1792 - 1750 = 42$"
  - difficulty: 5
    prompt: "أرتب من الأقدم. | Range du plus ancien au plus récent. | Order from earliest to latest."
    sequence: ["ظهور الزراعة | Débuts de l’agriculture | First farming", "اختراع الكتابة | Invention de l’écriture | Invention of writing", "أهرام الجيزة | Pyramides de Gizeh | Giza pyramids", "حكم حمورابي | Règne de Hammurabi | Hammurabi’s reign"]
    hint: "سبقت القرى الدول. | Les villages précèdent les États. | Villages came before states."
    explanation: "نحو 9000 ثم 3300 ثم 2550 ثم 1750 ق.م. | Vers 9000, 3300, 2550 puis 1750 av. J.-C. | About 9000, 3300, 2550 and 1750 BCE."
