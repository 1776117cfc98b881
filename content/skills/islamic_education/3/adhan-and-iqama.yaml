order: 4
title: "الْأَذانُ وَالْإِقامَةُ | L’adhan et l’iqama | The adhan and the iqama"
remedial: "islamic_education-2-five-prayers"
explanation: "*الْأَذانُ* إِعْلامٌ بِدُخولِ وَقْتِ الصَّلاةِ، وَيَبْدَأُ في الْمَذْهَبِ الْمالِكِيِّ بِتَكْبيرَتَيْنِ. *الْإِقامَةُ* إِعْلامٌ بِالْقِيامِ لِلصَّلاةِ، وَفيها «قَدْ قامَتِ الصَّلاةُ» مَرَّةً. وَفي أَذانِ الصُّبْحِ يُزادُ: الصَّلاةُ خَيْرٌ مِنَ النَّوْمِ. | L’adhan annonce l’heure de la prière et s’ouvre, dans le rite malikite, par deux takbirs. L’iqama annonce que la prière commence, avec « qad qamati ssalat » dit une fois. Au sobh, l’adhan ajoute que la prière vaut mieux que le sommeil. | The *adhan* announces the prayer time and, in the Maliki school, opens with two takbirs. The *iqama* announces that the prayer is starting, with “qad qamati ssalat” said once. At Subh the adhan adds that prayer is better than sleep."
example: "أَسْمَعُ الْأَذانَ فَأُرَدِّدُهُ وَأَتَوَضَّأُ. وَأَسْمَعُ الْإِقامَةَ فَأَقِفُ في الصَّفِّ. | À l’adhan, je répète les paroles et je fais mes ablutions. À l’iqama, je me mets dans le rang. | At the adhan I repeat the words and make wudu. At the iqama I stand in the row."
picture: [mosque, loudspeaker]
tables:
  terms:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["نِداءٌ يُعْلِمُ بِدُخولِ الْوَقْتِ | l’appel qui annonce l’heure de la prière | the call announcing that the prayer time has come", "الْأَذانُ | L’adhan | The adhan", "يَسْمَعُهُ الْحَيُّ كُلُّهُ. | Tout le quartier l’entend. | The whole neighbourhood hears it.", "الْإِقامَةُ | L’iqama | The iqama", "الْخُطْبَةُ | La khotba | The khutba", "نِداءٌ لِلْوُقوفِ في الصُّفوفِ | l’appel à se lever et à former les rangs | the call to stand and form the rows", "مَوْعِظَةٌ قَبْلَ صَلاةِ الْجُمُعَةِ | le sermon qui précède la prière du vendredi | the sermon given before the Friday prayer"]
      - ["نِداءٌ لِلْوُقوفِ في الصُّفوفِ | l’appel à se lever et à former les rangs | the call to stand and form the rows", "الْإِقامَةُ | L’iqama | The iqama", "تَسْبِقُ الصَّلاةَ مُباشَرَةً. | Elle précède tout juste la prière. | It comes right before the prayer.", "الْأَذانُ | L’adhan | The adhan", "الْخُطْبَةُ | La khotba | The khutba", "نِداءٌ يُعْلِمُ بِدُخولِ الْوَقْتِ | l’appel qui annonce l’heure de la prière | the call announcing that the prayer time has come", "مَوْعِظَةٌ قَبْلَ صَلاةِ الْجُمُعَةِ | le sermon qui précède la prière du vendredi | the sermon given before the Friday prayer"]
      - ["مَنْ يُنادي النّاسَ إِلى الصَّلاةِ | celui qui appelle à la prière | the person who calls to prayer", "الْمُؤَذِّنُ | Le muezzin | The muezzin", "يُخْتارُ لِقُوَّةِ صَوْتِهِ. | On le choisit pour sa voix. | He is chosen for his voice.", "الْإِمامُ | L’imam | The imam", "الْمَأْمومُ | Le fidèle | The worshipper", "مَنْ يَتَقَدَّمُ الْمُصَلّينَ وَيَقودُهُمْ | celui qui dirige la prière | the person who leads the prayer", "مَنْ يُصَلّي في الصَّفِّ الْأَخيرِ | celui qui prie au dernier rang | the person who prays in the last row"]
      - ["مَنْ يَتَقَدَّمُ الْمُصَلّينَ وَيَقودُهُمْ | celui qui dirige la prière | the person who leads the prayer", "الْإِمامُ | L’imam | The imam", "نَرْكَعُ بَعْدَ رُكوعِهِ. | On s’incline après lui. | We bow after he bows.", "الْمُؤَذِّنُ | Le muezzin | The muezzin", "الْمَأْمومُ | Le fidèle | The worshipper", "مَنْ يُنادي النّاسَ إِلى الصَّلاةِ | celui qui appelle à la prière | the person who calls to prayer", "مَنْ يُصَلّي في الصَّفِّ الْأَخيرِ | celui qui prie au dernier rang | the person who prays in the last row"]
      - ["بُرْجٌ عالٍ في الْمَسْجِدِ | la haute tour de la mosquée | the tall tower of a mosque", "الصَّوْمَعَةُ | Le minaret | The minaret", "أُفَكِّرُ في الْكُتُبِيَّةِ بِمُرّاكُشَ. | Pense à la Koutoubia. | Think of the Koutoubia.", "الْمِحْرابُ | Le mihrab | The mihrab", "الْمِنْبَرُ | Le minbar | The minbar", "تَجْويفٌ في الْجِدارِ يُبَيِّنُ الْقِبْلَةَ | la niche qui indique la qibla | the niche that shows the qibla", "دَرَجٌ يَصْعَدُهُ الْخَطيبُ | la chaire d’où l’on fait le sermon | the steps from which the sermon is given"]
      - ["تَجْويفٌ في الْجِدارِ يُبَيِّنُ الْقِبْلَةَ | la niche qui indique la qibla | the niche that shows the qibla", "الْمِحْرابُ | Le mihrab | The mihrab", "هُوَ أَمامَ الصَّفِّ الْأَوَّلِ. | Il est devant le premier rang. | It is in front of the first row.", "الصَّوْمَعَةُ | Le minaret | The minaret", "الْمِنْبَرُ | Le minbar | The minbar", "بُرْجٌ عالٍ في الْمَسْجِدِ | la haute tour de la mosquée | the tall tower of a mosque", "قَوْلُ «اللهُ أَكْبَرُ» | la parole « Allahou akbar » | the words “Allahu akbar”"]
      - ["قَوْلُ «اللهُ أَكْبَرُ» | la parole « Allahou akbar » | the words “Allahu akbar”", "التَّكْبيرُ | Le takbir | The takbir", "بِهِ يَبْدَأُ النِّداءُ. | L’appel commence ainsi. | The call begins with it.", "التَّسْبيحُ | Le tasbih | The tasbih", "التَّحْميدُ | Le tahmid | The tahmid", "الْفَوْزُ وَالنَّجاحُ | la réussite et le bonheur | success and happiness", "تَجْويفٌ في الْجِدارِ يُبَيِّنُ الْقِبْلَةَ | la niche qui indique la qibla | the niche that shows the qibla"]
      - ["الْفَوْزُ وَالنَّجاحُ | la réussite et le bonheur | success and happiness", "الْفَلاحُ | Le falah | Falah", "يَدْعو إِلَيْهِ النِّداءُ بَعْدَ «حَيَّ عَلى الصَّلاةِ». | L’appel y invite après « hayya ala ssalat ». | The call invites to it after “hayya ala ssalat”.", "الْخُشوعُ | Le khouchou | Khushu", "الدُّعاءُ | Le doua | Dua", "قَوْلُ «اللهُ أَكْبَرُ» | la parole « Allahou akbar » | the words “Allahu akbar”", "تَجْويفٌ في الْجِدارِ يُبَيِّنُ الْقِبْلَةَ | la niche qui indique la qibla | the niche that shows the qibla"]
