order: 3
title: "الطَّعامُ | Les aliments | Food"
remedial: early_english-2-short-vowels
explanation: "We *eat* bread, fruit and eggs. We *drink* water, milk and juice. Say *I like* for food you enjoy, and *I don’t like* for food you do not enjoy."
example: "*I like* apples. *I don’t like* onions."
picture: "red-apple"
tables:
  words:
    columns: [icon, name, clue]
    rows:
      - ["red-apple", "apple", "It is a round fruit from a tree."]
      - ["bread", "bread", "A baker makes it."]
      - ["glass-of-milk", "milk", "It is a white drink."]
      - ["egg", "egg", "A hen lays it."]
      - ["carrot", "carrot", "It is long and orange."]
      - ["cheese-wedge", "cheese", "It is yellow and has holes."]
      - ["fish", "fish", "It comes from the sea."]
      - ["cooked-rice", "rice", "It has many small white grains."]
  names:
    columns: [icon, name, distractor, otherDistractor, clue]
    rows:
      - ["grapes", "grapes", "dates", "beans", "They grow in a bunch."]
      - ["potato", "potato", "tomato", "pepper", "We make chips with it."]
      - ["honey-pot", "honey", "butter", "sugar", "Bees make it."]
      - ["lemon", "lemon", "melon", "onion", "It is yellow and sour."]
      - ["poultry-leg", "chicken", "cheese", "cherry", "It is meat from a farm bird."]
  sentences:
    columns: [category, clue, markedSentence, word]
    rows:
      - ["drink", "You pour it in a glass.", "I have bread and <milk>.", "milk"]
      - ["fruit", "It is long and yellow.", "Sara has an egg and a <banana>.", "banana"]
      - ["vegetable", "It grows in the ground.", "We have fish and a <carrot>.", "carrot"]
      - ["drink", "It is hot.", "Dad has <tea> and cake.", "tea"]
      - ["fruit", "It grows on a tree.", "Ali has rice and a <pear>.", "pear"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Start with the person.", "I like oranges.", "I / like / oranges."]
      - ["Who drinks?", "Sami drinks milk.", "Sami / drinks / milk."]
      - ["Who eats?", "We eat couscous.", "We / eat / couscous."]
      - ["Put “don’t” before “like”.", "I don’t like onions.", "I / don’t / like / onions."]
      - ["It is a question.", "Do you like fish?", "Do / you / like / fish?"]
      - ["Say what it is, then how it tastes.", "This cake is sweet.", "This / cake / is / sweet."]
  stories:
    columns: [passage, question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["I am Rim. I like apples. I don’t like pears.", "What does Rim like?", "apples", "pears", "grapes", "Find “I like”.", "Rim says: I like *apples*."]
      - ["I am Ali. I like rice and eggs. I don’t like fish.", "What doesn’t Ali like?", "fish", "rice", "eggs", "Find “don’t”.", "Ali says: I don’t like *fish*."]
      - ["Sara has bread, cheese and juice.", "What does Sara drink?", "juice", "bread", "cheese", "It goes in a glass.", "We drink *juice*. We eat bread and cheese."]
      - ["Omar is thirsty.", "What does he need?", "water", "bread", "rice", "He wants to drink.", "A thirsty person needs *water*."]
      - ["Mum has a tomato, an onion and a peach.", "Which one is a sweet fruit?", "the peach", "the onion", "the tomato", "We eat it for dessert.", "A *peach* is a sweet fruit."]
      - ["“Do you like honey?”", "You love honey. What do you say?", "Yes, I do.", "No, I don’t.", "Yes, I am.", "Use the first word of the question.", "We answer “Do you…?” with *Yes, I do.*"]
      - ["“Do you like lemons?”", "You hate lemons. What do you say?", "No, I don’t.", "Yes, I do.", "No, it isn’t.", "The question starts with “do”.", "We say *No, I don’t* for food we do not like."]
      - ["Dad likes tea. Mum likes coffee. Aya likes milk.", "Who likes coffee?", "Mum", "Dad", "Aya", "Find the word “coffee”.", "The text says: *Mum* likes coffee."]
items:
  - table: words
    difficulty: 1
    prompt: "Touch the *{name}*."
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "The word is *{name}*. {clue}"
    explanationPicture: "{icon}"
  - table: names
    difficulty: 2
    prompt: "What is this food?"
    picture: "{icon}"
    answer: "{name}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "The word is *{name}*. {clue}"
  - table: sentences
    difficulty: 3
    prompt: "Touch the {category}."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "The {category} is *{word}*. {clue}"
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: stories
    difficulty: 5
    prompt: "{question}"
    passage: "{passage}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
