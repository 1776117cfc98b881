order: 4
title: "أُحِبُّ الصَّلاةَ | J’aime la prière | I love prayer"
explanation: "يُصَلّي الْمُسْلِمُ لِلَّهِ خَمْسَ صَلَواتٍ كُلَّ يَوْمٍ: الصُّبْحَ وَالظُّهْرَ وَالْعَصْرَ وَالْمَغْرِبَ وَالْعِشاءَ. يَتَوَضَّأُ، وَيَتَّجِهُ إِلى الْكَعْبَةِ، وَيُصَلّي بِهُدوءٍ. | Le musulman prie Allah cinq fois par jour : sobh, dohr, asr, maghrib et icha. Il fait ses ablutions, se tourne vers la Kaaba et prie calmement. | Muslims pray to Allah five times a day: Subh, Dhuhr, Asr, Maghrib and Isha. They make wudu, face the Kaaba and pray calmly."
example: "أَسْمَعُ الْأَذانَ، فَأَتْرُكُ اللَّعِبَ وَأَتَوَضَّأُ وَأُصَلّي. | J’entends l’appel : j’arrête de jouer, je fais mes ablutions et je prie. | I hear the call, so I stop playing, make wudu and pray."
picture: mosque
items:
  - difficulty: 1
    prompt: "أَيْنَ يَجْتَمِعُ الْمُسْلِمونَ لِلصَّلاةِ؟ | Où les musulmans se réunissent-ils pour prier ? | Where do Muslims gather to pray?"
    answer: ":mosque: الْمَسْجِدُ | la mosquée | the mosque"
    distractors: [":stadium: الْمَلْعَبُ | le stade | the stadium", ":convenience-store: الدُّكّانُ | l’épicerie | the shop"]
    hideOptionText: true
    hint: "لَهُ صَوْمَعَةٌ. | Cherche le minaret. | Look for the minaret."
    explanation: "الْمَسْجِدُ بَيْتُ اللهِ. | La mosquée est la maison de la prière. | The mosque is the house of prayer."
  - difficulty: 1
    prompt: "إِلى أَيْنَ أَتَّجِهُ في الصَّلاةِ؟ | Vers quoi se tourne-t-on pour prier ? | What do we face when we pray?"
    answer: ":kaaba: الْكَعْبَةُ | la Kaaba | the Kaaba"
    distractors: [":sun: الشَّمْسُ | le soleil | the sun", ":mountain: الْجَبَلُ | la montagne | the mountain"]
    hideOptionText: true
    hint: "هِيَ في مَكَّةَ. | Elle est à La Mecque. | It is in Mecca."
    explanation: "الْكَعْبَةُ قِبْلَةُ الْمُسْلِمينَ. | La Kaaba est la qibla des musulmans. | The Kaaba is the qibla of Muslims."
  - difficulty: 1
    prompt: "ما الَّذي يُخْبِرُنا بِوَقْتِ الصَّلاةِ؟ | Qu’est-ce qui annonce l’heure de la prière ? | What tells us it is time to pray?"
    answer: ":loudspeaker: الْأَذانُ | l’appel à la prière | the call to prayer"
    distractors: [":bell: الْجَرَسُ | la cloche | the bell", ":drum: الطَّبْلُ | le tambour | the drum"]
    hideOptionText: true
    hint: "هُوَ صَوْتُ رَجُلٍ مِنَ الصَّوْمَعَةِ. | C’est une voix qui vient du minaret. | It is a voice from the minaret."
    explanation: "الْمُؤَذِّنُ يُنادي لِكُلِّ صَلاةٍ. | Le muezzin appelle à chaque prière. | The muezzin calls to each prayer."
  - difficulty: 1
    prompt: "إِلى ماذا أَحْتاجُ لِأَسْتَعِدَّ لِلصَّلاةِ؟ | Que faut-il pour se préparer à prier ? | What do we need to get ready to pray?"
    answer: ":droplet: الْماءُ | l’eau | water"
    distractors: [":soccer-ball: الْكُرَةُ | le ballon | the ball", ":bread: الْخُبْزُ | le pain | the bread"]
    hideOptionText: true
    hint: "بِهِ أَتَوَضَّأُ. | Elle sert aux ablutions. | It is used for wudu."
    explanation: "أَتَوَضَّأُ بِالْماءِ قَبْلَ الصَّلاةِ. | On fait ses ablutions avec de l’eau. | We make wudu with water first."
  - difficulty: 1
    prompt: "هَلْ نُصَلّي لِلَّهِ وَحْدَهُ؟ | Est-ce seulement Allah que l’on prie ? | Do we pray to Allah alone?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "مَنْ خَلَقَنا وَرَزَقَنا؟ | Qui nous a créés ? | Who created us?"
    explanation: "الصَّلاةُ عِبادَةٌ لِلَّهِ وَحْدَهُ. | La prière s’adresse à Allah seul. | Prayer is for Allah alone."
  - difficulty: 1
    prompt: "هَلْ آكُلُ وَأَنا أُصَلّي؟ | Mange-t-on pendant la prière ? | Do we eat while praying?"
    picture: red-apple
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "في الصَّلاةِ أُفَكِّرُ في اللهِ. | En priant, on pense à Allah. | In prayer we think of Allah."
    explanation: "لا أَكْلَ وَلا شُرْبَ في الصَّلاةِ. | On ne mange pas et on ne boit pas en priant. | There is no eating or drinking in prayer."
  - difficulty: 1
    prompt: "هَلْ أُصَلّي بِمَلابِسَ نَظيفَةٍ؟ | Prie-t-on avec des habits propres ? | Do we pray in clean clothes?"
    picture: t-shirt
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "اللهُ يُحِبُّ النَّظافَةَ. | Allah aime la propreté. | Allah loves cleanliness."
    explanation: "أُصَلّي وَثَوْبي طاهِرٌ. | Les habits doivent être propres pour prier. | Our clothes must be clean for prayer."
  - difficulty: 1
    prompt: "هَلْ أَلْعَبُ بِالْكُرَةِ في قاعَةِ الصَّلاةِ؟ | Joue-t-on au ballon dans la salle de prière ? | Do we play ball in the prayer hall?"
    picture: soccer-ball
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "الْمُصَلّونَ يَحْتاجونَ إِلى الْهُدوءِ. | Ceux qui prient ont besoin de calme. | People praying need quiet."
    explanation: "أَحْتَرِمُ الْمَسْجِدَ وَأَلْعَبُ خارِجَهُ. | On respecte la mosquée et on joue dehors. | We respect the mosque and play outside."
  - difficulty: 2
    prompt: "هَلْ أَبْدَأُ الصَّلاةَ بِقَوْلِ «اللهُ أَكْبَرُ»؟ | Commence-t-on la prière par « Allahou akbar » ? | Does prayer begin with “Allahu akbar”?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "ماذا يَقولُ الْإِمامُ وَهُوَ يَرْفَعُ يَدَيْهِ؟ | Que dit l’imam en levant les mains ? | What does the imam say as he raises his hands?"
    explanation: "أَدْخُلُ في الصَّلاةِ بِالتَّكْبيرِ. | Le takbir ouvre la prière. | The takbir opens the prayer."
  - difficulty: 2
    prompt: "هَلْ أَقْرَأُ الْفاتِحَةَ في الصَّلاةِ؟ | Récite-t-on la Fatiha dans la prière ? | Do we recite Al-Fatiha in prayer?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "هِيَ أَوَّلُ سورَةٍ نَحْفَظُها. | C’est la première sourate qu’on apprend. | It is the first surah we learn."
    explanation: "الْفاتِحَةُ تُقْرَأُ في كُلِّ رَكْعَةٍ. | La Fatiha se récite à chaque rak’a. | Al-Fatiha is recited in every rak’a."
  - difficulty: 2
    prompt: "هَلْ يُصَلّي الْمُسْلِمُ يَوْمَ الْجُمُعَةِ فَقَطْ؟ | Le musulman prie-t-il seulement le vendredi ? | Do Muslims pray only on Fridays?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "مَتى نَسْمَعُ الْأَذانَ؟ | Quels jours entend-on l’appel ? | On which days do we hear the call?"
    explanation: "يُصَلّي الْمُسْلِمُ كُلَّ يَوْمٍ. | Le musulman prie tous les jours. | Muslims pray every day."
  - difficulty: 2
    prompt: "هَلْ يُمْكِنُ أَنْ أُصَلِّيَ في الْبَيْتِ؟ | Peut-on prier à la maison ? | Can we pray at home?"
    picture: house
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "الْمُهِمُّ أَنْ يَكونَ الْمَكانُ طاهِراً. | Il faut un endroit propre. | We need a clean place."
    explanation: "تَصِحُّ الصَّلاةُ في الْبَيْتِ النَّظيفِ. | On peut prier dans un coin propre de la maison. | We can pray in a clean spot at home."
  - difficulty: 2
    prompt: "هَلِ الصَّلاةُ لِلرِّجالِ فَقَطْ؟ | La prière est-elle seulement pour les hommes ? | Is prayer only for men?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلْ تُصَلّي الْجَدّاتُ؟ | Les grands-mères prient-elles ? | Do grandmothers pray?"
    explanation: "يُصَلّي الرِّجالُ وَالنِّساءُ. | Les hommes et les femmes prient. | Both men and women pray."
  - difficulty: 2
    prompt: "هَلْ أَخْتِمُ الصَّلاةَ بِالتَّصْفيقِ؟ | Finit-on la prière en applaudissant ? | Do we end the prayer by clapping?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "ماذا يَقولُ الْإِمامُ في الْأَخيرِ؟ | Que dit l’imam à la fin ? | What does the imam say at the end?"
    explanation: "أَخْتِمُ بِقَوْلِ: السَّلامُ عَلَيْكُمْ. | On finit par « assalamou alaykoum ». | We end with “assalamu alaykum”."
  - difficulty: 3
    prompt: "مَتى نُصَلّي الصُّبْحَ؟ | Quand prie-t-on le sobh ? | When do we pray Subh?"
    answer: ":sunrise: عِنْدَ الْفَجْرِ | à l’aube | at dawn"
    distractors: [":sunset: عِنْدَ الْغُروبِ | au coucher du soleil | at sunset", ":sun: في وَسَطِ النَّهارِ | au milieu de la journée | at midday"]
    hint: "هِيَ أَوَّلُ صَلاةٍ بَعْدَ النَّوْمِ. | C’est la première prière après le sommeil. | It is the first prayer after sleep."
    explanation: "نُصَلّي الصُّبْحَ في الْفَجْرِ قَبْلَ الشُّروقِ. | Le sobh se prie à l’aube, avant le lever du soleil. | Subh is prayed at dawn, before sunrise."
  - difficulty: 3
    prompt: "مَتى نُصَلّي الْعِشاءَ؟ | Quand prie-t-on l’icha ? | When do we pray Isha?"
    answer: ":night-with-stars: في اللَّيْلِ | la nuit | at night"
    distractors: [":sunrise: عِنْدَ الْفَجْرِ | à l’aube | at dawn", ":sun: في وَسَطِ النَّهارِ | au milieu de la journée | at midday"]
    hideOptionText: true
    hint: "هِيَ آخِرُ الصَّلَواتِ الْخَمْسِ. | C’est la dernière des cinq prières. | It is the last of the five prayers."
    explanation: "نُصَلّي الْعِشاءَ حينَ يَحُلُّ الظَّلامُ. | L’icha se prie quand il fait noir. | Isha is prayed once it is dark."
  - difficulty: 3
    prompt: "ماذا أَرى في السَّماءِ وَقْتَ الظُّهْرِ؟ | Que voit-on dans le ciel à l’heure du dohr ? | What do we see in the sky at Dhuhr time?"
    answer: ":sun: الشَّمْسُ | le soleil | the sun"
    distractors: [":star: النَّجْمُ | l’étoile | the star", ":night-with-stars: الظَّلامُ | la nuit noire | darkness"]
    hideOptionText: true
    hint: "الظُّهْرُ في وَسَطِ النَّهارِ. | Le dohr est au milieu de la journée. | Dhuhr is in the middle of the day."
    explanation: "وَقْتَ الظُّهْرِ تَكونُ الشَّمْسُ عالِيَةً. | Au dohr, le soleil est haut. | At Dhuhr the sun is high."
  - difficulty: 3
    prompt: "مَتى يَبْدَأُ وَقْتُ صَلاةِ الْمَغْرِبِ؟ | Quand commence l’heure du maghrib ? | When does Maghrib time begin?"
    answer: ":sunset: عِنْدَ الْغُروبِ | au coucher du soleil | at sunset"
    distractors: [":sunrise: عِنْدَ الْفَجْرِ | à l’aube | at dawn", ":sun: في وَسَطِ النَّهارِ | au milieu de la journée | at midday"]
    hint: "في هَذا الْوَقْتِ نُفْطِرُ في رَمَضانَ. | C’est l’heure du ftour pendant le ramadan. | It is when we break the fast in Ramadan."
    explanation: "نُصَلّي الْمَغْرِبَ بَعْدَ أَنْ تَغيبَ الشَّمْسُ. | Le maghrib se prie quand le soleil a disparu. | Maghrib is prayed once the sun has gone down."
  - difficulty: 3
    prompt: "كَيْفَ يَكونُ الْمُصَلّي حينَ يَبْدَأُ صَلاتَهُ؟ | Comment se tient-on pour commencer la prière ? | How do we start the prayer?"
    answer: ":person-standing: واقِفاً | debout | standing"
    distractors: [":person-running: راكِضاً | en courant | running", ":person-in-bed: نائِماً | en dormant | sleeping"]
    hideOptionText: true
    hint: "يَكونُ ثابِتاً عَلى قَدَمَيْهِ. | On reste immobile sur ses pieds. | We keep still on our feet."
    explanation: "يَبْدَأُ الْقادِرُ صَلاتَهُ واقِفاً. | Celui qui le peut commence debout. | Anyone who is able starts standing."
  - difficulty: 4
    prompt: "كَمْ صَلاةً مَفْروضَةً في الْيَوْمِ؟ | Combien de prières obligatoires y a-t-il par jour ? | How many required prayers are there each day?"
    number: 5
    hint: "مِثْلَ عَدَدِ أَصابِعِ يَدي. | Autant que les doigts d’une main. | Count the fingers and thumb of one hand."
    explanation: "هِيَ خَمْسٌ: الصُّبْحُ، الظُّهْرُ، الْعَصْرُ، الْمَغْرِبُ، الْعِشاءُ. | Cinq : sobh, dohr, asr, maghrib et icha. | Five: Subh, Dhuhr, Asr, Maghrib and Isha."
  - difficulty: 4
    prompt: "صَلَّتْ أُمّي الصُّبْحَ وَالظُّهْرَ وَالْعَصْرَ. كَمْ صَلاةً مَفْروضَةً بَقِيَتْ؟ | Maman a prié le sobh, le dohr et l’asr. Combien de prières obligatoires reste-t-il ? | Mum has prayed Subh, Dhuhr and Asr. How many required prayers are left?"
    number: 2
    hint: "أَعُدُّ صَلَواتِ الْمَساءِ وَاللَّيْلِ. | Compte les prières du soir et de la nuit. | Count the evening and night prayers."
    explanation: "بَقِيَتِ الْمَغْرِبُ وَالْعِشاءُ. | Il reste le maghrib et l’icha. | Maghrib and Isha are left."
  - difficulty: 4
    prompt: "كَمْ سَجْدَةً في الرَّكْعَةِ الْواحِدَةِ؟ | Combien de fois se prosterne-t-on dans une rak’a ? | How many times do we prostrate in one rak’a?"
    answer: "2"
    distractors: ["1", "4"]
    hint: "أَسْجُدُ، وَأَجْلِسُ، ثُمَّ أَسْجُدُ. | On se prosterne, on s’assoit, on se prosterne. | We prostrate, sit, then prostrate."
    explanation: "في كُلِّ رَكْعَةٍ سَجْدَتانِ. | Chaque rak’a a deux prosternations. | Each rak’a has two prostrations."
  - difficulty: 4
    prompt: "أُرَتِّبُ ما يَحْدُثُ: النِّداءُ، فَالْوُضوءُ، فَالصَّلاةُ. | Range : l’appel, les ablutions, puis la prière. | Order: the call, wudu, then the prayer."
    sequence: [":loudspeaker: الْأَذانُ | l’appel à la prière | the call to prayer", ":droplet: الْماءُ | l’eau | water", ":mosque: الْمَسْجِدُ | la mosquée | the mosque"]
    hideOptionText: true
    hint: "أَبْدَأُ بِما أَسْمَعُهُ. | Commence par ce qu’on entend. | Start with what you hear."
    explanation: "أَسْمَعُ الْأَذانَ، فَأَتَوَضَّأُ، ثُمَّ أُصَلّي. | On entend l’appel, on se purifie, puis on prie. | We hear the call, make wudu, then pray."
  - difficulty: 4
    prompt: "أُرَتِّبُ أَوْقاتَ الصُّبْحِ، ثُمَّ الظُّهْرِ، ثُمَّ الْعِشاءِ. | Range les moments du sobh, du dohr, puis de l’icha. | Order the times of Subh, Dhuhr, then Isha."
    sequence: [":sunrise: الْفَجْرُ | l’aube | dawn", ":sun: وَسَطُ النَّهارِ | le milieu de la journée | midday", ":night-with-stars: اللَّيْلُ | la nuit | night"]
    hideOptionText: true
    hint: "أَبْدَأُ بِأَوَّلِ النَّهارِ. | Commence au début de la journée. | Start at the beginning of the day."
    explanation: "الصُّبْحُ فَجْراً، وَالظُّهْرُ نَهاراً، وَالْعِشاءُ لَيْلاً. | Le sobh est à l’aube, le dohr en journée, l’icha la nuit. | Subh is at dawn, Dhuhr by day and Isha at night."
  - difficulty: 5
    prompt: "أَذَّنَ الْمُؤَذِّنُ، فَأَطْفَأَ عُمَرُ التِّلْفازَ وَقامَ يُصَلّي. هَلْ أَحْسَنَ؟ | À l’appel, Omar éteint la télévision et va prier. A-t-il bien agi ? | At the call, Omar turns off the TV and goes to pray. Did he do the right thing?"
    picture: television
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "أَيُّهُما أَهَمُّ؟ | Qu’est-ce qui compte le plus ? | Which matters more?"
    explanation: "اللهُ يُحِبُّ الصَّلاةَ في وَقْتِها. | Allah aime la prière faite à l’heure. | Allah loves prayer made on time."
  - difficulty: 5
    prompt: "تُصَلّي ريمُ وَتُكَلِّمُ أُخْتَها في أَثْناءِ الصَّلاةِ. هَلْ أَحْسَنَتْ؟ | Rim bavarde avec sa sœur en pleine prière. Fait-elle bien ? | Rim chats to her sister in the middle of praying. Is she doing the right thing?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "مَنْ نُناجي في الصَّلاةِ؟ | À qui s’adresse-t-on en priant ? | Whom do we speak to in prayer?"
    explanation: "لا نُكَلِّمُ النّاسَ حَتّى نُسَلِّمَ. | On attend la fin de la prière pour parler. | We wait until the prayer ends to talk."
  - difficulty: 5
    prompt: "خَفَضَ أَمينٌ صَوْتَهُ لِأَنَّ جَدَّتَهُ تُصَلّي. هَلْ أَحْسَنَ؟ | Amine parle bas, car sa grand-mère prie. A-t-il bien agi ? | Amine speaks softly because his grandma is praying. Did he do the right thing?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "إِلى ماذا يَحْتاجُ الْمُصَلّي؟ | De quoi a-t-on besoin pour prier ? | What does someone praying need?"
    explanation: "الْهُدوءُ يُساعِدُ عَلى الْخُشوعِ. | Le calme aide à se concentrer. | Quiet helps people focus on prayer."
  - difficulty: 5
    prompt: "يُسْرِعُ سَعْدٌ جِدّاً في صَلاتِهِ لِيَعودَ إِلى اللَّعِبِ. هَلْ أَحْسَنَ؟ | Saad prie à toute vitesse pour retourner jouer. Fait-il bien ? | Saad rushes his prayer to get back to playing. Is he doing the right thing?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلِ الصَّلاةُ سِباقٌ؟ | La prière est-elle une course ? | Is prayer a race?"
    explanation: "نُصَلّي بِتَمَهُّلٍ وَاطْمِئْنانٍ. | On prie lentement et calmement. | We pray slowly and calmly."
  - difficulty: 5
    prompt: "جَدّي لا يَقْدِرُ عَلى الْوُقوفِ، فَصَلّى جالِساً. هَلْ صَلاتُهُ صَحيحَةٌ؟ | Grand-père ne peut pas se lever et prie assis. Sa prière est-elle valable ? | Grandpa cannot stand, so he prays sitting. Is his prayer valid?"
    picture: chair
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "اللهُ رَحيمٌ بِالْمَريضِ. | Allah est bon avec les malades. | Allah is kind to those who are ill."
    explanation: "يُصَلّي كُلُّ واحِدٍ كَما يَسْتَطيعُ. | Chacun prie comme il le peut. | Everyone prays as they are able."
  - difficulty: 5
    prompt: "قالَ أَنَسٌ: نُصَلّي في أَيّامِ الدِّراسَةِ فَقَطْ. هَلْ كَلامُهُ صَحيحٌ؟ | Anas dit : « On prie seulement les jours d’école. » A-t-il raison ? | Anas says, “We pray only on school days.” Is he right?"
    picture: beach-with-umbrella
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلْ يَتَوَقَّفُ الْأَذانُ في الْعُطْلَةِ؟ | L’appel s’arrête-t-il pendant les vacances ? | Does the call stop in the holidays?"
    explanation: "نُصَلّي في كُلِّ الْأَيّامِ. | On prie tous les jours de l’année. | We pray every day of the year."
  - difficulty: 5
    prompt: "قالَتْ نورُ: بِالصَّلاةِ أَشْكُرُ اللهَ. هَلْ كَلامُها صَحيحٌ؟ | Nour dit : « En priant, je remercie Allah. » A-t-elle raison ? | Nour says, “When I pray, I thank Allah.” Is she right?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "في الصَّلاةِ نَحْمَدُ اللهَ. | Dans la prière, on dit « alhamdoulillah ». | In prayer we say “alhamdulillah”."
    explanation: "الصَّلاةُ شُكْرٌ لِلَّهِ عَلى نِعَمِهِ. | Prier, c’est remercier Allah pour Ses bienfaits. | In prayer we thank Allah for His gifts."
  - difficulty: 5
    prompt: "يَدْفَعُ عَلِيٌّ الْمُصَلّينَ لِيَصِلَ إِلى الصَّفِّ الْأَوَّلِ. هَلْ أَحْسَنَ؟ | Ali bouscule les gens pour aller au premier rang. Fait-il bien ? | Ali pushes people to reach the front row. Is he doing the right thing?"
    picture: mosque
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلْ يُؤْذي غَيْرَهُ؟ | Fait-il du mal aux autres ? | Is he hurting others?"
    explanation: "الصَّلاةُ تُعَلِّمُنا النِّظامَ وَالِاحْتِرامَ. | La prière nous apprend l’ordre et le respect. | Prayer teaches us order and respect."
