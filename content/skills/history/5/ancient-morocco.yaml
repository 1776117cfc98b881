order: 3
title: "الأمازيغ والفينيقيون والرومان | Amazighs, Phéniciens et Romains | Amazighs, Phoenicians and Romans"
remedial: history-5-historical-periods
explanation: "الأمازيغ هم سكان المغرب الأوائل. جاء الفينيقيون بحرا للتجارة، ثم القرطاجيون. وابتداء من سنة 40م سيطر الرومان على شمال البلاد. | Les Amazighs sont les premiers habitants du Maroc. Les Phéniciens viennent par la mer pour commercer, puis les Carthaginois. À partir de l’an 40, Rome occupe le nord du pays. | The Amazighs are Morocco’s first inhabitants. Phoenicians came by sea to trade, then Carthaginians. From the year 40, Rome occupied the north."
example: "تشهد أعمدة وليلي وفسيفساؤها على الوجود الروماني. | Les colonnes et les mosaïques de Volubilis témoignent de la présence romaine. | The columns and mosaics of Volubilis show the Roman presence."
picture: "classical-building"
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["الأمازيغ | Les Amazighs | The Amazighs", "سكان المغرب الأوائل | Les premiers habitants du Maroc | Morocco’s first inhabitants", "لغتهم رسمية في المغرب اليوم. | Leur langue est officielle au Maroc. | Their language is official in Morocco today.", "الفينيقيون | Les Phéniciens | The Phoenicians", "الرومان | Les Romains | The Romans"]
      - ["الفينيقيون | Les Phéniciens | The Phoenicians", "تجار بحارة من ساحل لبنان | Des marins marchands venus du Liban actuel | Sea traders from today’s Lebanon", "من مدنهم صور وصيدا. | Tyr et Sidon étaient leurs villes. | Tyre and Sidon were their cities.", "الرومان | Les Romains | The Romans", "الأمازيغ | Les Amazighs | The Amazighs"]
      - ["الرومان | Les Romains | The Romans", "شعب أقام إمبراطورية انطلاقا من إيطاليا | Un peuple d’Italie à la tête d’un empire | A people from Italy who built an empire", "كانوا يتكلمون اللاتينية. | Ils parlaient latin. | They spoke Latin.", "الفينيقيون | Les Phéniciens | The Phoenicians", "الأمازيغ | Les Amazighs | The Amazighs"]
      - ["وليلي | Volubilis | Volubilis", "مدينة أثرية قرب مكناس | Une cité antique près de Meknès | An ancient city near Meknes", "تقع عند سفح جبل زرهون. | Elle est au pied du Zerhoun. | It lies at the foot of Mount Zerhoun.", "ليكسوس | Lixus | Lixus", "تمودة | Tamuda | Tamuda"]
      - ["ليكسوس | Lixus | Lixus", "مدينة أثرية قرب العرائش | Une cité antique près de Larache | An ancient city near Larache", "تطل على وادي اللوكوس. | Elle domine l’oued Loukkos. | It overlooks the Loukkos river.", "وليلي | Volubilis | Volubilis", "تمودة | Tamuda | Tamuda"]
      - ["تيفيناغ | Le tifinagh | Tifinagh", "حروف تكتب بها الأمازيغية | L’alphabet de la langue amazighe | The Amazigh alphabet", "نراها على واجهات المدارس. | On le voit sur la façade des écoles. | You see it on school signs.", "الكتابة المسمارية | Le cunéiforme | Cuneiform", "الهيروغليفية | Les hiéroglyphes | Hieroglyphs"]
      - ["الفسيفساء | La mosaïque | A mosaic", "لوحة من قطع حجرية صغيرة ملونة | Une image en petits cubes colorés | A picture made of tiny coloured stones", "كانت تزين أرضية البيوت. | Elle décorait le sol des maisons. | It decorated house floors.", "التمثال | La statue | A statue", "الجدارية | La fresque | A fresco"]
      - ["قرطاج | Carthage | Carthage", "مدينة أسسها الفينيقيون في تونس | Une ville phénicienne de l’actuelle Tunisie | A Phoenician city in today’s Tunisia", "كانت أكبر منافسة لروما. | C’était la grande rivale de Rome. | It was Rome’s great rival.", "ليكسوس | Lixus | Lixus", "وليلي | Volubilis | Volubilis"]
  peoples:
    columns: [situation, answer, clue]
    rows:
      - ["أنشؤوا أولى المراكز التجارية الأجنبية على الساحل. | Ils fondent les premiers comptoirs étrangers de la côte. | They set up the first foreign trading posts on the coast.", "الفينيقيون | Les Phéniciens | The Phoenicians", "جاؤوا بسفنهم من شرق المتوسط. | Leurs navires venaient de l’est de la Méditerranée. | Their ships came from the eastern Mediterranean."]
      - ["أقاموا مملكة موريطنية. | Ils fondent le royaume de Maurétanie. | They founded the kingdom of Mauretania.", "الأمازيغ | Les Amazighs | The Amazighs", "هي مملكة لأهل البلاد. | C’est un royaume des habitants du pays. | It was a kingdom of the local people."]
      - ["جعلوا شمال المغرب ولاية في إمبراطوريتهم. | Ils font du nord du Maroc une province de leur empire. | They made northern Morocco a province of their empire.", "الرومان | Les Romains | The Romans", "كانت عاصمتهم في إيطاليا. | Leur capitale était en Italie. | Their capital was in Italy."]
      - ["نشروا أبجدية من 22 حرفا. | Ils diffusent un alphabet de 22 lettres. | They spread a 22-letter alphabet.", "الفينيقيون | Les Phéniciens | The Phoenicians", "حملها تجار صور معهم. | Les marchands de Tyr l’emportaient avec eux. | Traders from Tyre carried it with them."]
      - ["كتبوا نقوشهم باللاتينية. | Ils gravent leurs inscriptions en latin. | They carved inscriptions in Latin.", "الرومان | Les Romains | The Romans", "نقرأ هذه اللغة على قوس وليلي. | On lit cette langue sur l’arc de Volubilis. | This language is on the arch at Volubilis."]
      - ["ثاروا بقيادة أيدمون ضد الاحتلال. | Menés par Aedemon, ils se révoltent contre l’occupation. | Led by Aedemon, they rose against occupation.", "الأمازيغ | Les Amazighs | The Amazighs", "دافعوا عن أرضهم بعد مقتل ملكهم. | Ils défendent leur terre après la mort de leur roi. | They defended their land after their king was killed."]
  cities:
    columns: [situation, answer, clue]
    rows:
      - ["تينجيس | Tingis | Tingis", "طنجة | Tanger | Tangier", "تطل على مضيق جبل طارق. | La ville borde le détroit de Gibraltar. | The city is on the Strait of Gibraltar."]
      - ["موكادور | Mogador | Mogador", "الصويرة | Essaouira | Essaouira", "هي جزيرة قبالة مدينة الرياح. | C’est une île face à la cité des alizés. | It is an island facing the windy city."]
      - ["شالة | Chellah | Chellah", "الرباط | Rabat | Rabat", "يقع الموقع قرب نهر أبي رقراق. | Le site est près du Bouregreg. | The site is near the Bouregreg river."]
      - ["تمودة | Tamuda | Tamuda", "تطوان | Tétouan | Tetouan", "يقع الموقع على وادي مرتيل. | Le site borde l’oued Martil. | The site is on the Martil river."]
      - ["ليكسوس | Lixus | Lixus", "العرائش | Larache | Larache", "يقع الموقع قرب مصب اللوكوس. | Le site est près de l’embouchure du Loukkos. | The site is near the mouth of the Loukkos."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["لماذا استقر الفينيقيون على السواحل؟ | Pourquoi les Phéniciens s’installent-ils sur les côtes ? | Why did the Phoenicians settle on the coast?", "للتجارة بالسفن | Pour commercer par bateau | To trade by ship", "لرعي الإبل | Pour élever des dromadaires | To herd camels", "للهرب من الرومان | Pour fuir les Romains | To escape the Romans", "أتذكر مهنتهم الأساسية. | Rappelle-toi leur métier. | Remember their main occupation.", "احتاجت سفنهم إلى مرافئ لتبادل السلع. | Leurs navires avaient besoin de ports pour les échanges. | Their ships needed harbours to exchange goods."]
      - ["في وليلي معاصر كثيرة. أي منتوج اشتهرت به؟ | Volubilis a de nombreux pressoirs. Quel produit faisait sa richesse ? | Volubilis has many presses. Which product made it rich?", "زيت الزيتون | L’huile d’olive | Olive oil", "السكر | Le sucre de canne | Cane sugar", "الشاي | Le thé vert | Green tea", "ما زالت أشجاره تغطي المنطقة. | Ses arbres couvrent encore la région. | Its trees still cover the area.", "كان سكان وليلي يعصرون الزيتون ويبيعون زيته. | Les habitants pressaient les olives et vendaient l’huile. | The people pressed olives and sold the oil."]
      - ["أي جزء من المغرب حكمه الرومان؟ | Quelle partie du Maroc les Romains ont-ils gouvernée ? | Which part of Morocco did the Romans rule?", "الشمال | Le nord | The north", "الجنوب | Le sud | The south", "البلاد كلها | Tout le pays | The whole country", "أين توجد طنجة ووليلي؟ | Où sont Tanger et Volubilis ? | Where are Tangier and Volubilis?", "لم يتجاوز حكمهم كثيرا نواحي الرباط ومكناس. | Leur pouvoir ne dépassait guère Rabat et Meknès. | Their rule reached little beyond Rabat and Meknes."]
      - ["أي ملك أمازيغي اشتهر بالعلم والتأليف؟ | Quel roi amazigh est célèbre pour ses livres savants ? | Which Amazigh king was famous for his learned books?", "يوبا الثاني | Juba II | Juba II", "باكا | Baga | Baga", "بوكوس الأول | Bocchus Ier | Bocchus I", "هو والد الملك بطليموس. | C’est le père du roi Ptolémée. | He was King Ptolemy’s father.", "حكم يوبا الثاني موريطنية، وكتب في التاريخ والجغرافيا. | Juba II règne sur la Maurétanie et écrit sur l’histoire et la géographie. | Juba II ruled Mauretania and wrote on history and geography."]
      - ["بادل تاجر ثوبا بجلود دون نقود. ماذا نسمي ذلك؟ | Un marchand échange un tissu contre des peaux, sans monnaie. Comment cela s’appelle-t-il ? | A trader swaps cloth for hides without money. What is this called?", "المقايضة | Le troc | Barter", "الضريبة | L’impôt | Tax", "القرض | Le prêt | A loan", "سلعة مقابل سلعة. | Une marchandise contre une autre. | Goods are given for goods.", "تبادل الأمازيغ والفينيقيون السلع بالمقايضة. | Amazighs et Phéniciens pratiquaient le troc. | Amazighs and Phoenicians traded by barter."]
      - ["ماذا كان يصنع في أحواض ليكسوس؟ | Que préparait-on dans les bassins de Lixus ? | What was made in the vats of Lixus?", "السمك المملح | Du poisson salé | Salted fish", "الورق | Du papier à écrire | Writing paper", "السكر | Du sucre de canne | Cane sugar", "المدينة قريبة من المحيط. | La ville est proche de l’océan. | The city is near the ocean.", "كان السمك يملح ليحفظ ويصدر. | On salait le poisson pour le conserver et l’exporter. | Fish was salted to keep it and ship it abroad."]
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
  - table: peoples
    difficulty: 3
    prompt: "من هم؟\n{situation} | Qui sont-ils ?\n{situation} | Who are they?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: cities
    difficulty: 4
    prompt: "في أي مدينة أو قرب أي مدينة يوجد موقع *{situation}*؟ | Dans quelle ville, ou près de laquelle, se trouve le site de *{situation}* ? | In or near which city is the site of *{situation}*?"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أرتب هذه الشعوب حسب وجودها في المغرب، من الأقدم. | Range ces peuples selon leur présence au Maroc, du plus ancien au plus récent. | Order these peoples by when they were first in Morocco."
    sequence: ["الأمازيغ | les Amazighs | the Amazighs", "الفينيقيون | les Phéniciens | the Phoenicians", "القرطاجيون | les Carthaginois | the Carthaginians", "الرومان | les Romains | the Romans"]
    hint: "أسس الفينيقيون قرطاج، ثم هزمتها روما. | Les Phéniciens fondent Carthage, puis Rome la vainc. | The Phoenicians founded Carthage, and Rome later defeated it."
    explanation: "وجد الفينيقيون الأمازيغ في البلاد، وخلفهم القرطاجيون ثم الرومان. | Les Phéniciens trouvent les Amazighs sur place. Suivent les Carthaginois, puis les Romains. | The Phoenicians found the Amazighs already there. Carthaginians and then Romans followed."
  - difficulty: 5
    prompt: "بدأ الاحتلال الروماني سنة 40م، وغادر الرومان وليلي نحو 285م. كم سنة بين التاريخين؟ | L’occupation romaine commence en 40. Rome quitte Volubilis vers 285. Combien d’années séparent ces dates ? | Roman occupation began in 40. Rome left Volubilis in about 285. How many years lie between these dates?"
    number: 245
    hint: "أطرح سنة البداية من سنة النهاية. | Retire l’année du début de celle de la fin. | Subtract the start year from the end year."
    explanation: "نحو قرنين ونصف: $285 - 40 = 245$ | Près de deux siècles et demi : $285 - 40 = 245$ | Nearly two and a half centuries: $285 - 40 = 245$"
