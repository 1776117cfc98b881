order: 2
title: "نِعَمُ اللهِ | Les bienfaits d’Allah | Allah’s blessings"
remedial: "islamic_education-1-allah-is-one"
explanation: "نِعَمُ اللهِ كَثيرَةٌ لا نَقْدِرُ عَلى عَدِّها. أَشْكُرُهُ بِلِساني حينَ أَحْمَدُهُ، وَبِعَمَلي حينَ أُحافِظُ عَلى النِّعْمَةِ وَأَسْتَعْمِلُها في الْخَيْرِ. | Les bienfaits d’Allah sont trop nombreux pour être comptés. Je Le remercie par mes paroles, et par mes actes quand j’en prends soin et m’en sers pour le bien. | Allah’s blessings are too many to count. I thank Him with words, and with actions when I look after them and use them for good."
example: "الْماءُ نِعْمَةٌ: أَقولُ «الْحَمْدُ لِلَّهِ»، وَأُغْلِقُ الصُّنْبورَ. | L’eau est un bienfait : je dis « alhamdoulillah » et je ferme le robinet. | Water is a blessing: I say “alhamdulillah” and turn off the tap."
picture: [cloud-with-rain, sheaf-of-rice]
tables:
  blessings:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2]
    rows:
      - ["بِها نَرْوي عَطَشَنا وَنَسْقي الزَّرْعَ | un bienfait qui calme la soif et arrose les champs | a blessing that quenches thirst and helps crops grow", "نِعْمَةُ الْماءِ | L’eau | Water", "أُفَكِّرُ في الْمَطَرِ. | Pense à la pluie. | Think of the rain.", "نِعْمَةُ الْهَواءِ | L’air | Air", "نِعْمَةُ الشَّمْسِ | Le soleil | The sun"]
      - ["بِها نَتَنَفَّسُ في كُلِّ لَحْظَةٍ | un bienfait qu’on respire à chaque instant | a blessing we breathe every moment", "نِعْمَةُ الْهَواءِ | L’air | Air", "أُفَكِّرُ في الرّيحِ. | Pense au vent. | Think of the wind.", "نِعْمَةُ الْماءِ | L’eau | Water", "نِعْمَةُ الشَّمْسِ | Le soleil | The sun"]
      - ["بِها تَدْفَأُ الْأَرْضُ وَتُضاءُ | un bienfait qui éclaire et réchauffe la terre | a blessing that lights and warms the earth", "نِعْمَةُ الشَّمْسِ | Le soleil | The sun", "أُفَكِّرُ في الشُّروقِ. | Pense au lever du jour. | Think of daybreak.", "نِعْمَةُ الْماءِ | L’eau | Water", "نِعْمَةُ الْهَواءِ | L’air | Air"]
      - ["بِها نَفْهَمُ وَنَحُلُّ الْمَسائِلَ | un bienfait pour comprendre et réfléchir | a blessing for understanding and thinking", "نِعْمَةُ الْعَقْلِ | L’intelligence | The mind", "أَحْتاجُ إِلَيْها في الْحِسابِ. | Tu t’en sers en calcul. | You use it in maths.", "نِعْمَةُ النَّوْمِ | Le sommeil | Sleep", "نِعْمَةُ الْبَصَرِ | La vue | Sight"]
      - ["بِها يَرْتاحُ الْجِسْمُ بَعْدَ التَّعَبِ | un bienfait qui repose le corps fatigué | a blessing that rests a tired body", "نِعْمَةُ النَّوْمِ | Le sommeil | Sleep", "أُفَكِّرُ في السَّريرِ. | Pense à ton lit. | Think of your bed.", "نِعْمَةُ الْعَقْلِ | L’intelligence | The mind", "نِعْمَةُ السَّمْعِ | L’ouïe | Hearing"]
      - ["بِها نَجِدُ مَنْ يُحِبُّنا وَيُرَبّينا | un bienfait qui nous entoure d’amour | a blessing that surrounds us with love", "نِعْمَةُ الْأُسْرَةِ | La famille | Family", "مَنْ يَعيشُ مَعي في الْبَيْتِ؟ | Qui vit avec toi ? | Who lives with you?", "نِعْمَةُ النَّوْمِ | Le sommeil | Sleep", "نِعْمَةُ الْهَواءِ | L’air | Air"]
      - ["بِها نُمَيِّزُ الْأَلْوانَ وَالْأَشْكالَ | un bienfait pour distinguer les couleurs | a blessing for telling colours apart", "نِعْمَةُ الْبَصَرِ | La vue | Sight", "أُفَكِّرُ في الْعَيْنَيْنِ. | Pense à tes yeux. | Think of your eyes.", "نِعْمَةُ السَّمْعِ | L’ouïe | Hearing", "نِعْمَةُ النَّوْمِ | Le sommeil | Sleep"]
      - ["بِها نُمَيِّزُ الْأَصْواتَ | un bienfait pour percevoir les sons | a blessing for picking up sounds", "نِعْمَةُ السَّمْعِ | L’ouïe | Hearing", "أُفَكِّرُ في الْأُذُنَيْنِ. | Pense à tes oreilles. | Think of your ears.", "نِعْمَةُ الْبَصَرِ | La vue | Sight", "نِعْمَةُ النَّوْمِ | Le sommeil | Sleep"]
  gratitude:
    columns: [meaning, answer, wrong1, wrong2, clue, fact]
    rows:
      - ["الْماءِ | l’eau | water", "أُغْلِقُ الصُّنْبورَ بَعْدَ الْغَسْلِ | Je ferme le robinet | I turn off the tap", "أَغْسِلُ الزُّقاقَ بِالْخُرْطومِ كُلَّ يَوْمٍ | J’arrose la rue chaque jour | I hose the street every day", "أَلْعَبُ بِالْماءِ في الْحَمّامِ | Je joue avec la douche | I play with the shower", "كُلُّ قَطْرَةٍ ثَمينَةٌ. | Chaque goutte compte. | Every drop counts.", "الِاقْتِصادُ في الْماءِ شُكْرٌ. | Économiser l’eau, c’est remercier. | Saving water is thankfulness."]
      - ["الطَّعامِ | la nourriture | food", "آخُذُ قَدْرَ حاجَتي | Je prends ce qu’il me faut | I take what I need", "أَمْلَأُ صَحْني وَأَتْرُكُ نِصْفَهُ | Je me sers trop et j’en laisse | I pile my plate and leave half", "أَعيبُ ما لا أُحِبُّهُ | Je critique le plat | I complain about the dish", "ما الَّذي لا يُضَيِّعُ شَيْئاً وَلا يُحْزِنُ أَحَداً؟ | Ne rien perdre, ne blesser personne. | Waste nothing and upset nobody.", "لا نُبَذِّرُ الطَّعامَ وَلا نَعيبُهُ. | On ne gaspille pas et on ne dénigre pas un plat. | We neither waste food nor find fault with it."]
      - ["الصِّحَّةِ | la santé | health", "أَتَحَرَّكُ وَأَنامُ باكِراً | Je bouge et je dors tôt | I exercise and sleep early", "أَسْهَرُ أَمامَ الشّاشَةِ | Je veille devant un écran | I stay up with a screen", "آكُلُ الْحَلْوى مَكانَ الْغَداءِ | Je déjeune de bonbons | I have sweets for lunch", "ما الَّذي يُقَوّي جِسْمي؟ | Qu’est-ce qui fortifie le corps ? | What makes the body strong?", "جِسْمي أَمانَةٌ أُحافِظُ عَلَيْها. | Allah nous a confié notre corps. | Allah has entrusted our body to us."]
      - ["الْعَقْلِ | l’intelligence | my mind", "أَتَعَلَّمُ وَأُساعِدُ غَيْري | J’apprends et j’aide les autres | I learn and help others", "أَتَفاخَرُ بِنُقَطي أَمامَ الْجَميعِ | Je me vante de mes notes | I boast about my marks", "أَبْتَكِرُ حيلَةً لِلْغِشِّ | J’invente une ruse pour tricher | I invent a way to cheat", "أَيُّ عَمَلٍ يَنْفَعُ النّاسَ؟ | Qu’est-ce qui est utile à tous ? | Which one benefits people?", "شُكْرُ الْعَقْلِ أَنْ أَسْتَعْمِلَهُ في الْخَيْرِ. | On met son intelligence au service du bien. | We use our minds for good."]
      - ["الْمالِ | l’argent | money", "أَتَصَدَّقُ بِبَعْضِهِ | J’en donne une partie | I give some of it away", "أَشْتَري كُلَّ ما أَراهُ | J’achète tout ce que je vois | I buy everything I see", "أُخْفيهِ وَلا أُعْطي أَحَداً | Je garde tout pour moi | I keep it all to myself", "أُفَكِّرُ في الْمُحْتاجِ. | Pense à ceux qui en manquent. | Think of those who have none.", "الصَّدَقَةُ شُكْرٌ عَلى الْمالِ. | L’aumône est une façon de remercier. | Charity is a way of giving thanks."]
      - ["الْوالِدَيْنِ | mes parents | my parents", "أُطيعُهُما وَأَدْعو لَهُما | Je les écoute et prie pour eux | I obey and pray for them", "أَطْلُبُ مِنْهُما هَدِيَّةً كُلَّ يَوْمٍ | Je leur réclame sans cesse des cadeaux | I keep asking them for presents", "أَتْرُكُ لَهُما كُلَّ الْعَمَلِ | Je leur laisse tout le travail | I leave all the work to them", "ماذا يُفْرِحُهُما؟ | Qu’est-ce qui leur fait plaisir ? | What makes them happy?", "بِرُّ الْوالِدَيْنِ شُكْرٌ لِلَّهِ وَلَهُما. | Être bon avec ses parents, c’est remercier Allah. | Kindness to parents is thanks to Allah."]
      - ["الْأَشْجارِ | les arbres | trees", "أَسْقي شَجَرَةَ الْحَيِّ | J’arrose l’arbre du quartier | I water the tree in my street", "أَحْفِرُ اسْمي عَلى جِذْعِها | Je grave mon nom sur un tronc | I carve my name on a trunk", "أَكْسِرُ الْأَغْصانَ لِأَلْعَبَ | Je casse des branches pour jouer | I snap branches to play", "الشَّجَرَةُ كائِنٌ حَيٌّ. | Un arbre est vivant. | A tree is alive.", "نَعْتَني بِما يُعْطينا الظِّلَّ وَالثَّمَرَ. | On soigne ce qui nous donne ombre et fruits. | We care for what gives us shade and fruit."]
      - ["الْكَلامِ | la parole | speech", "أَقولُ الصِّدْقَ بِلُطْفٍ | Je dis la vérité gentiment | I tell the truth kindly", "أَنْقُلُ أَسْرارَ أَصْدِقائي | Je répète les secrets de mes amis | I pass on my friends’ secrets", "أُقاطِعُ مَنْ يَتَحَدَّثُ | Je coupe la parole | I interrupt people", "أَيُّ كَلامٍ لا يُؤْذي؟ | Quelle parole ne blesse pas ? | Which words do no harm?", "الْكَلِمَةُ الطَّيِّبَةُ صَدَقَةٌ. | Une bonne parole est une aumône. | A kind word is charity."]
