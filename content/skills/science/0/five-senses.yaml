order: 2
title: "أَرى، أَسْمَعُ، أَشُمُّ | Je vois, j’entends, je sens | I see, hear and smell"
explanation: "أَرى بِعَيْنَيَّ، وَأَسْمَعُ بِأُذُنَيَّ، وَأَشُمُّ بِأَنْفي. أَتَذَوَّقُ بِلِساني، وَأَلْمِسُ بِيَدي. | Je vois avec mes yeux, j’entends avec mes oreilles, je sens avec mon nez. Je goûte avec ma langue et je touche avec ma main. | I see with my eyes, hear with my ears and smell with my nose. I taste with my tongue and touch with my hand."
example: "يَرِنُّ الْجَرَسُ، فَأَسْمَعُهُ بِأُذُنَيَّ. | La cloche sonne : je l’entends avec mes oreilles. | A bell rings: I hear it with my ears."
picture: eyes
tables:
  uses:
    columns: [objectIcon, action, icon, organ, clue, actionCapitalized, difficulty1]
    rows:
      - - rainbow
        - "أَرى قَوْسَ قُزَحَ | je vois l’arc-en-ciel | I see the rainbow"
        - eye
        - "بِالْعَيْنِ | avec les yeux | with my eyes"
        - "أُغْمِضُها لِأَنامَ. | Je les ferme pour dormir. | I close them to sleep."
        - "أَرى قَوْسَ قُزَحَ | Je vois l’arc-en-ciel | I see the rainbow"
        - 1
      - - bell
        - "أَسْمَعُ الْجَرَسَ | j’entends la cloche | I hear the bell"
        - ear
        - "بِالْأُذُنِ | avec les oreilles | with my ears"
        - "أَسُدُّها عِنْدَ الضَّجيجِ. | Je les bouche s’il y a du bruit. | I cover them when it is noisy."
        - "أَسْمَعُ الْجَرَسَ | J’entends la cloche | I hear the bell"
        - 1
      - - rose
        - "أَشُمُّ الْوَرْدَةَ | je sens le parfum de la rose | I smell the rose"
        - nose
        - "بِالْأَنْفِ | avec le nez | with my nose"
        - "هُوَ وَسَطَ وَجْهي. | Il est au milieu du visage. | It is in the middle of my face."
        - "أَشُمُّ الْوَرْدَةَ | Je sens le parfum de la rose | I smell the rose"
        - 1
      - - honey-pot
        - "أَتَذَوَّقُ الْعَسَلَ | je goûte le miel | I taste honey"
        - tongue
        - "بِاللِّسانِ | avec la langue | with my tongue"
        - "هُوَ داخِلَ فَمي. | Elle est dans ma bouche. | It is inside my mouth."
        - "أَتَذَوَّقُ الْعَسَلَ | Je goûte le miel | I taste honey"
        - 1
      - - teddy-bear
        - "أَلْمِسُ الدُّمْيَةَ | je touche l’ours en peluche | I touch the teddy"
        - raised-hand
        - "بِالْيَدِ | avec la main | with my hand"
        - "لَها خَمْسُ أَصابِعَ. | Elle a cinq doigts. | It has fingers."
        - "أَلْمِسُ الدُّمْيَةَ | Je touche l’ours en peluche | I touch the teddy"
        - 1
      - - crescent-moon
        - "أَنْظُرُ إِلى الْقَمَرِ | je regarde la lune | I look at the moon"
        - eye
        - "بِالْعَيْنِ | avec les yeux | with my eyes"
        - "أُغْمِضُها لِأَنامَ. | Je les ferme pour dormir. | I close them to sleep."
        - "أَنْظُرُ إِلى الْقَمَرِ | Je regarde la lune | I look at the moon"
        - 1
      - - bird
        - "أَسْتَمِعُ إِلى الْعُصْفورِ | j’écoute l’oiseau | I listen to the bird"
        - ear
        - "بِالْأُذُنِ | avec les oreilles | with my ears"
        - "أَسُدُّها عِنْدَ الضَّجيجِ. | Je les bouche s’il y a du bruit. | I cover them when it is noisy."
        - "أَسْتَمِعُ إِلى الْعُصْفورِ | J’écoute l’oiseau | I listen to the bird"
        - 1
      - - herb
        - "أَشُمُّ النَّعْناعَ | je sens l’odeur de la menthe | I smell the mint"
        - nose
        - "بِالْأَنْفِ | avec le nez | with my nose"
        - "هُوَ وَسَطَ وَجْهي. | Il est au milieu du visage. | It is in the middle of my face."
        - "أَشُمُّ النَّعْناعَ | Je sens l’odeur de la menthe | I smell the mint"
        - 1
      - - balloon
        - "أَعْرِفُ لَوْنَ الْبالونِ | je reconnais la couleur du ballon | I tell the colour of the balloon"
        - eye
        - "بِالْعَيْنِ | avec les yeux | with my eyes"
        - "أُغْمِضُها لِأَنامَ. | Je les ferme pour dormir. | I close them to sleep."
        - "أَعْرِفُ لَوْنَ الْبالونِ | Je reconnais la couleur du ballon | I tell the colour of the balloon"
        - 2
      - - lemon
        - "أَعْرِفُ أَنَّ اللَّيْمونَ حامِضٌ | je découvre que le citron est acide | I find out that a lemon is sour"
        - tongue
        - "بِاللِّسانِ | avec la langue | with my tongue"
        - "هُوَ داخِلَ فَمي. | Elle est dans ma bouche. | It is inside my mouth."
        - "أَعْرِفُ أَنَّ اللَّيْمونَ حامِضٌ | Je découvre que le citron est acide | I find out that a lemon is sour"
        - 2
      - - rock
        - "أَعْرِفُ أَنَّ الْحَجَرَ صُلْبٌ | je découvre que la pierre est dure | I find out that a stone is hard"
        - raised-hand
        - "بِالْيَدِ | avec la main | with my hand"
        - "لَها خَمْسُ أَصابِعَ. | Elle a cinq doigts. | It has fingers."
        - "أَعْرِفُ أَنَّ الْحَجَرَ صُلْبٌ | Je découvre que la pierre est dure | I find out that a stone is hard"
        - 2
      - - rooster
        - "أَعْرِفُ صَوْتَ الدّيكِ | je reconnais le chant du coq | I recognise the call of the rooster"
        - ear
        - "بِالْأُذُنِ | avec les oreilles | with my ears"
        - "أَسُدُّها عِنْدَ الضَّجيجِ. | Je les bouche s’il y a du bruit. | I cover them when it is noisy."
        - "أَعْرِفُ صَوْتَ الدّيكِ | Je reconnais le chant du coq | I recognise the call of the rooster"
        - 2
      - - bread
        - "أَعْرِفُ رائِحَةَ الْخُبْزِ | je reconnais l’odeur du pain | I recognise the smell of bread"
        - nose
        - "بِالْأَنْفِ | avec le nez | with my nose"
        - "هُوَ وَسَطَ وَجْهي. | Il est au milieu du visage. | It is in the middle of my face."
        - "أَعْرِفُ رائِحَةَ الْخُبْزِ | Je reconnais l’odeur du pain | I recognise the smell of bread"
        - 2
      - - steaming-bowl
        - "أَعْرِفُ أَنَّ الْحَساءَ مالِحٌ | je découvre que la soupe est salée | I find out that the soup is salty"
        - tongue
        - "بِاللِّسانِ | avec la langue | with my tongue"
        - "هُوَ داخِلَ فَمي. | Elle est dans ma bouche. | It is inside my mouth."
        - "أَعْرِفُ أَنَّ الْحَساءَ مالِحٌ | Je découvre que la soupe est salée | I find out that the soup is salty"
        - 2
      - - ice
        - "أَعْرِفُ أَنَّ الثَّلْجَ الَّذي أُمْسِكُهُ بارِدٌ | je sens que le glaçon que je tiens est froid | I feel that the ice I hold is cold"
        - raised-hand
        - "بِالْيَدِ | avec la main | with my hand"
        - "لَها خَمْسُ أَصابِعَ. | Elle a cinq doigts. | It has fingers."
        - "أَعْرِفُ أَنَّ الثَّلْجَ الَّذي أُمْسِكُهُ بارِدٌ | Je sens que le glaçon que je tiens est froid | I feel that the ice I hold is cold"
        - 3
  things:
    columns: [quality, icon, name, otherIcon, other, clue, nameCapitalized, difficulty1]
    rows:
      - - "يُصْدِرُ صَوْتاً قَوِيّاً | fait un bruit fort | makes a loud sound"
        - drum
        - "الطَّبْلُ | le tambour | the drum"
        - feather
        - "الرّيشَةُ | la plume | the feather"
        - "نَضْرِبُهُ في الْحَفَلاتِ. | On tape dessus à la fête. | We beat it at parties."
        - "الطَّبْلُ | Le tambour | The drum"
        - 3
      - - "رائِحَتُهُ طَيِّبَةٌ | sent bon | smells nice"
        - rose
        - "الْوَرْدُ | la rose | the rose"
        - key
        - "الْمِفْتاحُ | la clé | the key"
        - "يَنْبُتُ في الْحَديقَةِ. | Cela pousse au jardin. | It grows in the garden."
        - "الْوَرْدُ | La rose | The rose"
        - 3
      - - "طَعْمُهُ حُلْوٌ | a un goût sucré | tastes sweet"
        - honey-pot
        - "الْعَسَلُ | le miel | honey"
        - salt
        - "الْمِلْحُ | le sel | salt"
        - "تَصْنَعُهُ النَّحْلَةُ. | L’abeille le fabrique. | Bees make it."
        - "الْعَسَلُ | Le miel | Honey"
        - 3
      - - "مَلْمَسُهُ ناعِمٌ | est doux au toucher | feels soft"
        - rabbit
        - "الْأَرْنَبُ | le lapin | the rabbit"
        - hedgehog
        - "الْقُنْفُذُ | le hérisson | the hedgehog"
        - "لَيْسَ لَهُ شَوْكٌ. | Il n’a pas de piquants. | It has no spines."
        - "الْأَرْنَبُ | Le lapin | The rabbit"
        - 3
      - - "يُعْطي الضَّوْءَ | donne de la lumière | gives light"
        - light-bulb
        - "الْمِصْباحُ | l’ampoule | the bulb"
        - spoon
        - "الْمِلْعَقَةُ | la cuillère | the spoon"
        - "نُشْعِلُهُ لَيْلاً. | On l’allume le soir. | We switch it on at night."
        - "الْمِصْباحُ | L’ampoule | The bulb"
        - 4
      - - "مَلْمَسُهُ بارِدٌ | refroidit les doigts | feels cold"
        - ice
        - "الثَّلْجُ | le glaçon | the ice cube"
        - teapot
        - "الشّايُ | le thé | the tea"
        - "يَخْرُجُ مِنَ الْمُجَمِّدِ. | Il sort du congélateur. | It comes from the freezer."
        - "الثَّلْجُ | Le glaçon | The ice cube"
        - 4
      - - "طَعْمُهُ حامِضٌ | a un goût acide | tastes sour"
        - lemon
        - "اللَّيْمونُ | le citron | the lemon"
        - banana
        - "الْمَوْزُ | la banane | the banana"
        - "نَعْصِرُهُ عَلى السَّمَكِ. | On le presse sur le poisson. | We squeeze it on fish."
        - "اللَّيْمونُ | Le citron | The lemon"
        - 4
      - - "يَخِزُ الْأَصابِعَ | pique les doigts | pricks fingers"
        - cactus
        - "الصَّبّارُ | le cactus | the cactus"
        - tulip
        - "الزَّهْرَةُ | la tulipe | the tulip"
        - "أَبْحَثُ عَنِ الشَّوْكِ. | Cherche les épines. | Look for spines."
        - "الصَّبّارُ | Le cactus | The cactus"
        - 4
  blocked:
    columns: [state, icon, loss, fact, difficulty1]
    rows:
      - - "أُغْمِضُ عَيْنَيَّ | Je ferme les yeux | I close my eyes"
        - artist-palette
        - "رُؤْيَةَ الْأَلْوانِ | voir les couleurs | see colours"
        - "أَحْتاجُ إِلى عَيْنَيَّ لِأَرى. | Il faut les yeux pour voir. | I need my eyes to see."
        - 4
      - - "أَسُدُّ أُذُنَيَّ | Je me bouche les oreilles | I block my ears"
        - bird
        - "سَماعَ الْعُصْفورِ | entendre l’oiseau | hear the bird"
        - "أَحْتاجُ إِلى أُذُنَيَّ لِأَسْمَعَ. | Il faut les oreilles pour entendre. | I need my ears to hear."
        - 5
      - - "أَسُدُّ أَنْفي | Je me bouche le nez | I hold my nose"
        - rose
        - "شَمَّ الْوَرْدَةِ | sentir la rose | smell the rose"
        - "أَحْتاجُ إِلى أَنْفي لِأَشُمَّ. | Il faut le nez pour sentir. | I need my nose to smell."
        - 5
  series:
    columns: [action, icon1, icon2, icon3, total, fact]
    rows:
      - - "يُؤْكَلُ | se mangent | can we eat"
        - red-apple
        - key
        - banana
        - 2
        - "أَتَذَوَّقُ التُّفّاحَةَ وَالْمَوْزَةَ. | Je goûte la pomme et la banane. | I can taste the apple and the banana."
      - - "يَعْزِفُ الْموسيقى | font de la musique | make music"
        - guitar
        - drum
        - trumpet
        - 3
        - "أَسْمَعُ الْقيثارَةَ وَالطَّبْلَ وَالْبوقَ. | J’entends la guitare, le tambour et la trompette. | I can hear the guitar, drum and trumpet."
      - - "يُضيءُ | donnent de la lumière | give light"
        - sun
        - chair
        - candle
        - 2
        - "أَرى ضَوْءَ الشَّمْسِ وَالشَّمْعَةِ. | Je vois la lumière du soleil et de la bougie. | I see light from the sun and the candle."
