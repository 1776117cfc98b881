order: 2
title: "الْمُحَدِّداتُ وَالْجِنْسُ وَالْجَمْعُ | Déterminants, genre et pluriel | Determiners, gender and plurals"
remedial: french-3-gender-and-number
explanation: "Le *déterminant* se place devant le nom et s’accorde avec lui : le, une, mon, cette… Au pluriel, la plupart des noms prennent un *s*. Les noms en -eau et -eu prennent souvent un *x*, et -al devient souvent *-aux*."
example: "ce cheval, *ces chevaux*. mon cadeau, *mes cadeaux*."
tables:
  sentences:
    columns: [name, markedSentence, word]
    rows:
      - ["facteur", "<Le> facteur arrive.", "Le"]
      - ["rose", "Salma cueille <une> rose.", "une"]
      - ["frère", "<Mon> frère dort.", "Mon"]
      - ["étoiles", "Regarde <ces> étoiles !", "ces"]
      - ["jouets", "Ali range <ses> jouets.", "ses"]
      - ["histoire", "<Cette> histoire est drôle.", "Cette"]
      - ["figues", "Nous mangeons <des> figues.", "des"]
      - ["école", "<Notre> école est grande.", "Notre"]
  possessives:
    columns: [distractor, otherDistractor, category, gap, solution, word]
    rows:
      - ["mon", "mes", "féminin singulier", "Je prends ___ trousse.", "Je prends *ma* trousse.", "ma"]
      - ["ton", "ta", "masculin pluriel", "Tu ranges ___ crayons.", "Tu ranges *tes* crayons.", "tes"]
      - ["sa", "ses", "masculin singulier", "Il promène ___ chien.", "Il promène *son* chien.", "son"]
      - ["notre", "mon", "masculin pluriel", "Nous aimons ___ parents.", "Nous aimons *nos* parents.", "nos"]
      - ["vos", "ton", "féminin singulier", "Vous fermez ___ porte.", "Vous fermez *votre* porte.", "votre"]
  demonstratives:
    columns: [distractor, otherDistractor, clue, fact, gap, solution, word]
    rows:
      - ["Cette", "Ces", "On dit « un livre ».", "Le nom est masculin singulier.", "___ livre est neuf.", "*Ce* livre est neuf.", "Ce"]
      - ["Ce", "Cet", "On dit « une rue ».", "Le nom est féminin singulier.", "___ rue est calme.", "*Cette* rue est calme.", "Cette"]
      - ["Ce", "Cette", "On dit « un arbre ». Regarde sa première lettre.", "Le nom est masculin et commence par une voyelle.", "___ arbre est vieux.", "*Cet* arbre est vieux.", "Cet"]
      - ["Cette", "Cet", "Il y a plusieurs olives.", "Le nom est au pluriel.", "___ olives sont bonnes.", "*Ces* olives sont bonnes.", "Ces"]
      - ["Ce", "Ces", "On dit « un oiseau ». Regarde sa première lettre.", "Le nom est masculin et commence par une voyelle.", "___ oiseau chante.", "*Cet* oiseau chante.", "Cet"]
  feminines:
    columns: [name, answer, distractor, otherDistractor, category, fact]
    rows:
      - ["un chanteur", "une chanteuse", "une chanteure", "une chantrice", "danseur", "-eur devient -euse."]
      - ["un directeur", "une directrice", "une directeuse", "une directère", "acteur", "-teur devient -trice."]
      - ["un infirmier", "une infirmière", "une infirmieuse", "une infirmiere", "fermier", "-ier devient -ière."]
      - ["un musicien", "une musicienne", "une musiciene", "une musicière", "gardien", "-ien devient -ienne."]
      - ["un champion", "une championne", "une champione", "une championte", "lion", "-on devient -onne."]
      - ["un maître", "une maîtresse", "une maîtreuse", "une maîtrice", "tigre", "-e devient -esse."]
  plurals:
    columns: [name, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["un cheval", "des chevaux", "des chevals", "des cheveaux", "Pense au pluriel de « animal ».", "La fin -al devient -aux."]
      - ["un gâteau", "des gâteaux", "des gâteaus", "des gâtaux", "Pense au pluriel de « bateau ».", "Les noms en -eau prennent un x."]
      - ["un jeu", "des jeux", "des jeus", "des jeues", "Pense au pluriel de « feu ».", "La plupart des noms en -eu prennent un x."]
      - ["un genou", "des genoux", "des genous", "des genoues", "Pense au pluriel de « bijou ».", "Sept noms en -ou prennent un x, dont genou."]
      - ["un trou", "des trous", "des troux", "des troues", "Pense au pluriel de « clou ».", "La plupart des noms en -ou prennent un s."]
      - ["un nez", "des nez", "des nezs", "des nés", "Regarde la dernière lettre du singulier.", "Les noms en -s, -x ou -z ne changent pas."]
      - ["ce journal", "ces journaux", "ces journals", "ses journaux", "Le déterminant sert à montrer.", "Ce devient ces, et -al devient -aux."]
      - ["mon œil", "mes yeux", "mes œils", "mes yeus", "Ce nom change complètement.", "Le pluriel de œil est irrégulier."]
items:
  - table: sentences
    difficulty: 1
    prompt: "Touche le déterminant."
    sentence: "{markedSentence}"
    hint: "Il accompagne le nom « {name} »."
    explanation: "*{word}* est le déterminant du nom « {name} »."
  - table: possessives
    difficulty: 2
    prompt: "Complète.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "Le nom qui suit est au {category}."
    explanation: "{solution} Le déterminant s’accorde avec le nom, au {category}."
  - table: demonstratives
    difficulty: 3
    prompt: "Choisis le bon déterminant.\n{gap}"
    answer: "{word}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "{solution} {fact}"
  - table: feminines
    difficulty: 4
    prompt: "Mets au féminin : *{name}*."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "Ce nom fait son féminin comme « {category} »."
    explanation: "On dit *{answer}* : {fact}"
  - table: plurals
    difficulty: 5
    prompt: "Mets au pluriel : *{name}*."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    muteOptions: true
    hint: "{clue}"
    explanation: "On écrit *{answer}*. {fact}"
