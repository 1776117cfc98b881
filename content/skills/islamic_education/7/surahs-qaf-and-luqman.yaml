order: 1
title: "معاني سورتي ق ولقمان | Le sens des sourates Qaf et Louqman | Meanings of surahs Qaf and Luqman"
remedial: islamic_education-6-islam-iman-ihsan
explanation: "تستدل *سورة ق* على البعث بخلق السماء وإحياء الأرض، وتذكّر بأن أقوال الإنسان محفوظة. وتعرض *سورة لقمان* وصايا أب حكيم لابنه في العقيدة والعبادة والأخلاق. والسورتان مكيتان. | La *sourate Qaf* prouve la résurrection par la création du ciel et la terre qui revit, et rappelle que nos paroles sont consignées. La *sourate Louqman* rapporte les conseils d’un père sage à son fils sur la foi, le culte et la morale. Toutes deux sont mecquoises. | *Surah Qaf* argues for the resurrection from the creation of the sky and the revival of the earth, and recalls that our words are recorded. *Surah Luqman* gives a wise father’s advice to his son on faith, worship and character. Both are Meccan."
example: "أرض يابسة تخضر بعد المطر: من أحياها قادر على إحياء الموتى. | Une terre sèche reverdit après la pluie : Celui qui la fait revivre peut ressusciter les morts. | Dry land turns green after rain: the One who revives it can raise the dead."
picture: open-book
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["التوحيد | L’unicité d’Allah | The oneness of Allah", "إفراد الله بالعبادة | n’adorer qu’Allah | worshipping Allah alone", "به بدأ لقمان وصاياه. | Louqman commence par là. | Luqman begins with it.", "يرفض أنس أن يتوجه بعبادته إلى أي مخلوق. | Anas refuse de vouer un culte à une créature. | Anas refuses to offer worship to any created being.", "الصبر | La patience | Patience", "الشكر | La gratitude | Gratitude", "الثبات عند الشدة | tenir bon dans l’épreuve | staying firm in hardship", "الاعتراف بالنعمة وحسن استعمالها | reconnaître un bienfait et bien l’utiliser | acknowledging a blessing and using it well"]
      - ["بر الوالدين | La piété filiale | Kindness to parents", "الإحسان إلى الأم والأب | bien traiter sa mère et son père | treating one’s mother and father well", "تذكر السورة تعب الحمل. | La sourate évoque la fatigue de la grossesse. | The surah mentions the strain of pregnancy.", "تؤجل سلمى لعبها لتعد العشاء بدل أمها المتعبة. | Salma remet son jeu à plus tard pour cuisiner à la place de sa mère fatiguée. | Salma puts off her game to cook for her tired mother.", "التوحيد | L’unicité d’Allah | The oneness of Allah", "الأمر بالمعروف | L’appel au bien | Enjoining good", "إفراد الله بالعبادة | n’adorer qu’Allah | worshipping Allah alone", "حث الآخرين على الخير برفق | encourager les autres à bien agir, avec douceur | gently urging others to do right"]
      - ["التواضع | L’humilité | Humility", "ترك التعالي على الناس | ne pas se croire au-dessus des autres | not thinking oneself above others", "نهى لقمان عن مشية المختال. | Louqman interdit la démarche hautaine. | Luqman warns against strutting.", "نال ياسين الرتبة الأولى، فلم يحتقر أحدا من زملائه. | Premier de sa classe, Yassine ne méprise aucun camarade. | Top of his class, Yassine looks down on no one.", "الصبر | La patience | Patience", "التفكر | La méditation | Reflection", "الثبات عند الشدة | tenir bon dans l’épreuve | staying firm in hardship", "تأمل الكون لمعرفة قدرة الخالق | observer l’univers pour saisir la puissance du Créateur | studying the universe to grasp the Creator’s power"]
      - ["الصبر | La patience | Patience", "الثبات عند الشدة | tenir bon dans l’épreuve | staying firm in hardship", "أوصى به لقمان عند المصائب. | Louqman la recommande face au malheur. | Luqman advises it when misfortune strikes.", "كُسرت ساق هدى، فتحملت العلاج الطويل دون تسخط. | La jambe cassée, Houda supporte de longs soins sans se révolter. | With a broken leg, Houda bears long treatment without bitterness.", "التواضع | L’humilité | Humility", "الأمر بالمعروف | L’appel au bien | Enjoining good", "ترك التعالي على الناس | ne pas se croire au-dessus des autres | not thinking oneself above others", "حث الآخرين على الخير برفق | encourager les autres à bien agir, avec douceur | gently urging others to do right"]
      - ["الشكر | La gratitude | Gratitude", "الاعتراف بالنعمة وحسن استعمالها | reconnaître un bienfait et bien l’utiliser | acknowledging a blessing and using it well", "أُمر به لقمان لما أوتي الحكمة. | Louqman y est invité en recevant la sagesse. | Luqman was called to it when given wisdom.", "حمد فلاح ربه على وفرة المحصول وتصدق منه. | Un paysan loue Allah pour sa belle récolte et en donne une part. | A farmer praises Allah for a rich harvest and gives some away.", "الصبر | La patience | Patience", "التفكر | La méditation | Reflection", "الثبات عند الشدة | tenir bon dans l’épreuve | staying firm in hardship", "تأمل الكون لمعرفة قدرة الخالق | observer l’univers pour saisir la puissance du Créateur | studying the universe to grasp the Creator’s power"]
      - ["مراقبة الله | La conscience du regard d’Allah | Mindfulness of Allah", "استحضار علم الله بالسر والعلن | se rappeler qu’Allah connaît le caché et le visible | remembering that Allah knows the hidden and the open", "أتذكر مثل حبة الخردل. | Pense à l’image du grain de moutarde. | Think of the mustard seed.", "خرج الأستاذ لحظة أثناء الفرض، فلم تفتح مريم دفترها. | Le professeur sort pendant le contrôle, mais Meryem n’ouvre pas son cahier. | The teacher steps out during a test, yet Meryem leaves her notes shut.", "التواضع | L’humilité | Humility", "الشكر | La gratitude | Gratitude", "ترك التعالي على الناس | ne pas se croire au-dessus des autres | not thinking oneself above others", "الاعتراف بالنعمة وحسن استعمالها | reconnaître un bienfait et bien l’utiliser | acknowledging a blessing and using it well"]
      - ["التفكر | La méditation | Reflection", "تأمل الكون لمعرفة قدرة الخالق | observer l’univers pour saisir la puissance du Créateur | studying the universe to grasp the Creator’s power", "تدعو سورة ق إلى النظر في السماء. | La sourate Qaf invite à regarder le ciel. | Surah Qaf invites us to look at the sky.", "يتساءل عمر أمام نخلة: كيف خرج كل هذا من نواة؟ | Devant un palmier, Omar se demande comment tout cela est sorti d’un noyau. | Looking at a palm tree, Omar wonders how it all came from one seed.", "الصبر | La patience | Patience", "الأمر بالمعروف | L’appel au bien | Enjoining good", "الثبات عند الشدة | tenir bon dans l’épreuve | staying firm in hardship", "حث الآخرين على الخير برفق | encourager les autres à bien agir, avec douceur | gently urging others to do right"]
      - ["الأمر بالمعروف | L’appel au bien | Enjoining good", "حث الآخرين على الخير برفق | encourager les autres à bien agir, avec douceur | gently urging others to do right", "يتعدى نفعه صاحبه إلى غيره. | Cela ne concerne pas que soi. | It reaches beyond oneself.", "أقنعت إيمان زميلاتها بزيارة تلميذة مريضة. | Imane convainc ses camarades de rendre visite à une élève malade. | Imane persuades her classmates to visit a sick pupil.", "الصبر | La patience | Patience", "التفكر | La méditation | Reflection", "الثبات عند الشدة | tenir bon dans l’épreuve | staying firm in hardship", "تأمل الكون لمعرفة قدرة الخالق | observer l’univers pour saisir la puissance du Créateur | studying the universe to grasp the Creator’s power"]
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
    prompt: "ما الذي استبعده المشركون في مطلع سورة ق؟ | Que jugent impossible les polythéistes au début de la sourate Qaf ? | What do the polytheists think impossible at the start of surah Qaf?"
    answer: "الحياة بعد الموت | La vie après la mort | Life after death"
    distractors: ["نزول المطر | La venue de la pluie | The coming of rain", "خلق الجبال | La création des monts | The making of mountains"]
    hint: "تعجبوا مما يقع بعد أن يصيروا ترابا. | Ils pensent au moment où ils seront poussière. | They think of when they will be dust."
    explanation: "أنكروا البعث، فردت السورة بأدلة من الكون. | Ils nient la résurrection, et la sourate répond par des signes de l’univers. | They deny the resurrection, and the surah answers with signs in nature."
  - difficulty: 3
    prompt: "ما الذي وصفه لقمان بأنه ظلم عظيم؟ | Que qualifie Louqman d’immense injustice ? | What does Luqman call a great wrong?"
    answer: "الشرك | L’associationnisme | Idolatry"
    distractors: ["البخل | L’avarice | Miserliness", "الكسل | La paresse | Laziness"]
    hint: "يتعلق بحق الله. | Cela touche au droit d’Allah. | It concerns Allah’s right."
    explanation: "الشرك صرف العبادة لغير مستحقها. | C’est vouer le culte à qui n’y a pas droit. | It gives worship to what does not deserve it."
  - difficulty: 3
    prompt: "أرتب وصايا لقمان كما وردت. | Range les conseils de Louqman dans l’ordre de la sourate. | Order Luqman’s advice as it comes in the surah."
    sequence: ["ترك الشرك | Ne rien associer à Allah | Give Allah no partner", "إقامة الصلاة | Accomplir la prière | Keep up prayer", "خفض الصوت | Baisser la voix | Lower your voice"]
    hint: "يبدأ البناء بالأساس. | On commence par les fondations. | A building starts with its foundation."
    explanation: "بدأ بالعقيدة، ثم العبادة، ثم الآداب. | D’abord la foi, puis le culte, puis les manières. | Faith comes first, then worship, then manners."
  - difficulty: 3
    prompt: "في كم سنة يكون فطام الطفل بحسب سورة لقمان؟ | Au bout de combien d’années a lieu le sevrage selon la sourate Louqman ? | After how many years is a child weaned, according to surah Luqman?"
    number: 2
    hint: "هي مدة الرضاعة التامة. | C’est la durée d’un allaitement complet. | It is the full period of breastfeeding."
    explanation: "ذكرت السورة العامين تنبيها على فضل الأم. | Ces deux années rappellent ce que l’on doit à sa mère. | The two years recall what we owe our mothers."
  - difficulty: 3
    prompt: "لماذا تذكر سورة ق عادا وثمود؟ | Pourquoi la sourate Qaf cite-t-elle Ad et Thamoud ? | Why does surah Qaf mention Ad and Thamud?"
    answer: "للتحذير من التكذيب | Pour avertir les négateurs | To warn those who deny"
    distractors: ["للاقتداء بسيرتهم | Pour les donner en modèle | To offer them as models", "لتعليم فن البناء | Pour enseigner à bâtir | To teach how to build"]
    hint: "كيف استقبلوا رسلهم؟ | Comment ont-ils reçu leurs messagers ? | How did they receive their messengers?"
    explanation: "كذبوا الرسل فهلكوا، وفي ذلك عبرة. | Ils ont rejeté les messagers et ont péri : c’est une leçon. | They rejected the messengers and perished, which is a lesson."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nأي قيمة من قيم سورتي ق ولقمان يجسدها الموقف؟ | {case}\nQuelle valeur des sourates Qaf et Louqman est illustrée ? | {case}\nWhich value from surahs Qaf and Luqman does this show?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nأي قيمة من قيم سورتي ق ولقمان يجسدها الموقف؟ | {case}\nQuelle valeur des sourates Qaf et Louqman est illustrée ? | {case}\nWhich value from surahs Qaf and Luqman does this show?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "ما وجه الاستدلال بالنبات على البعث؟ | En quoi les plantes sont-elles un argument pour la résurrection ? | How are plants an argument for the resurrection?"
    answer: "من أحيا الأرض يحيي الموتى | Qui ranime la terre ranime les morts | Whoever revives land can revive the dead"
    distractors: ["النبات يعيش أطول من الإنسان | Les plantes vivent plus que l’homme | Plants live longer than people do", "الإنسان يحتاج إلى الغذاء | L’homme a besoin de se nourrir | People need food to stay alive"]
    hint: "أقارن حال الأرض قبل المطر وبعده. | Compare le sol avant et après la pluie. | Compare the soil before and after rain."
    explanation: "يُقاس ما غاب عنا على ما نشاهده كل سنة. | Ce qu’on voit chaque année aide à comprendre l’invisible. | What we see each year helps us grasp the unseen."
  - difficulty: 5
    prompt: "أمر والدان ابنهما بمعصية. ما الموقف الموافق لسورة لقمان؟ | Des parents ordonnent un péché à leur fils. Que faire selon la sourate Louqman ? | Parents tell their son to sin. What fits surah Luqman?"
    answer: "يرفض ويظل محسنا إليهما | Refuser et rester bon envers eux | Refuse and stay kind to them"
    distractors: ["يرفض ويقطع صلته بهما | Refuser et rompre avec eux | Refuse and cut ties with them", "يطيع حتى لا يغضبهما | Obéir pour ne pas les fâcher | Obey so as not to upset them"]
    hint: "هل الطاعة والإحسان شيء واحد؟ | Obéissance et bonté sont-elles la même chose ? | Are obedience and kindness the same thing?"
    explanation: "لا طاعة في معصية، وتبقى الصحبة بالمعروف واجبة. | On n’obéit pas dans le mal, mais la bonté reste due. | There is no obedience in wrongdoing, but kindness is still owed."
  - difficulty: 5
    prompt: "يشتم تلميذ غيره باسم مستعار. أي معنى من سورة ق غاب عنه؟ | Un élève insulte sous un pseudonyme. Quel enseignement de la sourate Qaf oublie-t-il ? | A pupil insults others under a fake name. Which teaching of surah Qaf is he forgetting?"
    answer: "كل قول مسجل على صاحبه | Toute parole est consignée | Every word is recorded"
    distractors: ["السماء محكمة البناء | Le ciel est sans faille | The sky has no flaw", "المطر رزق للعباد | La pluie est un bienfait | Rain is a blessing"]
    hint: "يظن أن أحدا لا يعرفه. | Il croit que personne ne le sait. | He thinks nobody knows."
    explanation: "تخبر السورة بأن ملكا حاضرا يحصي الأقوال. | La sourate enseigne qu’un ange note chaque parole. | The surah teaches that an angel notes each word."
  - difficulty: 5
    prompt: "ينادي لقمان ابنه بلطف ويعلل له وصاياه. ماذا أستنتج؟ | Louqman parle tendrement à son fils et justifie ses conseils. Qu’en déduis-tu ? | Luqman speaks tenderly to his son and gives reasons. What follows?"
    answer: "التربية رفق وإقناع | On éduque par la douceur et la raison | Raise children with warmth and reasons"
    distractors: ["التربية أوامر لا تناقش | On éduque par des ordres indiscutés | Raise children with unquestioned orders", "التربية ترك بلا توجيه | On éduque en laissant tout faire | Raise children without any guidance"]
    hint: "أنظر إلى طريقته في الكلام. | Regarde sa manière de parler. | Look at how he speaks."
    explanation: "اللطف يفتح القلب، والتعليل يقنع العقل. | La tendresse ouvre le cœur, et la raison convainc. | Tenderness opens the heart, and reasons convince the mind."
  - difficulty: 5
    prompt: "تذكر سورة لقمان أن كلمات الله لا تنفد ولو صار الشجر أقلاما والبحر مدادا. ما المقصود؟ | Selon la sourate Louqman, arbres changés en plumes et mer en encre n’épuiseraient pas les paroles d’Allah. Que signifie cette image ? | Surah Luqman says that trees as pens and the sea as ink would not exhaust Allah’s words. What does this mean?"
    answer: "علم الله لا حد له | Sa science est sans limite | His knowledge has no limit"
    distractors: ["الكتابة لا فائدة منها | Écrire ne sert à rien | Writing is of no use", "موارد الأرض لا تنتهي | La nature est inépuisable | Nature never runs out"]
    hint: "ما الذي ينتهي، وما الذي يبقى؟ | Qu’est-ce qui s’épuise, et qu’est-ce qui reste ? | What runs out, and what remains?"
    explanation: "المخلوق محدود مهما كثر، وعلم الخالق لا يُحصى. | Le créé est limité, la science du Créateur ne l’est pas. | Created things are finite, and the Creator’s knowledge is not."
