order: 4
title: "الْمَوادُّ وَدَرَجَةُ الْحَرارَةِ | Matériaux et température | Materials and temperature"
remedial: science-1-water
explanation: "نَخْتارُ الْمادَّةَ حَسَبَ خاصِّيّاتِها: شَفّافَةٌ، مَرِنَةٌ، صُلْبَةٌ. وَنَقيسُ دَرَجَةَ الْحَرارَةِ بِالْمِحْرارِ، وَوَحْدَتُها $°C$. | On choisit un matériau pour ses propriétés : transparent, élastique, dur. On mesure la température avec un thermomètre, en degrés Celsius (°C). | We choose a material for its properties: clear, stretchy, hard. We measure temperature with a thermometer, in degrees Celsius (°C)."
example: "نَصْنَعُ النَّوافِذَ مِنَ الزُّجاجِ لِأَنَّهُ شَفّافٌ. | On fait les vitres en verre, car il est transparent. | Windows are made of glass because it is see-through."
picture: thermometer
tables:
  objects:
    columns: [icon, name, material, clue, reason, wrong1, wrong2, unsuitable1, unsuitable2, materialCapitalized, difficulty1]
    rows:
      - - window
        - "لَوْحِ النّافِذَةِ | une vitre | a window pane"
        - "الزُّجاجُ | le verre | glass"
        - "أَرى مِنْ خِلالِهِ وَقَدْ يَنْكَسِرُ. | On voit à travers et il peut casser. | I can see through it and it can break."
        - "شَفّافٌ | transparent | see-through"
        - "مَرِنٌ | élastique | stretchy"
        - "ماصٌّ لِلْماءِ | absorbant | absorbent"
        - "الْخَشَبُ | le bois | wood"
        - "الْحَديدُ | le fer | iron"
        - "الزُّجاجُ | Le verre | Glass"
        - 2
      - - nut-and-bolt
        - "الْبُرْغِيِّ | un boulon | a bolt"
        - "الْحَديدُ | le fer | iron"
        - "يَجْذِبُهُ الْمِغْناطيسُ. | L’aimant l’attire. | A magnet attracts it."
        - "مَتينٌ | résistant | strong"
        - "خَفيفٌ | léger | light"
        - "شَفّافٌ | transparent | see-through"
        - "الزُّجاجُ | le verre | glass"
        - "الْوَرَقُ | le papier | paper"
        - "الْحَديدُ | Le fer | Iron"
        - 2
      - - balloon
        - "الْبالونِ | un ballon de baudruche | a balloon"
        - "الْمَطّاطُ | le caoutchouc | rubber"
        - "مِنْهُ نَصْنَعُ الْعَجَلاتِ أَيْضاً. | On en fait aussi des pneus. | Tyres are made from it too."
        - "مَرِنٌ | élastique | stretchy"
        - "ثَقيلٌ | lourd | heavy"
        - "قاسٍ | rigide | stiff"
        - "الصّوفُ | la laine | wool"
        - "الْخَشَبُ | le bois | wood"
        - "الْمَطّاطُ | Le caoutchouc | Rubber"
        - 2
      - - scarf
        - "الْوِشاحِ | une écharpe | a scarf"
        - "الصّوفُ | la laine | wool"
        - "يَأْتي مِنَ الْخَروفِ. | Elle vient du mouton. | It comes from sheep."
        - "عازِلٌ لِلْحَرارَةِ | isolant | good at keeping heat in"
        - "مانِعٌ لِمُرورِ الْماءِ | imperméable | good at keeping rain out"
        - "سَريعُ الِانْكِسارِ | cassant | easy to snap in two"
        - "الْحَديدُ | le fer | iron"
        - "الزُّجاجُ | le verre | glass"
        - "الصّوفُ | La laine | Wool"
        - 2
      - - open-book
        - "صَفَحاتِ الْكِتابِ | les pages d’un livre | the pages of a book"
        - "الْوَرَقُ | le papier | paper"
        - "يَتَمَزَّقُ بِسُهولَةٍ. | Il se déchire facilement. | It tears easily."
        - "رَقيقٌ وَخَفيفٌ | fin et léger | thin and light"
        - "قاسٍ وَثَقيلٌ | dur et lourd | hard and heavy"
        - "مُقاوِمٌ لِلنّارِ | résistant au feu | safe from fire"
        - "الزُّجاجُ | le verre | glass"
        - "الصّوفُ | la laine | wool"
        - "الْوَرَقُ | Le papier | Paper"
        - 3
      - - bucket
        - "الدَّلْوِ | un seau | a bucket"
        - "الْبْلاسْتيكُ | le plastique | plastic"
        - "نَصْنَعُهُ مِنَ النِّفْطِ. | On le fabrique avec du pétrole. | It is made from oil."
        - "مانِعٌ لِمُرورِ الْماءِ | imperméable | waterproof"
        - "ماصٌّ لِلْماءِ | absorbant | absorbent"
        - "قابِلٌ لِلذَّوَبانِ | soluble dans l’eau | able to dissolve"
        - "الْوَرَقُ | le papier | paper"
        - "الصّوفُ | la laine | wool"
        - "الْبْلاسْتيكُ | Le plastique | Plastic"
        - 3
  readings:
    columns: [icon, thing, reading, wrong1, wrong2, clue, thingCapitalized, difficulty1]
    rows:
      - - ice
        - "يَنْصَهِرُ الْجَليدُ | la glace fond | ice melts"
        - 0
        - 37
        - 100
        - "الْجَليدُ بارِدٌ جِدّاً. | La glace est très froide. | Ice is very cold."
        - "يَنْصَهِرُ الْجَليدُ | La glace fond | Ice melts"
        - 1
      - - teapot
        - "يَغْلي الْماءُ | l’eau bout | water boils"
        - 100
        - 37
        - 50
        - "الْماءُ الْمَغْلِيُّ يُحْرِقُ بِشِدَّةٍ. | L’eau bouillante brûle gravement. | Boiling water burns badly."
        - "يَغْلي الْماءُ | L’eau bout | Water boils"
        - 1
      - - child
        - "يَكونُ جِسْمي سَليماً | le corps est en bonne santé | the body is healthy"
        - 37
        - 20
        - 42
        - "جِسْمي أَدْفَأُ مِنَ الْغُرْفَةِ، وَالْحُمّى أَسْخَنُ مِنْهُ. | C’est plus que la pièce et moins que la fièvre. | It is more than a room and less than a fever."
        - "يَكونُ جِسْمي سَليماً | Le corps est en bonne santé | The body is healthy"
        - 2
      - - house
        - "تَكونُ الْغُرْفَةُ مُعْتَدِلَةً | une pièce est agréable | a room feels comfortable"
        - 20
        - 2
        - 45
        - "لا أَرْتَجِفُ وَلا أَعْرَقُ. | On ne grelotte pas et on ne transpire pas. | I neither shiver nor sweat."
        - "تَكونُ الْغُرْفَةُ مُعْتَدِلَةً | Une pièce est agréable | A room feels comfortable"
        - 2
  rises:
    columns: [morning, noon, gap, difficulty1]
    rows:
      - [12, 20, 8, 3]
      - [9, 24, 15, 3]
      - [17, 36, 19, 4]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "بِماذا أَقيسُ دَرَجَةَ الْحَرارَةِ؟ | Avec quoi mesure-t-on la température ? | What measures temperature?"
        - "بِالْمِحْرارِ | un thermomètre | a thermometer"
        - "بِالْميزانِ | une balance | a set of scales"
        - "بِالْمِسْطَرَةِ | une règle graduée | a tape measure"
        - "يَسْتَعْمِلُهُ الطَّبيبُ عِنْدَ الْحُمّى. | Le médecin s’en sert en cas de fièvre. | A doctor uses it for a fever."
        - "الْمِحْرارُ مُدَرَّجٌ بِالدَّرَجاتِ. | Le thermomètre est gradué en degrés. | A thermometer is marked in degrees."
        - 4
      - - "أَنْقُلُ الْمِحْرارَ مِنْ ماءٍ بارِدٍ إِلى ماءٍ ساخِنٍ. ماذا يَفْعَلُ سائِلُهُ؟ | Je passe un thermomètre de l’eau froide à l’eau chaude. Que fait son liquide ? | I move a thermometer from cold water to hot. What does its liquid do?"
        - "يَرْتَفِعُ | il monte | it rises"
        - "يَنْخَفِضُ | il descend | it falls"
        - "يَبْقى مَكانَهُ | il ne bouge pas | it stays put"
        - "أَيْنَ الْأَعْدادُ الْكَبيرَةُ؟ | Où sont les grands nombres ? | Where are the big numbers?"
        - "يَتَمَدَّدُ السّائِلُ بِالْحَرارَةِ. | Le liquide se dilate à la chaleur. | The liquid expands when heated."
        - 4
      - - "أَيُّ مِلْعَقَةٍ تَسْخُنُ أَسْرَعَ في الْحَريرَةِ؟ | Quelle cuillère chauffe le plus vite dans la harira ? | Which spoon heats up fastest in harira?"
        - "الْمَعْدِنِيَّةُ | celle en métal | the metal one"
        - "الْخَشَبِيَّةُ | celle en bois | the wooden one"
        - "الْبْلاسْتيكِيَّةُ | celle en plastique | the plastic one"
        - "مِمَّ تُصْنَعُ الطَّناجِرُ؟ | En quoi sont les casseroles ? | What are pans made of?"
        - "الْمَعادِنُ توصِلُ الْحَرارَةَ جَيِّداً. | Les métaux conduisent bien la chaleur. | Metals conduct heat well."
        - 5
      - - "لِماذا نَصْنَعُ مِقْبَضَ الْمِقْلاةِ مِنَ الْخَشَبِ؟ | Pourquoi une poêle a-t-elle un manche en bois ? | Why does a pan have a wooden handle?"
        - "لِأَنَّهُ يَعْزِلُ الْحَرارَةَ | il isole de la chaleur | it blocks heat"
        - "لِأَنَّهُ يوصِلُ الْحَرارَةَ | il conduit la chaleur | it carries heat"
        - "لِأَنَّهُ يَطْفو عَلى الْماءِ | il flotte sur l’eau | it floats on water"
        - "أُفَكِّرُ في يَدِ الطَّبّاخِ. | Pense à la main du cuisinier. | Think of the cook’s hand."
        - "الْخَشَبُ عازِلٌ، فَلا تَحْتَرِقُ الْيَدُ. | Le bois est isolant : on ne se brûle pas. | Wood insulates, so the hand is not burnt."
        - 5
      - - "أَتْرُكُ شاياً ساخِناً يَوْماً في غُرْفَةٍ حَرارَتُها $20 °C$. كَمْ تَصيرُ حَرارَتُهُ؟ | Un thé chaud reste un jour dans une pièce à 20 °C. Quelle température atteint-il ? | Hot tea is left all day in a room at 20 °C. What temperature does it reach?"
        - "$20 °C$"
        - "$0 °C$"
        - "$60 °C$"
        - "هَلْ يَتَجَمَّدُ؟ هَلْ يَبْقى ساخِناً؟ | Va-t-il geler ? Rester chaud ? | Will it freeze? Will it stay hot?"
        - "يَبْرُدُ حَتّى يَصِلَ إِلى حَرارَةِ الْغُرْفَةِ. | Il refroidit jusqu’à la température de la pièce. | It cools to room temperature."
        - 5
      - - "أَيُّ مادَّةٍ تَمْتَصُّ الْماءَ الْمَسْكوبَ؟ | Quel matériau absorbe l’eau renversée ? | Which material soaks up spilt water?"
        - "الْقُطْنُ | le coton | cotton"
        - "الزُّجاجُ | le verre | glass"
        - "النُّحاسُ | le cuivre | copper"
        - "مِمَّ تُصْنَعُ الْمِنْشَفَةُ؟ | En quoi est faite une serviette ? | What is a towel made of?"
        - "يَدْخُلُ الْماءُ بَيْنَ أَلْيافِ الْقُطْنِ. | L’eau se glisse entre les fibres du coton. | Water seeps between the cotton fibres."
        - 5
      - - "أَيْنَ أَضَعُ الْمِحْرارَ لِقِياسِ حَرارَةِ الْجَوِّ؟ | Où placer le thermomètre pour mesurer la température de l’air ? | Where do I put a thermometer to measure air temperature?"
        - "في الظِّلِّ | à l’ombre | in the shade"
        - "في الشَّمْسِ | au soleil | in the sun"
        - "في يَدي | dans ma main | in my hand"
        - "يَجِبُ أَلّا يُسَخِّنَهُ شَيْءٌ آخَرُ. | Rien d’autre ne doit le chauffer. | Nothing else should warm it."
        - "الشَّمْسُ وَالْيَدُ تُسَخِّنانِ الْمِحْرارَ فَيُخْطِئُ الْقِياسُ. | Le soleil ou la main fausseraient la mesure. | Sun or a hand would give a false reading."
        - 5
      - - "أَخْلِطُ ماءً حَرارَتُهُ $10 °C$ بِماءٍ حَرارَتُهُ $50 °C$. ما الدَّرَجَةُ الْمُمْكِنَةُ؟ | Je mélange de l’eau à 10 °C et de l’eau à 50 °C. Quelle température est possible ? | I mix water at 10 °C with water at 50 °C. Which temperature is possible?"
        - "$30 °C$"
        - "$60 °C$"
        - "$5 °C$"
        - "أَحْصُلُ عَلى ماءٍ دافِئٍ. | On obtient de l’eau tiède. | The result is lukewarm."
        - "حَرارَةُ الْخَليطِ بَيْنَ الدَّرَجَتَيْنِ. | Le mélange est entre les deux températures. | The mixture is between the two temperatures."
        - 5
