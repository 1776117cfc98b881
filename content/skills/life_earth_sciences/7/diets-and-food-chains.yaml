order: 3
title: الأنظمة والسلاسل الغذائية | Régimes et chaînes alimentaires | Diets and food chains
remedial: science-5-nutrition
explanation: تلائم أسنان الحيوان وأنبوبه الهضمي نظامه الغذائي. تبدأ السلسلة الغذائية بنبات أخضر ينتج المادة العضوية، ويعني السهم «يؤكل من طرف». | Les dents et le tube digestif d’un animal sont adaptés à son régime. Une chaîne alimentaire commence par un végétal vert, qui produit la matière organique. La flèche signifie « est mangé par ». | An animal’s teeth and gut suit its diet. A food chain starts with a green plant, which makes organic matter. The arrow means “is eaten by”.
example: 'يأكل الأرنب العشب ويأكله الثعلب: العشب منتج، والأرنب مستهلك من الدرجة الأولى، والثعلب من الدرجة الثانية. | Le lapin mange l’herbe et le renard mange le lapin : l’herbe est un producteur, le lapin un consommateur primaire, le renard un consommateur secondaire. | A rabbit eats grass and a fox eats the rabbit: grass is a producer, the rabbit a primary consumer and the fox a secondary consumer.'
picture: eagle
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - العاشب | herbivore | herbivore
        - العاشب | Herbivore | Herbivore
        - حيوان يتغذى على النباتات فقط | un animal qui ne mange que des végétaux | an animal that eats only plants
        - مثل الخروف. | Le mouton en est un. | The sheep is one.
      - - اللاحم | carnivore | carnivore
        - اللاحم | Carnivore | Carnivore
        - حيوان يتغذى على الحيوانات فقط | un animal qui ne mange que des animaux | an animal that eats only animals
        - مثل الأسد. | Le lion en est un. | The lion is one.
      - - القارت | omnivore | omnivore
        - القارت | Omnivore | Omnivore
        - حيوان يجمع بين الغذاء النباتي والحيواني | un animal qui mange végétaux et animaux | an animal that eats plants and animals
        - مثل الدب البني. | L’ours brun en est un. | The brown bear is one.
      - - المنتج | producteur | producer
        - المنتج | Producteur | Producer
        - كائن يصنع مادته العضوية من مواد معدنية | un être qui fabrique sa matière à partir de minéraux | an organism that builds its food from minerals
        - يحتاج إلى الضوء. | Il a besoin de lumière. | It needs light.
      - - المحلل | décomposeur | decomposer
        - المحلل | Décomposeur | Decomposer
        - كائن يحول البقايا إلى مواد معدنية | un être qui transforme les restes en minéraux | an organism that turns remains into minerals
        - مثل العفن وبكتيريا التربة. | C’est le cas des moisissures. | Mould is one.
      - - الناب | canine | canine
        - الناب | Canine | Canine
        - سن حادة تمزق اللحم | une dent pointue qui déchire | a pointed tooth that tears
        - هي طويلة عند القط. | Elle est longue chez le chat. | It is long in a cat.
      - - الضرس | molaire | molar
        - الضرس | Molaire | Molar
        - سن عريضة تطحن الطعام | une dent large qui broie | a broad tooth that grinds
        - توجد في مؤخرة الفم. | Elle est au fond de la bouche. | It is at the back of the mouth.
      - - الشبكة الغذائية | réseau trophique | food web
        - الشبكة الغذائية | Réseau trophique | Food web
        - مجموعة سلاسل غذائية متداخلة | un ensemble de chaînes alimentaires liées | a set of linked food chains
        - قد يكون للحيوان فيها عدة فرائس. | Un animal peut y avoir plusieurs proies. | An animal in it may have several kinds of prey.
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
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - العشب | de l’herbe | the grass
          - منتج | producteur | producer
          - مستهلك من الدرجة الأولى | consommateur primaire | primary consumer
          - مستهلك من الدرجة الثانية | consommateur secondaire | secondary consumer
          - هل يصل إليه سهم؟ | Une flèche y arrive-t-elle ? | Does any arrow point to it?
          - يصنع العشب مادته العضوية بفضل الضوء. | L’herbe fabrique sa matière grâce à la lumière. | Grass makes its own food using light.
        - - الجرادة | du criquet | the locust
          - مستهلك من الدرجة الأولى | consommateur primaire | primary consumer
          - مستهلك من الدرجة الثانية | consommateur secondaire | secondary consumer
          - منتج | producteur | producer
          - أعد الأسهم انطلاقا من العشب. | Compte les flèches depuis l’herbe. | Count the arrows from the grass.
          - تأكل الجرادة المنتج مباشرة. | Le criquet mange directement le producteur. | The locust eats the producer directly.
        - - السحلية | du lézard | the lizard
          - مستهلك من الدرجة الثانية | consommateur secondaire | secondary consumer
          - منتج | producteur | producer
          - مستهلك من الدرجة الأولى | consommateur primaire | primary consumer
          - ماذا تأكل فريستها؟ | Que mange sa proie ? | What does its prey eat?
          - تأكل السحلية حيوانا عاشبا. | Le lézard mange un herbivore. | The lizard eats a herbivore.
    difficulty: 3
    prompt: ما مستوى {case} في هذه الشبكة؟ | Quel est le niveau {case} dans ce réseau ? | What is the level of {case} in this web?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
    picture: drawing/life_earth_sciences/food-web
  - difficulty: 3
    prompt: أرتب السلسلة انطلاقا من المنتج. | Range la chaîne en partant du producteur. | Order the chain, starting with the producer.
    sequence:
      - قمح | blé | wheat
      - فأر | souris | mouse
      - أفعى | vipère | viper
    hint: أبدأ بالكائن اليخضوري. | Commence par l’être chlorophyllien. | Start with the one that has chlorophyll.
    explanation: يأكل الفأر القمح، وتأكل الأفعى الفأر. | La souris mange le blé, et la vipère mange la souris. | The mouse eats wheat and the viper eats the mouse.
  - difficulty: 3
    prompt: أرتب السلسلة البحرية انطلاقا من المنتج. | Range la chaîne marine en partant du producteur. | Order the marine chain, starting with the producer.
    sequence:
      - عوالق نباتية | phytoplancton | phytoplankton
      - عوالق حيوانية | zooplancton | zooplankton
      - سردين | sardine | sardine
      - تونة | thon | tuna
    hint: المفترس هنا أكبر من فريسته. | Ici, chacun est plus grand que sa nourriture. | Here each eater is bigger than its food.
    explanation: تغذي الطحالب المجهرية العوالق الحيوانية، فالسردين، فالتونة. | Les microalgues nourrissent le zooplancton, puis viennent la sardine et le thon. | Tiny algae feed zooplankton, then come sardines and tuna.
  - difficulty: 4
    prompt: كم سلسلة غذائية تصل العشب بالعقاب؟ | Combien de chaînes relient l’herbe à l’aigle ? | How many food chains link the grass to the eagle?
    number: 2
    hint: أتتبع كل مسار حتى نهايته. | Suis chaque chemin jusqu’au bout. | Follow each path to its end.
    explanation: واحدة تمر بالأرنب، وأخرى بالجرادة ثم السحلية. | L’une passe par le lapin, l’autre par le criquet et le lézard. | One goes through the rabbit, the other through the locust and lizard.
    picture: drawing/life_earth_sciences/food-web
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - أضراس مسطحة بأعراف وفك بلا أنياب | des molaires plates à crêtes et pas de canines | flat, ridged molars and no canines
          - عاشب | herbivore | herbivorous
          - لاحم | carnivore | carnivorous
          - قارت | omnivore | omnivorous
          - تعمل أضراسه كالمبرد. | Ses molaires agissent comme une râpe. | Its molars work like a file.
          - تسحق الأعراف ألياف العشب. | Les crêtes râpent les fibres de l’herbe. | The ridges grind grass fibres.
        - - أنياب طويلة وأضراس قاطعة | de longs crocs et des molaires tranchantes | long fangs and slicing molars
          - لاحم | carnivore | carnivorous
          - قارت | omnivore | omnivorous
          - عاشب | herbivore | herbivorous
          - تعمل أضراسه كالمقص. | Ses molaires agissent comme des ciseaux. | Its molars work like scissors.
          - تمسك الأنياب الفريسة وتقطع الأضراس اللحم. | Les crocs saisissent la proie et les molaires coupent la viande. | Fangs grip prey and molars slice meat.
        - - أسنان كاملة وأضراس بحدبات مستديرة | une denture complète et des molaires à bosses arrondies | all tooth types and molars with rounded bumps
          - قارت | omnivore | omnivorous
          - عاشب | herbivore | herbivorous
          - لاحم | carnivore | carnivorous
          - تشبه أسنان الإنسان. | Elle ressemble à la tienne. | They resemble your own.
          - أسنانه غير متخصصة، فتلائم أغذية متنوعة. | Peu spécialisées, ces dents conviennent à des aliments variés. | Unspecialised teeth suit a varied diet.
    difficulty: 4
    prompt: ما النظام الغذائي لثديي له {case}؟ | Quel est le régime d’un mammifère qui a {case} ? | What is the diet of a mammal with {case}?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: في كل نصف فك قاطعتان وناب وضرسان أماميان و3 أضراس خلفية. كم سنا في الفم؟ | Chaque demi-mâchoire porte 2 incisives, 1 canine, 2 prémolaires et 3 molaires. Combien de dents en tout ? | Each half-jaw has 2 incisors, 1 canine, 2 premolars and 3 molars. How many teeth are there in all?
    number: 32
    hint: في الفم أربعة أنصاف فك. | Il y a quatre demi-mâchoires. | There are four half-jaws.
    explanation: $(2 + 1 + 2 + 3) × 4 = 32$
  - difficulty: 5
    prompt: اختفت السحالي. أي نوع يتكاثر أولا؟ | Les lézards disparaissent. Quelle espèce devient d’abord plus abondante ? | The lizards disappear. Which species increases first?
    answer: الجرادة | le criquet | the locust
    distractors:
      - العقاب | l’aigle | the eagle
      - الأرنب | le lapin | the rabbit
    hint: من فقد مفترسه؟ | Qui perd son prédateur ? | Which one loses its predator?
    explanation: لم يعد للجراد مفترس في هذه الشبكة. | Le criquet n’a plus de prédateur dans ce réseau. | Locusts no longer have a predator in this web.
    picture: drawing/life_earth_sciences/food-web
  - difficulty: 5
    prompt: أي حيوانين يتنافسان على نفس الغذاء؟ | Quels animaux sont en compétition pour la même nourriture ? | Which animals compete for the same food?
    answer: الجرادة والأرنب | criquet et lapin | locust and rabbit
    distractors:
      - السحلية والأرنب | lézard et lapin | lizard and rabbit
      - العقاب والجرادة | aigle et criquet | eagle and locust
    hint: أبحث عن سهمين لهما نفس المنطلق. | Cherche deux flèches de même origine. | Look for two arrows with the same start.
    explanation: كلاهما يأكل العشب. | Tous deux mangent l’herbe. | Both eat grass.
    picture: drawing/life_earth_sciences/food-web
  - difficulty: 5
    prompt: ما درجة العقاب حين يأكل السحلية؟ | Quel est le rang de l’aigle quand il mange le lézard ? | What kind of consumer is the eagle when it eats the lizard?
    answer: الثالثة | tertiaire | tertiary
    distractors:
      - الثانية | secondaire | secondary
      - الأولى | primaire | primary
    hint: لا يُحسب العشب مع المستهلكين. | L’herbe n’est pas un consommateur. | Grass is not a consumer.
    explanation: الجرادة أولا، ثم السحلية، ثم العقاب. | Le criquet est le premier consommateur, le lézard le deuxième, l’aigle le troisième. | The locust is the first consumer, the lizard the second and the eagle the third.
    picture: drawing/life_earth_sciences/food-web
  - difficulty: 5
    prompt: أحدهما خروف والآخر ذئب. أيهما الخروف، ولماذا؟ | L’un est un mouton, l’autre un loup. Lequel est le mouton, et pourquoi ? | One is a sheep and the other a wolf. Which is the sheep, and why?
    answer: 'A، فهضم العشب بطيء | A : l’herbe se digère lentement | A: grass is slow to digest'
    distractors:
      - 'B، فهضم العشب سريع | B : l’herbe se digère vite | B: grass is quick to digest'
      - 'B، فهضم العشب بطيء | B : l’herbe se digère lentement | B: grass is slow to digest'
    hint: العشب غني بالألياف. | L’herbe est riche en fibres. | Grass is rich in fibre.
    explanation: تتيح الأمعاء الطويلة وقتا كافيا لهضم النباتات. | Un long intestin laisse le temps de digérer les végétaux. | A long gut gives time to digest plants.
    picture:
      type: table
      rows:
        - - الحيوان | Animal | Animal
          - طول الأمعاء | Intestin | Gut length
          - طول الجسم | Corps | Body length
        - - A
          - 30 m
          - 1 m
        - - B
          - 6 m
          - 1 m
  - difficulty: 5
    prompt: تعني علامة الزائد وجود العامل، والصفر غيابه. أي نبتتين أقارن لمعرفة أثر الأملاح المعدنية وحدها؟ | Le signe + indique la présence, 0 l’absence. Quels plants comparer pour connaître l’effet des seuls sels minéraux ? | A + means present and 0 absent. Which plants show the effect of minerals alone?
    answer: A و B | A et B | A and B
    distractors:
      - A و C | A et C | A and C
      - B و C | B et C | B and C
    hint: يجب أن يختلف عامل واحد فقط. | Un seul facteur doit différer. | Only one factor must differ.
    explanation: لهما نفس الضوء ولا تختلفان إلا في الأملاح. | Ils ont la même lumière et ne diffèrent que par les sels. | They have the same light and differ only in minerals.
    picture:
      type: table
      rows:
        - - النبتة | Plant | Plant
          - ضوء | Lumière | Light
          - أملاح | Sels | Minerals
          - النمو | Croissance | Growth
        - - A
          - +
          - +
          - 12 cm
        - - B
          - +
          - '0'
          - 3 cm
        - - C
          - '0'
          - '0'
          - 1 cm
  - difficulty: 5
    prompt: يتحول عُشر الكتلة المأكولة إلى كتلة المستهلك. كم كيلوغراما من الثعالب تنتجه 2000 kg من العشب عبر الأرانب؟ | Un dixième de la masse mangée devient celle du consommateur. Quelle masse de renards donnent 2000 kg d’herbe, via les lapins ? | A tenth of the mass eaten becomes the eater’s mass. What mass of foxes comes from 2000 kg of grass, via rabbits?
    number: 20
    unit: kg
    hint: هناك انتقالان. | Il y a deux transferts. | There are two transfers.
    explanation: $2000 ÷ 10 ÷ 10 = 20$
  - difficulty: 5
    prompt: ماذا يحدث في غابة بدون محللات؟ | Que se passerait-il dans une forêt sans décomposeurs ? | What would happen in a forest without decomposers?
    answer: تتراكم الأوراق الميتة | les feuilles mortes s’accumuleraient | dead leaves would pile up
    distractors:
      - تغتني التربة بالأملاح | le sol s’enrichirait en sels minéraux | the soil would gain minerals
      - تنمو الأشجار أسرع | les arbres pousseraient plus vite | trees would grow faster
    hint: على ماذا تتغذى المحللات؟ | De quoi se nourrissent-ils ? | What do they feed on?
    explanation: 'لا تتحول البقايا إلى أملاح، فتتراكم وتفتقر التربة. | Les restes ne sont plus minéralisés : ils s’accumulent et le sol s’appauvrit. | Remains are not turned into minerals, so they pile up and the soil gets poorer.'
  - difficulty: 5
    prompt: يأكل البوم الفئران التي تأكل القمح. ما أثر حماية البوم؟ | Les chouettes mangent les souris, qui mangent le blé. Que donne la protection des chouettes ? | Owls eat mice, which eat wheat. What does protecting owls lead to?
    answer: فئران أقل وقمح أكثر | moins de souris, plus de blé | fewer mice, more wheat
    distractors:
      - فئران أقل وقمح أقل | moins de souris, moins de blé | fewer mice, less wheat
      - فئران أكثر وقمح أقل | plus de souris, moins de blé | more mice, less wheat
    hint: أتتبع الأثر حلقة بعد حلقة. | Suis l’effet maillon par maillon. | Follow the effect link by link.
    explanation: يقلل البوم الفئران، فيسلم قمح أكثر. | Les chouettes limitent les souris, qui mangent donc moins de blé. | Owls keep mice down, so less wheat is eaten.
