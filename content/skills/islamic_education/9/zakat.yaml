order: 4
title: "الزكاة: أحكامها ومقاصدها | La zakat : règles et finalités | Zakat: rules and aims"
remedial: islamic_education-6-fasting
explanation: "*الزكاة* حق واجب في مال بلغ *النصاب*. في النقود والتجارة يُخرج 2,5% بعد مرور *الحول*. وفي الزرع يُخرج عند الحصاد 10% إن سُقي بالمطر، و5% إن سُقي بكلفة. ومصارفها ثمانية. | La *zakat* est due sur un bien qui atteint le *nissab*. Sur l’argent et le commerce, on verse 2,5 % après *une année lunaire*. Sur les récoltes, on verse à la moisson 10 % si la pluie les arrose et 5 % si l’irrigation est coûteuse. Elle a huit catégories de bénéficiaires. | *Zakat* is due on wealth that reaches the *nisab*. On money and trade it is 2.5% after *one lunar year*. On crops it is paid at harvest: 10% if rain-fed and 5% if irrigated at a cost. It has eight categories of recipients."
example: "زكاة مدخرات قدرها 160 000 درهم حال عليها الحول: $160 000 ÷ 40 = 4 000$ درهم. | Zakat d’une épargne de 160 000 DH gardée un an : $160 000 ÷ 40 = 4 000$ DH. | Zakat on savings of 160 000 DH held for a year: $160 000 ÷ 40 = 4 000$ DH."
picture: coin
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["النصاب | Le nissab | The nisab", "أقل مقدار تجب فيه الزكاة | le seuil à partir duquel la zakat est due | the least amount on which zakat is due", "هو في الذهب نحو 85 غراما. | Pour l’or, c’est environ 85 grammes. | For gold it is about 85 grams.", "ادخر سعيد 500 درهم سنة كاملة، فلم تجب عليه زكاة لغياب شرط. | Saïd garde 500 DH un an, mais ne doit rien : une condition manque. | Said keeps 500 DH for a year but owes nothing: one condition is missing.", "الحول | Le hawl | The hawl", "زكاة الفطر | La zakat al-fitr | Zakat al-fitr", "مرور سنة قمرية على المال | l’écoulement d’une année lunaire | the passing of a lunar year", "صاع من القوت عن كل فرد في آخر رمضان | une mesure de nourriture par personne à la fin du ramadan | a measure of food per person as Ramadan ends"]
      - ["الحول | Le hawl | The hawl", "مرور سنة قمرية على المال | l’écoulement d’une année lunaire | the passing of a lunar year", "لا يُشترط في الزرع. | Il n’est pas exigé pour les récoltes. | It is not required for crops.", "ملكت نادية ثروة قبل شهرين فقط، فلم تجب زكاتها بعد لغياب شرط. | Nadia est riche depuis deux mois et ne doit encore rien : une condition manque. | Nadia became rich two months ago and owes nothing yet: one condition is missing.", "النصاب | Le nissab | The nisab", "صدقة التطوع | L’aumône volontaire | Voluntary charity", "أقل مقدار تجب فيه الزكاة | le seuil à partir duquel la zakat est due | the least amount on which zakat is due", "عطاء مستحب بلا قدر محدد | un don recommandé sans montant fixé | a recommended gift with no set amount"]
      - ["زكاة الفطر | La zakat al-fitr | Zakat al-fitr", "صاع من القوت عن كل فرد في آخر رمضان | une mesure de nourriture par personne à la fin du ramadan | a measure of food per person as Ramadan ends", "تتعلق بالأشخاص لا بالثروة. | Elle se compte par tête. | It is counted per head.", "يخرج أب قمحا بعدد أفراد أسرته قبل صلاة العيد. | Avant la prière de l’Aïd, un père donne du blé pour chaque membre du foyer. | Before the Eid prayer a father gives wheat for each family member.", "صدقة التطوع | L’aumône volontaire | Voluntary charity", "عروض التجارة | Les marchandises | Trade goods", "عطاء مستحب بلا قدر محدد | un don recommandé sans montant fixé | a recommended gift with no set amount", "سلع معدة للبيع بقصد الربح | des biens destinés à la vente | items held for sale at a profit"]
      - ["صدقة التطوع | L’aumône volontaire | Voluntary charity", "عطاء مستحب بلا قدر محدد | un don recommandé sans montant fixé | a recommended gift with no set amount", "لا إثم في تركها. | L’omettre n’est pas un péché. | Omitting it is no sin.", "تتبرع تلميذة بعشرة دراهم من مصروفها في أي وقت شاءت. | Une élève donne dix dirhams de son argent de poche quand elle le souhaite. | A pupil gives ten dirhams of pocket money whenever she likes.", "زكاة الفطر | La zakat al-fitr | Zakat al-fitr", "عروض التجارة | Les marchandises | Trade goods", "صاع من القوت عن كل فرد في آخر رمضان | une mesure de nourriture par personne à la fin du ramadan | a measure of food per person as Ramadan ends", "سلع معدة للبيع بقصد الربح | des biens destinés à la vente | items held for sale at a profit"]
      - ["عروض التجارة | Les marchandises | Trade goods", "سلع معدة للبيع بقصد الربح | des biens destinés à la vente | items held for sale at a profit", "تُزكى بحسب قيمتها. | On calcule sur leur valeur. | Zakat is worked out on their value.", "يقوّم صاحب دكان ما في رفوفه كل سنة ليحسب زكاته. | Chaque année, un épicier évalue son stock pour calculer sa zakat. | Each year a grocer values his stock to work out his zakat.", "زكاة الفطر | La zakat al-fitr | Zakat al-fitr", "صدقة التطوع | L’aumône volontaire | Voluntary charity", "صاع من القوت عن كل فرد في آخر رمضان | une mesure de nourriture par personne à la fin du ramadan | a measure of food per person as Ramadan ends", "عطاء مستحب بلا قدر محدد | un don recommandé sans montant fixé | a recommended gift with no set amount"]
      - ["الغارم | L’endetté | The debtor", "من عجز عن أداء ما استلفه في حلال | celui qui ne peut rembourser un emprunt licite | one unable to repay a lawful loan", "له دائنون. | Il a des créanciers. | He has creditors.", "اقترض رجل لعلاج ابنه، وحل الأجل وليس معه شيء. | Un homme a emprunté pour soigner son fils et n’a rien à l’échéance. | A man borrowed for his son’s treatment and has nothing when payment falls due.", "ابن السبيل | Le voyageur en détresse | The stranded traveller", "العامل عليها | Le collecteur | The collector", "غريب انقطع عن ماله وبلده | un étranger coupé de ses biens et de son pays | a stranger cut off from his money and home", "المكلف بجمع الزكاة وتوزيعها | celui qui est chargé de recueillir et répartir la zakat | one appointed to gather and share out zakat"]
      - ["ابن السبيل | Le voyageur en détresse | The stranded traveller", "غريب انقطع عن ماله وبلده | un étranger coupé de ses biens et de son pays | a stranger cut off from his money and home", "قد يكون غنيا في موطنه. | Il peut être riche chez lui. | He may be rich at home.", "فقد تاجر ماله بعيدا عن مدينته، ولا يجد ما يعود به. | Loin de sa ville, un marchand perd tout et ne peut pas rentrer. | Far from his city, a merchant loses everything and cannot get back.", "الغارم | L’endetté | The debtor", "العامل عليها | Le collecteur | The collector", "من عجز عن أداء ما استلفه في حلال | celui qui ne peut rembourser un emprunt licite | one unable to repay a lawful loan", "المكلف بجمع الزكاة وتوزيعها | celui qui est chargé de recueillir et répartir la zakat | one appointed to gather and share out zakat"]
      - ["العامل عليها | Le collecteur | The collector", "المكلف بجمع الزكاة وتوزيعها | celui qui est chargé de recueillir et répartir la zakat | one appointed to gather and share out zakat", "يأخذ مقابل جهده. | Il est payé pour son travail. | He is paid for his work.", "يُعطى موظف من الزكاة وهو غير محتاج، لأنه يحصي المواشي للجباية. | Un agent aisé reçoit une part, car il recense les troupeaux imposables. | A well-off official gets a share because he counts the herds that are liable.", "الغارم | L’endetté | The debtor", "ابن السبيل | Le voyageur en détresse | The stranded traveller", "من عجز عن أداء ما استلفه في حلال | celui qui ne peut rembourser un emprunt licite | one unable to repay a lawful loan", "غريب انقطع عن ماله وبلده | un étranger coupé de ses biens et de son pays | a stranger cut off from his money and home"]
