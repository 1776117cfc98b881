order: 2
title: "إِذا… فَإِنَّ… | Si… alors… | If-then rules"
remedial: coding-2-sort-by-a-rule
explanation: "في الْقاعِدَةِ «إِذا… فَـ…» شَرْطٌ وَفِعْلٌ. تُنَفِّذُ الْآلَةُ الْفِعْلَ حينَ يَتَحَقَّقُ الشَّرْطُ فَقَطْ. | Une règle « si… alors… » a une condition et une action. La machine fait l’action seulement quand la condition est vraie. | An if-then rule has a condition and an action. The machine does the action only when the condition is true."
example: "«إِذا كانَ الْعَدَدُ أَكْبَرَ مِنْ 5 يُصَفِّقُ الرّوبوتُ». مَعَ 8 يُصَفِّقُ الرّوبوتُ، وَمَعَ 5 لا يَفْعَلُ شَيْئاً. | « Si le nombre est plus grand que 5, alors applaudir. » Avec 8, le robot applaudit. Avec 5, il ne fait rien. | “If the number is greater than 5, then clap.” With 8 the robot claps. With 5 it does nothing."
picture: vertical-traffic-light
tables:
  machines:
    columns: [icon, rule, action, met, unmet, metCapitalized, unmetCapitalized]
    rows:
      - - potted-plant
        - "إِذا جَفَّتِ التُّرْبَةُ، يَسْقي الرّوبوتُ النَّبْتَةَ. | Si la terre est sèche, alors le robot arrose. | If the soil is dry, then the robot waters it."
        - "يَسْقي | il arrose | it waters"
        - "التُّرْبَةُ جافَّةٌ | la terre est sèche | the soil is dry"
        - "التُّرْبَةُ رَطْبَةٌ | la terre est humide | the soil is wet"
        - "التُّرْبَةُ جافَّةٌ | La terre est sèche | The soil is dry"
        - "التُّرْبَةُ رَطْبَةٌ | La terre est humide | The soil is wet"
      - - vertical-traffic-light
        - "إِذا كانَ الضَّوْءُ أَخْضَرَ، يَعْبُرُ الرّوبوتُ. | Si le feu est vert, alors le robot traverse. | If the light is green, then the robot crosses."
        - "يَعْبُرُ | il traverse | it crosses"
        - "الضَّوْءُ أَخْضَرُ | le feu est vert | the light is green"
        - "الضَّوْءُ أَحْمَرُ | le feu est rouge | the light is red"
        - "الضَّوْءُ أَخْضَرُ | Le feu est vert | The light is green"
        - "الضَّوْءُ أَحْمَرُ | Le feu est rouge | The light is red"
      - - light-bulb
        - "إِذا حَلَّ اللَّيْلُ، يُشْعِلُ الرّوبوتُ الْمِصْباحَ. | S’il fait nuit, alors le robot allume la lampe. | If it is night, then the robot turns on the lamp."
        - "يُشْعِلُ الْمِصْباحَ | il allume la lampe | it turns on the lamp"
        - "الْوَقْتُ مُنْتَصَفُ اللَّيْلِ | il est minuit | it is midnight"
        - "الْوَقْتُ ظُهْرٌ | il est midi | it is noon"
        - "الْوَقْتُ مُنْتَصَفُ اللَّيْلِ | Il est minuit | It is midnight"
        - "الْوَقْتُ ظُهْرٌ | Il est midi | It is noon"
      - - wastebasket
        - "إِذا امْتَلَأَتِ السَّلَّةُ، يُفْرِغُها الرّوبوتُ. | Si la poubelle est pleine, alors le robot la vide. | If the bin is full, then the robot empties it."
        - "يُفْرِغُ السَّلَّةَ | il la vide | it empties the bin"
        - "لَمْ يَبْقَ في السَّلَّةِ مَكانٌ | la poubelle déborde | the bin is overflowing"
        - "في السَّلَّةِ وَرَقَةٌ واحِدَةٌ | la poubelle contient un seul papier | the bin holds one scrap of paper"
        - "لَمْ يَبْقَ في السَّلَّةِ مَكانٌ | La poubelle déborde | The bin is overflowing"
        - "في السَّلَّةِ وَرَقَةٌ واحِدَةٌ | La poubelle contient un seul papier | The bin holds one scrap of paper"
      - - umbrella
        - "إِذا نَزَلَ الْمَطَرُ، يَفْتَحُ الرّوبوتُ الْمِظَلَّةَ. | S’il pleut, alors le robot ouvre le parapluie. | If it rains, then the robot opens the umbrella."
        - "يَفْتَحُ الْمِظَلَّةَ | il ouvre le parapluie | it opens the umbrella"
        - "الْمَطَرُ غَزيرٌ | il pleut fort | it is pouring"
        - "الْجَوُّ غائِمٌ بِلا مَطَرٍ | le ciel est gris, sans pluie | it is cloudy but dry"
        - "الْمَطَرُ غَزيرٌ | Il pleut fort | It is pouring"
        - "الْجَوُّ غائِمٌ بِلا مَطَرٍ | Le ciel est gris, sans pluie | It is cloudy but dry"
  designs:
    columns: [icon, rule, right, wrong1, wrong2, fact]
    rows:
      - - battery
        - "إِذا ___، يَذْهَبُ الرّوبوتُ إِلى الشّاحِنِ. | Si ___, alors le robot va se recharger. | If ___, then the robot goes to charge."
        - "ضَعُفَتِ الْبَطّارِيَّةُ | la batterie est faible | the battery is low"
        - "امْتَلَأَتِ الْبَطّارِيَّةُ | la batterie est pleine | the battery is full"
        - "اتَّسَخَتِ الْأَرْضُ | le sol est sale | the floor is dirty"
        - "نَشْحَنُ حينَ تَقِلُّ الطّاقَةُ. | On recharge quand l’énergie manque. | We charge when power runs low."
      - - bell
        - "إِذا ___، يَرِنُّ إِنْذارُ الْحَريقِ. | Si ___, alors l’alarme incendie sonne. | If ___, then the fire alarm rings."
        - "ظَهَرَ دُخانٌ | la fumée monte | there is smoke"
        - "فُتِحَ الْبابُ | la porte s’ouvre | the door opens"
        - "بَرَدَ الْجَوُّ | la pièce refroidit | the room cools"
        - "الدُّخانُ عَلامَةٌ عَلى النّارِ. | La fumée est un signe de feu. | Smoke is a sign of fire."
      - - door
        - "إِذا ___، يَنْفَتِحُ بابُ الْمَتْجَرِ. | Si ___, alors la porte du magasin s’ouvre. | If ___, then the shop door opens."
        - "اقْتَرَبَ زَبونٌ | un client approche | a customer comes near"
        - "خَلا الْمَدْخَلُ | l’entrée est vide | the doorway is empty"
        - "هَبَّتِ الرّيحُ | le vent souffle fort | the wind blows hard"
        - "يَنْفَتِحُ الْبابُ لِمَنْ يُريدُ الْمُرورَ. | Elle s’ouvre pour qui veut passer. | It opens for someone who wants to pass."
      - - mobile-phone
        - "إِذا ___، يَنْفَتِحُ قُفْلُ الْهاتِفِ. | Si ___, alors le téléphone se déverrouille. | If ___, then the phone unlocks."
        - "صَحَّ الرَّمْزُ | le code est bon | the code is right"
        - "أُدْخِلَ رَمْزٌ خاطِئٌ | le code est faux | the code is wrong"
        - "لُمِسَتِ الشّاشَةُ | on touche l’écran | anyone taps it"
        - "الرَّمْزُ الصَّحيحُ لا يَعْرِفُهُ إِلّا صاحِبُهُ. | Seul le propriétaire connaît le bon code. | Only the owner knows the right code."
  thresholds:
    columns: [limit, right, wrong1, wrong2, difficulty1]
    rows:
      - [5, 8, 3, 4, 2]
      - [10, 11, 10, 9, 2]
      - [50, 52, 50, 25, 3]
      - [100, 110, 100, 99, 3]
  parts:
    columns: [sentence, fact]
    rows:
      - - "إِذا رَنَّ الْجَرَسُ <يَتَوَقَّفُ> الرّوبوتُ. | Si la cloche sonne, le robot <recule>. | If the bell rings, the robot <stops>."
        - "رَنينُ الْجَرَسِ هُوَ الشَّرْطُ، وَالتَّوَقُّفُ هُوَ الْفِعْلُ. | La sonnerie est la condition, reculer est l’action. | The bell is the condition and stopping is the action."
      - - "<يَقْفِزُ> الرّوبوتُ إِذا ظَهَرَتْ صَخْرَةٌ. | Le robot <saute> si un rocher apparaît. | The robot <jumps> if a rock appears."
        - "ما بَعْدَ «إِذا» هُوَ الشَّرْطُ، وَلَوْ جاءَ في الْآخِرِ. | Ce qui suit « si » est la condition, même à la fin. | What follows “if” is the condition, even at the end."
  series:
    columns: [limit, list, total, kept, difficulty1]
    rows:
      - [4, "2 7 5 1", 2, "7, 5", 3]
      - [10, "12 10 3 15 20", 3, "12, 15, 20", 4]
      - [20, "21 12 20 19 2", 1, 21, 4]
      - [35, "53 35 36 40 34 70", 4, "53, 36, 40, 70", 4]
  scores:
    columns: [icon1, icon2, icon3, icon4, icon5, total, sum, difficulty1]
    rows:
      - [star, red-apple, rock, red-apple, rock, 9, "5 + 2 + 2 = 9", 4]
      - [star, star, rock, red-apple, rock, 12, "5 + 5 + 2 = 12", 4]
      - [red-apple, star, red-apple, star, rock, 14, "2 + 5 + 2 + 5 = 14", 5]
      - [rock, star, rock, star, star, 15, "5 + 5 + 5 = 15", 5]
      - [red-apple, red-apple, rock, star, red-apple, 11, "2 + 2 + 5 + 2 = 11", 5]
  doubles:
    columns: [rule, right, wrong1, wrong2]
    rows:
      - ["أَكْبَرَ مِنْ 10 وَأَصْغَرَ مِنْ 20 | plus grand que 10 et plus petit que 20 | greater than 10 and less than 20", 15, 25, 8]
      - ["زَوْجِيّاً وَأَكْبَرَ مِنْ 6 | pair et plus grand que 6 | even and greater than 6", 12, 4, 9]
      - ["فَرْدِيّاً وَأَصْغَرَ مِنْ 9 | impair et plus petit que 9 | odd and less than 9", 7, 9, 2]
      - ["مِنْ رَقْمَيْنِ وَيَنْتَهي بِـ5 | formé de deux chiffres et terminé par 5 | two digits long and ends in 5", 45, 54, 105]
      - ["مِنْ ثَلاثَةِ أَرْقامٍ وَأَصْغَرَ مِنْ 200 | formé de trois chiffres et plus petit que 200 | three digits long and less than 200", 150, 99, 250]
