order: 3
title: "الغسل | Le ghousl | Ghusl"
remedial: "islamic_education-3-wudu-obligations-and-sunnas"
explanation: "*الغسل* تعميم الجسد بالماء الطهور بنية العبادة. فرائضه عند المالكية خمس: النية، وتعميم الجسد، والدلك، وتخليل الشعر، والموالاة. يجب على البالغين في حالات كانتهاء الحيض، ويُطلب للجمعة والعيدين والإحرام. | Le *ghousl* est le lavage rituel de tout le corps à l’eau pure. Il a cinq obligations malikites : l’intention, mouiller tout le corps, frotter, faire pénétrer l’eau dans les cheveux et la continuité. Obligatoire dans certains cas après la puberté, comme la fin des règles, il est recommandé pour le vendredi, l’Aïd et l’ihram. | *Ghusl* is the ritual washing of the whole body with pure water. It has five Maliki obligations: intention, wetting the whole body, rubbing, working water through the hair and continuity. It is required in some cases after puberty, such as the end of a period, and recommended for Friday, Eid and ihram."
example: "أنوي، وأغسل كفيّ وأزيل الأذى، وأتوضأ، ثم أغسل رأسي، فجانبي الأيمن، فالأيسر. | Avec l’intention, je lave mes mains et toute souillure, je fais les ablutions, puis je lave ma tête, mon côté droit et mon côté gauche. | With intention, I wash my hands and any dirt, make wudu, then wash my head, my right side and my left."
picture: shower
tables:
  terms:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الطهارة الكبرى بالماء | la grande purification à l’eau | the major purification with water", "الغسل | Le ghousl | Ghusl", "يكون يوم الجمعة مثلا. | On le fait par exemple le vendredi. | It is done on Friday, for example.", "الوضوء | Le woudou | Wudu", "التيمم | Le tayammoum | Tayammum", "الطهارة الصغرى بالماء | la petite purification à l’eau | the minor purification with water", "الطهارة بالصعيد الطاهر | la purification avec de la terre | purification with clean earth"]
      - ["قصد العبادة بالقلب | vouloir dans son cœur accomplir l’adoration | meaning in your heart to worship", "النية | L’intention | Intention", "لا تُرى بالعين. | Elle ne se voit pas. | It cannot be seen.", "الدلك | Le frottement | Rubbing", "الموالاة | La continuité | Continuity", "إمرار اليد على الجلد | passer la main sur la peau | passing the hand over the skin", "المتابعة دون فاصل طويل | enchaîner sans longue pause | carrying on with no long pause"]
      - ["إمرار اليد على الجلد | passer la main sur la peau | passing the hand over the skin", "الدلك | Le frottement | Rubbing", "لا يكفي الوقوف تحت الماء. | Rester sous l’eau ne suffit pas. | Standing under water is not enough.", "الموالاة | La continuité | Continuity", "النية | L’intention | Intention", "المتابعة دون فاصل طويل | enchaîner sans longue pause | carrying on with no long pause", "قصد العبادة بالقلب | vouloir dans son cœur accomplir l’adoration | meaning in your heart to worship"]
      - ["إيصال الماء إلى أصول الشعر | faire pénétrer l’eau jusqu’aux racines des cheveux | getting water to the roots of the hair", "التخليل | Le takhlil | Takhlil", "يكون بالأصابع في الرأس. | Les doigts travaillent sur la tête. | The fingers work on the head.", "المضمضة | La madmada | Madmada", "الاستنثار | L’istinthar | Istinthar", "المتابعة دون فاصل طويل | enchaîner sans longue pause | carrying on with no long pause", "استعمال الماء فوق الحاجة | utiliser plus d’eau que nécessaire | using more water than needed"]
      - ["المتابعة دون فاصل طويل | enchaîner sans longue pause | carrying on with no long pause", "الموالاة | La continuité | Continuity", "لا أنتظر حتى يجف جسمي. | On n’attend pas de sécher. | You do not wait to dry.", "الدلك | Le frottement | Rubbing", "التيامن | Le tayamoun | Tayamun", "إمرار اليد على الجلد | passer la main sur la peau | passing the hand over the skin", "تقديم الجانب الأيمن | commencer par le côté droit | starting with the right side"]
      - ["تقديم الجانب الأيمن | commencer par le côté droit | starting with the right side", "التيامن | Le tayamoun | Tayamun", "هو مستحب في اللباس أيضا. | On fait de même pour s’habiller. | We do the same when dressing.", "الموالاة | La continuité | Continuity", "الدلك | Le frottement | Rubbing", "المتابعة دون فاصل طويل | enchaîner sans longue pause | carrying on with no long pause", "إمرار اليد على الجلد | passer la main sur la peau | passing the hand over the skin"]
      - ["استعمال الماء فوق الحاجة | utiliser plus d’eau que nécessaire | using more water than needed", "الإسراف | Le gaspillage | Waste", "ضده الاقتصاد. | C’est le contraire de l’économie. | It is the opposite of saving.", "الاقتصاد | L’économie | Thrift", "الإتقان | Le soin | Thoroughness", "المتابعة دون فاصل طويل | enchaîner sans longue pause | carrying on with no long pause", "إمرار اليد على الجلد | passer la main sur la peau | passing the hand over the skin"]
      - ["موضع من الجسد لم يصله الماء | un endroit du corps resté sec | a spot on the body left dry", "اللُّمعة | La lom’a | A lum’a", "يجب غسلها عند تذكرها. | Il faut la laver dès qu’on y pense. | It must be washed once noticed.", "الجبيرة | La jabira | A jabira", "النجاسة | La najassa | A najasa", "المتابعة دون فاصل طويل | enchaîner sans longue pause | carrying on with no long pause", "إمرار اليد على الجلد | passer la main sur la peau | passing the hand over the skin"]
  cases:
    columns: [text, answer, wrong1, wrong2, clue, fact]
    rows:
      - ["سبح رجل في البحر للمتعة فقط. | Un homme nage en mer, juste pour le plaisir. | A man swims in the sea just for fun.", "النية | L’intention | Intention", "الماء الطهور | L’eau pure | Pure water", "تعميم الجسد | Mouiller tout le corps | Wetting the whole body", "ماذا كان يقصد؟ | Que voulait-il faire ? | What did he mean to do?", "ماء البحر طهور، لكنه لم يقصد العبادة. | L’eau de mer est pure, mais il ne visait pas l’adoration. | Sea water is pure, but he did not mean to worship."]
      - ["نوى رجل الغسل، ووقف تحت الماء دون أن يحرك يديه. | Un homme veut faire le ghousl et reste sous l’eau sans bouger les mains. | A man intends ghusl and stands under the water without moving his hands.", "الدلك | Le frottement | Rubbing", "النية | L’intention | Intention", "الموالاة | La continuité | Continuity", "ما عمل اليدين؟ | Quel est le rôle des mains ? | What should the hands do?", "الدلك فرض عند المالكية. | Frotter est obligatoire dans le rite malikite. | Rubbing is required in the Maliki school."]
      - ["غسل رجل نصف جسده صباحا، وأجّل الباقي عمدا إلى المساء. | Un homme lave la moitié de son corps le matin et laisse exprès le reste pour le soir. | A man washes half his body in the morning and deliberately leaves the rest until evening.", "الموالاة | La continuité | Continuity", "الدلك | Le frottement | Rubbing", "المضمضة | Le rinçage de la bouche | Rinsing the mouth", "أنتبه للزمن. | Regarde le temps écoulé. | Notice the time gap.", "الفصل الطويل عمدا يوجب إعادة الغسل. | Après une longue pause volontaire, on recommence. | After a long deliberate gap, ghusl is started again."]
      - ["بلل رجل ظاهر شعره الكثيف، وبقيت جلدة رأسه جافة. | Un homme mouille ses cheveux épais en surface, et son crâne reste sec. | A man wets the surface of his thick hair, and his scalp stays dry.", "التخليل | Le takhlil | Takhlil", "الاستنشاق | Le rinçage du nez | Rinsing the nose", "الموالاة | La continuité | Continuity", "إلى أين يجب أن يصل الماء؟ | Jusqu’où l’eau doit-elle aller ? | How far must the water go?", "يجب إيصال الماء إلى أصول الشعر. | L’eau doit atteindre les racines. | Water must reach the roots."]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nكل استحمام غسل شرعي. | Vrai ou faux ?\nToute douche est un ghousl. | True or false?\nEvery shower is a ghusl."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "ما الذي يميز العبادة من العادة؟ | Qu’est-ce qui distingue adoration et habitude ? | What sets worship apart from habit?"
    explanation: "لا بد من النية وباقي الفرائض. | Il faut l’intention et les autres obligations. | It needs intention and the other obligations."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nيُستحب الغسل يوم العيد. | Vrai ou faux ?\nLe ghousl est recommandé le jour de l’Aïd. | True or false?\nGhusl is recommended on the day of Eid."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "هو يوم اجتماع وزينة. | C’est un jour de fête et de rencontre. | It is a day of gathering and dressing up."
    explanation: "نغتسل ونلبس أحسن الثياب. | On se lave et on met ses plus beaux habits. | We bathe and wear our best clothes."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nالصابون شرط لصحة الغسل. | Vrai ou faux ?\nLe savon est obligatoire pour le ghousl. | True or false?\nSoap is required for ghusl."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "أراجع الفرائض الخمس. | Revois les cinq obligations. | Go over the five obligations."
    explanation: "يكفي الماء الطهور، والصابون للنظافة. | L’eau pure suffit. Le savon sert à la propreté. | Pure water is enough. Soap is for cleanliness."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nمن يضره الماء يتيمم بدل الغسل الواجب. | Vrai ou faux ?\nSi l’eau est dangereuse pour lui, le malade remplace le ghousl obligatoire par le tayammoum. | True or false?\nSomeone whom water would harm does tayammum instead of a required ghusl."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "الدين يسر. | La religion est facilité. | Religion is meant to be easy."
    explanation: "التيمم ينوب عن الوضوء والغسل. | Le tayammoum remplace les ablutions et le ghousl. | Tayammum replaces both wudu and ghusl."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nيكفي في الغسل مسح الرأس. | Vrai ou faux ?\nDans le ghousl, il suffit d’essuyer la tête. | True or false?\nIn ghusl it is enough to wipe the head."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "هذا حكم الوضوء. | C’est la règle des petites ablutions. | That is the rule for wudu."
    explanation: "يجب غسل الرأس وتخليل الشعر. | Il faut laver la tête jusqu’aux racines. | The head must be washed to the roots."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nمن آداب الغسل الاستتار عن الناس. | Vrai ou faux ?\nOn fait le ghousl à l’abri des regards. | True or false?\nGhusl is done out of other people’s sight."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "الحياء من الإيمان. | La pudeur fait partie de la foi. | Modesty is part of faith."
    explanation: "يحفظ المسلم خصوصية جسده. | Le musulman protège son intimité. | Muslims protect their privacy."
  - table: terms
    rows: [1, 5]
    difficulty: 3
    prompt: "ما الوصف المناسب؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "كم فريضة للغسل عند المالكية؟ | Combien d’obligations le ghousl a-t-il dans le rite malikite ? | How many obligations does ghusl have in the Maliki school?"
    number: 5
    hint: "أقل من فرائض الوضوء باثنتين. | Deux de moins que les ablutions. | Two fewer than wudu."
    explanation: "النية، والتعميم، والدلك، والتخليل، والموالاة. | L’intention, tout le corps, le frottement, les cheveux et la continuité. | Intention, the whole body, rubbing, the hair and continuity."
  - difficulty: 4
    prompt: "أرتب صفة الغسل الكامل. | Range les étapes du ghousl complet. | Order the steps of a full ghusl."
    sequence: ["غسل الكفين وإزالة الأذى | Laver les mains et ôter les souillures | Wash hands and any dirt", "الوضوء | Faire les ablutions | Make wudu", "غسل الرأس | Laver la tête | Wash the head", "الجانب الأيمن | Le côté droit | The right side", "الجانب الأيسر | Le côté gauche | The left side"]
    hint: "الأعلى قبل الأسفل، والأيمن قبل الأيسر. | Le haut avant le bas, la droite avant la gauche. | Top before bottom, right before left."
    explanation: "أتنظف وأتوضأ، ثم أعمم الماء بدءا بالرأس. | On se nettoie, on fait les ablutions, puis on lave tout en partant de la tête. | We clean, make wudu, then wash everything from the head down."
  - difficulty: 4
    prompt: "ألمس ما هو سنة في الغسل عند المالكية. | Touche ce qui est une sounna du ghousl (rite malikite). | Tap the one that is a sunna of ghusl (Maliki school)."
    sentence: "النية، الدلك، <المضمضة>، الموالاة | intention, frottement, <madmada>, continuité | intention, rubbing, <madmada>, continuity"
    hint: "هي سنة في الوضوء أيضا. | C’est aussi une sounna des ablutions. | It is a sunna in wudu too."
    explanation: "المضمضة سنة في الغسل عند المالكية. | Se rincer la bouche est une sounna dans le rite malikite. | Rinsing the mouth is a sunna in the Maliki school."
  - difficulty: 4
    prompt: "كم مرة يُستحب صب الماء على الرأس في الغسل؟ | Combien de fois est-il recommandé de verser l’eau sur la tête dans le ghousl ? | How many times is it recommended to pour water over the head in ghusl?"
    number: 3
    hint: "مثل غسل الوجه في الوضوء. | Comme pour le visage dans les ablutions. | As for the face in wudu."
    explanation: "يُغسل الرأس بثلاث غرفات. | On verse l’eau trois fois sur la tête. | Water is poured over the head three times."
  - difficulty: 4
    prompt: "ألمس اليوم الذي يُسن فيه الغسل كل أسبوع. | Touche le jour où le ghousl est une sounna chaque semaine. | Tap the day on which ghusl is a weekly sunna."
    sentence: "الاثنين، الخميس، <الجمعة>، السبت | lundi, jeudi, <vendredi>, samedi | Monday, Thursday, <Friday>, Saturday"
    hint: "فيه خطبة قبل الصلاة. | Il y a un sermon ce jour-là. | There is a sermon that day."
    explanation: "يُسن الغسل لمن يحضر صلاة الجمعة. | C’est une sounna pour qui va à la prière du vendredi. | It is a sunna for those attending the Friday prayer."
  - table: cases
    difficulty: 5
    prompt: "{text}\nما الذي ينقصه ليصح غسله؟ | {text}\nQue manque-t-il pour un ghousl valable ? | {text}\nWhat is missing for a valid ghusl?"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أتم رجل فرائض الغسل ونسي المضمضة. ما الحكم عند المالكية؟ | Un homme fait tout le ghousl, mais oublie de se rincer la bouche. Qu’en dit le rite malikite ? | A man completes ghusl but forgets to rinse his mouth. What is the Maliki ruling?"
    answer: "غسله صحيح | Il est valable | It is valid"
    distractors: ["يعيد الغسل كله | Il doit tout refaire | He must redo it all", "يتيمم بدلا منها | Il ajoute un tayammoum | He adds a tayammum"]
    hint: "هل هي من الخمس؟ | Est-ce l’une des cinq obligations ? | Is it one of the five obligations?"
    explanation: "المضمضة سنة، ونسيانها لا يبطل الغسل. | C’est une sounna : l’oublier n’annule rien. | It is a sunna, so forgetting it does not invalidate ghusl."
  - difficulty: 5
    prompt: "بعد الغسل مباشرة رأى رجل موضعا جافا في ذراعه. ماذا يفعل؟ | Juste après le ghousl, un homme voit un endroit sec sur son bras. Que fait-il ? | Right after ghusl, a man sees a dry spot on his arm. What does he do?"
    answer: "يغسله فورا | Il le lave aussitôt | He washes it at once"
    distractors: ["يتركه لأنه صغير | Il le laisse, car il est petit | He leaves it, as it is small", "يغسله في الغد | Il le lavera demain | He washes it tomorrow"]
    hint: "التعميم فرض. | Tout le corps doit être lavé. | The whole body must be washed."
    explanation: "يغسل الموضع المنسي حالا، ويصح غسله. | Il lave l’endroit oublié, et son ghousl est valable. | He washes the missed spot, and his ghusl is valid."
  - difficulty: 5
    prompt: "ما الحكمة من غسل الجمعة؟ | Quelle est la sagesse du ghousl du vendredi ? | What is the wisdom of the Friday ghusl?"
    answer: "حضور الجماعة بنظافة | Être propre parmi les autres | Being clean among others"
    distractors: ["تعويض صلوات الأسبوع | Rattraper les prières de la semaine | Making up the week’s prayers", "الاستغناء عن الوضوء أسبوعا | Éviter les ablutions une semaine | Skipping wudu for a week"]
    hint: "يزدحم المسجد في هذا اليوم. | La mosquée est pleine ce jour-là. | The mosque is crowded that day."
    explanation: "يتنظف المسلم حتى لا يؤذي غيره برائحته. | On se lave pour ne gêner personne. | We wash so as not to bother anyone."
  - difficulty: 5
    prompt: "كيف أغتسل على السنة؟ | Comment faire le ghousl selon la sounna ? | How is ghusl done according to the sunna?"
    picture: droplet
    answer: "أعمم جسدي بماء قليل | Tout laver avec peu d’eau | Wash fully with little water"
    distractors: ["أترك الماء يجري طويلا احتياطا | Laisser couler longtemps par prudence | Let the water run long to be safe", "أغسل بعض جسدي لأوفر الماء | Laver une partie pour économiser | Wash only part to save water"]
    hint: "أجمع بين الإتقان والاقتصاد. | Il faut à la fois bien faire et économiser. | Be both thorough and sparing."
    explanation: "كان النبي صلى الله عليه وسلم يغتسل بماء قليل. | Le Prophète (paix et salut sur lui) se lavait avec peu d’eau. | The Prophet (peace be upon him) bathed with little water."
