order: 4
title: "الْحَيَواناتُ وَصِغارُها | Les animaux et leurs petits | Animals and their young"
explanation: "لِكُلِّ حَيَوانٍ صِغارٌ. بَعْضُها يَخْرُجُ مِنْ بَيْضَةٍ، وَبَعْضُها يولَدُ وَيَرْضَعُ. | Les animaux ont des petits. Certains sortent d’un œuf, d’autres naissent et tètent leur mère. | Animals have babies. Some hatch from eggs. Others are born and drink milk."
example: "الْكَتْكوتُ صَغيرُ الدَّجاجَةِ. | Le poussin est le petit de la poule. | A chick is a hen’s baby."
picture: hatching-chick
tables:
  animals:
    columns: [icon, name, young, clue, birthIcon, birth, nameCapitalized, youngCapitalized, difficulty1, difficulty2]
    rows:
      - - cow
        - "الْبَقَرَةُ | la vache | the cow"
        - "الْعِجْلُ | le veau | the calf"
        - "صَوْتُها «موو». | Elle fait « meuh ». | She says “moo”."
        - glass-of-milk
        - "يَرْضَعُ الْحَليبَ | tète sa mère | drinks milk"
        - "الْبَقَرَةُ | La vache | The cow"
        - "الْعِجْلُ | Le veau | The calf"
        - 2
        - 4
      - - chicken
        - "الدَّجاجَةُ | la poule | the hen"
        - "الْكَتْكوتُ | le poussin | the chick"
        - "لَها عُرْفٌ أَحْمَرُ. | Elle a une crête rouge. | She has a red comb."
        - egg
        - "يَخْرُجُ مِنْ بَيْضَةٍ | sort d’un œuf | hatches from an egg"
        - "الدَّجاجَةُ | La poule | The hen"
        - "الْكَتْكوتُ | Le poussin | The chick"
        - 2
        - 4
      - - ewe
        - "النَّعْجَةُ | la brebis | the sheep"
        - "الْحَمَلُ | l’agneau | the lamb"
        - "تُعْطينا الصّوفَ. | Elle donne de la laine. | She gives us wool."
        - glass-of-milk
        - "يَرْضَعُ الْحَليبَ | tète sa mère | drinks milk"
        - "النَّعْجَةُ | La brebis | The sheep"
        - "الْحَمَلُ | L’agneau | The lamb"
        - 3
        - 4
      - - duck
        - "الْبَطَّةُ | la cane | the duck"
        - "فَرْخُ الْبَطِّ | le caneton | the duckling"
        - "تَسْبَحُ وَلَها مِنْقارٌ. | Elle fait « coin-coin ». | She says “quack”."
        - egg
        - "يَخْرُجُ مِنْ بَيْضَةٍ | sort d’un œuf | hatches from an egg"
        - "الْبَطَّةُ | La cane | The duck"
        - "فَرْخُ الْبَطِّ | Le caneton | The duckling"
        - 3
        - 4
      - - horse
        - "الْفَرَسُ | la jument | the horse"
        - "الْمُهْرُ | le poulain | the foal"
        - "تَصْهَلُ وَتَجْري بِسُرْعَةٍ. | Elle galope vite. | She gallops fast."
        - glass-of-milk
        - "يَرْضَعُ الْحَليبَ | tète sa mère | drinks milk"
        - "الْفَرَسُ | La jument | The horse"
        - "الْمُهْرُ | Le poulain | The foal"
        - 3
        - 5
      - - frog
        - "الضِّفْدَعَةُ | la grenouille | the frog"
        - "الشُّرْغوفُ | le têtard | the tadpole"
        - "خَضْراءُ وَتَقْفِزُ. | Elle est verte et saute. | She is green and jumps."
        - egg
        - "يَخْرُجُ مِنْ بَيْضَةٍ | sort d’un œuf | hatches from an egg"
        - "الضِّفْدَعَةُ | La grenouille | The frog"
        - "الشُّرْغوفُ | Le têtard | The tadpole"
        - 3
        - 5
      - - dog
        - "الْكَلْبَةُ | la chienne | the dog"
        - "الْجَرْوُ | le chiot | the puppy"
        - "تَنْبَحُ. | Elle aboie. | She barks."
        - glass-of-milk
        - "يَرْضَعُ الْحَليبَ | tète sa mère | drinks milk"
        - "الْكَلْبَةُ | La chienne | The dog"
        - "الْجَرْوُ | Le chiot | The puppy"
        - 3
        - 5
      - - goat
        - "الْعَنْزَةُ | la chèvre | the goat"
        - "الْجَدْيُ | le chevreau | the kid"
        - "تَتَسَلَّقُ شَجَرَ الْأَرْكانِ. | Elle grimpe sur l’arganier. | She climbs argan trees."
        - glass-of-milk
        - "يَرْضَعُ الْحَليبَ | tète sa mère | drinks milk"
        - "الْعَنْزَةُ | La chèvre | The goat"
        - "الْجَدْيُ | Le chevreau | The kid"
        - 4
        - 5
  homes:
    columns: [icon, name, placeIcon, place, clue, nameCapitalized, wrongIcon, wrong]
    rows:
      - - bird
        - "الْعُصْفورُ | l’oiseau | the bird"
        - empty-nest
        - "في الْعُشِّ | dans un nid | in a nest"
        - "بَيْتُهُ مِنَ الْقَشِّ. | Sa maison est en brindilles. | Its home is made of twigs."
        - "الْعُصْفورُ | L’oiseau | The bird"
        - water-wave
        - "في الْماءِ | dans l’eau | in water"
      - - fish
        - "السَّمَكُ | le poisson | the fish"
        - water-wave
        - "في الْماءِ | dans l’eau | in water"
        - "صِغارُهُ تَسْبَحُ. | Ses petits nagent. | Its babies swim."
        - "السَّمَكُ | Le poisson | The fish"
        - desert
        - "في الصَّحْراءِ | dans le désert | in the desert"
      - - rabbit
        - "الْأَرْنَبُ | le lapin | the rabbit"
        - hole
        - "في الْجُحْرِ | dans un terrier | in a burrow"
        - "يَحْفِرُ الْأَرْضَ. | Il creuse la terre. | It digs in the ground."
        - "الْأَرْنَبُ | Le lapin | The rabbit"
        - water-wave
        - "في الْماءِ | dans l’eau | in water"
      - - camel
        - "الْجَمَلُ | le dromadaire | the camel"
        - desert
        - "في الصَّحْراءِ | dans le désert | in the desert"
        - "يَمْشي عَلى الرِّمالِ. | Il marche sur le sable. | It walks on sand."
        - "الْجَمَلُ | Le dromadaire | The camel"
        - empty-nest
        - "في الْعُشِّ | dans un nid | in a nest"
  litters:
    columns: [icon1, icon2, icon3, icon4, total, fact]
    rows:
      - [chicken, cat, duck, cow, 2, "الدَّجاجَةُ وَالْبَطَّةُ تَبيضانِ. | La poule et le canard sortent d’un œuf. | The hen and the duck hatch from eggs."]
      - [dog, ewe, bird, horse, 1, "الْعُصْفورُ وَحْدَهُ يَخْرُجُ مِنْ بَيْضَةٍ. | Seul l’oiseau sort d’un œuf. | Only the bird hatches from an egg."]
      - [owl, duck, goat, parrot, 3, "كُلُّ الطُّيورِ تَخْرُجُ مِنَ الْبَيْضِ. | Tous les oiseaux sortent d’un œuf. | All birds hatch from eggs."]
