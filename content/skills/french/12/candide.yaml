order: 5
title: "كانديد لفولتير | Candide de Voltaire | Voltaire's Candide"
remedial: french-11-figures-of-speech
explanation: "Dans ce *conte philosophique* de 1759, un jeune naïf, chassé d'un château, découvre la guerre, le fanatisme et l'esclavage. Par l'*ironie*, Voltaire ruine l'optimisme de Pangloss et propose une sagesse pratique : agir et travailler."
example: "Pangloss justifie chaque catastrophe par un raisonnement. L'écart entre son discours et les faits rend sa doctrine ridicule : c'est la *satire* de l'optimisme."
items:
  - difficulty: 1
    prompt: "*Candide*\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Qui a écrit ce conte ?", "Voltaire", "Rousseau", "Balzac", "Il a aussi écrit *Zadig*.", "Voltaire publie *Candide* en 1759."]
        - ["À quel mouvement l'œuvre appartient-elle ?", "les Lumières", "le romantisme", "le réalisme", "Ce mouvement du XVIIIe siècle défend la raison.", "Les Lumières combattent les préjugés et l'intolérance."]
        - ["Quel est le genre de l'œuvre ?", "un conte philosophique", "un roman autobiographique", "une nouvelle fantastique", "Des aventures y servent à discuter une idée.", "Le récit divertit tout en critiquant une doctrine."]
        - ["Quel est le sous-titre de l'œuvre ?", "l'Optimisme", "la Destinée", "l'Ingénu", "C'est la doctrine mise à l'épreuve.", "Le titre complet est *Candide ou l'Optimisme*."]
        - ["Où l'histoire commence-t-elle ?", "en Westphalie", "au Portugal", "au Paraguay", "Le château porte un nom aux sonorités allemandes.", "Candide grandit en Westphalie, chez le baron de Thunder-ten-tronckh."]
        - ["Que suggère le nom du héros ?", "sa naïveté", "sa richesse", "sa violence", "Pense au nom « candeur ».", "Candide est pur et croit ce qu'on lui enseigne."]
        - ["Quelle ville est détruite par un séisme ?", "Lisbonne", "Venise", "Paris", "C'est un port sur le Tage.", "Voltaire s'inspire du séisme de Lisbonne de 1755."]
        - ["Près de quelle ville le conte s'achève-t-il ?", "Constantinople", "Buenos Aires", "Bordeaux", "Les héros y rencontrent un derviche.", "Ils s'installent dans une métairie près de Constantinople."]
  - difficulty: 2
    prompt: "Qui est ce personnage de *Candide* ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Le précepteur pour qui tout va au mieux.", "Pangloss", "Martin", "Cacambo", "Son nom signifie « tout en langue ».", "Pangloss enseigne l'optimisme au château."]
        - ["La fille du baron, que le héros cherche partout.", "Cunégonde", "Paquette", "la vieille", "Il l'épouse à la fin.", "La quête de Cunégonde guide le voyage."]
        - ["Le valet débrouillard qui accompagne le héros en Eldorado.", "Cacambo", "Martin", "Jacques", "Il sert aussi d'interprète.", "Cacambo, fidèle et pratique, sauve plusieurs fois son maître."]
        - ["Le savant pessimiste rencontré à Surinam.", "Martin", "Pangloss", "Pococuranté", "Il se dit manichéen.", "Martin voit le mal partout : il est l'opposé de Pangloss."]
        - ["L'anabaptiste généreux qui meurt noyé.", "Jacques", "Vanderdendur", "Cacambo", "Il recueille le héros en Hollande.", "Jacques périt après avoir secouru un matelot."]
  - difficulty: 3
    prompt: "*Candide* : remets ces étapes dans l'ordre du récit."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["L'expulsion du château / L'enrôlement chez les Bulgares / Le séisme de Lisbonne / L'Eldorado", "L'Europe précède l'Amérique.", "Chassé, Candide connaît la guerre et le séisme avant l'Amérique."]
        - ["L'Eldorado / L'esclave de Surinam / Le séjour à Paris / La métairie", "Le pays idéal précède le retour brutal au réel.", "Après l'utopie viennent l'esclavage, l'Europe, puis la retraite finale."]
        - ["La tempête / Le tremblement de terre / L'autodafé / Les retrouvailles avec Cunégonde", "La cérémonie prétend empêcher une nouvelle catastrophe.", "Après l'autodafé, la vieille conduit Candide auprès de Cunégonde."]
        - ["La Westphalie / La Hollande / Le Portugal / Le Paraguay", "Jacques emmène le héros en bateau.", "Candide fuit en Hollande, gagne Lisbonne, puis l'Amérique."]
        - ["Buenos Aires / Surinam / Venise / Constantinople", "Le voyage se termine en Orient.", "Candide traverse l'Amérique du Sud, revient en Europe, puis gagne la Turquie."]
  - difficulty: 4
    prompt: "Que dénonce Voltaire dans cet épisode de *Candide* ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["La bataille entre Bulgares et Abares.", "la barbarie de la guerre", "la lâcheté des paysans", "le prix des armements", "Regarde les villages après le combat.", "Derrière le beau spectacle, les deux camps massacrent des civils."]
        - ["L'autodafé de Lisbonne.", "le fanatisme et la superstition", "la lenteur des architectes", "la cupidité des marchands", "On brûle des hommes pour empêcher la terre de trembler.", "L'Inquisition tue pour des motifs absurdes, et la terre tremble de nouveau."]
        - ["La rencontre d'un homme mutilé à Surinam.", "l'esclavage", "la piraterie", "la censure", "Il travaille dans une sucrerie.", "Le sucre consommé en Europe est payé par la souffrance des esclaves."]
        - ["Le refus du jeune baron de marier sa sœur à Candide.", "les préjugés de la noblesse", "l'avarice des bourgeois", "l'ignorance des médecins", "Il invoque la généalogie.", "Même sauvé par Candide, il le méprise pour sa naissance."]
        - ["L'abbé et la fausse Cunégonde, à Paris.", "la tromperie intéressée", "la rigueur des études", "la brutalité militaire", "Candide est riche et crédule.", "La société parisienne exploite le voyageur pour le dépouiller."]
        - ["La richesse des jésuites du Paraguay face aux indigènes.", "l'abus du pouvoir religieux", "l'excès de tolérance", "le progrès des sciences", "Compare les repas des uns et des autres.", "Les pères possèdent tout, tandis que le peuple n'a rien."]
  - difficulty: 5
    prompt: "*Candide* : interprète.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Quelle est la fonction de l'Eldorado ?", "critiquer l'Europe par contraste", "prouver que Pangloss a raison", "encourager la conquête de l'or", "On n'y trouve ni prison ni tribunal.", "L'utopie fait ressortir les défauts des sociétés réelles."]
        - ["Pourquoi Candide quitte-t-il l'Eldorado ?", "pour retrouver Cunégonde et être riche", "parce que le roi le chasse du pays", "pour échapper à une guerre civile", "Qui lui manque, et que valent ces cailloux ailleurs ?", "L'amour et le désir de se distinguer l'emportent sur le bonheur."]
        - ["Que signifie la leçon finale du jardin ?", "Mieux vaut agir que spéculer.", "Il faut reconquérir le château.", "Seule la richesse rend heureux.", "Pense au vieillard turc et à sa famille.", "Le travail commun améliore la vie, à la différence des vains discours."]
        - ["Pourquoi Pangloss est-il comique ?", "Aucun fait ne change son discours.", "Il change sans cesse de doctrine.", "Il refuse de prendre la parole.", "Compare ses malheurs et ses conclusions.", "Malade, pendu, galérien, il répète mécaniquement son système."]
        - ["En quoi est-ce un récit d'apprentissage ?", "Le héros finit par juger seul.", "Le héros devient un grand soldat.", "Le héros hérite du château.", "Qui a le dernier mot ?", "L'expérience libère Candide des leçons de son maître."]
        - ["Quel philosophe est visé à travers Pangloss ?", "Leibniz", "Descartes", "Montesquieu", "Cet Allemand a pensé le meilleur des mondes possibles.", "Voltaire caricature l'optimisme de Leibniz."]
        - ["Pourquoi la bataille est-elle d'abord décrite comme un concert ?", "pour la condamner par l'ironie", "pour célébrer le courage des rois", "pour rassurer le lecteur", "Les canons figurent parmi les instruments.", "L'éloge apparent rend le massacre plus révoltant."]
        - ["Comment comprendre la laideur de Cunégonde à la fin ?", "Voltaire parodie le roman d'amour.", "Voltaire annonce un sortilège.", "Voltaire donne raison à Pangloss.", "Quelle fin attend-on après une si longue quête ?", "La récompense décevante renverse la fin heureuse traditionnelle."]
