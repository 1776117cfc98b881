order: 2
title: "الْأَعْدادُ مِنْ 1 إِلى 10 | Les nombres de 1 à 10 | Numbers 1 to 10"
remedial: early_english-0-numbers-to-5
explanation: "After five, we count *six*, *seven*, *eight*, *nine*, *ten*."
example: "I have *ten* toes."
picture: "input-numbers"
tables:
  numbers:
    columns: [name, answer, distractor, otherDistractor, clue]
    rows:
      - ["three", "3", "8", "2", "It comes after two."]
      - ["four", "4", "5", "9", "It comes after three."]
      - ["five", "5", "9", "4", "Count the toes on one foot."]
      - ["six", "6", "7", "10", "It comes after five."]
      - ["seven", "7", "6", "10", "It comes after six."]
      - ["eight", "8", "3", "6", "It comes after seven."]
      - ["nine", "9", "5", "1", "It comes after eight."]
      - ["ten", "10", "2", "7", "Count all your toes."]
  objects:
    columns: [icon, name, answer, distractor, otherDistractor, word]
    rows:
      - ["soccer-ball", "balls", "6", "5", "7", "six"]
      - ["banana", "bananas", "7", "6", "8", "seven"]
      - ["tulip", "flowers", "8", "7", "9", "eight"]
      - ["duck", "ducks", "9", "8", "10", "nine"]
      - ["star", "stars", "10", "8", "9", "ten"]
  phrases:
    columns: [question, name, answer, word]
    rows:
      - ["I am seven years old.", "seven", "7", "years"]
      - ["Rim has nine pencils.", "nine", "9", "pencils"]
      - ["I can see six sheep.", "six", "6", "sheep"]
      - ["The juice is ten dirhams.", "ten", "10", "dirhams"]
      - ["A spider has eight legs.", "eight", "8", "legs"]
  series:
    columns: [word, parts, level]
    rows:
      - ["six, seven, eight", "6 / 7 / 8", "4"]
      - ["ten, nine, eight", "10 / 9 / 8", "4"]
      - ["two, ten, six", "2 / 10 / 6", "4"]
      - ["seven, five, nine", "7 / 5 / 9", "4"]
      - ["eight, three, six", "8 / 3 / 6", "4"]
      - ["four, nine, one", "4 / 9 / 1", "4"]
      - ["six, ten, two, seven", "6 / 10 / 2 / 7", "5"]
      - ["nine, five, eight, three", "9 / 5 / 8 / 3", "5"]
      - ["seven, four, ten, six", "7 / 4 / 10 / 6", "5"]
  stories:
    columns: [question, answer, clue, fact]
    rows:
      - ["What number comes just after eight?", "9", "Show eight fingers, then one more.", "*Nine* comes after eight."]
      - ["What number comes just before seven?", "6", "Count up and stop just before seven.", "*Six* comes before seven."]
      - ["I have ten pens and three books. How many pens?", "10", "Listen to the word before “pens”.", "I have *ten* pens."]
      - ["Ali has six hens and eight goats. How many goats?", "8", "Listen to the word before “goats”.", "Ali has *eight* goats."]
      - ["Five, six, …, eight. What number is missing?", "7", "Count up from five.", "We count five, six, *seven*, eight."]
items:
  - table: numbers
    difficulty: 1
    prompt: "Touch number *{name}*."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "We write *{name}* like this: {answer}. {clue}"
  - table: objects
    difficulty: 2
    prompt: "How many {name} can you see?"
    picture: { type: counters, icon: "{icon}", count: "{answer}" }
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Point to the {name} and count out loud."
    explanation: "There are *{word}* {name}."
  - table: phrases
    difficulty: 3
    prompt: "“{question}”\nType the number you hear."
    number: "{answer}"
    hint: "Listen to the word before “{word}”."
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
    number: "{answer}"
    hint: "{clue}"
    explanation: "{fact}"
