order: 2
title: "إنسان إيغود والحضارة الأمازيغية | Jebel Irhoud et la civilisation amazighe | Jebel Irhoud and Amazigh civilisation"
remedial: history-5-prehistoric-morocco
explanation: "عثر في جبل إيغود على أقدم بقايا معروفة للإنسان العاقل، وعمرها نحو 300 ألف سنة. وبعد ذلك بزمن طويل أقام الأمازيغ حضارة لها لغتها وكتابتها وممالكها وعمارتها. | Jebel Irhoud a livré les plus anciens restes connus d’Homo sapiens, vieux d’environ 300 000 ans. Bien plus tard, les Amazighs développent une civilisation avec sa langue, son écriture, ses royaumes et son architecture. | Jebel Irhoud holds the oldest known Homo sapiens remains, about 300,000 years old. Much later, the Amazighs built a civilisation with its own language, script, kingdoms and architecture."
example: "المخزن الجماعي (أكادير) شاهد على تعاون أهل القرية في حفظ محاصيلهم. | Le grenier collectif (agadir) montre que les villageois protégeaient ensemble leurs récoltes. | The shared granary (agadir) shows that villagers protected their harvests together."
picture: ["bone", "rock", "mountain"]
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["جبل إيغود | Jebel Irhoud | Jebel Irhoud", "موقع أقدم بقايا للإنسان العاقل | Le site des plus anciens Homo sapiens connus | The site of the oldest known Homo sapiens", "كان منجما في إقليم اليوسفية. | C’était une mine de la province de Youssoufia. | It was a mine in Youssoufia province.", "تافوغالت | Taforalt | Taforalt", "ليكسوس | Lixus | Lixus"]
      - ["المستحاثة | Un fossile | A fossil", "بقايا كائن حي حفظتها الصخور | Un reste d’être vivant conservé dans la roche | Remains of a living thing kept in rock", "قد تكون عظما أو سنا. | Ce peut être un os ou une dent. | It can be a bone or a tooth.", "الصوان | Un silex | A flint", "النقش الصخري | Une gravure rupestre | A rock engraving"]
      - ["تيفيناغ | Le tifinagh | Tifinagh", "الكتابة الأمازيغية | L’écriture amazighe | The Amazigh script", "في حروفها دوائر وخطوط ونقط. | Ses signes sont faits de cercles, de traits et de points. | Its signs use circles, lines and dots.", "الكتابة المسمارية | Le cunéiforme | Cuneiform", "الهيروغليفية | Les hiéroglyphes | Hieroglyphs"]
      - ["إيكودار | Les igoudar | Igoudar", "مخازن جماعية محصنة | Des greniers collectifs fortifiés | Fortified shared granaries", "لكل أسرة فيها غرفة لشعيرها. | Chaque famille y a une case pour son orge. | Each family has a room there for its barley.", "الخطارات | Les khettaras | Khettaras", "الأسواق | Les souks | Souks"]
      - ["تويزا | La touiza | Twiza", "عمل جماعي تطوعي | Un travail d’entraide bénévole | Unpaid work done together", "يجتمع فيها الجيران وقت الحصاد. | Les voisins s’y retrouvent pour la moisson. | Neighbours join in at harvest time.", "الموسم | Le moussem | A moussem", "التبوريدة | La tbourida | Tbourida"]
      - ["أحيدوس | L’ahidous | Ahidous", "رقصة جماعية من الأطلس المتوسط | Une danse collective du Moyen Atlas | A group dance of the Middle Atlas", "يرافقها البندير. | Le bendir l’accompagne. | The bendir drum goes with it.", "الكدرة | La guedra | Guedra", "الطقطوقة | La taqtouqa | Taqtuqa"]
      - ["إيض يناير | Yennayer | Yennayer", "رأس السنة الأمازيغية | Le Nouvel An amazigh | The Amazigh New Year", "يحتفل به في الشتاء. | On le fête en hiver. | It is celebrated in winter.", "عاشوراء | Achoura | Ashura", "عيد المولد | Le Mawlid | Mawlid"]
      - ["موريطنية | La Maurétanie | Mauretania", "مملكة أمازيغية قديمة | Un royaume amazigh antique | An ancient Amazigh kingdom", "حكمها باكا وبوكوس. | Baga et Bocchus y ont régné. | Baga and Bocchus ruled it.", "فينيقيا | La Phénicie | Phoenicia", "بلاد الغال | La Gaule | Gaul"]
  fields:
    columns: [situation, answer, clue]
    rows:
      - ["القصبات المبنية بالتراب المدكوك | Les kasbahs en pisé | Rammed-earth kasbahs", "العمارة | L’architecture | Architecture", "هي بنايات ذات أبراج. | Ce sont des bâtiments à tours. | They are buildings with towers."]
      - ["الزرابي والحلي الفضية | Les tapis et les bijoux d’argent | Carpets and silver jewellery", "الصناعة التقليدية | L’artisanat | Crafts", "تصنعها أياد ماهرة في الورشات والبيوت. | Des mains habiles les fabriquent à l’atelier ou à la maison. | Skilled hands make them in workshops and homes."]
      - ["زراعة الشعير في المدرجات | L’orge cultivée en terrasses | Barley grown on terraces", "الفلاحة | L’agriculture | Farming", "هكذا تنتج سفوح الجبال الغذاء. | Les pentes produisent ainsi de la nourriture. | This is how slopes produce food."]
      - ["أحواش | L’ahwach | Ahwash", "الموسيقى والرقص | La musique et la danse | Music and dance", "تقرع فيه الطبول في الأعراس. | Les tambours y résonnent lors des mariages. | Drums beat for it at weddings."]
      - ["مجلس القبيلة وأعرافه | L’assemblée de la tribu et ses coutumes | The tribal council and its customs", "تنظيم المجتمع | L’organisation sociale | Social organisation", "فيه تتخذ القرارات وتحل النزاعات. | On y décide et on y règle les conflits. | Decisions are made and disputes settled there."]
      - ["الكسكس وأملو | Le couscous et l’amlou | Couscous and amlou", "الطبخ | La cuisine | Cooking", "يقدمان على المائدة. | On les sert à table. | They are served at the table."]
  discovery:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["من عثر على أول جمجمة؟ | Qui a trouvé le premier crâne ? | Who found the first skull?", "عمال منجم | Des mineurs | Miners", "رعاة | Des bergers | Shepherds", "سياح | Des touristes | Tourists", "أقرأ الجملة الأولى. | Lis la première phrase. | Read the first sentence.", "كان الاكتشاف الأول صدفة أثناء العمل في المنجم. | La première découverte s’est faite par hasard, dans la mine. | The first find was made by chance in the mine."]
      - ["ما الذي ساعد على تحديد عمر البقايا؟ | Qu’est-ce qui a permis de dater les restes ? | What helped to date the remains?", "الصوان المحروق | Des silex chauffés | Heated flints", "نقش مكتوب | Une inscription | An inscription", "قطع نقدية | Des monnaies | Coins", "ماذا حلل العلماء؟ | Qu’ont analysé les chercheurs ? | What did the scientists analyse?", "يحتفظ الصوان بأثر يدل على زمن تسخينه. | Le silex garde une trace du moment où il a chauffé. | Flint keeps a trace of when it was heated."]
      - ["ماذا كان يأكل إنسان إيغود على الأرجح؟ | Que mangeait sans doute l’homme d’Irhoud ? | What did the Irhoud people probably eat?", "لحم الغزال | De la gazelle | Gazelle meat", "خبز القمح | Du pain de blé | Wheat bread", "جبن الماعز | Du fromage de chèvre | Goat cheese", "لم تكن الزراعة ولا تربية الماشية معروفتين. | Ni l’agriculture ni l’élevage n’existaient. | Farming and herding did not exist yet.", "تدل العظام الموجودة في الموقع على الصيد. | Les os du site témoignent de la chasse. | The bones at the site point to hunting."]
      - ["علام يدل احتراق الصوان؟ | Que suggèrent les silex chauffés ? | What do the heated flints suggest?", "استعمال النار | L’usage du feu | The use of fire", "صهر الحديد | Le travail du fer | Iron working", "صنع الزجاج | Le travail du verre | Glass making", "أي هذه المهارات هي الأقدم؟ | Quel savoir-faire est le plus ancien ? | Which skill is the oldest?", "عرف الإنسان النار قبل المعادن والزجاج بزمن طويل. | Le feu est connu bien avant les métaux et le verre. | Fire was known long before metals and glass."]
      - ["لماذا كان إعلان سنة 2017 مهما؟ | Pourquoi l’annonce de 2017 est-elle importante ? | Why did the 2017 announcement matter?", "نوعنا أقدم مما كنا نظن | Notre espèce est plus vieille qu’on ne le pensait | Our species is older than was thought", "نوعنا أحدث مما كنا نظن | Notre espèce est plus jeune qu’on ne le pensait | Our species is younger than was thought", "الكتابة أقدم مما كنا نظن | L’écriture est plus vieille qu’on ne le pensait | Writing is older than was thought", "كانت أقدم البقايا المعروفة تعود إلى نحو 200 ألف سنة. | Les plus vieux restes connus avaient environ 200 000 ans. | The oldest known remains were about 200,000 years old.", "زاد الاكتشاف نحو 100 ألف سنة في عمر نوعنا. | La découverte vieillit notre espèce d’environ 100 000 ans. | The find added about 100,000 years to our species’ age."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["لماذا بنيت مخازن جماعية كثيرة فوق المرتفعات؟ | Pourquoi beaucoup de greniers collectifs sont-ils perchés ? | Why were many shared granaries built high up?", "لحمايتها من النهب | Pour éviter les pillages | To keep raiders out", "لتقريبها من الموانئ | Pour être près des ports | To be close to ports", "لتسهيل نقل الأكياس | Pour porter les sacs facilement | To make sacks easy to carry", "كانت تحفظ فيها أثمن ممتلكات القرية. | On y gardait les biens les plus précieux. | They held the village’s most precious goods.", "يسهل الدفاع عن مكان مرتفع. | Un lieu élevé est facile à défendre. | A high place is easy to defend."]
      - ["ما فائدة الجدران الترابية السميكة في القصبات؟ | Quel est l’avantage des épais murs de terre des kasbahs ? | What is the benefit of a kasbah’s thick earth walls?", "تخفف الحر والبرد | Ils isolent du chaud et du froid | They keep out heat and cold", "تدخل ضوءا كثيرا | Ils laissent entrer la lumière | They let in plenty of light", "يسهل نقلها عند الرحيل | Ils se transportent facilement | They are easy to move", "أفكر في مناخ الجنوب. | Pense au climat du Sud. | Think of the southern climate.", "التراب مادة محلية تعزل الحرارة. | La terre est un matériau local et isolant. | Earth is a local material that insulates."]
      - ["سك ملوك موريطنية نقودا. علام يدل ذلك؟ | Les rois de Maurétanie frappaient monnaie. Qu’est-ce que cela montre ? | The kings of Mauretania made coins. What does this show?", "وجود دولة وتجارة | Un État et du commerce | A state and trade", "الاكتفاء بالمقايضة | Le seul usage du troc | Barter and nothing else", "الجهل بالمعادن | L’ignorance des métaux | No knowledge of metals", "من يصدر النقود، وفيم تستعمل؟ | Qui émet la monnaie, et à quoi sert-elle ? | Who issues coins, and what are they for?", "تحتاج النقود إلى سلطة منظمة وأسواق. | La monnaie suppose un pouvoir organisé et des marchés. | Coins need an organised power and markets."]
      - ["ما مكانة الأمازيغية في دستور 2011؟ | Quel est le statut de l’amazighe dans la Constitution de 2011 ? | What status does Amazigh have under the 2011 Constitution?", "لغة رسمية | Langue officielle | An official language", "لغة أجنبية | Langue étrangère | A foreign language", "لغة منقرضة | Langue disparue | An extinct language", "لذلك نراها على واجهات الإدارات. | On la voit donc sur les administrations. | That is why it appears on public buildings.", "للمغرب لغتان رسميتان: العربية والأمازيغية. | Le Maroc a deux langues officielles : l’arabe et l’amazighe. | Morocco has two official languages: Arabic and Amazigh."]
      - ["أي قصر ترابي قرب ورزازات مصنف تراثا عالميا؟ | Quel ksar proche de Ouarzazate est inscrit au patrimoine mondial ? | Which earthen village near Ouarzazate is a World Heritage Site?", "آيت بن حدو | Aït Ben Haddou | Ait Ben Haddou", "الأوداية | Les Oudayas | The Udayas", "شالة | Le Chellah | Chellah", "الموقعان الآخران في الرباط. | Les deux autres sites sont à Rabat. | The other two sites are in Rabat.", "كان آيت بن حدو محطة على طريق القوافل. | Aït Ben Haddou était une étape des caravanes. | Ait Ben Haddou was a stop on the caravan route."]
      - ["أي قيمة تعبر عنها تويزا؟ | Quelle valeur la touiza exprime-t-elle ? | Which value does twiza express?", "التضامن | La solidarité | Solidarity", "المنافسة | La compétition | Competition", "الادخار | L’épargne | Saving", "يحصد الجميع حقل أسرة واحدة دون أجر. | Tous moissonnent gratuitement le champ d’une famille. | Everyone harvests one family’s field for free.", "تتبادل الأسر المساعدة في الأعمال الكبيرة. | Les familles s’entraident pour les gros travaux. | Families help each other with big jobs."]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{definition} | Que décrit-on ici ?\n{definition} | What is described here?\n{definition}"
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
  - table: fields
    difficulty: 3
    prompt: "إلى أي مجال من الحضارة الأمازيغية ينتمي هذا؟\n{situation} | À quel domaine de la civilisation amazighe cela appartient-il ?\n{situation} | Which part of Amazigh civilisation is this?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: discovery
    difficulty: 4
    prompt: "{question}"
    passage: "عَثَرَ عُمّالُ مَنْجَمٍ عَلى جُمْجُمَةٍ بِجَبَلِ إيغود، ثُمَّ وَجَدَ الْباحِثونَ أَدَواتٍ وَعِظامَ غِزْلانٍ. وَبَعْدَ تَحْليلِ صَوّانٍ مَحْروقٍ، أَعْلَنوا سَنَةَ 2017 أَنَّ عُمْرَ الْبَقايا نَحْوُ 300 أَلْفِ سَنَةٍ. | Des mineurs trouvent un crâne à Jebel Irhoud. Les chercheurs découvrent ensuite des outils et des os de gazelles. Après l’analyse de silex chauffés, ils annoncent en 2017 un âge d’environ 300 000 ans. | Miners found a skull at Jebel Irhoud. Researchers then found tools and gazelle bones. After analysing heated flints, they announced in 2017 an age of about 300,000 years."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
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
    prompt: "أرتب من الأقدم إلى الأحدث. | Range du plus ancien au plus récent. | Order from earliest to latest."
    sequence: ["إنسان إيغود | l’homme d’Irhoud | the Irhoud people", "الفلاحون الأوائل | les premiers paysans | the first farmers", "مملكة موريطنية | le royaume de Maurétanie | the kingdom of Mauretania", "دولة الأدارسة | l’État idrisside | the Idrisid state"]
    hint: "أبدأ بالصيادين، وأنتهي بدولة إسلامية. | Commence par des chasseurs et finis par un État musulman. | Start with hunters and end with a Muslim state."
    explanation: "العصر الحجري القديم، فالحجري الحديث، فالعصر القديم، فالوسيط. | Paléolithique, Néolithique, Antiquité, puis Moyen Âge. | Old Stone Age, New Stone Age, Antiquity, then the Middle Ages."
  - difficulty: 5
    prompt: "أرتب ملوك موريطنية من الأقدم إلى الأحدث. | Range les rois de Maurétanie du plus ancien au plus récent. | Order the kings of Mauretania from earliest to latest."
    sequence: ["باكا | Baga | Baga", "يوبا الثاني | Juba II | Juba II", "بطليموس | Ptolémée | Ptolemy"]
    hint: "آخرهم ابن ملك عالم، وقتله إمبراطور روماني. | Le dernier, fils d’un roi savant, est tué par un empereur romain. | The last, a scholar king’s son, was killed by a Roman emperor."
    explanation: "حكم باكا في القرن 3 قبل الميلاد، وخلف بطليموس أباه يوبا الثاني. | Baga règne au 3e siècle av. J.-C. Ptolémée succède à son père Juba II. | Baga ruled in the 3rd century BCE. Ptolemy followed his father Juba II."
