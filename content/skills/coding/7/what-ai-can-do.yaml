order: 5
title: "قدرات الذكاء الاصطناعي وحدوده | Ce que l’IA sait faire, ou non | What AI can and cannot do"
remedial: "coding-6-decision-trees"
picture: "robot"
explanation: "يتبع البرنامج العادي قواعد مكتوبة، أما النموذج فيستخلص انتظامات من أمثلة كثيرة. يمكنه التعرف والتنبؤ والتوصية والتوليد، لكنه قد يخطئ بثقة، خاصة أمام حالات لم يرها. | Un programme classique suit des règles écrites ; un modèle tire des régularités de nombreux exemples. Il peut reconnaître, prévoir, recommander ou générer, mais il peut se tromper avec assurance, surtout face à des cas jamais vus. | An ordinary program follows written rules; a model finds patterns in many examples. It can recognise, forecast, recommend or generate, but it can be confidently wrong, above all on cases it has never seen."
example: "نموذج تدرب على القطط والكلاب فقط سيصنف الثعلب قطا أو كلبا. | Un modèle entraîné seulement sur des chats et des chiens classera un renard en chat ou en chien. | A model trained only on cats and dogs will label a fox as a cat or a dog."
items:
  - table:
      columns: [level, task, right, wrong, fact]
      rows:
        - - 1
          - "حساب معدل ثلاث نقط | calculer la moyenne de trois notes | work out the mean of three marks"
          - "قاعدة دقيقة يكتبها مبرمج | une règle exacte, écrite à l’avance | an exact rule written in advance"
          - "نموذج يتعلم من أمثلة | un modèle entraîné sur des exemples | a model trained on examples"
          - "صيغة واحدة تعطي النتيجة الصحيحة دائما. | Une seule formule donne toujours le bon résultat. | One formula always gives the right result."
        - - 1
          - "قراءة خط اليد | lire une écriture manuscrite | read handwriting"
          - "نموذج يتعلم من أمثلة | un modèle entraîné sur des exemples | a model trained on examples"
          - "قاعدة دقيقة يكتبها مبرمج | une règle exacte, écrite à l’avance | an exact rule written in advance"
          - "لكل شخص خطه، فلا تكفي قاعدة واحدة. | Chacun écrit à sa façon : aucune règle simple ne suffit. | Everyone writes differently, so no simple rule is enough."
        - - 1
          - "ترتيب أسماء أبجديا | trier des noms par ordre alphabétique | sort names alphabetically"
          - "قاعدة دقيقة يكتبها مبرمج | une règle exacte, écrite à l’avance | an exact rule written in advance"
          - "نموذج يتعلم من أمثلة | un modèle entraîné sur des exemples | a model trained on examples"
          - "ترتيب الحروف معروف وثابت. | L’ordre des lettres est connu et fixe. | The order of the letters is known and fixed."
        - - 1
          - "التعرف على طائر من تغريده | identifier un oiseau à son chant | identify a bird by its song"
          - "نموذج يتعلم من أمثلة | un modèle entraîné sur des exemples | a model trained on examples"
          - "قاعدة دقيقة يكتبها مبرمج | une règle exacte, écrite à l’avance | an exact rule written in advance"
          - "تختلف التسجيلات كثيرا، فيلزم التعلم من أمثلة. | Les enregistrements varient trop : il faut apprendre sur des exemples. | Recordings vary too much, so it must learn from examples."
        - - 1
          - "تشغيل منبه في السابعة | faire sonner un réveil à sept heures | ring an alarm at seven"
          - "قاعدة دقيقة يكتبها مبرمج | une règle exacte, écrite à l’avance | an exact rule written in advance"
          - "نموذج يتعلم من أمثلة | un modèle entraîné sur des exemples | a model trained on examples"
          - "تكفي مقارنة الساعة الحالية بالساعة المحددة. | Il suffit de comparer l’heure à l’heure choisie. | Comparing the time with the set time is enough."
        - - 1
          - "كشف مرض في صورة ورقة زيتون | repérer une maladie sur une photo de feuille d’olivier | spot a disease in a photo of an olive leaf"
          - "نموذج يتعلم من أمثلة | un modèle entraîné sur des exemples | a model trained on examples"
          - "قاعدة دقيقة يكتبها مبرمج | une règle exacte, écrite à l’avance | an exact rule written in advance"
          - "تختلف البقع شكلا ولونا من صورة إلى أخرى. | Les taches changent de forme et de couleur d’une photo à l’autre. | The spots differ in shape and colour from photo to photo."
    difficulty: "{level}"
    prompt: "ما الأنسب لهذه المهمة: {task}؟ | Que vaut-il mieux pour {task} ? | What is the better way to {task}?"
    answer: "{right}"
    distractors: ["{wrong}"]
    hint: "هل يمكن وصف {task} بخطوات مضبوطة؟ | Peux-tu écrire des étapes exactes pour {task} ? | Could you write exact steps to {task}?"
    explanation: "{fact}"
  - table:
      columns: [level, case, right, wrong1, wrong2, fact]
      rows:
        - - 1
          - "يرسم تطبيق صورة جديدة انطلاقا من جملة. | Une application dessine une nouvelle image à partir d’une phrase. | An app draws a new picture from a sentence."
          - "التوليد | générer | generating"
          - "التعرف | reconnaître | recognising"
          - "التنبؤ | prévoir | forecasting"
          - "ينتج النموذج محتوى لم يكن موجودا. | Le modèle produit un contenu qui n’existait pas. | The model produces content that did not exist."
        - - 1
          - "يفتح الهاتف عند رؤية وجه صاحبه. | Un téléphone s’ouvre en voyant le visage de son propriétaire. | A phone unlocks when it sees its owner’s face."
          - "التعرف | reconnaître | recognising"
          - "التوليد | générer | generating"
          - "التوصية | recommander | recommending"
          - "يقارن النموذج الوجه بوجه مسجل. | Le modèle compare le visage à un visage enregistré. | The model compares the face with a stored one."
        - - 2
          - "يقدر نموذج محصول القمح للموسم المقبل. | Un modèle estime la prochaine récolte de blé. | A model estimates next season’s wheat harvest."
          - "التنبؤ | prévoir | forecasting"
          - "التوصية | recommander | recommending"
          - "التعرف | reconnaître | recognising"
          - "يقدر قيمة مستقبلية من معطيات الماضي. | Il estime une valeur future à partir du passé. | It estimates a future value from past data."
        - - 2
          - "يعرض موقع أغاني موجودة تشبه ما أستمع إليه. | Un site te propose des chansons existantes proches de tes goûts. | A site offers you existing songs close to your taste."
          - "التوصية | recommander | recommending"
          - "التوليد | générer | generating"
          - "التعرف | reconnaître | recognising"
          - "يختار من محتوى موجود حسب سجل الاستماع. | Il choisit dans un catalogue selon ton historique. | It picks from a catalogue, using your history."
        - - 2
          - "يحدد تطبيق نوع نبتة من صورتها. | Une application nomme une plante d’après sa photo. | An app names a plant from its photo."
          - "التعرف | reconnaître | recognising"
          - "التنبؤ | prévoir | forecasting"
          - "التوليد | générer | generating"
          - "يربط الصورة بفئة تعلمها. | Il associe la photo à une catégorie apprise. | It matches the photo to a category it learned."
    difficulty: "{level}"
    prompt: "{case} ما نوع المهمة؟ | {case} Quelle est la tâche ? | {case} What is the task?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "هل النتيجة هوية، أم قيمة مستقبلية، أم اختيار، أم محتوى جديد؟ | Le résultat est-il une identité, une valeur future, un choix ou un contenu nouveau ? | Is the result an identity, a future value, a selection or new content?"
    explanation: "{fact}"
  - table:
      columns: [level, first, second, third, right, wrong1, wrong2]
      rows:
        - [2, 70, 20, 10, "A", "B", "C"]
        - [2, 30, 25, 45, "C", "A", "B"]
    difficulty: "{level}"
    prompt: "يعطي نموذج درجة لكل فئة، ويختار الأرجح. أي فئة يختار؟ | Un modèle donne un score à chaque catégorie et retient la plus probable. Laquelle ? | A model scores each category and picks the most likely. Which one?"
    picture: { type: "barChart", bars: [["A", "{first}"], ["B", "{second}"], ["C", "{third}"]] }
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أقارن الدرجات الثلاث. | Compare les trois scores. | Compare the three scores."
    explanation: "للفئة {right} أعلى درجة، لكنها ليست مؤكدة. | {right} a le meilleur score, sans être certaine. | {right} has the top score, but it is not certain."
  - table:
      columns: [level, total, errors, correct, result]
      rows:
        - [3, 20, 3, 17, 85]
        - [3, 25, 5, 20, 80]
        - [3, 50, 4, 46, 92]
        - [4, 200, 30, 170, 85]
    difficulty: "{level}"
    prompt: "اختبرنا نموذجا على {total} صورة، فأخطأ في {errors} منها. ما النسبة المئوية لأجوبته الصحيحة؟ | Testé sur {total} photos, un modèle fait {errors} erreurs. Quel est son pourcentage de bonnes réponses ? | Tested on {total} photos, a model makes {errors} mistakes. What percentage does it get right?"
    unit: "%"
    number: "{result}"
    hint: "أحسب عدد الأجوبة الصحيحة أولا. | Compte d’abord les bonnes réponses. | First count the right answers."
    explanation: "${total} - {errors} = {correct}$\n${correct} ÷ {total} × 100 = {result}$"
  - difficulty: 3
    prompt: "أرتب مراحل إنشاء نموذج يفرز التمور. | Ordonne les étapes de la création d’un modèle qui trie des dattes. | Order the steps to build a model that sorts dates."
    sequence:
      - "جمع الصور | réunir des photos | collect photos"
      - "وسم كل صورة | étiqueter chaque photo | label each photo"
      - "تدريب النموذج | entraîner le modèle | train the model"
      - "اختبار النموذج | tester le modèle | test the model"
    hint: "كل مرحلة تستعمل نتيجة سابقتها. | Chaque étape utilise le résultat de la précédente. | Each step uses the result of the one before."
    explanation: "يتعلم النموذج من صور موسومة، ثم نختبره على صور أخرى. | Le modèle apprend sur des photos étiquetées, puis on le teste sur d’autres. | The model learns from labelled photos, then is tested on others."
  - difficulty: 3
    prompt: "أي طلب يستحسن ألا أرسله إلى روبوت محادثة؟ | Quelle demande vaut-il mieux ne pas envoyer à un chatbot ? | Which request is best not sent to a chatbot?"
    answer: "«احفظ كلمة مروري» | « Retiens mon mot de passe » | “Remember my password”"
    distractors:
      - "«اشرح لي الكسور» | « Explique-moi les fractions » | “Explain fractions to me”"
      - "«اقترح عنوانا لقصتي» | « Trouve un titre à mon conte » | “Suggest a title for my story”"
    hint: "قد تحتفظ الخدمة بما أكتبه. | Le service peut conserver ce que tu écris. | The service may keep what you type."
    explanation: "المعطيات السرية لا ترسل، لأن المحادثات قد تخزن وتقرأ. | Un secret ne s’envoie pas : les conversations peuvent être stockées et lues. | Secrets should not be sent, as chats may be stored and read."
  - difficulty: 3
    prompt: "من أين تأتي قدرة نموذج على الترجمة؟ | D’où vient la capacité d’un modèle à traduire ? | Where does a model’s ability to translate come from?"
    answer: "من نصوص كثيرة تدرب عليها | des textes de son entraînement | the texts it was trained on"
    distractors:
      - "من مترجم يجيب مباشرة | d’un traducteur qui répond en direct | a translator answering live"
      - "من سرعة الاتصال بالشبكة | de la vitesse de la connexion | the speed of the connection"
    hint: "ما الذي يحتاج إليه كل تعلم آلي؟ | De quoi tout apprentissage automatique a-t-il besoin ? | What does all machine learning need?"
    explanation: "استخلص النموذج انتظامات اللغتين من أمثلة كثيرة. | Il a tiré les régularités des deux langues de très nombreux exemples. | It drew the patterns of both languages from very many examples."
  - table:
      columns: [level, rate, wrongRate, total, result]
      rows:
        - [4, 90, 10, 300, 30]
        - [5, 98, 2, 5000, 100]
        - [5, 99, 1, 40000, 400]
    difficulty: "{level}"
    prompt: "يصيب نموذج في ${rate} %$ من الحالات. كم خطأ نتوقع في {total} حالة؟ | Un modèle a raison dans {rate} % des cas. Combien d’erreurs attendre sur {total} cas ? | A model is right {rate}% of the time. How many mistakes would you expect in {total} cases?"
    number: "{result}"
    hint: "أبدأ بالنسبة المئوية للأخطاء. | Commence par le pourcentage d’erreurs. | Start with the percentage of mistakes."
    explanation: "$100 - {rate} = {wrongRate}$\n${total} × {wrongRate} ÷ 100 = {result}$"
  - difficulty: 4
    prompt: "يعرف نموذج فئتين فقط: برتقال وليمون. نعرض عليه كرة مضرب. ماذا يفعل؟ | Un modèle n’a que deux catégories : orange et citron. On lui montre une balle de tennis. Que fait-il ? | A model has only two categories: orange and lemon. It is shown a tennis ball. What does it do?"
    answer: "يختار إحدى الفاكهتين | il choisit l’un des deux fruits | it picks one of the two fruits"
    distractors:
      - "يجيب: كرة مضرب | il répond « balle de tennis » | it answers “tennis ball”"
      - "ينشئ فئة ثالثة | il crée une troisième catégorie | it creates a third category"
    hint: "ما الأجوبة الممكنة عنده؟ | Quelles sont ses réponses possibles ? | What answers can it give?"
    explanation: "لا يخرج المصنف عن الفئات التي تدرب عليها. | Un classifieur ne sort pas des catégories de son entraînement. | A classifier cannot go beyond the categories it was trained on."
  - difficulty: 4
    prompt: "يذكر روبوت محادثة تاريخ معركة بثقة تامة. ماذا أفعل قبل كتابته في عرضي؟ | Un chatbot donne avec assurance la date d’une bataille. Que faire avant de la citer ? | A chatbot confidently gives the date of a battle. What should you do before quoting it?"
    answer: "أراجع الكتاب المدرسي | vérifier dans le manuel | check it in the textbook"
    distractors:
      - "أسأله هل هو متأكد | lui demander s’il est sûr | ask it whether it is sure"
      - "أطلب جوابا أطول | demander une réponse plus longue | ask for a longer answer"
    hint: "أحتاج إلى مصدر مستقل. | Il te faut une source indépendante. | You need an independent source."
    explanation: "قد يولد النموذج معلومة خاطئة ويؤكدها من جديد. | Un modèle peut inventer un fait, puis le confirmer. | A model can make up a fact and then confirm it."
  - difficulty: 4
    prompt: "يكتب روبوت محادثة: «أكلت طاجينا أمس». ما التفسير؟ | Un chatbot écrit : « Hier, j’ai mangé un tajine. » Comment l’expliquer ? | A chatbot writes: “I ate a tagine yesterday.” What explains this?"
    answer: "يحاكي نصوصا بشرية | il imite des textes humains | it imitates human writing"
    distractors:
      - "يروي ذكرى عاشها | il raconte un vrai souvenir | it is recalling a real event"
      - "يتذوق عبر الكاميرا | il goûte grâce à la caméra | it tastes through the camera"
    hint: "من كتب النصوص التي تدرب عليها؟ | Qui a écrit les textes de son entraînement ? | Who wrote the texts it was trained on?"
    explanation: "يولد جملا تشبه جمل الناس، دون أن يكون له جسم. | Il génère des phrases semblables aux nôtres, sans avoir de corps. | It generates sentences like ours, though it has no body."
  - difficulty: 5
    prompt: "هذه نتائج نموذج يقرأ لوحات السيارات. أي صور نضيف إلى تدريبه أولا؟ | Voici les résultats d’un modèle qui lit des plaques. Quelles photos ajouter d’abord à son entraînement ? | These are the results of a model that reads number plates. Which photos should be added to its training first?"
    picture: { type: "table", rows: [["الظرف | Cas | Case", "الصور | Photos | Photos", "الأخطاء | Erreurs | Errors"], ["نهار | Jour | Day", 500, 15], ["مطر | Pluie | Rain", 100, 10], ["ليل | Nuit | Night", 16, 8]] }
    answer: "صور الليل | des photos de nuit | night photos"
    distractors: ["صور المطر | des photos sous la pluie | rain photos", "صور النهار | des photos de jour | daytime photos"]
    hint: "أقارن نسب الخطأ، لا أعداده. | Compare les taux d’erreur, pas les nombres d’erreurs. | Compare error rates, not error counts."
    explanation: "يخطئ في نصف صور الليل، مقابل $10 %$ في المطر و$3 %$ في النهار. | Il rate la moitié des photos de nuit, contre 10 % sous la pluie et 3 % de jour. | It fails on half the night photos, against 10% in rain and 3% by day."
  - difficulty: 5
    prompt: "في صور التدريب، كل الجمال فوق الرمل وكل الأبقار فوق العشب. صنف النموذج بقرة في شاطئ جملا. على ماذا اعتمد غالبا؟ | À l’entraînement, tous les dromadaires sont sur du sable et toutes les vaches sur de l’herbe. Une vache à la plage est classée dromadaire. Sur quoi le modèle s’appuie-t-il sans doute ? | In training, every camel is on sand and every cow on grass. A cow on a beach is labelled a camel. What is the model probably relying on?"
    answer: "الخلفية | le décor | the background"
    distractors: ["السنام | la bosse | the hump", "القرون | les cornes | the horns"]
    hint: "ما المشترك بين هذه الصورة وصور الجمال؟ | Qu’a cette photo en commun avec celles des dromadaires ? | What does this photo share with the camel photos?"
    explanation: "كان الرمل كافيا للتمييز أثناء التدريب، فتعلمه بدل شكل الحيوان. | Le sable suffisait à l’entraînement : il l’a appris à la place de l’animal. | Sand was enough in training, so it learned that instead of the animal."
  - difficulty: 5
    prompt: "نموذج غير متصل بالإنترنت انتهى تدريبه السنة الماضية. أي سؤال لا يمكنه معرفة جوابه؟ | Un modèle hors ligne a été entraîné l’an dernier. Que ne peut-il pas savoir ? | An offline model was trained last year. What can it not know?"
    answer: "نتيجة مباراة الأمس | le score du match d’hier | yesterday’s match score"
    distractors:
      - "قواعد كرة القدم | les règles du football | the rules of football"
      - "عاصمة المغرب | la capitale du Maroc | the capital of Morocco"
    hint: "ما الذي لم يكن موجودا وقت التدريب؟ | Qu’est-ce qui n’existait pas lors de l’entraînement ? | What did not exist at training time?"
    explanation: "لا يعرف النموذج ما وقع بعد تدريبه إلا إذا زودناه به. | Un modèle ignore ce qui suit son entraînement, sauf si on le lui fournit. | A model knows nothing after its training unless it is given the information."
  - difficulty: 5
    prompt: "في أي حالة تكون مراجعة إنسان لجواب النموذج أشد ضرورة؟ | Dans quel cas un humain doit-il le plus vérifier la réponse du modèle ? | In which case is a human check of the model’s answer most needed?"
    answer: "تحديد جرعة دواء | doser un médicament | setting a medicine dose"
    distractors:
      - "اقتراح قائمة أغان | proposer une liste de chansons | suggesting a playlist"
      - "ترتيب صور العطلة | classer des photos de vacances | sorting holiday photos"
    hint: "أقارن عواقب الخطأ. | Compare les conséquences d’une erreur. | Compare what a mistake would cost."
    explanation: "كلما كان الخطأ أخطر لزمت مراقبة مختص. | Plus une erreur est grave, plus le contrôle d’un spécialiste est nécessaire. | The more serious a mistake, the more an expert must check."
  - difficulty: 5
    prompt: "تصلني رسالة صوتية من رقم مجهول بصوت عمي، يطلب فيها مالا بسرعة. ما أسلم تصرف؟ | Un numéro inconnu t’envoie un vocal avec la voix de ton oncle, qui demande vite de l’argent. Que faire ? | An unknown number sends a voice note in your uncle’s voice, urgently asking for money. What is safest?"
    answer: "الاتصال برقمه المعتاد | appeler son numéro habituel | call his usual number"
    distractors:
      - "طلب تسجيل ثان | demander un second vocal | ask for a second voice note"
      - "إرسال نصف المبلغ | envoyer la moitié de la somme | send half of the money"
    hint: "يمكن لنموذج أن يقلد صوتا. | Un modèle peut imiter une voix. | A model can imitate a voice."
    explanation: "الصوت لم يعد دليلا على الهوية، فأتحقق عبر قناة أعرفها. | Une voix ne prouve plus une identité : vérifie par un moyen que tu connais. | A voice no longer proves identity, so check through a channel you know."
  - difficulty: 5
    prompt: "تعلن شركة أن نموذجها «لا يخطئ»، بعد تجريبه على 5 صور. ما الخلل؟ | Une entreprise dit que son modèle « ne se trompe jamais », après un essai sur 5 photos. Quel est le problème ? | A company says its model “is never wrong”, after a trial on 5 photos. What is the problem?"
    answer: "الاختبار صغير جدا | le test est trop petit | the test is too small"
    distractors:
      - "لا خلل، فالتجربة تكفي | aucun, cet essai suffit | none, the trial is enough"
      - "يجب اختباره بصور التدريب | il fallait les photos d’entraînement | it needed the training photos"
    hint: "هل يمكن أن ينجح نموذج متوسط بالحظ؟ | Un modèle moyen pourrait-il réussir par chance ? | Could an average model pass by luck?"
    explanation: "خمس حالات لا تمثل الواقع. يلزم اختبار كبير ومتنوع. | Cinq cas ne représentent pas la réalité : il faut un test large et varié. | Five cases do not represent reality: a large, varied test is needed."