items:
  - table: terms
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيَأْتي الْأَذانُ قَبْلَ الْإِقامَةِ. | Vrai ou faux ?\nL’adhan vient avant l’iqama. | True or false?\nThe adhan comes before the iqama."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "النّاسُ يَحْتاجونَ وَقْتاً لِيَحْضُروا. | Il faut du temps pour arriver. | People need time to arrive."
    explanation: "الْأَذانُ يَجْمَعُ النّاسَ، وَالْإِقامَةُ تُقيمُهُمْ لِلصَّلاةِ. | L’adhan rassemble, puis l’iqama fait se lever. | The adhan gathers people, then the iqama has them stand."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nنُؤَذِّنُ لِصَلاةِ الْعيدِ. | Vrai ou faux ?\nOn fait l’adhan pour la prière de l’Aïd. | True or false?\nThe adhan is called for the Eid prayer."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "الْأَذانُ لِلصَّلَواتِ الْمَفْروضَةِ. | L’adhan est pour les prières obligatoires. | The adhan is for the obligatory prayers."
    explanation: "صَلاةُ الْعيدِ بِلا أَذانٍ وَلا إِقامَةٍ. | La prière de l’Aïd n’a ni adhan ni iqama. | The Eid prayer has no adhan or iqama."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيُسْتَحَبُّ أَنْ أُرَدِّدَ مَعَ الْمُؤَذِّنِ. | Vrai ou faux ?\nIl est recommandé de répéter après le muezzin. | True or false?\nIt is recommended to repeat after the muezzin."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "ماذا يَفْعَلُ الْكِبارُ حينَ يَسْمَعونَهُ؟ | Que murmurent les adultes en l’entendant ? | What do adults murmur on hearing him?"
    explanation: "تَرْديدُ الْأَذانِ عَمَلٌ مُسْتَحَبٌّ. | Répéter l’adhan est une bonne action. | Repeating the adhan is a good deed."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nنَسْمَعُ «قَدْ قامَتِ الصَّلاةُ» في الْأَذانِ. | Vrai ou faux ?\nOn entend « qad qamati ssalat » dans l’adhan. | True or false?\nWe hear “qad qamati ssalat” in the adhan."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "مَعْناها أَنَّ الصَّلاةَ سَتَبْدَأُ حالاً. | Cela veut dire que la prière commence. | It means that the prayer is starting."
    explanation: "هَذِهِ الْعِبارَةُ خاصَّةٌ بِالْإِقامَةِ. | Cette phrase est propre à l’iqama. | This phrase belongs to the iqama only."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nفي الْأَذانِ الشَّهادَتانِ. | Vrai ou faux ?\nL’adhan contient l’attestation de foi. | True or false?\nThe adhan contains the declaration of faith."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "ماذا يَأْتي بَعْدَ التَّكْبيرِ؟ | Qu’entend-on après le takbir ? | What follows the takbir?"
    explanation: "يَشْهَدُ الْمُؤَذِّنُ بِالتَّوْحيدِ وَبِالرِّسالَةِ. | Le muezzin atteste l’unicité d’Allah et la mission du Prophète (paix et salut sur lui). | The muezzin affirms Allah’s oneness and the mission of the Prophet (peace be upon him)."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالْإِقامَةُ أَطْوَلُ مِنَ الْأَذانِ. | Vrai ou faux ?\nL’iqama est plus longue que l’adhan. | True or false?\nThe iqama is longer than the adhan."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "أَيُّهُما لِلْحاضِرينَ في الْمَسْجِدِ؟ | Lequel des deux s’adresse aux gens déjà là ? | Which is for people already there?"
    explanation: "الْإِقامَةُ أَقْصَرُ وَأَسْرَعُ. | L’iqama est plus courte et plus rapide. | The iqama is shorter and quicker."
  - table: terms
    rows: [1, 5]
    difficulty: 3
    prompt: "ما الْوَصْفُ الْمُناسِبُ؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "بِكَمْ تَكْبيرَةٍ يَبْدَأُ الْأَذانُ في الْمَذْهَبِ الْمالِكِيِّ؟ | Par combien de takbirs l’adhan s’ouvre-t-il dans le rite malikite ? | How many takbirs open the adhan in the Maliki school?"
    number: 2
    hint: "أَتَذَكَّرُ أَذانَ مَسْجِدِ الْحَيِّ. | Pense à l’adhan de ton quartier. | Think of the adhan in your neighbourhood."
    explanation: "يَبْدَأُ بِتَكْبيرَتَيْنِ: اللهُ أَكْبَرُ، اللهُ أَكْبَرُ. | Il s’ouvre par deux « Allahou akbar ». | It opens with “Allahu akbar” twice."
  - difficulty: 4
    prompt: "كَمْ مَرَّةً تُقالُ «قَدْ قامَتِ الصَّلاةُ» في الْمَذْهَبِ الْمالِكِيِّ؟ | Combien de fois dit-on « qad qamati ssalat » dans le rite malikite ? | How many times is “qad qamati ssalat” said in the Maliki school?"
    number: 1
    hint: "لا يَتَكَرَّرُ في الْإِقامَةِ إِلّا التَّكْبيرُ. | Dans l’iqama, seul le takbir se répète. | In the iqama only the takbir is repeated."
    explanation: "تُقالُ مَرَّةً واحِدَةً. | On le dit une seule fois. | It is said only once."
  - difficulty: 4
    prompt: "أُرَتِّبُ هَذِهِ الْعِباراتِ مِنْ أَوَّلِ الْأَذانِ. | Range ces paroles depuis le début de l’adhan. | Order these phrases from the start of the adhan."
    sequence: ["التَّكْبيرُ الْأَوَّلُ | Le premier takbir | The first takbir", "الشَّهادَتانِ | L’attestation de foi | The declaration of faith", "حَيَّ عَلى الصَّلاةِ | Hayya ala ssalat | Hayya ala ssalat", "حَيَّ عَلى الْفَلاحِ | Hayya ala l-falah | Hayya ala l-falah"]
    hint: "الدَّعْوَةُ إِلى الْفَوْزِ بَعْدَ الدَّعْوَةِ إِلى الْعِبادَةِ. | L’appel à la réussite suit l’appel à prier. | The call to success follows the call to pray."
    explanation: "يُكَبِّرُ الْمُؤَذِّنُ وَيَتَشَهَّدُ، ثُمَّ يَدْعو إِلى الصَّلاةِ وَالْفَلاحِ. | Le muezzin glorifie Allah, atteste, puis appelle à la prière et à la réussite. | The muezzin glorifies Allah, declares the faith, then calls to prayer and success."
  - difficulty: 4
    prompt: "أُرَتِّبُ ما يَحْدُثُ في الْمَسْجِدِ وَقْتَ الظُّهْرِ. | Range ce qui se passe à la mosquée au dohr. | Order what happens in the mosque at Dhuhr."
    sequence: ["دُخولُ الْوَقْتِ | L’heure arrive | The time comes", "الْأَذانُ | L’adhan | The adhan", "الْإِقامَةُ | L’iqama | The iqama", "تَكْبيرَةُ الْإِحْرامِ | L’imam commence la prière | The imam begins the prayer"]
    hint: "لا نُنادي لِلظُّهْرِ قَبْلَ وَقْتِها. | On n’appelle pas avant l’heure. | There is no call before the time."
    explanation: "يَدْخُلُ الْوَقْتُ فَيُؤَذَّنُ، ثُمَّ تُقامُ الصَّلاةُ وَتَبْدَأُ. | L’heure arrive, on appelle, on fait l’iqama, puis on prie. | The time comes, the call is made, then the iqama, then the prayer."
  - difficulty: 4
    prompt: "مَنْ هُوَ أَوَّلُ مُؤَذِّنٍ في الْإِسْلامِ؟ | Qui fut le premier muezzin de l’islam ? | Who was the first muezzin in Islam?"
    answer: "بِلالٌ رَضِيَ اللهُ عَنْهُ | Bilal (qu’Allah l’agrée) | Bilal (may Allah be pleased with him)"
    distractors: ["عُمَرُ رَضِيَ اللهُ عَنْهُ | Omar (qu’Allah l’agrée) | Umar (may Allah be pleased with him)", "عَلِيٌّ رَضِيَ اللهُ عَنْهُ | Ali (qu’Allah l’agrée) | Ali (may Allah be pleased with him)"]
    hint: "أَصْلُهُ مِنَ الْحَبَشَةِ. | Il était d’origine abyssine. | He was of Abyssinian origin."
    explanation: "اُخْتيرَ بِلالٌ رَضِيَ اللهُ عَنْهُ لِجَمالِ صَوْتِهِ وَقُوَّتِهِ. | Bilal (qu’Allah l’agrée) a été choisi pour sa belle voix puissante. | Bilal (may Allah be pleased with him) was chosen for his fine, strong voice."
  - difficulty: 5
    prompt: "سَمِعْتُ «الصَّلاةُ خَيْرٌ مِنَ النَّوْمِ». أَيُّ أَذانٍ هَذا؟ | Le muezzin dit que la prière vaut mieux que le sommeil. Quel adhan est-ce ? | The muezzin says that prayer is better than sleep. Which adhan is it?"
    answer: "أَذانُ الصُّبْحِ | Celui du sobh | The one for Subh"
    distractors: ["أَذانُ الْعِشاءِ | Celui de l’icha | The one for Isha", "أَذانُ الظُّهْرِ | Celui du dohr | The one for Dhuhr"]
    hint: "مَتى يَحْتاجُ النّاسُ إِلى مَنْ يوقِظُهُمْ؟ | Quand faut-il réveiller les gens ? | When do people need waking?"
    explanation: "تُزادُ هَذِهِ الْعِبارَةُ في أَذانِ الصُّبْحِ وَحْدَهُ. | Cette phrase ne s’ajoute qu’au sobh. | This phrase is added only at Subh."
  - difficulty: 5
    prompt: "دَخَلْتُ الْمَسْجِدَ وَسَمِعْتُ «قَدْ قامَتِ الصَّلاةُ». ماذا أَفْعَلُ؟ | Tu entres à la mosquée et tu entends « qad qamati ssalat ». Que fais-tu ? | You enter the mosque and hear “qad qamati ssalat”. What do you do?"
    answer: "أَلْتَحِقُ بِالصَّفِّ | Je rejoins le rang | I join the row"
    distractors: ["أَجْلِسُ وَأَنْتَظِرُ الْإِقامَةَ | Je m’assois et j’attends l’iqama | I sit and wait for the iqama", "أَبْدَأُ نافِلَةً وَحْدي | Je commence une autre prière | I start a prayer of my own"]
    hint: "ما مَعْنى هَذِهِ الْعِبارَةِ؟ | Que veut dire cette phrase ? | What does this phrase mean?"
    explanation: "هَذِهِ هِيَ الْإِقامَةُ، وَالصَّلاةُ سَتَبْدَأُ. | C’est l’iqama : la prière commence. | That is the iqama: the prayer is starting."
  - difficulty: 5
    prompt: "ما مَعْنى «حَيَّ عَلى الصَّلاةِ»؟ | Que veut dire « hayya ala ssalat » ? | What does “hayya ala ssalat” mean?"
    answer: "أَقْبِلوا إِلى الصَّلاةِ | Venez à la prière | Come to prayer"
    distractors: ["اِنْتَهَتِ الصَّلاةُ | La prière est finie | The prayer is over", "صَلّوا في حَيِّكُمْ | Priez dans votre quartier | Pray in your district"]
    hint: "هِيَ دَعْوَةٌ مِثْلُ «تَعالَوْا». | C’est une invitation. | It is an invitation."
    explanation: "«حَيَّ» مَعْناها: هَلُمّوا وَأَقْبِلوا. | « Hayya » veut dire « venez ». | “Hayya” means “come”."
  - difficulty: 5
    prompt: "بِماذا يُخْتَمُ الْأَذانُ؟ | Par quelles paroles l’adhan finit-il ? | Which words end the adhan?"
    answer: "لا إِلَهَ إِلّا اللهُ | La ilaha illa Allah | La ilaha illa Allah"
    distractors: ["حَيَّ عَلى الْفَلاحِ | Hayya ala l-falah | Hayya ala l-falah", "السَّلامُ عَلَيْكُمْ | Assalamou alaykoum | Assalamu alaykum"]
    hint: "هِيَ كَلِمَةُ التَّوْحيدِ. | Elles affirment qu’Allah est unique. | They affirm that Allah is one."
    explanation: "آخِرُ الْأَذانِ كَلِمَةُ التَّوْحيدِ مَرَّةً واحِدَةً. | L’adhan finit par la parole de l’unicité, dite une fois. | The adhan ends with the words of oneness, said once."
  - difficulty: 5
    prompt: "لِماذا يُرْفَعُ الْأَذانُ بِصَوْتٍ أَعْلى مِنَ الْإِقامَةِ؟ | Pourquoi l’adhan est-il plus fort que l’iqama ? | Why is the adhan louder than the iqama?"
    answer: "لِيَسْمَعَهُ الْبَعيدُ | Pour ceux qui sont loin | For people far away"
    distractors: ["لِيَسْمَعَهُ الْإِمامُ وَحْدَهُ | Pour l’imam seulement | For the imam alone", "لِتَسْوِيَةِ الصُّفوفِ | Pour aligner les rangs | To straighten the rows"]
    hint: "أَيْنَ يَكونُ النّاسُ وَقْتَ الْأَذانِ؟ | Où sont les gens à ce moment-là ? | Where are people at that moment?"
    explanation: "الْأَذانُ لِلْغائِبينَ، وَالْإِقامَةُ لِلْحاضِرينَ. | L’adhan appelle les absents, l’iqama les présents. | The adhan is for those away, the iqama for those present."
  - difficulty: 5
    prompt: "لِماذا يُؤَذَّنُ لِلْمَغْرِبِ في وَجْدَةَ قَبْلَ أَكاديرَ؟ | Pourquoi l’adhan du maghrib retentit-il à Oujda avant Agadir ? | Why is the Maghrib adhan called in Oujda before Agadir?"
    answer: "تَغْرُبُ الشَّمْسُ فيها أَوَّلاً | Le soleil s’y couche plus tôt | The sun sets there earlier"
    distractors: ["مَساجِدُها أَكْثَرُ عَدَداً | Il y a plus de mosquées | It has more mosques", "يَخْتارُ كُلُّ مُؤَذِّنٍ وَقْتَهُ | Chaque muezzin choisit son heure | Each muezzin picks his own time"]
    hint: "بِماذا نَعْرِفُ وَقْتَ الْمَغْرِبِ؟ | Qu’est-ce qui fixe l’heure du maghrib ? | What sets the time of Maghrib?"
    explanation: "الْأَذانُ يَتْبَعُ الشَّمْسَ، وَوَجْدَةُ في الشَّرْقِ. | L’adhan suit le soleil, et Oujda est à l’est. | The adhan follows the sun, and Oujda is in the east."
  - difficulty: 5
    prompt: "اِرْتَفَعَ الْأَذانُ وَأَنا أَسْتَمِعُ إِلى أُنْشودَةٍ. ما الْأَفْضَلُ؟ | L’adhan commence pendant que tu écoutes une chanson. Que vaut-il mieux faire ? | The adhan starts while you are listening to a song. What is best?"
    answer: "أوقِفُها وَأُرَدِّدُ الْأَذانَ | Je l’arrête et je répète l’adhan | I pause it and repeat the adhan"
    distractors: ["أَرْفَعُ صَوْتَها لِأَسْمَعَها | Je monte le son pour l’entendre | I turn it up so I can hear it", "أُقَلِّدُ الْمُؤَذِّنَ لِلضَّحِكِ | J’imite le muezzin pour rire | I mimic the muezzin for a laugh"]
    hint: "الْأَذانُ ذِكْرٌ لِلَّهِ. | L’adhan est un rappel d’Allah. | The adhan is remembrance of Allah."
    explanation: "مِنْ آدابِ الْأَذانِ الْإِنْصاتُ وَالتَّرْديدُ. | On écoute l’adhan et on le répète. | We listen to the adhan and repeat it."
  - difficulty: 5
    prompt: "ماذا يُسْتَحَبُّ بَعْدَ نِهايَةِ الْأَذانِ؟ | Qu’est-il recommandé de faire juste après l’adhan ? | What is recommended right after the adhan?"
    answer: "الدُّعاءُ بِصَوْتٍ هادِئٍ | Invoquer Allah | Making a supplication"
    distractors: ["إِعادَتُهُ بِصَوْتٍ عالٍ | Le refaire à voix haute | Calling it again aloud", "الْجَرْيُ إِلى الْمَسْجِدِ | Courir à la mosquée | Running to the mosque"]
    hint: "هُوَ ذِكْرٌ هادِئٌ بِاللِّسانِ. | Ce sont des paroles dites calmement. | It is something said quietly."
    explanation: "نُصَلّي عَلى النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ وَنَدْعو، ثُمَّ نَمْشي بِسَكينَةٍ. | On bénit le Prophète (paix et salut sur lui), on invoque, puis on marche calmement. | We bless the Prophet (peace be upon him), supplicate, then walk calmly."
