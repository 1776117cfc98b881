order: 4
title: "أَداةُ التَّنْكيرِ وَالْجَمْعُ | A, an et le pluriel | A, an and plurals"
remedial: early_english-2-food
explanation: "For one thing, use *a*. Use *an* before a vowel sound. For two or more, add *s*. After s, x, ch or sh, add *es*."
example: "*a* cat, *an* egg, two *cats*, two *boxes*."
tables:
  articles:
    columns: [icon, name, answer, distractor, category]
    rows:
      - ["red-apple", "apple", "an", "a", "a vowel"]
      - ["cat", "cat", "a", "an", "a consonant"]
      - ["egg", "egg", "an", "a", "a vowel"]
      - ["open-book", "book", "a", "an", "a consonant"]
      - ["elephant", "elephant", "an", "a", "a vowel"]
      - ["banana", "banana", "a", "an", "a consonant"]
      - ["umbrella", "umbrella", "an", "a", "a vowel"]
      - ["deciduous-tree", "tree", "a", "an", "a consonant"]
  counts:
    columns: [icon, count, answer, distractor, otherDistractor]
    rows:
      - ["dog", "2", "two dogs", "two dog", "a dog"]
      - ["star", "3", "three stars", "three star", "a star"]
      - ["automobile", "1", "one car", "one cars", "two cars"]
      - ["pencil", "4", "four pencils", "four pencil", "a pencils"]
      - ["duck", "1", "a duck", "a ducks", "an duck"]
  sentences:
    columns: [markedSentence, word]
    rows:
      - ["The bus is full of <boys>.", "boys"]
      - ["The <cats> are on the bus.", "cats"]
      - ["This girl has new <dolls>.", "dolls"]
      - ["The <birds> sit on the grass.", "birds"]
      - ["My dress has red <buttons>.", "buttons"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Put “an” before the fruit.", "I have an orange.", "I / have / an / orange."]
      - ["Put the number before the toy.", "Sami has two kites.", "Sami / has / two / kites."]
      - ["Put “a” before the animal.", "It is a camel.", "It / is / a / camel."]
      - ["Put the number before the animals.", "We see three ants.", "We / see / three / ants."]
      - ["Put “an” before the food.", "She has an onion.", "She / has / an / onion."]
      - ["Put “my” before the things.", "They are my pens.", "They / are / my / pens."]
  plurals:
    columns: [name, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["box", "boxes", "boxs", "boxies", "Look at the last letter.", "After x, add es."]
      - ["bus", "buses", "buss", "busies", "Look at the last letter.", "After s, add es."]
      - ["watch", "watches", "watchs", "watchies", "Look at the last two letters.", "After ch, add es."]
      - ["dish", "dishes", "dishs", "dishies", "Look at the last two letters.", "After sh, add es."]
      - ["foot", "feet", "foots", "feets", "The middle of this word changes.", "This plural has no s."]
      - ["child", "children", "childs", "childes", "This word does not take s.", "This plural is special."]
      - ["man", "men", "mans", "mens", "The vowel changes.", "This plural has no s."]
      - ["girl", "girls", "girles", "girlies", "This word follows the usual rule.", "Just add s."]
items:
  - table: articles
    difficulty: 1
    prompt: "Complete.\nIt is ___ {name}."
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "Listen to the first sound of “{name}”."
    explanation: "We say *{answer} {name}* because “{name}” starts with {category} sound."
  - table: counts
    difficulty: 2
    prompt: "What can you see?"
    picture: { type: counters, icon: "{icon}", count: "{count}" }
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Count first. Add s only for two or more."
    explanation: "You can see *{answer}*."
  - table: sentences
    difficulty: 3
    prompt: "Touch the word for more than one thing."
    sentence: "{markedSentence}"
    hint: "Some words end in s but name one thing. Find the word that names many things."
    explanation: "*{word}* has an added s, so there is more than one."
  - table: ordered
    difficulty: 4
    prompt: "Put the words in order."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: plurals
    difficulty: 5
    prompt: "Complete.\nOne {name}, two ___."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "One {name}, two *{answer}*. {fact}"
