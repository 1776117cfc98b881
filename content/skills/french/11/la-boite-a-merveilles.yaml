order: 3
title: "صندوق العجائب لأحمد الصفريوي | La Boîte à merveilles | La Boîte à merveilles"
remedial: french-10-narrative-structure
explanation: "Dans ce roman d'inspiration autobiographique (1954), Ahmed Sefrioui fait raconter par un adulte ses six ans dans la médina de Fès. *Sidi Mohammed*, enfant solitaire, vit à Dar Chouafa et se réfugie auprès d'une boîte d'objets ordinaires que son imagination transforme."
example: "Pour situer un passage, repère-le par rapport à la *ruine du père* : avant la perte de l'argent, pendant son absence ou après son retour."
items:
  - difficulty: 1
    prompt: "*La Boîte à merveilles*\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Qui est l'auteur du roman ?", "Ahmed Sefrioui", "Driss Chraïbi", "Tahar Ben Jelloun", "Il a aussi écrit *Le Chapelet d'ambre*.", "Ahmed Sefrioui est un pionnier du roman marocain de langue française."]
        - ["Dans quelle ville se passe l'histoire ?", "Fès", "Marrakech", "Tétouan", "C'est la ville de la Qaraouiyine.", "Le roman se déroule dans la médina de Fès."]
        - ["Comment s'appelle le narrateur ?", "Sidi Mohammed", "Moulay Larbi", "Sidi El Arafi", "C'est l'enfant de la famille.", "Sidi Mohammed raconte sa propre enfance."]
        - ["Quel âge a l'enfant ?", "six ans", "dix ans", "douze ans", "C'est l'âge d'entrer à l'école primaire.", "Le narrateur se revoit à six ans."]
        - ["Quel est le métier du père du narrateur ?", "tisserand", "coiffeur", "babouchier", "Il travaille le fil.", "Maâlem Abdeslam est tisserand."]
        - ["Comment s'appelle la mère du narrateur ?", "Lalla Zoubida", "Lalla Aïcha", "Lalla Kenza", "Ce n'est ni l'amie de la famille ni la voyante.", "Lalla Zoubida est la mère du narrateur."]
        - ["En quelle année le roman paraît-il ?", "1954", "1912", "1984", "C'est peu avant l'indépendance.", "Le roman paraît en 1954, sous le protectorat."]
        - ["Quel est le genre de l'œuvre ?", "un roman autobiographique", "un conte philosophique", "une tragédie moderne", "L'auteur s'inspire de son enfance.", "Le récit à la première personne transpose des souvenirs."]
  - difficulty: 2
    prompt: "Qui est ce personnage de *La Boîte à merveilles* ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["La voyante qui habite le rez-de-chaussée.", "Kenza", "Rahma", "Salama", "Son métier donne son nom à la maison.", "Kenza est la chouafa de Dar Chouafa."]
        - ["La fille de Rahma, qui se perd un jour en ville.", "Zineb", "Kenza", "Fatma Bziouya", "Le narrateur se dispute souvent avec elle.", "Zineb est retrouvée, et sa mère offre un repas aux mendiants."]
        - ["L'ancienne voisine, amie et confidente de la mère.", "Lalla Aïcha", "Lalla Kenza", "Fatma Bziouya", "Son mari est babouchier.", "Lalla Aïcha, épouse de Moulay Larbi, partage ses peines avec elle."]
        - ["Le voyant aveugle consulté pendant l'absence du père.", "Sidi El Arafi", "Driss El Aouad", "Moulay Larbi", "Il utilise un panier d'objets.", "Sidi El Arafi redonne espoir aux deux amies."]
        - ["L'épicier admiré pour ses talents de conteur.", "Abdallah", "Driss El Aouad", "Moulay Larbi", "Ce n'est ni le fabricant de charrues ni le babouchier.", "Abdallah l'épicier fascine ses auditeurs par ses récits."]
  - difficulty: 3
    prompt: "*La Boîte à merveilles* : remets les faits dans l'ordre."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["Le père perd son capital. / Le père part aux moissons. / La mère consulte Sidi El Arafi. / Le père revient.", "La visite a lieu pendant une absence.", "La ruine cause le départ ; le voyant annonce des jours meilleurs."]
        - ["L'enfant va au bain maure. / On fête l'Achoura. / Le père achète des bracelets. / Le père quitte Fès.", "Les jours heureux précèdent les ennuis.", "Le bain ouvre le roman ; les bracelets annoncent la ruine."]
        - ["Moulay Larbi est trompé par son associé. / Il épouse la fille du coiffeur. / Il se sépare de sa seconde épouse.", "Lalla Aïcha l'aide d'abord à se relever.", "Ses affaires rétablies, il se remarie, puis se sépare de sa seconde épouse."]
        - ["Zineb disparaît. / Rahma la retrouve. / Un repas est offert aux mendiants.", "Le repas exprime une gratitude.", "Rahma offre ce repas pour remercier Dieu."]
        - ["L'enfant tombe malade après un enterrement. / Le père annonce sa ruine. / Un messager apporte des nouvelles du père. / Le père rentre à la maison.", "Le messager vient de la campagne.", "La mort du coiffeur précède la ruine ; le messager annonce des jours meilleurs."]
  - difficulty: 4
    prompt: "*La Boîte à merveilles* : explique.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Pourquoi le père quitte-t-il sa famille ?", "pour reconstituer son capital", "pour accomplir un pèlerinage", "pour fuir une querelle", "Un malheur lui est arrivé au souk.", "Ayant perdu son argent, il se fait moissonneur près de Fès."]
        - ["Pourquoi la mère rejette-t-elle les bracelets ?", "Elle croit qu'ils portent malheur.", "Elle les trouve trop légers.", "Elle les a promis à Rahma.", "Leur achat suit une bagarre.", "Superstitieuse, elle y voit un mauvais présage."]
        - ["Pourquoi Lalla Zoubida se dispute-t-elle avec Rahma ?", "à cause du jour de lessive", "à cause d'un bijou volé", "à cause d'un loyer impayé", "Les voisines se partagent les lieux à tour de rôle.", "Rahma a lavé son linge le jour réservé à Lalla Zoubida."]
        - ["Comment l'enfant vit-il le bain maure ?", "comme un enfer", "comme une fête", "comme un refuge", "Pense à la chaleur, au bruit et à la foule.", "La vapeur et le vacarme l'épouvantent."]
        - ["Pourquoi la lampe à pétrole de Fatma impressionne-t-elle ?", "La famille s'éclaire à la bougie.", "Elle a appartenu à un saint.", "Elle est fabriquée en or.", "Elle représente une nouveauté.", "Sa clarté paraît un progrès, et la mère en veut une."]
        - ["Pourquoi l'enfant aime-t-il les préparatifs de l'Achoura au Msid ?", "Il s'y sent utile et important.", "Il y gagne beaucoup d'argent.", "Il y reste enfin tout seul.", "Les élèves nettoient et décorent l'école.", "Le travail collectif lui donne un rôle et rompt la routine."]
  - difficulty: 5
    prompt: "*La Boîte à merveilles* : interprète.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Que représente la boîte pour l'enfant ?", "un refuge contre la solitude", "une réserve pour s'enrichir", "un moyen de se faire obéir", "Quand va-t-il la chercher ?", "Ses objets deviennent des amis qui le consolent."]
        - ["D'où vient la valeur des objets de la boîte ?", "de l'imagination de l'enfant", "de leur prix chez le bijoutier", "des pouvoirs de la voyante", "Ce sont des boutons, des clous, des boules de verre.", "Son regard transforme des objets banals en trésors."]
        - ["Pourquoi parle-t-on d'un double « je » ?", "L'adulte raconte l'enfant qu'il fut.", "Deux frères racontent tour à tour.", "La mère et le fils écrivent ensemble.", "Distingue le temps vécu et le temps du récit.", "Le narrateur adulte se souvient ; le personnage enfant vit les faits."]
        - ["Pourquoi a-t-on qualifié le roman d'ethnographique ?", "Il décrit les coutumes d'une société.", "Il raconte une lutte politique.", "Il imagine une cité future.", "Pense aux fêtes, aux métiers et aux sanctuaires.", "Il fait découvrir la vie traditionnelle de Fès."]
        - ["Qu'est-ce qui sépare le héros des autres enfants ?", "son goût du rêve et de l'invisible", "la grande fortune de ses parents", "son ignorance de leur langue", "Eux préfèrent imiter les adultes et se battre.", "Rêveur, il ne partage pas leur attachement au monde concret."]
        - ["Que révèle l'absence du père ?", "La famille dépend de lui.", "La mère souhaitait son départ.", "L'enfant ne l'aimait guère.", "Observe la vie du foyer sans lui.", "Sans lui, le foyer perd ses ressources et sa sécurité."]
        - ["Pourquoi le récit peut-il sembler circulaire ?", "La boîte l'ouvre et le referme.", "Le père repart à la dernière page.", "La famille revient à sa montagne.", "Que fait l'enfant pendant que les adultes parlent, à la fin ?", "Il retrouve sa boîte et sa solitude, comme au début."]
        - ["Pourquoi n'est-ce pas une autobiographie au sens strict ?", "Le héros ne porte pas le nom de l'auteur.", "Le récit est écrit à la 3e personne.", "L'histoire se passe dans un pays inventé.", "Compare la couverture et le personnage.", "L'auteur s'appelle Ahmed, et son narrateur Sidi Mohammed."]
