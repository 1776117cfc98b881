order: 3
title: "نَظافَتي | Je suis propre | Keeping clean"
explanation: "أَغْسِلُ يَدَيَّ وَأُنَظِّفُ أَسْناني كُلَّ يَوْمٍ. النَّظافَةُ تَحْميني مِنَ الْمَرَضِ. | Je me lave les mains et je me brosse les dents chaque jour. La propreté me protège des maladies. | I wash my hands and brush my teeth every day. Keeping clean helps me stay well."
example: "قَبْلَ الْأَكْلِ أَغْسِلُ يَدَيَّ بِالصّابونِ. | Avant de manger, je me lave les mains au savon. | Before eating, I wash my hands with soap."
picture: soap
tables:
  tools:
    columns: [icon, name, need, clue, group, otherGroup1Icon, otherGroup1Name, otherGroup2Icon, otherGroup2Name, difficulty1]
    rows:
      - - soap
        - "الصّابونُ | le savon | the soap"
        - "لِأَغْسِلَ يَدَيَّ | pour me laver les mains | to wash my hands"
        - "يَصْنَعُ الرَّغْوَةَ. | Il fait de la mousse. | It makes bubbles."
        - washing
        - hair-pick
        - "الْمُشْطُ | le peigne | the comb"
        - wastebasket
        - "سَلَّةُ الْمُهْمَلاتِ | la poubelle | the bin"
        - 2
      - - toothbrush
        - "فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush"
        - "لِأُنَظِّفَ فَمي بَعْدَ الْأَكْلِ | pour nettoyer ma bouche après le repas | to clean my mouth after a meal"
        - "أَضَعُ عَلَيْها الْمَعْجونَ. | On y met du dentifrice. | Toothpaste goes on it."
        - teeth
        - soap
        - "الصّابونُ | le savon | the soap"
        - wastebasket
        - "سَلَّةُ الْمُهْمَلاتِ | la poubelle | the bin"
        - 2
      - - hair-pick
        - "الْمُشْطُ | le peigne | the comb"
        - "لِأُسَرِّحَ شَعْري | pour me coiffer | to tidy my hair"
        - "لَهُ أَسْنانٌ وَلا يَأْكُلُ. | Il a des dents mais ne mange pas. | It has teeth but never eats."
        - hair
        - broom
        - "الْمِكْنَسَةُ | le balai | the broom"
        - wastebasket
        - "سَلَّةُ الْمُهْمَلاتِ | la poubelle | the bin"
        - 2
      - - broom
        - "الْمِكْنَسَةُ | le balai | the broom"
        - "لِأُنَظِّفَ الْأَرْضَ | pour nettoyer le sol | to sweep the floor"
        - "لَها عَصاً طَويلَةٌ. | Il a un long manche. | It has a long handle."
        - washing
        - hair-pick
        - "الْمُشْطُ | le peigne | the comb"
        - toothbrush
        - "فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush"
        - 2
      - - wastebasket
        - "سَلَّةُ الْمُهْمَلاتِ | la poubelle | the bin"
        - "لِأَرْمِيَ النُّفاياتِ | pour jeter les déchets | to throw rubbish away"
        - "نَضَعُ فيها الْقُشورَ. | On y met les épluchures. | Peelings go in it."
        - waste
        - hair-pick
        - "الْمُشْطُ | le peigne | the comb"
        - sponge
        - "الْإِسْفَنْجَةُ | l’éponge | the sponge"
        - 2
      - - shower
        - "الرَّشّاشُ | la douche | the shower"
        - "لِأَغْسِلَ جِسْمي كُلَّهُ | pour laver tout mon corps | to wash my whole body"
        - "يَنْزِلُ مِنْهُ الْماءُ كَالْمَطَرِ. | L’eau en tombe comme la pluie. | Water falls from it like rain."
        - washing
        - toothbrush
        - "فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush"
        - wastebasket
        - "سَلَّةُ الْمُهْمَلاتِ | la poubelle | the bin"
        - 2
      - - sponge
        - "الْإِسْفَنْجَةُ | l’éponge | the sponge"
        - "لِأَغْسِلَ الصُّحونَ | pour laver les assiettes | to wash the plates"
        - "هِيَ لَيِّنَةٌ وَتَمْتَصُّ الْماءَ. | Elle est molle et boit l’eau. | It is soft and soaks up water."
        - washing
        - wastebasket
        - "سَلَّةُ الْمُهْمَلاتِ | la poubelle | the bin"
        - toothbrush
        - "فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush"
        - 3
      - - lotion-bottle
        - "الشّامْبو | le shampoing | the shampoo"
        - "لِأَغْسِلَ شَعْري | pour me laver les cheveux | to wash my hair"
        - "هُوَ سائِلٌ في قِنّينَةٍ. | C’est un liquide dans un flacon. | It is a liquid in a bottle."
        - washing
        - toothbrush
        - "فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush"
        - wastebasket
        - "سَلَّةُ الْمُهْمَلاتِ | la poubelle | the bin"
        - 3
  habits:
    columns: [icon, action, verdictIcon, verdict, fact, difficulty1]
    rows:
      - - red-apple
        - "سَلْمى تَغْسِلُ التُّفّاحَةَ قَبْلَ أَكْلِها. | Salma lave la pomme avant de la manger. | Salma washes an apple before eating it."
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "الْماءُ يُزيلُ الْأَوْساخَ. | L’eau enlève la saleté. | Water removes the dirt."
        - 3
      - - sandwich
        - "عُمَرُ يَأْكُلُ بِيَدَيْنِ مُتَّسِخَتَيْنِ. | Omar mange avec les mains sales. | Omar eats with dirty hands."
        - thumbs-down
        - "لا | non | no"
        - "الْجَراثيمُ تَدْخُلُ إِلى فَمِهِ. | Les microbes entrent dans sa bouche. | Germs get into his mouth."
        - 3
      - - sneezing-face
        - "آدَمُ يَعْطِسُ في مِنْديلٍ. | Adam éternue dans un mouchoir. | Adam sneezes into a tissue."
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "الْمِنْديلُ يوقِفُ الْجَراثيمَ. | Le mouchoir arrête les microbes. | The tissue catches germs."
        - 3
      - - toothbrush
        - "لينا تَسْتَعْمِلُ فُرْشاةَ أَسْنانِ أَخيها. | Lina prend la brosse à dents de son frère. | Lina uses her brother’s toothbrush."
        - thumbs-down
        - "لا | non | no"
        - "لِكُلِّ واحِدٍ فُرْشاتُهُ. | Chacun a sa propre brosse. | Everyone needs their own brush."
        - 4
      - - toilet
        - "هِبَةُ تَغْسِلُ يَدَيْها بَعْدَ الْمِرْحاضِ. | Hiba se lave les mains après les toilettes. | Hiba washes her hands after the toilet."
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "الْغَسْلُ يُزيلُ الْجَراثيمَ. | Le lavage enlève les microbes. | Washing removes germs."
        - 4
      - - cookie
        - "أَنَسٌ يَأْكُلُ كَعْكَةً وَجَدَها عَلى الْأَرْضِ. | Anas mange un biscuit trouvé par terre. | Anas eats a biscuit he found on the ground."
        - thumbs-down
        - "لا | non | no"
        - "عَلى الْأَرْضِ أَوْساخٌ وَجَراثيمُ. | Par terre, il y a des microbes. | The ground has dirt and germs."
        - 4
      - - socks
        - "مَرْيَمُ تُغَيِّرُ جَوارِبَها كُلَّ يَوْمٍ. | Meryem change de chaussettes chaque jour. | Meryem changes her socks every day."
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "هَكَذا تَبْقى قَدَماها نَظيفَتَيْنِ. | Ses pieds restent propres. | Her feet stay clean."
        - 4
      - - banana
        - "سامي يَرْمي الْقِشْرَةَ في الشّارِعِ. | Sami jette une peau de banane dans la rue. | Sami drops a peel in the street."
        - thumbs-down
        - "لا | non | no"
        - "مَكانُ الْقِشْرَةِ سَلَّةُ الْمُهْمَلاتِ. | Les déchets vont à la poubelle. | Rubbish goes in the bin."
        - 4
      - - candy
        - "رانِيَةُ تَأْكُلُ الْحَلْوى ثُمَّ تَنامُ فَوْراً. | Rania mange un bonbon et dort aussitôt. | Rania eats a sweet and goes straight to sleep."
        - thumbs-down
        - "لا | non | no"
        - "يَبْقى السُّكَّرُ عَلى أَسْنانِها وَيُؤْذيها. | Le sucre reste sur ses dents et les abîme. | Sugar stays on her teeth and harms them."
        - 5
      - - hand-with-fingers-splayed
        - "الْأُمُّ تَقُصُّ أَظافِرَ عَلِيٍّ. | Maman coupe les ongles d’Ali. | Mum cuts Ali’s nails."
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "الْأَوْساخُ تَخْتَبِئُ تَحْتَ الْأَظافِرِ الطَّويلَةِ. | La saleté se cache sous les ongles longs. | Dirt hides under long nails."
        - 5