items:
  - table: blessings
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nأَسْتَطيعُ أَنْ أَعُدَّ كُلَّ نِعَمِ اللهِ. | Vrai ou faux ?\nOn peut compter tous les bienfaits d’Allah. | True or false?\nWe can count all of Allah’s blessings."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "كُلُّ نَفَسٍ نِعْمَةٌ. | Chaque respiration est un bienfait. | Every breath is a blessing."
    explanation: "نِعَمُ اللهِ أَكْثَرُ مِنْ أَنْ تُعَدَّ. | Ils sont trop nombreux pour être comptés. | They are too many to count."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالصِّحَّةُ نِعْمَةٌ مِنَ اللهِ. | Vrai ou faux ?\nLa santé est un bienfait d’Allah. | True or false?\nHealth is a blessing from Allah."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "ماذا يَتَمَنّى الْمَريضُ؟ | Que souhaite un malade ? | What does an ill person wish for?"
    explanation: "بِالصِّحَّةِ نَلْعَبُ وَنَتَعَلَّمُ وَنَعْبُدُ اللهَ. | Grâce à elle, on joue, on apprend et on prie. | With it we play, learn and worship."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالنِّعَمُ هِيَ الْمالُ وَاللُّعَبُ فَقَطْ. | Vrai ou faux ?\nLes bienfaits, ce sont seulement l’argent et les jouets. | True or false?\nBlessings are only money and toys."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "هَلْ أَشْتَري الْهَواءَ؟ | Achètes-tu l’air que tu respires ? | Do you buy the air you breathe?"
    explanation: "أَكْبَرُ النِّعَمِ لا تُشْتَرى. | Les plus grands bienfaits ne s’achètent pas. | The greatest blessings cannot be bought."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nأَشْكُرُ اللهَ بِالْقَوْلِ وَبِالْعَمَلِ. | Vrai ou faux ?\nOn remercie Allah par la parole et par les actes. | True or false?\nWe thank Allah in words and in actions."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "هَلْ يَكْفي الْحَمْدُ مَعَ التَّبْذيرِ؟ | Suffit-il de dire merci si l’on gaspille ? | Is saying thanks enough if we waste?"
    explanation: "أَحْمَدُ اللهَ وَأُحافِظُ عَلى نِعَمِهِ. | On loue Allah et on prend soin de Ses dons. | We praise Allah and look after His gifts."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nرَمْيُ الْخُبْزِ الصّالِحِ شُكْرٌ لِلنِّعْمَةِ. | Vrai ou faux ?\nJeter du bon pain, c’est remercier Allah. | True or false?\nThrowing away good bread is a way to thank Allah."
    picture: bread
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "هُناكَ مَنْ لا يَجِدُ خُبْزاً. | Certains n’ont pas de pain. | Some people have no bread."
    explanation: "رَمْيُ الطَّعامِ تَبْذيرٌ. | Jeter la nourriture, c’est gaspiller. | Throwing food away is waste."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nاللَّيْلُ نِعْمَةٌ مِثْلَ النَّهارِ. | Vrai ou faux ?\nLa nuit est un bienfait, comme le jour. | True or false?\nNight is a blessing, just like day."
    picture: night-with-stars
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "مَتى نَرْتاحُ؟ | Quand se repose-t-on ? | When do we rest?"
    explanation: "جَعَلَ اللهُ اللَّيْلَ لِلرّاحَةِ وَالنَّهارَ لِلْعَمَلِ. | Allah a fait la nuit pour le repos et le jour pour l’activité. | Allah made night for rest and day for work."
  - table: blessings
    rows: [4, 8]
    difficulty: 3
    prompt: "ما الْوَصْفُ الْمُناسِبُ؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "أُرَتِّبُ كَيْفَ تَصِلُ إِلَيْنا نِعْمَةُ الْخُبْزِ. | Range les étapes : comment Allah nous donne-t-Il le pain ? | Order the steps by which Allah gives us bread."
    sequence: ["يَنْزِلُ الْمَطَرُ | La pluie tombe | Rain falls", "يَنْبُتُ الْقَمْحُ | Le blé pousse | Wheat grows", "نَطْحَنُ الْحَبَّ | On moud le grain | We grind the grain", "نَخْبِزُ الْعَجينَ | On cuit la pâte | We bake the dough"]
    hint: "إِلى ماذا يَحْتاجُ الزَّرْعُ أَوَّلاً؟ | De quoi le champ a-t-il besoin d’abord ? | What does the field need first?"
    explanation: "في رَغيفٍ واحِدٍ نِعَمٌ كَثيرَةٌ. | Un seul pain réunit beaucoup de bienfaits. | One loaf holds many blessings."
  - difficulty: 4
    prompt: "أُرَتِّبُ كَيْفَ تَصِلُ إِلَيْنا نِعْمَةُ الْعَسَلِ. | Range les étapes : comment Allah nous donne-t-Il le miel ? | Order the steps by which Allah gives us honey."
    sequence: ["تَتَفَتَّحُ الْأَزْهارُ | Les fleurs s’ouvrent | Flowers open", "يَجْمَعُ النَّحْلُ الرَّحيقَ | Les abeilles butinent | Bees gather nectar", "نَأْخُذُ الْعَسَلَ | On récolte le miel | We collect the honey"]
    hint: "مِنْ أَيْنَ يَأْتي الرَّحيقُ؟ | D’où vient le nectar ? | Where does nectar come from?"
    explanation: "سَخَّرَ اللهُ لَنا الزَّهْرَ وَالنَّحْلَ. | Allah a mis les fleurs et les abeilles à notre service. | Allah gave us flowers and bees."
  - difficulty: 4
    prompt: "أُرَتِّبُ كَيْفَ تَصِلُ إِلَيْنا نِعْمَةُ اللِّباسِ. | Range les étapes : comment Allah nous donne-t-Il des habits ? | Order the steps by which Allah gives us clothes."
    sequence: ["يَنْمو صوفُ الْخَروفِ | La laine du mouton pousse | The sheep’s wool grows", "نَجُزُّ الصّوفَ | On tond la laine | We shear the wool", "نَغْزِلُ الْخُيوطَ | On fait du fil | We spin thread", "نَنْسِجُ الْجِلْبابَ | On tisse la djellaba | We weave the djellaba"]
    hint: "لا نَنْسِجُ دونَ خُيوطٍ. | Pour tisser, il faut du fil. | Weaving needs thread."
    explanation: "مِنْ صوفِ الْغَنَمِ رَزَقَنا اللهُ الدِّفْءَ. | Par la laine, Allah nous protège du froid. | Through wool, Allah keeps us warm."
  - difficulty: 4
    prompt: "أَلْمِسُ الْكَلِمَةَ الَّتي تَدُلُّ عَلى سوءِ اسْتِعْمالِ النِّعْمَةِ. | Touche le mot qui désigne un mauvais usage des bienfaits. | Tap the word for a bad use of blessings."
    sentence: "الشُّكْرُ، <التَّبْذيرُ>، الصَّدَقَةُ، الِاقْتِصادُ | gratitude, <gaspillage>, partage, économie | gratitude, <waste>, sharing, saving"
    hint: "أُفَكِّرُ في صُنْبورٍ مَفْتوحٍ بِلا حاجَةٍ. | Pense à un robinet qui coule pour rien. | Think of a tap running for nothing."
    explanation: "التَّبْذيرُ يُضَيِّعُ النِّعْمَةَ. | Le gaspillage fait perdre le bienfait. | Waste throws a blessing away."
  - difficulty: 4
    prompt: "أَلْمِسُ النِّعْمَةَ الَّتي نَأْخُذُها مِنَ الْبَحْرِ. | Touche le bienfait qui nous vient de la mer. | Tap the blessing that comes from the sea."
    sentence: "رَزَقَنا اللهُ التَّمْرَ <وَالسَّمَكَ> وَالْعَسَلَ. | Allah nous donne les dattes, le <poisson> et le miel. | Allah gives us dates, <fish> and honey."
    hint: "نَصْطادُها بِالشَّبَكَةِ. | On le prend au filet. | It is caught in nets."
    explanation: "سَخَّرَ اللهُ لَنا الْبَحْرَ لِنَأْكُلَ مِنْهُ. | Allah nous nourrit aussi par la mer. | Allah feeds us from the sea too."
  - table: gratitude
    difficulty: 5
    prompt: "كَيْفَ أَشْكُرُ اللهَ عَلى نِعْمَةِ {meaning}؟ | Comment puis-je remercier Allah pour {meaning} ? | How can I thank Allah for {meaning}?"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
