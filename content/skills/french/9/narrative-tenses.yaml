order: 3
title: "أزمنة السرد | Les temps du récit | Narrative tenses"
remedial: french-7-imperfect-and-simple-past
explanation: "Dans un récit au passé, le *passé simple* porte les actions principales et l'*imparfait* l'arrière-plan. Le *plus-que-parfait* revient sur un fait antérieur ; le *conditionnel présent* annonce un fait à venir."
example: "Il *pleuvait*. Idriss *ouvrit* la lettre qu'il *avait reçue* la veille : son frère *arriverait* bientôt."
items:
  - difficulty: 1
    prompt: "Identifie le temps du verbe en gras.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["La ruelle *sentait* la menthe.", "imparfait", "passé simple", "plus-que-parfait", "C'est un temps simple en -ait.", "« Sentait » est l'imparfait de « sentir »."]
        - ["L'inspecteur *entra*.", "passé simple", "imparfait", "futur simple", "Compare avec « entrait » et « entrera ».", "« Entra » est le passé simple d'« entrer »."]
        - ["Le voleur *avait disparu*.", "plus-que-parfait", "passé composé", "imparfait", "À quel temps est l'auxiliaire ?", "Auxiliaire à l'imparfait + participe : plus-que-parfait."]
        - ["Ils *comprirent* enfin.", "passé simple", "présent", "imparfait", "Observe la terminaison -irent.", "« Comprirent » est le passé simple de « comprendre »."]
        - ["Elle *était partie* tôt.", "plus-que-parfait", "imparfait", "passé composé", "Le verbe compte deux mots.", "« Était » + participe : plus-que-parfait de « partir »."]
        - ["Il savait qu'elle *viendrait*.", "conditionnel présent", "futur simple", "imparfait", "Remarque le r avant -ait.", "Radical du futur + -ait : conditionnel présent."]
        - ["Les témoins *se taisaient*.", "imparfait", "passé simple", "conditionnel présent", "La terminaison -aient n'est pas précédée d'un r.", "« Se taisaient » est l'imparfait de « se taire »."]
        - ["Nous *avons trouvé* un indice.", "passé composé", "plus-que-parfait", "passé simple", "L'auxiliaire est au présent.", "« Avons » + participe : passé composé."]
  - difficulty: 2
    prompt: "Touche le verbe de l'action principale, au premier plan."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["La foule se pressait et criait quand le train <siffla>.", "Quel fait se détache du décor ?", "*Siffla*, au passé simple, fait avancer le récit."]
        - ["Hamza, qui rêvait, <sursauta>.", "Quelle action est soudaine ?", "*Sursauta* est l'événement ; « rêvait » est l'arrière-plan."]
        - ["Elle <aperçut> une barque qui dérivait.", "Écarte l'action qui dure.", "*Aperçut* est au passé simple, temps du premier plan."]
        - ["Comme la nuit tombait, le berger <alluma> un feu.", "Écarte le verbe qui donne le cadre.", "*Alluma* est l'action ; « tombait » donne le cadre."]
        - ["Le gardien <retrouva> la clé qu'il avait égarée.", "Écarte le retour en arrière.", "*Retrouva* est l'action principale ; la perte est antérieure."]
  - difficulty: 3
    prompt: "Complète pour exprimer une action antérieure.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Il rendit le livre qu'il ___ la veille.", "avait emprunté", "emprunterait", "emprunte", "L'emprunt précède le retour du livre.", "Le plus-que-parfait *avait emprunté* marque l'antériorité."]
        - ["Quand j'arrivai, le car ___ depuis une heure.", "était parti", "partit", "partirait", "Le car n'est plus là.", "*Était parti* exprime un fait déjà accompli."]
        - ["Elle avait faim, car elle n'___ de la journée.", "avait rien mangé", "aura rien mangé", "a rien à manger", "Le récit est au passé et la cause précède la faim.", "Le plus-que-parfait donne une cause antérieure."]
        - ["Dès qu'il ___ son discours, il s'assit.", "eut terminé", "aura terminé", "terminerait", "La principale est au passé simple.", "Après « dès que », le passé antérieur précède le passé simple."]
        - ["Le sol était mouillé : il ___ la nuit précédente.", "avait plu", "pleuvrait", "pleut", "La pluie a déjà cessé.", "*Avait plu* situe la pluie avant le moment du récit."]
  - difficulty: 4
    prompt: "Quelle est la valeur du verbe en gras ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Tous les soirs, le phare *s'allumait*.", "habitude", "action unique", "action antérieure", "Observe l'indication de temps.", "« Tous les soirs » donne à l'imparfait une valeur d'habitude."]
        - ["Il promit qu'il *écrirait*.", "futur dans le passé", "action antérieure", "description", "La lettre vient-elle avant ou après la promesse ?", "Le conditionnel exprime l'avenir vu du passé."]
        - ["Elle reconnut la maison où elle *avait vécu*.", "retour en arrière", "annonce de la suite", "action soudaine", "Y vit-elle encore ?", "Le plus-que-parfait évoque une époque antérieure."]
        - ["Il *régna* trente ans.", "action délimitée", "action répétée", "action inachevée", "Connaît-on la durée totale ?", "Le passé simple présente un fait borné, même long."]
        - ["Le salon *donnait* sur un patio.", "description", "action soudaine", "retour en arrière", "Est-ce un événement ?", "L'imparfait décrit ici un lieu."]
        - ["Je marchais. Soudain, un chien me *barre* la route !", "présent de narration", "présent d'habitude", "vérité générale", "La scène est passée, mais semble vécue en direct.", "Le présent de narration rend l'action plus vive."]
  - difficulty: 5
    prompt: "Lis le récit.\n{question}"
    passage: "La gare était déserte. Samia posa la valise que sa mère avait bouclée à l'aube. Elle relut sa convocation : le concours commencerait le lendemain. Tandis qu'elle cherchait un banc, une voix l'appela."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Quelle action a lieu la première ?", "boucler la valise", "poser la valise", "relire la convocation", "Cherche le temps composé.", "« Avait bouclée », au plus-que-parfait, précède le reste."]
        - ["Quel fait n'a pas encore eu lieu ?", "le début du concours", "l'appel de la voix", "l'arrivée à la gare", "Cherche le conditionnel.", "« Commencerait » est un futur dans le passé."]
        - ["Quelle action est interrompue ?", "chercher un banc", "poser la valise", "boucler la valise", "Cherche une action à l'imparfait.", "« Cherchait » est en cours quand la voix l'appelle."]
        - ["Quelle suite raconte une nouvelle action au premier plan ?", "Elle se retourna.", "Elle était fatiguée.", "Elle avait mal dormi.", "Quel temps fait avancer un récit ?", "Le passé simple « se retourna » ajoute un événement."]
  - difficulty: 5
    prompt: "Transpose au passé : touche le seul verbe à mettre au passé simple."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["La salle est pleine, les invités bavardent ; soudain, un cri <retentit>.", "Distingue le décor et l'événement.", "La salle était pleine, ils bavardaient ; un cri *retentit*."]
        - ["Le policier, qui porte un manteau gris et paraît fatigué, <ouvre> le coffre.", "Deux verbes font un portrait.", "Il portait, il paraissait, mais il *ouvrit* le coffre."]
        - ["Chaque jour, il pêche et rentre déçu ; un matin, il <attrape> un thon.", "Oppose les habitudes au fait unique.", "Il pêchait et rentrait ; un matin, il *attrapa* un thon."]
        - ["Pendant que tous dorment, Anas, qui a peur, <franchit> le seuil.", "Quelle action change la situation ?", "Tous dormaient, il avait peur ; il *franchit* le seuil."]
