order: 1
title: "معاني سورة الكهف | Le sens de la sourate Al-Kahf | Meanings of surah Al-Kahf"
remedial: islamic_education-9-surah-al-hashr
explanation: "تعرض *سورة الكهف* المكية أربعة اختبارات: *الدين* في قصة الفتية، *والمال* في قصة صاحب الجنتين، *والعلم* في رحلة موسى عليه السلام، *والسلطة* في قصة ذي القرنين. والنجاة فيها بالإيمان والتواضع والعمل الصالح. | Mecquoise, la *sourate Al-Kahf* présente quatre épreuves : *la foi* avec les jeunes de la caverne, *la richesse* avec l’homme aux deux jardins, *le savoir* avec Moussa (paix sur lui) et *le pouvoir* avec Dhoul-Qarnayn. On les surmonte par la foi, l’humilité et les bonnes œuvres. | Meccan *surah Al-Kahf* presents four tests: *faith* with the youths of the cave, *wealth* with the owner of two gardens, *knowledge* with Musa (peace be upon him) and *power* with Dhul-Qarnayn. They are passed through faith, humility and good deeds."
example: "نسب صاحب الجنتين النعمة إلى نفسه فخسرها، ونسب ذو القرنين إنجازه إلى رحمة ربه. | L’homme aux jardins s’attribue ses biens et les perd. Dhoul-Qarnayn attribue son œuvre à la grâce d’Allah. | The garden owner credits himself and loses all. Dhul-Qarnayn credits his work to Allah’s mercy."
picture: mountain
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["أصحاب الكهف | Les gens de la caverne | The people of the cave", "فتية فروا بدينهم من الاضطهاد | des jeunes qui fuient la persécution pour leur foi | youths who fled persecution for their faith", "طال نومهم. | Leur sommeil fut long. | Their sleep was long.", "يتمسك أصدقاء بمبادئهم رغم ضغط محيطهم كله. | Des amis restent fidèles à leurs principes malgré la pression générale. | Friends hold to their principles despite pressure from all sides.", "صاحب الجنتين | L’homme aux deux jardins | The owner of two gardens", "ذو القرنين | Dhoul-Qarnayn | Dhul-Qarnayn", "غني اغتر بثروته وشك في الساعة | un riche aveuglé par ses biens, qui doute de l’Heure | a rich man, dazzled by wealth, who doubted the Hour", "حاكم سخر قوته لحماية الضعفاء | un souverain qui met sa force au service des faibles | a ruler who used his power to protect the weak"]
      - ["صاحب الجنتين | L’homme aux deux jardins | The owner of two gardens", "غني اغتر بثروته وشك في الساعة | un riche aveuglé par ses biens, qui doute de l’Heure | a rich man, dazzled by wealth, who doubted the Hour", "أصبح يقلب كفيه ندما. | Il finit par se tordre les mains de regret. | He ended up wringing his hands.", "يتباهى مقاول بأملاكه، ويجزم بأنها لن تزول. | Un entrepreneur étale ses biens et les croit éternels. | A businessman flaunts his property, sure that it will last for ever.", "ذو القرنين | Dhoul-Qarnayn | Dhul-Qarnayn", "امتناع إبليس | Le refus d’Iblis | The refusal of Iblis", "حاكم سخر قوته لحماية الضعفاء | un souverain qui met sa force au service des faibles | a ruler who used his power to protect the weak", "عصيان الأمر بالسجود لآدم عليه السلام | la désobéissance à l’ordre de se prosterner devant Adam (paix sur lui) | disobeying the order to bow to Adam (peace be upon him)"]
      - ["رحلة موسى عليه السلام | Le voyage de Moussa (paix sur lui) | The journey of Musa (peace be upon him)", "سفر نبي ليتعلم من عبد صالح | un prophète qui part apprendre auprès d’un homme pieux | a prophet travelling to learn from a righteous man", "الموعد عند مجمع البحرين. | Le rendez-vous est au confluent des deux mers. | The meeting is where the two seas join.", "تسافر أستاذة كبيرة لتتعلم ممن يعرف ما تجهله. | Une éminente professeure part se former auprès d’un collègue qui sait ce qu’elle ignore. | A leading professor travels to study with someone who knows what she does not.", "ذو القرنين | Dhoul-Qarnayn | Dhul-Qarnayn", "مثل الحياة الدنيا | La parabole de la vie d’ici-bas | The parable of worldly life", "حاكم سخر قوته لحماية الضعفاء | un souverain qui met sa force au service des faibles | a ruler who used his power to protect the weak", "زرع يخضر ثم يجف ويتطاير | une plante qui verdit, sèche et s’envole | plants that turn green, dry up and blow away"]
      - ["ذو القرنين | Dhoul-Qarnayn | Dhul-Qarnayn", "حاكم سخر قوته لحماية الضعفاء | un souverain qui met sa force au service des faibles | a ruler who used his power to protect the weak", "بلغ المغرب والمشرق. | Il atteignit le couchant et le levant. | He reached the far west and east.", "تستعمل مسؤولة نفوذها لحماية قرية، وترفض أي مقابل. | Une responsable use de son autorité pour protéger un village, sans contrepartie. | An official uses her authority to protect a village and refuses any reward.", "صاحب الجنتين | L’homme aux deux jardins | The owner of two gardens", "أصحاب الكهف | Les gens de la caverne | The people of the cave", "غني اغتر بثروته وشك في الساعة | un riche aveuglé par ses biens, qui doute de l’Heure | a rich man, dazzled by wealth, who doubted the Hour", "فتية فروا بدينهم من الاضطهاد | des jeunes qui fuient la persécution pour leur foi | youths who fled persecution for their faith"]
      - ["خرق السفينة | La barque endommagée | The damaged boat", "عيب يسير أنقذ مال مساكين من الغصب | un petit dommage qui évite à des pauvres une confiscation | slight harm that saved poor men from a seizure", "كان هناك ملك ظالم. | Un roi injuste guettait. | An unjust king was waiting.", "يتحمل فلاح قطع غصن مريض لينقذ الشجرة كلها. | Un paysan sacrifie une branche malade pour sauver tout l’arbre. | A farmer gives up one diseased branch to save the whole tree.", "إقامة الجدار | Le mur redressé | The rebuilt wall", "مثل الحياة الدنيا | La parabole de la vie d’ici-bas | The parable of worldly life", "عمل بلا أجر حفظ كنز يتيمين | un travail gratuit qui préserve le trésor de deux orphelins | unpaid work that guarded two orphans’ treasure", "زرع يخضر ثم يجف ويتطاير | une plante qui verdit, sèche et s’envole | plants that turn green, dry up and blow away"]
      - ["إقامة الجدار | Le mur redressé | The rebuilt wall", "عمل بلا أجر حفظ كنز يتيمين | un travail gratuit qui préserve le trésor de deux orphelins | unpaid work that guarded two orphans’ treasure", "وقع في قرية بخيلة. | Cela se passe dans une cité avare. | It happened in a miserly town.", "يصون رجل إرث قاصرَين متطوعا، مع أن أهل حيهما أساؤوا إليه. | Mal reçu dans un quartier, un homme y protège bénévolement l’héritage de deux mineurs. | Though badly treated in a district, a man freely safeguards two children’s inheritance there.", "خرق السفينة | La barque endommagée | The damaged boat", "مثل الحياة الدنيا | La parabole de la vie d’ici-bas | The parable of worldly life", "عيب يسير أنقذ مال مساكين من الغصب | un petit dommage qui évite à des pauvres une confiscation | slight harm that saved poor men from a seizure", "زرع يخضر ثم يجف ويتطاير | une plante qui verdit, sèche et s’envole | plants that turn green, dry up and blow away"]
      - ["امتناع إبليس | Le refus d’Iblis | The refusal of Iblis", "عصيان الأمر بالسجود لآدم عليه السلام | la désobéissance à l’ordre de se prosterner devant Adam (paix sur lui) | disobeying the order to bow to Adam (peace be upon him)", "تذكر السورة أنه من الجن. | La sourate précise qu’il est un djinn. | The surah says that he was a jinn.", "يعصي شخص أمرا عادلا لأنه يرى أصله أشرف من أصل غيره. | Quelqu’un rejette un ordre juste, car il se croit de meilleure origine. | Someone defies a just order because he thinks his origin nobler.", "مثل الحياة الدنيا | La parabole de la vie d’ici-bas | The parable of worldly life", "رحلة موسى عليه السلام | Le voyage de Moussa (paix sur lui) | The journey of Musa (peace be upon him)", "زرع يخضر ثم يجف ويتطاير | une plante qui verdit, sèche et s’envole | plants that turn green, dry up and blow away", "سفر نبي ليتعلم من عبد صالح | un prophète qui part apprendre auprès d’un homme pieux | a prophet travelling to learn from a righteous man"]
      - ["مثل الحياة الدنيا | La parabole de la vie d’ici-bas | The parable of worldly life", "زرع يخضر ثم يجف ويتطاير | une plante qui verdit, sèche et s’envole | plants that turn green, dry up and blow away", "يبدأ بماء من السماء. | Tout commence par la pluie. | It begins with rain.", "تلمع شهرة مغن موسما واحدا، ثم ينساه الجميع. | Un chanteur brille une saison, puis tous l’oublient. | A singer shines for one season, then everyone forgets him.", "خرق السفينة | La barque endommagée | The damaged boat", "إقامة الجدار | Le mur redressé | The rebuilt wall", "عيب يسير أنقذ مال مساكين من الغصب | un petit dommage qui évite à des pauvres une confiscation | slight harm that saved poor men from a seizure", "عمل بلا أجر حفظ كنز يتيمين | un travail gratuit qui préserve le trésor de deux orphelins | unpaid work that guarded two orphans’ treasure"]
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
    prompt: "أرتب القصص كما وردت في سورة الكهف. | Range les récits dans l’ordre de la sourate Al-Kahf. | Order the stories as they come in surah Al-Kahf."
    sequence: ["الفتية | Les jeunes croyants | The young believers", "صاحب الجنتين | Les deux jardins | The two gardens", "موسى عليه السلام والعبد الصالح | Moussa (paix sur lui) et le sage | Musa (peace be upon him) and the sage", "ذو القرنين | Dhoul-Qarnayn | Dhul-Qarnayn"]
    hint: "الدين، فالمال، فالعلم، فالسلطة. | Foi, richesse, savoir, pouvoir. | Faith, wealth, knowledge, power."
    explanation: "تبدأ بالقصة التي سُميت بها، وتنتهي بقصة الحاكم العادل. | Elle s’ouvre sur le récit qui la nomme et finit par le souverain juste. | It opens with the story it is named after and ends with the just ruler."
  - difficulty: 3
    prompt: "لبث الفتية ثلاثة قرون وزيادة تذكرها سورة الكهف. كم سنة في المجموع؟ | Les jeunes dormirent trois siècles, plus les années qu’ajoute la sourate Al-Kahf. Combien d’années en tout ? | The youths slept three centuries plus the years that surah Al-Kahf adds. How many years in all?"
    number: 309
    hint: "الزيادة أقل من عشر بواحد. | On ajoute un peu moins de dix ans. | The addition is just under ten."
    explanation: "ثلاثمئة سنة وتسع سنين. | Trois cents ans, et neuf de plus. | Three hundred years, and nine more."
  - difficulty: 3
    prompt: "ما الأدب الذي تعلمه سورة الكهف عند الحديث عن عمل الغد؟ | Que recommande la sourate Al-Kahf quand on parle d’un projet pour demain ? | What does surah Al-Kahf teach about speaking of tomorrow’s plans?"
    answer: "تعليقه بمشيئة الله | Le lier à la volonté d’Allah | Tie them to Allah’s will"
    distractors: ["الحلف على إنجازه | Jurer de le réaliser | Swear to carry them out", "كتمانه عن الناس | Le cacher à tout le monde | Hide them from everyone"]
    hint: "من يملك المستقبل؟ | À qui appartient l’avenir ? | Who owns the future?"
    explanation: "نخطط ونقول «إن شاء الله». | On prévoit en disant « incha Allah ». | We plan and say “in sha Allah”."
  - difficulty: 3
    prompt: "ما الشرط الذي وضعه العبد الصالح ليصحبه موسى عليه السلام؟ | Quelle condition le sage pose-t-il à Moussa (paix sur lui), qui veut le suivre ? | What condition does the sage set before Musa (peace be upon him) may join him?"
    answer: "ألا يُسأل حتى يبين | Ne rien demander avant qu’il explique | No questions until he explains"
    distractors: ["أن يُدفع له أجر على تعليمه | Lui verser un salaire pour son enseignement | A fair wage for all that he teaches", "أن تُكتب أقواله | Noter chacune de ses paroles | A written record of his words"]
    hint: "توقع أن يصعب الصبر. | Il prévoit que la patience manquera. | He expects patience to run short."
    explanation: "طلب التأني، لأن لأفعاله حكمة لا تظهر أولا. | Ses actes avaient un sens d’abord caché. | His acts had a purpose that was hidden at first."
  - difficulty: 3
    prompt: "ما شرطا قبول العمل في خاتمة سورة الكهف؟ | Selon la fin de la sourate Al-Kahf, à quelles conditions une œuvre est-elle agréée ? | According to the end of surah Al-Kahf, what makes a deed acceptable?"
    answer: "الصلاح والإخلاص | Être bonne et sincère | Being good and sincere"
    distractors: ["الكثرة والشهرة | Être grande et connue | Being large and famous", "المشقة والسرعة | Être pénible et rapide | Being hard and quick"]
    hint: "شرط في العمل وشرط في النية. | L’une porte sur l’acte, l’autre sur l’intention. | One concerns the act, one the intention."
    explanation: "يكون العمل صالحا، ولا يُقصد به غير الله. | L’œuvre doit être bonne et vouée à Allah seul. | The deed must be good and meant for Allah alone."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nأي مشهد من سورة الكهف أقرب إلى هذا الموقف؟ | {case}\nQuel passage de la sourate Al-Kahf est le plus proche de cette situation ? | {case}\nWhich part of surah Al-Kahf is closest to this situation?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nأي مشهد من سورة الكهف أقرب إلى هذا الموقف؟ | {case}\nQuel passage de la sourate Al-Kahf est le plus proche de cette situation ? | {case}\nWhich part of surah Al-Kahf is closest to this situation?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "تذكر سورة الكهف اختلاف الناس في عدد الفتية وتنهى عن الجدال فيه. ما المنهج المستفاد؟ | La sourate Al-Kahf évoque les débats sur le nombre des jeunes et invite à les éviter. Quelle méthode enseigne-t-elle ? | Surah Al-Kahf notes disputes over the youths’ number and discourages them. What approach does it teach?"
    answer: "العناية بالعبرة لا بما لا دليل عليه | Chercher la leçon, sans spéculer | Seek the lesson, not speculation"
    distractors: ["قبول الرأي الأكثر انتشارا بين الناس | Adopter l’avis le plus répandu | Accept the most popular opinion", "ترك البحث في التاريخ كله | Renoncer à toute étude du passé | Give up all study of the past"]
    hint: "هل يغير العدد معنى القصة؟ | Le nombre change-t-il le sens du récit ? | Does the number change the story’s meaning?"
    explanation: "الجدل بلا علم يصرف عن المقصود. | Débattre sans savoir éloigne de l’essentiel. | Arguing without knowledge distracts from the point."
  - difficulty: 5
    prompt: "كان صاحب الجنتين وذو القرنين ذوي نعمة، واختلف مصيرهما. لماذا؟ | L’homme aux jardins et Dhoul-Qarnayn sont tous deux comblés. Pourquoi leur sort diffère-t-il ? | The garden owner and Dhul-Qarnayn were both richly blessed. Why did they end differently?"
    answer: "لاختلاف موقفهما من النعمة | Leur attitude face aux dons diffère | They treated their gifts differently"
    distractors: ["لأن امتلاك المال مذموم في ذاته | Posséder des richesses est mauvais en soi | Owning great wealth is evil in itself", "لأن السلطة تحمي صاحبها | Le pouvoir protège son détenteur | Power protects whoever holds it"]
    hint: "إلى من نسب كل منهما الفضل؟ | À qui chacun attribue-t-il son succès ? | Whom did each one credit?"
    explanation: "النعمة اختبار: جحد الأول وشكر الثاني. | Le bienfait est une épreuve : l’un est ingrat, l’autre reconnaissant. | A blessing is a test: one was ungrateful, the other thankful."
  - difficulty: 5
    prompt: "طلب ذو القرنين من القوم أن يعينوه في بناء السد. أي مبدأ تنموي في ذلك؟ | Dhoul-Qarnayn demande aux habitants de l’aider à bâtir la muraille. Quel principe de développement y vois-tu ? | Dhul-Qarnayn asks the people to help build the barrier. Which development principle is this?"
    answer: "إشراك الناس في حل مشكلتهم | Associer les gens à la solution | Involve people in the solution"
    distractors: ["ربط كل خدمة عامة بدفع ثمنها | Faire payer chaque service rendu | Charge people for every public service", "انتظار الحل من الخارج | Attendre une aide extérieure | Wait for outside rescue"]
    hint: "ماذا رفض منهم، وماذا طلب؟ | Qu’a-t-il refusé, et qu’a-t-il demandé ? | What did he refuse, and what did he ask for?"
    explanation: "رفض مالهم وطلب جهدهم، فصاروا شركاء. | Il refuse leur argent et demande leurs bras : ils deviennent acteurs. | He declined their money and asked for their effort, making them partners."
  - difficulty: 5
    prompt: "طلب كبراء قريش إبعاد الفقراء عن المجلس، فأمرت سورة الكهف بملازمتهم. ما معيار الصحبة؟ | Des notables veulent écarter les pauvres, mais la sourate Al-Kahf ordonne de rester avec eux. Comment choisir ses amis ? | Nobles wanted the poor sent away, but surah Al-Kahf commands staying with them. How should friends be chosen?"
    answer: "بصدق الإيمان والخلق | Pour leur foi et leur droiture | For their faith and character"
    distractors: ["بقلة المال وحدها | Pour leur seule pauvreté | For their poverty alone", "بقوة النفوذ والجاه | Pour leur influence sociale | For their social influence"]
    hint: "بماذا وصفت السورة أولئك الفقراء؟ | Comment la sourate décrit-elle ces pauvres ? | How does the surah describe those poor people?"
    explanation: "فُضلوا لإخلاصهم في العبادة، لا لمستوى دخلهم. | Ils sont préférés pour leur sincérité, non pour leurs revenus. | They were preferred for sincere devotion, not for their income."
  - difficulty: 5
    prompt: "أرسل فتية الكهف أحدهم لشراء طعام طيب وأوصوه بالحذر. علامَ يدل ذلك؟ | Les jeunes de la caverne envoient l’un d’eux acheter à manger en lui recommandant la discrétion. Qu’est-ce que cela montre ? | The youths of the cave send one of them for food and urge caution. What does this show?"
    answer: "الإيمان لا يلغي الاحتياط | La foi n’exclut pas la prudence | Faith does not rule out caution"
    distractors: ["الخوف أفقدهم إيمانهم | La peur a détruit leur foi | Fear had destroyed their faith", "علموا بمرور القرون | Ils savaient les siècles écoulés | They knew centuries had passed"]
    hint: "كم ظنوا أنهم ناموا؟ | Combien de temps pensaient-ils avoir dormi ? | How long did they think they had slept?"
    explanation: "ظنوا الخطر قائما، فجمعوا بين الثقة بالله والأخذ بالأسباب. | Croyant le danger présent, ils allient confiance et précaution. | Thinking the danger remained, they joined trust with care."
