order: 1
title: "التَّحِيَّةُ | Les salutations | Greetings"
explanation: "Le matin, on dit *bonjour*. Le soir, on dit *bonsoir*. Quand on part, on dit *au revoir*."
example: "Sara reçoit un cadeau. Elle dit : *merci* !"
picture: "waving-hand"
tables:
  words:
    columns: [icon, name, clue, usage, question, otherIcon, otherName, thirdIcon, thirdName]
    rows:
      - ["sunrise", "bonjour", "On le dit quand le soleil se lève.", "Bonjour, maman !", "Le soleil se lève. Que dis-tu ?", "trophy", "bravo", "luggage", "bon voyage"]
      - ["person-in-bed", "bonne nuit", "On le dit avant de dormir.", "Bonne nuit, papa !", "Ton frère va dormir. Que lui dis-tu ?", "trophy", "bravo", "fork-and-knife-with-plate", "bon appétit"]
      - ["wrapped-gift", "merci", "On le dit quand on reçoit quelque chose.", "Merci, c’est très gentil !", "Mamie t’offre un jouet. Que lui dis-tu ?", "person-in-bed", "bonne nuit", "luggage", "bon voyage"]
      - ["fork-and-knife-with-plate", "bon appétit", "On le dit avant de manger.", "Bon appétit, les enfants !", "Le couscous est servi. Que dis-tu ?", "luggage", "bon voyage", "telephone-receiver", "allô"]
      - ["birthday-cake", "joyeux anniversaire", "On le dit quand on souffle les bougies.", "Joyeux anniversaire, Lina !", "Ali a cinq ans aujourd’hui. Que lui dis-tu ?", "person-in-bed", "bonne nuit", "luggage", "bon voyage"]
      - ["trophy", "bravo", "On le dit à celui qui gagne.", "Bravo, Sami !", "Rim a gagné la course. Que lui dis-tu ?", "person-in-bed", "bonne nuit", "telephone-receiver", "allô"]
      - ["luggage", "bon voyage", "On le dit à celui qui part loin.", "Bon voyage, papi !", "Papa va prendre l’avion. Que lui dis-tu ?", "birthday-cake", "joyeux anniversaire", "fork-and-knife-with-plate", "bon appétit"]
      - ["telephone-receiver", "allô", "On le dit quand ça sonne : dring, dring !", "Allô, mamie ?", "Tu réponds au téléphone. Que dis-tu d’abord ?", "trophy", "bravo", "fork-and-knife-with-plate", "bon appétit"]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["On le dit avant de manger.", "bon appétit", "fork-and-knife-with-plate", "bon voyage", "luggage", "joyeux anniversaire", "birthday-cake"]
      - ["On le dit quand on souffle les bougies.", "joyeux anniversaire", "birthday-cake", "allô", "telephone-receiver", "bravo", "trophy"]
      - ["On le dit à celui qui gagne.", "bravo", "trophy", "bonjour", "sunrise", "bon voyage", "luggage"]
      - ["On le dit à celui qui part loin.", "bon voyage", "luggage", "bonne nuit", "person-in-bed", "allô", "telephone-receiver"]
      - ["On le dit quand ça sonne : dring, dring !", "allô", "telephone-receiver", "merci", "wrapped-gift", "bonjour", "sunrise"]
  scenes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["Maman dit : « Bonsoir ! » Quel moment est-ce ?", "night-with-stars", "le soir", "sun", "midi", "rooster", "le matin", "Le soleil est couché.", "On dit *bonsoir* à la fin de la journée."]
      - ["Sami dit : « Au revoir ! » Quel geste fait-il ?", "waving-hand", "il agite la main", "writing-hand", "il écrit", "flexed-biceps", "il plie le bras", "Sami s’en va.", "On agite la main pour dire *au revoir*."]
      - ["« Ça va ? — Oui, ça va très bien ! » Qui répond ?", "grinning-face", "l’enfant content", "crying-face", "l’enfant triste", "face-with-thermometer", "l’enfant malade", "Cet enfant a le sourire.", "Quand *ça va bien*, on est content."]
      - ["« Ça va ? — Non, ça ne va pas. » Qui répond ?", "crying-face", "l’enfant qui pleure", "grinning-face", "l’enfant qui rit", "smiling-face", "l’enfant qui sourit", "Cet enfant a du chagrin.", "On dit *ça ne va pas* quand on est triste."]
      - ["À qui dis-tu : « Bonjour, madame » ?", "woman", "une dame", "man", "un monsieur", "boy", "un garçon", "Pense à ta maîtresse.", "On dit *madame* à une femme."]
      - ["À qui dis-tu : « Bonjour, monsieur » ?", "man", "un homme", "woman", "une femme", "girl", "une fille", "Pense au papa d’un ami.", "On dit *monsieur* à un homme."]
      - ["« Du lait, s’il te plaît. » Que demande Lina ?", "glass-of-milk", "du lait", "bread", "du pain", "red-apple", "une pomme", "C’est blanc et ça se boit.", "Lina demande du *lait* poliment : elle dit *s’il te plaît*."]
      - ["La maîtresse dit : « Bravo ! » Quel geste fait-elle ?", "clapping-hands", "elle applaudit", "thumbs-down", "elle baisse le pouce", "shushing-face", "elle fait chut", "Elle est contente de ton travail.", "On applaudit pour dire *bravo*."]
items:
  - table: words
    difficulty: 1
    prompt: "Quand dit-on « *{name}* » ?"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "« *{name}* » : {clue}"
    explanationPicture: "{icon}"
  - table: words
    rows: [4, 8]
    difficulty: 2
    prompt: "Sara dit : « {usage} »\nTouche la bonne image."
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "Sara a dit « *{name}* ». {clue}"
  - table: words
    rows: [2, 7]
    difficulty: 4
    prompt: "{question}"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "Tu dis « *{name}* ». {clue}"
  - table: triples
    difficulty: 3
    prompt: "Touche dans l’ordre : « {first} », « {second} », puis « {third} »."
    sequence: [":{firstIcon}: {first}", ":{secondIcon}: {second}", ":{thirdIcon}: {third}"]
    hideOptionText: true
    muteOptions: true
    hint: "Pense au premier. {clue}"
    explanation: "D’abord « *{first}* », ensuite « *{second}* », enfin « *{third}* »."
  - table: scenes
    difficulty: 5
    prompt: "{question}"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact}"
