order: 3
title: "بدر وأحد وعدل عمر رضي الله عنه | Badr, Ouhoud et la justice d’Omar (qu’Allah l’agrée) | Badr, Uhud and the justice of Umar (may Allah be pleased with him)"
remedial: islamic_education-9-hijra-and-the-mosque
explanation: "انتصر المسلمون في *بدر* سنة 2هـ على قلتهم بالإيمان والشورى والنظام. وفي *أحد* سنة 3هـ انقلب النصر بعد ترك أكثر الرماة موقعهم. وفي هذه المدرسة تربى *عمر بن الخطاب* رضي الله عنه، فصار مثالا للعدل وتحمل المسؤولية. | À *Badr*, en l’an 2 de l’Hégire, les musulmans, peu nombreux, l’emportent par la foi, la concertation et la discipline. À *Ouhoud*, en l’an 3, la victoire échappe quand la plupart des archers quittent leur poste. Formé à cette école, *Omar* (qu’Allah l’agrée) devint un modèle de justice. | At *Badr*, in 2 AH, the outnumbered Muslims won through faith, consultation and discipline. At *Uhud*, in 3 AH, victory slipped away when most archers left their post. Formed by these lessons, *Umar* (may Allah be pleased with him) became a model of justice."
example: "اقترح الحباب رضي الله عنه موقعا أفضل في بدر، فأخذ النبي صلى الله عليه وسلم برأيه: هذه هي الشورى. | À Badr, Al-Houbab (qu’Allah l’agrée) propose un meilleur emplacement, et le Prophète (paix et salut sur lui) le suit : c’est la choura. | At Badr, Al-Hubab (may Allah be pleased with him) suggested a better position and the Prophet (peace be upon him) agreed: this is shura."
picture: shield
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الشورى | La concertation | Consultation", "طلب آراء الآخرين قبل القرار | recueillir les avis avant de décider | seeking others’ views before deciding", "بها اختير الخروج إلى أحد. | Elle décida de la sortie vers Ouhoud. | It settled the march to Uhud.", "تستمع رئيسة ناد إلى الأعضاء، ثم تعدل خطتها. | La présidente d’un club écoute les membres, puis modifie son plan. | A club’s president hears the members, then changes her plan.", "الانضباط | La discipline | Discipline", "تفقد الرعية | L’attention aux administrés | Watching over the people", "لزوم المهمة والتعليمات المتفق عليها | s’en tenir à sa mission et aux consignes | keeping to one’s task and instructions", "اطلاع الحاكم بنفسه على أحوال الناس | aller voir soi-même comment vivent les gens | a ruler seeing for himself how people live"]
      - ["الانضباط | La discipline | Discipline", "لزوم المهمة والتعليمات المتفق عليها | s’en tenir à sa mission et aux consignes | keeping to one’s task and instructions", "غاب عن أكثر الرماة. | Elle manqua à la plupart des archers. | Most of the archers lacked it.", "يبقى مدافع في مركزه، رغم أن فريقه يبدو فائزا. | Un défenseur garde son poste, même si la victoire semble acquise. | A defender holds his position even though the win looks certain.", "الشورى | La concertation | Consultation", "التثبت من الأخبار | La vérification des nouvelles | Checking news", "طلب آراء الآخرين قبل القرار | recueillir les avis avant de décider | seeking others’ views before deciding", "التأكد من الخبر قبل تصديقه | s’assurer d’une information avant d’y croire | confirming a report before believing it"]
      - ["الإحسان إلى الأسرى | Le bon traitement des captifs | Kindness to captives", "حفظ كرامة العدو بعد القبض عليه | respecter la dignité de l’ennemi fait prisonnier | respecting the dignity of a captured enemy", "أوصى به النبي صلى الله عليه وسلم بعد بدر. | Le Prophète (paix et salut sur lui) le recommanda après Badr. | The Prophet (peace be upon him) urged it after Badr.", "يقدم جنود خبزهم لمن كان يقاتلهم وصار في قبضتهم. | Des soldats donnent leur pain à ceux qu’ils viennent de vaincre et détiennent. | Soldiers give their bread to the defeated men they are holding.", "المساواة أمام القضاء | L’égalité devant la justice | Equality before the law", "صون المال العام | La protection des biens publics | Guarding public funds", "تطبيق الحكم نفسه على القوي والضعيف | appliquer la même règle au puissant et au faible | applying one rule to strong and weak", "منع استغلال ملك الجماعة لنفع خاص | empêcher l’usage privé des biens communs | preventing private use of what belongs to all"]
      - ["التثبت من الأخبار | La vérification des nouvelles | Checking news", "التأكد من الخبر قبل تصديقه | s’assurer d’une information avant d’y croire | confirming a report before believing it", "أتذكر إشاعة مقتل النبي صلى الله عليه وسلم في أحد. | Pense à la rumeur de la mort du Prophète (paix et salut sur lui) à Ouhoud. | Think of the rumour at Uhud that the Prophet (peace be upon him) had died.", "تصل رسالة عن إلغاء الامتحان، فيسأل أيمن الإدارة قبل نشرها. | Un message annonce l’annulation de l’examen. Aymane interroge l’administration avant de le relayer. | A message says the exam is cancelled. Aymane asks the office before forwarding it.", "الانضباط | La discipline | Discipline", "مراجعة الأخطاء | L’analyse des erreurs | Learning from mistakes", "لزوم المهمة والتعليمات المتفق عليها | s’en tenir à sa mission et aux consignes | keeping to one’s task and instructions", "البحث عن أسباب الإخفاق في النفس | chercher en soi les causes d’un échec | looking for the causes of failure in oneself"]
      - ["المساواة أمام القضاء | L’égalité devant la justice | Equality before the law", "تطبيق الحكم نفسه على القوي والضعيف | appliquer la même règle au puissant et au faible | applying one rule to strong and weak", "لم يستثن عمر رضي الله عنه ولاته. | Omar (qu’Allah l’agrée) n’exemptait pas ses gouverneurs. | Umar (may Allah be pleased with him) did not exempt his governors.", "يُعاقب ابن مسؤول كبير على مخالفته كما يُعاقب غيره. | Le fils d’un haut responsable est sanctionné comme n’importe qui. | A senior official’s son is penalised like anyone else.", "تفقد الرعية | L’attention aux administrés | Watching over the people", "صون المال العام | La protection des biens publics | Guarding public funds", "اطلاع الحاكم بنفسه على أحوال الناس | aller voir soi-même comment vivent les gens | a ruler seeing for himself how people live", "منع استغلال ملك الجماعة لنفع خاص | empêcher l’usage privé des biens communs | preventing private use of what belongs to all"]
      - ["تفقد الرعية | L’attention aux administrés | Watching over the people", "اطلاع الحاكم بنفسه على أحوال الناس | aller voir soi-même comment vivent les gens | a ruler seeing for himself how people live", "كان عمر رضي الله عنه يطوف ليلا. | Omar (qu’Allah l’agrée) faisait des rondes de nuit. | Umar (may Allah be pleased with him) made rounds at night.", "لا يكتفي وال بالتقارير، فيزور القرى المعزولة بلا موعد. | Sans se contenter des rapports, un gouverneur visite à l’improviste des villages isolés. | Not content with reports, a governor visits remote villages unannounced.", "صون المال العام | La protection des biens publics | Guarding public funds", "الانضباط | La discipline | Discipline", "منع استغلال ملك الجماعة لنفع خاص | empêcher l’usage privé des biens communs | preventing private use of what belongs to all", "لزوم المهمة والتعليمات المتفق عليها | s’en tenir à sa mission et aux consignes | keeping to one’s task and instructions"]
      - ["صون المال العام | La protection des biens publics | Guarding public funds", "منع استغلال ملك الجماعة لنفع خاص | empêcher l’usage privé des biens communs | preventing private use of what belongs to all", "كان عمر رضي الله عنه يحصي ثروات ولاته. | Omar (qu’Allah l’agrée) recensait la fortune de ses gouverneurs. | Umar (may Allah be pleased with him) audited his governors’ wealth.", "ترفض موظفة استعمال سيارة الإدارة في عطلتها. | Une fonctionnaire refuse de partir en vacances avec la voiture de service. | A civil servant will not take the office car on holiday.", "المساواة أمام القضاء | L’égalité devant la justice | Equality before the law", "تفقد الرعية | L’attention aux administrés | Watching over the people", "تطبيق الحكم نفسه على القوي والضعيف | appliquer la même règle au puissant et au faible | applying one rule to strong and weak", "اطلاع الحاكم بنفسه على أحوال الناس | aller voir soi-même comment vivent les gens | a ruler seeing for himself how people live"]
      - ["مراجعة الأخطاء | L’analyse des erreurs | Learning from mistakes", "البحث عن أسباب الإخفاق في النفس | chercher en soi les causes d’un échec | looking for the causes of failure in oneself", "هكذا عالجت سورة آل عمران ما وقع في أحد. | La sourate Al Imran traite ainsi d’Ouhoud. | Surah Al Imran treats Uhud this way.", "بعد نقطة ضعيفة، تفحص هاجر طريقة استعدادها بدل لوم الحظ. | Après une mauvaise note, Hajar examine sa préparation au lieu d’accuser la malchance. | After a poor mark, Hajar examines her preparation instead of blaming luck.", "الشورى | La concertation | Consultation", "التثبت من الأخبار | La vérification des nouvelles | Checking news", "طلب آراء الآخرين قبل القرار | recueillir les avis avant de décider | seeking others’ views before deciding", "التأكد من الخبر قبل تصديقه | s’assurer d’une information avant d’y croire | confirming a report before believing it"]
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
  - difficulty: 3
    prompt: "أرتب الأحداث زمنيا. | Range ces événements dans le temps. | Put these events in order."
    sequence: ["إسلام عمر رضي الله عنه | La conversion d’Omar (qu’Allah l’agrée) | The conversion of Umar (may Allah be pleased with him)", "الهجرة | L’Hégire | The Hijra", "بدر | Badr | Badr", "أحد | Ouhoud | Uhud", "خلافة عمر رضي الله عنه | Le califat d’Omar (qu’Allah l’agrée) | The caliphate of Umar (may Allah be pleased with him)"]
    hint: "حدث واحد وقع في العهد المكي. | Un seul date de la période mecquoise. | Only one is from the Meccan period."
    explanation: "أسلم بمكة، ثم الهجرة، فبدر سنة 2هـ، فأحد سنة 3هـ، فخلافته سنة 13هـ. | Conversion à La Mecque, Hégire, Badr en l’an 2, Ouhoud en l’an 3, califat en l’an 13. | Conversion in Mecca, the Hijra, Badr in 2 AH, Uhud in 3 AH and his caliphate in 13 AH."
  - difficulty: 3
    prompt: "لماذا خرجت قريش إلى أحد؟ | Pourquoi Qouraych marcha-t-elle sur Ouhoud ? | Why did Quraysh march to Uhud?"
    answer: "للثأر لهزيمة بدر | Pour venger Badr | To avenge Badr"
    distractors: ["لعقد صلح دائم | Pour conclure la paix | To make peace", "لاستعادة مكة | Pour reprendre La Mecque | To retake Mecca"]
    hint: "ماذا وقع قبل سنة؟ | Que s’était-il passé un an avant ? | What had happened a year before?"
    explanation: "أرادت استعادة هيبتها بعد مقتل زعمائها. | Elle voulait rétablir son prestige après la mort de ses chefs. | They wanted to restore their standing after losing their chiefs."
  - difficulty: 3
    prompt: "بماذا افتدى بعض أسرى بدر أنفسهم؟ | Comment certains captifs de Badr obtinrent-ils leur liberté ? | How did some captives of Badr earn their freedom?"
    answer: "بتعليم الصبيان الكتابة | En apprenant à écrire aux enfants | By teaching children to write"
    distractors: ["بحفر خندق حول المدينة | En creusant un fossé à Médine | By digging a trench at Medina", "بالقتال ضد قبيلتهم | En combattant leur propre tribu | By fighting their own tribe"]
    hint: "كانت لهم مهارة نادرة. | Ils avaient un savoir rare. | They had a rare skill."
    explanation: "جُعل التعليم فداء لمن لا مال له، تقديرا للعلم. | Enseigner tenait lieu de rançon, signe du prix du savoir. | Teaching served as ransom, showing the worth of learning."
  - difficulty: 3
    prompt: "لماذا لُقب عمر رضي الله عنه بالفاروق؟ | Pourquoi Omar (qu’Allah l’agrée) fut-il surnommé Al-Farouq ? | Why was Umar (may Allah be pleased with him) called Al-Faruq?"
    answer: "لتمييزه الحق من الباطل | Il séparait le vrai du faux | He set truth apart from falsehood"
    distractors: ["لكثرة أسفاره في التجارة | Il voyageait pour commercer | He travelled widely for trade", "لتوزيعه الجيش إلى فرق | Il divisait l’armée en corps | He split the army into units"]
    hint: "ظهر الإسلام بمكة بعد إسلامه. | Sa conversion permit de pratiquer au grand jour. | His conversion let Muslims worship openly."
    explanation: "اشتهر بقوته في الحق وجهره به. | Il était connu pour sa fermeté au service du vrai. | He was known for standing openly for the truth."
  - difficulty: 3
    prompt: "تولى عمر رضي الله عنه الخلافة سنة 13هـ وتوفي سنة 23هـ. كم سنة حكم تقريبا؟ | Omar (qu’Allah l’agrée) devint calife en l’an 13 et mourut en l’an 23. Combien d’années environ gouverna-t-il ? | Umar (may Allah be pleased with him) became caliph in 13 AH and died in 23 AH. For about how many years did he govern?"
    number: 10
    hint: "أحسب الفرق بين السنتين. | Calcule l’écart entre les dates. | Find the gap between the dates."
    explanation: "في نحو عشر سنوات أنشأ الدواوين ونظم القضاء. | En une dizaine d’années, il créa les registres publics et organisa la justice. | In about ten years he set up state registers and organised the courts."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nأي درس من دروس السيرة يطبقه الموقف؟ | {case}\nQuelle leçon de la sira est appliquée ici ? | {case}\nWhich lesson from early Islam is applied here?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nأي درس من دروس السيرة يطبقه الموقف؟ | {case}\nQuelle leçon de la sira est appliquée ici ? | {case}\nWhich lesson from early Islam is applied here?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    picture: { type: table, rows: [["الغزوة | Bataille | Battle", "المسلمون | Musulmans | Muslims", "قريش | Qouraych | Quraysh"], ["بدر | Badr | Badr", "313", "1000"], ["أحد | Ouhoud | Uhud", "700", "3000"]] }
    prompt: "الأعداد تقريبية. انتصر المسلمون في بدر وتقدموا في أول أحد. ماذا أستنتج؟ | Les effectifs sont approximatifs. Les musulmans gagnent à Badr et dominent au début d’Ouhoud. Qu’en déduis-tu ? | The figures are approximate. The Muslims won at Badr and led early at Uhud. What follows?"
    answer: "العدد وحده لا يحسم النتيجة | Le nombre seul ne décide pas | Numbers alone do not decide"
    distractors: ["الأقل عددا ينتصر دائما | Les moins nombreux gagnent toujours | The smaller side always wins", "تفوقوا عددا في بدر | Ils étaient plus nombreux à Badr | They had more men at Badr"]
    hint: "أقارن العمودين، وأتذكر نهاية أحد. | Compare les colonnes et pense à la fin d’Ouhoud. | Compare the columns and recall how Uhud ended."
    explanation: "كانوا قلة في الحالتين، والذي تغير هو الانضباط. | Ils sont minoritaires les deux fois : c’est la discipline qui change. | They were outnumbered both times, and what changed was discipline."
  - difficulty: 5
    prompt: "سأل الحباب رضي الله عنه في بدر: هل اختيار الموقع وحي أم رأي؟ ماذا يميز سؤاله؟ | À Badr, Al-Houbab (qu’Allah l’agrée) demanda si le choix du camp venait de la révélation ou d’un avis. Que distinguait-il ? | At Badr, Al-Hubab (may Allah be pleased with him) asked whether the choice of camp came from revelation or opinion. What was he distinguishing?"
    answer: "الأمر الملزم من مجال الاجتهاد | L’ordre divin et le choix humain | A divine order from a matter of judgement"
    distractors: ["رأي المهاجرين من رأي الأنصار | L’avis des Émigrés et celui des Ansar | The Emigrants’ view from the Ansar’s", "أحكام السفر من أحكام الإقامة | Les règles du voyage et du séjour | Travel rules from rules at home"]
    hint: "متى يحق له أن يقترح بديلا؟ | Dans quel cas peut-il proposer autre chose ? | In which case may he suggest an alternative?"
    explanation: "لما علم أنه تدبير بشري قدم خبرته. | Apprenant que c’était un choix humain, il offrit son expertise. | On learning it was a human choice, he offered his expertise."
  - difficulty: 5
    prompt: "بعد أحد أمر القرآن النبي صلى الله عليه وسلم بالعفو عن أصحابه ومشاورتهم. ما الدلالة؟ | Après Ouhoud, le Coran ordonne au Prophète (paix et salut sur lui) de pardonner et de consulter encore. Qu’est-ce que cela signifie ? | After Uhud the Quran told the Prophet (peace be upon him) to forgive and keep consulting. What does this mean?"
    answer: "سوء النتيجة لا يلغي الشورى | Un revers n’abolit pas la concertation | A setback does not end consultation"
    distractors: ["الشورى تصلح في السلم فقط | On ne consulte qu’en temps de paix | Consultation is only for peacetime", "الشورى تضمن النصر دائما | Consulter garantit la victoire | Consultation guarantees victory"]
    hint: "كان الخروج رأي الأغلبية. | La sortie était l’avis de la majorité. | Marching out had been the majority’s view."
    explanation: "الشورى مبدأ ثابت، والخطأ يعالج بالعفو والتعلم. | Le principe demeure, et l’erreur appelle pardon et apprentissage. | The principle stands, and error calls for pardon and learning."
  - difficulty: 5
    prompt: "امتنع عمر رضي الله عنه عن السمن عام المجاعة حتى يشبع الناس. أي مسؤول يقتدي به؟ | Pendant la famine, Omar (qu’Allah l’agrée) se priva de beurre tant que les gens avaient faim. Quel dirigeant l’imite ? | In the famine Umar (may Allah be pleased with him) gave up butter while people were hungry. Which leader follows his example?"
    answer: "من يبدأ التقشف بنفسه | Celui qui réduit d’abord son train de vie | One who cuts his own comforts first"
    distractors: ["من يطلب الصبر ويحتفظ بامتيازاته | Celui qui prêche l’effort et garde ses privilèges | One who urges patience and keeps his perks", "من يخفي الأزمة عن الناس | Celui qui cache la crise au public | One who hides the crisis from people"]
    hint: "من تحمل المشقة أولا؟ | Qui a supporté la privation en premier ? | Who bore the hardship first?"
    explanation: "القائد قدوة يشارك الناس شدتهم. | Le dirigeant donne l’exemple en partageant l’épreuve. | A leader sets the example by sharing hardship."
  - difficulty: 5
    prompt: "رجع عمر رضي الله عنه عن دخول أرض بها وباء، وقال إنه يفر من قدر الله إلى قدر الله. ما المعنى؟ | Omar (qu’Allah l’agrée) évita une région frappée par la peste, disant fuir le décret d’Allah vers le décret d’Allah. Que voulait-il dire ? | Umar (may Allah be pleased with him) avoided a plague area, saying he fled from Allah’s decree to Allah’s decree. What did he mean?"
    answer: "الوقاية من القدر أيضا | La prévention relève aussi du destin | Prevention is part of the decree too"
    distractors: ["الحذر يخرج الإنسان من القدر | La prudence soustrait au destin | Caution puts us outside the decree", "لا فرق بين الحذر والتهور | Prudence et témérité se valent | Caution and recklessness are alike"]
    hint: "أتأمل تكرار كلمة «قدر». | Observe la répétition du mot « décret ». | Notice that “decree” is repeated."
    explanation: "الأسباب ونتائجها من تقدير الله، فنختار أسلمها. | Causes et effets viennent d’Allah : on choisit la voie la plus sûre. | Causes and effects are both from Allah, so we choose the safer course."
