order: 5
title: "الظروف وأدوات الربط | Les adverbes et les conjonctions | Adverbs and conjunctions"
remedial: french-6-adverbial-phrases
explanation: "L’*adverbe* est invariable : il précise un verbe ou un adjectif. Beaucoup se forment avec le féminin de l’adjectif et *-ment*. La *conjonction* relie des mots ou des phrases : mais, ou, et, donc, ni, car, quand, parce que…"
example: "Il marche *lentement* (adverbe), *car* (conjonction) il est fatigué."
tables:
  adverbs:
    columns: [category, markedSentence, word]
    rows:
      - ["comment il parle", "Le vieil homme parle <doucement>.", "doucement"]
      - ["quand nous partirons", "Nous partirons <demain>.", "demain"]
      - ["où ils jouent", "Les enfants jouent <dehors>.", "dehors"]
      - ["à quel point il est chaud", "Ce thé est <très> chaud.", "très"]
      - ["comment elle chante", "Salma chante <bien>.", "bien"]
      - ["à quelle fréquence il pleut", "Il pleut <souvent> à Tanger.", "souvent"]
      - ["comment il court", "Le lièvre court <vite>.", "vite"]
      - ["en quelle quantité il lit", "Mon frère lit <beaucoup>.", "beaucoup"]
  formation:
    columns: [base, answer, distractor, otherDistractor, category]
    rows:
      - ["lent", "lentement", "lentment", "lentemment", "lente"]
      - ["doux", "doucement", "douxment", "doussement", "douce"]
      - ["heureux", "heureusement", "heureuxment", "heureusment", "heureuse"]
      - ["franc", "franchement", "francment", "franquement", "franche"]
      - ["léger", "légèrement", "légerment", "légèrment", "légère"]
  conjunctions:
    columns: [category, markedSentence, word]
    rows:
      - ["une opposition", "Il est petit, <mais> il court vite.", "mais"]
      - ["un choix", "Veux-tu du thé <ou> du lait ?", "ou"]
      - ["une cause", "Je reste au lit, <car> je suis malade.", "car"]
      - ["une conséquence", "Il pleut, <donc> je prends un parapluie.", "donc"]
      - ["une addition", "Ali achète des figues <et> des dattes.", "et"]
  links:
    columns: [category, distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["la conséquence", "car", "ou", "La deuxième partie est le résultat de la première.", "Rim a bien révisé, ___ elle a réussi.", "Rim a bien révisé, *donc* elle a réussi.", "donc"]
      - ["la cause", "mais", "ni", "La deuxième partie donne la raison.", "Je bois de l’eau, ___ j’ai soif.", "Je bois de l’eau, *car* j’ai soif.", "car"]
      - ["l’opposition", "car", "ou", "Le résultat est contraire à ce qu’on attendait.", "Il a cherché partout, ___ il n’a rien trouvé.", "Il a cherché partout, *mais* il n’a rien trouvé.", "mais"]
      - ["la négation", "ou", "mais", "La phrase refuse deux choses.", "Elle ne mange ni viande ___ poisson.", "Elle ne mange ni viande *ni* poisson.", "ni"]
      - ["le choix", "car", "donc", "Il faut choisir.", "Tu viens à pied ___ en bus ?", "Tu viens à pied *ou* en bus ?", "ou"]
      - ["la cause", "donc", "ou", "La deuxième partie donne la raison.", "La route est fermée, ___ il a trop neigé.", "La route est fermée, *car* il a trop neigé.", "car"]
  harder:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["prudamment", "prudentement", "L’adjectif est « prudent ».", "Un adjectif en -ent donne un adverbe en -emment.", "Il conduit ___.", "Il conduit *prudemment*.", "prudemment"]
      - ["couremment", "courantement", "L’adjectif est « courant ».", "Un adjectif en -ant donne un adverbe en -amment.", "Elle parle ___ anglais.", "Elle parle *couramment* anglais.", "couramment"]
      - ["fortes", "forts", "Ce mot précise le verbe.", "Employé comme adverbe, « fort » est invariable.", "Ces filles chantent ___.", "Ces filles chantent *fort*.", "fort"]
      - ["poliement", "polimment", "L’adjectif finit par une voyelle.", "Après la voyelle de « poli », on ajoute directement -ment.", "Réponds ___.", "Réponds *poliment*.", "poliment"]
      - ["ni", "sans", "La sortie dépend d’une condition.", "« Si » exprime une condition.", "Nous sortirons ___ la pluie s’arrête.", "Nous sortirons *si* la pluie s’arrête.", "si"]
      - ["pour que", "avant que", "On donne la raison de l’absence.", "« Parce que » exprime la cause.", "Ali est absent ___ sa mère est malade.", "Ali est absent *parce que* sa mère est malade.", "parce que"]
      - ["parce que", "depuis que", "On donne l’objectif.", "« Pour que » exprime le but.", "Parle plus fort ___ Sami t’entende.", "Parle plus fort *pour que* Sami t’entende.", "pour que"]
      - ["pendant", "ni", "On indique le moment.", "« Quand » exprime le temps.", "Le coq chante ___ le jour se lève.", "Le coq chante *quand* le jour se lève.", "quand"]
items:
  - table: adverbs
    difficulty: 1
    prompt: "Touche l’adverbe."
    sentence: "{markedSentence}"
    hint: "Cherche le mot qui dit {category}."
    explanation: "*{word}* est invariable et dit {category}."
  - table: formation
    difficulty: 2
    prompt: "Quel adverbe vient de l’adjectif *{base}* ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Mets d’abord « {base} » au féminin."
    explanation: "Au féminin, on dit « {category} ». On ajoute -ment : *{answer}*."
  - table: conjunctions
    difficulty: 3
    prompt: "Touche la conjonction de coordination."
    sentence: "{markedSentence}"
    hint: "Cherche le mot qui exprime {category}."
    explanation: "*{word}* relie deux éléments et exprime {category}."
  - table: links
    difficulty: 4
    prompt: "Choisis la conjonction qui exprime *{category}*.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: harder
    difficulty: 5
    prompt: "Complète la phrase.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {fact}"
