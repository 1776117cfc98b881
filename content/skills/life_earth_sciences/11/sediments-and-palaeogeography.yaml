order: 1
title: الرواسب والجغرافيا القديمة | Sédiments et paléogéographie | Sediments and palaeogeography
remedial: life_earth_sciences-10-soil-factors
explanation: يسجل قد الحبات وشكلها والأشكال الرسوبية والمستحاثات ظروف النقل والترسب. وبمقارنتها بالأوساط الحالية نعيد رسم البحار واليابسة القديمة. | La taille et l’aspect des grains, les figures sédimentaires et les fossiles enregistrent les conditions de transport et de dépôt. En les comparant aux milieux actuels, on reconstitue les mers et les terres anciennes. | Grain size and shape, sedimentary structures and fossils record how sediment was carried and laid down. Comparing them with present-day settings lets us rebuild ancient seas and lands.
example: 'يضم فوسفاط خريبكة أسنان قروش: كان البحر إذن يغمر المنطقة. | Les phosphates de Khouribga contiennent des dents de requins : la mer couvrait donc la région. | The Khouribga phosphates hold shark teeth, so the sea once covered the region.'
picture: spiral-shell
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الهضبة القارية | plateau continental | continental shelf
        - الهضبة القارية | Plateau continental | Continental shelf
        - قعر قليل الانحدار إلى عمق 200 m تقريبا | le fond en pente douce jusqu’à 200 m environ | the gently sloping floor down to about 200 m
        - تمتد مباشرة بعد الساحل. | Il prolonge la côte. | It extends from the coast.
      - - الحافة القارية | talus continental | continental slope
        - الحافة القارية | Talus continental | Continental slope
        - منحدر قوي يؤدي إلى الأعماق | la forte pente qui mène aux grands fonds | the steep drop that leads to the deep sea
        - تنزلق عليها التيارات العكرة. | Des courants de turbidité le dévalent. | Turbidity currents rush down it.
      - - السهل اللجي | plaine abyssale | abyssal plain
        - السهل اللجي | Plaine abyssale | Abyssal plain
        - قعر منبسط على عمق آلاف الأمتار | le fond plat à des milliers de mètres | the flat floor thousands of metres down
        - تصله أوحال دقيقة جدا. | Elle reçoit des boues très fines. | It receives very fine mud.
      - - السحنة | faciès | facies
        - السحنة | Faciès | Facies
        - مجموع الخصائص الصخرية والمستحاثية لطبقة | les caractères rocheux et fossiles d’une couche | the rock and fossil features of a layer
        - هي بطاقة تعريف وسط الترسب. | C’est la carte d’identité du milieu de dépôt. | It is the identity card of the setting.
      - - التجاوز البحري | transgression | transgression
        - التجاوز البحري | Transgression | Transgression
        - تقدم البحر على اليابسة | l’avancée de la mer sur le continent | the advance of the sea over land
        - قد يسببه ذوبان الجليد القاري. | La fonte des calottes peut la provoquer. | Melting ice sheets can cause it.
      - - التراجع البحري | régression | regression
        - التراجع البحري | Régression | Regression
        - انسحاب البحر عن اليابسة | le retrait de la mer vers le large | the retreat of the sea from land
        - يكشف قعورا كانت مغمورة. | Elle met à sec d’anciens fonds. | It exposes former sea floor.
      - - التصخر | diagenèse | diagenesis
        - التصخر | Diagenèse | Diagenesis
        - تحول الراسب إلى صخرة متماسكة | la transformation d’un dépôt en roche | the change of sediment into solid rock
        - يشمل التراص والسمنتة. | Elle comprend compaction et cimentation. | It includes compaction and cementation.
      - - مبدأ الحالية | actualisme | uniformitarianism
        - مبدأ الحالية | Actualisme | Uniformitarianism
        - تفسير الماضي بالظواهر الجارية اليوم | l’explication du passé par le présent | explaining the past by today’s processes
        - يفترض ثبات قوانين الطبيعة. | Il suppose des lois naturelles constantes. | It assumes that natural laws do not change.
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
          - الهضبة القارية | plateau continental | continental shelf
          - قعر قليل الانحدار إلى عمق 200 m تقريبا | le fond en pente douce jusqu’à 200 m environ | the gently sloping floor down to about 200 m
          - تمتد مباشرة بعد الساحل. | Il prolonge la côte. | It extends from the coast.
        - - 2
          - الحافة القارية | talus continental | continental slope
          - منحدر قوي يؤدي إلى الأعماق | la forte pente qui mène aux grands fonds | the steep drop that leads to the deep sea
          - تنزلق عليها التيارات العكرة. | Des courants de turbidité le dévalent. | Turbidity currents rush down it.
        - - 3
          - السهل اللجي | plaine abyssale | abyssal plain
          - قعر منبسط على عمق آلاف الأمتار | le fond plat à des milliers de mètres | the flat floor thousands of metres down
          - تصله أوحال دقيقة جدا. | Elle reçoit des boues très fines. | It receives very fine mud.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 2
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/continental-margin
  - difficulty: 3
    prompt: أرتب مراحل تكوّن حجر رملي. | Range les étapes de la formation d’un grès. | Order the stages in forming sandstone.
    sequence:
      - حت | érosion | erosion
      - نقل | transport | transport
      - ترسب | dépôt | deposition
      - سمنتة | cimentation | cementation
    hint: أبدأ من الصخرة الأم. | Pars de la roche mère. | Start from the parent rock.
    explanation: تُقتلع الحبات وتُنقل وتترسب ثم تلتحم. | Les grains sont arrachés, transportés, déposés, puis soudés. | Grains are loosened, carried, dropped and then bound together.
  - difficulty: 3
    prompt: يتباطأ تيار نهر. أرتب العناصر من أول ما يترسب إلى آخره. | Un courant ralentit. Range les éléments du premier au dernier déposé. | A current slows. Order the particles from first to last deposited.
    sequence:
      - حصى | galets | pebbles
      - رمل | sable | sand
      - طمي | limon | silt
      - طين | argile | clay
    hint: يحتاج الثقيل إلى تيار قوي. | Les plus lourds exigent un fort courant. | Heavy ones need a strong current.
    explanation: تترسب العناصر حسب قد تناقصي. | Les éléments se déposent par taille décroissante. | Particles settle in order of decreasing size.
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - غير محزة وحادة الزوايا | non usés, anguleux | unworn and angular
          - نقل قصير جدا | un transport très court | very short transport
          - نقل طويل بالماء | un long transport par l’eau | long transport by water
          - نقل طويل بالرياح | un long transport par le vent | long transport by wind
          - تزيل الصدمات الزوايا. | Les chocs effacent les angles. | Impacts remove corners.
          - بقيت الزوايا لأن الحبات قريبة من مصدرها. | Les angles subsistent près de la roche d’origine. | Corners survive close to the source rock.
        - - مدملكة براقة | émoussés et luisants | smoothed and shiny
          - نقل طويل بالماء | un long transport par l’eau | long transport by water
          - نقل طويل بالرياح | un long transport par le vent | long transport by wind
          - نقل قصير جدا | un transport très court | very short transport
          - صقلها احتكاك لطيف. | Un frottement amorti les a polis. | Cushioned rubbing has polished them.
          - يخفف الماء الصدمات فيصقل الحبات. | L’eau amortit les chocs et polit les grains. | Water cushions impacts and polishes grains.
        - - مستديرة غير براقة | ronds et mats | round and frosted
          - نقل طويل بالرياح | un long transport par le vent | long transport by wind
          - نقل قصير جدا | un transport très court | very short transport
          - نقل طويل بالماء | un long transport par l’eau | long transport by water
          - على سطحها آثار صدمات عنيفة. | Ils portent des traces de chocs violents. | They carry marks of hard impacts.
          - تتصادم الحبات في الهواء فيفقد سطحها لمعانه. | Les chocs dans l’air dépolissent les grains. | Collisions in air dull the surface.
    difficulty: 4
    prompt: على ماذا تدل حبات مرو {case}؟ | Qu’indiquent des grains de quartz {case} ? | What do quartz grains that are {case} indicate?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: ما النسبة المئوية التراكمية للحبات التي يفوق قدها 1 mm؟ | Quel est le pourcentage cumulé des grains de plus de 1 mm ? | What is the cumulative percentage of grains larger than 1 mm?
    number: 20
    unit: '%'
    hint: أجمع فئتين وأنسبهما إلى الكتلة الكلية. | Rapporte deux classes à la masse totale. | Compare two classes with the total mass.
    explanation: $(10 + 30) ÷ 200 × 100 = 20$
    picture:
      type: table
      rows:
        - - القد (mm) | Taille (mm) | Size (mm)
          - الكتلة | Masse | Mass
        - - $2 – 4$
          - 10 g
        - - $1 – 2$
          - 30 g
        - - $0 – 1$
          - 160 g
  - difficulty: 4
    prompt: على سطح طبقة طينية شقوق مضلعة. على ماذا تدل؟ | Une couche d’argile porte des fentes en polygones. Qu’indiquent-elles ? | A clay bed has polygonal cracks. What do they indicate?
    answer: جفاف في الهواء الطلق | un assèchement à l’air libre | drying in the open air
    distractors:
      - ترسب في بحر عميق | un dépôt en mer profonde | deposition in deep sea
      - تيار نهري قوي | un fort courant fluvial | a strong river current
    hint: أفكر في قعر بركة صيفا. | Pense au fond d’une mare en été. | Think of a pond bed in summer.
    explanation: شقوق التيبس تنتج عن انكماش الوحل حين يجف. | Les fentes de dessiccation naissent du retrait de la boue qui sèche. | Mud cracks form as drying mud shrinks.
  - difficulty: 5
    prompt: أحسب معامل تراسك $$S_0 = \sqrt{\frac{Q_3}{Q_1}}$$ لرمل حيث $Q₃ = 800 µm$ و $Q₁ = 200 µm$. | Calcule l’indice de Trask $$S_0 = \sqrt{\frac{Q_3}{Q_1}}$$ d’un sable où $Q₃ = 800 µm$ et $Q₁ = 200 µm$. | Calculate Trask’s index $$S_0 = \sqrt{\frac{Q_3}{Q_1}}$$ for a sand with $Q₃ = 800 µm$ and $Q₁ = 200 µm$.
    number: 2
    hint: الخارج أولا ثم الجذر. | D’abord le quotient, puis la racine. | Divide first, then take the root.
    explanation: $$\sqrt{\frac{800}{200}} = \sqrt{4} = 2$$
  - difficulty: 5
    prompt: المنحنى التراكمي لرمل شبه عمودي. ماذا أستنتج؟ | La courbe cumulative d’un sable est presque verticale. Que conclure ? | A sand’s cumulative size curve is almost vertical. What can you conclude?
    answer: ترتيبه جيد | il est bien classé | it is well sorted
    distractors:
      - ترتيبه رديء | il est mal classé | it is poorly sorted
      - هو غني بالمستحاثات | il est riche en fossiles | it is rich in fossils
    hint: على كم قد تتوزع الكتلة؟ | Sur combien de tailles la masse se répartit-elle ? | How many sizes is the mass spread over?
    explanation: لأغلب الحبات نفس القد تقريبا، كما في الكثبان. | Presque tous les grains ont la même taille, comme dans une dune. | Nearly all grains are the same size, as in a dune.
  - difficulty: 5
    prompt: ماذا تسجل هذه المتتالية غير المقلوبة؟ | Qu’enregistre cette série non renversée ? | What does this upright sequence record?
    answer: تجاوزا بحريا | une transgression | a transgression
    distractors:
      - تراجعا بحريا | une régression | a regression
      - مستوى بحر ثابتا | un rivage immobile | a fixed shoreline
    hint: أقرأ من الأسفل إلى الأعلى. | Lis de bas en haut. | Read from bottom to top.
    explanation: 'ننتقل من نهر إلى شاطئ ثم إلى عرض البحر: ازداد العمق. | On passe d’un fleuve à une plage, puis au large : la profondeur augmente. | River gives way to beach and then open sea: the water deepened.'
    picture:
      type: table
      rows:
        - - الموضع | Position | Position
          - الصخرة | Roche | Rock
        - - الأعلى | sommet | top
          - سجيل بعوالق بحرية | marne à plancton marin | marl with sea plankton
        - - الوسط | milieu | middle
          - رمل شاطئي | sable de plage | beach sand
        - - الأسفل | base | bottom
          - رصيص نهري | conglomérat fluviatile | river conglomerate
  - difficulty: 5
    prompt: تصطف المواقع A و B و C بهذا الترتيب. أين كان خط الساحل؟ | Les sites A, B et C sont alignés dans cet ordre. Où était le rivage ? | Sites A, B and C lie in a line in that order. Where was the shoreline?
    answer: بين A و B | entre A et B | between A and B
    distractors:
      - بين B و C | entre B et C | between B and C
      - بعد C | au-delà de C | beyond C
    hint: أميز السحنات القارية من البحرية. | Sépare les faciès continentaux et marins. | Separate land facies from marine ones.
    explanation: سحنة A قارية، وسحنتا B و C بحريتان. | Le faciès de A est continental, ceux de B et C sont marins. | A has a land facies, while B and C are marine.
    picture:
      type: table
      rows:
        - - الموقع | Site | Site
          - طبقات بنفس العمر | Couches de même âge | Beds of the same age
        - - A
          - آثار أقدام وجذور | empreintes de pas, racines | footprints, roots
        - - B
          - كلس بالمرجان | calcaire à coraux | coral limestone
        - - C
          - وحل الأعماق | boue des grands fonds | deep-sea mud
  - difficulty: 5
    prompt: بتطبيق مبدأ الحالية، كيف كان البحر فوق شعاب الموقع B؟ | D’après l’actualisme, comment était la mer sur le récif du site B ? | Going by today’s reefs, what was the sea like over the reef at B?
    answer: دافئا وقليل العمق | chaude et peu profonde | warm and shallow
    distractors:
      - باردا وعميقا | froide et très profonde | cold and very deep
      - عكرا وقليل الملوحة | trouble et peu salée | muddy and barely salty
    hint: أين تنمو الشعاب الكبرى اليوم؟ | Où poussent les grands récifs actuels ? | Where do large reefs grow today?
    explanation: يحتاج المرجان الباني إلى ماء دافئ صاف ومضاء. | Les coraux constructeurs exigent une eau chaude, claire et éclairée. | Reef-building corals need warm, clear, sunlit water.
    picture:
      type: table
      rows:
        - - الموقع | Site | Site
          - طبقات بنفس العمر | Couches de même âge | Beds of the same age
        - - A
          - آثار أقدام وجذور | empreintes de pas, racines | footprints, roots
        - - B
          - كلس بالمرجان | calcaire à coraux | coral limestone
        - - C
          - وحل الأعماق | boue des grands fonds | deep-sea mud
  - difficulty: 5
    prompt: تتناوب في حوض طبقات الجبس والملح. ما وسط ترسبها؟ | Du gypse et du sel alternent dans un bassin. Quel était le milieu de dépôt ? | Gypsum and salt alternate in a basin. What was the setting?
    answer: بحيرة شاطئية في مناخ جاف | une lagune en climat aride | a lagoon in an arid climate
    distractors:
      - دلتا في مناخ رطب | un delta en climat humide | a delta in a humid climate
      - سيل في مناخ بارد | un torrent en climat froid | a torrent in a cold climate
    hint: كيف يُستخرج الملح في الملاحات؟ | Comment obtient-on le sel d’un marais salant ? | How is salt made in salt pans?
    explanation: تترسب هذه الصخور حين يفوق التبخر إمداد الماء. | Ces évaporites précipitent quand l’évaporation dépasse les apports d’eau. | These evaporites form when evaporation exceeds the water supply.
  - difficulty: 5
    prompt: تحمل طبقة رملية تجعدات متماثلة الجانبين. ما الذي شكلها؟ | Un grès porte des rides symétriques. Qu’est-ce qui les a formées ? | A sandstone has symmetrical ripples. What formed them?
    answer: ذهاب الأمواج وإيابها | le va-et-vient des vagues | waves moving to and fro
    distractors:
      - تيار نهري في منحى واحد | un courant à sens unique | a one-way river current
      - ريح ثابتة الاتجاه | un vent de sens constant | a wind from one direction
    hint: للجانبين نفس الميل. | Les deux flancs ont la même pente. | Both sides have the same slope.
    explanation: يعطي التيار الأحادي تجعدات غير متماثلة، والتذبذب تجعدات متماثلة. | Un courant unique donne des rides dissymétriques, une oscillation des rides symétriques. | One-way flow makes lopsided ripples; oscillation makes symmetrical ones.
  - difficulty: 5
    prompt: يترسب 5 cm كل 1000 سنة. كم ألف سنة يلزم لتراكم 12 m، بإهمال التراص؟ | Il se dépose 5 cm en 1000 ans. Combien de milliers d’années faut-il pour 12 m, sans compaction ? | 5 cm is deposited every 1000 years. How many thousand years do 12 m take, ignoring compaction?
    number: 240
    hint: أوحد الوحدات أولا. | Mets les épaisseurs dans la même unité. | Put both thicknesses in the same unit.
    explanation: $1200 ÷ 5 = 240$
