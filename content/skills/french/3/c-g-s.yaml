order: 3
title: "الْحُروفُ: c, ç, g, s, ss | C, ç, g, s et ss | The letters c, ç, g, s and ss"
remedial: french-3-letter-groups
explanation: "Devant e, i et y, *c* se lit « s » et *g* se lit « j ». Le *ç* se lit toujours « s ». Entre deux voyelles, *s* se lit « z » et *ss* se lit « s »."
example: "*citron* mais *carotte*, *girafe* mais *gâteau*, *rose* mais *tasse*."
tables:
  readings:
    columns: [icon, name, category, answer, distractor, clue, fact]
    rows:
      - ["lemon", "citron", "c", "s", "k", "Regarde la voyelle après le c.", "Devant i, *c* se lit « s »."]
      - ["carrot", "carotte", "c", "k", "s", "Regarde la voyelle après le c.", "Devant a, *c* se lit « k »."]
      - ["giraffe", "girafe", "g", "j", "gu", "Regarde la voyelle après le g.", "Devant i, *g* se lit « j »."]
      - ["birthday-cake", "gâteau", "g", "gu", "j", "Regarde la voyelle après le g.", "Devant a, *g* se lit comme dans « guitare »."]
      - ["rose", "rose", "s", "z", "ss", "La lettre est entre o et e.", "Entre deux voyelles, *s* se lit « z »."]
      - ["boy", "garçon", "ç", "s", "k", "Regarde la cédille.", "Le *ç* se lit toujours « s »."]
      - ["cloud", "nuage", "g", "j", "gu", "Regarde la voyelle après le g.", "Devant e, *g* se lit « j »."]
      - ["luggage", "valise", "s", "z", "ss", "La lettre est entre i et e.", "Entre deux voyelles, *s* se lit « z »."]
  doubles:
    columns: [icon, name, gap, answer, distractor, clue]
    rows:
      - ["fish", "poisson", "poi…on", "ss", "s", "On entend « s » entre deux voyelles."]
      - ["house", "maison", "mai…on", "s", "ss", "On entend « z » entre deux voyelles."]
      - ["baby-chick", "poussin", "pou…in", "ss", "s", "On entend « s » entre deux voyelles."]
      - ["strawberry", "fraise", "frai…e", "s", "ss", "On entend « z » entre deux voyelles."]
      - ["toothbrush", "brosse", "bro…e", "ss", "s", "On entend « s » entre deux voyelles."]
  cedillas:
    columns: [name, gap, answer, distractor, category]
    rows:
      - ["leçon", "une le…on", "ç", "c", "Devant o, il faut une cédille pour lire « s »."]
      - ["glace", "une gla…e", "c", "ç", "Devant e, la cédille est inutile."]
      - ["français", "le fran…ais", "ç", "c", "Devant a, il faut une cédille pour lire « s »."]
      - ["merci", "mer…i", "c", "ç", "Devant i, la cédille est inutile."]
      - ["maçon", "un ma…on", "ç", "c", "Devant o, il faut une cédille pour lire « s »."]
  sentences:
    columns: [category, rule, fact, markedSentence, word]
    rows:
      - ["c", "s", "Devant e, c se lit « s ».", "Le coq picore une <cerise>.", "cerise"]
      - ["g", "j", "Devant e, g se lit « j ».", "Le gâteau est dans un grand plat <rouge>.", "rouge"]
      - ["s", "z", "Entre deux voyelles, s se lit « z ».", "Sami a sali sa <chemise>.", "chemise"]
      - ["c", "k", "Devant a, c se lit « k ».", "Le <camion> passe devant le cinéma.", "camion"]
      - ["g", "j", "Devant i, g se lit « j ».", "La <bougie> est dans le grand sac.", "bougie"]
      - ["s", "z", "Entre deux voyelles, s se lit « z ».", "Sara salue sa <cousine>.", "cousine"]
  spelling:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["dessert", "décert", "On entend « z » au milieu.", "Un seul s entre deux voyelles se lit « z ».", "Le dromadaire traverse le ___.", "Le dromadaire traverse le *désert*.", "désert"]
      - ["cousin", "couçin", "On entend « s » au milieu.", "Il faut ss pour lire « s » entre deux voyelles.", "Je pose ma tête sur un ___.", "Je pose ma tête sur un *coussin*.", "coussin"]
      - ["gitare", "geitare", "On entend le g de « gâteau ».", "Devant i, on écrit gu pour garder le g de « gâteau ».", "Ali joue de la ___.", "Ali joue de la *guitare*.", "guitare"]
      - ["pigon", "piguon", "On entend « j » devant o.", "Devant o, on écrit ge pour lire « j ».", "Le ___ est sur le toit.", "Le *pigeon* est sur le toit.", "pigeon"]
      - ["recu", "resu", "On entend « s » devant u.", "Devant u, le c prend une cédille pour se lire « s ».", "J’ai ___ une lettre.", "J’ai *reçu* une lettre.", "reçu"]
      - ["bage", "baque", "On entend le g de « gâteau ».", "Devant e, on écrit gu pour garder le g de « gâteau ».", "Maman porte une ___.", "Maman porte une *bague*.", "bague"]
      - ["tase", "taçe", "On entend « s » entre a et e.", "Il faut ss pour lire « s » entre deux voyelles.", "Je bois une ___ de lait.", "Je bois une *tasse* de lait.", "tasse"]
      - ["mangons", "manguons", "On entend « j » devant o.", "Devant o, on écrit ge pour lire « j ».", "Nous ___ des dattes.", "Nous *mangeons* des dattes.", "mangeons"]
items:
  - table: readings
    difficulty: 1
    prompt: "Comment se lit la lettre *{category}* dans *{name}* ?"
    picture: "{icon}"
    answer: "« {answer} »"
    distractors: ["« {distractor} »"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: doubles
    difficulty: 2
    prompt: "Complète le mot.\n[[{gap}::{name}]]"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "On écrit *{name}*. {clue}"
  - table: cedillas
    difficulty: 3
    prompt: "Faut-il une cédille ? Complète.\n[[{gap}::{name}]]"
    answer: "{answer}"
    distractors: ["{distractor}"]
    muteOptions: true
    hint: "Dans [[ce mot::{name}]], regarde la voyelle qui vient après."
    explanation: "On écrit *{name}*. {category}"
  - table: sentences
    difficulty: 4
    prompt: "Touche le mot où la lettre *{category}* se lit « {rule} »."
    sentence: "{markedSentence}"
    hint: "Regarde les lettres autour de chaque {category}."
    explanation: "C’est *{word}*. {fact}"
  - table: spelling
    difficulty: 5
    prompt: "Choisis le mot bien écrit.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {fact}"
