order: 2
title: "دلالات الأزمنة | Les valeurs des temps | The uses of tenses"
remedial: french-9-narrative-tenses
explanation: "Un même temps a plusieurs *valeurs* selon le contexte. Le présent peut énoncer une vérité générale ou animer un récit ; l'imparfait décrire ou répéter ; le conditionnel exprimer le futur dans le passé, l'hypothèse, la politesse ou le doute."
example: "« Il jura qu'il *reviendrait* » : futur dans le passé. « S'il pouvait, il *reviendrait* » : hypothèse."
items:
  - difficulty: 1
    prompt: "Quelle est la valeur du présent ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["L'eau pure *gèle* à zéro degré.", "vérité générale", "narration", "futur proche", "Est-ce vrai seulement aujourd'hui ?", "Une loi scientifique vaut en tout temps."]
        - ["En ce moment, je t'*écris* du train.", "énonciation", "habitude", "vérité générale", "Quand l'action a-t-elle lieu ?", "Elle coïncide avec le moment où l'on s'exprime."]
        - ["Chaque matin, il *arrose* son verger.", "habitude", "narration", "passé récent", "Observe le complément de temps.", "« Chaque matin » marque la répétition."]
        - ["Il dormait. Tout à coup, la porte *s'ouvre*.", "narration", "habitude", "vérité générale", "Par quel temps du passé peux-tu le remplacer ?", "Il remplace un passé simple pour animer le récit."]
        - ["Attends-moi, j'*arrive* dans cinq minutes.", "futur proche", "passé récent", "habitude", "L'action a-t-elle déjà eu lieu ?", "Le présent annonce un fait imminent."]
        - ["Qui *sème* le vent récolte la tempête.", "vérité générale", "énonciation", "passé récent", "Reconnais-tu ce genre de phrase ?", "Un proverbe énonce une leçon toujours valable."]
        - ["Tu l'as manqué : il *sort* à l'instant.", "passé récent", "futur proche", "vérité générale", "Est-il encore là ?", "Le présent équivaut à « il vient de sortir »."]
        - ["Tu *ranges* ta chambre, et tout de suite !", "ordre", "habitude", "narration", "Écoute le ton.", "Le présent a ici la valeur d'un impératif."]
  - difficulty: 2
    prompt: "Touche la forme verbale qui exprime {question}."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, sentence, clue, reason]
      rows:
        - ["une vérité générale", "Il comprit trop tard que l'argent <corrompt> les cœurs.", "Quel fait dépasse cette histoire ?", "*Corrompt*, au présent, énonce une maxime."]
        - ["une action antérieure", "Il vendit la montre que son père lui <avait> <léguée>.", "Touche l'auxiliaire et le participe.", "Le plus-que-parfait *avait léguée* précède la vente."]
        - ["un futur dans le passé", "Elle savait que ses filles ne <viendraient> pas.", "Quel fait est encore à venir pour elle ?", "*Viendraient* situe l'avenir par rapport à « savait »."]
        - ["une habitude", "Le vieil homme, qui <jardinait> chaque matin, tomba un jour malade.", "Quel fait se répète ?", "*Jardinait* est un imparfait itératif."]
        - ["un événement de premier plan", "Le vent hurlait et la pluie redoublait quand le mât <céda>.", "Quel fait est borné ?", "*Céda*, au passé simple, se détache de l'arrière-plan."]
  - difficulty: 3
    prompt: "Quelle est la valeur de l'imparfait ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["La pension *sentait* le renfermé.", "description", "hypothèse", "politesse", "Le verbe fait-il avancer l'action ?", "Il pose une caractéristique du lieu."]
        - ["Le jeudi, ils *dînaient* en ville.", "répétition", "description", "hypothèse", "Que signifie l'article devant le jour ?", "« Le jeudi » signifie tous les jeudis."]
        - ["Si j'*étais* riche, je voyagerais.", "hypothèse", "habitude", "description", "Le fait est-il passé ?", "Après « si », l'imparfait exprime un fait irréel dans le présent."]
        - ["Bonjour, je *voulais* vous demander un service.", "politesse", "répétition", "description", "Le désir a-t-il disparu ?", "L'imparfait atténue une demande actuelle."]
        - ["Un pas de plus, et il *tombait* dans le ravin.", "fait évité de justesse", "habitude ancienne", "demande atténuée", "Est-il tombé ?", "L'imparfait équivaut ici à « serait tombé »."]
  - difficulty: 4
    prompt: "Quelle est la valeur du conditionnel ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Selon la rumeur, le comte *serait* ruiné.", "information incertaine", "futur dans le passé", "demande polie", "Qui garantit ce fait ?", "Le locuteur rapporte un bruit sans le confirmer."]
        - ["*Pourriez*-vous fermer la porte ?", "demande polie", "regret", "information incertaine", "Compare avec « Fermez la porte ».", "Le conditionnel adoucit l'ordre."]
        - ["J'*aurais dû* écouter mon père.", "regret", "demande polie", "futur dans le passé", "L'a-t-il écouté ?", "Le conditionnel passé déplore ce qui n'a pas été fait."]
        - ["Il annonça qu'il *partirait* à l'aube.", "futur dans le passé", "information incertaine", "conseil", "Mets « annonça » au présent.", "« Il annonce qu'il partira » : le conditionnel transpose un futur."]
        - ["Tu *devrais* te reposer.", "conseil", "regret", "futur dans le passé", "Que cherche à obtenir le locuteur ?", "« Devoir » au conditionnel présent formule une recommandation."]
        - ["S'il avait su, il *serait resté*.", "irréel du passé", "futur dans le passé", "demande polie", "La condition s'est-elle réalisée ?", "Il ne savait pas, et il n'est donc pas resté."]
  - difficulty: 5
    prompt: "Analyse le texte.\n{question}"
    passage: "Tous les soirs, le vieux Hmad montait sur la terrasse. Ses fils étaient partis pour la ville ; ils reviendraient, pensait-il. L'espoir est le pain des solitaires. Un soir d'octobre, deux phares trouèrent la nuit."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Que souligne l'imparfait « montait » ?", "une attente répétée", "une décision brusque", "un projet abandonné", "Lis le début de la phrase.", "L'imparfait itératif fait de l'attente un rituel."]
        - ["À quoi sert « étaient partis » ?", "à expliquer sa solitude", "à annoncer un départ", "à exprimer un doute", "Ce fait précède-t-il les soirées d'attente ?", "Le plus-que-parfait donne la cause antérieure de la situation."]
        - ["Pourquoi « est » est-il au présent ?", "Le narrateur énonce une maxime.", "Le personnage donne un ordre.", "L'action s'accélère soudain.", "La phrase concerne-t-elle seulement Hmad ?", "Le présent de vérité générale élargit son cas à tous les solitaires."]
        - ["Quel effet produit « trouèrent » ?", "Il rompt la routine.", "Il prolonge le décor.", "Il ramène au passé lointain.", "Compare « tous les soirs » et « un soir ».", "Le passé simple introduit un événement unique."]
  - difficulty: 5
    prompt: "Choisis la forme qui convient.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Quand tu ___ ce roman, tu me le rendras.", "auras fini", "aurais fini", "avais fini", "L'action sera achevée avant une autre action future.", "Le futur antérieur marque l'antériorité dans l'avenir."]
        - ["S'il ___ la vérité, il aurait pardonné.", "avait connu", "aurait connu", "connaîtrait", "Observe le temps de la principale.", "Si + plus-que-parfait exprime l'irréel du passé."]
        - ["À peine ___ la lettre qu'elle pâlit et s'évanouit.", "eut-elle lu", "aura-t-elle lu", "lirait-elle", "L'action précède immédiatement un passé simple.", "Le passé antérieur marque l'antériorité immédiate."]
        - ["Bien qu'il ___ ruiné, il garde sa fierté.", "soit", "est", "serait", "Quel mode suit cette locution ?", "« Bien que » exprime la concession et demande le subjonctif."]
