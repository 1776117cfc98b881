order: 3
title: "جهات المغرب | Les régions du Maroc | The regions of Morocco"
remedial: geography-5-moroccos-map-and-cities
explanation: "ينقسم المغرب منذ 2015 إلى 12 جهة. تضم الجهة عمالات وأقاليم، وهذه تضم جماعات. لكل جهة مركز ومجلس منتخب يعمل على تنميتها. | Depuis 2015, le Maroc compte 12 régions. Une région regroupe des préfectures et des provinces, elles-mêmes formées de communes. Chacune a un chef-lieu et un conseil élu chargé de son développement. | Since 2015 Morocco has had 12 regions. A region contains prefectures and provinces, which contain communes. Each has a main city and an elected council that works on its development."
example: "تارودانت إقليم في جهة سوس ماسة، ومركز هذه الجهة أكادير. | Taroudant est une province de la région Souss-Massa, dont le chef-lieu est Agadir. | Taroudant is a province in the Souss-Massa region, whose main city is Agadir."
picture: round-pushpin
tables:
  features:
    columns: [icon, feature, name, clue, difficulty1]
    rows:
      - - classical-building
        - "تضم عاصمة المملكة | abrite la capitale du royaume | contains the capital of the kingdom"
        - "الرباط سلا القنيطرة | Rabat-Salé-Kénitra | Rabat-Salé-Kenitra"
        - "يعبرها نهر أبي رقراق. | Le Bouregreg la traverse. | The Bouregreg flows through it."
        - 1
      - - cityscape
        - "هي الأكثر سكانا | est la plus peuplée | has the most people"
        - "الدار البيضاء سطات | Casablanca-Settat | Casablanca-Settat"
        - "فيها العاصمة الاقتصادية. | On y trouve la capitale économique. | The economic capital is there."
        - 1
      - - ferry
        - "تطل على مضيق جبل طارق | borde le détroit de Gibraltar | lies on the Strait of Gibraltar"
        - "طنجة تطوان الحسيمة | Tanger-Tétouan-Al Hoceïma | Tangier-Tetouan-Al Hoceima"
        - "هي في أقصى الشمال. | Elle est tout au nord. | It is in the far north."
        - 1
      - - person-surfing
        - "هي الأبعد جنوبا | est la plus au sud | is furthest south"
        - "الداخلة وادي الذهب | Dakhla-Oued Eddahab | Dakhla-Oued Eddahab"
        - "تشتهر بخليجها. | Elle est connue pour sa baie. | It is known for its bay."
        - 1
      - - palm-tree
        - "تشتهر بواحات زاكورة وكثبان مرزوكة | est connue pour les oasis de Zagora et les dunes de Merzouga | is known for Zagora’s oases and Merzouga’s dunes"
        - "درعة تافيلالت | Drâa-Tafilalet | Draa-Tafilalet"
        - "هي في الجنوب الشرقي. | Elle est au sud-est. | It is in the south-east."
        - 1
      - - books
        - "تضم جامع القرويين وآثار وليلي | abrite la Qaraouiyine et Volubilis | contains the Qarawiyyin and Volubilis"
        - "فاس مكناس | Fès-Meknès | Fez-Meknes"
        - "فيها سهل سايس. | On y trouve la plaine du Saïss. | The Saiss plain is there."
        - 1
      - - mosque
        - "تضم صومعة الكتبية | abrite la Koutoubia | contains the Koutoubia minaret"
        - "مراكش آسفي | Marrakech-Safi | Marrakesh-Safi"
        - "فيها المدينة الحمراء. | On y trouve la ville rouge. | The Red City is there."
        - 1
      - - pick
        - "تضم مناجم فوسفاط خريبكة | abrite les mines de Khouribga | contains the Khouribga mines"
        - "بني ملال خنيفرة | Béni Mellal-Khénifra | Beni Mellal-Khenifra"
        - "فيها سهل تادلة. | On y trouve la plaine du Tadla. | The Tadla plain is there."
        - 2
  seats:
    columns: [region, city, wrong1, wrong2, clue]
    rows:
      - - "سوس ماسة | Souss-Massa | Souss-Massa"
        - "أكادير | Agadir | Agadir"
        - "تارودانت | Taroudant | Taroudant"
        - "تزنيت | Tiznit | Tiznit"
        - "مدينة ساحلية سياحية كبيرة. | C’est une grande station balnéaire. | It is a large seaside resort."
      - - "الشرق | de l’Oriental | Oriental"
        - "وجدة | Oujda | Oujda"
        - "الناظور | Nador | Nador"
        - "بركان | Berkane | Berkane"
        - "هي أكبر مدن الجهة. | C’est la plus grande ville de la région. | It is the region’s largest city."
      - - "درعة تافيلالت | Drâa-Tafilalet | Draa-Tafilalet"
        - "الرشيدية | Errachidia | Errachidia"
        - "ورزازات | Ouarzazate | Ouarzazate"
        - "زاكورة | Zagora | Zagora"
        - "تقع على وادي زيز. | Elle est sur l’oued Ziz. | It is on the Ziz river."
  towns:
    columns: [town, region, wrong1, wrong2, clue, difficulty1]
    rows:
      - - "شفشاون | Chefchaouen | Chefchaouen"
        - "طنجة تطوان الحسيمة | Tanger-Tétouan-Al Hoceïma | Tangier-Tetouan-Al Hoceima"
        - "الرباط سلا القنيطرة | Rabat-Salé-Kénitra | Rabat-Salé-Kenitra"
        - "فاس مكناس | Fès-Meknès | Fez-Meknes"
        - "هي في جبال الريف الغربي. | Elle est dans le Rif occidental. | It is in the western Rif."
        - 2
      - - "إفران | Ifrane | Ifrane"
        - "فاس مكناس | Fès-Meknès | Fez-Meknes"
        - "مراكش آسفي | Marrakech-Safi | Marrakesh-Safi"
        - "سوس ماسة | Souss-Massa | Souss-Massa"
        - "هي في الأطلس المتوسط، جنوب سهل سايس. | Elle est dans le Moyen Atlas, au sud du Saïss. | It is in the Middle Atlas, south of the Saiss."
        - 2
      - - "الصويرة | Essaouira | Essaouira"
        - "مراكش آسفي | Marrakech-Safi | Marrakesh-Safi"
        - "الدار البيضاء سطات | Casablanca-Settat | Casablanca-Settat"
        - "سوس ماسة | Souss-Massa | Souss-Massa"
        - "هي الميناء الواقع غرب المدينة الحمراء. | C’est le port situé à l’ouest de la ville rouge. | It is the port west of the Red City."
        - 3
      - - "الجديدة | El Jadida | El Jadida"
        - "الدار البيضاء سطات | Casablanca-Settat | Casablanca-Settat"
        - "الرباط سلا القنيطرة | Rabat-Salé-Kénitra | Rabat-Salé-Kenitra"
        - "بني ملال خنيفرة | Béni Mellal-Khénifra | Beni Mellal-Khenifra"
        - "هي قريبة من أكبر مدن المغرب. | Elle est proche de la plus grande ville du pays. | It is near the country’s largest city."
        - 3
      - - "ورزازات | Ouarzazate | Ouarzazate"
        - "درعة تافيلالت | Drâa-Tafilalet | Draa-Tafilalet"
        - "مراكش آسفي | Marrakech-Safi | Marrakesh-Safi"
        - "سوس ماسة | Souss-Massa | Souss-Massa"
        - "منها ينطلق واد طويل نحو الواحات. | Un long oued en part vers les oasis. | A long river runs from it to the oases."
        - 3
      - - "طانطان | Tan-Tan | Tan-Tan"
        - "كلميم واد نون | Guelmim-Oued Noun | Guelmim-Oued Noun"
        - "سوس ماسة | Souss-Massa | Souss-Massa"
        - "الداخلة وادي الذهب | Dakhla-Oued Eddahab | Dakhla-Oued Eddahab"
        - "هي قرب المدينة الملقبة بباب الصحراء. | Elle est près de la ville dite porte du Sahara. | It is near the town called the gate of the Sahara."
        - 3
      - - "بوجدور | Boujdour | Boujdour"
        - "العيون الساقية الحمراء | Laâyoune-Sakia El Hamra | Laayoune-Sakia El Hamra"
        - "كلميم واد نون | Guelmim-Oued Noun | Guelmim-Oued Noun"
        - "سوس ماسة | Souss-Massa | Souss-Massa"
        - "هي جنوب أكبر مدن الأقاليم الجنوبية. | Elle est au sud de la plus grande ville des provinces du Sud. | It is south of the largest city of the southern provinces."
        - 3
      - - "أزيلال | Azilal | Azilal"
        - "بني ملال خنيفرة | Béni Mellal-Khénifra | Beni Mellal-Khenifra"
        - "الدار البيضاء سطات | Casablanca-Settat | Casablanca-Settat"
        - "فاس مكناس | Fès-Meknès | Fez-Meknes"
        - "جبالها تطل على سهل تادلة. | Ses montagnes dominent le Tadla. | Its mountains overlook the Tadla plain."
        - 4
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أي جهة لا تطل على البحر؟ | Quelle région n’a pas de côte ? | Which region has no coast?"
        - "بني ملال خنيفرة | Béni Mellal-Khénifra | Beni Mellal-Khenifra"
        - "الدار البيضاء سطات | Casablanca-Settat | Casablanca-Settat"
        - "سوس ماسة | Souss-Massa | Souss-Massa"
        - "أستبعد ما فيه ميناء. | Écarte celles qui ont un port. | Rule out those with a port."
        - "هي جهة داخلية بين الهضاب والأطلس. | C’est une région intérieure, entre plateaux et Atlas. | It is inland, between plateaus and the Atlas."
      - - "أي جهة تطل على المحيط الأطلسي والبحر المتوسط معا؟ | Quelle région borde à la fois l’Atlantique et la Méditerranée ? | Which region borders both the Atlantic and the Mediterranean?"
        - "طنجة تطوان الحسيمة | Tanger-Tétouan-Al Hoceïma | Tangier-Tetouan-Al Hoceima"
        - "الرباط سلا القنيطرة | Rabat-Salé-Kénitra | Rabat-Salé-Kenitra"
        - "العيون الساقية الحمراء | Laâyoune-Sakia El Hamra | Laayoune-Sakia El Hamra"
        - "أين يلتقيان؟ | Où se rejoignent-ils ? | Where do they meet?"
        - "فيها العرائش على الأطلسي والحسيمة على المتوسط. | Larache y est sur l’Atlantique, Al Hoceïma sur la Méditerranée. | It has Larache on the Atlantic and Al Hoceima on the Mediterranean."
      - - "كيف يُختار أعضاء مجلس الجهة؟ | Comment les membres du conseil régional sont-ils choisis ? | How are members of a regional council chosen?"
        - "بالانتخاب | par élection | by election"
        - "بالقرعة | par tirage au sort | by lottery"
        - "بامتحان | par un examen | by an exam"
        - "أفكر في صناديق الاقتراع. | Pense aux urnes. | Think of ballot boxes."
        - "يصوت المواطنون لاختيار ممثليهم في الجهة. | Les citoyens votent pour leurs représentants. | Citizens vote for their representatives."
      - - "من يمثل الدولة على مستوى الجهة؟ | Qui représente l’État dans la région ? | Who represents the state in a region?"
        - "الوالي | le wali | the wali"
        - "رئيس الجماعة | le maire | the mayor"
        - "القاضي | le juge | the judge"
        - "يعمل في مقر الولاية. | Il travaille à la wilaya. | He or she works at the wilaya."
        - "ينسق الوالي عمل مصالح الدولة في الجهة. | Le wali coordonne les services de l’État dans la région. | The wali coordinates state services in the region."
      - - "ما الهدف من الجهوية؟ | Quel est le but de la régionalisation ? | What is the aim of having regions?"
        - "تقريب القرار من السكان | décider plus près des habitants | deciding closer to people"
        - "جمع المشاريع في العاصمة | tout regrouper dans la capitale | putting all projects in the capital"
        - "منع التنقل بين المدن | limiter les voyages entre les villes | limiting travel between cities"
        - "من يعرف حاجات الجهة أكثر؟ | Qui connaît le mieux les besoins locaux ? | Who knows local needs best?"
        - "تخطط كل جهة لتنميتها حسب مواردها وحاجاتها. | Chaque région planifie selon ses ressources et ses besoins. | Each region plans for its own resources and needs."
      - - "لماذا تقل الكثافة السكانية في درعة تافيلالت؟ | Pourquoi la densité est-elle faible dans le Drâa-Tafilalet ? | Why is Draa-Tafilalet thinly populated?"
        - "لجفاف مناخها | son climat est aride | its climate is dry"
        - "لصغر مساحتها | elle est très petite | it is very small"
        - "لكثرة أمطارها | il y pleut trop | it rains too much"
        - "أين يتجمع سكانها؟ | Où ses habitants se regroupent-ils ? | Where do its people gather?"
        - "الماء نادر، فيتركز السكان في الواحات والأودية. | L’eau est rare : on vit surtout dans les oasis et les vallées. | Water is scarce, so people live mainly in oases and valleys."
      - - "ما الذي يجذب السكان إلى جهة الدار البيضاء سطات؟ | Qu’est-ce qui attire des habitants dans la région Casablanca-Settat ? | What draws people to Casablanca-Settat?"
        - "فرص الشغل | les emplois | jobs"
        - "محطات التزلج | les stations de ski | ski resorts"
        - "واحات النخيل | les palmeraies | palm oases"
        - "فيها مصانع وشركات كثيرة. | Elle a beaucoup d’usines et d’entreprises. | It has many factories and firms."
        - "هي أول قطب للصناعة والتجارة في البلاد. | C’est le premier pôle industriel et commercial du pays. | It is the country’s leading centre of industry and trade."
