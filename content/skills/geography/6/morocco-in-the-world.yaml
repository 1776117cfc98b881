order: 2
title: "المغرب في إفريقيا والعالم | Le Maroc en Afrique et dans le monde | Morocco in Africa and the world"
remedial: geography-5-moroccos-map-and-cities
explanation: "يقع المغرب في شمال غرب إفريقيا، شمال خط الاستواء وغرب خط غرينتش. يفصله مضيق جبل طارق عن أوروبا. وهو ينتمي إلى المغرب الكبير والعالم العربي وحوض البحر المتوسط. | Le Maroc est au nord-ouest de l’Afrique, au nord de l’équateur et à l’ouest du méridien de Greenwich. Le détroit de Gibraltar le sépare de l’Europe. Il appartient au Maghreb, au monde arabe et au bassin méditerranéen. | Morocco is in north-west Africa, north of the equator and west of the Greenwich meridian. The Strait of Gibraltar separates it from Europe. It belongs to the Maghreb, the Arab world and the Mediterranean basin."
example: "للسفر من طنجة إلى إسبانيا نعبر المضيق شمالا، فننتقل من إفريقيا إلى أوروبا. | De Tanger à l’Espagne, on traverse le détroit vers le nord : on passe d’Afrique en Europe. | From Tangier to Spain we cross the strait northwards, going from Africa to Europe."
picture: globe-showing-europe-africa
tables:
  countries:
    columns: [flag, name, continent, clue, nameCapitalized]
    rows:
      - - ma
        - "المغرب | le Maroc | Morocco"
        - "إفريقيا | en Afrique | Africa"
        - "هي قارة الصحراء الكبرى. | C’est le continent du Sahara. | It is the continent of the Sahara."
        - "المغرب | Le Maroc | Morocco"
      - - es
        - "إسبانيا | l’Espagne | Spain"
        - "أوروبا | en Europe | Europe"
        - "هي شمال المضيق. | Elle est au nord du détroit. | It is north of the strait."
        - "إسبانيا | L’Espagne | Spain"
      - - sn
        - "السنغال | le Sénégal | Senegal"
        - "إفريقيا | en Afrique | Africa"
        - "نصل إليه برا باتجاه الجنوب. | On y va par la route, vers le sud. | We can drive there by heading south."
        - "السنغال | Le Sénégal | Senegal"
      - - cn
        - "الصين | la Chine | China"
        - "آسيا | en Asie | Asia"
        - "هي في أكبر القارات. | Elle est sur le plus grand continent. | It is on the largest continent."
        - "الصين | La Chine | China"
      - - br
        - "البرازيل | le Brésil | Brazil"
        - "أمريكا | en Amérique | the Americas"
        - "يفصلنا عنها المحيط الأطلسي. | L’Atlantique nous en sépare. | The Atlantic lies between us."
        - "البرازيل | Le Brésil | Brazil"
      - - sa
        - "السعودية | l’Arabie saoudite | Saudi Arabia"
        - "آسيا | en Asie | Asia"
        - "هي شرق البحر الأحمر. | Elle est à l’est de la mer Rouge. | It is east of the Red Sea."
        - "السعودية | L’Arabie saoudite | Saudi Arabia"
      - - tn
        - "تونس | la Tunisie | Tunisia"
        - "إفريقيا | en Afrique | Africa"
        - "هي من بلدان المغرب الكبير. | C’est un pays du Maghreb. | It is a Maghreb country."
        - "تونس | La Tunisie | Tunisia"
      - - pt
        - "البرتغال | le Portugal | Portugal"
        - "أوروبا | en Europe | Europe"
        - "هي جارة إسبانيا. | Il est voisin de l’Espagne. | It is Spain’s neighbour."
        - "البرتغال | Le Portugal | Portugal"
  features:
    columns: [description, name, clue, nameCapitalized]
    rows:
      - - "يحد المغرب غربا | borde le Maroc à l’ouest | borders Morocco to the west"
        - "المحيط الأطلسي | l’océan Atlantique | the Atlantic Ocean"
        - "يمتد حتى أمريكا. | Il s’étend jusqu’à l’Amérique. | It stretches to America."
        - "المحيط الأطلسي | L’océan Atlantique | The Atlantic Ocean"
      - - "تطل عليه الحسيمة وتونس ومرسيليا | baigne Al Hoceïma, Tunis et Marseille | has Al Hoceima, Tunis and Marseille on its shores"
        - "البحر المتوسط | la mer Méditerranée | the Mediterranean Sea"
        - "تحيط به ثلاث قارات. | Trois continents l’entourent. | Three continents surround it."
        - "البحر المتوسط | La mer Méditerranée | The Mediterranean Sea"
      - - "يفصل مصر عن السعودية | sépare l’Égypte de l’Arabie saoudite | separates Egypt from Saudi Arabia"
        - "البحر الأحمر | la mer Rouge | the Red Sea"
        - "تقع عليه جدة. | Djeddah est sur sa côte. | Jeddah is on its coast."
        - "البحر الأحمر | La mer Rouge | The Red Sea"
      - - "يمتد بين إفريقيا وأستراليا | s’étend entre l’Afrique et l’Australie | lies between Africa and Australia"
        - "المحيط الهندي | l’océan Indien | the Indian Ocean"
        - "فيه جزيرة مدغشقر. | Madagascar s’y trouve. | Madagascar is in it."
        - "المحيط الهندي | L’océan Indien | The Indian Ocean"
  capitals:
    columns: [flag, country, capital, clue, difficulty1]
    rows:
      - [eg, "مصر | de l’Égypte | Egypt", "القاهرة | Le Caire | Cairo", "تقع على النيل. | Elle est sur le Nil. | It is on the Nile.", 2]
      - - sn
        - "السنغال | du Sénégal | Senegal"
        - "دكار | Dakar | Dakar"
        - "هي في أقصى غرب القارة. | Elle est à la pointe ouest du continent. | It is at the western tip of the continent."
        - 2
      - - ly
        - "ليبيا | de la Libye | Libya"
        - "طرابلس | Tripoli | Tripoli"
        - "ميناء متوسطي في غرب البلاد. | C’est un port de l’ouest du pays. | It is a port in the west of the country."
        - 3
      - [ml, "مالي | du Mali | Mali", "باماكو | Bamako | Bamako", "تقع على نهر النيجر. | Elle est sur le fleuve Niger. | It is on the Niger river.", 3]
  flights:
    columns: [end, direction, wrong1, wrong2, clue, difficulty1]
    rows:
      - - "مدريد | à Madrid | Madrid"
        - "الشمال | le nord | north"
        - "الجنوب | le sud | south"
        - "الغرب | l’ouest | west"
        - "نعبر المضيق. | On franchit le détroit. | We cross the strait."
        - 3
      - - "القاهرة | au Caire | Cairo"
        - "الشرق | l’est | east"
        - "الغرب | l’ouest | west"
        - "الشمال | le nord | north"
        - "نحلق فوق الجزائر وليبيا. | On survole l’Algérie et la Libye. | We fly over Algeria and Libya."
        - 3
      - - "نيويورك | à New York | New York"
        - "الغرب | l’ouest | west"
        - "الشرق | l’est | east"
        - "الجنوب | le sud | south"
        - "نعبر المحيط الأطلسي. | On traverse l’Atlantique. | We cross the Atlantic."
        - 3
      - - "أبيدجان | à Abidjan | Abidjan"
        - "الجنوب | le sud | south"
        - "الشمال | le nord | north"
        - "الشرق | l’est | east"
        - "نعبر الصحراء الكبرى نحو خط الاستواء. | On traverse le Sahara vers l’équateur. | We cross the Sahara towards the equator."
        - 4
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "يصل مضيق جبل طارق… | Que relie le détroit de Gibraltar ? | What does the Strait of Gibraltar link?"
        - "الأطلسي بالمتوسط | Atlantique et Méditerranée | Atlantic and Mediterranean"
        - "المتوسط بالبحر الأحمر | Méditerranée et mer Rouge | Mediterranean and Red Sea"
        - "الأطلسي بالمحيط الهندي | Atlantique et océan Indien | Atlantic and Indian Oceans"
        - "أفكر في واجهتي المغرب. | Pense aux deux côtes du Maroc. | Think of Morocco’s two coasts."
        - "تلتقي واجهتا المغرب عند المضيق. | Les deux côtes du Maroc se rejoignent au détroit. | Morocco’s two coasts meet at the strait."
      - - "كم عرض المضيق في أضيق نقطة تقريبا؟ | Quelle est environ la largeur minimale du détroit ? | About how wide is the strait at its narrowest?"
        - "$14 km$"
        - "$140 km$"
        - "$1 400 km$"
        - "نرى إسبانيا بوضوح من طنجة. | On voit nettement l’Espagne depuis Tanger. | Spain is clearly seen from Tangier."
        - "لا يفصل القارتين إلا نحو $14 km$. | Environ 14 km seulement séparent les deux continents. | Only about 14 km separates the two continents."
      - - "أين يقع المغرب بالنسبة إلى خط الاستواء وخط غرينتش؟ | Où est le Maroc par rapport à l’équateur et au méridien de Greenwich ? | Where is Morocco relative to the equator and the Greenwich meridian?"
        - "شمال الأول وغرب الثاني | au nord et à l’ouest | north and west"
        - "جنوب الأول وغرب الثاني | au sud et à l’ouest | south and west"
        - "شمال الأول وشرق الثاني | au nord et à l’est | north and east"
        - "يمر خط غرينتش بالجزائر. | Ce méridien traverse l’Algérie. | That meridian crosses Algeria."
        - "المغرب في النصف الشمالي، وكل أراضيه غرب خط غرينتش. | Le Maroc est dans l’hémisphère nord, à l’ouest de Greenwich. | Morocco is in the northern hemisphere, west of Greenwich."
      - - "لماذا يعد موقع المغرب مهما للتجارة؟ | Pourquoi la position du Maroc favorise-t-elle le commerce ? | Why is Morocco’s position good for trade?"
        - "تمر قربه طرق بحرية كبرى | il borde de grandes routes maritimes | major sea routes pass it"
        - "هو بعيد عن كل الموانئ | il est éloigné de tous les grands ports | it is far from all big ports"
        - "تحيط به اليابسة كليا | il est entouré de terres de tous côtés | it has land on every side"
        - "من أين تدخل السفن إلى المتوسط؟ | Par où les navires entrent-ils en Méditerranée ? | How do ships enter the Mediterranean?"
        - "يقع عند ملتقى قارتين وبحرين. | Il est au carrefour de deux continents et de deux mers. | It lies where two continents and two seas meet."
      - - "أي منظمة ينتمي إليها المغرب؟ | De quelle organisation le Maroc est-il membre ? | Which organisation does Morocco belong to?"
        - "الاتحاد الإفريقي | l’Union africaine | the African Union"
        - "الاتحاد الأوروبي | l’Union européenne | the European Union"
        - "منظمة الدول الأمريكية | l’Organisation des États américains | the Organization of American States"
        - "أفكر في قارته. | Pense à son continent. | Think of its continent."
        - "المغرب عضو فيه، وفي جامعة الدول العربية أيضا. | Il en est membre, comme de la Ligue arabe. | It is a member, as it is of the Arab League."
      - - "مع أي قارة يتاجر المغرب أكثر؟ | Avec quel continent le Maroc commerce-t-il le plus ? | Which continent does Morocco trade with most?"
        - "أوروبا | l’Europe | Europe"
        - "أوقيانوسيا | l’Océanie | Oceania"
        - "أمريكا الجنوبية | l’Amérique du Sud | South America"
        - "القرب يخفض كلفة النقل. | La proximité réduit le coût du transport. | Being close cuts transport costs."
        - "إسبانيا وفرنسا من أهم شركائه. | L’Espagne et la France sont parmi ses premiers partenaires. | Spain and France are among its main partners."
      - - "الفصل صيف في المغرب. ما الفصل في جنوب إفريقيا؟ | C’est l’été au Maroc. Quelle est la saison en Afrique du Sud ? | It is summer in Morocco. What season is it in South Africa?"
        - "الشتاء | l’hiver | winter"
        - "الصيف | l’été | summer"
        - "الربيع | le printemps | spring"
        - "هي جنوب خط الاستواء. | Elle est au sud de l’équateur. | It is south of the equator."
        - "الفصول متعاكسة بين نصفي الأرض. | Les saisons sont inversées entre les hémisphères. | Seasons are opposite in the two hemispheres."
