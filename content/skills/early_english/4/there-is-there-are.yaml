order: 1
title: "التَّعْبيرُ عَنِ الْوُجودِ | There is, there are | There is, there are"
remedial: early_english-3-prepositions
explanation: "Use *there is* for one thing and *there are* for two or more. To ask, say *Is there…?* or *Are there…?*"
example: "*There is* a mosque in my street. *There are* two shops."
tables:
  counts:
    columns: [icon, count, distractor, name, gap, word]
    rows:
      - ["cat", "1", "are", "one cat", "There ___ a cat.", "is"]
      - ["red-apple", "3", "is", "three apples", "There ___ three apples.", "are"]
      - ["bus", "1", "are", "one bus", "There ___ a bus.", "is"]
      - ["palm-tree", "4", "is", "four palm trees", "There ___ four palm trees.", "are"]
      - ["egg", "1", "are", "one egg", "There ___ an egg.", "is"]
      - ["camel", "2", "is", "two camels", "There ___ two camels.", "are"]
      - ["teapot", "1", "are", "one teapot", "There ___ one teapot.", "is"]
      - ["sailboat", "5", "is", "five boats", "There ___ five boats.", "are"]
  nouns:
    columns: [distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["parks", "trees", "The sentence is about one thing.", "There is a ___ near my house.", "There is a *park* near my house.", "park"]
      - ["chair", "table", "The sentence is about six things.", "There are six ___ in the room.", "There are six *chairs* in the room.", "chairs"]
      - ["oranges", "banana", "Look at the word “an”.", "There is an ___ in my bag.", "There is an *orange* in my bag.", "orange"]
      - ["child", "boy", "The sentence is about many people.", "There are many ___ here.", "There are many *children* here.", "children"]
      - ["windows", "doors", "Look at the number.", "There is one ___ in the kitchen.", "There is one *window* in the kitchen.", "window"]
  questions:
    columns: [distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["Are", "Do", "The question is about one pool.", "___ there a pool in your town?", "*Is* there a pool in your town?", "Is"]
      - ["Is", "Does", "The question is about many olives.", "___ there any olives?", "*Are* there any olives?", "Are"]
      - ["aren’t", "don’t", "The sentence is about one lift.", "There ___ a lift in our school.", "There *isn’t* a lift in our school.", "isn’t"]
      - ["isn’t", "doesn’t", "“Clouds” is plural.", "There ___ any clouds today.", "There *aren’t* any clouds today.", "aren’t"]
      - ["is", "have", "“Desks” is plural.", "How many desks ___ there?", "How many desks *are* there?", "are"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Name the thing, then the place.", "There is a lamp on the desk.", "There / is / a lamp / on / the desk."]
      - ["A question starts with the verb.", "Are there any shops?", "Are / there / any / shops?"]
      - ["Name the animals, then the place.", "There are two birds in the tree.", "There / are / two birds / in / the tree."]
      - ["A question starts with the verb.", "Is there a bank near here?", "Is / there / a bank / near / here?"]
      - ["Put “any” before the drink.", "There isn’t any milk.", "There / isn’t / any / milk."]
      - ["Start with the question words.", "How many pupils are there?", "How / many / pupils / are / there?"]
  village:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Is there a school?", "Yes, there is.", "Yes, there are.", "No, there isn’t.", "Read the first sentence.", "The village has one school."]
      - ["Are there any shops?", "Yes, there are.", "Yes, there is.", "No, there aren’t.", "Find the word “shops”.", "The village has three shops."]
      - ["Is there a cinema?", "No, there isn’t.", "No, there aren’t.", "Yes, there is.", "Find the word “cinema”.", "The text says there isn’t a cinema."]
      - ["Are there any hotels?", "No, there aren’t.", "No, there isn’t.", "Yes, there are.", "Read the last sentence.", "The text says there aren’t any hotels."]
  errors:
    columns: [answer, clue, markedSentence]
    rows:
      - ["There are four rooms", "Count the rooms.", "There <is> four rooms in my house."]
      - ["There is a goat", "Count the goats.", "There <are> a goat under the tree."]
      - ["Are there any books", "Is “books” singular or plural?", "<Is> there any books on the shelf?"]
      - ["There are ten people", "Count the people.", "There <is> ten people on the bus."]
items:
  - table: counts
    difficulty: 1
    prompt: "Complete.\n{gap}"
    picture: { type: counters, icon: "{icon}", count: "{count}" }
    answer: "{word}"
    distractors: ["{distractor}"]
    hint: "Count what you see. One, or more than one?"
    explanation: "We say *there {word}* for {name}."
  - table: nouns
    difficulty: 2
    prompt: "Choose the word.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: questions
    difficulty: 3
    prompt: "Complete the sentence.\n{gap}"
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
  - table: village
    difficulty: 5
    prompt: "{question}"
    passage: "In my village, there is a school. There are three shops and two cafés. There isn’t a cinema, and there aren’t any hotels."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: errors
    difficulty: 5
    prompt: "Touch the verb with a mistake."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "We say: *{answer}*."
