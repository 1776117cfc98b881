order: 1
title: "الْحُروفُ الْإِنْجِليزِيَّةُ | L’alphabet anglais | The alphabet"
remedial: early_english-0-animals
explanation: "English has 26 letters. Each one has a big form and a small form: *A a*, *B b*, *C c*."
example: "*A* is for apple. *B* is for ball."
picture: "input-latin-uppercase"
tables:
  letters:
    columns: [answer, distractor, otherDistractor, name, icon]
    rows:
      - ["A", "E", "H", "apple", "red-apple"]
      - ["B", "D", "P", "banana", "banana"]
      - ["C", "G", "S", "cat", "cat"]
      - ["D", "B", "T", "dog", "dog"]
      - ["E", "I", "F", "egg", "egg"]
      - ["M", "N", "W", "moon", "crescent-moon"]
      - ["S", "Z", "C", "sun", "sun"]
      - ["T", "F", "D", "tree", "deciduous-tree"]
  cases:
    columns: [category, answer, distractor, otherDistractor, name]
    rows:
      - ["G", "g", "q", "j", "goat"]
      - ["R", "r", "n", "t", "rabbit"]
      - ["B", "b", "d", "p", "ball"]
      - ["H", "h", "n", "k", "hat"]
      - ["Q", "q", "p", "g", "queen"]
  initials:
    columns: [icon, name, answer, distractor, otherDistractor]
    rows:
      - ["fish", "fish", "F", "V", "S"]
      - ["lion", "lion", "L", "R", "N"]
      - ["pencil", "pencil", "P", "B", "D"]
      - ["key", "key", "K", "G", "T"]
      - ["zebra", "zebra", "Z", "S", "J"]
  following:
    columns: [first, second, answer, distractor, otherDistractor]
    rows:
      - ["A", "B", "C", "D", "E"]
      - ["D", "E", "F", "G", "C"]
      - ["H", "I", "J", "G", "K"]
      - ["L", "M", "N", "O", "K"]
      - ["P", "Q", "R", "S", "O"]
      - ["W", "X", "Y", "Z", "V"]
  series:
    columns: [parts]
    rows:
      - ["A / B / C / D"]
      - ["E / F / G / H"]
      - ["K / L / M / N"]
      - ["R / S / T / U"]
  starts:
    columns: [category, icon, name, otherIcon, otherName, thirdIcon, thirdName]
    rows:
      - ["H", "house", "house", "mouse", "mouse", "cat", "cat"]
      - ["B", "bus", "bus", "duck", "duck", "pear", "pear"]
      - ["M", "monkey", "monkey", "nose", "nose", "donkey", "donkey"]
      - ["R", "rabbit", "rabbit", "lemon", "lemon", "watch", "watch"]
items:
  - table: letters
    difficulty: 1
    prompt: "Touch the letter [[you hear::{answer}]]."
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "It is the first letter of [[this word::{name}]]."
    explanation: "*{answer}* is for {name}."
  - table: cases
    difficulty: 2
    prompt: "Find the small letter for this big letter."
    picture: { type: text, text: "{category}" }
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "It is the first letter of [[a word you know::{name}]]."
    explanation: "Big *{category}* and small *{answer}* are the same letter, as in “{name}”."
  - table: initials
    difficulty: 3
    prompt: "What is the first letter of [[this word::{name}]]?"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Say [[the word::{name}]] slowly. Listen to the first sound."
    explanation: "*{name}* starts with {answer}."
  - table: following
    difficulty: 4
    prompt: "What letter comes next?"
    picture: ["{first}", "{second}", "?"]
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Sing the alphabet. Stop after {first}, {second}."
    explanation: "We say {first}, {second}, *{answer}*."
  - table: series
    difficulty: 5
    prompt: "Put the letters in alphabetical order."
    sequence: "{parts}"
    hint: "Sing the alphabet and listen for these letters."
    explanation: "The order is {parts}."
  - table: starts
    difficulty: 5
    prompt: "Which word starts with *{category}*?"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    hint: "Say each word. Listen for the sound of {category} at the start."
    explanation: "*{name}* starts with {category}."
