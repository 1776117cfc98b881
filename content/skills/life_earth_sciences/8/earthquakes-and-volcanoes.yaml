order: 2
title: الزلازل والبراكين | Séismes et volcans | Earthquakes and volcanoes
remedial: life_earth_sciences-8-plate-tectonics
explanation: 'ينتج الزلزال عن انكسار مفاجئ للصخور في العمق، فتنتشر موجات في كل الاتجاهات. والاندفاع البركاني صعود صهارة إلى السطح: يكون انسكابيا إذا كانت مائعة، وانفجاريا إذا كانت لزجة غنية بالغازات. | Un séisme naît d’une rupture brutale des roches en profondeur, d’où partent des ondes. Une éruption est l’arrivée de magma en surface : effusive s’il est fluide, explosive s’il est visqueux et riche en gaz. | An earthquake starts when rocks suddenly break underground and send out waves. An eruption brings magma to the surface: it is effusive if the magma is runny, and explosive if it is viscous and rich in gas.'
example: لزلزال الحوز سنة 2023 مقدار واحد، لكن شدته كانت في قرى الأطلس أكبر منها في الرباط. | Le séisme d’Al Haouz, en 2023, a une seule magnitude, mais son intensité a été plus forte dans l’Atlas qu’à Rabat. | The 2023 Al Haouz earthquake has one magnitude, but its intensity was greater in the Atlas than in Rabat.
picture: volcano
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - البؤرة | foyer | focus
        - البؤرة | Foyer | Focus
        - مكان انكسار الصخور في العمق | le lieu profond où les roches cassent | the deep point where rocks break
        - منها تنطلق الموجات. | Les ondes en partent. | The waves start there.
      - - المركز السطحي | épicentre | epicentre
        - المركز السطحي | Épicentre | Epicentre
        - نقطة السطح الواقعة فوق منشأ الزلزال | le point de la surface à la verticale de la rupture | the surface point right above the break
        - تكون الخسائر حوله أكبر عادة. | Les dégâts y sont souvent les plus forts. | Damage is often greatest there.
      - - الخزان الصهاري | chambre magmatique | magma chamber
        - الخزان الصهاري | Chambre magmatique | Magma chamber
        - مكان تجمع الصخور المنصهرة في العمق | le réservoir profond de roche fondue | the deep store of molten rock
        - يمتلئ قبل الاندفاع. | Elle se remplit avant l’éruption. | It fills before an eruption.
      - - المدخنة | cheminée | conduit
        - المدخنة | Cheminée | Conduit
        - القناة التي تصعد فيها الصهارة | le conduit par lequel monte le magma | the channel that magma rises through
        - تصل العمق بالقمة. | Elle relie la profondeur au sommet. | It links the depths to the summit.
      - - الفوهة | cratère | crater
        - الفوهة | Cratère | Crater
        - الفتحة الموجودة في قمة البركان | l’ouverture au sommet d’un volcan | the opening at the top of a volcano
        - شكلها كالقمع. | Il a une forme d’entonnoir. | It is shaped like a funnel.
      - - اللافة | lave | lava
        - اللافة | Lave | Lava
        - صخر منصهر يسيل على السطح | la roche fondue qui coule en surface | molten rock flowing on the surface
        - فقدت معظم غازاتها. | Elle a perdu la plupart de ses gaz. | It has lost most of its gas.
      - - مقدار الزلزال | magnitude | magnitude
        - مقدار الزلزال | Magnitude | Magnitude
        - قياس الطاقة التي يحررها الزلزال | la mesure de l’énergie d’un séisme | the measure of an earthquake’s energy
        - وضع ريشتر سلما له. | Richter en a proposé une échelle. | Richter devised a scale for it.
      - - شدة الزلزال | intensité | intensity
        - شدة الزلزال | Intensité | Intensity
        - تقدير آثار الزلزال في مكان ما | l’estimation des effets locaux d’un séisme | the rating of an earthquake’s local effects
        - تعتمد على الخسائر وشهادات السكان. | Elle repose sur les dégâts et les témoignages. | It relies on damage and witness reports.
