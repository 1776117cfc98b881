order: 2
title: "أُسْرَتي | Ma famille | My family"
remedial: french-1-introductions
explanation: "Dans la famille, il y a *le père*, *la mère*, *le frère* et *la sœur*. Il y a aussi *le grand-père* et *la grand-mère*."
example: "Voici maman : c’est *ma mère*."
picture: "house-with-garden"
tables:
  words:
    columns: [icon, name, clue, usage, question]
    rows:
      - ["woman", "la mère", "On l’appelle maman.", "Ma mère lit un livre.", "C’est la femme de papa."]
      - ["man", "le père", "On l’appelle papa.", "Mon père prépare le thé.", "C’est le mari de maman."]
      - ["boy", "le frère", "C’est un garçon.", "Mon frère joue au ballon.", "C’est le fils de mes parents. Il va à l’école."]
      - ["girl", "la sœur", "C’est une fille.", "Ma sœur dessine.", "C’est la fille de mes parents. Elle va à l’école."]
      - ["old-man", "le grand-père", "On l’appelle papi.", "Mon grand-père se promène.", "C’est le papa de mon papa."]
      - ["old-woman", "la grand-mère", "On l’appelle mamie.", "Ma grand-mère raconte une histoire.", "C’est la maman de ma maman."]
      - ["baby", "le bébé", "Il boit au biberon.", "Le bébé dort.", "Il vient de naître."]
      - ["house", "la maison", "Elle a une porte et un toit.", "Voici ma maison.", "Toute ma famille y habite."]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["C’est une fille.", "la sœur", "girl", "le bébé", "baby", "le grand-père", "old-man"]
      - ["On l’appelle papi.", "le grand-père", "old-man", "la maison", "house", "la grand-mère", "old-woman"]
      - ["On l’appelle mamie.", "la grand-mère", "old-woman", "la mère", "woman", "le bébé", "baby"]
      - ["Il boit au biberon.", "le bébé", "baby", "le père", "man", "la maison", "house"]
      - ["Elle a une porte et un toit.", "la maison", "house", "le frère", "boy", "la mère", "woman"]
  quadruples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon, fourth, fourthIcon]
    rows:
      - ["On l’appelle mamie.", "la grand-mère", "old-woman", "la mère", "woman", "le grand-père", "old-man", "le bébé", "baby"]
      - ["Elle a une porte et un toit.", "la maison", "house", "le frère", "boy", "le bébé", "baby", "la mère", "woman"]
      - ["On l’appelle papa.", "le père", "man", "le grand-père", "old-man", "la mère", "woman", "le frère", "boy"]
      - ["C’est une fille.", "la sœur", "girl", "le bébé", "baby", "le frère", "boy", "le grand-père", "old-man"]
  counts:
    columns: [question, answer, clue, fact]
    rows:
      - ["J’ai deux frères et une sœur. Combien ai-je de frères ?", "2", "Écoute le mot avant « frères ».", "J’ai *deux* frères."]
      - ["Sami a un frère et trois sœurs. Combien a-t-il de sœurs ?", "3", "Écoute le mot avant « sœurs ».", "Sami a *trois* sœurs."]
      - ["Voici mon père, ma mère, mon frère et ma sœur. Combien de personnes est-ce que je présente ?", "4", "Lève un doigt pour chaque personne.", "Le père, la mère, le frère, la sœur : *quatre* personnes."]
      - ["Mon frère a neuf ans. Ma sœur a cinq ans. Quel âge a la fille ?", "5", "La fille, est-ce le frère ou la sœur ?", "La fille, c’est *ma sœur*. Elle a cinq ans."]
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
  - table: counts
    difficulty: 5
    prompt: "{question}"
    number: "{answer}"
    hint: "{clue}"
    explanation: "{fact}"
