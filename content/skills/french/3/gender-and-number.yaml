order: 5
title: "الْمُذَكَّرُ وَالْمُؤَنَّثُ، الْمُفْرَدُ وَالْجَمْعُ | Le genre et le nombre | Gender and number"
remedial: french-2-articles
explanation: "Un nom est *masculin* (un, le) ou *féminin* (une, la). Au *pluriel*, on met des ou les, et on ajoute souvent un *s*. Au féminin, on ajoute souvent un *e*."
example: "un ami, une *amie*, des *amis*, des *amies*."
tables:
  nouns:
    columns: [icon, name, answer, distractor, category]
    rows:
      - ["cat", "le chat", "masculin", "féminin", "le"]
      - ["tulip", "une fleur", "féminin", "masculin", "une"]
      - ["school", "une école", "féminin", "masculin", "une"]
      - ["deciduous-tree", "un arbre", "masculin", "féminin", "un"]
  numbers:
    columns: [name, answer, distractor, category]
    rows:
      - ["des livres", "au pluriel", "au singulier", "Il y en a plusieurs."]
      - ["une table", "au singulier", "au pluriel", "Il y en a une seule."]
      - ["les oiseaux", "au pluriel", "au singulier", "Il y en a plusieurs."]
      - ["le tapis", "au singulier", "au pluriel", "Il y en a un seul, même si le mot finit par s."]
  plurals:
    columns: [name, answer, distractor, otherDistractor]
    rows:
      - ["un stylo", "des stylos", "des stylo", "un stylos"]
      - ["la porte", "les portes", "les porte", "la portes"]
      - ["une orange", "des oranges", "des orange", "une oranges"]
      - ["le cahier", "les cahiers", "le cahiers", "les cahier"]
      - ["l’élève", "les élèves", "l’élèves", "les élève"]
  feminines:
    columns: [name, answer, distractor, otherDistractor, fact]
    rows:
      - ["un ami", "une amie", "une ami", "un amie", "On ajoute un e."]
      - ["un voisin", "une voisine", "une voisin", "des voisins", "On ajoute un e."]
      - ["le marchand", "la marchande", "la marchand", "le marchande", "On ajoute un e."]
      - ["un chien", "une chienne", "une chiene", "une chien", "On double le n et on ajoute un e."]
      - ["le boulanger", "la boulangère", "la boulanger", "la boulangeuse", "La fin -er devient -ère."]
  sentences:
    columns: [category, rule, markedSentence, word]
    rows:
      - ["au pluriel", "les", "Le fermier compte les <moutons>.", "moutons"]
      - ["au singulier", "un", "Les enfants ont un <ballon>.", "ballon"]
      - ["au pluriel", "des", "La souris mange des <graines>.", "graines"]
      - ["féminin", "une", "Le garçon arrose une <plante>.", "plante"]
      - ["masculin", "le", "La fille cherche le <chat>.", "chat"]
      - ["au pluriel", "les", "Les <vaches> sont dans le pré.", "vaches"]
  groups:
    columns: [category, answer, distractor, otherDistractor, clue]
    rows:
      - ["féminin pluriel", "des cousines", "des cousins", "une cousine", "Il faut plusieurs filles."]
      - ["masculin pluriel", "les lions", "les lionnes", "le lion", "Il faut plusieurs mâles."]
      - ["féminin singulier", "l’école", "l’arbre", "les classes", "Essaie de mettre « une » devant."]
      - ["masculin singulier", "l’avion", "l’orange", "les trains", "Essaie de mettre « un » devant."]
  errors:
    columns: [category, markedSentence]
    rows:
      - ["trois billes", "Sami a trois <bille> dans sa poche."]
      - ["les filles", "Les <fille> jouent dans la cour."]
      - ["mes livres", "Je range mes <livre> dans un sac."]
      - ["des dattes", "Il y a des <datte> sur le plateau."]
items:
  - table: nouns
    difficulty: 1
    prompt: "*{name}* : ce nom est…"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "Regarde le petit mot « {category} »."
    explanation: "Avec *{category}*, le nom est {answer}."
  - table: numbers
    difficulty: 1
    prompt: "*{name}* : ce nom est…"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "Dans « {name} », regarde le premier mot."
    explanation: "*{name}* est {answer}. {category}"
  - table: plurals
    difficulty: 2
    prompt: "Mets au pluriel : *{name}*."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Dans « {name} », les deux mots doivent changer."
    explanation: "*{answer}* : le petit mot change et le nom prend un s."
  - table: feminines
    difficulty: 3
    prompt: "Mets au féminin : *{name}*."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Dans « {name} », change le petit mot et la fin du nom."
    explanation: "On dit *{answer}*. {fact}"
  - table: sentences
    difficulty: 4
    prompt: "Touche le nom {category}."
    sentence: "{markedSentence}"
    hint: "Pour trouver le nom {category}, regarde le petit mot devant chaque nom."
    explanation: "On dit *{rule} {word}* : ce nom est {category}."
  - table: groups
    difficulty: 5
    prompt: "Quel nom est au *{category}* ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "*{answer}* est au {category}."
  - table: errors
    difficulty: 5
    prompt: "Touche le nom qui a perdu son *s*."
    sentence: "{markedSentence}"
    hint: "Cherche un mot qui annonce plusieurs choses ou personnes."
    explanation: "Au pluriel, on écrit *{category}*."
