order: 3
title: "الحبشة والطائف والإسراء والعقبة | L’Abyssinie, Taïf, le Voyage nocturne et Aqaba | Abyssinia, Taif, the Night Journey and Aqaba"
remedial: islamic_education-7-secret-and-public-call
explanation: "لما اشتد الأذى هاجر مسلمون إلى *الحبشة* في السنة الخامسة للبعثة. وبعد عام الحزن قصد النبي صلى الله عليه وسلم *الطائف* فرُد، ثم أكرمه الله *بالإسراء والمعراج*. ومهدت *بيعتا العقبة* للهجرة إلى يثرب. | Persécutés, des musulmans émigrent en *Abyssinie* en l’an 5 de la mission. Après l’année de la tristesse, le Prophète (paix et salut sur lui) est repoussé à *Taïf*, puis honoré par le *Voyage nocturne et l’Ascension*. Les *serments d’Aqaba* préparent l’Hégire à Yathrib. | Under persecution, some Muslims left for *Abyssinia* in year 5 of the mission. After the Year of Sorrow the Prophet (peace be upon him) was rejected at *Taif*, then honoured with the *Night Journey and Ascension*. The *pledges of Aqaba* prepared the Hijra to Yathrib."
example: "رُد في الطائف فلم ييأس، وعرض دعوته على القبائل حتى استجاب أهل يثرب. | Repoussé à Taïf, il s’adressa aux tribus jusqu’à ce que Yathrib réponde. | Rejected at Taif, he kept approaching tribes until Yathrib responded."
picture: compass
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الهجرة إلى الحبشة | L’émigration en Abyssinie | The migration to Abyssinia", "لجوء المستضعفين إلى ملك عادل | le refuge des opprimés chez un roi juste | the oppressed taking refuge with a just king", "عبروا فيها البحر. | Il fallut traverser la mer. | It meant crossing the sea.", "يطلب مبعوثا قريش تسليم اللاجئين، فيأبى الحاكم قبل سماعهم. | Deux envoyés de Qouraych réclament les réfugiés, mais le souverain veut d’abord les entendre. | Two envoys of Quraysh demand the refugees, but the ruler insists on hearing them.", "رحلة الطائف | Le voyage à Taïf | The journey to Taif", "بيعة العقبة الثانية | Le second serment d’Aqaba | The second pledge of Aqaba", "طلب النصرة من قبيلة ثقيف | la demande de soutien à la tribu de Thaqif | seeking support from the tribe of Thaqif", "عهد الأنصار على الحماية والنصرة | l’engagement des Ansar à protéger et soutenir | the Ansar’s promise to protect and support"]
      - ["عام الحزن | L’année de la tristesse | The Year of Sorrow", "فقد الزوجة والعم في سنة واحدة | la perte rapprochée de l’épouse et de l’oncle | the loss of a wife and an uncle close together", "كان بعد الخروج من الحصار. | C’était après la fin du blocus. | It came after the siege ended.", "يغيب من كان يحمي خارج البيت، ومن كانت تواسي داخله. | Le protecteur du dehors et la consolatrice du foyer disparaissent. | The protector outside and the comforter at home both pass away.", "الهجرة إلى الحبشة | L’émigration en Abyssinie | The migration to Abyssinia", "العرض على القبائل | La tournée des tribus | Approaching the tribes", "لجوء المستضعفين إلى ملك عادل | le refuge des opprimés chez un roi juste | the oppressed taking refuge with a just king", "دعوة وفود العرب في مواسم الحج | l’appel adressé aux délégations pendant le pèlerinage | calling Arab delegations during the pilgrimage"]
      - ["رحلة الطائف | Le voyage à Taïf | The journey to Taif", "طلب النصرة من قبيلة ثقيف | la demande de soutien à la tribu de Thaqif | seeking support from the tribe of Thaqif", "وجهتها مدينة جبلية قرب مكة. | Il mène à une ville de montagne proche de La Mecque. | It led to a mountain town near Mecca.", "بعد الرمي بالحجارة، يقدم غلام اسمه عداس قطفا من عنب. | Après les jets de pierres, un serviteur nommé Addas offre du raisin. | After the stoning, a servant named Addas offers grapes.", "الهجرة إلى الحبشة | L’émigration en Abyssinie | The migration to Abyssinia", "الإسراء | Le Voyage nocturne | The Night Journey", "لجوء المستضعفين إلى ملك عادل | le refuge des opprimés chez un roi juste | the oppressed taking refuge with a just king", "الانتقال من مكة إلى المسجد الأقصى | le trajet de La Mecque à la mosquée Al-Aqsa | travelling from Mecca to Al-Aqsa Mosque"]
      - ["الإسراء | Le Voyage nocturne | The Night Journey", "الانتقال من مكة إلى المسجد الأقصى | le trajet de La Mecque à la mosquée Al-Aqsa | travelling from Mecca to Al-Aqsa Mosque", "رحلة بين مسجدين. | Il relie deux sanctuaires. | It links two sanctuaries.", "تمتحن قريش النبي صلى الله عليه وسلم بطلب وصف بيت المقدس. | Qouraych éprouve le Prophète (paix et salut sur lui) en lui demandant de décrire Jérusalem. | Quraysh test the Prophet (peace be upon him) by asking him to describe Jerusalem.", "رحلة الطائف | Le voyage à Taïf | The journey to Taif", "بيعة العقبة الأولى | Le premier serment d’Aqaba | The first pledge of Aqaba", "طلب النصرة من قبيلة ثقيف | la demande de soutien à la tribu de Thaqif | seeking support from the tribe of Thaqif", "عهد اثني عشر رجلا على التوحيد والأخلاق | l’engagement moral et religieux de douze hommes | twelve men’s promise of faith and good conduct"]
      - ["المعراج | L’Ascension | The Ascension", "الصعود إلى السماوات العلا | la montée à travers les cieux | rising through the heavens", "بلغ فيه سدرة المنتهى. | Elle mène au Lotus de la limite. | It reached the Lote Tree of the boundary.", "تُفرض الصلوات خمسين، ثم تُخفف إلى خمس. | Cinquante prières sont prescrites, puis ramenées à cinq. | Fifty prayers are prescribed, then reduced to five.", "بيعة العقبة الأولى | Le premier serment d’Aqaba | The first pledge of Aqaba", "رحلة الطائف | Le voyage à Taïf | The journey to Taif", "عهد اثني عشر رجلا على التوحيد والأخلاق | l’engagement moral et religieux de douze hommes | twelve men’s promise of faith and good conduct", "طلب النصرة من قبيلة ثقيف | la demande de soutien à la tribu de Thaqif | seeking support from the tribe of Thaqif"]
      - ["بيعة العقبة الأولى | Le premier serment d’Aqaba | The first pledge of Aqaba", "عهد اثني عشر رجلا على التوحيد والأخلاق | l’engagement moral et religieux de douze hommes | twelve men’s promise of faith and good conduct", "لم يكن فيها التزام بالقتال. | Il n’y était pas question de combattre. | It involved no duty to fight.", "يتعهد وفد صغير بترك الشرك والسرقة، ويعود ومعه معلم. | Un petit groupe renonce aux idoles et au vol, puis repart avec un enseignant. | A small group renounces idols and theft, then goes home with a teacher.", "بيعة العقبة الثانية | Le second serment d’Aqaba | The second pledge of Aqaba", "العرض على القبائل | La tournée des tribus | Approaching the tribes", "عهد الأنصار على الحماية والنصرة | l’engagement des Ansar à protéger et soutenir | the Ansar’s promise to protect and support", "دعوة وفود العرب في مواسم الحج | l’appel adressé aux délégations pendant le pèlerinage | calling Arab delegations during the pilgrimage"]
      - ["بيعة العقبة الثانية | Le second serment d’Aqaba | The second pledge of Aqaba", "عهد الأنصار على الحماية والنصرة | l’engagement des Ansar à protéger et soutenir | the Ansar’s promise to protect and support", "تلتها الهجرة بأشهر. | L’Hégire suit de quelques mois. | The Hijra followed within months.", "يجتمع ليلا أكثر من سبعين، بينهم امرأتان، ويختارون نقباءهم. | Plus de soixante-dix personnes, dont deux femmes, se réunissent de nuit et choisissent leurs délégués. | Over seventy people, two of them women, meet by night and choose their delegates.", "بيعة العقبة الأولى | Le premier serment d’Aqaba | The first pledge of Aqaba", "العرض على القبائل | La tournée des tribus | Approaching the tribes", "عهد اثني عشر رجلا على التوحيد والأخلاق | l’engagement moral et religieux de douze hommes | twelve men’s promise of faith and good conduct", "دعوة وفود العرب في مواسم الحج | l’appel adressé aux délégations pendant le pèlerinage | calling Arab delegations during the pilgrimage"]
      - ["العرض على القبائل | La tournée des tribus | Approaching the tribes", "دعوة وفود العرب في مواسم الحج | l’appel adressé aux délégations pendant le pèlerinage | calling Arab delegations during the pilgrimage", "استثمر اجتماع الناس كل سنة. | Il profitait d’un rassemblement annuel. | It made use of a yearly gathering.", "من خيمة إلى خيمة بمنى يتكرر الرفض، حتى يصغي ستة من الخزرج. | De tente en tente à Mina, les refus se suivent, puis six hommes des Khazraj écoutent. | From tent to tent at Mina come refusals, until six men of Khazraj listen.", "رحلة الطائف | Le voyage à Taïf | The journey to Taif", "الهجرة إلى الحبشة | L’émigration en Abyssinie | The migration to Abyssinia", "طلب النصرة من قبيلة ثقيف | la demande de soutien à la tribu de Thaqif | seeking support from the tribe of Thaqif", "لجوء المستضعفين إلى ملك عادل | le refuge des opprimés chez un roi juste | the oppressed taking refuge with a just king"]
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
    sequence: ["الهجرة إلى الحبشة | L’émigration en Abyssinie | The migration to Abyssinia", "وفاة أبي طالب | La mort d’Abou Talib | The death of Abu Talib", "رحلة الطائف | Le voyage à Taïf | The journey to Taif", "بيعة العقبة الأولى | Le premier serment d’Aqaba | The first pledge of Aqaba"]
    hint: "فقد الحماية دفع إلى البحث عن نصير. | Perdre un protecteur oblige à en chercher un autre. | Losing a protector meant seeking another."
    explanation: "الحبشة في السنة 5 للبعثة، والوفاة ثم الطائف في 10، والبيعة في 12. | Abyssinie en l’an 5 de la mission, décès puis Taïf en l’an 10, serment en l’an 12. | Abyssinia was in year 5 of the mission, the death then Taif in 10, and the pledge in 12."
  - difficulty: 3
    prompt: "من تكلم باسم المسلمين أمام النجاشي؟ | Qui parla au nom des musulmans devant le Négus ? | Who spoke for the Muslims before the Negus?"
    answer: "جعفر رضي الله عنه | Jaafar (qu’Allah l’agrée) | Jafar (may Allah be pleased with him)"
    distractors: ["بلال رضي الله عنه | Bilal (qu’Allah l’agrée) | Bilal (may Allah be pleased with him)", "حمزة رضي الله عنه | Hamza (qu’Allah l’agrée) | Hamza (may Allah be pleased with him)"]
    hint: "هو ابن أبي طالب. | C’est un fils d’Abou Talib. | He was a son of Abu Talib."
    explanation: "قارن جعفر رضي الله عنه بين حالهم قبل الإسلام وبعده. | Jaafar (qu’Allah l’agrée) compara leur vie avant et après l’islam. | Jafar (may Allah be pleased with him) compared their life before and after Islam."
  - difficulty: 3
    prompt: "ما مهمة مصعب بن عمير رضي الله عنه في يثرب؟ | Quelle était la mission de Mousab ibn Oumayr (qu’Allah l’agrée) à Yathrib ? | What was the task of Musab ibn Umayr (may Allah be pleased with him) in Yathrib?"
    answer: "تعليم القرآن | Enseigner le Coran | Teaching the Quran"
    distractors: ["جمع الزكاة | Collecter la zakat | Collecting zakat", "قيادة الجيش | Commander l’armée | Leading the army"]
    hint: "كان يلقب بالمقرئ. | On l’appelait « le récitateur ». | He was called “the reciter”."
    explanation: "علّم أهلها ودعاهم برفق، فانتشر الإسلام فيها. | Son enseignement patient y répandit l’islam. | His gentle teaching spread Islam there."
  - difficulty: 3
    picture: { type: timeline, events: [[5, "الحبشة | Abyssinie | Abyssinia"], [10, "الطائف | Taïf | Taif"], [13, "العقبة الثانية | Aqaba II | Aqaba II"]] }
    prompt: "يبين الخط سنوات البعثة. كم سنة بين هجرة الحبشة وبيعة العقبة الثانية؟ | La frise donne les années de la mission. Combien d’années séparent l’émigration en Abyssinie du second serment d’Aqaba ? | The timeline shows years of the mission. How many years separate the migration to Abyssinia from the second pledge of Aqaba?"
    number: 8
    hint: "أطرح السنة الأولى على الخط من الأخيرة. | Soustrais la première date de la dernière. | Subtract the first date from the last."
    explanation: "من السنة 5 إلى السنة 13: ثماني سنوات من الصبر والبحث عن مأمن. | De l’an 5 à l’an 13 : huit ans à chercher un refuge sûr. | From year 5 to year 13: eight years of seeking a safe home."
  - difficulty: 3
    prompt: "ما موقف أبي بكر رضي الله عنه من خبر الإسراء؟ | Comment Abou Bakr (qu’Allah l’agrée) accueillit-il le récit du Voyage nocturne ? | How did Abu Bakr (may Allah be pleased with him) receive news of the Night Journey?"
    answer: "صدقه دون تردد | Il y crut sans hésiter | He believed it at once"
    distractors: ["طلب شاهدين عليه | Il exigea deux témoins | He asked for two witnesses", "انتظر رأي قريش | Il attendit l’avis de Qouraych | He waited for Quraysh’s view"]
    hint: "أتذكر لقبه. | Pense à son surnom. | Think of his title."
    explanation: "كان يصدقه في خبر السماء، ولذلك لُقب بالصديق. | Il croyait déjà à la révélation, d’où son surnom d’As-Siddiq. | He already believed in revelation, hence his title As-Siddiq."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nإلى أي حدث ينتمي هذا المشهد؟ | {case}\nÀ quel événement appartient cette scène ? | {case}\nWhich event does this scene belong to?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nإلى أي حدث ينتمي هذا المشهد؟ | {case}\nÀ quel événement appartient cette scène ? | {case}\nWhich event does this scene belong to?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "اختيرت الحبشة ملجأ وملكها نصراني. ما المبدأ المستفاد؟ | L’Abyssinie, au roi chrétien, fut choisie comme refuge. Quel principe en tirer ? | Abyssinia, with its Christian king, was chosen as a refuge. What principle follows?"
    answer: "العدل يُقدر أيا كان صاحبه | La justice se respecte chez tous | Justice is valued in anyone"
    distractors: ["القرب أهم من الأمان | La proximité prime sur la sûreté | Nearness matters more than safety", "الثروة معيار اختيار البلد | La richesse guide le choix d’un pays | Wealth decides where to go"]
    hint: "بماذا وُصف النجاشي؟ | Comment le Négus était-il décrit ? | How was the Negus described?"
    explanation: "اختير لأنه لا يُظلم عنده أحد. | Il fut choisi car nul n’était opprimé chez lui. | He was chosen because no one was wronged under him."
  - difficulty: 5
    prompt: "لماذا كان اختيار سورة مريم أمام النجاشي حكيما؟ | Pourquoi réciter la sourate Maryam devant le Négus était-il sage ? | Why was reciting surah Maryam to the Negus wise?"
    answer: "انطلق من مشترك بين الطرفين | Elle partait d’un point commun | It began from common ground"
    distractors: ["أخفى به عقيدة المسلمين | Elle cachait la foi des musulmans | It hid the Muslims’ beliefs", "مدح به ملوك الحبشة | Elle louait les rois d’Abyssinie | It praised Abyssinia’s kings"]
    hint: "من يعظمه المسلمون والنصارى معا؟ | Quelle figure est honorée par les musulmans et les chrétiens ? | Whom do both Muslims and Christians honour?"
    explanation: "الحوار الناجح يراعي المخاطب دون تنازل عن الحق. | Un bon dialogue tient compte de l’autre sans trahir la vérité. | Good dialogue considers the listener without giving up the truth."
  - difficulty: 5
    prompt: "أبى النبي صلى الله عليه وسلم هلاك من آذوه، راجيا إيمان ذريتهم. أي سلوك يقتدي بذلك؟ | Le Prophète (paix et salut sur lui) refusa que ses agresseurs soient anéantis, espérant que leurs enfants croiraient. Qui l’imite ? | The Prophet (peace be upon him) refused to have his attackers destroyed, hoping their children would believe. Who follows his example?"
    answer: "من يعفو وهو قادر على الانتقام | Celui qui pardonne au lieu de se venger | One who forgives when able to retaliate"
    distractors: ["من يسكت حتى تحين فرصة الثأر | Celui qui se tait en préparant sa revanche | One who keeps quiet and plans revenge", "من يعاقب الأبناء بذنب آبائهم | Celui qui punit les enfants pour leurs parents | One who blames children for their parents"]
    hint: "هل كان عاجزا عن الرد؟ | Était-il sans moyen de riposter ? | Did he lack a way to strike back?"
    explanation: "عُرض عليه العقاب فاختار الرحمة والأمل. | On lui proposa le châtiment, il choisit la miséricorde. | Offered their punishment, he chose mercy and hope."
  - difficulty: 5
    prompt: "جاء الإسراء بعد سنوات من الحصار والفقد. ما دلالة ذلك؟ | Le Voyage nocturne suit des années de blocus et de deuil. Quel en est le sens ? | The Night Journey came after years of siege and loss. What does this signify?"
    answer: "مواساة وتثبيت بعد الشدة | Un réconfort après l’épreuve | Comfort after hardship"
    distractors: ["إعفاء من مواصلة الدعوة | Une dispense de poursuivre l’appel | Release from continuing the call", "نهاية فورية لأذى قريش | La fin immédiate des persécutions | An instant end to persecution"]
    hint: "هل توقفت الدعوة أو الأذى بعده؟ | L’appel ou la persécution ont-ils cessé ensuite ? | Did the call or the persecution stop afterwards?"
    explanation: "كان تكريما قوّى عزمه على مواصلة الطريق. | Cet honneur le fortifia pour la suite. | The honour strengthened him for the road ahead."
  - difficulty: 5
    prompt: "طلب النبي صلى الله عليه وسلم من المبايعين أن يختاروا اثني عشر نقيبا. ماذا يعلمنا ذلك؟ | Le Prophète (paix et salut sur lui) demanda aux gens de Yathrib de choisir douze délégués. Qu’est-ce que cela enseigne ? | The Prophet (peace be upon him) asked the people of Yathrib to choose twelve delegates. What does this teach?"
    answer: "التنظيم وإشراك المعنيين | S’organiser en associant les intéressés | Organising with those concerned"
    distractors: ["انفراد القائد بكل القرارات | Décider de tout sans consulter les autres | Making every decision without others", "الاكتفاء بحسن النية | Se contenter de bonnes intentions | Relying on good intentions"]
    hint: "من اختار الممثلين؟ | Qui a choisi les représentants ? | Who chose the representatives?"
    explanation: "اختاروا ممثليهم بأنفسهم، فتوزعت المسؤولية. | Ils ont choisi leurs représentants et partagé la responsabilité. | They chose their own representatives and shared responsibility."
