order: 1
title: تقنيات الدراسة البيئية الميدانية | Les techniques écologiques de terrain | Ecological field methods
remedial: mathematics-9-affine-functions
explanation: تُدرس محطة متجانسة بجرود لا تقل مساحتها عن المساحة الدنيا. تردد النوع هو النسبة المئوية للجرود التي تضمه، وكثافته عدد أفراده في وحدة المساحة. | On étudie une station homogène par des relevés couvrant au moins l’aire minimale. La fréquence d’une espèce est le pourcentage des relevés qui la contiennent ; sa densité est son effectif par unité de surface. | A uniform site is studied with samples that cover at least the minimal area. A species’ frequency is the percentage of samples containing it; its density is the number of individuals per unit area.
example: 'يوجد الدوم في 6 جرود من أصل 8، فتردده 75%. | Le doum figure dans 6 relevés sur 8 : sa fréquence est de 75 %. | Dwarf palm appears in 6 samples out of 8, so its frequency is 75%.'
picture: herb
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - المحيا | biotope | biotope
        - المحيا | Biotope | Biotope
        - الوسط الفيزيائي والكيميائي للكائنات | le milieu physico-chimique des êtres vivants | the physical and chemical setting of life
        - يشمل التربة والماء والمناخ. | Il comprend le sol, l’eau et le climat. | It includes soil, water and climate.
      - - العشيرة الإحيائية | biocénose | community
        - العشيرة الإحيائية | Biocénose | Community
        - مجموع الكائنات الحية في وسط ما | l’ensemble des êtres vivants d’un milieu | all the living things in a habitat
        - تضم الوحيش والنبيت والمتعضيات المجهرية. | Elle réunit faune, flore et microbes. | It brings together fauna, flora and microbes.
      - - الحميلة البيئية | écosystème | ecosystem
        - الحميلة البيئية | Écosystème | Ecosystem
        - وحدة تجمع وسطا وكائناته وتفاعلاتها | un milieu, ses habitants et leurs relations | a habitat, its life and their interactions
        - المرجة الزرقاء بمائها وطيورها مثال عليها. | La Merja Zerga, avec son eau et ses oiseaux, en est un. | Merja Zerga, with its water and birds, is one.
      - - الجرد | relevé | species inventory
        - الجرد | Relevé | Species inventory
        - لائحة الأنواع الموجودة في مساحة محددة | la liste des espèces d’une surface délimitée | the list of species in a marked-out area
        - يُدوَّن في دفتر الميدان. | On le note dans le carnet de terrain. | It is written in the field notebook.
      - - المساحة الدنيا | aire minimale | minimal area
        - المساحة الدنيا | Aire minimale | Minimal area
        - أصغر رقعة تضم تقريبا كل أنواع المحطة | la plus petite surface où figurent presque toutes les espèces | the smallest plot holding nearly all the species
        - لا يفيد توسيعها في العثور على الجديد. | L’agrandir n’apporte presque rien. | Enlarging it adds almost nothing.
      - - التردد | fréquence | frequency
        - التردد | Fréquence | Frequency
        - نسبة العينات التي تضم نوعا ما | la part des échantillons contenant une espèce | the share of samples containing a species
        - لا يهم فيه إلا الحضور أو الغياب. | Seule compte la présence ou l’absence. | Only presence or absence counts.
      - - الكثافة | densité | density
        - الكثافة | Densité | Density
        - عدد الأفراد في وحدة المساحة | le nombre d’individus par unité de surface | the number of individuals per unit area
        - مثلا 200 شجرة في الهكتار. | Par exemple, 200 arbres par hectare. | For example, 200 trees a hectare.
      - - التغطية | recouvrement | cover
        - التغطية | Recouvrement | Cover
        - نسبة سطح التربة التي يظللها نوع ما | la part du sol occupée par une espèce | the share of ground that a species occupies
        - تقدَّر بالنظر من الأعلى. | On l’estime en regardant d’en haut. | It is estimated by looking from above.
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
        - case
        - answer
        - distractor1
        - distractor2
        - distractor3
        - clue
        - fact
      rows:
        - - عد نباتات مرج | compter les plantes d’une pelouse | counting plants in a meadow
          - مربع الإحصاء | un quadrat | a quadrat
          - شبكة الحشرات | un filet à insectes | a sweep net
          - المنظار | des jumelles | binoculars
          - مقياس الارتفاع | un altimètre | an altimeter
          - يجب تحديد مساحة معلومة. | Il faut délimiter une surface connue. | You need to mark out a known area.
          - يحصر المربع مساحة ثابتة تسمح بالمقارنة. | Le quadrat fixe une surface, ce qui permet de comparer. | A quadrat fixes the area, allowing comparison.
        - - إحصاء النحام في بحيرة | recenser les flamants d’une lagune | counting flamingos on a lagoon
          - المنظار | des jumelles | binoculars
          - مقياس الارتفاع | un altimètre | an altimeter
          - مربع الإحصاء | un quadrat | a quadrat
          - شبكة الحشرات | un filet à insectes | a sweep net
          - تهرب الطيور إذا اقتربنا. | Les oiseaux fuient si l’on approche. | Birds flee if you come close.
          - يسمح المنظار بالعد من بعيد دون إزعاج. | Les jumelles permettent de compter de loin. | Binoculars allow counting from a distance.
        - - إنجاز مقطع طبوغرافي لسفح | tracer le profil d’un versant | drawing the profile of a slope
          - مقياس الارتفاع | un altimètre | an altimeter
          - مربع الإحصاء | un quadrat | a quadrat
          - شبكة الحشرات | un filet à insectes | a sweep net
          - المنظار | des jumelles | binoculars
          - أحتاج إلى علو كل نقطة. | Il faut la hauteur de chaque point. | You need the height of each point.
          - يعطي مقياس الارتفاع علو كل محطة. | L’altimètre donne l’altitude de chaque station. | An altimeter gives each site’s altitude.
    difficulty: 3
    prompt: ما الأداة المناسبة من أجل {case}؟ | Quel outil convient pour {case} ? | Which tool is suitable for {case}?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
      - '{distractor3}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 3
    prompt: أرتب طبقات الغابة من الأسفل إلى الأعلى. | Range les strates d’une forêt de bas en haut. | Order the forest layers from bottom to top.
    sequence:
      - حزازية | muscinale | moss layer
      - عشبية | herbacée | herb layer
      - شجيرية | arbustive | shrub layer
      - شجرية | arborescente | tree layer
    hint: أقارن علو النباتات. | Compare la taille des végétaux. | Compare plant heights.
    explanation: يتدرج التطبق العمودي من الحزازيات إلى الأشجار. | La stratification verticale va des mousses aux arbres. | Vertical layering runs from mosses to trees.
  - difficulty: 3
    prompt: في 5 m² توجد 40 نبتة. ما كثافتها في المتر المربع؟ | On compte 40 plantes sur 5 m². Quelle est leur densité par mètre carré ? | There are 40 plants in 5 m². What is their density per square metre?
    number: 8
    hint: أوزع العدد على المساحة. | Rapporte l’effectif à la surface. | Share the number over the area.
    explanation: $40 ÷ 5 = 8$
  - difficulty: 4
    prompt: كم نوعا جديدا يظهر عند الانتقال من 2 m² إلى 16 m²؟ | Combien d’espèces nouvelles apparaissent entre 2 m² et 16 m² ? | How many new species appear between 2 m² and 16 m²?
    number: 10
    hint: النقطة الثانية توافق 2 m². | Le deuxième point correspond à 2 m². | The second point is at 2 m².
    explanation: $20 - 10 = 10$
    picture: drawing/life_earth_sciences/species-area
  - difficulty: 4
    prompt: ما تردد النوع C؟ | Quelle est la fréquence de l’espèce C ? | What is the frequency of species C?
    number: 60
    unit: '%'
    hint: أعد الجرود التي تضمه، لا الأفراد. | Compte les relevés où elle figure. | Count the samples it appears in.
    explanation: $3 ÷ 5 × 100 = 60$
    picture:
      type: table
      rows:
        - - النوع | Espèce | Species
          - R1
          - R2
          - R3
          - R4
          - R5
        - - A
          - '2'
          - '1'
          - '3'
          - '2'
          - '2'
        - - B
          - '0'
          - '30'
          - '0'
          - '0'
          - '0'
        - - C
          - '4'
          - '0'
          - '3'
          - '3'
          - '0'
    passage: يعطي الجدول عدد أفراد كل نوع في خمسة جرود. | Le tableau donne l’effectif de chaque espèce dans cinq relevés. | The table gives the count of each species in five samples.
  - difficulty: 4
    prompt: مساحة كل جرد 2 m². ما متوسط كثافة النوع B في المتر المربع؟ | Chaque relevé couvre 2 m². Quelle est la densité moyenne de B par mètre carré ? | Each sample covers 2 m². What is the mean density of B per square metre?
    number: 3
    hint: تدخل الجرود الفارغة في المساحة الكلية. | Les relevés vides comptent dans la surface. | Empty samples count towards the area.
    explanation: $30 ÷ (5 × 2) = 3$
    picture:
      type: table
      rows:
        - - النوع | Espèce | Species
          - R1
          - R2
          - R3
          - R4
          - R5
        - - A
          - '2'
          - '1'
          - '3'
          - '2'
          - '2'
        - - B
          - '0'
          - '30'
          - '0'
          - '0'
          - '0'
        - - C
          - '4'
          - '0'
          - '3'
          - '3'
          - '0'
    passage: يعطي الجدول عدد أفراد كل نوع في خمسة جرود. | Le tableau donne l’effectif de chaque espèce dans cinq relevés. | The table gives the count of each species in five samples.
  - difficulty: 4
    prompt: أرتب الأنواع من الأكبر ترددا إلى الأصغر. | Range les espèces par fréquence décroissante. | Order the species from highest to lowest frequency.
    sequence:
      - A
      - C
      - B
    hint: لا يهم عدد الأفراد. | Les effectifs ne comptent pas. | The number of individuals does not matter.
    explanation: توجد A في 5 جرود، و C في 3، و B في جرد واحد. | A figure dans 5 relevés, C dans 3 et B dans un seul. | A is in 5 samples, C in 3 and B in only one.
    picture:
      type: table
      rows:
        - - النوع | Espèce | Species
          - R1
          - R2
          - R3
          - R4
          - R5
        - - A
          - '2'
          - '1'
          - '3'
          - '2'
          - '2'
        - - B
          - '0'
          - '30'
          - '0'
          - '0'
          - '0'
        - - C
          - '4'
          - '0'
          - '3'
          - '3'
          - '0'
    passage: يعطي الجدول عدد أفراد كل نوع في خمسة جرود. | Le tableau donne l’effectif de chaque espèce dans cinq relevés. | The table gives the count of each species in five samples.
  - difficulty: 4
    prompt: لمنحنى ترددات الأنواع قمتان واضحتان. على ماذا يدل ذلك في طريقة الجرود؟ | La courbe de fréquence des espèces a deux sommets nets. Qu’en déduit-on sur la végétation relevée ? | The species frequency curve has two clear peaks. What does this suggest about the vegetation sampled?
    answer: المجموعة غير متجانسة | elle est hétérogène | it is mixed
    distractors:
      - المجموعة متجانسة | elle est homogène | it is uniform
      - المجموعة من نوع واحد | elle n’a qu’une espèce | it has one species
    hint: ماذا تمثل كل قمة؟ | Que représente chaque sommet ? | What does each peak stand for?
    explanation: يوحي تعدد القمم بأن الجرود تنتمي إلى أكثر من مجموعة نباتية. | Plusieurs sommets suggèrent que les relevés mêlent plusieurs groupements. | Several peaks suggest that the samples mix several plant groupings.
  - difficulty: 5
    prompt: ابتداء من أي مساحة مقيسة لا يظهر أي نوع جديد؟ | À partir de quelle surface mesurée n’apparaît-il plus d’espèce nouvelle ? | From which measured area onwards do no new species appear?
    number: 16
    unit: m²
    hint: أبحث عن بداية الجزء الأفقي. | Cherche le début du palier. | Find where the curve levels off.
    explanation: 'يستقر العدد في 20 نوعا ابتداء من 16 m²: إنها المساحة الدنيا. | Le nombre se stabilise à 20 dès 16 m² : c’est l’aire minimale. | The count settles at 20 from 16 m²: this is the minimal area.'
    picture: drawing/life_earth_sciences/species-area
  - difficulty: 5
    prompt: ينجز فريق جروده في هذه المحطة على 2 m². ما عيب ذلك؟ | Une équipe fait ses relevés de cette station sur 2 m². Quel est le défaut ? | A team samples this site with 2 m² plots. What is the flaw?
    answer: يغفل أنواعا كثيرة | elle manque beaucoup d’espèces | it misses many species
    distractors:
      - يبالغ في عدد الأنواع | elle surestime le nombre d’espèces | it overestimates the species count
      - يدرس مساحة أكبر من اللازم | elle étudie une surface trop grande | it studies too large an area
    hint: أقارن بقيمة الجزء الأفقي. | Compare avec la valeur du palier. | Compare with the level part of the curve.
    explanation: لا يضم الجرد إلا نحو نصف أنواع المحطة. | Un relevé ne contient qu’environ la moitié des espèces. | A sample holds only about half of the site’s species.
    picture: drawing/life_earth_sciences/species-area
  - difficulty: 5
    prompt: أي وصف يناسب النوع B؟ | Quelle description convient à l’espèce B ? | Which description fits species B?
    answer: وافر لكنه متمركز | abondante mais localisée | abundant but clustered
    distractors:
      - نادر لكنه منتشر | rare mais bien répartie | scarce but widespread
      - وافر ومنتشر | abondante et bien répartie | abundant and widespread
    hint: أقارن المجموع بعدد الجرود التي تضمه. | Compare son total et ses présences. | Compare its total with its appearances.
    explanation: عدد أفراده هو الأكبر، لكن تردده 20% فقط. | Son effectif est le plus grand, mais sa fréquence n’est que de 20 %. | It has the largest total, but a frequency of only 20%.
    picture:
      type: table
      rows:
        - - النوع | Espèce | Species
          - R1
          - R2
          - R3
          - R4
          - R5
        - - A
          - '2'
          - '1'
          - '3'
          - '2'
          - '2'
        - - B
          - '0'
          - '30'
          - '0'
          - '0'
          - '0'
        - - C
          - '4'
          - '0'
          - '3'
          - '3'
          - '0'
    passage: يعطي الجدول عدد أفراد كل نوع في خمسة جرود. | Le tableau donne l’effectif de chaque espèce dans cinq relevés. | The table gives the count of each species in five samples.
  - difficulty: 5
    prompt: ما النسبة المئوية لأفراد النوع A من مجموع الأفراد؟ | Quel pourcentage de tous les individus l’espèce A représente-t-elle ? | What percentage of all individuals belong to species A?
    number: 20
    unit: '%'
    hint: أحسب مجموع كل سطر. | Calcule le total de chaque ligne. | Total each row.
    explanation: $10 ÷ (10 + 30 + 10) × 100 = 20$
    picture:
      type: table
      rows:
        - - النوع | Espèce | Species
          - R1
          - R2
          - R3
          - R4
          - R5
        - - A
          - '2'
          - '1'
          - '3'
          - '2'
          - '2'
        - - B
          - '0'
          - '30'
          - '0'
          - '0'
          - '0'
        - - C
          - '4'
          - '0'
          - '3'
          - '3'
          - '0'
    passage: يعطي الجدول عدد أفراد كل نوع في خمسة جرود. | Le tableau donne l’effectif de chaque espèce dans cinq relevés. | The table gives the count of each species in five samples.
  - difficulty: 5
    prompt: نعلّم 40 حلزونا ونطلقها. ثم نلتقط 50، منها 10 معلَّمة. بكم نقدر الساكنة؟ | On marque et relâche 40 escargots. On en capture ensuite 50, dont 10 marqués. À combien estimer la population ? | 40 snails are marked and released. Later 50 are caught, 10 of them marked. What is the estimated population?
    number: 200
    hint: نسبة المعلَّمة في العينة هي نسبتها في الساكنة. | La part des marqués est la même dans la population. | The marked share is the same in the whole population.
    explanation: $40 × 50 ÷ 10 = 200$
  - difficulty: 5
    prompt: أريد دراسة تغير النباتات من الشاطئ إلى الغابة. أي طريقة أختار؟ | Pour étudier comment la végétation change de la plage à la forêt, quelle méthode choisir ? | Which method shows how vegetation changes from beach to forest?
    answer: جرود منتظمة على خط | des relevés réguliers le long d’une ligne | regular samples along a line
    distractors:
      - جرد كبير وسط الغابة | un très grand relevé au cœur de la forêt | one large sample in the forest
      - جرود عشوائية في الشاطئ | des relevés faits au hasard sur la plage | random samples on the beach
    hint: يجب المرور بكل الأوساط بالترتيب. | Il faut traverser tous les milieux. | You must cross every habitat.
    explanation: يبرز المقطع الأفقي تعاقب الأنواع مع تغير الوسط. | Un transect révèle la succession horizontale des espèces. | A transect reveals how species replace one another.
  - difficulty: 5
    prompt: يضع عمر مربعاته حيث تكثر الخزامى فقط. ما أثر ذلك على تقدير كثافتها في المحطة؟ | Omar ne pose ses quadrats que là où la lavande abonde. Que dire de la densité qu’il estime pour la station ? | Omar places quadrats only where lavender is plentiful. What happens to his density estimate for the site?
    answer: يكون أكبر من الواقع | elle est trop forte | it is too high
    distractors:
      - يكون أصغر من الواقع | elle est trop faible | it is too low
      - يكون أدق | elle est plus juste | it is more accurate
    hint: هل تمثل عيناته المحطة كلها؟ | Ses relevés représentent-ils toute la station ? | Do his samples represent the whole site?
    explanation: أهمل المواضع الفقيرة، والاختيار العشوائي يجنب هذا الانحياز. | Il oublie les zones pauvres ; un tirage au hasard évite ce biais. | He ignores sparse patches; random placing avoids this bias.
  - difficulty: 5
    prompt: في 400 m² من غابة 6 أشجار أركان. ما كثافتها في الهكتار (10 000 m²)؟ | Une placette de 400 m² porte 6 arganiers. Quelle est leur densité par hectare (10 000 m²) ? | A 400 m² plot holds 6 argan trees. What is their density per hectare (10 000 m²)?
    number: 150
    hint: كم رقعة في الهكتار؟ | Combien de placettes dans un hectare ? | How many plots fit in a hectare?
    explanation: $6 × 10 000 ÷ 400 = 150$
