order: 1
title: "ميثاق القسم والتعاونية | La charte et la coopérative de classe | The class charter and cooperative"
remedial: civics-4-rules-and-laws
explanation: "ميثاق القسم اتفاق نضعه معا ليحدد حقوقنا وواجباتنا. وفي التعاونية ننتخب مكتبا وننجز مشاريع تنفع الجميع. | La charte de classe est un accord écrit ensemble : elle fixe nos droits et nos devoirs. Dans la coopérative, on élit un bureau et on mène des projets utiles à tous. | A class charter is an agreement we write together to set our rights and duties. In the cooperative, we elect a committee and run projects that help everyone."
example: "صوّت القسم على إنشاء مكتبة، وسجلت أمينة المال ثمن كل كتاب. | La classe vote pour créer une bibliothèque, et la trésorière note le prix de chaque livre. | The class votes to start a library, and the treasurer records the price of each book."
picture: "ballot-box-with-ballot"
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["ميثاق القسم | La charte de classe | A class charter", "اتفاق مكتوب على الحقوق والواجبات | Un accord écrit sur les droits et les devoirs | A written agreement on rights and duties", "نوقعه ونعلقه على الجدار. | On la signe et on l’affiche. | We sign it and put it on the wall.", "المحضر | Le compte rendu | The minutes", "الميزانية | Le budget | A budget"]
      - ["التعاونية | La coopérative | A cooperative", "جمعية تلاميذ تنجز مشاريع مشتركة | Une association d’élèves qui mène des projets | A pupils’ group that runs shared projects", "لها مكتب وصندوق. | Elle a un bureau et une caisse. | It has a committee and a cash box.", "الإدارة | L’administration | The school office", "جمعية الآباء | L’association des parents | A parents’ association"]
      - ["المترشح | Un candidat | A candidate", "من يتقدم لينتخبه الآخرون | Celui qui se présente à une élection | Someone who stands for election", "يعرض برنامجه على زملائه. | Il présente son programme. | This person presents a plan.", "الناخب | Un électeur | A voter", "المراقب | Un observateur | An observer"]
      - ["الأغلبية | La majorité | A majority", "أكثر من نصف الأصوات | Plus de la moitié des voix | More than half of the votes", "مثل 16 من 30. | Par exemple, 16 sur 30. | For example, 16 out of 30.", "الأقلية | La minorité | A minority", "التعادل | L’égalité des voix | A tie"]
      - ["المحضر | Le compte rendu | The minutes", "نص يلخص ما جرى في الاجتماع | Le résumé écrit d’une réunion | The written record of a meeting", "نرجع إليه لنتذكر القرارات. | On le relit pour retrouver les décisions. | We read it to recall decisions.", "ميثاق القسم | La charte de classe | A class charter", "الميزانية | Le budget | A budget"]
      - ["المعزل | L’isoloir | A voting booth", "مكان يختار فيه الناخب سرا | L’endroit où l’on vote en secret | A place to vote in secret", "له ستار. | Il a un rideau. | It has a curtain.", "صندوق الاقتراع | L’urne | A ballot box", "المنصة | L’estrade | A platform"]
      - ["الميزانية | Le budget | A budget", "تقدير المداخيل والمصاريف | La prévision des recettes et des dépenses | A plan of income and spending", "أرقامها بالدرهم. | Il s’exprime en dirhams. | Its figures are in dirhams.", "المحضر | Le compte rendu | The minutes", "ميثاق القسم | La charte de classe | A class charter"]
      - ["الفرز | Le dépouillement | The count", "فتح الأظرفة وعد الأصوات | Ouvrir les enveloppes et compter les voix | Opening the ballots and adding up votes", "يأتي قبل إعلان النتيجة مباشرة. | Il précède l’annonce du résultat. | It comes just before the result.", "الحملة | La campagne | The campaign", "الترشح | La candidature | The nomination"]
  roles:
    columns: [situation, answer, clue]
    rows:
      - ["تسيير الاجتماع وتوزيع الكلمة | Diriger la réunion et donner la parole | Leading the meeting and calling speakers", "الرئيس | Le président | The chair", "هو من يقود المكتب. | Il est à la tête du bureau. | This person heads the committee."]
      - ["تسجيل المداخيل والمصاريف | Noter les recettes et les dépenses | Recording income and spending", "أمين المال | Le trésorier | The treasurer", "هو المسؤول عن الصندوق. | Il s’occupe de la caisse. | This person looks after the cash box."]
      - ["تحرير محضر الاجتماع | Rédiger le compte rendu | Writing the minutes", "الكاتب | Le secrétaire | The secretary", "هو من يدون القرارات. | Il note les décisions. | This person notes the decisions."]
      - ["حفظ فواتير المشتريات | Garder les factures des achats | Keeping the receipts", "أمين المال | Le trésorier | The treasurer", "عليه أن يبرر كل درهم. | Il doit justifier chaque dirham. | This person must account for every dirham."]
      - ["تمثيل التعاونية أمام المدير | Représenter la coopérative auprès du directeur | Representing the cooperative to the head teacher", "الرئيس | Le président | The chair", "يتحدث باسم الجميع. | Il parle au nom de tous. | This person speaks for everyone."]
      - ["إعداد الرسائل والدعوات | Préparer les lettres et les invitations | Preparing letters and invitations", "الكاتب | Le secrétaire | The secretary", "هو المسؤول عن المراسلات. | Il s’occupe du courrier. | This person handles the post."]
  counts:
    columns: [question, answer, clue, fact]
    rows:
      - ["نالت ريم 14 صوتا، وعلي 9، وآية 7. كم عدد الأصوات كلها؟ | Rim a 14 voix, Ali 9 et Aya 7. Combien de voix en tout ? | Rim has 14 votes, Ali 9 and Aya 7. How many votes are there in all?", "30", "أجمع أصوات المترشحين الثلاثة. | Additionne les voix des trois candidats. | Add the votes of all three candidates.", "$14 + 9 + 7 = 30$"]
      - ["صوّت 24 تلميذا. ما أقل عدد من الأصوات يفوق النصف؟ | 24 élèves votent. Combien de voix faut-il au moins pour dépasser la moitié ? | 24 pupils vote. What is the fewest votes that is more than half?", "13", "أحسب النصف، ثم أزيد صوتا. | Calcule la moitié, puis ajoute une voix. | Find half, then add one vote.", "$12 + 1 = 13$"]
      - ["في الصندوق 150 درهما، واشترينا شتلات بـ90 درهما. كم بقي؟ | La caisse contient 150 dirhams. On achète des plants pour 90 dirhams. Combien reste-t-il ? | The cash box holds 150 dirhams. We spend 90 on seedlings. How much is left?", "60", "أطرح المصاريف من الرصيد. | Retire la dépense de la caisse. | Subtract the spending from the total.", "$150 - 90 = 60$"]
      - ["في القسم 32 تلميذا، وصوّت 28. كم تلميذا لم يصوت؟ | Sur 32 élèves, 28 votent. Combien ne votent pas ? | Of 32 pupils, 28 vote. How many do not vote?", "4", "أطرح المصوتين من عدد التلاميذ. | Retire les votants du nombre d’élèves. | Subtract the voters from the class size.", "$32 - 28 = 4$"]
      - ["في الصندوق 27 ورقة، منها 3 ملغاة. كم صوتا صحيحا؟ | L’urne contient 27 bulletins, dont 3 nuls. Combien sont valables ? | The ballot box has 27 papers, and 3 are spoiled. How many are valid?", "24", "لا تحتسب الورقة الملغاة لأحد. | Un bulletin nul ne compte pour personne. | A spoiled paper counts for nobody.", "$27 - 3 = 24$"]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["لماذا يكون التصويت سريا؟ | Pourquoi le vote est-il secret ? | Why is voting secret?", "لنختار بحرية | Pour choisir librement | So we can choose freely", "لإخفاء النتيجة | Pour cacher le résultat | To hide the result", "لنصوت مرتين | Pour voter deux fois | So we can vote twice", "ماذا لو كان المترشح يراقبني؟ | Et si un candidat te regardait ? | What if a candidate were watching you?", "تحمي السرية الناخب من الضغط. | Le secret protège des pressions. | Secrecy protects voters from pressure."]
      - ["على أي أساس أختار ممثل القسم؟ | Sur quel critère choisir le délégué de classe ? | How should you choose a class representative?", "أفكاره وجديته | Ses idées et son sérieux | By ideas and effort", "الحلوى التي يوزعها | Les bonbons qu’il distribue | By the sweets handed out", "قرب بيته من بيتي | Le fait qu’il soit mon voisin | By who lives near me", "ما الذي سينفع القسم طوال السنة؟ | Qu’est-ce qui servira la classe toute l’année ? | What will help the class all year?", "ننتخب من يستطيع خدمة الجميع. | On élit celui qui peut servir tout le monde. | We elect whoever can serve everyone."]
      - ["خسر اقتراحي في تصويت نزيه. ماذا أفعل؟ | Ton idée perd lors d’un vote honnête. Que fais-tu ? | Your idea loses a fair vote. What do you do?", "أقبل النتيجة وأشارك | J’accepte et je participe | Accept it and join in", "أعرقل المشروع الفائز | Je bloque le projet choisi | Block the winning project", "أعيد التصويت حتى أفوز | Je fais revoter jusqu’à gagner | Repeat the vote until I win", "ماذا كنت سأنتظر من غيري لو فزت؟ | Qu’attendrais-tu des autres si tu gagnais ? | What would you expect if you had won?", "نحترم قرار الأغلبية، ويبقى لنا حق الاقتراح. | On respecte la majorité, et on garde le droit de proposer. | We respect the majority and keep the right to suggest ideas."]
      - ["فيم يصرف مال التعاونية؟ | À quoi peut servir l’argent de la coopérative ? | What may the cooperative’s money be spent on?", "قصص لمكتبة القسم | Des livres pour la classe | Books for the class", "هدية لرئيس المكتب | Un cadeau pour le président | A gift for the chair", "وجبات لأعضاء المكتب | Des goûters pour le bureau | Snacks for the committee", "لمن هذا المال؟ | À qui est cet argent ? | Whose money is it?", "المال المشترك يخدم المصلحة المشتركة. | L’argent commun sert l’intérêt commun. | Shared money serves the common good."]
      - ["من يشارك في وضع ميثاق القسم؟ | Qui élabore la charte de classe ? | Who draws up the class charter?", "التلاميذ والأستاذ | Les élèves et l’enseignant | The pupils and teacher", "المتفوقون وحدهم | Les meilleurs élèves seuls | Only the top pupils", "ممثل القسم وحده | Le délégué de classe seul | Only the class representative", "من سيلتزم به؟ | Qui devra la respecter ? | Who will have to follow it?", "نحترم القواعد أكثر حين نشارك في وضعها. | On respecte mieux les règles que l’on a construites. | We follow rules better when we help to make them."]
      - ["أي بند يصلح لميثاق القسم؟ | Quel article convient à une charte ? | Which line belongs in a charter?", "ننصت لمن يتكلم | On écoute celui qui parle | We listen to the speaker", "ينظف الجدد القسم وحدهم | Les nouveaux nettoient seuls | New pupils do all the cleaning", "لا يتكلم من أخطأ مرة | Qui se trompe ne parle plus | One mistake and you cannot speak", "البند الجيد عادل للجميع. | Un bon article est juste pour tous. | A good rule is fair to everyone.", "يضمن هذا البند الاحترام دون تمييز. | Cet article assure le respect de chacun. | This rule gives everyone the same respect."]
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
  - table: roles
    difficulty: 3
    prompt: "من يتولى هذه المهمة في مكتب التعاونية؟\n{situation} | Dans le bureau de la coopérative, qui fait cette tâche ?\n{situation} | Who does this job on the cooperative’s committee?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: counts
    difficulty: 4
    prompt: "{question}"
    number: "{answer}"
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
    prompt: "أرتب مراحل انتخاب مكتب التعاونية. | Range les étapes de l’élection du bureau. | Order the steps for electing the committee."
    sequence: ["الترشح | les candidatures | nominations", "الحملة | la campagne | the campaign", "التصويت | le vote | voting", "الفرز | le dépouillement | the count", "إعلان النتيجة | l’annonce du résultat | the result"]
    hint: "نتعرف المترشحين وبرامجهم قبل الاختيار. | On connaît les candidats et leurs idées avant de choisir. | We learn about the candidates before choosing."
    explanation: "بعد الترشح والحملة نصوت، ثم نعد الأصوات ونعلن الفائزين. | Après la campagne, on vote, on compte, puis on annonce les élus. | After the campaign we vote, count and name the winners."
  - difficulty: 5
    prompt: "أرتب مراحل مشروع حديقة المدرسة. | Range les étapes d’un projet de jardin scolaire. | Order the steps of a school garden project."
    sequence: ["اختيار الفكرة | choisir l’idée | choose the idea", "توزيع المهام | répartir les tâches | share out the jobs", "غرس الشتلات | planter | plant the seedlings", "تقويم النتيجة | faire le bilan | review the result"]
    hint: "نخطط قبل أن ننفذ. | On s’organise avant d’agir. | Plan before you act."
    explanation: "يمر المشروع بالاختيار والتخطيط والإنجاز ثم التقويم. | Un projet se choisit, s’organise, se réalise, puis s’évalue. | A project is chosen, planned, carried out and reviewed."
