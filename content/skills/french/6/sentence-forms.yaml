order: 1
title: "صيغ الجملة | Les formes de phrases | Sentence forms"
remedial: french-4-sentence-types
explanation: "Une phrase est *affirmative* ou *négative* (ne… pas, plus, jamais, rien, personne). Elle est à la forme *active* si le sujet fait l’action, et à la forme *passive* s’il la subit."
example: "Le chat attrape la souris. La souris *est attrapée par* le chat."
tables:
  forms:
    columns: [question, answer, distractor, clue, fact]
    rows:
      - ["Le musée n’ouvre pas le mardi.", "négative", "affirmative", "Regarde autour du verbe « ouvre ».", "Elle contient « n’… pas »."]
      - ["Nous partons en excursion.", "affirmative", "négative", "Regarde autour du verbe « partons ».", "Elle ne contient aucune négation."]
      - ["Personne ne répond.", "négative", "affirmative", "Regarde les deux premiers mots.", "Elle contient « personne ne »."]
      - ["Le bébé fait ses premiers pas.", "affirmative", "négative", "Ici, « pas » est-il un nom ?", "Ici, « pas » est un nom, et il n’y a pas de « ne »."]
      - ["N’oublie jamais tes amis.", "négative", "affirmative", "Regarde autour du verbe « oublie ».", "Elle contient « n’… jamais »."]
      - ["Sami est plus grand que moi.", "affirmative", "négative", "Le mot « ne » est-il présent ?", "Ici, « plus » sert à comparer."]
      - ["Il ne reste rien.", "négative", "affirmative", "Regarde autour du verbe « reste ».", "Elle contient « ne… rien »."]
      - ["Une personne attend dehors.", "affirmative", "négative", "Ici, « personne » est-il un nom ?", "Ici, « personne » est un nom, et il n’y a pas de « ne »."]
  negatives:
    columns: [verb, markedSentence, solution]
    rows:
      - ["donne", "Ce puits <ne> donne <plus> une goutte.", "Ce puits *ne* donne *plus* une goutte."]
      - ["bouge", "<Rien> <ne> bouge dans la rue.", "*Rien* *ne* bouge dans la rue."]
      - ["connais", "Je <ne> connais <personne> dans cette ville.", "Je *ne* connais *personne* dans cette ville."]
      - ["fait", "Il <ne> fait <aucune> faute.", "Il *ne* fait *aucune* faute."]
      - ["sort", "Elle <ne> sort <jamais> sans son chapeau.", "Elle *ne* sort *jamais* sans son chapeau."]
  voices:
    columns: [question, answer, distractor, clue, fact]
    rows:
      - ["Le tapis est tissé par Fatima.", "passive", "active", "Le tapis fait-il l’action ?", "Le sujet subit l’action."]
      - ["Le vent pousse la barque.", "active", "passive", "Le vent fait-il l’action ?", "Le sujet fait l’action."]
      - ["Les olives sont cueillies en hiver.", "passive", "active", "Les olives font-elles l’action ?", "Le sujet subit l’action."]
      - ["Nora est arrivée par le train.", "active", "passive", "Qui fait l’action d’arriver ?", "C’est le passé composé du verbe arriver : Nora fait l’action."]
      - ["Le but a été marqué par Yassine.", "passive", "active", "Le but fait-il l’action ?", "Le sujet subit l’action."]
  opposites:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["Il a déjà mangé.", "Il n’a pas encore mangé.", "Il n’a plus mangé.", "Il n’a mangé pas encore.", "L’action viendra plus tard.", "« Déjà » devient « ne… pas encore »."]
      - ["Quelqu’un frappe.", "Personne ne frappe.", "Rien ne frappe.", "Personne frappe pas.", "On parle d’un être humain.", "« Quelqu’un » devient « personne ne »."]
      - ["Elle aime le thé et le café.", "Elle n’aime ni le thé ni le café.", "Elle aime ni le thé ni le café.", "Elle n’aime pas ni thé et café.", "Il faut nier les deux noms, sans oublier « ne ».", "« Et » devient « ne… ni… ni »."]
      - ["Tout est prêt.", "Rien n’est prêt.", "Personne n’est prêt.", "Rien est pas prêt.", "On parle de choses.", "« Tout » a pour contraire « rien ne »."]
      - ["Il habite encore ici.", "Il n’habite plus ici.", "Il n’habite jamais ici.", "Il ne plus habite ici.", "Il a déménagé.", "« Encore » devient « ne… plus »."]
      - ["J’ai tout compris.", "Je n’ai rien compris.", "Je n’ai compris rien.", "Je ne rien ai compris.", "La négation encadre l’auxiliaire.", "« Ne… rien » encadre l’auxiliaire."]
  passives:
    columns: [question, distractor, otherDistractor, category, gap, solution, word]
    rows:
      - ["Le maître corrige les cahiers.", "ont corrigé", "est corrigé", "présent", "Les cahiers ___ par le maître.", "Les cahiers *sont corrigés* par le maître.", "sont corrigés"]
      - ["Le chat a mangé la sardine.", "a mangé", "est mangée", "passé composé", "La sardine ___ par le chat.", "La sardine *a été mangée* par le chat.", "a été mangée"]
      - ["Le maire ouvrira la fête.", "est ouverte", "ouvrira", "futur", "La fête ___ par le maire.", "La fête *sera ouverte* par le maire.", "sera ouverte"]
      - ["Un guide accompagnait les élèves.", "accompagnaient", "sont accompagnés", "imparfait", "Les élèves ___ par un guide.", "Les élèves *étaient accompagnés* par un guide.", "étaient accompagnés"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Commence par ce qui subit l’action.", "Ce pont a été construit par des ouvriers.", "Ce pont / a / été / construit / par / des ouvriers."]
      - ["La négation encadre l’auxiliaire.", "Nous ne sommes jamais allés à Dakhla.", "Nous / ne / sommes / jamais / allés / à Dakhla."]
      - ["L’auxiliaire vient avant le participe.", "La lettre sera apportée par le facteur.", "La lettre / sera / apportée / par / le facteur."]
      - ["Le sujet est un mot négatif.", "Personne ne veut manquer ce match.", "Personne / ne / veut / manquer / ce match."]
items:
  - table: forms
    difficulty: 1
    prompt: "« {question} »\nCette phrase est à la forme…"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "Elle est *{answer}*. {fact}"
  - table: negatives
    difficulty: 2
    prompt: "Touche les deux mots de la négation."
    sentence: "{markedSentence}"
    hint: "Cherche près du verbe « {verb} »."
    explanation: "{solution} Ces deux mots rendent la phrase négative."
  - table: voices
    difficulty: 3
    prompt: "« {question} »\nCette phrase est à la forme…"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "Elle est *{answer}*. {fact}"
  - table: opposites
    difficulty: 4
    prompt: "Quelle phrase négative dit le contraire ?\n*{question}*"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: passives
    difficulty: 5
    prompt: "Mets à la forme passive, au même temps.\n{question}\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Garde le temps du verbe : {category}. Utilise l’auxiliaire être."
    explanation: "{solution} L’auxiliaire être garde le temps de départ : {category}."
  - table: ordered
    difficulty: 5
    prompt: "Range les étiquettes pour faire une phrase."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{sentence} {clue}"
