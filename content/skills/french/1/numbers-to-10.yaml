order: 5
title: "الْأَعْدادُ مِنْ 1 إِلى 10 | Les nombres de 1 à 10 | Numbers 1 to 10"
remedial: french-0-numbers-to-5
explanation: "Après cinq, on continue : *six*, *sept*, *huit*, *neuf*, *dix*."
example: "Avec mes deux mains, j’ai *dix* doigts."
picture: "input-numbers"
tables:
  numbers:
    columns: [name, answer, distractor, otherDistractor, clue]
    rows:
      - ["deux", "2", "10", "6", "Il vient juste après un."]
      - ["quatre", "4", "5", "7", "Il vient juste après trois."]
      - ["cinq", "5", "7", "6", "Compte les doigts d’une main."]
      - ["six", "6", "10", "9", "Il vient juste après cinq."]
      - ["sept", "7", "5", "6", "Il vient juste après six."]
      - ["huit", "8", "6", "3", "Il vient juste après sept."]
      - ["neuf", "9", "2", "6", "Il vient juste après huit."]
      - ["dix", "10", "6", "2", "Compte les doigts de tes deux mains."]
  objects:
    columns: [icon, name, answer, distractor, otherDistractor, word]
    rows:
      - ["pencil", "crayons", "6", "5", "7", "six"]
      - ["red-apple", "pommes", "7", "6", "8", "sept"]
      - ["balloon", "ballons", "8", "7", "9", "huit"]
      - ["star", "étoiles", "9", "8", "10", "neuf"]
      - ["egg", "œufs", "10", "8", "9", "dix"]
  phrases:
    columns: [question, name, answer, word]
    rows:
      - ["J’ai sept ans.", "sept", "7", "ans"]
      - ["Rim a neuf billes.", "neuf", "9", "billes"]
      - ["Je vois six moutons.", "six", "6", "moutons"]
      - ["Le pain coûte deux dirhams.", "deux", "2", "dirhams"]
      - ["Voici huit olives.", "huit", "8", "olives"]
  series:
    columns: [word, parts, level]
    rows:
      - ["six, sept, huit", "6 / 7 / 8", "4"]
      - ["dix, neuf, huit", "10 / 9 / 8", "4"]
      - ["deux, dix, six", "2 / 10 / 6", "4"]
      - ["sept, cinq, neuf", "7 / 5 / 9", "4"]
      - ["huit, trois, six", "8 / 3 / 6", "4"]
      - ["quatre, neuf, un", "4 / 9 / 1", "4"]
      - ["six, dix, deux, sept", "6 / 10 / 2 / 7", "5"]
      - ["neuf, cinq, huit, trois", "9 / 5 / 8 / 3", "5"]
      - ["sept, quatre, dix, six", "7 / 4 / 10 / 6", "5"]
  stories:
    columns: [question, answer, clue, fact]
    rows:
      - ["Quel nombre vient juste après huit ?", "9", "Lève huit doigts, puis encore un.", "Après huit vient *neuf*."]
      - ["Quel nombre vient juste avant sept ?", "6", "Lève sept doigts, puis baisses-en un.", "Avant sept, il y a *six*."]
      - ["J’ai dix crayons et trois stylos. Combien ai-je de crayons ?", "10", "Écoute le mot avant « crayons ».", "J’ai *dix* crayons."]
      - ["Ali a six poules et huit moutons. Combien a-t-il de moutons ?", "8", "Écoute le mot avant « moutons ».", "Ali a *huit* moutons."]
      - ["Cinq, six, …, huit. Quel nombre manque ?", "7", "Compte à partir de cinq.", "On compte : cinq, six, *sept*, huit."]
items:
  - table: numbers
    difficulty: 1
    prompt: "Touche le nombre *{name}*."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "*{name}* s’écrit {answer}. {clue}"
  - table: objects
    difficulty: 2
    prompt: "Compte les {name}."
    picture: { type: counters, icon: "{icon}", count: "{answer}" }
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Montre les {name} du doigt et compte à voix haute."
    explanation: "Il y a *{word}* {name}."
  - table: phrases
    difficulty: 3
    prompt: "« {question} »\nÉcris le nombre que tu entends."
    number: "{answer}"
    hint: "Écoute le mot avant « {word} »."
    explanation: "On entend *{name}* : on écrit {answer}."
  - table: series
    difficulty: "{level}"
    prompt: "Touche dans l’ordre : {word}."
    sequence: "{parts}"
    muteOptions: true
    hint: "Répète les nombres, puis montre chacun sur tes doigts."
    explanation: "« {word} » s’écrit {parts}."
  - table: stories
    difficulty: 5
    prompt: "{question}"
    number: "{answer}"
    hint: "{clue}"
    explanation: "{fact}"
