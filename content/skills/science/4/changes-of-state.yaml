order: 2
title: "الْحَرارَةُ وَتَغَيُّراتُ الْحالَةِ | Chaleur et changements d’état | Heat and changes of state"
remedial: science-3-materials-and-temperature
explanation: "بِالتَّسْخينِ يَنْصَهِرُ الصُّلْبُ وَيَتَبَخَّرُ السّائِلُ. وَبِالتَّبْريدِ يَتَكاثَفُ الْبُخارُ وَيَتَجَمَّدُ السّائِلُ. يَنْصَهِرُ الْجَليدُ عِنْدَ $0 °C$ وَيَغْلي الْماءُ عِنْدَ $100 °C$. | En chauffant, un solide fond (fusion) et un liquide devient gaz (vaporisation). En refroidissant, la vapeur devient liquide (condensation) et le liquide devient solide (solidification). La glace fond à 0 °C et l’eau bout à 100 °C. | Heating melts a solid and evaporates a liquid. Cooling condenses a vapour and freezes a liquid. Ice melts at 0 °C and water boils at 100 °C."
example: "يَجِفُّ الْغَسيلُ لِأَنَّ ماءَهُ يَتَبَخَّرُ. | Le linge sèche, car son eau se change en vapeur. | Washing dries because its water evaporates."
picture: ice
tables:
  changes:
    columns: [name, direction, action, example, nameCapitalized]
    rows:
      - - "الِانْصِهارُ | la fusion | melting"
        - "مِنَ الصُّلْبِ إِلى السّائِلِ | du solide au liquide | from solid to liquid"
        - "أُسَخِّنُ | chauffer | heat it"
        - "جَليدٌ يَصيرُ ماءً | un glaçon qui devient de l’eau | ice turning into water"
        - "الِانْصِهارُ | La fusion | Melting"
      - - "التَّجَمُّدُ | la solidification | freezing"
        - "مِنَ السّائِلِ إِلى الصُّلْبِ | du liquide au solide | from liquid to solid"
        - "أُبَرِّدُ | refroidir | cool it"
        - "ماءٌ يَصيرُ جَليداً | de l’eau qui devient glace | water turning into ice"
        - "التَّجَمُّدُ | La solidification | Freezing"
      - - "التَّبَخُّرُ | la vaporisation | evaporation"
        - "مِنَ السّائِلِ إِلى الْغازِ | du liquide au gaz | from liquid to gas"
        - "أُسَخِّنُ | chauffer | heat it"
        - "ماءٌ يَصيرُ بُخاراً | de l’eau qui devient vapeur | water turning into vapour"
        - "التَّبَخُّرُ | La vaporisation | Evaporation"
      - - "التَّكاثُفُ | la condensation | condensation"
        - "مِنَ الْغازِ إِلى السّائِلِ | du gaz au liquide | from gas to liquid"
        - "أُبَرِّدُ | refroidir | cool it"
        - "بُخارٌ يَصيرُ قَطَراتٍ | de la vapeur qui devient gouttes | vapour turning into drops"
        - "التَّكاثُفُ | La condensation | Condensation"
  situations:
    columns: [icon, situation, name, direction, action, difficulty1]
    rows:
      - - butter
        - "تَسيلُ الزُّبْدَةُ في الْمِقْلاةِ. | Le beurre coule dans la poêle. | Butter goes runny in a pan."
        - "الِانْصِهارُ | la fusion | melting"
        - "مِنَ الصُّلْبِ إِلى السّائِلِ | du solide au liquide | from solid to liquid"
        - "أُسَخِّنُ | chauffer | heat it"
        - 2
      - - t-shirt
        - "يَجِفُّ الْقَميصُ عَلى السَّطْحِ. | La chemise sèche sur la terrasse. | A shirt dries on the roof."
        - "التَّبَخُّرُ | la vaporisation | evaporation"
        - "مِنَ السّائِلِ إِلى الْغازِ | du liquide au gaz | from liquid to gas"
        - "أُسَخِّنُ | chauffer | heat it"
        - 2
      - - mirror
        - "تَظْهَرُ قُطَيْراتٌ عَلى مِرْآةِ الْحَمّامِ. | De la buée apparaît sur le miroir. | A bathroom mirror mists up."
        - "التَّكاثُفُ | la condensation | condensation"
        - "مِنَ الْغازِ إِلى السّائِلِ | du gaz au liquide | from gas to liquid"
        - "أُبَرِّدُ | refroidir | cool it"
        - 2
      - - snowflake
        - "يَتَصَلَّبُ سَطْحُ الْبِرْكَةِ شِتاءً في إِفْرانَ. | À Ifrane, la surface d’un étang durcit en hiver. | In Ifrane, a pond’s surface turns hard in winter."
        - "التَّجَمُّدُ | la solidification | freezing"
        - "مِنَ السّائِلِ إِلى الصُّلْبِ | du liquide au solide | from liquid to solid"
        - "أُبَرِّدُ | refroidir | cool it"
        - 2
      - - snow-capped-mountain
        - "يَصيرُ ثَلْجُ الْأَطْلَسِ جَداوِلَ في الرَّبيعِ. | Au printemps, la neige de l’Atlas se change en ruisseaux. | In spring, Atlas snow turns into streams."
        - "الِانْصِهارُ | la fusion | melting"
        - "مِنَ الصُّلْبِ إِلى السّائِلِ | du solide au liquide | from solid to liquid"
        - "أُسَخِّنُ | chauffer | heat it"
        - 2
      - - salt
        - "يَخْتَفي ماءُ الْمَلّاحَةِ تَحْتَ الشَّمْسِ. | L’eau d’un marais salant disparaît au soleil. | The water in a salt pan disappears in the sun."
        - "التَّبَخُّرُ | la vaporisation | evaporation"
        - "مِنَ السّائِلِ إِلى الْغازِ | du liquide au gaz | from liquid to gas"
        - "أُسَخِّنُ | chauffer | heat it"
        - 2
      - - candle
        - "يَقْسو الشَّمْعُ السّائِلُ حينَ يَبْرُدُ. | La cire liquide durcit en refroidissant. | Liquid wax hardens as it cools."
        - "التَّجَمُّدُ | la solidification | freezing"
        - "مِنَ السّائِلِ إِلى الصُّلْبِ | du liquide au solide | from liquid to solid"
        - "أُبَرِّدُ | refroidir | cool it"
        - 3
      - - herb
        - "يَتَكَوَّنُ النَّدى عَلى الْعُشْبِ فَجْراً. | La rosée se forme sur l’herbe à l’aube. | Dew forms on the grass at dawn."
        - "التَّكاثُفُ | la condensation | condensation"
        - "مِنَ الْغازِ إِلى السّائِلِ | du gaz au liquide | from gas to liquid"
        - "أُبَرِّدُ | refroidir | cool it"
        - 3
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أَيْنَ يَجِفُّ الْغَسيلُ أَسْرَعَ؟ | Où le linge sèche-t-il le plus vite ? | Where does washing dry fastest?"
        - "مَنْشوراً في الشَّمْسِ | étendu au soleil | spread in the sun"
        - "مَطْوِيّاً في الشَّمْسِ | plié au soleil | folded in the sun"
        - "مَنْشوراً في الظِّلِّ | étendu à l’ombre | spread in the shade"
        - "أُفَكِّرُ في الْحَرارَةِ وَالْمِساحَةِ. | Pense à la chaleur et à la surface. | Think about heat and surface."
        - "الْحَرارَةُ وَالسَّطْحُ الْواسِعُ يُسَرِّعانِ التَّبَخُّرَ. | La chaleur et une grande surface accélèrent l’évaporation. | Heat and a large surface speed up evaporation."
      - - "مِنْ أَيْنَ تَأْتي الْقَطَراتُ خارِجَ قِنّينَةٍ بارِدَةٍ مُغْلَقَةٍ؟ | D’où viennent les gouttes sur une bouteille froide fermée ? | Where do the drops on a cold, closed bottle come from?"
        - "مِنَ الْهَواءِ | de l’air autour | the air around it"
        - "مِنْ داخِلِها | de l’intérieur | the drink inside"
        - "مِنَ الزُّجاجِ | du verre qui fond | the melting glass"
        - "الْماءُ لا يَعْبُرُ الزُّجاجَ. | L’eau ne traverse pas le verre. | Water cannot pass through glass."
        - "يَتَكاثَفُ بُخارُ الْهَواءِ عَلى السَّطْحِ الْبارِدِ. | La vapeur de l’air se condense sur la paroi froide. | Vapour in the air condenses on the cold surface."
      - - "لِماذا قَدْ تَنْكَسِرُ قِنّينَةُ ماءٍ مُمْتَلِئَةٌ في الْمُجَمِّدِ؟ | Pourquoi une bouteille pleine d’eau peut-elle éclater au congélateur ? | Why can a full bottle of water burst in a freezer?"
        - "يَزيدُ حَجْمُ الْماءِ | le volume augmente | the volume grows"
        - "تَزيدُ كُتْلَةُ الْماءِ | la masse augmente | the mass grows"
        - "يَغْلي الْماءُ داخِلَها | l’eau se met à bouillir | the water boils"
        - "هَلْ يَكْفي الْمَكانُ لِلْجَليدِ؟ | La glace a-t-elle assez de place ? | Does the ice have enough room?"
        - "يَشْغَلُ الْجَليدُ مَكاناً أَكْبَرَ مِنَ الْماءِ السّائِلِ. | La glace prend plus de place que l’eau liquide. | Ice takes up more room than liquid water."
      - - "أَضَعُ جَليداً في عَصيرٍ دافِئٍ. كَيْفَ تَنْتَقِلُ الْحَرارَةُ؟ | Je mets un glaçon dans un jus tiède. Où va la chaleur ? | I put ice in warm juice. Which way does heat go?"
        - "مِنَ الْعَصيرِ إِلى الْجَليدِ | du jus vers le glaçon | from juice to ice"
        - "مِنَ الْجَليدِ إِلى الْعَصيرِ | du glaçon vers le jus | from ice to juice"
        - "لا تَنْتَقِلُ بَيْنَهُما | elle ne se déplace pas | it does not move"
        - "أَيُّهُما أَسْخَنُ؟ | Lequel est le plus chaud ? | Which is warmer?"
        - "تَنْتَقِلُ الْحَرارَةُ مِنَ السّاخِنِ إِلى الْبارِدِ. | La chaleur va du chaud vers le froid. | Heat moves from hot to cold."
      - - "أَيُّ مُكَعَّبِ جَليدٍ يَنْصَهِرُ أَبْطَأَ في الْغُرْفَةِ؟ | Dans la pièce, quel glaçon fond le plus lentement ? | In a room, which ice cube melts most slowly?"
        - "الْمَلْفوفُ في الصّوفِ | dans de la laine | wrapped in wool"
        - "الْمَوْضوعُ عَلى مَعْدِنٍ | sur un plat en métal | on a metal tray"
        - "الْمَغْمورُ في الْماءِ | dans un verre d’eau | in a glass of water"
        - "أَبْحَثُ عَنْ عازِلٍ. | Cherche un isolant. | Look for an insulator."
        - "الصّوفُ يُبْطِئُ وُصولَ الْحَرارَةِ إِلى الْجَليدِ. | La laine ralentit l’arrivée de la chaleur. | Wool slows the heat reaching the ice."
      - - "يَغْلي الْماءُ النَّقِيُّ وَنُواصِلُ التَّسْخينَ. ماذا يَحْدُثُ لِدَرَجَةِ حَرارَتِهِ؟ | De l’eau pure bout et on chauffe encore. Que fait sa température ? | Pure water is boiling and we keep heating. What does its temperature do?"
        - "تَبْقى ثابِتَةً | elle reste stable | it stays steady"
        - "تُواصِلُ الِارْتِفاعَ | elle monte encore | it keeps rising"
        - "تَبْدَأُ في الِانْخِفاضِ | elle se met à baisser | it starts to fall"
        - "الْحَرارَةُ تُسْتَعْمَلُ لِصُنْعِ الْبُخارِ. | La chaleur sert à faire de la vapeur. | The heat goes into making vapour."
        - "لا تَتَغَيَّرُ دَرَجَةُ حَرارَةِ الْماءِ النَّقِيِّ أَثْناءَ الْغَلَيانِ. | La température de l’eau pure ne change pas pendant l’ébullition. | Pure water stays at one temperature while it boils."
      - - "أَيُّ تَغَيُّرٍ يُمْكِنُ عَكْسُهُ بِالتَّبْريدِ؟ | Quel changement peut-on annuler en refroidissant ? | Which change can be undone by cooling?"
        - "انْصِهارُ الشّوكولاتَةِ | faire fondre du chocolat | melting chocolate"
        - "سَلْقُ الْبَيْضَةِ | faire cuire un œuf dur | hard-boiling an egg"
        - "احْتِراقُ الْوَرَقِ | faire brûler du papier | burning some paper"
        - "أَيْنَ تَبْقى الْمادَّةُ نَفْسَها؟ | Où la matière reste-t-elle la même ? | Where does the material stay the same?"
        - "تَتَجَمَّدُ الشّوكولاتَةُ مِنْ جَديدٍ حينَ تَبْرُدُ. | Le chocolat redevient solide au froid. | Chocolate turns solid again when cooled."
