order: 1
title: "أَنْواعُ الْجُمَلِ وَالنَّفْيُ | Les types de phrases et la négation | Sentence types and negation"
remedial: french-3-sentences
explanation: "La phrase *déclarative* informe, l’*interrogative* pose une question, l’*exclamative* exprime une émotion et l’*impérative* donne un ordre. Pour dire non, on encadre le verbe avec *ne… pas*."
example: "Sami court. Sami *ne* court *pas*."
tables:
  types:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Où habites-tu ?", "interrogative", "déclarative", "impérative", "Regarde le signe à la fin.", "Elle pose une question."]
      - ["Le train arrive à midi.", "déclarative", "interrogative", "impérative", "Demande-t-on quelque chose ?", "Elle donne une information."]
      - ["Quel beau jardin !", "exclamative", "interrogative", "déclarative", "La personne admire le jardin.", "Elle exprime une émotion."]
      - ["Ferme la porte.", "impérative", "déclarative", "interrogative", "Le verbe n’a pas de sujet écrit.", "Elle donne un ordre."]
      - ["Est-ce que tu viens ?", "interrogative", "exclamative", "impérative", "On attend une réponse.", "Elle pose une question."]
      - ["Nous visitons Meknès.", "déclarative", "impérative", "exclamative", "On raconte ce que l’on fait.", "Elle donne une information."]
      - ["Comme il fait chaud !", "exclamative", "impérative", "interrogative", "Regarde le premier mot et le signe.", "Elle exprime une émotion."]
      - ["Ouvrez vos cahiers.", "impérative", "déclarative", "exclamative", "La maîtresse dit quoi faire.", "Elle donne une consigne."]
  negatives:
    columns: [verb, markedSentence, solution]
    rows:
      - ["mange", "Ali <ne> mange <pas> de poisson.", "Ali *ne* mange *pas* de poisson."]
      - ["pleure", "Le bébé <ne> pleure <plus>.", "Le bébé *ne* pleure *plus*."]
      - ["mens", "Je <ne> mens <jamais>.", "Je *ne* mens *jamais*."]
      - ["voyons", "Nous <ne> voyons <rien> dans le noir.", "Nous *ne* voyons *rien* dans le noir."]
      - ["ferme", "Le magasin <ne> ferme <pas> à midi.", "Le magasin *ne* ferme *pas* à midi."]
  questions:
    columns: [distractor, otherDistractor, passage, clue, gap, solution, word]
    rows:
      - ["Quand", "Qui", "Je vais au stade.", "La réponse donne un lieu.", "___ vas-tu ?", "*Où* vas-tu ?", "Où"]
      - ["Où", "Comment", "Je pars demain.", "La réponse donne un moment.", "___ pars-tu ?", "*Quand* pars-tu ?", "Quand"]
      - ["Où", "Quand", "C’est Salma.", "La réponse donne une personne.", "___ a gagné ?", "*Qui* a gagné ?", "Qui"]
      - ["Où", "Combien", "Parce que je suis en retard.", "La réponse donne une cause.", "___ cours-tu ?", "*Pourquoi* cours-tu ?", "Pourquoi"]
      - ["Quand", "Pourquoi", "Je viens en bus.", "La réponse donne un moyen.", "___ viens-tu ?", "*Comment* viens-tu ?", "Comment"]
  ordered:
    columns: [verb, sentence, sequence]
    rows:
      - ["regarde", "Je ne regarde pas la télévision.", "Je / ne / regarde / pas / la télévision."]
      - ["boit", "Le chat ne boit plus son lait.", "Le chat / ne / boit / plus / son lait."]
      - ["sommes", "Nous ne sommes jamais en retard.", "Nous / ne / sommes / jamais / en retard."]
      - ["connais", "Tu ne connais pas mon cousin.", "Tu / ne / connais / pas / mon cousin."]
      - ["font", "Les élèves ne font pas de bruit.", "Les élèves / ne / font / pas / de bruit."]
      - ["pleut", "Il ne pleut plus à Ifrane.", "Il / ne / pleut / plus / à Ifrane."]
  transformations:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Rim aime le thé.", "Rim n’aime pas le thé.", "Rim ne aime pas le thé.", "Rim n’aime le thé pas.", "Le verbe commence par une voyelle.", "Devant une voyelle, *ne* devient *n’*."]
      - ["Il pleut encore.", "Il ne pleut plus.", "Il ne plus pleut.", "Il pleut ne plus.", "Où se place le verbe ?", "*Encore* devient *ne… plus*, autour du verbe."]
      - ["Tu cries toujours.", "Tu ne cries jamais.", "Tu ne jamais cries.", "Tu ne cries rien.", "Cherche le contraire de « toujours ».", "*Toujours* devient *ne… jamais*, autour du verbe."]
      - ["Je vois quelque chose.", "Je ne vois rien.", "Je ne rien vois.", "Je ne vois personne.", "On parle d’une chose.", "*Quelque chose* devient *ne… rien*."]
      - ["J’ai un vélo.", "Je n’ai pas de vélo.", "Je ne ai pas de vélo.", "Je n’ai de vélo pas.", "Le verbe commence par une voyelle.", "*Ne* devient *n’* et *un* devient *de*."]
      - ["Cours dans le couloir.", "Ne cours pas dans le couloir.", "Ne pas cours dans le couloir.", "Cours ne pas dans le couloir.", "Le verbe est le premier mot.", "À l’impératif aussi, *ne… pas* encadre le verbe."]
      - ["J’entends quelqu’un.", "Je n’entends personne.", "Je n’entends rien.", "Je ne personne entends.", "On parle d’un être humain.", "*Quelqu’un* devient *ne… personne*."]
      - ["Nous avons fini.", "Nous n’avons pas fini.", "Nous n’avons fini pas.", "Nous avons ne pas fini.", "Encadre le mot « avons ».", "*Ne… pas* encadre l’auxiliaire *avons*."]
items:
  - table: types
    difficulty: 1
    prompt: "« {question} »\nCette phrase est…"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact} Elle est *{answer}*."
  - table: negatives
    difficulty: 2
    prompt: "Touche les deux mots de la négation."
    sentence: "{markedSentence}"
    hint: "Regarde autour du verbe « {verb} »."
    explanation: "{solution} La négation encadre le verbe."
  - table: questions
    difficulty: 3
    prompt: "Complète la question.\n— {gap}\n— {passage}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: ordered
    difficulty: 4
    prompt: "Range les mots pour faire une phrase négative."
    sequence: "{sequence}"
    hint: "Place « {verb} » entre les deux mots de la négation."
    explanation: "{sentence} La négation encadre le verbe *{verb}*."
  - table: transformations
    difficulty: 5
    prompt: "Mets à la forme négative.\n*{question}*"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
