order: 1
title: "أُحَيّي وَأُقَدِّمُ نَفْسي | Saluer et se présenter | Greetings and introductions"
remedial: french-0-greetings
explanation: "Pour te présenter, dis : *Bonjour, je m’appelle…* Puis dis ton âge : *J’ai six ans.*"
example: "Bonjour ! *Je m’appelle* Salma. *J’ai* six ans. *Je suis* une fille."
picture: "waving-hand"
tables:
  people:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["Je suis une fille.", "girl", "une fille", "boy", "un garçon", "man", "un homme", "Cherche une enfant comme Salma.", "Salma dit : je suis *une fille*."]
      - ["Je suis un garçon.", "boy", "un garçon", "girl", "une fille", "woman", "une femme", "Cherche un enfant comme Adam.", "Adam dit : je suis *un garçon*."]
      - ["Je suis madame Alami.", "woman", "une dame", "man", "un monsieur", "boy", "un garçon", "Cherche une grande personne, comme maman.", "On dit *madame* pour une femme."]
      - ["Je suis monsieur Tazi.", "man", "un monsieur", "woman", "une dame", "girl", "une fille", "Cherche une grande personne, comme papa.", "On dit *monsieur* pour un homme."]
      - ["Je suis content.", "grinning-face", "content", "crying-face", "triste", "angry-face", "fâché", "Cherche un sourire.", "Quand on est *content*, on sourit."]
      - ["Je suis triste.", "crying-face", "triste", "grinning-face", "content", "sleeping-face", "endormi", "Cherche une larme.", "Quand on est *triste*, on peut pleurer."]
      - ["Je suis malade.", "face-with-thermometer", "malade", "grinning-face", "content", "angry-face", "fâché", "Cherche celui qui a de la fièvre.", "Quand on est *malade*, on se soigne."]
      - ["Je suis fatigué.", "yawning-face", "fatigué", "grinning-face", "content", "angry-face", "fâché", "Cherche celui qui bâille.", "Quand on est *fatigué*, on bâille."]
  ages:
    columns: [name, word, answer, distractor, otherDistractor]
    rows:
      - ["Sara", "six", "6", "5", "7"]
      - ["Adam", "sept", "7", "4", "6"]
      - ["Rim", "cinq", "5", "6", "8"]
      - ["Omar", "quatre", "4", "3", "5"]
      - ["Lina", "trois", "3", "2", "6"]
  words:
    columns: [name, icon, word, clue]
    rows:
      - ["Sami", "soccer-ball", "le football", "On y joue avec un ballon."]
      - ["Aya", "artist-palette", "la peinture", "On en fait avec un pinceau."]
      - ["Ali", "bicycle", "le vélo", "Il a deux roues."]
      - ["Nora", "books", "les livres", "Ils racontent des histoires."]
      - ["Taha", "musical-notes", "la musique", "On l’écoute et on chante."]
  replies:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["Comment t’appelles-tu ?", "name-badge", "Je m’appelle Rim.", "birthday-cake", "J’ai six ans.", "house", "J’habite à Fès.", "On te demande ton prénom.", "On donne son prénom avec *je m’appelle*."]
      - ["Quel âge as-tu ?", "birthday-cake", "J’ai six ans.", "name-badge", "Je m’appelle Rim.", "grinning-face", "Ça va bien.", "Pense aux bougies.", "On donne son âge avec *j’ai… ans*."]
      - ["Où habites-tu ?", "house", "J’habite à Fès.", "birthday-cake", "J’ai six ans.", "name-badge", "Je m’appelle Rim.", "On te demande ta ville.", "On donne sa ville avec *j’habite à*."]
      - ["Comment ça va ?", "grinning-face", "Ça va bien.", "house", "J’habite à Fès.", "birthday-cake", "J’ai six ans.", "On demande de tes nouvelles.", "On répond : *ça va bien*, merci."]
      - ["Qu’est-ce que tu aimes ?", "soccer-ball", "J’aime le football.", "name-badge", "Je m’appelle Rim.", "house", "J’habite à Fès.", "On te demande ton jeu préféré.", "On dit ses goûts avec *j’aime*."]
      - ["Qui est-ce ?", "girl", "C’est mon amie.", "birthday-cake", "J’ai six ans.", "grinning-face", "Ça va bien.", "On te montre une personne.", "On présente quelqu’un avec *c’est*."]
  siblings:
    columns: [question, name, word, answer]
    rows:
      - ["Je suis Ali, j’ai six ans. Voici Rim, elle a huit ans.", "Rim", "huit", "8"]
      - ["Je suis Aya, j’ai sept ans. Voici Sami, il a deux ans.", "Sami", "deux", "2"]
      - ["Je suis Taha, j’ai cinq ans. Voici Lina, elle a neuf ans.", "Taha", "cinq", "5"]
      - ["Je suis Nora, j’ai six ans. Voici Jad, il a quatre ans.", "Nora", "six", "6"]
  tastes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue]
    rows:
      - ["J’aime les chats, mais je n’aime pas les chiens.", "cat", "les chats", "dog", "les chiens", "rabbit", "les lapins", "Ils font « miaou »."]
      - ["Je n’aime pas le lait. J’aime le miel.", "honey-pot", "le miel", "glass-of-milk", "le lait", "bread", "le pain", "Les abeilles le fabriquent."]
      - ["Mon frère aime le vélo. Moi, j’aime le football.", "soccer-ball", "le football", "bicycle", "le vélo", "books", "les livres", "Écoute ce qui vient après « moi »."]
      - ["Ma sœur aime les pommes. Moi, j’aime les fraises.", "strawberry", "les fraises", "red-apple", "les pommes", "banana", "les bananes", "Écoute ce qui vient après « moi »."]
items:
  - table: people
    difficulty: 1
    prompt: "« {question} »\nQui parle ?"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact}"
  - table: ages
    difficulty: 2
    prompt: "« Je m’appelle {name}. J’ai {word} ans. »\nTouche son âge."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Écoute ce que {name} dit avant le mot « ans »."
    explanation: "{name} a *{word}* ans : on écrit {answer}."
  - table: words
    difficulty: 3
    prompt: "« Salut ! Moi, c’est {name}. J’aime {word}. »\nQu’aime cet enfant ?"
    answer: ":{icon}: {word}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "{name} dit : j’aime *{word}*."
  - table: replies
    difficulty: 4
    prompt: "« {question} »\nÉcoute et choisis la réponse."
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "{fact}"
  - table: siblings
    difficulty: 5
    prompt: "« {question} »\nQuel âge a {name} ?"
    number: "{answer}"
    hint: "Écoute le nombre qui vient après le prénom {name}."
    explanation: "{name} a *{word}* ans."
  - table: tastes
    difficulty: 5
    prompt: "Salma dit : « {question} »\nQu’aime Salma ?"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "Salma dit : j’aime *{name}*."