items:
  - table: objects
    difficulty: 1
    prompt: "ما الْمادَّةُ الْمُناسِبَةُ لِصُنْعِ {name}؟ | Quel matériau convient pour faire {name} ? | Which material is right for {name}?"
    answer: "{material}"
    distractors: ["{unsuitable1}", "{unsuitable2}"]
    hint: "{clue}"
    explanation: "{material} مُناسِبٌ لِأَنَّهُ {reason}. | {materialCapitalized} convient : ce matériau est {reason}. | {materialCapitalized} is right because it is {reason}."
    picture: "{icon}"
  - table: readings
    difficulty: "{difficulty1}"
    prompt: "عِنْدَ أَيِّ دَرَجَةٍ {thing}؟ | Quelle température mesure-t-on quand {thing} ? | What is the temperature when {thing}?"
    answer: "${reading} °C$"
    distractors: ["${wrong1} °C$", "${wrong2} °C$"]
    hint: "{clue}"
    explanation: "{thing} عِنْدَ نَحْوِ ${reading} °C$. | {thingCapitalized} vers ${reading} °C$. | {thingCapitalized} at about ${reading} °C$."
    picture: "{icon}"
    leftToRightOptions: true
  - table: objects
    difficulty: "{difficulty1}"
    prompt: "لِماذا يَصْلُحُ {material} لِصُنْعِ {name}؟ لِأَنَّهُ… | Pourquoi choisir {material} pour {name} ? Ce matériau est… | Why is {material} used for {name}? It is…"
    answer: "{reason}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أُفَكِّرُ في وَظيفَةِ {name}. | Pense à l’usage de cet objet : {name}. | Think about the job of {name}."
    explanation: "{material} {reason}، وَهَذا ما نَحْتاجُهُ لِصُنْعِ {name}. | Pour {name}, il faut un matériau {reason}. | For {name} we need something {reason}."
    picture: "{icon}"
  - difficulty: 3
    prompt: "هَذِهِ دَرَجاتُ حَرارَةِ يَوْمٍ. أَيُّ مَدينَةٍ أَبْرَدُ؟ | Voici les températures d’une journée. Quelle ville est la plus froide ? | These are one day’s temperatures. Which city is coldest?"
    answer: "إِفْرانُ | Ifrane | Ifrane"
    distractors: ["الرِّباطُ | Rabat | Rabat", "مُرّاكُشُ | Marrakech | Marrakesh"]
    hint: "أَبْحَثُ عَنْ أَقْصَرِ عَمودٍ. | Cherche la barre la plus courte. | Look for the shortest bar."
    explanation: "أَصْغَرُ دَرَجَةٍ هِيَ $8 °C$. | La plus basse température est 8 °C. | The lowest temperature is 8 °C."
    picture: { type: barChart, bars: [["إِفْرانُ | Ifrane | Ifrane", 8], ["الرِّباطُ | Rabat | Rabat", 18], ["مُرّاكُشُ | Marrakech | Marrakesh", 26]] }
  - table: rises
    difficulty: "{difficulty1}"
    prompt: "أَشارَ الْمِحْرارُ إِلى ${morning} °C$ صَباحاً، وَإِلى ${noon} °C$ زَوالاً. بِكَمِ ارْتَفَعَتِ الْحَرارَةُ؟ | Il fait {morning} °C le matin et {noon} °C à midi. De combien la température a-t-elle monté ? | It is {morning} °C in the morning and {noon} °C at noon. How much has the temperature risen?"
    number: "{gap}"
    hint: "أَعُدُّ مِنْ {morning} إِلى {noon}. | Compte de {morning} à {noon}. | Count on from {morning} to {noon}."
    explanation: "${noon} - {morning} = {gap}$"
    unit: "°C"
    picture: thermometer
  - difficulty: 4
    prompt: "أَلْمِسُ الْمادَّةَ الَّتي يَجْذِبُها الْمِغْناطيسُ. | Touche le matériau attiré par un aimant. | Tap the material that a magnet attracts."
    sentence: "خَشَبٌ، نُحاسٌ، <حَديدٌ>، زُجاجٌ | bois, cuivre, <fer>, verre | wood, copper, <iron>, glass"
    hint: "هُوَ مَعْدِنٌ يَصْدَأُ. | C’est un métal qui rouille. | It is a metal that rusts."
    explanation: "يَجْذِبُ الْمِغْناطيسُ الْحَديدَ وَلا يَجْذِبُ النُّحاسَ. | L’aimant attire le fer, mais pas le cuivre. | A magnet attracts iron but not copper."
    picture: magnet
  - difficulty: 4
    prompt: "أَلْمِسُ الْمادَّةَ الَّتي تَأْتي مِنْ نَباتٍ. | Touche le matériau qui vient d’une plante. | Tap the material that comes from a plant."
    sentence: "صوفٌ، <قُطْنٌ>، زُجاجٌ، حَديدٌ | laine, <coton>, verre, fer | wool, <cotton>, glass, iron"
    hint: "نَصْنَعُ مِنْهُ الْقُمْصانَ الْخَفيفَةَ. | On en fait des tee-shirts. | T-shirts are made from it."
    explanation: "نَجْني الْقُطْنَ مِنَ الْحَقْلِ. | Le coton se récolte dans les champs. | Cotton is picked in fields."
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الْأَبْرَدِ إِلى الْأَسْخَنِ. | Range du plus froid au plus chaud. | Order from coldest to hottest."
    sequence: ["الْمُجَمِّدُ | le congélateur | a freezer", "الثَّلّاجَةُ | le réfrigérateur | a fridge", "جِسْمُ الْإِنْسانِ | le corps humain | the human body", "الْماءُ الْمَغْلِيُّ | l’eau bouillante | boiling water"]
    hint: "أَيْنَ يَصيرُ الْماءُ جَليداً؟ | Où l’eau devient-elle glace ? | Where does water turn to ice?"
    explanation: "الْمُجَمِّدُ تَحْتَ الصِّفْرِ، ثُمَّ نَحْوُ 4، ثُمَّ 37، ثُمَّ 100. | Sous zéro, puis environ 4 °C, 37 °C et 100 °C. | Below zero, then about 4 °C, 37 °C and 100 °C."
  - difficulty: 5
    prompt: "أُرَتِّبُ خُطُواتِ قِياسِ حَرارَةِ الْماءِ. | Range les étapes pour mesurer la température de l’eau. | Order the steps to measure water temperature."
    sequence: ["أَغْمِسُ الْمِحْرارَ | Je plonge le thermomètre. | I dip the thermometer.", "أَنْتَظِرُ اسْتِقْرارَ السّائِلِ | J’attends que le liquide s’arrête. | I wait for the liquid to settle.", "أَقْرَأُ الدَّرَجَةَ | Je lis la température. | I read the temperature.", "أُسَجِّلُ النَّتيجَةَ | Je note le résultat. | I write the result."]
    hint: "السّائِلُ يَتَحَرَّكُ في الْبِدايَةِ. | Au début, le liquide bouge encore. | At first the liquid is still moving."
    explanation: "لا تَصِحُّ الْقِراءَةُ إِلّا بَعْدَ اسْتِقْرارِ السّائِلِ. | On lit quand le liquide ne bouge plus. | The reading is right only once the liquid stops."
