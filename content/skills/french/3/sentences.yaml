order: 4
title: "الْجُمْلَةُ وَعَلاماتُ التَّرْقيمِ | La phrase et la ponctuation | Sentences and punctuation"
remedial: french-2-articles
explanation: "Une phrase a un sens. Elle commence par une *majuscule* et finit par un *point*. Une question finit par un *point d’interrogation*."
example: "Sami va à l’école. Où va Sami ?"
picture: "memo"
tables:
  sentences:
    columns: [answer, distractor, otherDistractor]
    rows:
      - ["Le chat dort.", "le chat dort.", "Le chat dort"]
      - ["Rim lit un livre.", "Rim lit un livre", "Rim un lit livre."]
      - ["Il fait beau.", "il fait beau.", "Il beau fait."]
      - ["Nous jouons.", "nous jouons.", "Nous jouons"]
      - ["Papa lave la voiture.", "papa lave la voiture.", "Papa lave la voiture"]
      - ["La porte est ouverte.", "La est porte ouverte.", "la porte est ouverte."]
      - ["Mon frère dessine.", "Mon frère dessine", "Frère mon dessine."]
      - ["Le bus arrive.", "le bus arrive.", "Bus le arrive."]
  short:
    columns: [clue, sentence, sequence]
    rows:
      - ["Qui mange ?", "Ali mange une pomme.", "Ali / mange / une / pomme."]
      - ["Qui picore ?", "La poule picore.", "La / poule / picore."]
      - ["Qui aime ce plat ?", "Nous aimons le couscous.", "Nous / aimons / le / couscous."]
      - ["Qui boit ?", "Le bébé boit son lait.", "Le / bébé / boit / son / lait."]
      - ["Qui fait l’action ?", "Salma ferme la fenêtre.", "Salma / ferme / la / fenêtre."]
  marks:
    columns: [question, answer, distractor, clue, fact]
    rows:
      - ["Où est mon cahier", "un point d’interrogation", "un point", "Regarde le mot « où ».", "On pose une question avec *où*."]
      - ["Je range mon cahier", "un point", "une virgule", "La phrase est-elle terminée ?", "On donne une information."]
      - ["Quel âge as-tu", "un point d’interrogation", "un point", "Attend-on une réponse ?", "On demande l’âge : c’est une question."]
      - ["Il y a un oiseau sur le toit", "un point", "une virgule", "La phrase est terminée.", "Une phrase terminée finit par un point."]
      - ["Comme tu es grand", "un point d’exclamation", "un point d’interrogation", "La personne est très étonnée.", "On s’exclame avec *comme*."]
  capitals:
    columns: [clue, fact, markedSentence]
    rows:
      - ["Cherche un nom de ville.", "Un nom de ville prend une majuscule : *Agadir*.", "Mon ami habite à <agadir>."]
      - ["Regarde le début.", "Le premier mot prend une majuscule : *Le*.", "<le> marché est ouvert."]
      - ["Cherche un prénom.", "Un prénom prend une majuscule : *Karim*.", "Je joue avec <karim> dans la cour."]
      - ["Regarde après le point.", "Après un point, on met une majuscule : *Je*.", "Il pleut. <je> prends mon parapluie."]
      - ["Cherche un nom de pays.", "Un nom de pays prend une majuscule : *Maroc*.", "Nous vivons au <maroc>."]
      - ["Regarde où commence la deuxième phrase.", "Une nouvelle phrase commence par une majuscule : *Nous*.", "Tu viens ? <nous> allons au parc."]
  texts:
    columns: [passage, answer, clue, fact]
    rows:
      - ["Il fait chaud. Sami va à la plage. Il nage.", "3", "Compte les points.", "Il y a trois points, donc trois phrases."]
      - ["Au souk, maman achète des tomates, des olives et du pain. Elle rentre.", "2", "Une virgule ne termine pas une phrase.", "Les phrases finissent après « pain » et « rentre »."]
      - ["Qui frappe ? C’est Nora ! Elle entre. Elle salue Ali.", "4", "Les signes ? et ! terminent aussi une phrase.", "Les phrases finissent après « frappe », « Nora », « entre » et « Ali »."]
      - ["Rim et Lina habitent à Fès, près de Bab Boujloud.", "1", "Les noms propres ont aussi une majuscule.", "Il y a un seul point, donc une seule phrase."]
  long:
    columns: [clue, sentence, sequence]
    rows:
      - ["De qui parle-t-on ?", "Mon petit frère joue dans le jardin.", "Mon / petit frère / joue / dans / le jardin."]
      - ["C’est une question.", "Où as-tu rangé ton cartable ?", "Où / as-tu / rangé / ton / cartable ?"]
      - ["Qui écrit, et quoi ?", "Les élèves écrivent la date sur leur cahier.", "Les élèves / écrivent / la date / sur / leur cahier."]
      - ["Qui prépare, et quoi ?", "Ma grand-mère prépare du thé à la menthe.", "Ma / grand-mère / prépare / du thé / à la menthe."]
items:
  - table: sentences
    difficulty: 1
    prompt: "Quelle phrase est bien écrite ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Vérifie la majuscule, le point et l’ordre des mots."
    explanation: "« {answer} » a un sens, une majuscule et un point."
  - table: short
    difficulty: 2
    prompt: "Range les mots pour faire une phrase."
    sequence: "{sequence}"
    hint: "{clue} Commence par la majuscule."
    explanation: "{sentence} La majuscule est au début, le point à la fin."
  - table: marks
    difficulty: 3
    prompt: "Que faut-il à la fin de cette phrase ?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: capitals
    difficulty: 4
    prompt: "Touche le mot qui a perdu sa majuscule."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "{fact}"
  - table: texts
    difficulty: 5
    prompt: "Combien de phrases y a-t-il ?"
    passage: "{passage}"
    number: "{answer}"
    hint: "{clue}"
    explanation: "{fact}"
  - table: long
    difficulty: 5
    prompt: "Range les étiquettes pour faire une phrase."
    sequence: "{sequence}"
    hint: "{clue} Repère la majuscule et le signe de la fin."
    explanation: "On écrit : {sentence}"
