order: 2
title: "الجبال والهضاب والسهول | Montagnes, plateaux et plaines | Mountains, plateaus and plains"
explanation: "الجبل مرتفع شديد الانحدار، والهضبة سطح منبسط مرتفع، والسهل أرض منبسطة منخفضة. في المغرب أربع سلاسل جبلية، هي من الشمال إلى الجنوب: الريف والأطلس المتوسط والأطلس الكبير والأطلس الصغير. | Une montagne est haute et pentue, un plateau est plat et élevé, une plaine est plate et basse. Le Maroc a quatre chaînes, du nord au sud : le Rif, le Moyen Atlas, le Haut Atlas et l’Anti-Atlas. | A mountain is high and steep, a plateau is flat and high, and a plain is flat and low. From north to south, Morocco’s four ranges are the Rif, Middle Atlas, High Atlas and Anti-Atlas."
example: "توبقال، في الأطلس الكبير، أعلى قمة في المغرب: يتجاوز ارتفاعه $4 100 m$. | Le Toubkal, dans le Haut Atlas, est le plus haut sommet du Maroc : il dépasse 4 100 m. | Toubkal, in the High Atlas, is Morocco’s highest peak, at over 4 100 m."
picture: snow-capped-mountain
tables:
  forms:
    columns: [label, name, definition, clue, nameCapitalized]
    rows:
      - - 1
        - "جبل | une montagne | a mountain"
        - "مرتفع له قمة وسفوح شديدة الانحدار | un relief élevé, avec un sommet et de fortes pentes | high land with a peak and steep slopes"
        - "قد يغطيه الثلج. | La neige peut la couvrir. | Snow may cover it."
        - "جبل | Une montagne | A mountain"
      - - 4
        - "سهل | une plaine | a plain"
        - "أرض منبسطة قريبة من مستوى البحر | une étendue plate, proche du niveau de la mer | flat land close to sea level"
        - "تسهل فيه الزراعة. | On y cultive facilement. | It is easy to farm."
        - "سهل | Une plaine | A plain"
      - - 3
        - "هضبة | un plateau | a plateau"
        - "سطح منبسط يعلو عما حوله | une étendue plate, plus haute que les alentours | flat land raised above its surroundings"
        - "تشبه الطاولة. | Il ressemble à une table. | It is like a table."
        - "هضبة | Un plateau | A plateau"
      - - 2
        - "وادٍ | une vallée | a valley"
        - "منخفض طويل بين مرتفعين | un long creux entre deux versants | a long dip between two slopes"
        - "يجري فيه نهر غالبا. | Une rivière y coule souvent. | A river often runs through it."
        - "وادٍ | Une vallée | A valley"
  places:
    columns: [name, form, clue, nameCapitalized]
    rows:
      - - "توبقال | le Toubkal | Toubkal"
        - "جبل | une montagne | a mountain"
        - "يقصده المتسلقون. | Les alpinistes y viennent. | Climbers go there."
        - "توبقال | Le Toubkal | Toubkal"
      - - "منطقة الغرب حول القنيطرة | le Gharb | the Gharb"
        - "سهل | une plaine | a plain"
        - "أرض منخفضة يعبرها نهر سبو. | Cette terre basse est traversée par le Sebou. | The Sebou crosses this low land."
        - "منطقة الغرب حول القنيطرة | Le Gharb | The Gharb"
      - - "منطقة الفوسفاط حول خريبكة | la région des phosphates de Khouribga | the phosphate area around Khouribga"
        - "هضبة | un plateau | a plateau"
        - "سطح منبسط على ارتفاع نحو $800 m$. | C’est une surface plate, vers 800 m. | It is flat land at about 800 m."
        - "منطقة الفوسفاط حول خريبكة | La région des phosphates de Khouribga | The phosphate area around Khouribga"
      - - "دكالة | la région des Doukkala | Doukkala"
        - "سهل | une plaine | a plain"
        - "حقول منبسطة قرب المحيط. | Ce sont des champs plats, près de l’océan. | It has flat fields near the ocean."
        - "دكالة | La région des Doukkala | Doukkala"
      - - "تدغين | le Tidirhine | Tidirhine"
        - "جبل | une montagne | a mountain"
        - "هو أعلى نقطة في الريف. | C’est le point culminant du Rif. | It is the highest point of the Rif."
        - "تدغين | Le Tidirhine | Tidirhine"
  ranges:
    columns: [feature, name, clue, nameCapitalized, difficulty1]
    rows:
      - - "تمتد بمحاذاة البحر المتوسط | longe la Méditerranée | runs along the Mediterranean"
        - "الريف | le Rif | the Rif"
        - "هي الأقرب إلى أوروبا. | C’est la plus proche de l’Europe. | It is closest to Europe."
        - "الريف | Le Rif | The Rif"
        - 2
      - - "تضم أعلى قمة في المغرب | porte le plus haut sommet du Maroc | has Morocco’s tallest peak"
        - "الأطلس الكبير | le Haut Atlas | the High Atlas"
        - "تُرى ثلوجها من مراكش. | On voit ses neiges depuis Marrakech. | Its snow is seen from Marrakesh."
        - "الأطلس الكبير | Le Haut Atlas | The High Atlas"
        - 3
      - - "تقع فيها مدينتا إفران وأزرو | abrite Ifrane et Azrou | has the towns of Ifrane and Azrou"
        - "الأطلس المتوسط | le Moyen Atlas | the Middle Atlas"
        - "تشتهر بأشجار الأَرْز والبحيرات جنوب فاس. | Elle est connue pour ses cèdres et ses lacs, au sud de Fès. | It is known for cedars and lakes, south of Fez."
        - "الأطلس المتوسط | Le Moyen Atlas | The Middle Atlas"
        - 3
      - - "هي الأبعد جنوبا والأكثر جفافا | est la plus au sud et la plus sèche | is furthest south and driest"
        - "الأطلس الصغير | l’Anti-Atlas | the Anti-Atlas"
        - "فيها تافراوت. | On y trouve Tafraout. | Tafraout is there."
        - "الأطلس الصغير | L’Anti-Atlas | The Anti-Atlas"
        - 3
      - - "تقع فيها شفشاون | abrite Chefchaouen | has the town of Chefchaouen"
        - "الريف | le Rif | the Rif"
        - "هي في أقصى الشمال. | Elle est tout au nord. | It is in the far north."
        - "الريف | Le Rif | The Rif"
        - 3
      - - "يعبرها ممر تيشكا بين مراكش وورزازات | est franchie par le col du Tichka, entre Marrakech et Ouarzazate | is crossed by the Tichka pass, between Marrakesh and Ouarzazate"
        - "الأطلس الكبير | le Haut Atlas | the High Atlas"
        - "فيها توبقال أيضا. | Le Toubkal en fait partie. | Toubkal is in it too."
        - "الأطلس الكبير | Le Haut Atlas | The High Atlas"
        - 3
  climbs:
    columns: [low, high, gap]
    rows:
      - [1700, 3200, 1500]
      - [850, 2100, 1250]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "من أي مستوى نقيس الارتفاع؟ | À partir de quoi mesure-t-on l’altitude ? | What is altitude measured from?"
        - "سطح البحر | du niveau de la mer | sea level"
        - "سفح الجبل | du pied de la montagne | the mountain’s foot"
        - "أقرب مدينة | de la ville voisine | the nearest town"
        - "يلزم مرجع واحد لكل الأماكن. | Il faut le même repère partout. | The same starting point is needed everywhere."
        - "سطح البحر هو الارتفاع صفر. | Le niveau de la mer est l’altitude zéro. | Sea level is altitude zero."
      - - "أي لون يمثل السهول عادة في خريطة التضاريس؟ | Quelle couleur représente d’habitude les plaines sur une carte du relief ? | Which colour usually shows plains on a relief map?"
        - "الأخضر | le vert | green"
        - "البني | le marron | brown"
        - "الأزرق | le bleu | blue"
        - "هو لون الحقول. | C’est la couleur des prés. | It is the colour of fields."
        - "الأخضر للمنخفض، والبني للمرتفع، والأزرق للماء. | Le vert est pour les terres basses, le marron pour les hauteurs, le bleu pour l’eau. | Green is for low land, brown for high land and blue for water."
      - - "لماذا يكثر السكان في السهول الأطلسية؟ | Pourquoi les plaines atlantiques sont-elles très peuplées ? | Why do many people live on the Atlantic plains?"
        - "تسهل فيها الزراعة والتنقل | on y cultive et on y circule facilement | farming and travel are easy"
        - "تغطيها الثلوج طويلا | la neige y reste très longtemps | snow lies there for months"
        - "سفوحها شديدة الانحدار | les pentes y sont très fortes | the slopes are very steep"
        - "الأرض منبسطة وخصبة. | La terre est plate et fertile. | The land is flat and fertile."
        - "الأرض المنبسطة تناسب الحقول والطرق والمدن. | Un sol plat convient aux champs, aux routes et aux villes. | Flat land suits fields, roads and towns."
      - - "لماذا يسمى الأطلس خزان ماء المغرب؟ | Pourquoi l’Atlas est-il le château d’eau du Maroc ? | Why is the Atlas called Morocco’s water tower?"
        - "تنبع منه الأنهار | les fleuves y naissent | rivers rise there"
        - "تصب فيه الأنهار | les fleuves y finissent | rivers end there"
        - "يُحلّى فيه ماء البحر | on y dessale l’eau de mer | sea water is treated there"
        - "أين يذهب ثلجه؟ | Que devient sa neige ? | What happens to its snow?"
        - "أمطاره وثلوجه تغذي العيون والأنهار. | Ses pluies et ses neiges alimentent sources et fleuves. | Its rain and snow feed springs and rivers."
      - - "فيم تتشابه الهضبة والسهل؟ | Qu’ont en commun un plateau et une plaine ? | What do a plateau and a plain have in common?"
        - "سطحهما منبسط | une surface plate | a flat surface"
        - "لهما قمة حادة | un sommet pointu | a sharp peak"
        - "هما دائما ساحليان | une position côtière | a coastal position"
        - "أتخيل المشي فوقهما. | Imagine que tu y marches. | Imagine walking on them."
        - "كلاهما منبسط، لكن الهضبة أعلى مما حولها. | Les deux sont plats, mais le plateau domine les alentours. | Both are flat, but a plateau stands above its surroundings."
      - - "لماذا تكثر المنعرجات في الطرق الجبلية؟ | Pourquoi les routes de montagne font-elles des lacets ? | Why do mountain roads zigzag?"
        - "لتخفيف الانحدار | pour adoucir la pente | to ease the slope"
        - "لتقصير المسافة | pour raccourcir le trajet | to shorten the trip"
        - "لزيادة السرعة | pour rouler plus vite | to allow more speed"
        - "هل تصعد شاحنة السفح مباشرة؟ | Un camion peut-il monter tout droit ? | Could a lorry go straight up?"
        - "يطول الطريق ويصير الصعود أسهل. | La route s’allonge, mais monte moins fort. | The road is longer but less steep."
      - - "أي سهل يقع بين الأطلس الكبير والأطلس الصغير؟ | Quelle plaine s’étend entre le Haut Atlas et l’Anti-Atlas ? | Which plain lies between the High Atlas and the Anti-Atlas?"
        - "سوس | le Souss | the Souss"
        - "الغرب | le Gharb | the Gharb"
        - "سايس | le Saïss | the Saiss"
        - "فيه تارودانت. | Taroudant s’y trouve. | Taroudant is on it."
        - "ينفتح سهل سوس على المحيط عند أكادير. | Le Souss s’ouvre sur l’océan à Agadir. | The Souss opens to the ocean at Agadir."
      - - "في أي سهل تقع مراكش؟ | Dans quelle plaine se trouve Marrakech ? | Which plain is Marrakesh on?"
        - "الحوز | le Haouz | the Haouz"
        - "الشاوية | la Chaouia | the Chaouia"
        - "اللوكوس | le Loukkos | the Loukkos"
        - "هو سهل داخلي عند سفح الأطلس الكبير. | C’est une plaine intérieure, au pied du Haut Atlas. | It is an inland plain below the High Atlas."
        - "الحوز سهل داخلي، والآخران قرب المحيط. | Le Haouz est intérieur, les deux autres sont près de l’océan. | The Haouz is inland and the other two are near the ocean."
