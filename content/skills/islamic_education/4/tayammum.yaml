order: 3
title: "التَّيَمُّمُ | Le tayammoum | Tayammum"
remedial: "islamic_education-3-wudu-obligations-and-sunnas"
explanation: "*التَّيَمُّمُ* طَهارَةٌ بِالصَّعيدِ الطّاهِرِ عِنْدَ فَقْدِ الْماءِ أَوِ الْعَجْزِ عَنِ اسْتِعْمالِهِ. أَنْوي وَأَضَعُ يَدَيَّ عَلى الصَّعيدِ وَأَمْسَحُ وَجْهي، ثُمَّ أَضَعُهُما ثانِيَةً وَأَمْسَحُ يَدَيَّ إِلى الْمِرْفَقَيْنِ. وَعِنْدَ الْمالِكِيَّةِ أَتَيَمَّمُ لِكُلِّ فَريضَةٍ بَعْدَ دُخولِ وَقْتِها. | Le *tayammoum* est une purification avec de la terre ou une pierre propre, quand l’eau manque ou ne peut être utilisée. Avec l’intention, je pose les mains et j’essuie mon visage, puis je les repose et j’essuie mes bras jusqu’aux coudes. Dans le rite malikite, on le refait pour chaque prière obligatoire, une fois l’heure venue. | *Tayammum* is purification with clean earth or stone when water is lacking or cannot be used. With intention, I touch the earth and wipe my face, then touch it again and wipe my arms to the elbows. In the Maliki school it is done for each obligatory prayer, once its time has come."
example: "مَنَعَ الطَّبيبُ جَدّي مِنَ الْماءِ، فَتَيَمَّمَ بِحَجَرٍ طاهِرٍ وَصَلّى. | Le médecin interdit l’eau à grand-père : il fait le tayammoum avec une pierre propre et prie. | The doctor tells Grandpa to avoid water, so he does tayammum with a clean stone and prays."
picture: rock
tables:
  materials:
    columns: [text, answer, wrong1, clue, fact, icon]
    rows:
      - ["حَجَرٌ طاهِرٌ | une pierre propre | a clean stone", "نَعَمْ | Oui | Yes", "لا | Non | No", "هَلْ هُوَ مِنْ أَجْزاءِ الْأَرْضِ؟ | Fait-elle partie du sol ? | Is it part of the ground?", "الْحَجَرُ مِنَ الصَّعيدِ. | La pierre fait partie du sol naturel. | Stone is part of the natural ground.", rock]
      - ["رَمْلٌ طاهِرٌ | du sable propre | clean sand", "نَعَمْ | Oui | Yes", "لا | Non | No", "ماذا يَجِدُ الْمُسافِرُ في الصَّحْراءِ؟ | Que trouve le voyageur au désert ? | What does a desert traveller find?", "الرَّمْلُ مِنْ وَجْهِ الْأَرْضِ. | Le sable est à la surface de la terre. | Sand is part of the earth’s surface.", desert]
      - ["ثَوْبٌ نَظيفٌ | un vêtement propre | a clean shirt", "لا | Non | No", "نَعَمْ | Oui | Yes", "النَّظافَةُ وَحْدَها لا تَكْفي. | Être propre ne suffit pas. | Being clean is not enough.", "الثَّوْبُ لَيْسَ مِنْ أَجْزاءِ الْأَرْضِ. | Le tissu ne fait pas partie du sol. | Cloth is not part of the ground.", t-shirt]
      - ["خُبْزٌ يابِسٌ | du pain sec | dry bread", "لا | Non | No", "نَعَمْ | Oui | Yes", "هَلْ هُوَ تُرابٌ أَمْ طَعامٌ؟ | Est-ce de la terre ou un aliment ? | Is it earth or food?", "الْخُبْزُ طَعامٌ، وَلَيْسَ صَعيداً. | Le pain est un aliment, pas de la terre. | Bread is food, not earth.", bread]
  excuses:
    columns: [text, answer, wrong1, clue, fact]
    rows:
      - ["مُسافِرٌ بَحَثَ عَنِ الْماءِ فَلَمْ يَجِدْهُ. | Un voyageur cherche de l’eau sans en trouver. | A traveller looks for water and finds none.", "يَتَيَمَّمُ | Le tayammoum | Tayammum", "يَتَوَضَّأُ | Les ablutions | Wudu", "هَلْ عِنْدَهُ ما يَغْسِلُ بِهِ؟ | A-t-il de quoi se laver ? | Has he anything to wash with?", "فَقْدُ الْماءِ عُذْرٌ. | Le manque d’eau est une excuse valable. | Lack of water is a valid reason."]
      - ["وَلَدٌ سَليمٌ عِنْدَهُ ماءٌ، وَيَكْرَهُ أَنْ يُبَلِّلَ كُمَّيْهِ. | Un garçon en bonne santé a de l’eau, mais n’aime pas mouiller ses manches. | A healthy boy has water but dislikes wetting his sleeves.", "يَتَوَضَّأُ | Les ablutions | Wudu", "يَتَيَمَّمُ | Le tayammoum | Tayammum", "هَلْ يَضُرُّهُ الْماءُ؟ | L’eau lui fait-elle du mal ? | Would water harm him?", "لا عُذْرَ لَهُ، فَيَرْفَعُ كُمَّيْهِ. | Il n’a pas d’excuse : il relève ses manches. | He has no excuse, so he rolls up his sleeves."]
      - ["مَريضٌ أَخْبَرَهُ الطَّبيبُ أَنَّ الْماءَ يَزيدُ مَرَضَهُ. | Le médecin dit à un malade que l’eau aggravera son état. | A doctor tells a patient that water will make him worse.", "يَتَيَمَّمُ | Le tayammoum | Tayammum", "يَتَوَضَّأُ | Les ablutions | Wudu", "الْإِسْلامُ يَحْفَظُ الصِّحَّةَ. | L’islam protège la santé. | Islam protects health.", "خَوْفُ زِيادَةِ الْمَرَضِ عُذْرٌ. | Le risque d’aggraver la maladie est une excuse valable. | The risk of worse illness is a valid reason."]
      - ["راعٍ في الصَّحْراءِ مَعَهُ ماءٌ يَكْفي لِشُرْبِهِ فَقَطْ. | Un berger du désert a juste assez d’eau pour boire. | A desert shepherd has only enough water to drink.", "يَتَيَمَّمُ | Le tayammoum | Tayammum", "يَتَوَضَّأُ | Les ablutions | Wudu", "ماذا يَحْدُثُ لَوْ نَفِدَ ماؤُهُ؟ | Que risque-t-il sans eau ? | What would he risk without water?", "يَحْفَظُ الْماءَ لِيَحْفَظَ حَياتَهُ. | Il garde l’eau pour rester en vie. | He keeps the water to stay alive."]
      - ["رَجُلٌ انْقَطَعَ الْماءُ عَنْ بَيْتِهِ، وَبِجانِبِهِ مَسْجِدٌ فيهِ ماءٌ. | L’eau est coupée chez un homme, mais la mosquée d’à côté en a. | A man’s water is cut off, but the mosque next door has some.", "يَتَوَضَّأُ | Les ablutions | Wudu", "يَتَيَمَّمُ | Le tayammoum | Tayammum", "هَلِ الْماءُ بَعيدٌ عَنْهُ؟ | L’eau est-elle loin ? | Is water far away?", "يَطْلُبُ الْماءَ الْقَريبَ الَّذي لا مَشَقَّةَ فيهِ. | On va chercher l’eau quand elle est toute proche. | We go to water when it is close by."]
