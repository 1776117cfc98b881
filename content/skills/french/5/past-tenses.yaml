order: 5
title: "الماضي المركب والماضي المستمر | Le passé composé et l’imparfait | Passé composé and imparfait"
remedial: french-5-verb-groups
explanation: "Le *passé composé* raconte une action terminée : avoir ou être au présent, puis le participe passé. L’*imparfait* décrit ou exprime une habitude : -ais, -ais, -ait, -ions, -iez, -aient."
example: "Je *dormais* quand le téléphone *a sonné*."
tables:
  tenses:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Nous *avons visité* Fès.", "au passé composé", "à l’imparfait", "au présent", "Compte les mots du verbe.", "Il a un auxiliaire et un participe passé."]
      - ["Il *pleuvait* beaucoup.", "à l’imparfait", "au passé composé", "au présent", "Regarde la terminaison.", "Il se termine par -ait."]
      - ["Rim *est partie* tôt.", "au passé composé", "à l’imparfait", "au futur", "Compte les mots du verbe.", "Il a l’auxiliaire être et un participe passé."]
      - ["Vous *chantiez* bien.", "à l’imparfait", "au présent", "au passé composé", "Regarde la lettre avant -ez.", "Il se termine par -iez."]
      - ["Tu *as fini* ton travail.", "au passé composé", "au présent", "à l’imparfait", "Compte les mots du verbe.", "Il a l’auxiliaire avoir et un participe passé."]
      - ["Les enfants *jouaient*.", "à l’imparfait", "au présent", "au futur", "Regarde la terminaison.", "Il se termine par -aient."]
      - ["Tu *étais* malade.", "à l’imparfait", "au passé composé", "au futur", "Regarde la terminaison.", "Il se termine par -ais."]
      - ["Ils *ont gagné* le match.", "au passé composé", "à l’imparfait", "au présent", "Compte les mots du verbe.", "Il a un auxiliaire et un participe passé."]
  imperfect:
    columns: [verb, distractor, otherDistractor, name, category, gap, solution, word]
    rows:
      - ["habiter", "habitait", "habites", "tu", "-ais", "Avant, tu ___ à Salé.", "Avant, tu *habitais* à Salé.", "habitais"]
      - ["marcher", "marchons", "marchiez", "nous", "-ions", "Autrefois, nous ___ beaucoup.", "Autrefois, nous *marchions* beaucoup.", "marchions"]
      - ["garder", "gardait", "gardent", "ils", "-aient", "Les bergers ___ le troupeau.", "Les bergers *gardaient* le troupeau.", "gardaient"]
      - ["finir", "finissais", "finirait", "elle", "-ait", "Elle ___ toujours la première.", "Elle *finissait* toujours la première.", "finissait"]
      - ["avoir", "avez", "avions", "vous", "-iez", "Vous ___ un chat.", "Vous *aviez* un chat.", "aviez"]
  perfect:
    columns: [verb, distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["manger", "avons manger", "sommes mangés", "Ce verbe se conjugue avec avoir. Son participe est en -é.", "Nous ___ un tajine.", "Nous *avons mangé* un tajine.", "avons mangé"]
      - ["aller", "a allé", "est allé", "Ce verbe se conjugue avec être : le participe s’accorde.", "Salma ___ au marché.", "Salma *est allée* au marché.", "est allée"]
      - ["prendre", "as prendu", "es pris", "Ce verbe se conjugue avec avoir. Son participe est irrégulier.", "Tu ___ le train.", "Tu *as pris* le train.", "as pris"]
      - ["venir", "ont venu", "sont venu", "Ce verbe se conjugue avec être : le participe s’accorde.", "Mes cousins ___ hier.", "Mes cousins *sont venus* hier.", "sont venus"]
      - ["faire", "avez faisé", "êtes faits", "Ce verbe se conjugue avec avoir. Son participe est irrégulier.", "Vous ___ un gâteau.", "Vous *avez fait* un gâteau.", "avez fait"]
  marked:
    columns: [name, markedSentence, word]
    rows:
      - ["le décor", "Il <faisait> nuit quand nous sommes arrivés.", "faisait"]
      - ["une action en cours", "Ali a ouvert la porte : le chat <dormait>.", "dormait"]
      - ["une action en cours", "Je <lisais> quand tu as appelé.", "lisais"]
      - ["un état", "Nous avons mangé, car nous <avions> faim.", "avions"]
      - ["le décor", "Le vent <soufflait> et une branche est tombée.", "soufflait"]
      - ["le temps qu’il faisait", "Rim a mis un manteau, car il <neigeait>.", "neigeait"]
  choices:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["sonnait", "sonnera", "« Soudain » annonce une action brève.", "Une action soudaine se met au passé composé.", "Je dormais quand, soudain, le réveil ___.", "Je dormais quand, soudain, le réveil *a sonné*.", "a sonné"]
      - ["a été", "sera", "On décrit une période de sa vie.", "Une description se met à l’imparfait.", "Quand il ___ petit, Sami avait peur du noir.", "Quand il *était* petit, Sami avait peur du noir.", "était"]
      - ["éclatait", "éclatera", "« Tout à coup » annonce un événement.", "Un événement soudain se met au passé composé.", "Nous jouions dehors. Tout à coup, l’orage ___.", "Nous jouions dehors. Tout à coup, l’orage *a éclaté*.", "a éclaté"]
      - ["a raconté", "racontera", "L’action se répétait.", "Une habitude passée se met à l’imparfait.", "Autrefois, chaque soir, grand-mère ___ une histoire.", "Autrefois, chaque soir, grand-mère *racontait* une histoire.", "racontait"]
      - ["a conduit", "conduira", "Les deux actions durent en même temps.", "Deux actions en cours se mettent à l’imparfait.", "Pendant que papa ___, je regardais le paysage.", "Pendant que papa *conduisait*, je regardais le paysage.", "conduisait"]
      - ["sortait", "sortira", "Les actions se suivent.", "Des actions qui se suivent se mettent au passé composé.", "Hier, Aya a pris son sac, puis elle ___.", "Hier, Aya a pris son sac, puis elle *est sortie*.", "est sortie"]
items:
  - table: tenses
    difficulty: 1
    prompt: "{question}\nLe verbe est…"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "Le verbe est {answer}. {fact}"
  - table: imperfect
    difficulty: 2
    prompt: "Conjugue *{verb}* à l’imparfait.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Quelle terminaison va avec « {name} » ?"
    explanation: "{solution} Avec « {name} », la terminaison est {category}."
  - table: perfect
    difficulty: 3
    prompt: "Conjugue *{verb}* au passé composé.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: marked
    difficulty: 4
    prompt: "Touche le verbe à l’imparfait."
    sentence: "{markedSentence}"
    hint: "Cherche le verbe en un seul mot qui décrit {name}."
    explanation: "*{word}* est à l’imparfait : il décrit {name}."
  - table: choices
    difficulty: 5
    prompt: "Choisis le temps qui convient.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - difficulty: 5
    prompt: "Range les étiquettes pour faire une phrase."
    sequence: ["Nous", "ne", "sommes", "pas", "sortis."]
    hint: "La négation encadre l’auxiliaire."
    explanation: "Nous ne sommes pas sortis : le participe vient après « pas »."
  - difficulty: 5
    prompt: "Range les étiquettes pour raconter cet événement."
    sequence: ["Ali", "traversait", "la rue", "quand", "il", "est tombé."]
    hint: "Commence par l’action en cours, à l’imparfait."
    explanation: "Ali *traversait* la rue (action en cours) quand il *est tombé* (événement)."
