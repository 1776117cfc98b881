order: 4
title: "الرَّغَباتُ وَالْحاجاتُ وَالْحُقوقُ | Envies, besoins et droits | Wants, needs and rights"
remedial: civics-4-rules-and-laws
explanation: "الْحاجَةُ ضَرورِيَّةٌ لِأَعيشَ وَأَنْمُوَ، أَمّا الرَّغْبَةُ فَيُمْكِنُ الِاسْتِغْناءُ عَنْها. تَحْمي الْحُقوقُ حاجاتِ كُلِّ طِفْلٍ، وَتُقابِلُها واجِباتٌ. | Un besoin est nécessaire pour vivre et grandir. Une envie, on peut s’en passer. Les droits protègent les besoins de chaque enfant et vont avec des devoirs. | A need is something you must have to live and grow. You can do without a want. Rights protect every child’s needs and come with duties."
example: "الْماءُ حاجَةٌ، وَالْمَشْروبُ الْغازِيُّ رَغْبَةٌ. | L’eau est un besoin. Le soda est une envie. | Water is a need. A fizzy drink is a want."
picture: ["droplet", "house", "books"]
tables:
  things:
    columns: [icon, situation, answer, distractor, clue, fact]
    rows:
      - ["droplet", "الْماءُ الصّالِحُ لِلشُّرْبِ | L’eau potable | Drinking water", "حاجَةٌ | Un besoin | A need", "رَغْبَةٌ | Une envie | A want", "ماذا يَحْدُثُ إِذا لَمْ أَشْرَبْ؟ | Que se passe-t-il si tu ne bois pas ? | What happens if you do not drink?", "لا حَياةَ دونَ ماءٍ. | On ne peut pas vivre sans eau. | We cannot live without water."]
      - ["video-game", "لُعْبَةٌ إِلِكْتِرونِيَّةٌ | Un jeu vidéo | A video game", "رَغْبَةٌ | Une envie | A want", "حاجَةٌ | Un besoin | A need", "هَلْ أَسْتَطيعُ اللَّعِبَ دونَها؟ | Peux-tu jouer sans lui ? | Can you play without it?", "هُناكَ طُرُقٌ أُخْرى كَثيرَةٌ لِلَّعِبِ. | Il y a bien d’autres façons de jouer. | There are many other ways to play."]
      - ["house", "مَسْكَنٌ آمِنٌ | Un logement sûr | A safe home", "حاجَةٌ | Un besoin | A need", "رَغْبَةٌ | Une envie | A want", "أَيْنَ أَحْتَمي مِنَ الْمَطَرِ؟ | Où t’abriter de la pluie ? | Where do you shelter from rain?", "يَحْمينا الْمَسْكَنُ مِنَ الْبَرْدِ وَالْخَطَرِ. | Un logement protège du froid et du danger. | A home protects us from cold and danger."]
      - ["candy", "الْحَلْوى | Des bonbons | Sweets", "رَغْبَةٌ | Une envie | A want", "حاجَةٌ | Un besoin | A need", "هَلْ يَنْمو جِسْمي دونَها؟ | Peux-tu grandir sans eux ? | Can you grow without them?", "هِيَ لَذيذَةٌ لَكِنَّها غَيْرُ ضَرورِيَّةٍ. | C’est bon, mais pas nécessaire. | They are tasty but not necessary."]
      - ["pill", "الدَّواءُ لِلْمَريضِ | Un médicament pour un malade | Medicine for a sick person", "حاجَةٌ | Un besoin | A need", "رَغْبَةٌ | Une envie | A want", "ماذا يَحْدُثُ دونَ عِلاجٍ؟ | Que se passe-t-il sans soins ? | What happens without treatment?", "الْعِلاجُ ضَرورِيٌّ لِلشِّفاءِ. | Les soins sont nécessaires pour guérir. | Treatment is necessary to get well."]
      - ["running-shoe", "حِذاءٌ مِنْ عَلامَةٍ مَشْهورَةٍ | Des baskets de marque | Designer trainers", "رَغْبَةٌ | Une envie | A want", "حاجَةٌ | Un besoin | A need", "هَلْ يَكْفي حِذاءٌ عادِيٌّ؟ | Des chaussures simples suffisent-elles ? | Would plain shoes do?", "نَحْتاجُ إِلى حِذاءٍ، لا إِلى عَلامَةٍ. | Il faut des chaussures, pas une marque. | We need shoes, not a brand."]
      - ["person-in-bed", "النَّوْمُ | Le sommeil | Sleep", "حاجَةٌ | Un besoin | A need", "رَغْبَةٌ | Une envie | A want", "كَيْفَ أَكونُ بَعْدَ لَيْلَةٍ مِنَ السَّهَرِ؟ | Comment vas-tu après une nuit blanche ? | How do you feel after a night awake?", "يَرْتاحُ الْجِسْمُ وَيَنْمو أَثْناءَ النَّوْمِ. | Le corps se repose et grandit pendant le sommeil. | The body rests and grows during sleep."]
      - ["television", "تِلْفازٌ في غُرْفَتي | Une télévision dans ma chambre | A TV in my bedroom", "رَغْبَةٌ | Une envie | A want", "حاجَةٌ | Un besoin | A need", "هَلْ تَتَضَرَّرُ صِحَّتي دونَهُ؟ | Ta santé souffre-t-elle sans elle ? | Does your health suffer without it?", "نَعيشُ جَيِّداً دونَهُ. | On vit très bien sans elle. | We can live well without it."]
  rights:
    columns: [situation, answer, clue, duty, fact]
    rows:
      - ["تَتَعَلَّمُ سَلْمى الْقِراءَةَ في الْمَدْرَسَةِ. | Salma apprend à lire à l’école. | Salma learns to read at school.", "الْحَقُّ في التَّعْليمِ | Le droit à l’éducation | The right to education", "أُفَكِّرُ في الدُّروسِ وَالْكُتُبِ. | Pense aux leçons et aux livres. | Think of lessons and books.", "أَتْرُكُ زُمَلائي يُتابِعونَ الدَّرْسَ | Laisser les autres suivre la leçon | Let others follow the lesson", "لِكُلِّ طِفْلٍ مَكانٌ في الْمَدْرَسَةِ. | Chaque enfant a sa place à l’école. | Every child has a place at school."]
      - ["يُلَقَّحُ آدَمُ في الْمُسْتَوْصَفِ. | Adam est vacciné au dispensaire. | Adam is vaccinated at the clinic.", "الْحَقُّ في الصِّحَّةِ | Le droit à la santé | The right to health", "أُفَكِّرُ في الْوِقايَةِ مِنَ الْأَمْراضِ. | Pense à la prévention des maladies. | Think of preventing illness.", "أَغْسِلُ يَدَيَّ كَيْ لا أَنْقُلَ الْعَدْوى | Se laver les mains pour éviter la contagion | Wash my hands so germs do not spread", "تَجِبُ حِمايَةُ الْجَميعِ مِنَ الْمَرَضِ. | Chacun doit être protégé des maladies. | Everyone should be protected from illness."]
      - ["تَقْفِزُ ريمُ بِالْحَبْلِ مَعَ صَديقاتِها. | Rim saute à la corde avec ses amies. | Rim skips with her friends.", "الْحَقُّ في اللَّعِبِ | Le droit de jouer | The right to play", "أُفَكِّرُ في وَقْتِ الِاسْتِراحَةِ. | Pense à la récréation. | Think of break time.", "أَتَقاسَمُ الْكُرَةَ وَالْأُرْجوحَةَ | Partager le ballon et la balançoire | Share the ball and the swing", "يَحْتاجُ كُلُّ طِفْلٍ إِلى التَّرْفيهِ. | Tout enfant a besoin de loisirs. | Every child needs time for fun."]
      - ["يَقولُ عُمَرُ رَأْيَهُ في مَجْلِسِ الْقِسْمِ. | Omar donne son avis au conseil de classe. | Omar gives his view in the class council.", "الْحَقُّ في التَّعْبيرِ | Le droit de s’exprimer | The right to speak", "أُفَكِّرُ في تَبادُلِ الْآراءِ. | Pense à l’échange des idées. | Think of sharing opinions.", "أُنْصِتُ إِلى آراءِ غَيْري | Écouter l’avis des autres | Listen to other people’s views", "لِكُلِّ رَأْيٍ قيمَةٌ. | Chaque avis compte. | Every opinion counts."]
      - ["يَمْنَعُ الْحارِسُ شَخْصاً مِنْ ضَرْبِ طِفْلٍ. | Le gardien empêche quelqu’un de frapper un enfant. | The caretaker stops someone hitting a child.", "الْحَقُّ في الْحِمايَةِ مِنَ الْعُنْفِ | Le droit d’être protégé de la violence | The right to be safe from violence", "أُفَكِّرُ في مَنْعِ الْأَذى. | Pense à ce qui empêche les coups. | Think of stopping harm.", "لا أَضْرِبُ أَحَداً | Ne frapper personne | Never hit anyone", "لا يَحِقُّ لِأَحَدٍ إيذاءُ طِفْلٍ. | Personne n’a le droit de maltraiter un enfant. | Nobody may mistreat a child."]
  statements:
    columns: [situation, answer, clue]
    rows:
      - ["أَنْ أَتَلَقّى الْعِلاجَ حينَ أَمْرَضُ. | Recevoir des soins quand je suis malade. | Getting care when I am ill.", "حَقٌّ | Un droit | A right", "هَذا مَضْمونٌ لِكُلِّ طِفْلٍ. | C’est garanti à chaque enfant. | This is promised to every child."]
      - ["أَنْ أُحافِظَ عَلى طاوِلاتِ الْقِسْمِ. | Prendre soin des tables de la classe. | Looking after the classroom desks.", "واجِبٌ | Un devoir | A duty", "هَذا ما يُنْتَظَرُ مِنّي. | C’est ce que l’on attend de moi. | This is expected of me."]
      - ["أَنْ أَحْصُلَ عَلى أَحْدَثِ هاتِفٍ. | Avoir le dernier téléphone. | Having the newest phone.", "مُجَرَّدُ رَغْبَةٍ | Une simple envie | Just a want", "لا أَحَدَ مُلْزَمٌ بِتَوْفيرِهِ لي. | Personne n’est obligé de me l’offrir. | Nobody has to give me one."]
      - ["أَنْ يَكونَ لي اسْمٌ وَجِنْسِيَّةٌ. | Avoir un nom et une nationalité. | Having a name and a nationality.", "حَقٌّ | Un droit | A right", "يَسْتَحِقُّهُما كُلُّ مَوْلودٍ. | Tout nouveau-né doit les recevoir. | Every newborn should receive them."]
      - ["أَنْ أُعيدَ الْكِتابَ إِلى الْمَكْتَبَةِ في مَوْعِدِهِ. | Rendre à temps un livre emprunté. | Returning a library book on time.", "واجِبٌ | Un devoir | A duty", "هَذا الْتِزامٌ نَحْوَ الْقُرّاءِ الْآخَرينَ. | C’est un engagement envers les autres lecteurs. | I owe this to other readers."]
      - ["أَنْ آكُلَ الْمُثَلَّجاتِ كُلَّ يَوْمٍ. | Manger une glace chaque jour. | Eating ice cream every day.", "مُجَرَّدُ رَغْبَةٍ | Une simple envie | Just a want", "هَذا مُمْتِعٌ لَكِنَّهُ غَيْرُ ضَرورِيٍّ. | C’est agréable, mais pas nécessaire. | It is nice but not necessary."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["مالُ الْأُسْرَةِ قَليلٌ هَذا الشَّهْرَ. ماذا تَشْتَري أَوَّلاً؟ | La famille a peu d’argent ce mois-ci. Qu’achète-t-elle d’abord ? | A family has little money this month. What should it buy first?", "الطَّعامَ | De la nourriture | Food", "لُعْبَةً جَديدَةً | Un nouveau jouet | A new toy", "زينَةً لِلْبَيْتِ | Une décoration | Decorations", "ما الَّذي لا يُمْكِنُ تَأْجيلُهُ؟ | Qu’est-ce qui ne peut pas attendre ? | What cannot wait?", "الْحاجاتُ قَبْلَ الرَّغَباتِ. | Les besoins passent avant les envies. | Needs come before wants."]
      - ["مَنْ لَهُ الْحَقُّ في الذَّهابِ إِلى الْمَدْرَسَةِ؟ | Qui a le droit d’aller à l’école ? | Who has the right to go to school?", "كُلُّ الْأَطْفالِ | Tous les enfants | All children", "الْمُجْتَهِدونَ فَقَطْ | Seulement les bons élèves | Only good pupils", "أَطْفالُ الْمُدُنِ فَقَطْ | Seulement ceux des villes | Only city children", "هَلِ الْحَقُّ جائِزَةٌ؟ | Un droit est-il une récompense ? | Is a right a prize?", "الْحُقوقُ لِلْجَميعِ دونَ شَرْطٍ. | Les droits sont pour tous, sans condition. | Rights are for everyone, with no conditions."]
      - ["أُريدُ اللَّعِبَ بِالطَّبْلِ، وَجَدّي الْمَريضُ نائِمٌ. ما الْحَلُّ؟ | Tu veux jouer du tambour, mais ton grand-père malade dort. Que faire ? | You want to play the drum, but your sick grandfather is asleep. What is best?", "أَخْتارُ لُعْبَةً هادِئَةً | Choisir un jeu calme | Choose a quiet game", "أُطَبِّلُ لِأَنَّ اللَّعِبَ حَقّي | Jouer, car c’est mon droit | Drum, as play is my right", "أَتْرُكُ اللَّعِبَ نِهائِيّاً | Ne plus jamais jouer | Give up playing for good", "أَبْحَثُ عَمّا يَحْفَظُ الْحَقَّيْنِ. | Cherche ce qui respecte les deux droits. | Find what respects both rights.", "لي حَقُّ اللَّعِبِ، وَلَهُ حَقُّ الرّاحَةِ. | Tu as le droit de jouer, et lui de se reposer. | You have a right to play, and he has a right to rest."]
      - ["يَقولُ إِشْهارٌ: «لا غِنى عَنْ هَذِهِ اللُّعْبَةِ!» ما هَدَفُهُ؟ | Une publicité dit : « Ce jouet est indispensable ! » Quel est son but ? | An advert says: “You must have this toy!” What is its aim?", "دَفْعي إِلى الشِّراءِ | Me faire acheter | To make me buy", "تَعْريفي بِحُقوقي | M’apprendre mes droits | To teach me my rights", "حِمايَةُ صِحَّتي | Protéger ma santé | To protect my health", "مَنْ يَرْبَحُ مِنَ الْإِشْهارِ؟ | À qui profite la publicité ? | Who gains from the advert?", "يُقَدِّمُ الْإِشْهارُ الرَّغْبَةَ كَأَنَّها حاجَةٌ. | La publicité fait passer une envie pour un besoin. | Adverts make a want look like a need."]
      - ["لا تَرى ريمُ السَّبّورَةَ جَيِّداً. ماذا تُمَثِّلُ لَها النَّظّارَةُ الطِّبِّيَّةُ؟ | Rim voit mal le tableau. Que représentent des lunettes de vue pour elle ? | Rim cannot see the board well. What are glasses for her?", "حاجَةً | Un besoin | A need", "رَغْبَةً | Une envie | A want", "مُكافَأَةً | Une récompense | A reward", "هَلْ تَتَعَلَّمُ جَيِّداً دونَها؟ | Peut-elle bien apprendre sans elles ? | Can she learn well without them?", "قَدْ تَخْتَلِفُ الْحاجاتُ مِنْ طِفْلٍ إِلى آخَرَ. | Les besoins peuvent varier d’un enfant à l’autre. | Needs can differ from child to child."]
      - ["أَيُّ حاجَةٍ لا تُشْتَرى بِالْمالِ؟ | Quel besoin ne s’achète pas ? | Which need cannot be bought?", "الْمَحَبَّةُ | L’affection | Love", "اللِّباسُ | Les vêtements | Clothes", "الْغِذاءُ | La nourriture | Food", "لا نَجِدُها في أَيِّ دُكّانٍ. | On ne la trouve dans aucun magasin. | No shop sells it.", "يَحْتاجُ الطِّفْلُ إِلى الْحَنانِ كَما يَحْتاجُ إِلى الطَّعامِ. | Un enfant a besoin de tendresse autant que de nourriture. | A child needs care as much as food."]
items:
  - table: things
    difficulty: 1
    prompt: "هَلْ هَذِهِ حاجَةٌ أَمْ رَغْبَةٌ؟\n*{situation}* | Est-ce un besoin ou une envie ?\n*{situation}* | Is this a need or a want?\n*{situation}*"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: rights
    difficulty: 2
    prompt: "{situation} أَيُّ حَقٍّ هَذا؟ | {situation} De quel droit s’agit-il ? | {situation} Which right is this?"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {fact}"
  - table: rights
    difficulty: 4
    prompt: "أَيُّ واجِبٍ يُناسِبُ هَذا الْحَقَّ أَكْثَرَ؟\n*{answer}* | Quel devoir va le mieux avec ce droit ?\n*{answer}* | Which duty best matches this right?\n*{answer}*"
    answer: "{duty}"
    distractors: 2
    hint: "لِغَيْري الْحَقُّ نَفْسُهُ. {clue} | Les autres ont le même droit. {clue} | Others have the same right. {clue}"
    explanation: "{duty}. {fact}"
  - table: statements
    difficulty: 3
    prompt: "كَيْفَ أُصَنِّفُ هَذا؟\n{situation} | Comment classer ceci ?\n{situation} | How would you sort this?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "كَمْ حاجَةً في هَذِهِ اللّائِحَةِ؟\nماءٌ، طَعامٌ، مُفَرْقَعاتٌ، مَسْكَنٌ، عِلْكَةٌ | Combien de besoins y a-t-il dans cette liste ?\neau, nourriture, pétards, logement, chewing-gum | How many needs are in this list?\nwater, food, firecrackers, shelter, chewing gum"
    number: 3
    hint: "أَحْذِفُ ما أَسْتَطيعُ الْعَيْشَ دونَهُ. | Enlève ce dont tu peux te passer. | Remove what you can live without."
    explanation: "الْحاجاتُ هِيَ الْماءُ وَالطَّعامُ وَالْمَسْكَنُ. | Les besoins sont l’eau, la nourriture et le logement. | The needs are water, food and shelter."
  - difficulty: 5
    prompt: "مَعَ عَلِيٍّ 20 دِرْهَماً. يَحْتاجُ إِلى دَفْتَرٍ بِـ8 دَراهِمَ وَقَلَمٍ بِـ3 دَراهِمَ. كَمْ يَبْقى لِرَغَباتِهِ؟ | Ali a 20 dirhams. Il a besoin d’un cahier à 8 dirhams et d’un stylo à 3 dirhams. Combien reste-t-il pour ses envies ? | Ali has 20 dirhams. He needs an 8-dirham notebook and a 3-dirham pen. How much is left for his wants?"
    number: 9
    hint: "أَحْسُبُ ثَمَنَ الْحاجاتِ أَوَّلاً. | Calcule d’abord le prix des besoins. | Add up the needs first."
    explanation: "نَدْفَعُ ثَمَنَ الْحاجاتِ أَوَّلاً: $20 - 11 = 9$ | On paie d’abord les besoins : $20 - 11 = 9$ | Needs are paid for first: $20 - 11 = 9$"