items:
  - table: uses
    difficulty: "{difficulty1}"
    prompt: "{action}. بِماذا؟ | {actionCapitalized}. Avec quoi ? | {actionCapitalized}. What do I use?"
    answer: ":{icon}: {organ}"
    distractors: 2
    hint: "{clue}"
    explanation: "{action} {organ}. | {actionCapitalized} {organ}. | {actionCapitalized} {organ}."
    picture: "{objectIcon}"
    hideOptionText: true
  - table: things
    difficulty: "{difficulty1}"
    prompt: "ما الَّذي {quality}؟ | Qu’est-ce qui {quality} ? | Which one {quality}?"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {other}"]
    hint: "{clue}"
    explanation: "{nameCapitalized} {quality}."
    hideOptionText: true
  - table: blocked
    difficulty: "{difficulty1}"
    prompt: "{state}. لا أَسْتَطيعُ… | {state}. Je ne peux plus… | {state}. Now I cannot…"
    answer: ":{icon}: {loss}"
    distractors: 2
    hint: "أُجَرِّبُ: {state}. | Essaie : « {state}. » | Try it: “{state}.”"
    explanation: "{fact}"
    hideOptionText: true
  - table: series
    difficulty: 5
    prompt: "كَمْ شَيْئاً {action}؟ | Combien de ces choses {action} ? | How many of these things {action}?"
    number: "{total}"
    hint: "أُسَمّي كُلَّ صورَةٍ ثُمَّ أَعُدُّ. | Nomme chaque image, puis compte. | Name each picture, then count."
    explanation: "{fact}"
    picture: ["{icon1}", "{icon2}", "{icon3}"]
  - difficulty: 5
    prompt: "أَرى، ثُمَّ أَشُمُّ، ثُمَّ أَتَذَوَّقُ. أُرَتِّبُ. | Je regarde, je sens, puis je goûte. Mets dans l’ordre. | I look, then smell, then taste. Put in order."
    sequence: [":eye: الْعَيْنُ | l’œil | the eye", ":nose: الْأَنْفُ | le nez | the nose", ":tongue: اللِّسانُ | la langue | the tongue"]
    hint: "بِماذا أَرى؟ | Avec quoi regardes-tu ? | What do you look with?"
    explanation: "الْعَيْنُ تَرى، وَالْأَنْفُ يَشُمُّ، وَاللِّسانُ يَتَذَوَّقُ. | L’œil voit, le nez sent, la langue goûte. | The eye sees, the nose smells, the tongue tastes."
    hideOptionText: true
  - difficulty: 5
    prompt: "أَسْمَعُ الْقِطَّ، ثُمَّ أَراهُ، ثُمَّ أَلْمِسُهُ. أُرَتِّبُ. | J’entends le chat, je le vois, puis je le caresse. Mets dans l’ordre. | I hear the cat, see it, then stroke it. Put in order."
    sequence: [":ear: الْأُذُنُ | l’oreille | the ear", ":eye: الْعَيْنُ | l’œil | the eye", ":raised-hand: الْيَدُ | la main | the hand"]
    hint: "بِماذا أَسْمَعُ؟ | Avec quoi entends-tu ? | What do you hear with?"
    explanation: "الْأُذُنُ تَسْمَعُ، وَالْعَيْنُ تَرى، وَالْيَدُ تَلْمِسُ. | L’oreille entend, l’œil voit, la main touche. | The ear hears, the eye sees, the hand touches."
    hideOptionText: true
  - difficulty: 5
    prompt: "أَلْمِسُ، ثُمَّ أَشُمُّ، ثُمَّ أَسْمَعُ. أُرَتِّبُ. | Je touche, je sens l’odeur, puis j’écoute. Mets dans l’ordre. | I touch, then smell, then listen. Put in order."
    sequence: [":raised-hand: الْيَدُ | la main | the hand", ":nose: الْأَنْفُ | le nez | the nose", ":ear: الْأُذُنُ | l’oreille | the ear"]
    hint: "بِماذا أَلْمِسُ؟ | Avec quoi touches-tu ? | What do you touch with?"
    explanation: "الْيَدُ تَلْمِسُ، وَالْأَنْفُ يَشُمُّ، وَالْأُذُنُ تَسْمَعُ. | La main touche, le nez sent, l’oreille entend. | The hand touches, the nose smells, the ear hears."
    hideOptionText: true
