order: 2
title: "المضارع المستمر | Le présent continu | The present continuous"
remedial: english-7-verb-be
explanation: "Use *am*, *is* or *are* + verb-*ing* for an action happening now. Watch the spelling: write becomes *writing*, and run becomes *running*."
example: "Look! Aya *is reading*. She *isn't sleeping*. *Is* she *reading* a story? Yes, she *is*."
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
        - ["person-swimming", "Look! My friend is ___.", "swimming", "running", "cooking", "Your friend is in the water.", "*Is swimming* shows the action now, in the water."]
        - ["person-biking", "Look! My cousin is ___ a bike.", "riding", "driving", "flying", "We use the same verb for a horse.", "We ride a bike: my cousin *is riding*."]
        - ["person-running", "Look! The student is ___.", "running", "sitting", "sleeping", "The student is moving fast.", "The student *is running* now."]
  - difficulty: 1
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I ___ doing my homework.", "am", "is", "are", "The subject is \"I\".", "I + *am* + doing."]
        - ["The boys ___ playing outside.", "are", "is", "am", "The boys = they.", "They + *are* + playing."]
        - ["Salma ___ cooking dinner.", "is", "are", "am", "Salma = she.", "She + *is* + cooking."]
        - ["We ___ waiting for the bus.", "are", "am", "is", "\"We\" is plural.", "We + *are* + waiting."]
        - ["It ___ raining now.", "is", "am", "are", "Use \"it\" like \"he\" or \"she\".", "It + *is* + raining."]
  - difficulty: 2
    prompt: "Choose the correct spelling.\n{question}"
    muteOptions: true
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["write + ing", "writing", "writeing", "writting", "What happens to a silent e?", "Drop the e: *writing*."]
        - ["sit + ing", "sitting", "siting", "siteing", "One short vowel, then one consonant.", "Double the t: *sitting*."]
        - ["study + ing", "studying", "studing", "studiing", "Does y change before -ing?", "Keep the y: *studying*."]
        - ["read + ing", "reading", "readding", "readeing", "There are two vowels before the d.", "Just add -ing: *reading*."]
        - ["make + ing", "making", "makeing", "makking", "The last letter is silent.", "Drop the e: *making*."]
  - difficulty: 3
    prompt: "Tap the two words of the present continuous."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["This morning, Adam <is> <painting> his room.", "Not every -ing word is a verb.", "*Is painting* is the verb; \"morning\" is a noun."]
        - ["<Are> you <listening> to me?", "The subject is between the two words.", "In a question, *are* comes before the subject."]
        - ["The girls <are> not <watching> the film.", "Leave out the negative word.", "*Are watching* is the verb; \"not\" makes it negative."]
        - ["I <am> <reading> an interesting book.", "One -ing word describes the book.", "*Am reading* is the verb; \"interesting\" is an adjective."]
        - ["My uncle likes tea, but he <is> <drinking> juice.", "Which action is happening now?", "*Is drinking* is happening now; \"likes\" is always true."]
  - difficulty: 4
    prompt: "Make a question."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["What / are / you / doing?", "The question word comes first.", "Question word + *are* + subject + -ing."]
        - ["Is / Karim / playing / tennis?", "A yes/no question starts with \"be\".", "*Is* comes before \"Karim\"."]
        - ["Why / is / the baby / crying?", "Start with the word that asks for a reason.", "After \"why\", put *is* before the subject."]
        - ["Where / are / they / going?", "Start with the word that asks for a place.", "After \"where\", put *are* before \"they\"."]
        - ["Are / your parents / working / today?", "The -ing verb follows the subject.", "*Are* + your parents + *working*."]
        - ["What / is / she / wearing?", "Ask about her clothes.", "After \"what\", put *is* before \"she\"."]
  - difficulty: 5
    prompt: "Read the message.\n{question}"
    passage: "Hi, Rim! We're at the beach in Saidia. Dad is fishing and Mum is reading under an umbrella. My brothers aren't swimming because the water is cold. They're flying a kite. I'm taking photos. Love, Aya"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["What are Aya's brothers doing?", "They're playing with a kite.", "They're swimming in the sea.", "They're fishing with Dad.", "Be careful with \"aren't\".", "They aren't swimming; they're flying a kite."]
        - ["Is Aya's mother fishing?", "No, she isn't.", "Yes, she is.", "No, she doesn't.", "Check the text, then the first word of the question.", "She is reading. A question with \"is\" has an answer with *isn't*."]
        - ["Who is using a camera?", "Aya", "Rim", "Dad", "Who is \"I\" in the message?", "Aya writes \"I'm taking photos\"."]
        - ["Why are the boys out of the water?", "It isn't warm.", "It isn't clean.", "They are tired.", "Find \"because\".", "The water is cold, so it isn't warm."]
  - difficulty: 5
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Be quiet! The baby ___.", "is sleeping", "sleeping", "are sleeping", "You need two words, and there is one baby.", "An action now: *is* + *sleeping*."]
        - ["Sami and I ___ TV now. We're studying.", "aren't watching", "am not watching", "don't watching", "Sami and I = we.", "The negative with we is *aren't* + -ing."]
        - ["Listen! ___ at the door?", "Is someone knocking", "Does someone knocking", "Someone is knock", "Put \"be\" before the subject.", "A question about now: *Is* + subject + -ing."]
        - ["Where's Dad? He ___ the car at the moment.", "is washing", "washes", "is wash", "Look at the last three words.", "\"At the moment\" needs *is washing*."]
