order: 4
title: "كَيْفَ تَتَعَلَّمُ الْآلَةُ؟ | Comment une machine apprend | How machines learn"
remedial: coding-2-sort-by-a-rule
explanation: "يَتَعَلَّمُ الذَّكاءُ الِاصْطِناعِيُّ مِنْ أَمْثِلَةٍ كَثيرَةٍ يُعْطيها لَهُ النّاسُ. يَبْحَثُ عَمّا تَتَشابَهُ فيهِ، ثُمَّ يُخَمِّنُ أَمامَ مِثالٍ جَديدٍ. وَقَدْ يُخْطِئُ. | Une intelligence artificielle (IA) apprend à partir de nombreux exemples donnés par des humains. Elle cherche ce qui se ressemble, puis devine devant un nouvel exemple. Elle peut se tromper. | Artificial intelligence (AI) learns from many examples that people give it. It looks for what is alike, then guesses about a new example. It can be wrong."
example: "نُري الْآلَةَ صُوَرَ قِطَطٍ كَثيرَةً، فَتَتَعَرَّفُ عَلى قِطٍّ لَمْ تَرَهُ مِنْ قَبْلُ. | On montre beaucoup de photos de chats à la machine : elle reconnaît ensuite un chat jamais vu. | We show a machine many cat photos, and then it recognises a cat it has never seen."
picture: brain
tables:
  classes:
    columns: [group, icon1, icon2, icon3, icon, name, wrong1Icon, wrong1, wrong2Icon, wrong2, clue, difficulty1]
    rows:
      - - "الْفَواكِهِ | les fruits | fruit"
        - red-apple
        - banana
        - grapes
        - pear
        - "إِجّاصَةٌ | une poire | a pear"
        - tennis
        - "كُرَةٌ | une balle | a ball"
        - bread
        - "خُبْزٌ | du pain | bread"
        - "كُلُّها تُقْطَفُ. | Tous se cueillent. | They are all picked."
        - 1
      - - "الطُّيورِ | les oiseaux | birds"
        - eagle
        - duck
        - parrot
        - owl
        - "بومَةٌ | un hibou | an owl"
        - airplane
        - "طائِرَةٌ | un avion | a plane"
        - butterfly
        - "فَراشَةٌ | un papillon | a butterfly"
        - "لَها كُلِّها ريشٌ. | Tous ont des plumes. | They all have feathers."
        - 1
      - - "الْمَرْكَباتِ | les véhicules | vehicles"
        - bus
        - automobile
        - tractor
        - delivery-truck
        - "شاحِنَةٌ | un camion | a truck"
        - house
        - "بَيْتٌ | une maison | a house"
        - vertical-traffic-light
        - "إِشارَةُ مُرورٍ | un feu | a traffic light"
        - "كُلُّها تَسيرُ. | Tous roulent. | They all drive."
        - 2
      - - "الْأَزْهارِ | les fleurs | flowers"
        - rose
        - tulip
        - hibiscus
        - sunflower
        - "دَوّارُ الشَّمْسِ | un tournesol | a sunflower"
        - mushroom
        - "فُطْرٌ | un champignon | a mushroom"
        - honeybee
        - "نَحْلَةٌ | une abeille | a bee"
        - "لَها كُلِّها بَتَلاتٌ. | Toutes ont des pétales. | They all have petals."
        - 2
      - - "الْأَحْذِيَةِ | les chaussures | shoes"
        - running-shoe
        - mans-shoe
        - flat-shoe
        - hiking-boot
        - "حِذاءُ جَبَلٍ | une bottine | a boot"
        - gloves
        - "قُفّازانِ | des gants | gloves"
        - billed-cap
        - "قُبَّعَةٌ | une casquette | a cap"
        - "لَها كُلِّها نَعْلٌ. | Toutes ont une semelle. | They all have soles."
        - 2
      - - "الْحَشَراتِ | les insectes | insects"
        - ant
        - honeybee
        - cricket
        - lady-beetle
        - "دُعْسوقَةٌ | une coccinelle | a ladybird"
        - snail
        - "حَلَزونٌ | un escargot | a snail"
        - lizard
        - "سِحْلِيَّةٌ | un lézard | a lizard"
        - "لَها كُلِّها سِتُّ أَرْجُلٍ. | Tous ont six pattes. | They all have six legs."
        - 2
  noisy:
    columns: [group, icon1, icon2, icon3, icon4, icon5, total, fact]
    rows:
      - ["قِطٌّ | chat | cat", cat, cat-face, dog, black-cat, cat, 1, "الْكَلْبُ مِثالٌ خاطِئٌ. | Le chien est un mauvais exemple. | The dog is a wrong example."]
      - - "كُرَةٌ | ballon | ball"
        - soccer-ball
        - tangerine
        - basketball
        - tomato
        - volleyball
        - 2
        - "الْبُرْتُقالَةُ وَالطَّماطِمُ مُسْتَديرَتانِ، لَكِنَّهُما لَيْسَتا كُرَتَيْنِ. | L’orange et la tomate sont rondes, mais ce ne sont pas des ballons. | The orange and tomato are round but are not balls."
      - - "شَجَرَةٌ | arbre | tree"
        - palm-tree
        - mushroom
        - evergreen-tree
        - tulip
        - carrot
        - 3
        - "الْفُطْرُ وَالزَّهْرَةُ وَالْجَزَرَةُ لَيْسَتْ أَشْجاراً. | Le champignon, la tulipe et la carotte ne sont pas des arbres. | The mushroom, tulip and carrot are not trees."
      - - "قارِبٌ | bateau | boat"
        - sailboat
        - canoe
        - whale
        - speedboat
        - duck
        - 2
        - "الْحوتُ وَالْبَطَّةُ حَيَوانانِ. | La baleine et le canard sont des animaux. | The whale and duck are animals."
  tests:
    columns: [shown, right, wrong]
    rows:
      - [10, 8, 2]
      - [20, 15, 5]
      - [50, 43, 7]
  data:
    columns: [goal, right, wrong1, wrong2, difficulty1]
    rows:
      - - "الْخَطَّ الْمَكْتوبَ بِالْيَدِ | l’écriture à la main | handwriting"
        - "صُوَرُ كَلِماتٍ | des photos de mots | photos of words"
        - "تَسْجيلاتُ أَصْواتٍ | des voix enregistrées | recorded voices"
        - "صُوَرُ أَقْلامٍ | des photos de stylos | photos of pens"
        - 3
      - - "تَغْريدَ الطُّيورِ | les chants d’oiseaux | birdsong"
        - "تَسْجيلاتُ طُيورٍ | des sons d’oiseaux | bird recordings"
        - "صُوَرُ أَعْشاشٍ | des photos de nids | photos of nests"
        - "رُسومُ ريشٍ | des dessins de plumes | feather drawings"
        - 4
      - - "أَوْراقَ الزَّيْتونِ الْمَريضَةَ | les feuilles d’olivier malades | sick olive leaves"
        - "أَوْراقٌ سَليمَةٌ وَمَريضَةٌ | feuilles saines et malades | healthy and sick leaves"
        - "أَوْراقٌ سَليمَةٌ فَقَطْ | feuilles saines seulement | healthy leaves only"
        - "قِنّيناتُ زَيْتٍ مُخْتَلِفَةٌ | différentes bouteilles d’huile | different bottles of oil"
        - 4
  neighbours:
    columns: [small, large, sample, label, wrong, near]
    rows:
      - [2, 5, 6, "تَمْرَةٌ | datte | date", "زَيْتونَةٌ | olive | olive", 5]
      - [3, 6, 2, "زَيْتونَةٌ | olive | olive", "تَمْرَةٌ | datte | date", 3]
      - [2, 7, 4, "زَيْتونَةٌ | olive | olive", "تَمْرَةٌ | datte | date", 2]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أَيُّ هَذِهِ تَعَلَّمَ مِنَ الْأَمْثِلَةِ؟ | Lequel a appris à partir d’exemples ? | Which of these learnt from examples?"
        - "تَطْبيقٌ يَفْهَمُ الْكَلامَ | une appli qui reconnaît la voix | an app that recognises speech"
        - "مِصْباحٌ يَعْمَلُ بِزِرٍّ | une lampe à interrupteur | a lamp that has a switch"
        - "مُنَبِّهٌ يَرِنُّ في السّابِعَةِ | un réveil qui sonne à 7 heures | an alarm that rings at seven"
        - "أَيُّها يُواجِهُ حالاتٍ مُخْتَلِفَةً كَثيرَةً؟ | Lequel rencontre des cas très variés ? | Which meets many different cases?"
        - "تَدَرَّبَ التَّطْبيقُ عَلى آلافِ الْأَصْواتِ. | L’appli s’est entraînée sur des milliers de voix. | The app trained on thousands of voices."
      - - "رَأَتِ الْآلَةُ تُفّاحاً أَحْمَرَ فَقَطْ. مَعَ أَيِّ صورَةٍ قَدْ تُخْطِئُ؟ | La machine n’a vu que des pommes rouges. Laquelle risque-t-elle de ne pas reconnaître ? | A machine has seen only red apples. Which might it fail to recognise?"
        - "تُفّاحَةٍ خَضْراءَ | une pomme verte | a green apple"
        - "تُفّاحَةٍ حَمْراءَ | une pomme rouge | a red apple"
        - "تُفّاحَةٍ رَأَتْها مِنْ قَبْلُ | une pomme déjà vue | an apple it has seen"
        - "ما الَّذي لَمْ تَرَهُ؟ | Que n’a-t-elle jamais vu ? | What has it never seen?"
        - "قَدْ تَعُدُّ اللَّوْنَ الْأَحْمَرَ شَرْطاً. | Elle a pu retenir que toute pomme est rouge. | It may have learnt that all apples are red."
      - - "أَيُّ أَمْثِلَةٍ أَفْضَلُ لِتَعَلُّمِ «كَلْبٌ»؟ | Quels exemples sont les meilleurs pour apprendre « chien » ? | Which examples are best for learning “dog”?"
        - "100 كَلْبٍ مُخْتَلِفٍ | 100 chiens différents | 100 different dogs"
        - "100 نُسْخَةٍ مِنْ صورَةٍ | 100 copies d’une photo | 100 copies of one photo"
        - "كَلْبانِ مُخْتَلِفانِ | 2 chiens différents | 2 different dogs"
        - "الْعَدَدُ وَحْدَهُ لا يَكْفي. | Le nombre ne suffit pas. | Number alone is not enough."
        - "تَحْتاجُ الْآلَةُ إِلى أَمْثِلَةٍ كَثيرَةٍ وَمُتَنَوِّعَةٍ. | Il faut des exemples nombreux et variés. | It needs many examples, and varied ones."
      - - "سَمَّيْنا كُلَّ صُوَرِ الْماعِزِ «خَروفٌ». ماذا سَتَقولُ الْآلَةُ عَنْ عَنْزَةٍ؟ | On a appelé « mouton » toutes les photos de chèvres. Que dira la machine devant une chèvre ? | We called every goat photo “sheep”. What will the machine say for a goat?"
        - "خَروفٌ | mouton | sheep"
        - "عَنْزَةٌ | chèvre | goat"
        - "بَقَرَةٌ | vache | cow"
        - "هِيَ لا تَعْرِفُ إِلّا ما أَعْطَيْناها. | Elle ne connaît que ce qu’on lui a donné. | It knows only what we gave it."
        - "تَتَعَلَّمُ الْآلَةُ أَخْطاءَنا أَيْضاً. | La machine apprend aussi nos erreurs. | A machine learns our mistakes too."
      - - "تَعَلَّمَتِ الْآلَةُ «قِطٌّ» وَ«كَلْبٌ» فَقَطْ. نُريها أَرْنَباً. بِماذا تُجيبُ؟ | La machine ne connaît que « chat » et « chien ». On lui montre un lapin. Que répond-elle ? | A machine knows only “cat” and “dog”. We show it a rabbit. What does it answer?"
        - "قِطٌّ أَوْ كَلْبٌ | chat ou chien | cat or dog"
        - "أَرْنَبٌ | lapin | rabbit"
        - "حَيَوانٌ يَقْفِزُ | animal qui saute | jumping animal"
        - "ما الْأَجْوِبَةُ الَّتي تَعْرِفُها؟ | Quelles réponses connaît-elle ? | Which answers does it know?"
        - "تَخْتارُ مِنَ الْأَسْماءِ الَّتي تَعَلَّمَتْها وَلَوْ أَخْطَأَتْ. | Elle choisit parmi les noms appris, même à tort. | It picks from the names it learnt, even if wrong."
      - - "لا تَتَعَرَّفُ الْآلَةُ عَلى السَّيّاراتِ لَيْلاً. ماذا نُضيفُ إِلى أَمْثِلَتِها؟ | La machine ne reconnaît pas les voitures la nuit. Que faut-il ajouter ? | A machine fails to spot cars at night. What should we add?"
        - "سَيّاراتٍ في اللَّيْلِ | des voitures de nuit | cars at night"
        - "سَيّاراتٍ في النَّهارِ | des voitures de jour | cars by day"
        - "صُوَراً لِلْقَمَرِ | des photos de la lune | photos of the moon"
        - "أَيْنَ تُخْطِئُ بِالضَّبْطِ؟ | Où se trompe-t-elle exactement ? | Where exactly does it go wrong?"
        - "نُضيفُ أَمْثِلَةً مِنَ الْحالَةِ النّاقِصَةِ. | On ajoute des exemples du cas qui manque. | We add examples of the missing case."
      - - "كَيْفَ نَعْرِفُ أَنَّ الْآلَةَ تَعَلَّمَتْ حَقّاً؟ | Comment savoir si la machine a vraiment appris ? | How do we know a machine has really learnt?"
        - "نُجَرِّبُ صُوَراً جَديدَةً | essayer de nouvelles images | try new pictures"
        - "نُعيدُ الصُّوَرَ نَفْسَها | reprendre les mêmes images | reuse the same pictures"
        - "نَقيسُ سُرْعَتَها | mesurer sa vitesse | measure its speed"
        - "الْحِفْظُ لَيْسَ تَعَلُّماً. | Retenir par cœur ne suffit pas. | Memorising is not enough."
        - "النَّجاحُ مَعَ الْجَديدِ يَدُلُّ عَلى التَّعَلُّمِ. | Réussir sur du nouveau prouve l’apprentissage. | Success on new cases shows learning."
      - - "يَقولُ تَطْبيقٌ ذَكِيٌّ إِنَّ فُطْراً بَرِّيّاً يُؤْكَلُ. ماذا أَفْعَلُ؟ | Une IA dit qu’un champignon sauvage se mange. Que faire ? | An AI app says a wild mushroom is safe to eat. What do I do?"
        - "أَتْرُكُهُ وَأَسْأَلُ راشِداً | le laisser et voir un adulte | leave it and ask an adult"
        - "آكُلُهُ لِأَنَّ الْآلَةَ لا تُخْطِئُ | le manger, l’IA sait tout | eat it, as AI is never wrong"
        - "أَتَذَوَّقُ قِطْعَةً صَغيرَةً | en goûter un petit morceau | taste just a small piece"
        - "ماذا لَوْ أَخْطَأَ التَّخْمينُ؟ | Et si elle se trompait ? | What if the guess is wrong?"
        - "الْآلَةُ تُخَمِّنُ فَقَطْ، وَبَعْضُ الْفُطْرِ سامٌّ. | L’IA ne fait que deviner, et certains champignons sont toxiques. | AI only guesses, and some mushrooms are poisonous."
