order: 3
title: "الْمَقاطِعُ: s, f, v, j | Syllabes avec s, f, v, j | Syllables with s, f, v, j"
remedial: french-2-syllables-d-t-n-p
explanation: "Les sons de s, f, v et j peuvent durer longtemps. Pour v et j, ta gorge vibre."
example: "*v* et *é* font *vé*, comme dans *vélo*."
picture: "bicycle"
tables:
  syllables:
    columns: [consonant, vowel, distractor, name]
    rows:
      - ["s", "a", "ja", "salade"]
      - ["f", "a", "va", "farine"]
      - ["v", "é", "fé", "vélo"]
      - ["j", "u", "su", "jupe"]
      - ["s", "o", "si", "soleil"]
      - ["f", "i", "vi", "figue"]
      - ["v", "a", "vo", "valise"]
      - ["j", "o", "ju", "joli"]
  words:
    columns: [icon, name, letter, otherLetter, thirdLetter, gap, answer, distractor, otherDistractor]
    rows:
      - ["newspaper", "journal", "j", "f", "v", "…nal", "jour", "four", "sour"]
      - ["cow", "vache", "v", "f", "s", "…che", "va", "fa", "vo"]
      - ["bicycle", "vélo", "v", "f", "j", "…lo", "vé", "fé", "va"]
      - ["green-salad", "salade", "s", "j", "f", "…lade", "sa", "ja", "so"]
      - ["rocket", "fusée", "f", "v", "s", "…sée", "fu", "vu", "fi"]
      - ["evergreen-tree", "sapin", "s", "f", "j", "…pin", "sa", "fa", "su"]
      - ["soap", "savon", "s", "f", "j", "…von", "sa", "fa", "si"]
      - ["luggage", "valise", "v", "f", "j", "…lise", "va", "fa", "vi"]
  sentences:
    columns: [answer, markedSentence, word]
    rows:
      - ["jo", "Sami a un <joli> vélo.", "joli"]
      - ["fa", "Il y a de la <farine> sur la table.", "farine"]
      - ["ju", "Safa lave sa <jupe>.", "jupe"]
      - ["vi", "Le <navire> va à Tanger.", "navire"]
      - ["so", "Jad regarde le <soleil>.", "soleil"]
  longWords:
    columns: [icon, name, parts, clue]
    rows:
      - ["green-salad", "salade", "sa / la / de", "On mange ses feuilles vertes."]
      - ["luggage", "valise", "va / li / se", "On la prend pour voyager."]
      - ["olive", "olive", "o / li / ve", "Ce petit fruit donne de l’huile."]
      - ["automobile", "voiture", "voi / tu / re", "Elle roule sur la route."]
  spelling:
    columns: [icon, name, distractor, otherDistractor, parts]
    rows:
      - ["bicycle", "vélo", "félo", "volé", "vé-lo"]
      - ["soap", "savon", "salon", "safon", "sa-von"]
      - ["rocket", "fusée", "vusée", "fumée", "fu-sée"]
      - ["horse", "cheval", "chefal", "jeval", "che-val"]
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
