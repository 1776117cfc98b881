order: 1
title: "الإسلام والإيمان والإحسان | Islam, iman et ihsan | Islam, iman and ihsan"
remedial: "islamic_education-2-five-pillars"
explanation: "يبين حديث جبريل عليه السلام مراتب الدين الثلاث. *الإسلام* أعمال ظاهرة، وأركانه خمسة. *الإيمان* تصديق بالله وملائكته وكتبه ورسله واليوم الآخر والقدر. *الإحسان* أن أعبد الله كأني أراه، وأعلم أنه يراني. | Le hadith de Jibril (paix sur lui) présente les trois degrés de la religion. L’islam réunit cinq actes visibles. L’iman est la foi en Allah, aux anges, aux Livres, aux messagers, au Jour dernier et au destin. L’ihsan est d’adorer Allah comme si on Le voyait, en sachant qu’Il nous voit. | The hadith of Jibril (peace be upon him) sets out the three levels of the religion. *Islam* is five outward acts. *Iman* is belief in Allah, the angels, the books, the messengers, the Last Day and destiny. *Ihsan* is worshipping Allah as if seeing Him, knowing that He sees us."
example: "أصلي: هذا إسلام. أصدق بأن الله سيجزيني: هذا إيمان. أتقن صلاتي ولو كنت وحدي: هذا إحسان. | Je prie : c’est l’islam. Je crois à la récompense : c’est l’iman. Je soigne ma prière même sans témoin : c’est l’ihsan. | I pray: that is islam. I believe in the reward: that is iman. I pray carefully even when alone: that is ihsan."
picture: sparkles
tables:
  pillars:
    columns: [text, answer, wrong1, clue, fact]
    rows:
      - ["إقامة الصلاة | Accomplir la prière | Performing the prayer", "ركن من أركان الإسلام | Un pilier de l’islam | A pillar of islam", "ركن من أركان الإيمان | Un pilier de l’iman | A pillar of iman", "هل نرى الركوع والسجود؟ | Voit-on les gestes de la prière ? | Can the movements be seen?", "الصلاة عمل ظاهر بالبدن. | La prière est un acte visible du corps. | Prayer is an outward act of the body."]
      - ["التصديق بالملائكة | Croire aux anges | Believing in the angels", "ركن من أركان الإيمان | Un pilier de l’iman | A pillar of iman", "ركن من أركان الإسلام | Un pilier de l’islam | A pillar of islam", "الملائكة من الغيب. | Les anges relèvent de l’invisible. | Angels belong to the unseen.", "التصديق بالغيب محله القلب. | Croire à l’invisible est un acte du cœur. | Belief in the unseen lies in the heart."]
      - ["إيتاء الزكاة | Verser la zakat | Paying zakat", "ركن من أركان الإسلام | Un pilier de l’islam | A pillar of islam", "ركن من أركان الإيمان | Un pilier de l’iman | A pillar of iman", "هل هو عطاء أم اعتقاد؟ | Est-ce un don ou une croyance ? | Is it a gift or a belief?", "الزكاة عمل ظاهر بالمال. | La zakat est un acte visible, fait avec ses biens. | Zakat is an outward act done with wealth."]
      - ["التصديق بالقدر | Croire au destin | Believing in destiny", "ركن من أركان الإيمان | Un pilier de l’iman | A pillar of iman", "ركن من أركان الإسلام | Un pilier de l’islam | A pillar of islam", "هو السادس في قائمته. | Il est le sixième de sa liste. | It is the sixth in its list.", "هو اعتقاد بأن كل شيء بعلم الله وإرادته. | C’est croire que tout arrive avec le savoir et la volonté d’Allah. | It is believing that all happens by Allah’s knowledge and will."]
      - ["صوم رمضان | Jeûner le ramadan | Fasting in Ramadan", "ركن من أركان الإسلام | Un pilier de l’islam | A pillar of islam", "ركن من أركان الإيمان | Un pilier de l’iman | A pillar of iman", "هل يشارك فيه الجسد؟ | Le corps y participe-t-il ? | Does the body take part?", "الصوم عبادة بدنية. | Le jeûne est une adoration du corps. | Fasting is worship with the body."]
      - ["التصديق بالكتب المنزلة | Croire aux Livres révélés | Believing in the revealed books", "ركن من أركان الإيمان | Un pilier de l’iman | A pillar of iman", "ركن من أركان الإسلام | Un pilier de l’islam | A pillar of islam", "أين يكون التصديق؟ | Où se trouve la croyance ? | Where does belief lie?", "نعتقد بقلوبنا أنها وحي من الله. | On croit de tout cœur qu’ils viennent d’Allah. | We believe in our hearts that they are from Allah."]
      - ["حج البيت | Faire le pèlerinage | Making the pilgrimage", "ركن من أركان الإسلام | Un pilier de l’islam | A pillar of islam", "ركن من أركان الإيمان | Un pilier de l’iman | A pillar of iman", "فيه سفر وطواف. | Il faut voyager et marcher. | It involves travel and walking.", "الحج عمل ظاهر بالبدن والمال. | Le pèlerinage engage le corps et les biens. | The pilgrimage involves body and wealth."]
      - ["التصديق باليوم الآخر | Croire au Jour dernier | Believing in the Last Day", "ركن من أركان الإيمان | Un pilier de l’iman | A pillar of iman", "ركن من أركان الإسلام | Un pilier de l’islam | A pillar of islam", "لم يره أحد بعد. | Personne ne l’a encore vu. | Nobody has seen it yet.", "هو تصديق بغيب أخبر به الوحي. | C’est croire à ce qu’annonce la révélation. | It is belief in what revelation foretells."]
  terms:
    columns: [term, meaning, clue, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الإخلاص | La sincérité | Sincerity", "العمل لوجه الله وحده | agir pour Allah seul | acting for Allah alone", "صاحبه لا ينتظر شكرا. | On n’attend aucun merci. | No thanks are expected.", "العمل طلبا لمدح الناس | agir pour être admiré | acting to be admired", "الاعتماد على الله بعد بذل الجهد | s’en remettre à Allah après l’effort | relying on Allah after making an effort"]
      - ["الرياء | L’ostentation | Showing off", "العمل طلبا لمدح الناس | agir pour être admiré | acting to be admired", "يختفي حين يغيب المشاهدون. | Elle cesse quand le public s’en va. | It stops when the audience leaves.", "العمل لوجه الله وحده | agir pour Allah seul | acting for Allah alone", "إنجاز العمل بأحسن جودة | faire un travail de grande qualité | doing work to a high standard"]
      - ["المراقبة | La mouraqaba | Muraqaba", "استحضار أن الله يراني | garder à l’esprit qu’Allah nous voit | keeping in mind that Allah sees us", "صاحبها يستحيي من المعصية ولو كان وحده. | Pense au nom Ar-Raqib, Celui qui observe. | Think of the name Ar-Raqib, the Watchful.", "العمل طلبا لمدح الناس | agir pour être admiré | acting to be admired", "الاعتماد على الله بعد بذل الجهد | s’en remettre à Allah après l’effort | relying on Allah after making an effort"]
      - ["الإتقان | L’itqan | Itqan", "إنجاز العمل بأحسن جودة | faire un travail de grande qualité | doing work to a high standard", "هو صفة الصانع الماهر. | C’est la marque du bon artisan. | It is the mark of a skilled craftsman.", "العمل طلبا لمدح الناس | agir pour être admiré | acting to be admired", "الاعتماد على الله بعد بذل الجهد | s’en remettre à Allah après l’effort | relying on Allah after making an effort"]
      - ["التوكل | Le tawakkoul | Tawakkul", "الاعتماد على الله بعد بذل الجهد | s’en remettre à Allah après l’effort | relying on Allah after making an effort", "الفلاح يزرع ثم ينتظر المطر. | Le paysan sème, puis attend la pluie. | A farmer sows, then waits for rain.", "العمل طلبا لمدح الناس | agir pour être admiré | acting to be admired", "إنجاز العمل بأحسن جودة | faire un travail de grande qualité | doing work to a high standard"]
items:
  - table: pillars
    difficulty: 1
    prompt: "كيف أصنف هذا الركن؟\n*{text}* | Comment classer ce pilier ?\n*{text}* | How is this pillar classed?\n*{text}*"
    answer: "{answer}"
    distractors: ["{wrong1}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nالإحسان أعلى مراتب الدين. | Vrai ou faux ?\nL’ihsan est le plus haut degré de la religion. | True or false?\nIhsan is the highest level of the religion."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "أي مرتبة ذُكرت أخيرا؟ | Quel degré est cité en dernier ? | Which level is named last?"
    explanation: "هو إتقان الإسلام والإيمان معا. | Il porte l’islam et l’iman à leur perfection. | It perfects both islam and iman."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nالإحسان هو التصدق بالمال فقط. | Vrai ou faux ?\nL’ihsan, c’est seulement donner de l’argent. | True or false?\nIhsan means only giving money."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "هل يستطيع الفقير أن يكون محسنا؟ | Un pauvre peut-il l’atteindre ? | Can a poor person attain it?"
    explanation: "هو إتقان كل عمل مع مراقبة الله. | C’est bien faire toute chose sous le regard d’Allah. | It is doing everything well, mindful of Allah."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nجاء جبريل عليه السلام في صورة رجل ليعلم الناس دينهم. | Vrai ou faux ?\nJibril (paix sur lui) est venu sous forme humaine pour enseigner la religion. | True or false?\nJibril (peace be upon him) came in human form to teach people their religion."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "لماذا سأل وهو يعرف الجواب؟ | Pourquoi questionner s’il savait ? | Why ask if he knew the answers?"
    explanation: "سأل ليسمع الصحابة الأجوبة. | Il questionnait pour que les Compagnons entendent les réponses. | He asked so that the Companions would hear the answers."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nحدد النبي صلى الله عليه وسلم في حديث جبريل موعد الساعة. | Vrai ou faux ?\nDans le hadith de Jibril, le Prophète (paix et salut sur lui) a donné la date de l’Heure. | True or false?\nIn the hadith of Jibril, the Prophet (peace be upon him) gave the date of the Hour."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "من يعلم هذا الغيب؟ | Qui connaît ce secret ? | Who knows this secret?"
    explanation: "ذكر بعض علاماتها، وموعدها لا يعلمه إلا الله. | Il en a cité des signes. Allah seul en connaît la date. | He named some signs. Only Allah knows its date."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nالإيمان بالقدر يعني ترك العمل. | Vrai ou faux ?\nCroire au destin, c’est cesser d’agir. | True or false?\nBelieving in destiny means giving up effort."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "هل كان الأنبياء يعملون؟ | Les prophètes travaillaient-ils ? | Did the prophets work?"
    explanation: "نأخذ بالأسباب ونتوكل على الله. | On fait de son mieux et on s’en remet à Allah. | We do our best and rely on Allah."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nيقوى الإيمان بالطاعة. | Vrai ou faux ?\nLes bonnes actions renforcent la foi. | True or false?\nGood deeds strengthen faith."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "بم أشعر بعد عمل صالح؟ | Que ressent-on après une bonne action ? | How do we feel after a good deed?"
    explanation: "العمل الصالح يغذي الإيمان. | La foi se nourrit du bien qu’on fait. | Faith is fed by the good we do."
  - table: terms
    difficulty: 3
    prompt: "ما الوصف المناسب؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "كم عدد أركان الإيمان؟ | Combien y a-t-il de piliers de l’iman ? | How many pillars of iman are there?"
    number: 6
    hint: "تزيد على أركان الإسلام بواحد. | Un de plus que ceux de l’islam. | One more than those of islam."
    explanation: "الإيمان بالله والملائكة والكتب والرسل واليوم الآخر والقدر. | Allah, les anges, les Livres, les messagers, le Jour dernier et le destin. | Allah, the angels, the books, the messengers, the Last Day and destiny."
  - difficulty: 4
    prompt: "أرتب مراتب الدين من الأولى إلى العليا. | Range les degrés de la religion, du premier au plus haut. | Order the levels of the religion from first to highest."
    sequence: ["الإسلام | islam | islam", "الإيمان | iman | iman", "الإحسان | ihsan | ihsan"]
    hint: "أبدأ بالأعمال الظاهرة. | Commence par les actes visibles. | Start with outward acts."
    explanation: "عمل ظاهر، ثم تصديق بالقلب، ثم إتقان ومراقبة. | Les actes, puis la foi du cœur, puis l’excellence. | Outward acts, then faith in the heart, then excellence."
  - difficulty: 4
    prompt: "أرتب هذه الأركان كما وردت في حديث جبريل. | Range ces piliers dans l’ordre du hadith de Jibril. | Order these pillars as in the hadith of Jibril."
    sequence: ["الملائكة | Les anges | The angels", "الكتب | Les Livres | The books", "الرسل | Les messagers | The messengers", "اليوم الآخر | Le Jour dernier | The Last Day"]
    hint: "من يحمل الوحي؟ وما الوحي؟ ومن يتلقاه؟ | Qui porte le message ? Quel est-il ? Qui le reçoit ? | Who carries the message? What is it? Who receives it?"
    explanation: "تنزل الملائكة بالكتب على الرسل، فينذرون باليوم الآخر. | Les anges portent les Livres aux messagers, qui annoncent le Jour dernier. | Angels bring the books to the messengers, who warn of the Last Day."
  - difficulty: 4
    prompt: "ألمس ما ليس من أركان الإيمان الستة. | Touche ce qui n’est pas l’un des six piliers de l’iman. | Tap what is not one of the six pillars of iman."
    sentence: "الملائكة، الرسل، <الزكاة>، القدر | anges, messagers, <zakat>, destin | angels, messengers, <zakat>, destiny"
    hint: "أبحث عن عمل ظاهر. | Cherche un acte visible. | Look for an outward act."
    explanation: "الزكاة من أركان الإسلام. | La zakat est un pilier de l’islam. | Zakat is a pillar of islam."
  - difficulty: 4
    prompt: "ألمس ما يفسد الإحسان. | Touche ce qui ruine l’ihsan. | Tap what ruins ihsan."
    sentence: "الإخلاص، <الرياء>، الإتقان، الصبر | sincérité, <ostentation>, soin, patience | sincerity, <ostentation>, care, patience"
    hint: "صاحبه يفكر في نظر الناس. | On y pense au regard des gens. | It is about being seen by people."
    explanation: "المحسن يعمل لله لا للمدح. | L’ihsan vise Allah, non les compliments. | Ihsan aims at Allah, not at praise."
  - difficulty: 5
    prompt: "أي تلميذ يتصف بالإحسان؟ | Quel élève pratique l’ihsan ? | Which pupil practises ihsan?"
    answer: "يتقن واجبا لن يُصحَّح | Il soigne un devoir non noté | Takes care over unmarked work"
    distractors: ["يجتهد حين يقترب الأستاذ | Il travaille quand le maître approche | Works when the teacher comes near", "ينهي واجبه بأي طريقة | Il finit son devoir n’importe comment | Finishes the work any old way"]
    hint: "من يعمل جيدا دون رقيب من الناس؟ | Qui fait bien sans être surveillé ? | Who does well unwatched?"
    explanation: "المحسن يتقن لأن الله يراه. | Il fait bien parce qu’Allah le voit. | They do well because Allah sees them."
  - difficulty: 5
    prompt: "يطيل رجل صلاته أمام الضيوف، ويسرع فيها وحده. ماذا ينقصه؟ | Un homme prie longuement devant ses invités, et vite quand il est seul. Que lui manque-t-il ? | A man prays at length before guests and hurries when alone. What does he lack?"
    answer: "الإخلاص | La sincérité | Sincerity"
    distractors: ["الوضوء | Les ablutions | Wudu", "معرفة القبلة | La bonne direction | The right direction"]
    hint: "لمن يحسّن صلاته؟ | Pour qui soigne-t-il sa prière ? | For whom does he improve his prayer?"
    explanation: "المخلص يستوي عنده السر والعلن. | Être sincère, c’est agir de même seul et en public. | A sincere person acts the same alone and in public."
  - difficulty: 5
    prompt: "قال تلميذ: لن أراجع، فالنتيجة مقدَّرة. بم أجيبه؟ | « Inutile de réviser, ma note est déjà écrite. » Que répondre ? | “No point revising, my mark is already destined.” How do you reply?"
    answer: "الاجتهاد مطلوب مع التوكل | Il faut l’effort et la confiance | Effort and trust go together"
    distractors: ["الدعاء يغني عن المراجعة | L’invocation remplace les révisions | Prayer replaces revision", "القدر لا يشمل الدراسة | Le destin ne concerne pas l’école | Destiny does not cover school"]
    hint: "هل ينبت الحقل دون زرع؟ | Un champ pousse-t-il sans semis ? | Does a field grow unsown?"
    explanation: "جعل الله للنتائج أسبابا وأمرنا بها. | Allah a lié les résultats à des causes et demande d’agir. | Allah tied results to causes and tells us to act."
  - difficulty: 5
    prompt: "اجتهدت مريم ولم تفز. كيف يظهر إيمانها بالقدر؟ | Meryem a tout donné, mais n’a pas gagné. Comment montre-t-elle sa foi au destin ? | Meryem tried hard but did not win. How does she show belief in destiny?"
    answer: "ترضى وتحاول من جديد | Elle accepte et réessaie | She accepts it and tries again"
    distractors: ["تقرر ألا تشارك أبدا | Elle renonce à tout concours | She resolves never to compete again", "تحسد الفائزة وتقاطعها | Elle jalouse la gagnante | She envies the winner"]
    hint: "الإيمان يطمئن القلب ويقوي العزم. | La foi apaise et donne du courage. | Faith brings calm and resolve."
    explanation: "المؤمن لا ييأس بعد الإخفاق. | Le croyant ne désespère pas après un échec. | A believer does not despair after a setback."
  - difficulty: 5
    prompt: "ما العلاقة بين الإسلام والإيمان؟ | Quel lien unit l’islam et l’iman ? | How are islam and iman related?"
    answer: "العمل ثمرة التصديق | Les actes sont le fruit de la foi | Deeds are the fruit of belief"
    distractors: ["أحدهما يغني عن الآخر | L’un dispense de l’autre | One makes the other needless", "الأول للصغار والثاني للكبار | L’un est pour les petits, l’autre pour les grands | One is for children, the other for adults"]
    hint: "أفكر في الشجرة وجذورها. | Pense à un arbre et à ses racines. | Think of a tree and its roots."
    explanation: "الإيمان في القلب، ويظهر أثره في العمل. | La foi est dans le cœur et se voit dans les actes. | Faith is in the heart and shows in deeds."
  - difficulty: 5
    prompt: "أي طريقة في التعليم نجدها في حديث جبريل؟ | Quelle méthode d’enseignement voit-on dans le hadith de Jibril ? | Which teaching method appears in the hadith of Jibril?"
    answer: "السؤال والجواب | Les questions et réponses | Question and answer"
    distractors: ["الكتابة على الألواح | L’écriture sur tablettes | Writing on tablets", "الرسم على الرمل | Le dessin sur le sable | Drawing in the sand"]
    hint: "ماذا فعل الزائر بعد أن جلس؟ | Qu’a fait le visiteur une fois assis ? | What did the visitor do once seated?"
    explanation: "كان يسأل والنبي صلى الله عليه وسلم يجيب، والصحابة يتعلمون. | Il questionnait, le Prophète (paix et salut sur lui) répondait, et tous apprenaient. | He asked, the Prophet (peace be upon him) answered, and everyone learned."
  - difficulty: 5
    prompt: "كيف أكون من المحسنين على الإنترنت؟ | Comment pratiquer l’ihsan sur Internet ? | How can you practise ihsan online?"
    picture: laptop
    answer: "أتأدب ولو باسم مستعار | Rester poli, même sous pseudo | Stay polite, even under a nickname"
    distractors: ["أتأدب حين يظهر اسمي فقط | Être poli seulement sous son vrai nom | Be polite only under my real name", "أسيء ثم أحذف الرسالة | Insulter, puis effacer le message | Be rude, then delete the message"]
    hint: "هل يخفى الاسم المستعار على الله؟ | Un pseudo cache-t-il quelque chose à Allah ? | Does a nickname hide anything from Allah?"
    explanation: "مراقبة الله ترافقني في كل مكان. | Allah nous voit partout. | Allah sees us everywhere."
  - difficulty: 5
    prompt: "أتقن بنّاء أساس البيت مع أنه سيُدفن تحت التراب. أي مرتبة يجسد أكثر؟ | Un maçon soigne des fondations que personne ne verra. Quel degré illustre-t-il le mieux ? | A builder perfects foundations that nobody will see. Which level does he best show?"
    picture: brick
    answer: "الإحسان | L’ihsan | Ihsan"
    distractors: ["الإسلام | L’islam | Islam", "الإيمان | L’iman | Iman"]
    hint: "أي مرتبة تقوم على المراقبة والإتقان؟ | Quel degré unit vigilance et excellence ? | Which level joins mindfulness and excellence?"
    explanation: "إتقان ما لا يراه الناس من الإحسان. | Bien faire ce que nul ne voit, c’est l’ihsan. | Doing well what nobody sees is ihsan."
