order: 1
title: "أُرَتِّبُ الْخُطُواتِ | Les étapes dans l’ordre | Steps in order"
explanation: "لِكُلِّ عَمَلٍ خُطُواتٌ. يُنَفِّذُ الرّوبوتُ الْخُطُواتِ واحِدَةً بَعْدَ الْأُخْرى، فَيَجِبُ أَنْ نُرَتِّبَها جَيِّداً. | Chaque tâche a des étapes. Un robot les suit une par une : il faut les donner dans le bon ordre. | Every task has steps. A robot follows them one by one, so we must give them in the right order."
example: "أَلْبَسُ الْجَوارِبَ أَوَّلاً، ثُمَّ الْحِذاءَ، ثُمَّ أَخْرُجُ. | Je mets d’abord mes chaussettes, puis mes chaussures, puis je sors. | First I put on socks, then shoes, and then I go out."
picture: footprints
tables:
  tasks:
    columns: [task, icon1, step1, icon2, step2, icon3, step3, firstClue, lastClue, step1Capitalized, difficulty1, wrong1Icon, wrong1, wrong2Icon, wrong2]
    rows:
      - - "أُمارِسُ الرِّياضَةَ | Je fais du sport | I do some sport"
        - socks
        - "أَلْبَسُ الْجَوارِبَ | je mets mes chaussettes | I put on socks"
        - running-shoe
        - "أَلْبَسُ الْحِذاءَ | je mets mes chaussures | I put on shoes"
        - person-running
        - "أَجْري | je cours | I run"
        - "ماذا يَلْمِسُ قَدَمي؟ | Qu’est-ce qui touche le pied ? | What touches the foot?"
        - "ماذا أَفْعَلُ بَعْدَ اللُّبْسِ؟ | Que fait-on une fois les chaussures mises ? | What do you do once ready?"
        - "أَلْبَسُ الْجَوارِبَ | Je mets mes chaussettes | I put on socks"
        - 3
        - bed
        - "أَنامُ | je me couche | I go to bed"
        - bathtub
        - "أَسْتَحِمُّ | je prends un bain | I have a bath"
      - - "أَزْرَعُ زَهْرَةً لِأُهْدِيَها | Je fais pousser une fleur pour l’offrir | I grow a flower to give as a gift"
        - beans
        - "أَزْرَعُ الْبَذْرَةَ | je sème la graine | I sow the seed"
        - seedling
        - "أَسْقي النَّبْتَةَ | j’arrose la pousse | I water the shoot"
        - sunflower
        - "أَقْطِفُ الزَّهْرَةَ | je cueille la fleur | I pick the flower"
        - "ماذا أَضَعُ في التُّرابِ؟ | Que met-on dans la terre ? | What goes in the soil?"
        - "ماذا يَظْهَرُ حينَ تَكْبُرُ النَّبْتَةُ؟ | Que voit-on quand la plante est grande ? | What appears on the grown plant?"
        - "أَزْرَعُ الْبَذْرَةَ | Je sème la graine | I sow the seed"
        - 3
        - wastebasket
        - "أَرْميها | je la jette | I throw it away"
        - scissors
        - "أَقُصُّها | je la coupe | I cut it up"
      - - "أَتَناوَلُ بَيْضَةً في الْفَطورِ | J’ai un œuf pour le petit-déjeuner | I have an egg for breakfast"
        - egg
        - "آخُذُ الْبَيْضَةَ | je prends l’œuf | I take the egg"
        - cooking
        - "أَطْبُخُها | je le fais cuire | I cook it"
        - fork-and-knife-with-plate
        - "آكُلُها | je le mange | I eat it"
        - "الْمِقْلاةُ ما زالَتْ فارِغَةً. | La poêle est encore vide. | The pan is still empty."
        - "الطَّعامُ جاهِزٌ. | Le plat est prêt. | The food is ready."
        - "آخُذُ الْبَيْضَةَ | Je prends l’œuf | I take the egg"
        - 3
        - wastebasket
        - "أَرْميها | je le jette | I throw it away"
        - ice
        - "أُجَمِّدُها | je le congèle | I freeze it"
      - - "أُراسِلُ جَدَّتي | J’envoie une lettre à grand-mère | I send Grandma a letter"
        - writing-hand
        - "أَكْتُبُ | j’écris la lettre | I write the letter"
        - envelope
        - "أُغْلِقُ الظَّرْفَ | je ferme l’enveloppe | I seal the envelope"
        - postbox
        - "أَضَعُ الرِّسالَةَ في الصُّنْدوقِ | je la poste | I post it"
        - "الْوَرَقَةُ ما زالَتْ بَيْضاءَ. | La feuille est encore blanche. | The page is still blank."
        - "مَتى تَتْرُكُ الرِّسالَةُ يَدي؟ | Quand la lettre quitte-t-elle ta main ? | When does the letter leave your hand?"
        - "أَكْتُبُ | J’écris la lettre | I write the letter"
        - 4
        - wastebasket
        - "أَرْمي الرِّسالَةَ | je jette la lettre | I throw the letter away"
        - scissors
        - "أَقُصُّ الرِّسالَةَ | je découpe la lettre | I cut the letter up"
      - - "أَعودُ إِلى الْبَيْتِ لِأَسْتَريحَ | Je rentre me reposer à la maison | I come home to rest"
        - key
        - "أُديرُ الْمِفْتاحَ | je tourne la clé | I turn the key"
        - door
        - "أَدْفَعُ الْبابَ | je pousse la porte | I push the door"
        - couch-and-lamp
        - "أَجْلِسُ في الدّاخِلِ | je m’assois au salon | I sit down inside"
        - "كَيْفَ أَفْتَحُ الْقُفْلَ؟ | Comment ouvrir la serrure ? | How do you open the lock?"
        - "ماذا أَفْعَلُ بَعْدَ الدُّخولِ؟ | Que fait-on à l’intérieur ? | What do you do once you are in?"
        - "أُديرُ الْمِفْتاحَ | Je tourne la clé | I turn the key"
        - 4
        - bus
        - "أَرْكَبُ الْحافِلَةَ | je prends le bus | I take the bus"
        - person-running
        - "أَبْتَعِدُ | je m’en vais | I run off"
      - - "أُزَيِّنُ غُرْفَتي | Je décore ma chambre | I decorate my room"
        - page-facing-up
        - "آخُذُ وَرَقَةً | je prends une feuille | I take some paper"
        - crayon
        - "أَرْسُمُ | je dessine | I draw"
        - framed-picture
        - "أُعَلِّقُ الرَّسْمَ | j’accroche le dessin | I hang it up"
        - "عَلى ماذا سَأَرْسُمُ؟ | Sur quoi vas-tu dessiner ? | What will you draw on?"
        - "ماذا أَفْعَلُ بِالرَّسْمِ الْجاهِزِ؟ | Que fais-tu du dessin fini ? | What do you do with the finished picture?"
        - "آخُذُ وَرَقَةً | Je prends une feuille | I take some paper"
        - 4
        - wastebasket
        - "أَرْمي الْوَرَقَةَ | je jette la feuille | I throw the paper away"
        - potable-water
        - "أُبَلِّلُ الْوَرَقَةَ | je mouille la feuille | I wet the paper"
      - - "أَشْرَبُ عَصيراً طازَجاً | Je bois un jus frais | I have fresh juice"
        - deciduous-tree
        - "أَقْطِفُ مِنَ الشَّجَرَةِ | je cueille l’orange | I pick an orange"
        - tangerine
        - "أَعْصِرُ الْبُرْتُقالَةَ | je la presse | I squeeze it"
        - cup-with-straw
        - "أَشْرَبُ | je bois | I drink"
        - "أَيْنَ تَنْمو الْفاكِهَةُ؟ | Où pousse le fruit ? | Where does fruit grow?"
        - "الْكَأْسُ مُمْتَلِئَةٌ الْآنَ. | Le verre est plein. | The cup is full now."
        - "أَقْطِفُ مِنَ الشَّجَرَةِ | Je cueille l’orange | I pick an orange"
        - 4
        - wastebasket
        - "أَرْمي الْبُرْتُقالَةَ | je la jette | I throw it away"
        - seedling
        - "أَزْرَعُ الْبُرْتُقالَةَ | je la plante | I plant it"
      - - "أَذْهَبُ إِلى الْمَدْرَسَةِ | Je vais à l’école | I go to school"
        - alarm-clock
        - "أَسْتَيْقِظُ | je me réveille | I wake up"
        - t-shirt
        - "أَلْبَسُ ثِيابي | je m’habille | I get dressed"
        - school
        - "أَصِلُ إِلى الْمَدْرَسَةِ | j’arrive à l’école | I get to school"
        - "أَنا في السَّريرِ. | Tu es encore au lit. | You are still in bed."
        - "أَيْنَ يَنْتَهي الطَّريقُ؟ | Où finit le chemin ? | Where does the walk end?"
        - "أَسْتَيْقِظُ | Je me réveille | I wake up"
        - 4
        - bed
        - "أَعودُ إِلى النَّوْمِ | je me rendors | I go back to sleep"
        - beach-with-umbrella
        - "أَذْهَبُ إِلى الشّاطِئِ | je vais à la plage | I go to the beach"
  counts:
    columns: [icon1, icon2, icon3, icon4, question, position, questionCapitalized]
    rows:
      - [soap, potable-water, fork-and-knife-with-plate, toothbrush, "الصّابونِ | du savon | the soap", 1, "الصّابونِ | Du savon | The soap"]
      - [alarm-clock, bread, backpack, bus, "الْحافِلَةِ | du bus | the bus", 4, "الْحافِلَةِ | Du bus | The bus"]
      - [alarm-clock, t-shirt, glass-of-milk, school, "الْحَليبِ | du lait | the milk", 3, "الْحَليبِ | Du lait | The milk"]
      - [bathtub, open-book, bed, zzz, "الْكِتابِ | du livre | the book", 2, "الْكِتابِ | Du livre | The book"]
