order: 2
title: "توسيع المركب الاسمي | L’expansion du groupe nominal | Expanding the noun phrase"
remedial: french-4-adjectives
explanation: "On enrichit un nom avec un *adjectif*, un *complément du nom* (introduit par de, à, en…) ou une *proposition relative* (introduite par qui, que, où…)."
example: "un tapis *rouge*, un tapis *de laine*, un tapis *qui vient de Rabat*."
tables:
  heads:
    columns: [sentence, markedSentence, word]
    rows:
      - ["un grand jardin fleuri", "un grand <jardin> fleuri", "jardin"]
      - ["la maison de mes parents", "la <maison> de mes parents", "maison"]
      - ["une théière en argent", "une <théière> en argent", "théière"]
      - ["le petit chat noir", "le petit <chat> noir", "chat"]
      - ["un livre qui fait rire", "un <livre> qui fait rire", "livre"]
      - ["les hautes montagnes du Maroc", "les hautes <montagnes> du Maroc", "montagnes"]
      - ["une belle tarte aux pommes", "une belle <tarte> aux pommes", "tarte"]
      - ["le vieux port de Safi", "le vieux <port> de Safi", "port"]
  prepositions:
    columns: [distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["en", "de", "Le complément dit à quoi sert l’objet.", "une brosse ___ dents", "une brosse *à* dents", "à"]
      - ["à", "pour", "Le complément donne la matière.", "une table ___ bois", "une table *en* bois", "en"]
      - ["en", "sans", "Le complément dit qui possède l’objet.", "le cahier ___ Salma", "le cahier *de* Salma", "de"]
      - ["dans", "sur", "Le complément donne le parfum.", "un gâteau ___ chocolat", "un gâteau *au* chocolat", "au"]
      - ["pour", "par", "Le ciel est tout bleu.", "un ciel ___ nuages", "un ciel *sans* nuages", "sans"]
  kinds:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["une ville *ancienne*", "un adjectif", "un complément du nom", "une proposition relative", "Ce mot s’accorde avec « ville ».", "Il qualifie directement le nom."]
      - ["un sac *de cuir*", "un complément du nom", "un adjectif", "une proposition relative", "Regarde le petit mot au début.", "Il commence par la préposition « de »."]
      - ["le train *qui arrive*", "une proposition relative", "un adjectif", "un groupe avec une préposition", "Y a-t-il un verbe conjugué ?", "Elle commence par « qui » et contient un verbe."]
      - ["une machine *à coudre*", "un complément du nom", "une proposition relative", "un adjectif", "Le verbe est-il conjugué ?", "Il commence par la préposition « à »."]
      - ["le film *que je préfère*", "une proposition relative", "un groupe avec une préposition", "un adjectif", "Y a-t-il un verbe conjugué ?", "Elle commence par « que » et contient un verbe."]
  equivalents:
    columns: [question, answer, distractor, otherDistractor, clue]
    rows:
      - ["un plat *du Maroc*", "marocain", "maritime", "maraîcher", "Cherche l’adjectif de nationalité."]
      - ["la lumière *du soleil*", "solaire", "solide", "solitaire", "Pense aux panneaux qui captent cette lumière."]
      - ["un enfant *qui a du courage*", "courageux", "courant", "courtois", "Garde le mot « courage » en entier."]
      - ["une sortie *avec l’école*", "scolaire", "écologique", "polaire", "On le dit aussi d’un manuel ou d’un bus."]
      - ["une journée *de pluie*", "pluvieuse", "venteuse", "poussiéreuse", "Pense au verbe pleuvoir."]
      - ["un chien *qui obéit*", "obéissant", "désobéissant", "obstiné", "Pense à « nous obéissons »."]
  relatives:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["que", "où", "Le verbe « habite » a besoin d’un sujet.", "Qui est le sujet du verbe.", "J’ai un ami ___ habite à Oujda.", "J’ai un ami *qui* habite à Oujda.", "qui"]
      - ["qui", "où", "Le verbe a déjà un sujet.", "Que est le complément du verbe.", "Voici le dessin ___ j’ai fait.", "Voici le dessin *que* j’ai fait.", "que"]
      - ["que", "qui", "Le nom désigne un lieu.", "Où indique le lieu.", "C’est le village ___ je suis né.", "C’est le village *où* je suis né.", "où"]
      - ["que", "où", "Le verbe « sont » a besoin d’un sujet.", "Qui est le sujet du verbe.", "Prends les figues ___ sont mûres.", "Prends les figues *qui* sont mûres.", "qui"]
  complements:
    columns: [name, markedSentence, solution]
    rows:
      - ["car", "Le car <de> <Marrakech> arrive à midi.", "Le car *de* *Marrakech* arrive à midi."]
      - ["plat", "Maman pose un plat <en> <terre> sur la table.", "Maman pose un plat *en* *terre* sur la table."]
      - ["jus", "Dans la rue, Ali boit un jus <de> <raisin>.", "Dans la rue, Ali boit un jus *de* *raisin*."]
      - ["terrain", "Le nouveau terrain <de> <football> ouvre en mai.", "Le nouveau terrain *de* *football* ouvre en mai."]
items:
  - table: heads
    difficulty: 1
    prompt: "Touche le nom principal de ce groupe nominal."
    sentence: "{markedSentence}"
    hint: "Dans « {sentence} », de quoi parle-t-on d’abord ?"
    explanation: "*{word}* est le nom principal. Les autres mots l’accompagnent."
  - table: prepositions
    difficulty: 2
    prompt: "Complète le groupe nominal.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "On dit : {solution}. {clue}"
  - table: kinds
    difficulty: 3
    prompt: "{question}\nL’expansion en gras est…"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "C’est {answer}. {fact}"
  - table: equivalents
    difficulty: 4
    prompt: "Remplace l’expansion par un adjectif de même sens.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{question} : on peut dire *{answer}*."
  - table: relatives
    difficulty: 5
    prompt: "Complète la proposition relative.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - table: complements
    difficulty: 5
    prompt: "Touche les deux mots du complément du nom."
    sentence: "{markedSentence}"
    hint: "Cherche ce qui précise le nom « {name} »."
    explanation: "{solution} Ce groupe complète le nom « {name} »."
