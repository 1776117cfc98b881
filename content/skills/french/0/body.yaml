order: 3
title: "جِسْمي | Mon corps | My body"
remedial: french-0-colours
explanation: "Chaque partie de ton corps a un nom. Montre-la et dis son nom : *la main*, *le pied*, *le nez*."
example: "Je vois avec *les yeux*. J’écoute avec *les oreilles*."
picture: "person-cartwheeling"
tables:
  words:
    columns: [icon, name, clue, usage, question]
    rows:
      - ["tooth", "la dent", "Elle est blanche et elle croque.", "Ma dent bouge.", "Je la brosse après le repas."]
      - ["flexed-biceps", "le bras", "Il se plie au coude.", "Je plie le bras.", "Il va de l’épaule au poignet."]
      - ["raised-hand", "la main", "Elle a cinq doigts.", "Je lève la main.", "Elle tient mon crayon."]
      - ["foot", "le pied", "Il a cinq orteils.", "J’ai mal au pied.", "Je le mets dans ma chaussure."]
      - ["nose", "le nez", "Il est au milieu du visage.", "Je touche mon nez.", "Il sent le parfum des fleurs."]
      - ["ear", "l’oreille", "Elle est sur le côté de la tête.", "Je touche mon oreille.", "Elle entend la musique."]
      - ["eye", "l’œil", "Il se ferme quand tu dors.", "Je ferme un œil.", "Il voit les couleurs."]
      - ["tongue", "la langue", "Elle est rose et elle bouge quand tu parles.", "Je tire la langue.", "Elle lèche la glace."]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["Il a cinq orteils.", "le pied", "foot", "l’œil", "eye", "le nez", "nose"]
      - ["Il est au milieu du visage.", "le nez", "nose", "la langue", "tongue", "l’oreille", "ear"]
      - ["Elle est sur le côté de la tête.", "l’oreille", "ear", "la dent", "tooth", "l’œil", "eye"]
      - ["Il se ferme quand tu dors.", "l’œil", "eye", "le bras", "flexed-biceps", "la langue", "tongue"]
      - ["Elle est rose et elle bouge quand tu parles.", "la langue", "tongue", "la main", "raised-hand", "la dent", "tooth"]
  quadruples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon, fourth, fourthIcon]
    rows:
      - ["Elle est sur le côté de la tête.", "l’oreille", "ear", "la dent", "tooth", "le nez", "nose", "l’œil", "eye"]
      - ["Elle est rose et elle bouge quand tu parles.", "la langue", "tongue", "la main", "raised-hand", "l’œil", "eye", "la dent", "tooth"]
      - ["Il se plie au coude.", "le bras", "flexed-biceps", "le nez", "nose", "la dent", "tooth", "la main", "raised-hand"]
      - ["Il a cinq orteils.", "le pied", "foot", "l’œil", "eye", "la main", "raised-hand", "le nez", "nose"]
  scenes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["Je mets un gant. Où va-t-il ?", "raised-hand", "sur la main", "foot", "sur le pied", "ear", "sur l’oreille", "Le gant a cinq doigts.", "Le gant couvre *la main*."]
      - ["Maman dit : « Ouvre la bouche. » Que vas-tu ouvrir ?", "mouth", "la bouche", "eye", "l’œil", "raised-hand", "la main", "Elle sert à manger.", "On ouvre *la bouche* pour manger et parler."]
      - ["Touche ce qui n’est *pas* sur la tête.", "leg", "la jambe", "nose", "le nez", "ear", "l’oreille", "Elle sert à marcher.", "*La jambe* est en bas du corps."]
      - ["Je suis enrhumé. Je me mouche. Touche ce qui coule.", "nose", "le nez", "ear", "l’oreille", "foot", "le pied", "Il sert à respirer.", "Quand on se mouche, on essuie son *nez*."]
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
