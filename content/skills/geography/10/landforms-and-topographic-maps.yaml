order: 1
title: "أشكال التضاريس والخريطة الطبوغرافية | Reliefs et carte topographique | Landforms and topographic maps"
remedial: geography-9-united-states
explanation: "تتكون القارات من دروع قديمة وأحواض رسوبية وسلاسل حديثة. وتمثل الخريطة الطبوغرافية التضاريس بمنحنيات تسوية يدل تقاربها على شدة الانحدار. | Les continents associent boucliers anciens, bassins sédimentaires et chaînes récentes. La carte topographique figure le relief par des courbes de niveau, d’autant plus serrées que la pente est forte. | Continents combine ancient shields, sedimentary basins and young ranges. Topographic maps show relief with contours, which lie closer together on steeper slopes."
example: "صعود 100 متر على مسافة أفقية من 2000 متر يعطي انحدارا قدره 5%. | Monter de 100 m sur 2 000 m à l’horizontale donne une pente de 5 %. | Rising 100 m over a horizontal 2,000 m gives a 5% slope."
picture: mountain
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الدرع | Le bouclier | A shield", "قاعدة صخرية قديمة ومستقرة | Un socle très ancien et stable | A very old, stable mass of rock", "سوته التعرية. | L’érosion l’a aplani. | Erosion has worn it flat."]
      - ["الحوض الرسوبي | Le bassin sédimentaire | A sedimentary basin", "منخفض تراكمت فيه الطبقات | Une cuvette remplie de couches | A hollow filled with layers", "غمرته البحار مرارا. | La mer l’a souvent recouvert. | Seas often covered it."]
      - ["السلسلة الحديثة | La chaîne récente | A young fold range", "جبال عالية نتجت عن التصادم | De hauts reliefs nés d’une collision | High ground formed by collision", "الألب مثال لها. | Les Alpes en sont une. | The Alps are one."]
      - ["الأخدود الانكساري | Le rift | A rift", "خندق ناتج عن تمدد القشرة | Un fossé dû à l’étirement de la croûte | A trough formed as the crust stretches", "تحده الفوالق. | Des failles le bordent. | Faults line its sides."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["منحنى التسوية | La courbe de niveau | A contour line", "خط يصل نقطا متساوية الارتفاع | Une ligne joignant des points de même altitude | A line joining points of equal height", "يرسم عادة بالبني. | Elle est souvent tracée en brun. | It is usually brown."]
      - ["الفارق الرأسي | L’équidistance | The contour interval", "فرق الارتفاع بين خطين متتاليين | L’écart d’altitude entre deux lignes voisines | The height gap between neighbouring lines", "قيمته ثابتة في الخريطة. | Elle est constante sur la carte. | It is constant across the map."]
      - ["نقطة الارتفاع | Le point coté | A spot height", "علو دقيق لموضع واحد | L’altitude exacte d’un seul lieu | The exact altitude of one place", "توضع غالبا على القمم. | Il marque souvent un sommet. | It often marks a summit."]
      - ["المقطع الطبوغرافي | Le profil topographique | A cross-section", "رسم جانبي للتضاريس | Le relief dessiné de côté | Relief drawn from the side", "له مقياسان، أفقي ورأسي. | Il a deux échelles. | It has two scales."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["واد عريض على شكل U | Une large vallée en U | A wide U-shaped valley", "حفرته كتلة صلبة بطيئة. | Une masse solide et lente l’a creusée. | A slow, solid mass carved it.", "الجليد | Les glaciers | Glaciers", "المياه الجارية | Les cours d’eau | Rivers", "الرياح | Le vent | Wind"]
      - ["كثيب هلالي | Une dune en croissant | A crescent dune", "ينتقل الرمل في وسط جاف. | Le sable se déplace en milieu sec. | Sand moves in a dry setting.", "الرياح | Le vent | Wind", "المياه الجارية | Les cours d’eau | Rivers", "الجليد | Les glaciers | Glaciers"]
      - ["دلتا | Un delta | A delta", "يتراكم الطمي عند المصب. | Le limon s’accumule à l’embouchure. | Silt builds up at a mouth.", "المياه الجارية | Les cours d’eau | Rivers", "الرياح | Le vent | Wind", "الجليد | Les glaciers | Glaciers"]
      - ["فيورد نرويجي | Un fjord norvégien | A Norwegian fjord", "حفر في عصر بارد ثم غمره البحر. | Creusé en période froide, il a été envahi par la mer. | It was carved in a cold age, then flooded.", "الجليد | Les glaciers | Glaciers", "المياه الجارية | Les cours d’eau | Rivers", "الرياح | Le vent | Wind"]
      - ["واد ضيق على شكل V | Une étroite vallée en V | A narrow V-shaped valley", "يتعمق المجرى في قاعه. | Un lit s’enfonce en son fond. | A channel cuts down along its floor.", "المياه الجارية | Les cours d’eau | Rivers", "الرياح | Le vent | Wind", "الجليد | Les glaciers | Glaciers"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "في شرق كندا، تمتد صخور مسطحة عمرها ملايير السنين. | Dans l’est du Canada affleurent des roches usées, vieilles de milliards d’années. | Eastern Canada has worn rocks billions of years old.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الدرع | Le bouclier | A shield", "قاعدة صخرية قديمة ومستقرة | Un socle très ancien et stable | A very old, stable mass of rock", "سوته التعرية. | L’érosion l’a aplani. | Erosion has worn it flat.", "الحوض الرسوبي | Le bassin sédimentaire | A sedimentary basin", "السلسلة الحديثة | La chaîne récente | A young fold range"]
      - [4, "تواصل الهند دفع آسيا فترتفع القمم. | L’Inde pousse l’Asie et les sommets montent. | India pushes into Asia and peaks rise.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "السلسلة الحديثة | La chaîne récente | A young fold range", "جبال عالية نتجت عن التصادم | De hauts reliefs nés d’une collision | High ground formed by collision", "الألب مثال لها. | Les Alpes en sont une. | The Alps are one.", "الأخدود الانكساري | Le rift | A rift", "الدرع | Le bouclier | A shield"]
      - [4, "يتباعد جزءان من شرق إفريقيا وتنخفض الأرض بينهما. | Deux blocs d’Afrique de l’Est s’écartent et le sol s’affaisse. | Two blocks of East Africa part and the ground sinks.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الأخدود الانكساري | Le rift | A rift", "خندق ناتج عن تمدد القشرة | Un fossé dû à l’étirement de la croûte | A trough formed as the crust stretches", "تحده الفوالق. | Des failles le bordent. | Faults line its sides.", "الدرع | Le bouclier | A shield", "الحوض الرسوبي | Le bassin sédimentaire | A sedimentary basin"]
      - [4, "تخترق بئر قرب باريس الكلس ثم الطين ثم الرمل. | Près de Paris, un forage traverse calcaire, argile et sable. | A well near Paris passes through limestone, clay and sand.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الحوض الرسوبي | Le bassin sédimentaire | A sedimentary basin", "منخفض تراكمت فيه الطبقات | Une cuvette remplie de couches | A hollow filled with layers", "غمرته البحار مرارا. | La mer l’a souvent recouvert. | Seas often covered it.", "السلسلة الحديثة | La chaîne récente | A young fold range", "الأخدود الانكساري | Le rift | A rift"]
      - [4, "يرسم متسابق صعود مساره ونزوله على ورق ميليمتري. | Un coureur trace les montées et descentes de son parcours. | A runner plots his route’s climbs and descents.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "المقطع الطبوغرافي | Le profil topographique | A cross-section", "رسم جانبي للتضاريس | Le relief dessiné de côté | Relief drawn from the side", "له مقياسان، أفقي ورأسي. | Il a deux échelles. | It has two scales.", "منحنى التسوية | La courbe de niveau | A contour line", "الفارق الرأسي | L’équidistance | The contour interval"]
      - [5, "تحمل خطوط متتالية القيم 400 و420 و440، فأستنتج 20 مترا. | Des lignes successives portent 400, 420 et 440 : on en déduit 20 m. | Successive lines read 400, 420 and 440, which gives 20 m.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الفارق الرأسي | L’équidistance | The contour interval", "فرق الارتفاع بين خطين متتاليين | L’écart d’altitude entre deux lignes voisines | The height gap between neighbouring lines", "قيمته ثابتة في الخريطة. | Elle est constante sur la carte. | It is constant across the map.", "نقطة الارتفاع | Le point coté | A spot height", "المقطع الطبوغرافي | Le profil topographique | A cross-section"]
items:
  - table: terms
    difficulty: 1
    prompt: "ما الذي يوافق هذا الوصف؟\n{definition} | À quoi correspond cette description ?\n{definition} | What matches this description?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*\n{definition}."
  - table: terms
    rows: [1, 3]
    difficulty: 2
    prompt: "أختار الوصف المناسب:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 3
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - table: relatedTerms
    difficulty: 1
    prompt: "ما الذي يوافق هذا الوصف؟\n{definition} | À quoi correspond cette description ?\n{definition} | What matches this description?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*\n{definition}."
  - table: relatedTerms
    rows: [1, 3]
    difficulty: 2
    prompt: "أختار الوصف المناسب:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 3
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - table: classifications
    difficulty: 3
    prompt: "أي عامل شكل هذه التضاريس أساسا؟\n{statement} | Quel agent a surtout créé cette forme ?\n{statement} | Which agent mainly made this landform?\n{statement}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{answer}*\n{clue}"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "أي سفح أشد انحدارا؟ | Quel versant est le plus raide ? | Which slope is steepest?"
    answer: "الغربي | Ouest | West"
    distractors: ["الشرقي | Est | East", "الجنوبي | Sud | South"]
    hint: "أقارن المسافات بين المنحنيات. | Compare l’écartement des courbes. | Compare the spacing of the contours."
    explanation: "تتقارب المنحنيات يسارا، فيتغير الارتفاع على مسافة قصيرة. | À gauche, les courbes sont serrées : l’altitude change vite. | Contours are closest on the left, so height changes fast."
    picture: "drawing/geography/contour-lines"
  - difficulty: 5
    prompt: "من أي جهة نشق أسهل طريق إلى القمة؟ | De quel côté tracer la route la plus douce vers le sommet ? | From which side would the gentlest road reach the top?"
    answer: "من الشرق | Par l’est | From the east"
    distractors: ["من الغرب | Par l’ouest | From the west", "من الشمال | Par le nord | From the north"]
    hint: "أبحث عن أطول مسافة للصعود نفسه. | Cherche le plus long trajet pour la même montée. | Find the longest distance for the same climb."
    explanation: "تتباعد المنحنيات يمينا، فالانحدار خفيف. | À droite, les courbes sont espacées : la pente est faible. | Contours are far apart on the right, so the slope is gentle."
    picture: "drawing/geography/contour-lines"
  - difficulty: 5
    prompt: "أي مقياس يظهر تفاصيل أكثر؟ | Quelle échelle montre le plus de détails ? | Which scale shows the most detail?"
    answer: "$$\\frac{1}{25\\,000}$$"
    distractors: ["$$\\frac{1}{100\\,000}$$", "$$\\frac{1}{500\\,000}$$"]
    hint: "أيها يصغر الواقع أقل؟ | Laquelle réduit le moins la réalité ? | Which shrinks reality least?"
    explanation: "كلما صغر المقام كبر المقياس وزادت التفاصيل. | Plus le dénominateur est petit, plus la carte est détaillée. | The smaller the denominator, the more detailed the map."
  - difficulty: 5
    prompt: "تتناقص قيم منحنيات مغلقة نحو مركزها. ما هذا الشكل؟ | Les valeurs de courbes fermées diminuent vers le centre. Quelle est cette forme ? | Closed contours decrease in value towards the centre. What is the landform?"
    answer: "منخفض | Une cuvette | A hollow"
    distractors: ["تل | Une colline | A hill", "جرف | Une falaise | A cliff"]
    hint: "أتخيل أنني أمشي نحو المركز. | Imagine que tu marches vers le centre. | Imagine walking to the centre."
    explanation: "المركز أدنى من كل ما يحيط به. | Le centre est plus bas que tout ce qui l’entoure. | The centre is lower than all around it."
  - difficulty: 5
    prompt: "تمثل الخريطة تلا. ما ارتفاع النقطة A بالأمتار؟ | La carte figure une colline. Quelle est l’altitude de A, en mètres ? | The map shows a hill. What is the altitude of A, in metres?"
    number: 350
    hint: "أستنتج الفارق الرأسي من العددين. | Déduis l’équidistance des deux nombres. | Work out the interval from the two numbers."
    explanation: "تقع على المنحنى الرابع: $200 + 3 × 50 = 350$. | A est sur la quatrième courbe : $200 + 3 × 50 = 350$. | A is on the fourth contour: $200 + 3 × 50 = 350$."
    picture: "drawing/geography/contour-lines"
  - difficulty: 5
    prompt: "المقياس $$\\frac{1}{50\\,000}$$. كم كيلومترا تمثل 8 سنتيمترات؟ | L’échelle est $$\\frac{1}{50\\,000}$$. Combien de km représentent 8 cm ? | The scale is $$\\frac{1}{50\\,000}$$. How many km do 8 cm represent?"
    number: 4
    hint: "أحول ما يمثله السنتيمتر إلى أمتار. | Convertis en mètres ce que vaut 1 cm. | Convert what 1 cm stands for into metres."
    explanation: "السنتيمتر يمثل 500 متر، و$8 × 500 = 4000$ متر. | 1 cm vaut 500 m, et $8 × 500 = 4000$ m. | 1 cm is 500 m, and $8 × 500 = 4000$ m."
  - difficulty: 5
    prompt: "نصعد من 600 إلى 840 مترا على مسافة أفقية من 3000 متر. ما الانحدار (%)؟ | On monte de 600 à 840 m sur 3 000 m à l’horizontale. Quelle est la pente (%) ? | You climb from 600 to 840 m over a horizontal 3,000 m. What is the slope (%)?"
    number: 8
    hint: "أقسم فارق الارتفاع على المسافة. | Divise le dénivelé par la distance. | Divide the rise by the distance."
    explanation: "$(840 - 600) ÷ 3000 × 100 = 8$"
