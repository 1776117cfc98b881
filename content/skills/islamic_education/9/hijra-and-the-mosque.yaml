order: 3
title: "الهجرة وبناء المسجد | L’Hégire et la mosquée | The Hijra and the mosque"
remedial: islamic_education-8-abyssinia-taif-isra-aqaba
explanation: "هاجر النبي صلى الله عليه وسلم إلى المدينة سنة 622م، جامعا بين *التخطيط* *والتوكل*. وأقام المجتمع الجديد على ثلاثة أسس: *المسجد*، *والمؤاخاة* بين المهاجرين والأنصار، *ووثيقة* تنظم حقوق السكان وواجباتهم. | En 622, le Prophète (paix et salut sur lui) émigra à Médine en alliant *préparation* et *confiance en Allah*. Il fonda la nouvelle société sur *la mosquée*, *la fraternisation* entre Émigrés et Ansar, et une *charte* des droits et devoirs des habitants. | In 622 the Prophet (peace be upon him) emigrated to Medina, joining *planning* with *trust in Allah*. He founded the new society on the *mosque*, *brotherhood* between Emigrants and Ansar, and a *charter* of the residents’ rights and duties."
example: "اتجه جنوبا إلى غار ثور والمدينة في الشمال، ليضلل المطاردين: هذا أخذ بالأسباب. | Il partit au sud, vers Thawr, alors que Médine est au nord, pour égarer ses poursuivants. | He went south to Thawr, though Medina lies north, to mislead his pursuers."
picture: mosque
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["غار ثور | La grotte de Thawr | The cave of Thawr", "مخبأ الصاحبين ثلاث ليال | la cachette des deux voyageurs pendant trois nuits | the two travellers’ hiding place for three nights", "يقع جنوب مكة. | C’est au sud de La Mecque. | It lies south of Mecca.", "يقف المطاردون على بعد خطوات، فيطمئن النبي صلى الله عليه وسلم صاحبه. | Les poursuivants sont à quelques pas, et le Prophète (paix et salut sur lui) rassure son compagnon. | The pursuers stand steps away, and the Prophet (peace be upon him) reassures his companion.", "دار الندوة | Dar An-Nadwa | Dar An-Nadwa", "قباء | Qouba | Quba", "مجلس تشاور زعماء قريش | le lieu de conseil des chefs de Qouraych | the council house of the Quraysh chiefs", "موضع أول مسجد أُسس في الهجرة | le site de la première mosquée de l’Hégire | the site of the first mosque of the Hijra"]
      - ["دار الندوة | Dar An-Nadwa | Dar An-Nadwa", "مجلس تشاور زعماء قريش | le lieu de conseil des chefs de Qouraych | the council house of the Quraysh chiefs", "فيها دُبرت المؤامرة. | Le complot y fut tramé. | The plot was hatched there.", "يُتفق على اختيار شاب من كل قبيلة لتنفيذ الاغتيال. | On décide de choisir un jeune de chaque clan pour l’assassinat. | It is agreed that a youth from each clan will join the assassination.", "غار ثور | La grotte de Thawr | The cave of Thawr", "الصُّفّة | La Souffa | The Suffa", "مخبأ الصاحبين ثلاث ليال | la cachette des deux voyageurs pendant trois nuits | the two travellers’ hiding place for three nights", "مأوى مظلل لفقراء المسلمين | un abri couvert pour les musulmans pauvres | a shaded shelter for poor Muslims"]
      - ["قباء | Qouba | Quba", "موضع أول مسجد أُسس في الهجرة | le site de la première mosquée de l’Hégire | the site of the first mosque of the Hijra", "محطة عند مشارف يثرب. | C’est une étape aux portes de Yathrib. | It was a stop outside Yathrib.", "يقيم الركب أياما قبل دخول المدينة، ويضع أساس مصلى. | Avant d’entrer à Médine, on s’arrête quelques jours pour fonder un lieu de prière. | Before entering Medina, the party stays some days and founds a place of prayer.", "غار ثور | La grotte de Thawr | The cave of Thawr", "المسجد النبوي | La mosquée du Prophète (paix et salut sur lui) | The mosque of the Prophet (peace be upon him)", "مخبأ الصاحبين ثلاث ليال | la cachette des deux voyageurs pendant trois nuits | the two travellers’ hiding place for three nights", "مركز العبادة والشورى في قلب المدينة | le centre du culte et du conseil au cœur de Médine | the centre of worship and counsel in the heart of Medina"]
      - ["المسجد النبوي | La mosquée du Prophète (paix et salut sur lui) | The mosque of the Prophet (peace be upon him)", "مركز العبادة والشورى في قلب المدينة | le centre du culte et du conseil au cœur de Médine | the centre of worship and counsel in the heart of Medina", "بُني حيث بركت الناقة. | On bâtit là où la chamelle s’agenouilla. | It was built where the camel knelt.", "تُشترى أرض يتيمين، وينقل الجميع اللَّبِن. | On achète le terrain de deux orphelins, et tous portent des briques. | Two orphans’ land is bought, and everyone carries bricks.", "قباء | Qouba | Quba", "دار الندوة | Dar An-Nadwa | Dar An-Nadwa", "موضع أول مسجد أُسس في الهجرة | le site de la première mosquée de l’Hégire | the site of the first mosque of the Hijra", "مجلس تشاور زعماء قريش | le lieu de conseil des chefs de Qouraych | the council house of the Quraysh chiefs"]
      - ["الصُّفّة | La Souffa | The Suffa", "مأوى مظلل لفقراء المسلمين | un abri couvert pour les musulmans pauvres | a shaded shelter for poor Muslims", "من أهلها أبو هريرة رضي الله عنه. | Abou Hourayra (qu’Allah l’agrée) y vécut. | Abu Hurayra (may Allah be pleased with him) lived there.", "يصل غريب بلا مال ولا أهل، فيجد في المدينة مبيتا وعلما. | Un étranger sans ressources trouve à Médine un gîte et un enseignement. | A penniless stranger finds lodging and learning in Medina.", "دار الندوة | Dar An-Nadwa | Dar An-Nadwa", "غار ثور | La grotte de Thawr | The cave of Thawr", "مجلس تشاور زعماء قريش | le lieu de conseil des chefs de Qouraych | the council house of the Quraysh chiefs", "مخبأ الصاحبين ثلاث ليال | la cachette des deux voyageurs pendant trois nuits | the two travellers’ hiding place for three nights"]
      - ["المؤاخاة | La fraternisation | The pairing as brothers", "ربط كل مهاجر بأنصاري يواسيه | lier chaque Émigré à un Médinois qui l’aide | linking each Emigrant with a Medinan helper", "عالجت الغربة والفقر. | Elle répond à l’exil et à la pauvreté. | It eased exile and poverty.", "يعرض سعد بن الربيع رضي الله عنه نصف ماله على قادم من مكة. | Saad ibn Rabi (qu’Allah l’agrée) offre la moitié de ses biens à un nouveau venu. | Saad ibn Rabi (may Allah be pleased with him) offers half his wealth to a newcomer.", "وثيقة المدينة | La charte de Médine | The charter of Medina", "التقويم الهجري | Le calendrier hégirien | The Hijri calendar", "ميثاق ينظم العيش بين مكونات المجتمع | un pacte qui règle la vie entre communautés | a pact governing life between communities", "تأريخ يبدأ من سنة الانتقال إلى المدينة | une datation partant de l’année du départ à Médine | counting years from the move to Medina"]
      - ["وثيقة المدينة | La charte de Médine | The charter of Medina", "ميثاق ينظم العيش بين مكونات المجتمع | un pacte qui règle la vie entre communautés | a pact governing life between communities", "تشبه الدستور. | Elle ressemble à une constitution. | It resembles a constitution.", "يلتزم المسلمون واليهود بالدفاع المشترك، ولكل دينه. | Musulmans et juifs s’engagent à une défense commune, chacun gardant sa religion. | Muslims and Jews commit to joint defence, each keeping their religion.", "المؤاخاة | La fraternisation | The pairing as brothers", "التقويم الهجري | Le calendrier hégirien | The Hijri calendar", "ربط كل مهاجر بأنصاري يواسيه | lier chaque Émigré à un Médinois qui l’aide | linking each Emigrant with a Medinan helper", "تأريخ يبدأ من سنة الانتقال إلى المدينة | une datation partant de l’année du départ à Médine | counting years from the move to Medina"]
      - ["التقويم الهجري | Le calendrier hégirien | The Hijri calendar", "تأريخ يبدأ من سنة الانتقال إلى المدينة | une datation partant de l’année du départ à Médine | counting years from the move to Medina", "أول شهوره محرم. | Il commence par mouharram. | It starts with Muharram.", "تصل رسائل لا تُعرف سنتها، فيستشير عمر رضي الله عنه في حل. | Des lettres arrivent sans année, et Omar (qu’Allah l’agrée) cherche une solution. | Letters arrive with no year, and Umar (may Allah be pleased with him) seeks a solution.", "وثيقة المدينة | La charte de Médine | The charter of Medina", "المؤاخاة | La fraternisation | The pairing as brothers", "ميثاق ينظم العيش بين مكونات المجتمع | un pacte qui règle la vie entre communautés | a pact governing life between communities", "ربط كل مهاجر بأنصاري يواسيه | lier chaque Émigré à un Médinois qui l’aide | linking each Emigrant with a Medinan helper"]
  roles:
    columns: [name, answer, wrong1, wrong2, clue, fact]
    rows:
      - ["علي رضي الله عنه | Ali (qu’Allah l’agrée) | Ali (may Allah be pleased with him)", "رد الودائع | Rendre les dépôts | Returning the deposits", "حمل الزاد | Porter les vivres | Carrying the food", "الدلالة على الطريق | Guider sur la route | Guiding the way", "بات في فراش النبي صلى الله عليه وسلم. | Il dormit dans le lit du Prophète (paix et salut sur lui). | He slept in the bed of the Prophet (peace be upon him).", "بقي بمكة ليعيد الأمانات إلى أهلها. | Il resta à La Mecque pour restituer les biens confiés. | He stayed in Mecca to return what people had entrusted."]
      - ["أسماء رضي الله عنها | Asma (qu’Allah l’agrée) | Asma (may Allah be pleased with her)", "إعداد الزاد | Préparer les vivres | Preparing the food", "رد الودائع | Rendre les dépôts | Returning the deposits", "محو الآثار | Effacer les traces | Covering the tracks", "لُقبت بذات النطاقين. | On l’appela « la femme aux deux ceintures ». | She was called “she of the two belts”.", "شقت نطاقها لتربط به الطعام. | Elle fendit sa ceinture pour attacher les provisions. | She split her belt to tie up the provisions."]
      - ["عامر بن فهيرة رضي الله عنه | Amir ibn Fouhayra (qu’Allah l’agrée) | Amir ibn Fuhayra (may Allah be pleased with him)", "محو الآثار | Effacer les traces | Covering the tracks", "رد الودائع | Rendre les dépôts | Returning the deposits", "تعليم أهل يثرب | Enseigner à Yathrib | Teaching in Yathrib", "كان يرعى الغنم. | Il gardait des moutons. | He herded sheep.", "كان يمر بغنمه فوق آثار الأقدام. | Son troupeau passait sur les empreintes. | He drove his flock over the footprints."]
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
  - table: roles
    difficulty: 3
    prompt: "ما دور {name} في الهجرة؟ | Quel rôle joua {name} dans l’Hégire ? | What was the role of {name} in the Hijra?"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 3
    prompt: "أرتب محطات الهجرة. | Range les étapes de l’Hégire. | Order the stages of the Hijra."
    sequence: ["بيت أبي بكر رضي الله عنه | Chez Abou Bakr (qu’Allah l’agrée) | The house of Abu Bakr (may Allah be pleased with him)", "غار ثور | La grotte de Thawr | The cave of Thawr", "قباء | Qouba | Quba", "بيت أبي أيوب رضي الله عنه | Chez Abou Ayyoub (qu’Allah l’agrée) | The house of Abu Ayyub (may Allah be pleased with him)"]
    hint: "أبدأ بمكة وأنتهي عند المضيف الأنصاري. | Pars de La Mecque et finis chez l’hôte médinois. | Start in Mecca and end with the Medinan host."
    explanation: "خرجا من مكة، واختبآ، ثم نزلا بقباء، ثم دخل النبي صلى الله عليه وسلم المدينة. | Départ de La Mecque, cachette, halte à Qouba, puis entrée à Médine. | They left Mecca, hid, stopped at Quba and then entered Medina."
  - difficulty: 3
    prompt: "في أي سنة ميلادية وقعت الهجرة؟ | En quelle année de l’ère commune eut lieu l’Hégire ? | In which year CE did the Hijra take place?"
    number: 622
    hint: "بدأ الوحي سنة 610، والهجرة بعده بنحو 12 سنة شمسية. | La révélation débute en 610, environ 12 années solaires plus tôt. | Revelation began in 610, about 12 solar years earlier."
    explanation: "توافق سنة 622م السنة الأولى للهجرة. | 622 correspond à l’an 1 de l’Hégire. | 622 CE is year 1 of the Hijra."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nبماذا يرتبط هذا المشهد؟ | {case}\nÀ quoi cette scène se rattache-t-elle ? | {case}\nWhat is this scene connected with?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nبماذا يرتبط هذا المشهد؟ | {case}\nÀ quoi cette scène se rattache-t-elle ? | {case}\nWhat is this scene connected with?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "استأجر النبي صلى الله عليه وسلم دليلا غير مسلم في الهجرة. ما معيار اختياره؟ | Le Prophète (paix et salut sur lui) engagea un guide non musulman pour l’Hégire. Sur quel critère ? | The Prophet (peace be upon him) hired a non-Muslim guide for the Hijra. On what basis?"
    answer: "الخبرة والأمانة | Compétence et fiabilité | Skill and reliability"
    distractors: ["القرابة والنسب | Parenté et lignage | Kinship and lineage", "الغنى والجاه | Richesse et prestige | Wealth and status"]
    hint: "ماذا تتطلب رحلة سرية في الصحراء؟ | Qu’exige un voyage secret dans le désert ? | What does a secret desert journey need?"
    explanation: "كان ابن أريقط عارفا بالمسالك، حافظا للسر. | Ibn Ourayqit connaissait les pistes et gardait le secret. | Ibn Urayqit knew the routes and kept the secret."
  - difficulty: 5
    prompt: "خطط النبي صلى الله عليه وسلم للهجرة بدقة مع يقينه بنصر الله. ماذا أستنتج؟ | Sûr de l’aide d’Allah, le Prophète (paix et salut sur lui) prépara pourtant l’Hégire avec soin. Qu’en déduis-tu ? | Though sure of Allah’s help, the Prophet (peace be upon him) planned the Hijra with care. What follows?"
    answer: "الأخذ بالأسباب من التوكل | Se préparer fait partie de la confiance | Preparing is part of trusting Allah"
    distractors: ["التخطيط علامة ضعف اليقين | Planifier trahit une foi faible | Planning is a sign of weak faith", "الخطة الجيدة تغني عن الدعاء | Un bon plan dispense de prier | A good plan makes prayer needless"]
    hint: "هل ترك أحد الأمرين؟ | A-t-il négligé l’un des deux ? | Did he neglect either one?"
    explanation: "بذل كل جهده، ثم اطمأن إلى ربه. | Il fit tout son possible, puis s’en remit à Allah. | He did all he could, then relied on Allah."
  - difficulty: 5
    prompt: "عُرض على عبد الرحمن بن عوف رضي الله عنه نصف مال أخيه، فسأل عن السوق. ما القيمة البارزة؟ | Un Médinois offre la moitié de ses biens à Abderrahmane ibn Awf (qu’Allah l’agrée), qui demande où est le marché. Quelle valeur montre-t-il ? | Offered half of a Medinan’s wealth, Abdurrahman ibn Awf (may Allah be pleased with him) asked the way to the market. Which value does he show?"
    answer: "التعفف والكسب بالعمل | La dignité par le travail | Self-reliance through work"
    distractors: ["الزهد في كل كسب | Le refus de tout gain | Giving up all earning", "الحذر من أهل المدينة | La méfiance envers Médine | Distrust of the Medinans"]
    hint: "ماذا أراد أن يفعل هناك؟ | Que voulait-il y faire ? | What did he mean to do there?"
    explanation: "قابل الإيثار بالشكر، وفضّل أن يتاجر بنفسه. | Il remercia son frère et préféra commercer lui-même. | He thanked his brother and chose to trade for himself."
  - difficulty: 5
    prompt: "في المسجد النبوي كان المسلمون يصلون ويتعلمون ويتشاورون ويؤوون الفقير. ما الخلاصة؟ | À la mosquée de Médine, on priait, étudiait, délibérait et logeait les pauvres. Qu’en conclure ? | In Medina’s mosque people prayed, learned, consulted and housed the poor. What is the conclusion?"
    answer: "العبادة متصلة بخدمة المجتمع | Le culte est lié au service de la société | Worship is tied to serving society"
    distractors: ["الصلاة كانت وظيفة ثانوية للمسجد | La prière n’y était qu’une fonction secondaire | Prayer was only a minor part of its role", "المسجد كان خاصا بالقادة | Elle était réservée aux chefs | It was reserved for the leaders"]
    hint: "أصنف الوظائف المذكورة. | Classe les fonctions citées. | Sort the functions listed."
    explanation: "جمع المسجد وظائف روحية وتعليمية واجتماعية. | Elle avait un rôle spirituel, éducatif et social. | The mosque had spiritual, educational and social roles."
  - difficulty: 5
    prompt: "في الحديث أن المهاجر من ترك ما نهى الله عنه. من يحقق هذا المعنى؟ | Un hadith dit que l’émigré est celui qui quitte ce qu’Allah interdit. Qui réalise ce sens ? | A hadith says that an emigrant is one who leaves what Allah forbids. Who fulfils this?"
    answer: "من يقلع عن الغش | Celui qui renonce à tricher | One who gives up cheating"
    distractors: ["من يغير مدينته | Celui qui change de ville | One who moves to a new city", "من يعتزل أسرته | Celui qui fuit sa famille | One who shuns their family"]
    hint: "الانتقال هنا ليس في المكان. | Il ne s’agit pas d’un déplacement. | The move here is not physical."
    explanation: "الهجرة المعنوية انتقال من المعصية إلى الطاعة. | L’hégire intérieure mène de la faute à la droiture. | Inner hijra is a move from wrongdoing to obedience."
