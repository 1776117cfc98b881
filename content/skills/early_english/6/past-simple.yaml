order: 2
title: "الماضي البسيط | Le prétérit | The past simple"
remedial: early_english-6-was-and-were
explanation: "Use the *past simple* for finished actions. Regular verbs end in *-ed*. Irregular verbs change: go becomes *went*. After *did* and *didn’t*, use the plain verb."
example: "I *visited* Fes. I *went* by train. I *didn’t go* by bus."
tables:
  regular:
    columns: [verb, distractor, otherDistractor, gap, solution, word]
    rows:
      - ["play", "play", "playing", "Yesterday I ___ football.", "Yesterday I *played* football.", "played"]
      - ["watch", "watch", "watches", "Last night we ___ a film.", "Last night we *watched* a film.", "watched"]
      - ["visit", "visits", "visiting", "Rim ___ her aunt last week.", "Rim *visited* her aunt last week.", "visited"]
      - ["cook", "cooks", "cooking", "Dad ___ a tagine yesterday.", "Dad *cooked* a tagine yesterday.", "cooked"]
      - ["walk", "walk", "walking", "They ___ home an hour ago.", "They *walked* home an hour ago.", "walked"]
      - ["clean", "cleans", "cleaning", "Ali ___ his room last Sunday.", "Ali *cleaned* his room last Sunday.", "cleaned"]
      - ["rain", "rains", "raining", "It ___ last Monday.", "It *rained* last Monday.", "rained"]
      - ["open", "opens", "opening", "The shop ___ two years ago.", "The shop *opened* two years ago.", "opened"]
  marked:
    columns: [verb, markedSentence, word]
    rows:
      - ["buy", "I like dates, so I <bought> a box.", "bought"]
      - ["lose", "Sami <lost> his key and now he is sad.", "lost"]
      - ["see", "We <saw> a stork, and I have a photo.", "saw"]
      - ["write", "Aya <wrote> this story and I love it.", "wrote"]
      - ["make", "The bread is good because Grandma <made> it.", "made"]
  irregular:
    columns: [verb, answer, distractor, otherDistractor, clue]
    rows:
      - ["go", "went", "goed", "gone", "The past form is a completely different word."]
      - ["eat", "ate", "eated", "eaten", "The same three letters change places."]
      - ["take", "took", "taked", "taken", "The past form rhymes with “book”."]
      - ["drink", "drank", "drinked", "drunk", "The past form rhymes with “bank”."]
      - ["have", "had", "haved", "has", "The past form rhymes with “sad”."]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Put the person after “did”.", "Did you finish your homework?", "Did / you / finish / your / homework?"]
      - ["Put “didn’t” before the verb.", "We didn’t see the match.", "We / didn’t / see / the / match."]
      - ["After the question word comes “did”.", "Where did they go?", "Where / did / they / go?"]
      - ["Put “me” right after the verb.", "She gave me a present.", "She / gave / me / a / present."]
      - ["After the question word comes “did”.", "What did Omar buy?", "What / did / Omar / buy?"]
      - ["Put “didn’t” before the verb.", "I didn’t hear the bell.", "I / didn’t / hear / the / bell."]
  harder:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["came", "comes", "“Didn’t” already shows the past.", "After didn’t, use the plain verb.", "Salma didn’t ___ to school yesterday.", "Salma didn’t *come* to school yesterday.", "come"]
      - ["Do", "Were", "It is a past question with an action verb.", "Past questions use did.", "___ you visit Chefchaouen last summer?", "*Did* you visit Chefchaouen last summer?", "Did"]
      - ["studyed", "studed", "The verb ends in a consonant and y.", "The y changes to ied.", "We ___ English yesterday.", "We *studied* English yesterday.", "studied"]
      - ["stoped", "stops", "It has one short vowel and one final consonant.", "Double the p before -ed.", "The bus ___ here a minute ago.", "The bus *stopped* here a minute ago.", "stopped"]
      - ["found", "finds", "“Did” already shows the past.", "After did, use the plain verb.", "Did Ali ___ his ball?", "Did Ali *find* his ball?", "find"]
  errors:
    columns: [answer, clue, markedSentence]
    rows:
      - ["we went", "One verb is irregular.", "Yesterday we <goed> to the market."]
      - ["didn’t eat", "Check the verb after “didn’t”.", "She didn’t <ate> her lunch."]
      - ["my uncle bought", "Look at the time words.", "Last year my uncle <buys> a new car."]
items:
  - table: regular
    difficulty: 1
    prompt: "Use the verb *{verb}*.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "The action is finished, and “{verb}” is a regular verb."
    explanation: "{solution} We add -ed to “{verb}”."
  - table: marked
    difficulty: 2
    prompt: "Touch the verb in the past."
    sentence: "{markedSentence}"
    hint: "It is irregular, so it does not end in -ed."
    explanation: "*{word}* is the past of “{verb}”."
  - table: irregular
    difficulty: 3
    prompt: "What is the past simple of *{verb}*?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "“{verb}” is irregular. Its past simple is *{answer}*."
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: harder
    difficulty: 5
    prompt: "Choose the right form.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - table: errors
    difficulty: 5
    prompt: "Touch the verb with a mistake."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "We say: *{answer}*."
