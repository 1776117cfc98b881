order: 2
title: "مَوْلِدُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ وَطُفولَتُهُ | Naissance et enfance du Prophète | The Prophet’s birth and childhood"
explanation: "وُلِدَ نَبِيُّنا مُحَمَّدٌ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ يَتيماً في مَكَّةَ، يَوْمَ الِاثْنَيْنِ مِنْ رَبيعٍ الْأَوَّلِ، عامَ الْفيلِ. أَبوهُ عَبْدُ اللهِ، وَأُمُّهُ آمِنَةُ. أَرْضَعَتْهُ حَليمَةُ في الْبادِيَةِ، وَرَعى الْغَنَمَ صَغيراً. | Notre Prophète Mohammed (paix et salut sur lui) est né orphelin à La Mecque, un lundi de Rabi al-Awwal, l’année de l’Éléphant. Son père est Abdallah et sa mère Amina. Halima l’a allaité dans le désert, et il a gardé des moutons. | Our Prophet Muhammad (peace be upon him) was born an orphan in Mecca, on a Monday in Rabi al-Awwal, in the Year of the Elephant. His father was Abdullah and his mother Amina. Halima nursed him in the desert, and he herded sheep."
example: "حينَ أَسْمَعُ اسْمَ نَبِيِّنا أَقولُ: صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ. | Quand j’entends le nom du Prophète, je dis « salla Allahou alayhi wa sallam ». | When I hear the Prophet’s name, I say “salla Allahu alayhi wa sallam”."
picture: kaaba
tables:
  example:
    columns: [text, answer, answerIcon, wrong1, wrong1Icon, clue, fact]
    rows:
      - ["يَقولُ عُمَرُ الْحَقيقَةَ وَلَوْ أَخْطَأَ | Omar dit la vérité, même après une bêtise | Omar tells the truth, even after a mistake", "نَعَمْ | oui | yes", check-mark-button, "لا | non | no", cross-mark, "بِماذا عُرِفَ مُنْذُ صِغَرِهِ؟ | Pour quoi était-il connu dès l’enfance ? | What was he known for as a child?", "كانَ صادِقاً مُنْذُ صِغَرِهِ. | Il disait toujours la vérité. | He always told the truth."]
      - ["يَرْمي سَعْدٌ الْغَنَمَ بِالْحِجارَةِ | Saad jette des pierres aux moutons | Saad throws stones at sheep", "لا | non | no", cross-mark, "نَعَمْ | oui | yes", check-mark-button, "كَيْفَ كانَ يَرْعى الْغَنَمَ؟ | Comment gardait-il les moutons ? | How did he treat the sheep?", "كانَ رَحيماً بِالْحَيَوانِ. | Il était doux avec les animaux. | He was gentle with animals."]
      - ["يَلْعَبُ أَمينٌ مَعَ طِفْلٍ يَتيمٍ وَيُفْرِحُهُ | Amine joue avec un orphelin et le rend heureux | Amine plays with an orphan and cheers him up", "نَعَمْ | oui | yes", check-mark-button, "لا | non | no", cross-mark, "هُوَ أَيْضاً فَقَدَ والِدَيْهِ. | Lui aussi avait perdu ses parents. | He had lost his parents too.", "أَوْصانا بِالْإِحْسانِ إِلى الْيَتيمِ. | Il a demandé d’être bon avec les orphelins. | He taught us to be kind to orphans."]
      - ["يَرْفُضُ أَنَسٌ أَنْ يُساعِدَ أُسْرَتَهُ | Anas refuse d’aider sa famille | Anas refuses to help his family", "لا | non | no", cross-mark, "نَعَمْ | oui | yes", check-mark-button, "لِماذا رَعى الْغَنَمَ؟ | Pourquoi gardait-il des moutons ? | Why did he herd sheep?", "كانَ يَعْمَلُ وَيُساعِدُ أَهْلَهُ. | Il travaillait et aidait les siens. | He worked and helped his family."]
      - ["يَشْكُرُ يوسُفُ الْمَرْأَةَ الَّتي رَبَّتْهُ | Youssef remercie la dame qui l’a élevé | Youssef thanks the woman who raised him", "نَعَمْ | oui | yes", check-mark-button, "لا | non | no", cross-mark, "كَيْفَ عامَلَ مُرْضِعَتَهُ؟ | Comment traitait-il sa nourrice ? | How did he treat his nurse?", "كانَ يُكْرِمُ مَنْ رَبَّتْهُ. | Il honorait celles qui l’avaient élevé. | He honoured the women who raised him."]
      - ["يَأْخُذُ عَلِيٌّ لُعْبَةَ صَديقِهِ وَلا يَرُدُّها | Ali prend le jouet d’un ami et ne le rend pas | Ali takes a friend’s toy and keeps it", "لا | non | no", cross-mark, "نَعَمْ | oui | yes", check-mark-button, "كانَ النّاسُ يَثِقونَ بِهِ. | Les gens lui faisaient confiance. | People trusted him.", "كانَ أَميناً يَرُدُّ الْأَشْياءَ إِلى أَصْحابِها. | Il rendait à chacun ses affaires. | He gave people back their things."]
      - ["يَحْتَرِمُ رِضا جَدَّهُ وَيَجْلِسُ مَعَهُ | Réda respecte son grand-père et lui tient compagnie | Reda respects his grandpa and sits with him", "نَعَمْ | oui | yes", check-mark-button, "لا | non | no", cross-mark, "مَنْ رَعاهُ بَعْدَ أُمِّهِ؟ | Qui l’a recueilli après sa mère ? | Who cared for him after his mother?", "كانَ يُحِبُّ جَدَّهُ وَيَجْلِسُ بِجانِبِهِ. | Il aimait son grand-père et s’asseyait près de lui. | He loved his grandfather and sat beside him."]
      - ["يَشْتُمُ كَريمٌ أَصْدِقاءَهُ حينَ يَخْسَرُ | Karim insulte ses amis quand il perd | Karim insults his friends when he loses", "لا | non | no", cross-mark, "نَعَمْ | oui | yes", check-mark-button, "كَيْفَ كانَ كَلامُهُ؟ | Comment parlait-il aux gens ? | How did he speak to people?", "كانَ لا يَقولُ إِلّا كَلاماً طَيِّباً. | Il ne disait que de bonnes paroles. | He spoke only good words."]
