order: 1
title: "الْإيمانُ بِالرُّسُلِ وَالْكُتُبِ | Croire aux messagers et aux Livres | Belief in the messengers and books"
remedial: "islamic_education-3-names-of-allah"
explanation: "أَرْسَلَ اللهُ رُسُلاً مِنَ الْبَشَرِ يَدْعونَ إِلى عِبادَتِهِ وَحْدَهُ، وَخَتَمَهُمْ بِمُحَمَّدٍ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ. وَأَنْزَلَ كُتُباً، مِنْها الصُّحُفُ وَالتَّوْراةُ وَالزَّبورُ وَالْإِنْجيلُ وَالْقُرْآنُ. وَالْمُسْلِمُ يُؤْمِنُ بِالرُّسُلِ وَالْكُتُبِ جَميعاً. | Allah a envoyé des hommes pour appeler à L’adorer Lui seul, et le dernier est Mohammed (paix et salut sur lui). Il a révélé des Livres, dont les Feuillets, la Torah, les Psaumes, l’Évangile et le Coran. Le musulman croit en tous les messagers et en tous les Livres. | Allah sent human messengers to call people to worship Him alone, the last being Muhammad (peace be upon him). He revealed books, including the Scrolls, the Torah, the Psalms, the Gospel and the Quran. Muslims believe in all the messengers and books."
example: "أَنْزَلَ اللهُ التَّوْراةَ عَلى موسى عَلَيْهِ السَّلامُ، لِيَهْدِيَ بِها قَوْمَهُ. | Allah a révélé la Torah à Moussa (paix sur lui) pour guider son peuple. | Allah revealed the Torah to Musa (peace be upon him) to guide his people."
picture: scroll
tables:
  books:
    columns: [term, answer, wrong1, wrong2, clue]
    rows:
      - ["مُحَمَّدٍ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | Mohammed (paix et salut sur lui) | Muhammad (peace be upon him)", "الْقُرْآنُ | le Coran | the Quran", "التَّوْراةُ | la Torah | the Torah", "الْإِنْجيلُ | l’Évangile | the Gospel", "هُوَ الَّذي نَقْرَأُ مِنْهُ في الصَّلاةِ. | On en récite dans la prière. | We recite from it in prayer."]
      - ["موسى عَلَيْهِ السَّلامُ | Moussa (paix sur lui) | Musa (peace be upon him)", "التَّوْراةُ | la Torah | the Torah", "الْإِنْجيلُ | l’Évangile | the Gospel", "الزَّبورُ | les Psaumes | the Psalms", "كُتِبَ في الْأَلْواحِ لِبَني إِسْرائيلَ. | Ce Livre fut écrit sur des tables. | This book was written on tablets."]
      - ["عيسى عَلَيْهِ السَّلامُ | Issa (paix sur lui) | Isa (peace be upon him)", "الْإِنْجيلُ | l’Évangile | the Gospel", "التَّوْراةُ | la Torah | the Torah", "الزَّبورُ | les Psaumes | the Psalms", "هُوَ الَّذي سَبَقَ الْكِتابَ الْخاتِمَ. | C’est l’avant-dernier Livre. | It is the last book but one."]
      - ["داوُدَ عَلَيْهِ السَّلامُ | Daoud (paix sur lui) | Dawud (peace be upon him)", "الزَّبورُ | les Psaumes | the Psalms", "الْإِنْجيلُ | l’Évangile | the Gospel", "الصُّحُفُ | les Feuillets | the Scrolls", "فيهِ تَسابيحُ كانَ يُرَتِّلُها بِصَوْتٍ جَميلٍ. | Il en psalmodiait les louanges d’une belle voix. | He recited its hymns in a beautiful voice."]
      - ["إِبْراهيمَ عَلَيْهِ السَّلامُ | Ibrahim (paix sur lui) | Ibrahim (peace be upon him)", "الصُّحُفُ | les Feuillets | the Scrolls", "الزَّبورُ | les Psaumes | the Psalms", "التَّوْراةُ | la Torah | the Torah", "ذُكِرَ ذَلِكَ في آخِرِ سورَةِ الْأَعْلى. | La fin de la sourate Al-A’la en parle. | The end of surah Al-A’la mentions this."]
  prophets:
    columns: [meaning, term, clue]
    rows:
      - ["صَنَعَ السَّفينَةَ قَبْلَ الطّوفانِ | a construit l’arche avant le Déluge | built the ark before the Flood", "نوحٌ عَلَيْهِ السَّلامُ | Nouh (paix sur lui) | Nuh (peace be upon him)", "دَعا قَوْمَهُ قُروناً طَويلَةً. | Il a prêché pendant des siècles. | He preached for centuries."]
      - ["بَنى الْكَعْبَةَ مَعَ ابْنِهِ | a bâti la Kaaba avec son fils | built the Kaaba with his son", "إِبْراهيمُ عَلَيْهِ السَّلامُ | Ibrahim (paix sur lui) | Ibrahim (peace be upon him)", "هُوَ خَليلُ اللهِ. | On l’appelle l’ami d’Allah. | He is called the friend of Allah."]
      - ["شَقَّ اللهُ لَهُ الْبَحْرَ | a traversé la mer ouverte par Allah | crossed the sea that Allah parted", "موسى عَلَيْهِ السَّلامُ | Moussa (paix sur lui) | Musa (peace be upon him)", "أُرْسِلَ إِلى فِرْعَوْنَ. | Il a été envoyé à Pharaon. | He was sent to Pharaoh."]
      - ["تَكَلَّمَ في الْمَهْدِ | a parlé au berceau | spoke in the cradle", "عيسى عَلَيْهِ السَّلامُ | Issa (paix sur lui) | Isa (peace be upon him)", "أُمُّهُ مَرْيَمُ. | Sa mère est Maryam. | His mother is Maryam."]
      - ["دَعا رَبَّهُ في بَطْنِ الْحوتِ | a invoqué Allah dans le ventre du poisson | prayed in the belly of the great fish", "يونُسُ عَلَيْهِ السَّلامُ | Younous (paix sur lui) | Yunus (peace be upon him)", "لَقَبُهُ ذو النّونِ. | On l’appelle Dhou n-Noun. | He is called Dhu n-Nun."]
