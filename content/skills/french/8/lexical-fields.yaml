order: 3
title: "الحقل المعجمي وعائلات الكلمات | Champ lexical et familles de mots | Lexical fields and word families"
explanation: "Un *champ lexical* réunit des mots qui se rapportent au même thème. Une *famille de mots* réunit des mots formés sur le même radical, avec des préfixes et des suffixes."
example: "Champ lexical de la mer : *vague*, *port*, *nager*. Famille de « mer » : *marin*, *maritime*, *amerrir*."
items:
  - difficulty: 1
    prompt: "À quel champ lexical appartiennent ces mots ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["article, rubrique, reporter", "la presse", "le théâtre", "le commerce", "Pense à ce qu'on achète au kiosque.", "Un reporter écrit un article dans une rubrique de journal."]
        - ["scène, rideau, réplique", "le théâtre", "la presse", "la peinture", "Pense au travail des comédiens.", "Les comédiens disent leurs répliques sur la scène."]
        - ["arbitre, stade, marquer", "le sport", "la justice", "le voyage", "Pense à un match.", "Ces trois mots évoquent une compétition sportive."]
        - ["juge, avocat, procès", "la justice", "la santé", "la cuisine", "Pense au tribunal.", "Le juge et l'avocat participent à un procès."]
        - ["fièvre, soigner, ordonnance", "la santé", "la météo", "l'école", "Qui rédige une ordonnance ?", "Le médecin soigne la fièvre et rédige l'ordonnance."]
        - ["dune, oasis, caravane", "le désert", "la mer", "la forêt", "Pense à Merzouga.", "Une caravane traverse les dunes, d'oasis en oasis."]
        - ["timbre, enveloppe, destinataire", "le courrier", "la musique", "la banque", "Pense au facteur.", "On envoie une enveloppe timbrée à un destinataire."]
        - ["labourer, semer, récolte", "l'agriculture", "l'artisanat", "l'industrie", "Pense aux travaux de la campagne.", "On laboure et on sème pour obtenir une récolte."]
  - difficulty: 2
    prompt: "Quel mot est de la famille de « {question} » ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["terre", "atterrir", "terrible", "terminer", "Cherche le radical et un lien de sens.", "*Atterrir*, c'est se poser à terre."]
        - ["dent", "dentiste", "accident", "prudent", "Les mêmes lettres ne suffisent pas : vérifie le sens.", "Le *dentiste* soigne les dents."]
        - ["lait", "laitier", "laideur", "lainage", "Pense au yaourt et au fromage.", "Un produit *laitier* est fait avec du lait."]
        - ["chant", "chanteur", "champêtre", "chantier", "Quel mot concerne la voix ?", "*Chanteur* est formé de chant + -eur."]
        - ["long", "allonger", "plonger", "loger", "Quel verbe change la taille d'un objet ?", "*Allonger*, c'est rendre plus long."]
  - difficulty: 3
    prompt: "Touche les trois mots du champ lexical {question}."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, sentence, clue, reason]
      rows:
        - ["de la peur", "<Effrayé>, le garçon <tremblait> de <terreur> dans le couloir.", "Cherche un adjectif, un verbe et un nom.", "*Effrayé*, *tremblait* et *terreur* expriment la peur."]
        - ["de la lumière", "Une <lampe> <éclairait> la table de ses <rayons>.", "Cherche la source, son action et ce qu'elle émet.", "*Lampe*, *éclairait* et *rayons* évoquent la lumière."]
        - ["du bruit", "Un <vacarme> <assourdissant> <résonne> dans la cour.", "Quels mots concernent l'oreille ?", "*Vacarme*, *assourdissant* et *résonne* évoquent le bruit."]
        - ["de la joie", "<Ravie>, Imane <sourit> de <bonheur> en ouvrant la lettre.", "Quels mots montrent son émotion ?", "*Ravie*, *sourit* et *bonheur* expriment la joie."]
        - ["du feu", "Les <flammes> <brûlent> tout et ne laissent que des <cendres>.", "Pense à un incendie et à ses traces.", "*Flammes*, *brûlent* et *cendres* évoquent le feu."]
  - difficulty: 4
    prompt: "Déduis le sens du mot à partir de sa formation.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["illisible", "qu'on ne peut pas lire", "qu'on peut relire", "qu'on lit très vite", "Découpe : il-lis-ible.", "Il- marque la négation et -ible la possibilité."]
        - ["prévoir", "voir à l'avance", "voir de nouveau", "voir de travers", "Pense à « préhistoire ».", "Le préfixe pré- signifie « avant »."]
        - ["maisonnette", "petite maison", "maison propre", "maison en ruine", "Pense à « fillette ».", "Le suffixe -ette est un diminutif."]
        - ["déboiser", "enlever les arbres", "planter des arbres", "arroser les arbres", "Pense à « défaire ».", "Le préfixe dé- indique qu'on retire quelque chose."]
        - ["coéquipier", "membre de la même équipe", "ancien membre de l'équipe", "chef de toute l'équipe", "Pense à « coopérer ».", "Le préfixe co- signifie « avec »."]
        - ["oliveraie", "terrain planté d'oliviers", "marchande d'olives au souk", "petite olive encore verte", "Pense à « palmeraie ».", "Le suffixe -aie désigne une plantation."]
  - difficulty: 5
    prompt: "Lis le texte.\n{question}"
    passage: "La tempête attaqua le port à l'aube. Une armée de vagues monta à l'assaut de la digue. Dans leurs maisons, les pêcheurs, pâles et tremblants, guettaient avec angoisse. Enfin, une éclaircie parut."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Quel champ lexical sert à décrire la tempête ?", "la guerre", "la fête", "la maladie", "Observe ce que font les vagues.", "« Attaqua », « armée » et « assaut » évoquent la guerre."]
        - ["Quel effet produisent « attaqua » et « assaut » ?", "La mer paraît ennemie.", "La mer paraît fragile.", "La mer paraît généreuse.", "Qui agit ainsi, d'ordinaire ?", "Ces mots font de la mer un adversaire violent."]
        - ["Quel sentiment domine chez les pêcheurs ?", "la peur", "la colère", "l'ennui", "Observe leur visage et leur corps.", "« Pâles », « tremblants » et « angoisse » expriment la peur."]
        - ["Quel mot est de la famille d'« éclaircie » ?", "clarté", "soleil", "cercle", "Retire le préfixe et le suffixe.", "Éclaircie et *clarté* viennent de « clair »."]
  - difficulty: 5
    prompt: "Quel lien unit ces mots ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["fleur, fleurir, floral", "même famille", "synonymes", "homonymes", "Un radical peut changer un peu de forme.", "Fleur- et flor- sont deux formes du même radical."]
        - ["cahier, élève, apprendre", "même champ lexical", "même famille de mots", "mots de sens contraire", "Partagent-ils un radical ou un thème ?", "Ils évoquent l'école, sans radical commun."]
        - ["ver, verre, vert", "homonymes", "synonymes", "même famille", "Compare leur son, puis leur sens.", "Ils se prononcent pareil, mais leurs sens n'ont aucun lien."]
        - ["main, manuel, manier", "même famille", "homonymes", "antonymes", "Avec quoi fait-on un travail manuel ?", "Main et man- viennent du même mot latin, « manus »."]
