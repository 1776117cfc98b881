order: 2
title: الرغبة | Le désir | Desire
remedial: philosophy-11-consciousness-and-the-unconscious
explanation: 'تتجاوز الرغبة الحاجة الحيوية لأنها تتغذى من الخيال ومن الغير. يراها أفلاطون نقصا، ويراها سبينوزا قوة هي ماهية الإنسان. ويسأل أبيقور والرواقيون: أي الرغبات تقود إلى السعادة؟ | Le désir dépasse le besoin vital, car il se nourrit d’imagination et du regard d’autrui. Platon y voit un manque, Spinoza une puissance qui est notre essence. Épicure et les stoïciens demandent quels désirs mènent au bonheur. | Desire goes beyond vital need, since it feeds on imagination and on other people. Plato sees it as lack, Spinoza as a power that is our essence. Epicurus and the Stoics ask which desires lead to happiness.'
example: عند أبيقور، شرب الماء عند العطش رغبة طبيعية وضرورية، أما طلب الشهرة فرغبة باطلة لا حد لها. | Pour Épicure, boire quand on a soif est un désir naturel et nécessaire ; vouloir la gloire est un désir vain, sans limite. | For Epicurus, drinking when thirsty is a natural and necessary desire; wanting fame is an empty desire with no limit.
picture: star
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الحاجة | besoin | need
        - الحاجة | Besoin | Need
        - ما يتطلبه الجسم ليبقى حيا | ce que le corps exige pour vivre | what the body requires to live
        - مثل النوم والماء. | Le sommeil en est un. | Sleep is one.
      - - الإرادة | volonté | will
        - الإرادة | Volonté | Will
        - القدرة على القرار بعد تفكير | la faculté de décider après réflexion | the power to decide after reflection
        - بها نقاوم إغراء. | Elle permet de résister à une tentation. | It lets us resist temptation.
      - - اللذة | plaisir | pleasure
        - اللذة | Plaisir | Pleasure
        - إحساس ممتع عابر | une sensation agréable et passagère | a pleasant, passing sensation
        - كطعم فاكهة حلوة. | Le goût d’un fruit en donne. | The taste of a fruit gives it.
      - - الأتاراكسيا | ataraxie | ataraxia
        - الأتاراكسيا | Ataraxie | Ataraxia
        - خلو النفس من الاضطراب | l’absence de trouble de l’âme | freedom from disturbance in the soul
        - تُشبَّه ببحر هادئ. | On la compare à une mer calme. | It is likened to a calm sea.
      - - الكوناتوس | conatus | conatus
        - الكوناتوس | Conatus | Conatus
        - جهد كل كائن للاستمرار في وجوده | l’effort de tout être pour persévérer | each being’s striving to persist
        - لفظ لاتيني عند سبينوزا. | C’est un mot latin de Spinoza. | It is a Latin word used by Spinoza.
      - - التسامي | sublimation | sublimation
        - التسامي | Sublimation | Sublimation
        - تحويل دافع نحو هدف ثقافي | le détournement d’une pulsion vers un but culturel | the turning of a drive to a cultural aim
        - به يفسر فرويد الإبداع الفني. | Freud explique ainsi la création artistique. | Freud explains artistic creation this way.
      - - الرغبة المحاكية | désir mimétique | mimetic desire
        - الرغبة المحاكية | Désir mimétique | Mimetic desire
        - طلب الشيء لأن غيرنا يطلبه | le fait de vouloir ce qu’un autre veut | wanting a thing because another wants it
        - كطفلين يتنازعان لعبة واحدة. | Deux enfants se disputent ainsi le même jouet. | Think of two children fighting over one toy.
      - - الاعتدال | tempérance | temperance
        - الاعتدال | Tempérance | Temperance
        - فضيلة ضبط الشهوات | la vertu qui modère les appétits | the virtue of moderating appetites
        - وسط بين الإفراط والتفريط. | Elle évite l’excès comme le défaut. | It avoids both too much and too little.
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
        - - إيروس ابن الفقر والحيلة، يطلب ما ينقصه | Éros, fils de Pauvreté et de Ressource, cherche ce qui lui manque | Eros, child of Poverty and Resource, seeks what he lacks
          - أفلاطون | Platon | Plato
          - سبينوزا | Spinoza | Spinoza
          - شوبنهاور | Schopenhauer | Schopenhauer
          - ديكارت | Descartes | Descartes
          - وردت في محاورة المأدبة. | On la lit dans Le Banquet. | It appears in the Symposium.
          - الرغبة عند أفلاطون تشهد على نقص. | Chez Platon, le désir témoigne d’un manque. | For Plato, desire bears witness to a lack.
        - - الرغبة هي ماهية الإنسان | le désir est l’essence de l’homme | desire is the essence of man
          - سبينوزا | Spinoza | Spinoza
          - أبيقور | Épicure | Epicurus
          - ديكارت | Descartes | Descartes
          - أفلاطون | Platon | Plato
          - وردت في كتاب الإيتيقا. | On la lit dans l’Éthique. | It appears in the Ethics.
          - الرغبة عند سبينوزا جهد للوجود مصحوب بالوعي. | Chez Spinoza, c’est l’effort d’exister, devenu conscient. | For Spinoza, it is the striving to exist, made conscious.
        - - تتأرجح الحياة بين الألم والملل | la vie oscille entre la souffrance et l’ennui | life swings between pain and boredom
          - شوبنهاور | Schopenhauer | Schopenhauer
          - ديكارت | Descartes | Descartes
          - هيغل | Hegel | Hegel
          - أفلاطون | Platon | Plato
          - اشتهر بتشاؤمه. | Il est connu pour son pessimisme. | He is known for his pessimism.
          - عند شوبنهاور، يؤلم الحرمان ويُضجر الإشباع. | Pour Schopenhauer, le manque fait souffrir et la satisfaction ennuie. | For Schopenhauer, lack hurts and satisfaction bores.
        - - الأولى أن أغير رغباتي لا نظام العالم | mieux vaut changer mes désirs que l’ordre du monde | better to change my desires than the order of the world
          - ديكارت | Descartes | Descartes
          - هيغل | Hegel | Hegel
          - أفلاطون | Platon | Plato
          - سبينوزا | Spinoza | Spinoza
          - هي قاعدة من أخلاقه المؤقتة. | C’est une maxime de sa morale par provision. | It is a maxim of his provisional morality.
          - يرى ديكارت أن أفكارنا وحدها في قدرتنا تماما. | Pour Descartes, seules nos pensées sont entièrement en notre pouvoir. | For Descartes, only our thoughts are wholly in our power.
        - - يرغب الوعي في أن يعترف به وعي آخر | une conscience désire être reconnue par une autre | one consciousness desires recognition from another
          - هيغل | Hegel | Hegel
          - أفلاطون | Platon | Plato
          - سبينوزا | Spinoza | Spinoza
          - شوبنهاور | Schopenhauer | Schopenhauer
          - هو صاحب جدلية السيد والعبد. | Il a pensé le maître et l’esclave. | He wrote of master and slave.
          - الرغبة الإنسانية عند هيغل طلب للاعتراف. | Chez Hegel, le désir humain vise la reconnaissance. | For Hegel, human desire aims at recognition.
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
        - - خبز عند الجوع | de pain quand on a faim | bread when hungry
          - طبيعية وضرورية | naturel et nécessaire | natural and necessary
          - طبيعية وغير ضرورية | naturel, non nécessaire | natural, not necessary
          - لا طبيعية ولا ضرورية | ni naturel ni nécessaire | neither natural nor necessary
          - ماذا يحدث إن لم تُشبع؟ | Qu’arrive-t-il s’il n’est pas satisfait ? | What happens if it is not met?
          - إشباعها يزيل ألما جسديا. | Le satisfaire supprime une douleur du corps. | Meeting it removes bodily pain.
        - - طبق شهي بدل طعام بسيط | d’un plat raffiné plutôt que simple | a fine dish instead of a plain one
          - طبيعية وغير ضرورية | naturel, non nécessaire | natural, not necessary
          - لا طبيعية ولا ضرورية | ni naturel ni nécessaire | neither natural nor necessary
          - طبيعية وضرورية | naturel et nécessaire | natural and necessary
          - أصلها في الجسد، فهل يمكن الاستغناء عنها؟ | Il vient du corps, mais peut-on s’en passer ? | It comes from the body, but can we do without it?
          - تنوّع اللذة دون أن تزيل ألما إضافيا. | Il varie le plaisir sans ôter plus de douleur. | It varies pleasure without removing more pain.
        - - تمثال يخلد اسمي | d’avoir sa statue | a statue of oneself
          - لا طبيعية ولا ضرورية | ni naturel ni nécessaire | neither natural nor necessary
          - طبيعية وضرورية | naturel et nécessaire | natural and necessary
          - طبيعية وغير ضرورية | naturel, non nécessaire | natural, not necessary
          - هل مصدرها الجسد أم رأي الناس؟ | Vient-il du corps ou de l’opinion ? | Does it come from the body or from opinion?
          - طلب المجد وليد رأي باطل. | Le désir de gloire naît d’une opinion vide. | The desire for glory is born of empty opinion.
    difficulty: 4
    prompt: كيف يصنف أبيقور الرغبة في {case}؟ | Comment Épicure classe-t-il le désir {case} ? | How does Epicurus class the desire for {case}?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب دورة الرغبة عند شوبنهاور انطلاقا من النقص. | Range le cycle du désir selon Schopenhauer, à partir du manque. | Order Schopenhauer’s cycle of desire, starting from lack.
    sequence:
      - نقص مؤلم | manque douloureux | painful lack
      - سعي | poursuite | pursuit
      - إشباع قصير | brève satisfaction | brief satisfaction
      - ملل | ennui | boredom
    hint: ماذا يبقى بعد نيل المطلوب؟ | Que reste-t-il une fois le but atteint ? | What is left once the goal is reached?
    explanation: 'لا يدوم الإشباع، فيحل الملل حتى تولد رغبة جديدة. | La satisfaction ne dure pas : l’ennui vient, jusqu’au désir suivant. | Satisfaction does not last; boredom follows until the next desire.'
  - difficulty: 4
    prompt: قبل مباراة، ألمس ما يتوقف علينا حسب إبكتيتوس. | Avant un concours, touche ce qui dépend de nous selon Épictète. | Before a contest, tap what Epictetus says is up to us.
    sentence: الطقس، السمعة، <حكمنا>، الحظ | météo, réputation, <jugement>, chance | weather, reputation, <judgement>, luck
    hint: أبحث عما لا يستطيع أحد انتزاعه. | Cherche ce que nul ne peut t’ôter. | Look for what no one can take away.
    explanation: أحكامنا بيدنا، أما الأمور الخارجية فلا. | Nos jugements dépendent de nous, pas les choses extérieures. | Our judgements are up to us; external things are not.
  - difficulty: 5
    prompt: ما مصدر قيمة الأشياء حسب النص؟ | D’où vient la valeur des choses, selon ce texte ? | Where does the value of things come from, in this text?
    answer: من رغبتنا فيها | de notre désir | from our desire
    distractors:
      - من طبيعتها الذاتية | de leur nature propre | from their own nature
      - من حكم سابق للعقل | d’un jugement préalable | from a prior judgement
    hint: أيهما السبب وأيهما النتيجة؟ | Quelle est la cause, quel est l’effet ? | Which is cause and which is effect?
    explanation: 'يقلب سبينوزا التصور الشائع: الرغبة تسبق التقويم. | Spinoza renverse l’idée courante : le désir précède l’évaluation. | Spinoza reverses the usual view: desire comes before valuing.'
    passage: 'بتصرف عن سبينوزا: نحن لا نسعى إلى شيء ولا نرغب فيه لأننا نحكم بأنه خير. بل على العكس، نحكم بأنه خير لأننا نسعى إليه ونرغب فيه. | D’après Spinoza : nous ne désirons pas une chose parce que nous la jugeons bonne. Au contraire, nous la jugeons bonne parce que nous la désirons. | Adapted from Spinoza: we do not desire a thing because we judge it good. On the contrary, we judge it good because we desire it.'
  - difficulty: 5
    prompt: أي مثال يوضح أطروحة سبينوزا؟ | Quel exemple illustre la thèse de Spinoza ? | Which example illustrates Spinoza’s thesis?
    answer: يهوى سعد فريقا فيراه الأفضل | Saad aime un club, donc le trouve excellent | Saad loves a team, so he thinks it great
    distractors:
      - يقارن سعد الفرق ثم يهوى أفضلها | Saad compare les clubs, puis aime le meilleur | Saad compares teams, then loves the best
      - يقر سعد بجودة فريق لا يهواه | Saad juge excellent un club qu’il n’aime pas | Saad thinks a team great but dislikes it
    hint: يجب أن يأتي الحكم ثانيا. | Le jugement doit venir en second. | The judgement must come second.
    explanation: ميل سعد هو الذي ينتج حكمه. | C’est son attachement qui produit son jugement. | His attachment produces his judgement.
    passage: 'بتصرف عن سبينوزا: نحن لا نسعى إلى شيء ولا نرغب فيه لأننا نحكم بأنه خير. بل على العكس، نحكم بأنه خير لأننا نسعى إليه ونرغب فيه. | D’après Spinoza : nous ne désirons pas une chose parce que nous la jugeons bonne. Au contraire, nous la jugeons bonne parce que nous la désirons. | Adapted from Spinoza: we do not desire a thing because we judge it good. On the contrary, we judge it good because we desire it.'
  - difficulty: 5
    prompt: إلام يدعو أبيقور؟ | Que recommande Épicure ? | What does Epicurus recommend?
    answer: الموازنة بين اللذات وعواقبها | peser les suites des plaisirs | weighing what pleasures lead to
    distractors:
      - اغتنام كل لذة ممكنة | saisir tout plaisir qui s’offre | seizing every available pleasure
      - طلب الألم لذاته | chercher la douleur pour elle-même | seeking pain for its own sake
    hint: أقرأ ما بعد «لكن». | Lis ce qui suit « mais ». | Read what follows “but”.
    explanation: يحتاج طلب اللذة عنده إلى تبصر وحساب. | Chez lui, la recherche du plaisir exige un calcul prudent. | For him, seeking pleasure requires prudent calculation.
    passage: 'بتصرف عن أبيقور: اللذة مبدأ الحياة السعيدة. لكننا لا نختار كل لذة: نترك لذات يعقبها ألم أكبر، ونقبل آلاما تعقبها لذة أكبر. وما نقصده هو سلامة الجسد وطمأنينة النفس. | D’après Épicure : le plaisir est le principe de la vie heureuse. Mais nous laissons les plaisirs suivis d’une peine plus grande, et acceptons les douleurs suivies d’un plaisir plus grand. Notre but est un corps sans douleur et une âme sans trouble. | Adapted from Epicurus: pleasure is the principle of a happy life. But we pass over pleasures followed by greater pain, and accept pains followed by greater pleasure. Our aim is a body without pain and a soul without trouble.'
  - difficulty: 5
    prompt: لماذا يقبل الأبيقوري علاجا مؤلما للأسنان؟ | Pourquoi un épicurien accepte-t-il un soin dentaire pénible ? | Why would an Epicurean accept painful dental care?
    answer: لأنه يجنبه ألما أكبر | il évite une douleur pire | it prevents worse pain
    distractors:
      - لأن الألم خير في ذاته | la douleur est un bien en soi | pain is good in itself
      - لأن الجسد لا قيمة له | le corps n’a aucune valeur | the body has no value
    hint: أنظر إلى المدى البعيد. | Regarde à long terme. | Look at the long term.
    explanation: الألم هنا وسيلة لراحة دائمة. | La douleur n’est ici qu’un moyen d’un bien-être durable. | Pain here is only a means to lasting ease.
    passage: 'بتصرف عن أبيقور: اللذة مبدأ الحياة السعيدة. لكننا لا نختار كل لذة: نترك لذات يعقبها ألم أكبر، ونقبل آلاما تعقبها لذة أكبر. وما نقصده هو سلامة الجسد وطمأنينة النفس. | D’après Épicure : le plaisir est le principe de la vie heureuse. Mais nous laissons les plaisirs suivis d’une peine plus grande, et acceptons les douleurs suivies d’un plaisir plus grand. Notre but est un corps sans douleur et une âme sans trouble. | Adapted from Epicurus: pleasure is the principle of a happy life. But we pass over pleasures followed by greater pain, and accept pains followed by greater pleasure. Our aim is a body without pain and a soul without trouble.'
  - difficulty: 5
    prompt: أين يضع روسو السعادة؟ | Où Rousseau place-t-il le bonheur ? | Where does Rousseau locate happiness?
    answer: في الانتظار والأمل | dans l’attente | in anticipation
    distractors:
      - في امتلاك الشيء | dans la possession | in possession
      - في انطفاء الرغبة | dans la fin du désir | in the end of desire
    hint: متى يعمل الخيال؟ | Quand l’imagination agit-elle ? | When is imagination at work?
    explanation: الرغبة نفسها متعة، بفضل الخيال. | Grâce à l’imagination, désirer est déjà une jouissance. | Thanks to imagination, desiring is already an enjoyment.
    passage: 'بتصرف عن روسو: ويل لمن لم يعد يرغب في شيء! إننا نستمتع بما نأمله أكثر مما نستمتع بما نناله. فالخيال يزين الشيء البعيد، فإذا امتلكناه زال سحره. | D’après Rousseau : malheur à qui n’a plus rien à désirer ! On jouit moins de ce qu’on obtient que de ce qu’on espère. L’imagination embellit l’objet lointain, et le charme cesse dès qu’on le possède. | Adapted from Rousseau: woe to whoever has nothing left to desire! We enjoy what we obtain less than what we hope for. Imagination adorns the distant object, and the charm ends once we possess it.'
  - difficulty: 5
    prompt: فيم يخالف هذا النص شوبنهاور؟ | En quoi ce texte s’oppose-t-il à Schopenhauer ? | How does this text differ from Schopenhauer?
    answer: الرغبة غير المشبعة قد تُسعد | un désir inassouvi peut rendre heureux | unmet desire can make us happy
    distractors:
      - الإشباع قد يخيب الأمل | la satisfaction peut nous décevoir | satisfaction can disappoint us
      - الرغبة تتعلق بما لا نملك | on désire ce qu’on ne possède pas | we desire what we do not have
    hint: أستبعد ما يتفقان عليه. | Écarte leurs points d’accord. | Rule out what they agree on.
    explanation: النقص ألم عند شوبنهاور، ومصدر متعة عند روسو. | Le manque est souffrance pour l’un, source de joie pour Rousseau. | Lack is suffering for Schopenhauer, but a source of joy for Rousseau.
    passage: 'بتصرف عن روسو: ويل لمن لم يعد يرغب في شيء! إننا نستمتع بما نأمله أكثر مما نستمتع بما نناله. فالخيال يزين الشيء البعيد، فإذا امتلكناه زال سحره. | D’après Rousseau : malheur à qui n’a plus rien à désirer ! On jouit moins de ce qu’on obtient que de ce qu’on espère. L’imagination embellit l’objet lointain, et le charme cesse dès qu’on le possède. | Adapted from Rousseau: woe to whoever has nothing left to desire! We enjoy what we obtain less than what we hope for. Imagination adorns the distant object, and the charm ends once we possess it.'
  - difficulty: 5
    prompt: يشبّه سقراط من يتبع كل رغباته بمن يملأ برميلا مثقوبا. ماذا يقصد؟ | Socrate compare celui qui suit tous ses désirs à un homme remplissant un tonneau percé. Que veut-il dire ? | Socrates likens someone who follows every desire to a man filling a leaky jar. What does he mean?
    answer: لن يبلغ الاكتفاء أبدا | il ne sera jamais comblé | he will never be satisfied
    distractors:
      - سيفقد رغباته سريعا | il perdra vite ses désirs | he will soon lose his desires
      - سيصير سيد نفسه | il deviendra maître de lui | he will master himself
    hint: متى ينتهي هذا العمل؟ | Quand ce travail finit-il ? | When does this task end?
    explanation: الرغبة بلا حد تستعبد صاحبها، خلافا لما يراه كاليكليس. | Le désir sans limite asservit, contrairement à ce que croit Calliclès. | Limitless desire enslaves, contrary to what Callicles thinks.
  - difficulty: 5
    prompt: لم تهتم هند بحقيبة حتى اشترتها صديقة تعجب بها. كيف يفسر روني جيرار ذلك؟ | Hind ne voulait pas de ce sac avant qu’une amie admirée l’achète. Comment René Girard l’explique-t-il ? | Hind did not want a bag until a friend she admires bought it. How would René Girard explain this?
    answer: نموذج يدلها على ما ترغب فيه | un modèle lui désigne quoi désirer | a model shows her what to desire
    distractors:
      - اكتشفت حاجة حيوية | elle découvre un besoin vital ignoré | she has discovered a vital need
      - تحسنت جودة الحقيبة | le sac est devenu de meilleure qualité | the bag’s quality has improved
    hint: ما الشيء الوحيد الذي تغير؟ | Quelle est la seule chose qui a changé ? | What is the only thing that changed?
    explanation: 'الرغبة عند جيرار مثلث: ذات ووسيط وموضوع. | Pour Girard, le désir est triangulaire : sujet, médiateur, objet. | For Girard, desire is a triangle of subject, mediator and object.'
