order: 3
title: "الطَّقْسُ | Le temps qu’il fait | Weather"
explanation: "الطَّقْسُ حالَةُ الْجَوِّ في مَكانٍ وَوَقْتٍ مُحَدَّدَيْنِ. مِنْ عَناصِرِهِ الْحَرارَةُ وَالتَّساقُطاتُ وَالرِّياحُ. نَقيسُها بِأَدَواتٍ، وَتَعْرِضُها النَّشْرَةُ الْجَوِّيَّةُ بِرُموزٍ. | Le temps est l’état de l’air en un lieu et à un moment donnés : température, précipitations, vent. On les mesure avec des instruments, et la météo les montre par des symboles. | Weather is the state of the air at one place and time: temperature, rain or snow, and wind. We measure these with instruments, and forecasts show them with symbols."
example: "«إِفْرانُ: ثُلوجٌ، $1 °C$». الْجَوُّ بارِدٌ جِدّاً، فَأَلْبَسُ مِعْطَفاً. | « Ifrane : neige, 1 °C. » Il fait très froid : je mets un manteau. | “Ifrane: snow, 1 °C.” It is very cold, so I wear a coat."
picture: sun-behind-rain-cloud
tables:
  symbols:
    columns: [icon, name, clue, nameCapitalized]
    rows:
      - [sun, "جَوٌّ مُشْمِسٌ | du soleil | sunshine", "السَّماءُ صافِيَةٌ. | Le ciel est dégagé. | The sky is clear.", "جَوٌّ مُشْمِسٌ | Du soleil | Sunshine"]
      - [cloud-with-rain, "أَمْطارٌ | de la pluie | rain", "تَنْزِلُ قَطَراتٌ. | Des gouttes tombent. | Drops are falling.", "أَمْطارٌ | De la pluie | Rain"]
      - [snowflake, "ثُلوجٌ | de la neige | snow", "تَنْزِلُ نُدَفٌ بَيْضاءُ. | Des flocons tombent. | Flakes are falling.", "ثُلوجٌ | De la neige | Snow"]
      - - cloud-with-lightning
        - "عاصِفَةٌ رَعْدِيَّةٌ | de l’orage | a thunderstorm"
        - "يَلْمَعُ الْبَرْقُ. | On voit un éclair. | Lightning flashes."
        - "عاصِفَةٌ رَعْدِيَّةٌ | De l’orage | A thunderstorm"
      - [wind-face, "رِياحٌ | du vent | wind", "يَتَحَرَّكُ الْهَواءُ. | L’air se déplace. | The air is moving.", "رِياحٌ | Du vent | Wind"]
      - [fog, "ضَبابٌ | du brouillard | fog", "لا نَرى بَعيداً. | On ne voit pas loin. | We cannot see far.", "ضَبابٌ | Du brouillard | Fog"]
  instruments:
    columns: [name, measure, clue, nameCapitalized, difficulty1]
    rows:
      - - "الْمِحْرارُ | le thermomètre | a thermometer"
        - "دَرَجَةَ الْحَرارَةِ | la température | the temperature"
        - "مُدَرَّجٌ بِالدَّرَجاتِ. | Il est gradué en degrés. | It is marked in degrees."
        - "الْمِحْرارُ | Le thermomètre | A thermometer"
        - 1
      - - "الْمِمْطارُ | le pluviomètre | a rain gauge"
        - "كَمِّيَّةَ الْماءِ النّازِلِ | la quantité d’eau tombée | how much water has fallen"
        - "إِناءٌ مُدَرَّجٌ مَفْتوحٌ. | C’est un récipient gradué, ouvert. | It is an open container with marks."
        - "الْمِمْطارُ | Le pluviomètre | A rain gauge"
        - 1
      - - "دَوّارَةُ الرِّياحِ | la girouette | a weather vane"
        - "الْجِهَةَ الَّتي يَأْتي مِنْها الْهَواءُ | la direction du vent | the wind’s direction"
        - "سَهْمٌ فَوْقَ السَّطْحِ. | C’est une flèche sur un toit. | It is an arrow on a roof."
        - "دَوّارَةُ الرِّياحِ | La girouette | A weather vane"
        - 2
      - - "الْمِرْياحُ | l’anémomètre | an anemometer"
        - "سُرْعَةَ الْهَواءِ | la vitesse du vent | the wind’s speed"
        - "لَهُ كُؤوسٌ صَغيرَةٌ تَدورُ. | Ses petites coupes tournent. | It has little spinning cups."
        - "الْمِرْياحُ | L’anémomètre | An anemometer"
        - 2
  cities:
    columns: [question, name, clue, fact]
    rows:
      - - "أَيْنَ تَسْقُطُ الثُّلوجُ؟ | Où neige-t-il ? | Where is it snowing?"
        - "إِفْرانُ | Ifrane | Ifrane"
        - "أَبْحَثُ عَنِ النُّدَفِ. | Cherche les flocons. | Look for flakes."
        - "رَمْزُها نُدْفَةُ ثَلْجٍ، وَحَرارَتُها $1 °C$. | Son symbole est un flocon, et il y fait 1 °C. | Its symbol is a flake, and it is 1 °C there."
      - - "أَيُّ مَدينَةٍ أَدْفَأُ؟ | Quelle ville est la plus chaude ? | Which city is warmest?"
        - "أَكاديرُ | Agadir | Agadir"
        - "أَبْحَثُ عَنْ أَكْبَرِ عَدَدٍ. | Cherche le plus grand nombre. | Look for the largest number."
        - "حَرارَتُها $23 °C$، وَهِيَ الْأَعْلى. | Il y fait 23 °C, le maximum. | It is 23 °C there, the highest."
      - - "أَيْنَ يَنْزِلُ الْمَطَرُ؟ | Où pleut-il ? | Where is it raining?"
        - "طَنْجَةُ | Tanger | Tangier"
        - "أَبْحَثُ عَنِ الْقَطَراتِ. | Cherche les gouttes. | Look for drops."
        - "رَمْزُها سَحابَةٌ وَقَطَراتٌ. | Son symbole est un nuage avec des gouttes. | Its symbol is a cloud with drops."
      - - "أَيْنَ الْجَوُّ غائِمٌ دونَ تَساقُطاتٍ؟ | Où le ciel est-il couvert, sans pluie ni neige ? | Where is it cloudy with no rain or snow?"
        - "الرِّباطُ | Rabat | Rabat"
        - "أَبْحَثُ عَنْ سَحابَةٍ وَحْدَها. | Cherche un nuage seul. | Look for a cloud on its own."
        - "لا يَنْزِلُ مِنْ سَحابَتِها شَيْءٌ. | Rien ne tombe de son nuage. | Nothing is falling from its cloud."
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "أَيُّ الْفُصولِ أَشَدُّ حَرارَةً وَجَفافاً في مُرّاكُشَ؟ | Quelle saison est la plus chaude et la plus sèche à Marrakech ? | Which season is hottest and driest in Marrakesh?"
        - "الصَّيْفُ | l’été | summer"
        - "الشِّتاءُ | l’hiver | winter"
        - "الرَّبيعُ | le printemps | spring"
        - "فيهِ الْعُطْلَةُ الْكَبيرَةُ. | C’est le temps des grandes vacances. | The long holidays fall in it."
        - "في يوليوزَ وَغُشْتَ تَشْتَدُّ الْحَرارَةُ وَيَنْدُرُ الْمَطَرُ. | En juillet et en août, il fait très chaud et il pleut rarement. | July and August are very hot, with little rain."
        - 3
      - - "ما الشَّرْكي؟ | Qu’est-ce que le chergui ? | What is the chergui?"
        - "ريحٌ حارَّةٌ جافَّةٌ | un vent chaud et sec | a hot, dry wind"
        - "مَطَرٌ بارِدٌ غَزيرٌ | une forte pluie froide | a cold, heavy rain"
        - "ضَبابٌ بَحْرِيٌّ | un brouillard de mer | a thick sea fog"
        - "يَأْتي مِنْ جِهَةِ الصَّحْراءِ. | Il vient du désert. | It comes from the desert."
        - "يَهُبُّ مِنَ الشَّرْقِ وَيَرْفَعُ الْحَرارَةَ. | Il souffle de l’est et fait monter la température. | It blows from the east and raises the temperature."
        - 3
      - - "تُعْلِنُ النَّشْرَةُ عاصِفَةً في الْبَحْرِ. ماذا يَفْعَلُ الصَّيّادُ؟ | La météo annonce une tempête en mer. Que fait le pêcheur ? | A storm at sea is forecast. What does a fisherman do?"
        - "يَبْقى في الْميناءِ | il reste au port | he stays in port"
        - "يُبْحِرُ أَبْعَدَ | il part plus loin | he sails further out"
        - "يُبْحِرُ لَيْلاً | il part de nuit | he sails at night"
        - "سَتَعْلو الْأَمْواجُ. | Les vagues seront hautes. | The waves will be high."
        - "تُساعِدُنا النَّشْرَةُ عَلى تَجَنُّبِ الْخَطَرِ. | La météo aide à éviter le danger. | Forecasts help us avoid danger."
        - 3
      - - "تَهْطِلُ أَمْطارٌ رَعْدِيَّةٌ قَوِيَّةٌ. مِمَّ أَبْتَعِدُ؟ | Un gros orage éclate. De quoi faut-il s’éloigner ? | A heavy storm breaks. What should I keep away from?"
        - "مِنْ مَجْرى الْوادي | du lit de l’oued | the river bed"
        - "مِنَ الْبَيْتِ | de la maison | the house"
        - "مِنْ قاعَةِ الدَّرْسِ | de la salle de classe | the classroom"
        - "أَيْنَ يَتَجَمَّعُ الْماءُ؟ | Où l’eau se rassemble-t-elle ? | Where does the water gather?"
        - "قَدْ يَفيضُ الْوادي فَجْأَةً وَلَوْ كانَ جافّاً. | Même à sec, un oued peut déborder d’un coup. | Even a dry river bed can flood suddenly."
        - 4
      - - "نَصْعَدُ جَبَلاً. كَيْفَ تَتَغَيَّرُ الْحَرارَةُ عادَةً؟ | On monte en montagne. Que fait d’habitude la température ? | We climb a mountain. What does the temperature usually do?"
        - "تَنْخَفِضُ | elle baisse | it falls"
        - "تَرْتَفِعُ | elle monte | it rises"
        - "لا تَتَغَيَّرُ | elle ne change pas | it stays the same"
        - "أَيْنَ يَبْقى الثَّلْجُ؟ | Où la neige reste-t-elle ? | Where does snow last?"
        - "يَبْرُدُ الْهَواءُ مَعَ الِارْتِفاعِ. | L’air se refroidit avec l’altitude. | Air gets colder with height."
        - 4
      - - "بِأَيِّ وَحْدَةٍ نَقيسُ كَمِّيَّةَ الْمَطَرِ؟ | En quelle unité mesure-t-on la pluie tombée ? | Which unit measures rainfall?"
        - "بِالْميليمِتْرِ | en millimètres | millimetres"
        - "بِالدَّرَجَةِ | en degrés | degrees"
        - "بِالْكيلومِتْرِ في السّاعَةِ | en kilomètres par heure | kilometres per hour"
        - "نَقيسُ ارْتِفاعَ الْماءِ في الْإِناءِ. | On mesure une hauteur d’eau. | We measure a depth of water."
        - "نَقْرَأُ ارْتِفاعَ الْماءِ في الْمِمْطارِ. | On lit la hauteur d’eau dans le pluviomètre. | We read the depth of water in a rain gauge."
        - 4
      - - "تَهُبُّ ريحٌ غَرْبِيَّةٌ. إِلى أَيْنَ تَدْفَعُ السُّحُبَ؟ | Un vent d’ouest souffle. Vers où pousse-t-il les nuages ? | A west wind is blowing. Which way does it push the clouds?"
        - "إِلى الشَّرْقِ | vers l’est | east"
        - "إِلى الْغَرْبِ | vers l’ouest | west"
        - "إِلى الشَّمالِ | vers le nord | north"
        - "تُسَمّى الرّيحُ بِالْجِهَةِ الَّتي تَأْتي مِنْها. | Un vent porte le nom du côté d’où il vient. | A wind is named after where it comes from."
        - "تَأْتي مِنَ الْغَرْبِ وَتَتَّجِهُ إِلى الْجِهَةِ الْمُقابِلَةِ. | Il vient de l’ouest et va vers le côté opposé. | It comes from the west and blows to the opposite side."
        - 4
      - - "أَيُّ جُمْلَةٍ تَصِفُ طَقْسَ يَوْمٍ واحِدٍ؟ | Quelle phrase décrit le temps d’une seule journée ? | Which sentence describes one day’s weather?"
        - "أَمْطَرَتْ أَمْسِ في فاسَ | Il a plu hier à Fès. | It rained in Fez yesterday."
        - "شِتاءُ الْجِبالِ بارِدٌ | L’hiver est froid en montagne. | Mountain winters are cold."
        - "الصَّحْراءُ قَليلَةُ الْمَطَرِ | Il pleut peu au désert. | Deserts get very little rain."
        - "أَبْحَثُ عَنْ وَقْتٍ مُحَدَّدٍ. | Cherche un moment précis. | Look for a particular time."
        - "ما يَتَكَرَّرُ كُلَّ سَنَةٍ يُسَمّى الْمُناخَ. | Ce qui revient chaque année s’appelle le climat. | What repeats every year is called climate."
        - 4
  ranges:
    columns: [city, low, high, gap]
    rows:
      - ["الرِّباطِ | Rabat | Rabat", 12, 20, 8]
      - ["فاسَ | Fès | Fez", 9, 26, 17]
      - ["وَرْزازاتَ | Ouarzazate | Ouarzazate", 18, 37, 19]
  rains:
    columns: [first, second, third, total, most, least, gap]
    rows:
      - [4, 10, 6, 20, 10, 4, 6]
      - [12, 5, 18, 35, 18, 5, 13]
      - [25, 14, 8, 47, 25, 8, 17]
