order: 3
title: "تَكاثُرُ الْكائِناتِ الْحَيَّةِ | La reproduction des êtres vivants | How living things reproduce"
remedial: science-0-animals-and-young
explanation: "الْحَيَوانُ الْبَيوضُ يَضَعُ بَيْضاً، وَالْوَلودُ يَلِدُ صِغاراً. وَعِنْدَ النَّباتِ تَتَحَوَّلُ الزَّهْرَةُ إِلى ثَمَرَةٍ فيها بُذورٌ تُعْطي نَباتاتٍ جَديدَةً. | Un animal ovipare pond des œufs, un vivipare donne naissance à des petits. Chez les plantes, la fleur devient un fruit dont les graines donnent de nouvelles plantes. | Some animals lay eggs and others give birth to live young. In plants, a flower becomes a fruit whose seeds grow into new plants."
example: "السُّلَحْفاةُ بَيوضٌ، لِأَنَّ صِغارَها تَخْرُجُ مِنَ الْبَيْضِ. | La tortue est ovipare : ses petits sortent d’un œuf. | A tortoise is an egg-layer: its young hatch from eggs."
picture: nest-with-eggs
tables:
  animals:
    columns: [icon, name, kind, clue, fact, nameCapitalized, difficulty1]
    rows:
      - - chicken
        - "الدَّجاجَةُ | la poule | a hen"
        - "بَيوضٌ | ovipare | an egg-layer"
        - "مِنْ أَيْنَ يَخْرُجُ الْكَتْكوتُ؟ | D’où sort le poussin ? | Where does a chick come from?"
        - "يَنْمو الْكَتْكوتُ داخِلَ الْبَيْضَةِ. | Le poussin se forme dans l’œuf. | The chick grows inside an egg."
        - "الدَّجاجَةُ | La poule | A hen"
        - 1
      - - cow
        - "الْبَقَرَةُ | la vache | a cow"
        - "وَلودٌ | vivipare | a live-bearer"
        - "الْعِجْلُ يَرْضَعُ. | Le veau tète. | A calf drinks milk."
        - "يَنْمو الْعِجْلُ في بَطْنِ أُمِّهِ. | Le veau se forme dans le ventre de sa mère. | The calf grows inside its mother."
        - "الْبَقَرَةُ | La vache | A cow"
        - 1
      - - cat
        - "الْقِطَّةُ | la chatte | a cat"
        - "وَلودٌ | vivipare | a live-bearer"
        - "يَكْبُرُ بَطْنُها قَبْلَ مَجيءِ صِغارِها. | Son ventre grossit avant l’arrivée des petits. | Her belly grows before the kittens come."
        - "تَلِدُ صِغارَها وَتُرْضِعُها. | Elle met bas et allaite ses petits. | She gives birth and feeds her kittens milk."
        - "الْقِطَّةُ | La chatte | A cat"
        - 1
      - - dove
        - "الْحَمامَةُ | la colombe | a dove"
        - "بَيوضٌ | ovipare | an egg-layer"
        - "ماذا في عُشِّها؟ | Qu’y a-t-il dans son nid ? | What is in its nest?"
        - "كُلُّ الطُّيورِ تَبيضُ. | Tous les oiseaux pondent. | All birds lay eggs."
        - "الْحَمامَةُ | La colombe | A dove"
        - 1
      - - camel
        - "النّاقَةُ | la chamelle | a camel"
        - "وَلودٌ | vivipare | a live-bearer"
        - "تُعْطي الْحَليبَ. | Elle donne du lait. | She gives milk."
        - "تَحْمِلُ صَغيرَها في بَطْنِها ثُمَّ تَلِدُهُ. | Elle porte son petit dans son ventre. | She carries her baby inside her."
        - "النّاقَةُ | La chamelle | A camel"
        - 1
      - - frog
        - "الضِّفْدَعَةُ | la grenouille | a frog"
        - "بَيوضٌ | ovipare | an egg-layer"
        - "مِنْ أَيْنَ يَخْرُجُ الشُّرْغوفُ؟ | D’où sort le têtard ? | Where does a tadpole come from?"
        - "تَضَعُ بَيْضَها في الْماءِ. | Elle pond dans l’eau. | It lays its eggs in water."
        - "الضِّفْدَعَةُ | La grenouille | A frog"
        - 1
      - - butterfly
        - "الْفَراشَةُ | le papillon | a butterfly"
        - "بَيوضٌ | ovipare | an egg-layer"
        - "تَتْرُكُ كُرَيّاتٍ صَغيرَةً عَلى الْأَوْراقِ. | La femelle laisse de petites billes sur les feuilles. | It leaves tiny balls on leaves."
        - "تَخْرُجُ الْيَرَقاتُ مِنْ بَيْضِها. | Les chenilles sortent de ses œufs. | Caterpillars hatch from its eggs."
        - "الْفَراشَةُ | Le papillon | A butterfly"
        - 1
      - - dolphin
        - "الدُّلْفينُ | le dauphin | a dolphin"
        - "وَلودٌ | vivipare | a live-bearer"
        - "صَغيرُهُ يَرْضَعُ. | Son petit tète. | Its baby drinks milk."
        - "يولَدُ صَغيرُهُ في الْماءِ. | Son petit naît dans l’eau, sans œuf. | Its baby is born in the water."
        - "الدُّلْفينُ | Le dauphin | A dolphin"
        - 1
      - - crocodile
        - "التِّمْساحُ | le crocodile | a crocodile"
        - "بَيوضٌ | ovipare | an egg-layer"
        - "تَحْفِرُ أُنْثاهُ عُشّاً في الرَّمْلِ. | La femelle creuse un nid dans le sable. | The female digs a nest in sand."
        - "تَخْرُجُ صِغارُهُ مِنَ الْبَيْضِ. | Ses petits sortent d’un œuf. | Its young hatch from eggs."
        - "التِّمْساحُ | Le crocodile | A crocodile"
        - 2
  parts:
    columns: [label, name, role, clue, nameCapitalized, difficulty1]
    rows:
      - - 1
        - "الزَّهْرَةُ | la fleur | the flower"
        - "يَجْذِبُ النَّحْلَ ثُمَّ يُعْطي ثَمَرَةً | attire les abeilles puis donne un fruit | attracts bees and then makes a fruit"
        - "لَها بَتَلاتٌ مُلَوَّنَةٌ. | Elle a des pétales. | It has petals."
        - "الزَّهْرَةُ | La fleur | The flower"
        - 2
      - - 3
        - "الثَّمَرَةُ | le fruit | the fruit"
        - "يَنْضَجُ وَيَحْمي الْبُذورَ | mûrit et protège les graines | ripens and protects the seeds"
        - "نَقْطِفُها لِنَأْكُلَها. | On le cueille quand il est mûr. | We pick it when it is ripe."
        - "الثَّمَرَةُ | Le fruit | The fruit"
        - 3
      - - 5
        - "الْجُذورُ | la racine | the root"
        - "يَخْرُجُ أَوَّلاً مِنَ الْبَذْرَةِ وَيَمْتَصُّ الْماءَ | sort en premier de la graine et absorbe l’eau | comes out of the seed first and takes in water"
        - "تَنْمو تَحْتَ التُّرابِ. | Elle pousse sous terre. | It grows underground."
        - "الْجُذورُ | La racine | The root"
        - 3
      - - 4
        - "السّاقُ | la tige | the stem"
        - "يَرْتَفِعُ وَيَحْمِلُ الْأَوْراقَ | monte et porte les feuilles | grows up and holds the leaves"
        - "يَصْعَدُ فيها الْماءُ. | L’eau monte à l’intérieur. | Water rises inside it."
        - "السّاقُ | La tige | The stem"
        - 3
  pairs:
    columns: [male, words, young, difficulty1]
    rows:
      - ["الدّيكِ | du coq | a rooster", "بَطَّةٌ، <دَجاجَةٌ>، كَتْكوتٌ | cane, <poule>, poussin | duck, <hen>, chick", "الْكَتْكوتِ | du poussin | a chick", 3]
      - ["الْكَبْشِ | du bélier | a ram", "عَنْزَةٌ، حَمَلٌ، <نَعْجَةٌ> | chèvre, agneau, <brebis> | goat, lamb, <ewe>", "الْحَمَلِ | de l’agneau | a lamb", 3]
      - ["الثَّوْرِ | du taureau | a bull", "<بَقَرَةٌ>، فَرَسٌ، عِجْلٌ | <vache>, jument, veau | <cow>, mare, calf", "الْعِجْلِ | du veau | a calf", 4]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أَيُّ بُذورٍ سَتَنْبُتُ؟ | Quelles graines vont germer ? | Which seeds will sprout?"
        - "عَلى قُطْنٍ رَطْبٍ دافِئٍ | sur du coton humide, au chaud | on damp, warm cotton"
        - "عَلى قُطْنٍ جافٍّ دافِئٍ | sur du coton sec, au chaud | on dry, warm cotton"
        - "عَلى قُطْنٍ رَطْبٍ مُجَمَّدٍ | sur du coton humide, gelé | on damp, frozen cotton"
        - "تَحْتاجُ الْبَذْرَةُ إِلى أَمْرَيْنِ مَعاً. | Il faut deux conditions à la fois. | Two things are needed together."
        - "تَنْبُتُ الْبَذْرَةُ بِالْماءِ وَالدِّفْءِ. | Pour germer, il faut de l’eau et de la chaleur. | Seeds need water and warmth to sprout."
      - - "قَطَعْنا كُلَّ أَزْهارِ شَجَرَةِ اللَّوْزِ. ما الَّذي لَنْ تُعْطِيَهُ هَذا الْعامَ؟ | On coupe toutes les fleurs d’un amandier. Que n’aura-t-il pas cette année ? | All the flowers of an almond tree are cut off. What will it lack this year?"
        - "الثِّمارُ | des fruits | fruit"
        - "الْأَوْراقُ | des feuilles | leaves"
        - "الْأَغْصانُ | des branches | branches"
        - "إِلى ماذا تَتَحَوَّلُ الزَّهْرَةُ؟ | Que devient une fleur ? | What does a flower turn into?"
        - "كُلُّ ثَمَرَةٍ أَصْلُها زَهْرَةٌ. | Chaque fruit vient d’une fleur. | Every fruit comes from a flower."
      - - "لِماذا تَرْقُدُ الدَّجاجَةُ عَلى بَيْضِها؟ | Pourquoi la poule couve-t-elle ses œufs ? | Why does a hen sit on her eggs?"
        - "لِتُدَفِّئَهُ | pour les chauffer | to warm them"
        - "لِتُطْعِمَهُ | pour les nourrir | to feed them"
        - "لِتَكْسِرَهُ | pour les casser | to crack them"
        - "ماذا يُعْطي جِسْمُها وَريشُها؟ | Que donnent son corps et ses plumes ? | What do her body and feathers give?"
        - "يَحْتاجُ الْجَنينُ إِلى الْحَرارَةِ لِيَنْمُوَ. | Le petit a besoin de chaleur pour se former. | The chick needs warmth to grow."
      - - "مِمَّ يَتَغَذّى الْكَتْكوتُ داخِلَ الْبَيْضَةِ؟ | De quoi se nourrit le poussin dans l’œuf ? | What feeds a chick inside the egg?"
        - "مِنَ الصَّفارِ وَالْبَياضِ | du jaune et du blanc | the yolk and white"
        - "مِنْ حَليبِ أُمِّهِ | du lait de sa mère | its mother’s milk"
        - "مِنْ حُبوبِ الْقَمْحِ | de grains de blé | grains of wheat"
        - "الْبَيْضَةُ مُغْلَقَةٌ. | L’œuf est fermé. | The egg is closed."
        - "في الْبَيْضَةِ مَخْزونٌ مِنَ الْغِذاءِ. | L’œuf contient des réserves de nourriture. | An egg holds a store of food."
      - - "زَرَعَتْ سَلْمى نَواةَ تَمْرٍ. ماذا سَيَنْبُتُ؟ | Salma plante un noyau de datte. Qu’est-ce qui va pousser ? | Salma plants a date stone. What will grow?"
        - "نَخْلَةٌ | un palmier | a palm tree"
        - "زَيْتونَةٌ | un olivier | an olive tree"
        - "تينَةٌ | un figuier | a fig tree"
        - "أَيُّ شَجَرَةٍ تُعْطي التَّمْرَ؟ | Quel arbre donne les dattes ? | Which tree gives dates?"
        - "تُعْطي الْبَذْرَةُ نَباتاً مِنْ نَوْعِها. | Une graine donne une plante de la même espèce. | A seed grows into the same kind of plant."
      - - "ماذا تَنْقُلُ النَّحْلَةُ مِنْ زَهْرَةٍ إِلى أُخْرى؟ | Que transporte l’abeille de fleur en fleur ? | What does a bee carry from flower to flower?"
        - "حُبوبَ اللِّقاحِ | du pollen | pollen"
        - "الْبُذورَ | des graines | seeds"
        - "الْبَتَلاتِ | des pétales | petals"
        - "هُوَ مَسْحوقٌ أَصْفَرُ. | C’est une poudre jaune. | It is a yellow powder."
        - "بِفَضْلِ اللِّقاحِ تَتَكَوَّنُ الْبُذورُ وَالثِّمارُ. | Le pollen permet de former graines et fruits. | Pollen lets seeds and fruit form."
      - - "أَيُّ هَذِهِ يَتَكاثَرُ؟ | Lequel se reproduit ? | Which of these reproduces?"
        - "النَّعْناعُ | la menthe | mint"
        - "الْحَجَرُ | le caillou | a stone"
        - "السَّحابُ | le nuage | a cloud"
        - "أَبْحَثُ عَنْ كائِنٍ حَيٍّ. | Cherche un être vivant. | Look for a living thing."
        - "النَّباتاتُ حَيَّةٌ، فَهِيَ تَنْمو وَتَتَكاثَرُ. | Les plantes sont vivantes : elles se reproduisent. | Plants are alive, so they reproduce."
