order: 3
title: "الْأَعْدادُ مِنْ 1 إِلى 5 | Les nombres de 1 à 5 | Numbers 1 to 5"
remedial: early_english-0-colours
explanation: "Count on your fingers: *one*, *two*, *three*, *four*, *five*."
example: "I have *two* hands."
picture: "hand-with-fingers-splayed"
tables:
  numbers:
    columns: [name, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["one", "1", "2", "4", "How many noses do you have?", "You have *one* nose."]
      - ["two", "2", "3", "5", "How many eyes do you have?", "You have *two* eyes."]
      - ["three", "3", "1", "4", "Count the sides of a triangle.", "A triangle has *three* sides."]
      - ["four", "4", "2", "5", "Count the legs of a cat.", "A cat has *four* legs."]
      - ["five", "5", "3", "4", "Count the toes on your foot.", "A foot has *five* toes."]
  objects:
    columns: [icon, name, answer, distractor, otherDistractor, word, level]
    rows:
      - ["red-apple", "apples", "2", "1", "3", "One, two", "1"]
      - ["balloon", "balloons", "3", "2", "4", "One, two, three", "1"]
      - ["dog", "dogs", "1", "2", "3", "One", "1"]
      - ["star", "stars", "4", "3", "5", "One, two, three, four", "2"]
      - ["duck", "ducks", "5", "4", "3", "One, two, three, four, five", "2"]
      - ["cat", "cats", "3", "4", "5", "One, two, three", "2"]
      - ["automobile", "cars", "4", "2", "5", "One, two, three, four", "2"]
      - ["egg", "eggs", "5", "2", "4", "One, two, three, four, five", "2"]
  phrases:
    columns: [question, name, answer, distractor, otherDistractor, clue]
    rows:
      - ["I have two cats.", "two", "2", "3", "5", "Listen to the word before “cats”."]
      - ["I am five.", "five", "5", "1", "4", "Listen to the last word."]
      - ["I see three birds.", "three", "3", "2", "4", "Listen to the word before “birds”."]
      - ["Lina has four books.", "four", "4", "3", "5", "Listen to the word before “books”."]
      - ["Dad has one car.", "one", "1", "2", "3", "Listen to the word before “car”."]
  series:
    columns: [word, parts, level]
    rows:
      - ["one, two, three", "1 / 2 / 3", "4"]
      - ["three, four, five", "3 / 4 / 5", "4"]
      - ["three, two, one", "3 / 2 / 1", "4"]
      - ["two, five, one", "2 / 5 / 1", "4"]
      - ["four, one, three", "4 / 1 / 3", "4"]
      - ["five, two, four", "5 / 2 / 4", "4"]
      - ["five, three, four, one", "5 / 3 / 4 / 1", "5"]
      - ["three, one, five, two", "3 / 1 / 5 / 2", "5"]
      - ["two, four, three, five", "2 / 4 / 3 / 5", "5"]
  stories:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["One, two, three… What comes next?", "4", "2", "5", "Show three fingers, then one more.", "*Four* comes after three."]
      - ["Two, three, four… What comes next?", "5", "1", "3", "Show four fingers, then one more.", "*Five* comes after four."]
      - ["I have two cats and three dogs. How many dogs?", "3", "2", "5", "Listen to the word before “dogs”.", "I have *three* dogs."]
      - ["Rim has four apples and one banana. How many apples?", "4", "1", "5", "Listen to the word before “apples”.", "Rim has *four* apples."]
      - ["Ali is five. Sara is two. How old is Sara?", "2", "5", "3", "Listen to the words after “Sara”.", "Sara is *two*."]
items:
  - table: numbers
    difficulty: 1
    prompt: "Touch number *{name}*."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact} We write {answer}."
  - table: objects
    difficulty: "{level}"
    prompt: "How many {name}?"
    picture: { type: counters, icon: "{icon}", count: "{answer}" }
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Point to the {name} and count out loud."
    explanation: "{word}! The answer is *{answer}*."
  - table: phrases
    difficulty: 3
    prompt: "“{question}”\nTouch the number you hear."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "You hear *{name}*. We write {answer}."
  - table: series
    difficulty: "{level}"
    prompt: "Touch in order: {word}."
    sequence: "{parts}"
    muteOptions: true
    hint: "Say the numbers again. Show them on your fingers."
    explanation: "We write “{word}” like this: {parts}."
  - table: stories
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact}"
