order: 4
title: "صيغة المقارنة | Le comparatif | Comparatives"
remedial: early_english-3-verb-be
explanation: "To compare two things, add *-er* to a short adjective, or put *more* before a long one. Then use *than*. Good becomes *better*, and bad becomes *worse*."
example: "A train is *faster than* a bike. It is *more comfortable* too."
tables:
  pairs:
    columns: [distractor, icon, otherIcon, clue, gap, solution, word]
    rows:
      - ["smaller", "elephant", "cat", "Think about their size.", "An elephant is ___ than a cat.", "An elephant is *bigger* than a cat.", "bigger"]
      - ["faster", "turtle", "horse", "Think about a race.", "A turtle is ___ than a horse.", "A turtle is *slower* than a horse.", "slower"]
      - ["shorter", "giraffe", "goat", "Think about its neck.", "A giraffe is ___ than a goat.", "A giraffe is *taller* than a goat.", "taller"]
      - ["hotter", "ice", "teapot", "Think about touching them.", "Ice is ___ than tea.", "Ice is *colder* than tea.", "colder"]
      - ["heavier", "feather", "rock", "Think about lifting them.", "A feather is ___ than a rock.", "A feather is *lighter* than a rock.", "lighter"]
      - ["slower", "airplane", "bus", "Which one arrives first?", "A plane is ___ than a bus.", "A plane is *faster* than a bus.", "faster"]
      - ["older", "baby", "old-man", "Think about their age.", "A baby is ___ than a grandfather.", "A baby is *younger* than a grandfather.", "younger"]
      - ["sourer", "honey-pot", "lemon", "Think about their taste.", "Honey is ___ than a lemon.", "Honey is *sweeter* than a lemon.", "sweeter"]
  marked:
    columns: [base, markedSentence, word]
    rows:
      - ["tall", "My brother is <taller> than my father.", "taller"]
      - ["cold", "The river is <colder> in winter.", "colder"]
      - ["new", "This computer is <newer> than that printer.", "newer"]
      - ["long", "Summer days are <longer> than winter days.", "longer"]
      - ["old", "My sister is <older> than her teacher’s daughter.", "older"]
  spelling:
    columns: [base, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["hot", "hotter", "hoter", "hottier", "It has one short vowel and one final consonant.", "Double the t and add -er."]
      - ["happy", "happier", "happyer", "happyier", "It ends in a consonant and y.", "Change y to i and add -er."]
      - ["nice", "nicer", "niceer", "nicier", "It already ends in e.", "Just add r."]
      - ["beautiful", "more beautiful", "beautifuler", "beautifuller", "It is a long adjective.", "Put more before a long adjective."]
      - ["easy", "easier", "easyer", "more easier", "It ends in a consonant and y.", "Change y to i and add -er."]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Start with the very large city.", "Casablanca is bigger than Ifrane.", "Casablanca / is / bigger / than / Ifrane."]
      - ["Put “more” before the adjective.", "Gold is more expensive than iron.", "Gold / is / more / expensive / than / iron."]
      - ["Put “than” after the adjective.", "A lion is stronger than a fox.", "A lion / is / stronger / than / a fox."]
      - ["Put “than” after the adjective.", "My bag is heavier than yours.", "My bag / is / heavier / than / yours."]
      - ["Put the hot one after “is”.", "Is the sun hotter than the moon?", "Is / the sun / hotter / than / the moon?"]
      - ["Put “more” before the adjective.", "This book is more interesting than that one.", "This book / is / more / interesting / than / that one."]
  harder:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["gooder", "more good", "“Good” is irregular.", "Good becomes better.", "Your mark is ___ than mine.", "Your mark is *better* than mine.", "better"]
      - ["badder", "more bad", "“Bad” is irregular.", "Bad becomes worse.", "The weather is ___ than yesterday.", "The weather is *worse* than yesterday.", "worse"]
      - ["difficulter", "most difficult", "The adjective is long.", "Use more with a long adjective.", "This test is ___ than the last one.", "This test is *more difficult* than the last one.", "more difficult"]
      - ["that", "then", "Which word joins the two people we compare?", "After a comparative, use than.", "Rim runs faster ___ Ali.", "Rim runs faster *than* Ali.", "than"]
  puzzles:
    columns: [passage, question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Ali is older than Sami. Sami is older than Omar.", "Who is older than Sami?", "Ali", "Omar", "Nobody", "Read the first sentence again.", "Ali is older than Sami, and Omar is younger."]
      - ["Aya is taller than Rim. Nora is taller than Aya.", "Who is shorter than Aya?", "Rim", "Nora", "Nobody", "Put the girls in order of height.", "Aya is taller than Rim, so Rim is shorter."]
      - ["The cap is 30 dirhams. The scarf is 50 dirhams.", "Which sentence is true?", "The cap is cheaper.", "The scarf is cheaper.", "The cap is more expensive.", "Compare the two prices.", "30 is less than 50, so the cap is cheaper."]
      - ["It is 35 degrees in Marrakesh and 22 in Essaouira.", "Which sentence is true?", "Essaouira is cooler.", "Marrakesh is cooler.", "Essaouira is hotter.", "Compare the two temperatures.", "22 is less than 35, so Essaouira is cooler."]
items:
  - table: pairs
    difficulty: 1
    prompt: "Make a true sentence.\n{gap}"
    picture: ["{icon}", "{otherIcon}"]
    answer: "{word}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{solution} We add -er and use “than”."
  - table: marked
    difficulty: 2
    prompt: "Touch the comparative adjective."
    sentence: "{markedSentence}"
    hint: "Not every word in -er compares. Remove -er and look for an adjective."
    explanation: "*{word}* comes from the adjective “{base}”."
  - table: spelling
    difficulty: 3
    prompt: "What is the comparative of *{base}*?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact} We write *{answer}*."
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: harder
    difficulty: 5
    prompt: "Complete the sentence.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - table: puzzles
    difficulty: 5
    prompt: "{question}"
    passage: "{passage}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
