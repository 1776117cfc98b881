order: 1
title: "فعل الكينونة في الماضي | Was et were | Was and were"
remedial: early_english-3-verb-be
explanation: "*Was* and *were* are the past of be. Use *was* with I, he, she and it. Use *were* with you, we and they. The negatives are *wasn’t* and *weren’t*."
example: "Yesterday I *was* at home. My friends *were* at the beach."
tables:
  pronouns:
    columns: [distractor, name, gap, solution, word]
    rows:
      - ["were", "I", "I ___ at school yesterday.", "I *was* at school yesterday.", "was"]
      - ["was", "they", "They ___ in Agadir last week.", "They *were* in Agadir last week.", "were"]
      - ["were", "she", "She ___ ill on Monday.", "She *was* ill on Monday.", "was"]
      - ["was", "we", "We ___ late this morning.", "We *were* late this morning.", "were"]
      - ["were", "it", "It ___ cold last night.", "It *was* cold last night.", "was"]
      - ["was", "you", "You ___ right.", "You *were* right.", "were"]
      - ["were", "he", "He ___ six in 2020.", "He *was* six in 2020.", "was"]
      - ["was", "they", "They ___ very kind to us.", "They *were* very kind to us.", "were"]
  marked:
    columns: [markedSentence, word]
    rows:
      - ["Today it is sunny, but yesterday it <was> rainy.", "was"]
      - ["The streets <were> empty, but now they are full.", "were"]
      - ["I am fine now, but I <was> tired.", "was"]
      - ["We are in Rabat, but we <were> in Fes on Sunday.", "were"]
      - ["The soup <was> hot, but now it is cold.", "was"]
  negatives:
    columns: [distractor, otherDistractor, name, gap, solution, word]
    rows:
      - ["wasn’t", "didn’t", "they", "The shops ___ open yesterday.", "The shops *weren’t* open yesterday.", "weren’t"]
      - ["weren’t", "didn’t", "it", "The test ___ difficult last week.", "The test *wasn’t* difficult last week.", "wasn’t"]
      - ["wasn’t", "aren’t", "they", "My parents ___ at home last night.", "My parents *weren’t* at home last night.", "weren’t"]
      - ["weren’t", "isn’t", "she", "Salma ___ in class yesterday.", "Salma *wasn’t* in class yesterday.", "wasn’t"]
      - ["wasn’t", "aren’t", "we", "Ali and I ___ hungry an hour ago.", "Ali and I *weren’t* hungry an hour ago.", "weren’t"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["After the question word comes the verb.", "Where were you yesterday?", "Where / were / you / yesterday?"]
      - ["A question starts with the verb.", "Was the film good?", "Was / the / film / good?"]
      - ["Put “not” after the verb.", "They were not at home.", "They / were / not / at / home."]
      - ["Put “born” after the verb.", "I was born in Tetouan.", "I / was / born / in / Tetouan."]
      - ["After the question word comes the verb.", "Why was Omar sad?", "Why / was / Omar / sad?"]
      - ["Start with “there”.", "There were many people.", "There / were / many / people."]
  trip:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Was it hot in Ifrane?", "No, it wasn’t.", "Yes, it was.", "No, it weren’t.", "Read about the weather.", "It was cold and there was snow."]
      - ["Were the children happy?", "Yes, they were.", "Yes, they was.", "No, they weren’t.", "Find the word “children”.", "The text says the children were happy."]
      - ["Where was Rim’s father?", "at work", "in Ifrane", "at school", "Read the last sentence.", "He wasn’t there because he was at work."]
      - ["When was Rim in Ifrane?", "last Sunday", "last summer", "last Monday", "Read the first words.", "The trip was last Sunday."]
  errors:
    columns: [answer, clue, markedSentence]
    rows:
      - ["The children were", "Is “children” singular or plural?", "The children <was> in the park yesterday."]
      - ["My grandfather was", "Look at the time words.", "My grandfather <is> a pupil sixty years ago."]
      - ["There was a big storm", "How many storms?", "There <were> a big storm last night."]
      - ["Were you", "Which past form goes with “you”?", "<Was> you at the match on Saturday?"]
items:
  - table: pronouns
    difficulty: 1
    prompt: "Complete.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}"]
    hint: "Which past form goes with “{name}”?"
    explanation: "{solution} We use *{word}* with “{name}”."
  - table: marked
    difficulty: 2
    prompt: "Touch the verb in the past."
    sentence: "{markedSentence}"
    hint: "There are two verbs. Which one is not about now?"
    explanation: "*{word}* tells us about the past."
  - table: negatives
    difficulty: 3
    prompt: "Choose the negative form.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "It is the past. The subject means “{name}”."
    explanation: "{solution} With “{name}”, the past negative is *{word}*."
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: trip
    difficulty: 5
    prompt: "{question}"
    passage: "Last Sunday, Rim and her brothers were in Ifrane. It was cold and there was snow. The children were happy. Their father wasn’t there because he was at work."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: errors
    difficulty: 5
    prompt: "Touch the verb with a mistake."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "We say: *{answer}*."
