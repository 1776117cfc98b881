order: 2
title: "أزمة 1929م والحرب العالمية الثانية | La crise de 1929 et la Seconde Guerre mondiale | The 1929 crisis and the Second World War"
explanation: "انتشرت أزمة 1929م من الولايات المتحدة إلى العالم، وساعدت على صعود النازية. أدى توسع دول المحور إلى حرب انتهت سنة 1945م ببروز قوتين عظميين. | Partie des États-Unis, la crise de 1929 gagne le monde et favorise le nazisme. L’expansion de l’Axe mène à une guerre d’où sortent deux superpuissances en 1945. | The 1929 crisis spread from the United States and helped Nazism rise. Axis expansion led to a war that ended in 1945 with two superpowers."
example: "سحبت الأبناك الأمريكية أموالها، فأفلست أبناك ألمانية وارتفعت البطالة. | Les banques américaines rapatrient leurs fonds : des banques allemandes tombent et le chômage monte. | US banks withdrew their money, so German banks failed and unemployment rose."
picture: chart-decreasing
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["المضاربة | La spéculation | Speculation", "شراء أصول رهانا على ارتفاع سعرها | L’achat de titres en pariant sur leur hausse | Buying assets in a bet that prices will rise", "تغذي الفقاعات. | Elle gonfle des bulles. | It feeds bubbles."]
      - ["فائض الإنتاج | La surproduction | Overproduction", "عرض يفوق الطلب | Une offre supérieure à la demande | Supply that exceeds demand", "تتراكم المخزونات. | Les stocks s’accumulent. | Stocks pile up."]
      - ["الخطة الجديدة | Le New Deal | The New Deal", "تدخل الدولة الأمريكية لإنعاش الاقتصاد | La relance par l’État fédéral américain | US federal action to revive the economy", "أطلقها روزفلت. | Roosevelt le lance. | Roosevelt launched it."]
      - ["الاكتفاء الذاتي | L’autarcie | Autarky", "السعي إلى الاستغناء عن الواردات | La volonté de se passer d’importations | The attempt to do without imports", "اختارته الأنظمة الفاشية. | Les régimes fascistes la choisissent. | Fascist regimes chose it."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["المجال الحيوي | L’espace vital | Lebensraum", "ذريعة نازية للتوسع شرقا | Le prétexte nazi à l’expansion vers l’est | The Nazi pretext for eastward expansion", "يتعلق بالأرض والموارد. | Il s’agit de terres et de ressources. | It concerns land and resources."]
      - ["سياسة المهادنة | L’apaisement | Appeasement", "تنازلات لتفادي الحرب | Des concessions pour éviter la guerre | Concessions to avoid war", "ارتبطت بتشامبرلين. | Chamberlain l’incarne. | Chamberlain stood for it."]
      - ["الحرب الخاطفة | La guerre éclair | Blitzkrieg", "هجوم سريع بالدبابات والطائرات | Une offensive rapide de chars et d’avions | A fast attack by tanks and aircraft", "تتجنب جمود الخنادق. | Elle évite l’enlisement. | It avoids trench deadlock."]
      - ["الإبادة الجماعية | Le génocide | Genocide", "تدمير متعمد لشعب | La destruction volontaire d’un peuple | The deliberate destruction of a people", "جريمة عرّفتها اتفاقية 1948م. | Une convention de 1948 définit ce crime. | A 1948 convention defines this crime."]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يقترض موظف ليشتري أسهما يبيعها بعد أسبوع. | Un employé emprunte pour acheter des actions et les revendre en une semaine. | A clerk borrows to buy shares and resell them in a week.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "المضاربة | La spéculation | Speculation", "شراء أصول رهانا على ارتفاع سعرها | L’achat de titres en pariant sur leur hausse | Buying assets in a bet that prices will rise", "تغذي الفقاعات. | Elle gonfle des bulles. | It feeds bubbles.", "فائض الإنتاج | La surproduction | Overproduction", "الخطة الجديدة | Le New Deal | The New Deal"]
      - [4, "تحرق البرازيل بُنّا لا يجد مشتريا. | Le Brésil brûle du café, faute d’acheteurs. | Brazil burns coffee that nobody buys.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "فائض الإنتاج | La surproduction | Overproduction", "عرض يفوق الطلب | Une offre supérieure à la demande | Supply that exceeds demand", "تتراكم المخزونات. | Les stocks s’accumulent. | Stocks pile up.", "الخطة الجديدة | Le New Deal | The New Deal", "الاكتفاء الذاتي | L’autarcie | Autarky"]
      - [4, "يُشغَّل عاطلون في بناء سدود وادي تينيسي. | Des chômeurs construisent les barrages du Tennessee. | Jobless men are hired to build Tennessee Valley dams.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الخطة الجديدة | Le New Deal | The New Deal", "تدخل الدولة الأمريكية لإنعاش الاقتصاد | La relance par l’État fédéral américain | US federal action to revive the economy", "أطلقها روزفلت. | Roosevelt le lance. | Roosevelt launched it.", "الاكتفاء الذاتي | L’autarcie | Autarky", "المضاربة | La spéculation | Speculation"]
      - [4, "تقبل لندن وباريس في ميونيخ ضم السوديت. | À Munich, Londres et Paris acceptent l’annexion des Sudètes. | At Munich, London and Paris accept the Sudetenland’s annexation.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "سياسة المهادنة | L’apaisement | Appeasement", "تنازلات لتفادي الحرب | Des concessions pour éviter la guerre | Concessions to avoid war", "ارتبطت بتشامبرلين. | Chamberlain l’incarne. | Chamberlain stood for it.", "الحرب الخاطفة | La guerre éclair | Blitzkrieg", "الإبادة الجماعية | Le génocide | Genocide"]
      - [4, "تصنع ألمانيا وقودا من فحمها بدل شراء النفط. | L’Allemagne tire du carburant de son charbon au lieu d’acheter du pétrole. | Germany makes fuel from its coal instead of buying oil.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاكتفاء الذاتي | L’autarcie | Autarky", "السعي إلى الاستغناء عن الواردات | La volonté de se passer d’importations | The attempt to do without imports", "اختارته الأنظمة الفاشية. | Les régimes fascistes la choisissent. | Fascist regimes chose it.", "المضاربة | La spéculation | Speculation", "فائض الإنتاج | La surproduction | Overproduction"]
      - [5, "يقتل النازيون بشكل منظم نحو ستة ملايين يهودي. | Les nazis assassinent méthodiquement environ six millions de Juifs. | The Nazis systematically murder about six million Jews.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الإبادة الجماعية | Le génocide | Genocide", "تدمير متعمد لشعب | La destruction volontaire d’un peuple | The deliberate destruction of a people", "جريمة عرّفتها اتفاقية 1948م. | Une convention de 1948 définit ce crime. | A 1948 convention defines this crime.", "سياسة المهادنة | L’apaisement | Appeasement", "الحرب الخاطفة | La guerre éclair | Blitzkrieg"]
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
    prompt: "أي حدث يوافق سنة 1929؟ | Quel événement date de 1929 ? | Which event dates from 1929?"
    answer: "انهيار بورصة وول ستريت | Krach de Wall Street | Wall Street Crash"
    distractors: ["غزو بولونيا | Invasion de la Pologne | Invasion of Poland", "إنزال نورماندي | Débarquement de Normandie | Normandy landings"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1939: غزو بولونيا | Ce repère permet d’écarter un événement.\n1939 : Invasion de la Pologne | This date rules out one event.\n1939: Invasion of Poland"
    explanation: "1929: انهيار بورصة وول ستريت\n1939: غزو بولونيا\n1944: إنزال نورماندي | 1929 : Krach de Wall Street\n1939 : Invasion de la Pologne\n1944 : Débarquement de Normandie | 1929: Wall Street Crash\n1939: Invasion of Poland\n1944: Normandy landings"
    picture: {"type": "timeline", "events": [[1929, "?"], [1939, "…"], [1944, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1941؟ | Quel événement date de 1941 ? | Which event dates from 1941?"
    answer: "الهجوم على بيرل هاربر | Attaque de Pearl Harbor | Attack on Pearl Harbor"
    distractors: ["تعيين هتلر مستشارا | Hitler devient chancelier | Hitler becomes chancellor", "إنزال نورماندي | Débarquement de Normandie | Normandy landings"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1933: تعيين هتلر مستشارا | Ce repère permet d’écarter un événement.\n1933 : Hitler devient chancelier | This date rules out one event.\n1933: Hitler becomes chancellor"
    explanation: "1933: تعيين هتلر مستشارا\n1941: الهجوم على بيرل هاربر\n1944: إنزال نورماندي | 1933 : Hitler devient chancelier\n1941 : Attaque de Pearl Harbor\n1944 : Débarquement de Normandie | 1933: Hitler becomes chancellor\n1941: Attack on Pearl Harbor\n1944: Normandy landings"
    picture: {"type": "timeline", "events": [[1933, "…"], [1941, "?"], [1944, "…"]]}
  - difficulty: 3
    prompt: "أي حدث يوافق سنة 1939؟ | Quel événement date de 1939 ? | Which event dates from 1939?"
    answer: "غزو بولونيا | Invasion de la Pologne | Invasion of Poland"
    distractors: ["تعيين هتلر مستشارا | Hitler devient chancelier | Hitler becomes chancellor", "الهجوم على بيرل هاربر | Attaque de Pearl Harbor | Attack on Pearl Harbor"]
    hint: "أستبعد حدثا بفضل هذا التاريخ:\n1933: تعيين هتلر مستشارا | Ce repère permet d’écarter un événement.\n1933 : Hitler devient chancelier | This date rules out one event.\n1933: Hitler becomes chancellor"
    explanation: "1933: تعيين هتلر مستشارا\n1939: غزو بولونيا\n1941: الهجوم على بيرل هاربر | 1933 : Hitler devient chancelier\n1939 : Invasion de la Pologne\n1941 : Attaque de Pearl Harbor | 1933: Hitler becomes chancellor\n1939: Invasion of Poland\n1941: Attack on Pearl Harbor"
    picture: {"type": "timeline", "events": [[1933, "…"], [1939, "?"], [1941, "…"]]}
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["انهيار بورصة وول ستريت | Krach de Wall Street | Wall Street Crash", "تعيين هتلر مستشارا | Hitler devient chancelier | Hitler becomes chancellor", "إنزال نورماندي | Débarquement de Normandie | Normandy landings"]
    hint: "أستعين بهذا التاريخ:\n1933: تعيين هتلر مستشارا | Aide-toi de ce repère.\n1933 : Hitler devient chancelier | Use this date as a guide.\n1933: Hitler becomes chancellor"
    explanation: "1929: انهيار بورصة وول ستريت\n1933: تعيين هتلر مستشارا\n1944: إنزال نورماندي | 1929 : Krach de Wall Street\n1933 : Hitler devient chancelier\n1944 : Débarquement de Normandie | 1929: Wall Street Crash\n1933: Hitler becomes chancellor\n1944: Normandy landings"
  - difficulty: 3
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["انهيار بورصة وول ستريت | Krach de Wall Street | Wall Street Crash", "غزو بولونيا | Invasion de la Pologne | Invasion of Poland", "الهجوم على بيرل هاربر | Attaque de Pearl Harbor | Attack on Pearl Harbor"]
    hint: "أستعين بهذا التاريخ:\n1939: غزو بولونيا | Aide-toi de ce repère.\n1939 : Invasion de la Pologne | Use this date as a guide.\n1939: Invasion of Poland"
    explanation: "1929: انهيار بورصة وول ستريت\n1939: غزو بولونيا\n1941: الهجوم على بيرل هاربر | 1929 : Krach de Wall Street\n1939 : Invasion de la Pologne\n1941 : Attaque de Pearl Harbor | 1929: Wall Street Crash\n1939: Invasion of Poland\n1941: Attack on Pearl Harbor"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["انهيار بورصة وول ستريت | Krach de Wall Street | Wall Street Crash", "تعيين هتلر مستشارا | Hitler devient chancelier | Hitler becomes chancellor", "غزو بولونيا | Invasion de la Pologne | Invasion of Poland", "الهجوم على بيرل هاربر | Attaque de Pearl Harbor | Attack on Pearl Harbor"]
    hint: "أستعين بهذا التاريخ:\n1933: تعيين هتلر مستشارا | Aide-toi de ce repère.\n1933 : Hitler devient chancelier | Use this date as a guide.\n1933: Hitler becomes chancellor"
    explanation: "1929: انهيار بورصة وول ستريت\n1933: تعيين هتلر مستشارا\n1939: غزو بولونيا\n1941: الهجوم على بيرل هاربر | 1929 : Krach de Wall Street\n1933 : Hitler devient chancelier\n1939 : Invasion de la Pologne\n1941 : Attaque de Pearl Harbor | 1929: Wall Street Crash\n1933: Hitler becomes chancellor\n1939: Invasion of Poland\n1941: Attack on Pearl Harbor"
  - difficulty: 5
    prompt: "أرتب الأحداث من الأقدم إلى الأحدث. | Range ces événements du plus ancien au plus récent. | Order these events from earliest to latest."
    sequence: ["تعيين هتلر مستشارا | Hitler devient chancelier | Hitler becomes chancellor", "غزو بولونيا | Invasion de la Pologne | Invasion of Poland", "الهجوم على بيرل هاربر | Attaque de Pearl Harbor | Attack on Pearl Harbor", "إنزال نورماندي | Débarquement de Normandie | Normandy landings"]
    hint: "أستعين بهذا التاريخ:\n1939: غزو بولونيا | Aide-toi de ce repère.\n1939 : Invasion de la Pologne | Use this date as a guide.\n1939: Invasion of Poland"
    explanation: "1933: تعيين هتلر مستشارا\n1939: غزو بولونيا\n1941: الهجوم على بيرل هاربر\n1944: إنزال نورماندي | 1933 : Hitler devient chancelier\n1939 : Invasion de la Pologne\n1941 : Attaque de Pearl Harbor\n1944 : Débarquement de Normandie | 1933: Hitler becomes chancellor\n1939: Invasion of Poland\n1941: Attack on Pearl Harbor\n1944: Normandy landings"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "ماذا يبين المبيان عن البطالة الأمريكية (% تقريبا)؟ | Que montre ce graphique du chômage américain (en %, environ) ? | What does this chart of US unemployment (approximate %) show?"
    answer: "تحسن جزئي بعد 1933م | Une reprise partielle après 1933 | A partial recovery after 1933"
    distractors: ["عودة إلى مستوى 1929م | Un retour au niveau de 1929 | A return to the 1929 level", "تفاقم متواصل حتى 1937م | Une hausse continue jusqu’en 1937 | A steady rise until 1937"]
    hint: "أقارن العمود الأخير بسابقيه. | Compare la dernière barre aux deux autres. | Compare the last bar with both others."
    explanation: "تراجعت البطالة لكنها بقيت أعلى بكثير من 1929م. | Le chômage baisse, mais reste bien supérieur à celui de 1929. | Unemployment fell but stayed far above its 1929 level."
    picture: {"type": "barChart", "bars": [["1929", 3], ["1933", 25], ["1937", 14]]}
  - difficulty: 5
    prompt: "كيف بلغت الأزمة المستعمرات؟ | Comment la crise atteint-elle les colonies ? | How did the crisis reach the colonies?"
    answer: "بانهيار أسعار المواد الأولية | Par la chute des cours des matières premières | Raw material prices collapsed"
    distractors: ["بارتفاع الطلب على معادنها | Par la hausse de la demande de leurs minerais | Demand for their minerals soared", "بتدفق الاستثمارات عليها | Par un afflux soudain d’investissements | Foreign investment flooded in"]
    hint: "ماذا كانت تصدر؟ | Qu’exportent-elles ? | What did they export?"
    explanation: "قلصت المصانع مشترياتها، فتراجعت صادرات كفوسفاط المغرب. | Les achats baissent, comme ceux de phosphate marocain. | Purchases fell, including those of Moroccan phosphate."
  - difficulty: 5
    prompt: "لماذا وقع هتلر ميثاق 1939م مع ستالين؟ | Pourquoi Hitler signe-t-il le pacte de 1939 avec Staline ? | Why did Hitler sign the 1939 pact with Stalin?"
    answer: "لتفادي حرب على جبهتين | Pour éviter deux fronts | To avoid a two-front war"
    distractors: ["لحماية استقلال بولونيا | Pour protéger la Pologne | To protect Polish independence", "لتبني النظام الشيوعي | Pour adopter le communisme | To adopt communism"]
    hint: "أتذكر وضع ألمانيا سنة 1914م. | Pense à l’Allemagne de 1914. | Recall Germany’s position in 1914."
    explanation: "أمن الشرق مؤقتا، ثم هاجم الاتحاد السوفياتي سنة 1941م. | Il neutralise l’Est, avant d’attaquer l’URSS en 1941. | He secured the east, then attacked the USSR in 1941."
  - difficulty: 5
    prompt: "ما المشترك بين ميدواي والعلمين وستالينغراد؟ | Quel point commun ont Midway, El-Alamein et Stalingrad ? | What do Midway, El Alamein and Stalingrad share?"
    answer: "أوقفت تقدم المحور | Elles stoppent l’Axe | They halted the Axis"
    distractors: ["جرت كلها في أوروبا | Elles ont lieu en Europe | They were all in Europe", "سبقت دخول أمريكا الحرب | Elles précèdent Pearl Harbor | They preceded Pearl Harbor"]
    hint: "جرت في 1942 و1943م. | Ces batailles datent de 1942-1943. | They were fought in 1942-1943."
    explanation: "انتقلت المبادرة إلى الحلفاء في ثلاث جبهات. | Les Alliés reprennent l’initiative sur trois fronts. | The Allies took the initiative on three fronts."
  - difficulty: 5
    prompt: "كيف تغير ميزان القوى سنة 1945م؟ | Comment l’équilibre mondial change-t-il en 1945 ? | How did the balance of power change in 1945?"
    answer: "تقدمت واشنطن وموسكو على أوروبا | Washington et Moscou éclipsent l’Europe | Washington and Moscow eclipsed Europe"
    distractors: ["عززت باريس ولندن هيمنتهما | Paris et Londres renforcent leur domination | Paris and London tightened their dominance", "تزعمت طوكيو وبكين العالم | Tokyo et Pékin prennent la tête du monde | Tokyo and Beijing took the world lead"]
    hint: "من التقت جيوشهما عند نهر الإلب؟ | Quelles armées se rejoignent sur l’Elbe ? | Whose armies met at the Elbe?"
    explanation: "خرجت أوروبا مدمرة، وبرز نظام القطبين. | L’Europe est ruinée et un monde bipolaire apparaît. | Europe was ruined, and a bipolar world emerged."
