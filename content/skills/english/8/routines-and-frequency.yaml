order: 1
title: "العادات اليومية وظروف التكرار | Habitudes et adverbes de fréquence | Routines and frequency adverbs"
remedial: english-7-verb-be
explanation: "Use the *present simple* for routines, and add -s after he, she or it. Questions and negatives use *do* or *does*. *Always*, *usually*, *sometimes* and *never* go before the main verb, but after \"be\"."
example: "Sami *usually walks* to school. He *doesn't take* the bus. He *is never* late."
items:
  - difficulty: 1
    prompt: "Complete the routine.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I ___ up at seven.", "get", "go", "do", "You leave your bed.", "To *get up* is to leave your bed."]
        - ["We ___ breakfast at home.", "have", "go", "play", "This verb can mean \"eat\".", "We *have* breakfast, lunch and dinner."]
        - ["I ___ my teeth after meals.", "brush", "comb", "dress", "You use toothpaste.", "We *brush* our teeth and comb our hair."]
        - ["They ___ to school by bus.", "go", "take", "have", "The verb is followed by \"to\".", "We say *go to school*."]
        - ["I ___ my homework at six.", "do", "make", "play", "It is also the verb that starts questions.", "We *do* homework; we don't \"make\" it."]
        - ["We ___ TV in the evening.", "watch", "look", "listen", "You do this with a film or a match.", "We say *watch TV*."]
        - ["I ___ a shower every day.", "take", "do", "go", "The same verb goes with \"the bus\".", "We *take* a shower."]
        - ["They ___ football on Sundays.", "play", "make", "go", "Football is a game.", "We *play* ball games."]
  - difficulty: 2
    prompt: "Choose the verb form.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Hind ___ to music every day.", "listens", "listen", "listening", "Hind = she.", "With she, add -s: *listens*."]
        - ["My father ___ the car on Saturdays.", "washes", "washs", "wash", "The verb ends in -sh.", "After -sh, add -es: *washes*."]
        - ["Omar ___ English at school.", "studies", "studys", "study", "There is a consonant before the y.", "Consonant + y becomes -ies: *studies*."]
        - ["My parents ___ in Kenitra.", "work", "works", "working", "My parents = they.", "With they, add nothing: *work*."]
        - ["She ___ lunch at one.", "has", "haves", "have", "This verb is irregular.", "Have becomes *has* with she."]
  - difficulty: 3
    prompt: "Make a sentence. Put the adverb in its usual place."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["Sara / always / drinks / milk.", "The adverb goes before the main verb.", "*Always* comes before \"drinks\"."]
        - ["He / is / never / late.", "The verb here is \"be\".", "*Never* comes after \"is\"."]
        - ["We / usually / walk / to school.", "Start with the subject.", "*Usually* goes between \"we\" and \"walk\"."]
        - ["I / don't / often / eat / sweets.", "The adverb follows the negative.", "*Often* goes between \"don't\" and \"eat\"."]
        - ["My friends / are / always / on time.", "Does the adverb go before or after \"be\"?", "*Always* comes after \"are\"."]
  - difficulty: 4
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["___ your brother play chess?", "Does", "Do", "Is", "Your brother = he, and \"play\" is the main verb.", "Questions with he use *does*."]
        - ["Meryem ___ like coffee.", "doesn't", "don't", "isn't", "Meryem = she.", "The negative with she is *doesn't* + verb."]
        - ["What time does the lesson ___?", "start", "starts", "starting", "\"Does\" already has the -s.", "After does, use the base form: *start*."]
        - ["How ___ do you swim? Twice a week.", "often", "many", "old", "The answer gives a frequency.", "*How often* asks about frequency."]
        - ["I visit my aunt ___ Fridays.", "on", "at", "in", "Friday is a day.", "Use *on* with days."]
        - ["We ___ go to school on Sundays.", "don't", "doesn't", "aren't", "The subject is plural and \"go\" is the main verb.", "The negative with we is *don't* + verb."]
  - difficulty: 5
    prompt: "Look at the table.\n{question}"
    picture: { type: table, rows: [["Days a week", "Ali", "Rim"], ["reads", "7", "2"], ["cooks", "0", "6"], ["runs", "1", "3"]] }
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Ali ___ cooks.", "never", "always", "sometimes", "Find his number for cooking.", "Zero days a week means *never*."]
        - ["How often does Rim read?", "twice a week", "once a week", "every day", "Look at Rim's column.", "Two days a week is *twice a week*."]
        - ["Which sentence is true?", "Ali reads every day.", "Rim never runs.", "Rim doesn't cook.", "A week has seven days.", "Ali reads seven days a week."]
        - ["Does Ali run?", "Yes, once a week.", "Yes, twice a week.", "No, he doesn't.", "Look at the last row.", "One day a week is *once a week*."]
  - difficulty: 5
    prompt: "Tap the verb with a mistake."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Nora gets up early and <go> to school at eight.", "Both verbs have the same subject.", "Nora = she: she *goes*."]
        - ["He likes tea, but he doesn't <drinks> coffee.", "Check the verb after the negative.", "After doesn't, use the base form: *drink*."]
        - ["My cousins <lives> in Taza and study there.", "How many cousins are there?", "\"My cousins\" is plural: they *live*."]
        - ["<Do> your sister help you when you cook?", "Who is the subject of the question?", "Your sister = she: *Does* your sister help you?"]
