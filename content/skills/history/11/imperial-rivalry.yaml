order: 2
title: "التنافس الإمبريالي والطريق إلى الحرب | Les rivalités impérialistes et la marche à la guerre | Imperial rivalry and the road to war"
remedial: history-9-first-world-war
explanation: "تنافست القوى الأوروبية على الأسواق والمستعمرات، فتكتلت في أحلاف وتسابقت إلى التسلح. وزادت أزمات المغرب والبلقان التوتر حتى انفجر سنة 1914م. | Rivales pour les marchés et les colonies, les puissances forment des alliances et s’arment. Les crises marocaines et balkaniques aggravent la tension jusqu’en 1914. | Competing for markets and colonies, the powers formed alliances and armed. Crises in Morocco and the Balkans raised tension until 1914."
example: "أرادت ألمانيا سنة 1905م تفكيك الوفاق الودي، فزادته الأزمة تماسكا. | En 1905, l’Allemagne veut briser l’Entente cordiale ; la crise la renforce. | In 1905, Germany tried to break the Entente Cordiale; the crisis strengthened it."
picture: world-map
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["أزمة طنجة | La crise de Tanger | The Tangier crisis", "توتر أثارته زيارة غيوم الثاني | La tension née d’une visite de Guillaume II | Tension caused by a visit from Wilhelm II", "هي الأزمة المغربية الأولى. | C’est la première crise marocaine. | It was the first Moroccan crisis."]
      - ["أزمة أكادير | La crise d’Agadir | The Agadir crisis", "توتر أثارته سفينة حربية ألمانية | La tension née d’une canonnière allemande | Tension caused by a German gunboat", "تلت دخول الفرنسيين فاس. | Elle suit l’entrée des Français à Fès. | It followed the French march on Fez."]
      - ["أزمة فاشودة | La crise de Fachoda | The Fashoda crisis", "مواجهة فرنسية بريطانية بالسودان | Un face-à-face franco-anglais au Soudan | A French-British standoff in Sudan", "وقعت سنة 1898م. | Elle date de 1898. | It took place in 1898."]
      - ["أزمة البوسنة | La crise bosniaque | The Bosnian crisis", "توتر أثاره ضم نمساوي | La tension née d’une annexion autrichienne | Tension caused by an Austrian annexation", "مسرحها البلقان. | Elle se joue dans les Balkans. | It unfolded in the Balkans."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["سباق التسلح | La course aux armements | The arms race", "تنافس في تقوية الجيوش | La surenchère des moyens militaires | Competition to build up forces", "ترتفع ميزانيات الحرب. | Les budgets de guerre gonflent. | War budgets swell."]
      - ["نظام الأحلاف | Le système d’alliances | The alliance system", "تعهدات متبادلة بالدعم | Des promesses d’aide mutuelle | Pledges of mutual support", "قسم أوروبا إلى كتلتين. | Il coupe l’Europe en deux blocs. | It split Europe into two blocs."]
      - ["القومية | Le nationalisme | Nationalism", "مطالبة شعب بوحدته وسيادته | La revendication d’unité et de souveraineté d’un peuple | A people’s claim to unity and sovereignty", "تستند إلى اللغة والتاريخ. | Il invoque la langue et l’histoire. | It appeals to language and history."]
      - ["المقايضة الاستعمارية | Le troc colonial | Colonial bargaining", "تبادل التنازلات على حساب بلدان أخرى | Des concessions échangées aux dépens d’autres pays | Trading concessions at other countries’ expense", "لا يستشار فيها السكان. | Les habitants ne sont pas consultés. | The inhabitants are not consulted."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "كلما بنت برلين بارجة ردت لندن ببارجتين. | À chaque cuirassé de Berlin, Londres répond par deux. | For each battleship Berlin builds, London builds two.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "سباق التسلح | La course aux armements | The arms race", "تنافس في تقوية الجيوش | La surenchère des moyens militaires | Competition to build up forces", "ترتفع ميزانيات الحرب. | Les budgets de guerre gonflent. | War budgets swell.", "نظام الأحلاف | Le système d’alliances | The alliance system", "القومية | Le nationalisme | Nationalism"]
      - [4, "تلتزم فرنسا بنجدة روسيا إن هاجمتها ألمانيا. | La France s’engage à aider la Russie si l’Allemagne l’attaque. | France commits to help Russia if Germany attacks it.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "نظام الأحلاف | Le système d’alliances | The alliance system", "تعهدات متبادلة بالدعم | Des promesses d’aide mutuelle | Pledges of mutual support", "قسم أوروبا إلى كتلتين. | Il coupe l’Europe en deux blocs. | It split Europe into two blocs.", "القومية | Le nationalisme | Nationalism", "المقايضة الاستعمارية | Le troc colonial | Colonial bargaining"]
      - [4, "يحلم طلاب صرب بجمع سلاف الجنوب في دولة واحدة. | Des étudiants serbes rêvent d’un État pour les Slaves du Sud. | Serbian students dream of one state for the South Slavs.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "القومية | Le nationalisme | Nationalism", "مطالبة شعب بوحدته وسيادته | La revendication d’unité et de souveraineté d’un peuple | A people’s claim to unity and sovereignty", "تستند إلى اللغة والتاريخ. | Il invoque la langue et l’histoire. | It appeals to language and history.", "المقايضة الاستعمارية | Le troc colonial | Colonial bargaining", "سباق التسلح | La course aux armements | The arms race"]
      - [4, "تطلق إيطاليا يد فرنسا في المغرب مقابل ليبيا. | L’Italie laisse le Maroc à la France en échange de la Libye. | Italy leaves Morocco to France in return for Libya.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "المقايضة الاستعمارية | Le troc colonial | Colonial bargaining", "تبادل التنازلات على حساب بلدان أخرى | Des concessions échangées aux dépens d’autres pays | Trading concessions at other countries’ expense", "لا يستشار فيها السكان. | Les habitants ne sont pas consultés. | The inhabitants are not consulted.", "سباق التسلح | La course aux armements | The arms race", "نظام الأحلاف | Le système d’alliances | The alliance system"]
      - [4, "تنتهي المفاوضات بحصول ألمانيا على جزء من الكونغو. | Au terme des négociations, Berlin reçoit une partie du Congo. | Talks end with Germany receiving part of the Congo.", "ما هذه الأزمة؟ | Quelle est cette crise ? | Which crisis is this?", "أزمة أكادير | La crise d’Agadir | The Agadir crisis", "توتر أثارته سفينة حربية ألمانية | La tension née d’une canonnière allemande | Tension caused by a German gunboat", "تلت دخول الفرنسيين فاس. | Elle suit l’entrée des Français à Fès. | It followed the French march on Fez.", "أزمة فاشودة | La crise de Fachoda | The Fashoda crisis", "أزمة البوسنة | La crise bosniaque | The Bosnian crisis"]
      - [5, "يعلن إمبراطور دعمه لاستقلال المغرب ويطالب بمؤتمر دولي. | Un empereur soutient l’indépendance du Maroc et réclame une conférence. | An emperor backs Moroccan independence and demands a conference.", "ما هذه الأزمة؟ | Quelle est cette crise ? | Which crisis is this?", "أزمة طنجة | La crise de Tanger | The Tangier crisis", "توتر أثارته زيارة غيوم الثاني | La tension née d’une visite de Guillaume II | Tension caused by a visit from Wilhelm II", "هي الأزمة المغربية الأولى. | C’est la première crise marocaine. | It was the first Moroccan crisis.", "أزمة أكادير | La crise d’Agadir | The Agadir crisis", "أزمة فاشودة | La crise de Fachoda | The Fashoda crisis"]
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
    prompt: "أي حدث يوافق سنة 1882؟ | Quel événement date de 1882 ? | Which event dates from 1882?"
    answer: "الحلف الثلاثي | Triple-Alliance | Triple Alliance"
    distractors: ["مؤتمر الجزيرة الخضراء | Conférence d’Algésiras | Algeciras Conference", "اغتيال سراييفو | Attentat de Sarajevo | Sarajevo assassination"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1906: مؤتمر الجزيرة الخضراء | Ce repère permet d’écarter un événement.\n1906 : Conférence d’Algésiras | This date rules out one event.\n1906: Algeciras Conference"
    explanation: "1882: الحلف الثلاثي\n1906: مؤتمر الجزيرة الخضراء\n1914: اغتيال سراييفو | 1882 : Triple-Alliance\n1906 : Conférence d’Algésiras\n1914 : Attentat de Sarajevo | 1882: Triple Alliance\n1906: Algeciras Conference\n1914: Sarajevo assassination"
    picture: {"type": "timeline", "events": [[1882, "?"], [1906, "…"], [1914, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1911؟ | Quel événement date de 1911 ? | Which event dates from 1911?"
    answer: "أزمة أكادير | Crise d’Agadir | Agadir crisis"
    distractors: ["الوفاق الودي | Entente cordiale | Entente Cordiale", "اغتيال سراييفو | Attentat de Sarajevo | Sarajevo assassination"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1904: الوفاق الودي | Ce repère permet d’écarter un événement.\n1904 : Entente cordiale | This date rules out one event.\n1904: Entente Cordiale"
    explanation: "1904: الوفاق الودي\n1911: أزمة أكادير\n1914: اغتيال سراييفو | 1904 : Entente cordiale\n1911 : Crise d’Agadir\n1914 : Attentat de Sarajevo | 1904: Entente Cordiale\n1911: Agadir crisis\n1914: Sarajevo assassination"
    picture: {"type": "timeline", "events": [[1904, "…"], [1911, "?"], [1914, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1906؟ | Quel événement date de 1906 ? | Which event dates from 1906?"
    answer: "مؤتمر الجزيرة الخضراء | Conférence d’Algésiras | Algeciras Conference"
    distractors: ["الوفاق الودي | Entente cordiale | Entente Cordiale", "أزمة أكادير | Crise d’Agadir | Agadir crisis"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1904: الوفاق الودي | Ce repère permet d’écarter un événement.\n1904 : Entente cordiale | This date rules out one event.\n1904: Entente Cordiale"
    explanation: "1904: الوفاق الودي\n1906: مؤتمر الجزيرة الخضراء\n1911: أزمة أكادير | 1904 : Entente cordiale\n1906 : Conférence d’Algésiras\n1911 : Crise d’Agadir | 1904: Entente Cordiale\n1906: Algeciras Conference\n1911: Agadir crisis"
    picture: {"type": "timeline", "events": [[1904, "…"], [1906, "?"], [1911, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["الحلف الثلاثي | Triple-Alliance | Triple Alliance", "الوفاق الودي | Entente cordiale | Entente Cordiale", "اغتيال سراييفو | Attentat de Sarajevo | Sarajevo assassination"]
    hint: "أستعين بهذا التاريخ:\n1904: الوفاق الودي | Aide-toi de ce repère.\n1904 : Entente cordiale | Use this date as a guide.\n1904: Entente Cordiale"
    explanation: "1882: الحلف الثلاثي\n1904: الوفاق الودي\n1914: اغتيال سراييفو | 1882 : Triple-Alliance\n1904 : Entente cordiale\n1914 : Attentat de Sarajevo | 1882: Triple Alliance\n1904: Entente Cordiale\n1914: Sarajevo assassination"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["الحلف الثلاثي | Triple-Alliance | Triple Alliance", "مؤتمر الجزيرة الخضراء | Conférence d’Algésiras | Algeciras Conference", "أزمة أكادير | Crise d’Agadir | Agadir crisis"]
    hint: "أستعين بهذا التاريخ:\n1906: مؤتمر الجزيرة الخضراء | Aide-toi de ce repère.\n1906 : Conférence d’Algésiras | Use this date as a guide.\n1906: Algeciras Conference"
    explanation: "1882: الحلف الثلاثي\n1906: مؤتمر الجزيرة الخضراء\n1911: أزمة أكادير | 1882 : Triple-Alliance\n1906 : Conférence d’Algésiras\n1911 : Crise d’Agadir | 1882: Triple Alliance\n1906: Algeciras Conference\n1911: Agadir crisis"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["الحلف الثلاثي | Triple-Alliance | Triple Alliance", "الوفاق الودي | Entente cordiale | Entente Cordiale", "مؤتمر الجزيرة الخضراء | Conférence d’Algésiras | Algeciras Conference", "أزمة أكادير | Crise d’Agadir | Agadir crisis"]
    hint: "أستعين بهذا التاريخ:\n1904: الوفاق الودي | Aide-toi de ce repère.\n1904 : Entente cordiale | Use this date as a guide.\n1904: Entente Cordiale"
    explanation: "1882: الحلف الثلاثي\n1904: الوفاق الودي\n1906: مؤتمر الجزيرة الخضراء\n1911: أزمة أكادير | 1882 : Triple-Alliance\n1904 : Entente cordiale\n1906 : Conférence d’Algésiras\n1911 : Crise d’Agadir | 1882: Triple Alliance\n1904: Entente Cordiale\n1906: Algeciras Conference\n1911: Agadir crisis"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["الوفاق الودي | Entente cordiale | Entente Cordiale", "مؤتمر الجزيرة الخضراء | Conférence d’Algésiras | Algeciras Conference", "أزمة أكادير | Crise d’Agadir | Agadir crisis", "اغتيال سراييفو | Attentat de Sarajevo | Sarajevo assassination"]
    hint: "أستعين بهذا التاريخ:\n1906: مؤتمر الجزيرة الخضراء | Aide-toi de ce repère.\n1906 : Conférence d’Algésiras | Use this date as a guide.\n1906: Algeciras Conference"
    explanation: "1904: الوفاق الودي\n1906: مؤتمر الجزيرة الخضراء\n1911: أزمة أكادير\n1914: اغتيال سراييفو | 1904 : Entente cordiale\n1906 : Conférence d’Algésiras\n1911 : Crise d’Agadir\n1914 : Attentat de Sarajevo | 1904: Entente Cordiale\n1906: Algeciras Conference\n1911: Agadir crisis\n1914: Sarajevo assassination"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا طالبت ألمانيا بإعادة اقتسام المستعمرات؟ | Pourquoi l’Allemagne veut-elle un nouveau partage colonial ? | Why did Germany want colonies redivided?"
    answer: "صناعتها قوية ونصيبها صغير | Son industrie est forte, sa part réduite | Its industry was strong, its share small"
    distractors: ["صناعتها ضعيفة ونصيبها كبير | Son industrie est faible, sa part immense | Its industry was weak, its share huge", "فقدت مستعمراتها سنة 1871م | Elle a perdu ses colonies en 1871 | It had lost its colonies in 1871"]
    hint: "توحدت ألمانيا متأخرة. | Son unité est tardive. | Germany united late."
    explanation: "دخلت السباق بعد أن نالت بريطانيا وفرنسا أوسع المناطق. | Elle arrive après Londres et Paris, déjà bien servies. | It joined the race after Britain and France had taken the most."
  - difficulty: 5
    prompt: "ما الهدف الرئيسي لأحلاف بسمارك؟ | Quel est le but premier des alliances de Bismarck ? | What was the main aim of Bismarck’s alliances?"
    answer: "عزل فرنسا | Isoler la France | Isolating France"
    distractors: ["تفكيك النمسا | Démembrer l’Autriche | Breaking up Austria", "غزو بريطانيا | Envahir l’Angleterre | Invading Britain"]
    hint: "من خسر الألزاس واللورين؟ | Qui a perdu l’Alsace-Lorraine ? | Who had lost Alsace-Lorraine?"
    explanation: "أراد حرمان مهزوم 1871م من حلفاء للثأر. | Il prive le vaincu de 1871 d’alliés pour une revanche. | He denied the loser of 1871 allies for revenge."
  - difficulty: 5
    prompt: "ماذا يفسر هذا المبيان لإنتاج الصلب سنة 1913م (بملايين الأطنان تقريبا)؟ | Qu’explique ce graphique de l’acier en 1913 (millions de tonnes, environ) ? | What does this chart of steel output in 1913 (approximate million tonnes) explain?"
    answer: "قلق لندن من برلين | L’inquiétude de Londres face à Berlin | London’s worry about Berlin"
    distractors: ["هيمنة فرنسا الصناعية | La suprématie industrielle française | France’s industrial supremacy", "ضعف التسلح الألماني | La faiblesse de l’armement allemand | The weakness of German arms"]
    hint: "كانت بريطانيا الأولى سابقا. | Le Royaume-Uni était autrefois en tête. | Britain used to lead."
    explanation: "فاق إنتاج ألمانيا إنتاج منافستيها مجتمعتين. | L’Allemagne produit plus que ses deux rivales réunies. | Germany produced more than both rivals combined."
    picture: {"type": "barChart", "bars": [["ألمانيا | Allemagne | Germany", 17], ["بريطانيا | R.-Uni | Britain", 8], ["فرنسا | France | France", 5]]}
  - difficulty: 5
    prompt: "لماذا سمي البلقان «برميل بارود»؟ | Pourquoi les Balkans sont-ils une « poudrière » ? | Why were the Balkans a “powder keg”?"
    answer: "تصادمت فيه قوميات وأطماع | Nationalismes et ambitions s’y heurtent | Nationalisms and ambitions clashed"
    distractors: ["تركزت فيه مصانع السلاح | Les usines d’armes s’y concentrent | Arms factories were concentrated there", "تجاورت فيه مستعمرات فرنسا | Les colonies françaises s’y touchent | France’s colonies were clustered there"]
    hint: "من يخلف العثمانيين؟ | Qui succédera aux Ottomans ? | Who would succeed the Ottomans?"
    explanation: "تنافست النمسا وروسيا والدول الناشئة على المنطقة. | Autriche, Russie et jeunes États s’y affrontent. | Austria, Russia and young states competed there."
  - difficulty: 5
    prompt: "أرتب أحداث صيف 1914م. | Ordonne les faits de l’été 1914. | Order the events of summer 1914."
    sequence: ["إنذار نمساوي لصربيا | Ultimatum autrichien à la Serbie | Austrian ultimatum to Serbia", "تعبئة عامة في روسيا | Mobilisation générale russe | Russian general mobilisation", "غزو ألمانيا لبلجيكا | Invasion de la Belgique | Germany invades Belgium", "دخول بريطانيا الحرب | Entrée en guerre britannique | Britain enters the war"]
    hint: "ضمنت لندن حياد بلجيكا. | Londres garantit la neutralité belge. | London guaranteed Belgian neutrality."
    explanation: "الإنذار في 23 يوليوز، والتعبئة في 30، ثم الغزو فرد بريطانيا في 4 غشت. | Ultimatum le 23 juillet, mobilisation le 30, puis invasion et riposte britannique le 4 août. | The ultimatum came on 23 July, mobilisation on the 30th, then the invasion and Britain’s reply on 4 August."