items:
  - table: classes
    difficulty: 1
    prompt: "نُعَلِّمُ الْآلَةَ التَّعَرُّفَ عَلى {group}. أَيَّ مِثالٍ نُضيفُ؟ | On apprend à la machine à reconnaître {group}. Quel exemple ajouter ? | We are teaching a machine to recognise {group}. Which example do we add?"
    answer: ":{icon}: {name}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hint: "{clue}"
    explanation: "الْمِثالُ الصَّحيحُ مِنَ الْمَجْموعَةِ نَفْسِها: {name}. | Un bon exemple est de la même famille : {name}. | A good example is from the same group: {name}."
    picture: ["{icon1}", "{icon2}", "{icon3}"]
  - table: classes
    rows: [1, 4]
    difficulty: "{difficulty1}"
    prompt: "أَعْطَيْنا الْآلَةَ هَذِهِ الْأَمْثِلَةَ. ماذا نُعَلِّمُها؟ | On donne ces exemples à la machine. Qu’apprend-elle à reconnaître ? | We give a machine these examples. What is it learning to recognise?"
    answer: "التَّعَرُّفَ عَلى {group} | {group} | {group}"
    distractors: 2
    hint: "{clue}"
    explanation: "الْأَمْثِلَةُ كُلُّها مِنَ {group}. | Tous les exemples sont du même groupe : {group}. | All the examples are {group}."
    picture: ["{icon1}", "{icon2}", "{icon3}"]
  - table: noisy
    difficulty: 2
    prompt: "قُلْنا لِلْآلَةِ إِنَّ كُلَّ صورَةٍ هُنا «{group}». كَمْ مِثالاً خاطِئاً أَعْطَيْناها؟ | On a dit à la machine que chaque image est un « {group} ». Combien d’exemples sont faux ? | We told the machine that every picture here is a “{group}”. How many examples are wrong?"
    number: "{total}"
    hint: "أَسْأَلُ عَنْ كُلِّ صورَةٍ: هَلْ هِيَ «{group}»؟ | Pour chaque image, demande-toi : est-ce un {group} ? | Ask of each picture: is it a {group}?"
    explanation: "{fact}"
    picture: ["{icon1}", "{icon2}", "{icon3}", "{icon4}", "{icon5}"]
  - difficulty: 3
    prompt: "أُرَتِّبُ مَراحِلَ تَعْليمِ الْآلَةِ. | Range les étapes de l’apprentissage d’une machine. | Order the steps in teaching a machine."
    sequence: ["نَجْمَعُ الْأَمْثِلَةَ | rassembler des exemples | collect examples", "نُدَرِّبُ الْآلَةَ | entraîner la machine | train the machine", "نَخْتَبِرُ ما تَعَلَّمَتْهُ | tester ce qu’elle a appris | test what it learnt"]
    hint: "بِماذا سَتَتَدَرَّبُ؟ | Avec quoi va-t-elle s’entraîner ? | What will it train on?"
    explanation: "تَتَدَرَّبُ عَلى الْأَمْثِلَةِ، ثُمَّ نَخْتَبِرُها بِغَيْرِها. | Elle s’entraîne sur les exemples, puis on la teste avec d’autres. | It trains on examples, then we test it on new ones."
  - table: tests
    difficulty: 3
    prompt: "خَمَّنَتِ الْآلَةُ أَسْماءَ صُوَرٍ عَدَدُها {shown}، وَأَصابَتْ في {right}. كَمْ مَرَّةً أَخْطَأَتْ؟ | La machine examine {shown} images et en reconnaît {right}. Combien de fois se trompe-t-elle ? | A machine tries to name {shown} pictures and gets {right} right. How many does it get wrong?"
    number: "{wrong}"
    hint: "أَعُدُّ مِنْ {right} إِلى {shown}. | Compte de {right} à {shown}. | Count on from {right} to {shown}."
    explanation: "${shown} - {right} = {wrong}$. الْآلَةُ لا تُصيبُ دائِماً. | ${shown} - {right} = {wrong}$. Elle n’a pas toujours raison. | ${shown} - {right} = {wrong}$. It is not always right."
    picture: robot
  - table: data
    difficulty: "{difficulty1}"
    prompt: "نُريدُ آلَةً تُمَيِّزُ {goal}. ما أَنْسَبُ الْأَمْثِلَةِ؟ | On veut qu’une machine reconnaisse {goal}. Quels exemples lui donner ? | We want a machine to recognise {goal}. Which examples does it need?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "يَجِبُ أَنْ تُشْبِهَ الْأَمْثِلَةُ ما سَتُصادِفُهُ لاحِقاً. | Les exemples doivent ressembler à ce qu’elle rencontrera. | The examples must be like what it will meet later."
    explanation: "لِتُمَيِّزَ {goal} تَلْزَمُها هَذِهِ الْأَمْثِلَةُ: {right}. | Pour reconnaître {goal}, il lui faut : {right}. | To recognise {goal}, it needs {right}."
  - table: neighbours
    difficulty: 4
    prompt: "تَخْتارُ الْآلَةُ الْمِثالَ الْأَقْرَبَ طولاً. ماذا تَقولُ عَنْ ثَمَرَةٍ طولُها ${sample} cm$؟ | La machine choisit l’exemple de longueur la plus proche. Que répond-elle pour un fruit de {sample} cm ? | The machine picks the example closest in length. What does it say for a fruit {sample} cm long?"
    answer: "{label}"
    distractors: ["{wrong}"]
    hint: "هَلْ {sample} أَقْرَبُ إِلى {small} أَمْ إِلى {large}؟ | {sample} est-il plus proche de {small} ou de {large} ? | Is {sample} closer to {small} or to {large}?"
    explanation: "الْعَدَدُ {sample} أَقْرَبُ إِلى {near}، فَتَقولُ: {label}. | {sample} est plus proche de {near} : elle répond « {label} ». | {sample} is closer to {near}, so it says “{label}”."
    picture: { type: table, rows: [["الْمِثالُ | Exemple | Example", "الطّولُ | Longueur | Length"], ["زَيْتونَةٌ | Olive | Olive", "{small} cm"], ["تَمْرَةٌ | Datte | Date", "{large} cm"]] }
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
