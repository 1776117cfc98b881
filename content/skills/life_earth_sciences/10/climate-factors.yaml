order: 3
title: العوامل المناخية | Les facteurs climatiques | Climate factors
remedial: life_earth_sciences-10-soil-factors
explanation: 'تتحكم التساقطات والحرارة في توزيع الكائنات، ولكل نوع مجال تحمل وقيمة مثلى. في الأخطوط المطر-حراري يكون الشهر جافا إذا كان $P ≤ 2T$، حيث P التساقطات بالمليمتر و T متوسط الحرارة. | Pluies et températures règlent la répartition des êtres vivants : chaque espèce a une zone de tolérance et un optimum. Sur un diagramme ombrothermique, un mois est sec si $P ≤ 2T$, avec P en mm et T en °C. | Rainfall and temperature govern where species live: each has a tolerance range and an optimum. On a climate diagram, a month is dry if $P ≤ 2T$, with P in mm and T in °C.'
example: 'تساقطات شهر 30 mm وحرارته 20 °C: بما أن $30 < 40$ فهو شهر جاف. | Un mois reçoit 30 mm à 20 °C : comme $30 < 40$, il est sec. | A month has 30 mm at 20 °C: since $30 < 40$, it is dry.'
picture: cactus
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الممطار | pluviomètre | rain gauge
        - الممطار | Pluviomètre | Rain gauge
        - أداة قياس كمية التساقطات | l’instrument qui mesure les précipitations | the instrument that measures precipitation
        - يُدرَّج بالمليمتر. | Il est gradué en millimètres. | It is marked in millimetres.
      - - المرياح | anémomètre | anemometer
        - المرياح | Anémomètre | Anemometer
        - أداة قياس سرعة الهواء المتحرك | l’instrument qui mesure la vitesse du vent | the instrument that measures wind speed
        - له أكواب تدور. | Ses coupelles tournent. | Its cups spin.
      - - الوسع الحراري | amplitude thermique | temperature range
        - الوسع الحراري | Amplitude thermique | Temperature range
        - الفرق بين أعلى حرارة وأدناها | l’écart entre le plus chaud et le plus froid | the gap between hottest and coldest
        - يكبر بعيدا عن البحر. | Elle augmente loin de la mer. | It grows far from the sea.
      - - العامل المحدد | facteur limitant | limiting factor
        - العامل المحدد | Facteur limitant | Limiting factor
        - الشرط الذي يكبح وحده نمو نوع | la condition qui freine à elle seule l’essor d’une espèce | the one condition that holds a species back
        - هو الماء في الصحراء. | Au désert, c’est l’eau. | In a desert, it is water.
      - - القيمة المثلى | optimum | optimum
        - القيمة المثلى | Optimum | Optimum
        - القيمة التي يزدهر عندها النوع أكثر | la valeur où une espèce prospère le mieux | the value at which a species does best
        - توافق قمة المنحنى. | Il correspond au sommet de la courbe. | It is the peak of the curve.
      - - مجال التحمل | zone de tolérance | tolerance zone
        - مجال التحمل | Zone de tolérance | Tolerance zone
        - مجموع القيم التي تسمح بحياة النوع | l’intervalle des valeurs permettant la survie | the span of values that allows survival
        - يموت النوع خارج حديه. | L’espèce meurt hors de ses bornes. | The species dies outside its limits.
      - - المناخ المحلي الدقيق | microclimat | microclimate
        - المناخ المحلي الدقيق | Microclimat | Microclimate
        - الظروف الجوية الخاصة بمكان صغير | les conditions de l’air propres à un petit lieu | the air conditions of one small place
        - يختلف تحت النخيل عنه في العراء. | Il diffère sous les palmiers et à découvert. | It differs under palms and in the open.
      - - النبات الجفافي | xérophyte | xerophyte
        - النبات الجفافي | Xérophyte | Xerophyte
        - نبات متكيف مع قلة الماء | une plante adaptée au manque d’eau | a plant adapted to lack of water
        - مثل الصبار. | Le cactus en est une. | The cactus is one.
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
        - clue
        - fact
      rows:
        - - $P = 35 mm ; T = 25 °C$
          - جاف | sec | dry
          - رطب | humide | wet
          - أضاعف الحرارة ثم أقارنها بـ 35. | Double la température et compare à 35. | Double the temperature and compare with 35.
          - $35 < 2 × 25$
        - - $P = 35 mm ; T = 10 °C$
          - رطب | humide | wet
          - جاف | sec | dry
          - أقارن 35 بضعف 10. | Compare 35 au double de 10. | Compare 35 with twice 10.
          - $35 > 2 × 10$
    difficulty: 3
    prompt: 'هل هذا الشهر جاف أم رطب: {case}؟ يكون جافا إذا كان $P ≤ 2T$. | Un mois est sec si $P ≤ 2T$. Comment est celui-ci : {case} ? | A month is dry if $P ≤ 2T$. What is this one: {case}?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 3
    prompt: متوسط الحرارة 29 °C في أحر شهر و 12 °C في أبرد شهر. ما الوسع الحراري؟ | Le mois le plus chaud a une moyenne de 29 °C, le plus froid de 12 °C. Quelle est l’amplitude ? | The hottest month averages 29 °C and the coldest 12 °C. What is the range?
    number: 17
    unit: °C
    hint: أبحث عن الفارق. | Cherche l’écart. | Find the gap.
    explanation: $29 - 12 = 17$
  - difficulty: 3
    prompt: أرتب الطبقات المناخية الحيوية من الأجف إلى الأرطب. | Range les étages bioclimatiques du plus sec au plus arrosé. | Order the bioclimatic zones from driest to wettest.
    sequence:
      - صحراوي | saharien | Saharan
      - جاف | aride | arid
      - شبه جاف | semi-aride | semi-arid
      - رطب | humide | humid
    hint: أنطلق من الجنوب نحو جبال الريف. | Va du Sud vers le Rif. | Go from the south towards the Rif.
    explanation: يزداد الحاصل المطري لأمبيرجي من الصحراوي إلى الرطب. | Le quotient d’Emberger croît du saharien à l’humide. | Emberger’s quotient rises from Saharan to humid.
  - difficulty: 3
    prompt: ما فائدة الأوراق الصغيرة الشمعية لنبات صحراوي؟ | À quoi servent de petites feuilles cireuses au désert ? | How do small, waxy leaves help a desert plant?
    answer: تقليل النتح | à réduire la transpiration | they cut transpiration
    distractors:
      - زيادة النتح | à accroître la transpiration | they boost transpiration
      - امتصاص الأملاح | à absorber les sels minéraux | they absorb minerals
    hint: الشمع غير نفوذ. | La cire est imperméable. | Wax is waterproof.
    explanation: يحد صغر المساحة والشمع من فقدان الماء. | Une surface réduite et cireuse perd moins d’eau. | A small, waxy surface loses less water.
  - difficulty: 4
    prompt: يمثل المنحنى الحرارة والأعمدة التساقطات. ما رقم أحر شهر؟ | La courbe donne la température, les barres la pluie. Quel est le numéro du mois le plus chaud ? | The line shows temperature and the bars rainfall. What is the number of the hottest month?
    number: 7
    hint: أبحث عن قمة المنحنى. | Cherche le sommet de la courbe. | Find the peak of the line.
    explanation: تبلغ الحرارة 30 °C في يوليوز. | La température atteint 30 °C en juillet. | The temperature reaches 30 °C in July.
    picture: drawing/life_earth_sciences/ombrothermic-diagram
  - difficulty: 4
    prompt: ما الوسع الحراري السنوي لهذه المحطة؟ | Quelle est l’amplitude thermique annuelle de cette station ? | What is this station’s annual temperature range?
    number: 20
    unit: °C
    hint: أقرأ طرفي المنحنى الأعلى والأدنى على المحور T. | Lis le maximum et le minimum sur l’axe T. | Read the highest and lowest values on the T axis.
    explanation: $30 - 10 = 20$
    picture: drawing/life_earth_sciences/ombrothermic-diagram
  - difficulty: 4
    prompt: يبين المبيان توزيع نمل في جهاز متدرج الحرارة. ما الحرارة المفضلة لديه؟ | Voici la répartition de fourmis dans un gradient de température. Quelle est leur température préférée ? | The chart shows ants spread along a temperature gradient. What is their preferred temperature?
    number: 25
    unit: °C
    hint: أين يتجمع أكبر عدد؟ | Où sont-elles les plus nombreuses ? | Where do most gather?
    explanation: يتجمع أكبر عدد، وهو 42، عند 25 °C. | Le plus grand effectif, 42, est à 25 °C. | The largest number, 42, is at 25 °C.
    picture:
      type: barChart
      bars:
        - - 10 °C
          - 4
        - - 20 °C
          - 18
        - - 25 °C
          - 42
        - - 30 °C
          - 26
        - - 40 °C
          - 0
  - difficulty: 4
    prompt: ما الظروف التي ينمو فيها الأرز هنا؟ | Dans quelles conditions le cèdre pousse-t-il ici ? | In what conditions does cedar grow here?
    answer: باردة ورطبة | froides et humides | cold and wet
    distractors:
      - حارة ورطبة | chaudes et humides | hot and wet
      - باردة وجافة | froides et sèches | cold and dry
    hint: كيف تتغير الحرارة مع الارتفاع؟ | Comment la température varie-t-elle avec l’altitude ? | How does temperature change with altitude?
    explanation: يشغل الأرز أعلى المحطات وأكثرها مطرا. | Le cèdre occupe la station la plus haute et la plus arrosée. | Cedar occupies the highest and wettest site.
    picture:
      type: table
      rows:
        - - الارتفاع | Altitude | Altitude
          - P (mm)
          - الشجرة | Arbre | Tree
        - - 400 m
          - '350'
          - العناب | jujubier | jujube
        - - 1200 m
          - '700'
          - البلوط الأخضر | chêne vert | holm oak
        - - 1800 m
          - '1100'
          - الأرز | cèdre | cedar
  - difficulty: 4
    prompt: تنخفض الحرارة بـ 6 °C كل 1000 m. تبلغ 24 °C على ارتفاع 500 m. كم تبلغ على 2500 m؟ | La température baisse de 6 °C tous les 1000 m. Il fait 24 °C à 500 m. Combien à 2500 m ? | Temperature drops 6 °C every 1000 m. It is 24 °C at 500 m. What is it at 2500 m?
    number: 12
    unit: °C
    hint: أحسب فرق الارتفاع أولا. | Calcule d’abord le dénivelé. | Find the height difference first.
    explanation: $24 - 2 × 6 = 12$
  - difficulty: 5
    prompt: كم شهرا تدوم فترة الجفاف، حيث $P ≤ 2T$؟ | Combien de mois dure la période sèche, où $P ≤ 2T$ ? | How many months does the dry period last, where $P ≤ 2T$?
    number: 5
    hint: أعد الأعمدة التي لا تبلغ المنحنى. | Compte les barres qui restent sous la courbe. | Count the bars that stay below the line.
    explanation: تبقى الأعمدة تحت المنحنى من ماي إلى شتنبر. | Les barres sont sous la courbe de mai à septembre. | The bars are below the line from May to September.
    picture: drawing/life_earth_sciences/ombrothermic-diagram
  - difficulty: 5
    prompt: ما مناخ هذه المحطة؟ | Quel est le climat de cette station ? | What is this station’s climate?
    answer: متوسطي | méditerranéen | Mediterranean
    distractors:
      - استوائي | équatorial | equatorial
      - صحراوي | désertique | desert
    hint: في أي فصل تسقط الأمطار؟ | En quelle saison pleut-il ? | In which season does it rain?
    explanation: 'صيف حار جاف وشتاء معتدل ممطر يميزان المناخ المتوسطي. | Été chaud et sec, hiver doux et pluvieux : c’est le climat méditerranéen. | Hot, dry summers and mild, wet winters mark a Mediterranean climate.'
    picture: drawing/life_earth_sciences/ombrothermic-diagram
  - difficulty: 5
    prompt: إذا صار المناخ أحر وأجف، فكيف يتغير الحد الأدنى لغابة الأرز؟ | Si le climat devient plus chaud et plus sec, que fera la limite inférieure de la cédraie ? | If the climate gets hotter and drier, what will the cedar forest’s lower limit do?
    answer: يصعد | elle montera | move up
    distractors:
      - ينزل | elle descendra | move down
      - لا يتغير | elle ne bougera pas | stay put
    hint: أين سيجد الأرز ظروفه؟ | Où le cèdre retrouvera-t-il ses conditions ? | Where will cedar find the conditions it needs?
    explanation: تصير المحطات السفلى خارج مجال تحمله. | Les stations basses sortiront de sa zone de tolérance. | Lower sites will fall outside its tolerance.
    picture:
      type: table
      rows:
        - - الارتفاع | Altitude | Altitude
          - P (mm)
          - الشجرة | Arbre | Tree
        - - 400 m
          - '350'
          - العناب | jujubier | jujube
        - - 1200 m
          - '700'
          - البلوط الأخضر | chêne vert | holm oak
        - - 1800 m
          - '1100'
          - الأرز | cèdre | cedar
  - difficulty: 5
    prompt: تحتاج شجرة إلى أكثر من 150 mm من المطر ولا تتحمل الصقيع. أين أغرسها دون سقي؟ | Un arbre exige plus de 150 mm de pluie et craint le gel. Où le planter sans irrigation ? | A tree needs over 150 mm of rain and cannot stand frost. Where can it be planted without irrigation?
    answer: A
    distractors:
      - B
      - C
    hint: يجب تحقق الشرطين معا. | Les deux conditions doivent être remplies. | Both conditions must be met.
    explanation: في B صقيع، و C جافة جدا. | Il gèle en B, et C est trop sèche. | B has frost and C is too dry.
    picture:
      type: table
      rows:
        - - المحطة | Station | Site
          - P (mm)
          - أدنى حرارة | Minimum | Lowest
        - - A
          - '250'
          - 6 °C
        - - B
          - '300'
          - -4 °C
        - - C
          - '60'
          - 7 °C
  - difficulty: 5
    prompt: ما العامل المحدد في المحطة B لشجرة تحتاج إلى 150 mm وتموت تحت 0 °C؟ | En B, quel est le facteur limitant d’un arbre qui exige 150 mm et meurt sous 0 °C ? | At B, what limits a tree that needs 150 mm and dies below 0 °C?
    answer: البرد | le froid | cold
    distractors:
      - الجفاف | la sécheresse | drought
      - الحر | la chaleur | heat
    hint: أي قيمة تخرج عن مجال تحملها؟ | Quelle valeur sort de sa tolérance ? | Which value is outside its tolerance?
    explanation: المطر كاف، لكن الحرارة تنزل تحت الصفر. | La pluie suffit, mais la température descend sous zéro. | Rain is sufficient, but the temperature drops below zero.
    picture:
      type: table
      rows:
        - - المحطة | Station | Site
          - P (mm)
          - أدنى حرارة | Minimum | Lowest
        - - A
          - '250'
          - 6 °C
        - - B
          - '300'
          - -4 °C
        - - C
          - '60'
          - 7 °C
  - difficulty: 5
    prompt: أحسب حاصل أمبيرجي $$Q = \frac{2000 P}{(M + m)(M - m)}$$ حيث $P = 540$ و $M = 310$ و $m = 290$. | Calcule le quotient d’Emberger $$Q = \frac{2000 P}{(M + m)(M - m)}$$ pour $P = 540$, $M = 310$ et $m = 290$. | Calculate Emberger’s quotient $$Q = \frac{2000 P}{(M + m)(M - m)}$$ for $P = 540$, $M = 310$ and $m = 290$.
    number: 90
    hint: 'الحرارتان بالكلفن؛ أبدأ بمجموعهما وفرقهما. | Les températures sont en kelvins : calcule leur somme et leur différence. | The temperatures are in kelvins: find their sum and difference.'
    explanation: $$\frac{2000 \times 540}{600 \times 20} = 90$$
  - difficulty: 5
    prompt: لماذا يكون السفح الشمالي في الأطلس أكثر رطوبة من الجنوبي حتى مع تساوي الأمطار؟ | À pluies égales, pourquoi un versant nord de l’Atlas reste-t-il plus humide qu’un versant sud ? | With equal rainfall, why does a north-facing Atlas slope stay damper than a south-facing one?
    answer: تشميسه أقل فتبخره أقل | moins de soleil, moins d’évaporation | less sun, so less evaporation
    distractors:
      - تشميسه أكثر فتبخره أقل | plus de soleil, moins d’évaporation | more sun, so less evaporation
      - تشميسه أقل فتبخره أكثر | moins de soleil, plus d’évaporation | less sun, so more evaporation
    hint: أين تكون الشمس عند الزوال؟ | Où est le soleil à midi ? | Where is the sun at noon?
    explanation: الشمس جهة الجنوب، فيبقى السفح الشمالي أبرد. | Le soleil étant au sud, le versant nord reste plus frais. | The sun is to the south, so the north slope stays cooler.
  - difficulty: 5
    prompt: يقضي اليربوع نهاره في جحر ويخرج ليلا. ما فائدة ذلك في الصحراء؟ | La gerboise passe le jour dans son terrier et sort la nuit. Quel est l’intérêt au désert ? | A jerboa spends the day in a burrow and comes out at night. How does this help in the desert?
    answer: يقتصد في الماء | elle économise son eau | it saves water
    distractors:
      - يرفع حرارة جسمه | elle élève sa température | it raises its temperature
      - يزيد تعرقه | elle transpire davantage | it sweats more
    hint: أقارن هواء الجحر بهواء السطح. | Compare l’air du terrier à celui du dehors. | Compare the air in the burrow with that outside.
    explanation: الجحر أبرد وأرطب، فيقل فقدان الماء. | Le terrier, plus frais et plus humide, limite les pertes d’eau. | The burrow is cooler and damper, which limits water loss.
