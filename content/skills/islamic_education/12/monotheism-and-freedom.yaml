order: 2
title: "التوحيد والحرية | L’unicité d’Allah et la liberté | Monotheism and freedom"
remedial: islamic_education-11-faith-unseen-and-science
explanation: "*التوحيد* إفراد الله بالخلق والعبادة والكمال. ويرى الإسلام أنه *يحرر* الإنسان من الخضوع للمخلوق ومن الهوى والخرافة. *والحرية* فيه أساس التكليف: لا إكراه على الاعتقاد، وكل اختيار تتبعه مسؤولية، وتقف الحرية عند الإضرار بالغير. | Le *tawhid* reconnaît Allah seul comme créateur, adoré et parfait. Pour l’islam, il *libère* de la soumission aux créatures, des passions et de la superstition. *La liberté* fonde les devoirs : la foi ne s’impose pas, tout choix engage, et nul n’est libre de nuire. | *Tawhid* affirms Allah alone as creator, worshipped and perfect. In Islam it *frees* people from submission to creatures, desire and superstition. *Freedom* is the basis of duty: belief cannot be forced, every choice brings responsibility, and no one is free to harm."
example: "من أيقن أن رزقه بيد الله رفض أن يشهد زورا لإرضاء رئيسه. | Qui sait que sa subsistance vient d’Allah refuse un faux témoignage demandé par son chef. | Someone sure that provision comes from Allah refuses to lie for a boss."
picture: dove
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الفطرة | La nature originelle (fitra) | Innate nature (fitra)", "استعداد أصيل لمعرفة الخالق | une disposition innée à reconnaître le Créateur | an inborn readiness to know the Creator", "يولد عليها كل مولود. | Chaque enfant naît avec elle. | Every child is born with it.", "يشتد الموج، فيتجه إلى الله تلقائيا من لم يكن يذكره. | Dans la tempête, un homme qui ne priait jamais se tourne spontanément vers Allah. | In a storm, a man who never prayed turns to Allah unprompted.", "الإخلاص | La sincérité | Sincerity", "المساواة | L’égalité | Equality", "قصد الله وحده بالعمل | agir pour Allah seul | acting for Allah alone", "اشتراك الناس في الأصل والكرامة | une origine et une dignité communes à tous | an origin and dignity shared by all"]
      - ["الإخلاص | La sincérité | Sincerity", "قصد الله وحده بالعمل | agir pour Allah seul | acting for Allah alone", "يحرر من طلب المدح. | Elle libère du besoin d’éloges. | It frees one from needing praise.", "تتصدق أمينة سرا، ولا يهمها عدد المعجبين. | Amina donne en secret, sans se soucier des mentions « j’aime ». | Amina gives in secret and cares nothing for likes.", "الفطرة | La nature originelle (fitra) | Innate nature (fitra)", "منع الضرر | L’interdiction de nuire | The ban on harm", "استعداد أصيل لمعرفة الخالق | une disposition innée à reconnaître le Créateur | an inborn readiness to know the Creator", "وقوف حريتي عند حقوق غيري | ne pas empiéter sur les droits d’autrui | not using freedom against others’ rights"]
      - ["عبودية الهوى | L’esclavage des passions | Slavery to desire", "خضوع الإرادة للشهوات | la volonté soumise aux envies | a will ruled by cravings", "قيد من الداخل. | C’est une chaîne intérieure. | It is a chain from within.", "يقول شاب إنه حر، وهو عاجز عن ترك لعبة تدمر دراسته. | Un jeune se dit libre, mais ne peut lâcher un jeu qui ruine ses études. | A youth says he is free but cannot quit a game that is ruining his studies.", "التحرر من الخرافة | La libération de la superstition | Release from superstition", "رفع الإثم عن المكره | L’excuse de la contrainte | The excuse of coercion", "رفض نسبة النفع والضر إلى الأوهام | refuser de prêter un pouvoir à des illusions | refusing to credit illusions with power", "عدم مؤاخذة من سُلب اختياره | ne pas blâmer celui qu’on a privé de choix | not blaming one deprived of choice"]
      - ["حرية الاعتقاد | La liberté de croyance | Freedom of belief", "ألا يُجبر أحد على دين | n’imposer une religion à personne | not forcing anyone into a religion", "الإيمان اقتناع. | La foi est une conviction. | Faith is conviction.", "يأمن أهل القدس على كنائسهم وشعائرهم في عهد عمر رضي الله عنه. | Sous Omar (qu’Allah l’agrée), les chrétiens de Jérusalem gardent leurs églises et leurs rites. | Under Umar (may Allah be pleased with him), the Christians of Jerusalem keep their churches and rites.", "المساواة | L’égalité | Equality", "الإخلاص | La sincérité | Sincerity", "اشتراك الناس في الأصل والكرامة | une origine et une dignité communes à tous | an origin and dignity shared by all", "قصد الله وحده بالعمل | agir pour Allah seul | acting for Allah alone"]
      - ["منع الضرر | L’interdiction de nuire | The ban on harm", "وقوف حريتي عند حقوق غيري | ne pas empiéter sur les droits d’autrui | not using freedom against others’ rights", "أتذكر حديث السفينة. | Pense au hadith du navire. | Think of the hadith of the ship.", "يُمنع ساكن من رفع الموسيقى ليلا، ولو كان في بيته. | Même chez lui, un habitant ne peut pas mettre la musique fort la nuit. | Even at home, a resident may not play loud music at night.", "حرية الاعتقاد | La liberté de croyance | Freedom of belief", "رفع الإثم عن المكره | L’excuse de la contrainte | The excuse of coercion", "ألا يُجبر أحد على دين | n’imposer une religion à personne | not forcing anyone into a religion", "عدم مؤاخذة من سُلب اختياره | ne pas blâmer celui qu’on a privé de choix | not blaming one deprived of choice"]
      - ["التحرر من الخرافة | La libération de la superstition | Release from superstition", "رفض نسبة النفع والضر إلى الأوهام | refuser de prêter un pouvoir à des illusions | refusing to credit illusions with power", "لا يخاف الموحد عرافا. | Le croyant ne craint aucun devin. | A believer fears no fortune-teller.", "تقصد مريضة الطبيب وتدعو الله، وترفض دفع مالها لمشعوذ. | Une malade consulte un médecin, prie Allah et refuse de payer un charlatan. | A patient sees a doctor, prays to Allah and refuses to pay a charlatan.", "حرية الاعتقاد | La liberté de croyance | Freedom of belief", "رفع الإثم عن المكره | L’excuse de la contrainte | The excuse of coercion", "ألا يُجبر أحد على دين | n’imposer une religion à personne | not forcing anyone into a religion", "عدم مؤاخذة من سُلب اختياره | ne pas blâmer celui qu’on a privé de choix | not blaming one deprived of choice"]
      - ["المساواة | L’égalité | Equality", "اشتراك الناس في الأصل والكرامة | une origine et une dignité communes à tous | an origin and dignity shared by all", "ربهم واحد وأبوهم واحد. | Un seul Seigneur, un seul ancêtre. | One Lord, one ancestor.", "ترفض مديرة تفضيل مترشح بسبب لونه أو نسبه. | Une directrice refuse de favoriser un candidat pour sa couleur ou sa lignée. | A manager refuses to favour an applicant for colour or lineage.", "حرية الاعتقاد | La liberté de croyance | Freedom of belief", "الفطرة | La nature originelle (fitra) | Innate nature (fitra)", "ألا يُجبر أحد على دين | n’imposer une religion à personne | not forcing anyone into a religion", "استعداد أصيل لمعرفة الخالق | une disposition innée à reconnaître le Créateur | an inborn readiness to know the Creator"]
      - ["رفع الإثم عن المكره | L’excuse de la contrainte | The excuse of coercion", "عدم مؤاخذة من سُلب اختياره | ne pas blâmer celui qu’on a privé de choix | not blaming one deprived of choice", "المسؤولية فرع عن الحرية. | La responsabilité suppose la liberté. | Responsibility presumes freedom.", "نطق عمار رضي الله عنه بما طلبه معذبوه وقلبه مؤمن، فلم يُلَم. | Torturé, Ammar (qu’Allah l’agrée) dit ce qu’on exige, le cœur croyant, et n’en est pas blâmé. | Under torture Ammar (may Allah be pleased with him) says what is demanded, his heart believing, and is not blamed.", "منع الضرر | L’interdiction de nuire | The ban on harm", "التحرر من الخرافة | La libération de la superstition | Release from superstition", "وقوف حريتي عند حقوق غيري | ne pas empiéter sur les droits d’autrui | not using freedom against others’ rights", "رفض نسبة النفع والضر إلى الأوهام | refuser de prêter un pouvoir à des illusions | refusing to credit illusions with power"]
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
    prompt: "ما الذي تتضمنه كلمة التوحيد؟ | Que contient l’attestation de l’unicité ? | What does the declaration of oneness contain?"
    answer: "نفي وإثبات | Une négation et une affirmation | A denial and an affirmation"
    distractors: ["سؤال وجواب | Une question et une réponse | A question and an answer", "وعد ووعيد | Une promesse et une menace | A promise and a warning"]
    hint: "أتأمل «لا» و«إلا». | Observe « nul » et « sauf ». | Notice “no” and “except”."
    explanation: "تنفي الألوهية عن كل مخلوق، وتثبتها لله. | Elle refuse la divinité à toute créature et l’affirme d’Allah. | It denies divinity to every creature and affirms it of Allah."
  - difficulty: 3
    prompt: "ما معنى الوحدانية في الأفعال؟ | Que signifie l’unicité d’Allah dans Ses actes ? | What does Allah’s oneness in His acts mean?"
    answer: "لا شريك له في الخلق والتدبير | Nul ne crée ni ne régit avec Lui | None creates or governs with Him"
    distractors: ["لم يخلق إلا نوعا واحدا | Il n’a créé qu’une seule espèce | He created only one kind of thing", "لا يُحاسب الإنسان على فعله | L’homme ne répond pas de ses actes | People do not answer for their acts"]
    hint: "الوحدانية نفي للتعدد في الفاعل. | L’unicité porte sur Celui qui agit. | The oneness concerns who acts."
    explanation: "الله واحد في ذاته وصفاته وأفعاله. | Allah est unique dans Son essence, Ses attributs et Ses actes. | Allah is one in His essence, attributes and acts."
  - difficulty: 3
    prompt: "ما سبيل الدعوة الموافق لحرية الإنسان؟ | Quelle façon d’appeler à la foi respecte la liberté ? | Which way of calling to faith respects freedom?"
    answer: "الحجة والموعظة الحسنة | L’argument et le bon conseil | Argument and kind counsel"
    distractors: ["الإحراج أمام الناس | L’humiliation en public | Shaming people in public", "ربط المساعدة بالاستجابة | L’aide en échange de la conversion | Making aid depend on assent"]
    hint: "أيها يترك للمخاطب أن يختار؟ | Laquelle laisse un vrai choix ? | Which leaves a real choice?"
    explanation: "مهمة الداعي البلاغ والإقناع، لا السيطرة. | Il s’agit de transmettre et de convaincre, non de dominer. | The task is to convey and persuade, not to control."
  - difficulty: 3
    prompt: "ألمس ما يُسقط المسؤولية عن القول. | Touche ce qui lève la responsabilité d’une parole. | Tap what lifts responsibility for one’s words."
    sentence: "الطمع، المجاملة، <الإكراه>، التقليد | cupidité, complaisance, <contrainte>, imitation | greed, flattery, <coercion>, imitation"
    hint: "في أي حالة يغيب الاختيار؟ | Dans quel cas le choix disparaît-il ? | In which case is choice absent?"
    explanation: "المكره مسلوب الإرادة، والباقون اختاروا. | La personne contrainte n’a pas choisi, les autres si. | A coerced person did not choose, and the others did."
  - difficulty: 3
    prompt: "أرتب استدلال إبراهيم عليه السلام على قومه في سورة الأنعام. | Range l’argumentation d’Ibrahim (paix sur lui) dans la sourate Al-An’am. | Order the argument of Ibrahim (peace be upon him) in surah Al-Anam."
    sequence: ["أفول الكوكب | L’étoile disparaît | The star sets", "أفول القمر | La lune disparaît | The moon sets", "أفول الشمس | Le soleil disparaît | The sun sets", "إعلان التوجه إلى الخالق | Il déclare se tourner vers le Créateur | He declares his turning to the Creator"]
    hint: "يتدرج من الأصغر في العين إلى الأكبر. | Il va du moins brillant au plus brillant. | He moves from the faintest to the brightest."
    explanation: "ما يغيب ويتغير لا يكون إلها، فحرر عقولهم بالبرهان. | Ce qui disparaît ne peut être un dieu : il libère les esprits par la preuve. | What sets cannot be a god: he frees minds through proof."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nما المفهوم الذي يوضحه المثال؟ | {case}\nQuelle notion cet exemple illustre-t-il ? | {case}\nWhich concept does this example illustrate?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nما المفهوم الذي يوضحه المثال؟ | {case}\nQuelle notion cet exemple illustre-t-il ? | {case}\nWhich concept does this example illustrate?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "قال ربعي بن عامر رضي الله عنه لقائد الفرس إنهم جاؤوا لإخراج الناس من عبادة العباد إلى عبادة الله. ما الفكرة؟ | Rib’i ibn Amir (qu’Allah l’agrée) dit au général perse qu’ils venaient faire passer les gens du culte des hommes à celui d’Allah. Quelle est l’idée ? | Ribi ibn Amir (may Allah be pleased with him) told the Persian general they had come to lead people from serving men to serving Allah. What is the idea?"
    answer: "التوحيد ينفي تأله البشر | Aucun homme ne peut s’ériger en dieu | No human may set himself up as a god"
    distractors: ["التوحيد يلغي كل قانون | La foi abolit toute loi commune | Faith abolishes every common law", "التوحيد يستبدل سيدا بشريا بآخر | Un maître humain en remplace un autre | One human master replaces another"]
    hint: "إذا كان الجميع عبادا لله، فمن السيد؟ | Si tous servent Allah, qui est le maître ? | If all serve Allah, who is the master?"
    explanation: "العبودية لله وحده تجعل الناس أحرارا متساوين فيما بينهم. | Ne servir qu’Allah rend les hommes libres et égaux entre eux. | Serving Allah alone makes people free and equal among themselves."
  - difficulty: 5
    prompt: "في حديث السفينة أراد قوم خرق نصيبهم منها. لماذا وجب منعهم؟ | Dans le hadith du navire, certains veulent percer leur partie de la coque. Pourquoi les en empêcher ? | In the hadith of the ship, some want to make a hole in their own part of the hull. Why must they be stopped?"
    answer: "لأن أثر فعلهم يعم الجميع | Leur acte touche tout le monde | Their act affects everyone"
    distractors: ["لأنهم قصدوا إغراق غيرهم | Ils veulent noyer les autres | They mean to drown the others", "لأنهم لا حق لهم في الماء | Ils n’ont pas droit à l’eau | They have no right to water"]
    hint: "كانت نيتهم ألا يزعجوا من فوقهم. | Ils voulaient ne pas déranger ceux du pont. | They meant not to disturb those above."
    explanation: "حسن النية والملكية لا يبيحان الإضرار بالجماعة. | Ni la bonne intention ni la propriété n’autorisent à nuire à tous. | Neither good intent nor ownership permits harming everyone."
  - difficulty: 5
    prompt: "يقول زميل: الصيام قيد ينافي الحرية. أي رد يوافق التصور الإسلامي؟ | Un camarade dit : « Jeûner contredit la liberté. » Quelle réponse suit la conception islamique ? | A classmate says: “Fasting contradicts freedom.” Which reply fits the Islamic view?"
    answer: "ضبط الرغبة اختيارا يقوي الإرادة | Se maîtriser par choix fortifie la volonté | Chosen self-control strengthens the will"
    distractors: ["حرية الإنسان لا قيمة لها في نظر الدين | La liberté humaine n’a aucune valeur en religion | Human freedom has no value at all in religion", "الحرية هي تلبية كل رغبة | Être libre, c’est céder à toute envie | Freedom is satisfying every urge"]
    hint: "من الأكثر حرية: من يستطيع الامتناع أم من لا يستطيع؟ | Qui est plus libre : celui qui peut s’abstenir ou celui qui ne le peut pas ? | Who is freer: one who can abstain or one who cannot?"
    explanation: "الالتزام الطوعي يجعل الإنسان سيد شهوته. | L’engagement volontaire rend maître de ses désirs. | Willing commitment makes a person master of desire."
  - difficulty: 5
    prompt: "لماذا لا يحقق الإكراه إيمانا؟ | Pourquoi la contrainte ne produit-elle pas la foi ? | Why can coercion not produce faith?"
    answer: "لأن التصديق عمل قلبي | La foi est une adhésion du cœur | Faith is the heart’s assent"
    distractors: ["لأن الإيمان يورث بالنسب | La foi se transmet par le sang | Faith passes through bloodlines", "لأن النطق وحده هو الإيمان | La foi se réduit à des mots | Faith is nothing but words"]
    hint: "على ماذا تقدر القوة، وعلامَ لا تقدر؟ | Sur quoi la force a-t-elle prise ? | What can force reach, and what can it not?"
    explanation: "قد تنتزع القوة كلمة، لكنها لا تصنع اقتناعا. | La force arrache des mots, pas une conviction. | Force can extract words, but not conviction."
  - difficulty: 5
    prompt: "نشر مدون صور جاره الخاصة باسم حرية التعبير. ما التقويم الصحيح؟ | Un blogueur publie des photos privées de son voisin au nom de la liberté d’expression. Qu’en penser ? | A blogger posts a neighbour’s private photos in the name of free speech. How should this be judged?"
    answer: "تعدٍّ على حرمة الغير | Il viole l’intimité d’autrui | It violates another’s privacy"
    distractors: ["جائز ما دامت الصور حقيقية | C’est permis si elles sont vraies | It is allowed if they are genuine", "جائز إن لم يربح منها | C’est permis s’il n’y gagne rien | It is allowed if he earns nothing"]
    hint: "هل للجار حق مسّه النشر؟ | Le voisin a-t-il un droit en jeu ? | Does the neighbour have a right at stake?"
    explanation: "الحرية مسؤولة، وحدّها كرامة الناس وخصوصيتهم. | La liberté s’arrête à la dignité et à la vie privée des autres. | Freedom stops at other people’s dignity and privacy."