items:
  - table: symbols
    difficulty: 1
    prompt: "ماذا يَعْني هَذا الرَّمْزُ في النَّشْرَةِ الْجَوِّيَّةِ؟ | Qu’annonce ce symbole à la météo ? | What does this forecast symbol mean?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{nameCapitalized}. {clue}"
    picture: "{icon}"
  - table: instruments
    difficulty: "{difficulty1}"
    prompt: "بِأَيِّ أَداةٍ نَعْرِفُ {measure}؟ | Quel instrument indique {measure} ? | Which instrument shows {measure}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name}: أَداةٌ تُبَيِّنُ {measure}. | {nameCapitalized} indique {measure}. | {nameCapitalized} shows {measure}."
  - table: cities
    difficulty: 2
    prompt: "{question}"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name}: {fact} | {name}. {fact} | {name}. {fact}"
    picture: { type: table, rows: [["الْمَدينَةُ | Ville | City", "السَّماءُ | Ciel | Sky", "°C"], ["طَنْجَةُ | Tanger | Tangier", cloud-with-rain, 14], ["إِفْرانُ | Ifrane | Ifrane", snowflake, 1], ["الرِّباطُ | Rabat | Rabat", cloud, 17], ["أَكاديرُ | Agadir | Agadir", sun, 23]] }
  - difficulty: 3
    prompt: "أُرَتِّبُ الْمُدُنَ مِنَ الْأَبْرَدِ إِلى الْأَدْفَإِ. | Range les villes de la plus froide à la plus chaude. | Order the cities from coldest to warmest."
    sequence: ["إِفْرانُ | Ifrane | Ifrane", "طَنْجَةُ | Tanger | Tangier", "الرِّباطُ | Rabat | Rabat", "أَكاديرُ | Agadir | Agadir"]
    hint: "أُقارِنُ الدَّرَجاتِ. | Compare les degrés. | Compare the degrees."
    explanation: "$1 < 14 < 17 < 23$"
    picture: { type: table, rows: [["الْمَدينَةُ | Ville | City", "السَّماءُ | Ciel | Sky", "°C"], ["طَنْجَةُ | Tanger | Tangier", cloud-with-rain, 14], ["إِفْرانُ | Ifrane | Ifrane", snowflake, 1], ["الرِّباطُ | Rabat | Rabat", cloud, 17], ["أَكاديرُ | Agadir | Agadir", sun, 23]] }
  - difficulty: 3
    prompt: "أَلْمِسُ نَوْعَيِ التَّساقُطاتِ. | Touche les deux sortes de précipitations. | Tap the two kinds of precipitation."
    sentence: "ريحٌ، <مَطَرٌ>، بَرْقٌ، <ثَلْجٌ>، رَعْدٌ | vent, <pluie>, éclair, <neige>, tonnerre | wind, <rain>, lightning, <snow>, thunder"
    hint: "هُما ماءٌ يَنْزِلُ مِنَ السَّحابِ. | C’est de l’eau qui tombe des nuages. | They are water falling from clouds."
    explanation: "التَّساقُطاتُ ماءٌ سائِلٌ أَوْ مُتَجَمِّدٌ. | Les précipitations sont de l’eau liquide ou gelée. | Precipitation is liquid or frozen water."
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: ranges
    difficulty: 5
    prompt: "في {city}، الْحَرارَةُ الدُّنْيا ${low} °C$ وَالْعُلْيا ${high} °C$. ما الْفَرْقُ بَيْنَهُما؟ | À {city}, la température minimale est {low} °C et la maximale {high} °C. Quel est l’écart ? | In {city} the low is {low} °C and the high is {high} °C. What is the difference?"
    number: "{gap}"
    hint: "أَطْرَحُ الدُّنْيا مِنَ الْعُلْيا. | Enlève la minimale de la maximale. | Take the low from the high."
    explanation: "${high} - {low} = {gap}$"
    unit: "°C"
    picture: thermometer
  - table: rains
    difficulty: 5
    prompt: "هَذِهِ كَمِّيّاتُ الْمَطَرِ بِالْميليمِتْرِ. ما مَجْموعُها في الْأَيّامِ الثَّلاثَةِ؟ | Voici la pluie tombée, en millimètres. Quel est le total des trois jours ? | This is the rainfall in millimetres. What is the total for the three days?"
    number: "{total}"
    hint: "أَقْرَأُ كُلَّ عَمودٍ ثُمَّ أَجْمَعُ. | Lis chaque barre, puis additionne. | Read each bar, then add."
    explanation: "${first} + {second} + {third} = {total}$"
    unit: mm
    picture: { type: barChart, bars: [["الِاثْنَيْنُ | Lundi | Monday", "{first}"], ["الثُّلاثاءُ | Mardi | Tuesday", "{second}"], ["الْأَرْبِعاءُ | Mercredi | Wednesday", "{third}"]] }
  - table: rains
    rows: [2, 3]
    difficulty: 5
    prompt: "هَذِهِ كَمِّيّاتُ الْمَطَرِ بِالْميليمِتْرِ. ما الْفَرْقُ بَيْنَ أَكْثَرِ الْأَيّامِ مَطَراً وَأَقَلِّها؟ | Voici la pluie tombée, en millimètres. Quel est l’écart entre le jour le plus pluvieux et le moins pluvieux ? | This is the rainfall in millimetres. How much more fell on the wettest day than on the driest?"
    number: "{gap}"
    hint: "أُقارِنُ أَطْوَلَ الْأَعْمِدَةِ بِأَقْصَرِها. | Compare la plus haute barre et la plus basse. | Compare the tallest bar with the shortest."
    explanation: "${most} - {least} = {gap}$"
    unit: mm
    picture: { type: barChart, bars: [["الِاثْنَيْنُ | Lundi | Monday", "{first}"], ["الثُّلاثاءُ | Mardi | Tuesday", "{second}"], ["الْأَرْبِعاءُ | Mercredi | Wednesday", "{third}"]] }
