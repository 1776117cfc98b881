order: 1
title: "أنماط النصوص | Les types de textes | Text types"
remedial: french-9-narrative-tenses
explanation: "Le type d'un texte dépend de son but : raconter (*narratif*), faire voir (*descriptif*), faire comprendre (*explicatif*), convaincre (*argumentatif*) ou faire agir (*injonctif*). Les temps et les connecteurs servent d'indices."
example: "« Lavez la menthe, puis versez l'eau. » Les impératifs donnent des consignes : le texte est *injonctif*."
items:
  - difficulty: 1
    prompt: "Quel type de texte domine dans ce document ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["une recette de cuisine", "injonctif", "narratif", "argumentatif", "Elle dit ce qu'il faut faire.", "Une recette donne des consignes : elle est injonctive."]
        - ["un conte", "narratif", "explicatif", "injonctif", "Des aventures s'y succèdent.", "Un conte raconte une histoire : il est narratif."]
        - ["le portrait d'un personnage", "descriptif", "argumentatif", "injonctif", "Il montre un visage, une allure.", "Un portrait fait voir une personne : il est descriptif."]
        - ["la plaidoirie d'un avocat", "argumentatif", "descriptif", "injonctif", "L'avocat veut convaincre les juges.", "Une plaidoirie défend une thèse : elle est argumentative."]
        - ["un article sur les causes des séismes", "explicatif", "narratif", "injonctif", "Il répond à la question « pourquoi ? ».", "Il fait comprendre un phénomène : il est explicatif."]
        - ["une notice de montage", "injonctif", "argumentatif", "narratif", "Elle guide les gestes du lecteur.", "Une notice donne des instructions : elle est injonctive."]
        - ["le récit d'un sauvetage", "narratif", "argumentatif", "explicatif", "Il rapporte ce qui s'est passé.", "Il enchaîne des événements : il est narratif."]
        - ["une tribune contre le gaspillage", "argumentatif", "narratif", "descriptif", "L'auteur prend position.", "Une tribune défend une opinion : elle est argumentative."]
  - difficulty: 2
    prompt: "Quel est le type de ce passage ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    passage: "{text}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [text, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Le riad avait des murs ocre. Au centre se dressait une fontaine verte.", "descriptif", "narratif", "explicatif", "Se passe-t-il quelque chose ?", "Couleurs, repères spatiaux et imparfait font voir un lieu."]
        - ["Nabil saisit son sac, dévala l'escalier et sauta dans le bus.", "narratif", "descriptif", "injonctif", "Observe l'enchaînement des verbes.", "Trois actions au passé simple se succèdent."]
        - ["La rosée se forme parce que la vapeur d'eau se condense sur les surfaces froides.", "explicatif", "argumentatif", "narratif", "L'auteur donne-t-il un avis ou une cause ?", "Le passage expose la cause d'un phénomène, sans opinion."]
        - ["Ne pas se pencher. Tenir la rampe. Suivre le guide.", "injonctif", "explicatif", "descriptif", "À quoi servent ces infinitifs ?", "Les infinitifs ont ici la valeur d'un ordre."]
        - ["À mon avis, l'uniforme est utile, car il atténue les inégalités.", "argumentatif", "explicatif", "descriptif", "Peut-on être en désaccord avec l'auteur ?", "Une opinion est soutenue par une raison."]
  - difficulty: 3
    prompt: "Touche {question}."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, sentence, clue, reason]
      rows:
        - ["le mot qui montre que l'auteur juge", "Cette réforme <admirable> entre en vigueur en septembre.", "Quel mot n'est pas une information neutre ?", "*Admirable* exprime un jugement favorable."]
        - ["le verbe qui rend le passage injonctif", "Quand l'eau bout, <ajoutez> le riz.", "Quel verbe s'adresse au lecteur ?", "*Ajoutez* est à l'impératif : c'est une consigne."]
        - ["le connecteur de cause", "La glace flotte <car> elle est moins dense que l'eau.", "Quel mot annonce l'explication ?", "*Car* introduit la cause du phénomène."]
        - ["le connecteur temporel du récit", "Il frappa à la porte, <puis> recula d'un pas.", "Quel mot ordonne les actions ?", "*Puis* marque la succession, propre au récit."]
        - ["le connecteur d'opposition", "Internet informe vite ; <cependant>, il diffuse des rumeurs.", "Quel mot annonce une réserve ?", "*Cependant* oppose un inconvénient à un avantage."]
  - difficulty: 4
    prompt: "Quelle phrase remplit cette consigne ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Décris le souk.", "Des épices dorées couvraient les étals.", "Un voleur surgit et s'enfuit.", "Il faut protéger les petits marchands.", "Cherche une image, sans événement.", "L'imparfait et la couleur donnent à voir le lieu."]
        - ["Défends la lecture.", "Lire est essentiel, car cela ouvre l'esprit.", "Elle ouvrit le roman et le lut d'un trait.", "Le livre avait une épaisse couverture rouge.", "Cherche un avis et sa justification.", "La thèse « lire est essentiel » est suivie d'un argument."]
        - ["Explique les marées.", "Elles sont surtout dues à l'attraction de la Lune.", "Elles offrent le plus beau spectacle du monde.", "Consultez leurs horaires avant de vous baigner.", "Cherche une cause présentée sans jugement.", "« Sont dues à » introduit la cause du phénomène."]
        - ["Raconte un incident.", "Le pneu éclata et le car s'arrêta.", "Le car était vieux et poussiéreux.", "Les cars devraient être contrôlés.", "Cherche des faits qui se suivent.", "Deux passés simples enchaînent les événements."]
        - ["Donne une consigne.", "Vous éteindrez vos téléphones à l'entrée.", "Vos téléphones ont de très grands écrans.", "Un téléphone sonna au fond de la salle.", "L'impératif n'est pas le seul moyen d'ordonner.", "Le futur a ici une valeur injonctive."]
        - ["Fais un portrait moral.", "Elle était patiente et généreuse.", "Elle était grande et très brune.", "Elle se leva et quitta la pièce.", "Cherche le caractère, et non l'apparence.", "Patience et générosité sont des traits de caractère."]
  - difficulty: 5
    prompt: "Analyse le texte.\n{question}"
    passage: "(1) Hier, je suis retourné à l'oasis de mon enfance. (2) Les palmiers étaient gris, les canaux vides. (3) La nappe baisse parce qu'on pompe plus d'eau que la pluie n'en apporte. (4) Ce gaspillage est inacceptable. (5) Économisons chaque goutte !"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Quelle phrase est descriptive ?", "la phrase 2", "la phrase 1", "la phrase 4", "Cherche l'imparfait et les adjectifs.", "La phrase 2 montre l'état des palmiers et des canaux."]
        - ["Quel est le rôle de la phrase 3 ?", "donner une cause", "donner un ordre", "faire un portrait", "Observe le connecteur.", "« Parce que » explique la baisse de la nappe."]
        - ["Quelle est la visée de l'ensemble ?", "convaincre de préserver l'eau", "faire rire d'un souvenir", "inviter à visiter une oasis", "Vers quoi mènent les deux dernières phrases ?", "Récit, description et explication soutiennent un appel à économiser l'eau."]
        - ["Pourquoi l'auteur commence-t-il par un récit ?", "pour apporter un témoignage", "pour réfuter un adversaire", "pour définir un terme", "Qui a vu l'oasis ?", "L'expérience vécue rend son propos crédible."]
  - difficulty: 5
    prompt: "Analyse le texte.\n{question}"
    passage: "Certains jugent le sport inutile au lycée. Pourtant, il améliore la concentration. Ainsi, dans ma classe, chacun travaille mieux après la séance du mardi. Il mérite donc plus de place."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Quelle thèse l'auteur défend-il ?", "Il faut davantage de sport.", "Le sport est inutile en classe.", "Le mardi est trop chargé.", "Lis ce qui accompagne « donc ».", "La conclusion réclame plus de place pour le sport."]
        - ["Que présente la première phrase ?", "la thèse adverse", "la thèse de l'auteur", "un exemple vécu", "Qui désigne « certains » ?", "L'auteur rapporte l'avis d'autres personnes pour le contester."]
        - ["Qu'introduit « Ainsi » ?", "un exemple", "une objection", "une consigne", "La phrase est-elle générale ou particulière ?", "Le cas de sa classe illustre l'argument."]
        - ["Quel est l'argument de l'auteur ?", "Le sport aide à se concentrer.", "Le sport mérite plus de place.", "La séance a lieu le mardi.", "Cherche la raison générale qui soutient son avis.", "Le gain de concentration justifie la thèse."]
