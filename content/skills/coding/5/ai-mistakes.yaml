order: 5
title: "أخطاء الذكاء الاصطناعي | Les erreurs de l’IA | Mistakes that AI makes"
remedial: coding-4-training-examples
explanation: "يخمّن الذكاء الاصطناعي اعتمادا على أمثلته. قد يخطئ إذا كانت ناقصة أو خاطئة أو قديمة، وقد يختلق معلومات ويقولها بثقة. لذلك أتحقق من جوابه في مصدر موثوق. | Une IA devine à partir de ses exemples. Elle se trompe s’ils sont incomplets, faux ou anciens, et elle peut inventer avec assurance. Je vérifie donc sa réponse dans une source fiable. | AI guesses from its examples. It goes wrong when they are incomplete, false or old, and it can make things up with confidence. So I check its answer in a reliable source."
example: "يقول روبوت محادثة إن للعنكبوت ست أرجل. أفتح كتاب العلوم فأجد أنها ثمان. | Une IA affirme que l’araignée a six pattes. Je vérifie dans mon livre de sciences : elle en a huit. | A chatbot says a spider has six legs. I check my science book and find it has eight."
picture: robot
tables:
  claims:
    columns: [icon, sentence, clue, fact]
    rows:
      - - classical-building
        - "عاصمة المغرب هي <مراكش> وعملته الدرهم. | La capitale du Maroc est <Marrakech> et sa monnaie est le dirham. | Morocco’s capital is <Marrakesh> and its currency is the dirham."
        - "أين يوجد البرلمان؟ | Où siège le Parlement ? | Where does Parliament sit?"
        - "العاصمة هي الرباط. | La capitale est Rabat. | The capital is Rabat."
      - - spider
        - "للعنكبوت <ست> أرجل، وهو ينسج الخيوط. | L’araignée a <six> pattes et tisse des toiles. | A spider has <six> legs and spins webs."
        - "أعد الأرجل. | Compte les pattes. | Count the legs."
        - "للعنكبوت ثماني أرجل. | Elle a huit pattes. | It has eight legs."
      - - sunrise
        - "تشرق الشمس كل صباح من <الشمال>. | Chaque matin, le soleil se lève au <nord>. | Every morning the sun rises in the <north>."
        - "أفحص الجهة. | Vérifie la direction. | Check the direction."
        - "تشرق الشمس من الشرق. | Il se lève à l’est. | It rises in the east."
      - - dolphin
        - "يعيش الدلفين في البحر ويتنفس <بالخياشيم>. | Le dauphin vit en mer et respire avec des <branchies>. | A dolphin lives in the sea and breathes with <gills>."
        - "لماذا يصعد إلى السطح؟ | Pourquoi remonte-t-il à la surface ? | Why does it come to the surface?"
        - "للدلفين رئتان. | Il a des poumons. | It has lungs."
      - - calendar
        - "في السنة 12 شهرا وفي الأسبوع <8> أيام. | Une année a 12 mois et une semaine a <8> jours. | A year has 12 months and a week has <8> days."
        - "أفحص كل عدد. | Vérifie chaque nombre. | Check each number."
        - "في الأسبوع 7 أيام. | Une semaine a 7 jours. | A week has 7 days."
  sums:
    columns: [sum, claim, value]
    rows:
      - ["7 × 8", 54, 56]
      - ["125 + 87", 202, 212]
      - ["300 - 46", 264, 254]
  causes:
    columns: [icon, story, cause, wrong1, wrong2, clue, difficulty1]
    rows:
      - - herb
        - "تدرّب تطبيق على نباتات أوروبا فقط، فلم يعرف شجرة الأركان. | Entraînée sur des plantes d’Europe, une appli ne reconnaît pas l’arganier. | Trained only on European plants, an app fails to name an argan tree."
        - "أمثلة ناقصة | des exemples manquants | missing examples"
        - "تسميات خاطئة | des étiquettes fausses | wrong labels"
        - "مدخلات غير واضحة | une entrée peu nette | unclear input"
        - "لم ير هذه الشجرة قط. | Elle n’a jamais vu cet arbre. | It has never seen this tree."
        - 2
      - - bus
        - "يعطيني المساعد مواعيد الحافلات للسنة الماضية. | Un assistant me donne les horaires de bus de l’an dernier. | An assistant gives me last year’s bus times."
        - "معلومات قديمة | des données anciennes | out-of-date data"
        - "مدخلات غير واضحة | une entrée peu nette | unclear input"
        - "تسميات خاطئة | des étiquettes fausses | wrong labels"
        - "كان جوابه صحيحا من قبل. | Sa réponse était juste autrefois. | Its answer used to be right."
        - 2
      - - microphone
        - "يفهمني الهاتف في البيت، ويخطئ وسط ضجيج السوق. | Le téléphone me comprend à la maison, mais pas dans le bruit du souk. | My phone understands me at home, but not in a noisy souk."
        - "مدخلات غير واضحة | une entrée peu nette | unclear input"
        - "معلومات قديمة | des données anciennes | out-of-date data"
        - "تسميات خاطئة | des étiquettes fausses | wrong labels"
        - "اختلط صوتي بأصوات أخرى. | Ma voix se mêle à d’autres sons. | My voice is mixed with other sounds."
        - 2
      - - peach
        - "كُتب «تفاح» تحت صور الخوخ عند التدريب، فصار يخلط بينهما. | À l’entraînement, on a écrit « pomme » sous les pêches. L’IA les confond. | In training, “apple” was written under peaches. The AI now mixes them up."
        - "تسميات خاطئة | des étiquettes fausses | wrong labels"
        - "معلومات قديمة | des données anciennes | out-of-date data"
        - "مدخلات غير واضحة | une entrée peu nette | unclear input"
        - "أخطأ من حضّر الأمثلة. | Celui qui a préparé les exemples s’est trompé. | Whoever prepared the examples slipped up."
        - 2
      - - camera
        - "يقرأ التطبيق خطي عادة، لكنه فشل مع صورة مهتزة. | L’appli lit bien mon écriture, sauf sur une photo bougée. | An app reads my writing well, except in a shaky photo."
        - "مدخلات غير واضحة | une entrée peu nette | unclear input"
        - "معلومات قديمة | des données anciennes | out-of-date data"
        - "تسميات خاطئة | des étiquettes fausses | wrong labels"
        - "الحروف ضبابية. | Les lettres sont floues. | The letters are blurred."
        - 2
      - - speaking-head
        - "تدرّب مترجم على الفصحى وحدها، فأخطأ في الدارجة. | Un traducteur n’a appris que l’arabe standard et se trompe en darija. | A translator learnt only Standard Arabic and fails on Darija."
        - "أمثلة ناقصة | des exemples manquants | missing examples"
        - "مدخلات غير واضحة | une entrée peu nette | unclear input"
        - "تسميات خاطئة | des étiquettes fausses | wrong labels"
        - "لم يصادف هذه الكلمات. | Il n’a jamais rencontré ces mots. | It never met these words."
        - 2
      - - motorway
        - "لا يعرف تطبيق الخرائط جسرا افتُتح أمس. | Une appli de cartes ignore un pont ouvert hier. | A map app does not know a bridge that opened yesterday."
        - "معلومات قديمة | des données anciennes | out-of-date data"
        - "مدخلات غير واضحة | une entrée peu nette | unclear input"
        - "تسميات خاطئة | des étiquettes fausses | wrong labels"
        - "تغير العالم بعد إعداده. | Le monde a changé depuis sa préparation. | The world changed after it was built."
        - 3
  results:
    columns: [catsRight, catsWrong, dogsRight, dogsWrong, errors]
    rows:
      - [18, 2, 15, 5, 7]
      - [24, 6, 21, 9, 15]
      - [47, 3, 32, 18, 21]
  rates:
    columns: [rate, total, errors, difficulty1]
    rows:
      - [10, 50, 5, 3]
      - [20, 300, 15, 4]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "جواب روبوت المحادثة مكتوب بثقة ودون أخطاء إملائية. هل هو صحيح؟ | Une IA répond avec assurance et sans faute. Sa réponse est-elle vraie ? | A chatbot answers confidently with perfect spelling. Is it true?"
        - "ليس بالضرورة | pas forcément | not necessarily"
        - "نعم، دائما | oui, toujours | yes, always"
        - "لا، أبدا | non, jamais | no, never"
        - "هل الأسلوب دليل؟ | Le style est-il une preuve ? | Is style proof?"
        - "يكتب الصحيح والخاطئ بالأسلوب نفسه. | Elle écrit le vrai et le faux sur le même ton. | It writes true and false things in the same tone."
        - 4
      - - "ما أفضل طريقة للتحقق من تاريخ أعطاه الذكاء الاصطناعي؟ | Comment vérifier au mieux une date donnée par une IA ? | What is the best way to check a date that an AI gave?"
        - "أراجع كتاب التاريخ | ouvrir un livre d’histoire | look in a history book"
        - "أسأله إن كان متأكدا | lui demander si elle est sûre | ask it whether it is sure"
        - "أطلب منه إعادة الجواب | lui faire répéter sa réponse | ask it to repeat the answer"
        - "أحتاج إلى مصدر مستقل. | Il faut une source indépendante. | You need an independent source."
        - "قد يكرر النظام خطأه، فألجأ إلى مصدر آخر. | Elle peut répéter son erreur : il faut une autre source. | It may repeat its mistake, so use another source."
        - 4
      - - "ذكر الذكاء الاصطناعي كتابا لا يوجد في أي مكتبة أو فهرس. ما التفسير المرجح؟ | Une IA cite un livre absent de tous les catalogues. Quelle est l’explication probable ? | An AI names a book that is in no library catalogue. What is the likely reason?"
        - "اختلق العنوان | elle l’a inventé | it made it up"
        - "الكتاب سري | le livre est secret | the book is secret"
        - "كل الفهارس مخطئة | les catalogues ont tous tort | every catalogue is wrong"
        - "هو يركّب كلمات تبدو معقولة. | Elle assemble des mots plausibles. | It strings together likely words."
        - "قد يولّد مراجع غير موجودة. | Une IA peut produire de fausses références. | AI can produce references that do not exist."
        - 4
      - - "أشعر بالمرض، واقترح روبوت محادثة دواء. ماذا أفعل؟ | Je suis malade et une IA conseille un médicament. Que faire ? | I feel ill and a chatbot suggests a medicine. What do I do?"
        - "أخبر والديّ ونسأل طبيبا | voir mes parents et un médecin | tell my parents and see a doctor"
        - "آخذ نصف الجرعة المقترحة | prendre la moitié de la dose indiquée | take half of the dose it suggests"
        - "أسأل روبوتا آخر ثم آخذه | demander à une autre IA, puis le prendre | ask another chatbot, then take it"
        - "من يستطيع فحصي؟ | Qui peut t’examiner ? | Who can examine you?"
        - "الخطأ في الصحة خطير، والقرار للطبيب. | Une erreur de santé est grave : c’est au médecin de décider. | A health mistake is serious, so a doctor decides."
        - 5
      - - "يرسم نظام كل الأطباء رجالا. لماذا على الأرجح؟ | Une IA dessine toujours les médecins en hommes. Pourquoi, sans doute ? | An AI always draws doctors as men. What is the likely reason?"
        - "أمثلته غير متوازنة | ses exemples sont déséquilibrés | its examples were unbalanced"
        - "لا توجد طبيبات | aucune femme n’est médecin | there are no women doctors"
        - "شاشة الحاسوب معطلة | l’écran de l’ordinateur est en panne | the computer screen is faulty"
        - "من أين تعلم صورة الطبيب؟ | Où a-t-elle appris à quoi ressemble un médecin ? | Where did it learn what doctors look like?"
        - "هذا تحيز: يكرر النظام ما غلب في أمثلته. | C’est un biais : elle reproduit ce qui domine dans ses exemples. | This is bias: it copies what was most common in its examples."
        - 5
      - - "يقول نظام: «قط، باحتمال 60 من 100». ماذا يعني؟ | Une IA dit : « chat, à 60 chances sur 100 ». Qu’est-ce que cela signifie ? | An AI says, “cat, 60 chances in 100”. What does that mean?"
        - "قد لا يكون قطا | ce n’est peut-être pas un chat | it might not be a cat"
        - "في الصورة 60 قطا | il y a 60 chats sur la photo | there are 60 cats in the photo"
        - "هو قط بالتأكيد | c’est un chat, à coup sûr | it is certainly a cat"
        - "ماذا عن 40 الباقية؟ | Et les 40 autres chances ? | What about the other 40?"
        - "الجواب تخمين غير مؤكد. | La réponse est une estimation incertaine. | The answer is an uncertain guess."
        - 5
      - - "أين يكون خطأ الذكاء الاصطناعي أخطر؟ | Où une erreur d’IA est-elle la plus grave ? | Where is an AI mistake most serious?"
        - "في قيادة سيارة | en conduisant une voiture | driving a car"
        - "في اقتراح أنشودة | en proposant une chanson | suggesting a song"
        - "في ترتيب صور العطلة | en triant des photos de vacances | sorting holiday photos"
        - "أين قد يتأذى أحد؟ | Où quelqu’un peut-il être blessé ? | Where could someone be hurt?"
        - "كلما كبر الخطر زادت الحاجة إلى مراقبة الإنسان. | Plus le risque est grand, plus un humain doit surveiller. | The greater the risk, the more a person must supervise."
        - 5
      - - "نسخت جوابا خاطئا من روبوت محادثة في واجبي. من كان عليه التحقق؟ | J’ai recopié une erreur d’IA dans mon devoir. Qui devait vérifier ? | I copied a chatbot’s mistake into my homework. Who should have checked?"
        - "أنا | moi | me"
        - "الحاسوب | l’ordinateur | the computer"
        - "زميلي | mon voisin | my classmate"
        - "اسم من على الورقة؟ | Quel nom est sur la copie ? | Whose name is on the page?"
        - "الأداة تساعد، والمسؤولية على من يستعملها. | L’outil aide, mais son utilisateur reste responsable. | A tool helps, but its user stays responsible."
        - 5
      - - "في صورة مولدة يد بسبع أصابع. لماذا؟ | Sur une image générée, une main a sept doigts. Pourquoi ? | A generated picture shows a hand with seven fingers. Why?"
        - "يقلد الأشكال وقد يخطئ | l’IA imite, parfois mal | the AI imitates, sometimes badly"
        - "صُوّرت يد حقيقية كذلك | une vraie main a été photographiée | a real hand was photographed that way"
        - "الصورة كبيرة الحجم | le fichier est trop lourd | the picture file is too large"
        - "هل استُعملت آلة تصوير؟ | Un appareil photo a-t-il servi ? | Was a camera used?"
        - "يركّب الصورة من أنماط تعلمها، فقد يخطئ في التفاصيل. | Elle compose à partir de motifs appris et peut rater des détails. | It builds pictures from learnt patterns and can get details wrong."
        - 5
      - - "نجح نظام مع أصوات الكبار وفشل مع الأطفال. كيف نحسّنه؟ | Une IA comprend les adultes, mais pas les enfants. Comment l’améliorer ? | An AI understands adults but not children. How can we improve it?"
        - "ندربه بأصوات أطفال | ajouter des voix d’enfants | add children’s voices"
        - "نضيف أصوات كبار | ajouter des voix d’adultes | add more adult voices"
        - "نكف عن اختباره مع الأطفال | ne plus tester les enfants | stop testing on children"
        - "ما الذي ينقص أمثلته؟ | Que manque-t-il à ses exemples ? | What do its examples lack?"
        - "نعالج سبب الخطأ بدل إخفائه. | On traite la cause au lieu de cacher l’erreur. | We fix the cause instead of hiding the mistake."
        - 5
      - - "سألت السؤال نفسه مرتين فجاء جوابان متناقضان. ماذا أستنتج؟ | À la même question, une IA donne deux réponses contraires. Que conclure ? | An AI gives two contradictory answers to one question. What can I conclude?"
        - "أحدهما على الأقل خاطئ | au moins une est fausse | at least one is wrong"
        - "الثاني هو الصحيح دائما | la seconde est toujours vraie | the second is always right"
        - "الأطول هو الصحيح | la plus longue est vraie | the longer one is right"
        - "هل يصح الشيء ونقيضه؟ | Peuvent-elles être vraies ensemble ? | Can both be true at once?"
        - "لا يصحان معا، والمصدر الموثوق يفصل بينهما. | Elles ne peuvent pas être vraies toutes deux : il faut vérifier. | They cannot both be true, so check a reliable source."
        - 5
