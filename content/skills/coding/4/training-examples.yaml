order: 4
title: "أَمْثِلَةُ التَّدْريبِ وَتَسْمِياتُها | Exemples et étiquettes | Training examples and labels"
remedial: coding-3-learning-from-examples
explanation: "لِتَدْريبِ الذَّكاءِ الِاصْطِناعِيِّ نُعْطيهِ أَمْثِلَةً، وَمَعَ كُلِّ مِثالٍ تَسْمِيَةٌ هِيَ الْجَوابُ الصَّحيحُ. يَجِبُ أَنْ تَكونَ الْأَمْثِلَةُ صَحيحَةً وَمُتَنَوِّعَةً وَمُتَوازِنَةَ الْعَدَدِ. وَنَتْرُكُ بَعْضَها لِلِاخْتِبارِ. | Pour entraîner une IA, on lui donne des exemples, chacun avec une étiquette : la bonne réponse. Ils doivent être justes, variés et en nombres équilibrés. On en garde quelques-uns pour le test. | To train an AI we give it examples, each with a label: the right answer. They must be correct, varied and balanced in number. We keep some aside for testing."
example: "صورَةُ تَمْرَةٍ هِيَ الْمِثالُ، وَكَلِمَةُ «تَمْرٌ» هِيَ تَسْمِيَتُها. | La photo d’une datte est l’exemple, le mot « datte » est son étiquette. | A photo of a date is the example, and the word “date” is its label."
picture: label
tables:
  waste:
    columns: [icon, name, label, clue]
    rows:
      - [newspaper, "جَريدَةٌ | un journal | a newspaper", "وَرَقٌ | papier | paper", "تَتَمَزَّقُ بِسُهولَةٍ. | Il se déchire facilement. | It tears easily."]
      - - canned-food
        - "عُلْبَةُ سَرْدينٍ فارِغَةٌ | une boîte de conserve vide | an empty tin"
        - "مَعْدِنٌ | métal | metal"
        - "صُلْبَةٌ وَلامِعَةٌ. | Elle est dure et brillante. | It is hard and shiny."
      - - banana
        - "قِشْرَةُ مَوْزٍ | une peau de banane | a banana skin"
        - "بَقايا طَعامٍ | reste de repas | food waste"
        - "تَتَعَفَّنُ بِسُرْعَةٍ. | Elle pourrit vite. | It rots quickly."
      - [envelope, "ظَرْفٌ | une enveloppe | an envelope", "وَرَقٌ | papier | paper", "نَكْتُبُ عَلَيْهِ. | On écrit dessus. | We write on it."]
      - [nut-and-bolt, "بُرْغِيٌّ | un boulon | a bolt", "مَعْدِنٌ | métal | metal", "قَدْ يَصْدَأُ. | Il peut rouiller. | It can rust."]
      - - bread
        - "خُبْزٌ يابِسٌ | du pain rassis | stale bread"
        - "بَقايا طَعامٍ | reste de repas | food waste"
        - "كانَ عَلى الْمائِدَةِ. | Il était sur la table. | It was on the table."
  terms:
    columns: [name, definition, clue, nameCapitalized, difficulty1]
    rows:
      - - "التَّسْمِيَةُ | l’étiquette | the label"
        - "الْجَوابَ الصَّحيحَ الْمُرْفَقَ بِالْمِثالِ | la bonne réponse jointe à un exemple | the right answer attached to an example"
        - "مِثْلُ الِاسْمِ عَلى غِلافِ الدَّفْتَرِ. | C’est comme le nom collé sur un cahier. | It is like the name stuck on a notebook."
        - "التَّسْمِيَةُ | L’étiquette | The label"
        - 1
      - - "التَّدْريبُ | l’entraînement | training"
        - "مَرْحَلَةَ التَّعَلُّمِ مِنَ الْأَمْثِلَةِ | l’étape où l’IA apprend des exemples | the stage when the AI learns from examples"
        - "يَفْعَلُهُ الرِّياضِيُّ قَبْلَ الْمُباراةِ. | Un sportif en fait avant le match. | Athletes do it before a match."
        - "التَّدْريبُ | L’entraînement | Training"
        - 1
      - - "الِاخْتِبارُ | le test | testing"
        - "مَرْحَلَةَ عَدِّ الْأَخْطاءِ عَلى أَمْثِلَةٍ جَديدَةٍ | l’étape où l’on compte ses erreurs sur de nouveaux exemples | the stage when we count its errors on new examples"
        - "يُشْبِهُ الْفَرْضَ في الْقِسْمِ. | C’est comme un contrôle en classe. | It is like an exam."
        - "الِاخْتِبارُ | Le test | Testing"
        - 2
      - - "التَّنَبُّؤُ | la prédiction | the prediction"
        - "الْجَوابَ الَّذي تُخَمِّنُهُ الْآلَةُ | la réponse que l’IA devine | the answer the AI guesses"
        - "قَدْ يَصِحُّ وَقَدْ يُخْطِئُ. | Elle peut être juste ou fausse. | It may be right or wrong."
        - "التَّنَبُّؤُ | La prédiction | The prediction"
        - 2
  checks:
    columns: [icon1, icon2, icon3, icon4, label1, label2, label3, label4, position, fact]
    rows:
      - - red-apple
        - cat
        - banana
        - goat
        - "فاكِهَةٌ | fruit | fruit"
        - "حَيَوانٌ | animal | animal"
        - "حَيَوانٌ | animal | animal"
        - "حَيَوانٌ | animal | animal"
        - 3
        - "الْمَوْزَةُ فاكِهَةٌ. | La banane est un fruit. | A banana is a fruit."
      - - bus
        - horse
        - tractor
        - cow
        - "مَرْكَبَةٌ | véhicule | vehicle"
        - "مَرْكَبَةٌ | véhicule | vehicle"
        - "مَرْكَبَةٌ | véhicule | vehicle"
        - "حَيَوانٌ | animal | animal"
        - 2
        - "الْحِصانُ حَيَوانٌ. | Le cheval est un animal. | A horse is an animal."
      - - grapes
        - fish
        - taxi
        - snail
        - "فاكِهَةٌ | fruit | fruit"
        - "حَيَوانٌ | animal | animal"
        - "مَرْكَبَةٌ | véhicule | vehicle"
        - "فاكِهَةٌ | fruit | fruit"
        - 4
        - "الْحَلَزونُ حَيَوانٌ. | L’escargot est un animal. | A snail is an animal."
      - - airplane
        - eagle
        - pear
        - bicycle
        - "حَيَوانٌ | animal | animal"
        - "حَيَوانٌ | animal | animal"
        - "فاكِهَةٌ | fruit | fruit"
        - "مَرْكَبَةٌ | véhicule | vehicle"
        - 1
        - "الطّائِرَةُ مَرْكَبَةٌ. | L’avion est un véhicule. | A plane is a vehicle."
  balance:
    columns: [cats, dogs, rabbits, rare, few, most, gap, difficulty1]
    rows:
      - [50, 50, 5, "أَرْنَبٌ | lapin | rabbit", 5, 50, 45, 3]
      - [8, 60, 60, "قِطٌّ | chat | cat", 8, 60, 52, 3]
      - [90, 15, 90, "كَلْبٌ | chien | dog", 15, 90, 75, 4]
  splits:
    columns: [total, test, train]
    rows:
      - [100, 20, 80]
      - [250, 50, 200]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "مَنْ يَضَعُ التَّسْمِياتِ عادَةً عَلى صُوَرِ التَّدْريبِ؟ | Qui met d’habitude les étiquettes sur les photos d’entraînement ? | Who usually puts labels on training photos?"
        - "أَشْخاصٌ | des personnes | people"
        - "عَدَسَةُ الْكاميرا | l’objectif | the camera lens"
        - "الشّاشَةُ | l’écran | the screen"
        - "مَنْ يَعْرِفُ الْجَوابَ قَبْلَ التَّدْريبِ؟ | Qui connaît la réponse avant l’entraînement ? | Who knows the answer before training?"
        - "تَعْتَمِدُ الْآلَةُ عَلى عَمَلِ النّاسِ وَدِقَّتِهِمْ. | L’IA dépend du travail soigné des humains. | AI depends on people’s careful work."
      - - "كُلُّ صُوَرِ الْجِمالِ عَلى الرَّمْلِ، وَكُلُّ صُوَرِ الْبَقَرِ عَلى الْعُشْبِ. ماذا قَدْ تَتَعَلَّمُ الْآلَةُ خَطَأً؟ | Tous les dromadaires sont photographiés sur le sable, toutes les vaches sur l’herbe. Que risque d’apprendre l’IA, à tort ? | All the camel photos are on sand and all the cow photos on grass. What might the AI wrongly learn?"
        - "الرَّمْلُ يَعْني جَمَلاً | sable veut dire dromadaire | sand means camel"
        - "الْعُشْبُ يَعْني جَمَلاً | herbe veut dire dromadaire | grass means camel"
        - "السَّنامُ يَعْني بَقَرَةً | bosse veut dire vache | a hump means cow"
        - "ما الَّذي يَتَكَرَّرُ في الْخَلْفِيَّةِ؟ | Qu’est-ce qui revient dans le décor ? | What keeps appearing in the background?"
        - "قَدْ تَعْتَمِدُ عَلى الْخَلْفِيَّةِ بَدَلَ الْحَيَوانِ. | Elle peut se fier au décor plutôt qu’à l’animal. | It may rely on the background instead of the animal."
      - - "دُرِّبَ تَطْبيقٌ بِأَصْواتِ الْكِبارِ فَقَطْ. مَنِ الَّذي قَدْ يَصْعُبُ عَلى التَّطْبيقِ فَهْمُهُ؟ | Une appli n’a appris qu’avec des voix d’adultes. Qui risque-t-elle de mal comprendre ? | An app was trained only on adult voices. Whom might it misunderstand?"
        - "طِفْلٌ | un enfant | a child"
        - "أَبٌ | un père | a father"
        - "أُسْتاذَةٌ | une enseignante | a teacher"
        - "مَنْ غابَ عَنِ الْأَمْثِلَةِ؟ | Qui manque dans les exemples ? | Who is missing from the examples?"
        - "يَجِبُ أَنْ تُمَثِّلَ الْأَمْثِلَةُ كُلَّ الْمُسْتَعْمِلينَ. | Les exemples doivent représenter tous les utilisateurs. | Examples should represent every kind of user."
      - - "لِماذا لا نَخْتَبِرُ الْآلَةَ بِصُوَرِ التَّدْريبِ؟ | Pourquoi ne pas tester l’IA avec les photos d’entraînement ? | Why not test the AI on its training photos?"
        - "رُبَّما حَفِظَتْها | elle a pu les retenir | it may have memorised them"
        - "لِأَنَّها صَعْبَةٌ جِدّاً | elles sont trop difficiles | they are much too hard for it"
        - "لِأَنَّها بِلا تَسْمِياتٍ | elles n’ont pas d’étiquette | they have no labels on them"
        - "أَتَخَيَّلُ فَرْضاً رَأَيْتُ أَجْوِبَتَهُ. | Imagine un contrôle dont tu as vu les réponses. | Imagine an exam whose answers you have seen."
        - "الصُّوَرُ الْجَديدَةُ وَحْدَها تُبَيِّنُ ما تَعَلَّمَتْهُ. | Seules de nouvelles photos montrent ce qu’elle a appris. | Only new photos show what it has learnt."
      - - "صورَةٌ غَيْرُ واضِحَةٍ وَلا أَعْرِفُ ما فيها. ماذا أَفْعَلُ بِها؟ | Une photo est si floue que je ne reconnais rien. Qu’en faire ? | A photo is so blurred that I cannot tell what it shows. What do I do?"
        - "أَسْتَبْعِدُها | la retirer | leave it out"
        - "أُسَمّيها عَشْوائِيّاً | l’étiqueter au hasard | label it at random"
        - "أَنْسَخُها مَرّاتٍ | la copier plusieurs fois | copy it many times"
        - "ماذا لَوْ أَخْطَأْتُ في التَّسْمِيَةِ؟ | Et si ton étiquette était fausse ? | What if your label were wrong?"
        - "تَسْمِيَةٌ عَشْوائِيَّةٌ تُعَلِّمُ الْآلَةَ الْخَطَأَ. | Une étiquette au hasard enseigne des erreurs. | A random label teaches mistakes."
      - - "أُريدُ تَدْريبَ آلَةٍ بِصُوَرِ زُمَلائي. ماذا يَلْزَمُ أَوَّلاً؟ | Je veux entraîner une IA avec des photos de camarades. Que faut-il d’abord ? | I want to train an AI on photos of classmates. What is needed first?"
        - "إِذْنُهُمْ وَإِذْنُ أَهْلِهِمْ | leur accord et celui des parents | consent from them and their parents"
        - "تَصْويرُهُمْ دونَ أَنْ يَنْتَبِهوا | les photographier sans prévenir | photos taken without them noticing"
        - "عَناوينُ بُيوتِهِمْ كُلِّهِمْ | l’adresse de chacun d’entre eux | all of their home addresses"
        - "الْوَجْهُ مَعْلومَةٌ خاصَّةٌ. | Un visage est une donnée privée. | A face is private information."
        - "لا نَسْتَعْمِلُ بَياناتِ النّاسِ دونَ مُوافَقَتِهِمْ. | On n’utilise pas les données des gens sans accord. | We do not use people’s data without permission."
      - - "أَيُّ صُوَرٍ أَفْضَلُ لِتَعَلُّمِ التَّسْمِيَةِ «كُرْسِيٌّ»؟ | Quelles photos sont les meilleures pour l’étiquette « chaise » ? | Which photos are best for the label “chair”?"
        - "كَراسٍ شَتّى مِنْ جِهاتٍ شَتّى | chaises variées, angles variés | many chairs, many angles"
        - "كُرْسِيٌّ واحِدٌ مِنْ جِهاتٍ شَتّى | une seule chaise, angles variés | a single chair, many angles"
        - "كَراسٍ شَتّى مِنَ الْأَمامِ فَقَطْ | chaises variées, toujours de face | many chairs, front view only"
        - "أَيْنَ التَّنَوُّعُ أَكْبَرُ؟ | Où y a-t-il le plus de variété ? | Which has most variety?"
        - "التَّنَوُّعُ يُعِدُّ الْآلَةَ لِحالاتٍ جَديدَةٍ. | La variété prépare l’IA aux cas nouveaux. | Variety prepares the AI for new cases."
      - - "مِنْ 100 صورَةٍ، 95 لِقِطَطٍ وَ5 لِكِلابٍ. آلَةٌ تَقولُ «قِطٌّ» دائِماً. هَلْ تَعَلَّمَتْ؟ | Sur 100 photos, 95 sont des chats et 5 des chiens. Une IA répond toujours « chat ». A-t-elle appris ? | Of 100 photos, 95 are cats and 5 are dogs. An AI always says “cat”. Has it learnt?"
        - "لا، تُخْطِئُ في كُلِّ كَلْبٍ | non, elle rate tous les chiens | no, it misses every dog"
        - "نَعَمْ، تُمَيِّزُ النَّوْعَيْنِ جَيِّداً | oui, elle distingue bien les deux | yes, it tells them apart"
        - "نَعَمْ، لا تُخْطِئُ أَبَداً | oui, elle ne se trompe jamais | yes, it is never wrong"
        - "أَفْحَصُ كُلَّ تَسْمِيَةٍ وَحْدَها. | Vérifie chaque étiquette à part. | Check each label separately."
        - "الْأَجْوِبَةُ الصَّحيحَةُ الْكَثيرَةُ قَدْ تُخْفي فَشَلاً مَعَ الْمَجْموعَةِ الصَّغيرَةِ. | Un bon score peut cacher un échec sur le petit groupe. | A high score can hide failure on the small group."
