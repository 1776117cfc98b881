order: 4
title: "مصادر الطاقة | Les sources d’énergie | Energy sources"
remedial: science-4-changes-of-state
explanation: "الشمس والريح والماء مصادر متجددة. الفحم والنفط والغاز مصادر أحفورية تنفد، واحتراقها يلوث الهواء. تحوّل الأجهزة الطاقة من شكل إلى آخر. | Le soleil, le vent et l’eau sont des sources renouvelables. Le charbon, le pétrole et le gaz sont fossiles : ils s’épuisent et polluent en brûlant. Les appareils convertissent l’énergie d’une forme à une autre. | Sun, wind and water are renewable sources. Coal, oil and gas are fossil fuels: they run out and pollute when burnt. Devices change energy from one form to another."
example: "تنتج محطة نور بورزازات الكهرباء من أشعة الشمس، وهي مصدر متجدد. | La centrale Noor, à Ouarzazate, produit de l’électricité grâce au soleil, une source renouvelable. | The Noor plant in Ouarzazate makes electricity from sunlight, a renewable source."
picture: high-voltage
tables:
  sources:
    columns: [icon, name, kind, clue, nameCapitalized]
    rows:
      - - sun
        - "ضوء الشمس | le soleil | sunlight"
        - "متجدد | renouvelable | renewable"
        - "يعود كل صباح. | Il revient chaque matin. | It returns every morning."
        - "ضوء الشمس | Le soleil | Sunlight"
      - - oil-drum
        - "النفط | le pétrole | oil"
        - "غير متجدد | non renouvelable | non-renewable"
        - "تكوّن خلال ملايين السنين. | Il s’est formé en des millions d’années. | It took millions of years to form."
        - "النفط | Le pétrole | Oil"
      - - wind-face
        - "الريح | le vent | wind"
        - "متجدد | renouvelable | renewable"
        - "لا تنقص مهما استعملناها. | L’utiliser ne l’épuise pas. | Using it does not use it up."
        - "الريح | Le vent | Wind"
      - - pick
        - "الفحم الحجري | le charbon | coal"
        - "غير متجدد | non renouvelable | non-renewable"
        - "مناجمه تفرغ مع الوقت. | Ses mines finissent par se vider. | Its mines empty over time."
        - "الفحم الحجري | Le charbon | Coal"
      - - water-wave
        - "ماء الأنهار | l’eau des fleuves | river water"
        - "متجدد | renouvelable | renewable"
        - "تعيده الأمطار كل سنة. | La pluie la ramène chaque année. | Rain brings it back each year."
        - "ماء الأنهار | L’eau des fleuves | River water"
      - - fire
        - "الغاز الطبيعي | le gaz naturel | natural gas"
        - "غير متجدد | non renouvelable | non-renewable"
        - "مخزونه تحت الأرض محدود. | Ses réserves souterraines sont limitées. | Its underground reserves are limited."
        - "الغاز الطبيعي | Le gaz naturel | Natural gas"
      - - volcano
        - "حرارة باطن الأرض | la chaleur de la Terre | heat from inside the Earth"
        - "متجدد | renouvelable | renewable"
        - "تصعد من الأعماق باستمرار. | Elle monte sans cesse des profondeurs. | It rises from the depths all the time."
        - "حرارة باطن الأرض | La chaleur de la Terre | Heat from inside the Earth"
  plants:
    columns: [name, source, clue, nameCapitalized, difficulty1]
    rows:
      - - "اللوح الكهرضوئي | un panneau photovoltaïque | a photovoltaic panel"
        - "الشمس | le soleil | sunlight"
        - "لا يعمل ليلا. | Il ne produit rien la nuit. | It makes nothing at night."
        - "اللوح الكهرضوئي | Un panneau photovoltaïque | A photovoltaic panel"
        - 1
      - - "حقل العنفات قرب طرفاية | un parc d’éoliennes | the turbine farm near Tarfaya"
        - "الريح | le vent | wind"
        - "له مراوح عملاقة فوق أعمدة. | On y voit de grandes hélices sur des mâts. | It has giant blades on towers."
        - "حقل العنفات قرب طرفاية | Un parc d’éoliennes | The turbine farm near Tarfaya"
        - 2
      - - "سد بين الويدان | le barrage de Bin el Ouidane | the Bin el Ouidane dam"
        - "الماء | l’eau | water"
        - "خلفه بحيرة كبيرة. | Il retient un grand lac. | It holds back a large lake."
        - "سد بين الويدان | Le barrage de Bin el Ouidane | The Bin el Ouidane dam"
        - 2
      - - "محرك الديزل | un moteur diesel | a diesel engine"
        - "النفط | le pétrole | oil"
        - "نملأ خزانه في محطة الوقود. | On fait le plein à la station. | It is filled at a fuel station."
        - "محرك الديزل | Un moteur diesel | A diesel engine"
        - 2
  devices:
    columns: [icon, name, form, clue, nameCapitalized, difficulty1]
    rows:
      - - flashlight
        - "مصباح الجيب | une lampe de poche | a torch"
        - "ضوء | lumière | light"
        - "نحتاجه في الظلام. | On s’en sert dans le noir. | We need it in the dark."
        - "مصباح الجيب | Une lampe de poche | A torch"
        - 2
      - - bread
        - "الفرن الكهربائي | un four électrique | an electric oven"
        - "حرارة | chaleur | heat"
        - "به ننضج الخبز. | Il cuit le pain. | It bakes bread."
        - "الفرن الكهربائي | Un four électrique | An electric oven"
        - 2
      - - tram
        - "محرك الترامواي | le moteur du tramway | a tram’s motor"
        - "حركة | mouvement | movement"
        - "يدير العجلات. | Il fait tourner les roues. | It turns the wheels."
        - "محرك الترامواي | Le moteur du tramway | A tram’s motor"
        - 2
      - - bell
        - "الجرس الكهربائي | une sonnette | a doorbell"
        - "صوت | son | sound"
        - "ينبه الأذن. | Elle s’adresse à l’oreille. | It alerts the ear."
        - "الجرس الكهربائي | Une sonnette | A doorbell"
        - 3
      - - elevator
        - "المصعد | un ascenseur | a lift"
        - "حركة | mouvement | movement"
        - "ينقلنا بين الطوابق. | Il nous porte d’un étage à l’autre. | It carries us between floors."
        - "المصعد | Un ascenseur | A lift"
        - 3
  meters:
    columns: [before, after, used]
    rows:
      - [1250, 1340, 90]
      - [2875, 3010, 135]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "أي غاز ينتج عن حرق الفحم ويزيد احترار الأرض؟ | Quel gaz, produit en brûlant du charbon, réchauffe la planète ? | Which gas from burning coal warms the planet?"
        - "ثنائي أكسيد الكربون | le dioxyde de carbone | carbon dioxide"
        - "الأكسجين | l’oxygène | oxygen"
        - "الهيليوم | l’hélium | helium"
        - "تمتصه الأشجار لتنمو. | Les arbres l’absorbent pour grandir. | Trees take it in to grow."
        - "يحبس هذا الغاز الحرارة في الجو. | Ce gaz retient la chaleur dans l’atmosphère. | This gas traps heat in the atmosphere."
        - 4
      - - "ما عيب طاقة الريح؟ | Quel est un inconvénient de l’énergie éolienne ? | What is a drawback of wind power?"
        - "إنتاجها غير منتظم | elle est irrégulière | it is not constant"
        - "ستنفد قريبا | elle va vite s’épuiser | it will soon run out"
        - "تطلق دخانا كثيفا | elle dégage de la fumée | it gives off smoke"
        - "هل تهب الريح كل يوم؟ | Le vent souffle-t-il tous les jours ? | Does the wind blow every day?"
        - "حين تسكن الريح تتوقف العنفات. | Sans vent, les éoliennes s’arrêtent. | With no wind, the turbines stop."
        - 5
      - - "لماذا بُنيت محطة نور في ورزازات؟ | Pourquoi la centrale Noor est-elle à Ouarzazate ? | Why was the Noor plant built in Ouarzazate?"
        - "لكثرة الأيام المشمسة | le ciel y est dégagé | its sky is mostly clear"
        - "لغزارة الأمطار | il y pleut beaucoup | it rains a great deal"
        - "لقربها من البحر | la mer est toute proche | it is next to the sea"
        - "ماذا تلتقط مراياها؟ | Que captent ses miroirs ? | What do its mirrors collect?"
        - "تحتاج المحطة الشمسية إلى إشعاع قوي ومنتظم. | Une centrale solaire demande un fort ensoleillement. | A solar plant needs strong, steady sunshine."
        - 5
      - - "بيت معزول له ألواح شمسية. كيف يضيء ليلا؟ | Une maison isolée a des panneaux solaires. Comment s’éclaire-t-elle la nuit ? | A remote house has solar panels. How is it lit at night?"
        - "ببطاريات شُحنت نهارا | avec des batteries | with charged batteries"
        - "بضوء القمر على الألواح | avec la lune sur les panneaux | with moonlight on the panels"
        - "ببرودة الليل | avec le froid de la nuit | with the cold of the night"
        - "يجب الاحتفاظ بطاقة النهار. | Il faut garder l’énergie du jour. | Daytime energy must be kept."
        - "تخزن البطاريات الطاقة لوقت الحاجة. | Les batteries stockent l’énergie pour plus tard. | Batteries store energy for later."
        - 5
      - - "أي سلوك يوفر الطاقة؟ | Quel geste économise l’énergie ? | Which habit saves energy?"
        - "تغطية القدر عند الطهي | couvrir la marmite | putting a lid on the pot"
        - "ترك الثلاجة مفتوحة | laisser le frigo ouvert | leaving the fridge open"
        - "التدفئة والنافذة مفتوحة | chauffer fenêtre ouverte | heating with a window open"
        - "أين تبقى الحرارة في مكانها؟ | Où la chaleur reste-t-elle à sa place ? | Where does heat stay put?"
        - "الغطاء يحبس الحرارة، فيقل استهلاك الغاز. | Le couvercle garde la chaleur : on brûle moins de gaz. | A lid keeps heat in, so less gas is burnt."
        - 5
      - - "كيف يؤثر الجفاف في كهرباء السدود؟ | Quel effet a la sécheresse sur l’électricité des barrages ? | How does drought affect electricity from dams?"
        - "ينقص الإنتاج | la production baisse | output falls"
        - "يزيد الإنتاج | la production monte | output rises"
        - "لا يتغير الإنتاج | rien ne change | nothing changes"
        - "ما الذي يدير العنفات؟ | Qu’est-ce qui fait tourner les turbines ? | What turns the turbines?"
        - "ماء أقل يعني طاقة أقل. | Moins d’eau, c’est moins d’énergie. | Less water means less energy."
        - 5
      - - "متى يكون الحطب مصدرا متجددا؟ | Quand le bois est-il une source renouvelable ? | When is firewood renewable?"
        - "حين نغرس بقدر ما نقطع | si on replante autant qu’on coupe | if we replant what we cut"
        - "حين نقطع الغابة كلها | si on coupe toute la forêt d’un coup | if we cut the whole forest"
        - "حين نحرقه بسرعة | si on le brûle très rapidement | if we burn it very quickly"
        - "يجب ألا ينقص المخزون. | La réserve ne doit pas diminuer. | The supply must not shrink."
        - "الأشجار الجديدة تعوض المقطوعة. | Les jeunes arbres remplacent ceux qu’on coupe. | New trees replace the felled ones."
        - 5
      - - "من أين يأخذ الدرّاج طاقته؟ | D’où un cycliste tire-t-il son énergie ? | Where does a cyclist’s energy come from?"
        - "من غذائه | de ses aliments | from food"
        - "من العجلات | de ses roues | from the wheels"
        - "من الطريق | de la route | from the road"
        - "ما وقود العضلات؟ | Quel est le carburant des muscles ? | What fuels muscles?"
        - "تحوّل العضلات طاقة الغذاء إلى حركة. | Les muscles convertissent l’énergie des aliments en mouvement. | Muscles change food energy into movement."
        - 5
      - - "يسخن المصباح وهو يضيء. ماذا يعني ذلك؟ | Une ampoule chauffe en éclairant. Qu’est-ce que cela montre ? | A bulb gets warm as it shines. What does that show?"
        - "جزء من الطاقة يضيع حرارة | de l’énergie se perd en chaleur | some energy is lost as heat"
        - "المصباح يخلق طاقة جديدة | elle crée de l’énergie nouvelle | the bulb creates new energy"
        - "كل الطاقة تصير ضوءا | toute l’énergie devient lumière | all the energy becomes light"
        - "هل نشتري المصباح للتدفئة؟ | L’achète-t-on pour se chauffer ? | Do we buy bulbs for warmth?"
        - "لا تتحول الطاقة كلها إلى الشكل المفيد. | Toute l’énergie ne prend pas la forme utile. | Not all the energy takes the useful form."
        - 5
