order: 2
title: "الْجِسْمُ وَالْمَلابِسُ | Le corps et les vêtements | Body and clothes"
remedial: early_english-2-short-vowels
explanation: "Your body has *hands*, *feet*, *eyes* and *ears*. You wear clothes on it: a *hat*, a *coat*, *socks* and *shoes*."
example: "I wear *socks* on my *feet*."
picture: "t-shirt"
tables:
  words:
    columns: [icon, name, clue, wrongOption1, wrongOption2]
    rows:
      - ["raised-hand", "hand", "It has fingers.", ":foot: foot", ":ear: ear"]
      - ["foot", "foot", "It has toes.", ":raised-hand: hand", ":nose: nose"]
      - ["nose", "nose", "It is in the middle of your face.", ":ear: ear", ":raised-hand: hand"]
      - ["ear", "ear", "You hear with it.", ":nose: nose", ":foot: foot"]
      - ["t-shirt", "T-shirt", "It has short sleeves.", ":dress: dress", ":coat: coat"]
      - ["dress", "dress", "A girl can wear it to a party.", ":t-shirt: T-shirt", ":socks: socks"]
      - ["socks", "socks", "They go inside your shoes.", ":coat: coat", ":t-shirt: T-shirt"]
      - ["coat", "coat", "You wear it when it is cold.", ":dress: dress", ":socks: socks"]
  spelling:
    columns: [icon, name, parts, clue]
    rows:
      - ["leg", "leg", "l / e / g", "It has a knee."]
      - ["womans-hat", "hat", "h / a / t", "It goes on your head."]
      - ["running-shoe", "shoe", "s / h / o / e", "It goes on your foot."]
      - ["flexed-biceps", "arm", "a / r / m", "It has an elbow."]
      - ["mouth", "mouth", "m / o / u / t / h", "You eat with it."]
  names:
    columns: [icon, name, distractor, otherDistractor, clue]
    rows:
      - ["eye", "eye", "ear", "arm", "You see with it."]
      - ["jeans", "trousers", "shorts", "shoes", "They cover your legs."]
      - ["scarf", "scarf", "skirt", "shirt", "It goes around your neck."]
      - ["tooth", "tooth", "foot", "mouth", "It is white and hard."]
      - ["gloves", "gloves", "socks", "boots", "They keep your fingers warm."]
  sentences:
    columns: [category, clue, markedSentence, word]
    rows:
      - ["something to wear", "It keeps you warm.", "My <coat> is on the bed.", "coat"]
      - ["a body part", "They have fingers.", "Wash your <hands> with soap.", "hands"]
      - ["something to wear", "Read the word after the colour.", "Sara has a red <skirt>.", "skirt"]
      - ["a body part", "It is on the face.", "The baby has a small <nose>.", "nose"]
      - ["something to wear", "They go on the feet.", "Ali has new <shoes> for school.", "shoes"]
      - ["a body part", "You see with them.", "Close your <eyes> and sleep.", "eyes"]
  uses:
    columns: [distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["ears", "knees", "Glasses help them.", "I see with my ___.", "I see with my *eyes*.", "eyes"]
      - ["eyes", "arms", "They are on the sides of your head.", "I hear with my ___.", "I hear with my *ears*.", "ears"]
      - ["neck", "toes", "It is above your mouth.", "I smell with my ___.", "I smell with my *nose*.", "nose"]
      - ["hand", "leg", "Your hair grows on it.", "I wear a hat on my ___.", "I wear a hat on my *head*.", "head"]
      - ["hands", "ears", "You stand on them.", "I wear shoes on my ___.", "I wear shoes on my *feet*.", "feet"]
      - ["boots", "shorts", "They have fingers too.", "I wear ___ on my hands.", "I wear *gloves* on my hands.", "gloves"]
      - ["shorts", "sandals", "It is long and warm.", "It is cold. Put on your ___.", "It is cold. Put on your *coat*.", "coat"]
      - ["feet", "hair", "They are in your mouth.", "I brush my ___ with toothpaste.", "I brush my *teeth* with toothpaste.", "teeth"]
items:
  - table: words
    difficulty: 1
    prompt: "Touch the *{name}*."
    answer: ":{icon}: {name}"
    distractors: ["{wrongOption1}", "{wrongOption2}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "The word is *{name}*. {clue}"
    explanationPicture: "{icon}"
  - table: spelling
    difficulty: 3
    prompt: "Spell [[the word::{name}]]."
    picture: "{icon}"
    sequence: "{parts}"
    hint: "{clue}"
    explanation: "{parts} makes *{name}*."
  - table: names
    difficulty: 2
    prompt: "What is in the picture?"
    picture: "{icon}"
    answer: "{name}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "The word is *{name}*. {clue}"
  - table: sentences
    difficulty: 4
    prompt: "Touch the word for {category}."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "The word *{word}* names {category}."
  - table: uses
    difficulty: 5
    prompt: "Complete the sentence.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {clue}"
