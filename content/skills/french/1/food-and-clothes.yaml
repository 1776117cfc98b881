order: 4
title: "الْأَطْعِمَةُ وَالْمَلابِسُ | Les aliments et les vêtements | Food and clothes"
remedial: french-1-school-things
explanation: "Pour un aliment, on dit : *je mange* ou *je bois*. Pour un vêtement, on dit : *je mets*."
example: "*Je mange* une pomme. *Je mets* mon manteau."
picture: ["red-apple", "t-shirt"]
tables:
  words:
    columns: [icon, name, clue, usage, question]
    rows:
      - ["red-apple", "la pomme", "C’est un fruit rond qui croque.", "Je mange une pomme.", "Elle pousse sur un pommier."]
      - ["dress", "la robe", "Les filles la portent pour la fête.", "Salma met sa robe.", "Elle tourne quand Salma danse."]
      - ["baguette-bread", "le pain", "Il est fait avec de la farine.", "Papa achète du pain.", "Le boulanger le fait cuire."]
      - ["jeans", "le pantalon", "Il a souvent des poches et une ceinture.", "Mon pantalon est bleu.", "Il couvre mes deux jambes, de la taille aux chevilles."]
      - ["glass-of-milk", "le lait", "Il est blanc.", "Je bois du lait.", "La vache le donne et je le bois."]
      - ["socks", "les chaussettes", "Elles vont par deux.", "Je mets mes chaussettes.", "Je les mets avant mes chaussures."]
      - ["carrot", "la carotte", "C’est un légume orange.", "Je croque une carotte.", "Le lapin aime la croquer. Elle pousse dans la terre."]
      - ["billed-cap", "la casquette", "Elle protège du soleil.", "Je mets ma casquette.", "Je la mets sur ma tête."]
  triples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon]
    rows:
      - ["Il a souvent des poches et une ceinture.", "le pantalon", "jeans", "la carotte", "carrot", "le lait", "glass-of-milk"]
      - ["Il est blanc.", "le lait", "glass-of-milk", "la casquette", "billed-cap", "les chaussettes", "socks"]
      - ["Elles vont par deux.", "les chaussettes", "socks", "la pomme", "red-apple", "la carotte", "carrot"]
      - ["C’est un légume orange.", "la carotte", "carrot", "la robe", "dress", "la casquette", "billed-cap"]
      - ["Elle protège du soleil.", "la casquette", "billed-cap", "le pain", "baguette-bread", "la pomme", "red-apple"]
  quadruples:
    columns: [clue, first, firstIcon, second, secondIcon, third, thirdIcon, fourth, fourthIcon]
    rows:
      - ["Elles vont par deux.", "les chaussettes", "socks", "la pomme", "red-apple", "le lait", "glass-of-milk", "la carotte", "carrot"]
      - ["Elle protège du soleil.", "la casquette", "billed-cap", "le pain", "baguette-bread", "la carotte", "carrot", "la pomme", "red-apple"]
      - ["Les filles la portent pour la fête.", "la robe", "dress", "le lait", "glass-of-milk", "la pomme", "red-apple", "le pain", "baguette-bread"]
      - ["Il a souvent des poches et une ceinture.", "le pantalon", "jeans", "la carotte", "carrot", "le pain", "baguette-bread", "le lait", "glass-of-milk"]
  scenes:
    columns: [question, icon, name, otherIcon, otherName, thirdIcon, thirdName, clue, fact]
    rows:
      - ["Il fait froid. Qu’est-ce que je mets ?", "coat", "un manteau", "shorts", "un short", "thong-sandal", "des sandales", "Il faut un vêtement chaud.", "*Le manteau* tient chaud."]
      - ["J’ai soif. Qu’est-ce que je prends ?", "beverage-box", "du jus", "baguette-bread", "du pain", "cheese-wedge", "du fromage", "Quand on a soif, on boit.", "On boit *du jus* ou de l’eau quand on a soif."]
      - ["Touche ce qui n’est *pas* un vêtement.", "banana", "la banane", "dress", "la robe", "socks", "les chaussettes", "Cherche ce qui se mange.", "*La banane* est un aliment."]
      - ["Au souk, maman achète un *légume*. Lequel ?", "carrot", "la carotte", "strawberry", "la fraise", "t-shirt", "le tee-shirt", "On le met dans le couscous.", "*La carotte* est un légume."]
items:
  - table: words
    difficulty: 1
    prompt: "Touche *{name}*."
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "Voici *{name}*. {clue}"
    explanationPicture: "{icon}"
  - table: words
    rows: [1, 5]
    difficulty: 2
    prompt: "« {usage} »\nTouche l’image qui va avec la phrase."
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "« {usage} » Voici *{name}*."
    explanationPicture: "{icon}"
  - table: words
    rows: [3, 8]
    difficulty: 4
    prompt: "Devinette ! {question}"
    answer: ":{icon}: {name}"
    distractors: 2
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "La réponse est : *{name}*. {clue}"
    explanationPicture: "{icon}"
  - table: triples
    difficulty: 3
    prompt: "Touche dans l’ordre : {first}, {second}, puis {third}."
    sequence: [":{firstIcon}: {first}", ":{secondIcon}: {second}", ":{thirdIcon}: {third}"]
    hideOptionText: true
    muteOptions: true
    hint: "Voici un indice pour la première image. {clue}"
    explanation: "D’abord *{first}*, ensuite *{second}*, enfin *{third}*."
  - table: quadruples
    difficulty: 5
    prompt: "Touche dans l’ordre : {first}, {second}, {third}, puis {fourth}."
    sequence: [":{firstIcon}: {first}", ":{secondIcon}: {second}", ":{thirdIcon}: {third}", ":{fourthIcon}: {fourth}"]
    hideOptionText: true
    muteOptions: true
    hint: "Voici un indice pour la première image. {clue}"
    explanation: "D’abord *{first}*, puis *{second}*, puis *{third}*, enfin *{fourth}*."
  - table: scenes
    difficulty: 5
    prompt: "{question}"
    answer: ":{icon}: {name}"
    distractors: [":{otherIcon}: {otherName}", ":{thirdIcon}: {thirdName}"]
    hideOptionText: true
    muteOptions: true
    hint: "{clue}"
    explanation: "{fact}"
