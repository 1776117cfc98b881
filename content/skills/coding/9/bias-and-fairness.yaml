order: 5
title: "التحيز والإنصاف في الذكاء الاصطناعي | Biais et équité en IA | Bias and fairness in AI"
remedial: "coding-8-data-and-classification"
picture: "balance-scale"
explanation: "يكون النموذج متحيزا إذا أخطأ بانتظام في حق مجموعة. قد يرجع ذلك إلى عينة ناقصة، أو وسوم تنقل قرارات ظالمة، أو خاصية تكشف معلومة حساسة. نكشف التحيز بقياس النتائج لكل مجموعة على حدة. | Un modèle est biaisé quand ses erreurs touchent systématiquement un groupe. La cause peut être un échantillon incomplet, des étiquettes qui reprennent des décisions injustes, ou une donnée qui en révèle une autre, sensible. On détecte un biais en mesurant les résultats groupe par groupe. | A model is biased when its errors fall systematically on one group. The cause may be an incomplete sample, labels that copy unfair decisions, or a feature that reveals a sensitive one. Bias is found by measuring results group by group."
example: "يفهم نموذج 95 جملة من 100 للكبار، و60 فقط للأطفال. الفارق 35 نقطة. | Un modèle comprend 95 phrases d’adultes sur 100, mais 60 phrases d’enfants. L’écart est de 35 points. | A model understands 95 of 100 sentences from adults, but 60 from children. The gap is 35 points."
items:
  - table:
      columns: [level, case, right, wrong1, wrong2]
      rows:
        - - 1
          - "تدرب مساعد صوتي على أصوات رجال ونساء كبار فقط. | Un assistant vocal n’a appris que sur des voix d’hommes et de femmes adultes. | A voice assistant was trained only on adult men and women."
          - "أصوات الأطفال | des voix d’enfants | children’s voices"
          - "أصوات النساء | des voix de femmes | women’s voices"
          - "أصوات الرجال | des voix d’hommes | men’s voices"
        - - 1
          - "تدرب نموذج على صور منازل في فاس والرباط فقط. | Un modèle n’a vu que des maisons de Fès et de Rabat. | A model has seen only houses in Fez and Rabat."
          - "منازل قرى الأطلس | des maisons de l’Atlas | Atlas village houses"
          - "منازل مدينة فاس | des maisons de Fès | houses in Fez"
          - "منازل مدينة الرباط | des maisons de Rabat | houses in Rabat"
        - - 1
          - "تدربت سيارة ذاتية القيادة في جو مشمس فقط. | Une voiture autonome n’a appris que par beau temps. | A self-driving car was trained only in sunny weather."
          - "طرق في الضباب | des routes dans le brouillard | foggy roads"
          - "طرق تحت الشمس | des routes ensoleillées | sunlit roads"
          - "طرق جافة وواضحة | des routes sèches et dégagées | dry, clear roads"
        - - 1
          - "تدرب قارئ نصوص على كتب وجرائد فقط. | Un lecteur de textes n’a appris que sur des livres et des journaux. | A text reader was trained only on books and newspapers."
          - "رسائل بخط اليد | des lettres manuscrites | handwritten letters"
          - "روايات مطبوعة | des romans imprimés | printed novels"
          - "مقالات صحفية | des articles de presse | press articles"
    difficulty: "{level}"
    prompt: "{case} في أي حالة نتوقع أخطاء أكثر؟ | {case} Avec quoi risque-t-on le plus d’erreurs ? | {case} Where are mistakes most likely?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أبحث عما غاب عن أمثلة التدريب. | Cherche ce qui manquait aux exemples d’entraînement. | Look for what the training examples lacked."
    explanation: "لم تتضمن معطيات التدريب {right}. | L’entraînement n’incluait pas le cas {right}. | The training data had no {right}."
  - table:
      columns: [level, a, b, c, right, wrong1, wrong2]
      rows:
        - [1, 94, 91, 62, "C", "A", "B"]
        - [1, 88, 55, 90, "B", "A", "C"]
    difficulty: "{level}"
    prompt: "يبين المبيان نسبة الأجوبة الصحيحة لكل مجموعة. مع أي مجموعة يحقق النموذج أضعف نتيجة؟ | Voici le pourcentage de bonnes réponses par groupe. Quel groupe est le moins bien servi ? | The chart shows the percentage of right answers per group. Which group is served worst?"
    picture: { type: "barChart", bars: [["A", "{a}"], ["B", "{b}"], ["C", "{c}"]] }
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أجوبة صحيحة أقل تعني أخطاء أكثر. | Moins de bonnes réponses, c’est plus d’erreurs. | Fewer right answers means more mistakes."
    explanation: "للمجموعة {right} أدنى نسبة، فهي تتحمل أعلى معدل للخطأ. | Le groupe {right} a le score le plus bas, donc le taux d’erreur le plus haut. | Group {right} has the lowest score, so the highest error rate."
  - table:
      columns: [level, a, b, result]
      rows:
        - [1, 96, 71, 25]
        - [1, 90, 58, 32]
    difficulty: "{level}"
    prompt: "دقة نموذج ${a} %$ في المدن و${b} %$ في القرى. ما الفارق بالنقط المئوية؟ | Un modèle réussit à {a} % en ville et à {b} % à la campagne. Quel est l’écart, en points ? | A model is {a}% accurate in towns and {b}% in the countryside. What is the gap, in points?"
    number: "{result}"
    hint: "الفارق هو فرق النسبتين. | L’écart est la différence des deux pourcentages. | The gap is the difference between the two percentages."
    explanation: "${a} - {b} = {result}$"
  - table:
      columns: [level, part, total, result]
      rows:
        - [2, 50, 1000, 5]
        - [2, 120, 800, 15]
        - [2, 40, 2000, 2]
    difficulty: "{level}"
    prompt: "من بين {total} تسجيل، يوجد {part} بالأمازيغية. ما نسبتها المئوية في معطيات التدريب؟ | Sur {total} enregistrements, {part} sont en amazighe. Quel pourcentage des données cela fait-il ? | Of {total} recordings, {part} are in Amazigh. What percentage of the data is that?"
    unit: "%"
    number: "{result}"
    hint: "أقسم الجزء على الكل. | Divise la partie par le total. | Divide the part by the whole."
    explanation: "${part} ÷ {total} × 100 = {result}$. المجموعة قليلة التمثيل يتعلمها النموذج بصعوبة. | ${part} ÷ {total} × 100 = {result}$. Un groupe peu représenté est moins bien appris. | ${part} ÷ {total} × 100 = {result}$. An under-represented group is learned less well."
  - difficulty: 2
    prompt: "أي عينة تمثل تلاميذ المغرب أفضل تمثيل؟ | Quel échantillon représente le mieux les élèves du Maroc ? | Which sample best represents Morocco’s pupils?"
    answer: "قرعة في كل الجهات | un tirage dans toutes les régions | a random draw in every region"
    distractors:
      - "كل تلاميذ ثانوية كبيرة | tous les élèves d’un grand lycée | every pupil of one big school"
      - "متطوعون عبر الإنترنت | des volontaires sur Internet | volunteers on the internet"
    hint: "يجب أن يكون لكل تلميذ حظ في الاختيار. | Chaque élève doit avoir une chance d’être choisi. | Every pupil should have a chance of being chosen."
    explanation: "القرعة الواسعة لا تقصي أي فئة، عكس مؤسسة واحدة أو المتطوعين. | Un tirage large n’écarte personne, contrairement à un seul lycée ou à des volontaires. | A wide draw leaves nobody out, unlike one school or volunteers."
  - difficulty: 2
    prompt: "أي وصف ينطبق على التحيز؟ | Quelle description correspond à un biais ? | Which description fits a bias?"
    answer: "أخطاء تتكرر في الاتجاه نفسه | des erreurs toujours dans le même sens | errors that keep leaning one way"
    distractors:
      - "أخطاء نادرة موزعة بالصدفة | de rares erreurs réparties au hasard | rare errors spread at random"
      - "أجوبة صحيحة لكنها بطيئة | des réponses justes mais trop lentes | answers that are right but slow"
    hint: "أتخيل ميزانا سيئ الضبط. | Pense à une balance mal réglée. | Think of badly adjusted scales."
    explanation: "التحيز خطأ منتظم لا يزول بتكرار التجربة. | Un biais est une erreur systématique, qui ne disparaît pas en répétant. | Bias is a systematic error; repeating does not remove it."
  - table:
      columns: [level, case, right, wrong1, wrong2, fact]
      rows:
        - - 3
          - "لم يصور مطورو تطبيق طبي إلا بشرة فاتحة، فيخطئ مع البشرة الداكنة. | Une application médicale, conçue avec des photos de peaux claires, se trompe sur les peaux foncées. | A medical app built from photos of light skin makes mistakes on dark skin."
          - "عينة ناقصة | un échantillon incomplet | an incomplete sample"
          - "قرارات ماضية ظالمة | des décisions passées injustes | unfair past decisions"
          - "خاصية تكشف أخرى | une donnée qui en révèle une autre | one feature revealing another"
          - "غابت فئة من الناس عن المعطيات. | Une partie de la population manquait dans les données. | Part of the population was missing from the data."
        - - 3
          - "كانت شركة ترفض نساء مؤهلات، فتعلم نموذجها من أرشيفها أن يرفضهن. | Une entreprise refusait des femmes qualifiées ; son modèle, entraîné sur ses archives, fait de même. | A firm used to reject qualified women; its model, trained on its records, does the same."
          - "قرارات ماضية ظالمة | des décisions passées injustes | unfair past decisions"
          - "خاصية تكشف أخرى | une donnée qui en révèle une autre | one feature revealing another"
          - "عينة ناقصة | un échantillon incomplet | an incomplete sample"
          - "نقلت الوسوم ظلم الماضي إلى النموذج. | Les étiquettes ont transmis l’injustice au modèle. | The labels passed the unfairness on to the model."
        - - 4
          - "حذفنا الجنس من الملفات، لكن النموذج يستنتجه من الاسم الشخصي. | On a retiré le sexe des dossiers, mais le modèle le déduit du prénom. | Sex was removed from the files, but the model infers it from the first name."
          - "خاصية تكشف أخرى | une donnée qui en révèle une autre | one feature revealing another"
          - "عينة ناقصة | un échantillon incomplet | an incomplete sample"
          - "قرارات ماضية ظالمة | des décisions passées injustes | unfair past decisions"
          - "الاسم ينوب عن المعلومة المحذوفة، فلا يكفي حذف العمود. | Le prénom remplace la donnée retirée : supprimer la colonne ne suffit pas. | The name stands in for the removed feature, so deleting the column is not enough."
    difficulty: "{level}"
    prompt: "{case} ما المشكلة الموصوفة؟ | {case} Quel problème est décrit ? | {case} Which problem is described?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "هل الخلل في اختيار الأمثلة، أم في وسومها، أم في خصائصها؟ | Le défaut vient-il du choix des exemples, de leurs étiquettes ou de leurs caractéristiques ? | Is the flaw in the choice of examples, their labels or their features?"
    explanation: "{fact}"
  - table:
      columns: [level, na, ea, nb, eb, result]
      rows:
        - [3, 200, 10, 40, 8, 20]
        - [3, 300, 12, 60, 15, 25]
        - [3, 500, 20, 50, 15, 30]
    difficulty: "{level}"
    prompt: "ما النسبة المئوية للخطأ في المجموعة B؟ | Quel est le taux d’erreur du groupe B, en % ? | What is the error rate of group B, in %?"
    unit: "%"
    picture: { type: "table", rows: [["المجموعة | Groupe | Group", "الحالات | Cas | Cases", "الأخطاء | Erreurs | Errors"], ["A", "{na}", "{ea}"], ["B", "{nb}", "{eb}"]] }
    number: "{result}"
    hint: "أقسم على عدد حالات هذه المجموعة فقط. | Divise par le nombre de cas de ce groupe seulement. | Divide by the number of cases in that group only."
    explanation: "${eb} ÷ {nb} × 100 = {result}$"
  - difficulty: 3
    prompt: "أرتب مراحل معالجة تحيز. | Ordonne les étapes de la correction d’un biais. | Order the steps for correcting a bias."
    sequence:
      - "اكتشاف فارق بين المجموعات | constater un écart entre groupes | find a gap between groups"
      - "البحث عن سببه | en chercher la cause | look for its cause"
      - "تصحيح المعطيات وإعادة التدريب | corriger les données et réentraîner | fix the data and retrain"
      - "التحقق من زوال الفارق | vérifier que l’écart a disparu | check that the gap has gone"
    hint: "التشخيص يسبق العلاج. | Le diagnostic précède le remède. | Diagnosis comes before the cure."
    explanation: "نقيس، ثم نفهم، ثم نصحح، ثم نقيس من جديد. | On mesure, on comprend, on corrige, puis on mesure à nouveau. | Measure, understand, fix, then measure again."
  - table:
      columns: [level, na, ea, nb, eb, ra, rb, right, wrong]
      rows:
        - [4, 400, 20, 50, 10, 5, 20, "B", "A"]
        - [4, 60, 9, 900, 45, 15, 5, "A", "B"]
    difficulty: "{level}"
    prompt: "أي مجموعة يتعرض أفرادها أكثر للخطأ؟ | Dans quel groupe une personne risque-t-elle le plus une erreur ? | In which group is a person more likely to get a wrong result?"
    picture: { type: "table", rows: [["المجموعة | Groupe | Group", "الحالات | Cas | Cases", "الأخطاء | Erreurs | Errors"], ["A", "{na}", "{ea}"], ["B", "{nb}", "{eb}"]] }
    answer: "{right}"
    distractors: ["{wrong}", "الخطر نفسه | le même risque | the same risk"]
    hint: "حجما المجموعتين مختلفان، فأقارن النسب. | Les groupes n’ont pas la même taille : compare les taux. | The groups differ in size, so compare rates."
    explanation: "$A : {ea} ÷ {na} = {ra} %$\n$B : {eb} ÷ {nb} = {rb} %$"
  - difficulty: 4
    prompt: "يفهم نموذج لهجة الشمال بصعوبة. أي إجراء أنفع؟ | Un modèle comprend mal l’accent du Nord. Quelle mesure aide le plus ? | A model struggles with the northern accent. What would help most?"
    answer: "جمع تسجيلات من الشمال | enregistrer des voix du Nord | record voices from the north"
    distractors:
      - "نسخ كل التسجيلات مرتين | dupliquer toutes les données | duplicate all the data"
      - "حذف الشمال من الاختبار | retirer le Nord du test | drop the north from the test"
    hint: "ما المعلومة التي تنقص النموذج؟ | Quelle information manque au modèle ? | What information does the model lack?"
    explanation: "الأمثلة الجديدة وحدها تضيف معلومة. تغيير الاختبار يخفي المشكلة فقط. | Seuls de nouveaux exemples apportent de l’information ; changer le test cache le problème. | Only new examples add information; changing the test just hides the problem."
  - difficulty: 4
    prompt: "يرفض نموذج طلب منحة. أي ضمانة تحمي التلميذ أكثر؟ | Un modèle refuse une bourse. Quelle garantie protège le mieux l’élève ? | A model refuses a grant. Which safeguard best protects the student?"
    answer: "طعن يدرسه إنسان | un recours examiné par un humain | an appeal heard by a person"
    distractors:
      - "إعادة تشغيل النموذج نفسه | relancer le même modèle | running the same model again"
      - "إبقاء المعايير سرية | garder les critères secrets | keeping the criteria secret"
    hint: "من يستطيع اكتشاف خطأ النموذج؟ | Qui peut repérer une erreur du modèle ? | Who can notice the model’s mistake?"
    explanation: "سيكرر النموذج خطأه. يلزم شخص مسؤول يشرح القرار ويصححه. | Le modèle répéterait son erreur : il faut une personne responsable pour expliquer et corriger. | The model would repeat its mistake; someone accountable must explain and correct it."
  - table:
      columns: [level, na, ra, nb, rb, ca, cb, result]
      rows:
        - [5, 900, 100, 100, 50, 900, 50, 95]
        - [5, 800, 95, 200, 60, 760, 120, 88]
        - [5, 950, 96, 50, 40, 912, 20, 93.2]
    difficulty: "{level}"
    prompt: "ما دقة النموذج على المجموعتين معا، بالنسبة المئوية؟ | Quelle est l’exactitude sur les deux groupes réunis, en % ? | What is the accuracy over both groups together, in %?"
    unit: "%"
    picture: { type: "table", rows: [["المجموعة | Groupe | Group", "الحالات | Cas | Cases", "الدقة | Exactitude | Accuracy"], ["A", "{na}", "{ra} %"], ["B", "{nb}", "{rb} %"]] }
    number: "{result}"
    hint: "أحسب عدد الأجوبة الصحيحة في كل مجموعة، ولا آخذ معدل النسبتين. | Compte les bonnes réponses de chaque groupe, sans faire la moyenne des deux taux. | Count the right answers in each group; do not average the two rates."
    explanation: "$({ca} + {cb}) ÷ 1000 × 100 = {result}$. الدقة الإجمالية تخفي ضعف النتائج في B. | $({ca} + {cb}) ÷ 1000 × 100 = {result}$. Le score global masque les erreurs dans B. | $({ca} + {cb}) ÷ 1000 × 100 = {result}$. The overall score hides the errors in B."
  - table:
      columns: [level, a, b, result]
      rows:
        - [5, 600, 100, 500]
        - [5, 900, 150, 750]
    difficulty: "{level}"
    prompt: "في المعطيات {a} صورة من المدن و{b} من القرى. كم صورة من القرى نضيف لتصير نصف المعطيات؟ | Les données comptent {a} photos de villes et {b} de villages. Combien de photos de villages ajouter pour qu’elles forment la moitié du total ? | The data has {a} town photos and {b} village photos. How many village photos must be added to make them half of the total?"
    number: "{result}"
    hint: "المجموع يزداد أيضا. متى تمثل كل فئة النصف؟ | Le total augmente aussi. Quand chaque groupe en fait-il la moitié ? | The total grows too. When is each group half of it?"
    explanation: "يجب أن يتساوى العددان: ${a} - {b} = {result}$. | Les deux effectifs doivent être égaux : ${a} - {b} = {result}$. | The two counts must be equal: ${a} - {b} = {result}$."
  - difficulty: 5
    prompt: "تبلغ الهواتف الذكية تلقائيا عن حفر الطرق. وصلت بلاغات قليلة من حي هواتفه الذكية نادرة. ماذا نستنتج؟ | Des smartphones signalent les trous des routes. Un quartier qui a peu de smartphones envoie peu de signalements. Que conclure ? | Smartphones report potholes automatically. A district with few smartphones sends few reports. What follows?"
    answer: "حالة طرقه غير معروفة | l’état de ses routes est inconnu | the state of its roads is unknown"
    distractors:
      - "طرقه في حالة أفضل | ses routes sont en meilleur état | its roads are in better shape"
      - "سكانه لا يهتمون بالطرق | ses habitants s’en désintéressent | its people do not care about roads"
    hint: "ما الذي يقيسه عدد البلاغات أيضا؟ | Que mesure aussi le nombre de signalements ? | What else does the number of reports measure?"
    explanation: "غياب المعطيات لا يعني غياب الحفر: طريقة الجمع متحيزة. | L’absence de données n’est pas l’absence de trous : la collecte est biaisée. | No data does not mean no potholes: the collection is biased."
  - difficulty: 5
    prompt: "يقترح موقع الفيديوهات الأكثر مشاهدة، ثم يتعلم من المشاهدات الجديدة. ما النتيجة المتوقعة؟ | Un site recommande les vidéos les plus vues, puis apprend des nouvelles vues. Que risque-t-il d’arriver ? | A site recommends its most-viewed videos, then learns from the new views. What is likely to happen?"
    answer: "يزداد تقدم المشهورة | les plus vues creusent l’écart | popular ones pull further ahead"
    distractors:
      - "تتساوى المشاهدات | les vues s’égalisent | the views even out over time"
      - "تصعد الفيديوهات المجهولة | les moins connues remontent | unknown ones rise to the top"
    hint: "هل تؤثر الاقتراحات في المعطيات الموالية؟ | Les recommandations influencent-elles les données suivantes ? | Do the recommendations affect the next data?"
    explanation: "ما يقترح يشاهد أكثر، فيقترح أكثر: حلقة تضخم التحيز. | Ce qui est recommandé est plus vu, donc plus recommandé : la boucle amplifie le biais. | What is recommended is viewed more, so recommended more: the loop amplifies the bias."
  - difficulty: 5
    prompt: "أي اختبار يكشف أن الاسم الشخصي يؤثر في فرز طلبات العمل؟ | Quel test révèle que le prénom influence un tri de CV ? | Which test shows whether a first name affects how CVs are ranked?"
    answer: "ملفان لا يختلفان إلا في الاسم | deux CV où seul le prénom change | two CVs differing only in name"
    distractors:
      - "ملفان لا يختلفان إلا في الشهادة | deux CV où seul le diplôme change | two CVs differing only in degree"
      - "ملفان مختلفان في كل شيء | deux CV différents en tout | two CVs differing in everything"
    hint: "في التجربة نغير عاملا واحدا. | Dans une expérience, on ne change qu’un facteur. | An experiment changes one factor only."
    explanation: "إذا تغيرت النتيجة وكل الباقي ثابت، فالاسم هو السبب. | Si le résultat change alors que tout le reste est identique, le prénom en est la cause. | If the result changes while all else is equal, the name is the cause."
