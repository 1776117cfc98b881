order: 1
title: "أَحْتَرِمُ نَفْسي وَغَيْري | Me respecter et respecter les autres | Respect for myself and others"
explanation: "أَحْتَرِمُ نَفْسي حينَ أَعْتَني بِجِسْمي وَأَثِقُ بِقُدُراتي. وَأَحْتَرِمُ غَيْري حينَ أُنْصِتُ إِلَيْهِ وَأَقْبَلُ اخْتِلافَهُ وَلا أُؤْذيهِ. | Tu te respectes en prenant soin de ton corps et en croyant en toi. Tu respectes les autres en les écoutant, en acceptant leurs différences et en ne les blessant pas. | You respect yourself by caring for your body and believing in yourself. You respect others by listening, accepting differences and not hurting them."
example: "أَخْطَأَ سامي في الْقِراءَةِ، فَشَجَّعَتْهُ ريمُ وَلَمْ تَسْخَرْ مِنْهُ. | Sami se trompe en lisant. Rim l’encourage au lieu de se moquer. | Sami makes a mistake while reading. Rim encourages him instead of laughing."
picture: "handshake"
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الِاعْتِذارُ | S’excuser | Apologising", "الِاعْتِرافُ بِالْخَطَإِ وَطَلَبُ الصَّفْحِ | Reconnaître son tort et demander pardon | Admitting a wrong and asking to be forgiven", "نَحْتاجُ إِلَيْهِ إِذا آذَيْنا أَحَداً. | On le fait après avoir blessé quelqu’un. | We do it after hurting someone."]
      - ["الشُّكْرُ | Remercier | Thanking", "تَقْديرُ مَنْ أَحْسَنَ إِلَيْنا | Montrer sa reconnaissance | Showing we are grateful", "يَأْتي بَعْدَ هَدِيَّةٍ أَوْ مُساعَدَةٍ. | On le fait après un cadeau ou une aide. | We do it after a gift or some help."]
      - ["الِاسْتِئْذانُ | Demander la permission | Asking permission", "طَلَبُ الْمُوافَقَةِ قَبْلَ الْفِعْلِ | Obtenir un accord avant d’agir | Getting a yes before acting", "مِثْلُ طَرْقِ الْبابِ. | Comme frapper à la porte. | Like knocking on a door."]
      - ["الْإِنْصاتُ | Écouter | Listening", "الِانْتِباهُ إِلى مَنْ يَتَكَلَّمُ | Faire attention à celui qui parle | Paying attention to the speaker", "أَسْكُتُ وَلا أُقاطِعُ. | On se tait, sans interrompre. | We keep quiet and do not interrupt."]
      - ["السُّخْرِيَةُ | Se moquer | Mocking", "الضَّحِكُ مِنْ شَخْصٍ لِإِهانَتِهِ | Rire de quelqu’un pour le rabaisser | Laughing at someone to put them down", "هَذا سُلوكٌ يَجْرَحُ الْمَشاعِرَ. | Ce comportement fait de la peine. | This behaviour hurts feelings."]
      - ["الثِّقَةُ بِالنَّفْسِ | Avoir confiance en soi | Being confident", "الْإِيمانُ بِقُدْرَتي عَلى النَّجاحِ | Croire que l’on peut réussir | Believing you can succeed", "أَقولُ: أَسْتَطيعُ ذَلِكَ. | On se dit : « J’en suis capable. » | You tell yourself: “I can do it.”"]
      - ["التَّعاوُنُ | Coopérer | Cooperating", "الْعَمَلُ مَعاً لِهَدَفٍ واحِدٍ | Travailler ensemble dans un même but | Working together for one goal", "يَدٌ واحِدَةٌ لا تُصَفِّقُ. | Une seule main n’applaudit pas. | Many hands make light work."]
      - ["الصِّدْقُ | Être sincère | Being honest", "قَوْلُ الْحَقيقَةِ | Dire la vérité | Telling the truth", "هُوَ عَكْسُ الْكَذِبِ. | C’est le contraire de mentir. | It is the opposite of lying."]
  acts:
    columns: [situation, answer, clue]
    rows:
      - ["أَنامُ باكِراً وَأُنَظِّفُ أَسْناني. | Je me couche tôt et je me brosse les dents. | I go to bed early and brush my teeth.", "اِحْتِرامُ النَّفْسِ | Le respect de soi | Respect for myself", "هَذِهِ عِنايَةٌ بِجِسْمي. | C’est prendre soin de son corps. | This is caring for my body."]
      - ["أَنْتَظِرُ دَوْري في الصَّفِّ. | J’attends mon tour dans la file. | I wait my turn in the queue.", "اِحْتِرامُ الْغَيْرِ | Le respect des autres | Respect for others", "مَنْ جاءَ قَبْلي يَمُرُّ قَبْلي. | Ceux qui étaient là avant passent avant. | Those who came first go first."]
      - ["أَقْرَأُ رَسائِلَ أُخْتي خِفْيَةً. | Je lis en cachette les lettres de ma sœur. | I secretly read my sister’s letters.", "قِلَّةُ احْتِرامٍ | Un manque de respect | A lack of respect", "لِكُلِّ شَخْصٍ حَياتُهُ الْخاصَّةُ. | Chacun a sa vie privée. | Everyone has a private life."]
      - ["أَخْفِضُ الصَّوْتَ لِيَنامَ الْجيرانُ. | Je baisse le son quand les voisins dorment. | I turn the sound down when neighbours sleep.", "اِحْتِرامُ الْغَيْرِ | Le respect des autres | Respect for others", "أُفَكِّرُ في راحَةِ مَنْ حَوْلي. | Je pense au repos de mon entourage. | I think of the people resting nearby."]
      - ["أَرْفُضُ تَحَدِّياً قَدْ يُؤْذيني. | Je refuse un défi qui peut me blesser. | I refuse a dare that could hurt me.", "اِحْتِرامُ النَّفْسِ | Le respect de soi | Respect for myself", "سَلامَتي أَهَمُّ مِنَ التَّحَدّي. | Ma sécurité compte plus qu’un défi. | My safety matters more than a dare."]
      - ["أُنادي زَميلي بِلَقَبٍ يَكْرَهُهُ. | J’appelle un camarade par un surnom qu’il déteste. | I call a classmate a name he hates.", "قِلَّةُ احْتِرامٍ | Un manque de respect | A lack of respect", "الْكَلِماتُ قَدْ تَجْرَحُ. | Les mots peuvent blesser. | Words can hurt."]
  phrases:
    columns: [situation, answer, clue]
    rows:
      - ["دُسْتُ قَدَمَ زَميلي. | Tu marches sur le pied d’un camarade. | You step on a classmate’s foot.", "أَعْتَذِرُ، لَمْ أَقْصِدْ. | Pardon, je ne l’ai pas fait exprès. | Sorry, I did not mean to.", "آلَمْتُهُ دونَ قَصْدٍ. | Tu lui as fait mal sans le vouloir. | You hurt him by accident."]
      - ["أَحْتاجُ إِلى قَلَمِ جارَتي. | Tu as besoin du stylo de ta voisine. | You need your neighbour’s pen.", "هَلْ يُمْكِنُني اسْتِعارَتُهُ؟ | Puis-je te l’emprunter ? | May I borrow it?", "الْقَلَمُ لَيْسَ لي. | Le stylo n’est pas à toi. | The pen is not yours."]
      - ["شَرَحَتْ لي صَديقَتي الدَّرْسَ. | Une amie t’a expliqué la leçon. | A friend has explained the lesson to you.", "شُكْراً عَلى الْمُساعَدَةِ. | Merci pour ton aide. | Thanks for your help.", "أَعْطَتْني مِنْ وَقْتِها. | Elle t’a donné de son temps. | She gave you her time."]
      - ["يَجْلِسُ تِلْميذٌ جَديدٌ وَحيداً. | Un nouvel élève reste seul. | A new pupil is sitting alone.", "تَعالَ وَالْعَبْ مَعَنا. | Viens jouer avec nous. | Come and play with us.", "لَيْسَ لَهُ أَصْدِقاءُ بَعْدُ. | Il n’a pas encore d’amis. | He has no friends yet."]
      - ["يَشُدُّ طِفْلٌ شَعْري. | Un enfant te tire les cheveux. | A child pulls your hair.", "تَوَقَّفْ، هَذا يُؤْلِمُني. | Arrête, tu me fais mal. | Stop, that hurts me.", "مِنْ حَقّي أَنْ أَرْفُضَ الْأَذى. | Tu as le droit de dire non. | You have the right to say no."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["يَسْخَرُ تَلاميذُ مِنْ زَميلٍ كُلَّ يَوْمٍ. ماذا أَفْعَلُ؟ | Des élèves se moquent chaque jour d’un camarade. Que fais-tu ? | Some pupils mock a classmate every day. What do you do?", "أُخْبِرُ الْأُسْتاذَ | J’en parle à l’enseignant | I tell the teacher", "أَسْخَرُ مِنْهُمْ أَيْضاً | Je me moque d’eux aussi | I mock them back", "أَتَجاهَلُ الْأَمْرَ | Je fais comme si de rien n’était | I pretend not to see", "مَنْ يَسْتَطيعُ إيقافَ ذَلِكَ؟ | Qui peut faire cesser cela ? | Who can make it stop?", "هَذا تَنَمُّرٌ، وَإِخْبارُ راشِدٍ يَحْمي الضَّحِيَّةَ. | C’est du harcèlement : prévenir un adulte protège la victime. | This is bullying, and telling an adult protects the victim."]
      - ["رَأْيُ صَديقي يُخالِفُ رَأْيي. ماذا أَفْعَلُ؟ | Ton ami n’a pas le même avis que toi. Que fais-tu ? | Your friend disagrees with you. What do you do?", "أُنْصِتُ ثُمَّ أَشْرَحُ رَأْيي | J’écoute, puis j’explique | I listen, then explain", "أَرْفَعُ صَوْتي لِأُقْنِعَهُ | Je crie pour le convaincre | I shout to convince him", "أَتَوَقَّفُ عَنِ اللَّعِبِ مَعَهُ | Je ne joue plus avec lui | I stop playing with him", "لِكُلٍّ مِنّا الْحَقُّ في الْكَلامِ. | Chacun a le droit de parler. | You both have the right to speak.", "يُمْكِنُ أَنْ نَخْتَلِفَ وَنَبْقى أَصْدِقاءَ. | On peut être en désaccord et rester amis. | We can disagree and stay friends."]
      - ["حَصَلْتُ عَلى نُقْطَةٍ ضَعيفَةٍ. أَيُّ فِكْرَةٍ تُساعِدُني؟ | Tu as une mauvaise note. Quelle pensée t’aide ? | You get a low mark. Which thought helps you?", "سَأَتَحَسَّنُ بِالتَّمْرينِ | Je peux progresser | I can improve", "لَنْ أَنْجَحَ أَبَداً | Je n’y arriverai jamais | I will never manage", "الْجَميعُ أَفْضَلُ مِنّي | Tous valent mieux que moi | Everyone is better than me", "ماذا كُنْتُ سَأَقولُ لِصَديقٍ؟ | Que dirais-tu à un ami ? | What would you tell a friend?", "النُّقْطَةُ لا تُحَدِّدُ قيمَتي، وَالْخَطَأُ يُعَلِّمُني. | Une note ne dit pas ta valeur, et les erreurs font apprendre. | A mark is not your worth, and mistakes help you learn."]
      - ["مَتى يَجِبُ أَنْ أَتَوَقَّفَ عَنِ الْمُزاحِ؟ | Quand faut-il arrêter une plaisanterie ? | When should a joke stop?", "حينَ يَتَضايَقُ أَحَدٌ | Dès qu’elle blesse quelqu’un | When it upsets someone", "حينَ يَراني الْمُديرُ فَقَطْ | Seulement si le directeur arrive | Only if the head teacher comes", "حينَ أَمَلُّ مِنْهُ فَقَطْ | Seulement si elle m’ennuie | Only when I get bored", "أُفَكِّرُ في شُعورِ غَيْري. | Pense à ce que l’autre ressent. | Think about how the other person feels.", "الْمُزاحُ اللَّطيفُ يُضْحِكُ الْجَميعَ. | Une bonne plaisanterie amuse tout le monde. | A good joke is fun for everyone."]
      - ["لَمَسَني شَخْصٌ بِطَريقَةٍ تُزْعِجُني وَطَلَبَ الْكِتْمانَ. ماذا أَفْعَلُ؟ | Quelqu’un te touche d’une façon qui te gêne et exige le secret. Que fais-tu ? | Someone touches you in a way that upsets you and says to keep it secret. What do you do?", "أُخْبِرُ راشِداً أَثِقُ بِهِ | Je le dis à un adulte de confiance | I tell an adult I trust", "أَكْتُمُ السِّرَّ كَما طَلَبَ | Je garde le secret comme demandé | I keep the secret as asked", "أَنْتَظِرُ لِأَرى هَلْ يُكَرِّرُهُ | J’attends de voir s’il recommence | I wait to see if it happens again", "جِسْمي مِلْكي، وَمِنْ حَقّي الْحِمايَةُ. | Ton corps est à toi, et tu as droit à la protection. | Your body is yours, and you have a right to be safe.", "لَيْسَ الذَّنْبُ ذَنْبي أَبَداً، وَالْكَلامُ يَحْميني. | Ce n’est jamais ta faute, et parler te protège. | It is never your fault, and speaking up protects you."]
      - ["زَميلَتي عَلى كُرْسِيٍّ مُتَحَرِّكٍ. كَيْفَ أُساعِدُها بِاحْتِرامٍ؟ | Une camarade est en fauteuil roulant. Comment l’aider avec respect ? | A classmate uses a wheelchair. How do you help respectfully?", "أَسْأَلُها أَوَّلاً | Je lui demande d’abord | I ask her first", "أَدْفَعُ الْكُرْسِيَّ دونَ سُؤالٍ | Je la pousse sans prévenir | I push her without asking", "أُجيبُ مَكانَها دائِماً | Je réponds à sa place | I answer for her", "هِيَ أَدْرى بِما تَحْتاجُ إِلَيْهِ. | Elle sait de quoi elle a besoin. | She knows what she needs.", "أَعْرِضُ الْمُساعَدَةَ وَأَتْرُكُ لَها الْقَرارَ. | On propose son aide et on la laisse décider. | Offer help and let her decide."]
items:
  - table: terms
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{definition} | Que décrit-on ici ?\n{definition} | What is described here?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*: {definition}. | *{term}*\n{definition}. | *{term}*\n{definition}."
  - table: terms
    rows: [1, 5]
    difficulty: 2
    prompt: "أَخْتارُ الْوَصْفَ الصَّحيحَ:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 2
    hint: "{clue}"
    explanation: "{definition}. {clue}"
  - table: acts
    difficulty: 3
    prompt: "ماذا يُظْهِرُ هَذا السُّلوكُ أَوَّلاً؟\n{situation} | Que montre d’abord ce comportement ?\n{situation} | What does this behaviour mainly show?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: phrases
    difficulty: 4
    prompt: "{situation} ماذا أَقولُ؟ | {situation} Que dis-tu ? | {situation} What do you say?"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{clue} لِذَلِكَ أَقولُ: «{answer}» | {clue} Tu dis donc : « {answer} » | {clue} So you say: “{answer}”"
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أُرَتِّبُ خُطُواتِ حَلِّ خِلافٍ. | Range les étapes pour régler une dispute. | Order the steps for settling a quarrel."
    sequence: ["نَهْدَأُ | se calmer | calm down", "نَشْرَحُ الْمُشْكِلَةَ | expliquer le problème | explain the problem", "نَتَّفِقُ عَلى حَلٍّ | choisir une solution | agree on a solution", "نُطَبِّقُ الْحَلَّ | appliquer la solution | carry it out"]
    hint: "لا نَتَحاوَرُ جَيِّداً وَنَحْنُ غاضِبونَ. | On discute mal quand on est en colère. | It is hard to talk when angry."
    explanation: "الْهُدوءُ يُسَهِّلُ الْحِوارَ، وَالْحِوارُ يَقودُ إِلى الْحَلِّ. | Le calme permet le dialogue, qui mène à la solution. | Calm allows talk, and talk leads to a solution."
  - difficulty: 5
    prompt: "أُرَتِّبُ خُطُواتِ اسْتِعارَةِ كِتابِ صَديقي. | Range les étapes pour emprunter le livre d’un ami. | Order the steps for borrowing a friend’s book."
    sequence: ["أَسْتَأْذِنُهُ | demander la permission | ask permission", "أَنْتَظِرُ مُوافَقَتَهُ | attendre son accord | wait for a yes", "أَقْرَأُ الْكِتابَ بِعِنايَةٍ | lire le livre avec soin | read it with care", "أُعيدُهُ إِلَيْهِ | le lui rendre | give it back"]
    hint: "لا آخُذُ شَيْئاً قَبْلَ أَنْ يَقْبَلَ صاحِبُهُ. | Ne prends rien avant que ton ami accepte. | Take nothing until the owner agrees."
    explanation: "اِحْتِرامُ الشَّخْصِ يَشْمَلُ احْتِرامَ أَشْيائِهِ. | Respecter quelqu’un, c’est aussi respecter ses affaires. | Respecting people includes respecting their things."
