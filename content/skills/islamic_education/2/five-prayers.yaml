order: 4
title: "الصَّلَواتُ الْخَمْسُ وَرَكَعاتُها | Les cinq prières et leurs rak’as | The five prayers and their rak’as"
remedial: "islamic_education-1-importance-of-prayer"
explanation: "الصُّبْحُ رَكْعَتانِ، وَالظُّهْرُ أَرْبَعٌ، وَالْعَصْرُ أَرْبَعٌ، وَالْمَغْرِبُ ثَلاثٌ، وَالْعِشاءُ أَرْبَعٌ. في كُلِّ رَكْعَةٍ قِيامٌ وَرُكوعٌ وَسَجْدَتانِ. نَقْرَأُ سِرّاً في الظُّهْرِ وَالْعَصْرِ. | Le sobh compte 2 rak’as, le dohr 4, l’asr 4, le maghrib 3 et l’icha 4. Dans chaque rak’a, on se tient debout, on s’incline, puis on fait deux prosternations. On récite à voix basse au dohr et à l’asr. | Subh has 2 rak’as, Dhuhr 4, Asr 4, Maghrib 3 and Isha 4. In each rak’a we stand, bow, then prostrate twice. We recite silently in Dhuhr and Asr."
example: "غَرَبَتِ الشَّمْسُ، فَصَلَّيْتُ الْمَغْرِبَ ثَلاثَ رَكَعاتٍ. | Le soleil s’est couché : je prie les trois rak’as du maghrib. | The sun has set, so I pray the three rak’as of Maghrib."
picture: mosque
tables:
  prayers:
    columns: [meaning, term, clue, count, category]
    rows:
      - ["عِنْدَ أَوَّلِ الضَّوْءِ قَبْلَ الشُّروقِ | à l’aube | at dawn", "الصُّبْحُ | le sobh | Subh", "هِيَ أَوَّلُ صَلاةٍ بَعْدَ النَّوْمِ. | C’est la première après le sommeil. | It is the first one after sleep.", "2", "هِيَ أَقَلُّ الصَّلَواتِ رَكَعاتٍ. | C’est la prière qui en a le moins. | It is the prayer with the fewest."]
      - ["بَعْدَ مُنْتَصَفِ النَّهارِ بِقَليلٍ | juste après le milieu du jour | just after midday", "الظُّهْرُ | le dohr | Dhuhr", "هِيَ الثّانِيَةُ، قُرْبَ وَقْتِ الْغَداءِ. | C’est la deuxième, vers le déjeuner. | It is the second, around lunchtime.", "4", "فيها ضِعْفُ رَكَعاتِ الصُّبْحِ. | Il en a le double du sobh. | It has twice as many as Subh."]
      - ["حينَ تَطولُ الظِّلالُ قَبْلَ الْغُروبِ | l’après-midi, quand les ombres sont longues | in the afternoon, when shadows are long", "الْعَصْرُ | l’asr | Asr", "هِيَ الثّالِثَةُ. | C’est la troisième. | It is the third.", "4", "هِيَ مِثْلُ الظُّهْرِ. | Il en a autant que le dohr. | It has as many as Dhuhr."]
      - ["بَعْدَ اخْتِفاءِ الشَّمْسِ مُباشَرَةً | juste après le coucher du soleil | just after sunset", "الْمَغْرِبُ | le maghrib | Maghrib", "مَعَ أَذانِها يُفْطِرُ الصّائِمُ. | À son appel, on rompt le jeûne. | The fast is broken at its call.", "3", "تَزيدُ عَلى الصُّبْحِ بِرَكْعَةٍ. | Il en a une de plus que le sobh. | It has one more than Subh."]
      - ["في أَوَّلِ اللَّيْلِ، حينَ يَكْتَمِلُ الظَّلامُ | le soir, quand il fait tout noir | in the evening, once it is fully dark", "الْعِشاءُ | l’icha | Isha", "هِيَ الْأَخيرَةُ. | C’est la dernière. | It is the last.", "4", "تَزيدُ عَلى الْمَغْرِبِ بِرَكْعَةٍ. | Il en a une de plus que le maghrib. | It has one more than Maghrib."]
  postures:
    columns: [meaning, term, clue]
    rows:
      - ["أَنْحَني وَأَضَعُ يَدَيَّ عَلى رُكْبَتَيَّ | je me penche, les mains sur les genoux | I bend with my hands on my knees", "الرُّكوعُ | L’inclinaison | Bowing", "يَكونُ ظَهْري مُسْتَوِياً. | Le dos est bien plat. | Your back is flat."]
      - ["أَضَعُ جَبْهَتي وَأَنْفي عَلى الْأَرْضِ | je pose le front et le nez au sol | I put my forehead and nose on the ground", "السُّجودُ | La prosternation | Prostration", "يَتَكَرَّرُ مَرَّتَيْنِ في الرَّكْعَةِ. | Il y en a deux par rak’a. | It happens twice in each rak’a."]
      - ["أَقِفُ وَأَقْرَأُ الْفاتِحَةَ | je me tiens droit et je récite la Fatiha | I stay upright and recite Al-Fatiha", "الْقِيامُ | La station debout | Standing", "بِهِ تَبْدَأُ الرَّكْعَةُ. | La rak’a commence ainsi. | The rak’a begins this way."]
