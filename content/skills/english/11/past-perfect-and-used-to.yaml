order: 2
title: "الماضي التام وعادات الماضي | Le past perfect et used to | Past perfect and used to"
remedial: english-9-past-simple
explanation: "The *past perfect* (*had* + past participle) shows that one past action came before another. *Used to* + base form describes a past habit or state that is no longer true; its negative is *didn't use to*."
example: "When we arrived, the film *had started*. We *used to go* to that cinema every week."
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
        - ["The train had ___ before we arrived.", "left", "leave", "leaving", "After \"had\", use the participle.", "Leave, left, *left*."]
        - ["I used to ___ marbles.", "play", "played", "playing", "A past habit takes the base form.", "Used to + base form: *play*."]
        - ["She ___ never flown before that day.", "had", "has", "did", "The point of reference is in the past.", "\"Before that day\" needs *had* + participle."]
        - ["We ___ to live in a village.", "used", "use", "using", "The sentence is positive and past.", "The positive form is *used to*."]
        - ["He had ___ his keys, so he couldn't get in.", "forgotten", "forget", "forgetting", "You need the third form of the verb.", "Forget, forgot, *forgotten*."]
        - ["My grandfather used to ___ a farmer.", "be", "was", "being", "What form follows \"to\"?", "Used to + *be* describes a past state."]
        - ["They had already ___ when I called.", "eaten", "ate", "eat", "This participle ends in -en.", "Eat, ate, *eaten*."]
        - ["There used to ___ a cinema here.", "be", "have", "was", "Think of \"there is\".", "\"There is\" becomes there used to *be*."]
  - difficulty: 2
    prompt: "Tap the past participle of the action that happened first."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["When the police arrived, the thief had <escaped>.", "Look after the auxiliary.", "He *had escaped* before they arrived."]
        - ["She had <revised> well, so she passed.", "Which action is the cause?", "The revision came before the success."]
        - ["I returned the book that I had <borrowed>.", "Sentence order is not always time order.", "You borrow a book before you return it."]
        - ["After we had <packed>, we called a taxi.", "Which action does \"after\" introduce?", "*Had packed* comes before \"called\"."]
        - ["The streets flooded because it had <rained> all night.", "Find the reason.", "The rain came first, so it is in the past perfect."]
  - difficulty: 3
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Did you ___ wear glasses?", "use to", "using to", "be used", "\"Did\" already marks the past.", "After did, write *use to*."]
        - ["I ___ like olives, but now I love them.", "didn't use to", "don't use to", "wasn't use to", "Make a past habit negative.", "The negative is *didn't use to*."]
        - ["Last Sunday, we ___ to the beach.", "went", "used to go", "use to go", "Did it happen once or regularly?", "A single event takes the past simple."]
        - ["These days, she ___ to work.", "usually walks", "used to walk", "uses to walk", "The habit is in the present.", "Present habits use *usually*, not \"used to\"."]
        - ["He ___ shy, but now he loves speaking in public.", "used to be", "is used to be", "uses to be", "His character has changed.", "*Used to be* describes a state that has ended."]
  - difficulty: 4
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["By the time we ___, the match ___.", "arrived, had ended", "had arrived, ends", "arrive, had ended", "Which action came first?", "The earlier action takes the past perfect."]
        - ["I ___ him at once, because I ___ his photo.", "recognised, had seen", "had recognised, see", "recognise, had saw", "The photo came before the meeting.", "The earlier cause is *had seen*."]
        - ["She was nervous because she ___ a speech before.", "had never given", "has never given", "never gives", "Look back from \"was\".", "Experience before a past moment takes the past perfect."]
        - ["After he ___ the form, he posted it.", "had signed", "has signed", "signs", "Both actions are in the past.", "*Had signed* marks the first of the two actions."]
        - ["We couldn't get in because we ___ the tickets at home.", "had left", "have left", "were leaving", "The mistake happened before the problem.", "*Had left* is earlier than \"couldn't\"."]
        - ["___ you finished the test when the bell rang?", "Had", "Have", "Did", "\"Rang\" fixes a past moment.", "A past perfect question starts with *had*."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "When Brahim returned to his village after twenty years, he hardly recognised it. The council had built a road, and the old mill had become a guest house. Women used to carry water from the spring, and children used to walk two hours to school. Only the walnut tree that his father had planted looked the same."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["When was the road built?", "before he returned", "after he returned", "on the day he returned", "Look at the tense.", "\"Had built\" is earlier than \"returned\"."]
        - ["What does the text imply about women today?", "They no longer carry spring water.", "They still carry spring water.", "They all work at the guest house.", "What does \"used to\" say about the present?", "\"Used to\" shows that the habit has ended."]
        - ["Why did he hardly recognise the village?", "It had changed a lot.", "He had lost his memory.", "It had been abandoned.", "Read the second sentence.", "The road and the guest house were new to him."]
        - ["Which sentence is true?", "The guest house used to be a mill.", "The mill used to be a guest house.", "His father had cut down the tree.", "Find \"had become\".", "The building was a mill first."]
  - difficulty: 5
    prompt: "What does the sentence tell us?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["When I got to the hall, the speech had begun.", "I missed the start.", "I heard the start.", "I gave the speech.", "Which came first?", "The speech began before my arrival."]
        - ["When Aya came in, everyone stood up.", "They stood after she entered.", "They stood before she entered.", "They stayed in their seats.", "There is no past perfect.", "Two past simples give the actions in order."]
        - ["Sami is used to getting up early.", "It feels normal to him now.", "He did it only in the past.", "He finds it very strange.", "Notice \"is\" and the -ing form.", "*Be used to* + -ing means \"be accustomed to\"."]
        - ["Nora didn't use to exercise.", "She probably exercises now.", "She exercised a lot before.", "She has stopped exercising.", "The form contrasts past and present.", "She had no such habit before, which suggests that she has it now."]
