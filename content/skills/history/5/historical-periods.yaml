order: 1
title: "المؤرخ والحقب التاريخية | L’historien et les périodes | The historian and historical periods"
remedial: history-4-measuring-time
explanation: "يدرس المؤرخ ماضي الإنسان اعتمادا على المصادر. تنتهي فترة ما قبل التاريخ باختراع الكتابة، ثم تأتي أربع حقب: القديمة والوسيطة والحديثة والمعاصرة. | L’historien étudie le passé humain à partir de sources. La Préhistoire finit avec l’écriture. Viennent ensuite l’Antiquité, le Moyen Âge, les Temps modernes et l’époque contemporaine. | Historians study the human past from sources. Prehistory ends with writing. Then come Antiquity, the Middle Ages, the early modern period and the contemporary period."
example: "تقع سنة 1956 في القرن 20، لأنه يمتد من 1901 إلى 2000. | L’année 1956 est dans le 20e siècle, qui va de 1901 à 2000. | 1956 is in the 20th century, which runs from 1901 to 2000."
picture: "scroll"
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["المؤرخ | L’historien | A historian", "باحث يدرس ماضي الإنسان | Un chercheur qui étudie le passé humain | A researcher who studies the human past", "يقرأ الوثائق ويقارن بينها. | Il lit des documents et les compare. | This person reads and compares documents.", "الجغرافي | Le géographe | A geographer", "الصحافي | Le journaliste | A journalist"]
      - ["ما قبل التاريخ | La Préhistoire | Prehistory", "الزمن السابق لاختراع الكتابة | Le temps d’avant l’écriture | The time before writing", "لم يصلنا منه أي نص. | Elle ne nous a laissé aucun texte. | It left us no texts.", "العصر القديم | L’Antiquité | Antiquity", "العصر الوسيط | Le Moyen Âge | The Middle Ages"]
      - ["العصر القديم | L’Antiquité | Antiquity", "حقبة الفينيقيين والرومان | L’époque des Phéniciens et des Romains | The time of the Phoenicians and Romans", "ازدهرت فيه وليلي وليكسوس. | Volubilis et Lixus étaient alors prospères. | Volubilis and Lixus thrived then.", "ما قبل التاريخ | La Préhistoire | Prehistory", "العصر الوسيط | Le Moyen Âge | The Middle Ages"]
      - ["العصر الوسيط | Le Moyen Âge | The Middle Ages", "حقبة الأدارسة والمرابطين | L’époque des Idrissides et des Almoravides | The time of the Idrisids and Almoravids", "تأسست فيه فاس ومراكش. | Fès et Marrakech sont alors fondées. | Fez and Marrakesh were founded then.", "العصر القديم | L’Antiquité | Antiquity", "الفترة المعاصرة | L’époque contemporaine | The contemporary period"]
      - ["المصدر | Une source | A source", "وثيقة أو أثر يخبرنا عن الماضي | Un document ou une trace du passé | A document or trace from the past", "قد يكون رسالة أو قطعة نقدية. | Ce peut être une lettre ou une monnaie. | It can be a letter or a coin.", "الحقبة | Une période | A period", "السلالة الحاكمة | Une dynastie | A dynasty"]
      - ["الفترة المعاصرة | L’époque contemporaine | The contemporary period", "الحقبة التي نعيش فيها | La période où nous vivons | The period we live in", "ظهرت فيها الطائرة والحاسوب. | L’avion et l’ordinateur y sont apparus. | Planes and computers appeared in it.", "العصر القديم | L’Antiquité | Antiquity", "العصر الوسيط | Le Moyen Âge | The Middle Ages"]
      - ["الأرشيف | Les archives | An archive", "مكان حفظ الوثائق القديمة | Le lieu où l’on garde les documents anciens | A place where old documents are kept", "فيه رفوف مليئة بالملفات. | On y trouve des rayons de dossiers. | It has shelves full of files.", "المطبعة | L’imprimerie | A printing house", "الموقع الأثري | Le site archéologique | An archaeological site"]
      - ["السلالة الحاكمة | Une dynastie | A dynasty", "ملوك يتعاقبون من أسرة واحدة | Une suite de souverains d’une même famille | A line of rulers from one family", "ينتقل فيها الحكم بالوراثة. | Le pouvoir s’y transmet par héritage. | Power is inherited within it.", "القبيلة | Une tribu | A tribe", "الحكومة | Un gouvernement | A government"]
  events:
    columns: [situation, answer, clue]
    rows:
      - ["صنع الإنسان أولى الأدوات الحجرية. | L’être humain taille ses premiers outils de pierre. | Humans make the first stone tools.", "ما قبل التاريخ | La Préhistoire | Prehistory", "لم تكن الكتابة موجودة بعد. | L’écriture n’existe pas encore. | Writing does not exist yet."]
      - ["حكم الرومان وليلي. | Les Romains gouvernent Volubilis. | The Romans rule Volubilis.", "العصر القديم | L’Antiquité | Antiquity", "كان ذلك بعد الكتابة وقبل الإسلام. | C’est après l’écriture et avant l’islam. | It is after writing and before Islam."]
      - ["قامت دولة الأدارسة سنة 788م. | L’État idrisside naît en 788. | The Idrisid state begins in 788.", "العصر الوسيط | Le Moyen Âge | The Middle Ages", "يقع هذا التاريخ بين 476م و1492م. | Cette date est entre 476 et 1492. | This date is between 476 and 1492."]
      - ["وقعت معركة وادي المخازن سنة 1578م. | La bataille d’Oued al-Makhazine a lieu en 1578. | The Battle of Wadi al-Makhazin is fought in 1578.", "العصر الحديث | Les Temps modernes | The early modern period", "يقع هذا التاريخ بين 1492م و1789م. | Cette date est entre 1492 et 1789. | This date is between 1492 and 1789."]
      - ["استقل المغرب سنة 1956م. | Le Maroc devient indépendant en 1956. | Morocco becomes independent in 1956.", "الفترة المعاصرة | L’époque contemporaine | The contemporary period", "ما زال بعض شهود الحدث أحياء. | Des témoins sont encore en vie. | Some witnesses are still alive."]
      - ["شيد الموحدون صومعة الكتبية في القرن 12م. | Les Almohades élèvent la Koutoubia au 12e siècle. | The Almohads build the Koutoubia in the 12th century.", "العصر الوسيط | Le Moyen Âge | The Middle Ages", "كان ذلك بعد الرومان وقبل 1492م. | C’est après les Romains et avant 1492. | It is after the Romans and before 1492."]
  centuries:
    columns: [year, answer, start, end, level]
    rows:
      - ["150", "2", "101", "200", "4"]
      - ["788", "8", "701", "800", "4"]
      - ["1062", "11", "1001", "1100", "4"]
      - ["1578", "16", "1501", "1600", "4"]
      - ["1975", "20", "1901", "2000", "4"]
      - ["2011", "21", "2001", "2100", "5"]
      - ["1900", "19", "1801", "1900", "5"]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["أي اختراع يفصل ما قبل التاريخ عن التاريخ؟ | Quelle invention sépare la Préhistoire de l’Histoire ? | Which invention separates prehistory from history?", "الكتابة | L’écriture | Writing", "الزراعة | L’agriculture | Farming", "المطبعة | L’imprimerie | Printing", "بفضله وصلتنا النصوص الأولى. | Grâce à elle, nous avons les premiers textes. | It gave us the first texts.", "ظهرت الكتابة قبل أكثر من 5000 سنة. | L’écriture est apparue il y a plus de 5000 ans. | Writing appeared over 5000 years ago."]
      - ["أي هذه السنوات هي الأقدم؟ | Quelle année est la plus ancienne ? | Which year is the earliest?", "500 قبل الميلاد | 500 av. J.-C. | 500 BCE", "100 قبل الميلاد | 100 av. J.-C. | 100 BCE", "50 بعد الميلاد | 50 apr. J.-C. | 50 CE", "قبل الميلاد نعد السنوات إلى الوراء. | Avant notre ère, on compte à rebours. | Before the common era, years count backwards.", "قبل الميلاد، كلما كبر العدد كانت السنة أقدم. | Avant notre ère, plus le nombre est grand, plus l’année est ancienne. | In BCE dates, a bigger number is earlier."]
      - ["لماذا يقسم المؤرخ الماضي إلى حقب؟ | Pourquoi l’historien découpe-t-il le passé en périodes ? | Why do historians divide the past into periods?", "لإبراز التحولات الكبرى | Pour montrer les grands changements | To show major changes", "لأن مددها متساوية | Parce qu’elles ont la même durée | Because they are equally long", "لحذف الأحداث القديمة | Pour effacer les faits anciens | To remove old events", "ماذا يقع عند بداية كل حقبة؟ | Que se passe-t-il au début de chaque période ? | What happens at the start of each period?", "تبدأ كل حقبة بتحول مهم، ومددها مختلفة. | Chaque période s’ouvre sur un grand changement, et leurs durées diffèrent. | Each period opens with a major change, and their lengths differ."]
      - ["ما أطول هذه الفترات؟ | Quelle période est la plus longue ? | Which period is the longest?", "ما قبل التاريخ | La Préhistoire | Prehistory", "العصر الوسيط | Le Moyen Âge | The Middle Ages", "العصر القديم | L’Antiquité | Antiquity", "تبدأ مع أوائل البشر. | Elle commence avec les premiers humains. | It starts with the first humans.", "دام ما قبل التاريخ أكثر من مليوني سنة. | La Préhistoire a duré plus de deux millions d’années. | Prehistory lasted over two million years."]
      - ["ما الذي يميز عمل المؤرخ عن الحكاية الخيالية؟ | Qu’est-ce qui distingue l’histoire d’un conte ? | What makes history different from a tale?", "الاعتماد على الأدلة | Elle s’appuie sur des preuves | It rests on evidence", "ذكر الملوك والأبطال | Elle parle de rois et de héros | It mentions kings and heroes", "الحديث عن زمن بعيد | Elle parle d’un temps lointain | It is about long ago", "أيها لا تحتاج إليه الحكاية؟ | De quoi un conte n’a-t-il pas besoin ? | What does a tale not need?", "لا يختلق المؤرخ الأحداث، بل يثبتها بالمصادر. | L’historien n’invente pas : il prouve avec des sources. | Historians do not invent events: they prove them with sources."]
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
  - table: events
    difficulty: 3
    prompt: "إلى أي حقبة ينتمي هذا الحدث؟\n{situation} | À quelle période appartient cet événement ?\n{situation} | Which period does this event belong to?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: centuries
    difficulty: "{level}"
    prompt: "في أي قرن تقع سنة {year}م؟ | Dans quel siècle se trouve l’année {year} ? | Which century is the year {year} in?"
    number: "{answer}"
    hint: "ينتهي القرن الأول سنة 100. كم قرنا اكتمل قبل سنة {year}؟ | Le premier siècle finit en l’an 100. Combien de siècles sont finis avant {year} ? | The first century ends in the year 100. How many centuries ended before {year}?"
    explanation: "يمتد القرن {answer} من {start} إلى {end}. | Le siècle numéro {answer} va de {start} à {end}. | Century number {answer} runs from {start} to {end}."
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أرتب الحقب من الأقدم إلى الأحدث. | Range les périodes de la plus ancienne à la plus récente. | Order the periods from earliest to latest."
    sequence: ["ما قبل التاريخ | la Préhistoire | prehistory", "العصر القديم | l’Antiquité | Antiquity", "العصر الوسيط | le Moyen Âge | the Middle Ages", "العصر الحديث | les Temps modernes | the early modern period", "الفترة المعاصرة | l’époque contemporaine | the contemporary period"]
    hint: "أبدأ بزمن لا كتابة فيه، وأنتهي بزمننا. | Pars du temps sans écriture et finis par le nôtre. | Start with the time without writing and end with ours."
    explanation: "تفصل بين الحقب عادة: الكتابة، ثم سنوات 476 و1492 و1789. | Les repères habituels sont l’écriture, puis 476, 1492 et 1789. | The usual markers are writing, then 476, 1492 and 1789."
