order: 1
title: "التلفظ ووجهة النظر | Énonciation et point de vue | Enunciation and point of view"
remedial: french-10-text-types
explanation: "La *situation d'énonciation* dit qui parle, à qui, où et quand. Un énoncé *ancré* y renvoie (je, ici, demain) ; un énoncé *coupé* se comprend sans elle (il, le lendemain). Le point de vue du récit est *interne*, *externe* ou *omniscient*."
example: "« Je t'attends ici demain » est *ancré*. « Il l'attendit à la gare le lendemain » est *coupé*."
items:
  - difficulty: 1
    prompt: "Cet énoncé est-il lié à la situation d'énonciation ?"
    answer: "{answer}"
    distractors: ["{distractor}"]
    passage: "{text}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [text, answer, distractor, clue, reason]
      rows:
        - ["Je te rappelle ce soir.", "oui : il est ancré", "non : il est coupé", "Faut-il savoir qui parle pour le comprendre ?", "« Je », « te » et « ce soir » renvoient à la situation."]
        - ["Le voyageur quitta Fès en 1920.", "non : il est coupé", "oui : il est ancré", "Observe la personne et le temps.", "La 3e personne, le passé simple et la date se comprennent seuls."]
        - ["Pose ton sac ici.", "oui : il est ancré", "non : il est coupé", "Sais-tu de quel endroit il s'agit ?", "L'impératif, « ton » et « ici » supposent un échange en cours."]
        - ["Le lendemain, la caravane repartit.", "non : il est coupé", "oui : il est ancré", "Le repère dépend-il du jour où l'on parle ?", "« Le lendemain » se calcule à partir d'un moment du récit."]
        - ["Hier, nous avons vu votre frère.", "oui : il est ancré", "non : il est coupé", "Peux-tu dater ce fait sans savoir quand on parle ?", "« Hier », « nous » et « votre » dépendent de l'échange."]
        - ["Ce jour-là, les élèves sortirent tôt.", "non : il est coupé", "oui : il est ancré", "Trouve-t-on un « je » ou un « tu » ?", "« Ce jour-là » et le passé simple appartiennent au récit."]
        - ["Nous partirons dans deux jours.", "oui : il est ancré", "non : il est coupé", "À partir de quand compte-t-on ?", "Le délai se compte depuis le moment de la parole."]
        - ["La veille du procès, l'avocat relut le dossier.", "non : il est coupé", "oui : il est ancré", "Le repère est-il donné par la phrase ?", "« La veille » se rapporte au procès, et non au moment de la parole."]
  - difficulty: 2
    prompt: "Lis ce message.\n{question}"
    passage: "Meknès, le 12 mai. Chère Hajar, ton frère Anas m'a remis ton colis hier. Il fait très chaud ici. Je te rejoindrai demain à Rabat. Ta cousine, Wiam."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Qui est l'énonciateur ?", "Wiam", "Hajar", "Anas", "Qui dit « je » ?", "Wiam signe le message : c'est elle qui parle."]
        - ["Qui est le destinataire ?", "Hajar", "Anas", "Wiam", "Qui est désigné par « te » ?", "La formule d'appel s'adresse à Hajar."]
        - ["Que désigne « ici » ?", "Meknès", "Rabat", "Fès", "Où le message est-il écrit ?", "« Ici » est le lieu de l'énonciation : Meknès."]
        - ["Quel jour le colis a-t-il été remis ?", "le 11 mai", "le 12 mai", "le 13 mai", "Pars de la date du message.", "« Hier » désigne la veille du 12 mai."]
        - ["Quel jour les cousines se verront-elles ?", "le 13 mai", "le 12 mai", "le 14 mai", "Cherche l'adverbe qui accompagne le futur.", "« Demain » désigne le lendemain du 12 mai."]
  - difficulty: 3
    prompt: "Touche le mot qui exprime {question}."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, sentence, clue, reason]
      rows:
        - ["un doute", "Le témoin a <probablement> oublié ce détail.", "Sans ce mot, la phrase serait une affirmation sûre.", "*Probablement* est un modalisateur d'incertitude."]
        - ["un jugement défavorable", "Il habite une <bicoque> près du port.", "Quel nom remplace « maison » ?", "*Bicoque* est péjoratif : l'énonciateur déprécie le logement."]
        - ["un regret", "Le train est <malheureusement> parti à l'heure.", "Quel mot révèle un sentiment ?", "*Malheureusement* montre la réaction de l'énonciateur."]
        - ["un jugement favorable", "La troupe a donné un spectacle <éblouissant> samedi.", "Quel mot ne peut pas être vérifié ?", "*Éblouissant* est un adjectif mélioratif."]
        - ["une information non confirmée", "Le suspect <serait> encore dans la ville.", "Observe le mode du verbe.", "Le conditionnel *serait* met l'information à distance."]
  - difficulty: 4
    prompt: "Quel est le point de vue adopté ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    passage: "{text}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [text, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Je tremblais. Derrière la porte, j'entendais des pas. Qui pouvait venir si tard ?", "interne", "externe", "omniscient", "En sait-on plus que le personnage ?", "On partage ses sensations et son ignorance."]
        - ["Un homme entra, posa une valise et regarda sa montre. Il paraissait avoir trente ans.", "externe", "interne", "omniscient", "Accède-t-on à une pensée ?", "On ne voit que les gestes, comme avec une caméra."]
        - ["Ali se croyait oublié. À cent lieues de là, sa mère ne pensait qu'à lui.", "omniscient", "interne", "externe", "Dans combien d'esprits entre-t-on ?", "Le narrateur connaît les pensées de deux personnages éloignés."]
        - ["Mina colla son œil à la serrure. Elle distinguait mal une ombre. Était-ce son père ?", "interne", "omniscient", "externe", "Par quels yeux voit-on ?", "Le récit, même à la 3e personne, se limite à ce que perçoit Mina."]
        - ["Aucun des passagers ne le savait, mais le navire n'atteindrait jamais le port.", "omniscient", "externe", "interne", "Qui connaît l'avenir ?", "Le narrateur en sait plus que tous les personnages."]
        - ["Deux femmes se croisèrent. L'une tendit une enveloppe ; l'autre la prit sans un mot.", "externe", "omniscient", "interne", "Connaît-on leur identité ou leurs raisons ?", "Le narrateur rapporte seulement ce qu'un témoin verrait."]
  - difficulty: 5
    prompt: "Analyse ce souvenir.\n{question}"
    passage: "J'avais sept ans. Ce matin-là, la cour de l'école me parut immense et je crus que ma mère ne reviendrait jamais. Aujourd'hui, je souris de cette frayeur. Vous l'avez sans doute connue, vous aussi."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Quel verbe renvoie au moment de l'écriture ?", "souris", "parut", "crus", "Cherche l'adverbe de temps qui change d'époque.", "« Souris » est un présent d'énonciation."]
        - ["Qui trouve la cour immense ?", "le narrateur enfant", "le narrateur adulte", "la mère du narrateur", "Distingue celui qui vit la scène et celui qui l'écrit.", "La perception est celle de l'enfant de sept ans."]
        - ["Qui est désigné par « vous » ?", "le lecteur", "la mère", "le maître", "Cette phrase appartient-elle à la scène passée ?", "Le narrateur interpelle le lecteur pour créer une complicité."]
        - ["Quelle attitude l'adulte adopte-t-il ?", "une distance amusée", "une rancune tenace", "une peur intacte", "Observe sa réaction actuelle.", "Il sourit de sa frayeur : il a pris du recul."]
  - difficulty: 5
    prompt: "Transpose dans un récit au passé.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["« Je partirai demain. »", "Il dit qu'il partirait le lendemain.", "Il dit qu'il était parti la veille.", "Il dit qu'il partirait la veille.", "Le départ suit la parole.", "Le futur devient conditionnel et « demain » devient « le lendemain »."]
        - ["« J'ai écrit hier. »", "Elle affirma qu'elle avait écrit la veille.", "Elle affirma qu'elle écrirait le lendemain.", "Elle affirma que j'avais écrit la veille.", "Adapte la personne, le temps et le repère.", "Le passé composé devient plus-que-parfait et « hier », « la veille »."]
        - ["« Que fais-tu ici ? »", "Il lui demanda ce qu'elle faisait là.", "Il lui demanda que faisait-elle là.", "Il lui demanda ce qu'elle ferait là.", "L'inversion disparaît ; l'action est simultanée.", "« Que » devient « ce que », le présent devient imparfait."]
        - ["« Rends-moi mon livre ! »", "Il lui ordonna de lui rendre son livre.", "Il lui ordonna de me rendre mon livre.", "Il lui ordonna qu'elle rend son livre.", "Celui qui parle devient « il ».", "L'impératif devient de + infinitif ; « moi » et « mon » passent à la 3e personne."]
