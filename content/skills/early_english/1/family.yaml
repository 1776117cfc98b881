order: 3
title: "أُسْرَتي | Ma famille | My family"
remedial: early_english-0-greetings
explanation: "In a family, there can be a *mother*, a *father*, a *brother* and a *sister*. Say: *This is my…*"
example: "This is my *mother*. I call her Mum."
picture: "house-with-garden"
tables:
  words:
    columns: [icon, name, clue, usage, question, wrongOption1, wrongOption2]
    rows:
      - ["woman", "the mother", "We call her Mum.", "This is my mother.", "She is my dad’s wife.", ":man: the father", ":boy: the brother"]
      - ["man", "the father", "We call him Dad.", "My father is tall.", "He is my mum’s husband.", ":woman: the mother", ":girl: the sister"]
      - ["boy", "the brother", "He is a boy.", "My brother likes football.", "We have the same mum and dad. He goes to school.", ":girl: the sister", ":woman: the mother"]
      - ["girl", "the sister", "She is a girl.", "My sister is seven.", "We have the same mum and dad. She goes to school.", ":boy: the brother", ":man: the father"]
      - ["old-man", "the grandfather", "We call him Grandpa.", "I love my grandfather.", "He is my dad’s dad.", ":old-woman: the grandmother", ":boy: the brother"]
      - ["old-woman", "the grandmother", "We call her Grandma.", "My grandmother is kind.", "She is my mum’s mum.", ":old-man: the grandfather", ":girl: the sister"]
      - ["baby", "the baby", "This one drinks from a bottle.", "The baby is sleeping.", "This child is very small and cannot walk.", ":man: the father", ":old-woman: the grandmother"]
      - ["house", "the house", "It has a door and a roof.", "This is my house.", "My family lives in it.", ":school: the school", ":stadium: the stadium"]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["She is a girl.", "the sister", "girl", "the baby", "baby", "the grandfather", "old-man"]
      - ["We call him Grandpa.", "the grandfather", "old-man", "the house", "house", "the grandmother", "old-woman"]
      - ["We call her Grandma.", "the grandmother", "old-woman", "the mother", "woman", "the baby", "baby"]
      - ["This one drinks from a bottle.", "the baby", "baby", "the father", "man", "the house", "house"]
      - ["It has a door and a roof.", "the house", "house", "the brother", "boy", "the mother", "woman"]
  quadruples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon, fourth, fourthIcon]
    rows:
      - ["We call her Grandma.", "the grandmother", "old-woman", "the mother", "woman", "the grandfather", "old-man", "the baby", "baby"]
      - ["It has a door and a roof.", "the house", "house", "the brother", "boy", "the baby", "baby", "the mother", "woman"]
      - ["We call him Dad.", "the father", "man", "the grandfather", "old-man", "the mother", "woman", "the brother", "boy"]
      - ["She is a girl.", "the sister", "girl", "the baby", "baby", "the brother", "boy", "the grandfather", "old-man"]
  counts:
    columns: [question, answer, clue, fact]
    rows:
      - ["I have two brothers and one sister. How many brothers?", "2", "Listen to the word before “brothers”.", "I have *two* brothers."]
      - ["Sami has one brother and three sisters. How many sisters?", "3", "Listen to the word before “sisters”.", "Sami has *three* sisters."]
      - ["Father, mother, brother and sister. How many people?", "4", "Show one finger for each person.", "Father, mother, brother, sister: *four* people."]
      - ["My brother is nine. My sister is five. How old is the girl?", "5", "Is the girl the brother or the sister?", "The girl is my *sister*. She is five."]
items:
  - table: words
    difficulty: 1
    prompt: "Touch *{name}*."
    answer: ":{icon}: {name}"
    distractors: ["{wrongOption1}", "{wrongOption2}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "Here you see *{name}*. {clue}"
    explanationPicture: "{icon}"
  - table: words
    rows: [1, 5]
    difficulty: 2
    prompt: "“{usage}”\nTouch the picture."
    answer: ":{icon}: {name}"
    distractors: ["{wrongOption1}", "{wrongOption2}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "The sentence is about *{name}*."
    explanationPicture: "{icon}"
  - table: words
    rows: [3, 8]
    difficulty: 4
    prompt: "Guess! {question}"
    answer: ":{icon}: {name}"
    distractors: ["{wrongOption1}", "{wrongOption2}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "The answer is *{name}*. {clue}"
    explanationPicture: "{icon}"
  - table: triples
    difficulty: 3
    prompt: "Touch {first}, then {second}, then {third}."
    sequence: [":{firstIcon}: {first}", ":{secondIcon}: {second}", ":{thirdIcon}: {third}"]
    hideOptionText: true
    muteOptions: true
    hint: "Here is a clue for the first picture. {clue}"
    explanation: "First *{first}*, then *{second}*, and last *{third}*."
  - table: quadruples
    difficulty: 5
    prompt: "Touch in order: {first}, {second}, {third}, {fourth}."
    sequence: [":{firstIcon}: {first}", ":{secondIcon}: {second}", ":{thirdIcon}: {third}", ":{fourthIcon}: {fourth}"]
    hideOptionText: true
    muteOptions: true
    hint: "Here is a clue for the first picture. {clue}"
    explanation: "First *{first}*, then *{second}*, then *{third}*, and last *{fourth}*."
  - table: counts
    difficulty: 5
    prompt: "{question}"
    number: "{answer}"
    hint: "{clue}"
    explanation: "{fact}"
