order: 1
title: "اللهُ واحِدٌ، وَهُوَ خَلَقَني | Allah est unique, Il est mon Créateur | Allah is one and He created me"
remedial: "islamic_education-0-allah-created-everything"
explanation: "اللهُ واحِدٌ لا شَريكَ لَهُ، وَلا يُشْبِهُهُ شَيْءٌ. خَلَقَني وَأَعْطاني السَّمْعَ وَالْبَصَرَ، فَأَعْبُدُهُ وَحْدَهُ وَأَشْكُرُهُ. | Allah est unique : Il n’a pas d’associé et rien ne Lui ressemble. Il m’a donné la vie, l’ouïe et la vue. Je n’adore que Lui et je Le remercie. | Allah is one: He has no partner and nothing is like Him. He created me and gave me hearing and sight. I worship Him alone and thank Him."
example: "خَلَقَ اللهُ لي عَيْنَيْنِ، فَأَنْظُرُ بِهِما إِلى السَّماءِ وَأَقولُ: سُبْحانَ اللهِ. | Allah m’a donné deux yeux. Je regarde le ciel et je dis « soubhanallah ». | Allah gave me two eyes. I look at the sky and say “subhanallah”."
picture: globe-showing-europe-africa
tables:
  body:
    columns: [meaning, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["لِأَرى | pour voir | to see with", "الْعَيْنُ | l’œil | the eye", eye, "الْأُذُنُ | l’oreille | the ear", ear, "الْأَنْفُ | le nez | the nose", nose, "أُغْمِضُها عِنْدَ النَّوْمِ. | Tu le fermes pour dormir. | You close it to sleep."]
      - ["لِأَسْمَعَ | pour entendre | to hear with", "الْأُذُنُ | l’oreille | the ear", ear, "الْعَيْنُ | l’œil | the eye", eye, "اللِّسانُ | la langue | the tongue", tongue, "هِيَ عَلى جانِبِ الرَّأْسِ. | Elle est sur le côté de la tête. | It is on the side of the head."]
      - ["لِأَشُمَّ | pour sentir les odeurs | to smell with", "الْأَنْفُ | le nez | the nose", nose, "الْأُذُنُ | l’oreille | the ear", ear, "الْيَدُ | la main | the hand", raised-hand, "هُوَ في وَسَطِ الْوَجْهِ. | Il est au milieu du visage. | It is in the middle of the face."]
      - ["لِأَمْشِيَ | pour marcher | to walk with", "الرِّجْلُ | le pied | the foot", foot, "الْيَدُ | la main | the hand", raised-hand, "الْفَمُ | la bouche | the mouth", mouth, "أَلْبَسُ فيها الْحِذاءَ. | Il va dans la chaussure. | It goes in a shoe."]
      - ["لِأَكْتُبَ | pour écrire | to write with", "الْيَدُ | la main | the hand", raised-hand, "الرِّجْلُ | le pied | the foot", foot, "الْأُذُنُ | l’oreille | the ear", ear, "بِها أُمْسِكُ الْقَلَمَ. | Elle tient le crayon. | It holds the pencil."]
      - ["لِأَتَذَوَّقَ | pour goûter | to taste with", "اللِّسانُ | la langue | the tongue", tongue, "الْعَيْنُ | l’œil | the eye", eye, "الْأُذُنُ | l’oreille | the ear", ear, "هُوَ داخِلَ الْفَمِ. | Elle est dans la bouche. | It is inside the mouth."]
      - ["لِأَمْضَغَ | pour mâcher | to chew with", "الْأَسْنانُ | les dents | the teeth", tooth, "الْأَنْفُ | le nez | the nose", nose, "الرِّجْلُ | le pied | the foot", foot, "لَوْنُها أَبْيَضُ. | Elles sont blanches. | They are white."]
      - ["لِأَتَكَلَّمَ | pour parler | to speak with", "الْفَمُ | la bouche | the mouth", mouth, "الْأُذُنُ | l’oreille | the ear", ear, "الْعَيْنُ | l’œil | the eye", eye, "لَهُ شَفَتانِ. | Elle a deux lèvres. | It has two lips."]
  goodUses:
    columns: [meaning, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["أَسْتَمِعُ إِلى الْقُرْآنِ | écoutes le Coran | listen to the Quran", "الْأُذُنُ | l’oreille | the ear", ear, "الرِّجْلُ | le pied | the foot", foot, "الْأَنْفُ | le nez | the nose", nose, "بِماذا أَلْتَقِطُ الْأَصْواتَ؟ | Qu’est-ce qui capte les sons ? | What picks up sounds?"]
      - ["أَمْشي إِلى الْمَسْجِدِ | marches vers la mosquée | walk to the mosque", "الرِّجْلُ | le pied | the foot", foot, "اللِّسانُ | la langue | the tongue", tongue, "الْأَنْفُ | le nez | the nose", nose, "بِماذا أَخْطو؟ | Avec quoi fais-tu des pas ? | What do you take steps with?"]
      - ["أُعْطي الْفَقيرَ خُبْزاً | tends du pain à un pauvre | hand bread to a poor person", "الْيَدُ | la main | the hand", raised-hand, "الْأُذُنُ | l’oreille | the ear", ear, "الْأَسْنانُ | les dents | the teeth", tooth, "بِماذا أَحْمِلُ الْخُبْزَ؟ | Avec quoi tiens-tu le pain ? | What do you hold the bread with?"]
      - ["أَقولُ الصِّدْقَ | dis la vérité | tell the truth", "اللِّسانُ | la langue | the tongue", tongue, "الرِّجْلُ | le pied | the foot", foot, "الْعَيْنُ | l’œil | the eye", eye, "ما الَّذي يَتَحَرَّكُ حينَ أَنْطِقُ؟ | Qu’est-ce qui bouge quand tu parles ? | What moves when you speak?"]
      - ["أَتَأَمَّلُ النُّجومَ | observes les étoiles | gaze at the stars", "الْعَيْنُ | l’œil | the eye", eye, "الْأَنْفُ | le nez | the nose", nose, "الْيَدُ | la main | the hand", raised-hand, "النُّجومُ بَعيدَةٌ لا أَلْمِسُها. | Elles sont trop loin pour les toucher. | They are too far away to touch."]
items:
  - table: body
    difficulty: 1
    prompt: "ماذا خَلَقَ اللهُ لي {meaning}؟ | Qu’est-ce qu’Allah t’a donné {meaning} ? | What did Allah give you {meaning}?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "{answer} نِعْمَةٌ وَهَبَها اللهُ لي {meaning}. | Allah t’a donné {answer} {meaning}. | Allah gave you {answer} {meaning}."
  - difficulty: 2
    prompt: "هَلِ اللهُ واحِدٌ؟ | Allah est-Il unique ? | Is Allah one?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "أَتَذَكَّرُ: لا إِلَهَ إِلّا اللهُ. | Pense à « la ilaha illa Allah ». | Think of “la ilaha illa Allah”."
    explanation: "اللهُ واحِدٌ لا شَريكَ لَهُ. | Allah est unique, sans associé. | Allah is one and has no partner."
  - difficulty: 2
    prompt: "هَلْ يَعْبُدُ الْمُسْلِمُ الشَّمْسَ؟ | Le musulman prie-t-il le soleil ? | Do Muslims worship the sun?"
    picture: sun
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "الشَّمْسُ مَخْلوقَةٌ. | Le soleil a été créé. | The sun was created."
    explanation: "نَعْبُدُ اللهَ الَّذي خَلَقَ الشَّمْسَ. | On adore Allah, qui a créé le soleil. | We worship Allah, who created the sun."
  - difficulty: 2
    prompt: "هَلْ خَلَقَ اللهُ أُمّي وَأَبي؟ | Est-ce qu’Allah a créé tes parents ? | Did Allah create your parents?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "مَنْ خَلَقَ النّاسَ؟ | Qui a créé les êtres humains ? | Who created people?"
    explanation: "اللهُ خَلَقَ الْكِبارَ وَالصِّغارَ. | Allah a créé les grands et les petits. | Allah created grown-ups and children."
  - difficulty: 2
    prompt: "هَلْ خَلَقْتُ نَفْسي؟ | Une personne peut-elle se créer toute seule ? | Can a person create themselves?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "مَنْ أَعْطاني الْحَياةَ؟ | Qui donne la vie ? | Who gives life?"
    explanation: "اللهُ هُوَ الَّذي خَلَقَني. | C’est Allah qui nous a créés. | It is Allah who created us."
  - difficulty: 2
    prompt: "هَلْ يَسْمَعُ اللهُ دُعائي إِذا هَمَسْتُ؟ | Allah t’entend-Il quand tu L’invoques tout bas ? | Does Allah hear you when you whisper a prayer?"
    picture: palms-up-together
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "لا يَخْفى عَلى اللهِ شَيْءٌ. | Rien n’est caché à Allah. | Nothing is hidden from Allah."
    explanation: "اللهُ يَسْمَعُ كُلَّ شَيْءٍ. | Allah entend tout. | Allah hears everything."
  - difficulty: 2
    prompt: "هَلْ تَقْدِرُ النُّجومُ أَنْ تَخْلُقَ شَيْئاً؟ | Les étoiles peuvent-elles créer quelque chose ? | Can the stars create anything?"
    picture: star
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "مَنْ خَلَقَ النُّجومَ؟ | Qui a créé les étoiles ? | Who created the stars?"
    explanation: "النُّجومُ مَخْلوقَةٌ، وَالْخالِقُ هُوَ اللهُ وَحْدَهُ. | Les étoiles sont créées. Le seul Créateur est Allah. | Stars are created. The only Creator is Allah."
  - difficulty: 3
    prompt: "كَمْ إِلَهاً يَعْبُدُ الْمُسْلِمُ؟ | Combien de dieux le musulman adore-t-il ? | How many gods do Muslims worship?"
    number: 1
    hint: "لَيْسَ لِلَّهِ شَريكٌ. | Allah n’a pas d’associé. | Allah has no partner."
    explanation: "نَعْبُدُ إِلَهاً واحِداً هُوَ اللهُ. | On adore un seul Dieu : Allah. | We worship one God: Allah."
  - difficulty: 3
    prompt: "كَمْ عَيْناً خَلَقَ اللهُ لِلْإِنْسانِ؟ | Combien d’yeux Allah a-t-Il donnés à l’être humain ? | How many eyes did Allah give people?"
    number: 2
    hint: "أَنْظُرُ في الْمِرْآةِ. | Pense à ton visage dans le miroir. | Think of your face in the mirror."
    explanation: "خَلَقَ اللهُ لَنا عَيْنَيْنِ نُبْصِرُ بِهِما. | Allah nous a donné deux yeux pour voir. | Allah gave us two eyes to see with."
  - difficulty: 3
    prompt: "كَمْ إِصْبَعاً خَلَقَ اللهُ في الْيَدِ؟ | Combien de doigts Allah a-t-Il mis dans une main ? | How many fingers, thumb included, did Allah put on a hand?"
    picture: raised-hand
    number: 5
    hint: "أَفْتَحُ يَدي وَأَعُدُّ. | Ouvre ta main et compte. | Open your hand and count."
    explanation: "بِأَصابِعي الْخَمْسِ أُمْسِكُ الْأَشْياءَ. | Cinq doigts nous aident à tenir les objets. | Five fingers help us hold things."
  - difficulty: 3
    prompt: "اللهُ يَرْعاني وَأَنا أَكْبُرُ. أُرَتِّبُ مِنَ الْأَصْغَرِ سِنّاً. | Allah nous fait grandir. Range du plus jeune au plus âgé. | Allah makes us grow. Order from youngest to oldest."
    sequence: [":baby: الرَّضيعُ | le bébé | the baby", ":boy: الطِّفْلُ | l’enfant | the child", ":man: الرَّجُلُ | l’homme | the man", ":old-man: الشَّيْخُ | le vieil homme | the old man"]
    hideOptionText: true
    hint: "أَبْدَأُ بِمَنْ لا يَمْشي بَعْدُ. | Commence par celui qui ne marche pas encore. | Start with the one who cannot walk yet."
    explanation: "يولَدُ الْإِنْسانُ صَغيراً، ثُمَّ يَكْبُرُ بِقُدْرَةِ اللهِ. | On naît tout petit, puis Allah nous fait grandir. | We are born tiny, then Allah makes us grow."
  - difficulty: 3
    prompt: "كَيْفَ أَطْلُبُ مِنَ اللهِ ما أُريدُ؟ | Quel geste fais-tu pour demander quelque chose à Allah ? | What do you do to ask Allah for something?"
    answer: ":palms-up-together: الدُّعاءُ | l’invocation | asking Allah"
    distractors: [":clapping-hands: التَّصْفيقُ | les applaudissements | clapping", ":handshake: الْمُصافَحَةُ | la poignée de main | a handshake"]
    hideOptionText: true
    hint: "أَرْفَعُ كَفَّيَّ نَحْوَ السَّماءِ. | Les paumes sont tournées vers le ciel. | Your palms face the sky."
    explanation: "أَدْعو اللهَ وَحْدَهُ. | On invoque Allah seul. | We pray to Allah alone."
  - table: goodUses
    difficulty: 4
    prompt: "أَيَّ نِعْمَةٍ مِنْ نِعَمِ اللهِ أَسْتَعْمِلُ حينَ {meaning}؟ | Quel don d’Allah utilises-tu quand tu {meaning} ? | Which gift from Allah do you use when you {meaning}?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "{answer} نِعْمَةٌ، وَشُكْرُها أَنْ أَسْتَعْمِلَها في الْخَيْرِ. | Utiliser {answer} pour faire le bien, c’est remercier Allah. | Using {answer} to do good is a way to thank Allah."
  - difficulty: 5
    prompt: "سَخِرَ سَعْدٌ مِنْ لَوْنِ صَديقِهِ. هَلْ أَحْسَنَ؟ | Saad se moque de la couleur de peau d’un ami. A-t-il bien agi ? | Saad makes fun of a friend’s skin colour. Did he do the right thing?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "مَنْ خَلَقَ أَلْوانَ النّاسِ؟ | Qui a créé toutes les couleurs de peau ? | Who created every skin colour?"
    explanation: "خالِقُنا واحِدٌ، وَكُلُّنا نَسْتَحِقُّ الِاحْتِرامَ. | Nous avons le même Créateur et méritons tous le respect. | We have the same Creator and all deserve respect."
  - difficulty: 5
    prompt: "رَأَتْ هِنْدُ قَوْسَ قُزَحَ فَقالَتْ «سُبْحانَ اللهِ». هَلْ أَحْسَنَتْ؟ | Hind voit un arc-en-ciel et dit « soubhanallah ». A-t-elle bien agi ? | Hind sees a rainbow and says “subhanallah”. Did she do the right thing?"
    picture: rainbow
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "مَنْ خَلَقَ هَذا الْجَمالَ؟ | Qui a créé cette beauté ? | Who created this beauty?"
    explanation: "نُسَبِّحُ اللهَ حينَ نَرى جَمالَ خَلْقِهِ. | On glorifie Allah devant la beauté de Sa création. | We glorify Allah when we see the beauty He created."
  - difficulty: 5
    prompt: "قالَ أَنَسٌ: اللهُ يَرانا في النَّهارِ فَقَطْ. هَلْ كَلامُهُ صَحيحٌ؟ | Anas dit : « Allah nous voit seulement le jour. » A-t-il raison ? | Anas says, “Allah sees us only in the daytime.” Is he right?"
    picture: night-with-stars
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "مَنِ الَّذي لا يَخْفى عَلَيْهِ شَيْءٌ؟ | À qui rien n’est-il caché ? | From whom is nothing hidden?"
    explanation: "اللهُ يَرانا وَيَحْفَظُنا في اللَّيْلِ وَالنَّهارِ. | Allah nous voit et veille sur nous jour et nuit. | Allah sees us and watches over us day and night."
  - difficulty: 5
    prompt: "مَرِضَ عُمَرُ، فَأَخَذَ دَواءَهُ مِنْ أُمِّهِ وَدَعا اللهَ. هَلْ أَحْسَنَ؟ | Omar est malade. Il prend le sirop donné par sa mère et invoque Allah. A-t-il bien agi ? | Omar is ill. He takes the medicine his mum gives him and prays to Allah. Did he do the right thing?"
    picture: face-with-thermometer
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "مَنْ يَجْعَلُ الدَّواءَ نافِعاً؟ | Qui rend le remède utile ? | Who makes medicine work?"
    explanation: "نَتَداوى وَنَطْلُبُ الشِّفاءَ مِنَ اللهِ. | On se soigne et on demande la guérison à Allah. | We take treatment and ask Allah for healing."
  - difficulty: 5
    prompt: "قالَتْ ريمُ: لِلسَّماءِ خالِقٌ، وَلِلْأَرْضِ خالِقٌ آخَرُ. هَلْ كَلامُها صَحيحٌ؟ | Rim dit : « Le ciel a un créateur et la terre en a un autre. » A-t-elle raison ? | Rim says, “The sky has one creator and the earth has another.” Is she right?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلْ لِلَّهِ شَريكٌ؟ | Allah a-t-Il un associé ? | Does Allah have a partner?"
    explanation: "اللهُ وَحْدَهُ خَلَقَ السَّماءَ وَالْأَرْضَ. | Allah seul a créé le ciel et la terre. | Allah alone created the sky and the earth."
  - difficulty: 5
    prompt: "قالَتْ نورُ: اللهُ أَعْظَمُ مِنْ كُلِّ الْمَخْلوقاتِ. هَلْ كَلامُها صَحيحٌ؟ | Nour dit : « Allah est plus grand que toutes les créatures. » A-t-elle raison ? | Nour says, “Allah is greater than all creatures.” Is she right?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "هَلِ الْخالِقُ مِثْلُ الْمَخْلوقِ؟ | Le Créateur est-Il comme ce qu’Il a créé ? | Is the Creator like what He created?"
    explanation: "اللهُ أَعْظَمُ مِنْ كُلِّ شَيْءٍ، وَلا يُشْبِهُهُ شَيْءٌ. | Allah est plus grand que tout, et rien ne Lui ressemble. | Allah is greater than everything, and nothing is like Him."
  - difficulty: 5
    prompt: "ضَرَبَ عَلِيٌّ أَخاهُ بِيَدِهِ. هَلْ شَكَرَ نِعْمَةَ الْيَدِ؟ | Ali frappe son frère. Utilise-t-il bien la main qu’Allah lui a donnée ? | Ali hits his brother. Is he making good use of the hand Allah gave him?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "لِماذا أَعْطانا اللهُ الْيَدَ؟ | À quoi doivent servir nos mains ? | What are our hands for?"
    explanation: "أَشْكُرُ النِّعْمَةَ حينَ أُساعِدُ بِها وَلا أُؤْذي. | Nos mains servent à aider, pas à faire mal. | Our hands are for helping, not hurting."
  - difficulty: 5
    prompt: "ساعَدَتْ سَلْمى صَديقَةً لا تُبْصِرُ. هَلْ شَكَرَتْ نِعْمَةَ الْبَصَرِ؟ | Salma guide une amie aveugle. Utilise-t-elle bien la vue qu’Allah lui a donnée ? | Salma guides a blind friend. Is she making good use of the sight Allah gave her?"
    picture: white-cane
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "هَلْ نَفَعَتْ غَيْرَها بِعَيْنَيْها؟ | Ses yeux ont-ils aidé quelqu’un ? | Did her eyes help someone?"
    explanation: "مُساعَدَةُ النّاسِ شُكْرٌ لِلَّهِ. | Aider les autres, c’est remercier Allah. | Helping others is a way to thank Allah."
