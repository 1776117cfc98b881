order: 1
title: "كَلِماتٌ بِصَوائِتَ قَصيرَةٍ | Les mots à voyelle courte | Short-vowel words"
remedial: early_english-1-alphabet
explanation: "Many short words have one vowel in the middle: *a*, *e*, *i*, *o* or *u*. Say each sound, then join the sounds."
example: "c, a, t makes *cat*. d, o, g makes *dog*."
tables:
  words:
    columns: [icon, name, gap, answer, distractor, otherDistractor, parts, clue]
    rows:
      - ["cat", "cat", "c…t", "a", "o", "u", "c / a / t", "It says “meow”."]
      - ["dog", "dog", "d…g", "o", "i", "a", "d / o / g", "It says “woof”."]
      - ["sun", "sun", "s…n", "u", "a", "i", "s / u / n", "It shines by day."]
      - ["bed", "bed", "b…d", "e", "a", "u", "b / e / d", "You sleep in it."]
      - ["bus", "bus", "b…s", "u", "o", "e", "b / u / s", "Many people ride in it."]
      - ["pen", "pen", "p…n", "e", "i", "a", "p / e / n", "You write with it."]
      - ["fox", "fox", "f…x", "o", "i", "a", "f / o / x", "This wild animal is orange."]
      - ["keycap-6", "six", "s…x", "i", "u", "o", "s / i / x", "It comes after five."]
  rhymes:
    columns: [word, answer, distractor, otherDistractor, category]
    rows:
      - ["cat", "hat", "hot", "hit", "-at"]
      - ["pen", "ten", "tin", "tan", "-en"]
      - ["dog", "log", "leg", "lip", "-og"]
      - ["sun", "run", "ran", "red", "-un"]
      - ["big", "dig", "dog", "bag", "-ig"]
      - ["map", "cap", "cup", "mop", "-ap"]
  sentences:
    columns: [distractor, otherDistractor, icon, clue, gap, solution, word]
    rows:
      - ["cup", "cat", "billed-cap", "It goes on your head.", "I have a ___.", "I have a *cap*.", "cap"]
      - ["pen", "ten", "chicken", "It is a farm bird.", "The ___ has an egg.", "The *hen* has an egg.", "hen"]
      - ["mop", "mat", "world-map", "It shows places.", "Look at the ___.", "Look at the *map*.", "map"]
      - ["fox", "bus", "package", "You put things in it.", "It is in the ___.", "It is in the *box*.", "box"]
      - ["log", "lid", "leg", "You walk with it.", "My ___ is long.", "My *leg* is long.", "leg"]
  middles:
    columns: [category, name, markedSentence, word]
    rows:
      - ["a", "hat", "The <cat> is on the bed.", "cat"]
      - ["u", "sun", "Ten men get on his <bus>.", "bus"]
      - ["i", "six", "A <big> dog can run.", "big"]
items:
  - table: words
    difficulty: 1
    prompt: "Read the word. Touch its picture."
    picture: { type: text, text: "{name}" }
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "Say each sound. {clue}"
    explanation: "{parts} makes *{name}*."
  - table: words
    rows: [1, 5]
    difficulty: 2
    prompt: "Which letter is missing?\n[[{gap}::{name}]]"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Say [[the word::{name}]] slowly. Listen to the middle sound."
    explanation: "We write *{name}*, with {answer} in the middle."
  - table: words
    rows: [4, 8]
    difficulty: 3
    prompt: "Spell [[the word::{name}]]."
    picture: "{icon}"
    sequence: "{parts}"
    hint: "{clue} Start with the first sound."
    explanation: "{parts} makes *{name}*."
  - table: rhymes
    difficulty: 4
    prompt: "Which word rhymes with *{word}*?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Listen to the end of “{word}”."
    explanation: "*{word}* and *{answer}* both end in {category}."
  - table: sentences
    difficulty: 5
    prompt: "Choose the word.\n{gap}"
    picture: "{icon}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: middles
    difficulty: 5
    prompt: "Touch the word with the same vowel sound as *{name}*."
    sentence: "{markedSentence}"
    hint: "Look for the middle letter of “{name}”."
    explanation: "*{word}* and *{name}* both have a short {category}."
