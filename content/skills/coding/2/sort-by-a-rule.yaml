order: 4
title: "أُصَنِّفُ حَسَبَ قاعِدَةٍ | Trier selon une règle | Sorting by a rule"
remedial: coding-1-repeating-patterns
explanation: "تَفْرِزُ الْآلَةُ الْأَشْياءَ حَسَبَ قاعِدَةٍ. تَسْأَلُ عَنْ كُلِّ شَيْءٍ: هَلْ يُوافِقُ الْقاعِدَةَ؟ وَمِنَ الْأَمْثِلَةِ يُمْكِنُ أَنْ نَكْتَشِفَ الْقاعِدَةَ. | Une machine trie selon une règle. Pour chaque objet, elle demande : suit-il la règle ? Des exemples permettent aussi de deviner la règle. | A machine sorts by a rule. For each thing it asks: does it fit the rule? Examples can also help us work out the rule."
example: "الْقاعِدَةُ: «لَهُ عَجَلاتٌ». تَقْبَلُ الْآلَةُ الدَّرّاجَةَ وَتَرْفُضُ الْقارِبَ. | Règle : « a des roues ». La machine garde le vélo et refuse la barque. | Rule: “has wheels”. The machine keeps the bike and rejects the boat."
picture: card-index-dividers
tables:
  rules:
    columns: [rule, icon1, icon2, icon, icon4, name, wrong1Icon, wrong1, wrong2Icon, wrong2, wrongRule1, wrongRule2, clue, second, nameCapitalized, difficulty1]
    rows:
      - - "لَهُ عَجَلاتٌ | a des roues | has wheels"
        - bus
        - tractor
        - bicycle
        - automobile
        - "الدَّرّاجَةُ | le vélo | the bike"
        - sailboat
        - "الْقارِبُ | le voilier | the boat"
        - horse
        - "الْحِصانُ | le cheval | the horse"
        - "لَهُ مُحَرِّكٌ | a un moteur | has an engine"
        - "لَهُ أَبْوابٌ | a des portes | has doors"
        - "ماذا يَلْمِسُ الطَّريقَ وَيَدورُ؟ | Qu’est-ce qui tourne sur la route ? | What turns on the road?"
        - "الْجَرّارُ | le tracteur | the tractor"
        - "الدَّرّاجَةُ | Le vélo | The bike"
        - 2
      - - "يَطيرُ | vole | flies"
        - airplane
        - honeybee
        - butterfly
        - eagle
        - "الْفَراشَةُ | le papillon | the butterfly"
        - snail
        - "الْحَلَزونُ | l’escargot | the snail"
        - rabbit
        - "الْأَرْنَبُ | le lapin | the rabbit"
        - "لَهُ ريشٌ | a des plumes | has feathers"
        - "حَيَوانٌ | est un animal | is an animal"
        - "أَنْظُرُ إِلى السَّماءِ. | Regarde vers le ciel. | Look up at the sky."
        - "النَّحْلَةُ | l’abeille | the bee"
        - "الْفَراشَةُ | Le papillon | The butterfly"
        - 3
      - - "لَوْنُهُ أَحْمَرُ | est rouge | is red"
        - fire-engine
        - tomato
        - strawberry
        - red-heart
        - "الْفَراوِلَةُ | la fraise | the strawberry"
        - banana
        - "الْمَوْزَةُ | la banane | the banana"
        - cucumber
        - "الْخِيارُ | le concombre | the cucumber"
        - "يُؤْكَلُ | se mange | can be eaten"
        - "لَهُ عَجَلاتٌ | a des roues | has wheels"
        - "أَنْظُرُ إِلى اللَّوْنِ. | Regarde la couleur. | Look at the colour."
        - "الطَّماطِمُ | la tomate | the tomato"
        - "الْفَراوِلَةُ | La fraise | The strawberry"
        - 3
      - - "يَعيشُ في الْماءِ | vit dans l’eau | lives in water"
        - dolphin
        - octopus
        - fish
        - whale
        - "السَّمَكَةُ | le poisson | the fish"
        - cat
        - "الْقِطُّ | le chat | the cat"
        - rooster
        - "الدّيكُ | le coq | the rooster"
        - "لَهُ حَراشِفُ | a des écailles | has scales"
        - "لَهُ أَذْرُعٌ | a des tentacules | has tentacles"
        - "أُفَكِّرُ في مَكانِ الْعَيْشِ. | Pense au lieu de vie. | Think about where it lives."
        - "الْأُخْطُبوطُ | la pieuvre | the octopus"
        - "السَّمَكَةُ | Le poisson | The fish"
        - 3
      - - "يُعْطي الضَّوْءَ | donne de la lumière | gives light"
        - sun
        - flashlight
        - candle
        - light-bulb
        - "الشَّمْعَةُ | la bougie | the candle"
        - spoon
        - "الْمِلْعَقَةُ | la cuillère | the spoon"
        - key
        - "الْمِفْتاحُ | la clé | the key"
        - "لَهُ بَطّارِيَّةٌ | a une pile | has a battery"
        - "في السَّماءِ | est dans le ciel | is in the sky"
        - "ماذا يَنْفَعُ في الظَّلامِ؟ | Qu’est-ce qui chasse le noir ? | What gets rid of the dark?"
        - "الْمِصْباحُ | la torche | the torch"
        - "الشَّمْعَةُ | La bougie | The candle"
        - 3
      - - "يُلْبَسُ | se porte sur soi | is worn"
        - t-shirt
        - socks
        - billed-cap
        - coat
        - "الْقُبَّعَةُ | la casquette | the cap"
        - open-book
        - "الْكِتابُ | le livre | the book"
        - chair
        - "الْكُرْسِيُّ | la chaise | the chair"
        - "لَهُ أَكْمامٌ | a des manches | has sleeves"
        - "لِلْقَدَمَيْنِ | va aux pieds | goes on the feet"
        - "أُفَكِّرُ في خِزانَةِ الثِّيابِ. | Pense à l’armoire. | Think of a wardrobe."
        - "الْجَوارِبُ | les chaussettes | the socks"
        - "الْقُبَّعَةُ | La casquette | The cap"
        - 3
      - - "شَكْلُهُ كُرَوِيٌّ | a une forme de boule | is ball-shaped"
        - soccer-ball
        - globe-showing-europe-africa
        - tangerine
        - basketball
        - "الْبُرْتُقالَةُ | l’orange | the orange"
        - carrot
        - "الْجَزَرَةُ | la carotte | the carrot"
        - package
        - "الصُّنْدوقُ | la boîte | the box"
        - "لُعْبَةٌ | est un jouet | is a toy"
        - "فاكِهَةٌ | est un fruit | is a fruit"
        - "أَنْظُرُ إِلى الشَّكْلِ. | Regarde la forme. | Look at the shape."
        - "الْأَرْضُ | la Terre | the Earth"
        - "الْبُرْتُقالَةُ | L’orange | The orange"
        - 3
      - - "آلَةٌ موسيقِيَّةٌ | fait de la musique | makes music"
        - guitar
        - trumpet
        - drum
        - violin
        - "الطَّبْلُ | le tambour | the drum"
        - bucket
        - "الدَّلْوُ | le seau | the bucket"
        - broom
        - "الْمِكْنَسَةُ | le balai | the broom"
        - "لَهُ أَوْتارٌ | a des cordes | has strings"
        - "نَنْفُخُ فيهِ | se joue en soufflant | is blown"
        - "أُفَكِّرُ في الْحَفَلاتِ. | Pense à un concert. | Think of a concert."
        - "الْبوقُ | la trompette | the trumpet"
        - "الطَّبْلُ | Le tambour | The drum"
        - 3
  numbers:
    columns: [rule, list, total, kept]
    rows:
      - ["أَكْبَرُ مِنْ 5 | plus grand que 5 | greater than 5", "2 8 5 9", 2, "8, 9"]
      - ["أَصْغَرُ مِنْ 10 | plus petit que 10 | less than 10", "12 3 7 10 1", 3, "3, 7, 1"]
      - ["يَنْتَهي بِصِفْرٍ | se termine par 0 | ends in 0", "20 15 30 50 10", 4, "20, 30, 50, 10"]
      - ["أَكْبَرُ مِنْ 40 | plus grand que 40 | greater than 40", "14 41 39 40 64", 2, "41, 64"]
      - ["لَهُ رَقْمانِ | a deux chiffres | has two digits", "7 25 100 88 13", 3, "25, 88, 13"]
  doubles:
    columns: [rule, icon, name, wrong1Icon, wrong1, wrong2Icon, wrong2]
    rows:
      - - "أَحْمَرُ وَمُسْتَديرٌ | rouge et rond | red and round"
        - red-circle
        - "قُرْصٌ أَحْمَرُ | rond rouge | red circle"
        - red-square
        - "مُرَبَّعٌ أَحْمَرُ | carré rouge | red square"
        - blue-circle
        - "قُرْصٌ أَزْرَقُ | rond bleu | blue circle"
      - - "مُرَبَّعٌ وَلَيْسَ أَزْرَقَ | carré et pas bleu | square and not blue"
        - green-square
        - "مُرَبَّعٌ أَخْضَرُ | carré vert | green square"
        - blue-square
        - "مُرَبَّعٌ أَزْرَقُ | carré bleu | blue square"
        - green-circle
        - "قُرْصٌ أَخْضَرُ | rond vert | green circle"
      - - "يَطيرُ وَلَيْسَ حَيَواناً | vole et n’est pas un animal | flies and is not an animal"
        - helicopter
        - "مِرْوَحِيَّةٌ | hélicoptère | helicopter"
        - owl
        - "بومَةٌ | hibou | owl"
        - bus
        - "حافِلَةٌ | bus | bus"
      - - "أَصْفَرُ وَيُؤْكَلُ | jaune et se mange | yellow and can be eaten"
        - banana
        - "مَوْزَةٌ | banane | banana"
        - bell
        - "جَرَسٌ | cloche | bell"
        - grapes
        - "عِنَبٌ | raisin | grapes"