items:
  - table: claims
    difficulty: 1
    prompt: "كتب ذكاء اصطناعي هذه الجملة. ألمس المعلومة الخاطئة. | Une IA a écrit cette phrase. Touche l’information fausse. | An AI wrote this sentence. Tap the wrong piece of information."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{fact} قد تكون الجملة سليمة ومعلومتها خاطئة. | {fact} Une phrase bien écrite peut être fausse. | {fact} A well-written sentence can still be false."
    picture: "{icon}"
  - table: sums
    difficulty: 1
    prompt: "يؤكد روبوت محادثة أن ناتج ${sum}$ هو {claim}. ما الناتج الصحيح؟ | Une IA affirme que ${sum}$ fait {claim}. Quel est le bon résultat ? | A chatbot insists that ${sum}$ is {claim}. What is the right answer?"
    number: "{value}"
    hint: "أحسب بنفسي دون النظر إلى {claim}. | Calcule toi-même, sans regarder {claim}. | Work it out yourself and ignore {claim}."
    explanation: "${sum} = {value}$. الثقة لا تعني الصحة. | ${sum} = {value}$. L’assurance n’est pas une preuve. | ${sum} = {value}$. Confidence is not proof."
  - table: causes
    difficulty: "{difficulty1}"
    prompt: "{story} ما السبب المرجح؟ | {story} Quelle est la cause probable ? | {story} What is the likely cause?"
    answer: "{cause}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{clue} السبب: {cause}. | {clue} La cause : {cause}. | {clue} The cause is {cause}."
    picture: "{icon}"
  - table: results
    difficulty: 3
    prompt: "هذه نتائج اختبار. كم مرة أخطأ الذكاء الاصطناعي في المجموع؟ | Voici les réponses d’une IA à un test. Combien d’erreurs en tout ? | These are an AI’s test results. How many mistakes did it make in all?"
    number: "{errors}"
    hint: "أجمع عمود الأخطاء. | Additionne la colonne des réponses fausses. | Add up the “Wrong” column."
    explanation: "${catsWrong} + {dogsWrong} = {errors}$"
    picture: { type: table, rows: [["الصور | Photos | Photos", "صواب | Justes | Right", "خطأ | Fausses | Wrong"], ["قطط | Chats | Cats", "{catsRight}", "{catsWrong}"], ["كلاب | Chiens | Dogs", "{dogsRight}", "{dogsWrong}"]] }
  - table: rates
    difficulty: "{difficulty1}"
    prompt: "يخطئ نظام بمعدل 1 من {rate} تقريبا. كم خطأ نتوقع في {total} محاولة؟ | Une IA se trompe environ une fois sur {rate}. Combien d’erreurs prévoir sur {total} réponses ? | An AI is wrong about once in {rate} tries. How many mistakes do we expect in {total} tries?"
    number: "{errors}"
    hint: "كم مرة يوجد {rate} في {total}؟ | Combien de fois {rate} dans {total} ? | How many times does {rate} go into {total}?"
    explanation: "${total} ÷ {rate} = {errors}$. حتى النظام الجيد يخطئ. | ${total} ÷ {rate} = {errors}$. Même une bonne IA se trompe. | ${total} ÷ {rate} = {errors}$. Even a good AI makes mistakes."
  - difficulty: 4
    prompt: "أستعين بالذكاء الاصطناعي في عرض مدرسي. أرتب. | Une IA m’aide pour un exposé. Mets dans l’ordre. | An AI helps me with a class talk. Put in order."
    sequence: ["أطرح سؤالي | poser ma question | ask my question", "أقرأ الجواب | lire la réponse | read the answer", "أتحقق منه في كتاب | la vérifier dans un livre | check it in a book", "أقدم ما ثبتت صحته | présenter ce qui est confirmé | present what is confirmed"]
    hint: "لا أنقل معلومة قبل فحصها. | Ne répète rien sans contrôle. | Do not pass anything on unchecked."
    explanation: "التحقق يأتي قبل استعمال المعلومة. | On vérifie avant d’utiliser. | Checking comes before using."
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
