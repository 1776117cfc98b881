order: 3
title: "الفينيقيون وقرطاج والممالك الأمازيغية | Phéniciens, Carthage et royaumes amazighs | Phoenicians, Carthage and Amazigh kingdoms"
remedial: history-5-ancient-morocco
explanation: "أنشأ الفينيقيون ثم القرطاجيون مراكز تجارية على سواحل شمال إفريقيا. وقامت ممالك أمازيغية قوية قبل أن تضمها روما. | Phéniciens puis Carthaginois créent des comptoirs en Afrique du Nord. De puissants royaumes amazighs s’y développent avant leur annexion par Rome. | Phoenicians, then Carthaginians, set up trading posts in North Africa. Strong Amazigh kingdoms grew there before Rome annexed them."
example: "خزف فينيقي في موكادور دليل على تبادل تجاري بحري. | La céramique phénicienne de Mogador prouve un commerce maritime. | Phoenician pottery at Mogador proves there was sea trade."
picture: amphora
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["صور | Tyr | Tyre", "مدينة فينيقية في لبنان | Une cité phénicienne du Liban | A Phoenician city in Lebanon", "تقع شرق المتوسط. | Elle est à l’est de la Méditerranée. | It is in the eastern Mediterranean."]
      - ["قرطاج | Carthage | Carthage", "منافسة روما في إفريقيا | La rivale africaine de Rome | Rome’s African rival", "آثارها قرب تونس. | Ses ruines sont près de Tunis. | Its ruins are near Tunis."]
      - ["ليكسوس | Lixus | Lixus", "مركز فينيقي قرب العرائش | Un comptoir proche de Larache | A trading post near Larache", "على نهر اللوكوس. | Le site borde le Loukkos. | It is on the Loukkos river."]
      - ["وليلي | Volubilis | Volubilis", "مدينة مورية قرب مكناس | Une ville maure proche de Meknès | A Mauretanian town near Meknes", "عند جبل زرهون. | Elle est au pied du Zerhoun. | It lies below Mount Zerhoun."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["ماسينيسا | Massinissa | Masinissa", "موحد مملكة نوميديا | L’unificateur de la Numidie | The unifier of Numidia", "حالف روما وشجع الزراعة. | Allié de Rome, il développe l’agriculture. | An ally of Rome, he promoted farming."]
      - ["حنبعل | Hannibal | Hannibal", "قائد عبر جبال الألب | Le général qui franchit les Alpes | The general who crossed the Alps", "ضم جيشه فيلة. | Son armée a des éléphants. | His army had elephants."]
      - ["يوبا الثاني | Juba II | Juba II", "ملك عالِم حكم موريطانيا | Le roi savant de Maurétanie | The scholar king of Mauretania", "ألف كتبا بالإغريقية. | Il écrit en grec. | He wrote in Greek."]
      - ["حانون | Hannon | Hanno", "بحار استكشف ساحل الأطلسي | L’explorateur de la côte atlantique | The explorer of the Atlantic coast", "ترك وصفا لرحلته. | Il laisse un récit de voyage. | He left an account of his voyage."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تغادر سفينة ميناءها بالمشرق محملة بخشب الأرز. | Un navire quitte son port du Levant, chargé de cèdre. | A ship leaves its Levantine port with cedar.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "صور | Tyr | Tyre", "مدينة فينيقية في لبنان | Une cité phénicienne du Liban | A Phoenician city in Lebanon", "تقع شرق المتوسط. | Elle est à l’est de la Méditerranée. | It is in the eastern Mediterranean.", "قرطاج | Carthage | Carthage", "ليكسوس | Lixus | Lixus"]
      - [4, "يزور قسم معامل قديمة لتمليح السمك بشمال المغرب. | Une classe visite d’antiques ateliers de salaison de poisson au Maroc. | A class visits ancient fish-salting works in Morocco.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "ليكسوس | Lixus | Lixus", "مركز فينيقي قرب العرائش | Un comptoir proche de Larache | A trading post near Larache", "على نهر اللوكوس. | Le site borde le Loukkos. | It is on the Loukkos river.", "وليلي | Volubilis | Volubilis", "صور | Tyr | Tyre"]
      - [4, "معاصر زيت وفسيفساء في موقع مغربي بعيد عن البحر. | Des huileries et des mosaïques au Maroc, loin de la mer. | Oil presses and mosaics in Morocco, far from the sea.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "وليلي | Volubilis | Volubilis", "مدينة مورية قرب مكناس | Une ville maure proche de Meknès | A Mauretanian town near Meknes", "عند جبل زرهون. | Elle est au pied du Zerhoun. | It lies below Mount Zerhoun.", "صور | Tyr | Tyre", "قرطاج | Carthage | Carthage"]
      - [4, "جيش قادم من إسبانيا يهزم الرومان في إيطاليا. | Une armée venue d’Espagne bat les Romains en Italie. | An army from Spain beats the Romans in Italy.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "حنبعل | Hannibal | Hannibal", "قائد عبر جبال الألب | Le général qui franchit les Alpes | The general who crossed the Alps", "ضم جيشه فيلة. | Son armée a des éléphants. | His army had elephants.", "يوبا الثاني | Juba II | Juba II", "حانون | Hannon | Hanno"]
      - [4, "ستون سفينة تعبر المضيق ثم تتجه جنوبا. | Soixante navires passent le détroit, puis font route vers le sud. | Sixty ships pass the strait and turn south.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "حانون | Hannon | Hanno", "بحار استكشف ساحل الأطلسي | L’explorateur de la côte atlantique | The explorer of the Atlantic coast", "ترك وصفا لرحلته. | Il laisse un récit de voyage. | He left an account of his voyage.", "ماسينيسا | Massinissa | Masinissa", "حنبعل | Hannibal | Hannibal"]
      - [5, "تحارب روما مدينة ثلاث مرات للسيطرة على المتوسط. | Rome combat trois fois une cité pour dominer la mer. | Rome fights one city three times to control the sea.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "قرطاج | Carthage | Carthage", "منافسة روما في إفريقيا | La rivale africaine de Rome | Rome’s African rival", "آثارها قرب تونس. | Ses ruines sont près de Tunis. | Its ruins are near Tunis.", "ليكسوس | Lixus | Lixus", "وليلي | Volubilis | Volubilis"]
      - [5, "أمير نشأ في روما يجمع مكتبة وينتج الأرجوان بموكادور. | Un prince élevé à Rome produit de la pourpre à Mogador. | A prince raised in Rome makes purple dye at Mogador.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "يوبا الثاني | Juba II | Juba II", "ملك عالِم حكم موريطانيا | Le roi savant de Maurétanie | The scholar king of Mauretania", "ألف كتبا بالإغريقية. | Il écrit en grec. | He wrote in Greek.", "حانون | Hannon | Hanno", "ماسينيسا | Massinissa | Masinissa"]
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
    prompt: "أي حدث يوافق سنة 814 ق.م؟ | Quel événement date de 814 av. J.-C. ? | Which event dates from 814 BCE?"
    answer: "تأسيس قرطاج | Fondation de Carthage | Founding of Carthage"
    distractors: ["معركة زاما | Bataille de Zama | Battle of Zama", "تولي يوبا الثاني حكم موريطانيا | Avènement de Juba II en Maurétanie | Juba II takes Mauretania’s throne"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n202 ق.م: معركة زاما | Ce repère permet d’écarter un événement.\n202 av. J.-C. : Bataille de Zama | This date rules out one event.\n202 BCE: Battle of Zama"
    explanation: "814 ق.م: تأسيس قرطاج\n202 ق.م: معركة زاما\n25 ق.م: تولي يوبا الثاني حكم موريطانيا | 814 av. J.-C. : Fondation de Carthage\n202 av. J.-C. : Bataille de Zama\n25 av. J.-C. : Avènement de Juba II en Maurétanie | 814 BCE: Founding of Carthage\n202 BCE: Battle of Zama\n25 BCE: Juba II takes Mauretania’s throne"
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 146 ق.م؟ | Quel événement date de 146 av. J.-C. ? | Which event dates from 146 BCE?"
    answer: "تدمير قرطاج | Destruction de Carthage | Destruction of Carthage"
    distractors: ["بداية الحروب البونية | Début des guerres puniques | Punic Wars begin", "تولي يوبا الثاني حكم موريطانيا | Avènement de Juba II en Maurétanie | Juba II takes Mauretania’s throne"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n264 ق.م: بداية الحروب البونية | Ce repère permet d’écarter un événement.\n264 av. J.-C. : Début des guerres puniques | This date rules out one event.\n264 BCE: Punic Wars begin"
    explanation: "264 ق.م: بداية الحروب البونية\n146 ق.م: تدمير قرطاج\n25 ق.م: تولي يوبا الثاني حكم موريطانيا | 264 av. J.-C. : Début des guerres puniques\n146 av. J.-C. : Destruction de Carthage\n25 av. J.-C. : Avènement de Juba II en Maurétanie | 264 BCE: Punic Wars begin\n146 BCE: Destruction of Carthage\n25 BCE: Juba II takes Mauretania’s throne"
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 202 ق.م؟ | Quel événement date de 202 av. J.-C. ? | Which event dates from 202 BCE?"
    answer: "معركة زاما | Bataille de Zama | Battle of Zama"
    distractors: ["بداية الحروب البونية | Début des guerres puniques | Punic Wars begin", "تدمير قرطاج | Destruction de Carthage | Destruction of Carthage"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n264 ق.م: بداية الحروب البونية | Ce repère permet d’écarter un événement.\n264 av. J.-C. : Début des guerres puniques | This date rules out one event.\n264 BCE: Punic Wars begin"
    explanation: "264 ق.م: بداية الحروب البونية\n202 ق.م: معركة زاما\n146 ق.م: تدمير قرطاج | 264 av. J.-C. : Début des guerres puniques\n202 av. J.-C. : Bataille de Zama\n146 av. J.-C. : Destruction de Carthage | 264 BCE: Punic Wars begin\n202 BCE: Battle of Zama\n146 BCE: Destruction of Carthage"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["تأسيس قرطاج | Fondation de Carthage | Founding of Carthage", "بداية الحروب البونية | Début des guerres puniques | Punic Wars begin", "تولي يوبا الثاني حكم موريطانيا | Avènement de Juba II en Maurétanie | Juba II takes Mauretania’s throne"]
    hint: "أستعين بهذا التاريخ:\n264 ق.م: بداية الحروب البونية | Aide-toi de ce repère.\n264 av. J.-C. : Début des guerres puniques | Use this date as a guide.\n264 BCE: Punic Wars begin"
    explanation: "814 ق.م: تأسيس قرطاج\n264 ق.م: بداية الحروب البونية\n25 ق.م: تولي يوبا الثاني حكم موريطانيا | 814 av. J.-C. : Fondation de Carthage\n264 av. J.-C. : Début des guerres puniques\n25 av. J.-C. : Avènement de Juba II en Maurétanie | 814 BCE: Founding of Carthage\n264 BCE: Punic Wars begin\n25 BCE: Juba II takes Mauretania’s throne"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["تأسيس قرطاج | Fondation de Carthage | Founding of Carthage", "معركة زاما | Bataille de Zama | Battle of Zama", "تدمير قرطاج | Destruction de Carthage | Destruction of Carthage"]
    hint: "أستعين بهذا التاريخ:\n202 ق.م: معركة زاما | Aide-toi de ce repère.\n202 av. J.-C. : Bataille de Zama | Use this date as a guide.\n202 BCE: Battle of Zama"
    explanation: "814 ق.م: تأسيس قرطاج\n202 ق.م: معركة زاما\n146 ق.م: تدمير قرطاج | 814 av. J.-C. : Fondation de Carthage\n202 av. J.-C. : Bataille de Zama\n146 av. J.-C. : Destruction de Carthage | 814 BCE: Founding of Carthage\n202 BCE: Battle of Zama\n146 BCE: Destruction of Carthage"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["تأسيس قرطاج | Fondation de Carthage | Founding of Carthage", "بداية الحروب البونية | Début des guerres puniques | Punic Wars begin", "معركة زاما | Bataille de Zama | Battle of Zama", "تدمير قرطاج | Destruction de Carthage | Destruction of Carthage"]
    hint: "أستعين بهذا التاريخ:\n264 ق.م: بداية الحروب البونية | Aide-toi de ce repère.\n264 av. J.-C. : Début des guerres puniques | Use this date as a guide.\n264 BCE: Punic Wars begin"
    explanation: "814 ق.م: تأسيس قرطاج\n264 ق.م: بداية الحروب البونية\n202 ق.م: معركة زاما\n146 ق.م: تدمير قرطاج | 814 av. J.-C. : Fondation de Carthage\n264 av. J.-C. : Début des guerres puniques\n202 av. J.-C. : Bataille de Zama\n146 av. J.-C. : Destruction de Carthage | 814 BCE: Founding of Carthage\n264 BCE: Punic Wars begin\n202 BCE: Battle of Zama\n146 BCE: Destruction of Carthage"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["بداية الحروب البونية | Début des guerres puniques | Punic Wars begin", "معركة زاما | Bataille de Zama | Battle of Zama", "تدمير قرطاج | Destruction de Carthage | Destruction of Carthage", "تولي يوبا الثاني حكم موريطانيا | Avènement de Juba II en Maurétanie | Juba II takes Mauretania’s throne"]
    hint: "أستعين بهذا التاريخ:\n202 ق.م: معركة زاما | Aide-toi de ce repère.\n202 av. J.-C. : Bataille de Zama | Use this date as a guide.\n202 BCE: Battle of Zama"
    explanation: "264 ق.م: بداية الحروب البونية\n202 ق.م: معركة زاما\n146 ق.م: تدمير قرطاج\n25 ق.م: تولي يوبا الثاني حكم موريطانيا | 264 av. J.-C. : Début des guerres puniques\n202 av. J.-C. : Bataille de Zama\n146 av. J.-C. : Destruction de Carthage\n25 av. J.-C. : Avènement de Juba II en Maurétanie | 264 BCE: Punic Wars begin\n202 BCE: Battle of Zama\n146 BCE: Destruction of Carthage\n25 BCE: Juba II takes Mauretania’s throne"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا استقر الفينيقيون بالسواحل؟ | Pourquoi les Phéniciens s’installent-ils sur les côtes ? | Why did Phoenicians settle on coasts?"
    answer: "لمبادلة السلع | Pour commercer | To trade goods"
    distractors: ["لرعي الماشية | Pour élever du bétail | To graze cattle", "لصد الرومان | Pour arrêter Rome | To stop Rome"]
    hint: "ماذا تحمل سفنهم؟ | Que portent leurs navires ? | What did their ships carry?"
    explanation: "كانت مراكزهم محطات للتجارة البحرية. | Leurs comptoirs sont des escales marchandes. | Their posts were stops on trade routes."
  - difficulty: 5
    prompt: "لماذا انتشرت الأبجدية الفينيقية؟ | Pourquoi l’alphabet phénicien se répand-il ? | Why did the Phoenician alphabet spread?"
    answer: "علاماتها قليلة وسهلة | Il a peu de signes | It had few signs"
    distractors: ["لكل كلمة رسم | Chaque mot a son dessin | Each word had a picture", "اختص بها الكهنة | Il est réservé aux prêtres | Only priests used it"]
    hint: "أقارنها بالهيروغليفية. | Compare-le aux hiéroglyphes. | Compare it with hieroglyphs."
    explanation: "تعلم 22 حرفا أسهل من مئات الرموز. | 22 lettres s’apprennent plus vite que des centaines de signes. | 22 letters are easier to learn than hundreds of signs."
  - difficulty: 5
    prompt: "علام تدل نقود تحمل اسم ملك أمازيغي؟ | Que prouvent des monnaies au nom d’un roi amazigh ? | What do coins naming an Amazigh king prove?"
    answer: "وجود دولة منظمة | Un État organisé | An organised state"
    distractors: ["غياب التجارة | L’absence de commerce | A lack of trade", "الجهل بالمعادن | L’ignorance des métaux | No use of metals"]
    hint: "من يسك النقود؟ | Qui frappe la monnaie ? | Who mints coins?"
    explanation: "سك النقود يتطلب سلطة وإدارة. | Battre monnaie exige un pouvoir et une administration. | Minting needs authority and an administration."
  - difficulty: 5
    prompt: "كم سنة بين 264 ق.م و146 ق.م، بداية الحروب البونية ونهايتها؟ | Combien d’années séparent le début (264 av. J.-C.) et la fin (146 av. J.-C.) des guerres puniques ? | How many years separate the start (264 BCE) and end (146 BCE) of the Punic Wars?"
    number: 118
    hint: "التاريخان كلاهما قبل الميلاد. | Les deux dates sont avant J.-C. | Both dates are BCE."
    explanation: "$264 - 146 = 118$"
