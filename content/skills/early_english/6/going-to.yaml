order: 3
title: "التعبير عن المستقبل | Le futur avec going to | Going to"
remedial: early_english-5-present-continuous
explanation: "Use *am*, *is* or *are*, then *going to* and a plain verb, for plans. Use it also when you can see that something will happen."
example: "I *am going to visit* my aunt. Look at the clouds! It *is going to rain*."
tables:
  helpers:
    columns: [distractor, otherDistractor, name, gap, solution, word]
    rows:
      - ["is", "are", "I", "I ___ going to read tonight.", "I *am* going to read tonight.", "am"]
      - ["are", "am", "she", "She ___ going to be a doctor.", "She *is* going to be a doctor.", "is"]
      - ["is", "am", "we", "We ___ going to visit Rabat.", "We *are* going to visit Rabat.", "are"]
      - ["am", "are", "he", "He ___ going to buy a bike.", "He *is* going to buy a bike.", "is"]
      - ["is", "am", "they", "They ___ going to play chess.", "They *are* going to play chess.", "are"]
      - ["is", "am", "you", "You ___ going to love this book.", "You *are* going to love this book.", "are"]
      - ["are", "am", "it", "It ___ going to be hot tomorrow.", "It *is* going to be hot tomorrow.", "is"]
      - ["are", "is", "I", "I ___ going to help my father.", "I *am* going to help my father.", "am"]
  clues:
    columns: [question, icon, distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["The sky is full of dark clouds.", "cloud", "be sunny", "be dry", "You will need an umbrella.", "It is going to ___.", "It is going to *rain*.", "rain"]
      - ["Rim has flour, eggs and sugar.", "egg", "make a salad", "wash the car", "Think of something sweet.", "She is going to ___.", "She is going to *make a cake*.", "make a cake"]
      - ["Ali is putting on his pyjamas.", "crescent-moon", "go to school", "play tennis", "It is night.", "He is going to ___.", "He is going to *go to bed*.", "go to bed"]
      - ["Dad has a ticket and a suitcase.", "luggage", "cook", "paint", "He is leaving for a few days.", "He is going to ___.", "He is going to *travel*.", "travel"]
      - ["Aya has seeds and a spade.", "seedling", "bake bread", "ride a bike", "She is in the garden.", "She is going to ___.", "She is going to *plant flowers*.", "plant flowers"]
  forms:
    columns: [distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["watches", "watching", "The verb after “to” has no ending.", "Sami is going to ___ a film.", "Sami is going to *watch* a film.", "watch"]
      - ["go", "goes", "After “are”, you need the -ing form.", "We are ___ to clean the beach.", "We are *going* to clean the beach.", "going"]
      - ["for", "at", "A small word comes before the plain verb.", "They are going ___ move house.", "They are going *to* move house.", "to"]
      - ["wrote", "writing", "The verb after “to” does not change.", "I am going to ___ a letter.", "I am going to *write* a letter.", "write"]
      - ["doesn’t", "aren’t", "Use a negative form of “be” for “she”.", "Nora ___ going to come.", "Nora *isn’t* going to come.", "isn’t"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["After the question word comes “are”.", "What are you going to do?", "What / are / you / going / to / do?"]
      - ["Put “not” after “am”.", "I am not going to swim.", "I / am / not / going / to / swim."]
      - ["Put the person after “is”.", "Is he going to call?", "Is / he / going / to / call?"]
      - ["Put “going to” before the action.", "We are going to plant trees.", "We / are / going / to / plant / trees."]
      - ["After the question word comes “is”.", "Where is she going to stay?", "Where / is / she / going / to / stay?"]
      - ["Put “going to” before the action.", "They aren’t going to win.", "They / aren’t / going / to / win."]
  plans:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Is Omar going to stay at home?", "No, he isn’t.", "Yes, he is.", "No, he doesn’t.", "Read the first sentence.", "He is going to visit his uncle."]
      - ["How is he going to travel?", "by bus", "by train", "by car", "Find the word “travel”.", "He is going to travel by bus."]
      - ["What is he going to do on Sunday?", "go fishing", "swim", "do homework", "Find the word “Sunday”.", "On Sunday, he and his uncle are going to go fishing."]
      - ["Why isn’t he going to swim?", "The water is cold.", "He is too tired.", "The beach is far.", "Find the word “because”.", "He isn’t going to swim because the water is cold."]
  errors:
    columns: [answer, clue, markedSentence]
    rows:
      - ["My friends are going to come", "How many friends?", "My friends <is> going to come tomorrow."]
      - ["going to buy", "Check the verb after “to”.", "She is going to <buys> a dress."]
      - ["Are you going to study", "Which form of “be” goes with “you”?", "<Is> you going to study tonight?"]
      - ["We are going to paint", "Check the word after “are”.", "We are <goes> to paint the classroom."]
items:
  - table: helpers
    difficulty: 1
    prompt: "Complete.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Choose the form of “be” for “{name}”."
    explanation: "{solution} We use *{word}* with “{name}”."
  - table: clues
    difficulty: 2
    prompt: "{question}\n{gap}"
    picture: "{icon}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{question} {solution}"
  - table: forms
    difficulty: 3
    prompt: "Choose the right word.\n{gap}"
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
  - table: plans
    difficulty: 5
    prompt: "{question}"
    passage: "Next weekend, Omar is going to visit his uncle in Safi. He is going to travel by bus. On Sunday, they are going to go fishing. Omar isn’t going to swim because the water is cold."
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
