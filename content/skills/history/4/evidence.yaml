order: 3
title: "آثارُ الْماضي | Les traces du passé | Evidence of the past"
remedial: history-4-family-history
explanation: "نَعْرِفُ الْماضِيَ مِنْ مَصادِرِهِ: الْأَشْياءِ وَالْبِناياتِ (مادِّيَّةٌ)، وَالنُّصوصِ (مَكْتوبَةٌ)، وَحِكاياتِ الشُّهودِ (شَفَهِيَّةٌ). | On connaît le passé grâce à des sources : objets et bâtiments (matérielles), textes (écrites) et récits de témoins (orales). | We know the past from sources: objects and buildings (material), texts (written) and witnesses’ stories (oral)."
example: "الْجَرَّةُ الْقَديمَةُ مَصْدَرٌ مادِّيٌّ يُخْبِرُنا كَيْفَ حَفِظَ النّاسُ الزَّيْتَ. | Une vieille jarre est une source matérielle : elle montre comment on gardait l’huile. | An old jar is a material source: it shows how people stored oil."
picture: ["amphora", "scroll", "speaking-head"]
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["الْمَتْحَفُ | Un musée | A museum", "مَكانٌ تُعْرَضُ فيهِ الْأَشْياءُ الْقَديمَةُ | Un lieu qui expose des objets anciens | A place that displays old objects", "نَزورُهُ وَنَنْظُرُ دونَ لَمْسٍ. | On le visite sans rien toucher. | We visit it and look without touching.", "الْأَطْلالُ | Des ruines | Ruins", "الْقَصَبَةُ | Une kasbah | A kasbah"]
      - ["الْمَخْطوطُ | Un manuscrit | A manuscript", "كِتابٌ كُتِبَ بِالْيَدِ | Un livre écrit à la main | A book written by hand", "صُنِعَ بِالْقَلَمِ وَالْحِبْرِ. | On l’a fait avec une plume et de l’encre. | It was made with pen and ink.", "النَّقْشُ | Une gravure | An engraving", "الْجَريدَةُ | Un journal | A newspaper"]
      - ["الشّاهِدُ | Un témoin | A witness", "شَخْصٌ رَأى الْحَدَثَ بِنَفْسِهِ | Une personne qui a vu l’événement | A person who saw the event", "يَقولُ: كُنْتُ هُناكَ. | Il dit : « J’y étais. » | This person says: “I was there.”", "عالِمُ الْآثارِ | Un archéologue | An archaeologist", "الْمُؤَرِّخُ | Un historien | A historian"]
      - ["عالِمُ الْآثارِ | Un archéologue | An archaeologist", "باحِثٌ يُنَقِّبُ عَنْ بَقايا الْماضي | Un chercheur qui fouille le sol | A researcher who digs up remains", "يَسْتَعْمِلُ فُرْشاةً وَمِجْرَفَةً صَغيرَةً. | Il utilise un pinceau et une truelle. | This person uses a brush and a trowel.", "الشّاهِدُ | Un témoin | A witness", "الْفَخّارِيُّ | Un potier | A potter"]
      - ["الْأَطْلالُ | Des ruines | Ruins", "بَقايا بِناياتٍ قَديمَةٍ | Les restes de bâtiments anciens | The remains of old buildings", "نَراها في وَليلي. | On en voit à Volubilis. | You can see them at Volubilis.", "الْمَتْحَفُ | Un musée | A museum", "النَّقْشُ | Une gravure | An engraving"]
      - ["الْفَخّارُ | La poterie | Pottery", "أَوانٍ مَصْنوعَةٌ مِنَ الطّينِ | Des récipients en argile | Containers made of clay", "تَشْتَهِرُ بِهِ آسَفي. | C’est la spécialité de Safi. | Safi is famous for it.", "النَّسيجُ | Le tissage | Weaving", "النِّجارَةُ | La menuiserie | Woodwork"]
      - ["النُّقودُ | Les monnaies | Coins", "قِطَعٌ مَعْدِنِيَّةٌ لِلْبَيْعِ وَالشِّراءِ | Des pièces de métal pour payer | Metal pieces used for paying", "مِنْها الدِّرْهَمُ وَالدّينارُ. | Le dirham et le dinar en font partie. | The dirham and the dinar are examples.", "الْحُلِيُّ | Les bijoux | Jewels", "الْأَخْتامُ | Les sceaux | Seals"]
      - ["النَّقْشُ | Une gravure | An engraving", "رَسْمٌ مَحْفورٌ في الصَّخْرِ | Un dessin creusé dans la roche | A drawing cut into rock", "يُنْجَزُ بِأَداةٍ حادَّةٍ. | On la fait avec un outil pointu. | It is made with a sharp tool.", "الْمَخْطوطُ | Un manuscrit | A manuscript", "التِّمْثالُ | Une statue | A statue"]
  sources:
    columns: [icon, situation, answer, clue]
    rows:
      - ["amphora", "جَرَّةٌ مِنَ الطّينِ | Une jarre en argile | A clay jar", "مَصْدَرٌ مادِّيٌّ | Une source matérielle | A material source", "هَذا شَيْءٌ نَلْمِسُهُ وَلا نَقْرَؤُهُ. | C’est un objet que l’on touche, sans texte. | It is an object we touch, with no text."]
      - ["envelope", "رِسالَةٌ قَديمَةٌ | Une vieille lettre | An old letter", "مَصْدَرٌ مَكْتوبٌ | Une source écrite | A written source", "نَقْرَأُ ما فيها. | On lit ce qu’elle dit. | We read what it says."]
      - ["old-woman", "حِكايَةٌ تَرْويها الْجَدَّةُ | Un récit raconté par grand-mère | A story told by Grandma", "مَصْدَرٌ شَفَهِيٌّ | Une source orale | An oral source", "نَسْمَعُها بِآذانِنا. | On l’écoute. | We listen to it."]
      - ["newspaper", "جَريدَةٌ مِنْ سَنَةِ 1956 | Un journal de 1956 | A newspaper from 1956", "مَصْدَرٌ مَكْتوبٌ | Une source écrite | A written source", "فيها عَناوينُ وَمَقالاتٌ. | Il contient des titres et des articles. | It has headlines and articles."]
      - ["castle", "سورُ قَصَبَةٍ | Le rempart d’une kasbah | A kasbah wall", "مَصْدَرٌ مادِّيٌّ | Une source matérielle | A material source", "هُوَ بِناءٌ مِنَ التُّرابِ وَالْحَجَرِ. | Il est fait de terre et de pierre. | It is made of earth and stone."]
      - ["musical-notes", "أُغْنِيَةٌ يَتَناقَلُها النّاسُ بِالسَّماعِ | Un chant transmis de bouche à oreille | A song passed on by word of mouth", "مَصْدَرٌ شَفَهِيٌّ | Une source orale | An oral source", "تَنْتَقِلُ بِالصَّوْتِ. | Il se transmet par la voix. | It travels by voice."]
  finds:
    columns: [situation, answer, clue]
    rows:
      - ["صَنانيرُ وَبَقايا شِباكٍ | Des hameçons et des restes de filets | Hooks and pieces of net", "صَيْدُ السَّمَكِ | La pêche | Fishing", "تُرْمى هَذِهِ الْأَدَواتُ في الْماءِ. | On jette ces outils à l’eau. | These tools are thrown into water."]
      - ["مِحْراثٌ وَمِنْجَلٌ | Une charrue et une faucille | A plough and a sickle", "الزِّراعَةُ | L’agriculture | Farming", "تُسْتَعْمَلُ هاتانِ الْأَداتانِ في الْحَقْلِ. | Ces outils servent dans les champs. | These tools are used in fields."]
      - ["مِغْزَلٌ وَخُيوطُ صوفٍ | Un fuseau et des fils de laine | A spindle and woollen thread", "النَّسيجُ | Le tissage | Weaving", "بِها تُصْنَعُ الزَّرابِيُّ. | Ils servent à faire des tapis. | They are used to make carpets."]
      - ["ميزانٌ وَنُقودٌ | Une balance et des pièces | Scales and coins", "التِّجارَةُ | Le commerce | Trade", "نَجِدُها في السّوقِ. | On les trouve au souk. | We find them at a market."]
      - ["أَلْواحٌ وَأَقْلامُ قَصَبٍ | Des planchettes et des calames | Writing boards and reed pens", "التَّعْليمُ | L’enseignement | Teaching", "كانَ الْأَطْفالُ يَكْتُبونَ بِها. | Les enfants s’en servaient pour écrire. | Children used them to write."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["أُريدُ أَنْ أَرى شَكْلَ حَيِّنا قَبْلَ 50 سَنَةً. ما أَفْضَلُ مَصْدَرٍ؟ | Tu veux voir ton quartier tel qu’il était il y a 50 ans. Quelle est la meilleure source ? | You want to see what your street looked like 50 years ago. What is the best source?", "صورَةٌ قَديمَةٌ | Une photo ancienne | An old photo", "خَريطَةٌ حَديثَةٌ | Une carte récente | A recent map", "قِطْعَةٌ نَقْدِيَّةٌ | Une pièce de monnaie | An old coin", "أَحْتاجُ إِلى ما يُظْهِرُ الْمَكانَ آنَذاكَ. | Il faut voir le lieu à cette époque. | You need to see the place at that time.", "تَحْفَظُ الصّورَةُ شَكْلَ الْمَكانِ يَوْمَ الْتِقاطِها. | Une photo garde l’aspect d’un lieu à une date. | A photo keeps the look of a place on one day."]
      - ["اِخْتَلَفَ شاهِدانِ في تاريخِ حَدَثٍ. ماذا أَفْعَلُ؟ | Deux témoins donnent deux dates différentes. Que fais-tu ? | Two witnesses give different dates. What do you do?", "أَبْحَثُ عَنْ وَثيقَةٍ | Je cherche un document | I look for a document", "أُصَدِّقُ مَنْ تَكَلَّمَ أَوَّلاً | Je crois le premier qui parle | I believe the first speaker", "أَخْتارُ الْأَسْهَلَ حِفْظاً | Je garde la date la plus simple | I keep the easier date", "قَدْ تُخْطِئُ الذّاكِرَةُ. | La mémoire peut se tromper. | Memory can be wrong.", "نَتَحَقَّقُ بِمُقارَنَةِ الْمَصادِرِ. | On vérifie en comparant les sources. | We check by comparing sources."]
      - ["وَجَدْتُ قِطْعَةً قَديمَةً في مَوْقِعٍ أَثَرِيٍّ. ماذا أَفْعَلُ؟ | Tu trouves un objet ancien sur un site. Que fais-tu ? | You find an old object at a historic site. What do you do?", "أُخْبِرُ الْحارِسَ | Je préviens le gardien | I tell the guard", "آخُذُها إِلى الْبَيْتِ | Je l’emporte chez moi | I take it home", "أَغْسِلُها جَيِّداً | Je le lave bien | I wash it well", "مَكانُها يُفيدُ الْباحِثينَ. | Son emplacement renseigne les chercheurs. | Its position tells researchers a lot.", "الْآثارُ مِلْكٌ لِلْجَميعِ، وَيَدْرُسُها الْمُخْتَصّونَ. | Les vestiges sont à tous, et des spécialistes les étudient. | Remains belong to everyone, and specialists study them."]
      - ["عَنْ أَيِّ حَدَثٍ يُمْكِنُ أَنْ أَسْأَلَ شاهِداً حَيّاً؟ | Sur quel événement peut-on interroger un témoin vivant ? | Which event can you ask a living witness about?", "حَدَثٍ وَقَعَ قَبْلَ 40 سَنَةً | Un fait d’il y a 40 ans | One from 40 years ago", "حَدَثٍ وَقَعَ قَبْلَ 200 سَنَةٍ | Un fait d’il y a 200 ans | One from 200 years ago", "حَدَثٍ وَقَعَ قَبْلَ 500 سَنَةٍ | Un fait d’il y a 500 ans | One from 500 years ago", "أُفَكِّرُ في عُمْرِ الْإِنْسانِ. | Pense à la durée d’une vie. | Think about how long people live.", "لا يَعيشُ أَحَدٌ قَرْنَيْنِ. | Personne ne vit deux siècles. | Nobody lives for two centuries."]
      - ["ماذا قَدْ نَعْرِفُ مِنَ الْكِتابَةِ عَلى قِطْعَةٍ نَقْدِيَّةٍ قَديمَةٍ؟ | Que peut nous apprendre le texte d’une monnaie ancienne ? | What can the words on an old coin tell us?", "اِسْمَ الْحاكِمِ | Le nom du souverain | The ruler’s name", "اِسْمَ آخِرِ مَنْ حَمَلَها | Le nom de son dernier porteur | Its last owner’s name", "ما اشْتُرِيَ بِها | Ce qu’elle a servi à acheter | What it was used to buy", "مَنْ كانَ يَأْمُرُ بِصُنْعِ النُّقودِ؟ | Qui faisait fabriquer les pièces ? | Who ordered coins to be made?", "كانَ الْحُكّامُ يَنْقُشونَ أَسْماءَهُمْ عَلى النُّقودِ. | Les souverains faisaient graver leur nom sur les pièces. | Rulers had their names stamped on coins."]
      - ["أَيُّ أَثَرٍ يَبْقى أَطْوَلَ تَحْتَ التُّرابِ؟ | Quelle trace se conserve le mieux dans le sol ? | Which object lasts longest in the ground?", "إِناءٌ مِنَ الْفَخّارِ | Un pot en terre cuite | A clay pot", "رِسالَةٌ مِنَ الْوَرَقِ | Une lettre en papier | A paper letter", "قَميصٌ مِنَ الْقُطْنِ | Une chemise en coton | A cotton shirt", "أَيُّ مادَّةٍ لا تَتَعَفَّنُ؟ | Quelle matière ne pourrit pas ? | Which material does not rot?", "يَتَحَلَّلُ الْوَرَقُ وَالثَّوْبُ، وَيَبْقى الْفَخّارُ قُروناً. | Le papier et le tissu pourrissent, la terre cuite dure des siècles. | Paper and cloth rot, but pottery lasts for centuries."]
items:
  - table: terms
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{definition} | Que décrit-on ici ?\n{definition} | What is described here?\n{definition}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*: {definition}. | *{term}*\n{definition}. | *{term}*\n{definition}."
  - table: terms
    rows: [1, 5]
    difficulty: 2
    prompt: "أَخْتارُ الْوَصْفَ الصَّحيحَ:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 2
    hint: "{clue}"
    explanation: "{definition}. {clue}"
  - table: sources
    difficulty: 3
    prompt: "ما نَوْعُ هَذا الْمَصْدَرِ؟\n{situation} | De quel type est cette source ?\n{situation} | What kind of source is this?\n{situation}"
    picture: "{icon}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: finds
    difficulty: 4
    prompt: "عَلى أَيِّ نَشاطٍ تَدُلُّ هَذِهِ الْآثارُ؟\n{situation} | Quelle activité ces traces révèlent-elles ?\n{situation} | Which activity do these finds show?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}: {clue} | {answer}. {clue} | {answer}. {clue}"
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أُرَتِّبُ عَمَلَ عالِمِ الْآثارِ. | Range les étapes du travail de l’archéologue. | Order the archaeologist’s steps."
    sequence: ["يَخْتارُ الْمَوْقِعَ | choisir le site | choose the site", "يَحْفِرُ بِحَذَرٍ | creuser avec soin | dig carefully", "يُنَظِّفُ ما وَجَدَهُ | nettoyer l’objet trouvé | clean the find", "يَعْرِضُهُ في الْمَتْحَفِ | l’exposer au musée | show it in a museum"]
    hint: "لا يُنَظَّفُ الشَّيْءُ قَبْلَ الْعُثورِ عَلَيْهِ. | On ne nettoie pas un objet avant de le trouver. | You cannot clean an object before finding it."
    explanation: "يَبْدَأُ الْعَمَلُ في الْمَوْقِعِ وَيَنْتَهي في الْمَتْحَفِ. | Le travail commence sur le site et finit au musée. | The work starts at the site and ends at the museum."
  - difficulty: 5
    prompt: "أُرَتِّبُ خُطُواتِ جَمْعِ شَهادَةٍ. | Range les étapes pour recueillir un témoignage. | Order the steps for collecting a witness’s story."
    sequence: ["أُحَضِّرُ الْأَسْئِلَةَ | préparer les questions | prepare questions", "أَسْأَلُ الشّاهِدَ | interroger le témoin | ask the witness", "أُلَخِّصُ أَجْوِبَتَهُ | résumer ses réponses | sum up the answers", "أَعْرِضُ الْمُلَخَّصَ | présenter le résumé | present the summary"]
    hint: "ماذا أَحْتاجُ قَبْلَ اللِّقاءِ؟ | Que faut-il avant la rencontre ? | What do you need before the meeting?"
    explanation: "أَسْتَعِدُّ، ثُمَّ أَسْأَلُ، ثُمَّ أُلَخِّصُ وَأَعْرِضُ. | On se prépare, on interroge, puis on résume et on présente. | Prepare, ask, then sum up and present."
