order: 2
title: "المصدر وصيغة الفعل: تعميق | Gérondif ou infinitif : approfondissement | Gerunds and infinitives in depth"
remedial: english-11-gerund-or-infinitive
explanation: "Many fixed expressions take the gerund: *can't help*, *it's no use*, *object to*. *Had better* and *would rather* take the base form. After *remember*, *regret*, *try*, *mean* and *go on*, the choice changes the meaning."
example: "I *regret saying* that (I am sorry I said it). We *regret to say* that the course is full (we are sorry to tell you)."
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
        - ["She managed ___ a grant.", "to get", "getting", "get", "This verb works like \"fail\".", "*Manage* takes the to-infinitive."]
        - ["He denied ___ in the exam.", "cheating", "to cheat", "cheat", "This verb works like \"admit\".", "*Deny* takes the gerund."]
        - ["They refused ___ the contract.", "to sign", "signing", "sign", "This verb works like \"agree\".", "*Refuse* takes the to-infinitive."]
        - ["I'm considering ___ abroad.", "studying", "to study", "study", "It means \"thinking about\".", "*Consider* takes the gerund."]
        - ["We intend ___ for the programme.", "to apply", "apply", "applied", "It means \"plan\".", "*Intend* can take the to-infinitive, but never the base form alone."]
        - ["You risk ___ your place.", "losing", "to lose", "lose", "This verb works like \"avoid\".", "*Risk* takes the gerund."]
        - ["Many graduates tend ___ to big cities.", "to move", "moving", "move", "This verb works like \"seem\".", "*Tend* takes the to-infinitive."]
        - ["Practise ___ every day.", "speaking", "to speak", "speak", "This verb works like \"keep\".", "*Practise* takes the gerund."]
  - difficulty: 2
    prompt: "Complete the expression.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["It's no use ___ about the past.", "worrying", "worry", "worried", "It works like \"it's no good\".", "*It's no use* takes the gerund."]
        - ["You had better ___ now.", "leave", "to leave", "leaving", "It works like \"should\".", "*Had better* takes the base form."]
        - ["I couldn't help ___ at his joke.", "laughing", "to laugh", "laughed", "It means \"I couldn't stop myself\".", "*Can't help* takes the gerund."]
        - ["I would rather ___ at home.", "stay", "to stay", "staying", "It behaves like a modal.", "*Would rather* takes the base form."]
        - ["She is old enough ___.", "to vote", "voting", "vote", "Notice adjective + \"enough\".", "*Enough* is followed by the to-infinitive."]
  - difficulty: 3
    prompt: "Choose the preposition.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["She succeeded ___ raising the money.", "in", "on", "for", "\"Be interested\" takes the same one.", "We *succeed in* doing something."]
        - ["He apologised ___ being late.", "for", "of", "from", "\"Thank someone\" takes the same one.", "We *apologise for* doing something."]
        - ["Poverty prevents some children ___ attending school.", "from", "to", "of", "The idea is keeping someone away.", "We *prevent* someone *from* doing something."]
        - ["They insisted ___ paying the bill.", "on", "in", "at", "\"Depend\" takes the same one.", "We *insist on* doing something."]
        - ["Residents object ___ building a factory here.", "to", "for", "on", "\"Look forward\" takes the same one.", "In *object to*, \"to\" is a preposition."]
  - difficulty: 4
    prompt: "Tap the verb in the wrong form."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["We agreed to meet and look forward to <see> you.", "One \"to\" is a preposition.", "Write \"look forward to *seeing*\"."]
        - ["She enjoys running and has given up <eat> sweets.", "A phrasal verb is followed by another verb.", "Write \"given up *eating*\"."]
        - ["Instead of <complain>, try to find a solution.", "Check the verb after the preposition.", "Write \"instead of *complaining*\"."]
        - ["The teacher made us <rewriting> the essay before leaving.", "Check the pattern of \"make someone\".", "Write \"made us *rewrite*\"."]
        - ["He is used to <live> alone and doesn't mind cooking.", "Here \"used to\" means \"accustomed to\".", "Write \"is used to *living*\"."]
        - ["They spent hours <discuss> how to reduce waste.", "What follows \"spend time\"?", "Write \"spent hours *discussing*\"."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Fatima regrets leaving school at ten. At forty, she joined a literacy class, although it meant walking an hour each way. She remembers reading her first bus sign and crying. After earning her certificate, she went on to open a bakery. She now urges other women not to give up learning."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["What does Fatima regret?", "a past event in her life", "some news she must give", "the opening of her bakery", "The verb is followed by a gerund.", "*Regret* + gerund looks back: she left school at ten."]
        - ["What does \"meant walking\" express?", "what the class involved", "what she intended to do", "what she refused to do", "Was the walk her goal?", "*Mean* + gerund means \"involve\"."]
        - ["What does \"went on to open\" tell us?", "She moved to a new activity.", "She continued the same activity.", "She reopened an old business.", "Had she owned a bakery before?", "*Go on* + infinitive introduces the next step."]
        - ["What is her message to other women?", "Keep on studying.", "Stop studying.", "Avoid walking far.", "Rephrase the last five words.", "\"Not to give up learning\" means to continue."]
  - difficulty: 5
    prompt: "Choose the sentence with the same meaning.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["\"I didn't break the screen,\" he said.", "He denied breaking the screen.", "He admitted breaking the screen.", "He refused to break the screen.", "He says that an accusation is false.", "To *deny doing* is to say that you didn't do it."]
        - ["I didn't post the letter; it slipped my mind.", "I forgot to post the letter.", "I forgot posting the letter.", "I remembered to post the letter.", "Was the task done?", "*Forget to* means that the task was not done."]
        - ["\"Let's start a recycling club,\" said Aya.", "Aya suggested starting a club.", "Aya suggested to start a club.", "Aya suggested us to start a club.", "This reporting verb never takes an infinitive.", "*Suggest* takes the gerund or a that-clause."]
        - ["I hate it when people interrupt me.", "I can't stand being interrupted.", "I can't stand interrupting.", "I can't help interrupting.", "Who does the interrupting?", "The passive gerund is *being* + participle."]
