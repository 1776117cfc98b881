order: 2
title: "التَّنَفُّسُ | La respiration | Breathing"
remedial: science-1-movement-and-breathing
explanation: "في الشَّهيقِ يَدْخُلُ الْهَواءُ إِلى الرِّئَتَيْنِ، وَفي الزَّفيرِ يَخْرُجُ. يَمُرُّ الْهَواءُ مِنَ الْأَنْفِ وَالْقَصَبَةِ الْهَوائِيَّةِ وَالشُّعْبَتَيْنِ. أَمّا الْأَسْماكُ فَتَتَنَفَّسُ بِالْخَياشيمِ. | À l’inspiration, l’air entre dans les poumons. À l’expiration, il sort. Il passe par le nez, la trachée et les bronches, alors que les poissons respirent avec des branchies. | When I breathe in, air enters my lungs. When I breathe out, it leaves. It passes through the nose, windpipe and bronchi, but fish breathe with gills."
example: "أَنْفُخُ الشَّمْعَةَ: هَذا زَفيرٌ، لِأَنَّ الْهَواءَ يَخْرُجُ. | Je souffle une bougie : c’est une expiration, car l’air sort. | I blow out a candle: that is breathing out, as air leaves."
picture: lungs
tables:
  breaths:
    columns: [icon, action, phase, fact, factCapitalized]
    rows:
      - - rose
        - "أَشُمُّ وَرْدَةً | Je sens une rose | I smell a rose"
        - "شَهيقٌ | une inspiration | breathing in"
        - "يَدْخُلُ الْهَواءُ إِلى الرِّئَتَيْنِ | l’air entre dans les poumons | air enters the lungs"
        - "يَدْخُلُ الْهَواءُ إِلى الرِّئَتَيْنِ | L’air entre dans les poumons | Air enters the lungs"
      - - balloon
        - "أَنْفُخُ بالوناً | Je souffle dans un ballon | I blow into a balloon"
        - "زَفيرٌ | une expiration | breathing out"
        - "يَخْرُجُ الْهَواءُ مِنَ الرِّئَتَيْنِ | l’air sort des poumons | air leaves the lungs"
        - "يَخْرُجُ الْهَواءُ مِنَ الرِّئَتَيْنِ | L’air sort des poumons | Air leaves the lungs"
      - - lungs
        - "يَتَّسِعُ صَدْري | Ma poitrine se gonfle | My chest gets bigger"
        - "شَهيقٌ | une inspiration | breathing in"
        - "يَدْخُلُ الْهَواءُ إِلى الرِّئَتَيْنِ | l’air entre dans les poumons | air enters the lungs"
        - "يَدْخُلُ الْهَواءُ إِلى الرِّئَتَيْنِ | L’air entre dans les poumons | Air enters the lungs"
      - - flute
        - "أَعْزِفُ نَغْمَةً بِالنّايِ | Je joue une note à la flûte | I play a note on a flute"
        - "زَفيرٌ | une expiration | breathing out"
        - "يَخْرُجُ الْهَواءُ مِنَ الرِّئَتَيْنِ | l’air sort des poumons | air leaves the lungs"
        - "يَخْرُجُ الْهَواءُ مِنَ الرِّئَتَيْنِ | L’air sort des poumons | Air leaves the lungs"
      - - person-swimming
        - "أَمْلَأُ صَدْري قَبْلَ الْغَطْسِ | Je prends de l’air avant de plonger | I take a breath before diving"
        - "شَهيقٌ | une inspiration | breathing in"
        - "يَدْخُلُ الْهَواءُ إِلى الرِّئَتَيْنِ | l’air entre dans les poumons | air enters the lungs"
        - "يَدْخُلُ الْهَواءُ إِلى الرِّئَتَيْنِ | L’air entre dans les poumons | Air enters the lungs"
      - - lungs
        - "يَنْخَفِضُ صَدْري | Ma poitrine s’abaisse | My chest falls"
        - "زَفيرٌ | une expiration | breathing out"
        - "يَخْرُجُ الْهَواءُ مِنَ الرِّئَتَيْنِ | l’air sort des poumons | air leaves the lungs"
        - "يَخْرُجُ الْهَواءُ مِنَ الرِّئَتَيْنِ | L’air sort des poumons | Air leaves the lungs"
  organs:
    columns: [label, name, role, clue, nameCapitalized, difficulty1]
    rows:
      - - 1
        - "الْأَنْفُ | le nez | the nose"
        - "هُنا يُدَفَّأُ الْهَواءُ وَتَحْبِسُ الشُّعَيْراتُ الْغُبارَ. | Ici, l’air est réchauffé et des poils arrêtent la poussière. | Here air is warmed and hairs trap dust."
        - "هُوَ في الْوَجْهِ. | Il est sur le visage. | It is on the face."
        - "الْأَنْفُ | Le nez | The nose"
        - 1
      - - 2
        - "الْقَصَبَةُ الْهَوائِيَّةُ | la trachée | the windpipe"
        - "هُنا يَنْزِلُ الْهَواءُ في أُنْبوبٍ واحِدٍ. | Ici, l’air descend dans un seul tuyau. | Here air goes down a single tube."
        - "أَلْمِسُها في مُقَدِّمَةِ عُنُقي. | On la sent à l’avant du cou. | I can feel it at the front of my neck."
        - "الْقَصَبَةُ الْهَوائِيَّةُ | La trachée | The windpipe"
        - 1
      - - 3
        - "الشُّعْبَتانِ | les bronches | the bronchi"
        - "هُنا يَنْقَسِمُ طَريقُ الْهَواءِ إِلى أُنْبوبَيْنِ. | Ici, l’air se partage entre deux tuyaux. | Here air is shared between two tubes."
        - "تُشْبِهانِ غُصْنَيْ شَجَرَةٍ. | On dirait deux branches d’arbre. | They look like two branches."
        - "الشُّعْبَتانِ | Les bronches | The bronchi"
        - 2
      - - 4
        - "الرِّئَتانِ | les poumons | the lungs"
        - "هُنا يَمُرُّ الْأُكْسِجينُ إِلى الدَّمِ. | Ici, l’oxygène passe dans le sang. | Here oxygen passes into the blood."
        - "تُشْبِهانِ إِسْفَنْجَتَيْنِ في الصَّدْرِ. | On dirait deux éponges dans la poitrine. | They are like two sponges in the chest."
        - "الرِّئَتانِ | Les poumons | The lungs"
        - 2
  animals:
    columns: [icon, name, organ, clue, fact, nameCapitalized, difficulty1]
    rows:
      - - cat
        - "الْقِطُّ | le chat | a cat"
        - "بِالرِّئَتَيْنِ | avec des poumons | with lungs"
        - "يَعيشُ عَلى الْيابِسَةِ. | Il vit sur la terre ferme. | It lives on land."
        - "يَأْخُذُ الْأُكْسِجينَ مِنَ الْهَواءِ. | Il prend l’oxygène de l’air. | It takes oxygen from the air."
        - "الْقِطُّ | Le chat | A cat"
        - 2
      - - fish
        - "السَّرْدينُ | la sardine | a sardine"
        - "بِالْخَياشيمِ | avec des branchies | with gills"
        - "يَموتُ خارِجَ الْماءِ. | Elle meurt hors de l’eau. | It dies out of water."
        - "يَأْخُذُ الْأُكْسِجينَ مِنَ الْماءِ. | Elle prend l’oxygène de l’eau. | It takes oxygen from the water."
        - "السَّرْدينُ | La sardine | A sardine"
        - 2
      - - dove
        - "الْحَمامُ | le pigeon | a pigeon"
        - "بِالرِّئَتَيْنِ | avec des poumons | with lungs"
        - "يَطيرُ في الْجَوِّ. | Il vole dans le ciel. | It flies in the sky."
        - "الطُّيورُ تَتَنَفَّسُ الْهَواءَ. | Les oiseaux respirent de l’air. | Birds breathe air."
        - "الْحَمامُ | Le pigeon | A pigeon"
        - 2
      - - shark
        - "الْقِرْشُ | le requin | a shark"
        - "بِالْخَياشيمِ | avec des branchies | with gills"
        - "لَهُ شُقوقٌ خَلْفَ رَأْسِهِ. | Il a des fentes derrière la tête. | It has slits behind its head."
        - "هُوَ مِنَ الْأَسْماكِ. | C’est un poisson. | It is a fish."
        - "الْقِرْشُ | Le requin | A shark"
        - 2
      - - dolphin
        - "الدُّلْفينُ | le dauphin | a dolphin"
        - "بِالرِّئَتَيْنِ | avec des poumons | with lungs"
        - "يَصْعَدُ كَثيراً إِلى السَّطْحِ. | Il remonte souvent à la surface. | It often comes to the surface."
        - "يَعيشُ في الْبَحْرِ، لَكِنَّهُ يَتَنَفَّسُ الْهَواءَ. | Il vit dans la mer, mais respire de l’air. | It lives in the sea but breathes air."
        - "الدُّلْفينُ | Le dauphin | A dolphin"
        - 3
  rates:
    columns: [name, rest, run, gap]
    rows:
      - ["سَلْمى | Salma | Salma", 20, 45, 25]
      - ["عُمَرَ | Omar | Omar", 22, 40, 18]
      - ["آدَمَ | Adam | Adam", 18, 42, 24]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أَيَّ غازٍ يَأْخُذُ جِسْمي مِنَ الْهَواءِ؟ | Quel gaz mon corps prend-il dans l’air ? | Which gas does my body take from the air?"
        - "الْأُكْسِجينَ | l’oxygène | oxygen"
        - "بُخارَ الْماءِ | la vapeur d’eau | water vapour"
        - "ثُنائِيَّ أُكْسيدِ الْكَرْبونِ | le dioxyde de carbone | carbon dioxide"
        - "يَحْتاجُهُ لَهَبُ الشَّمْعَةِ أَيْضاً. | Une flamme en a besoin aussi. | A flame needs it too."
        - "يَحْمِلُ الدَّمُ الْأُكْسِجينَ إِلى كُلِّ الْأَعْضاءِ. | Le sang porte l’oxygène à tous les organes. | Blood carries oxygen to every organ."
      - - "لِماذا يُسْرِعُ تَنَفُّسي حينَ أَجْري؟ | Pourquoi est-ce que je respire plus vite en courant ? | Why do I breathe faster when I run?"
        - "لِتَزْويدِ عَضَلاتي بِالْأُكْسِجينِ | pour fournir mes muscles en oxygène | to get oxygen to my muscles"
        - "لِيَصيرَ جِسْمي أَخَفَّ وَزْناً | pour rendre mon corps plus léger | to make my body weigh less"
        - "لِأَهْضِمَ طَعامي بِسُرْعَةٍ أَكْبَرَ | pour digérer plus vite mon repas | to digest my last meal faster"
        - "ما الَّذي يَعْمَلُ أَكْثَرَ عِنْدَ الْجَرْيِ؟ | Qu’est-ce qui travaille le plus ? | What is working hardest?"
        - "الْعَضَلاتُ الْعامِلَةُ تَسْتَهْلِكُ أُكْسِجيناً أَكْثَرَ. | Des muscles au travail consomment plus d’oxygène. | Working muscles use more oxygen."
      - - "لِماذا يُسْتَحْسَنُ التَّنَفُّسُ مِنَ الْأَنْفِ؟ | Pourquoi vaut-il mieux respirer par le nez ? | Why is it better to breathe through the nose?"
        - "لِأَنَّهُ يُصَفّي الْهَواءَ | il filtre l’air | it filters the air"
        - "لِأَنَّهُ يُبَرِّدُ الْهَواءَ | il refroidit l’air | it cools the air"
        - "لِأَنَّهُ يَصْنَعُ الْهَواءَ | il fabrique l’air | it makes the air"
        - "في داخِلِهِ شُعَيْراتٌ. | Il contient de petits poils. | It has tiny hairs inside."
        - "الشُّعَيْراتُ وَالْمُخاطُ تَحْبِسُ الْغُبارَ. | Les poils et le mucus retiennent la poussière. | Hairs and mucus trap dust."
      - - "أَنْفُخُ عَلى مِرْآةٍ بارِدَةٍ فَتَظْهَرُ قُطَيْراتٌ. ماذا في هَواءِ الزَّفيرِ؟ | Mon souffle fait de la buée sur un miroir. Que contient-il ? | My breath mists a cold mirror. What does it contain?"
        - "بُخارُ الْماءِ | de la vapeur d’eau | water vapour"
        - "دُخانٌ أَبْيَضُ | de la fumée blanche | white smoke"
        - "غُبارٌ دَقيقٌ | de la poussière fine | fine dust"
        - "الْمِرْآةُ تَصيرُ مُبَلَّلَةً. | Le miroir devient humide. | The mirror gets damp."
        - "يَبْرُدُ الْبُخارُ فَيَصيرُ قُطَيْراتٍ. | La vapeur refroidit et forme des gouttelettes. | The vapour cools into droplets."
      - - "ما الَّذي يَحْمي الرِّئَتَيْنِ مِنَ الصَّدَماتِ؟ | Qu’est-ce qui protège les poumons des chocs ? | What protects the lungs from knocks?"
        - "الْأَضْلاعُ | les côtes | the ribs"
        - "الْجُمْجُمَةُ | le crâne | the skull"
        - "الْمَعِدَةُ | l’estomac | the stomach"
        - "أَلْمِسُ جانِبَيْ صَدْري. | Touche ta poitrine. | Feel the sides of your chest."
        - "تُكَوِّنُ الْأَضْلاعُ قَفَصاً حَوْلَ الرِّئَتَيْنِ. | Les côtes forment une cage autour des poumons. | The ribs form a cage round the lungs."
      - - "لِماذا نَفْتَحُ نَوافِذَ الْقِسْمِ في الِاسْتِراحَةِ؟ | Pourquoi ouvrir les fenêtres de la classe à la récréation ? | Why open the classroom windows at break?"
        - "لِتَجْديدِ الْهَواءِ | pour renouveler l’air | to freshen the air"
        - "لِإِخْراجِ الْأُكْسِجينِ | pour chasser l’oxygène | to let oxygen out"
        - "لِتَدْفِئَةِ الْقاعَةِ | pour chauffer la salle | to warm the room"
        - "تَنَفَّسَ فيهِ تَلاميذُ كَثيرونَ. | Beaucoup d’élèves y ont respiré. | Many pupils have been breathing there."
        - "يَخْرُجُ هَواءُ الزَّفيرِ وَيَدْخُلُ هَواءٌ نَقِيٌّ. | L’air expiré sort et de l’air frais entre. | Used air goes out and fresh air comes in."
