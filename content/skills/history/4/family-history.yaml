order: 2
title: "ماضِيَّ وَماضي أُسْرَتي | Mon passé et celui de ma famille | My past and my family’s past"
remedial: history-4-measuring-time
explanation: "لِكُلِّ شَخْصٍ ماضٍ، وَلِكُلِّ أُسْرَةٍ تاريخٌ. أَكْتَشِفُهُ بِالصُّوَرِ وَالْوَثائِقِ وَحِكاياتِ الْأَجْدادِ. | Chaque personne a un passé et chaque famille a une histoire. Tu la découvres grâce aux photos, aux documents et aux récits des grands-parents. | Every person has a past and every family has a history. You can discover it through photos, documents and grandparents’ stories."
example: "الْجَدَّةُ وَالْأُمُّ وَالْبِنْتُ ثَلاثَةُ أَجْيالٍ. | La grand-mère, la mère et la fille forment trois générations. | Grandmother, mother and daughter are three generations."
picture: ["old-woman", "woman", "girl"]
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["شَجَرَةُ الْعائِلَةِ | L’arbre généalogique | A family tree", "رَسْمٌ يُبَيِّنُ رَوابِطَ الْقَرابَةِ | Un schéma des liens de parenté | A diagram of how relatives are linked", "فيها فُروعٌ وَأَسْماءٌ. | On y voit des branches et des noms. | It has branches and names.", "عَقْدُ الِازْدِيادِ | L’acte de naissance | A birth certificate", "أَلْبومُ الْعائِلَةِ | L’album de famille | A family album"]
      - ["الْجيلُ | Une génération | A generation", "أَشْخاصٌ وُلِدوا في الْفَتْرَةِ نَفْسِها | Des personnes nées à la même époque | People born at about the same time", "مِثْلُ الْإِخْوَةِ وَأَبْناءِ الْعَمِّ. | Comme des frères et leurs cousins. | Like brothers and their cousins.", "الْأَسْلافُ | Les ancêtres | Ancestors", "الْأَحْفادُ | Les petits-enfants | Grandchildren"]
      - ["الْأَسْلافُ | Les ancêtres | Ancestors", "أَجْدادٌ عاشوا قَبْلَنا بِزَمَنٍ طَويلٍ | Les membres de la famille qui ont vécu bien avant nous | Relatives who lived long before us", "مِنْهُمْ جَدُّ جَدّي. | Le grand-père de ton grand-père en fait partie. | Your grandfather’s grandfather is one.", "الْأَحْفادُ | Les petits-enfants | Grandchildren", "أَبْناءُ الْعَمِّ | Les cousins | Cousins"]
      - ["الذِّكْرى | Un souvenir | A memory", "حَدَثٌ مَضى وَبَقِيَ في الذِّهْنِ | Un moment passé que l’on garde en tête | A past moment kept in the mind", "مِثْلُ أَوَّلِ يَوْمٍ في الْمَدْرَسَةِ. | Comme ton premier jour d’école. | Like your first day at school.", "الْمَشْروعُ | Un projet | A plan", "الْأُمْنِيَّةُ | Un souhait | A wish"]
      - ["عَقْدُ الِازْدِيادِ | L’acte de naissance | A birth certificate", "وَثيقَةٌ تُثْبِتُ تاريخَ الْوِلادَةِ | Un document qui prouve quand on est né | A paper proving when someone was born", "يُسَلِّمُهُ مَكْتَبُ الْحالَةِ الْمَدَنِيَّةِ. | Le bureau d’état civil le délivre. | The civil registry office issues it.", "شَجَرَةُ الْعائِلَةِ | L’arbre généalogique | A family tree", "أَلْبومُ الْعائِلَةِ | L’album de famille | A family album"]
      - ["الْأَحْفادُ | Les petits-enfants | Grandchildren", "أَبْناءُ الِابْنِ أَوِ الْبِنْتِ | Les enfants d’un fils ou d’une fille | The children of a son or daughter", "يُنادونَ: يا جَدّي! | Ils disent « papi » et « mamie ». | They say “Grandpa” and “Grandma”.", "الْأَسْلافُ | Les ancêtres | Ancestors", "أَبْناءُ الْعَمِّ | Les cousins | Cousins"]
      - ["أَلْبومُ الْعائِلَةِ | L’album de famille | A family album", "دَفْتَرٌ يَجْمَعُ صُوَرَ الْأَقارِبِ | Un livre de photos des proches | A book of photos of relatives", "نَقْلِبُ صَفَحاتِهِ فَنَرى وُجوهاً. | On tourne ses pages pour voir des visages. | We turn its pages to see faces.", "شَجَرَةُ الْعائِلَةِ | L’arbre généalogique | A family tree", "عَقْدُ الِازْدِيادِ | L’acte de naissance | A birth certificate"]
      - ["مَسْقِطُ الرَّأْسِ | Le lieu de naissance | A birthplace", "الْمَكانُ الَّذي وُلِدَ فيهِ الشَّخْصُ | L’endroit où une personne est née | Where a person was born", "هُوَ مَدينَةٌ أَوْ قَرْيَةٌ. | C’est une ville ou un village. | It is a town or a village.", "عُنْوانُ السَّكَنِ | L’adresse | A home address", "مَقَرُّ الْعَمَلِ | Le lieu de travail | A workplace"]
  times:
    columns: [situation, answer, clue]
    rows:
      - ["تَعَلَّمْتُ الْمَشْيَ في عامي الْأَوَّلِ. | J’ai appris à marcher à un an. | I learned to walk at one.", "الْماضي | Le passé | The past", "حَدَثَ هَذا وَأَنا رَضيعٌ. | J’étais alors un bébé. | I was a baby then."]
      - ["أَدْرُسُ الْآنَ في الْمُسْتَوى الرّابِعِ. | Je suis maintenant en 4e année. | I am now in Primary 4.", "الْحاضِرُ | Le présent | The present", "يَحْدُثُ هَذا في هَذِهِ السَّنَةِ. | Cela se passe cette année. | It is happening this year."]
      - ["سَأَدْخُلُ الْإِعْدادِيَّةَ. | J’entrerai au collège. | I will go to middle school.", "الْمُسْتَقْبَلُ | Le futur | The future", "لَمْ يَحْدُثْ هَذا بَعْدُ. | Cela n’est pas encore arrivé. | It has not happened yet."]
      - ["كانَ جَدّي تِلْميذاً في الْقَرْيَةِ. | Mon grand-père était écolier au village. | My grandfather was a village schoolboy.", "الْماضي | Le passé | The past", "حَدَثَ هَذا قَبْلَ وِلادَتي. | C’était avant ma naissance. | It was before I was born."]
      - ["سَتَصيرُ أُخْتي طَبيبَةً. | Ma sœur deviendra médecin. | My sister will become a doctor.", "الْمُسْتَقْبَلُ | Le futur | The future", "سَيَحْدُثُ هَذا حينَ تَكْبَرُ. | Ce sera quand elle sera grande. | It will happen when she grows up."]
      - ["تَسْكُنُ أُسْرَتي الْيَوْمَ في سَلا. | Ma famille habite aujourd’hui à Salé. | My family lives in Salé today.", "الْحاضِرُ | Le présent | The present", "هَذا وَضْعُنا الْآنَ. | C’est notre situation en ce moment. | This is how things are now."]
  ages:
    columns: [question, answer, clue, fact]
    rows:
      - ["وُلِدَتْ سَلْمى سَنَةَ 2016. في أَيِّ سَنَةٍ بَلَغَتْ 6 سَنَواتٍ؟ | Salma est née en 2016. En quelle année a-t-elle eu 6 ans ? | Salma was born in 2016. In which year did she turn 6?", "2022", "أُضيفُ الْعُمْرَ إِلى سَنَةِ الْوِلادَةِ. | Ajoute l’âge à l’année de naissance. | Add the age to the birth year.", "$2016 + 6 = 2022$"]
      - ["وُلِدَ الْأَبُ سَنَةَ 1985 وَابْنُهُ سَنَةَ 2015. كَمْ سَنَةً بَيْنَهُما؟ | Le père est né en 1985, son fils en 2015. Combien d’années les séparent ? | A father was born in 1985 and his son in 2015. How many years apart are they?", "30", "أَحْسُبُ الْفَرْقَ بَيْنَ السَّنَتَيْنِ. | Calcule la différence entre les deux années. | Find the difference between the years.", "$2015 - 1985 = 30$"]
      - ["بَلَغَتِ الْجَدَّةُ 60 سَنَةً في 2020. في أَيِّ سَنَةٍ وُلِدَتْ؟ | Grand-mère a eu 60 ans en 2020. En quelle année est-elle née ? | Grandma turned 60 in 2020. In which year was she born?", "1960", "أَرْجِعُ إِلى الْوَراءِ بِعَدَدِ سَنَواتِ عُمْرِها. | Recule d’autant d’années que son âge. | Go back as many years as her age.", "$2020 - 60 = 1960$"]
      - ["في الصّورَةِ جَدٌّ وَابْنُهُ وَحَفيدَتُهُ. كَمْ جيلاً فيها؟ | Sur la photo : un grand-père, son fils et sa petite-fille. Combien de générations ? | A photo shows a grandfather, his son and his granddaughter. How many generations?", "3", "الْأَبُ وَابْنُهُ لَيْسا مِنْ جيلٍ واحِدٍ. | Un père et son fils ne sont pas de la même génération. | A father and his son are not in the same generation.", "جيلُ الْأَجْدادِ، وَجيلُ الْآباءِ، وَجيلُ الْأَحْفادِ. | Celle des grands-parents, celle des parents et celle des enfants. | Grandparents, parents and children."]
      - ["في الْبَيْتِ أَبٌ وَأُمٌّ وَأَطْفالُهُما الثَّلاثَةُ. كَمْ جيلاً فيهِ؟ | Un père et une mère vivent avec leurs trois enfants. Combien de générations ? | A father and mother live with their three children. How many generations?", "2", "الْإِخْوَةُ مِنْ جيلٍ واحِدٍ. | Les frères et sœurs sont de la même génération. | Brothers and sisters are in the same generation.", "جيلُ الْوالِدَيْنِ، وَجيلُ الْأَبْناءِ. | Celle des parents et celle des enfants. | The parents and the children."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["مَنْ يَحْكي لي ما رَآهُ مِنْ طُفولَةِ أَبي؟ | Qui a vu ton père enfant et peut te le raconter ? | Who saw your father as a child and can tell you about it?", "جَدَّتي | Ma grand-mère | My grandmother", "أُخْتي الْكُبْرى | Ma grande sœur | My big sister", "زَميلي | Mon camarade | My classmate", "أَبْحَثُ عَمَّنْ وُلِدَ قَبْلَ أَبي. | Cherche une personne née avant ton père. | Look for someone born before your father.", "الْجَدَّةُ عاشَتْ تِلْكَ الْفَتْرَةَ، فَهِيَ شاهِدَةٌ. | La grand-mère a vécu cette époque : elle en est témoin. | A grandmother lived through that time, so she is a witness."]
      - ["مَنْ يَنْتَمي إِلى جيلي في شَجَرَةِ الْعائِلَةِ؟ | Dans l’arbre généalogique, qui est de ta génération ? | Who is in your generation on the family tree?", "بِنْتُ عَمّي | Ma cousine | My cousin", "خالَتي | Ma tante | My aunt", "جَدّي | Mon grand-père | My grandfather", "أَبْحَثُ عَمَّنْ جَدُّهُ هُوَ جَدّي. | Cherche qui a le même grand-père que toi. | Look for someone who shares your grandfather.", "أَبْناءُ الْعَمِّ أَحْفادٌ مِثْلي. | Les cousins sont des petits-enfants, comme toi. | Cousins are grandchildren, like you."]
      - ["وُلِدَ عُمَرُ سَنَةَ 1958، وَعَلِيٌّ 1962، وَحَسَنٌ 1955. مَنْ أَكْبَرُهُمْ؟ | Omar est né en 1958, Ali en 1962 et Hassan en 1955. Qui est l’aîné ? | Omar was born in 1958, Ali in 1962 and Hassan in 1955. Who is the oldest?", "حَسَنٌ | Hassan | Hassan", "عَلِيٌّ | Ali | Ali", "عُمَرُ | Omar | Omar", "الْأَكْبَرُ هُوَ مَنْ وُلِدَ أَوَّلاً. | L’aîné est né le premier. | The oldest was born first.", "سَنَةُ 1955 هِيَ الْأَقْدَمُ. | 1955 est l’année la plus ancienne. | 1955 is the earliest year."]
      - ["أَيْنَ أَجِدُ تَواريخَ وِلادَةِ إِخْوَتي؟ | Où trouver les dates de naissance de tes frères et sœurs ? | Where can you find your brothers’ and sisters’ birth dates?", "في الدَّفْتَرِ الْعائِلِيِّ | Dans le livret de famille | In the family record book", "في فاتورَةِ الْماءِ | Sur la facture d’eau | On the water bill", "في جَدْوَلِ الْحِصَصِ | Dans l’emploi du temps | In the school timetable", "أُفَكِّرُ في وَثائِقِ الْحالَةِ الْمَدَنِيَّةِ. | Pense aux documents d’état civil. | Think of civil registry documents.", "تُسَجَّلُ فيهِ وِلادَةُ كُلِّ طِفْلٍ. | Chaque naissance y est inscrite. | Every child’s birth is written in it."]
      - ["ما الَّذي لا يَتَغَيَّرُ حينَ أَكْبَرُ؟ | Qu’est-ce qui ne change pas quand tu grandis ? | What does not change as you grow?", "مَكانُ وِلادَتي | Mon lieu de naissance | My birthplace", "طولُ قامَتي | Ma taille | My height", "مُسْتَوايَ الدِّراسِيُّ | Mon niveau scolaire | My school year", "ما حَدَثَ في الْماضي يَبْقى كَما هُوَ. | Un fait passé reste le même. | A past fact stays the same.", "نَكْبَرُ وَنَتَغَيَّرُ، لَكِنَّنا نولَدُ مَرَّةً واحِدَةً. | On grandit et on change, mais on ne naît qu’une fois. | We grow and change, but we are born only once."]
items:
  - table: terms
    difficulty: 1
    prompt: "أَخْتارُ ما يُناسِبُ هَذا الْوَصْفَ:\n{definition} | Que décrit-on ici ?\n{definition} | What is described here?\n{definition}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*: {definition}. | *{term}*\n{definition}. | *{term}*\n{definition}."
  - table: terms
    rows: [1, 5]
    difficulty: 2
    prompt: "أَخْتارُ الْوَصْفَ الصَّحيحَ:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 2
    hint: "{clue}"
    explanation: "{definition}. {clue}"
  - table: times
    difficulty: 3
    prompt: "عَنْ أَيِّ زَمَنٍ تَتَحَدَّثُ الْجُمْلَةُ؟\n{situation} | De quel temps parle cette phrase ?\n{situation} | Which time is this sentence about?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}: {clue} | {answer}. {clue} | {answer}. {clue}"
  - table: ages
    difficulty: 4
    prompt: "{question}"
    number: "{answer}"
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
    prompt: "أُرَتِّبُ مَراحِلَ الْحَياةِ مِنَ الْبِدايَةِ. | Range les âges de la vie depuis le début. | Order the stages of life from the start."
    sequence: ["الْوِلادَةُ | la naissance | birth", "الطُّفولَةُ | l’enfance | childhood", "الشَّبابُ | la jeunesse | youth", "الشَّيْخوخَةُ | la vieillesse | old age"]
    hint: "أَتَخَيَّلُ صُوَرَ جَدّي مُنْذُ كانَ رَضيعاً. | Imagine les photos de ton grand-père depuis le berceau. | Imagine photos of your grandfather since he was a baby."
    explanation: "يولَدُ الْإِنْسانُ، ثُمَّ يَصيرُ طِفْلاً فَشابّاً فَشَيْخاً. | On naît, puis on est enfant, jeune et enfin âgé. | We are born, then we are children, young people and finally old."
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنْ أَقْدَمِ جيلٍ إِلى أَحْدَثِ جيلٍ. | Range de la génération la plus ancienne à la plus jeune. | Order from the oldest generation to the youngest."
    sequence: ["والِدُ جَدّي | mon arrière-grand-père | my great-grandfather", "جَدّي | mon grand-père | my grandfather", "أَبي | mon père | my father", "أَنا | moi | me"]
    hint: "كُلُّ أَبٍ يَأْتي قَبْلَ ابْنِهِ. | Chaque père vient avant son enfant. | Each father comes before his child."
    explanation: "هَذِهِ أَرْبَعَةُ أَجْيالٍ، وَجيلي هُوَ الْأَحْدَثُ. | Ce sont quatre générations, et la tienne est la plus jeune. | These are four generations, and yours is the youngest."
  - difficulty: 5
    prompt: "أُرَتِّبُ أَحْداثَ حَياةِ مَرْيَمَ مِنَ الْأَقْدَمِ. | Range les événements de la vie de Meryem depuis le plus ancien. | Order the events of Meryem’s life from the earliest."
    sequence: ["وُلِدَتْ | elle naît | she is born", "خَطَتْ أُولى خُطُواتِها | elle fait ses premiers pas | she takes her first steps", "دَخَلَتِ الرَّوْضَ | elle entre au préscolaire | she starts preschool", "دَخَلَتِ الِابْتِدائِيَّ | elle entre au primaire | she starts primary school"]
    hint: "أُقَدِّرُ عُمْرَها في كُلِّ حَدَثٍ. | Imagine son âge à chaque événement. | Guess her age at each event."
    explanation: "نَمْشي في نَحْوِ السَّنَةِ، وَنَدْخُلُ الرَّوْضَ في الرّابِعَةِ، وَالِابْتِدائِيَّ في السّادِسَةِ. | On marche vers un an, on entre au préscolaire à quatre ans et au primaire à six ans. | We walk at about one, start preschool at four and primary school at six."
