order: 1
title: "الرأسمالية والإمبريالية | Capitalisme et impérialisme | Capitalism and imperialism"
remedial: history-8-reconquista-and-iberian-invasions
explanation: "ازدهرت الرأسمالية الأوروبية في القرن 19م بفضل الصناعة والأبناك. ودفعتها الحاجة إلى الأسواق والمواد الأولية إلى التوسع في إفريقيا وآسيا. | Au 19e siècle, l’industrie et les banques font prospérer le capitalisme européen. Le besoin de marchés et de matières premières pousse l’Europe vers l’Afrique et l’Asie. | In the 19th century, industry and banks made European capitalism thrive. The need for markets and raw materials drove expansion into Africa and Asia."
example: "تستورد بريطانيا قطن الهند وتبيعها الأثواب: المستعمرة مورد وسوق معا. | Londres importe le coton indien et vend ses tissus à l’Inde : la colonie est un fournisseur et un marché. | Britain imported Indian cotton and sold India cloth: the colony was both supplier and market."
picture: factory
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["البورجوازية | La bourgeoisie | The bourgeoisie", "طبقة تملك المصانع والأموال | La classe qui possède usines et capitaux | The class that owns factories and capital", "تعيش من الأرباح. | Elle vit des profits. | It lives on profits."]
      - ["البروليتاريا | Le prolétariat | The proletariat", "طبقة لا تملك إلا قوة عملها | La classe qui n’a que sa force de travail | The class that has only its labour", "تعيش من الأجور. | Il vit de salaires. | It lives on wages."]
      - ["النقابة | Le syndicat | A trade union", "تنظيم يدافع عن الأجراء | Une organisation de défense des salariés | A body that defends employees", "من وسائلها الإضراب. | La grève est l’un de ses moyens. | Strikes are one of its tools."]
      - ["شركة المساهمة | La société par actions | A joint-stock company", "مقاولة رأسمالها مقسم إلى حصص | Une entreprise au capital divisé en parts | A firm whose capital is split into shares", "تتداول حصصها في البورصة. | Ses titres s’échangent en Bourse. | It can be listed on an exchange."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الحكم المباشر | L’administration directe | Direct rule", "تسيير البلد بموظفي المستعمر وحدهم | Le colonisateur gouverne seul le pays | The coloniser alone governs the country", "تلغى الدولة المحلية. | L’État local disparaît. | The local state is abolished."]
      - ["الحماية | Le protectorat | A protectorate", "إبقاء الدولة المحلية تحت مراقبة أجنبية | L’État local subsiste sous contrôle étranger | The local state remains under foreign control", "عرفتها تونس سنة 1881م. | C’est le cas de la Tunisie en 1881. | Tunisia became one in 1881."]
      - ["الاستيطان | La colonisation de peuplement | Settler colonisation", "إسكان الأوروبيين في أراض منتزعة | Des Européens s’installent sur des terres prises | Europeans move onto seized land", "يقوم على الهجرة. | Elle repose sur l’émigration. | It relies on migration."]
      - ["الهيمنة المالية | La domination financière | Financial domination", "التحكم في بلد بواسطة ديونه | Un pays est contrôlé au moyen de ses dettes | A country is controlled through its debts", "تبدأ بالقروض. | Elle commence par des prêts. | It begins with loans."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "أسرة تملك ثلاثة مناجم وتسكن قصرا. | Une famille possède trois mines et un hôtel particulier. | A family owns three mines and a mansion.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "البورجوازية | La bourgeoisie | The bourgeoisie", "طبقة تملك المصانع والأموال | La classe qui possède usines et capitaux | The class that owns factories and capital", "تعيش من الأرباح. | Elle vit des profits. | It lives on profits.", "النقابة | Le syndicat | A trade union", "شركة المساهمة | La société par actions | A joint-stock company"]
      - [4, "ينتخب عمال ممثلين للتفاوض على ساعات العمل. | Des ouvriers élisent des délégués pour négocier les horaires. | Workers elect delegates to negotiate hours.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "النقابة | Le syndicat | A trade union", "تنظيم يدافع عن الأجراء | Une organisation de défense des salariés | A body that defends employees", "من وسائلها الإضراب. | La grève est l’un de ses moyens. | Strikes are one of its tools.", "البورجوازية | La bourgeoisie | The bourgeoisie", "شركة المساهمة | La société par actions | A joint-stock company"]
      - [4, "يمول آلاف المدخرين سكة حديد ويقتسمون أرباحها. | Des milliers d’épargnants financent un chemin de fer et s’en partagent les gains. | Thousands of savers fund a railway and split its profits.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "شركة المساهمة | La société par actions | A joint-stock company", "مقاولة رأسمالها مقسم إلى حصص | Une entreprise au capital divisé en parts | A firm whose capital is split into shares", "تتداول حصصها في البورصة. | Ses titres s’échangent en Bourse. | It can be listed on an exchange.", "البروليتاريا | Le prolétariat | The proletariat", "النقابة | Le syndicat | A trade union"]
      - [4, "يبقى الباي على عرشه، ويقرر المقيم العام. | Le bey garde son trône, mais le résident général décide. | The bey keeps his throne, but the resident-general decides.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الحماية | Le protectorat | A protectorate", "إبقاء الدولة المحلية تحت مراقبة أجنبية | L’État local subsiste sous contrôle étranger | The local state remains under foreign control", "عرفتها تونس سنة 1881م. | C’est le cas de la Tunisie en 1881. | Tunisia became one in 1881.", "الحكم المباشر | L’administration directe | Direct rule", "الاستيطان | La colonisation de peuplement | Settler colonisation"]
      - [4, "تتسلم أسر فرنسية ضيعات في سهل متيجة. | Des familles françaises reçoivent des fermes dans la Mitidja. | French families are given farms in the Mitidja plain.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاستيطان | La colonisation de peuplement | Settler colonisation", "إسكان الأوروبيين في أراض منتزعة | Des Européens s’installent sur des terres prises | Europeans move onto seized land", "يقوم على الهجرة. | Elle repose sur l’émigration. | It relies on migration.", "الهيمنة المالية | La domination financière | Financial domination", "الحكم المباشر | L’administration directe | Direct rule"]
      - [5, "يراقب الدائنون الأجانب ميزانية دولة عجزت عن الأداء. | Des créanciers étrangers surveillent le budget d’un État insolvable. | Foreign creditors supervise a bankrupt state’s budget.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الهيمنة المالية | La domination financière | Financial domination", "التحكم في بلد بواسطة ديونه | Un pays est contrôlé au moyen de ses dettes | A country is controlled through its debts", "تبدأ بالقروض. | Elle commence par des prêts. | It begins with loans.", "الحكم المباشر | L’administration directe | Direct rule", "الاستيطان | La colonisation de peuplement | Settler colonisation"]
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
    prompt: "أي حدث يوافق سنة 1830؟ | Quel événement date de 1830 ? | Which event dates from 1830?"
    answer: "احتلال مدينة الجزائر | Prise d’Alger | Capture of Algiers"
    distractors: ["احتلال بريطانيا لمصر | Occupation britannique de l’Égypte | Britain occupies Egypt", "غزو إيطاليا لليبيا | Invasion italienne de la Libye | Italy invades Libya"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1882: احتلال بريطانيا لمصر | Ce repère permet d’écarter un événement.\n1882 : Occupation britannique de l’Égypte | This date rules out one event.\n1882: Britain occupies Egypt"
    explanation: "1830: احتلال مدينة الجزائر\n1882: احتلال بريطانيا لمصر\n1911: غزو إيطاليا لليبيا | 1830 : Prise d’Alger\n1882 : Occupation britannique de l’Égypte\n1911 : Invasion italienne de la Libye | 1830: Capture of Algiers\n1882: Britain occupies Egypt\n1911: Italy invades Libya"
    picture: {"type": "timeline", "events": [[1830, "?"], [1882, "…"], [1911, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1884؟ | Quel événement date de 1884 ? | Which event dates from 1884?"
    answer: "افتتاح مؤتمر برلين حول إفريقيا | Ouverture de la conférence de Berlin | Berlin Conference on Africa opens"
    distractors: ["افتتاح قناة السويس | Ouverture du canal de Suez | Suez Canal opens", "غزو إيطاليا لليبيا | Invasion italienne de la Libye | Italy invades Libya"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1869: افتتاح قناة السويس | Ce repère permet d’écarter un événement.\n1869 : Ouverture du canal de Suez | This date rules out one event.\n1869: Suez Canal opens"
    explanation: "1869: افتتاح قناة السويس\n1884: افتتاح مؤتمر برلين حول إفريقيا\n1911: غزو إيطاليا لليبيا | 1869 : Ouverture du canal de Suez\n1884 : Ouverture de la conférence de Berlin\n1911 : Invasion italienne de la Libye | 1869: Suez Canal opens\n1884: Berlin Conference on Africa opens\n1911: Italy invades Libya"
    picture: {"type": "timeline", "events": [[1869, "…"], [1884, "?"], [1911, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1882؟ | Quel événement date de 1882 ? | Which event dates from 1882?"
    answer: "احتلال بريطانيا لمصر | Occupation britannique de l’Égypte | Britain occupies Egypt"
    distractors: ["افتتاح قناة السويس | Ouverture du canal de Suez | Suez Canal opens", "افتتاح مؤتمر برلين حول إفريقيا | Ouverture de la conférence de Berlin | Berlin Conference on Africa opens"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1869: افتتاح قناة السويس | Ce repère permet d’écarter un événement.\n1869 : Ouverture du canal de Suez | This date rules out one event.\n1869: Suez Canal opens"
    explanation: "1869: افتتاح قناة السويس\n1882: احتلال بريطانيا لمصر\n1884: افتتاح مؤتمر برلين حول إفريقيا | 1869 : Ouverture du canal de Suez\n1882 : Occupation britannique de l’Égypte\n1884 : Ouverture de la conférence de Berlin | 1869: Suez Canal opens\n1882: Britain occupies Egypt\n1884: Berlin Conference on Africa opens"
    picture: {"type": "timeline", "events": [[1869, "…"], [1882, "?"], [1884, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["احتلال مدينة الجزائر | Prise d’Alger | Capture of Algiers", "افتتاح قناة السويس | Ouverture du canal de Suez | Suez Canal opens", "غزو إيطاليا لليبيا | Invasion italienne de la Libye | Italy invades Libya"]
    hint: "أستعين بهذا التاريخ:\n1869: افتتاح قناة السويس | Aide-toi de ce repère.\n1869 : Ouverture du canal de Suez | Use this date as a guide.\n1869: Suez Canal opens"
    explanation: "1830: احتلال مدينة الجزائر\n1869: افتتاح قناة السويس\n1911: غزو إيطاليا لليبيا | 1830 : Prise d’Alger\n1869 : Ouverture du canal de Suez\n1911 : Invasion italienne de la Libye | 1830: Capture of Algiers\n1869: Suez Canal opens\n1911: Italy invades Libya"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["احتلال مدينة الجزائر | Prise d’Alger | Capture of Algiers", "احتلال بريطانيا لمصر | Occupation britannique de l’Égypte | Britain occupies Egypt", "افتتاح مؤتمر برلين حول إفريقيا | Ouverture de la conférence de Berlin | Berlin Conference on Africa opens"]
    hint: "أستعين بهذا التاريخ:\n1882: احتلال بريطانيا لمصر | Aide-toi de ce repère.\n1882 : Occupation britannique de l’Égypte | Use this date as a guide.\n1882: Britain occupies Egypt"
    explanation: "1830: احتلال مدينة الجزائر\n1882: احتلال بريطانيا لمصر\n1884: افتتاح مؤتمر برلين حول إفريقيا | 1830 : Prise d’Alger\n1882 : Occupation britannique de l’Égypte\n1884 : Ouverture de la conférence de Berlin | 1830: Capture of Algiers\n1882: Britain occupies Egypt\n1884: Berlin Conference on Africa opens"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["احتلال مدينة الجزائر | Prise d’Alger | Capture of Algiers", "افتتاح قناة السويس | Ouverture du canal de Suez | Suez Canal opens", "احتلال بريطانيا لمصر | Occupation britannique de l’Égypte | Britain occupies Egypt", "افتتاح مؤتمر برلين حول إفريقيا | Ouverture de la conférence de Berlin | Berlin Conference on Africa opens"]
    hint: "أستعين بهذا التاريخ:\n1869: افتتاح قناة السويس | Aide-toi de ce repère.\n1869 : Ouverture du canal de Suez | Use this date as a guide.\n1869: Suez Canal opens"
    explanation: "1830: احتلال مدينة الجزائر\n1869: افتتاح قناة السويس\n1882: احتلال بريطانيا لمصر\n1884: افتتاح مؤتمر برلين حول إفريقيا | 1830 : Prise d’Alger\n1869 : Ouverture du canal de Suez\n1882 : Occupation britannique de l’Égypte\n1884 : Ouverture de la conférence de Berlin | 1830: Capture of Algiers\n1869: Suez Canal opens\n1882: Britain occupies Egypt\n1884: Berlin Conference on Africa opens"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["افتتاح قناة السويس | Ouverture du canal de Suez | Suez Canal opens", "احتلال بريطانيا لمصر | Occupation britannique de l’Égypte | Britain occupies Egypt", "افتتاح مؤتمر برلين حول إفريقيا | Ouverture de la conférence de Berlin | Berlin Conference on Africa opens", "غزو إيطاليا لليبيا | Invasion italienne de la Libye | Italy invades Libya"]
    hint: "أستعين بهذا التاريخ:\n1882: احتلال بريطانيا لمصر | Aide-toi de ce repère.\n1882 : Occupation britannique de l’Égypte | Use this date as a guide.\n1882: Britain occupies Egypt"
    explanation: "1869: افتتاح قناة السويس\n1882: احتلال بريطانيا لمصر\n1884: افتتاح مؤتمر برلين حول إفريقيا\n1911: غزو إيطاليا لليبيا | 1869 : Ouverture du canal de Suez\n1882 : Occupation britannique de l’Égypte\n1884 : Ouverture de la conférence de Berlin\n1911 : Invasion italienne de la Libye | 1869: Suez Canal opens\n1882: Britain occupies Egypt\n1884: Berlin Conference on Africa opens\n1911: Italy invades Libya"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "قال سياسي: «مصانعنا تنتج أكثر مما نستهلك». أي حل إمبريالي يقصد؟ | « Nos usines produisent plus que nous ne consommons. » Quelle solution un impérialiste propose-t-il ? | “Our factories make more than we use.” What would an imperialist propose?"
    answer: "غزو أسواق جديدة | Conquérir des marchés | Conquering new markets"
    distractors: ["استيراد سلع مصنعة | Importer plus de produits finis | Importing more finished goods", "منح المستعمرات استقلالها | Libérer les colonies | Freeing the colonies"]
    hint: "ماذا يفعل بالفائض؟ | Que faire du surplus ? | What can be done with a surplus?"
    explanation: "اعتبرت المستعمرات منافذ لتصريف الفائض. | Les colonies servent de débouchés. | Colonies were outlets for surplus goods."
  - difficulty: 5
    prompt: "ما وظيفة خطاب «الرسالة الحضارية»؟ | À quoi sert le discours de la « mission civilisatrice » ? | What was talk of a “civilising mission” for?"
    answer: "تبرير السيطرة | À justifier la domination | Justifying domination"
    distractors: ["إقرار المساواة | À établir l’égalité | Establishing equality", "إدانة الغزو | À condamner la conquête | Condemning conquest"]
    hint: "من كان يستفيد منه؟ | À qui profite-t-il ? | Who gained from it?"
    explanation: "أخفى الاستغلال وراء ادعاء عنصري بالتفوق. | Il masque l’exploitation derrière une prétendue supériorité. | It hid exploitation behind a racist claim of superiority."
  - difficulty: 5
    prompt: "لماذا ربطت سكك المستعمرات المناجم بالموانئ؟ | Pourquoi les voies ferrées coloniales relient-elles mines et ports ? | Why did colonial railways link mines to ports?"
    answer: "لتصدير المواد الخام | Pour exporter les minerais | To export raw materials"
    distractors: ["لفك عزلة القرى | Pour désenclaver les villages | To connect remote villages", "لتصنيع المستعمرة | Pour industrialiser la colonie | To industrialise the colony"]
    hint: "إلى أين تذهب السفن؟ | Où vont les navires ? | Where did the ships go?"
    explanation: "صممت الشبكة لتزويد مصانع أوروبا. | Le réseau alimente les usines européennes. | The network fed Europe’s factories."
  - difficulty: 5
    prompt: "لماذا تقسم حدود إفريقية كثيرة الشعب الواحد؟ | Pourquoi tant de frontières africaines coupent-elles un même peuple ? | Why do many African borders split one people?"
    answer: "رسمت وفق مصالح أوروبا | Elles suivent des intérêts européens | They followed European interests"
    distractors: ["حددت باستفتاء السكان | Elles résultent de votes locaux | They were set by local votes", "تتبع حدود اللغات | Elles suivent les limites des langues | They followed language limits"]
    hint: "من حضر مؤتمر برلين؟ | Qui siège à Berlin ? | Who attended the Berlin Conference?"
    explanation: "تقاسمت القوى القارة دون استشارة أهلها. | Le continent est partagé sans consulter ses habitants. | The powers divided the continent without asking its people."
  - difficulty: 5
    prompt: "ما أثر السلع الأوروبية الرخيصة في المستعمرات؟ | Quel effet ont les produits européens bon marché dans les colonies ? | What did cheap European goods do in the colonies?"
    answer: "تراجع الحرف المحلية | L’artisanat local décline | Local crafts declined"
    distractors: ["ارتفاع دخل الحرفيين | Les artisans s’enrichissent | Artisans grew richer", "توقف الاستيراد | Les importations cessent | Imports came to a stop"]
    hint: "أقارن كلفة الآلة واليد. | Compare la machine et le travail manuel. | Compare machine and hand work."
    explanation: "عجز الحرفيون عن منافسة أسعار المصانع. | Les artisans ne peuvent rivaliser avec les prix des usines. | Artisans could not match factory prices."
