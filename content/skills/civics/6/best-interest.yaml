order: 2
title: "المصلحة الفضلى للطفل | L’intérêt supérieur de l’enfant | The child’s best interest"
remedial: civics-6-rights-of-the-child
explanation: "في كل قرار يخص الطفل، يجب التفكير أولا في ما هو أنفع له: سلامته وصحته وتعليمه وروابطه الأسرية. ويستمع إلى رأيه، وإن لم تكن رغبته دائما هي مصلحته. | Dans toute décision qui concerne un enfant, on pense d’abord à ce qui est le meilleur pour lui : sécurité, santé, éducation, liens familiaux. On écoute son avis, même si son envie n’est pas toujours son intérêt. | In every decision about a child, what is best for the child comes first: safety, health, education and family ties. The child is heard, though a wish is not always the same as a best interest."
example: "يخاف آدم من الحقنة، لكن والديه يطمئنانه ويلقحانه لحماية صحته. | Adam a peur de la piqûre. Ses parents le rassurent et le font vacciner pour sa santé. | Adam fears the needle. His parents comfort him and have him vaccinated for his health."
picture: "people-hugging"
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["المصلحة الفضلى | L’intérêt supérieur | Best interest", "ما هو أنفع للطفل حاضرا ومستقبلا | Ce qui est le meilleur pour l’enfant | What is most beneficial for a child", "هي أول ما يراعى في القرار. | On y pense d’abord avant de décider. | It is the first thing to weigh in a decision.", "النزوة | Un caprice | A whim", "الإهمال | La négligence | Neglect"]
      - ["ولي الأمر | Le tuteur | A guardian", "راشد مسؤول قانونيا عن طفل | L’adulte légalement responsable d’un enfant | The adult legally responsible for a child", "يوقع وثائقه المدرسية. | Il signe ses papiers d’école. | This person signs school forms.", "الأستاذ | L’enseignant | A teacher", "الجار | Le voisin | A neighbour"]
      - ["الإهمال | La négligence | Neglect", "ترك الطفل دون رعاية | Laisser un enfant sans soins | Leaving a child without care", "مثل عدم إطعامه أو علاجه. | Comme ne pas le nourrir. | Such as not feeding the child.", "الكفالة | La kafala | Kafala", "الاستشارة | La consultation | Consultation"]
      - ["الكفالة | La kafala | Kafala", "التكفل بطفل محروم من أسرته | Accueillir et élever un enfant sans famille | Taking in and raising a child without a family", "بها يجد اليتيم بيتا. | Un orphelin trouve ainsi un foyer. | It gives an orphan a home.", "النفقة | La pension alimentaire | Child support", "الاستشارة | La consultation | Consultation"]
      - ["النفقة | La pension alimentaire | Child support", "مال يدفع لتغطية حاجات الطفل | L’argent versé pour les besoins d’un enfant | Money paid for a child’s needs", "يحدد القاضي مبلغها. | Le juge en fixe le montant. | A judge sets the amount.", "الغرامة | L’amende | A fine", "الضريبة | L’impôt | A tax"]
      - ["المساعِدة الاجتماعية | L’assistante sociale | A social worker", "موظفة تواكب الأسر في الصعوبات | Une professionnelle qui aide les familles en difficulté | A professional who helps families in difficulty", "تزور البيوت وتقترح حلولا. | Elle visite les foyers et propose des solutions. | This person visits homes and suggests solutions.", "المحاسِبة | La comptable | An accountant", "الصيدلانية | La pharmacienne | A pharmacist"]
      - ["الاستشارة | La consultation | Consultation", "طلب الرأي قبل القرار | Demander un avis avant de décider | Asking for views before deciding", "تبدأ بسؤال: ما رأيك؟ | Elle commence par : « Qu’en penses-tu ? » | It starts with “What do you think?”", "الكفالة | La kafala | Kafala", "الإهمال | La négligence | Neglect"]
      - ["النزوة | Un caprice | A whim", "رغبة مفاجئة وعابرة | Une envie soudaine et passagère | A sudden, passing wish", "تنسى بعد وقت قصير. | On l’oublie vite. | It is soon forgotten.", "الحاجة | Un besoin | A need", "الحق | Un droit | A right"]
  decisions:
    columns: [situation, answer, distractor, clue]
    rows:
      - ["تمنع الأم ابنها من السباحة في السد. | Une mère interdit à son fils de nager dans le lac d’un barrage. | A mother forbids her son to swim in the reservoir.", "نعم | Oui | Yes", "لا | Non | No", "خطر الغرق أكبر من متعة السباحة. | Le risque de noyade pèse plus que le plaisir. | The risk of drowning outweighs the fun."]
      - ["يغيب طفل عن المدرسة شهرا ليساعد في الدكان. | Un enfant manque l’école un mois pour aider à la boutique. | A child misses a month of school to help in a shop.", "لا | Non | No", "نعم | Oui | Yes", "يربح الدكان، ويخسر الطفل دروسه. | La boutique y gagne, l’enfant perd ses leçons. | The shop gains, but the child loses lessons."]
      - ["يُسمح لطفلة باللعب بالهاتف طوال الليل. | On laisse une fillette jouer sur un téléphone toute la nuit. | A girl is allowed to play on a phone all night.", "لا | Non | No", "نعم | Oui | Yes", "تفرح الآن، لكنها تحرم من النوم. | Elle s’amuse, mais elle manque de sommeil. | She has fun but loses sleep."]
      - ["توفر الجماعة حافلة لتلاميذ قرية بعيدة. | La commune fournit un bus aux élèves d’un village isolé. | The council provides a bus for a remote village’s pupils.", "نعم | Oui | Yes", "لا | Non | No", "يصير الطريق إلى المدرسة أسهل وأكثر أمانا. | Le chemin de l’école devient plus sûr. | The journey to school becomes safer."]
      - ["يسمح المستشفى للأم بالبقاء مع صغيرها. | L’hôpital laisse une mère rester avec son petit. | A hospital lets a mother stay with her young child.", "نعم | Oui | Yes", "لا | Non | No", "وجودها يطمئنه. | Sa présence le rassure. | Having her there comforts him."]
      - ["يُفرَّق بين أخوين يتيمين لتسهيل الإجراءات فقط. | On sépare deux frères orphelins juste pour simplifier les papiers. | Two orphaned brothers are separated just to simplify paperwork.", "لا | Non | No", "نعم | Oui | Yes", "ترتاح الإدارة، ويفقد الطفلان سندهما. | C’est pratique pour le bureau, mais chacun perd son soutien. | It suits the office, but each boy loses his support."]
  reasons:
    columns: [situation, answer, clue]
    rows:
      - ["وضع مخفض للسرعة أمام المدرسة | Installer un ralentisseur devant l’école | Putting a speed bump outside a school", "سلامته في الطريق | Sa sécurité sur la route | Safety on the road", "تمر السيارات ببطء. | Les voitures passent lentement. | Cars go past slowly."]
      - ["تقديم الفواكه بدل الحلوى في المطعم | Servir des fruits au lieu de bonbons à la cantine | Serving fruit instead of sweets in the canteen", "صحته | Sa santé | Health", "يحتاج الجسم إلى الفيتامينات. | Le corps a besoin de vitamines. | The body needs vitamins."]
      - ["تنظيم حصص للدعم | Organiser du soutien scolaire | Running catch-up lessons", "تعلمه | Ses apprentissages | Learning", "يفهم ما فاته من دروس. | Il comprend les leçons manquées. | The child understands missed work."]
      - ["ضمان زيارته لجدته وإخوته | Lui permettre de voir sa grand-mère et ses frères | Making sure a child sees grandparents and siblings", "روابطه الأسرية | Ses liens familiaux | Family ties", "يبقى قريبا ممن يحبهم. | Il reste proche de ceux qu’il aime. | The child stays close to loved ones."]
      - ["إخفاء اسمه ووجهه في خبر صحفي | Cacher son nom et son visage dans un reportage | Hiding a child’s name and face in a news report", "حياته الخاصة | Sa vie privée | Privacy", "لا يتعرف عليه الغرباء. | Les inconnus ne le reconnaissent pas. | Strangers cannot recognise the child."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["افترق والدان. ما أول ما يراعيه القاضي في سكن الطفل؟ | Des parents se séparent. Que regarde d’abord le juge pour l’enfant ? | Two parents separate. What does the judge consider first for the child?", "أمان الطفل واستقراره | Sa sécurité et sa stabilité | Safety and stability", "من يقدم هدايا أكثر | Qui offre le plus de cadeaux | Who gives more presents", "من قدم الطلب أولا | Qui a fait la demande en premier | Who applied to court first", "الطفل ليس جائزة لأحد. | L’enfant n’est pas un prix à gagner. | A child is not a prize to win.", "تقدم حاجات الطفل على خلاف الكبار. | Ses besoins passent avant le conflit des adultes. | The child’s needs come before the adults’ dispute."]
      - ["تريد الجماعة بناء ملعب للأطفال. أي موقع أفضل؟ | La commune veut créer une aire de jeux. Quel lieu choisir ? | The council wants to build a playground. Which site is best?", "حي هادئ قرب البيوت | Un lieu calme près des maisons | A quiet spot near homes", "أرض رخيصة قرب المطرح | Un terrain bon marché près de la décharge | Cheap land by the rubbish dump", "أرض واسعة قرب الطريق السيار | Un grand terrain près de l’autoroute | A big plot by the motorway", "أفكر في الهواء والطريق إلى الملعب. | Pense à l’air et au trajet. | Think about the air and the walk there.", "صحة الأطفال وسلامتهم أهم من الثمن والمساحة. | La santé et la sécurité comptent plus que le prix ou la taille. | Health and safety matter more than price or size."]
      - ["ترفض ريم دواء ضروريا لأنه مر. ما الأفضل؟ | Rim refuse un médicament nécessaire, car il est amer. Que faire ? | Rim refuses medicine she needs because it is bitter. What is best?", "نشرح لها ونساعدها على أخذه | Lui expliquer et l’aider à le prendre | Explain and help her take it", "نوقف العلاج إرضاء لها | Arrêter le traitement pour lui plaire | Stop the treatment to please her", "نخيفها ونهددها حتى تأخذه | Lui faire peur jusqu’à ce qu’elle cède | Frighten her until she gives in", "أبحث عما يحفظ صحتها وكرامتها. | Cherche ce qui préserve sa santé et sa dignité. | Find what protects her health and dignity.", "نستمع إلى الطفل دون التخلي عن علاجه. | On écoute l’enfant sans renoncer à le soigner. | We listen to the child without giving up treatment."]
      - ["أخبرني صديقي أنه يتعرض للضرب في البيت، وطلب الكتمان. ماذا أفعل؟ | Un ami te confie qu’on le frappe chez lui et demande le secret. Que fais-tu ? | A friend says he is hit at home and asks you not to tell. What do you do?", "أخبر راشدا أثق به | J’alerte un adulte de confiance | Tell an adult I trust", "أحفظ السر مهما حدث | Je garde le secret quoi qu’il arrive | Keep the secret whatever happens", "أحكي للقسم كله | Je le raconte à toute la classe | Tell the whole class", "أيهما أهم: السر أم سلامته؟ | Qu’est-ce qui compte le plus : le secret ou sa sécurité ? | Which matters more: the secret or his safety?", "طلب المساعدة لطفل في خطر ليس خيانة. | Chercher de l’aide pour un enfant en danger n’est pas trahir. | Getting help for a child in danger is not betrayal."]
      - ["من عليه مراعاة المصلحة الفضلى للطفل؟ | Qui doit tenir compte de l’intérêt de l’enfant ? | Who must consider a child’s best interest?", "كل من يقرر بشأنه | Tous ceux qui décident pour lui | Everyone who decides for the child", "والداه دون غيرهما | Ses parents et personne d’autre | The parents and nobody else at all", "القضاة دون غيرهم | Les juges et personne d’autre | Judges and nobody else at all", "أين تتخذ قرارات تمس الأطفال؟ | Où prend-on des décisions sur les enfants ? | Where are decisions about children made?", "يلزم المبدأ الأسرة والمدرسة والمحكمة والإدارة. | Ce principe vaut pour la famille, l’école, la justice et l’administration. | The principle applies to families, schools, courts and officials."]
      - ["لماذا تدرس حالة كل طفل على حدة؟ | Pourquoi étudie-t-on le cas de chaque enfant à part ? | Why is each child’s case looked at separately?", "لاختلاف الحاجات | Les besoins diffèrent | Needs differ", "لأن لبعضهم حقوقا أكثر | Certains ont plus de droits | Some have more rights", "لتفضيل المتفوقين | Les bons élèves passent avant | Top pupils come first", "هل ما يناسب رضيعا يناسب مراهقا؟ | Ce qui convient à un bébé convient-il à un adolescent ? | Does what suits a baby suit a teenager?", "الحقوق واحدة، لكن السن والظروف تختلف. | Les droits sont les mêmes, mais l’âge et la situation changent. | Rights are the same, but ages and situations vary."]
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
  - table: decisions
    difficulty: 3
    prompt: "{situation} هل هذا في مصلحة الطفل؟ | {situation} Est-ce dans l’intérêt de l’enfant ? | {situation} Is this in the child’s best interest?"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: reasons
    difficulty: 4
    prompt: "ماذا يحمي هذا القرار أساسا لدى الطفل؟\n{situation} | Que protège surtout cette décision chez l’enfant ?\n{situation} | What does this decision mainly protect for the child?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أرتب خطوات اتخاذ قرار يخص طفلا. | Range les étapes d’une décision qui concerne un enfant. | Order the steps of a decision about a child."
    sequence: ["فهم الوضع والاستماع إليه | comprendre et écouter l’enfant | understand and listen", "مقارنة الحلول | comparer les solutions | compare the options", "اختيار الأنفع له | choisir la meilleure pour lui | choose the best for the child", "تتبع النتيجة | suivre le résultat | check the outcome"]
    hint: "لا نختار قبل أن نفهم ونقارن. | On ne choisit pas avant de comprendre et de comparer. | Do not choose before understanding and comparing."
    explanation: "يبدأ القرار الجيد بالاستماع، ويتبعه تحقق من أثره. | Une bonne décision commence par l’écoute, puis on vérifie ses effets. | A good decision starts with listening and ends with checking its effect."
  - difficulty: 5
    prompt: "أرتب قصة عودة سعاد إلى المدرسة. | Range l’histoire du retour de Souad à l’école. | Order the story of Souad’s return to school."
    sequence: ["تتغيب لبعد المدرسة | elle s’absente, car l’école est loin | she misses class as school is far", "يسأل الأستاذ عن السبب | l’enseignant en cherche la cause | her teacher asks why", "يوفر لها النقل المدرسي | on lui trouve un transport | transport is arranged", "تحضر كل يوم | elle revient chaque jour | she attends every day"]
    hint: "أبدأ بالمشكلة وأنتهي بالنتيجة. | Pars du problème et finis par le résultat. | Start with the problem and end with the result."
    explanation: "فهم السبب قاد إلى حل يحفظ حقها في التعليم. | Comprendre la cause a permis de protéger son droit à l’éducation. | Finding the cause led to a solution that protects her education."
