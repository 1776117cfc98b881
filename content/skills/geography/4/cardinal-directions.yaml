order: 1
title: "الْجِهاتُ الْأَصْلِيَّةُ | Les points cardinaux | Cardinal directions"
explanation: "الْجِهاتُ الْأَصْلِيَّةُ أَرْبَعٌ: الشَّمالُ وَالْجَنوبُ وَالشَّرْقُ وَالْغَرْبُ. تُشْرِقُ الشَّمْسُ مِنَ الشَّرْقِ، وَتُشيرُ إِبْرَةُ الْبَوْصَلَةِ إِلى الشَّمالِ. في الْخَريطَةِ يَكونُ الشَّمالُ عادَةً في الْأَعْلى. | Il y a quatre points cardinaux : le nord, le sud, l’est et l’ouest. Le soleil se lève à l’est et l’aiguille de la boussole indique le nord. Sur une carte, le nord est en général en haut. | There are four cardinal directions: north, south, east and west. The sun rises in the east and a compass needle points north. On a map, north is usually at the top."
example: "أَجْعَلُ الشَّرْقَ عَنْ يَميني، فَيَكونُ الشَّمالُ أَمامي، وَالْغَرْبُ عَنْ يَساري، وَالْجَنوبُ خَلْفي. | Si l’est est à ma droite, le nord est devant moi, l’ouest à ma gauche et le sud derrière. | With east on my right, north is ahead, west is on my left and south is behind."
picture: compass
tables:
  rose:
    columns: [label, name, clue, difficulty1]
    rows:
      - [1, "الشَّرْقُ | l’est | east", "مِنْهُ تَطْلُعُ الشَّمْسُ. | Le soleil s’y lève. | The sun rises there.", 2]
      - [2, "الْجَنوبُ | le sud | south", "هُوَ في أَسْفَلِ الْخَريطَةِ. | Il se trouve en bas de la carte. | It is at the bottom of a map.", 2]
      - [3, "الْغَرْبُ | l’ouest | west", "فيهِ تَغيبُ الشَّمْسُ. | Le soleil s’y couche. | The sun sets there.", 2]
      - - 4
        - "الشَّمالُ الشَّرْقِيُّ | le nord-est | north-east"
        - "هُوَ بَيْنَ الْأَعْلى وَالْيَمينِ. | Regarde entre le haut et la droite. | It is between the top and the right."
        - 2
      - - 5
        - "الْجَنوبُ الشَّرْقِيُّ | le sud-est | south-east"
        - "هُوَ بَيْنَ الْأَسْفَلِ وَالْيَمينِ. | Regarde entre le bas et la droite. | It is between the bottom and the right."
        - 2
      - - 6
        - "الْجَنوبُ الْغَرْبِيُّ | le sud-ouest | south-west"
        - "هُوَ بَيْنَ الْأَسْفَلِ وَالْيَسارِ. | Regarde entre le bas et la gauche. | It is between the bottom and the left."
        - 3
      - - 7
        - "الشَّمالُ الْغَرْبِيُّ | le nord-ouest | north-west"
        - "هُوَ بَيْنَ الْأَعْلى وَالْيَسارِ. | Regarde entre le haut et la gauche. | It is between the top and the left."
        - 3
  opposites:
    columns: [start, name]
    rows:
      - ["الشَّمالِ | du nord | north", "الْجَنوبُ | le sud | south"]
      - ["الشَّرْقِ | de l’est | east", "الْغَرْبُ | l’ouest | west"]
      - ["الْجَنوبِ | du sud | south", "الشَّمالُ | le nord | north"]
      - ["الْغَرْبِ | de l’ouest | west", "الشَّرْقُ | l’est | east"]
  places:
    columns: [direction, icon, name, side, nameCapitalized]
    rows:
      - ["شَمالَ | au nord | north", mosque, "الْمَسْجِدُ | la mosquée | the mosque", "إِلى الْأَعْلى | vers le haut | up", "الْمَسْجِدُ | La mosquée | The mosque"]
      - ["شَرْقَ | à l’est | east", stadium, "الْمَلْعَبُ | le stade | the stadium", "إِلى الْيَمينِ | vers la droite | right", "الْمَلْعَبُ | Le stade | The stadium"]
      - ["جَنوبَ | au sud | south", train, "الْمَحَطَّةُ | la gare | the station", "إِلى الْأَسْفَلِ | vers le bas | down", "الْمَحَطَّةُ | La gare | The station"]
      - ["غَرْبَ | à l’ouest | west", school, "الْمَدْرَسَةُ | l’école | the school", "إِلى الْيَسارِ | vers la gauche | left", "الْمَدْرَسَةُ | L’école | The school"]
  bearings:
    columns: [start, end, name, clue, difficulty1]
    rows:
      - - "الْمَدْرَسَةِ | de l’école | the school"
        - "الْمَلْعَبِ | au stade | the stadium"
        - "الشَّرْقُ | l’est | east"
        - "مِنَ الْيَسارِ إِلى الْيَمينِ. | On va de gauche à droite. | We go from left to right."
        - 3
      - - "الْمَحَطَّةِ | de la gare | the station"
        - "الْمَسْجِدِ | à la mosquée | the mosque"
        - "الشَّمالُ | le nord | north"
        - "مِنَ الْأَسْفَلِ إِلى الْأَعْلى. | On va de bas en haut. | We go from bottom to top."
        - 3
      - - "الْمُسْتَشْفى | de l’hôpital | the hospital"
        - "الشَّجَرَةِ | à l’arbre | the tree"
        - "الْغَرْبُ | l’ouest | west"
        - "مِنَ الْيَمينِ إِلى الْيَسارِ. | On va de droite à gauche. | We go from right to left."
        - 3
      - - "الشَّجَرَةِ | de l’arbre | the tree"
        - "الْمَصْنَعِ | à l’usine | the factory"
        - "الْجَنوبُ | le sud | south"
        - "مِنَ الْأَعْلى إِلى الْأَسْفَلِ. | On va de haut en bas. | We go from top to bottom."
        - 4
  bodies:
    columns: [facing, side, name, fact, difficulty1]
    rows:
      - - "إِلى الشَّمالِ | vers le nord | north"
        - "عَنْ يَميني | à ma droite | on my right"
        - "الشَّرْقُ | l’est | east"
        - "هَذا هُوَ وَضْعُ الْخَريطَةِ. | C’est comme sur une carte. | It is just like a map."
        - 4
      - - "إِلى الشَّمْسِ وَهِيَ تُشْرِقُ | le soleil levant | the rising sun"
        - "خَلْفي | derrière moi | behind me"
        - "الْغَرْبُ | l’ouest | west"
        - "أَمامي الشَّرْقُ. | Je regarde vers l’est. | I am facing east."
        - 5
      - - "إِلى الشَّمْسِ وَهِيَ تُشْرِقُ | le soleil levant | the rising sun"
        - "عَنْ يَساري | à ma gauche | on my left"
        - "الشَّمالُ | le nord | north"
        - "أَمامي الشَّرْقُ. | Je regarde vers l’est. | I am facing east."
        - 5
      - - "إِلى الشَّمْسِ وَهِيَ تَغْرُبُ | le soleil couchant | the setting sun"
        - "عَنْ يَساري | à ma gauche | on my left"
        - "الْجَنوبُ | le sud | south"
        - "أَمامي الْغَرْبُ. | Je regarde vers l’ouest. | I am facing west."
        - 5
      - - "إِلى الْجَنوبِ | vers le sud | south"
        - "عَنْ يَميني | à ma droite | on my right"
        - "الْغَرْبُ | l’ouest | west"
        - "هَذا عَكْسُ وَضْعِ الْخَريطَةِ. | C’est l’inverse de la carte. | It is the reverse of a map."
        - 5
      - - "إِلى النَّجْمِ الْقُطْبِيِّ | l’étoile Polaire | the Pole Star"
        - "خَلْفي | derrière moi | behind me"
        - "الْجَنوبُ | le sud | south"
        - "هَذا النَّجْمُ يَدُلُّ عَلى الشَّمالِ. | Cette étoile indique le nord. | That star marks north."
        - 5
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "فاسُ شَرْقَ الرِّباطِ. أَيْنَ الرِّباطُ بِالنِّسْبَةِ إِلى فاسَ؟ | Fès est à l’est de Rabat. Où est Rabat par rapport à Fès ? | Fez is east of Rabat. Where is Rabat from Fez?"
        - "غَرْباً | à l’ouest | to the west"
        - "شَرْقاً | à l’est | to the east"
        - "شَمالاً | au nord | to the north"
        - "أُفَكِّرُ في طَريقِ الْعَوْدَةِ. | Pense au trajet du retour. | Think of the journey back."
        - "الْعَوْدَةُ تَكونُ في الْجِهَةِ الْمُقابِلَةِ. | Le retour se fait dans la direction opposée. | The way back is in the opposite direction."
      - - "في أَيِّ جِهَةٍ تَقْريباً توجَدُ الْقِبْلَةُ في الْمَغْرِبِ؟ | Au Maroc, dans quelle direction se trouve à peu près La Mecque ? | From Morocco, roughly which way is Mecca?"
        - "الشَّرْقُ | l’est | east"
        - "الْغَرْبُ | l’ouest | west"
        - "الشَّمالُ | le nord | north"
        - "هِيَ جِهَةُ طُلوعِ الشَّمْسِ. | Pense au soleil levant. | Think of the sunrise."
        - "تَقَعُ مَكَّةُ الْمُكَرَّمَةُ شَرْقَ الْمَغْرِبِ. | La Mecque se trouve à l’est du Maroc. | Mecca lies east of Morocco."
      - - "أَسيرُ نَحْوَ الشَّمالِ الشَّرْقِيِّ. ما اتِّجاهُ الْعَوْدَةِ؟ | Je marche vers le nord-est. Quelle est la direction du retour ? | I walk north-east. Which direction takes me back?"
        - "الْجَنوبُ الْغَرْبِيُّ | le sud-ouest | south-west"
        - "الْجَنوبُ الشَّرْقِيُّ | le sud-est | south-east"
        - "الشَّمالُ الْغَرْبِيُّ | le nord-ouest | north-west"
        - "أَعْكِسُ الْكَلِمَتَيْنِ مَعاً. | Inverse les deux mots. | Reverse both words."
        - "الْجَنوبُ يُقابِلُ الشَّمالَ، وَالْغَرْبُ يُقابِلُ الشَّرْقَ. | Le sud s’oppose au nord, et l’ouest à l’est. | South is opposite north, and west is opposite east."
