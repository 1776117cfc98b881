order: 4
title: "الصِّفَةُ | L’adjectif qualificatif | Adjectives"
remedial: french-3-gender-and-number
explanation: "L’*adjectif qualificatif* dit comment est une personne, un animal ou une chose. Il s’accorde avec le nom : souvent *e* au féminin et *s* au pluriel."
example: "un sac *vert*, une robe *verte*, des robes *vertes*."
tables:
  sentences:
    columns: [name, markedSentence, word]
    rows:
      - ["le vélo", "Sami a un vélo <rouge>.", "rouge"]
      - ["le chat", "Le <petit> chat dort.", "petit"]
      - ["la soupe", "Maman prépare une soupe <chaude>.", "chaude"]
      - ["la maison", "Nous habitons une <grande> maison.", "grande"]
      - ["le gâteau", "Ce gâteau est <délicieux>.", "délicieux"]
      - ["l’histoire", "Rim raconte une histoire <drôle>.", "drôle"]
      - ["le pêcheur", "Le <vieux> pêcheur sourit.", "vieux"]
      - ["la rue", "La rue est <calme>.", "calme"]
  opposites:
    columns: [word, answer, distractor, otherDistractor, clue]
    rows:
      - ["lourd", "léger", "gros", "solide", "Pense à une plume."]
      - ["propre", "sale", "neuf", "clair", "Pense à un habit plein de boue."]
      - ["rapide", "lent", "fort", "pressé", "Pense à un escargot."]
      - ["plein", "vide", "rempli", "large", "Pense à un verre sans eau."]
      - ["triste", "joyeux", "timide", "malheureux", "Pense à un enfant qui rit."]
  agreement:
    columns: [distractor, otherDistractor, category, gap, solution, word]
    rows:
      - ["bleu", "bleues", "féminin singulier", "une jupe ___", "une jupe *bleue*", "bleue"]
      - ["noir", "noires", "masculin pluriel", "des stylos ___", "des stylos *noirs*", "noirs"]
      - ["verts", "verte", "féminin pluriel", "des pommes ___", "des pommes *vertes*", "vertes"]
      - ["polie", "polis", "masculin singulier", "un garçon ___", "un garçon *poli*", "poli"]
      - ["jolis", "jolie", "féminin pluriel", "de ___ fleurs", "de *jolies* fleurs", "jolies"]
  feminines:
    columns: [base, distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["un mur blanc", "blanque", "blance", "Pense à « franc, franche ».", "une porte ___", "une porte *blanche*", "blanche"]
      - ["un enfant heureux", "heureuxe", "heureusse", "Pense à « joyeux, joyeuse ».", "une fille ___", "une fille *heureuse*", "heureuse"]
      - ["un sac neuf", "neufe", "neuffe", "Le f change, comme dans « vif, vive ».", "une valise ___", "une valise *neuve*", "neuve"]
      - ["un bon repas", "bone", "bonte", "La dernière consonne est doublée.", "une ___ tarte", "une *bonne* tarte", "bonne"]
      - ["un beau tapis", "beaue", "bèle", "Pense à « nouveau, nouvelle ».", "une ___ lampe", "une *belle* lampe", "belle"]
      - ["un long voyage", "longe", "lonque", "Il faut garder le son g de « gare ».", "une ___ route", "une *longue* route", "longue"]
  harder:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["beaus", "belles", "On dit « un tapis ».", "Au masculin pluriel, -eau devient -eaux.", "Ces tapis sont ___.", "Ces tapis sont *beaux*.", "beaux"]
      - ["étroite", "étroits", "Qu’est-ce qui est étroit ?", "« Rues » est féminin pluriel.", "Les rues de Fès sont ___.", "Les rues de Fès sont *étroites*.", "étroites"]
      - ["gentils", "gentille", "Remplace les prénoms par un pronom.", "Deux filles : féminin pluriel.", "Aya et Lina sont ___.", "Aya et Lina sont *gentilles*.", "gentilles"]
      - ["sucrées", "sucrée", "Cherche le nom principal du sujet.", "L’adjectif s’accorde avec « jus », masculin singulier.", "Le jus de ces oranges est ___.", "Le jus de ces oranges est *sucré*.", "sucré"]
  pairs:
    columns: [name, markedSentence, solution]
    rows:
      - ["« berger » et « moutons »", "Le <jeune> berger garde ses moutons <blancs>.", "Le *jeune* berger garde ses moutons *blancs*."]
      - ["« vague » et « barque »", "Une <grosse> vague pousse la barque <bleue>.", "Une *grosse* vague pousse la barque *bleue*."]
      - ["« cartable »", "Mon <nouveau> cartable est <léger>.", "Mon *nouveau* cartable est *léger*."]
      - ["« dattes »", "Les dattes <mûres> sont <sucrées>.", "Les dattes *mûres* sont *sucrées*."]
items:
  - table: sentences
    difficulty: 1
    prompt: "Touche l’adjectif qualificatif."
    sentence: "{markedSentence}"
    hint: "Comment est {name} ?"
    explanation: "*{word}* dit comment est {name}."
  - table: opposites
    difficulty: 2
    prompt: "Quel est le contraire de *{word}* ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{answer}* est le contraire de *{word}*."
  - table: agreement
    difficulty: 3
    prompt: "Accorde l’adjectif.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Le nom est au {category}."
    explanation: "{solution} : l’adjectif est au {category}, comme le nom."
  - table: feminines
    difficulty: 4
    prompt: "Mets l’adjectif au féminin.\n{base}, {gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "On écrit : {base}, {solution}."
  - table: harder
    difficulty: 5
    prompt: "Complète la phrase.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - table: pairs
    difficulty: 5
    prompt: "Touche les deux adjectifs qualificatifs."
    sentence: "{markedSentence}"
    hint: "Cherche les mots qui décrivent {name}."
    explanation: "{solution} Ces adjectifs décrivent {name}."
