order: 3
title: "النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ مَعَ جَدِّهِ وَعَمِّهِ | Le Prophète chez son grand-père et son oncle | The Prophet with his grandfather and uncle"
remedial: "islamic_education-1-prophet-birth-and-childhood"
explanation: "ماتَتْ أُمُّ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ وَعُمْرُهُ سِتُّ سَنَواتٍ، فَكَفَلَهُ جَدُّهُ عَبْدُ الْمُطَّلِبِ. وَفي الثّامِنَةِ ماتَ جَدُّهُ، فَكَفَلَهُ عَمُّهُ أَبو طالِبٍ. ساعَدَ عَمَّهُ بِرَعْيِ الْغَنَمِ، وَسافَرَ مَعَهُ لِلتِّجارَةِ إِلى الشّامِ. | Le Prophète (paix et salut sur lui) perd sa mère à six ans, et son grand-père Abd al-Mouttalib le recueille. À huit ans, il perd son grand-père, et son oncle Abou Talib le recueille. Il l’aide en gardant des moutons et l’accompagne au Cham pour le commerce. | The Prophet (peace be upon him) lost his mother at six, and his grandfather Abd al-Muttalib took him in. At eight he lost his grandfather, and his uncle Abu Talib took him in. He helped by herding sheep and went with him to trade in Syria."
example: "كانَ عَبْدُ الْمُطَّلِبِ يُجْلِسُ حَفيدَهُ بِجانِبِهِ قُرْبَ الْكَعْبَةِ، لِأَنَّهُ يُحِبُّهُ. | Abd al-Mouttalib faisait asseoir son petit-fils à côté de lui, près de la Kaaba, car il l’aimait. | Abd al-Muttalib sat his grandson beside him near the Kaaba, because he loved him."
picture: desert
tables:
  family:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["والِدُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | le père du Prophète (paix et salut sur lui) | the father of the Prophet (peace be upon him)", "عَبْدُ اللهِ | Abdallah | Abdullah", "ماتَ قَبْلَ مَوْلِدِ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ. | Il est mort avant la naissance de l’enfant. | He died before the child was born.", "عَبْدُ الْمُطَّلِبِ | Abd al-Mouttalib | Abd al-Muttalib", "أَبو طالِبٍ | Abou Talib | Abu Talib", "جَدُّ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | le grand-père du Prophète (paix et salut sur lui) | the grandfather of the Prophet (peace be upon him)", "عَمُّ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | l’oncle du Prophète (paix et salut sur lui) | the uncle of the Prophet (peace be upon him)"]
      - ["جَدُّ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | le grand-père du Prophète (paix et salut sur lui) | the grandfather of the Prophet (peace be upon him)", "عَبْدُ الْمُطَّلِبِ | Abd al-Mouttalib | Abd al-Muttalib", "كانَ شَيْخَ قُرَيْشٍ، وَكَفَلَهُ سَنَتَيْنِ. | Ce vieux chef de Qouraych l’a gardé deux ans. | This old chief of Quraysh cared for him for two years.", "عَبْدُ اللهِ | Abdallah | Abdullah", "أَبو طالِبٍ | Abou Talib | Abu Talib", "والِدُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | le père du Prophète (paix et salut sur lui) | the father of the Prophet (peace be upon him)", "عَمُّ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | l’oncle du Prophète (paix et salut sur lui) | the uncle of the Prophet (peace be upon him)"]
      - ["عَمُّ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | l’oncle du Prophète (paix et salut sur lui) | the uncle of the Prophet (peace be upon him)", "أَبو طالِبٍ | Abou Talib | Abu Talib", "أَخَذَهُ مَعَهُ في رِحْلَةِ تِجارَةٍ. | Il l’a emmené en voyage de commerce. | He took him on a trading trip.", "عَبْدُ اللهِ | Abdallah | Abdullah", "عَبْدُ الْمُطَّلِبِ | Abd al-Mouttalib | Abd al-Muttalib", "والِدُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | le père du Prophète (paix et salut sur lui) | the father of the Prophet (peace be upon him)", "جَدُّ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | le grand-père du Prophète (paix et salut sur lui) | the grandfather of the Prophet (peace be upon him)"]
      - ["والِدَةُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | la mère du Prophète (paix et salut sur lui) | the mother of the Prophet (peace be upon him)", "آمِنَةُ | Amina | Amina", "ماتَتْ وَهُوَ في السّادِسَةِ. | Il l’a perdue à six ans. | He lost her at six.", "حَليمَةُ | Halima | Halima", "صَفِيَّةُ | Safiya | Safiyya", "مُرْضِعَةُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في الْبادِيَةِ | la nourrice du Prophète (paix et salut sur lui) au désert | the woman who nursed the Prophet (peace be upon him) in the desert", "عَمَّةُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | la tante du Prophète (paix et salut sur lui) | the aunt of the Prophet (peace be upon him)"]
      - ["مُرْضِعَةُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في الْبادِيَةِ | la nourrice du Prophète (paix et salut sur lui) au désert | the woman who nursed the Prophet (peace be upon him) in the desert", "حَليمَةُ | Halima | Halima", "هِيَ مِنْ بَني سَعْدٍ. | Elle était des Banou Saad. | She was from the Banu Sa’d.", "آمِنَةُ | Amina | Amina", "صَفِيَّةُ | Safiya | Safiyya", "والِدَةُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | la mère du Prophète (paix et salut sur lui) | the mother of the Prophet (peace be upon him)", "عَمَّةُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | la tante du Prophète (paix et salut sur lui) | the aunt of the Prophet (peace be upon him)"]
