order: 12
grades: [7, 12]
title: "حصاد الضباب | La récolte du brouillard | Harvesting the Fog"
setting: "الأطلس الصغير | L'Anti-Atlas | The Anti-Atlas"
coverPage: 6
pages:
  - scene: { name: argan-grove, x: 800 }
    layers: [emoji/donkey 560 565 230, emoji/amphora 700 570 100, nour-think 220 585 320]
    ar: "في جبال الأطلس الصغير، قرب سيدي إفني، لم ينزل المطر منذ شهور. كانت إيطو، وعمرها أربع عشرة سنة، تمشي مع حمارها ثلاث ساعات كل يوم لجلب الماء. قالت لنور: «حين أعود، يكون درس الرياضيات قد انتهى»."
    fr: Dans l'Anti-Atlas, près de Sidi Ifni, il n'avait pas plu depuis des mois. Itto, quatorze ans, marchait trois heures par jour avec son âne pour rapporter de l'eau. « Quand je reviens, dit-elle à Nour, le cours de maths est terminé. »
    en: In the Anti-Atlas, near Sidi Ifni, no rain had fallen for months. Itto, who was fourteen, walked three hours a day with her donkey to fetch water. “By the time I get back,” she told Nour, “the maths lesson is over.”
  - scene: { name: mountains, x: 620, zoom: 1.2 }
    layers: [fog 200 420 520, fog 620 480 520, bellarj-think 400 590 390]
    ar: "ومع ذلك، كان ضباب كثيف يصعد من المحيط كل صباح تقريبًا. تذمّر بلارج وهو يمسح نظارته للمرة العاشرة: «يا له من بلد! لا قطرة في البئر، وريشي مبلَّل حتى الجلد!» فتوقف أطلس فجأة وقال: «أعد ما قلت»."
    fr: Pourtant, presque chaque matin, un épais brouillard montait de l'océan. « Quel pays ! grogna Bellarj en essuyant ses lunettes pour la dixième fois. Pas une goutte dans le puits, et j'ai les plumes trempées ! » Atlas s'arrêta net. « Répète ce que tu viens de dire. »
    en: And yet, almost every morning, thick fog rolled up from the ocean. “What a place!” grumbled Bellarj, wiping his glasses for the tenth time. “Not a drop in the well, and my feathers are soaked!” Atlas stopped dead. “Say that again.”
  - scene: { name: mountains, x: 360, zoom: 1.3 }
    layers: [fog 560 330 460, fog-sheet 520 580 400, atlas-think 170 585 340]
    ar: الضباب قطيرات ماء أخفّ من أن تسقط. نصب أطلس غطاءً كبيرًا من البلاستيك ليوقفها، ووعد القرية ببرميل ممتلئ. وفي الصباح، لم يجد في الدلو إلا ما يملأ كأس شاي. لقد التفّت الريح حول الغطاء، وحملت القطيرات معها.
    fr: Le brouillard est fait de gouttelettes trop légères pour tomber. Atlas dressa une grande bâche pour les arrêter et promit au village un tonneau plein. Au matin, le seau contenait de quoi remplir un verre à thé. Le vent avait contourné la bâche, emportant les gouttelettes avec lui.
    en: Fog is made of droplets too light to fall. Atlas put up a large plastic sheet to stop them and promised the village a full barrel. In the morning, the bucket held enough for one tea glass. The wind had swerved around the sheet and taken the droplets with it.
  - scene: { name: argan-grove, x: 320, zoom: 1.5 }
    layers: [fog 420 300 600, emoji/spider-web 560 330 190, emoji/droplet 540 280 36, emoji/droplet 600 240 30, zahra-encourage 190 590 330, atlas-idle 640 590 280]
    ar: "قالت إيطو: «كان عليك أن تسأل قبل أن تَعِد». ثم أرتهم بيت عنكبوت على شجرة أركان، مثقلًا بالقطرات. «جدتي تقول إنه يشرب قبلنا جميعًا». تأملته زهرة وقالت: «إنه يترك الهواء يمر، ولا يحتفظ إلا بالماء»."
    fr: « Tu aurais dû demander avant de promettre », dit Itto. Elle leur montra, dans un arganier, une toile d'araignée lourde de gouttes. « Ma grand-mère dit qu'elle boit avant nous tous. » Zahra l'examina. « Elle laisse passer l'air et ne garde que l'eau. »
    en: “You should have asked before you promised,” said Itto. She showed them a spider's web in an argan tree, heavy with drops. “My grandmother says it drinks before any of us.” Zahra studied it. “It lets the air through and keeps only the water.”
  - scene: { name: mountains, x: 640 }
    layers: [fog 250 330 500, fog 620 360 440, fog-sheet 150 570 250, fog-net-wide 400 570 250, fog-net 650 570 250]
    ar: هذه المرة لم يَعِد أطلس بشيء. نصب مع إيطو ثلاثة إطارات بالمساحة نفسها، على القمة نفسها، في مواجهة الريح نفسها، أولها بغطاء، والثاني بشبكة واسعة العيون، والثالث بشبكة دقيقة. وسجّلت إيطو القياسات عشرة أيام، لأن صباحًا واحدًا قد يخدع.
    fr: "Cette fois, Atlas ne promit rien. Avec Itto, il installa trois cadres de même surface, sur la même crête, face au même vent : l'un avec la bâche, l'autre avec un filet à larges mailles, le dernier avec un filet fin. Itto nota les mesures pendant dix jours, car un seul matin peut tromper."
    en: This time Atlas promised nothing. He and Itto set up three frames of the same size, on the same ridge, facing the same wind, one with the sheet, one with a wide mesh and one with a fine mesh. Itto recorded the results for ten days, because a single morning can mislead.
  - scene: { name: mountains, x: 840, zoom: 1.3 }
    layers: [fog 300 300 520, fog-net-wet 520 585 440, atlas-celebrate 170 585 340]
    ar: فازت الشبكة الدقيقة بمعدل 6 لترات للمتر المربع في اليوم. كانت القطيرات تعلق بخيوطها، فتتجمع وتنزلق إلى المجرى. أجرت إيطو الحساب على ظهر دفترها، فأسرتها تحتاج إلى 120 لترًا في اليوم. ثم ابتسمت.
    fr: Le filet fin l'emporta, avec une moyenne de 6 litres par mètre carré et par jour. Les gouttelettes s'accrochaient aux fils, grossissaient, puis glissaient dans la gouttière. Itto posa le calcul au dos de son cahier. Sa famille avait besoin de 120 litres par jour. Elle sourit.
    en: The fine mesh won, with an average of 6 litres per square metre per day. Droplets caught on the threads, merged and slid into the gutter. Itto did the sum on the back of her exercise book. Her family needed 120 litres a day. She smiled.
  - scene: { name: mountains, lighting: dusk, x: 780 }
    layers: [fog-net-wet 110 470 150, fog-net-wet 250 460 150, fog-net-wet 390 470 150, nour-celebrate 200 595 230, emoji/books 420 585 90, bellarj-encourage 630 590 290 flip]
    ar: نصبت القرية شباكها، وبنت خزانًا للأيام الصافية، وعادت إيطو إلى مقعدها في الصف الأول. هذه الحكاية متخيَّلة، أما الشباك فحقيقية. إنها تقف على جبل بوتمزكيدة، وتسقي قرى بأكملها من ماء الضباب.
    fr: Le village dressa ses filets et bâtit une citerne pour les jours sans brume. Itto retrouva sa place au premier rang. Cette histoire est inventée, mais les filets existent. Sur le mont Boutmezguida, ils alimentent des villages entiers avec l'eau du brouillard.
    en: The village put up its nets and built a cistern for clear days, and Itto returned to her seat in the front row. This story is invented, but the nets are real. On Mount Boutmezguida, they supply whole villages with water from the fog.
