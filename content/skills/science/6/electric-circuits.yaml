order: 3
title: "الدارات الكهربائية | Les circuits électriques | Electric circuits"
remedial: science-3-materials-and-temperature
explanation: "يمر التيار في دارة مغلقة فيها مولد. في التركيب على التوالي حلقة واحدة، فإذا انفتحت توقف كل شيء. في التركيب على التوازي لكل مصباح فرعه. | Le courant circule dans un circuit fermé qui contient un générateur. En série, il y a une seule boucle : si elle s’ouvre, tout s’arrête. En dérivation, chaque lampe a sa branche. | Current flows in a closed circuit with a battery. A series circuit has one loop: if it opens, everything stops. In a parallel circuit each bulb has its own branch."
example: "مصابيح البيت مركبة على التوازي: أطفئ واحدا ويبقى الآخر مضيئا. | Les lampes de la maison sont en dérivation : j’en éteins une, l’autre reste allumée. | House lights are in parallel: I switch one off and the other stays on."
picture: light-bulb
tables:
  parts:
    columns: [icon, name, role, clue, nameCapitalized]
    rows:
      - - battery
        - "العمود | la pile | the battery"
        - "يزود الدارة بالطاقة | fournit l’énergie au circuit | supplies the circuit with energy"
        - "له قطب موجب وقطب سالب. | Elle a une borne + et une borne −. | It has a + end and a − end."
        - "العمود | La pile | The battery"
      - - light-bulb
        - "المصباح | la lampe | the bulb"
        - "يحول الكهرباء إلى ضوء | transforme l’électricité en lumière | turns electricity into light"
        - "نعلقه في السقف. | On la suspend au plafond. | It hangs from the ceiling."
        - "المصباح | La lampe | The bulb"
      - - level-slider
        - "قاطع التيار | l’interrupteur | the switch"
        - "يفتح الدارة ويغلقها | ouvre et ferme le circuit | opens and closes the circuit"
        - "نضغط عليه بالإصبع. | On appuie dessus. | We press it."
        - "قاطع التيار | L’interrupteur | The switch"
      - - gear
        - "المحرك | le moteur | the motor"
        - "يحول الكهرباء إلى حركة | transforme l’électricité en mouvement | turns electricity into movement"
        - "يوجد في المروحة. | Il y en a un dans le ventilateur. | A fan has one."
        - "المحرك | Le moteur | The motor"
  materials:
    columns: [name, material, kind, fact, materialCapitalized, difficulty1]
    rows:
      - - "مسمارا | un clou | a nail"
        - "الحديد | le fer | iron"
        - "موصل | conducteur | a conductor"
        - "يمر التيار فيضيء المصباح. | Le courant passe : la lampe brille. | Current flows, so the bulb lights."
        - "الحديد | Le fer | Iron"
        - 1
      - - "ممحاة | une gomme | an eraser"
        - "المطاط | le caoutchouc | rubber"
        - "عازل | isolant | an insulator"
        - "لا يمر التيار فيبقى المصباح منطفئا. | Le courant ne passe pas : la lampe reste éteinte. | No current flows, so the bulb stays off."
        - "المطاط | Le caoutchouc | Rubber"
        - 1
      - - "سلكا عاريا | un fil nu | a bare wire"
        - "النحاس | le cuivre | copper"
        - "موصل | conducteur | a conductor"
        - "يمر التيار فيضيء المصباح. | Le courant passe : la lampe brille. | Current flows, so the bulb lights."
        - "النحاس | Le cuivre | Copper"
        - 1
      - - "قارورة | un bocal | a jar"
        - "الزجاج | le verre | glass"
        - "عازل | isolant | an insulator"
        - "لا يمر التيار فيبقى المصباح منطفئا. | Le courant ne passe pas : la lampe reste éteinte. | No current flows, so the bulb stays off."
        - "الزجاج | Le verre | Glass"
        - 1
      - - "ورقة تغليف | une feuille d’emballage | a piece of foil"
        - "الألومنيوم | l’aluminium | aluminium"
        - "موصل | conducteur | a conductor"
        - "يمر التيار فيضيء المصباح. | Le courant passe : la lampe brille. | Current flows, so the bulb lights."
        - "الألومنيوم | L’aluminium | Aluminium"
        - 2
      - - "عودا جافا | un bâton sec | a dry stick"
        - "الخشب | le bois | wood"
        - "عازل | isolant | an insulator"
        - "لا يمر التيار فيبقى المصباح منطفئا. | Le courant ne passe pas : la lampe reste éteinte. | No current flows, so the bulb stays off."
        - "الخشب | Le bois | Wood"
        - 2
  loops:
    columns: [part1, part2, part3, part4, total, fact, difficulty1]
    rows:
      - - battery
        - closedSwitch
        - lamp
        - lamp
        - 2
        - "الحلقة مغلقة، فيمر التيار في المصباحين. | La boucle est fermée : le courant traverse les deux lampes. | The loop is closed, so current flows through both bulbs."
        - 2
      - - battery
        - lamp
        - openSwitch
        - lamp
        - 0
        - "القاطع مفتوح، فلا تيار في الحلقة كلها. | L’interrupteur est ouvert : aucun courant dans la boucle. | The switch is open, so no current flows anywhere."
        - 2
      - - battery
        - lamp
        - closedSwitch
        - motor
        - 1
        - "الحلقة مغلقة، وفيها مصباح واحد ومحرك. | La boucle est fermée, avec une lampe et un moteur. | The loop is closed and has one bulb and a motor."
        - 2
      - - battery
        - closedSwitch
        - lamp
        - openSwitch
        - 0
        - "قاطع واحد مفتوح يكفي لقطع التيار. | Un seul interrupteur ouvert suffit à couper le courant. | One open switch is enough to stop the current."
        - 2
      - [lamp, closedSwitch, lamp, closedSwitch, 0, "لا مولد في الدارة. | Il n’y a pas de pile. | There is no battery.", 3]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "مصباحان على التوالي. احترق أحدهما. ماذا يحدث للآخر؟ | Deux lampes sont en série. L’une grille. Que fait l’autre ? | Two bulbs are in series. One blows. What does the other do?"
        - "ينطفئ | elle s’éteint | it goes out"
        - "يضيء أكثر | elle brille plus | it gets brighter"
        - "يبقى كما هو | elle ne change pas | it stays the same"
        - "كم طريقا للتيار؟ | Combien de chemins a le courant ? | How many paths does the current have?"
        - "المصباح المحترق يفتح الحلقة الوحيدة. | La lampe grillée ouvre l’unique boucle. | The blown bulb breaks the only loop."
        - 4
      - - "مصباحان على التوازي. نزعت أحدهما. ماذا يحدث للآخر؟ | Deux lampes sont en dérivation. J’en dévisse une. Que fait l’autre ? | Two bulbs are in parallel. I remove one. What does the other do?"
        - "يبقى مضيئا | elle reste allumée | it stays lit"
        - "ينطفئ فورا | elle s’éteint aussitôt | it goes out at once"
        - "يومض باستمرار | elle clignote | it keeps flashing"
        - "هل انقطع فرعه؟ | Sa branche est-elle coupée ? | Is its own branch broken?"
        - "حلقته ما زالت مغلقة. | Sa boucle est toujours fermée. | Its loop is still closed."
        - 4
      - - "أضيف مصباحا ثالثا على التوالي مع العمود نفسه. كيف تصير الإضاءة؟ | J’ajoute une troisième lampe en série, avec la même pile. L’éclat de chacune devient… | I add a third bulb in series with the same battery. Each bulb becomes…"
        - "أضعف | plus faible | dimmer"
        - "أقوى | plus fort | brighter"
        - "متقطعة | clignotant | flickery"
        - "المصابيح تتقاسم العمود. | Les lampes se partagent la pile. | The bulbs share the battery."
        - "كلما زادت المصابيح على التوالي ضعف التيار. | Plus il y a de lampes en série, plus le courant est faible. | More bulbs in series means less current."
        - 4
      - - "لماذا تُغلف الأسلاك بالبلاستيك؟ | Pourquoi les fils sont-ils gainés de plastique ? | Why are wires covered in plastic?"
        - "لحمايتنا من الصعق | pour nous protéger | to protect us from shocks"
        - "لتسريع التيار | pour accélérer le courant | to speed up the current"
        - "لتخزين الكهرباء | pour stocker l’électricité | to store up electricity"
        - "هل يمر التيار في البلاستيك؟ | Le plastique conduit-il le courant ? | Does plastic conduct?"
        - "البلاستيك عازل يمنع وصول التيار إلى اليد. | Le plastique isole : le courant n’atteint pas la main. | Plastic insulates, so current cannot reach the hand."
        - 4
      - - "لماذا لا ألمس جهازا كهربائيا بيد مبللة؟ | Pourquoi ne pas toucher un appareil avec les mains mouillées ? | Why not touch an appliance with wet hands?"
        - "ماء الصنبور يوصل التيار | l’eau du robinet conduit | tap water conducts"
        - "ماء الصنبور عازل جيد | l’eau du robinet isole | tap water insulates"
        - "الماء يولد الكهرباء | l’eau crée du courant | water makes current"
        - "قد يصير جسمي جزءا من الدارة. | Le corps peut faire partie du circuit. | The body can become part of the circuit."
        - "البلل يسهّل مرور التيار في الجسم، وهذا قد يقتل. | L’eau facilite le passage du courant dans le corps, ce qui peut tuer. | Water lets current into the body more easily, which can kill."
        - 4
      - - "ماذا يحدث إذا وُصل قطبا عمود بسلك وحده؟ | Que se passe-t-il si un simple fil relie les deux bornes d’une pile ? | What happens if a wire alone joins both ends of a battery?"
        - "يسخن السلك بشكل خطير | le fil chauffe dangereusement | the wire gets dangerously hot"
        - "يُشحن العمود من جديد | la pile se recharge toute seule | the battery recharges by itself"
        - "لا يمر أي تيار | aucun courant ne circule | no current flows at all"
        - "لا شيء يحد من التيار. | Rien ne limite le courant. | Nothing limits the current."
        - "هذه دارة قصيرة قد تسبب حريقا. | C’est un court-circuit, qui peut causer un incendie. | This is a short circuit and can start a fire."
        - 5
      - - "أعكس قطبي العمود في دارة محرك صغير. ماذا يحدث؟ | J’inverse la pile d’un petit moteur. Que se passe-t-il ? | I reverse the battery of a small motor. What happens?"
        - "ينعكس دورانه | il tourne à l’envers | it spins the other way"
        - "يدور أسرع | il tourne plus vite | it spins much faster"
        - "يتوقف تماما | il s’arrête tout à fait | it stops completely"
        - "للتيار منحى. | Le courant a un sens. | Current has a direction."
        - "يتغير منحى التيار فيتغير منحى الدوران. | Le courant change de sens, le moteur aussi. | The current reverses, so the motor does too."
        - 5
  branches:
    columns: [main, first, second, total, fact]
    rows:
      - - closedSwitch
        - closedSwitch
        - closedSwitch
        - 2
        - "الفرعان مغلقان ومتصلان بالعمود. | Les deux branches sont fermées et reliées à la pile. | Both branches are closed and linked to the battery."
      - - closedSwitch
        - openSwitch
        - closedSwitch
        - 1
        - "القاطع المفتوح يقطع فرعه فقط. | L’interrupteur ouvert ne coupe que sa branche. | The open switch cuts only its own branch."
      - - openSwitch
        - closedSwitch
        - closedSwitch
        - 0
        - "القاطع بجانب العمود يقطع التيار عن الفرعين. | L’interrupteur près de la pile coupe les deux branches. | The switch by the battery cuts both branches."
      - [closedSwitch, openSwitch, openSwitch, 0, "في كل فرع قاطع مفتوح. | Chaque branche a un interrupteur ouvert. | Each branch has an open switch."]
      - - closedSwitch
        - lamp
        - openSwitch
        - 2
        - "الفرع ذو المصباحين مغلق، والآخر مفتوح. | La branche à deux lampes est fermée, l’autre est ouverte. | The two-bulb branch is closed and the other is open."
      - - lamp
        - closedSwitch
        - openSwitch
        - 2
        - "يمر التيار في المصباح المجاور للعمود وفي الفرع المغلق. | Le courant traverse la lampe voisine de la pile et la branche fermée. | Current passes through the bulb by the battery and the closed branch."
