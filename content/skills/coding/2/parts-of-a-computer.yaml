order: 3
title: "أَجْزاءُ الْحاسوبِ | Les parties de l’ordinateur | Parts of a computer"
remedial: coding-1-machines-and-living-things
explanation: "نُدْخِلُ الْمَعْلوماتِ إِلى الْحاسوبِ بِلَوْحَةِ الْمَفاتيحِ وَالْفَأْرَةِ وَالْميكْروفونِ وَالْكاميرا. وَتَخْرُجُ النَّتائِجُ عَبْرَ الشّاشَةِ وَالطّابِعَةِ وَمُكَبِّرِ الصَّوْتِ. | Les informations entrent dans l’ordinateur par le clavier, la souris, le micro et la caméra. Les résultats sortent par l’écran, l’imprimante et le haut-parleur. | Information goes into a computer through the keyboard, mouse, microphone and camera. Results come out through the screen, printer and speaker."
example: "أَضْغَطُ حَرْفاً في لَوْحَةِ الْمَفاتيحِ، فَيَظْهَرُ عَلى الشّاشَةِ. | J’appuie sur une lettre du clavier : elle apparaît à l’écran. | I press a letter on the keyboard and it appears on the screen."
picture: desktop-computer
tables:
  parts:
    columns: [icon, name, use, flow, clue, difficulty1, difficulty2]
    rows:
      - - computer-mouse
        - "الْفَأْرَةُ | la souris | the mouse"
        - "لِأُحَرِّكَ الْمُؤَشِّرَ وَأَنْقُرَ | pour déplacer le pointeur et cliquer | to move the pointer and click"
        - "تَدْخُلُ إِلى الْحاسوبِ | entre dans l’ordinateur | goes into the computer"
        - "لَها اسْمُ حَيَوانٍ صَغيرٍ. | Elle porte le nom d’un petit animal. | It is named after a small animal."
        - 1
        - 4
      - - desktop-computer
        - "الشّاشَةُ | l’écran | the screen"
        - "لِأَرى الصُّوَرَ الْمُتَحَرِّكَةَ | pour voir les images d’un dessin animé | to see the pictures in a cartoon"
        - "تَخْرُجُ مِنَ الْحاسوبِ | sort de l’ordinateur | comes out of the computer"
        - "تُشْبِهُ التِّلْفازَ. | Il ressemble à une télévision. | It looks like a television."
        - 2
        - 4
      - - printer
        - "الطّابِعَةُ | l’imprimante | the printer"
        - "لِأَحْصُلَ عَلى رَسْمي في وَرَقَةٍ | pour avoir mon dessin sur papier | to get my drawing on paper"
        - "تَخْرُجُ مِنَ الْحاسوبِ | sort de l’ordinateur | comes out of the computer"
        - "تَحْتاجُ إِلى الْحِبْرِ. | Il lui faut de l’encre. | It needs ink."
        - 2
        - 4
      - - microphone
        - "الْميكْروفونُ | le micro | the microphone"
        - "لِأُسَجِّلَ صَوْتي دونَ صورَةٍ | pour enregistrer ma voix, sans image | to record my voice with no picture"
        - "تَدْخُلُ إِلى الْحاسوبِ | entre dans l’ordinateur | goes into the computer"
        - "أَتَكَلَّمُ أَمامَهُ. | On parle devant. | I speak into it."
        - 2
        - 4
      - - speaker-high-volume
        - "مُكَبِّرُ الصَّوْتِ | le haut-parleur | the speaker"
        - "لِأُسْمِعَ الْقِسْمَ أُنْشودَةً مُسَجَّلَةً | pour faire écouter une chanson enregistrée | to play a recorded song to the class"
        - "تَخْرُجُ مِنَ الْحاسوبِ | sort de l’ordinateur | comes out of the computer"
        - "يَخْرُجُ مِنْهُ الصَّوْتُ. | Le son en sort. | Sound comes out of it."
        - 2
        - 5
      - - video-camera
        - "الْكاميرا | la caméra | the camera"
        - "لِأُصَوِّرَ وَجْهي | pour filmer mon visage | to film my face"
        - "تَدْخُلُ إِلى الْحاسوبِ | entre dans l’ordinateur | goes into the computer"
        - "لَها عَدَسَةٌ. | Elle a un objectif. | It has a lens."
        - 2
        - 5
      - - drawing/coding/keyboard
        - "لَوْحَةُ الْمَفاتيحِ | le clavier | the keyboard"
        - "لِأَكْتُبَ اسْمي حَرْفاً حَرْفاً | pour taper mon prénom | to type my name"
        - "تَدْخُلُ إِلى الْحاسوبِ | entre dans l’ordinateur | goes into the computer"
        - "فيها أَزْرارٌ كَثيرَةٌ. | Il a beaucoup de touches. | It has lots of buttons."
        - 2
        - 5
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "أَيُّ زِرٍّ يَتْرُكُ فَراغاً بَيْنَ كَلِمَتَيْنِ؟ | Quelle touche sépare deux mots ? | Which key leaves a gap between words?"
        - "زِرُّ الْمَسافَةِ | la barre d’espace | the space bar"
        - "زِرُّ الْمَسْحِ | la touche d’effacement | the delete key"
        - "زِرُّ التَّشْغيلِ | le bouton marche | the power button"
        - "هُوَ أَطْوَلُ زِرٍّ. | C’est la plus longue. | It is the longest key."
        - "زِرُّ الْمَسافَةِ يَفْصِلُ الْكَلِماتِ. | Elle ajoute un blanc entre les mots. | It adds a blank between words."
        - 3
      - - "أُريدُ أَنْ أَجِدَ رَسْمي غَداً. ماذا أَفْعَلُ؟ | Je veux retrouver mon dessin demain. Que faire ? | I want to find my drawing tomorrow. What do I do?"
        - "أَحْفَظُهُ | l’enregistrer | save it"
        - "أَحْذِفُهُ | le supprimer | delete it"
        - "أُكَبِّرُهُ | l’agrandir | zoom in on it"
        - "يَجِبُ أَنْ يَبْقى في الذّاكِرَةِ. | Il doit rester en mémoire. | It must stay in memory."
        - "الْحِفْظُ يُبْقي الْعَمَلَ بَعْدَ إِطْفاءِ الْحاسوبِ. | Un travail enregistré reste après l’arrêt. | Saved work stays after switching off."
        - 3
      - - "ما الَّذي يُعَوِّضُ الْفَأْرَةَ في اللَّوْحَةِ الرَّقْمِيَّةِ؟ | Qu’est-ce qui remplace la souris sur une tablette ? | What replaces the mouse on a tablet?"
        - "شاشَةُ اللَّمْسِ | l’écran tactile | the touch screen"
        - "الْبَطّارِيَّةُ | la batterie | the battery"
        - "مُكَبِّرُ الصَّوْتِ | le haut-parleur | the speaker"
        - "أَيْنَ أَضَعُ إِصْبَعي؟ | Où poses-tu le doigt ? | Where do you put your finger?"
        - "أَخْتارُ بِلَمْسِ الشّاشَةِ. | On choisit en touchant l’écran. | I choose by touching the screen."
        - 3
      - - "ماذا أُبْعِدُ عَنِ الْحاسوبِ؟ | Que faut-il éloigner de l’ordinateur ? | What should stay away from a computer?"
        - "كَأْسَ الْعَصيرِ | un verre de jus | a glass of juice"
        - "دَفْتَرَ الدُّروسِ | un cahier | a notebook"
        - "قَلَمَ الرَّصاصِ | un crayon à papier | a colouring pencil"
        - "ما الَّذي قَدْ يَنْسَكِبُ؟ | Qu’est-ce qui peut se renverser ? | What might spill?"
        - "السَّوائِلُ تُتْلِفُ الْآلاتِ. | Les liquides abîment les appareils. | Liquids damage machines."
        - 3
      - - "أَيُّ جُزْءٍ يُجْري الْحِساباتِ داخِلَ الْحاسوبِ؟ | Quelle partie fait les calculs dans l’ordinateur ? | Which part does the calculating in a computer?"
        - "الْمُعالِجُ | le processeur | the processor"
        - "الشّاشَةُ | l’écran | the screen"
        - "الطّابِعَةُ | l’imprimante | the printer"
        - "هُوَ صَغيرٌ وَمَخْفِيٌّ. | Il est petit et caché. | It is small and hidden."
        - "الْمُعالِجُ يُنَفِّذُ تَعْليماتِ الْبَرْنامَجِ. | Le processeur exécute les instructions. | The processor runs the instructions."
        - 3
      - - "أَرى جَدَّتي وَأَسْمَعُها، وَهِيَ تَراني وَلا تَسْمَعُني. ماذا أَفْحَصُ عِنْدي؟ | Je vois et j’entends mamie. Elle me voit mais ne m’entend pas. Que vérifier chez moi ? | I see and hear Grandma. She sees me but cannot hear me. What do I check at my end?"
        - "الْميكْروفونَ | le micro | the microphone"
        - "الْكاميرا | la caméra | the camera"
        - "مُكَبِّرَ الصَّوْتِ | le haut-parleur | the speaker"
        - "مِنْ أَيْنَ يَدْخُلُ صَوْتي؟ | Par où entre ma voix ? | Where does my voice go in?"
        - "الْميكْروفونُ هُوَ الَّذي يَلْتَقِطُ صَوْتي. | C’est le micro qui capte ma voix. | The microphone picks up my voice."
        - 4
