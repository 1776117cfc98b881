order: 4
title: "الفلاحة والواجهتان البحريتان | L’agriculture et les deux côtes | Farming and the two coasts"
remedial: geography-4-town-and-countryside
explanation: "تشمل الفلاحة الزراعة وتربية الماشية. تعتمد الزراعة البورية على المطر، والمسقية على السدود والآبار. وللمغرب واجهتان بحريتان، أطلسية ومتوسطية، تفيدانه في الصيد والتجارة والسياحة. | L’agriculture comprend les cultures et l’élevage. Les cultures bour dépendent de la pluie, les cultures irriguées des barrages et des puits. Les deux côtes du Maroc, atlantique et méditerranéenne, servent à la pêche, au commerce et au tourisme. | Farming means growing crops and raising animals. Rain-fed crops depend on rain, and irrigated crops on dams and wells. Morocco’s two coasts, Atlantic and Mediterranean, support fishing, trade and tourism."
example: "يُزرع الشعير غالبا في الأراضي البورية، أما برتقال سوس فيحتاج إلى السقي. | L’orge pousse surtout en bour, mais les oranges du Souss sont irriguées. | Barley is mostly rain-fed, but Souss oranges need irrigation."
picture: tractor
tables:
  products:
    columns: [icon, name, activity, clue, nameCapitalized]
    rows:
      - - sheaf-of-rice
        - "الشعير | l’orge | barley"
        - "الزراعة | des cultures | growing crops"
        - "يُحصد في بداية الصيف. | On la moissonne au début de l’été. | It is harvested in early summer."
        - "الشعير | L’orge | Barley"
      - - yarn
        - "الصوف | la laine | wool"
        - "تربية الماشية | de l’élevage | raising animals"
        - "نجزّه من الغنم. | On tond les moutons. | It is shorn from sheep."
        - "الصوف | La laine | Wool"
      - - fish
        - "السردين | la sardine | sardines"
        - "الصيد البحري | de la pêche | sea fishing"
        - "تجلبه المراكب إلى الميناء. | Les bateaux la ramènent au port. | Boats bring them to port."
        - "السردين | La sardine | The sardine"
      - - tangerine
        - "البرتقال | l’orange | oranges"
        - "الزراعة | des cultures | growing crops"
        - "يُقطف في البساتين. | On la cueille dans les vergers. | They are picked in orchards."
        - "البرتقال | L’orange | The orange"
      - - glass-of-milk
        - "الحليب | le lait | milk"
        - "تربية الماشية | de l’élevage | raising animals"
        - "يأتي من الإسطبل. | Il vient de l’étable. | It comes from the cowshed."
        - "الحليب | Le lait | Milk"
      - - octopus
        - "الأخطبوط | le poulpe | octopus"
        - "الصيد البحري | de la pêche | sea fishing"
        - "يكثر في مياه الداخلة. | Il abonde au large de Dakhla. | It is common off Dakhla."
        - "الأخطبوط | Le poulpe | Octopus"
  terms:
    columns: [name, definition, clue, nameCapitalized, difficulty1]
    rows:
      - - "الزراعة البورية | la culture bour | rain-fed farming"
        - "الزراعة المعتمدة على ماء السماء وحده | une culture qui ne reçoit que la pluie | farming that gets water only from the sky"
        - "محصولها يتغير من سنة إلى أخرى. | Sa récolte varie beaucoup d’une année à l’autre. | Its harvest varies a lot from year to year."
        - "الزراعة البورية | La culture bour | Rain-fed farming"
        - 1
      - - "الزراعة المسقية | la culture irriguée | irrigated farming"
        - "الزراعة التي نجلب لها ماء السدود والآبار | une culture arrosée par les barrages et les puits | farming watered from dams and wells"
        - "تحتاج إلى قنوات وأنابيب. | Il lui faut des canaux et des tuyaux. | It needs canals and pipes."
        - "الزراعة المسقية | La culture irriguée | Irrigated farming"
        - 1
      - - "التصدير | l’exportation | exporting"
        - "بيع المنتجات إلى الخارج | la vente de produits à l’étranger | selling products abroad"
        - "تغادر الطماطم الميناء. | Les tomates quittent le port. | Tomatoes leave the port."
        - "التصدير | L’exportation | Exporting"
        - 2
      - - "الاستيراد | l’importation | importing"
        - "شراء المنتجات من الخارج | l’achat de produits à l’étranger | buying products from abroad"
        - "يصل القمح إلى الميناء. | Du blé arrive au port. | Wheat arrives at the port."
        - "الاستيراد | L’importation | Importing"
        - 2
  specialities:
    columns: [place, product, clue, difficulty1]
    rows:
      - - "واحات تافيلالت | des oasis du Tafilalet | the Tafilalet region"
        - "التمور | les dattes | dates"
        - "تنمو على النخيل. | Elles poussent sur des palmiers. | They grow on palms."
        - 2
      - ["بركان | de Berkane | Berkane", "الكليمانتين | les clémentines | clementines", "هي من الحوامض. | Ce sont des agrumes. | They are citrus fruit.", 2]
      - - "قلعة مكونة | de Kelaat Mgouna | Kelaat Mgouna"
        - "الورود | les roses | roses"
        - "يُقطَّر منها ماء عطر. | On en tire une eau parfumée. | A scented water is made from them."
        - 2
      - - "ميدلت | de Midelt | Midelt"
        - "التفاح | les pommes | apples"
        - "فاكهة تحب برد الجبال. | Ce fruit aime le froid des montagnes. | This fruit likes mountain cold."
        - 2
      - ["تالوين | de Taliouine | Taliouine", "الزعفران | le safran | saffron", "هو أغلى التوابل. | C’est l’épice la plus chère. | It is the most costly spice.", 3]
      - - "نواحي الصويرة | de la région d’Essaouira | the Essaouira area"
        - "زيت الأركان | l’huile d’argan | argan oil"
        - "يدخل في تحضير أملو. | On en met dans l’amlou. | It goes into amlou."
        - 3
  ports:
    columns: [name, coast, clue, difficulty1]
    rows:
      - - "أكادير | Agadir | Agadir"
        - "الأطلسية | atlantique | Atlantic"
        - "هو في غرب البلاد، قرب سوس. | Il est à l’ouest, près du Souss. | It is in the west, by the Souss."
        - 3
      - ["الناظور | Nador | Nador", "المتوسطية | méditerranéenne | Mediterranean", "هو في الشمال الشرقي. | Il est au nord-est. | It is in the north-east.", 3]
      - ["آسفي | Safi | Safi", "الأطلسية | atlantique | Atlantic", "هو جنوب الجديدة. | Il est au sud d’El Jadida. | It is south of El Jadida.", 3]
      - ["المضيق | M’diq | M’diq", "المتوسطية | méditerranéenne | Mediterranean", "هو قرب تطوان. | Il est près de Tétouan. | It is near Tetouan.", 4]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أي سمك يصطاده المغرب بأكبر كمية؟ | Quel poisson le Maroc pêche-t-il le plus ? | Which fish does Morocco catch most?"
        - "السردين | la sardine | sardine"
        - "التونة | le thon | tuna"
        - "السلمون | le saumon | salmon"
        - "سمك صغير يعيش في أسراب. | Il est petit et vit en bancs. | It is small and lives in shoals."
        - "مياه الأطلسي المغربية غنية بالسردين. | Les eaux atlantiques du Maroc en sont riches. | Morocco’s Atlantic waters are rich in sardines."
      - - "لماذا يستورد المغرب قمحا أكثر في بعض السنوات؟ | Pourquoi le Maroc importe-t-il plus de blé certaines années ? | Why does Morocco import more wheat in some years?"
        - "لقلة الأمطار | il a peu plu | little rain fell"
        - "لوفرة المحصول | la récolte est énorme | the harvest was huge"
        - "لامتلاء السدود | les barrages sont pleins | the dams were full"
        - "معظم القمح بوري. | Le blé est surtout cultivé en bour. | Most wheat is rain-fed."
        - "الجفاف ينقص المحصول فلا يكفي السكان. | La sécheresse réduit la récolte, qui ne suffit plus. | Drought cuts the harvest, so more must be bought."
      - - "ما فائدة البيوت المغطاة في سوس؟ | À quoi servent les serres du Souss ? | What are the greenhouses of the Souss for?"
        - "إنتاج الخضر شتاء | produire des légumes en hiver | growing vegetables in winter"
        - "الاستغناء عن الماء | cultiver sans aucun arrosage | growing crops with no water"
        - "إيواء قطعان الغنم | abriter les troupeaux de moutons | sheltering large flocks of sheep"
        - "هي تحفظ الدفء. | Elles gardent la chaleur. | They keep warmth in."
        - "تنضج البواكر مبكرا، ويصدَّر كثير منها. | Les primeurs mûrissent tôt, et beaucoup sont exportées. | Early crops ripen there, and many are exported."
      - - "ما هدف الراحة البيولوجية في الصيد؟ | Quel est le but du repos biologique ? | What is a closed fishing season for?"
        - "ترك الأسماك تتكاثر | laisser les poissons se reproduire | letting fish breed"
        - "إعطاء البحارة عطلة صيفية | offrir des vacances d’été aux marins | giving crews a summer holiday"
        - "إفساح البحر للسياح | réserver la mer aux touristes | leaving the sea to tourists"
        - "ماذا لو اصطدنا دون توقف؟ | Et si on pêchait sans arrêt ? | What if fishing never stopped?"
        - "التوقف المؤقت يحمي الثروة السمكية من الاستنزاف. | Cet arrêt évite d’épuiser les poissons. | The pause stops fish stocks being used up."
      - - "ما النشاط الرئيسي لميناء طنجة المتوسط؟ | Quelle est l’activité principale du port Tanger Med ? | What is the main activity of Tanger Med port?"
        - "نقل الحاويات | les conteneurs | container shipping"
        - "صيد السردين | la pêche à la sardine | sardine fishing"
        - "استخراج الملح | la récolte du sel | salt harvesting"
        - "تمر أمامه سفن العالم. | Les navires du monde entier passent devant. | Ships from all over the world pass it."
        - "موقعه على المضيق جعله ميناء تجاريا كبيرا. | Sa place sur le détroit en fait un grand port de commerce. | Its place on the strait makes it a major trading port."
      - - "لماذا ينتقل بعض الرعاة إلى الجبال صيفا؟ | Pourquoi des bergers montent-ils en montagne l’été ? | Why do some herders move up the mountains in summer?"
        - "بحثا عن العشب | pour trouver de l’herbe | to find grass"
        - "بحثا عن الحرارة | pour trouver la chaleur | to find heat"
        - "بحثا عن الأسواق | pour trouver des marchés | to find markets"
        - "كيف تصير السهول صيفا؟ | Comment sont les plaines en été ? | What are the plains like in summer?"
        - "تجف مراعي السهول، وتبقى مراعي الجبال خضراء. | Les plaines sèchent, mais les hauts pâturages restent verts. | The plains dry out while high pastures stay green."
      - - "ما خطر الإفراط في ضخ ماء الآبار؟ | Quel est le risque de trop pomper dans les puits ? | What is the risk of pumping too much from wells?"
        - "نفاد المياه الجوفية | épuiser la nappe | using up groundwater"
        - "فيضان الأنهار | faire déborder les oueds | making the rivers flood"
        - "انجراف التربة | provoquer l’érosion du sol | washing the soil away"
        - "هل يعوض المطر ما نأخذه؟ | La pluie remplace-t-elle ce qu’on prend ? | Does rain replace what we take?"
        - "حين نأخذ أكثر مما يتجدد تجف الآبار. | Si on prend plus qu’il n’en revient, les puits s’assèchent. | If we take more than is replaced, wells run dry."
