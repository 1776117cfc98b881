order: 2
title: "بِسْمِ اللهِ وَالْحَمْدُ لِلَّهِ | Bismillah et alhamdoulillah | Bismillah and alhamdulillah"
explanation: "قَبْلَ أَنْ أَبْدَأَ أَقولُ: بِسْمِ اللهِ. وَحينَ أَنْتَهي أَوْ أَعْطِسُ أَوْ أَفْرَحُ بِنِعْمَةٍ أَقولُ: الْحَمْدُ لِلَّهِ. | Avant de commencer, je dis « bismillah ». Quand j’ai fini, quand j’éternue ou pour remercier Allah, je dis « alhamdoulillah ». | Before I start, I say “bismillah”. When I finish, sneeze or want to thank Allah, I say “alhamdulillah”."
example: "أَقولُ «بِسْمِ اللهِ»، وَآكُلُ تُفّاحَتي، ثُمَّ أَقولُ «الْحَمْدُ لِلَّهِ». | Je dis « bismillah », je mange ma pomme, puis je dis « alhamdoulillah ». | I say “bismillah”, eat my apple, then say “alhamdulillah”."
picture: steaming-bowl
tables:
  starting:
    columns: [meaning, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["يَشْرَبَ | de boire | drinking", "الْحَليبُ | le lait | the milk", glass-of-milk, "الْخُبْزُ | le pain | the bread", bread, "الْقَلَمُ | le crayon | the pencil", pencil, "أَبْحَثُ عَنْ كَأْسٍ. | Cherche un verre. | Look for a glass."]
      - ["يَأْكُلَ | de manger | eating", "الْخُبْزُ | le pain | the bread", bread, "الصّابونُ | le savon | the soap", soap, "الْكِتابُ | le livre | the book", open-book, "أَبْحَثُ عَنْ طَعامٍ. | Cherche un aliment. | Look for food."]
      - ["يَقْرَأَ | de lire | reading", "الْكِتابُ | le livre | the book", open-book, "الْمِلْعَقَةُ | la cuillère | the spoon", spoon, "الْقَميصُ | le tee-shirt | the T-shirt", t-shirt, "أَبْحَثُ عَنِ الصَّفَحاتِ. | Cherche des pages. | Look for pages."]
      - ["يَلْبَسَ | de s’habiller | getting dressed", "الْقَميصُ | le tee-shirt | the T-shirt", t-shirt, "التُّفّاحَةُ | la pomme | the apple", red-apple, "الْقَلَمُ | le crayon | the pencil", pencil, "أَبْحَثُ عَمّا لَهُ كُمّانِ. | Cherche des manches. | Look for sleeves."]
  thanks:
    columns: [meaning, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["شَرِبَتْ بَعْدَ الْعَطَشِ | elle n’a plus soif | she is no longer thirsty", "الْماءُ | l’eau | water", droplet, "الْخُبْزُ | le pain | the bread", bread, "الْقَميصُ | le tee-shirt | the T-shirt", t-shirt, "أَبْحَثُ عَمّا نَشْرَبُهُ. | Cherche ce qui se boit. | Look for something to drink."]
      - ["أَكَلَتْ فاكِهَةً | elle a mangé un fruit | she has eaten a fruit", "التُّفّاحَةُ | la pomme | the apple", red-apple, "الْبَيْضَةُ | l’œuf | the egg", egg, "السَّمَكَةُ | le poisson | the fish", fish, "أَبْحَثُ عَمّا يَنْبُتُ في الشَّجَرِ. | Cherche ce qui pousse sur un arbre. | Look for what grows on a tree."]
      - ["نامَتْ نَوْماً مُريحاً | elle a bien dormi | she has slept well", "السَّريرُ | le lit | the bed", bed, "الدَّرّاجَةُ | le vélo | the bicycle", bicycle, "الْمِحْفَظَةُ | le cartable | the school bag", backpack, "أَبْحَثُ عَنِ الْوِسادَةِ. | Cherche l’oreiller. | Look for the pillow."]
      - ["تَسْكُنُ مَعَ أُسْرَتِها | elle a un toit pour sa famille | her family has somewhere to live", "الْبَيْتُ | la maison | the house", house, "الْمَلْعَبُ | le stade | the stadium", stadium, "الْقِطارُ | le train | the train", train, "إِلى أَيْنَ نَعودُ كُلَّ مَساءٍ؟ | Où rentre-t-on le soir ? | Where do we go back to each evening?"]
  routines:
    columns: [text, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["أَغْسِلُ يَدَيَّ، وَأُسَمّي اللهَ وَآكُلُ، ثُمَّ أَحْمَدُهُ | je me lave les mains, je dis « bismillah » et je mange, puis je dis « alhamdoulillah » | I wash my hands, say “bismillah” and eat, then say “alhamdulillah”", "الصّابونُ | le savon | the soap", soap, "صَحْنٌ مَمْلوءٌ | un bol plein | a full bowl", steaming-bowl, "صَحْنٌ فارِغٌ | une assiette vide | an empty plate", fork-and-knife-with-plate, "النَّظافَةُ أَوَّلاً. | La propreté d’abord. | Getting clean comes first."]
      - ["أَحْمَدُ اللهَ حينَ أَسْتَيْقِظُ، وَأَلْبَسُ، ثُمَّ أَذْهَبُ لِأَتَعَلَّمَ | je remercie Allah au réveil, je m’habille, puis je pars apprendre | I thank Allah on waking, get dressed, then go to learn", "السَّريرُ | le lit | the bed", bed, "الْقَميصُ | le tee-shirt | the T-shirt", t-shirt, "الْمَدْرَسَةُ | l’école | the school", school, "أَبْدَأُ بِمَكانِ النَّوْمِ. | Commence là où tu dors. | Start where you sleep."]
      - ["أُسَمّي اللهَ وَأَخْرُجُ، وَأَرْكَبُ، ثُمَّ أَصِلُ إِلى الْبَحْرِ | je dis « bismillah » et je sors, je roule, puis j’arrive à la mer | I say “bismillah” and go out, ride, then reach the sea", "الْبابُ | la porte | the door", door, "السَّيّارَةُ | la voiture | the car", automobile, "الْبَحْرُ | la mer | the sea", water-wave, "مِنْ أَيْنَ أَخْرُجُ؟ | Par où sors-tu ? | What do you go out through?"]
      - ["أُسَمّي اللهَ وَأَغْرِسُ، فَتَكْبُرُ الشَّجَرَةُ، ثُمَّ آكُلُ وَأَحْمَدُ اللهَ | je dis « bismillah » et je plante, l’arbre grandit, puis je mange et je remercie Allah | I say “bismillah” and plant, the tree grows, then I eat and thank Allah", "النَّبْتَةُ | la pousse | the seedling", seedling, "الشَّجَرَةُ | l’arbre | the tree", deciduous-tree, "التُّفّاحَةُ | la pomme | the apple", red-apple, "ماذا أَغْرِسُ في التُّرابِ؟ | Que mets-tu en terre ? | What do you put in the soil?"]
      - ["أُسَمّي اللهَ وَأَشْرَبُ، وَأُنَظِّفُ أَسْناني، ثُمَّ أَنامُ | je dis « bismillah » et je bois, je me brosse les dents, puis je dors | I say “bismillah” and drink, brush my teeth, then sleep", "الْحَليبُ | le lait | the milk", glass-of-milk, "فُرْشاةُ الْأَسْنانِ | la brosse à dents | the toothbrush", toothbrush, "السَّريرُ | le lit | the bed", bed, "أَبْدَأُ بِالْكَأْسِ. | Commence par le verre. | Start with the glass."]
items:
  - table: starting
    difficulty: 1
    prompt: "قالَ عُمَرُ «بِسْمِ اللهِ» قَبْلَ أَنْ {meaning}. ماذا أَخَذَ؟ | Omar dit « bismillah » avant {meaning}. Que prend-il ? | Omar says “bismillah” before {meaning}. What does he pick up?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "بَدَأَ عُمَرُ بِاسْمِ اللهِ، وَفي يَدِهِ {answer}. | Omar prend {answer} et commence par le nom d’Allah. | Omar picks up {answer} and begins with Allah’s name."
  - table: thanks
    difficulty: 1
    prompt: "قالَتْ هِنْدُ «الْحَمْدُ لِلَّهِ» لِأَنَّها {meaning}. ما النِّعْمَةُ؟ | Hind dit « alhamdoulillah », car {meaning}. De quoi remercie-t-elle Allah ? | Hind says “alhamdulillah” because {meaning}. What is she thankful for?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "{answer} نِعْمَةٌ نَحْمَدُ اللهَ عَلَيْها. | Hind remercie Allah pour {answer}. | Hind thanks Allah for {answer}."
  - difficulty: 2
    prompt: "هَلْ أَقولُ «بِسْمِ اللهِ» قَبْلَ الْأَكْلِ؟ | Dit-on « bismillah » avant de manger ? | Do we say “bismillah” before eating?"
    picture: steaming-bowl
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "هَذِهِ كَلِمَةُ الْبِدايَةِ. | C’est le mot du début. | It is the word for starting."
    explanation: "أَبْدَأُ طَعامي بِاسْمِ اللهِ. | On commence le repas par le nom d’Allah. | We begin a meal with Allah’s name."
  - difficulty: 2
    prompt: "هَلْ أَقولُ «الْحَمْدُ لِلَّهِ» بَعْدَ الشُّرْبِ؟ | Dit-on « alhamdoulillah » après avoir bu ? | Do we say “alhamdulillah” after drinking?"
    picture: glass-of-milk
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "هَذِهِ كَلِمَةُ الشُّكْرِ. | C’est le mot pour remercier. | It is the word for thanking."
    explanation: "بَعْدَ الشُّرْبِ أَشْكُرُ اللهَ. | Après avoir bu, on remercie Allah. | After drinking, we thank Allah."
  - difficulty: 2
    prompt: "هَلْ أَقولُ «بِسْمِ اللهِ» بَعْدَ أَنْ أَعْطِسَ؟ | Dit-on « bismillah » après avoir éternué ? | Do we say “bismillah” after sneezing?"
    picture: sneezing-face
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "بَعْدَ الْعُطاسِ أَشْكُرُ اللهَ. | Après avoir éternué, on remercie Allah. | After a sneeze, we thank Allah."
    explanation: "بَعْدَ الْعُطاسِ أَقولُ: الْحَمْدُ لِلَّهِ. | On dit alors « alhamdoulillah ». | We say “alhamdulillah” then."
  - difficulty: 2
    prompt: "هَلْ «بِسْمِ اللهِ» لِلْكِبارِ فَقَطْ؟ | « Bismillah », est-ce seulement pour les grands ? | Is “bismillah” only for grown-ups?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "ماذا أَقولُ أَنا قَبْلَ الْأَكْلِ؟ | Et toi, que dis-tu avant de manger ? | What do you say before eating?"
    explanation: "يَقولُها الصِّغارُ وَالْكِبارُ. | Les petits et les grands le disent. | Children and grown-ups both say it."
  - difficulty: 2
    prompt: "هَلْ أَقولُ «بِسْمِ اللهِ» حينَ أَرْكَبُ السَّيّارَةَ؟ | Dit-on « bismillah » en montant en voiture ? | Do we say “bismillah” when getting into a car?"
    picture: automobile
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "الرِّحْلَةُ سَتَبْدَأُ. | Le trajet va commencer. | The trip is about to start."
    explanation: "أَبْدَأُ رِحْلَتي بِاسْمِ اللهِ. | On commence le trajet par le nom d’Allah. | We begin a trip with Allah’s name."
  - difficulty: 2
    prompt: "هَلْ أَحْمَدُ اللهَ يَوْمَ الْعيدِ فَقَطْ؟ | Remercie-t-on Allah seulement le jour de l’Aïd ? | Do we thank Allah only on Eid?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "مَتى آكُلُ وَأَشْرَبُ؟ | Quels jours manges-tu ? | On which days do you eat?"
    explanation: "نِعَمُ اللهِ مَعَنا دائِماً، فَنَحْمَدُهُ كُلَّ يَوْمٍ. | Allah nous donne chaque jour : on Le remercie chaque jour. | Allah gives every day, so we thank Him every day."
  - difficulty: 3
    prompt: "مَنْ سَيَقولُ الْآنَ «الْحَمْدُ لِلَّهِ»؟ | Qui va dire « alhamdoulillah » tout de suite ? | Who will say “alhamdulillah” right now?"
    answer: ":sneezing-face: يَعْطِسُ | il éternue | sneezing"
    distractors: [":sleeping-face: يَنامُ | il dort | sleeping", ":face-with-tongue: يُخْرِجُ لِسانَهُ | il tire la langue | sticking out the tongue"]
    hideOptionText: true
    hint: "أَبْحَثُ عَنِ الْمِنْديلِ. | Cherche le mouchoir. | Look for the tissue."
    explanation: "مَنْ عَطَسَ حَمِدَ اللهَ. | Celui qui éternue remercie Allah. | Someone who sneezes thanks Allah."
  - difficulty: 3
    prompt: "سَأَبْدَأُ الْأَكْلَ وَأَقولُ «بِسْمِ اللهِ». كَيْفَ هُوَ صَحْني؟ | Tu dis « bismillah » pour commencer ton repas. Que vois-tu devant toi ? | You say “bismillah” to start your meal. What is in front of you?"
    answer: ":steaming-bowl: صَحْنٌ مَمْلوءٌ | un bol plein | a full bowl"
    distractors: [":fork-and-knife-with-plate: صَحْنٌ فارِغٌ | une assiette vide | an empty plate"]
    hideOptionText: true
    hint: "لَمْ آكُلْ شَيْئاً بَعْدُ. | Tu n’as encore rien mangé. | You have not eaten anything yet."
    explanation: "أُسَمّي اللهَ قَبْلَ اللُّقْمَةِ الْأولى. | On dit « bismillah » avant la première bouchée. | We say “bismillah” before the first bite."
  - difficulty: 3
    prompt: "قُلْتُ «الْحَمْدُ لِلَّهِ» في آخِرِ الْغَداءِ. كَيْفَ هُوَ صَحْني؟ | Tu dis « alhamdoulillah » à la fin du repas. Que vois-tu devant toi ? | You say “alhamdulillah” at the end of your meal. What is in front of you?"
    answer: ":fork-and-knife-with-plate: صَحْنٌ فارِغٌ | une assiette vide | an empty plate"
    distractors: [":steaming-bowl: صَحْنٌ مَمْلوءٌ | un bol plein | a full bowl"]
    hideOptionText: true
    hint: "أَكَلْتُ طَعامي كُلَّهُ. | Tu as tout mangé. | You have eaten everything."
    explanation: "أَحْمَدُ اللهَ بَعْدَ اللُّقْمَةِ الْأَخيرَةِ. | On remercie Allah après la dernière bouchée. | We thank Allah after the last bite."
  - difficulty: 3
    prompt: "بِماذا أَنْطِقُ «بِسْمِ اللهِ»؟ | Avec quoi dis-tu « bismillah » ? | What do you say “bismillah” with?"
    answer: ":mouth: الْفَمُ | la bouche | the mouth"
    distractors: [":ear: الْأُذُنُ | l’oreille | the ear", ":eye: الْعَيْنُ | l’œil | the eye"]
    hideOptionText: true
    hint: "بِماذا أَتَكَلَّمُ؟ | Avec quoi parles-tu ? | What do you talk with?"
    explanation: "أَذْكُرُ اللهَ بِفَمي وَلِساني. | On prononce le nom d’Allah avec la bouche. | We say Allah’s name with our mouth."
  - difficulty: 3
    prompt: "اِسْتَيْقَظْتُ وَقُلْتُ «الْحَمْدُ لِلَّهِ». أَيْنَ أَنا؟ | Tu te réveilles et tu dis « alhamdoulillah ». Où es-tu ? | You wake up and say “alhamdulillah”. Where are you?"
    answer: ":bed: السَّريرُ | le lit | the bed"
    distractors: [":school: الْمَدْرَسَةُ | l’école | the school", ":stadium: الْمَلْعَبُ | le stade | the stadium"]
    hideOptionText: true
    hint: "أَيْنَ أَنامُ؟ | Où dors-tu ? | Where do you sleep?"
    explanation: "أَحْمَدُ اللهَ حينَ أَفْتَحُ عَيْنَيَّ. | On remercie Allah dès le réveil. | We thank Allah as soon as we wake."
  - table: routines
    difficulty: 4
    prompt: "أُرَتِّبُ: {text}. | Range les images : {text}. | Order the pictures: {text}."
    sequence: [":{answerIcon}: {answer}", ":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "أَوَّلاً {answer}، ثُمَّ {wrong1}، ثُمَّ {wrong2}. وَأَذْكُرُ اللهَ في يَوْمي. | D’abord {answer}, puis {wrong1}, puis {wrong2}. On pense à Allah toute la journée. | First {answer}, then {wrong1}, then {wrong2}. We remember Allah all day."
  - difficulty: 5
    prompt: "شُفِيَتْ لَيْلى فَقالَتْ «الْحَمْدُ لِلَّهِ». هَلْ هَذِهِ هِيَ الْكَلِمَةُ الْمُناسِبَةُ؟ | Leïla est guérie. Elle dit « alhamdoulillah ». Est-ce le bon mot ? | Leila is well again. She says “alhamdulillah”. Is that the right word?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "هَلْ تُريدُ أَنْ تَشْكُرَ؟ | Veut-elle remercier ? | Does she want to give thanks?"
    explanation: "الشِّفاءُ نِعْمَةٌ نَحْمَدُ اللهَ عَلَيْها. | On remercie Allah pour la guérison. | We thank Allah for getting better."
  - difficulty: 5
    prompt: "شَبِعَ أَنَسٌ وَقامَ، فَقالَ «بِسْمِ اللهِ». هَلْ هَذِهِ كَلِمَةُ نِهايَةِ الْأَكْلِ؟ | Anas a fini son repas. Il dit « bismillah ». Est-ce le mot de la fin du repas ? | Anas has finished eating. He says “bismillah”. Is that the word for the end of a meal?"
    picture: fork-and-knife-with-plate
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلْ بَدَأَ أَمِ انْتَهى؟ | Il commence ou il a fini ? | Is he starting or finishing?"
    explanation: "في النِّهايَةِ نَقولُ: الْحَمْدُ لِلَّهِ. | À la fin, on dit « alhamdoulillah ». | At the end, we say “alhamdulillah”."
  - difficulty: 5
    prompt: "قالَ سَعْدٌ «بِسْمِ اللهِ»، ثُمَّ رَمى الْخُبْزَ عَلى الْأَرْضِ. هَلْ أَحْسَنَ؟ | Saad dit « bismillah », puis jette son pain par terre. A-t-il bien agi ? | Saad says “bismillah”, then throws his bread on the floor. Did he do the right thing?"
    picture: bread
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "الْخُبْزُ نِعْمَةٌ مِنَ اللهِ. | Le pain est un don d’Allah. | Bread is a gift from Allah."
    explanation: "نُحافِظُ عَلى الطَّعامِ وَلا نَرْميهِ. | On respecte la nourriture : on ne la jette pas. | We respect food and do not throw it away."
  - difficulty: 5
    prompt: "نَسِيَتْ نورُ التَّسْمِيَةَ، فَقالَتْها حينَ تَذَكَّرَتْ وَهِيَ تَأْكُلُ. هَلْ أَحْسَنَتْ؟ | Nour a oublié « bismillah ». Elle le dit au milieu du repas. A-t-elle bien agi ? | Nour forgot “bismillah”. She says it in the middle of her meal. Did she do the right thing?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "الطَّعامُ لَمْ يَنْتَهِ بَعْدُ. | Le repas n’est pas fini. | The meal is not over yet."
    explanation: "مَنْ نَسِيَ يُسَمّي اللهَ حينَ يَتَذَكَّرُ. | Si on oublie, on le dit dès qu’on y pense. | If we forget, we say it when we remember."
  - difficulty: 5
    prompt: "ذَكَّرَ يوسُفُ أَخاهُ بِلُطْفٍ أَنْ يَقولَ «بِسْمِ اللهِ». هَلْ أَحْسَنَ؟ | Youssef rappelle gentiment à son frère de dire « bismillah ». A-t-il bien agi ? | Youssef kindly reminds his brother to say “bismillah”. Did he do the right thing?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "هَلْ ساعَدَ أَخاهُ؟ | A-t-il aidé son frère ? | Did he help his brother?"
    explanation: "نَتَعاوَنُ عَلى الْخَيْرِ بِلُطْفٍ. | On s’aide gentiment à faire le bien. | We kindly help each other do good."
  - difficulty: 5
    prompt: "ضَحِكَتْ ريمُ مِنْ طِفْلٍ نَسِيَ «الْحَمْدُ لِلَّهِ». هَلْ أَحْسَنَتْ؟ | Rim se moque d’un enfant qui a oublié « alhamdoulillah ». A-t-elle bien agi ? | Rim laughs at a child who forgot “alhamdulillah”. Did she do the right thing?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "بِماذا سَيَشْعُرُ الطِّفْلُ؟ | Que ressent cet enfant ? | How does that child feel?"
    explanation: "نُذَكِّرُ مَنْ نَسِيَ، وَلا نَسْخَرُ مِنْهُ. | On aide celui qui oublie, sans se moquer. | We remind those who forget, without laughing at them."
  - difficulty: 5
    prompt: "عَطَسَ الْجَدُّ وَحَمِدَ اللهَ، فَقالَ عَلِيٌّ «يَرْحَمُكَ اللهُ». هَلْ أَحْسَنَ؟ | Grand-père éternue et remercie Allah. Ali répond « yarhamouka Allah ». A-t-il bien agi ? | Grandpa sneezes and thanks Allah. Ali replies “yarhamuk Allah”. Did he do the right thing?"
    picture: sneezing-face
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "عَلِيٌّ يَدْعو لِجَدِّهِ بِالْخَيْرِ. | Ali souhaite du bien à son grand-père. | Ali is wishing his grandpa well."
    explanation: "نَدْعو بِالرَّحْمَةِ لِمَنْ عَطَسَ وَحَمِدَ اللهَ. | Cela veut dire : « Qu’Allah te fasse miséricorde. » | It means “May Allah have mercy on you.”"
  - difficulty: 5
    prompt: "سَمّى عادِلٌ اللهَ، ثُمَّ أَخَذَ حَلْوى أُخْتِهِ دونَ إِذْنِها. هَلْ أَحْسَنَ؟ | Adil dit « bismillah », puis prend le bonbon de sa sœur sans demander. A-t-il bien agi ? | Adil says “bismillah”, then takes his sister’s sweet without asking. Did he do the right thing?"
    picture: candy
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "لِمَنِ الْحَلْوى؟ | À qui est le bonbon ? | Whose sweet is it?"
    explanation: "نُسَمّي اللهَ عَلى الْعَمَلِ الطَّيِّبِ، وَنَسْتَأْذِنُ أَوَّلاً. | « Bismillah » va avec les bonnes actions. On demande d’abord. | “Bismillah” goes with good actions. We ask first."
