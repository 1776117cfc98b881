order: 2
title: "أدوات الاستفهام | Les mots interrogatifs | Question words"
remedial: early_english-4-present-simple
explanation: "*Who* asks about a person, *what* about a thing, *where* about a place, *when* about a time and *why* about a reason. *How* asks about the way, and *whose* about the owner."
example: "*Where* do you live? In Meknes. *Why* are you happy? Because it is my birthday."
tables:
  basic:
    columns: [passage, distractor, otherDistractor, category, gap, word]
    rows:
      - ["In Oujda.", "When", "Who", "a place", "___ do you live?", "Where"]
      - ["My uncle.", "Where", "When", "a person", "___ is that man?", "Who"]
      - ["In April.", "Where", "Who", "a time", "___ is your birthday?", "When"]
      - ["A book.", "Who", "Why", "a thing", "___ is in your bag?", "What"]
      - ["Because I am late.", "Where", "What", "a reason", "___ are you running?", "Why"]
      - ["Under the bed.", "Who", "Why", "a place", "___ is the cat?", "Where"]
      - ["At six.", "What", "Where", "a time", "___ does the film start?", "When"]
      - ["Mrs Alami.", "When", "Why", "a person", "___ is your teacher?", "Who"]
  answers:
    columns: [question, answer, distractor, otherDistractor, category]
    rows:
      - ["When do you get up?", "At seven.", "At home.", "With Dad.", "a time"]
      - ["Where is your school?", "Near the park.", "At eight.", "By bus.", "a place"]
      - ["Who makes the bread?", "My grandmother.", "In the oven.", "Every morning.", "a person"]
      - ["How do you go to school?", "By bike.", "At noon.", "In Rabat.", "a way of travelling"]
      - ["Why is Ali in bed?", "Because he is ill.", "In his room.", "Since Monday.", "a reason"]
  marked:
    columns: [category, clue, markedSentence, solution]
    rows:
      - ["When does Salma play tennis?", "Look for a time.", "Salma plays tennis <on> <Sundays>.", "Salma plays tennis *on* *Sundays*."]
      - ["Who sells fish?", "Look for a person.", "<My> <cousin> sells fish at the port.", "*My* *cousin* sells fish at the port."]
      - ["Where do we have lunch?", "Look for a place.", "We have lunch <at> <school> every day.", "We have lunch *at* *school* every day."]
      - ["How does Omar travel?", "Look for a way of travelling.", "Omar travels to Fes <by> <train>.", "Omar travels to Fes *by* *train*."]
      - ["What does Aya buy?", "Look for a thing.", "Aya buys <fresh> <mint> at the market.", "Aya buys *fresh* *mint* at the market."]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["After the question word comes “does”.", "Where does your aunt work?", "Where / does / your / aunt / work?"]
      - ["Start with the two words that ask about age.", "How old is your brother?", "How / old / is / your / brother?"]
      - ["Start with the two words that ask about the clock.", "What time do you get up?", "What / time / do / you / get / up?"]
      - ["After the question word comes “are”.", "Why are they laughing?", "Why / are / they / laughing?"]
      - ["Put the things after “how many”.", "How many books have you got?", "How / many / books / have / you / got?"]
      - ["After the question word comes “does”.", "When does the train leave?", "When / does / the / train / leave?"]
  harder:
    columns: [passage, distractor, otherDistractor, category, gap, solution, word]
    rows:
      - ["Forty dirhams.", "How many", "How old", "a price", "___ is this hat?", "*How much* is this hat?", "How much"]
      - ["Six.", "How much", "How long", "a number of people", "___ cousins have you got?", "*How many* cousins have you got?", "How many"]
      - ["It is Rim’s.", "Who", "Where", "an owner", "___ bag is this?", "*Whose* bag is this?", "Whose"]
      - ["Twice a week.", "How long", "How far", "how many times it happens", "___ do you swim?", "*How often* do you swim?", "How often"]
      - ["The blue one.", "Who", "When", "a choice", "___ shirt do you want?", "*Which* shirt do you want?", "Which"]
      - ["Two kilometres.", "How often", "How much", "a distance", "___ is the beach?", "*How far* is the beach?", "How far"]
      - ["One hour.", "How far", "How many", "a length of time", "___ is the lesson?", "*How long* is the lesson?", "How long"]
      - ["She is twelve.", "How much", "How long", "an age", "___ is your sister?", "*How old* is your sister?", "How old"]
items:
  - table: basic
    difficulty: 1
    prompt: "Complete the question.\n“{gap}” “{passage}”"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "The answer gives {category}."
    explanation: "*{word}* asks about {category}."
  - table: answers
    difficulty: 2
    prompt: "Choose the answer.\n“{question}”"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Look at the first word of the question."
    explanation: "The question asks for {category}: *{answer}*"
  - table: marked
    difficulty: 3
    prompt: "Touch the two words that answer: *{category}*"
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "{solution} These words answer the question."
  - table: ordered
    difficulty: 4
    prompt: "Make a question."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We ask: {sentence}"
  - table: harder
    difficulty: 5
    prompt: "Choose the question words.\n“{gap}” “{passage}”"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "The answer tells you {category}."
    explanation: "{solution} The answer tells you {category}."
