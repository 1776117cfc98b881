order: 1
title: "جِسْمي | Mon corps | My body"
explanation: "لِجِسْمي أَجْزاءٌ كَثيرَةٌ. لِكُلِّ جُزْءٍ اسْمٌ وَعَمَلٌ. | Mon corps a plusieurs parties. Chacune a un nom et un rôle. | My body has many parts. Each has a name and a job."
example: "أُمْسِكُ الْقَلَمَ بِيَدي. | Je tiens le crayon avec ma main. | I hold a pencil with my hand."
picture: child
tables:
  parts:
    columns: [icon, name, clue, action, nameCapitalized, difficulty1]
    rows:
      - - eye
        - "الْعَيْنُ | l’œil | the eye"
        - "أُغْمِضُها لِأَنامَ. | Je le ferme pour dormir. | I close it to sleep."
        - "أَرى | je vois | I see"
        - "الْعَيْنُ | L’œil | The eye"
        - 2
      - - ear
        - "الْأُذُنُ | l’oreille | the ear"
        - "هِيَ عَلى جانِبِ الرَّأْسِ. | Elle est sur le côté de la tête. | It is on the side of the head."
        - "أَسْمَعُ | j’entends | I hear"
        - "الْأُذُنُ | L’oreille | The ear"
        - 2
      - - nose
        - "الْأَنْفُ | le nez | the nose"
        - "هُوَ وَسَطَ الْوَجْهِ. | Il est au milieu du visage. | It is in the middle of the face."
        - "أَشُمُّ | je sens les odeurs | I smell something"
        - "الْأَنْفُ | Le nez | The nose"
        - 3
      - - raised-hand
        - "الْيَدُ | la main | the hand"
        - "هِيَ في طَرَفِ الذِّراعِ. | Elle est au bout du bras. | It is at the end of the arm."
        - "أَكْتُبُ | j’écris | I write"
        - "الْيَدُ | La main | The hand"
        - 3
      - - foot
        - "الْقَدَمُ | le pied | the foot"
        - "أَضَعُها في الْحِذاءِ. | Je le mets dans la chaussure. | It goes in a shoe."
        - "أَرْكُلُ الْكُرَةَ | je tape dans le ballon | I kick a ball"
        - "الْقَدَمُ | Le pied | The foot"
        - 3
      - - tooth
        - "السِّنُّ | la dent | the tooth"
        - "هِيَ بَيْضاءُ وَصُلْبَةٌ. | Elle est blanche et dure. | It is white and hard."
        - "أَقْضِمُ | je croque | I bite"
        - "السِّنُّ | La dent | The tooth"
        - 3
      - - tongue
        - "اللِّسانُ | la langue | the tongue"
        - "هُوَ وَرْدِيٌّ وَيَتَحَرَّكُ في فَمي. | Elle est rose et bouge dans ma bouche. | It is pink and moves in my mouth."
        - "أَتَذَوَّقُ | je goûte | I taste"
        - "اللِّسانُ | La langue | The tongue"
        - 3
      - - flexed-biceps
        - "الذِّراعُ | le bras | the arm"
        - "أُدْخِلُها في كُمِّ الْقَميصِ. | Je le passe dans la manche. | It goes in a sleeve."
        - "أَحْمِلُ | je porte | I carry"
        - "الذِّراعُ | Le bras | The arm"
        - 3
  objects:
    columns: [objectIcon, object, icon, name, fact]
    rows:
      - - glasses
        - "النَّظّارَةُ | Les lunettes | Glasses"
        - eye
        - "الْعَيْنُ | l’œil | the eye"
        - "أَضَعُ النَّظّارَةَ أَمامَ عَيْنَيَّ. | Je mets les lunettes devant mes yeux. | I wear glasses in front of my eyes."
      - - socks
        - "الْجَوارِبُ | Les chaussettes | Socks"
        - foot
        - "الْقَدَمُ | le pied | the foot"
        - "الْجَوارِبُ تُدَفِّئُ قَدَمَيَّ. | Les chaussettes réchauffent mes pieds. | Socks keep my feet warm."
      - - gloves
        - "الْقُفّازاتُ | Les gants | Gloves"
        - raised-hand
        - "الْيَدُ | la main | the hand"
        - "الْقُفّازاتُ تَحْمي يَدَيَّ. | Les gants protègent mes mains. | Gloves protect my hands."
      - - headphone
        - "السَّمّاعَةُ | Les écouteurs | Headphones"
        - ear
        - "الْأُذُنُ | l’oreille | the ear"
        - "أَضَعُ السَّمّاعَةَ عَلى أُذُنَيَّ. | Je mets les écouteurs sur mes oreilles. | I put headphones on my ears."
  counts:
    columns: [icon, things, total, fact, difficulty1]
    rows:
      - [eye, "عَيْناً لي | d’yeux | eyes", 2, "لي عَيْنانِ. | J’ai deux yeux. | I have two eyes.", 4]
      - [nose, "أَنْفاً لي | de nez | noses", 1, "لي أَنْفٌ واحِدٌ. | J’ai un seul nez. | I have one nose.", 4]
      - [ear, "أُذُناً لي | d’oreilles | ears", 2, "لي أُذُنانِ. | J’ai deux oreilles. | I have two ears.", 4]
      - [mouth, "فَماً لي | de bouches | mouths", 1, "لي فَمٌ واحِدٌ. | J’ai une seule bouche. | I have one mouth.", 4]
      - [flexed-biceps, "ذِراعاً لي | de bras | arms", 2, "لي ذِراعانِ. | J’ai deux bras. | I have two arms.", 4]
      - - hand-with-fingers-splayed
        - "إِصْبَعاً في يَدي | de doigts par main | fingers per hand, counting the thumb,"
        - 5
        - "في يَدي خَمْسُ أَصابِعَ. | Ma main a cinq doigts. | My hand has four fingers and a thumb."
        - 5
