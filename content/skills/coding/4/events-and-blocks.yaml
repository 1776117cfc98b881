order: 1
title: "الْأَحْداثُ وَاللَّبِناتُ | Événements et blocs | Events and blocks"
remedial: coding-3-if-then-rules
explanation: "نَبْني الْبَرْنامَجَ بِلَبِناتٍ تُنَفَّذُ مِنَ الْأَعْلى إِلى الْأَسْفَلِ. الْحَدَثُ، مِثْلُ النَّقْرِ أَوْ ضَغْطِ زِرٍّ، هُوَ الَّذي يُشَغِّلُها. وَتُكَرَّرُ اللَّبِناتُ كُلَّما وَقَعَ الْحَدَثُ. | On construit un programme avec des blocs, exécutés de haut en bas. Un événement, comme un clic ou une touche, les déclenche. Ils sont exécutés chaque fois qu’il se produit. | We build a program from blocks that run from top to bottom. An event, such as a click or a key press, starts them. They run each time the event happens."
example: "«عِنْدَ النَّقْرِ: أَقْفِزُ». الْحَدَثُ هُوَ النَّقْرُ. إِذا نَقَرْتُ مَرَّتَيْنِ قَفَزَتِ الشَّخْصِيَّةُ مَرَّتَيْنِ. | « Quand on clique : sauter. » L’événement est le clic. Deux clics font deux sauts. | “When clicked: jump.” The event is the click. Two clicks make two jumps."
picture: puzzle-piece
tables:
  blocks:
    columns: [block, kind, role, blockCapitalized]
    rows:
      - - "عِنْدَ نَقْرِ الْعَلَمِ | quand on clique sur le drapeau | when the flag is clicked"
        - "حَدَثٌ | un événement | an event"
        - "تَنْتَظِرُ وُقوعَ شَيْءٍ لِتُشَغِّلَ الْبَرْنامَجَ | attend que quelque chose arrive pour démarrer | waits for something to happen and then starts the program"
        - "عِنْدَ نَقْرِ الْعَلَمِ | Quand on clique sur le drapeau | When the flag is clicked"
      - - "أَتَقَدَّمُ 10 خُطُواتٍ | avancer de 10 pas | go forward 10 steps"
        - "حَرَكَةٌ | un mouvement | a movement"
        - "تُغَيِّرُ مَكانَ الشَّخْصِيَّةِ أَوِ اتِّجاهَها | change la place ou la direction du personnage | changes where the character is or faces"
        - "أَتَقَدَّمُ 10 خُطُواتٍ | Avancer de 10 pas | Go forward 10 steps"
      - - "أَعْزِفُ نَغْمَةً | jouer une note | play a note"
        - "صَوْتٌ | un son | a sound"
        - "تُصْدِرُ شَيْئاً نَسْمَعُهُ | produit quelque chose qu’on entend | makes something we hear"
        - "أَعْزِفُ نَغْمَةً | Jouer une note | Play a note"
      - - "أُغَيِّرُ لَوْني | changer de couleur | change colour"
        - "مَظْهَرٌ | une apparence | an appearance"
        - "تُغَيِّرُ شَكْلَ الشَّخْصِيَّةِ | change l’aspect du personnage | changes how the character appears"
        - "أُغَيِّرُ لَوْني | Changer de couleur | Change colour"
      - - "عِنْدَ ضَغْطِ زِرِّ الْمَسافَةِ | quand on appuie sur espace | when space is pressed"
        - "حَدَثٌ | un événement | an event"
        - "تَنْتَظِرُ وُقوعَ شَيْءٍ لِتُشَغِّلَ الْبَرْنامَجَ | attend que quelque chose arrive pour démarrer | waits for something to happen and then starts the program"
        - "عِنْدَ ضَغْطِ زِرِّ الْمَسافَةِ | Quand on appuie sur espace | When space is pressed"
      - - "أَدورُ إِلى الْيَمينِ | tourner à droite | turn right"
        - "حَرَكَةٌ | un mouvement | a movement"
        - "تُغَيِّرُ مَكانَ الشَّخْصِيَّةِ أَوِ اتِّجاهَها | change la place ou la direction du personnage | changes where the character is or faces"
        - "أَدورُ إِلى الْيَمينِ | Tourner à droite | Turn right"
      - - "أَلْبَسُ زِيّاً آخَرَ | mettre un autre costume | switch costume"
        - "مَظْهَرٌ | une apparence | an appearance"
        - "تُغَيِّرُ شَكْلَ الشَّخْصِيَّةِ | change l’aspect du personnage | changes how the character appears"
        - "أَلْبَسُ زِيّاً آخَرَ | Mettre un autre costume | Switch costume"
      - - "عِنْدَ وُصولِ رِسالَةٍ | quand un message arrive | when a message arrives"
        - "حَدَثٌ | un événement | an event"
        - "تَنْتَظِرُ وُقوعَ شَيْءٍ لِتُشَغِّلَ الْبَرْنامَجَ | attend que quelque chose arrive pour démarrer | waits for something to happen and then starts the program"
        - "عِنْدَ وُصولِ رِسالَةٍ | Quand un message arrive | When a message arrives"
  keys:
    columns: [key, action]
    rows:
      - ["A", "يَقْفِزُ | il saute | it jumps"]
      - ["B", "يَموءُ | il miaule | it miaows"]
      - ["C", "يَخْتَفي | il se cache | it hides"]
  devices:
    columns: [icon, device, event, wrong1, wrong2, deviceCapitalized, difficulty1]
    rows:
      - - bell
        - "يَرِنُّ جَرَسُ الْبابِ | la sonnette retentit | the doorbell rings"
        - "ضَغْطُ الزِّرِّ | on appuie sur le bouton | the button is pressed"
        - "سَماعُ الرَّنينِ | on entend la sonnerie | the ring is heard"
        - "فَتْحُ الْبابِ لِلضَّيْفِ | on ouvre à l’invité | the guest is let in"
        - "يَرِنُّ جَرَسُ الْبابِ | La sonnette retentit | The doorbell rings"
        - 2
      - - camera
        - "يَلْتَقِطُ الْهاتِفُ صورَةً | le téléphone prend une photo | the phone takes a photo"
        - "لَمْسُ زِرِّ التَّصْويرِ | on touche le déclencheur | the shutter is tapped"
        - "حِفْظُ الصّورَةِ | la photo est enregistrée | the photo is saved"
        - "إِرْسالُ الصّورَةِ | la photo est envoyée | the photo is shared"
        - "يَلْتَقِطُ الْهاتِفُ صورَةً | Le téléphone prend une photo | The phone takes a photo"
        - 2
      - - alarm-clock
        - "يَرِنُّ الْمُنَبِّهُ | le réveil sonne | the alarm goes off"
        - "حُلولُ الْوَقْتِ الْمُحَدَّدِ | l’heure choisie arrive | the set time arrives"
        - "اسْتيقاظُ النّائِمِ | le dormeur se réveille | the sleeper wakes up"
        - "النُّهوضُ مِنَ السَّريرِ | on sort de son lit | someone gets out of bed"
        - "يَرِنُّ الْمُنَبِّهُ | Le réveil sonne | The alarm goes off"
        - 3
  scripts:
    columns: [goal, event, first, second, eventCapitalized]
    rows:
      - - "عِنْدَ النَّقْرِ يَقْفِزُ الْقِطُّ ثُمَّ يَموءُ. | Au clic, le chat saute puis miaule. | On a click, the cat jumps and then miaows."
        - "عِنْدَ النَّقْرِ | quand on clique | when clicked"
        - "أَقْفِزُ | sauter | jump"
        - "أَموءُ | miauler | miaow"
        - "عِنْدَ النَّقْرِ | Quand on clique | When clicked"
      - - "تَدورُ الْكُرَةُ ثُمَّ تَخْتَفي، وَذَلِكَ عِنْدَ لَمْسِها. | La balle tourne puis disparaît quand on la touche. | The ball spins and then hides when it is touched."
        - "عِنْدَ اللَّمْسِ | quand on touche | when touched"
        - "أَدورُ | tourner | spin"
        - "أَخْتَفي | disparaître | hide"
        - "عِنْدَ اللَّمْسِ | Quand on touche | When touched"
      - - "عِنْدَ الْبَدْءِ يُسَلِّمُ الرّوبوتُ، بَعْدَ أَنْ يَتَقَدَّمَ. | Au départ, le robot salue après avoir avancé. | At the start, the robot waves after moving forward."
        - "عِنْدَ الْبَدْءِ | quand le jeu démarre | when the game starts"
        - "أَتَقَدَّمُ | avancer | move forward"
        - "أُسَلِّمُ | saluer | wave"
        - "عِنْدَ الْبَدْءِ | Quand le jeu démarre | When the game starts"
      - - "قَبْلَ أَنْ يَطيرَ الْعُصْفورُ يُغَرِّدُ، وَذَلِكَ عِنْدَ التَّصْفيقِ. | Avant de s’envoler, l’oiseau chante. Tout démarre quand on applaudit. | Before it flies, the bird sings. A clap starts it all."
        - "عِنْدَ التَّصْفيقِ | quand on applaudit | when a clap is heard"
        - "أُغَرِّدُ | chanter | sing"
        - "أَطيرُ | s’envoler | fly"
        - "عِنْدَ التَّصْفيقِ | Quand on applaudit | When a clap is heard"
  clicks:
    columns: [step, count, total]
    rows:
      - [5, 3, 15]
      - [10, 4, 40]
      - [8, 6, 48]
  presses:
    columns: [gain, loss, list, total, sum, difficulty1]
    rows:
      - [3, 1, "A A B", 5, "2 × 3 - 1 × 1 = 5", 4]
      - [5, 2, "A B A A", 13, "3 × 5 - 1 × 2 = 13", 4]
      - [10, 3, "A A B A B", 24, "3 × 10 - 2 × 3 = 24", 5]
      - [4, 3, "A A C B", 5, "2 × 4 - 1 × 3 = 5", 5]
      - [6, 4, "A C A B A B", 10, "3 × 6 - 2 × 4 = 10", 5]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "لَبِناتي صَحيحَةٌ، لَكِنَّ الْبَرْنامَجَ لا يَبْدَأُ أَبَداً. ماذا نَسيتُ؟ | Mes blocs sont justes, mais le programme ne démarre jamais. Qu’ai-je oublié ? | My blocks are right, but the program never starts. What did I forget?"
        - "لَبِنَةَ حَدَثٍ | un bloc d’événement | an event block"
        - "لَبِنَةَ صَوْتٍ | un bloc de son | a sound block"
        - "لَبِنَةَ تَكْرارٍ | un bloc de répétition | a repeat block"
        - "ما الَّذي يُعْطي إِشارَةَ الِانْطِلاقِ؟ | Qu’est-ce qui donne le départ ? | What gives the signal to start?"
        - "دونَ حَدَثٍ لا شَيْءَ يُشَغِّلُ اللَّبِناتِ. | Sans événement, rien ne déclenche les blocs. | With no event, nothing starts the blocks."
      - - "لِلْقِطِّ وَالْكَلْبِ الْحَدَثُ نَفْسُهُ: نَقْرُ الْعَلَمِ. مَنْ يَبْدَأُ حينَ أَنْقُرُهُ؟ | Le chat et le chien attendent tous deux un clic sur le drapeau. Qui démarre quand je clique ? | The cat and dog both wait for a click on the flag. Who starts when I click it?"
        - "كِلاهُما | les deux | both"
        - "الْقِطُّ وَحْدَهُ | le chat seul | only the cat"
        - "لا أَحَدَ | aucun | neither"
        - "أُفَكِّرُ في صَفّارَةِ السِّباقِ. | Pense au sifflet d’une course. | Think of the whistle in a race."
        - "حَدَثٌ واحِدٌ يُشَغِّلُ كُلَّ مَنْ يَنْتَظِرُهُ. | Un événement déclenche tous ceux qui l’attendent. | One event starts everything waiting for it."
      - - "أُريدُ أَنْ تَزيدَ النَّتيجَةُ عِنْدَ تَسْجيلِ هَدَفٍ. أَيَّ حَدَثٍ أَخْتارُ؟ | Le score doit augmenter à chaque but. Quel événement choisir ? | The score should rise with each goal. Which event do I choose?"
        - "دُخولَ الْكُرَةِ الْمَرْمى | la balle entre dans la cage | the ball enters the net"
        - "لَمْسَ اللّاعِبِ الْكُرَةَ | le joueur touche la balle | the player touches the ball"
        - "بِدايَةَ الْمُباراةِ | le match commence | the match begins"
        - "مَتى يُحْسَبُ الْهَدَفُ؟ | Quand un but compte-t-il ? | When does a goal count?"
        - "الْأَحْداثُ الْأُخْرى تَزيدُ النَّتيجَةَ دونَ هَدَفٍ. | Les autres ajouteraient des points sans but. | The others would add points with no goal."
      - - "أَضْغَطُ سَهْمَ الْأَعْلى فَتَنْزِلُ الشَّخْصِيَّةُ. ماذا أُصَحِّحُ؟ | J’appuie sur la flèche du haut et le personnage descend. Que corriger ? | I press the up arrow and the character goes down. What do I fix?"
        - "لَبِنَةَ الْحَرَكَةِ | le bloc de mouvement | the movement block"
        - "لَبِنَةَ الصَّوْتِ | le bloc de son | the sound block"
        - "لَبِنَةَ الْمَظْهَرِ | le bloc d’apparence | the costume block"
        - "الْحَدَثُ يَعْمَلُ، لَكِنَّ الِاتِّجاهَ خاطِئٌ. | La touche marche, mais la direction est fausse. | The key works, but the direction is wrong."
        - "اللَّبِنَةُ الَّتي تَحْتَ الْحَدَثِ تُحَرِّكُها في الِاتِّجاهِ الْمُعاكِسِ. | Le bloc placé sous l’événement va dans le mauvais sens. | The block under the event moves it the wrong way."
      - - "يَجِبُ أَنْ يُجيبَ الْكَلْبُ حينَ يُنْهي الْقِطُّ كَلامَهُ. ماذا يَفْعَلُ الْقِطُّ؟ | Le chien doit répondre quand le chat a fini de parler. Que doit faire le chat ? | The dog must reply when the cat has finished. What should the cat do?"
        - "يُرْسِلُ رِسالَةً بَعْدَ كَلامِهِ | envoyer un message à la fin | send a message at the end"
        - "يُرْسِلُ رِسالَةً قَبْلَ كَلامِهِ | envoyer un message au début | send a message at the start"
        - "يُكَرِّرُ كَلامَهُ دائِماً | répéter sa phrase sans fin | repeat its words for ever"
        - "مَتى يَجِبُ أَنْ يَقَعَ الْحَدَثُ؟ | Quand l’événement doit-il arriver ? | When should the event happen?"
        - "وُصولُ الرِّسالَةِ حَدَثٌ يُشَغِّلُ لَبِناتِ الْكَلْبِ. | Le message est l’événement qui déclenche le chien. | The message is the event that starts the dog."
