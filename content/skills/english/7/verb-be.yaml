order: 2
title: "فعل الكينونة والضمائر | Le verbe be et les pronoms | The verb be and pronouns"
remedial: early_english-3-verb-be
explanation: "The verb *be* has three forms: I *am*; he, she, it *is*; we, you, they *are*. Add *not* to say no. In a question, the verb comes first."
example: "She *is* a student. She *is not* a teacher. *Is* she twelve? Yes, she *is*."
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
        - ["I ___ a student.", "am", "is", "are", "\"I\" has its own form.", "We say *I am*."]
        - ["She ___ my friend.", "is", "am", "are", "\"She\" is one girl.", "We say *she is*."]
        - ["We ___ in class.", "are", "is", "am", "\"We\" is two or more people.", "We say *we are*."]
        - ["He ___ twelve.", "is", "are", "am", "\"He\" is one boy.", "We say *he is*, also for age."]
        - ["They ___ happy.", "are", "am", "is", "\"They\" is plural.", "We say *they are*."]
        - ["It ___ a book.", "is", "am", "are", "\"It\" is one thing.", "We say *it is*."]
        - ["You ___ my teacher.", "are", "is", "am", "\"You\" has the same form as \"we\".", "We say *you are*, for one person or more."]
        - ["Hello! I ___ Karim.", "am", "are", "is", "Karim says \"I\".", "To give your name, say *I am*."]
  - difficulty: 2
    prompt: "Choose the pronoun.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["*Salma* is here. ___ is my sister.", "She", "He", "It", "Salma is a girl.", "For a girl, use *she*."]
        - ["*Omar* is tall. ___ is my brother.", "He", "She", "They", "Omar is a boy.", "For a boy, use *he*."]
        - ["*The bag* is new. ___ is blue.", "It", "He", "They", "A bag is a thing.", "For one thing, use *it*."]
        - ["*Ali and I* are friends. ___ are twelve.", "We", "They", "He", "The speaker is in the group.", "Ali and I = *we*."]
        - ["*The pens* are here. ___ are red.", "They", "It", "We", "There are two or more pens.", "For two or more things, use *they*."]
  - difficulty: 3
    prompt: "Tap the form of the verb \"be\"."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["My name <is> Adam.", "Look after \"name\".", "\"My name\" is one thing, so we use *is*."]
        - ["<Are> you in my class?", "This is a question.", "In a question, *are* comes first."]
        - ["Today I <am> at school.", "Look after \"I\".", "*Am* goes with \"I\"."]
        - ["Sara and Rim <are> not here.", "\"Not\" comes after the verb.", "Two girls: *are*, then \"not\"."]
        - ["The teacher <isn't> in the classroom.", "Look for a short negative form.", "*Isn't* means \"is not\"."]
  - difficulty: 4
    prompt: "Choose the short answer.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Are you a student?", "Yes, I am.", "Yes, I'm.", "Yes, I is.", "Use the full verb at the end.", "We say *Yes, I am*, never \"Yes, I'm\"."]
        - ["Is Nadia at home?", "No, she isn't.", "No, he isn't.", "No, she aren't.", "Nadia is a girl.", "Nadia = she, and is + not = *isn't*."]
        - ["Are the boys late?", "Yes, they are.", "Yes, he is.", "Yes, they is.", "\"Boys\" is plural.", "The boys = *they*, with *are*."]
        - ["Is the book new?", "Yes, it is.", "Yes, he is.", "Yes, it are.", "A book is a thing.", "The book = *it*, with *is*."]
        - ["Are you and Ali brothers?", "No, we aren't.", "No, they aren't.", "No, we isn't.", "You answer for Ali and you.", "Ali and I = *we*, with *aren't*."]
        - ["Is your father a doctor?", "No, he isn't.", "No, she isn't.", "No, he not.", "A father is a man.", "Your father = *he*, with *isn't*."]
  - difficulty: 5
    prompt: "Complete the two sentences.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["My sister ___ ten. My brothers ___ six.", "is, are", "are, is", "is, is", "Count the people in each sentence.", "One sister: *is*. Two or more brothers: *are*."]
        - ["Hind and I ___ friends. She ___ nice.", "are, is", "am, is", "are, are", "\"Hind and I\" means \"we\".", "We *are*; she *is*."]
        - ["___ your friends here? No, they ___.", "Are, aren't", "Is, aren't", "Are, are", "\"Friends\" is plural, and the answer is no.", "Plural question: *Are*. Negative answer: *aren't*."]
        - ["I ___ a teacher. I ___ a student.", "am not, am", "not am, am", "isn't, is", "Where does the negative word go?", "\"Not\" comes after the verb: *I am not*."]
  - difficulty: 5
    prompt: "Tap the wrong verb."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Ali is twelve and his sisters <is> ten.", "Find the plural subject.", "\"His sisters\" is plural: they *are* ten."]
        - ["I am happy and my mother <are> happy too.", "Change \"my mother\" to a pronoun.", "My mother = she: she *is* happy."]
        - ["My name is Aya and I <have> thirteen years old.", "Which verb gives age in English?", "Age uses be: I *am* thirteen years old."]
        - ["We are in class, but Omar <aren't> here.", "Omar is one boy.", "Omar = he: he *isn't* here."]
