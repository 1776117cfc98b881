order: 2
title: "مطابقة الصفة ودرجاتها | L'adjectif : accord et intensité | Adjective agreement and intensity"
remedial: french-6-noun-complement-and-attribute
explanation: "L'adjectif s'accorde en genre et en nombre avec le nom. Les couleurs composées et la plupart des noms employés comme couleurs restent invariables. Un adverbe ou un préfixe peut marquer une intensité faible, moyenne ou forte."
example: "Des rues *très étroites* (accord, intensité forte) et des portes *bleu clair* (couleur composée, invariable)."
items:
  - difficulty: 1
    prompt: "Accorde l'adjectif.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["une élève ___ (sérieux)", "sérieuse", "sérieux", "sérieuses", "Le nom est féminin singulier.", "-eux devient -euse : *sérieuse*."]
        - ["des journaux ___ (national)", "nationaux", "nationals", "nationales", "Dit-on un ou une journal ?", "Au masculin pluriel, -al devient -aux : *nationaux*."]
        - ["une fille ___ (sportif)", "sportive", "sportife", "sportif", "La consonne finale change au féminin.", "-if devient -ive : *sportive*."]
        - ["des maisons ___ (blanc)", "blanches", "blancs", "blanche", "Le nom est féminin pluriel.", "Blanc donne blanche, puis *blanches*."]
        - ["une médina ___ (ancien)", "ancienne", "anciene", "ancien", "Pense à « musicien » au féminin.", "-ien devient -ienne : *ancienne*."]
        - ["une valise ___ (léger)", "légère", "légere", "léger", "Écoute le son du deuxième e.", "-er devient -ère : *légère*."]
        - ["de ___ paysages (beau)", "beaux", "beaus", "belles", "« Paysage » est masculin.", "Les adjectifs en -eau prennent un x : *beaux*."]
        - ["une voix ___ (doux)", "douce", "douse", "doux", "Pense au nom « douceur ».", "Doux a un féminin irrégulier : *douce*."]
  - difficulty: 2
    prompt: "Touche le mot qui marque l'intensité de l'adjectif « {question} »."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, sentence, clue, reason]
      rows:
        - ["long", "Ce film est <trop> long pour les enfants.", "Quel mot exprime un excès ?", "*Trop* marque une intensité excessive."]
        - ["chaude", "Ce matin, la mer est <assez> chaude.", "À quel point la mer est-elle chaude ?", "*Assez* marque une intensité moyenne."]
        - ["bavard", "Mon voisin est un homme <peu> bavard.", "Parle-t-il beaucoup ?", "*Peu* marque une intensité faible."]
        - ["rare", "Hier, ils ont observé un oiseau <extrêmement> rare.", "Cherche un adverbe en -ment.", "*Extrêmement* marque une intensité très forte."]
        - ["salée", "La soupe est <légèrement> salée ce soir.", "Quel mot atténue l'adjectif ?", "*Légèrement* marque une intensité faible."]
  - difficulty: 3
    prompt: "Classe de l'intensité la plus faible à la plus forte."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["tiède / chaud / brûlant", "Imagine un thé qui chauffe.", "*Tiède* signifie peu chaud ; *brûlant*, extrêmement chaud."]
        - ["peu utile / assez utile / très utile", "Compare seulement les adverbes.", "*Peu* est faible, *assez* moyen et *très* fort."]
        - ["frais / froid / glacial", "Imagine la température qui baisse.", "*Frais* signifie un peu froid ; *glacial*, extrêmement froid."]
        - ["inquiet / effrayé / terrorisé", "Pars d'un simple souci.", "La peur grandit, de l'inquiétude à la terreur."]
        - ["passable / bon / excellent", "Pense aux appréciations d'un bulletin.", "*Passable* est tout juste suffisant ; *excellent* signifie très bon."]
  - difficulty: 4
    prompt: "Complète la phrase.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Son pantalon et sa veste sont ___.", "neufs", "neuves", "neuf", "Il y a deux noms, de genres différents.", "Masculin + féminin : accord au masculin pluriel."]
        - ["Ces oranges sont ___ que les autres.", "meilleures", "plus bonnes", "mieux", "« Bon » a un comparatif irrégulier.", "Le comparatif de bon est meilleur, ici au féminin pluriel."]
        - ["C'est un ___ arbre.", "vieil", "vieils", "vieille", "Le nom est masculin et commence par une voyelle.", "Devant une voyelle, vieux devient *vieil*."]
        - ["___ par le voyage, les filles dorment.", "Épuisées", "Épuisé", "Épuisés", "Qui a fait le voyage ?", "L'adjectif détaché s'accorde avec « les filles »."]
        - ["La plage et la corniche semblent ___.", "désertes", "déserte", "déserts", "Les deux sujets sont du même genre.", "Deux noms féminins : accord au féminin pluriel."]
        - ["Le Toubkal est ___ haut sommet du Maroc.", "le plus", "très", "aussi", "On le compare à tous les autres sommets.", "*Le plus* forme le superlatif relatif."]
  - difficulty: 5
    prompt: "Choisis la bonne orthographe.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["des yeux ___", "marron", "marrons", "marronnes", "Cette couleur est d'abord le nom d'un fruit.", "Nom employé comme couleur, *marron* reste invariable."]
        - ["des djellabas ___", "vert foncé", "vertes foncées", "verts foncés", "La couleur est dite en deux mots.", "Un adjectif de couleur composé reste invariable."]
        - ["des foulards ___", "roses", "rose", "rosent", "Ce nom de fleur est devenu un véritable adjectif.", "*Rose* est une exception : il s'accorde, comme mauve."]
        - ["Ces montres coûtent ___.", "cher", "chères", "chers", "Le mot précise-t-il le nom ou le verbe ?", "*Cher* modifie « coûtent » : employé comme adverbe, il est invariable."]
  - difficulty: 5
    prompt: "Qu'exprime le passage en gras ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Cet objet est *rarissime*.", "une intensité très forte", "une intensité très faible", "une comparaison d'égalité", "Observe le suffixe.", "Le suffixe -issime signifie « extrêmement »."]
        - ["Le texte est *à peine lisible*.", "une intensité faible", "une intensité forte", "une comparaison", "Arrive-t-on facilement à le lire ?", "« À peine » signifie « presque pas »."]
        - ["Rim est *aussi rapide que* Sara.", "une égalité", "une supériorité", "une infériorité", "Qui gagnerait la course ?", "« Aussi… que » forme le comparatif d'égalité."]
        - ["Le bus est *surchargé*.", "un excès", "un manque", "une égalité", "Observe le préfixe.", "Le préfixe sur- signifie ici « trop »."]
