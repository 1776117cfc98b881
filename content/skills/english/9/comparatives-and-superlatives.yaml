order: 3
title: "المقارنة والتفضيل | Comparatifs et superlatifs | Comparatives and superlatives"
remedial: early_english-5-comparatives
explanation: "To compare two things, use *-er than* with short adjectives and *more… than* with long ones. For the top of a group, use *the -est* or *the most*. Good becomes *better*, *the best*; bad becomes *worse*, *the worst*."
example: "A train is *faster than* a bus, but a plane is *the fastest*. A bus is *not as fast as* a train."
items:
  - difficulty: 1
    prompt: "Choose the comparative.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["A plane is ___ than a car.", "faster", "fastest", "more fast", "\"Fast\" has one syllable.", "Short adjective + -er: *faster*."]
        - ["Casablanca is ___ than Ifrane.", "bigger", "biger", "biggest", "One short vowel, then one consonant.", "Double the g: *bigger*."]
        - ["Gold is ___ than silver.", "more expensive", "expensiver", "most expensive", "The adjective has three syllables.", "Long adjectives use *more*."]
        - ["This exercise is ___ than that one.", "easier", "easyer", "easiest", "The adjective ends in -y.", "Change y to i: *easier*."]
        - ["Her English is ___ than mine.", "better", "gooder", "best", "\"Good\" is irregular.", "Good becomes *better*."]
        - ["January is ___ than May in Morocco.", "colder", "coldest", "more cold", "\"Cold\" is a short adjective.", "Cold + -er = *colder*."]
        - ["A sofa is ___ than a chair.", "more comfortable", "comfortabler", "most comfortable", "Is the adjective short or long?", "\"Comfortable\" is long, so it takes *more*."]
        - ["Today the weather is ___ than yesterday.", "worse", "badder", "worst", "\"Bad\" is irregular.", "Bad becomes *worse*."]
  - difficulty: 2
    prompt: "Choose the superlative.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Toubkal is the ___ mountain in Morocco.", "highest", "higher", "most high", "Compare it with all the others.", "Short adjective + -est: the *highest*."]
        - ["This is the ___ book in the library.", "most interesting", "more interesting", "interestingest", "The adjective is long.", "Long adjectives use the *most*."]
        - ["Salma is the ___ player in our team.", "best", "better", "goodest", "\"Good\" is irregular.", "Good, better, the *best*."]
        - ["It was the ___ day of my life.", "happiest", "happyest", "happier", "The adjective ends in -y.", "Change y to i and add -est: *happiest*."]
        - ["August was the ___ month of the year.", "hottest", "hotest", "hotter", "Check the consonant after the short vowel.", "Double the t: the *hottest*."]
  - difficulty: 3
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["My brother is older ___ me.", "than", "that", "as", "It follows a comparative.", "Comparatives take *than*."]
        - ["Rim is as tall ___ her mother.", "as", "than", "like", "They are the same height.", "Equality uses *as… as*."]
        - ["He is the youngest boy ___ the class.", "in", "than", "as", "The class is a group or a place.", "After a superlative, use *in* with a group."]
        - ["This is ___ oldest gate in the medina.", "the", "an", "more", "Only one gate can be number one.", "Superlatives take *the*."]
        - ["A bike costs 900 DH and a scooter 9,000 DH. The bike is ___ expensive.", "less", "more", "most", "Which price is lower?", "*Less* expensive means cheaper."]
  - difficulty: 4
    prompt: "Look at the table.\n{question}"
    picture: { type: table, rows: [["Phone", "Price (DH)", "Weight (g)"], ["Atlas", "1200", "190"], ["Rif", "2500", "150"], ["Draa", "1800", "190"]] }
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Which phone is the cheapest?", "Atlas", "Rif", "Draa", "Find the lowest price.", "At 1200 DH, Atlas costs less than the others."]
        - ["Rif is the ___ phone.", "lightest", "heaviest", "cheapest", "Look at both numbers for Rif.", "At 150 g, it weighs the least."]
        - ["Atlas is ___ Draa.", "as heavy as", "heavier than", "lighter than", "Compare their weights.", "Both weigh 190 g."]
        - ["Draa is ___ than Rif.", "less expensive", "more expensive", "much lighter", "Compare the two prices and the two weights.", "1800 DH is less than 2500 DH."]
        - ["Which sentence is true?", "Rif is the most expensive.", "Draa is cheaper than Atlas.", "Atlas is lighter than Rif.", "Check each sentence with the numbers.", "Rif has the highest price, 2500 DH."]
        - ["Draa isn't as ___ as Atlas.", "cheap", "heavy", "expensive", "\"Not as… as\" means \"less\".", "Draa costs more, so it isn't as *cheap*."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Nabil moved from a village to Casablanca last year. His new school is larger and better equipped, but people aren't as friendly as in the village. Life is more exciting here, and also more expensive. For Nabil, the worst thing is the noise."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Where are people friendlier, for Nabil?", "in the village", "in Casablanca", "at his new school", "Look at \"not as… as\".", "City people \"aren't as friendly as in the village\"."]
        - ["What does he dislike most?", "the noise", "the prices", "the school", "Find the superlative.", "He calls the noise \"the worst thing\"."]
        - ["What do we learn about his old school?", "It was smaller.", "It was noisier.", "It was more modern.", "Turn the comparison around.", "The new school is larger, so the old one was smaller."]
        - ["What is the best title?", "City life: good and bad", "The cheapest city of all", "Why villages are boring", "Does he give only one side?", "The text gives advantages and disadvantages."]
  - difficulty: 5
    prompt: "Choose the sentence with the same meaning.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["The bus isn't as fast as the train.", "The train is faster.", "The bus is faster.", "They are equally fast.", "\"Not as… as\" means \"less\".", "The bus is less fast, so the train is *faster*."]
        - ["Nobody else in the class is as tall as Adam.", "Adam is the tallest.", "Adam is the shortest.", "Adam isn't very tall.", "Compare Adam with the whole group.", "Everyone else is shorter, so he is *the tallest*."]
        - ["Sara's mark is worse than Hind's.", "Hind's mark is better.", "Sara's mark is better.", "Hind's mark is the worst.", "Use the opposite adjective.", "The opposite of worse is *better*."]
        - ["Maths is less difficult than physics for me.", "I find maths easier.", "I find physics easier.", "I find maths harder.", "What is the opposite of \"difficult\"?", "Less difficult means *easier*."]
  - difficulty: 4
    prompt: "Tap the word with a mistake."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["My bag is <heavyer> than yours, but yours is bigger.", "Check the spelling of both comparatives.", "Change y to i: *heavier*."]
        - ["Rabat is smaller <that> Casablanca.", "Which word links the two cities?", "A comparative is followed by *than*."]
        - ["Of all the players in the league, Anas is the <faster>.", "How many players are compared?", "In a large group, use the superlative: the *fastest*."]
  - difficulty: 3
    prompt: "Make a sentence that is true."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["a bus / is / slower / than / a plane", "Which of the two is fast?", "The slow one comes first: a bus is *slower than* a plane."]
        - ["a cat / isn't / as big / as / a camel", "Start with the small animal.", "*Not as big as* means smaller than."]