items:
  - table: prayers
    difficulty: 1
    prompt: "أَيُّ صَلاةٍ يَبْدَأُ وَقْتُها {meaning}؟ | Quelle prière commence {meaning} ? | Which prayer begins {meaning}?"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*: يَبْدَأُ وَقْتُها {meaning}. | On prie {term} {meaning}. | We pray {term} {meaning}."
  - table: postures
    difficulty: 1
    prompt: "ما اسْمُ هَذِهِ الْهَيْئَةِ في الصَّلاةِ؟\n{meaning} | Comment s’appelle cette position ?\n{meaning} | What is this position called?\n{meaning}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالْعَصْرُ تَأْتي بَعْدَ الظُّهْرِ. | Vrai ou faux ?\nL’asr vient après le dohr. | True or false?\nAsr comes after Dhuhr."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "أَذْكُرُ الصَّلَواتِ مِنْ أَوَّلِ النَّهارِ. | Récite les prières depuis le matin. | List the prayers from the morning."
    explanation: "الظُّهْرُ ثانِيَةٌ، وَالْعَصْرُ ثالِثَةٌ. | Le dohr est la deuxième prière, l’asr la troisième. | Dhuhr is second and Asr is third."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nعَدَدُ الرَّكَعاتِ واحِدٌ في كُلِّ الصَّلَواتِ. | Vrai ou faux ?\nToutes les prières ont le même nombre de rak’as. | True or false?\nAll the prayers have the same number of rak’as."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "أُقارِنُ الصُّبْحَ بِالظُّهْرِ. | Compare le sobh et le dohr. | Compare Subh and Dhuhr."
    explanation: "فيها ذاتُ الرَّكْعَتَيْنِ وَالثَّلاثِ وَالْأَرْبَعِ. | Elles en ont deux, trois ou quatre. | They have two, three or four."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالرُّكوعُ يَأْتي قَبْلَ السُّجودِ. | Vrai ou faux ?\nOn s’incline avant de se prosterner. | True or false?\nWe bow before we prostrate."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "أَنْزِلُ شَيْئاً فَشَيْئاً. | On descend peu à peu. | We go lower step by step."
    explanation: "أَرْكَعُ، وَأَرْفَعُ، ثُمَّ أَسْجُدُ. | On s’incline, on se redresse, puis on se prosterne. | We bow, rise, then prostrate."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيُمْكِنُ أَنْ أُصَلِّيَ الْعِشاءَ قَبْلَ الْغُروبِ. | Vrai ou faux ?\nOn peut prier l’icha avant le coucher du soleil. | True or false?\nIsha can be prayed before sunset."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "لِكُلِّ صَلاةٍ وَقْتٌ. | Chaque prière a son heure. | Each prayer has its time."
    explanation: "وَقْتُ الْعِشاءِ في اللَّيْلِ. | L’icha se prie la nuit. | Isha is prayed at night."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيَجْهَرُ الْإِمامُ بِالْقِراءَةِ في الصُّبْحِ. | Vrai ou faux ?\nAu sobh, l’imam récite à voix haute. | True or false?\nIn Subh the imam recites aloud."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "الصَّلاتانِ السِّرِّيَّتانِ في وَسَطِ النَّهارِ وَآخِرِهِ. | Les deux prières silencieuses sont l’après-midi. | The two silent prayers are in the afternoon."
    explanation: "الصُّبْحُ صَلاةٌ جَهْرِيَّةٌ. | Le sobh est une prière à voix haute. | Subh is a prayer recited aloud."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nفي الرَّكْعَةِ رُكوعانِ وَسَجْدَةٌ. | Vrai ou faux ?\nUne rak’a a deux inclinaisons et une prosternation. | True or false?\nA rak’a has two bows and one prostration."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "أَيُّ حَرَكَةٍ تَتَكَرَّرُ؟ | Quel geste se répète ? | Which movement is repeated?"
    explanation: "فيها رُكوعٌ واحِدٌ وَسَجْدَتانِ. | Elle a une inclinaison et deux prosternations. | It has one bow and two prostrations."
  - table: prayers
    difficulty: 3
    prompt: "{term}: كَمْ رَكْعَةً فيها؟ | Combien de rak’as compte {term} ? | How many rak’as does {term} have?"
    number: "{count}"
    hint: "{category}"
    explanation: "عَدَدُ رَكَعاتِها {count}، وَوَقْتُها {meaning}. | On prie {term} en {count} rak’as, {meaning}. | We pray {term} in {count} rak’as, {meaning}."
  - difficulty: 4
    prompt: "أُرَتِّبُ الصَّلَواتِ مِنْ أَوَّلِ النَّهارِ. | Range les prières à partir de l’aube. | Order the prayers, starting at dawn."
    sequence: ["الصُّبْحُ | sobh | Subh", "الظُّهْرُ | dohr | Dhuhr", "الْعَصْرُ | asr | Asr", "الْمَغْرِبُ | maghrib | Maghrib", "الْعِشاءُ | icha | Isha"]
    hint: "أَتْبَعُ الشَّمْسَ مِنَ الْفَجْرِ إِلى اللَّيْلِ. | Suis le soleil, de l’aube à la nuit. | Follow the sun from dawn to night."
    explanation: "تَبْدَأُ بِالصُّبْحِ وَتَنْتَهي بِالْعِشاءِ. | La journée va du sobh à l’icha. | The day runs from Subh to Isha."
  - difficulty: 4
    prompt: "أُرَتِّبُ مِنَ الْأَقَلِّ رَكَعاتٍ إِلى الْأَكْثَرِ. | Range de la prière qui a le moins de rak’as à celle qui en a le plus. | Order from fewest rak’as to most."
    sequence: ["الصُّبْحُ | sobh | Subh", "الْمَغْرِبُ | maghrib | Maghrib", "الظُّهْرُ | dohr | Dhuhr"]
    hint: "أَكْتُبُ عَدَدَ رَكَعاتِ كُلِّ صَلاةٍ. | Note le nombre de rak’as de chacune. | Note how many rak’as each has."
    explanation: "الصُّبْحُ 2، وَالْمَغْرِبُ 3، وَالظُّهْرُ 4. | Le sobh en a 2, le maghrib 3, le dohr 4. | Subh has 2, Maghrib 3 and Dhuhr 4."
  - difficulty: 4
    prompt: "أُرَتِّبُ أَعْمالَ الرَّكْعَةِ الْأولى. | Range les étapes de la première rak’a. | Order the steps of the first rak’a."
    sequence: ["تَكْبيرَةُ الْإِحْرامِ | Le takbir d’ouverture | The opening takbir", "الْفاتِحَةُ | La Fatiha | Al-Fatiha", "الرُّكوعُ | L’inclinaison | Bowing", "السُّجودُ | La prosternation | Prostration"]
    hint: "أَقْرَأُ قَبْلَ أَنْ أَنْحَنِيَ. | On récite avant de se pencher. | We recite before bending."
    explanation: "أُكَبِّرُ وَأَقْرَأُ، ثُمَّ أَرْكَعُ، ثُمَّ أَسْجُدُ. | On dit le takbir, on récite, on s’incline, puis on se prosterne. | We say the takbir, recite, bow, then prostrate."
  - difficulty: 4
    prompt: "أَلْمِسُ الصَّلاةَ الَّتي فيها ثَلاثُ رَكَعاتٍ. | Touche la prière de trois rak’as. | Tap the prayer with three rak’as."
    sentence: "الصُّبْحُ، الْعَصْرُ، <الْمَغْرِبُ>، الْعِشاءُ | sobh, asr, <maghrib>, icha | Subh, Asr, <Maghrib>, Isha"
    hint: "نُصَلّيها حينَ تَغيبُ الشَّمْسُ. | On la prie au coucher du soleil. | We pray it at sunset."
    explanation: "الْمَغْرِبُ وَحْدَها ثَلاثُ رَكَعاتٍ. | Seul le maghrib a trois rak’as. | Only Maghrib has three rak’as."
  - difficulty: 4
    prompt: "في أَيِّ صَلاتَيْنِ نَقْرَأُ سِرّاً في كُلِّ الرَّكَعاتِ؟ | Dans quelles prières récite-t-on toujours à voix basse ? | In which prayers is all the recitation silent?"
    answer: "الظُّهْرُ وَالْعَصْرُ | Le dohr et l’asr | Dhuhr and Asr"
    distractors: ["الصُّبْحُ وَالْعَصْرُ | Le sobh et l’asr | Subh and Asr", "الْمَغْرِبُ وَالْعِشاءُ | Le maghrib et l’icha | Maghrib and Isha"]
    hint: "نُصَلّيهِما وَالشَّمْسُ ظاهِرَةٌ. | On les prie quand le soleil est visible. | Both are prayed while the sun is up."
    explanation: "الظُّهْرُ وَالْعَصْرُ صَلاتانِ سِرِّيَّتانِ. | Le dohr et l’asr sont des prières silencieuses. | Dhuhr and Asr are silent prayers."
  - difficulty: 5
    prompt: "كَمْ رَكْعَةً في الصَّلَواتِ الْخَمْسِ كُلِّها؟ | Combien de rak’as comptent les cinq prières en tout ? | How many rak’as are in the five prayers altogether?"
    number: 17
    hint: "أَجْمَعُ رَكَعاتِ كُلِّ صَلاةٍ مِنَ الصُّبْحِ إِلى الْعِشاءِ. | Additionne-les, du sobh à l’icha. | Add them up from Subh to Isha."
    explanation: "مِنَ الصُّبْحِ إِلى الْعِشاءِ: $2 + 4 + 4 + 3 + 4 = 17$ | Du sobh à l’icha : $2 + 4 + 4 + 3 + 4 = 17$ | From Subh to Isha: $2 + 4 + 4 + 3 + 4 = 17$"
  - difficulty: 5
    prompt: "كَمْ سَجْدَةً في صَلاةِ الصُّبْحِ؟ | Combien de prosternations y a-t-il dans le sobh ? | How many prostrations are there in Subh?"
    number: 4
    hint: "في كُلِّ رَكْعَةٍ سَجْدَتانِ. | Il y en a deux par rak’a. | There are two in each rak’a."
    explanation: "رَكْعَتانِ، في كُلٍّ مِنْهُما سَجْدَتانِ: أَرْبَعُ سَجَداتٍ. | Deux rak’as de deux prosternations : cela fait quatre. | Two rak’as with two prostrations each make four."
  - difficulty: 5
    prompt: "كَمْ صَلاةً مَفْروضَةً فيها أَرْبَعُ رَكَعاتٍ؟ | Combien des cinq prières ont quatre rak’as ? | How many of the five prayers have four rak’as?"
    number: 3
    hint: "أَسْتَبْعِدُ الصُّبْحَ وَالْمَغْرِبَ. | Enlève le sobh et le maghrib. | Leave out Subh and Maghrib."
    explanation: "هِيَ الظُّهْرُ وَالْعَصْرُ وَالْعِشاءُ. | Ce sont le dohr, l’asr et l’icha. | They are Dhuhr, Asr and Isha."
  - difficulty: 5
    prompt: "صَلّى عُمَرُ رَكْعَتَيْنِ مِنَ الْمَغْرِبِ. كَمْ رَكْعَةً بَقِيَتْ؟ | Omar a prié deux rak’as du maghrib. Combien en reste-t-il ? | Omar has prayed two rak’as of Maghrib. How many are left?"
    number: 1
    hint: "كَمْ رَكْعَةً في الْمَغْرِبِ كُلِّها؟ | Combien le maghrib en a-t-il en tout ? | How many does Maghrib have in all?"
    explanation: "الْمَغْرِبُ ثَلاثٌ، فَبَقِيَتْ رَكْعَةٌ. | Le maghrib en a trois : il en reste une. | Maghrib has three, so one is left."
  - difficulty: 5
    prompt: "كَمْ مَرَّةً أَقْرَأُ الْفاتِحَةَ إِذا صَلَّيْتُ الْعَصْرَ وَحْدي؟ | Combien de fois récite-t-on la Fatiha en priant l’asr seul ? | How many times is Al-Fatiha recited when praying Asr alone?"
    number: 4
    hint: "أَقْرَؤُها في كُلِّ رَكْعَةٍ. | On la récite à chaque rak’a. | It is recited in every rak’a."
    explanation: "الْعَصْرُ أَرْبَعُ رَكَعاتٍ، فَأَقْرَؤُها أَرْبَعَ مَرّاتٍ. | L’asr a quatre rak’as : on la récite quatre fois. | Asr has four rak’as, so it is recited four times."
  - difficulty: 5
    prompt: "صَلَّتْ هِنْدُ فَريضَةً مِنْ أَرْبَعِ رَكَعاتٍ في وَقْتِها لَيْلاً. ما هِيَ؟ | La nuit venue, c’est l’heure d’une prière de quatre rak’as. Hind la fait. Laquelle ? | At night, Hind prays a four-rak’a prayer on time. Which one?"
    answer: "الْعِشاءُ | L’icha | Isha"
    distractors: ["الْمَغْرِبُ | Le maghrib | Maghrib", "الْعَصْرُ | L’asr | Asr"]
    hint: "أَنْظُرُ إِلى الْعَدَدِ وَالْوَقْتِ مَعاً. | Regarde à la fois le nombre et l’heure. | Use both the number and the time."
    explanation: "الْعِشاءُ هِيَ الرُّباعِيَّةُ الْوَحيدَةُ في اللَّيْلِ. | L’icha est la seule prière de nuit à quatre rak’as. | Isha is the only night prayer with four rak’as."
  - difficulty: 5
    prompt: "أَيُّ صَلاةٍ تَأْتي بَعْدَ فَريضَةٍ مِنْ أَرْبَعِ رَكَعاتٍ، وَقَبْلَ فَريضَةٍ مِنْ ثَلاثٍ؟ | Quelle prière vient après une prière de quatre rak’as et avant une de trois ? | Which prayer comes after one of four rak’as and before one of three?"
    answer: "الْعَصْرُ | L’asr | Asr"
    distractors: ["الظُّهْرُ | Le dohr | Dhuhr", "الْعِشاءُ | L’icha | Isha"]
    hint: "ما الصَّلاةُ الَّتي تَسْبِقُ الْمَغْرِبَ؟ | Quelle prière précède le maghrib ? | Which prayer is just before Maghrib?"
    explanation: "الْعَصْرُ بَيْنَ الظُّهْرِ وَالْمَغْرِبِ. | L’asr est entre le dohr et le maghrib. | Asr is between Dhuhr and Maghrib."
  - difficulty: 5
    prompt: "صَلّى سَعْدٌ الظُّهْرَ ثَلاثَ رَكَعاتٍ. ما خَطَؤُهُ؟ | Saad a prié le dohr en trois rak’as. Quelle est son erreur ? | Saad prayed Dhuhr with three rak’as. What was his mistake?"
    answer: "نَقَصَ رَكْعَةً | Une rak’a en moins | One rak’a too few"
    distractors: ["زادَ رَكْعَةً | Une rak’a en trop | One rak’a too many", "نَقَصَ رَكْعَتَيْنِ | Deux rak’as en moins | Two rak’as too few"]
    hint: "الظُّهْرُ مِثْلُ الْعَصْرِ. | Le dohr est comme l’asr. | Dhuhr is like Asr."
    explanation: "الظُّهْرُ أَرْبَعُ رَكَعاتٍ. | Le dohr compte quatre rak’as. | Dhuhr has four rak’as."
