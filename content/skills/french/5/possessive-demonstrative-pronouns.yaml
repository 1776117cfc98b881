order: 4
title: "ضمائر الملكية والإشارة | Pronoms possessifs et démonstratifs | Possessive and demonstrative pronouns"
remedial: french-4-determiners-and-plurals
explanation: "Un pronom remplace un groupe nominal. Le *pronom possessif* dit à qui est la chose : le mien, la tienne, les leurs… Le *pronom démonstratif* la désigne : celui, celle, ceux, celles."
example: "Mon sac est bleu. *Le tien* est vert. *Celui* de Rim est rouge."
tables:
  possessives:
    columns: [name, answer, distractor, otherDistractor, category]
    rows:
      - ["mon stylo", "le mien", "la mienne", "le tien", "moi"]
      - ["ma gomme", "la mienne", "le mien", "la sienne", "moi"]
      - ["ton vélo", "le tien", "la tienne", "le sien", "toi"]
      - ["ta chambre", "la tienne", "le tien", "la mienne", "toi"]
      - ["son cahier", "le sien", "la sienne", "le mien", "lui ou à elle"]
      - ["sa montre", "la sienne", "le sien", "la tienne", "lui ou à elle"]
      - ["mes livres", "les miens", "les miennes", "les tiens", "moi"]
      - ["tes chaussures", "les tiennes", "les tiens", "les siennes", "toi"]
  demonstratives:
    columns: [distractor, otherDistractor, name, category, gap, word]
    rows:
      - ["celle", "ceux", "sac", "masculin singulier", "Mon sac est lourd, ___ de Sami est léger.", "celui"]
      - ["celui", "celles", "robe", "féminin singulier", "Ma robe est verte, ___ de Rim est rose.", "celle"]
      - ["celles", "celui", "crayons", "masculin pluriel", "Tes crayons sont neufs, ___ de Jad sont usés.", "ceux"]
      - ["ceux", "celle", "figues", "féminin pluriel", "Ces figues sont mûres, ___ du voisin sont vertes.", "celles"]
      - ["ceux", "celle", "train", "masculin singulier", "Ce train va à Fès, ___ de midi va à Oujda.", "celui"]
  marked:
    columns: [name, markedSentence, word]
    rows:
      - ["ce tapis", "Ce tapis est beau, mais je préfère <celui-là>.", "celui-là"]
      - ["cette route", "Cette route est longue, prenons <celle-ci>.", "celle-ci"]
      - ["les gâteaux", "Ces gâteaux sont <ceux> de ma tante.", "ceux"]
      - ["l’histoire", "Cette histoire est <celle> que je préfère.", "celle"]
      - ["ces dattes", "Ces dattes sont sèches, goûte <celles-ci>.", "celles-ci"]
  plurals:
    columns: [name, answer, distractor, otherDistractor, clue]
    rows:
      - ["notre maison", "la nôtre", "la vôtre", "les nôtres", "Une seule maison est à nous."]
      - ["votre jardin", "le vôtre", "le nôtre", "la vôtre", "Un seul jardin est à vous."]
      - ["leur voiture", "la leur", "le leur", "la sienne", "Une seule voiture est à eux."]
      - ["nos valises", "les nôtres", "la nôtre", "les vôtres", "Plusieurs valises sont à nous."]
      - ["leurs enfants", "les leurs", "les siens", "le leur", "Il y a plusieurs enfants et plusieurs parents."]
      - ["mon école", "la mienne", "le mien", "les miennes", "On dit « une école »."]
  contexts:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["les tiennes", "la tienne", "Le billet est à toi.", "Il remplace « ton billet ».", "J’ai mon billet. Et toi, as-tu ___ ?", "J’ai mon billet. Et toi, as-tu *le tien* ?", "le tien"]
      - ["la leurs", "le leur", "La ville est à eux.", "Il remplace « leur ville ».", "Nous aimons notre ville. Ils aiment ___.", "Nous aimons notre ville. Ils aiment *la leur*.", "la leur"]
      - ["les siens", "le sien", "Les clés sont à Ali. On dit « une clé ».", "Il remplace « ses clés ».", "J’ai mes clés, mais Ali a perdu ___.", "J’ai mes clés, mais Ali a perdu *les siennes*.", "les siennes"]
      - ["la votre", "le vôtre", "Pense au genre et à l’accent.", "Il remplace « votre classe » et prend un accent circonflexe.", "Voici notre classe. Et vous, où est ___ ?", "Voici notre classe. Et vous, où est *la vôtre* ?", "la vôtre"]
      - ["la sienne", "les siennes", "Le pronom s’accorde avec l’objet.", "Il remplace « son vélo », masculin.", "Je prends mon vélo et Rim prend ___.", "Je prends mon vélo et Rim prend *le sien*.", "le sien"]
      - ["celles", "celui", "Regarde le verbe « plaît ».", "Il remplace « la photo », au singulier.", "Parmi ces photos, choisis ___ qui te plaît.", "Parmi ces photos, choisis *celle* qui te plaît.", "celle"]
      - ["celles", "ces", "Il faut remplacer « les joueurs ».", "Il remplace « les joueurs », masculin pluriel.", "Ces joueurs sont ___ qui ont gagné.", "Ces joueurs sont *ceux* qui ont gagné.", "ceux"]
      - ["celui-là", "cette", "On dit « une veste ».", "Il désigne la veste la plus éloignée.", "Quelle veste veux-tu : celle-ci ou ___ ?", "Quelle veste veux-tu : celle-ci ou *celle-là* ?", "celle-là"]
items:
  - table: possessives
    difficulty: 1
    prompt: "Quel pronom remplace *{name}* ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "C’est à {category}. Pense au genre et au nombre du nom."
    explanation: "*{answer}* remplace « {name} » : c’est à {category}."
  - table: demonstratives
    difficulty: 2
    prompt: "Complète.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Le pronom remplace le nom « {name} »."
    explanation: "*{word}* remplace « {name} », {category}."
  - table: marked
    difficulty: 3
    prompt: "Touche le pronom démonstratif."
    sentence: "{markedSentence}"
    hint: "Un déterminant accompagne un nom. Cherche le mot qui remplace « {name} »."
    explanation: "*{word}* remplace un nom : c’est un pronom."
  - table: plurals
    difficulty: 4
    prompt: "Remplace *{name}* par un pronom."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{answer}* remplace « {name} ». {clue}"
  - table: contexts
    difficulty: 5
    prompt: "Choisis le pronom qui convient.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {fact}"
