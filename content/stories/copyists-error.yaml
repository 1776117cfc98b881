order: 10
grades: [7, 12]
title: "خطأ الناسخ | L'erreur du copiste | The Copyist's Error"
setting: "فاس | Fès | Fez"
coverPage: 2
pages:
  - scene: { name: courtyard, x: 330, zoom: 1.2 }
    layers: [sapling 340 590 210, sapling 470 590 210, bellarj-think 170 580 340, atlas-think 660 580 310 flip]
    ar: "كانت شتلات النارنج في حديقة الخزانة تصفرّ واحدة تلو الأخرى. ومع ذلك أقسم البستاني أنه يتبع حرفيًّا كتابًا في الفلاحة عمره ستة قرون، يقول: «تُسقى كلَّ يوم». قال بلارج: «كتاب بهذا القِدم لا يخطئ». أما أطلس فغرس إصبعه في التراب، فوجده وحلًا."
    fr: Dans le jardin de la bibliothèque, les jeunes bigaradiers jaunissaient l'un après l'autre. Le jardinier suivait pourtant à la lettre un traité d'agriculture vieux de six siècles, qui disait d'arroser « chaque jour ». « Un livre aussi ancien ne peut pas se tromper », trancha Bellarj. Atlas enfonça une griffe dans la terre. C'était de la boue.
    en: In the library garden, the young orange trees were turning yellow one after another. Yet the gardener was following, to the letter, a farming treatise six centuries old, which said to water them “every day”. “A book that old cannot be wrong,” declared Bellarj. Atlas pushed a claw into the soil. It was mud.
  - scene: { name: library, x: 600 }
    layers: [manuscript-red 400 585 290, bellarj-idle 140 580 340, nour-think 670 580 310 flip]
    ar: "أخبرتهم القيّمة على الخزانة أن نسخة المؤلف ضاعت منذ زمن بعيد، ولم يبقَ إلا ما نقله النُّسّاخ بأيديهم. سأل نور: «إذن نحن لا نقرأ ما كتبه المؤلف، بل ما ظنّ شخص آخر أنه قرأه؟» فتنحنح بلارج وطلب أن يرى النسخ كلها."
    fr: La conservatrice leur apprit que l'original était perdu depuis longtemps. Il ne restait que des copies faites à la main. « Alors nous ne lisons pas ce que l'auteur a écrit, dit Nour, mais ce qu'un autre a cru lire ? » Bellarj toussota et demanda à voir tous les exemplaires.
    en: The curator told them that the original had been lost long ago. Only handwritten copies survived. “So we aren't reading what the author wrote,” said Nour, “but what somebody else thought he read?” Bellarj cleared his throat and asked to see every copy.
  - scene: { name: library, x: 380, zoom: 1.4 }
    layers: [manuscript-red 110 540 190, manuscript-red 290 540 190, manuscript-red 200 598 190, manuscript-green 470 590 200, bellarj-encourage 680 580 330 flip]
    ar: "كانت النسخ أربعًا. ثلاث منها حمراء الغلاف تقول: «تُسقى كلَّ يوم»، والرابعة خضراء بالية تقول: «تُسقى كلَّ يومِ خميس». هتف بلارج: «ثلاثة أصوات مقابل صوت واحد، حُسم الأمر!»"
    fr: Il y en avait quatre. Trois, reliés de rouge, disaient d'arroser « chaque jour ». Le quatrième, vert et fatigué, disait « chaque jour de marché ». « Trois voix contre une, triompha Bellarj. L'affaire est close ! »
    en: There were four. Three, bound in red, said to water “every day”. The fourth, green and battered, said “every market day”. “Three votes to one,” crowed Bellarj. “Case closed!”
  - scene: { name: library, lighting: dusk, x: 860, zoom: 1.6 }
    layers: [manuscript-red 540 585 400, zahra-think 180 585 350]
    ar: "لكن زهرة، وهي أبطؤهم قراءة، لاحظت أمرًا غريبًا. ففي الصفحة الثانية عشرة سطر مكتوب مرتين، وهو مكرَّر في النسخ الحمراء الثلاث، في الموضع نفسه. قالت: «قد يسهو ناسخ. أما أن يسهو ثلاثة السهوَ نفسه، فتلك ليست مصادفة»."
    fr: Mais Zahra, qui lisait plus lentement que les autres, remarqua une bizarrerie. À la page douze, une ligne était écrite deux fois, au même endroit, dans les trois volumes rouges. « Un copiste peut être distrait, dit-elle. Mais trois copistes distraits de la même façon, ce n'est plus un hasard. »
    en: But Zahra, the slowest reader among them, noticed something odd. On page twelve a line had been written twice, in the same place, in all three red volumes. “One copyist may nod off,” she said. “But three copyists nodding off in the same way is no coincidence.”
  - scene: { name: library, lighting: night, x: 640, zoom: 1.3 }
    layers: [manuscript-red 400 590 230, lantern-lit 560 585 150, atlas-celebrate 160 580 330, bellarj-think 700 580 310 flip]
    ar: "فهم أطلس الأمر. لقد نُقلت نسختان عن النسخة الحمراء الأولى، بأخطائها. قال: «ليس عندنا ثلاثة شهود، بل شاهد واحد وصَدَيان». عادت النتيجة واحدًا مقابل واحد، وصار لا بد من دليل آخر غير العدّ."
    fr: Atlas comprit. Deux des volumes rouges avaient été copiés sur le premier, fautes comprises. « Nous n'avons pas trois témoins, dit-il, mais un témoin et deux échos. » On revenait à une voix contre une. Compter ne suffisait plus, il fallait un autre indice.
    en: Atlas saw it. Two of the red volumes had been copied from the first, mistakes and all. “We don't have three witnesses,” he said. “We have one witness and two echoes.” It was back to one against one. Counting would not settle it. They needed other evidence.
  - scene: { name: library, lighting: night, x: 300, zoom: 1.8 }
    layers: [manuscript-note 290 590 440, nour-encourage 650 585 370 flip]
    ar: قرّب نور فانوسه من أقدم النسخ الحمراء، فظهرت في الهامش كلمة باهتة لم ينتبه إليها مَن نقلوا عنها، هي «خميس». كان الناسخ قد أسقطها سهوًا ثم استدركها. كلمة واحدة ضاعت، فصار السقي الأسبوعي يوميًّا.
    fr: "Nour approcha sa lanterne du plus ancien volume rouge. Dans la marge apparurent deux mots pâlis, que les copistes suivants n'avaient pas vus : « de marché ». Le scribe les avait sautés, puis rajoutés. Deux mots perdus, et un arrosage hebdomadaire était devenu quotidien."
    en: Nour held his lantern to the oldest red volume. In the margin was a faded word that later copyists had missed, “market”. The scribe had skipped it, then added it. One lost word had turned a weekly watering into a daily one.
  - scene: { name: courtyard, x: 860, zoom: 1.2 }
    layers: [young-tree 410 585 330, bellarj-celebrate 150 580 330, zahra-encourage 660 590 270 flip]
    ar: "لم يكتفوا بالنص، فسقوا نصف الشتلات مرة في الأسبوع. وبعد شهر، كانت هذه وحدها قد اخضرّت. ومنذ ذلك اليوم، كلما قيل لبلارج «الجميع يقول هذا»، عدّل نظارته وسأل: «وعمَّن نقل الجميع؟»"
    fr: "Ils ne s'en tinrent pas au texte et n'arrosèrent plus la moitié des plants qu'une fois par semaine. Un mois plus tard, seuls ceux-là avaient reverdi. Depuis, quand on dit à Bellarj : « Tout le monde le dit », il ajuste ses lunettes et demande : « Et tout le monde le tient de qui ? »"
    en: They did not stop at the text. They watered half the young trees just once a week, and a month later only those were green again. Ever since, when someone tells Bellarj, “Everybody says so,” he adjusts his glasses and asks, “And who did everybody get it from?”
