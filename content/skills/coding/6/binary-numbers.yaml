order: 2
title: "الأعداد الثنائية | Les nombres binaires | Binary numbers"
remedial: coding-4-pixels
explanation: "يكتب الحاسوب الأعداد برقمين فقط، 0 و1، ويسمى كل رقم «بت». قيم المنازل من اليمين هي 1 ثم 2 ثم 4 ثم 8 ثم 16. نجمع قيم المنازل التي فيها 1. | L’ordinateur écrit les nombres avec deux chiffres, 0 et 1, appelés bits. Depuis la droite, les positions valent 1, 2, 4, 8, 16. On additionne celles qui portent un 1. | A computer writes numbers with two digits, 0 and 1, called bits. From the right, the places are worth 1, 2, 4, 8, 16. We add the places that hold a 1."
example: "العدد الثنائي `1101` يساوي $8 + 4 + 1 = 13$. | Le nombre binaire `1101` vaut $8 + 4 + 1 = 13$. | The binary number `1101` is $8 + 4 + 1 = 13$."
picture: input-numbers
tables:
  cards:
    columns: [bit8, bit4, bit2, bit1, value, sum]
    rows:
      - [0, 0, 1, 0, 2, 2]
      - [0, 0, 1, 1, 3, "2 + 1"]
      - [0, 1, 0, 1, 5, "4 + 1"]
      - [1, 0, 0, 0, 8, 8]
      - [0, 1, 1, 0, 6, "4 + 2"]
      - [1, 0, 0, 1, 9, "8 + 1"]
      - [1, 1, 0, 0, 12, "8 + 4"]
      - [1, 1, 1, 1, 15, "8 + 4 + 2 + 1"]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أي كتابة لا يمكن أن تكون عددا ثنائيا؟ | Quelle écriture ne peut pas être binaire ? | Which cannot be a binary number?"
        - "`1021`"
        - "`1001`"
        - "`1110`"
        - "أفحص الأرقام المستعملة. | Regarde les chiffres utilisés. | Look at the digits used."
        - "لا يوجد الرقم 2 في النظام الثنائي. | Le chiffre 2 n’existe pas en binaire. | Binary has no digit 2."
      - - "لماذا يستعمل الحاسوب رقمين فقط؟ | Pourquoi l’ordinateur n’utilise-t-il que deux chiffres ? | Why does a computer use only two digits?"
        - "لداراته حالتان | ses circuits ont deux états | its circuits have two states"
        - "لتكون الأعداد أقصر | les nombres sont plus courts | it makes the numbers shorter"
        - "لأن لفأرته زرين | sa souris a deux boutons | its mouse has two buttons"
        - "أفكر في قاطع التيار. | Pense à un interrupteur. | Think of a switch."
        - "يمر التيار أو لا يمر: 1 أو 0. | Le courant passe ou ne passe pas : 1 ou 0. | Current is on or off: 1 or 0."
  decodes:
    columns: [code, value, sum, difficulty1, difficulty2]
    rows:
      - ["`111`", 7, "4 + 2 + 1", 2, 4]
      - ["`1010`", 10, "8 + 2", 2, 4]
      - ["`1011`", 11, "8 + 2 + 1", 2, 4]
      - ["`1110`", 14, "8 + 4 + 2", 3, 4]
      - ["`10001`", 17, "16 + 1", 3, 4]
      - ["`10110`", 22, "16 + 4 + 2", 3, 5]
      - ["`11011`", 27, "16 + 8 + 2 + 1", 3, 5]
      - ["`101001`", 41, "32 + 8 + 1", 3, 5]
  encodes:
    columns: [value, code, wrong1, wrong2, sum]
    rows:
      - [6, "`110`", "`101`", "`111`", "4 + 2"]
      - [9, "`1001`", "`1010`", "`1100`", "8 + 1"]
      - [13, "`1101`", "`1011`", "`1110`", "8 + 4 + 1"]
      - [12, "`1100`", "`1010`", "`1001`", "8 + 4"]
      - [19, "`10011`", "`11001`", "`10101`", "16 + 2 + 1"]
      - [26, "`11010`", "`10110`", "`11100`", "16 + 8 + 2"]
  orders:
    columns: [first, second, third, fourth, values]
    rows:
      - ["`1`", "`10`", "`11`", "`100`", "1 < 2 < 3 < 4"]
      - ["`101`", "`111`", "`1000`", "`1010`", "5 < 7 < 8 < 10"]
  successors:
    columns: [start, code, wrong1, wrong2, value, next]
    rows:
      - ["`11`", "`100`", "`12`", "`111`", 3, 4]
      - ["`101`", "`110`", "`102`", "`111`", 5, 6]
