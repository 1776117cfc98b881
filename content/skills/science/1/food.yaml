order: 3
title: "غِذاءُ الْإِنْسانِ وَالْحَيَوانِ | Se nourrir | Food for people and animals"
remedial: science-0-animals-and-young
explanation: "يَأْتي غِذاؤُنا مِنَ النَّباتاتِ وَالْحَيَواناتِ. بَعْضُ الْحَيَواناتِ يَأْكُلُ الْعُشْبَ، وَبَعْضُها يَأْكُلُ اللَّحْمَ. | Nos aliments viennent des plantes et des animaux. Certains animaux mangent de l’herbe, d’autres de la viande. | Our food comes from plants and animals. Some animals eat grass and others eat meat."
example: "الْبَقَرَةُ تَأْكُلُ الْعُشْبَ وَتُعْطينا الْحَليبَ. | La vache mange de l’herbe et nous donne du lait. | A cow eats grass and gives us milk."
picture: carrot
tables:
  diets:
    columns: [icon, animal, foodIcon, food, wrongIcon, wrong, clue, animalCapitalized]
    rows:
      - - ewe
        - "يَأْكُلُ الْخَروفُ | le mouton | the sheep"
        - herb
        - "الْعُشْبَ | de l’herbe | grass"
        - cut-of-meat
        - "اللَّحْمَ | de la viande | meat"
        - "يَرْعى في الْحَقْلِ. | Il broute dans le pré. | It grazes in a field."
        - "يَأْكُلُ الْخَروفُ | Le mouton | The sheep"
      - - lion
        - "يَأْكُلُ الْأَسَدُ | le lion | the lion"
        - cut-of-meat
        - "اللَّحْمَ | de la viande | meat"
        - herb
        - "الْعُشْبَ | de l’herbe | grass"
        - "يَصْطادُ الْغِزْلانَ. | Il chasse les gazelles. | It hunts gazelles."
        - "يَأْكُلُ الْأَسَدُ | Le lion | The lion"
      - - rooster
        - "يَأْكُلُ الدّيكُ | le coq | the rooster"
        - sheaf-of-rice
        - "الْحُبوبَ | des grains | grain"
        - bone
        - "الْعِظامَ | des os | bones"
        - "يَنْقُرُ أَشْياءَ صَغيرَةً. | Il picore de petites choses. | It pecks small things."
        - "يَأْكُلُ الدّيكُ | Le coq | The rooster"
      - - rabbit
        - "يَأْكُلُ الْأَرْنَبُ | le lapin | the rabbit"
        - leafy-green
        - "الْأَوْراقَ | des feuilles | leaves"
        - fish
        - "السَّمَكَ | du poisson | fish"
        - "يُحِبُّ النَّباتاتِ. | Il aime les plantes. | It likes plants."
        - "يَأْكُلُ الْأَرْنَبُ | Le lapin | The rabbit"
      - - dolphin
        - "يَأْكُلُ الدُّلْفينُ | le dauphin | the dolphin"
        - fish
        - "السَّمَكَ | du poisson | fish"
        - sheaf-of-rice
        - "الْحُبوبَ | des grains | grain"
        - "يَصْطادُ في الْبَحْرِ. | Il chasse dans la mer. | It hunts in the sea."
        - "يَأْكُلُ الدُّلْفينُ | Le dauphin | The dolphin"
      - - baby
        - "يَتَناوَلُ الرَّضيعُ | le nouveau-né | a newborn baby"
        - baby-bottle
        - "الْحَليبَ | du lait | milk"
        - bread
        - "الْخُبْزَ | du pain | bread"
        - "لَيْسَتْ لَهُ أَسْنانٌ. | Il n’a pas de dents. | It has no teeth."
        - "يَتَناوَلُ الرَّضيعُ | Le nouveau-né | A newborn baby"
      - - frog
        - "يَأْكُلُ الضِّفْدَعُ | la grenouille | the frog"
        - fly
        - "الْحَشَراتِ | des insectes | insects"
        - carrot
        - "الْجَزَرَ | des carottes | carrots"
        - "يَصْطادُ بِلِسانِهِ. | Elle chasse avec sa langue. | It hunts with its tongue."
        - "يَأْكُلُ الضِّفْدَعُ | La grenouille | The frog"
      - - donkey
        - "يَأْكُلُ الْحِمارُ | l’âne | the donkey"
        - herb
        - "الْعُشْبَ | de l’herbe | grass"
        - fish
        - "السَّمَكَ | du poisson | fish"
        - "يَأْكُلُ مِثْلَ الْحِصانِ. | Il mange comme le cheval. | It eats like a horse."
        - "يَأْكُلُ الْحِمارُ | L’âne | The donkey"
  sources:
    columns: [foodIcon, food, icon, source, clue, foodCapitalized]
    rows:
      - - glass-of-milk
        - "الْحَليبُ | le lait | milk"
        - cow
        - "مِنَ الْبَقَرَةِ | de la vache | a cow"
        - "يَحْلُبُها الْفَلّاحُ. | Le fermier la trait. | The farmer milks her."
        - "الْحَليبُ | Le lait | Milk"
      - - egg
        - "الْبَيْضُ | l’œuf | an egg"
        - chicken
        - "مِنَ الدَّجاجَةِ | de la poule | a hen"
        - "لَها ريشٌ. | Elle a des plumes. | She has feathers."
        - "الْبَيْضُ | L’œuf | An egg"
      - - honey-pot
        - "الْعَسَلُ | le miel | honey"
        - honeybee
        - "مِنَ النَّحْلَةِ | de l’abeille | a bee"
        - "تَعيشُ في خَلِيَّةٍ. | Elle vit dans une ruche. | It lives in a hive."
        - "الْعَسَلُ | Le miel | Honey"
      - - bread
        - "الدَّقيقُ | la farine du pain | bread flour"
        - sheaf-of-rice
        - "مِنَ الْقَمْحِ | du blé | wheat"
        - "نَطْحَنُ حُبوبَهُ. | On moud ses grains. | We grind its grains."
        - "الدَّقيقُ | La farine du pain | Bread flour"
      - - cup-with-straw
        - "عَصيرُ الْفَواكِهِ | le jus de fruits | fruit juice"
        - tangerine
        - "مِنَ الْبُرْتُقالِ | de l’orange | an orange"
        - "نَقْطِفُهُ وَنَعْصِرُهُ. | On la cueille et on la presse. | We pick it and squeeze it."
        - "عَصيرُ الْفَواكِهِ | Le jus de fruits | Fruit juice"
      - - french-fries
        - "الطَّعامُ في الصّورَةِ | ce plat de frites | this dish of chips"
        - potato
        - "مِنَ الْبَطاطِسِ | de la pomme de terre | a potato"
        - "تَنْمو تَحْتَ التُّرابِ. | Elle pousse sous terre. | It grows underground."
        - "الطَّعامُ في الصّورَةِ | Ce plat de frites | This dish of chips"
  origins:
    columns: [foodIcon, food, icon, origin, fact, foodCapitalized, difficulty1]
    rows:
      - - carrot
        - "الْجَزَرُ | la carotte | a carrot"
        - seedling
        - "مِنْ نَباتٍ | d’une plante | from a plant"
        - "الْجَزَرُ جِذْرُ نَبْتَةٍ. | La carotte est une racine. | A carrot is a root."
        - "الْجَزَرُ | La carotte | A carrot"
        - 3
      - - poultry-leg
        - "اللَّحْمُ | la viande | meat"
        - paw-prints
        - "مِنْ حَيَوانٍ | d’un animal | from an animal"
        - "يَأْتي اللَّحْمُ مِنَ الدَّجاجِ وَالْغَنَمِ وَالْبَقَرِ. | La viande vient du poulet, du mouton ou du bœuf. | Meat comes from chickens, sheep and cattle."
        - "اللَّحْمُ | La viande | Meat"
        - 3
      - - olive
        - "الزَّيْتونُ | l’olive | an olive"
        - seedling
        - "مِنْ نَباتٍ | d’une plante | from a plant"
        - "الزَّيْتونُ ثِمارُ شَجَرَةٍ. | L’olive est le fruit d’un arbre. | An olive is the fruit of a tree."
        - "الزَّيْتونُ | L’olive | An olive"
        - 3
      - - cheese-wedge
        - "الْجُبْنُ | le fromage | cheese"
        - paw-prints
        - "مِنْ حَيَوانٍ | d’un animal | from an animal"
        - "نَصْنَعُ الْجُبْنَ مِنَ الْحَليبِ. | Le fromage est fait avec du lait. | Cheese is made from milk."
        - "الْجُبْنُ | Le fromage | Cheese"
        - 3
      - - cooked-rice
        - "الْأَرُزُّ | le riz | rice"
        - seedling
        - "مِنْ نَباتٍ | d’une plante | from a plant"
        - "الْأَرُزُّ حُبوبُ نَبْتَةٍ. | Le riz est la graine d’une plante. | Rice is the seed of a plant."
        - "الْأَرُزُّ | Le riz | Rice"
        - 3
      - - butter
        - "الزُّبْدُ | le beurre | butter"
        - paw-prints
        - "مِنْ حَيَوانٍ | d’un animal | from an animal"
        - "نَصْنَعُ الزُّبْدَ مِنَ الْحَليبِ. | Le beurre est fait avec du lait. | Butter is made from milk."
        - "الزُّبْدُ | Le beurre | Butter"
        - 4
      - - beans
        - "اللّوبْيا | le haricot | a bean"
        - seedling
        - "مِنْ نَباتٍ | d’une plante | from a plant"
        - "اللّوبْيا بُذورُ نَبْتَةٍ. | Le haricot est une graine. | A bean is a seed."
        - "اللّوبْيا | Le haricot | A bean"
        - 4
  snacks:
    columns: [icon, name, wrongIcon, wrong, fact]
    rows:
      - - red-apple
        - "تُفّاحَةٌ | une pomme | an apple"
        - lollipop
        - "مَصّاصَةٌ | une sucette | a lollipop"
        - "في الْفَواكِهِ فيتاميناتٌ. | Les fruits apportent des vitamines. | Fruit has vitamins."
      - - droplet
        - "ماءٌ | de l’eau | water"
        - cup-with-straw
        - "مَشْروبٌ غازِيٌّ | un soda | a fizzy drink"
        - "الْماءُ يَرْوي وَلا سُكَّرَ فيهِ. | L’eau désaltère sans sucre. | Water has no sugar."
      - - green-salad
        - "سَلَطَةٌ | une salade | a salad"
        - doughnut
        - "فَطيرَةٌ مَقْلِيَّةٌ | un beignet | a doughnut"
        - "أَحْتاجُ إِلى الْخُضَرِ كُلَّ يَوْمٍ. | Il faut des légumes chaque jour. | I need vegetables every day."
  groups:
    columns: [question, icon1, icon2, icon3, icon4, total, clue, fact]
    rows:
      - - "كَمْ حَيَواناً يَأْكُلُ الْعُشْبَ؟ | Combien de ces animaux mangent de l’herbe ? | How many of these animals eat grass?"
        - cow
        - lion
        - horse
        - goat
        - 3
        - "أَبْحَثُ عَمّا يَرْعى في الْحَقْلِ. | Cherche ceux qui broutent. | Look for the ones that graze."
        - "الْبَقَرَةُ وَالْحِصانُ وَالْعَنْزَةُ تَرْعى. | La vache, le cheval et la chèvre broutent. | The cow, horse and goat graze."
      - - "كَمْ حَيَواناً يَأْكُلُ الْعُشْبَ؟ | Combien de ces animaux mangent de l’herbe ? | How many of these animals eat grass?"
        - eagle
        - camel
        - shark
        - tiger
        - 1
        - "أَبْحَثُ عَمّا يَرْعى في الْحَقْلِ. | Cherche ceux qui broutent. | Look for the ones that graze."
        - "الْجَمَلُ وَحْدَهُ يَأْكُلُ الْعُشْبَ. | Seul le dromadaire mange de l’herbe. | Only the camel eats grass."
      - - "كَمْ حَيَواناً يَأْكُلُ اللَّحْمَ؟ | Combien de ces animaux mangent de la viande ? | How many of these animals eat meat?"
        - wolf
        - ewe
        - crocodile
        - rabbit
        - 2
        - "أَبْحَثُ عَمّا يَصْطادُ. | Cherche les chasseurs. | Look for the hunters."
        - "الذِّئْبُ وَالتِّمْساحُ يَصْطادانِ. | Le loup et le crocodile chassent. | The wolf and crocodile hunt."
      - - "كَمْ غِذاءً يَأْتي مِنْ نَباتٍ؟ | Combien de ces aliments viennent d’une plante ? | How many of these foods come from a plant?"
        - tomato
        - egg
        - banana
        - grapes
        - 3
        - "أَبْحَثُ عَمّا نَقْطِفُهُ. | Cherche ce qu’on cueille. | Look for what we pick."
        - "نَقْطِفُ الطَّماطِمَ وَالْمَوْزَ وَالْعِنَبَ. | On cueille la tomate, la banane et le raisin. | We pick tomatoes, bananas and grapes."
      - - "كَمْ غِذاءً يَأْتي مِنْ حَيَوانٍ؟ | Combien de ces aliments viennent d’un animal ? | How many of these foods come from an animal?"
        - glass-of-milk
        - ear-of-corn
        - egg
        - pear
        - 2
        - "أَتْرُكُ ما يَنْبُتُ في الْأَرْضِ. | Laisse ce qui pousse. | Leave out what grows in soil."
        - "الْحَليبُ مِنَ الْبَقَرَةِ، وَالْبَيْضُ مِنَ الدَّجاجَةِ. | Le lait vient de la vache, l’œuf de la poule. | Milk is from a cow and the egg from a hen."
