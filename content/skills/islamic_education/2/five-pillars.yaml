order: 1
title: "أَرْكانُ الْإِسْلامِ | Les piliers de l’islam | The pillars of Islam"
remedial: "islamic_education-1-importance-of-prayer"
explanation: "بُنِيَ الْإِسْلامُ عَلى خَمْسَةِ أَرْكانٍ: الشَّهادَتانِ، وَالصَّلاةُ، وَالزَّكاةُ، وَصَوْمُ رَمَضانَ، وَالْحَجُّ لِمَنِ اسْتَطاعَ. | L’islam repose sur cinq piliers : l’attestation de foi, la prière, la zakat, le jeûne du ramadan et le pèlerinage pour celui qui le peut. | Islam rests on five pillars: the declaration of faith, prayer, zakat, fasting in Ramadan and the pilgrimage for those who are able."
example: "سافَرَ جَدّي إِلى مَكَّةَ وَوَقَفَ بِعَرَفَةَ: لَقَدْ أَدّى رُكْنَ الْحَجِّ. | Grand-père est allé à La Mecque et à Arafat : il a accompli le pèlerinage. | Grandpa went to Mecca and stood at Arafat: he performed the pilgrimage."
picture: kaaba
tables:
  pillars:
    columns: [meaning, term, clue, text, fact]
    rows:
      - ["الْإِقْرارُ بِوَحْدانِيَّةِ اللهِ وَبِرِسالَةِ نَبِيِّهِ | affirmer qu’Allah est unique et croire en Son Messager | affirming that Allah is one and believing in His Messenger", "الشَّهادَتانِ | L’attestation de foi | The declaration of faith", "هَذا هُوَ الرُّكْنُ الْأَوَّلُ. | C’est le premier pilier. | This is the first pillar.", "قالَ رَجُلٌ: أَشْهَدُ أَنْ لا إِلَهَ إِلّا اللهُ وَأَنَّ مُحَمَّداً رَسولُ اللهِ. | Un homme déclare qu’il n’y a de dieu qu’Allah et que Mohammed (paix et salut sur lui) est Son Messager. | A man says that there is no god but Allah and that Muhammad (peace be upon him) is His Messenger.", "بِهَذا الْقَوْلِ يَدْخُلُ الْإِنْسانُ في الْإِسْلامِ. | C’est par ces paroles qu’on entre dans l’islam. | A person enters Islam with these words."]
      - ["عِبادَةٌ فيها رُكوعٌ وَسُجودٌ | une adoration où l’on s’incline et se prosterne | worship with bowing and prostration", "الصَّلاةُ | La prière | Prayer", "نَتَوَضَّأُ قَبْلَها. | On fait ses ablutions avant. | We make wudu before it.", "اِسْتَقْبَلَتْ مَرْيَمُ الْقِبْلَةَ وَكَبَّرَتْ وَقَرَأَتِ الْفاتِحَةَ. | Meryem se tourne vers la qibla, dit le takbir et récite la Fatiha. | Meryem faces the qibla, says the takbir and recites Al-Fatiha.", "نُؤَدّي هَذا الرُّكْنَ خَمْسَ مَرّاتٍ في الْيَوْمِ. | On accomplit ce pilier cinq fois par jour. | We perform this pillar five times a day."]
      - ["جُزْءٌ مِنَ الْمالِ يُعْطى لِلْمُحْتاجينَ | une part des biens donnée aux pauvres | a share of wealth given to those in need", "الزَّكاةُ | La zakat | Zakat", "يُخْرِجُها الْغَنِيُّ. | Ce pilier concerne les riches. | This pillar is a duty of the rich.", "أَعْطى الْفَلّاحُ الْفُقَراءَ حَقَّهُمْ مِنْ قَمْحِهِ. | Un paysan donne aux pauvres leur part de sa récolte. | A farmer gives the poor their share of his harvest.", "بِهَذا الرُّكْنِ يُساعِدُ الْغَنِيُّ الْفَقيرَ. | Par ce pilier, le riche aide le pauvre. | Through this pillar the rich help the poor."]
      - ["تَرْكُ الْأَكْلِ وَالشُّرْبِ مِنَ الْفَجْرِ إِلى الْغُروبِ | ne rien manger ni boire de l’aube au coucher du soleil | not eating or drinking from dawn to sunset", "الصَّوْمُ | Le jeûne | Fasting", "شَهْرُهُ رَمَضانُ. | Son mois est le ramadan. | Its month is Ramadan.", "تَسَحَّرَ أَبي، وَلَمْ يَأْكُلْ حَتّى أَذانِ الْمَغْرِبِ. | Papa prend le shour, puis ne mange plus jusqu’au maghrib. | Dad has suhur, then eats nothing until Maghrib.", "هَذا الرُّكْنُ يُعَلِّمُنا الصَّبْرَ. | Ce pilier apprend la patience. | This pillar teaches patience."]
      - ["قَصْدُ مَكَّةَ لِلْعِبادَةِ في أَيّامٍ مَعْلومَةٍ | aller adorer Allah à La Mecque à des dates précises | going to worship in Mecca on set days", "الْحَجُّ | Le pèlerinage | The pilgrimage", "يَحْتاجُ إِلى سَفَرٍ. | Il demande un voyage. | It involves a journey.", "طافَتْ جَدَّتي بِالْكَعْبَةِ وَوَقَفَتْ بِعَرَفَةَ. | Grand-mère tourne autour de la Kaaba et se rend à Arafat. | Grandma circles the Kaaba and stands at Arafat.", "يَجِبُ هَذا الرُّكْنُ مَرَّةً في الْعُمْرِ عَلى الْمُسْتَطيعِ. | Ce pilier est dû une fois dans la vie, si on le peut. | This pillar is due once in a lifetime, if one is able."]
