order: 5
title: "الزَّمَنُ الْحاضِرُ | Le présent | The present tense"
remedial: french-4-subject-and-verb
explanation: "Le *présent* dit ce qui se passe maintenant. Les verbes en -er se terminent par *-e, -es, -e, -ons, -ez, -ent*. *Être*, *avoir* et *aller* s’apprennent par cœur."
example: "je *parle*, tu *parles*, il *parle*, nous *parlons*, vous *parlez*, ils *parlent*."
tables:
  regular:
    columns: [verb, distractor, otherDistractor, name, category, gap, solution, word]
    rows:
      - ["chanter", "chantes", "chantons", "je", "-e", "Je ___ une chanson.", "Je *chante* une chanson.", "chante"]
      - ["dessiner", "dessine", "dessinez", "tu", "-es", "Tu ___ un bateau.", "Tu *dessines* un bateau.", "dessines"]
      - ["fermer", "fermes", "ferment", "il", "-e", "Il ___ la porte.", "Il *ferme* la porte.", "ferme"]
      - ["jouer", "jouez", "jouent", "nous", "-ons", "Nous ___ au ballon.", "Nous *jouons* au ballon.", "jouons"]
      - ["parler", "parlons", "parlent", "vous", "-ez", "Vous ___ français.", "Vous *parlez* français.", "parlez"]
      - ["danser", "danse", "dansez", "elles", "-ent", "Elles ___ bien.", "Elles *dansent* bien.", "dansent"]
      - ["laver", "lave", "lavez", "nous", "-ons", "Nous ___ la vaisselle.", "Nous *lavons* la vaisselle.", "lavons"]
      - ["regarder", "regardent", "regarde", "tu", "-es", "Tu ___ la mer.", "Tu *regardes* la mer.", "regardes"]
  pronouns:
    columns: [distractor, otherDistractor, category, gap, solution, word]
    rows:
      - ["Vous", "Ils", "-ons", "___ marchons vite.", "*Nous* marchons vite.", "Nous"]
      - ["Nous", "Tu", "-ez", "___ écoutez la radio.", "*Vous* écoutez la radio.", "Vous"]
      - ["Il", "Nous", "-ent", "___ arrivent à midi.", "*Ils* arrivent à midi.", "Ils"]
      - ["Je", "Elle", "-es", "___ portes un manteau.", "*Tu* portes un manteau.", "Tu"]
      - ["Elles", "Tu", "-e", "___ prépare le thé.", "*Elle* prépare le thé.", "Elle"]
  auxiliaries:
    columns: [verb, distractor, otherDistractor, name, gap, solution, word]
    rows:
      - ["être", "es", "est", "je", "Je ___ en classe.", "Je *suis* en classe.", "suis"]
      - ["avoir", "avez", "sommes", "nous", "Nous ___ un jardin.", "Nous *avons* un jardin.", "avons"]
      - ["être", "avez", "sont", "vous", "Vous ___ en avance.", "Vous *êtes* en avance.", "êtes"]
      - ["avoir", "sont", "avons", "ils", "Ils ___ faim.", "Ils *ont* faim.", "ont"]
      - ["avoir", "a", "es", "tu", "Tu ___ neuf ans.", "Tu *as* neuf ans.", "as"]
  tenses:
    columns: [markedSentence, word]
    rows:
      - ["Hier, il pleuvait. Aujourd’hui, le soleil <brille>.", "brille"]
      - ["Je <range> ma chambre, puis je sortirai.", "range"]
      - ["Tu étais petit. Maintenant, tu <es> grand.", "es"]
      - ["Nous <révisons>, car demain nous aurons un contrôle.", "révisons"]
      - ["Avant, Ali marchait. Maintenant, il <prend> le bus.", "prend"]
      - ["Les cigognes partiront, mais elles <sont> encore là.", "sont"]
  harder:
    columns: [verb, distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["aller", "allent", "va", "Remplace le sujet par « ils ».", "Aller est irrégulier : il va, ils vont.", "Les enfants ___ à l’école.", "Les enfants *vont* à l’école.", "vont"]
      - ["finir", "finons", "finissez", "Au pluriel, ce verbe s’allonge.", "Avec nous, finir prend -issons.", "Nous ___ nos devoirs.", "Nous *finissons* nos devoirs.", "finissons"]
      - ["manger", "mangons", "mangent", "Remplace le sujet par « nous ».", "On garde le e pour lire « j » devant o.", "Sara et moi ___ des figues.", "Sara et moi *mangeons* des figues.", "mangeons"]
      - ["faire", "faisez", "faisons", "Cette forme ne finit pas par -ez.", "Faire est irrégulier : nous faisons, vous faites.", "Vous ___ du sport.", "Vous *faites* du sport.", "faites"]
      - ["choisir", "choisit", "choisies", "Ce verbe se conjugue comme finir.", "Avec tu, choisir prend -is.", "Tu ___ un livre.", "Tu *choisis* un livre.", "choisis"]
      - ["aller", "vas", "va", "Ce verbe est irrégulier.", "On dit : je vais, tu vas, il va.", "Je ___ au marché.", "Je *vais* au marché.", "vais"]
      - ["commencer", "commencons", "commencez", "Il faut garder le son « s ».", "Le c prend une cédille devant o.", "Nous ___ la leçon.", "Nous *commençons* la leçon.", "commençons"]
      - ["grandir", "grandient", "grandit", "Ce verbe se conjugue comme finir.", "Avec ils, grandir prend -issent.", "Mes amis ___ vite.", "Mes amis *grandissent* vite.", "grandissent"]
items:
  - table: regular
    difficulty: 1
    prompt: "Conjugue *{verb}* au présent.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Quelle terminaison va avec « {name} » ?"
    explanation: "{solution} Avec « {name} », la terminaison est {category}."
  - table: pronouns
    difficulty: 2
    prompt: "Choisis le bon pronom.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Le verbe se termine par {category}."
    explanation: "{solution} La terminaison {category} va avec ce pronom."
  - table: auxiliaries
    difficulty: 3
    prompt: "Conjugue *{verb}* au présent.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Récite le verbe {verb} jusqu’à « {name} »."
    explanation: "{solution} C’est le verbe {verb} avec « {name} »."
  - table: tenses
    difficulty: 4
    prompt: "Touche le verbe au présent."
    sentence: "{markedSentence}"
    hint: "Cherche ce qui se passe en ce moment, ni avant ni plus tard."
    explanation: "*{word}* est au présent : cela se passe maintenant."
  - table: harder
    difficulty: 5
    prompt: "Conjugue *{verb}* au présent.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {fact}"
