order: 2
title: العوامل التربوية | Les facteurs édaphiques | Soil factors
remedial: life_earth_sciences-7-natural-habitats
explanation: يحدد قوام التربة وبنيتها قدرتها على الاحتفاظ بالماء، ويؤثر تركيبها الكيميائي في توزيع النباتات. تحول كائنات التربة الفرش الحرجي إلى دبال ثم إلى أملاح معدنية. | La texture et la structure d’un sol déterminent sa rétention d’eau, et sa chimie influence la répartition des plantes. Les êtres vivants du sol transforment la litière en humus, puis en sels minéraux. | A soil’s texture and structure set how much water it holds, and its chemistry affects which plants grow. Soil organisms turn litter into humus and then into minerals.
example: 'ينمو البلوط الفليني على رمال المعمورة ويغيب عن التربة الكلسية: إنه نبات نفور من الكلس. | Le chêne-liège pousse sur les sables de la Maâmora et manque sur sol calcaire : il est calcifuge. | Cork oak grows on the Maamora sands and is absent from lime-rich soil: it is a calcifuge.'
picture: seedling
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - القوام | texture | texture
        - القوام | Texture | Texture
        - نسب الرمل والطمي والطين في التربة | les proportions de sable, de limon et d’argile | the proportions of sand, silt and clay
        - يتعلق بقد الحبيبات. | Elle dépend de la taille des grains. | It depends on grain size.
      - - البنية | structure | structure
        - البنية | Structure | Structure
        - كيفية تجمع حبيبات التربة | le mode d’assemblage des particules | the way soil particles are grouped
        - قد تكون كبيبية أو متراصة. | Elle peut être grumeleuse ou compacte. | It may be crumbly or compact.
      - - الفرش الحرجي | litière | litter
        - الفرش الحرجي | Litière | Litter
        - البقايا النباتية الحديثة على السطح | les débris végétaux frais en surface | fresh plant debris on the surface
        - يزداد سمكه في الخريف. | Elle s’épaissit en automne. | It gets thicker in autumn.
      - - الدبال | humus | humus
        - الدبال | Humus | Humus
        - مادة عضوية داكنة ناتجة عن التحلل | la matière organique sombre décomposée | dark, decomposed organic matter
        - يرتبط بالطين ويخصب التربة. | Il se lie à l’argile et fertilise le sol. | It binds to clay and enriches the soil.
      - - النفاذية | perméabilité | permeability
        - النفاذية | Perméabilité | Permeability
        - سهولة مرور الماء عبر التربة | la facilité avec laquelle l’eau traverse le sol | how easily water passes through soil
        - هي مرتفعة في الرمل. | Elle est forte dans le sable. | It is high in sand.
      - - قدرة الاحتفاظ | capacité de rétention | water-holding capacity
        - قدرة الاحتفاظ | Capacité de rétention | Water-holding capacity
        - كمية الماء المتبقية بعد التصريف | la quantité d’eau gardée après égouttage | the amount of water kept after draining
        - هي مرتفعة في الطين. | Elle est forte dans l’argile. | It is high in clay.
      - - التمعدن | minéralisation | mineralisation
        - التمعدن | Minéralisation | Mineralisation
        - تحول المادة العضوية إلى أملاح | la transformation de matière organique en sels | the change of organic matter into salts
        - تنجزه البكتيريا والفطريات. | Bactéries et champignons la réalisent. | Bacteria and fungi carry it out.
      - - الغسل | lessivage | leaching
        - الغسل | Lessivage | Leaching
        - جرف الماء للعناصر نحو العمق | l’entraînement d’éléments en profondeur par l’eau | the washing of substances down by water
        - يشتد مع غزارة الأمطار. | Les fortes pluies l’accentuent. | Heavy rain increases it.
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
    prompt: أرتب الحبيبات من الأدق إلى الأغلظ. | Range les particules de la plus fine à la plus grosse. | Order the particles from finest to coarsest.
    sequence:
      - طين | argile | clay
      - طمي | limon | silt
      - رمل | sable | sand
      - حصى | gravier | gravel
    hint: أدقها يبقى عالقا في الماء طويلا. | La plus fine reste longtemps en suspension. | The finest stays suspended longest.
    explanation: الطين مجهري، يليه الطمي فالرمل فالحصى. | L’argile est microscopique ; suivent limon, sable et gravier. | Clay is microscopic, followed by silt, sand and gravel.
  - difficulty: 3
    prompt: أرتب مراحل تحول ورقة ميتة. | Range les états successifs d’une feuille morte. | Order the stages of a dead leaf.
    sequence:
      - فرش حرجي | litière | litter
      - دبال | humus | humus
      - أملاح معدنية | sels minéraux | minerals
    hint: في النهاية تمتصها الجذور. | À la fin, les racines l’absorbent. | In the end, roots absorb it.
    explanation: يسبق التدبل التمعدن البطيء للدبال. | L’humification précède la minéralisation de l’humus. | Humus forms first and is then slowly mineralised.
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
        - - فوران مع حمض الكلوريدريك | une effervescence à l’acide chlorhydrique | fizzing with hydrochloric acid
          - الكلس | du calcaire | lime
          - الماء | de l’eau | water
          - الهواء | de l’air | air
          - المادة العضوية | de la matière organique | organic matter
          - يتفاعل الرخام بنفس الطريقة. | Le marbre réagit de même. | Marble reacts the same way.
          - يتفاعل الحمض مع الكربونات فينطلق ثنائي أكسيد الكربون. | L’acide attaque le carbonate et libère du dioxyde de carbone. | Acid attacks carbonate and releases carbon dioxide.
        - - قطيرات على جدار الأنبوب بعد تسخين خفيف | de la buée après un chauffage doux | mist on the tube after gentle heating
          - الماء | de l’eau | water
          - الهواء | de l’air | air
          - المادة العضوية | de la matière organique | organic matter
          - الكلس | du calcaire | lime
          - ما الذي يتبخر ثم يتكاثف؟ | Qu’est-ce qui s’évapore puis se condense ? | What evaporates and then condenses?
          - يتبخر ماء التربة ويتكاثف على الجدار البارد. | L’eau du sol s’évapore et se condense sur la paroi froide. | Soil water evaporates and condenses on the cool glass.
        - - فقاعات عند غمر كتلة جافة | des bulles quand on immerge une motte sèche | bubbles when a dry clod is submerged
          - الهواء | de l’air | air
          - المادة العضوية | de la matière organique | organic matter
          - الكلس | du calcaire | lime
          - الماء | de l’eau | water
          - ما الذي يملأ المسام؟ | Qu’est-ce qui occupe les pores ? | What fills the pores?
          - يطرد الماء الهواء من المسام. | L’eau chasse l’air des pores. | Water drives air out of the pores.
    difficulty: 3
    prompt: 'ماذا يكشف هذا الاختبار في التربة: {case}؟ | Que révèle ce test sur un sol : {case} ? | What does this soil test reveal: {case}?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
      - '{distractor3}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: كم احتفظت التربة B من الماء؟ | Quel volume d’eau le sol B a-t-il retenu ? | How much water did soil B retain?
    number: 55
    unit: mL
    hint: ما لم ينزل بقي في التربة. | Ce qui ne s’écoule pas est retenu. | What does not drain is retained.
    explanation: $100 - 45 = 55$
    picture:
      type: table
      rows:
        - - التربة | Sol | Soil
          - الماء المسكوب | Eau versée | Poured in
          - الماء النازل | Eau écoulée | Drained
        - - A
          - 100 mL
          - 80 mL
        - - B
          - 100 mL
          - 45 mL
        - - C
          - 100 mL
          - 65 mL
  - difficulty: 4
    prompt: أرتب العينات حسب قدرة احتفاظ تزايدية. | Range les sols par rétention d’eau croissante. | Order the soils from least to most water retained.
    sequence:
      - A
      - C
      - B
    hint: أحسب ما بقي في كل عينة. | Calcule ce que chacun garde. | Work out what each keeps.
    explanation: تحتفظ A بـ 20 mL، و C بـ 35 mL، و B بـ 55 mL. | A garde 20 mL, C 35 mL et B 55 mL. | A keeps 20 mL, C 35 mL and B 55 mL.
    picture:
      type: table
      rows:
        - - التربة | Sol | Soil
          - الماء المسكوب | Eau versée | Poured in
          - الماء النازل | Eau écoulée | Drained
        - - A
          - 100 mL
          - 80 mL
        - - B
          - 100 mL
          - 45 mL
        - - C
          - 100 mL
          - 65 mL
  - difficulty: 4
    prompt: في جهاز برليز، لماذا تسقط حيوانات التربة في الإناء؟ | Dans l’appareil de Berlèse, pourquoi la faune du sol tombe-t-elle dans le flacon ? | In a Berlese funnel, why do soil animals fall into the jar?
    answer: تهرب من الضوء والجفاف | elle fuit lumière et sécheresse | they flee light and dryness
    distractors:
      - تبحث عن الضوء والدفء | elle cherche lumière et chaleur | they seek light and warmth
      - يجرفها تيار من الماء | un courant d’eau l’entraîne | running water washes them down
    hint: ما أثر المصباح على أعلى العينة؟ | Que fait la lampe au-dessus de l’échantillon ? | What does the lamp do to the top of the sample?
    explanation: تنزل نحو الظلام والرطوبة حتى تعبر الغربال. | Elle descend vers l’ombre humide et traverse le tamis. | They move down towards damp darkness and drop through the sieve.
    picture: drawing/life_earth_sciences/berlese-funnel
  - difficulty: 4
    prompt: تزن عينة تربة 50 g، وبعد التجفيف 42 g. ما نسبة الماء في العينة الطرية؟ | Un sol pèse 50 g frais et 42 g sec. Quel pourcentage d’eau contenait l’échantillon frais ? | Soil weighs 50 g fresh and 42 g dry. What percentage of the fresh sample was water?
    number: 16
    unit: '%'
    hint: أنسب الكتلة المفقودة إلى الكتلة الأولى. | Rapporte la perte à la masse initiale. | Compare the loss with the starting mass.
    explanation: $(50 - 42) ÷ 50 × 100 = 16$
  - difficulty: 4
    prompt: ينمو الساليكورن في السبخات حيث تموت أغلب النباتات. ما صفته؟ | La salicorne pousse dans les sebkhas, où la plupart des plantes meurent. Comment la qualifier ? | Glasswort grows on salt flats where most plants die. What is it called?
    answer: أليف الملوحة | halophile | a halophyte
    distractors:
      - نفور من الكلس | calcifuge | a calcifuge
      - أليف الظل | sciaphile | a shade plant
    hint: ماذا يبقى حين يتبخر ماء السبخة؟ | Que laisse l’eau d’une sebkha en s’évaporant ? | What is left when the water there evaporates?
    explanation: يتحمل تركيزا عاليا من الملح في التربة. | Elle tolère une forte teneur en sel. | It tolerates high salt levels in the soil.
  - difficulty: 5
    prompt: أي تربة هي الأغنى بالرمل على الأرجح، وكيف تُسقى؟ | Quel sol est sans doute le plus sableux, et comment l’arroser ? | Which soil is probably the sandiest, and how should it be watered?
    answer: 'A، قليلا ومرارا | A : peu et souvent | A: little and often'
    distractors:
      - 'A، بغزارة ونادرا | A : beaucoup et rarement | A: heavily and rarely'
      - 'B، قليلا ومرارا | B : peu et souvent | B: little and often'
    hint: مسام الرمل واسعة. | Le sable a de gros pores. | Sand has large pores.
    explanation: 'تحتفظ A بماء قليل، فيضيع السقي الغزير في العمق. | A retient peu d’eau : un gros arrosage se perdrait en profondeur. | A holds little water, so heavy watering would drain away.'
    picture:
      type: table
      rows:
        - - التربة | Sol | Soil
          - الماء المسكوب | Eau versée | Poured in
          - الماء النازل | Eau écoulée | Drained
        - - A
          - 100 mL
          - 80 mL
        - - B
          - 100 mL
          - 45 mL
        - - C
          - 100 mL
          - 65 mL
  - difficulty: 5
    prompt: ما العامل الذي يمنع نمو الشتلات في هذه التجربة؟ | Quel facteur empêche la croissance des plants dans cette expérience ? | Which factor stops the seedlings growing in this experiment?
    answer: وجود الكلس | la présence de calcaire | the presence of lime
    distractors:
      - وجود الرمل | la présence de sable | the presence of sand
      - غياب الطين | l’absence d’argile | the absence of clay
    hint: أقارن السطرين الأولين. | Compare les deux premières lignes. | Compare the first two rows.
    explanation: تكفي إضافة الكلس إلى نفس الرمل لقتل الشتلات. | Ajouter du calcaire au même sable suffit à tuer les plants. | Adding lime to the same sand is enough to kill them.
    picture:
      type: table
      rows:
        - - التربة | Sol | Soil
          - البلوط الفليني | Chêne-liège | Cork oak
        - - رمل | sable | sand
          - ينمو | pousse | grows
        - - رمل وكلس | sable et calcaire | sand and lime
          - يموت | meurt | dies
        - - طين بلا كلس | argile sans calcaire | lime-free clay
          - ينمو | pousse | grows
  - difficulty: 5
    prompt: ماذا تبين كتلة الأوراق المتبقية بعد ستة أشهر؟ | Que montre la masse de feuilles restante après six mois ? | What does the leaf mass left after six months show?
    answer: تساهم الديدان وكائنات أخرى في التحلل | les vers et d’autres êtres décomposent | worms and other organisms cause decay
    distractors:
      - الديدان وحدها مسؤولة عن التحلل | seuls les vers décomposent les feuilles | worms alone are responsible for decay
      - يتم التحلل دون كائنات حية | la décomposition se passe d’êtres vivants | decay does not need any living things
    hint: هل يتوقف التحلل بغياب الديدان؟ | Sans vers, la décomposition s’arrête-t-elle ? | Does decay stop without worms?
    explanation: يتباطأ التحلل بدون ديدان، ولا يكاد يتوقف إلا بالتعقيم. | Elle ralentit sans vers, et ne cesse presque qu’en sol stérile. | It slows without worms, and nearly stops only in sterile soil.
    picture:
      type: table
      rows:
        - - التربة | Sol | Soil
          - الأوراق المتبقية | Feuilles restantes | Leaves left
        - - طبيعية | naturel | natural
          - 20%
        - - بدون ديدان | sans vers | no worms
          - 60%
        - - معقمة | stérilisé | sterilised
          - 98%
  - difficulty: 5
    prompt: بأي نسبة مئوية تقلل المدرجات فقدان التربة مقارنة بالأرض العارية؟ | De quel pourcentage les terrasses réduisent-elles la perte par rapport au sol nu ? | By what percentage do terraces cut soil loss compared with bare soil?
    number: 80
    unit: '%'
    hint: أنسب الفرق إلى قيمة الأرض العارية. | Rapporte l’écart à la valeur du sol nu. | Divide the difference by the bare-soil value.
    explanation: $(30 - 6) ÷ 30 × 100 = 80$
    picture:
      type: table
      rows:
        - - السفح | Versant | Slope
          - التربة المفقودة (t/ha) | Sol perdu (t/ha) | Soil lost (t/ha)
        - - غابة | forêt | forest
          - '1'
        - - مدرجات | terrasses | terraces
          - '6'
        - - أرض عارية | sol nu | bare soil
          - '30'
  - difficulty: 5
    prompt: لماذا يفقد السفح الغابوي تربة أقل؟ | Pourquoi le versant boisé perd-il moins de sol ? | Why does the forested slope lose less soil?
    answer: تثبت الجذور التربة ويقل الجريان | les racines fixent le sol et freinent l’eau | roots hold the soil and slow runoff
    distractors:
      - تمنع الأشجار تسرب الماء | les arbres empêchent l’eau de s’infiltrer | trees stop water from soaking in
      - تصير التربة تحتها غير نفوذة | le sol y devient totalement imperméable | the soil there becomes waterproof
    hint: ما الذي يجرف التربة على سفح؟ | Qu’est-ce qui emporte le sol d’une pente ? | What carries soil off a slope?
    explanation: يكسر الغطاء النباتي قوة المطر ويسهل التسرب. | La végétation amortit la pluie et favorise l’infiltration. | Plant cover softens the rain and helps it soak in.
    picture:
      type: table
      rows:
        - - السفح | Versant | Slope
          - التربة المفقودة (t/ha) | Sol perdu (t/ha) | Soil lost (t/ha)
        - - غابة | forêt | forest
          - '1'
        - - مدرجات | terrasses | terraces
          - '6'
        - - أرض عارية | sol nu | bare soil
          - '30'
  - difficulty: 5
    prompt: المركب الطيني الدبالي سالب الشحنة. أي أيون يُغسل بسهولة أكبر؟ | Le complexe argilo-humique est chargé négativement. Quel ion est le plus facilement lessivé ? | The clay-humus complex is negatively charged. Which ion is most easily leached?
    answer: $NO₃⁻$
    distractors:
      - $Ca²⁺$
      - $K⁺$
    hint: تتنافر الشحن المتشابهة. | Des charges de même signe se repoussent. | Like charges repel.
    explanation: يثبت المركب الكاتيونات، أما النترات فيجرفها الماء. | Le complexe fixe les cations ; l’eau emporte les nitrates. | The complex holds cations, while water carries nitrate away.
  - difficulty: 5
    prompt: تظهر قشرة بيضاء في حقل بتافيلالت يسقى بغزارة دون تصريف. ما السبب؟ | Une croûte blanche couvre un champ du Tafilalet très irrigué et non drainé. Pourquoi ? | A white crust covers a heavily irrigated, undrained field in Tafilalet. Why?
    answer: يتبخر الماء ويترك أملاحه | l’eau s’évapore et laisse ses sels | water evaporates and leaves its salts
    distractors:
      - يتراكم الدبال على السطح | l’humus s’accumule à la surface | humus builds up on the surface
      - تُغسل الأملاح نحو العمق | les sels sont entraînés en profondeur | salts are washed deep into the ground
    hint: المناخ حار وجاف. | Le climat est chaud et sec. | The climate is hot and dry.
    explanation: إنه التملح، ويقلل خصوبة التربة. | C’est la salinisation, qui réduit la fertilité. | This is salinisation, which lowers fertility.
  - difficulty: 5
    prompt: تحتفظ تربة بـ 30 g من الماء لكل 100 g، وتذبل النباتات عند 12 g. ما كتلة الماء المتاح في 500 g من التربة؟ | Un sol retient 30 g d’eau pour 100 g, et les plantes flétrissent à 12 g. Quelle masse d’eau est utilisable dans 500 g de sol ? | A soil holds 30 g of water per 100 g, and plants wilt at 12 g. What mass of water is usable in 500 g of soil?
    number: 90
    unit: g
    hint: لا تستطيع الجذور أخذ الماء تحت نقطة الذبول. | Sous le point de flétrissement, l’eau est inaccessible. | Below the wilting point, water is out of reach.
    explanation: $(30 - 12) × 5 = 90$
