order: 4
title: "تَصْنيفُ الْفَقَرِيّاتِ | Les vertébrés | Vertebrates"
remedial: science-3-reproduction
explanation: "لِلْفَقَرِيّاتِ عَمودٌ فِقْرِيٌّ. نُصَنِّفُها في خَمْسِ مَجْموعاتٍ: الثَّدْيِيّاتُ، وَالطُّيورُ، وَالزَّواحِفُ، وَالْبَرْمائِيّاتُ، وَالْأَسْماكُ. | Les vertébrés ont une colonne vertébrale. On les range en cinq groupes : mammifères, oiseaux, reptiles, amphibiens et poissons. | Vertebrates have a backbone. We sort them into five groups: mammals, birds, reptiles, amphibians and fish."
example: "الْخُفّاشُ يَطيرُ، لَكِنَّ لَهُ وَبَراً وَيُرْضِعُ صِغارَهُ، فَهُوَ مِنَ الثَّدْيِيّاتِ. | La chauve-souris vole, mais elle a des poils et allaite : c’est un mammifère. | A bat flies, but it has fur and feeds its young milk, so it is a mammal."
picture: turtle
tables:
  animals:
    columns: [icon, name, group, trait, clue, groupCapitalized, difficulty1]
    rows:
      - - cat
        - "الْقِطُّ | le chat | the cat"
        - "الثَّدْيِيّاتُ | les mammifères | mammals"
        - "تُرْضِعُ صِغارَها | allaitent leurs petits | feed their young on milk"
        - "لَهُ وَبَرٌ. | Il a des poils. | It has fur."
        - "الثَّدْيِيّاتُ | Les mammifères | Mammals"
        - 3
      - - eagle
        - "النَّسْرُ | l’aigle | the eagle"
        - "الطُّيورُ | les oiseaux | birds"
        - "لَها ريشٌ وَمِنْقارٌ | ont des plumes et un bec | have feathers and a beak"
        - "ماذا يُغَطّي جَناحَيْهِ؟ | Qu’est-ce qui couvre ses ailes ? | What covers its wings?"
        - "الطُّيورُ | Les oiseaux | Birds"
        - 3
      - - fish
        - "السَّرْدينُ | la sardine | the sardine"
        - "الْأَسْماكُ | les poissons | fish"
        - "لَها زَعانِفُ وَخَياشيمُ طولَ حَياتِها | ont des nageoires et des branchies toute leur vie | have fins and gills all their life"
        - "يَتَنَفَّسُ تَحْتَ الْماءِ. | Elle respire sous l’eau. | It breathes underwater."
        - "الْأَسْماكُ | Les poissons | Fish"
        - 3
      - - lizard
        - "السِّحْلِيَّةُ | le lézard | the lizard"
        - "الزَّواحِفُ | les reptiles | reptiles"
        - "لَها حَراشِفُ جافَّةٌ وَرِئَتانِ، بِلا ريشٍ وَلا وَبَرٍ | ont une peau sèche à écailles, sans plumes ni poils | have dry, scaly skin with no feathers or fur"
        - "جِلْدُها جافٌّ ذو حَراشِفَ. | Sa peau sèche a des écailles. | Its dry skin has scales."
        - "الزَّواحِفُ | Les reptiles | Reptiles"
        - 3
      - - frog
        - "الضِّفْدَعُ | la grenouille | the frog"
        - "الْبَرْمائِيّاتُ | les amphibiens | amphibians"
        - "جِلْدُها عارٍ رَطْبٌ وَتَبْدَأُ حَياتَها في الْماءِ | ont la peau nue et humide, et commencent leur vie dans l’eau | have bare, damp skin and start life in water"
        - "كانَ شُرْغوفاً. | Elle a été un têtard. | It was once a tadpole."
        - "الْبَرْمائِيّاتُ | Les amphibiens | Amphibians"
        - 3
      - - camel
        - "الْجَمَلُ | le dromadaire | the camel"
        - "الثَّدْيِيّاتُ | les mammifères | mammals"
        - "تُرْضِعُ صِغارَها | allaitent leurs petits | feed their young on milk"
        - "صَغيرُهُ يَشْرَبُ الْحَليبَ. | Son petit tète. | Its baby drinks milk."
        - "الثَّدْيِيّاتُ | Les mammifères | Mammals"
        - 3
      - - snake
        - "الْأَفْعى | la vipère | the viper"
        - "الزَّواحِفُ | les reptiles | reptiles"
        - "لَها حَراشِفُ جافَّةٌ وَرِئَتانِ، بِلا ريشٍ وَلا وَبَرٍ | ont une peau sèche à écailles, sans plumes ni poils | have dry, scaly skin with no feathers or fur"
        - "لَها حَراشِفُ وَتَتَنَفَّسُ الْهَواءَ. | Elle a des écailles et respire de l’air. | It has scales and breathes air."
        - "الزَّواحِفُ | Les reptiles | Reptiles"
        - 3
      - - duck
        - "الْبَطَّةُ | le canard | the duck"
        - "الطُّيورُ | les oiseaux | birds"
        - "لَها ريشٌ وَمِنْقارٌ | ont des plumes et un bec | have feathers and a beak"
        - "لَها مِنْقارٌ. | Il a un bec. | It has a beak."
        - "الطُّيورُ | Les oiseaux | Birds"
        - 3
      - - crocodile
        - "التِّمْساحُ | le crocodile | the crocodile"
        - "الزَّواحِفُ | les reptiles | reptiles"
        - "لَها حَراشِفُ جافَّةٌ وَرِئَتانِ، بِلا ريشٍ وَلا وَبَرٍ | ont une peau sèche à écailles, sans plumes ni poils | have dry, scaly skin with no feathers or fur"
        - "لَهُ حَراشِفُ وَيَبيضُ عَلى الْبَرِّ. | Il a des écailles et pond sur la terre. | It has scales and lays eggs on land."
        - "الزَّواحِفُ | Les reptiles | Reptiles"
        - 3
      - - shark
        - "الْقِرْشُ | le requin | the shark"
        - "الْأَسْماكُ | les poissons | fish"
        - "لَها زَعانِفُ وَخَياشيمُ طولَ حَياتِها | ont des nageoires et des branchies toute leur vie | have fins and gills all their life"
        - "لَهُ خَياشيمُ. | Il a des branchies. | It has gills."
        - "الْأَسْماكُ | Les poissons | Fish"
        - 4
      - - whale
        - "الْحوتُ الْأَزْرَقُ | la baleine | the whale"
        - "الثَّدْيِيّاتُ | les mammifères | mammals"
        - "تُرْضِعُ صِغارَها | allaitent leurs petits | feed their young on milk"
        - "يَتَنَفَّسُ الْهَواءَ وَيَرْضَعُ صَغيرُهُ. | Elle respire de l’air et son petit tète. | It breathes air and its calf drinks milk."
        - "الثَّدْيِيّاتُ | Les mammifères | Mammals"
        - 4
      - - penguin
        - "الْبِطْريقُ | le manchot | the penguin"
        - "الطُّيورُ | les oiseaux | birds"
        - "لَها ريشٌ وَمِنْقارٌ | ont des plumes et un bec | have feathers and a beak"
        - "لا يَطيرُ، لَكِنَّ لَهُ ريشاً. | Il ne vole pas, mais il a des plumes. | It cannot fly, but it has feathers."
        - "الطُّيورُ | Les oiseaux | Birds"
        - 4
      - - turtle
        - "السُّلَحْفاةُ | la tortue | the turtle"
        - "الزَّواحِفُ | les reptiles | reptiles"
        - "لَها حَراشِفُ جافَّةٌ وَرِئَتانِ، بِلا ريشٍ وَلا وَبَرٍ | ont une peau sèche à écailles, sans plumes ni poils | have dry, scaly skin with no feathers or fur"
        - "عَلى قَوائِمِها حَراشِفُ. | Ses pattes ont des écailles. | Its legs have scales."
        - "الزَّواحِفُ | Les reptiles | Reptiles"
        - 4
  backbones:
    columns: [icon, name, kind, clue, fact, nameCapitalized, difficulty1]
    rows:
      - - snail
        - "الْحَلَزونُ | l’escargot | the snail"
        - "لافَقَرِيٌّ | invertébré | invertebrate"
        - "جِسْمُهُ رِخْوٌ. | Son corps est mou. | Its body is soft."
        - "لَهُ قَوْقَعَةٌ، وَلا عِظامَ لَهُ. | Il a une coquille, mais pas d’os. | It has a shell but no bones."
        - "الْحَلَزونُ | L’escargot | The snail"
        - 2
      - - snake
        - "الثُّعْبانُ | le serpent | the snake"
        - "فَقَرِيٌّ | vertébré | vertebrate"
        - "هُوَ مِنَ الزَّواحِفِ. | C’est un reptile. | It is a reptile."
        - "لَهُ عَمودٌ فِقْرِيٌّ طَويلٌ مَرِنٌ. | Il a une longue colonne vertébrale souple. | It has a long, bendy backbone."
        - "الثُّعْبانُ | Le serpent | The snake"
        - 3
      - - octopus
        - "الْأُخْطُبوطُ | la pieuvre | the octopus"
        - "لافَقَرِيٌّ | invertébré | invertebrate"
        - "يَمُرُّ مِنْ أَضْيَقِ الشُّقوقِ. | Elle se glisse dans de minces fentes. | It squeezes through tiny gaps."
        - "لا هَيْكَلَ عَظْمِيَّ لَهُ. | Elle n’a pas de squelette. | It has no skeleton."
        - "الْأُخْطُبوطُ | La pieuvre | The octopus"
        - 3
      - - honeybee
        - "النَّحْلَةُ | l’abeille | the bee"
        - "لافَقَرِيٌّ | invertébré | invertebrate"
        - "هِيَ حَشَرَةٌ. | C’est un insecte. | It is an insect."
        - "لَيْسَ لِلْحَشَراتِ عَمودٌ فِقْرِيٌّ. | Les insectes n’ont pas de colonne vertébrale. | Insects have no backbone."
        - "النَّحْلَةُ | L’abeille | The bee"
        - 3
      - - fish
        - "السَّرْدينُ | la sardine | the sardine"
        - "فَقَرِيٌّ | vertébré | vertebrate"
        - "ماذا يَبْقى مِنْهُ في الصَّحْنِ؟ | Que reste-t-il dans l’assiette ? | What is left of it on a plate?"
        - "الشَّوْكَةُ الْوُسْطى عَمودُهُ الْفِقْرِيُّ. | Son arête centrale est sa colonne vertébrale. | Its central bone is a backbone."
        - "السَّرْدينُ | La sardine | The sardine"
        - 3
  lists:
    columns: [words, clue, fact, difficulty1]
    rows:
      - - "حِصانٌ، أَرْنَبٌ، <نَعامَةٌ>، خَروفٌ | cheval, lapin, <autruche>, mouton | horse, rabbit, <ostrich>, sheep"
        - "مَنْ لَهُ ريشٌ؟ | Qui a des plumes ? | Which has feathers?"
        - "النَّعامَةُ طائِرٌ، وَالْبَقِيَّةُ ثَدْيِيّاتٌ. | L’autruche est un oiseau, les autres sont des mammifères. | The ostrich is a bird and the rest are mammals."
        - 4
      - - "سَرْدينٌ، <دُلْفينٌ>، تونَةٌ، قِرْشٌ | sardine, <dauphin>, thon, requin | sardine, <dolphin>, tuna, shark"
        - "مَنْ لَهُ رِئَتانِ؟ | Qui a des poumons ? | Which has lungs?"
        - "الدُّلْفينُ ثَدْيِيٌّ، وَالْبَقِيَّةُ أَسْماكٌ. | Le dauphin est un mammifère, les autres sont des poissons. | The dolphin is a mammal and the rest are fish."
        - 5
      - - "لَقْلَقٌ، بومَةٌ، حَمامَةٌ، <خُفّاشٌ> | cigogne, hibou, pigeon, <chauve-souris> | stork, owl, pigeon, <bat>"
        - "مَنْ لَهُ وَبَرٌ؟ | Qui a des poils ? | Which has fur?"
        - "الْخُفّاشُ ثَدْيِيٌّ، وَالْبَقِيَّةُ طُيورٌ. | La chauve-souris est un mammifère, les autres sont des oiseaux. | The bat is a mammal and the rest are birds."
        - 5
      - - "<ضِفْدَعٌ>، حِرْباءُ، أَفْعى، تِمْساحٌ | <grenouille>, caméléon, vipère, crocodile | <frog>, chameleon, viper, crocodile"
        - "مَنْ لا حَراشِفَ لَهُ؟ | Qui n’a pas d’écailles ? | Which has no scales?"
        - "الضِّفْدَعُ بَرْمائِيٌّ، وَالْبَقِيَّةُ زَواحِفُ. | La grenouille est un amphibien, les autres sont des reptiles. | The frog is an amphibian and the rest are reptiles."
        - 5
  counts:
    columns: [kind, icon1, icon2, icon3, icon4, icon5, total, clue, fact]
    rows:
      - - "الْفَقَرِيّاتِ | de vertébrés | vertebrates"
        - frog
        - butterfly
        - fish
        - crab
        - owl
        - 3
        - "مَنْ لَهُ عِظامٌ؟ | Qui a des os ? | Which have bones?"
        - "الضِّفْدَعُ وَالسَّمَكَةُ وَالْبومَةُ. | La grenouille, le poisson et le hibou. | The frog, the fish and the owl."
      - - "الثَّدْيِيّاتِ | de mammifères | mammals"
        - dolphin
        - shark
        - bat
        - hedgehog
        - goat
        - 4
        - "مَنْ يُرْضِعُ صِغارَهُ؟ | Qui allaite ses petits ? | Which feed their young milk?"
        - "كُلُّها ثَدْيِيّاتٌ إِلّا الْقِرْشَ. | Tous, sauf le requin. | All except the shark."
      - - "الزَّواحِفِ | de reptiles | reptiles"
        - turtle
        - worm
        - snake
        - frog
        - snail
        - 2
        - "لَيْسَ كُلُّ ما يَزْحَفُ مِنْها: أَبْحَثُ عَنِ الْحَراشِفِ. | Ramper ne suffit pas : cherche les écailles. | Crawling is not enough: look for scales."
        - "السُّلَحْفاةُ وَالثُّعْبانُ لَهُما حَراشِفُ. | La tortue et le serpent ont des écailles. | The turtle and snake have scales."
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "ما الَّذي تَشْتَرِكُ فيهِ كُلُّ الطُّيورِ؟ | Qu’ont en commun tous les oiseaux ? | What do all birds have in common?"
        - "لَها ريشٌ | ils ont des plumes | they have feathers"
        - "تَسْتَطيعُ الطَّيَرانَ | ils savent voler | they are able to fly"
        - "تَأْكُلُ الْحُبوبَ | ils mangent des graines | they feed on seeds"
        - "أُفَكِّرُ في النَّعامَةِ وَالنَّسْرِ. | Pense à l’autruche et à l’aigle. | Think of an ostrich and an eagle."
        - "بَعْضُ الطُّيورِ لا يَطيرُ، لَكِنَّ لَها كُلِّها ريشاً. | Certains ne volent pas, mais tous ont des plumes. | Some cannot fly, but all have feathers."
      - - "لِماذا يُعَدُّ الْإِنْسانُ مِنَ الثَّدْيِيّاتِ؟ | Pourquoi l’être humain est-il un mammifère ? | Why are humans mammals?"
        - "يَرْضَعُ في صِغَرِهِ | le bébé tète | babies drink milk"
        - "يَمْشي عَلى رِجْلَيْنِ | il marche debout | we walk on two legs"
        - "يَتَنَفَّسُ بِرِئَتَيْنِ | il a des poumons | we have two lungs"
        - "أَيُّ صِفَةٍ لا توجَدُ عِنْدَ الدَّجاجَةِ؟ | Qu’est-ce qui n’est pas vrai pour la poule ? | Which is not true of a hen?"
        - "الرَّضاعَةُ خاصَّةٌ بِالثَّدْيِيّاتِ. | Seuls les mammifères allaitent. | Only mammals suckle their young."
