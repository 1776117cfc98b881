order: 11
grades: [7, 12]
title: "ليلة في رأس سبارطيل | Une nuit au cap Spartel | A Night at Cape Spartel"
setting: "طنجة | Tanger | Tangier"
coverPage: 6
pages:
  - scene: { name: lighthouse, x: 560 }
    layers: [bellarj-idle 520 585 290, atlas-idle 700 585 250]
    ar: غربَ طنجة، عند مدخل مضيق جبل طارق، تقف منارة رأس سبارطيل منذ سنة 1864. كان بلارج يعدّد السفن التي أنقذتها، وأطلس لا يصغي. فبعد كل ما أضاؤوه من فوانيس صغيرة، صار يتساءل في سرّه إن كان لذلك أي جدوى.
    fr: À l'ouest de Tanger, à l'entrée du détroit de Gibraltar, le phare du cap Spartel veille depuis 1864. Bellarj énumérait les navires que sa lumière avait sauvés, mais Atlas n'écoutait pas. Après tant de petites lanternes rallumées, il se demandait en secret si tout cela servait à quelque chose.
    en: West of Tangier, at the entrance to the Strait of Gibraltar, the Cape Spartel lighthouse has kept watch since 1864. Bellarj was listing the ships it had saved, but Atlas was not listening. After relighting so many small lanterns, he had secretly begun to wonder whether any of it mattered.
  - scene: { name: lighthouse, lighting: night, x: 760 }
    layers: [emoji/cloud-with-lightning 560 230 190, wind 300 300 230, boat 660 420 130 rotate -12, nour-think 230 590 300]
    ar: عند الغروب هبّت عاصفة، وقطعت صاعقةٌ التيار، ورفض المولّد الاحتياطي أن يعمل. التقطت أذنا نور صوتًا بعيدًا، صوتَ محرك قارب صيد يبحث عن طريقه، ويقترب من الصخور.
    fr: "Au crépuscule, l'orage éclata. La foudre coupa le courant, et le groupe de secours refusa de démarrer. Les oreilles de Nour captèrent alors un bruit lointain : le moteur d'une barque de pêche qui cherchait sa route et se rapprochait des rochers."
    en: At dusk a storm broke. Lightning cut the power, and the backup generator refused to start. Then Nour's ears caught a distant sound, the engine of a fishing boat searching for its way and drawing closer to the rocks.
  - scene: { name: lighthouse, lighting: night, x: 800, zoom: 1.6 }
    layers: [rock 260 600 330, nour-idle 270 460 320, atlas-think 600 590 340 flip]
    ar: "صعد نور على صخرة ورفع فانوسه، لكن الليل ابتلع ضوءه. صاح أطلس: «لا فائدة! الضوء يتشتت في كل اتجاه. كلما تضاعفت المسافة، لم يصل منه إلا الربع. نحتاج إلى نار أكبر بألف مرة!»"
    fr: Nour grimpa sur un rocher et leva sa lanterne. La nuit l'avala. « Inutile ! cria Atlas. La lumière se disperse dans tous les sens. Deux fois plus loin, elle éclaire quatre fois moins. Il nous faudrait un feu mille fois plus grand ! »
    en: Nour climbed a rock and raised his lantern. The night swallowed it. “It's useless!” shouted Atlas. “The light spreads in every direction. Twice as far away, it is only a quarter as bright. We'd need a fire a thousand times bigger!”
  - scene: { name: lighthouse, lighting: night, x: 400, zoom: 1.7 }
    layers: [zahra-think 200 590 340, bellarj-think 630 585 370 flip]
    ar: "سألت زهرة بهدوء: «وبماذا كانت المنارة تضيء قبل الكهرباء؟» أجاب بلارج: «بمصباح زيت، ليس أكبر بكثير من...» ثم توقف. ونظروا جميعًا إلى أعلى البرج."
    fr: « Et avant l'électricité, demanda calmement Zahra, avec quoi le phare éclairait-il ? » « Avec une lampe à huile, répondit Bellarj, pas tellement plus grosse que... » Il s'interrompit. Tous levèrent les yeux vers le sommet de la tour.
    en: “And before electricity,” Zahra asked calmly, “what did the lighthouse use?” “An oil lamp,” said Bellarj, “not so very much bigger than...” He stopped. They all looked up at the top of the tower.
  - scene: { name: lighthouse, lighting: night, x: 900, zoom: 2, y: 170 }
    layers: [lens 470 590 500, lantern-lit 470 430 180, atlas-celebrate 140 610 330]
    ar: في أعلى الدرج وجدوا عدسة فرينل، حلقاتٍ من زجاج بعضها حول بعض. فهم أطلس سرّها. إنها لا تصنع ضوءًا، بل تجمع الأشعة التي كانت ستضيع نحو السماء والأرض، وتوجّهها متوازية نحو الأفق. وضع الفانوس في البؤرة تمامًا.
    fr: En haut de l'escalier les attendait la lentille de Fresnel, avec ses anneaux de verre emboîtés. Atlas comprit son secret. Elle ne crée aucune lumière. Elle recueille les rayons qui se perdraient vers le ciel ou le sol et les envoie, parallèles, vers l'horizon. Il plaça la lanterne exactement au foyer.
    en: At the top of the stairs stood the Fresnel lens, ring within ring of glass. Atlas grasped its secret. It makes no light of its own. It gathers rays that would be lost to the sky or the ground and sends them, parallel, to the horizon. He set the lantern exactly at its focus.
  - scene: { name: lighthouse, lighting: night, x: 600 }
    layers: [light-beam 520 428 640, lantern-lit 200 142 70, boat 660 420 150, bellarj-celebrate 470 330 170 rotate 20]
    ar: شقّ الظلامَ شعاعٌ رفيع. تناوبوا على إدارة العدسة بأيديهم، وزهرة تعدّ الثواني، لأن البحّارة يعرفون كل منارة من إيقاع ومضاتها. وفي عرض البحر، تردّد صوت المحرك لحظة، ثم انعطف القارب مبتعدًا عن الصخور.
    fr: Un mince faisceau fendit l'obscurité. Ils se relayèrent pour faire tourner la lentille, tandis que Zahra comptait les secondes, car les marins reconnaissent chaque phare au rythme de ses éclats. Au large, le moteur hésita. Puis la barque vira et s'éloigna des rochers.
    en: A thin beam split the darkness. They took turns pushing the lens round while Zahra counted the seconds, for sailors know each lighthouse by the rhythm of its flashes. Out at sea, the engine hesitated. Then the boat turned away from the rocks.
  - scene: { name: harbor, lighting: dusk, x: 780 }
    layers: [atlas-encourage 250 585 330, nour-idle 540 585 320 flip]
    ar: "عند الفجر، كان القارب راسيًا في الميناء. قال أطلس وهو يتأمل الفانوس: «إنها الشعلة نفسها التي حسبتُها أمس أصغر من أن تنفع». فأجاب نور: «لم يكن ينقصها الحجم. كان ينقصها الاتجاه»."
    fr: À l'aube, la barque était à quai. Atlas contemplait la lanterne. « Dire que c'est la même flamme qu'hier. Je la croyais trop petite pour servir. » « Ce n'est pas la taille qui lui manquait, répondit Nour. C'est une direction. »
    en: By dawn the boat was safe in port. Atlas gazed at the lantern. “It's the same flame as yesterday. I thought it was too small to be of use.” “It wasn't size that it lacked,” said Nour. “It was direction.”
