order: 3
title: "أَتَعَلَّمُ الْوُضوءَ | J’apprends les ablutions | Learning wudu"
remedial: "islamic_education-0-cleanliness"
explanation: "أَنْوي الْوُضوءَ وَأُسَمّي اللهَ. أَغْسِلُ كَفَّيَّ، ثُمَّ فَمي، ثُمَّ أَنْفي، ثُمَّ وَجْهي، ثُمَّ ذِراعَيَّ. وَأَمْسَحُ رَأْسي وَأُذُنَيَّ، ثُمَّ أَغْسِلُ رِجْلَيَّ. | J’ai l’intention de faire mes ablutions et je dis « bismillah ». Je lave mes mains, ma bouche, mon nez, mon visage et mes bras. Je passe les mains mouillées sur ma tête et mes oreilles, puis je lave mes pieds. | I intend to make wudu and say “bismillah”. I wash my hands, mouth, nose, face and arms. I wipe my head and ears, then wash my feet."
example: "أَغْسِلُ ذِراعي الْيُمْنى ثَلاثَ مَرّاتٍ، ثُمَّ الْيُسْرى. | Je lave mon bras droit trois fois, puis le gauche. | I wash my right arm three times, then my left."
picture: droplet
tables:
  nextSteps:
    columns: [meaning, answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["غَسْلِ الْكَفَّيْنِ | les mains | the hands", "الْفَمُ | la bouche | the mouth", mouth, "الرِّجْلُ | le pied | the foot", foot, "الْأُذُنُ | l’oreille | the ear", ear, "حانَ وَقْتُ الْمَضْمَضَةِ. | On va recracher l’eau. | You will spit the water out."]
      - ["الْمَضْمَضَةِ | la bouche | the mouth", "الْأَنْفُ | le nez | the nose", nose, "الذِّراعُ | le bras | the arm", flexed-biceps, "الرِّجْلُ | le pied | the foot", foot, "حانَ وَقْتُ الِاسْتِنْشاقِ. | C’est juste au-dessus des lèvres. | It is just above the lips."]
      - ["غَسْلِ الْوَجْهِ | le visage | the face", "الذِّراعُ | le bras | the arm", flexed-biceps, "الرِّجْلُ | le pied | the foot", foot, "الْفَمُ | la bouche | the mouth", mouth, "أَرْفَعُ كُمَّيَّ. | On relève ses manches. | Roll up your sleeves."]
      - ["غَسْلِ الذِّراعَيْنِ | les bras | the arms", "الرَّأْسُ | la tête | the head", person-curly-hair, "الْأَنْفُ | le nez | the nose", nose, "الرِّجْلُ | le pied | the foot", foot, "أُمَرِّرُ يَدَيَّ عَلى شَعْري. | On passe les mains sur les cheveux. | Your hands pass over your hair."]
      - ["مَسْحِ الرَّأْسِ | la tête | the head", "الْأُذُنُ | l’oreille | the ear", ear, "الْفَمُ | la bouche | the mouth", mouth, "الذِّراعُ | le bras | the arm", flexed-biceps, "أَمْسَحُ ما أَسْمَعُ بِهِ. | Elle sert à entendre. | You hear with it."]
  sequences:
    columns: [answer, answerIcon, wrong1, wrong1Icon, wrong2, wrong2Icon, clue]
    rows:
      - ["الْيَدانِ | les mains | the hands", open-hands, "الْفَمُ | la bouche | the mouth", mouth, "الْأَنْفُ | le nez | the nose", nose, "أَبْدَأُ بِما آخُذُ بِهِ الْماءَ. | Commence par ce qui prend l’eau. | Start with what scoops the water."]
      - ["الْأَنْفُ | le nez | the nose", nose, "الْوَجْهُ | le visage | the face", slightly-smiling-face, "الذِّراعُ | le bras | the arm", flexed-biceps, "الِاسْتِنْشاقُ قَبْلَ غَسْلِ الْوَجْهِ. | On aspire l’eau avant de laver le visage. | Sniffing water comes before the face."]
      - ["الرَّأْسُ | la tête | the head", person-curly-hair, "الْأُذُنُ | l’oreille | the ear", ear, "الرِّجْلُ | le pied | the foot", foot, "أَنْزِلُ مِنَ الْأَعْلى إِلى الْأَسْفَلِ. | On va du haut vers le bas. | Go from top to bottom."]
      - ["الْفَمُ | la bouche | the mouth", mouth, "الذِّراعُ | le bras | the arm", flexed-biceps, "الرِّجْلُ | le pied | the foot", foot, "الْمَضْمَضَةُ في أَوَّلِ الْوُضوءِ. | On recrache l’eau vers le début. | Rinsing and spitting is near the start."]
      - ["الْوَجْهُ | le visage | the face", slightly-smiling-face, "الذِّراعُ | le bras | the arm", flexed-biceps, "الْأُذُنُ | l’oreille | the ear", ear, "الْغَسْلُ هُنا قَبْلَ الْمَسْحِ. | Les manches se relèvent au milieu. | Your sleeves go up in the middle."]
items:
  - difficulty: 1
    prompt: "بِماذا أَتَوَضَّأُ؟ | Avec quoi fait-on les ablutions ? | What do we make wudu with?"
    answer: ":droplet: الْماءُ | l’eau | water"
    distractors: [":glass-of-milk: الْحَليبُ | le lait | the milk", ":beverage-box: الْعَصيرُ | le jus | juice"]
    hideOptionText: true
    hint: "لا لَوْنَ لَهُ وَلا رائِحَةَ. | Elle n’a ni couleur ni odeur. | It has no colour or smell."
    explanation: "أَتَوَضَّأُ بِماءٍ طَهورٍ. | On fait les ablutions avec de l’eau pure. | We make wudu with pure water."
  - difficulty: 1
    prompt: "ماذا أَغْسِلُ في أَوَّلِ الْوُضوءِ؟ | Que lave-t-on au début des ablutions ? | What do we wash first in wudu?"
    answer: ":open-hands: الْيَدانِ | les mains | the hands"
    distractors: [":foot: الرِّجْلُ | le pied | the foot", ":ear: الْأُذُنُ | l’oreille | the ear"]
    hideOptionText: true
    hint: "بِهِما آخُذُ الْماءَ. | Elles servent à prendre l’eau. | You scoop the water with them."
    explanation: "أَبْدَأُ بِغَسْلِ الْيَدَيْنِ إِلى الْكوعَيْنِ. | On commence par les mains, jusqu’aux poignets. | We start with the hands, up to the wrists."
  - difficulty: 1
    prompt: "ماذا أَغْسِلُ في آخِرِ الْوُضوءِ؟ | Que lave-t-on à la fin des ablutions ? | What do we wash last in wudu?"
    answer: ":foot: الرِّجْلُ | le pied | the foot"
    distractors: [":nose: الْأَنْفُ | le nez | the nose", ":mouth: الْفَمُ | la bouche | the mouth"]
    hideOptionText: true
    hint: "هِيَ في أَسْفَلِ الْجِسْمِ. | C’est tout en bas du corps. | It is at the bottom of the body."
    explanation: "أَخْتِمُ بِغَسْلِ الرِّجْلَيْنِ. | On termine par les pieds. | We finish with the feet."
  - difficulty: 1
    prompt: "أَيْنَ أُحَرِّكُ الْماءَ حينَ أَتَمَضْمَضُ؟ | Où fait-on tourner l’eau avant de la recracher ? | Where do we swirl the water before spitting it out?"
    answer: ":mouth: الْفَمُ | la bouche | the mouth"
    distractors: [":ear: الْأُذُنُ | l’oreille | the ear", ":eye: الْعَيْنُ | l’œil | the eye"]
    hideOptionText: true
    hint: "فيهِ أَسْناني. | Tes dents s’y trouvent. | Your teeth are in it."
    explanation: "الْمَضْمَضَةُ تُنَظِّفُ الْفَمَ. | On se rince ainsi la bouche. | This is how we rinse the mouth."
  - difficulty: 1
    prompt: "أَيْنَ أُدْخِلُ الْماءَ حينَ أَسْتَنْشِقُ؟ | Où aspire-t-on doucement un peu d’eau en inspirant ? | Where do we gently sniff up a little water?"
    answer: ":nose: الْأَنْفُ | le nez | the nose"
    distractors: [":ear: الْأُذُنُ | l’oreille | the ear", ":eye: الْعَيْنُ | l’œil | the eye"]
    hideOptionText: true
    hint: "بِهِ أَشُمُّ. | Il sert à sentir. | You smell with it."
    explanation: "الِاسْتِنْشاقُ يُنَظِّفُ الْأَنْفَ. | On se rince ainsi le nez. | This is how we rinse the nose."
  - difficulty: 1
    prompt: "ماذا أَغْسِلُ مِنَ الْجَبْهَةِ إِلى الذَّقَنِ؟ | Que lave-t-on du front au menton ? | What do we wash from forehead to chin?"
    answer: ":slightly-smiling-face: الْوَجْهُ | le visage | the face"
    distractors: [":flexed-biceps: الذِّراعُ | le bras | the arm", ":foot: الرِّجْلُ | le pied | the foot"]
    hideOptionText: true
    hint: "فيهِ الْعَيْنانِ وَالْخَدّانِ. | On y trouve les yeux et les joues. | It has the eyes and cheeks."
    explanation: "أَغْسِلُ وَجْهي كُلَّهُ. | On lave tout le visage. | We wash the whole face."
  - difficulty: 1
    prompt: "ماذا أَغْسِلُ إِلى الْمِرْفَقِ؟ | Que lave-t-on jusqu’au coude ? | What do we wash up to the elbow?"
    answer: ":flexed-biceps: الذِّراعُ | le bras | the arm"
    distractors: [":foot: الرِّجْلُ | le pied | the foot", ":ear: الْأُذُنُ | l’oreille | the ear"]
    hideOptionText: true
    hint: "أَرْفَعُ كُمّي لِأَغْسِلَها. | Il faut relever sa manche. | You roll up your sleeve for it."
    explanation: "أَغْسِلُ ذِراعي مَعَ الْمِرْفَقِ. | On lave le bras, coude compris. | We wash the arm, elbow included."
  - difficulty: 1
    prompt: "تَوَضَّأَ أَبي لِيُصَلِّيَ. إِلى أَيْنَ سَيَذْهَبُ؟ | Papa a fait ses ablutions pour prier. Où va-t-il ? | Dad has made wudu to pray. Where is he going?"
    answer: ":mosque: الْمَسْجِدُ | la mosquée | the mosque"
    distractors: [":stadium: الْمَلْعَبُ | le stade | the stadium", ":convenience-store: الدُّكّانُ | l’épicerie | the shop"]
    hideOptionText: true
    hint: "هُناكَ يَرْتَفِعُ الْأَذانُ. | L’appel à la prière vient de là. | The call to prayer comes from there."
    explanation: "الْوُضوءُ اسْتِعْدادٌ لِلصَّلاةِ. | Les ablutions préparent à la prière. | Wudu gets us ready to pray."
  - difficulty: 2
    prompt: "هَلْ أَتَوَضَّأُ قَبْلَ الصَّلاةِ؟ | Fait-on les ablutions avant la prière ? | Do we make wudu before prayer?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "أَقِفُ لِلصَّلاةِ عَلى طَهارَةٍ. | Pour prier, il faut être purifié. | We must be pure to pray."
    explanation: "الْوُضوءُ أَوَّلاً، ثُمَّ الصَّلاةُ. | D’abord les ablutions, puis la prière. | Wudu comes first, then prayer."
  - difficulty: 2
    prompt: "في الْوُضوءِ، هَلْ أَغْسِلُ الرِّجْلَ الْيُسْرى قَبْلَ الْيُمْنى؟ | Dans les ablutions, lave-t-on le pied gauche avant le droit ? | In wudu, do we wash the left foot before the right?"
    picture: foot
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "أَبْدَأُ بِجِهَةِ الْيَدِ الَّتي أُصافِحُ بِها. | Pense à la main qui sert à saluer. | Think of the hand you shake hands with."
    explanation: "أَبْدَأُ بِالْيُمْنى، ثُمَّ الْيُسْرى. | On commence par la droite. | We start with the right."
  - difficulty: 2
    prompt: "هَلْ أَقولُ «بِسْمِ اللهِ» في أَوَّلِ الْوُضوءِ؟ | Dit-on « bismillah » au début des ablutions ? | Do we say “bismillah” at the start of wudu?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "بِماذا أَبْدَأُ كُلَّ عَمَلٍ طَيِّبٍ؟ | Comment commence toute bonne action ? | How does every good action begin?"
    explanation: "أُسَمّي اللهَ ثُمَّ أَتَوَضَّأُ. | On commence par le nom d’Allah. | We begin with Allah’s name."
  - difficulty: 2
    prompt: "هَلْ أَغْسِلُ بَطْني في الْوُضوءِ؟ | Lave-t-on le ventre pendant les ablutions ? | Do we wash our tummy in wudu?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلْ أَخْلَعُ قَميصي لِأَتَوَضَّأَ؟ | Enlève-t-on son tee-shirt pour cela ? | Do you take off your shirt for wudu?"
    explanation: "الْبَطْنُ لَيْسَ مِنْ أَعْضاءِ الْوُضوءِ. | Le ventre ne fait pas partie des ablutions. | The tummy is not part of wudu."
  - difficulty: 2
    prompt: "هَلْ أَتَوَضَّأُ بِماءِ الْمَجاري؟ | Peut-on faire ses ablutions avec de l’eau d’égout ? | Can we make wudu with drain water?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "الْوُضوءُ نَظافَةٌ. | Les ablutions rendent propre. | Wudu makes us clean."
    explanation: "ماءُ الْوُضوءِ نَظيفٌ طَهورٌ. | L’eau doit être propre et pure. | The water must be clean and pure."
  - difficulty: 2
    prompt: "هَلْ أَمْسَحُ أُذُنَيَّ في الْوُضوءِ؟ | Dans les ablutions, passe-t-on les doigts mouillés sur les oreilles ? | Do we wipe our ears in wudu?"
    picture: ear
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "ماذا أَفْعَلُ بَعْدَ مَسْحِ الرَّأْسِ؟ | Que fait-on après la tête ? | What comes after the head?"
    explanation: "أَمْسَحُ أُذُنَيَّ بَعْدَ رَأْسي. | Les oreilles viennent après la tête. | The ears come after the head."
  - table: nextSteps
    difficulty: 3
    prompt: "في الْوُضوءِ، ماذا يَأْتي مُباشَرَةً بَعْدَ {meaning}؟ | Dans les ablutions, qu’est-ce qui vient juste après {meaning} ? | In wudu, what comes straight after {meaning}?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "بَعْدَ {meaning}: {answer}. | Après {meaning}, c’est {answer}. | After {meaning}, the next part is {answer}."
  - difficulty: 4
    prompt: "كَمْ مَرَّةً يُسْتَحَبُّ أَنْ أَغْسِلَ وَجْهي؟ | Combien de fois est-il recommandé de laver le visage ? | How many times is it best to wash the face?"
    number: 3
    hint: "مِثْلَ عَدَدِ مَرّاتِ غَسْلِ الْكَفَّيْنِ. | Autant de fois que les mains. | As many times as the hands."
    explanation: "أَغْسِلُ وَجْهي ثَلاثَ مَرّاتٍ. | On lave le visage trois fois. | We wash the face three times."
  - difficulty: 4
    prompt: "كَمْ مَرَّةً أَمْسَحُ أُذُنَيَّ في الْوُضوءِ؟ | Dans les ablutions, combien de fois essuie-t-on les oreilles ? | How many times do we wipe the ears in wudu?"
    answer: "1"
    distractors: ["3", "5"]
    hint: "الْمَسْحُ لا يَتَكَرَّرُ مِثْلَ الْغَسْلِ. | Ce geste ne se répète pas. | This step is not repeated."
    explanation: "أَمْسَحُ أُذُنَيَّ مَرَّةً واحِدَةً. | On le fait une seule fois. | We do it just once."
  - difficulty: 4
    prompt: "أَيُّ عُضْوٍ أَمْسَحُهُ وَلا أَغْسِلُهُ؟ | Sur quoi passe-t-on les mains mouillées, sans laver ? | Which part is wiped, not washed?"
    answer: ":person-curly-hair: الرَّأْسُ | la tête | the head"
    distractors: [":foot: الرِّجْلُ | le pied | the foot", ":flexed-biceps: الذِّراعُ | le bras | the arm"]
    hideOptionText: true
    hint: "عَلَيْهِ الشَّعْرُ. | Les cheveux y poussent. | Your hair grows on it."
    explanation: "الرَّأْسُ يُمْسَحُ بِيَدَيْنِ مُبَلَّلَتَيْنِ. | On ne verse pas d’eau sur la tête : on y passe les mains. | The head is wiped with wet hands."
  - difficulty: 4
    prompt: "ماذا أَغْسِلُ إِلى الْكَعْبَيْنِ؟ | Que lave-t-on jusqu’à la cheville ? | What do we wash up to the ankle?"
    answer: ":foot: الرِّجْلُ | le pied | the foot"
    distractors: [":flexed-biceps: الذِّراعُ | le bras | the arm", ":open-hands: الْيَدانِ | les mains | the hands"]
    hideOptionText: true
    hint: "أَنْزِعُ جَوْرَبي أَوَّلاً. | On enlève d’abord sa chaussette. | Take off your sock first."
    explanation: "أَغْسِلُ رِجْلي مَعَ الْكَعْبَيْنِ. | On lave le pied, cheville comprise. | We wash the foot, ankle included."
  - difficulty: 4
    prompt: "كَمْ مَرَّةً يُسْتَحَبُّ أَنْ أَتَمَضْمَضَ؟ | Combien de fois est-il recommandé de se rincer la bouche ? | How many times is it best to rinse the mouth?"
    answer: "3"
    distractors: ["1", "6"]
    hint: "مِثْلَ عَدَدِ مَرّاتِ غَسْلِ الْوَجْهِ. | Autant de fois que le visage. | As many times as the face."
    explanation: "أَتَمَضْمَضُ ثَلاثَ مَرّاتٍ. | On se rince la bouche trois fois. | We rinse the mouth three times."
  - table: sequences
    difficulty: 5
    prompt: "أُرَتِّبُ الْأَعْضاءَ كَما في الْوُضوءِ. | Range dans l’ordre des ablutions. | Put these in the order of wudu."
    sequence: [":{answerIcon}: {answer}", ":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "أَوَّلاً {answer}، ثُمَّ {wrong1}، ثُمَّ {wrong2}. | D’abord {answer}, puis {wrong1}, puis {wrong2}. | First {answer}, then {wrong1}, then {wrong2}."
  - difficulty: 5
    prompt: "تَوَضَّأَ سَعْدٌ وَلَمْ يَغْسِلْ وَجْهَهُ. هَلْ وُضوؤُهُ تامٌّ؟ | Saad fait ses ablutions sans laver son visage. Sont-elles complètes ? | Saad did not wash his face. Is his wudu complete?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "هَلِ الْوَجْهُ مِنْ أَعْضاءِ الْوُضوءِ؟ | Le visage fait-il partie des ablutions ? | Is the face part of wudu?"
    explanation: "لا يَصِحُّ الْوُضوءُ دونَ غَسْلِ الْوَجْهِ. | Laver le visage est obligatoire. | Washing the face is required."
  - difficulty: 5
    prompt: "تَوَضَّأَتْ هِنْدُ جَيِّداً بِماءٍ قَليلٍ. هَلْ أَحْسَنَتْ؟ | Hind fait bien ses ablutions avec peu d’eau. A-t-elle bien agi ? | Hind makes wudu properly with little water. Did she do the right thing?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "الْماءُ نِعْمَةٌ ثَمينَةٌ. | L’eau est précieuse. | Water is precious."
    explanation: "نَتَوَضَّأُ دونَ تَبْذيرٍ. | On ne gaspille pas l’eau des ablutions. | We do not waste water in wudu."
  - difficulty: 5
    prompt: "غَسَلَ أَنَسٌ رِجْلَيْهِ وَتَرَكَ عَقِبَيْهِ جافَّيْنِ. هَلْ أَحْسَنَ؟ | Anas lave ses pieds, mais ses talons restent secs. A-t-il bien fait ? | Anas washes his feet but his heels stay dry. Did he do it properly?"
    picture: foot
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "إِلى أَيْنَ يَجِبُ أَنْ يَصِلَ الْماءُ؟ | Jusqu’où l’eau doit-elle aller ? | How far must the water reach?"
    explanation: "يَجِبُ أَنْ يَصِلَ الْماءُ إِلى الرِّجْلِ كُلِّها. | L’eau doit toucher tout le pied. | Water must reach the whole foot."
