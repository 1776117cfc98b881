order: 4
title: "الْآلاتُ وَالْكائِناتُ الْحَيَّةُ | Machines et êtres vivants | Machines and living things"
explanation: "الْكائِنُ الْحَيُّ يَتَغَذّى وَيَكْبُرُ. الْآلَةُ يَصْنَعُها الْإِنْسانُ وَتَحْتاجُ إِلى طاقَةٍ. قَدْ يَتَكَلَّمُ الرّوبوتُ، لَكِنَّهُ لَيْسَ حَيّاً. | Un être vivant se nourrit et grandit. Une machine est fabriquée par des humains et a besoin d’énergie. Un robot peut parler, mais il n’est pas vivant. | A living thing feeds and grows. A machine is made by people and needs power. A robot may talk, but it is not alive."
example: "الْقِطُّ يَأْكُلُ وَيَكْبُرُ. أَمّا الرّوبوتُ فَنَشْحَنُهُ وَلا يَكْبُرُ. | Le chat mange et grandit. Le robot se recharge et ne grandit pas. | A cat eats and grows. A robot is charged and never grows."
picture: robot
tables:
  pairs:
    columns: [machineIcon, machine, livingIcon, living, otherIcon, other, otherMachineIcon, otherMachine, machineCapitalized, livingCapitalized, difficulty1]
    rows:
      - - robot
        - "الرّوبوتُ | le robot | the robot"
        - cat
        - "الْقِطُّ | le chat | the cat"
        - tulip
        - "الزَّهْرَةُ | la fleur | the flower"
        - automobile
        - "السَّيّارَةُ | la voiture | the car"
        - "الرّوبوتُ | Le robot | The robot"
        - "الْقِطُّ | Le chat | The cat"
        - 1
      - - airplane
        - "الطّائِرَةُ | l’avion | the plane"
        - bird
        - "الْعُصْفورُ | l’oiseau | the bird"
        - butterfly
        - "الْفَراشَةُ | le papillon | the butterfly"
        - helicopter
        - "الْمِرْوَحِيَّةُ | l’hélicoptère | the helicopter"
        - "الطّائِرَةُ | L’avion | The plane"
        - "الْعُصْفورُ | L’oiseau | The bird"
        - 1
      - - tractor
        - "الْجَرّارُ | le tracteur | the tractor"
        - donkey
        - "الْحِمارُ | l’âne | the donkey"
        - cow
        - "الْبَقَرَةُ | la vache | the cow"
        - motorcycle
        - "الدَّرّاجَةُ النّارِيَّةُ | la moto | the motorbike"
        - "الْجَرّارُ | Le tracteur | The tractor"
        - "الْحِمارُ | L’âne | The donkey"
        - 1
      - - mobile-phone
        - "الْهاتِفُ | le téléphone | the phone"
        - parrot
        - "الْبَبَّغاءُ | le perroquet | the parrot"
        - child
        - "الطِّفْلُ | l’enfant | the child"
        - radio
        - "الْمِذْياعُ | la radio | the radio"
        - "الْهاتِفُ | Le téléphone | The phone"
        - "الْبَبَّغاءُ | Le perroquet | The parrot"
        - 2
      - - laptop
        - "الْحاسوبُ | l’ordinateur | the computer"
        - palm-tree
        - "النَّخْلَةُ | le palmier | the palm tree"
        - snail
        - "الْحَلَزونُ | l’escargot | the snail"
        - robot
        - "الرّوبوتُ | le robot | the robot"
        - "الْحاسوبُ | L’ordinateur | The computer"
        - "النَّخْلَةُ | Le palmier | The palm tree"
        - 2
  jobs:
    columns: [icon, name, job, clue, nameCapitalized, difficulty1]
    rows:
      - - camera
        - "آلَةُ التَّصْويرِ | l’appareil photo | the camera"
        - "تَلْتَقِطُ الصُّوَرَ | prend des photos | takes pictures"
        - "لَها عَدَسَةٌ كَالْعَيْنِ. | Son objectif est comme un œil. | Its lens is like an eye."
        - "آلَةُ التَّصْويرِ | L’appareil photo | The camera"
        - 2
      - - microphone
        - "الْميكْروفونُ | le micro | the microphone"
        - "تَلْتَقِطُ صَوْتي حينَ أُغَنّي | capte ma voix quand je chante | picks up my voice when I sing"
        - "أُقَرِّبُهُ مِنْ فَمي. | On l’approche de la bouche. | I hold it near my mouth."
        - "الْميكْروفونُ | Le micro | The microphone"
        - 2
      - - printer
        - "الطّابِعَةُ | l’imprimante | the printer"
        - "تَكْتُبُ عَلى الْوَرَقِ | écrit sur du papier | writes on paper"
        - "تَخْرُجُ مِنْها الْأَوْراقُ. | Des feuilles en sortent. | Pages come out of it."
        - "الطّابِعَةُ | L’imprimante | The printer"
        - 2
      - - alarm-clock
        - "الْمُنَبِّهُ | le réveil | the alarm clock"
        - "توقِظُني صَباحاً | sonne le matin | wakes me in the morning"
        - "لَهُ عَقارِبُ. | Il a des aiguilles. | It has hands."
        - "الْمُنَبِّهُ | Le réveil | The alarm clock"
        - 2
      - - bus
        - "الْحافِلَةُ | le bus | the bus"
        - "تَنْقُلُ النّاسَ | transporte les gens | carries people"
        - "لَها عَجَلاتٌ. | Il a des roues. | It has wheels."
        - "الْحافِلَةُ | Le bus | The bus"
        - 3
  counts:
    columns: [icon1, icon2, icon3, icon4, icon5, machines, living, difficulty1]
    rows:
      - [robot, dog, television, tulip, fish, 2, 3, 3]
      - [train, laptop, horse, camera, mobile-phone, 4, 1, 4]
      - [cactus, airplane, honeybee, baby, turtle, 1, 4, 4]
  questions:
    columns: [objectIcon, question, icon, verdict, clue, fact, difficulty1]
    rows:
      - - robot
        - "هَلْ يَكْبُرُ الرّوبوتُ مِثْلي؟ | Un robot grandit-il comme moi ? | Does a robot grow like me?"
        - thumbs-down
        - "لا | non | no"
        - "مِمَّ صُنِعَ؟ | En quoi est-il fait ? | What is it made of?"
        - "الْآلَةُ تَبْقى كَما صُنِعَتْ. | Une machine garde sa taille. | A machine stays the size it was made."
        - 4
      - - mobile-phone
        - "هَلْ يَحْتاجُ الْهاتِفُ إِلى الْكَهْرَباءِ؟ | Un téléphone a-t-il besoin d’électricité ? | Does a phone need electricity?"
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "لِماذا نَشْحَنُهُ؟ | Pourquoi le recharge-t-on ? | Why do we charge it?"
        - "يَتَوَقَّفُ حينَ تَفْرُغُ بَطّارِيَّتُهُ. | Il s’arrête quand sa batterie est vide. | It stops when its battery is empty."
        - 4
      - - robot
        - "الرّوبوتُ يَتَكَلَّمُ. هَلْ هُوَ حَيٌّ؟ | Ce robot parle. Est-il vivant ? | This robot talks. Is it alive?"
        - thumbs-down
        - "لا | non | no"
        - "هَلْ يَأْكُلُ وَيَكْبُرُ؟ | Mange-t-il ? Grandit-il ? | Does it eat and grow?"
        - "يَتَكَلَّمُ لِأَنَّ النّاسَ بَرْمَجوهُ. | Il parle parce qu’on l’a programmé. | It talks because people programmed it."
        - 4
      - - laptop
        - "هَلْ يُمْكِنُ أَنْ تُخْطِئَ الْآلَةُ الذَّكِيَّةُ؟ | Une machine intelligente peut-elle se tromper ? | Can a smart machine make a mistake?"
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "هَلْ يَفْهَمُ الْهاتِفُ كَلامي دائِماً؟ | Le téléphone comprend-il toujours ce qu’on dit ? | Does a phone always get your words right?"
        - "تُخْطِئُ الْآلاتُ، فَأَسْأَلُ الْكِبارَ. | Les machines se trompent : je demande à un adulte. | Machines make mistakes, so I ask a grown-up."
        - 5
      - - deciduous-tree
        - "الشَّجَرَةُ لا تَمْشي. هَلْ هِيَ حَيَّةٌ؟ | L’arbre ne se déplace pas. Est-il vivant ? | A tree cannot walk. Is it alive?"
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "هَلْ كانَتْ صَغيرَةً؟ | A-t-il été petit ? | Was it ever small?"
        - "الشَّجَرَةُ تَشْرَبُ وَتَكْبُرُ. | L’arbre boit et grandit. | A tree takes in water and grows."
        - 5
      - - automobile
        - "السَّيّارَةُ تَتَحَرَّكُ. هَلْ هِيَ حَيَّةٌ؟ | La voiture roule. Est-elle vivante ? | A car moves. Is it alive?"
        - thumbs-down
        - "لا | non | no"
        - "هَلْ لَها صِغارٌ؟ | A-t-elle des petits ? | Does it have babies?"
        - "الْمُحَرِّكُ هُوَ الَّذي يُحَرِّكُها. | C’est son moteur qui la fait avancer. | Its engine makes it move."
        - 5
  parts:
    columns: [question, icon, name, wrongIcon, wrong, clue, fact]
    rows:
      - - "بِماذا «يَرى» الرّوبوتُ؟ | Qu’est-ce qui sert d’œil à un robot ? | What does a robot “see” with?"
        - video-camera
        - "الْكاميرا | une caméra | a camera"
        - loudspeaker
        - "مُكَبِّرُ الصَّوْتِ | un haut-parleur | a speaker"
        - "أَبْحَثُ عَمّا يَلْتَقِطُ الصُّوَرَ. | Cherche ce qui prend des images. | Look for what takes pictures."
        - "الْكاميرا تُعْطيهِ صُوَراً. | La caméra lui donne des images. | A camera gives it pictures."
      - - "بِماذا «يَسْمَعُ» الرّوبوتُ؟ | Qu’est-ce qui sert d’oreille à un robot ? | What does a robot “hear” with?"
        - microphone
        - "الْميكْروفونُ | un micro | a microphone"
        - light-bulb
        - "الْمِصْباحُ | une lampe | a lamp"
        - "أَبْحَثُ عَمّا يَلْتَقِطُ الصَّوْتَ. | Cherche ce qui capte les sons. | Look for what picks up sound."
        - "الْميكْروفونُ يُعْطيهِ الْأَصْواتَ. | Le micro lui donne les sons. | A microphone gives it sounds."
      - - "ماذا يَلْزَمُ الرّوبوتَ لِيَعْمَلَ؟ | Que faut-il au robot pour fonctionner ? | What does a robot need to work?"
        - battery
        - "بَطّارِيَّةٌ | une batterie | a battery"
        - bread
        - "خُبْزٌ | du pain | bread"
        - "الرّوبوتُ لا يَجوعُ. | Un robot n’a jamais faim. | A robot is never hungry."
        - "الْبَطّارِيَّةُ تُعْطيهِ الْكَهْرَباءَ. | La batterie lui donne de l’électricité. | A battery gives it electricity."
      - - "تَعَطَّلَ الرّوبوتُ. ماذا يَلْزَمُهُ؟ | Le robot est en panne. Que lui faut-il ? | The robot has broken down. What does it need?"
        - screwdriver
        - "إِصْلاحٌ | une réparation | a repair"
        - pill
        - "دَواءٌ | un médicament | medicine"
        - "هُوَ آلَةٌ مِثْلُ الدَّرّاجَةِ. | C’est une machine, comme un vélo. | It is a machine, like a bike."
        - "نُصْلِحُ الْآلاتِ، وَنُعالِجُ الْأَحْياءَ. | On répare les machines, on soigne les êtres vivants. | We repair machines and heal living things."
      - - "مَنْ يَصْنَعُ الرّوبوتَ وَيُبَرْمِجُهُ؟ | D’où vient un robot ? | Where does a robot come from?"
        - woman-technologist
        - "الْإِنْسانُ | des humains le fabriquent | people build it"
        - deciduous-tree
        - "الطَّبيعَةُ | il pousse dans la nature | it grows in nature"
        - "فيهِ أَسْلاكٌ وَبَراغٍ. | Il a des fils et des vis. | It has wires and screws."
        - "النّاسُ يَصْنَعونَ الْآلَةَ وَيَكْتُبونَ بَرْنامَجَها. | Des humains le construisent et écrivent son programme. | People build it and write its program."
