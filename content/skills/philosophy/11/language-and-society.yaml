order: 3
title: اللغة والمجتمع | Langage et société | Language and society
remedial: philosophy-10-philosophical-reasoning
explanation: اللغة نسق من العلامات يعبر به الإنسان ويتواصل، ويتساءل الفلاسفة هل تسع الفكر كله وهل تحمل سلطة. وهي تفترض مجتمعا، يراه أرسطو طبيعيا ويراه هوبز وروسو قائما على اتفاق. | Le langage est un système de signes pour s’exprimer et communiquer. Peut-il dire toute la pensée ? Exerce-t-il un pouvoir ? Il suppose une société, naturelle selon Aristote, fondée sur un accord selon Hobbes et Rousseau. | Language is a system of signs for expression and communication. Can it convey all thought? Does it carry power? It presupposes society, which is natural for Aristotle and based on agreement for Hobbes and Rousseau.
example: 'نقول «شجرة» و arbre و tree عن نفس الشيء: يستنتج سوسير أن الصوت لا يرتبط بالمعنى ارتباطا طبيعيا. | On dit « arbre » en français et « tree » en anglais : Saussure en conclut qu’aucun lien naturel n’unit le son au sens. | French says “arbre” where English says “tree”: Saussure concludes that no natural link ties sound to meaning.'
picture: speaking-head
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الدال | signifiant | signifier
        - الدال | Signifiant | Signifier
        - الصورة الصوتية للعلامة | l’image sonore d’un signe | the sound image of a sign
        - هو ما نسمعه من الكلمة. | C’est ce qu’on entend du mot. | It is what we hear of a word.
      - - المدلول | signifié | signified
        - المدلول | Signifié | Signified
        - التصور الذهني الذي تحمله العلامة | le concept porté par un signe | the concept carried by a sign
        - هو ما نفهمه من الكلمة. | C’est ce qu’on comprend du mot. | It is what we understand from a word.
      - - اللسان | langue | language system
        - اللسان | Langue | Language system
        - نسق القواعد والكلمات المشترك بين جماعة | le code commun à une communauté | the code shared by a community
        - مثل العربية والأمازيغية. | L’arabe et l’amazighe en sont des exemples. | Arabic and Amazigh are examples.
      - - الكلام | parole | speech
        - الكلام | Parole | Speech
        - الاستعمال الفردي للنسق اللغوي | l’usage individuel du code | an individual’s use of the code
        - يتغير من شخص إلى آخر. | Elle varie d’une personne à l’autre. | It varies from person to person.
      - - الاعتباطية | arbitraire du signe | arbitrariness
        - الاعتباطية | Arbitraire du signe | Arbitrariness
        - غياب رابط طبيعي بين الصوت والمعنى | l’absence de lien naturel entre son et sens | the lack of a natural link of sound to meaning
        - يشهد عليها تعدد الألسن. | La diversité des langues en témoigne. | The variety of languages attests to it.
      - - القول الإنجازي | énoncé performatif | performative
        - القول الإنجازي | Énoncé performatif | Performative
        - عبارة يتحقق الفعل بمجرد نطقها | une phrase qui accomplit ce qu’elle dit | an utterance that does what it says
        - مثل «أعدك». | « Je te le promets » en est un. | “I promise” is one.
      - - العقد الاجتماعي | contrat social | social contract
        - العقد الاجتماعي | Contrat social | Social contract
        - اتفاق يؤسس السلطة السياسية | l’accord qui fonde le pouvoir politique | the agreement that founds political power
        - به نغادر حالة الطبيعة. | Il fait sortir de l’état de nature. | It ends the state of nature.
      - - التنشئة الاجتماعية | socialisation | socialisation
        - التنشئة الاجتماعية | Socialisation | Socialisation
        - اكتساب الفرد معايير جماعته | l’apprentissage des normes du groupe | the learning of a group’s norms
        - تبدأ في الأسرة وتستمر في المدرسة. | Elle commence en famille et continue à l’école. | It begins at home and continues at school.
