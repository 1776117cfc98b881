order: 1
title: "الأسماء الموصولة | Les pronoms relatifs | Relative pronouns"
remedial: french-8-word-classes
explanation: "Le pronom relatif remplace un nom, son *antécédent*. Sa forme dépend de sa fonction : *qui* (sujet), *que* (COD), *dont* (complément avec de), *où* (lieu ou temps). Après une préposition, on emploie souvent *lequel*, qui s'accorde."
example: "Je parle *de ce roman*. Il est court. Le roman *dont* je parle est court."
items:
  - difficulty: 1
    prompt: "Complète avec le pronom relatif.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["J'ai un ami ___ habite à Nador.", "qui", "que", "où", "Le verbe « habite » n'a pas encore de sujet.", "*Qui* est sujet de « habite »."]
        - ["Voici le livre ___ tu cherches.", "que", "qui", "où", "Tu cherches quoi ?", "*Que* est COD de « cherches »."]
        - ["C'est la ville ___ je suis né.", "où", "que", "qui", "Le pronom indique un lieu.", "Je suis né dans cette ville : *où*."]
        - ["Prends le bus ___ va à la gare.", "qui", "que", "où", "Il manque le sujet du verbe « va ».", "*Qui* reprend « le bus », sujet de « va »."]
        - ["Le gâteau ___ maman prépare sent bon.", "que", "qui", "où", "Le verbe « prépare » a déjà un sujet.", "Maman prépare le gâteau : *que* est COD."]
        - ["Voici le stade ___ nous jouons.", "où", "qui", "dont", "Nous jouons dans ce stade.", "*Où* est complément de lieu."]
        - ["Les élèves ___ révisent progressent.", "qui", "que", "dont", "Il manque le sujet de « révisent ».", "*Qui* reprend « les élèves » comme sujet."]
        - ["La chanson ___ vous écoutez est belle.", "que", "qui", "dont", "Vous écoutez quoi ?", "*Que* reprend « la chanson » comme COD."]
  - difficulty: 2
    prompt: "Touche le nom que remplace le pronom relatif."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Le guide montre une <porte> qui date du Moyen Âge.", "Qu'est-ce qui date du Moyen Âge ?", "« Qui » a pour antécédent *porte*."]
        - ["La <lettre> que mon frère attend arrive demain.", "Mon frère attend quoi ?", "« Que » a pour antécédent *lettre*."]
        - ["Mon père aime le <village> où il a grandi.", "Dans quel lieu a-t-il grandi ?", "« Où » a pour antécédent *village*."]
        - ["Sara a reçu le <vélo> dont elle rêvait.", "De quoi rêvait-elle ?", "« Dont » a pour antécédent *vélo*."]
        - ["Il a perdu la <clé> du garage, laquelle était dorée.", "Le pronom est au féminin.", "« Laquelle » reprend *clé*, et non « garage », masculin."]
  - difficulty: 3
    prompt: "Choisis d'après la construction de la relative.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["C'est l'outil ___ j'ai besoin.", "dont", "que", "où", "On a besoin de quelque chose.", "*Dont* remplace « de cet outil »."]
        - ["Je me rappelle le jour ___ tu es arrivé.", "où", "dont", "qui", "L'antécédent indique un moment.", "*Où* exprime aussi le temps."]
        - ["C'est la ville ___ je préfère.", "que", "où", "dont", "Dit-on préférer une ville ou dans une ville ?", "La ville est COD de « préfère » : *que*."]
        - ["Voici l'élève ___ le père est pilote.", "dont", "qui", "que", "Il s'agit du père de l'élève.", "*Dont* est complément du nom « père »."]
        - ["C'est un résultat ___ elle est fière.", "dont", "que", "auquel", "Quelle préposition suit « fière » ?", "Elle est fière de ce résultat : *dont*."]
  - difficulty: 4
    prompt: "Choisis le pronom relatif composé.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["C'est le projet ___ je pense.", "auquel", "duquel", "à laquelle", "On pense à quelque chose.", "À + lequel donne *auquel*."]
        - ["Voici la table sur ___ j'écris.", "laquelle", "lequel", "lesquelles", "Accorde avec l'antécédent.", "« Table » est féminin singulier : *laquelle*."]
        - ["Ce sont les questions ___ il a répondu.", "auxquelles", "auxquels", "desquelles", "On répond à quelque chose ; vérifie le genre.", "À + lesquelles donne *auxquelles*."]
        - ["C'est le lac près ___ nous campons.", "duquel", "auquel", "dont", "La locution est « près de ».", "Après « près », de + lequel donne *duquel*."]
        - ["Voici les outils avec ___ il travaille.", "lesquels", "lesquelles", "lequel", "Dit-on un outil neuf ou neuve ?", "« Outils » est masculin pluriel : *lesquels*."]
        - ["Voilà la raison pour ___ je pars.", "laquelle", "lequel", "lesquelles", "Regarde l'article devant « raison ».", "« Raison » est féminin singulier : *laquelle*."]
  - difficulty: 5
    prompt: "Relie les deux phrases sans faute.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["J'ai vu un film. Sa fin est triste.", "J'ai vu un film dont la fin est triste.", "J'ai vu un film dont sa fin est triste.", "J'ai vu un film que la fin est triste.", "Le pronom relatif exprime déjà la possession.", "*Dont* remplace « du film » : le possessif disparaît."]
        - ["Voici le parc. J'y cours.", "Voici le parc où je cours.", "Voici le parc où j'y cours.", "Voici le parc que j'y cours.", "Ne dis pas deux fois le lieu.", "*Où* remplace « y », qui disparaît."]
        - ["C'est une amie. Je compte sur elle.", "C'est une amie sur qui je compte.", "C'est une amie que je compte sur elle.", "C'est une amie dont je compte.", "Garde la préposition du verbe.", "« Compter sur » donne *sur qui*, sans répéter « elle »."]
        - ["Voici un poème. Je m'en souviens.", "Voici un poème dont je me souviens.", "Voici un poème dont je m'en souviens.", "Voici un poème que je me souviens.", "« En » signifie « de ce poème ».", "*Dont* remplace « en » : on se souvient de quelque chose."]
  - difficulty: 5
    prompt: "Quelle est la fonction du pronom relatif ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["L'histoire *que* raconte mon grand-père est vraie.", "COD", "sujet", "COI", "Qui raconte ? Attention à l'inversion.", "Le sujet est « mon grand-père » ; « que » est COD."]
        - ["L'auteur *dont* je lis le roman est marocain.", "complément du nom", "complément de lieu", "complément d'objet direct", "Refais une phrase avec « de l'auteur ».", "Le roman de l'auteur : « dont » complète le nom « roman »."]
        - ["L'hiver *où* il a tant neigé, j'avais six ans.", "complément de temps", "complément de lieu", "complément du nom", "Que désigne l'antécédent ?", "« Où » reprend « l'hiver », un moment."]
        - ["La voisine *à qui* je parle est médecin.", "COI", "COD", "sujet", "Refais une phrase avec « je parle ».", "Je parle à la voisine : « à qui » est COI."]
