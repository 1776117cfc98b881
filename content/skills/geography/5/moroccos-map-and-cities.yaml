order: 1
title: "خريطة المغرب ومدنه | La carte du Maroc et ses villes | Morocco’s map and cities"
remedial: geography-4-cardinal-directions
explanation: "يقع المغرب في شمال غرب إفريقيا، ويطل على البحر الأبيض المتوسط شمالا وعلى المحيط الأطلسي غربا. عاصمته الرباط، وأكبر مدنه الدار البيضاء. بعض مدنه ساحلي وبعضها داخلي. | Le Maroc est au nord-ouest de l’Afrique, bordé par la Méditerranée au nord et par l’Atlantique à l’ouest. Sa capitale est Rabat et sa plus grande ville Casablanca. Ses villes sont côtières ou intérieures. | Morocco is in north-west Africa, with the Mediterranean to the north and the Atlantic to the west. Its capital is Rabat and its largest city is Casablanca. Some cities are on the coast and others are inland."
example: "أكادير مدينة ساحلية على المحيط الأطلسي، وفاس مدينة داخلية. | Agadir est une ville côtière, sur l’Atlantique. Fès est une ville de l’intérieur. | Agadir is a coastal city on the Atlantic. Fez is an inland city."
picture: world-map
tables:
  cities:
    columns: [icon, name, feature, clue]
    rows:
      - - classical-building
        - "الرباط | Rabat | Rabat"
        - "هي عاصمة المملكة | est la capitale du royaume | is the capital of the kingdom"
        - "فيها صومعة حسان. | On y voit la tour Hassan. | The Hassan Tower is there."
      - - cityscape
        - "الدار البيضاء | Casablanca | Casablanca"
        - "هي الأكثر سكانا في المغرب | est la plus peuplée du Maroc | has the most people in Morocco"
        - "فيها مسجد الحسن الثاني. | On y voit la mosquée Hassan II. | The Hassan II Mosque is there."
      - - palm-tree
        - "مراكش | Marrakech | Marrakesh"
        - "تلقب بالمدينة الحمراء | est surnommée la ville rouge | is known as the Red City"
        - "فيها ساحة جامع الفنا. | On y trouve la place Jemaa el-Fna. | Jemaa el-Fna square is there."
      - - books
        - "فاس | Fès | Fez"
        - "تضم جامع القرويين | abrite la Qaraouiyine | is home to the Qarawiyyin"
        - "تسمى العاصمة العلمية. | On l’appelle la capitale spirituelle. | It is called the spiritual capital."
      - - ferry
        - "طنجة | Tanger | Tangier"
        - "تطل على مضيق جبل طارق | domine le détroit de Gibraltar | overlooks the Strait of Gibraltar"
        - "تلقب بعروس الشمال. | C’est la ville d’Ibn Battouta. | Ibn Battuta was born there."
      - - sunrise
        - "وجدة | Oujda | Oujda"
        - "هي أكبر مدن شرق المغرب | est la plus grande de l’est du pays | is the largest in the east of the country"
        - "هي قريبة من الجزائر. | Elle est proche de l’Algérie. | It is close to Algeria."
      - - beach-with-umbrella
        - "أكادير | Agadir | Agadir"
        - "هي أكبر مدن سوس | est la plus grande du Souss | is the largest in the Souss"
        - "أعيد بناؤها بعد زلزال 1960. | Elle a été rebâtie après le séisme de 1960. | It was rebuilt after the 1960 earthquake."
      - - person-surfing
        - "الداخلة | Dakhla | Dakhla"
        - "تقع على خليج وادي الذهب | borde la baie d’Oued Eddahab | lies on the bay of Oued Eddahab"
        - "هي في أقصى الجنوب، وتشتهر برياضات الرياح. | Tout au sud, elle est connue pour le kitesurf. | In the far south, it is known for kitesurfing."
  sites:
    columns: [name, site, clue, difficulty1]
    rows:
      - - "الجديدة | El Jadida | El Jadida"
        - "على المحيط الأطلسي | sur l’Atlantique | on the Atlantic"
        - "هي على الساحل نفسه مع الدار البيضاء. | Elle est sur la même côte que Casablanca. | It is on the same coast as Casablanca."
        - 2
      - ["مكناس | Meknès | Meknes", "في الداخل | à l’intérieur | inland", "هي جارة فاس. | Elle est voisine de Fès. | It is a neighbour of Fez.", 2]
      - - "الحسيمة | Al Hoceïma | Al Hoceima"
        - "على البحر المتوسط | sur la Méditerranée | on the Mediterranean"
        - "شواطئها عند سفح جبال الريف. | Ses plages sont au pied du Rif. | Its beaches lie below the Rif."
        - 2
      - - "الصويرة | Essaouira | Essaouira"
        - "على المحيط الأطلسي | sur l’Atlantique | on the Atlantic"
        - "ميناؤها بين آسفي وأكادير. | Son port est entre Safi et Agadir. | Its port is between Safi and Agadir."
        - 2
      - - "ورزازات | Ouarzazate | Ouarzazate"
        - "في الداخل | à l’intérieur | inland"
        - "هي خلف جبال الأطلس الكبير. | Elle est derrière le Haut Atlas. | It lies beyond the High Atlas."
        - 2
      - - "السعيدية | Saïdia | Saidia"
        - "على البحر المتوسط | sur la Méditerranée | on the Mediterranean"
        - "شاطئها شمال وجدة. | Sa plage est au nord d’Oujda. | Its beach is north of Oujda."
        - 2
      - - "بني ملال | Béni Mellal | Beni Mellal"
        - "في الداخل | à l’intérieur | inland"
        - "هي عند سفح الأطلس، قرب سهل تادلة. | Elle est au pied de l’Atlas, près du Tadla. | It is at the foot of the Atlas, by the Tadla plain."
        - 3
  dots:
    columns: [label, name, clue, difficulty1]
    rows:
      - [1, "طنجة | Tanger | Tangier", "هي في أقصى الشمال. | C’est la plus au nord. | It is furthest north.", 3]
      - [2, "وجدة | Oujda | Oujda", "هي في أقصى الشرق. | C’est la plus à l’est. | It is furthest east.", 3]
      - [3, "فاس | Fès | Fez", "مدينة داخلية شرق العاصمة. | C’est une ville intérieure, à l’est de la capitale. | It is inland, east of the capital.", 3]
      - - 4
        - "الدار البيضاء | Casablanca | Casablanca"
        - "ميناء كبير جنوب غرب العاصمة. | C’est un grand port, au sud-ouest de la capitale. | It is a big port, south-west of the capital."
        - 3
      - - 5
        - "مراكش | Marrakech | Marrakesh"
        - "مدينة داخلية قرب الأطلس الكبير. | C’est une ville intérieure, près du Haut Atlas. | It is inland, near the High Atlas."
        - 4
      - [6, "أكادير | Agadir | Agadir", "ميناء عند سهل سوس. | C’est un port, au bord de la plaine du Souss. | It is a port by the Souss plain.", 4]
  trips:
    columns: [start, end, direction, wrong1, wrong2, clue, difficulty1]
    rows:
      - - "الرباط | Rabat | Rabat"
        - "فاس | Fès | Fez"
        - "الشرق | l’est | east"
        - "الغرب | l’ouest | west"
        - "الجنوب | le sud | south"
        - "نبتعد عن المحيط. | On s’éloigne de l’océan. | We move away from the ocean."
        - 4
      - - "الدار البيضاء | Casablanca | Casablanca"
        - "مراكش | Marrakech | Marrakesh"
        - "الجنوب | le sud | south"
        - "الشمال | le nord | north"
        - "الشرق | l’est | east"
        - "نتجه نحو الأطلس الكبير. | On se dirige vers le Haut Atlas. | We head for the High Atlas."
        - 4
      - - "مراكش | Marrakech | Marrakesh"
        - "الصويرة | Essaouira | Essaouira"
        - "الغرب | l’ouest | west"
        - "الشرق | l’est | east"
        - "الشمال | le nord | north"
        - "نتجه نحو المحيط. | On se dirige vers l’océan. | We head for the ocean."
        - 5
      - - "مكناس | Meknès | Meknes"
        - "طنجة | Tanger | Tangier"
        - "الشمال | le nord | north"
        - "الجنوب | le sud | south"
        - "الغرب | l’ouest | west"
        - "نقترب من أوروبا. | On se rapproche de l’Europe. | We get closer to Europe."
        - 5
  scales:
    columns: [start, end, length, total]
    rows:
      - ["الرباط | Rabat | Rabat", "طنجة | Tanger | Tangier", 2, 200]
      - ["الدار البيضاء | Casablanca | Casablanca", "أكادير | Agadir | Agadir", 4, 400]