items:
  - table: rose
    rows: [1, 3]
    difficulty: 1
    prompt: "ما الْجِهَةُ رَقْمُ {label} في وَرْدَةِ الرِّياحِ؟ | Quelle direction porte le numéro {label} sur la rose des vents ? | Which direction is number {label} on the compass rose?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "الرَّقْمُ {label} هُوَ {name}. {clue} | Le numéro {label} indique {name}. | Number {label} is {name}. {clue}"
    picture: drawing/geography/compass-rose
  - table: opposites
    difficulty: 1
    prompt: "ما الْجِهَةُ الْمُقابِلَةُ لِجِهَةِ {start}؟ | Quelle direction est à l’opposé {start} ? | Which direction is opposite {start}?"
    answer: "{name}"
    distractors: 2
    hint: "أَتَخَيَّلُ أَنَّني أَدورُ نِصْفَ دَوْرَةٍ. | Imagine que tu fais demi-tour. | Imagine making a half turn."
    explanation: "{name} يُقابِلُ جِهَةَ {start} في وَرْدَةِ الرِّياحِ. | Sur la rose des vents, {name} est en face {start}. | On a compass rose, {name} is across from {start}."
  - difficulty: 1
    prompt: "أَيُّ أَداةٍ تُحَدِّدُ الْجِهاتِ؟ | Quel instrument indique les directions ? | Which instrument shows directions?"
    answer: "الْبَوْصَلَةُ | la boussole | a compass"
    distractors: ["الْمِحْرارُ | le thermomètre | a thermometer", "الْمِسْطَرَةُ | la règle | a ruler"]
    hint: "لَها إِبْرَةٌ مُمَغْنَطَةٌ. | Elle a une aiguille aimantée. | It has a magnetic needle."
    explanation: "تَتَّجِهُ إِبْرَتُها نَحْوَ الشَّمالِ. | Son aiguille se tourne vers le nord. | Its needle turns to the north."
  - table: places
    difficulty: 2
    prompt: "الشَّمالُ في الْأَعْلى. ماذا يوجَدُ {direction} الْبَيْتِ الَّذي في الْوَسَطِ؟ | Le nord est en haut. Qu’y a-t-il {direction} de la maison du centre ? | North is at the top. What is {direction} of the house in the middle?"
    answer: ":{icon}: {name}"
    distractors: 3
    hint: "أَتَحَرَّكُ مِنَ الْبَيْتِ {side}. | Depuis la maison, va {side}. | From the house, move {side}."
    explanation: "{name} {direction} الْبَيْتِ، أَيْ {side} في التَّصْميمِ. | {nameCapitalized} est {direction} : sur le plan, on va {side}. | {nameCapitalized} is {direction} of the house: on the plan we go {side}."
    picture: { type: grid, rows: ["P.M.H", ".....", "S.X.F", ".....", "B.T.U"], legend: { P: deciduous-tree, M: mosque, H: hospital, S: school, X: house, F: stadium, B: factory, T: train, U: tractor } }
  - table: rose
    rows: [4, 7]
    difficulty: "{difficulty1}"
    prompt: "ما الْجِهَةُ رَقْمُ {label} في وَرْدَةِ الرِّياحِ؟ | Quelle direction porte le numéro {label} sur la rose des vents ? | Which direction is number {label} on the compass rose?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "الرَّقْمُ {label} هُوَ {name}. {clue} | Le numéro {label} indique {name}. | Number {label} is {name}. {clue}"
    picture: drawing/geography/compass-rose
  - table: bearings
    difficulty: "{difficulty1}"
    prompt: "الشَّمالُ في الْأَعْلى. ما الِاتِّجاهُ مِنَ {start} إِلى {end}؟ | Le nord est en haut. Quelle direction mène {start} {end} ? | North is at the top. Which direction leads from {start} to {end}?"
    answer: "{name}"
    distractors: 3
    hint: "أَضَعُ إِصْبَعي عَلى مَكانِ الِانْطِلاقِ أَوَّلاً. | Pose d’abord ton doigt sur le départ. | Put your finger on the starting place first."
    explanation: "{clue} الِاتِّجاهُ هُوَ {name}. | {clue} C’est {name}. | {clue} That is {name}."
    picture: { type: grid, rows: ["P.M.H", ".....", "S.X.F", ".....", "B.T.U"], legend: { P: deciduous-tree, M: mosque, H: hospital, S: school, X: house, F: stadium, B: factory, T: train, U: tractor } }
  - difficulty: 4
    prompt: "أُرَتِّبُ الْجِهاتِ مَعَ عَقارِبِ السّاعَةِ، بَدْءاً مِنَ الشَّمالِ. | Range les directions dans le sens des aiguilles d’une montre, en partant du nord. | Order the directions clockwise, starting with north."
    sequence: ["الشَّمالُ | le nord | north", "الشَّرْقُ | l’est | east", "الْجَنوبُ | le sud | south", "الْغَرْبُ | l’ouest | west"]
    hint: "بَعْدَ الْأَعْلى يَأْتي الْيَمينُ. | Après le haut vient la droite. | After the top comes the right."
    explanation: "الْأَعْلى، فَالْيَمينُ، فَالْأَسْفَلُ، فَالْيَسارُ. | Haut, droite, bas, puis gauche. | Top, right, bottom, then left."
    picture: compass
  - difficulty: 4
    prompt: "أَمْشي $8 m$ شَمالاً، ثُمَّ $3 m$ جَنوباً. كَمْ مِتْراً أَبْعُدُ عَنِ الْبِدايَةِ؟ | Je marche 8 m vers le nord, puis 3 m vers le sud. À combien de mètres suis-je du départ ? | I walk 8 m north, then 3 m south. How many metres am I from the start?"
    number: 5
    hint: "الْجِهَتانِ مُتَقابِلَتانِ. | Ces directions sont opposées. | These directions are opposite."
    explanation: "أَرْجِعُ عَلى طَريقي: $8 - 3 = 5$. | Je reviens sur mes pas : $8 - 3 = 5$. | I walk back along my path: $8 - 3 = 5$."
    unit: "m"
  - difficulty: 4
    prompt: "أَلْمِسُ الْجِهَةَ الَّتي تَغيبُ فيها الشَّمْسُ. | Touche la direction où le soleil se couche. | Tap the direction where the sun sets."
    sentence: "الشَّمالُ، الشَّرْقُ، الْجَنوبُ، <الْغَرْبُ> | nord, est, sud, <ouest> | north, east, south, <west>"
    hint: "تُقابِلُ جِهَةَ الطُّلوعِ. | Pense à l’opposé du lever. | It is opposite the sunrise."
    explanation: "تَطْلُعُ الشَّمْسُ شَرْقاً وَتَغيبُ غَرْباً. | Le soleil se lève à l’est et se couche à l’ouest. | The sun rises in the east and sets in the west."
    picture: sunset
  - table: bodies
    difficulty: "{difficulty1}"
    prompt: "أَنْظُرُ {facing}. أَيُّ جِهَةٍ {side}؟ | Je regarde {facing}. Quelle direction est {side} ? | I face {facing}. Which direction is {side}?"
    answer: "{name}"
    distractors: 3
    hint: "أَتَخَيَّلُ أَنَّني أَقِفُ وَسَطَ وَرْدَةِ الرِّياحِ. | Imagine-toi au centre de la rose des vents. | Imagine standing in the middle of a compass rose."
    explanation: "{fact} إِذَنْ {name} {side}. | {fact} J’ai donc {name} {side}. | {fact} So {name} is {side}."
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
