order: 5
title: "أَدَواتُ التَّعْريفِ وَالتَّنْكيرِ | Un, une, le, la | The articles un, une, le, la"
remedial: french-2-reading-words
explanation: "Devant un nom masculin, on met *un* ou *le*. Devant un nom féminin, on met *une* ou *la*. Apprends chaque nom avec son petit mot."
example: "*un* vélo, *le* vélo. *une* moto, *la* moto."
tables:
  nouns:
    columns: [icon, name, answer, distractor, definite, otherDefinite, category, pronoun]
    rows:
      - ["bicycle", "vélo", "un", "une", "le", "la", "masculin", "Il est beau"]
      - ["tomato", "tomate", "une", "un", "la", "le", "féminin", "Elle est belle"]
      - ["closed-book", "livre", "un", "une", "le", "la", "masculin", "Il est beau"]
      - ["dress", "robe", "une", "un", "la", "le", "féminin", "Elle est belle"]
      - ["rabbit", "lapin", "un", "une", "le", "la", "masculin", "Il est beau"]
      - ["banana", "banane", "une", "un", "la", "le", "féminin", "Elle est belle"]
      - ["balloon", "ballon", "un", "une", "le", "la", "masculin", "Il est beau"]
      - ["house", "maison", "une", "un", "la", "le", "féminin", "Elle est belle"]
  groups:
    columns: [category, answer, distractor, otherDistractor, clue]
    rows:
      - ["une", "table", "cahier", "stylo", "On écrit dessus, en classe."]
      - ["un", "crayon", "gomme", "règle", "On le taille."]
      - ["la", "porte", "mur", "tapis", "On l’ouvre pour entrer."]
      - ["le", "soleil", "lune", "mer", "Il brille le jour."]
      - ["une", "poule", "coq", "mouton", "Elle pond des œufs."]
  sentences:
    columns: [category, article, markedSentence, word]
    rows:
      - ["féminin", "la", "Le chat regarde la <lune>.", "lune"]
      - ["masculin", "un", "La fille a un <vélo>.", "vélo"]
      - ["féminin", "une", "Le bébé mange une <banane>.", "banane"]
      - ["masculin", "le", "Le <lapin> aime la salade.", "lapin"]
      - ["féminin", "une", "Une <vache> est dans le pré.", "vache"]
  pairs:
    columns: [answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["le sac et la trousse", "la sac et la trousse", "le sac et le trousse", "On dit : mon sac, ma trousse.", "*Sac* est masculin, *trousse* est féminin."]
      - ["une gomme et un stylo", "un gomme et un stylo", "une gomme et une stylo", "On dit : ma gomme, mon stylo.", "*Gomme* est féminin, *stylo* est masculin."]
      - ["la lune et le soleil", "le lune et la soleil", "la lune et la soleil", "Elle brille la nuit. Il brille le jour.", "*Lune* est féminin, *soleil* est masculin."]
      - ["un lit et une chaise", "une lit et une chaise", "un lit et un chaise", "On dit : mon lit, ma chaise.", "*Lit* est masculin, *chaise* est féminin."]
  errors:
    columns: [answer, name, clue, markedSentence]
    rows:
      - ["une", "pomme", "On dit : ma pomme, mon kiwi.", "Ali a <un> pomme et un kiwi."]
      - ["la", "porte", "On dit : ma fille, ma porte.", "La fille ouvre <le> porte."]
      - ["le", "chat", "On dit : mon chat, mon bol.", "<La> chat boit dans un bol."]
      - ["un", "sac", "On dit : ma robe, mon sac.", "Rim a une robe et <une> sac."]
items:
  - table: nouns
    difficulty: 1
    prompt: "Complète.\nC’est ___ {name}."
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "On dit : {definite} {name}."
    explanation: "*{name}* est {category} : *{answer}* {name}, *{definite}* {name}."
  - table: nouns
    rows: [3, 8]
    difficulty: 2
    prompt: "Complète.\nVoici ___ {name} de Sara."
    picture: "{icon}"
    answer: "{definite}"
    distractors: ["{otherDefinite}"]
    hint: "On dit : « {pronoun}. »"
    explanation: "*{name}* est {category} : *{definite}* {name}."
  - table: groups
    difficulty: 3
    prompt: "Quel nom va avec *{category}* ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "On dit *{category} {answer}*."
  - table: sentences
    difficulty: 4
    prompt: "Touche le nom {category}."
    sentence: "{markedSentence}"
    hint: "Regarde le petit mot devant chaque nom. Cherche « {article} »."
    explanation: "On dit *{article} {word}* : ce nom est {category}."
  - table: pairs
    difficulty: 5
    prompt: "Choisis ce qui est bien écrit."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: errors
    difficulty: 5
    prompt: "Un petit mot est faux. Touche-le."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "Il faut dire *{answer} {name}*."
