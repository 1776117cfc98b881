order: 1
title: "معاني سورة الحشر | Le sens de la sourate Al-Hachr | Meanings of surah Al-Hashr"
remedial: islamic_education-8-surah-an-najm
explanation: "*سورة الحشر* مدنية، نزلت في شأن بني النضير بعد نقضهم العهد. تبين مصارف الفيء، وتثني على المهاجرين والأنصار، وتكشف خذلان المنافقين، وتدعو إلى محاسبة النفس، وتُختم بأسماء الله الحسنى. | Médinoise, la *sourate Al-Hachr* concerne les Banou Nadir après la rupture de leur pacte. Elle règle le partage du fay’, loue les Émigrés et les Ansar, dévoile les hypocrites, invite à l’examen de conscience et s’achève sur les beaux noms d’Allah. | *Surah Al-Hashr* is Medinan and concerns the Banu Nadir after they broke their pact. It allots the fay’, praises the Emigrants and the Ansar, exposes the hypocrites, calls for self-examination and ends with Allah’s beautiful names."
example: "قدّم الأنصار المهاجرين على أنفسهم رغم حاجتهم: هذا هو الإيثار. | Malgré leur besoin, les Ansar firent passer les Émigrés avant eux : c’est l’altruisme. | Though in need, the Ansar put the Emigrants first: this is altruism."
picture: open-book
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الإيثار | L’altruisme | Altruism", "تقديم الغير على النفس مع الحاجة | faire passer autrui avant soi malgré le besoin | putting others first despite one’s own need", "به مدحت السورة الأنصار. | La sourate en fait l’éloge chez les Ansar. | The surah praises the Ansar for it.", "تعطي سعاد وجبتها الوحيدة لزميلتها وهي جائعة. | Souad, qui a faim, donne son seul repas à une camarade. | Hungry herself, Souad gives her only meal to a classmate.", "سلامة الصدر | Un cœur sans rancune | A heart free of rancour", "تداول المال | La circulation des richesses | Circulation of wealth", "خلو القلب من الحقد | ne garder aucune haine | holding no hatred", "ألا تبقى الثروة حكرا على الأغنياء | ne pas réserver les biens aux seuls riches | not letting riches stay with the rich alone"]
      - ["الشح | L’avarice | Stinginess", "شدة الحرص على المال ومنع حقه | s’accrocher à ses biens sans rien céder | clinging to wealth and withholding what is due", "من وُقي منه أفلح. | En être préservé mène au succès. | Whoever is saved from it succeeds.", "يملك رجل الكثير، ويضيق صدره بدرهم يعطيه لمحتاج. | Un homme fortuné souffre de donner un seul dirham. | A wealthy man finds it painful to give one dirham.", "النفاق | L’hypocrisie | Hypocrisy", "الغفلة | L’insouciance spirituelle | Heedlessness", "إظهار خلاف ما في الباطن | montrer le contraire de ce qu’on pense | showing the opposite of what is inside", "نسيان الله حتى تضيع مصلحة النفس | oublier Allah au point de se perdre soi-même | forgetting Allah and so neglecting one’s own soul"]
      - ["النفاق | L’hypocrisie | Hypocrisy", "إظهار خلاف ما في الباطن | montrer le contraire de ce qu’on pense | showing the opposite of what is inside", "صاحبه ذو وجهين. | C’est avoir deux visages. | It means having two faces.", "يقسم شخص لحلفائه أنه معهم، وهو ينوي التخلي عنهم. | Quelqu’un jure fidélité à ses alliés en comptant les abandonner. | Someone swears loyalty to allies while planning to desert them.", "الشح | L’avarice | Stinginess", "الغفلة | L’insouciance spirituelle | Heedlessness", "شدة الحرص على المال ومنع حقه | s’accrocher à ses biens sans rien céder | clinging to wealth and withholding what is due", "نسيان الله حتى تضيع مصلحة النفس | oublier Allah au point de se perdre soi-même | forgetting Allah and so neglecting one’s own soul"]
      - ["محاسبة النفس | L’examen de conscience | Self-examination", "مراجعة الأعمال استعدادا للآخرة | revoir ses actes en vue de l’au-delà | reviewing one’s deeds for the hereafter", "ماذا قدمت لغدي؟ | Qu’ai-je préparé pour demain ? | What have I prepared for tomorrow?", "يسأل مهدي نفسه كل ليلة: فيم أحسنت وفيم قصرت؟ | Chaque soir, Mehdi se demande ce qu’il a bien ou mal fait. | Each night Mehdi asks what he did well or badly.", "سلامة الصدر | Un cœur sans rancune | A heart free of rancour", "الخشوع | Le recueillement | Reverence", "خلو القلب من الحقد | ne garder aucune haine | holding no hatred", "لين القلب وتأثره بكلام الله | être touché et apaisé par la parole d’Allah | being moved and humbled by Allah’s word"]
      - ["سلامة الصدر | Un cœur sans rancune | A heart free of rancour", "خلو القلب من الحقد | ne garder aucune haine | holding no hatred", "دعا بها من جاؤوا بعد المهاجرين والأنصار. | Les générations suivantes prient pour l’obtenir. | Later believers pray for it.", "تدعو زينب بالخير لمن خاصمتها، ولا تضمر لها شرا. | Zineb prie pour celle qui l’a offensée et ne lui veut aucun mal. | Zineb prays for someone who upset her and wishes her no harm.", "الإيثار | L’altruisme | Altruism", "محاسبة النفس | L’examen de conscience | Self-examination", "تقديم الغير على النفس مع الحاجة | faire passer autrui avant soi malgré le besoin | putting others first despite one’s own need", "مراجعة الأعمال استعدادا للآخرة | revoir ses actes en vue de l’au-delà | reviewing one’s deeds for the hereafter"]
      - ["الغفلة | L’insouciance spirituelle | Heedlessness", "نسيان الله حتى تضيع مصلحة النفس | oublier Allah au point de se perdre soi-même | forgetting Allah and so neglecting one’s own soul", "ضدها الذكر. | C’est l’opposé du rappel. | It is the opposite of remembrance.", "تمر سنوات شاب في اللهو، ولا يخطر له لماذا يعيش. | Un jeune passe des années à se distraire sans penser au sens de sa vie. | A young man spends years on amusements without asking what he lives for.", "الشح | L’avarice | Stinginess", "النفاق | L’hypocrisie | Hypocrisy", "شدة الحرص على المال ومنع حقه | s’accrocher à ses biens sans rien céder | clinging to wealth and withholding what is due", "إظهار خلاف ما في الباطن | montrer le contraire de ce qu’on pense | showing the opposite of what is inside"]
      - ["تداول المال | La circulation des richesses | Circulation of wealth", "ألا تبقى الثروة حكرا على الأغنياء | ne pas réserver les biens aux seuls riches | not letting riches stay with the rich alone", "به عللت السورة قسمة الفيء. | C’est la raison donnée au partage du fay’. | It is the reason given for sharing out the fay’.", "تخصص جماعة قروية دخل سوقها لمشاريع الأسر المعوزة. | Une commune affecte les recettes de son souk aux projets de familles pauvres. | A council puts its market income into poor families’ projects.", "محاسبة النفس | L’examen de conscience | Self-examination", "الخشوع | Le recueillement | Reverence", "مراجعة الأعمال استعدادا للآخرة | revoir ses actes en vue de l’au-delà | reviewing one’s deeds for the hereafter", "لين القلب وتأثره بكلام الله | être touché et apaisé par la parole d’Allah | being moved and humbled by Allah’s word"]
      - ["الخشوع | Le recueillement | Reverence", "لين القلب وتأثره بكلام الله | être touché et apaisé par la parole d’Allah | being moved and humbled by Allah’s word", "ضُرب له مثل الجبل. | L’image de la montagne l’illustre. | The image of the mountain illustrates it.", "ينصت أمين إلى التلاوة فتسكن جوارحه وتدمع عيناه. | À l’écoute du Coran, Amine s’immobilise, les larmes aux yeux. | Hearing the Quran, Amine grows still and tearful.", "محاسبة النفس | L’examen de conscience | Self-examination", "سلامة الصدر | Un cœur sans rancune | A heart free of rancour", "مراجعة الأعمال استعدادا للآخرة | revoir ses actes en vue de l’au-delà | reviewing one’s deeds for the hereafter", "خلو القلب من الحقد | ne garder aucune haine | holding no hatred"]
  names:
    columns: [name, answer, wrong1, wrong2, clue]
    rows:
      - ["القدوس | Al-Qouddous | Al-Quddus", "المنزه عن كل نقص | Le Pur de tout défaut | The One free of all flaw", "الموجد من العدم | Celui qui fait exister | The One who brings into being", "الغالب الذي لا يُقهر | Celui que nul ne vainc | The One none can defeat", "أصله من الطهارة. | Sa racine évoque la sainteté. | Its root evokes holiness."]
      - ["المهيمن | Al-Mouhaymin | Al-Muhaymin", "الرقيب الحافظ لخلقه | Celui qui veille sur tout | The One who watches over all", "المعطي لكل خلق شكله | Celui qui donne les formes | The One who gives forms", "المنزه عن كل نقص | Le Pur de tout défaut | The One free of all flaw", "لا يغيب عنه شيء. | Rien ne Lui échappe. | Nothing escapes Him."]
      - ["المصور | Al-Moussawwir | Al-Musawwir", "المعطي لكل خلق شكله | Celui qui donne les formes | The One who gives forms", "الغالب الذي لا يُقهر | Celui que nul ne vainc | The One none can defeat", "الرقيب الحافظ لخلقه | Celui qui veille sur tout | The One who watches over all", "أتأمل اختلاف الوجوه. | Pense à la variété des visages. | Think of how faces differ."]
