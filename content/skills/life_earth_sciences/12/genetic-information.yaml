order: 3
title: الخبر الوراثي وتعبيره | L’information génétique et son expression | Genetic information and its expression
remedial: life_earth_sciences-7-natural-habitats
explanation: 'يحمل ADN الخبر الوراثي في لولبين متكاملين: A مع T و C مع G. يتضاعف بشكل نصف محافظ قبل الانقسام. تُستنسخ المورثة إلى ARNm تترجمه الريبوزومات إلى بروتين، ثلاثية بعد ثلاثية. | L’ADN porte l’information sur deux brins complémentaires : A avec T, C avec G. Sa réplication est semi-conservative. Un gène est transcrit en ARNm, que les ribosomes traduisent en protéine, codon par codon. | DNA carries information on two complementary strands: A with T, and C with G. Its replication is semi-conservative. A gene is transcribed into mRNA, which ribosomes translate into protein, codon by codon.'
example: تعطي الثلاثية TAC في اللولب المستنسَخ الوحدة الرمزية AUG التي ترمز للميثيونين. | Le triplet TAC du brin transcrit donne le codon AUG, qui code la méthionine. | The triplet TAC on the template strand gives the codon AUG, which codes for methionine.
picture: dna
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - المورثة | gène | gene
        - المورثة | Gène | Gene
        - قطعة من ADN تتحكم في تركيب بروتين | un segment d’ADN qui code une protéine | a stretch of DNA that codes for a protein
        - لها موضع محدد على الصبغي. | Il occupe un locus précis. | It has a fixed locus.
      - - الحليل | allèle | allele
        - الحليل | Allèle | Allele
        - إحدى النسخ المختلفة لنفس المورثة | l’une des versions d’un même gène | one of the versions of a gene
        - مثل A و B و O في الفصائل الدموية. | A, B et O en sont des exemples, pour le groupe sanguin. | A, B and O are examples for blood group.
      - - النيكليوتيد | nucléotide | nucleotide
        - النيكليوتيد | Nucléotide | Nucleotide
        - وحدة من سكر وفوسفاط وقاعدة آزوتية | une unité faite de sucre, phosphate et base | a unit of sugar, phosphate and base
        - منه أربعة أنواع في ADN. | L’ADN en compte quatre sortes. | DNA has four kinds.
      - - الوحدة الرمزية | codon | codon
        - الوحدة الرمزية | Codon | Codon
        - ثلاثية قواعد في ARNm | un triplet de bases de l’ARNm | a triplet of bases in mRNA
        - يوجد منها 64. | Il en existe 64. | There are 64 of them.
      - - المضاعفة | réplication | replication
        - المضاعفة | Réplication | Replication
        - إنتاج جزيئتي ADN من جزيئة واحدة | la copie d’un ADN en deux molécules | the copying of one DNA molecule into two
        - تتم في الفترة S. | Elle a lieu en phase S. | It happens in S phase.
      - - الاستنساخ | transcription | transcription
        - الاستنساخ | Transcription | Transcription
        - تركيب ARN انطلاقا من ADN | la synthèse d’ARN à partir d’ADN | the making of RNA from DNA
        - فيه يحل U محل T. | U y remplace T. | In it, U replaces T.
      - - الترجمة | traduction | translation
        - الترجمة | Traduction | Translation
        - تركيب بروتين انطلاقا من ARNm | la synthèse d’une protéine à partir d’ARNm | the making of a protein from mRNA
        - تنجزها الريبوزومات. | Les ribosomes la réalisent. | Ribosomes carry it out.
      - - الطفرة | mutation | mutation
        - الطفرة | Mutation | Mutation
        - تغير في متتالية ADN | une modification de la séquence d’ADN | a change in the DNA sequence
        - ترفع الأشعة فوق البنفسجية ترددها. | Les UV la rendent plus fréquente. | UV light makes it more frequent.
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
        - distractor3
        - clue
        - fact
      rows:
        - - اصطفاف الصبغيات وسط الخلية | des chromosomes alignés au centre | chromosomes lined up in the middle
          - الاستوائي | métaphase | metaphase
          - الانفصالي | anaphase | anaphase
          - النهائي | télophase | telophase
          - التمهيدي | prophase | prophase
          - هو الطور الثاني. | C’est la deuxième phase. | It is the second phase.
          - تشكل الصبغيات الصفيحة الاستوائية. | Les chromosomes forment la plaque équatoriale. | The chromosomes form the equatorial plate.
        - - هجرة الصبيغيات نحو القطبين | des chromatides migrant vers les pôles | chromatids moving to the poles
          - الانفصالي | anaphase | anaphase
          - النهائي | télophase | telophase
          - التمهيدي | prophase | prophase
          - الاستوائي | métaphase | metaphase
          - يلي الاصطفاف مباشرة. | Elle suit l’alignement. | It follows the lining up.
          - ينشطر الجزيء المركزي فيفترق الصبيغيان. | Les centromères se clivent et les chromatides se séparent. | Centromeres split and the chromatids separate.
        - - تكوّن نواتين جديدتين | deux noyaux qui se reforment | two nuclei re-forming
          - النهائي | télophase | telophase
          - التمهيدي | prophase | prophase
          - الاستوائي | métaphase | metaphase
          - الانفصالي | anaphase | anaphase
          - يختم الانقسام. | Elle termine la division. | It ends the division.
          - يزول تكثف الصبغيات ويتكون غلافان نوويان. | Les chromosomes se décondensent dans deux enveloppes nucléaires. | Chromosomes uncoil inside two nuclear envelopes.
    difficulty: 3
    prompt: 'أي طور من الانقسام غير المباشر يتميز بما يلي: {case}؟ | Quelle phase de la mitose montre {case} ? | Which phase of mitosis shows {case}?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
      - '{distractor3}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 3
    prompt: أرتب فترات الدورة الخلوية لخلية حديثة التكون. | Range les phases du cycle d’une cellule qui vient de naître. | Order the cycle phases of a newly formed cell.
    sequence:
      - G1
      - S
      - G2
      - M
    hint: تقع المضاعفة بين فترتي نمو. | La réplication sépare deux phases de croissance. | Replication lies between two growth phases.
    explanation: تضم مرحلة السكون G1 ثم S ثم G2، ويليها الانقسام. | L’interphase comprend G1, S et G2, puis vient la mitose. | Interphase is G1, S and G2, and mitosis follows.
  - difficulty: 3
    prompt: ما لولب ADN المكمل، قاعدة بقاعدة، للمتتالية $ATGC$؟ | Quel brin d’ADN fait face, base à base, à $ATGC$ ? | Which DNA strand pairs, base by base, with $ATGC$?
    answer: $TACG$
    distractors:
      - $UACG$
      - $GCTA$
    hint: لا يوجد الأوراسيل في ADN. | L’ADN n’a pas d’uracile. | DNA has no uracil.
    explanation: ترتبط A مع T و G مع C. | A s’apparie à T, et G à C. | A pairs with T, and G with C.
  - difficulty: 4
    prompt: ما ARNm الناتج عن اللولب المستنسَخ $TAC GGA$؟ | Quel ARNm obtient-on à partir du brin transcrit $TAC GGA$ ? | Which mRNA comes from the template strand $TAC GGA$?
    answer: $AUG CCU$
    distractors:
      - $ATG CCT$
      - $UAC GGA$
    hint: هو مكمل للولب ولا يضم التيمين. | Il est complémentaire et sans thymine. | It is complementary and has no thymine.
    explanation: نقابل كل قاعدة بمكملتها، مع U أمام A. | Chaque base reçoit sa complémentaire, avec U face à A. | Each base gets its complement, with U opposite A.
  - difficulty: 4
    prompt: يضم ADN مزدوج اللولب 30% من الأدنين. ما نسبة الغوانين؟ | Un ADN double brin contient 30 % d’adénine. Quel est le pourcentage de guanine ? | A double-stranded DNA is 30% adenine. What percentage is guanine?
    number: 20
    unit: '%'
    hint: $A = T ; G = C$
    explanation: $(100 - 2 × 30) ÷ 2 = 20$
  - difficulty: 4
    prompt: متتالية رامزة من 153 نيكليوتيدا، من وحدة البدء إلى نهاية وحدة قف. كم حمضا أمينيا يُجمَّع، مع الميثيونين الأول؟ | Une séquence codante a 153 nucléotides, codon stop compris. Combien d’acides aminés sont assemblés, méthionine initiale comprise ? | A coding sequence has 153 nucleotides, including the stop codon. How many amino acids are joined, including the first methionine?
    number: 50
    hint: لا ترمز وحدة قف لأي حمض أميني. | Le codon stop ne code aucun acide aminé. | The stop codon codes for no amino acid.
    explanation: $153 ÷ 3 - 1 = 50$
  - difficulty: 4
    prompt: تضم نواة 6 pg من ADN في G1. كم تضم في G2؟ | Un noyau contient 6 pg d’ADN en G1. Combien en G2 ? | A nucleus holds 6 pg of DNA in G1. How much in G2?
    number: 12
    unit: pg
    hint: ماذا يحدث في الفترة S؟ | Que se passe-t-il en phase S ? | What happens in S phase?
    explanation: 'تضاعف الفترة S الكمية: $6 × 2 = 12$. | La phase S double la quantité : $6 × 2 = 12$. | S phase doubles the amount: $6 × 2 = 12$.'
  - difficulty: 4
    prompt: نزرع نواة ضفدعة مهقاء في بويضة منزوعة النواة لضفدعة خضراء. ما لون الضفدعة الناتجة؟ | On greffe un noyau de grenouille albinos dans un ovule énucléé de grenouille verte. Comment sera la grenouille obtenue ? | An albino frog’s nucleus is put into a green frog’s egg with its nucleus removed. What will the new frog be?
    answer: مهقاء | albinos | albino
    distractors:
      - خضراء | verte | green
      - مبقعة باللونين | tachetée des deux couleurs | patched with both colours
    hint: أين توجد الصبغيات؟ | Où sont les chromosomes ? | Where are the chromosomes?
    explanation: تحمل النواة الخبر الوراثي المتحكم في اللون. | Le noyau porte l’information qui détermine la couleur. | The nucleus carries the information that sets colour.
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - $GAA → GAG$
          - صامتة | silencieuse | silent
          - خاطئة المعنى | faux-sens | missense
          - بدون معنى | non-sens | nonsense
          - أقارن الحمضين الأمينيين. | Compare les deux acides aminés. | Compare the two amino acids.
          - 'ترمز الوحدتان لـ Glu، فلا يتغير البروتين. | Les deux codons codent Glu : la protéine ne change pas. | Both codons code for Glu, so the protein is unchanged.'
        - - $GAG → GUG$
          - خاطئة المعنى | faux-sens | missense
          - بدون معنى | non-sens | nonsense
          - صامتة | silencieuse | silent
          - هل تستمر الترجمة بنفس الحمض الأميني؟ | La traduction continue-t-elle avec le même acide aminé ? | Does translation go on with the same amino acid?
          - يحل Val محل Glu، كما في فقر الدم المنجلي. | Val remplace Glu, comme dans la drépanocytose. | Val replaces Glu, as in sickle-cell disease.
        - - $UAC → UAA$
          - بدون معنى | non-sens | nonsense
          - صامتة | silencieuse | silent
          - خاطئة المعنى | faux-sens | missense
          - ماذا يفعل الريبوزوم عند الوحدة الجديدة؟ | Que fait le ribosome au nouveau codon ? | What does the ribosome do at the new codon?
          - تظهر وحدة قف مبكرة فيقصر البروتين. | Un codon stop précoce raccourcit la protéine. | An early stop codon shortens the protein.
    difficulty: 5
    prompt: 'ما نوع الطفرة التي تغير ARNm كما يلي: {case}؟ | Quel est le type de la mutation qui change ainsi l’ARNm : {case} ? | What type of mutation changes the mRNA like this: {case}?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
    picture:
      type: table
      rows:
        - - الوحدة الرمزية | Codon | Codon
          - المعنى | Sens | Meaning
        - - GAA, GAG
          - Glu
        - - GUG
          - Val
        - - UAC
          - Tyr
        - - UAA
          - قف | stop | stop
  - difficulty: 5
    prompt: ما الببتيد الناتج عن اللولب المستنسَخ $CAC CTT ATG$، مقروءا من اليسار؟ | Quel peptide obtient-on à partir du brin transcrit $CAC CTT ATG$, lu depuis la gauche ? | Which peptide comes from the template strand $CAC CTT ATG$, read from the left?
    answer: $Val–Glu–Tyr$
    distractors:
      - $Tyr–Glu–Val$
      - $Glu–Val–Tyr$
    hint: أكتب ARNm أولا. | Écris d’abord l’ARNm. | Write the mRNA first.
    explanation: نحصل على $GUG GAA UAC$ ثم نقرأ الجدول. | On obtient $GUG GAA UAC$, puis on lit le tableau. | This gives $GUG GAA UAC$, which is then read in the table.
    picture:
      type: table
      rows:
        - - الوحدة الرمزية | Codon | Codon
          - المعنى | Sens | Meaning
        - - GAA, GAG
          - Glu
        - - GUG
          - Val
        - - UAC
          - Tyr
        - - UAA
          - قف | stop | stop
  - difficulty: 5
    prompt: تُنقل بكتيريا ذات ADN ثقيل إلى وسط بآزوت خفيف. ما نسبة الجزيئات الهجينة بعد ثلاث مضاعفات؟ | Des bactéries à ADN lourd passent sur azote léger. Quel est le pourcentage de molécules hybrides après trois réplications ? | Bacteria with heavy DNA are moved to light nitrogen. What percentage of molecules are hybrid after three replications?
    number: 25
    unit: '%'
    hint: يبقى اللولبان الثقيلان الأصليان، كل في جزيئة. | Les deux brins lourds subsistent, chacun dans une molécule. | The two heavy strands remain, each in one molecule.
    explanation: 'جزيئتان من ثمان: $2 ÷ 8 × 100 = 25$. | Deux molécules sur huit : $2 ÷ 8 × 100 = 25$. | Two molecules out of eight: $2 ÷ 8 × 100 = 25$.'
  - difficulty: 5
    prompt: أي طفرة في بداية متتالية رامزة تغير عادة أكبر عدد من الأحماض الأمينية؟ | Au début d’une séquence codante, quelle mutation change en général le plus d’acides aminés ? | Near the start of a coding sequence, which mutation usually changes the most amino acids?
    answer: ضياع نيكليوتيد واحد | la perte d’un nucléotide | losing one nucleotide
    distractors:
      - ضياع ثلاثية كاملة | la perte d’un codon entier | losing one whole codon
      - استبدال نيكليوتيد واحد | le remplacement d’un nucléotide | replacing one nucleotide
    hint: تتم القراءة ثلاثية بعد ثلاثية. | La lecture se fait trois par trois. | Reading goes three at a time.
    explanation: ينزاح إطار القراءة فتتغير الوحدات الموالية. | Le cadre de lecture se décale, ce qui modifie les codons suivants. | The reading frame shifts, altering the codons that follow.
  - difficulty: 5
    prompt: تنتج بكتيريا الأنسولين البشري بعد تلقي متتاليته الرامزة. أي خاصية للرمز الوراثي تسمح بذلك؟ | Une bactérie produit l’insuline humaine après en avoir reçu la séquence codante. Quelle propriété du code le permet ? | A bacterium makes human insulin after receiving its coding sequence. Which property of the code allows this?
    answer: كونه عالميا | il est universel | it is universal
    distractors:
      - كونه متكررا | il est redondant | it is redundant
      - احتواؤه وحدات قف | il a des codons stop | it has stop codons
    hint: نوعان مختلفان يقرآن نفس الرسالة. | Deux espèces lisent le même message. | Two species read the same message.
    explanation: للوحدات الرمزية نفس المعنى عند جل الكائنات. | Les codons ont le même sens chez presque tous les êtres vivants. | Codons mean the same in almost all organisms.
  - difficulty: 5
    prompt: نعطي خلية أوراسيلا مشعا لدقائق. يظهر الإشعاع في النواة ثم في السيتوبلازم. ماذا أستنتج؟ | Après un bref apport d’uracile radioactif, le noyau est marqué, puis le cytoplasme. Que conclure ? | After a brief dose of radioactive uracil, the nucleus is labelled, then the cytoplasm. What can you conclude?
    answer: يُركَّب ARN في النواة ثم يغادرها | l’ARN naît dans le noyau et en sort | RNA is made in the nucleus and leaves
    distractors:
      - يُركَّب ADN في النواة ثم يغادرها | l’ADN naît dans le noyau et en sort | DNA is made in the nucleus and leaves
      - تُركَّب البروتينات داخل النواة | les protéines naissent dans le noyau | proteins are made inside the nucleus
    hint: أي جزيئة تضم هذه القاعدة؟ | Quelle molécule contient cette base ? | Which molecule contains this base?
    explanation: الأوراسيل خاص بـ ARN الذي ينقل الرسالة إلى السيتوبلازم. | L’uracile est propre à l’ARN, qui porte le message au cytoplasme. | Uracil is specific to RNA, which carries the message to the cytoplasm.
