order: 1
title: "التبئير ورسم الشخصيات | Focalisation et caractérisation | Focalisation and characterisation"
remedial: french-11-enunciation-and-viewpoint
explanation: "En focalisation *zéro*, le narrateur sait tout ; en focalisation *interne*, il se limite à un personnage ; en focalisation *externe*, il ne montre que les apparences. La caractérisation est *directe* quand un trait est nommé, *indirecte* quand il se déduit d'un acte, d'une parole ou d'un décor."
example: "« Il était avare » : caractérisation *directe*. « Il comptait les olives de ses invités » : caractérisation *indirecte*."
items:
  - difficulty: 1
    prompt: "De quelle focalisation s'agit-il ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Le narrateur en sait plus que tous les personnages.", "zéro", "interne", "externe", "Aucune limite ne restreint son savoir.", "La focalisation zéro est celle du narrateur omniscient."]
        - ["Le narrateur en sait autant qu'un seul personnage.", "interne", "zéro", "externe", "Le lecteur se glisse dans une conscience.", "La focalisation interne filtre tout par un personnage."]
        - ["Le narrateur en sait moins que les personnages.", "externe", "interne", "zéro", "Il ressemble à une caméra.", "La focalisation externe s'arrête aux apparences."]
        - ["Le récit révèle les pensées secrètes de chacun.", "zéro", "externe", "interne", "Un seul personnage pourrait-il savoir cela ?", "Seul un narrateur omniscient lit dans tous les esprits."]
  - difficulty: 1
    prompt: "Quel aspect du personnage est caractérisé ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Il avait le front large et les joues creuses.", "son physique", "son caractère", "son rang social", "Un peintre pourrait le montrer.", "Le front et les joues relèvent du portrait physique."]
        - ["Elle était loyale, mais rancunière.", "son caractère", "son physique", "son rang social", "Ces traits se voient-ils sur une photo ?", "Loyauté et rancune relèvent du portrait moral."]
        - ["Fils de notaire, il vivait de ses rentes.", "son rang social", "son physique", "son caractère", "On apprend son origine et ses revenus.", "Famille et fortune situent le personnage dans la société."]
        - ["Sa haute taille se voûtait déjà.", "son physique", "son rang social", "son caractère", "Il est question d'une silhouette.", "La taille et la posture décrivent le corps."]
  - difficulty: 2
    prompt: "Touche l'adjectif {question}."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, sentence, clue, reason]
      rows:
        - ["dévalorisant", "Le nouveau locataire avait un sourire <sournois> et des yeux bleus.", "Quel adjectif inspire la méfiance ?", "*Sournois* juge le personnage ; les autres sont neutres."]
        - ["valorisant", "La jeune femme en robe grise avait un visage <radieux>.", "Quel adjectif exprime une admiration ?", "*Radieux* embellit le portrait."]
        - ["qui nomme un trait moral", "Ce petit homme brun et maigre était <vaniteux>.", "Écarte ce qui décrit le corps.", "*Vaniteux* désigne un défaut de caractère."]
        - ["qui trahit la pauvreté", "Il portait un long manteau noir, <rapiécé> aux coudes.", "Quel détail montre l'usure ?", "*Rapiécé* suggère qu'il ne peut pas changer de manteau."]
        - ["qui rapproche l'homme de l'animal", "Le vieux prêteur posa sur l'or un regard <carnassier>.", "Pense à un fauve.", "*Carnassier* assimile le prêteur à un prédateur."]
  - difficulty: 3
    prompt: "Quel trait se déduit de ce comportement ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    passage: "{text}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [text, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Il soufflait la bougie dès que son invité cessait de lire.", "l'avarice", "la timidité", "la curiosité", "Que cherche-t-il à ne pas user ?", "Économiser jusqu'à la bougie révèle indirectement l'avarice."]
        - ["Elle ne passait jamais devant une vitrine sans y admirer son reflet.", "la vanité", "la prudence", "la gourmandise", "Que regarde-t-elle vraiment ?", "Ce geste répété montre qu'elle se complaît dans son image."]
        - ["Il louait son chef à voix haute et l'insultait dès la porte fermée.", "l'hypocrisie", "la franchise", "la naïveté", "Compare ses deux discours.", "L'écart entre public et privé révèle la duplicité."]
        - ["On lui vendit une carte au trésor ; il remercia, ému de sa chance.", "la crédulité", "la méfiance", "la cruauté", "Se doute-t-il de quelque chose ?", "Il croit sans examen ce qu'on lui raconte."]
        - ["Le soir, elle notait le nom des puissants qu'il lui restait à connaître.", "l'ambition", "la modestie", "la paresse", "À quoi lui serviront ces relations ?", "Elle prépare méthodiquement son ascension."]
  - difficulty: 4
    prompt: "Identifie la focalisation."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    passage: "{text}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [text, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Le salon lui parut immense. Tous ces gens riaient : était-ce de ses souliers ?", "interne", "externe", "zéro", "Qui se pose la question ?", "On partage l'impression et le doute d'un seul personnage."]
        - ["Le notaire méprisait la veuve, qui le craignait. Tous deux mourraient ruinés.", "zéro", "interne", "externe", "Compte les consciences et observe le dernier verbe.", "Le narrateur connaît leurs sentiments et leur avenir."]
        - ["Un vieillard descendit du car. Il déplia un papier, le déchira et s'éloigna.", "externe", "zéro", "interne", "Sait-on pourquoi il agit ainsi ?", "Seuls des gestes visibles sont rapportés."]
        - ["De sa terrasse, Fadma devinait un point sur la piste. Le facteur, peut-être ? Son cœur battit.", "interne", "zéro", "externe", "Le narrateur identifie-t-il ce point ?", "Le savoir est borné à ce que Fadma voit et ressent."]
        - ["Nul au village ne soupçonnait que le mendiant avait été banquier, et qu'il en gardait la honte.", "zéro", "externe", "interne", "Qui peut connaître à la fois ce secret et l'ignorance de tous ?", "Le narrateur domine le passé et les pensées de chacun."]
        - ["La femme au chapeau vert commanda un thé. Elle n'y toucha pas. À midi, elle sortit.", "externe", "interne", "zéro", "Lit-on un sentiment ?", "Le récit enregistre les faits sans les expliquer."]
  - difficulty: 5
    prompt: "Analyse le texte.\n{question}"
    passage: "Julien entra chez son créancier. Une odeur de moisi le saisit. Il distingua des meubles sous des housses, un feu sans bûche, puis deux yeux de vautour. Comment attendrir un tel homme ? Jamais il n'obtiendrait son délai !"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["À travers qui découvre-t-on la pièce ?", "Julien", "le créancier", "un témoin anonyme", "Qui est sujet de « distingua » ?", "Les perceptions sont celles de Julien : focalisation interne."]
        - ["Quel rôle joue le décor ?", "Il reflète l'avarice du maître.", "Il prouve le goût du maître.", "Il rassure le visiteur.", "Pourquoi des housses, et pas de bûche ?", "Le lieu caractérise indirectement celui qui l'habite."]
        - ["Que suggère « yeux de vautour » ?", "la rapacité", "la noblesse", "la fatigue", "De quoi se nourrit cet oiseau ?", "La métaphore fait du créancier un être qui vit du malheur d'autrui."]
        - ["Comment les pensées finales sont-elles rapportées ?", "au discours indirect libre", "au discours direct", "au discours indirect", "Y a-t-il des guillemets ou un verbe introducteur ?", "Elles gardent leur ton, mais passent à la 3e personne, sans verbe introducteur."]
  - difficulty: 5
    prompt: "Analyse le texte.\n{question}"
    passage: "M. Bréval se croyait le plus fin esprit du canton, parce qu'il possédait la plus grande bibliothèque. Il n'en avait jamais ouvert un volume. Ses invités, qui le jugeaient sot, l'applaudissaient : sa table était excellente."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Qu'est-ce qui prouve la focalisation zéro ?", "On connaît les pensées de tous.", "Le récit est écrit à l'imparfait.", "Le héros porte un nom propre.", "Relève « se croyait » et « jugeaient ».", "Le narrateur accède à l'esprit de l'hôte et à celui des invités."]
        - ["Quelle est l'attitude du narrateur ?", "ironique", "admirative", "compatissante", "La raison donnée par « parce que » est-elle sérieuse ?", "Une fausse logique ridiculise la prétention du personnage."]
        - ["Que révèle la dernière phrase sur les invités ?", "Ils flattent par intérêt.", "Ils admirent sa culture.", "Ils craignent sa colère.", "Que remplacent les deux-points ?", "Ils applaudissent pour continuer à bien dîner."]
        - ["Sur quel contraste repose le portrait ?", "l'être et le paraître", "la ville et la campagne", "la jeunesse et l'âge", "Compare la bibliothèque et son usage.", "L'apparence de la culture masque l'ignorance."]
