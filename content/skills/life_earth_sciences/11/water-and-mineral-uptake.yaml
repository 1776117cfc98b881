order: 3
title: امتصاص الماء والأملاح المعدنية | L’absorption de l’eau et des sels minéraux | Water and mineral uptake
remedial: life_earth_sciences-10-soil-factors
explanation: ينتقل الماء بالتنافذ من الوسط الأقل تركيزا إلى الأكثر تركيزا. تمتص الجذور الماء والأيونات بزغب الامتصاص، ويحتاج نقل أيون عكس درجة تركيزه إلى طاقة. | Par osmose, l’eau passe du milieu le moins concentré au plus concentré. Les racines prélèvent eau et ions par leurs poils absorbants. Transporter un ion contre son gradient de concentration demande de l’énergie. | By osmosis, water moves from the less concentrated solution to the more concentrated one. Roots take up water and ions through root hairs. Moving an ion against its concentration gradient takes energy.
example: 'تطرح شرائح الخيار المملحة ماءها، لأن الوسط الخارجي صار أكثر تركيزا من خلاياها. | Des rondelles de concombre salées perdent leur eau : l’extérieur est devenu plus concentré que leurs cellules. | Salted cucumber slices lose water, because the outside has become more concentrated than their cells.'
picture: leaf-fluttering-in-wind
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - التنافذ | osmose | osmosis
        - التنافذ | Osmose | Osmosis
        - مرور الماء عبر غشاء نصف نفوذ | le passage d’eau par une membrane semi-perméable | the passage of water across a semi-permeable membrane
        - يخص المذيب لا المذاب. | Elle concerne le solvant, pas le soluté. | It concerns the solvent, not the solute.
      - - النقل النشيط | transport actif | active transport
        - النقل النشيط | Transport actif | Active transport
        - عبور مادة للغشاء مع استهلاك طاقة | le passage d’un soluté consommant de l’énergie | the movement of a solute using energy
        - يتوقف عند نفاد ATP. | Il s’arrête faute d’ATP. | It stops when ATP runs out.
      - - الامتلاء | turgescence | turgor
        - الامتلاء | Turgescence | Turgor
        - حالة خلية منتفخة بالماء | l’état d’une cellule gonflée d’eau | the state of a cell swollen with water
        - يحفظ صلابة الأوراق. | Elle garde les feuilles fermes. | It keeps leaves firm.
      - - البلزمة | plasmolyse | plasmolysis
        - البلزمة | Plasmolyse | Plasmolysis
        - انفصال الغشاء عن الجدار بفقدان الماء | le décollement de la membrane par perte d’eau | the membrane pulling away as water is lost
        - تحدث في ماء شديد الملوحة. | Elle survient dans l’eau très salée. | It happens in very salty water.
      - - الفجوة | vacuole | vacuole
        - الفجوة | Vacuole | Vacuole
        - جيب خلوي يخزن الماء والمواد المذابة | la poche cellulaire stockant eau et solutés | the cell sac storing water and solutes
        - تشغل معظم حجم الخلية النباتية. | Elle occupe l’essentiel d’une cellule végétale. | It fills most of a plant cell.
      - - زغب الامتصاص | poils absorbants | root hairs
        - زغب الامتصاص | Poils absorbants | Root hairs
        - امتدادات دقيقة لخلايا سطح الجذر | les fins prolongements des cellules de la racine | fine extensions of a root’s surface cells
        - يضاعف مساحة التماس مع التربة. | Ils multiplient le contact avec le sol. | They multiply contact with the soil.
      - - النسغ الخام | sève brute | xylem sap
        - النسغ الخام | Sève brute | Xylem sap
        - محلول الماء والأملاح الصاعد في النبتة | la solution minérale qui monte dans la plante | the mineral solution rising in a plant
        - يجري في أوعية الخشب. | Elle circule dans les vaisseaux du bois. | It flows in the vessels of the wood.
      - - النتح | transpiration | transpiration
        - النتح | Transpiration | Transpiration
        - فقدان الأوراق لبخار الماء | la perte de vapeur d’eau par les feuilles | the loss of water vapour from leaves
        - يتم أساسا عبر الثغور. | Elle passe surtout par les stomates. | It happens mainly through stomata.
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
        - - $100 mosmol/L$
          - نحو الداخل | entrant | inwards
          - نحو الخارج | sortant | outwards
          - منعدمة | nul | zero
          - يتجه الماء نحو الأكثر تركيزا. | L’eau va vers le plus concentré. | Water moves to the more concentrated side.
          - 'الوسط ناقص التوتر، فيدخل الماء. | Le milieu est hypotonique : l’eau entre. | The solution is hypotonic, so water enters.'
        - - $700 mosmol/L$
          - نحو الخارج | sortant | outwards
          - منعدمة | nul | zero
          - نحو الداخل | entrant | inwards
          - أي الوسطين أكثر تركيزا؟ | Quel côté est le plus concentré ? | Which side is more concentrated?
          - 'الوسط مفرط التوتر، فيخرج الماء. | Le milieu est hypertonique : l’eau sort. | The solution is hypertonic, so water leaves.'
        - - $300 mosmol/L$
          - منعدمة | nul | zero
          - نحو الداخل | entrant | inwards
          - نحو الخارج | sortant | outwards
          - هل يوجد فرق في التركيز؟ | Y a-t-il un écart de concentration ? | Is there a difference in concentration?
          - 'الوسط متساوي التوتر، فيتعادل الدخول والخروج. | Le milieu est isotonique : entrées et sorties s’équilibrent. | The solution is isotonic, so entry and exit balance.'
    difficulty: 3
    prompt: توضع خلية تركيزها 300 mosmol/L في محلول تركيزه {case}. ما حصيلة حركة الماء؟ | Une cellule à 300 mosmol/L est placée dans une solution à {case}. Quel est le flux net d’eau ? | A cell at 300 mosmol/L is placed in a solution at {case}. What is the net flow of water?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 3
    prompt: أرتب مسار الماء في النبتة. | Range le trajet de l’eau dans la plante. | Order the path of water through a plant.
    sequence:
      - زغب الامتصاص | poils absorbants | root hairs
      - قشرة الجذر | écorce de la racine | root cortex
      - أوعية الخشب | vaisseaux du xylème | xylem vessels
      - الثغور | stomates | stomata
    hint: من التربة إلى الهواء. | Va du sol à l’air. | Go from soil to air.
    explanation: يعبر الماء الجذر أفقيا، ثم يصعد ويتبخر في الأوراق. | L’eau traverse la racine, monte, puis s’évapore aux feuilles. | Water crosses the root, rises, then evaporates from the leaves.
  - difficulty: 3
    prompt: ما حالة الخلية B؟ | Dans quel état est la cellule B ? | What state is cell B in?
    answer: مبلزمة | plasmolysée | plasmolysed
    distractors:
      - ممتلئة | turgescente | turgid
      - منقسمة | en division | dividing
    hint: ألاحظ الفجوة وموضع الغشاء. | Observe la vacuole et la membrane. | Look at the vacuole and the membrane.
    explanation: صغرت الفجوة وانفصل الغشاء عن الجدار. | La vacuole a rétréci et la membrane s’est décollée. | The vacuole has shrunk and the membrane has pulled away.
    picture: drawing/life_earth_sciences/osmosis-cells
  - difficulty: 4
    prompt: كيف أعيد الخلية B إلى حالة الخلية A؟ | Comment ramener la cellule B à l’état de A ? | How can cell B be returned to the state of A?
    answer: بوضعها في ماء مقطر | avec de l’eau distillée | with distilled water
    distractors:
      - بوضعها في ماء شديد الملوحة | avec de l’eau très salée | with very salty water
      - بوضعها في شراب مركز | avec un sirop concentré | with concentrated syrup
    hint: يجب أن يدخل الماء. | Il faut faire entrer de l’eau. | Water needs to go in.
    explanation: 'في وسط ناقص التوتر يدخل الماء فتزول البلزمة. | En milieu hypotonique, l’eau entre : c’est la déplasmolyse. | In a hypotonic solution, water enters and reverses plasmolysis.'
    picture: drawing/life_earth_sciences/osmosis-cells
  - difficulty: 4
    prompt: لماذا لون فجوة B أدكن؟ | Pourquoi la vacuole de B est-elle plus foncée ? | Why is B’s vacuole darker?
    answer: صار صباغها أكثر تركيزا | son pigment s’est concentré | its pigment is more concentrated
    distractors:
      - دخلها صباغ من الخارج | du pigment y est entré | pigment has entered from outside
      - خرج منها الصباغ | son pigment en est sorti | its pigment has leaked out
    hint: ما الذي غادر الفجوة؟ | Qu’est-ce qui a quitté la vacuole ? | What has left the vacuole?
    explanation: خرج الماء وبقي الصباغ في حجم أصغر. | L’eau est sortie, et le pigment reste dans un volume réduit. | Water left, and the pigment stays in a smaller volume.
    picture: drawing/life_earth_sciences/osmosis-cells
  - difficulty: 4
    prompt: كان طول قطع البطاطس 50 mm. بأي نسبة مئوية زاد طولها في الماء الخالص؟ | Ces bâtonnets de pomme de terre mesuraient 50 mm. De quel pourcentage s’allongent-ils dans l’eau pure ? | These potato strips were 50 mm long. By what percentage did they lengthen in pure water?
    number: 8
    unit: '%'
    hint: أنسب الزيادة إلى الطول الأصلي. | Rapporte le gain à la longueur initiale. | Divide the gain by the starting length.
    explanation: $(54 - 50) ÷ 50 × 100 = 8$
    picture:
      type: table
      rows:
        - - السكروز (mmol/L) | Saccharose (mmol/L) | Sucrose (mmol/L)
          - الطول النهائي | Longueur finale | Final length
        - - '0'
          - 54 mm
        - - '150'
          - 52 mm
        - - '300'
          - 50 mm
        - - '600'
          - 46 mm
  - difficulty: 4
    prompt: يُغمر كل جزء من الجذر في الماء أو الزيت. ماذا تبين النتائج؟ | Chaque partie de la racine plonge dans l’eau ou dans l’huile. Que montrent les résultats ? | Each part of the root sits in water or in oil. What do the results show?
    answer: الامتصاص أساسا في منطقة الزغب | l’eau entre surtout par la zone pilifère | water enters mainly at the hair zone
    distractors:
      - الامتصاص أساسا في طرف الجذر | l’eau entre surtout par la pointe de la racine | water enters mainly at the root tip
      - الامتصاص متساو في الجذر كله | l’eau entre autant par toute la racine | water enters equally all along the root
    hint: أي جزء يلامس الماء في النبتة السليمة؟ | Quelle partie du plant frais est dans l’eau ? | Which part of the fresh plant is in water?
    explanation: تذبل النبتة حين يُعزل زغبها عن الماء. | Le plant fane quand ses poils sont privés d’eau. | The plant wilts when its hairs are kept from water.
    picture:
      type: table
      rows:
        - - النبتة | Plant | Plant
          - منطقة الزغب | Zone pilifère | Hair zone
          - طرف الجذر | Pointe | Root tip
          - النتيجة | État | Result
        - - A
          - ماء | eau | water
          - زيت | huile | oil
          - سليمة | frais | fresh
        - - B
          - زيت | huile | oil
          - ماء | eau | water
          - ذابلة | fané | wilted
  - difficulty: 4
    prompt: في الماء المقطر تنفجر كرية حمراء ولا تنفجر خلية بصل. لماذا؟ | Dans l’eau distillée, une hématie éclate, mais pas une cellule d’oignon. Pourquoi ? | In distilled water a red blood cell bursts, but an onion cell does not. Why?
    answer: يقاوم جدار خلية البصل الضغط | sa paroi résiste à la pression | its wall resists the pressure
    distractors:
      - لا يدخل الماء خلية البصل | l’eau ne peut pas y entrer | water cannot get into it
      - ليس لخلية البصل غشاء | elle n’a pas de membrane | it has no cell membrane
    hint: ما الذي تنفرد به الخلية النباتية؟ | Qu’a de plus une cellule végétale ? | What extra part does a plant cell have?
    explanation: يدخل الماء إليهما معا، لكن الجدار يحد من الانتفاخ. | L’eau entre dans les deux, mais la paroi limite le gonflement. | Water enters both, but the wall limits swelling.
  - difficulty: 5
    prompt: كان طول قطع البطاطس 50 mm. ما تركيز المحلول المتساوي التوتر مع خلاياها؟ | Ces bâtonnets de pomme de terre mesuraient 50 mm. Quelle concentration est isotonique à leurs cellules ? | These potato strips were 50 mm long. Which concentration is isotonic with their cells?
    number: 300
    unit: mmol/L
    hint: أبحث عن غياب التغير. | Cherche l’absence de variation. | Look for no change.
    explanation: 'عند 300 mmol/L لا يتغير الطول، فحصيلة الماء منعدمة. | À 300 mmol/L, la longueur ne change pas : le flux net est nul. | At 300 mmol/L the length is unchanged, so net flow is zero.'
    picture:
      type: table
      rows:
        - - السكروز (mmol/L) | Saccharose (mmol/L) | Sucrose (mmol/L)
          - الطول النهائي | Longueur finale | Final length
        - - '0'
          - 54 mm
        - - '150'
          - 52 mm
        - - '300'
          - 50 mm
        - - '600'
          - 46 mm
  - difficulty: 5
    prompt: ما الآلية الرئيسية لامتصاص البوتاسيوم؟ | Quel est le principal mécanisme d’absorption du potassium ? | What is the main mechanism of potassium uptake?
    answer: نقل نشيط | un transport actif | active transport
    distractors:
      - انتشار حر | une diffusion libre | simple diffusion
      - تنافذ | une osmose | osmosis
    hint: ماذا يوفر التنفس للخلية؟ | Que fournit la respiration ? | What does respiration supply?
    explanation: ينهار الامتصاص بغياب ATP الذي ينتجه التنفس. | L’absorption s’effondre sans l’ATP de la respiration. | Uptake collapses without ATP from respiration.
    picture:
      type: table
      rows:
        - - الجذور | Racines | Roots
          - امتصاص البوتاسيوم | Potassium absorbé | Potassium uptake
        - - مهواة | aérées | aerated
          - 100%
        - - بدون أكسجين | sans dioxygène | no oxygen
          - 15%
        - - مع سم تنفسي | avec poison respiratoire | respiratory poison
          - 10%
  - difficulty: 5
    prompt: حسب الجدول، ما أثر غمر حقل بالماء مدة طويلة؟ | D’après ce tableau, quel est l’effet d’une longue inondation d’un champ ? | Going by the table, what does long flooding do to a field crop?
    answer: يقل امتصاص الأيونات | l’absorption des ions baisse | ion uptake falls
    distractors:
      - يزداد امتصاص الأيونات | l’absorption des ions augmente | ion uptake rises
      - لا يتغير امتصاص الأيونات | l’absorption des ions reste stable | ion uptake is unchanged
    hint: يطرد الماء الهواء من المسام. | L’eau chasse l’air du sol. | Water drives air out of the soil.
    explanation: تُحرم الجذور من الأكسجين فيضعف النقل النشيط. | Privées de dioxygène, les racines réduisent leur transport actif. | Short of oxygen, roots carry out less active transport.
    picture:
      type: table
      rows:
        - - الجذور | Racines | Roots
          - امتصاص البوتاسيوم | Potassium absorbé | Potassium uptake
        - - مهواة | aérées | aerated
          - 100%
        - - بدون أكسجين | sans dioxygène | no oxygen
          - 15%
        - - مع سم تنفسي | avec poison respiratoire | respiratory poison
          - 10%
  - difficulty: 5
    prompt: نذيب 100 mmol من NaCl في لتر من الماء، فيتفكك كليا. ما التركيز الأسمولي؟ | On dissout 100 mmol de NaCl par litre ; il se dissocie totalement. Quelle est l’osmolarité ? | 100 mmol of NaCl is dissolved per litre and fully dissociates. What is the osmolarity?
    number: 200
    unit: mosmol/L
    hint: كم دقيقة تعطي كل وحدة NaCl؟ | Combien de particules donne chaque NaCl ? | How many particles does each NaCl give?
    explanation: 'تعطي كل وحدة أيونين: $100 × 2 = 200$. | Chaque unité donne deux ions : $100 × 2 = 200$. | Each unit gives two ions: $100 × 2 = 200$.'
  - difficulty: 5
    prompt: تتبلزم خلية في محلول مركز من البولة، ثم تستعيد امتلاءها تلقائيا. لماذا؟ | Dans une solution concentrée d’urée, une cellule se plasmolyse, puis se regonfle seule. Pourquoi ? | In concentrated urea, a cell plasmolyses and then swells again by itself. Why?
    answer: تدخل البولة فيتبعها الماء | l’urée entre et l’eau la suit | urea enters and water follows
    distractors:
      - الغشاء غير نفوذ للبولة | la membrane bloque l’urée | the membrane blocks urea
      - تخرج الأملاح فيتبعها الماء | les sels sortent et l’eau les suit | salts leave and water follows
    hint: لا بد أن التركيز الداخلي ارتفع. | La concentration interne a dû augmenter. | The inside concentration must have risen.
    explanation: تنتشر البولة ببطء نحو الداخل فينعكس تدفق الماء. | L’urée diffuse lentement vers l’intérieur et inverse le flux d’eau. | Urea slowly diffuses in and reverses the flow of water.
  - difficulty: 5
    prompt: يذبل نعناع بعد تسميد مفرط رغم رطوبة التربة. لماذا؟ | De la menthe fane après un excès d’engrais, sur un sol pourtant humide. Pourquoi ? | Mint wilts after too much fertiliser, though the soil is moist. Why?
    answer: صار محلول التربة مفرط التوتر | la solution du sol est hypertonique | the soil solution is hypertonic
    distractors:
      - صار محلول التربة ناقص التوتر | la solution du sol est hypotonique | the soil solution is hypotonic
      - صارت خلايا الجذر ممتلئة | ses racines sont turgescentes | its root cells are fully turgid
    hint: يرفع السماد تركيز الأملاح. | L’engrais apporte des sels. | Fertiliser adds salts.
    explanation: يخرج الماء من الجذور نحو التربة الأكثر تركيزا. | L’eau quitte les racines pour le sol, plus concentré. | Water leaves the roots for the more concentrated soil.
  - difficulty: 5
    prompt: ننزع أوراق غصن فينخفض امتصاصه للماء كثيرا. ماذا أستنتج؟ | Un rameau effeuillé absorbe beaucoup moins d’eau. Que conclure ? | A shoot stripped of its leaves takes up far less water. What can you conclude?
    answer: النتح يسحب النسغ | la transpiration tire la sève | transpiration pulls sap up
    distractors:
      - الأوراق تكبح صعود النسغ | les feuilles freinent la sève | leaves slow the sap down
      - الساق تفقد معظم الماء | la tige perd l’essentiel de l’eau | the stem loses most of the water
    hint: ماذا يخرج من الثغور؟ | Que sort-il des stomates ? | What leaves through the stomata?
    explanation: يولد التبخر في الأوراق قوة جذب لعمود الماء. | L’évaporation foliaire aspire la colonne d’eau. | Evaporation from leaves draws the water column up.
  - difficulty: 5
    prompt: أحسب الضغط التنافذي $π = R × T × C$ حيث $R = 0,08$ و $T = 300 K$ و $C = 0,5 osmol/L$. | Calcule la pression osmotique $π = R × T × C$ pour $R = 0,08$, $T = 300 K$ et $C = 0,5 osmol/L$. | Calculate the osmotic pressure $π = R × T × C$ for $R = 0.08$, $T = 300 K$ and $C = 0.5 osmol/L$.
    number: 12
    unit: atm
    hint: 'الحرارة بالكلفن أصلا، فأعوض مباشرة. | La température est déjà en kelvins : remplace directement. | The temperature is already in kelvins, so substitute directly.'
    explanation: $0,08 × 300 × 0,5 = 12$ | $0,08 × 300 × 0,5 = 12$ | $0.08 × 300 × 0.5 = 12$
