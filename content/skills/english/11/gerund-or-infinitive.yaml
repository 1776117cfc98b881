order: 3
title: "المصدر وصيغة الفعل المجرد | Gérondif ou infinitif | Gerund or infinitive"
remedial: english-8-present-continuous
explanation: "Use the *gerund* (-ing) after prepositions and after verbs such as *enjoy*, *avoid* and *finish*. Use the *to-infinitive* after verbs such as *want*, *decide* and *hope*, after most adjectives, and for purpose."
example: "I *enjoy drawing*, so I have *decided to study* design. I'm good *at sketching*."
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
        - ["I enjoy ___ novels.", "reading", "to read", "read", "This verb works like \"finish\".", "*Enjoy* takes the gerund."]
        - ["She wants ___ a pilot.", "to become", "becoming", "become", "This verb looks towards the future.", "*Want* takes the to-infinitive."]
        - ["Have you finished ___ the dishes?", "washing", "to wash", "wash", "The activity is already under way.", "*Finish* takes the gerund."]
        - ["We decided ___ by train.", "to travel", "travelling", "travel", "This verb works like \"plan\".", "*Decide* takes the to-infinitive."]
        - ["They hope ___ the final.", "to win", "winning", "win", "The result is still in the future.", "*Hope* takes the to-infinitive."]
        - ["Avoid ___ your password.", "sharing", "to share", "share", "This verb works like \"enjoy\".", "*Avoid* takes the gerund."]
        - ["He promised ___ me.", "to help", "helping", "help", "The action comes after the promise.", "*Promise* takes the to-infinitive."]
        - ["Do you mind ___ the window?", "opening", "to open", "open", "This verb works like \"dislike\".", "*Mind* takes the gerund."]
  - difficulty: 2
    prompt: "Tap the word that makes the gerund necessary."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Salma is very good <at> solving problems.", "Look for a preposition.", "After the preposition *at*, a verb takes -ing."]
        - ["He left the room <without> saying goodbye.", "Which word means that he did not do it?", "*Without* is a preposition, so \"saying\" follows."]
        - ["My brother <keeps> losing his keys.", "Which verb means \"does it again and again\"?", "*Keep* is followed by a gerund."]
        - ["Always wash your hands <before> eating.", "Find the time word just ahead of the gerund.", "*Before* is a preposition here."]
        - ["Our teacher <suggested> visiting the museum.", "Which verb introduces the idea?", "*Suggest* takes the gerund."]
  - difficulty: 3
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I went to the library ___ a book.", "to borrow", "for borrow", "for to borrow", "Why did you go?", "Purpose takes the to-infinitive."]
        - ["___ is good for your heart.", "Swimming", "Swim", "Swims", "The blank is the subject.", "A gerund can be the subject of a sentence."]
        - ["It's difficult ___ a new language.", "to learn", "learn", "for learn", "The blank follows an adjective.", "\"It's difficult\" takes the to-infinitive."]
        - ["She's interested in ___ the club.", "joining", "to join", "join", "What kind of word is \"in\"?", "A preposition takes the gerund."]
        - ["He's too young ___ a car.", "to drive", "driving", "for drive", "Notice \"too\" + adjective.", "Too + adjective + *to-infinitive*."]
  - difficulty: 4
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I look forward to ___ from you.", "hearing", "hear", "heard", "Here \"to\" is a preposition.", "*Look forward to* takes the gerund."]
        - ["My parents let me ___ out on Saturdays.", "go", "to go", "going", "This verb works like \"make someone\".", "*Let* + object takes the base form."]
        - ["The coach advised us ___ more water.", "to drink", "drinking", "drink", "There is an object after the verb.", "*Advise* + object takes the to-infinitive."]
        - ["I can't afford ___ a laptop.", "to buy", "buying", "buy", "This verb works like \"manage\".", "*Afford* takes the to-infinitive."]
        - ["This museum is worth ___.", "visiting", "to visit", "visit", "This adjective is an exception.", "*Worth* takes the gerund."]
        - ["The film made me ___.", "cry", "to cry", "crying", "This verb works like \"let someone\".", "*Make* + object takes the base form."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Ilyas used to spend hours scrolling on his phone. After failing a test, he decided to change. He tried leaving the phone in the kitchen at night, and it worked. He hasn't stopped using it, but he now avoids checking it in class. His sister refuses to follow his example."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["What made Ilyas change?", "a bad result", "a broken phone", "his sister's advice", "Look after \"After\".", "He decided to change after failing a test."]
        - ["What does \"tried leaving\" mean here?", "He tested a method.", "He failed to leave it.", "He was forced to leave it.", "Did he actually do it?", "*Try* + gerund means do something as an experiment."]
        - ["Which sentence is true?", "He still uses his phone.", "He has given up his phone.", "He checks his phone in class.", "Read the negative carefully.", "He \"hasn't stopped using it\"."]
        - ["What do we learn about his sister?", "She is unwilling to copy him.", "She is planning to copy him.", "She has managed to copy him.", "Find the verb before the infinitive.", "To refuse is to say that you won't do something."]
  - difficulty: 5
    prompt: "The meaning decides. Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Remember ___ the door when you leave.", "to lock", "locking", "lock", "The action is still to be done.", "*Remember to* is about a task ahead."]
        - ["I'll never forget ___ the sea for the first time when I was five.", "seeing", "to see", "see", "This is a memory.", "*Forget* + gerund refers to a past experience."]
        - ["We were tired of driving, so we stopped ___ a rest.", "to have", "having", "have", "Why did we stop?", "*Stop to* gives the purpose of stopping."]
        - ["The dentist told me to stop ___ sweets.", "eating", "to eat", "eat", "The habit must end.", "*Stop* + gerund means give up an activity."]
