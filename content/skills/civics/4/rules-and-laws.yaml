order: 3
title: "الْقَواعِدُ وَالْقَوانينُ | Les règles et les lois | Rules and laws"
remedial: civics-4-respect
explanation: "تُنَظِّمُ الْقَواعِدُ حَياةَ جَماعَةٍ كَالْأُسْرَةِ أَوِ الْقِسْمِ. أَمّا الْقانونُ فَيُصَوِّتُ عَلَيْهِ الْبَرْلَمانُ، وَيُطَبَّقُ عَلى الْجَميعِ في الْبِلادِ. | Les règles organisent la vie d’un groupe, comme la famille ou la classe. La loi est votée par le Parlement et s’applique à tous dans le pays. | Rules organise life in a group, such as a family or a class. A law is passed by Parliament and applies to everyone in the country."
example: "رَفْعُ الْيَدِ قَبْلَ الْكَلامِ قاعِدَةٌ، وَالْوُقوفُ عِنْدَ الضَّوْءِ الْأَحْمَرِ قانونٌ. | Lever la main est une règle de classe. S’arrêter au feu rouge est une loi. | Raising your hand is a class rule. Stopping at a red light is a law."
picture: "balance-scale"
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["الْقانونُ | La loi | A law", "قاعِدَةٌ تُلْزِمُ كُلَّ سُكّانِ الْبَلَدِ | Une règle pour tout le pays | A rule for the whole country", "يَخْضَعُ لَهُ الْغَنِيُّ وَالْفَقيرُ. | Riches et pauvres doivent la suivre. | Rich and poor must follow it.", "النِّظامُ الدّاخِلِيُّ | Le règlement intérieur | The school code", "النَّصيحَةُ | Le conseil | A piece of advice"]
      - ["الْبَرْلَمانُ | Le Parlement | Parliament", "مُؤَسَّسَةٌ تُصَوِّتُ عَلى الْقَوانينِ | L’institution qui vote les lois | The body that passes laws", "يَجْتَمِعُ أَعْضاؤُهُ في الرِّباطِ. | Ses membres siègent à Rabat. | Its members meet in Rabat.", "الْمَحْكَمَةُ | Le tribunal | A court", "الشُّرْطَةُ | La police | The police"]
      - ["الْقاضي | Le juge | A judge", "شَخْصٌ يَفْصِلُ في النِّزاعاتِ | La personne qui tranche les conflits | A person who decides disputes", "يَعْمَلُ في الْمَحْكَمَةِ. | Il travaille au tribunal. | This person works in a court.", "الْمُحامي | L’avocat | A lawyer", "الشّاهِدُ | Le témoin | A witness"]
      - ["الْغَرامَةُ | L’amende | A fine", "مالٌ يَدْفَعُهُ الْمُخالِفُ | Une somme à payer après une faute | Money paid for breaking a rule", "يُؤَدّيها السّائِقُ الْمُسْرِعُ. | Un conducteur trop rapide la paie. | A speeding driver pays it.", "الْأُجْرَةُ | Le salaire | A wage", "الْمِنْحَةُ | La bourse | A grant"]
      - ["النِّظامُ الدّاخِلِيُّ | Le règlement intérieur | The school code", "قَواعِدُ الْحَياةِ في الْمَدْرَسَةِ | Les règles de vie de l’école | The rules pupils follow", "يُحَدِّدُ وَقْتَ الدُّخولِ مَثَلاً. | Il fixe par exemple l’heure d’entrée. | It sets the starting time, for example.", "قانونُ السَّيْرِ | Le code de la route | The highway code", "جَدْوَلُ الْحِصَصِ | L’emploi du temps | The timetable"]
      - ["الْحَكَمُ | L’arbitre | A referee", "شَخْصٌ يُطَبِّقُ قَواعِدَ الْمُباراةِ | La personne qui fait respecter les règles d’un match | A person who applies the rules of a match", "مَعَهُ بِطاقَةٌ صَفْراءُ. | Il a un carton jaune. | This person has a yellow card.", "الْمُدَرِّبُ | L’entraîneur | A coach", "حارِسُ الْمَرْمى | Le gardien de but | A goalkeeper"]
      - ["الْمُساواةُ | L’égalité | Equality", "الْحُقوقُ نَفْسُها لِلْجَميعِ | Les mêmes droits pour tous | The same rights for all", "لا أَحَدَ فَوْقَ غَيْرِهِ. | Personne n’est au-dessus des autres. | Nobody is above anyone else.", "الْأَدَبُ | La politesse | Politeness", "الشَّجاعَةُ | Le courage | Courage"]
      - ["الْغِشُّ | La triche | Cheating", "خَرْقُ الْقَواعِدِ خِفْيَةً لِلْفَوْزِ | Enfreindre les règles en cachette pour gagner | Secretly breaking rules to win", "مِثْلُ النَّقْلِ في الِامْتِحانِ. | Comme copier pendant un contrôle. | Like copying in a test.", "الْمُنافَسَةُ | La compétition | Competition", "التَّعاوُنُ | L’entraide | Teamwork"]
  rules:
    columns: [situation, answer, clue]
    rows:
      - ["لا يَلْمِسُ الْمُهاجِمُ الْكُرَةَ بِيَدِهِ. | L’attaquant ne touche pas le ballon de la main. | A striker must not handle the ball.", "قاعِدَةُ لَعِبٍ | Une règle de jeu | A game rule", "تُطَبَّقُ في الْمَلْعَبِ فَقَطْ. | Elle ne vaut que sur le terrain. | It applies only on the pitch."]
      - ["نَرْفَعُ الْيَدَ قَبْلَ الْكَلامِ. | On lève la main avant de parler. | Raise your hand before speaking.", "قاعِدَةٌ مَدْرَسِيَّةٌ | Une règle de l’école | A school rule", "نَتْبَعُها أَثْناءَ الدَّرْسِ. | On la suit pendant la leçon. | We follow it during lessons."]
      - ["السَّرِقَةُ مَمْنوعَةٌ. | Il est interdit de voler. | Stealing is forbidden.", "قانونٌ لِلْبِلادِ | Une loi du pays | A national law", "مَنْ يُخالِفُ ذَلِكَ يَمْثُلُ أَمامَ الْقاضي. | Celui qui désobéit passe devant le juge. | Anyone who disobeys faces a judge."]
      - ["تُمْنَعُ سِياقَةُ السَّيّارَةِ دونَ رُخْصَةٍ. | Il faut un permis pour conduire une voiture. | You need a licence to drive a car.", "قانونٌ لِلْبِلادِ | Une loi du pays | A national law", "تُراقِبُ الشُّرْطَةُ ذَلِكَ في كُلِّ مَكانٍ. | La police le contrôle partout. | The police check this everywhere."]
      - ["نَصْطَفُّ حينَ يَدُقُّ الْجَرَسُ. | On se met en rang à la sonnerie. | Line up when the bell rings.", "قاعِدَةٌ مَدْرَسِيَّةٌ | Une règle de l’école | A school rule", "تَخُصُّ التَّلاميذَ. | Elle concerne les élèves. | It is for pupils."]
      - ["في الشِّطْرَنْجِ يَبْدَأُ الْأَبْيَضُ. | Aux échecs, les blancs commencent. | In chess, white moves first.", "قاعِدَةُ لَعِبٍ | Une règle de jeu | A game rule", "تَخُصُّ مُتَنافِسَيْنِ أَمامَ رُقْعَةٍ. | Elle concerne deux adversaires devant un plateau. | It is for two players at a board."]
  purposes:
    columns: [situation, answer, clue]
    rows:
      - ["لا نَجْري في الدَّرَجِ. | On ne court pas dans l’escalier. | No running on the stairs.", "تَجَنُّبُ الْحَوادِثِ | Éviter les accidents | To prevent accidents", "قَدْ يَسْقُطُ مَنْ يَجْري. | Celui qui court peut tomber. | A runner could fall."]
      - ["نَتَكَلَّمُ هَمْساً في الْمَكْتَبَةِ. | On chuchote à la bibliothèque. | Whisper in the library.", "تَوْفيرُ الْهُدوءِ | Garder le calme | To keep things quiet", "الْقُرّاءُ يَحْتاجونَ إِلى التَّرْكيزِ. | Les lecteurs doivent se concentrer. | Readers need to concentrate."]
      - ["نَرْمي الْأَوْراقَ في السَّلَّةِ. | On jette les papiers à la poubelle. | Put paper in the bin.", "الْحِفاظُ عَلى النَّظافَةِ | Garder les lieux propres | To keep the place clean", "لا أَحَدَ يُحِبُّ ساحَةً مُتَّسِخَةً. | Personne n’aime une cour sale. | Nobody likes a dirty playground."]
      - ["لِكُلِّ تِلْميذٍ صَوْتٌ واحِدٌ في التَّصْويتِ. | Chaque élève a une seule voix lors du vote. | Each pupil has one vote.", "ضَمانُ الْمُساواةِ | Garantir l’égalité | To treat all equally", "لا يَزِنُ رَأْيٌ أَكْثَرَ مِنْ آخَرَ. | Aucun avis ne pèse plus qu’un autre. | No opinion counts more than another."]
      - ["نُغْلِقُ الصُّنْبورَ بَعْدَ الشُّرْبِ. | On ferme le robinet après avoir bu. | Turn off the tap after drinking.", "تَجَنُّبُ التَّبْذيرِ | Éviter le gaspillage | To avoid waste", "الْماءُ ثَمينٌ. | L’eau est précieuse. | Water is precious."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["أَرى أَنَّ قاعِدَةً في الْقِسْمِ غَيْرُ عادِلَةٍ. ماذا أَفْعَلُ؟ | Une règle de la classe te semble injuste. Que fais-tu ? | A class rule seems unfair to you. What do you do?", "أَقْتَرِحُ مُناقَشَتَها | Je propose d’en discuter | I ask to discuss it", "أُخالِفُها خِفْيَةً | Je désobéis en cachette | I break it in secret", "أَمْسَحُها مِنَ اللّائِحَةِ | Je l’efface de l’affiche | I rub it off the poster", "الْقَواعِدُ تَخُصُّ الْجَميعَ. | Les règles concernent tout le groupe. | Rules concern the whole group.", "نُغَيِّرُ الْقاعِدَةَ بِالْحِوارِ وَالِاتِّفاقِ. | On change une règle par le dialogue et l’accord. | We change a rule by talking and agreeing."]
      - ["لاعِبٌ مَشْهورٌ لَمْ يَقِفْ عِنْدَ الضَّوْءِ الْأَحْمَرِ. ما الْعَدْلُ؟ | Un joueur célèbre brûle un feu rouge. Qu’est-ce qui est juste ? | A famous player drives through a red light. What is fair?", "يُعاقَبُ كَغَيْرِهِ | La même amende que les autres | The same fine as anyone", "يُعْفى لِشُهْرَتِهِ | Aucune amende, car il est connu | No fine, as he is famous", "يُعاقَبُ أَكْثَرَ لِشُهْرَتِهِ | Une amende double, car il est connu | A double fine, as he is famous", "هَلْ يَتَغَيَّرُ الْقانونُ حَسَبَ الشَّخْصِ؟ | La loi change-t-elle selon la personne ? | Does the law change with the person?", "النّاسُ سَواسِيَةٌ أَمامَ الْقانونِ. | Tous sont égaux devant la loi. | Everyone is equal before the law."]
      - ["خَرْبَشَ تِلْميذٌ عَلى طاوِلَتِهِ. أَيُّ جَزاءٍ يُصْلِحُ الْخَطَأَ؟ | Un élève gribouille sur sa table. Quelle sanction répare la faute ? | A pupil scribbles on a desk. Which penalty puts it right?", "يُنَظِّفُ الطّاوِلَةَ | Il nettoie la table | He cleans the desk", "يُعاقَبُ الْقِسْمُ كُلُّهُ | Toute la classe est punie | The whole class is punished", "يُحْرَمُ مِنَ الْغَداءِ | Il est privé de déjeuner | He misses lunch", "أَيُّها يُزيلُ الضَّرَرَ؟ | Laquelle efface le dégât ? | Which one removes the damage?", "الْجَزاءُ الْعادِلُ يُصْلِحُ وَلا يُؤْذي. | Une sanction juste répare sans faire de mal. | A fair penalty repairs and does no harm."]
      - ["مَتى أَحْتَرِمُ الْقانونَ؟ | Quand faut-il respecter la loi ? | When must you follow the law?", "في كُلِّ وَقْتٍ | Tout le temps | At all times", "حينَ يَراني شُرْطِيٌّ فَقَطْ | Seulement devant un agent | Only when police are near", "حينَ يُعْجِبُني فَقَطْ | Seulement si elle me plaît | Only when I like it", "هَلْ يَزولُ الْخَطَرُ إِذا لَمْ يَرَنا أَحَدٌ؟ | Le danger disparaît-il quand personne ne regarde ? | Does danger vanish when nobody is looking?", "يَحْمينا الْقانونُ حَتّى دونَ مُراقِبٍ. | La loi nous protège même sans surveillance. | The law protects us even when nobody checks."]
      - ["اِخْتَلَفَ جارانِ عَلى أَرْضٍ وَلَمْ يَتَّفِقا. مَنْ يَفْصِلُ بَيْنَهُما؟ | Deux voisins se disputent un terrain sans trouver d’accord. Qui tranche ? | Two neighbours cannot agree about some land. Who decides?", "الْمَحْكَمَةُ | Le tribunal | A court", "الْأَقْوى مِنْهُما | Le plus fort | The stronger one", "الْبَرْلَمانُ | Le Parlement | Parliament", "أَبْحَثُ عَمَّنْ يُطَبِّقُ الْقانونَ، لا عَمَّنْ يَضَعُهُ. | Cherche qui applique la loi, pas qui la vote. | Look for who applies the law, not who makes it.", "يَسْمَعُ الْقاضي الطَّرَفَيْنِ ثُمَّ يَحْكُمُ. | Le juge écoute les deux parties, puis décide. | A judge hears both sides, then decides."]
      - ["أَيُّ قاعِدَةٍ عادِلَةٌ لِاسْتِعْمالِ الْمَلْعَبِ؟ | Quelle règle est juste pour utiliser le terrain ? | Which rule for using the pitch is fair?", "لِكُلِّ قِسْمٍ دَوْرُهُ | Chaque classe à son tour | Each class takes a turn", "الْكِبارُ أَوَّلاً دائِماً | Les grands toujours d’abord | Older pupils always go first", "لِلْأَوْلادِ دونَ الْبَناتِ | Seulement les garçons | Only boys may play", "أَيُّها لا تَحْرِمُ أَحَداً؟ | Laquelle ne prive personne ? | Which one leaves nobody out?", "التَّناوُبُ يُعْطي الْجَميعَ الْفُرْصَةَ نَفْسَها. | Le tour de rôle donne la même chance à tous. | Taking turns gives everyone the same chance."]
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
  - table: rules
    difficulty: 3
    prompt: "ما نَوْعُ هَذِهِ الْقاعِدَةِ؟\n{situation} | De quel type est cette règle ?\n{situation} | What kind of rule is this?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: purposes
    difficulty: 4
    prompt: "ما الْهَدَفُ الْأَوَّلُ مِنْ هَذِهِ الْقاعِدَةِ؟\n{situation} | Quel est le but principal de cette règle ?\n{situation} | What is the main purpose of this rule?\n{situation}"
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
    prompt: "أُرَتِّبُ مَراحِلَ وَضْعِ قانونٍ. | Range les étapes de la création d’une loi. | Order the steps for making a law."
    sequence: ["اِقْتِراحُ النَّصِّ | proposer le texte | propose the text", "مُناقَشَتُهُ | en débattre | debate it", "التَّصْويتُ عَلَيْهِ | le voter | vote on it", "تَطْبيقُهُ | l’appliquer | apply it"]
    hint: "نُناقِشُ قَبْلَ أَنْ نُقَرِّرَ. | On discute avant de décider. | We discuss before deciding."
    explanation: "لا يُطَبَّقُ الْقانونُ إِلّا بَعْدَ الْمُصادَقَةِ عَلَيْهِ وَنَشْرِهِ. | Une loi s’applique seulement une fois votée et publiée. | A law applies only after it is passed and published."
  - difficulty: 5
    prompt: "أُرَتِّبُ مِنَ الَّذي يَخُصُّ أَقَلَّ عَدَدٍ مِنَ النّاسِ إِلى الَّذي يَخُصُّ أَكْبَرَ عَدَدٍ. | Range ces règles selon le nombre de personnes concernées, du plus petit au plus grand. | Order these by how many people they cover, fewest first."
    sequence: ["قَواعِدُ الْأُسْرَةِ | les règles de la famille | family rules", "قَواعِدُ الْقِسْمِ | les règles de la classe | class rules", "نِظامُ الْمَدْرَسَةِ | le règlement de l’école | the school code", "قانونُ الْبِلادِ | la loi du pays | national law"]
    hint: "أُقَدِّرُ عَدَدَ الْأَشْخاصِ في كُلِّ جَماعَةٍ. | Estime le nombre de personnes de chaque groupe. | Estimate the size of each group."
    explanation: "قَواعِدُ الْأُسْرَةِ لِبِضْعَةِ أَشْخاصٍ، وَالْقانونُ لِلْمَلايينِ. | Les règles familiales concernent quelques personnes, la loi des millions. | Family rules cover a few people, and the law covers millions."
