order: 3
title: "الْوَجْبَةُ الْمُتَوازِنَةُ | Les repas équilibrés | Balanced meals"
remedial: science-3-nutrition
explanation: "تَجْمَعُ الْوَجْبَةُ الْمُتَوازِنَةُ غِذاءً لِلطّاقَةِ، وَغِذاءً لِلْبِناءِ، وَخُضَراً أَوْ فَواكِهَ، مَعَ الْماءِ. أُقَلِّلُ مِنَ السُّكَّرِ وَالْمِلْحِ وَالدُّهونِ. | Un repas équilibré réunit un aliment énergétique, un aliment bâtisseur, des légumes ou des fruits, et de l’eau. Je limite le sucre, le sel et les graisses. | A balanced meal has an energy food, a building food, vegetables or fruit, and water. I limit sugar, salt and fat."
example: "الْكُسْكُسُ بِالدَّجاجِ وَالْخُضَرِ مُتَوازِنٌ: سَميدٌ لِلطّاقَةِ، وَدَجاجٌ لِلْبِناءِ، وَخُضَرٌ لِلْوِقايَةِ. | Le couscous au poulet et aux légumes est équilibré : la semoule donne l’énergie, le poulet construit, les légumes protègent. | Couscous with chicken and vegetables is balanced: grain for energy, chicken for building, vegetables for protection."
picture: pot-of-food
tables:
  foods:
    columns: [icon, name, nutrient, clue, nameCapitalized]
    rows:
      - - cut-of-meat
        - "اللَّحْمِ | la viande maigre | lean meat"
        - "الْبْروتيناتُ | des protéines | protein"
        - "تَبْني الْعَضَلاتِ | Elles construisent les muscles | It builds muscle"
        - "اللَّحْمِ | La viande maigre | Lean meat"
      - - bread
        - "الْخُبْزِ | le pain | bread"
        - "السُّكَّرِيّاتُ | des glucides | carbohydrate"
        - "تُعْطي الطّاقَةَ، وَمِنْها النَّشا | Ils donnent de l’énergie, comme l’amidon | It gives energy, as starch does"
        - "الْخُبْزِ | Le pain | Bread"
      - - butter
        - "الزُّبْدَةِ | le beurre | butter"
        - "الدُّهْنِيّاتُ | des lipides | fat"
        - "تَتْرُكُ بُقْعَةً شَفّافَةً عَلى الْوَرَقِ | Ils laissent une tache grasse sur le papier | It leaves a greasy mark on paper"
        - "الزُّبْدَةِ | Le beurre | Butter"
      - - fish
        - "السَّمَكِ الْأَبْيَضِ | le poisson blanc | white fish"
        - "الْبْروتيناتُ | des protéines | protein"
        - "تَبْني الْعَضَلاتِ | Elles construisent les muscles | It builds muscle"
        - "السَّمَكِ الْأَبْيَضِ | Le poisson blanc | White fish"
      - - potato
        - "الْبَطاطِسِ | la pomme de terre | potato"
        - "السُّكَّرِيّاتُ | des glucides | carbohydrate"
        - "تُعْطي الطّاقَةَ، وَمِنْها النَّشا | Ils donnent de l’énergie, comme l’amidon | It gives energy, as starch does"
        - "الْبَطاطِسِ | La pomme de terre | Potato"
      - - olive
        - "زَيْتِ الزَّيْتونِ | l’huile d’olive | olive oil"
        - "الدُّهْنِيّاتُ | des lipides | fat"
        - "تَتْرُكُ بُقْعَةً شَفّافَةً عَلى الْوَرَقِ | Ils laissent une tache grasse sur le papier | It leaves a greasy mark on paper"
        - "زَيْتِ الزَّيْتونِ | L’huile d’olive | Olive oil"
      - - spaghetti
        - "الْمَعْكَرونَةِ | un plat de pâtes | pasta"
        - "السُّكَّرِيّاتُ | des glucides | carbohydrate"
        - "تُعْطي الطّاقَةَ، وَمِنْها النَّشا | Ils donnent de l’énergie, comme l’amidon | It gives energy, as starch does"
        - "الْمَعْكَرونَةِ | Un plat de pâtes | Pasta"
      - - poultry-leg
        - "لَحْمِ الدَّجاجِ | le poulet | chicken"
        - "الْبْروتيناتُ | des protéines | protein"
        - "تَبْني الْعَضَلاتِ | Elles construisent les muscles | It builds muscle"
        - "لَحْمِ الدَّجاجِ | Le poulet | Chicken"
  meals:
    columns: [icon1, icon2, meal, missing, addition, wrong1, wrong2, clue, difficulty1]
    rows:
      - - bread
        - egg
        - "خُبْزٌ وَبَيْضٌ | pain et œuf | bread and egg"
        - "غِذاءُ الْوِقايَةِ | un aliment protecteur | a protective food"
        - "طَماطِمُ | des tomates | tomatoes"
        - "أَرُزٌّ | du riz | rice"
        - "لَحْمٌ | de la viande | meat"
        - "أَيْنَ الْخُضَرُ وَالْفَواكِهُ؟ | Où sont les fruits et les légumes ? | Where are the fruit and vegetables?"
        - 3
      - - cooked-rice
        - carrot
        - "أَرُزٌّ وَجَزَرٌ | riz et carottes | rice and carrots"
        - "غِذاءُ الْبِناءِ | un aliment bâtisseur | a building food"
        - "سَرْدينٌ | des sardines | sardines"
        - "خُبْزٌ | du pain | bread"
        - "خِيارٌ | du concombre | cucumber"
        - "أَيْنَ الْبْروتيناتُ؟ | Où sont les protéines ? | Where is the protein?"
        - 3
      - - fish
        - green-salad
        - "سَمَكٌ وَخَسٌّ | poisson et laitue | fish and lettuce"
        - "غِذاءُ الطّاقَةِ | un aliment énergétique | an energy food"
        - "أَرُزٌّ | du riz | rice"
        - "دَجاجٌ | du poulet | chicken"
        - "طَماطِمُ | des tomates | tomatoes"
        - "أَيْنَ النَّشا؟ | Où est l’amidon ? | Where is the starch?"
        - 4
      - - spaghetti
        - cut-of-meat
        - "مَعْكَرونَةٌ وَلَحْمٌ | pâtes et viande | pasta and meat"
        - "غِذاءُ الْوِقايَةِ | un aliment protecteur | a protective food"
        - "بُرْتُقالَةٌ | une orange | an orange"
        - "بَيْضَةٌ | un œuf | an egg"
        - "كَعْكَةٌ | un gâteau | a cake"
        - "أَيْنَ الْفيتاميناتُ وَالْأَلْيافُ؟ | Où sont les vitamines et les fibres ? | Where are the vitamins and fibre?"
        - 4
      - - bread
        - red-apple
        - "خُبْزٌ وَتُفّاحَةٌ | pain et pomme | bread and apple"
        - "غِذاءُ الْبِناءِ | un aliment bâtisseur | a building food"
        - "جُبْنٌ | du fromage | cheese"
        - "مُرَبّى | de la confiture | jam"
        - "عِنَبٌ | du raisin | grapes"
        - "ماذا تَحْتاجُ الْعِظامُ وَالْعَضَلاتُ؟ | Que faut-il aux os et aux muscles ? | What do bones and muscles need?"
        - 4
  needs:
    columns: [problem, food, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "لِبِناءِ عِظامٍ قَوِيَّةٍ | pour avoir des os solides | for strong bones"
        - "الْحَليبُ | le lait | milk"
        - "الشّايُ | le thé | tea"
        - "الْعَسَلُ | le miel | honey"
        - "أَبْحَثُ عَنِ الْكَالْسْيومِ. | Cherche le calcium. | Look for calcium."
        - "الْحَليبُ غَنِيٌّ بِالْكَالْسْيومِ. | Le lait est riche en calcium. | Milk is rich in calcium."
        - 2
      - - "لِلْحُصولِ عَلى الْفيتامينِ $C$ | pour avoir de la vitamine C | for vitamin C"
        - "الْبُرْتُقالُ | l’orange | orange"
        - "الْخُبْزُ | le pain | bread"
        - "الزُّبْدَةُ | le beurre | butter"
        - "أَبْحَثُ عَنْ غِذاءِ وِقايَةٍ. | Cherche un aliment protecteur. | Look for a protective food."
        - "الْحَوامِضُ غَنِيَّةٌ بِهَذا الْفيتامينِ. | Les agrumes en sont riches. | Citrus fruit is rich in it."
        - 3
      - - "لِتَعْويضِ اللَّحْمِ | pour remplacer la viande | to replace meat"
        - "الْعَدَسُ | les lentilles | lentils"
        - "الْخَسُّ | la laitue | lettuce"
        - "الْبَطاطِسُ الْمَقْلِيَّةُ | les frites | chips"
        - "أَبْحَثُ عَنِ الْقَطاني. | Cherche un légume sec. | Look for a pulse."
        - "الْقَطاني غَنِيَّةٌ بِالْبْروتيناتِ وَالْحَديدِ. | Les légumes secs apportent protéines et fer. | Pulses give protein and iron."
        - 3
      - - "لِلْحُصولِ عَلى الْأَلْيافِ | pour avoir des fibres | for fibre"
        - "خُبْزُ الشَّعيرِ | le pain d’orge | barley bread"
        - "لَحْمُ الْغَنَمِ | la viande rouge | red meat"
        - "الْجُبْنُ الطَّرِيُّ | le fromage frais | fresh cheese"
        - "الْأَلْيافُ مِنَ النَّباتاتِ. | Les fibres viennent des plantes. | Fibre comes from plants."
        - "أَلْيافُ الْحُبوبِ الْكامِلَةِ تُساعِدُ الْأَمْعاءَ. | Les fibres des céréales complètes aident l’intestin. | Fibre from whole grains helps the gut."
        - 3
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أَيُّ فَطورٍ مُتَوازِنٌ؟ | Quel petit déjeuner est équilibré ? | Which breakfast is balanced?"
        - "خُبْزٌ وَحَليبٌ وَبُرْتُقالَةٌ | pain, lait, orange | bread, milk, orange"
        - "خُبْزٌ وَمُرَبّى وَشايٌ | pain, confiture, thé | bread, jam, tea"
        - "كَعْكٌ وَعَسَلٌ وَمَشْروبٌ غازِيٌّ | gâteau, miel, soda | cake, honey, fizzy drink"
        - "أَبْحَثُ عَنْ ثَلاثَةِ أَدْوارٍ مُخْتَلِفَةٍ. | Cherche trois rôles différents. | Look for three different roles."
        - "الْخُبْزُ لِلطّاقَةِ، وَالْحَليبُ لِلْبِناءِ، وَالْبُرْتُقالُ لِلْوِقايَةِ. | Le pain donne l’énergie, le lait construit, l’orange protège. | Bread gives energy, milk builds and the orange protects."
      - - "مَنْ يَحْتاجُ إِلى أَغْذِيَةِ طاقَةٍ أَكْثَرَ؟ | Qui a le plus besoin d’aliments énergétiques ? | Who needs the most energy food?"
        - "عَدّاءٌ يَتَدَرَّبُ | un coureur qui s’entraîne | a runner in training"
        - "مُوَظَّفٌ في مَكْتَبِهِ | un employé à son bureau | a worker at a desk"
        - "مُسافِرٌ في الْقِطارِ | un voyageur dans le train | a passenger on a train"
        - "مَنْ يَتَحَرَّكُ أَكْثَرَ؟ | Qui bouge le plus ? | Who moves most?"
        - "تَزيدُ الْحاجَةُ إِلى الطّاقَةِ مَعَ الْجُهْدِ. | Le besoin d’énergie augmente avec l’effort. | Energy needs rise with effort."
      - - "لِماذا نُنَوِّعُ أَغْذِيَتَنا؟ | Pourquoi varier les aliments ? | Why eat a variety of foods?"
        - "لا غِذاءَ يُعْطي كُلَّ شَيْءٍ | aucun n’apporte tout | no food gives everything"
        - "كُلُّ الْأَغْذِيَةِ مُتَشابِهَةٌ | ils sont tous pareils | all foods are the same"
        - "لِنَسْتَغْنِيَ عَنِ الْماءِ | pour se passer d’eau | so we can do without water"
        - "هَلْ في الْخُبْزِ ما في الْبُرْتُقالِ؟ | Le pain et l’orange apportent-ils la même chose ? | Do bread and oranges give the same things?"
        - "الْأَغْذِيَةُ يُكَمِّلُ بَعْضُها بَعْضاً. | Les aliments se complètent. | Different foods complement each other."
      - - "أَيُّ لُمْجَةٍ أَفْضَلُ لِلِاسْتِراحَةِ؟ | Quel goûter est le meilleur pour la santé ? | Which snack is healthiest?"
        - "مَوْزَةٌ وَحَليبٌ | banane et lait | banana and milk"
        - "رَقائِقُ مُمَلَّحَةٌ وَعَصيرٌ | chips et sirop | crisps and squash"
        - "حَلْوى وَمَشْروبٌ غازِيٌّ | bonbons et soda | sweets and cola"
        - "أَتَجَنَّبُ الْمِلْحَ وَالسُّكَّرَ الْمُضافَيْنِ. | Évite le sel et le sucre ajoutés. | Avoid added salt and sugar."
        - "الْفاكِهَةُ وَالْحَليبُ يُعْطِيانِ فيتاميناتٍ وَكَالْسْيوماً. | Le fruit et le lait apportent vitamines et calcium. | Fruit and milk give vitamins and calcium."
      - - "ماذا يَحْدُثُ لِمَنْ يَأْكُلُ دائِماً أَكْثَرَ مِنْ حاجَتِهِ؟ | Que fait le corps si on mange toujours plus que nécessaire ? | What does the body do if we always eat more than we need?"
        - "يُخَزِّنُ جِسْمُهُ الدُّهونَ | il stocke de la graisse | it stores fat"
        - "تَزْدادُ عِظامُهُ طولاً | il allonge les os | it lengthens the bones"
        - "يَتَحَسَّنُ بَصَرُهُ | il améliore la vue | it sharpens eyesight"
        - "أَيْنَ تَذْهَبُ الطّاقَةُ الزّائِدَةُ؟ | Où va l’énergie en trop ? | Where does spare energy go?"
        - "الطّاقَةُ الَّتي لا نَصْرِفُها تَتَحَوَّلُ إِلى دُهونٍ. | L’énergie non dépensée est gardée en graisse. | Energy we do not use is kept as fat."
      - - "أَيُّ طَريقَةِ طَهْيٍ أَقَلُّ دُهوناً؟ | Quelle cuisson est la moins grasse ? | Which way of cooking adds least fat?"
        - "بِالْبُخارِ | à la vapeur | steaming"
        - "بِالْقَلْيِ | en friture | deep frying"
        - "بِالزُّبْدَةِ | au beurre | cooking in butter"
        - "كَيْفَ نَطْهو حُبوبَ الْكُسْكُسِ؟ | Comment cuit la semoule du couscous ? | How is couscous grain cooked?"
        - "الْبُخارُ ماءٌ، فَلا يُضيفُ دُهوناً. | La vapeur n’est que de l’eau. | Steam is only water."
items:
  - table: foods
    difficulty: 1
    prompt: "ما الْعُنْصُرُ الْغِذائِيُّ الْغالِبُ في {name}؟ | Qu’apporte surtout {name} ? | What does {name} mainly provide?"
    answer: "{nutrient}"
    distractors: 2
    hint: "{clue}."
    explanation: "{nutrient} كَثيرَةٌ في {name}، وَهِيَ {clue}. | {nameCapitalized} apporte {nutrient}. {clue}. | {nameCapitalized} provides {nutrient}. {clue}."
    picture: "{icon}"
  - table: meals
    difficulty: 2
    prompt: "الْوَجْبَةُ: {meal}. ماذا يَنْقُصُها؟ | Repas : {meal}. Que manque-t-il ? | Meal: {meal}. What is missing?"
    answer: "{missing}"
    distractors: 2
    hint: "{clue}"
    explanation: "يَنْقُصُها {missing}. مِثالٌ: {addition}. | Il manque {missing}, par exemple {addition}. | It lacks {missing}, such as {addition}."
    picture: ["{icon1}", "{icon2}", "?"]
  - table: needs
    difficulty: "{difficulty1}"
    prompt: "ما الْأَفْضَلُ {problem}؟ | Que choisir {problem} ? | What is best {problem}?"
    answer: "{food}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: meals
    difficulty: "{difficulty1}"
    prompt: "الْوَجْبَةُ: {meal}. ما الْإِضافَةُ الَّتي تَجْعَلُها مُتَوازِنَةً؟ | Repas : {meal}. Qu’ajouter pour l’équilibrer ? | Meal: {meal}. What would balance it?"
    answer: "{addition}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "كانَ يَنْقُصُها {missing}، وَالْحَلُّ: {addition}. | Il manquait {missing} : on ajoute {addition}. | It lacked {missing}, so we add {addition}."
    picture: ["{icon1}", "{icon2}", "?"]
  - difficulty: 4
    prompt: "أَحْتاجُ إِلى 5 حِصَصٍ مِنَ الْخُضَرِ وَالْفَواكِهِ. أَكَلْتُ حِصَّةَ تُفّاحٍ وَحِصَّةَ خُبْزٍ وَحِصَّةَ جَزَرٍ. كَمْ بَقِيَ؟ | Il me faut 5 portions de fruits et légumes. J’ai pris une portion de pomme, une de pain et une de carottes. Combien en manque-t-il ? | I need 5 portions of fruit and vegetables. I had one each of apple, bread and carrot. How many more do I need?"
    number: 3
    hint: "هَلْ يُحْسَبُ الْخُبْزُ؟ | Le pain compte-t-il ? | Does bread count?"
    explanation: "الْخُبْزُ مِنَ الْحُبوبِ، إِذَنْ $5 - 2 = 3$. | Le pain ne compte pas : $5 - 2 = 3$. | Bread does not count: $5 - 2 = 3$."
  - difficulty: 4
    prompt: "في مَشْروبٍ $35 g$ مِنَ السُّكَّرِ. كُتْلَةُ قِطْعَةِ السُّكَّرِ $5 g$. كَمْ قِطْعَةً فيهِ؟ | Un soda contient 35 g de sucre. Un morceau pèse 5 g. Combien de morceaux cela fait-il ? | A drink has 35 g of sugar. One cube weighs 5 g. How many cubes is that?"
    number: 7
    hint: "أَعُدُّ خَمْسَةً خَمْسَةً. | Compte de 5 en 5. | Count in fives."
    explanation: "$35 ÷ 5 = 7$. الْماءُ أَفْضَلُ لِلْعَطَشِ. | $35 ÷ 5 = 7$. Mieux vaut boire de l’eau. | $35 ÷ 5 = 7$. Water is a better drink."
    picture: cup-with-straw
  - difficulty: 5
    prompt: "أُرَتِّبُ اللُّمَجَ مِنَ الْأَقَلِّ سُكَّراً إِلى الْأَكْثَرِ. | Range ces goûters du moins sucré au plus sucré. | Order these snacks from least sugar to most."
    sequence: ["A", "C", "B"]
    hint: "أُقارِنُ الْغْراماتِ. | Compare les grammes. | Compare the grams."
    explanation: "$4 < 13 < 22$. قِراءَةُ الْمُلْصَقِ تُساعِدُ عَلى الِاخْتِيارِ. | $4 < 13 < 22$. L’étiquette aide à choisir. | $4 < 13 < 22$. Labels help us choose."
    picture: { type: table, rows: [["الْغِذاءُ | Aliment | Food", "السُّكَّرُ | Sucre | Sugar"], ["A", "4 g"], ["B", "22 g"], ["C", "13 g"]] }
    leftToRightOptions: true
  - difficulty: 5
    prompt: "أَلْمِسُ الْغِذاءَيْنِ اللَّذَيْنِ يَجِبُ التَّقْليلُ مِنْهُما. | Touche les deux aliments à limiter. | Tap the two foods to limit."
    sentence: "عَدَسٌ، <حَلْوى>، تُفّاحٌ، <مَقْلِيّاتٌ>، جَزَرٌ | lentilles, <bonbons>, pomme, <frites>, carotte | lentils, <sweets>, apple, <crisps>, carrot"
    hint: "أَبْحَثُ عَنِ السُّكَّرِ وَالدُّهونِ. | Cherche le très sucré et le très gras. | Look for lots of sugar or fat."
    explanation: "الْإِكْثارُ مِنَ السُّكَّرِ وَالدُّهونِ يُسَبِّبُ السِّمْنَةَ. | Trop de sucre et de graisse favorise l’obésité. | Too much sugar and fat can lead to obesity."
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