items:
  - table: diets
    difficulty: 1
    prompt: "ماذا {animal}؟ | Qu’est-ce qui nourrit {animal} ? | What does {animal} feed on?"
    answer: ":{foodIcon}: {food}"
    distractors: [":{wrongIcon}: {wrong}"]
    hint: "{clue}"
    explanation: "{animal} {food}. | Pour nourrir {animal}, il faut {food}. | {animalCapitalized} feeds on {food}."
    picture: "{icon}"
    hideOptionText: true
  - table: sources
    difficulty: 2
    prompt: "مِنْ أَيْنَ يَأْتي {food}؟ | D’où vient {food} ? | Where does {food} come from?"
    answer: ":{icon}: {source}"
    distractors: 2
    hint: "{clue}"
    explanation: "يَأْتي {food} {source}. | {foodCapitalized} vient {source}. | {foodCapitalized} comes from {source}."
    picture: "{foodIcon}"
    hideOptionText: true
  - table: origins
    difficulty: "{difficulty1}"
    prompt: "{food}: مِنْ نَباتٍ أَمْ مِنْ حَيَوانٍ؟ | {foodCapitalized} vient d’une plante ou d’un animal ? | Does {food} come from a plant or an animal?"
    answer: ":{icon}: {origin}"
    distractors: 1
    hint: "{food}: هَلْ نَجْني هَذا مِنَ الْحَقْلِ؟ | Est-ce que {food} pousse dans un champ ? | Does {food} grow in a field?"
    explanation: "{fact}"
    picture: "{foodIcon}"
    hideOptionText: true
  - table: snacks
    difficulty: 4
    prompt: "أَيُّهُما أَفْضَلُ لِصِحَّتي؟ | Qu’est-ce qui est meilleur pour ma santé ? | Which one is healthier?"
    answer: ":{icon}: {name}"
    distractors: [":{wrongIcon}: {wrong}"]
    hint: "أَخْتارُ الْأَقَلَّ سُكَّراً. | Choisis le moins sucré. | Choose the one with less sugar."
    explanation: "{fact}"
    hideOptionText: true
  - table: groups
    difficulty: 5
    prompt: "{question}"
    number: "{total}"
    hint: "{clue}"
    explanation: "{fact}"
    picture: ["{icon1}", "{icon2}", "{icon3}", "{icon4}"]
  - difficulty: 5
    prompt: "كَيْفَ نَحْصُلُ عَلى الْجُبْنِ؟ أُرَتِّبُ. | Comment obtient-on le fromage ? Mets dans l’ordre. | How do we get cheese? Put in order."
    sequence: [":cow: الْبَقَرَةُ | la vache | the cow", ":glass-of-milk: الْحَليبُ | le lait | milk", ":cheese-wedge: الْجُبْنُ | le fromage | cheese"]
    hint: "أَبْدَأُ بِالْحَيَوانِ. | Commence par l’animal. | Start with the animal."
    explanation: "نَحْلُبُ الْبَقَرَةَ، ثُمَّ نَصْنَعُ الْجُبْنَ. | On trait la vache, puis on fait le fromage. | We milk the cow, then make cheese."
    hideOptionText: true
  - difficulty: 5
    prompt: "كَيْفَ نَحْصُلُ عَلى الْخُبْزِ؟ أُرَتِّبُ. | Comment obtient-on le pain ? Mets dans l’ordre. | How do we get bread? Put in order."
    sequence: [":seedling: نَبْتَةٌ صَغيرَةٌ | la pousse | the shoot", ":sheaf-of-rice: السَّنابِلُ | les épis | ripe wheat", ":bread: الْخُبْزُ | le pain | bread"]
    hint: "أَبْدَأُ بِالْأَصْغَرِ في الْحَقْلِ. | Commence par le plus jeune. | Start with the youngest."
    explanation: "يَنْمو الْقَمْحُ، فَنَطْحَنُهُ وَنَخْبِزُهُ. | Le blé pousse, on le moud et on fait le pain. | Wheat grows, then we grind it and bake."
    hideOptionText: true
  - difficulty: 5
    prompt: "كَيْفَ نَحْصُلُ عَلى الْعَسَلِ؟ أَبْدَأُ بِالنَّباتِ. | Comment obtient-on le miel ? Commence par la plante. | How do we get honey? Start with the plant."
    sequence: [":blossom: الزَّهْرَةُ | la fleur | the flower", ":honeybee: النَّحْلَةُ | l’abeille | the bee", ":honey-pot: الْعَسَلُ | le miel | honey"]
    hint: "مَنْ يَجْمَعُ الرَّحيقَ؟ | Qui récolte le nectar ? | Who collects nectar?"
    explanation: "تَجْمَعُ النَّحْلَةُ الرَّحيقَ وَتَصْنَعُ الْعَسَلَ. | L’abeille récolte le nectar et fait le miel. | The bee collects nectar and makes honey."
    hideOptionText: true
