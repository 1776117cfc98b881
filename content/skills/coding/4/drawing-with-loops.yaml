order: 2
title: "أَرْسُمُ بِالْحَلَقاتِ | Dessiner avec des boucles | Drawing with loops"
remedial: coding-3-repeat-loops
explanation: "يَتْرُكُ الرّوبوتُ خَطّاً حينَ يَتَقَدَّمُ. لِرَسْمِ شَكْلٍ مُنْتَظِمٍ نُكَرِّرُ: أَتَقَدَّمُ ثُمَّ أَدورُ. وَحينَ يَكْتَمِلُ الشَّكْلُ يَكونُ قَدْ دارَ دَوْرَةً كامِلَةً. | Le robot trace un trait en avançant. Pour une figure régulière, on répète : avancer, puis tourner. Quand la figure est finie, il a fait un tour complet. | The robot draws a line as it moves. For a regular shape we repeat: move, then turn. When the shape is finished it has made one full turn."
example: "أُكَرِّرُ 4 مَرّاتٍ: أَتَقَدَّمُ $5 cm$، وَأَدورُ رُبْعَ دَوْرَةٍ. أَحْصُلُ عَلى مُرَبَّعٍ. | Répéter 4 fois : avancer de 5 cm, tourner d’un quart de tour. On obtient un carré. | Repeat 4 times: move 5 cm, make a quarter turn. This draws a square."
picture: triangular-ruler
tables:
  shapes:
    columns: [sides, name, drawing, turn, difficulty1]
    rows:
      - [4, "مُرَبَّعٌ | un carré | a square", square, "رُبْعَ دَوْرَةٍ | un quart de tour | a quarter turn", 1]
      - [3, "مُثَلَّثٌ | un triangle | a triangle", triangle, "ثُلُثَ دَوْرَةٍ | un tiers de tour | a third of a turn", 1]
      - [6, "سُداسِيٌّ | un hexagone | a hexagon", hexagon, "سُدُسَ دَوْرَةٍ | un sixième de tour | a sixth of a turn", 1]
      - [5, "خُماسِيٌّ | un pentagone | a pentagon", pentagon, "خُمُسَ دَوْرَةٍ | un cinquième de tour | a fifth of a turn", 2]
      - [8, "ثُمانِيٌّ | un octogone | an octagon", octagon, "ثُمُنَ دَوْرَةٍ | un huitième de tour | an eighth of a turn", 2]
  headings:
    columns: [count, icon, heading, fact]
    rows:
      - [1, right-arrow, "إِلى الْيَمينِ | vers la droite | right", "↑ →"]
      - [2, down-arrow, "إِلى الْأَسْفَلِ | vers le bas | down", "↑ → ↓"]
      - [4, up-arrow, "إِلى الْأَعْلى | vers le haut | up", "↑ → ↓ ← ↑"]
      - [3, left-arrow, "إِلى الْيَسارِ | vers la gauche | left", "↑ → ↓ ←"]
  lengths:
    columns: [sides, side, turn, total]
    rows:
      - [4, 6, "رُبْعَ دَوْرَةٍ | un quart de tour | a quarter turn", 24]
      - [3, 9, "ثُلُثَ دَوْرَةٍ | un tiers de tour | a third of a turn", 27]
      - [6, 7, "سُدُسَ دَوْرَةٍ | un sixième de tour | a sixth of a turn", 42]
      - [5, 12, "خُمُسَ دَوْرَةٍ | un cinquième de tour | a fifth of a turn", 60]
  traces:
    columns: [row1, row2, row3, row4, code, wrong1, wrong2, program, difficulty1]
    rows:
      - ["...#.", "..##.", ".##..", "R#...", "3 × (→ ↑)", "3 × (↑ →)", "2 × (→ ↑)", "→ ↑ → ↑ → ↑", 3]
      - ["R....", "##...", ".##..", "..##.", "3 × (↓ →)", "3 × (→ ↓)", "2 × (↓ →)", "↓ → ↓ → ↓ →", 4]
      - [".....", "R##..", "..###", "....#", "2 × (→ → ↓)", "2 × (↓ → →)", "1 × (→ → ↓)", "→ → ↓ → → ↓", 4]
      - [".....", "###..", "..###", "....R", "2 × (↑ ← ←)", "2 × (← ← ↑)", "1 × (↑ ← ←)", "↑ ← ← ↑ ← ←", 4]
  sides:
    columns: [name, count, total, side, difficulty1]
    rows:
      - ["مُرَبَّعٍ | un carré | a square", 4, 36, 9, 4]
      - ["مُثَلَّثٍ مُتَساوي الْأَضْلاعِ | un triangle équilatéral | an equilateral triangle", 3, 45, 15, 5]
  rectangles:
    columns: [long, short, total]
    rows:
      - [6, 2, 16]
      - [9, 4, 26]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أُكَرِّرُ 4 مَرّاتٍ «أَتَقَدَّمُ» دونَ دَوَرانٍ. ماذا أَرْسُمُ؟ | Je répète 4 fois « avancer », sans tourner. Qu’est-ce que je trace ? | I repeat “move” 4 times with no turn. What do I draw?"
        - "خَطّاً مُسْتَقيماً | un trait droit | a straight line"
        - "مُرَبَّعاً كَبيراً | un grand carré | a large square"
        - "دَرَجاً صاعِداً | un escalier | a flight of stairs"
        - "هَلْ يَتَغَيَّرُ الِاتِّجاهُ؟ | La direction change-t-elle ? | Does the direction change?"
        - "دونَ دَوَرانٍ تَتَّصِلُ الْقِطَعُ في خَطٍّ واحِدٍ. | Sans rotation, les traits s’alignent. | With no turn, the pieces line up."
      - - "في بَرْنامَجِ الْمُرَبَّعِ كَتَبْتُ 3 تَكْراراتٍ بَدَلَ 4. ماذا أَرى؟ | Dans le programme du carré, je mets 3 répétitions au lieu de 4. Que vois-je ? | In the square program I put 3 repeats instead of 4. What do I see?"
        - "مُرَبَّعاً يَنْقُصُهُ ضِلْعٌ | un carré ouvert | an open square"
        - "مُثَلَّثاً مُغْلَقاً | un triangle fermé | a closed triangle"
        - "مُرَبَّعاً أَصْغَرَ | un carré plus petit | a smaller square"
        - "الدَّوَرانُ ما زالَ رُبْعَ دَوْرَةٍ. | La rotation reste un quart de tour. | The turn is still a quarter turn."
        - "تَبْقى الزَّوايا قائِمَةً، وَلا يُرْسَمُ الضِّلْعُ الرّابِعُ. | Les angles restent droits, et il manque un côté. | The corners stay square, and one side is missing."
      - - "ماذا أُغَيِّرُ لِأُكَبِّرَ الْمُرَبَّعَ؟ | Que changer pour agrandir le carré ? | What do I change to make the square bigger?"
        - "مَسافَةَ التَّقَدُّمِ | la distance à avancer | the distance moved"
        - "عَدَدَ التَّكْراراتِ | le nombre de répétitions | the number of repeats"
        - "مِقْدارَ الدَّوَرانِ | la rotation | the size of the turn"
        - "ما الَّذي يُحَدِّدُ طولَ الضِّلْعِ؟ | Qu’est-ce qui fixe la longueur d’un côté ? | What sets the length of a side?"
        - "يَطولُ الضِّلْعُ، وَيَبْقى الشَّكْلُ مُرَبَّعاً. | Les côtés s’allongent et la forme reste la même. | The sides get longer and the shape stays the same."
      - - "في بَرْنامَجِ الْمُرَبَّعِ كَتَبْتُ 8 تَكْراراتٍ بَدَلَ 4. ماذا أَرى؟ | Dans le programme du carré, je mets 8 répétitions au lieu de 4. Que vois-je ? | In the square program I put 8 repeats instead of 4. What do I see?"
        - "الْمُرَبَّعَ نَفْسَهُ | le même carré | the same square"
        - "شَكْلاً ثُمانِيّاً | un octogone | an octagon"
        - "مُرَبَّعاً أَكْبَرَ | un carré plus grand | a bigger square"
        - "أَيْنَ الرّوبوتُ بَعْدَ 4 تَكْراراتٍ؟ | Où est le robot après 4 répétitions ? | Where is the robot after 4 repeats?"
        - "يَعودُ إِلى الْبِدايَةِ وَيَمُرُّ عَلى الْخَطِّ مَرَّةً ثانِيَةً. | Il revient au départ et repasse sur son trait. | It returns to the start and retraces its line."
      - - "أُكَرِّرُ 360 مَرَّةً: خُطْوَةٌ صَغيرَةٌ ثُمَّ دَوَرانٌ صَغيرٌ، حَتّى أُكْمِلَ دَوْرَةً. ماذا يُشْبِهُ الرَّسْمُ؟ | Je répète 360 fois un petit pas et une petite rotation, jusqu’à faire un tour. À quoi ressemble le tracé ? | I repeat a tiny step and a tiny turn 360 times, making one full turn. What does it look like?"
        - "دائِرَةً | à un cercle | a circle"
        - "نَجْمَةً | à une étoile | a star"
        - "مُرَبَّعاً | à un carré | a square"
        - "الْأَضْلاعُ أَقْصَرُ مِنْ أَنْ تُرى. | Les côtés sont trop courts pour se voir. | The sides are too short to see."
        - "كُلَّما كَثُرَتِ الْأَضْلاعُ صارَ الشَّكْلُ أَكْثَرَ اسْتِدارَةً. | Plus il y a de côtés, plus la figure est ronde. | The more sides, the rounder the shape."
