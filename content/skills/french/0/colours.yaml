order: 2
title: "الْأَلْوانُ | Les couleurs | Colours"
remedial: french-0-greetings
explanation: "Chaque couleur a un nom : *rouge*, *bleu*, *jaune*, *vert*… Écoute et répète."
example: "La tomate est *rouge*. Le citron est *jaune*."
picture: "artist-palette"
tables:
  words:
    columns: [icon, name, clue, usage, question]
    rows:
      - ["blue-circle", "le bleu", "C’est la couleur de la mer.", "Mon ballon est bleu.", "Quelle est la couleur du ciel quand il fait beau ?"]
      - ["purple-circle", "le violet", "C’est la couleur de l’aubergine.", "Mon sac est violet.", "Quelle est la couleur de l’aubergine ?"]
      - ["red-circle", "le rouge", "C’est la couleur de la tomate.", "Mon vélo est rouge.", "Quelle est la couleur d’une fraise mûre ?"]
      - ["yellow-circle", "le jaune", "C’est la couleur du citron.", "Mon crayon est jaune.", "Quelle est la couleur d’une banane mûre ?"]
      - ["green-circle", "le vert", "C’est la couleur de l’herbe.", "Mon cahier est vert.", "Quelle est la couleur de la menthe ?"]
      - ["white-circle", "le blanc", "C’est la couleur de la neige.", "Mon chat est blanc.", "Quelle est la couleur du lait ?"]
      - ["black-circle", "le noir", "C’est la couleur de la nuit.", "Mon chat est noir.", "Quelle est la couleur du charbon ?"]
      - ["orange-circle", "l’orange", "C’est la couleur de la mandarine.", "Mon bol est orange.", "Quelle est la couleur de la carotte ?"]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["C’est la couleur du citron.", "le jaune", "yellow-circle", "le noir", "black-circle", "le vert", "green-circle"]
      - ["C’est la couleur de l’herbe.", "le vert", "green-circle", "l’orange", "orange-circle", "le blanc", "white-circle"]
      - ["C’est la couleur de la neige.", "le blanc", "white-circle", "le bleu", "blue-circle", "le noir", "black-circle"]
      - ["C’est la couleur de la nuit.", "le noir", "black-circle", "le violet", "purple-circle", "l’orange", "orange-circle"]
      - ["C’est la couleur de la mandarine.", "l’orange", "orange-circle", "le rouge", "red-circle", "le bleu", "blue-circle"]
  quadruples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon, fourth, fourthIcon]
    rows:
      - ["C’est la couleur de la neige.", "le blanc", "white-circle", "le bleu", "blue-circle", "le vert", "green-circle", "le noir", "black-circle"]
      - ["C’est la couleur de la mandarine.", "l’orange", "orange-circle", "le rouge", "red-circle", "le noir", "black-circle", "le bleu", "blue-circle"]
      - ["C’est la couleur de l’aubergine.", "le violet", "purple-circle", "le vert", "green-circle", "le bleu", "blue-circle", "le rouge", "red-circle"]
      - ["C’est la couleur du citron.", "le jaune", "yellow-circle", "le noir", "black-circle", "le rouge", "red-circle", "le vert", "green-circle"]
  scenes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["Touche le fruit *jaune*.", "banana", "la banane", "strawberry", "la fraise", "grapes", "le raisin", "Cherche la couleur du poussin.", "La banane est *jaune*."]
      - ["Touche le livre *vert*.", "green-book", "le livre vert", "blue-book", "le livre bleu", "orange-book", "le livre orange", "Cherche la couleur de l’herbe.", "Ce livre est *vert*, comme l’herbe."]
      - ["Touche le cœur qui n’est *ni rouge ni jaune*.", "blue-heart", "le cœur bleu", "red-heart", "le cœur rouge", "yellow-heart", "le cœur jaune", "Enlève la couleur de la tomate et celle du citron.", "Il reste le cœur *bleu*."]
      - ["Touche l’animal *noir et blanc*.", "zebra", "le zèbre", "frog", "la grenouille", "baby-chick", "le poussin", "Cherche la couleur de la nuit et celle du lait.", "Le zèbre a des rayures *noires* et *blanches*."]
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