items:
  - table: cards
    difficulty: 1
    prompt: "السطر الأعلى قيم المنازل. ما قيمة العدد الثنائي تحته؟ | La ligne du haut donne la valeur des positions. Que vaut le nombre binaire en dessous ? | The top row gives the place values. What is the binary number below worth?"
    number: "{value}"
    hint: "آخذ فقط القيم التي تحتها 1. | Ne garde que les valeurs placées au-dessus d’un 1. | Keep only the values above a 1."
    explanation: "المنازل التي فيها 1: ${sum}$، فالقيمة {value}. | Les positions à 1 donnent ${sum}$, soit {value}. | The places with a 1 give ${sum}$, so it is {value}."
    picture: { type: grid, rows: ["8421", "{bit8}{bit4}{bit2}{bit1}"] }
  - table: cases
    difficulty: 2
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 2
    prompt: "قيم المنازل هي $1, 2, 4, 8, 16$. ما قيمة المنزلة التالية؟ | Les positions valent $1, 2, 4, 8, 16$. Que vaut la suivante ? | The places are worth $1, 2, 4, 8, 16$. What is the next one worth?"
    number: 32
    hint: "كيف أنتقل من قيمة إلى التي تليها؟ | Comment passe-t-on d’une valeur à la suivante ? | How do you get from one value to the next?"
    explanation: "كل منزلة ضعف سابقتها: $16 × 2 = 32$. | Chaque position vaut le double : $16 × 2 = 32$. | Each place is double the last: $16 × 2 = 32$."
  - table: decodes
    rows: [1, 4]
    difficulty: "{difficulty1}"
    prompt: "ما قيمة العدد الثنائي {code} في النظام العشري؟ | Que vaut le nombre binaire {code} en écriture décimale ? | What is the binary number {code} in decimal?"
    number: "{value}"
    hint: "أكتب تحت أرقام {code} قيم المنازل، بدءا بـ1 من اليمين. | Sous {code}, écris la valeur des positions en partant de 1, à droite. | Under {code}, write the place values, starting with 1 on the right."
    explanation: "${sum} = {value}$"
  - table: encodes
    rows: [1, 4]
    difficulty: 3
    prompt: "كيف يُكتب {value} في النظام الثنائي؟ | Comment s’écrit {value} en binaire ? | How is {value} written in binary?"
    answer: "{code}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أفكك {value} بدءا بأكبر قيمة منزلة ممكنة. | Décompose {value} en commençant par la plus grande position possible. | Split {value}, starting with the largest place that fits."
    explanation: "${value} = {sum}$، فنكتب {code}. | ${value} = {sum}$, donc on écrit {code}. | ${value} = {sum}$, so we write {code}."
    leftToRightOptions: true
  - table: orders
    difficulty: 4
    prompt: "أرتب هذه الأعداد الثنائية تزايديا. | Range ces nombres binaires dans l’ordre croissant. | Put these binary numbers in ascending order."
    sequence: ["{first}", "{second}", "{third}", "{fourth}"]
    hint: "أحوّل كل عدد إلى النظام العشري. | Convertis chaque nombre en décimal. | Change each number to decimal."
    explanation: "قيمها بالترتيب: ${values}$. | Leurs valeurs : ${values}$. | Their values are ${values}$."
    leftToRightOptions: true
  - table: successors
    difficulty: 4
    prompt: "أي عدد ثنائي يأتي مباشرة بعد {start}؟ | Quel nombre binaire vient juste après {start} ? | Which binary number comes right after {start}?"
    answer: "{code}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أحوّل {start} إلى النظام العشري وأضيف واحدا. | Convertis {start} en décimal et ajoute un. | Change {start} to decimal and add one."
    explanation: "{start} هو {value}، وبعده {next} الذي يُكتب {code}. | {start} vaut {value}. Ensuite vient {next}, qui s’écrit {code}. | {start} is {value}. Next is {next}, written {code}."
    leftToRightOptions: true
  - table: decodes
    rows: [5, 8]
    difficulty: "{difficulty2}"
    prompt: "ما قيمة العدد الثنائي {code} في النظام العشري؟ | Que vaut le nombre binaire {code} en écriture décimale ? | What is the binary number {code} in decimal?"
    number: "{value}"
    hint: "أكتب تحت أرقام {code} قيم المنازل، بدءا بـ1 من اليمين. | Sous {code}, écris la valeur des positions en partant de 1, à droite. | Under {code}, write the place values, starting with 1 on the right."
    explanation: "${sum} = {value}$"
  - table: encodes
    rows: [5, 6]
    difficulty: 5
    prompt: "كيف يُكتب {value} في النظام الثنائي؟ | Comment s’écrit {value} en binaire ? | How is {value} written in binary?"
    answer: "{code}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أفكك {value} بدءا بأكبر قيمة منزلة ممكنة. | Décompose {value} en commençant par la plus grande position possible. | Split {value}, starting with the largest place that fits."
    explanation: "${value} = {sum}$، فنكتب {code}. | ${value} = {sum}$, donc on écrit {code}. | ${value} = {sum}$, so we write {code}."
    leftToRightOptions: true
  - difficulty: 5
    prompt: "ما أكبر عدد يمكن كتابته بخمسة بتات؟ أجيب بالنظام العشري. | Quel est le plus grand nombre qu’on écrit avec 5 bits ? Réponds en décimal. | What is the largest number that 5 bits can hold? Answer in decimal."
    number: 31
    hint: "أضع 1 في كل المنازل. | Mets un 1 à chaque position. | Put a 1 in every place."
    explanation: "$16 + 8 + 4 + 2 + 1 = 31$"
  - difficulty: 5
    prompt: "كم رمزا مختلفا يمكن كتابته بثلاثة بتات؟ | Combien de codes différents peut-on écrire avec 3 bits ? | How many different codes can 3 bits make?"
    number: 8
    hint: "لكل بت احتمالان، ولا أنسى `000`. | Chaque bit a deux possibilités. N’oublie pas `000`. | Each bit has two choices. Do not forget `000`."
    explanation: "$2 × 2 × 2 = 8$"
  - difficulty: 5
    prompt: "في البايت 8 بتات. كم بتا في كلمة تشغل 6 بايتات؟ | Un octet contient 8 bits. Combien de bits dans un mot de 6 octets ? | A byte has 8 bits. How many bits are in a word of 6 bytes?"
    number: 48
    hint: "كل بايت مجموعة من ثمانية. | Chaque octet est un paquet de huit. | Each byte is a group of eight."
    explanation: "$6 × 8 = 48$"
