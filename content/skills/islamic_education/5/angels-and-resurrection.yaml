order: 1
title: "الإيمان بالملائكة والبعث | Croire aux anges et à la résurrection | Belief in angels and the resurrection"
remedial: "islamic_education-4-prophets-and-books"
explanation: "الملائكة مخلوقات من نور، لا يعصون الله، ولكل منهم عمل. والبعث إحياء الناس بعد الموت ليحاسبهم الله بالعدل. وكلاهما من الغيب الذي نعرفه بالوحي. | Les anges sont créés de lumière, obéissent toujours à Allah et ont chacun une mission. La résurrection est le retour des morts à la vie pour être jugés avec justice. Tous deux relèvent de l’invisible, connu par la révélation. | Angels are created from light, always obey Allah and each have a task. The resurrection is the raising of the dead to be judged justly. Both belong to the unseen, known through revelation."
example: "تيبس الأرض ثم تخضر بالمطر: الذي أحياها قادر على إحياء الموتى. | La terre sèche reverdit sous la pluie : Celui qui la fait revivre peut faire revivre les morts. | Dry land turns green with rain: the One who revives it can revive the dead."
picture: seedling
tables:
  terms:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["إحياء الناس بعد موتهم | le retour des morts à la vie | the raising of the dead to life", "البعث | La résurrection | The resurrection", "يشبه خروج النبات من الأرض. | On la compare à la plante qui sort de terre. | It is likened to plants rising from the soil.", "الحساب | Le jugement | The reckoning", "الميزان | La balance | The scales", "جمع الخلق في مكان واحد | la réunion de tous en un même lieu | the bringing of everyone to one place", "سؤال كل إنسان عن عمله | l’examen des actes de chacun | the questioning of each person about their deeds"]
      - ["جمع الخلق في مكان واحد | la réunion de tous en un même lieu | the bringing of everyone to one place", "الحشر | Le rassemblement | The gathering", "لا يتخلف عنه أحد. | Personne n’y manquera. | Nobody will be missing from it.", "الحساب | Le jugement | The reckoning", "الميزان | La balance | The scales", "إحياء الناس بعد موتهم | le retour des morts à la vie | the raising of the dead to life", "سؤال كل إنسان عن عمله | l’examen des actes de chacun | the questioning of each person about their deeds"]
      - ["سؤال كل إنسان عن عمله | l’examen des actes de chacun | the questioning of each person about their deeds", "الحساب | Le jugement | The reckoning", "فيه تُعرض الصحف. | Les registres y sont ouverts. | The records are opened at it.", "الحشر | Le rassemblement | The gathering", "البعث | La résurrection | The resurrection", "إحياء الناس بعد موتهم | le retour des morts à la vie | the raising of the dead to life", "جمع الخلق في مكان واحد | la réunion de tous en un même lieu | the bringing of everyone to one place"]
      - ["ما تُقدَّر به الحسنات والسيئات | ce qui pèse les bonnes et les mauvaises actions | what weighs good and bad deeds", "الميزان | La balance | The scales", "يثقل بحسن الخلق. | Le bon caractère la rend lourde. | Good character makes them heavy.", "الصراط | Le pont | The bridge", "الحوض | Le bassin | The basin", "جمع الخلق في مكان واحد | la réunion de tous en un même lieu | the bringing of everyone to one place", "إحياء الناس بعد موتهم | le retour des morts à la vie | the raising of the dead to life"]
      - ["كل ما لا تدركه حواسنا | tout ce qui échappe à nos sens | everything beyond our senses", "الغيب | L’invisible | The unseen", "نعرفه بالوحي وحده. | On ne le connaît que par la révélation. | We know it only by revelation.", "الدنيا | L’ici-bas | This world", "الفطرة | La nature innée | Inborn nature", "كل ما نراه بأعيننا | tout ce que nos yeux peuvent voir | everything our eyes can see", "كل ما يصنعه الإنسان | tout ce que l’homme fabrique | everything that people make"]
      - ["عباد مكرمون خُلقوا من نور | des serviteurs d’Allah créés de lumière | servants of Allah created from light", "الملائكة | Les anges | The angels", "منهم جبريل عليه السلام. | Jibril (paix sur lui) en fait partie. | Jibril (peace be upon him) is one of them.", "الجن | Les djinns | The jinn", "الأنبياء | Les prophètes | The prophets", "كل ما لا تدركه حواسنا | tout ce qui échappe à nos sens | everything beyond our senses", "دار النعيم الدائم | la demeure du bonheur éternel | the home of lasting bliss"]
      - ["دار النعيم الدائم | la demeure du bonheur éternel | the home of lasting bliss", "الجنة | Le paradis | Paradise", "هي جزاء المؤمن الصالح. | C’est la récompense des croyants vertueux. | It is the reward of righteous believers.", "الدنيا | L’ici-bas | This world", "المحشر | Le lieu du rassemblement | The place of gathering", "كل ما لا تدركه حواسنا | tout ce qui échappe à nos sens | everything beyond our senses", "عباد مكرمون خُلقوا من نور | des serviteurs d’Allah créés de lumière | servants of Allah created from light"]
      - ["الندم على الذنب وتركه | regretter une faute et l’abandonner | regretting a sin and giving it up", "التوبة | Le repentir | Repentance", "بها تُمحى السيئات. | Il efface les fautes. | It wipes out bad deeds.", "الشكر | La gratitude | Gratitude", "التوكل | La confiance | Trust", "إحياء الناس بعد موتهم | le retour des morts à la vie | the raising of the dead to life", "سؤال كل إنسان عن عمله | l’examen des actes de chacun | the questioning of each person about their deeds"]
  angels:
    columns: [meaning, answer, wrong1, wrong2, clue]
    rows:
      - ["بإنزال الوحي | de transmettre la révélation | bringing revelation", "جبريل عليه السلام | Jibril (paix sur lui) | Jibril (peace be upon him)", "إسرافيل عليه السلام | Israfil (paix sur lui) | Israfil (peace be upon him)", "ميكائيل عليه السلام | Mikaïl (paix sur lui) | Mikail (peace be upon him)", "هو الذي جاء إلى غار حراء. | Il est venu à Hira. | He came to Hira."]
      - ["بالمطر والنبات | de la pluie et des plantes | rain and plants", "ميكائيل عليه السلام | Mikaïl (paix sur lui) | Mikail (peace be upon him)", "إسرافيل عليه السلام | Israfil (paix sur lui) | Israfil (peace be upon him)", "مالك عليه السلام | Malik (paix sur lui) | Malik (peace be upon him)", "ذُكر مع جبريل عليه السلام في سورة البقرة. | La sourate Al-Baqara le cite avec Jibril (paix sur lui). | Surah Al-Baqara names him with Jibril (peace be upon him)."]
      - ["بالنفخ في الصور | de souffler dans la Trompe | blowing the Trumpet", "إسرافيل عليه السلام | Israfil (paix sur lui) | Israfil (peace be upon him)", "ميكائيل عليه السلام | Mikaïl (paix sur lui) | Mikail (peace be upon him)", "جبريل عليه السلام | Jibril (paix sur lui) | Jibril (peace be upon him)", "أستبعد ملك الوحي وملك المطر. | Écarte l’ange de la révélation et celui de la pluie. | Rule out the angels of revelation and of rain."]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nالملائكة يأكلون ويشربون مثلنا. | Vrai ou faux ?\nLes anges mangent et boivent comme nous. | True or false?\nAngels eat and drink as we do."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "أتذكر ضيوف إبراهيم عليه السلام. | Pense aux invités d’Ibrahim (paix sur lui). | Think of the guests of Ibrahim (peace be upon him)."
    explanation: "لا يأكلون ولا يشربون، فخَلقهم غير خَلقنا. | Ils ne mangent ni ne boivent : leur nature est différente. | They neither eat nor drink: their nature is different."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nالملائكة يطيعون الله دائما. | Vrai ou faux ?\nLes anges obéissent toujours à Allah. | True or false?\nAngels always obey Allah."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "بم يختلفون عن البشر؟ | En quoi diffèrent-ils des humains ? | How do they differ from humans?"
    explanation: "يفعلون كل ما يأمرهم الله به. | Ils font tout ce qu’Allah leur ordonne. | They do all that Allah commands."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nيستطيع العلماء تحديد موعد يوم القيامة. | Vrai ou faux ?\nLes savants peuvent calculer la date du Jour dernier. | True or false?\nScholars can work out the date of the Last Day."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "هل هو من الغيب؟ | Cela relève-t-il de l’invisible ? | Is it part of the unseen?"
    explanation: "لا يعلم موعده إلا الله. | Allah seul en connaît la date. | Only Allah knows when it is."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nالعمل الصالح الصغير يُحسب يوم القيامة. | Vrai ou faux ?\nMême une petite bonne action comptera au Jour dernier. | True or false?\nEven a small good deed will count on the Last Day."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "أتذكر معنى آخر سورة الزلزلة. | Pense à la fin de la sourate Az-Zalzala. | Think of the end of surah Az-Zalzala."
    explanation: "لا يضيع عند الله خير مهما صغر. | Aucun bien ne se perd auprès d’Allah. | No good is lost with Allah, however small."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nيعبد المسلم الملائكة. | Vrai ou faux ?\nLe musulman adore les anges. | True or false?\nMuslims worship the angels."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "هل هم خالقون أم مخلوقون؟ | Sont-ils créateurs ou créés ? | Are they creators or created?"
    explanation: "نؤمن بهم ونحبهم، ونعبد الله وحده. | On croit en eux, mais on n’adore qu’Allah. | We believe in them but worship Allah alone."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nالإيمان باليوم الآخر ركن من أركان الإيمان. | Vrai ou faux ?\nCroire au Jour dernier est un pilier de la foi. | True or false?\nBelief in the Last Day is a pillar of faith."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "أعُدّ الأركان الستة. | Récite les six piliers. | List the six pillars."
    explanation: "هو الركن الخامس، بعد الإيمان بالرسل. | C’est le cinquième, après la foi aux messagers. | It is the fifth, after belief in the messengers."
  - table: terms
    rows: [1, 5]
    difficulty: 3
    prompt: "ما الوصف المناسب؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: angels
    difficulty: 4
    prompt: "من الملَك الموكل {meaning}؟ | Quel ange est chargé {meaning} ? | Which angel is in charge of {meaning}?"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{answer} هو الموكل {meaning}. | {answer} est chargé {meaning}. | {answer} is in charge of {meaning}."
  - difficulty: 4
    prompt: "أرتب هذه المراحل. | Range ces étapes. | Order these stages."
    sequence: ["الحياة الدنيا | La vie ici-bas | This life", "الموت | La mort | Death", "البعث | La résurrection | The resurrection", "الحساب | Le jugement | The reckoning"]
    hint: "لا يُسأل الناس إلا بعد إحيائهم. | On n’est jugé qu’une fois revenu à la vie. | People are judged only once raised."
    explanation: "نعمل في الدنيا، ثم نموت، ثم نُبعث فنُحاسب. | On agit ici-bas, on meurt, puis on ressuscite pour être jugé. | We act in this life, die, then are raised and judged."
  - difficulty: 4
    prompt: "ألمس ما خُلقت منه الملائكة. | Touche ce dont les anges sont créés. | Tap what angels are created from."
    sentence: "الطين، النار، <النور>، الماء | argile, feu, <lumière>, eau | clay, fire, <light>, water"
    hint: "الأول للإنسان، والثاني للجن. | Le premier est pour l’homme, le deuxième pour les djinns. | The first is for humans and the second for jinn."
    explanation: "خلق الله الملائكة من نور. | Allah a créé les anges de lumière. | Allah created the angels from light."
  - difficulty: 5
    prompt: "أي مشهد يضربه القرآن مثلا للبعث؟ | Quelle image le Coran donne-t-il de la résurrection ? | Which scene does the Quran use to illustrate the resurrection?"
    answer: "أرض يابسة تخضر | Une terre sèche qui reverdit | Dry land turning green"
    distractors: ["ثلج يذوب في الشمس | La neige qui fond au soleil | Snow melting in the sun", "سفينة تعبر البحر | Un navire qui traverse la mer | A ship crossing the sea"]
    hint: "أبحث عن حياة بعد موت. | Cherche la vie après la mort. | Look for life after death."
    explanation: "من يحيي الأرض بعد جفافها يحيي الموتى. | Celui qui fait revivre la terre fait revivre les morts. | The One who revives the land revives the dead."
  - difficulty: 5
    prompt: "سأل سائل: كيف يعود الإنسان حيا؟ ما الجواب الذي يعلمنا إياه القرآن؟ | « Comment revivre après la mort ? » Quelle réponse le Coran enseigne-t-il ? | “How can the dead live again?” Which answer does the Quran teach?"
    answer: "من خلقه أولا قادر على إعادته | Celui qui a créé l’homme peut le recréer | The One who made people can remake them"
    distractors: ["سيعيد الإنسان نفسه بعلمه | L’homme se recréera par sa science | People will remake themselves by science", "الملائكة تعيده بقدرتها وحدها | Les anges le feront par leur seul pouvoir | Angels will do it by their own power"]
    hint: "أفكر في بداية الإنسان. | Pense au commencement de l’homme. | Think of how people began."
    explanation: "الخلق الأول دليل على القدرة على البعث. | La première création prouve que la seconde est possible. | The first creation shows that the second is possible."
  - difficulty: 5
    prompt: "وجدتُ محفظة نقود ولا يراني أحد. كيف يظهر إيماني بالملائكة الكاتبين؟ | Tu trouves un portefeuille, sans témoin. Que fait celui qui croit aux anges scribes ? | You find a wallet with nobody around. What does a believer in the recording angels do?"
    picture: purse
    answer: "أبحث عن صاحبها | Il cherche le propriétaire | Looks for the owner"
    distractors: ["آخذ قليلا وأرد الباقي | Il prend un peu et rend le reste | Takes a little and returns the rest", "أردها إن كانت هناك كاميرا | Il le rend s’il y a une caméra | Returns it if there is a camera"]
    hint: "هل يتوقف تسجيل الأعمال في الخلوة؟ | Les actes sont-ils notés quand on est seul ? | Are deeds recorded when we are alone?"
    explanation: "المؤمن أمين في السر والعلن. | Le croyant est honnête en privé comme en public. | A believer is honest in private and in public."
  - difficulty: 5
    prompt: "ظلم رجل الناس ومات دون عقاب. ماذا يعلمنا الإيمان بالبعث؟ | Un homme injuste meurt sans être puni. Qu’enseigne la foi en la résurrection ? | An unjust man dies unpunished. What does belief in the resurrection teach?"
    answer: "الحقوق لا تضيع | Aucun droit ne se perd | No right is ever lost"
    distractors: ["الموت يمحو المظالم | La mort efface les torts | Death erases wrongs", "أبناؤه يحاسبون مكانه | Ses enfants seront jugés pour lui | His children will answer for him"]
    hint: "ماذا يأتي بعد الحشر؟ | Qu’y a-t-il après le rassemblement ? | What follows the gathering?"
    explanation: "يُحاسب كل إنسان على عمله، ويُنصف المظلوم. | Chacun répondra de ses actes, et la victime obtiendra justice. | Each will answer for their own deeds, and the wronged will get justice."
  - difficulty: 5
    prompt: "كيف أستعد لليوم الآخر؟ | Comment se préparer au Jour dernier ? | How do we prepare for the Last Day?"
    answer: "أعبد الله وأنفع الناس | Adorer Allah et être utile | Worship Allah and help people"
    distractors: ["أترك الدراسة والعمل | Abandonner études et travail | Give up study and work", "أؤجل الخير إلى الكبر | Remettre le bien à la vieillesse | Put off good deeds until old age"]
    hint: "الدنيا مزرعة الآخرة. | Cette vie est le champ de l’autre. | This life is the field for the next."
    explanation: "الاستعداد يكون بالعمل الصالح كل يوم. | On s’y prépare par de bonnes actions quotidiennes. | We prepare through good deeds every day."
  - difficulty: 5
    prompt: "من أين نعرف صفات الملائكة؟ | D’où vient ce que l’on sait des anges ? | How do we know about angels?"
    answer: "من القرآن والسنة | Du Coran et de la Sounna | From the Quran and Sunna"
    distractors: ["من الرسوم والأفلام | Des dessins et des films | From drawings and films", "من التجارب في المختبر | Des expériences de laboratoire | From laboratory experiments"]
    hint: "هم من عالم الغيب. | Ils relèvent de l’invisible. | They belong to the unseen."
    explanation: "الغيب لا يُعرف إلا بالوحي. | Seule la révélation fait connaître l’invisible. | The unseen is known only by revelation."
  - difficulty: 5
    prompt: "نوى تلميذ أن يتصدق، ثم ضاع درهمه. ماذا يُكتب له؟ | Un élève voulait donner son dirham, mais il le perd. Qu’est-ce qui est inscrit pour lui ? | A pupil meant to give away his dirham but lost it. What is recorded for him?"
    answer: "حسنة | Une bonne action | A good deed"
    distractors: ["سيئة | Une faute | A sin", "لا شيء | Rien du tout | Nothing at all"]
    hint: "ما قيمة النية الصادقة؟ | Que vaut une intention sincère ? | What is a sincere intention worth?"
    explanation: "من همّ بخير ولم يعمله كُتب له حسنة. | Vouloir sincèrement le bien compte déjà. | Sincerely intending good already counts."
  - difficulty: 5
    prompt: "ما الفرق بين الإنسان والملَك؟ | Qu’est-ce qui distingue l’être humain de l’ange ? | What sets humans apart from angels?"
    answer: "الإنسان قد يطيع وقد يعصي | L’humain peut obéir ou désobéir | Humans may obey or disobey"
    distractors: ["الإنسان مخلوق والملَك غير مخلوق | L’humain est créé, pas l’ange | Humans are created, angels are not", "الإنسان وحده يعبد الله | Seul l’humain adore Allah | Only humans worship Allah"]
    hint: "لماذا يُحاسب الإنسان؟ | Pourquoi l’humain est-il jugé ? | Why are humans judged?"
    explanation: "للإنسان اختيار، فهو مسؤول عن عمله. | L’humain choisit : il est donc responsable. | Humans choose, so they are responsible."
