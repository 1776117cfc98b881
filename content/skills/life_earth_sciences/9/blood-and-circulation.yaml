order: 3
title: الدم والدوران | Le sang et la circulation | Blood and circulation
remedial: life_earth_sciences-9-human-respiration
explanation: يضخ القلب الدم في الشرايين فيعود في الأوردة، وتتم التبادلات في الشعيرات. يرسل القلب الأيمن الدم إلى الرئتين، والأيسر إلى باقي الجسم. يُرسم القلب من الأمام، فيظهر يمينه على يسار الشكل. | Le cœur propulse le sang dans les artères ; il revient par les veines, après des échanges dans les capillaires. Le cœur droit l’envoie aux poumons, le gauche au reste du corps. Vu de face, le cœur droit est à gauche du schéma. | The heart pumps blood into arteries; it returns in veins after exchanges in capillaries. The right heart sends it to the lungs, the left to the rest of the body. Seen from the front, the right heart is on the left of a diagram.
example: 'الشريان الرئوي فقير بالأكسجين، لكنه شريان لأنه ينطلق من القلب. | L’artère pulmonaire est pauvre en dioxygène : c’est une artère parce qu’elle part du cœur. | The pulmonary artery is low in oxygen, but it is an artery because it leaves the heart.'
picture: anatomical-heart
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الأذينة اليمنى | oreillette droite | right atrium
        - الأذينة اليمنى | Oreillette droite | Right atrium
        - التجويف الذي يستقبل دم الوريدين الأجوفين | la cavité qui reçoit le sang des veines caves | the chamber fed by the venae cavae
        - تجويف علوي دمه فقير بالأكسجين. | Cette cavité du haut contient un sang pauvre en dioxygène. | This upper chamber holds oxygen-poor blood.
      - - البطين الأيمن | ventricule droit | right ventricle
        - البطين الأيمن | Ventricule droit | Right ventricle
        - التجويف الذي يدفع الدم نحو الرئتين | la cavité qui chasse le sang vers les poumons | the chamber that pumps blood to the lungs
        - تجويف سفلي دمه فقير بالأكسجين. | Cette cavité du bas contient un sang pauvre en dioxygène. | This lower chamber holds oxygen-poor blood.
      - - الأذينة اليسرى | oreillette gauche | left atrium
        - الأذينة اليسرى | Oreillette gauche | Left atrium
        - التجويف الذي يستقبل دم الأوردة الرئوية | la cavité qui reçoit le sang des veines pulmonaires | the chamber fed by the pulmonary veins
        - تجويف علوي دمه غني بالأكسجين. | Cette cavité du haut contient un sang riche en dioxygène. | This upper chamber holds oxygen-rich blood.
      - - البطين الأيسر | ventricule gauche | left ventricle
        - البطين الأيسر | Ventricule gauche | Left ventricle
        - التجويف الذي يدفع الدم في الأبهر | la cavité qui chasse le sang dans l’aorte | the chamber that pumps blood into the aorta
        - جداره هو الأسمك. | Sa paroi est la plus épaisse. | It has the thickest wall.
      - - الشريان | artère | artery
        - الشريان | Artère | Artery
        - وعاء ينقل الدم من القلب إلى الأعضاء | un vaisseau qui va du cœur aux organes | a vessel from the heart to the organs
        - نجس فيه النبض. | On y prend le pouls. | You feel your pulse in one.
      - - الوريد | veine | vein
        - الوريد | Veine | Vein
        - وعاء يعيد الدم إلى القلب | un vaisseau qui ramène le sang au cœur | a vessel that returns blood to the heart
        - الضغط فيه ضعيف. | La pression y est faible. | Pressure in it is low.
      - - الشعيرة الدموية | capillaire | capillary
        - الشعيرة الدموية | Capillaire | Capillary
        - وعاء مجهري تتم فيه التبادلات | un vaisseau microscopique d’échange | a microscopic vessel for exchange
        - جدارها طبقة واحدة من الخلايا. | Sa paroi n’a qu’une couche de cellules. | Its wall is one cell thick.
      - - البلازما | plasma | plasma
        - البلازما | Plasma | Plasma
        - الجزء السائل من الدم | la partie liquide du sang | the liquid part of blood
        - تسبح فيها الكريات. | Les globules y baignent. | Blood cells float in it.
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
          - الأذينة اليمنى | oreillette droite | right atrium
          - التجويف الذي يستقبل دم الوريدين الأجوفين | la cavité qui reçoit le sang des veines caves | the chamber fed by the venae cavae
          - تجويف علوي دمه فقير بالأكسجين. | Cette cavité du haut contient un sang pauvre en dioxygène. | This upper chamber holds oxygen-poor blood.
        - - 2
          - البطين الأيمن | ventricule droit | right ventricle
          - التجويف الذي يدفع الدم نحو الرئتين | la cavité qui chasse le sang vers les poumons | the chamber that pumps blood to the lungs
          - تجويف سفلي دمه فقير بالأكسجين. | Cette cavité du bas contient un sang pauvre en dioxygène. | This lower chamber holds oxygen-poor blood.
        - - 3
          - الأذينة اليسرى | oreillette gauche | left atrium
          - التجويف الذي يستقبل دم الأوردة الرئوية | la cavité qui reçoit le sang des veines pulmonaires | the chamber fed by the pulmonary veins
          - تجويف علوي دمه غني بالأكسجين. | Cette cavité du haut contient un sang riche en dioxygène. | This upper chamber holds oxygen-rich blood.
        - - 4
          - البطين الأيسر | ventricule gauche | left ventricle
          - التجويف الذي يدفع الدم في الأبهر | la cavité qui chasse le sang dans l’aorte | the chamber that pumps blood into the aorta
          - جداره هو الأسمك. | Sa paroi est la plus épaisse. | It has the thickest wall.
    difficulty: 3
    prompt: إلى ماذا يشير الرقم {label} في الشكل؟ | Quelle légende correspond au numéro {label} ? | Which label matches number {label}?
    answer: '{name}'
    distractors: 3
    hint: '{clue}'
    explanation: 'الرقم {label}: {name}، أي {definition}. | Numéro {label} : {name}, c’est-à-dire {definition}. | Number {label}: {name}, that is, {definition}.'
    picture: drawing/life_earth_sciences/heart
  - difficulty: 3
    prompt: أرتب مسار الدم انطلاقا من البطين الأيمن. | Range le trajet du sang à la sortie du ventricule droit. | Order the path of blood after the right ventricle.
    sequence:
      - الشريان الرئوي | artère pulmonaire | pulmonary artery
      - شعيرات الرئة | capillaires du poumon | lung capillaries
      - الوريد الرئوي | veine pulmonaire | pulmonary vein
      - الأذينة اليسرى | oreillette gauche | left atrium
    hint: أي وعاء يغادر القلب؟ | Quel vaisseau quitte le cœur ? | Which vessel leaves the heart?
    explanation: هذه الدورة الرئوية، وفيها يغتني الدم بالأكسجين. | C’est la circulation pulmonaire, qui recharge le sang en dioxygène. | This is the pulmonary circuit, which reloads blood with oxygen.
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - شاحب يلهث لأقل مجهود | pâle et vite essoufflé | is pale and quickly out of breath
          - الكريات الحمراء | les globules rouges | red blood cells
          - الكريات البيضاء | les globules blancs | white blood cells
          - الصفيحات | les plaquettes | platelets
          - تفتقر أعضاؤه إلى الأكسجين. | Ses organes manquent de dioxygène. | The organs are short of oxygen.
          - 'تنقل الكريات الحمراء الأكسجين، ونقصها فقر دم. | Les globules rouges portent le dioxygène : leur manque est une anémie. | Red cells carry oxygen; a shortage is anaemia.'
        - - تتكرر عنده التعفنات | qui multiplie les infections | keeps getting infections
          - الكريات البيضاء | les globules blancs | white blood cells
          - الصفيحات | les plaquettes | platelets
          - الكريات الحمراء | les globules rouges | red blood cells
          - دفاعه ضد الجراثيم ضعيف. | Il se défend mal contre les microbes. | The defence against germs is weak.
          - تحمي الكريات البيضاء الجسم من الجراثيم. | Les globules blancs défendent l’organisme. | White cells defend the body.
        - - ينزف طويلا بعد جرح صغير | qui saigne longtemps après une coupure | bleeds for a long time after a small cut
          - الصفيحات | les plaquettes | platelets
          - الكريات الحمراء | les globules rouges | red blood cells
          - الكريات البيضاء | les globules blancs | white blood cells
          - ما الذي يسد الجرح؟ | Qu’est-ce qui bouche une plaie ? | What plugs a wound?
          - تساهم الصفيحات في تخثر الدم. | Les plaquettes participent à la coagulation. | Platelets help blood to clot.
    difficulty: 4
    prompt: أي مكون للدم يُشتبه في نقصه عند مريض {case}؟ | Quel élément du sang manque sans doute à un patient {case} ? | Which part of the blood is probably low in a patient who {case}?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: تعد مريم 18 نبضة في 15 s. ما تردد قلبها في الدقيقة؟ | Meryem compte 18 pulsations en 15 s. Combien cela fait-il par minute ? | Meryem counts 18 beats in 15 s. What is her rate per minute?
    number: 72
    hint: كم مرة توجد 15 s في الدقيقة؟ | Combien de fois 15 s dans une minute ? | How many times does 15 s fit in a minute?
    explanation: $18 × 4 = 72$
  - difficulty: 4
    prompt: أرتب أطوار الدورة القلبية انطلاقا من قلب مرتخ ممتلئ. | Le cœur, relâché, vient de se remplir. Range les phases qui suivent. | The relaxed heart has just filled. Order the phases that follow.
    sequence:
      - انقباض أذيني | systole auriculaire | atrial systole
      - انقباض بطيني | systole ventriculaire | ventricular systole
      - انبساط عام | diastole générale | general diastole
    hint: ينتقل الدم من التجاويف العليا إلى السفلى. | Le sang passe des cavités du haut à celles du bas. | Blood moves from the upper to the lower chambers.
    explanation: تتقلص الأذينتان ثم البطينان، ثم يرتخي القلب. | Les oreillettes se contractent, puis les ventricules, puis tout se relâche. | The atria contract, then the ventricles, then the heart relaxes.
  - difficulty: 5
    prompt: ماذا يحدث أثناء المجهود؟ | Que se passe-t-il à l’effort ? | What happens during exercise?
    answer: يعاد توزيع الدم لصالح العضلات | le sang est redirigé vers les muscles | blood is redirected to the muscles
    distractors:
      - يزداد الصبيب في كل الأعضاء | le débit augmente dans chaque organe | flow increases in every single organ
      - يُحرم الدماغ لصالح العضلات | le cerveau est privé au profit des muscles | the brain gives up blood to the muscles
    hint: أقرأ كل سطر على حدة. | Lis chaque ligne. | Read each row.
    explanation: يرتفع صبيب العضلات وينخفض صبيب الأمعاء ويثبت صبيب الدماغ. | Le débit monte dans les muscles, baisse dans l’intestin et reste stable au cerveau. | Flow rises in the muscles, falls in the gut and stays steady in the brain.
    picture:
      type: table
      rows:
        - - الصبيب (mL/min) | Débit (mL/min) | Flow (mL/min)
          - راحة | Repos | Rest
          - مجهود | Effort | Exercise
        - - العضلات | muscles | muscles
          - '1200'
          - '12000'
        - - الدماغ | cerveau | brain
          - '750'
          - '750'
        - - الأمعاء | intestin | gut
          - '1400'
          - '600'
  - difficulty: 5
    prompt: أي وعاء هو الشعيرة الدموية؟ | Quel vaisseau est un capillaire ? | Which vessel is a capillary?
    answer: C
    distractors:
      - A
      - B
    hint: تحتاج التبادلات إلى وقت. | Les échanges demandent du temps. | Exchange takes time.
    explanation: يجري الدم ببطء شديد في الشعيرات، مما يسهل التبادلات. | Le sang y circule très lentement, ce qui favorise les échanges. | Blood flows very slowly there, which helps exchange.
    picture:
      type: table
      rows:
        - - الوعاء | Vaisseau | Vessel
          - الضغط (kPa) | Pression (kPa) | Pressure (kPa)
          - السرعة (mm/s) | Vitesse (mm/s) | Speed (mm/s)
        - - A
          - '1'
          - '100'
        - - B
          - '13'
          - '400'
        - - C
          - '3'
          - '1'
  - difficulty: 5
    prompt: 'أرتب الأوعية حسب مرور الدم، من القلب إلى عضو ثم إلى القلب. | Range ces vaisseaux dans le sens du sang : du cœur à un organe, puis retour. | Order these vessels as blood flows from the heart to an organ and back.'
    sequence:
      - B
      - C
      - A
    hint: يجري الدم نحو الضغط الأدنى. | Le sang va vers les basses pressions. | Blood flows towards lower pressure.
    explanation: ينخفض الضغط من الشريان إلى الشعيرة ثم الوريد. | La pression baisse de l’artère au capillaire, puis à la veine. | Pressure falls from artery to capillary to vein.
    picture:
      type: table
      rows:
        - - الوعاء | Vaisseau | Vessel
          - الضغط (kPa) | Pression (kPa) | Pressure (kPa)
          - السرعة (mm/s) | Vitesse (mm/s) | Speed (mm/s)
        - - A
          - '1'
          - '100'
        - - B
          - '13'
          - '400'
        - - C
          - '3'
          - '1'
  - difficulty: 5
    prompt: يقذف البطين 80 mL في كل نبضة، بتردد 75 نبضة في الدقيقة. كم لترا يضخ في الدقيقة؟ | Un ventricule éjecte 80 mL par battement, 75 fois par minute. Combien de litres pompe-t-il par minute ? | A ventricle ejects 80 mL a beat, 75 times a minute. How many litres does it pump a minute?
    number: 6
    unit: L
    hint: أحسب بالمليلتر ثم أحول. | Calcule en millilitres, puis convertis. | Work in millilitres, then convert.
    explanation: $80 × 75 = 6000 mL = 6 L$
  - difficulty: 5
    prompt: لماذا جدار البطين الأيسر أسمك من جدار الأيمن؟ | Pourquoi la paroi du ventricule gauche est-elle plus épaisse que celle du droit ? | Why is the left ventricle’s wall thicker than the right’s?
    answer: يدفع الدم بضغط أكبر | il pousse le sang à plus forte pression | it pumps at a higher pressure
    distractors:
      - يضخ حجما أكبر من الدم | il éjecte un plus grand volume de sang | it pumps a larger volume of blood
      - ينبض بتردد أكبر | il bat à un rythme plus rapide | it beats at a much faster rate
    hint: أقارن طول الدورتين. | Compare les deux circuits. | Compare the two circuits.
    explanation: يضخ البطينان نفس الحجم، لكن الأيسر يغذي الجسم كله. | Les deux éjectent le même volume, mais le gauche irrigue tout le corps. | Both pump the same volume, but the left supplies the whole body.
  - difficulty: 5
    prompt: لا ينغلق الصمام بين الأذينة والبطين الأيسرين جيدا. ماذا يحدث عند تقلص البطين؟ | La valvule entre oreillette et ventricule gauches ferme mal. Que se passe-t-il quand le ventricule se contracte ? | The valve between the left atrium and ventricle leaks. What happens when the ventricle contracts?
    answer: يرجع دم إلى الأذينة اليسرى | du sang reflue dans l’oreillette gauche | blood flows back into the left atrium
    distractors:
      - يمر دم إلى البطين الأيمن | du sang passe dans le ventricule droit | blood crosses into the right ventricle
      - يدخل دم إلى الوريد الأجوف | du sang entre dans une veine cave | blood is pushed into a vena cava
    hint: يفرض الصمام اتجاها واحدا. | Une valvule impose un sens unique. | A valve enforces one-way flow.
    explanation: الصمام السليم يمنع رجوع الدم نحو الأذينة. | Une valvule saine empêche le retour vers l’oreillette. | A healthy valve stops blood returning to the atrium.
  - difficulty: 5
    prompt: تسد جلطة شريانا تاجيا. ما الخطر المباشر؟ | Un caillot bouche une artère coronaire. Quel est le risque direct ? | A clot blocks a coronary artery. What is the direct risk?
    answer: موت جزء من عضلة القلب | la mort d’une zone du cœur | death of part of the heart
    distractors:
      - موت جزء من الدماغ | la mort d’une zone du cerveau | death of part of the brain
      - موت جزء من الرئة | la mort d’une zone du poumon | death of part of a lung
    hint: أي عضو تحيط به هذه الشرايين كالتاج؟ | Quel organe ces artères couronnent-elles ? | Which organ do these arteries encircle like a crown?
    explanation: 'تُحرم خلايا القلب من الأكسجين: إنه الاحتشاء. | Des cellules cardiaques sont privées de dioxygène : c’est l’infarctus. | Heart cells are starved of oxygen: this is a heart attack.'
  - difficulty: 5
    prompt: رباط خفيف حول العضد يجعل أوردة الساعد تنتفخ. ما اتجاه الدم فيها؟ | Un garrot léger au bras fait gonfler les veines de l’avant-bras. Dans quel sens le sang y circule-t-il ? | A light band on the upper arm makes the forearm veins swell. Which way does blood flow in them?
    answer: من اليد نحو الكتف | de la main vers l’épaule | from hand to shoulder
    distractors:
      - من الكتف نحو اليد | de l’épaule vers la main | from shoulder to hand
      - في الاتجاهين بالتناوب | dans les deux sens | both ways in turn
    hint: يتجمع الماء قبل السد. | L’eau s’accumule en amont d’un barrage. | Water builds up behind a dam.
    explanation: يتراكم الدم جهة اليد لأنه عائد نحو القلب. | Le sang s’accumule côté main, car il retourne au cœur. | Blood collects on the hand side because it is returning to the heart.
