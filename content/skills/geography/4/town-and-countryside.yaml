order: 4
title: "الْمَدينَةُ وَالْقَرْيَةُ | La ville et la campagne | Town and countryside"
explanation: "في الْمَدينَةِ سُكّانٌ كَثيرونَ وَعِماراتٌ وَمَصانِعُ وَخِدْماتٌ. وَفي الْبادِيَةِ قُرًى وَحُقولٌ وَمَراعٍ. تَحْتاجُ كُلٌّ مِنْهُما إِلى الْأُخْرى. | La ville a beaucoup d’habitants, des immeubles, des usines et des services. La campagne a des villages, des champs et des pâturages. Chacune a besoin de l’autre. | A town has many people, blocks of flats, factories and services. The countryside has villages, fields and pastures. Each needs the other."
example: "تُرْسِلُ الْقَرْيَةُ الْحَليبَ إِلى الْمَدينَةِ، وَتُرْسِلُ إِلَيْها الْمَدينَةُ الْأَدْوِيَةَ وَالْآلاتِ. | Le village envoie du lait à la ville, qui lui envoie des médicaments et des machines. | A village sends milk to the town, and the town sends it medicines and machines."
picture: houses
tables:
  sights:
    columns: [icon, name, place, fact]
    rows:
      - - cityscape
        - "الْعِماراتِ الْعالِيَةَ | les grands immeubles | tall blocks of flats"
        - "في الْمَدينَةِ | en ville | in a town"
        - "تُؤْوي سُكّاناً كَثيرينَ في مِساحَةٍ صَغيرَةٍ. | Ils logent beaucoup de monde sur peu de place. | They house many people in a small space."
      - - sheaf-of-rice
        - "حُقولَ الْقَمْحِ | les champs de blé | wheat fields"
        - "في الْبادِيَةِ | à la campagne | in the countryside"
        - "تَحْتاجُ إِلى أَراضٍ واسِعَةٍ. | Il leur faut de grandes terres. | They need wide areas of land."
      - - tram
        - "خُطوطَ التِّرامْوايْ | les lignes de tramway | tram lines"
        - "في الْمَدينَةِ | en ville | in a town"
        - "تَنْقُلُ آلافَ الرُّكّابِ بَيْنَ الْأَحْياءِ. | Elles relient des quartiers très peuplés. | They link crowded districts."
      - - ewe
        - "قُطْعانَ الْغَنَمِ | les troupeaux de moutons | flocks of sheep"
        - "في الْبادِيَةِ | à la campagne | in the countryside"
        - "تَحْتاجُ إِلى الْمَراعي. | Il leur faut des pâturages. | They need pasture."
      - - vertical-traffic-light
        - "زَحْمَةَ السَّيّاراتِ | les embouteillages | traffic jams"
        - "في الْمَدينَةِ | en ville | in a town"
        - "تَحْدُثُ حَيْثُ تَكْثُرُ السَّيّاراتُ. | Ils se forment là où les voitures sont nombreuses. | They form where there are many cars."
      - - tractor
        - "الْجَرّاراتِ | les tracteurs | tractors"
        - "في الْبادِيَةِ | à la campagne | in the countryside"
        - "تَحْرُثُ الْأَرْضَ. | Ils labourent la terre. | They plough the land."
      - - graduation-cap
        - "الْجامِعاتِ | les universités | universities"
        - "في الْمَدينَةِ | en ville | in a town"
        - "تَسْتَقْبِلُ آلافَ الطَّلَبَةِ. | Elles accueillent des milliers d’étudiants. | They take thousands of students."
      - - olive
        - "بَساتينَ الزَّيْتونِ | les oliveraies | olive groves"
        - "في الْبادِيَةِ | à la campagne | in the countryside"
        - "تَضُمُّ مِئاتِ الْأَشْجارِ. | Elles comptent des centaines d’arbres. | They hold hundreds of trees."
  terms:
    columns: [name, definition, clue, nameCapitalized]
    rows:
      - - "الدُّوّارُ | un douar | a douar"
        - "مَجْموعَةً صَغيرَةً مِنَ الْبُيوتِ في الْبادِيَةِ | un petit groupe de maisons à la campagne | a small group of houses in the countryside"
        - "يَعْرِفُ سُكّانُهُ بَعْضُهُمْ بَعْضاً. | Tous ses habitants s’y connaissent. | Everyone there knows each other."
        - "الدُّوّارُ | Un douar | A douar"
      - - "الْحَيُّ | un quartier | a district"
        - "جُزْءاً مِنَ الْمَدينَةِ لَهُ اسْمٌ وَشَوارِعُ | une partie d’une ville, avec son nom et ses rues | a part of a town with its own name and streets"
        - "نَكْتُبُهُ في عُنْوانِ الْبَيْتِ. | On l’écrit dans son adresse. | We write it in an address."
        - "الْحَيُّ | Un quartier | A district"
      - - "السّوقُ الْأُسْبوعِيُّ | un souk | a souk"
        - "مَكاناً يَلْتَقي فيهِ الْقَرَوِيّونَ لِلْبَيْعِ وَالشِّراءِ | un lieu où les villageois viennent vendre et acheter | a place where villagers meet to buy and sell"
        - "يَحْمِلُ غالِباً اسْمَ يَوْمٍ. | Il porte souvent le nom d’un jour. | It is often named after a day."
        - "السّوقُ الْأُسْبوعِيُّ | Un souk | A souk"
      - - "الْمَرْعى | un pâturage | a pasture"
        - "أَرْضاً تَأْكُلُ الْماشِيَةُ عُشْبَها | un terrain où le bétail broute | land where livestock graze"
        - "يَقودُ الرّاعي قَطيعَهُ إِلَيْهِ. | Le berger y mène son troupeau. | A shepherd leads the flock there."
        - "الْمَرْعى | Un pâturage | A pasture"
      - - "الْواحَةُ | une oasis | an oasis"
        - "مَكاناً فيهِ ماءٌ وَنَخيلٌ وَسَطَ الصَّحْراءِ | un lieu avec de l’eau et des palmiers dans le désert | a place with water and palms in the desert"
        - "مِنْها يَأْتي التَّمْرُ. | Les dattes en viennent. | Dates come from there."
        - "الْواحَةُ | Une oasis | An oasis"
  goods:
    columns: [icon, name, flow, fact, difficulty1]
    rows:
      - - tomato
        - "الْخُضَرُ | les légumes | vegetables"
        - "مِنَ الْبادِيَةِ إِلى الْمَدينَةِ | de la campagne à la ville | from countryside to town"
        - "تُزْرَعُ في الْحُقولِ. | Ils poussent dans les champs. | They are grown in fields."
        - 2
      - - pill
        - "الْأَدْوِيَةُ | les médicaments | medicines"
        - "مِنَ الْمَدينَةِ إِلى الْبادِيَةِ | de la ville à la campagne | from town to countryside"
        - "تُصْنَعُ في الْمَصانِعِ. | Ils sont fabriqués en usine. | They are made in factories."
        - 3
      - - sheaf-of-rice
        - "الْحُبوبُ | les céréales | cereals"
        - "مِنَ الْبادِيَةِ إِلى الْمَدينَةِ | de la campagne à la ville | from countryside to town"
        - "يَحْصُدُها الْفَلّاحونَ. | Les agriculteurs les récoltent. | Farmers harvest them."
        - 3
      - - mobile-phone
        - "الْهَواتِفُ | les téléphones | phones"
        - "مِنَ الْمَدينَةِ إِلى الْبادِيَةِ | de la ville à la campagne | from town to countryside"
        - "تُوَزِّعُها الشَّرِكاتُ وَالْمَتاجِرُ الْكُبْرى. | De grands magasins les distribuent. | Large firms and shops supply them."
        - 3
  moves:
    columns: [start, left, arrived, total]
    rows:
      - [500, 60, 10, 450]
      - [820, 150, 30, 700]
      - [1200, 240, 90, 1050]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "أَيُّ مُشْكِلَةٍ تُمَيِّزُ الْمُدُنَ الْكُبْرى؟ | Quel problème est typique des grandes villes ? | Which problem is typical of big cities?"
        - "تَلَوُّثُ الْهَواءِ | l’air pollué | polluted air"
        - "قِلَّةُ الْمَتاجِرِ | le manque de magasins | too few shops"
        - "قِلَّةُ السُّكّانِ | le manque d’habitants | too few people"
        - "أُفَكِّرُ في كَثْرَةِ السَّيّاراتِ. | Pense aux nombreuses voitures. | Think of all the cars."
        - "دُخانُ السَّيّاراتِ وَالْمَصانِعِ يُلَوِّثُ الْهَواءَ. | Voitures et usines polluent l’air. | Cars and factories pollute the air."
        - 4
      - - "أَيُّ صُعوبَةٍ تُواجِهُ قَرْيَةً جَبَلِيَّةً؟ | Quelle difficulté connaît un village de montagne ? | Which difficulty does a mountain village face?"
        - "بُعْدُ الْمُسْتَشْفى | l’hôpital est loin | the hospital is far"
        - "ازْدِحامُ الشَّوارِعِ | les rues sont bouchées | the streets are jammed"
        - "ضَجيجُ الْمَصانِعِ | les usines sont bruyantes | the factories are noisy"
        - "أَيْنَ تَتَجَمَّعُ الْخِدْماتُ؟ | Où sont les services ? | Where are most services?"
        - "مُعْظَمُ الْخِدْماتِ في الْمُدُنِ، وَالطَّريقُ طَويلٌ. | Les services sont en ville, et la route est longue. | Most services are in towns, a long way off."
        - 5
      - - "ما الْهِجْرَةُ الْقَرَوِيَّةُ؟ | Qu’est-ce que l’exode rural ? | What is rural exodus?"
        - "الرَّحيلُ لِلسَّكَنِ في الْمَدينَةِ | partir habiter en ville | moving to live in a town"
        - "قَضاءُ الْعُطْلَةِ في الْقَرْيَةِ | passer ses vacances au village | spending holidays in a village"
        - "الذَّهابُ إِلى السّوقِ يَوْماً | aller au souk pour la journée | going to the souk for the day"
        - "هِيَ تَغْييرٌ دائِمٌ لِلسَّكَنِ. | C’est un départ durable. | It is a lasting move."
        - "يَتْرُكُ النّاسُ الْبادِيَةَ بَحْثاً عَنِ الْعَمَلِ وَالْخِدْماتِ. | On quitte la campagne pour le travail et les services. | People leave the countryside for work and services."
        - 5
      - - "ما الَّذي قَدْ يَدْفَعُ فَلّاحاً إِلى تَرْكِ قَرْيَتِهِ؟ | Qu’est-ce qui peut pousser un agriculteur à quitter son village ? | What might push a farmer to leave the village?"
        - "تَوالي الْجَفافِ | des années de sécheresse | years of drought"
        - "وَفْرَةُ الْمَحْصولِ | de très bonnes récoltes | very good harvests"
        - "بِناءُ مَدْرَسَةٍ قَريبَةٍ | une nouvelle école proche | a new school nearby"
        - "مِمَّ يَعيشُ؟ | De quoi vit-il ? | What does he live on?"
        - "دونَ ماءٍ يَضيعُ الْمَحْصولُ وَالدَّخْلُ. | Sans eau, il perd sa récolte et son revenu. | Without water, crops and income are lost."
        - 5
      - - "ما الَّذي يَفُكُّ الْعُزْلَةَ عَنْ قَرْيَةٍ؟ | Qu’est-ce qui sort un village de son isolement ? | What ends a village’s isolation?"
        - "طَريقٌ مُعَبَّدَةٌ | une route goudronnée | a paved road"
        - "سورٌ عالٍ | un haut mur d’enceinte | a high wall"
        - "حَظيرَةٌ جَديدَةٌ | une nouvelle étable | a new barn"
        - "كَيْفَ تَصِلُ سَيّارَةُ الْإِسْعافِ؟ | Comment l’ambulance arrive-t-elle ? | How does an ambulance get there?"
        - "الطَّريقُ تَصِلُ الْقَرْيَةَ بِالسّوقِ وَالْمَدْرَسَةِ وَالْمُسْتَشْفى. | La route relie au souk, à l’école et à l’hôpital. | A road links it to markets, schools and hospitals."
        - 5
      - - "ما الَّذي يُمَيِّزُ الْمَدينَةَ الْعَتيقَةَ في فاسَ؟ | Qu’est-ce qui caractérise la médina de Fès ? | What is typical of the old medina of Fez?"
        - "أَسْوارٌ وَأَزِقَّةٌ ضَيِّقَةٌ | remparts et ruelles | walls and narrow lanes"
        - "شَوارِعُ واسِعَةٌ وَأَبْراجٌ | larges avenues et tours | wide avenues and towers"
        - "حُقولٌ وَبُيوتٌ مُتَفَرِّقَةٌ | champs et fermes isolées | fields and scattered farms"
        - "بُنِيَتْ قَبْلَ السَّيّاراتِ. | Elle date d’avant les voitures. | It was built before cars."
        - "حَمَتْها الْأَسْوارُ، وَكانَ النّاسُ يَتَنَقَّلونَ مَشْياً. | Des remparts la protégeaient, et on y circulait à pied. | Walls protected it, and people went on foot."
        - 5
      - - "تَتَوَسَّعُ الْمَدينَةُ فَوْقَ الْحُقولِ. ماذا يَنْقُصُ؟ | La ville s’étend sur les champs. Qu’est-ce qui diminue ? | A town spreads over the fields. What decreases?"
        - "الْأَراضي الزِّراعِيَّةُ | les terres cultivées | farmland"
        - "عَدَدُ الْمَساكِنِ | les logements | housing"
        - "حَرَكَةُ السَّيْرِ | la circulation | traffic"
        - "ماذا كانَ مَكانَ الْعِماراتِ؟ | Qu’y avait-il avant les immeubles ? | What was there before the buildings?"
        - "الْأَرْضُ الْمَبْنِيَّةُ لا تُزْرَعُ. | Une terre bâtie ne se cultive plus. | Built-up land cannot be farmed."
        - 5
      - - "كَيْفَ نُخَفِّفُ الِازْدِحامَ في الْمَدينَةِ؟ | Comment réduire les embouteillages en ville ? | How can we cut traffic jams in town?"
        - "بِرُكوبِ الْحافِلَةِ | prendre le bus | take the bus"
        - "بِسَيّارَةٍ لِكُلِّ شَخْصٍ | avoir une voiture chacun | have one car each"
        - "بِالتَّوَقُّفِ وَسَطَ الشّارِعِ | se garer sur la chaussée | park in the road"
        - "ما الَّذي يَحْمِلُ رُكّاباً أَكْثَرَ؟ | Qu’est-ce qui transporte le plus de monde ? | What carries most people?"
        - "حافِلَةٌ واحِدَةٌ تُعَوِّضُ سَيّاراتٍ كَثيرَةً. | Un bus remplace beaucoup de voitures. | One bus replaces many cars."
        - 5
      - - "لِماذا تُبْنى بُيوتُ الْواحاتِ بِجُدْرانٍ طينِيَّةٍ سَميكَةٍ؟ | Pourquoi les maisons des oasis ont-elles d’épais murs de terre ? | Why do oasis houses have thick earth walls?"
        - "لِتَحْمِيَ مِنَ الْحَرِّ | pour se protéger de la chaleur | to keep out heat"
        - "لِتُدْخِلَ الضَّوْءَ | pour faire entrer la lumière | to let in light"
        - "لِتَجْمَعَ الْمَطَرَ | pour recueillir la pluie | to collect rain"
        - "كَيْفَ هُوَ الصَّيْفُ هُناكَ؟ | Comment y est l’été ? | What is summer like there?"
        - "الطّينُ مادَّةٌ مَحَلِّيَّةٌ تُبْقي الْبَيْتَ مُعْتَدِلاً. | La terre, trouvée sur place, garde la fraîcheur. | Local earth keeps the house cool."
        - 5