items:
  - table: tools
    difficulty: 1
    prompt: "أَيْنَ *{name}*؟ | Où est *{name}* ? | Where is *{name}*?"
    answer: ":{icon}: {name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name}: {need}. | J’utilise {name} {need}. | I use {name} {need}."
    hideOptionText: true
    muteOptions: true
  - table: tools
    difficulty: "{difficulty1}"
    prompt: "ماذا أَسْتَعْمِلُ {need}؟ | Qu’est-ce que j’utilise {need} ? | What do I use {need}?"
    answer: ":{icon}: {name}"
    distractors: [":{otherGroup1Icon}: {otherGroup1Name}", ":{otherGroup2Icon}: {otherGroup2Name}"]
    hint: "{clue}"
    explanation: "{name}: {need}. | J’utilise {name} {need}. | I use {name} {need}."
    hideOptionText: true
  - table: habits
    difficulty: "{difficulty1}"
    prompt: "{action} هَلْ هَذا جَيِّدٌ؟ | {action} Est-ce bien ? | {action} Is that good?"
    answer: ":{verdictIcon}: {verdict}"
    distractors: 1
    hint: "هَلْ يُبْعِدُ هَذا الْأَوْساخَ وَالْمَرَضَ؟ | Est-ce que cela éloigne la saleté et les maladies ? | Does it keep dirt and illness away?"
    explanation: "{fact}"
    picture: "{icon}"
    hideOptionText: true
  - difficulty: 5
    prompt: "ما الَّذي لا أُعيرُهُ لِأَحَدٍ؟ | Qu’est-ce que je ne prête jamais ? | What do I never lend?"
    answer: ":toothbrush: فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush"
    distractors: [":soccer-ball: الْكُرَةُ | le ballon | the ball", ":crayon: الْقَلَمُ | le crayon | the crayon"]
    hint: "أَضَعُها في فَمي. | Elle va dans ma bouche. | It goes in my mouth."
    explanation: "قَدْ تَنْقُلُ الْفُرْشاةُ الْجَراثيمَ. | La brosse peut transmettre des microbes. | A toothbrush can pass on germs."
    hideOptionText: true
  - difficulty: 5
    prompt: "ما الَّذي يُؤْذي أَسْناني؟ | Qu’est-ce qui abîme mes dents ? | What harms my teeth?"
    answer: ":lollipop: الْمَصّاصَةُ | la sucette | the lollipop"
    distractors: [":carrot: الْجَزَرُ | la carotte | the carrot", ":droplet: الْماءُ | l’eau | water"]
    hint: "أَبْحَثُ عَنِ السُّكَّرِ. | Cherche le plus sucré. | Look for the most sugar."
    explanation: "السُّكَّرُ يُسَبِّبُ التَّسَوُّسَ. | Le sucre donne des caries. | Sugar causes tooth decay."
    hideOptionText: true
  - difficulty: 5
    prompt: "ماذا أَغْسِلُ قَبْلَ أَكْلِهِ؟ | Qu’est-ce que je lave avant de le manger ? | What do I wash before eating it?"
    answer: ":grapes: الْعِنَبُ | le raisin | grapes"
    distractors: [":bread: الْخُبْزُ | le pain | bread", ":cookie: الْبَسْكَويتُ | le biscuit | a biscuit"]
    hint: "يَأْتي مِنَ الْحَقْلِ وَلا يُطْبَخُ. | On le cueille et on le mange cru. | We pick them and eat them raw."
    explanation: "عَلى الْفَواكِهِ غُبارٌ. | Il y a de la poussière sur les fruits. | Fruit has dust on it."
    hideOptionText: true
  - difficulty: 5
    prompt: "أَلْعَبُ قَبْلَ الْغَداءِ. أُرَتِّبُ ما أَفْعَلُهُ. | Je joue avant le déjeuner. Mets dans l’ordre. | I play before lunch. Put in order."
    sequence: [":soccer-ball: أَلْعَبُ | je joue | I play", ":soap: أَغْسِلُ يَدَيَّ | je me lave les mains | I wash my hands", ":fork-and-knife-with-plate: آكُلُ | je mange | I eat"]
    hint: "اللَّعِبُ يُوَسِّخُ الْيَدَيْنِ. | Le jeu salit les mains. | Playing makes hands dirty."
    explanation: "أَغْسِلُ يَدَيَّ بَعْدَ اللَّعِبِ وَقَبْلَ الْأَكْلِ. | Je me lave les mains après le jeu, avant le repas. | I wash after playing and before eating."
    hideOptionText: true
  - difficulty: 5
    prompt: "حَلَّ الْمَساءُ. أُرَتِّبُ ما أَفْعَلُهُ. | C’est le soir. Mets dans l’ordre. | It is evening. Put in order."
    sequence: [":pot-of-food: أَتَعَشّى | je dîne | I have dinner", ":toothbrush: أُنَظِّفُ أَسْناني | je me brosse les dents | I brush my teeth", ":bed: أَنامُ | je dors | I sleep"]
    hint: "أَنامُ بِأَسْنانٍ نَظيفَةٍ. | On dort avec les dents propres. | We go to bed with clean teeth."
    explanation: "أُنَظِّفُ أَسْناني بَعْدَ الْعَشاءِ. | Je me brosse les dents après le dîner. | I brush my teeth after dinner."
    hideOptionText: true
  - difficulty: 5
    prompt: "أُرَتِّبُ مَراحِلَ الِاسْتِحْمامِ. | Range les étapes de la douche. | Put the steps of a shower in order."
    sequence: [":soap: أَفْرُكُ بِالصّابونِ | je me savonne | I use soap", ":shower: أَشْطُفُ الرَّغْوَةَ | je me rince | I rinse off", ":t-shirt: أَلْبَسُ | je m’habille | I get dressed"]
    hint: "الْمَلابِسُ في الْأَخيرِ. | Les habits viennent à la fin. | Clothes come last."
    explanation: "أُزيلُ الرَّغْوَةَ قَبْلَ أَنْ أَلْبَسَ. | Je rince le savon avant de m’habiller. | I rinse off the soap before dressing."
    hideOptionText: true
