order: 1
title: تكتونية الصفائح | La tectonique des plaques | Plate tectonics
remedial: life_earth_sciences-7-natural-habitats
explanation: يتكون الغلاف الصخري من صفائح صلبة تتحرك ببضعة سنتيمترات في السنة. تتباعد عند الذروات المحيطية وتتقارب في مناطق الطمر والاصطدام، وتتركز الزلازل والبراكين عند حدودها. | La lithosphère est découpée en plaques rigides qui bougent de quelques centimètres par an. Elles s’écartent aux dorsales et se rapprochent dans les zones de subduction et de collision. Séismes et volcans se concentrent à leurs limites. | The lithosphere is split into rigid plates that move a few centimetres a year. They separate at ridges and converge in subduction and collision zones. Earthquakes and volcanoes cluster at their edges.
example: 'تتطابق سواحل إفريقيا وأمريكا الجنوبية وتحملان نفس المستحاثات القديمة: كانتا إذن ملتحمتين. | Les côtes de l’Afrique et de l’Amérique du Sud s’emboîtent et portent les mêmes fossiles anciens : elles étaient donc réunies. | The coasts of Africa and South America fit together and hold the same ancient fossils, so they were once joined.'
picture: world-map
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الذروة المحيطية | dorsale | mid-ocean ridge
        - الذروة المحيطية | Dorsale | Mid-ocean ridge
        - سلسلة بركانية يتكون عندها قعر المحيط | un relief volcanique où naît le fond océanique | a volcanic range where sea floor forms
        - تمتد وسط الأطلسي. | Elle court au milieu de l’Atlantique. | One runs down the Atlantic.
      - - الحفرة المحيطية | fosse | trench
        - الحفرة المحيطية | Fosse | Trench
        - منخفض بحري ضيق وعميق جدا | une dépression marine étroite et très profonde | a narrow, very deep hollow in the sea floor
        - قد يتجاوز عمقها 10 km. | Elle peut dépasser 10 km de profondeur. | It can be over 10 km deep.
      - - الغلاف الصخري | lithosphère | lithosphere
        - الغلاف الصخري | Lithosphère | Lithosphere
        - الطبقة الخارجية الصلبة للأرض | l’enveloppe externe rigide de la Terre | the Earth’s rigid outer shell
        - يضم القشرة وأعلى الرداء. | Elle comprend la croûte et le haut du manteau. | It includes the crust and the top of the mantle.
      - - الأستينوسفير | asthénosphère | asthenosphere
        - الأستينوسفير | Asthénosphère | Asthenosphere
        - الطبقة الأقل صلابة تحت الصفائح | la couche moins rigide sous les plaques | the less rigid layer under the plates
        - تتشوه صخوره الساخنة ببطء. | Ses roches chaudes se déforment lentement. | Its hot rocks slowly change shape.
      - - الطمر | subduction | subduction
        - الطمر | Subduction | Subduction
        - انغراز صفيحة تحت أخرى | l’enfoncement d’une plaque sous une autre | the sinking of one plate under another
        - به يختفي قعر المحيط. | Elle fait disparaître le fond océanique. | It destroys sea floor.
      - - بانجيا | Pangée | Pangaea
        - بانجيا | Pangée | Pangaea
        - القارة القديمة التي جمعت كل اليابسة | l’ancien bloc réunissant tous les continents | the ancient block joining all continents
        - بدأت تتفكك قبل نحو 200 مليون سنة. | Sa fragmentation a débuté il y a environ 200 millions d’années. | It began to split about 200 million years ago.
      - - المستحاثة | fossile | fossil
        - المستحاثة | Fossile | Fossil
        - أثر كائن قديم محفوظ في صخرة | la trace d’un être ancien dans une roche | the trace of ancient life in a rock
        - مثل ثلاثيات الفصوص قرب أرفود. | Les trilobites d’Erfoud en sont des exemples. | The trilobites of Erfoud are examples.
      - - الحمل الحراري | convection | convection
        - الحمل الحراري | Convection | Convection
        - صعود المادة الساخنة ونزول الباردة | la montée du chaud et la descente du froid | the rise of hot matter and the fall of cold
        - يُرى في قدر ماء فوق النار. | On l’observe dans une casserole chauffée. | You can see it in a heated pan of water.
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
          - الذروة المحيطية | dorsale | mid-ocean ridge
          - سلسلة بركانية يتكون عندها قعر المحيط | un relief volcanique où naît le fond océanique | a volcanic range where sea floor forms
          - تمتد وسط الأطلسي. | Elle court au milieu de l’Atlantique. | One runs down the Atlantic.
        - - 2
          - الحفرة المحيطية | fosse | trench
          - منخفض بحري ضيق وعميق جدا | une dépression marine étroite et très profonde | a narrow, very deep hollow in the sea floor
          - قد يتجاوز عمقها 10 km. | Elle peut dépasser 10 km de profondeur. | It can be over 10 km deep.
        - - 3
          - الغلاف الصخري | lithosphère | lithosphere
          - الطبقة الخارجية الصلبة للأرض | l’enveloppe externe rigide de la Terre | the Earth’s rigid outer shell
          - يضم القشرة وأعلى الرداء. | Elle comprend la croûte et le haut du manteau. | It includes the crust and the top of the mantle.
        - - 4
          - الأستينوسفير | asthénosphère | asthenosphere
          - الطبقة الأقل صلابة تحت الصفائح | la couche moins rigide sous les plaques | the less rigid layer under the plates
          - تتشوه صخوره الساخنة ببطء. | Ses roches chaudes se déforment lentement. | Its hot rocks slowly change shape.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 3
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/plate-boundaries
  - difficulty: 3
    prompt: أرتب أغلفة الأرض من السطح إلى المركز. | Range les enveloppes de la surface au centre de la Terre. | Order the layers from the Earth’s surface to its centre.
    sequence:
      - القشرة | croûte | crust
      - الرداء | manteau | mantle
      - النواة الخارجية | noyau externe | outer core
      - النواة الداخلية | noyau interne | inner core
    hint: أبدأ بالأرق. | Commence par la plus mince. | Start with the thinnest.
    explanation: تغطي القشرة الرداء الذي يحيط بالنواة. | La croûte recouvre le manteau, qui entoure le noyau. | The crust covers the mantle, which surrounds the core.
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - تراكب ساحلي البرازيل وإفريقيا | les côtes du Brésil et de l’Afrique s’emboîtent | the coasts of Brazil and Africa fit together
          - مرفولوجي | morphologique | shape evidence
          - مستحاثي | paléontologique | fossil evidence
          - جيولوجي | géologique | rock evidence
          - أفكر في قطع لعبة التركيب. | Pense aux pièces d’un puzzle. | Think of jigsaw pieces.
          - يعتمد الدليل على شكل القارات. | L’argument repose sur la forme des continents. | It rests on the outline of the continents.
        - - وجود بقايا الميزوزور في إفريقيا وأمريكا الجنوبية | des restes de Mesosaurus en Afrique et en Amérique du Sud | Mesosaurus remains in Africa and South America
          - مستحاثي | paléontologique | fossil evidence
          - جيولوجي | géologique | rock evidence
          - مرفولوجي | morphologique | shape evidence
          - الميزوزور زاحف منقرض. | C’est un reptile disparu. | It is an extinct reptile.
          - لم يكن هذا الزاحف قادرا على عبور محيط. | Ce reptile ne pouvait pas traverser un océan. | This reptile could not have crossed an ocean.
        - - امتداد نفس الكتل الغرانيتية على ضفتي الأطلسي | les mêmes granites anciens de part et d’autre de l’océan | the same old granites on both sides of the ocean
          - جيولوجي | géologique | rock evidence
          - مرفولوجي | morphologique | shape evidence
          - مستحاثي | paléontologique | fossil evidence
          - ما طبيعة الغرانيت؟ | Qu’est-ce qu’un granite ? | What is granite?
          - تتكامل الصخور القديمة حين نقرب القارتين. | Les roches anciennes se raccordent quand on rapproche les continents. | The old rocks line up when the continents are put together.
    difficulty: 4
    prompt: 'ما نوع هذا الدليل على زحزحة القارات: {case}؟ | De quel type est cet argument de la dérive des continents : {case} ? | What type of evidence for continental drift is this: {case}?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب مراحل نشأة محيط. | Range les étapes de la naissance d’un océan. | Order the stages in the birth of an ocean.
    sequence:
      - قارة واحدة | continent unique | single continent
      - خسف قاري | rift continental | continental rift
      - بحر ضيق | mer étroite | narrow sea
      - محيط واسع | large océan | wide ocean
    hint: يزداد التباعد باستمرار. | L’écartement ne cesse de croître. | The gap keeps growing.
    explanation: تتصدع القارة، فيغمرها البحر، ثم يتسع قعره. | Le continent se fracture, la mer l’envahit, puis son fond s’élargit. | The continent cracks, the sea floods in, then its floor widens.
  - difficulty: 4
    prompt: تتباعد صفيحتان بـ 2 cm في السنة. بكم مترا تتباعدان في 1000 سنة؟ | Deux plaques s’écartent de 2 cm par an. De combien de mètres s’écartent-elles en 1000 ans ? | Two plates separate by 2 cm a year. How many metres is that in 1000 years?
    number: 20
    unit: m
    hint: أحسب بالسنتيمتر ثم أحول. | Calcule en centimètres, puis convertis. | Work in centimetres, then convert.
    explanation: $2 × 1000 = 2000 cm = 20 m$
  - difficulty: 5
    prompt: ماذا تبين أعمار بازلت قعر المحيط؟ | Que montrent ces âges des basaltes océaniques ? | What do these ages of sea-floor basalt show?
    answer: يتكون القعر عند الذروة ثم يبتعد | le fond naît à la dorsale et s’en éloigne | the floor forms at the ridge and moves away
    distractors:
      - يتكون القعر قرب القارة ثم يبتعد | le fond naît à la côte et s’en éloigne | the floor forms at the coast and moves away
      - تكوّن القعر كله في نفس الوقت | tout le fond s’est formé en même temps | the whole floor formed at the same time
    hint: أين يوجد أحدث بازلت؟ | Où est le basalte le plus jeune ? | Where is the youngest basalt?
    explanation: 'يزداد العمر كلما ابتعدنا عن الذروة: إنه اتساع قعر المحيط. | L’âge croît avec la distance : c’est l’expansion océanique. | Age increases with distance: this is sea-floor spreading.'
    picture:
      type: table
      rows:
        - - البعد عن الذروة | Distance à la dorsale | Distance from ridge
          - العمر (مليون سنة) | Âge (millions d’années) | Age (million years)
        - - 100 km
          - '5'
        - - 200 km
          - '10'
        - - 400 km
          - '20'
  - difficulty: 5
    prompt: السرعة ثابتة. ما عمر البازلت على بعد 700 km، بملايين السنين؟ | À vitesse constante, quel est l’âge du basalte à 700 km, en millions d’années ? | At a constant speed, how old is the basalt at 700 km, in millions of years?
    number: 35
    hint: كم مليون سنة لكل 100 km؟ | Combien de millions d’années pour 100 km ? | How many million years per 100 km?
    explanation: $7 × 5 = 35$
    picture:
      type: table
      rows:
        - - البعد عن الذروة | Distance à la dorsale | Distance from ridge
          - العمر (مليون سنة) | Âge (millions d’années) | Age (million years)
        - - 100 km
          - '5'
        - - 200 km
          - '10'
        - - 400 km
          - '20'
  - difficulty: 5
    prompt: بكم سنتيمترا في السنة يبتعد البازلت عن الذروة؟ | De combien de centimètres par an le basalte s’éloigne-t-il de la dorsale ? | How many centimetres a year does the basalt move from the ridge?
    number: 2
    unit: cm
    hint: $100 km = 10 000 000 cm$
    explanation: $10 000 000 ÷ 5 000 000 = 2$
    picture:
      type: table
      rows:
        - - البعد عن الذروة | Distance à la dorsale | Distance from ridge
          - العمر (مليون سنة) | Âge (millions d’années) | Age (million years)
        - - 100 km
          - '5'
        - - 200 km
          - '10'
        - - 400 km
          - '20'
  - difficulty: 5
    prompt: ماذا يكشف توزيع البؤر الزلزالية تحت هذه القارة؟ | Que révèlent ces foyers sismiques sous un continent ? | What do these earthquake foci under a continent reveal?
    answer: صفيحة تنغرز تحت القارة | une plaque plonge sous le continent | a plate dips under the continent
    distractors:
      - صفيحتين تتباعدان | deux plaques s’écartent l’une de l’autre | two plates are moving apart
      - منطقة مستقرة وسط صفيحة | une zone stable au cœur d’une plaque | a stable area inside a plate
    hint: أتخيل الخط الذي يصل البؤر. | Imagine la ligne qui relie les foyers. | Picture the line joining the foci.
    explanation: 'تصطف البؤر على مستوى مائل يرسم الصفيحة المنغرزة. | Les foyers s’alignent sur un plan incliné : la plaque en subduction. | The foci lie on a slope that traces the sinking plate.'
    picture:
      type: table
      rows:
        - - البعد عن الحفرة | Distance à la fosse | Distance from trench
          - عمق البؤر | Profondeur des foyers | Depth of foci
        - - 50 km
          - 30 km
        - - 200 km
          - 150 km
        - - 400 km
          - 350 km
  - difficulty: 5
    prompt: يتكون قعر محيطي جديد باستمرار. لماذا لا يزداد حجم الأرض؟ | Du fond océanique se forme sans cesse. Pourquoi la Terre ne grossit-elle pas ? | New sea floor forms all the time. Why does the Earth not grow?
    answer: يعود القعر القديم إلى الرداء | l’ancien fond retourne au manteau | old floor returns to the mantle
    distractors:
      - يذوب القعر القديم في الماء | l’ancien fond se dissout dans l’eau | old floor dissolves in the water
      - يتحول القعر القديم إلى رمل | l’ancien fond se change en sable | old floor turns into beach sand
    hint: ماذا يحدث عند الحفر المحيطية؟ | Que se passe-t-il aux fosses ? | What happens at trenches?
    explanation: يعوض الطمر ما تنتجه الذروات. | La subduction compense la production des dorsales. | Subduction balances what ridges produce.
  - difficulty: 5
    prompt: يقيس GPS تناقص المسافة بين الرباط ومدريد ببضعة مليمترات سنويا. ماذا أستنتج؟ | Le GPS montre que Rabat et Madrid se rapprochent de quelques millimètres par an. Que conclure ? | GPS shows Rabat and Madrid getting a few millimetres closer each year. What can you conclude?
    answer: هما على صفيحتين متقاربتين | leurs plaques convergent | their plates converge
    distractors:
      - هما على صفيحتين متباعدتين | leurs plaques divergent | their plates diverge
      - هما على صفيحة صلبة واحدة | elles sont sur la même plaque | they share one rigid plate
    hint: لا تتغير المسافات داخل صفيحة صلبة. | Sur une plaque rigide, les distances ne changent pas. | Distances do not change within a rigid plate.
    explanation: تقترب الصفيحة الإفريقية من الصفيحة الأوراسية. | La plaque africaine se rapproche de la plaque eurasiatique. | The African plate is approaching the Eurasian plate.
  - difficulty: 5
    prompt: أي خريطة تفيد أكثر في رسم حدود الصفائح؟ | Quelle carte aide le plus à tracer les limites des plaques ? | Which map helps most to draw plate boundaries?
    answer: خريطة الزلازل | celle des séismes | a map of earthquakes
    distractors:
      - خريطة السواحل | celle des côtes | a map of coastlines
      - خريطة التيارات البحرية | celle des courants marins | a map of ocean currents
    hint: قد تحمل صفيحة واحدة قارة ومحيطا. | Une plaque peut porter un continent et un océan. | One plate can carry both land and ocean.
    explanation: ترسم الزلازل أحزمة ضيقة تحيط بمناطق هادئة. | Les séismes dessinent des bandes étroites autour de zones calmes. | Earthquakes form narrow belts around quiet areas.
  - difficulty: 5
    prompt: حُفرت ثلاث آبار في قعر المحيط. أين أتوقع أرق طبقة من الرواسب؟ | On fore le fond de l’océan en trois points. Où attendre le moins de sédiments ? | The sea floor is drilled at three points. Where do you expect the least sediment?
    answer: على بعد 10 km من الذروة | à 10 km de la dorsale | 10 km from the ridge
    distractors:
      - على بعد 500 km من الذروة | à 500 km de la dorsale | 500 km from the ridge
      - على بعد 1500 km من الذروة | à 1500 km de la dorsale | 1500 km from the ridge
    hint: تتراكم الرواسب مع الزمن. | Les sédiments s’accumulent avec le temps. | Sediment builds up over time.
    explanation: القعر القريب من الذروة حديث، فلم يتلق إلا رواسب قليلة. | Près de la dorsale, le fond est jeune et a reçu peu de dépôts. | Floor near the ridge is young and has received few deposits.
