order: 4
title: "سُنَنُ الصَّلاةِ وَمُبْطِلاتُها | Sounnas de la prière et ce qui l’annule | Sunnas and invalidators of prayer"
remedial: "islamic_education-2-five-prayers"
explanation: "مِنْ *سُنَنِ* الصَّلاةِ عِنْدَ الْمالِكِيَّةِ: السّورَةُ بَعْدَ الْفاتِحَةِ، وَالْجَهْرُ وَالسِّرُّ في مَحَلِّهِما، وَالتَّكْبيرُ غَيْرَ الْإِحْرامِ، وَالتَّسْميعُ، وَالتَّشَهُّدُ. وَمِنْ *مُبْطِلاتِها*: تَعَمُّدُ الْكَلامِ أَوِ الْأَكْلِ أَوْ زِيادَةِ رُكْنٍ، وَالْقَهْقَهَةُ، وَانْتِقاضُ الْوُضوءِ، وَالْحَرَكَةُ الْكَثيرَةُ. | Parmi les *sounnas* malikites : la sourate après la Fatiha, la voix haute ou basse à sa place, les takbirs après le premier, le tasmi et le tachahhoud. La prière est *annulée* si l’on parle, mange ou ajoute un pilier exprès, si l’on éclate de rire, perd ses ablutions ou bouge beaucoup. | Maliki *sunnas* include the surah after Al-Fatiha, reciting aloud or silently in the right place, the takbirs after the first, the tasmi and the tashahhud. Prayer is *invalidated* by deliberately talking, eating or adding a pillar, by laughing aloud, losing wudu or moving a lot."
example: "نَسِيَ عُمَرُ السّورَةَ، فَسَجَدَ لِلسَّهْوِ وَصَحَّتْ صَلاتُهُ. وَقَهْقَهَ سَعْدٌ، فَأَعادَ صَلاتَهُ. | Omar oublie la sourate : il se prosterne pour l’oubli et sa prière est valable. Saad éclate de rire : il la recommence. | Omar forgets the surah, prostrates for forgetting, and his prayer is valid. Saad laughs aloud and must repeat his."
picture: mosque
tables:
  terms:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الْقِراءَةُ بِصَوْتٍ مَسْموعٍ | réciter à voix haute | reciting aloud", "الْجَهْرُ | Le jahr | Jahr", "يَكونُ في صَلاةِ الصُّبْحِ. | On le fait au sobh. | It is done in Subh.", "السِّرُّ | Le sirr | Sirr", "التَّسْميعُ | Le tasmi | The tasmi", "الْقِراءَةُ دونَ إِسْماعِ الْغَيْرِ | réciter sans se faire entendre | reciting without being heard", "ما يَقولُهُ الْإِمامُ عِنْدَ الرَّفْعِ مِنَ الرُّكوعِ | ce que dit l’imam en se redressant de l’inclinaison | what the imam says on rising from bowing"]
      - ["الْقِراءَةُ دونَ إِسْماعِ الْغَيْرِ | réciter sans se faire entendre | reciting without being heard", "السِّرُّ | Le sirr | Sirr", "يَكونُ في الظُّهْرِ وَالْعَصْرِ. | On le fait au dohr et à l’asr. | It is done in Dhuhr and Asr.", "الْجَهْرُ | Le jahr | Jahr", "التَّسْميعُ | Le tasmi | The tasmi", "الْقِراءَةُ بِصَوْتٍ مَسْموعٍ | réciter à voix haute | reciting aloud", "ما يَقولُهُ الْإِمامُ عِنْدَ الرَّفْعِ مِنَ الرُّكوعِ | ce que dit l’imam en se redressant de l’inclinaison | what the imam says on rising from bowing"]
      - ["قِراءَةُ التَّحِيّاتِ في الْجُلوسِ | les salutations récitées en position assise | the greetings recited while sitting", "التَّشَهُّدُ | Le tachahhoud | The tashahhud", "فيهِ الشَّهادَتانِ. | Il contient la chahada. | It contains the shahada.", "التَّسْميعُ | Le tasmi | The tasmi", "الْقُنوتُ | Le qounout | The qunut", "ما يَقولُهُ الْإِمامُ عِنْدَ الرَّفْعِ مِنَ الرُّكوعِ | ce que dit l’imam en se redressant de l’inclinaison | what the imam says on rising from bowing", "الْقَوْلُ الَّذي نَدْخُلُ بِهِ في الصَّلاةِ | la parole qui fait entrer en prière | the words that start the prayer"]
      - ["ما يَقولُهُ الْإِمامُ عِنْدَ الرَّفْعِ مِنَ الرُّكوعِ | ce que dit l’imam en se redressant de l’inclinaison | what the imam says on rising from bowing", "التَّسْميعُ | Le tasmi | The tasmi", "أَوَّلُهُ: سَمِعَ اللهُ. | Il commence par « sami’a Allah ». | It begins “sami’a Allah”.", "التَّشَهُّدُ | Le tachahhoud | The tashahhud", "التَّأْمينُ | Le ta’min | The ta’min", "قِراءَةُ التَّحِيّاتِ في الْجُلوسِ | les salutations récitées en position assise | the greetings recited while sitting", "الْقَوْلُ الَّذي نَدْخُلُ بِهِ في الصَّلاةِ | la parole qui fait entrer en prière | the words that start the prayer"]
      - ["ضَحِكٌ بِصَوْتٍ يُفْسِدُ الصَّلاةَ | rire tout haut, ce qui annule la prière | a burst of laughter that invalidates the prayer", "الْقَهْقَهَةُ | L’éclat de rire | Laughing aloud", "هِيَ أَكْثَرُ مِنَ التَّبَسُّمِ. | C’est plus qu’un sourire. | It is more than a smile.", "التَّبَسُّمُ | Le sourire | Smiling", "التَّثاؤُبُ | Le bâillement | Yawning", "اِبْتِسامَةٌ خَفيفَةٌ بِلا صَوْتٍ | un léger sourire sans aucun bruit | a slight smile that makes no sound", "فَتْحُ الْفَمِ بِسَبَبِ النُّعاسِ | l’ouverture de la bouche quand on a sommeil | opening the mouth wide when sleepy"]
      - ["سَجْدَتانِ لِإِصْلاحِ نَقْصٍ أَوْ زِيادَةٍ | un geste fait deux fois pour réparer une erreur | an act done twice to make up for a slip", "سُجودُ السَّهْوِ | La prosternation de l’oubli | The prostration of forgetfulness", "يَحْتاجُ إِلَيْهِ مَنْ نَسِيَ. | Elle sert à celui qui a été distrait. | It helps someone who was distracted.", "سُجودُ التِّلاوَةِ | La prosternation de récitation | The prostration of recitation", "سُجودُ الشُّكْرِ | La prosternation de gratitude | The prostration of thanks", "حُضورُ الْقَلْبِ وَسُكونُ الْجِسْمِ | un cœur attentif et un corps calme | an attentive heart and a still body", "الْقَوْلُ الَّذي نَدْخُلُ بِهِ في الصَّلاةِ | la parole qui fait entrer en prière | the words that start the prayer"]
      - ["حُضورُ الْقَلْبِ وَسُكونُ الْجِسْمِ | un cœur attentif et un corps calme | an attentive heart and a still body", "الْخُشوعُ | Le recueillement | Humble focus", "ضِدُّهُ الشُّرودُ. | C’est le contraire de la distraction. | It is the opposite of daydreaming.", "السَّهْوُ | L’oubli | Forgetfulness", "الْعَجَلَةُ | La précipitation | Haste", "سَجْدَتانِ لِإِصْلاحِ نَقْصٍ أَوْ زِيادَةٍ | un geste fait deux fois pour réparer une erreur | an act done twice to make up for a slip", "الْقَوْلُ الَّذي نَدْخُلُ بِهِ في الصَّلاةِ | la parole qui fait entrer en prière | the words that start the prayer"]
      - ["الْقَوْلُ الَّذي نَدْخُلُ بِهِ في الصَّلاةِ | la parole qui fait entrer en prière | the words that start the prayer", "تَكْبيرَةُ الْإِحْرامِ | Le takbir d’ouverture | The opening takbir", "نَرْفَعُ مَعَها الْيَدَيْنِ. | On lève les mains en le disant. | We raise our hands with it.", "التَّسْميعُ | Le tasmi | The tasmi", "التَّشَهُّدُ | Le tachahhoud | The tashahhud", "قِراءَةُ التَّحِيّاتِ في الْجُلوسِ | les salutations récitées en position assise | the greetings recited while sitting", "ما يَقولُهُ الْإِمامُ عِنْدَ الرَّفْعِ مِنَ الرُّكوعِ | ce que dit l’imam en se redressant de l’inclinaison | what the imam says on rising from bowing"]
  effects:
    columns: [text, answer, wrong1, clue, fact]
    rows:
      - ["أَكَلَ الْمُصَلّي تَمْرَةً عَمْداً. | En priant, Anas mange exprès une datte. | While praying, Anas deliberately eats a date.", "باطِلَةٌ | Annulée | Invalid", "صَحيحَةٌ | Valable | Valid", "هَلْ يَجْتَمِعُ الْأَكْلُ وَالصَّلاةُ؟ | Peut-on manger en priant ? | Do eating and praying go together?", "الْأَكْلُ عَمْداً يُبْطِلُ الصَّلاةَ. | Manger exprès annule la prière. | Eating on purpose invalidates prayer."]
      - ["عَطَسَ الْمُصَلّي. | En priant, Omar éternue. | While praying, Omar sneezes.", "صَحيحَةٌ | Valable | Valid", "باطِلَةٌ | Annulée | Invalid", "هَلِ اخْتارَ ذَلِكَ؟ | L’a-t-il voulu ? | Did he choose to?", "الْعُطاسُ يَغْلِبُ الْإِنْسانَ، فَلا يَضُرُّ. | Un éternuement est involontaire. | A sneeze is involuntary."]
      - ["سَأَلَ الْمُصَلّي أَخاهُ عَمْداً عَنْ نَتيجَةِ الْمُباراةِ. | En priant, Saad demande exprès le score du match. | While praying, Saad deliberately asks the match score.", "باطِلَةٌ | Annulée | Invalid", "صَحيحَةٌ | Valable | Valid", "هَلْ هَذا مِنْ أَقْوالِ الصَّلاةِ؟ | Est-ce une parole de la prière ? | Are these words of the prayer?", "تَعَمُّدُ كَلامِ النّاسِ يُبْطِلُ الصَّلاةَ. | Bavarder exprès annule la prière. | Chatting on purpose invalidates prayer."]
      - ["حَكَّ الْمُصَلّي أَنْفَهُ مَرَّةً. | En priant, Ali se gratte une fois le nez. | While praying, Ali scratches his nose once.", "صَحيحَةٌ | Valable | Valid", "باطِلَةٌ | Annulée | Invalid", "هَلِ الْحَرَكَةُ قَليلَةٌ أَمْ كَثيرَةٌ؟ | Le geste est-il petit ou grand ? | Is the movement small or large?", "الْحَرَكَةُ الْيَسيرَةُ لا تُبْطِلُ. | Un petit geste n’annule rien. | A small movement does no harm."]
      - ["اِنْتَقَضَ وُضوءُ الْمُصَلّي في الرَّكْعَةِ الثّانِيَةِ. | Youssef perd ses ablutions à la deuxième rak’a. | Youssef loses his wudu in the second rak’a.", "باطِلَةٌ | Annulée | Invalid", "صَحيحَةٌ | Valable | Valid", "الطَّهارَةُ شَرْطٌ إِلى السَّلامِ. | Il faut rester pur jusqu’au bout. | Purity is needed to the end.", "يَتَوَضَّأُ وَيُعيدُ الصَّلاةَ. | Il refait ses ablutions et sa prière. | He makes wudu and prays again."]
      - ["سَعَلَ الْمُصَلّي لِأَنَّهُ مَريضٌ. | En priant, Réda tousse, car il est malade. | While praying, Reda coughs because he is ill.", "صَحيحَةٌ | Valable | Valid", "باطِلَةٌ | Annulée | Invalid", "هَلِ السُّعالُ كَلامٌ؟ | Tousser, est-ce parler ? | Is coughing speech?", "السُّعالُ لِعُذْرٍ لا يُبْطِلُ. | La toux d’un malade n’annule pas la prière. | Coughing from illness does not invalidate prayer."]
