order: 2
title: "الضغط الاستعماري على المغرب | La pression coloniale sur le Maroc | Colonial pressure on Morocco"
explanation: "تعرض المغرب في القرن 19م لهزائم عسكرية ومعاهدات غير متكافئة. أضعفته الغرامات والديون والحماية القنصلية، حتى فرضت عليه الحماية سنة 1912م. | Au 19e siècle, le Maroc subit des défaites et des traités inégaux. Indemnités, dettes et protections consulaires l’affaiblissent jusqu’au protectorat de 1912. | In the 19th century, Morocco suffered defeats and unequal treaties. Indemnities, debts and consular protection weakened it until the protectorate of 1912."
example: "هزيمة تطوان أدت إلى غرامة، والغرامة إلى قرض، والقرض إلى مراقبة الجمارك. | La défaite de Tétouan entraîne une indemnité, puis un emprunt et le contrôle des douanes. | Defeat at Tetouan led to an indemnity, then a loan and control of the customs."
picture: ship
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["معاهدة للا مغنية | Le traité de Lalla Maghnia | The Treaty of Lalla Maghnia", "اتفاق حدودي مع فرنسا | Un accord frontalier avec la France | A border agreement with France", "وقعت سنة 1845م. | Il date de 1845. | It dates from 1845."]
      - ["معاهدة 1856م | Le traité de 1856 | The treaty of 1856", "اتفاق تجاري مع بريطانيا | Un accord commercial avec Londres | A trade agreement with Britain", "فاوض بشأنها دراموند هاي. | Drummond Hay le négocie. | Drummond Hay negotiated it."]
      - ["مؤتمر مدريد | La conférence de Madrid | The Madrid Conference", "اتفاق دولي حول الحماية القنصلية | Un accord sur les protections consulaires | An agreement on consular protection", "عقد في عهد الحسن الأول. | Elle a lieu sous Hassan Ier. | It met under Hassan I."]
      - ["معاهدة فاس | Le traité de Fès | The Treaty of Fez", "عقد فرض الحماية الفرنسية | L’acte imposant le protectorat français | The act imposing the French protectorate", "وقعها مولاي عبد الحفيظ. | Moulay Abdelhafid le signe. | Moulay Abdelhafid signed it."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الحماية القنصلية | La protection consulaire | Consular protection", "إفلات مغاربة من سلطة المخزن بدعم أجنبي | Un statut soustrayant des Marocains au Makhzen | A status putting Moroccans beyond state authority", "تمنحها البعثات الأجنبية للأفراد. | Les légations l’accordent à des individus. | Foreign missions granted it to individuals."]
      - ["الغرامة الحربية | L’indemnité de guerre | A war indemnity", "مبلغ يفرضه المنتصر | Une somme imposée par le vainqueur | A sum imposed by the victor", "تؤدى بعد الهزيمة. | On la paie après une défaite. | It is paid after a defeat."]
      - ["الترتيب | Le tertib | The tertib", "ضريبة فلاحية على الجميع | Un impôt agricole dû par tous | A farm tax owed by everyone", "رفضه أصحاب الامتيازات. | Les privilégiés le refusent. | The privileged refused it."]
      - ["البعثات الطلابية | Les missions d’étudiants | Student missions", "إيفاد شبان للتكوين في أوروبا | L’envoi de jeunes en formation en Europe | Sending young men to train in Europe", "هدفها نقل المعارف الحديثة. | Elles visent les savoirs modernes. | They sought modern knowledge."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "سمسار مغربي لشركة أجنبية يرفض المثول أمام القاضي. | Le courtier marocain d’une firme étrangère refuse de comparaître devant le cadi. | A foreign firm’s Moroccan broker refuses to appear before the judge.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الحماية القنصلية | La protection consulaire | Consular protection", "إفلات مغاربة من سلطة المخزن بدعم أجنبي | Un statut soustrayant des Marocains au Makhzen | A status putting Moroccans beyond state authority", "تمنحها البعثات الأجنبية للأفراد. | Les légations l’accordent à des individus. | Foreign missions granted it to individuals.", "الغرامة الحربية | L’indemnité de guerre | A war indemnity", "الترتيب | Le tertib | The tertib"]
      - [4, "تشترط إسبانيا 20 مليون ريال للجلاء عن تطوان. | L’Espagne exige 20 millions de douros pour quitter Tétouan. | Spain demands 20 million duros to leave Tetouan.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الغرامة الحربية | L’indemnité de guerre | A war indemnity", "مبلغ يفرضه المنتصر | Une somme imposée par le vainqueur | A sum imposed by the victor", "تؤدى بعد الهزيمة. | On la paie après une défaite. | It is paid after a defeat.", "الترتيب | Le tertib | The tertib", "البعثات الطلابية | Les missions d’étudiants | Student missions"]
      - [4, "شاب من سلا يدرس الهندسة في إيطاليا على نفقة المخزن. | Un jeune Slaoui étudie le génie en Italie aux frais du Makhzen. | A youth from Salé studies engineering in Italy at state expense.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "البعثات الطلابية | Les missions d’étudiants | Student missions", "إيفاد شبان للتكوين في أوروبا | L’envoi de jeunes en formation en Europe | Sending young men to train in Europe", "هدفها نقل المعارف الحديثة. | Elles visent les savoirs modernes. | They sought modern knowledge.", "الحماية القنصلية | La protection consulaire | Consular protection", "الغرامة الحربية | L’indemnité de guerre | A war indemnity"]
      - [4, "تحدد رسوم الواردات في 10% من قيمتها. | Les droits d’importation sont fixés à 10 %. | Import duties are fixed at 10%.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "معاهدة 1856م | Le traité de 1856 | The treaty of 1856", "اتفاق تجاري مع بريطانيا | Un accord commercial avec Londres | A trade agreement with Britain", "فاوض بشأنها دراموند هاي. | Drummond Hay le négocie. | Drummond Hay negotiated it.", "مؤتمر مدريد | La conférence de Madrid | The Madrid Conference", "معاهدة فاس | Le traité de Fès | The Treaty of Fez"]
      - [4, "تبقى الحدود جنوب ثنية الساسي دون تحديد دقيق. | La frontière reste imprécise au sud de Teniet Sassi. | The border is left vague south of Teniet Sassi.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "معاهدة للا مغنية | Le traité de Lalla Maghnia | The Treaty of Lalla Maghnia", "اتفاق حدودي مع فرنسا | Un accord frontalier avec la France | A border agreement with France", "وقعت سنة 1845م. | Il date de 1845. | It dates from 1845.", "معاهدة 1856م | Le traité de 1856 | The treaty of 1856", "مؤتمر مدريد | La conférence de Madrid | The Madrid Conference"]
      - [5, "يتولى مقيم عام علاقات المغرب الخارجية. | Un résident général prend en main la diplomatie marocaine. | A resident-general takes over Morocco’s foreign affairs.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "معاهدة فاس | Le traité de Fès | The Treaty of Fez", "عقد فرض الحماية الفرنسية | L’acte imposant le protectorat français | The act imposing the French protectorate", "وقعها مولاي عبد الحفيظ. | Moulay Abdelhafid le signe. | Moulay Abdelhafid signed it.", "معاهدة للا مغنية | Le traité de Lalla Maghnia | The Treaty of Lalla Maghnia", "معاهدة 1856م | Le traité de 1856 | The treaty of 1856"]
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
    prompt: "أي حدث يوافق سنة 1844؟ | Quel événement date de 1844 ? | Which event dates from 1844?"
    answer: "معركة إيسلي | Bataille d’Isly | Battle of Isly"
    distractors: ["مؤتمر مدريد | Conférence de Madrid | Madrid Conference", "معاهدة فاس | Traité de Fès | Treaty of Fez"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1880: مؤتمر مدريد | Ce repère permet d’écarter un événement.\n1880 : Conférence de Madrid | This date rules out one event.\n1880: Madrid Conference"
    explanation: "1844: معركة إيسلي\n1880: مؤتمر مدريد\n1912: معاهدة فاس | 1844 : Bataille d’Isly\n1880 : Conférence de Madrid\n1912 : Traité de Fès | 1844: Battle of Isly\n1880: Madrid Conference\n1912: Treaty of Fez"
    picture: {"type": "timeline", "events": [[1844, "?"], [1880, "…"], [1912, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1906؟ | Quel événement date de 1906 ? | Which event dates from 1906?"
    answer: "مؤتمر الجزيرة الخضراء | Conférence d’Algésiras | Algeciras Conference"
    distractors: ["احتلال إسبانيا لتطوان | Prise de Tétouan par l’Espagne | Spain takes Tetouan", "معاهدة فاس | Traité de Fès | Treaty of Fez"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1860: احتلال إسبانيا لتطوان | Ce repère permet d’écarter un événement.\n1860 : Prise de Tétouan par l’Espagne | This date rules out one event.\n1860: Spain takes Tetouan"
    explanation: "1860: احتلال إسبانيا لتطوان\n1906: مؤتمر الجزيرة الخضراء\n1912: معاهدة فاس | 1860 : Prise de Tétouan par l’Espagne\n1906 : Conférence d’Algésiras\n1912 : Traité de Fès | 1860: Spain takes Tetouan\n1906: Algeciras Conference\n1912: Treaty of Fez"
    picture: {"type": "timeline", "events": [[1860, "…"], [1906, "?"], [1912, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1880؟ | Quel événement date de 1880 ? | Which event dates from 1880?"
    answer: "مؤتمر مدريد | Conférence de Madrid | Madrid Conference"
    distractors: ["احتلال إسبانيا لتطوان | Prise de Tétouan par l’Espagne | Spain takes Tetouan", "مؤتمر الجزيرة الخضراء | Conférence d’Algésiras | Algeciras Conference"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1860: احتلال إسبانيا لتطوان | Ce repère permet d’écarter un événement.\n1860 : Prise de Tétouan par l’Espagne | This date rules out one event.\n1860: Spain takes Tetouan"
    explanation: "1860: احتلال إسبانيا لتطوان\n1880: مؤتمر مدريد\n1906: مؤتمر الجزيرة الخضراء | 1860 : Prise de Tétouan par l’Espagne\n1880 : Conférence de Madrid\n1906 : Conférence d’Algésiras | 1860: Spain takes Tetouan\n1880: Madrid Conference\n1906: Algeciras Conference"
    picture: {"type": "timeline", "events": [[1860, "…"], [1880, "?"], [1906, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معركة إيسلي | Bataille d’Isly | Battle of Isly", "احتلال إسبانيا لتطوان | Prise de Tétouan par l’Espagne | Spain takes Tetouan", "معاهدة فاس | Traité de Fès | Treaty of Fez"]
    hint: "أستعين بهذا التاريخ:\n1860: احتلال إسبانيا لتطوان | Aide-toi de ce repère.\n1860 : Prise de Tétouan par l’Espagne | Use this date as a guide.\n1860: Spain takes Tetouan"
    explanation: "1844: معركة إيسلي\n1860: احتلال إسبانيا لتطوان\n1912: معاهدة فاس | 1844 : Bataille d’Isly\n1860 : Prise de Tétouan par l’Espagne\n1912 : Traité de Fès | 1844: Battle of Isly\n1860: Spain takes Tetouan\n1912: Treaty of Fez"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معركة إيسلي | Bataille d’Isly | Battle of Isly", "مؤتمر مدريد | Conférence de Madrid | Madrid Conference", "مؤتمر الجزيرة الخضراء | Conférence d’Algésiras | Algeciras Conference"]
    hint: "أستعين بهذا التاريخ:\n1880: مؤتمر مدريد | Aide-toi de ce repère.\n1880 : Conférence de Madrid | Use this date as a guide.\n1880: Madrid Conference"
    explanation: "1844: معركة إيسلي\n1880: مؤتمر مدريد\n1906: مؤتمر الجزيرة الخضراء | 1844 : Bataille d’Isly\n1880 : Conférence de Madrid\n1906 : Conférence d’Algésiras | 1844: Battle of Isly\n1880: Madrid Conference\n1906: Algeciras Conference"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معركة إيسلي | Bataille d’Isly | Battle of Isly", "احتلال إسبانيا لتطوان | Prise de Tétouan par l’Espagne | Spain takes Tetouan", "مؤتمر مدريد | Conférence de Madrid | Madrid Conference", "مؤتمر الجزيرة الخضراء | Conférence d’Algésiras | Algeciras Conference"]
    hint: "أستعين بهذا التاريخ:\n1860: احتلال إسبانيا لتطوان | Aide-toi de ce repère.\n1860 : Prise de Tétouan par l’Espagne | Use this date as a guide.\n1860: Spain takes Tetouan"
    explanation: "1844: معركة إيسلي\n1860: احتلال إسبانيا لتطوان\n1880: مؤتمر مدريد\n1906: مؤتمر الجزيرة الخضراء | 1844 : Bataille d’Isly\n1860 : Prise de Tétouan par l’Espagne\n1880 : Conférence de Madrid\n1906 : Conférence d’Algésiras | 1844: Battle of Isly\n1860: Spain takes Tetouan\n1880: Madrid Conference\n1906: Algeciras Conference"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["احتلال إسبانيا لتطوان | Prise de Tétouan par l’Espagne | Spain takes Tetouan", "مؤتمر مدريد | Conférence de Madrid | Madrid Conference", "مؤتمر الجزيرة الخضراء | Conférence d’Algésiras | Algeciras Conference", "معاهدة فاس | Traité de Fès | Treaty of Fez"]
    hint: "أستعين بهذا التاريخ:\n1880: مؤتمر مدريد | Aide-toi de ce repère.\n1880 : Conférence de Madrid | Use this date as a guide.\n1880: Madrid Conference"
    explanation: "1860: احتلال إسبانيا لتطوان\n1880: مؤتمر مدريد\n1906: مؤتمر الجزيرة الخضراء\n1912: معاهدة فاس | 1860 : Prise de Tétouan par l’Espagne\n1880 : Conférence de Madrid\n1906 : Conférence d’Algésiras\n1912 : Traité de Fès | 1860: Spain takes Tetouan\n1880: Madrid Conference\n1906: Algeciras Conference\n1912: Treaty of Fez"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "ما السبب المباشر لمعركة إيسلي؟ | Quelle est la cause directe de la bataille d’Isly ? | What directly caused the Battle of Isly?"
    answer: "دعم الأمير عبد القادر | L’aide à l’émir Abdelkader | Support for Emir Abdelkader"
    distractors: ["رفض أداء الديون | Le refus de payer les dettes | A refusal to repay debts", "إغلاق ميناء طنجة | La fermeture du port de Tanger | The closing of Tangier’s port"]
    hint: "ماذا كان يجري في الجزائر؟ | Que se passe-t-il en Algérie ? | What was happening in Algeria?"
    explanation: "هاجمت فرنسا المغرب لمساندته المقاومة الجزائرية. | La France frappe le Maroc, qui soutient la résistance algérienne. | France attacked Morocco for backing Algerian resistance."
  - difficulty: 5
    prompt: "ما أثر تزايد المحميين في الخزينة؟ | Quel effet la hausse du nombre de protégés a-t-elle sur le Trésor ? | How did the growing number of protégés affect the treasury?"
    answer: "نقصت مداخيلها | Ses recettes baissent | Its income fell"
    distractors: ["سددت ديونها | Ses dettes s’effacent | Its debts vanished", "زاد احتياطيها | Ses réserves augmentent | Its reserves grew"]
    hint: "ما امتيازات المحمي؟ | Quels privilèges a un protégé ? | What privileges did a protégé have?"
    explanation: "أفلت تجار أغنياء من الضرائب. | De riches marchands échappent à l’impôt. | Rich merchants escaped taxes."
  - difficulty: 5
    prompt: "ما الذي أخر احتلال المغرب؟ | Qu’est-ce qui retarde l’occupation du Maroc ? | What delayed the occupation of Morocco?"
    answer: "تنافس القوى الأوروبية | La rivalité des puissances | Rivalry among the powers"
    distractors: ["تفوق أسطوله الحربي | La supériorité de sa flotte | The strength of its navy", "ضعف أهمية موقعه | Le faible intérêt de sa position | Its unimportant location"]
    hint: "كم دولة طمعت فيه؟ | Combien d’États le convoitent ? | How many states wanted it?"
    explanation: "منعت كل قوة غيرها من الانفراد به، واستثمر المخزن ذلك. | Chaque puissance bloque les autres, et le Makhzen en joue. | Each power blocked the others, and the state used this."
  - difficulty: 5
    prompt: "على ماذا اتفقت فرنسا وبريطانيا سنة 1904م؟ | Sur quoi Paris et Londres s’entendent-elles en 1904 ? | What did France and Britain agree in 1904?"
    answer: "المغرب لفرنسا ومصر لبريطانيا | Le Maroc à la France, l’Égypte au Royaume-Uni | Morocco for France, Egypt for Britain"
    distractors: ["مصر لفرنسا والمغرب لبريطانيا | L’Égypte à la France, le Maroc au Royaume-Uni | Egypt for France, Morocco for Britain", "الجلاء عن شمال إفريقيا | Le retrait d’Afrique du Nord | Withdrawal from North Africa"]
    hint: "من كان يحتل الجزائر المجاورة؟ | Qui occupe l’Algérie voisine ? | Who held neighbouring Algeria?"
    explanation: "تبادل الطرفان إطلاق اليد في البلدين. | Chacune laisse à l’autre les mains libres dans un pays. | Each gave the other a free hand in one country."
  - difficulty: 5
    prompt: "كيف هدد قرض 1904م السيادة؟ | En quoi l’emprunt de 1904 menace-t-il la souveraineté ? | How did the 1904 loan threaten sovereignty?"
    answer: "رهنت له مداخيل الجمارك | Il est gagé sur les douanes | Customs income was pledged"
    distractors: ["ألغى منصب السلطان | Il supprime le sultanat | It abolished the sultanate", "منع التجارة البحرية | Il interdit le commerce maritime | It banned sea trade"]
    hint: "يطلب الدائن ضمانة. | Un prêteur exige une garantie. | A lender demands security."
    explanation: "اقتطع الدائنون 60% من مداخيل الجمارك. | Les créanciers prélèvent 60 % des recettes douanières. | Creditors took 60% of customs revenue."
