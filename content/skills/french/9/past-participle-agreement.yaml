order: 2
title: "مطابقة اسم المفعول | Le participe passé avec avoir | Past participle with avoir"
remedial: french-7-compound-past
explanation: "Avec *avoir*, le participe passé ne s'accorde jamais avec le sujet. Il s'accorde avec le *COD* seulement si celui-ci est placé *avant* le verbe."
example: "J'ai *écrit* une lettre (COD après). La lettre que j'ai *écrite* (COD avant)."
items:
  - difficulty: 1
    prompt: "Où est le COD du verbe au passé composé ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Nous avons visité la kasbah.", "après le verbe", "avant le verbe", "il n'y en a pas", "Nous avons visité quoi ?", "« La kasbah » suit le verbe : pas d'accord."]
        - ["Ces photos, je les ai prises.", "avant le verbe", "après le verbe", "il n'y en a pas", "Cherche un pronom.", "« Les » précède le verbe : on accorde."]
        - ["Elles ont dormi.", "il n'y en a pas", "avant le verbe", "après le verbe", "Peut-on dormir quelque chose ?", "Sans COD, « dormi » reste invariable."]
        - ["Voici la robe que j'ai choisie.", "avant le verbe", "après le verbe", "il n'y en a pas", "Que remplace « que » ?", "« Que », mis pour « la robe », précède le verbe."]
        - ["Ils ont vendu leur voiture.", "après le verbe", "avant le verbe", "il n'y en a pas", "Ils ont vendu quoi ?", "« Leur voiture » suit le verbe : pas d'accord."]
        - ["Les enfants ont ri.", "il n'y en a pas", "avant le verbe", "après le verbe", "« Les enfants » fait l'action.", "« Rire » n'a pas de COD : « ri » est invariable."]
        - ["Quels livres as-tu lus ?", "avant le verbe", "après le verbe", "il n'y en a pas", "Sur quoi porte la question ?", "« Quels livres » est COD et précède le verbe."]
        - ["Salma a fermé les fenêtres.", "après le verbe", "avant le verbe", "il n'y en a pas", "Salma a fermé quoi ?", "« Les fenêtres » suit le verbe : pas d'accord."]
  - difficulty: 2
    prompt: "Touche le nom qui explique l'accord du participe."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Les <fleurs> que Karim a cueillies sont dans le vase.", "Karim a cueilli quoi ?", "« Que » reprend *fleurs* : cueillies."]
        - ["Mes sœurs adorent les <gâteaux> que Nadia a préparés.", "Le participe est au masculin pluriel.", "« Que » reprend *gâteaux* : préparés."]
        - ["Cette <leçon>, les élèves l'ont comprise.", "Que remplace le pronom élidé ?", "« L' » reprend *leçon* : comprise."]
        - ["Quelles <villes> les touristes ont-ils visitées ?", "Ils ont visité quoi ?", "Le COD *villes* précède le verbe : visitées."]
        - ["Les filles écoutent la <chanson> que leur père a composée.", "Le participe est au singulier.", "« Que » reprend *chanson* : composée."]
  - difficulty: 3
    prompt: "Complète la phrase.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Elles ont ___ les valises.", "préparé", "préparées", "préparés", "Où se trouve le COD ?", "Le COD suit le verbe : *préparé*."]
        - ["Mes clés ? Je les ai ___.", "perdues", "perdus", "perdu", "Quel est le genre de « clés » ?", "« Les » reprend un féminin pluriel : *perdues*."]
        - ["La tarte que tu as ___ est bonne.", "faite", "fait", "faites", "Tu as fait quoi ?", "Le COD, mis pour « la tarte », précède : *faite*."]
        - ["Les films que nous avons ___ sont drôles.", "vus", "vu", "vues", "Cherche l'antécédent de « que ».", "« Films » est masculin pluriel : *vus*."]
        - ["Ma mère a ___ une histoire.", "raconté", "racontée", "raconter", "Le sujet ne compte pas ; cherche le COD.", "« Une histoire » suit le verbe : *raconté*."]
  - difficulty: 4
    prompt: "Remplace le groupe en gras par un pronom.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["J'ai appris *la poésie*.", "Je l'ai apprise.", "Je l'ai appris.", "Je l'ai apprises.", "Le COD féminin passe devant le verbe.", "« L' » reprend « la poésie » : *apprise*."]
        - ["Il a ouvert *les portes*.", "Il les a ouvertes.", "Il les a ouverts.", "Il les a ouvert.", "Garde le genre et le nombre du COD.", "« Les » reprend « les portes » : *ouvertes*."]
        - ["J'ai parlé *à mes amies*.", "Je leur ai parlé.", "Je leur ai parlées.", "Je les ai parlées.", "Ce complément est-il direct ?", "« Leur » est COI : pas d'accord."]
        - ["Elle a mis *ses gants*.", "Elle les a mis.", "Elle les a mises.", "Elle les a mise.", "Dit-on un ou une gant ?", "Au masculin pluriel, *mis* garde sa forme."]
        - ["Nous avons aidé *nos voisins*.", "Nous les avons aidés.", "Nous leur avons aidé.", "Nous les avons aidé.", "On aide quelqu'un, sans préposition.", "« Les » est un COD placé avant : *aidés*."]
        - ["Tu as écrit *à ta tante*.", "Tu lui as écrit.", "Tu lui as écrite.", "Tu l'as écrite.", "Observe la préposition.", "« Lui » est COI : le participe ne change pas."]
  - difficulty: 5
    prompt: "Analyse, puis complète.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Les amies à qui j'ai ___ viendront.", "téléphoné", "téléphonées", "téléphonés", "Quelle est la fonction de « à qui » ?", "« À qui » est COI : pas d'accord."]
        - ["Combien de pages as-tu ___ ?", "lues", "lus", "lue", "Le COD est en tête de phrase.", "L'accord se fait avec « pages » : *lues*."]
        - ["Leïla dit : « Le jury m'a ___. »", "félicitée", "félicité", "félicités", "Qui est désigné par le pronom COD ?", "« M' » désigne Leïla : *félicitée*."]
        - ["La ville où ils ont ___ est calme.", "grandi", "grandie", "grandis", "« Où » est-il un COD ?", "« Où » indique le lieu : pas d'accord."]
  - difficulty: 5
    prompt: "Touche le seul participe mal accordé."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["Nora a acheté des figues et les a <lavé>, puis elle est sortie.", "Cherche un COD placé avant son verbe.", "« Les » reprend « des figues » : *lavées*."]
        - ["Ils ont <reçus> les colis que nous avons envoyés.", "Pour chaque verbe, situe le COD.", "« Les colis » suit le premier verbe : ils ont *reçu*."]
        - ["Mes cousines, je les ai appelées et je leur ai <répondues>.", "Compare la fonction des deux pronoms.", "« Leur » est COI : je leur ai *répondu*."]
        - ["La pièce que la troupe a <joué> nous a beaucoup plu.", "La troupe a joué quoi ?", "« Que » reprend « la pièce » : *jouée*."]
