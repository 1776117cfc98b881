order: 1
title: "مِنْ أَسْماءِ اللهِ الْحُسْنى | Les beaux noms d’Allah | The beautiful names of Allah"
remedial: "islamic_education-2-blessings-of-allah"
explanation: "لِلَّهِ أَسْماءٌ حُسْنى نَعْرِفُهُ بِها وَنَدْعوهُ بِها. *الْخالِقُ* أَوْجَدَ كُلَّ شَيْءٍ، *الرَّزّاقُ* يُعْطي كُلَّ مَخْلوقٍ ما يَعيشُ بِهِ، *الْعَليمُ* لا يَخْفى عَلَيْهِ شَيْءٌ. | Allah a de beaux noms, par lesquels on Le connaît et on L’invoque. *Al-Khaliq* a tout créé, *Ar-Razzaq* donne à chaque créature de quoi vivre, *Al-Alim* sait tout. | Allah has beautiful names by which we know Him and call on Him. *Al-Khaliq* created everything, *Ar-Razzaq* provides for every creature, and *Al-Alim* knows everything."
example: "يَخْرُجُ الطّائِرُ جائِعاً وَيَعودُ شَبْعانَ، فَأَتَذَكَّرُ اسْمَ اللهِ *الرَّزّاقَ*. | L’oiseau part affamé et revient rassasié : je pense au nom *Ar-Razzaq*. | A bird leaves hungry and returns full, and I think of the name *Ar-Razzaq*."
picture: milky-way
tables:
  names:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الَّذي أَوْجَدَ كُلَّ شَيْءٍ مِنَ الْعَدَمِ | Celui qui a tout créé à partir de rien | the One who created everything from nothing", "الْخالِقُ | Al-Khaliq | Al-Khaliq", "أُفَكِّرُ في كَلِمَةِ «مَخْلوقاتٌ». | « Khalq » veut dire création. | “Khalq” means creation.", "الرَّزّاقُ | Ar-Razzaq | Ar-Razzaq", "الْغَفورُ | Al-Ghafour | Al-Ghafur", "الَّذي يُعْطي كُلَّ حَيٍّ قوتَهُ | Celui qui nourrit tous les êtres | the One who provides for all living things", "الَّذي يَسْتُرُ الذُّنوبَ وَيَمْحوها | Celui qui pardonne les fautes | the One who forgives sins"]
      - ["الَّذي يُعْطي كُلَّ حَيٍّ قوتَهُ | Celui qui nourrit tous les êtres | the One who provides for all living things", "الرَّزّاقُ | Ar-Razzaq | Ar-Razzaq", "الطَّعامُ وَالْمالُ مِنَ الْأَرْزاقِ. | « Rizq » désigne ce qui fait vivre. | “Rizq” is what we live on.", "الْخالِقُ | Al-Khaliq | Al-Khaliq", "الْغَفورُ | Al-Ghafour | Al-Ghafur", "الَّذي أَوْجَدَ كُلَّ شَيْءٍ مِنَ الْعَدَمِ | Celui qui a tout créé à partir de rien | the One who created everything from nothing", "الَّذي يَسْتُرُ الذُّنوبَ وَيَمْحوها | Celui qui pardonne les fautes | the One who forgives sins"]
      - ["الَّذي لا يَخْفى عَلَيْهِ ما في الْقُلوبِ | Celui qui sait tout, même les secrets | the One who knows everything, even secrets", "الْعَليمُ | Al-Alim | Al-Alim", "ضِدُّ هَذِهِ الصِّفَةِ الْجَهْلُ. | « Ilm » veut dire savoir. | “Ilm” means knowledge.", "الرَّزّاقُ | Ar-Razzaq | Ar-Razzaq", "الشّافي | Ach-Chafi | Ash-Shafi", "الَّذي يُعْطي كُلَّ حَيٍّ قوتَهُ | Celui qui nourrit tous les êtres | the One who provides for all living things", "الَّذي يُزيلُ الْمَرَضَ | Celui qui guérit les malades | the One who heals the sick"]
      - ["الَّذي يُدْرِكُ كُلَّ الْأَصْواتِ | Celui qui entend toutes les voix | the One who hears every voice", "السَّميعُ | As-Sami | As-Sami", "أَتَذَكَّرُ ما أَقولُهُ حينَ أَرْفَعُ مِنَ الرُّكوعِ. | « Sam » désigne l’ouïe. | “Sam” means hearing.", "الْبَصيرُ | Al-Basir | Al-Basir", "الرَّزّاقُ | Ar-Razzaq | Ar-Razzaq", "الَّذي يَرى كُلَّ شَيْءٍ | Celui qui voit toute chose | the One who sees all things", "الَّذي يُعْطي كُلَّ حَيٍّ قوتَهُ | Celui qui nourrit tous les êtres | the One who provides for all living things"]
      - ["الَّذي يَرى كُلَّ شَيْءٍ | Celui qui voit toute chose | the One who sees all things", "الْبَصيرُ | Al-Basir | Al-Basir", "أُفَكِّرُ في كَلِمَةِ «بَصَرٌ». | « Basar » désigne la vue. | “Basar” means sight.", "السَّميعُ | As-Sami | As-Sami", "الشّافي | Ach-Chafi | Ash-Shafi", "الَّذي يُدْرِكُ كُلَّ الْأَصْواتِ | Celui qui entend toutes les voix | the One who hears every voice", "الَّذي يُزيلُ الْمَرَضَ | Celui qui guérit les malades | the One who heals the sick"]
      - ["الَّذي يَسْتُرُ الذُّنوبَ وَيَمْحوها | Celui qui pardonne les fautes | the One who forgives sins", "الْغَفورُ | Al-Ghafour | Al-Ghafur", "أُفَكِّرُ في مَنْ يَقولُ: أَسْتَغْفِرُ اللهَ. | Pense à « astaghfiroullah ». | Think of “astaghfirullah”.", "الرَّزّاقُ | Ar-Razzaq | Ar-Razzaq", "الْخالِقُ | Al-Khaliq | Al-Khaliq", "الَّذي يُعْطي كُلَّ حَيٍّ قوتَهُ | Celui qui nourrit tous les êtres | the One who provides for all living things", "الَّذي أَوْجَدَ كُلَّ شَيْءٍ مِنَ الْعَدَمِ | Celui qui a tout créé à partir de rien | the One who created everything from nothing"]
      - ["الَّذي يُزيلُ الْمَرَضَ | Celui qui guérit les malades | the One who heals the sick", "الشّافي | Ach-Chafi | Ash-Shafi", "ماذا نَتَمَنّى لِمَنْ في الْمُسْتَشْفى؟ | « Chifa » veut dire guérison. | “Shifa” means healing.", "السَّميعُ | As-Sami | As-Sami", "الْخالِقُ | Al-Khaliq | Al-Khaliq", "الَّذي يُدْرِكُ كُلَّ الْأَصْواتِ | Celui qui entend toutes les voix | the One who hears every voice", "الَّذي أَوْجَدَ كُلَّ شَيْءٍ مِنَ الْعَدَمِ | Celui qui a tout créé à partir de rien | the One who created everything from nothing"]
      - ["الَّذي يَحْمي خَلْقَهُ وَيَصونُهُمْ | Celui qui protège Ses créatures | the One who protects His creatures", "الْحَفيظُ | Al-Hafidh | Al-Hafiz", "نَقولُ لِلْمُسافِرِ: في حِفْظِ اللهِ. | « Hifdh » veut dire protection. | “Hifz” means protection.", "السَّميعُ | As-Sami | As-Sami", "الْعَليمُ | Al-Alim | Al-Alim", "الَّذي يُدْرِكُ كُلَّ الْأَصْواتِ | Celui qui entend toutes les voix | the One who hears every voice", "الَّذي لا يَخْفى عَلَيْهِ ما في الْقُلوبِ | Celui qui sait tout, même les secrets | the One who knows everything, even secrets"]
  signs:
    columns: [text, sentence, clue, sentenceKey, fact]
    rows:
      - ["يَنْزِلُ الْمَطَرُ، فَيَجِدُ النّاسُ وَالدَّوابُّ طَعامَهُمْ. | Il pleut, et tous trouvent de quoi manger. | Rain falls, and all find food.", "السَّميعُ، <الرَّزّاقُ>، الْغَفورُ | As-Sami, <Ar-Razzaq>, Al-Ghafour | As-Sami, <Ar-Razzaq>, Al-Ghafur", "الْحَديثُ هُنا عَنِ الْقوتِ. | Il s’agit de nourriture. | This is about food.", "الرَّزّاقُ | Ar-Razzaq | Ar-Razzaq", "هُوَ الَّذي يُطْعِمُ خَلْقَهُ | Il nourrit Ses créatures | He feeds His creatures"]
      - ["لَمْ تَكُنِ النُّجومُ مَوْجودَةً، ثُمَّ أَوْجَدَها اللهُ. | Les étoiles n’existaient pas, puis Allah les a fait exister. | The stars did not exist, then Allah brought them into being.", "<الْخالِقُ>، الشّافي، السَّميعُ | <Al-Khaliq>, Ach-Chafi, As-Sami | <Al-Khaliq>, Ash-Shafi, As-Sami", "الْحَديثُ هُنا عَنِ الْإيجادِ. | Il s’agit de création. | This is about creating.", "الْخالِقُ | Al-Khaliq | Al-Khaliq", "هُوَ الَّذي أَوْجَدَ الْكَوْنَ | Il a créé l’univers | He created the universe"]
      - ["نَوَتْ سَلْمى خَيْراً وَلَمْ تُخْبِرْ أَحَداً. | Salma a une bonne intention et n’en parle à personne. | Salma has a good intention and tells nobody.", "الشّافي، الرَّزّاقُ، <الْعَليمُ> | Ach-Chafi, Ar-Razzaq, <Al-Alim> | Ash-Shafi, Ar-Razzaq, <Al-Alim>", "النِّيَّةُ سِرٌّ في الْقَلْبِ. | L’intention est un secret du cœur. | An intention is a secret of the heart.", "الْعَليمُ | Al-Alim | Al-Alim", "لا يَخْفى عَلَيْهِ ما في الْقُلوبِ | Il connaît les cœurs | He knows every heart"]
      - ["نَدِمَ عُمَرُ عَلى كَذِبِهِ وَتابَ. | Omar regrette son mensonge et se repent. | Omar regrets his lie and repents.", "الْخالِقُ، <الْغَفورُ>، الرَّزّاقُ | Al-Khaliq, <Al-Ghafour>, Ar-Razzaq | Al-Khaliq, <Al-Ghafur>, Ar-Razzaq", "ماذا يَرْجو التّائِبُ؟ | Qu’espère celui qui se repent ? | What does a repentant person hope for?", "الْغَفورُ | Al-Ghafour | Al-Ghafur", "يَمْحو ذَنْبَ التّائِبِ | Il pardonne à qui se repent | He forgives those who repent"]
      - ["خَرَجَتْ جَدَّتي مِنَ الْمُسْتَشْفى بِصِحَّةٍ جَيِّدَةٍ. | Grand-mère sort de l’hôpital en bonne santé. | Grandma leaves hospital in good health.", "<الشّافي>، الْغَفورُ، الْبَصيرُ | <Ach-Chafi>, Al-Ghafour, Al-Basir | <Ash-Shafi>, Al-Ghafur, Al-Basir", "زالَ مَرَضُها. | Sa maladie est partie. | Her illness is gone.", "الشّافي | Ach-Chafi | Ash-Shafi", "هُوَ الَّذي يَهَبُ الشِّفاءَ | Il donne la guérison | He gives healing"]
