order: 3
title: "الأفعال الناقصة | Les modaux | Modal verbs"
remedial: english-11-present-perfect
explanation: "Modals express ability (*can*), obligation (*must*), advice (*should*), possibility (*might*) and deduction (*must*, *can't*). For the past, use modal + *have* + participle. *Mustn't* forbids; *don't have to* means that something is not necessary."
example: "The ground is wet: it *must have rained*. I *should have brought* an umbrella, but I didn't."
items:
  - difficulty: 1
    prompt: "What does the modal express?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["She *can* speak four languages.", "ability", "obligation", "advice", "She knows how.", "*Can* describes a skill."]
        - ["Drivers *must* stop at a red light.", "obligation", "possibility", "ability", "It is the law.", "*Must* states a rule."]
        - ["You *should* get more sleep.", "advice", "permission", "ability", "A friend thinks that it is a good idea.", "*Should* recommends an action."]
        - ["It *might* snow tonight.", "possibility", "obligation", "permission", "The speaker is not sure.", "*Might* means \"perhaps it will\"."]
        - ["*May* I come in?", "permission", "advice", "deduction", "You are knocking at a door.", "*May I…?* politely asks to be allowed."]
        - ["You *mustn't* use a phone in the exam.", "prohibition", "possibility", "lack of necessity", "What happens if you do?", "*Mustn't* means that it is forbidden."]
        - ["You *needn't* bring any food.", "lack of necessity", "prohibition", "lack of ability", "You can if you like.", "*Needn't* means that it is not necessary."]
        - ["*Could* you help me, please?", "request", "deduction", "prohibition", "Notice \"please\".", "*Could you…?* asks politely for something."]
  - difficulty: 2
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Entry is free, so you ___ pay.", "don't have to", "must", "have to", "Is payment necessary?", "*Don't have to* shows that there is no obligation."]
        - ["You ___ touch that wire. It's deadly.", "mustn't", "needn't", "don't have to", "This is not a free choice.", "*Mustn't* warns against a forbidden or dangerous action."]
        - ["When she was four, she ___ already read.", "could", "can", "must", "The ability is in the past.", "*Could* is the past of \"can\"."]
        - ["I missed the bus yesterday, so I ___ walk.", "had to", "must", "should", "You need an obligation in the past.", "The past of \"must\" for obligation is *had to*."]
        - ["After this course, you will ___ code.", "be able to", "can", "could", "Two modals cannot stand together.", "After will, \"can\" becomes *be able to*."]
  - difficulty: 3
    prompt: "Make a deduction.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["He has run 20 km. He ___ be exhausted.", "must", "can't", "needn't", "You are almost sure that it is true.", "*Must* expresses a confident deduction."]
        - ["That ___ be Rim. She's abroad this week.", "can't", "must", "should", "You are sure that it is impossible.", "*Can't* expresses a negative deduction."]
        - ["I'm not sure where he is. He ___ be in the lab.", "might", "must", "can't", "It is only one possibility.", "*Might* shows uncertainty."]
        - ["You've just had a huge lunch. You ___ be hungry already!", "can't", "must", "have to", "The idea seems impossible.", "*Can't* rejects an unlikely idea."]
        - ["Her shelves are full of novels. She ___ love reading.", "must", "can't", "needn't", "The evidence is strong.", "*Must* draws a logical conclusion."]
  - difficulty: 4
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I failed. I ___ harder.", "should have studied", "must have studied", "should had studied", "You regret the past.", "*Should have* describes the right action, which was not done."]
        - ["The lights are off and the car has gone. They ___ out.", "must have gone", "can't have gone", "must had gone", "The evidence is strong.", "*Must have* is a confident deduction about the past."]
        - ["Omar ___ the vase. He wasn't even here.", "can't have broken", "must have broken", "should have broken", "He has an alibi.", "*Can't have* means that it was impossible."]
        - ["She hasn't replied. She ___ my message, but I'm not sure.", "may have missed", "must have missed", "can't have missed", "Notice the last four words.", "*May have* expresses a past possibility."]
        - ["You ___ bread. We already had plenty.", "needn't have bought", "needn't bought", "must have bought", "The action was done, but for nothing.", "*Needn't have* describes an unnecessary past action."]
        - ["You ___ at him. Now he's upset.", "shouldn't have shouted", "can't have shouted", "shouldn't shouted", "You are criticising what happened.", "*Shouldn't have* criticises a past action."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Adil's application for a scholarship was rejected. His marks were excellent, so they can't have been the problem. The rules said that candidates had to send two references by 1 March, and he sent only one. \"I should have read the form more carefully,\" he admits. He may apply again next year, but he hasn't decided."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["What does the writer think about his marks?", "They surely did not cause the rejection.", "They probably caused the rejection.", "They were not sent in time.", "Look at \"can't have been\".", "*Can't have* rules out a past explanation."]
        - ["What does Adil's comment express?", "regret", "certainty", "permission", "Did he read the form carefully?", "*Should have* shows that he is sorry he didn't."]
        - ["What does \"may\" express in the last sentence?", "possibility", "obligation", "past ability", "Read the end of the sentence.", "He hasn't decided, so it is only possible."]
        - ["Which deduction fits the text?", "The missing reference must have mattered.", "The committee must have lost his marks.", "He can't have sent any documents.", "Compare the rule with what he did.", "Two references were required, and he sent only one."]
  - difficulty: 5
    prompt: "Choose the sentence with the same meaning.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I'm sure she forgot the meeting.", "She must have forgotten it.", "She should have forgotten it.", "She had to forget it.", "This is certainty about the past.", "*Must have* + participle expresses it."]
        - ["Perhaps they took the wrong road.", "They might have taken it.", "They must have taken it.", "They should have taken it.", "How sure is the speaker?", "\"Perhaps\" + past becomes *might have*."]
        - ["He had the chance to study abroad, but he stayed.", "He could have studied abroad.", "He must have studied abroad.", "He can't have studied abroad.", "The opportunity was not used.", "*Could have* describes an unused possibility."]
        - ["It was a mistake for you to share your password.", "You shouldn't have shared it.", "You couldn't have shared it.", "You might not have shared it.", "The action happened, and it was wrong.", "*Shouldn't have* criticises what was done."]
  - difficulty: 3
    prompt: "Tap the verb in the wrong form."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["She can <speaks> German and might study in Berlin.", "Check the verb after each modal.", "A modal takes the base form: can *speak*."]
        - ["You should have <tell> me that you were ill.", "Which form follows \"should have\"?", "Should have + participle: *told*."]
        - ["He must have <went> home, because I can't find him.", "The past simple is not the participle.", "Must have + participle: *gone*."]
        - ["We ought to <recycling> more and we must save water.", "Check the form after \"ought to\".", "Ought to + base form: *recycle*."]
