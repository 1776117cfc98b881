order: 2
title: "الصور البلاغية | Les figures de style | Figures of speech"
remedial: french-8-lexical-fields
explanation: "Une figure peut rapprocher (*comparaison*, *métaphore*, *personnification*), amplifier (*hyperbole*, *gradation*, *anaphore*), opposer (*antithèse*, *oxymore*), atténuer (*euphémisme*, *litote*) ou remplacer (*métonymie*, *périphrase*). À l'examen, nomme-la et explique son effet."
example: "« Cette ville est une ruche » : image sans outil de comparaison, donc *métaphore*. Elle souligne l'activité de la ville."
items:
  - difficulty: 1
    prompt: "Quelle figure correspond à cette définition ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Elle rapproche deux réalités à l'aide d'un outil, tel que « comme ».", "la comparaison", "la métaphore", "l'antithèse", "Le lien est dit explicitement.", "La comparaison relie un comparé et un comparant par un outil."]
        - ["Elle assimile deux réalités sans outil tel que « comme ».", "la métaphore", "la comparaison", "l'anaphore", "Exemple : « Tes yeux sont des étoiles. »", "La métaphore se passe d'outil de comparaison."]
        - ["Elle prête un comportement humain à une chose.", "la personnification", "la gradation", "la périphrase", "Exemple : « Le vent se plaint. »", "La personnification traite une chose comme un être humain."]
        - ["Elle exagère la réalité.", "l'hyperbole", "la litote", "l'euphémisme", "Exemple : « Je meurs de faim. »", "L'hyperbole amplifie pour frapper l'esprit."]
        - ["Elle répète un mot en tête de plusieurs phrases.", "l'anaphore", "l'oxymore", "la métonymie", "Elle crée un rythme de refrain.", "L'anaphore insiste par la reprise du même début."]
        - ["Elle oppose deux idées dans une phrase.", "l'antithèse", "l'hyperbole", "la périphrase", "Exemple : « L'un rit, l'autre pleure. »", "L'antithèse met un contraste en relief."]
        - ["Elle range des termes par intensité croissante.", "la gradation", "l'antithèse", "la métaphore", "Pense aux marches d'un escalier.", "La gradation fait monter l'intensité."]
        - ["Elle adoucit une réalité pénible.", "l'euphémisme", "l'hyperbole", "l'anaphore", "Exemple : « Il nous a quittés. »", "L'euphémisme évite un mot trop brutal."]
  - difficulty: 2
    prompt: "Touche {question}."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, sentence, clue, reason]
      rows:
        - ["le comparant", "Cet enfant est rusé comme un <renard>.", "Cherche le nom qui sert d'image.", "*Renard* est le comparant ; « enfant » est le comparé."]
        - ["l'outil de comparaison", "Il avançait, <tel> un fantôme, dans le couloir.", "Quel mot peut-on remplacer par « comme » ?", "*Tel* relie le comparé au comparant."]
        - ["le verbe qui personnifie", "La vieille maison <bavarde> quand le vent souffle.", "Quelle action est propre aux humains ?", "*Bavarde* prête la parole à la maison."]
        - ["les deux mots de l'oxymore", "Un <silence> <assourdissant> envahit la salle.", "Cherche deux mots voisins et contradictoires.", "*Silence assourdissant* unit deux sens incompatibles."]
        - ["le nombre qui crée l'hyperbole", "Je t'ai appelé <mille> fois en deux jours.", "Quelle quantité est invraisemblable ?", "*Mille* exagère pour exprimer l'impatience."]
  - difficulty: 3
    prompt: "Identifie la figure."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    passage: "{text}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [text, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["La médina est un labyrinthe.", "une métaphore", "une comparaison", "une litote", "Y a-t-il un outil entre les deux noms ?", "La médina est assimilée à un labyrinthe, sans outil."]
        - ["Il murmura, il parla, il hurla.", "une gradation", "un oxymore", "un euphémisme", "Écoute le volume de la voix.", "Les verbes sont de plus en plus forts."]
        - ["La lune sourit aux voyageurs.", "une personnification", "une comparaison", "une périphrase", "Qui peut réellement faire ce geste ?", "La lune reçoit une expression humaine."]
        - ["Partout la poussière, partout la soif, partout le vide.", "une anaphore", "une antithèse", "une litote", "Regarde le début de chaque groupe.", "« Partout » revient en tête de chaque groupe."]
        - ["Il est riche en promesses et pauvre en actes.", "une antithèse", "un euphémisme", "une comparaison", "Observe les deux adjectifs.", "« Riche » et « pauvre » s'opposent dans deux groupes distincts."]
  - difficulty: 4
    prompt: "Distingue ces figures voisines."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    passage: "{text}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [text, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Toute la salle applaudit.", "une métonymie", "une métaphore", "une antithèse", "Qui applaudit réellement ?", "Le lieu désigne les personnes qu'il contient."]
        - ["Nous visitons la ville ocre. (Marrakech)", "une périphrase", "une hyperbole", "une litote", "Le nom propre est remplacé.", "Un groupe de mots désigne Marrakech par une caractéristique."]
        - ["Ce tajine n'est pas mauvais ! (Il est délicieux.)", "une litote", "une hyperbole", "un oxymore", "On dit moins pour faire entendre plus.", "La négation du contraire suggère un vif éloge."]
        - ["Elle éprouvait une joyeuse tristesse.", "un oxymore", "une litote", "une gradation", "Les deux contraires sont dans le même groupe.", "L'adjectif contredit le nom qu'il qualifie."]
        - ["Encore en retard ? Quelle ponctualité !", "une antiphrase", "une périphrase", "une anaphore", "Le locuteur pense-t-il ce qu'il dit ?", "Il dit le contraire de sa pensée, par ironie."]
        - ["Il faut manger pour vivre et non vivre pour manger.", "un chiasme", "une gradation", "un euphémisme", "Observe l'ordre des quatre infinitifs.", "Les termes sont croisés selon le schéma AB-BA."]
  - difficulty: 5
    prompt: "Analyse le texte.\n{question}"
    passage: "La prison avale les hommes. Elle les mâche, les broie, les anéantit. Dehors, le soleil inonde les rues ; dedans, la nuit ne finit jamais. Mon voisin de cellule s'est éteint hier, comme une bougie oubliée."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["À quoi la prison est-elle assimilée ?", "à un monstre", "à un refuge", "à un navire", "Observe « avale » et « mâche ».", "La métaphore filée en fait une bête dévorante."]
        - ["Quel effet produit « mâche, broie, anéantit » ?", "La destruction s'intensifie.", "La souffrance s'apaise.", "Le propos devient comique.", "Compare la force des trois verbes.", "La gradation mène jusqu'à la disparition totale."]
        - ["Que souligne l'antithèse de la troisième phrase ?", "l'exclusion du prisonnier", "la beauté de la cellule", "le retour des saisons", "Compare les deux espaces.", "Lumière et nuit opposent le monde libre au cachot."]
        - ["Quelle figure reconnais-tu dans « s'est éteint » ?", "un euphémisme", "une hyperbole", "un oxymore", "Quel mot plus brutal est évité ?", "« S'est éteint » adoucit « est mort »."]
  - difficulty: 5
    prompt: "Quel est l'effet de la figure ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    passage: "{text}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [text, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Ses paroles étaient des flèches.", "Elle montre qu'elles blessent.", "Elle montre qu'elles consolent.", "Elle montre qu'elles ennuient.", "Cherche le point commun entre les deux termes.", "La métaphore donne aux mots le pouvoir de faire mal."]
        - ["L'enfant versa un océan de larmes.", "Elle amplifie son chagrin.", "Elle atténue son chagrin.", "Elle situe la scène en mer.", "Compare l'image et la quantité réelle.", "L'hyperbole rend le chagrin démesuré."]
        - ["Qui pourrait accepter une telle injustice ?", "Elle pousse à s'indigner.", "Elle demande un nom précis.", "Elle excuse le coupable.", "Le locuteur attend-il une réponse ?", "La question rhétorique impose sa réponse : personne."]
        - ["Ce brave homme n'a volé que des orphelins.", "Elle condamne par l'ironie.", "Elle fait un éloge sincère.", "Elle inspire de la pitié pour lui.", "L'adjectif s'accorde-t-il avec les faits ?", "L'antiphrase « brave homme » fait ressortir sa bassesse."]
