order: 3
title: "كَلِمَةُ السِّرِّ وَمَعْلوماتي | Mots de passe et vie privée | Passwords and private information"
remedial: coding-2-parts-of-a-computer
explanation: "عُنْواني وَهاتِفي وَصُوَري مَعْلوماتٌ خاصَّةٌ لا أُعْطيها لِلْغُرَباءِ. كَلِمَةُ السِّرِّ الْجَيِّدَةُ طَويلَةٌ وَصَعْبَةُ التَّخْمينِ. عِنْدَ الشَّكِّ أُخْبِرُ راشِداً أَثِقُ بِهِ. | Mon adresse, mon numéro et mes photos sont privés : je ne les donne pas aux inconnus. Un bon mot de passe est long et difficile à deviner. En cas de doute, je parle à un adulte de confiance. | My address, phone number and photos are private, so I do not give them to strangers. A good password is long and hard to guess. When unsure, I tell an adult I trust."
example: "يَسْأَلُني لاعِبٌ عَنْ مَدْرَسَتي. لا أُجيبُ، وَأُخْبِرُ أُمّي. | Un joueur me demande où est mon école. Je ne réponds pas et je préviens maman. | A player asks where my school is. I do not answer, and I tell Mum."
picture: locked-with-key
tables:
  details:
    columns: [icon, name, kind, fact, difficulty1]
    rows:
      - - house
        - "عُنْوانُ بَيْتي | mon adresse | my home address"
        - "مَعْلومَةٌ خاصَّةٌ | information privée | private"
        - "يَدُلُّ عَلى مَكانِ سَكَني. | Elle dit où j’habite. | It shows where I live."
        - 1
      - - artist-palette
        - "لَوْني الْمُفَضَّلُ | ma couleur préférée | my favourite colour"
        - "مَعْلومَةٌ عادِيَّةٌ | information sans risque | safe to share"
        - "لا يَدُلُّ أَحَداً عَلَيَّ. | Elle ne permet pas de me trouver. | Nobody can find me with it."
        - 1
      - - telephone
        - "رَقْمُ هاتِفِ أَبي | le numéro de papa | Dad’s phone number"
        - "مَعْلومَةٌ خاصَّةٌ | information privée | private"
        - "بِهِ يَتَّصِلُ الْغُرَباءُ بِأُسْرَتي. | Des inconnus pourraient appeler ma famille. | Strangers could call my family."
        - 1
      - - soccer-ball
        - "رِياضَتي الْمُفَضَّلَةُ | mon sport préféré | my favourite sport"
        - "مَعْلومَةٌ عادِيَّةٌ | information sans risque | safe to share"
        - "يُحِبُّها أَطْفالٌ كَثيرونَ. | Beaucoup d’enfants aiment le même. | Lots of children like the same one."
        - 1
      - - key
        - "كَلِمَةُ سِرّي | mon mot de passe | my password"
        - "مَعْلومَةٌ خاصَّةٌ | information privée | private"
        - "تَفْتَحُ حِسابي. | Il ouvre mon compte. | It opens my account."
        - 1
      - - school
        - "اسْمُ مَدْرَسَتي | le nom de mon école | the name of my school"
        - "مَعْلومَةٌ خاصَّةٌ | information privée | private"
        - "يَدُلُّ عَلى مَكاني كُلَّ يَوْمٍ. | Il dit où je suis chaque jour. | It shows where I am every day."
        - 1
      - - strawberry
        - "فاكِهَتي الْمُفَضَّلَةُ | mon fruit préféré | my favourite fruit"
        - "مَعْلومَةٌ عادِيَّةٌ | information sans risque | safe to share"
        - "لا تَكْشِفُ مَنْ أَنا. | Il ne dit pas qui je suis. | It does not reveal who I am."
        - 1
      - - camera
        - "صورَةُ وَجْهي | une photo de mon visage | a photo of my face"
        - "مَعْلومَةٌ خاصَّةٌ | information privée | private"
        - "قَدْ تُنْسَخُ وَيُتَعَرَّفُ بِها عَلَيَّ. | On peut la copier et me reconnaître. | It can be copied and used to recognise me."
        - 1
      - - birthday-cake
        - "تاريخُ ميلادي الْكامِلُ | ma date de naissance complète | my full date of birth"
        - "مَعْلومَةٌ خاصَّةٌ | information privée | private"
        - "يُساعِدُ عَلى انْتِحالِ هُوِيَّتي. | Elle aide à se faire passer pour moi. | It helps someone pretend to be me."
        - 2
      - - dolphin
        - "حَيَواني الْبَحْرِيُّ الْمُفَضَّلُ | mon animal marin préféré | my favourite sea animal"
        - "مَعْلومَةٌ عادِيَّةٌ | information sans risque | safe to share"
        - "هُوَ مُجَرَّدُ ذَوْقٍ. | C’est juste un goût. | It is just something I like."
        - 2
  passwords:
    columns: [owner, right, wrong1, wrong2, fact]
    rows:
      - - "سَلْمى | Salma | Salma"
        - "Lune-Tapis-Kiwi7"
        - salma
        - "123456"
        - "الِاسْمُ وَالْأَعْدادُ الْمُتَتالِيَةُ تُجَرَّبُ أَوَّلاً. | Le prénom et les suites de chiffres sont essayés en premier. | Names and number runs are tried first."
      - - "عُمَرَ | Omar | Omar"
        - "Bus9Olive!Nuage"
        - omar2018
        - "0000000000000000"
        - "التَّكْرارُ وَسَنَةُ الْميلادِ سَهْلا التَّخْمينِ. | Une répétition ou une année de naissance se devine vite. | Repeats and birth years are easy to guess."
      - - "لينا | Lina | Lina"
        - "Radio4-Sable-Pomme"
        - abcdefghijklmnopqr
        - "Lina1"
        - "الطّولُ لا يَكْفي إِذا كانَتِ الْحُروفُ مُرَتَّبَةً. | La longueur ne suffit pas si c’est l’alphabet. | Length is not enough if it is just the alphabet."
      - - "آدَمَ | Adam | Adam"
        - "Train!Menthe8Gomme"
        - "T8!"
        - adamadamadamadam
        - "الْقَصيرَةُ تُكْتَشَفُ بِسُرْعَةٍ، وَكَذَلِكَ الِاسْمُ الْمُكَرَّرُ. | Trop court ou prénom répété : c’est vite trouvé. | A very short one or a repeated name is quickly found."
  messages:
    columns: [sentence, fact]
    rows:
      - - "أُحِبُّ الرَّسْمَ وَرَقْمُ قُفْلي <4821> وَأُحِبُّ الْقِطَطَ. | J’aime dessiner, mon code est <4821> et j’adore les chats. | I like drawing, my code is <4821> and I love cats."
        - "الرَّمْزُ السِّرِّيُّ لا يُكْتَبُ في رِسالَةٍ. | Un code secret ne s’écrit pas dans un message. | A secret code never goes in a message."
      - - "أَلْعَبُ الشَّطْرَنْجَ وَاسْمي الْعائِلِيُّ <بَنّاني>. | Je joue aux échecs et mon nom est <Bennani>. | I play chess and my surname is <Bennani>."
        - "الِاسْمُ الْعائِلِيُّ يَكْشِفُ هُوِيَّتي. | Le nom de famille dit qui je suis. | A surname shows who I am."
      - - "أُحِبُّ الْكُسْكُسَ وَأَسْكُنُ في زَنْقَةِ <الْياسَمينِ>. | J’aime le couscous et j’habite rue <Yasmine>. | I like couscous and I live on <Yasmine> Street."
        - "اسْمُ الزَّنْقَةِ يَدُلُّ عَلى بَيْتي. | Le nom de la rue mène chez moi. | A street name leads to my home."
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "مَنْ يُمْكِنُهُ مَعْرِفَةُ كَلِمَةِ سِرّي؟ | Qui peut connaître mon mot de passe ? | Who may know my password?"
        - "والِدايَ | mes parents | my parents"
        - "أَعَزُّ أَصْدِقائي | mon meilleur ami | my best friend"
        - "لاعِبٌ لَطيفٌ | un joueur gentil | a friendly player"
        - "مَنِ الْمَسْؤولُ عَنْ حِمايَتي؟ | Qui est chargé de te protéger ? | Who is in charge of keeping you safe?"
        - "يُساعِدُني والِدايَ عَلى حِمايَةِ حِسابي. | Mes parents m’aident à protéger mon compte. | My parents help me protect my account."
        - 4
      - - "يَطْلُبُ مِنّي غَريبٌ صورَتي. ماذا أَفْعَلُ؟ | Un inconnu me demande ma photo. Que faire ? | A stranger asks for my photo. What do I do?"
        - "أَرْفُضُ وَأُخْبِرُ راشِداً | refuser et le dire à un adulte | refuse and tell an adult"
        - "أُرْسِلُ صورَةً قَديمَةً | envoyer une photo plus ancienne | send an older photo"
        - "أَطْلُبُ صورَتَهُ أَوَّلاً | demander d’abord la sienne | ask for their photo first"
        - "لا أَعْرِفُ مَنْ وَراءَ الشّاشَةِ. | On ne sait pas qui est derrière l’écran. | You cannot tell who is behind the screen."
        - "قَدْ يَكْذِبُ الْغَريبُ، وَالرّاشِدُ يَحْميني. | Un inconnu peut mentir. L’adulte me protège. | A stranger may lie. An adult can protect me."
        - 4
      - - "رِسالَةٌ تَعِدُني بِهاتِفٍ إِنْ كَتَبْتُ كَلِمَةَ سِرّي. ما هَذا؟ | Un message promet un téléphone contre mon mot de passe. C’est… | A message promises a phone if I give my password. It is…"
        - "خُدْعَةٌ | un piège | a trick"
        - "هَدِيَّةٌ | un cadeau | a gift"
        - "مُسابَقَةٌ عادِيَّةٌ | un vrai concours | a real contest"
        - "لِماذا يُريدُ كَلِمَةَ سِرّي؟ | Pourquoi veut-on ton mot de passe ? | Why do they want your password?"
        - "الْهَدِيَّةُ الْحَقيقِيَّةُ لا تَحْتاجُ إِلى كَلِمَةِ السِّرِّ. | Un vrai cadeau ne demande pas de mot de passe. | A real gift never needs a password."
        - 4
      - - "رَأى زَميلٌ كَلِمَةَ سِرّي. ماذا أَفْعَلُ؟ | Un camarade a vu mon mot de passe. Que faire ? | A classmate saw my password. What do I do?"
        - "أُغَيِّرُها | le changer | change it"
        - "أَتْرُكُها كَما هِيَ | le garder | keep it"
        - "أُطْفِئُ الشّاشَةَ فَقَطْ | éteindre l’écran | turn off the screen"
        - "لَمْ تَعُدْ سِرّاً. | Il n’est plus secret. | It is no longer secret."
        - "بَعْدَ التَّغْييرِ لا تَعْمَلُ الْقَديمَةُ. | Après le changement, l’ancien ne marche plus. | Once changed, the old one stops working."
        - 5
      - - "أَيُّ لَقَبٍ آمِنٌ في لُعْبَةٍ؟ | Quel pseudo est sûr pour un jeu ? | Which nickname is safe in a game?"
        - "الْفَنَكُ الْأَزْرَقُ السَّريعُ | Fennec bleu rapide | Speedy Blue Fennec"
        - "هِبَةُ الْعَلَمي | Hiba Alami | Hiba Alami"
        - "هِبَةُ مِنْ مَدْرَسَةِ الْأَمَلِ | Hiba de l’école Amal | Hiba at Amal School"
        - "أَيُّها لا يَكْشِفُ شَيْئاً؟ | Lequel ne révèle rien ? | Which gives nothing away?"
        - "اللَّقَبُ الْخَيالِيُّ يُخْفي اسْمي وَمَكاني. | Un pseudo inventé cache mon nom et mon école. | A made-up name hides who and where I am."
        - 5
      - - "أُريدُ نَشْرَ صورَةٍ فيها صَديقَتي. ماذا أَفْعَلُ أَوَّلاً؟ | Je veux publier une photo de mon amie. Que faire d’abord ? | I want to post a photo of my friend. What comes first?"
        - "أَسْتَأْذِنُها وَأَسْتَأْذِنُ الْأَهْلَ | demander son accord et celui des parents | ask her and our parents"
        - "أَكْتُبُ اسْمَها الْكامِلَ تَحْتَ الصّورَةِ | écrire son nom complet sous la photo | write her full name on it"
        - "أَنْشُرُها ثُمَّ أُخْبِرُها غَداً | la publier, puis la prévenir demain | post it and tell her later"
        - "لِمَنْ هَذِهِ الصّورَةُ؟ | C’est son image à elle. | It is her picture."
        - "صُوَرُ الْآخَرينَ خاصَّةٌ أَيْضاً. | L’image des autres est privée aussi. | Other people’s pictures are private too."
        - 5
      - - "لِماذا لا أَسْتَعْمِلُ كَلِمَةَ سِرٍّ واحِدَةً لِكُلِّ الْحِساباتِ؟ | Pourquoi ne pas avoir le même mot de passe partout ? | Why not use one password everywhere?"
        - "سَرِقَتُها تَفْتَحُها كُلَّها | s’il est volé, il ouvre tout | a thief could open them all"
        - "يَصيرُ الْحاسوبُ أَبْطَأَ | il ralentit l’ordinateur | it slows the computer"
        - "تَبْلى بِكَثْرَةِ الِاسْتِعْمالِ | il s’use à force de servir | it wears out with use"
        - "أَتَخَيَّلُ مِفْتاحاً واحِداً لِكُلِّ الْأَبْوابِ. | Imagine une seule clé pour toutes les portes. | Imagine one key for every door."
        - "بِكَلِماتٍ مُخْتَلِفَةٍ تَبْقى الْحِساباتُ الْأُخْرى آمِنَةً. | Avec des mots de passe différents, les autres comptes restent protégés. | With different passwords, other accounts stay safe."
        - 5
      - - "حَذَفْتُ صورَةً بَعْدَ نَشْرِها. هَلِ اخْتَفَتْ تَماماً؟ | J’efface une photo déjà publiée. A-t-elle disparu partout ? | I delete a photo after posting it. Is it gone everywhere?"
        - "رُبَّما نَسَخَها أَحَدٌ | elle a pu être copiée | it may have been copied"
        - "نَعَمْ، في الْحينِ | oui, tout de suite | yes, straight away"
        - "نَعَمْ، بَعْدَ إِطْفاءِ الْهاتِفِ | oui, si j’éteins l’appareil | yes, once I switch off"
        - "ماذا يَسْتَطيعُ مَنْ رَآها؟ | Que peuvent faire ceux qui l’ont vue ? | What could people who saw it do?"
        - "ما يُنْشَرُ قَدْ يَبْقى، فَأُفَكِّرُ قَبْلَ النَّشْرِ. | Ce qui est publié peut rester : je réfléchis avant. | Posts can last, so I think first."
        - 5
      - - "تَطْلُبُ لُعْبَةُ تَلْوينٍ مَوْقِعَ بَيْتي. ماذا أَفْعَلُ؟ | Un jeu de coloriage demande ma position. Que faire ? | A colouring game asks for my location. What do I do?"
        - "أَسْأَلُ والِدَيَّ | demander à mes parents | ask my parents"
        - "أُوافِقُ بِسُرْعَةٍ | accepter sans attendre | agree quickly"
        - "أُعْطي عُنْوانَ الْجيرانِ | donner celle du voisin | give a neighbour’s"
        - "هَلْ يَحْتاجُ التَّلْوينُ إِلى الْمَوْقِعِ؟ | En a-t-on besoin pour colorier ? | Does colouring need a location?"
        - "الْمَوْقِعُ خاصٌّ، وَاللُّعْبَةُ لا تَحْتاجُ إِلَيْهِ. | La position est privée, et ce jeu n’en a pas besoin. | Location is private, and this game does not need it."
        - 5
      - - "يَقولُ لي شَخْصٌ في لُعْبَةٍ: «حَديثُنا سِرٌّ عَنِ الْأَهْلِ». ماذا أَفْعَلُ؟ | Dans un jeu, quelqu’un dit : « Ne parle pas de moi à tes parents. » Que faire ? | Someone in a game says, “Don’t tell your parents about me.” What do I do?"
        - "أُخْبِرُهُمْ فَوْراً | leur en parler vite | tell them now"
        - "أَحْفَظُ السِّرَّ | garder le secret | keep the secret"
        - "أُواصِلُ الْحَديثَ | continuer à discuter | keep chatting"
        - "لِماذا يُريدُ الِاخْتِباءَ؟ | Pourquoi veut-il se cacher ? | Why do they want to hide?"
        - "هَذا الطَّلَبُ عَلامَةُ خَطَرٍ، وَلَيْسَ ذَنْبي. | C’est un signe de danger, et ce n’est pas ma faute. | That is a danger sign, and it is not my fault."
        - 5
      - - "يَسْأَلُني روبوتُ مُحادَثَةٍ عَنْ عُنْواني. هَلْ أُجيبُ؟ | Un robot de discussion me demande mon adresse. Dois-je répondre ? | A chatbot asks for my address. Should I answer?"
        - "لا، قَدْ يُحْفَظُ ما أَكْتُبُ | non, elle peut être gardée | no, it may be stored"
        - "نَعَمْ، لِأَنَّهُ آلَةٌ فَقَطْ | oui, ce n’est qu’une machine | yes, it is only a machine"
        - "نَعَمْ، إِذا كانَ مُهَذَّباً | oui, s’il est très poli | yes, if it is polite"
        - "إِلى أَيْنَ تَذْهَبُ رَسائِلي؟ | Où vont tes messages ? | Where do your messages go?"
        - "قَدْ تُخَزَّنُ الرَّسائِلُ وَيَقْرَأُها آخَرونَ. | Les messages peuvent être stockés et lus. | Messages can be stored and read by others."
        - 5
