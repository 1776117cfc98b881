order: 1
title: "مجموعات الأفعال الثلاث في الحاضر | Les trois groupes de verbes au présent | The three verb groups in the present"
remedial: french-4-present-tense
explanation: "Le *premier groupe* réunit les verbes en -er, sauf aller. Le *deuxième* réunit les verbes en -ir qui font *-issons* avec nous. Tous les autres sont du *troisième groupe*."
example: "parler : nous *parlons*. finir : nous *finissons*. partir : nous *partons*."
tables:
  groups:
    columns: [verb, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["chanter", "premier", "deuxième", "troisième", "Regarde la fin de l’infinitif.", "Son infinitif est en -er."]
      - ["finir", "deuxième", "premier", "troisième", "Conjugue-le avec « nous ».", "On dit : nous finissons."]
      - ["prendre", "troisième", "premier", "deuxième", "Finit-il par -er ou par -ir ?", "Son infinitif est en -re."]
      - ["grandir", "deuxième", "premier", "troisième", "Conjugue-le avec « nous ».", "On dit : nous grandissons."]
      - ["voyager", "premier", "deuxième", "troisième", "Regarde la fin de l’infinitif.", "Son infinitif est en -er."]
      - ["voir", "troisième", "premier", "deuxième", "Conjugue-le avec « nous ».", "On dit : nous voyons, sans -issons."]
      - ["écrire", "troisième", "premier", "deuxième", "Regarde les deux dernières lettres.", "Son infinitif est en -re."]
      - ["arroser", "premier", "deuxième", "troisième", "Regarde la fin de l’infinitif.", "Son infinitif est en -er."]
  infinitives:
    columns: [question, answer, distractor, otherDistractor]
    rows:
      - ["Nous *faisons* un gâteau.", "faire", "falloir", "fermer"]
      - ["Ils *vont* au stade.", "aller", "voir", "vouloir"]
      - ["Je *peux* t’aider.", "pouvoir", "peser", "pleuvoir"]
      - ["Elle *vient* de Tétouan.", "venir", "vivre", "vendre"]
      - ["Tu *sais* nager.", "savoir", "saisir", "suivre"]
  sentences:
    columns: [category, verb, fact, markedSentence, word]
    rows:
      - ["deuxième", "finir", "Il fait -issons avec nous.", "Ali joue et Rim <finit> son dessin.", "finit"]
      - ["troisième", "prendre", "Son infinitif est en -re.", "Je <prends> mon sac et je ferme la porte.", "prends"]
      - ["premier", "dessiner", "Son infinitif est en -er.", "Nous lisons et vous <dessinez>.", "dessinez"]
      - ["deuxième", "rougir", "Il fait -issons avec nous.", "Le bébé dort et les tomates <rougissent>.", "rougissent"]
      - ["troisième", "partir", "On dit nous partons, sans -issons.", "Tu choisis un livre et tu <pars>.", "pars"]
  regular:
    columns: [verb, distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["remplir", "rempliez", "remplissons", "Ce verbe se conjugue comme finir.", "Vous ___ le seau.", "Vous *remplissez* le seau.", "remplissez"]
      - ["bâtir", "bâtis", "bâtie", "Remplace le sujet par « il ».", "Le maçon ___ un mur.", "Le maçon *bâtit* un mur.", "bâtit"]
      - ["ranger", "rangons", "rangez", "Il faut garder le son « j ».", "Nous ___ la classe.", "Nous *rangeons* la classe.", "rangeons"]
      - ["crier", "cris", "crie", "C’est un verbe du premier groupe.", "Tu ___ trop fort.", "Tu *cries* trop fort.", "cries"]
      - ["réfléchir", "réfléchient", "réfléchit", "Ce verbe se conjugue comme finir.", "Les élèves ___.", "Les élèves *réfléchissent*.", "réfléchissent"]
      - ["nettoyer", "nettoye", "nettois", "Le y change devant un e muet.", "Je ___ mon vélo.", "Je *nettoie* mon vélo.", "nettoie"]
  irregular:
    columns: [verb, distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["prendre", "prendent", "prenent", "Le d disparaît au pluriel.", "il prend, nous prenons, ils prennent", "Ils ___ le train.", "Ils *prennent* le train.", "prennent"]
      - ["dire", "disez", "disent", "Pense à « vous faites ».", "nous disons, vous dites, ils disent", "Vous ___ la vérité.", "Vous *dites* la vérité.", "dites"]
      - ["vouloir", "veut", "veus", "Pense au verbe pouvoir avec « je ».", "je veux, tu veux, il veut", "Je ___ un thé.", "Je *veux* un thé.", "veux"]
      - ["venir", "venent", "venissent", "Pense à « ils tiennent ».", "elle vient, nous venons, elles viennent", "Mes tantes ___ ce soir.", "Mes tantes *viennent* ce soir.", "viennent"]
      - ["vendre", "vends", "vent", "Pense à « il attend ».", "je vends, tu vends, il vend", "Le marchand ___ des épices.", "Le marchand *vend* des épices.", "vend"]
      - ["voir", "voions", "voissons", "Le i change devant -ons.", "je vois, nous voyons, ils voient", "Nous ___ la mer.", "Nous *voyons* la mer.", "voyons"]
      - ["mettre", "met", "mettes", "Un seul t reste au singulier.", "je mets, tu mets, il met", "Tu ___ ta veste.", "Tu *mets* ta veste.", "mets"]
      - ["faire", "faisent", "fait", "Pense à « ils vont ».", "nous faisons, vous faites, ils font", "Les joueurs ___ une pause.", "Les joueurs *font* une pause.", "font"]
items:
  - table: groups
    difficulty: 1
    prompt: "À quel groupe appartient le verbe *{verb}* ?"
    answer: "au {answer} groupe"
    distractors: ["au {distractor} groupe", "au {otherDistractor} groupe"]
    hint: "{clue}"
    explanation: "*{verb}* est du {answer} groupe. {fact}"
  - table: infinitives
    difficulty: 2
    prompt: "Quel est l’infinitif du verbe en gras ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Redis la phrase en commençant par « il faut… »."
    explanation: "{question} C’est le verbe *{answer}*."
  - table: sentences
    difficulty: 3
    prompt: "Touche le verbe du *{category} groupe*."
    sentence: "{markedSentence}"
    hint: "Cherche l’infinitif de chaque verbe, puis conjugue-le avec « nous »."
    explanation: "*{word}* vient de « {verb} ». {fact}"
  - table: regular
    difficulty: 4
    prompt: "Conjugue *{verb}* au présent.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: irregular
    difficulty: 5
    prompt: "Mets *{verb}* au présent.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} On conjugue : {fact}."
