order: 2
title: "الملكية | Les possessifs | Possessives"
remedial: english-7-verb-be
explanation: "*My, your, his, her, its, our* and *their* go before a noun. *Mine, yours, his, hers, ours* and *theirs* stand alone. Add *'s* to an owner, or only an apostrophe to a plural that ends in s."
example: "This is *Sara's* bike. It is *her* bike. It is *hers*. That is my *parents'* car."
items:
  - difficulty: 1
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I am fifteen, and ___ sister is ten.", "my", "me", "mine", "A noun follows the blank.", "I becomes *my* before a noun."]
        - ["Omar loves ___ mother.", "his", "he", "him", "The word depends on the owner, Omar.", "The owner is male: *his* mother."]
        - ["Salma is calling ___ father.", "her", "she", "hers", "The owner is Salma, and a noun follows.", "The owner is female: *her* father."]
        - ["We are proud of ___ school.", "our", "us", "ours", "The school belongs to \"we\".", "We becomes *our* before a noun."]
        - ["The students are in ___ classroom.", "their", "there", "they", "Two options sound alike; one shows possession.", "They becomes *their* before a noun."]
        - ["The cat is licking ___ paw.", "its", "it's", "it", "A possessive adjective has no apostrophe.", "*Its* shows possession; \"it's\" means \"it is\"."]
        - ["Do you have ___ ticket?", "your", "you're", "yours", "The noun \"ticket\" follows.", "You becomes *your* before a noun."]
        - ["My uncle and ___ wife live in Safi.", "his", "her", "him", "Whose wife is she?", "The owner is the uncle: *his* wife."]
  - difficulty: 2
    prompt: "Say it another way.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["It's my pen. It's ___.", "mine", "my", "me", "No noun follows.", "*Mine* replaces \"my pen\"."]
        - ["It's her idea. It's ___.", "hers", "her's", "she", "Possessive pronouns have no apostrophe.", "*Hers* replaces \"her idea\"."]
        - ["They're our seats. They're ___.", "ours", "our", "us", "The word must stand alone.", "*Ours* replaces \"our seats\"."]
        - ["It's their house. It's ___.", "theirs", "their", "them", "Add one letter to the adjective.", "*Theirs* replaces \"their house\"."]
        - ["Is it your bag? Is it ___?", "yours", "your", "your's", "No noun and no apostrophe.", "*Yours* replaces \"your bag\"."]
  - difficulty: 3
    prompt: "Choose the correct form.\n{question}"
    muteOptions: true
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["the room of one boy", "the boy's room", "the boys' room", "the room's boy", "The owner is singular.", "Singular owner + 's: *boy's*."]
        - ["the car of my two parents", "my parents' car", "my parent's car", "my parents's car", "The plural already ends in s.", "Add only an apostrophe: *parents'*."]
        - ["the toys of the children", "the children's toys", "the childrens' toys", "the toys' children", "This plural does not end in s.", "Irregular plurals take 's: *children's*."]
        - ["the team of the women", "the women's team", "the womens' team", "the woman's team", "The plural is irregular.", "Women + 's: *women's*."]
        - ["the office of all the teachers", "the teachers' office", "the teacher's office", "the office's teachers", "There is more than one owner.", "The apostrophe follows the plural s: *teachers'*."]
  - difficulty: 4
    prompt: "Tap the word in which 's shows possession."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["It's late, and <Adam's> bus isn't here.", "Try replacing each 's with \"is\".", "*Adam's* says whose bus it is; \"it's\" means \"it is\"."]
        - ["She's wearing her <sister's> jacket.", "Whose jacket is it?", "The jacket is her *sister's*; \"she's\" means \"she is\"."]
        - ["My <father's> friend thinks he's right.", "Whose friend is it?", "*Father's* shows possession; \"he's\" means \"he is\"."]
        - ["Rim's got <Ali's> dictionary.", "One 's means \"has\".", "*Ali's* is possessive; \"Rim's got\" means \"Rim has got\"."]
        - ["Let's read <today's> newspaper.", "Time words can be possessive too.", "*Today's* is possessive; \"let's\" means \"let us\"."]
        - ["The <doctor's> car is here, but the doctor's out.", "Which one is followed by a noun?", "The first *doctor's* owns the car; the second means \"doctor is\"."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Latifa and Driss have two children, Anas and Hiba. Driss's sister, Naima, lives next door with her son, Reda. Anas's bike is broken, so he often borrows Reda's. Hiba never lends hers, because it was a present from her aunt."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Who is Reda?", "Hiba's cousin", "Hiba's brother", "Hiba's uncle", "His mother is Driss's sister.", "He is the son of Hiba's aunt, so he is her cousin."]
        - ["What does \"hers\" refer to?", "Hiba's bike", "Naima's bike", "Latifa's house", "Which noun is not repeated?", "*Hers* replaces \"her bike\", and the owner is Hiba."]
        - ["Whose bike does Anas often ride?", "his cousin's", "his sister's", "his father's", "Find the verb \"borrows\".", "He borrows Reda's, and Reda is his cousin."]
        - ["Who is Naima's brother's wife?", "Latifa", "Hiba", "Naima", "Find the brother first.", "Naima's brother is Driss, and his wife is Latifa."]
  - difficulty: 5
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["___ phone is ringing? It isn't ___.", "Whose, mine", "Who's, mine", "Whose, my", "Ask about the owner; no noun follows the second blank.", "*Whose* asks about the owner; *mine* stands alone."]
        - ["Nadia is a friend of ___.", "ours", "our", "us's", "The word stands alone after \"of\".", "We say \"a friend of\" + a possessive pronoun."]
        - ["___ a good club, and ___ members are friendly.", "It's, its", "Its, it's", "It's, it's", "Where can you say \"it is\"?", "*It's* means \"it is\"; *its* is possessive."]
        - ["___ flat is small, but ___ is huge.", "Our, theirs", "Ours, their", "Our, their", "Only the first blank has a noun after it.", "Use *our* before a noun and *theirs* alone."]
