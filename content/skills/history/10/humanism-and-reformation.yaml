order: 1
title: "الحركة الإنسية والإصلاح الديني | L’humanisme et la Réforme | Humanism and the Reformation"
remedial: history-9-capitalism-and-imperialism
explanation: "في القرنين 15 و16م، أحيا الإنسيون التراث القديم ومجدوا العقل والإنسان. ونشرت المطبعة أفكارهم وأفكار المصلحين الذين نازعوا البابا سلطته. | Aux 15e et 16e siècles, les humanistes redécouvrent l’Antiquité et valorisent la raison. L’imprimerie diffuse leurs idées et celles des réformateurs qui contestent le pape. | In the 15th and 16th centuries, humanists revived ancient learning and prized reason. Printing spread their ideas and those of reformers who challenged the pope."
example: "يقارن إرازم المخطوطات ليصحح نصا: هذا هو المنهج النقدي الإنسي. | Érasme compare des manuscrits pour corriger un texte : c’est la méthode critique humaniste. | Erasmus compared manuscripts to correct a text: this is the humanist critical method."
picture: books
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الإنسية | L’humanisme | Humanism", "حركة فكرية أحيت الآداب القديمة | Un courant qui fait renaître les lettres antiques | A movement that revived ancient literature", "من أعلامها إرازم. | Érasme en est une figure. | Erasmus was a leading figure."]
      - ["رعاية الفنون | Le mécénat | Patronage", "تمويل الأثرياء للمبدعين | Le financement des artistes par les puissants | The funding of artists by the wealthy", "اشتهر بها آل ميديتشي. | Les Médicis s’y illustrent. | The Medici were famous for it."]
      - ["المنظور | La perspective | Perspective", "تقنية لتمثيل العمق | Une technique pour rendre la profondeur | A technique for showing depth", "يقوم على نقطة التلاشي. | Elle utilise un point de fuite. | It uses a vanishing point."]
      - ["مركزية الشمس | L’héliocentrisme | Heliocentrism", "نظرية تجعل الأرض كوكبا دائرا | La théorie qui fait de la Terre une planète en orbite | The theory that the Earth is an orbiting planet", "دافع عنها كوبرنيك. | Copernic le défend. | Copernicus argued for it."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["اللوثرية | Le luthéranisme | Lutheranism", "إصلاح انطلق من ألمانيا | La réforme partie d’Allemagne | The reform that began in Germany", "بدأت بـ95 أطروحة. | Tout commence par 95 thèses. | It began with 95 theses."]
      - ["الكالفينية | Le calvinisme | Calvinism", "إصلاح مركزه جنيف | La réforme centrée sur Genève | The reform centred on Geneva", "مؤسسها فرنسي شدد على القدر. | Son fondateur français insiste sur la prédestination. | Its French founder stressed predestination."]
      - ["الأنغليكانية | L’anglicanisme | Anglicanism", "كنيسة وطنية يرأسها الملك | Une Église nationale dirigée par le roi | A national church headed by the monarch", "ارتبطت بهنري الثامن. | Henri VIII en est à l’origine. | Henry VIII began it."]
      - ["الإصلاح المضاد | La Contre-Réforme | The Counter-Reformation", "رد الكنيسة الكاثوليكية | La riposte de l’Église catholique | The Catholic Church’s response", "كان اليسوعيون من أدواته. | Les jésuites la servent. | The Jesuits served it."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يعلم أستاذ الإغريقية ليقرأ طلابه أفلاطون في الأصل. | Un maître enseigne le grec pour faire lire Platon dans le texte. | A teacher teaches Greek so pupils can read Plato in the original.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الإنسية | L’humanisme | Humanism", "حركة فكرية أحيت الآداب القديمة | Un courant qui fait renaître les lettres antiques | A movement that revived ancient literature", "من أعلامها إرازم. | Érasme en est une figure. | Erasmus was a leading figure.", "رعاية الفنون | Le mécénat | Patronage", "المنظور | La perspective | Perspective"]
      - [4, "يؤوي مصرفي نحاتا ويدفع له راتبا. | Un banquier loge et paie un sculpteur. | A banker houses and pays a sculptor.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "رعاية الفنون | Le mécénat | Patronage", "تمويل الأثرياء للمبدعين | Le financement des artistes par les puissants | The funding of artists by the wealthy", "اشتهر بها آل ميديتشي. | Les Médicis s’y illustrent. | The Medici were famous for it.", "المنظور | La perspective | Perspective", "مركزية الشمس | L’héliocentrisme | Heliocentrism"]
      - [4, "تصغر الأعمدة في اللوحة كلما ابتعدت. | Sur un tableau, les colonnes rapetissent au loin. | In a painting, columns shrink into the distance.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "المنظور | La perspective | Perspective", "تقنية لتمثيل العمق | Une technique pour rendre la profondeur | A technique for showing depth", "يقوم على نقطة التلاشي. | Elle utilise un point de fuite. | It uses a vanishing point.", "مركزية الشمس | L’héliocentrisme | Heliocentrism", "الإنسية | L’humanisme | Humanism"]
      - [4, "يهاجم راهب في فيتنبرغ بيع صكوك الغفران. | À Wittenberg, un moine dénonce les indulgences. | A Wittenberg monk attacks the sale of indulgences.", "ما هذا التيار؟ | Quel est ce courant ? | Which movement is this?", "اللوثرية | Le luthéranisme | Lutheranism", "إصلاح انطلق من ألمانيا | La réforme partie d’Allemagne | The reform that began in Germany", "بدأت بـ95 أطروحة. | Tout commence par 95 thèses. | It began with 95 theses.", "الكالفينية | Le calvinisme | Calvinism", "الأنغليكانية | L’anglicanisme | Anglicanism"]
      - [4, "يقطع ملك صلته بروما بعد رفضها إبطال زواجه. | Un roi rompt avec Rome, qui refuse d’annuler son mariage. | A king breaks with Rome when it will not annul his marriage.", "ما هذا التيار؟ | Quel est ce courant ? | Which movement is this?", "الأنغليكانية | L’anglicanisme | Anglicanism", "كنيسة وطنية يرأسها الملك | Une Église nationale dirigée par le roi | A national church headed by the monarch", "ارتبطت بهنري الثامن. | Henri VIII en est à l’origine. | Henry VIII began it.", "الإصلاح المضاد | La Contre-Réforme | The Counter-Reformation", "اللوثرية | Le luthéranisme | Lutheranism"]
      - [5, "يؤكد الأساقفة سلطة البابا ويحسنون تكوين القساوسة. | Des évêques réaffirment l’autorité du pape et forment mieux les prêtres. | Bishops reaffirm papal authority and improve priests’ training.", "ما هذا التيار؟ | Quel est ce courant ? | Which movement is this?", "الإصلاح المضاد | La Contre-Réforme | The Counter-Reformation", "رد الكنيسة الكاثوليكية | La riposte de l’Église catholique | The Catholic Church’s response", "كان اليسوعيون من أدواته. | Les jésuites la servent. | The Jesuits served it.", "اللوثرية | Le luthéranisme | Lutheranism", "الكالفينية | Le calvinisme | Calvinism"]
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
    prompt: "أي حدث يوافق سنة 1455؟ | Quel événement date de 1455 ? | Which event dates from 1455?"
    answer: "طبع غوتنبرغ للكتاب المقدس | Bible imprimée de Gutenberg | Gutenberg’s printed Bible"
    distractors: ["قانون السيادة بإنجلترا | Acte de suprématie anglais | English Act of Supremacy", "مرسوم نانت | Édit de Nantes | Edict of Nantes"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1534: قانون السيادة بإنجلترا | Ce repère permet d’écarter un événement.\n1534 : Acte de suprématie anglais | This date rules out one event.\n1534: English Act of Supremacy"
    explanation: "1455: طبع غوتنبرغ للكتاب المقدس\n1534: قانون السيادة بإنجلترا\n1598: مرسوم نانت | 1455 : Bible imprimée de Gutenberg\n1534 : Acte de suprématie anglais\n1598 : Édit de Nantes | 1455: Gutenberg’s printed Bible\n1534: English Act of Supremacy\n1598: Edict of Nantes"
    picture: {"type": "timeline", "events": [[1455, "?"], [1534, "…"], [1598, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1545؟ | Quel événement date de 1545 ? | Which event dates from 1545?"
    answer: "افتتاح مجمع ترنت | Ouverture du concile de Trente | Council of Trent opens"
    distractors: ["أطروحات لوثر | Thèses de Luther | Luther’s theses", "مرسوم نانت | Édit de Nantes | Edict of Nantes"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1517: أطروحات لوثر | Ce repère permet d’écarter un événement.\n1517 : Thèses de Luther | This date rules out one event.\n1517: Luther’s theses"
    explanation: "1517: أطروحات لوثر\n1545: افتتاح مجمع ترنت\n1598: مرسوم نانت | 1517 : Thèses de Luther\n1545 : Ouverture du concile de Trente\n1598 : Édit de Nantes | 1517: Luther’s theses\n1545: Council of Trent opens\n1598: Edict of Nantes"
    picture: {"type": "timeline", "events": [[1517, "…"], [1545, "?"], [1598, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1534؟ | Quel événement date de 1534 ? | Which event dates from 1534?"
    answer: "قانون السيادة بإنجلترا | Acte de suprématie anglais | English Act of Supremacy"
    distractors: ["أطروحات لوثر | Thèses de Luther | Luther’s theses", "افتتاح مجمع ترنت | Ouverture du concile de Trente | Council of Trent opens"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1517: أطروحات لوثر | Ce repère permet d’écarter un événement.\n1517 : Thèses de Luther | This date rules out one event.\n1517: Luther’s theses"
    explanation: "1517: أطروحات لوثر\n1534: قانون السيادة بإنجلترا\n1545: افتتاح مجمع ترنت | 1517 : Thèses de Luther\n1534 : Acte de suprématie anglais\n1545 : Ouverture du concile de Trente | 1517: Luther’s theses\n1534: English Act of Supremacy\n1545: Council of Trent opens"
    picture: {"type": "timeline", "events": [[1517, "…"], [1534, "?"], [1545, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["طبع غوتنبرغ للكتاب المقدس | Bible imprimée de Gutenberg | Gutenberg’s printed Bible", "أطروحات لوثر | Thèses de Luther | Luther’s theses", "مرسوم نانت | Édit de Nantes | Edict of Nantes"]
    hint: "أستعين بهذا التاريخ:\n1517: أطروحات لوثر | Aide-toi de ce repère.\n1517 : Thèses de Luther | Use this date as a guide.\n1517: Luther’s theses"
    explanation: "1455: طبع غوتنبرغ للكتاب المقدس\n1517: أطروحات لوثر\n1598: مرسوم نانت | 1455 : Bible imprimée de Gutenberg\n1517 : Thèses de Luther\n1598 : Édit de Nantes | 1455: Gutenberg’s printed Bible\n1517: Luther’s theses\n1598: Edict of Nantes"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["طبع غوتنبرغ للكتاب المقدس | Bible imprimée de Gutenberg | Gutenberg’s printed Bible", "قانون السيادة بإنجلترا | Acte de suprématie anglais | English Act of Supremacy", "افتتاح مجمع ترنت | Ouverture du concile de Trente | Council of Trent opens"]
    hint: "أستعين بهذا التاريخ:\n1534: قانون السيادة بإنجلترا | Aide-toi de ce repère.\n1534 : Acte de suprématie anglais | Use this date as a guide.\n1534: English Act of Supremacy"
    explanation: "1455: طبع غوتنبرغ للكتاب المقدس\n1534: قانون السيادة بإنجلترا\n1545: افتتاح مجمع ترنت | 1455 : Bible imprimée de Gutenberg\n1534 : Acte de suprématie anglais\n1545 : Ouverture du concile de Trente | 1455: Gutenberg’s printed Bible\n1534: English Act of Supremacy\n1545: Council of Trent opens"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["طبع غوتنبرغ للكتاب المقدس | Bible imprimée de Gutenberg | Gutenberg’s printed Bible", "أطروحات لوثر | Thèses de Luther | Luther’s theses", "قانون السيادة بإنجلترا | Acte de suprématie anglais | English Act of Supremacy", "افتتاح مجمع ترنت | Ouverture du concile de Trente | Council of Trent opens"]
    hint: "أستعين بهذا التاريخ:\n1517: أطروحات لوثر | Aide-toi de ce repère.\n1517 : Thèses de Luther | Use this date as a guide.\n1517: Luther’s theses"
    explanation: "1455: طبع غوتنبرغ للكتاب المقدس\n1517: أطروحات لوثر\n1534: قانون السيادة بإنجلترا\n1545: افتتاح مجمع ترنت | 1455 : Bible imprimée de Gutenberg\n1517 : Thèses de Luther\n1534 : Acte de suprématie anglais\n1545 : Ouverture du concile de Trente | 1455: Gutenberg’s printed Bible\n1517: Luther’s theses\n1534: English Act of Supremacy\n1545: Council of Trent opens"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["أطروحات لوثر | Thèses de Luther | Luther’s theses", "قانون السيادة بإنجلترا | Acte de suprématie anglais | English Act of Supremacy", "افتتاح مجمع ترنت | Ouverture du concile de Trente | Council of Trent opens", "مرسوم نانت | Édit de Nantes | Edict of Nantes"]
    hint: "أستعين بهذا التاريخ:\n1534: قانون السيادة بإنجلترا | Aide-toi de ce repère.\n1534 : Acte de suprématie anglais | Use this date as a guide.\n1534: English Act of Supremacy"
    explanation: "1517: أطروحات لوثر\n1534: قانون السيادة بإنجلترا\n1545: افتتاح مجمع ترنت\n1598: مرسوم نانت | 1517 : Thèses de Luther\n1534 : Acte de suprématie anglais\n1545 : Ouverture du concile de Trente\n1598 : Édit de Nantes | 1517: Luther’s theses\n1534: English Act of Supremacy\n1545: Council of Trent opens\n1598: Edict of Nantes"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا انطلقت النهضة من إيطاليا؟ | Pourquoi la Renaissance naît-elle en Italie ? | Why did the Renaissance start in Italy?"
    answer: "مدن غنية وإرث روماني | Villes riches et héritage romain | Rich cities and a Roman heritage"
    distractors: ["دولة موحدة وجيش قوي | État unifié et armée puissante | A united state and a strong army", "مستعمرات ومناجم أمريكية | Colonies et mines d’Amérique | American colonies and mines"]
    hint: "أفكر في فلورنسا والبندقية. | Pense à Florence et à Venise. | Think of Florence and Venice."
    explanation: "مولت التجارة الفن، وقدمت الآثار النماذج. | Le commerce finance l’art, et les ruines offrent des modèles. | Trade funded art, and ruins offered models."
  - difficulty: 5
    prompt: "كيف خدمت المطبعة الإصلاح الديني؟ | Comment l’imprimerie sert-elle la Réforme ? | How did printing help the Reformation?"
    answer: "نشرت النصوص بسرعة وبثمن أقل | Elle diffuse vite et à bas prix | It spread texts fast and cheaply"
    distractors: ["حصرت الكتب في الأديرة | Elle réserve le livre aux couvents | It kept books inside monasteries", "فرضت اللاتينية على القراء | Elle impose le latin aux lecteurs | It forced Latin on all readers"]
    hint: "أقارنها بالنسخ اليدوي. | Compare-la à la copie manuelle. | Compare it with hand copying."
    explanation: "انتشرت آلاف المنشورات قبل أن تتمكن الكنيسة من منعها. | Des milliers de brochures circulent avant toute censure. | Thousands of pamphlets circulated before they could be banned."
  - difficulty: 5
    prompt: "أي مصلحة سياسية دفعت أمراء ألمانا إلى دعم لوثر؟ | Quel intérêt politique pousse des princes allemands vers Luther ? | What political interest drew German princes to Luther?"
    answer: "الاستقلال عن الإمبراطور | S’affranchir de l’empereur | Freedom from the emperor"
    distractors: ["تقوية نفوذ روما | Renforcer le poids de Rome | More influence for Rome", "تسليم الحكم للفلاحين | Donner le pouvoir aux paysans | Power for the peasants"]
    hint: "كان شارل الخامس كاثوليكيا. | Charles Quint est catholique. | Charles V was Catholic."
    explanation: "زاد الإصلاح سلطتهم ومكنهم من أملاك الكنيسة. | La Réforme accroît leur pouvoir et leur livre les biens d’Église. | Reform increased their power and gave them church lands."
  - difficulty: 5
    prompt: "يصحح فيزاليوس أخطاء جالينوس بالتشريح. أي مبدأ يطبق؟ | Vésale corrige Galien en disséquant. Quel principe applique-t-il ? | Vesalius corrected Galen by dissection. Which principle did he apply?"
    answer: "الملاحظة قبل النقل | L’observation prime l’autorité | Observation outranks authority"
    distractors: ["القدماء لا يخطئون | Les Anciens ont toujours raison | The ancients are always right", "التأمل يغني عن التجربة | Méditer dispense d’expérimenter | Reflection replaces experiment"]
    hint: "من أين جاء بدليله؟ | D’où tire-t-il sa preuve ? | Where did his evidence come from?"
    explanation: "اختبر ما في الكتب بما يراه. | Il confronte les livres à ce qu’il voit. | He tested books against what he saw."
  - difficulty: 5
    prompt: "كيف أسهم العالم الإسلامي في النهضة؟ | Quel est l’apport du monde musulman à la Renaissance ? | How did the Muslim world contribute to the Renaissance?"
    answer: "بعلوم ترجمت إلى اللاتينية | Des sciences traduites en latin | Science translated into Latin"
    distractors: ["بتمويل مجمع ترنت | Le financement du concile de Trente | Funding for the Council of Trent", "باختراع مطبعة غوتنبرغ | L’invention de la presse de Mayence | The invention of the Mainz press"]
    hint: "أفكر في طليطلة وصقلية. | Pense à Tolède et à la Sicile. | Think of Toledo and Sicily."
    explanation: "درست جامعات أوروبا ابن سينا وابن رشد. | Les universités étudient Avicenne et Averroès. | Universities studied Ibn Sina and Ibn Rushd."
