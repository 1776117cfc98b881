order: 1
title: "أقسام الكلمة | Les classes de mots | Word classes"
remedial: french-7-transitive-verbs
explanation: "La *classe* d'un mot est sa nature. Noms, déterminants, adjectifs, pronoms et verbes sont variables ; adverbes, prépositions et conjonctions sont invariables. Un même mot peut changer de classe selon la phrase."
example: "Dans « *Le* journal, je *le* lis », le premier « le » est un déterminant, le second un pronom."
items:
  - difficulty: 1
    prompt: "Quelle est la classe du mot en gras ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Le *journaliste* pose une question.", "nom", "verbe", "adjectif", "Il est précédé de « le ».", "« Journaliste » désigne une personne : c'est un nom."]
        - ["Nous *publions* un article.", "verbe", "nom", "adverbe", "Ce mot change avec le temps de la phrase.", "« Publions » est le verbe publier conjugué."]
        - ["C'est une nouvelle *étonnante*.", "adjectif", "nom", "adverbe", "Ce mot dit comment est la nouvelle.", "« Étonnante » qualifie le nom : c'est un adjectif."]
        - ["*Cette* émission me plaît.", "déterminant", "pronom", "adjectif qualificatif", "Tu peux le remplacer par « une ».", "« Cette » introduit le nom : déterminant démonstratif."]
        - ["*Elles* préparent un reportage.", "pronom", "déterminant", "nom", "Ce mot remplace « les élèves ».", "« Elles » tient lieu de groupe nominal : c'est un pronom."]
        - ["Il parle *calmement*.", "adverbe", "adjectif", "nom", "Ce mot précise la manière de parler.", "« Calmement » modifie le verbe : c'est un adverbe."]
        - ["Le micro est *sur* la table.", "préposition", "conjonction", "pronom", "Ce mot introduit un complément de lieu.", "« Sur » introduit « la table » : c'est une préposition."]
        - ["Il est jeune *mais* célèbre.", "conjonction", "préposition", "déterminant", "Ce mot relie deux adjectifs.", "« Mais » est une conjonction de coordination."]
  - difficulty: 2
    prompt: "Touche {question}."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, sentence, clue, reason]
      rows:
        - ["l'adverbe", "Ma sœur lit <souvent> des romans policiers.", "Quel mot indique la fréquence ?", "*Souvent* modifie le verbe « lit »."]
        - ["la préposition", "Il sort <sans> son parapluie.", "Quel mot introduit le complément ?", "*Sans* est une préposition, comme « avec »."]
        - ["l'adjectif qualificatif", "Un vent <glacial> souffle sur le plateau.", "Comment est le vent ?", "*Glacial* qualifie le nom « vent »."]
        - ["le pronom", "Le directeur <nous> présente son projet.", "Quel mot désigne des personnes sans les nommer ?", "*Nous* est un pronom personnel ; « son » est un déterminant."]
        - ["la conjonction", "Je rentre <car> la nuit tombe.", "Quel mot relie les deux propositions ?", "*Car* coordonne deux propositions et annonce une cause."]
  - difficulty: 3
    prompt: "Quel mot n'est pas de la même classe que les autres ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["dans, chez, très, pour", "très", "chez", "pour", "Essaie chaque mot devant « mon ami ».", "*Très* est un adverbe ; les autres sont des prépositions."]
        - ["lentement, vêtement, poliment, vraiment", "vêtement", "poliment", "vraiment", "Essaie de placer « un » devant chaque mot.", "*Vêtement* est un nom ; les autres sont des adverbes."]
        - ["mon, ces, chaque, celui", "celui", "chaque", "ces", "Lequel ne précède jamais un nom ?", "*Celui* est un pronom ; les autres sont des déterminants."]
        - ["finir, avenir, partir, dormir", "avenir", "partir", "dormir", "Essaie de conjuguer chaque mot.", "*Avenir* est un nom ; les autres sont des verbes."]
        - ["honnête, douceur, courage, beauté", "honnête", "douceur", "courage", "Lequel peut suivre « très » ?", "*Honnête* est un adjectif ; les autres sont des noms."]
  - difficulty: 4
    prompt: "Complète avec le mot de la même famille qui convient.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Conduis ___ sur cette route.", "prudemment", "prudence", "prudente", "Il faut un mot qui modifie le verbe.", "L'adverbe *prudemment* précise la manière de conduire."]
        - ["J'admire la ___ de ce coureur.", "rapidité", "rapide", "rapidement", "Le mot manquant suit un article.", "Après « la », il faut le nom *rapidité*."]
        - ["Ce sont des explications très ___.", "claires", "clairement", "clartés", "Le mot qualifie « explications ».", "L'adjectif *claires* s'accorde avec le nom."]
        - ["La mairie va ___ cette rue.", "élargir", "largeur", "largement", "Quelle forme suit « va » au futur proche ?", "Il faut le verbe à l'infinitif *élargir*."]
        - ["Elle répond avec ___.", "franchise", "franche", "franchement", "« Avec » introduit ici une qualité.", "La préposition est suivie du nom *franchise*."]
        - ["Ils attendent ___ leur tour.", "patiemment", "patience", "patienter", "Comment attendent-ils ?", "L'adverbe *patiemment* modifie « attendent »."]
  - difficulty: 5
    prompt: "Donne la classe du mot en gras dans cette phrase.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Je *leur* envoie une photo.", "pronom", "déterminant", "adverbe", "Est-il devant un nom ou devant un verbe ?", "« Leur » remplace « à eux » : pronom personnel."]
        - ["Elles chantent *faux*.", "adverbe", "adjectif", "nom", "Pourquoi le mot ne s'accorde-t-il pas ?", "« Faux » modifie le verbe et reste invariable : adverbe."]
        - ["Le *devoir* est difficile.", "nom", "verbe", "adjectif", "Peux-tu le mettre au pluriel ?", "Précédé d'un déterminant, « devoir » est un nom."]
        - ["Le film *que* j'ai vu est drôle.", "pronom", "conjonction", "adverbe", "Ce mot remplace-t-il un nom ?", "« Que » reprend « le film » : pronom relatif."]
        - ["Je crois *que* tu as raison.", "conjonction", "pronom", "préposition", "Ce mot a-t-il un antécédent ?", "« Que » ne remplace rien : conjonction de subordination."]
  - difficulty: 5
    prompt: "Touche {question}."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, sentence, clue, reason]
      rows:
        - ["le pronom", "La directrice <la> félicite devant la classe.", "Le même mot apparaît trois fois : regarde ce qui le suit.", "Devant le verbe « félicite », *la* est un pronom COD."]
        - ["le verbe", "Le facteur <porte> un colis jusqu'à la porte.", "Mets la phrase à l'imparfait.", "Le premier *porte* devient « portait » ; le second est un nom."]
        - ["l'adverbe", "Cet homme fort parle <fort>.", "Remplace « homme » par « femme ».", "Le dernier *fort* modifie « parle » et reste invariable."]
