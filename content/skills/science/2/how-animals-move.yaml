order: 4
title: "تَنَقُّلُ الْحَيَواناتِ | Le déplacement des animaux | How animals move"
remedial: science-1-movement-and-breathing
explanation: "تَتَنَقَّلُ الْحَيَواناتُ في الْبَرِّ وَالْماءِ وَالْجَوِّ. تَمْشي وَتَقْفِزُ بِالْقَوائِمِ، وَتَطيرُ بِالْأَجْنِحَةِ، وَتَسْبَحُ بِالزَّعانِفِ، أَوْ تَزْحَفُ. | Les animaux se déplacent sur terre, dans l’eau et dans l’air. Ils marchent et sautent avec des pattes, volent avec des ailes, nagent avec des nageoires, ou rampent. | Animals move on land, in water and in the air. They walk and jump with legs, fly with wings, swim with fins, or crawl."
example: "لِلسَّرْدينِ زَعانِفُ، فَهُوَ يَسْبَحُ. | La sardine a des nageoires : elle nage. | A sardine has fins, so it swims."
picture: rabbit
tables:
  animals:
    columns: [icon, name, mode, organ, clue, nameCapitalized, difficulty1, difficulty2]
    rows:
      - - eagle
        - "النَّسْرُ | l’aigle | the eagle"
        - "بِالطَّيَرانِ | en volant | by flying"
        - "الْأَجْنِحَةُ | les ailes | wings"
        - "نَراهُ فَوْقَ الْجِبالِ. | On le voit au-dessus des montagnes. | We see it above the mountains."
        - "النَّسْرُ | L’aigle | The eagle"
        - 1
        - 2
      - - fish
        - "السَّرْدينُ | la sardine | the sardine"
        - "بِالسِّباحَةِ | en nageant | by swimming"
        - "الزَّعانِفُ | les nageoires | fins"
        - "يَعيشُ في الْبَحْرِ. | Elle vit dans la mer. | It lives in the sea."
        - "السَّرْدينُ | La sardine | The sardine"
        - 1
        - 2
      - - camel
        - "الْجَمَلُ | le dromadaire | the camel"
        - "بِالْمَشْيِ | en marchant | by walking"
        - "الْقَوائِمُ | les pattes | legs"
        - "يَتْرُكُ آثارَ أَخْفافِهِ عَلى الرَّمْلِ. | Il laisse des pas dans le sable. | It leaves footprints in the sand."
        - "الْجَمَلُ | Le dromadaire | The camel"
        - 1
        - 2
      - - snake
        - "الثُّعْبانُ | le serpent | the snake"
        - "بِالزَّحْفِ | en rampant | by crawling"
        - "الْبَطْنُ | le ventre | the belly"
        - "جِسْمُهُ كُلُّهُ يَلْمِسُ الْأَرْضَ. | Tout son corps touche le sol. | Its whole body touches the ground."
        - "الثُّعْبانُ | Le serpent | The snake"
        - 1
        - 2
      - - kangaroo
        - "الْكَنْغَرُ | le kangourou | the kangaroo"
        - "بِالْقَفْزِ | en sautant | by jumping"
        - "الْقَوائِمُ | les pattes | legs"
        - "يَرْتَفِعُ عَنِ الْأَرْضِ ثُمَّ يَنْزِلُ. | Il quitte le sol et retombe. | It leaves the ground and lands again."
        - "الْكَنْغَرُ | Le kangourou | The kangaroo"
        - 1
        - 2
      - - shark
        - "الْقِرْشُ | le requin | the shark"
        - "بِالسِّباحَةِ | en nageant | by swimming"
        - "الزَّعانِفُ | les nageoires | fins"
        - "لا يَخْرُجُ مِنَ الْماءِ. | Il ne sort pas de l’eau. | It never leaves the water."
        - "الْقِرْشُ | Le requin | The shark"
        - 1
        - 3
      - - snail
        - "الْحَلَزونُ | l’escargot | the snail"
        - "بِالزَّحْفِ | en rampant | by crawling"
        - "الْبَطْنُ | le ventre | the belly"
        - "يَتْرُكُ خَطّاً لامِعاً عَلى الْأَرْضِ. | Il laisse une trace brillante au sol. | It leaves a shiny trail."
        - "الْحَلَزونُ | L’escargot | The snail"
        - 1
        - 3
      - - bat
        - "الْخُفّاشُ | la chauve-souris | the bat"
        - "بِالطَّيَرانِ | en volant | by flying"
        - "الْأَجْنِحَةُ | les ailes | wings"
        - "يَصْطادُ الْحَشَراتِ في الْجَوِّ. | Elle chasse les insectes dans l’air. | It hunts insects in the air."
        - "الْخُفّاشُ | La chauve-souris | The bat"
        - 1
        - 3
      - - elephant
        - "الْفيلُ | l’éléphant | the elephant"
        - "بِالْمَشْيِ | en marchant | by walking"
        - "الْقَوائِمُ | les pattes | legs"
        - "هُوَ ثَقيلٌ وَيَتَقَدَّمُ خُطْوَةً خُطْوَةً. | Il est lourd et avance pas à pas. | It is heavy and goes step by step."
        - "الْفيلُ | L’éléphant | The elephant"
        - 2
        - 3
  legs:
    columns: [icon, name, total, clue, fact, difficulty1]
    rows:
      - - horse
        - "لِلْحِصانِ | le cheval | a horse"
        - 4
        - "أَعُدُّ الْأَمامِيَّةَ ثُمَّ الْخَلْفِيَّةَ. | Compte devant, puis derrière. | Count the front, then the back."
        - "لَهُ قائِمَتانِ أَمامِيَّتانِ وَقائِمَتانِ خَلْفِيَّتانِ. | Il a deux pattes avant et deux pattes arrière. | It has two front legs and two back legs."
        - 3
      - - chicken
        - "لِلدَّجاجَةِ | la poule | a hen"
        - 2
        - "لا أَعُدُّ الْأَجْنِحَةَ. | Ne compte pas les ailes. | Do not count the wings."
        - "لِكُلِّ طائِرٍ قائِمَتانِ. | Tous les oiseaux ont deux pattes. | Every bird has two legs."
        - 3
      - - ant
        - "لِلنَّمْلَةِ | la fourmi | an ant"
        - 6
        - "لَها ثَلاثٌ في كُلِّ جِهَةٍ. | Elle en a trois de chaque côté. | It has three on each side."
        - "لِكُلِّ حَشَرَةٍ سِتُّ أَرْجُلٍ. | Les insectes ont six pattes. | Insects have six legs."
        - 3
      - - spider
        - "لِلْعَنْكَبوتِ | l’araignée | a spider"
        - 8
        - "لَها أَرْبَعٌ في كُلِّ جِهَةٍ. | Elle en a quatre de chaque côté. | It has four on each side."
        - "لِلْعَنْكَبوتِ ثَماني أَرْجُلٍ. | Les araignées ont huit pattes. | Spiders have eight legs."
        - 3
      - - worm
        - "لِدودَةِ الْأَرْضِ | le ver de terre | an earthworm"
        - 0
        - "هِيَ تَزْحَفُ. | Il rampe. | It crawls."
        - "لا أَرْجُلَ لَها، فَتَتَمَدَّدُ وَتَنْكَمِشُ. | Sans pattes, il s’allonge et se raccourcit. | With no legs, it stretches and shortens."
        - 4
  lists:
    columns: [action, words, clue, fact]
    rows:
      - - "يَطيرُ | vole | flies"
        - "خَروفٌ، <لَقْلَقٌ>، قِطٌّ، حَلَزونٌ | mouton, <cigogne>, chat, escargot | sheep, <stork>, cat, snail"
        - "يَبْني عُشَّهُ فَوْقَ الصَّوْمَعَةِ. | Il niche sur les minarets. | It nests on minarets."
        - "لِلَّقْلَقِ جَناحانِ كَبيرانِ. | La cigogne a deux grandes ailes. | A stork has two big wings."
      - - "لَهُ زَعانِفُ | a des nageoires | has fins"
        - "بَطَّةٌ، ضِفْدَعٌ، <دُلْفينٌ>، كَلْبٌ | canard, grenouille, <dauphin>, chien | duck, frog, <dolphin>, dog"
        - "لا يَمْشي أَبَداً. | Il ne marche jamais. | It never walks."
        - "لِلدُّلْفينِ زَعانِفُ، وَلِلْبَقِيَّةِ قَوائِمُ. | Le dauphin a des nageoires, les autres des pattes. | The dolphin has fins and the others have legs."
      - - "لا قَوائِمَ لَهُ | n’a pas de pattes | has no legs"
        - "سُلَحْفاةٌ، سِحْلِيَّةٌ، فَأْرٌ، <أَفْعى> | tortue, lézard, souris, <vipère> | tortoise, lizard, mouse, <viper>"
        - "جِسْمُهُ طَويلٌ وَيَتَلَوّى. | Son corps est long et ondule. | Its long body wiggles."
        - "الْأَفْعى تَزْحَفُ عَلى بَطْنِها. | La vipère rampe sur le ventre. | A viper slides on its belly."
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "أَيُّ حَيَوانٍ يَمْشي وَيَسْبَحُ وَيَطيرُ؟ | Quel animal marche, nage et vole ? | Which animal walks, swims and flies?"
        - "الْبَطَّةُ | le canard | the duck"
        - "الضِّفْدَعُ | la grenouille | the frog"
        - "الْفَراشَةُ | le papillon | the butterfly"
        - "لَهُ ريشٌ. | Il a des plumes. | It has feathers."
        - "لِلْبَطَّةِ جَناحانِ وَقَدَمانِ كَالْمِجْدافِ. | Le canard a des ailes et des pattes palmées. | A duck has wings and webbed feet."
        - 4
      - - "أَيُّ طائِرٍ لا يَطيرُ؟ | Quel oiseau ne vole pas ? | Which bird cannot fly?"
        - "الْبِطْريقُ | le manchot | the penguin"
        - "الْبومَةُ | le hibou | the owl"
        - "الْحَمامَةُ | la colombe | the dove"
        - "هُوَ سَبّاحٌ ماهِرٌ. | Il nage très bien. | It swims very well."
        - "يَسْتَعْمِلُ الْبِطْريقُ جَناحَيْهِ لِلسِّباحَةِ. | Le manchot nage avec ses ailes. | A penguin swims with its wings."
        - 5
      - - "لِحَيَوانٍ قائِمَتانِ خَلْفِيَّتانِ طَويلَتانِ وَمَطْوِيَّتانِ. ماذا يُجيدُ؟ | Un animal a de longues pattes arrière repliées. Que fait-il bien ? | An animal has long, folded back legs. What is it good at?"
        - "الْقَفْزَ | sauter | jumping"
        - "الزَّحْفَ | ramper | crawling"
        - "الطَّيَرانَ | voler | flying"
        - "أَتَذَكَّرُ الْأَرْنَبَ. | Pense au lapin. | Think of a rabbit."
        - "تَنْبَسِطُ الْقائِمَتانِ كَالنّابِضِ. | Ses pattes se détendent comme un ressort. | Its legs push like springs."
        - 5
      - - "بَيْنَ أَصابِعِ الْإِوَزَّةِ جِلْدٌ. فيمَ يُفيدُها؟ | L’oie a de la peau entre les doigts. Pour quoi faire ? | A goose has skin between its toes. What is it for?"
        - "في السِّباحَةِ | pour nager | swimming"
        - "في التَّسَلُّقِ | pour grimper | climbing"
        - "في الْحَفْرِ | pour creuser | digging"
        - "قَدَمُها تُشْبِهُ الْمِجْدافَ. | Sa patte ressemble à une rame. | Its foot is like a paddle."
        - "الْقَدَمُ الْعَريضَةُ تَدْفَعُ الْماءَ. | La patte palmée pousse l’eau. | A webbed foot pushes the water."
        - 5
      - - "لِماذا تَجْري الْغَزالَةُ حينَ تَرى الْأَسَدَ؟ | Pourquoi la gazelle court-elle en voyant un lion ? | Why does a gazelle run when it sees a lion?"
        - "لِتَهْرُبَ | pour fuir | to escape"
        - "لِتَصْطادَ | pour chasser | to hunt"
        - "لِتَشْرَبَ | pour boire | to drink"
        - "مَنْ يَأْكُلُ مَنْ؟ | Qui mange qui ? | Who eats whom?"
        - "تَتَنَقَّلُ الْحَيَواناتُ أَيْضاً لِتَنْجُوَ مِنَ الْخَطَرِ. | Se déplacer permet d’échapper au danger. | Moving lets animals get away from danger."
        - 5
      - - "ما الَّذي يُساعِدُ الْقِطَّ عَلى تَسَلُّقِ الشَّجَرَةِ؟ | Qu’est-ce qui aide le chat à s’accrocher à un arbre ? | What helps a cat grip a tree?"
        - "مَخالِبُهُ | ses griffes | its claws"
        - "شَوارِبُهُ | ses moustaches | its whiskers"
        - "فَرْوُهُ | ses poils | its fur"
        - "هِيَ في أَطْرافِ أَصابِعِهِ. | Regarde le bout de ses pattes. | Look at the tips of its paws."
        - "تَنْغَرِزُ الْمَخالِبُ في الْجِذْعِ. | Les griffes se plantent dans l’écorce. | Claws dig into the bark."
        - 5
      - - "لِماذا لا يَغوصُ الْجَمَلُ في الرَّمْلِ؟ | Pourquoi le dromadaire ne s’enfonce-t-il pas dans le sable ? | Why does a camel not sink into sand?"
        - "أَخْفافُهُ عَريضَةٌ | ses pieds sont larges | its feet are wide"
        - "جِسْمُهُ خَفيفٌ | son corps est léger | its body is light"
        - "عُنُقُهُ طَويلٌ | son cou est long | its neck is long"
        - "ما الَّذي يَلْمِسُ الرَّمْلَ؟ | Qu’est-ce qui touche le sable ? | What touches the sand?"
        - "الْخُفُّ الْعَريضُ يُوَزِّعُ ثِقَلَ الْجِسْمِ. | Un pied large répartit le poids. | A wide foot spreads the weight."
        - 5
