order: 1
title: تحرير الطاقة في الخلية | La libération de l’énergie dans la cellule | Energy release in cells
remedial: life_earth_sciences-11-water-and-mineral-uptake
explanation: يعطي انحلال الكليكوز حمض البيروفيك وجزيئتي ATP. بوجود الأكسجين تكتمل الأكسدة في الميتوكندري بحلقة كريبس والسلسلة التنفسية. أما التخمر فهدم جزئي ضعيف المردود. | La glycolyse donne du pyruvate et 2 ATP. Avec du dioxygène, l’oxydation s’achève dans la mitochondrie par le cycle de Krebs et la chaîne respiratoire. La fermentation est une dégradation incomplète, de faible rendement. | Glycolysis gives pyruvate and 2 ATP. With oxygen, oxidation is completed in the mitochondrion by the Krebs cycle and the respiratory chain. Fermentation is an incomplete breakdown with a low yield.
example: باعتماد 38 ATP للتنفس و 2 للتخمر، يعطي التنفس طاقة أكبر 19 مرة من نفس الكليكوز. | En comptant 38 ATP par respiration et 2 par fermentation, un même glucose rapporte 19 fois plus en respiration. | Counting 38 ATP for respiration and 2 for fermentation, the same glucose yields 19 times more by respiration.
picture: microscope
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الغشاء الخارجي | membrane externe | outer membrane
        - الغشاء الخارجي | Membrane externe | Outer membrane
        - الغلاف الأملس للميتوكندري | l’enveloppe lisse de la mitochondrie | the smooth envelope of a mitochondrion
        - يلامس الجبلة الشفافة. | Elle touche le hyaloplasme. | It touches the cytosol.
      - - العرف | crête | crista
        - العرف | Crête | Crista
        - ثنية في الغشاء الداخلي للميتوكندري | un repli de la membrane interne | a fold of the inner membrane
        - يزيد المساحة الحاملة للأنزيمات. | Elle augmente la surface portant les enzymes. | It increases the area that carries enzymes.
      - - الماتريس | matrice | matrix
        - الماتريس | Matrice | Matrix
        - الحيز المركزي للميتوكندري | le compartiment central de la mitochondrie | the central space of a mitochondrion
        - سائل غني بالأنزيمات. | C’est un liquide riche en enzymes. | It is a fluid rich in enzymes.
      - - انحلال الكليكوز | glycolyse | glycolysis
        - انحلال الكليكوز | Glycolyse | Glycolysis
        - تفكيك سكر سداسي إلى جزيئتي بيروفات | la coupure d’un hexose en deux pyruvates | the splitting of a hexose into two pyruvates
        - مرحلة أولى لا تحتاج إلى أكسجين. | Cette première étape se passe de dioxygène. | This first stage needs no oxygen.
      - - حلقة كريبس | cycle de Krebs | Krebs cycle
        - حلقة كريبس | Cycle de Krebs | Krebs cycle
        - سلسلة تفاعلات تؤكسد الأستيل كليا | les réactions qui oxydent totalement l’acétyle | the reactions that fully oxidise acetyl groups
        - تحرر ثنائي أكسيد الكربون وتختزل النواقل. | Il libère du dioxyde de carbone et réduit des transporteurs. | It releases carbon dioxide and reduces carriers.
      - - التخمر | fermentation | fermentation
        - التخمر | Fermentation | Fermentation
        - هدم غير تام للكليكوز دون أكسجين | la dégradation incomplète du glucose sans dioxygène | the incomplete breakdown of glucose without oxygen
        - به يصير الحليب رائبا. | Elle change le lait en raïb. | It turns milk into yoghurt.
      - - الكرة ذات الشمراخ | sphère pédonculée | ATP synthase
        - الكرة ذات الشمراخ | Sphère pédonculée | ATP synthase
        - أنزيم يفسفر ADP بفضل تدفق البروتونات | l’enzyme qui phosphoryle l’ADP grâce aux protons | the enzyme that phosphorylates ADP using protons
        - تعمل كعنفة دقيقة. | Elle fonctionne comme une turbine. | It works like a tiny turbine.
      - - السلسلة التنفسية | chaîne respiratoire | respiratory chain
        - السلسلة التنفسية | Chaîne respiratoire | Respiratory chain
        - مركبات تنقل الإلكترونات إلى الأكسجين | les complexes menant les électrons au dioxygène | the complexes passing electrons to oxygen
        - تعيد أكسدة NADH. | Elle réoxyde le NADH. | It reoxidises NADH.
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
        - label
        - name
        - definition
        - clue
      rows:
        - - 1
          - الغشاء الخارجي | membrane externe | outer membrane
          - الغلاف الأملس للميتوكندري | l’enveloppe lisse de la mitochondrie | the smooth envelope of a mitochondrion
          - يلامس الجبلة الشفافة. | Elle touche le hyaloplasme. | It touches the cytosol.
        - - 2
          - العرف | crête | crista
          - ثنية في الغشاء الداخلي للميتوكندري | un repli de la membrane interne | a fold of the inner membrane
          - يزيد المساحة الحاملة للأنزيمات. | Elle augmente la surface portant les enzymes. | It increases the area that carries enzymes.
        - - 3
          - الماتريس | matrice | matrix
          - الحيز المركزي للميتوكندري | le compartiment central de la mitochondrie | the central space of a mitochondrion
          - سائل غني بالأنزيمات. | C’est un liquide riche en enzymes. | It is a fluid rich in enzymes.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 2
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/mitochondrion
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - انحلال الكليكوز | la glycolyse | glycolysis
          - الجبلة الشفافة | dans le hyaloplasme | in the cytosol
          - الماتريس | dans la matrice | in the matrix
          - الغشاء الداخلي | dans la membrane interne | in the inner membrane
          - تنجزه حتى الخلايا الخالية من الميتوكندريات. | Même une cellule sans mitochondrie la réalise. | Even cells without mitochondria do it.
          - توجد أنزيماته في الجبلة الشفافة. | Ses enzymes sont dans le hyaloplasme. | Its enzymes are in the cytosol.
        - - حلقة كريبس | le cycle de Krebs | the Krebs cycle
          - الماتريس | dans la matrice | in the matrix
          - الغشاء الداخلي | dans la membrane interne | in the inner membrane
          - الجبلة الشفافة | dans le hyaloplasme | in the cytosol
          - أغلب أنزيماتها ذائبة داخل الميتوكندري. | La plupart de ses enzymes sont dissoutes dans la mitochondrie. | Most of its enzymes are dissolved inside the mitochondrion.
          - يُؤكسد الأستيل في الماتريس. | L’acétyle est oxydé dans la matrice. | Acetyl groups are oxidised in the matrix.
        - - التفسفر المؤكسد | la phosphorylation oxydative | oxidative phosphorylation
          - الغشاء الداخلي | dans la membrane interne | in the inner membrane
          - الجبلة الشفافة | dans le hyaloplasme | in the cytosol
          - الماتريس | dans la matrice | in the matrix
          - يلزم حاجز يحفظ فرق تركيز البروتونات. | Il faut une barrière qui retienne les protons. | It needs a barrier that holds protons back.
          - يحمل الغشاء الداخلي السلسلة التنفسية والكرات ذات الشمراخ. | La membrane interne porte la chaîne et les sphères pédonculées. | The inner membrane carries the chain and ATP synthase.
    difficulty: 3
    prompt: 'أين تحدث هذه المرحلة: {case}؟ | Où se déroule {case} ? | Where does {case} take place?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب مراحل التنفس الخلوي. | Range les étapes de la respiration cellulaire. | Order the stages of cellular respiration.
    sequence:
      - انحلال الكليكوز | glycolyse | glycolysis
      - تكوّن الأستيل كوأنزيم A | formation d’acétyl-CoA | acetyl-CoA forms
      - حلقة كريبس | cycle de Krebs | Krebs cycle
      - السلسلة التنفسية | chaîne respiratoire | respiratory chain
    hint: يتدخل الأكسجين في النهاية. | Le dioxygène intervient à la fin. | Oxygen comes in at the end.
    explanation: يصير البيروفات أستيلا يُؤكسد، ثم تُعاد أكسدة النواقل. | Le pyruvate devient acétyle, qui est oxydé, puis les transporteurs sont réoxydés. | Pyruvate becomes acetyl, which is oxidised, then the carriers are reoxidised.
  - difficulty: 4
    prompt: أرتب أحداث التفسفر المؤكسد. | Range les événements de la phosphorylation oxydative. | Order the events of oxidative phosphorylation.
    sequence:
      - يعطي NADH إلكتروناته | le NADH cède ses électrons | NADH gives up electrons
      - تُضخ البروتونات | des protons sont pompés | protons are pumped out
      - تعود البروتونات إلى الماتريس | les protons regagnent la matrice | protons return to the matrix
      - يتحرر ATP | l’ATP est libéré | ATP is released
    hint: يُبنى فرق التركيز قبل استعماله. | Le gradient se crée avant de servir. | The gradient is built before it is used.
    explanation: يضخ تدفق الإلكترونات البروتونات، ويشغل رجوعها تركيب ATP. | Le flux d’électrons pompe les protons, dont le retour produit l’ATP. | Electron flow pumps protons, whose return drives ATP synthesis.
  - difficulty: 4
    prompt: ما مصير ثنائي الأكسجين المستهلك في التنفس؟ | Que devient le dioxygène consommé par la respiration ? | What happens to the oxygen used in respiration?
    answer: يُختزل إلى ماء | il est réduit en eau | it is reduced to water
    distractors:
      - يصير ثنائي أكسيد الكربون | il devient du dioxyde de carbone | it becomes carbon dioxide
      - يُدمج في ATP | il est incorporé à l’ATP | it is built into ATP
    hint: هو المتقبل النهائي للإلكترونات. | C’est l’accepteur final d’électrons. | It is the final electron acceptor.
    explanation: $$\mathrm{O_2} + 4\mathrm{H^+} + 4e^- \rightarrow 2\mathrm{H_2O}$$
  - difficulty: 4
    prompt: كم جزيئة $CO₂$ تحررها الأكسدة التامة لثلاث جزيئات كليكوز؟ | Combien de $CO₂$ libère l’oxydation complète de trois molécules de glucose ? | How many $CO₂$ molecules come from fully oxidising three glucose molecules?
    number: 18
    hint: صيغة الكليكوز $C₆H₁₂O₆$. | Le glucose est $C₆H₁₂O₆$. | Glucose is $C₆H₁₂O₆$.
    explanation: $3 × 6 = 18$
  - difficulty: 4
    prompt: استهلك الزرعان نفس كمية الكليكوز. أيهما حُرم من الأكسجين؟ | Ces cultures ont consommé autant de glucose. Laquelle manquait de dioxygène ? | Both cultures used the same amount of glucose. Which lacked oxygen?
    answer: B، لأنه يخمر | B, car elle fermente | B, as it ferments
    distractors:
      - A، لأنه يخمر | A, car elle fermente | A, as it ferments
      - B، لأنه يتنفس | B, car elle respire | B, as it respires
    hint: أبحث عن الحثالة العضوية. | Cherche le résidu organique. | Look for the organic residue.
    explanation: الإيثانول وضعف النمو علامتان على التخمر. | L’éthanol et la faible croissance signalent une fermentation. | Ethanol and poor growth are signs of fermentation.
    picture:
      type: table
      rows:
        - - الخميرة | Levures | Yeast
          - الكتلة المنتجة | Masse formée | Mass grown
          - الإيثانول | Éthanol | Ethanol
        - - A
          - 600 mg
          - '0'
        - - B
          - 20 mg
          - +++
  - difficulty: 5
    prompt: لماذا نمو الزرع B ضعيف رغم استهلاكه نفس الكليكوز؟ | Pourquoi la culture B pousse-t-elle peu, pour autant de glucose consommé ? | Why does culture B grow little on the same amount of glucose?
    answer: تبقى طاقة كثيرة في الإيثانول | beaucoup d’énergie reste dans l’éthanol | much energy stays in the ethanol
    distractors:
      - لا ينتج أي جزيئة ATP | elle ne produit aucune molécule d’ATP | it produces no ATP molecules at all
      - يؤكسد الكليكوز كليا | elle oxyde entièrement son glucose | it oxidises its glucose completely
    hint: الإيثانول قابل للاحتراق. | L’éthanol est un combustible. | Ethanol can be burned as fuel.
    explanation: الهدم غير تام، فلا يعطي إلا جزيئتي ATP لكل كليكوز. | La dégradation incomplète ne donne que 2 ATP par glucose. | Incomplete breakdown gives only 2 ATP per glucose.
    picture:
      type: table
      rows:
        - - الخميرة | Levures | Yeast
          - الكتلة المنتجة | Masse formée | Mass grown
          - الإيثانول | Éthanol | Ethanol
        - - A
          - 600 mg
          - '0'
        - - B
          - 20 mg
          - +++
  - difficulty: 5
    prompt: لماذا لا أثر للكليكوز؟ | Pourquoi le glucose est-il sans effet ? | Why does glucose have no effect?
    answer: تنقصها أنزيمات انحلال الكليكوز | les enzymes de la glycolyse manquent | the glycolysis enzymes are missing
    distractors:
      - تنقصها أنزيمات حلقة كريبس | les enzymes du cycle de Krebs manquent | the Krebs cycle enzymes are missing
      - تنقصها السلسلة التنفسية | la chaîne respiratoire est absente | the respiratory chain is missing
    hint: ماذا أزلنا عند عزلها؟ | Qu’a-t-on retiré en les isolant ? | What was removed in isolating them?
    explanation: يتحول الكليكوز إلى بيروفات في الجبلة الشفافة، وهي غائبة هنا. | Le glucose devient pyruvate dans le hyaloplasme, absent ici. | Glucose becomes pyruvate in the cytosol, which is absent here.
    picture:
      type: table
      rows:
        - - المادة المضافة | Ajout | Added
          - استهلاك الأكسجين | Dioxygène consommé | Oxygen used
        - - كليكوز | glucose | glucose
          - '0'
        - - بيروفات | pyruvate | pyruvate
          - +++
        - - بيروفات وسيانور | pyruvate et cyanure | pyruvate and cyanide
          - '0'
    passage: نقيس استهلاك الأكسجين في عالق من ميتوكندريات معزولة. | On mesure le dioxygène consommé par des mitochondries isolées. | The oxygen used by isolated mitochondria is measured.
  - difficulty: 5
    prompt: يكبح السيانور آخر مركب في السلسلة التنفسية. ماذا يحدث في الميتوكندري؟ | Le cyanure bloque le dernier complexe de la chaîne. Que se passe-t-il dans la mitochondrie ? | Cyanide blocks the last complex of the chain. What happens in the mitochondrion?
    answer: يتراكم NADH وينخفض ATP | le NADH s’accumule, l’ATP baisse | NADH builds up, ATP falls
    distractors:
      - ينفد NADH وينخفض ATP | le NADH s’épuise, l’ATP baisse | NADH runs out, ATP falls
      - يتراكم NADH ويرتفع ATP | le NADH s’accumule, l’ATP monte | NADH builds up, ATP rises
    hint: لم يعد للإلكترونات مخرج. | Les électrons n’ont plus d’issue. | The electrons have nowhere to go.
    explanation: لا تُعاد أكسدة النواقل، فيتوقف ضخ البروتونات. | Les transporteurs ne sont plus réoxydés et le pompage des protons cesse. | Carriers are no longer reoxidised and proton pumping stops.
    picture:
      type: table
      rows:
        - - المادة المضافة | Ajout | Added
          - استهلاك الأكسجين | Dioxygène consommé | Oxygen used
        - - كليكوز | glucose | glucose
          - '0'
        - - بيروفات | pyruvate | pyruvate
          - +++
        - - بيروفات وسيانور | pyruvate et cyanure | pyruvate and cyanide
          - '0'
    passage: نقيس استهلاك الأكسجين في عالق من ميتوكندريات معزولة. | On mesure le dioxygène consommé par des mitochondries isolées. | The oxygen used by isolated mitochondria is measured.
  - difficulty: 5
    prompt: يعطي كليكوز 4 ATP مباشرة و 10 NADH و 2 $FADH₂$. باعتماد 3 ATP لكل NADH و 2 لكل $FADH₂$، ما الحصيلة؟ | Un glucose donne 4 ATP directs, 10 NADH et 2 $FADH₂$. Avec 3 ATP par NADH et 2 par $FADH₂$, quel est le bilan ? | One glucose gives 4 ATP directly, 10 NADH and 2 $FADH₂$. At 3 ATP per NADH and 2 per $FADH₂$, what is the total?
    number: 38
    unit: ATP
    hint: أجمع المصادر الثلاثة. | Additionne les trois sources. | Add the three sources.
    explanation: $4 + 10 × 3 + 2 × 2 = 38$
  - difficulty: 5
    prompt: نعتمد 2800 kJ لمول الكليكوز و 28 kJ لمول ATP. ما مردود تخمر يعطي مولين من ATP؟ | On prend 2800 kJ par mole de glucose et 28 kJ par mole d’ATP. Quel est le rendement d’une fermentation donnant 2 ATP ? | Take 2800 kJ per mole of glucose and 28 kJ per mole of ATP. What is the efficiency of a fermentation giving 2 ATP?
    number: 2
    unit: '%'
    hint: أقسم الطاقة المسترجعة على الطاقة الكلية. | Divise l’énergie récupérée par l’énergie totale. | Divide the energy recovered by the total.
    explanation: $$\frac{2 \times 28}{2800} \times 100 = 2$$
  - difficulty: 5
    prompt: تجعل مادة الغشاء الداخلي نفوذا للبروتونات. ما النتيجة؟ | Une substance rend la membrane interne perméable aux protons. Quel est le résultat ? | A substance makes the inner membrane leaky to protons. What is the result?
    answer: يُستهلك الأكسجين ويقل ATP | dioxygène consommé, peu d’ATP | oxygen is used, little ATP forms
    distractors:
      - يُستهلك الأكسجين ويزداد ATP | dioxygène consommé, plus d’ATP | oxygen is used, more ATP forms
      - لا يُستهلك الأكسجين ويزداد ATP | dioxygène inutilisé, plus d’ATP | no oxygen is used, more ATP forms
    hint: السلسلة سليمة، فماذا عن فرق التركيز؟ | La chaîne est intacte, mais le gradient ? | The chain is intact, but what about the gradient?
    explanation: 'تتجنب البروتونات الكرات ذات الشمراخ فتضيع الطاقة حرارة. | Les protons contournent les sphères pédonculées : l’énergie part en chaleur. | Protons bypass ATP synthase, and the energy is lost as heat.'
  - difficulty: 5
    prompt: تحويل البيروفات إلى لاكتات لا ينتج ATP. ما فائدته؟ | Changer le pyruvate en lactate ne produit pas d’ATP. À quoi cela sert-il ? | Turning pyruvate into lactate makes no ATP. What is it for?
    answer: تجديد $NAD⁺$ | à régénérer le $NAD⁺$ | regenerating $NAD⁺$
    distractors:
      - إنتاج $O₂$ | à produire du $O₂$ | producing $O₂$
      - تحرير $CO₂$ | à libérer du $CO₂$ | releasing $CO₂$
    hint: ماذا يحتاج انحلال الكليكوز ليستمر؟ | Que faut-il pour que la glycolyse continue ? | What does glycolysis need to keep going?
    explanation: تُعاد أكسدة NADH فيستمر انحلال الكليكوز دون أكسجين. | Le NADH est réoxydé, et la glycolyse continue sans dioxygène. | NADH is reoxidised, so glycolysis continues without oxygen.
  - difficulty: 5
    prompt: تنتج خلية 190 ATP. كم جزيئة كليكوز إضافية تلزمها بالتخمر (2 ATP) مقارنة بالتنفس (38 ATP)؟ | Pour 190 ATP, combien de molécules de glucose de plus faut-il par fermentation (2 ATP) que par respiration (38 ATP) ? | To make 190 ATP, how many more glucose molecules does fermentation (2 ATP) need than respiration (38 ATP)?
    number: 90
    hint: أحسب حاجة كل مسلك. | Calcule le besoin de chaque voie. | Work out what each pathway needs.
    explanation: $190 ÷ 2 - 190 ÷ 38 = 95 - 5 = 90$