items:
  - table: family
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 1
    prompt: "مَنْ هُوَ الْيَتيمُ؟ | Qu’est-ce qu’un orphelin ? | What is an orphan?"
    answer: "طِفْلٌ ماتَ أَبوهُ | Un enfant dont le père est mort | A child whose father has died"
    distractors: ["طِفْلٌ سافَرَ أَبوهُ | Un enfant dont le père voyage | A child whose father is travelling", "طِفْلٌ لَيْسَ لَهُ أَخٌ | Un enfant sans frère | A child with no brother"]
    hint: "هَكَذا وُلِدَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ. | Le Prophète (paix et salut sur lui) l’était à sa naissance. | The Prophet (peace be upon him) was born one."
    explanation: "الْيَتيمُ مَنْ فَقَدَ أَباهُ وَهُوَ صَغيرٌ. | L’orphelin a perdu son père tout jeune. | An orphan has lost their father while young."
  - difficulty: 1
    prompt: "ما اسْمُ قَبيلَةِ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Quelle était la tribu du Prophète (paix et salut sur lui) ? | What was the tribe of the Prophet (peace be upon him)?"
    answer: "قُرَيْشٌ | Qouraych | Quraysh"
    distractors: ["بَنو سَعْدٍ | Banou Saad | Banu Sa’d", "الْأَوْسُ | Aws | Aws"]
    hint: "سُمِّيَتْ بِها سورَةٌ قَصيرَةٌ. | Une courte sourate porte son nom. | A short surah is named after it."
    explanation: "قُرَيْشٌ هِيَ قَبيلَةُ مَكَّةَ. | Qouraych était la tribu de La Mecque. | Quraysh was the tribe of Mecca."
  - difficulty: 1
    prompt: "في أَيِّ مَدينَةٍ عاشَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ مَعَ جَدِّهِ؟ | Dans quelle ville le Prophète (paix et salut sur lui) vivait-il avec son grand-père ? | In which city did the Prophet (peace be upon him) live with his grandfather?"
    answer: "مَكَّةُ | La Mecque | Mecca"
    distractors: ["الطّائِفُ | Taïf | Taif", "دِمَشْقُ | Damas | Damascus"]
    hint: "فيها الْكَعْبَةُ. | La Kaaba s’y trouve. | The Kaaba is there."
    explanation: "كانَ جَدُّهُ سَيِّدَ مَكَّةَ. | Son grand-père était un chef de La Mecque. | His grandfather was a chief of Mecca."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nكانَ عَبْدُ الْمُطَّلِبِ يُحِبُّ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ كَثيراً. | Vrai ou faux ?\nAbd al-Mouttalib aimait beaucoup le Prophète (paix et salut sur lui). | True or false?\nAbd al-Muttalib loved the Prophet (peace be upon him) dearly."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "أَيْنَ كانَ يُجْلِسُهُ؟ | Où le faisait-il asseoir ? | Where did he seat him?"
    explanation: "كانَ يُقَرِّبُهُ وَيُجْلِسُهُ عَلى فِراشِهِ. | Il le faisait asseoir sur son propre tapis. | He let him sit on his own rug."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nكَفَلَ الْعَمُّ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ قَبْلَ الْجَدِّ. | Vrai ou faux ?\nL’oncle a recueilli le Prophète (paix et salut sur lui) avant le grand-père. | True or false?\nThe uncle took in the Prophet (peace be upon him) before the grandfather did."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "مَنْ رَعاهُ بَعْدَ أُمِّهِ مُباشَرَةً؟ | Qui l’a gardé juste après sa mère ? | Who cared for him right after his mother?"
    explanation: "كَفَلَهُ الْجَدُّ أَوَّلاً، ثُمَّ الْعَمُّ. | D’abord le grand-père, puis l’oncle. | First the grandfather, then the uncle."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nعامَلَ أَبو طالِبٍ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ كَواحِدٍ مِنْ أَبْنائِهِ. | Vrai ou faux ?\nAbou Talib traitait le Prophète (paix et salut sur lui) comme son fils. | True or false?\nAbu Talib treated the Prophet (peace be upon him) like his own son."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "كانَ لا يُفارِقُهُ حَتّى في السَّفَرِ. | Il le gardait près de lui, même en voyage. | He kept him close, even when travelling."
    explanation: "أَحَبَّهُ عَمُّهُ وَحَماهُ. | Son oncle l’aimait et le protégeait. | His uncle loved and protected him."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nكانَ أَبو طالِبٍ غَنِيّاً جِدّاً. | Vrai ou faux ?\nAbou Talib était très riche. | True or false?\nAbu Talib was very rich."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "لِماذا احْتاجَ إِلى الْمُساعَدَةِ؟ | Pourquoi avait-il besoin d’aide ? | Why did he need help?"
    explanation: "كانَ قَليلَ الْمالِ كَثيرَ الْأَوْلادِ. | Il avait peu d’argent et une grande famille. | He had little money and a large family."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nتَعَلَّمَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ التِّجارَةَ مَعَ عَمِّهِ. | Vrai ou faux ?\nLe Prophète (paix et salut sur lui) a découvert le commerce avec son oncle. | True or false?\nThe Prophet (peace be upon him) learned about trade with his uncle."
    picture: desert
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "لِماذا كانَتِ الْقَوافِلُ تُسافِرُ؟ | Pourquoi les caravanes partaient-elles ? | Why did caravans travel?"
    explanation: "رافَقَ عَمَّهُ في قافِلَةٍ تِجارِيَّةٍ. | Il l’a accompagné dans une caravane de marchands. | He joined him in a trading caravan."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nعَمِلَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في صِغَرِهِ صَيّاداً لِلسَّمَكِ. | Vrai ou faux ?\nEnfant, le Prophète (paix et salut sur lui) était pêcheur. | True or false?\nAs a boy, the Prophet (peace be upon him) was a fisherman."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "هَلْ في مَكَّةَ بَحْرٌ؟ | Y a-t-il la mer à La Mecque ? | Is Mecca by the sea?"
    explanation: "كانَ يَرْعى الْغَنَمَ. | Il gardait des moutons. | He herded sheep."
  - table: family
    difficulty: 3
    prompt: "ما الْوَصْفُ الْمُناسِبُ؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "أُرَتِّبُ مَنْ رَعى النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ بَعْدَ عَوْدَتِهِ مِنَ الْبادِيَةِ. | Range ceux qui ont élevé le Prophète (paix et salut sur lui) après son retour du désert. | Order those who raised the Prophet (peace be upon him) after he returned from the desert."
    sequence: ["أُمُّهُ | Sa mère | His mother", "جَدُّهُ | Son grand-père | His grandfather", "عَمُّهُ | Son oncle | His uncle"]
    hint: "آخِرُهُمْ أَبو طالِبٍ. | Le dernier est Abou Talib. | The last was Abu Talib."
    explanation: "عاشَ مَعَ آمِنَةَ، ثُمَّ عَبْدِ الْمُطَّلِبِ، ثُمَّ أَبي طالِبٍ. | Il a vécu avec Amina, puis Abd al-Mouttalib, puis Abou Talib. | He lived with Amina, then Abd al-Muttalib, then Abu Talib."
  - difficulty: 4
    prompt: "أُرَتِّبُ أَحْداثَ طُفولَةِ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ. | Range les événements de l’enfance du Prophète (paix et salut sur lui). | Order the events in the childhood of the Prophet (peace be upon him)."
    sequence: ["الرَّضاعَةُ في الْبادِيَةِ | L’allaitement au désert | Being nursed in the desert", "وَفاةُ الْأُمِّ | La mort de sa mère | His mother’s death", "وَفاةُ الْجَدِّ | La mort de son grand-père | His grandfather’s death", "السَّفَرُ إِلى الشّامِ | Le voyage au Cham | The trip to Syria"]
    hint: "سافَرَ حينَ كانَ عِنْدَ عَمِّهِ. | Il a voyagé quand il vivait chez son oncle. | He travelled while living with his uncle."
    explanation: "فَقَدَ أُمَّهُ في السّادِسَةِ وَجَدَّهُ في الثّامِنَةِ، ثُمَّ سافَرَ. | Il perd sa mère à six ans, son grand-père à huit ans, puis il voyage. | He lost his mother at six and his grandfather at eight, then travelled."
  - difficulty: 4
    prompt: "كَمْ كانَ عُمْرُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ حينَ كَفَلَهُ جَدُّهُ؟ | À quel âge le Prophète (paix et salut sur lui) a-t-il été recueilli par son grand-père ? | At what age was the Prophet (peace be upon him) taken in by his grandfather?"
    number: 6
    hint: "هُوَ عُمْرُهُ حينَ ماتَتْ أُمُّهُ. | C’est son âge à la mort de sa mère. | It was his age when his mother died."
    explanation: "كَفَلَهُ جَدُّهُ وَهُوَ ابْنُ سِتِّ سَنَواتٍ. | Il avait six ans. | He was six."
  - difficulty: 4
    prompt: "كَمْ كانَ عُمْرُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ حينَ كَفَلَهُ عَمُّهُ؟ | À quel âge le Prophète (paix et salut sur lui) a-t-il été recueilli par son oncle ? | At what age was the Prophet (peace be upon him) taken in by his uncle?"
    number: 8
    hint: "بَعْدَ وَفاةِ أُمِّهِ بِسَنَتَيْنِ. | Deux ans après la mort de sa mère. | Two years after his mother died."
    explanation: "ماتَ جَدُّهُ وَهُوَ ابْنُ ثَماني سَنَواتٍ. | Il avait huit ans à la mort de son grand-père. | He was eight when his grandfather died."
  - difficulty: 4
    prompt: "إِلى أَيْنَ سافَرَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ مَعَ عَمِّهِ؟ | Où le Prophète (paix et salut sur lui) a-t-il voyagé avec son oncle ? | Where did the Prophet (peace be upon him) travel with his uncle?"
    answer: "إِلى الشّامِ | Au Cham | To Syria"
    distractors: ["إِلى مِصْرَ | En Égypte | To Egypt", "إِلى الْحَبَشَةِ | En Abyssinie | To Abyssinia"]
    hint: "هِيَ وِجْهَةُ قُرَيْشٍ في رِحْلَةِ الصَّيْفِ. | C’était le but de la caravane d’été. | The summer caravan went there."
    explanation: "رافَقَ عَمَّهُ إِلى الشّامِ لِلتِّجارَةِ. | Il l’a suivi au Cham pour le commerce. | He went with him to Syria to trade."
  - difficulty: 5
    prompt: "لِماذا انْتَقَلَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ إِلى بَيْتِ عَمِّهِ؟ | Pourquoi le Prophète (paix et salut sur lui) est-il allé vivre chez son oncle ? | Why did the Prophet (peace be upon him) go to live with his uncle?"
    answer: "لِأَنَّ جَدَّهُ ماتَ | Son grand-père était mort | His grandfather had died"
    distractors: ["لِأَنَّ جَدَّهُ سافَرَ | Son grand-père était en voyage | His grandfather was travelling", "لِأَنَّ أَباهُ أَرْسَلَهُ | Son père l’y avait envoyé | His father had sent him"]
    hint: "ماذا حَدَثَ وَهُوَ في الثّامِنَةِ؟ | Que s’est-il passé à ses huit ans ? | What happened when he was eight?"
    explanation: "أَوْصى الْجَدُّ قَبْلَ مَوْتِهِ أَبا طالِبٍ بِرِعايَتِهِ. | Avant de mourir, le grand-père l’a confié à Abou Talib. | Before dying, his grandfather entrusted him to Abu Talib."
  - difficulty: 5
    prompt: "لِماذا رَعى النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ الْغَنَمَ لِأَهْلِ مَكَّةَ؟ | Pourquoi le Prophète (paix et salut sur lui) gardait-il les moutons des Mecquois ? | Why did the Prophet (peace be upon him) herd sheep for the Meccans?"
    answer: "لِيُساعِدَ عَمَّهُ | Pour aider son oncle | To help his uncle"
    distractors: ["لِيُساعِدَ أَباهُ | Pour aider son père | To help his father", "لِيَشْتَرِيَ قَصْراً | Pour acheter un palais | To buy a palace"]
    hint: "مَعَ مَنْ كانَ يَعيشُ؟ | Chez qui vivait-il ? | Whom did he live with?"
    explanation: "عَمِلَ لِيُعينَ أَبا طالِبٍ عَلى نَفَقَةِ الْبَيْتِ. | Il travaillait pour soutenir la maison d’Abou Talib. | He worked to support Abu Talib’s household."
  - difficulty: 5
    prompt: "ماذا يُعَلِّمُ رَعْيُ الْغَنَمِ؟ | Qu’apprend-on en gardant des moutons ? | What does herding sheep teach?"
    picture: ewe
    answer: "الصَّبْرَ وَالرَّحْمَةَ | La patience et la douceur | Patience and gentleness"
    distractors: ["الْقِراءَةَ وَالْكِتابَةَ | La lecture et l’écriture | Reading and writing", "الشِّدَّةَ وَالْعَجَلَةَ | La dureté et la hâte | Harshness and haste"]
    hint: "الرّاعي يَنْتَظِرُ طَويلاً وَيَحْمي الضَّعيفَ. | Le berger attend longtemps et protège les faibles. | A shepherd waits long hours and protects the weak."
    explanation: "تَعَلَّمَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ مِنَ الرَّعْيِ الصَّبْرَ وَالرِّفْقَ. | Ce travail a appris la patience au Prophète (paix et salut sur lui). | This work taught the Prophet (peace be upon him) patience."
  - difficulty: 5
    prompt: "ما مَعْنى: كَفَلَ الْجَدُّ حَفيدَهُ؟ | Que veut dire « recueillir un orphelin » ? | What does “taking in an orphan” mean?"
    answer: "رَبّاهُ وَأَنْفَقَ عَلَيْهِ | L’élever et le nourrir | Raising and feeding him"
    distractors: ["زارَهُ في يَوْمِ الْعيدِ | Lui rendre visite à l’Aïd | Visiting him at Eid", "أَرْسَلَهُ إِلى السّوقِ | L’envoyer au marché | Sending him to market"]
    hint: "هُوَ عَمَلٌ يَدومُ كُلَّ يَوْمٍ. | Cela se fait tous les jours. | It goes on every day."
    explanation: "الْكافِلُ يَرْعى الطِّفْلَ كَما يَرْعاهُ أَبوهُ. | On s’occupe de lui comme le ferait un père. | It means caring for him as a father would."
  - difficulty: 5
    prompt: "ما قَرابَةُ أَبي طالِبٍ مِنْ عَبْدِ اللهِ والِدِ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Qui était Abou Talib pour Abdallah, le père du Prophète (paix et salut sur lui) ? | What was Abu Talib to Abdullah, the father of the Prophet (peace be upon him)?"
    answer: "أَخوهُ | Son frère | His brother"
    distractors: ["أَبوهُ | Son père | His father", "اِبْنُهُ | Son fils | His son"]
    hint: "كِلاهُما ابْنٌ لِعَبْدِ الْمُطَّلِبِ. | Tous deux sont nés d’Abd al-Mouttalib. | Both were born to Abd al-Muttalib."
    explanation: "الْعَمُّ هُوَ أَخو الْأَبِ. | L’oncle paternel est le frère du père. | A paternal uncle is the father’s brother."
  - difficulty: 5
    prompt: "في قِسْمي طِفْلٌ يَتيمٌ. كَيْفَ أُعامِلُهُ؟ | Il y a un orphelin dans ta classe. Que fais-tu ? | There is an orphan in your class. What do you do?"
    answer: "أُصادِقُهُ وَأَلْعَبُ مَعَهُ | Je l’invite à jouer | I play with him as a friend"
    distractors: ["أُخْبِرُ الْجَميعَ أَنَّهُ يَتيمٌ | Je dis à tous qu’il est orphelin | I tell everyone he is an orphan", "أَتْرُكُهُ وَحْدَهُ دائِماً | Je le laisse toujours seul | I always leave him alone"]
    hint: "ما الَّذي يُفْرِحُهُ وَلا يُحْرِجُهُ؟ | Qu’est-ce qui lui ferait plaisir sans le gêner ? | What would please him without embarrassing him?"
    explanation: "أَوْصانا النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ بِالْإِحْسانِ إِلى الْيَتيمِ. | Le Prophète (paix et salut sur lui) a demandé d’être bon avec l’orphelin. | The Prophet (peace be upon him) taught kindness to orphans."
  - difficulty: 5
    prompt: "أُسْرَتي مَشْغولَةٌ. كَيْفَ أَقْتَدي بِالنَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في صِغَرِهِ؟ | Ta famille a beaucoup à faire. Comment imiter le Prophète (paix et salut sur lui) enfant ? | Your family is busy. How can you be like the Prophet (peace be upon him) as a boy?"
    answer: "أُساعِدُ بِما أَسْتَطيعُ | J’aide comme je peux | I help as I can"
    distractors: ["أَنْتَظِرُ أَنْ يَخْدُموني | J’attends qu’on me serve | I wait to be served", "أُساعِدُ مُقابِلَ هَدِيَّةٍ فَقَطْ | J’aide seulement contre un cadeau | I help only for a present"]
    hint: "ماذا فَعَلَ في بَيْتِ عَمِّهِ؟ | Que faisait-il chez son oncle ? | What did he do at his uncle’s?"
    explanation: "كانَ يُعينُ أَهْلَهُ مُنْذُ صِغَرِهِ. | Il aidait les siens dès l’enfance. | He helped his family from childhood."
  - difficulty: 5
    prompt: "ماذا نَتَعَلَّمُ مِنْ عَبْدِ الْمُطَّلِبِ وَأَبي طالِبٍ؟ | Que nous apprennent Abd al-Mouttalib et Abou Talib ? | What do Abd al-Muttalib and Abu Talib teach us?"
    answer: "الْأَقارِبُ يَرْعى بَعْضُهُمْ بَعْضاً | Les proches veillent les uns sur les autres | Relatives look after each other"
    distractors: ["الْغَنِيُّ وَحْدَهُ يَرْعى الْيَتيمَ | Seul un riche peut élever un orphelin | Only the rich can raise an orphan", "كُلُّ واحِدٍ يَهْتَمُّ بِأَبْنائِهِ فَقَطْ | Chacun ne s’occupe que de ses enfants | People care only for their own children"]
    hint: "هَلْ تَرَكا الطِّفْلَ وَحيداً؟ | Ont-ils laissé l’enfant seul ? | Did they leave the child alone?"
    explanation: "رَعاهُ أَهْلُهُ بِحُبٍّ، وَلَوْ مَعَ قِلَّةِ الْمالِ. | Les siens l’ont élevé avec amour, même avec peu d’argent. | His family raised him lovingly, even with little money."