items:
  - table: forms
    difficulty: 1
    prompt: "ما الشكل التضاريسي رقم {label}؟ | Quelle forme de relief porte le numéro {label} ? | Which landform is number {label}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "هذا الشكل {name}: {definition}. | C’est {name} : {definition}. | It is {name}: {definition}."
    picture: drawing/geography/landforms
  - table: forms
    difficulty: 1
    prompt: "«{definition}». ما اسم هذا الشكل؟ | Comment appelle-t-on {definition} ? | What do we call {definition}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name}: {definition}. | {nameCapitalized} est {definition}. | {nameCapitalized} is {definition}."
  - table: places
    difficulty: 2
    prompt: "في أي نوع من التضاريس نصنف {name}؟ | {nameCapitalized}, c’est… | {nameCapitalized} is…"
    answer: "{form}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name}: {form}. {clue} | {nameCapitalized} est {form}. {clue} | {nameCapitalized} is {form}. {clue}"
  - table: ranges
    difficulty: "{difficulty1}"
    prompt: "أي سلسلة جبلية {feature}؟ | Quelle chaîne {feature} ? | Which range {feature}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name} سلسلة {feature}. | {nameCapitalized} {feature}. | {nameCapitalized} {feature}."
    picture: mountain
  - difficulty: 4
    prompt: "ألمس اسمي السهلين. | Touche les deux noms de plaines. | Tap the two plains."
    sentence: "توبقال، <سوس>، الريف، <تادلة>، مكون | Toubkal, <Souss>, Rif, <Tadla>, Mgoun | Toubkal, <Souss>, Rif, <Tadla>, Mgoun"
    hint: "يشتهران بالحوامض. | Elles sont connues pour leurs agrumes. | They are known for citrus fruit."
    explanation: "سوس وتادلة سهلان، والباقي جبال. | Le Souss et le Tadla sont des plaines, les autres des montagnes. | Souss and Tadla are plains and the rest are mountains."
  - difficulty: 4
    prompt: "أرتب السلاسل من الشمال إلى الجنوب. | Range les chaînes du nord au sud. | Order the ranges from north to south."
    sequence: ["الريف | le Rif | the Rif", "الأطلس المتوسط | le Moyen Atlas | the Middle Atlas", "الأطلس الكبير | le Haut Atlas | the High Atlas", "الأطلس الصغير | l’Anti-Atlas | the Anti-Atlas"]
    hint: "أبدأ من البحر المتوسط. | Pars de la Méditerranée. | Start at the Mediterranean."
    explanation: "الريف على الساحل الشمالي، والأطلس الصغير على أبواب الصحراء. | Le Rif borde la côte nord, l’Anti-Atlas touche le désert. | The Rif lines the north coast and the Anti-Atlas meets the desert."
  - difficulty: 4
    prompt: "أرتب من الأقل ارتفاعا إلى الأعلى. | Range du plus bas au plus haut. | Order from lowest to highest."
    sequence: ["سهل الغرب | la plaine du Gharb | the Gharb plain", "هضبة الفوسفاط | le plateau des phosphates | the phosphate plateau", "مدينة إفران | la ville d’Ifrane | the town of Ifrane", "قمة توبقال | le sommet du Toubkal | the top of Toubkal"]
    hint: "إفران مدينة جبلية. | Ifrane est en montagne. | Ifrane is in the mountains."
    explanation: "من بضعة أمتار، إلى نحو 800، ثم 1650، ثم أكثر من 4100. | De quelques mètres à environ 800 m, 1 650 m, puis plus de 4 100 m. | From a few metres to about 800 m, 1 650 m and over 4 100 m."
  - table: climbs
    difficulty: 4
    prompt: "ننطلق من قرية ارتفاعها ${low} m$ إلى ملجأ ارتفاعه ${high} m$. كم مترا نصعد؟ | On part d’un village à {low} m d’altitude vers un refuge à {high} m. De combien de mètres monte-t-on ? | We hike from a village at {low} m to a hut at {high} m. How many metres do we climb?"
    number: "{gap}"
    hint: "الارتفاعان مقيسان من مستوى البحر. | Les deux altitudes partent du niveau de la mer. | Both heights are measured from sea level."
    explanation: "${high} - {low} = {gap}$"
    unit: "m"
    picture: hiking-boot
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
