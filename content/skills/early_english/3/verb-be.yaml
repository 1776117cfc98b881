order: 1
title: "فِعْلُ الْكَيْنونَةِ | Le verbe be | The verb be"
remedial: early_english-2-articles-and-plurals
explanation: "Use *am* with I. Use *is* with he, she and it. Use *are* with you, we and they. Add *not* to say no."
example: "I *am* eight. She *is* my friend. We *are not* late."
tables:
  pronouns:
    columns: [distractor, otherDistractor, name, icon, gap, solution, word]
    rows:
      - ["is", "are", "I", "student", "I ___ a pupil.", "I *am* a pupil.", "am"]
      - ["am", "are", "she", "woman-health-worker", "She ___ a doctor.", "She *is* a doctor.", "is"]
      - ["is", "am", "they", "people-hugging", "They ___ friends.", "They *are* friends.", "are"]
      - ["are", "am", "it", "camel", "It ___ a camel.", "It *is* a camel.", "is"]
      - ["am", "is", "we", "school", "We ___ at school.", "We *are* at school.", "are"]
      - ["are", "am", "he", "man-farmer", "He ___ a farmer.", "He *is* a farmer.", "is"]
      - ["is", "am", "you", "grinning-face", "You ___ happy.", "You *are* happy.", "are"]
      - ["are", "is", "I", "yawning-face", "I ___ tired.", "I *am* tired.", "am"]
  subjects:
    columns: [question, distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["This is Salma.", "He", "They", "Salma is a girl.", "___ is nine.", "*She* is nine.", "She"]
      - ["This is Omar.", "She", "We", "Omar is a boy.", "___ is my brother.", "*He* is my brother.", "He"]
      - ["Look at my bag.", "They", "He", "A bag is one thing.", "___ is blue.", "*It* is blue.", "It"]
      - ["Look at the cats.", "It", "She", "There is more than one cat.", "___ are small.", "*They* are small.", "They"]
      - ["Ali and I are here.", "He", "I", "The speaker is in the group.", "___ are ready.", "*We* are ready.", "We"]
  names:
    columns: [distractor, otherDistractor, name, gap, solution, word]
    rows:
      - ["is", "am", "they", "My parents ___ in Rabat.", "My parents *are* in Rabat.", "are"]
      - ["are", "am", "it", "The tea ___ hot.", "The tea *is* hot.", "is"]
      - ["is", "am", "they", "Rim and Aya ___ sisters.", "Rim and Aya *are* sisters.", "are"]
      - ["am", "are", "he", "My uncle ___ a pilot.", "My uncle *is* a pilot.", "is"]
      - ["am", "is", "we", "Sami and I ___ cousins.", "Sami and I *are* cousins.", "are"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Put “not” after the verb.", "I am not hungry.", "I / am / not / hungry."]
      - ["A question starts with the verb.", "Are you from Agadir?", "Are / you / from / Agadir?"]
      - ["Put “not” after the verb.", "She is not my teacher.", "She / is / not / my / teacher."]
      - ["A question starts with the verb.", "Is the door open?", "Is / the / door / open?"]
      - ["Start with the people.", "We are in the garden.", "We / are / in / the / garden."]
      - ["Start with the question words.", "How old are you?", "How / old / are / you?"]
  answers:
    columns: [question, answer, distractor, otherDistractor, clue]
    rows:
      - ["Are you a pupil?", "Yes, I am.", "Yes, I is.", "Yes, I are.", "Answer about yourself."]
      - ["Is Fes in Morocco?", "Yes, it is.", "Yes, he is.", "Yes, they are.", "Fes is a city."]
      - ["Are lemons blue?", "No, they aren’t.", "No, it isn’t.", "No, they isn’t.", "There is more than one lemon."]
      - ["Is your mother at home?", "Yes, she is.", "Yes, he is.", "Yes, she are.", "Your mother is one woman."]
  errors:
    columns: [answer, clue, markedSentence]
    rows:
      - ["My friends are", "How many friends are there?", "My friends <is> in the park."]
      - ["my sister is", "Check the verb after each person.", "I am eight and my sister <am> ten."]
      - ["The cat is", "Count the animals before each verb.", "The cat <are> black and the dogs are white."]
      - ["You are", "Check the word after “you”.", "You <is> my best friend."]
items:
  - table: pronouns
    difficulty: 1
    prompt: "Complete.\n{gap}"
    picture: "{icon}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Which form goes with “{name}”?"
    explanation: "{solution} We use *{word}* with “{name}”."
  - table: subjects
    difficulty: 2
    prompt: "Choose the word.\n{question} {gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: names
    difficulty: 3
    prompt: "Choose the right form.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "You can change the subject to “{name}”."
    explanation: "{solution} The subject means “{name}”, so we use *{word}*."
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence} {clue}"
  - table: answers
    difficulty: 5
    prompt: "Choose the answer.\n“{question}”"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "We say: *{answer}* {clue}"
  - table: errors
    difficulty: 5
    prompt: "Touch the verb with a mistake."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "We say: *{answer}*."