items:
  - table: tasks
    difficulty: 1
    prompt: "{task}. ما الْخُطْوَةُ الْأولى؟ | {task}. Quelle est la première étape ? | {task}. What is the first step?"
    answer: ":{icon1}: {step1}"
    distractors: [":{icon2}: {step2}", ":{icon3}: {step3}"]
    hint: "{firstClue}"
    explanation: "{step1}، ثُمَّ {step2}، ثُمَّ {step3}. | {step1Capitalized}, puis {step2}, puis {step3}. | {step1Capitalized}, then {step2}, then {step3}."
    hideOptionText: true
  - table: tasks
    rows: [1, 6]
    difficulty: 2
    prompt: "{task}. ما الْخُطْوَةُ الْأَخيرَةُ؟ | {task}. Quelle est la dernière étape ? | {task}. What is the last step?"
    answer: ":{icon3}: {step3}"
    distractors: [":{icon1}: {step1}", ":{icon2}: {step2}"]
    hint: "{lastClue}"
    explanation: "{step1}، ثُمَّ {step2}، ثُمَّ {step3}. | {step1Capitalized}, puis {step2}, puis {step3}. | {step1Capitalized}, then {step2}, then {step3}."
    hideOptionText: true
  - table: counts
    difficulty: 3
    prompt: "أَتْبَعُ الْأَسْهُمَ. ما رَقْمُ خُطْوَةِ {question}؟ | Suis les flèches. Quel est le numéro de l’étape {question} ? | Follow the arrows. Which step number is {question}?"
    number: "{position}"
    hint: "أَعُدُّ مِنَ الْبِدايَةِ حَتّى صورَةِ {question}. | Compte depuis le début jusqu’à l’image {question}. | Count from the start up to {question}."
    explanation: "صورَةُ {question} هِيَ الْخُطْوَةُ {position}. | L’image {question} est l’étape {position}. | {questionCapitalized} is step {position}."
    picture: { type: flow, steps: ["{icon1}", "{icon2}", "{icon3}", "{icon4}"] }
  - table: tasks
    rows: [3, 8]
    difficulty: "{difficulty1}"
    prompt: "{step1}، ثُمَّ… ثُمَّ {step3}. ما الْخُطْوَةُ النّاقِصَةُ؟ | {step1Capitalized}, puis… puis {step3}. Quelle étape manque ? | {step1Capitalized}, then… then {step3}. Which step is missing?"
    answer: ":{icon2}: {step2}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hint: "{task}. ماذا يَجِبُ أَنْ أَفْعَلَ في الْوَسَطِ؟ | {task}. Que faut-il faire entre les deux ? | {task}. What must happen in between?"
    explanation: "{step1}، ثُمَّ {step2}، ثُمَّ {step3}. | {step1Capitalized}, puis {step2}, puis {step3}. | {step1Capitalized}, then {step2}, then {step3}."
    picture: { type: flow, steps: ["{icon1}", "?", "{icon3}"] }
    hideOptionText: true
  - table: tasks
    difficulty: 5
    prompt: "{task}. أُرَتِّبُ الْخُطُواتِ لِلرّوبوتِ. | {task}. Range les étapes pour le robot. | {task}. Order the steps for the robot."
    sequence: [":{icon1}: {step1}", ":{icon2}: {step2}", ":{icon3}: {step3}"]
    hint: "{firstClue}"
    explanation: "{step1}، ثُمَّ {step2}، ثُمَّ {step3}. | {step1Capitalized}, puis {step2}, puis {step3}. | {step1Capitalized}, then {step2}, then {step3}."
    hideOptionText: true