items:
  - difficulty: 1
    prompt: "كم جهة في المغرب؟ | Combien de régions compte le Maroc ? | How many regions does Morocco have?"
    number: 12
    hint: "عددها كعدد أشهر السنة. | Autant que de mois dans l’année. | As many as the months of the year."
    explanation: "في المغرب 12 جهة منذ سنة 2015. | Le Maroc compte 12 régions depuis 2015. | Morocco has had 12 regions since 2015."
  - table: features
    difficulty: "{difficulty1}"
    prompt: "أي جهة {feature}؟ | Quelle région {feature} ? | Which region {feature}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "جهة {name} {feature}. | La région {name} {feature}. | {name} {feature}."
    picture: "{icon}"
  - table: seats
    difficulty: 2
    prompt: "ما مركز جهة {region}؟ | Quel est le chef-lieu de la région {region} ? | What is the capital of the {region} region?"
    answer: "{city}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{city} مركز الجهة، وفيها مقر مجلسها. | {city} est le chef-lieu : le conseil régional y siège. | {city} is the regional capital, where the regional council sits."
  - table: towns
    difficulty: "{difficulty1}"
    prompt: "في أي جهة تقع {town}؟ | Dans quelle région se trouve {town} ? | Which region is {town} in?"
    answer: "{region}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "تقع {town} في جهة {region}. {clue} | {town} est dans la région {region}. {clue} | {town} is in {region}. {clue}"
  - difficulty: 4
    prompt: "ألمس المدينتين الواقعتين في جهة الشرق. | Touche les deux villes de l’Oriental. | Tap the two towns in the Oriental region."
    sentence: "<بركان>، آسفي، سطات، <الناظور>، تزنيت | <Berkane>, Safi, Settat, <Nador>, Tiznit | <Berkane>, Safi, Settat, <Nador>, Tiznit"
    hint: "هما قريبتان من وجدة. | Elles sont proches d’Oujda. | They are near Oujda."
    explanation: "بركان والناظور في شمال جهة الشرق. | Berkane et Nador sont au nord de l’Oriental. | Berkane and Nador are in the north of the Oriental."
  - difficulty: 4
    prompt: "أرتب من أصغر وحدة ترابية إلى أكبرها. | Range de la plus petite division à la plus grande. | Order from the smallest unit to the largest."
    sequence: ["الجماعة | la commune | commune", "الإقليم | la province | province", "الجهة | la région | region", "المملكة | le royaume | kingdom"]
    hint: "أبدأ بالأقرب إلى السكان. | Commence par la plus proche des habitants. | Start with the one closest to residents."
    explanation: "الجماعات تكوّن الإقليم، والأقاليم تكوّن الجهة. | Les communes forment la province, et les provinces la région. | Communes make up a province, and provinces a region."
  - difficulty: 4
    prompt: "أرتب الجهات من الشمال إلى الجنوب. | Range les régions du nord au sud. | Order the regions from north to south."
    sequence: ["طنجة تطوان الحسيمة | Tanger-Tétouan-Al Hoceïma | Tangier-Tetouan-Al Hoceima", "الرباط سلا القنيطرة | Rabat-Salé-Kénitra | Rabat-Salé-Kenitra", "الدار البيضاء سطات | Casablanca-Settat | Casablanca-Settat", "مراكش آسفي | Marrakech-Safi | Marrakesh-Safi"]
    hint: "أتبع الساحل الأطلسي من المضيق. | Suis la côte atlantique depuis le détroit. | Follow the Atlantic coast from the strait."
    explanation: "نمر بطنجة، فالرباط، فالدار البيضاء، فآسفي. | On passe par Tanger, Rabat, Casablanca, puis Safi. | We pass Tangier, Rabat, Casablanca, then Safi."
  - difficulty: 4
    prompt: "أرتب هذه الجهات من الشمال إلى الجنوب. | Range ces régions du nord au sud. | Order these regions from north to south."
    sequence: ["سوس ماسة | Souss-Massa | Souss-Massa", "كلميم واد نون | Guelmim-Oued Noun | Guelmim-Oued Noun", "العيون الساقية الحمراء | Laâyoune-Sakia El Hamra | Laayoune-Sakia El Hamra", "الداخلة وادي الذهب | Dakhla-Oued Eddahab | Dakhla-Oued Eddahab"]
    hint: "أبدأ من أكادير. | Pars d’Agadir. | Start at Agadir."
    explanation: "نمر بأكادير، فكلميم، فالعيون، فالداخلة. | On passe par Agadir, Guelmim, Laâyoune, puis Dakhla. | We pass Agadir, Guelmim, Laayoune, then Dakhla."
  - difficulty: 5
    prompt: "كان عدد الجهات 16 قبل 2015. بكم نقص؟ | Il y avait 16 régions avant 2015. De combien leur nombre a-t-il diminué ? | There were 16 regions before 2015. By how many did the number fall?"
    number: 4
    hint: "أتذكر عددها اليوم. | Rappelle-toi leur nombre actuel. | Remember how many there are today."
    explanation: "$16 - 12 = 4$"
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
