order: 3
title: "الْأَنْماطُ الْمُتَكَرِّرَةُ | Les motifs qui se répètent | Repeating patterns"
explanation: "النَّمَطُ مَجْموعَةٌ صَغيرَةٌ تَتَكَرَّرُ. حينَ أَجِدُها أَعْرِفُ ما يَأْتي بَعْدَها. | Un motif est un petit groupe qui se répète. Quand je le trouve, je sais ce qui vient après. | A pattern is a small group that repeats. When I find it, I know what comes next."
example: "شَمْسٌ، قَمَرٌ، شَمْسٌ، قَمَرٌ: بَعْدَها تَأْتي الشَّمْسُ. | Soleil, lune, soleil, lune : ensuite vient le soleil. | Sun, moon, sun, moon: next comes the sun."
picture: repeat-button
tables:
  pairs:
    columns: [cell1, cell2, cell3, cell4, cell5, cell6, icon, name, wrong1Icon, wrong1, wrong2Icon, wrong2, unit, size, repeats]
    rows:
      - - fish
        - bell
        - fish
        - bell
        - fish
        - "?"
        - bell
        - "جَرَسٌ | cloche | bell"
        - fish
        - "سَمَكَةٌ | poisson | fish"
        - crescent-moon
        - "قَمَرٌ | lune | moon"
        - "سَمَكَةٌ، جَرَسٌ | poisson, cloche | fish, bell"
        - 2
        - 3
      - - banana
        - crescent-moon
        - banana
        - crescent-moon
        - banana
        - "?"
        - crescent-moon
        - "قَمَرٌ | lune | moon"
        - banana
        - "مَوْزَةٌ | banane | banana"
        - soccer-ball
        - "كُرَةٌ | ballon | ball"
        - "مَوْزَةٌ، قَمَرٌ | banane, lune | banana, moon"
        - 2
        - 3
      - - soccer-ball
        - turtle
        - soccer-ball
        - turtle
        - soccer-ball
        - "?"
        - turtle
        - "سُلَحْفاةٌ | tortue | turtle"
        - soccer-ball
        - "كُرَةٌ | ballon | ball"
        - tulip
        - "زَهْرَةٌ | fleur | flower"
        - "كُرَةٌ، سُلَحْفاةٌ | ballon, tortue | ball, turtle"
        - 2
        - 3
      - - red-apple
        - crescent-moon
        - red-apple
        - crescent-moon
        - red-apple
        - "?"
        - crescent-moon
        - "قَمَرٌ | lune | moon"
        - red-apple
        - "تُفّاحَةٌ | pomme | apple"
        - soccer-ball
        - "كُرَةٌ | ballon | ball"
        - "تُفّاحَةٌ، قَمَرٌ | pomme, lune | apple, moon"
        - 2
        - 3
      - - sun
        - tulip
        - sun
        - tulip
        - sun
        - "?"
        - tulip
        - "زَهْرَةٌ | fleur | flower"
        - sun
        - "شَمْسٌ | soleil | sun"
        - bell
        - "جَرَسٌ | cloche | bell"
        - "شَمْسٌ، زَهْرَةٌ | soleil, fleur | sun, flower"
        - 2
        - 3
      - - bell
        - sun
        - bell
        - sun
        - "?"
        - sun
        - bell
        - "جَرَسٌ | cloche | bell"
        - sun
        - "شَمْسٌ | soleil | sun"
        - soccer-ball
        - "كُرَةٌ | ballon | ball"
        - "جَرَسٌ، شَمْسٌ | cloche, soleil | bell, sun"
        - 2
        - 3
      - - banana
        - red-apple
        - banana
        - "?"
        - banana
        - red-apple
        - red-apple
        - "تُفّاحَةٌ | pomme | apple"
        - banana
        - "مَوْزَةٌ | banane | banana"
        - crescent-moon
        - "قَمَرٌ | lune | moon"
        - "مَوْزَةٌ، تُفّاحَةٌ | banane, pomme | banana, apple"
        - 2
        - 3
      - - cat
        - sun
        - "?"
        - sun
        - cat
        - sun
        - cat
        - "قِطٌّ | chat | cat"
        - sun
        - "شَمْسٌ | soleil | sun"
        - bell
        - "جَرَسٌ | cloche | bell"
        - "قِطٌّ، شَمْسٌ | chat, soleil | cat, sun"
        - 2
        - 3
  groups:
    columns: [cell1, cell2, cell3, cell4, cell5, cell6, icon, name, wrong1Icon, wrong1, wrong2Icon, wrong2, unit, size, repeats]
    rows:
      - - sun
        - crescent-moon
        - sun
        - crescent-moon
        - sun
        - crescent-moon
        - sun
        - "شَمْسٌ | soleil | sun"
        - crescent-moon
        - "قَمَرٌ | lune | moon"
        - bell
        - "جَرَسٌ | cloche | bell"
        - "شَمْسٌ، قَمَرٌ | soleil, lune | sun, moon"
        - 2
        - 3
      - - cat
        - fish
        - banana
        - cat
        - fish
        - banana
        - cat
        - "قِطٌّ | chat | cat"
        - fish
        - "سَمَكَةٌ | poisson | fish"
        - banana
        - "مَوْزَةٌ | banane | banana"
        - "قِطٌّ، سَمَكَةٌ، مَوْزَةٌ | chat, poisson, banane | cat, fish, banana"
        - 3
        - 2
      - - banana
        - banana
        - bell
        - banana
        - banana
        - bell
        - banana
        - "مَوْزَةٌ | banane | banana"
        - bell
        - "جَرَسٌ | cloche | bell"
        - red-apple
        - "تُفّاحَةٌ | pomme | apple"
        - "مَوْزَةٌ، مَوْزَةٌ، جَرَسٌ | banane, banane, cloche | banana, banana, bell"
        - 3
        - 2
      - - bell
        - sun
        - bell
        - sun
        - bell
        - sun
        - bell
        - "جَرَسٌ | cloche | bell"
        - sun
        - "شَمْسٌ | soleil | sun"
        - fish
        - "سَمَكَةٌ | poisson | fish"
        - "جَرَسٌ، شَمْسٌ | cloche, soleil | bell, sun"
        - 2
        - 3
      - - tulip
        - turtle
        - turtle
        - tulip
        - turtle
        - turtle
        - tulip
        - "زَهْرَةٌ | fleur | flower"
        - turtle
        - "سُلَحْفاةٌ | tortue | turtle"
        - key
        - "مِفْتاحٌ | clé | key"
        - "زَهْرَةٌ، سُلَحْفاةٌ، سُلَحْفاةٌ | fleur, tortue, tortue | flower, turtle, turtle"
        - 3
        - 2
      - - cat
        - key
        - soccer-ball
        - cat
        - key
        - soccer-ball
        - cat
        - "قِطٌّ | chat | cat"
        - key
        - "مِفْتاحٌ | clé | key"
        - soccer-ball
        - "كُرَةٌ | ballon | ball"
        - "قِطٌّ، مِفْتاحٌ، كُرَةٌ | chat, clé, ballon | cat, key, ball"
        - 3
        - 2
  triples:
    columns: [cell1, cell2, cell3, cell4, cell5, cell6, cell7, icon, name, wrong1Icon, wrong1, wrong2Icon, wrong2, unit, size, repeats, difficulty1]
    rows:
      - - red-apple
        - bell
        - key
        - red-apple
        - bell
        - key
        - "?"
        - red-apple
        - "تُفّاحَةٌ | pomme | apple"
        - bell
        - "جَرَسٌ | cloche | bell"
        - key
        - "مِفْتاحٌ | clé | key"
        - "تُفّاحَةٌ، جَرَسٌ، مِفْتاحٌ | pomme, cloche, clé | apple, bell, key"
        - 3
        - 2
        - 2
      - - fish
        - fish
        - cat
        - fish
        - fish
        - cat
        - "?"
        - fish
        - "سَمَكَةٌ | poisson | fish"
        - cat
        - "قِطٌّ | chat | cat"
        - soccer-ball
        - "كُرَةٌ | ballon | ball"
        - "سَمَكَةٌ، سَمَكَةٌ، قِطٌّ | poisson, poisson, chat | fish, fish, cat"
        - 3
        - 2
        - 2
      - - turtle
        - bell
        - bell
        - turtle
        - bell
        - bell
        - "?"
        - turtle
        - "سُلَحْفاةٌ | tortue | turtle"
        - bell
        - "جَرَسٌ | cloche | bell"
        - crescent-moon
        - "قَمَرٌ | lune | moon"
        - "سُلَحْفاةٌ، جَرَسٌ، جَرَسٌ | tortue, cloche, cloche | turtle, bell, bell"
        - 3
        - 2
        - 2
      - - bell
        - sun
        - soccer-ball
        - bell
        - sun
        - "?"
        - bell
        - soccer-ball
        - "كُرَةٌ | ballon | ball"
        - bell
        - "جَرَسٌ | cloche | bell"
        - sun
        - "شَمْسٌ | soleil | sun"
        - "جَرَسٌ، شَمْسٌ، كُرَةٌ | cloche, soleil, ballon | bell, sun, ball"
        - 3
        - 2
        - 3
      - - banana
        - key
        - red-apple
        - banana
        - "?"
        - red-apple
        - banana
        - key
        - "مِفْتاحٌ | clé | key"
        - banana
        - "مَوْزَةٌ | banane | banana"
        - red-apple
        - "تُفّاحَةٌ | pomme | apple"
        - "مَوْزَةٌ، مِفْتاحٌ، تُفّاحَةٌ | banane, clé, pomme | banana, key, apple"
        - 3
        - 2
        - 3
  rounds:
    columns: [icon, name, wrong1Icon, wrong1, wrong2Icon, wrong2]
    rows:
      - [sun, "شَمْسٌ | soleil | sun", fish, "سَمَكَةٌ | poisson | fish", tulip, "زَهْرَةٌ | fleur | flower"]
      - [soccer-ball, "كُرَةٌ | ballon | ball", bell, "جَرَسٌ | cloche | bell", red-apple, "تُفّاحَةٌ | pomme | apple"]
      - [cat, "قِطٌّ | chat | cat", key, "مِفْتاحٌ | clé | key", banana, "مَوْزَةٌ | banane | banana"]
      - [turtle, "سُلَحْفاةٌ | tortue | turtle", crescent-moon, "قَمَرٌ | lune | moon", fish, "سَمَكَةٌ | poisson | fish"]
      - [tulip, "زَهْرَةٌ | fleur | flower", banana, "مَوْزَةٌ | banane | banana", bell, "جَرَسٌ | cloche | bell"]
  hidden:
    columns: [cell1, cell2, cell3, cell4, cell5, cell6, cell7, icon, name, wrong1Icon, wrong1, wrong2Icon, wrong2, unit, size, repeats]
    rows:
      - - bell
        - bell
        - banana
        - bell
        - bell
        - "?"
        - bell
        - banana
        - "مَوْزَةٌ | banane | banana"
        - bell
        - "جَرَسٌ | cloche | bell"
        - cat
        - "قِطٌّ | chat | cat"
        - "جَرَسٌ، جَرَسٌ، مَوْزَةٌ | cloche, cloche, banane | bell, bell, banana"
        - 3
        - 2
      - - turtle
        - key
        - key
        - turtle
        - "?"
        - key
        - turtle
        - key
        - "مِفْتاحٌ | clé | key"
        - turtle
        - "سُلَحْفاةٌ | tortue | turtle"
        - sun
        - "شَمْسٌ | soleil | sun"
        - "سُلَحْفاةٌ، مِفْتاحٌ، مِفْتاحٌ | tortue, clé, clé | turtle, key, key"
        - 3
        - 2
      - - "?"
        - red-apple
        - sun
        - soccer-ball
        - red-apple
        - sun
        - soccer-ball
        - soccer-ball
        - "كُرَةٌ | ballon | ball"
        - red-apple
        - "تُفّاحَةٌ | pomme | apple"
        - sun
        - "شَمْسٌ | soleil | sun"
        - "كُرَةٌ، تُفّاحَةٌ، شَمْسٌ | ballon, pomme, soleil | ball, apple, sun"
        - 3
        - 2
      - - fish
        - fish
        - crescent-moon
        - "?"
        - fish
        - crescent-moon
        - fish
        - fish
        - "سَمَكَةٌ | poisson | fish"
        - crescent-moon
        - "قَمَرٌ | lune | moon"
        - cat
        - "قِطٌّ | chat | cat"
        - "سَمَكَةٌ، سَمَكَةٌ، قَمَرٌ | poisson, poisson, lune | fish, fish, moon"
        - 3
        - 2
      - - soccer-ball
        - red-apple
        - "?"
        - soccer-ball
        - red-apple
        - red-apple
        - soccer-ball
        - red-apple
        - "تُفّاحَةٌ | pomme | apple"
        - soccer-ball
        - "كُرَةٌ | ballon | ball"
        - tulip
        - "زَهْرَةٌ | fleur | flower"
        - "كُرَةٌ، تُفّاحَةٌ، تُفّاحَةٌ | ballon, pomme, pomme | ball, apple, apple"
        - 3
        - 2
      - - key
        - "?"
        - red-apple
        - key
        - crescent-moon
        - red-apple
        - key
        - crescent-moon
        - "قَمَرٌ | lune | moon"
        - key
        - "مِفْتاحٌ | clé | key"
        - red-apple
        - "تُفّاحَةٌ | pomme | apple"
        - "مِفْتاحٌ، قَمَرٌ، تُفّاحَةٌ | clé, lune, pomme | key, moon, apple"
        - 3
        - 2
      - - sun
        - sun
        - red-apple
        - red-apple
        - sun
        - sun
        - "?"
        - red-apple
        - "تُفّاحَةٌ | pomme | apple"
        - sun
        - "شَمْسٌ | soleil | sun"
        - tulip
        - "زَهْرَةٌ | fleur | flower"
        - "شَمْسٌ، شَمْسٌ، تُفّاحَةٌ، تُفّاحَةٌ | soleil, soleil, pomme, pomme | sun, sun, apple, apple"
        - 4
        - 1
      - - banana
        - fish
        - fish
        - banana
        - fish
        - "?"
        - banana
        - fish
        - "سَمَكَةٌ | poisson | fish"
        - banana
        - "مَوْزَةٌ | banane | banana"
        - tulip
        - "زَهْرَةٌ | fleur | flower"
        - "مَوْزَةٌ، سَمَكَةٌ، سَمَكَةٌ | banane, poisson, poisson | banana, fish, fish"
        - 3
        - 2
