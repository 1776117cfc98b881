order: 2
title: "غارُ حِراءَ وَبَدْءُ الْوَحْيِ | Hira et la première révélation | Hira and the first revelation"
remedial: "islamic_education-3-truthful-and-trustworthy"
explanation: "كانَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ يَتَعَبَّدُ في غارِ حِراءَ بِجَبَلِ النّورِ. وَفي رَمَضانَ، وَهُوَ في الْأَرْبَعينَ، جاءَهُ جِبْريلُ عَلَيْهِ السَّلامُ بِأَوَّلِ سورَةِ الْعَلَقِ. رَجَعَ يَرْتَجِفُ، فَطَمْأَنَتْهُ خَديجَةُ رَضِيَ اللهُ عَنْها وَأَخَذَتْهُ إِلى وَرَقَةَ بْنِ نَوْفَلٍ. | Le Prophète (paix et salut sur lui) se retirait dans la grotte de Hira, sur le mont An-Nour. À quarante ans, en ramadan, il y reçut de Jibril (paix sur lui) le début de la sourate Al-Alaq. Il rentra tremblant, et Khadija (qu’Allah l’agrée) le rassura, puis le conduisit chez Waraqa ibn Nawfal. | The Prophet (peace be upon him) would retreat to the cave of Hira on Mount An-Nur. In Ramadan, at forty, he received the opening of surah Al-Alaq from Jibril (peace be upon him). He came home trembling, and Khadija (may Allah be pleased with her) reassured him and took him to Waraqa ibn Nawfal."
example: "أَوَّلُ ما نَزَلَ أَمْرٌ بِالْقِراءَةِ، فَأَفْهَمُ أَنَّ الْإِسْلامَ دينُ عِلْمٍ. | Le premier ordre révélé est de lire : l’islam encourage donc le savoir. | The first command revealed was to read, which shows that Islam values knowledge."
picture: mountain
tables:
  terms:
    columns: [meaning, term, clue, wrong1, wrong2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الْغارُ الَّذي بَدَأَ فيهِ نُزولُ الْقُرْآنِ | la grotte de la première révélation | the cave of the first revelation", "حِراءُ | Hira | Hira", "هُوَ مَكانٌ في جَبَلِ النّورِ. | C’est un lieu du mont An-Nour. | It is a place on Mount An-Nur.", "ثَوْرٌ | Thawr | Thawr", "أُحُدٌ | Ouhoud | Uhud", "الْغارُ الَّذي اخْتَبَأَ فيهِ الْمُهاجِرانِ | la grotte qui servit d’abri pendant l’hégire | the cave used as a shelter during the Hijra", "الْبِئْرُ الَّتي بِجانِبِ الْكَعْبَةِ | le puits situé près de la Kaaba | the well that lies beside the Kaaba"]
      - ["السّورَةُ الَّتي بَدَأَ بِها نُزولُ الْقُرْآنِ | la sourate dont le début fut révélé en premier | the surah whose opening was revealed first", "الْعَلَقُ | Al-Alaq | Al-Alaq", "تَبْدَأُ بِالْأَمْرِ بِالْقِراءَةِ. | Elle commence par l’ordre de lire. | It begins with the command to read.", "الْفاتِحَةُ | Al-Fatiha | Al-Fatiha", "الْفَلَقُ | Al-Falaq | Al-Falaq", "السّورَةُ الَّتي يُفْتَتَحُ بِها الْمُصْحَفُ | la sourate placée en tête du Coran | the surah placed first in the Quran", "السّورَةُ الَّتي يُخْتَمُ بِها الْمُصْحَفُ | la sourate placée à la toute fin du Coran | the surah placed at the very end of the Quran"]
      - ["الشَّهْرُ الَّذي بَدَأَ فيهِ نُزولُ الْقُرْآنِ | le mois de la première révélation | the month of the first revelation", "رَمَضانُ | Ramadan | Ramadan", "فيهِ نَصومُ. | On y jeûne. | We fast in it.", "شَعْبانُ | Chaabane | Sha’ban", "رَجَبٌ | Rajab | Rajab", "الشَّهْرُ الَّذي يَقِفُ فيهِ الْحُجّاجُ بِعَرَفَةَ | le mois du grand pèlerinage | the month of the great pilgrimage", "الشَّهْرُ الَّذي تَبْدَأُ بِهِ السَّنَةُ الْهِجْرِيَّةُ | le premier mois de l’année hégirienne | the first month of the Hijri year"]
      - ["ما يُبَلِّغُهُ اللهُ لِأَنْبِيائِهِ | ce qu’Allah révèle à Ses prophètes | what Allah reveals to His prophets", "الْوَحْيُ | Le wahy | Wahy", "الْقُرْآنُ مِنْهُ. | Le Coran en fait partie. | The Quran is part of it.", "الدُّعاءُ | Le doua | Dua", "الْأَذانُ | L’adhan | Adhan", "ما يَطْلُبُهُ الْعَبْدُ مِنْ رَبِّهِ | ce que le croyant demande à Allah | what a believer asks of Allah", "ما يُعْطيهِ الْغَنِيُّ لِلْفَقيرِ | ce que le riche donne au pauvre | what the rich give to the poor"]
      - ["الِانْفِرادُ لِلتَّفَكُّرِ وَالْعِبادَةِ | s’isoler pour méditer et adorer | being alone to reflect and worship", "الْخَلْوَةُ | La retraite | Retreat", "تَكونُ بَعيداً عَنِ الضَّجيجِ. | Elle se fait loin du bruit. | It happens far from noise.", "الْهِجْرَةُ | L’émigration | Migration", "الدَّعْوَةُ | La prédication | Preaching", "السَّفَرُ لِلْبَيْعِ وَالشِّراءِ | voyager pour faire du commerce | travelling to buy and sell", "الِاجْتِماعُ لِلتَّشاوُرِ وَالنِّقاشِ | se réunir pour discuter | meeting to talk things over"]
      - ["الْمَلَكُ الَّذي نَزَلَ بِالْقُرْآنِ | l’ange qui a apporté le Coran | the angel who brought the Quran", "جِبْريلُ عَلَيْهِ السَّلامُ | Jibril (paix sur lui) | Jibril (peace be upon him)", "يُسَمّى الرّوحَ الْأَمينَ. | On l’appelle l’Esprit fidèle. | He is called the Trustworthy Spirit.", "ميكائيلُ عَلَيْهِ السَّلامُ | Mikaïl (paix sur lui) | Mikail (peace be upon him)", "إِسْرافيلُ عَلَيْهِ السَّلامُ | Israfil (paix sur lui) | Israfil (peace be upon him)", "الزَّوْجَةُ الَّتي طَمْأَنَتِ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | l’épouse qui a rassuré le Prophète (paix et salut sur lui) | the wife who reassured the Prophet (peace be upon him)", "شَيْخٌ عالِمٌ بِالْكُتُبِ السّابِقَةِ | un vieil homme qui connaissait les anciens Livres | an old man learned in the earlier books"]
      - ["الزَّوْجَةُ الَّتي طَمْأَنَتِ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | l’épouse qui a rassuré le Prophète (paix et salut sur lui) | the wife who reassured the Prophet (peace be upon him)", "خَديجَةُ رَضِيَ اللهُ عَنْها | Khadija (qu’Allah l’agrée) | Khadija (may Allah be pleased with her)", "هِيَ أَوَّلُ مَنْ آمَنَ. | Elle fut la première à croire. | She was the first to believe.", "عائِشَةُ رَضِيَ اللهُ عَنْها | Aïcha (qu’Allah l’agrée) | Aisha (may Allah be pleased with her)", "حَفْصَةُ رَضِيَ اللهُ عَنْها | Hafsa (qu’Allah l’agrée) | Hafsa (may Allah be pleased with her)", "الْمَلَكُ الَّذي نَزَلَ بِالْقُرْآنِ | l’ange qui a apporté le Coran | the angel who brought the Quran", "شَيْخٌ عالِمٌ بِالْكُتُبِ السّابِقَةِ | un vieil homme qui connaissait les anciens Livres | an old man learned in the earlier books"]
      - ["شَيْخٌ عالِمٌ بِالْكُتُبِ السّابِقَةِ | un vieil homme qui connaissait les anciens Livres | an old man learned in the earlier books", "وَرَقَةُ بْنُ نَوْفَلٍ | Waraqa ibn Nawfal | Waraqa ibn Nawfal", "هُوَ ابْنُ عَمِّ خَديجَةَ رَضِيَ اللهُ عَنْها. | C’était le cousin de Khadija (qu’Allah l’agrée). | He was the cousin of Khadija (may Allah be pleased with her).", "أَبو طالِبٍ | Abou Talib | Abu Talib", "عَبْدُ الْمُطَّلِبِ | Abd al-Mouttalib | Abd al-Muttalib", "الْمَلَكُ الَّذي نَزَلَ بِالْقُرْآنِ | l’ange qui a apporté le Coran | the angel who brought the Quran", "الزَّوْجَةُ الَّتي طَمْأَنَتِ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | l’épouse qui a rassuré le Prophète (paix et salut sur lui) | the wife who reassured the Prophet (peace be upon him)"]
items:
  - table: terms
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيَقَعُ غارُ حِراءَ قُرْبَ مَكَّةَ. | Vrai ou faux ?\nLa grotte de Hira est près de La Mecque. | True or false?\nThe cave of Hira is near Mecca."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "أَيْنَ كانَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ يَسْكُنُ؟ | Où habitait le Prophète (paix et salut sur lui) ? | Where did the Prophet (peace be upon him) live?"
    explanation: "هُوَ في جَبَلِ النّورِ بِمَكَّةَ. | Elle est sur le mont An-Nour, à La Mecque. | It is on Mount An-Nur, in Mecca."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nنَزَلَ الْقُرْآنُ كُلُّهُ في غارِ حِراءَ. | Vrai ou faux ?\nTout le Coran a été révélé à Hira. | True or false?\nThe whole Quran was revealed at Hira."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "هُناكَ سُوَرٌ مَكِّيَّةٌ وَسُوَرٌ مَدَنِيَّةٌ. | Il y a des sourates mecquoises et médinoises. | There are Meccan and Medinan surahs."
    explanation: "نَزَلَ مُفَرَّقاً في نَحْوِ ثَلاثٍ وَعِشْرينَ سَنَةً. | Il a été révélé peu à peu, en vingt-trois ans environ. | It was revealed gradually, over about twenty-three years."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nتَعَلَّمَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ الْقِراءَةَ وَالْكِتابَةَ في صِغَرِهِ. | Vrai ou faux ?\nLe Prophète (paix et salut sur lui) a appris à lire et à écrire dans son enfance. | True or false?\nThe Prophet (peace be upon him) learned to read and write as a child."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "بِماذا أَجابَ حينَ أُمِرَ بِالْقِراءَةِ؟ | Qu’a-t-il répondu à l’ordre de lire ? | How did he answer the command to read?"
    explanation: "أَجابَ بِأَنَّهُ لا يَقْرَأُ. | Il a répondu qu’il ne savait pas lire. | He answered that he could not read."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nأَوَّلُ ما نَزَلَ هُوَ الْأَمْرُ بِالصِّيامِ. | Vrai ou faux ?\nLe premier ordre révélé fut de jeûner. | True or false?\nThe first command revealed was to fast."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "أَتَذَكَّرُ أَوَّلَ سورَةِ الْعَلَقِ. | Pense au début d’Al-Alaq. | Think of how Al-Alaq begins."
    explanation: "أَوَّلُ أَمْرٍ هُوَ الْقِراءَةُ. | Le premier ordre fut de lire. | The first command was to read."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nسَبَقَتِ الرُّؤْيا الصّادِقَةُ نُزولَ الْقُرْآنِ. | Vrai ou faux ?\nDes rêves qui se réalisaient ont précédé la révélation du Coran. | True or false?\nDreams that came true preceded the revelation of the Quran."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "هَيَّأَ اللهُ نَبِيَّهُ شَيْئاً فَشَيْئاً. | Allah a préparé Son Prophète peu à peu. | Allah prepared His Prophet gradually."
    explanation: "كانَ يَرى الرُّؤْيا فَتَقَعُ كَما رَآها. | Ce qu’il voyait en rêve arrivait tel quel. | What he dreamed happened just as he saw it."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nصَدَّقَ وَرَقَةُ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ. | Vrai ou faux ?\nWaraqa a cru le Prophète (paix et salut sur lui). | True or false?\nWaraqa believed the Prophet (peace be upon him)."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "كانَ يَعْرِفُ أَخْبارَ الْأَنْبِياءِ. | Il connaissait l’histoire des prophètes. | He knew the stories of the prophets."
    explanation: "صَدَّقَهُ وَتَمَنّى أَنْ يَنْصُرَهُ. | Il l’a cru et a souhaité le soutenir. | He believed him and wished to support him."
  - table: terms
    rows: [1, 5]
    difficulty: 3
    prompt: "ما الْوَصْفُ الْمُناسِبُ؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "كَمْ كانَ عُمْرُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ عِنْدَ بَدْءِ الْوَحْيِ؟ | Quel âge avait le Prophète (paix et salut sur lui) à la première révélation ? | How old was the Prophet (peace be upon him) at the first revelation?"
    number: 40
    hint: "بَعْدَ زَواجِهِ في الْخامِسَةِ وَالْعِشْرينَ بِخَمْسَ عَشْرَةَ سَنَةً. | Quinze ans après son mariage à vingt-cinq ans. | Fifteen years after marrying at twenty-five."
    explanation: "بُعِثَ وَهُوَ ابْنُ أَرْبَعينَ سَنَةً. | Il avait quarante ans. | He was forty."
  - difficulty: 4
    prompt: "أُرَتِّبُ أَحْداثَ بَدْءِ الْوَحْيِ. | Range les événements de la première révélation. | Order the events of the first revelation."
    sequence: ["التَّعَبُّدُ في الْغارِ | La retraite dans la grotte | The retreat in the cave", "نُزولُ الْآياتِ الْأولى | Les premiers versets | The first verses", "الْعَوْدَةُ إِلى الْبَيْتِ | Le retour à la maison | The return home", "زِيارَةُ وَرَقَةَ | La visite à Waraqa | The visit to Waraqa"]
    hint: "زَوْجَتُهُ هِيَ الَّتي أَخَذَتْهُ إِلى ابْنِ عَمِّها. | C’est son épouse qui l’a conduit chez son cousin. | It was his wife who took him to her cousin."
    explanation: "جاءَهُ الْوَحْيُ في الْغارِ، فَعادَ إِلى بَيْتِهِ، ثُمَّ ذَهَبَ إِلى وَرَقَةَ. | Il reçoit la révélation, rentre chez lui, puis va voir Waraqa. | He received the revelation, went home, then saw Waraqa."
  - difficulty: 4
    prompt: "أُرَتِّبُ مَراحِلَ حَياةِ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ. | Range ces étapes de la vie du Prophète (paix et salut sur lui). | Order these stages in the life of the Prophet (peace be upon him)."
    sequence: ["كَفالَةُ الْجَدِّ | Chez son grand-père | With his grandfather", "الزَّواجُ | Le mariage | Marriage", "بَدْءُ الْوَحْيِ | La première révélation | The first revelation", "دَعْوَةُ النّاسِ | L’appel à l’islam | The call to Islam"]
    hint: "مَنْ طَمْأَنَهُ حينَ عادَ مِنَ الْغارِ؟ | Qui l’a rassuré à son retour de la grotte ? | Who reassured him after the cave?"
    explanation: "تَزَوَّجَ قَبْلَ الْوَحْيِ، وَدَعا النّاسَ بَعْدَهُ. | Il s’est marié avant la révélation et a prêché après. | He married before the revelation and preached after it."
  - difficulty: 4
    prompt: "أَلْمِسُ أَداةَ التَّعَلُّمِ الْمَذْكورَةَ في أَوَّلِ ما نَزَلَ. | Touche l’outil cité dans les premiers versets révélés. | Tap the tool named in the first verses revealed."
    sentence: "الْميزانُ، <الْقَلَمُ>، الْمِصْباحُ، اللَّوْحُ | balance, <plume>, lampe, tablette | scales, <pen>, lamp, tablet"
    hint: "نُمْسِكُها بِالْأَصابِعِ لِنَكْتُبَ. | On la tient pour écrire. | We hold it to write."
    explanation: "تُخْبِرُ الْآياتُ أَنَّ اللهَ عَلَّمَ الْإِنْسانَ الْكِتابَةَ. | Ces versets disent qu’Allah a enseigné par l’écriture. | These verses say that Allah taught through writing."
  - difficulty: 4
    prompt: "كَمْ آيَةً نَزَلَتْ أَوَّلَ مَرَّةٍ في الْغارِ؟ | Combien de versets ont été révélés la première fois ? | How many verses were revealed the first time?"
    answer: "5"
    distractors: ["12", "20"]
    hint: "نَزَلَ مَطْلَعُ السّورَةِ فَقَطْ. | Seul le tout début de la sourate fut révélé. | Only the very start of the surah was revealed."
    explanation: "نَزَلَتِ الْآياتُ الْخَمْسُ الْأولى مِنَ الْعَلَقِ. | Ce sont les cinq premiers versets d’Al-Alaq. | They are the first five verses of Al-Alaq."
  - difficulty: 5
    prompt: "لِماذا كانَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ يَصْعَدُ إِلى حِراءَ؟ | Pourquoi le Prophète (paix et salut sur lui) montait-il à Hira ? | Why did the Prophet (peace be upon him) go up to Hira?"
    answer: "لِيَتَفَكَّرَ وَيَتَعَبَّدَ | Pour méditer et adorer | To reflect and worship"
    distractors: ["لِيَخْتَبِئَ مِنْ قُرَيْشٍ | Pour se cacher de Qouraych | To hide from Quraysh", "لِيُراقِبَ الْقَوافِلَ | Pour guetter les caravanes | To watch for caravans"]
    hint: "كانَ ذَلِكَ قَبْلَ الدَّعْوَةِ. | C’était avant sa mission. | It was before his mission."
    explanation: "اِبْتَعَدَ عَنِ الْأَصْنامِ لِيَتَأَمَّلَ في خَلْقِ اللهِ. | Loin des idoles, il méditait sur la création. | Away from the idols, he reflected on creation."
  - difficulty: 5
    prompt: "بِماذا طَمْأَنَتْ خَديجَةُ رَضِيَ اللهُ عَنْها النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Comment Khadija (qu’Allah l’agrée) a-t-elle rassuré le Prophète (paix et salut sur lui) ? | How did Khadija (may Allah be pleased with her) reassure the Prophet (peace be upon him)?"
    answer: "ذَكَّرَتْهُ بِحُسْنِ أَخْلاقِهِ | Elle lui a rappelé sa bonté | She recalled his good deeds"
    distractors: ["قالَتْ إِنَّهُ مُجَرَّدُ حُلْمٍ | Elle a dit que c’était un rêve | She said it was only a dream", "وَعَدَتْهُ بِالرَّحيلِ عَنْ مَكَّةَ | Elle a promis de quitter La Mecque | She promised they would move"]
    hint: "كَيْفَ كانَ يُعامِلُ الضَّيْفَ وَالضَّعيفَ؟ | Comment traitait-il l’invité et le faible ? | How did he treat guests and the weak?"
    explanation: "قالَتْ إِنَّ اللهَ لا يُخْزي مَنْ يَصِلُ الرَّحِمَ وَيُعينُ الْمُحْتاجَ. | Elle a dit qu’Allah n’abandonne pas celui qui aide ses proches et les pauvres. | She said Allah would not forsake one who helps relatives and the needy."
  - difficulty: 5
    prompt: "بِماذا أَخْبَرَ وَرَقَةُ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Qu’a annoncé Waraqa au Prophète (paix et salut sur lui) ? | What did Waraqa tell the Prophet (peace be upon him)?"
    answer: "بِأَنَّ قَوْمَهُ سَيُخْرِجونَهُ | Que son peuple le chasserait | That his people would drive him out"
    distractors: ["بِأَنَّ الْجَميعَ سَيُصَدِّقُهُ فَوْراً | Que tous le croiraient aussitôt | That everyone would believe him at once", "بِأَنَّ الْوَحْيَ قَدِ انْتَهى | Que la révélation était finie | That the revelation was over"]
    hint: "ماذا لَقِيَ الرُّسُلُ قَبْلَهُ؟ | Qu’ont vécu les messagers avant lui ? | What did earlier messengers face?"
    explanation: "بَيَّنَ لَهُ أَنَّهُ نَبِيٌّ، وَأَنَّ الْأَنْبِياءَ يُعادَوْنَ. | Il a reconnu un prophète et l’a averti des épreuves. | He recognised a prophet and warned him of hardship."
  - difficulty: 5
    prompt: "ماذا أَفْهَمُ مِنْ أَوَّلِ أَمْرٍ نَزَلَ؟ | Que montre le premier ordre révélé ? | What does the first command revealed show?"
    picture: books
    answer: "أَهَمِّيَّةَ الْعِلْمِ | L’importance du savoir | The value of knowledge"
    distractors: ["أَهَمِّيَّةَ التِّجارَةِ | L’importance du commerce | The value of trade", "وُجوبَ اعْتِزالِ النّاسِ | Le devoir de vivre isolé | The duty to live apart"]
    hint: "بِماذا نَتَعَلَّمُ في الْمَدْرَسَةِ؟ | Que fait-on avec un livre ? | What do we do with a book?"
    explanation: "الْقِراءَةُ مِفْتاحُ الْعِلْمِ. | La lecture est la clé du savoir. | Reading is the key to knowledge."
  - difficulty: 5
    prompt: "عادَ أَخي خائِفاً. كَيْفَ أَقْتَدي بِخَديجَةَ رَضِيَ اللهُ عَنْها؟ | Ton frère rentre effrayé. Comment imiter Khadija (qu’Allah l’agrée) ? | Your brother comes home frightened. How can you follow Khadija (may Allah be pleased with her)?"
    answer: "أُنْصِتُ لَهُ وَأُهَدِّئُهُ | Je l’écoute et le calme | I listen and calm him"
    distractors: ["أَلومُهُ لِيَصيرَ شُجاعاً | Je le gronde pour l’endurcir | I scold him to toughen him", "أَتْرُكُهُ حَتّى يَنْسى | J’attends qu’il oublie | I wait until he forgets"]
    hint: "ماذا فَعَلَتْ حينَ رَجَعَ زَوْجُها؟ | Qu’a-t-elle fait au retour de son mari ? | What did she do when her husband returned?"
    explanation: "الْأُسْرَةُ سَنَدٌ وَقْتَ الشِّدَّةِ. | La famille est un soutien dans l’épreuve. | Family is a support in hard times."
  - difficulty: 5
    prompt: "ماذا أَتَعَلَّمُ مِنَ الذَّهابِ إِلى وَرَقَةَ؟ | Que nous apprend la visite à Waraqa ? | What does the visit to Waraqa teach?"
    answer: "أَسْأَلُ أَهْلَ الْعِلْمِ | À consulter ceux qui savent | To ask those who know"
    distractors: ["أَسْأَلُ أَوَّلَ مَنْ أَلْقاهُ | À interroger le premier venu | To ask the first person I meet", "أَكْتُمُ كُلَّ ما يُحَيِّرُني | À taire ce qui nous trouble | To hide what puzzles me"]
    hint: "لِماذا اخْتارَتْهُ هُوَ بِالذّاتِ؟ | Pourquoi l’avoir choisi, lui ? | Why was he the one chosen?"
    explanation: "كانَ وَرَقَةُ عارِفاً بِالْكُتُبِ، فَاسْتَشاراهُ. | Waraqa connaissait les Livres : ils lui ont demandé conseil. | Waraqa knew the books, so they sought his advice."
  - difficulty: 5
    prompt: "ما اللَّيْلَةُ الَّتي أُنْزِلَ فيها الْقُرْآنُ؟ | Quelle nuit rappelle la descente du Coran ? | Which night marks the sending down of the Quran?"
    answer: "لَيْلَةُ الْقَدْرِ | La nuit d’Al-Qadr | The night of Al-Qadr"
    distractors: ["لَيْلَةُ الْمَوْلِدِ | La nuit du Mawlid | The night of the Mawlid", "لَيْلَةُ الْإِسْراءِ | La nuit de l’Isra | The night of the Isra"]
    hint: "هِيَ في أَواخِرِ رَمَضانَ. | Elle est à la fin du ramadan. | It is late in Ramadan."
    explanation: "أُنْزِلَ الْقُرْآنُ في لَيْلَةِ الْقَدْرِ. | Le Coran est descendu la nuit d’Al-Qadr. | The Quran was sent down on the night of Al-Qadr."
  - difficulty: 5
    prompt: "كَيْفَ أَتَفَكَّرُ في خَلْقِ اللهِ كَما كانَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ يَفْعَلُ؟ | Comment méditer sur la création, comme le Prophète (paix et salut sur lui) ? | How can you reflect on creation, as the Prophet (peace be upon him) did?"
    picture: milky-way
    answer: "أَتَأَمَّلُ السَّماءَ وَأَذْكُرُ خالِقَها | J’observe le ciel et pense à son Créateur | I watch the sky and think of its Creator"
    distractors: ["أَتْرُكُ الْمَدْرَسَةَ وَأَسْكُنُ الْجَبَلَ | Je quitte l’école pour vivre en montagne | I leave school to live on a mountain", "أَمْتَنِعُ عَنِ الْكَلامِ مَعَ أُسْرَتي | Je ne parle plus jamais à ma famille | I stop talking to my family for good"]
    hint: "كانَ يَعودُ دائِماً إِلى أَهْلِهِ وَعَمَلِهِ. | Il revenait toujours aux siens. | He always returned to his family."
    explanation: "التَّفَكُّرُ عِبادَةٌ لا تَقْطَعُني عَنِ النّاسِ. | Méditer n’oblige pas à fuir les autres. | Reflection does not mean avoiding people."
