order: 2
title: "التَّصْميمُ وَالْمِفْتاحُ وَالْمِقْياسُ | Plan, légende et échelle | Plans, keys and scale"
explanation: "التَّصْميمُ رَسْمٌ مُصَغَّرٌ لِمَكانٍ نَراهُ مِنَ الْأَعْلى. الْعُنْوانُ يُسَمّي الْمَكانَ، وَالْمِفْتاحُ يَشْرَحُ الرُّموزَ، وَالْمِقْياسُ يُعْطي الْمَسافاتِ الْحَقيقِيَّةَ. | Un plan est le dessin réduit d’un lieu vu d’en haut. Le titre nomme le lieu, la légende explique les symboles et l’échelle donne les distances réelles. | A plan is a small drawing of a place seen from above. The title names the place, the key explains the symbols and the scale gives real distances."
example: "إِذا كانَ $1 cm$ يُمَثِّلُ $10 m$، فَإِنَّ $3 cm$ تُمَثِّلُ $30 m$. | Si 1 cm représente 10 m, alors 3 cm représentent 30 m. | If 1 cm stands for 10 m, then 3 cm stands for 30 m."
picture: world-map
tables:
  symbols:
    columns: [icon, name, clue]
    rows:
      - [hospital, "مُسْتَشْفى | un hôpital | a hospital", "فيهِ يُعالَجُ الْمَرْضى. | On y soigne les malades. | Sick people are treated there."]
      - [airplane, "مَطارٌ | un aéroport | an airport", "مِنْهُ نُسافِرُ جَوّاً. | On y prend l’avion. | Flights leave from there."]
      - [anchor, "ميناءٌ | un port | a port", "فيهِ تَرْسو السُّفُنُ. | Les bateaux y jettent l’ancre. | Ships anchor there."]
      - [evergreen-tree, "غابَةٌ | une forêt | a forest", "فيها أَشْجارٌ كَثيرَةٌ. | Les arbres y sont nombreux. | Many trees grow there."]
  parts:
    columns: [name, need, clue, sample, nameCapitalized, difficulty1]
    rows:
      - - "الْعُنْوانُ | le titre | the title"
        - "اسْمَ الْمَكانِ الْمَرْسومِ | le nom du lieu dessiné | which place is drawn"
        - "يُكْتَبُ غالِباً في الْأَعْلى. | Il est souvent écrit en haut. | It is often written at the top."
        - "«حَيُّ النَّخيلِ» | « Quartier des Palmiers » | “Palm District”"
        - "الْعُنْوانُ | Le titre | The title"
        - 3
      - - "الْمِفْتاحُ | la légende | the key"
        - "مَعْنى الرُّموزِ وَالْأَلْوانِ | le sens des symboles | what the symbols mean"
        - "هُوَ قائِمَةٌ في إِطارٍ صَغيرٍ. | C’est une liste dans un petit cadre. | It is a list in a small box."
        - "«الْأَزْرَقُ: نَهْرٌ» | « bleu : rivière » | “blue: river”"
        - "الْمِفْتاحُ | La légende | The key"
        - 3
      - - "الْمِقْياسُ | l’échelle | the scale"
        - "الْمَسافَةَ الْحَقيقِيَّةَ | la distance réelle | the real distance"
        - "يُشْبِهُ مِسْطَرَةً صَغيرَةً. | Elle ressemble à une petite règle. | It looks like a small ruler."
        - "«$1 cm$ لِكُلِّ $50 m$» | « 1 cm pour 50 m » | “1 cm to 50 m”"
        - "الْمِقْياسُ | L’échelle | The scale"
        - 3
      - - "التَّوْجيهُ | l’orientation | the north arrow"
        - "الْجِهاتِ الْأَرْبَعَ | les points cardinaux | the directions"
        - "يُشْبِهُ إِبْرَةَ الْبَوْصَلَةِ. | Pense à l’aiguille d’une boussole. | It is like a compass needle."
        - "سَهْمٌ نَحْوَ الشَّمالِ | une flèche marquée N | a pointer marked N"
        - "التَّوْجيهُ | L’orientation | The north arrow"
        - 4
  views:
    columns: [icon, thing, shape, wrong1, wrong2]
    rows:
      - [bucket, "دَلْواً | un seau | a bucket", "دائِرَةٍ | un cercle | a circle", "مُسْتَطيلٍ | un rectangle | a rectangle", "مُثَلَّثٍ | un triangle | a triangle"]
      - [bed, "سَريراً | un lit | a bed", "مُسْتَطيلٍ | un rectangle | a rectangle", "دائِرَةٍ | un cercle | a circle", "مُثَلَّثٍ | un triangle | a triangle"]
      - [bus, "حافِلَةً | un bus | a bus", "مُسْتَطيلٍ | un rectangle | a rectangle", "دائِرَةٍ | un cercle | a circle", "مُثَلَّثٍ | un triangle | a triangle"]
  squares:
    columns: [square, column, row, icon, name, wrong1, wrong2, nameCapitalized]
    rows:
      - ["A1", "A", 1, mosque, "الْمَسْجِدُ | la mosquée | the mosque", "A3", "D1", "الْمَسْجِدُ | La mosquée | The mosque"]
      - ["C2", "C", 2, hospital, "الْمُسْتَشْفى | l’hôpital | the hospital", "B3", "C3", "الْمُسْتَشْفى | L’hôpital | The hospital"]
      - ["D3", "D", 3, stadium, "الْمَلْعَبُ | le stade | the stadium", "D1", "C3", "الْمَلْعَبُ | Le stade | The stadium"]
      - ["D1", "D", 1, deciduous-tree, "الشَّجَرَةُ | l’arbre | the tree", "A1", "D2", "الشَّجَرَةُ | L’arbre | The tree"]
      - ["A3", "A", 3, school, "الْمَدْرَسَةُ | l’école | the school", "C1", "B3", "الْمَدْرَسَةُ | L’école | The school"]
  scales:
    columns: [unit, length, total, difficulty1]
    rows:
      - [2, 4, 8, 4]
      - [10, 6, 60, 4]
      - [50, 3, 150, 4]
      - [100, 7, 700, 5]
      - [25, 8, 200, 5]
      - [200, 4, 800, 5]
      - [5, 9, 45, 5]
  walks:
    columns: [start, end, steps, unit, total]
    rows:
      - ["الْمَسْجِدِ | de la mosquée | the mosque", "الشَّجَرَةِ | à l’arbre | the tree", 3, 100, 300]
      - ["الْمَسْجِدِ | de la mosquée | the mosque", "الْمَدْرَسَةِ | à l’école | the school", 2, 150, 300]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "رَسَمْنا السّاحَةَ نَفْسَها بِثَلاثَةِ مَقاييسَ. أَيُّها يُعْطي أَكْبَرَ رَسْمٍ؟ | On dessine la même cour à trois échelles. Laquelle donne le plus grand dessin ? | The same yard is drawn at three scales. Which gives the largest drawing?"
        - "$1 cm$ لِكُلِّ $1 m$ | 1 cm pour 1 m | 1 cm to 1 m"
        - "$1 cm$ لِكُلِّ $10 m$ | 1 cm pour 10 m | 1 cm to 10 m"
        - "$1 cm$ لِكُلِّ $100 m$ | 1 cm pour 100 m | 1 cm to 100 m"
        - "أُجَرِّبُ مَعَ سورٍ طولُهُ مِئَةُ مِتْرٍ. | Essaie avec un mur de cent mètres. | Try it with a wall a hundred metres long."
        - "كُلَّما قَلَّ التَّصْغيرُ كَبُرَ الرَّسْمُ. | Moins on réduit, plus le dessin est grand. | The less we shrink it, the larger the drawing."
      - - "أَبْحَثُ عَنْ زَنْقَةٍ في فاسَ. ماذا أَسْتَعْمِلُ؟ | Je cherche une rue à Fès. Que dois-je utiliser ? | I am looking for a street in Fez. What should I use?"
        - "تَصْميمَ الْمَدينَةِ | un plan de la ville | a city plan"
        - "خَريطَةَ الْمَغْرِبِ | une carte du Maroc | a map of Morocco"
        - "مُجَسَّمَ الْأَرْضِ | un globe terrestre | a world globe"
        - "أَيْنَ تَظْهَرُ التَّفاصيلُ؟ | Où voit-on les détails ? | Which shows details?"
        - "في خَريطَةِ الْبَلَدِ تَظْهَرُ الْمَدينَةُ نُقْطَةً فَقَطْ. | Sur la carte du pays, la ville n’est qu’un point. | On a map of the country, a city is just a dot."
