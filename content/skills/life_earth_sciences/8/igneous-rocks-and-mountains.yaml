order: 3
title: الصخور الصهارية والسلاسل الجبلية | Roches magmatiques et chaînes de montagnes | Igneous rocks and mountain ranges
remedial: life_earth_sciences-8-earthquakes-and-volcanoes
explanation: 'تنتج الصخور الصهارية عن تبريد الصهارة: كلما كان بطيئا كبرت البلورات. وعند تقارب الصفائح تنضغط الصخور فتنشأ الطيات والفوالق المعكوسة وترتفع الجبال. | Les roches magmatiques viennent du refroidissement d’un magma : plus il est lent, plus les cristaux sont gros. Quand des plaques convergent, la compression crée des plis, des failles inverses et des montagnes. | Igneous rocks form as magma cools: the slower the cooling, the larger the crystals. Where plates converge, compression makes folds, reverse faults and mountains.'
example: 'بلورات غرانيت تافراوت كلها ترى بالعين المجردة: لقد تبرد إذن ببطء في العمق. | Les cristaux du granite de Tafraout sont tous visibles à l’œil nu : il a refroidi lentement, en profondeur. | All the crystals in Tafraout granite are visible to the eye, so it cooled slowly at depth.'
picture: snow-capped-mountain
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الطية المحدبة | anticlinal | anticline
        - الطية المحدبة | Anticlinal | Anticline
        - تقوس للطبقات نحو الأعلى | un pli bombé vers le haut | a fold that arches upwards
        - تشبه القبة. | Il ressemble à une voûte. | It looks like a dome.
      - - الطية المقعرة | synclinal | syncline
        - الطية المقعرة | Synclinal | Syncline
        - تقوس للطبقات نحو الأسفل | un pli creusé vers le bas | a fold that sags downwards
        - تشبه الحوض. | Il ressemble à une cuvette. | It looks like a bowl.
      - - الفالق | faille | fault
        - الفالق | Faille | Fault
        - كسر مع انزياح الكتلتين | une cassure avec décalage des blocs | a break along which blocks shift
        - تنقطع عنده الطبقات. | Les couches y sont interrompues. | The layers are cut there.
      - - البازلت | basalte | basalt
        - البازلت | Basalte | Basalt
        - صخرة بركانية داكنة | une roche volcanique sombre | a dark volcanic rock
        - يغطي قعر المحيطات. | Il tapisse le fond des océans. | It covers the ocean floor.
      - - الغرانيت | granite | granite
        - الغرانيت | Granite | Granite
        - صخرة فاتحة من المرو والفلدسبات والميكا | une roche claire à quartz, feldspath et mica | a pale rock of quartz, feldspar and mica
        - يميز القشرة القارية. | Il est typique de la croûte continentale. | It is typical of continental crust.
      - - الميكروليت | microlite | microlite
        - الميكروليت | Microlite | Microlite
        - بلورة مجهرية على شكل إبرة | un cristal microscopique en baguette | a microscopic rod-shaped crystal
        - لم يجد وقتا كافيا لينمو. | Il a eu peu de temps pour grandir. | It had little time to grow.
      - - الزجاج البركاني | verre volcanique | volcanic glass
        - الزجاج البركاني | Verre volcanique | Volcanic glass
        - مادة تصلبت دون أن تتبلور | une matière solidifiée sans cristaux | matter that hardened without crystals
        - ينتج عن تبريد مفاجئ. | Il résulte d’un refroidissement brutal. | It results from sudden cooling.
      - - الاصطدام | collision | collision
        - الاصطدام | Collision | Collision
        - تجابه قارتين بعد انغلاق محيط | la rencontre de deux continents | the meeting of two continents
        - هكذا نشأت الهيمالايا. | L’Himalaya est né ainsi. | The Himalayas formed this way.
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
          - الطية المحدبة | anticlinal | anticline
          - تقوس للطبقات نحو الأعلى | un pli bombé vers le haut | a fold that arches upwards
          - تشبه القبة. | Il ressemble à une voûte. | It looks like a dome.
        - - 2
          - الطية المقعرة | synclinal | syncline
          - تقوس للطبقات نحو الأسفل | un pli creusé vers le bas | a fold that sags downwards
          - تشبه الحوض. | Il ressemble à une cuvette. | It looks like a bowl.
        - - 3
          - الفالق | faille | fault
          - كسر مع انزياح الكتلتين | une cassure avec décalage des blocs | a break along which blocks shift
          - تنقطع عنده الطبقات. | Les couches y sont interrompues. | The layers are cut there.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 2
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/folds-and-fault
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - بلورات كبيرة متلاصقة فقط | uniquement de gros cristaux jointifs | large interlocking crystals only
          - محببة | grenue | coarse-grained
          - ميكروليتية | microlitique | microlitic
          - زجاجية | vitreuse | glassy
          - الصخرة كلها متبلورة. | Toute la roche est cristallisée. | The whole rock is crystallised.
          - هذه بنية الغرانيت والغابرو. | C’est la texture du granite et du gabbro. | This is the texture of granite and gabbro.
        - - بلورات كبيرة قليلة وإبر دقيقة في عجين | de rares gros cristaux et de fines baguettes dans une pâte | a few large crystals and tiny rods in a paste
          - ميكروليتية | microlitique | microlitic
          - زجاجية | vitreuse | glassy
          - محببة | grenue | coarse-grained
          - تُسمى باسم بلوراتها الصغيرة. | Elle tire son nom de ses petits cristaux. | It is named after its small crystals.
          - هذه بنية البازلت والأنديزيت. | C’est la texture du basalte et de l’andésite. | This is the texture of basalt and andesite.
    difficulty: 3
    prompt: ما بنية صخرة تتكون من {case}؟ | Quelle est la texture d’une roche formée {case} ? | What is the texture of a rock made of {case}?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: ماذا تبين هذه التجربة؟ | Que montre cette expérience ? | What does this experiment show?
    answer: التبريد البطيء يعطي بلورات أكبر | un refroidissement lent donne de gros cristaux | slow cooling gives larger crystals
    distractors:
      - التبريد السريع يعطي بلورات أكبر | un refroidissement rapide donne de gros cristaux | fast cooling gives larger crystals
      - لا أثر لمدة التبريد على البلورات | la durée est sans effet sur les cristaux | cooling time has no effect on crystals
    hint: أقارن السطرين الأول والأخير. | Compare les lignes extrêmes. | Compare the first and last rows.
    explanation: تحتاج البلورات إلى وقت لتنمو. | Les cristaux ont besoin de temps pour croître. | Crystals need time to grow.
    picture:
      type: table
      rows:
        - - تبريد الكبريت | Refroidissement du soufre | Cooling of sulfur
          - البلورات | Cristaux | Crystals
        - - 30 min
          - 5 mm
        - - 5 min
          - 1 mm
        - - 5 s
          - '0'
  - difficulty: 4
    prompt: أرتب مكونات البازلت من أول ما تكوّن إلى آخره. | Range les constituants du basalte du premier au dernier formé. | Order the parts of basalt from first formed to last.
    sequence:
      - بلورات كبيرة | gros cristaux | large crystals
      - ميكروليتات | microlites | microlites
      - زجاج | verre | glass
    hint: يتسارع التبريد أثناء الصعود. | Le refroidissement s’accélère pendant la montée. | Cooling speeds up as magma rises.
    explanation: تنمو البلورات الكبيرة في الخزان، ثم الميكروليتات أثناء الصعود، ثم يتصلب الزجاج. | Les gros cristaux naissent dans la chambre, les microlites à la montée, le verre en surface. | Large crystals grow in the chamber, microlites on the way up and glass at the surface.
  - difficulty: 4
    prompt: أرتب مراحل تكوّن الهيمالايا. | Range les étapes de la formation de l’Himalaya. | Order the stages in the formation of the Himalayas.
    sequence:
      - طمر قعر المحيط | subduction du fond océanique | sea floor subducts
      - انغلاق المحيط | fermeture de l’océan | the ocean closes
      - تراكب القشرتين وارتفاع القمم | empilement des croûtes | the crusts pile up
    hint: كان محيط يفصل الهند عن آسيا. | Un océan séparait l’Inde de l’Asie. | An ocean lay between India and Asia.
    explanation: يختفي المحيط بالطمر، ثم تصطدم القارتان. | L’océan disparaît par subduction, puis les continents se heurtent. | Subduction removes the ocean, then the continents collide.
  - difficulty: 4
    prompt: كان طول طبقة 50 km، وصارت بعد الطي تمتد على 35 km. ما مقدار التقصير؟ | Une couche longue de 50 km ne s’étend plus que sur 35 km après plissement. Quel est le raccourcissement ? | A layer 50 km long spans only 35 km after folding. By how much was it shortened?
    number: 15
    unit: km
    hint: أقارن الامتداد قبل الطي وبعده. | Compare avant et après. | Compare before and after.
    explanation: $50 - 35 = 15$
  - difficulty: 4
    prompt: أي قوى تنتج الطيات والفوالق المعكوسة؟ | Quelles forces créent plis et failles inverses ? | Which forces make folds and reverse faults?
    answer: قوى انضغاطية | des forces de compression | squeezing forces
    distractors:
      - قوى تمددية | des forces d’extension | stretching forces
      - قوى التعرية | les forces de l’érosion | the forces of erosion
    hint: كيف أجعّد زربية؟ | Comment plisser un tapis ? | How would you wrinkle a rug?
    explanation: يقصّر الانضغاط الطبقات ويزيد سمكها. | La compression raccourcit et épaissit les terrains. | Compression shortens and thickens the layers.
  - difficulty: 5
    prompt: عند الرقم 3، نزلت الكتلة الواقعة فوق سطح الكسر. ما نوع التشوه؟ | En 3, le bloc situé au-dessus de la cassure est descendu. De quoi s’agit-il ? | At 3, the block above the break has dropped. What is this?
    answer: فالق عادي ناتج عن تمدد | faille normale, par extension | a normal fault, from stretching
    distractors:
      - فالق معكوس ناتج عن انضغاط | faille inverse, par compression | a reverse fault, from squeezing
      - فالق عادي ناتج عن انضغاط | faille normale, par compression | a normal fault, from squeezing
    hint: هل طالت المنطقة أم قصرت؟ | Le terrain s’est-il allongé ou raccourci ? | Did the ground get longer or shorter?
    explanation: تتباعد الكتلتان فتنزلق العليا نحو الأسفل. | Les blocs s’écartent et celui du dessus glisse vers le bas. | The blocks move apart and the upper one slides down.
    picture: drawing/life_earth_sciences/folds-and-fault
  - difficulty: 5
    prompt: للصخرتين نفس التركيب الكيميائي. كيف أفسر الفرق؟ | Ces roches ont la même composition chimique. Comment expliquer leur différence ? | These rocks have the same chemistry. What explains their difference?
    answer: تبردت A أسرع | A a refroidi plus vite | A cooled faster
    distractors:
      - تبردت B أسرع | B a refroidi plus vite | B cooled faster
      - تكونت A في عمق أكبر | A s’est formée plus bas | A formed deeper
    hint: متى يتكون الزجاج؟ | Quand le verre se forme-t-il ? | When does glass form?
    explanation: 'يدل الزجاج على تبريد سريع: A بازلت و B غابرو. | Le verre signale un refroidissement rapide : A est un basalte, B un gabbro. | Glass signals fast cooling: A is basalt and B is gabbro.'
    picture:
      type: table
      rows:
        - - الصخرة | Roche | Rock
          - السيليس | Silice | Silica
          - الزجاج | Verre | Glass
        - - A
          - 50%
          - 30%
        - - B
          - 50%
          - 0%
  - difficulty: 5
    prompt: يتكون الغرانيت في العمق. لماذا نراه على السطح في والماس؟ | Le granite se forme en profondeur. Pourquoi affleure-t-il à Oulmès ? | Granite forms at depth. Why is it exposed at Oulmes?
    answer: أزالت التعرية ما فوقه | l’érosion a ôté sa couverture | erosion removed its cover
    distractors:
      - سال من فوهة بركان | il a coulé d’un cratère | it flowed out of a crater
      - ترسب في قعر بحيرة | il s’est déposé dans un lac | it settled on a lake bed
    hint: مرت عليه ملايين السنين. | Des millions d’années ont passé. | Millions of years have passed.
    explanation: ارتفعت المنطقة وتآكلت الصخور التي كانت تغطيه. | La région s’est soulevée et les roches du dessus ont été usées. | The area rose and the rocks above it wore away.
  - difficulty: 5
    prompt: توجد مستحاثات بحرية في قمم الأطلس الكبير. ما التفسير؟ | On trouve des fossiles marins sur des sommets du Haut Atlas. Pourquoi ? | Marine fossils are found on High Atlas summits. Why?
    answer: رُفع قعر بحر قديم | un ancien fond marin a été soulevé | an old sea floor was pushed up
    distractors:
      - بلغ البحر علو القمم الحالية | la mer a atteint l’altitude des sommets | the sea rose to today’s summits
      - حملت الرياح القواقع | le vent y a porté des coquilles | wind carried the shells there
    hint: الطبقات هناك مطوية. | Les couches y sont plissées. | The layers there are folded.
    explanation: طوى الانضغاط الرواسب البحرية ورفعها. | La compression a plissé et soulevé les sédiments marins. | Compression folded and lifted the marine sediments.
  - difficulty: 5
    prompt: توجد بقايا قشرة محيطية بين كتلتين قاريتين في سلسلة جبلية. على ماذا تدل؟ | Des restes de croûte océanique sont coincés entre deux blocs continentaux. Qu’indiquent-ils ? | Pieces of ocean crust are wedged between two continental blocks. What do they show?
    answer: انغلاق محيط قديم | un ancien océan s’est fermé | an old ocean has closed
    distractors:
      - انفتاح محيط جديد | un nouvel océan s’ouvre | a new ocean is opening
      - ثبات القارتين | les blocs n’ont pas bougé | the blocks never moved
    hint: ماذا كان يفصل الكتلتين؟ | Qu’y avait-il entre les blocs ? | What once lay between the blocks?
    explanation: هذه الصخور، أو الأوفيوليت، شاهد على محيط سبق الاصطدام. | Ces ophiolites témoignent d’un océan antérieur à la collision. | These ophiolites record an ocean that existed before the collision.
  - difficulty: 5
    prompt: ترتفع قمة بـ 5 mm سنويا وتُنقصها التعرية 3 mm. بكم مترا يزداد علوها في 10 000 سنة؟ | Un sommet se soulève de 5 mm par an et l’érosion lui ôte 3 mm. Combien de mètres gagne-t-il en 10 000 ans ? | A peak rises 5 mm a year and erosion removes 3 mm. How many metres does it gain in 10 000 years?
    number: 20
    unit: m
    hint: أحسب الحصيلة السنوية أولا. | Calcule d’abord le bilan annuel. | Find the yearly gain first.
    explanation: $(5 - 3) × 10 000 = 20 000 mm = 20 m$
  - difficulty: 5
    prompt: تضم سلسلة ساحلية براكين أنديزيتية وتحاذيها حفرة. ما نوعها؟ | Une chaîne côtière porte des volcans à andésite et longe une fosse. Quel est son type ? | A coastal range has andesite volcanoes and runs beside a trench. What type is it?
    answer: سلسلة طمر | chaîne de subduction | a subduction range
    distractors:
      - سلسلة اصطدام | chaîne de collision | a collision range
      - ذروة محيطية | dorsale océanique | a mid-ocean ridge
    hint: المحيط ما زال موجودا. | L’océan est encore là. | The ocean is still there.
    explanation: الحفرة والأنديزيت علامتان على انغراز صفيحة محيطية. | Fosse et andésite signalent une plaque océanique qui plonge. | A trench and andesite are signs of a sinking ocean plate.
  - difficulty: 5
    prompt: حول كتلة غرانيتية، تحولت الصخور الطينية في حزام ضيق. ما السبب؟ | Autour d’un massif de granite, les argiles sont transformées sur une bande étroite. Pourquoi ? | Around a granite body, clay rocks are altered in a narrow band. Why?
    answer: حرارة الصهارة | la chaleur du magma | the heat of the magma
    distractors:
      - مياه الأمطار | l’eau des pluies | the action of rainwater
      - ثقل الرواسب | le poids des sédiments | the weight of sediment
    hint: يضعف الأثر كلما ابتعدنا عن الغرانيت. | L’effet diminue en s’éloignant du granite. | The effect fades away from the granite.
    explanation: 'سخنت الصهارة الصخور المجاورة: إنه تحول التماس. | Le magma a chauffé les roches voisines : c’est le métamorphisme de contact. | Magma baked the nearby rocks: this is contact metamorphism.'
