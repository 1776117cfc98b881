order: 3
title: "التوسع العثماني ونظم الدولة | L’expansion et l’État ottomans | Ottoman expansion and government"
explanation: "توسع العثمانيون في القرنين 15 و16م في البلقان والمشرق وشمال إفريقيا، وبقي المغرب مستقلا. اعتمدوا على جيش دائم ومدفعية وإدارة مركزية. | Aux 15e et 16e siècles, les Ottomans s’étendent dans les Balkans, en Orient et en Afrique du Nord ; le Maroc reste indépendant. Ils s’appuient sur une armée permanente, l’artillerie et une administration centralisée. | In the 15th and 16th centuries, the Ottomans expanded into the Balkans, the Arab East and North Africa; Morocco stayed independent. They relied on a standing army, artillery and central government."
example: "بضم مصر والحجاز كسب العثمانيون موارد تجارية ومكانة دينية. | Avec l’Égypte et le Hedjaz, ils gagnent des revenus et un prestige religieux. | Egypt and the Hejaz brought the Ottomans revenue and religious prestige."
picture: mosque
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["محمد الثاني | Mehmed II | Mehmed II", "فاتح القسطنطينية | Le conquérant de Constantinople | The conqueror of Constantinople", "أنهى الدولة البيزنطية. | Il met fin à Byzance. | He ended the Byzantine Empire."]
      - ["سليم الأول | Sélim Ier | Selim I", "السلطان الذي ضم الشام ومصر | Le conquérant de la Syrie et de l’Égypte | The conqueror of Syria and Egypt", "هزم المماليك. | Il bat les Mamelouks. | He defeated the Mamluks."]
      - ["سليمان | Soliman | Suleiman", "السلطان الملقب بالقانوني | Le sultan dit le Législateur | The sultan called the Lawgiver", "حكم من 1520 إلى 1566م. | Il règne de 1520 à 1566. | He ruled from 1520 to 1566."]
      - ["خير الدين بربروس | Barberousse | Barbarossa", "قائد الأسطول وحاكم الجزائر | L’amiral maître d’Alger | The admiral who ruled Algiers", "بدأ حياته قرصانا. | Il débute comme corsaire. | He began as a corsair."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الإنكشارية | Les janissaires | The janissaries", "مشاة دائمون تابعون للسلطان | L’infanterie permanente du sultan | The sultan’s standing infantry", "يتقاضون رواتب ويسكنون الثكنات. | Ils touchent une solde et vivent en caserne. | They were paid and lived in barracks."]
      - ["الديوان | Le divan | The divan", "مجلس الحكومة المركزية | Le conseil du gouvernement | The central governing council", "يرأسه الصدر الأعظم. | Le grand vizir le préside. | The grand vizier chaired it."]
      - ["التيمار | Le timar | The timar", "دخل أرض مقابل خدمة عسكرية | Un revenu foncier contre un service armé | Land revenue in return for army service", "يستفيد منه الفرسان. | Des cavaliers en bénéficient. | Cavalrymen held it."]
      - ["نظام الملل | Le millet | The millet system", "تدبير الطوائف الدينية لشؤونها | L’autonomie des communautés religieuses | Self-rule for religious communities", "يهم غير المسلمين. | Il concerne les non-musulmans. | It applied to non-Muslims."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تنقل السفن برا إلى القرن الذهبي أثناء حصار. | Pendant un siège, des navires sont tirés par voie de terre jusqu’à la Corne d’Or. | During a siege, ships are hauled overland into the Golden Horn.", "أي سلطان يقود هذا الحصار؟ | Quel sultan dirige ce siège ? | Which sultan leads this siege?", "محمد الثاني | Mehmed II | Mehmed II", "فاتح القسطنطينية | Le conquérant de Constantinople | The conqueror of Constantinople", "أنهى الدولة البيزنطية. | Il met fin à Byzance. | He ended the Byzantine Empire.", "سليم الأول | Sélim Ier | Selim I", "سليمان | Soliman | Suleiman"]
      - [4, "ينتصر سلطان في مرج دابق ثم يدخل القاهرة. | Vainqueur à Marj Dabiq, un sultan entre au Caire. | A sultan wins at Marj Dabiq and enters Cairo.", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "سليم الأول | Sélim Ier | Selim I", "السلطان الذي ضم الشام ومصر | Le conquérant de la Syrie et de l’Égypte | The conqueror of Syria and Egypt", "هزم المماليك. | Il bat les Mamelouks. | He defeated the Mamluks.", "سليمان | Soliman | Suleiman", "خير الدين بربروس | Barberousse | Barbarossa"]
      - [4, "يؤخذ فتى من البلقان ويدرب ليصير جنديا في العاصمة. | Un garçon des Balkans est enlevé et formé comme soldat dans la capitale. | A Balkan boy is taken and trained as a soldier in the capital.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الإنكشارية | Les janissaires | The janissaries", "مشاة دائمون تابعون للسلطان | L’infanterie permanente du sultan | The sultan’s standing infantry", "يتقاضون رواتب ويسكنون الثكنات. | Ils touchent une solde et vivent en caserne. | They were paid and lived in barracks.", "الديوان | Le divan | The divan", "التيمار | Le timar | The timar"]
      - [4, "يناقش الوزراء في القصر الضرائب والحرب. | Au palais, les vizirs discutent d’impôts et de guerre. | Ministers discuss taxes and war at the palace.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "الديوان | Le divan | The divan", "مجلس الحكومة المركزية | Le conseil du gouvernement | The central governing council", "يرأسه الصدر الأعظم. | Le grand vizir le préside. | The grand vizier chaired it.", "التيمار | Le timar | The timar", "نظام الملل | Le millet | The millet system"]
      - [4, "يجبي محارب ضرائب قرية ويلتحق بالحملة على جواده. | Un guerrier perçoit l’impôt d’un village et rejoint l’armée à cheval. | A warrior collects a village’s taxes and rides to join campaigns.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "التيمار | Le timar | The timar", "دخل أرض مقابل خدمة عسكرية | Un revenu foncier contre un service armé | Land revenue in return for army service", "يستفيد منه الفرسان. | Des cavaliers en bénéficient. | Cavalrymen held it.", "نظام الملل | Le millet | The millet system", "الإنكشارية | Les janissaires | The janissaries"]
      - [5, "يفصل البطريرك في قضية زواج بين أرثوذكسيين. | Le patriarche juge une affaire de mariage entre orthodoxes. | The patriarch rules on a marriage between Orthodox Christians.", "بم يتعلق الأمر؟ | De quoi est-il question ? | What is this about?", "نظام الملل | Le millet | The millet system", "تدبير الطوائف الدينية لشؤونها | L’autonomie des communautés religieuses | Self-rule for religious communities", "يهم غير المسلمين. | Il concerne les non-musulmans. | It applied to non-Muslims.", "الإنكشارية | Les janissaires | The janissaries", "الديوان | Le divan | The divan"]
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
    prompt: "أي حدث يوافق سنة 1453؟ | Quel événement date de 1453 ? | Which event dates from 1453?"
    answer: "فتح القسطنطينية | Prise de Constantinople | Capture of Constantinople"
    distractors: ["حصار فيينا الأول | Premier siège de Vienne | First siege of Vienna", "حصار فيينا الثاني | Second siège de Vienne | Second siege of Vienna"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1529: حصار فيينا الأول | Ce repère permet d’écarter un événement.\n1529 : Premier siège de Vienne | This date rules out one event.\n1529: First siege of Vienna"
    explanation: "1453: فتح القسطنطينية\n1529: حصار فيينا الأول\n1683: حصار فيينا الثاني | 1453 : Prise de Constantinople\n1529 : Premier siège de Vienne\n1683 : Second siège de Vienne | 1453: Capture of Constantinople\n1529: First siege of Vienna\n1683: Second siege of Vienna"
    picture: {"type": "timeline", "events": [[1453, "?"], [1529, "…"], [1683, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1571؟ | Quel événement date de 1571 ? | Which event dates from 1571?"
    answer: "معركة ليبانتو | Bataille de Lépante | Battle of Lepanto"
    distractors: ["ضم مصر | Conquête de l’Égypte | Conquest of Egypt", "حصار فيينا الثاني | Second siège de Vienne | Second siege of Vienna"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1517: ضم مصر | Ce repère permet d’écarter un événement.\n1517 : Conquête de l’Égypte | This date rules out one event.\n1517: Conquest of Egypt"
    explanation: "1517: ضم مصر\n1571: معركة ليبانتو\n1683: حصار فيينا الثاني | 1517 : Conquête de l’Égypte\n1571 : Bataille de Lépante\n1683 : Second siège de Vienne | 1517: Conquest of Egypt\n1571: Battle of Lepanto\n1683: Second siege of Vienna"
    picture: {"type": "timeline", "events": [[1517, "…"], [1571, "?"], [1683, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1529؟ | Quel événement date de 1529 ? | Which event dates from 1529?"
    answer: "حصار فيينا الأول | Premier siège de Vienne | First siege of Vienna"
    distractors: ["ضم مصر | Conquête de l’Égypte | Conquest of Egypt", "معركة ليبانتو | Bataille de Lépante | Battle of Lepanto"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1517: ضم مصر | Ce repère permet d’écarter un événement.\n1517 : Conquête de l’Égypte | This date rules out one event.\n1517: Conquest of Egypt"
    explanation: "1517: ضم مصر\n1529: حصار فيينا الأول\n1571: معركة ليبانتو | 1517 : Conquête de l’Égypte\n1529 : Premier siège de Vienne\n1571 : Bataille de Lépante | 1517: Conquest of Egypt\n1529: First siege of Vienna\n1571: Battle of Lepanto"
    picture: {"type": "timeline", "events": [[1517, "…"], [1529, "?"], [1571, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["فتح القسطنطينية | Prise de Constantinople | Capture of Constantinople", "ضم مصر | Conquête de l’Égypte | Conquest of Egypt", "حصار فيينا الثاني | Second siège de Vienne | Second siege of Vienna"]
    hint: "أستعين بهذا التاريخ:\n1517: ضم مصر | Aide-toi de ce repère.\n1517 : Conquête de l’Égypte | Use this date as a guide.\n1517: Conquest of Egypt"
    explanation: "1453: فتح القسطنطينية\n1517: ضم مصر\n1683: حصار فيينا الثاني | 1453 : Prise de Constantinople\n1517 : Conquête de l’Égypte\n1683 : Second siège de Vienne | 1453: Capture of Constantinople\n1517: Conquest of Egypt\n1683: Second siege of Vienna"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["فتح القسطنطينية | Prise de Constantinople | Capture of Constantinople", "حصار فيينا الأول | Premier siège de Vienne | First siege of Vienna", "معركة ليبانتو | Bataille de Lépante | Battle of Lepanto"]
    hint: "أستعين بهذا التاريخ:\n1529: حصار فيينا الأول | Aide-toi de ce repère.\n1529 : Premier siège de Vienne | Use this date as a guide.\n1529: First siege of Vienna"
    explanation: "1453: فتح القسطنطينية\n1529: حصار فيينا الأول\n1571: معركة ليبانتو | 1453 : Prise de Constantinople\n1529 : Premier siège de Vienne\n1571 : Bataille de Lépante | 1453: Capture of Constantinople\n1529: First siege of Vienna\n1571: Battle of Lepanto"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["فتح القسطنطينية | Prise de Constantinople | Capture of Constantinople", "ضم مصر | Conquête de l’Égypte | Conquest of Egypt", "حصار فيينا الأول | Premier siège de Vienne | First siege of Vienna", "معركة ليبانتو | Bataille de Lépante | Battle of Lepanto"]
    hint: "أستعين بهذا التاريخ:\n1517: ضم مصر | Aide-toi de ce repère.\n1517 : Conquête de l’Égypte | Use this date as a guide.\n1517: Conquest of Egypt"
    explanation: "1453: فتح القسطنطينية\n1517: ضم مصر\n1529: حصار فيينا الأول\n1571: معركة ليبانتو | 1453 : Prise de Constantinople\n1517 : Conquête de l’Égypte\n1529 : Premier siège de Vienne\n1571 : Bataille de Lépante | 1453: Capture of Constantinople\n1517: Conquest of Egypt\n1529: First siege of Vienna\n1571: Battle of Lepanto"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["ضم مصر | Conquête de l’Égypte | Conquest of Egypt", "حصار فيينا الأول | Premier siège de Vienne | First siege of Vienna", "معركة ليبانتو | Bataille de Lépante | Battle of Lepanto", "حصار فيينا الثاني | Second siège de Vienne | Second siege of Vienna"]
    hint: "أستعين بهذا التاريخ:\n1529: حصار فيينا الأول | Aide-toi de ce repère.\n1529 : Premier siège de Vienne | Use this date as a guide.\n1529: First siege of Vienna"
    explanation: "1517: ضم مصر\n1529: حصار فيينا الأول\n1571: معركة ليبانتو\n1683: حصار فيينا الثاني | 1517 : Conquête de l’Égypte\n1529 : Premier siège de Vienne\n1571 : Bataille de Lépante\n1683 : Second siège de Vienne | 1517: Conquest of Egypt\n1529: First siege of Vienna\n1571: Battle of Lepanto\n1683: Second siege of Vienna"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "ما القيمة الاستراتيجية للقسطنطينية؟ | Quel est l’intérêt stratégique de Constantinople ? | What was Constantinople’s strategic value?"
    answer: "التحكم في مدخل البحر الأسود | Elle garde l’accès à la mer Noire | It guarded access to the Black Sea"
    distractors: ["التحكم في مدخل البحر الأحمر | Elle garde l’accès à la mer Rouge | It guarded access to the Red Sea", "التحكم في مدخل الأطلسي | Elle garde l’accès à l’Atlantique | It guarded access to the Atlantic"]
    hint: "تطل على البوسفور. | Elle borde le Bosphore. | It stands on the Bosporus."
    explanation: "تشرف على المضيق الفاصل بين أوروبا وآسيا. | Elle contrôle le détroit entre Europe et Asie. | It controls the strait between Europe and Asia."
  - difficulty: 5
    prompt: "ماذا يكشف تحالف فرنسوا الأول وسليمان؟ | Que révèle l’alliance de François Ier et de Soliman ? | What does the alliance of Francis I and Suleiman reveal?"
    answer: "قد تُقدَّم المصلحة على الدين | L’intérêt peut primer la religion | Interest could outweigh religion"
    distractors: ["كانت أوروبا موحدة | L’Europe chrétienne est unie | Christian Europe was united", "صارت فرنسا ولاية عثمانية | La France devient ottomane | France became an Ottoman province"]
    hint: "من خصمهما المشترك؟ | Qui est leur ennemi commun ? | Who was their common enemy?"
    explanation: "جمعهما العداء لشارل الخامس رغم اختلاف الدين. | Leur hostilité à Charles Quint les rapproche. | Hostility to Charles V brought them together."
  - difficulty: 5
    prompt: "كيف حفظ السعديون استقلال المغرب؟ | Comment les Saadiens préservent-ils l’indépendance ? | How did the Saadians keep Morocco independent?"
    answer: "بالقوة وموازنة الخصوم | Par les armes et l’équilibre diplomatique | By arms and by balancing rivals"
    distractors: ["بقبول وال من إسطنبول | En acceptant un gouverneur ottoman | By accepting an Ottoman governor", "بقطع كل صلة بالخارج | En rompant tout contact extérieur | By cutting all foreign contact"]
    hint: "كانوا بين قوتين كبيرتين. | Ils sont entre deux empires. | They stood between two empires."
    explanation: "صدوا الحملات واستثمروا التنافس الإسباني العثماني. | Ils se défendent et jouent de la rivalité hispano-ottomane. | They fought back and used Spanish-Ottoman rivalry."
  - difficulty: 5
    prompt: "ما الذي رجح كفة العثمانيين على المماليك؟ | Qu’est-ce qui avantage les Ottomans face aux Mamelouks ? | What gave the Ottomans the edge over the Mamluks?"
    answer: "الأسلحة النارية | Les armes à feu | Gunpowder weapons"
    distractors: ["السفن البخارية | Les navires à vapeur | Steam-powered ships", "الدعم الصفوي | L’appui séfévide | Safavid support"]
    hint: "اعتمد المماليك على الفروسية. | Les Mamelouks misent sur la cavalerie. | The Mamluks relied on horsemen."
    explanation: "حسمت المدافع والبنادق المعارك. | Canons et arquebuses décident des batailles. | Cannon and muskets decided the battles."
  - difficulty: 5
    prompt: "ما الأثر البعيد للامتيازات الممنوحة للأوروبيين؟ | Quel est l’effet à long terme des capitulations accordées aux Européens ? | What was the long-term effect of privileges granted to Europeans?"
    answer: "تغلغل النفوذ الأجنبي | L’influence étrangère grandit | Foreign influence grew"
    distractors: ["حماية الحرف المحلية | L’artisanat local est protégé | Local crafts were protected", "ارتفاع الرسوم الجمركية | Les droits de douane montent | Customs duties rose"]
    hint: "ماذا يحدث حين يضعف المانح؟ | Et si l’État qui les accorde faiblit ? | What if the state granting them weakens?"
    explanation: "تحولت التسهيلات التجارية والقضائية إلى وسيلة تدخل. | Ces avantages fiscaux et judiciaires deviennent un moyen d’ingérence. | Tax and legal privileges became a means of interference."
