order: 1
title: الهضم والتغذية | Digestion et nutrition | Digestion and nutrition
remedial: physics_chemistry-8-air-atoms-and-molecules
explanation: 'تحول أنزيمات العصارات الهضمية الأغذية إلى مواد قيت: يعطي النشا الكليكوز، والبروتيدات أحماضا أمينية، والدهنيات أحماضا دهنية وغليسيرول. تُمتص هذه المواد في المعي الدقيق. | Les enzymes des sucs digestifs transforment les aliments en nutriments : l’amidon donne du glucose, les protides des acides aminés, les lipides des acides gras et du glycérol. Ils sont absorbés dans l’intestin grêle. | Enzymes in digestive juices turn food into nutrients: starch gives glucose, proteins give amino acids, and fats give fatty acids and glycerol. These are absorbed in the small intestine.'
example: 'يصبح الخبز حلوا بعد مضغ طويل، لأن نشواز اللعاب يحول النشا إلى مالتوز. | Longuement mâché, le pain devient sucré : l’amylase de la salive transforme l’amidon en maltose. | Bread tastes sweet after long chewing, because amylase in saliva turns starch into maltose.'
picture: green-salad
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - المعدة | estomac | stomach
        - المعدة | Estomac | Stomach
        - جيب عضلي يمزج الطعام بعصارة حمضية | la poche qui brasse les aliments en milieu acide | the pouch that churns food in acid
        - تأتي بعد المريء. | Il fait suite à l’œsophage. | It follows the oesophagus.
      - - الكبد | foie | liver
        - الكبد | Foie | Liver
        - العضو الذي ينتج الصفراء | l’organe qui produit la bile | the organ that makes bile
        - هو أكبر غدة في الجسم. | C’est la plus grosse glande du corps. | It is the body’s largest gland.
      - - البنكرياس | pancréas | pancreas
        - البنكرياس | Pancréas | Pancreas
        - غدة تحت المعدة تفرز أنزيمات وأنسولين | la glande qui sécrète enzymes et insuline | the gland that secretes enzymes and insulin
        - شكله ممدود ولا تمر به الأغذية. | Il est allongé et les aliments n’y passent pas. | It is long, and food does not pass through it.
      - - المعي الدقيق | intestin grêle | small intestine
        - المعي الدقيق | Intestin grêle | Small intestine
        - الأنبوب الذي تُمتص فيه مواد القيت | le tube où les nutriments sont absorbés | the tube where nutrients are absorbed
        - طوله عدة أمتار وهو كثير الالتواء. | Très replié, il mesure plusieurs mètres. | It is tightly coiled and several metres long.
      - - المعي الغليظ | gros intestin | large intestine
        - المعي الغليظ | Gros intestin | Large intestine
        - الأنبوب الذي يتكون فيه البراز | le tube où se forment les selles | the tube where faeces form
        - يستقبل ما لم يُهضم. | Il reçoit ce qui n’est pas digéré. | It receives what is not digested.
      - - الأنزيم | enzyme | enzyme
        - الأنزيم | Enzyme | Enzyme
        - بروتين يسرع تفاعلا محددا | une protéine qui accélère une réaction | a protein that speeds up a reaction
        - مثل النشواز والببسين. | L’amylase et la pepsine en sont des exemples. | Amylase and pepsin are examples.
      - - الخملة | villosité | villus
        - الخملة | Villosité | Villus
        - نتوء دقيق في الجدار المعوي | un minuscule repli de la paroi intestinale | a tiny projection of the gut lining
        - تشبه إصبعا غنيا بالشعيرات الدموية. | En forme de doigt, elle est riche en capillaires. | It is finger-shaped and rich in capillaries.
      - - الفاقة الغذائية | carence | deficiency
        - الفاقة الغذائية | Carence | Deficiency
        - نقص عنصر ضروري في الغذاء | le manque d’un élément indispensable | the lack of an essential nutrient
        - تسبب أمراضا كالكساح. | Le rachitisme en est une conséquence. | Rickets is one result.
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
          - المعدة | estomac | stomach
          - جيب عضلي يمزج الطعام بعصارة حمضية | la poche qui brasse les aliments en milieu acide | the pouch that churns food in acid
          - تأتي بعد المريء. | Il fait suite à l’œsophage. | It follows the oesophagus.
        - - 2
          - الكبد | foie | liver
          - العضو الذي ينتج الصفراء | l’organe qui produit la bile | the organ that makes bile
          - هو أكبر غدة في الجسم. | C’est la plus grosse glande du corps. | It is the body’s largest gland.
        - - 3
          - البنكرياس | pancréas | pancreas
          - غدة تحت المعدة تفرز أنزيمات وأنسولين | la glande qui sécrète enzymes et insuline | the gland that secretes enzymes and insulin
          - شكله ممدود ولا تمر به الأغذية. | Il est allongé et les aliments n’y passent pas. | It is long, and food does not pass through it.
        - - 4
          - المعي الدقيق | intestin grêle | small intestine
          - الأنبوب الذي تُمتص فيه مواد القيت | le tube où les nutriments sont absorbés | the tube where nutrients are absorbed
          - طوله عدة أمتار وهو كثير الالتواء. | Très replié, il mesure plusieurs mètres. | It is tightly coiled and several metres long.
        - - 5
          - المعي الغليظ | gros intestin | large intestine
          - الأنبوب الذي يتكون فيه البراز | le tube où se forment les selles | the tube where faeces form
          - يستقبل ما لم يُهضم. | Il reçoit ce qui n’est pas digéré. | It receives what is not digested.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 3
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/digestive-system
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - distractor3
        - clue
        - fact
      rows:
        - - لونا أزرق بنفسجيا مع الماء اليودي | un bleu foncé avec l’eau iodée | blue-black with iodine
          - نشا | de l’amidon | starch
          - سكرا مختزلا | un sucre réducteur | a reducing sugar
          - بروتيدات | des protides | protein
          - دهنيات | des lipides | fat
          - تعطي البطاطس نفس النتيجة. | La pomme de terre réagit ainsi. | Potato reacts this way.
          - الماء اليودي كاشف النشا. | L’eau iodée révèle l’amidon. | Iodine is the test for starch.
        - - راسبا أحمر آجوريا مع محلول فهلينغ الساخن | un précipité rouge brique avec la liqueur de Fehling à chaud | a brick-red solid with hot Fehling’s solution
          - سكرا مختزلا | un sucre réducteur | a reducing sugar
          - بروتيدات | des protides | protein
          - دهنيات | des lipides | fat
          - نشا | de l’amidon | starch
          - يعطي عصير العنب نفس النتيجة. | Le jus de raisin réagit ainsi. | Grape juice reacts this way.
          - يكشف محلول فهلينغ الكليكوز والمالتوز. | La liqueur de Fehling révèle le glucose et le maltose. | Fehling’s solution detects glucose and maltose.
        - - لونا بنفسجيا في اختبار بيوري | du violet au test du biuret | purple in the biuret test
          - بروتيدات | des protides | protein
          - دهنيات | des lipides | fat
          - نشا | de l’amidon | starch
          - سكرا مختزلا | un sucre réducteur | a reducing sugar
          - يعطي بياض البيض نفس النتيجة. | Le blanc d’œuf réagit ainsi. | Egg white reacts this way.
          - اختبار بيوري يكشف البروتينات. | Le test du biuret révèle les protéines. | The biuret test detects proteins.
    difficulty: 4
    prompt: على ماذا يحتوي غذاء يعطي {case}؟ | Que contient un aliment qui donne {case} ? | What does a food contain if it gives {case}?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
      - '{distractor3}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب مراحل هضم النشا. | Range les étapes de la digestion de l’amidon. | Order the stages of starch digestion.
    sequence:
      - نشا | amidon | starch
      - مالتوز | maltose | maltose
      - كليكوز | glucose | glucose
    hint: تصغر الجزيئات تدريجيا. | Les molécules rapetissent. | The molecules get smaller.
    explanation: يعطي النشواز المالتوز، ثم يفككه المالتاز إلى كليكوز. | L’amylase donne du maltose, que la maltase coupe en glucose. | Amylase gives maltose, which maltase splits into glucose.
  - difficulty: 4
    prompt: يوفر غرام من السكريات 17 kJ. كم توفر 30 g؟ | Un gramme de glucides fournit 17 kJ. Combien en fournissent 30 g ? | One gram of carbohydrate provides 17 kJ. How much do 30 g provide?
    number: 510
    unit: kJ
    hint: الطاقة تتناسب مع الكتلة. | L’énergie est proportionnelle à la masse. | Energy is proportional to mass.
    explanation: $30 × 17 = 510$
  - difficulty: 5
    prompt: أي مقارنة تبين أثر درجة حرارة الوسط على اللعاب غير المغلى؟ | Quelle comparaison montre l’effet de la température sur la salive fraîche ? | Which comparison shows how temperature affects fresh saliva?
    answer: A و C | A et C | A and C
    distractors:
      - A و B | A et B | A and B
      - B و C | B et C | B and C
    hint: يجب أن يكون المحتوى واحدا. | Le contenu doit être identique. | The contents must be the same.
    explanation: لا يختلف A و C إلا في درجة الحرارة. | A et C ne diffèrent que par la température. | A and C differ only in temperature.
    picture:
      type: table
      rows:
        - - الأنبوب | Tube | Tube
          - نشا مع | Amidon et | Starch and
          - النشا المتبقي | Amidon restant | Starch left
        - - A (37 °C)
          - لعاب | salive | saliva
          - 0%
        - - B (37 °C)
          - ماء | eau | water
          - 100%
        - - C (0 °C)
          - لعاب | salive | saliva
          - 100%
        - - D (37 °C)
          - لعاب مغلى | salive bouillie | boiled saliva
          - 100%
  - difficulty: 5
    prompt: نترك B و C و D عند 37 °C. في أيها سيُهضم النشا؟ | On laisse B, C et D à 37 °C. Dans lequel l’amidon sera-t-il digéré ? | B, C and D are now kept at 37 °C. In which will starch be digested?
    answer: C
    distractors:
      - D
      - B
    hint: هل للبرودة والغليان نفس الأثر؟ | Le froid et l’ébullition ont-ils le même effet ? | Do cold and boiling have the same effect?
    explanation: توقف البرودة الأنزيم مؤقتا، أما الغليان فيخربه. | Le froid inactive l’enzyme pour un temps ; l’ébullition la détruit. | Cold only pauses an enzyme; boiling destroys it.
    picture:
      type: table
      rows:
        - - الأنبوب | Tube | Tube
          - نشا مع | Amidon et | Starch and
          - النشا المتبقي | Amidon restant | Starch left
        - - A (37 °C)
          - لعاب | salive | saliva
          - 0%
        - - B (37 °C)
          - ماء | eau | water
          - 100%
        - - C (0 °C)
          - لعاب | salive | saliva
          - 100%
        - - D (37 °C)
          - لعاب مغلى | salive bouillie | boiled saliva
          - 100%
  - difficulty: 5
    prompt: ماذا أستنتج عن الببسين؟ | Que conclure sur la pepsine ? | What can you conclude about pepsin?
    answer: يهضم البروتين في وسط حمضي | elle digère les protéines en milieu acide | it digests protein in acid
    distractors:
      - يهضم البروتين في وسط قاعدي | elle digère les protéines en milieu basique | it digests protein in alkali
      - يهضم كل غذاء في وسط حمضي | elle digère tout aliment en milieu acide | it digests any food in acid
    hint: أبحث عن شروط النجاح الوحيد. | Cherche les conditions du seul succès. | Find the conditions of the only success.
    explanation: للأنزيم مادة محددة ووسط ملائم، وهو هنا وسط المعدة. | Une enzyme a un substrat précis et un pH favorable, ici celui de l’estomac. | An enzyme has one substrate and a best pH, here that of the stomach.
    picture:
      type: table
      rows:
        - - مع الببسين | Avec la pepsine | With pepsin
          - pH
          - الهضم | Digestion | Digested
        - - بروتين | protéine | protein
          - '2'
          - نعم | oui | yes
        - - بروتين | protéine | protein
          - '8'
          - لا | non | no
        - - نشا | amidon | starch
          - '2'
          - لا | non | no
  - difficulty: 5
    prompt: أُخذت القياسات بعد وجبة. ما الظاهرة التي تبرزها؟ | Ces mesures suivent un repas. Quel phénomène montrent-elles ? | These readings follow a meal. Which process do they show?
    answer: الامتصاص | l’absorption | absorption
    distractors:
      - الإبراز | l’excrétion | excretion
      - التنفس | la respiration | respiration
    hint: من أين أتى الكليكوز الزائد؟ | D’où vient le glucose en plus ? | Where did the extra glucose come from?
    explanation: مر الكليكوز من جوف المعي إلى الدم. | Le glucose est passé de l’intestin dans le sang. | Glucose has passed from the gut into the blood.
    picture:
      type: table
      rows:
        - - دم المعي | Sang de l’intestin | Gut blood
          - الكليكوز | Glucose | Glucose
        - - الداخل | entrant | entering
          - 90 mg/dL
        - - الخارج | sortant | leaving
          - 180 mg/dL
  - difficulty: 5
    prompt: في وجبة 50 g من السكريات و 10 g من البروتيدات (17 kJ للغرام في كليهما) و 10 g من الدهنيات (38 kJ للغرام). ما طاقتها؟ | Un repas apporte 50 g de glucides et 10 g de protides (17 kJ par gramme), et 10 g de lipides (38 kJ par gramme). Quelle est son énergie ? | A meal has 50 g of carbohydrate and 10 g of protein (17 kJ a gram), and 10 g of fat (38 kJ a gram). What is its energy?
    number: 1400
    unit: kJ
    hint: أحسب طاقة كل مكون ثم أجمع. | Calcule chaque apport, puis additionne. | Work out each part, then add.
    explanation: $60 × 17 + 10 × 38 = 1400$
  - difficulty: 5
    prompt: كيس نصف نفوذ به نشا وكليكوز مغمور في الماء. لا يخرج إلا الكليكوز. لماذا؟ | Un sac de dialyse contient amidon et glucose. Seul le glucose en sort. Pourquoi ? | A dialysis bag holds starch and glucose. Only glucose gets out. Why?
    answer: جزيئاته أصغر | ses molécules sont plus petites | its molecules are smaller
    distractors:
      - جزيئاته أكبر | ses molécules sont plus grosses | its molecules are larger
      - طاقته أكبر | il est bien plus énergétique | it holds far more energy
    hint: يعمل الغشاء كالغربال. | La membrane agit comme un tamis. | The membrane acts like a sieve.
    explanation: 'لا تعبر إلا الجزيئات الصغيرة، ولهذا يسبق الهضم الامتصاص. | Seules les petites molécules passent : voilà pourquoi il faut digérer. | Only small molecules pass, which is why food must be digested.'
  - difficulty: 5
    prompt: يعاني طفل فقر الدم بسبب نقص الحديد. أي غذاء يفيده أكثر؟ | Un enfant est anémié par manque de fer. Quel aliment l’aidera le plus ? | A child is anaemic from lack of iron. Which food will help most?
    answer: العدس | les lentilles | lentils
    distractors:
      - الحليب | le lait | milk
      - زيت الزيتون | l’huile d’olive | olive oil
    hint: يوجد الحديد في اللحوم والقطاني. | Le fer abonde dans les viandes et les légumineuses. | Iron is plentiful in meat and pulses.
    explanation: العدس غني بالحديد اللازم لصنع الخضاب الدموي. | Les lentilles apportent le fer nécessaire à l’hémoglobine. | Lentils supply the iron needed for haemoglobin.
  - difficulty: 5
    prompt: 'يخرب مرض خملات المعي، فيهزل المريض رغم أكله الجيد. لماذا؟ | Une maladie détruit les villosités : le patient maigrit en mangeant bien. Pourquoi ? | A disease destroys the villi, and the patient loses weight despite eating well. Why?'
    answer: نقصت مساحة الامتصاص | la surface d’absorption diminue | the absorbing area shrinks
    distractors:
      - توقف إفراز اللعاب | la salive n’est plus produite | saliva is no longer made
      - توقف مزج الطعام في المعدة | l’estomac ne brasse plus rien | the stomach stops churning
    hint: ما فائدة كثرة الثنايا؟ | À quoi servent tant de replis ? | What are so many folds for?
    explanation: تمر كمية أقل من مواد القيت إلى الدم. | Moins de nutriments passent dans le sang. | Fewer nutrients pass into the blood.