items:
  - table: pillars
    difficulty: 1
    prompt: "أَيُّ رُكْنٍ هَذا؟\n{meaning} | Quel est ce pilier ?\n{meaning} | Which pillar is this?\n{meaning}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 1
    prompt: "كَمْ عَدَدُ أَرْكانِ الْإِسْلامِ؟ | Combien y a-t-il de piliers de l’islam ? | How many pillars of Islam are there?"
    number: 5
    hint: "مِثْلَ عَدَدِ الصَّلَواتِ في الْيَوْمِ. | Autant que de prières par jour. | As many as the daily prayers."
    explanation: "هِيَ خَمْسَةٌ: الشَّهادَتانِ وَالصَّلاةُ وَالزَّكاةُ وَالصَّوْمُ وَالْحَجُّ. | Cinq : l’attestation, la prière, la zakat, le jeûne et le pèlerinage. | Five: the declaration, prayer, zakat, fasting and the pilgrimage."
  - difficulty: 1
    prompt: "في أَيِّ شَهْرٍ يَجِبُ الصَّوْمُ؟ | Pendant quel mois le jeûne est-il obligatoire ? | In which month is fasting required?"
    picture: crescent-moon
    answer: "رَمَضانُ | Ramadan | Ramadan"
    distractors: ["شَعْبانُ | Chaabane | Shaban", "شَوّالٌ | Chawwal | Shawwal"]
    hint: "بَعْدَهُ يَأْتي عيدُ الْفِطْرِ. | L’Aïd al-Fitr vient juste après. | Eid al-Fitr comes right after it."
    explanation: "فَرَضَ اللهُ صَوْمَ شَهْرِ رَمَضانَ. | Allah a prescrit le jeûne du ramadan. | Allah made fasting in Ramadan a duty."
  - difficulty: 1
    prompt: "في أَيِّ مَدينَةٍ توجَدُ الْكَعْبَةُ؟ | Dans quelle ville se trouve la Kaaba ? | In which city is the Kaaba?"
    picture: kaaba
    answer: "مَكَّةُ | La Mecque | Mecca"
    distractors: ["الْقاهِرَةُ | Le Caire | Cairo", "فاسُ | Fès | Fez"]
    hint: "إِلَيْها يُسافِرُ الْحُجّاجُ. | Les pèlerins s’y rendent. | Pilgrims travel there."
    explanation: "يَطوفُ الْحُجّاجُ بِالْكَعْبَةِ في مَكَّةَ. | Les pèlerins tournent autour de la Kaaba, à La Mecque. | Pilgrims circle the Kaaba in Mecca."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالصَّلاةُ هِيَ الرُّكْنُ الثّاني. | Vrai ou faux ?\nLa prière est le deuxième pilier. | True or false?\nPrayer is the second pillar."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "ماذا يَأْتي بَعْدَ الشَّهادَتَيْنِ؟ | Qu’est-ce qui suit l’attestation de foi ? | What follows the declaration of faith?"
    explanation: "الشَّهادَتانِ أَوَّلاً، ثُمَّ الصَّلاةُ. | L’attestation vient d’abord, puis la prière. | The declaration comes first, then prayer."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيَجِبُ الْحَجُّ كُلَّ سَنَةٍ عَلى كُلِّ مُسْلِمٍ. | Vrai ou faux ?\nChaque musulman doit faire le pèlerinage tous les ans. | True or false?\nEvery Muslim must make the pilgrimage every year."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "السَّفَرُ طَويلٌ وَيَحْتاجُ إِلى مالٍ. | Le voyage est long et coûte cher. | The journey is long and costly."
    explanation: "يَجِبُ مَرَّةً واحِدَةً عَلى مَنِ اسْتَطاعَ. | Il est dû une seule fois, si on le peut. | It is due just once, for those who are able."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيُعْطي الْفَقيرُ الزَّكاةَ لِلْغَنِيِّ. | Vrai ou faux ?\nLe pauvre donne la zakat au riche. | True or false?\nThe poor give zakat to the rich."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "مَنْ يَحْتاجُ إِلى الْمُساعَدَةِ؟ | Qui a besoin d’aide ? | Who needs help?"
    explanation: "الْغَنِيُّ هُوَ الَّذي يُعْطيها لِلْفَقيرِ. | C’est le riche qui la donne au pauvre. | It is the rich who give it to the poor."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيُفْطِرُ الصّائِمُ عِنْدَ غُروبِ الشَّمْسِ. | Vrai ou faux ?\nOn rompt le jeûne au coucher du soleil. | True or false?\nThe fast is broken at sunset."
    picture: sunset
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "أَيَّ أَذانٍ نَنْتَظِرُ في رَمَضانَ؟ | Quel appel attend-on pour le ftour ? | Which call do we wait for in Ramadan?"
    explanation: "يَنْتَهي الصَّوْمُ مَعَ أَذانِ الْمَغْرِبِ. | Le jeûne finit à l’appel du maghrib. | The fast ends at the Maghrib call."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالْوُضوءُ هُوَ الرُّكْنُ الثّالِثُ مِنْ أَرْكانِ الْإِسْلامِ. | Vrai ou faux ?\nLes ablutions sont le troisième pilier de l’islam. | True or false?\nWudu is the third pillar of Islam."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "أَعُدُّ الْأَرْكانَ واحِداً واحِداً. | Récite les piliers un par un. | List the pillars one by one."
    explanation: "الثّالِثُ هُوَ الزَّكاةُ، وَالْوُضوءُ اسْتِعْدادٌ لِلصَّلاةِ. | Le troisième est la zakat. Les ablutions préparent à la prière. | The third is zakat. Wudu prepares us for prayer."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nأَرْكانُ الْإِسْلامِ لِلرِّجالِ وَالنِّساءِ. | Vrai ou faux ?\nLes piliers concernent les hommes et les femmes. | True or false?\nThe pillars are for both men and women."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "مَنْ يُصَلّي وَيَصومُ مِنَ الْكِبارِ؟ | Parmi les adultes, qui prie et jeûne ? | Which adults pray and fast?"
    explanation: "الْمُسْلِمُ وَالْمُسْلِمَةُ يَعْبُدانِ اللهَ بِها. | Musulmans et musulmanes les accomplissent. | Muslim men and women both perform them."
  - table: pillars
    difficulty: 3
    prompt: "{text}\nما هَذا الرُّكْنُ؟ | {text}\nDe quel pilier s’agit-il ? | {text}\nWhich pillar is this?"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*. {fact}"
  - difficulty: 4
    prompt: "أُرَتِّبُ الْأَرْكانَ الثَّلاثَةَ الْأولى. | Range les trois premiers piliers. | Order the first three pillars."
    sequence: ["الشَّهادَتانِ | L’attestation de foi | The declaration of faith", "الصَّلاةُ | La prière | Prayer", "الزَّكاةُ | La zakat | Zakat"]
    hint: "أَبْدَأُ بِما نَدْخُلُ بِهِ في الْإِسْلامِ. | Commence par ce qui fait entrer dans l’islam. | Start with how a person enters Islam."
    explanation: "الشَّهادَتانِ أَساسُ الْأَرْكانِ، ثُمَّ الصَّلاةُ، ثُمَّ الزَّكاةُ. | L’attestation est la base, puis viennent la prière et la zakat. | The declaration is the base, then come prayer and zakat."
  - difficulty: 4
    prompt: "أُرَتِّبُ: ما يَجِبُ كُلَّ يَوْمٍ، ثُمَّ كُلَّ سَنَةٍ، ثُمَّ مَرَّةً في الْعُمْرِ. | Range : ce qui est dû chaque jour, chaque année, puis une fois dans la vie. | Order: what is due every day, every year, then once in a lifetime."
    sequence: ["الصَّلاةُ | La prière | Prayer", "الصَّوْمُ | Le jeûne | Fasting", "الْحَجُّ | Le pèlerinage | The pilgrimage"]
    hint: "رَمَضانُ يَعودُ كُلَّ سَنَةٍ. | Le ramadan revient chaque année. | Ramadan comes back every year."
    explanation: "نُصَلّي يَوْمِيّاً، وَنَصومُ رَمَضانَ، وَنَحُجُّ مَرَّةً. | On prie chaque jour, on jeûne au ramadan, on fait le pèlerinage une fois. | We pray daily, fast in Ramadan and make the pilgrimage once."
  - difficulty: 4
    prompt: "أَلْمِسُ الْكَلِمَةَ الَّتي تَدُلُّ عَلى رُكْنٍ. | Touche le mot qui désigne un pilier. | Tap the word that names a pillar."
    sentence: "بَعْدَ الْحَصادِ أَخْرَجَ عَمّي <الزَّكاةَ>. | Après la récolte, mon oncle donne la <zakat>. | After the harvest, my uncle gives <zakat>."
    hint: "هُوَ رُكْنٌ يَنْفَعُ الْفُقَراءَ. | Ce pilier aide les pauvres. | This pillar helps the poor."
    explanation: "الزَّكاةُ هِيَ الرُّكْنُ الثّالِثُ. | La zakat est le troisième pilier. | Zakat is the third pillar."
  - difficulty: 4
    prompt: "أَلْمِسُ الْكَلِمَةَ الَّتي تَدُلُّ عَلى رُكْنٍ. | Touche le mot qui désigne un pilier. | Tap the word that names a pillar."
    sentence: "بَعْدَ الْأَذانِ وَالْوُضوءِ تَبْدَأُ <الصَّلاةُ>. | Après l’appel et les ablutions, la <prière> commence. | After the call and wudu, the <prayer> begins."
    hint: "النِّداءُ وَالطَّهارَةُ اسْتِعْدادٌ لَهُ. | L’appel et les ablutions y préparent. | The call and wudu prepare for it."
    explanation: "الصَّلاةُ هِيَ الرُّكْنُ، وَما قَبْلَها اسْتِعْدادٌ. | Le pilier est la prière. Le reste y prépare. | The pillar is prayer. The rest prepares for it."
  - difficulty: 4
    prompt: "كَمْ مَرَّةً يَجِبُ الْحَجُّ في الْعُمْرِ عَلى الْمُسْتَطيعِ؟ | Combien de fois dans sa vie doit-on faire le pèlerinage, si on le peut ? | How many times in a lifetime must an able person make the pilgrimage?"
    number: 1
    hint: "يَسَّرَ اللهُ هَذا الرُّكْنَ، فَلا يَجِبُ تَكْرارُهُ. | Il n’est pas obligatoire de le refaire. | It does not have to be repeated."
    explanation: "يَجِبُ الْحَجُّ مَرَّةً واحِدَةً. | Le pèlerinage est dû une seule fois. | The pilgrimage is due only once."
  - difficulty: 5
    prompt: "لا يَمْلِكُ جارُنا مالاً لِلسَّفَرِ. أَيُّ رُكْنٍ لا يَجِبُ عَلَيْهِ الْآنَ؟ | Notre voisin n’a pas d’argent pour voyager. De quel pilier est-il dispensé ? | Our neighbour has no money to travel. Which pillar is he excused from?"
    answer: "الْحَجُّ | Le pèlerinage | The pilgrimage"
    distractors: ["الصَّلاةُ | La prière | Prayer", "الصَّوْمُ | Le jeûne | Fasting"]
    hint: "أَيُّ رُكْنٍ مَكانُهُ بَعيدٌ؟ | Quel pilier s’accomplit loin d’ici ? | Which pillar is performed far away?"
    explanation: "الْحَجُّ عَلى مَنِ اسْتَطاعَ فَقَطْ. | Le pèlerinage est pour celui qui en a les moyens. | The pilgrimage is only for those who are able."
  - difficulty: 5
    prompt: "لِماذا نُسَمّي هَذِهِ الْعِباداتِ الْخَمْسَ أَرْكاناً؟ | Pourquoi appelle-t-on ces cinq adorations des piliers ? | Why are these five acts called pillars?"
    picture: classical-building
    answer: "لِأَنَّ الدّينَ يَقومُ عَلَيْها | La religion repose sur elles | The religion rests on them"
    distractors: ["لِأَنَّها تُؤَدّى في الْمَسْجِدِ | Elles se font toutes à la mosquée | They are all done in the mosque", "لِأَنَّها تُؤَدّى وُقوفاً | Elles se font debout | They are done standing up"]
    hint: "ما فائِدَةُ أَعْمِدَةِ الْبَيْتِ؟ | À quoi servent les colonnes d’une maison ? | What do the columns of a house do?"
    explanation: "الْإِسْلامُ كَالْبِناءِ، وَهَذِهِ أَعْمِدَتُهُ. | L’islam est comme un édifice porté par ces piliers. | Islam is like a building held up by these pillars."
  - difficulty: 5
    prompt: "ماذا يَتَعَلَّمُ الصّائِمُ حينَ يَجوعُ؟ | Qu’apprend-on en ayant faim pendant le jeûne ? | What does hunger teach someone fasting?"
    answer: "الْإِحْساسَ بِالْفُقَراءِ | À penser aux pauvres | To feel for the poor"
    distractors: ["تَرْكَ الْعَمَلِ نَهاراً | À ne plus travailler | To stop working", "الْإِكْثارَ مِنَ الْأَكْلِ لَيْلاً | À trop manger le soir | To overeat at night"]
    hint: "مَنْ يَجوعُ طولَ السَّنَةِ؟ | Qui a faim toute l’année ? | Who is hungry all year round?"
    explanation: "الصَّوْمُ يُعَلِّمُ الرَّحْمَةَ وَالصَّبْرَ. | Le jeûne apprend la compassion et la patience. | Fasting teaches compassion and patience."
  - difficulty: 5
    prompt: "مَنْ يَسْتَحِقُّ الزَّكاةَ؟ | Qui a droit à la zakat ? | Who should receive zakat?"
    answer: "أُسْرَةٌ لا تَجِدُ طَعامَها | Une famille sans nourriture | A family without food"
    distractors: ["تاجِرٌ يَمْلِكُ دَكاكينَ كَثيرَةً | Un commerçant qui a dix boutiques | A trader who owns ten shops", "جارٌ غَنِيٌّ نُحِبُّهُ | Un riche voisin qu’on aime | A rich neighbour we like"]
    hint: "أَبْحَثُ عَنِ الْمُحْتاجِ. | Cherche qui est dans le besoin. | Look for who is in need."
    explanation: "الزَّكاةُ حَقٌّ لِلْفُقَراءِ وَالْمَساكينِ. | La zakat est un droit des pauvres. | Zakat is a right of the poor."
  - difficulty: 5
    prompt: "ذَكَرَ عُمَرُ الشَّهادَتَيْنِ وَالصَّلاةَ وَالصَّوْمَ وَالْحَجَّ. أَيَّ رُكْنٍ نَسِيَ؟ | Omar cite l’attestation, la prière, le jeûne et le pèlerinage. Quel pilier a-t-il oublié ? | Omar lists the declaration, prayer, fasting and the pilgrimage. Which pillar did he forget?"
    answer: "الزَّكاةَ | La zakat | Zakat"
    distractors: ["الْوُضوءَ | Les ablutions | Wudu", "الْأَذانَ | L’appel à la prière | The call to prayer"]
    hint: "نَسِيَ رُكْناً يَخُصُّ الْمالَ. | Ce pilier concerne l’argent. | The missing pillar is about wealth."
    explanation: "بِالزَّكاةِ تَكْتَمِلُ الْأَرْكانُ الْخَمْسَةُ. | Avec la zakat, les cinq piliers sont au complet. | Zakat completes the five pillars."
  - difficulty: 5
    prompt: "أَيُّ رُكْنَيْنِ لِكُلٍّ مِنْهُما شَهْرٌ مَعْلومٌ؟ | Quels piliers ont chacun lieu à un mois précis ? | Which pillars each fall in a set month?"
    answer: "الصَّوْمُ وَالْحَجُّ | Le jeûne et le pèlerinage | Fasting and the pilgrimage"
    distractors: ["الصَّلاةُ وَالصَّوْمُ | La prière et le jeûne | Prayer and fasting", "الشَّهادَتانِ وَالْحَجُّ | L’attestation et le pèlerinage | The declaration and the pilgrimage"]
    hint: "أُفَكِّرُ في الْعيدَيْنِ. | Pense aux deux Aïds. | Think of the two Eids."
    explanation: "الصَّوْمُ في رَمَضانَ، وَالْحَجُّ في ذي الْحِجَّةِ. | Le jeûne a lieu en ramadan, le pèlerinage en dhou al-hijja. | Fasting is in Ramadan and the pilgrimage in Dhu al-Hijja."
  - difficulty: 5
    prompt: "أَيُّ رُكْنٍ يَنْطِقُ بِهِ الْمُؤَذِّنُ حينَ يَقولُ «أَشْهَدُ»؟ | Quel pilier le muezzin prononce-t-il en disant « ach-hadou » ? | Which pillar does the muezzin pronounce when he says “ashhadu”?"
    answer: "الرُّكْنُ الْأَوَّلُ | Le premier pilier | The first pillar"
    distractors: ["الرُّكْنُ الثّالِثُ | Le troisième pilier | The third pillar", "الرُّكْنُ الْخامِسُ | Le cinquième pilier | The fifth pillar"]
    hint: "ما رُتْبَةُ الشَّهادَتَيْنِ؟ | « Ach-hadou » veut dire « j’atteste ». | “Ashhadu” means “I declare”."
    explanation: "في الْأَذانِ الشَّهادَتانِ، وَهُما الرُّكْنُ الْأَوَّلُ. | L’appel contient l’attestation de foi, le premier pilier. | The call contains the declaration of faith, the first pillar."
  - difficulty: 5
    prompt: "أَيُّ عيدٍ يَأْتي في أَيّامِ الْحَجِّ؟ | Quelle fête a lieu pendant le pèlerinage ? | Which festival falls during the pilgrimage?"
    answer: "عيدُ الْأَضْحى | L’Aïd al-Adha | Eid al-Adha"
    distractors: ["عيدُ الْفِطْرِ | L’Aïd al-Fitr | Eid al-Fitr", "عيدُ الْمَوْلِدِ | Le Mawlid | The Mawlid"]
    hint: "هُوَ الْعيدُ الْكَبيرُ. | C’est la fête du mouton. | It is the feast of the sacrifice."
    explanation: "عيدُ الْأَضْحى بَعْدَ يَوْمِ عَرَفَةَ. | L’Aïd al-Adha suit le jour d’Arafat. | Eid al-Adha follows the day of Arafat."
