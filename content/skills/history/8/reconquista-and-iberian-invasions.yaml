order: 3
title: "حروب الاسترداد والغزو الإيبيري | La Reconquista et les invasions ibériques | The Reconquista and Iberian invasions"
explanation: "توسعت الممالك المسيحية في الأندلس حتى سقوط غرناطة. واحتل البرتغاليون موانئ مغربية، فقاد السعديون المقاومة وانتصروا في وادي المخازن. | Les royaumes chrétiens conquièrent al-Andalus jusqu’à la chute de Grenade. Les Portugais occupent des ports marocains ; les Saadiens mènent la résistance et triomphent à Oued al-Makhazine. | Christian kingdoms conquered al-Andalus, ending with Granada. The Portuguese seized Moroccan ports; the Saadians led the resistance and won at Wadi al-Makhazin."
example: "ضعف الوطاسيين سبب، واحتلال الموانئ حدث، وصعود السعديين نتيجة. | La faiblesse wattasside est une cause de l’occupation des ports ; l’essor saadien en est une conséquence. | Wattasid weakness was a cause of the ports’ occupation; the Saadians’ rise was a result."
picture: crossed-swords
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["بنو الأحمر | Les Nasrides | The Nasrids", "آخر حكام غرناطة المسلمين | Les derniers émirs de Grenade | The last emirs of Granada", "بنوا قصر الحمراء. | Ils bâtissent l’Alhambra. | They built the Alhambra."]
      - ["الوطاسيون | Les Wattassides | The Wattasids", "خلفاء المرينيين في فاس | Les successeurs des Mérinides à Fès | The Marinids’ successors in Fez", "عجزوا عن حماية السواحل. | Ils peinent à défendre les côtes. | They struggled to defend the coasts."]
      - ["السعديون | Les Saadiens | The Saadians", "شرفاء قادوا المقاومة من الجنوب | Des chérifs menant la lutte depuis le Sud | Sharifs who led the fight from the south", "أصلهم من درعة. | Ils viennent du Draa. | They came from the Draa."]
      - ["الموريسكيون | Les morisques | The Moriscos", "مسلمو إسبانيا المُنصَّرون قسرا | Les musulmans d’Espagne convertis de force | Spain’s forcibly converted Muslims", "طردوا ابتداء من 1609م. | Ils sont expulsés dès 1609. | They were expelled from 1609."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["حروب الاسترداد | La Reconquista | The Reconquista", "توسع الممالك المسيحية في الأندلس | L’avancée chrétienne en al-Andalus | The Christian advance into al-Andalus", "اتجهت من الشمال إلى الجنوب. | Elle va du nord au sud. | It moved from north to south."]
      - ["الثغور المحتلة | Les présides | The occupied ports", "مواقع ساحلية حصنها الإيبيريون | Des places côtières tenues par les Ibériques | Coastal forts held by Iberians", "منها مازيغن. | Mazagan en est un exemple. | Mazagan was one."]
      - ["الزوايا | Les zaouïas | The zawiyas", "مراكز صوفية للتعليم والتعبئة | Des centres soufis d’étude et de mobilisation | Sufi centres of teaching and mobilisation", "يقودها شيوخ. | Des cheikhs les dirigent. | Sheikhs led them."]
      - ["محاكم التفتيش | L’Inquisition | The Inquisition", "قضاء كنسي يلاحق المخالفين | Un tribunal d’Église traquant les dissidents | A church court that pursued dissenters", "موضوعها معتقدات الناس. | Elle surveille les croyances. | It policed beliefs."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يسلم أبو عبد الله مفاتيح مدينته للملكين الكاثوليكيين. | Boabdil remet les clés de sa ville aux Rois catholiques. | Boabdil hands his city’s keys to the Catholic Monarchs.", "إلى من ينتمي؟ | À qui se rattache-t-il ? | Which group does he belong to?", "بنو الأحمر | Les Nasrides | The Nasrids", "آخر حكام غرناطة المسلمين | Les derniers émirs de Grenade | The last emirs of Granada", "بنوا قصر الحمراء. | Ils bâtissent l’Alhambra. | They built the Alhambra.", "الوطاسيون | Les Wattassides | The Wattasids", "السعديون | Les Saadiens | The Saadians"]
      - [4, "أسر تتكلم الإسبانية تستقر بالرباط سنة 1610م. | Des familles hispanophones s’installent à Rabat en 1610. | Spanish-speaking families settle in Rabat in 1610.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "الموريسكيون | Les morisques | The Moriscos", "مسلمو إسبانيا المُنصَّرون قسرا | Les musulmans d’Espagne convertis de force | Spain’s forcibly converted Muslims", "طردوا ابتداء من 1609م. | Ils sont expulsés dès 1609. | They were expelled from 1609.", "بنو الأحمر | Les Nasrides | The Nasrids", "الوطاسيون | Les Wattassides | The Wattasids"]
      - [4, "حامية برتغالية خلف الأسوار تنتظر المؤن من البحر. | Une garnison portugaise attend ses vivres par la mer. | A Portuguese garrison waits for supplies by sea.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الثغور المحتلة | Les présides | The occupied ports", "مواقع ساحلية حصنها الإيبيريون | Des places côtières tenues par les Ibériques | Coastal forts held by Iberians", "منها مازيغن. | Mazagan en est un exemple. | Mazagan was one.", "الزوايا | Les zaouïas | The zawiyas", "محاكم التفتيش | L’Inquisition | The Inquisition"]
      - [4, "يدعو شيخ مريديه إلى الدفاع عن الساحل. | Un maître spirituel appelle ses disciples à défendre la côte. | A spiritual master urges his followers to defend the coast.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الزوايا | Les zaouïas | The zawiyas", "مراكز صوفية للتعليم والتعبئة | Des centres soufis d’étude et de mobilisation | Sufi centres of teaching and mobilisation", "يقودها شيوخ. | Des cheikhs les dirigent. | Sheikhs led them.", "محاكم التفتيش | L’Inquisition | The Inquisition", "حروب الاسترداد | La Reconquista | The Reconquista"]
      - [4, "يستنطق رهبان رجلا اتهم بصيام رمضان سرا. | Des religieux interrogent un homme accusé de jeûner en secret. | Friars question a man accused of secretly keeping Ramadan.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "محاكم التفتيش | L’Inquisition | The Inquisition", "قضاء كنسي يلاحق المخالفين | Un tribunal d’Église traquant les dissidents | A church court that pursued dissenters", "موضوعها معتقدات الناس. | Elle surveille les croyances. | It policed beliefs.", "حروب الاسترداد | La Reconquista | The Reconquista", "الثغور المحتلة | Les présides | The occupied ports"]
      - [5, "تبايع قبائل سوس قائدا لمحاربة البرتغاليين. | Les tribus du Souss proclament un chef contre les Portugais. | The Souss tribes proclaim a leader against the Portuguese.", "إلى من ينتمي هذا القائد؟ | À qui se rattache ce chef ? | Which group does this leader belong to?", "السعديون | Les Saadiens | The Saadians", "شرفاء قادوا المقاومة من الجنوب | Des chérifs menant la lutte depuis le Sud | Sharifs who led the fight from the south", "أصلهم من درعة. | Ils viennent du Draa. | They came from the Draa.", "الموريسكيون | Les morisques | The Moriscos", "بنو الأحمر | Les Nasrides | The Nasrids"]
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
    prompt: "أي حدث يوافق سنة 1236؟ | Quel événement date de 1236 ? | Which event dates from 1236?"
    answer: "سقوط قرطبة | Chute de Cordoue | Fall of Cordoba"
    distractors: ["سقوط غرناطة | Chute de Grenade | Fall of Granada", "معركة وادي المخازن | Bataille d’Oued al-Makhazine | Battle of Wadi al-Makhazin"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1492: سقوط غرناطة | Ce repère permet d’écarter un événement.\n1492 : Chute de Grenade | This date rules out one event.\n1492: Fall of Granada"
    explanation: "1236: سقوط قرطبة\n1492: سقوط غرناطة\n1578: معركة وادي المخازن | 1236 : Chute de Cordoue\n1492 : Chute de Grenade\n1578 : Bataille d’Oued al-Makhazine | 1236: Fall of Cordoba\n1492: Fall of Granada\n1578: Battle of Wadi al-Makhazin"
    picture: {"type": "timeline", "events": [[1236, "?"], [1492, "…"], [1578, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1541؟ | Quel événement date de 1541 ? | Which event dates from 1541?"
    answer: "تحرير أكادير | Libération d’Agadir | Liberation of Agadir"
    distractors: ["احتلال البرتغال لأصيلة | Prise d’Asilah par le Portugal | Portugal takes Asilah", "معركة وادي المخازن | Bataille d’Oued al-Makhazine | Battle of Wadi al-Makhazin"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1471: احتلال البرتغال لأصيلة | Ce repère permet d’écarter un événement.\n1471 : Prise d’Asilah par le Portugal | This date rules out one event.\n1471: Portugal takes Asilah"
    explanation: "1471: احتلال البرتغال لأصيلة\n1541: تحرير أكادير\n1578: معركة وادي المخازن | 1471 : Prise d’Asilah par le Portugal\n1541 : Libération d’Agadir\n1578 : Bataille d’Oued al-Makhazine | 1471: Portugal takes Asilah\n1541: Liberation of Agadir\n1578: Battle of Wadi al-Makhazin"
    picture: {"type": "timeline", "events": [[1471, "…"], [1541, "?"], [1578, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1492؟ | Quel événement date de 1492 ? | Which event dates from 1492?"
    answer: "سقوط غرناطة | Chute de Grenade | Fall of Granada"
    distractors: ["احتلال البرتغال لأصيلة | Prise d’Asilah par le Portugal | Portugal takes Asilah", "تحرير أكادير | Libération d’Agadir | Liberation of Agadir"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1471: احتلال البرتغال لأصيلة | Ce repère permet d’écarter un événement.\n1471 : Prise d’Asilah par le Portugal | This date rules out one event.\n1471: Portugal takes Asilah"
    explanation: "1471: احتلال البرتغال لأصيلة\n1492: سقوط غرناطة\n1541: تحرير أكادير | 1471 : Prise d’Asilah par le Portugal\n1492 : Chute de Grenade\n1541 : Libération d’Agadir | 1471: Portugal takes Asilah\n1492: Fall of Granada\n1541: Liberation of Agadir"
    picture: {"type": "timeline", "events": [[1471, "…"], [1492, "?"], [1541, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["سقوط قرطبة | Chute de Cordoue | Fall of Cordoba", "احتلال البرتغال لأصيلة | Prise d’Asilah par le Portugal | Portugal takes Asilah", "معركة وادي المخازن | Bataille d’Oued al-Makhazine | Battle of Wadi al-Makhazin"]
    hint: "أستعين بهذا التاريخ:\n1471: احتلال البرتغال لأصيلة | Aide-toi de ce repère.\n1471 : Prise d’Asilah par le Portugal | Use this date as a guide.\n1471: Portugal takes Asilah"
    explanation: "1236: سقوط قرطبة\n1471: احتلال البرتغال لأصيلة\n1578: معركة وادي المخازن | 1236 : Chute de Cordoue\n1471 : Prise d’Asilah par le Portugal\n1578 : Bataille d’Oued al-Makhazine | 1236: Fall of Cordoba\n1471: Portugal takes Asilah\n1578: Battle of Wadi al-Makhazin"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["سقوط قرطبة | Chute de Cordoue | Fall of Cordoba", "سقوط غرناطة | Chute de Grenade | Fall of Granada", "تحرير أكادير | Libération d’Agadir | Liberation of Agadir"]
    hint: "أستعين بهذا التاريخ:\n1492: سقوط غرناطة | Aide-toi de ce repère.\n1492 : Chute de Grenade | Use this date as a guide.\n1492: Fall of Granada"
    explanation: "1236: سقوط قرطبة\n1492: سقوط غرناطة\n1541: تحرير أكادير | 1236 : Chute de Cordoue\n1492 : Chute de Grenade\n1541 : Libération d’Agadir | 1236: Fall of Cordoba\n1492: Fall of Granada\n1541: Liberation of Agadir"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["سقوط قرطبة | Chute de Cordoue | Fall of Cordoba", "احتلال البرتغال لأصيلة | Prise d’Asilah par le Portugal | Portugal takes Asilah", "سقوط غرناطة | Chute de Grenade | Fall of Granada", "تحرير أكادير | Libération d’Agadir | Liberation of Agadir"]
    hint: "أستعين بهذا التاريخ:\n1471: احتلال البرتغال لأصيلة | Aide-toi de ce repère.\n1471 : Prise d’Asilah par le Portugal | Use this date as a guide.\n1471: Portugal takes Asilah"
    explanation: "1236: سقوط قرطبة\n1471: احتلال البرتغال لأصيلة\n1492: سقوط غرناطة\n1541: تحرير أكادير | 1236 : Chute de Cordoue\n1471 : Prise d’Asilah par le Portugal\n1492 : Chute de Grenade\n1541 : Libération d’Agadir | 1236: Fall of Cordoba\n1471: Portugal takes Asilah\n1492: Fall of Granada\n1541: Liberation of Agadir"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["احتلال البرتغال لأصيلة | Prise d’Asilah par le Portugal | Portugal takes Asilah", "سقوط غرناطة | Chute de Grenade | Fall of Granada", "تحرير أكادير | Libération d’Agadir | Liberation of Agadir", "معركة وادي المخازن | Bataille d’Oued al-Makhazine | Battle of Wadi al-Makhazin"]
    hint: "أستعين بهذا التاريخ:\n1492: سقوط غرناطة | Aide-toi de ce repère.\n1492 : Chute de Grenade | Use this date as a guide.\n1492: Fall of Granada"
    explanation: "1471: احتلال البرتغال لأصيلة\n1492: سقوط غرناطة\n1541: تحرير أكادير\n1578: معركة وادي المخازن | 1471 : Prise d’Asilah par le Portugal\n1492 : Chute de Grenade\n1541 : Libération d’Agadir\n1578 : Bataille d’Oued al-Makhazine | 1471: Portugal takes Asilah\n1492: Fall of Granada\n1541: Liberation of Agadir\n1578: Battle of Wadi al-Makhazin"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "أي دافع للغزو البرتغالي اقتصادي؟ | Quel motif de l’invasion portugaise est économique ? | Which motive for Portugal’s invasion was economic?"
    answer: "الحصول على الذهب والقمح | Obtenir de l’or et du blé | Getting gold and wheat"
    distractors: ["نشر الديانة المسيحية | Répandre le christianisme | Spreading Christianity", "تعزيز هيبة الملك | Accroître le prestige du roi | Raising the king’s prestige"]
    hint: "أبحث عما يباع ويشترى. | Cherche ce qui s’achète. | Look for what is bought and sold."
    explanation: "احتاجت البرتغال إلى الحبوب وذهب القوافل. | Le Portugal manque de céréales et convoite l’or des caravanes. | Portugal lacked grain and wanted the caravans’ gold."
  - difficulty: 5
    prompt: "لماذا تركز الاحتلال البرتغالي في السواحل؟ | Pourquoi les Portugais restent-ils surtout sur les côtes ? | Why did the Portuguese mostly stay on the coast?"
    answer: "قوتهم بحرية أساسا | Leur force est surtout navale | Their strength was naval"
    distractors: ["الداخل خال من السكان | L’intérieur est inhabité | The interior was empty", "الداخل بيد الإسبان | L’intérieur est espagnol | Spain held the interior"]
    hint: "كيف تصلهم الإمدادات؟ | D’où viennent leurs renforts ? | How did reinforcements arrive?"
    explanation: "حمتهم سفنهم، وواجهوا مقاومة شديدة في الداخل. | Leur flotte les protège, tandis que l’intérieur résiste. | Their fleet protected them, while the interior resisted."
  - difficulty: 5
    prompt: "ما الذي عجل بسقوط غرناطة؟ | Qu’est-ce qui précipite la chute de Grenade ? | What hastened Granada’s fall?"
    answer: "اتحاد قشتالة وأراغون | L’union de la Castille et de l’Aragon | The union of Castile and Aragon"
    distractors: ["معركة وادي المخازن | La bataille d’Oued al-Makhazine | The Battle of Wadi al-Makhazin", "وصول فضة أمريكا | L’arrivée de l’argent d’Amérique | The arrival of American silver"]
    hint: "السبب يسبق النتيجة. | Une cause précède son effet. | A cause comes before its effect."
    explanation: "وحد فرديناند وإيزابيلا قواهما، والحدثان الآخران لاحقان. | Ferdinand et Isabelle unissent leurs forces ; les autres faits sont postérieurs. | Ferdinand and Isabella joined forces; the other events came later."
  - difficulty: 5
    prompt: "مات ملك البرتغال في وادي المخازن دون وريث. ما النتيجة؟ | Le roi du Portugal meurt sans héritier en 1578. Quelle en est la conséquence ? | Portugal’s king died without an heir in 1578. What followed?"
    answer: "آل عرشه إلى ملك إسبانيا | Son trône passe au roi d’Espagne | Spain’s king gained his throne"
    distractors: ["ضم السعديون لشبونة | Les Saadiens annexent Lisbonne | The Saadians annexed Lisbon", "صارت البرتغال جمهورية | Le Portugal devient une république | Portugal became a republic"]
    hint: "استغل جار قوي الفراغ. | Un voisin puissant en profite. | A strong neighbour took advantage."
    explanation: "ضم فيليب الثاني عرش البرتغال سنة 1580م. | Philippe II prend la couronne portugaise en 1580. | Philip II took the Portuguese crown in 1580."
  - difficulty: 5
    prompt: "ما أثر هجرة الأندلسيين في المغرب؟ | Quel effet l’arrivée des Andalous a-t-elle au Maroc ? | How did Andalusian migrants affect Morocco?"
    answer: "إغناء الحرف والفنون | Elle enrichit arts et métiers | They enriched arts and crafts"
    distractors: ["إفراغ مدن الشمال | Elle vide les villes du Nord | They emptied northern towns", "وقف النشاط البحري | Elle arrête la navigation | They ended seafaring"]
    hint: "أفكر في تطوان وفاس. | Pense à Tétouan et à Fès. | Think of Tetouan and Fez."
    explanation: "حملوا مهارات في البناء والزراعة والموسيقى. | Ils apportent leur savoir-faire en architecture, agriculture et musique. | They brought skills in building, farming and music."