items:
  - table: terms
    difficulty: 1
    prompt: 'ما المصطلح الموافق للتعريف: «{definition}»؟ | Quel terme correspond à la définition « {definition} » ? | Which term matches the definition “{definition}”?'
    answer: '{name}'
    distractors: 3
    hint: '{clue}'
    explanation: '{name}: {definition}. {clue} | {nameCapitalized} : {definition}. {clue} | {nameCapitalized}: {definition}. {clue}'
  - table: terms
    rows:
      - 3
      - 8
    difficulty: 2
    prompt: ما المقصود بمصطلح *{name}*؟ | Que signifie le terme *{name}* ? | What does the term *{name}* mean?
    answer: '{definition}'
    distractors: 2
    hint: '{clue}'
    explanation: '{name}: {definition}. {clue} | {nameCapitalized} : {definition}. {clue} | {nameCapitalized}: {definition}. {clue}'
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - distractor3
        - clue
        - fact
      rows:
        - - الإنسان حيوان سياسي، غايته العيش في المدينة | l’homme est un animal politique, fait pour la cité | man is a political animal, made for the city-state
          - أرسطو | Aristote | Aristotle
          - روسو | Rousseau | Rousseau
          - هوبز | Hobbes | Hobbes
          - دوركايم | Durkheim | Durkheim
          - هو مؤسس مدرسة اللوقيون. | Il a fondé le Lycée. | He founded the Lyceum.
          - المدينة عند أرسطو اكتمال لطبيعة الإنسان. | Pour Aristote, la cité accomplit la nature humaine. | For Aristotle, the city fulfils human nature.
        - - العمران ضروري، والعصبية أساس قيام الدول | la vie sociale est nécessaire, et l’esprit de corps fonde les dynasties | social life is necessary, and group feeling founds dynasties
          - ابن خلدون | Ibn Khaldoun | Ibn Khaldun
          - هوبز | Hobbes | Hobbes
          - دوركايم | Durkheim | Durkheim
          - سوسير | Saussure | Saussure
          - هو صاحب المقدمة. | Il a écrit la Muqaddima. | He wrote the Muqaddima.
          - يفسر ابن خلدون الاجتماع بالتعاون، والملك بالعصبية. | Ibn Khaldoun explique la société par l’entraide, et le pouvoir par l’esprit de corps. | Ibn Khaldun explains society by cooperation and rule by group feeling.
        - - دون سلطة مشتركة تقوم حرب الكل ضد الكل | sans pouvoir commun, c’est la guerre de tous contre tous | without a common power there is a war of all against all
          - هوبز | Hobbes | Hobbes
          - دوركايم | Durkheim | Durkheim
          - سوسير | Saussure | Saussure
          - أرسطو | Aristote | Aristotle
          - هو صاحب كتاب اللفياثان. | Il a écrit le Léviathan. | He wrote Leviathan.
          - يدفع الخوف الناس عند هوبز إلى التعاقد. | Chez Hobbes, la peur pousse les hommes au contrat. | For Hobbes, fear drives people to a contract.
        - - الظاهرة الاجتماعية خارجة عن الفرد وتمارس عليه قهرا | le fait social est extérieur à l’individu et le contraint | a social fact is external to individuals and constrains them
          - دوركايم | Durkheim | Durkheim
          - سوسير | Saussure | Saussure
          - أرسطو | Aristote | Aristotle
          - ابن خلدون | Ibn Khaldoun | Ibn Khaldun
          - هو من مؤسسي علم الاجتماع في فرنسا. | Il a fondé la sociologie française. | He founded French sociology.
          - يرى دوركايم أن القواعد تسبق الفرد وتُفرض عليه. | Pour Durkheim, les règles précèdent l’individu et s’imposent à lui. | For Durkheim, rules precede individuals and bind them.
        - - العلامة تجمع دالا ومدلولا، لا اسما وشيئا | le signe unit un signifiant et un signifié, non un nom et une chose | a sign joins a signifier and a signified, not a name and a thing
          - سوسير | Saussure | Saussure
          - أرسطو | Aristote | Aristotle
          - ابن خلدون | Ibn Khaldoun | Ibn Khaldun
          - هوبز | Hobbes | Hobbes
          - هو لساني من جنيف. | C’est un linguiste genevois. | He was a linguist from Geneva.
          - العلامة عند سوسير كيان نفسي ذو وجهين. | Pour Saussure, le signe est une entité psychique à deux faces. | For Saussure, a sign is a two-sided mental entity.
    difficulty: 3
    prompt: 'من يدافع عن هذه الأطروحة: «{case}»؟ | Qui défend cette thèse : « {case} » ? | Who defends this thesis: “{case}”?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
      - '{distractor3}'
    hint: '{clue}'
    explanation: '{fact}'
  - table:
      columns:
        - case
        - answer
        - distractor1
        - clue
        - fact
      rows:
        - - أعلن افتتاح الجلسة | je déclare la séance ouverte | I declare the meeting open
          - إنجازي | performatif | performative
          - وصفي | constatif | constative
          - ماذا يتغير حين ينطقه الرئيس؟ | Que change-t-il, dit par le président ? | What changes when the chair says it?
          - ينجز القول الافتتاح ولا يصفه. | L’énoncé ouvre la séance au lieu de la décrire. | It opens the meeting rather than describing it.
        - - وعدني أخي أمس بالمساعدة | mon frère m’a promis son aide hier | my brother promised to help me yesterday
          - وصفي | constatif | constative
          - إنجازي | performatif | performative
          - هل يقبل الصدق والكذب؟ | Peut-il être vrai ou faux ? | Can it be true or false?
          - يخبر القول عن وعد ولا يقطع وعدا. | Il rapporte une promesse sans en faire une. | It reports a promise without making one.
    difficulty: 4
    prompt: 'كيف يصنف أوستين هذا القول: «{case}»؟ | Comment Austin classe-t-il cet énoncé : « {case} » ? | How would Austin class this utterance: “{case}”?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب خطوات حجة هوبز من المنطلق إلى النتيجة. | Range l’argument de Hobbes, du point de départ au résultat. | Order Hobbes’s argument from starting point to outcome.
    sequence:
      - أفراد متساوون يتنافسون | des égaux sont en rivalité | equals compete
      - حرب وخوف دائمان | guerre et peur permanentes | constant war and fear
      - تعاقد | conclusion d’un pacte | a covenant is made
      - أمن في ظل حاكم | sécurité sous un souverain | safety under a sovereign
    hint: يأتي الحل بعد ظهور المشكل. | Le remède suit le mal. | The remedy follows the problem.
    explanation: يولد التنافس الحرب، فيتعاقد الناس طلبا للأمن. | La rivalité engendre la guerre, d’où un pacte pour la sécurité. | Rivalry breeds war, so people make a covenant for safety.
  - difficulty: 4
    prompt: يردد ببغاء كلمات. لماذا لا يعده ديكارت متكلما؟ | Un perroquet répète des mots. Pourquoi ne parle-t-il pas, selon Descartes ? | A parrot repeats words. Why does Descartes deny that it speaks?
    answer: لا يعبر بها عن فكر | il n’exprime aucune pensée | it expresses no thought
    distractors:
      - تنقصه أعضاء النطق | il n’a pas les organes requis | it lacks the right organs
      - لا يحفظ ما يسمعه | il ne retient pas les sons | it cannot retain sounds
    hint: الأبكم يتكلم بالإشارات. | Un muet parle par signes. | A mute person speaks with signs.
    explanation: الكلام عند ديكارت تركيب علامات تناسب الموقف وتشهد على الفكر. | Parler, c’est composer des signes à propos, qui attestent une pensée. | To speak is to arrange fitting signs that show thought.
  - difficulty: 4
    prompt: تدل رقصة النحلة على موقع الرحيق. ما الذي ينقصها لتكون لغة حسب بنفنيست؟ | La danse des abeilles indique où butiner. Que lui manque-t-il pour être un langage, selon Benveniste ? | A bee’s dance shows where nectar is. What does it lack to be a language, for Benveniste?
    answer: الحوار | le dialogue | dialogue
    distractors:
      - المعلومة | l’information | information
      - المتلقي | un destinataire | a receiver
    hint: كيف ترد النحلات الأخرى؟ | Comment les autres réagissent-elles ? | How do the other bees react?
    explanation: 'تثير الرسالة سلوكا لا جوابا، فهي شفرة إشارات. | Le message déclenche une conduite, pas une réponse : c’est un code de signaux. | The message triggers behaviour, not a reply: it is a signal code.'
  - difficulty: 5
    prompt: ما حد اللغة حسب النص؟ | Quelle est la limite du langage, selon ce texte ? | What is the limit of language in this text?
    answer: تعجز عن قول الفريد | il ne saisit pas le singulier | it misses what is unique
    distractors:
      - تعجز عن قول العام | il ne saisit pas le général | it misses what is general
      - تعجز عن خدمة التواصل | il empêche tout échange | it prevents all exchange
    hint: ماذا تفعل البطاقة الواحدة بأشياء مختلفة؟ | Que fait une même étiquette à des choses différentes ? | What does one label do to different things?
    explanation: الكلمة مشتركة، والتجربة الباطنية فردية. | Le mot est commun, alors que le vécu est individuel. | A word is shared, whereas experience is individual.
    passage: 'بتصرف عن برغسون: الكلمات بطاقات نلصقها على الأشياء، ولا تدل إلا على العام المشترك. فحين أقول «حزن» لا تنقل الكلمة الفروق الدقيقة التي تجعل هذا الشعور شعوري أنا. | D’après Bergson : les mots sont des étiquettes collées sur les choses et ne notent que le commun. Quand je dis « tristesse », le mot laisse échapper les nuances qui font de ce sentiment le mien. | Adapted from Bergson: words are labels stuck on things and record only what is common. When I say “sadness”, the word misses the shades that make this feeling mine.'
  - difficulty: 5
    prompt: 'يقول تلميذ: فكرتي واضحة تماما لكني لا أجد كلماتها. بمَ يجيبه هيغل؟ | Un élève dit : mon idée est très claire, mais je ne trouve pas les mots. Que répond Hegel ? | A student says: my idea is perfectly clear but I cannot find the words. What would Hegel reply?'
    answer: فكرتك لم تتضح بعد | ton idée n’est pas encore claire | your idea is not yet clear
    distractors:
      - فكرتك أسمى من اللغة | ton idée dépasse le langage | your idea is above language
      - الكلمات ستفسد فكرتك | les mots gâcheraient ton idée | words would spoil your idea
    hint: متى يتضح الفكر حسب النص؟ | Quand la pensée devient-elle claire ? | When does thought become clear?
    explanation: الكلمة عند هيغل تمنح الفكر وجوده المحدد. | Pour Hegel, le mot donne à la pensée sa forme déterminée. | For Hegel, the word gives thought its definite form.
    passage: 'بتصرف عن هيغل: إننا نفكر داخل الكلمات. يُظن أن ما لا يوصف أسمى ما فينا، لكنه ليس إلا فكرا غامضا في طور الاختمار، لا يتضح حتى يجد الكلمة. | D’après Hegel : c’est dans les mots que nous pensons. On croit que l’ineffable est ce qu’il y a de plus haut, mais ce n’est qu’une pensée obscure, en fermentation, qui ne devient claire qu’en trouvant le mot. | Adapted from Hegel: it is in words that we think. The inexpressible is believed to be highest, but it is only obscure thought, still fermenting, which becomes clear on finding the word.'
  - difficulty: 5
    prompt: ما الإشكال الذي يختلف فيه هذا النص مع برغسون؟ | Sur quel problème ce texte s’oppose-t-il à Bergson ? | On which problem does this text oppose Bergson?
    answer: هل يتجاوز الفكر الكلمات؟ | la pensée déborde-t-elle les mots ? | does thought outrun words?
    distractors:
      - هل للحيوان لغة؟ | les animaux ont-ils un langage ? | do animals have language?
      - ما أقدم الألسن؟ | quelle fut la première langue ? | which language came first?
    hint: ما المفهومان اللذان يربط بينهما النص؟ | Quelles notions le texte relie-t-il ? | Which two notions does the text link?
    explanation: يرى برغسون أن الفكر أغنى من اللغة، ويرى هيغل أنه يتحقق فيها. | Pour Bergson, la pensée excède les mots ; pour Hegel, elle s’y réalise. | For Bergson thought exceeds words; for Hegel it is realised in them.
    passage: 'بتصرف عن هيغل: إننا نفكر داخل الكلمات. يُظن أن ما لا يوصف أسمى ما فينا، لكنه ليس إلا فكرا غامضا في طور الاختمار، لا يتضح حتى يجد الكلمة. | D’après Hegel : c’est dans les mots que nous pensons. On croit que l’ineffable est ce qu’il y a de plus haut, mais ce n’est qu’une pensée obscure, en fermentation, qui ne devient claire qu’en trouvant le mot. | Adapted from Hegel: it is in words that we think. The inexpressible is believed to be highest, but it is only obscure thought, still fermenting, which becomes clear on finding the word.'
  - difficulty: 5
    prompt: ما أساس الاجتماع في النص؟ | Qu’est-ce qui fonde la société dans ce texte ? | What is society based on in this text?
    answer: عجز الفرد عن الاكتفاء | l’insuffisance de l’individu | the individual’s insufficiency
    distractors:
      - طيبة الناس الفطرية | la bonté naturelle des hommes | people’s natural goodness
      - متعة الحديث مع الغير | le plaisir de la conversation | the pleasure of conversation
    hint: ماذا يثبت مثال الخبز؟ | Que prouve l’exemple du pain ? | What does the bread example prove?
    explanation: تفرض الحاجة التعاون وتقسيم العمل. | Le besoin impose l’entraide et la division du travail. | Need forces cooperation and the division of labour.
    passage: 'بتصرف عن ابن خلدون: لا يقدر الواحد على تحصيل قوت يومه، فالخبز يحتاج إلى زرع وطحن وطبخ، وكل منها إلى آلات وصناع. فلا بد من اجتماع القدرات. وإذا اجتمع الناس احتاجوا إلى وازع يدفع عدوان بعضهم عن بعض. | D’après Ibn Khaldoun : nul ne peut produire seul sa nourriture. Le pain exige de semer, moudre et cuire, donc des outils et des artisans. Il faut unir les forces. Une fois réunis, les hommes ont besoin d’une autorité qui contienne leur agressivité. | Adapted from Ibn Khaldun: no one can produce his food alone. Bread requires sowing, milling and baking, hence tools and craftsmen. Strengths must be joined. Once together, people need an authority to restrain their aggression.'
  - difficulty: 5
    prompt: لماذا لا يكفي التعاون وحده حسب ابن خلدون؟ | Pourquoi l’entraide ne suffit-elle pas, selon Ibn Khaldoun ? | Why is cooperation not enough, for Ibn Khaldun?
    answer: يظل الناس ميالين إلى التعدي | les hommes restent portés à se nuire | people remain prone to harm each other
    distractors:
      - تظل الآلات قليلة العدد | les outils restent trop peu nombreux | tools remain too few in number
      - يفضل الناس العيش منفردين | les hommes préfèrent tous vivre seuls | people would all prefer to live alone
    hint: أقرأ الجملة الأخيرة. | Relis la dernière phrase. | Reread the last sentence.
    explanation: يولد الاجتماع نزاعات، فتلزم السلطة. | La vie commune crée des conflits, d’où la nécessité du pouvoir. | Living together creates conflict, so authority is needed.
    passage: 'بتصرف عن ابن خلدون: لا يقدر الواحد على تحصيل قوت يومه، فالخبز يحتاج إلى زرع وطحن وطبخ، وكل منها إلى آلات وصناع. فلا بد من اجتماع القدرات. وإذا اجتمع الناس احتاجوا إلى وازع يدفع عدوان بعضهم عن بعض. | D’après Ibn Khaldoun : nul ne peut produire seul sa nourriture. Le pain exige de semer, moudre et cuire, donc des outils et des artisans. Il faut unir les forces. Une fois réunis, les hommes ont besoin d’une autorité qui contienne leur agressivité. | Adapted from Ibn Khaldun: no one can produce his food alone. Bread requires sowing, milling and baking, hence tools and craftsmen. Strengths must be joined. Once together, people need an authority to restrain their aggression.'
  - difficulty: 5
    prompt: يشبه شوبنهاور الناس بقنافذ تتقارب من البرد فتتألم من أشواكها. ماذا يستخلص؟ | Schopenhauer compare les hommes à des porcs-épics qui se serrent contre le froid et se piquent. Qu’en tire-t-il ? | Schopenhauer likens people to porcupines that huddle for warmth and prick each other. What does he conclude?
    answer: التعايش يتطلب مسافة معتدلة | vivre ensemble exige une juste distance | living together needs a moderate distance
    distractors:
      - القرب التام يزيل كل ألم | la proximité totale ôte toute souffrance | total closeness removes all suffering
      - لا يحتاج أحد إلى غيره | personne n’a jamais besoin des autres | no one ever has any need of others
    hint: هناك ألمان يجب تفاديهما. | Il y a deux maux à éviter. | There are two pains to avoid.
    explanation: آداب السلوك هي المسافة التي تدفئ دون أن تجرح. | La politesse est la distance qui réchauffe sans blesser. | Politeness is the distance that warms without wounding.
  - difficulty: 5
    prompt: يقول متفرج «انتهت المباراة» فلا يحدث شيء، ويقولها الحكم فتنتهي. ماذا يستنتج بورديو؟ | « Le match est fini » est sans effet dit par un spectateur, mais décisif dit par l’arbitre. Qu’en conclut Bourdieu ? | “The match is over” does nothing from a spectator but is decisive from the referee. What would Bourdieu conclude?
    answer: سلطة القول من موقع قائله | le pouvoir des mots vient du statut | words draw power from status
    distractors:
      - سلطة القول من سلامة نحوه | le pouvoir des mots vient de la syntaxe | words draw power from grammar
      - سلطة القول من علو الصوت | le pouvoir des mots vient de la voix | words draw power from loudness
    hint: 'الجملة واحدة، فما الذي يختلف؟ | La phrase est la même : qu’est-ce qui change ? | The sentence is the same, so what differs?'
    explanation: تستمد اللغة سلطتها من المؤسسة التي تفوض المتكلم. | L’autorité du langage vient de l’institution qui mandate le locuteur. | Language gets its authority from the institution behind the speaker.
  - difficulty: 5
    prompt: يقول بارت إن اللسان سلطة لأنه يُلزم بالقول. أي مثال يدعم ذلك؟ | Pour Barthes, la langue est un pouvoir parce qu’elle oblige à dire. Quel exemple l’appuie ? | Barthes says language is a power because it compels us to say things. Which example supports this?
    answer: وجوب الاختيار بين المذكر والمؤنث | devoir choisir masculin ou féminin | having to mark masculine or feminine
    distractors:
      - منع الرقابة نشر كتاب | voir un livre interdit par la censure | having a book banned by a censor
      - حرية ابتكار استعارة | pouvoir inventer une métaphore neuve | being free to invent a new metaphor
    hint: أبحث عن إكراه داخل النحو نفسه. | Cherche une contrainte interne à la grammaire. | Look for a constraint inside grammar itself.
    explanation: يفرض النحو تصنيفاته على كل متكلم. | La grammaire impose ses catégories à tout locuteur. | Grammar imposes its categories on every speaker.
