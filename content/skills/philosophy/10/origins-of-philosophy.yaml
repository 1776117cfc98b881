order: 1
title: نشأة الفلسفة | La naissance de la philosophie | The origins of philosophy
explanation: ظهرت الفلسفة في المدن اليونانية في القرن السادس قبل الميلاد، حين بحث مفكرون عن تفسير عقلي للطبيعة بدل الحكاية الأسطورية. ثم وجه سقراط السؤال نحو الإنسان وقيمه. | La philosophie apparaît dans les cités grecques au VIe siècle av. J.-C., quand des penseurs cherchent à expliquer la nature par la raison plutôt que par le mythe. Socrate tourne ensuite la question vers l’être humain et ses valeurs. | Philosophy arose in Greek cities in the sixth century BC, when thinkers tried to explain nature by reason rather than myth. Socrates then turned the questioning towards human beings and their values.
example: 'تفسر الأسطورة الزلزال بغضب بوسيدون، ويفسره طاليس بحركة الماء تحت الأرض: سبب طبيعي يقبل النقاش. | Le mythe explique un séisme par la colère de Poséidon ; Thalès, par le mouvement de l’eau sous la terre : une cause naturelle, que l’on peut discuter. | Myth explains an earthquake by Poseidon’s anger; Thales by water moving under the earth, a natural cause that can be debated.'
picture: classical-building
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الفلسفة | philosophie | philosophy
        - الفلسفة | Philosophie | Philosophy
        - محبة الحكمة | l’amour de la sagesse | the love of wisdom
        - أصل الكلمة يدل على طلب لا على امتلاك. | Le mot dit une recherche, pas une possession. | The word names a search, not a possession.
      - - الأغورا | agora | agora
        - الأغورا | Agora | Agora
        - الساحة العمومية في المدينة اليونانية | la place publique de la cité grecque | the public square of a Greek city
        - فيها السوق ولقاء المواطنين. | On y fait le marché et on y débat. | People traded and debated there.
      - - الميثوس | mythe | myth
        - الميثوس | Mythe | Myth
        - حكاية تفسر العالم بقوى خارقة | un récit expliquant le monde par le surnaturel | a story explaining the world by the supernatural
        - يرويه الشعراء كهوميروس. | Des poètes comme Homère le racontent. | Poets such as Homer told it.
      - - اللوغوس | logos | logos
        - اللوغوس | Logos | Logos
        - خطاب عقلي يقوم على البرهان | un discours rationnel qui démontre | rational speech that gives proofs
        - منه اشتق اسم المنطق في لغات أوروبا. | Le mot « logique » en vient. | The word “logic” comes from it.
      - - الأرخي | archè | arche
        - الأرخي | Archè | Arche
        - الأصل الأول لكل الأشياء | le principe premier de toutes choses | the first principle of all things
        - بحث عنه الحكماء الطبيعيون. | Les penseurs de Milet la cherchaient. | The thinkers of Miletus searched for it.
      - - السفسطائي | sophiste | sophist
        - السفسطائي | Sophiste | Sophist
        - معلم مأجور لفن الإقناع | un maître payé pour enseigner à persuader | a paid teacher of persuasion
        - مثل جورجياس. | Gorgias en était un. | Gorgias was one.
      - - التوليد | maïeutique | maieutics
        - التوليد | Maïeutique | Maieutics
        - فن استخراج الأفكار من المحاور بالأسئلة | l’art de faire naître les idées en questionnant | the art of drawing out ideas by questioning
        - شبهه سقراط بمهنة أمه القابلة. | Socrate la compare au métier de sa mère, sage-femme. | Socrates compared it to his mother’s work as a midwife.
      - - الدوكسا | doxa | doxa
        - الدوكسا | Doxa | Doxa
        - رأي شائع لم يخضع للفحص | une opinion courante non examinée | common, unexamined opinion
        - يقابلها أفلاطون بالعلم. | Platon l’oppose au savoir. | Plato contrasts it with knowledge.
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
        - - الماء أصل كل شيء | l’eau est le principe de tout | water is the origin of everything
          - طاليس | Thalès | Thales
          - هيراقليطس | Héraclite | Heraclitus
          - فيثاغورس | Pythagore | Pythagoras
          - ديمقريطس | Démocrite | Democritus
          - هو أول حكماء ملطية. | C’est le premier sage de Milet. | He was the first sage of Miletus.
          - رد طاليس تنوع الطبيعة إلى عنصر واحد. | Thalès ramène toute la nature à un seul élément. | Thales traced all of nature to one element.
        - - لا نستحم في النهر نفسه مرتين | on ne se baigne pas deux fois dans le même fleuve | you cannot step into the same river twice
          - هيراقليطس | Héraclite | Heraclitus
          - فيثاغورس | Pythagore | Pythagoras
          - ديمقريطس | Démocrite | Democritus
          - بروتاغوراس | Protagoras | Protagoras
          - هو فيلسوف النار من أفسس. | C’est le penseur du feu, à Éphèse. | He is the thinker of fire, from Ephesus.
          - يرى هيراقليطس أن كل شيء في صيرورة. | Pour Héraclite, tout est en devenir. | For Heraclitus, everything is in flux.
        - - العدد أساس نظام العالم | le nombre fonde l’ordre du monde | number underlies the order of the world
          - فيثاغورس | Pythagore | Pythagoras
          - ديمقريطس | Démocrite | Democritus
          - بروتاغوراس | Protagoras | Protagoras
          - طاليس | Thalès | Thales
          - درست مدرسته نسب الأنغام. | Son école étudiait les rapports musicaux. | His school studied musical ratios.
          - رأى الفيثاغوريون في العدد سر الانسجام. | Les pythagoriciens voient dans le nombre la clé de l’harmonie. | The Pythagoreans saw number as the key to harmony.
        - - لا يوجد إلا الذرات والخلاء | il n’y a que des atomes et du vide | there are only atoms and void
          - ديمقريطس | Démocrite | Democritus
          - بروتاغوراس | Protagoras | Protagoras
          - طاليس | Thalès | Thales
          - هيراقليطس | Héraclite | Heraclitus
          - هو تلميذ لوقيبوس. | C’est l’élève de Leucippe. | He was the pupil of Leucippus.
          - يفسر ديمقريطس الأجسام بتجمع أجزاء لا تنقسم. | Démocrite explique les corps par des particules indivisibles. | Democritus explains bodies by indivisible particles.
        - - الإنسان مقياس كل شيء | l’homme est la mesure de toute chose | man is the measure of all things
          - بروتاغوراس | Protagoras | Protagoras
          - طاليس | Thalès | Thales
          - هيراقليطس | Héraclite | Heraclitus
          - فيثاغورس | Pythagore | Pythagoras
          - هو أشهر السفسطائيين. | C’est le plus célèbre des sophistes. | He is the best-known sophist.
          - يجعل بروتاغوراس الحقيقة نسبية إلى من يحكم. | Protagoras rend la vérité relative à celui qui juge. | Protagoras makes truth relative to whoever judges.
    difficulty: 3
    prompt: 'من يُنسب إليه هذا القول: «{case}»؟ | À qui attribue-t-on cette thèse : « {case} » ? | Who is credited with this claim: “{case}”?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
      - '{distractor3}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب الفلاسفة من الأقدم إلى الأحدث. | Range ces philosophes du plus ancien au plus récent. | Order these philosophers from earliest to latest.
    sequence:
      - طاليس | Thalès | Thales
      - سقراط | Socrate | Socrates
      - أفلاطون | Platon | Plato
      - أرسطو | Aristote | Aristotle
    hint: سبق سؤال الطبيعة سؤال الإنسان، والأستاذ يسبق تلميذه. | La question de la nature vient d’abord ; le maître précède l’élève. | The question of nature came first, and teachers precede pupils.
    explanation: بعد طاليس جاء سقراط، فتلميذه أفلاطون، فتلميذه أرسطو. | Après Thalès viennent Socrate, son élève Platon, puis l’élève de celui-ci, Aristote. | After Thales came Socrates, his pupil Plato, then Plato’s pupil Aristotle.
  - difficulty: 4
    prompt: أرتب مراحل حوار سقراطي. | Range les moments d’un dialogue socratique. | Order the stages of a Socratic dialogue.
    sequence:
      - طلب تعريف | demande d’une définition | a definition is requested
      - جواب أول واثق | première réponse assurée | a confident first answer
      - مثال مضاد | contre-exemple | a counterexample
      - اعتراف بالجهل | aveu d’ignorance | ignorance is admitted
    hint: لا يُفحص الجواب إلا بعد تقديمه. | On n’examine une réponse qu’une fois donnée. | An answer can be tested only once given.
    explanation: 'يسأل سقراط ثم يفند الجواب، فيكتشف المحاور جهله. | Socrate interroge, puis réfute : l’autre découvre son ignorance. | Socrates asks, then refutes, and the other discovers his ignorance.'
  - difficulty: 4
    prompt: أي تفسير للمطر ينتمي إلى اللوغوس؟ | Quelle explication de la pluie relève du logos ? | Which explanation of rain belongs to logos?
    answer: يتكاثف الهواء فيصير ماء | l’air se condense en eau | air condenses into water
    distractors:
      - يبكي عملاق في السماء | un géant pleure au ciel | a giant weeps in the sky
      - يعاقب زيوس المدينة | Zeus punit la cité | Zeus punishes the city
    hint: أي تفسير يمكن فحصه؟ | Laquelle peut-on examiner ? | Which one can be examined?
    explanation: يفسر اللوغوس الطبيعة بأسباب طبيعية، كما فعل أنكسمانس. | Le logos explique la nature par des causes naturelles, comme chez Anaximène. | Logos explains nature by natural causes, as Anaximenes did.
  - difficulty: 4
    prompt: بماذا يربط جان بيير فرنان نشأة الفلسفة؟ | À quoi Jean-Pierre Vernant lie-t-il la naissance de la philosophie ? | What does Jean-Pierre Vernant link the birth of philosophy to?
    answer: بالنقاش العلني في المدينة | au débat public dans la cité | public debate in the city
    distractors:
      - بمعجزة لا أسباب لها | à un miracle sans causes | a miracle without causes
      - بأسرار كهنة القصر | aux secrets des prêtres du palais | the secrets of palace priests
    hint: يبحث عن شروط سياسية واجتماعية. | Il cherche des conditions politiques. | He looks for political conditions.
    explanation: صار الكلام في المدينة حجة تُناقش بين متساوين. | Dans la cité, la parole devient un argument discuté entre égaux. | In the city, speech became argument debated among equals.
  - difficulty: 4
    prompt: ألمس الكلمة التي تدل على منطلق التفلسف عند أرسطو. | Touche le mot qui désigne, pour Aristote, le point de départ de la philosophie. | Tap the word for what Aristotle says philosophy begins in.
    sentence: المنفعة، <الدهشة>، الطاعة، العادة | utilité, <étonnement>, obéissance, habitude | profit, <wonder>, obedience, habit
    hint: هو شعور أمام ما لا نفهمه. | On l’éprouve devant ce qu’on ne comprend pas. | We feel it before what we do not understand.
    explanation: من يندهش يدرك جهله فيطلب المعرفة. | S’étonner, c’est reconnaître son ignorance et chercher à savoir. | To wonder is to notice one’s ignorance and seek knowledge.
  - difficulty: 5
    prompt: فيم تتمثل حكمة سقراط حسب النص؟ | En quoi consiste la sagesse de Socrate dans ce texte ? | What is Socrates’ wisdom in this text?
    answer: في وعيه بحدود معرفته | à connaître ses limites | knowing his own limits
    distractors:
      - في كثرة معارفه | à posséder plus de savoirs | having more knowledge
      - في رفضه كل بحث | à refuser toute recherche | refusing all inquiry
    hint: 'كلاهما يجهل، فما الفرق؟ | Tous deux ignorent : où est la différence ? | Both are ignorant, so what differs?'
    explanation: يتميز سقراط بأنه لا يتوهم المعرفة. | Socrate se distingue en ne croyant pas savoir. | Socrates differs in not imagining that he knows.
    passage: 'بتصرف عن أفلاطون، يقول سقراط: حاورت رجلا اشتهر بالحكمة، فوجدته يظن أنه يعرف ما لا يعرف. أما أنا فلا أعرف، ولا أظن أني أعرف. بهذا القدر وحده أفوقه حكمة. | D’après Platon, Socrate raconte : j’ai interrogé un homme réputé sage. Il croyait savoir ce qu’il ignorait. Moi, j’ignore aussi, mais je ne crois pas savoir. En cela seul, je suis plus sage. | Adapted from Plato, Socrates says: I questioned a man reputed to be wise. He thought he knew what he did not. I do not know either, but I do not think I know. In that alone I am wiser.'
  - difficulty: 5
    prompt: ما العائق الأكبر أمام المعرفة كما يوحي النص؟ | Quel obstacle au savoir ce texte met-il en avant ? | Which obstacle to knowledge does the text stress?
    answer: توهم المعرفة | l’illusion de savoir | the illusion of knowing
    distractors:
      - ضعف الذاكرة | la faiblesse de la mémoire | the weakness of memory
      - كثرة الأسئلة | l’excès de questions | asking too many questions
    hint: ما عيب الرجل المشهور؟ | Quel est le défaut de l’homme réputé ? | What is the famous man’s fault?
    explanation: من يظن أنه يعرف لا يبحث. | Qui croit savoir ne cherche plus. | Whoever thinks he knows stops searching.
    passage: 'بتصرف عن أفلاطون، يقول سقراط: حاورت رجلا اشتهر بالحكمة، فوجدته يظن أنه يعرف ما لا يعرف. أما أنا فلا أعرف، ولا أظن أني أعرف. بهذا القدر وحده أفوقه حكمة. | D’après Platon, Socrate raconte : j’ai interrogé un homme réputé sage. Il croyait savoir ce qu’il ignorait. Moi, j’ignore aussi, mais je ne crois pas savoir. En cela seul, je suis plus sage. | Adapted from Plato, Socrates says: I questioned a man reputed to be wise. He thought he knew what he did not. I do not know either, but I do not think I know. In that alone I am wiser.'
  - difficulty: 5
    prompt: إلى ماذا ترمز الظلال؟ | Que symbolisent les ombres ? | What do the shadows stand for?
    answer: المظاهر والآراء | les apparences | appearances
    distractors:
      - الحقائق الثابتة | les vérités stables | lasting truths
      - البراهين العقلية | les démonstrations | rational proofs
    hint: هل هي الأشياء نفسها؟ | Sont-elles les choses mêmes ? | Are they the things themselves?
    explanation: الظلال صور ناقصة يحسبها السجناء حقيقة. | Ce sont des images imparfaites, prises pour le réel. | They are imperfect images mistaken for reality.
    passage: 'بتصرف عن أفلاطون: سجناء في كهف لا يرون إلا ظلالا، فيحسبونها الواقع. يتحرر أحدهم ويصعد، فيؤلمه النور قبل أن يرى الأشياء نفسها. وحين يعود يسخر منه رفاقه. | D’après Platon : dans une caverne, des prisonniers prennent des ombres pour la réalité. L’un est délivré et monte ; la lumière le blesse avant qu’il voie les choses mêmes. À son retour, on se moque de lui. | Adapted from Plato: prisoners in a cave take shadows for reality. One is freed and climbs out; the light hurts him before he sees things themselves. When he returns, the others mock him.'
  - difficulty: 5
    prompt: ماذا يعني ألم النور؟ | Que signifie la douleur causée par la lumière ? | What does the pain of the light mean?
    answer: التخلي عن المألوف شاق | quitter ses habitudes est pénible | leaving the familiar is hard
    distractors:
      - بلوغ الحقيقة مستحيل | atteindre le vrai est impossible | reaching truth is impossible
      - الجهل أفضل من العلم | l’ignorance vaut mieux que le savoir | ignorance beats knowledge
    hint: هل يدوم الألم؟ | La douleur dure-t-elle ? | Does the pain last?
    explanation: يرى السجين في النهاية، لكن التعلم يحتاج إلى جهد وتدرج. | Il finit par voir, mais apprendre demande effort et temps. | He does see in the end, but learning takes effort and time.
    passage: 'بتصرف عن أفلاطون: سجناء في كهف لا يرون إلا ظلالا، فيحسبونها الواقع. يتحرر أحدهم ويصعد، فيؤلمه النور قبل أن يرى الأشياء نفسها. وحين يعود يسخر منه رفاقه. | D’après Platon : dans une caverne, des prisonniers prennent des ombres pour la réalité. L’un est délivré et monte ; la lumière le blesse avant qu’il voie les choses mêmes. À son retour, on se moque de lui. | Adapted from Plato: prisoners in a cave take shadows for reality. One is freed and climbs out; the light hurts him before he sees things themselves. When he returns, the others mock him.'
  - difficulty: 5
    prompt: ما أطروحة النص؟ | Quelle est la thèse du texte ? | What is the text’s thesis?
    answer: تُطلب الفلسفة لذاتها | la philosophie est sa propre fin | philosophy is its own end
    distractors:
      - تُطلب الفلسفة لكسب العيش | la philosophie fait gagner sa vie | philosophy earns a living
      - تسبق الفلسفة كل حاجة | la philosophie précède tout besoin | philosophy precedes all needs
    hint: ماذا يعني «علم حر» هنا؟ | Que veut dire ici « libre » ? | What does “free” mean here?
    explanation: هي حرة لأنها لا تخدم غاية خارجها. | Elle est libre parce qu’elle ne sert aucun autre but. | It is free because it serves no other purpose.
    passage: 'بتصرف عن أرسطو: لم يبدأ الناس التفلسف إلا بعد أن توفرت لهم ضروريات العيش. فنحن لا نطلب هذه المعرفة لمنفعة. وكما أن الحر يوجد لذاته، فهي وحدها علم حر. | D’après Aristote : on n’a philosophé qu’une fois les besoins de la vie satisfaits. Nous ne cherchons donc pas ce savoir pour un profit. Comme l’homme libre existe pour lui-même, cette science seule est libre. | Adapted from Aristotle: people began to philosophise only once life’s needs were met. So we do not seek this knowledge for gain. As a free man exists for his own sake, this science alone is free.'
  - difficulty: 5
    prompt: ما الأسلوب الحجاجي في الجملة التي تذكر الإنسان الحر؟ | Quel procédé utilise la phrase sur l’homme libre ? | Which device does the sentence about the free man use?
    answer: المماثلة | une analogie | an analogy
    distractors:
      - الاستشهاد بسلطة | un argument d’autorité | an appeal to authority
      - المثال المضاد | un contre-exemple | a counterexample
    hint: أنتبه إلى أداة الربط في بدايتها. | Observe son premier mot. | Look at its first word.
    explanation: يشبّه أرسطو استقلال هذا العلم باستقلال الحر. | Aristote compare l’indépendance de cette science à celle d’un homme. | Aristotle likens this science’s independence to a man’s.
    passage: 'بتصرف عن أرسطو: لم يبدأ الناس التفلسف إلا بعد أن توفرت لهم ضروريات العيش. فنحن لا نطلب هذه المعرفة لمنفعة. وكما أن الحر يوجد لذاته، فهي وحدها علم حر. | D’après Aristote : on n’a philosophé qu’une fois les besoins de la vie satisfaits. Nous ne cherchons donc pas ce savoir pour un profit. Comme l’homme libre existe pour lui-même, cette science seule est libre. | Adapted from Aristotle: people began to philosophise only once life’s needs were met. So we do not seek this knowledge for gain. As a free man exists for his own sake, this science alone is free.'
  - difficulty: 5
    prompt: 'يسأل سقراط: ما الشجاعة؟ فيُجاب: أن يثبت الجندي في صفه. لماذا لا يقتنع؟ | Socrate demande ce qu’est le courage. On répond : rester à son poste au combat. Pourquoi n’est-il pas satisfait ? | Socrates asks what courage is. The reply is: holding your post in battle. Why is he not satisfied?'
    answer: هذا مثال لا تعريف عام | c’est un cas, pas une définition | it is a case, not a definition
    distractors:
      - هذا تعريف لا يقبل أي مثال | c’est trop abstrait pour servir | it is too abstract to be useful
      - هذا رأي لم يقل به شاعر | aucun poète ne l’a jamais dit | no poet has ever said this
    hint: ألا توجد شجاعة خارج الحرب؟ | N’y a-t-il de courage qu’à la guerre ? | Is there courage only in war?
    explanation: يبحث سقراط عما تشترك فيه كل الأفعال الشجاعة. | Il cherche ce qui est commun à tous les actes courageux. | He seeks what all brave acts have in common.
  - difficulty: 5
    prompt: يرى نيتشه أن قول طاليس «الماء أصل كل شيء» فلسفي رغم غرابته. لماذا؟ | Pour Nietzsche, « tout est eau » est une parole philosophique malgré son étrangeté. Pourquoi ? | Nietzsche finds “all is water” philosophical despite its oddness. Why?
    answer: يتضمن فكرة أن الكل واحد | elle pense l’unité de tout | it holds that all is one
    distractors:
      - أثبتته تجارب دقيقة | des mesures l’ont prouvée | measurements proved it
      - يروي مغامرات الآلهة | elle raconte la vie des dieux | it tells of the gods’ lives
    hint: أهتم بكلمة «كل» أكثر من كلمة «الماء». | Regarde « tout » plutôt que « eau ». | Focus on “all” rather than “water”.
    explanation: يتجاوز طاليس الملاحظة نحو مبدأ واحد، دون حكاية أسطورية. | Thalès dépasse l’observation vers un principe unique, sans fable. | Thales goes beyond observation to a single principle, without fable.