items:
  - table: animals
    difficulty: 1
    prompt: "أَيْنَ *{name}*؟ | Où est *{name}* ? | Where is *{name}*?"
    answer: ":{icon}: {name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{nameCapitalized}. {clue}"
    hideOptionText: true
    muteOptions: true
  - table: homes
    difficulty: 2
    prompt: "{name}: أَيْنَ تَعيشُ صِغارُهُ؟ | {nameCapitalized} : où vivent ses petits ? | {nameCapitalized}: where do its babies live?"
    answer: ":{placeIcon}: {place}"
    distractors: [":{wrongIcon}: {wrong}"]
    hint: "{clue}"
    explanation: "تَعيشُ صِغارُهُ {place}. | Ses petits vivent {place}. | Its babies live {place}."
    picture: "{icon}"
    hideOptionText: true
  - table: animals
    difficulty: "{difficulty1}"
    prompt: "{young} يَبْحَثُ عَنْ أُمِّهِ. أَيْنَ هِيَ؟ | {youngCapitalized} cherche sa maman. Où est-elle ? | {youngCapitalized} is looking for its mother. Where is she?"
    answer: ":{icon}: {name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{young} أُمُّهُ {name}. | {youngCapitalized} a pour maman {name}. | {youngCapitalized}’s mother is {name}."
    hideOptionText: true
  - table: animals
    difficulty: "{difficulty2}"
    prompt: "{young}: يَرْضَعُ أَمْ يَخْرُجُ مِنْ بَيْضَةٍ؟ | {youngCapitalized} : il tète ou il sort d’un œuf ? | Does {young} drink milk or hatch from an egg?"
    answer: ":{birthIcon}: {birth}"
    distractors: 1
    hint: "هَلْ تَبيضُ {name}؟ | Est-ce que {name} pond ? | Does {name} lay eggs?"
    explanation: "{youngCapitalized} {birth}."
    picture: "{icon}"
    hideOptionText: true
  - table: litters
    difficulty: 5
    prompt: "كَمْ حَيَواناً خَرَجَ مِنْ بَيْضَةٍ؟ | Combien de ces animaux sont sortis d’un œuf ? | How many of these animals hatched from an egg?"
    number: "{total}"
    hint: "أَبْحَثُ عَنِ الرّيشِ. | Cherche les plumes. | Look for feathers."
    explanation: "{fact}"
    picture: ["{icon1}", "{icon2}", "{icon3}", "{icon4}"]
  - difficulty: 5
    prompt: "أُرَتِّبُ: كَيْفَ يَكْبُرُ الدّيكُ؟ | Comment grandit le coq ? Mets dans l’ordre. | How does a rooster grow? Put in order."
    sequence: [":egg: بَيْضَةٌ | l’œuf | the egg", ":hatching-chick: كَتْكوتٌ | le poussin | the chick", ":rooster: ديكٌ | le coq | the rooster"]
    hint: "مِنْ أَيْنَ يَخْرُجُ الصَّغيرُ؟ | D’où sort le petit ? | Where does the baby come from?"
    explanation: "يَخْرُجُ الْكَتْكوتُ مِنَ الْبَيْضَةِ ثُمَّ يَكْبُرُ. | Le poussin sort de l’œuf, puis grandit. | The chick hatches, then grows."
    hideOptionText: true
