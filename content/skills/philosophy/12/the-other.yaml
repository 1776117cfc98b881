order: 2
title: الغير | Autrui | The other
remedial: philosophy-12-the-person
explanation: 'الغير أنا آخر، يشبهني ويختلف عني. تسأل الفلسفة: هل وجوده ضروري لوعيي بذاتي؟ وهل يمكن أن أعرفه؟ وهل علاقتي به صراع أم صداقة ومسؤولية؟ | Autrui est un autre moi, semblable et différent. Son existence est-elle nécessaire à ma conscience de moi ? Puis-je le connaître ? Notre relation est-elle conflit, amitié ou responsabilité ? | The other is another self, like me yet different. Is the other’s existence necessary to my self-awareness? Can I know the other? Is our relation one of conflict, friendship or responsibility?'
example: 'أقوم بحركة خرقاء ثم أكتشف أن أحدا رآني فأخجل: يرى سارتر أن الغير وسيط بيني وبين نفسي. | Je fais un geste maladroit, puis je découvre qu’on m’a vu et j’ai honte : pour Sartre, autrui est le médiateur entre moi et moi-même. | I make a clumsy gesture, find I was seen and feel ashamed: for Sartre, the other mediates between me and myself.'
picture: busts-in-silhouette
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الغير | autrui | the other
        - الغير | Autrui | The other
        - الأنا الذي ليس أنا | le moi qui n’est pas moi | the self that is not myself
        - قد يكون صديقا أو غريبا. | Ce peut être un ami ou un inconnu. | This may be a friend or a stranger.
      - - الإيثار | altruisme | altruism
        - الإيثار | Altruisme | Altruism
        - تقديم مصلحة الآخرين على مصلحة الذات | le fait de faire passer les autres avant soi | putting others’ good before one’s own
        - جعله أوغست كونت أساس الأخلاق. | Comte en fait la base de la morale. | Comte made it the basis of morality.
      - - الأنا وحدية | solipsisme | solipsism
        - الأنا وحدية | Solipsisme | Solipsism
        - القول بأن وجود ذاتي وحده يقيني | l’idée que seule mon existence est certaine | the view that only my existence is certain
        - خطر يهدد من يقف عند الكوجيطو. | Il guette qui s’arrête au cogito. | It threatens anyone who stops at the cogito.
      - - البينذاتية | intersubjectivité | intersubjectivity
        - البينذاتية | Intersubjectivité | Intersubjectivity
        - اشتراك الذوات في عالم واحد | le partage d’un monde entre consciences | the sharing of a world between minds
        - بها يكون العالم عند هوسرل عالما للجميع. | Par elle, selon Husserl, le monde vaut pour tous. | For Husserl, it makes the world valid for all.
      - - التشييء | réification | objectification
        - التشييء | Réification | Objectification
        - تحويل ذات إلى مجرد موضوع | la réduction d’un sujet à une chose | the reduction of a subject to a thing
        - تفعله النظرة عند سارتر. | Chez Sartre, le regard l’opère. | For Sartre, the look does this.
      - - الاعتراف | reconnaissance | recognition
        - الاعتراف | Reconnaissance | Recognition
        - إقرار وعي بقيمة وعي آخر وحريته | le fait d’être tenu pour libre par un autre | being acknowledged as free by another
        - من أجله يقوم الصراع عند هيغل. | Chez Hegel, on lutte pour elle. | In Hegel, people struggle for it.
      - - التعاطف | sympathie | sympathy
        - التعاطف | Sympathie | Sympathy
        - مشاركة الآخر مشاعره | la participation aux sentiments d’un autre | sharing in another’s feelings
        - يجعلني أحزن لحزن صديقي. | Elle m’attriste du chagrin d’un ami. | It makes me sad at a friend’s grief.
      - - التمركز العرقي | ethnocentrisme | ethnocentrism
        - التمركز العرقي | Ethnocentrisme | Ethnocentrism
        - الحكم على الثقافات بمعايير ثقافتنا | le fait de juger les cultures d’après la sienne | judging cultures by one’s own
        - انتقده ليفي ستروس. | Lévi-Strauss le critique. | Lévi-Strauss criticised it.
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
        - - في الحياة اليومية تذوب الذات في «الهُم» المجهول | au quotidien, le soi se dissout dans le « on » anonyme | in daily life the self dissolves into the anonymous “they”
          - هايدغر | Heidegger | Heidegger
          - ليفيناس | Levinas | Levinas
          - أرسطو | Aristote | Aristotle
          - مالبرانش | Malebranche | Malebranche
          - كتب «الوجود والزمان». | Il a écrit Être et Temps. | He wrote Being and Time.
          - يرى هايدغر أننا نفكر ونعيش كما يفعل الناس، فنفقد تفردنا. | Pour Heidegger, vivre comme « on » vit efface la singularité. | For Heidegger, living as “they” live erases individuality.
        - - وجه الغير يجعلني مسؤولا عنه | le visage d’autrui me rend responsable de lui | the other’s face makes me responsible for them
          - ليفيناس | Levinas | Levinas
          - أرسطو | Aristote | Aristotle
          - مالبرانش | Malebranche | Malebranche
          - كريستيفا | Kristeva | Kristeva
          - كتب «الكلية واللامتناهي». | Il a écrit Totalité et Infini. | He wrote Totality and Infinity.
          - العلاقة بالغير عند ليفيناس أخلاقية قبل كل شيء. | Pour Levinas, la relation à autrui est d’abord éthique. | For Levinas, the relation to the other is first of all ethical.
        - - أكمل صداقة هي القائمة على الفضيلة | l’amitié parfaite repose sur la vertu | perfect friendship rests on virtue
          - أرسطو | Aristote | Aristotle
          - مالبرانش | Malebranche | Malebranche
          - كريستيفا | Kristeva | Kristeva
          - هايدغر | Heidegger | Heidegger
          - كتب «الأخلاق إلى نيقوماخوس». | Il a écrit l’Éthique à Nicomaque. | He wrote the Nicomachean Ethics.
          - يحب الفاضل صديقه لذاته حسب أرسطو. | Selon Aristote, l’homme vertueux aime son ami pour lui-même. | For Aristotle, the virtuous love a friend for the friend’s own sake.
        - - لا نعرف نفوس الآخرين إلا بالتخمين | nous ne connaissons l’âme des autres que par conjecture | we know other souls only by conjecture
          - مالبرانش | Malebranche | Malebranche
          - كريستيفا | Kristeva | Kristeva
          - هايدغر | Heidegger | Heidegger
          - ليفيناس | Levinas | Levinas
          - هو من أتباع ديكارت. | C’est un disciple de Descartes. | He was a follower of Descartes.
          - يرى مالبرانش أن قياس مشاعرهم على مشاعري معرض للخطأ. | Pour Malebranche, juger de leurs sentiments d’après les miens expose à l’erreur. | For Malebranche, judging their feelings by mine risks error.
        - - الغريب يسكننا نحن أنفسنا | l’étranger nous habite | the foreigner lives within us
          - كريستيفا | Kristeva | Kristeva
          - هايدغر | Heidegger | Heidegger
          - ليفيناس | Levinas | Levinas
          - أرسطو | Aristote | Aristotle
          - هي فكرة محللة نفسية معاصرة. | C’est l’idée d’une psychanalyste contemporaine. | It is the idea of a contemporary psychoanalyst.
          - ترى كريستيفا أن إدراك غرابتنا يمنعنا من كره الغريب. | Pour Kristeva, reconnaître notre étrangeté évite de haïr l’étranger. | For Kristeva, seeing our own strangeness keeps us from hating strangers.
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
        - distractor2
        - clue
        - fact
      rows:
        - - زميلان لا يلتقيان إلا لتبادل الدروس | deux élèves ne se voient que pour échanger leurs cours | two students meet only to swap notes
          - المنفعة | l’utilité | utility
          - المتعة | le plaisir | pleasure
          - الفضيلة | la vertu | virtue
          - ماذا يبقى بعد الامتحان؟ | Qu’en restera-t-il après l’examen ? | What will remain after the exam?
          - يحب كل منهما ما يجنيه من الآخر. | Chacun aime l’avantage qu’il tire de l’autre. | Each loves the benefit gained from the other.
        - - رفيقان لا يجمعهما إلا الضحك | deux camarades ne se voient que pour rire | two companions meet only for a laugh
          - المتعة | le plaisir | pleasure
          - الفضيلة | la vertu | virtue
          - المنفعة | l’utilité | utility
          - ماذا لو لم يعد أحدهما مسليا؟ | Et si l’un cessait d’être drôle ? | What if one stopped being funny?
          - تدوم ما دامت الصحبة ممتعة. | Elle dure tant que la compagnie est agréable. | It lasts as long as the company is enjoyable.
        - - صديقتان تقدّر كل منهما خلق الأخرى وتريد خيرها | deux amies s’estiment et veulent le bien l’une de l’autre | two friends admire each other’s character and wish each other well
          - الفضيلة | la vertu | virtue
          - المنفعة | l’utilité | utility
          - المتعة | le plaisir | pleasure
          - هل تنتظر إحداهما مقابلا؟ | Attendent-elles une contrepartie ? | Does either expect a return?
          - 'تُحَب الصديقة لما هي عليه، فتدوم الصداقة. | Chacune est aimée pour ce qu’elle est : l’amitié dure. | Each is loved for who she is, so the friendship lasts.'
    difficulty: 4
    prompt: 'ما أساس هذه الصداقة حسب أرسطو: {case}؟ | Sur quoi repose cette amitié, selon Aristote : {case} ? | What is this friendship based on, for Aristotle: {case}?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب لحظات جدلية السيد والعبد عند هيغل. | Range les moments de la dialectique du maître et de l’esclave. | Order the stages of Hegel’s master and slave dialectic.
    sequence:
      - وعيان يطلبان الاعتراف | deux consciences veulent être reconnues | two minds seek recognition
      - صراع ومخاطرة بالحياة | elles luttent au péril de leur vie | they risk their lives in a fight
      - خضوع من خاف الموت | celle qui a peur se soumet | the fearful one submits
      - وعي العبد بذاته عبر الشغل | l’esclave se forme par le travail | the slave grows through work
    hint: لا سيد ولا عبد قبل المواجهة. | Ni maître ni esclave avant l’affrontement. | There is no master or slave before the clash.
    explanation: ينتهي الصراع بالخضوع، ثم يكتشف العبد قدرته في تحويل الطبيعة. | La lutte finit en soumission, puis l’esclave se découvre en transformant la nature. | The fight ends in submission, then the slave finds himself by shaping nature.
  - difficulty: 4
    prompt: تقوم الصداقة عند كانط على توازن بين قوة تقرّب وقوة تحفظ المسافة. ما هما؟ | Pour Kant, l’amitié équilibre une force qui rapproche et une qui tient à distance. Lesquelles ? | For Kant, friendship balances a force that draws close and one that keeps distance. Which are they?
    answer: الحب والاحترام | amour et respect | love and respect
    distractors:
      - المنفعة والخوف | intérêt et crainte | interest and fear
      - الشفقة والحسد | pitié et envie | pity and envy
    hint: كلتاهما واجب أخلاقي. | Toutes deux sont des devoirs moraux. | Both are moral duties.
    explanation: يجذب الحب الصديقين، ويصون الاحترام استقلال كل منهما. | L’amour attire, et le respect préserve l’indépendance de chacun. | Love attracts, and respect protects each one’s independence.
  - difficulty: 5
    prompt: كيف أصل إلى وجود الغير حسب النص؟ | Comment atteint-on autrui, selon ce texte ? | How do we reach the other, in this text?
    answer: بحكم عقلي | par un jugement | by a judgement
    distractors:
      - بالبصر وحده | par la vue seule | by sight alone
      - بالتعاطف | par la sympathie | by sympathy
    hint: أقارن بين «أرى» و«أحكم». | Compare les deux verbes principaux. | Compare the two main verbs.
    explanation: لا تعطي الحواس إلا مظاهر، والعقل يؤولها. | Les sens ne donnent que des apparences, que l’esprit interprète. | The senses give only appearances, which the mind interprets.
    passage: 'بتصرف عن ديكارت: أنظر من النافذة فأقول إني أرى رجالا يمرون. لكن ماذا أرى غير قبعات ومعاطف قد تخفي آلات؟ إنما أحكم بعقلي أنهم رجال. | D’après Descartes : de ma fenêtre, je dis que je vois passer des hommes. Mais que vois-je, sinon des chapeaux et des manteaux qui pourraient couvrir des automates ? Je juge que ce sont des hommes. | Adapted from Descartes: from my window I say that I see men passing. But what do I see except hats and coats that could hide automata? I judge that they are men.'
  - difficulty: 5
    prompt: أي موقف يعارض هذا النص مباشرة؟ | Quelle position s’oppose directement à ce texte ? | Which position directly opposes this text?
    answer: أدرك الفرح مباشرة في الابتسامة | je perçois la joie à même le sourire | I perceive joy directly in a smile
    distractors:
      - أستنتج الفكر من علامات خارجية | j’infère la pensée de signes extérieurs | I infer thought from outward signs
      - قد تخدعني مظاهر الآخرين | l’apparence des autres peut me tromper | others’ appearance may deceive me
    hint: أبحث عن موقف يستغني عن الاستدلال. | Cherche celle qui se passe de raisonnement. | Look for one that needs no inference.
    explanation: يرى ماكس شيلر أننا ندرك الغير ككل، دون فصل باطنه عن ظاهره. | Pour Max Scheler, autrui est perçu comme un tout, sans séparer dedans et dehors. | For Max Scheler, the other is perceived as a whole, inner and outer together.
    passage: 'بتصرف عن ديكارت: أنظر من النافذة فأقول إني أرى رجالا يمرون. لكن ماذا أرى غير قبعات ومعاطف قد تخفي آلات؟ إنما أحكم بعقلي أنهم رجال. | D’après Descartes : de ma fenêtre, je dis que je vois passer des hommes. Mais que vois-je, sinon des chapeaux et des manteaux qui pourraient couvrir des automates ? Je juge que ce sont des hommes. | Adapted from Descartes: from my window I say that I see men passing. But what do I see except hats and coats that could hide automata? I judge that they are men.'
  - difficulty: 5
    prompt: ما الدور المزدوج لنظرة الغير؟ | Quel est le double rôle du regard d’autrui ? | What is the double role of the other’s look?
    answer: تشيّئني وتكشفني لنفسي | il me fige et me révèle à moi | it fixes me and reveals me to myself
    distractors:
      - تحررني وتنسيني نفسي | il me libère et me fait m’oublier | it frees me and makes me forget myself
      - تطمئنني وتبرر فعلي | il me rassure et justifie mon acte | it reassures me and justifies my act
    hint: ماذا يفقد الرجل وماذا يتعلم؟ | Que perd l’homme, et qu’apprend-il ? | What does the man lose, and what does he learn?
    explanation: تحد النظرة من حريتي، لكني بها أعي ما أنا عليه. | Le regard limite ma liberté, mais m’apprend ce que je suis. | The look limits my freedom but shows me what I am.
    passage: 'يحلل سارتر هذا الموقف: يتجسس رجل من ثقب باب، مستغرقا فيما يراه. فجأة يسمع خطوات خلفه، فيغمره الخجل: لقد صار «متجسسا» في عين غيره، وهو يقر بأنه كذلك. | Sartre analyse cette scène : un homme épie par une serrure, absorbé par ce qu’il voit. Soudain, des pas derrière lui : la honte l’envahit. Il est devenu « un espion » aux yeux d’un autre, et reconnaît qu’il l’est. | Sartre analyses this scene: a man peers through a keyhole, absorbed in what he sees. Suddenly he hears footsteps and is flooded with shame. He has become “a spy” in another’s eyes, and admits that he is one.'
  - difficulty: 5
    prompt: أي أطروحة يضعفها هذا التحليل؟ | Quelle thèse cette analyse affaiblit-elle ? | Which thesis does this analysis weaken?
    answer: أعرف ذاتي كاملة وحدي | je me connais entièrement seul | I know myself fully on my own
    distractors:
      - الخجل يفترض شاهدا | la honte suppose un témoin | shame presupposes a witness
      - الغير ذات حرة مثلي | autrui est un sujet libre comme moi | the other is a free subject like me
    hint: متى اكتشف الرجل حقيقته؟ | Quand l’homme découvre-t-il ce qu’il est ? | When does the man discover what he is?
    explanation: أحتاج إلى الغير لإدراك بعض أبعاد وجودي. | J’ai besoin d’autrui pour saisir une part de mon être. | I need the other to grasp part of my being.
    passage: 'يحلل سارتر هذا الموقف: يتجسس رجل من ثقب باب، مستغرقا فيما يراه. فجأة يسمع خطوات خلفه، فيغمره الخجل: لقد صار «متجسسا» في عين غيره، وهو يقر بأنه كذلك. | Sartre analyse cette scène : un homme épie par une serrure, absorbé par ce qu’il voit. Soudain, des pas derrière lui : la honte l’envahit. Il est devenu « un espion » aux yeux d’un autre, et reconnaît qu’il l’est. | Sartre analyses this scene: a man peers through a keyhole, absorbed in what he sees. Suddenly he hears footsteps and is flooded with shame. He has become “a spy” in another’s eyes, and admits that he is one.'
  - difficulty: 5
    prompt: فيم يخالف ميرلوبونتي سارتر؟ | En quoi Merleau-Ponty s’écarte-t-il de Sartre ? | How does Merleau-Ponty depart from Sartre?
    answer: التشييء ليس حتميا | l’objectivation n’est pas fatale | objectification is not inevitable
    distractors:
      - التشييء لا يحدث أبدا | l’objectivation n’arrive jamais | objectification never happens at all
      - التشييء شرط للحوار | l’objectivation fonde le dialogue | objectification enables dialogue
    hint: أنتبه إلى صيغة الشرط. | Repère la condition posée. | Notice the condition stated.
    explanation: التشييء ممكن، لكنه ناتج عن رفض التواصل. | Elle est possible, mais résulte d’un refus de communiquer. | It is possible, but results from refusing to communicate.
    passage: يرى ميرلوبونتي أن نظرة الغير لا تحولني إلى شيء إلا إذا انسحب كل منا إلى داخله ولاحظ الآخر كما تُلاحَظ حشرة. وما إن يبدأ الحوار حتى تتشابك أفكارنا في نسيج لم يصنعه أحدنا وحده. | Pour Merleau-Ponty, le regard ne fait de nous des objets que si chacun se retire en soi et observe l’autre comme un insecte. Dès que le dialogue commence, nos pensées forment un tissu dont aucun n’est seul l’auteur. | For Merleau-Ponty, the look makes us objects only if each withdraws and observes the other like an insect. Once dialogue begins, our thoughts form a fabric that neither has made alone.
  - difficulty: 5
    prompt: أي تجربة توضح صورة النسيج؟ | Quelle expérience illustre l’image du tissu ? | Which experience illustrates the image of the fabric?
    answer: اعتراض صديقي يلهمني فكرة جديدة | une objection m’inspire une idée neuve | an objection gives me a new idea
    distractors:
      - أتلو رأيي دون أن أنصت | je récite mon avis sans rien écouter | I recite my view without listening
      - أراقب المارة في صمت | j’observe les passants sans leur parler | I watch passers-by without speaking
    hint: يجب أن يساهم الطرفان. | Les deux doivent y contribuer. | Both sides must contribute.
    explanation: 'تولد الفكرة من التبادل، فهي عمل مشترك. | L’idée naît de l’échange : c’est une œuvre commune. | The idea is born of the exchange, so it is a joint work.'
    passage: يرى ميرلوبونتي أن نظرة الغير لا تحولني إلى شيء إلا إذا انسحب كل منا إلى داخله ولاحظ الآخر كما تُلاحَظ حشرة. وما إن يبدأ الحوار حتى تتشابك أفكارنا في نسيج لم يصنعه أحدنا وحده. | Pour Merleau-Ponty, le regard ne fait de nous des objets que si chacun se retire en soi et observe l’autre comme un insecte. Dès que le dialogue commence, nos pensées forment un tissu dont aucun n’est seul l’auteur. | For Merleau-Ponty, the look makes us objects only if each withdraws and observes the other like an insect. Once dialogue begins, our thoughts form a fabric that neither has made alone.
  - difficulty: 5
    prompt: يقول غاستون بيرجي إن صديقي يواسيني لكنه لا يعيش ألمي. ماذا يستنتج؟ | Gaston Berger note qu’un ami me console sans vivre ma douleur. Qu’en conclut-il ? | Gaston Berger notes that a friend comforts me without living my pain. What does he conclude?
    answer: التجربة الذاتية لا تُنقل | le vécu intime est incommunicable | inner experience cannot be passed on
    distractors:
      - التعاطف يوحد الذاتين تماما | la sympathie fond deux êtres en un | sympathy merges two people into one
      - الصديق يعرفني أكثر مني | un ami me connaît mieux que moi-même | a friend knows me better than I do
    hint: هل حزنه عليّ هو ألمي نفسه؟ | Sa peine pour moi est-elle ma douleur ? | Is his sorrow for me the same as my pain?
    explanation: عالمي الداخلي يحميني ويعزلني في آن واحد. | Mon intimité me protège et m’enferme à la fois. | My inner world both shelters and confines me.
  - difficulty: 5
    prompt: يرى ليفي ستروس أن الهمجي هو أولا من يؤمن بوجود الهمجية. ما المفارقة؟ | Pour Lévi-Strauss, le barbare est d’abord celui qui croit à la barbarie. Quel est le paradoxe ? | For Lévi-Strauss, the barbarian is first of all the one who believes in barbarism. What is the paradox?
    answer: من يقصي الغير يفعل ما يعيبه عليه | exclure l’autre, c’est faire ce qu’on lui reproche | to exclude others is to do what we blame them for
    distractors:
      - من يدرس الغير يفقد ثقافته | étudier l’autre, c’est perdre sa propre culture | to study others is to lose our own culture
      - من يحترم الغير يقر بتفوقه | respecter l’autre, c’est admettre qu’il est supérieur | to respect others is to admit they are superior
    hint: ما السلوك الذي يُنسب عادة إلى «الهمجي»؟ | Quelle attitude prête-t-on au « barbare » ? | What attitude is the “barbarian” accused of?
    explanation: إنكار إنسانية الآخرين هو عين الموقف الذي ندينه. | Refuser l’humanité aux autres est l’attitude même que l’on condamne. | Denying others’ humanity is the very attitude being condemned.