items:
  - table: breaths
    difficulty: 1
    prompt: "{action}. هَذا… | {action}. C’est… | {action}. That is…"
    answer: "{phase}"
    distractors: 1
    hint: "{action}: هَلْ يَدْخُلُ الْهَواءُ أَمْ يَخْرُجُ؟ | {action} : l’air entre-t-il ou sort-il ? | {action}: which way does the air go?"
    explanation: "{fact}، فَهَذا {phase}. | {factCapitalized} : c’est {phase}. | {factCapitalized}: that is {phase}."
    picture: "{icon}"
  - table: organs
    difficulty: "{difficulty1}"
    prompt: "إِلى ماذا يُشيرُ الرَّقْمُ {label}؟ | Que montre le numéro {label} ? | What does number {label} show?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{nameCapitalized}. {role}"
    picture: drawing/science/airways
  - table: animals
    difficulty: "{difficulty1}"
    prompt: "بِماذا يَتَنَفَّسُ {name}؟ | Avec quoi respire {name} ? | How does {name} breathe?"
    answer: "{organ}"
    distractors: 1
    hint: "{clue}"
    explanation: "يَتَنَفَّسُ {name} {organ}. {fact} | {nameCapitalized} respire {organ}. {fact} | {nameCapitalized} breathes {organ}. {fact}"
    picture: "{icon}"
  - table: organs
    difficulty: 3
    prompt: "{role} أَيْنَ نَحْنُ؟ | {role} De quoi s’agit-il ? | {role} Which part is it?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{nameCapitalized}. {clue}"
  - table: rates
    difficulty: 4
    prompt: "بِكَمْ زادَ عَدَدُ أَنْفاسِ {name} في الدَّقيقَةِ بَعْدَ الْجَرْيِ؟ | Après la course, combien de respirations en plus par minute fait {name} ? | How many more breaths a minute does {name} take after running?"
    number: "{gap}"
    hint: "أَحْسُبُ الْفَرْقَ بَيْنَ {run} وَ{rest}. | Calcule l’écart entre {run} et {rest}. | Find the difference between {run} and {rest}."
    explanation: "${run} - {rest} = {gap}$. الْجُهْدُ يُسَرِّعُ التَّنَفُّسَ. | ${run} - {rest} = {gap}$. L’effort accélère la respiration. | ${run} - {rest} = {gap}$. Exercise speeds up breathing."
    picture: { type: table, rows: [["الْحالَةُ | Moment | When", "الْأَنْفاسُ في الدَّقيقَةِ | Respirations par minute | Breaths per minute"], ["الرّاحَةُ | Au repos | At rest", "{rest}"], ["بَعْدَ الْجَرْيِ | Après la course | After running", "{run}"]] }
  - difficulty: 4
    prompt: "أُرَتِّبُ مَسارَ الْهَواءِ في الشَّهيقِ. | Range le trajet de l’air à l’inspiration. | Order the path of air as I breathe in."
    sequence: ["الْأَنْفُ | le nez | the nose", "الْقَصَبَةُ الْهَوائِيَّةُ | la trachée | the windpipe", "الشُّعْبَتانِ | les bronches | the bronchi", "الرِّئَتانِ | les poumons | the lungs"]
    hint: "أَبْدَأُ مِنَ الْوَجْهِ. | Commence par le visage. | Start at the face."
    explanation: "يَنْزِلُ الْهَواءُ في الْقَصَبَةِ، ثُمَّ يَتَفَرَّعُ نَحْوَ الرِّئَتَيْنِ. | L’air descend la trachée, puis se partage vers les poumons. | Air goes down the windpipe, then branches to the lungs."
  - difficulty: 4
    prompt: "أُرَتِّبُ مَسارَ الْهَواءِ في الزَّفيرِ. | Range le trajet de l’air à l’expiration. | Order the path of air as I breathe out."
    sequence: ["الرِّئَتانِ | les poumons | the lungs", "الشُّعْبَتانِ | les bronches | the bronchi", "الْقَصَبَةُ الْهَوائِيَّةُ | la trachée | the windpipe", "الْأَنْفُ | le nez | the nose"]
    hint: "أَبْدَأُ مِنْ داخِلِ الصَّدْرِ. | Commence au fond de la poitrine. | Start deep in the chest."
    explanation: "يَرْجِعُ الْهَواءُ مِنَ الطَّريقِ نَفْسِهِ في الِاتِّجاهِ الْمُعاكِسِ. | L’air reprend le même chemin en sens inverse. | Air takes the same path in reverse."
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أَلْمِسُ ما يَضُرُّ الرِّئَتَيْنِ. | Touche ce qui abîme les poumons. | Tap what harms the lungs."
    sentence: "الرِّياضَةُ، <الدُّخانُ>، النَّوْمُ، التَّهْوِيَةُ | sport, <fumée>, sommeil, aération | sport, <smoke>, sleep, singing"
    hint: "يَجْعَلُني أَسْعُلُ. | Cela fait tousser. | It makes you cough."
    explanation: "الدُّخانُ يَحْمِلُ مَوادَّ سامَّةً إِلى الرِّئَتَيْنِ. | La fumée apporte des produits toxiques dans les poumons. | Smoke carries poisons into the lungs."
  - difficulty: 5
    prompt: "أَلْمِسُ الْعُضْوَ الَّذي لَيْسَ لِلتَّنَفُّسِ. | Touche l’organe qui ne sert pas à respirer. | Tap the organ that is not for breathing."
    sentence: "الْأَنْفُ، الْقَصَبَةُ، <الْمَريءُ>، الرِّئَةُ | nez, trachée, <œsophage>, poumon | nose, windpipe, <stomach>, lung"
    hint: "يَمُرُّ مِنْهُ الطَّعامُ. | Les aliments y passent. | Food goes through it."
    explanation: "الْمَريءُ مِنَ الْأُنْبوبِ الْهَضْمِيِّ. | L’œsophage fait partie du tube digestif. | The stomach is part of the digestive tube."