items:
  - difficulty: 1
    prompt: "هَلِ اسْمُ نَبِيِّنا مُحَمَّدٌ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Notre Prophète s’appelle-t-il Mohammed (paix et salut sur lui) ? | Is our Prophet’s name Muhammad (peace be upon him)?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "أَتَذَكَّرُ الِاسْمَ الَّذي أَسْمَعُهُ في الْأَذانِ. | Pense au nom qu’on entend dans l’appel à la prière. | Think of the name in the call to prayer."
    explanation: "مُحَمَّدٌ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ هُوَ رَسولُ اللهِ. | Mohammed (paix et salut sur lui) est le Messager d’Allah. | Muhammad (peace be upon him) is Allah’s Messenger."
  - difficulty: 1
    prompt: "هَلْ وُلِدَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في مَكَّةَ؟ | Le Prophète (paix et salut sur lui) est-il né à La Mecque ? | Was the Prophet (peace be upon him) born in Mecca?"
    picture: kaaba
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "وُلِدَ في مَدينَةِ الْكَعْبَةِ. | Il est né dans la ville de la Kaaba. | He was born in the city of the Kaaba."
    explanation: "مَكَّةُ هِيَ مَكانُ مَوْلِدِهِ. | La Mecque est sa ville natale. | Mecca is his birthplace."
  - difficulty: 1
    prompt: "هَلْ وُلِدَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في الْمَغْرِبِ؟ | Le Prophète (paix et salut sur lui) est-il né au Maroc ? | Was the Prophet (peace be upon him) born in Morocco?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "إِلى أَيْنَ يُسافِرُ الْحُجّاجُ؟ | Où vont les pèlerins ? | Where do pilgrims travel?"
    explanation: "وُلِدَ في مَكَّةَ، وَهِيَ بَعيدَةٌ عَنْ بَلَدِنا. | Il est né à La Mecque, loin de notre pays. | He was born in Mecca, far from our country."
  - difficulty: 1
    prompt: "ماذا كانَ في الْمَدينَةِ الَّتي وُلِدَ فيها النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Que trouvait-on dans la ville natale du Prophète (paix et salut sur lui) ? | What stood in the city where the Prophet (peace be upon him) was born?"
    answer: ":kaaba: الْكَعْبَةُ | la Kaaba | the Kaaba"
    distractors: [":stadium: الْمَلْعَبُ | le stade | the stadium", ":hospital: الْمُسْتَشْفى | l’hôpital | the hospital"]
    hideOptionText: true
    hint: "يَطوفُ حَوْلَها الْحُجّاجُ. | Les pèlerins tournent autour. | Pilgrims walk around it."
    explanation: "الْكَعْبَةُ في مَكَّةَ، حَيْثُ وُلِدَ. | La Kaaba est à La Mecque, où il est né. | The Kaaba is in Mecca, where he was born."
  - difficulty: 1
    prompt: "عامُ مَوْلِدِ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ يَحْمِلُ اسْمَ حَيَوانٍ. ما هُوَ؟ | L’année de naissance du Prophète (paix et salut sur lui) porte le nom d’un animal. Lequel ? | The Prophet (peace be upon him) was born in a year named after an animal. Which one?"
    answer: ":elephant: الْفيلُ | l’éléphant | the elephant"
    distractors: [":lion: الْأَسَدُ | le lion | the lion", ":horse: الْحِصانُ | le cheval | the horse"]
    hideOptionText: true
    hint: "لَهُ خُرْطومٌ. | Il a une trompe. | It has a trunk."
    explanation: "وُلِدَ في عامِ الْفيلِ. | Il est né l’année de l’Éléphant. | He was born in the Year of the Elephant."
  - difficulty: 1
    prompt: "ماذا رَعى النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في صِغَرِهِ؟ | Quel animal le Prophète (paix et salut sur lui) gardait-il, enfant ? | Which animal did the Prophet (peace be upon him) herd as a boy?"
    answer: ":ewe: الْخَروفُ | le mouton | the sheep"
    distractors: [":cow: الْبَقَرَةُ | la vache | the cow", ":horse: الْحِصانُ | le cheval | the horse"]
    hideOptionText: true
    hint: "لَهُ صوفٌ. | Il a de la laine. | It has wool."
    explanation: "رَعى الْغَنَمَ، فَتَعَلَّمَ الصَّبْرَ. | Garder les moutons lui a appris la patience. | Herding sheep taught him patience."
  - difficulty: 1
    prompt: "هَلْ نُحِبُّ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Les musulmans aiment-ils le Prophète (paix et salut sur lui) ? | Do Muslims love the Prophet (peace be upon him)?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "هُوَ الَّذي عَلَّمَنا الْخَيْرَ. | Il nous a appris le bien. | He taught us what is good."
    explanation: "نُحِبُّهُ وَنَقْتَدي بِهِ. | Nous l’aimons et suivons son exemple. | We love him and follow his example."
  - difficulty: 1
    prompt: "هَلْ كانَتْ في مَكَّةَ سَيّاراتٌ زَمَنَ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Y avait-il des voitures à La Mecque au temps du Prophète (paix et salut sur lui) ? | Were there cars in Mecca in the time of the Prophet (peace be upon him)?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "كانَ ذَلِكَ مُنْذُ زَمَنٍ بَعيدٍ. | C’était il y a très longtemps. | It was a very long time ago."
    explanation: "كانَ النّاسُ يَمْشونَ أَوْ يَرْكَبونَ الدَّوابَّ. | On marchait ou on montait des animaux. | People walked or rode animals."
  - difficulty: 2
    prompt: "هَلْ آمِنَةُ هِيَ أُمُّ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Amina est-elle la mère du Prophète (paix et salut sur lui) ? | Was Amina the mother of the Prophet (peace be upon him)?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "اِسْمُ أُمِّهِ يُشْبِهُ كَلِمَةَ «أَمانٌ». | Deux femmes l’ont élevé : sa mère et sa nourrice, Halima. | Two women cared for him: his mother and his nurse, Halima."
    explanation: "أُمُّهُ هِيَ آمِنَةُ بِنْتُ وَهْبٍ. | Sa mère est Amina, fille de Wahb. | His mother was Amina, daughter of Wahb."
  - difficulty: 2
    prompt: "هَلْ عَبْدُ اللهِ هُوَ والِدُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Abdallah est-il le père du Prophète (paix et salut sur lui) ? | Was Abdullah the father of the Prophet (peace be upon him)?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "أَتَذَكَّرُ اسْمَ زَوْجِ آمِنَةَ. | Rappelle-toi le mari d’Amina. | Remember Amina’s husband."
    explanation: "أَبوهُ عَبْدُ اللهِ بْنُ عَبْدِ الْمُطَّلِبِ. | Son père est Abdallah, fils d’Abd al-Mouttalib. | His father was Abdullah, son of Abd al-Muttalib."
  - difficulty: 2
    prompt: "هَلْ حَليمَةُ هِيَ الَّتي وَلَدَتِ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Est-ce Halima qui a mis au monde le Prophète (paix et salut sur lui) ? | Did Halima give birth to the Prophet (peace be upon him)?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "حَليمَةُ أَخَذَتْهُ إِلى الْبادِيَةِ. | Halima l’a emmené dans le désert. | Halima took him to the desert."
    explanation: "آمِنَةُ وَلَدَتْهُ، وَحَليمَةُ أَرْضَعَتْهُ. | Amina l’a mis au monde et Halima l’a allaité. | Amina gave birth to him and Halima nursed him."
  - difficulty: 2
    prompt: "أَيْنَ عاشَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ مَعَ حَليمَةَ؟ | Où le Prophète (paix et salut sur lui) a-t-il vécu chez Halima ? | Where did the Prophet (peace be upon him) live with Halima?"
    answer: ":desert: الْبادِيَةُ | le désert | the desert"
    distractors: [":water-wave: الْبَحْرُ | la mer | the sea", ":snow-capped-mountain: جِبالُ الثَّلْجِ | les montagnes enneigées | the snowy mountains"]
    hideOptionText: true
    hint: "هُناكَ رِمالٌ وَخِيامٌ. | Il y a du sable et des tentes. | It has sand and tents."
    explanation: "عاشَ في بادِيَةِ بَني سَعْدٍ. | Il a vécu dans le désert des Banou Saad. | He lived in the desert of the Banu Sa’d."
  - difficulty: 2
    prompt: "بِماذا غَذَّتْ حَليمَةُ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ وَهُوَ رَضيعٌ؟ | De quoi Halima nourrissait-elle le Prophète (paix et salut sur lui) bébé ? | What did Halima feed the Prophet (peace be upon him) as a baby?"
    answer: ":glass-of-milk: الْحَليبُ | du lait | milk"
    distractors: [":bread: الْخُبْزُ | du pain | bread", ":fish: السَّمَكُ | du poisson | fish"]
    hideOptionText: true
    hint: "الرَّضيعُ لَيْسَتْ لَهُ أَسْنانٌ. | Un bébé n’a pas de dents. | A baby has no teeth."
    explanation: "حَليمَةُ هِيَ مُرْضِعَتُهُ. | Halima était sa nourrice. | Halima was his wet nurse."
  - difficulty: 2
    prompt: "ماذا كانَ أَهْلُ مَكَّةَ يَرْكَبونَ في الصَّحْراءِ؟ | Sur quoi les Mecquois traversaient-ils le désert ? | What did the people of Mecca ride across the desert?"
    answer: ":camel: الْجَمَلُ | le dromadaire | the camel"
    distractors: [":train: الْقِطارُ | le train | the train", ":sailboat: الْقارِبُ | le bateau | the boat"]
    hideOptionText: true
    hint: "يَصْبِرُ عَلى الْعَطَشِ. | Il supporte la soif. | It can go a long time without water."
    explanation: "كانَتْ قَوافِلُ مَكَّةَ مِنَ الْجِمالِ. | Les caravanes étaient faites de dromadaires. | Their caravans were made up of camels."
  - difficulty: 3
    prompt: "هَلْ وُلِدَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ يَوْمَ الِاثْنَيْنِ؟ | Le Prophète (paix et salut sur lui) est-il né un lundi ? | Was the Prophet (peace be upon him) born on a Monday?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "كانَ يَصومُ يَوْمَ مَوْلِدِهِ مِنْ كُلِّ أُسْبوعٍ. | Chaque semaine, il jeûnait le jour de sa naissance. | Each week, he fasted on the day he was born."
    explanation: "وُلِدَ يَوْمَ الِاثْنَيْنِ في عامِ الْفيلِ. | Il est né un lundi, l’année de l’Éléphant. | He was born on a Monday in the Year of the Elephant."
  - difficulty: 3
    prompt: "هَلْ نَحْتَفِلُ بِالْمَوْلِدِ النَّبَوِيِّ في رَمَضانَ؟ | Fête-t-on le Mawlid pendant le ramadan ? | Do we mark the Mawlid in Ramadan?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "رَمَضانُ شَهْرُ الصِّيامِ. | Le ramadan est le mois du jeûne. | Ramadan is the month of fasting."
    explanation: "ذِكْرى الْمَوْلِدِ في رَبيعٍ الْأَوَّلِ. | Le Mawlid a lieu en Rabi al-Awwal. | The Mawlid is in Rabi al-Awwal."
  - difficulty: 3
    prompt: "هَلْ عاشَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ طُفولَتَهُ مَعَ أَبيهِ؟ | Le Prophète (paix et salut sur lui) a-t-il grandi avec son père ? | Did the Prophet (peace be upon him) grow up with his father?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "أَتَذَكَّرُ مَعْنى «يَتيمٌ». | Pense au mot « orphelin ». | Think of the word “orphan”."
    explanation: "ماتَ أَبوهُ قَبْلَ أَنْ يولَدَ. | Son père est mort avant sa naissance. | His father died before he was born."
  - difficulty: 3
    prompt: "هَلْ حَلَّتِ الْبَرَكَةُ في بَيْتِ حَليمَةَ مَعَ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | La maison de Halima a-t-elle été bénie à l’arrivée du Prophète (paix et salut sur lui) ? | Was Halima’s home blessed when the Prophet (peace be upon him) came?"
    answer: ":check-mark-button: نَعَمْ | oui | yes"
    distractors: [":cross-mark: لا | non | no"]
    hideOptionText: true
    hint: "أَتَذَكَّرُ ما حَدَثَ لِغَنَمِها. | Pense à ses brebis. | Think of her sheep."
    explanation: "شَبِعَتْ غَنَمُها وَكَثُرَ حَليبُها. | Ses brebis ont donné beaucoup de lait. | Her sheep gave plenty of milk."
  - difficulty: 3
    prompt: "هَلْ كَبِرَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في قَصْرٍ؟ | Le Prophète (paix et salut sur lui) a-t-il grandi dans un palais ? | Did the Prophet (peace be upon him) grow up in a palace?"
    answer: ":cross-mark: لا | non | no"
    distractors: [":check-mark-button: نَعَمْ | oui | yes"]
    hideOptionText: true
    hint: "كانَ يَرْعى الْغَنَمَ. | Il gardait des moutons. | He herded sheep."
    explanation: "عاشَ حَياةً بَسيطَةً. | Il a vécu simplement. | He lived a simple life."
  - difficulty: 4
    prompt: "كَمْ كانَ عُمْرُ النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ حينَ ماتَتْ أُمُّهُ؟ | Quel âge avait le Prophète (paix et salut sur lui) à la mort de sa mère ? | How old was the Prophet (peace be upon him) when his mother died?"
    answer: "6"
    distractors: ["2", "10"]
    hint: "كانَ في سِنِّ تَلاميذِ السَّنَةِ الْأولى. | Il avait l’âge d’un élève de première année. | He was the age of a first-year pupil."
    explanation: "ماتَتْ آمِنَةُ وَعُمْرُهُ سِتُّ سَنَواتٍ. | Amina est morte quand il avait six ans. | Amina died when he was six."
  - difficulty: 4
    prompt: "كَمْ سَنَةً أَرْضَعَتْ حَليمَةُ النَّبِيَّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | Combien d’années Halima a-t-elle allaité le Prophète (paix et salut sur lui) ? | For how many years did Halima nurse the Prophet (peace be upon him)?"
    answer: "2"
    distractors: ["6", "9"]
    hint: "الرَّضاعَةُ لِلصِّغارِ جِدّاً. | On allaite seulement les tout-petits. | Only very young children are nursed."
    explanation: "أَرْضَعَتْهُ سَنَتَيْنِ. | Elle l’a allaité deux ans. | She nursed him for two years."
  - difficulty: 4
    prompt: "أُرَتِّبُ: وُلِدَ النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ في مَكَّةَ، وَأُخِذَ إِلى الْبادِيَةِ، ثُمَّ رَعى الْغَنَمَ. | Range : le Prophète (paix et salut sur lui) naît à La Mecque, part au désert, puis garde des moutons. | Order: the Prophet (peace be upon him) is born in Mecca, is taken to the desert, then herds sheep."
    sequence: [":kaaba: الْكَعْبَةُ | la Kaaba | the Kaaba", ":desert: الْبادِيَةُ | le désert | the desert", ":ewe: الْخَروفُ | le mouton | the sheep"]
    hideOptionText: true
    hint: "أَبْدَأُ بِما يوجَدُ في مَكَّةَ. | Commence par ce qui se trouve à La Mecque. | Start with what stands in Mecca."
    explanation: "بَدَأَتْ حَياتُهُ في مَكَّةَ، ثُمَّ نَشَأَ في الْبادِيَةِ. | Sa vie commence à La Mecque, puis il grandit au désert. | His life began in Mecca, then he grew up in the desert."
  - difficulty: 4
    prompt: "ماذا حَمى اللهُ في عامِ الْفيلِ؟ | Qu’est-ce qu’Allah a protégé l’année de l’Éléphant ? | What did Allah protect in the Year of the Elephant?"
    answer: ":kaaba: الْكَعْبَةُ | la Kaaba | the Kaaba"
    distractors: [":palm-tree: النَّخْلَةُ | le palmier | the palm tree", ":sailboat: الْقارِبُ | le bateau | the boat"]
    hideOptionText: true
    hint: "نَتَّجِهُ إِلَيْها في الصَّلاةِ. | On se tourne vers elle pour prier. | We face it to pray."
    explanation: "أَرادَ أَبْرَهَةُ هَدْمَ الْكَعْبَةِ، فَحَماها اللهُ. | Abraha voulait détruire la Kaaba, mais Allah l’a protégée. | Abraha wanted to destroy the Kaaba, but Allah protected it."
  - difficulty: 4
    prompt: "ماذا أَرْسَلَ اللهُ عَلى جَيْشِ الْفيلِ؟ | Quels animaux Allah a-t-Il envoyés contre l’armée de l’Éléphant ? | Which animals did Allah send against the army of the Elephant?"
    answer: ":bird: الطُّيورُ | les oiseaux | birds"
    distractors: [":lion: الْأُسودُ | les lions | lions", ":horse: الْخُيولُ | les chevaux | horses"]
    hideOptionText: true
    hint: "جاءَتْ مِنَ السَّماءِ. | Ils sont venus du ciel. | They came from the sky."
    explanation: "أَرْسَلَ اللهُ طُيوراً تَحْمِلُ حِجارَةً. | Allah a envoyé des oiseaux portant des pierres. | Allah sent birds carrying stones."
  - table: example
    difficulty: 5
    prompt: "{text}. هَلْ يَقْتَدي بِالنَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ؟ | {text}. Suit-il l’exemple du Prophète (paix et salut sur lui) ? | {text}. Is he following the example of the Prophet (peace be upon him)?"
    answer: ":{answerIcon}: {answer}"
    distractors: [":{wrong1Icon}: {wrong1}"]
    hideOptionText: true
    hint: "أُفَكِّرُ في النَّبِيِّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ. {clue} | Pense au Prophète (paix et salut sur lui). {clue} | Think of the Prophet (peace be upon him). {clue}"
    explanation: "النَّبِيُّ صَلَّى اللهُ عَلَيْهِ وَسَلَّمَ قُدْوَتُنا. {fact} | Le Prophète (paix et salut sur lui) est notre modèle. {fact} | The Prophet (peace be upon him) is our model. {fact}"
