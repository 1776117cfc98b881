order: 1
title: "الشبكات المعلوماتية | Les réseaux informatiques | Computer networks"
remedial: "coding-8-spreadsheet-formulas"
picture: { type: "figure", points: { S: [0, 0], A: [-3, 2], B: [3, 2], C: [3, -2], D: [-3, -2] }, segments: ["SA", "SB", "SC", "SD"] }
explanation: "تغطي الشبكة المحلية LAN بناية، وMAN مدينة، وWAN بلدانا. يرسل الزبون طلبا إلى خادم، فتنتقل المعطيات في رزم توجهها الموجهات حسب عناوين IP. يقاس الصبيب بالبت في الثانية، وفي البايت 8 بتات. | Un réseau LAN couvre un bâtiment, un MAN une ville, un WAN des pays. Un client envoie une requête à un serveur ; les données voyagent par paquets, que les routeurs dirigent selon les adresses IP. Le débit se compte en bits par seconde, et un octet vaut 8 bits. | A LAN covers a building, a MAN a city and a WAN whole countries. A client sends a request to a server; data travels in packets, which routers direct by IP address. Speed is counted in bits per second, and a byte is 8 bits."
example: "ملف حجمه $5 Mo$ فيه $40 Mbit$. بصبيب $10 Mbit/s$ يلزم $40 ÷ 10 = 4 s$. | Un fichier de 5 Mo fait 40 Mbit. À 10 Mbit/s, il faut $40 ÷ 10 = 4 s$. | A 5 MB file is 40 Mbit. At 10 Mbit/s it takes $40 ÷ 10 = 4 s$."
items:
  - table:
      columns: [level, case, right, wrong1, wrong2, fact]
      rows:
        - - 1
          - "حواسيب قاعة الإعلاميات | les PC d’une salle informatique | the PCs in a computer room"
          - "LAN"
          - "MAN"
          - "WAN"
          - "قاعة واحدة: شبكة محلية. | Une seule salle : c’est un réseau local. | One room: a local area network."
        - - 1
          - "مكتبات كل أحياء الدار البيضاء | les bibliothèques de tous les quartiers de Casablanca | the libraries across Casablanca"
          - "MAN"
          - "LAN"
          - "WAN"
          - "مدينة واحدة: شبكة حضرية. | Une seule ville : c’est un réseau métropolitain. | One city: a metropolitan area network."
        - - 1
          - "وكالات بنك في طنجة ودكار وباريس | les agences d’une banque à Tanger, Dakar et Paris | a bank’s branches in Tangier, Dakar and Paris"
          - "WAN"
          - "LAN"
          - "MAN"
          - "عدة بلدان: شبكة واسعة. | Plusieurs pays : c’est un réseau étendu. | Several countries: a wide area network."
    difficulty: "{level}"
    prompt: "ما نوع الشبكة التي تربط {case}؟ | Quel type de réseau relie {case} ? | What type of network links {case}?"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "ما امتداد الشبكة: بناية أم مدينة أم أكثر؟ | Le réseau couvre-t-il un bâtiment, une ville ou davantage ? | Does it span a building, a city or more?"
    explanation: "{fact}"
  - table:
      columns: [level, drawing, right, wrong1, wrong2, fact]
      rows:
        - - 1
          - { type: "figure", points: { S: [0, 0], A: [-3, 2], B: [3, 2], C: [3, -2], D: [-3, -2] }, segments: ["SA", "SB", "SC", "SD"] }
          - "نجمية | en étoile | star"
          - "حلقية | en anneau | ring"
          - "خطية | en bus | bus"
          - "كل جهاز موصول بجهاز مركزي. | Chaque poste est relié à un appareil central. | Each device is linked to one central device."
        - - 1
          - { type: "figure", points: { A: [0, 2], B: [2.4, 0.6], C: [1.5, -2], D: [-1.5, -2], E: [-2.4, 0.6] }, segments: ["AB", "BC", "CD", "DE", "EA"] }
          - "حلقية | en anneau | ring"
          - "نجمية | en étoile | star"
          - "خطية | en bus | bus"
          - "كل جهاز موصول بجاريه في مسار مغلق. | Chaque poste est relié à ses deux voisins, en boucle. | Each device is linked to its two neighbours, in a loop."
        - - 1
          - { type: "figure", points: { l: [0, 0], r: [10, 0], a: [2, 0], b: [4, 0], c: [6, 0], d: [8, 0], A: [2, 2], B: [4, -2], C: [6, 2], D: [8, -2] }, segments: ["lr", "aA", "bB", "cC", "dD"] }
          - "خطية | en bus | bus"
          - "نجمية | en étoile | star"
          - "حلقية | en anneau | ring"
          - "تتقاسم الأجهزة سلكا واحدا. | Tous les postes partagent un même câble. | All the devices share one cable."
    difficulty: "{level}"
    prompt: "الحروف أجهزة والخطوط أسلاك. ما طبولوجيا هذه الشبكة؟ | Les lettres sont des appareils, les traits des câbles. Quelle est cette topologie ? | Letters are devices and lines are cables. What is this topology?"
    picture: "{drawing}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "هل هناك مركز، أم مسار مغلق، أم سلك مشترك؟ | Y a-t-il un centre, une boucle ou un câble commun ? | Is there a centre, a loop or a shared cable?"
    explanation: "{fact}"
  - table:
      columns: [level, role, part, clue]
      rows:
        - - 1
          - "يطلب صفحات الويب ويعرضها | demande et affiche les pages web | requests and shows web pages"
          - "المتصفح | le navigateur | the browser"
          - "هو برنامج في جهازي. | C’est un logiciel de ton appareil. | It is a program on your device."
        - - 1
          - "يخزن صفحات موقع ويرسلها عند الطلب | stocke les pages d’un site et les envoie sur demande | stores a site’s pages and sends them on request"
          - "خادم الويب | le serveur web | the web server"
          - "يبقى مشغلا ليجيب الزبناء. | Il reste allumé pour répondre aux clients. | It stays on to answer clients."
        - - 2
          - "ينقل الرزم من شبكة إلى أخرى | fait passer les paquets d’un réseau à un autre | passes packets from one network to another"
          - "الموجه | le routeur | the router"
          - "يختار الطريق. | Il choisit le chemin. | It chooses the path."
        - - 2
          - "يحول اسم موقع إلى عنوان IP | traduit un nom de site en adresse IP | turns a site name into an IP address"
          - "خادم DNS | le serveur DNS | the DNS server"
          - "يعمل مثل دليل الهاتف. | Il sert d’annuaire. | It works like a phone book."
        - - 2
          - "يمنع الاتصالات غير المسموح بها | bloque les connexions non autorisées | blocks unauthorised connections"
          - "جدار الحماية | le pare-feu | the firewall"
          - "دوره الأمن. | Son rôle est la sécurité. | Its job is security."
    difficulty: "{level}"
    prompt: "ما الذي {role}؟ | Qu’est-ce qui {role} ? | What {role}?"
    answer: "{part}"
    distractors: 2
    hint: "{clue}"
    explanation: "{part} هو الذي {role}. | C’est {part} qui {role}. | It is {part} that {role}."
  - table:
      columns: [level, right, wrong1, wrong2, fact]
      rows:
        - - 2
          - "192.168.1.20"
          - "192.168.1.300"
          - "192.168.20"
          - "العدد 300 يتجاوز 255، والعنوان الآخر ينقصه عدد. | 300 dépasse 255, et il manque un nombre à l’autre adresse. | 300 is over 255, and the other address lacks a number."
        - - 2
          - "10.0.0.254"
          - "10.0.256.1"
          - "10.0.0.2.54"
          - "العدد 256 يتجاوز 255، وفي العنوان الآخر خمسة أعداد. | 256 dépasse 255, et l’autre adresse a cinq nombres. | 256 is over 255, and the other address has five numbers."
    difficulty: "{level}"
    prompt: "أي عنوان IPv4 صحيح؟ | Quelle adresse IPv4 est valide ? | Which IPv4 address is valid?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    leftToRightOptions: true
    hint: "يتكون العنوان من أربعة بايتات. | Une adresse est faite de quatre octets. | An address is made of four bytes."
    explanation: "{fact}"
  - table:
      columns: [level, speed, result]
      rows:
        - [2, 16, 2]
        - [3, 40, 5]
        - [3, 100, 12.5]
    difficulty: "{level}"
    prompt: "صبيب اتصال ${speed} Mbit/s$. كم ميغابايت ينقل في الثانية؟ | Une connexion débite {speed} Mbit/s. Combien de mégaoctets cela fait-il par seconde ? | A connection runs at {speed} Mbit/s. How many megabytes is that per second?"
    number: "{result}"
    hint: "كم بتا في البايت؟ | Combien de bits dans un octet ? | How many bits are in a byte?"
    explanation: "${speed} ÷ 8 = {result}$"
  - table:
      columns: [level, start, end, path, result]
      rows:
        - [3, "A", "G", "A → B → D → F → G", 4]
        - [3, "C", "D", "C → B → D", 2]
    difficulty: "{level}"
    prompt: "ما أقل عدد من الوصلات تعبره رزمة من {start} إلى {end}؟ | Combien de liaisons un paquet traverse-t-il au minimum de {start} à {end} ? | What is the fewest links a packet crosses from {start} to {end}?"
    picture: { type: "figure", points: { A: [0, 0], B: [2, 2], C: [2, -2], D: [5, 2], E: [5, -2], F: [7, 0], G: [10, 0] }, segments: ["AB", "AC", "BD", "CE", "DF", "EF", "FG", "BC"] }
    number: "{result}"
    hint: "أعد الخطوط، لا الموجهات. | Compte les traits, pas les routeurs. | Count the lines, not the routers."
    explanation: "من أقصر المسارات: ${path}$. | Un plus court chemin : ${path}$. | One shortest path: ${path}$."
  - difficulty: 3
    prompt: "أرتب مراحل فتح صفحة ويب. | Ordonne les étapes de l’ouverture d’une page web. | Order the steps of opening a web page."
    sequence:
      - "كتابة اسم الموقع | saisir le nom du site | type the site’s name"
      - "الحصول على عنوان IP | obtenir son adresse IP | get its IP address"
      - "إرسال الطلب إلى خادم الويب | envoyer la requête au serveur web | send the request to the web server"
      - "عرض الصفحة | afficher la page | show the page"
    hint: "لا يمكن إرسال طلب دون عنوان رقمي. | Pas de requête sans adresse numérique. | A request cannot be sent without a numeric address."
    explanation: "يحول DNS الاسم إلى عنوان، ثم يطلب المتصفح الصفحة ويعرضها. | Le DNS traduit le nom, puis le navigateur demande la page et l’affiche. | DNS translates the name, then the browser requests the page and shows it."
  - table:
      columns: [level, size, speed, bits, result]
      rows:
        - [4, 30, 20, 240, 12]
        - [4, 50, 8, 400, 50]
        - [5, 750, 100, 6000, 60]
    difficulty: "{level}"
    prompt: "كم ثانية يستغرق تحميل ملف حجمه ${size} Mo$ بصبيب ${speed} Mbit/s$؟ | Combien de secondes pour télécharger {size} Mo à {speed} Mbit/s ? | How many seconds does it take to download {size} MB at {speed} Mbit/s?"
    number: "{result}"
    hint: "الحجم بالبايت والصبيب بالبت. | La taille est en octets, le débit en bits. | The size is in bytes, the speed in bits."
    explanation: "${size} × 8 = {bits}$\n${bits} ÷ {speed} = {result}$"
  - difficulty: 4
    prompt: "ينقطع السلك بين S وA. من يفقد الاتصال؟ | Le câble entre S et A est coupé. Qui perd la connexion ? | The cable between S and A is cut. Who loses the connection?"
    picture: { type: "figure", points: { S: [0, 0], A: [-3, 2], B: [3, 2], C: [3, -2], D: [-3, -2] }, segments: ["SA", "SB", "SC", "SD"] }
    answer: "الحاسوب A وحده | le poste A seul | only computer A"
    distractors:
      - "الحاسوبان A وB | les postes A et B | computers A and B"
      - "الحواسيب الأربعة | les quatre postes | all four computers"
    hint: "من يستعمل هذا السلك؟ | Qui utilise ce câble ? | Who uses that cable?"
    explanation: "في الشبكة النجمية لكل حاسوب سلكه الخاص. | En étoile, chaque poste a son propre câble. | In a star, each computer has its own cable."
  - difficulty: 4
    prompt: "تصل رزم رسالة بترتيب مختلف. كيف يعيد المستقبل بناءها؟ | Les paquets d’un message arrivent en désordre. Comment le reconstruire ? | The packets of a message arrive out of order. How is it rebuilt?"
    answer: "بأرقام الرزم | grâce à leurs numéros | by their sequence numbers"
    distractors:
      - "بأحجام الرزم | grâce à leurs tailles | by their sizes in bytes"
      - "بأوقات وصولها | grâce à leur heure d’arrivée | by their arrival times"
    hint: "ماذا يمكن للمرسل أن يكتب على كل رزمة؟ | Que peut inscrire l’expéditeur sur chaque paquet ? | What can the sender write on each packet?"
    explanation: "يرقم المرسل الرزم، فيرتبها المستقبل ويكتشف الناقص منها. | L’expéditeur les numérote : le destinataire les remet en ordre et repère les manquants. | The sender numbers them, so the receiver can sort them and spot any missing."
  - difficulty: 4
    prompt: "ماذا يضمن `https` في عنوان موقع؟ | Que garantit `https` dans l’adresse d’un site ? | What does `https` in a site’s address guarantee?"
    answer: "الاتصال مشفر | la liaison est chiffrée | the connection is encrypted"
    distractors:
      - "المعلومات صحيحة | les informations sont vraies | the information is true"
      - "البائع موثوق | le vendeur est honnête | the seller is honest"
    hint: "يتعلق البروتوكول بنقل المعطيات. | Un protocole concerne le transport des données. | A protocol is about carrying data."
    explanation: "يحمي التشفير المعطيات في الطريق، وقد يستعمله موقع محتال أيضا. | Le chiffrement protège les données en route ; un site frauduleux peut l’utiliser aussi. | Encryption protects data on the way; a fraudulent site can use it too."
  - difficulty: 5
    prompt: "أي موجه يؤدي عطبه إلى قطع كل اتصال بين A وG؟ | Quel routeur, en panne, coupe toute liaison entre A et G ? | Which router, if it fails, cuts every path between A and G?"
    picture: { type: "figure", points: { A: [0, 0], B: [2, 2], C: [2, -2], D: [5, 2], E: [5, -2], F: [7, 0], G: [10, 0] }, segments: ["AB", "AC", "BD", "CE", "DF", "EF", "FG", "BC"] }
    answer: "F"
    distractors: ["B", "D", "E"]
    hint: "أبحث عن موجه تمر به كل المسارات. | Cherche un routeur commun à tous les chemins. | Find a router that every path uses."
    explanation: "لا يتصل G إلا عبر F، أما الآخرون فلهم مسار بديل. | G n’est relié qu’à F ; les autres peuvent être contournés. | G is linked only to F; the others can be bypassed."
  - table:
      columns: [level, count, other, result]
      rows:
        - [5, 5, 4, 10]
        - [5, 8, 7, 28]
    difficulty: "{level}"
    prompt: "نربط {count} حواسيب، كل اثنين منها بسلك مباشر. كم سلكا يلزم؟ | On relie {count} ordinateurs deux à deux par un câble direct. Combien faut-il de câbles ? | {count} computers are linked, each pair by its own cable. How many cables are needed?"
    number: "{result}"
    hint: "كل سلك يخدم حاسوبين، فلا أعده مرتين. | Un câble sert à deux postes : ne le compte pas deux fois. | Each cable serves two computers, so do not count it twice."
    explanation: "${count} × {other} ÷ 2 = {result}$"
  - difficulty: 5
    prompt: "تعبر المعطيات ثلاث وصلات متتالية صبيبها 100 و20 و50 ميغابت في الثانية. ما أقصى صبيب بين الطرفين؟ | Les données traversent à la suite des liaisons de 100, 20 et 50 Mbit/s. Quel est le débit maximal de bout en bout ? | Data crosses links of 100, 20 and 50 Mbit/s in turn. What is the highest end-to-end speed?"
    unit: "Mbit/s"
    number: 20
    hint: "كل المعطيات تمر بكل وصلة. | Toutes les données passent par chaque liaison. | All the data passes through every link."
    explanation: "أبطأ وصلة تحد صبيب المسار كله. | La liaison la plus lente limite tout le trajet. | The slowest link limits the whole path."
  - difficulty: 5
    prompt: "تعمل طابعة الشبكة من كل حواسيب القاعة، لكن لا يفتح أي موقع. أين العطب غالبا؟ | L’imprimante réseau marche depuis tous les postes, mais aucun site ne s’ouvre. Où est sans doute la panne ? | The network printer works from every PC, but no website opens. Where is the fault most likely?"
    answer: "في الاتصال بالإنترنت | sur l’accès à Internet | in the internet link"
    distractors:
      - "في أسلاك الحواسيب | sur les câbles des postes | in the PCs’ cables"
      - "في بطاقات الشبكة | sur les cartes réseau | in the network cards"
    hint: "ما الذي يثبته نجاح الطباعة؟ | Que prouve une impression réussie ? | What does successful printing prove?"
    explanation: "الشبكة المحلية سليمة، فالخلل في المنفذ نحو الخارج. | Le réseau local fonctionne : le problème est sur la sortie vers l’extérieur. | The local network works, so the problem is in the way out of it."
  - difficulty: 5
    prompt: "يفتح موقع بعنوان IP، ولا يفتح باسمه. ما الذي لا يعمل؟ | Un site s’ouvre avec son adresse IP, mais pas avec son nom. Qu’est-ce qui ne marche pas ? | A site opens by its IP address, but not by its name. What is not working?"
    answer: "خدمة DNS | le service DNS | the DNS service"
    distractors: ["بطاقة الشبكة | la carte réseau | the network card", "اتصال Wi-Fi | la liaison Wi-Fi | the Wi-Fi link"]
    hint: "ما المرحلة التي نتجاوزها بكتابة العنوان الرقمي؟ | Quelle étape saute-t-on en tapant l’adresse numérique ? | Which step is skipped by typing the numeric address?"
    explanation: "الرزم تصل، لكن ترجمة الاسم إلى عنوان تفشل. | Les paquets passent ; c’est la traduction du nom en adresse qui échoue. | Packets get through; it is turning the name into an address that fails."
  - difficulty: 5
    prompt: "موقع مؤسستي هو `ecole.example`. أي عنوان تابع له فعلا؟ | Le site de ton école est `ecole.example`. Quelle adresse lui appartient vraiment ? | Your school’s site is `ecole.example`. Which address really belongs to it?"
    leftToRightOptions: true
    answer: "`notes.ecole.example`"
    distractors: ["`ecole.notes.example`", "`notes-ecole.example`"]
    hint: "أقرأ اسم النطاق من نهايته، نقطة بعد نقطة. | Lis le nom de domaine depuis la fin, point par point. | Read the domain name from the end, dot by dot."
    explanation: "النطاق الفرعي ينتهي تماما بـ `.ecole.example`. | Un sous-domaine se termine exactement par `.ecole.example`. | A subdomain ends in exactly `.ecole.example`."