items:
  - table: cities
    difficulty: 1
    prompt: "أي مدينة {feature}؟ | Quelle ville {feature} ? | Which city {feature}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} {feature}. {clue}"
    picture: "{icon}"
  - table: sites
    difficulty: "{difficulty1}"
    prompt: "أين تقع مدينة {name}؟ | Où se trouve {name} ? | Where is {name}?"
    answer: "{site}"
    distractors: 2
    hint: "{clue}"
    explanation: "تقع {name} {site}. {clue} | {name} est {site}. {clue} | {name} is {site}. {clue}"
  - table: dots
    difficulty: "{difficulty1}"
    prompt: "هذا جزء من خريطة المغرب. ما المدينة رقم {label}؟ | Voici une partie de la carte du Maroc. Quelle est la ville numéro {label} ? | This is part of the map of Morocco. Which city is number {label}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name}. {clue}"
    picture: drawing/geography/city-positions
  - difficulty: 4
    prompt: "ألمس المدينتين الساحليتين. | Touche les deux villes côtières. | Tap the two coastal cities."
    sentence: "<آسفي>، فاس، إفران، <أصيلة>، تازة | <Safi>, Fès, Ifrane, <Asilah>, Taza | <Safi>, Fez, Ifrane, <Asilah>, Taza"
    hint: "أبحث عن الموانئ والشواطئ. | Cherche les ports et les plages. | Look for ports and beaches."
    explanation: "آسفي وأصيلة على المحيط الأطلسي. | Safi et Asilah sont sur l’Atlantique. | Safi and Asilah are on the Atlantic."
  - table: trips
    difficulty: "{difficulty1}"
    prompt: "أسافر من {start} إلى {end}. ما الاتجاه العام؟ | Je vais de {start} à {end}. Je me dirige surtout vers… | I travel from {start} to {end}. I head mainly…"
    answer: "{direction}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "تقع {end} في جهة {direction} من {start}. {clue} | Depuis {start}, {end} est vers {direction}. {clue} | {end} is {direction} of {start}. {clue}"
  - difficulty: 5
    prompt: "أرتب المدن من الشمال إلى الجنوب. | Range les villes du nord au sud. | Order the cities from north to south."
    sequence: ["طنجة | Tanger | Tangier", "الرباط | Rabat | Rabat", "أكادير | Agadir | Agadir", "العيون | Laâyoune | Laayoune", "الداخلة | Dakhla | Dakhla"]
    hint: "أبدأ من المضيق. | Pars du détroit. | Start at the strait."
    explanation: "ننزل من المضيق إلى العاصمة، فسوس، فالأقاليم الجنوبية. | On descend du détroit à la capitale, puis au Souss et aux provinces du Sud. | We go from the strait to the capital, the Souss and the southern provinces."
  - difficulty: 5
    prompt: "أرتب المدن من الغرب إلى الشرق. | Range les villes d’ouest en est. | Order the cities from west to east."
    sequence: ["الرباط | Rabat | Rabat", "مكناس | Meknès | Meknes", "فاس | Fès | Fez", "تازة | Taza | Taza", "وجدة | Oujda | Oujda"]
    hint: "أبدأ من المحيط. | Pars de l’océan. | Start at the ocean."
    explanation: "هذا مسار الطريق السيار من العاصمة إلى الشرق. | C’est le trajet de l’autoroute, de la capitale vers l’est. | This is the motorway route from the capital to the east."
  - difficulty: 5
    prompt: "أرتب الموانئ الأطلسية من الشمال إلى الجنوب. | Range ces ports atlantiques du nord au sud. | Order these Atlantic ports from north to south."
    sequence: ["العرائش | Larache | Larache", "الدار البيضاء | Casablanca | Casablanca", "آسفي | Safi | Safi", "أكادير | Agadir | Agadir"]
    hint: "أبدأ بالأقرب إلى طنجة. | Commence par le plus proche de Tanger. | Start with the one nearest Tangier."
    explanation: "العرائش شمال الرباط، وآسفي بين الدار البيضاء وأكادير. | Larache est au nord de Rabat, et Safi entre Casablanca et Agadir. | Larache is north of Rabat, and Safi is between Casablanca and Agadir."
  - table: scales
    difficulty: 5
    prompt: "على خريطة، يمثل $1 cm$ مسافة $100 km$. بين {start} و{end} نحو ${length} cm$. ما المسافة المستقيمة تقريبا؟ | Sur une carte, 1 cm représente 100 km. Il y a environ {length} cm entre {start} et {end}. Quelle est la distance à vol d’oiseau ? | On a map, 1 cm stands for 100 km. {start} and {end} are about {length} cm apart. What is the straight-line distance?"
    number: "{total}"
    hint: "كل سنتيمتر مئة كيلومتر. | Chaque centimètre vaut cent kilomètres. | Each centimetre is a hundred kilometres."
    explanation: "${length} × 100 = {total}$"
    unit: km
  - difficulty: 5
    prompt: "أي مدينة يفصلها نهر أبي رقراق عن الرباط؟ | Quelle ville le Bouregreg sépare-t-il de Rabat ? | Which city lies across the Bouregreg from Rabat?"
    answer: "سلا | Salé | Salé"
    distractors: ["القنيطرة | Kénitra | Kenitra", "المحمدية | Mohammedia | Mohammedia"]
    hint: "يصل الترامواي بينهما. | Le tramway relie les deux villes. | A tram links the two."
    explanation: "الرباط وسلا على ضفتي مصب أبي رقراق. | Rabat et Salé bordent l’embouchure du Bouregreg. | Rabat and Salé face each other at the river’s mouth."
