order: 2
title: "الاكتشافات الجغرافية والميركنتيلية | Grandes découvertes et mercantilisme | Voyages of discovery and mercantilism"
explanation: "بحث الأوروبيون عن طريق بحري إلى الذهب والتوابل، فبلغوا أمريكا والهند. انتقل ثقل التجارة إلى الأطلسي، وسعت الدول إلى تكديس المعادن النفيسة. | Cherchant l’or et les épices par la mer, les Européens atteignent l’Amérique et l’Inde. Le commerce bascule vers l’Atlantique et les États accumulent les métaux précieux. | Seeking gold and spices by sea, Europeans reached America and India. Trade shifted to the Atlantic, and states tried to amass precious metals."
example: "صادرات بـ80 وواردات بـ50 تعطي فائضا قدره 30: هذا هدف الميركنتيلي. | Exporter pour 80 et importer pour 50 laisse un excédent de 30 : c’est le but mercantiliste. | Exports of 80 and imports of 50 leave a surplus of 30: the mercantilist goal."
picture: sailboat
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["كولومبوس | Colomb | Columbus", "بلغ جزر الكاريبي لحساب إسبانيا | Il atteint les Antilles pour l’Espagne | He reached the Caribbean for Spain", "ولد في جنوة. | Il est né à Gênes. | He was born in Genoa."]
      - ["فاسكو دا غاما | Vasco de Gama | Vasco da Gama", "بلغ الهند بالدوران حول إفريقيا | Il gagne l’Inde en contournant l’Afrique | He reached India by rounding Africa", "رسا في كاليكوت. | Il accoste à Calicut. | He landed at Calicut."]
      - ["ماجلان | Magellan | Magellan", "أطلق أول رحلة حول العالم | Il lance le premier tour du monde | He launched the first voyage round the world", "قتل في الفلبين. | Il meurt aux Philippines. | He died in the Philippines."]
      - ["كورتيس | Cortés | Cortés", "أسقط إمبراطورية الأزتيك | Il abat l’Empire aztèque | He overthrew the Aztec Empire", "حارب في المكسيك. | Il combat au Mexique. | He fought in Mexico."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الحمائية | Le protectionnisme | Protectionism", "تقييد الواردات لصالح الإنتاج الوطني | Freiner les importations pour aider ses producteurs | Limiting imports to help home producers", "أداتها الجمارك. | Son outil est la douane. | Customs duties are its tool."]
      - ["التجارة الثلاثية | Le commerce triangulaire | The triangular trade", "مبادلات بين أوروبا وإفريقيا وأمريكا | Des échanges entre Europe, Afrique et Amérique | Exchanges linking Europe, Africa and America", "قامت على الاسترقاق. | Il repose sur l’esclavage. | It rested on slavery."]
      - ["الشركة الاحتكارية | La compagnie à monopole | A chartered company", "تجار تخصهم الدولة بتجارة منطقة | Des marchands seuls autorisés dans une région | Merchants given sole rights in a region", "يمنع غيرها من المنافسة. | Elle n’a pas de concurrent national. | It has no rival at home."]
      - ["ثورة الأسعار | La révolution des prix | The price revolution", "غلاء طويل في القرن 16م | La longue inflation du 16e siècle | The long inflation of the 16th century", "فقدت النقود من قيمتها. | La monnaie perd de sa valeur. | Money lost value."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يبحر ملاح غربا سنة 1492م ويظن أنه بلغ آسيا. | En 1492, un marin parti vers l’ouest se croit en Asie. | In 1492, a sailor heading west thinks he is in Asia.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "كولومبوس | Colomb | Columbus", "بلغ جزر الكاريبي لحساب إسبانيا | Il atteint les Antilles pour l’Espagne | He reached the Caribbean for Spain", "ولد في جنوة. | Il est né à Gênes. | He was born in Genoa.", "فاسكو دا غاما | Vasco de Gama | Vasco da Gama", "ماجلان | Magellan | Magellan"]
      - [4, "يعبر أسطول مضيقا في جنوب أمريكا نحو المحيط الهادئ. | Une flotte passe un détroit au sud de l’Amérique vers le Pacifique. | A fleet passes a strait in the far south of America into the Pacific.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "ماجلان | Magellan | Magellan", "أطلق أول رحلة حول العالم | Il lance le premier tour du monde | He launched the first voyage round the world", "قتل في الفلبين. | Il meurt aux Philippines. | He died in the Philippines.", "كورتيس | Cortés | Cortés", "كولومبوس | Colomb | Columbus"]
      - [4, "يضاعف كولبير الرسوم على الأثواب الأجنبية. | Colbert double les taxes sur les draps étrangers. | Colbert doubles duties on foreign cloth.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الحمائية | Le protectionnisme | Protectionism", "تقييد الواردات لصالح الإنتاج الوطني | Freiner les importations pour aider ses producteurs | Limiting imports to help home producers", "أداتها الجمارك. | Son outil est la douane. | Customs duties are its tool.", "التجارة الثلاثية | Le commerce triangulaire | The triangular trade", "الشركة الاحتكارية | La compagnie à monopole | A chartered company"]
      - [4, "تبادل سفينة الأسلحة بأسرى، ثم تعود بالسكر. | Un navire échange des armes contre des captifs, puis rapporte du sucre. | A ship trades guns for captives, then brings home sugar.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التجارة الثلاثية | Le commerce triangulaire | The triangular trade", "مبادلات بين أوروبا وإفريقيا وأمريكا | Des échanges entre Europe, Afrique et Amérique | Exchanges linking Europe, Africa and America", "قامت على الاسترقاق. | Il repose sur l’esclavage. | It rested on slavery.", "الحمائية | Le protectionnisme | Protectionism", "ثورة الأسعار | La révolution des prix | The price revolution"]
      - [4, "في إشبيلية، صار المبلغ نفسه يشتري خبزا أقل بكثير. | À Séville, une même somme achète bien moins de pain qu’autrefois. | In Seville, the same sum buys far less bread than before.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "ثورة الأسعار | La révolution des prix | The price revolution", "غلاء طويل في القرن 16م | La longue inflation du 16e siècle | The long inflation of the 16th century", "فقدت النقود من قيمتها. | La monnaie perd de sa valeur. | Money lost value.", "الحمائية | Le protectionnisme | Protectionism", "التجارة الثلاثية | Le commerce triangulaire | The triangular trade"]
      - [5, "ينفرد مساهمون هولنديون بحق جلب توابل آسيا. | Des actionnaires hollandais obtiennent l’exclusivité des épices d’Asie. | Dutch shareholders gain the exclusive right to ship Asian spices.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الشركة الاحتكارية | La compagnie à monopole | A chartered company", "تجار تخصهم الدولة بتجارة منطقة | Des marchands seuls autorisés dans une région | Merchants given sole rights in a region", "يمنع غيرها من المنافسة. | Elle n’a pas de concurrent national. | It has no rival at home.", "التجارة الثلاثية | Le commerce triangulaire | The triangular trade", "ثورة الأسعار | La révolution des prix | The price revolution"]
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
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1488؟ | Quel événement date de 1488 ? | Which event dates from 1488?"
    answer: "دياز يتجاوز رأس الرجاء الصالح | Dias double le cap de Bonne-Espérance | Dias rounds the Cape of Good Hope"
    distractors: ["معاهدة توردسيلاس | Traité de Tordesillas | Treaty of Tordesillas", "إتمام أول دورة حول العالم | Fin du premier tour du monde | First circumnavigation ends"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1494: معاهدة توردسيلاس | Ce repère permet d’écarter un événement.\n1494 : Traité de Tordesillas | This date rules out one event.\n1494: Treaty of Tordesillas"
    explanation: "1488: دياز يتجاوز رأس الرجاء الصالح\n1494: معاهدة توردسيلاس\n1522: إتمام أول دورة حول العالم | 1488 : Dias double le cap de Bonne-Espérance\n1494 : Traité de Tordesillas\n1522 : Fin du premier tour du monde | 1488: Dias rounds the Cape of Good Hope\n1494: Treaty of Tordesillas\n1522: First circumnavigation ends"
    picture: {"type": "timeline", "events": [[1488, "?"], [1494, "…"], [1522, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1498؟ | Quel événement date de 1498 ? | Which event dates from 1498?"
    answer: "وصول دا غاما إلى الهند | Gama arrive en Inde | Da Gama reaches India"
    distractors: ["أول رحلة لكولومبوس | Premier voyage de Colomb | Columbus’s first voyage", "إتمام أول دورة حول العالم | Fin du premier tour du monde | First circumnavigation ends"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1492: أول رحلة لكولومبوس | Ce repère permet d’écarter un événement.\n1492 : Premier voyage de Colomb | This date rules out one event.\n1492: Columbus’s first voyage"
    explanation: "1492: أول رحلة لكولومبوس\n1498: وصول دا غاما إلى الهند\n1522: إتمام أول دورة حول العالم | 1492 : Premier voyage de Colomb\n1498 : Gama arrive en Inde\n1522 : Fin du premier tour du monde | 1492: Columbus’s first voyage\n1498: Da Gama reaches India\n1522: First circumnavigation ends"
    picture: {"type": "timeline", "events": [[1492, "…"], [1498, "?"], [1522, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1494؟ | Quel événement date de 1494 ? | Which event dates from 1494?"
    answer: "معاهدة توردسيلاس | Traité de Tordesillas | Treaty of Tordesillas"
    distractors: ["أول رحلة لكولومبوس | Premier voyage de Colomb | Columbus’s first voyage", "وصول دا غاما إلى الهند | Gama arrive en Inde | Da Gama reaches India"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1492: أول رحلة لكولومبوس | Ce repère permet d’écarter un événement.\n1492 : Premier voyage de Colomb | This date rules out one event.\n1492: Columbus’s first voyage"
    explanation: "1492: أول رحلة لكولومبوس\n1494: معاهدة توردسيلاس\n1498: وصول دا غاما إلى الهند | 1492 : Premier voyage de Colomb\n1494 : Traité de Tordesillas\n1498 : Gama arrive en Inde | 1492: Columbus’s first voyage\n1494: Treaty of Tordesillas\n1498: Da Gama reaches India"
    picture: {"type": "timeline", "events": [[1492, "…"], [1494, "?"], [1498, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["دياز يتجاوز رأس الرجاء الصالح | Dias double le cap de Bonne-Espérance | Dias rounds the Cape of Good Hope", "أول رحلة لكولومبوس | Premier voyage de Colomb | Columbus’s first voyage", "إتمام أول دورة حول العالم | Fin du premier tour du monde | First circumnavigation ends"]
    hint: "أستعين بهذا التاريخ:\n1492: أول رحلة لكولومبوس | Aide-toi de ce repère.\n1492 : Premier voyage de Colomb | Use this date as a guide.\n1492: Columbus’s first voyage"
    explanation: "1488: دياز يتجاوز رأس الرجاء الصالح\n1492: أول رحلة لكولومبوس\n1522: إتمام أول دورة حول العالم | 1488 : Dias double le cap de Bonne-Espérance\n1492 : Premier voyage de Colomb\n1522 : Fin du premier tour du monde | 1488: Dias rounds the Cape of Good Hope\n1492: Columbus’s first voyage\n1522: First circumnavigation ends"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["دياز يتجاوز رأس الرجاء الصالح | Dias double le cap de Bonne-Espérance | Dias rounds the Cape of Good Hope", "معاهدة توردسيلاس | Traité de Tordesillas | Treaty of Tordesillas", "وصول دا غاما إلى الهند | Gama arrive en Inde | Da Gama reaches India"]
    hint: "أستعين بهذا التاريخ:\n1494: معاهدة توردسيلاس | Aide-toi de ce repère.\n1494 : Traité de Tordesillas | Use this date as a guide.\n1494: Treaty of Tordesillas"
    explanation: "1488: دياز يتجاوز رأس الرجاء الصالح\n1494: معاهدة توردسيلاس\n1498: وصول دا غاما إلى الهند | 1488 : Dias double le cap de Bonne-Espérance\n1494 : Traité de Tordesillas\n1498 : Gama arrive en Inde | 1488: Dias rounds the Cape of Good Hope\n1494: Treaty of Tordesillas\n1498: Da Gama reaches India"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["دياز يتجاوز رأس الرجاء الصالح | Dias double le cap de Bonne-Espérance | Dias rounds the Cape of Good Hope", "أول رحلة لكولومبوس | Premier voyage de Colomb | Columbus’s first voyage", "معاهدة توردسيلاس | Traité de Tordesillas | Treaty of Tordesillas", "وصول دا غاما إلى الهند | Gama arrive en Inde | Da Gama reaches India"]
    hint: "أستعين بهذا التاريخ:\n1492: أول رحلة لكولومبوس | Aide-toi de ce repère.\n1492 : Premier voyage de Colomb | Use this date as a guide.\n1492: Columbus’s first voyage"
    explanation: "1488: دياز يتجاوز رأس الرجاء الصالح\n1492: أول رحلة لكولومبوس\n1494: معاهدة توردسيلاس\n1498: وصول دا غاما إلى الهند | 1488 : Dias double le cap de Bonne-Espérance\n1492 : Premier voyage de Colomb\n1494 : Traité de Tordesillas\n1498 : Gama arrive en Inde | 1488: Dias rounds the Cape of Good Hope\n1492: Columbus’s first voyage\n1494: Treaty of Tordesillas\n1498: Da Gama reaches India"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["أول رحلة لكولومبوس | Premier voyage de Colomb | Columbus’s first voyage", "معاهدة توردسيلاس | Traité de Tordesillas | Treaty of Tordesillas", "وصول دا غاما إلى الهند | Gama arrive en Inde | Da Gama reaches India", "إتمام أول دورة حول العالم | Fin du premier tour du monde | First circumnavigation ends"]
    hint: "أستعين بهذا التاريخ:\n1494: معاهدة توردسيلاس | Aide-toi de ce repère.\n1494 : Traité de Tordesillas | Use this date as a guide.\n1494: Treaty of Tordesillas"
    explanation: "1492: أول رحلة لكولومبوس\n1494: معاهدة توردسيلاس\n1498: وصول دا غاما إلى الهند\n1522: إتمام أول دورة حول العالم | 1492 : Premier voyage de Colomb\n1494 : Traité de Tordesillas\n1498 : Gama arrive en Inde\n1522 : Fin du premier tour du monde | 1492: Columbus’s first voyage\n1494: Treaty of Tordesillas\n1498: Da Gama reaches India\n1522: First circumnavigation ends"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا تراجعت تجارة القوافل المغربية في القرنين 15 و16م؟ | Pourquoi le commerce caravanier marocain recule-t-il aux 15e et 16e siècles ? | Why did Morocco’s caravan trade decline in the 15th and 16th centuries?"
    answer: "استأثرت السفن بجزء من الذهب | Les navires détournent une part de l’or | Ships diverted part of the gold"
    distractors: ["استغنت أوروبا عن الذهب | L’Europe ne recherche plus d’or | Europe stopped wanting gold", "احتل العثمانيون واحات المغرب | Les Ottomans occupent les oasis marocaines | The Ottomans occupied Morocco’s oases"]
    hint: "بلغ البرتغاليون خليج غينيا. | Les Portugais atteignent le golfe de Guinée. | The Portuguese reached the Gulf of Guinea."
    explanation: "اشترى الأوروبيون الذهب من الساحل دون وسطاء الصحراء. | Les Européens achètent sur la côte, sans intermédiaires sahariens. | Europeans bought on the coast, bypassing Saharan middlemen."
  - difficulty: 5
    prompt: "أي قرار يوافق الميركنتيلية؟ | Quelle décision est mercantiliste ? | Which decision is mercantilist?"
    answer: "دعم المصانع المصدرة | Aider les manufactures exportatrices | Subsidising export workshops"
    distractors: ["إلغاء كل رسوم الاستيراد | Supprimer les droits d’importation | Abolishing all import duties", "فتح المستعمرات للمنافسين | Ouvrir ses colonies aux rivaux | Opening colonies to rivals"]
    hint: "الهدف دخول الذهب. | Le but est de faire entrer l’or. | The aim is to draw in gold."
    explanation: "يجلب فائض الصادرات المعادن النفيسة. | L’excédent commercial attire les métaux précieux. | An export surplus brings in precious metals."
  - difficulty: 5
    prompt: "ما الذي قتل أكبر عدد من سكان أمريكا بعد الغزو؟ | Qu’est-ce qui tue le plus d’Amérindiens après la conquête ? | What killed most Indigenous Americans after the conquest?"
    answer: "الأوبئة الوافدة | Les épidémies importées | Imported diseases"
    distractors: ["المعارك البحرية | Les batailles navales | Battles at sea", "الزلازل المتكررة | Les séismes répétés | Repeated earthquakes"]
    hint: "عاشوا معزولين آلاف السنين. | Ils vivaient isolés depuis des millénaires. | They had been isolated for millennia."
    explanation: "فتك بهم الجدري، وزاد العنف والسخرة الكارثة. | La variole les décime ; violences et travail forcé aggravent le désastre. | Smallpox devastated them; violence and forced labour made it worse."
  - difficulty: 5
    prompt: "لماذا صعدت لشبونة على حساب البندقية؟ | Pourquoi Lisbonne progresse-t-elle aux dépens de Venise ? | Why did Lisbon rise at Venice’s expense?"
    answer: "صار الأطلسي محور التجارة | L’Atlantique devient l’axe majeur | The Atlantic became the main route"
    distractors: ["فتحت قناة السويس | Le canal de Suez vient d’ouvrir | The Suez Canal had just opened", "انهار الطلب على التوابل | La demande d’épices s’effondre | Demand for spices collapsed"]
    hint: "أحدد موقع الميناءين. | Situe les deux ports. | Locate the two ports."
    explanation: "أفادت الطرق الجديدة موانئ غرب أوروبا. | Les nouvelles routes avantagent les ports de l’Ouest. | The new routes favoured western ports."
  - difficulty: 5
    prompt: "ما الفائض التجاري لهذه المملكة الافتراضية؟ | Quel est l’excédent commercial de ce royaume fictif ? | What is this imaginary kingdom’s trade surplus?"
    number: 25
    hint: "أجمع كل عمود ثم أطرح. | Additionne chaque colonne, puis soustrais. | Add each column, then subtract."
    explanation: "$(70 + 15) - (20 + 40) = 25$"
    picture: {"type": "table", "rows": [["السلعة | Produit | Goods", "صادرات | Ventes | Exports", "واردات | Achats | Imports"], ["أثواب | Draps | Cloth", "70", "20"], ["توابل | Épices | Spices", "15", "40"]]}
