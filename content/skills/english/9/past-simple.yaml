order: 2
title: "الماضي البسيط | Le prétérit | The past simple"
remedial: early_english-6-past-simple
explanation: "Use the *past simple* for finished actions. Regular verbs end in *-ed*; irregular verbs have their own forms (go, *went*). Questions and negatives use *did* + the base form, except with *was* and *were*."
example: "We *visited* Ifrane and *saw* the snow. We *didn't ski*. *Did* you *go* too?"
items:
  - difficulty: 1
    prompt: "Choose the past simple.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Yesterday I ___ football. (play)", "played", "plaied", "plays", "There is a vowel before the y.", "Vowel + y: just add -ed, *played*."]
        - ["We ___ to Tangier last summer. (go)", "went", "goed", "gone", "This verb changes completely.", "Go is irregular: *went*."]
        - ["She ___ all evening. (study)", "studied", "studyed", "studies", "There is a consonant before the y.", "Consonant + y becomes -ied: *studied*."]
        - ["I ___ a good film last night. (see)", "saw", "seed", "seen", "This verb does not take -ed.", "See is irregular: *saw*."]
        - ["The bus ___ suddenly. (stop)", "stopped", "stoped", "stops", "One short vowel, then one consonant.", "Double the p: *stopped*."]
        - ["He ___ a new phone. (buy)", "bought", "buyed", "brought", "Don't confuse it with the past of \"bring\".", "Buy is irregular: *bought*."]
        - ["They ___ fish for lunch. (eat)", "ate", "eated", "eaten", "It sounds like a number.", "Eat is irregular: *ate*."]
        - ["Aya ___ me an email. (write)", "wrote", "writed", "written", "Change the first vowel.", "Write is irregular: *wrote*."]
  - difficulty: 2
    prompt: "Tap the verb in the past simple."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["I <lost> my key, so I can't open the door.", "Which action is finished?", "*Lost* is the past of \"lose\"."]
        - ["We are tired because we <walked> all day.", "One -ed word is an adjective.", "*Walked* is the past verb; \"tired\" is an adjective."]
        - ["She <took> a taxi to get home.", "The verb after \"to\" is an infinitive.", "*Took* is the past of \"take\"."]
        - ["The shops <were> full of people.", "Look for a form of \"be\".", "*Were* is the past of \"are\"."]
        - ["I think Omar <left> an hour ago.", "Which verb goes with \"ago\"?", "*Left* is the past of \"leave\"."]
  - difficulty: 3
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I didn't ___ the answer.", "know", "knew", "known", "The auxiliary already shows the past.", "After didn't, use the base form: *know*."]
        - ["___ you enjoy the trip last week?", "Did", "Were", "Do", "\"Enjoy\" is the main verb, and the trip is over.", "Past questions use *did* + base form."]
        - ["They ___ at home yesterday.", "weren't", "didn't", "wasn't", "You need \"be\" with a plural subject.", "The negative past of \"they are\" is they *weren't*."]
        - ["We moved here two years ___.", "ago", "last", "yesterday", "Count back from today.", "*Ago* follows a length of time."]
        - ["Where ___ your sister born?", "was", "did", "were", "\"Born\" goes with \"be\".", "We say she *was born*."]
  - difficulty: 4
    prompt: "Make a question."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["Where / did / you / spend / your holiday?", "Put the auxiliary before the subject.", "Question word + *did* + subject + base form."]
        - ["What time / did / the match / start?", "Begin with the two question words.", "*Did* comes before \"the match\"."]
        - ["Why / were / you / late?", "\"Be\" needs no other auxiliary.", "*Were* moves before the subject."]
        - ["Did / Salma / pass / the test?", "It is a yes/no question.", "*Did* + subject + base form."]
        - ["Who / broke / the window?", "The question word is the subject.", "When \"who\" is the subject, we don't use did."]
        - ["How / did / they / get / to Agadir?", "Ask about transport.", "*How* + did + subject + base form."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Last Saturday, Mehdi found a wallet on the bus. There was no phone number in it, only money and a library card. He took it to the library, and the librarian called the owner. An old man arrived an hour later. He offered Mehdi 100 dirhams, but Mehdi didn't accept."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Why did Mehdi go to the library?", "The card was his only clue.", "He wanted to borrow a book.", "The driver sent him there.", "What was in the wallet?", "There was no phone number, but there was a library card."]
        - ["Who phoned the old man?", "the librarian", "Mehdi", "the bus driver", "Find another verb for \"phoned\".", "The librarian *called* the owner."]
        - ["What does \"it\" mean in \"He took it\"?", "the wallet", "the bus", "the phone", "What did he find?", "\"It\" refers to the wallet that he found."]
        - ["Did Mehdi take the reward?", "No, he didn't.", "Yes, he did.", "No, he wasn't.", "Read the end, then check the auxiliary.", "He didn't accept the money; a \"did\" question has a \"did\" answer."]
  - difficulty: 5
    prompt: "Tap the verb with a mistake."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["We arrived late and <catched> the last train.", "One verb is irregular.", "The past of catch is *caught*."]
        - ["She called me, but I didn't <heard> the phone.", "Check the verb after the negative.", "After didn't, use *hear*."]
        - ["When I was six, my parents <was> teachers in Taza.", "Check each subject.", "\"My parents\" is plural: they *were*."]
        - ["Yesterday he got up, had breakfast and <leaves> at eight.", "All three actions are finished.", "The story is in the past: he *left*."]
