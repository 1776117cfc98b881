order: 1
title: "الْأَصْواتُ: ou, on, an, in, oi | Les sons ou, on, an, in, oi | The sounds ou, on, an, in, oi"
remedial: french-2-reading-words
explanation: "Deux lettres peuvent se lire ensemble : *ou*, *on*, *an*, *in*, *oi*. Repère-les avant de lire le mot."
example: "*ou* dans poule, *on* dans melon, *an* dans maman, *in* dans lapin, *oi* dans poire."
tables:
  words:
    columns: [icon, name, answer, distractor, otherDistractor, category]
    rows:
      - ["chicken", "poule", "ou", "on", "oi", "loup"]
      - ["melon", "melon", "on", "an", "ou", "ballon"]
      - ["rabbit", "lapin", "in", "an", "on", "matin"]
      - ["pear", "poire", "oi", "ou", "in", "roi"]
      - ["gloves", "gants", "an", "on", "in", "maman"]
      - ["mouse", "souris", "ou", "oi", "an", "jour"]
      - ["evergreen-tree", "sapin", "in", "on", "oi", "jardin"]
      - ["star", "étoile", "oi", "ou", "on", "soir"]
  gaps:
    columns: [icon, name, answer, distractor, otherDistractor, gap, category]
    rows:
      - ["soap", "savon", "on", "an", "ou", "sav…", "pont"]
      - ["automobile", "voiture", "oi", "ou", "on", "v…ture", "noir"]
      - ["jeans", "pantalon", "an", "in", "ou", "p…talon", "blanc"]
      - ["fly", "mouche", "ou", "on", "oi", "m…che", "rouge"]
      - ["baby-chick", "poussin", "in", "an", "on", "pouss…", "fin"]
  rhymes:
    columns: [word, answer, distractor, otherDistractor, category]
    rows:
      - ["mouton", "bouton", "matin", "moulin", "on"]
      - ["lapin", "jardin", "ballon", "ruban", "in"]
      - ["soir", "noir", "jour", "four", "oir"]
      - ["maman", "volcan", "melon", "marin", "an"]
      - ["hibou", "genou", "savon", "convoi", "ou"]
  sentences:
    columns: [category, markedSentence, word]
    rows:
      - ["ou", "Ali mange de la <soupe> le soir.", "soupe"]
      - ["on", "Le <lion> a vu une gazelle.", "lion"]
      - ["an", "Ma <tante> habite à Rabat.", "tante"]
      - ["in", "Sara se lève tôt le <matin>.", "matin"]
      - ["oi", "Sami a <trois> billes rouges.", "trois"]
      - ["on", "Le <pont> est très large.", "pont"]
  meanings:
    columns: [distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["poussin", "buisson", "Il a des nageoires.", "Le ___ nage dans la mer.", "Le *poisson* nage dans la mer.", "poisson"]
      - ["ronde", "boîte", "Elle va d’une ville à une autre.", "La voiture roule sur la ___.", "La voiture roule sur la *route*.", "route"]
      - ["mouche", "manche", "Elle se porte au poignet.", "Papa regarde l’heure à sa ___.", "Papa regarde l’heure à sa *montre*.", "montre"]
      - ["boîte", "branche", "Elle a des lèvres.", "Je mange avec ma ___.", "Je mange avec ma *bouche*.", "bouche"]
      - ["menton", "moulin", "Il fait « bêê ».", "Le ___ donne de la laine.", "Le *mouton* donne de la laine.", "mouton"]
  longWords:
    columns: [icon, name, parts, clue]
    rows:
      - ["jeans", "pantalon", "pan / ta / lon", "Il couvre les jambes."]
      - ["kangaroo", "kangourou", "kan / gou / rou", "Cet animal saute et a une poche."]
      - ["mushroom", "champignon", "cham / pi / gnon", "Il a un pied et un chapeau."]
items:
  - table: words
    difficulty: 1
    prompt: "Quel son entends-tu dans [[ce mot::le mot {name}]] ?"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "On entend le même son dans « {category} »."
    explanation: "Dans *{name}*, on entend *{answer}*, comme dans « {category} »."
  - table: gaps
    difficulty: 2
    prompt: "Complète le mot.\n[[{gap}::{name}]]"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Dis le mot. Tu entends le son de « {category} »."
    explanation: "On écrit *{name}*, avec *{answer}*."
  - table: rhymes
    difficulty: 3
    prompt: "Quel mot rime avec *{word}* ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Dis « {word} » et écoute la fin du mot."
    explanation: "*{word}* et *{answer}* finissent par le son « {category} »."
  - table: sentences
    difficulty: 4
    prompt: "Touche le mot où tu entends le son *{category}*."
    sentence: "{markedSentence}"
    hint: "Cherche les lettres « {category} » côte à côte, puis lis le mot."
    explanation: "Dans *{word}*, on entend le son « {category} »."
  - table: meanings
    difficulty: 5
    prompt: "Choisis le bon mot.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: longWords
    difficulty: 5
    prompt: "Range les syllabes pour écrire le mot."
    picture: "{icon}"
    sequence: "{parts}"
    hint: "{clue}"
    explanation: "{parts} : on lit *{name}*."
