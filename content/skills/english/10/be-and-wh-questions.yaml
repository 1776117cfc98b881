order: 1
title: "أسئلة الاستفهام | Be et les questions en wh- | Be and wh- questions"
remedial: english-9-present-simple-or-continuous
explanation: "A wh- question asks for information: *who*, *what*, *where*, *when*, *why*, *which*, *whose* or *how*. Put *be* before the subject. With other verbs, add *do*, *does* or *did*, unless the question word is the subject."
example: "*Where is* your school? *When do* classes start? *Who teaches* you English?"
items:
  - difficulty: 1
    prompt: "Choose the question word.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["___ is your school? Near the station.", "Where", "When", "Who", "The answer is a place.", "*Where* asks about a place."]
        - ["___ is your birthday? In March.", "When", "Where", "Why", "The answer is a time.", "*When* asks about a time."]
        - ["___ is that woman? My aunt.", "Who", "Where", "How", "The answer is a person.", "*Who* asks about a person."]
        - ["___ are you sad? Because I lost my phone.", "Why", "What", "When", "The answer gives a reason.", "*Why* goes with \"because\"."]
        - ["___ is your favourite subject? Biology.", "What", "Who", "Where", "The answer is a thing.", "*What* asks about a thing."]
        - ["___ are your parents? They're fine.", "How", "Who", "What", "The answer is about health.", "*How* asks about someone's condition."]
        - ["___ jacket is this? It's Omar's.", "Whose", "Who", "Where", "The answer names the owner.", "*Whose* asks about possession."]
        - ["___ bag is yours, the red one or the blue one?", "Which", "Who", "How", "There are two choices.", "*Which* asks you to choose from a small group."]
  - difficulty: 2
    prompt: "Complete the question.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Where ___ your cousins from?", "are", "is", "do", "The subject is plural, with no other verb.", "\"Your cousins\" takes *are*."]
        - ["What ___ your email address?", "is", "are", "does", "There is one address and no other verb.", "A singular subject takes *is*."]
        - ["Why ___ you absent yesterday?", "were", "did", "are", "\"Absent\" is an adjective; look at the time.", "Past of be with you: *were*."]
        - ["Where ___ your brother work?", "does", "is", "do", "\"Work\" is the main verb.", "With he and a main verb, use *does*."]
        - ["When ___ Ibn Battuta born?", "was", "did", "is", "\"Born\" goes with \"be\" in the past.", "We ask when someone *was born*."]
  - difficulty: 3
    prompt: "Complete the question.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["How ___ is the lycée from here? Two kilometres.", "far", "long", "often", "The answer is a distance.", "*How far* asks about distance."]
        - ["How ___ is the lesson? Fifty-five minutes.", "long", "far", "many", "The answer is a length of time.", "*How long* asks about duration."]
        - ["How ___ students are there? Thirty-six.", "many", "much", "old", "You can count students.", "*How many* goes with plural nouns."]
        - ["How ___ is the ticket? Forty dirhams.", "much", "many", "long", "The answer is a price.", "*How much* asks about price."]
        - ["How ___ is the club open? Twice a week.", "often", "far", "much", "The answer is a frequency.", "*How often* asks about frequency."]
  - difficulty: 4
    prompt: "Make a question."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["What / are / you / interested / in?", "The preposition stays at the end.", "\"Interested in\" keeps *in* at the end of the question."]
        - ["What kind / of music / do / you / like?", "Keep the question phrase together.", "*What kind of music* comes before the auxiliary."]
        - ["Whose / books / are / on the desk?", "The first word needs a noun after it.", "*Whose books* is the subject."]
        - ["How many / languages / does / she / speak?", "The noun follows the question words.", "*How many languages* + does + subject + verb."]
        - ["Why / isn't / Karim / at school?", "The negative verb comes before the subject.", "After \"why\", *isn't* moves before \"Karim\"."]
        - ["What / is / your new teacher / like?", "This question asks for a description.", "*What is… like?* asks about character or qualities."]
  - difficulty: 5
    prompt: "Read the profile.\n{question}"
    passage: "Ghita Bennani, 15, is a student in Tetouan. She is the founder of a robotics club, which meets on Wednesdays in the library. Its twelve members are building a machine that waters plants, because the school garden dries out every summer. Their physics teacher, Mr Idrissi, lends them tools."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Which question does the text answer?", "Where does the club meet?", "How much is the machine?", "How old is Mr Idrissi?", "Look for each piece of information.", "The club meets in the library; no price or teacher's age is given."]
        - ["Why are they building the machine?", "to keep the garden alive", "to win a competition", "to clean the library", "Find \"because\".", "The garden dries out, and the machine waters plants."]
        - ["Whose tools do they use?", "their teacher's", "Ghita's", "the gardener's", "Who lends something?", "Mr Idrissi, their teacher, lends them tools."]
        - ["Which question has the answer \"Ghita\"?", "Who started the club?", "Who did the club start?", "Whose started the club?", "The question word is the subject.", "A subject question has no \"did\": *Who started…?*"]
  - difficulty: 5
    prompt: "Ask about the words in bold.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Sami called *Nora*.", "Who did Sami call?", "Who called Sami?", "Who Sami called?", "You are asking about the object.", "An object question needs *did* + subject + verb."]
        - ["*The wind* broke the window.", "What broke the window?", "What did the window break?", "What did broke the window?", "You are asking about the subject.", "A subject question keeps the normal word order."]
        - ["Hind is *tall, with curly hair*.", "What does Hind look like?", "What does Hind like?", "How is Hind feeling?", "The answer describes appearance.", "*Look like* asks about appearance."]
        - ["The bank is *next to the post office*.", "Can you tell me where the bank is?", "Can you tell me where is the bank?", "Can you tell me where the bank?", "The question is inside another question.", "In an indirect question, the subject comes before the verb."]
