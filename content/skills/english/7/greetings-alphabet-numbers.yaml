order: 1
title: "التحايا والحروف والأعداد | Salutations, alphabet et nombres | Greetings, alphabet and numbers"
remedial: early_english-1-alphabet
explanation: "Say *Hello* when you meet and *Goodbye* when you go. English has 26 letters, from A to Z. Count: one, two, three, four, five, six, seven, eight, nine, ten. Thirteen is 13; thirty is 30."
example: "Hello! My name is Sara: S, A, R, A. I am *twelve* (12)."
items:
  - difficulty: 1
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    picture: "{icon}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [icon, question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["sunrise", "7:00. Good ___!", "morning", "night", "evening", "The day starts.", "At 7:00, we say *Good morning*."]
        - ["sunset", "19:00. Good ___!", "evening", "morning", "afternoon", "The sun goes down.", "At 19:00, we say *Good evening*."]
        - ["sun", "15:00. Good ___!", "afternoon", "morning", "night", "It is after 12:00.", "At 15:00, we say *Good afternoon*."]
        - ["crescent-moon", "23:00. Good ___!", "night", "afternoon", "morning", "It is time to sleep.", "Before bed, we say *Good night*."]
  - difficulty: 1
    prompt: "Choose the number.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["three", "3", "8", "5", "Count: one, two…", "One, two, *three*: 3."]
        - ["five", "5", "4", "9", "Count the fingers on one hand.", "Four is 4 and *five* is 5."]
        - ["eight", "8", "6", "3", "It is after seven.", "Seven is 7 and *eight* is 8."]
        - ["ten", "10", "2", "7", "Count the fingers on two hands.", "Nine is 9 and *ten* is 10."]
  - difficulty: 2
    prompt: "Put in A, B, C order."
    muteOptions: true
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["B / C / D / E", "Start: A…", "The alphabet starts A, *B, C, D, E*."]
        - ["G / H / I / J", "Say the letters after F.", "After F: *G, H, I, J*."]
        - ["K / L / M / N", "Say the letters after J.", "After J: *K, L, M, N*."]
        - ["Q / R / S / T", "Say the letters after P.", "After P: *Q, R, S, T*."]
        - ["W / X / Y / Z", "Say the letters after V.", "The alphabet ends *W, X, Y, Z*."]
  - difficulty: 3
    prompt: "Write the number.\n{question}"
    number: "{number}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, number, clue, reason]
      rows:
        - ["twelve", "12", "Ten and two.", "Eleven is 11 and *twelve* is 12."]
        - ["fifteen", "15", "Ten and five.", "The end -teen adds ten: *fifteen* is 15."]
        - ["fifty", "50", "Five tens.", "The end -ty means tens: *fifty* is 50."]
        - ["twenty-four", "24", "Two tens and four.", "Twenty (20) and four (4) make 24."]
        - ["thirty-eight", "38", "Three tens and eight.", "Thirty (30) and eight (8) make 38."]
  - difficulty: 4
    prompt: "Choose the answer.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["What's your name?", "I'm Amine.", "I'm fine.", "I'm twelve.", "Sara and Ali are names.", "We give a name: *I'm Amine*."]
        - ["How are you?", "Fine, thanks.", "I'm Salma.", "I'm thirteen.", "Are you OK?", "*Fine, thanks* means \"I am OK\"."]
        - ["How old are you?", "I'm thirteen.", "I'm very well.", "I'm from Fes.", "Look for a number.", "\"How old\" asks about age: *thirteen* (13)."]
        - ["Thank you!", "You're welcome.", "Good night.", "My name is Ali.", "Be polite to a person who thanks you.", "After \"Thank you\", we say *You're welcome*."]
        - ["Goodbye!", "See you!", "Welcome!", "I'm twelve!", "Your friend is going home.", "*See you* is a way to say goodbye."]
        - ["Nice to meet you.", "Nice to meet you, too.", "Sorry, I'm very late.", "I'm fourteen years old.", "You are happy to meet a new friend.", "We repeat the words and add *too*."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Hello! My name is Hiba Alami. I am thirteen. I am in class seven. This is my friend Omar. He is twelve."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["How old is Hiba?", "13", "30", "12", "Read the words after \"I am\".", "Hiba says \"I am *thirteen*\": 13."]
        - ["What is Hiba's family name?", "Alami", "Omar", "Hiba", "It comes after the first name.", "Hiba is her first name; *Alami* is her family name."]
        - ["Who is 12?", "Omar", "Hiba", "Hiba and Omar", "Read the last two sentences.", "\"He is *twelve*\" is about Omar."]
        - ["What is the number of Hiba's class?", "7", "17", "6", "Find the word \"class\".", "She is in class *seven*: 7."]
  - difficulty: 5
    prompt: "Make a question."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["What / is / your / name?", "Start with the question word.", "We ask *What is your name?* to know a name."]
        - ["How / old / are / you?", "Start with the two words that ask about age.", "*How old* comes first, then *are you*."]
        - ["How / do you / spell / your name?", "The verb comes after \"do you\".", "*How do you spell your name?* asks for the letters."]
        - ["What / is / your / phone / number?", "\"Phone\" comes before the last word.", "We say *phone number*, in this order."]