items:
  - table: machines
    rows: [1, 4]
    difficulty: 1
    prompt: "{met}. ماذا يَفْعَلُ الرّوبوتُ؟ | {metCapitalized}. Que fait le robot ? | {metCapitalized}. What does the robot do?"
    answer: "{action}"
    distractors: ["لا يَفْعَلُ شَيْئاً | il ne fait rien | it does nothing"]
    hint: "أُقارِنُ ما يَحْدُثُ بِما جاءَ بَعْدَ «إِذا». | Compare la situation avec ce qui suit « si ». | Compare what is happening with the words after “if”."
    explanation: "{met}، فَالشَّرْطُ مُتَحَقِّقٌ، وَالرّوبوتُ {action}. | {metCapitalized} : la condition est vraie, donc {action}. | {metCapitalized}, so the condition is true and {action}."
    passage: "{rule}"
    picture: "{icon}"
  - table: machines
    rows: [2, 5]
    difficulty: 1
    prompt: "{unmet}. ماذا يَفْعَلُ الرّوبوتُ؟ | {unmetCapitalized}. Que fait le robot ? | {unmetCapitalized}. What does the robot do?"
    answer: "لا يَفْعَلُ شَيْئاً | il ne fait rien | it does nothing"
    distractors: ["{action}"]
    hint: "أُقارِنُ ما يَحْدُثُ بِما جاءَ بَعْدَ «إِذا». | Compare la situation avec ce qui suit « si ». | Compare what is happening with the words after “if”."
    explanation: "{unmet}، فَالشَّرْطُ غَيْرُ مُتَحَقِّقٍ. | {unmetCapitalized} : la condition est fausse. | {unmetCapitalized}, so the condition is false."
    passage: "{rule}"
    picture: "{icon}"
  - table: designs
    difficulty: 2
    prompt: "أَخْتارُ الشَّرْطَ الْمُناسِبَ. | Choisis la bonne condition. | Choose the right condition."
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "مَتى يَكونُ هَذا الْفِعْلُ مُفيداً؟ | Quand cette action est-elle utile ? | When is this action useful?"
    explanation: "{fact}"
    passage: "{rule}"
    picture: "{icon}"
  - table: thresholds
    difficulty: "{difficulty1}"
    prompt: "أَيُّ عَدَدٍ يَجْعَلُ الرّوبوتَ يُصَفِّقُ؟ | Quel nombre fait applaudir le robot ? | Which number makes the robot clap?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "يَجِبُ أَنْ يَتَجاوَزَ {limit}، لا أَنْ يُساوِيَهُ. | Il doit dépasser {limit}, pas seulement l’égaler. | It must be above {limit}, not just equal to it."
    explanation: "${right} > {limit}$، فَالشَّرْطُ مُتَحَقِّقٌ. | ${right} > {limit}$ : la condition est vraie. | ${right} > {limit}$, so the condition is true."
    passage: "إِذا كانَ الْعَدَدُ أَكْبَرَ مِنْ {limit}، يُصَفِّقُ الرّوبوتُ. | Si le nombre est plus grand que {limit}, alors le robot applaudit. | If the number is greater than {limit}, then the robot claps."
  - table: parts
    difficulty: 3
    prompt: "أَلْمِسُ الْفِعْلَ الَّذي يَقومُ بِهِ الرّوبوتُ. | Touche le verbe qui dit l’action du robot. | Tap the verb that gives the robot’s action."
    sentence: "{sentence}"
    hint: "أَتْرُكُ الشَّرْطَ الَّذي بَعْدَ «إِذا». | Laisse la condition qui suit « si ». | Leave out the condition after “if”."
    explanation: "{fact}"
  - table: series
    difficulty: "{difficulty1}"
    prompt: "يَقْرَأُ الرّوبوتُ هَذِهِ الْأَعْدادَ. كَمْ مَرَّةً يُصَفِّقُ؟ | Le robot lit ces nombres. Combien de fois applaudit-il ? | The robot reads these numbers. How many times does it clap?"
    number: "{total}"
    hint: "أُقارِنُ كُلَّ عَدَدٍ بِالْعَدَدِ {limit}. | Compare chaque nombre à {limit}. | Compare each number with {limit}."
    explanation: "يَتَحَقَّقُ الشَّرْطُ مَعَ ${kept}$. | La condition est vraie pour ${kept}$. | The condition is true for ${kept}$."
    passage: "إِذا كانَ الْعَدَدُ أَكْبَرَ مِنْ {limit}، يُصَفِّقُ الرّوبوتُ. | Si le nombre est plus grand que {limit}, alors le robot applaudit. | If the number is greater than {limit}, then the robot claps."
    code: "{list}"
  - table: scores
    difficulty: "{difficulty1}"
    prompt: "يَبْدَأُ الرّوبوتُ مِنَ الصِّفْرِ وَيَمُرُّ بِكُلِّ الصُّوَرِ. كَمْ نُقْطَةً يَجْمَعُ؟ | Le robot part de zéro et passe sur toutes les images. Combien de points gagne-t-il ? | The robot starts at zero and passes every picture. How many points does it score?"
    number: "{total}"
    hint: "لا قاعِدَةَ لِلصَّخْرَةِ، فَلا تُغَيِّرُ شَيْئاً. | Aucune règle ne parle du rocher : il ne change rien. | No rule mentions a rock, so it changes nothing."
    explanation: "${sum}$"
    passage: "إِذا وَجَدَ نَجْمَةً، يَرْبَحُ 5 نُقَطٍ.\nإِذا وَجَدَ تُفّاحَةً، يَرْبَحُ نُقْطَتَيْنِ. | Si c’est une étoile, il gagne 5 points.\nSi c’est une pomme, il gagne 2 points. | If it is a star, it scores 5 points.\nIf it is an apple, it scores 2 points."
    picture: ["{icon1}", "{icon2}", "{icon3}", "{icon4}", "{icon5}"]
  - table: doubles
    difficulty: 5
    prompt: "أَيُّ عَدَدٍ يَفْتَحُ الصُّنْدوقَ؟ | Quel nombre ouvre le coffre ? | Which number opens the chest?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "يَجِبُ أَنْ يَتَحَقَّقَ الشَّرْطانِ مَعاً. | Les deux conditions doivent être vraies. | Both conditions must be true."
    explanation: "الْعَدَدُ {right} يُحَقِّقُ الشَّرْطَيْنِ، وَكُلُّ عَدَدٍ آخَرَ هُنا يُحَقِّقُ واحِداً فَقَطْ. | {right} remplit les deux conditions. Les autres n’en remplissent qu’une. | {right} meets both conditions. The others meet only one."
    passage: "إِذا كانَ الْعَدَدُ {rule}، يَنْفَتِحُ الصُّنْدوقُ. | Si le nombre est {rule}, alors le coffre s’ouvre. | If the number is {rule}, then the chest opens."
    picture: locked
