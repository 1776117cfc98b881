order: 3
title: "الحرب العالمية الأولى وانهيار الدولة العثمانية | La Grande Guerre et la fin de l’Empire ottoman | The First World War and Ottoman collapse"
explanation: "واجهت دول الوفاق دول الوسط بين 1914 و1918م. خلفت الحرب ملايين القتلى، وانهارت إمبراطوريات، وخضع جزء كبير من المشرق العربي للانتداب. | De 1914 à 1918, l’Entente affronte les Empires centraux. La guerre fait des millions de morts, abat des empires et place une grande partie du Proche-Orient sous mandat. | From 1914 to 1918, the Entente fought the Central Powers. Millions died, empires fell, and much of the Arab East came under mandates."
example: "اغتيال سراييفو سبب مباشر، والتنافس الاستعماري سبب عميق. | L’attentat de Sarajevo est la cause immédiate ; la rivalité coloniale, une cause profonde. | The Sarajevo assassination was the trigger; colonial rivalry was a deep cause."
picture: military-helmet
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الوفاق الثلاثي | La Triple-Entente | The Triple Entente", "معسكر فرنسا وبريطانيا وروسيا | Le camp franco-anglo-russe | The side of France, Britain and Russia", "طوق ألمانيا من الجهتين. | Elle encercle l’Allemagne. | It flanked Germany on both sides."]
      - ["دول الوسط | Les Empires centraux | The Central Powers", "معسكر ألمانيا وحلفائها | Le camp de l’Allemagne et de ses alliés | The side of Germany and its allies", "انهزمت سنة 1918م. | Ils perdent en 1918. | They lost in 1918."]
      - ["عصبة الأمم | La Société des Nations | The League of Nations", "منظمة لحفظ السلم بعد الحرب | L’organisation de paix d’après-guerre | The postwar peace organisation", "مقرها جنيف. | Elle siège à Genève. | It was based in Geneva."]
      - ["الدول المحايدة | Les États neutres | The neutral states", "بلدان لم تدخل الحرب | Les pays restés hors du conflit | The countries that stayed out of the war", "منها سويسرا. | La Suisse en fait partie. | Switzerland was one."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["معاهدة فرساي | Le traité de Versailles | The Treaty of Versailles", "صلح فرض على ألمانيا | La paix imposée à l’Allemagne | The peace imposed on Germany", "وقعت قرب باريس سنة 1919م. | Il est signé près de Paris en 1919. | It was signed near Paris in 1919."]
      - ["اتفاقية سايكس بيكو | Les accords Sykes-Picot | The Sykes-Picot Agreement", "خطة سرية لاقتسام المشرق | Un partage secret du Proche-Orient | A secret plan to divide the Arab East", "أعدها دبلوماسيان سنة 1916م. | Deux diplomates les préparent en 1916. | Two diplomats drew it up in 1916."]
      - ["مبادئ ويلسون | Les quatorze points | The Fourteen Points", "برنامج أمريكي للسلام | Un programme américain de paix | An American peace programme", "عرضت على الكونغرس سنة 1918م. | Ils sont présentés au Congrès en 1918. | They were put to Congress in 1918."]
      - ["معاهدة لوزان | Le traité de Lausanne | The Treaty of Lausanne", "اعتراف بحدود تركيا الحديثة | La reconnaissance de la Turquie moderne | The recognition of modern Turkey", "وقعت بسويسرا سنة 1923م. | Il est signé en Suisse en 1923. | It was signed in Switzerland in 1923."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يختار العثمانيون معسكرهم في خريف 1914م. | Les Ottomans choisissent leur camp à l’automne 1914. | The Ottomans choose their side in autumn 1914.", "أي معسكر يختارون؟ | Quel est ce camp ? | Which side is it?", "دول الوسط | Les Empires centraux | The Central Powers", "معسكر ألمانيا وحلفائها | Le camp de l’Allemagne et de ses alliés | The side of Germany and its allies", "انهزمت سنة 1918م. | Ils perdent en 1918. | They lost in 1918.", "الوفاق الثلاثي | La Triple-Entente | The Triple Entente", "الدول المحايدة | Les États neutres | The neutral states"]
      - [4, "يعرض بلدان نزاعهما على مجلس دولي سنة 1921م. | Deux pays soumettent un litige à un conseil international en 1921. | Two countries bring a dispute to an international council in 1921.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "عصبة الأمم | La Société des Nations | The League of Nations", "منظمة لحفظ السلم بعد الحرب | L’organisation de paix d’après-guerre | The postwar peace organisation", "مقرها جنيف. | Elle siège à Genève. | It was based in Geneva.", "الدول المحايدة | Les États neutres | The neutral states", "الوفاق الثلاثي | La Triple-Entente | The Triple Entente"]
      - [4, "تستعيد فرنسا الألزاس ويحدد جيش خصمها في 100 ألف جندي. | La France récupère l’Alsace ; l’armée vaincue est limitée à 100 000 hommes. | France regains Alsace; the defeated army is capped at 100,000.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "معاهدة فرساي | Le traité de Versailles | The Treaty of Versailles", "صلح فرض على ألمانيا | La paix imposée à l’Allemagne | The peace imposed on Germany", "وقعت قرب باريس سنة 1919م. | Il est signé près de Paris en 1919. | It was signed near Paris in 1919.", "اتفاقية سايكس بيكو | Les accords Sykes-Picot | The Sykes-Picot Agreement", "مبادئ ويلسون | Les quatorze points | The Fourteen Points"]
      - [4, "ترسم لندن وباريس منطقتي نفوذ في الشام والعراق. | Londres et Paris tracent leurs zones en Syrie et en Irak. | London and Paris draw their zones in Syria and Iraq.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "اتفاقية سايكس بيكو | Les accords Sykes-Picot | The Sykes-Picot Agreement", "خطة سرية لاقتسام المشرق | Un partage secret du Proche-Orient | A secret plan to divide the Arab East", "أعدها دبلوماسيان سنة 1916م. | Deux diplomates les préparent en 1916. | Two diplomats drew it up in 1916.", "مبادئ ويلسون | Les quatorze points | The Fourteen Points", "معاهدة لوزان | Le traité de Lausanne | The Treaty of Lausanne"]
      - [4, "يدعو رئيس إلى حرية البحار وإنهاء الدبلوماسية السرية. | Un président réclame la liberté des mers et la fin de la diplomatie secrète. | A president calls for free seas and an end to secret diplomacy.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "مبادئ ويلسون | Les quatorze points | The Fourteen Points", "برنامج أمريكي للسلام | Un programme américain de paix | An American peace programme", "عرضت على الكونغرس سنة 1918م. | Ils sont présentés au Congrès en 1918. | They were put to Congress in 1918.", "معاهدة لوزان | Le traité de Lausanne | The Treaty of Lausanne", "معاهدة فرساي | Le traité de Versailles | The Treaty of Versailles"]
      - [5, "ينتزع مصطفى كمال صلحا يعوض معاهدة سيفر. | Mustafa Kemal obtient une paix qui remplace celle de Sèvres. | Mustafa Kemal wins a peace that replaces Sèvres.", "أي نص أو اتفاق هو المقصود؟ | De quel texte ou accord s’agit-il ? | Which text or agreement is this about?", "معاهدة لوزان | Le traité de Lausanne | The Treaty of Lausanne", "اعتراف بحدود تركيا الحديثة | La reconnaissance de la Turquie moderne | The recognition of modern Turkey", "وقعت بسويسرا سنة 1923م. | Il est signé en Suisse en 1923. | It was signed in Switzerland in 1923.", "معاهدة فرساي | Le traité de Versailles | The Treaty of Versailles", "اتفاقية سايكس بيكو | Les accords Sykes-Picot | The Sykes-Picot Agreement"]
items:
  - table: terms
    difficulty: 1
    prompt: "ما الذي يوافق هذا الوصف؟\n{definition} | À quoi correspond cette description ?\n{definition} | What matches this description?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*\n{definition}."
  - table: terms
    rows: [1, 3]
    difficulty: 2
    prompt: "أختار الوصف المناسب:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 3
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - table: relatedTerms
    difficulty: 1
    prompt: "ما الذي يوافق هذا الوصف؟\n{definition} | À quoi correspond cette description ?\n{definition} | What matches this description?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*\n{definition}."
  - table: relatedTerms
    rows: [1, 3]
    difficulty: 2
    prompt: "أختار الوصف المناسب:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 3
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1914؟ | Quel événement date de 1914 ? | Which event dates from 1914?"
    answer: "اغتيال سراييفو | Attentat de Sarajevo | Sarajevo assassination"
    distractors: ["دخول الولايات المتحدة الحرب | Entrée en guerre des États-Unis | United States enters the war", "إعلان الجمهورية التركية | Proclamation de la République turque | Turkish Republic proclaimed"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1917: دخول الولايات المتحدة الحرب | Ce repère permet d’écarter un événement.\n1917 : Entrée en guerre des États-Unis | This date rules out one event.\n1917: United States enters the war"
    explanation: "1914: اغتيال سراييفو\n1917: دخول الولايات المتحدة الحرب\n1923: إعلان الجمهورية التركية | 1914 : Attentat de Sarajevo\n1917 : Entrée en guerre des États-Unis\n1923 : Proclamation de la République turque | 1914: Sarajevo assassination\n1917: United States enters the war\n1923: Turkish Republic proclaimed"
    picture: {"type": "timeline", "events": [[1914, "?"], [1917, "…"], [1923, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1919؟ | Quel événement date de 1919 ? | Which event dates from 1919?"
    answer: "معاهدة فرساي | Traité de Versailles | Treaty of Versailles"
    distractors: ["معركة فردان | Bataille de Verdun | Battle of Verdun", "إعلان الجمهورية التركية | Proclamation de la République turque | Turkish Republic proclaimed"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1916: معركة فردان | Ce repère permet d’écarter un événement.\n1916 : Bataille de Verdun | This date rules out one event.\n1916: Battle of Verdun"
    explanation: "1916: معركة فردان\n1919: معاهدة فرساي\n1923: إعلان الجمهورية التركية | 1916 : Bataille de Verdun\n1919 : Traité de Versailles\n1923 : Proclamation de la République turque | 1916: Battle of Verdun\n1919: Treaty of Versailles\n1923: Turkish Republic proclaimed"
    picture: {"type": "timeline", "events": [[1916, "…"], [1919, "?"], [1923, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1917؟ | Quel événement date de 1917 ? | Which event dates from 1917?"
    answer: "دخول الولايات المتحدة الحرب | Entrée en guerre des États-Unis | United States enters the war"
    distractors: ["معركة فردان | Bataille de Verdun | Battle of Verdun", "معاهدة فرساي | Traité de Versailles | Treaty of Versailles"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1916: معركة فردان | Ce repère permet d’écarter un événement.\n1916 : Bataille de Verdun | This date rules out one event.\n1916: Battle of Verdun"
    explanation: "1916: معركة فردان\n1917: دخول الولايات المتحدة الحرب\n1919: معاهدة فرساي | 1916 : Bataille de Verdun\n1917 : Entrée en guerre des États-Unis\n1919 : Traité de Versailles | 1916: Battle of Verdun\n1917: United States enters the war\n1919: Treaty of Versailles"
    picture: {"type": "timeline", "events": [[1916, "…"], [1917, "?"], [1919, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["اغتيال سراييفو | Attentat de Sarajevo | Sarajevo assassination", "معركة فردان | Bataille de Verdun | Battle of Verdun", "إعلان الجمهورية التركية | Proclamation de la République turque | Turkish Republic proclaimed"]
    hint: "أستعين بهذا التاريخ:\n1916: معركة فردان | Aide-toi de ce repère.\n1916 : Bataille de Verdun | Use this date as a guide.\n1916: Battle of Verdun"
    explanation: "1914: اغتيال سراييفو\n1916: معركة فردان\n1923: إعلان الجمهورية التركية | 1914 : Attentat de Sarajevo\n1916 : Bataille de Verdun\n1923 : Proclamation de la République turque | 1914: Sarajevo assassination\n1916: Battle of Verdun\n1923: Turkish Republic proclaimed"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["اغتيال سراييفو | Attentat de Sarajevo | Sarajevo assassination", "دخول الولايات المتحدة الحرب | Entrée en guerre des États-Unis | United States enters the war", "معاهدة فرساي | Traité de Versailles | Treaty of Versailles"]
    hint: "أستعين بهذا التاريخ:\n1917: دخول الولايات المتحدة الحرب | Aide-toi de ce repère.\n1917 : Entrée en guerre des États-Unis | Use this date as a guide.\n1917: United States enters the war"
    explanation: "1914: اغتيال سراييفو\n1917: دخول الولايات المتحدة الحرب\n1919: معاهدة فرساي | 1914 : Attentat de Sarajevo\n1917 : Entrée en guerre des États-Unis\n1919 : Traité de Versailles | 1914: Sarajevo assassination\n1917: United States enters the war\n1919: Treaty of Versailles"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["اغتيال سراييفو | Attentat de Sarajevo | Sarajevo assassination", "معركة فردان | Bataille de Verdun | Battle of Verdun", "دخول الولايات المتحدة الحرب | Entrée en guerre des États-Unis | United States enters the war", "معاهدة فرساي | Traité de Versailles | Treaty of Versailles"]
    hint: "أستعين بهذا التاريخ:\n1916: معركة فردان | Aide-toi de ce repère.\n1916 : Bataille de Verdun | Use this date as a guide.\n1916: Battle of Verdun"
    explanation: "1914: اغتيال سراييفو\n1916: معركة فردان\n1917: دخول الولايات المتحدة الحرب\n1919: معاهدة فرساي | 1914 : Attentat de Sarajevo\n1916 : Bataille de Verdun\n1917 : Entrée en guerre des États-Unis\n1919 : Traité de Versailles | 1914: Sarajevo assassination\n1916: Battle of Verdun\n1917: United States enters the war\n1919: Treaty of Versailles"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["معركة فردان | Bataille de Verdun | Battle of Verdun", "دخول الولايات المتحدة الحرب | Entrée en guerre des États-Unis | United States enters the war", "معاهدة فرساي | Traité de Versailles | Treaty of Versailles", "إعلان الجمهورية التركية | Proclamation de la République turque | Turkish Republic proclaimed"]
    hint: "أستعين بهذا التاريخ:\n1917: دخول الولايات المتحدة الحرب | Aide-toi de ce repère.\n1917 : Entrée en guerre des États-Unis | Use this date as a guide.\n1917: United States enters the war"
    explanation: "1916: معركة فردان\n1917: دخول الولايات المتحدة الحرب\n1919: معاهدة فرساي\n1923: إعلان الجمهورية التركية | 1916 : Bataille de Verdun\n1917 : Entrée en guerre des États-Unis\n1919 : Traité de Versailles\n1923 : Proclamation de la République turque | 1916: Battle of Verdun\n1917: United States enters the war\n1919: Treaty of Versailles\n1923: Turkish Republic proclaimed"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا تحولت أزمة محلية إلى حرب أوروبية؟ | Pourquoi une crise locale devient-elle une guerre européenne ? | Why did a local crisis become a European war?"
    answer: "بسبب نظام الأحلاف | À cause du jeu des alliances | The alliance system"
    distractors: ["بسبب الثورة الروسية | À cause de la révolution russe | The Russian Revolution", "بسبب التدخل الأمريكي | À cause de l’intervention américaine | American intervention"]
    hint: "أبحث عما وجد قبل 1914م. | Cherche ce qui existe avant 1914. | Look for what existed before 1914."
    explanation: "ساندت كل دولة حليفتها فتوالت إعلانات الحرب. | Chacun soutient son allié, et les déclarations de guerre s’enchaînent. | Each state backed its ally, and declarations of war followed."
  - difficulty: 5
    prompt: "لماذا حفر الجنود الخنادق؟ | Pourquoi les soldats creusent-ils des tranchées ? | Why did soldiers dig trenches?"
    answer: "للاحتماء من قوة النيران | Pour s’abriter des tirs | To shelter from gunfire"
    distractors: ["لتسريع الهجوم | Pour accélérer l’offensive | To speed up the attack", "لنقل المدافع الثقيلة | Pour déplacer les canons | To move heavy guns"]
    hint: "أفكر في الرشاشات. | Pense aux mitrailleuses. | Think of machine guns."
    explanation: "أوقفت الأسلحة الحديثة التقدم فجمدت الجبهة. | Les armes modernes bloquent l’avance et figent le front. | Modern weapons stopped advances and froze the front."
  - difficulty: 5
    prompt: "لماذا شعر قادة الثورة العربية بالخديعة؟ | Pourquoi les chefs de la révolte arabe se sentent-ils trahis ? | Why did the Arab Revolt’s leaders feel betrayed?"
    answer: "وُعدوا بدولة ففُرض الانتداب | Les mandats remplacent l’État promis | Mandates replaced the promised state"
    distractors: ["أعيد الحكم العثماني للشام | Les Ottomans reprennent la Syrie | The Ottomans were given Syria back", "ضمت ألمانيا بلاد الحجاز | L’Allemagne annexe le Hedjaz | Germany annexed the Hejaz"]
    hint: "أقارن مراسلات حسين ومكماهون بسان ريمو. | Compare les lettres Hussein-McMahon et San Remo. | Compare the Hussein-McMahon letters with San Remo."
    explanation: "اقتسمت فرنسا وبريطانيا المنطقة سنة 1920م. | La France et le Royaume-Uni se partagent la région en 1920. | France and Britain divided the region in 1920."
  - difficulty: 5
    prompt: "لماذا زاد عمل النساء في المصانع أثناء الحرب؟ | Pourquoi les femmes sont-elles plus nombreuses en usine pendant la guerre ? | Why did more women work in factories during the war?"
    answer: "لتعويض المجندين | Elles remplacent les mobilisés | They replaced enlisted men"
    distractors: ["لتساوي الأجور | Les salaires sont devenus égaux | Pay had become equal", "لتراجع إنتاج السلاح | On produit moins d’armes | Arms output had fallen"]
    hint: "أين كان العمال؟ | Où sont les ouvriers ? | Where were the male workers?"
    explanation: "احتاجت الحرب الشاملة إلى الجنود والإنتاج معا. | La guerre totale exige à la fois soldats et production. | Total war needed both soldiers and output."
  - difficulty: 5
    prompt: "لماذا خرجت الولايات المتحدة أقوى اقتصاديا؟ | Pourquoi les États-Unis sortent-ils enrichis de la guerre ? | Why did the United States emerge richer?"
    answer: "زودت الحلفاء وأقرضتهم | Ils équipent et financent les Alliés | It supplied and lent to the Allies"
    distractors: ["ضمت مستعمرات ألمانيا | Ils annexent les colonies allemandes | It annexed Germany’s colonies", "بقيت محايدة حتى النهاية | Ils restent neutres jusqu’au bout | It stayed neutral to the very end"]
    hint: "ممن اشترت أوروبا؟ | À qui l’Europe achète-t-elle ? | Who did Europe buy from?"
    explanation: "سلمت أراضيها من الدمار وصارت دائنة لأوروبا. | Épargnés par les destructions, ils deviennent créanciers de l’Europe. | Spared destruction, it became Europe’s creditor."