items:
  - table: shapes
    difficulty: 1
    prompt: "كَمْ مَرَّةً أُكَرِّرُ «أَتَقَدَّمُ ثُمَّ أَدورُ» لِرَسْمِ هَذا الشَّكْلِ؟ | Combien de fois répéter « avancer, tourner » pour tracer cette figure ? | How many times do I repeat “move, turn” to draw this shape?"
    number: "{sides}"
    hint: "كُلُّ تَكْرارٍ يَرْسُمُ ضِلْعاً واحِداً. | Chaque répétition trace un côté. | Each repeat draws one side."
    explanation: "الشَّكْلُ {name}، وَعَدَدُ أَضْلاعِهِ {sides}. | C’est {name} : il a {sides} côtés. | It is {name}, with {sides} sides."
    picture: "drawing/coding/{drawing}"
  - table: shapes
    difficulty: "{difficulty1}"
    prompt: "ماذا يَرْسُمُ هَذا الْبَرْنامَجُ؟ | Que trace ce programme ? | What does this program draw?"
    answer: ":drawing/coding/{drawing}: {name}"
    distractors: 2
    hint: "عَدَدُ التَّكْراراتِ هُوَ عَدَدُ الْأَضْلاعِ. | Le nombre de répétitions donne le nombre de côtés. | The number of repeats is the number of sides."
    explanation: "يَرْسُمُ {sides} أَضْلاعٍ مُتَقايِسَةٍ، فَالشَّكْلُ {name}. | Il trace {sides} côtés égaux : c’est {name}. | It draws {sides} equal sides, making {name}."
    passage: "أُكَرِّرُ {sides} مَرّاتٍ:\nأَتَقَدَّمُ $5 cm$، ثُمَّ أَدورُ {turn} يَميناً. | Répéter {sides} fois :\navancer de 5 cm, puis faire {turn} à droite. | Repeat {sides} times:\nmove 5 cm, then make {turn} right."
  - table: headings
    difficulty: 2
    prompt: "يَدورُ هَذا السَّهْمُ رُبْعَ دَوْرَةٍ مَعَ عَقارِبِ السّاعَةِ. عَدَدُ التَّكْراراتِ {count}. إِلى أَيْنَ يُشيرُ في النِّهايَةِ؟ | Cette flèche fait {count} fois un quart de tour dans le sens des aiguilles d’une montre. Où pointe-t-elle à la fin ? | This arrow turns clockwise. Number of quarter turns: {count}. Which way does it point at the end?"
    answer: ":{icon}: {heading}"
    distractors: 3
    hint: "أُديرُ قَلَمي رُبْعاً رُبْعاً. | Tourne ton crayon, un quart à la fois. | Turn your pencil a quarter at a time."
    explanation: "اتِّجاهاتُهُ بِالتَّتابُعِ: ${fact}$. | Ses directions successives : ${fact}$. | Its directions in turn: ${fact}$."
    picture: up-arrow
    leftToRightOptions: true
  - table: lengths
    difficulty: 3
    prompt: "ما طولُ الْخَطِّ الْمَرْسومِ كُلِّهِ؟ | Quelle est la longueur totale du tracé ? | How long is the whole line drawn?"
    number: "{total}"
    hint: "الدَّوَرانُ لا يَرْسُمُ شَيْئاً. | Tourner ne trace rien. | Turning draws nothing."
    explanation: "${sides} × {side} = {total}$"
    unit: cm
    passage: "أُكَرِّرُ {sides} مَرّاتٍ:\nأَتَقَدَّمُ ${side} cm$، ثُمَّ أَدورُ {turn} يَميناً. | Répéter {sides} fois :\navancer de {side} cm, puis faire {turn} à droite. | Repeat {sides} times:\nmove {side} cm, then make {turn} right."
  - table: traces
    difficulty: "{difficulty1}"
    prompt: "يُلَوِّنُ الرّوبوتُ كُلَّ خانَةٍ يَدْخُلُها. أَيُّ حَلْقَةٍ تَرْسُمُ هَذا الدَّرَجَ؟ | Le robot colorie chaque case où il entre. Quelle boucle trace cet escalier ? | The robot colours each square it enters. Which loop draws these stairs?"
    answer: "{code}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أَنْظُرُ إِلى الْخُطْوَةِ الْأولى، ثُمَّ أَعُدُّ الدَّرَجاتِ. | Regarde le premier pas, puis compte les marches. | Look at the first move, then count the stairs."
    explanation: "الطَّريقُ هُوَ ${program}$. | Le trajet est ${program}$. | The path is ${program}$."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    leftToRightOptions: true
  - difficulty: 4
    prompt: "أُرَتِّبُ لِأَرْسُمَ مُرَبَّعاً، ثُمَّ أَبْتَعِدَ دونَ أَثَرٍ. | Range les blocs pour tracer un carré, puis s’éloigner sans laisser de trace. | Order the blocks to draw a square, then move away leaving no line."
    sequence: ["أُنْزِلُ الْقَلَمَ | baisser le stylo | pen down", "حَلْقَةُ الْمُرَبَّعِ | boucle du carré | square loop", "أَرْفَعُ الْقَلَمَ | lever le stylo | pen up", "أَبْتَعِدُ | s’éloigner | move away"]
    hint: "الْقَلَمُ الْمَرْفوعُ لا يَرْسُمُ. | Un stylo levé ne trace rien. | A raised pen draws nothing."
    explanation: "يَلْمِسُ الْقَلَمُ الْوَرَقَةَ أَثْناءَ الْحَلْقَةِ فَقَطْ. | Le stylo ne touche la feuille que pendant la boucle. | The pen touches the paper only during the loop."
  - table: sides
    difficulty: "{difficulty1}"
    prompt: "أُريدُ رَسْمَ {name} مُحيطُهُ ${total} cm$. بِكَمْ يَتَقَدَّمُ الرّوبوتُ في كُلِّ تَكْرارٍ؟ | Je veux tracer {name} de {total} cm de périmètre. De combien avancer à chaque répétition ? | I want {name} with a perimeter of {total} cm. How far does the robot move on each repeat?"
    number: "{side}"
    hint: "أُوَزِّعُ {total} عَلى الْأَضْلاعِ. | Partage {total} entre les côtés. | Share {total} between the sides."
    explanation: "${total} ÷ {count} = {side}$"
    unit: cm
  - table: rectangles
    difficulty: 5
    prompt: "ما مُحيطُ الشَّكْلِ الْمَرْسومِ؟ | Quel est le périmètre de la figure tracée ? | What is the perimeter of the shape drawn?"
    number: "{total}"
    hint: "كُلُّ تَكْرارٍ يَرْسُمُ ضِلْعَيْنِ. | Chaque répétition trace deux côtés. | Each repeat draws two sides."
    explanation: "إِنَّهُ مُسْتَطيلٌ: $2 × ({long} + {short}) = {total}$. | C’est un rectangle : $2 × ({long} + {short}) = {total}$. | It is a rectangle: $2 × ({long} + {short}) = {total}$."
    unit: cm
    passage: "أُكَرِّرُ مَرَّتَيْنِ:\nأَتَقَدَّمُ ${long} cm$، رُبْعُ دَوْرَةٍ يَميناً،\nأَتَقَدَّمُ ${short} cm$، رُبْعُ دَوْرَةٍ يَميناً. | Répéter 2 fois :\navancer de {long} cm, quart de tour à droite,\navancer de {short} cm, quart de tour à droite. | Repeat 2 times:\nmove {long} cm, quarter turn right,\nmove {short} cm, quarter turn right."
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
