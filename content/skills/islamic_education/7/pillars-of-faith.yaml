order: 2
title: "أركان الإيمان وآثارها | Les piliers de la foi et leurs effets | The pillars of faith and their effects"
remedial: islamic_education-6-islam-iman-ihsan
explanation: "*الإيمان* تصديق بالقلب يظهر أثره في القول والعمل. وأركانه في حديث جبريل ستة: الإيمان بالله وملائكته وكتبه ورسله واليوم الآخر والقدر. والإيمان بالقدر لا يلغي الأخذ بالأسباب ولا المسؤولية. | La *foi* est une conviction du cœur qui se voit dans les paroles et les actes. Le hadith de Jibril en donne six piliers : croire en Allah, en Ses anges, Ses livres, Ses messagers, au Jour dernier et au destin. Croire au destin n’annule ni l’effort ni la responsabilité. | *Faith* is conviction of the heart that shows in words and deeds. The hadith of Jibril gives six pillars: belief in Allah, His angels, His books, His messengers, the Last Day and the divine decree. Belief in the decree cancels neither effort nor responsibility."
example: "تراجع ليلى دروسها بجد، ثم تدعو الله وترضى بالنتيجة: هذا توكل. | Laila révise sérieusement, invoque Allah et accepte le résultat : c’est le tawakkoul. | Laila studies hard, prays to Allah and accepts the result: this is tawakkul."
picture: glowing-star
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الإيمان بالله | La foi en Allah | Belief in Allah", "التصديق بخالق واحد لا شريك له | croire en un Créateur unique | believing in one Creator with no partner", "هو أصل بقية الأركان. | C’est la base des autres piliers. | It underlies the other pillars.", "يستنتج آدم من نظام الكون أن له صانعا واحدا. | De l’ordre de l’univers, Adam déduit qu’il a un seul auteur. | From the order of the universe, Adam infers that it has one maker.", "الإيمان بالكتب | La foi aux livres | Belief in the books", "الإيمان باليوم الآخر | La foi au Jour dernier | Belief in the Last Day", "التصديق بما أنزل الله من وحي مكتوب | croire aux Écritures révélées | believing in the revealed scriptures", "التصديق بالبعث والحساب والجزاء | croire à la résurrection et au jugement | believing in resurrection and judgement"]
      - ["الإيمان بالملائكة | La foi aux anges | Belief in the angels", "التصديق بمخلوقات من نور لا تعصي الله | croire en des êtres de lumière toujours obéissants | believing in beings of light who never disobey", "منهم جبريل عليه السلام. | Jibril (paix sur lui) en fait partie. | Jibril (peace be upon him) is one of them.", "تستحيي نور من الكرام الذين يكتبون أعمالها. | Même seule, Nour évite de mal agir : de nobles gardiens notent ses actes. | Even when alone, Nour avoids doing wrong: noble guardians record her deeds.", "الإيمان بالكتب | La foi aux livres | Belief in the books", "الإيمان بالرسل | La foi aux messagers | Belief in the messengers", "التصديق بما أنزل الله من وحي مكتوب | croire aux Écritures révélées | believing in the revealed scriptures", "التصديق ببشر اختارهم الله للتبليغ | croire en des hommes choisis pour transmettre | believing in men chosen to convey guidance"]
      - ["الإيمان بالكتب | La foi aux livres | Belief in the books", "التصديق بما أنزل الله من وحي مكتوب | croire aux Écritures révélées | believing in the revealed scriptures", "آخرها القرآن. | Le Coran en est le dernier. | The Quran is the last of them.", "يقر سعد بأن الله أنزل التوراة والزبور والإنجيل. | Saad reconnaît qu’Allah a révélé la Torah, les Psaumes et l’Évangile. | Saad affirms that Allah revealed the Torah, the Psalms and the Gospel.", "الإيمان بالملائكة | La foi aux anges | Belief in the angels", "الإيمان باليوم الآخر | La foi au Jour dernier | Belief in the Last Day", "التصديق بمخلوقات من نور لا تعصي الله | croire en des êtres de lumière toujours obéissants | believing in beings of light who never disobey", "التصديق بالبعث والحساب والجزاء | croire à la résurrection et au jugement | believing in resurrection and judgement"]
      - ["الإيمان بالرسل | La foi aux messagers | Belief in the messengers", "التصديق ببشر اختارهم الله للتبليغ | croire en des hommes choisis pour transmettre | believing in men chosen to convey guidance", "منهم أولو العزم. | Certains sont dits « doués de fermeté ». | Some are called those of firm resolve.", "تقتدي هبة بصبر نوح عليه السلام في دعوته. | Hiba prend pour modèle la patience de Nouh (paix sur lui). | Hiba models herself on the patience of Nuh (peace be upon him).", "الإيمان بالملائكة | La foi aux anges | Belief in the angels", "الإيمان باليوم الآخر | La foi au Jour dernier | Belief in the Last Day", "التصديق بمخلوقات من نور لا تعصي الله | croire en des êtres de lumière toujours obéissants | believing in beings of light who never disobey", "التصديق بالبعث والحساب والجزاء | croire à la résurrection et au jugement | believing in resurrection and judgement"]
      - ["الإيمان باليوم الآخر | La foi au Jour dernier | Belief in the Last Day", "التصديق بالبعث والحساب والجزاء | croire à la résurrection et au jugement | believing in resurrection and judgement", "يتعلق بما بعد الدنيا. | Cela concerne ce qui suit cette vie. | It concerns what follows this life.", "يرد تاجر مالا زائدا لأنه سيُسأل عنه بعد موته. | Un marchand rend un trop-perçu, car il en répondra après sa mort. | A trader returns an overpayment because he will answer for it after death.", "الإيمان بالقدر | La foi au destin | Belief in the decree", "الإيمان بالكتب | La foi aux livres | Belief in the books", "التصديق بأن كل شيء يقع بعلم الله ومشيئته | croire que tout arrive selon la science et la volonté d’Allah | believing that all happens by Allah’s knowledge and will", "التصديق بما أنزل الله من وحي مكتوب | croire aux Écritures révélées | believing in the revealed scriptures"]
      - ["الإيمان بالقدر | La foi au destin | Belief in the decree", "التصديق بأن كل شيء يقع بعلم الله ومشيئته | croire que tout arrive selon la science et la volonté d’Allah | believing that all happens by Allah’s knowledge and will", "يورث الرضا عند المصيبة. | Cela apaise dans le malheur. | It brings calm in misfortune.", "أتلف البَرَد زرع فلاح، فقال: ما أصابني لم يكن ليخطئني. | La grêle détruit sa récolte, et un paysan dit : « Cela devait m’arriver. » | Hail ruins a farmer’s crop, and he says: “This was meant to happen to me.”", "الإيمان باليوم الآخر | La foi au Jour dernier | Belief in the Last Day", "الإيمان بالملائكة | La foi aux anges | Belief in the angels", "التصديق بالبعث والحساب والجزاء | croire à la résurrection et au jugement | believing in resurrection and judgement", "التصديق بمخلوقات من نور لا تعصي الله | croire en des êtres de lumière toujours obéissants | believing in beings of light who never disobey"]
      - ["التوكل | La confiance active (tawakkoul) | Active trust (tawakkul)", "الاعتماد على الله مع بذل الجهد | compter sur Allah en faisant des efforts | relying on Allah while making an effort", "أتذكر من أُمر بربط ناقته. | Pense à l’homme invité à attacher sa chamelle. | Think of the man told to tie his camel.", "يتناول مريض دواءه بانتظام ويسأل الله الشفاء. | Un malade suit son traitement et demande à Allah de le guérir. | A patient takes his medicine and asks Allah for healing.", "التواكل | Le fatalisme passif | Passive fatalism", "الإيمان باليوم الآخر | La foi au Jour dernier | Belief in the Last Day", "ترك العمل بدعوى الاعتماد على الله | ne rien faire sous prétexte de compter sur Allah | doing nothing on the pretext of relying on Allah", "التصديق بالبعث والحساب والجزاء | croire à la résurrection et au jugement | believing in resurrection and judgement"]
      - ["التواكل | Le fatalisme passif | Passive fatalism", "ترك العمل بدعوى الاعتماد على الله | ne rien faire sous prétexte de compter sur Allah | doing nothing on the pretext of relying on Allah", "فهم خاطئ يقود إلى الكسل. | Cette erreur mène à la paresse. | This mistake leads to laziness.", "يقول تلميذ: لن أراجع، فإن كُتب لي النجاح نجحت. | Un élève dit : « Inutile de réviser : si c’est écrit, je réussirai. » | A pupil says: “No need to revise. If it is written, I will pass.”", "التوكل | La confiance active (tawakkoul) | Active trust (tawakkul)", "الإيمان بالرسل | La foi aux messagers | Belief in the messengers", "الاعتماد على الله مع بذل الجهد | compter sur Allah en faisant des efforts | relying on Allah while making an effort", "التصديق ببشر اختارهم الله للتبليغ | croire en des hommes choisis pour transmettre | believing in men chosen to convey guidance"]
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
    prompt: "ألمس ما ليس من أركان الإيمان الستة. | Touche ce qui n’est pas l’un des six piliers de la foi. | Tap what is not one of the six pillars of faith."
    sentence: "الملائكة، الكتب، <الزكاة>، الرسل، القدر | anges, livres, <zakat>, messagers, destin | angels, books, <zakat>, messengers, decree"
    hint: "أبحث عن عمل ظاهر. | Cherche un acte visible. | Look for an outward act."
    explanation: "الزكاة من أركان الإسلام، وهي أعمال ظاهرة. | La zakat est un pilier de l’islam, donc une pratique. | Zakat is a pillar of Islam, which is outward practice."
  - difficulty: 3
    prompt: "أرتب أحداث الآخرة. | Range les étapes de l’au-delà. | Order the events of the hereafter."
    sequence: ["البعث من القبور | La résurrection | The resurrection", "الحشر | Le rassemblement | The gathering", "الحساب | Le jugement | The reckoning", "الجنة أو النار | Le paradis ou l’enfer | Paradise or hell"]
    hint: "الجزاء يأتي بعد المحاسبة. | La rétribution suit l’examen des actes. | Reward follows the review of deeds."
    explanation: "يُبعث الناس، ثم يُجمعون، ثم يُحاسبون، ثم يُجزون. | Les hommes sont ressuscités, rassemblés, jugés, puis rétribués. | People are raised, gathered, judged and then repaid."
  - difficulty: 3
    prompt: "عن أي ثلاثة سأل جبريل عليه السلام أولا في الحديث المشهور؟ | Sur quelles trois notions Jibril (paix sur lui) interroge-t-il d’abord dans le célèbre hadith ? | Which three things does Jibril (peace be upon him) first ask about in the famous hadith?"
    answer: "الإسلام والإيمان والإحسان | Islam, iman et ihsan | Islam, iman and ihsan"
    distractors: ["الوضوء والغسل والتيمم | Woudou, ghousl et tayammoum | Wudu, ghusl and tayammum", "الهجرة والبيعة والشورى | Hégire, serment et choura | Hijra, pledge and shura"]
    hint: "هي مراتب الدين. | Ce sont les degrés de la religion. | They are the levels of the religion."
    explanation: "جمع الحديث العمل الظاهر والاعتقاد وإتقان العبادة. | Le hadith réunit la pratique, la foi et l’excellence. | The hadith joins practice, belief and excellence."
  - difficulty: 3
    prompt: "ما معنى الغيب؟ | Que désigne le ghayb ? | What does al-ghayb mean?"
    answer: "ما لا تدركه الحواس | Ce qui échappe aux sens | What the senses cannot reach"
    distractors: ["ما يثبت بالتجربة | Ce que prouve l’expérience | What experiments prove", "ما يتخيله الشعراء | Ce qu’imaginent les poètes | What poets imagine"]
    hint: "ضده عالم الشهادة. | Il s’oppose au monde visible. | Its opposite is the visible world."
    explanation: "نعرف الغيب، كالملائكة والآخرة، بخبر الوحي. | On le connaît par la révélation, comme les anges et l’au-delà. | We know it through revelation, as with angels and the hereafter."
  - difficulty: 3
    prompt: "ما أدنى شعب الإيمان في الحديث؟ | Quelle est la plus modeste branche de la foi selon le hadith ? | What is the humblest branch of faith in the hadith?"
    answer: "إزالة الأذى عن الطريق | Ôter un obstacle du chemin | Removing an obstacle from the road"
    distractors: ["النطق بكلمة التوحيد | Attester l’unicité d’Allah | Declaring Allah’s oneness", "أداء فريضة الحج | Accomplir le pèlerinage | Making the pilgrimage"]
    hint: "عمل يسير ينفع المارة. | Un petit geste utile aux passants. | A small act that helps passers-by."
    explanation: "أعلاها كلمة التوحيد، وأدناها إماطة الأذى. | La plus haute est l’attestation, la plus modeste ce simple geste. | The highest is the declaration, and the humblest is this simple act."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nما المفهوم الأبرز في هذا الموقف؟ | {case}\nQuelle notion ressort le plus de cette situation ? | {case}\nWhich idea stands out most here?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nما المفهوم الأبرز في هذا الموقف؟ | {case}\nQuelle notion ressort le plus de cette situation ? | {case}\nWhich idea stands out most here?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "تجاوز سائق الضوء الأحمر فصدم غيره، وقال: هذا قدري. بمَ أرد؟ | Un conducteur brûle un feu, cause un accident et dit : « C’est le destin. » Que répondre ? | A driver runs a red light, crashes and says: “It was fate.” What is the reply?"
    answer: "اختار فعله فهو مسؤول عنه | Il a choisi, donc il en répond | He chose, so he is responsible"
    distractors: ["كان مجبرا فلا لوم عليه | Il était forcé, donc il est excusé | He was forced, so he is excused", "وقع الحادث خارج علم الله | Cela a échappé à la science d’Allah | It was outside Allah’s knowledge"]
    hint: "هل كان يستطيع التوقف؟ | Pouvait-il s’arrêter ? | Could he have stopped?"
    explanation: "علم الله بالفعل لا يسلب الإنسان اختياره. | Qu’Allah connaisse un acte n’ôte pas le choix à son auteur. | Allah’s knowing an act does not remove a person’s choice."
  - difficulty: 5
    prompt: "يقول شخص: أومن بخمسة من أركان الإيمان وهذا يكفي. ما الخلل؟ | Quelqu’un dit : « Croire à cinq piliers de la foi suffit. » Où est l’erreur ? | Someone says: “Believing in five pillars of faith is enough.” What is wrong?"
    answer: "الأركان كل لا يتجزأ | Les piliers forment un tout | The pillars form one whole"
    distractors: ["الركن الأول وحده يكفي | Le premier suffit à lui seul | The first alone is enough", "لكل شخص أركان تناسبه | Chacun a ses propres piliers | Each person has different ones"]
    hint: "ماذا يحدث لبناء فقد عمودا؟ | Que devient un édifice sans l’une de ses colonnes ? | What happens to a building missing a column?"
    explanation: "الركن ما لا يقوم الشيء إلا به، فالستة متلازمة. | Un pilier est indispensable : les six vont ensemble. | A pillar is indispensable, so the six go together."
  - difficulty: 5
    prompt: "يربط الحديث الإيمان بإكرام الجار وقول الخير. ماذا أستنتج؟ | Un hadith lie la foi au respect du voisin et à la bonne parole. Qu’en déduis-tu ? | A hadith links faith to honouring neighbours and speaking well. What follows?"
    answer: "الإيمان يثمر حسن الخلق | La foi produit la bonne conduite | Faith leads to good conduct"
    distractors: ["الأخلاق تغني عن العقيدة | La morale remplace la foi | Morals replace belief", "الإيمان لا صلة له بالناس | La foi ne concerne pas autrui | Faith has no bearing on others"]
    hint: "ما علاقة الجذر بالثمرة؟ | Quel lien unit la racine au fruit ? | How is a root related to fruit?"
    explanation: "ما يستقر في القلب يظهر في المعاملة. | Ce qui habite le cœur se voit dans les relations. | What settles in the heart shows in how we treat people."
  - difficulty: 5
    prompt: "يقول زميل: لا يوجد إلا ما أراه. أي رد يناقش حجته؟ | Un camarade dit : « Seul existe ce que je vois. » Quelle réponse discute son argument ? | A classmate says: “Only what I see exists.” Which reply addresses his argument?"
    answer: "نعرف الجاذبية بأثرها دون رؤيتها | On connaît la gravité par ses effets | We know gravity by its effects"
    distractors: ["أكثر الناس لا يوافقونك الرأي | La plupart des gens pensent autrement | Most people disagree with you", "أنت أصغر من أن تسأل عن هذا | Tu es trop jeune pour en parler | You are too young to ask this"]
    hint: "أبحث عن مثال مضاد. | Cherche un contre-exemple. | Look for a counterexample."
    explanation: "عدم رؤية الشيء لا يدل على عدم وجوده. | Ne pas voir une chose ne prouve pas son absence. | Not seeing something does not prove that it is absent."
  - difficulty: 5
    prompt: "تدعي صفحة أنها تكشف المستقبل بالأبراج. أي مبدأ تخالف؟ | Une page prétend révéler l’avenir par l’horoscope. Quel principe contredit-elle ? | A page claims to reveal the future through horoscopes. Which principle does it contradict?"
    answer: "علم الغيب لله وحده | Allah seul connaît l’invisible | Only Allah knows the unseen"
    distractors: ["الرسل بشر يأكلون ويشربون | Les messagers sont des humains | The messengers are human", "الملائكة خُلقت من نور | Les anges sont faits de lumière | Angels are made of light"]
    hint: "ماذا تزعم أنها تعرف؟ | Que prétend-elle savoir ? | What does it claim to know?"
    explanation: "العقيدة الصحيحة تحمي العقل من الخرافة. | Une foi saine protège de la superstition. | Sound belief protects the mind from superstition."
