order: 4
title: "الوتر والفجر وصلاة العيد | Le witr, le fajr et la prière de l’Aïd | Witr, Fajr and the Eid prayer"
remedial: "islamic_education-4-prayer-sunnas-and-invalidators"
explanation: "عند المالكية: *الوتر* سنة مؤكدة، وهو ركعة بعد العشاء يسبقها الشفع. *الفجر* رغيبة من ركعتين خفيفتين قبل فريضة الصبح. وصلاة *العيد* ركعتان بلا أذان ولا إقامة: في الأولى سبع تكبيرات بالإحرام، وفي الثانية ست بتكبيرة القيام، وبعدها الخطبة. | Dans le rite malikite, le *witr* est une sounna appuyée d’une rak’a, après l’icha et le chaf. Le *fajr* est une prière recommandée de deux rak’as, avant le sobh obligatoire. La prière de l’Aïd a deux rak’as, sans adhan ni iqama : sept takbirs avec celui d’ouverture, puis six avec celui du lever, et le sermon suit. | In the Maliki school, *Witr* is an emphasised sunna of one rak’a, after Isha and Shaf. *Fajr* is a recommended two-rak’a prayer before the obligatory Subh. The *Eid* prayer has two rak’as, with no adhan or iqama: seven takbirs counting the opening one, then six counting the one for rising, and the sermon follows."
example: "أصلي العشاء، ثم ركعتي الشفع وأسلم، ثم ركعة الوتر. | Je prie l’icha, puis les deux rak’as du chaf, je salue, puis je prie la rak’a du witr. | I pray Isha, then the two rak’as of Shaf, give the salam, then pray the one rak’a of Witr."
picture: crescent-moon
tables:
  terms:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2]
    rows:
      - ["ركعة واحدة تُختم بها صلاة الليل | une rak’a unique qui clôt les prières de la nuit | a single rak’a that ends the night’s prayers", "الوتر | Le witr | Witr", "اسمه يعني العدد الفردي. | Son nom veut dire « impair ». | Its name means “odd”.", "الشفع | Le chaf | Shaf", "رغيبة الفجر | Le fajr | Fajr"]
      - ["ركعتان بعد العشاء قبل الركعة الأخيرة | deux rak’as après l’icha, avant la toute dernière | two rak’as after Isha, before the very last one", "الشفع | Le chaf | Shaf", "اسمه يعني العدد الزوجي. | Son nom veut dire « pair ». | Its name means “even”.", "رغيبة الفجر | Le fajr | Fajr", "الصبح | Le sobh | Subh"]
      - ["ركعتان خفيفتان قبل أول فريضة | deux rak’as légères avant la première prière obligatoire | two light rak’as before the first obligatory prayer", "رغيبة الفجر | Le fajr | Fajr", "ليست واجبة، لكن أجرها عظيم. | Facultatif, il a un grand mérite. | It is optional but richly rewarded.", "الشفع | Le chaf | Shaf", "الصبح | Le sobh | Subh"]
      - ["الفريضة الأولى في اليوم | la première prière obligatoire du jour | the first obligatory prayer of the day", "الصبح | Le sobh | Subh", "هي من الصلوات الخمس. | C’est l’une des cinq prières. | It is one of the five prayers.", "رغيبة الفجر | Le fajr | Fajr", "الوتر | Le witr | Witr"]
      - ["ركعتان بتكبيرات زائدة بعد الشروق | deux rak’as aux nombreux takbirs, après le lever du soleil | two rak’as with extra takbirs, after sunrise", "صلاة العيد | La prière de l’Aïd | The Eid prayer", "تُقام مرتين في السنة. | Elle a lieu deux fois par an. | It is held twice a year.", "صلاة الجمعة | La prière du vendredi | The Friday prayer", "صلاة التراويح | La prière des tarawih | The Tarawih prayer"]
      - ["فضاء مكشوف يجتمع فيه المصلون | un terrain en plein air pour prier ensemble | an open-air ground for praying together", "المصلى | Le moussalla | The musalla", "هو أوسع من المسجد. | Il est plus vaste que la mosquée. | It is larger than a mosque.", "المحراب | Le mihrab | The mihrab", "المنبر | Le minbar | The minbar"]
      - ["موعظة يلقيها الإمام | le sermon de l’imam | the imam’s sermon", "الخطبة | La khotba | The khutba", "ننصت إليها جالسين. | On l’écoute assis. | We sit and listen to it.", "الإقامة | L’iqama | The iqama", "التشهد | Le tachahhoud | The tashahhud"]
      - ["صدقة واجبة في نهاية رمضان | l’aumône obligatoire de fin de ramadan | the required charity at the end of Ramadan", "زكاة الفطر | La zakat al-fitr | Zakat al-Fitr", "بها يفرح الفقير أيضا. | Elle permet aux pauvres de faire la fête. | It lets the poor celebrate too.", "زكاة الزرع | La zakat des récoltes | Zakat on crops", "أضحية العيد | Le sacrifice de l’Aïd | The Eid sacrifice"]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nالوتر من الصلوات الخمس المفروضة. | Vrai ou faux ?\nLe witr est l’une des cinq prières obligatoires. | True or false?\nWitr is one of the five obligatory prayers."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "أعُدّ الصلوات الخمس. | Récite les cinq prières. | List the five prayers."
    explanation: "الوتر سنة مؤكدة. | Le witr est une sounna appuyée. | Witr is an emphasised sunna."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nتبدأ صلاة العيد بأذان وإقامة. | Vrai ou faux ?\nLa prière de l’Aïd commence par l’adhan et l’iqama. | True or false?\nThe Eid prayer begins with an adhan and an iqama."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "لأي الصلوات يُؤذن؟ | Pour quelles prières appelle-t-on ? | Which prayers have a call?"
    explanation: "الأذان والإقامة للفرائض، وصلاة العيد سنة. | Ces appels sont pour les prières obligatoires, et celle de l’Aïd est une sounna. | Those calls are for the obligatory prayers, and the Eid prayer is a sunna."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nركعتا الرغيبة تغنيان عن فريضة الصبح. | Vrai ou faux ?\nLes deux rak’as facultatives de l’aube remplacent le sobh. | True or false?\nThe two optional dawn rak’as replace Subh."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "أيهما الفرض؟ | Laquelle est obligatoire ? | Which is the obligation?"
    explanation: "النافلة لا تقوم مقام الفريضة. | Une prière facultative ne remplace pas l’obligatoire. | An optional prayer never replaces an obligatory one."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nيجهر الإمام بالقراءة في صلاة العيد. | Vrai ou faux ?\nÀ l’Aïd, l’imam récite à voix haute. | True or false?\nAt Eid the imam recites aloud."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "هي مثل الجمعة في ذلك. | C’est comme le vendredi. | It is like Friday in this."
    explanation: "القراءة جهرية في الركعتين. | Il récite à voix haute dans les deux rak’as. | He recites aloud in both rak’as."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nخطبة العيد بعد الصلاة. | Vrai ou faux ?\nLe sermon de l’Aïd suit la prière. | True or false?\nThe Eid sermon comes after the prayer."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "العيد يخالف الجمعة في هذا. | L’Aïd diffère ici du vendredi. | Eid differs from Friday here."
    explanation: "نصلي أولا، ثم يخطب الإمام. | On prie d’abord, puis l’imam prêche. | We pray first, then the imam preaches."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nيمكن أداء الوتر في البيت. | Vrai ou faux ?\nOn peut prier le witr à la maison. | True or false?\nWitr can be prayed at home."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "هل يحتاج إلى جماعة؟ | Faut-il un groupe ? | Does it need a congregation?"
    explanation: "يصليه المسلم وحده في بيته أو في المسجد. | On le prie seul, chez soi ou à la mosquée. | It can be prayed alone, at home or in the mosque."
  - table: terms
    rows: [1, 5]
    difficulty: 3
    prompt: "ما الوصف المناسب؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "كم تكبيرة في أول الركعة الأولى من العيد عند المالكية، مع تكبيرة الإحرام؟ | Combien de takbirs ouvrent la première rak’a de l’Aïd, avec celui d’ouverture (rite malikite) ? | How many takbirs begin the first Eid rak’a, counting the opening one (Maliki school)?"
    number: 7
    hint: "ست زوائد، وأضيف إليها الإحرام. | Six en plus de celui d’ouverture. | Six besides the opening one."
    explanation: "سبع تكبيرات قبل القراءة. | Il y en a sept avant la récitation. | There are seven before the recitation."
  - difficulty: 4
    prompt: "كم تكبيرة في أول الركعة الثانية من العيد عند المالكية، مع تكبيرة القيام؟ | Combien de takbirs ouvrent la seconde rak’a de l’Aïd, avec celui du lever (rite malikite) ? | How many takbirs begin the second Eid rak’a, counting the one for rising (Maliki school)?"
    number: 6
    hint: "أقل من الركعة الأولى بواحدة. | Un de moins qu’à la première. | One fewer than in the first."
    explanation: "تكبيرة القيام وخمس بعدها. | Celui du lever, puis cinq autres. | The one for rising, then five more."
  - difficulty: 4
    prompt: "أرتب الصلوات من أول الليل. | Range ces prières depuis le début de la nuit. | Order these prayers from the start of the night."
    sequence: ["العشاء | icha | Isha", "الشفع | chaf | Shaf", "الوتر | witr | Witr", "رغيبة الفجر | fajr | Fajr", "فريضة الصبح | sobh | Subh"]
    hint: "أبدأ بفريضة وأنتهي بفريضة. | On commence et on finit par une prière obligatoire. | Start and end with an obligatory prayer."
    explanation: "الشفع والوتر بعد العشاء، والرغيبة قبل الصبح. | Le chaf et le witr suivent l’icha, le fajr précède le sobh. | Shaf and Witr follow Isha, and Fajr precedes Subh."
  - difficulty: 4
    prompt: "أرتب أعمال صباح العيد. | Range les étapes du matin de l’Aïd. | Order the steps of Eid morning."
    sequence: ["الاغتسال | Se laver | Bathing", "الذهاب إلى المصلى | Aller au moussalla | Going to the musalla", "الصلاة | Prier | Praying", "سماع الخطبة | Écouter le sermon | Hearing the sermon"]
    hint: "الموعظة هنا في الأخير. | Le prêche vient en dernier. | The preaching comes last."
    explanation: "نتطهر ونخرج مكبرين، ونصلي ثم ننصت. | On se purifie, on part, on prie, puis on écoute. | We bathe, set out, pray, then listen."
  - difficulty: 4
    prompt: "كم ركعة في الشفع والوتر معا؟ | Combien de rak’as font le chaf et le witr ensemble ? | How many rak’as are Shaf and Witr together?"
    number: 3
    hint: "مثل عدد ركعات المغرب. | Autant que le maghrib. | As many as Maghrib."
    explanation: "ركعتان للشفع وركعة للوتر. | Deux pour le chaf, une pour le witr. | Two for Shaf and one for Witr."
  - difficulty: 5
    prompt: "يخاف عمر ألا يستيقظ آخر الليل. متى يوتر؟ | Omar craint de ne pas se réveiller en fin de nuit. Quand prie-t-il le witr ? | Omar fears he will not wake late at night. When should he pray Witr?"
    answer: "بعد العشاء وقبل النوم | Après l’icha, avant de dormir | After Isha, before sleeping"
    distractors: ["بين العصر والمغرب | Entre l’asr et le maghrib | Between Asr and Maghrib", "بعد شروق الشمس | Après le lever du soleil | After the sun has risen"]
    hint: "متى يبدأ وقت الوتر؟ | Quand commence l’heure du witr ? | When does the time for Witr begin?"
    explanation: "من خاف النوم أوتر أول الليل. | Celui qui craint de ne pas se réveiller le prie en début de nuit. | Someone who may oversleep prays it early in the night."
  - difficulty: 5
    prompt: "دخلت المسجد وقد أقيمت صلاة الصبح، ولم أُصلِّ الرغيبة. ماذا أفعل؟ | Le sobh commence quand tu entres à la mosquée, sans avoir prié le fajr. Que fais-tu ? | Subh is starting as you enter the mosque, and you have not prayed Fajr. What do you do?"
    answer: "أصلي مع الإمام | Je prie avec l’imam | I join the imam"
    distractors: ["أصلي الرغيبة في الصف | Je prie le fajr dans le rang | I pray Fajr in the row", "أنتظر حتى ينتهوا | J’attends qu’ils finissent | I wait until they finish"]
    hint: "أيهما يُقدَّم: الفرض أم النفل؟ | Qu’est-ce qui passe d’abord : l’obligatoire ou le facultatif ? | Which comes first: the obligatory or the optional?"
    explanation: "الفريضة أَوْلى، وتُقضى الرغيبة بعد ارتفاع الشمس. | Le sobh passe d’abord. Le fajr se rattrape une fois le soleil levé. | Subh comes first. Fajr can be made up once the sun is up."
  - difficulty: 5
    prompt: "فيم تشترك صلاة العيد وصلاة الجمعة؟ | Qu’ont en commun les prières de l’Aïd et du vendredi ? | What do the Eid and Friday prayers share?"
    answer: "ركعتان وخطبة | Deux rak’as et un sermon | Two rak’as and a sermon"
    distractors: ["أذان وإقامة | L’adhan et l’iqama | An adhan and an iqama", "تكبيرات زائدة | Des takbirs supplémentaires | A series of extra takbirs"]
    hint: "أستبعد ما يخص إحداهما. | Écarte ce qui est propre à l’une. | Rule out what belongs to only one."
    explanation: "كلتاهما ركعتان جهريتان مع خطبة. | Les deux ont deux rak’as à voix haute et un sermon. | Both have two rak’as recited aloud and a sermon."
  - difficulty: 5
    prompt: "ما الأفضل في وقت إخراج زكاة الفطر؟ | Quel est le meilleur moment pour donner la zakat al-fitr ? | When is it best to give Zakat al-Fitr?"
    answer: "قبل صلاة العيد | Avant la prière de l’Aïd | Before the Eid prayer"
    distractors: ["بعد العيد بأسبوع | Une semaine après l’Aïd | A week after Eid", "يوم عرفة | Le jour d’Arafat | On the day of Arafat"]
    hint: "متى يحتاجها الفقير؟ | Quand le pauvre en a-t-il besoin ? | When do the poor need it?"
    explanation: "تُعطى قبل الصلاة ليفرح الفقير بيومه. | On la donne avant la prière, pour que chacun profite de la fête. | It is given before the prayer, so that all can enjoy the day."
  - difficulty: 5
    prompt: "ما المستحب قبل الخروج إلى صلاة عيد الفطر؟ | Qu’est-il recommandé de faire avant la prière de l’Aïd al-Fitr ? | What is recommended before leaving for the Eid al-Fitr prayer?"
    answer: "أكل تمرات | Manger quelques dattes | Eating a few dates"
    distractors: ["الصوم إلى المغرب | Jeûner jusqu’au soir | Fasting until sunset", "ذبح الأضحية | Faire le sacrifice | Offering the sacrifice"]
    hint: "انتهى رمضان. | Le ramadan est fini. | Ramadan is over."
    explanation: "نفطر قبل الصلاة، فصوم يوم العيد لا يجوز. | On mange avant la prière : jeûner ce jour-là est interdit. | We eat before the prayer, as fasting that day is forbidden."
  - difficulty: 5
    prompt: "متى تُذبح أضحية العيد؟ | Quand fait-on le sacrifice de l’Aïd al-Adha ? | When is the Eid al-Adha sacrifice made?"
    answer: "بعد صلاة العيد | Après la prière de l’Aïd | After the Eid prayer"
    distractors: ["قبل صلاة العيد | Avant la prière de l’Aïd | Before the Eid prayer", "في الليلة السابقة | La veille au soir | The evening before"]
    hint: "بماذا نبدأ يوم العيد؟ | Par quoi commence la fête ? | How does the day begin?"
    explanation: "نصلي أولا، ونضحي بعد الإمام. | On prie d’abord, et on sacrifie après l’imam. | We pray first and sacrifice after the imam."
  - difficulty: 5
    prompt: "أي صلاة هي آكد السنن عند المالكية؟ | Quelle est la sounna la plus appuyée dans le rite malikite ? | Which is the most emphasised sunna prayer in the Maliki school?"
    answer: "الوتر | Le witr | Witr"
    distractors: ["الشفع | Le chaf | Shaf", "تحية المسجد | Le salut de la mosquée | Greeting the mosque"]
    hint: "هي ركعة واحدة. | Elle n’a qu’une rak’a. | It has just one rak’a."
    explanation: "لم يكن النبي صلى الله عليه وسلم يترك الوتر في حضر ولا سفر. | Le Prophète (paix et salut sur lui) priait le witr même en voyage. | The Prophet (peace be upon him) prayed Witr even when travelling."
  - difficulty: 5
    prompt: "ماذا يفعل المصلي بين الشفع والوتر عند المالكية؟ | Que fait-on entre le chaf et le witr dans le rite malikite ? | What is done between Shaf and Witr in the Maliki school?"
    answer: "يسلّم من الشفع | On dit le salam final | The closing salam is said"
    distractors: ["يقيم الصلاة | On fait l’iqama | The iqama is called", "يسجد للسهو | On se prosterne pour l’oubli | A prostration of forgetfulness is made"]
    hint: "هما صلاتان منفصلتان. | Ce sont deux prières distinctes. | They are two separate prayers."
    explanation: "يفصل بينهما بسلام، ثم يكبر للوتر. | On termine le chaf, puis on commence le witr. | Shaf is ended, then Witr is begun."
