order: 3
title: "تَحِيَّةُ السَّلامِ | Le salut de paix | The greeting of peace"
explanation: "حينَ أَلْقى النّاسَ أَبْتَسِمُ وَأَقولُ: السَّلامُ عَلَيْكُمْ. وَمَنْ سَلَّمَ عَلَيَّ أَرُدُّ عَلَيْهِ: وَعَلَيْكُمُ السَّلامُ. | Quand je rencontre quelqu’un, je souris et je dis « assalamou alaykoum ». On me répond « wa alaykoumou ssalam ». | When I meet people, I smile and say “assalamu alaykum”. The reply is “wa alaykumu ssalam”."
example: "دَخَلَتْ سَلْمى الْقِسْمَ وَقالَتْ: السَّلامُ عَلَيْكُمْ. فَرَدَّ الْأَطْفالُ: وَعَلَيْكُمُ السَّلامُ. | Salma entre en classe : « Assalamou alaykoum ! » Les enfants répondent : « Wa alaykoumou ssalam ! » | Salma enters the class: “Assalamu alaykum!” The children reply: “Wa alaykumu ssalam!”"
picture: waving-hand
tables:
  places:
    columns: [meaning, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["مُعَلِّمَتِهِ في الْقِسْمِ | sa maîtresse en classe | his teacher in class", "الْمَدْرَسَةُ | l’école | the school", school, "الْمُسْتَشْفى | l’hôpital | the hospital", hospital, "الْمَلْعَبُ | le stade | the stadium", stadium, "هُناكَ نَتَعَلَّمُ. | C’est là qu’on apprend. | We learn there."]
      - ["الْمُصَلّينَ | ceux qui viennent prier | the people who came to pray", "الْمَسْجِدُ | la mosquée | the mosque", mosque, "الْمَلْعَبُ | le stade | the stadium", stadium, "الدُّكّانُ | l’épicerie | the shop", convenience-store, "لَهُ صَوْمَعَةٌ. | Cherche le minaret. | Look for the minaret."]
      - ["أُمِّهِ في الْمَطْبَخِ | sa maman dans la cuisine | his mum in the kitchen", "الْبَيْتُ | la maison | the house", house, "الْمَسْجِدُ | la mosquée | the mosque", mosque, "الْمَلْعَبُ | le stade | the stadium", stadium, "هُناكَ نَسْكُنُ. | C’est là qu’on habite. | We live there."]
      - ["الطَّبيبِ وَالْمَرْضى | le médecin et les malades | the doctor and the patients", "الْمُسْتَشْفى | l’hôpital | the hospital", hospital, "الْمَدْرَسَةُ | l’école | the school", school, "الْمَلْعَبُ | le stade | the stadium", stadium, "هُناكَ نَتَعالَجُ. | C’est là qu’on se fait soigner. | We get treated there."]
      - ["الْبَقّالِ | le marchand | the grocer", "الدُّكّانُ | l’épicerie | the shop", convenience-store, "الْمَسْجِدُ | la mosquée | the mosque", mosque, "الْبَحْرُ | la mer | the sea", water-wave, "هُناكَ نَشْتَري. | C’est là qu’on fait les courses. | We buy things there."]
  greetings:
    columns: [text, count]
    rows:
      - ["سَلَّمَ عُمَرُ عَلى أُمِّهِ وَأَبيهِ | Omar salue sa maman et son papa | Omar greets his mum and his dad", "2"]
      - ["سَلَّمَتْ هِنْدُ عَلى جَدِّها وَجَدَّتِها وَأَخيها | Hind salue son grand-père, sa grand-mère et son frère | Hind greets her grandpa, her grandma and her brother", "3"]
      - ["سَلَّمَ سَعْدٌ عَلى الْحارِسِ وَالْمُعَلِّمَةِ وَصَديقَيْنِ | Saad salue le gardien, la maîtresse et deux amis | Saad greets the caretaker, the teacher and two friends", "4"]
items:
  - table: places
    difficulty: 1
    prompt: "سَلَّمَ أَمينٌ عَلى {meaning}. أَيْنَ هُوَ؟ | Amine salue {meaning}. Où est-il ? | Amine gives the salam to {meaning}. Where is he?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "الْمَكانُ هُوَ {answer}. نُسَلِّمُ حينَ نَدْخُلُ. | C’est {answer}. On salue en entrant. | It is {answer}. We greet people as we go in."
  - difficulty: 1
    prompt: "بِأَيِّ وَجْهٍ أُسَلِّمُ عَلى النّاسِ؟ | Avec quel visage dis-tu le salam ? | Which face goes with the salam?"
    answer: ":smiling-face-with-smiling-eyes: وَجْهٌ مُبْتَسِمٌ | un visage souriant | a smiling face"
    distractors: [":angry-face: وَجْهٌ غاضِبٌ | un visage fâché | an angry face", ":face-with-tongue: يُخْرِجُ لِسانَهُ | il tire la langue | sticking out the tongue"]
    hideOptionText: true
    hint: "أَيُّ وَجْهٍ يُفْرِحُ صَديقي؟ | Quel visage fait plaisir ? | Which face makes a friend happy?"
    explanation: "الِابْتِسامَةُ صَدَقَةٌ. | Sourire est une bonne action. | A smile is a good deed."
  - difficulty: 1
    prompt: "ماذا أَفْعَلُ بِيَدي حينَ أُسَلِّمُ عَلى صَديقي؟ | Quel geste fais-tu pour saluer ton ami ? | What do you do to greet your friend?"
    answer: ":handshake: الْمُصافَحَةُ | la poignée de main | a handshake"
    distractors: [":oncoming-fist: الضَّرْبُ | un coup de poing | a punch", ":clapping-hands: التَّصْفيقُ | les applaudissements | clapping"]
    hideOptionText: true
    hint: "أَضَعُ يَدي في يَدِهِ. | Ta main rejoint la sienne. | Your hand meets theirs."
    explanation: "الْمُصافَحَةُ تَزيدُ الْمَحَبَّةَ. | Se serrer la main renforce l’amitié. | Shaking hands builds friendship."
  - difficulty: 1
    prompt: "بِماذا أَسْمَعُ مَنْ يُسَلِّمُ عَلَيَّ؟ | Avec quoi entends-tu le salam ? | What do you hear the salam with?"
    answer: ":ear: الْأُذُنُ | l’oreille | the ear"
    distractors: [":nose: الْأَنْفُ | le nez | the nose", ":eye: الْعَيْنُ | l’œil | the eye"]
    hideOptionText: true
    hint: "هِيَ عَلى جانِبِ رَأْسي. | C’est sur le côté de la tête. | It is on the side of your head."
    explanation: "أَسْمَعُ السَّلامَ بِأُذُني، ثُمَّ أَرُدُّ. | On entend le salam, puis on répond. | We hear the salam, then we reply."
  - difficulty: 2
    prompt: "هَلْ «السَّلامُ عَلَيْكُمْ» تَحِيَّةُ الْمُسْلِمينَ؟ | « Assalamou alaykoum », est-ce le salut des musulmans ? | Is “assalamu alaykum” the Muslim greeting?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "ماذا يَقولُ الضَّيْفُ حينَ يَدْخُلُ؟ | Que dit un invité en entrant ? | What does a guest say on coming in?"
    explanation: "بِها نَدْعو لِلنّاسِ بِالسَّلامِ. | Cela veut dire : « Que la paix soit sur vous. » | It means “Peace be upon you.”"
  - difficulty: 2
    prompt: "سَلَّمَ عَلَيَّ صَديقي. هَلْ أَسْكُتُ؟ | Ton ami te dit le salam. Faut-il te taire ? | Your friend gives you the salam. Should you stay silent?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "صَديقي يَنْتَظِرُ شَيْئاً. | Ton ami attend quelque chose. | Your friend is waiting for something."
    explanation: "أَرُدُّ: وَعَلَيْكُمُ السَّلامُ. | On répond « wa alaykoumou ssalam ». | We reply “wa alaykumu ssalam”."
  - difficulty: 2
    prompt: "هَلْ أُسَلِّمُ عَلى أُسْرَتي حينَ أَعودُ؟ | Dit-on le salam à sa famille en rentrant ? | Do we greet our family when we come home?"
    picture: house
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "أُسْرَتي تَفْرَحُ بِعَوْدَتي. | Ta famille est contente de te voir. | Your family is glad to see you."
    explanation: "السَّلامُ يَمْلَأُ الْبَيْتَ مَحَبَّةً. | Le salam remplit la maison d’amour. | The salam fills the home with love."
  - difficulty: 2
    prompt: "هَلْ أَصْرُخُ حينَ أُسَلِّمُ؟ | Faut-il crier pour dire le salam ? | Should we shout the salam?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلْ يُحِبُّ النّاسُ الصُّراخَ؟ | Aime-t-on les cris ? | Do people like shouting?"
    explanation: "أُسَلِّمُ بِصَوْتٍ لَطيفٍ مَسْموعٍ. | On salue d’une voix douce et claire. | We greet in a gentle, clear voice."
  - difficulty: 2
    prompt: "هَلْ أُسَلِّمُ أَيْضاً حينَ أُغادِرُ؟ | Dit-on aussi le salam en partant ? | Do we also give the salam when we leave?"
    picture: waving-hand
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "كَيْفَ أُوَدِّعُ أَصْدِقائي؟ | Comment quittes-tu tes amis ? | How do you take leave of friends?"
    explanation: "نُسَلِّمُ عِنْدَ اللِّقاءِ وَعِنْدَ الْوَداعِ. | On salue en arrivant et en partant. | We greet on arriving and on leaving."
  - difficulty: 2
    prompt: "هَلْ أَرُدُّ السَّلامَ بِكَلِمَةِ «بِسْمِ اللهِ»؟ | Répond-on au salam par « bismillah » ? | Do we answer the salam with “bismillah”?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَذِهِ الْكَلِمَةُ أَقولُها قَبْلَ الْأَكْلِ. | Ce mot se dit avant de manger. | That word is said before eating."
    explanation: "رَدُّ السَّلامِ هُوَ: وَعَلَيْكُمُ السَّلامُ. | La réponse est « wa alaykoumou ssalam ». | The reply is “wa alaykumu ssalam”."
  - difficulty: 3
    prompt: "صَديقي بَعيدٌ. ماذا أَفْعَلُ وَأَنا أُسَلِّمُ عَلَيْهِ؟ | Ton ami est loin. Quel geste accompagne ton salam ? | Your friend is far away. What goes with your salam?"
    answer: ":waving-hand: التَّلْويحُ بِالْيَدِ | un signe de la main | a wave"
    distractors: [":handshake: الْمُصافَحَةُ | la poignée de main | a handshake", ":oncoming-fist: الضَّرْبُ | un coup de poing | a punch"]
    hideOptionText: true
    hint: "يَدي لا تَصِلُ إِلَيْهِ. | Tu ne peux pas le toucher. | You cannot reach your friend."
    explanation: "أُسَلِّمُ وَأُلَوِّحُ لِيَراني. | On dit le salam et on fait signe. | We say the salam and wave."
  - difficulty: 3
    prompt: "جَدَّتي في مَدينَةٍ أُخْرى. بِماذا أُسْمِعُها سَلامي؟ | Ta grand-mère habite loin. Avec quoi lui dis-tu le salam ? | Your grandma lives far away. What can you use to greet her?"
    answer: ":telephone: الْهاتِفُ | le téléphone | the telephone"
    distractors: [":television: التِّلْفازُ | la télévision | the television", ":bell: الْجَرَسُ | la cloche | the bell"]
    hideOptionText: true
    hint: "يَرِنُّ فَتُجيبُ. | Il sonne et elle répond. | It rings and she answers."
    explanation: "أَبْدَأُ الْمُكالَمَةَ بِالسَّلامِ. | On commence l’appel par le salam. | We start a call with the salam."
  - difficulty: 3
    prompt: "ماذا أَطْرُقُ قَبْلَ أَنْ أَدْخُلَ وَأُسَلِّمَ؟ | Où frappes-tu avant d’entrer et de saluer ? | What do you knock on before going in and greeting?"
    answer: ":door: الْبابُ | la porte | the door"
    distractors: [":chair: الْكُرْسِيُّ | la chaise | the chair", ":drum: الطَّبْلُ | le tambour | the drum"]
    hideOptionText: true
    hint: "أَفْتَحُهُ لِأَدْخُلَ. | On l’ouvre pour entrer. | You open it to go in."
    explanation: "أَسْتَأْذِنُ وَأُسَلِّمُ قَبْلَ الدُّخولِ. | On demande la permission et on salue. | We ask permission and greet."
  - difficulty: 3
    prompt: "سَلَّمْتُ عَلى جاري بِلُطْفٍ. كَيْفَ صارَ وَجْهُهُ؟ | Tu salues gentiment ton voisin. Comment est son visage ? | You greet your neighbour kindly. How does he look?"
    answer: ":smiling-face-with-smiling-eyes: وَجْهٌ مُبْتَسِمٌ | un visage souriant | a smiling face"
    distractors: [":crying-face: يَبْكي | il pleure | crying", ":angry-face: وَجْهٌ غاضِبٌ | un visage fâché | an angry face"]
    hideOptionText: true
    hint: "السَّلامُ كَلِمَةٌ طَيِّبَةٌ. | Le salam est une parole gentille. | The salam is a kind word."
    explanation: "السَّلامُ يُفْرِحُ الْقَلْبَ. | Le salam rend heureux. | The salam makes people happy."
  - difficulty: 3
    prompt: "قُرْبَ مَنْ أَخْفِضُ صَوْتي بِالسَّلامِ حَتّى لا أوقِظَهُ؟ | Près de qui dis-tu le salam tout bas, pour ne pas le réveiller ? | Near whom do you say the salam softly, so as not to wake them?"
    answer: ":sleeping-face: يَنامُ | il dort | sleeping"
    distractors: [":smiling-face-with-smiling-eyes: وَجْهٌ مُبْتَسِمٌ | un visage souriant | a smiling face", ":angry-face: وَجْهٌ غاضِبٌ | un visage fâché | an angry face"]
    hideOptionText: true
    hint: "عَيْناهُ مُغْمَضَتانِ وَهُوَ يَحْلُمُ. | Il est en train de rêver. | This person is dreaming."
    explanation: "أَخْفِضُ صَوْتي قُرْبَ النّائِمِ. | On baisse la voix près de celui qui dort. | We lower our voice near someone asleep."
  - table: greetings
    difficulty: 4
    prompt: "{text}. كَمْ شَخْصاً تَلَقّى السَّلامَ؟ | {text}. Combien de personnes reçoivent le salam ? | {text}. How many people are greeted?"
    number: "{count}"
    hint: "أَرْفَعُ إِصْبَعاً لِكُلِّ شَخْصٍ أَسْمَعُ اسْمَهُ. | Lève un doigt pour chaque personne saluée. | Raise a finger for each person greeted."
    explanation: "عَدَدُهُمْ {count}. نُسَلِّمُ عَلى الْجَميعِ وَلا نَنْسى أَحَداً. | Il y en a {count}. On salue tout le monde, sans oublier personne. | There are {count}. We greet everyone and leave nobody out."
  - difficulty: 4
    prompt: "أُرَتِّبُ: أَصِلُ إِلى بَيْتِ عَمّي، وَأَطْرُقُ، ثُمَّ أُصافِحُهُ. | Range : j’arrive chez mon oncle, je frappe, puis je lui serre la main. | Order: I reach my uncle’s home, knock, then shake his hand."
    sequence: [":house: الْبَيْتُ | la maison | the house", ":door: الْبابُ | la porte | the door", ":handshake: الْمُصافَحَةُ | la poignée de main | a handshake"]
    hideOptionText: true
    hint: "لا أُصافِحُهُ إِلّا بَعْدَ أَنْ يَفْتَحَ. | Il doit d’abord t’ouvrir. | He has to open up first."
    explanation: "أَسْتَأْذِنُ قَبْلَ أَنْ أَدْخُلَ وَأُصافِحَ. | On frappe avant d’entrer et de serrer la main. | We knock before going in and shaking hands."
  - difficulty: 4
    prompt: "أُرَتِّبُ: أُصافِحُ صَديقي، وَنَلْعَبُ، ثُمَّ أُوَدِّعُهُ. | Range : je serre la main de mon ami, on joue, puis je lui dis au revoir. | Order: I shake my friend’s hand, we play, then I wave goodbye."
    sequence: [":handshake: الْمُصافَحَةُ | la poignée de main | a handshake", ":soccer-ball: الْكُرَةُ | le ballon | the ball", ":waving-hand: التَّلْويحُ بِالْيَدِ | un signe de la main | a wave"]
    hideOptionText: true
    hint: "اللَّعِبُ في الْوَسَطِ. | Le jeu est au milieu. | Playing is in the middle."
    explanation: "أَبْدَأُ اللِّقاءَ بِالسَّلامِ وَأَخْتِمُهُ بِالسَّلامِ. | On commence et on finit par le salam. | We begin and end with the salam."
  - difficulty: 5
    prompt: "اِلْتَقى طِفْلٌ بِشَيْخٍ. مَنْ يَبْدَأُ بِالسَّلامِ؟ | Un enfant rencontre un vieil homme. Qui salue le premier ? | A child meets an old man. Who greets first?"
    answer: ":boy: الطِّفْلُ | l’enfant | the child"
    distractors: [":old-man: الشَّيْخُ | le vieil homme | the old man"]
    hideOptionText: true
    hint: "نَحْتَرِمُ مَنْ هُوَ أَكْبَرُ مِنّا. | On montre du respect aux plus âgés. | We show respect to our elders."
    explanation: "يُسَلِّمُ الصَّغيرُ عَلى الْكَبيرِ. | Le plus jeune salue le plus âgé. | The younger greets the older."
  - difficulty: 5
    prompt: "مَرَّ راكِبٌ بِرَجُلٍ يَمْشي. مَنْ يَبْدَأُ بِالسَّلامِ؟ | Un cycliste croise un piéton. Qui salue le premier ? | A cyclist passes someone on foot. Who greets first?"
    answer: ":person-biking: الرّاكِبُ | celui qui est à vélo | the one riding"
    distractors: [":person-walking: الْماشي | celui qui marche | the one walking"]
    hideOptionText: true
    hint: "يَبْدَأُ الْأَسْرَعُ. | C’est le plus rapide. | The faster one starts."
    explanation: "يُسَلِّمُ الرّاكِبُ عَلى الْماشي. | Celui qui roule salue celui qui marche. | The rider greets the walker."
  - difficulty: 5
    prompt: "مَرَّ رَجُلٌ يَمْشي بِرَجُلٍ جالِسٍ. مَنْ يَبْدَأُ بِالسَّلامِ؟ | Un passant arrive près d’une personne assise. Qui salue le premier ? | A passer-by comes up to someone sitting. Who greets first?"
    answer: ":person-walking: الْماشي | celui qui marche | the one walking"
    distractors: [":person-in-lotus-position: الْجالِسُ | celui qui est assis | the one sitting"]
    hideOptionText: true
    hint: "يَبْدَأُ الَّذي وَصَلَ. | C’est celui qui arrive. | The one who arrives starts."
    explanation: "يُسَلِّمُ الْماشي عَلى الْقاعِدِ. | Celui qui marche salue celui qui est assis. | The walker greets the one sitting."
  - difficulty: 5
    prompt: "سَلَّمَتْ مَرْيَمُ عَلى تِلْميذَةٍ جَديدَةٍ. هَلْ أَحْسَنَتْ؟ | Meryem salue une nouvelle élève. A-t-elle bien agi ? | Meryem greets a new pupil. Did she do the right thing?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "التِّلْميذَةُ الْجَديدَةُ وَحيدَةٌ. | La nouvelle se sent seule. | The new pupil feels lonely."
    explanation: "بِالسَّلامِ تَبْدَأُ الصَّداقَةُ. | L’amitié commence par le salam. | Friendship starts with the salam."
  - difficulty: 5
    prompt: "غَضِبَ أَنَسٌ مِنْ أَخيهِ، فَلَمْ يَرُدَّ سَلامَهُ. هَلْ أَحْسَنَ؟ | Anas est fâché et ne répond pas au salam de son frère. A-t-il bien agi ? | Anas is cross and ignores his brother’s salam. Did he do the right thing?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "أَخوهُ يُريدُ الصُّلْحَ. | Son frère veut faire la paix. | His brother wants to make up."
    explanation: "نَرُدُّ السَّلامَ وَلَوْ كُنّا غاضِبينَ. | On répond au salam, même fâché. | We return the salam even when cross."
  - difficulty: 5
    prompt: "تَخاصَمَتْ نورُ مَعَ صَديقَتِها، ثُمَّ بَدَأَتْها بِالسَّلامِ. هَلْ أَحْسَنَتْ؟ | Après une dispute, Nour salue son amie la première. A-t-elle bien agi ? | After a quarrel, Nour greets her friend first. Did she do the right thing?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "هَلْ سَتَعودانِ صَديقَتَيْنِ؟ | Vont-elles redevenir amies ? | Will they be friends again?"
    explanation: "خَيْرُ الْمُتَخاصِمَيْنِ مَنْ يَبْدَأُ بِالسَّلامِ. | La meilleure est celle qui salue la première. | The better one is the one who greets first."
  - difficulty: 5
    prompt: "سَلَّمَ عَلِيٌّ عَلى الْمُديرِ، وَرَفَضَ أَنْ يُسَلِّمَ عَلى الْحارِسِ. هَلْ أَحْسَنَ؟ | Ali salue le directeur, mais refuse de saluer le gardien. A-t-il bien agi ? | Ali greets the head teacher but will not greet the caretaker. Did he do the right thing?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "بِماذا سَيَشْعُرُ الْحارِسُ؟ | Que ressent le gardien ? | How does the caretaker feel?"
    explanation: "نَحْتَرِمُ الْجَميعَ وَنُسَلِّمُ عَلَيْهِمْ. | On respecte et on salue tout le monde. | We respect and greet everyone."
  - difficulty: 5
    prompt: "قالَ سَعْدٌ «السَّلامُ عَلَيْكُمْ»، ثُمَّ دَفَعَ صَديقَهُ. هَلْ أَحْسَنَ؟ | Saad dit le salam, puis pousse son ami. A-t-il bien agi ? | Saad gives the salam, then pushes his friend. Did he do the right thing?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "السَّلامُ يَعْني الْأَمانَ. | Salam veut dire paix. | Salam means peace."
    explanation: "مَنْ يُسَلِّمُ لا يُؤْذي أَحَداً. | Celui qui souhaite la paix ne fait pas de mal. | Someone who wishes peace hurts nobody."
