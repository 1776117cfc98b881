order: 1
title: "موقع المغرب وتضاريسه | La situation et le relief du Maroc | Morocco’s location and relief"
remedial: geography-7-continents-and-relief
explanation: "يقع المغرب في شمال غرب إفريقيا ويطل على الأطلسي والمتوسط. تفصل جبال الأطلس السهول والهضاب الأطلسية عن المجالات الشرقية والصحراوية. | Au nord-ouest de l’Afrique, le Maroc s’ouvre sur l’Atlantique et la Méditerranée. L’Atlas sépare les plaines et plateaux atlantiques des espaces orientaux et sahariens. | Morocco lies in north-west Africa, on the Atlantic and the Mediterranean. The Atlas separates the Atlantic plains and plateaus from the eastern and Saharan lands."
example: "سهل الغرب منبسط ومسقي، لذلك تكثر فيه الزراعة والسكان. | Plat et bien arrosé, le Gharb est très cultivé et très peuplé. | The Gharb is flat and well watered, so it is heavily farmed and settled."
picture: mountain
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الريف | Le Rif | The Rif", "سلسلة تحاذي البحر المتوسط | La chaîne qui borde la Méditerranée | The range along the Mediterranean", "أعلى قممه تدغين. | Il culmine au Tidirhine. | Its top is Tidirhine."]
      - ["الأطلس الكبير | Le Haut Atlas | The High Atlas", "السلسلة التي تضم توبقال | La chaîne du Toubkal | The range that includes Toubkal", "ترى ثلوجه من مراكش. | On voit ses neiges de Marrakech. | Its snow is seen from Marrakesh."]
      - ["الأطلس المتوسط | Le Moyen Atlas | The Middle Atlas", "سلسلة ينبع منها سبو وأم الربيع | La chaîne où naissent le Sebou et l’Oum Er-Rbia | The range where the Sebou and Oum Er-Rbia rise", "توجد فيه إفران. | Ifrane s’y trouve. | Ifrane lies in it."]
      - ["الأطلس الصغير | L’Anti-Atlas | The Anti-Atlas", "سلسلة قديمة على أبواب الصحراء | La vieille chaîne aux portes du Sahara | The ancient range at the Sahara’s edge", "توجد فيه تافراوت. | Tafraout s’y trouve. | Tafraout lies in it."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الغرب | Le Gharb | The Gharb", "سهل سبو الأسفل | La plaine du bas Sebou | The plain of the lower Sebou", "يقع قرب القنيطرة. | Il est proche de Kénitra. | It is near Kenitra."]
      - ["سوس | Le Souss | The Souss", "سهل بين الأطلسين الكبير والصغير | La plaine entre Haut Atlas et Anti-Atlas | The plain between the High Atlas and Anti-Atlas", "ينفتح على أكادير. | Il s’ouvre sur Agadir. | It opens onto Agadir."]
      - ["سايس | Le Saïss | The Saïss", "سهل فاس ومكناس | La plaine de Fès et de Meknès | The plain of Fez and Meknes", "يقع بين الريف والأطلس المتوسط. | Il est entre le Rif et le Moyen Atlas. | It lies between the Rif and Middle Atlas."]
      - ["الحوز | Le Haouz | The Haouz", "سهل مراكش | La plaine de Marrakech | The plain of Marrakesh", "يعبره تانسيفت. | Le Tensift le traverse. | The Tensift crosses it."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["أرض منبسطة على ارتفاع 20 مترا، تتعرج فيها الأنهار | Un terrain plat à 20 m, où les rivières serpentent | Flat land at 20 m, with winding rivers", "السطح مستو ومنخفض. | La surface est plane et basse. | The surface is level and low.", "سهل | Une plaine | A plain", "هضبة | Un plateau | A plateau", "جبل | Une montagne | A mountain"]
      - ["سطح مستو على ارتفاع 800 متر، تشقه أودية عميقة | Une surface plane à 800 m, entaillée de vallées | Level land at 800 m, cut by deep valleys", "السطح مستو لكن الأنهار متعمقة. | C’est plat, mais les rivières sont encaissées. | It is level, but the rivers run deep.", "هضبة | Un plateau | A plateau", "سهل | Une plaine | A plain", "جبل | Une montagne | A mountain"]
      - ["مْكُون، 4071 مترا | Le M’Goun, 4 071 m | M’Goun, 4,071 m", "له قمة وسفوح شديدة الانحدار. | Il a un sommet et de fortes pentes. | It has a summit and steep slopes.", "جبل | Une montagne | A mountain", "سهل | Une plaine | A plain", "هضبة | Un plateau | A plateau"]
      - ["الحمادة الصحراوية | Une hamada saharienne | A Saharan hamada", "سطح صخري مستو يشرف على ما حوله. | Cette table rocheuse domine les environs. | This rocky tableland stands above its surroundings.", "هضبة | Un plateau | A plateau", "سهل | Une plaine | A plain", "جبل | Une montagne | A mountain"]
      - ["دكالة الساحلية | Les Doukkala | The Doukkala", "أراض زراعية منخفضة ومنبسطة. | Ce sont des terres agricoles basses et plates. | This is low, flat farmland.", "سهل | Une plaine | A plain", "هضبة | Un plateau | A plateau", "جبل | Une montagne | A mountain"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تتلوى طريق بين شفشاون والحسيمة. | Une route serpente de Chefchaouen à Al Hoceïma. | A road winds from Chefchaouen to Al Hoceima.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "الريف | Le Rif | The Rif", "سلسلة تحاذي البحر المتوسط | La chaîne qui borde la Méditerranée | The range along the Mediterranean", "أعلى قممه تدغين. | Il culmine au Tidirhine. | Its top is Tidirhine.", "الأطلس الكبير | Le Haut Atlas | The High Atlas", "الأطلس المتوسط | Le Moyen Atlas | The Middle Atlas"]
      - [4, "يزور قسم غابة الأَرْز قرب أزرو. | Une classe visite la cédraie d’Azrou. | A class visits the cedar forest near Azrou.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "الأطلس المتوسط | Le Moyen Atlas | The Middle Atlas", "سلسلة ينبع منها سبو وأم الربيع | La chaîne où naissent le Sebou et l’Oum Er-Rbia | The range where the Sebou and Oum Er-Rbia rise", "توجد فيه إفران. | Ifrane s’y trouve. | Ifrane lies in it.", "الأطلس الصغير | L’Anti-Atlas | The Anti-Atlas", "الريف | Le Rif | The Rif"]
      - [4, "ينطلق متسلقون من إمليل نحو قمة تفوق 4000 متر. | Des randonneurs partent d’Imlil vers un sommet de plus de 4 000 m. | Hikers leave Imlil for a peak above 4,000 m.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "الأطلس الكبير | Le Haut Atlas | The High Atlas", "السلسلة التي تضم توبقال | La chaîne du Toubkal | The range that includes Toubkal", "ترى ثلوجه من مراكش. | On voit ses neiges de Marrakech. | Its snow is seen from Marrakesh.", "الأطلس المتوسط | Le Moyen Atlas | The Middle Atlas", "الأطلس الصغير | L’Anti-Atlas | The Anti-Atlas"]
      - [4, "تصدر ضيعة قرب تارودانت الحوامض. | Une ferme proche de Taroudant exporte des agrumes. | A farm near Taroudant exports citrus.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "سوس | Le Souss | The Souss", "سهل بين الأطلسين الكبير والصغير | La plaine entre Haut Atlas et Anti-Atlas | The plain between the High Atlas and Anti-Atlas", "ينفتح على أكادير. | Il s’ouvre sur Agadir. | It opens onto Agadir.", "سايس | Le Saïss | The Saïss", "الحوز | Le Haouz | The Haouz"]
      - [4, "تغمر الفيضانات حقول الأَرُزّ وقصب السكر. | Une crue inonde des rizières et des champs de canne à sucre. | A flood covers rice and sugar-cane fields.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "الغرب | Le Gharb | The Gharb", "سهل سبو الأسفل | La plaine du bas Sebou | The plain of the lower Sebou", "يقع قرب القنيطرة. | Il est proche de Kénitra. | It is near Kenitra.", "سوس | Le Souss | The Souss", "سايس | Le Saïss | The Saïss"]
      - [5, "ترتفع جبال قاحلة قديمة جدا بين تيزنيت وطاطا. | De très vieux reliefs arides s’élèvent entre Tiznit et Tata. | Very old, arid mountains rise between Tiznit and Tata.", "أي مكان هو المقصود؟ | De quel lieu s’agit-il ? | Which place is this about?", "الأطلس الصغير | L’Anti-Atlas | The Anti-Atlas", "سلسلة قديمة على أبواب الصحراء | La vieille chaîne aux portes du Sahara | The ancient range at the Sahara’s edge", "توجد فيه تافراوت. | Tafraout s’y trouve. | Tafraout lies in it.", "الريف | Le Rif | The Rif", "الأطلس الكبير | Le Haut Atlas | The High Atlas"]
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
    prompt: "ما نوع هذه التضاريس؟\n{statement} | Quel est ce type de relief ?\n{statement} | Which landform is this?\n{statement}"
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
    prompt: "ما الذي يفسر نجاح ميناء طنجة المتوسط؟ | Qu’est-ce qui explique le succès de Tanger Med ? | What explains Tanger Med’s success?"
    answer: "موقعه على ممر بحري عالمي | Sa place sur une route mondiale | Its place on a world sea route"
    distractors: ["قربه من مناجم الفوسفاط | La proximité des phosphates | Its nearness to phosphate mines", "وقوعه عند مصب نهر كبير | L’embouchure d’un grand fleuve | Its site at a great river mouth"]
    hint: "أفكر في مضيق جبل طارق. | Pense au détroit de Gibraltar. | Think of the Strait of Gibraltar."
    explanation: "تمر أمامه السفن بين الأطلسي والمتوسط. | Les navires y passent entre Atlantique et Méditerranée. | Ships pass it between the Atlantic and the Mediterranean."
  - difficulty: 5
    prompt: "لماذا تسمى جبال الأطلس خزان المغرب المائي؟ | Pourquoi l’Atlas est-il le château d’eau du Maroc ? | Why is the Atlas called Morocco’s water tower?"
    answer: "تغذي ثلوجها الأنهار | Ses neiges alimentent les oueds | Its snow feeds the rivers"
    distractors: ["تحلى فيها مياه البحر | On y dessale l’eau de mer | Seawater is desalinated there", "تنتهي فيها كل الأنهار | Tous les oueds y finissent | All the rivers end there"]
    hint: "أين تبدأ الأنهار؟ | Où naissent les cours d’eau ? | Where do rivers begin?"
    explanation: "تتلقى المرتفعات تساقطات أكثر وتطلقها تدريجيا. | Les hauteurs reçoivent plus d’eau et la libèrent peu à peu. | High ground gets more rain and snow and releases it slowly."
  - difficulty: 5
    prompt: "لماذا تقل أمطار ورزازات عن أمطار السفح الشمالي للأطلس؟ | Pourquoi pleut-il moins à Ouarzazate que sur le versant nord de l’Atlas ? | Why is Ouarzazate drier than the northern Atlas slopes?"
    answer: "تحجب الجبال هواء المحيط | La chaîne bloque l’air océanique | The range blocks ocean air"
    distractors: ["تقع المدينة تحت مستوى البحر | La ville est sous le niveau marin | The town is below sea level", "تمتص غاباتها السحب | Ses forêts absorbent les nuages | Its forests absorb the clouds"]
    hint: "من أين تأتي الرطوبة؟ | D’où vient l’humidité ? | Where does moisture come from?"
    explanation: "يفقد الهواء رطوبته قبل عبور القمم. | L’air perd son humidité avant de franchir les crêtes. | Air loses its moisture before crossing the peaks."
  - difficulty: 5
    prompt: "ما أهمية ممر تازة؟ | Quel est l’intérêt du couloir de Taza ? | Why does the Taza gap matter?"
    answer: "يصل شرق البلاد بغربها | Il relie l’est et l’ouest | It links east and west"
    distractors: ["يصل سوس بالحوز | Il relie le Souss au Haouz | It links the Souss and Haouz", "يصل طنجة بتطوان | Il relie Tanger à Tétouan | It links Tangier and Tetouan"]
    hint: "يمر منه قطار فاس ووجدة. | Le train Fès-Oujda l’emprunte. | The Fez-Oujda train uses it."
    explanation: "هو معبر منخفض بين الريف والأطلس المتوسط. | C’est un passage bas entre le Rif et le Moyen Atlas. | It is a low passage between the Rif and the Middle Atlas."
  - difficulty: 5
    prompt: "لماذا يكلف شق طريق في الريف أكثر منه في الغرب؟ | Pourquoi une route coûte-t-elle plus cher dans le Rif que dans le Gharb ? | Why does a road cost more in the Rif than in the Gharb?"
    answer: "لشدة الانحدار والانزلاقات | À cause des pentes et des glissements | Because of slopes and landslides"
    distractors: ["لزحف الكثبان الرملية | À cause de l’avancée des dunes | Because of advancing sand dunes", "لتجمد التربة طوال السنة | À cause d’un sol gelé toute l’année | Because the soil is frozen all year"]
    hint: "أقارن الجبل بالسهل. | Compare la montagne et la plaine. | Compare mountain and plain."
    explanation: "تتطلب السفوح الهشة قناطر وجدران دعم. | Les versants fragiles exigent ponts et murs de soutènement. | Unstable slopes need bridges and retaining walls."
  - difficulty: 5
    prompt: "ما فارق الارتفاع بين إمليل وتوبقال بالأمتار؟ | Quel est le dénivelé entre Imlil et le Toubkal, en mètres ? | What is the height difference between Imlil and Toubkal, in metres?"
    number: 2427
    hint: "أطرح الارتفاع الأصغر. | Soustrais l’altitude la plus basse. | Subtract the lower altitude."
    explanation: "$4167 - 1740 = 2427$"
    picture: {"type": "table", "rows": [["المكان | Lieu | Place", "الارتفاع | Altitude | Altitude"], ["إمليل | Imlil | Imlil", "1740"], ["توبقال | Toubkal | Toubkal", "4167"]]}
  - difficulty: 5
    prompt: "أرتب السلاسل من الشمال إلى الجنوب. | Range les chaînes du nord au sud. | Order the ranges from north to south."
    sequence: ["الريف | Rif | Rif", "الأطلس المتوسط | Moyen Atlas | Middle Atlas", "الأطلس الكبير | Haut Atlas | High Atlas", "الأطلس الصغير | Anti-Atlas | Anti-Atlas"]
    hint: "أتخيل رحلة من تطوان إلى طاطا. | Imagine un trajet de Tétouan à Tata. | Imagine going from Tetouan to Tata."
    explanation: "نمر بشفشاون ثم إفران ثم توبقال ثم تافراوت. | On passe par Chefchaouen, Ifrane, le Toubkal puis Tafraout. | You pass Chefchaouen, Ifrane, Toubkal, then Tafraout."
