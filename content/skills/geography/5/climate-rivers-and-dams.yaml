order: 3
title: "المناخ والأنهار والسدود | Climat, fleuves et barrages | Climate, rivers and dams"
remedial: geography-4-weather
explanation: "مناخ شمال المغرب متوسطي، ومناخ جباله بارد شتاء، ومناخ جنوبه صحراوي. تقل الأمطار نحو الجنوب والشرق. تنبع معظم الأنهار من الأطلس، وتخزن السدود ماءها للشرب والسقي والكهرباء. | Le climat du Maroc est méditerranéen au nord, froid l’hiver en montagne et désertique au sud. Les pluies diminuent vers le sud et l’est. La plupart des fleuves naissent dans l’Atlas, et les barrages gardent leur eau pour boire, irriguer et produire de l’électricité. | Morocco’s climate is Mediterranean in the north, cold in winter in the mountains and desert in the south. Rain decreases to the south and east. Most rivers rise in the Atlas, and dams store their water for drinking, irrigation and power."
example: "ينبع نهر سبو من الأطلس المتوسط، ويسقي سهل الغرب، ثم يصب في المحيط الأطلسي. | Le Sebou naît dans le Moyen Atlas, arrose le Gharb et se jette dans l’Atlantique. | The Sebou rises in the Middle Atlas, waters the Gharb and flows into the Atlantic."
picture: cloud-with-rain
tables:
  climates:
    columns: [icon, place, climate, description]
    rows:
      - - sun
        - "مرزوكة | Merzouga | Merzouga"
        - "صحراوي | désertique | desert"
        - "المطر نادر جدا والصيف شديد الحر | la pluie est très rare et l’été brûlant | rain is very rare and summer is scorching"
      - - snowflake
        - "إفران | Ifrane | Ifrane"
        - "جبلي | montagnard | mountain"
        - "الشتاء بارد جدا وتسقط الثلوج | l’hiver est très froid et neigeux | winter is very cold and snowy"
      - - olive
        - "طنجة | Tanger | Tangier"
        - "متوسطي | méditerranéen | Mediterranean"
        - "الشتاء معتدل ممطر والصيف حار جاف | l’hiver est doux et pluvieux, l’été chaud et sec | winter is mild and wet, and summer is warm and dry"
      - - palm-tree
        - "زاكورة | Zagora | Zagora"
        - "صحراوي | désertique | desert"
        - "الجو جاف طول السنة ولا زراعة دون سقي | il fait sec toute l’année et rien ne se cultive sans irrigation | it is dry all year and crops need irrigation"
  terms:
    columns: [name, definition, clue, nameCapitalized, difficulty1]
    rows:
      - - "المنبع | la source | the source"
        - "المكان الذي يبدأ منه النهر | l’endroit où naît un fleuve | the place where a river begins"
        - "يكون في الجبل غالبا. | Elle est souvent en montagne. | It is often in the mountains."
        - "المنبع | La source | The source"
        - 1
      - - "المصب | l’embouchure | the mouth"
        - "مكان التقاء النهر بالبحر | l’endroit où un fleuve rejoint la mer | the place where a river meets the sea"
        - "هو نهاية الرحلة. | C’est la fin de son trajet. | It is the end of the journey."
        - "المصب | L’embouchure | The mouth"
        - 1
      - - "الرافد | un affluent | a tributary"
        - "النهر الذي يصب في نهر أكبر | une rivière qui se jette dans une autre | a river that flows into a larger one"
        - "يزيد ماء النهر الرئيسي. | Il grossit le cours principal. | It adds water to the main river."
        - "الرافد | Un affluent | A tributary"
        - 1
      - - "السد | un barrage | a dam"
        - "الحاجز الذي يخزن ماء النهر | un mur qui retient l’eau d’un fleuve | a wall that holds back a river"
        - "تتكون خلفه بحيرة. | Un lac se forme derrière. | A lake forms behind it."
        - "السد | Un barrage | A dam"
        - 1
      - - "الفيضان | une inondation | a flood"
        - "خروج النهر عن مجراه | le débordement d’un fleuve | a river spilling over its banks"
        - "يأتي بعد أمطار غزيرة. | Elle suit de fortes pluies. | It follows heavy rain."
        - "الفيضان | Une inondation | A flood"
        - 2
      - - "الجفاف | une sécheresse | a drought"
        - "نقص المطر مدة طويلة | un long manque de pluie | a long shortage of rain"
        - "تتشقق خلاله الأرض. | La terre se fend. | The ground cracks."
        - "الجفاف | Une sécheresse | A drought"
        - 2
  rivers:
    columns: [name, feature, clue, nameCapitalized, difficulty1]
    rows:
      - - "أبو رقراق | le Bouregreg | the Bouregreg"
        - "يصب بين الرباط وسلا | se jette dans l’océan entre Rabat et Salé | reaches the sea between Rabat and Salé"
        - "تطل عليه قصبة الأوداية. | La kasbah des Oudayas le domine. | The Oudayas kasbah overlooks it."
        - "أبو رقراق | Le Bouregreg | The Bouregreg"
        - 2
      - - "سبو | le Sebou | the Sebou"
        - "يعبر سهل الغرب | traverse la plaine du Gharb | crosses the Gharb plain"
        - "يمر بالقنيطرة. | Il passe à Kénitra. | It passes Kenitra."
        - "سبو | Le Sebou | The Sebou"
        - 2
      - - "ملوية | la Moulouya | the Moulouya"
        - "يصب في البحر المتوسط | se jette dans la Méditerranée | flows into the Mediterranean"
        - "هو نهر شرق المغرب. | C’est le fleuve de l’est du pays. | It is the river of eastern Morocco."
        - "ملوية | La Moulouya | The Moulouya"
        - 2
      - - "درعة | le Drâa | the Draa"
        - "يسقي واحات زاكورة | arrose les oasis de Zagora | waters the oases of Zagora"
        - "يتجه من ورزازات نحو الصحراء. | Il part de Ouarzazate vers le désert. | It heads from Ouarzazate towards the desert."
        - "درعة | Le Drâa | The Draa"
        - 2
      - - "أم الربيع | l’Oum Er-Rbia | the Oum Er-Rbia"
        - "يصب عند أزمور | se jette dans l’océan à Azemmour | reaches the sea at Azemmour"
        - "عيونه قرب خنيفرة. | Ses sources sont près de Khénifra. | Its springs are near Khenifra."
        - "أم الربيع | L’Oum Er-Rbia | The Oum Er-Rbia"
        - 3
      - - "اللوكوس | le Loukkos | the Loukkos"
        - "يصب عند العرائش | se jette dans l’océan à Larache | reaches the sea at Larache"
        - "يمر قرب القصر الكبير. | Il passe près de Ksar El Kébir. | It passes near Ksar El Kebir."
        - "اللوكوس | Le Loukkos | The Loukkos"
        - 3
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "في أي فصل يضعف جريان أنهار المغرب؟ | En quelle saison les fleuves marocains sont-ils au plus bas ? | In which season are Morocco’s rivers lowest?"
        - "الصيف | en été | summer"
        - "الشتاء | en hiver | winter"
        - "الربيع | au printemps | spring"
        - "متى يغيب المطر؟ | Quand la pluie manque-t-elle ? | When is there no rain?"
        - "يقل المطر ويشتد التبخر. | Il pleut peu et l’évaporation est forte. | There is little rain and much evaporation."
        - 4
      - - "لماذا صيف الصويرة ألطف من صيف مراكش؟ | Pourquoi l’été est-il plus frais à Essaouira qu’à Marrakech ? | Why is summer cooler in Essaouira than in Marrakesh?"
        - "لقربها من المحيط | l’océan est proche | the ocean is near"
        - "لارتفاعها الكبير | elle est en altitude | it is very high up"
        - "لكثرة مطرها صيفا | il y pleut tout l’été | it rains all summer"
        - "أين تقع الصويرة؟ | Où est Essaouira ? | Where is Essaouira?"
        - "البحر يلطف حرارة السواحل. | La mer adoucit les températures de la côte. | The sea keeps coastal temperatures mild."
        - 5
      - - "من أين تأتي معظم سحب المطر إلى المغرب؟ | D’où viennent la plupart des nuages de pluie au Maroc ? | Where do most of Morocco’s rain clouds come from?"
        - "من المحيط الأطلسي | de l’Atlantique | the Atlantic"
        - "من الصحراء الكبرى | du Sahara | the Sahara"
        - "من البحر الأحمر | de la mer Rouge | the Red Sea"
        - "تحملها الرياح الغربية. | Les vents d’ouest les apportent. | West winds bring them."
        - "يتشبع الهواء بالرطوبة فوق المحيط. | L’air se charge d’humidité sur l’océan. | Air picks up moisture over the ocean."
        - 5
      - - "لماذا يقل المطر جنوب شرق الأطلس؟ | Pourquoi pleut-il peu au sud-est de l’Atlas ? | Why is there little rain south-east of the Atlas?"
        - "الجبال تصد السحب | la chaîne arrête les nuages | the range blocks clouds"
        - "الأرض منخفضة جدا | le terrain y est trop bas | the land is too low"
        - "البحر قريب جدا | la mer est bien trop proche | the sea is much too close"
        - "ماذا يعترض هواء المحيط؟ | Que rencontre l’air de l’océan ? | What does ocean air run into?"
        - "تسقط الأمطار على السفوح المواجهة للمحيط. | La pluie tombe sur les versants tournés vers l’océan. | Rain falls on the slopes facing the ocean."
        - 5
      - - "كيف يحمي السد من الفيضان؟ | Comment un barrage protège-t-il des inondations ? | How does a dam protect against floods?"
        - "يحجز الماء الزائد | il retient le surplus d’eau | it holds back extra water"
        - "يوسع مجرى النهر | il élargit le lit du fleuve | it widens the river bed"
        - "يسرّع جريان النهر | il accélère le courant | it speeds up the river"
        - "أين يذهب ماء العاصفة؟ | Où va l’eau de l’orage ? | Where does storm water go?"
        - "يخزن الماء ثم يطلقه تدريجيا. | Il stocke l’eau, puis la relâche peu à peu. | It stores water and releases it gradually."
        - 5
      - - "أي طريقة سقي تقتصد الماء أكثر؟ | Quelle irrigation économise le plus d’eau ? | Which kind of irrigation saves most water?"
        - "التنقيط | le goutte-à-goutte | drip lines"
        - "غمر الحقل | l’inondation du champ | flooding the field"
        - "الرش ظهرا | l’arrosage à midi | spraying at noon"
        - "أين يقل التبخر؟ | Où y a-t-il le moins d’évaporation ? | Where is evaporation lowest?"
        - "يصل الماء إلى الجذور مباشرة. | L’eau arrive directement aux racines. | Water goes straight to the roots."
        - 5
      - - "ما أكبر سدود المغرب سعة؟ | Quel barrage marocain a la plus grande capacité ? | Which Moroccan dam holds the most water when full?"
        - "الوحدة | Al Wahda | Al Wahda"
        - "بين الويدان | Bin el Ouidane | Bin el Ouidane"
        - "للا تكركوست | Lalla Takerkoust | Lalla Takerkoust"
        - "هو على نهر ورغة في الشمال الممطر. | Il est sur l’Ouergha, dans le nord pluvieux. | It is on the Ouergha, in the rainy north."
        - "بُني سد الوحدة على ورغة، أحد روافد سبو. | Al Wahda barre l’Ouergha, un affluent du Sebou. | Al Wahda is on the Ouergha, a tributary of the Sebou."
        - 5
      - - "لماذا تنقص سعة السدود مع السنين؟ | Pourquoi la capacité d’un barrage diminue-t-elle avec les années ? | Why does a dam hold less as the years pass?"
        - "يتراكم فيها الوحل | la vase s’y dépose | mud builds up in it"
        - "تكثر فيها الأسماك | les poissons s’y multiplient | fish multiply in it"
        - "تُتلف الكهرباء الماء | les turbines usent l’eau | turbines use up water"
        - "ماذا تحمل السيول؟ | Que transportent les crues ? | What do floods carry?"
        - "تترسب التربة المنجرفة في القاع، والتشجير يقلل ذلك. | La terre arrachée se dépose au fond. Reboiser limite cela. | Eroded soil settles on the bottom. Planting trees reduces this."
        - 5
      - - "ما الفرق بين المناخ والطقس؟ | Qu’est-ce qui distingue le climat du temps qu’il fait ? | How is climate different from weather?"
        - "المناخ يصف سنوات طويلة | le climat décrit des années | climate covers many years"
        - "المناخ يصف يوما واحدا | le climat décrit une journée | climate covers a single day"
        - "المناخ يخص المطر وحده | le climat ne décrit que la pluie | climate covers only the rain"
        - "أيهما يتغير كل يوم؟ | Lequel change chaque jour ? | Which one changes daily?"
        - "المناخ هو حالة الجو المعتادة خلال عشرات السنين. | Le climat est le temps habituel, sur des dizaines d’années. | Climate is the usual weather over decades."
        - 5
