order: 1
title: "التَّغْذِيَةُ | L’alimentation | Nutrition"
remedial: science-2-digestion
explanation: "أَغْذِيَةُ الْبِناءِ تُساعِدُني عَلى النُّمُوِّ، وَأَغْذِيَةُ الطّاقَةِ تُعْطيني النَّشاطَ، وَأَغْذِيَةُ الْوِقايَةِ تَحْمي صِحَّتي. أَحْتاجُ إِلَيْها كُلِّها وَإِلى الْماءِ. | Les aliments bâtisseurs font grandir, les aliments énergétiques donnent des forces et les aliments protecteurs gardent en bonne santé. Il faut les trois, et de l’eau. | Building foods help me grow, energy foods keep me active and protective foods keep me well. I need all three, and water."
example: "السَّمَكُ لِلْبِناءِ، وَالْخُبْزُ لِلطّاقَةِ، وَالْبُرْتُقالُ لِلْوِقايَةِ. | Le poisson est bâtisseur, le pain est énergétique, l’orange est protectrice. | Fish is for building, bread is for energy and oranges are for protection."
picture: green-salad
tables:
  foods:
    columns: [icon, name, group, role, clue, fact, nameCapitalized, difficulty1]
    rows:
      - - bread
        - "الْخُبْزُ | le pain | bread"
        - "الْحُبوبُ وَمُشْتَقّاتُها | céréales et dérivés | cereals and grains"
        - "الطّاقَةُ | donner de l’énergie | it gives energy"
        - "نَصْنَعُهُ مِنْ دَقيقِ الْقَمْحِ. | On le fait avec de la farine de blé. | It is made from wheat flour."
        - "فيهِ نَشا يُعْطي الْقُوَّةَ لِلْحَرَكَةِ. | Son amidon donne des forces pour bouger. | Its starch gives strength to move."
        - "الْخُبْزُ | Le pain | Bread"
        - 2
      - - tangerine
        - "الْبُرْتُقالُ | l’orange | an orange"
        - "الْخُضَرُ وَالْفَواكِهُ | fruits et légumes | fruit and vegetables"
        - "الْوِقايَةُ | protéger la santé | it protects our health"
        - "نَقْطِفُهُ مِنَ الشَّجَرَةِ. | On la cueille sur un arbre. | We pick it from a tree."
        - "فيهِ فيتاميناتٌ كَثيرَةٌ. | Elle est riche en vitamines. | It is rich in vitamins."
        - "الْبُرْتُقالُ | L’orange | An orange"
        - 2
      - - poultry-leg
        - "الدَّجاجُ | le poulet | chicken"
        - "اللُّحومُ وَالسَّمَكُ وَالْبَيْضُ | viandes, poissons, œufs | meat, fish and eggs"
        - "الْبِناءُ | construire le corps | it builds the body"
        - "نَشْتَريهِ مِنَ الْجَزّارِ. | On l’achète chez le boucher. | We buy it from the butcher."
        - "فيهِ بْروتيناتٌ تَحْتاجُها الْعَضَلاتُ. | Ses protéines servent aux muscles. | Muscles need its protein."
        - "الدَّجاجُ | Le poulet | Chicken"
        - 2
      - - cheese-wedge
        - "الْجُبْنُ | le fromage | cheese"
        - "الْحَليبُ وَمُشْتَقّاتُهُ | produits laitiers | dairy foods"
        - "الْبِناءُ | construire le corps | it builds the body"
        - "أَصْلُهُ سائِلٌ أَبْيَضُ. | Il vient d’un liquide blanc. | It starts as a white liquid."
        - "فيهِ كَالْسْيومٌ لِلْعِظامِ. | Son calcium sert aux os. | Bones need its calcium."
        - "الْجُبْنُ | Le fromage | Cheese"
        - 2
      - - cooked-rice
        - "الْأَرُزُّ | le riz | rice"
        - "الْحُبوبُ وَمُشْتَقّاتُها | céréales et dérivés | cereals and grains"
        - "الطّاقَةُ | donner de l’énergie | it gives energy"
        - "يَنْمو في سَنابِلَ كَالْقَمْحِ. | Il pousse comme le blé. | It grows like wheat."
        - "فيهِ نَشا يَسْتَهْلِكُهُ الْجِسْمُ عِنْدَ الْجُهْدِ. | Le corps utilise son amidon pendant l’effort. | The body uses its starch during exercise."
        - "الْأَرُزُّ | Le riz | Rice"
        - 2
      - - carrot
        - "الْجَزَرُ | la carotte | a carrot"
        - "الْخُضَرُ وَالْفَواكِهُ | fruits et légumes | fruit and vegetables"
        - "الْوِقايَةُ | protéger la santé | it protects our health"
        - "هُوَ جِذْرٌ نَأْكُلُهُ. | C’est une racine que l’on mange. | It is a root that we eat."
        - "فيهِ فيتاميناتٌ وَأَلْيافٌ. | Elle apporte vitamines et fibres. | It has vitamins and fibre."
        - "الْجَزَرُ | La carotte | A carrot"
        - 2
      - - fish
        - "السَّرْدينُ | la sardine | a sardine"
        - "اللُّحومُ وَالسَّمَكُ وَالْبَيْضُ | viandes, poissons, œufs | meat, fish and eggs"
        - "الْبِناءُ | construire le corps | it builds the body"
        - "نَصْطادُهُ مِنَ الْبَحْرِ. | On la pêche en mer. | We catch it at sea."
        - "فيهِ بْروتيناتٌ تُساعِدُ عَلى النُّمُوِّ. | Ses protéines aident à grandir. | Its protein helps us grow."
        - "السَّرْدينُ | La sardine | A sardine"
        - 3
      - - tomato
        - "الطَّماطِمُ | la tomate | a tomato"
        - "الْخُضَرُ وَالْفَواكِهُ | fruits et légumes | fruit and vegetables"
        - "الْوِقايَةُ | protéger la santé | it protects our health"
        - "نَضَعُها في السَّلَطَةِ. | On la met dans la salade. | We put it in salad."
        - "فيها فيتاميناتٌ وَماءٌ. | Elle apporte des vitamines et de l’eau. | It has vitamins and water."
        - "الطَّماطِمُ | La tomate | A tomato"
        - 3
  menus:
    columns: [kind, words, clue, fact, difficulty1]
    rows:
      - - "الْوِقايَةِ | protecteur | protective"
        - "خُبْزٌ، لَحْمٌ، <تُفّاحٌ>، زُبْدٌ | pain, viande, <pomme>, beurre | bread, meat, <apple>, butter"
        - "أَبْحَثُ عَنْ فاكِهَةٍ. | Cherche un fruit. | Look for a fruit."
        - "التُّفّاحُ فاكِهَةٌ فيها فيتاميناتٌ وَأَلْيافٌ. | La pomme apporte vitamines et fibres. | Apples give vitamins and fibre."
        - 3
      - - "الْبِناءِ | bâtisseur | body-building"
        - "خَسٌّ، <بَيْضٌ>، سُكَّرٌ، زَيْتٌ | laitue, <œuf>, sucre, huile | lettuce, <egg>, sugar, oil"
        - "هُوَ مِنْ أَصْلٍ حَيَوانِيٍّ. | Il vient d’un animal. | It comes from an animal."
        - "الْبَيْضُ غَنِيٌّ بِالْبْروتيناتِ. | L’œuf est riche en protéines. | Eggs are rich in protein."
        - 3
      - - "الطّاقَةِ | énergétique | energy"
        - "خِيارٌ، سَمَكٌ، طَماطِمُ، <كُسْكُسٌ> | concombre, poisson, tomate, <semoule> | cucumber, fish, tomato, <couscous>"
        - "أَصْلُهُ قَمْحٌ. | Cet aliment vient du blé. | It comes from wheat."
        - "الْكُسْكُسُ غَنِيٌّ بِالنَّشا. | La semoule est riche en amidon. | Couscous is rich in starch."
        - 3
      - - "الطّاقَةِ | énergétique | energy"
        - "<عَسَلٌ>، خَسٌّ، ماءٌ، لَيْمونٌ | <miel>, laitue, eau, citron | <honey>, lettuce, water, lemon"
        - "طَعْمُهُ حُلْوٌ. | Il est très sucré. | It is very sweet."
        - "سُكَّرُ الْعَسَلِ يُعْطي طاقَةً سَريعَةً. | Le sucre du miel donne vite de l’énergie. | The sugar in honey gives quick energy."
        - 4
  trays:
    columns: [kind, icon1, icon2, icon3, icon4, icon5, total, clue, fact]
    rows:
      - - "الْوِقايَةِ | protecteurs | protective"
        - carrot
        - bread
        - strawberry
        - egg
        - broccoli
        - 3
        - "أَعُدُّ الْخُضَرَ وَالْفَواكِهَ. | Compte les fruits et les légumes. | Count the fruit and vegetables."
        - "الْجَزَرُ وَالْفَراوِلَةُ وَالْبْروكْلي. | La carotte, la fraise et le brocoli. | The carrot, strawberry and broccoli."
      - - "الْبِناءِ | bâtisseurs | body-building"
        - fish
        - candy
        - tomato
        - egg
        - grapes
        - 2
        - "أَبْحَثُ عَنِ الْبْروتيناتِ. | Cherche les protéines. | Look for protein."
        - "السَّمَكُ وَالْبَيْضُ غَنِيّانِ بِالْبْروتيناتِ. | Le poisson et l’œuf sont riches en protéines. | Fish and egg are rich in protein."
      - - "الطّاقَةِ | énergétiques | energy"
        - bread
        - cucumber
        - cooked-rice
        - honey-pot
        - leafy-green
        - 3
        - "أَبْحَثُ عَنِ النَّشا وَالسُّكَّرِ. | Cherche l’amidon et le sucre. | Look for starch and sugar."
        - "الْخُبْزُ وَالْأَرُزُّ وَالْعَسَلُ. | Le pain, le riz et le miel. | The bread, rice and honey."
  diets:
    columns: [icon, name, diet, food, difficulty1]
    rows:
      - - ewe
        - "الْخَروفُ | Le mouton | A sheep"
        - "عاشِبٌ | herbivore | a herbivore"
        - "يَأْكُلُ الْعُشْبَ وَالشَّعيرَ | mange de l’herbe et de l’orge | eats grass and barley"
        - 4
      - - eagle
        - "الْعُقابُ | L’aigle | An eagle"
        - "لاحِمٌ | carnivore | a carnivore"
        - "يَأْكُلُ الْأَرانِبَ وَالْفِئْرانَ | mange des lapins et des souris | eats rabbits and mice"
        - 5
      - - bear
        - "الدُّبُّ | L’ours | A bear"
        - "قارِتٌ | omnivore | an omnivore"
        - "يَأْكُلُ الثِّمارَ وَالسَّمَكَ | mange des fruits et du poisson | eats fruit and fish"
        - 5
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "سَتَجْري هِبَةُ في سِباقٍ. أَيُّ غِذاءٍ يُعْطيها طاقَةً أَكْثَرَ؟ | Hiba va faire une course. Quel aliment lui donne le plus d’énergie ? | Hiba has a race. Which food gives her most energy?"
        - "التَّمْرُ | des dattes | dates"
        - "الْخِيارُ | du concombre | cucumber"
        - "الْخَسُّ | de la laitue | lettuce"
        - "أَبْحَثُ عَنِ الْأَحْلى. | Cherche le plus sucré. | Look for the sweetest."
        - "التَّمْرُ غَنِيٌّ بِالسُّكَّرِ، وَالْآخَرانِ أَكْثَرُهُما ماءٌ. | Les dattes sont riches en sucre. Les autres sont surtout de l’eau. | Dates are rich in sugar. The others are mostly water."
      - - "يَأْكُلُ عُمَرُ الْخُبْزَ وَاللَّحْمَ فَقَطْ. ماذا يَنْقُصُهُ؟ | Omar ne mange que du pain et de la viande. Que lui manque-t-il ? | Omar eats only bread and meat. What is missing?"
        - "الْخُضَرُ | des légumes | vegetables"
        - "الْأَرُزُّ | du riz | rice"
        - "الدَّجاجُ | du poulet | chicken"
        - "عِنْدَهُ الطّاقَةُ وَالْبِناءُ. | Il a déjà un aliment énergétique et un bâtisseur. | He has an energy food and a building food."
        - "تَنْقُصُهُ أَغْذِيَةُ الْوِقايَةِ. | Il lui manque un aliment protecteur. | He has no protective food."
      - - "ماذا أَقْرَأُ عَلى عُلْبَةِ الْحَليبِ لِأَعْرِفَ أَنَّهُ صالِحٌ؟ | Que lire sur la brique de lait pour savoir s’il est encore bon ? | What do I read on a milk carton to know it is still safe?"
        - "تاريخَ الصَّلاحِيَّةِ | la date limite | the use-by date"
        - "ثَمَنَ الْعُلْبَةِ | le prix de vente | the shop price"
        - "اسْمَ الشَّرِكَةِ | le nom de la marque | the brand name"
        - "يَفْسُدُ الْحَليبُ مَعَ الْوَقْتِ. | Le lait tourne avec le temps. | Milk goes off over time."
        - "بَعْدَ هَذا التّاريخِ قَدْ يُسَبِّبُ الْمَرَضَ. | Après cette date, il peut rendre malade. | After that date it can make us ill."
      - - "أَيْنَ أَحْفَظُ السَّمَكَ الطَّرِيَّ؟ | Où conserver le poisson frais ? | Where do I keep fresh fish?"
        - "في الثَّلّاجَةِ | au réfrigérateur | in the fridge"
        - "في الْخِزانَةِ | dans le placard | in the cupboard"
        - "قُرْبَ النّافِذَةِ | près de la fenêtre | by the window"
        - "تَتَكاثَرُ الْجَراثيمُ في الدِّفْءِ. | Les microbes aiment la chaleur. | Germs like warmth."
        - "الْبُرودَةُ تُبْطِئُ تَكاثُرَ الْجَراثيمِ. | Le froid ralentit les microbes. | Cold slows germs down."
      - - "لَمْ تُفْطِرْ لينا صَباحاً. لِماذا تَتْعَبُ في الْقِسْمِ؟ | Lina n’a pas pris de petit déjeuner. Pourquoi est-elle fatiguée ? | Lina skipped breakfast. Why is she tired in class?"
        - "تَنْقُصُها الطّاقَةُ | elle manque d’énergie | she lacks energy"
        - "يَنْقُصُها الْهَواءُ | elle manque d’air | she lacks air"
        - "مَعِدَتُها مُمْتَلِئَةٌ | son estomac est plein | her stomach is full"
        - "لَمْ تَأْكُلْ مُنْذُ الْعَشاءِ. | Elle n’a rien mangé depuis le dîner. | She has not eaten since dinner."
        - "الْفَطورُ يُزَوِّدُ الْجِسْمَ بِالطّاقَةِ بَعْدَ اللَّيْلِ. | Le petit déjeuner redonne des forces après la nuit. | Breakfast refuels the body after the night."
      - - "ماذا يُسَبِّبُ الْإِكْثارُ مِنَ الْمَشْروباتِ الْحُلْوَةِ؟ | Que provoque l’excès de boissons sucrées ? | What can too many sugary drinks cause?"
        - "تَسَوُّسَ الْأَسْنانِ | des caries | tooth decay"
        - "قُوَّةَ الْعِظامِ | des os solides | strong bones"
        - "الزُّكامَ | un rhume | a cold"
        - "يَبْقى السُّكَّرُ في الْفَمِ. | Le sucre reste dans la bouche. | Sugar stays in the mouth."
        - "يُغَذّي السُّكَّرُ جَراثيمَ تَنْخُرُ الْأَسْنانَ. | Le sucre nourrit des microbes qui attaquent les dents. | Sugar feeds germs that attack teeth."
