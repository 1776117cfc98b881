order: 4
title: "أحمي نفسي على الإنترنت | Me protéger sur Internet | Staying safe online"
remedial: civics-4-respect
explanation: "على الإنترنت أحفظ معلوماتي الشخصية، وأحذر الغرباء، وأحترم الآخرين. وإذا أقلقني شيء أخبر راشدا أثق به. | Sur Internet, garde tes informations personnelles, méfie-toi des inconnus et respecte les autres. Si quelque chose t’inquiète, parles-en à un adulte de confiance. | Online, keep your personal details private, beware of strangers and respect others. If anything worries you, tell an adult you trust."
example: "طلب لاعب مجهول عنوان ريم، فلم تجبه وأخبرت أمها. | Un joueur inconnu demande l’adresse de Rim. Elle ne répond pas et prévient sa mère. | An unknown player asks for Rim’s address. She does not reply and tells her mother."
picture: ["laptop", "shield"]
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["كلمة المرور | Le mot de passe | A password", "رمز سري يفتح الحساب | Un code secret qui ouvre un compte | A secret code that opens an account", "هي مثل مفتاح البيت. | Il est comme la clé de la maison. | It is like a house key."]
      - ["الاسم المستعار | Le pseudonyme | A nickname", "لقب يستعمل بدل الهوية الحقيقية | Un nom inventé qui cache le vrai | A made-up name used instead of a real one", "مثل «نمر الأطلس». | Par exemple, « TigreBleu ». | For example, “BlueTiger”."]
      - ["التنمر الإلكتروني | Le cyberharcèlement | Cyberbullying", "إيذاء متكرر عبر الرسائل | Des attaques répétées par messages | Hurting someone again and again by message", "يجعل الضحية حزينة وخائفة. | La victime devient triste et inquiète. | It leaves the victim sad and afraid."]
      - ["الفيروس | Un virus | A virus", "برنامج يضر الجهاز | Un programme qui abîme l’appareil | A program that harms a device", "قد يختبئ في ملف نحمّله. | Il peut se cacher dans un téléchargement. | It can hide in a download."]
      - ["الإشاعة | Une rumeur | A rumour", "خبر ينتشر دون دليل | Une nouvelle qui circule sans preuve | News that spreads with no proof", "تبدأ غالبا بعبارة «يقال إن». | Elle commence souvent par « il paraît que ». | It often starts with “they say that”."]
      - ["الحظر | Le blocage | Blocking", "منع شخص من مراسلتي | Empêcher quelqu’un de m’écrire | Stopping someone from messaging me", "يشبه إغلاق الباب. | C’est comme fermer sa porte. | It is like shutting a door."]
      - ["المعطيات الشخصية | Les données personnelles | Personal data", "معلومات تكشف من أكون | Les informations qui disent qui je suis | Details that show who I am", "منها العنوان ورقم الهاتف. | L’adresse et le numéro de téléphone en font partie. | They include an address and phone number."]
      - ["التصيد | L’hameçonnage | Phishing", "رسالة خادعة لسرقة المعلومات | Un faux message pour voler des informations | A fake message sent to steal details", "يستعمل طُعما، مثل جائزة وهمية. | Il utilise un appât, comme un faux cadeau. | It uses bait, such as a fake prize."]
  sharing:
    columns: [situation, answer, distractor, clue]
    rows:
      - ["عنوان بيتي | Mon adresse | My home address", "أحتفظ به لنفسي | Je le garde pour moi | Keep it private", "يمكن نشره | Je peux le publier | It is fine to post", "به يستطيع غريب الوصول إلي. | Un inconnu pourrait me trouver. | A stranger could find me with it."]
      - ["لوني المفضل | Ma couleur préférée | My favourite colour", "يمكن نشره | Je peux le publier | It is fine to post", "أحتفظ به لنفسي | Je le garde pour moi | Keep it private", "لا يكشف من أنا ولا أين أسكن. | Cela ne dit ni qui je suis ni où j’habite. | It does not show who or where I am."]
      - ["اسم مدرستي ووقت خروجي | Mon école et mon heure de sortie | My school and the time I leave", "أحتفظ به لنفسي | Je le garde pour moi | Keep it private", "يمكن نشره | Je peux le publier | It is fine to post", "يكشف أين أكون ومتى. | Cela dit où je suis et quand. | It shows where I am and when."]
      - ["رأيي في قصة قرأتها | Mon avis sur un conte | What I think of a story", "يمكن نشره | Je peux le publier | It is fine to post", "أحتفظ به لنفسي | Je le garde pour moi | Keep it private", "أتحدث عن كتاب، لا عن هويتي. | Je parle d’un livre, pas de mon identité. | It is about a book, not my identity."]
      - ["رقم بطاقة أبي البنكية | Le numéro de carte bancaire de papa | Dad’s bank card number", "أحتفظ به لنفسي | Je le garde pour moi | Keep it private", "يمكن نشره | Je peux le publier | It is fine to post", "قد يستعمل لسرقة المال. | Il peut servir à voler de l’argent. | It could be used to steal money."]
      - ["رسم لشجرة بلا اسمي | Un dessin d’arbre sans mon nom | A drawing of a tree without my name", "يمكن نشره | Je peux le publier | It is fine to post", "أحتفظ به لنفسي | Je le garde pour moi | Keep it private", "ليس فيه وجه ولا عنوان. | On n’y voit ni visage ni adresse. | It shows no face or address."]
  actions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["تقول رسالة: «جائزة! للحصول على هاتف، يرجى إدخال كلمة المرور». ماذا أفعل؟ | Un message dit : « Tu as gagné un téléphone ! Donne ton mot de passe. » Que fais-tu ? | A message says: “You won a phone! Enter your password.” What do you do?", "لا أجيب وأخبر راشدا | Je préviens un adulte | Tell an adult", "أدخلها بسرعة | Je le donne rapidement | Enter it quickly", "أرسل الرسالة لأصدقائي | Je transfère à mes amis | Forward it to friends", "هل شاركت أصلا في مسابقة؟ | As-tu seulement participé à un concours ? | Did you even enter a contest?", "الجائزة الوهمية حيلة لسرقة الحساب. | Le faux cadeau est un piège pour voler le compte. | The fake prize is a trick to steal the account."]
      - ["التقطت صورة لصديقتي. ماذا أفعل قبل نشرها؟ | Tu as photographié une amie. Que faire avant de publier ? | You took a photo of a friend. What must you do before posting it?", "أستأذنها وأستأذن والديها | Demander son accord et celui de ses parents | Ask her and her parents", "أضيف اسمها وعنوانها | Ajouter son nom complet et son adresse | Add her name and address", "أنشرها ثم أخبرها لاحقا | Publier d’abord et la prévenir plus tard | Post it and tell her later", "لمن الوجه الذي في الصورة؟ | À qui est le visage sur la photo ? | Whose face is in the photo?", "لكل شخص الحق في حماية صورته. | Chacun a un droit sur son image. | People have a right to control their image."]
      - ["أنهيت عملي على حاسوب مشترك. ماذا أفعل؟ | Tu as fini sur un ordinateur partagé. Que fais-tu ? | You finish on a shared computer. What do you do?", "أسجل الخروج | Je me déconnecte | Log out", "أطفئ الشاشة فقط | J’éteins juste l’écran | Just turn off the screen", "أحفظ فيه كلمة المرور | J’enregistre mon mot de passe | Save my password on it", "من سيجلس بعدي؟ | Qui viendra après toi ? | Who will sit there next?", "الحساب المفتوح متاح لأي شخص. | Un compte resté ouvert est accessible à tous. | Anyone can use an account left open."]
      - ["ظهر لي مقطع أخافني. ماذا أفعل؟ | Une vidéo te fait peur. Que fais-tu ? | A video frightens you. What do you do?", "أغلقه وأخبر والديّ | Je la ferme et j’en parle | Close it and tell a parent", "أكمله وأكتم الأمر | Je la finis sans rien dire | Finish it and say nothing", "أرسله إلى زملائي | Je l’envoie à ma classe | Send it to my classmates", "لا داعي لأن أبقى وحدي مع خوفي. | Tu n’as pas à garder ta peur pour toi. | You do not have to keep fear to yourself.", "ليس ذلك خطئي، والحديث عنه يساعدني. | Ce n’est pas ta faute, et en parler aide. | It is not your fault, and talking helps."]
      - ["أي كلمة مرور أصعب تخمينا؟ | Quel mot de passe est le plus difficile à deviner ? | Which password is hardest to guess?", "أربع كلمات لا رابط بينها | Quatre mots sans rapport | Four unrelated words", "اسمي وسنة ولادتي | Mon prénom et mon année de naissance | My name and birth year", "الأرقام من 1 إلى 8 | Les chiffres de 1 à 8 | The digits from 1 to 8", "أبحث عما هو طويل ولا يتوقعه أحد. | Cherche ce qui est long et imprévisible. | Look for something long and unexpected.", "يجرب المحتالون الأسماء والتواريخ والمتتاليات أولا. | Les escrocs essaient d’abord prénoms, dates et suites. | Cheats try names, dates and sequences first."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["شخص عرفته في لعبة يطلب لقائي سرا. ماذا أفعل؟ | Une personne rencontrée dans un jeu en ligne veut te voir en secret. Que fais-tu ? | Someone from a game wants to meet you in secret. What do you do?", "أرفض وأخبر والديّ | Je refuse et préviens mes parents | Refuse and tell my parents", "أذهب مع صديق في سني | J’y vais avec un ami de mon âge | Go with a friend my age", "أذهب إذا أرسل صورته | J’y vais si elle envoie sa photo | Go if they send a photo first", "هل أعرف حقا من خلف الشاشة؟ | Sais-tu vraiment qui est derrière l’écran ? | Do you really know who is behind the screen?", "قد يكذب أي شخص بشأن سنه وصورته. | N’importe qui peut mentir sur son âge et sa photo. | Anyone can lie about their age and photo."]
      - ["قرأت في مجموعة أن المدرسة مغلقة غدا. ماذا أفعل أولا؟ | Un groupe annonce que l’école ferme demain. Que fais-tu d’abord ? | A group chat says school is closed tomorrow. What do you do first?", "أتحقق من الإدارة | Je vérifie auprès de l’école | Check with the school", "أنشر الخبر للجميع | Je partage avec tout le monde | Share it with everyone", "أعد الإعجابات | Je compte les « j’aime » | Count the likes", "من يملك الخبر اليقين؟ | Qui connaît vraiment la réponse ? | Who really knows?", "كثرة المشاركات لا تجعل الخبر صحيحا. | Une nouvelle très partagée n’est pas forcément vraie. | Being widely shared does not make news true."]
      - ["حذفت صورة بعد نشرها. هل اختفت حتما؟ | Tu supprimes une photo publiée. A-t-elle forcément disparu ? | You delete a photo you posted. Is it surely gone?", "لا، ربما نسخها أحد | Non, elle a pu être copiée | No, it may have been copied", "نعم، من كل الأجهزة | Oui, de tous les appareils | Yes, from every device", "نعم، بعد يوم واحد | Oui, au bout d’une journée | Yes, after one whole day", "أفكر في لقطة الشاشة. | Pense aux captures d’écran. | Think about screenshots.", "قد يبقى ما ننشره طويلا، فنفكر قبل النشر. | Ce qu’on publie peut rester : il faut réfléchir avant. | What we post can last, so think first."]
      - ["يسخر تلاميذ من زميلة في مجموعة القسم. كيف أساعدها؟ | Des élèves humilient une camarade dans le groupe de classe. Comment l’aider ? | Pupils mock a classmate in the class chat. How can you help her?", "أساندها وأبلغ راشدا | La soutenir et alerter un adulte | Support her and tell an adult", "أضع رمزا ضاحكا فقط | Mettre seulement un émoji qui rit | Only add a laughing emoji", "أشتم من يسخرون منها | Insulter ceux qui se moquent d’elle | Insult the pupils who mock her", "ما الذي يوقف الأذى دون أن يزيده؟ | Qu’est-ce qui arrête le mal sans l’aggraver ? | What stops the harm without adding to it?", "الشاهد الذي يبلغ يساعد على وقف التنمر. | Un témoin qui parle aide à arrêter le harcèlement. | A witness who speaks up helps to stop bullying."]
      - ["يهددني شخص بنشر صورتي إن لم أطعه. ماذا أفعل؟ | Quelqu’un menace de publier ta photo si tu n’obéis pas. Que fais-tu ? | Someone threatens to post your photo unless you obey. What do you do?", "أخبر راشدا فورا | J’alerte vite un adulte | Tell an adult at once", "أطيعه مرة واحدة | J’obéis une seule fois | Obey just one time", "أخفي الأمر خجلا | Je me tais par honte | Hide it out of shame", "من يستطيع حمايتي؟ | Qui peut te protéger ? | Who can protect you?", "الابتزاز جريمة، والذنب على من يهدد. | Le chantage est un délit : le coupable est celui qui menace. | Blackmail is a crime, and the fault lies with whoever threatens."]
      - ["يطلب تطبيق مصباح الوصول إلى صوري وجهات اتصالي. ماذا أفعل؟ | Une application de lampe demande tes photos et tes contacts. Que fais-tu ? | A torch app asks for your photos and contacts. What do you do?", "أرفض الإذن | Je refuse l’accès | Refuse access", "أقبل لأنه مجاني | J’accepte, c’est gratuit | Accept, as it is free", "أسمح بالصور فقط | J’accepte pour les photos | Allow only the photos", "هل يحتاج إليها ليضيء؟ | En a-t-elle besoin pour éclairer ? | Does it need them to give light?", "لا نعطي التطبيق إلا ما يحتاج إليه. | On ne donne à une application que le nécessaire. | Give an app only what it needs."]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{definition} | Que décrit-on ici ?\n{definition} | What is described here?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*: {definition}. | *{term}*\n{definition}. | *{term}*\n{definition}."
  - table: terms
    rows: [1, 5]
    difficulty: 2
    prompt: "أختار الوصف الصحيح:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 2
    hint: "{clue}"
    explanation: "{definition}. {clue}"
  - table: sharing
    difficulty: 3
    prompt: "أستعمل موقعا عاما بإذن والديّ. ماذا أفعل بهذا المحتوى؟\n{situation} | Tu es sur un site public, avec l’accord de tes parents. Que fais-tu de ce contenu ?\n{situation} | You are on a public site with your parents’ permission. What about this?\n{situation}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: actions
    difficulty: 4
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "تلقيت رسالة مهينة. أرتب ما أفعله. | Tu reçois un message insultant. Range ce que tu fais. | You get an insulting message. Order what you do."
    sequence: ["ألتقط صورة للشاشة | faire une capture d’écran | take a screenshot", "أري الصورة لراشد | la montrer à un adulte | show it to an adult", "نبلغ معا عن الحساب | signaler le compte avec lui | report the account together"]
    hint: "أبدأ بحفظ الدليل. | Garde d’abord une preuve. | Save the evidence first."
    explanation: "يساعد الدليل الراشد على التدخل والتبليغ. | La preuve aide l’adulte à agir et à signaler. | Evidence helps the adult to act and report it."
  - difficulty: 5
    prompt: "أرتب خطوات التعامل مع خبر غريب. | Range les étapes face à une nouvelle étonnante. | Order the steps for handling surprising news."
    sequence: ["أقرأ الخبر كاملا | lire toute la nouvelle | read all of it", "أتحقق من مصدره | vérifier sa source | check its source", "أستنتج هل هو صحيح | conclure si elle est vraie | decide whether it is true", "أشاركه إن صح | la partager si elle est vraie | share it if it is true"]
    hint: "المشاركة آخر خطوة. | Le partage vient en dernier. | Sharing comes last."
    explanation: "التحقق قبل النشر يوقف الإشاعات. | Vérifier avant de partager arrête les rumeurs. | Checking before sharing stops rumours."