items:
  - table: terms
    difficulty: 1
    prompt: "ما الذي يناسب هذا الوصف؟\n{meaning} | À quoi correspond cette description ?\n{meaning} | What matches this description?\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [3, 8]
    difficulty: 2
    prompt: "أختار الوصف الصحيح.\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 3
    prompt: "بلغت مدخرات 120 000 درهم النصاب وحال عليها الحول. كم درهما زكاتها؟ | Une épargne de 120 000 DH atteint le nissab depuis un an. Quelle est sa zakat, en DH ? | Savings of 120 000 DH have been above the nisab for a year. What is the zakat, in DH?"
    number: 3000
    hint: "ربع العشر يعني القسمة على 40. | Prendre 2,5 %, c’est diviser par 40. | Taking 2.5% means dividing by 40."
    explanation: "$120 000 ÷ 40 = 3 000$"
  - difficulty: 3
    prompt: "حصد فلاح 60 قنطارا من قمح سقاه المطر. كم قنطارا يخرج زكاة؟ | Un paysan récolte 60 quintaux de blé arrosé par la pluie. Combien de quintaux donne-t-il en zakat ? | A farmer harvests 60 quintals of rain-fed wheat. How many quintals does he give as zakat?"
    number: 6
    hint: "ما سُقي بلا كلفة ففيه العشر. | Sans frais d’arrosage, on donne le dixième. | With no watering costs, a tenth is due."
    explanation: "الواجب العشر: $60 ÷ 10 = 6$. | Le dixième est dû : $60 ÷ 10 = 6$. | A tenth is due: $60 ÷ 10 = 6$."
  - difficulty: 3
    prompt: "ألمس ما لا زكاة فيه. | Touche ce qui n’est pas soumis à la zakat. | Tap what is not subject to zakat."
    sentence: "النقود، الغنم، <المسكن>، القمح | épargne, moutons, <domicile>, blé | savings, sheep, <home>, wheat"
    hint: "أبحث عما هو للاستعمال الشخصي. | Cherche un bien d’usage personnel. | Look for something kept for personal use."
    explanation: "بيت السكنى ليس مالا معدا للنماء. | Le logement qu’on habite n’est pas un bien productif. | The house one lives in is not wealth held for growth."
  - difficulty: 3
    prompt: "متى تُخرج زكاة الحبوب؟ | Quand verse-t-on la zakat des céréales ? | When is zakat on grain paid?"
    answer: "عند الحصاد | À la moisson | At harvest"
    distractors: ["عند البذر | Aux semailles | At sowing", "بعد سنة من التخزين | Après un an de stockage | After a year in storage"]
    hint: "متى يكتمل نماء الزرع؟ | Quand la culture a-t-elle fini de croître ? | When has the crop finished growing?"
    explanation: "لا يُنتظر الحول في الزرع، بل يُزكى حين يُجنى. | On n’attend pas un an : on donne en récoltant. | No year is awaited: it is paid when the crop comes in."
  - difficulty: 3
    prompt: "لمن لا يجوز أن يدفع الرجل زكاته؟ | À qui un homme ne peut-il pas verser sa zakat ? | To whom may a man not give his zakat?"
    answer: "ابنه الصغير | À son jeune fils | His young son"
    distractors: ["جاره الفقير | À son voisin pauvre | His poor neighbour", "ابن عمه المدين | À son cousin endetté | His indebted cousin"]
    hint: "من تجب عليه نفقته أصلا؟ | Qui doit-il déjà entretenir ? | Whom must he already support?"
    explanation: "لا تُدفع لمن تلزم نفقته، لأن نفعها يعود على المزكي. | Il ne peut la donner à une personne à sa charge. | It cannot go to someone he is bound to support."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nما المفهوم المقصود؟ | {case}\nDe quelle notion s’agit-il ? | {case}\nWhich concept is involved?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nما المفهوم المقصود؟ | {case}\nDe quelle notion s’agit-il ? | {case}\nWhich concept is involved?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    picture: { type: table, rows: [["البند | Poste | Item", "DH"], ["السلع | Marchandises | Goods", "150 000"], ["النقود | Caisse | Cash", "70 000"], ["ديون عليه | Dettes à payer | Debts to pay", "20 000"]] }
    prompt: "هذا جرد تاجر عند تمام الحول، وماله فوق النصاب ولا يملك غيره. كم درهما زكاته؟ | Voici tous les biens d’un commerçant en fin d’année, au-dessus du nissab. Quelle est sa zakat, en DH ? | This is all a trader owns at year’s end, above the nisab. What is his zakat, in DH?"
    number: 5000
    hint: "أجمع السلع والنقود، وأطرح الديون، ثم آخذ ربع العشر. | Additionne marchandises et caisse, retire les dettes, puis prends 2,5 %. | Add goods and cash, subtract debts, then take 2.5%."
    explanation: "الوعاء 200 000 درهم، والزكاة $200 000 ÷ 40 = 5 000$. | La base est de 200 000 DH, et $200 000 ÷ 40 = 5 000$. | The base is 200 000 DH, and $200 000 ÷ 40 = 5 000$."
  - difficulty: 5
    prompt: "جنت فلّاحة 80 قنطارا من الذرة، سقتها بمضخة تكلفها وقودا. كم قنطارا تخرج زكاة؟ | Une agricultrice récolte 80 quintaux de maïs irrigué à l’aide d’une motopompe. Combien de quintaux donne-t-elle en zakat ? | A farmer harvests 80 quintals of maize watered with a diesel pump. How many quintals does she give as zakat?"
    number: 4
    hint: "الكلفة تخفض الواجب إلى النصف. | Les frais divisent le taux par deux. | The cost halves the rate."
    explanation: "الواجب نصف العشر: $80 ÷ 20 = 4$. | Le taux est de 5 % : $80 ÷ 20 = 4$. | The rate is 5%: $80 ÷ 20 = 4$."
  - difficulty: 5
    prompt: "نصاب الذهب 85 غراما. إذا فرضنا أن الغرام بـ 800 درهم، فكم درهما يبلغ النصاب؟ | Le nissab de l’or est de 85 grammes. Si le gramme vaut 800 DH, quel est le nissab, en DH ? | The gold nisab is 85 grams. If a gram costs 800 DH, what is the nisab, in DH?"
    number: 68000
    hint: "أضرب الوزن في ثمن الغرام. | Multiplie le poids par le prix du gramme. | Multiply the weight by the price per gram."
    explanation: "$85 × 800 = 68 000$"
  - difficulty: 5
    prompt: "لماذا كانت زكاة الزرع المسقي بكلفة أقل؟ | Pourquoi le taux de la zakat est-il plus bas quand l’irrigation est coûteuse ? | Why is the zakat rate lower when irrigation is costly?"
    answer: "مراعاة لنفقات الفلاح | Pour tenir compte des frais | To allow for the farmer’s costs"
    distractors: ["لأن محصوله أقل جودة | Car la récolte est moins bonne | Because the crop is poorer", "لصرف الناس عن السقي | Pour décourager l’irrigation | To discourage irrigation"]
    hint: "من يدفع ثمن الماء في كل حالة؟ | Qui paie l’eau dans chaque cas ? | Who pays for the water in each case?"
    explanation: "توازن الزكاة بين حق الفقير وجهد المالك. | La zakat équilibre le droit du pauvre et l’effort du propriétaire. | Zakat balances the poor’s right with the owner’s effort."
  - difficulty: 5
    prompt: "مكّنت الزكاة خياطا فقيرا من شراء آلة، فصار بعد سنوات يزكي. أي مقصد تحقق؟ | Grâce à la zakat, un tailleur pauvre s’équipe. Des années après, il la verse à son tour. Quel but est atteint ? | Zakat lets a poor tailor buy a machine. Years later he pays zakat himself. Which aim is met?"
    answer: "نقل المحتاج إلى الإنتاج | Rendre le pauvre autonome | Making the needy self-reliant"
    distractors: ["تسوية جميع الثروات | Égaliser toutes les fortunes | Making all fortunes equal", "إدامة الاعتماد على الغير | Prolonger la dépendance | Prolonging dependence"]
    hint: "أقارن حاله قبل وبعد. | Compare sa situation avant et après. | Compare his state before and after."
    explanation: "الزكاة تنمية أيضا: تحول الآخذ إلى معط. | La zakat développe : celui qui recevait finit par donner. | Zakat also develops: a receiver becomes a giver."
