order: 4
title: "العبادة والحج | L’adoration et le pèlerinage | Worship and the hajj"
remedial: islamic_education-9-zakat
explanation: "*العبادة* كل ما يحبه الله من قول وعمل. *والحج* واجب مرة في العمر على المستطيع، وأركانه عند المالكية أربعة: الإحرام، والسعي، والوقوف بعرفة، وطواف الإفاضة. *الركن* لا يعوضه شيء، *والواجب* يُجبر بالهدي. | *L’adoration* englobe toute parole et tout acte aimés d’Allah. Le *hajj* est dû une fois dans la vie par qui le peut. Le rite malikite lui compte quatre piliers : ihram, sa’y, station à Arafat et tawaf al-ifada. Rien ne remplace un *pilier*, tandis qu’un *devoir* omis se répare par un sacrifice. | *Worship* is every word and deed that Allah loves. The *hajj* is due once in a lifetime from those able. In the Maliki school it has four pillars: ihram, sa’y, standing at Arafat and tawaf al-ifada. Nothing replaces a *pillar*, while a missed *duty* is repaired by a sacrifice."
example: "من فاته الوقوف بعرفة فاته الحج، ومن ترك رمي الجمار صح حجه وعليه هدي. | Qui manque Arafat manque le hajj. Qui omet la lapidation doit un sacrifice, mais son hajj reste valide. | Missing Arafat means missing the hajj. Omitting the stoning leaves it valid but requires a sacrifice."
picture: kaaba
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الإحرام | L’ihram | Ihram", "نية الدخول في النسك | l’intention d’entrer en état de pèlerinage | the intention to enter the pilgrim state", "تبدأ معه المحظورات. | Les interdits commencent alors. | The restrictions begin with it.", "في الطائرة يعقد حاج عزمه ويلبي، ويمتنع عن الطيب. | Dans l’avion, un pèlerin forme son intention et renonce au parfum. | On the plane a pilgrim makes his resolve and gives up perfume.", "الطواف | Le tawaf | Tawaf", "السعي | Le sa’y | Sa’y", "الدوران حول الكعبة سبعة أشواط | tourner sept fois autour de la Kaaba | circling the Kaaba seven times", "المشي بين الصفا والمروة سبعا | faire sept trajets entre Safa et Marwa | walking seven times between Safa and Marwa"]
      - ["الطواف | Le tawaf | Tawaf", "الدوران حول الكعبة سبعة أشواط | tourner sept fois autour de la Kaaba | circling the Kaaba seven times", "تُشترط له الطهارة. | Il exige les ablutions. | It requires ritual purity.", "تبدأ حاجّة من الحجر الأسود، والبيت عن يسارها. | Une pèlerine part de la Pierre noire, le sanctuaire à sa gauche. | A pilgrim starts at the Black Stone, with the House on her left.", "السعي | Le sa’y | Sa’y", "الوقوف بعرفة | La station à Arafat | Standing at Arafat", "المشي بين الصفا والمروة سبعا | faire sept trajets entre Safa et Marwa | walking seven times between Safa and Marwa", "حضور المشعر الذي يفوت الحج بفواته | la présence au lieu sans lequel le hajj est manqué | being at the site without which the hajj is missed"]
      - ["السعي | Le sa’y | Sa’y", "المشي بين الصفا والمروة سبعا | faire sept trajets entre Safa et Marwa | walking seven times between Safa and Marwa", "يذكّر بقصة زمزم. | Il rappelle l’histoire de Zamzam. | It recalls the story of Zamzam.", "يتردد حاج بين مرتفعين، مستحضرا بحث هاجر عن الماء. | Un pèlerin va et vient entre deux collines en pensant à Hajar. | A pilgrim goes back and forth between two hills, thinking of Hajar.", "الطواف | Le tawaf | Tawaf", "الوقوف بعرفة | La station à Arafat | Standing at Arafat", "الدوران حول الكعبة سبعة أشواط | tourner sept fois autour de la Kaaba | circling the Kaaba seven times", "حضور المشعر الذي يفوت الحج بفواته | la présence au lieu sans lequel le hajj est manqué | being at the site without which the hajj is missed"]
      - ["الوقوف بعرفة | La station à Arafat | Standing at Arafat", "حضور المشعر الذي يفوت الحج بفواته | la présence au lieu sans lequel le hajj est manqué | being at the site without which the hajj is missed", "موعده تاسع ذي الحجة. | On s’y rend le 9 dhou al-hijja. | Pilgrims go there on 9 Dhul-Hijja.", "يجتمع الحجاج كلهم في صعيد واحد يدعون إلى ما بعد الغروب. | Tous les pèlerins prient dans une même plaine jusqu’après le coucher du soleil. | All the pilgrims pray on one plain until after sunset.", "الإحرام | L’ihram | Ihram", "السعي | Le sa’y | Sa’y", "نية الدخول في النسك | l’intention d’entrer en état de pèlerinage | the intention to enter the pilgrim state", "المشي بين الصفا والمروة سبعا | faire sept trajets entre Safa et Marwa | walking seven times between Safa and Marwa"]
      - ["الميقات المكاني | Le miqat | The miqat", "حد لا يتجاوزه قاصد النسك إلا محرما | la limite à ne franchir qu’en état de sacralisation | the boundary crossed only in the pilgrim state", "هو الجحفة لأهل المغرب. | Pour les Marocains, c’est Al-Jouhfa. | For Moroccans it is Al-Juhfa.", "يعلن الربان أن الطائرة ستحاذي رابغ بعد دقائق. | Le pilote annonce que l’avion passera bientôt à hauteur de Rabigh. | The pilot announces that the plane will soon be level with Rabigh.", "الطواف | Le tawaf | Tawaf", "السعي | Le sa’y | Sa’y", "الدوران حول الكعبة سبعة أشواط | tourner sept fois autour de la Kaaba | circling the Kaaba seven times", "المشي بين الصفا والمروة سبعا | faire sept trajets entre Safa et Marwa | walking seven times between Safa and Marwa"]
      - ["الإفراد | L’ifrad | Ifrad", "الإحرام بالحج وحده | se sacraliser pour le hajj seul | entering ihram for the hajj alone", "لا هدي بسببه. | Il n’entraîne pas de sacrifice. | It entails no sacrifice.", "لم ينو إبراهيم عمرة، وبقي محرما حتى يوم النحر. | Sans intention de omra, Brahim reste sacralisé jusqu’au jour du Sacrifice. | With no umra intended, Brahim stays in ihram until the Day of Sacrifice.", "التمتع | Le tamattou’ | Tamattu", "القِران | Le qiran | Qiran", "عمرة في أشهر الحج ثم تحلل ثم حج | une omra en saison, une désacralisation, puis le hajj | umra in season, release from ihram, then hajj", "جمع الحج والعمرة بإحرام واحد | réunir hajj et omra en une seule sacralisation | joining hajj and umra in a single ihram"]
      - ["التمتع | Le tamattou’ | Tamattu", "عمرة في أشهر الحج ثم تحلل ثم حج | une omra en saison, une désacralisation, puis le hajj | umra in season, release from ihram, then hajj", "فيه فترة راحة من المحظورات. | Il offre une pause dans les interdits. | It gives a break from the restrictions.", "اعتمرت خديجة في ذي القعدة وقصرت شعرها، ثم أحرمت من مكة يوم التروية. | Khadija achève une omra en dhou al-qi’da, puis se sacralise de nouveau le 8 dhou al-hijja. | Khadija completes an umra in Dhul-Qada, then enters ihram again on 8 Dhul-Hijja.", "الإفراد | L’ifrad | Ifrad", "القِران | Le qiran | Qiran", "الإحرام بالحج وحده | se sacraliser pour le hajj seul | entering ihram for the hajj alone", "جمع الحج والعمرة بإحرام واحد | réunir hajj et omra en une seule sacralisation | joining hajj and umra in a single ihram"]
      - ["القِران | Le qiran | Qiran", "جمع الحج والعمرة بإحرام واحد | réunir hajj et omra en une seule sacralisation | joining hajj and umra in a single ihram", "لا تحلل فيه قبل يوم النحر، وفيه هدي. | Aucune pause, et un sacrifice est dû. | There is no break, and a sacrifice is due.", "نوى يوسف النسكين معا عند الميقات، ولم يتحلل بينهما. | Au miqat, Youssef forme l’intention des deux rites, sans interruption. | At the miqat Youssef intends both rites, with no break.", "الإفراد | L’ifrad | Ifrad", "التمتع | Le tamattou’ | Tamattu", "الإحرام بالحج وحده | se sacraliser pour le hajj seul | entering ihram for the hajj alone", "عمرة في أشهر الحج ثم تحلل ثم حج | une omra en saison, une désacralisation, puis le hajj | umra in season, release from ihram, then hajj"]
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
    prompt: "أرتب أعمال الحج. | Range ces rites du hajj. | Order these rites of the hajj."
    sequence: ["الإحرام | L’ihram | Ihram", "الوقوف بعرفة | La station à Arafat | Standing at Arafat", "النزول بمزدلفة | La halte à Mouzdalifa | Stopping at Muzdalifa", "رمي جمرة العقبة | La lapidation d’Al-Aqaba | Stoning Jamrat al-Aqaba"]
    hint: "بعد النية: اليوم التاسع، فليلة العيد، فصباحه. | Après l’intention : le 9, la nuit suivante, puis le matin de l’Aïd. | After the intention: the 9th, that night, then Eid morning."
    explanation: "يفيض الحاج من عرفة إلى مزدلفة، ثم يرمي بمنى. | D’Arafat, on gagne Mouzdalifa, puis Mina pour la lapidation. | From Arafat pilgrims go to Muzdalifa, then to Mina for the stoning."
  - difficulty: 3
    prompt: "ألمس ما ليس ركنا من أركان الحج. | Touche ce qui n’est pas un pilier du hajj. | Tap what is not a pillar of the hajj."
    sentence: "الإحرام، السعي، <الرمي>، الوقوف | ihram, Arafat, <lapidation>, ifada | ihram, Arafat, <stoning>, ifada"
    hint: "أبحث عما يُجبر بالهدي. | Cherche ce qu’un sacrifice peut réparer. | Look for what a sacrifice can repair."
    explanation: "رمي الجمار واجب وليس ركنا. | La lapidation est un devoir, non un pilier. | The stoning is a duty, not a pillar."
  - difficulty: 3
    prompt: "في أي يوم من ذي الحجة يكون يوم النحر؟ | Quel jour de dhou al-hijja est le jour du Sacrifice ? | On which day of Dhul-Hijja is the Day of Sacrifice?"
    number: 10
    hint: "يأتي غداة يوم عرفة. | C’est le lendemain d’Arafat. | It follows the day of Arafat."
    explanation: "عرفة في التاسع، والنحر في العاشر. | Arafat est le 9, et le Sacrifice le 10. | Arafat is on the 9th and the Sacrifice on the 10th."
  - difficulty: 3
    prompt: "أي ركن يوجد في الحج دون العمرة؟ | Quel pilier du hajj n’existe pas dans la omra ? | Which pillar of the hajj is not part of umra?"
    answer: "الوقوف بعرفة | La station à Arafat | Standing at Arafat"
    distractors: ["الطواف بالبيت | Le tour de la Kaaba | Circling the Kaaba", "السعي بعد الطواف | Le sa’y après le tawaf | Sa’y after tawaf"]
    hint: "العمرة لا ترتبط بيوم معين. | La omra n’a pas de date fixe. | Umra has no fixed date."
    explanation: "أركان العمرة ثلاثة: الإحرام والطواف والسعي. | La omra a trois piliers : ihram, tawaf et sa’y. | Umra has three pillars: ihram, tawaf and sa’y."
  - difficulty: 3
    prompt: "ما الذي يُمنع على المحرم؟ | Qu’est-ce qui est interdit en état d’ihram ? | What is forbidden in ihram?"
    answer: "التطيب | Se parfumer | Using perfume"
    distractors: ["أكل اللحم | Manger de la viande | Eating meat", "النوم نهارا | Dormir le jour | Sleeping by day"]
    hint: "الإحرام ترك للزينة. | L’ihram écarte la parure. | Ihram sets adornment aside."
    explanation: "يترك المحرم الطيب وقص الشعر والصيد البري. | Le pèlerin renonce au parfum, à la coupe des cheveux et à la chasse. | A pilgrim avoids perfume, cutting hair and hunting on land."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nما المصطلح الذي يوافق الحالة؟ | {case}\nQuel terme correspond à ce cas ? | {case}\nWhich term fits this case?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nما المصطلح الذي يوافق الحالة؟ | {case}\nQuel terme correspond à ce cas ? | {case}\nWhich term fits this case?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "وصل حاج إلى عرفة بعد شروق شمس يوم النحر. ما الحكم؟ | Un pèlerin arrive à Arafat après le lever du soleil, le jour du Sacrifice. Qu’en est-il ? | A pilgrim reaches Arafat after sunrise on the Day of Sacrifice. What is the ruling?"
    answer: "فاته الحج هذا العام | Son hajj est manqué cette année | He has missed this year’s hajj"
    distractors: ["صح حجه إن ذبح هديا | Un sacrifice valide son hajj | A sacrifice makes his hajj valid", "صح حجه ولا شيء عليه | Son hajj est valide tel quel | His hajj is valid as it is"]
    hint: "أركن هو أم واجب؟ ومتى ينتهي وقته؟ | Pilier ou devoir ? Et quand finit son temps ? | Pillar or duty? And when does its time end?"
    explanation: "ينتهي وقت الوقوف بفجر يوم النحر، والركن لا يُجبر. | Le temps de la station finit à l’aube, et un pilier ne se répare pas. | The time for standing ends at dawn, and a pillar cannot be repaired."
  - difficulty: 5
    prompt: "أدت حاجّة الأركان كلها وتركت واجبا. ما الحكم؟ | Une pèlerine accomplit tous les piliers, mais omet un devoir. Qu’en est-il ? | A pilgrim performs every pillar but omits a duty. What is the ruling?"
    answer: "حجها صحيح وعليها هدي | Hajj valide, avec un sacrifice | Valid, with a sacrifice due"
    distractors: ["حجها باطل وعليها إعادته | Hajj nul, à recommencer | Void, and to be repeated", "حجها ينقلب إلى عمرة | Hajj transformé en omra | Turned into an umra"]
    hint: "أستحضر الفرق بين الركن والواجب. | Rappelle-toi ce qui distingue pilier et devoir. | Recall how a pillar differs from a duty."
    explanation: "صحة الحج بالأركان، ونقص الواجب يُجبر بالهدي. | Les piliers font la validité, et le sacrifice répare le devoir omis. | The pillars make it valid, and a sacrifice repairs the omission."
  - difficulty: 5
    prompt: "قرر الأطباء أن السفر يعرض حياة رجل غني للخطر. هل يجب عليه السفر للحج الآن؟ | Selon ses médecins, voyager mettrait en danger la vie d’un homme riche. Doit-il partir au hajj maintenant ? | Doctors say that travel would endanger a rich man’s life. Must he go on hajj now?"
    answer: "لا، لفقد الاستطاعة | Non, il n’en a pas la capacité | No, he lacks the ability"
    distractors: ["نعم، لأنه يملك المال | Oui, puisqu’il a l’argent | Yes, since he has the money", "لا، لأن الحج نافلة | Non, le hajj est facultatif | No, the hajj is optional"]
    hint: "هل القدرة مالية فقط؟ | Les moyens sont-ils seulement financiers ? | Is having the means only about money?"
    explanation: "الاستطاعة تشمل البدن والأمن، والشريعة تحفظ النفس. | La capacité inclut la santé et la sécurité. | Ability includes health and safety."
  - difficulty: 5
    prompt: "يلبس الوزير والعامل لباس الإحرام نفسه ويقفان معا. أي مقصد يظهر؟ | Au hajj, un ministre et un ouvrier portent le même habit et se tiennent côte à côte. Quelle finalité apparaît ? | At the hajj, a minister and a labourer wear the same garment and stand together. Which aim does this show?"
    answer: "المساواة أمام الله | L’égalité devant Allah | Equality before Allah"
    distractors: ["تحريم الغنى والمناصب | L’interdiction de la richesse | A ban on wealth and rank", "تبادل المنافع التجارية | L’échange commercial | The exchange of trade"]
    hint: "ما الذي اختفى بينهما؟ | Qu’est-ce qui disparaît entre eux ? | What disappears between them?"
    explanation: "تسقط مظاهر التفاوت، ويبقى التفاضل بالتقوى. | Les signes du rang s’effacent : seule la piété distingue. | Signs of rank vanish, and only piety sets people apart."
  - difficulty: 5
    prompt: "متى يصير عمل الممرضة اليومي عبادة؟ | Quand le travail d’une infirmière devient-il adoration ? | When does a nurse’s daily work become worship?"
    answer: "إذا أتقنته ابتغاء رضا الله | Quand elle s’y applique pour plaire à Allah | When she does it well for Allah’s sake"
    distractors: ["إذا تنازلت عن أجرتها كلها | Seulement si elle renonce à son salaire | Only when she gives up all her pay", "إذا اقتصر على موسم الحج | Seulement pendant la saison du hajj | Only during the season of the hajj"]
    hint: "ما الذي يميز العبادة من العادة؟ | Qu’est-ce qui distingue l’adoration de l’habitude ? | What sets worship apart from habit?"
    explanation: "النية الصالحة تجعل العمل النافع عبادة، ولو كان بأجر. | La bonne intention fait d’un travail utile une adoration, même payé. | Good intention makes useful work worship, even when paid."