items:
  - table: animals
    difficulty: "{difficulty1}"
    prompt: "كَيْفَ يَتَنَقَّلُ {name} غالِباً؟ | Comment se déplace surtout {name} ? | How does {name} usually move?"
    answer: "{mode}"
    distractors: 2
    hint: "{clue}"
    explanation: "يَتَنَقَّلُ {name} {mode}. {clue} | {nameCapitalized} se déplace {mode}. {clue} | {nameCapitalized} moves {mode}. {clue}"
    picture: "{icon}"
  - table: animals
    rows: [1, 6]
    difficulty: "{difficulty2}"
    prompt: "ما الَّذي يُساعِدُ هَذا الْحَيَوانَ عَلى التَّنَقُّلِ؟ | Qu’utilise surtout {name} pour avancer ? | What does {name} mainly use to move?"
    answer: "{organ}"
    distractors: 2
    hint: "{clue}"
    explanation: "يَتَنَقَّلُ {name} {mode}، وَوَسيلَتُهُ {organ}. | {nameCapitalized} avance {mode}, avec {organ}. | {nameCapitalized} moves {mode}, using {organ}."
    picture: "{icon}"
  - table: legs
    difficulty: "{difficulty1}"
    prompt: "كَمْ رِجْلاً {name}؟ | Combien de pattes a {name} ? | How many legs does {name} have?"
    number: "{total}"
    hint: "{clue}"
    explanation: "{fact}"
    picture: "{icon}"
  - table: lists
    difficulty: 4
    prompt: "أَلْمِسُ الْحَيَوانَ الَّذي {action}. | Touche l’animal qui {action}. | Tap the animal that {action}."
    sentence: "{words}"
    hint: "{clue}"
    explanation: "{fact}"
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الْأَبْطَإِ إِلى الْأَسْرَعِ. | Range du plus lent au plus rapide. | Order from slowest to fastest."
    sequence: [":snail: الْحَلَزونُ | l’escargot | snail", ":chicken: الدَّجاجَةُ | la poule | hen", ":horse: الْحِصانُ | le cheval | horse"]
    hint: "أَتَخَيَّلُ سِباقاً. | Imagine une course. | Imagine a race."
    explanation: "الْحَلَزونُ يَزْحَفُ بِبُطْءٍ، وَالْحِصانُ يَعْدو بِقَوائِمَ طَويلَةٍ. | L’escargot rampe lentement. Le cheval galope sur ses longues pattes. | A snail crawls slowly. A horse gallops on long legs."
  - difficulty: 5
    prompt: "أُرَتِّبُ حَسَبَ عَدَدِ الْأَرْجُلِ، مِنَ الْأَقَلِّ إِلى الْأَكْثَرِ. | Range ces animaux en commençant par celui qui a le moins de pattes. | Order from fewest legs to most."
    sequence: [":snake: الثُّعْبانُ | le serpent | snake", ":rooster: الدّيكُ | le coq | rooster", ":goat: الْعَنْزَةُ | la chèvre | goat", ":honeybee: النَّحْلَةُ | l’abeille | bee"]
    hint: "النَّحْلَةُ حَشَرَةٌ. | L’abeille est un insecte. | A bee is an insect."
    explanation: "لا أَرْجُلَ لِلثُّعْبانِ، وَلِلدّيكِ 2، وَلِلْعَنْزَةِ 4، وَلِلنَّحْلَةِ 6. | Serpent : 0, coq : 2, chèvre : 4, abeille : 6. | Snake: 0, rooster: 2, goat: 4, bee: 6."
