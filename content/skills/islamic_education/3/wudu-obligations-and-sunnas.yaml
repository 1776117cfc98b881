order: 3
title: "فَرائِضُ الْوُضوءِ وَسُنَنُهُ | Obligations et sounnas des ablutions | Obligations and sunnas of wudu"
remedial: "islamic_education-1-steps-of-wudu"
explanation: "في الْمَذْهَبِ الْمالِكِيِّ فَرائِضُ الْوُضوءِ سَبْعٌ: النِّيَّةُ، غَسْلُ الْوَجْهِ، غَسْلُ الْيَدَيْنِ إِلى الْمِرْفَقَيْنِ، مَسْحُ الرَّأْسِ، غَسْلُ الرِّجْلَيْنِ، الدَّلْكُ، الْمُوالاةُ. وَمِنْ سُنَنِهِ: غَسْلُ الْكَفَّيْنِ أَوَّلاً، الْمَضْمَضَةُ، الِاسْتِنْشاقُ، الِاسْتِنْثارُ، مَسْحُ الْأُذُنَيْنِ، التَّرْتيبُ. | Le rite malikite compte sept obligations : l’intention, le visage, les bras jusqu’aux coudes, l’essuyage de la tête, les pieds, le frottement et la continuité. Laver d’abord les mains, rincer la bouche et le nez, essuyer les oreilles et respecter l’ordre sont des sounnas. | The Maliki school counts seven obligations: intention, the face, the arms to the elbows, wiping the head, the feet, rubbing and continuity. Washing the hands first, rinsing the mouth and nose, wiping the ears and keeping the order are sunnas."
example: "مَنْ تَرَكَ مَسْحَ الرَّأْسِ لَمْ يَصِحَّ وُضوؤُهُ. وَمَنْ نَسِيَ الْمَضْمَضَةَ صَحَّ وُضوؤُهُ. | Sans l’essuyage de la tête, les ablutions ne sont pas valables. Sans le rinçage de la bouche, elles le restent. | Without wiping the head, wudu is not valid. Without rinsing the mouth, it is still valid."
picture: droplet
tables:
  terms:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["قَصْدُ الْوُضوءِ بِالْقَلْبِ | décider dans son cœur de se purifier | deciding in your heart to purify yourself", "النِّيَّةُ | L’intention | Intention", "لا يَراها أَحَدٌ. | Personne ne peut la voir. | Nobody can see it.", "الدَّلْكُ | Le frottement | Rubbing", "الْمُوالاةُ | La continuité | Continuity", "إِمْرارُ الْيَدِ عَلى الْعُضْوِ مَعَ الْماءِ | passer la main sur le membre avec l’eau | passing the hand over the limb with the water", "الْوُضوءُ دونَ تَوَقُّفٍ طَويلٍ | enchaîner les gestes sans longue pause | doing the steps with no long pause"]
      - ["إِمْرارُ الْيَدِ عَلى الْعُضْوِ مَعَ الْماءِ | passer la main sur le membre avec l’eau | passing the hand over the limb with the water", "الدَّلْكُ | Le frottement | Rubbing", "لا يَكْفي صَبُّ الْماءِ وَحْدَهُ. | Verser l’eau ne suffit pas. | Pouring water is not enough.", "الْمُوالاةُ | La continuité | Continuity", "النِّيَّةُ | L’intention | Intention", "الْوُضوءُ دونَ تَوَقُّفٍ طَويلٍ | enchaîner les gestes sans longue pause | doing the steps with no long pause", "قَصْدُ الْوُضوءِ بِالْقَلْبِ | décider dans son cœur de se purifier | deciding in your heart to purify yourself"]
      - ["الْوُضوءُ دونَ تَوَقُّفٍ طَويلٍ | enchaîner les gestes sans longue pause | doing the steps with no long pause", "الْمُوالاةُ | La continuité | Continuity", "لا أَنْتَظِرُ حَتّى تَجِفَّ أَعْضائي. | On n’attend pas que la peau sèche. | You do not wait for your skin to dry.", "التَّرْتيبُ | L’ordre | Order", "الدَّلْكُ | Le frottement | Rubbing", "قَصْدُ الْوُضوءِ بِالْقَلْبِ | décider dans son cœur de se purifier | deciding in your heart to purify yourself", "إِمْرارُ الْيَدِ عَلى الْعُضْوِ مَعَ الْماءِ | passer la main sur le membre avec l’eau | passing the hand over the limb with the water"]
      - ["تَحْريكُ الْماءِ في الْفَمِ وَطَرْحُهُ | se rincer la bouche | rinsing the mouth", "الْمَضْمَضَةُ | La madmada | Madmada", "تُزيلُ بَقايا الطَّعامِ. | Elle enlève les restes du repas. | It clears bits of food.", "الِاسْتِنْشاقُ | L’istinchaq | Istinshaq", "الِاسْتِنْثارُ | L’istinthar | Istinthar", "جَذْبُ الْماءِ إِلى داخِلِ الْأَنْفِ | aspirer de l’eau par le nez | drawing water into the nose", "دَفْعُ الْماءِ إِلى خارِجِ الْأَنْفِ | rejeter l’eau du nez | blowing water out of the nose"]
      - ["جَذْبُ الْماءِ إِلى داخِلِ الْأَنْفِ | aspirer de l’eau par le nez | drawing water into the nose", "الِاسْتِنْشاقُ | L’istinchaq | Istinshaq", "يَكونُ مَعَ الشَّهيقِ. | Il se fait en inspirant. | It is done breathing in.", "الِاسْتِنْثارُ | L’istinthar | Istinthar", "الْمَضْمَضَةُ | La madmada | Madmada", "دَفْعُ الْماءِ إِلى خارِجِ الْأَنْفِ | rejeter l’eau du nez | blowing water out of the nose", "تَحْريكُ الْماءِ في الْفَمِ وَطَرْحُهُ | se rincer la bouche | rinsing the mouth"]
      - ["دَفْعُ الْماءِ إِلى خارِجِ الْأَنْفِ | rejeter l’eau du nez | blowing water out of the nose", "الِاسْتِنْثارُ | L’istinthar | Istinthar", "يَكونُ مَعَ الزَّفيرِ. | Il se fait en expirant. | It is done breathing out.", "الِاسْتِنْشاقُ | L’istinchaq | Istinshaq", "الْمَضْمَضَةُ | La madmada | Madmada", "جَذْبُ الْماءِ إِلى داخِلِ الْأَنْفِ | aspirer de l’eau par le nez | drawing water into the nose", "تَحْريكُ الْماءِ في الْفَمِ وَطَرْحُهُ | se rincer la bouche | rinsing the mouth"]
      - ["الْبَدْءُ بِالْوَجْهِ فَالْيَدَيْنِ فَالرَّأْسِ فَالرِّجْلَيْنِ | le visage, puis les bras, puis la tête, puis les pieds | face, then arms, then head, then feet", "التَّرْتيبُ | L’ordre | Order", "لِكُلِّ عُضْوٍ دَوْرُهُ. | Chaque membre a son tour. | Each part has its turn.", "الدَّلْكُ | Le frottement | Rubbing", "النِّيَّةُ | L’intention | Intention", "إِمْرارُ الْيَدِ عَلى الْعُضْوِ مَعَ الْماءِ | passer la main sur le membre avec l’eau | passing the hand over the limb with the water", "قَصْدُ الْوُضوءِ بِالْقَلْبِ | décider dans son cœur de se purifier | deciding in your heart to purify yourself"]
      - ["سائِلٌ باقٍ عَلى أَصْلِ لَوْنِهِ وَطَعْمِهِ وَرائِحَتِهِ | un liquide dont ni la couleur, ni le goût, ni l’odeur n’ont changé | a liquid unchanged in colour, taste and smell", "الْماءُ الطَّهورُ | L’eau pure | Pure water", "أُفَكِّرُ في الْمَطَرِ وَالْبِئْرِ. | Pense à la pluie et au puits. | Think of rain and wells.", "الْماءُ النَّجِسُ | L’eau souillée | Impure water", "ماءُ الْوَرْدِ | L’eau de rose | Rose water", "إِمْرارُ الْيَدِ عَلى الْعُضْوِ مَعَ الْماءِ | passer la main sur le membre avec l’eau | passing the hand over the limb with the water", "قَصْدُ الْوُضوءِ بِالْقَلْبِ | décider dans son cœur de se purifier | deciding in your heart to purify yourself"]
  rulings:
    columns: [text, answer, wrong1, clue, fact]
    rows:
      - ["غَسْلُ الْوَجْهِ | Laver le visage | Washing the face", "فَريضَةٌ | Obligation | Obligation", "سُنَّةٌ | Sounna | Sunna", "هُوَ أَحَدُ الْأَعْضاءِ الْأَرْبَعَةِ الْمَذْكورَةِ في الْقُرْآنِ. | C’est l’un des quatre membres cités dans le Coran. | It is one of the four parts named in the Quran.", "لا يَصِحُّ الْوُضوءُ دونَهُ | sans cela, les ablutions ne sont pas valables | wudu is not valid without it"]
      - ["الْمَضْمَضَةُ | Se rincer la bouche | Rinsing the mouth", "سُنَّةٌ | Sounna | Sunna", "فَريضَةٌ | Obligation | Obligation", "هَلْ هِيَ مِنَ السَّبْعِ؟ | Est-ce dans la liste des sept ? | Is it in the list of seven?", "تُكَمِّلُ الْوُضوءَ، وَيَصِحُّ دونَها | cela complète les ablutions, qui restent valables sinon | it completes wudu, which is still valid without it"]
      - ["الدَّلْكُ | Frotter les membres | Rubbing the limbs", "فَريضَةٌ | Obligation | Obligation", "سُنَّةٌ | Sounna | Sunna", "هَلْ يَكْفي صَبُّ الْماءِ؟ | Suffit-il de verser l’eau ? | Is pouring water enough?", "هُوَ مِنَ الْفَرائِضِ السَّبْعِ | c’est l’un des sept actes exigés | it is one of the seven required acts"]
      - ["مَسْحُ الْأُذُنَيْنِ | Essuyer les oreilles | Wiping the ears", "سُنَّةٌ | Sounna | Sunna", "فَريضَةٌ | Obligation | Obligation", "الْمَسْحُ الْواجِبُ لِعُضْوٍ واحِدٍ. | Un seul essuyage est exigé. | Only one wiping is required.", "الْواجِبُ هُوَ مَسْحُ الرَّأْسِ | seul l’essuyage de la tête est exigé | only wiping the head is required"]
      - ["مَسْحُ الرَّأْسِ | Essuyer la tête | Wiping the head", "فَريضَةٌ | Obligation | Obligation", "سُنَّةٌ | Sounna | Sunna", "ذَكَرَهُ الْقُرْآنُ مَعَ الْوَجْهِ. | Le Coran le cite avec le visage. | The Quran names it with the face.", "يَجِبُ مَسْحُ الرَّأْسِ كُلِّهِ | il faut passer sur toute la tête | the whole head must be wiped"]
      - ["تَرْتيبُ الْفَرائِضِ | Respecter l’ordre des membres | Keeping the order of the limbs", "سُنَّةٌ | Sounna | Sunna", "فَريضَةٌ | Obligation | Obligation", "أُفَرِّقُ بَيْنَهُ وَبَيْنَ الْمُوالاةِ. | Ne confonds pas avec la continuité. | Do not confuse it with continuity.", "لَيْسَ مِنَ الْفَرائِضِ السَّبْعِ | ce n’est pas l’une des sept obligations | it is not one of the seven obligations"]
  cases:
    columns: [text, answer, wrong1, wrong2, clue, fact]
    rows:
      - ["صَبَّ عُمَرُ الْماءَ عَلى أَعْضائِهِ وَلَمْ يُمِرَّ يَدَهُ عَلَيْها. | Omar verse l’eau sur ses membres sans y passer la main. | Omar pours water on his limbs without passing his hand over them.", "الدَّلْكُ | Le frottement | Rubbing", "الْمُوالاةُ | La continuité | Continuity", "النِّيَّةُ | L’intention | Intention", "ماذا كانَ عَلى يَدِهِ أَنْ تَفْعَلَ؟ | Que devait faire sa main ? | What should his hand have done?", "لا بُدَّ مِنْ دَلْكِ الْعُضْوِ مَعَ الْماءِ. | Il faut frotter le membre avec l’eau. | The limb must be rubbed with the water."]
      - ["غَسَلَتْ هِنْدُ وَجْهَها، وَلَعِبَتْ ساعَةً، ثُمَّ أَكْمَلَتْ وُضوءَها. | Hind lave son visage, joue une heure, puis finit ses ablutions. | Hind washes her face, plays for an hour, then finishes her wudu.", "الْمُوالاةُ | La continuité | Continuity", "الدَّلْكُ | Le frottement | Rubbing", "غَسْلُ الْوَجْهِ | Le lavage du visage | Washing the face", "أَنْتَبِهُ إِلى الْوَقْتِ. | Regarde le temps écoulé. | Notice how much time passed.", "تَوَقَّفَتْ طَويلاً عَمْداً، فَتُعيدُ الْوُضوءَ. | Après cette longue pause, elle doit recommencer. | After that long pause she must start again."]
      - ["غَسَلَ سَعْدٌ أَعْضاءَهُ وَدَلَكَها لِيَتَبَرَّدَ فَقَطْ. | Saad lave et frotte ses membres, juste pour se rafraîchir. | Saad washes and rubs his limbs just to cool down.", "النِّيَّةُ | L’intention | Intention", "الدَّلْكُ | Le frottement | Rubbing", "الْمُوالاةُ | La continuité | Continuity", "ماذا قَصَدَ بِقَلْبِهِ؟ | Que voulait-il dans son cœur ? | What did he mean to do?", "النِّيَّةُ تُمَيِّزُ الْعِبادَةَ مِنَ الْعادَةِ. | L’intention distingue l’adoration de l’habitude. | Intention sets worship apart from habit."]
      - ["تَتَوَضَّأُ ريمُ: غَسَلَتْ وَجْهَها وَذِراعَيْها، وَمَسَحَتْ أُذُنَيْها، ثُمَّ غَسَلَتْ رِجْلَيْها. | Rim fait ses ablutions : elle lave son visage et ses bras, essuie ses oreilles, puis lave ses pieds. | Rim is making wudu: she washes her face and arms, wipes her ears, then washes her feet.", "مَسْحُ الرَّأْسِ | L’essuyage de la tête | Wiping the head", "غَسْلُ الرِّجْلَيْنِ | Le lavage des pieds | Washing the feet", "الِاسْتِنْشاقُ | Le rinçage du nez | Rinsing the nose", "ماذا يَأْتي قَبْلَ الْأُذُنَيْنِ؟ | Qu’y a-t-il avant les oreilles ? | What comes before the ears?", "مَسْحُ الْأُذُنَيْنِ لا يُغْني عَنْ مَسْحِ الرَّأْسِ. | Les oreilles ne remplacent pas la tête. | Wiping the ears does not replace wiping the head."]