items:
  - table: pairs
    difficulty: 1
    prompt: "ماذا أَضَعُ مَكانَ عَلامَةِ الِاسْتِفْهامِ؟ | Que faut-il mettre à la place du point d’interrogation ? | What goes in place of the question mark?"
    answer: ":{icon}: {name}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hint: "أَقولُ أَسْماءَ الصُّوَرِ مِنَ الْيَسارِ، وَأَنْتَبِهُ لِما يَتَكَرَّرُ. | Dis les images à voix haute depuis la gauche. Écoute ce qui revient. | Say the pictures aloud from the left. Listen for what comes back."
    explanation: "الْمَجْموعَةُ الَّتي تَتَكَرَّرُ: {unit}. | Le groupe qui se répète est : {unit}. | The group that repeats is: {unit}."
    picture: ["{cell1}", "{cell2}", "{cell3}", "{cell4}", "{cell5}", "{cell6}"]
    hideOptionText: true
  - table: groups
    rows: [1, 3]
    difficulty: 2
    prompt: "كَمْ صورَةً في أَصْغَرِ مَجْموعَةٍ تَتَكَرَّرُ؟ | Combien d’images a le plus petit groupe qui se répète ? | How many pictures are in the smallest group that repeats?"
    number: "{size}"
    hint: "أَقولُ أَسْماءَ الصُّوَرِ مِنَ الْيَسارِ، وَأَنْتَبِهُ لِما يَتَكَرَّرُ. | Dis les images à voix haute depuis la gauche. Écoute ce qui revient. | Say the pictures aloud from the left. Listen for what comes back."
    explanation: "الْمَجْموعَةُ الَّتي تَتَكَرَّرُ: {unit}. | Le groupe qui se répète est : {unit}. | The group that repeats is: {unit}."
    picture: ["{cell1}", "{cell2}", "{cell3}", "{cell4}", "{cell5}", "{cell6}"]
  - table: triples
    difficulty: "{difficulty1}"
    prompt: "ماذا أَضَعُ مَكانَ عَلامَةِ الِاسْتِفْهامِ؟ | Que faut-il mettre à la place du point d’interrogation ? | What goes in place of the question mark?"
    answer: ":{icon}: {name}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hint: "أَقولُ أَسْماءَ الصُّوَرِ مِنَ الْيَسارِ، وَأَنْتَبِهُ لِما يَتَكَرَّرُ. | Dis les images à voix haute depuis la gauche. Écoute ce qui revient. | Say the pictures aloud from the left. Listen for what comes back."
    explanation: "الْمَجْموعَةُ الَّتي تَتَكَرَّرُ: {unit}. | Le groupe qui se répète est : {unit}. | The group that repeats is: {unit}."
    picture: ["{cell1}", "{cell2}", "{cell3}", "{cell4}", "{cell5}", "{cell6}", "{cell7}"]
    hideOptionText: true
  - table: groups
    rows: [4, 6]
    difficulty: 3
    prompt: "كَمْ مَرَّةً نَرى الْمَجْموعَةَ: {unit}؟ | Combien de fois voit-on le groupe : {unit} ? | How many times do we see the group: {unit}?"
    number: "{repeats}"
    hint: "أَرْفَعُ إِصْبَعاً كُلَّما قُلْتُ: {unit}. | Lève un doigt chaque fois que tu dis : {unit}. | Raise a finger each time you say: {unit}."
    explanation: "نَرى الْمَجْموعَةَ كامِلَةً، وَعَدَدُ الْمَرّاتِ {repeats}. | Le groupe entier apparaît {repeats} fois. | The whole group appears {repeats} times."
    picture: ["{cell1}", "{cell2}", "{cell3}", "{cell4}", "{cell5}", "{cell6}"]
  - table: rounds
    difficulty: 4
    prompt: "أُكْمِلُ النَّمَطَ بِالصُّوَرِ الثَّلاثِ التّالِيَةِ. | Continue le motif avec les trois images suivantes. | Continue the pattern with the next three pictures."
    sequence: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}", ":{icon}: {name}"]
    hint: "آخِرُ صورَةٍ: {name}. ماذا جاءَ بَعْدَها مِنْ قَبْلُ؟ | La dernière image est : {name}. Qu’est-ce qui la suivait avant ? | The last picture is: {name}. What followed it before?"
    explanation: "يَتَكَرَّرُ دائِماً: {name}، {wrong1}، {wrong2}. | On répète toujours : {name}, {wrong1}, {wrong2}. | It always goes: {name}, {wrong1}, {wrong2}."
    picture: ["{icon}", "{wrong1Icon}", "{wrong2Icon}", "{icon}", "{wrong1Icon}", "{wrong2Icon}", "{icon}"]
    hideOptionText: true
    leftToRightOptions: true
  - table: hidden
    difficulty: 5
    prompt: "اخْتَفَتْ صورَةٌ مِنَ النَّمَطِ. ما هِيَ؟ | Une image du motif est cachée. Laquelle ? | One picture in the pattern is hidden. Which is it?"
    answer: ":{icon}: {name}"
    distractors: [":{wrong1Icon}: {wrong1}", ":{wrong2Icon}: {wrong2}"]
    hint: "أَقولُ أَسْماءَ الصُّوَرِ مِنَ الْيَسارِ، وَأَنْتَبِهُ لِما يَتَكَرَّرُ. | Dis les images à voix haute depuis la gauche. Écoute ce qui revient. | Say the pictures aloud from the left. Listen for what comes back."
    explanation: "الْمَجْموعَةُ الَّتي تَتَكَرَّرُ: {unit}. | Le groupe qui se répète est : {unit}. | The group that repeats is: {unit}."
    picture: ["{cell1}", "{cell2}", "{cell3}", "{cell4}", "{cell5}", "{cell6}", "{cell7}"]
    hideOptionText: true
