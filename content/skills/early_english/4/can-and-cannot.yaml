order: 2
title: "التَّعْبيرُ عَنِ الْقُدْرَةِ | Can et can’t | Can and can’t"
remedial: early_english-3-have-got
explanation: "*Can* says what someone is able to do. *Can’t* says what they are not able to do. The verb after them never changes."
example: "A bird *can fly*. It *can’t read*. *Can* you swim? Yes, I *can*."
tables:
  animals:
    columns: [icon, distractor, clue, fact, gap, solution, word]
    rows:
      - ["fish", "can’t", "Think about where it lives.", "It has fins.", "A fish ___ swim.", "A fish *can* swim.", "can"]
      - ["cow", "can", "Has it got wings?", "It has no wings.", "A cow ___ fly.", "A cow *can’t* fly.", "can’t"]
      - ["frog", "can’t", "Think about its back legs.", "It has strong legs.", "A frog ___ jump.", "A frog *can* jump.", "can"]
      - ["snake", "can", "Has it got legs?", "It has no legs.", "A snake ___ walk.", "A snake *can’t* walk.", "can’t"]
      - ["monkey", "can’t", "Think about where it plays.", "It climbs trees.", "A monkey ___ climb.", "A monkey *can* climb.", "can"]
      - ["penguin", "can", "This bird uses its wings in water.", "It uses its wings to swim.", "A penguin ___ fly.", "A penguin *can’t* fly.", "can’t"]
      - ["horse", "can’t", "Think about a race.", "It has long, strong legs.", "A horse ___ run fast.", "A horse *can* run fast.", "can"]
      - ["cat", "can", "Only people do this.", "Only people read.", "A cat ___ read.", "A cat *can’t* read.", "can’t"]
  actions:
    columns: [icon, distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["person-swimming", "sing", "skip", "You do it in water.", "I can ___.", "I can *swim*.", "swim"]
      - ["person-biking", "drive a car", "fly a kite", "It has two wheels.", "I can ___.", "I can *ride a bike*.", "ride a bike"]
      - ["cook", "climb", "count", "You do it in the kitchen.", "I can ___.", "I can *cook*.", "cook"]
      - ["artist", "dance", "jump", "You need colours and a brush.", "I can ___.", "I can *paint*.", "paint"]
      - ["guitar", "play the drums", "play football", "It has strings.", "I can ___.", "I can *play the guitar*.", "play the guitar"]
  forms:
    columns: [distractor, otherDistractor, verb, gap, solution, word]
    rows:
      - ["speaks", "to speak", "speak", "Salma can ___ English.", "Salma can *speak* English.", "speak"]
      - ["drives", "driving", "drive", "My brother can’t ___.", "My brother can’t *drive*.", "drive"]
      - ["plays", "to play", "play", "Can he ___ chess?", "Can he *play* chess?", "play"]
      - ["seeing", "to see", "see", "We can ___ the sea.", "We can *see* the sea.", "see"]
      - ["talks", "talking", "talk", "The baby can’t ___.", "The baby can’t *talk*.", "talk"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["A question starts with “can”.", "Can you ride a horse?", "Can / you / ride / a / horse?"]
      - ["Put “can’t” before the action.", "My sister can’t swim.", "My / sister / can’t / swim."]
      - ["Put the person after “can”.", "Can I open the window?", "Can / I / open / the / window?"]
      - ["Put “can” before the action.", "Omar can speak three languages.", "Omar / can / speak / three / languages."]
      - ["Start with the question word.", "What can you do?", "What / can / you / do?"]
      - ["Put “can’t” before the action.", "We can’t find the key.", "We / can’t / find / the / key."]
  friends:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Can Rim swim?", "Yes, she can.", "No, she can’t.", "Yes, she is.", "Read the first sentence.", "The text says Rim can swim."]
      - ["Can Ali swim?", "No, he can’t.", "Yes, he can.", "No, he isn’t.", "Read the sentence about Ali.", "The text says Ali can’t swim."]
      - ["Who can’t cook?", "Rim", "Ali", "Aya", "Find “can’t cook”.", "Rim can swim, but she can’t cook."]
      - ["Who can swim and cook?", "Aya", "Rim", "Ali", "Find the child with no “can’t”.", "Only Aya can do both."]
      - ["What can Ali and Aya both do?", "cook", "swim", "sing", "Compare their two sentences.", "Ali can cook, and Aya can cook too."]
  errors:
    columns: [answer, markedSentence]
    rows:
      - ["She can run", "She <cans> run very fast."]
      - ["can make", "My father can <makes> good tea."]
      - ["Can your sister sing", "Can your sister <sings> well?"]
items:
  - table: animals
    difficulty: 1
    prompt: "Make a true sentence.\n{gap}"
    picture: "{icon}"
    answer: "{word}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - table: actions
    difficulty: 2
    prompt: "Look and complete.\n{gap}"
    picture: "{icon}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: forms
    difficulty: 3
    prompt: "Choose the right form.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "After can or can’t, the verb has no ending and no “to”."
    explanation: "{solution} We use the plain verb *{verb}*."
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: friends
    difficulty: 5
    prompt: "{question}"
    passage: "Rim can swim, but she can’t cook. Ali can cook, but he can’t swim. Aya can swim and cook."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: errors
    difficulty: 5
    prompt: "Touch the verb with a mistake."
    sentence: "{markedSentence}"
    hint: "With can, no verb takes an s."
    explanation: "We say: *{answer}*."
