order: 2
title: "الصّادِقُ الْأَمينُ | Le Véridique, le Digne de confiance | The Truthful, the Trustworthy"
remedial: "islamic_education-2-prophet-with-grandfather-and-uncle"
explanation: "لَقَّبَ أَهْلُ مَكَّةَ مُحَمَّداً صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ بِالصّادِقِ الْأَمينِ قَبْلَ النُّبُوَّةِ، وَكانوا يَحْفَظونَ عِنْدَهُ وَدائِعَهُمْ. تاجَرَ بِمالِ خَديجَةَ رَضِيَ اللهُ عَنْها في الشّامِ، وَأَصْلَحَ بَيْنَ الْقَبائِلِ حينَ اخْتَلَفَتْ في وَضْعِ الْحَجَرِ الْأَسْوَدِ. | Avant la révélation, les Mecquois appelaient Mohammed (paix et salut sur lui) « As-Sadiq Al-Amin » et lui confiaient leurs biens. Il a fait du commerce au Cham pour Khadija (qu’Allah l’agrée) et a réconcilié les clans qui se disputaient la pose de la Pierre noire. | Before the revelation, the Meccans called Muhammad (peace be upon him) “As-Sadiq Al-Amin” and left their valuables with him. He traded in Syria for Khadija (may Allah be pleased with her) and reconciled the clans that quarrelled over placing the Black Stone."
example: "وَضَعَ الْحَجَرَ الْأَسْوَدَ في ثَوْبٍ، وَأَمْسَكَتْ كُلُّ قَبيلَةٍ بِطَرَفٍ، فَرَضِيَ الْجَميعُ. | Il a posé la Pierre noire sur un tissu, et chaque clan en a tenu un bord : tous étaient satisfaits. | He set the Black Stone on a cloth and each clan held an edge, so all were content."
picture: balance-scale
tables:
  terms:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["قَوْلُ الْحَقيقَةِ كَما هِيَ | dire les choses comme elles sont | saying things as they really are", "الصِّدْقُ | La sincérité | Truthfulness", "هُوَ خُلُقُ مَنْ لا يَخْتَلِقُ الْأَخْبارَ. | Pense au surnom As-Sadiq. | Think of the title As-Sadiq.", "الصَّبْرُ | La patience | Patience", "الْكَرَمُ | La générosité | Generosity", "إِنْهاءُ الْخِصامِ بَيْنَ النّاسِ | mettre fin à une dispute | bringing a quarrel to an end", "حُسْنُ التَّفْكيرِ وَاخْتِيارُ أَفْضَلِ رَأْيٍ | bien réfléchir et choisir le meilleur avis | thinking well and choosing the best course"]
      - ["حِفْظُ أَشْياءِ النّاسِ وَرَدُّها | garder et rendre les biens confiés | keeping and returning what is left with you", "الْأَمانَةُ | L’honnêteté | Trustworthiness", "هِيَ خُلُقُ مَنْ نَثِقُ بِهِ عَلى مالِنا. | Pense au surnom Al-Amin. | Think of the title Al-Amin.", "الْحِكْمَةُ | La sagesse | Wisdom", "الْكَرَمُ | La générosité | Generosity", "إِنْهاءُ الْخِصامِ بَيْنَ النّاسِ | mettre fin à une dispute | bringing a quarrel to an end", "حُسْنُ التَّفْكيرِ وَاخْتِيارُ أَفْضَلِ رَأْيٍ | bien réfléchir et choisir le meilleur avis | thinking well and choosing the best course"]
      - ["إِخْفاءُ عَيْبِ السِّلْعَةِ | cacher le défaut d’une marchandise | hiding a fault in goods for sale", "الْغِشُّ | La fraude | Cheating", "هُوَ عَمَلُ التّاجِرِ السَّيِّئِ. | C’est le fait d’un mauvais marchand. | A bad trader does this.", "الْبُخْلُ | L’avarice | Stinginess", "التَّبْذيرُ | Le gaspillage | Waste", "حِفْظُ أَشْياءِ النّاسِ وَرَدُّها | garder et rendre les biens confiés | keeping and returning what is left with you", "الْبَيْعُ وَالشِّراءُ لِكَسْبِ الرِّزْقِ | acheter et vendre pour gagner sa vie | buying and selling for a living"]
      - ["إِنْهاءُ الْخِصامِ بَيْنَ النّاسِ | mettre fin à une dispute | bringing a quarrel to an end", "الصُّلْحُ | La réconciliation | Reconciliation", "بَعْدَهُ يَتَصافَحُ الطَّرَفانِ. | Après, on se serre la main. | Afterwards, people shake hands.", "الْوَعْدُ | La promesse | A promise", "الضِّيافَةُ | L’hospitalité | Hospitality", "قَوْلُ الْحَقيقَةِ كَما هِيَ | dire les choses comme elles sont | saying things as they really are", "حِفْظُ أَشْياءِ النّاسِ وَرَدُّها | garder et rendre les biens confiés | keeping and returning what is left with you"]
      - ["الْبَيْعُ وَالشِّراءُ لِكَسْبِ الرِّزْقِ | acheter et vendre pour gagner sa vie | buying and selling for a living", "التِّجارَةُ | Le commerce | Trade", "هِيَ عَمَلُ أَهْلِ السّوقِ. | C’est le travail du marché. | It is the work of the market.", "الزِّراعَةُ | L’agriculture | Farming", "الرَّعْيُ | L’élevage | Herding", "حِفْظُ أَشْياءِ النّاسِ وَرَدُّها | garder et rendre les biens confiés | keeping and returning what is left with you", "إِنْهاءُ الْخِصامِ بَيْنَ النّاسِ | mettre fin à une dispute | bringing a quarrel to an end"]
      - ["حُسْنُ التَّفْكيرِ وَاخْتِيارُ أَفْضَلِ رَأْيٍ | bien réfléchir et choisir le meilleur avis | thinking well and choosing the best course", "الْحِكْمَةُ | La sagesse | Wisdom", "هِيَ صِفَةُ الْعاقِلِ. | C’est la qualité d’un esprit réfléchi. | It is the quality of a thoughtful mind.", "الْكَرَمُ | La générosité | Generosity", "الشَّجاعَةُ | Le courage | Courage", "حِفْظُ أَشْياءِ النّاسِ وَرَدُّها | garder et rendre les biens confiés | keeping and returning what is left with you", "الْبَيْعُ وَالشِّراءُ لِكَسْبِ الرِّزْقِ | acheter et vendre pour gagner sa vie | buying and selling for a living"]
      - ["جَماعَةٌ تُسافِرُ بِالْجِمالِ | un groupe qui voyage à dos de chameau | a group travelling together with camels", "الْقافِلَةُ | La caravane | A caravan", "تَعْبُرُ الصَّحْراءَ. | Elle traverse le désert. | It crosses the desert.", "الْقَبيلَةُ | La tribu | A tribe", "الْأُسْرَةُ | La famille | A family", "جَماعَةٌ مِنْ جَدٍّ واحِدٍ | un groupe issu d’un même ancêtre | a group descended from one ancestor", "جَماعَةٌ تُصَلّي خَلْفَ إِمامٍ | un groupe qui prie derrière un imam | a group praying behind an imam"]
      - ["شَخْصٌ نَتَّبِعُ أَخْلاقَهُ | une personne dont on imite la conduite | a person whose conduct we follow", "الْقُدْوَةُ | Le modèle | A role model", "هَكَذا هُوَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ لَنا. | C’est ce qu’est le Prophète (paix et salut sur lui) pour nous. | The Prophet (peace be upon him) is this for us.", "الضَّيْفُ | L’invité | A guest", "الْجارُ | Le voisin | A neighbour", "جَماعَةٌ تُسافِرُ بِالْجِمالِ | un groupe qui voyage à dos de chameau | a group travelling together with camels", "حُسْنُ التَّفْكيرِ وَاخْتِيارُ أَفْضَلِ رَأْيٍ | bien réfléchir et choisir le meilleur avis | thinking well and choosing the best course"]
