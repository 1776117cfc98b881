order: 3
title: "البلدان والجنسيات | Pays et nationalités | Countries and nationalities"
remedial: english-7-verb-be
explanation: "Use *from* with a country: I am from *Morocco*. Use a nationality with no \"from\": I am *Moroccan*. Countries, nationalities and languages start with a capital letter."
example: "Where is Pablo from? He is from *Spain*. He is *Spanish*."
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
        - ["flag/fr", "This is the flag of ___.", "France", "Spain", "Italy", "Paris is in this country.", "The flag of *France* is blue, white and red."]
        - ["flag/es", "This is the flag of ___.", "Spain", "China", "France", "Madrid is in this country.", "The flag of *Spain* is red and yellow."]
        - ["flag/jp", "This is the flag of ___.", "Japan", "China", "Canada", "Tokyo is in this country.", "The flag of *Japan* is white with a red circle."]
        - ["flag/br", "This is the flag of ___.", "Brazil", "Italy", "Egypt", "This country is in South America.", "The flag of *Brazil* is green, yellow, blue and white."]
        - ["flag/eg", "This is the flag of ___.", "Egypt", "Tunisia", "Senegal", "Cairo is in this country.", "The flag of *Egypt* is red, white and black."]
        - ["flag/ca", "This is the flag of ___.", "Canada", "Japan", "Germany", "Montreal is in this country.", "The flag of *Canada* has a red leaf."]
        - ["flag/it", "This is the flag of ___.", "Italy", "France", "Brazil", "Rome is in this country.", "The flag of *Italy* is green, white and red."]
        - ["flag/cn", "This is the flag of ___.", "China", "India", "Japan", "Beijing is in this country.", "The flag of *China* is red with five yellow stars."]
  - difficulty: 2
    prompt: "Choose the nationality.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Amina is from Morocco. She is ___.", "Moroccan", "Morocco", "Arabic", "It ends in -an.", "Morocco is the country; *Moroccan* is the nationality."]
        - ["Pablo is from Spain. He is ___.", "Spanish", "Spain", "Swedish", "It starts like the country and ends in -ish.", "People from Spain are *Spanish*."]
        - ["Yuki is from Japan. She is ___.", "Japanese", "Japan", "Chinese", "Add three letters to the country.", "Japan + -ese = *Japanese*."]
        - ["Paul is from France. He is ___.", "French", "France", "Finnish", "It is also the language of Paris.", "People from France are *French*."]
        - ["Mona is from Egypt. She is ___.", "Egyptian", "Egypt", "English", "It ends in -ian.", "Egypt + -ian = *Egyptian*."]
  - difficulty: 3
    prompt: "Tap the {question}."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, sentence, clue, reason]
      rows:
        - ["country", "My Italian friend is in <Canada> with Sara.", "Look for a place.", "*Canada* is a country; \"Italian\" is a nationality."]
        - ["nationality", "Tom is an <American> student in Morocco.", "Which word describes the student?", "*American* is a nationality; Morocco is a country."]
        - ["language", "In Brazil, Pedro speaks <Portuguese>.", "Look after \"speaks\".", "*Portuguese* is the language of Brazil."]
        - ["city", "Leila is Tunisian, but she is in <London> now.", "It is the capital of England.", "*London* is a city; \"Tunisian\" is a nationality."]
        - ["country", "Anna is German and Moussa is from <Senegal>.", "Look after \"from\".", "*Senegal* is a country; \"German\" is a nationality."]
  - difficulty: 4
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Where are you ___?", "from", "of", "to", "The question asks for your country.", "We ask *Where are you from?*"]
        - ["Chen is from ___.", "China", "Chinese", "the Chinese", "After \"from\", use a place.", "*China* is the country; \"Chinese\" is the nationality."]
        - ["Emma is ___. She is from London.", "British", "Britain", "England", "There is no \"from\" before the blank.", "After \"is\", use the nationality: *British*."]
        - ["My friends are ___.", "Italian", "Italy", "from Italian", "Use a nationality here.", "We say \"are *Italian*\" or \"are from Italy\"."]
        - ["In Egypt, people speak ___.", "Arabic", "Arab", "Arabia", "You need the name of a language.", "The language is *Arabic*."]
        - ["___ is your nationality?", "What", "Where", "Who", "The answer is not a place or a person.", "We ask *What is your nationality?*"]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Hi! I'm Lina. I'm from Morocco, but I live in Spain. My father is Moroccan and my mother is French. I speak Arabic, French and Spanish. My friend Ken is from Japan."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Where is Lina's home now?", "in Spain", "in Morocco", "in France", "Find the verb \"live\".", "She is from Morocco, but she lives *in Spain*."]
        - ["Who is from France?", "Lina's mother", "Lina's father", "Lina's friend", "Change the country to a nationality.", "Her mother is *French*."]
        - ["What is Ken's nationality?", "Japanese", "Spanish", "Moroccan", "Read the last sentence.", "Ken is from Japan, so he is *Japanese*."]
        - ["Which sentence is true?", "Lina speaks three languages.", "Lina's father is Spanish.", "Lina's friend is French.", "Check each sentence in the text.", "She speaks Arabic, French and Spanish."]
  - difficulty: 5
    prompt: "Choose the question for this answer.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I'm from Agadir.", "Where are you from?", "How old are you?", "What is your name?", "Agadir is a place.", "*Where… from?* asks about a city or a country."]
        - ["No, she isn't. She's Turkish.", "Is she Tunisian?", "Is she Turkish?", "Where is she from?", "The answer starts with \"No\".", "The answer says no to a different nationality."]
        - ["They're Brazilian.", "What is their nationality?", "What is his nationality?", "Are you from Brazil?", "The answer is about two or more people.", "\"They\" goes with *their*."]
        - ["Yes, we are.", "Are you from Morocco?", "Are they from Morocco?", "Where are you from?", "Who answers with \"we\"?", "A yes/no question with *you* can have the answer \"we\"."]
