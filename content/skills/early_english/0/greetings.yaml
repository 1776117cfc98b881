order: 1
title: "التَّحِيَّةُ | Les salutations | Greetings"
explanation: "We say *hello* when we meet. We say *goodbye* when we go. We say *thank you* for a gift."
example: "Good morning, Sara! *Good morning*, Adam!"
picture: "waving-hand"
tables:
  words:
    columns: [icon, name, clue, usage, question, otherIcon, otherName, thirdIcon, thirdName]
    rows:
      - ["sunrise", "good morning", "Say it when the sun comes up.", "Good morning, Mum!", "You wake up. What do you say?", "trophy", "well done", "face-with-thermometer", "get well soon"]
      - ["person-in-bed", "good night", "Say it before you sleep.", "Good night, Dad!", "It is time for bed. What do you say?", "trophy", "well done", "fork-and-knife-with-plate", "enjoy your meal"]
      - ["wrapped-gift", "thank you", "Say it when you get a gift.", "Thank you, Grandma!", "Dad gives you a toy. What do you say?", "person-in-bed", "good night", "luggage", "have a good trip"]
      - ["birthday-cake", "happy birthday", "Say it when you see a cake with candles.", "Happy birthday, Lina!", "Ali is five today. What do you say?", "person-in-bed", "good night", "luggage", "have a good trip"]
      - ["trophy", "well done", "Say it to the winner.", "Well done, Sami!", "Rim wins the race. What do you say?", "person-in-bed", "good night", "face-with-thermometer", "get well soon"]
      - ["fork-and-knife-with-plate", "enjoy your meal", "Say it before you eat.", "Enjoy your meal, children!", "Lunch is on the table. What do you say?", "luggage", "have a good trip", "trophy", "well done"]
      - ["face-with-thermometer", "get well soon", "Say it to a sick friend.", "Get well soon, Adam!", "Your friend is sick. What do you say?", "trophy", "well done", "luggage", "have a good trip"]
      - ["luggage", "have a good trip", "Say it to someone with a suitcase.", "Have a good trip, Grandpa!", "Dad is going on a plane. What do you say?", "birthday-cake", "happy birthday", "fork-and-knife-with-plate", "enjoy your meal"]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["Say it when you see a cake with candles.", "happy birthday", "birthday-cake", "get well soon", "face-with-thermometer", "well done", "trophy"]
      - ["Say it to the winner.", "well done", "trophy", "have a good trip", "luggage", "enjoy your meal", "fork-and-knife-with-plate"]
      - ["Say it before you eat.", "enjoy your meal", "fork-and-knife-with-plate", "good morning", "sunrise", "get well soon", "face-with-thermometer"]
      - ["Say it to a sick friend.", "get well soon", "face-with-thermometer", "good night", "person-in-bed", "have a good trip", "luggage"]
      - ["Say it to someone with a suitcase.", "have a good trip", "luggage", "thank you", "wrapped-gift", "good morning", "sunrise"]
  scenes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["“Goodbye!” What does Sami do?", "waving-hand", "he waves", "writing-hand", "he writes", "flexed-biceps", "he bends his arm", "Sami is going home.", "We wave to say *goodbye*."]
      - ["“How are you?” “I am happy!” Who is it?", "grinning-face", "a happy child", "crying-face", "a sad child", "angry-face", "an angry child", "Look for a smile.", "We smile when we are *happy*."]
      - ["“How are you?” “I am sad.” Who is it?", "crying-face", "a sad child", "grinning-face", "a happy child", "sleeping-face", "a sleeping child", "Look for a tear.", "We may cry when we are *sad*."]
      - ["“Hello! I am a girl.” Who is it?", "girl", "a girl", "boy", "a boy", "man", "a man", "Look for a child like Sara.", "Sara is a *girl*."]
      - ["“Hello! I am a boy.” Who is it?", "boy", "a boy", "girl", "a girl", "woman", "a woman", "Look for a child like Adam.", "Adam is a *boy*."]
      - ["“Milk, please.” What does Lina want?", "glass-of-milk", "milk", "bread", "bread", "red-apple", "an apple", "It is a white drink.", "Lina wants *milk*. She says *please*."]
      - ["“Do you want an apple?” “Yes!” Touch the answer.", "thumbs-up", "yes", "thumbs-down", "no", "shushing-face", "be quiet", "The child wants the apple.", "A thumbs-up means *yes*."]
      - ["“Good evening!” When is it?", "night-with-stars", "evening", "sun", "midday", "sunrise", "morning", "The sun is down.", "We say *good evening* at the end of the day."]
items:
  - table: words
    difficulty: 1
    prompt: "When do we say “*{name}*”?"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "“*{name}*”: {clue}"
    explanationPicture: "{icon}"
  - table: words
    rows: [1, 5]
    difficulty: 2
    prompt: "Sara says: “{usage}”\nTouch the picture."
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "Sara says “*{name}*”. {clue}"
  - table: words
    rows: [2, 7]
    difficulty: 4
    prompt: "{question}"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    hint: "{clue}"
    explanation: "You say “*{name}*”. {clue}"
  - table: triples
    difficulty: 3
    prompt: "Touch in order: “{first}”, “{second}”, “{third}”."
    sequence: [":{firstIcon}: {first}", ":{secondIcon}: {second}", ":{thirdIcon}: {third}"]
    hideOptionText: true
    muteOptions: true
    hint: "Think about the first one. {clue}"
    explanation: "First “*{first}*”, then “*{second}*”, and last “*{third}*”."
  - table: scenes
    difficulty: 5
    prompt: "{question}"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact}"
