order: 4
title: "الْماءُ | L’eau | Water"
remedial: science-0-hygiene
explanation: "يَحْتاجُ الْإِنْسانُ وَالْحَيَوانُ وَالنَّباتُ إِلى الْماءِ. الْماءُ ثَمينٌ، فَلا أُضَيِّعُهُ وَلا أُلَوِّثُهُ. | Les humains, les animaux et les plantes ont besoin d’eau. Elle est précieuse : je ne la gaspille pas et je ne la salis pas. | People, animals and plants need water. It is precious, so I do not waste it or make it dirty."
example: "أُغْلِقُ الصُّنْبورَ وَأَنا أُنَظِّفُ أَسْناني. | Je ferme le robinet pendant que je me brosse les dents. | I turn off the tap while I brush my teeth."
picture: droplet
tables:
  forms:
    columns: [icon, name, clue, nameCapitalized]
    rows:
      - - cloud-with-rain
        - "الْمَطَرُ | la pluie | the rain"
        - "قَطَراتٌ تَنْزِلُ مِنَ السَّحابِ. | Ce sont des gouttes qui tombent des nuages. | Drops fall from the clouds."
        - "الْمَطَرُ | La pluie | The rain"
      - - water-wave
        - "الْبَحْرُ | la mer | the sea"
        - "ماؤُهُ مالِحٌ وَفيهِ أَمْواجٌ. | Son eau est salée et fait des vagues. | It is salty and has waves."
        - "الْبَحْرُ | La mer | The sea"
      - - potable-water
        - "الصُّنْبورُ | le robinet | the tap"
        - "أَفْتَحُهُ فَيَسيلُ الْماءُ. | Je l’ouvre et l’eau coule. | I turn it and water flows."
        - "الصُّنْبورُ | Le robinet | The tap"
      - - snow-capped-mountain
        - "الثَّلْجُ | la neige | the snow"
        - "أَبْيَضُ يُغَطّي الْجِبالَ. | Elle est blanche et couvre les montagnes. | It is white and covers mountains."
        - "الثَّلْجُ | La neige | The snow"
      - - fountain
        - "النّافورَةُ | la fontaine | the fountain"
        - "يَرْتَفِعُ ماؤُها وَسَطَ السّاحَةِ. | Son eau jaillit sur la place. | Its water shoots up in the square."
        - "النّافورَةُ | La fontaine | The fountain"
  needs:
    columns: [icon, name, wrongIcon, wrong, fact, difficulty1]
    rows:
      - - potted-plant
        - "النَّبْتَةُ | la plante | the plant"
        - rock
        - "الْحَجَرُ | la pierre | the stone"
        - "تَذْبُلُ النَّبْتَةُ دونَ ماءٍ. | Sans eau, la plante se fane. | A plant wilts without water."
        - 1
      - - cat
        - "الْقِطُّ | le chat | the cat"
        - teddy-bear
        - "الدُّمْيَةُ | la peluche | the teddy"
        - "الْقِطُّ حَيٌّ، فَهُوَ يَشْرَبُ. | Le chat est vivant : il boit. | A cat is alive, so it drinks."
        - 1
      - - child
        - "الطِّفْلُ | l’enfant | the child"
        - robot
        - "الرّوبوتُ | le robot | the robot"
        - "يَشْرَبُ الطِّفْلُ كُلَّ يَوْمٍ. | L’enfant boit chaque jour. | A child drinks every day."
        - 1
      - - palm-tree
        - "النَّخْلَةُ | le palmier | the palm tree"
        - chair
        - "الْكُرْسِيُّ | la chaise | the chair"
        - "تَمْتَصُّ النَّخْلَةُ الْماءَ بِجُذورِها. | Le palmier boit par ses racines. | A palm takes water through its roots."
        - 2
  floating:
    columns: [objectIcon, object, icon, result, clue, objectCapitalized, difficulty1]
    rows:
      - - rock
        - "الْحَجَرُ | le caillou | the pebble"
        - down-arrow
        - "يَغوصُ | coule | sinks"
        - "أَيْنَ الْحَصى في النَّهْرِ؟ | Où sont les galets dans la rivière ? | Where are the stones in a river?"
        - "الْحَجَرُ | Le caillou | The pebble"
        - 2
      - - balloon
        - "الْبالونُ | le ballon gonflé | the balloon"
        - up-arrow
        - "يَطْفو | flotte | floats"
        - "هُوَ مَمْلوءٌ بِالْهَواءِ. | Il est plein d’air. | It is full of air."
        - "الْبالونُ | Le ballon gonflé | The balloon"
        - 2
      - - key
        - "الْمِفْتاحُ | la clé | the key"
        - down-arrow
        - "يَغوصُ | coule | sinks"
        - "هُوَ مِنَ الْمَعْدِنِ. | Elle est en métal. | It is made of metal."
        - "الْمِفْتاحُ | La clé | The key"
        - 2
      - - wood
        - "الْخَشَبُ | le bois | the wood"
        - up-arrow
        - "يَطْفو | flotte | floats"
        - "مِنْهُ نَصْنَعُ الْقَوارِبَ. | On en fait des barques. | We make boats from it."
        - "الْخَشَبُ | Le bois | The wood"
        - 2
      - - coin
        - "الدِّرْهَمُ | la pièce | the coin"
        - down-arrow
        - "يَغوصُ | coule | sinks"
        - "هُوَ صَغيرٌ، لَكِنَّهُ مِنَ الْمَعْدِنِ. | Elle est petite, mais en métal. | It is small, but made of metal."
        - "الدِّرْهَمُ | La pièce | The coin"
        - 2
      - - ice
        - "مُكَعَّبُ الثَّلْجِ | le glaçon | the ice cube"
        - up-arrow
        - "يَطْفو | flotte | floats"
        - "أَتَذَكَّرُ كَأْسَ ماءٍ بارِدٍ. | Pense à un verre d’eau glacée. | Think of a glass of iced water."
        - "مُكَعَّبُ الثَّلْجِ | Le glaçon | The ice cube"
        - 3
  habits:
    columns: [objectIcon, action, icon, verdict, fact, difficulty1]
    rows:
      - - potable-water
        - "سَلْمى تُغْلِقُ الصُّنْبورَ بَعْدَ غَسْلِ يَدَيْها. | Salma ferme le robinet après s’être lavé les mains. | Salma turns the tap off after washing her hands."
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "هَكَذا لا تَضيعُ قَطْرَةٌ. | Aucune goutte n’est perdue. | Not a drop is lost."
        - 3
      - - toothbrush
        - "عُمَرُ يَتْرُكُ الْماءَ يَسيلُ وَهُوَ يُنَظِّفُ أَسْنانَهُ. | Omar laisse couler l’eau en se brossant les dents. | Omar leaves the tap on while brushing."
        - thumbs-down
        - "لا | non | no"
        - "تَكْفيهِ كَأْسٌ واحِدَةٌ. | Un verre d’eau suffit. | One cup of water is enough."
        - 3
      - - bucket
        - "الْأَبُ يَغْسِلُ السَّيّارَةَ بِدَلْوٍ واحِدٍ. | Papa lave la voiture avec un seul seau. | Dad washes the car with one bucket."
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "الدَّلْوُ يَسْتَهْلِكُ أَقَلَّ مِنَ الْخُرْطومِ. | Avec un seau, on consomme moins d’eau qu’avec un tuyau. | A bucket uses less than a hose."
        - 3
      - - canned-food
        - "أَنَسٌ يَرْمي عُلْبَةً في النَّهْرِ. | Anas jette une boîte dans la rivière. | Anas throws a tin in the river."
        - thumbs-down
        - "لا | non | no"
        - "النُّفاياتُ تُلَوِّثُ الْماءَ. | Les déchets polluent l’eau. | Rubbish pollutes water."
        - 3
      - - wrench
        - "الْأُمُّ تُصْلِحُ صُنْبوراً يَقْطُرُ. | Maman répare un robinet qui goutte. | Mum fixes a dripping tap."
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "الْقَطَراتُ تَمْلَأُ دَلْواً كامِلاً. | Les gouttes finissent par remplir un seau. | Drips soon fill a bucket."
        - 4
      - - shower
        - "لينا تَلْعَبُ ساعَةً تَحْتَ الرَّشّاشِ. | Lina joue une heure sous la douche. | Lina plays in the shower for an hour."
        - thumbs-down
        - "لا | non | no"
        - "الِاسْتِحْمامُ الطَّويلُ يُضَيِّعُ الْماءَ. | Une longue douche gaspille l’eau. | A long shower wastes water."
        - 4
      - - potted-plant
        - "هِبَةُ تَسْقي النَّبْتَةَ بِماءِ غَسْلِ الْخُضَرِ. | Hiba arrose avec l’eau de lavage des légumes. | Hiba waters plants with water from washing vegetables."
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "اسْتَعْمَلَتِ الْماءَ مَرَّتَيْنِ. | La même eau sert deux fois. | The same water is used twice."
        - 4
  changes:
    columns: [objectIcon, question, icon, result, wrongIcon, wrong, clue, fact, difficulty1]
    rows:
      - - ice
        - "أَتْرُكُ الثَّلْجَ في الشَّمْسِ. ماذا يَصيرُ؟ | Je laisse un glaçon au soleil. Que devient-il ? | I leave ice in the sun. What does it become?"
        - droplet
        - "ماءً | de l’eau | water"
        - snowflake
        - "نُدَفَ ثَلْجٍ | de la neige | snow"
        - "الشَّمْسُ تُسَخِّنُهُ. | Le soleil le chauffe. | The sun warms it."
        - "يَذوبُ الثَّلْجُ بِالْحَرارَةِ. | La chaleur fait fondre la glace. | Heat melts ice."
        - 4
      - - droplet
        - "أَضَعُ الْماءَ في الْمُجَمِّدِ. ماذا يَصيرُ؟ | Je mets l’eau au congélateur. Que devient-elle ? | I put water in the freezer. What does it become?"
        - ice
        - "جَليداً | de la glace | ice"
        - hot-springs
        - "بُخاراً | de la vapeur | steam"
        - "الْمُجَمِّدُ بارِدٌ جِدّاً. | Il y fait très froid. | It is very cold in there."
        - "يَتَجَمَّدُ الْماءُ بِالْبُرودَةِ. | Le froid fait geler l’eau. | Cold freezes water."
        - 4
      - - potted-plant
        - "نَسيتُ سَقْيَ النَّبْتَةِ طَويلاً. كَيْفَ تَصيرُ؟ | Je n’arrose plus la plante. Que devient-elle ? | I stop watering the plant. What happens?"
        - wilted-flower
        - "تَذْبُلُ | elle se fane | it wilts"
        - rose
        - "تُزْهِرُ | elle fleurit | it blooms"
        - "النَّبْتَةُ تَعْطَشُ. | Elle a soif. | It is thirsty."
        - "لا تَعيشُ النَّبْتَةُ دونَ ماءٍ. | Une plante ne vit pas sans eau. | A plant cannot live without water."
        - 5
      - - child
        - "أَيُّ ماءٍ يَصْلُحُ لِلشُّرْبِ؟ | Quelle eau puis-je boire ? | Which water can I drink?"
        - potable-water
        - "ماءُ الصُّنْبورِ | celle du robinet | tap water"
        - water-wave
        - "ماءُ الْبَحْرِ | celle de la mer | sea water"
        - "أَتَجَنَّبُ الْماءَ الْمالِحَ. | Évite l’eau salée. | Avoid salty water."
        - "ماءُ الصُّنْبورِ عَذْبٌ وَمُعالَجٌ. | L’eau du robinet est douce et traitée. | Tap water is fresh and cleaned."
        - 5
      - - t-shirt
        - "مَتى يَجِفُّ الْقَميصُ أَسْرَعَ؟ | Quand le linge sèche-t-il le plus vite ? | When does washing dry fastest?"
        - sun
        - "في الشَّمْسِ | au soleil | in the sun"
        - cloud-with-rain
        - "في الْمَطَرِ | sous la pluie | in the rain"
        - "أَبْحَثُ عَنِ الْحَرارَةِ. | Cherche la chaleur. | Look for warmth."
        - "الْحَرارَةُ تُبَخِّرُ الْماءَ. | La chaleur fait partir l’eau dans l’air. | Warmth sends the water into the air."
        - 5
  counts:
    columns: [icon1, icon2, icon3, icon4, total, fact]
    rows:
      - - fish
        - cat
        - dolphin
        - chicken
        - 2
        - "السَّمَكَةُ وَالدُّلْفينُ يَعيشانِ في الْماءِ. | Le poisson et le dauphin vivent dans l’eau. | The fish and dolphin live in water."
      - [octopus, shark, camel, whale, 3, "الْجَمَلُ وَحْدَهُ يَعيشُ عَلى الْيابِسَةِ. | Seul le dromadaire vit sur la terre. | Only the camel lives on land."]
