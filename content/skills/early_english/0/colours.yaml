order: 2
title: "الْأَلْوانُ | Les couleurs | Colours"
remedial: early_english-0-greetings
explanation: "Every colour has a name: *red*, *blue*, *yellow*, *green*. Listen and say them."
example: "A tomato is *red*. A lemon is *yellow*."
picture: "rainbow"
tables:
  words:
    columns: [icon, name, clue, usage, question]
    rows:
      - ["blue-circle", "blue", "It is the colour of the sea.", "My ball is blue.", "What colour is the sky?"]
      - ["purple-circle", "purple", "It is the colour of an aubergine.", "My bag is purple.", "What colour is an aubergine?"]
      - ["red-circle", "red", "It is the colour of a tomato.", "My car is red.", "What colour is a strawberry?"]
      - ["yellow-circle", "yellow", "It is the colour of a lemon.", "My hat is yellow.", "What colour is a banana?"]
      - ["green-circle", "green", "It is the colour of grass.", "My book is green.", "What colour is mint?"]
      - ["white-circle", "white", "It is the colour of snow.", "My cat is white.", "What colour is milk?"]
      - ["black-circle", "black", "It is the colour of the night.", "My dog is black.", "A zebra is white and what other colour?"]
      - ["orange-circle", "orange", "It is the colour of a tangerine.", "My cup is orange.", "What colour is a carrot?"]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["It is the colour of a lemon.", "yellow", "yellow-circle", "black", "black-circle", "green", "green-circle"]
      - ["It is the colour of grass.", "green", "green-circle", "orange", "orange-circle", "white", "white-circle"]
      - ["It is the colour of snow.", "white", "white-circle", "blue", "blue-circle", "black", "black-circle"]
      - ["It is the colour of the night.", "black", "black-circle", "purple", "purple-circle", "orange", "orange-circle"]
      - ["It is the colour of a tangerine.", "orange", "orange-circle", "red", "red-circle", "blue", "blue-circle"]
  quadruples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon, fourth, fourthIcon]
    rows:
      - ["It is the colour of snow.", "white", "white-circle", "blue", "blue-circle", "green", "green-circle", "black", "black-circle"]
      - ["It is the colour of a tangerine.", "orange", "orange-circle", "red", "red-circle", "black", "black-circle", "blue", "blue-circle"]
      - ["It is the colour of an aubergine.", "purple", "purple-circle", "green", "green-circle", "blue", "blue-circle", "red", "red-circle"]
      - ["It is the colour of a lemon.", "yellow", "yellow-circle", "black", "black-circle", "red", "red-circle", "green", "green-circle"]
  scenes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["Touch the *red* fruit.", "strawberry", "the strawberry", "banana", "the banana", "pear", "the pear", "Look for the colour of a tomato.", "The strawberry is *red*."]
      - ["Touch the *blue* book.", "blue-book", "the blue book", "green-book", "the green book", "orange-book", "the orange book", "Look for the colour of the sea.", "This book is *blue*, like the sea."]
      - ["It is *not red*. It is *not blue*. Touch it.", "green-heart", "the green heart", "red-heart", "the red heart", "blue-heart", "the blue heart", "Take away the colours of a tomato and the sea.", "It is the *green* heart."]
      - ["Touch the *yellow* animal.", "baby-chick", "the chick", "frog", "the frog", "black-cat", "the cat", "Look for the colour of a lemon.", "The chick is *yellow*."]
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
    prompt: "“{usage}”\nTouch the colour."
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "The colour is *{name}*."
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
