order: 3
title: "المضارع البسيط والتكرار | Présent simple et fréquence | Present simple and frequency"
remedial: english-8-routines-and-frequency
explanation: "The present simple describes habits, facts and timetables. Adverbs such as *often*, *seldom* and *hardly ever* go before the main verb but after \"be\". Longer expressions such as *twice a week* usually go at the end."
example: "Anas *hardly ever watches* TV. He *trains three times a week* and *is seldom* tired."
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
        - ["My sister ___ biology at university.", "studies", "study", "studying", "The subject is \"she\".", "Consonant + y becomes -ies: *studies*."]
        - ["Bees ___ honey.", "make", "makes", "making", "The subject is plural.", "A plural subject takes the base form: *make*."]
        - ["Mr Alaoui ___ history.", "teaches", "teachs", "teach", "The verb ends in -ch.", "After -ch, add -es: *teaches*."]
        - ["The train ___ at 8:15 every day.", "leaves", "leave", "leaving", "This is a timetable, with one train.", "Timetables use the present simple: it *leaves*."]
        - ["I ___ like horror films.", "don't", "doesn't", "am not", "The subject is \"I\" and \"like\" is a verb.", "The negative with I is *don't*."]
        - ["___ it snow in Ifrane?", "Does", "Do", "Is", "\"Snow\" is the main verb here.", "Questions with it use *does*."]
        - ["Hamza ___ to the gym on Mondays.", "goes", "gos", "go", "The verb ends in -o.", "Go takes -es: *goes*."]
        - ["My grandmother doesn't ___ a smartphone.", "use", "uses", "using", "The auxiliary already has the -s.", "After doesn't, use the base form."]
  - difficulty: 2
    prompt: "What does the expression mean?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I *seldom* eat out.", "not often", "very often", "every day", "It is close to \"rarely\".", "*Seldom* means not often."]
        - ["She checks her email *daily*.", "every day", "every week", "all day long", "Look at the root of the word.", "*Daily* means every day."]
        - ["We *hardly ever* argue.", "almost never", "almost always", "very loudly", "It is not about the word \"hard\".", "*Hardly ever* means almost never."]
        - ["He visits us *once in a while*.", "occasionally", "constantly", "only once", "It is close to \"from time to time\".", "*Once in a while* means occasionally."]
        - ["They meet *every other week*.", "every two weeks", "twice a week", "every weekend", "One week yes, one week no.", "*Every other week* means every second week."]
  - difficulty: 3
    prompt: "Make a sentence or a question."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["How often / does / your team / train?", "Begin with the question words.", "*How often* + does + subject + base form."]
        - ["Do / you / ever / read / in English?", "The adverb follows the subject.", "*Ever* goes before the main verb."]
        - ["The library / is / hardly / ever / empty.", "The adverb follows \"be\".", "*Hardly ever* comes after \"is\"."]
        - ["She / doesn't / always / agree / with me.", "The adverb follows the negative auxiliary.", "*Always* goes between \"doesn't\" and the verb."]
        - ["I / go swimming / three times / a / week.", "Start with the subject and end with the frequency.", "*Three times a week* goes at the end."]
  - difficulty: 4
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Everybody in my class ___ English.", "speaks", "speak", "are speaking", "This pronoun is grammatically singular.", "\"Everybody\" takes a singular verb."]
        - ["One of my friends ___ in Dakhla.", "lives", "live", "living", "How many friends are there in Dakhla?", "The subject is \"one\", so the verb is *lives*."]
        - ["He never ___ breakfast.", "skips", "doesn't skip", "skip", "The adverb is already negative.", "Use a positive verb after never: *skips*."]
        - ["People often ___ their passwords.", "forget", "forgets", "forgetting", "Is \"people\" singular or plural?", "\"People\" is plural: *forget*."]
        - ["The news ___ at nine every night.", "starts", "start", "are starting", "This noun only looks plural.", "\"News\" is uncountable: it *starts*."]
        - ["Who usually ___ the shopping in your family?", "does", "doing", "is", "The question word is the subject.", "Subject \"who\" takes a singular verb: *does* the shopping."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Zineb lives on a farm near Azrou. On school days she gets up at six and takes the bus, except on Tuesdays, when her uncle drives her on his way to the market. She seldom goes online because the signal is weak. Instead, she borrows two novels a week from the school library."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["How does Zineb usually get to school?", "by bus", "by car", "on foot", "Separate the routine from the exception.", "She takes the bus on every school day but Tuesday."]
        - ["How often does her uncle drive her?", "once a week", "twice a week", "every day", "Count the days.", "He drives her only on Tuesdays."]
        - ["Which sentence is true?", "She rarely uses the internet.", "She never uses the internet.", "She dislikes the internet.", "What does \"seldom\" mean?", "\"Seldom\" means rarely; the reason is the weak signal."]
        - ["What can we infer about her?", "She reads regularly.", "She is often late.", "She sells at the market.", "Read the last sentence.", "Two novels a week shows a reading habit."]
  - difficulty: 5
    prompt: "Look at this survey of 30 students.\n{question}"
    picture: { type: table, rows: [["Sport", "Students"], ["daily", "4"], ["twice a week", "16"], ["monthly", "7"], ["never", "3"]] }
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Most of the students do sport ___.", "two days a week", "every single day", "once a month", "Find a number above half of 30.", "Sixteen out of 30 do sport twice a week."]
        - ["How many do sport at least once a week?", "20", "16", "27", "Two rows count.", "Four daily + sixteen twice a week = 20."]
        - ["Which sentence is true?", "A few students don't do any sport.", "Nobody does sport every day.", "Everybody does some sport.", "Check the first and last rows.", "Three students never do sport."]
        - ["Which question did the students answer?", "How often do you do sport?", "How long do you do sport?", "How well do you do sport?", "Look at the kind of answers.", "The answers are frequencies, so the question is *How often…?*"]
