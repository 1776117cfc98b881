order: 1
title: "منهج المؤرخ | La méthode de l’historien | The historian’s method"
remedial: history-5-historical-periods
explanation: "يطرح المؤرخ سؤالا، ويجمع المصادر وينقدها. ثم يعرّف بالحدث (من؟ متى؟ أين؟)، ويفسره (لماذا؟)، ويركّب خلاصة. | L’historien pose une question, réunit des sources et les critique. Il identifie l’événement (qui ? quand ? où ?), l’explique (pourquoi ?), puis fait une synthèse. | A historian asks a question, gathers sources and tests them. Then the historian identifies the event (who, when, where), explains it (why) and draws a conclusion."
example: "جفاف طويل (سبب) أدى إلى هجرة السكان (نتيجة). | Une longue sécheresse (cause) provoque le départ des habitants (conséquence). | A long drought (cause) makes people leave (consequence)."
picture: "magnifying-glass-tilted-left"
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["السبب | Une cause | A cause", "ما يؤدي إلى وقوع حدث | Ce qui provoque un événement | What makes an event happen", "يجيب عن سؤال: لماذا؟ | Elle répond à « pourquoi ? ». | It answers “why?”."]
      - ["النتيجة | Une conséquence | A consequence", "ما يترتب على حدث | Ce qui résulte d’un événement | What results from an event", "تأتي دائما في ما بعد. | Elle vient toujours après. | It always comes afterwards."]
      - ["المصدر الأصلي | Une source directe | A primary source", "وثيقة تعود إلى زمن الحدث | Un document de l’époque des faits | A document from the time of the event", "مثل رسالة كتبها شاهد. | Comme la lettre d’un témoin. | Like a witness’s letter."]
      - ["النقد | La critique | Source criticism", "التحقق من صدق الوثيقة | Vérifier si un document est fiable | Checking whether a document is reliable", "لا يصدق المؤرخ كل ما يقرأ. | L’historien ne croit pas tout ce qu’il lit. | Historians do not believe all they read."]
      - ["التسلسل الزمني | La chronologie | Chronology", "ترتيب الأحداث حسب تواريخها | Le classement des faits par date | Putting events in date order", "من الأقدم إلى الأحدث. | Du plus ancien au plus récent. | From earliest to latest."]
      - ["الفرضية | Une hypothèse | A hypothesis", "جواب مؤقت يحتاج إلى دليل | Une réponse provisoire à vérifier | A possible answer that needs testing", "تبدأ غالبا بكلمة «ربما». | Elle commence souvent par « peut-être ». | It often starts with “perhaps”."]
      - ["التركيب | La synthèse | A synthesis", "جمع المعلومات في خلاصة | Réunir les informations en un bilan | Bringing findings together in a summary", "يأتي في آخر البحث. | Elle termine la recherche. | It ends the research."]
      - ["الموضوعية | L’objectivité | Objectivity", "عرض الوقائع دون تحيز | Présenter les faits sans parti pris | Presenting facts without taking sides", "هي صفة الحَكَم العادل أيضا. | C’est aussi la qualité d’un bon arbitre. | A good referee has it too."]
  statements:
    columns: [situation, answer, distractor, clue]
    rows:
      - ["استقل المغرب سنة 1956. | Le Maroc devient indépendant en 1956. | Morocco became independent in 1956.", "واقعة | Un fait | A fact", "رأي | Une opinion | An opinion", "يمكن التحقق من التاريخ في الوثائق. | On peut vérifier la date dans des documents. | Documents can confirm the date."]
      - ["الكتبية أجمل صومعة في العالم. | La Koutoubia est le plus beau minaret du monde. | The Koutoubia is the world’s most beautiful minaret.", "رأي | Une opinion | An opinion", "واقعة | Un fait | A fact", "الجمال يختلف من ذوق إلى آخر. | La beauté dépend des goûts. | Beauty depends on taste."]
      - ["أسس المرابطون مراكش. | Les Almoravides ont fondé Marrakech. | The Almoravids founded Marrakesh.", "واقعة | Un fait | A fact", "رأي | Une opinion | An opinion", "تتفق المصادر على ذلك. | Les sources le confirment. | The sources agree on it."]
      - ["كانت الحياة قديما أمتع. | La vie était plus agréable autrefois. | Life was more fun in the past.", "رأي | Une opinion | An opinion", "واقعة | Un fait | A fact", "هذا شعور لا يشترك فيه الجميع. | Tout le monde ne le ressent pas ainsi. | Not everyone feels this way."]
      - ["ولد ابن بطوطة في طنجة. | Ibn Battouta est né à Tanger. | Ibn Battuta was born in Tangier.", "واقعة | Un fait | A fact", "رأي | Une opinion | An opinion", "يمكن البحث عن مكان الولادة في المصادر. | Un lieu de naissance se vérifie dans les sources. | A birthplace can be checked in sources."]
      - ["رحلة ابن بطوطة مملة. | Le récit d’Ibn Battouta est ennuyeux. | Ibn Battuta’s book is boring.", "رأي | Une opinion | An opinion", "واقعة | Un fait | A fact", "قد يجدها قارئ آخر ممتعة. | Un autre lecteur peut le trouver passionnant. | Another reader may find it exciting."]
  letter:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["من صاحب الوثيقة؟ | Qui est l’auteur du document ? | Who wrote the document?", "تاجر | Un marchand | A merchant", "شريكه | Son associé | His partner", "فلاح | Un paysan | A farmer", "أميز بين المرسل والمرسل إليه. | Distingue l’expéditeur du destinataire. | Tell the sender from the receiver.", "كتب التاجر الرسالة، وتلقاها شريكه. | Le marchand écrit, et son associé reçoit la lettre. | The merchant wrote it and his partner received it."]
      - ["ما السبب الأول للأزمة؟ | Quelle est la cause première de la crise ? | What first caused the crisis?", "انحباس المطر | Le manque de pluie | The lack of rain", "ارتفاع الثمن | La hausse du prix | The higher price", "رحيل الأسر | Le départ des familles | Families leaving", "أبحث عما وقع قبل غيره. | Cherche ce qui arrive en premier. | Find what happened first.", "الجفاف هو الذي قلل القمح. | C’est la sécheresse qui a raréfié le blé. | The drought made wheat scarce."]
      - ["ما آخر نتيجة تذكرها الوثيقة؟ | Quelle est la dernière conséquence citée ? | What is the last consequence mentioned?", "رحيل الأسر | Le départ des familles | Families leaving", "قلة القمح | Le manque de blé | The wheat shortage", "انحباس المطر | Le manque de pluie | The lack of rain", "أتتبع سلسلة الأحداث إلى نهايتها. | Suis la chaîne des faits jusqu’au bout. | Follow the chain of events to its end.", "رحلت الأسر بعد غلاء القمح. | Les familles partent après la hausse du prix. | Families left after the price rose."]
      - ["إلى أي قرن تعود الوثيقة؟ | De quel siècle date le document ? | Which century is the document from?", "القرن 19 | Du 19e siècle | The 19th", "القرن 18 | Du 18e siècle | The 18th", "القرن 20 | Du 20e siècle | The 20th", "أضيف واحدا إلى عدد المئات في السنة. | Ajoute un au nombre de centaines de l’année. | Add one to the hundreds in the year.", "تقع سنة 1850 بين 1801 و1900. | 1850 est entre 1801 et 1900. | 1850 is between 1801 and 1900."]
      - ["أي معلومة لا تقدمها الوثيقة؟ | Quelle information le document ne donne-t-il pas ? | What does the document not tell us?", "عدد الراحلين | Le nombre de départs | How many people left", "مكان كتابتها | Le lieu de rédaction | Where it was written", "سنة كتابتها | L’année de rédaction | When it was written", "أبحث عن كل معلومة في النص. | Cherche chaque information dans le texte. | Look for each detail in the text.", "تذكر الوثيقة رحيل أسر دون أن تحدد عددها. | Le texte dit que des familles partent, sans les compter. | It says families left but does not count them."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["أي وثيقة مصدر أصلي عن المسيرة الخضراء (1975)؟ | Quelle est une source directe sur la Marche verte (1975) ? | Which is a primary source on the Green March (1975)?", "يوميات أحد المشاركين | Le carnet d’un marcheur | A marcher’s diary", "درس في كتاب مدرسي حديث | Une leçon d’un manuel récent | A lesson in a recent textbook", "رسم أنجزه تلميذ اليوم | Un dessin d’élève d’aujourd’hui | A pupil’s drawing made today", "أيها أنجز وقت الحدث؟ | Laquelle date du moment des faits ? | Which was made at the time?", "كتب المشارك ما رآه بنفسه آنذاك. | Le marcheur a noté ce qu’il a vu sur le moment. | The marcher wrote what he saw at the time."]
      - ["وصف قائد معركته بنفسه. لماذا يحذر المؤرخ؟ | Un chef raconte sa propre bataille. Pourquoi l’historien est-il prudent ? | A commander describes his own battle. Why is the historian careful?", "قد يبالغ في مدح نفسه | Il peut se vanter | He may boast", "لم يحضر المعركة | Il n’y était pas | He was not there", "لا يعرف مكانها | Il en ignore le lieu | He does not know the place", "ما مصلحة الكاتب؟ | Quel est l’intérêt de l’auteur ? | What does the author gain?", "قد يكون الشاهد متحيزا، فنقارن روايته بغيرها. | Un témoin peut être partial : on compare avec d’autres récits. | A witness can be biased, so we compare other accounts."]
      - ["رسالة مؤرخة بسنة 1500 تذكر الهاتف. ماذا نستنتج؟ | Une lettre datée de 1500 parle de téléphone. Qu’en conclure ? | A letter dated 1500 mentions a telephone. What do we conclude?", "الرسالة مزورة أو تاريخها خاطئ | Elle est fausse ou mal datée | It is fake or wrongly dated", "الهاتف كان شائعا آنذاك | Le téléphone était alors courant | Telephones were common then", "الرسالة أقدم من سنة 1500 | Elle est antérieure à l’an 1500 | It is older than the year 1500", "متى اخترع الهاتف؟ | Quand le téléphone a-t-il été inventé ? | When was the telephone invented?", "لم يظهر الهاتف إلا في القرن 19. | Le téléphone n’apparaît qu’au 19e siècle. | The telephone appeared only in the 19th century."]
      - ["أي سؤال يساعد على تفسير حدث؟ | Quelle question sert à expliquer un événement ? | Which question helps to explain an event?", "لماذا وقع؟ | Pourquoi a-t-il eu lieu ? | Why did it happen?", "أين وقع؟ | Où a-t-il eu lieu ? | Where did it happen?", "متى وقع؟ | Quand a-t-il eu lieu ? | When did it happen?", "التفسير بحث عن الأسباب. | Expliquer, c’est chercher les causes. | Explaining means finding causes.", "المكان والزمان يعرّفان بالحدث، والأسباب تفسره. | Le lieu et la date situent le fait. Les causes l’expliquent. | Place and date identify an event. Causes explain it."]
      - ["ظهر دليل جديد موثوق يخالف ما كتبه المؤرخ. ماذا يفعل؟ | Une nouvelle preuve fiable contredit l’historien. Que fait-il ? | Reliable new evidence contradicts a historian. What should the historian do?", "يراجع استنتاجه | Il revoit sa conclusion | Review the conclusion", "يتجاهل الدليل | Il ignore cette preuve | Ignore the evidence", "يعدل نص الوثيقة | Il corrige le document | Rewrite the document", "أيهما يتبع الآخر: الدليل أم الاستنتاج؟ | Qu’est-ce qui commande : la preuve ou la conclusion ? | Which leads: evidence or conclusion?", "تتطور المعرفة التاريخية مع الاكتشافات. | Le savoir historique évolue avec les découvertes. | Historical knowledge changes with new finds."]
      - ["متى تكون المعلومة أوثق؟ | Quand une information est-elle la plus sûre ? | When is a piece of information most reliable?", "إذا أكدتها مصادر مستقلة | Des sources indépendantes la confirment | Independent sources confirm it", "إذا نسخت مرات من نص واحد | Un même texte est souvent recopié | One text is copied many times", "إذا كتبت بأسلوب جميل ومؤثر | Elle est racontée de façon émouvante | It is told in a moving way", "النسخ لا يضيف شاهدا جديدا. | Recopier n’ajoute pas de témoin. | Copying adds no new witness.", "اتفاق شهود لم ينقل بعضهم عن بعض دليل قوي. | L’accord de témoins qui ne se copient pas est une preuve solide. | Agreement between witnesses who did not copy each other is strong evidence."]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{definition} | Que décrit-on ici ?\n{definition} | What is described here?\n{definition}"
    answer: "{term}"
    distractors: 2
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
  - table: statements
    difficulty: 3
    prompt: "هل هذه واقعة أم رأي؟\n{situation} | Est-ce un fait ou une opinion ?\n{situation} | Is this a fact or an opinion?\n{situation}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: letter
    difficulty: 4
    prompt: "{question}"
    passage: "وثيقة للتدريب: رِسالَةٌ مِنْ تاجِرٍ إِلى شَريكِهِ، فاسُ، 1850. «لَمْ يَنْزِلِ الْمَطَرُ، فَقَلَّ الْقَمْحُ وَارْتَفَعَ ثَمَنُهُ، ثُمَّ رَحَلَتْ أُسَرٌ كَثيرَةٌ.» | Document imaginé pour s’entraîner : lettre d’un marchand à son associé, Fès, 1850. « Il n’a pas plu. Le blé a manqué et son prix a monté. Puis beaucoup de familles sont parties. » | Practice document: a merchant’s letter to his partner, Fez, 1850. “No rain fell. Wheat ran short and its price rose. Then many families left.”"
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
    prompt: "أرتب خطوات البحث التاريخي. | Range les étapes d’une recherche historique. | Order the steps of historical research."
    sequence: ["طرح السؤال | poser la question | ask the question", "جمع المصادر | réunir les sources | gather sources", "نقد المصادر وتحليلها | les critiquer et les analyser | test and analyse them", "كتابة الخلاصة | rédiger la synthèse | write the conclusion"]
    hint: "لا يمكن فحص وثيقة قبل العثور عليها. | On n’examine pas un document avant de l’avoir trouvé. | You cannot test a document before finding it."
    explanation: "يوجه السؤال البحث، وتأتي الخلاصة بعد فحص الأدلة. | La question guide la recherche, et la synthèse suit l’examen des preuves. | The question guides the search, and the conclusion follows the evidence."
  - difficulty: 5
    prompt: "أرتب السلسلة من السبب إلى النتيجة الأخيرة. | Range la chaîne, de la cause à la dernière conséquence. | Order the chain from the cause to the last consequence."
    sequence: ["اكتشاف منجم | on découvre une mine | a mine is found", "قدوم العمال إليه | des ouvriers y arrivent | workers move there", "بناء مساكن لهم | on leur bâtit des logements | homes are built for them", "نشأة مدينة كبيرة | une grande ville se forme | a large town grows"]
    hint: "كل حدث سبب للحدث الذي يليه. | Chaque fait est la cause du suivant. | Each event causes the next."
    explanation: "هكذا نشأت مدن منجمية مثل خريبكة. | Des villes minières comme Khouribga sont nées ainsi. | Mining towns such as Khouribga grew this way."
