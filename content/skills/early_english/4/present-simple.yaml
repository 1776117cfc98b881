order: 4
title: "الْمُضارِعُ الْبَسيطُ | Le présent simple | The present simple"
remedial: early_english-3-verb-be
explanation: "Use the *present simple* for habits. With he, she and it, add *s* or *es*. Use *don’t* or *doesn’t* to say no, and *do* or *does* to ask."
example: "I *play*. She *plays*. She *doesn’t play*. *Does* she *play*?"
tables:
  forms:
    columns: [distractor, name, icon, gap, solution, word]
    rows:
      - ["plays", "I", "soccer-ball", "I ___ football every day.", "I *play* football every day.", "play"]
      - ["write", "she", "writing-hand", "She ___ in her diary every night.", "She *writes* in her diary every night.", "writes"]
      - ["walks", "we", "person-walking", "We ___ to school.", "We *walk* to school.", "walk"]
      - ["drink", "he", "glass-of-milk", "He ___ milk in the morning.", "He *drinks* milk in the morning.", "drinks"]
      - ["lives", "they", "house", "They ___ in Tangier.", "They *live* in Tangier.", "live"]
      - ["rain", "it", "cloud-with-rain", "It ___ in winter.", "It *rains* in winter.", "rains"]
      - ["sings", "you", "microphone", "You ___ very well.", "You *sing* very well.", "sing"]
      - ["like", "she", "tangerine", "She ___ oranges.", "She *likes* oranges.", "likes"]
  verbs:
    columns: [markedSentence, word]
    rows:
      - ["My uncle <sells> carpets.", "sells"]
      - ["The children <visit> their aunt on Sundays.", "visit"]
      - ["Salma <helps> her parents.", "helps"]
      - ["Cows <eat> grass.", "eat"]
      - ["Dad <cleans> his shoes on Fridays.", "cleans"]
  endings:
    columns: [verb, distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["go", "gos", "go", "The verb ends in o.", "After o, add es.", "Ali ___ to school by bus.", "Ali *goes* to school by bus.", "goes"]
      - ["watch", "watchs", "watch", "The verb ends in ch.", "After ch, add es.", "Mum ___ the news.", "Mum *watches* the news.", "watches"]
      - ["study", "studys", "study", "The verb ends in a consonant and y.", "The y changes to ies.", "Aya ___ English.", "Aya *studies* English.", "studies"]
      - ["have", "haves", "have", "This verb is irregular.", "With he, have becomes has.", "Omar ___ lunch at home.", "Omar *has* lunch at home.", "has"]
      - ["wash", "washs", "wash", "The verb ends in sh.", "After sh, add es.", "Rim ___ her hands.", "Rim *washes* her hands.", "washes"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Put “don’t” before the verb.", "I don’t like coffee.", "I / don’t / like / coffee."]
      - ["Put the person after “does”.", "Does he play tennis?", "Does / he / play / tennis?"]
      - ["Put “doesn’t” before the verb.", "She doesn’t eat meat.", "She / doesn’t / eat / meat."]
      - ["Start with the question word.", "Where do you live?", "Where / do / you / live?"]
      - ["Say who, then what, then where.", "My father works in Casablanca.", "My / father / works / in / Casablanca."]
      - ["Put the people after “do”.", "Do they speak Arabic?", "Do / they / speak / Arabic?"]
  helpers:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["don’t", "isn’t", "Change “Sami” to “he”.", "With he, use doesn’t.", "Sami ___ like onions.", "Sami *doesn’t* like onions.", "doesn’t"]
      - ["Does", "Are", "Change “your friends” to “they”.", "With they, ask with do.", "___ your friends play chess?", "*Do* your friends play chess?", "Do"]
      - ["Do", "Is", "Change “the shop” to “it”.", "With it, ask with does.", "___ the shop sell bread?", "*Does* the shop sell bread?", "Does"]
      - ["walks", "walking", "The s is already in “doesn’t”.", "After doesn’t, use the plain verb.", "Nora doesn’t ___ to school.", "Nora doesn’t *walk* to school.", "walk"]
      - ["doesn’t", "aren’t", "The subject is “we”.", "With we, use don’t.", "We ___ go to school on Sunday.", "We *don’t* go to school on Sunday.", "don’t"]
  errors:
    columns: [answer, clue, markedSentence]
    rows:
      - ["My sister likes", "Change “my sister” to “she”.", "My sister <like> chocolate cake."]
      - ["Does your brother play", "The s is already in “does”.", "Does your brother <plays> football?"]
      - ["The boys ride", "Change “the boys” to “they”.", "The boys <rides> their bikes to school."]
items:
  - table: forms
    difficulty: 1
    prompt: "Complete.\n{gap}"
    picture: "{icon}"
    answer: "{word}"
    distractors: ["{distractor}"]
    hint: "Does the verb take s with “{name}”?"
    explanation: "{solution} With “{name}”, we say *{word}*."
  - table: verbs
    difficulty: 2
    prompt: "Touch the verb."
    sentence: "{markedSentence}"
    hint: "Find the action word. Other words can end in s too."
    explanation: "*{word}* is the action in this sentence."
  - table: endings
    difficulty: 3
    prompt: "Use the verb *{verb}*.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: helpers
    difficulty: 5
    prompt: "Choose the right word.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - table: errors
    difficulty: 5
    prompt: "Touch the verb with a mistake."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "We say: *{answer}*."