items:
  - table: pairs
    difficulty: 1
    prompt: "أَيْنَ الْآلَةُ؟ | Où est la machine ? | Which one is a machine?"
    answer: ":{machineIcon}: {machine}"
    distractors: [":{livingIcon}: {living}", ":{otherIcon}: {other}"]
    hint: "أَبْحَثُ عَمّا صُنِعَ في مَصْنَعٍ. | Cherche ce qui sort d’une usine. | Look for what was made in a factory."
    explanation: "{machine} آلَةٌ صَنَعَها الْإِنْسانُ. | {machineCapitalized} est une machine fabriquée par des humains. | {machineCapitalized} is a machine made by people."
    hideOptionText: true
  - table: pairs
    difficulty: "{difficulty1}"
    prompt: "أَيْنَ الْكائِنُ الْحَيُّ؟ | Où est l’être vivant ? | Which one is alive?"
    answer: ":{livingIcon}: {living}"
    distractors: [":{machineIcon}: {machine}", ":{otherMachineIcon}: {otherMachine}"]
    hint: "أَبْحَثُ عَمّا يَكْبُرُ. | Cherche ce qui grandit. | Look for what grows."
    explanation: "{living} كائِنٌ حَيٌّ يَتَغَذّى وَيَكْبُرُ. | {livingCapitalized} se nourrit et grandit. | {livingCapitalized} feeds and grows."
    hideOptionText: true
  - table: jobs
    difficulty: "{difficulty1}"
    prompt: "أَيُّ آلَةٍ {job}؟ | Quelle machine {job} ? | Which machine {job}?"
    answer: ":{icon}: {name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} آلَةٌ {job}. | {nameCapitalized} {job}. | {nameCapitalized} {job}."
    hideOptionText: true
  - table: counts
    difficulty: 3
    prompt: "كَمْ آلَةً أَرى؟ | Combien de machines vois-tu ? | How many machines can you see?"
    number: "{machines}"
    hint: "أَعُدُّ ما صَنَعَهُ الْإِنْسانُ. | Compte ce que les humains ont fabriqué. | Count what people made."
    explanation: "عَدَدُ الْآلاتِ {machines}، وَعَدَدُ الْكائِناتِ الْحَيَّةِ {living}. | Machines : {machines}. Êtres vivants : {living}. | Machines: {machines}. Living things: {living}."
    picture: ["{icon1}", "{icon2}", "{icon3}", "{icon4}", "{icon5}"]
  - table: counts
    difficulty: "{difficulty1}"
    prompt: "كَمْ كائِناً حَيّاً أَرى؟ | Combien d’êtres vivants vois-tu ? | How many living things can you see?"
    number: "{living}"
    hint: "النَّباتاتُ حَيَّةٌ أَيْضاً. | Les plantes aussi sont vivantes. | Plants are alive too."
    explanation: "عَدَدُ الْآلاتِ {machines}، وَعَدَدُ الْكائِناتِ الْحَيَّةِ {living}. | Machines : {machines}. Êtres vivants : {living}. | Machines: {machines}. Living things: {living}."
    picture: ["{icon1}", "{icon2}", "{icon3}", "{icon4}", "{icon5}"]
  - table: questions
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: ":{icon}: {verdict}"
    distractors: 1
    hint: "{clue}"
    explanation: "{fact}"
    picture: "{objectIcon}"
    hideOptionText: true
  - table: parts
    difficulty: 5
    prompt: "{question}"
    answer: ":{icon}: {name}"
    distractors: [":{wrongIcon}: {wrong}"]
    hint: "{clue}"
    explanation: "{fact}"
    picture: robot
    hideOptionText: true
