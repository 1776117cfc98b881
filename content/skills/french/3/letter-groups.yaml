order: 2
title: "الْحُروفُ الْمُرَكَّبَةُ | Au, eau, ai, ei, ch, ph, gn | The spellings au, eau, ai, ei, ch, ph, gn"
remedial: french-3-vowel-sounds
explanation: "*au* et *eau* se lisent « o ». *ai* et *ei* se lisent « è ». *ph* se lit « f ». *ch* se lit comme dans chat, et *gn* comme dans ligne."
example: "Dans *chameau*, je lis *ch*, *a*, *m*, *eau*."
tables:
  words:
    columns: [icon, name, answer, distractor, otherDistractor, gap, clue]
    rows:
      - ["cat", "chat", "ch", "ph", "gn", "…at", "C’est le premier son de « cheval »."]
      - ["sailboat", "bateau", "eau", "ai", "ou", "bat…", "Le mot finit par le son « o »."]
      - ["mountain", "montagne", "gn", "ch", "ph", "monta…e", "On entend le même son dans « ligne »."]
      - ["telephone", "téléphone", "ph", "ch", "gn", "télé…one", "On entend le son « f »."]
      - ["glass-of-milk", "lait", "ai", "au", "oi", "l…t", "On entend le son « è »."]
      - ["snowflake", "neige", "ei", "au", "ou", "n…ge", "On entend le son « è »."]
      - ["yellow-circle", "jaune", "au", "ai", "ei", "j…ne", "On entend le son « o »."]
      - ["cow", "vache", "ch", "gn", "ph", "va…e", "On entend le même son dans « bouche »."]
  sounds:
    columns: [category, answer, distractor, otherDistractor, rule]
    rows:
      - ["o", "cadeau", "caisse", "coude", "eau"]
      - ["è", "reine", "route", "rampe", "ei"]
      - ["f", "photo", "poche", "pomme", "ph"]
      - ["o", "épaule", "étoile", "équipe", "au"]
      - ["è", "fraise", "faute", "foule", "ai"]
  sentences:
    columns: [category, rule, markedSentence, word]
    rows:
      - ["le son « o »", "eau", "Rim a un <chapeau> bleu.", "chapeau"]
      - ["le son « f »", "ph", "Papa va à la <pharmacie>.", "pharmacie"]
      - ["le son « è »", "ei", "Ali a <seize> ans.", "seize"]
      - ["le son de la fin de « ligne »", "gn", "Voici un petit <agneau>.", "agneau"]
      - ["le premier son de « chat »", "ch", "Sara a un <chien> calme.", "chien"]
  spelling:
    columns: [icon, name, distractor, otherDistractor, rule, clue]
    rows:
      - ["elephant", "éléphant", "éléfant", "éléchant", "ph", "Le son « f » s’écrit comme dans « photo »."]
      - ["birthday-cake", "gâteau", "gâtau", "gâto", "eau", "La fin s’écrit comme dans « bateau »."]
      - ["house", "maison", "meison", "méson", "ai", "Le son « è » s’écrit comme dans « lait »."]
      - ["whale", "baleine", "balaine", "balène", "ei", "Le son « è » s’écrit comme dans « neige »."]
      - ["spider", "araignée", "arainée", "araichée", "gn", "On entend le même son que dans « montagne »."]
      - ["running-shoe", "chaussure", "chossure", "cheaussure", "au", "Le son « o » s’écrit comme dans « jaune »."]
  meanings:
    columns: [distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["cadeau", "château", "Il a une lame.", "Je coupe le pain avec un ___.", "Je coupe le pain avec un *couteau*.", "couteau"]
      - ["daim", "chemin", "Il nage très vite.", "Le ___ vit dans la mer.", "Le *dauphin* vit dans la mer.", "dauphin"]
      - ["pêche", "poignet", "Il a de petites dents.", "Je me coiffe avec un ___.", "Je me coiffe avec un *peigne*.", "peigne"]
      - ["fontaine", "dizaine", "Elle va du lundi au dimanche.", "Il y a sept jours dans une ___.", "Il y a sept jours dans une *semaine*.", "semaine"]
  errors:
    columns: [answer, clue, markedSentence]
    rows:
      - ["bateau", "Regarde comment s’écrit le son « o ».", "Mon <bato> est jaune."]
      - ["photo", "Regarde comment s’écrit le son « f ».", "Papa prend une <foto> du phare."]
      - ["neige", "Regarde comment s’écrit le son « è ».", "La <nège> couvre la montagne."]
      - ["chaud", "Regarde comment s’écrit le son « o ».", "Il fait <cho> dans la maison."]
items:
  - table: words
    difficulty: 1
    prompt: "Complète le mot.\n[[{gap}::{name}]]"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "On écrit *{name}*, avec *{answer}*."
  - table: sounds
    difficulty: 2
    prompt: "Dans quel mot entends-tu le son « {category} » ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Cherche un groupe de lettres qui se lit « {category} »."
    explanation: "Dans *{answer}*, les lettres *{rule}* se lisent « {category} »."
  - table: sentences
    difficulty: 3
    prompt: "Touche le mot qui contient {category}."
    sentence: "{markedSentence}"
    hint: "Lis à voix haute. Ce son s’écrit ici avec plusieurs lettres."
    explanation: "Dans *{word}*, ce son s’écrit *{rule}*."
  - table: spelling
    difficulty: 4
    prompt: "Quel mot est bien écrit ?"
    picture: "{icon}"
    answer: "{name}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "On écrit *{name}*, avec *{rule}*."
  - table: meanings
    difficulty: 5
    prompt: "Choisis le bon mot.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: errors
    difficulty: 5
    prompt: "Touche le mot mal écrit."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "Ce mot s’écrit *{answer}*."
