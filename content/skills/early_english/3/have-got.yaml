order: 2
title: "التَّعْبيرُ عَنِ الْمِلْكِيَّةِ | Have got | Have got"
remedial: early_english-3-verb-be
explanation: "Use *have got* with I, you, we and they. Use *has got* with he, she and it. To say no, use *haven’t got* or *hasn’t got*."
example: "I *have got* a bike. She *hasn’t got* a cat."
tables:
  forms:
    columns: [distractor, name, icon, gap, solution, word]
    rows:
      - ["has", "I", "kite", "I ___ got a kite.", "I *have* got a kite.", "have"]
      - ["have", "she", "teddy-bear", "She ___ got a teddy bear.", "She *has* got a teddy bear.", "has"]
      - ["has", "we", "house-with-garden", "We ___ got a garden.", "We *have* got a garden.", "have"]
      - ["have", "he", "bicycle", "He ___ got a bike.", "He *has* got a bike.", "has"]
      - ["has", "they", "automobile", "They ___ got a car.", "They *have* got a car.", "have"]
      - ["have", "it", "rabbit", "It ___ got long ears.", "It *has* got long ears.", "has"]
      - ["has", "you", "backpack", "You ___ got a new bag.", "You *have* got a new bag.", "have"]
      - ["have", "she", "cat", "She ___ got a cat.", "She *has* got a cat.", "has"]
  animals:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue]
    rows:
      - ["It has got a long neck.", "giraffe", "a giraffe", "frog", "a frog", "cat", "a cat", "It eats leaves from tall trees."]
      - ["It has got eight legs.", "spider", "a spider", "bird", "a bird", "horse", "a horse", "It makes a web."]
      - ["It has got wings.", "duck", "a duck", "dog", "a dog", "fish", "a fish", "It says “quack”."]
      - ["It hasn’t got legs.", "snake", "a snake", "lion", "a lion", "chicken", "a hen", "It is long and thin."]
      - ["It has got a shell.", "turtle", "a turtle", "rabbit", "a rabbit", "monkey", "a monkey", "It is slow."]
  negatives:
    columns: [distractor, otherDistractor, name, gap, solution, word]
    rows:
      - ["haven’t", "isn’t", "he", "Sami ___ got a sister.", "Sami *hasn’t* got a sister.", "hasn’t"]
      - ["hasn’t", "aren’t", "we", "We ___ got a dog.", "We *haven’t* got a dog.", "haven’t"]
      - ["hasn’t", "don’t", "they", "My cousins ___ got a ball.", "My cousins *haven’t* got a ball.", "haven’t"]
      - ["haven’t", "isn’t", "it", "A fish ___ got hands.", "A fish *hasn’t* got hands.", "hasn’t"]
      - ["hasn’t", "am not", "I", "I ___ got a ruler.", "I *haven’t* got a ruler.", "haven’t"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Put “got” after “have”.", "I have got two brothers.", "I / have / got / two / brothers."]
      - ["A question starts with “has” or “have”.", "Has she got a pen?", "Has / she / got / a / pen?"]
      - ["Put the colour before “eyes”.", "Rim has got brown eyes.", "Rim / has / got / brown / eyes."]
      - ["Put the person between “have” and “got”.", "Have you got a pet?", "Have / you / got / a / pet?"]
      - ["Put “got” after “haven’t”.", "They haven’t got any milk.", "They / haven’t / got / any / milk."]
      - ["Start with the place that owns something.", "Our school has got a library.", "Our / school / has / got / a / library."]
  stories:
    columns: [passage, question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Ali has got a bike. He hasn’t got a kite.", "Has Ali got a kite?", "No, he hasn’t.", "Yes, he has.", "No, he haven’t.", "Read the second sentence.", "Ali *hasn’t got* a kite."]
      - ["Aya and Rim have got a cat.", "Have they got a pet?", "Yes, they have.", "Yes, they has.", "No, they haven’t.", "Is a cat a pet?", "They *have got* a cat, and a cat is a pet."]
      - ["Nora has got short hair and green eyes.", "Has Nora got long hair?", "No, she hasn’t.", "Yes, she has.", "No, she isn’t.", "Find the word before “hair”.", "Her hair is *short*."]
      - ["Omar has got a pen. Sara has got a pen and a ruler.", "Who hasn’t got a ruler?", "Omar", "Sara", "Omar and Sara", "Look at each child’s things.", "*Omar* has only got a pen."]
      - ["My house has got three rooms. It hasn’t got a garden.", "Has the house got a garden?", "No, it hasn’t.", "Yes, it has.", "No, it haven’t.", "Read the second sentence.", "The house *hasn’t got* a garden."]
  errors:
    columns: [answer, clue, markedSentence]
    rows:
      - ["My brother has got", "Change “my brother” to “he”.", "My brother <have> got a red ball."]
      - ["The children have got", "Change “the children” to “they”.", "The children <has> got new books."]
      - ["Have you got", "Which form goes with “you”?", "<Has> you got a blue pencil?"]
items:
  - table: forms
    difficulty: 1
    prompt: "Complete.\n{gap}"
    picture: "{icon}"
    answer: "{word}"
    distractors: ["{distractor}"]
    hint: "Which form goes with “{name}”?"
    explanation: "{solution} We use *{word} got* with “{name}”."
  - table: animals
    difficulty: 2
    prompt: "{question} What is it?"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hint: "{clue}"
    explanation: "It is *{name}*. {question}"
  - table: negatives
    difficulty: 3
    prompt: "Make it negative.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Think of the form for “{name}”, then add “not”."
    explanation: "{solution} With “{name}”, we say *{word} got*."
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: stories
    difficulty: 5
    prompt: "{question}"
    passage: "{passage}"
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