items:
  - table: countries
    difficulty: 1
    prompt: "في أي قارة نجد {name}؟ | Sur quel continent se trouve {name} ? | Which part of the world is {name} in?"
    answer: "{continent}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} في {continent}. {clue} | {nameCapitalized} est {continent}. {clue} | {nameCapitalized} is in {continent}. {clue}"
    picture: "flag/{flag}"
  - table: features
    difficulty: 2
    prompt: "أي بحر أو محيط {description}؟ | Quelle étendue d’eau {description} ? | Which sea or ocean {description}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name} {description}. | {nameCapitalized} {description}. | {nameCapitalized} {description}."
    picture: water-wave
  - table: capitals
    difficulty: "{difficulty1}"
    prompt: "ما عاصمة {country}؟ | Quelle est la capitale {country} ? | What is the capital of {country}?"
    answer: "{capital}"
    distractors: 2
    hint: "{clue}"
    explanation: "{capital} عاصمة {country}. {clue} | {capital} est la capitale {country}. {clue} | {capital} is the capital of {country}. {clue}"
    picture: "flag/{flag}"
  - table: flights
    difficulty: "{difficulty1}"
    prompt: "تطير طائرة من الدار البيضاء إلى {end}. ما اتجاهها العام؟ | Un avion va de Casablanca {end}. Il se dirige surtout vers… | A plane flies from Casablanca to {end}. It heads mainly…"
    answer: "{direction}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{clue} الاتجاه العام هو {direction}. | {clue} On va vers {direction}. | {clue} We head {direction}."
    picture: airplane
  - difficulty: 4
    prompt: "ألمس البلدين المنتميين إلى المغرب الكبير. | Touche les deux pays du Maghreb. | Tap the two Maghreb countries."
    sentence: "<الجزائر>، إيطاليا، الأردن، <تونس>، كينيا | <Algérie>, Italie, Jordanie, <Tunisie>, Kenya | <Algeria>, Italy, Jordan, <Tunisia>, Kenya"
    hint: "هما في شمال إفريقيا. | Ils sont en Afrique du Nord. | They are in North Africa."
    explanation: "المغرب الكبير: المغرب والجزائر وتونس وليبيا وموريتانيا. | Le Grand Maghreb : Maroc, Algérie, Tunisie, Libye et Mauritanie. | The Greater Maghreb is Morocco, Algeria, Tunisia, Libya and Mauritania."
  - difficulty: 4
    prompt: "كم بلدا في اتحاد المغرب العربي؟ | Combien de pays compte l’Union du Maghreb arabe ? | How many countries are in the Arab Maghreb Union?"
    number: 5
    hint: "أعدها من موريتانيا إلى ليبيا. | Compte-les de la Mauritanie à la Libye. | Count them from Mauritania to Libya."
    explanation: "موريتانيا والمغرب والجزائر وتونس وليبيا. | Mauritanie, Maroc, Algérie, Tunisie et Libye. | Mauritania, Morocco, Algeria, Tunisia and Libya."
  - difficulty: 4
    prompt: "أرتب البلدان من الغرب إلى الشرق. | Range les pays d’ouest en est. | Order the countries from west to east."
    sequence: ["المغرب | Maroc | Morocco", "الجزائر | Algérie | Algeria", "ليبيا | Libye | Libya", "مصر | Égypte | Egypt"]
    hint: "أبدأ من المحيط الأطلسي. | Pars de l’Atlantique. | Start at the Atlantic."
    explanation: "تتتابع هكذا من الأطلسي إلى البحر الأحمر. | Ils se suivent ainsi de l’Atlantique à la mer Rouge. | They run in this order from the Atlantic to the Red Sea."
  - difficulty: 4
    prompt: "أرتب العواصم من الشمال إلى الجنوب. | Range les capitales du nord au sud. | Order the capitals from north to south."
    sequence: ["باريس | Paris | Paris", "مدريد | Madrid | Madrid", "الرباط | Rabat | Rabat", "دكار | Dakar | Dakar"]
    hint: "أبدأ بأوروبا. | Commence par l’Europe. | Start in Europe."
    explanation: "فرنسا، فإسبانيا، فالمغرب، فالسنغال. | France, Espagne, Maroc, puis Sénégal. | France, Spain, Morocco, then Senegal."
  - difficulty: 5
    prompt: "أرتب من الأصغر إلى الأكبر. | Range du plus petit espace au plus grand. | Order from the smallest area to the largest."
    sequence: ["الرباط | Rabat | Rabat", "المغرب | le Maroc | Morocco", "المغرب الكبير | le Maghreb | the Maghreb", "إفريقيا | l’Afrique | Africa"]
    hint: "كل مجال داخل الذي يليه. | Chaque espace est dans le suivant. | Each is inside the next."
    explanation: "مدينة، فبلد، فمجموعة بلدان، فقارة. | Une ville, un pays, un groupe de pays, un continent. | A city, a country, a group of countries, a continent."
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
