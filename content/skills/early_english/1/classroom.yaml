order: 4
title: "أَدَواتُ الْقِسْمِ | Les objets de la classe | Classroom objects"
remedial: early_english-1-family
explanation: "At school, we use a *book*, a *pen*, a *pencil* and a *ruler*. To name a thing, say: *It is a…*"
example: "What is this? *It is a book.*"
picture: "school"
tables:
  words:
    columns: [icon, name, clue, usage, question]
    rows:
      - ["pen", "the pen", "It has ink inside.", "This is my pen.", "I write with its ink."]
      - ["door", "the door", "We open it to come in.", "Close the door, please.", "I knock on it."]
      - ["backpack", "the bag", "My school things go in it.", "My bag is heavy.", "I carry it on my back."]
      - ["open-book", "the book", "It has many pages.", "Open your book.", "I read it."]
      - ["pencil", "the pencil", "It is made of wood and has a point.", "I have a pencil.", "I sharpen it and I draw with it."]
      - ["straight-ruler", "the ruler", "It is long and flat.", "Where is my ruler?", "I measure with it."]
      - ["scissors", "the scissors", "They go snip, snip!", "Take the scissors.", "I cut paper with them."]
      - ["chair", "the chair", "It has four legs.", "This is your chair.", "I sit on it."]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["It has many pages.", "the book", "open-book", "the scissors", "scissors", "the pencil", "pencil"]
      - ["It is made of wood and has a point.", "the pencil", "pencil", "the chair", "chair", "the ruler", "straight-ruler"]
      - ["It is long and flat.", "the ruler", "straight-ruler", "the pen", "pen", "the scissors", "scissors"]
      - ["They go snip, snip!", "the scissors", "scissors", "the door", "door", "the chair", "chair"]
      - ["It has four legs.", "the chair", "chair", "the bag", "backpack", "the pen", "pen"]
  quadruples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon, fourth, fourthIcon]
    rows:
      - ["It is long and flat.", "the ruler", "straight-ruler", "the pen", "pen", "the pencil", "pencil", "the scissors", "scissors"]
      - ["It has four legs.", "the chair", "chair", "the bag", "backpack", "the scissors", "scissors", "the pen", "pen"]
      - ["We open it to come in.", "the door", "door", "the pencil", "pencil", "the pen", "pen", "the bag", "backpack"]
      - ["It has many pages.", "the book", "open-book", "the scissors", "scissors", "the bag", "backpack", "the pencil", "pencil"]
  scenes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["The teacher says: “Put your hand up!” What do you do?", "person-raising-hand", "I put my hand up", "person-running", "I run", "writing-hand", "I write", "You do it before you speak in class.", "We put a *hand up* to ask to speak."]
      - ["The teacher says: “Be quiet!” What do you do?", "shushing-face", "I stop talking", "singer", "I sing", "clapping-hands", "I clap", "Make no noise.", "*Be quiet* means stop talking."]
      - ["The teacher says: “Listen!” What do you use?", "ear", "my ears", "nose", "my nose", "foot", "my feet", "You need to hear.", "We *listen* with our ears."]
      - ["“I have a book and a pencil, but no ruler.” What is missing?", "straight-ruler", "the ruler", "open-book", "the book", "pencil", "the pencil", "Listen to the word after “no”.", "The *ruler* is missing."]
items:
  - table: words
    difficulty: 1
    prompt: "Touch *{name}*."
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "Here you see *{name}*. {clue}"
    explanationPicture: "{icon}"
  - table: words
    rows: [1, 5]
    difficulty: 2
    prompt: "“{usage}”\nTouch the picture."
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "The sentence is about *{name}*."
    explanationPicture: "{icon}"
  - table: words
    rows: [3, 8]
    difficulty: 4
    prompt: "Guess! {question}"
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "The answer is *{name}*. {clue}"
    explanationPicture: "{icon}"
  - table: triples
    difficulty: 3
    prompt: "Touch {first}, then {second}, then {third}."
    sequence: [":{firstIcon}: {first}", ":{secondIcon}: {second}", ":{thirdIcon}: {third}"]
    hideOptionText: true
    muteOptions: true
    hint: "Here is a clue for the first picture. {clue}"
    explanation: "First *{first}*, then *{second}*, and last *{third}*."
  - table: quadruples
    difficulty: 5
    prompt: "Touch in order: {first}, {second}, {third}, {fourth}."
    sequence: [":{firstIcon}: {first}", ":{secondIcon}: {second}", ":{thirdIcon}: {third}", ":{fourthIcon}: {fourth}"]
    hideOptionText: true
    muteOptions: true
    hint: "Here is a clue for the first picture. {clue}"
    explanation: "First *{first}*, then *{second}*, then *{third}*, and last *{fourth}*."
  - table: scenes
    difficulty: 5
    prompt: "{question}"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact}"
