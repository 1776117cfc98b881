order: 2
title: "الْمَقاطِعُ: d, t, n, p | Syllabes avec d, t, n, p | Syllables with d, t, n, p"
remedial: french-2-syllables-m-b-l-r
explanation: "Avec d, t, n et p, tu lis de nouvelles syllabes. Attention : d, b et p se ressemblent !"
example: "*t* et *o* font *to*, comme dans *tomate*."
picture: "tomato"
tables:
  syllables:
    columns: [consonant, vowel, distractor, name]
    rows:
      - ["d", "o", "bo", "domino"]
      - ["t", "a", "da", "tapis"]
      - ["n", "u", "mu", "nuage"]
      - ["p", "a", "ba", "papa"]
      - ["d", "i", "ti", "dimanche"]
      - ["t", "o", "tu", "tomate"]
      - ["n", "a", "ni", "nature"]
      - ["p", "i", "bi", "pile"]
  words:
    columns: [icon, name, letter, otherLetter, thirdLetter, gap, answer, distractor, otherDistractor]
    rows:
      - ["game-die", "dé", "d", "p", "n", "…", "dé", "té", "pé"]
      - ["cloud", "nuage", "n", "d", "t", "…age", "nu", "ni", "tu"]
      - ["tomato", "tomate", "t", "p", "n", "…mate", "to", "do", "ta"]
      - ["butterfly", "papillon", "p", "d", "t", "…pillon", "pa", "da", "pi"]
      - ["ship", "navire", "n", "p", "d", "…vire", "na", "ma", "no"]
      - ["tulip", "tulipe", "t", "d", "p", "…lipe", "tu", "du", "ti"]
      - ["battery", "pile", "p", "d", "t", "…le", "pi", "bi", "pa"]
      - ["television", "télé", "t", "d", "n", "…lé", "té", "dé", "ta"]
  sentences:
    columns: [answer, markedSentence, word]
    rows:
      - ["do", "Nadia a un <domino>.", "domino"]
      - ["ta", "Le chat dort sur le <tapis>.", "tapis"]
      - ["na", "Papa lave une <banane>.", "banane"]
      - ["pi", "Taha a une <pile>.", "pile"]
      - ["ti", "Dina a une <petite> moto.", "petite"]
  longWords:
    columns: [icon, name, parts, clue]
    rows:
      - ["tomato", "tomate", "to / ma / te", "Elle est ronde et rouge."]
      - ["tulip", "tulipe", "tu / li / pe", "C’est une fleur du printemps."]
      - ["ship", "navire", "na / vi / re", "C’est un grand bateau."]
      - ["jeans", "pantalon", "pan / ta / lon", "Ce vêtement couvre les jambes."]
  spelling:
    columns: [icon, name, distractor, otherDistractor, parts]
    rows:
      - ["battery", "pile", "pâle", "bile", "pi-le"]
      - ["tomato", "tomate", "domate", "tonate", "to-ma-te"]
      - ["ship", "navire", "mavire", "novire", "na-vi-re"]
      - ["turtle", "tortue", "dortue", "tordue", "tor-tue"]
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
