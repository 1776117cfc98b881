order: 3
title: "التعبير عن الكمية | Some et any | Some and any"
remedial: early_english-4-there-is-there-are
explanation: "Use *some* in positive sentences and offers. Use *any* in negative sentences and most questions. They go with plurals and with things we cannot count, like milk."
example: "We have *some* eggs, but we don’t have *any* milk."
tables:
  basic:
    columns: [distractor, category, icon, gap, solution, word]
    rows:
      - ["any", "positive", "glass-of-milk", "There is ___ milk in the fridge.", "There is *some* milk in the fridge.", "some"]
      - ["some", "negative", "egg", "There aren’t ___ eggs.", "There aren’t *any* eggs.", "any"]
      - ["any", "positive", "backpack", "I have ___ dates in my bag.", "I have *some* dates in my bag.", "some"]
      - ["some", "negative", "bread", "We don’t have ___ bread.", "We don’t have *any* bread.", "any"]
      - ["any", "positive", "tomato", "Mum buys ___ tomatoes every week.", "Mum buys *some* tomatoes every week.", "some"]
      - ["some", "negative", "cheese-wedge", "There isn’t ___ cheese.", "There isn’t *any* cheese.", "any"]
      - ["any", "positive", "cooked-rice", "Ali wants ___ rice.", "Ali wants *some* rice.", "some"]
      - ["some", "negative", "pencil", "She hasn’t got ___ pencils.", "She hasn’t got *any* pencils.", "any"]
  uncountable:
    columns: [clue, markedSentence, word]
    rows:
      - ["It is a white powder.", "I need two eggs and some <flour>.", "flour"]
      - ["It is a liquid.", "There is <water> in the bottles.", "water"]
      - ["It makes tea sweet.", "We have three lemons and some <sugar>.", "sugar"]
      - ["It is a drink.", "The cups are full of <tea>.", "tea"]
      - ["It comes from olives.", "Put some <oil> on the tomatoes.", "oil"]
  articles:
    columns: [distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["a", "many", "It is one fruit, and it starts with a vowel sound.", "I would like ___ orange.", "I would like *an* orange.", "an"]
      - ["a", "any", "We cannot count honey. The sentence is positive.", "There is ___ honey in the jar.", "There is *some* honey in the jar.", "some"]
      - ["an", "any", "It is one thing, and it starts with a consonant sound.", "Sami has got ___ sandwich.", "Sami has got *a* sandwich.", "a"]
      - ["a", "any", "“Figs” is plural. The sentence is positive.", "There are ___ figs on the plate.", "There are *some* figs on the plate.", "some"]
      - ["a", "an", "“Boats” is plural. The sentence is negative.", "I can’t see ___ boats.", "I can’t see *any* boats.", "any"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["A question starts with the verb.", "Is there any juice?", "Is / there / any / juice?"]
      - ["Put “some” before the food.", "We need some onions.", "We / need / some / onions."]
      - ["Put “any” after the negative verb.", "There aren’t any chairs.", "There / aren’t / any / chairs."]
      - ["An offer starts with “would”.", "Would you like some tea?", "Would / you / like / some / tea?"]
      - ["Put “any” before the people.", "Have you got any brothers?", "Have / you / got / any / brothers?"]
      - ["Put “any” before the food.", "I don’t want any sugar.", "I / don’t / want / any / sugar."]
  kitchen:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Is there any milk?", "No, there isn’t.", "No, there aren’t.", "Yes, there is.", "Find the word “milk”.", "The text says there isn’t any milk."]
      - ["Are there any carrots?", "Yes, there are.", "Yes, there is.", "No, there aren’t.", "Read the first sentence.", "There are some carrots."]
      - ["What does Nora need to buy for an omelette?", "some eggs", "some butter", "some carrots", "What is not in the fridge?", "There aren’t any eggs."]
      - ["Which sentence is true?", "There is some butter.", "There is some milk.", "There are some eggs.", "Check each food in the text.", "There is butter, but there is no milk and there are no eggs."]
  errors:
    columns: [answer, clue, markedSentence]
    rows:
      - ["There is some soup", "Is the sentence positive or negative?", "Yes, there is <any> soup in the pot."]
      - ["We haven’t got any homework", "Is the sentence positive or negative?", "We haven’t got <some> homework at all."]
      - ["There is some water", "Can you count water?", "There <are> some water in the glass."]
      - ["some rice", "Can you count this food?", "We need some <rices> for lunch."]
items:
  - table: basic
    difficulty: 1
    prompt: "Complete.\n{gap}"
    picture: "{icon}"
    answer: "{word}"
    distractors: ["{distractor}"]
    hint: "This sentence is {category}."
    explanation: "{solution} We use *{word}* in a {category} sentence."
  - table: uncountable
    difficulty: 2
    prompt: "Touch the uncountable noun."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "We do not count *{word}* one by one, so it has no plural s here."
  - table: articles
    difficulty: 3
    prompt: "Choose the word.\n{gap}"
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
  - table: kitchen
    difficulty: 5
    prompt: "{question}"
    passage: "Nora opens the fridge. There are some carrots and there is some butter. There isn’t any milk, and there aren’t any eggs."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: errors
    difficulty: 5
    prompt: "Touch the wrong word."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "We say: *{answer}*."