items:
  - table: products
    difficulty: 1
    prompt: "من أي نشاط نحصل على {name}؟ | {nameCapitalized} provient… | We get {name} from…"
    answer: "{activity}"
    distractors: 2
    hint: "{clue}"
    explanation: "مصدر {name} هو {activity}. {clue} | {nameCapitalized} provient {activity}. {clue} | We get {name} from {activity}. {clue}"
    picture: "{icon}"
  - table: terms
    difficulty: "{difficulty1}"
    prompt: "ماذا نسمي {definition}؟ | Comment appelle-t-on {definition} ? | What do we call {definition}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name}: {definition}. | {nameCapitalized} est {definition}. | {nameCapitalized} is {definition}."
  - table: specialities
    difficulty: "{difficulty1}"
    prompt: "بأي منتج تشتهر {place}؟ | Quel produit fait la renommée {place} ? | Which product is {place} famous for?"
    answer: "{product}"
    distractors: 2
    hint: "{clue}"
    explanation: "أشهر منتجات {place}: {product}. {clue} | La spécialité {place} : {product}. {clue} | It is famous for {product}. {clue}"
  - table: ports
    difficulty: "{difficulty1}"
    prompt: "على أي واجهة يقع ميناء {name}؟ | {name} a un port. Sur quelle côte ? | Which coast is the port of {name} on?"
    answer: "{coast}"
    distractors: 1
    hint: "{clue}"
    explanation: "ميناء {name} على الواجهة {coast}. {clue} | Ce port est sur la côte {coast}. {clue} | This port is on the {coast} coast. {clue}"
    picture: anchor
  - difficulty: 4
    prompt: "ألمس نوعي الحبوب. | Touche les deux céréales. | Tap the two cereals."
    sentence: "<قمح>، زيتون، نعناع، <ذرة>، تين | <blé>, olive, menthe, <maïs>, figue | <wheat>, olive, mint, <maize>, fig"
    hint: "نطحنهما دقيقا. | On en fait de la farine. | They are ground into flour."
    explanation: "الحبوب تشغل أكبر مساحة مزروعة في المغرب. | Les céréales couvrent la plus grande surface cultivée du Maroc. | Cereals cover more of Morocco’s farmland than any other crop."
  - difficulty: 4
    prompt: "أرتب مراحل إنتاج دقيق القمح. | Range les étapes, du champ de blé à la farine. | Order the steps from wheat field to flour."
    sequence: ["الحرث | labourer | ploughing", "البذر | semer | sowing", "الحصاد | moissonner | harvesting", "الطحن | moudre | milling"]
    hint: "نهيئ الأرض أولا. | On prépare d’abord la terre. | The soil is prepared first."
    explanation: "نحرث ونبذر في الخريف، ونحصد في بداية الصيف. | On laboure et on sème en automne, on moissonne au début de l’été. | We plough and sow in autumn and harvest in early summer."
    picture: tractor
  - difficulty: 4
    prompt: "أرتب رحلة علبة سردين مصدَّرة. | Range le parcours d’une boîte de sardines exportée. | Order the journey of an exported tin of sardines."
    sequence: ["الصيد | la pêche | catching", "التفريغ في الميناء | le débarquement au port | landing at the port", "التعليب | la mise en boîte | canning", "الشحن إلى الخارج | l’envoi à l’étranger | shipping abroad"]
    hint: "أبدأ من البحر. | Commence en mer. | Start at sea."
    explanation: "يُصاد السمك ويُصنَّع قبل تصديره. | Le poisson est pêché, puis transformé avant l’exportation. | Fish is caught and processed before export."
    picture: canned-food
  - difficulty: 4
    prompt: "طول سواحل المغرب نحو $3 500 km$، منها نحو $500 km$ متوسطية. ما طول الساحل الأطلسي تقريبا؟ | Le Maroc a environ 3 500 km de côtes, dont 500 km sur la Méditerranée. Combien sur l’Atlantique ? | Morocco has about 3 500 km of coast, of which 500 km is Mediterranean. How much is Atlantic?"
    number: 3000
    hint: "الباقي كله أطلسي. | Tout le reste est atlantique. | All the rest is Atlantic."
    explanation: "$3 500 - 500 = 3 000$"
    unit: km
  - difficulty: 5
    prompt: "يبين المبيان محصول حقل بوري بالقنطار. كم قنطارا خسر الفلاح في السنة الجافة مقارنة بالممطرة؟ | Voici la récolte d’un champ bour, en quintaux. Combien l’année sèche donne-t-elle de moins que l’année pluvieuse ? | This is a rain-fed field’s harvest in quintals. How much less did the dry year give than the wet year?"
    number: 55
    hint: "أقارن أقصر الأعمدة بأطولها. | Compare la plus petite barre à la plus grande. | Compare the shortest bar with the tallest."
    explanation: "$80 - 25 = 55$"
    picture: { type: barChart, bars: [["ممطرة | Pluvieuse | Wet", 80], ["عادية | Normale | Average", 50], ["جافة | Sèche | Dry", 25]] }
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
