order: 4
title: "الْحَيَواناتُ | Les animaux | Animals"
remedial: early_english-0-numbers-to-5
explanation: "Listen and say the animals: *cat*, *dog*, *cow*, *duck*."
example: "The *dog* says “woof”."
picture: "dog"
tables:
  words:
    columns: [icon, name, clue, usage, question]
    rows:
      - ["cat", "the cat", "It says “meow”.", "The cat is sleeping.", "It likes to catch mice."]
      - ["dog", "the dog", "It says “woof”.", "The dog is running.", "It barks."]
      - ["cow", "the cow", "It says “moo”.", "Look at the cow!", "It is very big and gives us milk."]
      - ["duck", "the duck", "It says “quack”.", "I see a duck.", "It can swim and fly."]
      - ["ewe", "the sheep", "It says “baa”.", "The sheep is eating.", "It is white and gives us wool."]
      - ["rabbit", "the rabbit", "It likes carrots.", "The rabbit is small.", "It has long ears and it hops."]
      - ["fish", "the fish", "It has fins.", "The fish is swimming.", "It lives in water and has no legs."]
      - ["lion", "the lion", "It says “roar”.", "The lion is big.", "It is the king of the animals."]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["It says “quack”.", "the duck", "duck", "the fish", "fish", "the sheep", "ewe"]
      - ["It says “baa”.", "the sheep", "ewe", "the lion", "lion", "the rabbit", "rabbit"]
      - ["It likes carrots.", "the rabbit", "rabbit", "the cat", "cat", "the fish", "fish"]
      - ["It has fins.", "the fish", "fish", "the dog", "dog", "the lion", "lion"]
      - ["It says “roar”.", "the lion", "lion", "the cow", "cow", "the cat", "cat"]
  quadruples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon, fourth, fourthIcon]
    rows:
      - ["It likes carrots.", "the rabbit", "rabbit", "the cat", "cat", "the sheep", "ewe", "the fish", "fish"]
      - ["It says “roar”.", "the lion", "lion", "the cow", "cow", "the fish", "fish", "the cat", "cat"]
      - ["It says “woof”.", "the dog", "dog", "the sheep", "ewe", "the cat", "cat", "the cow", "cow"]
      - ["It says “quack”.", "the duck", "duck", "the fish", "fish", "the cow", "cow", "the sheep", "ewe"]
  scenes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["Touch the animal that can *fly*.", "bird", "the bird", "donkey", "the donkey", "turtle", "the turtle", "It has wings.", "The *bird* can fly."]
      - ["Touch the very *big* animal.", "elephant", "the elephant", "cat", "the cat", "mouse", "the mouse", "It has a long nose.", "The *elephant* is very big."]
      - ["It is not a cat. It is not a dog. What is it?", "horse", "the horse", "cat", "the cat", "dog", "the dog", "It does not say “meow” or “woof”.", "It is the *horse*."]
      - ["It is green and it can jump. What is it?", "frog", "the frog", "rabbit", "the rabbit", "snake", "the snake", "It lives near water.", "The *frog* is green and it jumps."]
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
