order: 3
title: النظرية والتجربة | Théorie et expérience | Theory and experiment
remedial: philosophy-10-philosophical-reasoning
explanation: 'لا يكتفي العالم بالملاحظة، بل يسائل الطبيعة بفرضيات يختبرها. يختلف الفلاسفة في نصيب العقل والتجربة من بناء النظرية، وفي معيار علميتها: التحقق أم القابلية للتكذيب. | Le savant ne se contente pas d’observer : il interroge la nature par des hypothèses qu’il teste. Les philosophes discutent la part de la raison et de l’expérience, et le critère d’une théorie scientifique : vérification ou réfutabilité. | Scientists do not just observe: they question nature with hypotheses that they test. Philosophers debate the roles of reason and experience, and the mark of a scientific theory: verification or falsifiability.'
example: '«ستمطر غدا أو لن تمطر» عبارة صادقة دائما، لكنها ليست علمية عند بوبر لأن أي ملاحظة لا يمكن أن تكذبها. | « Demain, il pleuvra ou non » est toujours vrai, mais n’est pas scientifique pour Popper : aucune observation ne peut le réfuter. | “Tomorrow it will rain or it will not” is always true, but for Popper it is not scientific, since no observation could refute it.'
picture: test-tube
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - النظرية | théorie | theory
        - النظرية | Théorie | Theory
        - نسق من المبادئ والقوانين يفسر الظواهر | un système de lois expliquant des phénomènes | a system of laws explaining phenomena
        - النسبية مثال عليها. | La relativité en est une. | Relativity is one.
      - - الملاحظة | observation | observation
        - الملاحظة | Observation | Observation
        - معاينة ظاهرة دون التدخل فيها | le constat d’un phénomène sans le modifier | noting a phenomenon without altering it
        - يمارسها الفلكي بمنظاره. | L’astronome la pratique à la lunette. | An astronomer does it with a telescope.
      - - الفرضية | hypothèse | hypothesis
        - الفرضية | Hypothèse | Hypothesis
        - تفسير مؤقت ينتظر الاختبار | une explication provisoire à tester | a provisional explanation awaiting a test
        - تبدأ غالبا بكلمة «ربما». | Elle commence souvent par « peut-être ». | It often starts with “perhaps”.
      - - التجريب | expérimentation | experimentation
        - التجريب | Expérimentation | Experimentation
        - إحداث ظاهرة في شروط مضبوطة | la production contrôlée d’un phénomène | producing a phenomenon under control
        - مكانه المعتاد المختبر. | Son lieu habituel est le laboratoire. | Its usual place is the laboratory.
      - - القابلية للتكذيب | réfutabilité | falsifiability
        - القابلية للتكذيب | Réfutabilité | Falsifiability
        - إمكان أن تناقض الوقائع عبارة ما | la possibilité d’être contredit par les faits | the possibility of being contradicted by facts
        - هي معيار بوبر. | C’est le critère de Popper. | It is Popper’s criterion.
      - - العائق الإبستمولوجي | obstacle épistémologique | epistemological obstacle
        - العائق الإبستمولوجي | Obstacle épistémologique | Epistemological obstacle
        - عادة فكرية تعرقل تقدم المعرفة | une habitude de pensée qui freine le savoir | a habit of thought that holds knowledge back
        - الرأي أول أمثلته عند باشلار. | L’opinion est le premier, selon Bachelard. | For Bachelard, opinion is the first.
      - - البراديغم | paradigme | paradigm
        - البراديغم | Paradigme | Paradigm
        - نموذج تشترك فيه جماعة علمية في عصر ما | le modèle partagé par les savants d’une époque | the model shared by the scientists of an era
        - تغييره ثورة علمية عند توماس كون. | Pour Kuhn, en changer est une révolution. | For Kuhn, changing it is a revolution.
      - - الاستقراء | induction | induction
        - الاستقراء | Induction | Induction
        - الانتقال من حالات خاصة إلى قانون عام | le passage de cas particuliers à une loi | the move from particular cases to a law
        - شكك هيوم في ضمانه. | Hume doute de sa garantie. | Hume doubted that it can be guaranteed.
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
        - - الواقعة توحي بالفكرة، والفكرة تقود التجربة، والتجربة تحكم على الفكرة | le fait suggère l’idée, l’idée dirige l’expérience, l’expérience juge l’idée | the fact suggests the idea, the idea guides the experiment, the experiment judges the idea
          - كلود برنار | Claude Bernard | Claude Bernard
          - بوبر | Popper | Popper
          - باشلار | Bachelard | Bachelard
          - أينشتاين | Einstein | Einstein
          - هو مؤسس الطب التجريبي. | Il a fondé la médecine expérimentale. | He founded experimental medicine.
          - يجمع المنهج عند برنار بين الملاحظة والتفكير. | La méthode de Bernard unit observation et raisonnement. | Bernard’s method joins observation and reasoning.
        - - النظرية التي لا يمكن دحضها ليست علمية | une théorie irréfutable n’est pas scientifique | an irrefutable theory is not scientific
          - بوبر | Popper | Popper
          - باشلار | Bachelard | Bachelard
          - أينشتاين | Einstein | Einstein
          - ابن الهيثم | Ibn al-Haytham | Ibn al-Haytham
          - كتب «منطق الكشف العلمي». | Il a écrit La Logique de la découverte scientifique. | He wrote The Logic of Scientific Discovery.
          - يميز بوبر العلم بتعرضه للتكذيب. | Pour Popper, la science s’expose à la réfutation. | For Popper, science exposes itself to refutation.
        - - لا شيء معطى في العلم، كل شيء يُبنى | en science, rien n’est donné, tout est construit | in science nothing is given, everything is constructed
          - باشلار | Bachelard | Bachelard
          - أينشتاين | Einstein | Einstein
          - ابن الهيثم | Ibn al-Haytham | Ibn al-Haytham
          - كلود برنار | Claude Bernard | Claude Bernard
          - هو صاحب العقلانية المطبقة. | Il défend un rationalisme appliqué. | He defends an applied rationalism.
          - كل معرفة عند باشلار جواب عن سؤال. | Pour Bachelard, toute connaissance répond à une question. | For Bachelard, all knowledge answers a question.
        - - المبدأ الخلاق في الفيزياء يوجد في الرياضيات | le principe créateur de la physique est dans les mathématiques | the creative principle of physics lies in mathematics
          - أينشتاين | Einstein | Einstein
          - ابن الهيثم | Ibn al-Haytham | Ibn al-Haytham
          - كلود برنار | Claude Bernard | Claude Bernard
          - بوبر | Popper | Popper
          - هو صاحب نظرية النسبية. | On lui doit la relativité. | He gave us relativity.
          - المفاهيم عند أينشتاين إبداعات حرة للعقل تراقبها التجربة. | Pour Einstein, les concepts sont de libres créations que l’expérience contrôle. | For Einstein, concepts are free creations checked by experience.
        - - على طالب الحق أن يجعل نفسه خصما لكل ما يقرؤه | qui cherche le vrai doit se faire l’adversaire de tout ce qu’il lit | the seeker of truth must make himself the opponent of all he reads
          - ابن الهيثم | Ibn al-Haytham | Ibn al-Haytham
          - كلود برنار | Claude Bernard | Claude Bernard
          - بوبر | Popper | Popper
          - باشلار | Bachelard | Bachelard
          - كتب «الشكوك على بطلميوس». | Il a écrit les Doutes sur Ptolémée. | He wrote Doubts on Ptolemy.
          - يجعل ابن الهيثم النقد والبرهان فوق سلطة القدماء. | Ibn al-Haytham place la critique au-dessus de l’autorité des anciens. | Ibn al-Haytham puts criticism above the authority of the ancients.
    difficulty: 3
    prompt: 'من يدافع عن هذه الأطروحة: «{case}»؟ | Qui défend cette thèse : « {case} » ? | Who defends this thesis: “{case}”?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
      - '{distractor3}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب خطوات المنهج التجريبي عند كلود برنار. | Range les étapes de la méthode de Claude Bernard. | Order the steps of Claude Bernard’s method.
    sequence:
      - ملاحظة واقعة | observer un fait | observe a fact
      - صياغة فرضية | former une hypothèse | form a hypothesis
      - إجراء تجربة | expérimenter | run an experiment
      - الاستنتاج | conclure | conclude
    hint: لا نختبر إلا فكرة سبق وضعها. | On ne teste qu’une idée déjà formée. | Only an idea already formed can be tested.
    explanation: تثير الواقعة فكرة، وتفصل التجربة في صحتها. | Le fait suscite une idée, que l’expérience juge. | A fact prompts an idea, which the experiment judges.
  - difficulty: 4
    prompt: أرتب مراحل تغير العلم عند توماس كون. | Range les phases du changement scientifique selon Kuhn. | Order the phases of scientific change, for Kuhn.
    sequence:
      - علم عادي مستقر | science normale établie | settled normal science
      - تراكم حالات شاذة | accumulation d’anomalies | anomalies build up
      - أزمة | crise | crisis
      - براديغم جديد | nouveau paradigme | new paradigm
    hint: لا يُترك نموذج عند أول صعوبة. | On n’abandonne pas un modèle à la première difficulté. | A model is not dropped at the first difficulty.
    explanation: تضعف الحالات الشاذة الثقة حتى تقع ثورة علمية. | Les anomalies minent la confiance, jusqu’à une révolution. | Anomalies erode confidence until a revolution occurs.
  - table:
      columns:
        - case
        - answer
        - distractor1
        - clue
        - fact
      rows:
        - - كل المعادن تتمدد بالحرارة | tous les métaux se dilatent à la chaleur | all metals expand when heated
          - نعم | oui | yes
          - لا | non | no
          - هل يمكن تخيل قياس يناقضها؟ | Peut-on imaginer une mesure contraire ? | Can you imagine a contrary measurement?
          - يكفي معدن واحد لا يتمدد لتكذيبها. | Un seul métal qui ne se dilate pas le réfuterait. | One metal that does not expand would refute it.
        - - قد يحالفك الحظ هذا الأسبوع وقد لا يحالفك | cette semaine, tu auras peut-être de la chance, ou pas | this week you may or may not be lucky
          - لا | non | no
          - نعم | oui | yes
          - أي حدث تستبعده؟ | Quel événement exclut-il ? | Which event does it rule out?
          - توافق كل ما قد يقع، فلا تُختبر. | Compatible avec tout, il ne peut pas être testé. | It fits whatever happens, so it cannot be tested.
        - - الأجسام الثقيلة تسقط في الفراغ أسرع من الخفيفة | dans le vide, les corps lourds tombent plus vite que les légers | in a vacuum, heavy bodies fall faster than light ones
          - نعم | oui | yes
          - لا | non | no
          - القابلية للاختبار شيء والصدق شيء آخر. | Être testable n’est pas être vrai. | Being testable is not the same as being true.
          - يمكن اختبارها، وقد كذبتها التجربة فعلا. | On peut le tester, et l’expérience l’a bien réfuté. | It can be tested, and experiment has indeed refuted it.
    difficulty: 4
    prompt: 'هل هذه العبارة قابلة للتكذيب بمعيار بوبر: «{case}»؟ | Cet énoncé est-il réfutable au sens de Popper : « {case} » ? | Is this statement falsifiable in Popper’s sense: “{case}”?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 5
    prompt: ما الفرضية في هذا النص؟ | Quelle est l’hypothèse dans ce texte ? | What is the hypothesis in this text?
    answer: الأرانب تستهلك مدخراتها | les lapins vivent de leurs réserves | the rabbits live on their reserves
    distractors:
      - بول الأرانب صاف وحمضي | leur urine est claire et acide | their urine is clear and acid
      - العشب جعل بولها عكرا | l’herbe a rendu leur urine trouble | grass made their urine cloudy
    hint: أميز ما رآه عما تصوره. | Sépare ce qu’il voit de ce qu’il imagine. | Separate what he saw from what he supposed.
    explanation: هي التفسير الذي ابتكره العقل قبل الاختبار. | C’est l’explication conçue avant le test. | It is the explanation devised before the test.
    passage: لاحظ كلود برنار أن بول أرانب جيء بها من السوق صاف وحمضي كبول اللواحم. فقدّر أنها جائعة تتغذى من مدخراتها. أطعمها عشبا فصار بولها عكرا وقاعديا، ثم جوعها فعاد حمضيا. | Claude Bernard remarque que des lapins venus du marché ont l’urine claire et acide des carnivores. Il pense qu’à jeun, ils vivent de leurs réserves. Nourris d’herbe, ils ont une urine trouble et alcaline ; remis à jeun, une urine acide. | Claude Bernard noticed that rabbits from the market had the clear, acid urine of carnivores. He thought that, unfed, they were living on their reserves. Fed grass, their urine turned cloudy and alkaline; unfed again, it turned acid.
  - difficulty: 5
    prompt: لماذا أثارت الملاحظة الأولى انتباهه؟ | Pourquoi la première observation l’a-t-elle frappé ? | Why did the first observation strike him?
    answer: خالفت ما يعرفه عن العواشب | elle heurtait son savoir sur les herbivores | it clashed with what he knew of herbivores
    distractors:
      - أكدت ما يعرفه عن العواشب | elle confirmait son savoir sur les herbivores | it confirmed what he knew of herbivores
      - لم تكن له أي معرفة سابقة | il l’a faite sans aucun savoir préalable | he made it without any prior knowledge
    hint: هل كان غير المتخصص سيندهش؟ | Un ignorant aurait-il été surpris ? | Would a layperson have been surprised?
    explanation: لا تصير الواقعة مشكلة إلا في ضوء معرفة سابقة. | Un fait ne pose problème qu’à la lumière d’un savoir. | A fact becomes a problem only in the light of prior knowledge.
    passage: لاحظ كلود برنار أن بول أرانب جيء بها من السوق صاف وحمضي كبول اللواحم. فقدّر أنها جائعة تتغذى من مدخراتها. أطعمها عشبا فصار بولها عكرا وقاعديا، ثم جوعها فعاد حمضيا. | Claude Bernard remarque que des lapins venus du marché ont l’urine claire et acide des carnivores. Il pense qu’à jeun, ils vivent de leurs réserves. Nourris d’herbe, ils ont une urine trouble et alcaline ; remis à jeun, une urine acide. | Claude Bernard noticed that rabbits from the market had the clear, acid urine of carnivores. He thought that, unfed, they were living on their reserves. Fed grass, their urine turned cloudy and alkaline; unfed again, it turned acid.
  - difficulty: 5
    prompt: نجحت نظرية في ألف اختبار. ماذا يقول بوبر عنها؟ | Une théorie a réussi mille tests. Qu’en dit Popper ? | A theory has passed a thousand tests. What would Popper say of it?
    answer: معززة لكنها غير يقينية | elle est corroborée, pas certaine | it is corroborated, not certain
    distractors:
      - مبرهن عليها نهائيا | elle est définitivement démontrée | it has been proved once and for all
      - لم تعد قابلة للتكذيب | elle a cessé d’être réfutable | it is no longer falsifiable
    hint: ماذا عن الاختبار الموالي؟ | Et le test suivant ? | What about the next test?
    explanation: لا يستبعد أي عدد من النجاحات فشلا مقبلا. | Aucun nombre de succès n’exclut un échec futur. | No number of successes rules out a future failure.
    passage: يرى بوبر أن رؤية بجعات بيضاء، مهما كثرت، لا تثبت أن كل البجع أبيض، بينما تكفي بجعة سوداء واحدة لنفي ذلك. فالنظرية التي تصمد أمام الاختبارات تُقبل مؤقتا فقط. | Pour Popper, voir des cygnes blancs, si nombreux soient-ils, ne prouve pas que tous le sont, alors qu’un seul cygne noir prouve le contraire. Une théorie qui résiste aux tests n’est donc admise que provisoirement. | For Popper, seeing any number of white swans does not prove that all swans are white, while one black swan disproves it. So a theory that survives tests is accepted only provisionally.
  - difficulty: 5
    prompt: ماذا ينبغي أن يفعل الباحث حسب هذا النص؟ | Que devrait faire un chercheur, d’après ce texte ? | What should a researcher do, going by this text?
    answer: البحث عما قد يناقض نظريته | chercher ce qui contredirait sa théorie | look for what could contradict the theory
    distractors:
      - جمع الأمثلة المؤيدة وحدها | ne réunir que des exemples favorables | gather only the examples that support it
      - صياغة نظرية توافق كل نتيجة | rendre sa théorie compatible avec tout | make the theory fit every possible result
    hint: أي البجعتين أكثر إفادة؟ | Quel cygne nous apprend le plus ? | Which swan teaches more?
    explanation: يتقدم العلم بحذف الأخطاء عبر اختبارات صارمة. | La science avance en éliminant ses erreurs par des tests sévères. | Science advances by removing errors through severe tests.
    passage: يرى بوبر أن رؤية بجعات بيضاء، مهما كثرت، لا تثبت أن كل البجع أبيض، بينما تكفي بجعة سوداء واحدة لنفي ذلك. فالنظرية التي تصمد أمام الاختبارات تُقبل مؤقتا فقط. | Pour Popper, voir des cygnes blancs, si nombreux soient-ils, ne prouve pas que tous le sont, alors qu’un seul cygne noir prouve le contraire. Une théorie qui résiste aux tests n’est donc admise que provisoirement. | For Popper, seeing any number of white swans does not prove that all swans are white, while one black swan disproves it. So a theory that survives tests is accepted only provisionally.
  - difficulty: 5
    prompt: أي فكرة ينتقدها دوهيم؟ | Quelle idée Duhem critique-t-il ? | Which idea does Duhem criticise?
    answer: تجربة واحدة تحسم مصير فرضية | un seul test tranche le sort d’une hypothèse | one test settles a hypothesis’s fate
    distractors:
      - الأدوات تفترض نظريات | les instruments supposent eux-mêmes des théories | instruments presuppose theories
      - التوقعات قد تخيب | les prévisions peuvent parfois être démenties | predictions can sometimes turn out wrong
    hint: أقرأ نهاية النص. | Relis la fin du texte. | Reread the end of the text.
    explanation: 'لا توجد تجربة حاسمة، لأن الخطأ قد يكون في فرضية أخرى. | Il n’y a pas d’expérience cruciale : l’erreur peut venir d’ailleurs. | There is no crucial experiment, since the error may lie elsewhere.'
    passage: 'بتصرف عن دوهيم: لا يختبر الفيزيائي فرضية معزولة، بل مجموعة من الفرضيات، منها ما يخص أدواته. فإذا خاب توقعه علم أن إحداها على الأقل خاطئة، لكن التجربة لا تقول له أيها. | D’après Duhem : le physicien ne teste jamais une hypothèse isolée, mais tout un ensemble, dont celles sur ses instruments. Si la prévision échoue, l’une au moins est fausse, mais l’expérience ne dit pas laquelle. | Adapted from Duhem: a physicist never tests one hypothesis alone, but a whole group, including those about the instruments. If the prediction fails, at least one is false, but the experiment does not say which.'
  - difficulty: 5
    prompt: خالف مدار أورانوس الحسابات، فافترض لوفيريي كوكبا مجهولا واكتُشف نبتون. كيف يدعم ذلك دوهيم؟ | Uranus déviait des calculs ; Le Verrier supposa une planète inconnue, et l’on trouva Neptune. En quoi cela appuie-t-il Duhem ? | Uranus strayed from calculations; Le Verrier posited an unknown planet, and Neptune was found. How does this support Duhem?
    answer: كان الخطأ في فرضية مساعدة | une hypothèse auxiliaire était fausse | a side assumption was at fault
    distractors:
      - كان الخطأ في قانون نيوتن | la loi de Newton était seule en cause | Newton’s law alone was at fault
      - كان الخطأ في رصد أورانوس | les observations étaient toutes fausses | the observations were all at fault
    hint: ما الذي عُدّل في النهاية؟ | Qu’a-t-on corrigé, finalement ? | What was corrected in the end?
    explanation: صُحح عدد الكواكب المفترض وبقي القانون. | On a corrigé le nombre supposé de planètes et gardé la loi. | The assumed number of planets was corrected and the law kept.
    passage: 'بتصرف عن دوهيم: لا يختبر الفيزيائي فرضية معزولة، بل مجموعة من الفرضيات، منها ما يخص أدواته. فإذا خاب توقعه علم أن إحداها على الأقل خاطئة، لكن التجربة لا تقول له أيها. | D’après Duhem : le physicien ne teste jamais une hypothèse isolée, mais tout un ensemble, dont celles sur ses instruments. Si la prévision échoue, l’une au moins est fausse, mais l’expérience ne dit pas laquelle. | Adapted from Duhem: a physicist never tests one hypothesis alone, but a whole group, including those about the instruments. If the prediction fails, at least one is false, but the experiment does not say which.'
  - difficulty: 5
    prompt: يبدو أن الشمس تدور حول الأرض. ما مكانة هذه التجربة المباشرة عند باشلار؟ | Le Soleil semble tourner autour de la Terre. Que vaut cette expérience première pour Bachelard ? | The Sun seems to circle the Earth. What is such first-hand experience, for Bachelard?
    answer: عائق يجب تجاوزه | un obstacle à surmonter | an obstacle to overcome
    distractors:
      - أساس يقيني للعلم | une base sûre pour la science | a sure basis for science
      - تجريب مضبوط | une expérimentation contrôlée | a controlled experiment
    hint: هل بُني علم الفلك معها أم ضدها؟ | L’astronomie s’est-elle faite avec ou contre elle ? | Was astronomy built with it or against it?
    explanation: يتكون العلم بقطيعة مع البداهات الحسية. | La science se forme en rompant avec les évidences sensibles. | Science forms by breaking with what seems obvious to the senses.
  - difficulty: 5
    prompt: يشبه كانط العقل أمام الطبيعة بقاض يستجوب الشهود، لا بتلميذ. ماذا يقصد؟ | Kant compare la raison face à la nature à un juge qui interroge, non à un écolier. Que veut-il dire ? | Kant likens reason facing nature to a judge questioning witnesses, not a pupil. What does he mean?
    answer: العقل يضع الأسئلة والتجربة تجيب | la raison questionne, l’expérience répond | reason asks and experience answers
    distractors:
      - العقل يسجل ما يصادفه دون خطة | la raison note tout sans aucun plan | reason records things with no plan
      - العقل يستغني عن كل تجربة | la raison se passe de toute expérience | reason does without all experience
    hint: يقود القاضي الجلسة، لكن هل يستغني عن الشهود؟ | Le juge mène l’audience, mais se passe-t-il de témoins ? | A judge leads the hearing, but can he do without witnesses?
    explanation: التجريب موجه بمبادئ العقل، ويظل محتاجا إلى جواب الطبيعة. | L’expérimentation suit un plan de la raison, mais attend la réponse de la nature. | Experiment follows reason’s plan but still needs nature’s answer.