items:
  - table: forms
    difficulty: 1
    prompt: "أَيْنَ *{name}*؟ | Où est *{name}* ? | Where is *{name}*?"
    answer: ":{icon}: {name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{nameCapitalized}. {clue}"
    hideOptionText: true
    muteOptions: true
  - table: needs
    difficulty: "{difficulty1}"
    prompt: "مَنْ يَحْتاجُ إِلى الْماءِ لِيَعيشَ؟ | Qui a besoin d’eau pour vivre ? | Which one needs water to live?"
    answer: ":{icon}: {name}"
    distractors: [":{wrongIcon}: {wrong}"]
    hint: "أَبْحَثُ عَنِ الْكائِنِ الْحَيِّ. | Cherche l’être vivant. | Look for the living thing."
    explanation: "{fact}"
    hideOptionText: true
  - table: floating
    difficulty: "{difficulty1}"
    prompt: "{object} في الْماءِ: يَطْفو أَمْ يَغوصُ؟ | Dans l’eau, {object} flotte ou coule ? | In water, does {object} float or sink?"
    answer: ":{icon}: {result}"
    distractors: 1
    hint: "{clue}"
    explanation: "{objectCapitalized} {result}."
    picture: "{objectIcon}"
    hideOptionText: true
  - table: habits
    difficulty: "{difficulty1}"
    prompt: "{action} هَلْ هَذا جَيِّدٌ؟ | {action} Est-ce bien ? | {action} Is that good?"
    answer: ":{icon}: {verdict}"
    distractors: 1
    hint: "هَلْ يَضيعُ الْماءُ أَوْ يَتَّسِخُ؟ | L’eau est-elle gaspillée ou salie ? | Is water wasted or made dirty?"
    explanation: "{fact}"
    picture: "{objectIcon}"
    hideOptionText: true
  - table: changes
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: ":{icon}: {result}"
    distractors: [":{wrongIcon}: {wrong}"]
    hint: "{clue}"
    explanation: "{fact}"
    picture: "{objectIcon}"
    hideOptionText: true
  - table: counts
    difficulty: 5
    prompt: "كَمْ حَيَواناً يَعيشُ في الْماءِ؟ | Combien de ces animaux vivent dans l’eau ? | How many of these animals live in water?"
    number: "{total}"
    hint: "أَبْحَثُ عَمّا يَسْبَحُ دائِماً. | Cherche ceux qui nagent tout le temps. | Look for the ones that always swim."
    explanation: "{fact}"
    picture: ["{icon1}", "{icon2}", "{icon3}", "{icon4}"]
  - difficulty: 5
    prompt: "أُرَتِّبُ الْأَوانِيَ مِنَ الْأَقَلِّ سَعَةً إِلى الْأَكْثَرِ سَعَةً. | Range de celui qui contient le moins d’eau à celui qui en contient le plus. | Put them in order, starting with the one that holds the least water."
    sequence: [":spoon: مِلْعَقَةٌ | la cuillère | a spoon", ":bucket: دَلْوٌ | le seau | a bucket", ":bathtub: حَوْضٌ | la baignoire | a bath"]
    hint: "أَيُّها يَمْتَلِئُ بِسُرْعَةٍ؟ | Lequel se remplit le plus vite ? | Which fills up fastest?"
    explanation: "الْإِناءُ الْأَكْبَرُ يَسَعُ ماءً أَكْثَرَ. | Un grand récipient contient plus d’eau. | A bigger container holds more."
    hideOptionText: true
  - difficulty: 5
    prompt: "أُرَتِّبُ: ماذا يَحْدُثُ حينَ تُمْطِرُ؟ | Que se passe-t-il quand il pleut ? Mets dans l’ordre. | What happens when it rains? Put in order."
    sequence: [":cloud: يَأْتي السَّحابُ | le nuage arrive | a cloud comes", ":cloud-with-rain: يَنْزِلُ الْمَطَرُ | la pluie tombe | rain falls", ":seedling: يَنْبُتُ الزَّرْعُ | la graine pousse | a seed grows"]
    hint: "مِنْ أَيْنَ يَنْزِلُ الْماءُ؟ | D’où tombe l’eau ? | Where does the water fall from?"
    explanation: "يَنْزِلُ الْمَطَرُ مِنَ السَّحابِ فَيَسْقي الزَّرْعَ. | La pluie tombe du nuage et arrose la graine. | Rain falls from the cloud and waters the seed."
    hideOptionText: true
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الْأَبْرَدِ إِلى الْأَسْخَنِ. | Range du plus froid au plus chaud. | Order from coldest to hottest."
    sequence: [":ice: الثَّلْجُ | le glaçon | ice", ":potable-water: ماءُ الصُّنْبورِ | l’eau du robinet | tap water", ":hot-beverage: الشّايُ | le thé | tea"]
    hint: "أَبْدَأُ بِما في الْمُجَمِّدِ. | Commence par ce qui sort du congélateur. | Start with what comes from the freezer."
    explanation: "الثَّلْجُ ماءٌ مُتَجَمِّدٌ، وَالشّايُ نُحَضِّرُهُ بِماءٍ ساخِنٍ. | Le glaçon est gelé, le thé est fait d’eau chaude. | Ice is frozen and tea is made with hot water."
    hideOptionText: true
