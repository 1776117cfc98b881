order: 4
title: "ظُروفُ الْمَكانِ | Les prépositions de lieu | Prepositions of place"
remedial: early_english-3-verb-be
explanation: "These words say where something is: *in*, *on*, *under*, *next to*, *behind*, *in front of* and *between*."
example: "The ball is *on* the table."
picture: "drawing/early_english/ball-on-table"
tables:
  positions:
    columns: [icon, word, name, distractor, otherDistractor, clue]
    rows:
      - ["drawing/early_english/ball-on-table", "on", "the table", "under", "next to", "The table holds the ball up."]
      - ["drawing/early_english/ball-under-table", "under", "the table", "on", "in", "The table is above the ball."]
      - ["drawing/early_english/ball-in-box", "in", "the box", "on", "under", "The box is open and holds the ball."]
      - ["drawing/early_english/ball-next-to-box", "next to", "the box", "in", "on", "The ball is at the side."]
      - ["drawing/early_english/ball-on-box", "on", "the box", "in", "under", "The box is closed and holds the ball up."]
      - ["drawing/early_english/ball-between-boxes", "between", "the boxes", "under", "on", "There is a box on each side."]
      - ["drawing/early_english/ball-behind-box", "behind", "the box", "in front of", "on", "The box hides part of the ball."]
      - ["drawing/early_english/ball-in-front-of-box", "in front of", "the box", "behind", "under", "The ball hides part of the box."]
  sentences:
    columns: [name, markedSentence, word]
    rows:
      - ["cat", "The cat is <under> the bed.", "under"]
      - ["pen", "My pen is <in> my bag.", "in"]
      - ["teapot", "The teapot is <on> the tray.", "on"]
      - ["boy", "Sami is <behind> the door.", "behind"]
      - ["bank", "The bank is <between> two shops.", "between"]
  meanings:
    columns: [distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["on", "behind", "The water is all around them.", "Fish swim ___ the sea.", "Fish swim *in* the sea.", "in"]
      - ["in", "between", "It touches the wall and we can see it.", "The picture is ___ the wall.", "The picture is *on* the wall.", "on"]
      - ["on", "between", "The umbrella is above me.", "It is raining. I stand ___ my umbrella.", "It is raining. I stand *under* my umbrella.", "under"]
      - ["under", "in", "A is on one side and C is on the other.", "B is ___ A and C.", "B is *between* A and C.", "between"]
      - ["under", "in", "It sits at the top.", "My hat is ___ my head.", "My hat is *on* my head.", "on"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Start with the thing you read.", "The book is on the desk.", "The book / is / on / the desk."]
      - ["Start with the things you wear.", "My shoes are under the bed.", "My shoes / are / under / the bed."]
      - ["Start with the drink.", "The milk is in the fridge.", "The milk / is / in / the fridge."]
      - ["It is a question.", "Where is my ruler?", "Where / is / my / ruler?"]
      - ["Start with the vehicle.", "The bus is in front of the school.", "The bus / is / in front of / the school."]
      - ["Start with the boy’s name.", "Ali is next to his sister.", "Ali / is / next to / his sister."]
  rows:
    columns: [question, icon, otherIcon, thirdIcon, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Which animal is between the other two?", "cat", "rabbit", "dog", "the rabbit", "the cat", "the dog", "Look in the middle.", "The rabbit has the cat on one side and the dog on the other."]
      - ["What is next to the house?", "house", "deciduous-tree", "automobile", "the tree", "the car", "the bus", "Look at the side of the house.", "The tree is right at the side of the house."]
      - ["Where is the apple?", "banana", "red-apple", "pear", "between the banana and the pear", "under the banana and the pear", "behind the banana and the pear", "What is on each side of it?", "The apple is in the middle."]
  stories:
    columns: [passage, question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["The box is on the table. The key is under the table.", "Where is the key?", "under the table", "on the table", "in the box", "Read the sentence about the key.", "The key is *under* the table. The box is on it."]
      - ["Rim is in front of Sami.", "Where is Sami?", "behind Rim", "next to Rim", "in front of Rim", "Imagine them in a line.", "Rim is in front, so Sami is *behind* her."]
      - ["The book is on the notebook.", "Where is the notebook?", "under the book", "on the book", "in the book", "Which one is at the top?", "The book is on top, so the notebook is *under* it."]
      - ["The pen is in the bag. The bag is on the chair.", "What is in the bag?", "the pen", "the chair", "the book", "Find the word “in”.", "The *pen* is in the bag."]
      - ["Aya sits between Ali and Omar.", "Who is in the middle?", "Aya", "Ali", "Omar", "Who has a friend on each side?", "*Between* means in the middle of two."]
items:
  - table: positions
    difficulty: 1
    prompt: "Where is the ball?"
    picture: "{icon}"
    answer: "{word} {name}"
    distractors: ["{distractor} {name}", "{otherDistractor} {name}"]
    hint: "{clue}"
    explanation: "The ball is *{word}* {name}. {clue}"
  - table: sentences
    difficulty: 2
    prompt: "Touch the preposition of place."
    sentence: "{markedSentence}"
    hint: "Which small word says where the {name} is?"
    explanation: "*{word}* says where the {name} is."
  - table: meanings
    difficulty: 3
    prompt: "Complete.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: rows
    difficulty: 5
    prompt: "{question}"
    picture: ["{icon}", "{otherIcon}", "{thirdIcon}"]
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: stories
    difficulty: 5
    prompt: "{question}"
    passage: "{passage}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
