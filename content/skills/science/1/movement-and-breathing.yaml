order: 2
title: "أَتَحَرَّكُ وَأَتَنَفَّسُ | Je bouge et je respire | Moving and breathing"
remedial: science-0-body-parts
explanation: "أَتَحَرَّكُ بِذِراعَيَّ وَرِجْلَيَّ، وَأَتَنَفَّسُ الْهَواءَ دائِماً. عِنْدَما أَبْذُلُ جُهْداً أَتَنَفَّسُ بِسُرْعَةٍ. | Je bouge avec mes bras et mes jambes, et je respire de l’air sans arrêt. Quand je fais un effort, je respire plus vite. | I move with my arms and legs, and I breathe air all the time. When I work hard, I breathe faster."
example: "بَعْدَ الْجَرْيِ يُسْرِعُ تَنَفُّسي، وَيَهْدَأُ عِنْدَما أَسْتَريحُ. | Après la course, je respire vite. Au repos, mon souffle se calme. | After running I breathe fast. When I rest, my breathing slows."
picture: person-running
tables:
  moves:
    columns: [icon, action, clue]
    rows:
      - [person-running, "يَجْري | court | is running", "رِجْلاهُ تَتَحَرَّكانِ بِسُرْعَةٍ. | Ses jambes vont très vite. | The legs move very fast."]
      - [person-swimming, "يَسْبَحُ | nage | is swimming", "يَتَحَرَّكُ في الْماءِ. | Il avance dans l’eau. | They move through water."]
      - - person-climbing
        - "يَتَسَلَّقُ | grimpe | is climbing"
        - "يَصْعَدُ بِيَدَيْهِ وَرِجْلَيْهِ. | Il monte avec les mains et les pieds. | They go up with hands and feet."
      - - person-biking
        - "يَرْكَبُ الدَّرّاجَةَ | pédale | is cycling"
        - "رِجْلاهُ تُديرانِ الْعَجَلَةَ. | Ses jambes font tourner les roues. | The legs turn the wheels."
      - [person-rowing-boat, "يُجَدِّفُ | rame | is rowing", "ذِراعاهُ تُحَرِّكانِ الْقارِبَ. | Ses bras font avancer la barque. | The arms move the boat."]
      - - person-lifting-weights
        - "يَرْفَعُ الْأَثْقالَ | soulève un poids | is lifting"
        - "ذِراعاهُ فَوْقَ رَأْسِهِ. | Ses bras sont au-dessus de sa tête. | The arms are above the head."
      - [person-in-bed, "يَنامُ | dort | is sleeping", "جِسْمُهُ يَسْتَريحُ. | Son corps se repose. | The body is resting."]
      - [person-cartwheeling, "يَقِفُ عَلى يَدَيْهِ | fait la roue | is doing a cartwheel", "رَأْسُهُ إِلى الْأَسْفَلِ. | Il a la tête en bas. | The head is down."]
  limbs:
    columns: [objectIcon, action, icon, limb, actionCapitalized]
    rows:
      - - soccer-ball
        - "أَرْكُلُ الْكُرَةَ | je tape dans le ballon | I kick the ball"
        - leg
        - "بِالرِّجْلِ | avec la jambe | with my leg"
        - "أَرْكُلُ الْكُرَةَ | Je tape dans le ballon | I kick the ball"
      - - basketball
        - "أَرْمي الْكُرَةَ | je lance la balle | I throw the ball"
        - flexed-biceps
        - "بِالذِّراعِ | avec le bras | with my arm"
        - "أَرْمي الْكُرَةَ | Je lance la balle | I throw the ball"
      - - bicycle
        - "أَدْفَعُ الدَّوّاسَةَ | j’appuie sur la pédale | I push the pedal"
        - leg
        - "بِالرِّجْلِ | avec la jambe | with my leg"
        - "أَدْفَعُ الدَّوّاسَةَ | J’appuie sur la pédale | I push the pedal"
      - - basket
        - "أَحْمِلُ السَّلَّةَ | je porte le panier | I carry the basket"
        - flexed-biceps
        - "بِالذِّراعِ | avec le bras | with my arm"
        - "أَحْمِلُ السَّلَّةَ | Je porte le panier | I carry the basket"
      - [running-shoe, "أَحْجُلُ | je saute à cloche-pied | I hop", leg, "بِالرِّجْلِ | avec la jambe | with my leg", "أَحْجُلُ | Je saute à cloche-pied | I hop"]
      - - ping-pong
        - "أَرْفَعُ الْمِضْرَبَ | je lève la raquette | I lift the bat"
        - flexed-biceps
        - "بِالذِّراعِ | avec le bras | with my arm"
        - "أَرْفَعُ الْمِضْرَبَ | Je lève la raquette | I lift the bat"
  efforts:
    columns: [icon, action, restIcon, rest, actionCapitalized, restCapitalized]
    rows:
      - - person-running
        - "عِنْدَما أَجْري | quand je cours | when I run"
        - person-walking
        - "عِنْدَما أَمْشي | quand je marche | when I walk"
        - "عِنْدَما أَجْري | Quand je cours | When I run"
        - "عِنْدَما أَمْشي | Quand je marche | When I walk"
      - - person-swimming
        - "عِنْدَما أَسْبَحُ | quand je nage | when I swim"
        - person-in-bed
        - "عِنْدَما أَنامُ | quand je dors | when I sleep"
        - "عِنْدَما أَسْبَحُ | Quand je nage | When I swim"
        - "عِنْدَما أَنامُ | Quand je dors | When I sleep"
      - - soccer-ball
        - "عِنْدَما أَلْعَبُ بِالْكُرَةِ | quand je joue au ballon | when I play football"
        - crayon
        - "عِنْدَما أُلَوِّنُ | quand je colorie | when I colour"
        - "عِنْدَما أَلْعَبُ بِالْكُرَةِ | Quand je joue au ballon | When I play football"
        - "عِنْدَما أُلَوِّنُ | Quand je colorie | When I colour"
      - - person-climbing
        - "عِنْدَما أَتَسَلَّقُ | quand je grimpe | when I climb"
        - open-book
        - "عِنْدَما أَقْرَأُ | quand je lis | when I read"
        - "عِنْدَما أَتَسَلَّقُ | Quand je grimpe | When I climb"
        - "عِنْدَما أَقْرَأُ | Quand je lis | When I read"
      - - person-biking
        - "عِنْدَما أَتَسابَقُ | quand je fais la course | when I race"
        - television
        - "عِنْدَما أُشاهِدُ التِّلْفازَ | quand je regarde la télé | when I watch TV"
        - "عِنْدَما أَتَسابَقُ | Quand je fais la course | When I race"
        - "عِنْدَما أُشاهِدُ التِّلْفازَ | Quand je regarde la télé | When I watch TV"
  breathing:
    columns: [objectIcon, question, icon, verdict, clue, fact, difficulty1]
    rows:
      - - cat
        - "هَلْ يَتَنَفَّسُ الْقِطُّ؟ | Le chat respire-t-il ? | Does a cat breathe?"
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "أُراقِبُ بَطْنَهُ. | Regarde son ventre. | Watch its tummy."
        - "الْقِطُّ حَيٌّ وَيَحْتاجُ إِلى الْهَواءِ. | Le chat est vivant : il lui faut de l’air. | A cat is alive and needs air."
        - 4
      - - teddy-bear
        - "هَلْ تَتَنَفَّسُ الدُّمْيَةُ؟ | La peluche respire-t-elle ? | Does a teddy breathe?"
        - thumbs-down
        - "لا | non | no"
        - "هَلْ هِيَ حَيَّةٌ؟ | Est-elle vivante ? | Is it alive?"
        - "الدُّمْيَةُ لَيْسَتْ كائِناً حَيّاً. | Une peluche n’est pas vivante. | A teddy is not alive."
        - 4
      - - sleeping-face
        - "هَلْ أَتَنَفَّسُ أَثْناءَ النَّوْمِ؟ | Est-ce que je respire en dormant ? | Do I breathe while I sleep?"
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "أَتَذَكَّرُ صَدْرَ رَضيعٍ نائِمٍ. | Pense à la poitrine d’un bébé qui dort. | Think of a sleeping baby’s chest."
        - "أَتَنَفَّسُ لَيْلاً وَنَهاراً. | Je respire jour et nuit. | I breathe day and night."
        - 4
      - - fire
        - "هَلِ الدُّخانُ مُفيدٌ لِلتَّنَفُّسِ؟ | La fumée est-elle bonne à respirer ? | Is smoke good to breathe?"
        - thumbs-down
        - "لا | non | no"
        - "مَتى أَسْعُلُ؟ | Qu’est-ce qui fait tousser ? | What makes you cough?"
        - "الدُّخانُ يُؤْذي الرِّئَتَيْنِ. | La fumée abîme les poumons. | Smoke harms the lungs."
        - 4
      - - window
        - "هَلْ فَتْحُ النّافِذَةِ يُجَدِّدُ الْهَواءَ؟ | Ouvrir la fenêtre change-t-il l’air ? | Does opening a window freshen the air?"
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "مِنْ أَيْنَ يَدْخُلُ الْهَواءُ؟ | Par où l’air entre-t-il ? | Where does air come in?"
        - "يَدْخُلُ هَواءٌ جَديدٌ إِلى الْغُرْفَةِ. | De l’air neuf entre dans la pièce. | Fresh air comes into the room."
        - 4
      - - water-wave
        - "هَلْ أَسْتَطيعُ التَّنَفُّسَ تَحْتَ الْماءِ كَالسَّمَكَةِ؟ | Puis-je respirer sous l’eau comme un poisson ? | Can I breathe underwater like a fish?"
        - thumbs-down
        - "لا | non | no"
        - "لِماذا يَرْفَعُ السَّبّاحُ رَأْسَهُ؟ | Pourquoi le nageur sort-il la tête ? | Why does a swimmer lift their head?"
        - "رِئَتايَ تَحْتاجانِ إِلى الْهَواءِ. | Mes poumons ont besoin d’air. | My lungs need air."
        - 5
      - - lungs
        - "هَلْ يَنْتَفِخُ صَدْري عِنْدَما يَدْخُلُ الْهَواءُ؟ | Ma poitrine gonfle-t-elle quand l’air entre ? | Does my chest get bigger when air goes in?"
        - thumbs-up
        - "نَعَمْ | oui | yes"
        - "أَضَعُ يَدي عَلى صَدْري وَأُجَرِّبُ. | Pose la main sur ta poitrine et essaie. | Put a hand on your chest and try."
        - "الْهَواءُ يَمْلَأُ الرِّئَتَيْنِ. | L’air remplit les poumons. | Air fills the lungs."
        - 5
