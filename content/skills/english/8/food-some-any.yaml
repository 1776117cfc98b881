order: 3
title: "الطعام والكميات | Les aliments : some et any | Food, some and any"
remedial: early_english-5-some-and-any
explanation: "We can count eggs, but not milk or rice. Use *some* in positive sentences and offers, and *any* in negatives and most questions. Ask *How many* with plural nouns and *How much* with uncountable nouns."
example: "We have *some* eggs, but we don't have *any* milk. *How much* milk do we need?"
items:
  - difficulty: 1
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    picture: "{icon}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [icon, question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["bread", "What is this?", "bread", "rice", "cheese", "You buy it at the bakery.", "*Bread* is made from flour."]
        - ["egg", "What is this?", "an egg", "an onion", "an orange", "It comes from a hen.", "We say *an egg*, with \"an\" before a vowel sound."]
        - ["glass-of-milk", "What is in the glass?", "milk", "tea", "juice", "It comes from a cow.", "*Milk* is a white drink."]
        - ["cheese-wedge", "What is this?", "cheese", "butter", "meat", "We put it on pizza.", "*Cheese* is made from milk."]
        - ["cooked-rice", "What is in the bowl?", "rice", "soup", "salad", "It has small white grains.", "*Rice* is uncountable: some rice."]
        - ["carrot", "What is this?", "a carrot", "a potato", "a pepper", "Rabbits like this vegetable.", "*A carrot* is an orange vegetable."]
        - ["honey-pot", "What is in the pot?", "honey", "salt", "flour", "Bees make it.", "*Honey* is sweet and uncountable."]
        - ["red-apple", "What is this?", "an apple", "a pear", "a lemon", "This fruit grows around Midelt.", "We say *an apple*, with \"an\" before a vowel sound."]
  - difficulty: 2
    prompt: "Tap the uncountable noun."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["We need two onions and some <oil>.", "Which one is a liquid?", "We can't count *oil*, but we can count onions."]
        - ["Buy some <flour> and some eggs.", "Which food has no -s?", "*Flour* is uncountable; \"eggs\" is plural."]
        - ["I have a banana and some <water>.", "Which noun has no \"a\"?", "*Water* is uncountable."]
        - ["Put some <salt> on the tomatoes.", "Which noun is not plural?", "*Salt* is uncountable; we can count tomatoes."]
        - ["There are some dates next to the <butter>.", "Which one do you cut and spread?", "*Butter* is uncountable; we can count dates."]
  - difficulty: 3
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["There is ___ juice in the fridge.", "some", "any", "many", "The sentence is positive.", "Use *some* in a positive sentence."]
        - ["We don't have ___ tomatoes.", "any", "some", "a", "The sentence is negative.", "Use *any* after \"don't\"."]
        - ["I eat ___ orange every day.", "an", "a", "any", "The noun starts with a vowel sound.", "One orange: *an* orange."]
        - ["Are there ___ olives?", "any", "a", "much", "It is a question with a plural noun.", "Use *any* to ask if there are olives."]
        - ["Would you like ___ water?", "some", "many", "an", "This question is an offer.", "Offers usually use *some*."]
  - difficulty: 4
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["How ___ sugar do you want?", "much", "many", "any", "Can you count sugar?", "Sugar is uncountable: *how much*."]
        - ["How ___ eggs do we need?", "many", "much", "some", "The noun is plural.", "Eggs are countable: *how many*."]
        - ["Can I have a ___ of water?", "bottle", "slice", "loaf", "Water is a liquid.", "We say *a bottle of* water."]
        - ["There ___ some rice in the bowl.", "is", "are", "have", "Uncountable nouns are singular.", "Rice takes a singular verb: there *is*."]
        - ["I only need a ___ oil.", "little", "few", "many", "Oil is uncountable.", "Use *a little* with uncountable nouns."]
        - ["There are a ___ figs on the plate.", "few", "little", "much", "You can count figs.", "Use *a few* with plural nouns."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Yassine wants to make pancakes. He needs three eggs, some flour, some milk and a little sugar. In the kitchen, there is a lot of flour and some sugar. There is only one egg, and there isn't any milk."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["What must Yassine buy?", "eggs and milk", "flour and milk", "eggs and sugar", "Compare what he needs and what he has.", "He has only one egg and no milk."]
        - ["How many more eggs does he need?", "two", "three", "one", "He already has one.", "He needs three and has one, so he needs *two* more."]
        - ["Is there any sugar in the kitchen?", "Yes, there is.", "Yes, there are.", "No, there isn't.", "Is \"sugar\" singular or plural?", "There is some sugar, and the noun is uncountable."]
        - ["How much flour is there?", "a lot", "a little", "none", "Read the third sentence.", "The text says \"*a lot* of flour\"."]
  - difficulty: 5
    prompt: "Choose the correct sentence.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["The bread basket is empty.", "There isn't any bread.", "There aren't any bread.", "There isn't no bread.", "Bread is uncountable. Use one negative.", "Uncountable and negative: *isn't any*."]
        - ["You ask for the price of the apples.", "How much are the apples?", "How many are the apples?", "How much is the apples?", "Money is uncountable, but apples are plural.", "Prices use *how much*; \"apples\" takes *are*."]
        - ["You order a drink in a café.", "I'd like some tea, please.", "I'd like any teas, please.", "I like many tea, please.", "Make a polite, positive request.", "*I'd like some…* is a polite way to order."]
        - ["You tell Dad what to buy.", "We need two kilos of rice.", "We need two kilo of rices.", "We need two kilos rices.", "Which of the two nouns can be plural?", "We count the kilos; *rice* stays the same."]