items:
  - table: changes
    difficulty: 1
    prompt: "ماذا أَفْعَلُ لِتَمُرَّ الْمادَّةُ {direction}؟ | Que faire pour passer {direction} ? | How do I change a material {direction}?"
    answer: "{action}"
    distractors: 1
    hint: "مِثالٌ: {example}. | Pense à {example}. | Think of {example}."
    explanation: "{action}، فَيَحْدُثُ {name}. | Il faut {action} : c’est {name}. | I {action}: this is {name}."
  - table: changes
    difficulty: 1
    prompt: "ما اسْمُ التَّحَوُّلِ {direction}؟ | Comment s’appelle le passage {direction} ? | What is the change {direction} called?"
    answer: "{name}"
    distractors: 2
    hint: "مِثالٌ: {example}. | Pense à {example}. | Think of {example}."
    explanation: "{name} هُوَ التَّحَوُّلُ {direction}. | {nameCapitalized} est le passage {direction}. | {nameCapitalized} is the change {direction}."
  - table: situations
    difficulty: "{difficulty1}"
    prompt: "{situation} ما هَذا التَّحَوُّلُ؟ | {situation} Quel est ce changement d’état ? | {situation} Which change of state is this?"
    answer: "{name}"
    distractors: 3
    hint: "تَمُرُّ الْمادَّةُ {direction}. | La matière passe {direction}. | The material changes {direction}."
    explanation: "هَذا هُوَ {name}، لِأَنَّ الْمادَّةَ تَمُرُّ {direction}. | C’est {name} : la matière passe {direction}. | This is {name}: the change is {direction}."
    picture: "{icon}"
  - difficulty: 3
    prompt: "عِنْدَ أَيِّ دَرَجَةٍ يَنْصَهِرُ الْجَليدُ؟ | À quelle température la glace fond-elle ? | At what temperature does ice melt?"
    number: 0
    hint: "هِيَ دَرَجَةُ تَجَمُّدِ الْماءِ نَفْسُها. | C’est aussi celle où l’eau gèle. | Water freezes at the same one."
    explanation: "يَنْصَهِرُ الْجَليدُ وَيَتَجَمَّدُ الْماءُ عِنْدَ $0 °C$. | La glace fond et l’eau gèle à 0 °C. | Ice melts and water freezes at 0 °C."
    unit: "°C"
    picture: ice
  - difficulty: 3
    prompt: "ماءٌ حَرارَتُهُ $70 °C$ عَلى شاطِئِ الْبَحْرِ. كَمْ دَرَجَةً تَنْقُصُهُ لِيَغْلِيَ؟ | Au bord de la mer, de l’eau est à 70 °C. Combien de degrés manquent pour qu’elle bouille ? | At sea level, some water is at 70 °C. How many more degrees until it boils?"
    number: 30
    hint: "أَتَذَكَّرُ دَرَجَةَ الْغَلَيانِ. | Rappelle-toi la température d’ébullition. | Remember the boiling point."
    explanation: "$100 - 70 = 30$"
    unit: "°C"
    picture: teapot
  - difficulty: 3
    prompt: "يَنْصَهِرُ $150 g$ مِنَ الْجَليدِ في عُلْبَةٍ مُغْلَقَةٍ. ما كُتْلَةُ الْماءِ؟ | 150 g de glace fondent dans une boîte fermée. Quelle est la masse de l’eau ? | 150 g of ice melts in a closed box. What is the mass of the water?"
    number: 150
    hint: "هَلْ خَرَجَ شَيْءٌ مِنَ الْعُلْبَةِ؟ | Quelque chose est-il sorti de la boîte ? | Did anything leave the box?"
    explanation: "لا تَتَغَيَّرُ الْكُتْلَةُ أَثْناءَ الِانْصِهارِ. | La masse ne change pas pendant la fusion. | Mass does not change during melting."
    unit: "g"
  - difficulty: 4
    prompt: "في صَحْنٍ $200 g$ مِنَ الْماءِ. بَعْدَ يَوْمَيْنِ بَقِيَ $140 g$. ما كُتْلَةُ الْماءِ الْمُتَبَخِّرِ؟ | Une assiette contient 200 g d’eau. Deux jours après, il en reste 140 g. Quelle masse s’est évaporée ? | A dish holds 200 g of water. Two days later 140 g is left. What mass evaporated?"
    number: 60
    hint: "ما نَقَصَ ذَهَبَ إِلى الْهَواءِ. | Ce qui manque est parti dans l’air. | What is missing went into the air."
    explanation: "$200 - 140 = 60$"
    unit: "g"
  - difficulty: 4
    prompt: "ما رَقْمُ مَرْحَلَةِ التَّبَخُّرِ في دَوْرَةِ الْماءِ؟ | Quel numéro montre l’évaporation dans le cycle de l’eau ? | Which number shows evaporation in the water cycle?"
    number: 1
    hint: "أَبْحَثُ عَنْ ماءٍ يَصْعَدُ. | Cherche l’eau qui monte. | Look for water going up."
    explanation: "تُسَخِّنُ الشَّمْسُ الْبَحْرَ فَيَصْعَدُ الْبُخارُ. | Le soleil chauffe la mer et la vapeur monte. | The sun warms the sea and vapour rises."
    picture: drawing/science/water-cycle
  - difficulty: 4
    prompt: "ما رَقْمُ الْمَكانِ الَّذي يَتَكاثَفُ فيهِ الْبُخارُ؟ | Quel numéro montre l’endroit où la vapeur se condense ? | Which number shows where vapour condenses?"
    number: 2
    hint: "الْهَواءُ بارِدٌ في الْأَعْلى. | L’air est froid en altitude. | The air is cold high up."
    explanation: "السَّحابُ قُطَيْراتٌ تَكَوَّنَتْ بِالتَّكاثُفِ. | Un nuage est fait de gouttelettes condensées. | A cloud is made of condensed droplets."
    picture: drawing/science/water-cycle
  - difficulty: 4
    prompt: "أُسَخِّنُ جَليداً. أُرَتِّبُ ما يَحْدُثُ. | Je chauffe de la glace. Mets les étapes dans l’ordre. | I heat some ice. Put the steps in order."
    sequence: ["يَنْصَهِرُ الْجَليدُ | La glace fond. | The ice melts.", "يَسْخُنُ الْماءُ | L’eau chauffe. | The water warms.", "يَغْلي الْماءُ | L’eau bout. | The water boils.", "يَجِفُّ الْإِناءُ | La casserole est sèche. | The pan is dry."]
    hint: "أَبْدَأُ بِالْأَبْرَدِ. | Commence par le plus froid. | Start with the coldest."
    explanation: "يَصيرُ الصُّلْبُ سائِلاً ثُمَّ غازاً. | Le solide devient liquide, puis gaz. | The solid becomes a liquid, then a gas."
  - difficulty: 4
    prompt: "أُرَتِّبُ رِحْلَةَ قَطْرَةٍ تَبْدَأُ في الْبَحْرِ. | Range le voyage d’une goutte partie de la mer. | Order the journey of a drop that starts in the sea."
    sequence: ["تَتَبَخَّرُ | Elle s’évapore. | It evaporates.", "تَتَكاثَفُ في سَحابَةٍ | Elle se condense en nuage. | It condenses in a cloud.", "تَسْقُطُ ثَلْجاً | Elle tombe en neige. | It falls as snow.", "تَنْصَهِرُ في الرَّبيعِ | Elle fond au printemps. | It melts in spring."]
    hint: "تَصْعَدُ قَبْلَ أَنْ تَنْزِلَ. | Elle monte avant de descendre. | It goes up before it comes down."
    explanation: "يَصْعَدُ الْبُخارُ وَيَبْرُدُ، ثُمَّ يَعودُ الْماءُ إِلى الْأَرْضِ. | La vapeur monte et refroidit, puis l’eau retombe. | Vapour rises and cools, then the water falls back."
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أَلْمِسُ التَّحَوُّلَيْنِ اللَّذَيْنِ يَحْدُثانِ بِالتَّبْريدِ. | Touche les deux changements causés par le froid. | Tap the two changes caused by cooling."
    sentence: "انْصِهارٌ، <تَجَمُّدٌ>، تَبَخُّرٌ، <تَكاثُفٌ> | fusion, <solidification>, vaporisation, <condensation> | melting, <freezing>, evaporation, <condensation>"
    hint: "أُفَكِّرُ في الْجَليدِ وَالنَّدى. | Pense à la glace et à la rosée. | Think of ice and dew."
    explanation: "التَّبْريدُ يُحَوِّلُ الْبُخارَ إِلى سائِلٍ، وَالسّائِلَ إِلى صُلْبٍ. | Le froid change la vapeur en liquide et le liquide en solide. | Cooling turns vapour to liquid and liquid to solid."
