order: 3
title: "الْأَيّامُ وَالشُّهورُ | Les jours et les mois | Days and months"
remedial: early_english-1-numbers-to-10
explanation: "A week has seven days: *Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday*. A year has twelve months, from *January* to *December*. They all start with a capital letter."
example: "I play football *on* Sunday. My birthday is *in* May."
picture: "calendar"
tables:
  days:
    columns: [category, answer, distractor, otherDistractor, base]
    rows:
      - ["Monday", "Tuesday", "Thursday", "Sunday", "Sunday"]
      - ["Tuesday", "Wednesday", "Monday", "Friday", "Monday"]
      - ["Wednesday", "Thursday", "Tuesday", "Saturday", "Tuesday"]
      - ["Thursday", "Friday", "Wednesday", "Sunday", "Wednesday"]
      - ["Friday", "Saturday", "Thursday", "Monday", "Thursday"]
      - ["Saturday", "Sunday", "Friday", "Tuesday", "Friday"]
  months:
    columns: [category, answer, distractor, otherDistractor, base]
    rows:
      - ["February", "March", "May", "January", "January"]
      - ["April", "May", "March", "July", "March"]
      - ["June", "July", "August", "May", "May"]
      - ["August", "September", "October", "July", "July"]
      - ["October", "November", "December", "September", "September"]
  marked:
    columns: [category, clue, markedSentence, word]
    rows:
      - ["month", "It is one of twelve.", "It is Monday, 3 <March>.", "March"]
      - ["day", "It is one of seven.", "We eat couscous on <Friday>.", "Friday"]
      - ["month", "It comes after the summer holidays.", "School starts in <September>.", "September"]
      - ["day", "It is one of seven.", "It is <Thursday>, 8 August.", "Thursday"]
      - ["month", "It is in summer.", "Salma goes to Rabat in <July>.", "July"]
  series:
    columns: [category, parts, clue]
    rows:
      - ["days", "Monday / Tuesday / Wednesday", "Start with the first school day."]
      - ["days", "Tuesday / Wednesday / Thursday / Friday", "Start with the day after Monday."]
      - ["days", "Thursday / Friday / Saturday / Sunday", "The week ends with the weekend."]
      - ["months", "January / February / March / April", "Start with the first month of the year."]
      - ["months", "May / June / July / August", "Start with the month after April."]
      - ["months", "September / October / November / December", "Start with the month when school begins."]
  puzzles:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Today is Wednesday. What day is tomorrow?", "Thursday", "Tuesday", "Friday", "Go forward one day.", "Thursday comes after Wednesday."]
      - ["Today is Monday. What day was yesterday?", "Sunday", "Tuesday", "Saturday", "Go back one day.", "Sunday comes before Monday."]
      - ["Tomorrow is Saturday. What day is today?", "Friday", "Sunday", "Thursday", "Go back one day from Saturday.", "Friday comes before Saturday."]
      - ["Which month is between March and May?", "April", "June", "August", "It is the fourth month.", "We say March, April, May."]
      - ["Which is the last month of the year?", "December", "November", "January", "It is month twelve.", "The year ends in December."]
      - ["Which is the shortest month?", "February", "January", "September", "It has 28 or 29 days.", "February is shorter than all other months."]
      - ["Complete: My birthday is ___ June.", "in", "on", "at", "June is a month, not a day.", "We use *in* with months."]
      - ["Complete: We swim ___ Saturday.", "on", "in", "at", "Saturday is a day, not a month.", "We use *on* with days."]
items:
  - table: days
    difficulty: 1
    prompt: "Which day comes just after *{category}*?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Say the days: {base}, {category}…"
    explanation: "We say {base}, {category}, *{answer}*."
  - difficulty: 1
    prompt: "How many days are there in a week?"
    number: 7
    hint: "Count from Monday to Sunday."
    explanation: "A week has *seven* days."
  - difficulty: 1
    prompt: "How many months are there in a year?"
    number: 12
    hint: "Count from January to December."
    explanation: "A year has *twelve* months."
  - table: months
    difficulty: 2
    prompt: "Which month comes just after *{category}*?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Say the months: {base}, {category}…"
    explanation: "We say {base}, {category}, *{answer}*."
  - table: marked
    difficulty: 3
    prompt: "Touch the name of the {category}."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "*{word}* is a {category}."
  - table: series
    difficulty: 4
    prompt: "Put the {category} in order."
    sequence: "{parts}"
    hint: "{clue}"
    explanation: "The order is {parts}."
  - table: puzzles
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