items:
  - table: parts
    difficulty: 1
    prompt: "ما اسْمُ هَذا الْجُزْءِ؟ | Comment s’appelle cet élément ? | What is this part called?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name}: أَداةٌ أَسْتَعْمِلُها {use}. | J’utilise {name} {use}. | I use {name} {use}."
    picture: "{icon}"
  - table: parts
    difficulty: "{difficulty1}"
    prompt: "ماذا أَسْتَعْمِلُ {use}؟ | Qu’est-ce que j’utilise {use} ? | What do I use {use}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name}: أَداةٌ أَسْتَعْمِلُها {use}. | J’utilise {name} {use}. | I use {name} {use}."
    explanationPicture: "{icon}"
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: parts
    difficulty: "{difficulty2}"
    prompt: "{name}: هَلْ تَدْخُلُ الْمَعْلوماتُ أَمْ تَخْرُجُ؟ | Par {name}, l’information… | Through {name}, information…"
    answer: "{flow}"
    distractors: 1
    hint: "هَلْ أُعْطي الْحاسوبَ شَيْئاً، أَمْ يُعْطيني هُوَ؟ | Est-ce toi qui donnes quelque chose à l’ordinateur, ou lui ? | Do you give the computer something, or does it give you something?"
    explanation: "أَسْتَعْمِلُ هَذا الْجُزْءَ {use}، فَالْمَعْلوماتُ {flow}. | Je l’utilise {use} : l’information {flow}. | I use it {use}, so information {flow}."
    picture: "{icon}"
  - difficulty: 5
    prompt: "أُرَتِّبُ لِأَطْبَعَ اسْمي. | Range les étapes pour imprimer ton prénom. | Order the steps to print your name."
    sequence: ["أُشَغِّلُ الْحاسوبَ | allumer l’ordinateur | switch on", "أَفْتَحُ بَرْنامَجَ الْكِتابَةِ | ouvrir le logiciel | open the writing app", "أَكْتُبُ اسْمي | taper le prénom | type the name", "أَطْبَعُ | imprimer | print"]
    hint: "الْحاسوبُ مُطْفَأٌ الْآنَ. | L’ordinateur est éteint. | The computer is off."
    explanation: "أَكْتُبُ في الْبَرْنامَجِ، ثُمَّ أَطْبَعُ ما كَتَبْتُ. | On tape dans le logiciel, puis on imprime. | I type in the app, then print what I typed."
  - difficulty: 5
    prompt: "أُرَتِّبُ رِحْلَةَ حَرْفٍ أَكْتُبُهُ. | Range le trajet d’une lettre que tu tapes. | Order the journey of a letter you type."
    sequence: ["لَوْحَةُ الْمَفاتيحِ | le clavier | keyboard", "الْمُعالِجُ | le processeur | processor", "الشّاشَةُ | l’écran | screen"]
    hint: "أَبْدَأُ بِما تَلْمِسُهُ أَصابِعي. | Commence par ce que touchent tes doigts. | Start with what your fingers touch."
    explanation: "يَدْخُلُ الْحَرْفُ، ثُمَّ يُعالَجُ، ثُمَّ يَظْهَرُ. | La lettre entre, est traitée, puis s’affiche. | The letter goes in, is processed and is shown."
  - difficulty: 5
    prompt: "أَلْمِسُ الْجُزْءَ الَّذي يُخْرِجُ الْمَعْلوماتِ. | Touche l’élément qui fait sortir l’information. | Tap the part that sends information out."
    sentence: "فَأْرَةٌ، <طابِعَةٌ>، كاميرا، ميكْروفونٌ | souris, <imprimante>, caméra, micro | mouse, <printer>, camera, microphone"
    hint: "يُعْطيني شَيْئاً. | Il te donne quelque chose. | It gives you something."
    explanation: "الطّابِعَةُ تُخْرِجُ النَّتيجَةَ عَلى الْوَرَقِ. | L’imprimante sort le résultat sur papier. | A printer puts the result on paper."
  - difficulty: 5
    prompt: "كَمْ جُزْءاً يُدْخِلُ الْمَعْلوماتِ إِلى الْحاسوبِ؟ | Combien de ces éléments font entrer l’information ? | How many of these send information into the computer?"
    number: 3
    hint: "أَبْحَثُ عَمّا يَلْتَقِطُ حَرَكَتي أَوْ صَوْتي أَوْ صورَتي. | Cherche ce qui capte un geste, une voix ou une image. | Look for what picks up movement, voice or pictures."
    explanation: "الْفَأْرَةُ وَالْميكْروفونُ وَالْكاميرا. | La souris, le micro et la caméra. | The mouse, microphone and camera."
    picture: [computer-mouse, printer, microphone, headphone, video-camera]
  - difficulty: 5
    prompt: "كَمْ جُزْءاً يُخْرِجُ الْمَعْلوماتِ مِنَ الْحاسوبِ؟ | Combien de ces éléments font sortir l’information ? | How many of these bring information out of the computer?"
    number: 2
    hint: "أَبْحَثُ عَمّا يُعْطيني وَرَقاً أَوْ صَوْتاً. | Cherche ce qui te donne du papier ou du son. | Look for what gives you paper or sound."
    explanation: "الطّابِعَةُ وَالسَّمّاعَةُ. | L’imprimante et le casque. | The printer and headphones."
    picture: [computer-mouse, printer, microphone, headphone, video-camera]