items:
  - table: waste
    difficulty: 1
    prompt: "نُدَرِّبُ آلَةً لِفَرْزِ النُّفاياتِ. الْمِثالُ: {name}. ما تَسْمِيَتُهُ؟ | On entraîne une IA à trier les déchets. Quelle étiquette pour {name} ? | We are training an AI to sort waste. Which label goes on {name}?"
    answer: "{label}"
    distractors: 2
    hint: "{clue}"
    explanation: "التَّسْمِيَةُ هِيَ الْجَوابُ الَّذي نُريدُ أَنْ تَتَعَلَّمَهُ: «{label}». | L’étiquette est la réponse à apprendre : « {label} ». | The label is the answer it should learn: “{label}”."
    picture: "{icon}"
  - table: terms
    difficulty: "{difficulty1}"
    prompt: "ماذا نُسَمّي {definition}؟ | Comment appelle-t-on {definition} ? | What do we call {definition}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "«{name}» كَلِمَةٌ تَعْني {definition}. | {nameCapitalized} est {definition}. | {nameCapitalized} is {definition}."
  - table: checks
    difficulty: 2
    prompt: "ما رَقْمُ الْمِثالِ الَّذي تَسْمِيَتُهُ خاطِئَةٌ؟ | Quel est le numéro de l’exemple mal étiqueté ? | Which example number has the wrong label?"
    number: "{position}"
    hint: "أُقارِنُ كُلَّ صورَةٍ بِكَلِمَتِها. | Compare chaque image à son mot. | Compare each picture with its word."
    explanation: "{fact} التَّسْمِيَةُ الْخاطِئَةُ تُضَلِّلُ الْآلَةَ. | {fact} Une étiquette fausse trompe l’IA. | {fact} A wrong label misleads the AI."
    picture: { type: table, rows: [["الرَّقْمُ | N° | No.", "الْمِثالُ | Exemple | Example", "التَّسْمِيَةُ | Étiquette | Label"], [1, "{icon1}", "{label1}"], [2, "{icon2}", "{label2}"], [3, "{icon3}", "{label3}"], [4, "{icon4}", "{label4}"]] }
  - table: balance
    difficulty: 3
    prompt: "هَذِهِ أَعْدادُ صُوَرِ التَّدْريبِ. ما التَّسْمِيَةُ الَّتي قَدْ تُخْطِئُ فيها الْآلَةُ أَكْثَرَ؟ | Voici le nombre de photos d’entraînement. Quelle étiquette l’IA risque-t-elle d’apprendre le moins bien ? | These are the numbers of training photos. Which label is the AI likely to learn worst?"
    answer: "{rare}"
    distractors: 2
    hint: "أَبْحَثُ عَنْ أَقَلِّ عَدَدٍ مِنَ الْأَمْثِلَةِ. | Cherche où il y a le moins d’exemples. | Look for the fewest examples."
    explanation: "عَدَدُ أَمْثِلَةِ «{rare}» {few} فَقَطْ. | « {rare} » n’a que {few} exemples. | “{rare}” has only {few} examples."
    picture: { type: barChart, bars: [["قِطٌّ | Chat | Cat", "{cats}"], ["كَلْبٌ | Chien | Dog", "{dogs}"], ["أَرْنَبٌ | Lapin | Rabbit", "{rabbits}"]] }
  - table: balance
    difficulty: "{difficulty1}"
    prompt: "كَمْ صورَةً نُضيفُ إِلى «{rare}» لِتَتَساوى الْمَجْموعاتُ؟ | Combien de photos ajouter à « {rare} » pour équilibrer les groupes ? | How many photos must we add to “{rare}” to balance the groups?"
    number: "{gap}"
    hint: "يَجِبُ الْوُصولُ إِلى {most}. | Il faut arriver à {most}. | It needs to reach {most}."
    explanation: "${most} - {few} = {gap}$"
    picture: { type: barChart, bars: [["قِطٌّ | Chat | Cat", "{cats}"], ["كَلْبٌ | Chien | Dog", "{dogs}"], ["أَرْنَبٌ | Lapin | Rabbit", "{rabbits}"]] }
  - table: splits
    difficulty: 4
    prompt: "عَدَدُ صُوَرِنا {total}، نَتْرُكُ مِنْها {test} لِلِاخْتِبارِ. كَمْ يَبْقى لِلتَّدْريبِ؟ | On a {total} photos et on en garde {test} pour le test. Combien servent à l’entraînement ? | We have {total} photos and keep {test} for testing. How many are used for training?"
    number: "{train}"
    hint: "صُوَرُ الِاخْتِبارِ لا تَدْخُلُ في التَّدْريبِ. | Les photos de test ne servent pas à l’entraînement. | Test photos are not used in training."
    explanation: "${total} - {test} = {train}$"
  - difficulty: 4
    prompt: "أُرَتِّبُ مَراحِلَ صُنْعِ آلَةٍ تُمَيِّزُ التُّمورَ. | Range les étapes pour créer une IA qui trie les dattes. | Order the steps to build an AI that sorts dates."
    sequence: ["نُصَوِّرُ التُّمورَ | photographier les dattes | photograph dates", "نُسَمّي الصُّوَرَ | étiqueter les photos | label the photos", "نُدَرِّبُ الْآلَةَ | entraîner l’IA | train the AI", "نَخْتَبِرُها | la tester | test it"]
    hint: "التَّدْريبُ يَحْتاجُ إِلى الْأَجْوِبَةِ الصَّحيحَةِ. | L’entraînement a besoin des bonnes réponses. | Training needs the right answers."
    explanation: "نُحَضِّرُ الْأَمْثِلَةَ وَتَسْمِياتِها، ثُمَّ نُدَرِّبُ وَنَخْتَبِرُ. | On prépare exemples et étiquettes, puis on entraîne et on teste. | We prepare examples and labels, then train and test."
  - difficulty: 4
    prompt: "نُمَيِّزُ اللَّيْمونَ عَنِ الْبُرْتُقالِ. أَلْمِسُ الصِّفَتَيْنِ الْمُفيدَتَيْنِ. | On veut distinguer citrons et oranges. Touche les deux indices utiles. | We want to tell lemons from oranges. Tap the two useful features."
    sentence: "<اللَّوْنُ>، الصَّحْنُ، <الشَّكْلُ>، الْمُصَوِّرُ | <couleur>, assiette, <forme>, photographe | <colour>, plate, <shape>, photographer"
    hint: "أَخْتارُ ما يَخُصُّ الثَّمَرَةَ نَفْسَها. | Choisis ce qui appartient au fruit. | Choose what belongs to the fruit itself."
    explanation: "يَخْتَلِفانِ لَوْناً وَشَكْلاً أَيْنَما صُوِّرا. | Leur couleur et leur forme diffèrent sur toutes les photos. | They differ in colour and shape wherever they are photographed."
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
