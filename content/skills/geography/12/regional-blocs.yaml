order: 3
title: "التكتلات الإقليمية الكبرى | Les grands blocs régionaux | Major regional blocs"
remedial: geography-9-european-union
explanation: "تتكتل دول متجاورة لتوسيع أسواقها وزيادة وزنها. بلغ الاتحاد الأوروبي اندماجا عميقا، بينما يركز تكتل أمريكا الشمالية ورابطة جنوب شرق آسيا على التبادل الحر. | Des pays voisins s’unissent pour élargir leurs marchés et peser davantage. L’Union européenne est très intégrée ; l’Amérique du Nord et l’ASEAN misent surtout sur le libre-échange. | Neighbouring countries join to widen markets and gain influence. The European Union is deeply integrated, while North America and ASEAN focus on free trade."
example: "منطقة تبادل حر تضاف إليها تعريفة خارجية موحدة تصير اتحادا جمركيا. | Une zone de libre-échange dotée d’un tarif extérieur commun devient une union douanière. | A free-trade area that adds a common external tariff becomes a customs union."
picture: handshake
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["منطقة التبادل الحر | La zone de libre-échange | A free-trade area", "إلغاء الرسوم بين الأعضاء فقط | La simple suppression des droits de douane entre membres | Only removing duties between members", "هي أولى درجات الاندماج. | C’est le premier degré d’intégration. | It is the first level of integration."]
      - ["الاتحاد الجمركي | L’union douanière | A customs union", "إضافة تعريفة خارجية موحدة | L’ajout d’un tarif extérieur commun | Adding a shared external tariff", "يعامل الأعضاء الغير بالطريقة نفسها. | Les membres traitent les tiers de la même façon. | Members treat outsiders alike."]
      - ["السوق المشتركة | Le marché commun | A common market", "إضافة حرية تنقل العمال والرساميل | L’ajout de la mobilité du travail et du capital | Adding free movement of labour and capital", "لا تقتصر على السلع. | Il va au-delà des marchandises. | It goes beyond goods."]
      - ["الاتحاد النقدي | L’union monétaire | A monetary union", "اعتماد عملة واحدة | L’adoption d’une devise unique | Adopting a single currency", "له بنك مركزي واحد. | Elle a une seule banque centrale. | It has one central bank."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["معاهدة ماستريخت | Le traité de Maastricht | The Maastricht Treaty", "النص المؤسس للاتحاد الأوروبي | Le texte créant l’Union européenne | The text creating the European Union", "وقعت في هولندا. | Il est signé aux Pays-Bas. | It was signed in the Netherlands."]
      - ["اتفاق ألينا | L’ALENA | NAFTA", "اتفاق أمريكا الشمالية المطبق سنة 1994م | L’accord nord-américain de 1994 | The North American deal of 1994", "عوضه اتفاق جديد سنة 2020م. | Un nouvel accord le remplace en 2020. | A new deal replaced it in 2020."]
      - ["إعلان بانكوك | La déclaration de Bangkok | The Bangkok Declaration", "النص المؤسس لرابطة آسيان | Le texte créant l’ASEAN | The text creating ASEAN", "وقعته خمس دول سنة 1967م. | Cinq États la signent en 1967. | Five states signed it in 1967."]
      - ["اتفاق شنغن | L’accord de Schengen | The Schengen Agreement", "نص يلغي مراقبة الحدود الداخلية | Le texte levant les contrôles aux frontières internes | The text lifting internal border checks", "يهم المسافرين. | Il concerne les voyageurs. | It concerns travellers."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["برلمان مشترك منتخب مباشرة | Un parlement commun élu directement | A directly elected joint parliament", "يجتمع في ستراسبورغ. | Il se réunit à Strasbourg. | It meets in Strasbourg.", "الاتحاد الأوروبي | L’Union européenne | The European Union", "أمريكا الشمالية | L’Amérique du Nord | North America", "آسيان | L’ASEAN | ASEAN"]
      - ["مصانع الماكيلادوراس | Les maquiladoras | The maquiladoras", "توجد قرب نهر ريو غراندي. | Elles bordent le Rio Grande. | They line the Rio Grande.", "أمريكا الشمالية | L’Amérique du Nord | North America", "الاتحاد الأوروبي | L’Union européenne | The European Union", "آسيان | L’ASEAN | ASEAN"]
      - ["مضيق ملقا | Le détroit de Malacca | The Strait of Malacca", "يفصل ماليزيا عن سومطرة. | Il sépare la Malaisie de Sumatra. | It separates Malaysia from Sumatra.", "آسيان | L’ASEAN | ASEAN", "الاتحاد الأوروبي | L’Union européenne | The European Union", "أمريكا الشمالية | L’Amérique du Nord | North America"]
      - ["أمانة عامة في جاكرتا | Un secrétariat à Jakarta | A secretariat in Jakarta", "تستضيفها إندونيسيا. | L’Indonésie l’accueille. | Indonesia hosts it.", "آسيان | L’ASEAN | ASEAN", "الاتحاد الأوروبي | L’Union européenne | The European Union", "أمريكا الشمالية | L’Amérique du Nord | North America"]
      - ["نفط ألبرتا | Le pétrole de l’Alberta | Alberta’s oil", "تنتجه كندا. | Le Canada le produit. | Canada produces it.", "أمريكا الشمالية | L’Amérique du Nord | North America", "الاتحاد الأوروبي | L’Union européenne | The European Union", "آسيان | L’ASEAN | ASEAN"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تتبادل ثلاث دول دون رسوم، ولكل منها تعريفتها تجاه الصين. | Trois pays échangent sans taxes, chacun gardant son tarif envers la Chine. | Three states trade duty-free, each keeping its own tariff on China.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "منطقة التبادل الحر | La zone de libre-échange | A free-trade area", "إلغاء الرسوم بين الأعضاء فقط | La simple suppression des droits de douane entre membres | Only removing duties between members", "هي أولى درجات الاندماج. | C’est le premier degré d’intégration. | It is the first level of integration.", "الاتحاد الجمركي | L’union douanière | A customs union", "السوق المشتركة | Le marché commun | A common market"]
      - [4, "تؤدي سلعة أجنبية الرسم نفسه أيا كان البلد العضو الذي تدخله، ولكل عضو عملته. | Un produit étranger paie le même droit dans tous les pays membres, qui gardent chacun leur monnaie. | A foreign product pays the same duty in every member state, and each keeps its own currency.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاتحاد الجمركي | L’union douanière | A customs union", "إضافة تعريفة خارجية موحدة | L’ajout d’un tarif extérieur commun | Adding a shared external tariff", "يعامل الأعضاء الغير بالطريقة نفسها. | Les membres traitent les tiers de la même façon. | Members treat outsiders alike.", "منطقة التبادل الحر | La zone de libre-échange | A free-trade area", "الاتحاد النقدي | L’union monétaire | A monetary union"]
      - [4, "تعمل ممرضة في بلد عضو آخر دون رخصة عمل. | Une infirmière travaille dans un autre État membre sans permis. | A nurse works in another member state without a permit.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "السوق المشتركة | Le marché commun | A common market", "إضافة حرية تنقل العمال والرساميل | L’ajout de la mobilité du travail et du capital | Adding free movement of labour and capital", "لا تقتصر على السلع. | Il va au-delà des marchandises. | It goes beyond goods.", "منطقة التبادل الحر | La zone de libre-échange | A free-trade area", "الاتحاد الجمركي | L’union douanière | A customs union"]
      - [4, "لم يعد بلد قادرا على خفض قيمة نقوده بمفرده. | Un État ne peut plus dévaluer seul. | A state can no longer devalue on its own.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاتحاد النقدي | L’union monétaire | A monetary union", "اعتماد عملة واحدة | L’adoption d’une devise unique | Adopting a single currency", "له بنك مركزي واحد. | Elle a une seule banque centrale. | It has one central bank.", "منطقة التبادل الحر | La zone de libre-échange | A free-trade area", "الاتحاد الجمركي | L’union douanière | A customs union"]
      - [4, "في التسعينيات، تقفز صادرات المكسيك نحو جارتها. | Dans les années 1990, les ventes du Mexique à son voisin bondissent. | In the 1990s, Mexico’s exports to its neighbour soar.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "اتفاق ألينا | L’ALENA | NAFTA", "اتفاق أمريكا الشمالية المطبق سنة 1994م | L’accord nord-américain de 1994 | The North American deal of 1994", "عوضه اتفاق جديد سنة 2020م. | Un nouvel accord le remplace en 2020. | A new deal replaced it in 2020.", "إعلان بانكوك | La déclaration de Bangkok | The Bangkok Declaration", "اتفاق شنغن | L’accord de Schengen | The Schengen Agreement"]
      - [5, "تتفق تايلاند وسنغافورة وثلاث جارات على التعاون زمن الحرب الباردة. | En pleine guerre froide, la Thaïlande, Singapour et trois voisins s’associent. | In the Cold War, Thailand, Singapore and three neighbours join forces.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "إعلان بانكوك | La déclaration de Bangkok | The Bangkok Declaration", "النص المؤسس لرابطة آسيان | Le texte créant l’ASEAN | The text creating ASEAN", "وقعته خمس دول سنة 1967م. | Cinq États la signent en 1967. | Five states signed it in 1967.", "اتفاق شنغن | L’accord de Schengen | The Schengen Agreement", "معاهدة ماستريخت | Le traité de Maastricht | The Maastricht Treaty"]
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
    prompt: "بأي تكتل يرتبط ما يلي؟\n{statement} | À quel bloc cela se rattache-t-il ?\n{statement} | Which bloc does this belong to?\n{statement}"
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
    prompt: "ما الذي يميز الاتحاد الأوروبي عن آسيان؟ | Qu’est-ce qui distingue l’Union européenne de l’ASEAN ? | What sets the European Union apart from ASEAN?"
    answer: "مؤسسات فوق وطنية | Des institutions supranationales | Supranational institutions"
    distractors: ["تخفيض الرسوم الداخلية | La baisse des droits internes | Lower internal duties", "عقد قمم منتظمة | Des sommets réguliers | Regular leaders’ summits"]
    hint: "من يستطيع إلزام دولة عضو؟ | Qui peut contraindre un État membre ? | Who can bind a member state?"
    explanation: "فوضت دول الاتحاد جزءا من سيادتها، بينما تقرر آسيان بالتوافق. | L’Union exerce des pouvoirs délégués ; l’ASEAN décide par consensus. | EU states have delegated powers, while ASEAN decides by consensus."
  - difficulty: 5
    prompt: "يبين المبيان وجهة صادرات المكسيك (% تقريبا). ما الخطر؟ | Voici la destination des exportations mexicaines (%, environ). Quel est le risque ? | This shows where Mexico’s exports go (approximate %). What is the risk?"
    answer: "التبعية لزبون واحد | La dépendance envers un client | Dependence on one customer"
    distractors: ["تشتت الأسواق | La dispersion des marchés | Markets that are too scattered", "العزلة عن الجيران | L’isolement face aux voisins | Isolation from neighbours"]
    hint: "ماذا لو حدث ركود عند الجار؟ | Et si le voisin entre en récession ? | What if the neighbour has a recession?"
    explanation: "أي أزمة أو رسوم أمريكية تمس معظم الصادرات. | Une crise ou des taxes américaines touchent l’essentiel des ventes. | A US slump or tariff hits most exports."
    picture: {"type": "barChart", "bars": [["و. المتحدة | États-Unis | US", 80], ["كندا | Canada | Canada", 3], ["آخرون | Autres | Others", 17]]}
  - difficulty: 5
    prompt: "لماذا تحتاج منطقة التبادل الحر إلى قواعد المنشأ؟ | Pourquoi une zone de libre-échange a-t-elle des règles d’origine ? | Why does a free-trade area need rules of origin?"
    answer: "لمنع الالتفاف على الرسوم | Pour éviter le contournement des droits | To stop duties being dodged"
    distractors: ["لتوحيد أجور العمال | Pour aligner les salaires des ouvriers | To equalise workers’ wages", "لتثبيت أسعار الصرف | Pour fixer les taux de change | To fix exchange rates"]
    hint: "لكل عضو تعريفته الخارجية. | Chaque membre a son tarif extérieur. | Each member has its own external tariff."
    explanation: "دونها تدخل سلع الغير عبر العضو الأقل رسوما. | Sinon, les produits tiers entreraient par le membre le moins taxé. | Otherwise outside goods would enter through the lowest-tariff member."
  - difficulty: 5
    prompt: "تدير شركة أعمالها من سنغافورة وتصنع في فيتنام. ماذا تستغل؟ | Une firme a son siège à Singapour et produit au Vietnam. De quoi profite-t-elle ? | A firm is run from Singapore and manufactures in Vietnam. What is it using?"
    answer: "تكامل اقتصادات متفاوتة | D’économies complémentaires | Complementary economies"
    distractors: ["عملة آسيوية موحدة | D’une monnaie asiatique unique | A single Asian currency", "تساوي الأجور بين البلدين | De salaires identiques | Identical wage levels"]
    hint: "أقارن مزايا البلدين. | Compare les atouts des deux pays. | Compare each country’s strengths."
    explanation: "تقدم الأولى المال والخدمات، والثانية يدا عاملة أقل كلفة. | L’un offre finance et services, l’autre une main-d’œuvre moins chère. | One offers finance and services, the other cheaper labour."
  - difficulty: 5
    prompt: "لماذا عارضت نقابات أمريكية التبادل الحر مع المكسيك؟ | Pourquoi des syndicats américains ont-ils combattu le libre-échange avec le Mexique ? | Why did US unions oppose free trade with Mexico?"
    answer: "خوفا من ترحيل المصانع | Par crainte des délocalisations | They feared factories would move"
    distractors: ["خوفا من عملة موحدة | Par crainte d’une monnaie unique | They feared a single currency", "خوفا من ارتفاع الرسوم | Par crainte de droits plus élevés | They feared higher customs duties"]
    hint: "أقارن الأجور على جانبي الحدود. | Compare les salaires des deux côtés de la frontière. | Compare wages on both sides of the border."
    explanation: "تغري الأجور الأقل الشركات بنقل الإنتاج جنوبا. | Des salaires plus bas incitent à produire plus au sud. | Lower wages tempt firms to move production south."
  - difficulty: 5
    prompt: "يصدر تكتل 1500 مليار، منها 600 إلى خارجه. ما نسبة تجارته البينية (%)؟ | Un bloc exporte pour 1 500 milliards, dont 600 hors du bloc. Quelle est la part du commerce interne (%) ? | A bloc exports 1,500 billion, 600 billion of it to outsiders. What is the internal share (%)?"
    number: 60
    hint: "أحسب أولا ما يبقى داخله. | Calcule d’abord ce qui reste dans le bloc. | First find what stays inside."
    explanation: "$(1500 - 600) ÷ 1500 × 100 = 60$"
  - difficulty: 5
    prompt: "أرتب من أضعف اندماج إلى أعمقه. | Range de l’intégration la plus faible à la plus poussée. | Order from weakest to deepest integration."
    sequence: ["منطقة تبادل حر | Zone de libre-échange | Free-trade area", "اتحاد جمركي | Union douanière | Customs union", "سوق مشتركة | Marché commun | Common market", "اتحاد اقتصادي ونقدي | Union économique et monétaire | Economic and monetary union"]
    hint: "تضيف كل درجة التزاما جديدا. | Chaque degré ajoute un engagement. | Each level adds a commitment."
    explanation: "تلغى الرسوم، ثم توحد التعريفة، ثم يتحرر العمل والرأسمال، ثم توحد العملة. | Fin des droits, tarif commun, mobilité des facteurs, puis monnaie unique. | Duties go, then come a common tariff, free movement and one currency."
