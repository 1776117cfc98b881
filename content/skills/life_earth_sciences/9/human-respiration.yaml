order: 2
title: التنفس عند الإنسان | La respiration chez l’être humain | Human respiration
remedial: life_earth_sciences-7-respiration-in-habitats
explanation: في الأسناخ ينتشر ثنائي الأكسجين نحو الدم وثنائي أكسيد الكربون نحو الهواء، من الضغط الجزئي الأعلى إلى الأدنى. تستعمل الخلايا ثنائي الأكسجين لأكسدة الكليكوز وتحرير الطاقة. | Dans les alvéoles, le dioxygène diffuse vers le sang et le dioxyde de carbone vers l’air, de la pression partielle la plus forte vers la plus faible. Les cellules utilisent le dioxygène pour oxyder le glucose et libérer de l’énergie. | In the alveoli, oxygen diffuses into the blood and carbon dioxide into the air, from higher to lower partial pressure. Cells use oxygen to oxidise glucose and release energy.
example: 'أثناء الجري تستهلك العضلات أكسجينا أكثر، فيتسارع التنفس. | Pendant une course, les muscles consomment plus de dioxygène : la respiration s’accélère. | During a run, muscles use more oxygen, so breathing speeds up.'
picture: lungs
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الرغامى | trachée | trachea
        - الرغامى | Trachée | Trachea
        - أنبوب هوائي وحيد ينطلق من الحنجرة | le conduit d’air unique qui part du larynx | the single airway below the larynx
        - تمتد على طول العنق. | Elle descend le long du cou. | It runs down the neck.
      - - القصبة الرئوية | bronche | bronchus
        - القصبة الرئوية | Bronche | Bronchus
        - أحد الفرعين الداخلين إلى الرئتين | l’une des deux branches entrant dans les poumons | one of two branches entering the lungs
        - تتفرع إلى مسالك أدق. | Elle se ramifie en conduits plus fins. | It divides into finer tubes.
      - - السنخ | alvéole | alveolus
        - السنخ | Alvéole | Alveolus
        - كيس دقيق يتبادل فيه الهواء والدم الغازات | un petit sac où air et sang échangent des gaz | a tiny sac where air and blood swap gases
        - في الرئتين مئات الملايين منه. | Les poumons en ont des centaines de millions. | The lungs have hundreds of millions.
      - - الحجاب الحاجز | diaphragme | diaphragm
        - الحجاب الحاجز | Diaphragme | Diaphragm
        - عضلة تفصل الصدر عن البطن | le muscle séparant thorax et abdomen | the muscle between chest and abdomen
        - يسبب تشنجه الفواق. | Ses spasmes donnent le hoquet. | Its spasms cause hiccups.
      - - الخضاب الدموي | hémoglobine | haemoglobin
        - الخضاب الدموي | Hémoglobine | Haemoglobin
        - البروتين الناقل لثنائي الأكسجين | la protéine qui transporte le dioxygène | the protein that carries oxygen
        - يعطي الدم لونه. | Elle donne au sang sa couleur. | It gives blood its colour.
      - - الانتشار | diffusion | diffusion
        - الانتشار | Diffusion | Diffusion
        - انتقال غاز نحو الوسط الأفقر منه | le passage d’un gaz vers le milieu qui en a moins | the spread of a gas to where there is less
        - هكذا تملأ رائحة العطر الغرفة. | Un parfum se répand ainsi. | A scent fills a room this way.
      - - التنفس الخلوي | respiration cellulaire | cellular respiration
        - التنفس الخلوي | Respiration cellulaire | Cellular respiration
        - أكسدة مواد القيت لتحرير الطاقة | l’oxydation des nutriments libérant de l’énergie | the oxidation of nutrients to release energy
        - يحدث في كل أعضاء الجسم. | Elle a lieu dans tous les organes. | It happens in every organ.
      - - التهوية الرئوية | ventilation | ventilation
        - التهوية الرئوية | Ventilation | Ventilation
        - تجديد هواء الرئتين | le renouvellement de l’air des poumons | the renewal of air in the lungs
        - تتعاقب فيها حركتان للصدر. | Deux mouvements du thorax y alternent. | Two chest movements alternate in it.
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
          - الرغامى | trachée | trachea
          - أنبوب هوائي وحيد ينطلق من الحنجرة | le conduit d’air unique qui part du larynx | the single airway below the larynx
          - تمتد على طول العنق. | Elle descend le long du cou. | It runs down the neck.
        - - 2
          - القصبة الرئوية | bronche | bronchus
          - أحد الفرعين الداخلين إلى الرئتين | l’une des deux branches entrant dans les poumons | one of two branches entering the lungs
          - تتفرع إلى مسالك أدق. | Elle se ramifie en conduits plus fins. | It divides into finer tubes.
        - - 3
          - السنخ | alvéole | alveolus
          - كيس دقيق يتبادل فيه الهواء والدم الغازات | un petit sac où air et sang échangent des gaz | a tiny sac where air and blood swap gases
          - في الرئتين مئات الملايين منه. | Les poumons en ont des centaines de millions. | The lungs have hundreds of millions.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 2
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/airways-and-lungs
  - difficulty: 3
    prompt: أرتب مسار ثنائي الأكسجين. | Range le trajet du dioxygène. | Order the path of oxygen.
    sequence:
      - الرغامى | trachée | trachea
      - السنخ | alvéole | alveolus
      - الدم | sang | blood
      - الخلية العضلية | cellule musculaire | muscle cell
    hint: أبدأ من جهة الهواء الخارجي. | Pars de l’air extérieur. | Start from the outside air.
    explanation: يبلغ الأسناخ، ثم ينقله الدم إلى الخلايا. | Il gagne les alvéoles, puis le sang le porte aux cellules. | It reaches the alveoli, then blood carries it to the cells.
  - difficulty: 3
    prompt: ألمس المادتين اللتين يستهلكهما التنفس الخلوي. | Touche les deux substances consommées par la respiration cellulaire. | Tap the two substances used up in cellular respiration.
    sentence: <الكليكوز>، الآزوت، <الأكسجين>، البولة | <glucose>, diazote, <dioxygène>, urée | <glucose>, nitrogen, <oxygen>, urea
    hint: يلزم وقود ومؤكسد. | Il faut un carburant et un oxydant. | It needs a fuel and an oxidiser.
    explanation: يؤكسد ثنائي الأكسجين الكليكوز فتتحرر الطاقة. | Le dioxygène oxyde le glucose, ce qui libère de l’énergie. | Oxygen oxidises glucose, releasing energy.
  - difficulty: 4
    prompt: أرتب أحداث الشهيق من السبب إلى النتيجة. | Range les événements de l’inspiration, de la cause à l’effet. | Order the events of breathing in, from cause to effect.
    sequence:
      - يتقلص الحجاب الحاجز | le diaphragme se contracte | the diaphragm contracts
      - يزداد حجم الصدر | le thorax s’agrandit | the chest expands
      - ينخفض الضغط في الرئتين | la pression pulmonaire baisse | lung pressure falls
      - يدخل الهواء | l’air entre | air flows in
    hint: تبدأ العضلة الحركة. | Un muscle lance le mouvement. | A muscle starts the movement.
    explanation: يخفض اتساع الصدر الضغط فيُسحب الهواء. | L’agrandissement du thorax abaisse la pression et aspire l’air. | Expanding the chest lowers the pressure and draws air in.
  - difficulty: 4
    prompt: تتنفس هدى 16 مرة في الدقيقة، وتستنشق نصف لتر كل مرة. كم لترا تستنشق في الدقيقة؟ | Houda inspire 16 fois par minute, un demi-litre chaque fois. Combien de litres inspire-t-elle par minute ? | Houda takes 16 breaths a minute, half a litre each. How many litres does she inhale a minute?
    number: 8
    unit: L
    hint: كل شهيقين يعطيان لترا. | Deux inspirations font un litre. | Two breaths make a litre.
    explanation: $16 ÷ 2 = 8$
  - difficulty: 4
    prompt: أي عضو عبره هذا الدم؟ | Quel organe ce sang a-t-il traversé ? | Which organ has this blood passed through?
    answer: الرئة | un poumon | a lung
    distractors:
      - العضلة | un muscle | a muscle
      - الدماغ | le cerveau | the brain
    hint: هل ربح الدم أكسجينا أم فقده؟ | Le sang a-t-il gagné ou perdu du dioxygène ? | Did the blood gain or lose oxygen?
    explanation: لا يغتني الدم بثنائي الأكسجين إلا في الرئتين. | Le sang ne s’enrichit en dioxygène que dans les poumons. | Blood gains oxygen only in the lungs.
    picture:
      type: table
      rows:
        - - في 100 mL من الدم | Pour 100 mL de sang | Per 100 mL of blood
          - $O₂$
          - $CO₂$
        - - الداخل | entrant | entering
          - 15 mL
          - 53 mL
        - - الخارج | sortant | leaving
          - 20 mL
          - 49 mL
  - difficulty: 4
    prompt: كم مرة يتضاعف استهلاك ثنائي الأكسجين أثناء النشاط؟ | Par combien la consommation de dioxygène est-elle multipliée à l’effort ? | By what factor does oxygen use rise during activity?
    number: 12
    hint: أقسم قيمة النشاط على قيمة الراحة. | Divise la valeur à l’effort par celle du repos. | Divide the active value by the resting one.
    explanation: $60 ÷ 5 = 12$
    picture:
      type: table
      rows:
        - - العضلة | Muscle | Muscle
          - $O₂$ (mL)
          - الكليكوز (mg) | Glucose (mg) | Glucose (mg)
        - - في راحة | au repos | at rest
          - '5'
          - '7'
        - - في نشاط | actif | active
          - '60'
          - '80'
  - difficulty: 4
    prompt: لماذا يكون الدم الخارج من الرئتين أحمر قانيا؟ | Pourquoi le sang qui sort des poumons est-il rouge vif ? | Why is blood leaving the lungs bright red?
    answer: ثبّت خضابه الأكسجين | son hémoglobine a fixé du dioxygène | its haemoglobin has bound oxygen
    distractors:
      - اغتنى بالكليكوز | il s’est fortement enrichi en glucose | it has picked up a lot of glucose
      - زاد عدد كرياته الحمراء | il a gagné des globules rouges | it has gained more red blood cells
    hint: ماذا يأخذ الدم من الأسناخ؟ | Que prend le sang aux alvéoles ? | What does blood take from the alveoli?
    explanation: يتكون الأكسي خضاب دموي، ولونه أحمر قان. | Il se forme de l’oxyhémoglobine, rouge vif. | Bright red oxyhaemoglobin forms.
  - difficulty: 5
    prompt: كم مليلترا من ثنائي الأكسجين يكتسب لتر واحد من هذا الدم؟ | Combien de millilitres de dioxygène gagne un litre de ce sang ? | How many millilitres of oxygen does one litre of this blood gain?
    number: 50
    unit: mL
    hint: $1 L = 10 × 100 mL$
    explanation: $(20 - 15) × 10 = 50$
    picture:
      type: table
      rows:
        - - في 100 mL من الدم | Pour 100 mL de sang | Per 100 mL of blood
          - $O₂$
          - $CO₂$
        - - الداخل | entrant | entering
          - 15 mL
          - 53 mL
        - - الخارج | sortant | leaving
          - 20 mL
          - 49 mL
  - difficulty: 5
    prompt: لماذا تستهلك العضلة النشيطة كمية أكبر من المادتين معا؟ | Pourquoi le muscle actif consomme-t-il davantage de ces deux substances ? | Why does an active muscle use more of both substances?
    answer: تزداد أكسدة الكليكوز | plus de glucose est oxydé | more glucose is oxidised
    distractors:
      - يزداد تخزين الكليكوز | plus de glucose est stocké | more glucose is stored
      - يتحول الأكسجين إلى كليكوز | le dioxygène devient du glucose | oxygen turns into glucose
    hint: يحتاج التقلص إلى طاقة. | La contraction demande de l’énergie. | Contraction needs energy.
    explanation: يتسارع التنفس الخلوي لتوفير الطاقة. | La respiration cellulaire s’accélère pour fournir l’énergie. | Cellular respiration speeds up to supply energy.
    picture:
      type: table
      rows:
        - - العضلة | Muscle | Muscle
          - $O₂$ (mL)
          - الكليكوز (mg) | Glucose (mg) | Glucose (mg)
        - - في راحة | au repos | at rest
          - '5'
          - '7'
        - - في نشاط | actif | active
          - '60'
          - '80'
  - difficulty: 5
    prompt: يفصل غشاء رقيق بين الوسطين A و B. ما الذي ينتشر من A إلى B؟ | Une fine paroi sépare les milieux A et B. Qu’est-ce qui diffuse globalement de A vers B ? | A thin wall separates A and B. What diffuses overall from A to B?
    answer: ثنائي الأكسجين وحده | le dioxygène seul | oxygen only
    distractors:
      - ثنائي أكسيد الكربون وحده | le dioxyde de carbone seul | carbon dioxide only
      - الغازان معا | les deux gaz | both gases
    hint: أدرس كل غاز على حدة. | Étudie chaque gaz à part. | Consider each gas separately.
    explanation: 'ينتقل كل غاز نحو ضغطه الأدنى: الأكسجين نحو B والآخر نحو A. | Chaque gaz va vers sa plus faible pression : le dioxygène vers B, l’autre vers A. | Each gas moves to its lower pressure: oxygen to B, the other to A.'
    picture:
      type: table
      rows:
        - - الضغط (kPa) | Pression (kPa) | Pressure (kPa)
          - $O₂$
          - $CO₂$
        - - A
          - '13'
          - '5'
        - - B
          - '5'
          - '6'
  - difficulty: 5
    prompt: لماذا يكون مجمر الفحم في غرفة مغلقة قاتلا؟ | Pourquoi un brasero dans une pièce fermée peut-il tuer ? | Why can a charcoal brazier in a closed room kill?
    answer: يأخذ CO مكان الأكسجين على الخضاب | le CO prend la place du dioxygène sur l’hémoglobine | CO takes oxygen’s place on haemoglobin
    distractors:
      - يسد CO الرغامى فيمنع دخول الهواء | le CO bouche la trachée et bloque l’entrée de l’air | CO plugs the trachea and keeps air out
      - يخثر CO الدم داخل الشعيرات | le CO fait coaguler le sang dans les capillaires | CO clots the blood inside the capillaries
    hint: يتنفس المصاب، لكن خلاياه تختنق. | La victime respire, mais ses cellules étouffent. | The victim breathes, but the cells suffocate.
    explanation: يثبت أحادي أكسيد الكربون على الخضاب بقوة، فيتعطل نقل الأكسجين. | Le monoxyde de carbone se fixe fortement et empêche le transport du dioxygène. | Carbon monoxide binds tightly and blocks oxygen transport.
  - difficulty: 5
    prompt: يخرب التدخين الجدران الفاصلة بين الأسناخ. ما النتيجة؟ | Le tabac détruit les cloisons entre les alvéoles. Quelle en est la conséquence ? | Smoking destroys the walls between alveoli. What is the result?
    answer: تنقص مساحة التبادل | la surface d’échange diminue | the exchange area shrinks
    distractors:
      - تزداد مساحة التبادل | la surface d’échange augmente | the exchange area grows
      - يغتني الدم بالأكسجين | le sang gagne plus de dioxygène | the blood gains more oxygen
    hint: أقارن كيسا كبيرا بأكياس صغيرة كثيرة. | Compare un grand sac à beaucoup de petits. | Compare one big sac with many small ones.
    explanation: 'تندمج الأسناخ فتقل المساحة ويضيق النفس. | Les alvéoles fusionnent : moins de surface, donc un essoufflement. | Alveoli merge, leaving less area and causing breathlessness.'
  - difficulty: 5
    prompt: بعد أسابيع في إفران، يزداد عدد الكريات الحمراء عند عداء. ما الفائدة؟ | Après des semaines à Ifrane, un coureur a plus de globules rouges. Quel est l’avantage ? | After weeks in Ifrane, a runner has more red blood cells. What is the benefit?
    answer: نقل أكسجين أكثر | transporter plus de dioxygène | carrying more oxygen
    distractors:
      - مقاومة الجراثيم | mieux lutter contre les microbes | fighting germs better
      - هضم أسرع | digérer plus rapidement | digesting food faster
    hint: بماذا تمتلئ هذه الخلايا؟ | De quoi ces cellules sont-elles remplies ? | What are these cells filled with?
    explanation: يزداد الخضاب الدموي فتُزوَّد العضلات بشكل أفضل. | Avec plus d’hémoglobine, les muscles sont mieux approvisionnés. | With more haemoglobin, muscles are better supplied.
  - difficulty: 5
    prompt: توضع قطعة عضلة طرية في أنبوب مغلق مع ماء الجير، فيتعكر. ماذا أستنتج؟ | Un morceau de muscle frais trouble l’eau de chaux d’un tube fermé. Que conclure ? | A piece of fresh muscle turns limewater cloudy in a sealed tube. What can you conclude?
    answer: النسيج يطرح ثنائي أكسيد الكربون | le tissu rejette du dioxyde de carbone | the tissue gives out carbon dioxide
    distractors:
      - النسيج يطرح ثنائي الأكسجين | le tissu rejette du dioxygène dans le tube | the tissue gives out oxygen in the tube
      - الرئتان وحدهما تتنفسان | seuls les poumons peuvent respirer | only the lungs are able to respire
    hint: ماذا يكشف ماء الجير؟ | Que détecte l’eau de chaux ? | What does limewater detect?
    explanation: تتنفس خلايا العضلة نفسها، حتى بعيدا عن الرئتين. | Les cellules du muscle respirent elles-mêmes, même sans poumons. | Muscle cells respire themselves, even without lungs.
  - difficulty: 5
    prompt: أثناء مجهود يستنشق يوسف 30 مرة في الدقيقة، لترين كل مرة، ويمتص أكسجينا يعادل 5% من الهواء. كم لترا يمتص في الدقيقة؟ | À l’effort, Youssef inspire 30 fois 2 L d’air par minute. Le dioxygène absorbé vaut 5 % de cet air. Combien de litres absorbe-t-il par minute ? | Exercising, Youssef takes 30 breaths of 2 L a minute. The oxygen absorbed is 5% of this air. How many litres does he absorb a minute?
    number: 3
    unit: L
    hint: أحسب حجم الهواء أولا. | Calcule d’abord le volume d’air. | Find the volume of air first.
    explanation: $30 × 2 × 5 ÷ 100 = 3$
