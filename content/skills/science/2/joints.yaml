order: 2
title: "الْمَفاصِلُ | Les articulations | Joints"
remedial: science-1-movement-and-breathing
explanation: "الْمَفْصِلُ مَكانُ الْتِقاءِ الْعِظامِ. بِفَضْلِ الْمَفاصِلِ أَثْني أَطْرافي وَأُديرُها، وَالْعَضَلاتُ هِيَ الَّتي تُحَرِّكُ الْعِظامَ. | Une articulation est l’endroit où des os se rejoignent. Elle permet de plier ou de tourner. Ce sont les muscles qui font bouger les os. | A joint is where bones meet. Joints let me bend and turn. Muscles move the bones."
example: "أَثْني مِرْفَقي لِأُقَرِّبَ الْكَأْسَ مِنْ فَمي. | Je plie le coude pour porter un verre à ma bouche. | I bend my elbow to bring a glass to my mouth."
picture: flexed-biceps
tables:
  joints:
    columns: [label, name, link, clue, action, nameCapitalized, difficulty1, difficulty2]
    rows:
      - - 1
        - "الْكَتِفُ | l’épaule | the shoulder"
        - "الذِّراعِ وَالْجِذْعِ | le bras et le tronc | the arm and the trunk"
        - "هُنا أَضَعُ حِزامَ الْمِحْفَظَةِ. | La bretelle du cartable passe ici. | A bag strap rests here."
        - "لِأُديرَ ذِراعي كُلَّها | pour faire tourner tout mon bras | to swing my whole arm round"
        - "الْكَتِفُ | L’épaule | The shoulder"
        - 2
        - 3
      - - 2
        - "الْمِرْفَقُ | le coude | the elbow"
        - "الْعَضُدِ وَالسّاعِدِ | le bras et l’avant-bras | the upper arm and the forearm"
        - "هُوَ في وَسَطِ الذِّراعِ. | C’est au milieu du membre supérieur. | It is halfway down the arm."
        - "لِأَطْوِيَ ذِراعي مِنْ وَسَطِها | pour plier mon bras en deux | to fold my arm in half"
        - "الْمِرْفَقُ | Le coude | The elbow"
        - 2
        - 3
      - - 3
        - "الْمِعْصَمُ | le poignet | the wrist"
        - "السّاعِدِ وَالْيَدِ | l’avant-bras et la main | the forearm and the hand"
        - "هُنا أَضَعُ السّاعَةَ. | On y porte la montre. | A watch is worn here."
        - "لِأُحَرِّكَ يَدي وَحْدَها | pour agiter seulement ma main | to wave just my hand"
        - "الْمِعْصَمُ | Le poignet | The wrist"
        - 2
        - 3
      - - 4
        - "الرُّكْبَةُ | le genou | the knee"
        - "الْفَخِذِ وَالسّاقِ | la cuisse et la jambe | the thigh and the lower leg"
        - "هِيَ في وَسَطِ الرِّجْلِ. | C’est au milieu du membre inférieur. | It is halfway down the leg."
        - "لِأَطْوِيَ رِجْلي مِنْ وَسَطِها | pour plier ma jambe en deux | to fold my leg in half"
        - "الرُّكْبَةُ | Le genou | The knee"
        - 2
        - 3
      - - 5
        - "الْكاحِلُ | la cheville | the ankle"
        - "السّاقِ وَالْقَدَمِ | la jambe et le pied | the lower leg and the foot"
        - "يُغَطّيهِ الْجَوْرَبُ. | La chaussette la recouvre. | A sock covers it."
        - "لِأُديرَ قَدَمي وَحْدَها | pour faire tourner seulement mon pied | to turn just my foot"
        - "الْكاحِلُ | La cheville | The ankle"
        - 2
        - 4
      - - 0
        - "الْوَرِكُ | la hanche | the hip"
        - "الْجِذْعِ وَالْفَخِذِ | le tronc et la cuisse | the trunk and the thigh"
        - "هُوَ تَحْتَ الْحِزامِ. | C’est juste sous la ceinture. | It is just below the belt."
        - "لِأَرْفَعَ رِجْلي كُلَّها مَمْدودَةً | pour lever toute ma jambe tendue | to lift my whole leg straight"
        - "الْوَرِكُ | La hanche | The hip"
        - 3
        - 4
  limbs:
    columns: [name, limb, nameCapitalized, difficulty1]
    rows:
      - ["الْمِرْفَقُ | le coude | the elbow", "في الطَّرَفِ الْعُلْوِيِّ | dans le membre supérieur | in the upper limb", "الْمِرْفَقُ | Le coude | The elbow", 1]
      - ["الرُّكْبَةُ | le genou | the knee", "في الطَّرَفِ السُّفْلِيِّ | dans le membre inférieur | in the lower limb", "الرُّكْبَةُ | Le genou | The knee", 1]
      - ["الْمِعْصَمُ | le poignet | the wrist", "في الطَّرَفِ الْعُلْوِيِّ | dans le membre supérieur | in the upper limb", "الْمِعْصَمُ | Le poignet | The wrist", 1]
      - ["الْكاحِلُ | la cheville | the ankle", "في الطَّرَفِ السُّفْلِيِّ | dans le membre inférieur | in the lower limb", "الْكاحِلُ | La cheville | The ankle", 2]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "ماذا يَلْتَقي في الْمَفْصِلِ؟ | Qu’est-ce qui se rejoint dans une articulation ? | What meets at a joint?"
        - "الْعِظامُ | des os | bones"
        - "الْأَظافِرُ | des ongles | nails"
        - "الْأَسْنانُ | des dents | teeth"
        - "هِيَ صُلْبَةٌ وَتُكَوِّنُ الْهَيْكَلَ. | Ils forment le squelette. | They make up the skeleton."
        - "يَصِلُ الْمَفْصِلُ عَظْماً بِعَظْمٍ. | Une articulation relie un os à un autre. | A joint links one bone to another."
        - 4
      - - "ما الَّذي يَجُرُّ الْعِظامَ لِتَتَحَرَّكَ؟ | Qu’est-ce qui tire sur les os pour les faire bouger ? | What pulls on bones to move them?"
        - "الْعَضَلاتُ | les muscles | the muscles"
        - "الْجِلْدُ | la peau | the skin"
        - "الرِّئَتانِ | les poumons | the lungs"
        - "تَنْتَفِخُ عِنْدَما أَثْني ذِراعي. | Ils gonflent quand je plie le bras. | They bulge when I bend my arm."
        - "تَنْقَبِضُ الْعَضَلَةُ فَتَجُرُّ الْعَظْمَ. | Le muscle se contracte et tire l’os. | A muscle tightens and pulls the bone."
        - 5
      - - "جِبْسٌ يُثَبِّتُ مِرْفَقَ سَلْمى. ماذا يَصْعُبُ عَلَيْها؟ | Un plâtre bloque le coude de Salma. Qu’est-ce qui devient difficile ? | A cast holds Salma’s elbow straight. What becomes hard?"
        - "تَمْشيطُ شَعْرِها | se coiffer | combing her hair"
        - "ثَنْيُ رِجْلِها | plier la jambe | bending her leg"
        - "إِدارَةُ رَأْسِها | tourner la tête | turning her head"
        - "أَيُّ حَرَكَةٍ تَحْتاجُ إِلى الذِّراعِ؟ | Quel geste utilise le bras ? | Which action uses the arm?"
        - "نَثْني الْمِرْفَقَ لِتَصِلَ الْيَدُ إِلى الرَّأْسِ. | On plie le coude pour atteindre la tête. | We bend the elbow to reach the head."
        - 5
      - - "أَيُّ غِذاءٍ يُقَوّي الْعِظامَ؟ | Quel aliment rend les os solides ? | Which food makes bones strong?"
        - "الْحَليبُ | le lait | milk"
        - "الْحَلْوى | les bonbons | sweets"
        - "الْمُرَبّى | la confiture | jam"
        - "مِنْهُ نَصْنَعُ الْجُبْنَ. | On en fait du fromage. | Cheese is made from it."
        - "في الْحَليبِ كَالْسْيومٌ تَحْتاجُهُ الْعِظامُ. | Le lait apporte du calcium aux os. | Milk gives bones calcium."
        - 5
      - - "كَيْفَ أَرْفَعُ صُنْدوقاً دونَ أَنْ أُؤْذِيَ ظَهْري؟ | Comment soulever une caisse sans me faire mal au dos ? | How do I lift a box without hurting my back?"
        - "أَثْني رُكْبَتَيَّ | je plie les genoux | I bend my knees"
        - "أُقَوِّسُ ظَهْري | je courbe le dos | I curve my back"
        - "أَجْذِبُهُ فَجْأَةً | je tire d’un coup sec | I jerk it up"
        - "عَضَلاتُ الرِّجْلَيْنِ قَوِيَّةٌ. | Les muscles des jambes sont forts. | Leg muscles are strong."
        - "هَكَذا تَعْمَلُ الرِّجْلانِ وَيَبْقى الظَّهْرُ مُسْتَقيماً. | Les jambes travaillent et le dos reste droit. | The legs work and the back stays straight."
        - 5
      - - "أَيُّ جُزْءٍ لا يَنْثَني؟ | Quelle partie ne se plie pas ? | Which part does not bend?"
        - "وَسَطُ الْفَخِذِ | le milieu de la cuisse | the middle of the thigh"
        - "وَسَطُ الْإِصْبَعِ | le milieu du doigt | the middle of a finger"
        - "وَسَطُ الْعُنُقِ | le milieu du cou | the middle of the neck"
        - "أَبْحَثُ عَنْ مَكانٍ لا مَفْصِلَ فيهِ. | Cherche un endroit sans articulation. | Look for a place with no joint."
        - "في الْفَخِذِ عَظْمٌ واحِدٌ طَويلٌ وَصُلْبٌ. | La cuisse a un seul os, long et rigide. | The thigh has one long, stiff bone."
        - 5