items:
  - table: terms
    difficulty: 1
    prompt: 'ما المصطلح الموافق للتعريف: «{definition}»؟ | Quel terme correspond à la définition « {definition} » ? | Which term matches the definition “{definition}”?'
    answer: '{name}'
    distractors: 3
    hint: '{clue}'
    explanation: '{name}: {definition}. {clue} | {nameCapitalized} : {definition}. {clue} | {nameCapitalized}: {definition}. {clue}'
  - table: terms
    rows:
      - 3
      - 8
    difficulty: 2
    prompt: ما المقصود بمصطلح *{name}*؟ | Que signifie le terme *{name}* ? | What does the term *{name}* mean?
    answer: '{definition}'
    distractors: 2
    hint: '{clue}'
    explanation: '{name}: {definition}. {clue} | {nameCapitalized} : {definition}. {clue} | {nameCapitalized}: {definition}. {clue}'
  - table:
      columns:
        - label
        - name
        - definition
        - clue
      rows:
        - - 1
          - البؤرة | foyer | focus
          - مكان انكسار الصخور في العمق | le lieu profond où les roches cassent | the deep point where rocks break
          - منها تنطلق الموجات. | Les ondes en partent. | The waves start there.
        - - 2
          - المركز السطحي | épicentre | epicentre
          - نقطة السطح الواقعة فوق منشأ الزلزال | le point de la surface à la verticale de la rupture | the surface point right above the break
          - تكون الخسائر حوله أكبر عادة. | Les dégâts y sont souvent les plus forts. | Damage is often greatest there.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 1
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/earthquake
  - table:
      columns:
        - label
        - name
        - definition
        - clue
      rows:
        - - 1
          - الخزان الصهاري | chambre magmatique | magma chamber
          - مكان تجمع الصخور المنصهرة في العمق | le réservoir profond de roche fondue | the deep store of molten rock
          - يمتلئ قبل الاندفاع. | Elle se remplit avant l’éruption. | It fills before an eruption.
        - - 2
          - المدخنة | cheminée | conduit
          - القناة التي تصعد فيها الصهارة | le conduit par lequel monte le magma | the channel that magma rises through
          - تصل العمق بالقمة. | Elle relie la profondeur au sommet. | It links the depths to the summit.
        - - 3
          - الفوهة | cratère | crater
          - الفتحة الموجودة في قمة البركان | l’ouverture au sommet d’un volcan | the opening at the top of a volcano
          - شكلها كالقمع. | Il a une forme d’entonnoir. | It is shaped like a funnel.
        - - 4
          - اللافة | lave | lava
          - صخر منصهر يسيل على السطح | la roche fondue qui coule en surface | molten rock flowing on the surface
          - فقدت معظم غازاتها. | Elle a perdu la plupart de ses gaz. | It has lost most of its gas.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 3
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/volcano
  - table:
      columns:
        - case
        - answer
        - distractor1
        - clue
        - fact
      rows:
        - - تدفقات طولها 20 km | des coulées de 20 km | flows 20 km long
          - انسكابي | effusive | effusive
          - انفجاري | explosive | explosive
          - أي لافة تقطع مسافة طويلة؟ | Quelle lave va loin ? | What kind of lava travels far?
          - اللافة المائعة تسيل بعيدا وتتحرر غازاتها بسهولة. | Une lave fluide coule loin et libère facilement ses gaz. | Runny lava flows far and releases gas easily.
        - - قبة تسد الفوهة وسحب حارقة | un dôme dans le cratère et des nuées ardentes | a dome in the crater and burning clouds
          - انفجاري | explosive | explosive
          - انسكابي | effusive | effusive
          - هل تستطيع الغازات الخروج؟ | Les gaz peuvent-ils sortir ? | Can the gas escape?
          - تحبس اللافة اللزجة الغازات فيرتفع الضغط. | La lave visqueuse piège les gaz et la pression monte. | Viscous lava traps gas and pressure builds.
    difficulty: 4
    prompt: 'على أي نوع من الاندفاع تدل هذه الملاحظة: {case}؟ | Quel type d’éruption indique cette observation : {case} ? | Which type of eruption does this suggest: {case}?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب مراحل الزلزال. | Range les étapes d’un séisme. | Order the stages of an earthquake.
    sequence:
      - تراكم الضغوط | accumulation de contraintes | stress builds up
      - انكسار الصخور | rupture des roches | rocks break
      - انتشار الموجات | propagation des ondes | waves travel
      - اهتزاز المباني | secousse des bâtiments | buildings shake
    hint: أبدأ بما يدوم سنوات. | Commence par ce qui dure des années. | Start with what takes years.
    explanation: يحرر الانكسار الطاقة المتراكمة على شكل موجات. | La rupture libère l’énergie accumulée sous forme d’ondes. | The break releases stored energy as waves.
  - difficulty: 4
    prompt: سرعة الموجات P هي 6 km في الثانية، وتصل إلى محطة بعد 20 s. كم تبعد البؤرة؟ | Les ondes P parcourent 6 km par seconde et atteignent une station en 20 s. À quelle distance est le foyer ? | P waves travel 6 km a second and reach a station in 20 s. How far away is the focus?
    number: 120
    unit: km
    hint: المسافة جداء السرعة والمدة. | Multiplie la vitesse par la durée. | Multiply speed by time.
    explanation: $6 × 20 = 120$
  - difficulty: 4
    prompt: للقرى نفس التربة والبناء. أيها الأقرب إلى المركز السطحي على الأرجح؟ | Ces villages ont le même sol et les mêmes maisons. Lequel est sans doute le plus proche de l’épicentre ? | These villages have the same soil and houses. Which is probably nearest the epicentre?
    answer: B
    distractors:
      - A
      - C
    hint: تضعف الموجات مع المسافة. | Les ondes faiblissent avec la distance. | Waves weaken with distance.
    explanation: الشدة IX، أي 9، هي الأكبر. | L’intensité IX, soit 9, est la plus forte. | Intensity IX, or 9, is the highest.
    picture:
      type: table
      rows:
        - - القرية | Village | Village
          - الشدة | Intensité | Intensity
        - - A
          - V
        - - B
          - IX
        - - C
          - VII
  - difficulty: 5
    prompt: أرتب المحطات من الأقرب إلى البؤرة إلى الأبعد. | Range les stations de la plus proche à la plus éloignée du foyer. | Order the stations from nearest to farthest from the focus.
    sequence:
      - A
      - C
      - B
    hint: أقارن أزمنة الوصول. | Compare les temps d’arrivée. | Compare the arrival times.
    explanation: كلما بعدت المحطة تأخر وصول الموجات. | Plus la station est loin, plus les ondes arrivent tard. | The farther the station, the later the waves arrive.
    picture:
      type: table
      rows:
        - - المحطة | Station | Station
          - وصول P | Arrivée P | P arrival
          - وصول S | Arrivée S | S arrival
        - - A
          - 10 s
          - 17 s
        - - B
          - 30 s
          - 52 s
        - - C
          - 20 s
          - 35 s
  - difficulty: 5
    prompt: تنطلق الموجات P و S معا. ماذا يبين الجدول؟ | Les ondes P et S partent ensemble. Que montre le tableau ? | P and S waves set off together. What does the table show?
    answer: الموجات P أسرع | les ondes P sont plus rapides | P waves are faster
    distractors:
      - الموجات S أسرع | les ondes S sont plus rapides | S waves are faster
      - لهما نفس السرعة | elles ont la même vitesse | they have the same speed
    hint: أقارن زمني محطة واحدة. | Compare les deux temps d’une station. | Compare the two times at one station.
    explanation: تقطع الموجات P نفس المسافة في مدة أقصر. | Les ondes P font le même trajet en moins de temps. | P waves cover the same distance in less time.
    picture:
      type: table
      rows:
        - - المحطة | Station | Station
          - وصول P | Arrivée P | P arrival
          - وصول S | Arrivée S | S arrival
        - - A
          - 10 s
          - 17 s
        - - B
          - 30 s
          - 52 s
        - - C
          - 20 s
          - 35 s
  - difficulty: 5
    prompt: هذا عدد الهزات تحت بركان ينتفخ. ما التفسير المرجح؟ | Voici le nombre de secousses sous un volcan qui gonfle. Quelle est l’explication probable ? | This is the number of tremors under a swelling volcano. What is the likely explanation?
    answer: الصهارة تصعد | le magma monte | magma is rising
    distractors:
      - الخزان يفرغ | la chambre se vide | the chamber is emptying
      - البركان يخمد | le volcan s’éteint | the volcano is dying out
    hint: ما الذي يدفع الصخور ويكسرها؟ | Qu’est-ce qui pousse et fissure les roches ? | What pushes and cracks the rocks?
    explanation: 'يشقق صعود الصهارة الصخور، وقد ينذر باندفاع. | En montant, le magma fissure les roches : une éruption est possible. | Rising magma cracks the rocks, so an eruption may follow.'
    picture:
      type: barChart
      bars:
        - - الاثنين | lundi | Mon
          - 3
        - - الثلاثاء | mardi | Tue
          - 8
        - - الأربعاء | mercredi | Wed
          - 25
        - - الخميس | jeudi | Thu
          - 60
  - difficulty: 5
    prompt: تبعد محطة 240 km عن البؤرة. تقطع الموجات P في الثانية 6 km والموجات S تقطع 4 km. ما الفارق بين وصولهما؟ | Une station est à 240 km du foyer. Les ondes P font 6 km par seconde, les S 4 km. Quel délai sépare leurs arrivées ? | A station is 240 km from the focus. P waves cover 6 km a second and S waves 4 km. What is the delay between them?
    number: 20
    unit: s
    hint: أحسب مدة كل موجة. | Calcule la durée de chaque trajet. | Work out each travel time.
    explanation: $240 ÷ 4 - 240 ÷ 6 = 60 - 40 = 20$
  - difficulty: 5
    prompt: زلزالان لهما نفس المقدار، أحدهما في صحراء والآخر تحت مدينة. ما المتساوي بينهما؟ | Deux séismes de même magnitude frappent un désert et une ville. Qu’ont-ils d’égal ? | Two earthquakes of equal magnitude hit a desert and a city. What is the same for both?
    answer: الطاقة المحررة | l’énergie libérée | the energy released
    distractors:
      - حجم الخسائر | le coût des dégâts | the cost of the damage
      - عدد الضحايا | le nombre de victimes | the number of victims
    hint: ما الذي لا يتعلق بالسكان؟ | Qu’est-ce qui ne dépend pas des habitants ? | What does not depend on people?
    explanation: يعبر المقدار عن الطاقة، أما الخسائر فتتعلق بالمكان. | La magnitude traduit l’énergie ; les dégâts dépendent du lieu. | Magnitude reflects energy; damage depends on the place.
  - difficulty: 5
    prompt: 'نرج قنينة مشروب غازي ونفتحها فيندفع السائل. ماذا يبين هذا النموذج للبركان؟ | On ouvre une bouteille de soda agitée : le liquide jaillit. Que montre ce modèle de volcan ? | A shaken fizzy drink spurts when opened. What does this model of a volcano show?'
    answer: الغازات تدفع الصهارة | les gaz entraînent le magma | gas drives magma up
    distractors:
      - الحرارة تصهر الصخور | la chaleur fond les roches | heat melts the rocks
      - التبريد يصلب اللافة | le froid solidifie la lave | cooling hardens lava
    hint: ما دور الفقاعات؟ | Quel est le rôle des bulles ? | What do the bubbles do?
    explanation: عند انخفاض الضغط تتمدد الغازات وتجر السائل معها. | Quand la pression baisse, les gaz se dilatent et emportent le liquide. | When pressure drops, gas expands and carries the liquid with it.
  - difficulty: 5
    prompt: تقع براكين الأنديز الانفجارية بمحاذاة حفرة محيطية. بماذا ترتبط؟ | Les volcans explosifs des Andes longent une fosse. À quoi sont-ils liés ? | The explosive volcanoes of the Andes run alongside a trench. What are they linked to?
    answer: بمنطقة طمر | à une subduction | a subduction zone
    distractors:
      - بذروة محيطية | à une dorsale | a mid-ocean ridge
      - بخسف قاري | à un rift continental | a continental rift
    hint: ماذا تفعل الصفيحة عند الحفرة؟ | Que fait la plaque à la fosse ? | What does the plate do at a trench?
    explanation: يولد انغراز صفيحة نازكا صهارة لزجة. | L’enfoncement de la plaque de Nazca engendre un magma visqueux. | The sinking Nazca plate gives rise to viscous magma.
  - difficulty: 5
    prompt: ما الإجراء الأنجع لتقليل ضحايا الزلازل في الحسيمة؟ | Quelle mesure réduit le mieux le nombre de victimes des séismes à Al Hoceïma ? | Which measure best reduces earthquake deaths in Al Hoceima?
    answer: بناء مقاوم للهزات | construire en parasismique | building to resist shaking
    distractors:
      - تحديد يوم الزلزال مسبقا | prévoir le jour du séisme | forecasting the exact day
      - ملء الفوالق بالإسمنت | cimenter les failles | filling faults with cement
    hint: ما السبب الرئيسي للإصابات؟ | Quelle est la principale cause des blessures ? | What causes most injuries?
    explanation: لا يمكن منع الزلزال ولا تحديد يومه، لكن يمكن تفادي انهيار المباني. | On ne peut ni empêcher ni dater un séisme, mais on peut éviter les effondrements. | We can neither stop nor date an earthquake, but we can prevent collapses.
