order: 1
title: "العالم بعد 1918م والثورة الروسية | Le monde après 1918 et la révolution russe | The world after 1918 and the Russian Revolution"
remedial: history-11-imperial-rivalry
explanation: "أعادت معاهدات الصلح رسم خريطة أوروبا وخلفت استياء المهزومين. وفي روسيا استولى البلاشفة على الحكم وبنوا دولة اشتراكية بحزب واحد. | Les traités redessinent l’Europe et nourrissent le ressentiment des vaincus. En Russie, les bolcheviks prennent le pouvoir et bâtissent un État socialiste à parti unique. | The peace treaties redrew Europe and left the defeated resentful. In Russia, the Bolsheviks seized power and built a one-party socialist state."
example: "ثورة فبراير أسقطت القيصر، وثورة أكتوبر أسقطت الحكومة المؤقتة. | Février renverse le tsar ; Octobre renverse le gouvernement provisoire. | February overthrew the tsar; October overthrew the Provisional Government."
picture: world-map
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["معاهدة فرساي | Le traité de Versailles | The Treaty of Versailles", "صلح الحلفاء مع ألمانيا | La paix des Alliés avec l’Allemagne | The Allies’ peace with Germany", "نعتها المهزومون بالإملاء. | Les vaincus y voient un diktat. | The defeated called it a diktat."]
      - ["معاهدة سان جرمان | Le traité de Saint-Germain | The Treaty of Saint-Germain", "صلح الحلفاء مع النمسا | La paix des Alliés avec l’Autriche | The Allies’ peace with Austria", "كرست نهاية دولة هابسبورغ. | Il entérine la fin des Habsbourg. | It confirmed the end of Habsburg rule."]
      - ["معاهدة سيفر | Le traité de Sèvres | The Treaty of Sèvres", "صلح الحلفاء مع العثمانيين | La paix des Alliés avec les Ottomans | The Allies’ peace with the Ottomans", "رفضها مصطفى كمال. | Mustafa Kemal le rejette. | Mustafa Kemal rejected it."]
      - ["معاهدة بريست ليتوفسك | Le traité de Brest-Litovsk | The Treaty of Brest-Litovsk", "صلح روسيا المنفرد مع دول الوسط | La paix séparée de la Russie | Russia’s separate peace", "وقعت في مارس 1918م. | Il est signé en mars 1918. | It was signed in March 1918."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["شيوعية الحرب | Le communisme de guerre | War Communism", "مصادرات وتأميم بين 1918 و1921م | Réquisitions et étatisation de 1918 à 1921 | Seizures and state control from 1918 to 1921", "هدفها تموين الجيش الأحمر. | Il faut nourrir l’Armée rouge. | The Red Army had to be fed."]
      - ["السياسة الاقتصادية الجديدة | La NEP | The New Economic Policy", "عودة جزئية إلى السوق | Un retour partiel au marché | A partial return to the market", "تراجع مؤقت قرره لينين. | C’est un recul provisoire voulu par Lénine. | It was Lenin’s temporary retreat."]
      - ["التخطيط الخماسي | Le plan quinquennal | The Five-Year Plan", "أهداف إنتاج إلزامية للتصنيع | Des objectifs industriels obligatoires | Compulsory industrial targets", "أطلقه ستالين سنة 1928م. | Staline le lance en 1928. | Stalin launched it in 1928."]
      - ["التجميع الزراعي | La collectivisation | Collectivisation", "دمج الضيعات قسرا | Le regroupement forcé des fermes | The forced merging of farms", "نتجت عنه الكولخوزات. | Elle crée les kolkhozes. | It created the kolkhozes."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تجرد الضفة اليسرى للراين من السلاح. | La rive gauche du Rhin est démilitarisée. | The left bank of the Rhine is demilitarised.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "معاهدة فرساي | Le traité de Versailles | The Treaty of Versailles", "صلح الحلفاء مع ألمانيا | La paix des Alliés avec l’Allemagne | The Allies’ peace with Germany", "نعتها المهزومون بالإملاء. | Les vaincus y voient un diktat. | The defeated called it a diktat.", "معاهدة سان جرمان | Le traité de Saint-Germain | The Treaty of Saint-Germain", "معاهدة سيفر | Le traité de Sèvres | The Treaty of Sèvres"]
      - [4, "يتخلى لينين عن أراض شاسعة لينقذ الثورة. | Lénine cède d’immenses terres pour sauver la révolution. | Lenin gives up vast lands to save the revolution.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "معاهدة بريست ليتوفسك | Le traité de Brest-Litovsk | The Treaty of Brest-Litovsk", "صلح روسيا المنفرد مع دول الوسط | La paix séparée de la Russie | Russia’s separate peace", "وقعت في مارس 1918م. | Il est signé en mars 1918. | It was signed in March 1918.", "معاهدة فرساي | Le traité de Versailles | The Treaty of Versailles", "معاهدة سان جرمان | Le traité de Saint-Germain | The Treaty of Saint-Germain"]
      - [4, "تنتزع فرق مسلحة حبوب الفلاحين أثناء القتال ضد البيض. | Des détachements saisissent le blé pendant la lutte contre les Blancs. | Armed squads seize grain during the fight against the Whites.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "شيوعية الحرب | Le communisme de guerre | War Communism", "مصادرات وتأميم بين 1918 و1921م | Réquisitions et étatisation de 1918 à 1921 | Seizures and state control from 1918 to 1921", "هدفها تموين الجيش الأحمر. | Il faut nourrir l’Armée rouge. | The Red Army had to be fed.", "السياسة الاقتصادية الجديدة | La NEP | The New Economic Policy", "التخطيط الخماسي | Le plan quinquennal | The Five-Year Plan"]
      - [4, "يؤدي فلاح ضريبته ثم يبيع فائضه بحرية. | Un paysan paie l’impôt, puis vend librement son surplus. | A peasant pays his tax, then sells his surplus freely.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "السياسة الاقتصادية الجديدة | La NEP | The New Economic Policy", "عودة جزئية إلى السوق | Un retour partiel au marché | A partial return to the market", "تراجع مؤقت قرره لينين. | C’est un recul provisoire voulu par Lénine. | It was Lenin’s temporary retreat.", "التخطيط الخماسي | Le plan quinquennal | The Five-Year Plan", "التجميع الزراعي | La collectivisation | Collectivisation"]
      - [4, "تحدد موسكو لمصنع كمية الصلب المطلوبة حتى 1932م. | Moscou fixe à une usine son tonnage d’acier jusqu’en 1932. | Moscow sets a factory’s steel quota up to 1932.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التخطيط الخماسي | Le plan quinquennal | The Five-Year Plan", "أهداف إنتاج إلزامية للتصنيع | Des objectifs industriels obligatoires | Compulsory industrial targets", "أطلقه ستالين سنة 1928م. | Staline le lance en 1928. | Stalin launched it in 1928.", "التجميع الزراعي | La collectivisation | Collectivisation", "شيوعية الحرب | Le communisme de guerre | War Communism"]
      - [5, "يُرحَّل الكولاك وتُضم أراضيهم ومواشيهم سنة 1930م. | En 1930, les koulaks sont déportés et leurs terres mises en commun. | In 1930, kulaks are deported and their land pooled.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التجميع الزراعي | La collectivisation | Collectivisation", "دمج الضيعات قسرا | Le regroupement forcé des fermes | The forced merging of farms", "نتجت عنه الكولخوزات. | Elle crée les kolkhozes. | It created the kolkhozes.", "شيوعية الحرب | Le communisme de guerre | War Communism", "السياسة الاقتصادية الجديدة | La NEP | The New Economic Policy"]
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
    prompt: "أي حدث يوافق سنة 1917؟ | Quel événement date de 1917 ? | Which event dates from 1917?"
    answer: "استيلاء البلاشفة على الحكم | Prise du pouvoir par les bolcheviks | Bolsheviks seize power"
    distractors: ["تأسيس الاتحاد السوفياتي | Création de l’URSS | USSR founded", "المخطط الخماسي الأول | Premier plan quinquennal | First Five-Year Plan"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1922: تأسيس الاتحاد السوفياتي | Ce repère permet d’écarter un événement.\n1922 : Création de l’URSS | This date rules out one event.\n1922: USSR founded"
    explanation: "1917: استيلاء البلاشفة على الحكم\n1922: تأسيس الاتحاد السوفياتي\n1928: المخطط الخماسي الأول | 1917 : Prise du pouvoir par les bolcheviks\n1922 : Création de l’URSS\n1928 : Premier plan quinquennal | 1917: Bolsheviks seize power\n1922: USSR founded\n1928: First Five-Year Plan"
    picture: {"type": "timeline", "events": [[1917, "?"], [1922, "…"], [1928, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1924؟ | Quel événement date de 1924 ? | Which event dates from 1924?"
    answer: "وفاة لينين | Mort de Lénine | Death of Lenin"
    distractors: ["معاهدة فرساي | Traité de Versailles | Treaty of Versailles", "المخطط الخماسي الأول | Premier plan quinquennal | First Five-Year Plan"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1919: معاهدة فرساي | Ce repère permet d’écarter un événement.\n1919 : Traité de Versailles | This date rules out one event.\n1919: Treaty of Versailles"
    explanation: "1919: معاهدة فرساي\n1924: وفاة لينين\n1928: المخطط الخماسي الأول | 1919 : Traité de Versailles\n1924 : Mort de Lénine\n1928 : Premier plan quinquennal | 1919: Treaty of Versailles\n1924: Death of Lenin\n1928: First Five-Year Plan"
    picture: {"type": "timeline", "events": [[1919, "…"], [1924, "?"], [1928, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1922؟ | Quel événement date de 1922 ? | Which event dates from 1922?"
    answer: "تأسيس الاتحاد السوفياتي | Création de l’URSS | USSR founded"
    distractors: ["معاهدة فرساي | Traité de Versailles | Treaty of Versailles", "وفاة لينين | Mort de Lénine | Death of Lenin"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1919: معاهدة فرساي | Ce repère permet d’écarter un événement.\n1919 : Traité de Versailles | This date rules out one event.\n1919: Treaty of Versailles"
    explanation: "1919: معاهدة فرساي\n1922: تأسيس الاتحاد السوفياتي\n1924: وفاة لينين | 1919 : Traité de Versailles\n1922 : Création de l’URSS\n1924 : Mort de Lénine | 1919: Treaty of Versailles\n1922: USSR founded\n1924: Death of Lenin"
    picture: {"type": "timeline", "events": [[1919, "…"], [1922, "?"], [1924, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["استيلاء البلاشفة على الحكم | Prise du pouvoir par les bolcheviks | Bolsheviks seize power", "معاهدة فرساي | Traité de Versailles | Treaty of Versailles", "المخطط الخماسي الأول | Premier plan quinquennal | First Five-Year Plan"]
    hint: "أستعين بهذا التاريخ:\n1919: معاهدة فرساي | Aide-toi de ce repère.\n1919 : Traité de Versailles | Use this date as a guide.\n1919: Treaty of Versailles"
    explanation: "1917: استيلاء البلاشفة على الحكم\n1919: معاهدة فرساي\n1928: المخطط الخماسي الأول | 1917 : Prise du pouvoir par les bolcheviks\n1919 : Traité de Versailles\n1928 : Premier plan quinquennal | 1917: Bolsheviks seize power\n1919: Treaty of Versailles\n1928: First Five-Year Plan"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["استيلاء البلاشفة على الحكم | Prise du pouvoir par les bolcheviks | Bolsheviks seize power", "تأسيس الاتحاد السوفياتي | Création de l’URSS | USSR founded", "وفاة لينين | Mort de Lénine | Death of Lenin"]
    hint: "أستعين بهذا التاريخ:\n1922: تأسيس الاتحاد السوفياتي | Aide-toi de ce repère.\n1922 : Création de l’URSS | Use this date as a guide.\n1922: USSR founded"
    explanation: "1917: استيلاء البلاشفة على الحكم\n1922: تأسيس الاتحاد السوفياتي\n1924: وفاة لينين | 1917 : Prise du pouvoir par les bolcheviks\n1922 : Création de l’URSS\n1924 : Mort de Lénine | 1917: Bolsheviks seize power\n1922: USSR founded\n1924: Death of Lenin"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["استيلاء البلاشفة على الحكم | Prise du pouvoir par les bolcheviks | Bolsheviks seize power", "معاهدة فرساي | Traité de Versailles | Treaty of Versailles", "تأسيس الاتحاد السوفياتي | Création de l’URSS | USSR founded", "وفاة لينين | Mort de Lénine | Death of Lenin"]
    hint: "أستعين بهذا التاريخ:\n1919: معاهدة فرساي | Aide-toi de ce repère.\n1919 : Traité de Versailles | Use this date as a guide.\n1919: Treaty of Versailles"
    explanation: "1917: استيلاء البلاشفة على الحكم\n1919: معاهدة فرساي\n1922: تأسيس الاتحاد السوفياتي\n1924: وفاة لينين | 1917 : Prise du pouvoir par les bolcheviks\n1919 : Traité de Versailles\n1922 : Création de l’URSS\n1924 : Mort de Lénine | 1917: Bolsheviks seize power\n1919: Treaty of Versailles\n1922: USSR founded\n1924: Death of Lenin"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معاهدة فرساي | Traité de Versailles | Treaty of Versailles", "تأسيس الاتحاد السوفياتي | Création de l’URSS | USSR founded", "وفاة لينين | Mort de Lénine | Death of Lenin", "المخطط الخماسي الأول | Premier plan quinquennal | First Five-Year Plan"]
    hint: "أستعين بهذا التاريخ:\n1922: تأسيس الاتحاد السوفياتي | Aide-toi de ce repère.\n1922 : Création de l’URSS | Use this date as a guide.\n1922: USSR founded"
    explanation: "1919: معاهدة فرساي\n1922: تأسيس الاتحاد السوفياتي\n1924: وفاة لينين\n1928: المخطط الخماسي الأول | 1919 : Traité de Versailles\n1922 : Création de l’URSS\n1924 : Mort de Lénine\n1928 : Premier plan quinquennal | 1919: Treaty of Versailles\n1922: USSR founded\n1924: Death of Lenin\n1928: First Five-Year Plan"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا فقدت الحكومة الروسية المؤقتة شعبيتها؟ | Pourquoi le gouvernement provisoire russe perd-il ses soutiens ? | Why did Russia’s Provisional Government lose support?"
    answer: "واصلت الحرب وأجلت توزيع الأرض | Il poursuit la guerre et diffère le partage des terres | It kept fighting and delayed land reform"
    distractors: ["وقعت الصلح وأممت كل المصانع | Il signe la paix et nationalise toutes les usines | It made peace and nationalised all factories", "أعادت القيصر وألغت الحريات | Il rétablit le tsar et supprime les libertés | It restored the tsar and ended all freedoms"]
    hint: "بماذا وعد البلاشفة؟ | Que promettent les bolcheviks ? | What did the Bolsheviks promise?"
    explanation: "استجاب شعار «السلم والأرض والخبز» لما أهملته. | « Paix, terre, pain » répond aux attentes qu’il a déçues. | “Peace, land and bread” met the hopes it had let down."
  - difficulty: 5
    prompt: "ما الذي أضعف عصبة الأمم منذ نشأتها؟ | Qu’est-ce qui affaiblit la SDN dès sa naissance ? | What weakened the League of Nations from the start?"
    answer: "غياب واشنطن وانعدام جيش | L’absence des États-Unis et d’une armée | US absence and the lack of an army"
    distractors: ["غياب باريس ولندن | L’absence de la France et du Royaume-Uni | The absence of France and Britain", "هيمنة برلين وموسكو | La domination germano-russe | German and Russian control"]
    hint: "كيف صوت مجلس الشيوخ الأمريكي؟ | Qu’a voté le Sénat américain ? | How did the US Senate vote?"
    explanation: "لم تنضم أقوى دولة، ولم تملك العصبة قوة تنفذ قراراتها. | La première puissance reste dehors, et rien n’impose les décisions. | The strongest power stayed out, and nothing enforced decisions."
  - difficulty: 5
    prompt: "ما الذي ناقض مبدأ تقرير المصير بعد الحرب؟ | Qu’est-ce qui contredit le droit des peuples après la guerre ? | What contradicted self-determination after the war?"
    answer: "الانتداب على سوريا | Le mandat sur la Syrie | The mandate over Syria"
    distractors: ["إحياء دولة بولونيا | La renaissance de la Pologne | The rebirth of Poland", "استقلال فنلندا | L’indépendance finlandaise | Finland’s independence"]
    hint: "أين فرض حكم أجنبي؟ | Où impose-t-on une tutelle ? | Where was foreign rule imposed?"
    explanation: "طبق المبدأ في أجزاء من أوروبا، لا في المشرق والمستعمرات. | Le principe vaut pour une partie de l’Europe, pas pour l’Orient ni les colonies. | It was applied in parts of Europe, not in the Arab East or the colonies."
  - difficulty: 5
    prompt: "لماذا احتلت فرنسا الرور سنة 1923م؟ | Pourquoi la France occupe-t-elle la Ruhr en 1923 ? | Why did France occupy the Ruhr in 1923?"
    answer: "لتحصيل التعويضات | Pour obtenir les réparations | To collect reparations"
    distractors: ["لإسقاط حكم هتلر | Pour renverser Hitler | To overthrow Hitler", "لاسترجاع الألزاس | Pour reprendre l’Alsace | To recover Alsace"]
    hint: "المنطقة غنية بالفحم. | La région est riche en charbon. | The region is rich in coal."
    explanation: "تأخرت ألمانيا في الأداء، فاتخذت فرنسا المناجم رهينة. | Berlin tardant à payer, Paris prend les mines en gage. | Germany fell behind on payments, so France took the mines as security."
  - difficulty: 5
    prompt: "كيف استغل موسوليني أزمة ما بعد الحرب؟ | Comment Mussolini exploite-t-il la crise d’après-guerre ? | How did Mussolini exploit the postwar crisis?"
    answer: "وعد المُلّاك بالنظام | Il promet l’ordre aux possédants | He promised order to owners"
    distractors: ["قاد احتلال المصانع | Il dirige les occupations d’usines | He led factory occupations", "دافع عن معاهدات الصلح | Il défend les traités de paix | He defended the peace treaties"]
    hint: "ممن خاف أرباب العمل؟ | Que craignent les patrons ? | What did employers fear?"
    explanation: "وظف الخوف من الشيوعية وخيبة «النصر المبتور». | Il joue sur la peur du communisme et la « victoire mutilée ». | He used fear of communism and the “mutilated victory”."