items:
  - table: joints
    rows: [1, 5]
    difficulty: 1
    prompt: "ما اسْمُ الْمَفْصِلِ رَقْمِ {label}؟ | Comment s’appelle l’articulation {label} ? | What is joint {label} called?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} مَفْصِلٌ بَيْنَ {link}. | {nameCapitalized} relie {link}. | {nameCapitalized} joins {link}."
    picture: drawing/science/joints
  - table: limbs
    difficulty: "{difficulty1}"
    prompt: "أَيْنَ {name}؟ | Où se trouve {name} ? | Where is {name}?"
    answer: "{limb}"
    distractors: 1
    hint: "{name}: مِنْ جِهَةِ الْيَدِ أَمِ الْقَدَمِ؟ | {nameCapitalized} : du côté de la main ou du pied ? | Is {name} nearer the hand or the foot?"
    explanation: "{name} {limb}. الْعُلْوِيُّ هُوَ الذِّراعُ، وَالسُّفْلِيُّ هُوَ الرِّجْلُ. | {nameCapitalized} est {limb}. Le membre supérieur porte la main, l’inférieur porte le pied. | {nameCapitalized} is {limb}. The upper limb is the arm and the lower limb is the leg."
  - table: joints
    difficulty: "{difficulty1}"
    prompt: "أَيُّ مَفْصِلٍ أَسْتَعْمِلُ {action}؟ | Quelle articulation me sert {action} ? | Which joint do I use {action}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} مَفْصِلٌ أَسْتَعْمِلُهُ {action}. | {nameCapitalized} me sert {action}. | I use {name} {action}."
  - table: joints
    difficulty: "{difficulty2}"
    prompt: "أَيُّ مَفْصِلٍ يوجَدُ بَيْنَ {link}؟ | Quelle articulation relie {link} ? | Which joint connects {link}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name} مَفْصِلٌ بَيْنَ {link}. | {nameCapitalized} relie {link}. | {nameCapitalized} joins {link}."
  - difficulty: 4
    prompt: "أَلْمِسُ اسْمَ الْمَفْصِلِ. | Touche le nom de l’articulation. | Tap the name of the joint."
    sentence: "سَقَطَ عُمَرُ فَجَرَحَ جَبْهَتَهُ ثُمَّ <رُكْبَتَهُ>. | Omar s’est blessé au front et au <genou>. | Omar hurt his forehead and his <knee>."
    hint: "أَبْحَثُ عَنْ مَكانِ انْثِناءِ الرِّجْلِ. | Cherche un endroit qui se plie. | Look for a place that bends."
    explanation: "الرُّكْبَةُ مَفْصِلٌ يَثْني الرِّجْلَ. | Le genou permet de plier la jambe. | The knee lets the leg bend."
  - difficulty: 4
    prompt: "كَمْ مِرْفَقاً وَرُكْبَةً لي في الْمَجْموعِ؟ | Combien as-tu de coudes et de genoux en tout ? | How many elbows and knees do you have in all?"
    number: 4
    hint: "أَعُدُّ في كُلِّ طَرَفٍ. | Compte sur chaque membre. | Count on each limb."
    explanation: "لي مِرْفَقانِ وَرُكْبَتانِ. | J’ai deux coudes et deux genoux. | I have two elbows and two knees."
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الْجِذْعِ إِلى الْيَدِ. | Range du tronc vers la main. | Order from the trunk to the hand."
    sequence: ["الْكَتِفُ | l’épaule | shoulder", "الْمِرْفَقُ | le coude | elbow", "الْمِعْصَمُ | le poignet | wrist"]
    hint: "أَلْمِسُ كُلَّ جُزْءٍ في جِسْمي. | Touche chaque partie sur ton corps. | Touch each part on your body."
    explanation: "الْمِرْفَقُ بَيْنَ الْكَتِفِ وَالْمِعْصَمِ. | Le coude est entre l’épaule et le poignet. | The elbow is between the shoulder and wrist."
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الْجِذْعِ إِلى الْقَدَمِ. | Range du tronc vers le pied. | Order from the trunk to the foot."
    sequence: ["الْوَرِكُ | la hanche | hip", "الْفَخِذُ | la cuisse | thigh", "الرُّكْبَةُ | le genou | knee", "الْكاحِلُ | la cheville | ankle"]
    hint: "أَلْمِسُ كُلَّ جُزْءٍ في جِسْمي. | Touche chaque partie sur ton corps. | Touch each part on your body."
    explanation: "الْفَخِذُ بَيْنَ الْوَرِكِ وَالرُّكْبَةِ، وَالْكاحِلُ في الْأَسْفَلِ. | La cuisse va de la hanche au genou. La cheville est en bas. | The thigh runs from hip to knee. The ankle is lowest."
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الْأَصابِعِ نَحْوَ الْكَتِفِ. | Range des doigts vers l’épaule. | Order from the fingers towards the shoulder."
    sequence: ["الْكَفُّ | la paume | palm", "الْمِعْصَمُ | le poignet | wrist", "السّاعِدُ | l’avant-bras | forearm", "الْمِرْفَقُ | le coude | elbow"]
    hint: "أَلْمِسُ كُلَّ جُزْءٍ في جِسْمي. | Touche chaque partie sur ton corps. | Touch each part on your body."
    explanation: "السّاعِدُ بَيْنَ الْمِعْصَمِ وَالْمِرْفَقِ. | L’avant-bras va du poignet au coude. | The forearm runs from wrist to elbow."
