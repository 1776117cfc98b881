order: 1
title: "المضارع المستمر | Le présent continu | The present continuous"
remedial: early_english-4-present-simple
explanation: "Use the *present continuous* for what is happening now: *am*, *is* or *are*, then the verb with *-ing*."
example: "Look! Sami *is running*. His friends *are watching* him."
tables:
  actions:
    columns: [icon, answer, distractor, otherDistractor, clue]
    rows:
      - ["person-swimming", "swimming", "sleeping", "singing", "This happens in water."]
      - ["person-running", "running", "reading", "riding", "The legs are moving fast."]
      - ["person-biking", "cycling", "climbing", "cooking", "Look at the two wheels."]
      - ["person-in-bed", "sleeping", "swimming", "skating", "Look at the bed."]
      - ["cook", "cooking", "cleaning", "crying", "This happens in a kitchen."]
      - ["writing-hand", "writing", "waiting", "washing", "Look at the pen."]
      - ["person-climbing", "climbing", "cycling", "drawing", "The person is going up."]
      - ["artist", "painting", "planting", "pointing", "Look at the colours."]
  helpers:
    columns: [distractor, otherDistractor, name, gap, solution, word]
    rows:
      - ["is", "are", "I", "I ___ doing my homework.", "I *am* doing my homework.", "am"]
      - ["are", "am", "she", "Rim ___ drawing a horse.", "Rim *is* drawing a horse.", "is"]
      - ["is", "am", "they", "The boys ___ playing outside.", "The boys *are* playing outside.", "are"]
      - ["are", "am", "he or she", "The baby ___ crying.", "The baby *is* crying.", "is"]
      - ["am", "is", "we", "Ali and I ___ making tea.", "Ali and I *are* making tea.", "are"]
  spelling:
    columns: [verb, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["make", "making", "makeing", "makking", "The verb ends in a silent e.", "Drop the e."]
      - ["sit", "sitting", "siting", "siteing", "It has one short vowel and one final consonant.", "Double the t."]
      - ["read", "reading", "readding", "readeing", "It has two vowels before the last letter.", "Just add -ing."]
      - ["dance", "dancing", "danceing", "danccing", "The verb ends in a silent e.", "Drop the e."]
      - ["stop", "stopping", "stoping", "stopeing", "It has one short vowel and one final consonant.", "Double the p."]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Start with the question word.", "What are you doing?", "What / are / you / doing?"]
      - ["Put “not” after “is”.", "She is not watching TV.", "She / is / not / watching / TV."]
      - ["Put the people after “are”.", "Are they eating lunch?", "Are / they / eating / lunch?"]
      - ["Put “is” before the -ing verb.", "Dad is washing the car.", "Dad / is / washing / the / car."]
      - ["Put “not” after “am”.", "I am not wearing a coat.", "I / am / not / wearing / a / coat."]
      - ["After the question word comes “is”.", "Why is the dog barking?", "Why / is / the / dog / barking?"]
  tenses:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["come", "are coming", "“Look!” tells you it is happening now.", "It is happening now, and there is one bus.", "Look! The bus ___.", "Look! The bus *is coming*.", "is coming"]
      - ["is singing", "sings", "“Listen!” tells you it is happening now.", "It is happening now, and there are many birds.", "Listen! The birds ___.", "Listen! The birds *are singing*.", "are singing"]
      - ["take", "taking", "Today is different from her habit.", "Use the continuous for something happening just today.", "Aya usually walks, but today she ___ the bus.", "Aya usually walks, but today she *is taking* the bus.", "is taking"]
      - ["sleeping", "are sleeping", "You need two words, and Grandpa is one person.", "Use is and the -ing form.", "Be quiet! Grandpa ___.", "Be quiet! Grandpa *is sleeping*.", "is sleeping"]
      - ["is eating", "eating", "This is always true.", "Use the present simple for general facts.", "Cows ___ grass. That is their usual food.", "Cows *eat* grass. That is their usual food.", "eat"]
  errors:
    columns: [answer, clue, markedSentence]
    rows:
      - ["The girls are playing", "How many girls are there?", "The girls <is> playing in the garden."]
      - ["is reading", "Check the ending of the action verb.", "My father is <read> a newspaper now."]
      - ["Are you listening", "Which form of “be” goes with “you”?", "<Is> you listening to me?"]
items:
  - table: actions
    difficulty: 1
    prompt: "What is this person doing?"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "This person *is {answer}*. {clue}"
  - table: helpers
    difficulty: 2
    prompt: "Complete.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Choose the form of “be” for “{name}”."
    explanation: "{solution} For “{name}”, we use *{word}*."
  - table: spelling
    difficulty: 3
    prompt: "Add -ing to *{verb}*."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact} We write *{answer}*."
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: tenses
    difficulty: 5
    prompt: "Choose the right form.\n{gap}"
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
