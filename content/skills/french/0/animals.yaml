order: 4
title: "الْحَيَواناتُ | Les animaux | Animals"
remedial: french-0-body
explanation: "Chaque animal a un nom et un cri. Écoute et répète : *le chat*, *le chien*, *la vache*."
example: "*Le chat* fait « miaou »."
picture: "cat"
tables:
  words:
    columns: [icon, name, clue, usage, question]
    rows:
      - ["cat", "le chat", "Il fait « miaou ».", "Le chat dort.", "Il ronronne et chasse les souris."]
      - ["dog", "le chien", "Il fait « ouaf, ouaf ».", "Le chien court.", "Il aboie et garde la maison."]
      - ["cow", "la vache", "Elle fait « meuh ».", "La vache mange.", "Son petit est le veau."]
      - ["rooster", "le coq", "Il fait « cocorico ».", "Le coq est dans la cour.", "Il a une crête et chante le matin."]
      - ["ewe", "le mouton", "Il fait « bêê ».", "Je vois un mouton.", "Il nous donne sa laine."]
      - ["rabbit", "le lapin", "Il aime les carottes.", "Le lapin saute.", "Il a de longues oreilles et fait des bonds."]
      - ["fish", "le poisson", "Il a des nageoires.", "Le poisson nage.", "Il vit toujours dans l’eau."]
      - ["camel", "le dromadaire", "Il marche dans le désert.", "Le dromadaire boit.", "Il a une bosse sur le dos."]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["Il fait « cocorico ».", "le coq", "rooster", "le poisson", "fish", "le mouton", "ewe"]
      - ["Il fait « bêê ».", "le mouton", "ewe", "le dromadaire", "camel", "le lapin", "rabbit"]
      - ["Il aime les carottes.", "le lapin", "rabbit", "le chat", "cat", "le poisson", "fish"]
      - ["Il a des nageoires.", "le poisson", "fish", "le chien", "dog", "le dromadaire", "camel"]
      - ["Il marche dans le désert.", "le dromadaire", "camel", "la vache", "cow", "le chat", "cat"]
  quadruples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon, fourth, fourthIcon]
    rows:
      - ["Il aime les carottes.", "le lapin", "rabbit", "le chat", "cat", "le mouton", "ewe", "le poisson", "fish"]
      - ["Il marche dans le désert.", "le dromadaire", "camel", "la vache", "cow", "le poisson", "fish", "le chat", "cat"]
      - ["Il fait « ouaf, ouaf ».", "le chien", "dog", "le mouton", "ewe", "le chat", "cat", "la vache", "cow"]
      - ["Il fait « cocorico ».", "le coq", "rooster", "le poisson", "fish", "la vache", "cow", "le mouton", "ewe"]
  scenes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["Touche l’animal qui *vole*.", "bird", "l’oiseau", "donkey", "l’âne", "turtle", "la tortue", "Il a des ailes.", "*L’oiseau* vole dans le ciel."]
      - ["Touche l’animal le plus *grand*.", "elephant", "l’éléphant", "cat", "le chat", "mouse", "la souris", "Il a une trompe.", "*L’éléphant* est bien plus grand que le chat et la souris."]
      - ["Ce n’est pas le chat. Ce n’est pas le chien. Qui est-ce ?", "horse", "le cheval", "cat", "le chat", "dog", "le chien", "Enlève ceux qui font « miaou » et « ouaf ».", "Il reste *le cheval*."]
      - ["Le poussin cherche sa maman. Qui est-ce ?", "chicken", "la poule", "cow", "la vache", "goat", "la chèvre", "Elle pond des œufs.", "*La poule* est la maman du poussin."]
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