items:
  - table: terms
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: rulings
    difficulty: 2
    prompt: "*{text}*: ما الْحُكْمُ في الْمَذْهَبِ الْمالِكِيِّ؟ | *{text}* : quel est son statut dans le rite malikite ? | *{text}*: what is its status in the Maliki school?"
    answer: "{answer}"
    distractors: ["{wrong1}"]
    hint: "{clue}"
    explanation: "{text} {answer}: {fact}. | {answer} : {fact}. | {answer}: {fact}."
  - table: terms
    rows: [1, 5]
    difficulty: 3
    prompt: "ما الْوَصْفُ الْمُناسِبُ؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "كَمْ فَريضَةً لِلْوُضوءِ في الْمَذْهَبِ الْمالِكِيِّ؟ | Combien d’obligations les ablutions ont-elles dans le rite malikite ? | How many obligations does wudu have in the Maliki school?"
    number: 7
    hint: "أَعُدُّ الْأَعْضاءَ الْأَرْبَعَةَ، ثُمَّ النِّيَّةَ وَالدَّلْكَ وَالْمُوالاةَ. | Compte les quatre membres, puis l’intention, le frottement et la continuité. | Count the four parts, then intention, rubbing and continuity."
    explanation: "أَرْبَعَةُ أَعْضاءٍ وَثَلاثُ فَرائِضَ أُخْرى: سَبْعٌ. | Quatre membres et trois autres obligations : sept. | Four parts and three more obligations make seven."
  - difficulty: 4
    prompt: "أُرَتِّبُ هَذِهِ الْفَرائِضَ كَما في السُّنَّةِ. | Range ces obligations dans l’ordre de la sounna. | Put these obligations in the sunna order."
    sequence: ["الْوَجْهُ | Le visage | The face", "الْيَدانِ إِلى الْمِرْفَقَيْنِ | Les bras | The arms", "الرَّأْسُ | La tête | The head", "الرِّجْلانِ | Les pieds | The feet"]
    hint: "الْمَسْحُ هُوَ الثّالِثُ. | L’essuyage est en troisième. | The wiping comes third."
    explanation: "أَغْسِلُ وَجْهي وَذِراعَيَّ، وَأَمْسَحُ رَأْسي، ثُمَّ أَغْسِلُ رِجْلَيَّ. | On lave le visage et les bras, on essuie la tête, puis on lave les pieds. | We wash the face and arms, wipe the head, then wash the feet."
  - difficulty: 4
    prompt: "أُرَتِّبُ السُّنَنَ الَّتي تَسْبِقُ غَسْلَ الْوَجْهِ. | Range les sounnas qui précèdent le lavage du visage. | Order the sunnas that come before washing the face."
    sequence: ["غَسْلُ الْكَفَّيْنِ | Laver les mains | Wash the hands", "الْمَضْمَضَةُ | Rincer la bouche | Rinse the mouth", "الِاسْتِنْشاقُ | Aspirer l’eau par le nez | Draw water into the nose", "الِاسْتِنْثارُ | Rejeter l’eau du nez | Blow it out of the nose"]
    hint: "أُنَظِّفُ أَوَّلاً ما آخُذُ بِهِ الْماءَ. | Nettoie d’abord ce qui prend l’eau. | First clean what scoops the water."
    explanation: "الْكَفّانِ، ثُمَّ الْفَمُ، ثُمَّ الْأَنْفُ. | Les mains, puis la bouche, puis le nez. | The hands, then the mouth, then the nose."
  - difficulty: 4
    prompt: "أَلْمِسُ الْعُضْوَ الَّذي فَرْضُهُ الْمَسْحُ. | Touche le membre qu’il est obligatoire d’essuyer, sans le laver. | Tap the part whose wiping is an obligation."
    sentence: "الْوَجْهُ، الْأُذُنانِ، <الرَّأْسُ>، الرِّجْلانِ | visage, oreilles, <tête>, pieds | face, ears, <head>, feet"
    hint: "عُضْوانِ يُمْسَحانِ، وَأَحَدُهُما سُنَّةٌ. | Deux s’essuient, mais l’un est une sounna. | Two are wiped, but one of those is a sunna."
    explanation: "مَسْحُ الرَّأْسِ فَريضَةٌ، وَمَسْحُ الْأُذُنَيْنِ سُنَّةٌ. | La tête est une obligation, les oreilles une sounna. | The head is an obligation and the ears a sunna."
  - difficulty: 4
    prompt: "أَلْمِسُ ما هُوَ سُنَّةٌ مِنْ سُنَنِ الْوُضوءِ في الْمَذْهَبِ الْمالِكِيِّ. | Touche ce qui est une sounna des ablutions dans le rite malikite. | Tap the one that is a sunna of wudu in the Maliki school."
    sentence: "النِّيَّةُ، <التَّرْتيبُ>، الدَّلْكُ، الْمُوالاةُ | intention, <ordre>, frottement, continuité | intention, <order>, rubbing, continuity"
    hint: "أَبْحَثُ عَمّا يَصِحُّ الْوُضوءُ دونَهُ. | Cherche ce qui n’est pas indispensable. | Look for what is not essential."
    explanation: "التَّرْتيبُ سُنَّةٌ، وَالثَّلاثَةُ الْأُخْرى فَرائِضُ. | L’ordre est une sounna, les trois autres sont obligatoires. | Order is a sunna and the other three are obligations."
  - table: cases
    difficulty: 5
    prompt: "{text}\nما الْفَريضَةُ النّاقِصَةُ؟ | {text}\nQuelle obligation manque ? | {text}\nWhich obligation is missing?"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أَتى أَمينٌ بِالْفَرائِضِ كُلِّها وَنَسِيَ الِاسْتِنْشاقَ. ما حُكْمُ وُضوئِهِ؟ | Amine fait tout, sauf le rinçage du nez, qu’il oublie. Ses ablutions sont-elles valables ? | Amine does everything but forgets to rinse his nose. Is his wudu valid?"
    answer: "صَحيحٌ، وَفاتَتْهُ سُنَّةٌ | Valables : il manque une sounna | Valid: he missed a sunna"
    distractors: ["باطِلٌ، وَفاتَتْهُ فَريضَةٌ | Nulles : il manque une obligation | Invalid: he missed an obligation", "باطِلٌ، وَفاتَتْهُ سُنَّةٌ | Nulles : il manque une sounna | Invalid: he missed a sunna"]
    hint: "هَلِ الِاسْتِنْشاقُ مِنَ السَّبْعِ؟ | Le nez est-il dans les sept ? | Is the nose among the seven?"
    explanation: "نِسْيانُ السُّنَّةِ لا يُبْطِلُ الْوُضوءَ. | Oublier une sounna n’annule pas les ablutions. | Forgetting a sunna does not invalidate wudu."
  - difficulty: 5
    prompt: "غَسَلَتْ نورُ يَدَيْها إِلى نِصْفِ السّاعِدِ. ماذا يَجِبُ عَلَيْها؟ | Nour lave ses bras jusqu’au milieu de l’avant-bras. Que doit-elle faire ? | Nour washes only halfway up her forearms. What must she do?"
    answer: "تَغْسِلُ مَعَ الْمِرْفَقَيْنِ | Laver aussi les coudes | Wash the elbows too"
    distractors: ["تَغْسِلُ إِلى الْكَتِفَيْنِ | Laver jusqu’aux épaules | Wash up to the shoulders", "لا شَيْءَ عَلَيْها | Rien de plus | Nothing more"]
    hint: "ما حَدُّ هَذِهِ الْفَريضَةِ؟ | Où s’arrête cette obligation ? | Where does this obligation end?"
    explanation: "الْمِرْفَقانِ داخِلانِ في الْغَسْلِ. | Les coudes font partie du lavage. | The elbows are part of the washing."
  - difficulty: 5
    prompt: "أَيُّ ماءٍ يَصْلُحُ لِلْوُضوءِ؟ | Quelle eau convient aux ablutions ? | Which water can be used for wudu?"
    answer: "ماءُ الْبَحْرِ | L’eau de mer | Sea water"
    distractors: ["ماءُ الْوَرْدِ | L’eau de rose | Rose water", "ماءٌ تَغَيَّرَ بِالصّابونِ | L’eau très savonneuse | Very soapy water"]
    hint: "أَبْحَثُ عَنْ ماءٍ بَقِيَ كَما خَلَقَهُ اللهُ. | Cherche une eau restée naturelle. | Look for water in its natural state."
    explanation: "ماءُ الْبَحْرِ طَهورٌ، وَمُلوحَتُهُ طَبيعِيَّةٌ. | L’eau de mer est pure : son sel est naturel. | Sea water is pure: its salt is natural."
  - difficulty: 5
    prompt: "عَلى يَدِ يوسُفَ صِباغَةٌ تَمْنَعُ الْماءَ. ماذا يَفْعَلُ لِيَتَوَضَّأَ؟ | Youssef a sur la main une peinture imperméable. Que fait-il pour ses ablutions ? | Youssef has waterproof paint on his hand. What does he do to make wudu?"
    answer: "يُزيلُها قَبْلَ أَنْ يَغْسِلَ | Il l’enlève avant de laver | He removes it before washing"
    distractors: ["يَتْرُكُها وَيَغْسِلُ فَوْقَها | Il lave par-dessus | He washes over it", "يَغْسِلُ الْيَدَ الْأُخْرى مَرَّتَيْنِ | Il lave deux fois l’autre main | He washes the other hand twice"]
    hint: "هَلْ سَيَصِلُ الْماءُ إِلى الْجِلْدِ؟ | L’eau touchera-t-elle la peau ? | Will the water reach his skin?"
    explanation: "يَجِبُ أَنْ يَصِلَ الْماءُ إِلى الْبَشَرَةِ. | L’eau doit atteindre la peau. | Water must reach the skin."
