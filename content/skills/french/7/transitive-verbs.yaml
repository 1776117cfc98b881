order: 3
title: "الأفعال المتعدية والمفعول به | Verbes transitifs, COD et COI | Transitive verbs and objects"
remedial: french-5-objects
explanation: "Un verbe *transitif direct* a un COD (qui ? quoi ?). Un verbe *transitif indirect* a un COI, introduit par à ou de. Un verbe *intransitif* n'a pas de complément d'objet."
example: "Nora offre *un livre* (COD) *à son frère* (COI). Elle *le* *lui* offre."
items:
  - difficulty: 1
    prompt: "Quelle est la fonction du groupe en gras ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Omar répare *son vélo*.", "COD", "COI", "sujet", "Omar répare quoi ?", "« Son vélo » complète le verbe sans préposition : COD."]
        - ["Je téléphone *à ma tante*.", "COI", "COD", "sujet", "Y a-t-il une préposition après le verbe ?", "On téléphone à quelqu'un : c'est un COI."]
        - ["Nous parlons *du match*.", "COI", "COD", "sujet", "Nous parlons de quoi ?", "« Du » contient la préposition de : c'est un COI."]
        - ["Hind invite *ses amies*.", "COD", "COI", "sujet", "Hind invite qui ?", "« Ses amies » suit le verbe sans préposition : COD."]
        - ["Ce garçon ressemble *à son père*.", "COI", "COD", "sujet", "Il ressemble à qui ?", "« Ressembler à » introduit un COI."]
        - ["*Le potier* décore un vase.", "sujet", "COD", "COI", "Qui fait l'action ?", "C'est le potier qui décore : il est sujet."]
        - ["Tu écoutes *la radio*.", "COD", "COI", "sujet", "Tu écoutes quoi ?", "« Écouter » se construit sans préposition : COD."]
        - ["Elle rêve *d'un voyage*.", "COI", "COD", "sujet", "Regarde le petit mot élidé.", "« Rêver de » introduit un COI."]
  - difficulty: 2
    prompt: "Touche tous les mots du COD."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Ce matin, Adam a acheté <un> <dictionnaire>.", "Adam a acheté quoi ?", "*Un dictionnaire* est le COD de « a acheté »."]
        - ["La gardienne arrête <le> <ballon> avec adresse.", "Elle arrête quoi ?", "*Le ballon* est COD ; « avec adresse » indique la manière."]
        - ["Je prête <ma> <règle> à Ilyas.", "Cherche le complément sans préposition.", "*Ma règle* est COD ; « à Ilyas » est COI."]
        - ["Le guide montre aux touristes <la> <kasbah>.", "Le COD n'est pas toujours juste après le verbe.", "Le guide montre quoi ? *La kasbah*."]
        - ["Ton frère <nous> attend devant le stade.", "Il attend qui ? Cherche un pronom.", "Le pronom *nous* est COD de « attend »."]
  - difficulty: 3
    prompt: "Dans cette phrase, le verbe est…\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Le bébé dort dans sa chambre.", "intransitif", "transitif direct", "transitif indirect", "« Dans sa chambre » est-il un objet ou un lieu ?", "« Dormir » n'a pas d'objet ; le complément indique le lieu."]
        - ["Les joueurs obéissent à l'arbitre.", "transitif indirect", "transitif direct", "intransitif", "Ils obéissent à qui ?", "« À l'arbitre » est un COI."]
        - ["Meryem résout le problème.", "transitif direct", "transitif indirect", "intransitif", "Elle résout quoi ?", "« Le problème » est un COD."]
        - ["Mon père travaille la nuit.", "intransitif", "transitif direct", "transitif indirect", "« La nuit » répond-il à quoi ou à quand ?", "« La nuit » indique le temps : le verbe n'a pas d'objet."]
        - ["Nous profitons des vacances.", "transitif indirect", "transitif direct", "intransitif", "Remplace le complément par « quelque chose ».", "On profite de quelque chose : « des vacances » est un COI."]
  - difficulty: 4
    prompt: "Remplace le groupe en gras par un pronom.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["J'écris *à mes cousins*.", "Je leur écris.", "Je les écris.", "Je lui écris.", "C'est un COI au pluriel.", "*Leur* remplace à + des personnes."]
        - ["Elle aide *sa voisine*.", "Elle l'aide.", "Elle lui aide.", "Elle y aide.", "Dit-on aider quelqu'un ou aider à quelqu'un ?", "« Aider » a un COD : la devient *l'* devant une voyelle."]
        - ["Tu réponds *à ta mère*.", "Tu lui réponds.", "Tu la réponds.", "Tu leur réponds.", "C'est un COI au singulier.", "*Lui* est COI au masculin comme au féminin."]
        - ["Il se sert *de ce compas*.", "Il s'en sert.", "Il s'y sert.", "Il se le sert.", "Le complément commence par « de ».", "*En* remplace de + une chose."]
        - ["Nous pensons *à l'examen*.", "Nous y pensons.", "Nous lui pensons.", "Nous le pensons.", "Le COI désigne une chose.", "*Y* remplace à + une chose."]
        - ["Je remercie *mes parents*.", "Je les remercie.", "Je leur remercie.", "Je lui remercie.", "Y a-t-il une préposition ?", "« Mes parents » est un COD pluriel : *les*."]
  - difficulty: 5
    prompt: "Analyse le groupe en gras.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Il boit *du thé*.", "COD", "COI", "complément de lieu", "Dit-on boire quelque chose ou boire de quelque chose ?", "« Du » est ici un article partitif : « du thé » est COD."]
        - ["Elle revient *du souk*.", "complément de lieu", "COD", "attribut du sujet", "Quelle question poses-tu après le verbe ?", "Elle revient d'où ? Le groupe indique le lieu."]
        - ["Mon oncle est devenu *pilote*.", "attribut du sujet", "COD", "complément de lieu", "« Devenir » est-il un verbe d'action ?", "Après un verbe d'état, « pilote » est attribut du sujet."]
        - ["Le professeur *nous* explique la leçon.", "COI", "COD", "sujet", "Le verbe a déjà un objet direct.", "Il explique la leçon à qui ? À nous : c'est un COI."]
  - difficulty: 5
    prompt: "Construis une phrase déclarative avec les deux pronoms compléments."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["Samir / le / lui / prête", "À la 3e personne, le COD passe en premier.", "*Le* (COD) précède *lui* (COI), avant le verbe."]
        - ["Ma sœur / me / les / donne", "Le pronom de la 1re personne passe en premier.", "*Me* (COI) se place avant *les* (COD)."]
        - ["Nous / la / leur / avons / envoyée", "Les deux pronoms précèdent l'auxiliaire.", "*La* (COD) précède *leur* (COI), puis vient le verbe."]
        - ["Je / ne / te / le / dirai / pas", "La négation encadre les pronoms et le verbe.", "*Te* (COI) précède *le* (COD), entre « ne » et le verbe."]
