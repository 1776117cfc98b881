order: 5
title: "القصة الواقعية: موباسان | La nouvelle réaliste : Maupassant | The realist short story: Maupassant"
remedial: french-10-narrative-structure
explanation: "La *nouvelle réaliste* est un récit bref qui peint un milieu social de façon vraisemblable. Dans *Aux champs* et *La Ficelle*, Maupassant montre des paysans face à l'argent et au regard des autres."
example: "Dans *La Ficelle*, un geste banal, ramasser un bout de corde, suffit à détruire un homme : la rumeur l'emporte sur la vérité."
items:
  - difficulty: 1
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Qui a écrit *Aux champs* et *La Ficelle* ?", "Guy de Maupassant", "Théophile Gautier", "Honoré de Balzac", "Il a aussi écrit *La Parure*.", "Maupassant a publié ces deux nouvelles dans les années 1880."]
        - ["À quel siècle le réalisme se développe-t-il ?", "au XIXe siècle", "au XVIIe siècle", "au XVIe siècle", "C'est l'époque des premiers trains.", "Le réalisme s'impose vers le milieu du XIXe siècle."]
        - ["Qu'est-ce qu'une nouvelle ?", "un récit bref", "un long poème", "une pièce comique", "On la lit d'une seule traite.", "La nouvelle concentre une intrigue et peu de personnages."]
        - ["Que cherche un auteur réaliste ?", "à donner l'illusion du vrai", "à inventer un monde magique", "à célébrer des héros parfaits", "Pense à un miroir tendu à la société.", "Il peint la vie ordinaire de façon vraisemblable."]
        - ["Dans quelle région se passe *La Ficelle* ?", "en Normandie", "en Provence", "en Alsace", "C'est la région natale de l'auteur, au bord de la Manche.", "L'action se déroule à Goderville, bourg normand."]
        - ["Quel milieu *La Ficelle* peint-elle ?", "les paysans", "les mineurs", "les nobles", "L'histoire commence un jour de marché.", "Les personnages sont surtout des paysans venus au marché."]
        - ["Dans *Aux champs*, que veut Mme d'Hubières ?", "adopter un enfant", "acheter une ferme", "engager une servante", "Elle est riche, mais il manque quelqu'un à son foyer.", "Sans enfant, elle veut emmener un petit paysan."]
        - ["Dans *La Ficelle*, qui ramasse le bout de corde ?", "maître Hauchecorne", "maître Malandain", "maître Houlbrèque", "Ce n'est ni le bourrelier ni l'homme au portefeuille perdu.", "Hauchecorne, paysan économe, ramasse tout ce qui peut servir."]
  - difficulty: 2
    prompt: "*Aux champs*\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Quelle famille refuse de céder son fils ?", "les Tuvache", "les Vallin", "les d'Hubières", "C'est la famille de Charlot.", "Les Tuvache rejettent l'offre avec indignation."]
        - ["Quel enfant part avec le couple riche ?", "Jean Vallin", "Charlot Tuvache", "Henri d'Hubières", "Ses parents ont accepté le marché.", "Les Vallin laissent partir leur petit Jean."]
        - ["Que reçoivent les parents qui cèdent leur fils ?", "une rente mensuelle", "une maison en ville", "un troupeau de vaches", "Ils en discutent le montant.", "Ils obtiennent cent vingt francs par mois."]
        - ["Comment sont les deux familles au début ?", "pauvres et proches", "riches et rivales", "pauvres et ennemies", "Leurs enfants grandissent mêlés.", "Voisines, elles partagent la même misère."]
        - ["Que fait Charlot à la fin ?", "Il quitte ses parents.", "Il remercie ses parents.", "Il rachète la ferme voisine.", "Il vient de voir ce que son voisin est devenu.", "Il reproche à ses parents de l'avoir gardé, puis s'en va."]
  - difficulty: 3
    prompt: "*La Ficelle*\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["De quoi Hauchecorne est-il accusé ?", "d'avoir gardé un portefeuille", "d'avoir volé un cheval", "d'avoir incendié une grange", "Un crieur public annonce une perte.", "On croit qu'il a ramassé le portefeuille de maître Houlbrèque."]
        - ["Pourquoi Hauchecorne cache-t-il la ficelle ?", "Il a honte d'être vu.", "Il la croit précieuse.", "Il prépare un piège.", "Son ennemi l'observe.", "Il a honte que Malandain le voie ramasser si peu de chose."]
        - ["Que pensent les gens une fois l'objet perdu rapporté ?", "qu'il avait un complice", "qu'il est innocent", "que le maire a menti", "La rumeur s'arrête-t-elle ?", "Ils croient qu'il l'a fait rapporter par un autre."]
  - difficulty: 3
    prompt: "Remets les événements dans l'ordre."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["Hauchecorne ramasse une ficelle. / Le maire l'interroge. / Le portefeuille est rapporté. / Hauchecorne meurt.", "La preuve arrive après l'accusation.", "Même le retour du portefeuille ne le sauve pas."]
        - ["Les Tuvache refusent l'offre. / Les Vallin acceptent. / Jean revient, adulte. / Charlot s'en va.", "Le couple riche essuie d'abord un échec.", "Le retour de Jean déclenche la révolte de Charlot."]
  - difficulty: 4
    prompt: "Lis ce texte écrit à la manière réaliste.\n{question}"
    passage: "Le 3 novembre, à Yvetot, la mère Aubin vendit sa dernière poule. Ses mains crevassées comptèrent deux fois les sous. « C'est point assez », grogna-t-elle. Puis elle regagna sa masure, dont le toit fuyait."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["À quoi servent la date et le nom de la ville ?", "à créer un effet de réel", "à annoncer un prodige", "à faire rire le lecteur", "Compare avec « Il était une fois ».", "Des repères précis rendent l'histoire vraisemblable."]
        - ["Que révèlent les « mains crevassées » ?", "une vie de dur labeur", "un goût pour le luxe", "un caractère rêveur", "Qu'est-ce qui abîme ainsi la peau ?", "Ce détail physique signale la condition sociale."]
        - ["Pourquoi l'auteur écrit-il « C'est point assez » ?", "pour imiter le parler paysan", "pour montrer son érudition", "pour créer une rime", "Qui prononce ces mots ?", "Le langage du personnage reflète son milieu."]
        - ["Quel thème domine ?", "la pauvreté", "la vengeance", "l'ambition", "Relie la poule, les sous et le toit.", "Dernière poule, sous comptés et masure disent la misère."]
        - ["Que suggère le fait de compter deux fois ?", "Chaque pièce lui importe.", "La somme est énorme.", "Elle aime les calculs.", "Pense à ce qu'il lui reste à vendre.", "Le geste montre son besoin, sans commentaire du narrateur."]
        - ["Quelle suite resterait réaliste ?", "Un huissier l'attendait.", "Une fée l'attendait.", "Sa poule lui parla.", "Écarte tout surnaturel.", "Une saisie pour dettes est vraisemblable dans ce milieu."]
  - difficulty: 5
    prompt: "Interprète les nouvelles de Maupassant.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Pourquoi la fin d'*Aux champs* est-elle ironique ?", "Le fils gardé reproche ce choix à ses parents.", "Le fils adopté revient plus pauvre qu'avant.", "Le couple riche finit par rendre l'enfant.", "Compare la fierté de la mère Tuvache et sa récompense.", "Le refus dont elle se vantait lui fait perdre son fils."]
        - ["Qu'est-ce qui divise les deux familles d'*Aux champs* ?", "l'argent de l'adoption", "le partage d'un champ", "un mariage refusé", "Qu'est-ce qui met fin à leur égalité ?", "La rente enrichit les Vallin et nourrit la rancune des Tuvache."]
        - ["Comment Mme d'Hubières traite-t-elle l'enfant désiré ?", "comme un objet à acquérir", "comme un futur domestique", "comme un rival à écarter", "Pense à son impatience et à son offre.", "Capricieuse, elle obtient l'enfant comme on fait un achat."]
        - ["Pourquoi Hauchecorne ne convainc-t-il personne ?", "Ses justifications le rendent suspect.", "Il refuse toujours de s'expliquer.", "On a trouvé l'argent dans sa poche.", "Il raconte son histoire à tout le monde.", "Plus il détaille sa défense, plus on le croit rusé."]
        - ["Que dénonce surtout *La Ficelle* ?", "la cruauté de la rumeur", "la violence de la guerre", "le luxe de la noblesse", "Aucun tribunal ne condamne le héros.", "Le jugement collectif détruit un innocent."]
        - ["Que souligne le titre *La Ficelle* ?", "Une cause infime a un effet tragique.", "Un objet précieux excite les envies.", "Un lien solide unit les villageois.", "Compare la valeur de l'objet et le sort du héros.", "Un objet sans valeur entraîne la mort d'un homme."]
        - ["Pourquoi le témoignage de Malandain est-il douteux ?", "Il est brouillé avec l'accusé.", "Il était absent du bourg.", "Il a perdu le portefeuille.", "Pense à une vieille affaire de licol.", "Sa rancune le pousse à mal interpréter le geste qu'il a vu."]
        - ["Quelle vision de l'homme ces deux nouvelles partagent-elles ?", "une vision pessimiste", "une vision héroïque", "une vision idéalisée", "L'innocence et l'amour y sont-ils récompensés ?", "L'intérêt, l'envie et la méfiance y triomphent."]
