order: 1
title: "قراءة الخرائط والمبيانات | Lire des cartes et des graphiques | Reading maps and charts"
remedial: geography-4-plans-keys-and-scale
explanation: "أقرأ العنوان أولا، ثم المفتاح والوحدة والمقياس. لكل موضوع خريطته، ولكل معطيات مبيانها: الأعمدة للمقارنة، والمنحنى للتطور، والدائري لأجزاء الكل. | Je lis d’abord le titre, puis la légende, l’unité et l’échelle. Chaque sujet a sa carte, et chaque donnée son graphique : des barres pour comparer, une courbe pour une évolution, un disque pour les parts d’un tout. | I read the title first, then the key, unit and scale. Each topic has its map and each kind of data its chart: bars to compare, a line for change, a pie for parts of a whole."
example: "بمقياس $1/100 000$، يمثل $1 cm$ مسافة $100 000 cm$، أي $1 km$. | À l’échelle $1/100 000$, 1 cm représente 100 000 cm, soit 1 km. | At a scale of $1/100 000$, 1 cm stands for 100 000 cm, which is 1 km."
picture: bar-chart
tables:
  maps:
    columns: [icon, need, name, clue, nameCapitalized]
    rows:
      - - mountain
        - "ارتفاع الجبال | l’altitude des montagnes | how high the mountains are"
        - "خريطة التضاريس | une carte du relief | a relief map"
        - "ألوانها من الأخضر إلى البني. | Ses couleurs vont du vert au marron. | Its colours run from green to brown."
        - "خريطة التضاريس | Une carte du relief | A relief map"
      - - cloud-with-rain
        - "المناطق الأكثر مطرا | les zones les plus pluvieuses | the wettest areas"
        - "خريطة المناخ | une carte du climat | a climate map"
        - "مفتاحها بالميليمتر في السنة. | Sa légende est en millimètres par an. | Its key is in millimetres a year."
        - "خريطة المناخ | Une carte du climat | A climate map"
      - - automobile
        - "مسار رحلة بالسيارة | un itinéraire en voiture | a route for a car trip"
        - "خريطة الطرق | une carte routière | a road map"
        - "عليها خطوط تصل المدن. | Des traits y relient les villes. | Lines on it link the towns."
        - "خريطة الطرق | Une carte routière | A road map"
      - - classical-building
        - "حدود الجهات والأقاليم | les limites des régions | the boundaries of regions"
        - "الخريطة الإدارية | une carte administrative | an administrative map"
        - "تبين تقسيم البلاد. | Elle montre le découpage du pays. | It shows how a country is divided."
        - "الخريطة الإدارية | Une carte administrative | An administrative map"
      - - busts-in-silhouette
        - "الأماكن الأكثر ازدحاما بالناس | les zones les plus habitées | where most people live"
        - "خريطة السكان | une carte de la population | a population map"
        - "مفتاحها يبين الكثافة. | Sa légende donne la densité. | Its key shows density."
        - "خريطة السكان | Une carte de la population | A population map"
  seasons:
    columns: [question, name, value, difficulty1]
    rows:
      - ["أي فصل هو الأكثر مطرا؟ | Quelle saison est la plus pluvieuse ? | Which season is wettest?", "الشتاء | l’hiver | winter", 200, 1]
      - ["أي فصل هو الأكثر جفافا؟ | Quelle saison est la plus sèche ? | Which season is driest?", "الصيف | l’été | summer", 10, 1]
      - ["في أي فصل سقط $90 mm$؟ | Quelle saison a reçu 90 mm ? | Which season had 90 mm?", "الربيع | le printemps | spring", 90, 1]
      - ["أي فصل هو الثاني في كمية المطر؟ | Quelle saison arrive deuxième pour la pluie ? | Which season is second wettest?", "الخريف | l’automne | autumn", 120, 2]
  charts:
    columns: [need, name, clue]
    rows:
      - - "مقارنة إنتاج خمسة موانئ | comparer les prises de cinq ports | compare the catches of five ports"
        - "مبيان بالأعمدة | un diagramme en barres | a bar chart"
        - "نقارن أطوالا متجاورة. | On compare des hauteurs côte à côte. | We compare heights side by side."
      - - "تتبع تغير الحرارة ساعة بعد ساعة | suivre la température heure par heure | follow the temperature hour by hour"
        - "منحنى | une courbe | a line graph"
        - "نصل النقط لنرى الصعود والنزول. | On relie des points pour voir hausses et baisses. | We join points to see rises and falls."
      - - "إظهار حصة كل جزء من مجموع يساوي 100% | montrer les parts d’un total de 100 % | show the shares of a 100% total"
        - "مبيان دائري | un diagramme circulaire | a pie chart"
        - "يشبه كعكة مقسمة. | Il ressemble à un gâteau partagé. | It looks like a sliced cake."
  terms:
    columns: [name, definition, clue, nameCapitalized, difficulty1]
    rows:
      - - "خط الاستواء | l’équateur | the equator"
        - "الخط الذي يفصل النصف الشمالي عن الجنوبي | la ligne qui sépare les hémisphères nord et sud | the line between the northern and southern hemispheres"
        - "عرضه صفر درجة. | Sa latitude est zéro. | Its latitude is zero."
        - "خط الاستواء | L’équateur | The equator"
        - 2
      - - "خط غرينتش | le méridien de Greenwich | the Greenwich meridian"
        - "الخط الذي نبدأ منه عد خطوط الطول | la ligne d’origine des longitudes | the line from which longitude is counted"
        - "يمر بلندن. | Il passe par Londres. | It passes through London."
        - "خط غرينتش | Le méridien de Greenwich | The Greenwich meridian"
        - 2
      - - "منحنى التسوية | une courbe de niveau | a contour line"
        - "الخط الذي يصل نقطا لها الارتفاع نفسه | une ligne qui relie les points de même altitude | a line joining points of equal height"
        - "يدور حول الجبل دون صعود أو نزول. | Elle fait le tour du relief sans monter ni descendre. | It circles a hill without going up or down."
        - "منحنى التسوية | Une courbe de niveau | A contour line"
        - 3
  bars:
    columns: [unit, length, total]
    rows:
      - [20, 6, 120]
      - [50, 7, 350]
  shares:
    columns: [crops, forest, rest]
    rows:
      - [45, 20, 35]
      - [38, 14, 48]
  ratios:
    columns: [scale, unit, length, total, difficulty1]
    rows:
      - ["100 000", 1, 8, 8, 4]
      - ["500 000", 5, 6, 30, 5]
      - ["2 000 000", 20, 4, 80, 5]
  densities:
    columns: [people, area, density]
    rows:
      - [6000, 50, 120]
      - [18000, 200, 90]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أي مقياس يُظهر تفاصيل أكثر؟ | Quelle échelle montre le plus de détails ? | Which scale shows the most detail?"
        - "$1/10 000$"
        - "$1/500 000$"
        - "$1/5 000 000$"
        - "أين التصغير أقل؟ | Laquelle réduit le moins ? | Which shrinks things least?"
        - "كلما صغر المقام ظهر المكان أكبر. | Plus le dénominateur est petit, plus le lieu paraît grand. | The smaller the denominator, the larger the place appears."
      - - "منحنيات التسوية متقاربة جدا. ماذا يعني ذلك؟ | Les courbes de niveau sont très serrées. Qu’est-ce que cela indique ? | Contour lines are very close together. What does that show?"
        - "انحدار شديد | une forte pente | a steep slope"
        - "أرض منبسطة | un terrain plat | flat ground"
        - "غابة كثيفة | une forêt dense | a dense forest"
        - "يتغير الارتفاع في مسافة قصيرة. | L’altitude change sur une courte distance. | Height changes over a short distance."
        - "نصعد كثيرا في خطوات قليلة. | On monte beaucoup en peu de pas. | We climb a lot in a few steps."
      - - "ماذا نستنتج من مبيان يعرض الأمطار فقط؟ | Que peut-on tirer d’un graphique qui ne montre que les pluies ? | What can we learn from a chart that shows only rainfall?"
        - "الشهر الأكثر جفافا | le mois le plus sec | the driest month"
        - "الشهر الأشد حرا | le mois le plus chaud | the hottest month"
        - "الشهر الأقوى ريحا | le mois le plus venteux | the windiest month"
        - "لا أستنتج إلا مما قيس. | On ne conclut que sur ce qui est mesuré. | Conclude only from what was measured."
        - "الحرارة والريح تحتاجان إلى معطيات أخرى. | La chaleur et le vent demandent d’autres données. | Heat and wind need other data."
      - - "منحنى عدد السياح ينزل ثم يصير أفقيا. ماذا حدث؟ | La courbe des touristes descend, puis devient horizontale. Leur nombre… | A line showing tourists falls, then goes flat. Their number…"
        - "نقص ثم استقر | baisse, puis se stabilise | fell, then stayed level"
        - "استقر ثم نقص | reste stable, puis baisse | stayed level, then fell"
        - "نقص ثم زاد | baisse, puis remonte | fell, then rose again"
        - "ماذا يعني خط لا يصعد ولا ينزل؟ | Que signifie une ligne plate ? | What does a flat line mean?"
        - "الخط الأفقي يعني أن القيمة لا تتغير. | Une ligne horizontale indique une valeur constante. | A flat line means the value does not change."
