order: 4
title: "أَقْرَأُ كَلِماتٍ | Lire des mots | Reading words"
remedial: french-2-syllables-s-f-v-j
explanation: "Pour lire un mot, lis chaque syllabe, puis colle-les. Regarde toutes les lettres, jusqu’à la fin."
example: "*sa*, *la*, *de* : je lis *salade*."
picture: "open-book"
tables:
  words:
    columns: [icon, name, parts, distractor, otherDistractor, clue]
    rows:
      - ["motorcycle", "moto", "mo-to", "mare", "mule", "Elle a deux roues et un moteur."]
      - ["dress", "robe", "ro-be", "rose", "rame", "C’est un vêtement."]
      - ["crescent-moon", "lune", "lu-ne", "dune", "lime", "Elle brille la nuit."]
      - ["bicycle", "vélo", "vé-lo", "volé", "vase", "Il a deux pédales."]
      - ["tomato", "tomate", "to-ma-te", "patate", "tortue", "Elle est rouge."]
      - ["green-salad", "salade", "sa-la-de", "malade", "sirop", "Elle a des feuilles vertes."]
      - ["olive", "olive", "o-li-ve", "élève", "ovale", "Elle donne de l’huile."]
      - ["luggage", "valise", "va-li-se", "vanille", "valide", "Elle sert à voyager."]
  longWords:
    columns: [icon, name, parts, clue]
    rows:
      - ["banana", "banane", "ba / na / ne", "C’est un fruit jaune."]
      - ["couch-and-lamp", "canapé", "ca / na / pé", "On s’y assoit au salon."]
      - ["telephone", "téléphone", "té / lé / pho / ne", "Il sonne."]
      - ["chocolate-bar", "chocolat", "cho / co / lat", "Il est brun et sucré."]
      - ["giraffe", "girafe", "gi / ra / fe", "Elle a un long cou."]
      - ["hut", "cabane", "ca / ba / ne", "C’est une petite maison."]
  sentences:
    columns: [question, clue, markedSentence, word]
    rows:
      - ["un aliment", "Cherche ce qui se mange.", "Sami lave une <tomate>.", "tomate"]
      - ["un animal", "Cherche qui a quatre pattes.", "Le <lapin> est sur le tapis.", "lapin"]
      - ["un vêtement", "Cherche ce que Rita porte.", "Rita a mis sa <jupe>.", "jupe"]
      - ["une fleur", "Cherche ce qui pousse au jardin.", "Ali a vu une <tulipe>.", "tulipe"]
      - ["un objet qui roule", "Cherche ce qui a des roues.", "Papa répare le <vélo>.", "vélo"]
  meanings:
    columns: [distractor, otherDistractor, icon, clue, gap, solution, word]
    rows:
      - ["lièvre", "litre", "open-book", "Il a des pages.", "Sara lit un ___.", "Sara lit un *livre*.", "livre"]
      - ["malle", "salle", "softball", "Elle roule et rebondit.", "Le bébé a une ___.", "Le bébé a une *balle*.", "balle"]
      - ["salon", "sapin", "soap", "Il fait de la mousse.", "Ali se lave avec du ___.", "Ali se lave avec du *savon*.", "savon"]
      - ["porte", "poule", "pear", "C’est un fruit.", "Nora mange une ___.", "Nora mange une *poire*.", "poire"]
      - ["tache", "vague", "cow", "Elle vit à la ferme.", "La ___ donne du lait.", "La *vache* donne du lait.", "vache"]
      - ["poste", "pomme", "door", "Elle a une poignée.", "Papa ouvre la ___.", "Papa ouvre la *porte*.", "porte"]
      - ["boule", "moule", "chicken", "Elle a des plumes.", "La ___ a pondu.", "La *poule* a pondu.", "poule"]
      - ["riz", "nid", "bed", "Il est dans la chambre.", "Rim dort dans son ___.", "Rim dort dans son *lit*.", "lit"]
items:
  - table: words
    difficulty: 1
    prompt: "Lis le mot et touche son image."
    picture: { type: text, text: "{name}" }
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "Lis une syllabe, puis la suivante. {clue}"
    explanation: "{parts} : on lit *{name}*."
  - table: words
    rows: [1, 5]
    difficulty: 2
    prompt: "Quel mot va avec l’image ?"
    picture: "{icon}"
    answer: "{name}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Lis chaque mot jusqu’à la fin. {clue}"
    explanation: "On écrit *{name}* : {parts}."
  - table: longWords
    difficulty: 3
    prompt: "Range les syllabes pour écrire le mot."
    picture: "{icon}"
    sequence: "{parts}"
    hint: "{clue}"
    explanation: "{parts} : on lit *{name}*."
  - table: sentences
    difficulty: 4
    prompt: "Touche le nom d’{question}."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "Le mot *{word}* désigne {question}."
  - table: meanings
    difficulty: 5
    prompt: "Regarde l’image et choisis le bon mot.\n{gap}"
    picture: "{icon}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {clue}"