items:
  - table: animals
    rows: [1, 8]
    difficulty: 1
    prompt: "{name}: ما مَجْموعَةُ هَذا الْحَيَوانِ؟ | Dans quel groupe classe-t-on {name} ? | Which group is {name} in?"
    answer: "{group}"
    distractors: 3
    hint: "{clue}"
    explanation: "{clue} {group} {trait}. | {clue} {groupCapitalized} {trait}. | {clue} {groupCapitalized} {trait}."
    picture: "{icon}"
  - table: animals
    rows: [1, 5]
    difficulty: 2
    prompt: "أَيُّ الْفَقَرِيّاتِ {trait}؟ | Quels vertébrés {trait} ? | Which vertebrates {trait}?"
    answer: "{group}"
    distractors: 2
    hint: "مِثالٌ: {name}. | Un exemple : {name}. | One example is {name}."
    explanation: "{groupCapitalized} {trait}."
  - table: backbones
    difficulty: "{difficulty1}"
    prompt: "{name}: فَقَرِيٌّ أَمْ لافَقَرِيٌّ؟ | {nameCapitalized} : vertébré ou invertébré ? | {nameCapitalized}: vertebrate or invertebrate?"
    answer: "{kind}"
    distractors: 1
    hint: "{clue}"
    explanation: "{fact}"
    picture: "{icon}"
  - table: animals
    rows: [9, 13]
    difficulty: "{difficulty1}"
    prompt: "{name}: ما مَجْموعَةُ هَذا الْحَيَوانِ؟ | Dans quel groupe classe-t-on {name} ? | Which group is {name} in?"
    answer: "{group}"
    distractors: 3
    hint: "{clue}"
    explanation: "{clue} {group} {trait}. | {clue} {groupCapitalized} {trait}. | {clue} {groupCapitalized} {trait}."
    picture: "{icon}"
  - table: lists
    difficulty: "{difficulty1}"
    prompt: "أَلْمِسُ الْحَيَوانَ الَّذي لا يَنْتَمي إِلى مَجْموعَةِ الْآخَرينَ. | Touche l’animal qui n’est pas du même groupe de vertébrés que les autres. | Tap the animal that is not in the same vertebrate group as the others."
    sentence: "{words}"
    hint: "{clue}"
    explanation: "{fact}"
  - table: counts
    difficulty: 5
    prompt: "ما عَدَدُ {kind}؟ | Combien y a-t-il {kind} ? | How many {kind} are there?"
    number: "{total}"
    hint: "{clue}"
    explanation: "{fact}"
    picture: ["{icon1}", "{icon2}", "{icon3}", "{icon4}", "{icon5}"]
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