items:
  - table: moves
    difficulty: 1
    prompt: "مَنِ الَّذي *{action}*؟ | Qui *{action}* ? | Who *{action}*?"
    answer: ":{icon}: {action}"
    distractors: 2
    hint: "{clue}"
    explanation: "إِنَّهُ {action}. {clue} | Il {action}. {clue} | This person {action}. {clue}"
    hideOptionText: true
    muteOptions: true
  - table: limbs
    difficulty: 2
    prompt: "{action}. بِالذِّراعِ أَمْ بِالرِّجْلِ؟ | {actionCapitalized}. Avec le bras ou la jambe ? | {actionCapitalized}. With my arm or my leg?"
    answer: ":{icon}: {limb}"
    distractors: 1
    hint: "أُقَلِّدُ الْحَرَكَةَ: {action}. | Mime le geste : « {action} ». | Act it out: “{action}”."
    explanation: "{action} {limb}. | {actionCapitalized} {limb}. | {actionCapitalized} {limb}."
    picture: "{objectIcon}"
    hideOptionText: true
  - table: efforts
    rows: [1, 3]
    difficulty: 3
    prompt: "مَتى أَتَنَفَّسُ أَسْرَعَ؟ | Quand est-ce que je respire le plus vite ? | When do I breathe faster?"
    answer: ":{icon}: {action}"
    distractors: [":{restIcon}: {rest}"]
    hint: "مَتى أَتْعَبُ أَكْثَرَ؟ | Qu’est-ce qui fatigue le plus ? | Which is more tiring?"
    explanation: "{action} يَحْتاجُ جِسْمي إِلى هَواءٍ أَكْثَرَ. | {actionCapitalized}, il me faut plus d’air. | {actionCapitalized}, I need more air."
    hideOptionText: true
  - table: efforts
    rows: [4, 5]
    difficulty: 3
    prompt: "مَتى يَكونُ تَنَفُّسي هادِئاً؟ | Quand ma respiration est-elle calme ? | When is my breathing calm?"
    answer: ":{restIcon}: {rest}"
    distractors: [":{icon}: {action}"]
    hint: "مَتى يَسْتَريحُ جِسْمي؟ | Quand le corps se repose-t-il ? | When is the body resting?"
    explanation: "{rest} لا أَبْذُلُ جُهْداً كَبيراً. | {restCapitalized}, je fais peu d’effort. | {restCapitalized}, I make little effort."
    hideOptionText: true
  - table: breathing
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: ":{icon}: {verdict}"
    distractors: 1
    hint: "{clue}"
    explanation: "{fact}"
    picture: "{objectIcon}"
    hideOptionText: true
  - difficulty: 5
    prompt: "مِنْ أَيْنَ يَدْخُلُ الْهَواءُ عِنْدَما أُغْلِقُ فَمي؟ | Par où entre l’air quand ma bouche est fermée ? | Where does air go in when my mouth is shut?"
    answer: ":nose: الْأَنْفُ | le nez | the nose"
    distractors: [":ear: الْأُذُنُ | l’oreille | the ear", ":eye: الْعَيْنُ | l’œil | the eye"]
    hint: "أُغْلِقُ فَمي وَأُجَرِّبُ. | Ferme la bouche et essaie. | Shut your mouth and try."
    explanation: "يَدْخُلُ الْهَواءُ مِنْ فَتْحَتَيِ الْأَنْفِ. | L’air entre par les narines. | Air goes in through the nostrils."
    hideOptionText: true
  - difficulty: 5
    prompt: "إِلى أَيْنَ يَذْهَبُ الْهَواءُ الَّذي أَتَنَفَّسُهُ؟ | Où va l’air que je respire ? | Where does the air I breathe go?"
    answer: ":lungs: الرِّئَتانِ | les poumons | the lungs"
    distractors: [":bone: الْعِظامُ | les os | the bones", ":tooth: الْأَسْنانُ | les dents | the teeth"]
    hint: "ماذا يَنْتَفِخُ في صَدْري؟ | Qu’est-ce qui gonfle dans ta poitrine ? | What fills up in your chest?"
    explanation: "تَمْتَلِئُ الرِّئَتانِ بِالْهَواءِ ثُمَّ تُخْرِجانِهِ. | Les poumons se remplissent d’air, puis le rejettent. | The lungs take in air and let it out."
    hideOptionText: true
  - difficulty: 5
    prompt: "كَمْ رِئَةً في صَدْري؟ | Combien de poumons as-tu ? | How many lungs do you have?"
    number: 2
    hint: "أَنْظُرُ يَميناً وَيَساراً. | Regarde à droite et à gauche. | Look right and left."
    explanation: "لي رِئَةٌ يُمْنى وَرِئَةٌ يُسْرى. | J’ai un poumon droit et un poumon gauche. | I have a right lung and a left lung."
    picture: lungs
  - difficulty: 5
    prompt: "كَمْ طَرَفاً لي؟ أَعُدُّ ذِراعَيَّ وَرِجْلَيَّ. | Compte tes bras et tes jambes. Combien de membres as-tu ? | Count your arms and legs. How many limbs is that?"
    number: 4
    hint: "أَبْدَأُ بِالذِّراعَيْنِ. | Commence par les bras. | Start with the arms."
    explanation: "لي ذِراعانِ وَرِجْلانِ. | J’ai deux bras et deux jambes. | I have two arms and two legs."
    picture: person-standing
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ التَّنَفُّسِ الْبَطيءِ إِلى السَّريعِ. | Range de la respiration la plus lente à la plus rapide. | Order from slowest to fastest breathing."
    sequence: [":person-in-bed: أَنامُ | je dors | sleeping", ":person-walking: أَمْشي | je marche | walking", ":person-running: أَجْري | je cours | running"]
    hint: "أَبْدَأُ بِأَقَلِّ جُهْدٍ. | Commence par le plus petit effort. | Start with the least effort."
    explanation: "كُلَّما زادَ الْجُهْدُ أَسْرَعَ التَّنَفُّسُ. | Plus l’effort est grand, plus je respire vite. | More effort means faster breathing."
    hideOptionText: true
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الْأَبْطَإِ إِلى الْأَسْرَعِ. | Range du plus lent au plus rapide. | Order from slowest to fastest."
    sequence: [":baby: رَضيعٌ يَحْبو | un bébé à quatre pattes | a baby crawling", ":person-walking: رَجُلٌ يَمْشي | un marcheur | a person walking", ":person-running: رَجُلٌ يَجْري | un coureur | a person running"]
    hint: "مَنْ يَصِلُ الْأَخيرَ؟ | Qui arrive le dernier ? | Who arrives last?"
    explanation: "الْمَشْيُ أَسْرَعُ مِنَ الْحَبْوِ، وَالْجَرْيُ أَسْرَعُ مِنْهُما. | On va plus vite debout, et encore plus vite en courant. | Walking beats crawling, and running beats both."
    hideOptionText: true