items:
  - table: maps
    difficulty: 1
    prompt: "أريد معرفة {need}. ماذا أستعمل؟ | Je cherche {need}. Que consulter ? | I want to find {need}. What do I use?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} تبين {need}. | {nameCapitalized} montre {need}. | {nameCapitalized} shows {need}."
    picture: "{icon}"
  - table: seasons
    difficulty: "{difficulty1}"
    prompt: "هذه أمطار مدينة بالميليمتر. {question} | Voici les pluies d’une ville, en mm. {question} | This is a town’s rainfall in mm. {question}"
    answer: "{name}"
    distractors: 3
    hint: "أقارن أطوال الأعمدة وأقرأ أعدادها. | Compare les barres et lis leurs valeurs. | Compare the bars and read their values."
    explanation: "عمود {name} يشير إلى ${value} mm$. | Pour {name}, la barre indique {value} mm. | The bar for {name} shows {value} mm."
    picture: { type: barChart, bars: [["الخريف | Automne | Autumn", 120], ["الشتاء | Hiver | Winter", 200], ["الربيع | Printemps | Spring", 90], ["الصيف | Été | Summer", 10]] }
  - table: charts
    difficulty: 2
    prompt: "ما أنسب مبيان من أجل {need}؟ | Quel graphique convient le mieux pour {need} ? | Which chart is best to {need}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "الأنسب {name}. {clue} | On choisit {name}. {clue} | We choose {name}. {clue}"
  - table: terms
    difficulty: "{difficulty1}"
    prompt: "ماذا نسمي {definition}؟ | Comment appelle-t-on {definition} ? | What do we call {definition}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} هو {definition}. | {nameCapitalized} est {definition}. | {nameCapitalized} is {definition}."
  - difficulty: 3
    prompt: "هذه أمطار مدينة بالميليمتر. ما مجموعها السنوي؟ | Voici les pluies d’une ville, en mm. Quel est le total de l’année ? | This is a town’s rainfall in mm. What is the yearly total?"
    number: 420
    hint: "أجمع الفصول الأربعة. | Additionne les quatre saisons. | Add the four seasons."
    explanation: "$120 + 200 + 90 + 10 = 420$"
    unit: mm
    picture: { type: barChart, bars: [["الخريف | Automne | Autumn", 120], ["الشتاء | Hiver | Winter", 200], ["الربيع | Printemps | Spring", 90], ["الصيف | Été | Summer", 10]] }
  - difficulty: 3
    prompt: "هذا تطور سكان بلدة. في أي فترة كانت الزيادة أكبر؟ | Voici la population d’un bourg. Quand a-t-elle le plus augmenté ? | This is a small town’s population. When did it grow most?"
    answer: "من 2004 إلى 2014 | de 2004 à 2014 | 2004 to 2014"
    distractors: ["من 1994 إلى 2004 | de 1994 à 2004 | 1994 to 2004", "من 2014 إلى 2024 | de 2014 à 2024 | 2014 to 2024"]
    hint: "أحسب الفرق بين كل سطرين. | Calcule l’écart entre deux lignes voisines. | Find the difference between neighbouring rows."
    explanation: "الزيادات هي 1500 ثم 3500 ثم 1000. | Les hausses sont de 1 500, 3 500 et 1 000. | The increases are 1 500, 3 500 and 1 000."
    picture: { type: table, rows: [["السنة | Année | Year", "السكان | Habitants | People"], ["1994", 4000], ["2004", 5500], ["2014", 9000], ["2024", 10000]] }
  - difficulty: 3
    prompt: "بكم زاد سكان البلدة بين 1994 و2024؟ | De combien la population a-t-elle augmenté entre 1994 et 2024 ? | By how much did the population grow from 1994 to 2024?"
    number: 6000
    hint: "أقارن السطر الأول بالأخير. | Compare la première et la dernière ligne. | Compare the first and last rows."
    explanation: "$10 000 - 4 000 = 6 000$"
    picture: { type: table, rows: [["السنة | Année | Year", "السكان | Habitants | People"], ["1994", 4000], ["2004", 5500], ["2014", 9000], ["2024", 10000]] }
  - difficulty: 3
    prompt: "أرتب خطوات دراسة مبيان. | Range les étapes de l’étude d’un graphique. | Order the steps in studying a chart."
    sequence: ["أتعرف الموضوع من العنوان | lire le titre | read the title", "أستخرج القيم | relever les valeurs | read off the values", "أقارن القيم | les comparer | compare them", "أكتب استنتاجا | conclure | draw a conclusion"]
    hint: "أعرف الموضوع قبل الأعداد. | Il faut connaître le sujet avant les nombres. | Know the topic before the numbers."
    explanation: "الاستنتاج يُبنى على مقارنة قيم فهمنا معناها. | La conclusion repose sur des valeurs comprises et comparées. | A conclusion rests on values understood and compared."
  - table: bars
    difficulty: 4
    prompt: "على خريطة، يمثل $1 cm$ مسافة ${unit} km$. بين مدينتين ${length} cm$. ما المسافة الحقيقية؟ | Sur une carte, 1 cm représente {unit} km. Deux villes sont à {length} cm. Quelle est la distance réelle ? | On a map, 1 cm stands for {unit} km. Two towns are {length} cm apart. What is the real distance?"
    number: "{total}"
    hint: "أعد ${unit} km$ لكل سنتيمتر. | Compte {unit} km par centimètre. | Count {unit} km for each centimetre."
    explanation: "${length} × {unit} = {total}$"
    unit: km
  - table: shares
    difficulty: 4
    prompt: "في مبيان دائري لأراضي جماعة: ${crops}%$ حقول، و${forest}%$ غابات، والباقي مراعٍ. ما نسبة المراعي؟ | Le diagramme des terres d’une commune montre {crops} % de champs et {forest} % de forêts. Le reste est en pâturages. Quelle est leur part ? | A pie chart of a district’s land shows {crops}% fields and {forest}% forest. The rest is pasture. What share is that?"
    number: "{rest}"
    hint: "الدائرة كلها مئة في المئة. | Le disque entier fait cent pour cent. | The whole pie is a hundred per cent."
    explanation: "$100 - {crops} - {forest} = {rest}$"
    unit: "%"
  - table: ratios
    difficulty: "{difficulty1}"
    prompt: "مقياس خريطة $1/{scale}$. كم كيلومترا يمثل ${length} cm$؟ | Une carte est à l’échelle $1/{scale}$. Combien de kilomètres représentent {length} cm ? | A map’s scale is $1/{scale}$. How many kilometres does {length} cm stand for?"
    number: "{total}"
    hint: "في الكيلومتر $100 000 cm$. | Un kilomètre vaut 100 000 cm. | One kilometre is 100 000 cm."
    explanation: "كل سنتيمتر ${unit} km$، إذن ${length} × {unit} = {total}$. | 1 cm représente {unit} km : ${length} × {unit} = {total}$. | 1 cm stands for {unit} km: ${length} × {unit} = {total}$."
    unit: km
  - table: densities
    difficulty: 5
    prompt: "عدد سكان جماعة {people} نسمة، ومساحتها ${area} km²$. كم نسمة في الكيلومتر المربع؟ | Une commune a {people} habitants sur {area} km². Quelle est sa densité, en habitants par km² ? | A district has {people} people on {area} km². How many people is that per km²?"
    number: "{density}"
    hint: "أوزع السكان على المساحة. | Répartis les habitants sur la surface. | Share the people over the area."
    explanation: "${people} ÷ {area} = {density}$"
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
