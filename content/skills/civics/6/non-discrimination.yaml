order: 3
title: "عدم التمييز | La non-discrimination | Non-discrimination"
remedial: civics-4-respect
explanation: "لكل الأطفال الحقوق نفسها، مهما كان جنسهم أو لونهم أو لغتهم أو دينهم أو وضعهم. التمييز هو حرمان شخص من حق بسبب اختلافه، أما مساعدة من يحتاج إليها فإنصاف. | Tous les enfants ont les mêmes droits, quels que soient leur sexe, leur couleur, leur langue, leur religion ou leur situation. Discriminer, c’est priver quelqu’un d’un droit à cause de sa différence. Aider celui qui en a besoin, c’est l’équité. | All children have the same rights, whatever their sex, colour, language, religion or situation. Discrimination denies someone a right because of a difference. Helping someone who needs it is fairness."
example: "منع فتاة من نادي العلوم لأنها فتاة تمييز. | Refuser une fille au club de sciences parce qu’elle est une fille est une discrimination. | Keeping a girl out of science club because she is a girl is discrimination."
picture: ["girl", "person-in-manual-wheelchair", "boy"]
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["التمييز | La discrimination | Discrimination", "حرمان شخص من حق بسبب اختلافه | Priver quelqu’un d’un droit pour sa différence | Denying someone a right for being different", "هو فعل ظالم يمنعه القانون. | C’est un acte injuste, interdit par la loi. | It is an unfair act banned by law."]
      - ["المساواة | L’égalité | Equality", "تمتع الجميع بالحقوق نفسها | Les mêmes droits pour tous | The same rights for everyone", "رمزها ميزان متعادل. | Son symbole est une balance en équilibre. | Its symbol is a level scale."]
      - ["الحكم المسبق | Un préjugé | A prejudice", "رأي في شخص قبل معرفته | Un avis sur quelqu’un sans le connaître | An opinion of someone before knowing them", "هو فكرة لا دليل عليها. | C’est une idée sans preuve. | It is an idea with no evidence."]
      - ["التنوع | La diversité | Diversity", "وجود لغات وثقافات مختلفة | La variété des langues et des cultures | A variety of languages and cultures", "يشبه ألوان الزربية. | Elle ressemble aux couleurs d’un tapis. | It is like the colours of a carpet."]
      - ["الولوجيات | L’accessibilité | Accessibility", "تجهيزات تسهل تنقل ذوي الإعاقة | Des aménagements pour les personnes handicapées | Features that let disabled people get around", "منها المصعد والممر المنحدر. | L’ascenseur et la rampe y contribuent. | Lifts and ramps provide it."]
      - ["طريقة برايل | Le braille | Braille", "كتابة بنقط بارزة | Une écriture en points en relief | Writing made of raised dots", "تقرأ بالأصابع. | On le lit avec les doigts. | It is read with the fingers."]
      - ["لغة الإشارة | La langue des signes | Sign language", "تواصل بحركات اليدين والوجه | Parler avec les mains et le visage | Speaking with hands and face", "يستعملها كثير من الصم. | Beaucoup de personnes sourdes l’utilisent. | Many deaf people use it."]
      - ["التسامح | La tolérance | Tolerance", "احترام من يخالفنا الرأي | Respecter ceux qui pensent autrement | Respecting people who think differently", "به نتعايش دون أن نتفق دائما. | Elle permet de vivre ensemble sans toujours être d’accord. | It lets us live together without always agreeing."]
  cases:
    columns: [situation, answer, distractor, clue]
    rows:
      - ["يرفض ناد طفلا بسبب لون بشرته. | Un club refuse un enfant pour sa couleur de peau. | A club rejects a child because of skin colour.", "تمييز | Une discrimination | Discrimination", "معاملة عادلة | Un traitement juste | Fair treatment", "لا علاقة للون بالحق في اللعب. | La couleur n’a rien à voir avec le droit de jouer. | Colour has nothing to do with the right to play."]
      - ["تجلس تلميذة ضعيفة البصر في الصف الأول. | Une élève malvoyante est placée au premier rang. | A pupil with poor sight sits in the front row.", "معاملة عادلة | Un traitement juste | Fair treatment", "تمييز | Une discrimination | Discrimination", "هكذا تتابع الدرس مثل غيرها. | Elle peut ainsi suivre comme les autres. | This lets her follow like everyone else."]
      - ["يتابع الأخ دراسته، وتُمنع أخته لأنها بنت. | Le frère poursuit ses études, pas sa sœur, car c’est une fille. | A brother stays in school, but his sister cannot because she is a girl.", "تمييز | Une discrimination | Discrimination", "معاملة عادلة | Un traitement juste | Fair treatment", "التعليم حق للجنسين. | L’éducation est un droit des filles et des garçons. | Education is a right for girls and boys."]
      - ["يفوز بالميدالية من وصل أولا. | La médaille va au premier arrivé. | The medal goes to the first to finish.", "معاملة عادلة | Un traitement juste | Fair treatment", "تمييز | Une discrimination | Discrimination", "القاعدة واحدة لكل المتسابقين. | La règle est la même pour tous les coureurs. | The rule is the same for all runners."]
      - ["تُقدَّم محافظ مجانية لأطفال الأسر الفقيرة. | Des cartables sont offerts aux enfants de familles pauvres. | Children from poor families get free school bags.", "معاملة عادلة | Un traitement juste | Fair treatment", "تمييز | Une discrimination | Discrimination", "الهدف أن تتساوى الفرص. | Le but est de donner les mêmes chances. | The aim is to give equal chances."]
      - ["يُمنع تلميذ من الخزانة لأنه أجنبي. | Un élève est exclu de la bibliothèque, car il est étranger. | A pupil is barred from the library for being foreign.", "تمييز | Une discrimination | Discrimination", "معاملة عادلة | Un traitement juste | Fair treatment", "حقوق الطفل لا تتوقف على جنسيته. | Les droits de l’enfant ne dépendent pas de sa nationalité. | A child’s rights do not depend on nationality."]
  grounds:
    columns: [situation, answer, clue]
    rows:
      - ["«الروبوتات ليست للبنات.» | « La robotique, ce n’est pas pour les filles. » | “Robotics is not for girls.”", "الجنس | Le sexe | Being a boy or a girl", "تفرق العبارة بين الذكور والإناث. | La phrase oppose filles et garçons. | The sentence sets one sex against the other."]
      - ["«لن نأخذك في الرحلة بسبب كرسيك المتحرك.» | « Pas de sortie pour toi, avec ton fauteuil roulant. » | “You cannot come on the trip in your wheelchair.”", "الإعاقة | Le handicap | Disability", "كان يجب تكييف الرحلة مع حاجته. | Il fallait adapter la sortie. | The trip should have been adapted."]
      - ["«لا نلعب مع من لا مال لأسرته.» | « On ne joue pas avec ceux qui n’ont pas d’argent. » | “We do not play with children who have no money.”", "الفقر | La pauvreté | Poverty", "قيمة الشخص لا تقاس بما يملك. | La valeur d’une personne ne dépend pas de ses biens. | A person’s worth is not what they own."]
      - ["«لن تنضم إلينا لأنك تتكلم الأمازيغية.» | « Tu parles l’amazighe, alors tu ne viens pas. » | “You cannot join us because you speak Amazigh.”", "اللغة | La langue | Language", "لكل شخص أن يتكلم كما تتكلم أسرته. | Chacun peut parler comme sa famille. | Everyone may speak as their family does."]
      - ["«لا مكان لك هنا، فقد ولدت في بلد آخر.» | « Tu viens d’un autre pays, ta place n’est pas ici. » | “You were born abroad, so you do not belong here.”", "الأصل | L’origine | Origin", "مكان الولادة لا ينقص الحقوق. | Le lieu de naissance n’enlève aucun droit. | A birthplace takes away no rights."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["أي عبارة حكم مسبق؟ | Quelle phrase est un préjugé ? | Which sentence is a prejudice?", "الأولاد لا يحسنون الطبخ | Les garçons cuisinent mal | Boys are bad at cooking", "علي لم يطبخ أمس | Ali n’a pas cuisiné hier | Ali did not cook yesterday", "ريم تتعلم الطبخ | Rim apprend à cuisiner | Rim is learning to cook", "أبحث عن حكم على جماعة كاملة. | Cherche un jugement sur tout un groupe. | Look for a judgement about a whole group.", "المهارة تأتي بالتعلم، ولا يحددها الجنس. | Un savoir-faire s’apprend et ne dépend pas du sexe. | Skills are learned and do not depend on being a boy or a girl."]
      - ["زميل جديد لا يتقن لغتنا. كيف ندمجه؟ | Un nouvel élève parle mal notre langue. Comment l’inclure ? | A new pupil does not speak our language well. How do we include him?", "نشركه ونشرح بالصور | L’inviter et s’aider d’images | Involve him, using pictures", "نتركه وحده حتى يتعلم | Le laisser seul jusqu’à ce qu’il apprenne | Leave him alone until he learns", "نقلد لكنته للضحك | Imiter son accent pour rire | Copy his accent for fun", "كيف نتعلم لغة جديدة؟ | Comment apprend-on une langue ? | How do people learn a language?", "المشاركة تساعده على التعلم والشعور بالانتماء. | Participer l’aide à apprendre et à trouver sa place. | Joining in helps him learn and belong."]
      - ["ما الامتحان المنصف لتلميذة كفيفة؟ | Quel examen est équitable pour une élève aveugle ? | Which exam is fair for a blind pupil?", "الأسئلة نفسها بطريقة برايل | Les mêmes questions en braille | The same questions in Braille", "الورقة المطبوعة نفسها دون مساعدة | La même feuille imprimée, sans aide | The same printed sheet, with no help", "نقطة كاملة دون امتحان | La note maximale sans examen | Full marks with no exam", "نزيل العائق ونبقي الهدف. | On enlève l’obstacle et on garde l’objectif. | Remove the barrier and keep the goal.", "الإنصاف يمنحها فرصة إظهار ما تعرفه. | L’équité lui permet de montrer ce qu’elle sait. | Fairness lets her show what she knows."]
      - ["كيف نوزع أعمال البيت بين أخ وأخت في السن نفسها؟ | Comment répartir les tâches entre un frère et une sœur du même âge ? | How should a brother and sister of the same age share chores?", "بالتناوب | À tour de rôle | By taking turns", "كلها للأخت | Tout pour la sœur | All for the sister", "كلها للأخ | Tout pour le frère | All for the brother", "يحتاج كلاهما إلى وقت للدراسة واللعب. | Tous deux ont besoin d’étudier et de jouer. | Both need time to study and play.", "المساواة تشمل الحقوق والمسؤوليات. | L’égalité concerne les droits et les responsabilités. | Equality covers rights and responsibilities."]
      - ["سمعت نكتة تهين زميلا بسبب لونه. ما الموقف السليم؟ | Une blague humilie un camarade pour sa couleur. Comment réagir ? | A joke insults a classmate’s skin colour. What is the right response?", "أعترض وأسانده | Dire stop et le soutenir | Object and support him", "أضحك مع الآخرين | Rire avec les autres élèves | Laugh along with the others", "أطلب منه أن يتعود | Lui dire de s’y habituer | Tell him to get used to it", "كيف يشعر هو؟ | Que ressent-il ? | How does he feel?", "العنصرية مؤذية حتى لو قدمت في صورة مزاح. | Le racisme blesse, même sous forme de blague. | Racism hurts even when told as a joke."]
      - ["ماذا يقول الدستور المغربي عن التمييز؟ | Que dit la Constitution marocaine de la discrimination ? | What does Morocco’s Constitution say about discrimination?", "يحظره | Elle l’interdit | It bans it", "يسمح به في العمل | Elle la permet au travail | It allows it at work", "لا يذكره | Elle n’en parle pas | It does not mention it", "يقوم الدستور على المساواة والكرامة. | Elle repose sur l’égalité et la dignité. | It is based on equality and dignity.", "يلتزم المغرب في دستور 2011 بمكافحة كل أشكال التمييز. | La Constitution de 2011 engage le Maroc à combattre toute discrimination. | The 2011 Constitution commits Morocco to fighting all discrimination."]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{definition} | Que décrit-on ici ?\n{definition} | What is described here?\n{definition}"
    answer: "{term}"
    distractors: 2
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
  - table: cases
    difficulty: 3
    prompt: "{situation} كيف أصف هذا؟ | {situation} De quoi s’agit-il ? | {situation} What is this?"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: grounds
    difficulty: 4
    prompt: "هذه عبارة ظالمة. على أي أساس تميز؟\n{situation} | Cette phrase est injuste. Sur quoi repose la discrimination ?\n{situation} | This remark is unfair. What is the discrimination based on?\n{situation}"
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
    prompt: "أرتب خطوات جعل المدرسة متاحة للجميع. | Range les étapes pour rendre l’école accessible à tous. | Order the steps for making a school accessible to all."
    sequence: ["رصد العائق | repérer l’obstacle | spot the barrier", "اقتراح ممر منحدر | proposer une rampe | suggest a ramp", "بناء الممر | construire la rampe | build the ramp", "التأكد من فائدته | vérifier qu’elle convient | check that it works"]
    hint: "أبدأ بملاحظة المشكلة. | Commence par observer le problème. | Start by noticing the problem."
    explanation: "إزالة العوائق تجعل المساواة واقعا. | Supprimer les obstacles rend l’égalité réelle. | Removing barriers makes equality real."
  - difficulty: 5
    prompt: "كم حالة تمييز هنا؟\nرُفض لاعب لفقره. رُفضت لاعبة لدينها. أُنذر لاعب لأنه دفع خصمه. | Combien de discriminations y a-t-il ?\nUn joueur est refusé car il est pauvre. Une joueuse est refusée pour sa religion. Un joueur est averti pour avoir poussé un adversaire. | How many cases of discrimination are there?\nA player is rejected for being poor. Another is rejected for her religion. A third is warned for pushing."
    number: 2
    hint: "أفرق بين ما يفعله الشخص وما هو عليه. | Distingue ce qu’une personne fait de ce qu’elle est. | Separate what people do from who they are."
    explanation: "الرفض بسبب الفقر أو الدين تمييز، أما الإنذار فجزاء على فعل. | Refuser pour la pauvreté ou la religion est discriminatoire. L’avertissement sanctionne un acte. | Rejection for poverty or religion is discrimination. The warning is for an action."