quiz:
  - difficulty: 3
    prompt: "ما دور عدسة فرينل؟ | Quel est le rôle de la lentille de Fresnel ? | What does the Fresnel lens do?"
    answer: "توجّه الأشعة في حزمة واحدة | Elle réunit les rayons en un faisceau. | It gathers the rays into one beam."
    distractors: ["تنتج ضوءًا إضافيًّا | Elle produit de la lumière en plus. | It produces extra light of its own.", "تحمي الشعلة من الريح | Elle protège la flamme du vent. | It shelters the flame from the wind."]
    hint: "أين كانت الأشعة تذهب من دونها؟ | Où iraient les rayons sans elle ? | Where would the rays go without it?"
    explanation: "لا تصنع العدسة ضوءًا، بل توجّه ما كان سيضيع منه. | Elle ne crée pas de lumière : elle oriente celle qui se perdait. | It makes no light. It redirects light that would be lost."
  - difficulty: 3
    prompt: "لماذا كانت زهرة تعدّ الثواني؟ | Pourquoi Zahra compte-t-elle les secondes ? | Why did Zahra count the seconds?"
    answer: "ليتعرف البحارة على المنارة | pour que le phare soit reconnu | so the lighthouse could be recognised"
    distractors: ["لتعرف بُعد العاصفة | pour estimer la distance de l'orage | to judge how far away the storm was", "لتقتصد في زيت الفانوس | pour économiser l'huile de la lampe | to save the oil in the lantern"]
    hint: "كيف يميّز البحارة منارة من أخرى؟ | Comment distingue-t-on deux phares ? | How do sailors tell lighthouses apart?"
    explanation: "لكل منارة إيقاع ومضات خاص بها. | Chaque phare a son propre rythme d'éclats. | Each lighthouse has its own rhythm of flashes."
  - difficulty: 5
    prompt: "حسب قاعدة أطلس، على كم تُقسم الإضاءة إذا صارت المسافة 4 أضعاف ما كانت عليه؟ | D'après la règle d'Atlas, par combien l'éclairement est-il divisé quand on est 4 fois plus loin ? | By Atlas's rule, how many times dimmer is the light 4 times as far away?"
    number: 16
    hint: "أضاعف المسافة مرتين متتاليتين. | Double la distance deux fois de suite. | Double the distance twice."
    explanation: "كل مضاعفة تقسم الإضاءة على 4، و $4 × 4 = 16$. | Chaque doublement divise par 4, et $4 × 4 = 16$. | Each doubling divides it by 4, and $4 × 4 = 16$."
  - difficulty: 5
    prompt: "عن أي شك تجيب جملة نور الأخيرة؟ | À quel doute répond la dernière phrase de Nour ? | Which doubt do Nour's last words answer?"
    answer: "هل للجهود الصغيرة جدوى؟ | Les petits efforts servent-ils ? | Do small efforts matter?"
    distractors: ["هل حكايات بلارج صحيحة؟ | Les récits de Bellarj sont-ils vrais ? | Are Bellarj's tales true?", "هل الزيت أفضل من الكهرباء؟ | L'huile vaut-elle l'électricité ? | Is oil better than electricity?"]
    hint: "فيمَ كان أطلس يفكر في البداية؟ | À quoi pense Atlas au début ? | What was on Atlas's mind at the start?"
    explanation: "شكّ أطلس في جدوى الفوانيس الصغيرة، ثم رأى أثر جهد صغير حسن التوجيه. | Atlas doutait des petites lanternes ; il voit ce que peut un effort bien orienté. | Atlas doubted the small lanterns, then saw what a well-directed effort can do."