items:
  - table: foods
    difficulty: 1
    prompt: "{name}: ما مَجْموعَةُ هَذا الْغِذاءِ؟ | À quel groupe appartient {name} ? | Which group does {name} belong to?"
    answer: "{group}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} مِنْ مَجْموعَةِ «{group}». {clue} | {nameCapitalized} est dans le groupe « {group} ». {clue} | {nameCapitalized} is in the group “{group}”. {clue}"
    picture: "{icon}"
  - table: foods
    difficulty: "{difficulty1}"
    prompt: "{name}: ما دَوْرُ هَذا الْغِذاءِ أَساساً؟ | À quoi sert surtout {name} ? | What does {name} mainly do for us?"
    answer: "{role}"
    distractors: 2
    hint: "هُوَ مِنْ مَجْموعَةِ «{group}». | Pense à son groupe : {group}. | Think of its group: {group}."
    explanation: "{fact}"
    picture: "{icon}"
  - table: menus
    difficulty: "{difficulty1}"
    prompt: "أَلْمِسُ غِذاءَ {kind}. | Touche l’aliment {kind}. | Tap the {kind} food."
    sentence: "{words}"
    hint: "{clue}"
    explanation: "{fact}"
  - table: trays
    difficulty: 4
    prompt: "ما عَدَدُ أَغْذِيَةِ {kind}؟ | Combien y a-t-il d’aliments {kind} ? | How many {kind} foods are there?"
    number: "{total}"
    hint: "{clue}"
    explanation: "{fact}"
    picture: ["{icon1}", "{icon2}", "{icon3}", "{icon4}", "{icon5}"]
  - table: diets
    difficulty: "{difficulty1}"
    prompt: "{name} {food}. ما نِظامُهُ الْغِذائِيُّ؟ | {name} {food}. Il est… | {name} {food}. It is…"
    answer: "{diet}"
    distractors: 2
    hint: "هَلْ غِذاؤُهُ نَباتِيٌّ، أَمْ حَيَوانِيٌّ، أَمْ هُما مَعاً؟ | Mange-t-il des plantes, des animaux, ou les deux ? | Does it eat plants, animals or both?"
    explanation: "{name} {diet} لِأَنَّهُ {food}. | {name} est {diet}, car il {food}. | {name} is {diet} because it {food}."
    picture: "{icon}"
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
