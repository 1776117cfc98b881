order: 1
title: "الماضي المركب | Le passé composé | The passé composé"
remedial: french-6-sentence-forms
explanation: "Le passé composé raconte une action achevée : auxiliaire *avoir* ou *être* au présent + participe passé. Avec *être*, le participe s'accorde avec le sujet ; avec *avoir*, il ne s'accorde jamais avec le sujet."
example: "Salma *est arrivée* à Fès et elle *a visité* la médina."
items:
  - difficulty: 1
    prompt: "Complète avec le bon auxiliaire.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Hier, nous ___ regardé un match.", "avons", "sommes", "avez", "« Regarder » se conjugue comme « manger ».", "« Regarder » prend l'auxiliaire avoir : nous *avons* regardé."]
        - ["Amine ___ allé au collège à pied.", "est", "a", "es", "« Aller » prend le même auxiliaire que « venir ».", "« Aller » prend l'auxiliaire être : il *est* allé."]
        - ["Tu ___ fini ton exposé.", "as", "es", "a", "À la 2e personne, l'auxiliaire de « finir » se termine par s.", "« Finir » prend l'auxiliaire avoir : tu *as* fini."]
        - ["Mes cousins ___ arrivés ce matin.", "sont", "ont", "est", "Le participe est accordé avec le sujet : c'est un indice.", "« Arriver » prend l'auxiliaire être : ils *sont* arrivés."]
        - ["Vous ___ gagné le tournoi.", "avez", "êtes", "avons", "« Gagner » a ici un COD : le tournoi.", "« Gagner » prend l'auxiliaire avoir : vous *avez* gagné."]
        - ["Tu ___ né à Oujda.", "es", "as", "est", "« Naître » prend le même auxiliaire que « mourir ».", "« Naître » prend l'auxiliaire être : tu *es* né."]
        - ["Les élèves ___ planté des arbres.", "ont", "sont", "a", "Remplace « les élèves » par « ils ».", "« Planter » prend l'auxiliaire avoir : ils *ont* planté."]
        - ["Nous ___ restés à la maison.", "sommes", "avons", "sont", "« Rester » prend le même auxiliaire que « partir ».", "« Rester » prend l'auxiliaire être : nous *sommes* restés."]
  - difficulty: 2
    prompt: "Touche les deux mots qui forment le passé composé."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Rim <a> <perdu> ses clés et elle les cherche.", "Quelle action est déjà terminée ?", "*A perdu* est le passé composé de « perdre » ; « cherche » est au présent."]
        - ["Le train <est> déjà <parti> pour Tanger.", "Un adverbe sépare les deux mots.", "*Est parti* est le verbe ; « déjà » est un adverbe."]
        - ["Nous ne <sommes> pas <sortis> ce matin.", "Laisse de côté la négation.", "La négation encadre l'auxiliaire de *sommes sortis*."]
        - ["Je pense que tu <as> bien <répondu>.", "Il y a deux verbes : écarte celui qui est au présent.", "*As répondu* est au passé composé ; « pense » est au présent."]
        - ["Ils <ont> beaucoup <marché> et ils sont fatigués.", "Cherche l'action qui explique leur état.", "*Ont marché* est l'action passée ; « sont fatigués » décrit un état présent."]
  - difficulty: 3
    prompt: "Choisis le participe passé.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Ali a ___ le bus. (prendre)", "pris", "prit", "prendu", "Mets le participe au féminin pour entendre sa dernière lettre.", "On dit « prise » au féminin, donc on écrit *pris*."]
        - ["J'ai ___ la fenêtre. (ouvrir)", "ouvert", "ouvri", "ouvrit", "Ce verbe se conjugue comme « offrir ».", "Ouvrir donne *ouvert*, comme offrir donne offert."]
        - ["Elle a ___ un message. (écrire)", "écrit", "écris", "écrivi", "Pense à « une lettre bien … ».", "On dit « écrite » au féminin, donc on écrit *écrit*."]
        - ["Nous avons ___ un colis. (recevoir)", "reçu", "reçut", "recevu", "Ce verbe se conjugue comme « apercevoir ».", "Le participe de « recevoir » est *reçu*, avec une cédille."]
        - ["Ils ont ___ le mur. (peindre)", "peint", "peindu", "peigné", "Ce verbe se conjugue comme « éteindre ».", "Peindre donne *peint* ; « peigné » vient de « peigner »."]
  - difficulty: 4
    prompt: "Accorde le participe si c'est nécessaire.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Les filles sont ___ tôt.", "parties", "partis", "parti", "Regarde l'auxiliaire, puis le genre du sujet.", "Avec être, on accorde avec « les filles » : *parties*."]
        - ["Nadia a ___ une chanson.", "chanté", "chantée", "chanter", "L'auxiliaire est avoir.", "Avec avoir, pas d'accord avec le sujet : *chanté*."]
        - ["Karim et Sara sont ___ hier.", "venus", "venues", "venu", "Par quel pronom remplaces-tu les deux prénoms ?", "Karim et Sara = ils : *venus*, au masculin pluriel."]
        - ["Ma sœur s'est ___ à six heures.", "levée", "levé", "lever", "Ce verbe pronominal se conjugue avec être.", "Le participe s'accorde ici avec « ma sœur » : *levée*."]
        - ["Les joueurs ont ___ sous la pluie.", "couru", "courus", "courut", "Le sujet commande-t-il l'accord avec cet auxiliaire ?", "Avec avoir et sans COD, *couru* reste invariable."]
        - ["Les feuilles sont ___ en automne.", "tombées", "tombés", "tombé", "Dit-on un ou une feuille ?", "« Feuilles » est féminin pluriel : *tombées*."]
  - difficulty: 5
    prompt: "Mets la phrase au passé composé.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Elles entrent et saluent.", "Elles sont entrées et ont salué.", "Elles ont entré et ont salué.", "Elles sont entrées et ont saluées.", "Les deux verbes n'ont pas le même auxiliaire.", "Entrer prend être (accord) ; saluer prend avoir (pas d'accord avec le sujet)."]
        - ["Il ne se trompe pas.", "Il ne s'est pas trompé.", "Il ne s'a pas trompé.", "Il ne s'est trompé pas.", "Le verbe est pronominal, et la négation encadre l'auxiliaire.", "Un verbe pronominal prend être ; « pas » précède le participe."]
        - ["Lina sort son cahier.", "Lina a sorti son cahier.", "Lina est sortie son cahier.", "Lina a sortie son cahier.", "Ici, « sortir » a un COD.", "Suivi d'un COD, « sortir » se conjugue avec avoir."]
        - ["Ils ont peur.", "Ils ont eu peur.", "Ils ont été peur.", "Ils avaient eu peur.", "Cherche le participe passé du verbe « avoir ».", "Auxiliaire au présent + participe *eu* : ils ont eu."]
  - difficulty: 5
    prompt: "Touche le seul participe mal écrit."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Aya est rentrée, elle a <dînée> et elle a dormi.", "Vérifie l'auxiliaire de chaque participe.", "Avec avoir, pas d'accord avec le sujet : elle a *dîné*."]
        - ["Les touristes sont <descendu> du car et ont pris des photos.", "Quel participe suit l'auxiliaire être ?", "Avec être, on accorde avec le sujet : ils sont *descendus*."]
        - ["Il a lu la consigne, il a <comprit> et il a répondu.", "Mets chaque participe au féminin.", "On dit « comprise » : le participe s'écrit *compris*."]
        - ["Mes tantes ont téléphoné, puis elles sont <revenus> et ont préparé le thé.", "Vérifie le genre du sujet.", "« Elles » est féminin pluriel : elles sont *revenues*."]
