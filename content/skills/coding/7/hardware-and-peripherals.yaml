order: 1
title: "مكونات الحاسوب وملحقاته | Matériel et périphériques | Hardware and peripherals"
remedial: "coding-6-binary-numbers"
picture: "desktop-computer"
explanation: "تدخل المعطيات عبر ملحقات الإدخال، وينفذ المعالج التعليمات، ثم تظهر النتائج عبر ملحقات الإخراج. تحمل الذاكرة الحية العمل الجاري وتفرغ عند الإطفاء، أما وسائط التخزين فتحتفظ بالملفات. | Les données arrivent par les périphériques d’entrée, le processeur exécute les instructions, puis les résultats passent par les périphériques de sortie. La mémoire vive contient le travail en cours et se vide à l’arrêt ; les supports de stockage gardent les fichiers. | Data comes in through input devices, the processor runs instructions, and results leave through output devices. RAM holds the work in progress and empties at shutdown; storage keeps the files."
example: "في مكالمة فيديو، الكاميرا ملحق إدخال والشاشة ملحق إخراج. | Dans un appel vidéo, la caméra est une entrée et l’écran une sortie. | In a video call, the camera is an input and the screen is an output."
items:
  - table:
      columns: [level, icon, name, right, wrong1, wrong2, fact]
      rows:
        - - 1
          - "drawing/coding/keyboard"
          - "لوحة المفاتيح | le clavier | a keyboard"
          - "الإدخال | entrée | input"
          - "الإخراج | sortie | output"
          - "التخزين | stockage | storage"
          - "ترسل لوحة المفاتيح الحروف إلى الحاسوب. | Le clavier envoie des caractères à l’ordinateur. | A keyboard sends characters to the computer."
        - - 1
          - "printer"
          - "الطابعة | l’imprimante | a printer"
          - "الإخراج | sortie | output"
          - "الإدخال | entrée | input"
          - "التخزين | stockage | storage"
          - "تتلقى الطابعة الوثيقة من الحاسوب وتضعها على الورق. | L’imprimante reçoit le document et le met sur papier. | A printer receives the document and puts it on paper."
        - - 1
          - "microphone"
          - "الميكروفون | le microphone | a microphone"
          - "الإدخال | entrée | input"
          - "الإخراج | sortie | output"
          - "التخزين | stockage | storage"
          - "يحول الميكروفون الصوت إلى إشارة تدخل الحاسوب. | Le microphone transforme le son en un signal qui entre dans l’ordinateur. | A microphone turns sound into a signal that enters the computer."
        - - 1
          - "speaker-high-volume"
          - "مكبر الصوت | le haut-parleur | a loudspeaker"
          - "الإخراج | sortie | output"
          - "الإدخال | entrée | input"
          - "التخزين | stockage | storage"
          - "يحول مكبر الصوت معطيات الحاسوب إلى صوت. | Le haut-parleur transforme les données en son. | A loudspeaker turns the computer’s data into sound."
        - - 1
          - "computer-mouse"
          - "الفأرة | la souris | a mouse"
          - "الإدخال | entrée | input"
          - "الإخراج | sortie | output"
          - "التخزين | stockage | storage"
          - "ترسل الفأرة الحركات والنقرات إلى الحاسوب. | La souris envoie les déplacements et les clics. | A mouse sends movements and clicks to the computer."
        - - 1
          - "optical-disk"
          - "القرص المدمج | le CD | a CD"
          - "التخزين | stockage | storage"
          - "الإدخال | entrée | input"
          - "الإخراج | sortie | output"
          - "يحتفظ القرص بالملفات دون كهرباء. | Le CD garde des fichiers sans électricité. | A CD keeps files without power."
        - - 1
          - "film-projector"
          - "المسلاط | le vidéoprojecteur | a projector"
          - "الإخراج | sortie | output"
          - "الإدخال | entrée | input"
          - "التخزين | stockage | storage"
          - "يعرض المسلاط الصورة التي يرسلها الحاسوب. | Le vidéoprojecteur affiche l’image envoyée par l’ordinateur. | A projector shows the image that the computer sends."
        - - 1
          - "joystick"
          - "مقبض اللعب | le joystick | a joystick"
          - "الإدخال | entrée | input"
          - "الإخراج | sortie | output"
          - "التخزين | stockage | storage"
          - "يرسل المقبض أوامر اللاعب إلى الحاسوب. | Le joystick envoie les commandes du joueur. | A joystick sends the player’s commands to the computer."
    difficulty: "{level}"
    prompt: "ما وظيفة {name}؟ | Quelle fonction remplit {name} ? | What is {name} used for?"
    picture: "{icon}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أتتبع المعلومة في {name}: من أين تأتي وإلى أين تذهب؟ | Pour {name}, d’où vient l’information et où va-t-elle ? | For {name}, where does the information come from, and where does it go?"
    explanation: "{fact}"
  - table:
      columns: [level, role, part, clue]
      rows:
        - - 2
          - "ينفذ تعليمات البرامج | exécute les instructions des programmes | runs the instructions of programs"
          - "المعالج | le processeur | the processor"
          - "يقاس تردده بالجيغاهرتز. | Sa fréquence se mesure en gigahertz. | Its clock rate is measured in gigahertz."
        - - 2
          - "يحمل المعطيات مؤقتا أثناء العمل | garde les données en cours, de façon temporaire | holds working data temporarily"
          - "الذاكرة الحية | la mémoire vive | the RAM"
          - "يفرغ هذا المكون عند الإطفاء. | Ce composant se vide à l’arrêt. | This part empties at shutdown."
        - - 2
          - "يحتفظ بملفاتي بعد الإطفاء | conserve tes fichiers après l’arrêt | keeps your files after shutdown"
          - "القرص الصلب | le disque dur | the hard disk"
          - "قد تبلغ سعته عدة تيرابايت. | Sa capacité peut atteindre plusieurs téraoctets. | It can hold several terabytes."
        - - 2
          - "يحمل المكونات الأخرى ويتيح تبادل المعطيات بينها | porte les autres composants et les fait communiquer | carries the other parts and lets them communicate"
          - "اللوحة الأم | la carte mère | the motherboard"
          - "هو أكبر دارة مطبوعة في الوحدة المركزية. | C’est le plus grand circuit imprimé de l’unité centrale. | It is the largest circuit in the case."
        - - 2
          - "يحول تيار المأخذ إلى توترات منخفضة | convertit le courant du secteur en basses tensions | converts mains electricity to low voltages"
          - "علبة التغذية | le bloc d’alimentation | the power supply"
          - "يتصل به السلك القادم من الحائط. | Le câble venant du mur s’y branche. | The cable from the wall plugs into it."
    difficulty: "{level}"
    prompt: "أي مكون {role}؟ | Quel composant {role} ? | Which part {role}?"
    answer: "{part}"
    distractors: 2
    hint: "{clue}"
    explanation: "المكون الذي {role} هو {part}. | C’est {part} qui {role}. | It is {part} that {role}."
  - table:
      columns: [level, need, right, wrong1, wrong2, clue, fact]
      rows:
        - - 3
          - "تحويل صورة ورقية إلى ملف | transformer une photo papier en fichier | turn a paper photo into a file"
          - "ماسح ضوئي | un scanner | a scanner"
          - "طابعة ليزر | une imprimante laser | a laser printer"
          - "مسلاط | un vidéoprojecteur | a projector"
          - "يجب أن تدخل الصورة إلى الحاسوب. | L’image doit entrer dans l’ordinateur. | The picture must go into the computer."
          - "يرقمن الماسح الوثيقة، فهو ملحق إدخال. | Le scanner numérise le document : c’est une entrée. | A scanner digitises the document: it is an input device."
        - - 3
          - "نقل عرض إلى القسم دون إنترنت | apporter un exposé en classe sans Internet | take a presentation to class without the internet"
          - "مفتاح USB | une clé USB | a USB drive"
          - "كاميرا ويب | une webcam | a webcam"
          - "شريحة ذاكرة حية | une barrette de RAM | a RAM module"
          - "يجب أن يبقى الملف دون كهرباء. | Le fichier doit rester sans électricité. | The file must last without power."
          - "المفتاح وسيط تخزين محمول ودائم. | La clé est un support de stockage amovible et permanent. | A USB drive is removable, lasting storage."
        - - 3
          - "إدخال الأوامر ورؤية النتيجة بجهاز واحد | saisir et voir le résultat avec un seul appareil | enter commands and see results on one device"
          - "شاشة لمسية | un écran tactile | a touchscreen"
          - "فأرة لاسلكية | une souris sans fil | a wireless mouse"
          - "لوحة مفاتيح | un clavier | a keyboard"
          - "أبحث عن ملحق يعمل في المنحيين. | Cherche un périphérique qui agit dans les deux sens. | Look for a device that works both ways."
          - "الشاشة اللمسية ملحق إدخال وإخراج معا. | L’écran tactile est à la fois une entrée et une sortie. | A touchscreen is both an input and an output."
    difficulty: "{level}"
    prompt: "أي جهاز يناسب {need}؟ | Que choisir pour {need} ? | What would you use to {need}?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 3
    prompt: "أي عنصر برمجي وليس ماديا؟ | Quel élément est un logiciel, et non du matériel ? | Which of these is software, not hardware?"
    answer: "نظام التشغيل | le système d’exploitation | the operating system"
    distractors: ["بطاقة الشبكة | la carte réseau | the network card", "الذاكرة الحية | la mémoire vive | the main memory"]
    hint: "أبحث عما لا يمكن لمسه. | Cherche ce qu’on ne peut pas toucher. | Look for what cannot be touched."
    explanation: "نظام التشغيل برنامج يدير العتاد والتطبيقات. | Le système d’exploitation est un programme qui gère le matériel et les applications. | The operating system is a program that manages the hardware and the apps."
  - difficulty: 3
    prompt: "أرتب ما يحدث عند استعمال الآلة الحاسبة في الحاسوب. | Ordonne ce qui se passe avec la calculatrice de l’ordinateur. | Order what happens when you use the computer’s calculator."
    sequence:
      - "كتابة العملية | on tape l’opération | the sum is typed"
      - "المعالج يحسب | le processeur calcule | the processor calculates"
      - "الشاشة تعرض النتيجة | l’écran affiche le résultat | the screen shows the result"
    hint: "لا نتيجة بدون معطيات. | Pas de résultat sans données. | There is no result without data."
    explanation: "الإدخال، ثم المعالجة، ثم الإخراج. | Entrée, puis traitement, puis sortie. | Input, then processing, then output."
  - table:
      columns: [level, total, system, app, free, result]
      rows:
        - [4, 8, 2, 3, 6, 2]
        - [4, 16, 4, 2, 12, 6]
        - [4, 32, 4, 7, 28, 4]
    difficulty: "{level}"
    prompt: "سعة الذاكرة الحية ${total} Go$، ويشغل النظام ${system} Go$. كم تطبيقا حجمه ${app} Go$ تتسع له في آن واحد؟ | Sur {total} Go de RAM, le système en occupe {system}. Combien d’applications de {app} Go y tiennent en même temps ? | The system takes {system} GB of {total} GB of RAM. How many {app} GB apps fit in it at once?"
    number: "{result}"
    hint: "أطرح حصة النظام أولا. | Retire d’abord la part du système. | Take off the system’s share first."
    explanation: "${total} - {system} = {free}$\n${free} ÷ {app} = {result}$"
  - difficulty: 4
    prompt: "انقطعت الكهرباء قبل أن يحفظ أمين نصه، فضاع النص. أين كان؟ | Une coupure de courant fait perdre à Amine un texte non enregistré. Où était ce texte ? | A power cut loses Amine’s unsaved text. Where was the text?"
    answer: "في الذاكرة الحية | dans la mémoire vive | in the RAM"
    distractors:
      - "في القرص الصلب | sur le disque dur | on the hard disk"
      - "في الذاكرة الميتة | dans la mémoire morte | in the ROM"
    hint: "أي ذاكرة تحتاج إلى الكهرباء باستمرار؟ | Quelle mémoire a besoin de courant en permanence ? | Which memory needs constant power?"
    explanation: "تفرغ الذاكرة الحية بانقطاع التيار. الحفظ ينسخ النص إلى القرص. | La mémoire vive se vide sans courant. Enregistrer copie le texte sur le disque. | RAM empties without power. Saving copies the text to the disk."
  - difficulty: 4
    prompt: "الطابعة الجديدة موصولة ومشغلة، لكن النظام لا يعرف كيف يتحكم فيها. ماذا ينقص؟ | Une imprimante neuve est branchée et allumée, mais le système ne sait pas la commander. Que manque-t-il ? | A new printer is plugged in and on, but the system cannot control it. What is missing?"
    answer: "برنامج تعريفها | son pilote | its driver"
    distractors: ["مضاد فيروسات | un antivirus | an antivirus", "متصفح | un navigateur | a browser"]
    hint: "ينقص وسيط بين النظام والجهاز. | Il manque un interprète entre le système et l’appareil. | Something must translate between the system and the device."
    explanation: "برنامج التعريف يترجم أوامر النظام إلى أوامر يفهمها الملحق. | Le pilote traduit les ordres du système pour le périphérique. | A driver translates the system’s commands for the device."
  - table:
      columns: [level, ram, disk, right, wrong1, wrong2, fact]
      rows:
        - - 5
          - 8
          - 400
          - "B"
          - "A"
          - "C"
          - "للحاسوب A ذاكرة غير كافية، وللحاسوب C قرص صغير. | A manque de RAM, et le disque de C est trop petit. | A lacks RAM, and C’s disk is too small."
        - [5, 12, 200, "C", "A", "B", "ذاكرة كل من A وB غير كافية. | A et B manquent tous deux de RAM. | A and B both lack RAM."]
        - [5, 4, 800, "A", "B", "C", "قرص كل من B وC صغير. | Les disques de B et de C sont trop petits. | The disks of B and C are too small."]
    difficulty: "{level}"
    prompt: "يحتاج مشروع على الأقل إلى ${ram} Go$ من الذاكرة الحية و${disk} Go$ من التخزين. أي حاسوب يناسبه؟ | Un projet demande au moins {ram} Go de RAM et {disk} Go de stockage. Quel ordinateur convient ? | A project needs at least {ram} GB of RAM and {disk} GB of storage. Which computer is suitable?"
    picture: { type: "table", rows: [["PC", "RAM", "القرص | Disque | Disk"], ["A", "4 Go | 4 Go | 4 GB", "1000 Go | 1000 Go | 1000 GB"], ["B", "8 Go | 8 Go | 8 GB", "500 Go | 500 Go | 500 GB"], ["C", "16 Go | 16 Go | 16 GB", "250 Go | 250 Go | 250 GB"]] }
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "يجب تحقق الشرطين معا. | Les deux conditions doivent être remplies. | Both conditions must be met."
    explanation: "{fact}"
  - table:
      columns: [level, speed, pages, copies, total, result]
      rows:
        - [5, 20, 4, 35, 140, 7]
        - [5, 30, 6, 40, 240, 8]
    difficulty: "{level}"
    prompt: "سرعة طابعة {speed} صفحة في الدقيقة. كم دقيقة تلزم لطبع {copies} نسخة من ملف فيه {pages} صفحات؟ | Une imprimante sort {speed} pages par minute. Combien de minutes pour {copies} exemplaires d’un dossier de {pages} pages ? | A printer does {speed} pages a minute. How many minutes do {copies} copies of a {pages}-page handout take?"
    number: "{result}"
    hint: "أحسب العدد الكلي للصفحات. | Calcule le nombre total de pages. | Work out the total number of pages."
    explanation: "${copies} × {pages} = {total}$\n${total} ÷ {speed} = {result}$"
  - difficulty: 5
    prompt: "يبطؤ حاسوب فقط عند فتح تطبيقات كثيرة، وقرصه شبه فارغ. أي تحسين أنفع؟ | Un PC ralentit seulement quand beaucoup d’applications sont ouvertes. Son disque est presque vide. Que faut-il améliorer ? | A PC slows down only when many apps are open. Its disk is nearly empty. What should be upgraded?"
    answer: "سعة الذاكرة الحية | la capacité de la RAM | the amount of RAM"
    distractors:
      - "سعة القرص | la capacité du disque | the size of the disk"
      - "دقة الشاشة | la définition de l’écran | the screen resolution"
    hint: "أين توجد التطبيقات وهي مفتوحة؟ | Où sont les applications pendant qu’elles tournent ? | Where are apps held while they run?"
    explanation: "كل تطبيق مفتوح يشغل جزءا من الذاكرة الحية، وإذا امتلأت تباطأ النظام. | Chaque application ouverte occupe de la RAM ; quand elle est pleine, le système ralentit. | Every open app takes up RAM; when it is full, the system slows down."
  - difficulty: 5
    prompt: "في مكالمة، تسمع هند صديقتها وتراها، لكن صديقتها لا تسمعها. ماذا تفحص هند في جهازها؟ | En appel, Hind voit et entend son amie, mais son amie ne l’entend pas. Que doit vérifier Hind chez elle ? | On a call, Hind can see and hear her friend, but her friend cannot hear her. What should Hind check on her own device?"
    answer: "الميكروفون | le microphone | the microphone"
    distractors: ["مكبر الصوت | le haut-parleur | the loudspeaker", "الكاميرا | la caméra | the camera"]
    hint: "هل المشكلة في صوت يدخل جهازها أم يخرج منه؟ | Le son en cause entre-t-il dans son appareil, ou en sort-il ? | Is the missing sound going into her device, or coming out?"
    explanation: "الإخراج الصوتي يعمل، فالخلل في الإدخال الصوتي. | La sortie du son fonctionne : c’est l’entrée du son qui est en cause. | Sound output works, so the fault is in the sound input."
  - difficulty: 5
    prompt: "لا تعمل فأرة في أي منفذ ولا في حاسوب آخر، وتعمل فأرة ثانية جيدا. أين العطب؟ | Une souris ne marche sur aucun port, ni sur un autre PC. Une seconde souris marche bien. Où est la panne ? | A mouse works in no port, nor on another PC. A second mouse works well. Where is the fault?"
    answer: "في الفأرة الأولى | dans la première souris | in the first mouse"
    distractors:
      - "في منافذ الحاسوب | dans les ports du PC | in the PC’s ports"
      - "في نظام التشغيل | dans le système d’exploitation | in the operating system"
    hint: "ما العنصر المشترك بين كل التجارب الفاشلة؟ | Quel élément est commun à tous les essais ratés ? | What do all the failed tests have in common?"
    explanation: "غيرنا كل شيء إلا الفأرة وبقي العطب، فهي سببه. | Tout a été changé sauf cette souris, et la panne l’a suivie. | Everything but that mouse was changed, and the fault followed it."
  - difficulty: 2
    prompt: "أي مكون يحتفظ ببرنامج الإقلاع حتى دون كهرباء؟ | Quel composant garde le programme de démarrage, même sans courant ? | Which part keeps the start-up program, even without power?"
    answer: "ROM"
    distractors: ["RAM", "CPU"]
    hint: "هي ذاكرة مخصصة للقراءة. | C’est une mémoire faite pour être lue. | It is a memory meant for reading."
    explanation: "الذاكرة الميتة دائمة، عكس الذاكرة الحية. | La mémoire morte est permanente, contrairement à la mémoire vive. | Read-only memory is permanent, unlike RAM."
