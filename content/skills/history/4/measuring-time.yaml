order: 1
title: "قِياسُ الزَّمَنِ | Mesurer le temps | Measuring time"
explanation: "نَقيسُ الزَّمَنَ بِالسَّنَةِ وَالْعَقْدِ (10 سَنَواتٍ) وَالْقَرْنِ (100 سَنَةٍ). وَنُرَتِّبُ الْأَحْداثَ عَلى الْخَطِّ الزَّمَنِيِّ مِنَ الْأَقْدَمِ إِلى الْأَحْدَثِ. | On mesure le temps en années, en décennies (10 ans) et en siècles (100 ans). Sur une frise, on range les événements du plus ancien au plus récent. | We measure time in years, decades (10 years) and centuries (100 years). A timeline shows events from oldest to newest."
example: "بَيْنَ سَنَةِ 1920 وَسَنَةِ 2020 مِئَةُ سَنَةٍ، أَيْ قَرْنٌ. | De 1920 à 2020, il y a cent ans : c’est un siècle. | From 1920 to 2020 there are a hundred years: one century."
picture: "hourglass-not-done"
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الْأُسْبوعُ | La semaine | A week", "سَبْعَةُ أَيّامٍ | Sept jours | Seven days", "مِنَ الِاثْنَيْنِ إِلى الْأَحَدِ. | Du lundi au dimanche. | From Monday to Sunday."]
      - ["السَّنَةُ | L’année | A year", "اِثْنا عَشَرَ شَهْراً | Douze mois | Twelve months", "مِنْ يَنايِرَ إِلى دُجَنْبِرَ. | De janvier à décembre. | From January to December."]
      - ["الْعَقْدُ | La décennie | A decade", "عَشْرُ سَنَواتٍ | Dix ans | Ten years", "مِنْ 2010 إِلى 2020 مَثَلاً. | Par exemple, de 2010 à 2020. | For example, from 2010 to 2020."]
      - ["الْقَرْنُ | Le siècle | A century", "مِئَةُ سَنَةٍ | Cent ans | A hundred years", "مِنْ 1900 إِلى 2000 مَثَلاً. | Par exemple, de 1900 à 2000. | For example, from 1900 to 2000."]
      - ["الْأَلْفِيَّةُ | Le millénaire | A millennium", "أَلْفُ سَنَةٍ | Mille ans | A thousand years", "مِنْ 1000 إِلى 2000 مَثَلاً. | Par exemple, de l’an 1000 à l’an 2000. | For example, from the year 1000 to 2000."]
      - ["الْيَوْمُ | Le jour | A day", "أَرْبَعٌ وَعِشْرونَ ساعَةً | Vingt-quatre heures | Twenty-four hours", "مِنْ صَباحٍ إِلى الصَّباحِ الَّذي يَليهِ. | D’un matin au matin suivant. | From one morning to the next."]
      - ["الشَّهْرُ | Le mois | A month", "نَحْوُ ثَلاثينَ يَوْماً | Environ trente jours | About thirty days", "مِثْلُ رَمَضانَ أَوْ أَبْريلَ. | Comme ramadan ou avril. | Like Ramadan or April."]
      - ["الْخَطُّ الزَّمَنِيُّ | La frise chronologique | A timeline", "رَسْمٌ يُرَتِّبُ الْأَحْداثَ | Un dessin qui range les événements | A drawing that orders events", "يُشْبِهُ سَهْماً عَلَيْهِ تَواريخُ. | On dirait une flèche avec des dates. | It looks like an arrow with dates."]
  spans:
    columns: [start, end, answer]
    rows:
      - ["2015", "2020", "5"]
      - ["2000", "2010", "10"]
      - ["2004", "2024", "20"]
      - ["1990", "2020", "30"]
      - ["1950", "2000", "50"]
      - ["1900", "2000", "100"]
  dates:
    columns: [parts, first, last]
    rows:
      - ["1995 / 2005 / 2015", "1995", "2015"]
      - ["1912 / 1956 / 1975", "1912", "1975"]
      - ["1899 / 1901 / 1990 / 2001", "1899", "2001"]
      - ["788 / 1062 / 1666 / 1956", "788", "1956"]
      - ["1989 / 1998 / 2009 / 2019", "1989", "2019"]
  conversions:
    columns: [question, answer, clue, fact]
    rows:
      - ["كَمْ سَنَةً في ثَلاثَةِ قُرونٍ؟ | Combien d’années font trois siècles ? | How many years are in three centuries?", "300", "أَبْدَأُ بِقَرْنٍ واحِدٍ. | Commence par un seul siècle. | Start with one century.", "$3 × 100 = 300$"]
      - ["كَمْ سَنَةً في أَرْبَعَةِ عُقودٍ؟ | Combien d’années font quatre décennies ? | How many years are in four decades?", "40", "أَبْدَأُ بِعَقْدٍ واحِدٍ. | Commence par une seule décennie. | Start with one decade.", "$4 × 10 = 40$"]
      - ["كَمْ عَقْداً في الْقَرْنِ؟ | Combien y a-t-il de décennies dans un siècle ? | How many decades are in a century?", "10", "أَعُدُّ بِالْعَشَراتِ حَتّى الْمِئَةِ. | Compte de dix en dix jusqu’à cent. | Count in tens to a hundred.", "$100 ÷ 10 = 10$"]
      - ["بُنِيَ سورٌ سَنَةَ 1800. كَمْ قَرْناً كانَ عُمْرُهُ سَنَةَ 2000؟ | Un rempart date de 1800. Combien de siècles avait-il en 2000 ? | A wall was built in 1800. How many centuries old was it in 2000?", "2", "أَحْسُبُ السَّنَواتِ أَوَّلاً. | Calcule d’abord les années. | Work out the years first.", "مَرَّتْ 200 سَنَةٍ، أَيْ قَرْنانِ. | 200 ans ont passé, soit deux siècles. | 200 years passed, which is two centuries."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["بِأَيِّ حَدَثٍ يَبْدَأُ التَّقْويمُ الْهِجْرِيُّ؟ | Quel événement marque le début du calendrier hégirien ? | Which event starts the Hijri calendar?", "الْهِجْرَةِ إِلى الْمَدينَةِ | L’émigration vers Médine | The migration to Medina", "الْهِجْرَةِ إِلى الْحَبَشَةِ | L’émigration vers l’Abyssinie | The migration to Abyssinia", "غَزْوَةِ بَدْرٍ | La bataille de Badr | The Battle of Badr", "في وَقْتِهِ بُنِيَ مَسْجِدُ قُباءَ. | La mosquée de Qoba a été bâtie à cette occasion. | The Quba Mosque was built at that time.", "وَقَعَتِ الْهِجْرَةُ سَنَةَ 622 لِلْميلادِ. | L’hégire a eu lieu en 622. | The Hijra took place in 622."]
      - ["بِمَ تَرْتَبِطُ الشُّهورُ الْهِجْرِيَّةُ؟ | Que suivent les mois hégiriens ? | What do Hijri months follow?", "بِالْقَمَرِ | La Lune | The Moon", "بِالشَّمْسِ | Le Soleil | The Sun", "بِالْفُصولِ | Les saisons | The seasons", "ماذا نُراقِبُ قَبْلَ رَمَضانَ؟ | Qu’observe-t-on avant le ramadan ? | What do we look for before Ramadan?", "يَبْدَأُ الشَّهْرُ الْهِجْرِيُّ بِظُهورِ الْهِلالِ. | Le mois hégirien commence avec le nouveau croissant. | A Hijri month starts with the new crescent."]
      - ["ما أَوَّلُ شَهْرٍ في السَّنَةِ الْهِجْرِيَّةِ؟ | Quel est le premier mois de l’année hégirienne ? | What is the first month of the Hijri year?", "مُحَرَّمٌ | Mouharram | Muharram", "رَمَضانُ | Ramadan | Ramadan", "شَوّالٌ | Chawwal | Shawwal", "فيهِ يَوْمُ عاشوراءَ. | Achoura tombe ce mois-là. | Ashura falls in this month.", "فاتِحُ مُحَرَّمٍ هُوَ رَأْسُ السَّنَةِ الْهِجْرِيَّةِ. | Le 1er mouharram est le Nouvel An hégirien. | 1 Muharram is the Hijri New Year."]
items:
  - table: terms
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{definition} | Que décrit-on ici ?\n{definition} | What is described here?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*: {definition}. | *{term}*\n{definition}. | *{term}*\n{definition}."
  - table: terms
    rows: [1, 5]
    difficulty: 2
    prompt: "أَخْتارُ الْوَصْفَ الصَّحيحَ:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 2
    hint: "{clue}"
    explanation: "{definition}. {clue}"
  - table: spans
    difficulty: 3
    prompt: "كَمْ سَنَةً مَرَّتْ بَيْنَ {start} وَ{end}؟ | Combien d’années séparent {start} et {end} ? | How many years are there from {start} to {end}?"
    picture: { type: timeline, events: [["{start}", "A"], ["{end}", "B"]] }
    number: "{answer}"
    hint: "أَطْرَحُ {start} مِنْ {end}. | Retire {start} de {end}. | Subtract {start} from {end}."
    explanation: "أَحْسُبُ الْفَرْقَ: ${end} - {start} = {answer}$ | On calcule la différence : ${end} - {start} = {answer}$ | Find the difference: ${end} - {start} = {answer}$"
  - table: dates
    difficulty: 4
    prompt: "أُرَتِّبُ السَّنَواتِ مِنَ الْأَقْدَمِ إِلى الْأَحْدَثِ. | Range les années de la plus ancienne à la plus récente. | Order the years from oldest to newest."
    sequence: "{parts}"
    hint: "السَّنَةُ الْأَقْدَمُ عَدَدُها هُوَ الْأَصْغَرُ. | L’année la plus ancienne a le plus petit nombre. | The oldest year has the smallest number."
    explanation: "الْأَقْدَمُ هِيَ {first}، وَالْأَحْدَثُ هِيَ {last}. | La plus ancienne est {first}, la plus récente est {last}. | The oldest is {first} and the newest is {last}."
  - table: conversions
    difficulty: 5
    prompt: "{question}"
    number: "{answer}"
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
    prompt: "أُرَتِّبُ الْمُدَدَ مِنَ الْأَقْصَرِ إِلى الْأَطْوَلِ. | Range les durées de la plus courte à la plus longue. | Order the periods from shortest to longest."
    sequence: ["سَنَةٌ | une année | a year", "عَقْدٌ | une décennie | a decade", "نِصْفُ قَرْنٍ | un demi-siècle | half a century", "قَرْنٌ | un siècle | a century", "أَلْفِيَّةٌ | un millénaire | a millennium"]
    hint: "أُحَوِّلُ كُلَّ مُدَّةٍ إِلى سَنَواتٍ. | Convertis chaque durée en années. | Change each period into years."
    explanation: "بِالسَّنَواتِ: 1، ثُمَّ 10، ثُمَّ 50، ثُمَّ 100، ثُمَّ 1000. | En années : 1, puis 10, puis 50, puis 100, puis 1000. | In years: 1, then 10, then 50, then 100, then 1000."
