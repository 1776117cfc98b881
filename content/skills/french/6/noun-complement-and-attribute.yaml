order: 2
title: "متمم الاسم وخبر الفاعل | Le complément du nom et l’attribut | Noun complements and subject complements"
remedial: french-5-noun-phrases
explanation: "Le *complément du nom* précise un nom avec une préposition. L’*attribut du sujet* dit ce qu’est le sujet, après un verbe d’état : être, sembler, paraître, devenir, rester. Il s’accorde avec le sujet."
example: "La place *de Marrakech* (complément du nom) est *animée* (attribut)."
tables:
  attributes:
    columns: [name, verb, markedSentence, word]
    rows:
      - ["la mer", "est", "La mer est <calme>.", "calme"]
      - ["ces enfants", "semblent", "Ces enfants semblent <fatigués>.", "fatigués"]
      - ["le ciel", "devient", "Le ciel devient <gris>.", "gris"]
      - ["ma tante", "est", "Ma tante est <pharmacienne>.", "pharmacienne"]
      - ["le magasin", "reste", "Le magasin reste <ouvert>.", "ouvert"]
      - ["ce problème", "paraît", "Ce problème paraît <facile>.", "facile"]
      - ["les dattes", "sont", "Les dattes sont <mûres>.", "mûres"]
      - ["Karim", "deviendra", "Karim deviendra <pilote>.", "pilote"]
  complements:
    columns: [question, name, answer, distractor, otherDistractor]
    rows:
      - ["Le gardien de l’école arrive à midi.", "gardien", "de l’école", "à midi", "arrive"]
      - ["Elle range sa boîte à bijoux dans l’armoire.", "boîte", "à bijoux", "dans l’armoire", "range"]
      - ["Un pont en pierre traverse la rivière.", "pont", "en pierre", "la rivière", "traverse"]
      - ["En été, les plages du Nord sont pleines.", "plages", "du Nord", "En été", "pleines"]
      - ["Je bois un thé à la menthe avec mon père.", "thé", "à la menthe", "avec mon père", "bois"]
  verbs:
    columns: [clue, markedSentence, word]
    rows:
      - ["Essaie de remplacer « court », puis l’autre verbe, par « est ».", "Ali court et <semble> pressé.", "semble"]
      - ["Quel verbe relie un sujet à un adjectif ?", "Le soleil se couche et le ciel <devient> rouge.", "devient"]
      - ["Quel verbe relie un sujet à un adjectif ?", "Elle écoute et <reste> silencieuse.", "reste"]
      - ["Quel verbe peut être remplacé par « est » ?", "Ce sac <paraît> lourd, je le porte.", "paraît"]
      - ["Quel verbe n’exprime pas une action ?", "Nous <sommes> contents quand tu viens.", "sommes"]
  agreement:
    columns: [distractor, otherDistractor, name, category, gap, solution, word]
    rows:
      - ["amusants", "amusante", "histoires", "féminin pluriel", "Ces histoires sont ___.", "Ces histoires sont *amusantes*.", "amusantes"]
      - ["désert", "désertes", "cour", "féminin singulier", "La cour de l’école semble ___.", "La cour de l’école semble *déserte*.", "déserte"]
      - ["ancienne", "anciennes", "murs", "masculin pluriel", "Les murs de la ville sont ___.", "Les murs de la ville sont *anciens*.", "anciens"]
      - ["attentives", "attentif", "Rim et Ali", "masculin pluriel", "Rim et Ali restent ___.", "Rim et Ali restent *attentifs*.", "attentifs"]
      - ["fraîches", "frais", "eau", "féminin singulier", "L’eau des sources est ___.", "L’eau des sources est *fraîche*.", "fraîche"]
      - ["sportifs", "sportive", "sœurs", "féminin pluriel", "Mes sœurs deviennent ___.", "Mes sœurs deviennent *sportives*.", "sportives"]
  functions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Mon oncle est *un bon cuisinier*.", "attribut du sujet", "COD", "complément du nom", "Les deux groupes désignent-ils la même personne ?", "Il suit le verbe d’état être."]
      - ["Mon oncle connaît *un bon cuisinier*.", "COD", "attribut du sujet", "complément du nom", "Connaître est-il un verbe d’état ?", "Il complète le verbe connaître, sans préposition."]
      - ["J’aime l’odeur *du pain*.", "complément du nom", "COI", "attribut du sujet", "Quel mot ce groupe précise-t-il ?", "Il précise le nom « odeur »."]
      - ["Nous parlons *du voyage*.", "COI", "complément du nom", "attribut du sujet", "Ce groupe complète-t-il un nom ou un verbe ?", "Il complète le verbe « parler de »."]
      - ["La chenille devient *un papillon*.", "attribut du sujet", "COD", "complément du nom", "Regarde bien le verbe.", "Il suit le verbe d’état devenir."]
      - ["La salle *de sport* est fermée.", "complément du nom", "attribut du sujet", "COI", "Quel mot ce groupe précise-t-il ?", "Il précise le nom « salle »."]
      - ["Tes amis ont l’air *heureux*.", "attribut du sujet", "complément du nom", "COD", "Remplace « ont l’air » par « semblent ».", "« Avoir l’air » joue le rôle d’un verbe d’état."]
      - ["Il achète un fer *à repasser*.", "complément du nom", "COI", "attribut du sujet", "Quel mot ce groupe précise-t-il ?", "Il précise le nom « fer »."]
items:
  - table: attributes
    difficulty: 1
    prompt: "Touche l’attribut du sujet."
    sentence: "{markedSentence}"
    hint: "Cherche ce que l’on dit de « {name} » grâce au verbe « {verb} »."
    explanation: "*{word}* est relié au sujet par le verbe d’état « {verb} »."
  - table: complements
    difficulty: 2
    prompt: "Quel est le complément du nom *{name}* ?\n« {question} »"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Cherche le groupe qui précise le mot « {name} »."
    explanation: "*{answer}* précise le nom « {name} » grâce à une préposition."
  - table: verbs
    difficulty: 3
    prompt: "Touche le verbe d’état."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "*{word}* relie le sujet à son attribut."
  - table: agreement
    difficulty: 4
    prompt: "Accorde l’attribut.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "L’attribut s’accorde avec « {name} »."
    explanation: "{solution} L’attribut est au {category}, comme le sujet."
  - table: functions
    difficulty: 5
    prompt: "Quelle est la fonction des mots en gras ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "Ce groupe est *{answer}*. {fact}"
