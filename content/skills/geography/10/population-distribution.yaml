order: 3
title: "توزع سكان العالم | La répartition de la population | Population distribution"
explanation: "يتركز معظم البشر في بؤر قليلة، خاصة في السهول والسواحل. وتفسر ذلك عوامل طبيعية وتاريخية واقتصادية. | L’humanité se concentre dans quelques foyers, surtout dans les plaines et sur les côtes. Des facteurs naturels, historiques et économiques l’expliquent. | Most people live in a few clusters, mainly on plains and coasts. Natural, historical and economic factors explain this."
example: "60 000 نسمة على 200 كيلومتر مربع: الكثافة 300 نسمة في الكيلومتر المربع. | 60 000 habitants sur 200 km² : la densité est de 300 habitants par km². | 60,000 people on 200 km² gives a density of 300 per km²."
picture: busts-in-silhouette
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الكثافة السكانية | La densité | Density", "عدد السكان في وحدة المساحة | Le nombre d’habitants par unité de surface | The number of people per unit of area", "تحسب بالقسمة. | Elle se calcule par une division. | It is found by dividing."]
      - ["التزايد الطبيعي | L’accroissement naturel | Natural increase", "الولادات ناقص الوفيات | Les naissances moins les décès | Births minus deaths", "لا يدخل فيه التنقل. | Il ignore les déplacements. | It ignores people moving."]
      - ["صافي الهجرة | Le solde migratoire | Net migration", "الوافدون ناقص المغادرين | Les arrivées moins les départs | Arrivals minus departures", "يقيس جاذبية المجال. | Il mesure l’attractivité. | It measures a place’s pull."]
      - ["نسبة التمدين | Le taux d’urbanisation | The urban share", "حصة سكان المدن من المجموع | La part des citadins dans le total | The percentage living in towns", "ترتفع مع الهجرة القروية. | Il monte avec l’exode rural. | It rises as people leave villages."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["شرق آسيا | L’Asie de l’Est | East Asia", "بؤرة تضم الصين واليابان | Le foyer qui comprend la Chine et le Japon | The cluster including China and Japan", "يعبره نهر يانغتسي. | Le Yangzi la traverse. | The Yangtze crosses it."]
      - ["جنوب آسيا | L’Asie du Sud | South Asia", "بؤرة تضم الهند وبنغلاديش | Le foyer qui comprend l’Inde et le Bangladesh | The cluster including India and Bangladesh", "يعبره نهر الغانج. | Le Gange la traverse. | The Ganges crosses it."]
      - ["أوروبا | L’Europe | Europe", "بؤرة كانت مهد الثورة الصناعية | Le foyer où naît la révolution industrielle | The cluster where the Industrial Revolution began", "يعبرها نهر الراين. | Le Rhin la traverse. | The Rhine crosses it."]
      - ["خليج غينيا | Le golfe de Guinée | The Gulf of Guinea", "بؤرة إفريقية سريعة النمو | Un foyer africain en forte croissance | A fast-growing African cluster", "يصب فيه نهر النيجر. | Le Niger s’y jette. | The Niger flows into it."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["وسط أستراليا | Le centre de l’Australie | Central Australia", "الأنهار الدائمة منعدمة تقريبا. | Les rivières permanentes y sont très rares. | Permanent rivers are very rare.", "الجفاف | L’aridité | Dryness", "البرد القطبي | Le froid polaire | Polar cold", "الغابة الكثيفة | La forêt dense | Dense forest"]
      - ["شمال كندا | Le Nord canadien | Northern Canada", "التربة متجمدة. | Le sol y est gelé. | The ground is frozen.", "البرد القطبي | Le froid polaire | Polar cold", "الجفاف | L’aridité | Dryness", "الغابة الكثيفة | La forêt dense | Dense forest"]
      - ["قلب الأمازون | Le cœur de l’Amazonie | The heart of the Amazon", "يصعب التنقل بعيدا عن الأنهار. | On circule mal loin des fleuves. | Travel is hard away from rivers.", "الغابة الكثيفة | La forêt dense | Dense forest", "الجفاف | L’aridité | Dryness", "البرد القطبي | Le froid polaire | Polar cold"]
      - ["الربع الخالي | Le Rub al-Khali | The Empty Quarter", "بحر من الرمال في الجزيرة العربية. | C’est une mer de sable en Arabie. | It is a sea of sand in Arabia.", "الجفاف | L’aridité | Dryness", "البرد القطبي | Le froid polaire | Polar cold", "الغابة الكثيفة | La forêt dense | Dense forest"]
      - ["غرينلاند | Le Groenland | Greenland", "يغطي الجليد معظمها. | La glace en couvre l’essentiel. | Ice covers most of it.", "البرد القطبي | Le froid polaire | Polar cold", "الجفاف | L’aridité | Dryness", "الغابة الكثيفة | La forêt dense | Dense forest"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يتقاسم 500 شخص كل كيلومتر مربع من السهل. | Une plaine compte 500 personnes par km². | Each km² of a plain holds 500 people.", "ما المؤشر المعني؟ | Quel indicateur est en jeu ? | Which indicator is involved?", "الكثافة السكانية | La densité | Density", "عدد السكان في وحدة المساحة | Le nombre d’habitants par unité de surface | The number of people per unit of area", "تحسب بالقسمة. | Elle se calcule par une division. | It is found by dividing.", "التزايد الطبيعي | L’accroissement naturel | Natural increase", "صافي الهجرة | Le solde migratoire | Net migration"]
      - [4, "سجلت جماعة 900 مولود و300 وفاة. | Une commune enregistre 900 naissances et 300 décès. | A district records 900 births and 300 deaths.", "ما المؤشر المعني؟ | Quel indicateur est en jeu ? | Which indicator is involved?", "التزايد الطبيعي | L’accroissement naturel | Natural increase", "الولادات ناقص الوفيات | Les naissances moins les décès | Births minus deaths", "لا يدخل فيه التنقل. | Il ignore les déplacements. | It ignores people moving.", "صافي الهجرة | Le solde migratoire | Net migration", "نسبة التمدين | Le taux d’urbanisation | The urban share"]
      - [4, "استقر بإقليم 4000 شخص ورحل عنه 7000. | 4 000 personnes s’installent dans une province et 7 000 la quittent. | 4,000 people move into a province and 7,000 leave.", "ما المؤشر المعني؟ | Quel indicateur est en jeu ? | Which indicator is involved?", "صافي الهجرة | Le solde migratoire | Net migration", "الوافدون ناقص المغادرين | Les arrivées moins les départs | Arrivals minus departures", "يقيس جاذبية المجال. | Il mesure l’attractivité. | It measures a place’s pull.", "الكثافة السكانية | La densité | Density", "التزايد الطبيعي | L’accroissement naturel | Natural increase"]
      - [4, "يعيش نحو ستة مغاربة من كل عشرة في مدينة. | Environ six Marocains sur dix vivent en ville. | About six in ten Moroccans live in a town.", "ما المؤشر المعني؟ | Quel indicateur est en jeu ? | Which indicator is involved?", "نسبة التمدين | Le taux d’urbanisation | The urban share", "حصة سكان المدن من المجموع | La part des citadins dans le total | The percentage living in towns", "ترتفع مع الهجرة القروية. | Il monte avec l’exode rural. | It rises as people leave villages.", "الكثافة السكانية | La densité | Density", "التزايد الطبيعي | L’accroissement naturel | Natural increase"]
      - [4, "تغذي الأمطار الموسمية قرى مكتظة بين دلهي ودكا. | La mousson fait vivre des villages denses de Delhi à Dacca. | Monsoon rains sustain crowded villages from Delhi to Dhaka.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "جنوب آسيا | L’Asie du Sud | South Asia", "بؤرة تضم الهند وبنغلاديش | Le foyer qui comprend l’Inde et le Bangladesh | The cluster including India and Bangladesh", "يعبره نهر الغانج. | Le Gange la traverse. | The Ganges crosses it.", "أوروبا | L’Europe | Europe", "خليج غينيا | Le golfe de Guinée | The Gulf of Guinea"]
      - [5, "يتشكل شريط حضري بين أبيدجان ولاغوس. | Un ruban urbain se forme d’Abidjan à Lagos. | An urban strip is forming from Abidjan to Lagos.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "خليج غينيا | Le golfe de Guinée | The Gulf of Guinea", "بؤرة إفريقية سريعة النمو | Un foyer africain en forte croissance | A fast-growing African cluster", "يصب فيه نهر النيجر. | Le Niger s’y jette. | The Niger flows into it.", "شرق آسيا | L’Asie de l’Est | East Asia", "جنوب آسيا | L’Asie du Sud | South Asia"]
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
    prompt: "ما العائق الرئيسي أمام الاستقرار هنا؟\n{statement} | Qu’est-ce qui limite surtout le peuplement ici ?\n{statement} | What mainly limits settlement here?\n{statement}"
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
    prompt: "لماذا تضلل الكثافة المتوسطة في مصر؟ | Pourquoi la densité moyenne de l’Égypte est-elle trompeuse ? | Why is Egypt’s average density misleading?"
    answer: "يتركز السكان حول النيل | La population se serre près du Nil | People crowd along the Nile"
    distractors: ["يتوزع السكان بانتظام | La population est bien répartie | People are spread evenly", "معظم السكان رحل | La plupart des habitants sont nomades | Most people are nomads"]
    hint: "أين يوجد الماء؟ | Où est l’eau ? | Where is the water?"
    explanation: "يخلط المتوسط واديا مكتظا بصحراء شبه خالية. | La moyenne mêle une vallée bondée et un désert presque vide. | The average blends a packed valley with near-empty desert."
  - difficulty: 5
    prompt: "لماذا ترتفع الكثافة في أرياف الأَرُزّ الآسيوية؟ | Pourquoi les campagnes rizicoles d’Asie sont-elles denses ? | Why are Asia’s rice lands densely settled?"
    answer: "مردود مرتفع وعمل كثير | Hauts rendements et gros besoin de bras | High yields and heavy labour needs"
    distractors: ["ضيعات شاسعة وآلات كثيرة | Fermes immenses et très mécanisées | Huge and highly mechanised farms", "تعمير حديث وهجرة أوروبية | Peuplement récent venu d’Europe | Recent settlement from Europe"]
    hint: "قد يحصد الحقل مرتين في السنة. | On peut y récolter deux fois par an. | A field can be harvested twice a year."
    explanation: "يطعم الأرز سكانا كثيرين ويشغلهم منذ قرون. | Le riz nourrit et emploie beaucoup de monde depuis des siècles. | Rice has fed and employed many people for centuries."
  - difficulty: 5
    prompt: "ماذا يثبت نمو دبي وسط الصحراء؟ | Que prouve l’essor de Dubaï en plein désert ? | What does Dubai’s growth in a desert prove?"
    answer: "المال والتقنية يخففان العوائق | Capitaux et techniques lèvent des contraintes | Money and technology ease constraints"
    distractors: ["المناخ وحده يحدد التعمير | Le climat seul décide du peuplement | Climate alone decides settlement", "المدن الكبرى تحتاج إلى أنهار | Toute métropole a besoin d’un fleuve | Every big city needs a river"]
    hint: "أفكر في تحلية الماء. | Pense au dessalement. | Think of desalination."
    explanation: "تؤثر الطبيعة في التعمير لكنها لا تحتمه. | La nature influence le peuplement sans le déterminer. | Nature influences settlement without dictating it."
  - difficulty: 5
    prompt: "أي هذه الأقاليم الافتراضية أعلى كثافة؟ | Laquelle de ces provinces fictives est la plus dense ? | Which of these imaginary provinces is densest?"
    answer: "B"
    distractors: ["A", "C"]
    hint: "أقسم السكان على المساحة. | Divise la population par la surface. | Divide population by area."
    explanation: "الكثافات بالترتيب: 100 ثم 300 ثم 200. | Les densités sont, dans l’ordre, 100, 300 et 200. | In order, the densities are 100, 300 and 200."
    picture: {"type": "table", "rows": [["الإقليم | Province | Province", "السكان | Habitants | People", "$km²$"], ["A", "90 000", "900"], ["B", "60 000", "200"], ["C", "20 000", "100"]]}
  - difficulty: 5
    prompt: "في مدينة 5000 ولادة و2000 وفاة، ووفد إليها 4000 وغادرها 1500. بكم زاد سكانها؟ | Une ville compte 5 000 naissances, 2 000 décès, 4 000 arrivées et 1 500 départs. Combien d’habitants gagne-t-elle ? | A city has 5,000 births, 2,000 deaths, 4,000 arrivals and 1,500 departures. How many people does it gain?"
    number: 5500
    hint: "أجمع التزايد الطبيعي وصافي الهجرة. | Additionne solde naturel et solde migratoire. | Add natural increase and net migration."
    explanation: "$(5000 - 2000) + (4000 - 1500) = 5500$"
  - difficulty: 5
    prompt: "يعيش 450 000 شخص في إقليم مساحته 3000 كيلومتر مربع. ما كثافته؟ | Une province de 3 000 km² compte 450 000 habitants. Quelle est sa densité, en habitants par km² ? | A 3,000 km² province has 450,000 people. What is its density, in people per km²?"
    number: 150
    hint: "أوزع السكان على الكيلومترات المربعة. | Répartis les habitants sur les km². | Share the people among the square kilometres."
    explanation: "$450 000 ÷ 3000 = 150$"
  - difficulty: 5
    prompt: "أرتب مراحل الانتقال الديمغرافي. | Ordonne la transition démographique. | Order the demographic transition."
    sequence: ["ولادات ووفيات مرتفعة | Natalité et mortalité fortes | High births and deaths", "تبدأ الوفيات في الانخفاض | La mortalité commence à baisser | Deaths start to fall", "تبدأ الولادات في الانخفاض | La natalité commence à baisser | Births start to fall", "ولادات ووفيات ضعيفة | Natalité et mortalité faibles | Low births and deaths"]
    hint: "يتقدم الطب قبل أن تتغير العادات. | La médecine progresse avant que les familles changent. | Medicine improves before families change."
    explanation: "الفارق الزمني بين الانخفاضين يسبب النمو السريع. | Le décalage entre les deux baisses provoque une forte croissance. | The lag between the two falls causes rapid growth."
