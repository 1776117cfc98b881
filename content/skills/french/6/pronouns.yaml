order: 4
title: "الضمائر | Les pronoms | Pronouns"
remedial: french-5-possessive-demonstrative-pronouns
explanation: "Un pronom évite une répétition. *Le, la, les* remplacent un COD, et *lui, leur* un COI. *Y* remplace un lieu, *en* un groupe introduit par de. *Qui, que, où, dont* relient deux phrases."
example: "Je vais à Rabat. J’*y* retrouve ma tante et je *lui* offre des fleurs."
tables:
  subjects:
    columns: [name, verb, answer, distractor, otherDistractor, clue]
    rows:
      - ["Les cigognes", "reviennent", "Elles", "Ils", "Elle", "On dit « une cigogne », et il y en a plusieurs."]
      - ["Le directeur", "arrive", "Il", "Ils", "Elle", "C’est un seul homme."]
      - ["Mon frère et moi", "révisons", "Nous", "Ils", "Vous", "Celui qui parle fait partie du groupe."]
      - ["Ta sœur et toi", "chantez", "Vous", "Nous", "Elles", "Celui qui écoute fait partie du groupe."]
      - ["Aya et Karim", "discutent", "Ils", "Elles", "Nous", "Il y a une fille et un garçon."]
      - ["La foule", "applaudit", "Elle", "Ils", "Elles", "Le nom est féminin singulier."]
      - ["Les arbres du parc", "fleurissent", "Ils", "Il", "Elles", "Le nom principal est « arbres »."]
      - ["L’équipe des garçons", "gagne", "Elle", "Ils", "Il", "Le nom principal est « équipe »."]
  references:
    columns: [question, answer, distractor, otherDistractor, clue]
    rows:
      - ["Ali prend les clés et le sac. Il *les* met dans sa poche.", "les clés", "le sac", "sa poche", "Le pronom est au pluriel."]
      - ["Rim appelle son père. Elle *lui* raconte sa journée.", "son père", "Rim", "sa journée", "À qui raconte-t-elle sa journée ?"]
      - ["Mon oncle aime Agadir. Il *y* passe l’été.", "Agadir", "Mon oncle", "l’été", "Ce pronom remplace un lieu."]
      - ["Le chat voit la souris dans le jardin et *la* poursuit.", "la souris", "le jardin", "Le chat", "Le pronom est au féminin."]
      - ["Maman a fait des crêpes pour mes amis. Nous *en* mangeons deux.", "des crêpes", "mes amis", "Maman", "Nous mangeons deux quoi ?"]
  marked:
    columns: [name, markedSentence, word]
    rows:
      - ["le gâteau", "Le gâteau est prêt, Sara <le> découpe.", "le"]
      - ["les élèves", "Les élèves entrent et le maître <les> salue.", "les"]
      - ["la porte", "La porte grince quand Ali <la> pousse.", "la"]
      - ["à ses parents", "Leur fils est loin, mais il <leur> écrit.", "leur"]
      - ["la leçon", "Voici la leçon : Rim <la> copie sur la page.", "la"]
  objects:
    columns: [question, distractor, otherDistractor, clue, gap, solution, word]
    rows:
      - ["Je réponds *aux voisins*.", "les", "leurs", "C’est un COI pluriel, et ce pronom ne prend jamais de s.", "Je ___ réponds.", "Je *leur* réponds.", "leur"]
      - ["Nous allons *au stade*.", "en", "lui", "C’est le lieu où l’on va.", "Nous ___ allons.", "Nous *y* allons.", "y"]
      - ["Tu reviens *du souk*.", "y", "le", "Le groupe commence par « du ».", "Tu ___ reviens.", "Tu *en* reviens.", "en"]
      - ["Il remercie *ses parents*.", "leur", "lui", "C’est un COD pluriel.", "Il ___ remercie.", "Il *les* remercie.", "les"]
      - ["Elle obéit *à sa mère*.", "la", "leur", "C’est un COI singulier.", "Elle ___ obéit.", "Elle *lui* obéit.", "lui"]
      - ["Vous buvez *du lait*.", "y", "lui", "Le groupe exprime une quantité.", "Vous ___ buvez.", "Vous *en* buvez.", "en"]
  relatives:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["que", "qui", "On dit « parler de quelque chose ».", "Il remplace « de ce livre ».", "Voici le livre ___ je t’ai parlé.", "Voici le livre *dont* je t’ai parlé.", "dont"]
      - ["que", "dont", "On dit « naître dans une ville ».", "Il remplace « dans cette ville ».", "La ville ___ je suis né est Taza.", "La ville *où* je suis né est Taza.", "où"]
      - ["où", "dont", "On dit « visiter une ville », sans préposition.", "Il est COD de « visite ».", "La ville ___ je visite est Taza.", "La ville *que* je visite est Taza.", "que"]
      - ["que", "dont", "Le verbe « arrive » n’a pas de sujet.", "Il est sujet de « arrive ».", "J’écoute le conteur ___ arrive.", "J’écoute le conteur *qui* arrive.", "qui"]
      - ["que", "qui", "On dit « avoir besoin de quelque chose ».", "Il remplace « de cet outil ».", "C’est l’outil ___ j’ai besoin.", "C’est l’outil *dont* j’ai besoin.", "dont"]
  ordered:
    columns: [clue, sentence, sequence]
    rows:
      - ["Le pronom se place juste avant l’auxiliaire.", "Je ne lui ai pas répondu.", "Je / ne / lui / ai / pas / répondu."]
      - ["Ici, le COD se place avant le COI.", "Nous le leur avons donné.", "Nous / le / leur / avons / donné."]
      - ["Le pronom se place juste avant le verbe.", "Tu ne les vois jamais.", "Tu / ne / les / vois / jamais."]
items:
  - table: subjects
    difficulty: 1
    prompt: "Remplace le sujet par un pronom.\n*{name}* {verb}."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{answer}* {verb}. {clue}"
  - table: references
    difficulty: 2
    prompt: "Que remplace le pronom en gras ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "Le pronom remplace *{answer}*. {clue}"
  - table: marked
    difficulty: 3
    prompt: "Touche le pronom complément."
    sentence: "{markedSentence}"
    hint: "Un déterminant est devant un nom. Ce pronom est devant un verbe."
    explanation: "Devant le verbe, *{word}* remplace « {name} »."
  - table: objects
    difficulty: 4
    prompt: "Remplace le groupe en gras.\n{question}\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {clue}"
  - table: relatives
    difficulty: 5
    prompt: "Choisis le pronom relatif.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - table: ordered
    difficulty: 5
    prompt: "Range les mots pour faire une phrase."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{sentence} {clue}"
