order: 3
title: "الْمَدْرَسَةُ وَالْأَدَواتُ | L’école et les fournitures | School and school things"
remedial: french-1-family
explanation: "À l’école, tu as *un cartable*, *un livre*, *un crayon* et *une règle*. Pour les nommer, dis : *c’est…*"
example: "Qu’est-ce que c’est ? *C’est un crayon.*"
picture: "backpack"
tables:
  words:
    columns: [icon, name, clue, usage, question]
    rows:
      - ["school", "l’école", "Il y a des classes et une cour.", "Je vais à l’école.", "J’y retrouve ma maîtresse."]
      - ["pen", "le stylo", "Il écrit avec de l’encre.", "J’écris avec mon stylo.", "Il est plein d’encre."]
      - ["backpack", "le cartable", "On y range ses affaires.", "Mon cartable est lourd.", "Je le porte sur le dos."]
      - ["open-book", "le livre", "Il a beaucoup de pages.", "J’ouvre mon livre.", "Je l’ouvre pour lire une histoire."]
      - ["pencil", "le crayon", "Il est en bois, avec une mine.", "Je dessine avec un crayon.", "Je le taille pour dessiner."]
      - ["straight-ruler", "la règle", "Elle est longue et plate.", "Prête-moi ta règle.", "Elle sert à mesurer."]
      - ["scissors", "les ciseaux", "Ils ont deux lames.", "Je prends les ciseaux.", "Ils coupent le papier."]
      - ["chair", "la chaise", "Elle a quatre pieds.", "Je range ma chaise.", "Je m’assois dessus."]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["Il a beaucoup de pages.", "le livre", "open-book", "les ciseaux", "scissors", "le crayon", "pencil"]
      - ["Il est en bois, avec une mine.", "le crayon", "pencil", "la chaise", "chair", "la règle", "straight-ruler"]
      - ["Elle est longue et plate.", "la règle", "straight-ruler", "l’école", "school", "les ciseaux", "scissors"]
      - ["Ils ont deux lames.", "les ciseaux", "scissors", "le stylo", "pen", "la chaise", "chair"]
      - ["Elle a quatre pieds.", "la chaise", "chair", "le cartable", "backpack", "l’école", "school"]
  quadruples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon, fourth, fourthIcon]
    rows:
      - ["Elle est longue et plate.", "la règle", "straight-ruler", "l’école", "school", "le crayon", "pencil", "les ciseaux", "scissors"]
      - ["Elle a quatre pieds.", "la chaise", "chair", "le cartable", "backpack", "les ciseaux", "scissors", "l’école", "school"]
      - ["Il écrit avec de l’encre.", "le stylo", "pen", "le crayon", "pencil", "l’école", "school", "le cartable", "backpack"]
      - ["Il a beaucoup de pages.", "le livre", "open-book", "les ciseaux", "scissors", "le cartable", "backpack", "le crayon", "pencil"]
  scenes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["La maîtresse dit : « Levez la main ! » Que fais-tu ?", "person-raising-hand", "je lève la main", "person-running", "je cours", "writing-hand", "j’écris", "Tu le fais pour demander la parole.", "On *lève la main* avant de parler."]
      - ["Le maître dit : « Écrivez ! » Que prends-tu ?", "pen", "le stylo", "scissors", "les ciseaux", "soccer-ball", "le ballon", "Tu vas tracer des lettres.", "On *écrit* avec un stylo."]
      - ["La maîtresse dit : « Silence ! » Que fais-tu ?", "shushing-face", "je me tais", "singer", "je chante", "clapping-hands", "j’applaudis", "Il ne faut pas faire de bruit.", "*Silence* veut dire : on ne parle plus."]
      - ["« J’ai mon livre et mon crayon, mais pas ma règle. » Que manque-t-il ?", "straight-ruler", "la règle", "open-book", "le livre", "pencil", "le crayon", "Écoute la fin de la phrase.", "Il manque *la règle*."]
items:
  - table: words
    difficulty: 1
    prompt: "Touche *{name}*."
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "Voici *{name}*. {clue}"
    explanationPicture: "{icon}"
  - table: words
    rows: [1, 5]
    difficulty: 2
    prompt: "« {usage} »\nTouche l’image qui va avec la phrase."
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "« {usage} » Voici *{name}*."
    explanationPicture: "{icon}"
  - table: words
    rows: [3, 8]
    difficulty: 4
    prompt: "Devinette ! {question}"
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "La réponse est : *{name}*. {clue}"
    explanationPicture: "{icon}"
  - table: triples
    difficulty: 3
    prompt: "Touche dans l’ordre : {first}, {second}, puis {third}."
    sequence: [":{firstIcon}: {first}", ":{secondIcon}: {second}", ":{thirdIcon}: {third}"]
    hideOptionText: true
    muteOptions: true
    hint: "Voici un indice pour la première image. {clue}"
    explanation: "D’abord *{first}*, ensuite *{second}*, enfin *{third}*."
  - table: quadruples
    difficulty: 5
    prompt: "Touche dans l’ordre : {first}, {second}, {third}, puis {fourth}."
    sequence: [":{firstIcon}: {first}", ":{secondIcon}: {second}", ":{thirdIcon}: {third}", ":{fourthIcon}: {fourth}"]
    hideOptionText: true
    muteOptions: true
    hint: "Voici un indice pour la première image. {clue}"
    explanation: "D’abord *{first}*, puis *{second}*, puis *{third}*, enfin *{fourth}*."
  - table: scenes
    difficulty: 5
    prompt: "{question}"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact}"