items:
  - table: terms
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nعُرِفَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ بِالصِّدْقِ قَبْلَ النُّبُوَّةِ. | Vrai ou faux ?\nLe Prophète (paix et salut sur lui) était connu pour sa sincérité avant la révélation. | True or false?\nThe Prophet (peace be upon him) was known for truthfulness before the revelation."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "مَتى نالَ لَقَبَهُ؟ | Quand a-t-il reçu son surnom ? | When did he get his title?"
    explanation: "لَمْ يُجَرِّبْ عَلَيْهِ قَوْمُهُ كَذِباً قَطُّ. | Son peuple ne l’avait jamais entendu mentir. | His people had never known him to lie."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nاِخْتارَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ لَقَبَ الْأَمينِ لِنَفْسِهِ. | Vrai ou faux ?\nLe Prophète (paix et salut sur lui) a choisi lui-même le surnom Al-Amin. | True or false?\nThe Prophet (peace be upon him) chose the title Al-Amin himself."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "مَنْ رَأى أَخْلاقَهُ كُلَّ يَوْمٍ؟ | Qui voyait sa conduite chaque jour ? | Who saw his conduct every day?"
    explanation: "أَهْلُ مَكَّةَ هُمُ الَّذينَ لَقَّبوهُ بِهِ. | Ce sont les Mecquois qui le lui ont donné. | The Meccans gave it to him."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nعَمِلَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في شَبابِهِ بِالتِّجارَةِ. | Vrai ou faux ?\nJeune homme, le Prophète (paix et salut sur lui) faisait du commerce. | True or false?\nAs a young man, the Prophet (peace be upon him) worked in trade."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "لِماذا سافَرَ إِلى الشّامِ؟ | Pourquoi est-il allé au Cham ? | Why did he go to Syria?"
    explanation: "تاجَرَ بِأَمانَةٍ فَرَبِحَ. | Il a commercé honnêtement et avec succès. | He traded honestly and successfully."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيَجوزُ الْكَذِبُ لِإِضْحاكِ النّاسِ. | Vrai ou faux ?\nOn peut mentir pour faire rire. | True or false?\nIt is fine to lie to make people laugh."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "كَيْفَ كانَ مُزاحُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Comment le Prophète (paix et salut sur lui) plaisantait-il ? | How did the Prophet (peace be upon him) joke?"
    explanation: "كانَ يَمْزَحُ وَلا يَقولُ إِلّا حَقّاً. | Il plaisantait en ne disant que la vérité. | He joked but said only what was true."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالْوَفاءُ بِالْوَعْدِ مِنَ الصِّدْقِ. | Vrai ou faux ?\nTenir sa promesse, c’est être sincère. | True or false?\nKeeping a promise is part of being truthful."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "هَلْ يُطابِقُ فِعْلي قَوْلي؟ | Les actes suivent-ils les paroles ? | Do the actions match the words?"
    explanation: "الصّادِقُ يَفْعَلُ ما وَعَدَ بِهِ. | Une personne sincère fait ce qu’elle a promis. | A truthful person does what they promised."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالْأَمانَةُ واجِبَةٌ مَعَ الْأَصْدِقاءِ فَقَطْ. | Vrai ou faux ?\nIl suffit d’être honnête avec ses amis. | True or false?\nWe need only be trustworthy with friends."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "لِمَنْ رَدَّ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ الْوَدائِعَ عِنْدَ الْهِجْرَةِ؟ | À qui le Prophète (paix et salut sur lui) a-t-il fait rendre les dépôts en quittant La Mecque ? | To whom did the Prophet (peace be upon him) return deposits when he left Mecca?"
    explanation: "رَدَّ الْوَدائِعَ حَتّى لِمَنْ خالَفوهُ. | Il les a fait rendre même à ses adversaires. | He had them returned even to his opponents."
  - table: terms
    rows: [3, 7]
    difficulty: 3
    prompt: "ما الْوَصْفُ الْمُناسِبُ؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "أُرَتِّبُ قِصَّةَ الْحَجَرِ الْأَسْوَدِ. | Range l’histoire de la Pierre noire. | Order the story of the Black Stone."
    picture: kaaba
    sequence: ["اِخْتَلَفَتِ الْقَبائِلُ | Les clans se disputent | The clans quarrel", "قَبِلوا الْأَمينَ حَكَماً | Ils acceptent Al-Amin comme arbitre | They accept Al-Amin as judge", "رَفَعوا الْحَجَرَ في ثَوْبٍ | Ils portent la pierre dans un tissu | They lift the stone in a cloth", "ثُبِّتَ الْحَجَرُ في مَكانِهِ | La pierre est mise en place | The stone is set in place"]
    hint: "أَبْدَأُ بِالْمُشْكِلَةِ. | Commence par le problème. | Start with the problem."
    explanation: "بِحِكْمَةِ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ انْتَهى الْخِلافُ. | La sagesse du Prophète (paix et salut sur lui) a mis fin au conflit. | The wisdom of the Prophet (peace be upon him) ended the dispute."
  - difficulty: 4
    prompt: "أُرَتِّبُ قِصَّةَ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ مَعَ خَديجَةَ رَضِيَ اللهُ عَنْها. | Range l’histoire du Prophète (paix et salut sur lui) et de Khadija (qu’Allah l’agrée). | Order the story of the Prophet (peace be upon him) and Khadija (may Allah be pleased with her)."
    sequence: ["اِخْتارَتْهُ لِلْعَمَلِ مَعَها | Elle lui propose un travail | She offers him work", "سافَرَ بِتِجارَتِها | Il part avec ses marchandises | He travels with her goods", "عادَ بِرِبْحٍ كَثيرٍ | Il revient avec un bon gain | He returns with a good profit", "تَزَوَّجا | Ils se marient | They marry"]
    hint: "الزَّواجُ بَعْدَ الْعَوْدَةِ. | Le mariage a lieu après le retour. | The marriage follows the return."
    explanation: "رَأَتْ أَمانَتَهُ في التِّجارَةِ، فَرَغِبَتْ في الزَّواجِ مِنْهُ. | Son honnêteté l’a décidée à l’épouser. | His honesty led her to wish to marry him."
  - difficulty: 4
    prompt: "كَمْ كانَ عُمْرُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ حينَ تَزَوَّجَ خَديجَةَ رَضِيَ اللهُ عَنْها؟ | À quel âge le Prophète (paix et salut sur lui) a-t-il épousé Khadija (qu’Allah l’agrée) ? | At what age did the Prophet (peace be upon him) marry Khadija (may Allah be pleased with her)?"
    answer: "25"
    distractors: ["40", "50"]
    hint: "كانَ شابّاً، وَلَمْ يَنْزِلْ عَلَيْهِ الْوَحْيُ بَعْدُ. | C’était un jeune homme, bien avant la révélation. | He was a young man, well before the revelation."
    explanation: "تَزَوَّجَها وَهُوَ ابْنُ خَمْسٍ وَعِشْرينَ سَنَةً. | Il avait vingt-cinq ans. | He was twenty-five."
  - difficulty: 4
    prompt: "مَنْ رافَقَ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في تِجارَةِ خَديجَةَ رَضِيَ اللهُ عَنْها؟ | Qui a accompagné le Prophète (paix et salut sur lui) dans son voyage pour Khadija (qu’Allah l’agrée) ? | Who went with the Prophet (peace be upon him) on his trip for Khadija (may Allah be pleased with her)?"
    answer: "مَيْسَرَةُ | Maysara | Maysara"
    distractors: ["عَبْدُ الْمُطَّلِبِ | Abd al-Mouttalib | Abd al-Muttalib", "أَبْرَهَةُ | Abraha | Abraha"]
    hint: "هُوَ غُلامُها. | Il était au service de cette commerçante. | He was her servant."
    explanation: "حَكى لَها مَيْسَرَةُ ما رَأى مِنْ صِدْقِهِ. | Maysara lui a raconté combien il était honnête. | Maysara told her of his honesty."
  - difficulty: 4
    prompt: "ماذا كانَتْ قُرَيْشٌ تَبْني حينَ اخْتَلَفَتْ في الْحَجَرِ الْأَسْوَدِ؟ | Que reconstruisait Qouraych lors de la dispute de la Pierre noire ? | What were Quraysh rebuilding when they quarrelled over the Black Stone?"
    answer: "الْكَعْبَةَ | La Kaaba | The Kaaba"
    distractors: ["سورَ الْمَدينَةِ | Le rempart | The city wall", "سوقَ مَكَّةَ | Le marché | The market"]
    hint: "يَبْدَأُ الطَّوافُ مِنْ هَذا الْحَجَرِ. | Les pèlerins commencent leurs tours à cette pierre. | Pilgrims begin their circuits at this stone."
    explanation: "الْحَجَرُ الْأَسْوَدُ في رُكْنِ الْكَعْبَةِ. | La Pierre noire est à un angle de la Kaaba. | The Black Stone is in a corner of the Kaaba."
  - difficulty: 5
    prompt: "لِماذا فَرِحَتِ الْقَبائِلُ بِحُكْمِ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في الْحَجَرِ الْأَسْوَدِ؟ | Pourquoi la solution du Prophète (paix et salut sur lui) pour la Pierre noire a-t-elle plu aux clans ? | Why were the clans pleased with how the Prophet (peace be upon him) settled the Black Stone dispute?"
    answer: "لِأَنَّهُ أَشْرَكَ الْجَميعَ | Il les a tous fait participer | He let them all take part"
    distractors: ["لِأَنَّهُ اخْتارَ أَقْوى قَبيلَةٍ | Il a choisi le clan le plus fort | He chose the strongest clan", "لِأَنَّهُ أَعْطاهُمْ مالاً | Il leur a donné de l’argent | He gave them money"]
    hint: "مَنْ أَمْسَكَ بِأَطْرافِ الثَّوْبِ؟ | Qui tenait les bords du tissu ? | Who held the edges of the cloth?"
    explanation: "نالَتْ كُلُّ قَبيلَةٍ شَرَفَ حَمْلِهِ. | Chaque clan a eu l’honneur de la porter. | Each clan had the honour of carrying it."
  - difficulty: 5
    prompt: "لِماذا اخْتارَتْ خَديجَةُ رَضِيَ اللهُ عَنْها النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ لِتِجارَتِها؟ | Pourquoi Khadija (qu’Allah l’agrée) a-t-elle confié son commerce au Prophète (paix et salut sur lui) ? | Why did Khadija (may Allah be pleased with her) entrust her trade to the Prophet (peace be upon him)?"
    answer: "لِأَمانَتِهِ | Il était honnête | He was trustworthy"
    distractors: ["لِكَثْرَةِ مالِهِ | Il était très riche | He was very rich", "لِكِبَرِ سِنِّهِ | Il était très âgé | He was very old"]
    hint: "أَتَذَكَّرُ لَقَبَهُ. | Pense à son surnom. | Think of his title."
    explanation: "صاحِبُ الْمالِ يَبْحَثُ عَمَّنْ يَثِقُ بِهِ. | On confie ses biens à quelqu’un de sûr. | People give their goods to someone they trust."
  - difficulty: 5
    prompt: "رَدَّ لي الْبَقّالُ خَمْسَةَ دَراهِمَ زائِدَةً. ماذا أَفْعَلُ؟ | L’épicier te rend cinq dirhams de trop. Que fais-tu ? | The grocer gives you five dirhams too much change. What do you do?"
    picture: coin
    answer: "أُعيدُها إِلَيْهِ | Je les lui rends | I give them back"
    distractors: ["أَتَصَدَّقُ بِها | Je les donne à un pauvre | I give them to charity", "أَحْتَفِظُ بِها | Je les garde | I keep them"]
    hint: "لِمَنْ هَذا الْمالُ؟ | À qui est cet argent ? | Whose money is it?"
    explanation: "الْأَمينُ يَرُدُّ الْمالَ إِلى صاحِبِهِ. | On rend l’argent à son propriétaire. | We return money to its owner."
  - difficulty: 5
    prompt: "نَسيتُ إِنْجازَ واجِبي، وَسَأَلَتْني الْمُعَلِّمَةُ. ماذا أَقولُ؟ | Tu as oublié de faire ton devoir. Que dis-tu à la maîtresse ? | You forgot to do your homework. What do you tell the teacher?"
    answer: "نَسيتُهُ، وَسَأُنْجِزُهُ | J’ai oublié, je vais le faire | I forgot, and I will do it"
    distractors: ["أَنْجَزْتُهُ وَتَرَكْتُهُ في الْبَيْتِ | Je l’ai fait, il est à la maison | I did it but left it at home", "مَرِضْتُ أَمْسِ | J’étais malade hier | I was ill yesterday"]
    hint: "ماذا حَدَثَ حَقّاً؟ | Que s’est-il vraiment passé ? | What really happened?"
    explanation: "الصّادِقُ يَعْتَرِفُ بِخَطَئِهِ وَيُصْلِحُهُ. | Être sincère, c’est reconnaître son erreur et la réparer. | A truthful person admits a mistake and fixes it."
  - difficulty: 5
    prompt: "عِنْدَ بائِعٍ طَماطِمُ بَعْضُها فاسِدٌ. كَيْفَ يَكونُ أَميناً؟ | Un marchand a des tomates abîmées. Comment rester honnête ? | A seller has some spoiled tomatoes. How can he be honest?"
    picture: tomato
    answer: "يُبَيِّنُ الْعَيْبَ لِلزَّبونِ | Il prévient le client | He tells the customer"
    distractors: ["يَضَعُها تَحْتَ الْجَيِّدَةِ | Il les met sous les belles | He puts them under the good ones", "يَبيعُها لِمَنْ لا يَنْتَبِهُ | Il les vend aux distraits | He sells them to the careless"]
    hint: "ماذا أُحِبُّ لَوْ كُنْتُ أَشْتَري؟ | Que voudrais-tu à la place du client ? | What would you want as the buyer?"
    explanation: "نَهى النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ عَنِ الْغِشِّ. | Le Prophète (paix et salut sur lui) a interdit la fraude. | The Prophet (peace be upon him) forbade cheating."
  - difficulty: 5
    prompt: "اِسْتَعَرْتُ قِصَّةً فَمَزَّقْتُ صَفْحَةً. ماذا أَفْعَلُ؟ | Tu as déchiré une page d’un livre emprunté. Que fais-tu ? | You tore a page of a borrowed book. What do you do?"
    answer: "أُخْبِرُ صاحِبَها وَأُصْلِحُها | Je le dis et je répare | I own up and mend it"
    distractors: ["أَرُدُّها دونَ أَنْ أَقولَ شَيْئاً | Je le rends sans rien dire | I return it and say nothing", "أَقولُ إِنَّها كانَتْ مُمَزَّقَةً | Je dis qu’il était déjà abîmé | I say it was already torn"]
    hint: "أَحْتاجُ إِلى الصِّدْقِ وَالْأَمانَةِ مَعاً. | Il faut être à la fois sincère et honnête. | You need to be both truthful and trustworthy."
    explanation: "الشَّيْءُ الْمُسْتَعارُ أَمانَةٌ. | Un objet emprunté nous est confié. | A borrowed thing is a trust."
  - difficulty: 5
    prompt: "سَمِعْتُ خَبَراً سَيِّئاً عَنْ زَميلٍ وَلا أَعْرِفُ صِحَّتَهُ. ماذا أَفْعَلُ؟ | Tu entends une rumeur sur un camarade. Que fais-tu ? | You hear a rumour about a classmate. What do you do?"
    answer: "لا أَنْقُلُهُ | Je ne la répète pas | I do not repeat it"
    distractors: ["أَحْكيهِ لِصَديقي فَقَطْ | Je la dis juste à mon ami | I tell only my best friend", "أَحْكيهِ وَأَقولُ: سَمِعْتُ | Je la répète en disant « il paraît » | I repeat it, adding “I heard”"]
    hint: "قَدْ يَكونُ الْخَبَرُ كَذِباً. | Elle est peut-être fausse. | It may be false."
    explanation: "الصّادِقُ لا يُحَدِّثُ بِكُلِّ ما سَمِعَ. | On ne répète pas tout ce qu’on entend. | A truthful person does not repeat everything they hear."
  - difficulty: 5
    prompt: "اِخْتَلَفَ صَديقانِ عَلى لُعْبَةٍ. كَيْفَ أَقْتَدي بِالنَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Deux amis se disputent un jeu. Comment imiter le Prophète (paix et salut sur lui) ? | Two friends quarrel over a game. How can you follow the Prophet (peace be upon him)?"
    answer: "أَقْتَرِحُ أَنْ يَتَناوَبا | Je propose chacun son tour | I suggest taking turns"
    distractors: ["أُعْطيها لِمَنْ أُحِبُّهُ أَكْثَرَ | Je le donne à mon préféré | I give it to my favourite", "آخُذُها لِنَفْسي | Je le prends pour moi | I take it for myself"]
    hint: "أَتَذَكَّرُ قِصَّةَ الثَّوْبِ. | Pense à l’histoire du tissu. | Remember the story of the cloth."
    explanation: "الْحَلُّ الْعادِلُ يُرْضي الطَّرَفَيْنِ. | Une solution juste satisfait les deux. | A fair solution satisfies both."
