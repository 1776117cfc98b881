order: 3
title: "قِراءَةُ السّاعَةِ | Dire l’heure | Telling the time"
remedial: early_english-3-days-and-months
explanation: "The short hand shows the hour. The long hand on 12 means *o’clock*, on 3 *quarter past*, on 6 *half past* and on 9 *quarter to*."
example: "7:00 is *seven o’clock*. 7:30 is *half past seven*. 7:45 is *quarter to eight*."
picture: { type: clock, hour: 7, minute: 30 }
tables:
  hours:
    columns: [hour, answer, distractor, otherDistractor]
    rows:
      - ["3", "three", "twelve", "nine"]
      - ["8", "eight", "four", "twelve"]
      - ["1", "one", "eleven", "two"]
      - ["10", "ten", "two", "twelve"]
      - ["5", "five", "seven", "four"]
      - ["7", "seven", "five", "eight"]
      - ["11", "eleven", "one", "twelve"]
      - ["4", "four", "eight", "five"]
  halves:
    columns: [hour, word, distractor, otherDistractor]
    rows:
      - ["2", "two", "half past three", "two o’clock"]
      - ["9", "nine", "half past ten", "six o’clock"]
      - ["4", "four", "half past five", "quarter past four"]
      - ["7", "seven", "half past eight", "seven o’clock"]
      - ["10", "ten", "half past eleven", "quarter past ten"]
  digits:
    columns: [question, answer, distractor, otherDistractor, clue]
    rows:
      - ["quarter past six", "6:15", "6:45", "6:30", "Add 15 minutes to the hour."]
      - ["half past eight", "8:30", "7:30", "8:15", "Add 30 minutes to the hour."]
      - ["twelve o’clock", "12:00", "2:00", "12:30", "There are no extra minutes."]
      - ["quarter past one", "1:15", "12:45", "1:30", "Add 15 minutes to the hour."]
      - ["half past eleven", "11:30", "10:30", "11:15", "Add 30 minutes to the hour."]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Start with the question word.", "What time is it?", "What / time / is / it?"]
      - ["Say the minutes before the hour.", "It is half past three.", "It / is / half / past / three."]
      - ["Put “at” before the time.", "School starts at eight o’clock.", "School / starts / at / eight / o’clock."]
      - ["Say the minutes before the hour.", "It is quarter to nine.", "It / is / quarter / to / nine."]
      - ["Say who, then what, then when.", "We have lunch at one o’clock.", "We / have / lunch / at / one / o’clock."]
      - ["Put “at” before the time.", "I get up at seven.", "I / get / up / at / seven."]
  quarters:
    columns: [hour, minute, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["2", "45", "quarter to three", "quarter to two", "quarter past two", "The long hand is on 9. Which hour comes next?", "It is 15 minutes before three."]
      - ["5", "15", "quarter past five", "quarter to five", "half past five", "The long hand is on 3.", "It is 15 minutes after five."]
      - ["7", "45", "quarter to eight", "quarter to seven", "quarter past eight", "The long hand is on 9. Which hour comes next?", "It is 15 minutes before eight."]
      - ["11", "15", "quarter past eleven", "quarter to eleven", "quarter to twelve", "The long hand is on 3.", "It is 15 minutes after eleven."]
  problems:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["It is four o’clock. The film starts in half an hour. When does it start?", "half past four", "half past five", "five o’clock", "Add 30 minutes.", "4:00 and 30 minutes make 4:30."]
      - ["Rim gets up at quarter to seven. Ali gets up at seven. Aya gets up at quarter past seven. Who is first?", "Rim", "Ali", "Aya", "“To” means before the hour.", "6:45 is before 7:00 and 7:15."]
      - ["The bus leaves at quarter to ten. Choose the time.", "9:45", "10:45", "10:15", "Go back 15 minutes from ten.", "Quarter to ten is 15 minutes before 10:00."]
      - ["The lesson starts at half past nine and lasts one hour. When does it end?", "half past ten", "half past eight", "ten o’clock", "Add one to the hour.", "9:30 and one hour make 10:30."]
items:
  - table: hours
    difficulty: 1
    prompt: "What time is it?"
    picture: { type: clock, hour: "{hour}", minute: 0 }
    answer: "{answer} o’clock"
    distractors: ["{distractor} o’clock", "{otherDistractor} o’clock"]
    hint: "Look at the number the short hand points to."
    explanation: "The short hand is on {hour} and the long hand is on 12: *{answer} o’clock*."
  - table: halves
    difficulty: 2
    prompt: "Read the clock."
    picture: { type: clock, hour: "{hour}", minute: 30 }
    answer: "half past {word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "The long hand is on 6. Which number has the short hand just passed?"
    explanation: "It is 30 minutes after {hour}: *half past {word}*."
  - table: digits
    difficulty: 3
    prompt: "It is *{question}*. Choose the time."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "We write *{question}* as {answer}."
  - table: ordered
    difficulty: 4
    prompt: "Make a sentence."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "We say: {sentence}"
  - table: quarters
    difficulty: 5
    prompt: "What time does the clock show?"
    picture: { type: clock, hour: "{hour}", minute: "{minute}" }
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "It is *{answer}*. {fact}"
  - table: problems
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
