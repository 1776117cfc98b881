order: 2
title: "الخطاطة السردية | Le schéma narratif | Narrative structure"
remedial: french-9-narrative-tenses
explanation: "Un récit suit souvent cinq étapes : la *situation initiale* (équilibre), l'*élément perturbateur*, les *péripéties*, le *dénouement* qui résout le problème, et la *situation finale* (nouvel équilibre)."
example: "Un village vit en paix. *Un jour*, sa source tarit. Les habitants creusent partout. *Enfin*, l'eau jaillit. Depuis, les jardins fleurissent."
items:
  - difficulty: 1
    prompt: "De quelle étape s'agit-il ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Elle présente le cadre et les personnages avant tout problème.", "la situation initiale", "le dénouement", "les péripéties", "Rien n'a encore changé.", "La situation initiale installe l'équilibre de départ."]
        - ["Elle rompt l'équilibre de départ.", "l'élément perturbateur", "la situation finale", "le dénouement", "C'est le déclencheur de l'histoire.", "L'élément perturbateur crée le problème."]
        - ["Elle regroupe les épreuves du héros.", "les péripéties", "la situation initiale", "la situation finale", "C'est souvent la partie la plus longue.", "Les péripéties sont les actions et les rebondissements."]
        - ["Elle apporte la solution du problème.", "le dénouement", "l'élément perturbateur", "la situation initiale", "Pense à un nœud que l'on défait.", "Le dénouement met fin aux péripéties."]
        - ["Elle montre le nouvel équilibre.", "la situation finale", "les péripéties", "l'élément perturbateur", "Tout est déjà réglé.", "La situation finale montre ce que deviennent les personnages."]
        - ["Elle s'ouvre par « Il était une fois ».", "la situation initiale", "l'élément perturbateur", "la situation finale", "Où lit-on cette formule dans un conte ?", "Cette formule présente le cadre de départ."]
        - ["Elle s'ouvre par « Mais un matin » et amène le premier ennui.", "l'élément perturbateur", "le dénouement", "la situation initiale", "« Mais » annonce une rupture.", "Cette indication signale l'événement déclencheur."]
        - ["Elle se résume par « Désormais, ils vécurent en paix ».", "la situation finale", "l'élément perturbateur", "les péripéties", "« Désormais » ouvre un état durable.", "La formule installe un équilibre nouveau."]
  - difficulty: 2
    prompt: "Touche le verbe qui rompt l'équilibre."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Le village dormait paisiblement lorsque la terre <trembla>.", "Quel fait met fin au calme ?", "*Trembla*, au passé simple, déclenche l'action."]
        - ["Brahim vivait heureux, mais un jour sa mule <disparut>.", "Regarde après « un jour ».", "*Disparut* crée le manque qui lance le récit."]
        - ["Une lettre <arriva> alors que la famille déjeunait comme d'habitude.", "Écarte l'action habituelle.", "*Arriva* introduit un fait nouveau dans la routine."]
        - ["Les affaires prospéraient quand un incendie <ravagea> l'atelier qu'il louait.", "Deux verbes sont à l'imparfait.", "*Ravagea* met fin à la prospérité."]
        - ["La barque, qui glissait sur une mer calme, <heurta> un rocher.", "Quel fait est brutal ?", "*Heurta* interrompt une traversée tranquille."]
  - difficulty: 3
    prompt: "Remets le récit dans l'ordre."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["Aïcha garde son troupeau en paix. / Un agneau s'égare. / Elle fouille la montagne. / Elle le retrouve enfin.", "Commence par le calme.", "Équilibre, perte, recherche, puis résolution."]
        - ["Un marchand vit sans souci. / On lui vole son coffre. / Il poursuit le voleur. / Il récupère son bien.", "Qu'est-ce qui provoque la poursuite ?", "Le vol déclenche la poursuite, qui mène au dénouement."]
        - ["Le navire vogue tranquillement. / Sa coque se fend. / Les marins luttent contre la fuite. / Sauvés, ils débarquent.", "Repère l'accident, puis la réaction.", "L'avarie perturbe le voyage ; le débarquement clôt la lutte."]
        - ["Un prince grandit en bonne santé. / Un mal étrange le frappe. / Trois médecins échouent. / Une bergère le guérit.", "Les échecs viennent avant la réussite.", "Les échecs des médecins sont les péripéties."]
        - ["Deux amis s'entendent bien. / Un mensonge les brouille. / Ils s'évitent des mois. / Un aveu les réconcilie.", "Cherche la cause de leur éloignement.", "Le mensonge rompt l'équilibre ; l'aveu le rétablit."]
  - difficulty: 4
    prompt: "Lis le récit.\n{question}"
    passage: "Lahcen, pauvre potier, vivait seul près de Safi. Un soir, son four s'écroula. Il demanda un prêt, qu'on lui refusa, puis tenta en vain de le réparer. Enfin, ses voisins le rebâtirent. Depuis, il travaille entouré d'amis."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Quel est l'élément perturbateur ?", "l'écroulement du four", "le refus du prêt", "la solitude de Lahcen", "Quel est le premier événement ?", "L'écroulement, annoncé par « un soir », déclenche tout."]
        - ["À quelle étape appartient le refus du prêt ?", "aux péripéties", "au dénouement", "à la situation initiale", "Le problème existe-t-il déjà ? Est-il réglé ?", "C'est un échec parmi les tentatives du héros."]
        - ["Quel mot annonce le dénouement ?", "enfin", "puis", "depuis", "Quand le problème est-il résolu ?", "« Enfin » introduit la reconstruction du four."]
        - ["Qu'est-ce qui a changé entre le début et la fin ?", "Il n'est plus isolé.", "Il a changé de métier.", "Il a fait fortune.", "Compare la première et la dernière phrase.", "Il vivait seul ; il est maintenant entouré d'amis."]
        - ["Pourquoi « vivait » est-il à l'imparfait ?", "Il exprime un état stable.", "Il exprime un fait soudain.", "Il annonce un fait futur.", "À quelle étape se trouve ce verbe ?", "L'imparfait installe l'équilibre de la situation initiale."]
        - ["Combien de tentatives de Lahcen échouent ?", "deux", "une", "trois", "Relis la troisième phrase.", "La demande de prêt et la réparation échouent."]
  - difficulty: 5
    prompt: "Analyse le récit.\n{question}"
    passage: "« Au feu ! » Inès bondit hors du lit. Une heure plus tôt, elle révisait tranquillement. Elle chercha ses lunettes, se cogna, courut dans le couloir, un seau à la main. Au salon, son frère répétait son rôle pour la pièce du lycée."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Comment le récit commence-t-il ?", "en pleine action", "par un portrait", "par une morale", "Le cadre est-il présenté d'abord ?", "Le récit s'ouvre sur la perturbation : c'est un début « in medias res »."]
        - ["Comment la situation initiale est-elle donnée ?", "par un retour en arrière", "par une anticipation", "par un dialogue", "Observe « une heure plus tôt ».", "Le calme de départ est raconté après le cri."]
        - ["Que comprend-on à la dernière phrase ?", "Le cri était une réplique.", "Le frère a éteint le feu.", "Inès faisait un cauchemar.", "Que fait le frère ?", "Il répétait son rôle : il n'y avait pas d'incendie."]
        - ["Comment appelle-t-on une telle fin ?", "une chute", "une morale", "un prologue", "Le lecteur s'y attendait-il ?", "Une chute surprend et oblige à relire le récit autrement."]
  - difficulty: 5
    prompt: "Quel procédé modifie l'ordre ou le rythme du récit ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    passage: "{text}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [text, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Il embarqua à Tanger. Dix ans plus tard, il frappait à notre porte.", "une ellipse", "une pause descriptive", "un retour en arrière", "Que sait-on de ces dix années ?", "L'ellipse passe une période sous silence."]
        - ["Elle signa. Elle ignorait que ce geste la ruinerait un jour.", "une anticipation", "un retour en arrière", "une pause descriptive", "Quand la ruine aura-t-elle lieu ?", "Le narrateur annonce un fait à venir."]
        - ["Pendant cinq ans, il étudia, voyagea et changea souvent de métier.", "un sommaire", "une scène", "une anticipation", "Compare la durée vécue et la longueur du texte.", "Le sommaire résume une longue période en peu de mots."]
        - ["Il ouvrit le cahier. Vingt ans auparavant, sa mère le lui avait offert.", "un retour en arrière", "une anticipation", "une pause descriptive", "Observe le plus-que-parfait.", "Le récit revient sur un fait antérieur."]
