order: 2
title: الاستراتيغرافيا والخريطة الجيولوجية | Stratigraphie et carte géologique | Stratigraphy and geological maps
remedial: life_earth_sciences-11-sediments-and-palaeogeography
explanation: 'يرتب التأريخ النسبي الأحداث: الطبقة أحدث من التي تحتها، والبنية أحدث مما تقطعه، والقطعة المتضمَّنة أقدم مما يحتويها. وتسمح المستحاثات الطبقاتية بالربط بين مناطق متباعدة. | La datation relative ordonne les événements : une couche est plus récente que celle du dessous, une structure plus récente que ce qu’elle recoupe, un fragment inclus plus ancien que sa roche. Les fossiles stratigraphiques relient des régions éloignées. | Relative dating puts events in order: a bed is younger than the one below, a structure is younger than what it cuts, and an included fragment is older than its host. Index fossils link distant regions.'
example: 'يقطع فالق طبقة جوراسية وتغطيه طبقة كريتاسية سليمة: لقد حدث بين ترسبهما. | Une faille coupe une couche jurassique et est recouverte de Crétacé intact : elle a joué entre les deux dépôts. | A fault cuts a Jurassic bed and is covered by an unbroken Cretaceous bed, so it moved between the two deposits.'
picture: rock
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - مبدأ التراكب | principe de superposition | principle of superposition
        - مبدأ التراكب | Principe de superposition | Principle of superposition
        - كون الطبقة أحدث من التي تحتها | une couche est plus jeune que celle du dessous | a bed is younger than the one below
        - كما في كومة جرائد. | C’est comme une pile de journaux. | It is like a pile of newspapers.
      - - مبدأ التقاطع | principe de recoupement | cross-cutting principle
        - مبدأ التقاطع | Principe de recoupement | Cross-cutting principle
        - كون البنية أحدث مما تخترقه | une structure est plus jeune que ce qu’elle traverse | a structure is younger than what it passes through
        - يطبق على الفوالق والعروق. | Il s’applique aux failles et aux filons. | It applies to faults and dykes.
      - - مبدأ التضمن | principe d’inclusion | principle of inclusion
        - مبدأ التضمن | Principe d’inclusion | Principle of inclusion
        - كون القطعة أقدم من الصخرة المحيطة بها | un fragment est plus vieux que la roche autour | a fragment is older than the rock around it
        - يطبق على حصى الرصيص. | Il concerne les galets d’un conglomérat. | It applies to pebbles in a conglomerate.
      - - مبدأ الاستمرارية | principe de continuité | principle of continuity
        - مبدأ الاستمرارية | Principe de continuité | Principle of continuity
        - كون الطبقة بنفس العمر في كل امتدادها | une couche a le même âge sur toute son étendue | a bed has the same age all along
        - يربط بين ضفتي واد. | Il relie les deux versants d’une vallée. | It links the two sides of a valley.
      - - الثغرة الطبقاتية | lacune | hiatus
        - الثغرة الطبقاتية | Lacune | Hiatus
        - غياب طبقات فترة زمنية معينة | l’absence des couches d’une période | the absence of the beds of one period
        - كصفحات ناقصة من كتاب. | On dirait des pages arrachées à un livre. | It is like pages missing from a book.
      - - التنافر الزاوي | discordance angulaire | angular unconformity
        - التنافر الزاوي | Discordance angulaire | Angular unconformity
        - توضع طبقات فوق أخرى مائلة ومحتوتة | un dépôt sur des couches basculées et érodées | beds lying on tilted, eroded beds
        - المجموعتان غير متوازيتين. | Les deux séries ne sont pas parallèles. | The two sets are not parallel.
      - - الميلان | pendage | dip
        - الميلان | Pendage | Dip
        - زاوية الطبقة مع المستوى الأفقي | l’inclinaison d’une couche sur l’horizontale | the tilt of a bed from the horizontal
        - يقاس بالدرجات. | Il se mesure en degrés. | It is measured in degrees.
      - - المستحاثة الطبقاتية | fossile stratigraphique | index fossil
        - المستحاثة الطبقاتية | Fossile stratigraphique | Index fossil
        - بقايا نوع قصير العمر واسع الانتشار | le reste d’une espèce très répandue et vite éteinte | the remains of a short-lived, widespread species
        - الأمونيت مثال جيد. | Les ammonites en sont de bons exemples. | Ammonites are good examples.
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
  - difficulty: 3
    prompt: أرتب الأحقاب من الأقدم إلى الأحدث. | Range ces temps du plus ancien au plus récent. | Order these times from oldest to youngest.
    sequence:
      - ما قبل الكمبري | Précambrien | Precambrian
      - الباليوزوي | Paléozoïque | Palaeozoic
      - الميزوزوي | Mésozoïque | Mesozoic
      - السينوزوي | Cénozoïque | Cenozoic
    hint: تعني «باليو» القديم و«ميزو» الأوسط. | « Paléo » signifie ancien, « méso » moyen. | “Palaeo” means old and “meso” middle.
    explanation: بعد ما قبل الكمبري تأتي الحياة القديمة فالوسطى فالحديثة. | Après le Précambrien viennent les ères de la vie ancienne, moyenne et récente. | After the Precambrian come the eras of old, middle and recent life.
  - difficulty: 3
    prompt: أرتب عصور الميزوزوي من الأقدم إلى الأحدث. | Range les périodes du Mésozoïque de la plus ancienne à la plus récente. | Order the Mesozoic periods from oldest to youngest.
    sequence:
      - الترياس | Trias | Triassic
      - الجوراسي | Jurassique | Jurassic
      - الكريتاسي | Crétacé | Cretaceous
    hint: ينتهي الحقب بعصر الطباشير. | L’ère finit par la période de la craie. | The era ends with the chalk period.
    explanation: يبدأ الحقب بالترياس وينتهي بأزمة نهاية الكريتاسي. | L’ère débute au Trias et finit par la crise de la fin du Crétacé. | The era opens with the Triassic and ends with the end-Cretaceous crisis.
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - ثلاثيات الفصوص | des trilobites | trilobites
          - الباليوزوي | Paléozoïque | Palaeozoic
          - الميزوزوي | Mésozoïque | Mesozoic
          - السينوزوي | Cénozoïque | Cenozoic
          - انقرضت قبل ظهور الديناصورات. | Ils ont disparu avant les dinosaures. | They died out before the dinosaurs.
          - لم تعش ثلاثيات الفصوص إلا في الحقب الأول. | Les trilobites n’ont vécu qu’à l’ère primaire. | Trilobites lived only in the Palaeozoic.
        - - عظام سبينوصور | des os de spinosaure | Spinosaurus bones
          - الميزوزوي | Mésozoïque | Mesozoic
          - السينوزوي | Cénozoïque | Cenozoic
          - الباليوزوي | Paléozoïque | Palaeozoic
          - هو ديناصور من منطقة كمكم. | C’est un dinosaure des Kem Kem. | It is a dinosaur from the Kem Kem.
          - عاش السبينوصور في الكريتاسي. | Le spinosaure vivait au Crétacé. | Spinosaurus lived in the Cretaceous.
        - - أسنان فيلة | des dents d’éléphants | elephant teeth
          - السينوزوي | Cénozoïque | Cenozoic
          - الباليوزوي | Paléozoïque | Palaeozoic
          - الميزوزوي | Mésozoïque | Mesozoic
          - ظهرت الثدييات الضخمة بعد الديناصورات. | Les grands mammifères suivent les dinosaures. | Large mammals came after the dinosaurs.
          - تنوعت الثدييات الكبيرة في أحدث الأحقاب. | Les grands mammifères se diversifient à l’ère la plus récente. | Large mammals diversified in the latest era.
    difficulty: 3
    prompt: إلى أي حقب تنتمي طبقة تضم {case}؟ | De quelle ère date une couche contenant {case} ? | Which era does a bed with {case} date from?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: المتتالية غير مقلوبة. ما أقدم طبقة؟ | La série n’est pas renversée. Quelle couche est la plus ancienne ? | The sequence is upright. Which bed is the oldest?
    answer: A
    distractors:
      - B
      - C
      - D
    hint: أيها ترسب أولا؟ | Laquelle s’est déposée d’abord ? | Which was laid down first?
    explanation: حسب مبدأ التراكب، السفلى هي الأقدم. | Par superposition, la plus basse est la plus ancienne. | By superposition, the lowest is the oldest.
    picture: drawing/life_earth_sciences/strata
  - difficulty: 4
    prompt: أي مبدأ يبين أن الفالق F أحدث من الطبقة B؟ | Quel principe montre que la faille F est postérieure à B ? | Which principle shows that fault F is younger than bed B?
    answer: التقاطع | recoupement | cross-cutting
    distractors:
      - التضمن | inclusion | inclusion
      - الاستمرارية | continuité | continuity
    hint: ماذا فعل الفالق بالطبقة؟ | Qu’a fait la faille à la couche ? | What did the fault do to the bed?
    explanation: يجب أن توجد الطبقة قبل أن تنكسر. | La couche devait exister pour être cassée. | The bed had to exist before it could be broken.
    picture: drawing/life_earth_sciences/strata
  - difficulty: 4
    prompt: على خريطة بمقياس $$\frac{1}{50\,000}$$ يمتد بروز على 4 cm. ما امتداده الحقيقي؟ | Sur une carte au $$\frac{1}{50\,000}$$, un affleurement mesure 4 cm. Quelle est sa longueur réelle ? | On a $$\frac{1}{50\,000}$$ map, an outcrop measures 4 cm. What is its real length?
    number: 2
    unit: km
    hint: يمثل السنتيمتر 500 m. | Un centimètre représente 500 m. | One centimetre stands for 500 m.
    explanation: $4 × 500 = 2000 m = 2 km$
  - difficulty: 4
    prompt: يضم رصيص حصى من الغرانيت. ماذا أستنتج؟ | Un conglomérat contient des galets de granite. Que conclure ? | A conglomerate contains granite pebbles. What can you conclude?
    answer: الغرانيت أقدم | le granite est plus ancien | the granite is older
    distractors:
      - الغرانيت أحدث | le granite est plus récent | the granite is younger
      - لهما نفس العمر | ils ont le même âge | they are the same age
    hint: من أين أتى الحصى؟ | D’où viennent les galets ? | Where did the pebbles come from?
    explanation: تكوّن الغرانيت ثم حُتَّ قبل ترسب الرصيص. | Le granite s’est formé, puis a été érodé avant le dépôt. | The granite formed and was eroded before the deposit.
  - difficulty: 4
    prompt: حدود الطبقات على خريطة موازية لمنحنيات المستوى. ما وضع الطبقات؟ | Sur une carte, les limites des couches suivent les courbes de niveau. Comment sont les couches ? | On a map, bed boundaries follow the contour lines. How do the beds lie?
    answer: أفقية | horizontales | horizontally
    distractors:
      - عمودية | verticales | vertically
      - مطوية | plissées | in folds
    hint: لنقط منحنى المستوى نفس الارتفاع. | Une courbe de niveau garde la même altitude. | A contour keeps the same height.
    explanation: يبقى حد الطبقة الأفقية على ارتفاع ثابت. | La limite d’une couche horizontale reste à altitude constante. | The edge of a horizontal bed stays at one height.
  - difficulty: 5
    prompt: أرتب أحداث هذا المقطع من الأقدم إلى الأحدث. | Range les événements de cette coupe du plus ancien au plus récent. | Order the events in this section from oldest to youngest.
    sequence:
      - ترسب B | dépôt de B | B is deposited
      - ترسب C | dépôt de C | C is deposited
      - الفالق F | faille F | fault F moves
      - ترسب D | dépôt de D | D is deposited
    hint: أي طبقة لم يمسها الفالق؟ | Quelle couche la faille épargne-t-elle ? | Which bed does the fault leave intact?
    explanation: يقطع الفالق B و C ولا يقطع D. | La faille décale B et C, mais pas D. | The fault offsets B and C, but not D.
    picture: drawing/life_earth_sciences/strata
  - difficulty: 5
    prompt: عمر C هو 150 مليون سنة وعمر D هو 90. أي عمر ممكن للفالق، بملايين السنين؟ | C a 150 millions d’années et D 90. Quel âge la faille peut-elle avoir, en millions d’années ? | C is 150 million years old and D is 90. What age could the fault be, in millions of years?
    answer: '120'
    distractors:
      - '180'
      - '60'
    hint: هو أحدث مما يقطعه وأقدم مما يغطيه. | Elle suit ce qu’elle coupe et précède ce qui la couvre. | It follows what it cuts and precedes what covers it.
    explanation: $90 < 120 < 150$
    picture: drawing/life_earth_sciences/strata
  - difficulty: 5
    prompt: الأنواع الثلاثة واسعة الانتشار. أيها يؤرخ طبقة بدقة أكبر؟ | Ces trois espèces sont très répandues. Laquelle date le plus précisément une couche ? | All three species are widespread. Which dates a bed most precisely?
    answer: B
    distractors:
      - A
      - C
    hint: أحسب مدة وجود كل نوع. | Calcule la durée de vie de chaque espèce. | Work out how long each species lasted.
    explanation: لم يعش النوع B إلا مليوني سنة. | B n’a existé que deux millions d’années. | B existed for only two million years.
    picture:
      type: table
      rows:
        - - النوع | Espèce | Species
          - ظهر منذ (Ma) | Apparue il y a (Ma) | Appeared (Ma ago)
          - اختفى منذ (Ma) | Disparue il y a (Ma) | Vanished (Ma ago)
        - - A
          - '200'
          - '100'
        - - B
          - '160'
          - '158'
        - - C
          - '120'
          - '70'
  - difficulty: 5
    prompt: تضم طبقة النوعين A و C معا. ما عمرها الممكن بملايين السنين؟ | Une couche contient A et C. Quel âge peut-elle avoir, en millions d’années ? | A bed contains both A and C. What age could it be, in millions of years?
    answer: '110'
    distractors:
      - '150'
      - '80'
    hint: متى عاش النوعان معا؟ | Quand ont-elles coexisté ? | When did both exist?
    explanation: تعايشا بين 120 و 100 مليون سنة. | Elles ont coexisté entre 120 et 100 millions d’années. | They coexisted between 120 and 100 million years ago.
    picture:
      type: table
      rows:
        - - النوع | Espèce | Species
          - ظهر منذ (Ma) | Apparue il y a (Ma) | Appeared (Ma ago)
          - اختفى منذ (Ma) | Disparue il y a (Ma) | Vanished (Ma ago)
        - - A
          - '200'
          - '100'
        - - B
          - '160'
          - '158'
        - - C
          - '120'
          - '70'
  - difficulty: 5
    prompt: 'نصادف على أرض منبسطة بالتتابع: كريتاسي، جوراسي، ترياس، جوراسي، كريتاسي. ما البنية؟ | Sur un terrain plat, on traverse : Crétacé, Jurassique, Trias, Jurassique, Crétacé. Quelle est la structure ? | On flat ground you cross Cretaceous, Jurassic, Triassic, Jurassic, Cretaceous. What is the structure?'
    answer: طية محدبة | un anticlinal | an anticline
    distractors:
      - طية مقعرة | un synclinal | a syncline
      - طبقات أفقية | des couches horizontales | horizontal beds
    hint: ما عمر القلب مقارنة بالجانبين؟ | Le cœur est-il plus vieux que les flancs ? | Is the core older than the flanks?
    explanation: تظهر أقدم طبقة في قلب الطية المحدبة بعد حتها. | La couche la plus ancienne affleure au cœur d’un anticlinal érodé. | The oldest bed shows in the core of an eroded anticline.
  - difficulty: 5
    prompt: طبقات أفقية تغطي طبقات مطوية مبتورة القمم. أرتب الأحداث. | Des couches horizontales recouvrent des plis rabotés. Range les événements. | Flat beds cover folds whose tops are planed off. Order the events.
    sequence:
      - ترسب المجموعة السفلى | dépôt de la série du bas | lower beds deposited
      - الطي | plissement | folding
      - الحت | érosion | erosion
      - ترسب المجموعة العليا | dépôt de la série du haut | upper beds deposited
    hint: لم تتأثر المجموعة العليا بالتشوه. | La série du haut n’est pas déformée. | The upper beds are not deformed.
    explanation: ينتج التنافر الزاوي عن طي ثم حت ثم ترسب جديد. | Une discordance résulte d’un plissement, d’une érosion, puis d’un nouveau dépôt. | An unconformity results from folding, erosion and then new deposition.
  - difficulty: 5
    prompt: يعلو الكريتاسي الترياس مباشرة دون فالق. ما التفسير الممكن؟ | Le Crétacé repose directement sur le Trias, sans faille. Quelle explication est possible ? | Cretaceous lies directly on Triassic, with no fault. What could explain this?
    answer: طفو المنطقة خلال الجوراسي | une émersion au Jurassique | the area was land in the Jurassic
    distractors:
      - ترسب متواصل خلال الجوراسي | un dépôt continu au Jurassique | deposition never stopped in the Jurassic
      - انقلاب الطبقات بعد الكريتاسي | un renversement après le Crétacé | the beds were later overturned
    hint: أي عصر ينقص؟ | Quelle période manque ? | Which period is missing?
    explanation: الثغرة ناتجة عن غياب الترسب أو عن الحت. | La lacune vient d’une absence de dépôt ou d’une érosion. | The gap comes from a lack of deposition or from erosion.
  - difficulty: 5
    prompt: سقف طبقة أفقية على ارتفاع 620 m وقاعدتها على 540 m. نحفر من ارتفاع 700 m. على أي عمق نبلغ قاعدتها؟ | Une couche horizontale a son toit à 620 m d’altitude et sa base à 540 m. On fore depuis 700 m. À quelle profondeur atteint-on sa base ? | A horizontal bed has its top at 620 m and its base at 540 m. Drilling starts at 700 m. At what depth is the base reached?
    number: 160
    unit: m
    hint: يقاس العمق من نقطة الحفر. | La profondeur se compte depuis le point de forage. | Depth is measured from the drilling point.
    explanation: $700 - 540 = 160$