items:
  - table: animals
    difficulty: "{difficulty1}"
    prompt: "{name}: بَيوضٌ أَمْ وَلودٌ؟ | {nameCapitalized} : ovipare ou vivipare ? | Is {name} an egg-layer or a live-bearer?"
    answer: "{kind}"
    distractors: 1
    hint: "{clue}"
    explanation: "{name} حَيَوانٌ {kind}. {fact} | {nameCapitalized} est {kind}. {fact} | {nameCapitalized} is {kind}. {fact}"
    picture: "{icon}"
  - table: parts
    difficulty: 2
    prompt: "إِلى ماذا يُشيرُ الرَّقْمُ {label}؟ | Que montre le numéro {label} ? | What does number {label} show?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name}: الْجُزْءُ الَّذي {role}. | {nameCapitalized} {role}. | {nameCapitalized} {role}."
    picture: drawing/science/plant
  - table: parts
    difficulty: "{difficulty1}"
    prompt: "أَيُّ جُزْءٍ {role}؟ | Quelle partie {role} ? | Which part {role}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name}: الْجُزْءُ الَّذي {role}. | {nameCapitalized} {role}. | {nameCapitalized} {role}."
  - table: pairs
    difficulty: "{difficulty1}"
    prompt: "أَلْمِسُ أُنْثى {male}. | Touche la femelle {male}. | Tap the female partner of {male}."
    sentence: "{words}"
    hint: "هِيَ أُمُّ {young}. | C’est la mère {young}. | She is the mother of {young}."
    explanation: "أُنْثى {male} هِيَ أُمُّ {young}: كُلُّها مِنْ نَوْعٍ واحِدٍ. | La femelle {male} est la mère {young} : ils sont de la même espèce. | The partner of {male} is the mother of {young}: they are the same species."
  - difficulty: 4
    prompt: "كَمْ يَوْماً تَحْضُنُ الدَّجاجَةُ بَيْضَها؟ | Combien de jours la poule couve-t-elle ? | How many days do a hen’s eggs take to hatch?"
    number: 21
    hint: "أَقْرَأُ سَطْرَ الدَّجاجَةِ. | Lis la ligne de la poule. | Read the hen’s row."
    explanation: "يَفْقِسُ بَيْضُها بَعْدَ 21 يَوْماً، أَيْ ثَلاثَةِ أَسابيعَ. | Ses œufs éclosent après 21 jours, soit trois semaines. | Her eggs hatch after 21 days, or three weeks."
    picture: { type: table, rows: [["الطّائِرُ | Oiseau | Bird", "أَيّامُ الْحَضْنِ | Jours de couvaison | Days to hatch"], ["الْحَمامَةُ | Pigeon | Pigeon", "18"], ["الدَّجاجَةُ | Poule | Hen", "21"], ["الْبَطَّةُ | Cane | Duck", "28"]] }
  - difficulty: 4
    prompt: "بِكَمْ يَوْماً يَزيدُ حَضْنُ الْبَطَّةِ عَلى حَضْنِ الْحَمامَةِ؟ | Combien de jours la cane couve-t-elle de plus que le pigeon ? | How many more days do duck eggs take than pigeon eggs?"
    number: 10
    hint: "أَطْرَحُ الْأَصْغَرَ مِنَ الْأَكْبَرِ. | Fais une soustraction. | Subtract the smaller from the larger."
    explanation: "$28 - 18 = 10$"
    picture: { type: table, rows: [["الطّائِرُ | Oiseau | Bird", "أَيّامُ الْحَضْنِ | Jours de couvaison | Days to hatch"], ["الْحَمامَةُ | Pigeon | Pigeon", "18"], ["الدَّجاجَةُ | Poule | Hen", "21"], ["الْبَطَّةُ | Cane | Duck", "28"]] }
  - difficulty: 4
    prompt: "أُرَتِّبُ بَدْءاً مِنَ الْبَيْضَةِ. | Range en partant de l’œuf. | Put in order, starting with the egg."
    sequence: ["بَيْضَةٌ | œuf | egg", "شُرْغوفٌ بِلا قَوائِمَ | têtard sans pattes | tadpole with no legs", "شُرْغوفٌ بِقَوائِمَ | têtard à pattes | tadpole with legs", "ضِفْدَعٌ | grenouille | frog"]
    hint: "تَظْهَرُ الْقَوائِمُ مَعَ النُّمُوِّ. | Les pattes poussent peu à peu. | Legs grow bit by bit."
    explanation: "تَنْمو لِلشُّرْغوفِ قَوائِمُ ثُمَّ يَخْتَفي ذَيْلُهُ. | Le têtard prend des pattes, puis perd sa queue. | The tadpole grows legs, then loses its tail."
    picture: frog
  - difficulty: 4
    prompt: "زَرَعْتُ فولاً. أُرَتِّبُ بَدْءاً مِنَ الْبَذْرَةِ. | J’ai semé une fève. Range en partant de la graine. | I sowed a bean. Put in order, starting with the seed."
    sequence: ["بَذْرَةٌ | graine | seed", "نَبْتَةٌ صَغيرَةٌ | jeune pousse | seedling", "زَهْرَةٌ | fleur | flower", "ثَمَرَةٌ | fruit | fruit"]
    hint: "مِنْ أَيْنَ تَأْتي الثَّمَرَةُ؟ | D’où vient le fruit ? | What does a fruit grow from?"
    explanation: "تَنْبُتُ الْبَذْرَةُ، وَتُزْهِرُ النَّبْتَةُ، ثُمَّ تُثْمِرُ. | La graine germe, la plante fleurit, puis donne des fruits. | The seed sprouts, the plant flowers, then it fruits."
    picture: seedling
  - difficulty: 5
    prompt: "أُرَتِّبُ مَراحِلَ تَكاثُرِ اللَّقْلَقِ. | Range les étapes de la reproduction de la cigogne. | Order the steps as storks raise young."
    sequence: ["بِناءُ الْعُشِّ | faire le nid | building a nest", "وَضْعُ الْبَيْضِ | pondre | laying eggs", "حَضْنُ الْبَيْضِ | couver | warming the eggs", "إِطْعامُ الْفِراخِ | nourrir les petits | feeding the chicks"]
    hint: "يَحْتاجُ الْبَيْضُ إِلى مَكانٍ أَوَّلاً. | Il faut d’abord une place pour les œufs. | The eggs need a place first."
    explanation: "يَفْقِسُ الْبَيْضُ بَعْدَ الْحَضْنِ، فَتَجوعُ الْفِراخُ. | Les œufs couvés éclosent, puis les petits ont faim. | Warmed eggs hatch, and then the chicks need food."
    picture: nest-with-eggs
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
