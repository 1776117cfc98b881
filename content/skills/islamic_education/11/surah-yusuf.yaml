order: 1
title: "معاني سورة يوسف | Le sens de la sourate Youssouf | Meanings of surah Yusuf"
remedial: islamic_education-10-surah-al-kahf
explanation: "*سورة يوسف* مكية، نزلت تثبيتا للنبي صلى الله عليه وسلم. تتبع يوسف عليه السلام من الرؤيا إلى الجب، فبيت العزيز، فالسجن، فالتمكين ولقاء أهله. وتعلّم الصبر والعفة والكفاءة والعفو، وأن تدبير الله غالب. | Mecquoise, la *sourate Youssouf* vint réconforter le Prophète (paix et salut sur lui). Elle suit Youssouf (paix sur lui) du songe au puits, chez Al-Aziz, en prison, puis au pouvoir et aux retrouvailles. Elle enseigne patience, chasteté, compétence et pardon, et que le dessein d’Allah l’emporte. | Meccan *surah Yusuf* came to strengthen the Prophet (peace be upon him). It follows Yusuf (peace be upon him) from the dream to the well, the house of Al-Aziz, prison, and then power and reunion. It teaches patience, chastity, competence and pardon, and that Allah’s plan prevails."
example: "أراد الإخوة إبعاده، فكان الجب أول طريقه إلى التمكين: قد تحمل المحنة خيرا. | Ses frères voulaient l’écarter, mais le puits fut son premier pas vers le pouvoir : l’épreuve peut cacher un bien. | His brothers meant to be rid of him, yet the well was his first step to power: a trial may hide a blessing."
picture: sheaf-of-rice
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الحسد | L’envie | Envy", "تمني زوال النعمة عن الغير | souhaiter qu’autrui perde un bienfait | wishing another to lose a blessing", "به بدأت مؤامرة الإخوة. | Le complot des frères en est né. | It started the brothers’ plot.", "يتلف تلميذ مشروع زميله لأنه نال إعجاب الأستاذ. | Un élève abîme le projet d’un camarade parce que le professeur l’a admiré. | A student ruins a classmate’s project because the teacher admired it.", "الاستدلال بالقرائن | La preuve par les indices | Reasoning from evidence", "العفة | La chasteté | Chastity", "كشف الحقيقة من العلامات المادية | établir la vérité à partir de traces matérielles | finding the truth from physical signs", "كف النفس عن الشهوة المحرمة | se retenir d’un désir illicite | restraining oneself from forbidden desire"]
      - ["الصبر الجميل | La belle patience | Beautiful patience", "تحمل البلاء دون تسخط ولا يأس | endurer sans révolte ni désespoir | enduring without bitterness or despair", "هو موقف يعقوب عليه السلام. | C’est l’attitude de Yaqoub (paix sur lui). | It was the response of Yaqub (peace be upon him).", "طال غياب ابن، وأمه تبث حزنها لله ولا تفقد الأمل. | Une mère dont le fils a disparu depuis longtemps confie sa peine à Allah et espère encore. | Her son long missing, a mother tells her grief to Allah and keeps hoping.", "العفو | Le pardon | Pardon", "العفة | La chasteté | Chastity", "ترك العقاب مع القدرة عليه | renoncer à punir quand on le peut | forgoing punishment when able to punish", "كف النفس عن الشهوة المحرمة | se retenir d’un désir illicite | restraining oneself from forbidden desire"]
      - ["العفة | La chasteté | Chastity", "كف النفس عن الشهوة المحرمة | se retenir d’un désir illicite | restraining oneself from forbidden desire", "فُضل السجن على التفريط فيها. | La prison fut préférée à sa perte. | Prison was preferred to losing it.", "يغلق شاب موقعا مخلا بالحياء، وهو وحده في غرفته. | Seul dans sa chambre, un jeune ferme un site indécent. | Alone in his room, a young man closes an indecent website.", "الصبر الجميل | La belle patience | Beautiful patience", "العفو | Le pardon | Pardon", "تحمل البلاء دون تسخط ولا يأس | endurer sans révolte ni désespoir | enduring without bitterness or despair", "ترك العقاب مع القدرة عليه | renoncer à punir quand on le peut | forgoing punishment when able to punish"]
      - ["الكفاءة | La compétence | Competence", "امتلاك العلم والقدرة اللازمين للمهمة | avoir le savoir et l’aptitude qu’exige une tâche | having the knowledge and ability a task needs", "بها استُحقت ولاية الخزائن. | Elle justifia la charge des greniers. | It earned the charge of the storehouses.", "تُسند الميزانية إلى أمهر المحاسبين، لا إلى قريب المدير. | On confie le budget au meilleur comptable, non au cousin du directeur. | The budget goes to the ablest accountant, not the director’s cousin.", "الصبر الجميل | La belle patience | Beautiful patience", "التوبة | Le repentir | Repentance", "تحمل البلاء دون تسخط ولا يأس | endurer sans révolte ni désespoir | enduring without bitterness or despair", "الاعتراف بالذنب والرجوع عنه | reconnaître sa faute et y renoncer | admitting a sin and turning from it"]
      - ["العفو | Le pardon | Pardon", "ترك العقاب مع القدرة عليه | renoncer à punir quand on le peut | forgoing punishment when able to punish", "به خُتم لقاء الإخوة. | Il conclut la rencontre avec les frères. | It closes the meeting with the brothers.", "صارت ليلى رئيسة لمن ظلمتها، فلم تنتقم منها ولم تعيرها. | Devenue la supérieure de celle qui l’a lésée, Laila ne se venge pas. | Now in charge of someone who wronged her, Laila takes no revenge.", "التوبة | Le repentir | Repentance", "الكفاءة | La compétence | Competence", "الاعتراف بالذنب والرجوع عنه | reconnaître sa faute et y renoncer | admitting a sin and turning from it", "امتلاك العلم والقدرة اللازمين للمهمة | avoir le savoir et l’aptitude qu’exige une tâche | having the knowledge and ability a task needs"]
      - ["التخطيط | La prévoyance | Forward planning", "إعداد الموارد لحاجات المستقبل | préparer les ressources pour l’avenir | preparing resources for future needs", "أتذكر السنابل السبع. | Pense aux sept épis. | Think of the seven ears of grain.", "تخزن مدينة فائض الأمطار تحسبا لسنوات الجفاف. | Une ville stocke le surplus de pluie en vue des années sèches. | A city stores surplus rain against dry years.", "الصبر الجميل | La belle patience | Beautiful patience", "الاستدلال بالقرائن | La preuve par les indices | Reasoning from evidence", "تحمل البلاء دون تسخط ولا يأس | endurer sans révolte ni désespoir | enduring without bitterness or despair", "كشف الحقيقة من العلامات المادية | établir la vérité à partir de traces matérielles | finding the truth from physical signs"]
      - ["الاستدلال بالقرائن | La preuve par les indices | Reasoning from evidence", "كشف الحقيقة من العلامات المادية | établir la vérité à partir de traces matérielles | finding the truth from physical signs", "أتذكر موضع تمزق القميص. | Pense à l’endroit où la tunique fut déchirée. | Think of where the shirt was torn.", "تتعارض روايتا سائقين، فيفحص الخبير آثار العجلات. | Deux conducteurs se contredisent, et l’expert examine les traces de pneus. | Two drivers disagree, so an expert studies the tyre marks.", "التخطيط | La prévoyance | Forward planning", "التوبة | Le repentir | Repentance", "إعداد الموارد لحاجات المستقبل | préparer les ressources pour l’avenir | preparing resources for future needs", "الاعتراف بالذنب والرجوع عنه | reconnaître sa faute et y renoncer | admitting a sin and turning from it"]
      - ["التوبة | Le repentir | Repentance", "الاعتراف بالذنب والرجوع عنه | reconnaître sa faute et y renoncer | admitting a sin and turning from it", "إليها انتهى الإخوة. | Les frères finissent par y venir. | The brothers come to it in the end.", "بعد سنوات يقر رجل بأنه ظلم شريكه، ويرد حقه ويستغفر. | Des années après, un homme avoue avoir lésé son associé, le rembourse et implore Allah. | Years later a man admits cheating his partner, repays him and asks Allah’s forgiveness.", "الصبر الجميل | La belle patience | Beautiful patience", "الكفاءة | La compétence | Competence", "تحمل البلاء دون تسخط ولا يأس | endurer sans révolte ni désespoir | enduring without bitterness or despair", "امتلاك العلم والقدرة اللازمين للمهمة | avoir le savoir et l’aptitude qu’exige une tâche | having the knowledge and ability a task needs"]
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
    prompt: "أرتب مراحل قصة يوسف عليه السلام. | Range les étapes de la vie de Youssouf (paix sur lui). | Order the stages in the story of Yusuf (peace be upon him)."
    sequence: ["الجب | Le puits | The well", "بيت العزيز | La maison d’Al-Aziz | The house of Al-Aziz", "السجن | La prison | The prison", "ولاية الخزائن | La charge des greniers | Charge of the storehouses", "لقاء الأبوين | Les retrouvailles avec ses parents | Reunion with his parents"]
    hint: "ثلاث محن تسبق الفرج. | Trois épreuves précèdent la délivrance. | Three trials come before relief."
    explanation: "التقطته قافلة فبيع بمصر، ثم سُجن ظلما، ثم مُكّن واجتمع بأهله. | Recueilli puis vendu, il est emprisonné à tort, puis élevé et réuni aux siens. | Found and sold, he is wrongly jailed, then raised up and reunited with his family."
  - difficulty: 3
    prompt: "كم سنة شملتها مرحلتا الخصب والجدب معا في تأويل رؤيا الملك؟ | Dans le songe du roi, combien d’années durent en tout l’abondance et la disette ? | In the king’s dream, how many years do the plenty and the famine last together?"
    number: 14
    hint: "أعد البقرات السمان والعجاف. | Compte les vaches grasses et les maigres. | Count the fat and the lean cows."
    explanation: "سبع سنوات خصب وسبع شداد، ثم يأتي عام الغيث. | Sept années fertiles et sept dures, avant une année de pluie. | Seven fertile years and seven hard ones, before a year of rain."
  - difficulty: 3
    prompt: "إلامَ رمزت الكواكب الأحد عشر في رؤيا يوسف عليه السلام؟ | Que représentent les onze astres du songe de Youssouf (paix sur lui) ? | What do the eleven stars in the dream of Yusuf (peace be upon him) stand for?"
    answer: "الإخوة | Les frères | The brothers"
    distractors: ["الوزراء | Les ministres | The ministers", "السنوات | Les années | The years"]
    hint: "تحققت الرؤيا عند اجتماع الأسرة. | Le songe se réalise aux retrouvailles. | The dream comes true at the reunion."
    explanation: "الكواكب إخوته، والشمس والقمر أبواه. | Les astres sont ses frères, le soleil et la lune ses parents. | The stars are his brothers, and the sun and moon his parents."
  - difficulty: 3
    prompt: "بمَ بدأ يوسف عليه السلام قبل تأويل رؤيا السجينين؟ | Que fait Youssouf (paix sur lui) avant d’expliquer les songes des deux prisonniers ? | What does Yusuf (peace be upon him) do before explaining the two prisoners’ dreams?"
    answer: "دعاهما إلى التوحيد | Il les appelle au Dieu unique | He calls them to the one God"
    distractors: ["طلب منهما أجرا | Il leur demande un salaire | He asks them for payment", "شكا إليهما إخوته | Il se plaint de ses frères | He complains of his brothers"]
    hint: "لم يشغله السجن عن رسالته. | La prison ne lui fait pas oublier sa mission. | Prison does not distract him from his mission."
    explanation: "استثمر ثقتهما به ليعرّفهما بالله. | Il profite de leur confiance pour leur faire connaître Allah. | He uses their trust to tell them about Allah."
  - difficulty: 3
    prompt: "ما الدليل الزائف الذي قدمه إخوة يوسف عليه السلام لأبيهم؟ | Quelle fausse preuve les frères de Youssouf (paix sur lui) montrent-ils à leur père ? | What false evidence do the brothers of Yusuf (peace be upon him) show their father?"
    answer: "قميص عليه دم | Une tunique ensanglantée | A bloodstained shirt"
    distractors: ["صواع الملك | La coupe du roi | The king’s cup", "دراهم القافلة | L’argent de la caravane | The caravan’s coins"]
    hint: "اتهموا الذئب. | Ils accusent le loup. | They blame the wolf."
    explanation: "جاؤوا بدم كذب، فلم يصدقهم يعقوب عليه السلام. | Le sang était trompeur, et Yaqoub (paix sur lui) ne les crut pas. | The blood was false, and Yaqub (peace be upon him) did not believe them."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nأي معنى من معاني سورة يوسف يجسده الموقف؟ | {case}\nQuel thème de la sourate Youssouf cette situation illustre-t-elle ? | {case}\nWhich theme of surah Yusuf does this illustrate?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nأي معنى من معاني سورة يوسف يجسده الموقف؟ | {case}\nQuel thème de la sourate Youssouf cette situation illustre-t-elle ? | {case}\nWhich theme of surah Yusuf does this illustrate?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "رفض يوسف عليه السلام مغادرة السجن قبل التحقيق في قضيته. لماذا؟ | Pourquoi Youssouf (paix sur lui) refuse-t-il de sortir de prison avant une enquête ? | Why does Yusuf (peace be upon him) refuse to leave prison before an inquiry?"
    answer: "ليخرج ببراءة ثابتة | Pour sortir innocenté | To leave with his name cleared"
    distractors: ["لينتقم ممن اتهمه | Pour se venger de ses accusateurs | To take revenge on his accusers", "ليتجنب خدمة الملك | Pour éviter de servir le roi | To avoid serving the king"]
    hint: "ما الفرق بين من عُفي عنه ومن لم يذنب؟ | Être gracié, est-ce ne pas être coupable ? | Is being pardoned the same as being not guilty?"
    explanation: "حفظ عرضه، والثقة شرط لتحمل المسؤولية. | Il défend son honneur, nécessaire à toute responsabilité. | He protects his honour, which any office requires."
  - difficulty: 5
    prompt: "رشح يوسف عليه السلام نفسه للخزائن ذاكرا حفظه وعلمه. ما الحكم المستنبط؟ | Youssouf (paix sur lui) se propose pour les greniers en citant son intégrité et son savoir. Qu’en déduit-on ? | Yusuf (peace be upon him) offers to run the storehouses, citing his integrity and knowledge. What can be inferred?"
    answer: "للمؤهل أن يتقدم لخدمة الناس | Une personne qualifiée peut se proposer | A qualified person may step forward"
    distractors: ["المنصب تعويض لمن ظُلم | Un poste dédommage d’une injustice | Office is compensation for a wrong", "الأمانة تغني عن الخبرة | L’intégrité dispense du savoir | Integrity makes expertise needless"]
    hint: "بماذا علل طلبه، وفي أي ظرف؟ | Comment justifie-t-il sa demande, et dans quel contexte ? | How does he justify it, and in what situation?"
    explanation: "جمع الأمانة والخبرة، وكانت البلاد مقبلة على أزمة. | Il réunit intégrité et savoir alors qu’une crise approche. | He had both integrity and expertise as a crisis approached."
  - difficulty: 5
    prompt: "عزم إخوة يوسف عليه السلام على الجريمة وقالوا إنهم سيصلحون بعدها. ما الخلل في تفكيرهم؟ | Les frères de Youssouf (paix sur lui) décident leur crime en se promettant d’être vertueux ensuite. Où est l’erreur ? | The brothers of Yusuf (peace be upon him) plan their crime and promise to be good afterwards. What is the flaw?"
    answer: "جعلوا التوبة ذريعة للذنب | Le repentir leur sert de prétexte | They use repentance as an excuse"
    distractors: ["ظنوا أن التوبة لا تُقبل | Ils croient le repentir impossible | They think repentance impossible", "جهلوا أن فعلهم خطأ | Ils ignorent qu’ils agissent mal | They do not know it is wrong"]
    hint: "هل يندم من يخطط للندم؟ | Un regret programmé est-il un regret ? | Is planned regret really regret?"
    explanation: "علموا أنه ذنب، وهوّنوه على أنفسهم بتوبة مؤجلة. | Ils savent que c’est mal et se rassurent par un repentir différé. | They know it is wrong and soothe themselves with a postponed repentance."
  - difficulty: 5
    prompt: "أوصى يعقوب عليه السلام أبناءه بالدخول من أبواب متفرقة، وذكّرهم بأن الحكم لله. ماذا جمع؟ | Yaqoub (paix sur lui) conseille d’entrer par des portes différentes, tout en rappelant qu’Allah décide. Qu’associe-t-il ? | Yaqub (peace be upon him) advises entering by separate gates, while recalling that Allah decides. What does he combine?"
    answer: "الحيطة والتوكل | Précaution et confiance en Allah | Precaution and trust in Allah"
    distractors: ["التشاؤم والاستسلام | Superstition et résignation | Superstition and resignation", "الشك والتردد | Doute et hésitation à agir | Doubt and reluctance to act"]
    hint: "في كلامه فعل واعتقاد. | Il y a un acte et une conviction. | There is an action and a conviction."
    explanation: "أخذ بالسبب، ولم يعلق قلبه به. | Il prend les moyens sans s’en remettre à eux seuls. | He takes the means without relying on them alone."
  - difficulty: 5
    prompt: "عند اجتماع الأسرة شكر يوسف عليه السلام ربه على الخروج من السجن، ولم يذكر الجب. ما الدلالة الخلقية؟ | Aux retrouvailles, Youssouf (paix sur lui) remercie Allah pour sa sortie de prison, sans parler du puits. Quelle qualité montre-t-il ? | At the reunion Yusuf (peace be upon him) thanks Allah for his release from prison but omits the well. What does this show?"
    answer: "تجنب إحراج من عفا عنهم | Il ménage ceux à qui il a pardonné | He spares those he has forgiven"
    distractors: ["نسي ما وقع له في أيام طفولته | Il a oublié les épreuves de son enfance | He has forgotten his childhood ordeal", "خاف من بطش إخوته | Il craint encore ses frères | He still fears his brothers"]
    hint: "من كان حاضرا يسمع؟ | Qui est là pour l’entendre ? | Who is there to hear him?"
    explanation: "من تمام العفو ألا يُذكَّر التائب بذنبه. | Pardonner vraiment, c’est ne plus rappeler la faute. | Full pardon means not reminding people of their wrong."
