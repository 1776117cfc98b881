order: 4
title: "عمارة الموحدين ومدارس المرينيين | Monuments almohades et médersas mérinides | Almohad buildings and Marinid learning"
remedial: history-6-idrisids-and-almoravids
explanation: "شيد الموحدون في القرن 12م صوامع وأبوابا ضخمة في مراكش والرباط وإشبيلية. وخلفهم المرينيون في القرن 13م، فجعلوا فاس عاصمة وبنوا المدارس. | Au 12e siècle, les Almohades élèvent de grands minarets et des portes à Marrakech, Rabat et Séville. Au 13e siècle, les Mérinides leur succèdent, règnent depuis Fès et bâtissent des médersas. | In the 12th century, the Almohads raised great minarets and gates in Marrakesh, Rabat and Seville. The Marinids followed in the 13th century, ruled from Fez and built madrasas."
example: "الكتبية وحسان والخيرالدا ثلاث صوامع موحدية مربعة الشكل. | La Koutoubia, la tour Hassan et la Giralda sont trois minarets almohades carrés. | The Koutoubia, Hassan Tower and the Giralda are three square Almohad minarets."
picture: ["mosque", "books"]
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["الكتبية | La Koutoubia | The Koutoubia", "جامع موحدي في مراكش | Une mosquée almohade de Marrakech | An Almohad mosque in Marrakesh", "ترتفع صومعته قرب ساحة جامع الفنا. | Elle se dresse près de Jemaa el-Fna. | It stands near Jemaa el-Fna.", "القرويين | Al Quaraouiyine | Al Quaraouiyine", "البوعنانية | La Bou Inania | The Bou Inania"]
      - ["صومعة حسان | La tour Hassan | Hassan Tower", "مئذنة لم تكتمل في الرباط | Un minaret inachevé de Rabat | An unfinished minaret in Rabat", "تطل على نهر أبي رقراق. | Elle domine le Bouregreg. | It overlooks the Bouregreg.", "الكتبية | La Koutoubia | The Koutoubia", "الخيرالدا | La Giralda | The Giralda"]
      - ["الخيرالدا | La Giralda | The Giralda", "صومعة موحدية في إشبيلية | Un minaret almohade de Séville | An Almohad minaret in Seville", "توجد اليوم في إسبانيا. | Elle est aujourd’hui en Espagne. | It is in Spain today.", "الكتبية | La Koutoubia | The Koutoubia", "صومعة حسان | La tour Hassan | Hassan Tower"]
      - ["البوعنانية | La Bou Inania | The Bou Inania", "مدرسة مرينية في فاس | Une médersa mérinide de Fès | A Marinid madrasa in Fez", "كان الطلبة يدرسون ويسكنون فيها. | Des étudiants y logeaient. | Students lived there.", "الكتبية | La Koutoubia | The Koutoubia", "الخيرالدا | La Giralda | The Giralda"]
      - ["الزليج | Le zellige | Zellige", "قطع خزفية ملونة للزخرفة | Un décor de petits carreaux colorés | Decoration made of small coloured tiles", "يشكل نجوما على الجدران. | Il dessine des étoiles sur les murs. | It forms stars on walls.", "الجبس المنقوش | Le plâtre sculpté | Carved plaster", "تادلاكت | Le tadelakt | Tadelakt"]
      - ["تينمل | Tinmel | Tinmel", "مهد الموحدين في الأطلس الكبير | Le berceau des Almohades dans le Haut Atlas | The Almohads’ first base in the High Atlas", "هي قرية جبلية. | C’est un village de montagne. | It is a mountain village.", "سجلماسة | Sijilmassa | Sijilmasa", "وليلي | Volubilis | Volubilis"]
      - ["الأوقاف | Les habous | Waqf endowments", "أملاك يخصص دخلها للخير | Des biens dont le revenu sert à tous | Property whose income goes to good works", "منها كانت تدفع نفقات الطلبة. | Ils payaient l’entretien des étudiants. | They paid for students’ upkeep.", "المكوس | Les taxes de marché | Market taxes", "الغنائم | Le butin | Spoils of war"]
      - ["المارستان | Le maristane | A maristan", "مستشفى في العصر الوسيط | Un hôpital du Moyen Âge | A medieval hospital", "كان يعمل فيه الأطباء. | Des médecins y travaillaient. | Doctors worked there.", "الفندق | Un fondouk | A funduq", "القصبة | Une kasbah | A kasbah"]
  works:
    columns: [situation, answer, distractor, clue]
    rows:
      - ["صومعة حسان | La tour Hassan | Hassan Tower", "الموحدون | Les Almohades | The Almohads", "المرينيون | Les Mérinides | The Marinids", "بدأ بناؤها في أواخر القرن 12م. | Le chantier commence à la fin du 12e siècle. | Building began in the late 12th century."]
      - ["مدرسة العطارين | La médersa Attarine | The Attarine Madrasa", "المرينيون | Les Mérinides | The Marinids", "الموحدون | Les Almohades | The Almohads", "بنيت بفاس في القرن 14م. | Elle est bâtie à Fès au 14e siècle. | It was built in Fez in the 14th century."]
      - ["فاس الجديد | Fès el-Jdid | Fes el-Jdid", "المرينيون | Les Mérinides | The Marinids", "الموحدون | Les Almohades | The Almohads", "أسست سنة 1276م مقرا للحكم. | Cette cité royale est fondée en 1276. | This royal town was founded in 1276."]
      - ["باب الرواح بالرباط | Bab Rouah à Rabat | Bab Rouah in Rabat", "الموحدون | Les Almohades | The Almohads", "المرينيون | Les Mérinides | The Marinids", "بني في عهد يعقوب المنصور. | Elle date de Yacoub al-Mansour. | It dates from Yaqub al-Mansur’s reign."]
      - ["مسجد تينمل | La mosquée de Tinmel | The Tinmel Mosque", "الموحدون | Les Almohades | The Almohads", "المرينيون | Les Mérinides | The Marinids", "بني تخليدا لابن تومرت. | Elle honore la mémoire d’Ibn Toumert. | It was built in memory of Ibn Tumart."]
      - ["مدرسة أبي الحسن بسلا | La médersa d’Abou al-Hassan à Salé | Abu al-Hasan’s madrasa in Salé", "المرينيون | Les Mérinides | The Marinids", "الموحدون | Les Almohades | The Almohads", "بناها سلطان من القرن 14م. | Un sultan du 14e siècle l’a fait bâtir. | A 14th-century sultan built it."]
  people:
    columns: [situation, answer, clue]
    rows:
      - ["رحالة من طنجة وصل إلى الهند | Un voyageur de Tanger qui atteint l’Inde | A traveller from Tangier who reached India", "ابن بطوطة | Ibn Battouta | Ibn Battuta", "أملى رحلته في فاس. | Il dicte son récit à Fès. | He dictated his travels in Fez."]
      - ["مؤرخ ألف «المقدمة» | L’historien auteur de la Muqaddima | The historian who wrote the Muqaddima", "ابن خلدون | Ibn Khaldoun | Ibn Khaldun", "ولد في تونس وعمل في بلاط فاس. | Né à Tunis, il sert à la cour de Fès. | Born in Tunis, he served at the court of Fez."]
      - ["فيلسوف وطبيب من قرطبة عاش في عهد الموحدين | Un philosophe et médecin de Cordoue sous les Almohades | A philosopher and doctor from Cordoba under the Almohads", "ابن رشد | Ibn Rochd | Ibn Rushd", "شرح كتب أرسطو. | Il a commenté Aristote. | He explained Aristotle’s books."]
      - ["خليفة انتصر في معركة الأرك سنة 1195م | Le calife vainqueur à Alarcos en 1195 | The caliph who won at Alarcos in 1195", "يعقوب المنصور | Yacoub al-Mansour | Yaqub al-Mansur", "أمر ببناء جامع حسان. | Il lance le chantier de la mosquée Hassan. | He ordered the Hassan Mosque."]
      - ["سلطان مريني أمر بتدوين رحلة ابن بطوطة | Le sultan mérinide qui fait écrire le récit d’Ibn Battouta | The Marinid sultan who had Ibn Battuta’s travels written down", "أبو عنان | Abou Inan | Abu Inan", "تحمل اسمه مدرسة في فاس. | Une médersa de Fès porte son nom. | A madrasa in Fez bears his name."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["علام يدل تشابه صوامع مراكش والرباط وإشبيلية؟ | Que montre la ressemblance des minarets de Marrakech, Rabat et Séville ? | What does the likeness of the minarets in Marrakesh, Rabat and Seville show?", "حكمت المدن دولة واحدة | Un même État les gouvernait | One state ruled them all", "بناها الرومان جميعا | Les Romains les ont tous bâtis | The Romans built them all", "لم تكن بين المدن صلات | Ces villes n’avaient aucun lien | The cities had no contact", "من أمر ببنائها؟ | Qui les a fait construire ? | Who had them built?", "امتد حكم الموحدين على ضفتي المضيق. | Les Almohades régnaient des deux côtés du détroit. | The Almohads ruled both sides of the strait."]
      - ["لماذا ضمت المدارس المرينية غرفا صغيرة كثيرة؟ | Pourquoi les médersas ont-elles tant de petites chambres ? | Why do madrasas have so many small rooms?", "لإيواء الطلبة | Pour loger les étudiants | To house students", "لخزن الحبوب | Pour stocker les céréales | To store grain", "لإقامة الجنود | Pour abriter les soldats | To lodge soldiers", "كان كثيرون يأتون من بعيد لطلب العلم. | Beaucoup venaient de loin pour apprendre. | Many came from far away to learn.", "وفرت المدرسة السكن والدروس معا. | La médersa offrait le logement et les cours. | A madrasa offered both lodging and lessons."]
      - ["بعد أي حدث توقف بناء صومعة حسان؟ | Après quel événement le chantier de la tour Hassan s’arrête-t-il ? | After which event did work on Hassan Tower stop?", "وفاة يعقوب المنصور | La mort de Yacoub al-Mansour | Yaqub al-Mansur’s death", "معركة الزلاقة | La bataille de Zallaqa | The Battle of Zallaqa", "تأسيس مدينة مراكش | La fondation de Marrakech | The founding of Marrakesh", "توقف العمل سنة 1199م. | Les travaux cessent en 1199. | Work stopped in 1199.", "مات صاحب المشروع، فبقيت الصومعة ناقصة. | Son commanditaire meurt, et la tour reste inachevée. | The ruler behind it died, and the tower was never finished."]
      - ["من أين جاء اسم الكتبية؟ | D’où vient le nom de la Koutoubia ? | Where does the name Koutoubia come from?", "من باعة الكتب | Des libraires | Booksellers", "من اسم مهندسها | De son architecte | Its architect", "من اسم قبيلة | D’une tribu | A tribe", "كانت حولها دكاكين للمخطوطات. | Des boutiques de manuscrits l’entouraient. | Manuscript stalls stood around it.", "كان سوق الكتبيين بجوار الجامع. | Le souk des libraires se tenait près de la mosquée. | The booksellers’ market was beside the mosque."]
      - ["بم زينت المدارس المرينية؟ | Comment les médersas mérinides sont-elles décorées ? | How are Marinid madrasas decorated?", "بالزليج والخشب المنقوش | De zellige et de bois sculpté | With tiles and carved wood", "بتماثيل السلاطين والعلماء | De statues de sultans et de savants | With statues of sultans and scholars", "بلوحات تصور المعارك | De tableaux de batailles | With paintings of battles", "يقوم هذا الفن على الهندسة والخط. | Cet art repose sur la géométrie et la calligraphie. | This art is based on geometry and calligraphy.", "جمع الصناع بين الزليج والجبس وخشب الأرز. | Les artisans associaient zellige, plâtre et cèdre. | Craftsmen combined tiles, plaster and cedar."]
      - ["ما عاصمة المرينيين؟ | Quelle est la capitale des Mérinides ? | What was the Marinid capital?", "فاس | Fès | Fez", "مراكش | Marrakech | Marrakesh", "مكناس | Meknès | Meknes", "كانت عاصمة الأدارسة أيضا. | Ce fut aussi celle des Idrissides. | It was the Idrisid capital too.", "حكم الموحدون من مراكش، والمرينيون من فاس. | Les Almohades règnent à Marrakech, les Mérinides à Fès. | The Almohads ruled from Marrakesh and the Marinids from Fez."]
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
  - table: works
    difficulty: 3
    prompt: "من بنى هذه المعلمة؟\n{situation} | Quelle dynastie a bâti ceci ?\n{situation} | Which dynasty built this?\n{situation}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: people
    difficulty: 4
    prompt: "من هذه الشخصية؟\n{situation} | Qui est ce personnage ?\n{situation} | Who is this person?\n{situation}"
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
    prompt: "أرتب الدول من الأقدم إلى الأحدث. | Range les dynasties de la plus ancienne à la plus récente. | Order the dynasties from earliest to latest."
    sequence: ["الأدارسة | les Idrissides | the Idrisids", "المرابطون | les Almoravides | the Almoravids", "الموحدون | les Almohades | the Almohads", "المرينيون | les Mérinides | the Marinids"]
    hint: "مؤسسو مراكش سبقوا بناة الكتبية. | Les fondateurs de Marrakech précèdent les bâtisseurs de la Koutoubia. | The founders of Marrakesh came before the builders of the Koutoubia."
    explanation: "قامت هذه الدول تباعا في القرون 8 و11 و12 و13. | Elles naissent aux 8e, 11e, 12e et 13e siècles. | They arose in the 8th, 11th, 12th and 13th centuries."
  - difficulty: 5
    prompt: "أرتب المعالم حسب تاريخ تأسيسها، من الأقدم. | Range les monuments selon leur fondation, du plus ancien au plus récent. | Order the monuments by founding date, earliest first."
    sequence: ["القرويين | Al Quaraouiyine | Al Quaraouiyine", "القبة المرابطية | la Qoubba almoravide | the Almoravid Qubba", "صومعة حسان | la tour Hassan | Hassan Tower", "البوعنانية | la Bou Inania | the Bou Inania"]
    hint: "أربط كل معلمة بالدولة التي بنيت في عهدها. | Associe chaque monument à sa dynastie. | Match each monument to its dynasty."
    explanation: "هي على التوالي إدريسية ومرابطية وموحدية ومرينية. | Ils sont idrisside, almoravide, almohade, puis mérinide. | They are Idrisid, Almoravid, Almohad and then Marinid."