items:
  - table: parts
    difficulty: 1
    prompt: "أي عنصر {role}؟ | Quel élément {role} ? | Which part {role}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{nameCapitalized} {role}."
  - table: materials
    difficulty: "{difficulty1}"
    prompt: "أضع {name} من {material} في فجوة الدارة. {material}… | J’intercale {name} dans le circuit. Sa matière, {material}, est un… | I put {name} across the gap. Its material, {material}, is…"
    answer: "{kind}"
    distractors: 1
    hint: "هل {material} فلز؟ | Est-ce que {material} est un métal ? | Is {material} a metal?"
    explanation: "{material} {kind}. {fact} | {materialCapitalized} est {kind}. {fact} | {materialCapitalized} is {kind}. {fact}"
    picture: { type: circuit, branches: [[battery, gap, lamp]] }
  - table: loops
    difficulty: "{difficulty1}"
    prompt: "كم مصباحا يضيء في هذه الدارة؟ | Combien de lampes brillent dans ce circuit ? | How many bulbs are lit in this circuit?"
    number: "{total}"
    hint: "أتتبع بإصبعي طريقا مغلقا من قطب العمود إلى قطبه الآخر. | Suis du doigt un chemin fermé d’une borne de la pile à l’autre. | Trace a closed path from one end of the battery to the other."
    explanation: "{fact}"
    picture: { type: circuit, branches: [["{part1}", "{part2}", "{part3}", "{part4}"]] }
  - difficulty: 3
    prompt: "كيف رُكّب المصباحان؟ | Comment les deux lampes sont-elles montées ? | How are the two bulbs connected?"
    answer: "على التوالي | en série | in series"
    distractors: ["على التوازي | en dérivation | in parallel"]
    hint: "أعدّ الحلقات. | Compte les boucles. | Count the loops."
    explanation: "يوجد المصباحان في حلقة واحدة. | Les lampes sont dans une seule boucle. | Both bulbs are in a single loop."
    picture: { type: circuit, branches: [[battery, lamp, lamp]] }
  - difficulty: 3
    prompt: "كيف رُكّب المصباحان؟ | Comment les deux lampes sont-elles montées ? | How are the two bulbs connected?"
    answer: "على التوازي | en dérivation | in parallel"
    distractors: ["على التوالي | en série | in series"]
    hint: "أعدّ الحلقات. | Compte les boucles. | Count the loops."
    explanation: "لكل مصباح فرع خاص. | Chaque lampe a sa propre branche. | Each bulb has its own branch."
    picture: { type: circuit, branches: [[battery], [lamp], [lamp]] }
  - difficulty: 3
    prompt: "ألمس الموصلين. | Touche les deux conducteurs. | Tap the two conductors."
    sentence: "<فضة>، بلاستيك، صوف، <فولاذ>، ورق | <argent>, plastique, laine, <acier>, papier | <silver>, plastic, wool, <steel>, paper"
    hint: "أبحث عن الفلزات. | Cherche les métaux. | Look for metals."
    explanation: "كل الفلزات توصل التيار. | Tous les métaux conduisent le courant. | All metals conduct electricity."
  - difficulty: 3
    prompt: "أرتب خطوات تغيير راشد لمصباح بأمان. | Range les étapes suivies par un adulte pour changer une ampoule. | Order the steps an adult takes to change a bulb safely."
    sequence: ["يقطع التيار | couper le courant | turn off the power", "ينزع المصباح التالف | retirer l’ampoule usée | remove the old bulb", "يركب المصباح الجديد | visser la neuve | fit the new bulb", "يعيد التيار | remettre le courant | turn the power back on"]
    hint: "السلامة أولا. | La sécurité d’abord. | Safety comes first."
    explanation: "لا نلمس التركيب إلا والتيار مقطوع. | On ne touche au circuit que courant coupé. | The fitting is touched only with the power off."
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: branches
    difficulty: 5
    prompt: "كم مصباحا يضيء في هذه الدارة؟ | Combien de lampes brillent dans ce circuit ? | How many bulbs are lit in this circuit?"
    number: "{total}"
    hint: "أفحص كل فرع على حدة، ثم طريقه إلى العمود. | Examine chaque branche, puis son chemin jusqu’à la pile. | Check each branch, then its path to the battery."
    explanation: "{fact}"
    picture: { type: circuit, branches: [[battery, "{main}"], ["{first}", lamp], ["{second}", lamp]] }