items:
  - table: rules
    difficulty: 1
    prompt: "الْقاعِدَةُ: «{rule}». ماذا تَقْبَلُ الْآلَةُ؟ | Règle : « {rule} ». Que garde la machine ? | Rule: “{rule}”. What does the machine keep?"
    answer: ":{icon}: {name}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hint: "{clue}"
    explanation: "ما يُوافِقُ الْقاعِدَةَ «{rule}»: {name}. | {nameCapitalized} {rule}, pas les autres. | Only {name} {rule}."
  - table: numbers
    difficulty: 2
    prompt: "الْقاعِدَةُ: «{rule}». كَمْ عَدَداً تَقْبَلُ الْآلَةُ؟ | Règle : « {rule} ». Combien de nombres la machine garde-t-elle ? | Rule: “{rule}”. How many numbers does the machine keep?"
    number: "{total}"
    hint: "أَسْأَلُ عَنْ كُلِّ عَدَدٍ: هَلْ يُوافِقُ «{rule}»؟ | Teste chaque nombre avec la règle « {rule} ». | Test each number with the rule “{rule}”."
    explanation: "تَقْبَلُ الْآلَةُ ${kept}$. | Elle garde ${kept}$. | It keeps ${kept}$."
    code: "{list}"
  - table: rules
    rows: [1, 5]
    difficulty: "{difficulty1}"
    prompt: "أَخْطَأَتِ الْآلَةُ مَرَّةً. ما الَّذي لا يُوافِقُ الْقاعِدَةَ «{rule}»؟ | La machine s’est trompée une fois. Qu’est-ce qui ne suit pas la règle « {rule} » ? | The machine made one mistake. Which does not fit the rule “{rule}”?"
    answer: ":{wrong1Icon}: {wrong1}"
    distractors: [":{icon}: {name}", ":{icon2}: {second}"]
    hint: "{clue}"
    explanation: "ما يُخالِفُ الْقاعِدَةَ «{rule}»: {wrong1}. | La règle « {rule} » est fausse pour {wrong1}. | The rule “{rule}” is false for {wrong1}."
  - difficulty: 3
    prompt: "الْقاعِدَةُ: «مِنَ الْأَخَفِّ إِلى الْأَثْقَلِ». أُرَتِّبُ. | Règle : « du plus léger au plus lourd ». Range. | Rule: “lightest to heaviest”. Put in order."
    sequence: [":ant: النَّمْلَةُ | la fourmi | ant", ":cat: الْقِطُّ | le chat | cat", ":donkey: الْحِمارُ | l’âne | donkey", ":elephant: الْفيلُ | l’éléphant | elephant"]
    hint: "أُقارِنُ اثْنَيْنِ اثْنَيْنِ. | Compare-les deux par deux. | Compare two at a time."
    explanation: "كُلُّ حَيَوانٍ أَثْقَلُ مِنَ الَّذي قَبْلَهُ. | Chacun est plus lourd que le précédent. | Each is heavier than the one before."
  - difficulty: 4
    prompt: "الْقاعِدَةُ: «الْأَقَلُّ عَجَلاتٍ أَوَّلاً». أُرَتِّبُ. | Règle : « celui qui a le moins de roues passe en premier ». Range. | Rule: “fewest wheels to most”. Put in order."
    sequence: [":canoe: الْقارِبُ | la barque | boat", ":bicycle: الدَّرّاجَةُ | le vélo | bike", ":automobile: السَّيّارَةُ | la voiture | car"]
    hint: "أَعُدُّ عَجَلاتِ كُلِّ واحِدٍ. | Compte les roues de chacun. | Count the wheels on each."
    explanation: "لا عَجَلاتِ، ثُمَّ 2، ثُمَّ 4. | Aucune roue, puis 2, puis 4. | No wheels, then 2, then 4."
  - table: doubles
    difficulty: 4
    prompt: "الْقاعِدَةُ: «{rule}». ماذا تَقْبَلُ الْآلَةُ؟ | Règle : « {rule} ». Que garde la machine ? | Rule: “{rule}”. What does the machine keep?"
    answer: ":{icon}: {name}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hint: "في الْقاعِدَةِ شَرْطانِ. أَفْحَصُهُما مَعاً. | La règle a deux conditions. Vérifie les deux. | The rule has two parts. Check both."
    explanation: "الشَّرْطانِ يَتَحَقَّقانِ مَعاً هُنا فَقَطْ: {name}. | Un seul choix remplit les deux conditions : {name}. | Only one fits both parts: {name}."
  - table: rules
    difficulty: 5
    prompt: "قَبِلَتِ الْآلَةُ هَذِهِ الْأَمْثِلَةَ. ما قاعِدَتُها؟ | La machine a gardé ces exemples. Quelle est sa règle ? | The machine kept these examples. What is its rule?"
    answer: "{rule}"
    distractors: ["{wrongRule1}", "{wrongRule2}"]
    hint: "يَجِبُ أَنْ تَصِحَّ الْقاعِدَةُ عَلى كُلِّ الصُّوَرِ. | La règle doit être vraie pour toutes les images. | The rule must be true of every picture."
    explanation: "الْقاعِدَةُ «{rule}» وَحْدَها تَصِحُّ عَلى الْأَمْثِلَةِ الْأَرْبَعَةِ. | Seule la règle « {rule} » convient aux quatre exemples. | Only “{rule}” fits all four examples."
    picture: ["{icon1}", "{icon2}", "{icon}", "{icon4}"]
