order: 1
title: "حَلَقاتُ التَّكْرارِ | Les boucles | Repeat loops"
remedial: coding-2-follow-a-program
explanation: "الْحَلْقَةُ تُكَرِّرُ التَّعْليماتِ الَّتي بَيْنَ الْقَوْسَيْنِ، وَالْعَدَدُ قَبْلَها هُوَ عَدَدُ الْمَرّاتِ. بِها يَصيرُ الْبَرْنامَجُ أَقْصَرَ. | Une boucle répète les instructions entre parenthèses. Le nombre placé devant dit combien de fois. Elle raccourcit le programme. | A loop repeats the instructions in brackets. The number in front says how many times. It makes a program shorter."
example: "الْحَلْقَةُ $2 × (→ ↑)$ تَعْني $→ ↑ → ↑$. | La boucle $2 × (→ ↑)$ veut dire $→ ↑ → ↑$. | The loop $2 × (→ ↑)$ means $→ ↑ → ↑$."
picture: repeat-button
tables:
  runs:
    columns: [program, body, total]
    rows:
      - ["→ → →", "→", 3]
      - ["↑ ↑ ↑ ↑ ↑", "↑", 5]
      - ["← ← ← ←", "←", 4]
      - ["→ ↓ → ↓", "→ ↓", 2]
      - ["↑ → ↑ → ↑ →", "↑ →", 3]
  expansions:
    columns: [code, program, wrong1, wrong2, body, total, difficulty1]
    rows:
      - ["2 × (→)", "→ →", "→", "→ → →", "→", 2, 1]
      - ["4 × (↓)", "↓ ↓ ↓ ↓", "↓ ↓ ↓", "↓ ↓ ↓ ↓ ↓", "↓", 4, 1]
      - ["3 × (↑)", "↑ ↑ ↑", "↑ ↑", "↑ ↑ ↑ ↑", "↑", 3, 1]
      - ["2 × (← ↓)", "← ↓ ← ↓", "← ↓", "← ← ↓ ↓", "← ↓", 2, 2]
      - ["3 × (→ ↑)", "→ ↑ → ↑ → ↑", "→ ↑ → ↑", "→ → → ↑ ↑ ↑", "→ ↑", 3, 2]
  shortcuts:
    columns: [program, code, wrong1, wrong2, body, total, difficulty1]
    rows:
      - ["→ → → → → →", "6 × (→)", "5 × (→)", "6 × (←)", "→", 6, 2]
      - ["↓ ← ↓ ← ↓ ←", "3 × (↓ ←)", "6 × (↓ ←)", "3 × (← ↓)", "↓ ←", 3, 2]
      - ["↑ → ↑ → ↑ → ↑ →", "4 × (↑ →)", "8 × (↑ →)", "4 × (→ ↑)", "↑ →", 4, 2]
      - ["→ → ↓ → → ↓", "2 × (→ → ↓)", "6 × (→ → ↓)", "2 × (↓ → →)", "→ → ↓", 2, 2]
      - ["↑ ← ← ↑ ← ← ↑ ← ←", "3 × (↑ ← ←)", "9 × (↑ ← ←)", "3 × (← ← ↑)", "↑ ← ←", 3, 3]
  trips:
    columns: [row1, row2, row3, row4, code, program, icon, fruit, difficulty1]
    rows:
      - ["R..BA", "...C.", ".....", ".....", "3 × (→)", "→ → →", banana, "الْمَوْزَةُ | la banane | the banana", 3]
      - [".....", ".R...", ".....", "..CBA", "2 × (→ ↓)", "→ ↓ → ↓", banana, "الْمَوْزَةُ | la banane | the banana", 3]
      - ["BC...", ".A...", ".....", "....R", "3 × (↑ ←)", "↑ ← ↑ ← ↑ ←", carrot, "الْجَزَرَةُ | la carotte | the carrot", 3]
      - ["..CAB", ".....", "R....", ".....", "2 × (→ → ↑)", "→ → ↑ → → ↑", banana, "الْمَوْزَةُ | la banane | the banana", 3]
      - ["...R.", "....C", "....A", "....B", "3 × (↓) →", "↓ ↓ ↓ →", banana, "الْمَوْزَةُ | la banane | the banana", 4]
      - ["...R.", "C....", "B....", "A....", "2 × (← ↓) ←", "← ↓ ← ↓ ←", banana, "الْمَوْزَةُ | la banane | the banana", 4]
  stories:
    columns: [icon, question, total, clue, sum]
    rows:
      - - red-apple
        - "يُكَرِّرُ الرّوبوتُ 4 مَرّاتٍ: «أَقْطِفُ تُفّاحَتَيْنِ». كَمْ تُفّاحَةً يَقْطِفُ؟ | Le robot répète 4 fois : « cueillir 2 pommes ». Combien en cueille-t-il ? | The robot repeats “pick 2 apples” 4 times. How many does it pick?"
        - 8
        - "أَعُدُّ اثْنَيْنِ اثْنَيْنِ. | Compte de 2 en 2. | Count in twos."
        - "4 × 2 = 8"
      - - clapping-hands
        - "يُكَرِّرُ الرّوبوتُ 5 مَرّاتٍ: «أُصَفِّقُ، أُصَفِّقُ، أَقْفِزُ». كَمْ مَرَّةً يُصَفِّقُ؟ | Le robot répète 5 fois : « applaudir, applaudir, sauter ». Combien de fois applaudit-il ? | The robot repeats “clap, clap, jump” 5 times. How many times does it clap?"
        - 10
        - "لا أَعُدُّ الْقَفَزاتِ. | Ne compte pas les sauts. | Do not count the jumps."
        - "5 × 2 = 10"
      - - egg
        - "في كُلِّ تَكْرارٍ يُعَبِّئُ الرّوبوتُ 3 بَيْضاتٍ. كَمْ تَكْراراً يَلْزَمُ لِتَعْبِئَةِ 12 بَيْضَةً؟ | À chaque tour de boucle, le robot range 3 œufs. Combien de tours pour 12 œufs ? | On each turn of a loop the robot packs 3 eggs. How many turns for 12 eggs?"
        - 4
        - "أَعُدُّ ثَلاثَةً ثَلاثَةً حَتّى 12. | Compte de 3 en 3 jusqu’à 12. | Count in threes up to 12."
        - "4 × 3 = 12"
  totals:
    columns: [code, total, sum]
    rows:
      - ["4 × (→ ↑)", 8, "4 × 2 = 8"]
      - ["3 × (↓ ↓ →)", 9, "3 × 3 = 9"]
      - ["5 × (← ↑) ←", 11, "5 × 2 + 1 = 11"]
      - ["4 × (→ → ↓) ↓ →", 14, "4 × 3 + 2 = 14"]
  stairs:
    columns: [row1, row2, row3, row4, code, program, total]
    rows:
      - [".....", ".....", "R...S", ".....", "? × (→)", "→ → → →", 4]
      - ["...S.", ".....", ".....", "R....", "? × (→ ↑)", "→ ↑ → ↑ → ↑", 3]
      - ["....R", ".....", "S....", ".....", "? × (← ← ↓)", "← ← ↓ ← ← ↓", 2]
      - [".S...", ".....", ".....", "....R", "? × (↑ ←)", "↑ ← ↑ ← ↑ ←", 3]
