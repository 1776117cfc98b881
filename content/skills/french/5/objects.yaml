order: 3
title: "المفعول المباشر وغير المباشر | Le COD et le COI | Direct and indirect objects"
remedial: french-4-subject-and-verb
explanation: "Le *COD* suit le verbe sans préposition : il répond à « qui ? » ou « quoi ? ». Le *COI* est relié au verbe par *à* ou *de* : il répond à « à qui ? », « de quoi ? »…"
example: "Sami offre *une rose* (COD) *à sa mère* (COI)."
tables:
  direct:
    columns: [question, answer, distractor, otherDistractor, clue]
    rows:
      - ["Le potier fabrique un vase.", "un vase", "Le potier", "fabrique", "Le potier fabrique quoi ?"]
      - ["Salma invite ses amies.", "ses amies", "Salma", "invite", "Salma invite qui ?"]
      - ["Le soir, je lis un conte.", "un conte", "Le soir", "je", "Je lis quoi ?"]
      - ["Nous plantons un olivier.", "un olivier", "Nous", "plantons", "Nous plantons quoi ?"]
      - ["Le gardien arrête le ballon.", "le ballon", "Le gardien", "arrête", "Le gardien arrête quoi ?"]
      - ["Ali attend le bus sous la pluie.", "le bus", "sous la pluie", "Ali", "Ali attend quoi ?"]
      - ["Demain, tu verras ton oncle.", "ton oncle", "Demain", "tu", "Tu verras qui ?"]
      - ["Les abeilles produisent le miel.", "le miel", "Les abeilles", "produisent", "Les abeilles produisent quoi ?"]
  kinds:
    columns: [question, answer, distractor, clue, fact]
    rows:
      - ["Je téléphone *à mon cousin*.", "un COI", "un COD", "Y a-t-il une préposition ?", "Je téléphone à qui ? Le groupe commence par « à »."]
      - ["Rim écoute *la radio*.", "un COD", "un COI", "Y a-t-il une préposition ?", "Rim écoute quoi ? Il n’y a pas de préposition."]
      - ["Nous parlons *de nos vacances*.", "un COI", "un COD", "Pose la question après « parlons ».", "Nous parlons de quoi ? Le groupe commence par « de »."]
      - ["Il aide *sa voisine*.", "un COD", "un COI", "Pose la question après « aide ».", "Il aide qui ? Il n’y a pas de préposition."]
      - ["L’élève répond *au maître*.", "un COI", "un COD", "« Au » veut dire « à le ».", "Il répond à qui ? « Au » contient la préposition « à »."]
  marked:
    columns: [clue, markedSentence, solution]
    rows:
      - ["Papa répare quoi ?", "Ce matin, papa répare <la> <voiture>.", "Ce matin, papa répare *la* *voiture*."]
      - ["Aya cueille quoi ?", "Aya cueille <des> <roses> dans le jardin.", "Aya cueille *des* *roses* dans le jardin."]
      - ["Le médecin soigne qui ?", "Le médecin soigne <un> <enfant> à l’hôpital.", "Le médecin soigne *un* *enfant* à l’hôpital."]
      - ["Nous rangeons quoi ?", "Nous rangeons <nos> <livres> avec soin.", "Nous rangeons *nos* *livres* avec soin."]
      - ["Karim rencontre qui ?", "Au souk, Karim rencontre <son> <maître>.", "Au souk, Karim rencontre *son* *maître*."]
  indirect:
    columns: [clue, markedSentence, solution]
    rows:
      - ["Nora écrit à qui ?", "Le soir, Nora écrit <à> <sa> <tante>.", "Le soir, Nora écrit *à* *sa* *tante*."]
      - ["Ali donne un os à qui ?", "Ali donne un os <à> <son> <chien>.", "Ali donne un os *à* *son* *chien*."]
      - ["Je me souviens de quoi ?", "Je me souviens <de> <ce> <voyage>.", "Je me souviens *de* *ce* *voyage*."]
      - ["Ce bébé ressemble à qui ?", "Ce bébé ressemble <à> <son> <père>.", "Ce bébé ressemble *à* *son* *père*."]
      - ["Sami rêve de quoi ?", "En classe, Sami rêve <de> <la> <mer>.", "En classe, Sami rêve *de* *la* *mer*."]
      - ["Elle prête sa règle à qui ?", "Elle prête sa règle <à> <Lina>.", "Elle prête sa règle *à* *Lina*."]
  pronouns:
    columns: [question, distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["Je ferme *la fenêtre*.", "lui", "le", "Le groupe est un COD féminin.", "Un COD féminin singulier devient « la ».", "Je ___ ferme.", "Je *la* ferme.", "la"]
      - ["Tu parles *à ton frère*.", "le", "leur", "Le groupe est un COI singulier.", "Un COI singulier devient « lui ».", "Tu ___ parles.", "Tu *lui* parles.", "lui"]
      - ["Il range *ses jouets*.", "leur", "le", "Le groupe est un COD pluriel.", "Un COD pluriel devient « les ».", "Il ___ range.", "Il *les* range.", "les"]
      - ["Nous écrivons *à nos amis*.", "les", "lui", "Le groupe est un COI pluriel.", "Un COI pluriel devient « leur ».", "Nous ___ écrivons.", "Nous *leur* écrivons.", "leur"]
      - ["Elle sourit *à sa mère*.", "la", "leur", "Y a-t-il une préposition ?", "Un COI singulier devient « lui », même au féminin.", "Elle ___ sourit.", "Elle *lui* sourit.", "lui"]
  finding:
    columns: [category, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["COD", "Je bois du lait.", "Je pars à midi.", "Je pense à toi.", "Essaie la question « quoi ? » après le verbe.", "Je bois quoi ? Du lait. Ici, « du » est un déterminant."]
      - ["COI", "Il obéit à son père.", "Il arrive à Tanger.", "Il rentre à midi.", "Cherche la réponse à la question « à qui ? ».", "Il obéit à qui ? À son père. Les autres groupes disent où et quand."]
      - ["COD", "Elle chante un hymne.", "Elle chante le matin.", "Elle chante en classe.", "Écarte les groupes qui disent où et quand.", "Elle chante quoi ? Un hymne."]
items:
  - table: direct
    difficulty: 1
    prompt: "Quel est le COD ?\n« {question} »"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{clue} *{answer}* : c’est le COD."
  - table: kinds
    difficulty: 2
    prompt: "{question}\nLe groupe en gras est…"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{fact} C’est {answer}."
  - table: marked
    difficulty: 3
    prompt: "Touche tous les mots du COD."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "{solution} Ce groupe répond à la question : {clue}"
  - table: indirect
    difficulty: 4
    prompt: "Touche tous les mots du COI, avec sa préposition."
    sentence: "{markedSentence}"
    hint: "{clue}"
    explanation: "{solution} Ce groupe répond à la question : {clue}"
  - table: pronouns
    difficulty: 5
    prompt: "Remplace le groupe en gras.\n{question}\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - table: finding
    difficulty: 5
    prompt: "Quelle phrase contient un *{category}* ?"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