items:
  - table: details
    difficulty: "{difficulty1}"
    prompt: "{name}: ما نَوْعُ هَذِهِ الْمَعْلومَةِ عَلى الْإِنْتَرْنِتِ؟ | Sur Internet, {name}, c’est une… | Online, {name} is…"
    answer: "{kind}"
    distractors: 1
    hint: "هَلْ تُساعِدُ غَريباً عَلى مَعْرِفَتي أَوْ إيجادي أَوْ فَتْحِ حِسابي؟ | Un inconnu pourrait-il s’en servir pour te reconnaître, te trouver ou ouvrir ton compte ? | Could a stranger use it to know you, find you or open your account?"
    explanation: "{name}: {fact} | {fact} | {fact}"
    picture: "{icon}"
  - table: passwords
    difficulty: 2
    prompt: "أَيُّ كَلِمَةِ سِرٍّ أَقْوى لِحِسابِ {owner}؟ | Quel mot de passe est le plus solide pour {owner} ? | Which password is strongest for {owner}?"
    answer: "`{right}`"
    distractors: ["`{wrong1}`", "`{wrong2}`"]
    hint: "أَبْحَثُ عَنْ كَلِمَةٍ طَويلَةٍ لا يُخَمِّنُها مَنْ يَعْرِفُ اسْمَ {owner}. | Cherche un mot de passe long, qu’on ne devine pas en connaissant {owner}. | Look for a long one that someone who knows {owner} could not guess."
    explanation: "{fact}"
    picture: locked
    leftToRightOptions: true
  - table: messages
    difficulty: 3
    prompt: "هَذِهِ رِسالَةٌ إِلى غَريبٍ. أَلْمِسُ الِاسْمَ أَوِ الْعَدَدَ الَّذي يَجِبُ إِخْفاؤُهُ. | Ce message est pour un inconnu. Touche le nom propre ou le nombre à cacher. | This message is for a stranger. Tap the name or number to hide."
    sentence: "{sentence}"
    hint: "الْهِواياتُ وَالْأَذْواقُ لَيْسَتْ سِرّاً. | Les goûts et les loisirs ne sont pas secrets. | Likes and hobbies are not secret."
    explanation: "{fact}"
  - difficulty: 3
    prompt: "أُرَتِّبُ كَلِماتِ السِّرِّ مِنَ الْأَضْعَفِ إِلى الْأَقْوى. | Range ces mots de passe du plus faible au plus solide. | Order these passwords from weakest to strongest."
    sequence: ["`123`", "`Tapis58`", "`Tapis58-Lune-Vert`"]
    hint: "أَنْظُرُ إِلى الطّولِ وَالتَّنَوُّعِ. | Regarde la longueur et la variété. | Look at length and variety."
    explanation: "كُلَّما طالَتْ وَتَنَوَّعَتْ صَعُبَ تَخْمينُها. | Plus c’est long et varié, plus c’est dur à deviner. | The longer and more varied, the harder to guess."
    leftToRightOptions: true
  - difficulty: 3
    prompt: "أَسْتَعْمِلُ حاسوبَ الْمَدْرَسَةِ. أُرَتِّبُ. | J’utilise l’ordinateur de l’école. Mets dans l’ordre. | I use the school computer. Put in order."
    sequence: ["أَكْتُبُ كَلِمَةَ السِّرِّ | taper le mot de passe | type my password", "أَعْمَلُ في حِسابي | travailler sur mon compte | work in my account", "أُسَجِّلُ الْخُروجَ | me déconnecter | log out", "أُغادِرُ | partir | leave"]
    hint: "لا أَتْرُكُ حِسابي مَفْتوحاً. | Ne laisse pas ton compte ouvert. | Do not leave your account open."
    explanation: "تَسْجيلُ الْخُروجِ يَمْنَعُ غَيْري مِنِ اسْتِعْمالِ حِسابي. | La déconnexion empêche le suivant d’utiliser mon compte. | Logging out stops the next person using my account."
  - difficulty: 4
    prompt: "قُفْلٌ رَمْزُهُ رَقْمٌ واحِدٌ مِنْ 0 إِلى 9. كَمْ رَمْزاً مُمْكِناً لَهُ؟ | Un cadenas a un seul chiffre, de 0 à 9. Combien de codes sont possibles ? | A lock has one digit, from 0 to 9. How many codes are possible?"
    number: 10
    hint: "لا أَنْسى الصِّفْرَ. | N’oublie pas le zéro. | Do not forget zero."
    explanation: "عَشَرَةُ رُموزٍ فَقَطْ، فَيَسْهُلُ تَجْريبُها كُلِّها. | Dix codes seulement : on les essaie vite tous. | Only ten codes, so they are quick to try."
    picture: locked
  - difficulty: 4
    prompt: "قُفْلٌ رَمْزُهُ رَقْمانِ، مِنْ 00 إِلى 99. كَمْ رَمْزاً مُمْكِناً لَهُ؟ | Un cadenas a deux chiffres, de 00 à 99. Combien de codes sont possibles ? | A lock has two digits, from 00 to 99. How many codes are possible?"
    number: 100
    hint: "أَعُدُّ مِنْ 1 إِلى 99، ثُمَّ أُضيفُ الرَّمْزَ 00. | Compte de 1 à 99, puis ajoute le code 00. | Count 1 to 99, then add the code 00."
    explanation: "$10 × 10 = 100$. الرَّمْزُ الْأَطْوَلُ أَصْعَبُ. | $10 × 10 = 100$. Un code plus long est plus dur à trouver. | $10 × 10 = 100$. A longer code is harder to find."
    picture: locked
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