items:
  - table: blocks
    difficulty: 1
    prompt: "ما نَوْعُ اللَّبِنَةِ «{block}»؟ | Le bloc « {block} » correspond à… | What kind of block is “{block}”?"
    answer: "{kind}"
    distractors: 2
    hint: "هَذِهِ اللَّبِنَةُ {role}. | Ce bloc {role}. | This block {role}."
    explanation: "اللَّبِنَةُ «{block}» {role}، فَنَوْعُها {kind}. | « {blockCapitalized} » {role} : c’est {kind}. | “{blockCapitalized}” {role}, so it is {kind} block."
  - table: keys
    difficulty: 2
    prompt: "أَضْغَطُ ${key}$. ماذا يَفْعَلُ الْقِطُّ؟ | J’appuie sur {key}. Que fait le chat ? | I press {key}. What does the cat do?"
    answer: "{action}"
    distractors: 2
    hint: "أَبْحَثُ عَنْ سَطْرِ الزِّرِّ ${key}$. | Cherche la ligne de la touche {key}. | Find the line for key {key}."
    explanation: "الْحَدَثُ ${key}$ يُشَغِّلُ لَبِنَتَهُ وَحْدَها، فَالْقِطُّ {action}. | La touche {key} ne déclenche que son bloc : {action}. | Key {key} starts only its own block, so {action}."
    passage: "عِنْدَ ضَغْطِ $A$: يَقْفِزُ الْقِطُّ.\nعِنْدَ ضَغْطِ $B$: يَموءُ الْقِطُّ.\nعِنْدَ ضَغْطِ $C$: يَخْتَفي الْقِطُّ. | Quand on appuie sur A : sauter.\nQuand on appuie sur B : miauler.\nQuand on appuie sur C : se cacher. | When A is pressed: jump.\nWhen B is pressed: miaow.\nWhen C is pressed: hide."
    picture: cat
  - difficulty: 2
    prompt: "أَضْغَطُ $D$. ماذا يَفْعَلُ الْقِطُّ؟ | J’appuie sur D. Que fait le chat ? | I press D. What does the cat do?"
    answer: "لا شَيْءَ | rien | nothing"
    distractors: ["يَقْفِزُ | il saute | it jumps", "يَخْتَفي | il se cache | it hides"]
    hint: "هَلْ لِهَذا الزِّرِّ سَطْرٌ؟ | Cette touche a-t-elle une ligne ? | Is there a line for this key?"
    explanation: "لا لَبِنَةَ تَنْتَظِرُ هَذا الْحَدَثَ. | Aucun bloc n’attend cet événement. | No block is waiting for this event."
    passage: "عِنْدَ ضَغْطِ $A$: يَقْفِزُ الْقِطُّ.\nعِنْدَ ضَغْطِ $B$: يَموءُ الْقِطُّ.\nعِنْدَ ضَغْطِ $C$: يَخْتَفي الْقِطُّ. | Quand on appuie sur A : sauter.\nQuand on appuie sur B : miauler.\nQuand on appuie sur C : se cacher. | When A is pressed: jump.\nWhen B is pressed: miaow.\nWhen C is pressed: hide."
    picture: cat
  - table: devices
    difficulty: "{difficulty1}"
    prompt: "{device}. ما الْحَدَثُ الَّذي سَبَّبَ ذَلِكَ؟ | {deviceCapitalized}. Quel événement l’a déclenché ? | {deviceCapitalized}. Which event triggered it?"
    answer: "{event}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "الْحَدَثُ يَقَعُ قَبْلَ الْفِعْلِ. | L’événement arrive avant l’action. | The event comes before the action."
    explanation: "يَقَعُ أَوَّلاً {event}، ثُمَّ {device}. | D’abord {event}, puis {device}. | First {event}, then {device}."
    picture: "{icon}"
  - table: scripts
    difficulty: 3
    prompt: "{goal} أُرَتِّبُ اللَّبِناتِ. | {goal} Range les blocs. | {goal} Order the blocks."
    sequence: ["{event}", "{first}", "{second}"]
    hint: "لَبِنَةُ الْحَدَثِ دائِماً في الْبِدايَةِ. | Le bloc d’événement vient toujours en premier. | The event block always comes first."
    explanation: "الْحَدَثُ «{event}» يُشَغِّلُ «{first}» ثُمَّ «{second}». | « {eventCapitalized} » déclenche « {first} », puis « {second} ». | “{eventCapitalized}” starts “{first}”, then “{second}”."
  - table: clicks
    difficulty: 4
    prompt: "أَنْقُرُ {count} مَرّاتٍ. كَمْ خُطْوَةً تَتَقَدَّمُ السُّلَحْفاةُ؟ | Je clique {count} fois. De combien de pas la tortue avance-t-elle ? | I click {count} times. How many steps does the turtle move?"
    number: "{total}"
    hint: "كُلُّ نَقْرَةٍ تُشَغِّلُ اللَّبِنَةَ مِنْ جَديدٍ. | Chaque clic relance le bloc. | Each click runs the block again."
    explanation: "${count} × {step} = {total}$"
    passage: "عِنْدَ النَّقْرِ: أَتَقَدَّمُ {step} خُطُواتٍ. | Quand on clique : avancer de {step} pas. | When clicked: move {step} steps."
    picture: turtle
  - table: presses
    difficulty: "{difficulty1}"
    prompt: "النَّتيجَةُ صِفْرٌ، ثُمَّ أَضْغَطُ هَذِهِ الْأَزْرارَ. كَمْ تَصيرُ؟ | Le score est à zéro, puis j’appuie sur ces touches. Que devient-il ? | The score is zero, then I press these keys. What is it now?"
    number: "{total}"
    hint: "أُطَبِّقُ سَطْرَ كُلِّ زِرٍّ. زِرٌّ بِلا سَطْرٍ لا يُغَيِّرُ شَيْئاً. | Applique la ligne de chaque touche. Sans ligne, rien ne change. | Apply each key’s line. A key with no line changes nothing."
    explanation: "${sum}$"
    passage: "عِنْدَ ضَغْطِ $A$: أُضيفُ {gain}.\nعِنْدَ ضَغْطِ $B$: أَطْرَحُ {loss}. | Quand on appuie sur A : ajouter {gain}.\nQuand on appuie sur B : enlever {loss}. | When A is pressed: add {gain}.\nWhen B is pressed: take away {loss}."
    code: "{list}"
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