items:
  - table: climates
    difficulty: 1
    prompt: "في {place}، {description}. ما نوع المناخ؟ | À {place}, {description}. Le climat est… | In {place}, {description}. Which climate is that?"
    answer: "{climate}"
    distractors: 2
    hint: "أقارن المطر والبرد بموقع {place}. | Pense à la pluie, au froid et à la position de cette ville. | Think about rain, cold and where {place} is."
    explanation: "مناخ {place} {climate}، لأن هذه صفاته: {description}. | À {place}, le climat est {climate} : {description}. | {place} has a {climate} climate: {description}."
    picture: "{icon}"
  - table: terms
    difficulty: "{difficulty1}"
    prompt: "ماذا نسمي {definition}؟ | Comment appelle-t-on {definition} ? | What do we call {definition}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name} هو {definition}. | {nameCapitalized} est {definition}. | {nameCapitalized} is {definition}."
  - table: rivers
    difficulty: "{difficulty1}"
    prompt: "أي نهر {feature}؟ | Quel fleuve {feature} ? | Which river {feature}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} نهر {feature}. | {nameCapitalized} {feature}. | {nameCapitalized} {feature}."
  - difficulty: 3
    prompt: "يبين المبيان الأمطار السنوية التقريبية بالميليمتر. كيف تتغير نحو الجنوب؟ | Voici les pluies annuelles approximatives, en mm. Que font-elles vers le sud ? | This is approximate yearly rainfall in mm. What happens towards the south?"
    answer: "تقل | elles diminuent | it decreases"
    distractors: ["تزيد | elles augmentent | it increases", "لا تتغير | elles ne changent pas | it stays the same"]
    hint: "طنجة في الشمال. | Tanger est au nord. | Tangier is in the north."
    explanation: "تنزل من نحو 700 في طنجة إلى نحو 50 في العيون. | On passe d’environ 700 mm à Tanger à 50 mm à Laâyoune. | It drops from about 700 mm in Tangier to 50 mm in Laayoune."
    picture: { type: barChart, bars: [["طنجة | Tanger | Tangier", 700], ["الرباط | Rabat | Rabat", 500], ["مراكش | Marrakech | Marrakesh", 250], ["العيون | Laâyoune | Laayoune", 50]] }
  - difficulty: 3
    prompt: "هذه أمطار سنوية تقريبية بالميليمتر. بكم تزيد أمطار طنجة على أمطار مراكش؟ | Voici des pluies annuelles approximatives, en mm. Combien de millimètres tombe-t-il de plus à Tanger qu’à Marrakech ? | This is approximate yearly rainfall in mm. How much more does Tangier get than Marrakesh?"
    number: 450
    hint: "أحسب الفرق بين العمودين. | Calcule l’écart entre les deux barres. | Find the difference between the two bars."
    explanation: "$700 - 250 = 450$"
    unit: mm
    picture: { type: barChart, bars: [["طنجة | Tanger | Tangier", 700], ["الرباط | Rabat | Rabat", 500], ["مراكش | Marrakech | Marrakesh", 250], ["العيون | Laâyoune | Laayoune", 50]] }
  - difficulty: 3
    prompt: "هذه أمطار سنوية تقريبية. في أي عدد نضرب أمطار العيون لنحصل على أمطار الرباط؟ | Voici des pluies annuelles approximatives. Par combien faut-il multiplier celles de Laâyoune pour obtenir celles de Rabat ? | This is approximate yearly rainfall. Rabat gets how many times as much rain as Laayoune?"
    number: 10
    hint: "أقسم الأكبر على الأصغر. | Divise le grand nombre par le petit. | Divide the larger by the smaller."
    explanation: "$500 ÷ 50 = 10$"
    picture: { type: barChart, bars: [["طنجة | Tanger | Tangier", 700], ["الرباط | Rabat | Rabat", 500], ["مراكش | Marrakech | Marrakesh", 250], ["العيون | Laâyoune | Laayoune", 50]] }
  - difficulty: 4
    prompt: "يسع سد 800 مليون متر مكعب، وهو مملوء إلى الربع. كم مليون متر مكعب فيه؟ | Un barrage peut contenir 800 millions de m³. Il est rempli au quart. Combien de millions de m³ contient-il ? | A dam can hold 800 million m³ and is a quarter full. How many million m³ are in it?"
    number: 200
    hint: "أقسم السعة إلى أربعة أجزاء. | Partage la capacité en quatre. | Share the capacity into four."
    explanation: "$800 ÷ 4 = 200$"
  - difficulty: 4
    prompt: "ألمس فائدتين للسد. | Touche deux usages d’un barrage. | Tap two uses of a dam."
    sentence: "<السقي>، التصحر، <الكهرباء>، الجفاف | <irrigation>, désertification, <électricité>, sécheresse | <irrigation>, desertification, <electricity>, drought"
    hint: "ماذا نفعل بالماء المخزن؟ | Que fait-on de l’eau retenue ? | What is the stored water used for?"
    explanation: "ماء السد يسقي الحقول ويدير العنفات. | L’eau arrose les champs et fait tourner des turbines. | The water irrigates fields and turns turbines."
  - difficulty: 4
    prompt: "أرتب رحلة ماء النهر. | Range le trajet de l’eau d’un fleuve. | Order the journey of river water."
    sequence: ["ثلوج الجبل | la neige des sommets | mountain snow", "المنبع | la source | the source", "السهل | la plaine | the plain", "المصب | l’embouchure | the mouth"]
    hint: "الماء ينزل دائما. | L’eau descend toujours. | Water always runs downhill."
    explanation: "يجري الماء من المرتفعات إلى البحر. | L’eau coule des hauteurs vers la mer. | Water flows from high ground to the sea."
  - difficulty: 4
    prompt: "أرتب من الأكثر مطرا إلى الأقل. | Range de la plus arrosée à la plus sèche. | Order from wettest to driest."
    sequence: ["شفشاون | Chefchaouen | Chefchaouen", "الدار البيضاء | Casablanca | Casablanca", "ورزازات | Ouarzazate | Ouarzazate"]
    hint: "أفكر في الجبل والساحل وباب الصحراء. | Pense à la montagne du nord, à la côte et au désert. | Think of northern mountains, coast and desert."
    explanation: "الريف الغربي من أكثر المناطق مطرا، وما وراء الأطلس جاف. | Le Rif occidental est très arrosé, l’arrière de l’Atlas est sec. | The western Rif is very wet and the land beyond the Atlas is dry."
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
