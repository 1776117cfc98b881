order: 1
title: "تحولات الرأسمالية في القرن 19م | Les mutations du capitalisme au 19e siècle | Capitalism transformed in the 19th century"
remedial: history-10-discoveries-and-mercantilism
explanation: "غير التقدم التقني والتركيز الرأسمالي والأبناك اقتصاد أوروبا. نمت المدن والطبقة العاملة، فظهرت النقابات والأفكار الاشتراكية. | Progrès technique, concentration et banques transforment l’économie européenne. Les villes et la classe ouvrière grandissent ; syndicats et socialismes apparaissent. | Technology, business concentration and banks transformed Europe’s economy. Cities and the working class grew, and unions and socialist ideas appeared."
example: "مصنع صلب يشتري منجما: تركيز عمودي. وإن اشترى مصنع صلب آخر فهو أفقي. | Une aciérie achète une mine : concentration verticale. Elle achète une aciérie : concentration horizontale. | A steelworks buys a mine: vertical integration. It buys another steelworks: horizontal integration."
picture: locomotive
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["التركيز الأفقي | La concentration horizontale | Horizontal integration", "اندماج مقاولات لها النشاط نفسه | La fusion d’entreprises de même activité | The merger of firms doing the same work", "يختفي المنافسون. | Des concurrents disparaissent. | Competitors disappear."]
      - ["التركيز العمودي | La concentration verticale | Vertical integration", "امتلاك مراحل الإنتاج المتتالية | La maîtrise des étapes successives de production | Owning successive stages of production", "من المادة الخام إلى البيع. | De la matière première à la vente. | From raw material to sale."]
      - ["الكارتيل | Le cartel | A cartel", "اتفاق بين مقاولات تبقى مستقلة | Une entente entre firmes restant indépendantes | A deal between firms that stay independent", "يحد المنافسة دون اندماج. | Il limite la concurrence sans fusion. | It limits competition without a merger."]
      - ["الشركة القابضة | La holding | A holding company", "مؤسسة مالية تملك أسهم شركات أخرى | Une société détenant les actions d’autres firmes | A firm that owns other firms’ shares", "تراقب ولا تنتج. | Elle contrôle sans produire. | It controls without producing."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الليبرالية | Le libéralisme | Liberalism", "مذهب حرية المبادرة والسوق | La doctrine de la libre entreprise | The doctrine of free enterprise", "من روادها آدم سميث. | Adam Smith l’inspire. | Adam Smith inspired it."]
      - ["الماركسية | Le marxisme | Marxism", "مذهب يفسر التاريخ بصراع الطبقات | La doctrine de la lutte des classes | The doctrine of class struggle", "شارك إنجلز في صياغتها. | Engels y contribue. | Engels helped shape it."]
      - ["الاشتراكية الطوباوية | Le socialisme utopique | Utopian socialism", "إصلاح المجتمع بجماعات نموذجية | La réforme par des communautés modèles | Reform through model communities", "من روادها أوين وفورييه. | Owen et Fourier l’incarnent. | Owen and Fourier led it."]
      - ["الفوضوية | L’anarchisme | Anarchism", "مذهب يرفض كل دولة | La doctrine qui rejette tout État | The doctrine that rejects any state", "من روادها باكونين. | Bakounine le défend. | Bakunin argued for it."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "تشتري مصفاة نفط عشرين مصفاة منافسة وتدمجها. | Un raffineur absorbe vingt raffineries rivales. | An oil refiner absorbs twenty rival refineries.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التركيز الأفقي | La concentration horizontale | Horizontal integration", "اندماج مقاولات لها النشاط نفسه | La fusion d’entreprises de même activité | The merger of firms doing the same work", "يختفي المنافسون. | Des concurrents disparaissent. | Competitors disappear.", "التركيز العمودي | La concentration verticale | Vertical integration", "الكارتيل | Le cartel | A cartel"]
      - [4, "يملك كروب المناجم والأفران ومصانع المدافع. | Krupp possède mines, hauts fourneaux et usines de canons. | Krupp owns mines, furnaces and gun factories.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التركيز العمودي | La concentration verticale | Vertical integration", "امتلاك مراحل الإنتاج المتتالية | La maîtrise des étapes successives de production | Owning successive stages of production", "من المادة الخام إلى البيع. | De la matière première à la vente. | From raw material to sale.", "الكارتيل | Le cartel | A cartel", "الشركة القابضة | La holding | A holding company"]
      - [4, "يحدد منتجو الفحم سعرا موحدا ويحتفظ كل منهم بشركته. | Des producteurs de charbon fixent un prix commun, chacun gardant sa firme. | Coal producers fix a common price, each keeping his firm.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الكارتيل | Le cartel | A cartel", "اتفاق بين مقاولات تبقى مستقلة | Une entente entre firmes restant indépendantes | A deal between firms that stay independent", "يحد المنافسة دون اندماج. | Il limite la concurrence sans fusion. | It limits competition without a merger.", "الشركة القابضة | La holding | A holding company", "التركيز الأفقي | La concentration horizontale | Horizontal integration"]
      - [4, "«على الدولة أن تترك العرض والطلب يحددان الأجور.» | « L’État doit laisser l’offre et la demande fixer les salaires. » | “The state should let supply and demand set wages.”", "ما هذا التيار؟ | Quel est ce courant ? | Which movement is this?", "الليبرالية | Le libéralisme | Liberalism", "مذهب حرية المبادرة والسوق | La doctrine de la libre entreprise | The doctrine of free enterprise", "من روادها آدم سميث. | Adam Smith l’inspire. | Adam Smith inspired it.", "الماركسية | Le marxisme | Marxism", "الاشتراكية الطوباوية | Le socialisme utopique | Utopian socialism"]
      - [4, "يبني صناعي قرية تعاونية ليقنع العالم بالقدوة. | Un industriel bâtit un village coopératif pour convaincre par l’exemple. | A manufacturer builds a cooperative village to persuade by example.", "ما هذا التيار؟ | Quel est ce courant ? | Which movement is this?", "الاشتراكية الطوباوية | Le socialisme utopique | Utopian socialism", "إصلاح المجتمع بجماعات نموذجية | La réforme par des communautés modèles | Reform through model communities", "من روادها أوين وفورييه. | Owen et Fourier l’incarnent. | Owen and Fourier led it.", "الفوضوية | L’anarchisme | Anarchism", "الليبرالية | Le libéralisme | Liberalism"]
      - [5, "«على العمال الاستيلاء على الدولة لإلغاء ملكية المصانع الخاصة.» | « Les ouvriers doivent prendre l’État pour abolir la propriété privée des usines. » | “Workers must seize the state to end private ownership of factories.”", "ما هذا التيار؟ | Quel est ce courant ? | Which movement is this?", "الماركسية | Le marxisme | Marxism", "مذهب يفسر التاريخ بصراع الطبقات | La doctrine de la lutte des classes | The doctrine of class struggle", "شارك إنجلز في صياغتها. | Engels y contribue. | Engels helped shape it.", "الاشتراكية الطوباوية | Le socialisme utopique | Utopian socialism", "الفوضوية | L’anarchisme | Anarchism"]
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
    prompt: "أي حدث يوافق سنة 1769؟ | Quel événement date de 1769 ? | Which event dates from 1769?"
    answer: "براءة آلة واط البخارية | Brevet de la machine de Watt | Watt’s steam engine patent"
    distractors: ["البيان الشيوعي | Manifeste communiste | Communist Manifesto", "خط التجميع عند فورد | Chaîne de montage de Ford | Ford’s assembly line"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1848: البيان الشيوعي | Ce repère permet d’écarter un événement.\n1848 : Manifeste communiste | This date rules out one event.\n1848: Communist Manifesto"
    explanation: "1769: براءة آلة واط البخارية\n1848: البيان الشيوعي\n1913: خط التجميع عند فورد | 1769 : Brevet de la machine de Watt\n1848 : Manifeste communiste\n1913 : Chaîne de montage de Ford | 1769: Watt’s steam engine patent\n1848: Communist Manifesto\n1913: Ford’s assembly line"
    picture: {"type": "timeline", "events": [[1769, "?"], [1848, "…"], [1913, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1864؟ | Quel événement date de 1864 ? | Which event dates from 1864?"
    answer: "الأممية الأولى | Première Internationale | First International"
    distractors: ["خط ليفربول ومانشستر الحديدي | Ligne Liverpool-Manchester | Liverpool-Manchester railway", "خط التجميع عند فورد | Chaîne de montage de Ford | Ford’s assembly line"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1830: خط ليفربول ومانشستر الحديدي | Ce repère permet d’écarter un événement.\n1830 : Ligne Liverpool-Manchester | This date rules out one event.\n1830: Liverpool-Manchester railway"
    explanation: "1830: خط ليفربول ومانشستر الحديدي\n1864: الأممية الأولى\n1913: خط التجميع عند فورد | 1830 : Ligne Liverpool-Manchester\n1864 : Première Internationale\n1913 : Chaîne de montage de Ford | 1830: Liverpool-Manchester railway\n1864: First International\n1913: Ford’s assembly line"
    picture: {"type": "timeline", "events": [[1830, "…"], [1864, "?"], [1913, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1848؟ | Quel événement date de 1848 ? | Which event dates from 1848?"
    answer: "البيان الشيوعي | Manifeste communiste | Communist Manifesto"
    distractors: ["خط ليفربول ومانشستر الحديدي | Ligne Liverpool-Manchester | Liverpool-Manchester railway", "الأممية الأولى | Première Internationale | First International"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1830: خط ليفربول ومانشستر الحديدي | Ce repère permet d’écarter un événement.\n1830 : Ligne Liverpool-Manchester | This date rules out one event.\n1830: Liverpool-Manchester railway"
    explanation: "1830: خط ليفربول ومانشستر الحديدي\n1848: البيان الشيوعي\n1864: الأممية الأولى | 1830 : Ligne Liverpool-Manchester\n1848 : Manifeste communiste\n1864 : Première Internationale | 1830: Liverpool-Manchester railway\n1848: Communist Manifesto\n1864: First International"
    picture: {"type": "timeline", "events": [[1830, "…"], [1848, "?"], [1864, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["براءة آلة واط البخارية | Brevet de la machine de Watt | Watt’s steam engine patent", "خط ليفربول ومانشستر الحديدي | Ligne Liverpool-Manchester | Liverpool-Manchester railway", "خط التجميع عند فورد | Chaîne de montage de Ford | Ford’s assembly line"]
    hint: "أستعين بهذا التاريخ:\n1830: خط ليفربول ومانشستر الحديدي | Aide-toi de ce repère.\n1830 : Ligne Liverpool-Manchester | Use this date as a guide.\n1830: Liverpool-Manchester railway"
    explanation: "1769: براءة آلة واط البخارية\n1830: خط ليفربول ومانشستر الحديدي\n1913: خط التجميع عند فورد | 1769 : Brevet de la machine de Watt\n1830 : Ligne Liverpool-Manchester\n1913 : Chaîne de montage de Ford | 1769: Watt’s steam engine patent\n1830: Liverpool-Manchester railway\n1913: Ford’s assembly line"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["براءة آلة واط البخارية | Brevet de la machine de Watt | Watt’s steam engine patent", "البيان الشيوعي | Manifeste communiste | Communist Manifesto", "الأممية الأولى | Première Internationale | First International"]
    hint: "أستعين بهذا التاريخ:\n1848: البيان الشيوعي | Aide-toi de ce repère.\n1848 : Manifeste communiste | Use this date as a guide.\n1848: Communist Manifesto"
    explanation: "1769: براءة آلة واط البخارية\n1848: البيان الشيوعي\n1864: الأممية الأولى | 1769 : Brevet de la machine de Watt\n1848 : Manifeste communiste\n1864 : Première Internationale | 1769: Watt’s steam engine patent\n1848: Communist Manifesto\n1864: First International"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["براءة آلة واط البخارية | Brevet de la machine de Watt | Watt’s steam engine patent", "خط ليفربول ومانشستر الحديدي | Ligne Liverpool-Manchester | Liverpool-Manchester railway", "البيان الشيوعي | Manifeste communiste | Communist Manifesto", "الأممية الأولى | Première Internationale | First International"]
    hint: "أستعين بهذا التاريخ:\n1830: خط ليفربول ومانشستر الحديدي | Aide-toi de ce repère.\n1830 : Ligne Liverpool-Manchester | Use this date as a guide.\n1830: Liverpool-Manchester railway"
    explanation: "1769: براءة آلة واط البخارية\n1830: خط ليفربول ومانشستر الحديدي\n1848: البيان الشيوعي\n1864: الأممية الأولى | 1769 : Brevet de la machine de Watt\n1830 : Ligne Liverpool-Manchester\n1848 : Manifeste communiste\n1864 : Première Internationale | 1769: Watt’s steam engine patent\n1830: Liverpool-Manchester railway\n1848: Communist Manifesto\n1864: First International"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["خط ليفربول ومانشستر الحديدي | Ligne Liverpool-Manchester | Liverpool-Manchester railway", "البيان الشيوعي | Manifeste communiste | Communist Manifesto", "الأممية الأولى | Première Internationale | First International", "خط التجميع عند فورد | Chaîne de montage de Ford | Ford’s assembly line"]
    hint: "أستعين بهذا التاريخ:\n1848: البيان الشيوعي | Aide-toi de ce repère.\n1848 : Manifeste communiste | Use this date as a guide.\n1848: Communist Manifesto"
    explanation: "1830: خط ليفربول ومانشستر الحديدي\n1848: البيان الشيوعي\n1864: الأممية الأولى\n1913: خط التجميع عند فورد | 1830 : Ligne Liverpool-Manchester\n1848 : Manifeste communiste\n1864 : Première Internationale\n1913 : Chaîne de montage de Ford | 1830: Liverpool-Manchester railway\n1848: Communist Manifesto\n1864: First International\n1913: Ford’s assembly line"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "لماذا تعاظم دور الأبناك في الصناعة؟ | Pourquoi les banques pèsent-elles davantage dans l’industrie ? | Why did banks gain influence in industry?"
    answer: "فاقت الاستثمارات ثروة الأسر | Les besoins dépassent les fortunes familiales | Investment outgrew family fortunes"
    distractors: ["صارت الآلات أبسط وأرخص | Les machines deviennent simples et peu chères | Machines became simpler and cheaper", "منعت الدول إصدار الأسهم | Les États interdisent les actions | States banned the issue of shares"]
    hint: "كم تكلف سكة حديد؟ | Que coûte un chemin de fer ? | What does a railway cost?"
    explanation: "تطلبت المشاريع الكبرى تجميع الادخار، فنشأت الرأسمالية المالية. | Les grands projets exigent l’épargne collective : c’est le capitalisme financier. | Big projects needed pooled savings, giving rise to finance capitalism."
  - difficulty: 5
    prompt: "ما الذي يميز الثورة الصناعية الثانية؟ | Qu’est-ce qui distingue la deuxième révolution industrielle ? | What marked the second industrial revolution?"
    answer: "الكهرباء والنفط والكيمياء | Électricité, pétrole et chimie | Electricity, oil and chemicals"
    distractors: ["الفحم والبخار والنسيج | Charbon, vapeur et textile | Coal, steam and textiles", "الذرة والحاسوب والفضاء | Atome, informatique et espace | Atoms, computers and space"]
    hint: "بدأت نحو 1870م. | Elle débute vers 1870. | It began around 1870."
    explanation: "أضافت طاقات جديدة إلى فحم الثورة الأولى. | De nouvelles énergies s’ajoutent au charbon de la première. | New energy sources joined the coal of the first."
  - difficulty: 5
    prompt: "ما الذي يفسر هذا التطور في سكان لندن (بالملايين تقريبا)؟ | Qu’est-ce qui contribue à cette évolution de Londres (millions d’habitants, environ) ? | What helps explain this change in London (approximate millions of people)?"
    answer: "الهجرة القروية | L’exode rural | Migration from the countryside"
    distractors: ["الهجرة إلى أمريكا | L’émigration en Amérique | Emigration to North America", "ارتفاع الوفيات | La hausse de la mortalité | A rise in the death rate"]
    hint: "أين توجد فرص الشغل؟ | Où sont les emplois ? | Where were the jobs?"
    explanation: "جذبت المدن القرويين، وانضاف إلى ذلك التزايد الطبيعي. | La ville attire les ruraux, en plus de l’accroissement naturel. | Cities drew villagers, on top of natural increase."
    picture: {"type": "barChart", "bars": [["1801", 1], ["1861", 3], ["1891", 6]]}
  - difficulty: 5
    prompt: "لماذا سن بسمارك تأمينات للعمال؟ | Pourquoi Bismarck crée-t-il des assurances ouvrières ? | Why did Bismarck create workers’ insurance?"
    answer: "لإضعاف جاذبية الاشتراكية | Pour affaiblir le socialisme | To weaken socialism’s appeal"
    distractors: ["لإلغاء الملكية الخاصة | Pour abolir la propriété privée | To abolish private property", "لتقليص دور الدولة | Pour réduire le rôle de l’État | To shrink the role of the state"]
    hint: "كان محافظا يخشى الثورة. | Ce conservateur craint la révolution. | This conservative feared revolution."
    explanation: "أراد كسب ولاء العمال بتحسين أوضاعهم. | Il veut attacher les ouvriers à l’État. | He wanted to win workers’ loyalty to the state."
  - difficulty: 5
    prompt: "أرتب حلقات أزمة فائض الإنتاج من السبب إلى النتيجة. | Ordonne une crise de surproduction, de la cause à l’effet. | Order an overproduction crisis from cause to effect."
    sequence: ["الإنتاج يفوق الطلب | L’offre dépasse la demande | Output exceeds demand", "تنخفض الأسعار والأرباح | Prix et profits chutent | Prices and profits fall", "تفلس المصانع | Des usines font faillite | Factories go bankrupt", "يفقد عمالها شغلهم | Leurs ouvriers sont au chômage | Their workers lose their jobs"]
    hint: "ماذا يحدث لسلعة لا تباع؟ | Que devient un produit invendu ? | What happens to unsold goods?"
    explanation: "يخفض الفائض الأسعار، فتنهار المقاولات وتنتشر البطالة. | Le surplus fait baisser les prix, d’où faillites et chômage. | A surplus lowers prices, causing bankruptcies and unemployment."
