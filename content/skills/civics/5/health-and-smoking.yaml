order: 3
title: "صحتي وأضرار التدخين | Ma santé et les dangers du tabac | Health and the harm of smoking"
remedial: civics-4-respect
explanation: "أحمي صحتي بالغذاء المتوازن والرياضة والنوم والنظافة. التدخين يسبب الإدمان، ويضر المدخن ومن حوله. | Tu protèges ta santé par une alimentation équilibrée, le sport, le sommeil et l’hygiène. Le tabac rend dépendant et nuit au fumeur comme à son entourage. | You protect your health with balanced food, exercise, sleep and hygiene. Smoking is addictive and harms both smokers and the people around them."
example: "عُرضت على سامي سيجارة، فقال: «لا، شكرا»، وابتعد. | On propose une cigarette à Sami. Il dit : « Non, merci » et s’éloigne. | Sami is offered a cigarette. He says “No, thanks” and walks away."
picture: "no-smoking"
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["الإدمان | La dépendance | Addiction", "صعوبة التوقف عن عادة ضارة | La difficulté à arrêter une habitude nocive | Finding it very hard to stop a harmful habit", "يفقد فيه الشخص حرية الاختيار. | On y perd sa liberté de choisir. | It takes away free choice.", "الحساسية | L’allergie | Allergy", "العدوى | La contagion | Infection"]
      - ["التدخين السلبي | Le tabagisme passif | Passive smoking", "استنشاق دخان الآخرين | Respirer la fumée des autres | Breathing other people’s smoke", "يصيب من لا يحمل سيجارة. | Il touche ceux qui n’ont pas de cigarette. | It affects people with no cigarette.", "الإدمان | La dépendance | Addiction", "العدوى | La contagion | Infection"]
      - ["الرئتان | Les poumons | The lungs", "عضوا التنفس | Les organes de la respiration | The organs of breathing", "توجدان في الصدر. | Ils sont dans la poitrine. | They are in the chest.", "الكليتان | Les reins | The kidneys", "الأمعاء | Les intestins | The intestines"]
      - ["اللقاح | Un vaccin | A vaccine", "مستحضر يدرب الجسم على مقاومة مرض | Un produit qui prépare le corps à combattre une maladie | A product that trains the body to fight a disease", "يعطى غالبا بحقنة. | On le reçoit souvent par piqûre. | It is often given by injection.", "الضمادة | Un pansement | A bandage", "المسكّن | Un calmant | A painkiller"]
      - ["النيكوتين | La nicotine | Nicotine", "مادة في التبغ يتعلق بها الدماغ | La substance du tabac que le cerveau réclame | The tobacco substance the brain craves", "توجد أيضا في سجائر إلكترونية كثيرة. | Beaucoup de cigarettes électroniques en contiennent aussi. | Many vapes contain it too.", "القطران | Le goudron | Tar", "الكافيين | La caféine | Caffeine"]
      - ["القطران | Le goudron | Tar", "مادة سوداء لزجة في الدخان | Un dépôt noir et collant de la fumée | A sticky black substance in smoke", "يلطخ الأسنان والأصابع. | Il tache les dents et les doigts. | It stains teeth and fingers.", "النيكوتين | La nicotine | Nicotine", "بخار الماء | La vapeur d’eau | Water vapour"]
      - ["الوصفة الطبية | L’ordonnance | A prescription", "ورقة تحدد الدواء ومقداره | Le papier qui indique les médicaments à prendre | A paper saying which medicine to take", "نقدمها للصيدلي. | On la donne au pharmacien. | We give it to the pharmacist.", "الفاتورة | La facture | A bill", "الشهادة الطبية | Le certificat médical | A sick note"]
      - ["التغذية المتوازنة | L’alimentation équilibrée | A balanced diet", "أكل متنوع بكميات مناسبة | Manger varié et sans excès | Eating varied food in the right amounts", "فيها خضر وفواكه وحبوب. | Elle comprend légumes, fruits et céréales. | It includes vegetables, fruit and grains.", "الصيام | Le jeûne | Fasting", "الشراهة | La gourmandise | Overeating"]
  habits:
    columns: [icon, situation, answer, clue]
    rows:
      - ["soap", "غسل اليدين قبل الأكل | Se laver les mains avant de manger | Washing hands before eating", "يمنع انتقال الجراثيم | Éviter de transmettre des microbes | It stops germs spreading", "تلمس اليدان أشياء كثيرة متسخة. | Les mains touchent beaucoup de choses sales. | Hands touch many dirty things."]
      - ["toothbrush", "استعمال الفرشاة والمعجون | Utiliser brosse et dentifrice | Using a brush and toothpaste", "يقي من التسوس | Prévenir les caries | It prevents tooth decay", "تبقى بقايا السكر في الفم. | Du sucre reste dans la bouche. | Sugar stays in the mouth."]
      - ["person-running", "ممارسة الرياضة | Faire du sport | Doing sport", "يقوي القلب والعضلات | Renforcer le cœur et les muscles | It strengthens heart and muscles", "يتحرك الجسم ويتسارع النبض. | Le corps bouge et le pouls accélère. | The body moves and the pulse speeds up."]
      - ["person-in-bed", "النوم باكرا | Se coucher tôt | Going to bed early", "يريح الدماغ | Reposer le cerveau | It rests the brain", "السهر يضعف التركيز. | Veiller nuit à la concentration. | Late nights harm concentration."]
      - ["billed-cap", "وضع قبعة في الصيف | Porter une casquette en été | Wearing a cap in summer", "يحمي من الشمس | Se protéger du soleil | It protects from the sun", "تكون الأشعة قوية عند الظهر. | Les rayons sont forts à midi. | The rays are strong at midday."]
      - ["headphone", "خفض صوت السماعات | Baisser le volume du casque | Turning headphones down", "يحافظ على السمع | Préserver l’audition | It protects hearing", "الضجيج يتعب الأذن. | Le bruit fatigue l’oreille. | Noise strains the ears."]
  claims:
    columns: [situation, answer, distractor, clue, fact]
    rows:
      - ["الشيشة آمنة لأن دخانها يمر في الماء. | La chicha est inoffensive, car sa fumée passe dans l’eau. | Shisha is safe because its smoke passes through water.", "خطأ | Faux | False", "صحيح | Vrai | True", "هل تبريد الدخان يزيل سمومه؟ | Refroidir la fumée enlève-t-il ses poisons ? | Does cooling smoke remove its poisons?", "يبقى دخان الشيشة ساما رغم الماء. | La fumée de chicha reste toxique malgré l’eau. | Shisha smoke stays toxic despite the water."]
      - ["الإقلاع عن التدخين مفيد في أي عمر. | Arrêter de fumer est utile à tout âge. | Giving up smoking helps at any age.", "صحيح | Vrai | True", "خطأ | Faux | False", "ماذا يحدث حين يتوقف دخول السموم؟ | Que se passe-t-il quand les poisons n’entrent plus ? | What happens when the poisons stop coming in?", "يتحسن التنفس وتقل مخاطر المرض. | Le souffle s’améliore et les risques diminuent. | Breathing improves and the risk of disease falls."]
      - ["السيجارة الإلكترونية آمنة للأطفال. | La cigarette électronique est inoffensive pour les enfants. | Vapes are harmless to children.", "خطأ | Faux | False", "صحيح | Vrai | True", "هل تحتوي على ماء ونكهة فقط؟ | Ne contient-elle que de l’eau et un parfum ? | Do they hold only water and flavour?", "تهيج الرئتين، وقد تسبب الإدمان. | Elle irrite les poumons et peut rendre dépendant. | They irritate the lungs and can be addictive."]
      - ["التدخين يضر القلب أيضا. | Le tabac abîme aussi le cœur. | Smoking harms the heart too.", "صحيح | Vrai | True", "خطأ | Faux | False", "تنتقل السموم مع الدم. | Les poisons voyagent avec le sang. | The poisons travel in the blood.", "يتلف التدخين الأوعية الدموية. | Le tabac abîme les vaisseaux sanguins. | Smoking damages blood vessels."]
      - ["تدخين سيجارة واحدة في اليوم آمن. | Une seule cigarette par jour est inoffensive. | Smoking one cigarette a day is safe.", "خطأ | Faux | False", "صحيح | Vrai | True", "هل توجد سيجارة بلا سموم؟ | Existe-t-il une cigarette sans poison ? | Is any cigarette free of poison?", "لا يوجد قدر آمن من التدخين. | Il n’existe pas de dose de tabac sans risque. | There is no safe amount of smoking."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["يقول زميل: «جرب سيجارة وإلا فلست صديقي». ماذا أفعل؟ | Un camarade dit : « Fume, sinon on n’est plus amis. » Que fais-tu ? | A classmate says: “Smoke, or we are not friends.” What do you do?", "أرفض وأبتعد | Je refuse et je pars | Refuse and leave", "أجرب مرة واحدة | J’essaie une seule fois | Try it just once", "آخذها لوقت لاحق | Je la garde pour plus tard | Keep it for later", "هل يدفعني الصديق إلى ما يضرني؟ | Un ami te pousse-t-il à te faire du mal ? | Would a friend push you to harm yourself?", "من حقي أن أقول لا، والصديق يحترم ذلك. | Tu as le droit de dire non, et un ami le respecte. | You may say no, and a real friend respects that."]
      - ["لماذا يمنع التدخين في أماكن عمومية مغلقة؟ | Pourquoi interdit-on de fumer dans des lieux publics fermés ? | Why is smoking banned in enclosed public places?", "لحماية صحة الجميع | Pour la santé de tous | To protect everyone’s health", "لرفع ثمن السجائر | Pour augmenter le prix du tabac | To raise the price of tobacco", "لحماية الأثاث فقط | Seulement pour protéger les meubles | Only to protect the furniture", "من يتنفس هواء القاعة؟ | Qui respire l’air de la salle ? | Who breathes the air in the room?", "يضر الدخان غير المدخنين أيضا. | La fumée nuit aussi aux non-fumeurs. | Smoke harms non-smokers too."]
      - ["يريد عمي الإقلاع عن التدخين. كيف أساعده؟ | Ton oncle veut arrêter de fumer. Comment l’aider ? | Your uncle wants to stop smoking. How can you help?", "أشجعه على زيارة طبيب | L’encourager à voir un médecin | Encourage him to see a doctor", "ألومه أمام أفراد العائلة | Le critiquer devant la famille | Blame him in front of the family", "أنصحه بتدخين الشيشة | Lui conseiller la chicha | Suggest he tries shisha instead", "الإدمان مشكلة صحية لها علاج. | La dépendance se soigne. | Addiction can be treated.", "الدعم والمتابعة الطبية يزيدان فرص النجاح. | Le soutien et l’aide médicale augmentent les chances de réussir. | Support and medical help make success more likely."]
      - ["يؤلمني رأسي، ووجدت دواء في الدرج. ماذا أفعل؟ | Tu as mal à la tête et tu trouves un médicament. Que fais-tu ? | You have a headache and find some medicine. What do you do?", "أخبر والديّ | J’en parle à mes parents | Tell my parents", "آخذ نصف حبة | J’en prends la moitié | Take half a tablet", "أسأل زميلي عن المقدار | Je demande la dose à un ami | Ask a friend how much to take", "قد يكون الدواء الخاطئ خطيرا. | Un mauvais médicament peut être dangereux. | The wrong medicine can be dangerous.", "لا آخذ دواء إلا بإشراف راشد مسؤول. | On ne prend un médicament qu’avec un adulte responsable. | Take medicine only with a responsible adult."]
      - ["ما الذي يحمي رضيعا من دخان السجائر؟ | Qu’est-ce qui protège un bébé de la fumée du tabac ? | What protects a baby from tobacco smoke?", "بيت بلا تدخين | Une maison sans tabac | A smoke-free home", "رش معطر الجو | Un parfum d’intérieur | Air freshener", "التدخين في غرفة مجاورة | Fumer dans la pièce voisine | Smoking in the next room", "ينتشر الدخان حتى دون أن نراه. | La fumée se répand même sans être visible. | Smoke spreads even when we cannot see it.", "لا يزيل العطر ولا الباب سموم الدخان. | Ni un parfum ni une porte n’arrêtent ses poisons. | Neither perfume nor a door stops its poisons."]
      - ["لماذا يتعب المدخن بسرعة عند الجري؟ | Pourquoi un fumeur s’essouffle-t-il vite ? | Why does a smoker tire quickly when running?", "يصل إلى عضلاته أكسجين أقل | Ses muscles reçoivent moins d’oxygène | The muscles get less oxygen", "يصل إلى عضلاته أكسجين أكثر | Ses muscles reçoivent plus d’oxygène | The muscles get more oxygen", "تصير عظامه أثقل من قبل | Ses os deviennent bien plus lourds | The bones become much heavier", "أفكر في عمل الرئتين والدم. | Pense au rôle des poumons et du sang. | Think about what lungs and blood do.", "يضر الدخان الرئتين ويضعف نقل الأكسجين. | La fumée abîme les poumons et gêne le transport de l’oxygène. | Smoke harms the lungs and reduces oxygen in the blood."]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{definition} | Que décrit-on ici ?\n{definition} | What is described here?\n{definition}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*: {definition}. | *{term}*\n{definition}. | *{term}*\n{definition}."
  - table: terms
    rows: [1, 5]
    difficulty: 2
    prompt: "أختار الوصف الصحيح:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 2
    hint: "{clue}"
    explanation: "{definition}. {clue}"
  - table: habits
    difficulty: 3
    prompt: "ما الفائدة الأولى لهذا السلوك؟\n{situation} | À quoi sert surtout cette habitude ?\n{situation} | What is the main benefit of this habit?\n{situation}"
    picture: "{icon}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: claims
    difficulty: 4
    prompt: "صحيح أم خطأ؟\n{situation} | Vrai ou faux ?\n{situation} | True or false?\n{situation}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "ينفق مدخن 30 درهما كل يوم. كم درهما يوفر في 30 يوما إذا أقلع؟ | Un fumeur dépense 30 dirhams par jour. Combien économise-t-il en 30 jours s’il arrête ? | A smoker spends 30 dirhams a day. How much is saved in 30 days by stopping?"
    number: 900
    hint: "أضرب مصروف اليوم في عدد الأيام. | Multiplie la dépense par le nombre de jours. | Multiply the daily cost by the days."
    explanation: "يضر التدخين ميزانية الأسرة أيضا: $30 × 30 = 900$ | Le tabac pèse aussi sur le budget : $30 × 30 = 900$ | Smoking hurts the budget too: $30 × 30 = 900$"
  - difficulty: 5
    prompt: "أرتب مسار سموم الدخان في الجسم. | Range le trajet des poisons de la fumée dans le corps. | Order the path that the poisons in smoke take through the body."
    sequence: ["الفم | la bouche | the mouth", "القصبة الهوائية | la trachée | the windpipe", "الرئتان | les poumons | the lungs", "الدم | le sang | the blood"]
    hint: "يتبع الدخان طريق الهواء. | La fumée suit le chemin de l’air. | Smoke follows the same path as air."
    explanation: "تمر السموم من الرئتين إلى الدم، فتصل إلى الجسم كله. | Des poumons, les poisons passent dans le sang et gagnent tout le corps. | From the lungs, the poisons enter the blood and reach the whole body."
