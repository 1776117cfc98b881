order: 2
title: "الماضي الناقص والماضي البسيط | L'imparfait et le passé simple | Imperfect and passé simple"
remedial: french-5-past-tenses
explanation: "Dans un récit, l'*imparfait* décrit le décor, les habitudes et les actions en cours. Le *passé simple* raconte les actions achevées qui font avancer l'histoire."
example: "Le berger *dormait* (action en cours) quand un chacal *surgit* (action soudaine)."
items:
  - difficulty: 1
    prompt: "À quel temps est le verbe en gras ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Le soleil *brillait*.", "imparfait", "passé simple", "présent", "Observe la terminaison -ait.", "La terminaison -ait ajoutée à « brill- » marque l'imparfait."]
        - ["Le pêcheur *lança* son filet.", "passé simple", "imparfait", "futur", "Observe la terminaison -a, sans r devant.", "Les verbes en -er font -a au passé simple : il lança."]
        - ["Les enfants *jouaient* dehors.", "imparfait", "passé simple", "présent", "Observe la terminaison -aient.", "« Jouaient » est l'imparfait de « jouer » avec ils."]
        - ["Ils *arrivèrent* au village.", "passé simple", "futur", "imparfait", "Observe la terminaison -èrent.", "Les verbes en -er font -èrent au passé simple."]
        - ["Nous *habitions* à Safi.", "imparfait", "présent", "passé simple", "Remarque le i avant -ons.", "La terminaison -ions marque ici l'imparfait."]
        - ["Le lièvre *courut* très vite.", "passé simple", "présent", "imparfait", "Compare avec « il court » et « il courait ».", "« Courir » fait son passé simple en -ut."]
        - ["La nuit *était* froide.", "imparfait", "passé simple", "passé composé", "Compare avec « elle fut » et « elle a été ».", "« Était » est l'imparfait du verbe être."]
        - ["Elle *prit* son panier.", "passé simple", "présent", "imparfait", "Compare avec « elle prend » et « elle prenait ».", "« Prendre » fait son passé simple en -it."]
  - difficulty: 2
    prompt: "Conjugue à l'imparfait.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Nous ___ nos devoirs. (finir)", "finissions", "finissons", "finirions", "Pars du radical de « nous » au présent.", "Finiss- + -ions donne *finissions*."]
        - ["Il ___ des dattes. (manger)", "mangeait", "mangait", "mangea", "Le g doit garder le son « j ».", "On garde le e devant a : *mangeait*."]
        - ["Tu ___ du vélo. (faire)", "faisais", "ferais", "faisait", "Pars de « nous faisons » et regarde le sujet.", "Fais- + -ais donne *faisais*."]
        - ["Les cours ___ tôt. (commencer)", "commençaient", "commencaient", "commençait", "Le sujet est pluriel et le c doit se lire « s ».", "Il faut une cédille devant a : *commençaient*."]
        - ["Vous ___ fort. (crier)", "criiez", "criez", "crieriez", "Le radical se termine déjà par i.", "Cri- + -iez donne *criiez*, avec deux i."]
  - difficulty: 3
    prompt: "Touche le verbe au passé simple."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Il pleuvait quand le car <démarra>.", "Quelle action survient à un moment précis ?", "*Démarra* est au passé simple ; « pleuvait » pose le décor."]
        - ["Le marchand <vit> un enfant qui pleurait.", "Cherche une forme du verbe « voir ».", "*Vit* est le passé simple de « voir »."]
        - ["Comme ils avaient soif, ils <burent> à la source.", "Écarte le verbe en -aient.", "*Burent* est le passé simple de « boire »."]
        - ["Un voyageur <vint> pendant que nous dînions.", "Quelle action interrompt le repas ?", "*Vint* est le passé simple de « venir »."]
        - ["La foule attendait, et le conteur <fit> un signe.", "Quelle action est brève ?", "*Fit* est le passé simple de « faire »."]
  - difficulty: 4
    prompt: "Pourquoi emploie-t-on ce temps ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Chaque été, nous *allions* à Agadir.", "pour une habitude", "pour une action unique", "pour un portrait", "Regarde le début de la phrase.", "« Chaque été » indique une répétition : imparfait d'habitude."]
        - ["Soudain, la porte *claqua*.", "pour une action brève", "pour une habitude", "pour une description", "Combien de temps dure ce bruit ?", "Le passé simple exprime un événement soudain."]
        - ["Le vieillard *avait* une barbe blanche.", "pour un portrait", "pour une action brève", "pour une habitude", "Se passe-t-il quelque chose ?", "L'imparfait décrit l'aspect du personnage."]
        - ["Il *se leva*, *s'habilla* et *sortit*.", "pour des actions successives", "pour des actions habituelles", "pour des actions simultanées", "Peut-on changer l'ordre des verbes ?", "Le passé simple enchaîne des actions, l'une après l'autre."]
        - ["Je *lisais* quand on frappa.", "pour une action en cours", "pour une action soudaine", "pour une action à venir", "La lecture est-elle finie quand on frappe ?", "L'imparfait montre une action commencée et non achevée."]
        - ["Les remparts *entouraient* la ville.", "pour un décor", "pour un événement", "pour une action brève", "Les remparts font-ils avancer l'histoire ?", "L'imparfait décrit le lieu du récit."]
  - difficulty: 5
    prompt: "Complète le récit.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Yassine ___ la rue quand un chien ___ tout à coup.", "traversait, bondit", "traversa, bondissait", "traversait, bondissait", "Quelle action interrompt l'autre ?", "L'action en cours est à l'imparfait, l'action soudaine au passé simple."]
        - ["D'habitude, elle ___ à pied ; ce jour-là, elle ___ le bus.", "rentrait, prit", "rentra, prenait", "rentra, prit", "Oppose l'habitude et l'exception.", "« D'habitude » appelle l'imparfait ; l'action unique est au passé simple."]
        - ["Il ___ une fois un tisserand. Un jour, il ___ un coffre.", "était, trouva", "fut, trouvait", "était, trouvait", "Un conte pose la situation, puis un événement survient.", "L'imparfait ouvre le conte ; « un jour » amène le passé simple."]
        - ["Pendant que les marins ___, un éclair ___ soudain le ciel.", "dormaient, déchira", "dormirent, déchirait", "dormait, déchirèrent", "Vérifie la durée des actions et les sujets.", "Le sommeil dure (imparfait) ; l'éclair est bref (passé simple)."]
  - difficulty: 5
    prompt: "Mets la phrase au passé simple.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Ils sont surpris.", "Ils furent surpris.", "Ils firent surpris.", "Ils eurent surpris.", "Le verbe à conjuguer est « être ».", "Être donne *furent* ; « firent » vient de faire et « eurent » d'avoir."]
        - ["Je ferme la porte.", "Je fermai la porte.", "Je fermais la porte.", "Je ferma la porte.", "La terminaison n'est pas la même avec je et avec il.", "Avec je, les verbes en -er font -ai, sans s."]
        - ["Elles tiennent parole.", "Elles tinrent parole.", "Elles tenèrent parole.", "Elles tenaient parole.", "« Tenir » se conjugue comme « venir ».", "Tenir donne il tint, elles *tinrent*."]
        - ["Il peut enfin partir.", "Il put enfin partir.", "Il pouvait enfin partir.", "Il pourra enfin partir.", "« Pouvoir » fait son passé simple comme « savoir ».", "Pouvoir donne il *put*, comme savoir donne il sut."]
