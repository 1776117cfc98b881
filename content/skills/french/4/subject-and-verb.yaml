order: 3
title: "الْفاعِلُ وَالْفِعْلُ | Le groupe sujet et le groupe verbal | Subject and verb groups"
remedial: french-3-sentences
explanation: "Le *groupe sujet* dit de qui ou de quoi on parle. Le *groupe verbal* dit ce que fait le sujet. Le verbe s’accorde avec son sujet."
example: "*Les enfants* mangent des dattes. Qui est-ce qui mange ? Les enfants : c’est le groupe sujet."
tables:
  verbs:
    columns: [name, markedSentence, word]
    rows:
      - ["le fermier", "Le fermier <arrose> les tomates.", "arrose"]
      - ["ma sœur", "Ma sœur <dessine> un palmier.", "dessine"]
      - ["les oiseaux", "Les oiseaux <chantent>.", "chantent"]
      - ["nous", "Nous <prenons> le bus.", "prenons"]
      - ["le chat", "Le chat <attrape> une souris.", "attrape"]
      - ["les élèves", "Les élèves <écoutent> le maître.", "écoutent"]
      - ["Karim", "Karim <lance> le ballon.", "lance"]
      - ["la pluie", "La pluie <tombe> sur la ville.", "tombe"]
  subjects:
    columns: [question, answer, distractor, otherDistractor, verb]
    rows:
      - ["Le boulanger prépare le pain.", "Le boulanger", "le pain", "prépare", "prépare"]
      - ["Mes cousins visitent Rabat.", "Mes cousins", "Rabat", "visitent", "visite"]
      - ["Chaque matin, Aya boit du lait.", "Aya", "Chaque matin", "du lait", "boit"]
      - ["Le petit âne porte des paniers.", "Le petit âne", "des paniers", "porte", "porte"]
      - ["Dans la cour, les filles sautent.", "les filles", "Dans la cour", "sautent", "saute"]
  pronouns:
    columns: [name, verb, answer, distractor, otherDistractor, clue]
    rows:
      - ["Salma", "chante", "Elle", "Il", "Elles", "C’est une seule fille."]
      - ["Les garçons", "courent", "Ils", "Il", "Elles", "Le groupe est masculin pluriel."]
      - ["Ali et moi", "jouons", "Nous", "Ils", "Vous", "Je fais partie du groupe."]
      - ["Rim et Nora", "lisent", "Elles", "Ils", "Elle", "Ce sont deux filles."]
      - ["Sami et toi", "dessinez", "Vous", "Nous", "Ils", "Tu fais partie du groupe."]
  predicates:
    columns: [question, answer, distractor, otherDistractor, name]
    rows:
      - ["Le pêcheur répare son filet.", "répare son filet", "Le pêcheur répare", "son filet", "Le pêcheur"]
      - ["Ma tante tisse un tapis.", "tisse un tapis", "Ma tante tisse", "un tapis", "Ma tante"]
      - ["Les touristes admirent la médina.", "admirent la médina", "Les touristes admirent", "la médina", "Les touristes"]
      - ["Le vent du sud soulève le sable.", "soulève le sable", "Le vent du sud", "du sud soulève", "Le vent du sud"]
      - ["Notre équipe gagne le match.", "gagne le match", "Notre équipe gagne", "le match", "Notre équipe"]
      - ["Le chien de Sami ronge un os.", "ronge un os", "Le chien de Sami", "Sami ronge", "Le chien de Sami"]
  groups:
    columns: [verb, markedSentence, solution]
    rows:
      - ["révise", "Le soir, <mon> <grand> <frère> révise.", "Le soir, *mon* *grand* *frère* révise."]
      - ["niche", "Sur le toit nichent <deux> <cigognes>.", "Sur le toit nichent *deux* *cigognes*."]
      - ["dort", "<Le> <chat> <du> <voisin> dort au soleil.", "*Le* *chat* *du* *voisin* dort au soleil."]
      - ["ira à Safi", "Demain, <Ali> <et> <Rim> iront à Safi.", "Demain, *Ali* *et* *Rim* iront à Safi."]
  agreement:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["chante", "chantes", "Qui chante : la classe ou les élèves ?", "Le nom principal, « élèves », est au pluriel.", "Les élèves de la classe ___.", "Les élèves de la classe *chantent*.", "chantent"]
      - ["pèsent", "pèses", "Cherche le nom principal du sujet.", "Le nom principal, « panier », est au singulier.", "Le panier de figues ___ lourd.", "Le panier de figues *pèse* lourd.", "pèse"]
      - ["travaille", "travaillons", "Remplace le sujet par un pronom.", "Deux personnes : on peut dire « ils ».", "Mon père et ma mère ___.", "Mon père et ma mère *travaillent*.", "travaillent"]
      - ["brille", "brilles", "Le sujet est après le verbe.", "Le sujet, « les étoiles », est au pluriel.", "Dans le ciel ___ les étoiles.", "Dans le ciel *brillent* les étoiles.", "brillent"]
items:
  - table: verbs
    difficulty: 1
    prompt: "Touche le verbe."
    sentence: "{markedSentence}"
    hint: "Cherche l’action qui va avec « {name} »."
    explanation: "*{word}* est le verbe. Son sujet est « {name} »."
  - table: subjects
    difficulty: 2
    prompt: "Quel est le groupe sujet ?\n« {question} »"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Demande-toi : qui est-ce qui {verb} ?"
    explanation: "*{answer}* répond à la question « qui est-ce qui {verb} ? »."
  - table: pronouns
    difficulty: 3
    prompt: "Remplace le sujet par un pronom.\n*{name}* {verb}."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{answer}* {verb}. {clue}"
  - table: predicates
    difficulty: 4
    prompt: "Quel est le groupe verbal ?\n« {question} »"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Enlève le groupe sujet « {name} »."
    explanation: "*{answer}* contient le verbe et son complément."
  - table: groups
    difficulty: 5
    prompt: "Touche tous les mots du groupe sujet."
    sentence: "{markedSentence}"
    hint: "Demande-toi : qui est-ce qui {verb} ?"
    explanation: "{solution} Ces mots disent qui fait l’action."
  - table: agreement
    difficulty: 5
    prompt: "Accorde le verbe avec son sujet.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {fact}"