items:
  - table: materials
    difficulty: 1
    prompt: "هَلْ يَصْلُحُ هَذا لِلتَّيَمُّمِ: {text}؟ | Peut-on faire le tayammoum avec {text} ? | Can tayammum be done with {text}?"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{wrong1}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 1
    prompt: "عَمَّ يَنوبُ التَّيَمُّمُ؟ | Le tayammoum sert à remplacer quoi ? | What does tayammum replace?"
    answer: "الْوُضوءِ | Les ablutions | Wudu"
    distractors: ["الصَّلاةِ | La prière | Prayer", "الصَّوْمِ | Le jeûne | Fasting"]
    hint: "هُوَ طَهارَةٌ. | C’est une purification. | It is a purification."
    explanation: "يَنوبُ عَنِ الْوُضوءِ وَالْغُسْلِ عِنْدَ الْعُذْرِ. | Il remplace les ablutions en cas d’empêchement. | It replaces wudu when there is a valid reason."
  - difficulty: 1
    prompt: "ماذا أَمْسَحُ أَوَّلاً في التَّيَمُّمِ؟ | Qu’essuie-t-on d’abord dans le tayammoum ? | What is wiped first in tayammum?"
    answer: "الْوَجْهَ | Le visage | The face"
    distractors: ["الرَّأْسَ | Les cheveux | The hair", "الرِّجْلَيْنِ | Les pieds | The feet"]
    hint: "فيهِ الْجَبْهَةُ وَالذَّقَنُ. | Du front au menton. | From forehead to chin."
    explanation: "أَمْسَحُ الْوَجْهَ ثُمَّ الْيَدَيْنِ. | On essuie le visage, puis les mains. | We wipe the face, then the hands."
  - difficulty: 1
    prompt: "ما مَعْنى الصَّعيدِ؟ | Qu’appelle-t-on « sa’id » dans le tayammoum ? | What does “sa’id” mean in tayammum?"
    answer: "وَجْهُ الْأَرْضِ | Le sol naturel | The natural ground"
    distractors: ["ماءُ الْمَطَرِ | L’eau de pluie | Rainwater", "زَرْبِيَّةُ الصَّلاةِ | Le tapis de prière | The prayer mat"]
    hint: "مِنْهُ التُّرابُ وَالْحَجَرُ. | La terre et la pierre en font partie. | Earth and stone are part of it."
    explanation: "الصَّعيدُ ما ظَهَرَ مِنْ أَجْزاءِ الْأَرْضِ. | C’est ce qui forme la surface de la terre. | It is what makes up the earth’s surface."
  - difficulty: 1
    prompt: "مَتى نَتَيَمَّمُ؟ | Quand fait-on le tayammoum ? | When do we do tayammum?"
    answer: "حينَ لا نَجِدُ الْماءَ | Quand il n’y a pas d’eau | When there is no water"
    distractors: ["حينَ نَشْعُرُ بِالْكَسَلِ | Quand on est paresseux | When we feel lazy", "حينَ نُريدُ الْإِسْراعَ لِلَّعِبِ | Quand on a hâte de jouer | When we are eager to play"]
    hint: "لا بُدَّ مِنْ عُذْرٍ حَقيقِيٍّ. | Il faut un vrai empêchement. | There must be a real obstacle."
    explanation: "فَقْدُ الْماءِ يُبيحُ التَّيَمُّمَ. | Le manque d’eau permet le tayammoum. | Lack of water permits tayammum."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nفي التَّيَمُّمِ أَمْسَحُ رِجْلَيَّ. | Vrai ou faux ?\nDans le tayammoum, on essuie les pieds. | True or false?\nIn tayammum we wipe the feet."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "هُوَ أَخَفُّ مِنَ الْوُضوءِ. | Il est plus court que les ablutions. | It is shorter than wudu."
    explanation: "أَمْسَحُ الْوَجْهَ وَالْيَدَيْنِ فَقَطْ. | On n’essuie que le visage et les bras. | Only the face and arms are wiped."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالنِّيَّةُ فَرْضٌ في التَّيَمُّمِ. | Vrai ou faux ?\nL’intention est obligatoire dans le tayammoum. | True or false?\nIntention is required in tayammum."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "هُوَ عِبادَةٌ مِثْلُ الْوُضوءِ. | C’est une adoration, comme les ablutions. | It is worship, like wudu."
    explanation: "أَنْوي بِهِ اسْتِباحَةَ الصَّلاةِ. | On le fait avec l’intention de prier. | We intend it in order to pray."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيَجِبُ أَنْ أُغَطِّيَ وَجْهي بِالتُّرابِ. | Vrai ou faux ?\nIl faut se couvrir le visage de terre. | True or false?\nThe face must be covered with earth."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "يَصِحُّ التَّيَمُّمُ بِحَجَرٍ أَمْلَسَ. | Une pierre lisse suffit. | A smooth stone is enough."
    explanation: "يَكْفي وَضْعُ الْيَدَيْنِ وَالْمَسْحُ. | Il suffit de poser les mains et d’essuyer. | Touching and wiping is enough."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nما يَنْقُضُ الْوُضوءَ يَنْقُضُ التَّيَمُّمَ. | Vrai ou faux ?\nCe qui annule les ablutions annule le tayammoum. | True or false?\nWhat breaks wudu also breaks tayammum."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "التَّيَمُّمُ بَدَلٌ عَنِ الْوُضوءِ. | L’un remplace l’autre. | One stands in for the other."
    explanation: "يَبْطُلُ بِنَواقِضِ الْوُضوءِ، كَقَضاءِ الْحاجَةِ. | Aller aux toilettes, par exemple, annule les deux. | Using the toilet, for example, breaks both."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nمَنْ لَمْ يَجِدِ الْماءَ سَقَطَتْ عَنْهُ الصَّلاةُ. | Vrai ou faux ?\nSans eau, on est dispensé de prier. | True or false?\nWithout water, we are excused from prayer."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "لِماذا شَرَعَ اللهُ التَّيَمُّمَ؟ | À quoi sert le tayammoum ? | What is tayammum for?"
    explanation: "يَتَيَمَّمُ وَيُصَلّي في الْوَقْتِ. | On fait le tayammoum et on prie à l’heure. | We do tayammum and pray on time."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالتَّيَمُّمُ دَليلٌ عَلى يُسْرِ الْإِسْلامِ. | Vrai ou faux ?\nLe tayammoum montre que l’islam facilite les choses. | True or false?\nTayammum shows that Islam makes things easy."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "أُفَكِّرُ في الْمَريضِ وَالْمُسافِرِ. | Pense au malade et au voyageur. | Think of the sick and of travellers."
    explanation: "لا يُكَلِّفُنا اللهُ ما لا نَسْتَطيعُ. | Allah ne demande pas l’impossible. | Allah does not ask the impossible."
  - table: excuses
    difficulty: 3
    prompt: "{text}\nماذا يَفْعَلُ لِيُصَلِّيَ؟ | {text}\nQue fait-il pour prier ? | {text}\nWhat does he do in order to pray?"
    answer: "{answer}"
    distractors: ["{wrong1}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 4
    prompt: "أُرَتِّبُ أَعْمالَ التَّيَمُّمِ. | Range les étapes du tayammoum. | Order the steps of tayammum."
    sequence: ["النِّيَّةُ وَالضَّرْبَةُ الْأولى | Intention et premier contact | Intention and first touch", "مَسْحُ الْوَجْهِ | Essuyer le visage | Wipe the face", "الضَّرْبَةُ الثّانِيَةُ | Second contact | Second touch", "مَسْحُ الْيَدَيْنِ | Essuyer les bras | Wipe the arms"]
    hint: "قَبْلَ كُلِّ مَسْحٍ ضَرْبَةٌ. | On touche le sol avant chaque essuyage. | Touch the earth before each wiping."
    explanation: "ضَرْبَةٌ لِلْوَجْهِ، ثُمَّ ضَرْبَةٌ لِلْيَدَيْنِ. | Un contact pour le visage, puis un pour les bras. | One touch for the face, then one for the arms."
  - difficulty: 4
    prompt: "أُرَتِّبُ ما يَفْعَلُهُ الْمُسافِرُ. | Range ce que fait un voyageur. | Order what a traveller does."
    sequence: ["يَبْحَثُ عَنِ الْماءِ | Il cherche de l’eau | He looks for water", "لا يَجِدُ شَيْئاً | Il n’en trouve pas | He finds none", "يَتَيَمَّمُ | Il fait le tayammoum | He does tayammum", "يُصَلّي | Il prie | He prays"]
    hint: "الْماءُ هُوَ الْأَصْلُ. | L’eau passe en premier. | Water comes first."
    explanation: "لا نَنْتَقِلُ إِلى التَّيَمُّمِ إِلّا بَعْدَ طَلَبِ الْماءِ. | On cherche l’eau avant de recourir au tayammoum. | We look for water before turning to tayammum."
  - difficulty: 4
    prompt: "كَمْ مَرَّةً أَضَعُ يَدَيَّ عَلى الصَّعيدِ في التَّيَمُّمِ الْكامِلِ بِسُنَنِهِ؟ | Combien de fois pose-t-on les mains dans un tayammoum complet, avec ses sounnas ? | How many times is the earth touched in a full tayammum, with its sunnas?"
    number: 2
    hint: "مَرَّةً لِكُلِّ مَسْحٍ. | Une fois par essuyage. | Once for each wiping."
    explanation: "الضَّرْبَةُ الْأولى فَرْضٌ، وَالثّانِيَةُ سُنَّةٌ. | Le premier contact est obligatoire, le second est une sounna. | The first touch is required and the second is a sunna."
  - difficulty: 4
    prompt: "أَلْمِسُ ما نَمْسَحُهُ في الْوُضوءِ وَلا نَمْسَحُهُ في التَّيَمُّمِ. | Touche ce qu’on n’essuie pas dans le tayammoum. | Tap what is not wiped in tayammum."
    sentence: "الْجَبْهَةُ، الْكَفّانِ، <الْأُذُنانِ>، الْخَدّانِ | front, mains, <oreilles>, joues | forehead, hands, <ears>, cheeks"
    hint: "التَّيَمُّمُ لِلْوَجْهِ وَالْيَدَيْنِ. | Il concerne le visage et les bras. | It covers the face and arms."
    explanation: "الْأُذُنانِ لَيْسَتا مِنْ أَعْضاءِ التَّيَمُّمِ. | Les oreilles n’en font pas partie. | The ears are not part of it."
  - difficulty: 4
    prompt: "كَمْ فَريضَةً تُصَلّى بِتَيَمُّمٍ واحِدٍ عِنْدَ الْمالِكِيَّةِ؟ | Dans le rite malikite, combien de prières obligatoires fait-on avec un tayammoum ? | In the Maliki school, how many obligatory prayers can follow one tayammum?"
    number: 1
    hint: "يَتَجَدَّدُ مَعَ كُلِّ فَريضَةٍ. | On le refait à chaque prière obligatoire. | It is renewed for each obligatory prayer."
    explanation: "لِكُلِّ فَريضَةٍ تَيَمُّمُها. | Chaque prière obligatoire a son tayammoum. | Each obligatory prayer has its own tayammum."
  - difficulty: 5
    prompt: "تَيَمَّمَ عُمَرُ لِفَقْدِ الْماءِ، ثُمَّ وَجَدَهُ قَبْلَ الصَّلاةِ وَالْوَقْتُ واسِعٌ. ماذا يَفْعَلُ؟ | Faute d’eau, Omar fait le tayammoum. Il en trouve avant de prier et a du temps. Que fait-il ? | Lacking water, Omar does tayammum. He finds some before praying and has time. What does he do?"
    answer: "يَتَوَضَّأُ | Il fait ses ablutions | He makes wudu"
    distractors: ["يُصَلّي بِتَيَمُّمِهِ | Il prie avec son tayammoum | He prays with his tayammum", "يُعيدُ التَّيَمُّمَ | Il refait le tayammoum | He repeats the tayammum"]
    hint: "هَلْ بَقِيَ عُذْرُهُ؟ | A-t-il encore une excuse ? | Does he still have a reason?"
    explanation: "وُجودُ الْماءِ قَبْلَ الصَّلاةِ يُبْطِلُ التَّيَمُّمَ. | Trouver de l’eau avant la prière annule le tayammoum. | Finding water before the prayer cancels tayammum."
  - difficulty: 5
    prompt: "تَيَمَّمَتْ مَريضَةٌ لِلظُّهْرِ، ثُمَّ دَخَلَ الْعَصْرُ. ماذا تَفْعَلُ عِنْدَ الْمالِكِيَّةِ؟ | Une malade a fait le tayammoum pour le dohr. Que fait-elle pour l’asr (rite malikite) ? | A sick woman did tayammum for Dhuhr. What does she do for Asr (Maliki school)?"
    answer: "تَتَيَمَّمُ مِنْ جَديدٍ | Elle le refait | She does it again"
    distractors: ["تَكْتَفي بِالتَّيَمُّمِ الْأَوَّلِ | Elle garde le premier | She keeps the first one", "تَنْتَظِرُ حَتّى تُشْفى | Elle attend de guérir | She waits until she is well"]
    hint: "الْعَصْرُ فَريضَةٌ أُخْرى. | L’asr est une autre prière obligatoire. | Asr is another obligatory prayer."
    explanation: "لا تُصَلّى فَريضَتانِ بِتَيَمُّمٍ واحِدٍ. | Un tayammoum ne vaut pas pour deux prières obligatoires. | One tayammum does not cover two obligatory prayers."
  - difficulty: 5
    prompt: "تَيَمَّمَ سَعْدٌ لِلْمَغْرِبِ قَبْلَ الْغُروبِ بِساعَةٍ. ما خَطَؤُهُ؟ | Saad fait le tayammoum du maghrib une heure avant le coucher du soleil. Où est l’erreur ? | Saad does tayammum for Maghrib an hour before sunset. What is wrong?"
    answer: "لَمْ يَدْخُلِ الْوَقْتُ | L’heure n’est pas venue | The time has not come"
    distractors: ["لا تَيَمُّمَ لِلْمَغْرِبِ | Il est interdit pour le maghrib | It is not allowed for Maghrib", "لا تَيَمُّمَ في النَّهارِ | On ne le fait pas de jour | It cannot be done by day"]
    hint: "مَتى تَبْدَأُ صَلاةُ الْمَغْرِبِ؟ | Quand commence le maghrib ? | When does Maghrib begin?"
    explanation: "يَكونُ التَّيَمُّمُ بَعْدَ دُخولِ الْوَقْتِ، مُتَّصِلاً بِالصَّلاةِ. | Le tayammoum se fait à l’heure, juste avant de prier. | Tayammum is done once the time comes, just before praying."
  - difficulty: 5
    prompt: "أَيُّ عَمَلٍ هُوَ سُنَّةٌ في التَّيَمُّمِ عِنْدَ الْمالِكِيَّةِ؟ | Quel geste du tayammoum est une sounna dans le rite malikite ? | Which step of tayammum is a sunna in the Maliki school?"
    answer: "الضَّرْبَةُ الثّانِيَةُ | Le second contact | The second touch"
    distractors: ["الضَّرْبَةُ الْأولى | Le premier contact | The first touch", "مَسْحُ الْوَجْهِ | L’essuyage du visage | Wiping the face"]
    hint: "أَبْحَثُ عَمّا يَصِحُّ التَّيَمُّمُ دونَهُ. | Cherche ce qui n’est pas indispensable. | Look for what is not essential."
    explanation: "الضَّرْبَةُ الثّانِيَةُ سُنَّةٌ، وَالْآخَرانِ فَرْضانِ. | Le second contact est une sounna, le reste est obligatoire. | The second touch is a sunna and the others are required."
  - difficulty: 5
    prompt: "إِلى أَيْنَ يَجِبُ مَسْحُ الْيَدَيْنِ فَرْضاً عِنْدَ الْمالِكِيَّةِ؟ | Dans le rite malikite, jusqu’où l’essuyage des mains est-il obligatoire ? | In the Maliki school, how far must the hands be wiped at the least?"
    answer: "إِلى الْكوعَيْنِ | Jusqu’aux poignets | To the wrists"
    distractors: ["إِلى الْمِرْفَقَيْنِ | Jusqu’aux coudes | To the elbows", "إِلى الْكَتِفَيْنِ | Jusqu’aux épaules | To the shoulders"]
    hint: "الْفَرْضُ هُنا أَقَلُّ مِنْ فَرْضِ الْوُضوءِ. | C’est moins que dans les ablutions. | It is less than in wudu."
    explanation: "الْمَسْحُ إِلى الْكوعَيْنِ فَرْضٌ، وَإِلى الْمِرْفَقَيْنِ سُنَّةٌ. | Les poignets sont obligatoires, les coudes sont une sounna. | The wrists are required and the elbows are a sunna."
  - difficulty: 5
    prompt: "تَلْبَسُ هِنْدُ خاتَماً وَتُريدُ التَّيَمُّمَ. ماذا تَفْعَلُ؟ | Hind porte une bague et veut faire le tayammoum. Que fait-elle ? | Hind is wearing a ring and needs to do tayammum. What does she do?"
    picture: ring
    answer: "تَنْزِعُهُ | Elle l’enlève | She takes it off"
    distractors: ["تَمْسَحُ فَوْقَهُ | Elle essuie par-dessus | She wipes over it", "تَتْرُكُ تِلْكَ الْيَدَ | Elle n’essuie pas cette main | She skips that hand"]
    hint: "هَلْ يَصِلُ الْمَسْحُ إِلى ما تَحْتَهُ؟ | La peau dessous sera-t-elle essuyée ? | Will the skin under it be wiped?"
    explanation: "يُنْزَعُ الْخاتَمُ لِيَعُمَّ الْمَسْحُ الْيَدَ. | On enlève la bague pour essuyer toute la main. | The ring comes off so that the whole hand is wiped."
  - difficulty: 5
    prompt: "ما الَّذي يَشْتَرِكُ فيهِ الْوُضوءُ وَالتَّيَمُّمُ؟ | Qu’ont en commun les ablutions et le tayammoum ? | What do wudu and tayammum share?"
    answer: "النِّيَّةُ | L’intention | Intention"
    distractors: ["الْمَضْمَضَةُ | Le rinçage de la bouche | Rinsing the mouth", "مَسْحُ الرَّأْسِ | L’essuyage des cheveux | Wiping the hair"]
    hint: "أَبْحَثُ عَنْ عَمَلِ الْقَلْبِ. | Cherche ce qui se fait dans le cœur. | Look for what the heart does."
    explanation: "كِلاهُما عِبادَةٌ تَحْتاجُ إِلى نِيَّةٍ. | Les deux demandent une intention. | Both need an intention."
  - difficulty: 5
    prompt: "في الْحَقْلِ تُرابٌ فيهِ نَجاسَةٌ، وَصَخْرَةٌ نَظيفَةٌ، وَكيسُ بَلاسْتيكٍ. بِماذا أَتَيَمَّمُ؟ | Il y a de la terre souillée, un rocher propre et un sac en plastique. Que choisir pour le tayammoum ? | There is soiled earth, a clean rock and a plastic bag. Which is right for tayammum?"
    answer: "بِالصَّخْرَةِ | Le rocher | The rock"
    distractors: ["بِالتُّرابِ | La terre | The earth", "بِالْكيسِ | Le sac | The bag"]
    hint: "أَحْتاجُ إِلى شَرْطَيْنِ: صَعيدٌ وَطاهِرٌ. | Il faut du sol naturel, et qu’il soit pur. | It must be natural ground, and pure."
    explanation: "الصَّخْرَةُ وَحْدَها صَعيدٌ طاهِرٌ. | Seul le rocher est à la fois naturel et pur. | Only the rock is both natural and pure."