items:
  - table: names
    difficulty: 1
    prompt: "أَخْتارُ اسْمَ اللهِ الْمُناسِبَ:\n{meaning} | Choisis le nom d’Allah qui correspond :\n{meaning} | Choose the name of Allah that matches:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيَرْزُقُ اللهُ النَّمْلَةَ في جُحْرِها. | Vrai ou faux ?\nAllah nourrit même la fourmi sous terre. | True or false?\nAllah provides even for the ant underground."
    picture: ant
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "هَلْ يَنْسى اللهُ مَخْلوقاً؟ | Allah oublie-t-Il une créature ? | Does Allah forget any creature?"
    explanation: "الرَّزّاقُ تَكَفَّلَ بِكُلِّ الْمَخْلوقاتِ. | Ar-Razzaq pourvoit aux besoins de toutes les créatures. | Ar-Razzaq provides for all creatures."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالرِّزْقُ هُوَ النُّقودُ فَقَطْ. | Vrai ou faux ?\nLe rizq, c’est seulement l’argent. | True or false?\nRizq means only money."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "ماذا أَعْطاني اللهُ غَيْرَ الْمالِ؟ | Qu’as-tu reçu d’autre ? | What else have you been given?"
    explanation: "الطَّعامُ وَالصِّحَّةُ وَالْعِلْمُ أَرْزاقٌ أَيْضاً. | La nourriture, la santé et le savoir en font aussi partie. | Food, health and knowledge are rizq too."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيَعْلَمُ اللهُ ما في قَلْبي. | Vrai ou faux ?\nAllah sait ce qu’il y a dans les cœurs. | True or false?\nAllah knows what is in our hearts."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "أَتَذَكَّرُ مَعْنى الْعَليمِ. | Pense au sens d’Al-Alim. | Think of what Al-Alim means."
    explanation: "الْعَليمُ يَعْلَمُ ما نُخْفي وَما نُظْهِرُ. | Al-Alim connaît le caché et le visible. | Al-Alim knows what we hide and what we show."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالنَّجّارُ يَخْلُقُ الْخَشَبَ مِنَ الْعَدَمِ. | Vrai ou faux ?\nLe menuisier crée le bois à partir de rien. | True or false?\nA carpenter creates wood from nothing."
    picture: wood
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "مِنْ أَيْنَ يَأْتي الْخَشَبُ؟ | D’où vient le bois ? | Where does wood come from?"
    explanation: "الْإِنْسانُ يَصْنَعُ مِمّا خَلَقَهُ اللهُ. | L’être humain fabrique avec ce qu’Allah a créé. | People make things from what Allah created."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nنَدْعو اللهَ بِأَسْمائِهِ الْحُسْنى. | Vrai ou faux ?\nOn invoque Allah par Ses beaux noms. | True or false?\nWe call on Allah by His beautiful names."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "أَسْمَعُ الْكِبارَ يَقولونَ: يا رَحيمُ. | On entend souvent « ya Rahim ». | People often say “ya Rahim”."
    explanation: "نَقولُ مَثَلاً: يا رَزّاقُ ارْزُقْنا. | On dit par exemple : « Ya Razzaq, nourris-nous. » | We say, for example, “Ya Razzaq, provide for us.”"
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nلِلَّهِ ثَلاثَةُ أَسْماءٍ فَقَطْ. | Vrai ou faux ?\nAllah a seulement trois noms. | True or false?\nAllah has only three names."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "أَعُدُّ الْأَسْماءَ الَّتي أَعْرِفُها. | Compte ceux que tu connais. | Count the ones you know."
    explanation: "أَسْماءُ اللهِ الْحُسْنى كَثيرَةٌ. | Les beaux noms d’Allah sont nombreux. | Allah has many beautiful names."
  - table: names
    rows: [1, 5]
    difficulty: 3
    prompt: "ما الْوَصْفُ الْمُناسِبُ؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: signs
    difficulty: 4
    prompt: "{text}\nأَلْمِسُ اسْمَ اللهِ الْأَنْسَبَ. | {text}\nTouche le nom d’Allah qui convient le mieux. | {text}\nTap the name of Allah that fits best."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "*{sentenceKey}*: {fact}. | *{sentenceKey}* : {fact}. | *{sentenceKey}*: {fact}."
  - difficulty: 5
    prompt: "يُؤْمِنُ الْفَلّاحُ بِأَنَّ اللهَ هُوَ الرَّزّاقُ. ماذا يَفْعَلُ؟ | Un paysan croit qu’Allah est Ar-Razzaq. Que fait-il ? | A farmer believes that Allah is Ar-Razzaq. What does he do?"
    answer: "يَزْرَعُ وَيَدْعو اللهَ | Il sème et invoque Allah | He sows and prays"
    distractors: ["يَدْعو وَيَتْرُكُ الزَّرْعَ | Il invoque Allah sans semer | He prays without sowing", "يَزْرَعُ وَيَنْسى الشُّكْرَ | Il sème sans jamais remercier | He sows and never gives thanks"]
    hint: "الطّائِرُ يَخْرُجُ لِيَبْحَثَ عَنْ رِزْقِهِ. | L’oiseau sort chercher sa nourriture. | A bird goes out to look for its food."
    explanation: "نَعْمَلُ وَنَتَوَكَّلُ عَلى اللهِ مَعاً. | On travaille et on fait confiance à Allah. | We work and trust in Allah together."
  - difficulty: 5
    prompt: "خَرَجَ الْمُعَلِّمُ وَقْتَ الِاخْتِبارِ. ماذا يَفْعَلُ مَنْ يُؤْمِنُ بِالْعَليمِ؟ | Le maître sort pendant le contrôle. Que fait celui qui croit en Al-Alim ? | The teacher steps out during a test. What does a believer in Al-Alim do?"
    answer: "يُكْمِلُ مُعْتَمِداً عَلى نَفْسِهِ | Il continue sans tricher | Carries on without cheating"
    distractors: ["يَفْتَحُ دَفْتَرَهُ بِسُرْعَةٍ | Il ouvre vite son cahier | Quickly opens a notebook", "يَسْأَلُ جارَهُ هَمْساً | Il interroge son voisin tout bas | Whispers to a neighbour"]
    hint: "هَلْ يَغيبُ شَيْءٌ عَنِ اللهِ؟ | Quelque chose échappe-t-il à Allah ? | Does anything escape Allah?"
    explanation: "اللهُ يَعْلَمُ عَمَلي وَلَوْ غابَ النّاسُ. | Allah sait ce qu’on fait, même sans témoin. | Allah knows what we do, even with nobody there."
  - difficulty: 5
    prompt: "كَيْفَ أُعَظِّمُ اللهَ الْخالِقَ في نُزْهَةٍ بِالْغابَةِ؟ | En forêt, comment honorer Al-Khaliq ? | In a forest, how can you honour Al-Khaliq?"
    picture: evergreen-tree
    answer: "أَتَأَمَّلُ وَلا أُفْسِدُ | J’admire sans abîmer | I admire and do no harm"
    distractors: ["آخُذُ الْأَعْشاشَ إِلى الْبَيْتِ | J’emporte les nids chez moi | I take nests home", "أَقْطِفُ كُلَّ الْأَزْهارِ | Je cueille toutes les fleurs | I pick all the flowers"]
    hint: "كُلُّ ما في الْغابَةِ مِنْ خَلْقِهِ. | Tout y est Sa création. | Everything there is His creation."
    explanation: "مَنْ عَظَّمَ الْخالِقَ حافَظَ عَلى خَلْقِهِ. | Honorer le Créateur, c’est protéger Sa création. | Honouring the Creator means protecting His creation."
  - difficulty: 5
    prompt: "رَزَقَني اللهُ طَعاماً، وَصَديقي جائِعٌ. ماذا أَفْعَلُ؟ | Allah t’a donné un goûter, et ton ami a faim. Que fais-tu ? | Allah has given you a snack, and your friend is hungry. What do you do?"
    answer: "أَقْتَسِمُهُ مَعَهُ | Je le partage | I share it"
    distractors: ["أَقولُ: سَيَرْزُقُهُ اللهُ، وَآكُلُ | Je dis qu’Allah le nourrira et je mange | I say Allah will feed him, and eat", "آكُلُهُ بَعيداً عَنْهُ | Je mange en cachette | I eat it out of sight"]
    hint: "قَدْ يَصِلُ رِزْقُهُ عَلى يَدي. | Son rizq peut passer par toi. | His rizq may come through you."
    explanation: "شُكْرُ الرَّزّاقِ أَنْ أُعْطِيَ مِمّا أَعْطاني. | On remercie Ar-Razzaq en donnant à son tour. | We thank Ar-Razzaq by giving in turn."
  - difficulty: 5
    prompt: "في أَيِّ دُعاءٍ يُناسِبُ الِاسْمُ الطَّلَبَ أَكْثَرَ؟ | Dans quelle invocation le nom va-t-il le mieux avec la demande ? | In which prayer does the name best match the request?"
    answer: "يا عَليمُ، عَلِّمْني | Ya Alim, instruis-moi | Ya Alim, teach me"
    distractors: ["يا غَفورُ، أَطْعِمْني | Ya Ghafour, nourris-moi | Ya Ghafur, feed me", "يا شافي، عَلِّمْني | Ya Chafi, instruis-moi | Ya Shafi, teach me"]
    hint: "أُقارِنُ مَعْنى الِاسْمِ بِما أَطْلُبُهُ. | Compare le sens du nom et la demande. | Compare the name’s meaning with the request."
    explanation: "أَطْلُبُ الْعِلْمَ بِاسْمِ الْعَليمِ. | On demande le savoir à Celui qui sait tout. | We ask for knowledge from the All-Knowing."
  - difficulty: 5
    prompt: "تَصَدَّقَتْ نورُ سِرّاً وَلَمْ يَشْكُرْها أَحَدٌ. هَلْ ضاعَ عَمَلُها؟ | Nour fait l’aumône en secret, et personne ne la remercie. Est-ce perdu ? | Nour gives charity in secret, and nobody thanks her. Is it wasted?"
    answer: "لا، فَاللهُ يَعْلَمُهُ | Non, Allah le sait | No, Allah knows of it"
    distractors: ["نَعَمْ، فَلَمْ يَرَهُ النّاسُ | Oui, personne n’a vu son geste | Yes, nobody saw it", "نَعَمْ، حَتّى تُخْبِرَ بِهِ | Oui, sauf si elle en parle | Yes, unless she tells someone"]
    hint: "مِمَّنْ تَنْتَظِرُ الْأَجْرَ؟ | De qui attend-elle la récompense ? | From whom does she expect a reward?"
    explanation: "الْعَليمُ لا يَضيعُ عِنْدَهُ خَيْرٌ. | Auprès d’Al-Alim, aucun bien ne se perd. | With Al-Alim, no good deed is lost."
  - difficulty: 5
    prompt: "كَسَرْتُ لُعْبَةَ أَخي عَمْداً ثُمَّ نَدِمْتُ. اللهُ غَفورٌ، فَماذا أَفْعَلُ؟ | Tu as cassé exprès le jouet de ton frère et tu le regrettes. Allah est Al-Ghafour : que fais-tu ? | You broke your brother’s toy on purpose and are sorry. Allah is Al-Ghafur, so what do you do?"
    answer: "أَسْتَغْفِرُ وَأَعْتَذِرُ لِأَخي | Je demande pardon à Allah et à mon frère | I ask Allah and my brother to forgive me"
    distractors: ["أَسْتَغْفِرُ وَأَتَّهِمُ غَيْري | Je demande pardon à Allah et j’accuse un autre | I ask Allah’s pardon and blame someone else", "أَيْأَسُ مِنَ الْمَغْفِرَةِ | Je n’espère plus de pardon | I give up on being forgiven"]
    hint: "لِأَخي حَقٌّ أَيْضاً. | Ton frère a aussi un droit. | Your brother has a right too."
    explanation: "التَّوْبَةُ نَدَمٌ وَإِصْلاحٌ لِلْخَطَأِ. | Se repentir, c’est regretter et réparer. | Repenting means being sorry and putting things right."
  - difficulty: 5
    prompt: "أَيُّ اسْمَيْنِ يُذَكِّرانِني بِأَنَّ اللهَ يُدْرِكُ كَلامي وَحَرَكاتي؟ | Quels noms rappellent qu’Allah entend nos paroles et voit nos gestes ? | Which names remind us that Allah hears our words and sees our actions?"
    answer: "السَّميعُ وَالْبَصيرُ | As-Sami et Al-Basir | As-Sami and Al-Basir"
    distractors: ["الرَّزّاقُ وَالْبَصيرُ | Ar-Razzaq et Al-Basir | Ar-Razzaq and Al-Basir", "السَّميعُ وَالشّافي | As-Sami et Ach-Chafi | As-Sami and Ash-Shafi"]
    hint: "الْكَلامُ صَوْتٌ، وَالْحَرَكَةُ تُرى. | Un nom pour l’ouïe, un pour la vue. | One name for hearing and one for sight."
    explanation: "اللهُ يَسْمَعُ وَيَرى، فَأُحْسِنُ قَوْلي وَعَمَلي. | Allah entend et voit : on soigne ses paroles et ses actes. | Allah hears and sees, so we mind our words and deeds."
