order: 1
title: "الْمَقاطِعُ: m, b, l, r | Syllabes avec m, b, l, r | Syllables with m, b, l, r"
remedial: french-1-school-things
explanation: "Une consonne et une voyelle font une syllabe. On lit de gauche à droite."
example: "*m* et *o* font *mo*, comme dans *moto*."
picture: "motorcycle"
tables:
  syllables:
    columns: [consonant, vowel, distractor, name]
    rows:
      - ["m", "a", "ba", "malade"]
      - ["b", "a", "la", "banane"]
      - ["l", "i", "ri", "livre"]
      - ["r", "o", "lo", "robot"]
      - ["m", "i", "mu", "midi"]
      - ["b", "o", "ba", "bobine"]
      - ["l", "u", "li", "lune"]
      - ["r", "a", "ma", "radis"]
  words:
    columns: [icon, name, letter, otherLetter, thirdLetter, gap, answer, distractor, otherDistractor]
    rows:
      - ["motorcycle", "moto", "m", "b", "l", "…to", "mo", "ma", "bo"]
      - ["crescent-moon", "lune", "l", "r", "m", "…ne", "lu", "li", "ru"]
      - ["banana", "banane", "b", "m", "r", "…nane", "ba", "bo", "ma"]
      - ["robot", "robot", "r", "l", "m", "…bot", "ro", "lo", "ri"]
      - ["rabbit", "lapin", "l", "b", "r", "…pin", "la", "ra", "li"]
      - ["dress", "robe", "r", "m", "l", "…be", "ro", "ra", "mo"]
      - ["baby", "bébé", "b", "m", "l", "…bé", "bé", "ba", "mé"]
      - ["closed-book", "livre", "l", "r", "b", "…vre", "li", "lu", "ri"]
  sentences:
    columns: [answer, markedSentence, word]
    rows:
      - ["mo", "Ali a une <moto>.", "moto"]
      - ["lu", "Le bébé regarde la <lune>.", "lune"]
      - ["ba", "Rim a une <banane>.", "banane"]
      - ["ro", "Lina a une <robe>.", "robe"]
      - ["mi", "Omar est mon <ami>.", "ami"]
  longWords:
    columns: [icon, name, parts, clue]
    rows:
      - ["baby-bottle", "biberon", "bi / be / ron", "Le bébé y boit son lait."]
      - ["banana", "banane", "ba / na / ne", "C’est un fruit long et jaune."]
      - ["face-with-thermometer", "malade", "ma / la / de", "On dit cela d’un enfant qui a de la fièvre."]
      - ["whale", "baleine", "ba / lei / ne", "C’est un très gros animal de la mer."]
  spelling:
    columns: [icon, name, distractor, otherDistractor, parts]
    rows:
      - ["llama", "lama", "lima", "mala", "la-ma"]
      - ["motorcycle", "moto", "loto", "mato", "mo-to"]
      - ["robot", "robot", "rabot", "lobot", "ro-bot"]
      - ["crescent-moon", "lune", "lame", "lime", "lu-ne"]
items:
  - table: syllables
    difficulty: 1
    prompt: "Quelle syllabe font *{consonant}* et *{vowel}* ?"
    picture: ["{consonant}", "+", "{vowel}"]
    answer: "{consonant}{vowel}"
    distractors: ["{vowel}{consonant}", "{distractor}"]
    muteOptions: true
    hint: "Commence par le son de la lettre {consonant}."
    explanation: "On lit {consonant} puis {vowel} : *{consonant}{vowel}*, comme dans « {name} »."
  - table: words
    rows: [1, 5]
    difficulty: 2
    prompt: "Par quelle lettre commence [[ce mot::le mot {name}]] ?"
    picture: "{icon}"
    answer: "{letter}"
    distractors: ["{otherLetter}", "{thirdLetter}"]
    hint: "Dis lentement [[le mot::{name}]] et écoute le premier son."
    explanation: "Le mot *{name}* commence par la lettre {letter}."
  - table: words
    rows: [3, 8]
    difficulty: 3
    prompt: "Quelle syllabe manque ?\n[[{gap}::{name}]]"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Dis [[le mot::{name}]] en frappant dans tes mains."
    explanation: "On entend *{answer}* au début de *{name}*."
  - table: sentences
    difficulty: 4
    prompt: "Touche le mot qui contient la syllabe *{answer}*."
    sentence: "{markedSentence}"
    hint: "Lis chaque mot lentement et cherche « {answer} »."
    explanation: "Dans *{word}*, on lit la syllabe *{answer}*."
  - table: longWords
    difficulty: 5
    prompt: "Range les syllabes pour écrire [[le mot::{name}]]."
    picture: "{icon}"
    sequence: "{parts}"
    hint: "{clue}"
    explanation: "{parts} : on lit *{name}*."
  - table: spelling
    difficulty: 5
    prompt: "Quel mot va avec l’image ?"
    picture: "{icon}"
    answer: "{name}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Dis [[le mot::{name}]], puis lis chaque syllabe."
    explanation: "On écrit *{name}* : {parts}."
