order: 2
title: "المغرب في ما قبل التاريخ | Le Maroc préhistorique | Prehistoric Morocco"
remedial: history-5-historical-periods
explanation: "في العصر الحجري القديم عاش الإنسان متنقلا يصطاد ويجمع الثمار. وفي العصر الحجري الحديث استقر وزرع وربى الماشية وصنع الفخار. | Au Paléolithique, l’être humain se déplace, chasse et cueille. Au Néolithique, il se fixe, cultive, élève des animaux et fait de la poterie. | In the Old Stone Age, people moved around, hunting and gathering. In the New Stone Age, they settled, farmed, kept animals and made pottery."
example: "عثر في مغارة تافوغالت قرب بركان على أصداف مثقوبة استعملت حليا. | Dans la grotte de Taforalt, près de Berkane, on a trouvé des coquillages percés servant de parure. | In Taforalt cave, near Berkane, pierced shells worn as beads were found."
picture: ["rock", "fire", "spiral-shell"]
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["الصوان | Le silex | Flint", "حجر صلب تصنع منه أدوات حادة | Une pierre dure qui donne des outils tranchants | A hard stone used for sharp tools", "يكسر فيعطي شظايا تقطع. | Ses éclats coupent très bien. | Its flakes cut very well.", "الطين | L’argile | Clay", "الطباشير | La craie | Chalk"]
      - ["المغارة | La grotte | A cave", "مأوى طبيعي داخل الصخر | Un abri naturel dans la roche | A natural shelter in rock", "كانت تحمي من المطر والبرد. | Elle protégeait de la pluie et du froid. | It kept out rain and cold.", "الكوخ | La hutte | A hut", "الخيمة | La tente | A tent"]
      - ["الترحال | Le nomadisme | Nomadic life", "التنقل الدائم بحثا عن الغذاء | Se déplacer sans cesse pour se nourrir | Moving around to find food", "كان الناس يتبعون القطعان. | On suivait les troupeaux. | People followed the herds.", "الاستقرار | La sédentarisation | Settling", "التدجين | La domestication | Domestication"]
      - ["التدجين | La domestication | Domestication", "تربية حيوانات كانت برية | Élever des animaux autrefois sauvages | Raising animals that were once wild", "هكذا صار الماعز يعيش مع الإنسان. | Ainsi, la chèvre vit près des humains. | This is how goats came to live with people.", "الترحال | Le nomadisme | Nomadic life", "الالتقاط | La cueillette | Gathering"]
      - ["النقوش الصخرية | Les gravures rupestres | Rock engravings", "رسوم محفورة على الحجر | Des dessins creusés dans la pierre | Pictures cut into stone", "نرى فيها أبقارا وفيلة. | On y voit des bœufs et des éléphants. | They show cattle and elephants.", "الأواني الفخارية | Les poteries | Clay pots", "الحلي | Les parures | Ornaments"]
      - ["الالتقاط | La cueillette | Gathering", "جمع الثمار والنباتات البرية | Ramasser des fruits et des plantes sauvages | Collecting wild fruits and plants", "لا يحتاج إلى زرع ولا سقي. | On n’a besoin ni de semer ni d’arroser. | It needs no sowing or watering.", "التدجين | La domestication | Domestication", "الزراعة | L’agriculture | Farming"]
      - ["الاستقرار | La sédentarisation | Settling", "العيش الدائم في مكان واحد | S’installer pour toujours au même endroit | Living in one place for good", "به ظهرت القرى الأولى. | Elle fait naître les premiers villages. | It led to the first villages.", "الترحال | Le nomadisme | Nomadic life", "الالتقاط | La cueillette | Gathering"]
      - ["الحفريات الأثرية | Les fouilles | An excavation", "البحث عن الآثار تحت التراب | La recherche de vestiges dans le sol | A search for remains in the ground", "هذا عمل عالم الآثار. | C’est le travail de l’archéologue. | It is an archaeologist’s work.", "الالتقاط | La cueillette | Gathering", "النقوش الصخرية | Les gravures rupestres | Rock engravings"]
  ages:
    columns: [situation, answer, distractor, clue]
    rows:
      - ["صنع أولى الأدوات الحجرية | Les premiers outils taillés | The first chipped tools", "العصر الحجري القديم | Le Paléolithique | The Old Stone Age", "العصر الحجري الحديث | Le Néolithique | The New Stone Age", "كان ذلك في بداية حياة البشر. | C’est au tout début de l’humanité. | This was at the very start of human life."]
      - ["زراعة القمح والشعير | La culture du blé et de l’orge | Growing wheat and barley", "العصر الحجري الحديث | Le Néolithique | The New Stone Age", "العصر الحجري القديم | Le Paléolithique | The Old Stone Age", "صار الإنسان ينتج غذاءه. | L’être humain produit alors sa nourriture. | People now produced their own food."]
      - ["التحكم في النار | La maîtrise du feu | Controlling fire", "العصر الحجري القديم | Le Paléolithique | The Old Stone Age", "العصر الحجري الحديث | Le Néolithique | The New Stone Age", "حدث ذلك قبل الزراعة بزمن طويل. | C’est bien avant l’agriculture. | It came long before farming."]
      - ["تربية الأغنام | L’élevage des moutons | Keeping sheep", "العصر الحجري الحديث | Le Néolithique | The New Stone Age", "العصر الحجري القديم | Le Paléolithique | The Old Stone Age", "لم يعد الإنسان يعتمد على الصيد وحده. | On ne dépend plus seulement de la chasse. | People no longer relied only on hunting."]
      - ["بناء قرى الفلاحين | Les villages d’agriculteurs | Farming villages", "العصر الحجري الحديث | Le Néolithique | The New Stone Age", "العصر الحجري القديم | Le Paléolithique | The Old Stone Age", "استقر الناس قرب حقولهم. | On s’installe près des champs. | People settled near their fields."]
      - ["صيد الحيوانات البرية | La chasse aux animaux sauvages | Hunting wild animals", "العصر الحجري القديم | Le Paléolithique | The Old Stone Age", "العصر الحجري الحديث | Le Néolithique | The New Stone Age", "هو من أقدم طرق الحصول على الغذاء. | C’est l’une des plus vieilles façons de se nourrir. | It is one of the oldest ways to get food."]
  finds:
    columns: [situation, answer, clue]
    rows:
      - ["رؤوس سهام قرب عظام غزلان | Des pointes de flèche près d’os de gazelles | Arrowheads beside gazelle bones", "كانوا يصطادون | Ils chassaient | They hunted", "السهم يصيب الحيوان من بعيد. | Une flèche atteint un animal de loin. | An arrow hits an animal from afar."]
      - ["رماد وفحم داخل مغارة | Des cendres et du charbon dans une grotte | Ash and charcoal in a cave", "كانوا يوقدون النار | Ils faisaient du feu | They made fire", "هذا ما يبقى من الحطب. | C’est ce qui reste du bois brûlé. | This is what is left of burnt wood."]
      - ["أصداف صغيرة مثقوبة وملونة | De petits coquillages percés et colorés | Small pierced, coloured shells", "كانوا يتزينون | Ils portaient des parures | They wore ornaments", "يمر خيط في الثقوب فيصير عقدا. | Un fil dans les trous en fait un collier. | A thread through the holes makes a necklace."]
      - ["مناجل ومخازن للقمح | Des faucilles et des réserves de blé | Sickles and wheat stores", "كانوا يزرعون | Ils cultivaient | They farmed", "المنجل أداة للحصاد. | La faucille sert à moissonner. | A sickle is for harvesting."]
      - ["إبر دقيقة من العظم | De fines aiguilles en os | Fine bone needles", "كانوا يخيطون | Ils cousaient | They sewed", "بها تجمع قطع الجلد. | Elles servent à assembler des peaux. | They join pieces of hide."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["أين عثر على أقدم بقايا معروفة للإنسان العاقل؟ | Où a-t-on trouvé les plus anciens restes connus d’Homo sapiens ? | Where were the oldest known Homo sapiens remains found?", "جبل إيغود | Jebel Irhoud | Jebel Irhoud", "جبل توبقال | Jebel Toubkal | Jebel Toubkal", "جبل زرهون | Jebel Zerhoun | Jebel Zerhoun", "الموقع في إقليم اليوسفية. | Le site est dans la province de Youssoufia. | The site is in Youssoufia province.", "عمر بقايا جبل إيغود نحو 300 ألف سنة. | Les restes de Jebel Irhoud ont environ 300 000 ans. | The Jebel Irhoud remains are about 300,000 years old."]
      - ["ما الذي جعل الإنسان يستقر في القرى؟ | Qu’est-ce qui a fixé les humains dans des villages ? | What led people to settle in villages?", "الزراعة | L’agriculture | Farming", "الكتابة | L’écriture | Writing", "النقود | La monnaie | Money", "كان عليه أن ينتظر موسم الحصاد. | Il fallait attendre la récolte. | They had to wait for the harvest.", "يحتاج الحقل إلى عناية دائمة. | Un champ demande des soins réguliers. | A field needs regular care."]
      - ["في الجنوب الجاف نقوش لفيلة وزرافات. علام يدل ذلك؟ | Dans le Sud aride, des gravures montrent des éléphants et des girafes. Que peut-on en déduire ? | Engravings in the dry south show elephants and giraffes. What does this suggest?", "كان المناخ أكثر رطوبة | Le climat était plus humide | The climate was wetter", "كان المناخ أكثر جفافا | Le climat était plus sec | The climate was drier", "كانت المنطقة مغطاة بالجليد | La région était couverte de glace | The area was covered in ice", "ماذا تحتاج هذه الحيوانات لتعيش؟ | De quoi ces animaux ont-ils besoin ? | What do these animals need to live?", "تحتاج الفيلة إلى ماء ونبات كثيرين. | Les éléphants ont besoin de beaucoup d’eau et de plantes. | Elephants need plenty of water and plants."]
      - ["كيف نعرف حياة إنسان ما قبل التاريخ؟ | Comment connaît-on la vie préhistorique ? | How do we know about prehistoric life?", "من أدواته وعظامه | Par les outils et les os | From tools and bones", "من رسائله وكتبه | Par les lettres et les livres | From letters and books", "من نقوده المعدنية | Par les pièces de monnaie | From metal coins", "لم تكن الكتابة ولا التجارة بالمال موجودتين. | On n’écrivait pas et on ne payait pas encore. | People did not yet write or pay.", "نعتمد على البقايا المادية التي يجدها علماء الآثار. | On s’appuie sur les vestiges trouvés par les archéologues. | We rely on remains found by archaeologists."]
      - ["لماذا احتاج الفلاحون الأوائل إلى الفخار؟ | Pourquoi les premiers paysans avaient-ils besoin de poteries ? | Why did the first farmers need pottery?", "لتخزين الحبوب | Pour stocker le grain | To store grain", "لقطع الأشجار | Pour couper les arbres | To cut down trees", "لحرث الأرض | Pour labourer la terre | To plough the soil", "أفكر في شكل الجرة. | Pense à la forme d’une jarre. | Think about the shape of a jar.", "تحفظ الأواني الطعام وتسمح بطبخه. | Les pots conservent les aliments et servent à les cuire. | Pots keep food safe and let people cook it."]
      - ["قرب أي مدينة توجد مغارة تافوغالت؟ | Près de quelle ville se trouve la grotte de Taforalt ? | Which town is Taforalt cave near?", "بركان | Berkane | Berkane", "أكادير | Agadir | Agadir", "الصويرة | Essaouira | Essaouira", "توجد في شرق المغرب. | Elle est dans l’est du Maroc. | It is in eastern Morocco.", "تقع في جبال بني يزناسن قرب بركان. | Elle est dans les monts des Béni Snassen, près de Berkane. | It lies in the Beni Snassen mountains near Berkane."]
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
  - table: ages
    difficulty: 3
    prompt: "في أي عصر بدأ هذا؟\n{situation} | À quelle époque cela commence-t-il ?\n{situation} | In which age did this begin?\n{situation}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: finds
    difficulty: 4
    prompt: "ماذا نستنتج عن السكان من هذه البقايا؟\n{situation} | Que nous apprennent ces vestiges sur les habitants ?\n{situation} | What do these finds tell us about the people?\n{situation}"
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
    prompt: "أرتب هذه الإنجازات من الأقدم إلى الأحدث. | Range ces progrès du plus ancien au plus récent. | Order these advances from earliest to latest."
    sequence: [":rock: الحجر المشذب | la pierre taillée | chipped stone", ":fire: التحكم في النار | la maîtrise du feu | control of fire", ":sheaf-of-rice: الزراعة | l’agriculture | farming", ":scroll: الكتابة | l’écriture | writing"]
    hint: "آخرها ينهي فترة ما قبل التاريخ. | Le dernier met fin à la Préhistoire. | The last one ends prehistory."
    explanation: "سبقت الأدوات النار، وجاءت الزراعة بعدهما بزمن طويل، ثم الكتابة. | Les outils précèdent le feu. L’agriculture vient bien après, puis l’écriture. | Tools came before fire. Farming came much later, then writing."
  - difficulty: 5
    prompt: "أرتب مراحل صنع إناء من الفخار. | Range les étapes de fabrication d’une poterie. | Order the steps for making a pot."
    sequence: ["جمع الطين | ramasser l’argile | collect clay", "تشكيل الإناء | modeler le pot | shape the pot", "تجفيفه | le faire sécher | let it dry", "حرقه في النار | le cuire au feu | fire it"]
    hint: "الإناء المبلل ينكسر في النار. | Un pot humide éclate au feu. | A wet pot cracks in the fire."
    explanation: "يشكل الطين لينا، ثم يجف، ثم تجعله النار صلبا. | On modèle l’argile molle, elle sèche, puis le feu la durcit. | Soft clay is shaped and dried, then fire hardens it."
