order: 5
title: "الْأَعْدادُ مِنْ 1 إِلى 5 | Les nombres de 1 à 5 | Numbers 1 to 5"
remedial: french-0-animals
explanation: "Compte sur tes doigts : *un*, *deux*, *trois*, *quatre*, *cinq*."
example: "Une main a *cinq* doigts."
picture: "hand-with-fingers-splayed"
tables:
  numbers:
    columns: [name, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["un", "1", "2", "4", "C’est le nombre de nez sur ton visage.", "Tu as *un* nez."]
      - ["deux", "2", "3", "5", "C’est le nombre de tes yeux.", "Tu as *deux* yeux."]
      - ["trois", "3", "1", "4", "C’est le nombre de côtés d’un triangle.", "Un triangle a *trois* côtés."]
      - ["quatre", "4", "2", "5", "C’est le nombre de pattes d’un chat.", "Un chat a *quatre* pattes."]
      - ["cinq", "5", "3", "4", "C’est le nombre de doigts d’une main.", "Une main a *cinq* doigts."]
  objects:
    columns: [icon, name, answer, distractor, otherDistractor, word, level]
    rows:
      - ["red-apple", "pommes", "2", "1", "3", "Un, deux", "1"]
      - ["balloon", "ballons", "3", "2", "4", "Un, deux, trois", "1"]
      - ["fish", "poissons", "1", "2", "3", "Un", "1"]
      - ["star", "étoiles", "4", "3", "5", "Un, deux, trois, quatre", "2"]
      - ["baby-chick", "poussins", "5", "4", "3", "Un, deux, trois, quatre, cinq", "2"]
      - ["cat", "chats", "3", "4", "5", "Un, deux, trois", "2"]
      - ["banana", "bananes", "4", "2", "5", "Un, deux, trois, quatre", "2"]
      - ["butterfly", "papillons", "5", "2", "4", "Un, deux, trois, quatre, cinq", "2"]
  phrases:
    columns: [question, name, answer, distractor, otherDistractor, clue]
    rows:
      - ["J’ai deux chats.", "deux", "2", "3", "5", "Écoute le mot avant « chats »."]
      - ["Sami a cinq billes.", "cinq", "5", "1", "4", "Écoute le mot avant « billes »."]
      - ["Je vois trois oiseaux.", "trois", "3", "2", "4", "Écoute le mot avant « oiseaux »."]
      - ["Lina a quatre ans.", "quatre", "4", "3", "5", "Écoute le mot avant « ans »."]
      - ["Papa a un vélo.", "un", "1", "2", "3", "Écoute le mot avant « vélo »."]
  series:
    columns: [word, parts, level]
    rows:
      - ["un, deux, trois", "1 / 2 / 3", "4"]
      - ["trois, quatre, cinq", "3 / 4 / 5", "4"]
      - ["trois, deux, un", "3 / 2 / 1", "4"]
      - ["deux, cinq, un", "2 / 5 / 1", "4"]
      - ["quatre, un, trois", "4 / 1 / 3", "4"]
      - ["cinq, deux, quatre, un", "5 / 2 / 4 / 1", "5"]
      - ["trois, un, cinq, deux", "3 / 1 / 5 / 2", "5"]
      - ["deux, quatre, trois, cinq", "2 / 4 / 3 / 5", "5"]
  stories:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Un, deux, trois… Quel nombre vient juste après ?", "4", "2", "5", "Lève trois doigts, puis encore un.", "Après trois vient *quatre*."]
      - ["Deux, trois, quatre… Quel nombre vient juste après ?", "5", "1", "3", "Lève quatre doigts, puis encore un.", "Après quatre vient *cinq*."]
      - ["J’ai deux chats et trois lapins. Combien ai-je de lapins ?", "3", "2", "5", "Écoute le mot avant « lapins ».", "J’ai *trois* lapins."]
      - ["Rim a quatre pommes et une poire. Combien a-t-elle de pommes ?", "4", "1", "5", "Écoute le mot avant « pommes ».", "Rim a *quatre* pommes."]
      - ["Ali a cinq ans. Sa sœur a deux ans. Quel âge a sa sœur ?", "2", "5", "3", "Écoute la deuxième phrase.", "Sa sœur a *deux* ans."]
      - ["Trois, deux… On compte à l’envers. Quel nombre vient ensuite ?", "1", "4", "5", "Lève deux doigts, puis baisses-en un.", "Trois, deux, *un* !"]
items:
  - table: numbers
    difficulty: 1
    prompt: "Touche le nombre *{name}*."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact} On écrit {answer}."
  - table: objects
    difficulty: "{level}"
    prompt: "Compte les {name}."
    picture: { type: counters, icon: "{icon}", count: "{answer}" }
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Montre les {name} du doigt et compte à voix haute."
    explanation: "{word} : il y en a *{answer}*."
  - table: phrases
    difficulty: 3
    prompt: "« {question} »\nTouche le nombre que tu entends."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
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
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact}"
