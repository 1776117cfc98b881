order: 4
title: "قراءة نصوص قصيرة | Lire des textes courts | Reading short texts"
remedial: early_english-6-past-simple
explanation: "Read the whole text first. Then read the question and look for its *key words* in the text. Sometimes you must join two facts to find the answer."
example: "“Ali took his umbrella and went out.” It was probably *raining*: the umbrella is the clue."
picture: "open-book"
tables:
  texts:
    columns: [passage, question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Hiba is eleven. She lives in Tetouan with her parents and her brother.", "Where does Hiba live?", "in Tetouan", "in Tangier", "in Taza", "Find the word “lives”.", "The text says she lives in Tetouan."]
      - ["Karim’s father is a fisherman. His mother is a nurse.", "What is his mother’s job?", "nurse", "teacher", "farmer", "Read the second sentence.", "His mother is a nurse."]
      - ["The library opens at nine and closes at five.", "When does the library close?", "at five", "at nine", "at noon", "Find the word “closes”.", "It closes at five."]
      - ["Aya has a white cat. Its name is Luna. It loves fish.", "What colour is the cat?", "white", "black", "grey", "Look just before “cat”.", "Aya has a white cat."]
      - ["Yassine goes to school by bike. His sister takes the bus.", "How does Yassine go to school?", "by bike", "by bus", "on foot", "Read the first sentence.", "Yassine goes by bike. His sister takes the bus."]
      - ["On Fridays, we eat couscous at Grandma’s house.", "What do they eat on Fridays?", "couscous", "soup", "fish", "Find the word “eat”.", "They eat couscous."]
      - ["Salma likes maths, but her favourite subject is art.", "What is her favourite subject?", "art", "maths", "music", "Find the word “favourite”.", "Her favourite subject is art."]
      - ["It is sunny in Agadir today, but it is raining in Fes.", "What is the weather like in Fes?", "rainy", "sunny", "snowy", "Read the end of the sentence.", "It is raining in Fes."]
  market:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Who did Nora go with?", "her grandfather", "her grandmother", "her brother", "Read the first sentence.", "She went with her grandfather."]
      - ["What did they buy first?", "vegetables", "honey", "juice", "Find the word “first”.", "First they bought vegetables."]
      - ["How much was the honey?", "sixty dirhams", "six dirhams", "sixteen dirhams", "Find the word “honey”.", "The honey was sixty dirhams."]
      - ["Why did Nora drink juice?", "She was thirsty.", "She was ill.", "She was cold.", "Find the word “so”.", "She was thirsty, so she drank juice."]
      - ["How did they go home?", "by taxi", "by bus", "on foot", "Read the last sentence.", "They took a taxi home."]
  words:
    columns: [category, clue, markedSentence, word]
    rows:
      - ["very big", "It describes the desert.", "The desert is <huge>, and we walked for hours.", "huge"]
      - ["afraid", "It describes Sami’s feeling.", "Sami was <scared> when he saw the snake.", "scared"]
      - ["starts", "It is the opposite of “ends”.", "The lesson <begins> at eight and ends at nine.", "begins"]
      - ["present", "You get it on your birthday.", "Rim got a lovely <gift> from her aunt.", "gift"]
      - ["fast", "It is the opposite of “slow”.", "The rabbit is <quick>, but the turtle is slow.", "quick"]
  events:
    columns: [passage, parts, clue]
    rows:
      - ["Ali woke up late. He dressed quickly and ran to school.", "Ali woke up. / He got dressed. / He ran to school.", "Follow the story from the start."]
      - ["Before dinner, Rim did her homework. After dinner, she read a story.", "Rim did her homework. / She had dinner. / She read a story.", "Look at “before” and “after”."]
      - ["Omar planted a seed and watered it. A week later, he saw a leaf.", "Omar planted a seed. / He watered it. / He saw a leaf.", "“A week later” is the end."]
      - ["We got on the train after we bought tickets. At noon, we arrived in Fes.", "We bought tickets. / We got on the train. / We arrived in Fes.", "Look carefully at “after”."]
      - ["Mum boiled water, then added tea and mint. Finally, she filled the glasses.", "Mum boiled water. / She added tea and mint. / She filled the glasses.", "Look at “then” and “finally”."]
      - ["Aya found a kitten. Before she fed it, she took it home.", "Aya found a kitten. / She took it home. / She fed it.", "Look carefully at “before”."]
  storks:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["What is the best title?", "Storks in Morocco", "How to build a wall", "My pet bird", "What is every sentence about?", "The whole text is about storks in Morocco."]
      - ["In “They use the same nest”, who are “they”?", "the storks", "the towers", "the people", "Who needs a nest?", "“They” replaces “storks”."]
      - ["Why are the nests safe from dogs?", "They are high up.", "They are very small.", "They are in water.", "Where do storks build?", "The nests are on towers and walls, so dogs cannot reach them."]
      - ["Why do farmers like storks?", "They eat insects.", "They build walls.", "They have long legs.", "Find the word “because”.", "Storks eat insects that harm plants."]
  match:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Who won the match?", "Hamza’s team", "the other team", "nobody", "Start at 1–1 and add the last goal.", "Hamza’s goal made it 2–1."]
      - ["How did Hamza feel before the match?", "worried", "angry", "bored", "Why couldn’t he sleep?", "He couldn’t sleep because he was afraid of playing badly."]
      - ["When did Hamza score?", "near the end", "at the start", "after the match", "Find the word “minute”.", "He scored in the last minute."]
      - ["What does the story show?", "You can be afraid and still do well.", "You should never play when tired.", "A team does not need to practise.", "Compare the start and the end.", "Hamza was afraid, but he scored the winning goal."]
items:
  - table: texts
    difficulty: 1
    prompt: "{question}"
    passage: "{passage}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: market
    difficulty: 2
    prompt: "{question}"
    passage: "On Saturday, Nora went to the market with her grandfather. First they bought vegetables. Then they got some honey for sixty dirhams. Nora was thirsty, so she drank orange juice. They took a taxi home."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: words
    difficulty: 3
    prompt: "Touch the word that means *{category}*."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "Here, *{word}* means “{category}”."
  - table: events
    difficulty: 4
    prompt: "Put the events in order."
    passage: "{passage}"
    sequence: "{parts}"
    hint: "{clue}"
    explanation: "The order is: {parts}"
  - table: storks
    difficulty: 5
    prompt: "{question}"
    passage: "Storks are big birds with long legs. In Morocco, they build nests on high towers and old walls. They use the same nest for many years. Farmers like storks because they eat insects that harm plants."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: match
    difficulty: 5
    prompt: "{question}"
    passage: "Hamza couldn’t sleep before his first match. “What if I play badly?” he thought. The next day, the score was 1–1. In the last minute, Hamza scored! His friends jumped with joy."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