items:
  - table: sources
    difficulty: 1
    prompt: "{name} مصدر للطاقة… | {nameCapitalized} est une source d’énergie… | As an energy source, {name} is…"
    answer: "{kind}"
    distractors: 1
    hint: "{clue}"
    explanation: "{name} مصدر {kind}. {clue} | C’est une source {kind}. {clue} | It is {kind}. {clue}"
    picture: "{icon}"
  - table: plants
    difficulty: "{difficulty1}"
    prompt: "ما مصدر الطاقة الذي يستعمله {name}؟ | Quelle source d’énergie utilise {name} ? | Which energy source does {name} use?"
    answer: "{source}"
    distractors: 2
    hint: "{clue}"
    explanation: "يستعمل {name} {source}. {clue} | {nameCapitalized} utilise {source}. {clue} | {nameCapitalized} uses {source}. {clue}"
  - table: devices
    difficulty: "{difficulty1}"
    prompt: "نستعمل {name} لتحويل الكهرباء إلى… | {nameCapitalized} sert à convertir l’électricité en… | {nameCapitalized} is used to change electricity into…"
    answer: "{form}"
    distractors: 2
    hint: "{clue}"
    explanation: "{clue} الطاقة المفيدة هنا: {form}. | {clue} Ce qui est utile ici : {form}. | {clue} The useful output is {form}."
    picture: "{icon}"
  - difficulty: 3
    prompt: "ألمس الوقودين الأحفوريين. | Touche les deux combustibles fossiles. | Tap the two fossil fuels."
    sentence: "حطب، <نفط>، قش، <فحم> | bois, <pétrole>, paille, <houille> | wood, <oil>, straw, <coal>"
    hint: "نستخرجهما من باطن الأرض. | On les extrait du sous-sol. | They are taken from underground."
    explanation: "تكوّنا من بقايا كائنات دُفنت منذ ملايين السنين. | Ils viennent d’êtres vivants enfouis il y a des millions d’années. | They come from living things buried millions of years ago."
  - difficulty: 3
    prompt: "أرتب مراحل إنتاج الكهرباء في سد. | Range les étapes dans un barrage. | Order the steps at a dam."
    sequence: ["يتجمع الماء | L’eau s’accumule. | Water collects.", "يندفع في القناة | Elle dévale la conduite. | It rushes down a pipe.", "تدور العنفة | La turbine tourne. | The turbine spins.", "ينتج المنوب الكهرباء | L’alternateur produit du courant. | The generator makes current."]
    hint: "الحركة تسبق الكهرباء. | Le mouvement précède l’électricité. | Movement comes before electricity."
    explanation: "تتحول طاقة حركة الماء إلى كهرباء. | Le mouvement de l’eau est converti en électricité. | The water’s movement is changed into electricity."
  - difficulty: 3
    prompt: "أرتب مراحل عمل محطة حرارية. | Range les étapes dans une centrale thermique. | Order the steps in a coal power station."
    sequence: ["يحترق الفحم | Le charbon brûle. | Coal burns.", "يتبخر الماء | L’eau devient vapeur. | Water turns to steam.", "تدور العنفة | La turbine tourne. | The turbine spins.", "ينتج المنوب الكهرباء | L’alternateur produit du courant. | The generator makes current."]
    hint: "أبدأ بمصدر الحرارة. | Commence par la source de chaleur. | Start with the source of heat."
    explanation: "حرارة، ثم بخار، ثم حركة، ثم كهرباء. | Chaleur, vapeur, mouvement, puis électricité. | Heat, steam, movement, then electricity."
    picture: factory
  - table: meters
    difficulty: 4
    prompt: "أشار العداد إلى ${before} kWh$ في بداية الشهر، وإلى ${after} kWh$ في نهايته. ما الاستهلاك؟ | Le compteur indique {before} kWh au début du mois et {after} kWh à la fin. Quelle est la consommation ? | A meter reads {before} kWh at the start of the month and {after} kWh at the end. How much was used?"
    number: "{used}"
    hint: "العداد لا يعود إلى الصفر. | Le compteur ne repart pas de zéro. | The meter does not reset to zero."
    explanation: "${after} - {before} = {used}$"
    unit: kWh
    picture: electric-plug
  - difficulty: 4
    prompt: "نعوض 4 مصابيح قدرة كل منها $60 W$ بأربعة قدرة كل منها $10 W$. كم واطا نوفر؟ | On remplace 4 ampoules de 60 W par 4 ampoules de 10 W. Combien de watts économise-t-on ? | Four 60 W bulbs are replaced by four 10 W bulbs. How many watts are saved?"
    number: 200
    hint: "أحسب التوفير لمصباح واحد أولا. | Calcule d’abord pour une ampoule. | Work it out for one bulb first."
    explanation: "$4 × (60 - 10) = 200$"
    unit: "W"
    picture: light-bulb
  - difficulty: 4
    prompt: "يبين المبيان مصادر كهرباء قرية بالنسبة المئوية. ما نسبة المصادر المتجددة؟ | Le graphique donne l’origine de l’électricité d’un village, en %. Quelle part est renouvelable ? | The chart shows a village’s electricity sources, in %. What share is renewable?"
    number: 45
    hint: "أجمع المصادر التي لا تنفد. | Additionne les sources qui ne s’épuisent pas. | Add the sources that do not run out."
    explanation: "الشمس والريح: $25 + 20 = 45$. | Soleil et vent : $25 + 20 = 45$. | Sun and wind: $25 + 20 = 45$."
    unit: "%"
    picture: { type: barChart, bars: [["الفحم | Charbon | Coal", 40], ["الشمس | Soleil | Sun", 25], ["الغاز | Gaz | Gas", 15], ["الريح | Vent | Wind", 20]] }
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
