order: 1
title: الوعي واللاوعي | La conscience et l’inconscient | Consciousness and the unconscious
remedial: philosophy-10-islamic-and-modern-philosophy
explanation: يجعل ديكارت الوعي أساس معرفة الذات، ويربطه برغسون بالذاكرة والاختيار. أما فرويد فيفترض لاشعورا يؤثر في أفعالنا، ويرى ماركس أن الحياة الاجتماعية تشكل الوعي وقد توهمه. | Descartes fait de la conscience la base de la connaissance de soi, et Bergson la lie à la mémoire et au choix. Freud suppose un inconscient qui agit sur nous ; pour Marx, la vie sociale façonne la conscience et peut la tromper. | Descartes makes consciousness the basis of self-knowledge, and Bergson links it to memory and choice. Freud posits an unconscious that acts on us; for Marx, social life shapes consciousness and can mislead it.
example: 'يقول رئيس «أعلن اختتام الجلسة» وهو يفتتحها: يرى فرويد في هذه الزلة رغبة لم يعترف بها. | Un président déclare « la séance est close » en l’ouvrant : Freud voit dans ce lapsus un désir inavoué. | A chairman opens a meeting by declaring it closed: Freud sees an unacknowledged wish in this slip.'
picture: brain
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الوعي | conscience | consciousness
        - الوعي | Conscience | Consciousness
        - إدراك الذات لحالاتها وللعالم | la saisie de ses états et du monde | awareness of one’s states and the world
        - يغيب عند الإغماء. | On la perd en s’évanouissant. | You lose it when you faint.
      - - الاستبطان | introspection | introspection
        - الاستبطان | Introspection | Introspection
        - ملاحظة الفرد المقصودة لحياته الداخلية | l’observation volontaire de sa vie intérieure | deliberate observation of one’s inner life
        - يمارسه كاتب اليوميات. | On la pratique dans un journal intime. | A diary writer practises it.
      - - الكبت | refoulement | repression
        - الكبت | Refoulement | Repression
        - إبعاد رغبة مزعجة عن الشعور | le rejet d’un désir hors de la conscience | pushing a wish out of awareness
        - آلية دفاعية لا تمحو ما تخفيه. | Cette défense n’efface pas ce qu’elle cache. | This defence does not erase what it hides.
      - - الهو | ça | id
        - الهو | Ça | Id
        - منبع الدوافع الغريزية عند فرويد | le réservoir des pulsions chez Freud | the source of drives, for Freud
        - لا يعرف إلا مبدأ اللذة. | Il ne connaît que le principe de plaisir. | It knows only the pleasure principle.
      - - الأنا الأعلى | surmoi | superego
        - الأنا الأعلى | Surmoi | Superego
        - سلطة الممنوعات المستدمجة | l’instance des interdits intériorisés | the agency of internalised prohibitions
        - يتكون بالتربية ويولد الشعور بالذنب. | Né de l’éducation, il culpabilise. | Formed by upbringing, it causes guilt.
      - - الأنا | moi | ego
        - الأنا | Moi | Ego
        - الوسيط بين الدوافع والممنوعات والواقع | le médiateur entre pulsions, interdits et réalité | the mediator of drives, rules and reality
        - يخدم ثلاثة أسياد حسب فرويد. | Selon Freud, il sert trois maîtres. | Freud says it serves three masters.
      - - الإيديولوجيا | idéologie | ideology
        - الإيديولوجيا | Idéologie | Ideology
        - أفكار تخفي مصالح طبقة وتبررها | des idées masquant les intérêts d’une classe | ideas that mask a class’s interests
        - يشبهها ماركس بصورة مقلوبة. | Marx la compare à une image renversée. | Marx likens it to an upside-down image.
      - - القصدية | intentionnalité | intentionality
        - القصدية | Intentionnalité | Intentionality
        - توجه الفكر دائما نحو موضوع | le fait de toujours viser un objet | being always directed at an object
        - مفهوم مركزي عند هوسرل. | C’est une notion centrale chez Husserl. | It is central to Husserl.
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
        - - 'أنا شيء يفكر، وهذا أول يقين | je suis une chose qui pense : c’est la première certitude | I am a thinking thing, and this is the first certainty'
          - ديكارت | Descartes | Descartes
          - فرويد | Freud | Freud
          - ماركس | Marx | Marx
          - برغسون | Bergson | Bergson
          - بلغها بعد شك شامل. | Il y parvient après un doute radical. | He reaches it after radical doubt.
          - الفكر عند ديكارت هو ما لا ينفصل عن الذات. | Pour Descartes, seule la pensée est inséparable de moi. | For Descartes, thought alone is inseparable from me.
        - - الأنا ليس سيدا في بيته | le moi n’est pas maître dans sa propre maison | the ego is not master in its own house
          - فرويد | Freud | Freud
          - ماركس | Marx | Marx
          - برغسون | Bergson | Bergson
          - لايبنتز | Leibniz | Leibniz
          - هو طبيب من فيينا. | C’est un médecin viennois. | He was a doctor in Vienna.
          - يرى فرويد أن جزءا كبيرا من النفس يفلت من الوعي. | Pour Freud, une grande part du psychisme échappe à la conscience. | For Freud, much of the mind escapes consciousness.
        - - الوجود الاجتماعي للناس يحدد وعيهم | l’être social des hommes détermine leur conscience | people’s social being determines their consciousness
          - ماركس | Marx | Marx
          - برغسون | Bergson | Bergson
          - لايبنتز | Leibniz | Leibniz
          - ديكارت | Descartes | Descartes
          - درس الطبقات والإنتاج. | Il étudie les classes et la production. | He studied classes and production.
          - يفسر ماركس الأفكار بشروط الحياة المادية. | Marx explique les idées par les conditions matérielles. | Marx explains ideas by material conditions.
        - - الوعي ذاكرة واستباق للمستقبل | la conscience est mémoire et anticipation | consciousness is memory and anticipation
          - برغسون | Bergson | Bergson
          - لايبنتز | Leibniz | Leibniz
          - ديكارت | Descartes | Descartes
          - فرويد | Freud | Freud
          - هو فيلسوف الديمومة. | C’est le philosophe de la durée. | He is the philosopher of duration.
          - الوعي عند برغسون جسر بين الماضي والمستقبل. | Pour Bergson, elle est un pont entre passé et avenir. | For Bergson, it is a bridge between past and future.
        - - هدير البحر مؤلف من إدراكات صغيرة لا ننتبه إليها | le bruit de la mer est fait de petites perceptions inaperçues | the sea’s roar is made of tiny unnoticed perceptions
          - لايبنتز | Leibniz | Leibniz
          - ديكارت | Descartes | Descartes
          - فرويد | Freud | Freud
          - ماركس | Marx | Marx
          - هو صاحب نظرية المونادات. | C’est le penseur des monades. | He is the thinker of monads.
          - يميز لايبنتز بين الإدراك والوعي به. | Leibniz distingue percevoir et s’en apercevoir. | Leibniz separates perceiving from noticing.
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
        - - أريد ذلك حالا مهما كانت العواقب | je le veux tout de suite, quoi qu’il arrive | I want it now, whatever happens
          - الهو | le ça | the id
          - الأنا | le moi | the ego
          - الأنا الأعلى | le surmoi | the superego
          - هل يراعي الواقع أو الأخلاق؟ | Tient-elle compte du réel ou de la morale ? | Does it heed reality or morality?
          - يطلب الهو الإشباع الفوري. | Le ça exige une satisfaction immédiate. | The id demands instant satisfaction.
        - - سأنهي عملي أولا ثم ألعب ساعة | je finis mon travail, puis je jouerai une heure | I will finish my work, then play for an hour
          - الأنا | le moi | the ego
          - الأنا الأعلى | le surmoi | the superego
          - الهو | le ça | the id
          - هذا حل وسط. | C’est un compromis. | This is a compromise.
          - يؤجل الأنا اللذة وفق مبدأ الواقع. | Le moi diffère le plaisir selon le principe de réalité. | The ego delays pleasure under the reality principle.
        - - عار عليك أن تفكر في الراحة | honte à toi de songer au repos | shame on you for thinking of rest
          - الأنا الأعلى | le surmoi | the superego
          - الهو | le ça | the id
          - الأنا | le moi | the ego
          - يشبه صوت مربٍّ صارم. | On dirait un éducateur sévère. | It sounds like a strict parent.
          - يراقب الأنا الأعلى ويدين. | Le surmoi surveille et condamne. | The superego watches and condemns.
    difficulty: 4
    prompt: 'أي مكون نفسي عند فرويد يمثله هذا الصوت: «{case}»؟ | Quelle instance freudienne cette voix illustre-t-elle : « {case} » ? | Which Freudian agency does this voice illustrate: “{case}”?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب مراحل تكوّن العَرَض حسب فرويد. | Range les étapes de la formation d’un symptôme selon Freud. | Order the stages by which a symptom forms, for Freud.
    sequence:
      - ظهور رغبة | un désir surgit | a wish arises
      - اصطدامها بممنوع | il heurte un interdit | it meets a prohibition
      - كبتها | il est refoulé | it is repressed
      - عودتها مقنّعة | il revient déguisé | it returns in disguise
    hint: لا يعود إلا ما أُبعد. | Seul revient ce qui a été écarté. | Only what was pushed away can return.
    explanation: العرض عودة غير مباشرة للمكبوت. | Le symptôme est un retour indirect du refoulé. | A symptom is an indirect return of the repressed.
  - difficulty: 4
    prompt: لماذا يسمي فرويد تأويل الأحلام طريقا ملكيا إلى اللاشعور؟ | Pourquoi l’interprétation des rêves est-elle, pour Freud, la voie royale vers l’inconscient ? | Why does Freud call dream interpretation the royal road to the unconscious?
    answer: الحلم تحقيق مقنّع لرغبة | le rêve réalise un désir déguisé | a dream fulfils a disguised wish
    distractors:
      - الحلم إخبار بالمستقبل | le rêve annonce notre avenir | a dream foretells the future
      - الحلم نسخة أمينة من اليقظة | le rêve copie fidèlement la veille | a dream copies waking life exactly
    hint: تضعف الرقابة أثناء النوم. | La censure faiblit pendant le sommeil. | Censorship weakens during sleep.
    explanation: وراء المضمون الظاهر مضمون كامن يكشفه التأويل. | Sous le contenu manifeste, l’analyse trouve un contenu latent. | Beneath the manifest content, analysis finds a latent one.
  - difficulty: 5
    prompt: كيف يبرر فرويد فرضية اللاشعور؟ | Comment Freud justifie-t-il l’hypothèse de l’inconscient ? | How does Freud justify the hypothesis of the unconscious?
    answer: بقدرتها على التفسير | par son pouvoir explicatif | by its power to explain
    distractors:
      - بملاحظته مباشرة | par son observation directe | by observing it directly
      - بإجماع الفلاسفة | par l’accord des philosophes | by philosophers’ agreement
    hint: ماذا نربح إذا قبلناها؟ | Que gagne-t-on à l’admettre ? | What is gained by accepting it?
    explanation: 'لا يُرى اللاشعور، بل يُستنتج لأنه يعطي الوقائع معنى. | L’inconscient ne se voit pas : on l’infère parce qu’il donne sens aux faits. | The unconscious is not seen but inferred, because it makes sense of the facts.'
    passage: 'بتصرف عن فرويد: معطيات الوعي مليئة بالثغرات. فالأحلام والهفوات والأفكار المفاجئة تبقى غير مفهومة ما دمنا نحصر النفس في الوعي، وتصير مترابطة إذا افترضنا أفعالا لاشعورية. | D’après Freud : les données de la conscience sont pleines de lacunes. Rêves, lapsus et idées soudaines restent incompréhensibles si le psychisme se réduit à la conscience. Ils deviennent cohérents si l’on suppose des actes inconscients. | Adapted from Freud: the data of consciousness are full of gaps. Dreams, slips and sudden ideas make no sense if the mind is only consciousness. They become coherent if we assume unconscious acts.'
  - difficulty: 5
    prompt: أي أطروحة يعارضها النص؟ | À quelle thèse le texte s’oppose-t-il ? | Which thesis does the text oppose?
    answer: كل ما هو نفسي واع | tout le psychisme est conscient | everything mental is conscious
    distractors:
      - للأحلام معنى خفي | les rêves ont un sens caché | dreams have a hidden meaning
      - معرفتنا بذواتنا ناقصة | nous nous connaissons mal | we know ourselves imperfectly
    hint: أي افتراض يترك الوقائع غامضة؟ | Quelle supposition laisse les faits obscurs ? | Which assumption leaves the facts obscure?
    explanation: يرفض فرويد المطابقة بين النفس والوعي. | Freud refuse d’identifier psychisme et conscience. | Freud refuses to equate mind and consciousness.
    passage: 'بتصرف عن فرويد: معطيات الوعي مليئة بالثغرات. فالأحلام والهفوات والأفكار المفاجئة تبقى غير مفهومة ما دمنا نحصر النفس في الوعي، وتصير مترابطة إذا افترضنا أفعالا لاشعورية. | D’après Freud : les données de la conscience sont pleines de lacunes. Rêves, lapsus et idées soudaines restent incompréhensibles si le psychisme se réduit à la conscience. Ils deviennent cohérents si l’on suppose des actes inconscients. | Adapted from Freud: the data of consciousness are full of gaps. Dreams, slips and sudden ideas make no sense if the mind is only consciousness. They become coherent if we assume unconscious acts.'
  - difficulty: 5
    prompt: بماذا ترتبط شدة الوعي في النص؟ | De quoi dépend l’intensité de la conscience dans ce texte ? | What does the intensity of consciousness depend on here?
    answer: بمقدار الاختيار | de la part de choix | the amount of choice
    distractors:
      - بقوة العضلات | de la force musculaire | the muscular effort
      - بسرعة الحركة | de la vitesse du geste | the speed of the movement
    hint: ما المشترك بين التعلم والتردد؟ | Qu’ont en commun apprendre et hésiter ? | What do learning and hesitating share?
    explanation: يشتد الوعي حيث يجب اتخاذ قرار. | La conscience s’avive là où il faut décider. | Consciousness sharpens where a decision is needed.
    passage: 'بتصرف عن برغسون: حين نتعلم حركة نعي كل جزء منها، لأن علينا أن نختار. وكلما صارت آلية تراجع وعينا بها. ويبلغ الوعي أشده حين نتردد بين طريقين. | D’après Bergson : en apprenant un geste, nous avons conscience de chaque mouvement, car il faut choisir. À mesure qu’il devient automatique, la conscience s’en retire. Elle est la plus vive quand nous hésitons entre deux partis. | Adapted from Bergson: when learning a skill we are aware of each movement, because we must choose. As it becomes automatic, awareness withdraws. It is keenest when we hesitate between two courses.'
  - difficulty: 5
    prompt: في أي حالة يكون الوعي أشد حسب برغسون؟ | Dans quel cas la conscience est-elle la plus vive, selon Bergson ? | In which case is consciousness keenest, for Bergson?
    answer: المفاضلة بين شعبتين | hésiter entre deux filières | picking a field of study
    distractors:
      - سلوك الطريق اليومي | suivre son trajet quotidien | walking one’s daily route
      - ربط الحذاء كالمعتاد | lacer ses souliers comme toujours | tying one’s shoes as usual
    hint: أستبعد الأفعال الآلية. | Écarte les automatismes. | Rule out automatic acts.
    explanation: القرار الذي يحدد المستقبل يستنفر الوعي. | Une décision qui engage l’avenir mobilise la conscience. | A decision about the future engages consciousness fully.
    passage: 'بتصرف عن برغسون: حين نتعلم حركة نعي كل جزء منها، لأن علينا أن نختار. وكلما صارت آلية تراجع وعينا بها. ويبلغ الوعي أشده حين نتردد بين طريقين. | D’après Bergson : en apprenant un geste, nous avons conscience de chaque mouvement, car il faut choisir. À mesure qu’il devient automatique, la conscience s’en retire. Elle est la plus vive quand nous hésitons entre deux partis. | Adapted from Bergson: when learning a skill we are aware of each movement, because we must choose. As it becomes automatic, awareness withdraws. It is keenest when we hesitate between two courses.'
  - difficulty: 5
    prompt: لماذا يصف ألان ملاحظته بالأخلاقية؟ | Pourquoi Alain dit-il que sa remarque est morale ? | Why does Alain call his point a moral one?
    answer: قد يصير اللاشعور ذريعة | l’inconscient peut servir d’excuse | the unconscious can be an excuse
    distractors:
      - الأحلام تعلمنا الفضيلة | les rêves nous enseignent la vertu | dreams can teach us virtue
      - الجسد مسؤول عن أفكارنا | le corps répond de nos pensées | the body answers for our thoughts
    hint: من يُحاسَب إذا كان الفاعل أنا آخر؟ | Qui répond de l’acte si un autre agit en moi ? | Who is answerable if another self acts in me?
    explanation: يدافع ألان عن مسؤولية الذات عن أفعالها. | Alain défend la responsabilité du sujet. | Alain defends the subject’s responsibility.
    passage: 'بتصرف عن ألان: الخطأ الأكبر أن نتصور اللاشعور أنا آخر يسكننا، له حيله وأهواؤه. لا فكر فينا إلا بالذات التي تقول «أنا». وهذه ملاحظة أخلاقية. | D’après Alain : la plus grave erreur est de voir dans l’inconscient un autre moi, avec ses ruses et ses passions. Il n’y a de pensée en nous que par le sujet qui dit « je ». Cette remarque est d’ordre moral. | Adapted from Alain: the gravest error is to see the unconscious as another self, with its own tricks and passions. There is no thought in us except through the subject who says “I”. This is a moral point.'
  - difficulty: 5
    prompt: مع من يتفق ألان في هذا النص؟ | De qui Alain est-il le plus proche ici ? | Who is Alain closest to here?
    answer: ديكارت | Descartes | Descartes
    distractors:
      - فرويد | Freud | Freud
      - نيتشه | Nietzsche | Nietzsche
    hint: من يجعل «أنا أفكر» أساسا؟ | Qui prend le « je pense » pour fondement ? | Who takes “I think” as a foundation?
    explanation: كلاهما ينسب كل فكر إلى ذات واعية. | Tous deux rapportent toute pensée à un sujet conscient. | Both assign all thought to a conscious subject.
    passage: 'بتصرف عن ألان: الخطأ الأكبر أن نتصور اللاشعور أنا آخر يسكننا، له حيله وأهواؤه. لا فكر فينا إلا بالذات التي تقول «أنا». وهذه ملاحظة أخلاقية. | D’après Alain : la plus grave erreur est de voir dans l’inconscient un autre moi, avec ses ruses et ses passions. Il n’y a de pensée en nous que par le sujet qui dit « je ». Cette remarque est d’ordre moral. | Adapted from Alain: the gravest error is to see the unconscious as another self, with its own tricks and passions. There is no thought in us except through the subject who says “I”. This is a moral point.'
  - difficulty: 5
    prompt: يعتقد عامل أن فقر طبقته أمر طبيعي أبدي. كيف يحلل ماركس اعتقاده؟ | Un ouvrier croit la pauvreté de sa classe naturelle et éternelle. Comment Marx analyse-t-il cette croyance ? | A worker thinks his class’s poverty is natural and eternal. How would Marx analyse this belief?
    answer: وهم يخفي وضعا تاريخيا | une illusion masquant un fait historique | an illusion hiding a historical situation
    distractors:
      - رغبة مكبوتة منذ الطفولة | un désir refoulé depuis la petite enfance | a wish repressed since early childhood
      - حقيقة يدركها العقل بالبداهة | une vérité que la raison voit avec évidence | a truth that reason sees as self-evident
    hint: من يستفيد من هذا الاعتقاد؟ | À qui profite cette croyance ? | Who benefits from this belief?
    explanation: تقدم الإيديولوجيا ما صنعه المجتمع كأنه طبيعة. | L’idéologie présente comme naturel ce que la société a produit. | Ideology presents what society made as natural.
  - difficulty: 5
    prompt: 'يعترض سارتر: لكي تكبت الرقابة رغبة، يجب أن تعرفها. ماذا يستنتج؟ | Sartre objecte : pour refouler un désir, la censure doit le connaître. Qu’en conclut-il ? | Sartre objects: to repress a wish, the censor must know it. What does he conclude?'
    answer: الذات تكذب على نفسها | le sujet se ment à lui-même | the subject lies to itself
    distractors:
      - الذات تجهل رغبتها تماما | le sujet ignore tout de son désir | the subject knows nothing of it
      - الذات لا رغبات لها | le sujet n’a aucun vrai désir | the subject has no real wishes
    hint: كيف أخفي عن نفسي ما أعرفه؟ | Comment me cacher ce que je sais ? | How can I hide from myself what I know?
    explanation: يعوض سارتر اللاشعور بمفهوم سوء النية. | Sartre remplace l’inconscient par la mauvaise foi. | Sartre replaces the unconscious with bad faith.
