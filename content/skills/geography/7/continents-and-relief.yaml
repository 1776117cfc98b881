order: 3
title: "القارات والمحيطات وتغير التضاريس | Continents, océans et relief | Continents, oceans and changing relief"
remedial: geography-5-mountains-plateaus-and-plains
explanation: "تغطي المياه نحو 71% من سطح الأرض. تبني القوى الباطنية الجبال والبراكين، وتنحتها عوامل التعرية ببطء. | L’eau couvre environ 71 % de la Terre. Les forces internes créent montagnes et volcans, que l’érosion use lentement. | Water covers about 71% of the Earth. Internal forces build mountains and volcanoes, and erosion slowly wears them down."
example: "رفعت حركة الصفائح جبال الأطلس، وحفرت الأنهار فيها الخوانق. | Les plaques ont soulevé l’Atlas, et les rivières y ont creusé des gorges. | Plate movement raised the Atlas, and rivers cut gorges into it."
picture: volcano
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["المحيط الهادئ | Le Pacifique | The Pacific", "أكبر المحيطات | Le plus vaste des océans | The largest ocean", "يمتد بين آسيا وأمريكا. | Il sépare l’Asie de l’Amérique. | It lies between Asia and America."]
      - ["المحيط الأطلسي | L’Atlantique | The Atlantic", "محيط بين إفريقيا وأمريكا | L’océan entre l’Afrique et l’Amérique | The ocean between Africa and America", "تطل عليه أكادير. | Il baigne Agadir. | Agadir is on its shore."]
      - ["المحيط الهندي | L’océan Indien | The Indian Ocean", "محيط بين إفريقيا وأستراليا | L’océan entre l’Afrique et l’Australie | The ocean between Africa and Australia", "توجد فيه مدغشقر. | Madagascar s’y trouve. | Madagascar lies in it."]
      - ["المحيط المتجمد الشمالي | L’océan Arctique | The Arctic Ocean", "أصغر المحيطات | Le plus petit des océans | The smallest ocean", "يغطي الجليد جزءا كبيرا منه. | La banquise le couvre en partie. | Sea ice covers much of it."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الزلزال | Le séisme | An earthquake", "اهتزاز مفاجئ للقشرة الأرضية | Une secousse brutale du sol | A sudden shaking of the ground", "ينتج عن انكسار الصخور في العمق. | Des roches cassent en profondeur. | Rocks break deep underground."]
      - ["البركان | Le volcan | A volcano", "منفذ تخرج منه الصهارة | Une ouverture d’où sort le magma | An opening where magma comes out", "له فوهة. | Il a un cratère. | It has a crater."]
      - ["النحت | L’érosion | Erosion", "تآكل الصخور وإزالتها | L’usure et l’arrachement des roches | The wearing away of rock", "تفقد التضاريس من مادتها. | Le relief perd de la matière. | The land loses material."]
      - ["الإرساب | La sédimentation | Deposition", "تراكم المواد المنقولة | L’accumulation de matériaux transportés | The build-up of carried material", "يحدث حين يضعف التيار. | Elle se produit quand le courant faiblit. | It happens when a current slows."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["كثبان مرزوكة | Les dunes de Merzouga | The Merzouga dunes", "كدستها الرياح. | Le vent les a accumulées. | Wind piled them up.", "عوامل خارجية | Des forces externes | External forces", "عوامل باطنية | Des forces internes | Internal forces"]
      - ["سلسلة الهيمالايا | L’Himalaya | The Himalayas", "اصطدمت صفيحتان. | Deux plaques se sont heurtées. | Two plates collided.", "عوامل باطنية | Des forces internes | Internal forces", "عوامل خارجية | Des forces externes | External forces"]
      - ["مضايق تودغى | Les gorges du Todgha | The Todgha gorges", "حفرها نهر. | Une rivière les a creusées. | A river cut them.", "عوامل خارجية | Des forces externes | External forces", "عوامل باطنية | Des forces internes | Internal forces"]
      - ["جبل كليمنجارو | Le Kilimandjaro | Kilimanjaro", "تكون من تراكم الحمم. | Des laves l’ont édifié. | Lava built it up.", "عوامل باطنية | Des forces internes | Internal forces", "عوامل خارجية | Des forces externes | External forces"]
      - ["دلتا النيل | Le delta du Nil | The Nile delta", "تكونت من الطمي. | Il est fait de limon. | It is made of silt.", "عوامل خارجية | Des forces externes | External forces", "عوامل باطنية | Des forces internes | Internal forces"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تبحر سفينة مباشرة من الدار البيضاء إلى نيويورك. | Un navire va directement de Casablanca à New York. | A ship sails straight from Casablanca to New York.", "أي محيط هو المقصود؟ | De quel océan s’agit-il ? | Which ocean is this?", "المحيط الأطلسي | L’Atlantique | The Atlantic", "محيط بين إفريقيا وأمريكا | L’océan entre l’Afrique et l’Amérique | The ocean between Africa and America", "تطل عليه أكادير. | Il baigne Agadir. | Agadir is on its shore.", "المحيط الهندي | L’océan Indien | The Indian Ocean", "المحيط المتجمد الشمالي | L’océan Arctique | The Arctic Ocean"]
      - [4, "تطير طائرة من اليابان إلى هاواي. | Un avion vole du Japon à Hawaï. | A plane flies from Japan to Hawaii.", "أي محيط هو المقصود؟ | De quel océan s’agit-il ? | Which ocean is this?", "المحيط الهادئ | Le Pacifique | The Pacific", "أكبر المحيطات | Le plus vaste des océans | The largest ocean", "يمتد بين آسيا وأمريكا. | Il sépare l’Asie de l’Amérique. | It lies between Asia and America.", "المحيط الأطلسي | L’Atlantique | The Atlantic", "المحيط الهندي | L’océan Indien | The Indian Ocean"]
      - [4, "يتراجع جرف سنة بعد سنة أمام الأمواج. | Une falaise recule chaque année sous les vagues. | A cliff retreats each year under the waves.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "النحت | L’érosion | Erosion", "تآكل الصخور وإزالتها | L’usure et l’arrachement des roches | The wearing away of rock", "تفقد التضاريس من مادتها. | Le relief perd de la matière. | The land loses material.", "الإرساب | La sédimentation | Deposition", "الزلزال | Le séisme | An earthquake"]
      - [4, "يرتفع قاع بحيرة سد بسبب الأوحال. | Le fond d’un lac de barrage se couvre de vase. | Mud builds up on a reservoir’s floor.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الإرساب | La sédimentation | Deposition", "تراكم المواد المنقولة | L’accumulation de matériaux transportés | The build-up of carried material", "يحدث حين يضعف التيار. | Elle se produit quand le courant faiblit. | It happens when a current slows.", "الزلزال | Le séisme | An earthquake", "البركان | Le volcan | A volcano"]
      - [4, "تتشقق جدران قرى عديدة في ثوان. | En quelques secondes, des murs se fissurent dans toute une région. | Walls crack across a whole region in seconds.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الزلزال | Le séisme | An earthquake", "اهتزاز مفاجئ للقشرة الأرضية | Une secousse brutale du sol | A sudden shaking of the ground", "ينتج عن انكسار الصخور في العمق. | Des roches cassent en profondeur. | Rocks break deep underground.", "النحت | L’érosion | Erosion", "الإرساب | La sédimentation | Deposition"]
      - [5, "تظهر جزيرة جديدة من الحمم والرماد. | Une île nouvelle naît de laves et de cendres. | A new island forms from lava and ash.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "البركان | Le volcan | A volcano", "منفذ تخرج منه الصهارة | Une ouverture d’où sort le magma | An opening where magma comes out", "له فوهة. | Il a un cratère. | It has a crater.", "النحت | L’érosion | Erosion", "الإرساب | La sédimentation | Deposition"]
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
    prompt: "أي عوامل شكلت ما يلي؟\n{statement} | Quelles forces ont créé ceci ?\n{statement} | Which forces created this?\n{statement}"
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
    prompt: "وجدت مستحاثات بحرية في قمم الأطلس. ماذا أستنتج؟ | On trouve des fossiles marins sur l’Atlas. Qu’en déduis-tu ? | Sea fossils are found high in the Atlas. What follows?"
    answer: "ارتفع قاع بحر قديم | Un ancien fond marin s’est soulevé | An old seabed was lifted"
    distractors: ["حملتها الرياح من الشاطئ | Le vent les a portés depuis la côte | Wind carried them from the coast", "قذفتها البراكين من الأعماق | Des volcans les ont projetés | Volcanoes threw them up"]
    hint: "أين تكونت هذه الصخور؟ | Où ces roches se sont-elles formées ? | Where did these rocks form?"
    explanation: "ترسبت الصخور في البحر ثم رفعتها حركة الصفائح. | Déposées en mer, les roches ont été soulevées par les plaques. | The rocks formed at sea, then plate movement raised them."
  - difficulty: 5
    prompt: "علام يدل تطابق سواحل إفريقيا وأمريكا الجنوبية؟ | Que suggère l’emboîtement de l’Afrique et de l’Amérique du Sud ? | What does the fit of Africa and South America suggest?"
    answer: "كانتا ملتحمتين | Elles étaient soudées | They were once joined"
    distractors: ["تقتربان من بعضهما | Elles se rapprochent | They are moving closer", "لم تتحركا قط | Elles n’ont jamais bougé | They have never moved"]
    hint: "أفكر في قطعتي أحجية. | Pense à deux pièces de puzzle. | Think of two jigsaw pieces."
    explanation: "انفصلتا مع انفتاح المحيط الأطلسي. | Elles se sont séparées à l’ouverture de l’Atlantique. | They split as the Atlantic opened."
  - difficulty: 5
    prompt: "لماذا تكثر الزلازل في اليابان؟ | Pourquoi les séismes sont-ils fréquents au Japon ? | Why are earthquakes common in Japan?"
    answer: "تلتقي عندها صفائح | Des plaques s’y rencontrent | Plates meet there"
    distractors: ["تضربها أعاصير قوية | Des typhons le frappent | Typhoons strike it", "تهطل فيها أمطار غزيرة | Il y pleut beaucoup | It rains heavily there"]
    hint: "السبب باطني. | La cause est interne. | The cause is internal."
    explanation: "تتركز الزلازل عند حدود الصفائح. | Les séismes se concentrent aux limites des plaques. | Earthquakes cluster at plate boundaries."
  - difficulty: 5
    prompt: "كيف نحد من انجراف التربة في منحدر؟ | Comment freiner l’érosion d’un versant ? | How can soil loss on a slope be slowed?"
    answer: "بالمدرجات والتشجير | Par des terrasses et des arbres | With terraces and trees"
    distractors: ["بالحرث في اتجاه الانحدار | En labourant dans le sens de la pente | By ploughing downhill", "بتكثيف رعي الماعز | En y mettant plus de chèvres | By grazing more goats"]
    hint: "يجب إبطاء الماء. | Il faut ralentir l’eau. | The water must be slowed."
    explanation: "تثبت الجذور التربة وتكسر المدرجات الجريان. | Les racines fixent le sol et les terrasses freinent le ruissellement. | Roots hold the soil, and terraces slow runoff."
  - difficulty: 5
    prompt: "لماذا تكون الجبال القديمة غالبا منخفضة ومستديرة؟ | Pourquoi les vieilles montagnes sont-elles souvent basses et arrondies ? | Why are old mountains often low and rounded?"
    answer: "نحتتها التعرية طويلا | L’érosion les a longtemps usées | Erosion has long worn them down"
    distractors: ["ما زالت في بداية نموها | Elles commencent à peine à grandir | They have only begun to grow", "كدستها رياح الصحراء | Le vent du désert les a entassées | Desert winds piled them up"]
    hint: "ماذا يفعل المطر والصقيع بالصخر؟ | Que font la pluie et le gel à la roche ? | What do rain and frost do to rock?"
    explanation: "تتآكل القمم خلال ملايين السنين. | Les sommets s’usent pendant des millions d’années. | Peaks wear away over millions of years."
  - difficulty: 5
    prompt: "المساحات بملايين الكيلومترات المربعة. بكم تزيد آسيا على أوروبا وإفريقيا معا؟ | Les surfaces sont en millions de km². De combien l’Asie dépasse-t-elle l’Europe et l’Afrique réunies ? | Areas are in million km². By how much does Asia exceed Europe and Africa together?"
    number: 4
    hint: "أجمع أولا المساحتين الصغريين. | Additionne d’abord les deux plus petites surfaces. | First add the two smaller areas."
    explanation: "$44 - (30 + 10) = 4$"
    picture: {"type": "table", "rows": [["القارة | Continent | Continent", "المساحة | Surface | Area"], ["آسيا | Asie | Asia", "44"], ["إفريقيا | Afrique | Africa", "30"], ["أوروبا | Europe | Europe", "10"]]}
  - difficulty: 5
    prompt: "أرتب رحلة حبة رمل من الجبل إلى البحر. | Ordonne le trajet d’un grain de sable, de la montagne à la mer. | Order a sand grain’s journey from mountain to sea."
    sequence: ["يتفتت الصخر | La roche se fragmente | Rock breaks up", "ينقل النهر الفتات | La rivière emporte les débris | A river carries the pieces", "يترسب عند المصب | Ils se déposent à l’embouchure | They settle at its mouth"]
    hint: "لا ينقل إلا ما انفصل. | Seul ce qui est détaché voyage. | Only loose material travels."
    explanation: "المراحل هي النحت ثم النقل ثم الإرساب. | Érosion, transport, puis dépôt. | Erosion, transport, then deposition."
