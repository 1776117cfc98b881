order: 6
title: "نضال المغرب من أجل الاستقلال | La lutte du Maroc pour l’indépendance | Morocco’s struggle for independence"
remedial: history-9-colonial-pressure-on-morocco
explanation: "بعد المقاومة المسلحة في الجبال، طالبت الحركة الوطنية بالإصلاحات ثم بالاستقلال. وأشعل نفي محمد بن يوسف ثورة الملك والشعب التي قادت إلى الاستقلال سنة 1956م. | Après la résistance armée des montagnes, le mouvement national réclame des réformes, puis l’indépendance. L’exil de Mohammed ben Youssef déclenche la Révolution du Roi et du Peuple, qui aboutit en 1956. | After armed resistance in the mountains, nationalists demanded reforms, then independence. Mohammed ben Youssef’s exile sparked the Revolution of the King and the People, leading to independence in 1956."
example: "مطالب 1934م تصلح الحماية، ووثيقة 1944م تطالب بإنهائها. | Le plan de 1934 veut réformer le protectorat ; le manifeste de 1944 veut y mettre fin. | The 1934 plan sought to reform the protectorate; the 1944 manifesto sought to end it."
picture: flag/ma
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["معركة الهري | La bataille d’El Herri | The Battle of El Herri", "انتصار زيان سنة 1914م | La victoire des Zayanes en 1914 | The Zayan victory of 1914", "قادها موحا أوحمو. | Moha ou Hammou la dirige. | Moha ou Hammou led it."]
      - ["معركة أنوال | La bataille d’Anoual | The Battle of Annual", "هزيمة كبرى للإسبان سنة 1921م | La déroute espagnole de 1921 | The Spanish rout of 1921", "قادها الخطابي. | Al-Khattabi la dirige. | Al-Khattabi led it."]
      - ["معركة بوغافر | La bataille de Bougafer | The Battle of Bougafer", "صمود آيت عطا سنة 1933م | La résistance des Aït Atta en 1933 | The Ait Atta’s stand in 1933", "قادها عسو أوبسلام. | Assou Oubasslam la dirige. | Assou Oubasslam led it."]
      - ["معركة سيدي بوعثمان | La bataille de Sidi Bou Othmane | The Battle of Sidi Bou Othman", "مواجهة شمال مراكش سنة 1912م | Le combat de 1912 au nord de Marrakech | The 1912 fight north of Marrakesh", "خاضها أنصار أحمد الهيبة. | Les partisans d’Ahmed al-Hiba la livrent. | Ahmed al-Hiba’s followers fought it."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["كتلة العمل الوطني | Le Comité d’action marocaine | The Moroccan Action Committee", "التنظيم الذي قدم مطالب 1934م | L’auteur du plan de réformes de 1934 | The group behind the 1934 reform plan", "كانت رائدة في العمل السياسي الوطني. | C’est un pionnier du nationalisme politique. | It pioneered political nationalism."]
      - ["حزب الاستقلال | Le parti de l’Istiqlal | The Istiqlal Party", "التنظيم الذي قدم وثيقة 11 يناير | L’auteur du manifeste du 11 janvier | The group behind the 11 January manifesto", "ظهر أثناء الحرب العالمية الثانية. | Il naît pendant la Seconde Guerre mondiale. | It emerged during the Second World War."]
      - ["جيش التحرير | L’Armée de libération | The Liberation Army", "قوة مسلحة تحركت في أكتوبر 1955م | La force combattante lancée en octobre 1955 | The fighting force launched in October 1955", "نشط في الجبال. | Elle agit dans les montagnes. | It operated in the mountains."]
      - ["المدارس الحرة | Les écoles libres | The free schools", "مؤسسات وطنية للتعليم بالعربية | Des lieux d’enseignement national en arabe | Nationalist centres teaching in Arabic", "مولها الأهالي لأبنائهم. | Les familles les financent pour leurs enfants. | Families funded them for their children."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "ينهار جيش الجنرال سلفستري في الريف. | L’armée du général Silvestre s’effondre dans le Rif. | General Silvestre’s army collapses in the Rif.", "ما هذه المعركة؟ | Quelle est cette bataille ? | Which battle is this?", "معركة أنوال | La bataille d’Anoual | The Battle of Annual", "هزيمة كبرى للإسبان سنة 1921م | La déroute espagnole de 1921 | The Spanish rout of 1921", "قادها الخطابي. | Al-Khattabi la dirige. | Al-Khattabi led it.", "معركة بوغافر | La bataille de Bougafer | The Battle of Bougafer", "معركة سيدي بوعثمان | La bataille de Sidi Bou Othmane | The Battle of Sidi Bou Othman"]
      - [4, "تباد فرقة فرنسية قرب خنيفرة. | Une colonne française est anéantie près de Khénifra. | A French column is destroyed near Khenifra.", "ما هذه المعركة؟ | Quelle est cette bataille ? | Which battle is this?", "معركة الهري | La bataille d’El Herri | The Battle of El Herri", "انتصار زيان سنة 1914م | La victoire des Zayanes en 1914 | The Zayan victory of 1914", "قادها موحا أوحمو. | Moha ou Hammou la dirige. | Moha ou Hammou led it.", "معركة أنوال | La bataille d’Anoual | The Battle of Annual", "معركة بوغافر | La bataille de Bougafer | The Battle of Bougafer"]
      - [4, "تصمد أسر محاصرة أسابيع في جبل صاغرو. | Des familles assiégées tiennent des semaines dans le Saghro. | Besieged families hold out for weeks in the Saghro.", "ما هذه المعركة؟ | Quelle est cette bataille ? | Which battle is this?", "معركة بوغافر | La bataille de Bougafer | The Battle of Bougafer", "صمود آيت عطا سنة 1933م | La résistance des Aït Atta en 1933 | The Ait Atta’s stand in 1933", "قادها عسو أوبسلام. | Assou Oubasslam la dirige. | Assou Oubasslam led it.", "معركة سيدي بوعثمان | La bataille de Sidi Bou Othmane | The Battle of Sidi Bou Othman", "معركة الهري | La bataille d’El Herri | The Battle of El Herri"]
      - [4, "يتعلم أطفال تاريخ بلدهم خارج مناهج الحماية. | Des enfants étudient leur histoire hors des programmes coloniaux. | Children study their history outside the colonial syllabus.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "المدارس الحرة | Les écoles libres | The free schools", "مؤسسات وطنية للتعليم بالعربية | Des lieux d’enseignement national en arabe | Nationalist centres teaching in Arabic", "مولها الأهالي لأبنائهم. | Les familles les financent pour leurs enfants. | Families funded them for their children.", "كتلة العمل الوطني | Le Comité d’action marocaine | The Moroccan Action Committee", "حزب الاستقلال | Le parti de l’Istiqlal | The Istiqlal Party"]
      - [4, "يهاجم مقاتلون مراكز فرنسية في أكنول مطالبين بعودة السلطان. | Des combattants attaquent des postes à Aknoul pour le retour du sultan. | Fighters attack posts at Aknoul, demanding the sultan’s return.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "جيش التحرير | L’Armée de libération | The Liberation Army", "قوة مسلحة تحركت في أكتوبر 1955م | La force combattante lancée en octobre 1955 | The fighting force launched in October 1955", "نشط في الجبال. | Elle agit dans les montagnes. | It operated in the mountains.", "المدارس الحرة | Les écoles libres | The free schools", "كتلة العمل الوطني | Le Comité d’action marocaine | The Moroccan Action Committee"]
      - [5, "يطلب شبان في الثلاثينيات احترام معاهدة فاس. | Dans les années 1930, des jeunes exigent le respect du traité de Fès. | In the 1930s, young men demand that the Treaty of Fez be respected.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "كتلة العمل الوطني | Le Comité d’action marocaine | The Moroccan Action Committee", "التنظيم الذي قدم مطالب 1934م | L’auteur du plan de réformes de 1934 | The group behind the 1934 reform plan", "كانت رائدة في العمل السياسي الوطني. | C’est un pionnier du nationalisme politique. | It pioneered political nationalism.", "حزب الاستقلال | Le parti de l’Istiqlal | The Istiqlal Party", "جيش التحرير | L’Armée de libération | The Liberation Army"]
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
    prompt: "أي حدث يوافق سنة 1930؟ | Quel événement date de 1930 ? | Which event dates from 1930?"
    answer: "ظهير 16 ماي | Dahir du 16 mai | Dahir of 16 May"
    distractors: ["خطاب طنجة | Discours de Tanger | Tangier speech", "إلغاء الحماية | Fin du protectorat | End of the protectorate"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1947: خطاب طنجة | Ce repère permet d’écarter un événement.\n1947 : Discours de Tanger | This date rules out one event.\n1947: Tangier speech"
    explanation: "1930: ظهير 16 ماي\n1947: خطاب طنجة\n1956: إلغاء الحماية | 1930 : Dahir du 16 mai\n1947 : Discours de Tanger\n1956 : Fin du protectorat | 1930: Dahir of 16 May\n1947: Tangier speech\n1956: End of the protectorate"
    picture: {"type": "timeline", "events": [[1930, "?"], [1947, "…"], [1956, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1953؟ | Quel événement date de 1953 ? | Which event dates from 1953?"
    answer: "نفي محمد بن يوسف | Exil de Mohammed ben Youssef | Exile of Mohammed ben Youssef"
    distractors: ["وثيقة المطالبة بالاستقلال | Manifeste de l’indépendance | Independence Manifesto", "إلغاء الحماية | Fin du protectorat | End of the protectorate"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1944: وثيقة المطالبة بالاستقلال | Ce repère permet d’écarter un événement.\n1944 : Manifeste de l’indépendance | This date rules out one event.\n1944: Independence Manifesto"
    explanation: "1944: وثيقة المطالبة بالاستقلال\n1953: نفي محمد بن يوسف\n1956: إلغاء الحماية | 1944 : Manifeste de l’indépendance\n1953 : Exil de Mohammed ben Youssef\n1956 : Fin du protectorat | 1944: Independence Manifesto\n1953: Exile of Mohammed ben Youssef\n1956: End of the protectorate"
    picture: {"type": "timeline", "events": [[1944, "…"], [1953, "?"], [1956, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1947؟ | Quel événement date de 1947 ? | Which event dates from 1947?"
    answer: "خطاب طنجة | Discours de Tanger | Tangier speech"
    distractors: ["وثيقة المطالبة بالاستقلال | Manifeste de l’indépendance | Independence Manifesto", "إلغاء الحماية | Fin du protectorat | End of the protectorate"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1944: وثيقة المطالبة بالاستقلال | Ce repère permet d’écarter un événement.\n1944 : Manifeste de l’indépendance | This date rules out one event.\n1944: Independence Manifesto"
    explanation: "1944: وثيقة المطالبة بالاستقلال\n1947: خطاب طنجة\n1956: إلغاء الحماية | 1944 : Manifeste de l’indépendance\n1947 : Discours de Tanger\n1956 : Fin du protectorat | 1944: Independence Manifesto\n1947: Tangier speech\n1956: End of the protectorate"
    picture: {"type": "timeline", "events": [[1944, "…"], [1947, "?"], [1956, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["ظهير 16 ماي | Dahir du 16 mai | Dahir of 16 May", "وثيقة المطالبة بالاستقلال | Manifeste de l’indépendance | Independence Manifesto", "إلغاء الحماية | Fin du protectorat | End of the protectorate"]
    hint: "أستعين بهذا التاريخ:\n1944: وثيقة المطالبة بالاستقلال | Aide-toi de ce repère.\n1944 : Manifeste de l’indépendance | Use this date as a guide.\n1944: Independence Manifesto"
    explanation: "1930: ظهير 16 ماي\n1944: وثيقة المطالبة بالاستقلال\n1956: إلغاء الحماية | 1930 : Dahir du 16 mai\n1944 : Manifeste de l’indépendance\n1956 : Fin du protectorat | 1930: Dahir of 16 May\n1944: Independence Manifesto\n1956: End of the protectorate"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["ظهير 16 ماي | Dahir du 16 mai | Dahir of 16 May", "خطاب طنجة | Discours de Tanger | Tangier speech", "نفي محمد بن يوسف | Exil de Mohammed ben Youssef | Exile of Mohammed ben Youssef"]
    hint: "أستعين بهذا التاريخ:\n1947: خطاب طنجة | Aide-toi de ce repère.\n1947 : Discours de Tanger | Use this date as a guide.\n1947: Tangier speech"
    explanation: "1930: ظهير 16 ماي\n1947: خطاب طنجة\n1953: نفي محمد بن يوسف | 1930 : Dahir du 16 mai\n1947 : Discours de Tanger\n1953 : Exil de Mohammed ben Youssef | 1930: Dahir of 16 May\n1947: Tangier speech\n1953: Exile of Mohammed ben Youssef"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["ظهير 16 ماي | Dahir du 16 mai | Dahir of 16 May", "وثيقة المطالبة بالاستقلال | Manifeste de l’indépendance | Independence Manifesto", "خطاب طنجة | Discours de Tanger | Tangier speech", "نفي محمد بن يوسف | Exil de Mohammed ben Youssef | Exile of Mohammed ben Youssef"]
    hint: "أستعين بهذا التاريخ:\n1944: وثيقة المطالبة بالاستقلال | Aide-toi de ce repère.\n1944 : Manifeste de l’indépendance | Use this date as a guide.\n1944: Independence Manifesto"
    explanation: "1930: ظهير 16 ماي\n1944: وثيقة المطالبة بالاستقلال\n1947: خطاب طنجة\n1953: نفي محمد بن يوسف | 1930 : Dahir du 16 mai\n1944 : Manifeste de l’indépendance\n1947 : Discours de Tanger\n1953 : Exil de Mohammed ben Youssef | 1930: Dahir of 16 May\n1944: Independence Manifesto\n1947: Tangier speech\n1953: Exile of Mohammed ben Youssef"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["وثيقة المطالبة بالاستقلال | Manifeste de l’indépendance | Independence Manifesto", "خطاب طنجة | Discours de Tanger | Tangier speech", "نفي محمد بن يوسف | Exil de Mohammed ben Youssef | Exile of Mohammed ben Youssef", "إلغاء الحماية | Fin du protectorat | End of the protectorate"]
    hint: "أستعين بهذا التاريخ:\n1947: خطاب طنجة | Aide-toi de ce repère.\n1947 : Discours de Tanger | Use this date as a guide.\n1947: Tangier speech"
    explanation: "1944: وثيقة المطالبة بالاستقلال\n1947: خطاب طنجة\n1953: نفي محمد بن يوسف\n1956: إلغاء الحماية | 1944 : Manifeste de l’indépendance\n1947 : Discours de Tanger\n1953 : Exil de Mohammed ben Youssef\n1956 : Fin du protectorat | 1944: Independence Manifesto\n1947: Tangier speech\n1953: Exile of Mohammed ben Youssef\n1956: End of the protectorate"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا عارض الوطنيون ظهير 1930م؟ | Pourquoi les nationalistes rejettent-ils le dahir de 1930 ? | Why did nationalists oppose the 1930 dahir?"
    answer: "رأوا فيه تفريقا للمغاربة | Ils y voient une division du peuple | They saw it as dividing Moroccans"
    distractors: ["رأوا فيه زيادة للضرائب | Ils y voient une hausse des impôts | They saw it as raising farm taxes", "رأوا فيه تجنيدا إجباريا | Ils y voient un service militaire | They saw it as military conscription"]
    hint: "كان يهم القضاء في القبائل. | Il concerne la justice dans les tribus. | It concerned justice in the tribes."
    explanation: "فصل قضاء مناطق أمازيغية عن بقية البلاد. | Il sépare la justice de régions amazighes de celle du reste du pays. | It split justice in Amazigh areas from the rest of the country."
  - difficulty: 5
    prompt: "أي ظرف شجع المطالبة بالاستقلال سنة 1944م؟ | Quel contexte encourage la demande d’indépendance en 1944 ? | What encouraged the demand for independence in 1944?"
    answer: "ميثاق الأطلسي وضعف فرنسا | La charte de l’Atlantique et la France affaiblie | The Atlantic Charter and a weak France"
    distractors: ["مؤتمر باندونغ وعدم الانحياز | La conférence de Bandung et le non-alignement | The Bandung Conference and non-alignment", "الثورة الجزائرية وحرب السويس | La guerre d’Algérie et la crise de Suez | The Algerian War and the Suez crisis"]
    hint: "أستبعد ما وقع لاحقا. | Écarte les faits postérieurs. | Rule out later events."
    explanation: "هزمت فرنسا سنة 1940م، وأقر ميثاق 1941م حق الشعوب في اختيار حكمها. | La France est battue en 1940, et la charte de 1941 affirme le droit des peuples. | France fell in 1940, and the 1941 charter affirmed peoples’ right to choose their government."
  - difficulty: 5
    prompt: "لماذا لم تطرد المقاومة القبلية المحتل؟ | Pourquoi la résistance tribale ne chasse-t-elle pas l’occupant ? | Why could tribal resistance not expel the occupier?"
    answer: "لتفرقها وتفاوت السلاح | Elle est dispersée et moins armée | It was scattered and outgunned"
    distractors: ["لجهلها بالتضاريس | Elle connaît mal le terrain | It did not know the terrain", "لتوقفها سنة 1914م | Elle s’arrête dès 1914 | It had stopped by 1914"]
    hint: "امتلك المحتل الطيران. | L’occupant dispose d’avions. | The occupier had aircraft."
    explanation: "واجهت كل منطقة وحدها جيوشا حديثة حتى 1934م. | Chaque région affronte seule des armées modernes, jusqu’en 1934. | Each region faced modern armies alone, until 1934."
  - difficulty: 5
    prompt: "كيف انقلب نفي السلطان على فرنسا؟ | Pourquoi l’exil du sultan se retourne-t-il contre la France ? | How did exiling the sultan backfire on France?"
    answer: "وحد المغاربة في المقاومة | Il unit les Marocains dans la lutte | It united Moroccans in resistance"
    distractors: ["أدى إلى غزو إسباني | Il provoque une invasion espagnole | It provoked a Spanish invasion", "أفقدها الهند الصينية | Il lui fait perdre l’Indochine | It cost France Indochina"]
    hint: "ماذا يخلد يوم 20 غشت؟ | Que commémore le 20 août ? | What does 20 August commemorate?"
    explanation: "اتسعت المقاطعة والعمل الفدائي حتى عودته سنة 1955م. | Boycotts et actions armées s’étendent jusqu’à son retour en 1955. | Boycotts and armed action spread until his return in 1955."
  - difficulty: 5
    prompt: "ما أهمية خطاب طنجة؟ | Quelle est la portée du discours de Tanger ? | Why did the Tangier speech matter?"
    answer: "أكد وحدة المغرب وانتماءه العربي | Il affirme l’unité et les liens arabes du pays | It affirmed Morocco’s unity and Arab ties"
    distractors: ["أعلن تأسيس جيش التحرير | Il annonce la création de l’Armée de libération | It announced the Liberation Army’s creation", "أنهى الوضع الدولي للمدينة | Il met fin au statut international de la ville | It ended the city’s international status"]
    hint: "عبر السلطان مناطق البلاد الثلاث. | Le sultan traverse les trois zones du pays. | The sultan crossed the country’s three zones."
    explanation: "أسمع العالم تمسك المغرب بحقوقه ووحدته. | Il fait entendre au monde les droits du Maroc. | It put Morocco’s rights before the world."
