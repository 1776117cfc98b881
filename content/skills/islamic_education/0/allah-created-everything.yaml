order: 1
title: "اللهُ خالِقُ كُلِّ شَيْءٍ | Allah a tout créé | Allah created everything"
explanation: "اللهُ خَلَقَ السَّماءَ وَالْأَرْضَ وَالنَّباتَ وَالْحَيَوانَ. وَخَلَقَ الْإِنْسانَ، وَعَلَّمَهُ أَنْ يَصْنَعَ أَشْياءَ نافِعَةً. | Allah a créé le ciel, la terre, les plantes et les animaux. Il a créé l’être humain et lui a appris à fabriquer des choses utiles. | Allah created the sky, the earth, plants and animals. He created people and taught them to make useful things."
example: "اللهُ خَلَقَ الشَّجَرَةَ، وَالنَّجّارُ صَنَعَ مِنْ خَشَبِها كُرْسِيّاً. | Allah a créé l’arbre. Avec son bois, le menuisier a fabriqué une chaise. | Allah created the tree. The carpenter made a chair from its wood."
picture: [sun, deciduous-tree, bird]
tables:
  creatures:
    columns: [meaning, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["يُضيءُ النَّهارَ | qui éclaire le jour | that lights up the day", "الشَّمْسُ | le soleil | the sun", sun, "الْقَمَرُ | la lune | the moon", crescent-moon, "النَّجْمُ | l’étoile | the star", star, "أَشْعُرُ بِدِفْئِهِ في الصَّيْفِ. | Tu sens sa chaleur en été. | You feel its heat in summer."]
      - ["يَطيرُ وَيُغَرِّدُ | qui vole et qui chante | that flies and sings", "الْعُصْفورُ | l’oiseau | the bird", bird, "السَّمَكَةُ | le poisson | the fish", fish, "الْقِطَّةُ | le chat | the cat", cat, "لَهُ ريشٌ وَمِنْقارٌ. | Il a des plumes et un bec. | It has feathers and a beak."]
      - ["يَعيشُ في الْماءِ | qui vit dans l’eau | that lives in water", "السَّمَكَةُ | le poisson | the fish", fish, "الدَّجاجَةُ | la poule | the hen", chicken, "الْخَروفُ | le mouton | the sheep", ewe, "لَهُ زَعانِفُ. | Il a des nageoires. | It has fins."]
      - ["يُنيرُ اللَّيْلَ | qui brille la nuit | that shines at night", "الْقَمَرُ | la lune | the moon", crescent-moon, "الشَّمْسُ | le soleil | the sun", sun, "الْمَطَرُ | la pluie | the rain", cloud-with-rain, "أَراهُ مَعَ النُّجومِ. | On voit cela avec les étoiles. | You see it with the stars."]
      - ["يَسْقي الزَّرْعَ | qui arrose les champs | that waters the fields", "الْمَطَرُ | la pluie | the rain", cloud-with-rain, "الشَّمْسُ | le soleil | the sun", sun, "النَّجْمُ | l’étoile | the star", star, "يَنْزِلُ مِنَ السَّحابِ. | Cela tombe des nuages. | It falls from the clouds."]
      - ["رائِحَتُهُ طَيِّبَةٌ | qui sent très bon | that smells lovely", "الْوَرْدَةُ | la rose | the rose", rose, "الْجَبَلُ | la montagne | the mountain", mountain, "النَّمْلَةُ | la fourmi | the ant", ant, "يَنْبُتُ في الْحَديقَةِ. | Cela pousse au jardin. | It grows in the garden."]
      - ["يَمْشي في الصَّحْراءِ | qui marche dans le désert | that walks in the desert", "الْجَمَلُ | le dromadaire | the camel", camel, "السَّمَكَةُ | le poisson | the fish", fish, "الْبَقَرَةُ | la vache | the cow", cow, "لَهُ سَنامٌ. | Il a une bosse. | It has a hump."]
      - ["عالِياً، وَكُلُّهُ صُخورٌ | de très haut et de rocheux | that is high and rocky", "الْجَبَلُ | la montagne | the mountain", mountain, "الْبَحْرُ | la mer | the sea", water-wave, "النَّخْلَةُ | le palmier | the palm tree", palm-tree, "نَصْعَدُ إِلى قِمَّتِهِ. | On grimpe jusqu’à son sommet. | People climb to its top."]
  gifts:
    columns: [meaning, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["الْعَسَلَ | du miel | honey", "النَّحْلَةُ | l’abeille | the bee", honeybee, "الْفَراشَةُ | le papillon | the butterfly", butterfly, "النَّمْلَةُ | la fourmi | the ant", ant, "تَطِنُّ وَتَعيشُ في الْخَلِيَّةِ. | Elle vit dans une ruche. | It lives in a hive."]
      - ["الصّوفَ | de la laine | wool", "الْخَروفُ | le mouton | the sheep", ewe, "الدَّجاجَةُ | la poule | the hen", chicken, "السَّمَكَةُ | le poisson | the fish", fish, "نَسْمَعُهُ يَقولُ: باعْ. | Il fait « bêê ». | It says “baa”."]
      - ["الْبَيْضَ | des œufs | eggs", "الدَّجاجَةُ | la poule | the hen", chicken, "الْبَقَرَةُ | la vache | the cow", cow, "الْحِصانُ | le cheval | the horse", horse, "هِيَ أُمُّ الْكَتاكيتِ. | C’est la maman des poussins. | It is the mother of the chicks."]
      - ["التَّمْرَ | des dattes | dates", "النَّخْلَةُ | le palmier | the palm tree", palm-tree, "الْوَرْدَةُ | la rose | the rose", rose, "الْخَروفُ | le mouton | the sheep", ewe, "شَجَرَةٌ طَويلَةٌ في الْواحَةِ. | C’est un grand arbre de l’oasis. | It is a tall tree in the oasis."]
      - ["الْحَليبَ | du lait | milk", "الْبَقَرَةُ | la vache | the cow", cow, "الْعُصْفورُ | l’oiseau | the bird", bird, "النَّحْلَةُ | l’abeille | the bee", honeybee, "هِيَ أُمُّ الْعِجْلِ. | C’est la maman du veau. | It is the mother of the calf."]
  natural:
    columns: [answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["الْعُصْفورُ | l’oiseau | the bird", bird, "الطّائِرَةُ | l’avion | the plane", airplane, "الدَّرّاجَةُ | le vélo | the bicycle", bicycle, "أَبْحَثُ عَنْ شَيْءٍ يَأْكُلُ وَيَكْبُرُ. | Cherche ce qui mange et grandit. | Look for something that eats and grows."]
      - ["الشَّمْسُ | le soleil | the sun", sun, "الْمِصْباحُ | la lampe | the lamp", light-bulb, "التِّلْفازُ | la télévision | the television", television, "أَبْحَثُ عَنْ ضَوْءٍ لا يَحْتاجُ إِلى كَهْرَباءَ. | Cherche une lumière sans électricité. | Look for a light that needs no electricity."]
      - ["الْحِصانُ | le cheval | the horse", horse, "السَّيّارَةُ | la voiture | the car", automobile, "الْقِطارُ | le train | the train", train, "أَبْحَثُ عَمّا لَيْسَتْ لَهُ عَجَلاتٌ. | Cherche ce qui n’a pas de roues. | Look for the one without wheels."]
      - ["الشَّجَرَةُ | l’arbre | the tree", deciduous-tree, "الْكُرْسِيُّ | la chaise | the chair", chair, "الْبابُ | la porte | the door", door, "أَبْحَثُ عَمّا يَشْرَبُ الْماءَ وَيَنْمو. | Cherche ce qui boit de l’eau et pousse. | Look for what drinks water and grows."]
      - ["السَّمَكَةُ | le poisson | the fish", fish, "الْقارِبُ | le bateau | the boat", sailboat, "الْكُرَةُ | le ballon | the ball", soccer-ball, "أَبْحَثُ عَنْ شَيْءٍ حَيٍّ. | Cherche ce qui est vivant. | Look for something alive."]
items:
  - table: creatures
    difficulty: 1
    prompt: "خَلَقَ اللهُ شَيْئاً {meaning}. ما هُوَ؟ | Allah a créé quelque chose {meaning}. Qu’est-ce que c’est ? | Allah created something {meaning}. What is it?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "{answer} مِنْ خَلْقِ اللهِ. | C’est {answer}, une création d’Allah. | It is {answer}, which Allah created."
  - difficulty: 2
    prompt: "هَلْ خَلَقَ اللهُ الْبَحْرَ؟ | Est-ce qu’Allah a créé la mer ? | Did Allah create the sea?"
    picture: water-wave
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "مَنْ خَلَقَ الْماءَ كُلَّهُ؟ | Qui a créé toute l’eau ? | Who created all the water?"
    explanation: "اللهُ خَلَقَ الْبَحْرَ وَما فيهِ. | Allah a créé la mer et tout ce qui y vit. | Allah created the sea and all that lives in it."
  - difficulty: 2
    prompt: "هَلْ صَنَعَ النّاسُ الشَّمْسَ؟ | Est-ce que les gens ont fabriqué le soleil ? | Did people make the sun?"
    picture: sun
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "الشَّمْسُ كَبيرَةٌ وَبَعيدَةٌ جِدّاً. | Le soleil est immense et très loin. | The sun is huge and very far away."
    explanation: "اللهُ وَحْدَهُ خَلَقَ الشَّمْسَ. | Allah seul a créé le soleil. | Allah alone created the sun."
  - difficulty: 2
    prompt: "النَّمْلَةُ صَغيرَةٌ جِدّاً. هَلْ خَلَقَها اللهُ؟ | La fourmi est toute petite. Est-ce qu’Allah l’a créée ? | The ant is tiny. Did Allah create it?"
    picture: ant
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "مَنْ خَلَقَ كُلَّ الْحَيَواناتِ؟ | Qui a créé tous les animaux ? | Who created all the animals?"
    explanation: "اللهُ خَلَقَ الصَّغيرَ وَالْكَبيرَ. | Allah a créé les petits et les grands. | Allah created the small and the big."
  - difficulty: 2
    prompt: "هَلْ يَسْتَطيعُ الرَّسّامُ أَنْ يَخْلُقَ فَراشَةً حَيَّةً؟ | Un peintre peut-il créer un papillon vivant ? | Can a painter create a living butterfly?"
    picture: butterfly
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلْ يَطيرُ الرَّسْمُ؟ | Un dessin peut-il s’envoler ? | Can a drawing fly away?"
    explanation: "الرَّسّامُ يَرْسُمُ، وَاللهُ يُعْطي الْحَياةَ. | Le peintre dessine. C’est Allah qui donne la vie. | A painter draws. It is Allah who gives life."
  - difficulty: 2
    prompt: "هَلْ خَلَقَ اللهُ كُلَّ الْأَطْفالِ؟ | Est-ce qu’Allah a créé tous les enfants ? | Did Allah create all children?"
    picture: [girl, boy]
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "مَنْ خَلَقَني وَخَلَقَ أَصْدِقائي؟ | Qui a créé tes amis ? | Who created your friends?"
    explanation: "اللهُ خَلَقَ النّاسَ جَميعاً. | Allah a créé tous les êtres humains. | Allah created all people."
  - difficulty: 2
    prompt: "هَلْ صَنَعَ الْبَنّاؤونَ الْجِبالَ؟ | Est-ce que les maçons ont construit les montagnes ? | Did builders make the mountains?"
    picture: mountain
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "الْبَنّاؤونَ يَبْنونَ الْبُيوتَ. | Les maçons construisent des maisons. | Builders build houses."
    explanation: "الْجِبالُ خَلَقَها اللهُ. | C’est Allah qui a créé les montagnes. | Allah created the mountains."
  - table: gifts
    difficulty: 3
    prompt: "ماذا خَلَقَ اللهُ لِيُعْطِيَنا {meaning}؟ | Qu’est-ce qu’Allah a créé pour nous donner {meaning} ? | What did Allah create to give us {meaning}?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "{answer} مِنْ خَلْقِ اللهِ، وَبِهَذا الْمَخْلوقِ رَزَقَنا {meaning}. | Grâce à Allah, {answer} nous donne {meaning}. | Thanks to Allah, {answer} gives us {meaning}."
  - difficulty: 4
    prompt: "اللهُ يُنْبِتُ الزَّرْعَ. أُرَتِّبُ ما يَحْدُثُ مِنَ الْبِدايَةِ. | Allah fait pousser les plantes. Range depuis le début. | Allah makes plants grow. Put these in order from the start."
    sequence: [":seedling: النَّبْتَةُ | la pousse | the seedling", ":deciduous-tree: الشَّجَرَةُ | l’arbre | the tree", ":red-apple: التُّفّاحَةُ | la pomme | the apple"]
    hideOptionText: true
    hint: "الثَّمَرَةُ تَأْتي في الْأَخيرِ. | Le fruit arrive à la fin. | The fruit comes last."
    explanation: "تَكْبُرُ النَّبْتَةُ فَتَصيرُ شَجَرَةً، ثُمَّ تُثْمِرُ. | La pousse devient un arbre, puis l’arbre donne des fruits. | The seedling becomes a tree, then it bears fruit."
  - difficulty: 4
    prompt: "أُرَتِّبُ مَخْلوقاتِ اللهِ مِنَ الصَّغيرِ إِلى الْكَبيرِ. | Range ces créatures d’Allah de la plus petite à la plus grande. | Order these creatures of Allah from smallest to biggest."
    sequence: [":ant: النَّمْلَةُ | la fourmi | the ant", ":cat: الْقِطَّةُ | le chat | the cat", ":elephant: الْفيلُ | l’éléphant | the elephant"]
    hideOptionText: true
    hint: "أَبْدَأُ بِالْحَشَرَةِ. | Commence par l’insecte. | Start with the insect."
    explanation: "خَلَقَ اللهُ النَّمْلَةَ صَغيرَةً، وَالْقِطَّةَ أَكْبَرَ، وَالْفيلَ ضَخْماً. | Allah a créé la fourmi petite, le chat plus grand et l’éléphant énorme. | Allah made the ant small, the cat bigger and the elephant huge."
  - difficulty: 4
    prompt: "أُرَتِّبُ مَخْلوقاتِ اللهِ مِنَ الصَّغيرِ إِلى الْكَبيرِ. | Range ces créatures d’Allah de la plus petite à la plus grande. | Order these creatures of Allah from smallest to biggest."
    sequence: [":honeybee: النَّحْلَةُ | l’abeille | the bee", ":chicken: الدَّجاجَةُ | la poule | the hen", ":camel: الْجَمَلُ | le dromadaire | the camel"]
    hideOptionText: true
    hint: "أَبْدَأُ بِمَنْ يَقِفُ عَلى زَهْرَةٍ. | Commence par celle qui tient sur une fleur. | Start with the one that can sit on a flower."
    explanation: "النَّحْلَةُ أَصْغَرُها، وَالْجَمَلُ أَكْبَرُها، وَكُلُّها خَلَقَها اللهُ. | L’abeille est la plus petite, le dromadaire le plus grand. Allah les a tous créés. | The bee is smallest and the camel biggest. Allah created them all."
  - difficulty: 4
    prompt: "خَلَقَ اللهُ الْكَتْكوتَ. أُرَتِّبُ كَيْفَ يَكْبُرُ. | Allah a créé le poussin. Range les images pour montrer comment il grandit. | Allah created the chick. Show how it grows."
    sequence: [":egg: الْبَيْضَةُ | l’œuf | the egg", ":hatching-chick: الْكَتْكوتُ | le poussin | the chick", ":chicken: الدَّجاجَةُ | la poule | the hen"]
    hideOptionText: true
    hint: "أَيْنَ كانَ قَبْلَ أَنْ يَخْرُجَ؟ | Où était-il avant de sortir ? | Where was it before it came out?"
    explanation: "يَخْرُجُ مِنَ الْبَيْضَةِ، ثُمَّ يَكْبُرُ بِقُدْرَةِ اللهِ. | Il sort de l’œuf, puis Allah le fait grandir. | It hatches from the egg, then Allah makes it grow."
  - difficulty: 4
    prompt: "أُرَتِّبُ ما خَلَقَ اللهُ مِنَ الْأَقَلِّ ارْتِفاعاً إِلى الْأَكْثَرِ ارْتِفاعاً. | Range ces créations d’Allah de la plus basse à la plus haute. | Order these creations of Allah from lowest to highest."
    sequence: [":rose: الْوَرْدَةُ | la rose | the rose", ":palm-tree: النَّخْلَةُ | le palmier | the palm tree", ":mountain: الْجَبَلُ | la montagne | the mountain"]
    hideOptionText: true
    hint: "أَبْدَأُ بِما أَحْمِلُهُ في يَدي. | Commence par ce qui tient dans ta main. | Start with what you can hold in your hand."
    explanation: "النَّخْلَةُ أَعْلى مِنَ الْوَرْدَةِ، وَالْجَبَلُ أَعْلى مِنْهُما. | Le palmier est plus haut que la rose, et la montagne encore plus. | The palm is taller than the rose, and the mountain is taller still."
  - table: natural
    difficulty: 5
    prompt: "ما الَّذي خَلَقَهُ اللهُ وَلا يَقْدِرُ النّاسُ عَلى صُنْعِهِ؟ | Qu’est-ce qu’Allah a créé et que personne ne peut fabriquer ? | Which of these can only Allah create?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "{answer} مِنْ خَلْقِ اللهِ. أَمّا {wrong1} فَمِنْ صُنْعِ الْإِنْسانِ. | Allah a créé {answer}. Les gens savent fabriquer {wrong1}. | Allah created {answer}. People can make {wrong1}."
  - difficulty: 5
    prompt: "النَّبْتَةُ مِنْ خَلْقِ اللهِ، وَهِيَ عَطْشى. ماذا أُعْطيها؟ | La plante est une création d’Allah. Elle a soif. Que lui donnes-tu ? | The plant is Allah’s creation. It is thirsty. What do you give it?"
    picture: wilted-flower
    answer: ":droplet: الْماءُ | l’eau | water"
    distractors: [":beverage-box: الْعَصيرُ | le jus | juice", ":teapot: الشّايُ | le thé | tea"]
    hideOptionText: true
    hint: "ماذا يَنْزِلُ مِنَ السَّحابِ؟ | Qu’est-ce qui tombe des nuages ? | What falls from the clouds?"
    explanation: "أَسْقي النَّبْتَةَ ماءً، فَأَعْتَني بِخَلْقِ اللهِ. | En l’arrosant, tu prends soin de ce qu’Allah a créé. | By watering it, you care for what Allah created."
  - difficulty: 5
    prompt: "وَجَدَ أَمينٌ عُشّاً فَكَسَرَ بَيْضَهُ. هَلْ أَحْسَنَ؟ | Amine trouve un nid et casse les œufs. A-t-il bien agi ? | Amine finds a nest and breaks the eggs. Did he do the right thing?"
    picture: nest-with-eggs
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "بِماذا سَتَشْعُرُ الْعُصْفورَةُ؟ | Pense à la maman oiseau. | Think of the mother bird."
    explanation: "نَرْحَمُ مَخْلوقاتِ اللهِ وَلا نُؤْذيها. | On ne fait pas de mal aux créatures d’Allah. | We do not hurt Allah’s creatures."
  - difficulty: 5
    prompt: "أَطْعَمَتْ سَلْمى قِطَّةً جائِعَةً. هَلْ أَحْسَنَتْ؟ | Salma nourrit un chat qui a faim. A-t-elle bien agi ? | Salma feeds a hungry cat. Did she do the right thing?"
    picture: cat
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "الْقِطَّةُ مِنْ مَخْلوقاتِ اللهِ. | Le chat est une créature d’Allah. | The cat is one of Allah’s creatures."
    explanation: "اللهُ يُحِبُّ مَنْ يَرْحَمُ الْحَيَوانَ. | Allah aime ceux qui sont bons avec les animaux. | Allah loves those who are kind to animals."
