order: 3
title: "المغرب تحت الحماية والاستغلال الاستعماري | Le Maroc sous le protectorat | Morocco under the protectorate"
remedial: history-11-struggle-for-independence
explanation: "أبقت الحماية على المخزن شكليا ونقلت السلطة الفعلية إلى الإدارة الأجنبية. واستغلت الأرض والمعادن والتجارة، فتضرر الفلاحون والحرفيون ونشأت طبقة عاملة. | Le protectorat maintient le Makhzen en apparence, mais l’administration étrangère décide. Terres, mines et commerce sont exploités ; paysans et artisans s’appauvrissent et une classe ouvrière naît. | The protectorate kept the Makhzen in form, while foreign officials held real power. Land, mines and trade were exploited; peasants and artisans suffered, and a working class emerged."
example: "يحمل الظهير خاتم السلطان، لكن الإقامة العامة هي التي تعده: مراقبة صارت حكما مباشرا. | Le dahir porte le sceau du sultan, mais la Résidence le rédige : le contrôle devient administration directe. | A dahir bore the sultan’s seal but was drafted by the Residency: supervision became direct rule."
picture: scroll
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["المقيم العام | Le résident général | The resident-general", "أعلى ممثل لفرنسا بالمغرب | Le plus haut représentant de la France | France’s top official in Morocco", "كان ليوطي أول من تولى المنصب. | Lyautey est le premier. | Lyautey was the first."]
      - ["المندوب السامي | Le haut-commissaire | The high commissioner", "أعلى ممثل لإسبانيا بالمغرب | Le plus haut représentant de l’Espagne | Spain’s top official in Morocco", "يتلقى أوامره من مدريد. | Il obéit à Madrid. | He took orders from Madrid."]
      - ["الخليفة | Le khalifa | The khalifa", "نائب السلطان في المنطقة الشمالية | Le délégué du sultan en zone nord | The sultan’s deputy in the northern zone", "أمير مغربي يقيم بتطوان. | Ce prince marocain réside à Tétouan. | This Moroccan prince lived in Tetouan."]
      - ["المراقب المدني | Le contrôleur civil | The civil controller", "موظف فرنسي يشرف على القواد | L’agent français qui surveille les caïds | A French official overseeing caids", "يعمل على المستوى المحلي. | Il agit à l’échelle locale. | He worked at local level."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الاستعمار الرسمي | La colonisation officielle | Official colonisation", "توزيع الإدارة أراضي على المعمرين | Des terres attribuées aux colons par l’État | Land allotted to settlers by the state", "يعتمد على نزع الملكية. | Elle recourt à l’expropriation. | It used expropriation."]
      - ["الاستعمار الخاص | La colonisation privée | Private colonisation", "اقتناء المعمرين الأراضي بأنفسهم | Des terres acquises par les colons eux-mêmes | Land acquired by settlers themselves", "يتم بصفقات فردية. | Elle passe par des achats individuels. | It worked through individual deals."]
      - ["التبادل غير المتكافئ | L’échange inégal | Unequal exchange", "بيع الخام وشراء السلع المصنعة | Vendre du brut, acheter des produits finis | Selling raw goods and buying finished ones", "ينتج عنه عجز تجاري. | Il creuse le déficit commercial. | It deepens the trade deficit."]
      - ["السخرة | La corvée | Forced labour", "عمل إجباري دون أجر | Un travail obligatoire non payé | Compulsory unpaid work", "فرضها القواد على القرويين. | Les caïds l’imposent aux ruraux. | Caids imposed it on villagers."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "مسؤول بالرباط يدير الجيش والدبلوماسية ويقترح الظهائر. | À Rabat, un responsable dirige armée et diplomatie et propose les dahirs. | An official in Rabat runs the army and diplomacy and proposes dahirs.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "المقيم العام | Le résident général | The resident-general", "أعلى ممثل لفرنسا بالمغرب | Le plus haut représentant de la France | France’s top official in Morocco", "كان ليوطي أول من تولى المنصب. | Lyautey est le premier. | Lyautey was the first.", "المندوب السامي | Le haut-commissaire | The high commissioner", "الخليفة | Le khalifa | The khalifa"]
      - [4, "لا يتخذ قائد بالشاوية قرارا دون موافقة موظف أجنبي بدائرته. | Un caïd de la Chaouia ne décide rien sans l’agent étranger du secteur. | A Chaouia caid decides nothing without the district’s foreign official.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "المراقب المدني | Le contrôleur civil | The civil controller", "موظف فرنسي يشرف على القواد | L’agent français qui surveille les caïds | A French official overseeing caids", "يعمل على المستوى المحلي. | Il agit à l’échelle locale. | He worked at local level.", "المندوب السامي | Le haut-commissaire | The high commissioner", "الخليفة | Le khalifa | The khalifa"]
      - [4, "تقسم الإدارة أرض قبيلة إلى قطع وتمنحها لأوروبيين بقروض. | L’administration lotit une terre tribale pour des Européens. | The administration divides tribal land into plots for Europeans.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاستعمار الرسمي | La colonisation officielle | Official colonisation", "توزيع الإدارة أراضي على المعمرين | Des terres attribuées aux colons par l’État | Land allotted to settlers by the state", "يعتمد على نزع الملكية. | Elle recourt à l’expropriation. | It used expropriation.", "الاستعمار الخاص | La colonisation privée | Private colonisation", "التبادل غير المتكافئ | L’échange inégal | Unequal exchange"]
      - [4, "يشتري أوروبي حقلا من فلاح مثقل بالديون. | Un Européen achète le champ d’un paysan endetté. | A European buys an indebted peasant’s field.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاستعمار الخاص | La colonisation privée | Private colonisation", "اقتناء المعمرين الأراضي بأنفسهم | Des terres acquises par les colons eux-mêmes | Land acquired by settlers themselves", "يتم بصفقات فردية. | Elle passe par des achats individuels. | It worked through individual deals.", "التبادل غير المتكافئ | L’échange inégal | Unequal exchange", "السخرة | La corvée | Forced labour"]
      - [4, "تلزم أطنان من الفوسفاط لأداء ثمن آلة واحدة. | Il faut des tonnes de phosphate pour payer une seule machine. | Tonnes of phosphate are needed to pay for one machine.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التبادل غير المتكافئ | L’échange inégal | Unequal exchange", "بيع الخام وشراء السلع المصنعة | Vendre du brut, acheter des produits finis | Selling raw goods and buying finished ones", "ينتج عنه عجز تجاري. | Il creuse le déficit commercial. | It deepens the trade deficit.", "السخرة | La corvée | Forced labour", "الاستعمار الرسمي | La colonisation officielle | Official colonisation"]
      - [5, "يؤمر رجال دوار بشق طريق بلا مقابل. | Les hommes d’un douar doivent ouvrir une piste sans salaire. | A village’s men are ordered to build a track without pay.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "السخرة | La corvée | Forced labour", "عمل إجباري دون أجر | Un travail obligatoire non payé | Compulsory unpaid work", "فرضها القواد على القرويين. | Les caïds l’imposent aux ruraux. | Caids imposed it on villagers.", "الاستعمار الرسمي | La colonisation officielle | Official colonisation", "الاستعمار الخاص | La colonisation privée | Private colonisation"]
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
    prompt: "أي حدث يوافق سنة 1912؟ | Quel événement date de 1912 ? | Which event dates from 1912?"
    answer: "معاهدة فاس | Traité de Fès | Treaty of Fez"
    distractors: ["نهاية ثورة الخطابي بالريف | Reddition d’al-Khattabi | Al-Khattabi surrenders", "الإنزال الأمريكي بالمغرب | Débarquement américain au Maroc | US landings in Morocco"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1926: نهاية ثورة الخطابي بالريف | Ce repère permet d’écarter un événement.\n1926 : Reddition d’al-Khattabi | This date rules out one event.\n1926: Al-Khattabi surrenders"
    explanation: "1912: معاهدة فاس\n1926: نهاية ثورة الخطابي بالريف\n1942: الإنزال الأمريكي بالمغرب | 1912 : Traité de Fès\n1926 : Reddition d’al-Khattabi\n1942 : Débarquement américain au Maroc | 1912: Treaty of Fez\n1926: Al-Khattabi surrenders\n1942: US landings in Morocco"
    picture: {"type": "timeline", "events": [[1912, "?"], [1926, "…"], [1942, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1934؟ | Quel événement date de 1934 ? | Which event dates from 1934?"
    answer: "مطالب الشعب المغربي | Plan de réformes marocaines | Moroccan Reform Plan"
    distractors: ["إحداث المكتب الشريف للفوسفاط | Création de l’Office des phosphates | Phosphate office (OCP) created", "الإنزال الأمريكي بالمغرب | Débarquement américain au Maroc | US landings in Morocco"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1920: إحداث المكتب الشريف للفوسفاط | Ce repère permet d’écarter un événement.\n1920 : Création de l’Office des phosphates | This date rules out one event.\n1920: Phosphate office (OCP) created"
    explanation: "1920: إحداث المكتب الشريف للفوسفاط\n1934: مطالب الشعب المغربي\n1942: الإنزال الأمريكي بالمغرب | 1920 : Création de l’Office des phosphates\n1934 : Plan de réformes marocaines\n1942 : Débarquement américain au Maroc | 1920: Phosphate office (OCP) created\n1934: Moroccan Reform Plan\n1942: US landings in Morocco"
    picture: {"type": "timeline", "events": [[1920, "…"], [1934, "?"], [1942, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1926؟ | Quel événement date de 1926 ? | Which event dates from 1926?"
    answer: "نهاية ثورة الخطابي بالريف | Reddition d’al-Khattabi | Al-Khattabi surrenders"
    distractors: ["إحداث المكتب الشريف للفوسفاط | Création de l’Office des phosphates | Phosphate office (OCP) created", "مطالب الشعب المغربي | Plan de réformes marocaines | Moroccan Reform Plan"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1920: إحداث المكتب الشريف للفوسفاط | Ce repère permet d’écarter un événement.\n1920 : Création de l’Office des phosphates | This date rules out one event.\n1920: Phosphate office (OCP) created"
    explanation: "1920: إحداث المكتب الشريف للفوسفاط\n1926: نهاية ثورة الخطابي بالريف\n1934: مطالب الشعب المغربي | 1920 : Création de l’Office des phosphates\n1926 : Reddition d’al-Khattabi\n1934 : Plan de réformes marocaines | 1920: Phosphate office (OCP) created\n1926: Al-Khattabi surrenders\n1934: Moroccan Reform Plan"
    picture: {"type": "timeline", "events": [[1920, "…"], [1926, "?"], [1934, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معاهدة فاس | Traité de Fès | Treaty of Fez", "إحداث المكتب الشريف للفوسفاط | Création de l’Office des phosphates | Phosphate office (OCP) created", "الإنزال الأمريكي بالمغرب | Débarquement américain au Maroc | US landings in Morocco"]
    hint: "أستعين بهذا التاريخ:\n1920: إحداث المكتب الشريف للفوسفاط | Aide-toi de ce repère.\n1920 : Création de l’Office des phosphates | Use this date as a guide.\n1920: Phosphate office (OCP) created"
    explanation: "1912: معاهدة فاس\n1920: إحداث المكتب الشريف للفوسفاط\n1942: الإنزال الأمريكي بالمغرب | 1912 : Traité de Fès\n1920 : Création de l’Office des phosphates\n1942 : Débarquement américain au Maroc | 1912: Treaty of Fez\n1920: Phosphate office (OCP) created\n1942: US landings in Morocco"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معاهدة فاس | Traité de Fès | Treaty of Fez", "نهاية ثورة الخطابي بالريف | Reddition d’al-Khattabi | Al-Khattabi surrenders", "مطالب الشعب المغربي | Plan de réformes marocaines | Moroccan Reform Plan"]
    hint: "أستعين بهذا التاريخ:\n1926: نهاية ثورة الخطابي بالريف | Aide-toi de ce repère.\n1926 : Reddition d’al-Khattabi | Use this date as a guide.\n1926: Al-Khattabi surrenders"
    explanation: "1912: معاهدة فاس\n1926: نهاية ثورة الخطابي بالريف\n1934: مطالب الشعب المغربي | 1912 : Traité de Fès\n1926 : Reddition d’al-Khattabi\n1934 : Plan de réformes marocaines | 1912: Treaty of Fez\n1926: Al-Khattabi surrenders\n1934: Moroccan Reform Plan"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معاهدة فاس | Traité de Fès | Treaty of Fez", "إحداث المكتب الشريف للفوسفاط | Création de l’Office des phosphates | Phosphate office (OCP) created", "نهاية ثورة الخطابي بالريف | Reddition d’al-Khattabi | Al-Khattabi surrenders", "مطالب الشعب المغربي | Plan de réformes marocaines | Moroccan Reform Plan"]
    hint: "أستعين بهذا التاريخ:\n1920: إحداث المكتب الشريف للفوسفاط | Aide-toi de ce repère.\n1920 : Création de l’Office des phosphates | Use this date as a guide.\n1920: Phosphate office (OCP) created"
    explanation: "1912: معاهدة فاس\n1920: إحداث المكتب الشريف للفوسفاط\n1926: نهاية ثورة الخطابي بالريف\n1934: مطالب الشعب المغربي | 1912 : Traité de Fès\n1920 : Création de l’Office des phosphates\n1926 : Reddition d’al-Khattabi\n1934 : Plan de réformes marocaines | 1912: Treaty of Fez\n1920: Phosphate office (OCP) created\n1926: Al-Khattabi surrenders\n1934: Moroccan Reform Plan"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["إحداث المكتب الشريف للفوسفاط | Création de l’Office des phosphates | Phosphate office (OCP) created", "نهاية ثورة الخطابي بالريف | Reddition d’al-Khattabi | Al-Khattabi surrenders", "مطالب الشعب المغربي | Plan de réformes marocaines | Moroccan Reform Plan", "الإنزال الأمريكي بالمغرب | Débarquement américain au Maroc | US landings in Morocco"]
    hint: "أستعين بهذا التاريخ:\n1926: نهاية ثورة الخطابي بالريف | Aide-toi de ce repère.\n1926 : Reddition d’al-Khattabi | Use this date as a guide.\n1926: Al-Khattabi surrenders"
    explanation: "1920: إحداث المكتب الشريف للفوسفاط\n1926: نهاية ثورة الخطابي بالريف\n1934: مطالب الشعب المغربي\n1942: الإنزال الأمريكي بالمغرب | 1920 : Création de l’Office des phosphates\n1926 : Reddition d’al-Khattabi\n1934 : Plan de réformes marocaines\n1942 : Débarquement américain au Maroc | 1920: Phosphate office (OCP) created\n1926: Al-Khattabi surrenders\n1934: Moroccan Reform Plan\n1942: US landings in Morocco"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "ماذا تكشف عبارة «المغرب النافع»؟ | Que révèle l’expression « Maroc utile » ? | What does the phrase “useful Morocco” reveal?"
    answer: "أولوية المناطق المربحة | La priorité aux régions rentables | Priority for profitable regions"
    distractors: ["المساواة بين الجهات | L’égalité entre les régions | Equality between the regions", "العناية بالجبال النائية | Le souci des montagnes isolées | Concern for remote mountains"]
    hint: "نافع لمن؟ | Utile à qui ? | Useful to whom?"
    explanation: "تركز التجهيز في السهول والمناجم والموانئ، فتعمقت الفوارق. | Plaines, mines et ports sont équipés d’abord, ce qui creuse les écarts. | Plains, mines and ports were equipped first, widening gaps."
  - difficulty: 5
    prompt: "تقرير للإقامة العامة يمدح «تحديث المغرب». كيف يتعامل معه المؤرخ؟ | Un rapport de la Résidence vante la « modernisation ». Que fait l’historien ? | A Residency report praises “modernisation”. What does a historian do?"
    answer: "يقارنه بمصادر أخرى | Il le croise avec d’autres sources | Checks it against other sources"
    distractors: ["يصدقه لأنه رسمي | Il le croit, car il est officiel | Trusts it because it is official", "يهمله لأنه أجنبي | Il l’écarte, car il est étranger | Ignores it because it is foreign"]
    hint: "للكاتب مصلحة ومعلومات معا. | L’auteur est à la fois informé et intéressé. | The author is both informed and biased."
    explanation: "المصدر المنحاز مفيد إذا نقد وقورن بغيره. | Une source partiale reste utile si elle est critiquée et recoupée. | A biased source is useful once questioned and cross-checked."
  - difficulty: 5
    prompt: "لماذا انتقل الثقل الاقتصادي من فاس إلى الدار البيضاء؟ | Pourquoi le cœur économique passe-t-il de Fès à Casablanca ? | Why did the economic centre shift from Fez to Casablanca?"
    answer: "توجه الاقتصاد نحو التصدير بحرا | L’économie se tourne vers l’export maritime | The economy turned to sea exports"
    distractors: ["صارت العاصمة السياسية | La ville devient la capitale politique | It became the political capital", "انتعشت تجارة القوافل | Le commerce caravanier reprend | The caravan trade was reviving"]
    hint: "أي تجهيز كبير بني فيها؟ | Quel grand équipement y est bâti ? | What major facility was built there?"
    explanation: "جذب الميناء المصانع والأبناك، أما العاصمة فكانت الرباط. | Le port attire usines et banques ; la capitale est Rabat. | The port drew factories and banks; the capital was Rabat."
  - difficulty: 5
    prompt: "مثال افتراضي: صادرات مستعمرة 120 ووارداتها 200. ما نسبة تغطية الصادرات للواردات (%)؟ | Exemple fictif : une colonie exporte pour 120 et importe pour 200. Quel est le taux de couverture (%) ? | An imaginary colony exports 120 and imports 200. What percentage of imports do exports cover?"
    number: 60
    hint: "أقسم الصادرات على الواردات. | Divise les exportations par les importations. | Divide exports by imports."
    explanation: "$120 ÷ 200 × 100 = 60$"
  - difficulty: 5
    prompt: "أرتب من السبب إلى النتيجة. | Ordonne de la cause à la conséquence. | Order from cause to consequence."
    sequence: ["انتزاع الأراضي | Accaparement des terres | Land is seized", "إفقار الفلاحين | Appauvrissement des paysans | Peasants grow poor", "الهجرة إلى المدن | Exode vers les villes | They move to cities", "اتساع أحياء الصفيح | Extension des bidonvilles | Shanty towns spread"]
    hint: "تبدأ السلسلة في البادية. | Tout commence à la campagne. | The chain starts in the countryside."
    explanation: "فقد الفلاحون موردهم، فقصدوا مدنا لا سكن لهم فيها. | Privés de ressources, les paysans gagnent des villes sans logements. | Having lost their living, peasants went to cities short of housing."
