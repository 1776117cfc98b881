order: 2
title: "الحضارة الإغريقية | La civilisation grecque | Ancient Greece"
explanation: "عاش الإغريق في مدن مستقلة تجمعها اللغة والدين. ابتكرت أثينا ديمقراطية مباشرة اقتصرت على المواطنين الذكور. | Les Grecs vivent dans des cités indépendantes, unies par la langue et la religion. Athènes invente une démocratie directe réservée aux hommes citoyens. | Greeks lived in independent cities sharing a language and religion. Athens created a direct democracy for male citizens only."
example: "يصوت المواطن الأثيني بنفسه على القوانين: إنها ديمقراطية مباشرة. | Le citoyen vote lui-même les lois : la démocratie est directe. | Citizens voted on laws themselves: democracy was direct."
picture: classical-building
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الديمقراطية | La démocratie | Democracy", "حكم مجموع المواطنين | Le pouvoir de tous les citoyens | Rule by all citizens", "«ديموس» تعني الشعب. | « Dêmos » signifie peuple. | “Demos” means people."]
      - ["الأوليغارشية | L’oligarchie | Oligarchy", "حكم فئة قليلة | Le pouvoir d’un petit groupe | Rule by a small group", "لا يقرر إلا بعض الأعيان. | Seuls quelques notables décident. | Only a few leading men decide."]
      - ["حكم الطاغية | La tyrannie | Tyranny", "حكم فرد استولى على السلطة | Le pouvoir pris de force par un homme | Rule by one man who seized power", "لا إرث فيه ولا انتخاب. | Ni héritage ni élection. | It is neither inherited nor elected."]
      - ["الملكية | La monarchie | Monarchy", "حكم فرد ورث السلطة | Le pouvoir reçu en héritage par un homme | Rule by one man who inherited power", "يبقى الحكم في الأسرة. | Le pouvoir reste dans la famille. | Power stays in the family."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الأغورا | L’agora | The agora", "ساحة المدينة وسوقها | La place du marché | The market square", "يلتقي فيها الباعة والمارة. | Vendeurs et passants s’y croisent. | Sellers and passers-by met there."]
      - ["الأكروبول | L’acropole | The acropolis", "هضبة محصنة تضم المعابد | La colline fortifiée des temples | The fortified hill of temples", "أعلى موضع في المدينة. | Elle domine la ville. | It overlooks the town."]
      - ["الإكليزيا | L’ecclésia | The ecclesia", "جمعية المواطنين | L’assemblée des citoyens | The citizens’ assembly", "يصوت فيها برفع الأيدي. | On y vote à main levée. | Voting was by show of hands."]
      - ["الهيليا | L’héliée | The heliaia", "المحكمة الشعبية | Le tribunal populaire | The people’s court", "تفصل في النزاعات. | Elle tranche les litiges. | It settled disputes."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "ثلاثون ثريا يقررون وحدهم مصير المدينة. | Trente riches décident seuls du sort de la cité. | Thirty rich men alone decide the city’s fate.", "ما نظام الحكم هنا؟ | Quel est ce régime ? | Which form of government is this?", "الأوليغارشية | L’oligarchie | Oligarchy", "حكم فئة قليلة | Le pouvoir d’un petit groupe | Rule by a small group", "لا يقرر إلا بعض الأعيان. | Seuls quelques notables décident. | Only a few leading men decide.", "حكم الطاغية | La tyrannie | Tyranny", "الملكية | La monarchie | Monarchy"]
      - [4, "يحتل قائد القلعة بحرسه ويفرض نفسه حاكما. | Un chef occupe la citadelle et s’impose. | A leader takes the citadel and imposes his rule.", "ما نظام الحكم هنا؟ | Quel est ce régime ? | Which form of government is this?", "حكم الطاغية | La tyrannie | Tyranny", "حكم فرد استولى على السلطة | Le pouvoir pris de force par un homme | Rule by one man who seized power", "لا إرث فيه ولا انتخاب. | Ni héritage ni élection. | It is neither inherited nor elected.", "الملكية | La monarchie | Monarchy", "الديمقراطية | La démocratie | Democracy"]
      - [4, "يبيع فلاح زيته ويسمع أخبار المدينة. | Un paysan vend son huile et écoute les nouvelles. | A farmer sells oil and hears the news.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الأغورا | L’agora | The agora", "ساحة المدينة وسوقها | La place du marché | The market square", "يلتقي فيها الباعة والمارة. | Vendeurs et passants s’y croisent. | Sellers and passers-by met there.", "الأكروبول | L’acropole | The acropolis", "الإكليزيا | L’ecclésia | The ecclesia"]
      - [4, "يستمع مئات المحلفين إلى متهم. | Des centaines de jurés écoutent un accusé. | Hundreds of jurors hear a defendant.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الهيليا | L’héliée | The heliaia", "المحكمة الشعبية | Le tribunal populaire | The people’s court", "تفصل في النزاعات. | Elle tranche les litiges. | It settled disputes.", "الأغورا | L’agora | The agora", "الأكروبول | L’acropole | The acropolis"]
      - [4, "يصعد موكب نحو البارثينون. | Une procession monte au Parthénon. | A procession climbs to the Parthenon.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الأكروبول | L’acropole | The acropolis", "هضبة محصنة تضم المعابد | La colline fortifiée des temples | The fortified hill of temples", "أعلى موضع في المدينة. | Elle domine la ville. | It overlooks the town.", "الإكليزيا | L’ecclésia | The ecclesia", "الهيليا | L’héliée | The heliaia"]
      - [5, "لصوت الحرفي الفقير وزن صوت المالك الغني. | La voix d’un artisan pauvre vaut celle d’un riche. | A poor craftsman’s vote equals a rich man’s.", "ما نظام الحكم هنا؟ | Quel est ce régime ? | Which form of government is this?", "الديمقراطية | La démocratie | Democracy", "حكم مجموع المواطنين | Le pouvoir de tous les citoyens | Rule by all citizens", "«ديموس» تعني الشعب. | « Dêmos » signifie peuple. | “Demos” means people.", "الأوليغارشية | L’oligarchie | Oligarchy", "حكم الطاغية | La tyrannie | Tyranny"]
      - [5, "يصوت آلاف الأثينيين على إعلان الحرب. | Des milliers d’Athéniens votent l’entrée en guerre. | Thousands of Athenians vote on going to war.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الإكليزيا | L’ecclésia | The ecclesia", "جمعية المواطنين | L’assemblée des citoyens | The citizens’ assembly", "يصوت فيها برفع الأيدي. | On y vote à main levée. | Voting was by show of hands.", "الهيليا | L’héliée | The heliaia", "الأغورا | L’agora | The agora"]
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
    prompt: "أي حدث يوافق سنة 776 ق.م؟ | Quel événement date de 776 av. J.-C. ? | Which event dates from 776 BCE?"
    answer: "أول ألعاب أولمبية | Premiers Jeux olympiques | First Olympic Games"
    distractors: ["معركة ماراثون | Bataille de Marathon | Battle of Marathon", "وفاة الإسكندر | Mort d’Alexandre | Death of Alexander"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n490 ق.م: معركة ماراثون | Ce repère permet d’écarter un événement.\n490 av. J.-C. : Bataille de Marathon | This date rules out one event.\n490 BCE: Battle of Marathon"
    explanation: "776 ق.م: أول ألعاب أولمبية\n490 ق.م: معركة ماراثون\n323 ق.م: وفاة الإسكندر | 776 av. J.-C. : Premiers Jeux olympiques\n490 av. J.-C. : Bataille de Marathon\n323 av. J.-C. : Mort d’Alexandre | 776 BCE: First Olympic Games\n490 BCE: Battle of Marathon\n323 BCE: Death of Alexander"
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 431 ق.م؟ | Quel événement date de 431 av. J.-C. ? | Which event dates from 431 BCE?"
    answer: "بداية حرب البيلوبونيز | Début de la guerre du Péloponnèse | Peloponnesian War begins"
    distractors: ["إصلاحات صولون | Réformes de Solon | Solon’s reforms", "وفاة الإسكندر | Mort d’Alexandre | Death of Alexander"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n594 ق.م: إصلاحات صولون | Ce repère permet d’écarter un événement.\n594 av. J.-C. : Réformes de Solon | This date rules out one event.\n594 BCE: Solon’s reforms"
    explanation: "594 ق.م: إصلاحات صولون\n431 ق.م: بداية حرب البيلوبونيز\n323 ق.م: وفاة الإسكندر | 594 av. J.-C. : Réformes de Solon\n431 av. J.-C. : Début de la guerre du Péloponnèse\n323 av. J.-C. : Mort d’Alexandre | 594 BCE: Solon’s reforms\n431 BCE: Peloponnesian War begins\n323 BCE: Death of Alexander"
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 490 ق.م؟ | Quel événement date de 490 av. J.-C. ? | Which event dates from 490 BCE?"
    answer: "معركة ماراثون | Bataille de Marathon | Battle of Marathon"
    distractors: ["إصلاحات صولون | Réformes de Solon | Solon’s reforms", "بداية حرب البيلوبونيز | Début de la guerre du Péloponnèse | Peloponnesian War begins"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n594 ق.م: إصلاحات صولون | Ce repère permet d’écarter un événement.\n594 av. J.-C. : Réformes de Solon | This date rules out one event.\n594 BCE: Solon’s reforms"
    explanation: "594 ق.م: إصلاحات صولون\n490 ق.م: معركة ماراثون\n431 ق.م: بداية حرب البيلوبونيز | 594 av. J.-C. : Réformes de Solon\n490 av. J.-C. : Bataille de Marathon\n431 av. J.-C. : Début de la guerre du Péloponnèse | 594 BCE: Solon’s reforms\n490 BCE: Battle of Marathon\n431 BCE: Peloponnesian War begins"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["أول ألعاب أولمبية | Premiers Jeux olympiques | First Olympic Games", "إصلاحات صولون | Réformes de Solon | Solon’s reforms", "وفاة الإسكندر | Mort d’Alexandre | Death of Alexander"]
    hint: "أستعين بهذا التاريخ:\n594 ق.م: إصلاحات صولون | Aide-toi de ce repère.\n594 av. J.-C. : Réformes de Solon | Use this date as a guide.\n594 BCE: Solon’s reforms"
    explanation: "776 ق.م: أول ألعاب أولمبية\n594 ق.م: إصلاحات صولون\n323 ق.م: وفاة الإسكندر | 776 av. J.-C. : Premiers Jeux olympiques\n594 av. J.-C. : Réformes de Solon\n323 av. J.-C. : Mort d’Alexandre | 776 BCE: First Olympic Games\n594 BCE: Solon’s reforms\n323 BCE: Death of Alexander"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["أول ألعاب أولمبية | Premiers Jeux olympiques | First Olympic Games", "معركة ماراثون | Bataille de Marathon | Battle of Marathon", "بداية حرب البيلوبونيز | Début de la guerre du Péloponnèse | Peloponnesian War begins"]
    hint: "أستعين بهذا التاريخ:\n490 ق.م: معركة ماراثون | Aide-toi de ce repère.\n490 av. J.-C. : Bataille de Marathon | Use this date as a guide.\n490 BCE: Battle of Marathon"
    explanation: "776 ق.م: أول ألعاب أولمبية\n490 ق.م: معركة ماراثون\n431 ق.م: بداية حرب البيلوبونيز | 776 av. J.-C. : Premiers Jeux olympiques\n490 av. J.-C. : Bataille de Marathon\n431 av. J.-C. : Début de la guerre du Péloponnèse | 776 BCE: First Olympic Games\n490 BCE: Battle of Marathon\n431 BCE: Peloponnesian War begins"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["أول ألعاب أولمبية | Premiers Jeux olympiques | First Olympic Games", "إصلاحات صولون | Réformes de Solon | Solon’s reforms", "معركة ماراثون | Bataille de Marathon | Battle of Marathon", "بداية حرب البيلوبونيز | Début de la guerre du Péloponnèse | Peloponnesian War begins"]
    hint: "أستعين بهذا التاريخ:\n594 ق.م: إصلاحات صولون | Aide-toi de ce repère.\n594 av. J.-C. : Réformes de Solon | Use this date as a guide.\n594 BCE: Solon’s reforms"
    explanation: "776 ق.م: أول ألعاب أولمبية\n594 ق.م: إصلاحات صولون\n490 ق.م: معركة ماراثون\n431 ق.م: بداية حرب البيلوبونيز | 776 av. J.-C. : Premiers Jeux olympiques\n594 av. J.-C. : Réformes de Solon\n490 av. J.-C. : Bataille de Marathon\n431 av. J.-C. : Début de la guerre du Péloponnèse | 776 BCE: First Olympic Games\n594 BCE: Solon’s reforms\n490 BCE: Battle of Marathon\n431 BCE: Peloponnesian War begins"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["إصلاحات صولون | Réformes de Solon | Solon’s reforms", "معركة ماراثون | Bataille de Marathon | Battle of Marathon", "بداية حرب البيلوبونيز | Début de la guerre du Péloponnèse | Peloponnesian War begins", "وفاة الإسكندر | Mort d’Alexandre | Death of Alexander"]
    hint: "أستعين بهذا التاريخ:\n490 ق.م: معركة ماراثون | Aide-toi de ce repère.\n490 av. J.-C. : Bataille de Marathon | Use this date as a guide.\n490 BCE: Battle of Marathon"
    explanation: "594 ق.م: إصلاحات صولون\n490 ق.م: معركة ماراثون\n431 ق.م: بداية حرب البيلوبونيز\n323 ق.م: وفاة الإسكندر | 594 av. J.-C. : Réformes de Solon\n490 av. J.-C. : Bataille de Marathon\n431 av. J.-C. : Début de la guerre du Péloponnèse\n323 av. J.-C. : Mort d’Alexandre | 594 BCE: Solon’s reforms\n490 BCE: Battle of Marathon\n431 BCE: Peloponnesian War begins\n323 BCE: Death of Alexander"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "من يحق له التصويت في أثينا زمن بريكليس؟ | Qui vote à Athènes sous Périclès ? | Who could vote in Pericles’ Athens?"
    answer: "فلاح أبواه أثينيان | Un paysan de parents athéniens | A farmer with Athenian parents"
    distractors: ["تاجر أجنبي ثري | Un riche marchand étranger | A rich foreign merchant", "امرأة أبواها أثينيان | Une femme de parents athéniens | A woman with Athenian parents"]
    hint: "الثروة ليست شرطا. | La richesse ne compte pas. | Wealth was not the test."
    explanation: "أقصيت النساء والأجانب والعبيد. | Femmes, étrangers et esclaves sont exclus. | Women, foreigners and slaves were excluded."
  - difficulty: 5
    prompt: "ما الذي ساعد على انقسام اليونان إلى مدن مستقلة؟ | Qu’est-ce qui favorise la division de la Grèce en cités ? | What helped split Greece into city-states?"
    answer: "الجبال والجزر | Les montagnes et les îles | Mountains and islands"
    distractors: ["اختلاف الديانات | Des religions différentes | Different religions", "اتساع الصحاري | De vastes déserts | Vast deserts"]
    hint: "أفكر في صعوبة التنقل. | Pense aux déplacements. | Think about travel."
    explanation: "عزلت التضاريس السهول الصغيرة. | Le relief isole de petites plaines. | The terrain cut off small plains."
  - difficulty: 5
    prompt: "لماذا أسس الإغريق مستوطنات وراء البحر؟ | Pourquoi les Grecs fondent-ils des colonies ? | Why did Greeks found colonies?"
    answer: "لقلة الأراضي الخصبة | Ils manquent de terres | They lacked farmland"
    distractors: ["هربا من الرومان | Ils fuient les Romains | They fled the Romans", "لقلة السواحل | Ils manquent de côtes | They lacked coasts"]
    hint: "كان السكان يتزايدون. | La population augmente. | The population was growing."
    explanation: "لم تكف السهول الضيقة لإطعام الجميع. | Les plaines étroites ne nourrissent pas tout le monde. | Narrow plains could not feed everyone."
  - difficulty: 5
    prompt: "في أي قرن قبل الميلاد وقعت معركة سلاميس (480 ق.م)؟ | En quel siècle av. J.-C. a lieu la bataille de Salamine (480 av. J.-C.) ? | In which century BCE was the Battle of Salamis (480 BCE)?"
    number: 5
    hint: "القرن الأول ق.م من 100 إلى 1. | Le 1er siècle va de 100 à 1. | The 1st century runs from 100 to 1."
    explanation: "القرن 5 ق.م من 500 إلى 401. | Le 5e siècle va de 500 à 401. | The 5th century runs from 500 to 401."