items:
  - table: terms
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: effects
    difficulty: 2
    prompt: "{text}\nما حُكْمُ صَلاتِهِ؟ | {text}\nQue devient sa prière ? | {text}\nWhat is the status of his prayer?"
    answer: "{answer}"
    distractors: ["{wrong1}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: terms
    rows: [1, 5]
    difficulty: 3
    prompt: "ما الْوَصْفُ الْمُناسِبُ؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "في كَمْ رَكْعَةٍ مِنَ الظُّهْرِ تُسَنُّ السّورَةُ بَعْدَ الْفاتِحَةِ؟ | Dans combien de rak’as du dohr ajoute-t-on une sourate à la Fatiha ? | In how many rak’as of Dhuhr is a surah added to Al-Fatiha?"
    number: 2
    hint: "تُقْرَأُ قَبْلَ الْجُلوسِ الْأَوَّلِ فَقَطْ. | Seulement avant le premier tachahhoud. | Only before the first tashahhud."
    explanation: "تُقْرَأُ في الرَّكْعَتَيْنِ الْأولَيَيْنِ. | On l’ajoute dans les deux premières. | It is added in the first two."
  - difficulty: 4
    prompt: "كَمْ تَشَهُّداً في صَلاةِ الْمَغْرِبِ؟ | Combien de tachahhouds y a-t-il dans le maghrib ? | How many tashahhuds are there in Maghrib?"
    number: 2
    hint: "أَجْلِسُ بَعْدَ الرَّكْعَةِ الثّانِيَةِ، وَبَعْدَ الْأَخيرَةِ. | On s’assoit après la deuxième rak’a et après la dernière. | We sit after the second rak’a and after the last."
    explanation: "تَشَهُّدٌ بَعْدَ الثّانِيَةِ، وَآخَرُ بَعْدَ الثّالِثَةِ. | Un après la deuxième rak’a, un après la troisième. | One after the second rak’a and one after the third."
  - difficulty: 4
    prompt: "أُرَتِّبُ هَذِهِ السُّنَنَ كَما في الرَّكْعَةِ الثّانِيَةِ. | Range ces sounnas comme dans la deuxième rak’a. | Order these sunnas as in the second rak’a."
    sequence: ["قِراءَةُ السّورَةِ | La sourate | The surah", "تَكْبيرَةُ الرُّكوعِ | Le takbir de l’inclinaison | The takbir for bowing", "التَّسْميعُ | Le tasmi | The tasmi", "التَّشَهُّدُ | Le tachahhoud | The tashahhud"]
    hint: "أَبْدَأُ وُقوفاً وَأَنْتَهي جُلوساً. | On commence debout et on finit assis. | We start standing and end sitting."
    explanation: "أَقْرَأُ، فَأَرْكَعُ، فَأَرْفَعُ، وَبَعْدَ السُّجودِ أَتَشَهَّدُ. | On récite, on s’incline, on se redresse, et le tachahhoud suit les prosternations. | We recite, bow and rise, and the tashahhud follows the prostrations."
  - difficulty: 4
    prompt: "أَلْمِسُ ما هُوَ سُنَّةٌ في الصَّلاةِ. | Touche ce qui est une sounna de la prière. | Tap the one that is a sunna of prayer."
    sentence: "النِّيَّةُ، الرُّكوعُ، <الْجَهْرُ>، السُّجودُ | intention, inclinaison, <jahr>, prosternation | intention, bowing, <jahr>, prostration"
    hint: "أَبْحَثُ عَمّا لا يَكونُ في كُلِّ صَلاةٍ. | Cherche ce qui n’est pas dans toutes les prières. | Look for what is not in every prayer."
    explanation: "الْجَهْرُ في مَحَلِّهِ سُنَّةٌ. | Réciter à voix haute, à sa place, est une sounna. | Reciting aloud in its place is a sunna."
  - difficulty: 4
    prompt: "أَلْمِسُ ما يُبْطِلُ الصَّلاةَ إِذا تَعَمَّدْتُهُ. | Touche ce qui annule la prière si on le fait exprès. | Tap what invalidates prayer when done on purpose."
    sentence: "التَّسْبيحُ، الدُّعاءُ، <الشُّرْبُ>، التَّكْبيرُ | glorifier, invoquer, <boire>, réciter | glorifying, supplicating, <drinking>, reciting"
    hint: "ثَلاثَةٌ مِنْها ذِكْرٌ لِلَّهِ. | Trois sont des paroles de la prière. | Three are words of the prayer."
    explanation: "الشُّرْبُ عَمْداً يُبْطِلُ الصَّلاةَ. | Boire exprès annule la prière. | Drinking on purpose invalidates prayer."
  - difficulty: 5
    prompt: "نَسِيَتْ هِنْدُ السّورَةَ في الصُّبْحِ، وَتَذَكَّرَتْ في التَّشَهُّدِ. ماذا تَفْعَلُ عِنْدَ الْمالِكِيَّةِ؟ | Au sobh, Hind oublie la sourate et s’en souvient au tachahhoud. Que fait-elle (rite malikite) ? | In Subh, Hind forgets the surah and remembers in the tashahhud. What does she do (Maliki school)?"
    answer: "تَسْجُدُ لِلسَّهْوِ قَبْلَ السَّلامِ | Elle se prosterne avant le salam | She prostrates before the salam"
    distractors: ["تَقْطَعُ الصَّلاةَ وَتُعيدُها | Elle arrête et recommence tout | She stops and starts all over", "تَزيدُ رَكْعَةً ثالِثَةً | Elle ajoute une troisième rak’a | She adds a third rak’a"]
    hint: "هَلْ نَقَصَتْ فَرْضاً أَمْ سُنَّةً؟ | Manque-t-il une obligation ou une sounna ? | Did she miss an obligation or a sunna?"
    explanation: "نَقْصُ السُّنَّةِ الْمُؤَكَّدَةِ يُجْبَرُ بِالسُّجودِ الْقَبْلِيِّ. | Une sounna appuyée oubliée se répare avant le salam. | A missed emphasised sunna is made up before the salam."
  - difficulty: 5
    prompt: "صَلّى سَعْدٌ الصُّبْحَ ثَلاثَ رَكَعاتٍ عَمْداً. ما الْحُكْمُ؟ | Saad prie exprès le sobh en trois rak’as. Qu’en est-il ? | Saad deliberately prays Subh with three rak’as. What is the ruling?"
    answer: "يُعيدُ الصَّلاةَ | Il doit la refaire | He must pray it again"
    distractors: ["يَكْفيهِ سُجودُ السَّهْوِ | La prosternation de l’oubli suffit | Prostrating for forgetting is enough", "لَهُ أَجْرٌ أَكْبَرُ | Il est mieux récompensé | He earns a greater reward"]
    hint: "هَلْ نَسِيَ أَمْ تَعَمَّدَ؟ | Oubli ou acte volontaire ? | Was it a slip or a choice?"
    explanation: "الزِّيادَةُ الْمُتَعَمَّدَةُ تُبْطِلُ الصَّلاةَ. | Un ajout volontaire annule la prière. | A deliberate addition invalidates prayer."
  - difficulty: 5
    prompt: "أَيُّ رَكَعاتِ الْعِشاءِ يُجْهَرُ فيها؟ | Dans quelles rak’as de l’icha récite-t-on à voix haute ? | Which rak’as of Isha are recited aloud?"
    answer: "الْأولى وَالثّانِيَةُ | Les deux premières | The first two"
    distractors: ["الثّالِثَةُ وَالرّابِعَةُ | Les deux dernières | The last two", "الرَّكَعاتُ كُلُّها | Les quatre | All four"]
    hint: "هِيَ الَّتي تُقْرَأُ فيها السّورَةُ. | Ce sont celles où l’on ajoute une sourate. | They are the ones with an added surah."
    explanation: "يُجْهَرُ في الْأولَيَيْنِ، وَيُسَرُّ في الْأَخيرَتَيْنِ. | Voix haute dans les deux premières, basse ensuite. | Aloud in the first two, then silently."
  - difficulty: 5
    prompt: "أَيُّ هَذِهِ لا يَكْفي سُجودُ السَّهْوِ وَحْدَهُ لِتَعْويضِهِ؟ | Que ne peut-on pas remplacer par la prosternation de l’oubli ? | Which omission cannot be made up by the prostration of forgetfulness alone?"
    answer: "الرُّكوعُ في الرَّكْعَةِ الْأولى | L’inclinaison d’une rak’a | The bowing in a rak’a"
    distractors: ["السّورَةُ بَعْدَ الْفاتِحَةِ | La sourate après la Fatiha | The surah after Al-Fatiha", "التَّشَهُّدُ الْأَوَّلُ | Le premier tachahhoud | The first tashahhud"]
    hint: "أَبْحَثُ عَنِ الْفَرْضِ. | Cherche l’obligation. | Look for the obligation."
    explanation: "الرُّكوعُ رُكْنٌ لا بُدَّ مِنَ الْإِتْيانِ بِهِ. | L’inclinaison est un pilier : il faut l’accomplir. | Bowing is a pillar and must be performed."
  - difficulty: 5
    prompt: "صَلَّتْ نورُ، ثُمَّ تَذَكَّرَتْ أَنَّها لَمْ تَتَوَضَّأْ. ماذا تَفْعَلُ؟ | Après sa prière, Nour se rappelle qu’elle n’avait pas ses ablutions. Que fait-elle ? | After praying, Nour remembers that she had no wudu. What does she do?"
    answer: "تَتَوَضَّأُ وَتُعيدُ | Ablutions, puis nouvelle prière | Makes wudu and prays again"
    distractors: ["تَسْجُدُ لِلسَّهْوِ فَقَطْ | La prosternation de l’oubli seule | Only prostrates for forgetting", "لا شَيْءَ، لِأَنَّها نَسِيَتْ | Rien, puisque c’est un oubli | Nothing, since she forgot"]
    hint: "هَلِ الْوُضوءُ سُنَّةٌ أَمْ شَرْطٌ؟ | Les ablutions sont-elles une sounna ou une condition ? | Is wudu a sunna or a condition?"
    explanation: "لا تَصِحُّ الصَّلاةُ دونَ طَهارَةٍ، وَلَوْ نِسْياناً. | Sans purification, la prière n’est pas valable, même par oubli. | Prayer without purity is invalid, even by mistake."
  - difficulty: 5
    prompt: "رَنَّ الْهاتِفُ وَأَنا أُصَلّي. كَيْفَ أُحافِظُ عَلى صَلاتي؟ | Le téléphone sonne pendant ta prière. Comment la garder valable ? | The phone rings while you are praying. How do you keep your prayer valid?"
    picture: telephone
    answer: "أُكْمِلُ ثُمَّ أَرُدُّ | Je finis, puis je rappelle | I finish, then call back"
    distractors: ["أَرُدُّ بِكَلِمَتَيْنِ ثُمَّ أُكْمِلُ | Je réponds vite et je continue | I answer briefly and go on", "أَقولُ لِأَخي: أَجِبْ | Je dis à mon frère de répondre | I tell my brother to answer"]
    hint: "ما حُكْمُ الْكَلامِ الْمُتَعَمَّدِ وَلَوْ قَلَّ؟ | Que fait une parole volontaire, même courte ? | What does deliberate speech do, however short?"
    explanation: "الْكَلامُ عَمْداً يُبْطِلُها وَلَوْ كانَ قَليلاً. | Parler exprès l’annule, même un peu. | Even a little deliberate speech invalidates it."
  - difficulty: 5
    prompt: "أَيُّ تَكْبيرَةٍ هِيَ فَرْضٌ؟ | Quel takbir est obligatoire ? | Which takbir is obligatory?"
    answer: "الَّتي لِلِافْتِتاحِ | Celui de l’ouverture | The one for opening"
    distractors: ["الَّتي لِلرُّكوعِ | Celui de l’inclinaison | The one for bowing", "الَّتي لِلسُّجودِ | Celui de la prosternation | The one for prostrating"]
    hint: "دونَها لا تَبْدَأُ الصَّلاةُ. | Sans lui, la prière ne commence pas. | Without it the prayer never starts."
    explanation: "تَكْبيرَةُ الْإِحْرامِ فَرْضٌ، وَباقي التَّكْبيرِ سُنَّةٌ. | Le takbir d’ouverture est obligatoire, les autres sont des sounnas. | The opening takbir is required and the rest are sunnas."
  - difficulty: 5
    prompt: "زادَ أَمينٌ سَجْدَةً سَهْواً. ماذا يَفْعَلُ عِنْدَ الْمالِكِيَّةِ؟ | Amine ajoute une prosternation par oubli. Que fait-il (rite malikite) ? | Amine adds a prostration by mistake. What does he do (Maliki school)?"
    answer: "يَسْجُدُ بَعْدَ السَّلامِ | Il se prosterne après le salam | He prostrates after the salam"
    distractors: ["يَسْجُدُ قَبْلَ السَّلامِ | Il se prosterne avant le salam | He prostrates before the salam", "يَحْذِفُ سَجْدَةً أُخْرى | Il en saute une autre | He skips another one"]
    hint: "لِلزِّيادَةِ حُكْمٌ يُخالِفُ حُكْمَ النَّقْصِ. | Un ajout ne se répare pas comme un manque. | An addition is not treated like an omission."
    explanation: "السُّجودُ بَعْدَ السَّلامِ لِلزِّيادَةِ، وَقَبْلَهُ لِلنَّقْصِ. | Après le salam pour un ajout, avant pour un manque. | After the salam for an addition, before it for an omission."
