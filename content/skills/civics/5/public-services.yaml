order: 2
title: "المرافق العمومية | Les services publics | Public services"
remedial: civics-4-needs-and-rights
explanation: "المرفق العمومي خدمة توفرها الدولة أو الجماعة للجميع، كالمدرسة والمستشفى. يمول أساسا من الضرائب، والمحافظة عليه واجب كل مواطن. | Un service public est assuré pour tous par l’État ou la commune, comme l’école ou l’hôpital. Il est surtout payé par les impôts, et chacun doit en prendre soin. | A public service, such as a school or hospital, is provided for everyone by the state or the local council. Taxes pay for most of it, and we must all look after it."
example: "تستعير آية كتابا من خزانة الحي وتعيده سليما ليقرأه غيرها. | Aya emprunte un livre à la bibliothèque du quartier et le rend en bon état pour les autres. | Aya borrows a library book and returns it undamaged for others to read."
picture: ["school", "hospital", "post-office"]
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["المركز الصحي | Le centre de santé | A health centre", "تقديم العلاج والتلقيح | Soigner et vacciner | Giving treatment and vaccines", "يعمل فيه ممرضون. | Des infirmiers y travaillent. | Nurses work there."]
      - ["الوقاية المدنية | La Protection civile | Civil Protection", "إطفاء الحرائق وإنقاذ المصابين | Éteindre les feux et secourir les blessés | Fighting fires and rescuing people", "شاحناتها حمراء. | Ses camions sont rouges. | Its trucks are red."]
      - ["مكتب البريد | La poste | A post office", "إرسال الرسائل والطرود | Envoyer les lettres et les colis | Sending letters and parcels", "نشتري منه الطوابع. | On y achète des timbres. | We buy stamps there."]
      - ["المحكمة | Le tribunal | A court", "الفصل في النزاعات بالقانون | Juger les conflits selon la loi | Settling disputes by law", "يعمل فيها قضاة. | Des juges y travaillent. | Judges work there."]
      - ["الأمن الوطني | La police | The police", "حفظ النظام والبحث عن المجرمين | Maintenir l’ordre et enquêter | Keeping order and investigating crime", "رقمه في المدن 19. | Son numéro en ville est le 19. | Their number in towns is 19."]
      - ["الخزانة العمومية | La bibliothèque publique | A public library", "إعارة الكتب للقراء | Prêter des livres | Lending books", "نلتزم فيها الهدوء. | On y reste silencieux. | We keep quiet there."]
      - ["مكتب الحالة المدنية | Le bureau d’état civil | The civil registry", "تسجيل الولادات والوفيات | Inscrire les naissances et les décès | Recording births and deaths", "يقصده الوالدان بعد قدوم مولود. | Les parents y vont pour leur bébé. | Parents go there for a new baby."]
      - ["دار الشباب | La maison des jeunes | A youth centre", "تنظيم أنشطة ثقافية وترفيهية | Organiser des activités de loisirs | Running clubs and leisure activities", "فيها ناد للمسرح والموسيقى. | On y fait du théâtre et de la musique. | It has drama and music groups."]
  owners:
    columns: [situation, answer, distractor, clue]
    rows:
      - ["حديقة الحي التي تسيرها الجماعة | Le jardin géré par la commune | A park run by the council", "عمومي | Public | Public", "خاص | Privé | Private", "هي ملك لجميع السكان. | Il appartient à tous les habitants. | It belongs to all residents."]
      - ["دكان البقال | L’épicerie du coin | The corner shop", "خاص | Privé | Private", "عمومي | Public | Public", "يملكه تاجر يعيش من ربحه. | Un commerçant la possède et en vit. | A shopkeeper owns it and lives off it."]
      - ["مصابيح إنارة الشوارع | Les lampadaires des rues | Street lights", "عمومي | Public | Public", "خاص | Privé | Private", "تدفع الجماعة ثمن كهربائها. | La commune paie leur électricité. | The council pays for their electricity."]
      - ["سيارة الأسرة | La voiture de la famille | The family car", "خاص | Privé | Private", "عمومي | Public | Public", "لا يستعملها أحد دون إذن أصحابها. | Personne ne l’utilise sans l’accord de ses propriétaires. | Nobody uses it without the owners’ consent."]
      - ["طاولات مدرسة تابعة للدولة | Les tables d’une école de l’État | Desks in a state school", "عمومي | Public | Public", "خاص | Privé | Private", "اشتريت بمال الضرائب. | Les impôts les ont payées. | Taxes paid for them."]
      - ["مقهى يملكه جارنا | Le café de notre voisin | Our neighbour’s café", "خاص | Privé | Private", "عمومي | Public | Public", "يدخله الناس، لكن له مالكا واحدا. | Tout le monde peut y entrer, mais il a un propriétaire. | Anyone may go in, but it has one owner."]
  needs:
    columns: [situation, answer, clue]
    rows:
      - ["يتصاعد دخان كثيف من منزل. | Une épaisse fumée sort d’une maison. | Thick smoke is coming from a house.", "الوقاية المدنية | La Protection civile | Civil Protection", "نحتاج إلى رجال الإطفاء. | Il faut des pompiers. | Firefighters are needed."]
      - ["سُرقت دراجة أخي في المدينة. | On a volé le vélo de mon frère en ville. | My brother’s bike was stolen in town.", "الشرطة | La police | The police", "يجب تقديم شكاية لفتح بحث. | Il faut porter plainte pour ouvrir une enquête. | The theft must be reported and investigated."]
      - ["مصابيح شارعنا معطلة. | Les lampadaires de notre rue sont en panne. | Our street lights are broken.", "الجماعة | La commune | The local council", "مجلسها المنتخب يدبر خدمات القرب. | Ses élus gèrent les services de proximité. | Its elected members run neighbourhood services."]
      - ["حان موعد تلقيح أختي. | Ma sœur doit être vaccinée. | My sister is due for a vaccine.", "المركز الصحي | Le centre de santé | The health centre", "نحتاج إلى ممرض. | Il faut un infirmier. | A nurse is needed."]
      - ["نريد إرسال طرد إلى جدتي. | Nous voulons envoyer un colis à grand-mère. | We want to send Grandma a parcel.", "مكتب البريد | La poste | The post office", "يوزن الطرد ويكتب عليه العنوان. | On pèse le colis et on écrit l’adresse. | The parcel is weighed and addressed."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["من أين يأتي معظم مال المرافق العمومية؟ | D’où vient l’essentiel de l’argent des services publics ? | Where does most money for public services come from?", "من الضرائب | Des impôts | Taxes", "من هدايا السياح | Des dons des touristes | Gifts from tourists", "من جيوب المديرين | De la poche des directeurs | Managers’ own savings", "يساهم فيه المواطنون والمقاولات. | Citoyens et entreprises y contribuent. | Citizens and businesses contribute.", "يدفع الناس الضرائب لتمويل خدمات مشتركة. | Chacun paie des impôts pour financer les services communs. | People pay taxes to fund shared services."]
      - ["كسر أحدهم مقعدا في الحديقة العمومية. من المتضرر؟ | Quelqu’un casse un banc du jardin public. Qui y perd ? | Someone breaks a park bench. Who loses out?", "جميع السكان | Tous les habitants | All residents", "الحارس وحده | Le gardien seulement | Only the keeper", "لا أحد | Personne | Nobody", "من يجلس عليه، ومن يدفع ثمن إصلاحه؟ | Qui s’y assoit, et qui paie la réparation ? | Who sits on it, and who pays to mend it?", "نفقد المقعد، ويصلح من مالنا جميعا. | On perd le banc, et l’argent de tous paie la réparation. | We lose the bench, and everyone’s money repairs it."]
      - ["من يُعالَج أولا في المستعجلات؟ | Qui soigne-t-on d’abord aux urgences ? | Who is treated first in an emergency department?", "صاحب الحالة الأخطر | Le cas le plus grave | The most serious case", "قريب أحد الموظفين | Le cousin d’un employé | A staff member’s cousin", "من يحتج بصوت أعلى | Celui qui crie le plus fort | Whoever shouts loudest", "من لا يستطيع الانتظار؟ | Qui ne peut pas attendre ? | Who cannot wait?", "الأولوية للحاجة الطبية، لا للمعارف. | La priorité dépend du besoin médical, pas des relations. | Priority depends on medical need, not connections."]
      - ["لماذا لا نتصل بأرقام الطوارئ للمزاح؟ | Pourquoi ne jamais appeler les secours pour rire ? | Why should you never call emergency numbers as a joke?", "قد يتأخر إنقاذ شخص | Cela retarde un vrai secours | It can delay a real rescue", "لأن المكالمة غالية | L’appel coûte très cher | The call costs a lot", "لأنها خاصة بالكبار | Ils sont réservés aux adultes | They are only for adults", "من قد يحتاج إلى الخط في اللحظة نفسها؟ | Qui peut avoir besoin de la ligne au même moment ? | Who may need the line at that moment?", "يجب أن يبقى الخط متاحا لمن هم في خطر. | La ligne doit rester libre pour les personnes en danger. | The line must stay free for people in danger."]
      - ["ما الذي يجعل الإدارة متاحة لمستعملي الكراسي المتحركة؟ | Qu’est-ce qui rend un bâtiment accessible en fauteuil roulant ? | What makes a building accessible to wheelchair users?", "ممر منحدر | Une rampe d’accès | A ramp", "درج عريض | Un large escalier | Wide stairs", "شباك مرتفع | Un guichet surélevé | A high counter", "أفكر في حركة العجلات. | Pense aux roues. | Think about the wheels.", "المرفق للجميع، فيجب أن يستطيع الجميع دخوله. | Un service pour tous doit être accessible à tous. | A service for all must be open to all."]
      - ["يتسرب الماء من صنبور المدرسة. ما التصرف المسؤول؟ | Un robinet de l’école fuit. Quelle est l’attitude responsable ? | A school tap is leaking. What is the responsible thing to do?", "أخبر الإدارة | Prévenir la direction | Tell the school office", "أفككه بنفسي | Le démonter moi-même | Take it apart myself", "أتركه لأنه ليس ملكي | Le laisser, il n’est pas à moi | Leave it, as it is not mine", "من يستطيع إحضار سباك؟ | Qui peut appeler un plombier ? | Who can call a plumber?", "التبليغ عن العطب يحمي ملكنا المشترك. | Signaler une panne protège notre bien commun. | Reporting a fault protects what we share."]
items:
  - table: terms
    difficulty: 1
    prompt: "أي مرفق يقوم بهذه المهمة؟\n{definition} | Quel service a cette mission ?\n{definition} | Which service has this job?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*: {definition}. | *{term}*\n{definition}. | *{term}*\n{definition}."
  - table: terms
    rows: [1, 5]
    difficulty: 2
    prompt: "ما مهمة هذا المرفق؟\n*{term}* | Quelle est la mission de ce service ?\n*{term}* | What is this service’s job?\n*{term}*"
    answer: "{definition}"
    distractors: 2
    hint: "{clue}"
    explanation: "{definition}. {clue}"
  - table: owners
    difficulty: 3
    prompt: "هل هذا ملك عمومي أم خاص؟\n{situation} | Ce bien est-il public ou privé ?\n{situation} | Is this public or private property?\n{situation}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: needs
    difficulty: 4
    prompt: "{situation} إلى من نلجأ؟ | {situation} À qui s’adresser ? | {situation} Who should we turn to?"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أرتب خطوات طلب وثيقة من إدارة. | Range les étapes pour obtenir un document administratif. | Order the steps for getting an official document."
    sequence: ["معرفة الأوراق المطلوبة | demander les pièces à fournir | find out which papers are needed", "إعداد الملف | préparer le dossier | prepare the file", "إيداعه في الشباك | le déposer au guichet | hand it in", "تسلم الوثيقة | retirer le document | collect the document"]
    hint: "أستعلم قبل أن أجمع الأوراق. | Renseigne-toi avant de réunir les papiers. | Ask before gathering papers."
    explanation: "الملف الكامل يسهل الحصول على الخدمة. | Un dossier complet facilite la démarche. | A complete file makes the process easier."
  - difficulty: 5
    prompt: "أرتب ما أفعله إذا اندلع حريق بقربي. | Range ce que tu fais si un feu éclate près de toi. | Order what to do if a fire starts near you."
    sequence: ["أبتعد إلى مكان آمن | me mettre à l’abri | get to a safe place", "أتصل بالرقم 15 | appeler le 15 | call 15", "أذكر العنوان | donner l’adresse | give the address", "أنهي المكالمة حين يطلب مني | raccrocher quand on me le dit | hang up when told to"]
    hint: "سلامتي أولا. | Ta sécurité d’abord. | Your safety comes first."
    explanation: "أحمي نفسي، ثم أعطي المنقذين ما يحتاجون إليه من معلومات. | Protège-toi, puis donne aux secours les informations utiles. | Protect yourself, then give rescuers the facts they need."