items:
  - table: symbols
    difficulty: 1
    prompt: "ماذا يُمَثِّلُ هَذا الرَّمْزُ عَلى الْخَريطَةِ؟ | Que représente ce symbole sur une carte ? | What does this symbol stand for on a map?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "يُذَكِّرُ الرَّمْزُ بِالْمَكانِ: {name}. {clue} | Ce symbole évoque {name}. {clue} | The symbol suggests {name}. {clue}"
    picture: "{icon}"
  - table: parts
    difficulty: 1
    prompt: "أَيُّ عُنْصُرٍ في التَّصْميمِ يُبَيِّنُ {need}؟ | Quel élément du plan donne {need} ? | Which part of a plan shows {need}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name} يُبَيِّنُ {need}. | {nameCapitalized} donne {need}. | {nameCapitalized} shows {need}."
  - table: views
    difficulty: 2
    prompt: "أَرْسُمُ {thing} في تَصْميمٍ، فَيَكونُ الرَّسْمُ عَلى شَكْلِ… | Sur un plan, par quelle forme représenter {thing} ? | On a plan, which shape stands for {thing}?"
    answer: "{shape}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أَتَخَيَّلُ أَنَّني عُصْفورٌ يَنْظُرُ مِنْ فَوْقُ. | Imagine que tu es un oiseau, juste au-dessus. | Imagine you are a bird looking straight down."
    explanation: "مِنَ الْأَعْلى نَرى شَكْلَ {shape}. | Vu d’en haut, {thing} forme {shape}. | From above, {thing} looks like {shape}."
    picture: "{icon}"
  - table: squares
    rows: [1, 3]
    difficulty: 2
    prompt: "ماذا يوجَدُ في الْخانَةِ ${square}$؟ | Qu’y a-t-il dans la case {square} ? | What is in square {square}?"
    answer: ":{icon}: {name}"
    distractors: 2
    hint: "أَنْزِلُ في الْعَمودِ ${column}$ حَتّى السَّطْرِ {row}. | Descends la colonne {column} jusqu’à la ligne {row}. | Go down column {column} to row {row}."
    explanation: "{name} عِنْدَ تَقاطُعِ الْعَمودِ ${column}$ وَالسَّطْرِ {row}. | {nameCapitalized} est à la colonne {column}, ligne {row}. | {nameCapitalized} is in column {column}, row {row}."
    picture: { type: grid, rows: [".ABCD", "1M..P", "2..H.", "3S..F"], legend: { M: mosque, P: deciduous-tree, H: hospital, S: school, F: stadium } }
  - table: squares
    rows: [4, 5]
    difficulty: 3
    prompt: "في أَيِّ خانَةٍ توجَدُ {name}؟ | Dans quelle case est {name} ? | Which square is {name} in?"
    answer: "{square}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أَقْرَأُ حَرْفَ الْعَمودِ ثُمَّ رَقْمَ السَّطْرِ. | Lis la lettre de la colonne, puis le numéro de la ligne. | Read the column letter, then the row number."
    explanation: "{name} في الْعَمودِ ${column}$ وَالسَّطْرِ {row}. | {nameCapitalized} est à la colonne {column}, ligne {row}. | {nameCapitalized} is in column {column}, row {row}."
    picture: { type: grid, rows: [".ABCD", "1M..P", "2..H.", "3S..F"], legend: { M: mosque, P: deciduous-tree, H: hospital, S: school, F: stadium } }
    leftToRightOptions: true
  - table: parts
    difficulty: "{difficulty1}"
    prompt: "يَظْهَرُ عَلى تَصْميمٍ {sample}. ما هَذا الْعُنْصُرُ؟ | Sur un plan, je vois {sample}. Quel est cet élément ? | On a plan I see {sample}. Which part is that?"
    answer: "{name}"
    distractors: 3
    hint: "هُوَ يُبَيِّنُ {need}. | Cela donne {need}. | It shows {need}."
    explanation: "{name} يُبَيِّنُ {need}. | {nameCapitalized} donne {need}. | {nameCapitalized} shows {need}."
  - difficulty: 4
    prompt: "أُرَتِّبُ الْأَماكِنَ مِنَ الْأَصْغَرِ إِلى الْأَكْبَرِ. | Range du plus petit lieu au plus grand. | Order from the smallest place to the largest."
    sequence: ["الْقِسْمُ | la classe | classroom", "الْمَدْرَسَةُ | l’école | school", "الْحَيُّ | le quartier | neighbourhood", "الْمَدينَةُ | la ville | city"]
    hint: "كُلُّ مَكانٍ داخِلَ الَّذي يَليهِ. | Chaque lieu est dans le suivant. | Each place is inside the next."
    explanation: "كُلَّما كَبُرَ الْمَكانُ صَغَّرْناهُ أَكْثَرَ لِنَرْسُمَهُ. | Plus le lieu est grand, plus on le réduit pour le dessiner. | The larger the place, the more we shrink it to draw it."
  - table: scales
    rows: [1, 4]
    difficulty: "{difficulty1}"
    prompt: "كُلُّ $1 cm$ في التَّصْميمِ يُمَثِّلُ ${unit} m$. طولُ مَمَرٍّ فيهِ ${length} cm$. ما طولُهُ الْحَقيقِيُّ؟ | Sur un plan, 1 cm représente {unit} m. Une allée y mesure {length} cm. Quelle est sa longueur réelle ? | On a plan, 1 cm stands for {unit} m. A path measures {length} cm. How long is it really?"
    number: "{total}"
    hint: "أَعُدُّ ${unit} m$ لِكُلِّ سَنْتيمِتْرٍ. | Compte {unit} m par centimètre. | Count {unit} m for each centimetre."
    explanation: "${length} × {unit} = {total}$"
    unit: "m"
    picture: straight-ruler
  - table: scales
    rows: [5, 7]
    difficulty: 5
    prompt: "كُلُّ $1 cm$ يُمَثِّلُ ${unit} m$. طولُ شارِعٍ ${total} m$. ما طولُهُ في التَّصْميمِ؟ | 1 cm représente {unit} m. Une rue mesure {total} m. Quelle est sa longueur sur le plan ? | 1 cm stands for {unit} m. A street is {total} m long. How long is it on the plan?"
    number: "{length}"
    hint: "كَمْ مَرَّةً يوجَدُ {unit} في {total}؟ | Combien de fois {unit} dans {total} ? | How many times does {unit} go into {total}?"
    explanation: "${total} ÷ {unit} = {length}$"
    unit: cm
  - table: walks
    difficulty: 5
    prompt: "الِانْتِقالُ إِلى الْخانَةِ الْمُجاوِرَةِ يُمَثِّلُ ${unit} m$. ما الْمَسافَةُ مِنَ {start} إِلى {end}؟ | Passer d’une case à sa voisine représente {unit} m. Quelle est la distance {start} {end} ? | Moving to the next square stands for {unit} m. How far is it from {start} to {end}?"
    number: "{total}"
    hint: "أَعُدُّ الِانْتِقالاتِ، لا خانَةَ الْبِدايَةِ. | Compte les déplacements, pas la case de départ. | Count the moves, not the start square."
    explanation: "${steps} × {unit} = {total}$"
    unit: "m"
    picture: { type: grid, rows: [".ABCD", "1M..P", "2..H.", "3S..F"], legend: { M: mosque, P: deciduous-tree, H: hospital, S: school, F: stadium } }
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