items:
  - table: parts
    difficulty: 1
    prompt: "أَيْنَ *{name}*؟ | Où est *{name}* ? | Where is *{name}*?"
    answer: ":{icon}: {name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{nameCapitalized}. {clue}"
    hideOptionText: true
    muteOptions: true
  - table: objects
    rows: [1, 4]
    difficulty: 2
    prompt: "{object}: لِأَيِّ جُزْءٍ مِنْ جِسْمي؟ | {object} : c’est pour quelle partie du corps ? | {object}: which body part are they for?"
    answer: ":{icon}: {name}"
    distractors: 1
    hint: "أَتَخَيَّلُ أَنَّني أَلْبَسُ ما في الصّورَةِ. | Imagine que tu les mets. | Imagine putting them on."
    explanation: "{fact}"
    picture: "{objectIcon}"
    hideOptionText: true
  - table: parts
    rows: [1, 7]
    difficulty: "{difficulty1}"
    prompt: "بِماذا {action}؟ | Avec quoi est-ce que {action} ? | What do I use when {action}?"
    answer: ":{icon}: {name}"
    distractors: 1
    hint: "{clue}"
    explanation: "{name}: هَذا ما أَسْتَعْمِلُهُ حينَ {action}. | Avec {name}, {action}. | With {name}, {action}."
    hideOptionText: true
  - table: counts
    difficulty: "{difficulty1}"
    prompt: "كَمْ {things}؟ | Combien {things} as-tu ? | How many {things} do you have?"
    number: "{total}"
    hint: "أَلْمِسُ هَذا الْجُزْءَ وَأَعُدُّ. | Touche cette partie et compte. | Touch this part and count."
    explanation: "{fact}"
    picture: "{icon}"
  - difficulty: 5
    prompt: "ماذا يوجَدُ في الْوَجْهِ؟ | Quelle partie est sur le visage ? | Which part is on the face?"
    answer: ":nose: الْأَنْفُ | le nez | the nose"
    distractors: [":foot: الْقَدَمُ | le pied | the foot", ":raised-hand: الْيَدُ | la main | the hand"]
    hint: "أَنْظُرُ في الْمِرْآةِ. | Regarde-toi dans un miroir. | Look in a mirror."
    explanation: "الْأَنْفُ وَسَطَ الْوَجْهِ. | Le nez est au milieu du visage. | The nose is in the middle of the face."
    hideOptionText: true
  - difficulty: 5
    prompt: "ما الَّذي لَيْسَ في الرَّأْسِ؟ | Quelle partie n’est pas sur la tête ? | Which part is not on the head?"
    answer: ":raised-hand: الْيَدُ | la main | the hand"
    distractors: [":ear: الْأُذُنُ | l’oreille | the ear", ":eye: الْعَيْنُ | l’œil | the eye"]
    hint: "أَقِفُ وَأَلْمِسُ كُلَّ جُزْءٍ. | Mets-toi debout et touche chaque partie. | Stand up and touch each part."
    explanation: "الْيَدُ في طَرَفِ الذِّراعِ. | La main est au bout du bras. | The hand is at the end of the arm."
    hideOptionText: true
  - difficulty: 5
    prompt: "ماذا يوجَدُ تَحْتَ الْأَنْفِ؟ | Qu’y a-t-il sous le nez ? | What is below the nose?"
    answer: ":mouth: الْفَمُ | la bouche | the mouth"
    distractors: [":eye: الْعَيْنُ | l’œil | the eye", ":ear: الْأُذُنُ | l’oreille | the ear"]
    hint: "أَقِفُ وَأَلْمِسُ كُلَّ جُزْءٍ. | Mets-toi debout et touche chaque partie. | Stand up and touch each part."
    explanation: "الْفَمُ بَيْنَ الْأَنْفِ وَالذَّقَنِ. | La bouche est entre le nez et le menton. | The mouth is between the nose and chin."
    hideOptionText: true
  - difficulty: 5
    prompt: "أَيُّ جُزْءٍ فيهِ الْمِرْفَقُ؟ | Dans quelle partie est le coude ? | Which part has an elbow?"
    answer: ":flexed-biceps: الذِّراعُ | le bras | the arm"
    distractors: [":foot: الْقَدَمُ | le pied | the foot", ":ear: الْأُذُنُ | l’oreille | the ear"]
    hint: "هُوَ قَريبٌ مِنَ الْكَتِفِ. | Cette partie commence à l’épaule. | This part starts at the shoulder."
    explanation: "تَنْثَني الذِّراعُ عِنْدَ الْمِرْفَقِ. | Le bras se plie au coude. | The arm bends at the elbow."
    hideOptionText: true
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الْأَعْلى إِلى الْأَسْفَلِ. | Range de haut en bas. | Put in order from top to bottom."
    sequence: [":eye: الْعَيْنُ | l’œil | the eye", ":nose: الْأَنْفُ | le nez | the nose", ":mouth: الْفَمُ | la bouche | the mouth"]
    hint: "أَقِفُ وَأَلْمِسُ كُلَّ جُزْءٍ. | Mets-toi debout et touche chaque partie. | Stand up and touch each part."
    explanation: "الْأَنْفُ تَحْتَ الْعَيْنَيْنِ وَفَوْقَ الْفَمِ. | Le nez est sous les yeux et au-dessus de la bouche. | The nose is below the eyes and above the mouth."
    hideOptionText: true
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الرَّأْسِ إِلى الْأَرْضِ. | Range de la tête jusqu’au sol. | Put in order from the head to the floor."
    sequence: [":ear: الْأُذُنُ | l’oreille | the ear", ":flexed-biceps: الذِّراعُ | le bras | the arm", ":foot: الْقَدَمُ | le pied | the foot"]
    hint: "أَقِفُ وَأَلْمِسُ كُلَّ جُزْءٍ. | Mets-toi debout et touche chaque partie. | Stand up and touch each part."
    explanation: "الْأُذُنُ في الْأَعْلى وَالْقَدَمُ في الْأَسْفَلِ. | L’oreille est en haut, le pied en bas. | The ear is at the top and the foot at the bottom."
    hideOptionText: true
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الْأَسْفَلِ إِلى الْأَعْلى. | Range de bas en haut. | Put in order from bottom to top."
    sequence: [":foot: الْقَدَمُ | le pied | the foot", ":mouth: الْفَمُ | la bouche | the mouth", ":eye: الْعَيْنُ | l’œil | the eye"]
    hint: "أَقِفُ وَأَلْمِسُ كُلَّ جُزْءٍ. | Mets-toi debout et touche chaque partie. | Stand up and touch each part."
    explanation: "الْقَدَمُ عَلى الْأَرْضِ، وَالْعَيْنُ فَوْقَ الْفَمِ. | Le pied touche le sol. L’œil est plus haut que la bouche. | The foot is on the floor. The eye is above the mouth."
    hideOptionText: true
