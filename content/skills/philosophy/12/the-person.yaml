order: 1
title: الشخص | La personne | The person
remedial: philosophy-11-consciousness-and-the-unconscious
explanation: 'يطرح مفهوم الشخص ثلاثة إشكالات: ما الذي يبقيه هو نفسه رغم التغير؟ ومن أين يستمد قيمته؟ وهل هو حر أم خاضع لحتميات؟ | La notion de personne pose trois problèmes. Qu’est-ce qui la fait rester la même malgré le changement ? D’où vient sa valeur ? Est-elle libre ou déterminée ? | The idea of a person raises three problems. What keeps a person the same through change? Where does a person’s worth come from? Is a person free or determined?'
example: 'فقد رجل ذاكرته كليا واحتفظ بطبعه: لم يعد نفس الشخص عند لوك، وهو ما زال هو نفسه عند شوبنهاور. | Un homme perd toute mémoire mais garde son caractère : pour Locke, ce n’est plus la même personne ; pour Schopenhauer, si. | A man loses all memory but keeps his character: for Locke he is no longer the same person, but for Schopenhauer he is.'
picture: bust-in-silhouette
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الشخص | personne | person
        - الشخص | Personne | Person
        - ذات واعية مسؤولة عن أفعالها | un sujet conscient qui répond de ses actes | a conscious subject answerable for its acts
        - يقابله القانون بالشيء. | Le droit l’oppose à la chose. | The law contrasts it with a thing.
      - - الهوية | identité | identity
        - الهوية | Identité | Identity
        - بقاء الكائن هو نفسه عبر الزمن | le fait de rester le même dans le temps | remaining the same over time
        - تربط طفل الأمس براشد اليوم. | Elle relie l’enfant d’hier à l’adulte. | It links yesterday’s child to today’s adult.
      - - الكرامة | dignité | dignity
        - الكرامة | Dignité | Dignity
        - قيمة مطلقة لا تقبل التعويض | une valeur absolue, sans équivalent | an absolute worth with no equivalent
        - يقابلها كانط بالسعر. | Kant l’oppose au prix. | Kant contrasts it with price.
      - - الاستقلال الذاتي | autonomie | autonomy
        - الاستقلال الذاتي | Autonomie | Autonomy
        - خضوع الإرادة لقانون تضعه لنفسها | l’obéissance à la loi qu’on se donne | obeying a law one gives oneself
        - نقيض التبعية لأوامر خارجية. | C’est le contraire de l’hétéronomie. | It is the opposite of heteronomy.
      - - الحتمية | déterminisme | determinism
        - الحتمية | Déterminisme | Determinism
        - خضوع كل حدث لأسباب ضرورية | l’idée que tout a des causes nécessaires | the view that all has necessary causes
        - لا تترك مكانا للصدفة. | Il ne laisse pas de place au hasard. | It leaves no room for chance.
      - - المشروع | projet | project
        - المشروع | Projet | Project
        - تجاوز الإنسان وضعه نحو ممكن يختاره | le dépassement de sa situation vers un possible | going beyond one’s situation to a possibility
        - يتجه به سارتر نحو المستقبل. | Chez Sartre, il nous tourne vers l’avenir. | For Sartre, it turns us towards the future.
      - - الطبع | caractère | character
        - الطبع | Caractère | Character
        - السمات الثابتة في سلوك الفرد | les traits stables d’une conduite | the stable traits of someone’s conduct
        - كأن يكون المرء هادئا أو غضوبا. | On le dit calme ou colérique. | It may be calm or quick-tempered.
      - - سوء النية | mauvaise foi | bad faith
        - سوء النية | Mauvaise foi | Bad faith
        - كذب المرء على نفسه لإنكار حريته | le mensonge à soi pour nier sa liberté | lying to oneself to deny one’s freedom
        - 'كمن يقول: لم يكن لي خيار. | Elle dit : « je n’avais pas le choix ». | It says: “I had no choice”.'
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
        - - تمتد هوية الشخص بقدر امتداد وعيه إلى الماضي | l’identité s’étend aussi loin que la conscience du passé | identity reaches as far back as consciousness does
          - لوك | Locke | Locke
          - شوبنهاور | Schopenhauer | Schopenhauer
          - كانط | Kant | Kant
          - سارتر | Sartre | Sartre
          - هو فيلسوف تجريبي إنجليزي. | C’est un empiriste anglais. | He is an English empiricist.
          - يؤسس لوك الهوية على الوعي والذاكرة. | Locke fonde l’identité sur la conscience et la mémoire. | Locke bases identity on consciousness and memory.
        - - نواة هويتنا هي الإرادة لا الذاكرة | le noyau de notre identité est la volonté, non la mémoire | the core of our identity is will, not memory
          - شوبنهاور | Schopenhauer | Schopenhauer
          - كانط | Kant | Kant
          - سارتر | Sartre | Sartre
          - سبينوزا | Spinoza | Spinoza
          - كتب «العالم إرادة وتمثلا». | Il voit le monde comme volonté et représentation. | He saw the world as will and representation.
          - تبقى الإرادة عند شوبنهاور ثابتة رغم النسيان. | Pour Schopenhauer, la volonté demeure malgré l’oubli. | For Schopenhauer, the will persists despite forgetting.
        - - الكائن العاقل غاية في ذاته | l’être raisonnable est une fin en soi | a rational being is an end in itself
          - كانط | Kant | Kant
          - سارتر | Sartre | Sartre
          - سبينوزا | Spinoza | Spinoza
          - لوك | Locke | Locke
          - هو صاحب الأمر المطلق. | Il a formulé l’impératif catégorique. | He formulated the categorical imperative.
          - يستمد الشخص قيمته عند كانط من عقله الأخلاقي. | Pour Kant, la personne tient sa valeur de sa raison morale. | For Kant, a person’s worth comes from moral reason.
        - - الوجود يسبق الماهية | l’existence précède l’essence | existence precedes essence
          - سارتر | Sartre | Sartre
          - سبينوزا | Spinoza | Spinoza
          - لوك | Locke | Locke
          - شوبنهاور | Schopenhauer | Schopenhauer
          - هو فيلسوف فرنسي من القرن العشرين. | C’est un Français du XXe siècle. | He is a twentieth-century French thinker.
          - يصنع الإنسان نفسه عند سارتر باختياراته. | Pour Sartre, l’homme se fait par ses choix. | For Sartre, we make ourselves by our choices.
        - - يظن الناس أنهم أحرار لأنهم يجهلون أسباب أفعالهم | les hommes se croient libres parce qu’ils ignorent les causes qui les déterminent | people think themselves free because they do not know what causes their acts
          - سبينوزا | Spinoza | Spinoza
          - لوك | Locke | Locke
          - سارتر | Sartre | Sartre
          - كانط | Kant | Kant
          - عاش في هولندا في القرن السابع عشر. | Il vivait en Hollande au XVIIe siècle. | He lived in seventeenth-century Holland.
          - حرية الاختيار عند سبينوزا وهم مصدره الجهل. | Pour Spinoza, le libre arbitre est une illusion due à l’ignorance. | For Spinoza, free will is an illusion born of ignorance.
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
        - - هل أبقى أنا إذا نسيت ماضيّ؟ | suis-je encore moi si j’oublie mon passé ? | am I still me if I forget my past?
          - الشخص والهوية | l’identité de la personne | personal identity
          - الشخص بوصفه قيمة | la valeur de la personne | the worth of the person
          - الشخص بين الضرورة والحرية | nécessité et liberté | necessity and freedom
          - يتعلق بما يدوم عبر التغير. | Elle porte sur ce qui dure. | It is about what lasts through change.
          - يسأل عن أساس بقاء الشخص هو نفسه. | Elle demande ce qui fait rester le même. | It asks what keeps someone the same.
        - - هل يستحق الاحترامَ من لا ينفع أحدا؟ | doit-on le respect à qui n’est utile à personne ? | is respect owed to someone useful to no one?
          - الشخص بوصفه قيمة | la valeur de la personne | the worth of the person
          - الشخص بين الضرورة والحرية | nécessité et liberté | necessity and freedom
          - الشخص والهوية | l’identité de la personne | personal identity
          - يقابل بين المنفعة والكرامة. | Elle oppose utilité et dignité. | It sets usefulness against dignity.
          - يسأل عن مصدر استحقاق الاحترام. | Elle demande ce qui rend digne de respect. | It asks what makes someone worthy of respect.
        - - هل تقرر تربيتي ما سأصير؟ | mon éducation décide-t-elle de mon avenir ? | does my upbringing decide my future?
          - الشخص بين الضرورة والحرية | nécessité et liberté | necessity and freedom
          - الشخص والهوية | l’identité de la personne | personal identity
          - الشخص بوصفه قيمة | la valeur de la personne | the worth of the person
          - من صاحب القرار؟ | Qui décide ? | Who does the deciding?
          - يسأل عن هامش الاختيار أمام الإشراطات. | Elle interroge la part du choix face aux conditionnements. | It asks how much choice conditioning leaves.
    difficulty: 4
    prompt: 'إلى أي إشكال ينتمي هذا السؤال: «{case}» | À quel problème se rattache la question « {case} » | Which problem does this question belong to: “{case}”'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب تدرج إنشاء يدافع عن حرية الشخص ثم يناقشها. | Range le plan d’un devoir qui expose la liberté de la personne, puis la discute. | Order an essay that sets out personal freedom and then challenges it.
    sequence:
      - 'الإشكال: هل نحن أحرار؟ | problème : sommes-nous libres ? | problem: are we free?'
      - أطروحة سارتر | thèse de Sartre | Sartre’s thesis
      - اعتراض سبينوزا | objection de Spinoza | Spinoza’s objection
      - 'تركيب: حرية مشروطة | synthèse : une liberté située | synthesis: a situated freedom'
    hint: يأتي الاعتراض بعد ما يعترض عليه. | Une objection suit ce qu’elle conteste. | An objection follows what it challenges.
    explanation: يُطرح الإشكال، وتُحلل الأطروحة وتُناقش، ثم يأتي التركيب. | On pose le problème, on analyse, on discute, puis on fait la synthèse. | Pose the problem, analyse, discuss, then synthesise.
  - difficulty: 4
    prompt: يرى غوسدورف أن الشخص لا يكتمل في العزلة. أين تتحقق قيمته إذن؟ | Pour Gusdorf, la personne ne s’accomplit pas dans l’isolement. Où réalise-t-elle sa valeur ? | Gusdorf holds that a person is not fulfilled in isolation. Where is a person’s worth realised?
    answer: في التضامن والمشاركة | dans la solidarité | in solidarity
    distractors:
      - في الاكتفاء بالذات | dans l’autosuffisance | in self-sufficiency
      - في تراكم الممتلكات | dans la possession | in owning things
    hint: ما نقيض الانغلاق؟ | Quel est le contraire du repli ? | What is the opposite of withdrawal?
    explanation: يتكون الشخص الأخلاقي بالانفتاح على الآخرين. | Le sujet moral se forme en s’ouvrant aux autres. | A moral person is formed by openness to others.
  - difficulty: 5
    prompt: ماذا تثبت هذه التجربة الذهنية عند لوك؟ | Que montre cette expérience de pensée, pour Locke ? | What does this thought experiment show, for Locke?
    answer: الهوية تتبع الوعي | l’identité suit la conscience | identity follows consciousness
    distractors:
      - الهوية تتبع الجسد | l’identité suit le corps visible | identity follows the visible body
      - الهوية تتبع نظرة الناس | l’identité suit le regard d’autrui | identity follows others’ opinion
    hint: ما الذي انتقل وما الذي بقي؟ | Qu’est-ce qui a été transféré ? | What was transferred?
    explanation: يميز لوك بين نفس الإنسان جسديا ونفس الشخص. | Locke distingue le même homme et la même personne. | Locke separates the same man from the same person.
    passage: 'بتصرف عن لوك: لو انتقلت نفس أمير، ومعها وعيه بحياته الماضية، إلى جسد إسكافي، لرأى الناس أمامهم الإسكافي. لكنه سيكون نفس شخص الأمير، مسؤولا عن أفعال الأمير وحدها. | D’après Locke : si l’âme d’un prince, avec la conscience de sa vie passée, entrait dans le corps d’un savetier, chacun verrait le savetier. Il serait pourtant la même personne que le prince, responsable des seuls actes du prince. | Adapted from Locke: if a prince’s soul, with the consciousness of his past life, entered a cobbler’s body, everyone would see the cobbler. Yet he would be the same person as the prince, answerable only for the prince’s acts.'
  - difficulty: 5
    prompt: أي حالة تمثل أقوى اعتراض على لوك؟ | Quel cas fait la plus forte objection à Locke ? | Which case is the strongest objection to Locke?
    answer: لا أذكر طفولتي مع أنها طفولتي | j’ai oublié une enfance qui reste la mienne | my forgotten childhood is still mine
    distractors:
      - تغير وجهي وما زلت أذكر ماضيّ | mon visage a changé, mais je me souviens | my face changed but I still remember
      - غيرت مهنتي وما زلت أذكر ماضيّ | j’ai changé de métier, mais je me souviens | I changed jobs but I still remember
    hint: أبحث عن هوية تستمر دون معياره. | Cherche une identité qui dure sans son critère. | Look for identity lasting without his criterion.
    explanation: إذا بقيت أنا رغم النسيان، فالذاكرة ليست كل الهوية. | Si je reste moi malgré l’oubli, la mémoire ne fait pas toute l’identité. | If I remain myself despite forgetting, memory is not all of identity.
    passage: 'بتصرف عن لوك: لو انتقلت نفس أمير، ومعها وعيه بحياته الماضية، إلى جسد إسكافي، لرأى الناس أمامهم الإسكافي. لكنه سيكون نفس شخص الأمير، مسؤولا عن أفعال الأمير وحدها. | D’après Locke : si l’âme d’un prince, avec la conscience de sa vie passée, entrait dans le corps d’un savetier, chacun verrait le savetier. Il serait pourtant la même personne que le prince, responsable des seuls actes du prince. | Adapted from Locke: if a prince’s soul, with the consciousness of his past life, entered a cobbler’s body, everyone would see the cobbler. Yet he would be the same person as the prince, answerable only for the prince’s acts.'
  - difficulty: 5
    prompt: أي فعل يخالف مبدأ كانط؟ | Quel acte viole le principe de Kant ? | Which act breaks Kant’s principle?
    answer: الاقتراض بوعد كاذب | emprunter par une fausse promesse | borrowing with a false promise
    distractors:
      - استئجار سائق بأجر متفق عليه | payer un chauffeur au prix convenu | hiring a driver at an agreed fare
      - طلب شرح من زميل متطوع | se faire aider par un ami volontaire | getting help from a willing friend
    hint: من لا يمكنه أن يوافق على ما يُفعل به؟ | Qui ne peut pas consentir à ce qu’on lui fait ? | Who cannot consent to what is done to them?
    explanation: يُستعمل المخدوع كأداة فقط، أما الخدمة بالتراضي فتحترم الشخص. | La personne trompée n’est qu’un instrument ; un service consenti la respecte. | The deceived person is a mere tool; a service freely given respects them.
    passage: 'بتصرف عن كانط: ما له سعر يمكن تعويضه بما يكافئه. أما ما يسمو على كل سعر فله كرامة. لذلك عامل الإنسانية، في شخصك وفي غيرك، دائما كغاية، لا كمجرد وسيلة. | D’après Kant : ce qui a un prix peut être remplacé par un équivalent. Ce qui est au-dessus de tout prix a une dignité. Traite donc l’humanité, en toi et en autrui, toujours aussi comme une fin, jamais simplement comme un moyen. | Adapted from Kant: what has a price can be replaced by an equivalent. What is above all price has dignity. So treat humanity, in yourself and others, always also as an end, never merely as a means.'
  - difficulty: 5
    prompt: ماذا يلزم عن النص بشأن شخص لم يعد قادرا على العمل؟ | Que s’ensuit-il pour une personne qui ne peut plus travailler ? | What follows for a person who can no longer work?
    answer: تبقى كرامته كاملة | sa dignité reste entière | their dignity remains whole
    distractors:
      - تنقص كرامته بنقص نفعه | sa dignité baisse avec son utilité | their dignity falls with their usefulness
      - تتوقف كرامته على ثروته | sa dignité dépend de sa fortune | their dignity depends on wealth
    hint: هل المنفعة من باب السعر أم الكرامة؟ | L’utilité relève-t-elle du prix ou de la dignité ? | Is usefulness a matter of price or dignity?
    explanation: للمهارة سعر، أما قيمة الشخص فمطلقة. | Une compétence a un prix ; la valeur de la personne est absolue. | A skill has a price; a person’s worth is absolute.
    passage: 'بتصرف عن كانط: ما له سعر يمكن تعويضه بما يكافئه. أما ما يسمو على كل سعر فله كرامة. لذلك عامل الإنسانية، في شخصك وفي غيرك، دائما كغاية، لا كمجرد وسيلة. | D’après Kant : ce qui a un prix peut être remplacé par un équivalent. Ce qui est au-dessus de tout prix a une dignité. Traite donc l’humanité, en toi et en autrui, toujours aussi comme une fin, jamais simplement comme un moyen. | Adapted from Kant: what has a price can be replaced by an equivalent. What is above all price has dignity. So treat humanity, in yourself and others, always also as an end, never merely as a means.'
  - difficulty: 5
    prompt: ما وجه الشبه بين الحجر والإنسان؟ | Qu’ont en commun cette pierre et l’homme ? | What do this stone and a human have in common?
    answer: وعي بالفعل وجهل بسببه | ils connaissent l’acte, pas sa cause | they know the act, not its cause
    distractors:
      - علم بالسبب وجهل بالفعل | ils connaissent la cause, pas l’acte | they know the cause, not the act
      - قدرة على الفعل دون سبب | ils agissent sans aucune cause | they act without any cause
    hint: ما الذي غاب عن الحجر؟ | Qu’est-ce qui échappe à la pierre ? | What escapes the stone?
    explanation: ينشأ وهم الحرية من وعي ناقص. | L’illusion de liberté naît d’une conscience incomplète. | The illusion of freedom comes from incomplete awareness.
    passage: 'بتصرف عن سبينوزا: تخيل حجرا دفعه سبب خارجي، وأنه يعي حركته. سيظن أنه يتحرك لأنه يريد ذلك. تلك هي الحرية التي يتباهى بها الناس. | D’après Spinoza : imagine une pierre poussée par une cause extérieure et consciente de son mouvement. Elle croira avancer parce qu’elle le veut. Telle est la liberté dont les hommes se vantent. | Adapted from Spinoza: imagine a stone pushed by an outside cause and aware of its motion. It will believe it moves because it wants to. Such is the freedom people boast of.'
  - difficulty: 5
    prompt: 'يقول معترض: أشعر أنني حر، إذن أنا حر. بمَ يرد سبينوزا؟ | On objecte : je me sens libre, donc je le suis. Que répond Spinoza ? | Someone objects: I feel free, so I am. What would Spinoza reply?'
    answer: هذا الشعور لا يثبت شيئا | ce sentiment ne prouve rien | that feeling proves nothing
    distractors:
      - هذا الشعور برهان كاف | ce sentiment suffit à le prouver | that feeling is proof enough
      - لا أحد يشعر بذلك | personne n’a ce sentiment | nobody has that feeling
    hint: بماذا يشعر الحجر؟ | Que ressent la pierre ? | What does the stone feel?
    explanation: قد يشعر كائن خاضع للحتمية تماما بنفس الشعور. | Un être entièrement déterminé aurait le même sentiment. | A wholly determined being would feel just the same.
    passage: 'بتصرف عن سبينوزا: تخيل حجرا دفعه سبب خارجي، وأنه يعي حركته. سيظن أنه يتحرك لأنه يريد ذلك. تلك هي الحرية التي يتباهى بها الناس. | D’après Spinoza : imagine une pierre poussée par une cause extérieure et consciente de son mouvement. Elle croira avancer parce qu’elle le veut. Telle est la liberté dont les hommes se vantent. | Adapted from Spinoza: imagine a stone pushed by an outside cause and aware of its motion. It will believe it moves because it wants to. Such is the freedom people boast of.'
  - difficulty: 5
    prompt: 'يقول رجل: وُلدت جبانا ولا حيلة لي. بمَ يجيبه سارتر؟ | Un homme dit : je suis né lâche, je n’y peux rien. Que répond Sartre ? | A man says: I was born a coward and cannot help it. What would Sartre reply?'
    answer: أفعالك هي التي تجعلك جبانا | tu te fais lâche par tes actes | your acts make you a coward
    distractors:
      - طبيعتك تعفيك من المسؤولية | ta nature te sert d’excuse valable | your nature rightly excuses you
      - لاشعورك يقرر بدلا منك | ton inconscient décide pour toi | your unconscious decides for you
    hint: هل تسبق الماهية الوجود عنده؟ | Admet-il une essence donnée d’avance ? | Does he accept an essence fixed in advance?
    explanation: لا طبيعة مسبقة عند سارتر، فيمكن دائما الاختيار من جديد. | Sans nature préalable, on peut toujours choisir autrement. | With no prior nature, one can always choose differently.
  - difficulty: 5
    prompt: يصف مونيي حرية الشخص بأنها مشروطة. أي حالة توضح ذلك؟ | Mounier parle d’une liberté sous conditions. Quel cas l’illustre ? | Mounier speaks of freedom under conditions. Which case illustrates it?
    answer: مصابة تبني مسارا يراعي إصابتها | une femme blessée bâtit un projet adapté | an injured woman adapts her plans
    distractors:
      - مصابة تنكر وجود أي حدود | une femme blessée nie avoir la moindre limite | an injured woman denies having limits
      - مصابة ترى كل اختيار مستحيلا | une femme blessée croit tout choix impossible | an injured woman thinks she has no choice
    hint: يجب الجمع بين الوضع والاختيار. | Il faut à la fois la situation et le choix. | Both the situation and choice must be present.
    explanation: تنطلق الحرية من وضع واقعي وتتخذ عوائقه سندا. | La liberté part d’une situation réelle et prend appui sur l’obstacle. | Freedom starts from a real situation and builds on its obstacles.
