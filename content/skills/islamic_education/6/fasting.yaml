order: 3
title: "الصيام: شروطه وسننه ومبطلاته | Le jeûne : conditions, sounnas et annulation | Fasting: conditions, sunnas and invalidators"
remedial: "islamic_education-2-five-pillars"
explanation: "*الصيام* إمساك عن المفطرات من الفجر إلى الغروب بنية. يجب على المسلم البالغ العاقل القادر المقيم، ويُسن فيه تأخير السحور وتعجيل الفطر. وعند المالكية: من أفطر في رمضان ناسيا أمسك وقضى، ومن تعمد بلا عذر فعليه القضاء والكفارة. | Le *jeûne* consiste à s’abstenir, avec intention, de l’aube au coucher du soleil. Il est dû par le musulman pubère, sain d’esprit, capable et non voyageur, et la sounna est de retarder le shour et de hâter le ftour. Dans le rite malikite, qui mange par oubli en ramadan finit sa journée et la rattrape, et qui le fait exprès sans excuse doit aussi une expiation. | *Fasting* is abstaining, with intention, from dawn to sunset. It is required of sane, able Muslims past puberty who are not travelling, and it is sunna to delay suhur and hasten iftar. In the Maliki school, whoever eats forgetfully in Ramadan finishes the day and makes it up, and whoever does so deliberately without excuse also owes an expiation."
example: "مرضت خالتي يومين في رمضان فأفطرت، ثم صامت يومين بعد العيد. | Malade deux jours en ramadan, ma tante n’a pas jeûné. Elle a rattrapé ces deux jours après l’Aïd. | My aunt was ill for two days in Ramadan and did not fast. She made up both days after Eid."
picture: crescent-moon
tables:
  terms:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["وجبة آخر الليل | le repas de la fin de la nuit | the meal at the end of the night", "السحور | Le shour | Suhur", "نستيقظ من أجله. | On se réveille pour le prendre. | We wake up for it.", "الإفطار | Le ftour | Iftar", "الغداء | Le déjeuner | Lunch", "الأكل عند غروب الشمس | le repas du coucher du soleil | the meal at sunset", "وجبة وسط النهار | le repas du milieu de la journée | the meal in the middle of the day"]
      - ["الأكل عند غروب الشمس | le repas du coucher du soleil | the meal at sunset", "الإفطار | Le ftour | Iftar", "نبدؤه بالتمر. | On le commence par des dattes. | We start it with dates.", "السحور | Le shour | Suhur", "الغداء | Le déjeuner | Lunch", "وجبة آخر الليل | le repas de la fin de la nuit | the meal at the end of the night", "وجبة وسط النهار | le repas du milieu de la journée | the meal in the middle of the day"]
      - ["صوم يوم بدل يوم فائت | rattraper un jour manqué | making up a missed day", "القضاء | Le qada | Qada", "يكون بعد رمضان. | Il se fait après le ramadan. | It is done after Ramadan.", "الكفارة | La kaffara | Kaffara", "الفدية | La fidya | Fidya", "إذن بالفطر لصاحب العذر | la permission de ne pas jeûner pour une raison valable | permission not to fast for a valid reason", "عزم القلب على الصوم | la décision du cœur de jeûner | the heart’s resolve to fast"]
      - ["ما يلزم من تعمد الفطر بلا عذر | l’expiation d’une rupture volontaire sans excuse | the expiation for breaking the fast on purpose without excuse", "الكفارة | La kaffara | Kaffara", "من أنواعها إطعام ستين مسكينا. | Nourrir soixante pauvres en est une forme. | Feeding sixty poor people is one form.", "الزكاة | La zakat | Zakat", "الأضحية | L’oudhiya | Udhiya", "إذن بالفطر لصاحب العذر | la permission de ne pas jeûner pour une raison valable | permission not to fast for a valid reason", "عزم القلب على الصوم | la décision du cœur de jeûner | the heart’s resolve to fast"]
      - ["إذن بالفطر لصاحب العذر | la permission de ne pas jeûner pour une raison valable | permission not to fast for a valid reason", "الرخصة | La dispense | A concession", "يستفيد منها المريض. | Le malade en bénéficie. | The sick benefit from it.", "الفريضة | L’obligation | An obligation", "النافلة | L’acte facultatif | An optional act", "صوم يوم بدل يوم فائت | rattraper un jour manqué | making up a missed day", "ما يلزم من تعمد الفطر بلا عذر | l’expiation d’une rupture volontaire sans excuse | the expiation for breaking the fast on purpose without excuse"]
      - ["عزم القلب على الصوم | la décision du cœur de jeûner | the heart’s resolve to fast", "النية | L’intention | Intention", "لا يشترط النطق بها. | Inutile de la prononcer. | It need not be spoken.", "الإمساك | L’abstinence | Abstaining", "الدعاء | L’invocation | Supplication", "صوم يوم بدل يوم فائت | rattraper un jour manqué | making up a missed day", "إذن بالفطر لصاحب العذر | la permission de ne pas jeûner pour une raison valable | permission not to fast for a valid reason"]
      - ["ما تثبت برؤيته بداية الشهر | ce qu’on observe pour commencer le mois | what is sighted to start the month", "الهلال | Le croissant | The crescent", "نراقبه في السماء. | On le guette dans le ciel. | We watch for it in the sky.", "البدر | La pleine lune | The full moon", "الشفق | Le crépuscule | Twilight", "صوم يوم بدل يوم فائت | rattraper un jour manqué | making up a missed day", "إذن بالفطر لصاحب العذر | la permission de ne pas jeûner pour une raison valable | permission not to fast for a valid reason"]
      - ["المرحلة التي يبدأ فيها التكليف | l’âge où commencent les obligations | the age at which duties begin", "البلوغ | La puberté | Puberty", "به تنتهي الطفولة. | Elle marque la fin de l’enfance. | It marks the end of childhood.", "الفطام | Le sevrage | Weaning", "الشيخوخة | La vieillesse | Old age", "صوم يوم بدل يوم فائت | rattraper un jour manqué | making up a missed day", "إذن بالفطر لصاحب العذر | la permission de ne pas jeûner pour une raison valable | permission not to fast for a valid reason"]
  effects:
    columns: [text, answer, wrong1, clue, fact]
    rows:
      - ["شرب الصائم ماء عمدا. | Un jeûneur boit exprès de l’eau. | Someone fasting drinks water on purpose.", "يبطل | Il est annulé | It is broken", "يبقى صحيحا | Il reste valable | It stays valid", "هل وصل شيء إلى جوفه؟ | A-t-il avalé quelque chose ? | Was anything swallowed?", "الشرب من المفطرات. | Boire rompt le jeûne. | Drinking breaks the fast."]
      - ["تمضمض الصائم ولم يبلع شيئا. | Un jeûneur se rince la bouche sans rien avaler. | Someone fasting rinses their mouth and swallows nothing.", "يبقى صحيحا | Il reste valable | It stays valid", "يبطل | Il est annulé | It is broken", "الصائم يتوضأ كل يوم. | On fait ses ablutions en jeûnant. | People make wudu while fasting.", "المضمضة جائزة دون مبالغة. | On peut se rincer la bouche sans excès. | Gentle rinsing is allowed."]
      - ["نام الصائم ساعة بعد الظهر. | Un jeûneur fait une sieste. | Someone fasting takes a nap.", "يبقى صحيحا | Il reste valable | It stays valid", "يبطل | Il est annulé | It is broken", "لا أخلط بين الصوم والوضوء. | Ne confonds pas jeûne et ablutions. | Do not confuse fasting with wudu.", "النوم ليس من المفطرات. | Dormir ne rompt pas le jeûne. | Sleep does not break the fast."]
      - ["ابتلع الصائم قرص دواء. | Un jeûneur avale un comprimé. | Someone fasting swallows a tablet.", "يبطل | Il est annulé | It is broken", "يبقى صحيحا | Il reste valable | It stays valid", "هل وصل إلى المعدة؟ | Arrive-t-il à l’estomac ? | Does it reach the stomach?", "الدواء المبلوع يفطر، والمريض معذور ويقضي. | Cela rompt le jeûne. Le malade est excusé et rattrape. | It breaks the fast. A sick person is excused and makes it up."]
      - ["دخل غبار الطريق حلق الصائم رغما عنه. | Un jeûneur avale malgré lui la poussière de la route. | Road dust gets into a fasting person’s throat.", "يبقى صحيحا | Il reste valable | It stays valid", "يبطل | Il est annulé | It is broken", "هل يمكن تجنبه؟ | Peut-on l’éviter ? | Can it be avoided?", "يُعفى عما يصعب الاحتراز منه. | Ce qu’on ne peut éviter est pardonné. | What cannot be avoided is excused."]
      - ["أكل الصائم عمدا قبل الغروب بعشر دقائق. | Un jeûneur mange exprès dix minutes avant le coucher du soleil. | Someone fasting deliberately eats ten minutes before sunset.", "يبطل | Il est annulé | It is broken", "يبقى صحيحا | Il reste valable | It stays valid", "متى ينتهي وقت الصوم؟ | Quand le jeûne finit-il ? | When does the fast end?", "يجب الإمساك إلى تحقق الغروب. | Il faut attendre que le soleil soit couché. | One must wait until the sun has set."]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: effects
    difficulty: 2
    prompt: "{text}\nما حكم صومه؟ | {text}\nQue devient son jeûne ? | {text}\nWhat happens to the fast?"
    answer: "{answer}"
    distractors: ["{wrong1}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: terms
    rows: [1, 5]
    difficulty: 3
    prompt: "ما الوصف المناسب؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "أرتب يوم الصائم من آخر الليل. | Range la journée du jeûneur depuis la fin de la nuit. | Order a fasting day from the end of the night."
    sequence: ["السحور | Le shour | Suhur", "صلاة الصبح | La prière du sobh | The Subh prayer", "صلاة العصر | La prière de l’asr | The Asr prayer", "الإفطار | Le ftour | Iftar", "التراويح | Les tarawih | Tarawih"]
    hint: "وجبة قبل الفجر، ووجبة عند الغروب. | Un repas avant l’aube, un autre au coucher du soleil. | One meal before dawn and one at sunset."
    explanation: "يمتد الصوم بين الوجبتين، والتراويح بعد العشاء. | Le jeûne va d’un repas à l’autre, et les tarawih suivent l’icha. | The fast runs between the meals, and Tarawih follows Isha."
  - difficulty: 4
    prompt: "ما رتبة رمضان بين شهور السنة الهجرية؟ | Quel est le rang du ramadan dans l’année hégirienne ? | What number month is Ramadan in the Hijri year?"
    number: 9
    hint: "شعبان هو الثامن. | Chaabane est le huitième mois. | Shaban is the eighth."
    explanation: "رمضان هو التاسع، بين شعبان وشوال. | C’est le neuvième, entre chaabane et chawwal. | It is the ninth, between Shaban and Shawwal."
  - difficulty: 4
    prompt: "لم يُر هلال شوال مساء 29 رمضان. كم يوما يكون الشهر؟ | Le soir du 29 ramadan, le croissant n’est pas vu. Combien de jours le mois aura-t-il ? | The crescent is not seen on the evening of 29 Ramadan. How many days will the month have?"
    number: 30
    hint: "نكمل العدة بيوم واحد. | On ajoute un seul jour. | Just one day is added."
    explanation: "إذا لم يُر الهلال أكملنا الشهر ثلاثين. | Sans croissant visible, on complète à trente jours. | With no sighting, the month is completed to thirty days."
  - difficulty: 4
    prompt: "ألمس ما ليس شرطا لوجوب الصوم. | Touche ce qui n’est pas une condition de l’obligation de jeûner. | Tap what is not a condition for fasting to be required."
    sentence: "البلوغ، العقل، <الغنى>، القدرة | puberté, raison, <richesse>, capacité | puberty, sanity, <wealth>, ability"
    hint: "أبحث عن شرط يخص الزكاة. | Cherche une condition de la zakat. | Look for a condition of zakat."
    explanation: "يصوم الغني والفقير. | Riches et pauvres jeûnent. | Rich and poor both fast."
  - difficulty: 4
    prompt: "ألمس ما هو سنة للصائم وليس واجبا. | Touche ce qui est une sounna du jeûne, et non une obligation. | Tap what is a sunna of fasting, not an obligation."
    sentence: "النية، <السحور>، الإمساك | intention, <shour>, abstinence | intention, <suhur>, abstaining"
    hint: "يصح الصوم دونه. | Le jeûne reste valable sans cela. | The fast is valid without it."
    explanation: "السحور سنة تقوي على الصوم. | Le shour est une sounna qui donne des forces. | Suhur is a sunna that gives strength."
  - difficulty: 5
    prompt: "أكل رجل ناسيا في نهار رمضان. ماذا عليه عند المالكية؟ | Un homme mange par oubli en ramadan. Que doit-il faire dans le rite malikite ? | A man eats forgetfully in Ramadan. What must he do in the Maliki school?"
    answer: "يمسك ثم يقضي اليوم | Finir la journée et la rattraper | Finish the day and make it up"
    distractors: ["يواصل الأكل إلى المغرب | Continuer à manger jusqu’au soir | Keep eating until the evening", "يقضي ويطعم ستين مسكينا | Rattraper et nourrir soixante pauvres | Make it up and feed sixty people"]
    hint: "الكفارة للمتعمد وحده. | L’expiation ne vise que l’acte volontaire. | Expiation is only for deliberate acts."
    explanation: "لا إثم عليه، ويمسك بقية يومه ثم يقضيه. | Il n’a pas péché, mais il rattrape ce jour. | He has not sinned, but he makes up the day."
  - difficulty: 5
    prompt: "أفطرت امرأة ثلاثة أيام لمرض ثم شُفيت. ماذا عليها؟ | Malade, une femme manque trois jours, puis guérit. Que doit-elle faire ? | A woman misses three days through illness, then recovers. What does she owe?"
    answer: "صوم ثلاثة أيام | Jeûner trois jours | Three days of fasting"
    distractors: ["صوم شهرين متتابعين | Jeûner deux mois de suite | Two months of fasting in a row", "لا شيء عليها | Rien du tout | Nothing at all"]
    hint: "لها عذر، وقد زال. | Son excuse était temporaire. | Her excuse was temporary."
    explanation: "المريض يقضي بعدد ما أفطر. | Le malade rattrape le nombre de jours manqués. | A sick person makes up the days missed."
  - difficulty: 5
    prompt: "من لا يجب عليه صوم رمضان؟ | Qui n’est pas obligé de jeûner le ramadan ? | Who is not required to fast in Ramadan?"
    answer: "طفل في الثامنة | Un enfant de huit ans | An eight-year-old child"
    distractors: ["شاب سليم مقيم | Un jeune adulte sain, chez lui | A healthy young adult at home", "تاجر كثير الانشغال | Un commerçant très occupé | A very busy shopkeeper"]
    hint: "أراجع شروط الوجوب. | Revois les conditions. | Go over the conditions."
    explanation: "لا يجب الصوم قبل البلوغ. | Le jeûne n’est pas obligatoire avant la puberté. | Fasting is not required before puberty."
  - difficulty: 5
    prompt: "أي تصرف يوافق السنة؟ | Quelle conduite suit la sounna ? | Which practice follows the sunna?"
    answer: "تعجيل الفطر وتأخير السحور | Hâter le ftour, retarder le shour | Prompt iftar, late suhur"
    distractors: ["تأخير الفطر وتعجيل السحور | Retarder le ftour, hâter le shour | Late iftar, early suhur", "ترك السحور وتأخير الفطر | Sauter le shour, retarder le ftour | No suhur, late iftar"]
    hint: "السنة تخفف على الصائم. | La sounna allège le jeûne. | The sunna makes fasting easier."
    explanation: "لا نطيل الجوع فوق الوقت المطلوب. | On n’allonge pas le jeûne au-delà du temps prescrit. | We do not stretch the fast beyond its set time."
  - difficulty: 5
    prompt: "شتمني أحد وأنا في صيام. ماذا أفعل؟ | Quelqu’un t’insulte pendant ton jeûne. Que fais-tu ? | Someone insults you while you are fasting. What do you do?"
    answer: "أتمالك نفسي ولا أرد بالمثل | Je me maîtrise sans insulter | I keep calm and do not insult back"
    distractors: ["أرد عليه لأن الجوع عذر | Je réplique : la faim m’excuse | I snap back, since hunger excuses it", "أؤجل شتمه إلى ما بعد الفطر | Je l’insulterai après le ftour | I save my insult until after iftar"]
    hint: "اللسان يصوم أيضا. | La langue jeûne aussi. | The tongue fasts too."
    explanation: "الصوم تدريب على ضبط النفس. | Le jeûne apprend la maîtrise de soi. | Fasting trains self-control."
  - difficulty: 5
    prompt: "حذر الطبيب مريضا من خطر الصوم على حياته. ما الحكم؟ | Le médecin avertit un malade que jeûner met sa vie en danger. Que doit-il faire ? | A doctor warns a patient that fasting puts his life at risk. What must he do?"
    answer: "يجب أن يفطر | Renoncer à jeûner | Stop fasting"
    distractors: ["يصوم ويصبر | Jeûner et endurer | Fast and endure", "يصوم عنه ابنه | Faire jeûner son fils à sa place | Have his son fast for him"]
    hint: "حفظ النفس من مقاصد الدين. | La religion protège la vie. | The religion protects life."
    explanation: "إذا خيف الهلاك وجب الفطر. | En cas de danger, ne pas jeûner est un devoir. | When life is at risk, not fasting is a duty."
  - difficulty: 5
    prompt: "نوى رجل صوم رمضان كله في أول ليلة، ولم يقطع صومه. ما حكم نيته عند المالكية؟ | La première nuit, un homme décide de jeûner tout le ramadan, et il ne s’interrompt pas. Que vaut cette intention (rite malikite) ? | On the first night a man intends to fast all of Ramadan, and never breaks off. What does his intention cover (Maliki school)?"
    answer: "تكفي للشهر كله | Elle vaut pour tout le mois | The whole month"
    distractors: ["تكفي لليوم الأول فقط | Elle vaut pour le premier jour | The first day only", "تكفي لأسبوع واحد | Elle vaut pour une semaine | One week only"]
    hint: "رمضان عبادة متتابعة. | Le ramadan est une adoration continue. | Ramadan is one continuous act of worship."
    explanation: "تكفي نية واحدة، ويستحب تجديدها كل ليلة. | Une intention suffit, et il est bon de la renouveler chaque nuit. | One intention is enough, though renewing it nightly is recommended."
  - difficulty: 5
    prompt: "ما الغاية الكبرى من الصيام؟ | Quel est le grand but du jeûne ? | What is the main purpose of fasting?"
    answer: "تقوى الله | La piété | Mindfulness of Allah"
    distractors: ["إنقاص الوزن | La perte de poids | Losing weight", "توفير مصاريف الطعام | Les économies de nourriture | Saving money on food"]
    hint: "الصائم يمتنع ولو لم يره أحد. | On jeûne même sans témoin. | People fast even when unseen."
    explanation: "الصوم يربي على طاعة الله ومراقبته. | Le jeûne apprend à obéir à Allah et à penser à Lui. | Fasting teaches us to obey Allah and keep Him in mind."
