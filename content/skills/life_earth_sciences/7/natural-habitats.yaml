order: 1
title: الأوساط الطبيعية | Les milieux naturels | Natural habitats
remedial: science-6-soil
explanation: 'يتكون الوسط الطبيعي من كائنات حية ومن عناصر غير حية كالماء والهواء والصخور. تتوزع الكائنات حسب الضوء والرطوبة والحرارة، وتتكون كلها من خلية أو أكثر. | Un milieu naturel réunit des êtres vivants et des éléments non vivants : eau, air, roches. Les êtres vivants s’y répartissent selon la lumière, l’humidité et la température. Tous sont formés d’une ou de plusieurs cellules. | A habitat holds living things and non-living parts such as water, air and rock. Living things are distributed according to light, moisture and temperature. All are made of one or more cells.'
example: في غابة المعمورة، البلوط الفليني من النبيت، والقنفذ من الوحيش، والرمل عنصر غير حي. | Dans la forêt de la Maâmora, le chêne-liège appartient à la flore, le hérisson à la faune, et le sable est non vivant. | In the Maamora forest, the cork oak is flora, the hedgehog is fauna and the sand is non-living.
picture: deciduous-tree
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الوحيش | faune | fauna
        - الوحيش | Faune | Fauna
        - مجموع حيوانات وسط ما | l’ensemble des animaux d’un milieu | all the animals of a habitat
        - منه قرود الأطلس وطيوره. | Les singes et les oiseaux de l’Atlas en font partie. | It includes the monkeys and birds of the Atlas.
      - - النبيت | flore | flora
        - النبيت | Flore | Flora
        - مجموع نباتات وسط ما | l’ensemble des végétaux d’un milieu | all the plants of a habitat
        - منه الأرز والأركان. | Le cèdre et l’arganier en font partie. | It includes cedars and argan trees.
      - - الخلية | cellule | cell
        - الخلية | Cellule | Cell
        - أصغر وحدة حية في الجسم | la plus petite unité vivante du corps | the smallest living unit of a body
        - في جسم الإنسان ملايير منها. | Ton corps en compte des milliards. | Your body has billions of them.
      - - النواة | noyau | nucleus
        - النواة | Noyau | Nucleus
        - العنصر الذي يوجه نشاط الخلية | l’élément qui dirige l’activité cellulaire | the part that directs a cell’s activity
        - تظهر كقرص داكن بعد التلوين. | Un colorant le fait apparaître en disque foncé. | A stain shows it as a dark disc.
      - - السيتوبلازم | cytoplasme | cytoplasm
        - السيتوبلازم | Cytoplasme | Cytoplasm
        - المادة الهلامية داخل الخلية | la substance gélatineuse d’une cellule | the jelly-like substance in a cell
        - تسبح فيه باقي المكونات. | Les autres éléments y baignent. | The other parts float in it.
      - - الجدار الهيكلي | paroi | cell wall
        - الجدار الهيكلي | Paroi | Cell wall
        - الغلاف الصلب للخلية النباتية | l’enveloppe rigide d’une cellule végétale | the rigid outer layer of a plant cell
        - لا يوجد في الخلايا الحيوانية. | Les cellules animales n’en ont pas. | Animal cells do not have one.
      - - المرطاب | hygromètre | hygrometer
        - المرطاب | Hygromètre | Hygrometer
        - أداة قياس رطوبة الهواء | l’instrument qui mesure l’humidité de l’air | the instrument that measures air humidity
        - يعطي قيمة مرتفعة عند الضباب. | Il affiche une valeur élevée dans le brouillard. | It gives a high reading in fog.
      - - المضواء | luxmètre | lux meter
        - المضواء | Luxmètre | Lux meter
        - أداة قياس شدة الإضاءة | l’instrument qui mesure l’éclairement | the instrument that measures light intensity
        - تنخفض قيمته في الظل. | Sa valeur baisse à l’ombre. | Its reading drops in the shade.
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
          - النواة | noyau | nucleus
          - العنصر الذي يوجه نشاط الخلية | l’élément qui dirige l’activité cellulaire | the part that directs a cell’s activity
          - تظهر كقرص داكن بعد التلوين. | Un colorant le fait apparaître en disque foncé. | A stain shows it as a dark disc.
        - - 2
          - السيتوبلازم | cytoplasme | cytoplasm
          - المادة الهلامية داخل الخلية | la substance gélatineuse d’une cellule | the jelly-like substance in a cell
          - تسبح فيه باقي المكونات. | Les autres éléments y baignent. | The other parts float in it.
        - - 3
          - الجدار الهيكلي | paroi | cell wall
          - الغلاف الصلب للخلية النباتية | l’enveloppe rigide d’une cellule végétale | the rigid outer layer of a plant cell
          - لا يوجد في الخلايا الحيوانية. | Les cellules animales n’en ont pas. | Animal cells do not have one.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 2
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/plant-cell
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - بلح البحر | la moule | a mussel
          - الوحيش | la faune | fauna
          - النبيت | la flore | flora
          - العناصر غير الحية | le non-vivant | non-living parts
          - يتغذى بترشيح ماء البحر. | Elle se nourrit en filtrant l’eau. | It feeds by filtering seawater.
          - بلح البحر حيوان رخوي رغم أنه مثبت على الصخر. | La moule est un mollusque, même si elle vit fixée. | A mussel is a mollusc, even though it stays fixed to a rock.
        - - الحزاز الأخضر | la mousse d’un rocher | moss on a rock
          - النبيت | la flore | flora
          - العناصر غير الحية | le non-vivant | non-living parts
          - الوحيش | la faune | fauna
          - ينمو ويحتاج إلى الضوء. | Elle pousse et a besoin de lumière. | It grows and needs light.
          - الحزاز نبات صغير بدون أزهار. | La mousse est un petit végétal sans fleurs. | Moss is a small plant without flowers.
        - - ماء الوادي | l’eau d’un oued | river water
          - العناصر غير الحية | le non-vivant | non-living parts
          - الوحيش | la faune | fauna
          - النبيت | la flore | flora
          - هل يتغذى ويتكاثر؟ | Se nourrit-elle ? Se reproduit-elle ? | Does it feed and reproduce?
          - 'الحركة لا تكفي: الماء لا يتغذى ولا يتكاثر. | Bouger ne suffit pas : l’eau ne se nourrit pas et ne se reproduit pas. | Moving is not enough: water neither feeds nor reproduces.'
    difficulty: 3
    prompt: 'إلى أي مكون من مكونات الوسط ينتمي هذا العنصر: {case}؟ | À quelle composante du milieu appartient {case} ? | Which part of a habitat does {case} belong to?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أرتب من الأصغر إلى الأكبر. | Range du plus petit au plus grand. | Order from smallest to largest.
    sequence:
      - نواة | noyau | nucleus
      - خلية | cellule | cell
      - ورقة | feuille | leaf
      - شجرة | arbre | tree
    hint: كل عنصر جزء من الذي يليه. | Chacun fait partie du suivant. | Each is part of the next.
    explanation: النواة داخل الخلية، والخلايا تكوّن أوراق الشجرة. | Le noyau est dans la cellule, et les cellules forment les feuilles de l’arbre. | The nucleus is in the cell, and cells make up the tree’s leaves.
  - difficulty: 4
    prompt: تكبّر عينية مجهر 10 مرات وشيئيته 40 مرة. ما التكبير الكلي؟ | L’oculaire d’un microscope grossit 10 fois et l’objectif 40 fois. Quel est le grossissement total ? | A microscope’s eyepiece magnifies 10 times and its objective 40 times. What is the total magnification?
    number: 400
    hint: تكبّر العينية صورة مكبرة من قبل. | L’oculaire agrandit une image déjà agrandie. | The eyepiece enlarges an image that is already enlarged.
    explanation: $10 × 40 = 400$
  - difficulty: 4
    prompt: أرتب مراحل ملاحظة بشرة البصل. | Range les étapes de l’observation d’un épiderme d’oignon. | Order the steps for observing onion skin.
    sequence:
      - نزع قطعة من البشرة | prélever un fragment | peel off a piece
      - وضعها على الصفيحة | le poser sur la lame | lay it on the slide
      - تغطيتها بصفيحة رقيقة | couvrir d’une lamelle | add a coverslip
      - ضبط وضوح الصورة | faire la mise au point | focus the microscope
    hint: التحضير يسبق الملاحظة. | On prépare avant d’observer. | Prepare before observing.
    explanation: توضع العينة بين صفيحة وصفيحة رقيقة ثم تلاحظ. | Le fragment est monté entre lame et lamelle, puis observé. | The sample is mounted between slide and coverslip, then observed.
  - difficulty: 4
    prompt: كم فردا من حمار قبان أُحصي في المجموع؟ | Combien de cloportes a-t-on comptés en tout ? | How many woodlice were counted in all?
    number: 40
    hint: أجمع أعداد العمود الأخير. | Additionne la dernière colonne. | Add up the last column.
    explanation: $2 + 9 + 29 = 40$
    picture:
      type: table
      rows:
        - - المكان | Lieu | Place
          - الرطوبة | Humidité | Humidity
          - حمار قبان | Cloportes | Woodlice
        - - A
          - 30%
          - '2'
        - - B
          - 60%
          - '9'
        - - C
          - 90%
          - '29'
  - difficulty: 4
    prompt: كيف يتغير عدد السرخس حين تزداد الإضاءة؟ | Comment varie le nombre de fougères quand la lumière augmente ? | How does the number of ferns change as light increases?
    answer: ينخفض | il diminue | it falls
    distractors:
      - يرتفع | il augmente | it rises
      - يبقى ثابتا | il reste stable | it stays the same
    hint: أقارن السطرين الأول والأخير. | Compare la première et la dernière ligne. | Compare the first and last rows.
    explanation: ينتقل العدد من 24 في الظل إلى 1 في الضوء القوي. | Il passe de 24 à l’ombre à 1 en pleine lumière. | It goes from 24 in the shade to 1 in bright light.
    picture:
      type: table
      rows:
        - - المحطة | Station | Site
          - الإضاءة (lux) | Lumière (lux) | Light (lux)
          - السرخس | Fougères | Ferns
        - - A
          - '500'
          - '24'
        - - B
          - '3000'
          - '10'
        - - C
          - '9000'
          - '1'
  - difficulty: 5
    prompt: للأماكن الثلاثة نفس الإضاءة والحرارة. ماذا أستنتج؟ | Les trois lieux ont la même lumière et la même température. Que conclure ? | The three places have the same light and temperature. What can you conclude?
    answer: يفضل حمار قبان الرطوبة | les cloportes préfèrent l’humidité | woodlice prefer damp places
    distractors:
      - يفضل حمار قبان الجفاف | les cloportes préfèrent la sécheresse | woodlice prefer dry places
      - يفضل حمار قبان الظلام | les cloportes préfèrent l’obscurité | woodlice prefer dark places
    hint: ما العامل الوحيد الذي يتغير؟ | Quel est le seul facteur qui change ? | Which is the only factor that changes?
    explanation: يزداد العدد مع الرطوبة، أما الضوء فلم يُختبر. | Leur nombre augmente avec l’humidité ; la lumière n’a pas été testée. | Numbers rise with humidity; light was not tested.
    picture:
      type: table
      rows:
        - - المكان | Lieu | Place
          - الرطوبة | Humidité | Humidity
          - حمار قبان | Cloportes | Woodlice
        - - A
          - 30%
          - '2'
        - - B
          - 60%
          - '9'
        - - C
          - 90%
          - '29'
  - difficulty: 5
    prompt: قُطعت الأشجار التي تظلل المحطة A. ماذا أتوقع؟ | On coupe les arbres qui ombragent la station A. Que prévoir ? | The trees shading site A are cut down. What do you predict?
    answer: ضوء أكثر وسرخس أقل | plus de lumière, moins de fougères | more light, fewer ferns
    distractors:
      - ضوء أكثر وسرخس أكثر | plus de lumière, plus de fougères | more light, more ferns
      - ضوء أقل وسرخس أقل | moins de lumière, moins de fougères | less light, fewer ferns
    hint: أي محطة ستشبهها؟ | À quelle station ressemblera-t-elle ? | Which site will it come to resemble?
    explanation: ستشبه المحطة C المضاءة، حيث يندر السرخس. | Elle ressemblera à C, très éclairée, où les fougères sont rares. | It will resemble the bright site C, where ferns are rare.
    picture:
      type: table
      rows:
        - - المحطة | Station | Site
          - الإضاءة (lux) | Lumière (lux) | Light (lux)
          - السرخس | Fougères | Ferns
        - - A
          - '500'
          - '24'
        - - B
          - '3000'
          - '10'
        - - C
          - '9000'
          - '1'
  - difficulty: 5
    prompt: تلاحظ سلمى خلايا لها جدار هيكلي وحبيبات خضراء. ما مصدرها؟ | Salma observe des cellules à paroi, pleines de grains verts. D’où viennent-elles ? | Salma sees cells with a wall and green grains. Where are they from?
    answer: ورقة نعناع | d’une feuille de menthe | a mint leaf
    distractors:
      - جلد ضفدعة خضراء | d’une peau de grenouille | a frog’s skin
      - باطن الخد | de l’intérieur de la joue | the inside of a cheek
    hint: أي الكائنات لخلاياها جدار؟ | Quels êtres vivants ont des parois ? | Which living things have cell walls?
    explanation: الجدار والبلاستيدات الخضراء يميزان خلايا الأوراق. | La paroi et les chloroplastes caractérisent les cellules des feuilles. | Walls and chloroplasts are typical of leaf cells.
  - difficulty: 5
    prompt: البرامسيوم خلية واحدة تتغذى وتتكاثر في البركة. كيف أصنفه؟ | La paramécie est une cellule isolée qui se nourrit et se reproduit. Comment la classer ? | A paramecium is a single cell that feeds and reproduces. How is it classified?
    answer: كائن وحيد الخلية | être unicellulaire | unicellular organism
    distractors:
      - كائن متعدد الخلايا | être pluricellulaire | multicellular organism
      - عنصر غير حي | élément non vivant | non-living element
    hint: أعد الخلايا ثم أبحث عن مظاهر الحياة. | Compte les cellules et cherche les signes de vie. | Count the cells and look for signs of life.
    explanation: خلية واحدة تؤدي كل وظائف الحياة. | Une seule cellule assure toutes les fonctions de la vie. | One cell carries out all the functions of life.
  - difficulty: 5
    prompt: يختبر أمين أثر الضوء على توزيع الديدان بين علبتين. ما الذي يجب أن يختلف بينهما؟ | Amine teste l’effet de la lumière sur des vers dans deux boîtes. Que doit-il faire varier ? | Amine tests the effect of light on worms in two boxes. What must differ between them?
    answer: الإضاءة وحدها | la lumière seule | light only
    distractors:
      - الإضاءة والرطوبة | la lumière et l’humidité | light and moisture
      - الحرارة وحدها | la température seule | temperature only
    hint: يجب أن يكون للنتيجة سبب ممكن واحد. | Le résultat ne doit avoir qu’une cause possible. | The result must have only one possible cause.
    explanation: نغير العامل المدروس فقط ونثبت باقي العوامل. | On ne change que le facteur étudié. | Only the factor being studied is changed.
  - difficulty: 5
    prompt: طول صورة خلية 20 mm بتكبير 100 مرة. ما طولها الحقيقي؟ | Grossie 100 fois, une cellule mesure 20 mm. Quelle est sa taille réelle ? | Magnified 100 times, a cell measures 20 mm. What is its real length?
    number: 0.2
    unit: mm
    hint: الخلية أصغر بكثير من صورتها. | La cellule est bien plus petite que son image. | The cell is much smaller than its image.
    explanation: $20 ÷ 100 = 0,2$ | $20 ÷ 100 = 0,2$ | $20 ÷ 100 = 0.2$
  - difficulty: 5
    prompt: ألمس العنصرين المشتركين بين خلية الخد وخلية الورقة. | Touche les deux éléments communs à une cellule de joue et à une cellule de feuille. | Tap the two parts that cheek cells and leaf cells share.
    sentence: جدار، <نواة>، يخضور، <سيتوبلازم> | paroi, <noyau>, chlorophylle, <cytoplasme> | wall, <nucleus>, chlorophyll, <cytoplasm>
    hint: أستبعد ما يخص النباتات. | Écarte ce qui est propre aux végétaux. | Rule out what belongs to plants.
    explanation: لكلتيهما نواة وسيتوبلازم، وتنفرد خلية الورقة بالجدار واليخضور. | Les deux ont un noyau et un cytoplasme ; seule celle de la feuille a paroi et chlorophylle. | Both have a nucleus and cytoplasm; only the leaf cell has a wall and chlorophyll.
  - difficulty: 5
    prompt: يعيش نبات بأوراق شوكية وساق تخزن الماء. ما وسطه المرجح؟ | Une plante a des épines et une tige qui stocke l’eau. Quel est son milieu probable ? | A plant has spines and a stem that stores water. What is its likely habitat?
    answer: سهل قاحل | une plaine aride | an arid plain
    distractors:
      - غابة رطبة | une forêt humide | a damp forest
      - ضفة بحيرة | le bord d’un lac | a lake shore
    hint: متى ينفع الادخار؟ | Quand des réserves sont-elles utiles ? | When are reserves useful?
    explanation: الأشواك تحد من فقدان الماء، والمخزون يعوض ندرة المطر. | Les épines limitent les pertes d’eau, et les réserves compensent le manque de pluie. | Spines limit water loss, and reserves make up for scarce rain.