items:
  - table: runs
    difficulty: 1
    prompt: "كَمْ مَرَّةً يَتَكَرَّرُ ${body}$ في هَذا الْبَرْنامَجِ؟ | Combien de fois ${body}$ se répète-t-il dans ce programme ? | How many times is ${body}$ repeated in this program?"
    number: "{total}"
    hint: "أَرْفَعُ إِصْبَعاً كُلَّما رَأَيْتُ ${body}$. | Lève un doigt à chaque ${body}$. | Raise a finger for each ${body}$."
    explanation: "نَكْتُبُهُ بِحَلْقَةٍ: ${total} × ({body})$. | Avec une boucle, on écrit ${total} × ({body})$. | As a loop, it is ${total} × ({body})$."
    code: "{program}"
  - table: expansions
    difficulty: "{difficulty1}"
    prompt: "ماذا يُنَفِّذُ الرّوبوتُ بِهَذِهِ الْحَلْقَةِ؟ | Que fait le robot avec cette boucle ? | What does the robot do with this loop?"
    answer: "{program}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أُعيدُ كُلَّ ما بَيْنَ الْقَوْسَيْنِ في كُلِّ مَرَّةٍ. | Refais tout le contenu des parenthèses à chaque tour. | Do everything in the brackets on each turn."
    explanation: "نُكَرِّرُ ${body}$، وَعَدَدُ الْمَرّاتِ {total}. | On répète ${body}$ {total} fois. | We repeat ${body}$ {total} times."
    code: "{code}"
    leftToRightOptions: true
  - table: shortcuts
    difficulty: "{difficulty1}"
    prompt: "أَيُّ حَلْقَةٍ تُعْطي الْأَسْهُمَ نَفْسَها بِالتَّرْتيبِ نَفْسِهِ؟ | Quelle boucle donne les mêmes flèches, dans le même ordre ? | Which loop gives the same arrows in the same order?"
    answer: "{code}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أَجِدُ الْمَجْموعَةَ الْمُتَكَرِّرَةَ، ثُمَّ أَعُدُّ الْمَجْموعاتِ. | Trouve le groupe qui revient, puis compte les groupes. | Find the repeating group, then count the groups."
    explanation: "الْمَجْموعَةُ هِيَ ${body}$، وَعَدَدُ الْمَرّاتِ {total}. | Le groupe ${body}$ revient {total} fois. | The group ${body}$ comes {total} times."
    code: "{program}"
    leftToRightOptions: true
  - table: trips
    difficulty: "{difficulty1}"
    prompt: "يَتْبَعُ الرّوبوتُ الْبَرْنامَجَ. أَيْنَ يَتَوَقَّفُ؟ | Le robot suit le programme. Où s’arrête-t-il ? | The robot follows the program. Where does it stop?"
    answer: ":{icon}: {fruit}"
    distractors: 2
    hint: "أُنَفِّذُ الْحَلْقَةَ بِإِصْبَعي، وَأَعُدُّ الْمَرّاتِ. | Exécute la boucle avec ton doigt en comptant les tours. | Run the loop with your finger and count the turns."
    explanation: "يَسيرُ هَكَذا: ${program}$، وَهُناكَ {fruit}. | Il fait ${program}$ et arrive sur {fruit}. | It goes ${program}$ and lands on {fruit}."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
  - table: stories
    difficulty: 4
    prompt: "{question}"
    number: "{total}"
    hint: "{clue}"
    explanation: "${sum}$"
    picture: "{icon}"
  - table: totals
    difficulty: 5
    prompt: "كَمْ خُطْوَةً يَخْطو الرّوبوتُ في الْمَجْموعِ؟ | Combien de pas le robot fait-il en tout ? | How many steps does the robot take in all?"
    number: "{total}"
    hint: "ما بَيْنَ الْقَوْسَيْنِ وَحْدَهُ يَتَكَرَّرُ. | Seul le contenu des parenthèses se répète. | Only what is in the brackets repeats."
    explanation: "${sum}$"
    code: "{code}"
  - table: stairs
    difficulty: 5
    prompt: "ما عَدَدُ التَّكْراراتِ الَّذي يوصِلُ الرّوبوتَ إِلى النَّجْمَةِ؟ | Combien de répétitions mènent le robot à l’étoile ? | How many repeats take the robot to the star?"
    number: "{total}"
    hint: "أُنَفِّذُ ما بَيْنَ الْقَوْسَيْنِ وَأَعُدُّ حَتّى أَصِلَ. | Exécute les parenthèses et compte les tours jusqu’à l’étoile. | Run the brackets and count turns until you arrive."
    explanation: "الطَّريقُ ${program}$، وَعَدَدُ التَّكْراراتِ {total}. | Le trajet ${program}$ contient {total} fois le groupe. | The path ${program}$ has the group {total} times."
    picture: { type: grid, rows: ["{row1}", "{row2}", "{row3}", "{row4}"], legend: { R: robot, S: star, X: rock, A: red-apple, B: banana, C: carrot } }
    code: "{code}"
