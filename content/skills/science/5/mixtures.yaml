order: 1
title: "الذوبان والخلائط | Dissolution et mélanges | Dissolving and mixtures"
remedial: science-4-changes-of-state
explanation: "في الخليط المتجانس لا نميز المكونات بالعين، وفي الخليط غير المتجانس نميزها. المادة المذابة لا تختفي، فكتلتها تبقى. نفصل الخلائط بالتصفيق أو الترشيح أو التبخير. | Dans un mélange homogène, on ne distingue pas les constituants, contrairement au mélange hétérogène. Un corps dissous ne disparaît pas : sa masse se conserve. On sépare les mélanges par décantation, filtration ou évaporation. | In a homogeneous mixture we cannot see the separate parts, but in a heterogeneous one we can. A dissolved substance does not vanish: its mass remains. We separate mixtures by settling, filtering or evaporating."
example: "أذيب $10 g$ من الملح في $100 g$ من الماء، فأحصل على خليط متجانس كتلته $110 g$. | Je dissous 10 g de sel dans 100 g d’eau : j’obtiens 110 g d’un mélange homogène. | I dissolve 10 g of salt in 100 g of water and get 110 g of a homogeneous mixture."
picture: test-tube
tables:
  mixtures:
    columns: [icon, name, kind, fact]
    rows:
      - - salt
        - "قليل من الملح | un peu de sel | a little salt"
        - "متجانس | homogène | homogeneous"
        - "يذوب الملح فلا نعود نراه. | Le sel se dissout : on ne le voit plus. | The salt dissolves and cannot be seen."
      - - desert
        - "الرمل | du sable | sand"
        - "غير متجانس | hétérogène | heterogeneous"
        - "لا يذوب الرمل ويترسب في القاع. | Le sable ne se dissout pas et tombe au fond. | Sand does not dissolve and sinks."
      - - olive
        - "الزيت | de l’huile | oil"
        - "غير متجانس | hétérogène | heterogeneous"
        - "يطفو الزيت ويكوّن طبقة. | L’huile forme une couche au-dessus. | Oil forms a layer on top."
      - - spoon
        - "قليل من السكر | un peu de sucre | a little sugar"
        - "متجانس | homogène | homogeneous"
        - "يذوب السكر في الماء كله. | Le sucre se dissout dans toute l’eau. | The sugar dissolves throughout the water."
      - - rock
        - "الحصى | du gravier | gravel"
        - "غير متجانس | hétérogène | heterogeneous"
        - "نرى الحصى في القاع. | On voit le gravier au fond. | The gravel can be seen at the bottom."
      - - test-tube
        - "الخل الأبيض | du vinaigre blanc | white vinegar"
        - "متجانس | homogène | homogeneous"
        - "يمتزج الخل بالماء تماما. | Le vinaigre est miscible à l’eau. | Vinegar mixes completely with water."
      - - wood
        - "نشارة الخشب | de la sciure | sawdust"
        - "غير متجانس | hétérogène | heterogeneous"
        - "تبقى النشارة ظاهرة ولا تذوب. | La sciure reste visible. | The sawdust stays visible."
  terms:
    columns: [name, definition, clue, nameCapitalized, difficulty1]
    rows:
      - - "المذيب | le solvant | the solvent"
        - "السائل الذي تذوب فيه المادة | le liquide dans lequel un corps se dissout | the liquid in which something dissolves"
        - "هو الماء في الماء المالح. | C’est l’eau, dans l’eau salée. | In salt water, it is the water."
        - "المذيب | Le solvant | The solvent"
        - 1
      - - "المذاب | le soluté | the solute"
        - "المادة التي تذوب في السائل | le corps qui se dissout dans un liquide | the substance that dissolves in a liquid"
        - "هو السكر في الشاي. | C’est le sucre, dans le thé. | In sweet tea, it is the sugar."
        - "المذاب | Le soluté | The solute"
        - 2
      - - "المحلول | la solution | the solution"
        - "الخليط المتجانس الناتج عن الذوبان | le mélange homogène obtenu par dissolution | the even mixture made by dissolving"
        - "هو الماء والملح معا. | C’est l’eau et le sel ensemble. | It is the water and salt together."
        - "المحلول | La solution | The solution"
        - 2
      - - "الراسب | le dépôt | the sediment"
        - "ما يتجمع في قاع الإناء دون أن يذوب | ce qui reste au fond sans se dissoudre | what settles at the bottom without dissolving"
        - "هو الرمل في كأس الماء. | C’est le sable, dans un verre d’eau. | In a glass of water, it is the sand."
        - "الراسب | Le dépôt | The sediment"
        - 2
  methods:
    columns: [goal, method, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "استرجاع الملح من ماء البحر | récupérer le sel de l’eau de mer | get salt from sea water"
        - "التبخير | l’évaporation | evaporating"
        - "الترشيح | la filtration | filtering"
        - "التصفيق | la décantation | settling and pouring"
        - "الملح مذاب، فيجب أن يذهب الماء. | Le sel est dissous : il faut faire partir l’eau. | The salt is dissolved, so the water must go."
        - "يصير الماء بخارا ويبقى الملح. | L’eau devient vapeur et le sel reste. | The water becomes vapour and the salt stays."
        - 2
      - - "فصل برادة الحديد عن الرمل الدقيق | séparer la limaille de fer du sable fin | separate iron filings from fine sand"
        - "المغناطيس | l’aimant | a magnet"
        - "التبخير | l’évaporation | evaporating"
        - "الترشيح | la filtration | filtering"
        - "للحديد خاصية ليست للرمل. | Le fer a une propriété que le sable n’a pas. | Iron has a property that sand lacks."
        - "يجذب المغناطيس الحديد وحده. | L’aimant n’attire que le fer. | The magnet attracts only the iron."
        - 2
      - - "فصل الزيت عن الماء | séparer l’huile de l’eau | separate oil from water"
        - "التصفيق | la décantation | settling and pouring"
        - "الغربلة | le tamisage | sieving"
        - "المغناطيس | l’aimant | a magnet"
        - "يكوّن السائلان طبقتين. | Les liquides forment deux couches. | The liquids form two layers."
        - "نترك الخليط يستقر ثم نسكب الطبقة العليا. | On laisse reposer, puis on verse la couche du dessus. | We let it rest, then pour off the top layer."
        - 2
      - - "فصل الحصى عن الدقيق | séparer des cailloux de la farine | separate pebbles from flour"
        - "الغربلة | le tamisage | sieving"
        - "التبخير | l’évaporation | evaporating"
        - "المغناطيس | l’aimant | a magnet"
        - "الحبات مختلفة الحجم. | Les grains n’ont pas la même taille. | The grains are different sizes."
        - "يمر الدقيق من الثقوب ويبقى الحصى. | La farine passe par les trous, pas les cailloux. | Flour falls through the holes and pebbles do not."
        - 3
      - - "الحصول على ماء صاف من ماء عكر | rendre limpide une eau trouble | make cloudy water clear"
        - "الترشيح | la filtration | filtering"
        - "المغناطيس | l’aimant | a magnet"
        - "الغربلة | le tamisage | sieving"
        - "الدقائق العالقة صغيرة جدا. | Les particules sont très fines. | The particles are very fine."
        - "يحجز ورق الترشيح الدقائق ويمر الماء. | Le papier filtre retient les particules. | Filter paper traps the particles."
        - 3
  masses:
    columns: [water, solute, total]
    rows:
      - [100, 20, 120]
      - [250, 15, 265]
      - [180, 35, 215]
      - [400, 24, 424]
      - [325, 45, 370]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "أين يذوب السكر أسرع؟ | Où le sucre se dissout-il le plus vite ? | Where does sugar dissolve fastest?"
        - "في ماء ساخن مع التحريك | eau chaude, en remuant | hot water, stirred"
        - "في ماء بارد مع التحريك | eau froide, en remuant | cold water, stirred"
        - "في ماء ساخن دون تحريك | eau chaude, sans remuer | hot water, not stirred"
        - "أفكر في تحضير الشاي. | Pense à la préparation du thé. | Think of making tea."
        - "الحرارة والتحريك يسرّعان الذوبان. | La chaleur et l’agitation accélèrent la dissolution. | Heat and stirring both speed up dissolving."
        - 4
      - - "أضيف الملح حتى يبقى بعضه في القاع رغم التحريك. المحلول… | J’ajoute du sel jusqu’à ce qu’il en reste au fond, même en remuant. La solution est… | I add salt until some stays at the bottom despite stirring. The solution is…"
        - "مشبع | saturée | saturated"
        - "مخفف | diluée | diluted"
        - "مرشح | filtrée | filtered"
        - "هل يقبل الماء مزيدا من الملح؟ | L’eau peut-elle en accepter plus ? | Can the water take any more?"
        - "يذيب الماء كمية محدودة، ثم يصير مشبعا. | L’eau ne dissout qu’une quantité limitée de sel. | Water can dissolve only a limited amount."
        - 4
      - - "أرشّح ماء مالحا. ماذا يمر عبر الورق؟ | Je filtre de l’eau salée. Qu’est-ce qui traverse le filtre ? | I filter salt water. What passes through the paper?"
        - "ماء مالح | de l’eau salée | salt water"
        - "ماء عذب | de l’eau douce | fresh water"
        - "ملح جاف | du sel sec | dry salt"
        - "هل يحجز الورق مادة مذابة؟ | Le filtre retient-il un corps dissous ? | Can paper trap something dissolved?"
        - "المادة المذابة تمر مع الماء. | Un corps dissous passe avec l’eau. | A dissolved substance goes through with the water."
        - 5
      - - "أي هذه ذوبان وليس انصهارا؟ | Quel exemple est une dissolution, et non une fusion ? | Which is dissolving rather than melting?"
        - "السكر في الشاي | le sucre dans le thé | sugar in tea"
        - "الزبدة في المقلاة | le beurre dans la poêle | butter in a pan"
        - "الجليد في الشمس | la glace au soleil | ice in the sun"
        - "يحتاج الذوبان إلى مادتين. | Il faut deux corps. | It takes two substances."
        - "يختلط السكر بمذيب، أما الآخران فتتغير حالتهما بالحرارة. | Le sucre se mêle à un solvant. Les autres changent d’état. | Sugar mixes with a solvent. The others change state."
        - 5
      - - "رشحنا ماء بركة فصار صافيا. هل يصلح للشرب؟ | Une eau de mare filtrée est limpide. Est-elle potable ? | Filtered pond water looks clear. Is it safe to drink?"
        - "لا، قد تبقى فيه جراثيم | non, des microbes peuvent rester | no, germs may remain"
        - "نعم، لأنه صار صافيا تماما | oui, puisqu’elle est bien limpide | yes, as it looks clear"
        - "نعم، فالورق يقتل الجراثيم | oui, le papier tue les microbes | yes, paper kills germs"
        - "هل نرى كل ما في الماء؟ | Voit-on tout ce que l’eau contient ? | Can we see everything in water?"
        - "الجراثيم تعبر ورق الترشيح، فيلزم التعقيم. | Les microbes traversent le papier : il faut désinfecter. | Germs pass through paper, so the water must be disinfected."
        - 5
      - - "كيف أذيب الملح المتبقي في قاع محلول مشبع؟ | Comment dissoudre le sel resté au fond d’une solution saturée ? | How can I dissolve the salt left in a saturated solution?"
        - "أضيف الماء | ajouter de l’eau | add water"
        - "أضيف الملح | ajouter du sel | add salt"
        - "أبخّر الماء | évaporer l’eau | evaporate water"
        - "ما الذي لا يكفي؟ | Qu’est-ce qui manque ? | What is there too little of?"
        - "مذيب أكثر يذيب كمية أكبر. | Plus de solvant dissout plus de sel. | More solvent dissolves more salt."
        - 5
      - - "أي كأس أحلى؟ | Quel verre est le plus sucré ? | Which glass is sweetest?"
        - "قطعتا سكر في $100 mL$ | 2 sucres dans 100 mL | 2 cubes in 100 mL"
        - "قطعتا سكر في $200 mL$ | 2 sucres dans 200 mL | 2 cubes in 200 mL"
        - "قطعة سكر في $100 mL$ | 1 sucre dans 100 mL | 1 cube in 100 mL"
        - "أقارن السكر في الحجم نفسه. | Compare pour un même volume. | Compare for the same volume."
        - "سكر أكثر في ماء أقل يعطي محلولا أشد تركيزا. | Plus de sucre dans moins d’eau : c’est plus concentré. | More sugar in less water is more concentrated."
        - 5
      - - "ماذا في المشروب الغازي قبل فتحه؟ | Que contient un soda avant son ouverture ? | What is in a fizzy drink before it is opened?"
        - "غاز مذاب | un gaz dissous | a dissolved gas"
        - "ماء يغلي | de l’eau qui bout | boiling water"
        - "هواء ساخن | de l’air chaud | hot air"
        - "تظهر الفقاعات عند الفتح. | Les bulles apparaissent à l’ouverture. | Bubbles appear when it is opened."
        - "الغازات أيضا تذوب في الماء. | Les gaz aussi se dissolvent dans l’eau. | Gases can dissolve in water too."
        - 5
items:
  - table: mixtures
    difficulty: 1
    prompt: "أخلط الماء مع {name} وأنتظر. الخليط… | Je mélange de l’eau et {name}, puis j’attends. Le mélange est… | I stir {name} into water and wait. The mixture is…"
    answer: "{kind}"
    distractors: 1
    hint: "هل سأرى في الكأس أكثر من مكوّن؟ | Verras-tu encore deux constituants dans le verre ? | Will you still see two things in the glass?"
    explanation: "{fact} الخليط {kind}. | {fact} Le mélange est {kind}. | {fact} The mixture is {kind}."
    picture: "{icon}"
  - table: terms
    difficulty: "{difficulty1}"
    prompt: "ماذا نسمي {definition}؟ | Comment appelle-t-on {definition} ? | What do we call {definition}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} هو {definition}. | {nameCapitalized} est {definition}. | {nameCapitalized} is {definition}."
  - table: methods
    difficulty: "{difficulty1}"
    prompt: "ما أنسب وسيلة من أجل {goal}؟ | Quel est le meilleur moyen de {goal} ? | What is the best way to {goal}?"
    answer: "{method}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: masses
    rows: [1, 3]
    difficulty: 3
    prompt: "أذيب ${solute} g$ من السكر في ${water} g$ من الماء. ما كتلة المحلول؟ | Je dissous {solute} g de sucre dans {water} g d’eau. Quelle est la masse de la solution ? | I dissolve {solute} g of sugar in {water} g of water. What is the mass of the solution?"
    number: "{total}"
    hint: "السكر ما زال في الماء وإن لم أره. | Le sucre est toujours là, même invisible. | The sugar is still there, though unseen."
    explanation: "تنحفظ الكتلة: ${water} + {solute} = {total}$. | La masse se conserve : ${water} + {solute} = {total}$. | Mass is conserved: ${water} + {solute} = {total}$."
    unit: "g"
    picture: balance-scale
  - difficulty: 4
    prompt: "ألمس المادتين اللتين تذوبان في الماء. | Touche les deux corps solubles dans l’eau. | Tap the two substances that dissolve in water."
    sentence: "رمل، <سكر>، زيت، <ملح>، حديد | sable, <sucre>, huile, <sel>, fer | sand, <sugar>, oil, <salt>, iron"
    hint: "لا نراهما بعد التحريك. | On ne les voit plus après avoir remué. | They cannot be seen after stirring."
    explanation: "السكر والملح يعطيان مع الماء محلولا. | Le sucre et le sel donnent une solution. | Sugar and salt form a solution."
  - table: masses
    rows: [4, 5]
    difficulty: 4
    prompt: "كتلة ماء مالح ${total} g$، منها ${water} g$ من الماء. كم يبقى من الملح بعد التبخير؟ | Une eau salée de {total} g contient {water} g d’eau. Quelle masse de sel reste après évaporation ? | Some salt water weighs {total} g, of which {water} g is water. What mass of salt is left after evaporation?"
    number: "{solute}"
    hint: "الماء وحده يتبخر. | Seule l’eau s’évapore. | Only the water evaporates."
    explanation: "${total} - {water} = {solute}$"
    unit: "g"
    picture: salt
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أرتب خطوات فصل الملح عن الرمل. | Range les étapes pour séparer le sel du sable. | Order the steps to separate salt from sand."
    sequence: ["أضيف الماء | ajouter de l’eau | add water", "أحرك ليذوب الملح | remuer pour dissoudre | stir to dissolve", "أرشح | filtrer | filter", "أبخّر الماء | évaporer l’eau | evaporate the water"]
    hint: "أحدهما فقط يذوب. | Un seul des deux est soluble. | Only one of them dissolves."
    explanation: "يحجز المرشح الرمل، ويعيد التبخير الملح. | Le filtre retient le sable, l’évaporation rend le sel. | The filter traps the sand and evaporation leaves the salt."
  - difficulty: 5
    prompt: "أرتب مراحل إنتاج الملح في الملاحة. | Range les étapes dans un marais salant. | Order the steps in a salt pan."
    sequence: ["يدخل ماء البحر | L’eau de mer entre. | Sea water flows in.", "يتبخر الماء | L’eau s’évapore. | The water evaporates.", "تظهر البلورات | Des cristaux apparaissent. | Crystals appear.", "يُجمع الملح | On récolte le sel. | The salt is collected."]
    hint: "تعمل الشمس بعد ملء الأحواض. | Le soleil agit une fois le bassin rempli. | The sun works once the pond is full."
    explanation: "حين يقل الماء يتشبع المحلول ويتبلور الملح. | Quand l’eau diminue, la solution sature et le sel cristallise. | As water leaves, the solution saturates and salt crystallises."
