order: 4
title: "النَّظافَةُ | La propreté | Cleanliness"
explanation: "اللهُ يُحِبُّ النَّظافَةَ. الْمُسْلِمُ يُنَظِّفُ جِسْمَهُ وَمَلابِسَهُ وَمَكانَهُ. | Allah aime la propreté. Le musulman garde propres son corps, ses habits et le lieu où il vit. | Allah loves cleanliness. Muslims keep their body, clothes and surroundings clean."
example: "قَبْلَ الْأَكْلِ أَغْسِلُ يَدَيَّ بِالْماءِ وَالصّابونِ. | Avant de manger, je me lave les mains avec de l’eau et du savon. | Before eating, I wash my hands with soap and water."
picture: [soap, toothbrush]
tables:
  bodyParts:
    columns: [text, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["مَشَيْتُ في الطّينِ بِلا حِذاءٍ | Tu as marché sans chaussures dans la boue | You walked barefoot in mud", "الرِّجْلُ | le pied | the foot", foot, "الْأُذُنُ | l’oreille | the ear", ear, "الْأَنْفُ | le nez | the nose", nose, "بِماذا أَمْشي؟ | Avec quoi marches-tu ? | What do you walk on?"]
      - ["مَضَغْتُ قِطْعَةَ حَلْوى | Tu as croqué un bonbon | You chewed a sweet", "الْأَسْنانُ | les dents | the teeth", tooth, "الرِّجْلُ | le pied | the foot", foot, "الْأُذُنُ | l’oreille | the ear", ear, "أَيْنَ يَلْتَصِقُ السُّكَّرُ؟ | Où le sucre se colle-t-il ? | Where does the sugar stick?"]
      - ["لَوَّنْتُ بِأَصابِعي | Tu as peint avec les doigts | You painted with your fingers", "الْيَدُ | la main | the hand", raised-hand, "الْأَسْنانُ | les dents | the teeth", tooth, "الْعَيْنُ | l’œil | the eye", eye, "أَيْنَ بَقِيَتِ الصِّباغَةُ؟ | Où reste la peinture ? | Where is the paint now?"]
      - ["سالَ الْعَصيرُ عَلى مَلابِسي | Du jus a coulé sur tes habits | Juice spilled on your clothes", "الْقَميصُ | le tee-shirt | the T-shirt", t-shirt, "الْمِحْفَظَةُ | le cartable | the school bag", backpack, "الْكُرَةُ | le ballon | the ball", soccer-ball, "أَيْنَ الْبُقْعَةُ؟ | Où est la tache ? | Where is the stain?"]
      - ["أَصابَني الزُّكامُ فَعَطَسْتُ | Tu as un rhume et tu éternues | You have a cold and you sneeze", "الْأَنْفُ | le nez | the nose", nose, "الرِّجْلُ | le pied | the foot", foot, "الْأُذُنُ | l’oreille | the ear", ear, "بِماذا أَشُمُّ؟ | Avec quoi sens-tu les odeurs ? | What do you smell with?"]
  routines:
    columns: [text, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["أَلْعَبُ، وَأَغْسِلُ يَدَيَّ، ثُمَّ آكُلُ | je joue, je me lave les mains, puis je mange | I play, wash my hands, then eat", "الْكُرَةُ | le ballon | the ball", soccer-ball, "الصّابونُ | le savon | the soap", soap, "الْخُبْزُ | le pain | the bread", bread, "الْغَسْلُ بَيْنَ اللَّعِبِ وَالْأَكْلِ. | On se lave entre le jeu et le repas. | Washing comes between playing and eating."]
      - ["أَتَعَشّى، وَأُنَظِّفُ أَسْناني، ثُمَّ أَنامُ | je dîne, je me brosse les dents, puis je dors | I have dinner, brush my teeth, then sleep", "صَحْنٌ مَمْلوءٌ | un bol plein | a full bowl", steaming-bowl, "فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush", toothbrush, "السَّريرُ | le lit | the bed", bed, "النَّوْمُ في الْأَخيرِ. | Dormir vient à la fin. | Sleep comes last."]
      - ["أَسْتَحِمُّ، وَأَلْبَسُ، ثُمَّ أَذْهَبُ لِلصَّلاةِ | je me douche, je m’habille, puis je vais prier | I shower, get dressed, then go to pray", "الِاسْتِحْمامُ | la douche | the shower", shower, "الْقَميصُ | le tee-shirt | the T-shirt", t-shirt, "الْمَسْجِدُ | la mosquée | the mosque", mosque, "أَبْدَأُ بِالْماءِ. | Commence par l’eau. | Start with the water."]
      - ["أَسْتَيْقِظُ، وَأُسَرِّحُ شَعْري، ثُمَّ أَذْهَبُ لِأَتَعَلَّمَ | je me lève, je me coiffe, puis je pars apprendre | I get up, do my hair, then go to learn", "السَّريرُ | le lit | the bed", bed, "الْمُشْطُ | le peigne | the comb", hair-pick, "الْمَدْرَسَةُ | l’école | the school", school, "أَبْدَأُ بِمَكانِ النَّوْمِ. | Commence là où tu dors. | Start where you sleep."]
      - ["أَكْنِسُ، وَأَرْمي الْأَزْبالَ، ثُمَّ أَغْسِلُ يَدَيَّ | je balaie, je jette les déchets, puis je me lave les mains | I sweep, throw away the rubbish, then wash my hands", "الْمِكْنَسَةُ | le balai | the broom", broom, "سَلَّةُ الْمُهْمَلاتِ | la poubelle | the bin", wastebasket, "الصّابونُ | le savon | the soap", soap, "أَجْمَعُ الْأَزْبالَ أَوَّلاً. | Ramasse d’abord les déchets. | Gather the rubbish first."]
items:
  - difficulty: 1
    prompt: "بِماذا أَغْسِلُ يَدَيَّ؟ | Avec quoi te laves-tu les mains ? | What do you wash your hands with?"
    answer: ":soap: الصّابونُ | le savon | the soap"
    distractors: [":hair-pick: الْمُشْطُ | le peigne | the comb", ":broom: الْمِكْنَسَةُ | le balai | the broom"]
    hideOptionText: true
    hint: "يَصْنَعُ رَغْوَةً. | Il fait de la mousse. | It makes bubbles."
    explanation: "الصّابونُ يُزيلُ الْأَوْساخَ. | Le savon enlève la saleté. | Soap removes dirt."
  - difficulty: 1
    prompt: "بِماذا أُنَظِّفُ أَسْناني؟ | Avec quoi te nettoies-tu les dents ? | What do you clean your teeth with?"
    answer: ":toothbrush: فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush"
    distractors: [":paintbrush: فُرْشاةُ الرَّسْمِ | le pinceau | the paintbrush", ":hair-pick: الْمُشْطُ | le peigne | the comb"]
    hideOptionText: true
    hint: "أَضَعُ عَلَيْها الْمَعْجونَ. | On y met du dentifrice. | Toothpaste goes on it."
    explanation: "تَنْظيفُ الْأَسْنانِ سُنَّةٌ وَصِحَّةٌ. | Se nettoyer les dents est une sounna et protège la santé. | Cleaning our teeth is a sunna and keeps us healthy."
  - difficulty: 1
    prompt: "بِماذا أُسَرِّحُ شَعْري؟ | Avec quoi te coiffes-tu ? | What do you tidy your hair with?"
    answer: ":hair-pick: الْمُشْطُ | le peigne | the comb"
    distractors: [":toothbrush: فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush", ":spoon: الْمِلْعَقَةُ | la cuillère | the spoon"]
    hideOptionText: true
    hint: "يَفُكُّ الشَّعْرَ الْمُتَشابِكَ. | Il démêle les cheveux. | It gets the tangles out."
    explanation: "الْمُسْلِمُ يَعْتَني بِشَعْرِهِ. | Le musulman prend soin de ses cheveux. | Muslims take care of their hair."
  - difficulty: 1
    prompt: "أَيْنَ أَرْمي قِشْرَةَ الْمَوْزِ؟ | Où jettes-tu la peau de banane ? | Where do you throw a banana skin?"
    answer: ":wastebasket: سَلَّةُ الْمُهْمَلاتِ | la poubelle | the bin"
    distractors: [":water-wave: الْبَحْرُ | la mer | the sea", ":backpack: الْمِحْفَظَةُ | le cartable | the school bag"]
    hideOptionText: true
    hint: "هِيَ مَكانُ الْأَزْبالِ. | C’est la place des déchets. | Rubbish belongs there."
    explanation: "أَرْميها في السَّلَّةِ لِيَبْقى الْمَكانُ نَظيفاً. | Avec la poubelle, tout reste propre. | Using the bin keeps the place clean."
  - difficulty: 1
    prompt: "بِماذا نَكْنِسُ الْأَرْضَ؟ | Avec quoi enlève-t-on la poussière du sol ? | What do we sweep the floor with?"
    answer: ":broom: الْمِكْنَسَةُ | le balai | the broom"
    distractors: [":paintbrush: فُرْشاةُ الرَّسْمِ | le pinceau | the paintbrush", ":toothbrush: فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush"]
    hideOptionText: true
    hint: "لَها عَصاً طَويلَةٌ. | Il a un long manche. | It has a long handle."
    explanation: "نَكْنِسُ لِيَبْقى بَيْتُنا نَظيفاً. | On balaie pour garder la maison propre. | We sweep to keep our home clean."
  - difficulty: 1
    prompt: "بِماذا أَمْسَحُ أَنْفي؟ | Avec quoi t’essuies-tu le nez ? | What do you wipe your nose with?"
    answer: ":roll-of-paper: الْمِنْديلُ الْوَرَقِيُّ | le papier | the tissue paper"
    distractors: [":t-shirt: الْقَميصُ | le tee-shirt | the T-shirt", ":raised-hand: الْيَدُ | la main | the hand"]
    hideOptionText: true
    hint: "أَرْميهِ بَعْدَ اسْتِعْمالِهِ. | On le jette après. | You throw it away afterwards."
    explanation: "أَسْتَعْمِلُ الْمِنْديلَ، فَتَبْقى يَدي وَمَلابِسي نَظيفَةً. | Avec un mouchoir, mains et habits restent propres. | A tissue keeps hands and clothes clean."
  - difficulty: 1
    prompt: "بِماذا أَغْسِلُ وَجْهي؟ | Avec quoi te laves-tu le visage ? | What do you wash your face with?"
    answer: ":droplet: الْماءُ | l’eau | water"
    distractors: [":beverage-box: الْعَصيرُ | le jus | juice", ":teapot: الشّايُ | le thé | tea"]
    hideOptionText: true
    hint: "يَنْزِلُ مِنَ الصُّنْبورِ. | Elle coule du robinet. | It comes from the tap."
    explanation: "جَعَلَ اللهُ الْماءَ لِنَشْرَبَ وَنَتَطَهَّرَ. | Allah nous donne l’eau pour boire et nous laver. | Allah gives us water to drink and wash with."
  - difficulty: 1
    prompt: "بِماذا نَغْسِلُ الصُّحونَ؟ | Avec quoi lave-t-on les assiettes ? | What do we wash plates with?"
    answer: ":sponge: الْإِسْفَنْجَةُ | l’éponge | the sponge"
    distractors: [":broom: الْمِكْنَسَةُ | le balai | the broom", ":hair-pick: الْمُشْطُ | le peigne | the comb"]
    hideOptionText: true
    hint: "لَيِّنَةٌ وَتَمْتَصُّ الْماءَ. | Elle est molle et boit l’eau. | It is soft and soaks up water."
    explanation: "نَأْكُلُ في صُحونٍ نَظيفَةٍ. | On mange dans des assiettes propres. | We eat from clean plates."
  - difficulty: 2
    prompt: "هَلْ يُحِبُّ اللهُ النَّظافَةَ؟ | Est-ce qu’Allah aime la propreté ? | Does Allah love cleanliness?"
    picture: bubbles
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "الْمُسْلِمُ يَغْتَسِلُ وَيَتَوَضَّأُ. | Le musulman se lave souvent. | Muslims wash often."
    explanation: "النَّظافَةُ مِنْ أَخْلاقِ الْمُسْلِمِ. | La propreté fait partie de l’islam. | Cleanliness is part of Islam."
  - difficulty: 2
    prompt: "هَلْ آكُلُ بِيَدَيْنِ مُتَّسِخَتَيْنِ؟ | Mange-t-on avec les mains sales ? | Do we eat with dirty hands?"
    picture: open-hands
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "الْأَوْساخُ تُسَبِّبُ الْمَرَضَ. | La saleté rend malade. | Dirt can make us ill."
    explanation: "أَغْسِلُ يَدَيَّ قَبْلَ الْأَكْلِ. | On se lave les mains avant de manger. | We wash our hands before eating."
  - difficulty: 2
    prompt: "هَلْ أَغْسِلُ التُّفّاحَةَ قَبْلَ أَكْلِها؟ | Lave-t-on une pomme avant de la manger ? | Do we wash an apple before eating it?"
    picture: red-apple
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "قَدْ يَكونُ عَلَيْها غُبارٌ. | Elle peut porter de la poussière. | It may be dusty."
    explanation: "الْمُسْلِمُ يَأْكُلُ طَعاماً نَظيفاً. | Le musulman mange des aliments propres. | Muslims eat clean food."
  - difficulty: 2
    prompt: "هَلْ أَرْمي الْوَرَقَ في الطَّريقِ؟ | Jette-t-on les papiers dans la rue ? | Do we drop paper in the street?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "الطَّريقُ لِكُلِّ النّاسِ. | La rue est à tout le monde. | The street belongs to everyone."
    explanation: "مَكانُ الْوَرَقِ هُوَ السَّلَّةُ. | Les papiers vont à la poubelle. | Paper goes in the bin."
  - difficulty: 2
    prompt: "هَلْ أَغْسِلُ يَدَيَّ بَعْدَ الْمِرْحاضِ؟ | Se lave-t-on les mains après les toilettes ? | Do we wash our hands after the toilet?"
    picture: toilet
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "الْجَراثيمُ صَغيرَةٌ لا نَراها. | Les microbes sont invisibles. | Germs are too small to see."
    explanation: "الْماءُ وَالصّابونُ يُزيلانِ الْجَراثيمَ. | L’eau et le savon enlèvent les microbes. | Soap and water remove germs."
  - difficulty: 2
    prompt: "هَلْ أَمْسَحُ فَمي بِكُمّي؟ | S’essuie-t-on la bouche avec sa manche ? | Do we wipe our mouth on our sleeve?"
    picture: t-shirt
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "ماذا سَيَحْدُثُ لِقَميصي؟ | Pense à tes habits. | Think about your clothes."
    explanation: "أَسْتَعْمِلُ مِنْديلاً لِيَبْقى ثَوْبي نَظيفاً. | On prend une serviette pour garder ses habits propres. | We use a napkin to keep our clothes clean."
  - table: bodyParts
    difficulty: 3
    prompt: "{text}. ماذا أُنَظِّفُ؟ | {text}. Que nettoies-tu ? | {text}. What do you clean?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "اللهُ يُحِبُّ النَّظافَةَ، وَما يَحْتاجُ إِلَيْها هُنا: {answer}. | On nettoie {answer}, car Allah aime la propreté. | We clean {answer}, because Allah loves cleanliness."
  - table: routines
    difficulty: 4
    prompt: "أُرَتِّبُ: {text}. | Range les images : {text}. | Order the pictures: {text}."
    sequence: [":{answerIcon}: {answer}", ":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "أَوَّلاً {answer}، ثُمَّ {wrong1}، ثُمَّ {wrong2}. | D’abord {answer}, puis {wrong1}, puis {wrong2}. | First {answer}, then {wrong1}, then {wrong2}."
  - difficulty: 5
    prompt: "أَبْعَدَ عُمَرُ قِشْرَةَ مَوْزٍ عَنِ الطَّريقِ. هَلْ أَحْسَنَ؟ | Omar enlève une peau de banane du trottoir. A-t-il bien agi ? | Omar moves a banana skin off the path. Did he do the right thing?"
    picture: banana
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "قَدْ يَنْزَلِقُ بِها أَحَدٌ. | Quelqu’un pouvait glisser. | Someone could have slipped."
    explanation: "إِبْعادُ الْأَذى عَنِ الطَّريقِ صَدَقَةٌ. | Enlever un danger du chemin est une bonne action. | Clearing harm from the path is a good deed."
  - difficulty: 5
    prompt: "غَسَلَتْ هِنْدُ يَدَيْها وَتَرَكَتِ الصُّنْبورَ مَفْتوحاً. هَلْ أَحْسَنَتْ؟ | Hind se lave les mains et laisse couler le robinet. A-t-elle bien agi ? | Hind washes her hands and leaves the tap running. Did she do the right thing?"
    picture: potable-water
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "أَيْنَ يَذْهَبُ الْماءُ؟ | Où part toute cette eau ? | Where does all that water go?"
    explanation: "نَتَنَظَّفُ دونَ أَنْ نُضَيِّعَ الْماءَ. | On se lave sans gaspiller l’eau. | We wash without wasting water."
  - difficulty: 5
    prompt: "خَلَعَ سَعْدٌ حِذاءَهُ عِنْدَ بابِ الْمَسْجِدِ. هَلْ أَحْسَنَ؟ | Saad enlève ses chaussures à l’entrée de la mosquée. A-t-il bien agi ? | Saad takes off his shoes at the mosque door. Did he do the right thing?"
    picture: mosque
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "النّاسُ يَسْجُدونَ عَلى الزَّرابِيِّ. | On pose le front sur les tapis. | People put their foreheads on the carpets."
    explanation: "هَكَذا يَبْقى الْمَسْجِدُ نَظيفاً. | Ainsi, la mosquée reste propre. | That keeps the mosque clean."
  - difficulty: 5
    prompt: "دَفَنَتْ ريمُ الْأَزْبالَ في رَمْلِ الشّاطِئِ. هَلْ أَحْسَنَتْ؟ | Rim cache ses déchets dans le sable de la plage. A-t-elle bien agi ? | Rim hides her rubbish in the beach sand. Did she do the right thing?"
    picture: beach-with-umbrella
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلْ ذَهَبَتِ الْأَزْبالُ حَقّاً؟ | Les déchets sont-ils vraiment partis ? | Is the rubbish really gone?"
    explanation: "الْأَزْبالُ الْمَخْفِيَّةُ تُؤْذي أَيْضاً. | Même cachés, les déchets salissent. | Hidden rubbish still does harm."
  - difficulty: 5
    prompt: "غَطّى أَمينٌ فَمَهُ حينَ عَطَسَ. هَلْ أَحْسَنَ؟ | Amine se couvre la bouche pour éternuer. A-t-il bien agi ? | Amine covers his mouth to sneeze. Did he do the right thing?"
    picture: sneezing-face
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "حَوْلَهُ أَطْفالٌ آخَرونَ. | Il y a des enfants autour de lui. | Other children are near him."
    explanation: "هَكَذا لا يُؤْذي مَنْ حَوْلَهُ. | Ainsi, il protège les autres. | That protects the others."
  - difficulty: 5
    prompt: "اِسْتَحَمَّ أَنَسٌ، ثُمَّ لَبِسَ قَميصَهُ الْمُتَّسِخَ. هَلْ أَحْسَنَ؟ | Anas se douche, puis remet son tee-shirt sale. A-t-il bien agi ? | Anas showers, then puts his dirty T-shirt back on. Did he do the right thing?"
    picture: shower
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلْ سَيَبْقى نَظيفاً؟ | Va-t-il rester propre ? | Will he stay clean?"
    explanation: "النَّظافَةُ لِلْجِسْمِ وَلِلْمَلابِسِ مَعاً. | Le corps et les habits doivent être propres. | Both body and clothes need to be clean."
  - difficulty: 5
    prompt: "أَيُّ شَيْءٍ يَخُصُّني وَحْدي وَلا أُعيرُهُ لِأَحَدٍ؟ | Quel objet ne se prête jamais ? | Which thing do you never lend?"
    answer: ":toothbrush: فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush"
    distractors: [":soccer-ball: الْكُرَةُ | le ballon | the ball", ":open-book: الْكِتابُ | le livre | the book"]
    hideOptionText: true
    hint: "هُوَ شَيْءٌ أُدْخِلُهُ في فَمي. | Il va dans ta bouche. | It goes in your mouth."
    explanation: "لِكُلِّ واحِدٍ فُرْشاتُهُ حَتّى لا تَنْتَقِلَ الْجَراثيمُ. | Chacun a sa brosse, pour ne pas passer ses microbes. | Everyone has their own brush, so germs do not spread."
  - difficulty: 5
    prompt: "غَداً يَوْمُ الْعيدِ. كَيْفَ أُنَظِّفُ جِسْمي كُلَّهُ؟ | Demain, c’est l’Aïd. Que faut-il pour laver tout ton corps ? | Tomorrow is Eid. What gets your whole body clean?"
    answer: ":shower: الِاسْتِحْمامُ | la douche | the shower"
    distractors: [":toothbrush: فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush", ":hair-pick: الْمُشْطُ | le peigne | the comb"]
    hideOptionText: true
    hint: "أَحْتاجُ إِلى ماءٍ مِنْ رَأْسي إِلى قَدَمي. | Il faut de l’eau de la tête aux pieds. | You need water from head to toe."
    explanation: "نَغْتَسِلُ لِلْعيدِ وَنَلْبَسُ ثِياباً نَظيفَةً. | Pour l’Aïd, on se lave et on met des habits propres. | For Eid, we bathe and wear clean clothes."
