order: 2
title: "الأرض في الكون | La Terre dans l’Univers | The Earth in the universe"
explanation: "تدور الأرض حول نفسها في يوم، فيتعاقب الليل والنهار. وتدور حول الشمس في سنة بمحور مائل، فتتعاقب الفصول. | La Terre tourne sur elle-même en un jour, d’où le jour et la nuit. Elle fait le tour du Soleil en un an, avec un axe incliné, d’où les saisons. | The Earth spins once a day, giving day and night. It orbits the Sun once a year on a tilted axis, giving the seasons."
example: "تدور الأرض 360 درجة في 24 ساعة، أي 15 درجة في الساعة. | La Terre tourne de 360° en 24 heures, soit 15° par heure. | The Earth turns 360° in 24 hours, or 15° an hour."
picture: ringed-planet
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["النجم | Une étoile | A star", "جرم ينتج ضوءه | Un astre qui produit sa lumière | A body that makes its own light", "الشمس مثال له. | Le Soleil en est une. | The Sun is one."]
      - ["الكوكب | Une planète | A planet", "جرم كبير معتم يدور حول الشمس | Un grand astre non lumineux tournant autour du Soleil | A large unlit body orbiting the Sun", "المريخ مثال له. | Mars en est une. | Mars is one."]
      - ["التابع الطبيعي | Un satellite naturel | A natural satellite", "جرم يدور حول كوكب | Un astre en orbite autour d’une planète | A body that orbits a planet", "للأرض واحد منه. | La Terre en a un. | The Earth has one."]
      - ["المجرة | Une galaxie | A galaxy", "تجمع هائل من النجوم | Un immense ensemble d’étoiles | A vast group of stars", "درب التبانة مثال لها. | La Voie lactée en est une. | The Milky Way is one."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الانقلاب | Le solstice | A solstice", "موعد أطول نهار أو أقصره | La date du jour le plus long ou le plus court | The date of the longest or shortest day", "يحدث في يونيو ودجنبر. | Il a lieu en juin et en décembre. | It falls in June and December."]
      - ["الاعتدال | L’équinoxe | An equinox", "موعد تساوي الليل والنهار | La date où le jour égale la nuit | The date when day equals night", "يحدث في مارس وشتنبر. | Il a lieu en mars et en septembre. | It falls in March and September."]
      - ["المنطقة الزمنية | Le fuseau horaire | A time zone", "نطاق له توقيت موحد | Une bande ayant la même heure | A band that shares the same time", "عرضها النظري 15 درجة. | Il couvre en théorie 15°. | In theory it spans 15°."]
      - ["السنة الكبيسة | L’année bissextile | A leap year", "مدة من 366 يوما | Une période de 366 jours | A period of 366 days", "تعود عادة كل أربع سنوات. | Elle revient en général tous les quatre ans. | It usually comes every four years."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["تعاقب الليل والنهار | L’alternance du jour et de la nuit | Day following night", "يتكرر كل 24 ساعة. | Elle se répète toutes les 24 heures. | It repeats every 24 hours.", "دوران الأرض حول نفسها | La rotation de la Terre sur elle-même | The Earth’s spin on its axis", "دوران الأرض حول الشمس بمحور مائل | La révolution de la Terre, axe incliné | The Earth’s tilted orbit around the Sun"]
      - ["تعاقب الفصول | La succession des saisons | The changing seasons", "تستغرق الدورة سنة. | Le cycle dure un an. | The cycle takes a year.", "دوران الأرض حول الشمس بمحور مائل | La révolution de la Terre, axe incliné | The Earth’s tilted orbit around the Sun", "دوران الأرض حول نفسها | La rotation de la Terre sur elle-même | The Earth’s spin on its axis"]
      - ["اختلاف الساعة بين الرباط وطوكيو | Le décalage horaire entre Rabat et Tokyo | The time difference between Rabat and Tokyo", "تواجه المدينتان الشمس بالتناوب كل يوم. | Chaque jour, elles font face au Soleil tour à tour. | Each day they face the Sun in turn.", "دوران الأرض حول نفسها | La rotation de la Terre sur elle-même | The Earth’s spin on its axis", "دوران الأرض حول الشمس بمحور مائل | La révolution de la Terre, axe incliné | The Earth’s tilted orbit around the Sun"]
      - ["طول النهار في يونيو بالمغرب | Les longues journées de juin au Maroc | Long June days in Morocco", "يتكرر ذلك مرة في السنة. | Cela revient une fois par an. | This happens once a year.", "دوران الأرض حول الشمس بمحور مائل | La révolution de la Terre, axe incliné | The Earth’s tilted orbit around the Sun", "دوران الأرض حول نفسها | La rotation de la Terre sur elle-même | The Earth’s spin on its axis"]
      - ["تحرك ظل عمود من الصباح إلى المساء | L’ombre d’un poteau bouge du matin au soir | A post’s shadow moves from morning to evening", "يحدث ذلك خلال ساعات. | Cela se voit en quelques heures. | It happens within hours.", "دوران الأرض حول نفسها | La rotation de la Terre sur elle-même | The Earth’s spin on its axis", "دوران الأرض حول الشمس بمحور مائل | La révolution de la Terre, axe incliné | The Earth’s tilted orbit around the Sun"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تدور الزهرة حول الشمس وتعكس ضوءها. | Vénus tourne autour du Soleil et renvoie sa lumière. | Venus circles the Sun and reflects its light.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الكوكب | Une planète | A planet", "جرم كبير معتم يدور حول الشمس | Un grand astre non lumineux tournant autour du Soleil | A large unlit body orbiting the Sun", "المريخ مثال له. | Mars en est une. | Mars is one.", "التابع الطبيعي | Un satellite naturel | A natural satellite", "المجرة | Une galaxie | A galaxy"]
      - [4, "يدور تيتان حول زحل. | Titan tourne autour de Saturne. | Titan circles Saturn.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التابع الطبيعي | Un satellite naturel | A natural satellite", "جرم يدور حول كوكب | Un astre en orbite autour d’une planète | A body that orbits a planet", "للأرض واحد منه. | La Terre en a un. | The Earth has one.", "المجرة | Une galaxie | A galaxy", "النجم | Une étoile | A star"]
      - [4, "في 21 دجنبر، تعيش وجدة أطول لياليها. | Le 21 décembre, Oujda vit sa plus longue nuit. | On 21 December, Oujda has its longest night.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الانقلاب | Le solstice | A solstice", "موعد أطول نهار أو أقصره | La date du jour le plus long ou le plus court | The date of the longest or shortest day", "يحدث في يونيو ودجنبر. | Il a lieu en juin et en décembre. | It falls in June and December.", "الاعتدال | L’équinoxe | An equinox", "المنطقة الزمنية | Le fuseau horaire | A time zone"]
      - [4, "يدوم النهار نحو 12 ساعة في أوسلو وفاس معا. | Le jour dure environ 12 heures à Oslo comme à Fès. | Daylight lasts about 12 hours in both Oslo and Fez.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاعتدال | L’équinoxe | An equinox", "موعد تساوي الليل والنهار | La date où le jour égale la nuit | The date when day equals night", "يحدث في مارس وشتنبر. | Il a lieu en mars et en septembre. | It falls in March and September.", "المنطقة الزمنية | Le fuseau horaire | A time zone", "السنة الكبيسة | L’année bissextile | A leap year"]
      - [4, "تضبط ليلى ساعتها بعد وصولها إلى دبي. | Leïla règle sa montre en arrivant à Dubaï. | Leila resets her watch on landing in Dubai.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "المنطقة الزمنية | Le fuseau horaire | A time zone", "نطاق له توقيت موحد | Une bande ayant la même heure | A band that shares the same time", "عرضها النظري 15 درجة. | Il couvre en théorie 15°. | In theory it spans 15°.", "السنة الكبيسة | L’année bissextile | A leap year", "الانقلاب | Le solstice | A solstice"]
      - [5, "يضاف يوم لتدارك الساعات الست الزائدة في كل دورة حول الشمس. | On ajoute un jour pour rattraper les six heures en plus de chaque orbite. | A day is added to make up each orbit’s extra six hours.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "السنة الكبيسة | L’année bissextile | A leap year", "مدة من 366 يوما | Une période de 366 jours | A period of 366 days", "تعود عادة كل أربع سنوات. | Elle revient en général tous les quatre ans. | It usually comes every four years.", "الانقلاب | Le solstice | A solstice", "الاعتدال | L’équinoxe | An equinox"]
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
  - table: classifications
    difficulty: 3
    prompt: "ما الذي يفسر هذه الظاهرة؟\n{statement} | Qu’est-ce qui explique ce phénomène ?\n{statement} | What explains this?\n{statement}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "*{answer}*\n{clue}"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "أي فصل يسود بالمغرب في هذا الوضع؟ | Dans cette position, quelle est la saison au Maroc ? | In this position, which season is it in Morocco?"
    answer: "الصيف | L’été | Summer"
    distractors: ["الشتاء | L’hiver | Winter", "الخريف | L’automne | Autumn"]
    hint: "أي نصف يميل نحو الشمس؟ | Quel hémisphère penche vers le Soleil ? | Which hemisphere leans towards the Sun?"
    explanation: "يميل النصف الشمالي نحو الشمس فيتلقى حرارة أكبر. | L’hémisphère nord penche vers le Soleil et reçoit plus de chaleur. | The northern hemisphere leans towards the Sun and gets more heat."
    picture: "drawing/geography/axial-tilt"
  - difficulty: 5
    prompt: "ماذا يحدث في القطب الجنوبي في هذا الوضع؟ | Dans cette position, que se passe-t-il au pôle Sud ? | In this position, what happens at the South Pole?"
    answer: "ليل متواصل | Il fait toujours nuit | It stays dark"
    distractors: ["نهار متواصل | Il fait toujours jour | It stays light", "نهار من 12 ساعة | Le jour dure 12 heures | Day lasts 12 hours"]
    hint: "أتخيل الأرض تدور حول المحور المرسوم. | Fais tourner la Terre autour de l’axe. | Imagine the Earth spinning on the axis."
    explanation: "يبقى القطب في الجزء المظلم طوال الدورة. | Le pôle reste dans l’ombre pendant toute la rotation. | The pole stays in shadow through the whole turn."
    picture: "drawing/geography/axial-tilt"
  - difficulty: 5
    prompt: "لماذا تشرق الشمس في وجدة قبل الرباط؟ | Pourquoi le Soleil se lève-t-il à Oujda avant Rabat ? | Why does the Sun rise in Oujda before Rabat?"
    answer: "تدور الأرض نحو الشرق | La Terre tourne vers l’est | The Earth spins eastward"
    distractors: ["تدور الأرض نحو الغرب | La Terre tourne vers l’ouest | The Earth spins westward", "وجدة أبعد عن المحيط | Oujda est loin de l’océan | Oujda is far from the ocean"]
    hint: "أحدد موقع وجدة من الرباط. | Situe Oujda par rapport à Rabat. | Locate Oujda relative to Rabat."
    explanation: "تدخل المناطق الشرقية الجزء المضاء أولا. | Les régions de l’est entrent les premières dans la lumière. | Eastern places enter the lit side first."
  - difficulty: 5
    prompt: "ماذا لو لم يكن محور الأرض مائلا؟ | Que se passerait-il si l’axe terrestre n’était pas incliné ? | What if the Earth’s axis were not tilted?"
    answer: "تكاد تختفي الفصول | Presque plus de saisons | Seasons would almost vanish"
    distractors: ["يختفي الليل تماما | Plus du tout de nuit | Night would vanish entirely", "تتضاعف مدة السنة | Une année deux fois plus longue | The year would double in length"]
    hint: "ما الذي يغيره الميل؟ | Que fait varier l’inclinaison ? | What does the tilt change?"
    explanation: "سيتلقى كل مكان الأشعة بالزاوية نفسها طوال السنة. | Chaque lieu recevrait les rayons sous le même angle toute l’année. | Each place would get sunlight at the same angle all year."
  - difficulty: 5
    prompt: "الساعة الشمسية 12 في غرينتش. كم هي عند 45 درجة شرقا (بنظام 24 ساعة)؟ | Il est 12 h au soleil à Greenwich. Quelle heure est-il 45° plus à l’est (sur 24 h) ? | Solar time is 12:00 at Greenwich. What hour is it at 45° east (24-hour clock)?"
    number: 15
    hint: "نضيف الساعات حين نتجه شرقا. | Vers l’est, on ajoute des heures. | Going east, add hours."
    explanation: "$45 ÷ 15 = 3$، ثم $12 + 3 = 15$ | $45 ÷ 15 = 3$, puis $12 + 3 = 15$ | $45 ÷ 15 = 3$, then $12 + 3 = 15$"
  - difficulty: 5
    prompt: "يتقدم التوقيت الشمسي لمدينة على توقيت غرينتش بخمس ساعات. على كم درجة شرقا تقع؟ | L’heure solaire d’une ville avance de 5 heures sur Greenwich. À combien de degrés vers l’est se trouve-t-elle ? | A city’s solar time is 5 hours ahead of Greenwich. How many degrees east is it?"
    number: 75
    hint: "كم درجة تدور الأرض في ساعة؟ | De combien de degrés la Terre tourne-t-elle en une heure ? | How many degrees does the Earth turn in an hour?"
    explanation: "$5 × 15 = 75$"
  - difficulty: 5
    prompt: "أرتب من الأصغر إلى الأكبر. | Range du plus petit au plus grand. | Order from smallest to largest."
    sequence: ["القمر | La Lune | The Moon", "الأرض | La Terre | The Earth", "الشمس | Le Soleil | The Sun", "درب التبانة | La Voie lactée | The Milky Way"]
    hint: "يدور الأصغر حول الأكبر. | Le petit tourne autour du grand. | The smaller orbits the larger."
    explanation: "يتبع القمر الأرض، وتتبع الأرض الشمس، وهي نجم في مجرتنا. | La Lune suit la Terre, qui suit le Soleil, une étoile de notre galaxie. | The Moon orbits the Earth, which orbits the Sun, one star in our galaxy."