items:
  - table: books
    difficulty: 1
    prompt: "ماذا أَنْزَلَ اللهُ عَلى {term}؟ | Qu’est-ce qu’Allah a révélé à {term} ? | What did Allah reveal to {term}?"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "مِنَ الْكُتُبِ الْمُنَزَّلَةِ *{answer}*، وَكانَ النُّزولُ عَلى {term}. | Allah a révélé {answer} à {term}. | Allah revealed {answer} to {term}."
  - difficulty: 1
    prompt: "مَنْ هُوَ خاتَمُ الْأَنْبِياءِ؟ | Qui est le dernier des prophètes ? | Who is the last of the prophets?"
    answer: "مُحَمَّدٌ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | Mohammed (paix et salut sur lui) | Muhammad (peace be upon him)"
    distractors: ["عيسى صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | Issa (paix et salut sur lui) | Isa (peace be upon him)", "إِبْراهيمُ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ | Ibrahim (paix et salut sur lui) | Ibrahim (peace be upon him)"]
    hint: "عَلَيْهِ نَزَلَ الْقُرْآنُ. | Il a reçu le Coran. | He received the Quran."
    explanation: "لا نَبِيَّ بَعْدَ مُحَمَّدٍ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ. | Il n’y a pas de prophète après Mohammed (paix et salut sur lui). | There is no prophet after Muhammad (peace be upon him)."
  - difficulty: 1
    prompt: "بِأَيِّ لُغَةٍ نَزَلَ الْقُرْآنُ؟ | En quelle langue le Coran a-t-il été révélé ? | In which language was the Quran revealed?"
    answer: "الْعَرَبِيَّةُ | En arabe | Arabic"
    distractors: ["الْفارِسِيَّةُ | En persan | Persian", "الْعِبْرِيَّةُ | En hébreu | Hebrew"]
    hint: "هِيَ لُغَةُ أَهْلِ مَكَّةَ. | C’est la langue des Mecquois. | It is the language of the Meccans."
    explanation: "نَزَلَ بِالْعَرَبِيَّةِ، وَرِسالَتُهُ لِكُلِّ النّاسِ. | Il est en arabe et s’adresse à tous. | It is in Arabic and speaks to everyone."
  - difficulty: 1
    prompt: "ماذا نَقولُ حينَ نَذْكُرُ نَبِيّاً مِثْلَ نوحٍ؟ | Que dit-on après le nom d’un prophète comme Nouh ? | What do we say after the name of a prophet such as Nuh?"
    answer: "عَلَيْهِ السَّلامُ | Alayhi ssalam | Alayhi ssalam"
    distractors: ["رَضِيَ اللهُ عَنْهُ | Radiya Allahou anhou | Radiya Allahu anhu", "يَرْحَمُكَ اللهُ | Yarhamouka Allah | Yarhamuk Allah"]
    hint: "واحِدَةٌ لِلصَّحابِيِّ، وَأُخْرى لِلْعاطِسِ. | Une formule est pour un Compagnon, une autre pour qui éternue. | One phrase is for a Companion and another for a sneeze."
    explanation: "نُسَلِّمُ عَلى الْأَنْبِياءِ تَوْقيراً لَهُمْ. | On appelle la paix sur les prophètes, par respect. | We wish peace on the prophets out of respect."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالرُّسُلُ بَشَرٌ يَأْكُلونَ وَيَعْمَلونَ. | Vrai ou faux ?\nLes messagers étaient des hommes qui mangeaient et travaillaient. | True or false?\nThe messengers were humans who ate and worked."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "كَثيرٌ مِنْهُمْ رَعى الْغَنَمَ. | Beaucoup ont gardé des moutons. | Many of them herded sheep."
    explanation: "اِخْتارَهُمُ اللهُ مِنَ الْبَشَرِ لِنَقْتَدِيَ بِهِمْ. | Allah a choisi des hommes pour qu’on puisse les imiter. | Allah chose humans so that we could follow them."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nيَكْفي أَنْ أُؤْمِنَ بِرَسولٍ واحِدٍ. | Vrai ou faux ?\nIl suffit de croire en un seul messager. | True or false?\nIt is enough to believe in just one messenger."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "مَنْ أَرْسَلَهُمْ جَميعاً؟ | Qui les a tous envoyés ? | Who sent them all?"
    explanation: "نُؤْمِنُ بِجَميعِ الرُّسُلِ. | Le musulman croit en tous les messagers. | Muslims believe in all the messengers."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالْقُرْآنُ آخِرُ الْكُتُبِ الْمُنَزَّلَةِ. | Vrai ou faux ?\nLe Coran est le dernier Livre révélé. | True or false?\nThe Quran is the last revealed book."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "عَلى مَنْ نَزَلَ؟ | Qui l’a reçu ? | Who received it?"
    explanation: "نَزَلَ عَلى خاتَمِ الرُّسُلِ. | Il a été révélé au dernier messager. | It was revealed to the last messenger."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nفي الْإِسْلامِ، الرُّسُلُ هُمْ مَنْ أَلَّفوا الْكُتُبَ السَّماوِيَّةَ. | Vrai ou faux ?\nSelon l’islam, les messagers ont inventé eux-mêmes les Livres. | True or false?\nIn Islam, the messengers made up the books themselves."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "ما مَعْنى الْوَحْيِ؟ | Que veut dire « révélé » ? | What does “revealed” mean?"
    explanation: "الْكُتُبُ وَحْيٌ مِنَ اللهِ، وَالرُّسُلُ بَلَّغوها. | Les Livres viennent d’Allah, et les messagers les ont transmis. | The books come from Allah, and the messengers conveyed them."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nالْإيمانُ بِالْكُتُبِ مِنْ أَرْكانِ الْإيمانِ. | Vrai ou faux ?\nCroire aux Livres est un pilier de la foi. | True or false?\nBelief in the books is a pillar of faith."
    answer: "صَحيحٌ | Vrai | True"
    distractors: ["خَطَأٌ | Faux | False"]
    hint: "أَعُدُّ أَرْكانَ الْإيمانِ السِّتَّةَ. | Récite les six piliers de la foi. | List the six pillars of faith."
    explanation: "نُؤْمِنُ بِاللهِ وَمَلائِكَتِهِ وَكُتُبِهِ وَرُسُلِهِ وَالْيَوْمِ الْآخِرِ وَالْقَدَرِ. | On croit en Allah, aux anges, aux Livres, aux messagers, au Jour dernier et au destin. | We believe in Allah, the angels, the books, the messengers, the Last Day and destiny."
  - difficulty: 2
    prompt: "صَحيحٌ أَمْ خَطَأٌ؟\nذَكَرَ الْقُرْآنُ أَسْماءَ جَميعِ الرُّسُلِ. | Vrai ou faux ?\nLe Coran cite le nom de tous les messagers. | True or false?\nThe Quran names every messenger."
    answer: "خَطَأٌ | Faux | False"
    distractors: ["صَحيحٌ | Vrai | True"]
    hint: "أَرْسَلَ اللهُ رَسولاً إِلى كُلِّ أُمَّةٍ. | Chaque peuple a reçu un messager. | Every nation was sent a messenger."
    explanation: "ذَكَرَ بَعْضَهُمْ، وَنُؤْمِنُ بِهِمْ جَميعاً. | Il en cite certains, et on croit en tous. | It names some, and we believe in them all."
  - table: prophets
    difficulty: 3
    prompt: "مَنِ النَّبِيُّ الَّذي {meaning}؟ | Quel prophète {meaning} ? | Which prophet {meaning}?"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "{term} هُوَ الَّذي {meaning}. | C’est {term} qui {meaning}. | It was {term} who {meaning}."
  - difficulty: 4
    prompt: "أُرَتِّبُ الْكُتُبَ مِنَ الْأَقْدَمِ نُزولاً. | Range les Livres à partir du plus ancien. | Order the books from the earliest."
    sequence: ["التَّوْراةُ | La Torah | The Torah", "الزَّبورُ | Les Psaumes | The Psalms", "الْإِنْجيلُ | L’Évangile | The Gospel", "الْقُرْآنُ | Le Coran | The Quran"]
    hint: "داوُدُ عَلَيْهِ السَّلامُ بَيْنَ موسى وَعيسى عَلَيْهِما السَّلامُ. | Daoud (paix sur lui) a vécu entre Moussa et Issa. | Dawud (peace be upon him) lived between Musa and Isa."
    explanation: "تَرْتيبُ الْكُتُبِ يَتْبَعُ تَرْتيبَ رُسُلِها، وَالْقُرْآنُ خاتِمُها. | Les Livres suivent l’ordre des messagers, et le Coran est le dernier. | The books follow the order of their messengers, and the Quran is last."
  - difficulty: 4
    prompt: "أُرَتِّبُ هَؤُلاءِ الرُّسُلَ مِنَ الْأَقْدَمِ. | Range ces messagers à partir du plus ancien. | Order these messengers from the earliest."
    sequence: ["نوحٌ عَلَيْهِ السَّلامُ | Nouh (paix sur lui) | Nuh (peace be upon him)", "إِبْراهيمُ عَلَيْهِ السَّلامُ | Ibrahim (paix sur lui) | Ibrahim (peace be upon him)", "موسى عَلَيْهِ السَّلامُ | Moussa (paix sur lui) | Musa (peace be upon him)", "عيسى عَلَيْهِ السَّلامُ | Issa (paix sur lui) | Isa (peace be upon him)"]
    hint: "الطّوفانُ قَبْلَ رَفْعِ قَواعِدِ الْكَعْبَةِ. | Le Déluge est le plus ancien de leurs récits. | The Flood is the earliest of their stories."
    explanation: "هَؤُلاءِ مِنْ أولي الْعَزْمِ، وَبَعْدَهُمْ مُحَمَّدٌ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ. | Après ces quatre grands messagers est venu Mohammed (paix et salut sur lui). | After these four great messengers came Muhammad (peace be upon him)."
  - difficulty: 4
    prompt: "كَمْ سورَةً في الْقُرْآنِ؟ | Combien de sourates le Coran compte-t-il ? | How many surahs are in the Quran?"
    answer: "114"
    distractors: ["60", "99"]
    hint: "لا أَخْلِطُ بَيْنَ السُّوَرِ وَالْأَحْزابِ. | Ne confonds pas sourates et hizbs. | Do not confuse surahs with hizbs."
    explanation: "فيهِ 114 سورَةً، في سِتّينَ حِزْباً. | Il a 114 sourates, réparties en soixante hizbs. | It has 114 surahs, in sixty hizbs."
  - difficulty: 4
    prompt: "أَلْمِسُ الصِّفَةَ الَّتي لا تَليقُ بِالرُّسُلِ. | Touche le défaut qu’un messager ne peut pas avoir. | Tap the fault that a messenger could never have."
    sentence: "الصِّدْقُ، الْأَمانَةُ، <الْخِيانَةُ>، الصَّبْرُ | sincérité, honnêteté, <trahison>, patience | truthfulness, honesty, <betrayal>, patience"
    hint: "الرَّسولُ قُدْوَةٌ في الْأَخْلاقِ. | Un messager est un modèle. | A messenger is a role model."
    explanation: "الرُّسُلُ أُمَناءُ لا يَخونونَ. | Les messagers sont toujours loyaux. | Messengers are always faithful."
  - difficulty: 4
    prompt: "أَلْمِسُ اسْمَ الْأَمْرِ الْخارِقِ الَّذي يُؤَيِّدُ اللهُ بِهِ رَسولَهُ. | Touche le nom du signe extraordinaire donné à un messager. | Tap the word for an extraordinary sign given to a messenger."
    sentence: "الْخُطْبَةُ، <الْمُعْجِزَةُ>، الْهِجْرَةُ، الصَّدَقَةُ | sermon, <miracle>, voyage, aumône | sermon, <miracle>, journey, charity"
    hint: "لا يَقْدِرُ النّاسُ عَلى مِثْلِهِ. | Personne ne peut l’imiter. | Nobody can copy it."
    explanation: "الْمُعْجِزَةُ دَليلٌ عَلى صِدْقِ الرَّسولِ. | Le miracle prouve que le messager dit vrai. | A miracle shows that the messenger is truthful."
  - difficulty: 5
    prompt: "ما الَّذي دَعا إِلَيْهِ جَميعُ الرُّسُلِ؟ | À quoi tous les messagers ont-ils appelé ? | What did all the messengers call people to?"
    answer: "عِبادَةُ اللهِ وَحْدَهُ | À adorer Allah seul | Worshipping Allah alone"
    distractors: ["التَّكَلُّمُ بِلُغَةٍ واحِدَةٍ | À parler une seule langue | Speaking a single language", "السَّكَنُ في مَكَّةَ | À vivre à La Mecque | Living in Mecca"]
    hint: "اِخْتَلَفَتْ بُلْدانُهُمْ وَأَلْسِنَتُهُمْ. | Leurs pays et leurs langues différaient. | Their lands and tongues differed."
    explanation: "التَّوْحيدُ هُوَ رِسالَتُهُمُ الْمُشْتَرَكَةُ. | L’unicité d’Allah est leur message commun. | Allah’s oneness is their shared message."
  - difficulty: 5
    prompt: "لِماذا كانَ الرَّسولُ يَتَكَلَّمُ بِلُغَةِ قَوْمِهِ؟ | Pourquoi chaque messager parlait-il la langue de son peuple ? | Why did each messenger speak his people’s language?"
    answer: "لِيَفْهَموا رِسالَتَهُ | Pour être compris | To be understood"
    distractors: ["لِأَنَّها أَفْضَلُ اللُّغاتِ | C’était la meilleure langue | It was the best language", "لِيُخْفِيَ الرِّسالَةَ عَنْ غَيْرِهِمْ | Pour cacher le message aux autres | To hide the message from others"]
    hint: "مُهِمَّتُهُ أَنْ يُبَيِّنَ. | Sa mission est d’expliquer. | His task is to explain."
    explanation: "لا يَكْتَمِلُ التَّبْليغُ إِلّا بِالْفَهْمِ. | Un message n’est transmis que s’il est compris. | A message is conveyed only when understood."
  - difficulty: 5
    prompt: "لِماذا أَنْزَلَ اللهُ الْكُتُبَ؟ | Pourquoi Allah a-t-Il révélé les Livres ? | Why did Allah reveal the books?"
    answer: "لِهِدايَةِ النّاسِ | Pour guider les gens | To guide people"
    distractors: ["لِتَزْيينِ الْبُيوتِ | Pour orner les maisons | To decorate homes", "لِيَقْرَأَها الرُّسُلُ وَحْدَهُمْ | Pour les seuls messagers | For the messengers alone"]
    hint: "فيها بَيانُ الْخَيْرِ وَالشَّرِّ. | Ils distinguent le bien du mal. | They tell right from wrong."
    explanation: "الْكُتُبُ تَدُلُّ النّاسَ عَلى طَريقِ اللهِ. | Les Livres montrent le chemin d’Allah. | The books show the way to Allah."
  - difficulty: 5
    prompt: "ما أَعْظَمُ مُعْجِزاتِ مُحَمَّدٍ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Quel est le plus grand miracle de Mohammed (paix et salut sur lui) ? | What is the greatest miracle of Muhammad (peace be upon him)?"
    answer: "الْقُرْآنُ | Le Coran | The Quran"
    distractors: ["الْعَصا | Le bâton | The staff", "النّاقَةُ | La chamelle | The she-camel"]
    hint: "هِيَ مُعْجِزَةٌ باقِيَةٌ إِلى الْيَوْمِ. | Il est encore parmi nous. | It is still with us today."
    explanation: "الْقُرْآنُ مُعْجِزَتُهُ الْخالِدَةُ. | Le Coran est son miracle durable. | The Quran is his lasting miracle."
  - difficulty: 5
    prompt: "أَيُّ عَمَلٍ يَدُلُّ أَكْثَرَ عَلى إيماني بِالْقُرْآنِ؟ | Qu’est-ce qui montre le mieux la foi dans le Coran ? | What best shows belief in the Quran?"
    answer: "أَقْرَؤُهُ وَأَعْمَلُ بِهِ | Le lire et l’appliquer | Reading and acting on it"
    distractors: ["أَشْتَري أَغْلى مُصْحَفٍ | Acheter l’exemplaire le plus cher | Buying the costliest copy", "أُسْرِعُ في قِراءَتِهِ لِأَفوزَ | Le lire très vite pour gagner | Reading it fast to win a race"]
    hint: "الْإيمانُ يَظْهَرُ في السُّلوكِ. | La foi se voit dans la conduite. | Faith shows in conduct."
    explanation: "نَزَلَ الْقُرْآنُ لِنَفْهَمَهُ وَنَتَّبِعَهُ. | Le Coran est fait pour être compris et suivi. | The Quran is meant to be understood and followed."
  - difficulty: 5
    prompt: "كَذَّبَ أَقْوامٌ رُسُلَهُمْ وَآذَوْهُمْ. ماذا فَعَلَ الرُّسُلُ؟ | Des peuples ont rejeté leurs messagers. Qu’ont fait ceux-ci ? | Some peoples rejected their messengers. What did the messengers do?"
    answer: "صَبَروا وَبَلَّغوا | Ils ont persévéré | They persevered"
    distractors: ["غَيَّروا الرِّسالَةَ لِإِرْضائِهِمْ | Ils ont changé le message | They changed the message", "طَلَبوا أُجْرَةً عَلى الدَّعْوَةِ | Ils ont demandé un salaire | They asked to be paid"]
    hint: "أَتَذَكَّرُ طولَ دَعْوَةِ نوحٍ عَلَيْهِ السَّلامُ. | Pense à la longue mission de Nouh (paix sur lui). | Think of the long mission of Nuh (peace be upon him)."
    explanation: "بَلَّغَ الرُّسُلُ الرِّسالَةَ كامِلَةً بِصَبْرٍ. | Ils ont transmis tout le message avec patience. | They patiently conveyed the whole message."
  - difficulty: 5
    prompt: "إِلى مَنْ أُرْسِلَ مُحَمَّدٌ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | À qui Mohammed (paix et salut sur lui) a-t-il été envoyé ? | To whom was Muhammad (peace be upon him) sent?"
    answer: "إِلى النّاسِ كافَّةً | À toute l’humanité | To all people"
    distractors: ["إِلى الْعَرَبِ وَحْدَهُمْ | Aux seuls Arabes | To the Arabs only", "إِلى أَهْلِ زَمانِهِ وَحْدَهُمْ | Aux seuls gens de son époque | To people of his time only"]
    hint: "لا رَسولَ بَعْدَهُ. | Aucun messager ne vient après lui. | No messenger comes after him."
    explanation: "رِسالَتُهُ لِكُلِّ الشُّعوبِ وَالْأَزْمِنَةِ. | Son message vaut pour tous les peuples et tous les temps. | His message is for every people and age."
  - difficulty: 5
    prompt: "كانَ داوُدُ عَلَيْهِ السَّلامُ يَأْكُلُ مِنْ عَمَلِ يَدِهِ. ماذا أَتَعَلَّمُ؟ | Daoud (paix sur lui) vivait du travail de ses mains. Quelle leçon en tirer ? | Dawud (peace be upon him) lived by the work of his hands. What does this teach?"
    answer: "الْعَمَلُ شَرَفٌ | Travailler est un honneur | Work is honourable"
    distractors: ["الْعَمَلُ لِلْفُقَراءِ فَقَطْ | Le travail est pour les pauvres | Work is only for the poor", "الْعَمَلُ يُغْني عَنِ الْعِبادَةِ | Le travail remplace la prière | Work replaces worship"]
    hint: "كانَ نَبِيّاً وَمَلِكاً وَعابِداً. | Il était prophète, roi et très pieux. | He was a prophet, a king and devout."
    explanation: "جَمَعَ الْأَنْبِياءُ بَيْنَ الْعِبادَةِ وَالْعَمَلِ. | Les prophètes ont uni l’adoration et le travail. | The prophets combined worship with work."