items:
  - table: terms
    difficulty: 1
    prompt: "ما الذي يناسب هذا الوصف؟\n{meaning} | À quoi correspond cette description ?\n{meaning} | What matches this description?\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [3, 8]
    difficulty: 2
    prompt: "أختار الوصف الصحيح.\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: names
    difficulty: 3
    prompt: "تُختم سورة الحشر بأسماء حسنى. ما معنى *{name}*؟ | La sourate Al-Hachr s’achève sur de beaux noms. Que signifie *{name}* ? | Surah Al-Hashr ends with beautiful names. What does *{name}* mean?"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "*{name}*: {answer}. | *{name}* : {answer}. | *{name}*: {answer}."
  - difficulty: 3
    prompt: "ما الفيء؟ | Qu’est-ce que le fay’ ? | What is fay’?"
    answer: "مال يؤول من العدو دون قتال | Un bien ennemi acquis sans combat | Enemy property gained without battle"
    distractors: ["مال يؤخذ من العدو بعد قتال | Un bien ennemi pris au combat | Enemy property taken in battle", "مال يخرجه المسلم كل سنة | Un bien versé chaque année | Wealth paid out every year"]
    hint: "أميزه من الغنيمة والزكاة. | Distingue-le du butin et de la zakat. | Tell it apart from spoils and zakat."
    explanation: "حصل بلا حرب، فصُرف في المصالح العامة وللمحتاجين. | Obtenu sans bataille, il va au bien commun et aux pauvres. | Gained without fighting, it goes to the common good and the needy."
  - difficulty: 3
    prompt: "أرتب الفئات كما أثنت عليها سورة الحشر. | Range les groupes dans l’ordre où la sourate Al-Hachr les loue. | Order the groups as surah Al-Hashr praises them."
    sequence: ["المهاجرون | Les Émigrés | The Emigrants", "الأنصار | Les Ansar | The Ansar", "من جاؤوا بعدهم | Ceux venus après eux | Those who came after"]
    hint: "تبدأ بمن تركوا ديارهم. | Elle commence par ceux qui ont tout quitté. | It begins with those who left their homes."
    explanation: "مُدح الأولون بالصدق، ثم أهل المدينة بالإيثار، ثم اللاحقون بالدعاء لمن سبقهم. | Elle loue la sincérité des uns, l’altruisme des autres, puis la prière des suivants. | It praises the first for sincerity, the second for altruism and the last for their prayer."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nأي معنى من معاني سورة الحشر يوافق الموقف؟ | {case}\nQuel thème de la sourate Al-Hachr correspond à la situation ? | {case}\nWhich theme of surah Al-Hashr fits this situation?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nأي معنى من معاني سورة الحشر يوافق الموقف؟ | {case}\nQuel thème de la sourate Al-Hachr correspond à la situation ? | {case}\nWhich theme of surah Al-Hashr fits this situation?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "ظن بنو النضير أن حصونهم تحميهم من عاقبة نقض العهد. ما العبرة؟ | Les Banou Nadir croyaient que leurs forts les protégeraient après la rupture du pacte. Quelle leçon ? | The Banu Nadir thought their forts would shield them after breaking the pact. What is the lesson?"
    answer: "القوة المادية لا تعوض الوفاء | La force ne remplace pas la loyauté | Strength is no substitute for loyalty"
    distractors: ["اختلاف الدين يمنع المعاهدة | Aucun pacte entre religions ne vaut | Pacts across faiths are invalid", "اتخاذ وسائل الحماية مذموم | Se protéger est toujours blâmable | Taking precautions is always wrong"]
    hint: "ما سبب ما وقع لهم؟ | Quelle fut la cause de leur sort ? | What caused their fate?"
    explanation: "كان السبب فعلهم، وهو الغدر، فلم تنفعهم الحصون. | La cause fut leur acte, la trahison, et les forts n’y changèrent rien. | The cause was their act of betrayal, and forts could not undo it."
  - difficulty: 5
    prompt: "تشبه سورة الحشر المنافقين بالشيطان مع الإنسان. ما وجه الشبه؟ | La sourate Al-Hachr compare les hypocrites à Satan face à l’homme. Quel est le point commun ? | Surah Al-Hashr likens hypocrites to Satan in his dealings with people. What do they share?"
    answer: "الإغراء ثم التخلي | Inciter puis abandonner | Luring and then deserting"
    distractors: ["النصح ثم المساندة | Conseiller puis soutenir | Advising and then helping", "الخطأ ثم الاعتذار | Se tromper puis s’excuser | Erring and then apologising"]
    hint: "ماذا فعلوا بوعودهم؟ | Qu’ont-ils fait de leurs promesses ? | What became of their promises?"
    explanation: "شجعوا حلفاءهم ثم تبرؤوا منهم عند الشدة. | Ils ont poussé leurs alliés, puis les ont lâchés dans l’épreuve. | They urged their allies on, then disowned them in the crisis."
  - difficulty: 5
    prompt: "تصف سورة الحشر قوما يبدون متحدين وقلوبهم متفرقة. ماذا يتعلم فريق عمل من ذلك؟ | La sourate Al-Hachr décrit des gens unis en apparence, mais divisés de cœur. Qu’en retient une équipe ? | Surah Al-Hashr describes people who look united but are divided at heart. What can a team learn?"
    answer: "التماسك يقوم على الثقة | La cohésion naît de la confiance | Unity rests on trust"
    distractors: ["كثرة العدد تضمن النجاح | Le nombre garantit le succès | Numbers guarantee success", "إخفاء الخلاف يكفي لحله | Cacher un conflit le résout | Hiding a conflict solves it"]
    hint: "أين كان ضعفهم؟ | Où était leur faiblesse ? | Where was their weakness?"
    explanation: "الاجتماع الظاهر ينهار إذا غاب الصدق بين الأفراد. | L’unité de façade cède sans sincérité entre les membres. | Outward unity collapses without sincerity among members."
  - difficulty: 5
    prompt: "ما الرسالة في مثل الجبل الذي يتصدع لو نزل عليه القرآن؟ | Que signifie l’image de la montagne que le Coran ferait se fendre ? | What is meant by the image of a mountain that would split under the Quran?"
    answer: "قلب الإنسان أولى بالتأثر | Le cœur devrait s’émouvoir davantage | A human heart should be moved more"
    distractors: ["فهم القرآن فوق طاقة البشر | Le Coran est hors de notre portée | The Quran is beyond human grasp", "التلاوة في الجبال أفضل | Mieux vaut réciter en montagne | It is best recited on mountains"]
    hint: "أقارن صلابة الصخر برقة الإنسان. | Compare la dureté du roc à la sensibilité humaine. | Compare hard rock with human feeling."
    explanation: "المثل يعاتب القلوب القاسية ويدعو إلى التدبر. | L’image interpelle les cœurs durs et invite à méditer. | The image rebukes hard hearts and invites reflection."
  - difficulty: 5
    prompt: "تأمر سورة الحشر بأخذ ما جاء به الرسول صلى الله عليه وسلم وترك ما نهى عنه. علامَ يُستدل بذلك؟ | La sourate Al-Hachr demande de respecter les ordres et les interdits du Messager (paix et salut sur lui). Qu’est-ce que cela fonde ? | Surah Al-Hashr commands taking what the Messenger (peace be upon him) brings and avoiding what he forbids. What does this establish?"
    answer: "حجية السنة | L’autorité de la Sounna | The authority of the Sunna"
    distractors: ["حجية العرف | L’autorité de la coutume | The authority of custom", "حجية القياس | L’autorité de l’analogie | The authority of analogy"]
    hint: "ماذا نسمي أقواله وأفعاله؟ | Comment nomme-t-on ses paroles et ses actes ? | What are his words and deeds called?"
    explanation: "السنة مصدر للتشريع يبين القرآن. | La Sounna est une source de la loi qui explique le Coran. | The Sunna is a source of law that explains the Quran."
