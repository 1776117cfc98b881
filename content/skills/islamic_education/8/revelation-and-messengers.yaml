order: 2
title: "الوحي والرسل | La révélation et les messagers | Revelation and the messengers"
remedial: islamic_education-7-pillars-of-faith
explanation: "*الوحي* إعلام الله أنبياءه بما يريد، برؤيا صادقة أو بكلام من وراء حجاب أو بواسطة ملَك. *والرسل* بشر اصطفاهم الله وأيدهم بالمعجزات، ويجب لهم الصدق والأمانة والتبليغ والفطانة. | Par la *révélation*, Allah instruit Ses prophètes : songe véridique, parole derrière un voile ou envoi d’un ange. Les *messagers* sont des hommes choisis, appuyés par des miracles, nécessairement véridiques, intègres, fidèles à transmettre et perspicaces. | Through *revelation* Allah informs His prophets, by a true dream, speech from behind a veil or an angel. *Messengers* are chosen men, supported by miracles, who are necessarily truthful, trustworthy, faithful in conveying and wise."
example: "يجوز أن يمرض الرسول لأنه بشر، ويستحيل أن يكذب لأنه مبلغ عن الله. | Un messager peut tomber malade, car il est humain, mais pas mentir, car il parle de la part d’Allah. | A messenger may fall ill, being human, but cannot lie, since he speaks for Allah."
picture: scroll
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الصدق | La véracité | Truthfulness", "مطابقة الكلام للواقع | dire ce qui est conforme aux faits | saying what matches the facts", "ضده الكذب. | C’est l’opposé du mensonge. | It is the opposite of lying.", "شهدت قريش بأنها لم تسمع من النبي صلى الله عليه وسلم خبرا باطلا قط. | Qouraych reconnaît n’avoir jamais entendu du Prophète (paix et salut sur lui) une fausse nouvelle. | Quraysh admitted never hearing a false report from the Prophet (peace be upon him).", "الفطانة | La perspicacité | Sharpness of mind", "بشرية الرسل | L’humanité des messagers | The messengers’ humanity", "الذكاء وقوة الحجة | l’intelligence et la force de l’argument | intelligence and strength in argument", "كون الأنبياء يأكلون ويمرضون ويموتون | le fait que les prophètes mangent, souffrent et meurent | the fact that prophets eat, fall ill and die"]
      - ["الأمانة | L’intégrité | Trustworthiness", "حفظ الحقوق واجتناب الخيانة | préserver les droits sans jamais trahir | guarding what is due and never betraying", "بها لُقب النبي صلى الله عليه وسلم في شبابه. | Elle valut un surnom au Prophète (paix et salut sur lui) dans sa jeunesse. | It earned the Prophet (peace be upon him) a title in his youth.", "حرص النبي صلى الله عليه وسلم عند هجرته على رد ودائع أهل مكة. | En émigrant, le Prophète (paix et salut sur lui) fit rendre leurs dépôts aux Mecquois. | On emigrating, the Prophet (peace be upon him) had the Meccans’ deposits returned.", "الفطانة | La perspicacité | Sharpness of mind", "الرؤيا الصادقة | Le songe véridique | A true dream", "الذكاء وقوة الحجة | l’intelligence et la force de l’argument | intelligence and strength in argument", "وحي يأتي النبي في نومه | une révélation reçue pendant le sommeil | revelation received during sleep"]
      - ["التبليغ | La transmission | Conveying", "إيصال الرسالة كاملة | faire parvenir le message en entier | delivering the message in full", "ضده الكتمان. | C’est l’opposé de la dissimulation. | It is the opposite of concealing.", "ظل نوح عليه السلام يدعو قومه ليلا ونهارا، ولم يخف عنهم شيئا. | Nouh (paix sur lui) appela son peuple nuit et jour, sans rien lui cacher. | Nuh (peace be upon him) called his people night and day, hiding nothing.", "المعجزة | Le miracle | A miracle", "الرؤيا الصادقة | Le songe véridique | A true dream", "أمر خارق يؤيد الله به نبيه | un fait extraordinaire qui confirme un prophète | an extraordinary sign confirming a prophet", "وحي يأتي النبي في نومه | une révélation reçue pendant le sommeil | revelation received during sleep"]
      - ["الفطانة | La perspicacité | Sharpness of mind", "الذكاء وقوة الحجة | l’intelligence et la force de l’argument | intelligence and strength in argument", "تلزم في المناظرة. | Elle sert dans le débat. | It is needed in debate.", "أفحم إبراهيم عليه السلام الملك حين طلب منه أن يأتي بالشمس من المغرب. | Ibrahim (paix sur lui) confondit le roi en le défiant de faire lever le soleil à l’ouest. | Ibrahim (peace be upon him) silenced the king by asking him to bring the sun from the west.", "الأمانة | L’intégrité | Trustworthiness", "الرؤيا الصادقة | Le songe véridique | A true dream", "حفظ الحقوق واجتناب الخيانة | préserver les droits sans jamais trahir | guarding what is due and never betraying", "وحي يأتي النبي في نومه | une révélation reçue pendant le sommeil | revelation received during sleep"]
      - ["المعجزة | Le miracle | A miracle", "أمر خارق يؤيد الله به نبيه | un fait extraordinaire qui confirme un prophète | an extraordinary sign confirming a prophet", "لا يقدر الناس على مثلها. | Nul ne peut l’imiter. | No one can match it.", "انقلبت عصا موسى عليه السلام حية، فآمن السحرة. | Le bâton de Moussa (paix sur lui) devint serpent, et les magiciens crurent. | The staff of Musa (peace be upon him) became a snake, and the magicians believed.", "الرؤيا الصادقة | Le songe véridique | A true dream", "ختم النبوة | La clôture de la prophétie | The sealing of prophethood", "وحي يأتي النبي في نومه | une révélation reçue pendant le sommeil | revelation received during sleep", "انقطاع الوحي بعد محمد صلى الله عليه وسلم | la fin de la révélation après Mohammed (paix et salut sur lui) | the end of revelation after Muhammad (peace be upon him)"]
      - ["الرؤيا الصادقة | Le songe véridique | A true dream", "وحي يأتي النبي في نومه | une révélation reçue pendant le sommeil | revelation received during sleep", "بها بدأ الوحي قبل حراء. | La révélation commença ainsi, avant Hira. | Revelation began this way, before Hira.", "استيقظ إبراهيم عليه السلام وقد علم ما أُمر به في شأن ابنه. | À son réveil, Ibrahim (paix sur lui) savait ce qui lui était ordonné pour son fils. | Ibrahim (peace be upon him) woke knowing what he was commanded about his son.", "بشرية الرسل | L’humanité des messagers | The messengers’ humanity", "الفطانة | La perspicacité | Sharpness of mind", "كون الأنبياء يأكلون ويمرضون ويموتون | le fait que les prophètes mangent, souffrent et meurent | the fact that prophets eat, fall ill and die", "الذكاء وقوة الحجة | l’intelligence et la force de l’argument | intelligence and strength in argument"]
      - ["بشرية الرسل | L’humanité des messagers | The messengers’ humanity", "كون الأنبياء يأكلون ويمرضون ويموتون | le fait que les prophètes mangent, souffrent et meurent | the fact that prophets eat, fall ill and die", "بسببها يمكن الاقتداء بهم. | C’est ce qui permet de les imiter. | It is why we can follow their example.", "استغرب المشركون أن يمشي رسول في الأسواق طلبا للرزق. | Les polythéistes s’étonnaient qu’un envoyé aille gagner sa vie au marché. | The polytheists found it odd that a prophet earned a living in the markets.", "المعجزة | Le miracle | A miracle", "ختم النبوة | La clôture de la prophétie | The sealing of prophethood", "أمر خارق يؤيد الله به نبيه | un fait extraordinaire qui confirme un prophète | an extraordinary sign confirming a prophet", "انقطاع الوحي بعد محمد صلى الله عليه وسلم | la fin de la révélation après Mohammed (paix et salut sur lui) | the end of revelation after Muhammad (peace be upon him)"]
      - ["ختم النبوة | La clôture de la prophétie | The sealing of prophethood", "انقطاع الوحي بعد محمد صلى الله عليه وسلم | la fin de la révélation après Mohammed (paix et salut sur lui) | the end of revelation after Muhammad (peace be upon him)", "أتذكر مثل اللبنة الأخيرة. | Pense à l’image de la dernière brique. | Think of the image of the last brick.", "رفض الصحابة رضي الله عنهم دعوى مسيلمة أنه يوحى إليه. | Les Compagnons (qu’Allah les agrée) rejetèrent Moussaylima, qui se disait inspiré. | The Companions (may Allah be pleased with them) rejected Musaylima’s claim to revelation.", "بشرية الرسل | L’humanité des messagers | The messengers’ humanity", "الفطانة | La perspicacité | Sharpness of mind", "كون الأنبياء يأكلون ويمرضون ويموتون | le fait que les prophètes mangent, souffrent et meurent | the fact that prophets eat, fall ill and die", "الذكاء وقوة الحجة | l’intelligence et la force de l’argument | intelligence and strength in argument"]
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
    prompt: "أرتب هؤلاء الرسل عليهم السلام زمنيا. | Range ces messagers (paix sur eux) dans le temps. | Put these messengers (peace be upon them) in time order."
    sequence: ["نوح | Nouh | Nuh", "إبراهيم | Ibrahim | Ibrahim", "موسى | Moussa | Musa", "عيسى | Issa | Isa"]
    hint: "الطوفان أقدم، والتوراة قبل الإنجيل. | Le Déluge vient en premier, et la Torah précède l’Évangile. | The Flood is earliest, and the Torah precedes the Gospel."
    explanation: "هم مع محمد صلى الله عليه وسلم أولو العزم من الرسل. | Avec Mohammed (paix et salut sur lui), ce sont les messagers doués de fermeté. | With Muhammad (peace be upon him), they are the messengers of firm resolve."
  - difficulty: 3
    prompt: "كم سنة دام نزول القرآن تقريبا، إذا بدأ والنبي صلى الله عليه وسلم في الأربعين وانتهى وهو في الثالثة والستين؟ | Le Coran fut révélé au Prophète (paix et salut sur lui) de ses 40 ans à ses 63 ans. Combien d’années cela fait-il ? | The Quran was revealed to the Prophet (peace be upon him) from age 40 to 63. How many years is that?"
    number: 23
    hint: "أحسب الفرق بين العمرين. | Calcule l’écart entre les deux âges. | Find the gap between the two ages."
    explanation: "نزل مفرقا في 23 سنة: 13 بمكة و10 بالمدينة. | Il fut révélé en 23 ans : 13 à La Mecque et 10 à Médine. | It came over 23 years: 13 in Mecca and 10 in Medina."
  - difficulty: 3
    prompt: "ما المعجزة الباقية للنبي محمد صلى الله عليه وسلم؟ | Quel est le miracle durable du Prophète Mohammed (paix et salut sur lui) ? | What is the lasting miracle of the Prophet Muhammad (peace be upon him)?"
    answer: "القرآن | Le Coran | The Quran"
    distractors: ["الناقة | La chamelle | The she-camel", "العصا | Le bâton | The staff"]
    hint: "يمكن لكل جيل أن يتأملها. | Chaque génération peut l’examiner. | Every generation can examine it."
    explanation: "انقضت المعجزات الحسية بزمنها، وبقي القرآن. | Les miracles visibles ont passé, le Coran demeure. | Physical miracles passed with their time, and the Quran remains."
  - difficulty: 3
    prompt: "ما الدعوة المشتركة بين جميع الرسل؟ | Quel appel est commun à tous les messagers ? | Which call do all the messengers share?"
    answer: "عبادة الله وحده | Adorer Allah seul | Worship Allah alone"
    distractors: ["التكلم بالعربية | Parler en arabe | Speak in Arabic", "الهجرة إلى المدينة | Émigrer à Médine | Move to Medina"]
    hint: "أبحث عما لا يتغير بالزمان والمكان. | Cherche ce qui ne dépend ni du lieu ni du temps. | Look for what time and place do not change."
    explanation: "اختلفت لغاتهم وبلدانهم، واتحدت عقيدتهم. | Leurs langues et pays diffèrent, leur foi est la même. | Their languages and lands differed, but their creed was one."
  - difficulty: 3
    prompt: "ألمس ما يستحيل في حق الرسل. | Touche ce qui est impossible pour un messager. | Tap what is impossible for a messenger."
    sentence: "الجوع، النوم، <الخيانة>، الزواج | faim, sommeil, <trahison>, mariage | hunger, sleep, <betrayal>, marriage"
    hint: "أميز الحاجة البشرية من العيب الخلقي. | Distingue le besoin humain du défaut moral. | Tell a human need from a moral fault."
    explanation: "تجوز عليهم الأعراض البشرية، وتستحيل عليهم الخيانة. | Ils ont des besoins humains, mais ne trahissent jamais. | They have human needs, but never betray."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nما المفهوم الذي يوضحه هذا المثال؟ | {case}\nQuelle notion cet exemple illustre-t-il ? | {case}\nWhich idea does this example illustrate?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nما المفهوم الذي يوضحه هذا المثال؟ | {case}\nQuelle notion cet exemple illustre-t-il ? | {case}\nWhich idea does this example illustrate?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "لماذا أرسل الله إلى الناس بشرا لا ملائكة؟ | Pourquoi Allah a-t-Il envoyé des hommes plutôt que des anges ? | Why did Allah send humans rather than angels?"
    answer: "ليكونوا قدوة يمكن اتباعها | Pour offrir un modèle imitable | To give an example people can follow"
    distractors: ["لأن الملائكة تعصي الأوامر | Parce que les anges désobéissent | Because angels disobey commands", "لأن البشر يعلمون الغيب | Parce que l’homme connaît l’invisible | Because humans know the unseen"]
    hint: "هل أتعلم الصبر على الجوع ممن لا يجوع؟ | Apprend-on à supporter la faim de qui ne la connaît pas ? | Can one who never hungers teach us to bear hunger?"
    explanation: "يعيش الرسول حياة الناس، فيريهم كيف يُطبق الدين. | Vivant comme les gens, il leur montre comment pratiquer. | Living as people do, he shows them how to practise."
  - difficulty: 5
    prompt: "في القرآن عتاب للنبي صلى الله عليه وسلم في شأن رجل أعمى، وقد تلاه على الناس. علامَ يدل ذلك؟ | Le Coran reprend le Prophète (paix et salut sur lui) au sujet d’un aveugle, et il l’a récité à tous. Qu’est-ce que cela montre ? | The Quran gently reproaches the Prophet (peace be upon him) over a blind man, and he recited it to all. What does this show?"
    answer: "لم يكتم شيئا من الوحي | Il n’a rien caché de la révélation | He hid none of the revelation"
    distractors: ["كان يختار ما يبلغه | Il choisissait quoi transmettre | He chose what to pass on", "كان الوحي خاصا بأسرته | La révélation visait sa famille | Revelation was for his family"]
    hint: "ماذا يفعل المدعي بكلام يعاتبه؟ | Que ferait un imposteur d’un reproche ? | What would an impostor do with a reproach?"
    explanation: "تبليغ العتاب دليل على أمانته في أداء الرسالة كاملة. | Transmettre ce reproche prouve sa fidélité au message. | Passing on the reproach shows that he delivered everything."
  - difficulty: 5
    prompt: "ما الحكمة من نزول القرآن مفرقا؟ | Pourquoi le Coran fut-il révélé par étapes ? | Why was the Quran revealed gradually?"
    answer: "تثبيت القلوب وتيسير العمل | Pour affermir les cœurs et aider à agir | To steady hearts and ease practice"
    distractors: ["انتظار اختراع الكتابة | Pour attendre l’invention de l’écriture | To wait for writing to be invented", "تخصيص جزء لكل قبيلة | Pour donner une partie à chaque tribu | To give each tribe its own part"]
    hint: "كيف أتعلم مقررا طويلا؟ | Comment apprend-on un long programme ? | How do you learn a long syllabus?"
    explanation: "واكب الأحداث، فسهل حفظه وفهمه وتطبيقه. | En suivant les événements, il était plus facile à retenir et à vivre. | Keeping pace with events made it easier to learn and live by."
  - difficulty: 5
    prompt: "ما الفرق بين المعجزة والاختراع المدهش؟ | Qu’est-ce qui distingue un miracle d’une invention étonnante ? | How does a miracle differ from an amazing invention?"
    answer: "الاختراع يُتعلم ويُكرر | L’invention s’apprend et se reproduit | An invention can be learned and copied"
    distractors: ["المعجزة تُكتسب بالتدريب | Le miracle s’obtient par l’exercice | A miracle comes with training", "الاختراع يخرق سنن الكون | L’invention viole les lois naturelles | An invention breaks natural laws"]
    hint: "هل يستطيع مهندس آخر صنع طائرة؟ | Un autre ingénieur peut-il construire un avion ? | Can another engineer build a plane?"
    explanation: "الاختراع يستعمل قوانين الكون، والمعجزة يخرقها الله تصديقا لنبيه. | L’invention utilise les lois naturelles. Par le miracle, Allah les suspend pour Son prophète. | Inventions use natural laws. In a miracle, Allah suspends them for His prophet."
  - difficulty: 5
    prompt: "أي سؤال نحتاج في جوابه إلى الوحي؟ | Pour quelle question a-t-on besoin de la révélation ? | Which question needs revelation for its answer?"
    answer: "كيف يكون الحساب في الآخرة؟ | Comment serons-nous jugés ? | How will we be judged?"
    distractors: ["كيف تتكون السحب الممطرة؟ | Comment naissent les nuages ? | How do rain clouds form?", "كيف يدور الدم في الجسم؟ | Comment circule le sang ? | How does blood circulate?"]
    hint: "أيها لا تبلغه التجربة؟ | Laquelle échappe à l’expérience ? | Which is beyond experiment?"
    explanation: "يبحث العقل في الطبيعة، ويخبرنا الوحي بالغيب. | La raison étudie la nature, la révélation renseigne sur l’invisible. | Reason studies nature, and revelation tells of the unseen."