quiz:
  - difficulty: 3
    prompt: "ما الذي كشف أن النسخ الحمراء ليست مستقلة؟ | Qu'est-ce qui révèle que les volumes rouges ne sont pas indépendants ? | What showed that the red volumes were not independent?"
    answer: "خطأ مشترك في الموضع نفسه | une même faute au même endroit | the same slip in the same place"
    distractors: ["لون أغلفتها المتشابه | la couleur identique des reliures | the matching colour of their covers", "وجودها في خزانة واحدة | leur présence dans la même salle | their being kept in the same room"]
    hint: "ماذا لاحظت زهرة في الصفحة الثانية عشرة؟ | Que remarque Zahra à la page douze ? | What did Zahra notice on page twelve?"
    explanation: "يندر أن يقع نسّاخ مستقلون في الخطأ نفسه، فالخطأ المشترك يدل على أصل مشترك. | Des copistes indépendants font rarement la même faute : elle trahit une source commune. | Independent copyists rarely make the same slip, so it points to a common source."
  - difficulty: 4
    prompt: "ماذا يقصد أطلس بكلمة «صَدَيان»؟ | Que désigne Atlas par « deux échos » ? | What does Atlas mean by “two echoes”?"
    answer: "نسختان تكرران مصدرًا واحدًا | deux copies qui répètent une source | two copies that repeat one source"
    distractors: ["نسختان تخالفان الأصل عمدًا | deux copies falsifiées exprès | two copies altered on purpose", "شاهدان يؤكدان الخبر باستقلال | deux témoins qui se confirment | two witnesses who confirm each other"]
    hint: "هل يضيف الصدى شيئًا إلى الصوت؟ | Un écho ajoute-t-il quelque chose à la voix ? | Does an echo add anything to the voice?"
    explanation: "النسخة المنقولة لا تضيف دليلًا جديدًا، كما يكرر الصدى الصوت. | Comme un écho, une copie n'apporte aucune preuve nouvelle. | Like an echo, a copy adds no new evidence."
  - difficulty: 4
    prompt: "لماذا غيّروا سقي نصف الشتلات فقط؟ | Pourquoi ne changer l'arrosage que pour la moitié des plants ? | Why did they change the watering for only half the trees?"
    answer: "ليقارنوا بين الطريقتين | pour comparer les deux méthodes | to compare the two methods"
    distractors: ["ليقتصدوا في الماء | pour économiser l'eau du jardin | to save the garden's water", "ليرضوا بلارج والبستاني | pour ne pas vexer le jardinier | to avoid upsetting the gardener"]
    hint: "كيف يعرفون أن السقي هو السبب؟ | Comment savoir si l'arrosage est la cause ? | How could they know that watering was the cause?"
    explanation: "النصف الآخر شاهد للمقارنة، يبيّن أن الفرق راجع إلى السقي. | L'autre moitié sert de témoin : l'écart vient donc de l'arrosage. | The other half is a control, so the difference comes from the watering."
  - difficulty: 5
    prompt: "نشرت مئة صفحة الخبر نفسه. أي سؤال توحي به القصة؟ | Cent comptes publient la même nouvelle. Quelle question l'histoire invite-t-elle à poser ? | A hundred accounts post the same news. Which question does the story suggest?"
    answer: "هل نقلت كلها عن مصدر واحد؟ | Ont-ils tous la même source ? | Do they all share one source?"
    distractors: ["أيها أكثر متابعين؟ | Lequel a le plus d'abonnés ? | Which has the most followers?", "هل ستنشره صفحات أخرى؟ | D'autres vont-ils la publier ? | Will even more accounts post it?"]
    hint: "أتذكر سؤال بلارج الأخير. | Pense à la dernière question de Bellarj. | Think of Bellarj's last question."
    explanation: "العبرة بعدد المصادر المستقلة، لا بعدد مرات التكرار. | Ce qui compte, c'est le nombre de sources indépendantes, pas de répétitions. | What counts is the number of independent sources, not of repetitions."