quiz:
  - difficulty: 3
    prompt: "لماذا فشل الغطاء البلاستيكي؟ | Pourquoi la bâche a-t-elle échoué ? | Why did the plastic sheet fail?"
    answer: "التفّ الهواء حوله بقطيراته | L'air humide la contournait. | The damp air flowed around it."
    distractors: ["امتصّ الماء كله | Elle absorbait toute l'eau. | It soaked up all the water.", "مزّقته الريح في الليل | Le vent l'avait déchirée. | The wind tore it in the night."]
    hint: "ما الفرق بينه وبين بيت العنكبوت؟ | En quoi diffère-t-elle d'une toile d'araignée ? | How does it differ from a spider's web?"
    explanation: "لا يعبر الهواء الغطاء، فيلتف حوله حاملًا القطيرات. | L'air ne la traverse pas : il passe à côté avec ses gouttelettes. | Air cannot pass through it, so it goes around with its droplets."
  - difficulty: 4
    prompt: "لماذا تساوت الإطارات في المساحة والموقع؟ | Pourquoi des cadres de même surface, au même endroit ? | Why were the frames the same size and in the same place?"
    answer: "لكي لا يتغير إلا عامل واحد | pour ne faire varier qu'un facteur | so that only one factor varied"
    distractors: ["لجمع أكبر كمية من الماء | pour récolter le plus d'eau possible | to collect as much water as possible", "لتقليل مدة التجربة | pour raccourcir l'expérience | to make the experiment shorter"]
    hint: "ما الشيء الذي أرادوا مقارنته؟ | Que voulaient-ils comparer ? | What did they want to compare?"
    explanation: "إذا تساوى كل شيء آخر، فالفرق راجع إلى نوع الشبكة. | Tout le reste étant égal, l'écart vient du matériau. | With all else equal, any difference comes from the material."
  - difficulty: 4
    prompt: "يعطي المتر المربع 6 لترات في اليوم. ما مساحة الشبكة اللازمة لجمع 120 لترًا في اليوم؟ | Un mètre carré donne 6 litres par jour. Quelle surface de filet faut-il pour 120 litres par jour ? | One square metre gives 6 litres a day. What area of net gives 120 litres a day?"
    number: 20
    unit: m²
    hint: "أقسم الحاجة على مردود المتر المربع. | Divise le besoin par le rendement d'un mètre carré. | Divide the need by the yield of one square metre."
    explanation: "المساحة بالمتر المربع هي $120 ÷ 6 = 20$. | Il faut $120 ÷ 6 = 20$ mètres carrés. | It takes $120 ÷ 6 = 20$ square metres."
