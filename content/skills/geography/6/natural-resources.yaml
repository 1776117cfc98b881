order: 4
title: "الموارد الطبيعية | Les ressources naturelles | Natural resources"
remedial: geography-5-farming-and-fishing
explanation: "الموارد الطبيعية هي ما نأخذه من الطبيعة: الماء والتربة والغابة والسمك والمعادن والطاقة. المغرب غني بالفوسفاط والسمك والشمس والريح، لكن ماءه محدود. والمورد المتجدد نفسه ينفد إذا أفرطنا في استغلاله. | Les ressources naturelles viennent de la nature : eau, sols, forêts, poissons, minerais et énergie. Le Maroc est riche en phosphate, en poisson, en soleil et en vent, mais son eau est limitée. Même une ressource renouvelable peut s’épuiser si on la surexploite. | Natural resources come from nature: water, soil, forests, fish, minerals and energy. Morocco is rich in phosphate, fish, sun and wind, but its water is limited. Even a renewable resource can run out if it is overused."
example: "يُستخرج الفوسفاط في خريبكة، ويحوَّل إلى أسمدة في الجرف الأصفر، ثم يصدَّر. | Le phosphate est extrait à Khouribga, transformé en engrais à Jorf Lasfar, puis exporté. | Phosphate is mined at Khouribga, made into fertiliser at Jorf Lasfar and then exported."
picture: pick
tables:
  resources:
    columns: [icon, name, kind, clue, nameCapitalized]
    rows:
      - - pick
        - "الفوسفاط | le phosphate | phosphate"
        - "غير متجدد | non renouvelable | non-renewable"
        - "تكوّن خلال ملايين السنين. | Il s’est formé en des millions d’années. | It formed over millions of years."
        - "الفوسفاط | Le phosphate | Phosphate"
      - - sun
        - "ضوء الشمس | la lumière du soleil | sunlight"
        - "متجدد | renouvelable | renewable"
        - "يعود كل يوم. | Elle revient chaque jour. | It returns every day."
        - "ضوء الشمس | La lumière du soleil | Sunlight"
      - - fish
        - "السمك | le poisson | fish"
        - "متجدد | renouvelable | renewable"
        - "يتكاثر إذا تركنا له الوقت. | Il se reproduit si on lui en laisse le temps. | It breeds if we give it time."
        - "السمك | Le poisson | Fish"
      - - rock
        - "معدن الفضة | le minerai d’argent | silver ore"
        - "غير متجدد | non renouvelable | non-renewable"
        - "ما يُستخرج من المنجم لا يعود. | Ce qui sort de la mine ne revient pas. | What leaves the mine does not come back."
        - "معدن الفضة | Le minerai d’argent | Silver ore"
      - - evergreen-tree
        - "خشب الغابة | le bois des forêts | forest timber"
        - "متجدد | renouvelable | renewable"
        - "تنمو أشجار جديدة. | De nouveaux arbres poussent. | New trees grow."
        - "خشب الغابة | Le bois des forêts | Forest timber"
      - - oil-drum
        - "النفط | le pétrole | oil"
        - "غير متجدد | non renouvelable | non-renewable"
        - "مخزونه ينقص مع كل برميل. | Ses réserves baissent à chaque baril. | Its reserves fall with every barrel."
        - "النفط | Le pétrole | Oil"
  uses:
    columns: [name, product, clue, difficulty1]
    rows:
      - - "الفوسفاط | le phosphate | phosphate"
        - "الأسمدة | des engrais | fertiliser"
        - "يحتاجها الفلاح لحقله. | L’agriculteur en met dans son champ. | Farmers spread it on fields."
        - 1
      - ["الحجر الكلسي | le calcaire | limestone", "الإسمنت | du ciment | cement", "يحتاجه البنّاء. | Le maçon s’en sert. | Builders use it.", 1]
      - - "لحاء البلوط الفليني | l’écorce du chêne-liège | the bark of an oak from the Maamora"
        - "السدادات | des bouchons | corks"
        - "مادة خفيفة تغلق القناني. | Cette matière légère ferme les bouteilles. | This light material seals bottles."
        - 2
      - - "النحاس | le cuivre | copper"
        - "الأسلاك الكهربائية | des fils électriques | electric wire"
        - "هو موصل جيد. | C’est un bon conducteur. | It is a good conductor."
        - 2
      - ["الطين | l’argile | clay", "الفخار | de la poterie | pottery", "تشتهر به آسفي. | Cet artisanat fait la réputation de Safi. | Safi is famous for it.", 2]
  sites:
    columns: [place, resource, clue, difficulty1]
    rows:
      - - "خريبكة | à Khouribga | Khouribga"
        - "الفوسفاط | le phosphate | phosphate"
        - "هو أول معدن يصدره المغرب. | C’est le premier minerai exporté par le pays. | It is the country’s top mineral export."
        - 2
      - - "محطة نور بورزازات | à la centrale Noor | the Noor plant"
        - "الطاقة الشمسية | l’énergie solaire | solar energy"
        - "فيها آلاف المرايا. | Elle a des milliers de miroirs. | It has thousands of mirrors."
        - 2
      - - "غابة المعمورة | dans la forêt de la Maâmora | the Maamora forest"
        - "الفلين | le liège | cork"
        - "يُنزع من جذوع البلوط. | On le retire du tronc des chênes. | It is stripped from oak trunks."
        - 2
      - - "غابات أزرو | dans la forêt d’Azrou | the Azrou forest"
        - "خشب الأرز | le bois de cèdre | cedar wood"
        - "شجره عال يعيش عليه قرد المكاك. | Les singes magots vivent dans ces grands arbres. | Macaques live in these tall trees."
        - 3
      - - "ميناء الداخلة | au port de Dakhla | the port of Dakhla"
        - "الأسماك | le poisson | fish"
        - "تعود به المراكب كل يوم. | Les bateaux en ramènent chaque jour. | Boats bring it in daily."
        - 3
  threats:
    columns: [threat, remedy, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "تراجع الغابات | le recul des forêts | shrinking forests"
        - "التشجير | reboiser | planting trees"
        - "زيادة الرعي | faire paître davantage | grazing more animals"
        - "قطع الأشجار الفتية | couper les jeunes arbres | felling young trees"
        - "يجب تعويض ما ضاع. | Il faut remplacer ce qui est perdu. | What was lost must be replaced."
        - "الأشجار الجديدة تجدد الغابة وتثبت التربة. | Les jeunes arbres renouvellent la forêt et fixent le sol. | New trees renew the forest and hold the soil."
        - 3
      - - "نقص الأسماك | la baisse des stocks de poissons | falling fish stocks"
        - "تحديد كميات الصيد | limiter les prises | limiting catches"
        - "تضييق عيون الشباك | resserrer les mailles | using finer nets"
        - "الصيد وقت التوالد | pêcher pendant la ponte | fishing at spawning time"
        - "يجب أن يبقى ما يتكاثر. | Il doit rester des reproducteurs. | Some must be left to breed."
        - "حين نصطاد أقل مما يتجدد يدوم المورد. | En pêchant moins qu’il n’en naît, la ressource dure. | Catching less than is replaced keeps the stock."
        - 3
      - - "زحف الرمال على الواحات | l’ensablement des oasis | sand burying oases"
        - "تثبيت الكثبان بالنبات | fixer les dunes | planting the dunes"
        - "اقتلاع الشجيرات | arracher les buissons | pulling up shrubs"
        - "قطع النخيل | couper les palmiers | cutting down palms"
        - "ما الذي يكسر الريح؟ | Qu’est-ce qui freine le vent ? | What slows the wind?"
        - "النباتات والحواجز تمسك الرمل. | Les plantes et les palissades retiennent le sable. | Plants and fences hold the sand."
        - 3
      - - "تلوث الأنهار | la pollution des oueds | river pollution"
        - "معالجة المياه العادمة | épurer les eaux usées | treating waste water"
        - "طمر النفايات على الضفاف | enterrer les déchets sur les berges | burying waste on the banks"
        - "الإكثار من المبيدات | utiliser plus de pesticides | using more pesticides"
        - "أتصرف قبل وصول الماء إلى النهر. | Il faut agir avant que l’eau arrive à l’oued. | Act before the water reaches the river."
        - "محطات المعالجة تزيل الملوثات. | Les stations d’épuration retirent les polluants. | Treatment plants remove pollutants."
        - 4
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أي مورد يملك المغرب أكبر احتياطي عالمي منه؟ | De quelle ressource le Maroc a-t-il les plus grandes réserves du monde ? | Of which resource does Morocco have the world’s largest reserves?"
        - "الفوسفاط | le phosphate | phosphate"
        - "الغاز الطبيعي | le gaz naturel | natural gas"
        - "الفحم الحجري | le charbon | coal"
        - "يوجد في بنكرير واليوسفية. | On en extrait à Benguerir et à Youssoufia. | It is mined at Benguerir and Youssoufia."
        - "يملك المغرب أكثر من نصف الاحتياطي العالمي المعروف. | Le Maroc détient plus de la moitié des réserves connues. | Morocco holds over half of the known reserves."
      - - "لماذا يطور المغرب طاقة الشمس والريح؟ | Pourquoi le Maroc développe-t-il le solaire et l’éolien ? | Why is Morocco developing solar and wind power?"
        - "لتقليل استيراد الوقود | pour importer moins de combustibles | to import less fuel"
        - "لتصريف فائض نفطه | pour écouler son surplus de pétrole | to use up its spare oil"
        - "لتوفير مخزونه الكبير من الغاز | pour garder ses grandes réserves de gaz | to save its large gas reserves"
        - "هل ينتج ما يكفيه من النفط؟ | Produit-il assez de pétrole ? | Does it produce enough oil?"
        - "يستورد معظم طاقته، وشمسه وريحه وفيرتان. | Il importe l’essentiel de son énergie, mais a beaucoup de soleil et de vent. | It imports most of its energy but has plenty of sun and wind."
      - - "ما دور محطة التحلية قرب أكادير؟ | À quoi sert l’usine de dessalement proche d’Agadir ? | What does the desalination plant near Agadir do?"
        - "تنتج ماء عذبا من البحر | à tirer de l’eau douce de la mer | makes fresh water from the sea"
        - "تخزن مياه الأمطار | à stocker l’eau des fortes pluies | stores water from heavy rain"
        - "تملّح السمك للتصدير | à saler le poisson à exporter | salts fish for export abroad"
        - "تعاني سوس من نقص الماء. | Le Souss manque d’eau. | The Souss is short of water."
        - "تزيل ملح ماء البحر ليصلح للشرب والسقي. | Elle retire le sel pour fournir de l’eau à boire et à irriguer. | It removes salt to give water for drinking and irrigation."
      - - "أي شجرة تنمو طبيعيا في جنوب غرب المغرب وتقاوم الجفاف؟ | Quel arbre typique du sud-ouest marocain résiste à la sécheresse ? | Which tree, typical of south-west Morocco, resists drought?"
        - "الأركان | l’arganier | the argan"
        - "الأرز | le cèdre | the cedar"
        - "الشوح | le sapin | the fir"
        - "من ثماره زيت ثمين. | Ses fruits donnent une huile précieuse. | Its fruit gives a precious oil."
        - "جذور الأركان العميقة تبلغ الماء وتحمي التربة. | Ses racines profondes trouvent l’eau et protègent le sol. | Its deep roots reach water and protect the soil."
      - - "لماذا يعد الماء موردا نادرا في المغرب؟ | Pourquoi l’eau est-elle une ressource rare au Maroc ? | Why is water scarce in Morocco?"
        - "الأمطار قليلة وغير منتظمة | les pluies sont irrégulières | rain is low and irregular"
        - "لا توجد فيه أي أنهار دائمة | le pays n’a aucun fleuve permanent | it has no year-round rivers"
        - "لم تُبن فيه أي سدود | aucun barrage n’y a été construit | no dams have been built there"
        - "أفكر في سنوات الجفاف. | Pense aux années de sécheresse. | Think of drought years."
        - "يتكرر الجفاف، بينما تزيد حاجات السكان والفلاحة. | Les sécheresses reviennent, alors que les besoins augmentent. | Droughts recur while needs keep growing."
      - - "ما التنمية المستدامة؟ | Qu’est-ce que le développement durable ? | What is sustainable development?"
        - "استعمال الموارد مع حفظها للمستقبل | utiliser les ressources en les préservant | using resources while preserving them"
        - "استهلاك الموارد كلها بأسرع ما يمكن | tout consommer le plus vite possible | using up resources as fast as we can"
        - "الامتناع عن استعمال أي مورد طبيعي | ne plus utiliser aucune ressource | never using any natural resource"
        - "أفكر في اليوم والغد معا. | Pense à aujourd’hui et à demain. | Think of today and tomorrow."
        - "نلبي حاجاتنا ونحفظ حق الأجيال المقبلة. | On répond à nos besoins en préservant ceux des générations futures. | We meet our needs while protecting those of future generations."
      - - "كيف تحافظ إعادة تدوير العلب على الموارد؟ | En quoi recycler les canettes préserve-t-il les ressources ? | How does recycling cans save resources?"
        - "نستخرج معدنا أقل | on extrait moins de minerai | less ore is mined"
        - "تمتلئ المناجم من جديد | les mines se remplissent de nouveau | mines fill up again"
        - "تكبر المطارح | les décharges grandissent | rubbish dumps grow"
        - "من أين يأتي معدن العلبة الجديدة؟ | D’où vient le métal de la nouvelle canette ? | Where does the new can’s metal come from?"
        - "يُستعمل المعدن نفسه مرات عديدة. | Le même métal sert plusieurs fois. | The same metal is used many times."
      - - "من أين تأتي مياه الفرشة الجوفية؟ | D’où vient l’eau des nappes souterraines ? | Where does groundwater come from?"
        - "من تسرب الأمطار | de la pluie infiltrée | rain soaking down"
        - "من ذوبان الصخور | des roches qui fondent | rocks that have melted"
        - "من جذور الأشجار | des racines des arbres | the roots of trees"
        - "لماذا تنخفض الآبار في الجفاف؟ | Pourquoi les puits baissent-ils en période sèche ? | Why do wells fall in a drought?"
        - "تتجدد ببطء، فيجب ألا نضخ أكثر مما يتسرب. | Elle se renouvelle lentement : il ne faut pas trop pomper. | It refills slowly, so we must not pump too much."
items:
  - table: resources
    difficulty: 1
    prompt: "{name} مورد… | {nameCapitalized} est une ressource… | As a resource, {name} is…"
    answer: "{kind}"
    distractors: 1
    hint: "{clue}"
    explanation: "{name} مورد {kind}. {clue} | C’est une ressource {kind}. {clue} | It is {kind}. {clue}"
    picture: "{icon}"
  - table: uses
    difficulty: "{difficulty1}"
    prompt: "ماذا نصنع أساسا من {name}؟ | Que fabrique-t-on surtout avec {name} ? | What is mainly made from {name}?"
    answer: "{product}"
    distractors: 2
    hint: "{clue}"
    explanation: "نصنع {product} من {name}. {clue} | Avec {name}, on fabrique {product}. {clue} | From {name} we make {product}. {clue}"
  - table: sites
    difficulty: "{difficulty1}"
    prompt: "ما المورد الذي يُستغل في {place}؟ | Quelle ressource exploite-t-on {place} ? | Which resource is {place} known for?"
    answer: "{resource}"
    distractors: 2
    hint: "{clue}"
    explanation: "مورد {place}: {resource}. {clue} | C’est {resource}. {clue} | It is known for {resource}. {clue}"
  - table: threats
    difficulty: "{difficulty1}"
    prompt: "ما الحل المناسب لمشكلة {threat}؟ | Que faire contre {threat} ? | What helps against {threat}?"
    answer: "{remedy}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 4
    prompt: "ألمس الموردين الطبيعيين. | Touche les deux ressources naturelles. | Tap the two natural resources."
    sentence: "<ماء>، إسمنت، بلاستيك، <تربة>، ورق | <eau>, ciment, plastique, <sol>, papier | <water>, cement, plastic, <soil>, paper"
    hint: "لم يُصنعا في معمل. | Elles ne sortent pas d’une usine. | They are not made in a factory."
    explanation: "الماء والتربة من الطبيعة، والباقي مواد مصنعة. | L’eau et le sol viennent de la nature. Le reste est fabriqué. | Water and soil come from nature. The rest are manufactured."
  - difficulty: 4
    prompt: "أرتب مسار الفوسفاط. | Range le parcours du phosphate. | Order the journey of phosphate."
    sequence: ["الاستخراج من المنجم | extraction à la mine | mining", "النقل إلى المصنع | transport à l’usine | carrying to the plant", "التحويل إلى أسمدة | transformation en engrais | making fertiliser", "تصدير الأسمدة | exportation des engrais | exporting fertiliser"]
    hint: "أبدأ من باطن الأرض. | Commence dans le sous-sol. | Start in the ground."
    explanation: "تحويله قبل تصديره يرفع قيمته. | Le transformer avant de l’exporter augmente sa valeur. | Processing it before export raises its value."
  - difficulty: 4
    prompt: "يبين المبيان استعمال الماء في منطقة بالنسبة المئوية. ما نسبة ما لا يذهب إلى السقي؟ | Voici l’usage de l’eau dans une région, en %. Quelle part ne sert pas à l’irrigation ? | This is an area’s water use in %. What share is not used for irrigation?"
    number: 15
    hint: "أجمع العمودين الآخرين. | Additionne les deux autres barres. | Add the other two bars."
    explanation: "$11 + 4 = 15$. السقي أكبر مستهلك. | $11 + 4 = 15$. L’irrigation consomme le plus. | $11 + 4 = 15$. Irrigation uses most."
    unit: "%"
    picture: { type: barChart, bars: [["السقي | Irrigation | Irrigation", 85], ["البيوت | Foyers | Homes", 11], ["الصناعة | Industrie | Industry", 4]] }
  - difficulty: 4
    prompt: "يحتوي منجم على 600 ألف طن، ويُستخرج منه 20 ألف طن سنويا. بعد كم سنة ينفد؟ | Une mine contient 600 000 tonnes. On en extrait 20 000 par an. Dans combien d’années sera-t-elle épuisée ? | A mine holds 600 000 tonnes, and 20 000 are dug out each year. In how many years will it run out?"
    number: 30
    hint: "المعدن لا يتجدد. | Le minerai ne se renouvelle pas. | Ore is not replaced."
    explanation: "$600 ÷ 20 = 30$"
    picture: pick
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