items:
  - table: sights
    difficulty: 1
    prompt: "أَيْنَ نَجِدُ {name} غالِباً؟ | Où trouve-t-on surtout {name} ? | Where do we mostly find {name}?"
    answer: "{place}"
    distractors: 1
    hint: "{fact}"
    explanation: "نَجِدُ {name} {place}. {fact} | On trouve {name} {place}. {fact} | We find {name} {place}. {fact}"
    picture: "{icon}"
  - table: terms
    difficulty: 2
    prompt: "ماذا نُسَمّي {definition}؟ | Comment appelle-t-on {definition} ? | What do we call {definition}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "«{name}» اسْمٌ يَعْني {definition}. | {nameCapitalized} est {definition}. | {nameCapitalized} is {definition}."
  - table: goods
    difficulty: "{difficulty1}"
    prompt: "في أَيِّ اتِّجاهٍ تُنْقَلُ {name} عادَةً؟ | Dans quel sens circulent d’habitude {name} ? | Which way do {name} usually travel?"
    answer: "{flow}"
    distractors: 1
    hint: "مِنْ أَيْنَ تَأْتي {name}؟ | D’où viennent {name} ? | Where do {name} come from?"
    explanation: "{fact} فَتُنْقَلُ {flow}. | {fact} Le trajet va {flow}. | {fact} So they go {flow}."
    picture: "{icon}"
  - difficulty: 3
    prompt: "أَلْمِسُ الْمِهْنَتَيْنِ الْمُرْتَبِطَتَيْنِ بِالْبادِيَةِ. | Touche les deux métiers typiques de la campagne. | Tap the two typical countryside jobs."
    sentence: "<فَلّاحٌ>، مُحامٍ، <راعٍ>، صَحَفِيٌّ | <agriculteur>, avocat, <berger>, journaliste | <farmer>, lawyer, <shepherd>, journalist"
    hint: "أُفَكِّرُ في الْأَرْضِ وَالْماشِيَةِ. | Pense à la terre et au bétail. | Think of land and livestock."
    explanation: "الزِّراعَةُ وَتَرْبِيَةُ الْماشِيَةِ أَهَمُّ أَنْشِطَةِ الْبادِيَةِ. | La culture et l’élevage sont les grandes activités rurales. | Growing crops and raising animals are the main rural work."
  - difficulty: 3
    prompt: "أُرَتِّبُ مِنَ الْأَقَلِّ سُكّاناً إِلى الْأَكْثَرِ. | Range du moins peuplé au plus peuplé. | Order from fewest people to most."
    sequence: ["بَيْتٌ في ضَيْعَةٍ | une ferme | a farmhouse", "دُوّارٌ | un douar | a douar", "مَدينَةٌ صَغيرَةٌ | une petite ville | a small town", "الدّارُ الْبَيْضاءُ | Casablanca | Casablanca"]
    hint: "أَبْدَأُ بِأُسْرَةٍ واحِدَةٍ. | Commence par une seule famille. | Start with one family."
    explanation: "أُسْرَةٌ، ثُمَّ مِئاتٌ، ثُمَّ آلافٌ، ثُمَّ مَلايينُ. | Une famille, des centaines, des milliers, puis des millions. | One family, hundreds, thousands, then millions."
  - difficulty: 4
    prompt: "أُرَتِّبُ رِحْلَةَ الْحَليبِ. | Range le trajet du lait. | Order the journey of milk."
    sequence: ["الضَّيْعَةُ | la ferme | the farm", "مَصْنَعُ التَّعْليبِ | l’usine laitière | the dairy factory", "الْبَقّالُ | l’épicerie | the grocer", "بَيْتُ الْمُشْتَري | la maison du client | the customer’s home"]
    hint: "أَبْدَأُ حَيْثُ تَعيشُ الْبَقَرَةُ. | Commence là où vit la vache. | Start where the cow lives."
    explanation: "يُنْتَجُ في الْبادِيَةِ، ثُمَّ يُعَلَّبُ وَيُباعُ. | Il est produit à la campagne, puis emballé et vendu. | It is produced on a farm, then packed and sold."
    picture: glass-of-milk
  - table: moves
    difficulty: 4
    prompt: "عَدَدُ سُكّانِ قَرْيَةٍ {start}. رَحَلَ مِنْهُمْ {left} إِلى الْمَدينَةِ، وَقَدِمَ إِلَيْها {arrived}. كَمْ صارَ عَدَدُهُمْ؟ | Un village a {start} habitants. {left} partent en ville et {arrived} arrivent. Combien en a-t-il maintenant ? | A village has {start} people. {left} move to town and {arrived} move in. How many does it have now?"
    number: "{total}"
    hint: "أَطْرَحُ الرّاحِلينَ وَأُضيفُ الْقادِمينَ. | Enlève les départs, ajoute les arrivées. | Take away those who left and add those who came."
    explanation: "${start} - {left} + {arrived} = {total}$"
    picture: houses
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
