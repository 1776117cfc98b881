order: 3
title: "مكملات الجملة | Les compléments de phrase | Adverbial phrases"
remedial: french-5-objects
explanation: "Les *compléments circonstanciels* disent où (lieu), quand (temps), comment (manière), pourquoi (cause) ou dans quel but. On peut souvent les déplacer ou les supprimer."
example: "*Le matin* (temps), Sami court *dans le parc* (lieu)."
tables:
  kinds:
    columns: [question, answer, distractor, otherDistractor, category]
    rows:
      - ["Les enfants jouent *dans la cour*.", "le lieu", "le temps", "la manière", "où"]
      - ["*Demain*, nous irons à Asilah.", "le temps", "le lieu", "la manière", "quand"]
      - ["Elle écrit *avec soin*.", "la manière", "le lieu", "le temps", "comment"]
      - ["*Sous l’olivier*, le berger se repose.", "le lieu", "la manière", "le temps", "où"]
      - ["Il se brosse les dents *après le repas*.", "le temps", "le lieu", "la manière", "quand"]
      - ["La tortue avance *lentement*.", "la manière", "le temps", "le lieu", "comment"]
      - ["*En hiver*, il neige à Ifrane.", "le temps", "la manière", "le lieu", "quand"]
      - ["Le chat dort *près du feu*.", "le lieu", "le temps", "la manière", "où"]
  marked:
    columns: [category, clue, markedSentence, solution]
    rows:
      - ["temps", "Quand mangeons-nous du couscous ?", "<Chaque> <vendredi>, nous mangeons du couscous.", "*Chaque* *vendredi*, nous mangeons du couscous."]
      - ["lieu", "Où réparent-ils les filets ?", "Les pêcheurs réparent les filets <sur> <le> <quai>.", "Les pêcheurs réparent les filets *sur* *le* *quai*."]
      - ["manière", "Comment récite-t-elle ?", "Salma récite <calmement> son poème.", "Salma récite *calmement* son poème."]
      - ["temps", "Quand le train quittera-t-il la gare ?", "Le train quittera la gare <à> <midi>.", "Le train quittera la gare *à* *midi*."]
      - ["lieu", "Où le chien aboie-t-il ?", "<Devant> <la> <porte>, un chien aboie.", "*Devant* *la* *porte*, un chien aboie."]
  completions:
    columns: [category, gap, answer, distractor, otherDistractor, rule]
    rows:
      - ["temps", "Nous révisons ___.", "le soir", "au salon", "en silence", "quand"]
      - ["lieu", "Le car s’arrête ___.", "au village", "à midi", "brusquement", "où"]
      - ["manière", "Il répond ___.", "poliment", "en classe", "ce matin", "comment"]
      - ["cause", "Elle tremble ___.", "de froid", "dans l’eau", "le matin", "pourquoi"]
      - ["but", "Il s’entraîne ___.", "pour gagner", "au stade", "avec ardeur", "dans quel but"]
  removable:
    columns: [question, answer, distractor, otherDistractor]
    rows:
      - ["Ce matin, le jardinier taille les rosiers.", "Ce matin", "le jardinier", "les rosiers"]
      - ["Le facteur apporte un colis vers midi.", "vers midi", "un colis", "Le facteur"]
      - ["Dans la médina, un artisan fabrique des babouches.", "Dans la médina", "un artisan", "des babouches"]
      - ["Ma petite sœur ouvre son cadeau avec joie.", "avec joie", "Ma petite sœur", "son cadeau"]
      - ["Les cigognes construisent leur nid au printemps.", "au printemps", "Les cigognes", "leur nid"]
      - ["Chaque soir, Ali prépare son cartable.", "Chaque soir", "son cartable", "Ali"]
  harder:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Le match est annulé *à cause de la pluie*.", "la cause", "le but", "le lieu", "La pluie est-elle une raison ou un objectif ?", "Il donne la raison de l’annulation."]
      - ["Rim économise *pour acheter un vélo*.", "le but", "la cause", "la manière", "Le vélo est-il déjà acheté ?", "Il donne l’objectif de Rim."]
      - ["Je reviens *dans une heure*.", "le temps", "le lieu", "la manière", "Ne te fie pas au mot « dans ».", "Il répond à la question « quand ? »."]
      - ["Il traverse la rue *en courant*.", "la manière", "le but", "le lieu", "Pose une question après « traverse la rue ».", "Il répond à la question « comment ? »."]
  counts:
    columns: [question, answer, fact]
    rows:
      - ["Hier, Sami a lu un conte dans sa chambre.", "2", "« Hier » (temps) et « dans sa chambre » (lieu)."]
      - ["Le soir, au port, les marins chantent gaiement.", "3", "« Le soir » (temps), « au port » (lieu) et « gaiement » (manière)."]
      - ["Le chien du voisin ronge un os sous la table.", "1", "« Sous la table » (lieu). « Du voisin » complète un nom."]
      - ["À midi, Nora téléphone à sa mère.", "1", "« À midi » (temps). « À sa mère » est un COI."]
items:
  - table: kinds
    difficulty: 1
    prompt: "{question}\nLe complément en gras indique…"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Se demande-t-on où, quand ou comment ? Relis : {question}"
    explanation: "Il répond à la question « {category} ? » : il indique {answer}."
  - table: marked
    difficulty: 2
    prompt: "Touche tous les mots du complément de {category}."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "{solution} Ce complément indique une circonstance de {category}."
  - table: completions
    difficulty: 3
    prompt: "Ajoute un complément de *{category}*.\n{gap}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Il doit répondre à la question « {rule} ? »."
    explanation: "*{answer}* répond à la question « {rule} ? »."
  - table: removable
    difficulty: 4
    prompt: "Quel groupe peut-on déplacer et supprimer ?\n« {question} »"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Relis la phrase en enlevant chaque groupe. Garde-t-elle un sens ?"
    explanation: "*{answer}* est un complément de phrase : la phrase reste correcte sans lui."
  - table: harder
    difficulty: 5
    prompt: "Que précise le complément en gras ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "Il indique *{answer}*. {fact}"
  - table: counts
    difficulty: 5
    prompt: "Combien y a-t-il de compléments circonstanciels ?\n« {question} »"
    number: "{answer}"
    hint: "Trouve le sujet, le verbe et son objet, puis compte les groupes qui restent."
    explanation: "{fact}"
