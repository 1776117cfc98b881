order: 2
title: "السَّلامَةُ الطُّرُقِيَّةُ | La sécurité routière | Road safety"
explanation: "أَمْشي عَلى الرَّصيفِ، وَأَعْبُرُ مِنْ مَمَرِّ الرّاجِلينَ بَعْدَ أَنْ أَنْظُرَ جَيِّداً. أَرْبِطُ الْحِزامَ في السَّيّارَةِ، وَأَضَعُ الْخوذَةَ عَلى الدَّرّاجَةِ. | Marche sur le trottoir et traverse au passage piéton après avoir bien regardé. Attache ta ceinture en voiture et porte un casque à vélo. | Walk on the pavement and cross at a crossing after looking carefully. Wear a seat belt in a car and a helmet on a bike."
example: "ضَوْءُ الرّاجِلينَ أَحْمَرُ، فَتَنْتَظِرُ سَلْمى عَلى الرَّصيفِ. | Le feu des piétons est rouge : Salma attend sur le trottoir. | The pedestrian light is red, so Salma waits on the pavement."
picture: "drawing/civics/pedestrian-crossing"
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["الرَّصيفُ | Le trottoir | The pavement", "جانِبُ الشّارِعِ الْمُخَصَّصُ لِلْمَشْيِ | Le côté de la rue où l’on marche | The side of the street for walking", "هُوَ مُرْتَفِعٌ قَليلاً بِمُحاذاةِ الْبُيوتِ. | Il est un peu surélevé, le long des maisons. | It is slightly raised, along the houses.", "قارِعَةُ الطَّريقِ | La chaussée | The roadway", "مُلْتَقى الطُّرُقِ | Un carrefour | A crossroads"]
      - ["قارِعَةُ الطَّريقِ | La chaussée | The roadway", "الْجُزْءُ الَّذي تَسيرُ فيهِ الْعَرَباتُ | La partie où roulent les véhicules | The part where vehicles drive", "اللَّعِبُ فيها خَطيرٌ. | Il est dangereux d’y jouer. | It is dangerous to play there.", "الرَّصيفُ | Le trottoir | The pavement", "الْمَوْقِفُ | Le parking | A car park"]
      - ["الرّاجِلُ | Un piéton | A pedestrian", "شَخْصٌ يَتَنَقَّلُ عَلى قَدَمَيْهِ | Une personne qui se déplace à pied | A person travelling on foot", "لا يَرْكَبُ أَيَّ عَرَبَةٍ. | Il n’utilise aucun véhicule. | This person uses no vehicle.", "السّائِقُ | Un conducteur | A driver", "الرّاكِبُ | Un passager | A passenger"]
      - ["الْخوذَةُ | Le casque | A helmet", "غِطاءٌ صُلْبٌ يَحْمي الرَّأْسَ | Une protection pour la tête | Hard protection for the head", "يَضَعُها راكِبُ الدَّرّاجَةِ. | Le cycliste le porte. | A cyclist wears it.", "حِزامُ السَّلامَةِ | La ceinture de sécurité | A seat belt", "الْفَرامِلُ | Les freins | Brakes"]
      - ["حِزامُ السَّلامَةِ | La ceinture de sécurité | A seat belt", "شَريطٌ يُثَبِّتُ الرّاكِبَ في مَقْعَدِهِ | Une sangle qui retient le passager | A strap that holds a passenger in place", "نَرْبِطُهُ قَبْلَ الِانْطِلاقِ. | On l’attache avant de démarrer. | We fasten it before setting off.", "الْخوذَةُ | Le casque | A helmet", "الْفَرامِلُ | Les freins | Brakes"]
      - ["مُلْتَقى الطُّرُقِ | Un carrefour | A crossroads", "مَكانٌ تَتَقاطَعُ فيهِ الشَّوارِعُ | Un endroit où des rues se croisent | A place where streets meet", "تَأْتي إِلَيْهِ السَّيّاراتُ مِنْ جِهاتٍ عِدَّةٍ. | Les voitures y arrivent de plusieurs côtés. | Cars reach it from several sides.", "الرَّصيفُ | Le trottoir | The pavement", "النَّفَقُ | Un tunnel | A tunnel"]
      - ["الْفَرامِلُ | Les freins | Brakes", "أَجْزاءٌ تُوقِفُ الْعَجَلاتِ | Les pièces qui arrêtent les roues | The parts that stop the wheels", "أَفْحَصُها قَبْلَ نُزولِ مُنْحَدَرٍ. | On les vérifie avant une descente. | Check them before going downhill.", "الدَّوّاساتُ | Les pédales | Pedals", "الْأَضْواءُ | Les phares | Lights"]
      - ["شُرْطِيُّ الْمُرورِ | L’agent de la circulation | A traffic officer", "شَخْصٌ يُنَظِّمُ السَّيْرَ | Une personne qui règle le trafic | A person who directs vehicles", "مَعَهُ صَفّارَةٌ. | Il a un sifflet. | This person has a whistle.", "الرّاجِلُ | Un piéton | A pedestrian", "سائِقُ الْحافِلَةِ | Le chauffeur de bus | A bus driver"]
  signs:
    columns: [icon, answer, distractor, otherDistractor, clue]
    rows:
      - ["drawing/civics/pedestrian-light-red", "أَنْتَظِرُ عَلى الرَّصيفِ | J’attends sur le trottoir | I wait on the pavement", "أَعْبُرُ بِسُرْعَةٍ | Je traverse en courant | I run across quickly", "أَنْتَظِرُ وَسَطَ الطَّريقِ | J’attends au milieu de la rue | I wait in the middle of the road", "الشَّخْصُ الْأَحْمَرُ لا يَتَحَرَّكُ. | Le bonhomme rouge ne bouge pas. | The red figure is standing still."]
      - ["drawing/civics/pedestrian-light-green", "أَنْظُرُ ثُمَّ أَعْبُرُ | Je regarde, puis je traverse | I look, then cross", "الْعُبورُ مَمْنوعٌ | Il est interdit de traverser | Crossing is not allowed", "أَنْتَظِرُ الضَّوْءَ الْأَحْمَرَ | J’attends le feu rouge | I wait for the red light", "الشَّخْصُ الْأَخْضَرُ يَمْشي. | Le bonhomme vert marche. | The green figure is walking."]
      - ["drawing/civics/no-entry-sign", "اِتِّجاهٌ مَمْنوعٌ | Sens interdit | No entry", "مَوْقِفُ سَيّاراتٍ | Parking | Car park", "اِتِّجاهٌ إِجْبارِيٌّ | Sens obligatoire | Go this way", "الشَّريطُ الْأَبْيَضُ يُشْبِهُ حاجِزاً. | La barre blanche ressemble à une barrière. | The white bar looks like a barrier."]
      - ["drawing/civics/danger-sign", "اِنْتِباهٌ، خَطَرٌ | Attention, danger | Warning: danger", "الْمُرورُ مَمْنوعٌ | Circulation interdite | No vehicles allowed", "مَحَطَّةُ حافِلاتٍ | Arrêt de bus | Bus stop", "الْمُثَلَّثُ يُحَذِّرُ وَلا يَمْنَعُ. | Le triangle avertit, il n’interdit pas. | A triangle alerts you but does not forbid."]
      - ["drawing/civics/stop-sign", "تَوَقُّفٌ إِجْبارِيٌّ | Arrêt obligatoire | You must stop", "تَخْفيفُ السُّرْعَةِ فَقَطْ | Ralentir seulement | Just slow down", "طَريقٌ لِلدَّرّاجاتِ | Piste cyclable | Cycle lane", "عِنْدَ هَذِهِ الْعَلامَةِ الثُّمانِيَّةِ لا تَدورُ الْعَجَلاتُ. | À ce panneau à huit côtés, les roues ne tournent plus. | At this eight-sided sign, the wheels must be still."]
      - ["drawing/civics/pedestrian-crossing", "مَكانُ عُبورِ الرّاجِلينَ | Un passage pour piétons | A place to cross on foot", "مَكانُ رَكْنِ السَّيّاراتِ | Une place de stationnement | A place to park cars", "مَكانُ لَعِبِ الْأَطْفالِ | Une aire de jeux | A place for children to play", "تَصِلُ الْخُطوطُ الْبَيْضاءُ بَيْنَ الرَّصيفَيْنِ. | Les bandes blanches relient les deux trottoirs. | The white stripes join the two pavements."]
  behaviours:
    columns: [situation, answer, distractor, clue, fact]
    rows:
      - ["يَعْبُرُ عَلِيٌّ بَيْنَ سَيّارَتَيْنِ مَرْكونَتَيْنِ. | Ali traverse entre deux voitures garées. | Ali crosses between two parked cars.", "خَطيرٌ | Dangereux | Dangerous", "آمِنٌ | Prudent | Safe", "هَلْ يَراهُ السّائِقونَ؟ | Les conducteurs le voient-ils ? | Can drivers see him?", "السَّيّارَتانِ تَحْجُبانِهِ عَنِ السّائِقينَ. | Les voitures garées le cachent. | The parked cars hide him."]
      - ["تَنْزِلُ ريمُ مِنَ السَّيّارَةِ مِنْ جِهَةِ الرَّصيفِ. | Rim descend de voiture côté trottoir. | Rim gets out of the car on the pavement side.", "آمِنٌ | Prudent | Safe", "خَطيرٌ | Dangereux | Dangerous", "مِنْ أَيِّ جِهَةٍ تَمُرُّ السَّيّاراتُ؟ | De quel côté passent les voitures ? | Which side is the traffic on?", "هَكَذا تَبْقى بَعيدَةً عَنِ الْعَرَباتِ. | Elle reste ainsi loin de la circulation. | This keeps her away from traffic."]
      - ["يَعْبُرُ سامي الْمَمَرَّ وَهُوَ يَنْظُرُ إِلى الْهاتِفِ. | Sami traverse au passage en regardant un téléphone. | Sami looks at a phone while on the crossing.", "خَطيرٌ | Dangereux | Dangerous", "آمِنٌ | Prudent | Safe", "أَيْنَ عَيْناهُ؟ | Où sont ses yeux ? | Where are his eyes?", "لَنْ يَرى سَيّارَةً قادِمَةً. | Il ne verra pas une voiture arriver. | He will not see a car coming."]
      - ["تَلْبَسُ آيَةُ سُتْرَةً عاكِسَةً في اللَّيْلِ. | Aya porte un gilet réfléchissant la nuit. | Aya wears a reflective vest at night.", "آمِنٌ | Prudent | Safe", "خَطيرٌ | Dangereux | Dangerous", "ماذا يَحْدُثُ حينَ تُضيئُها الْأَضْواءُ؟ | Que se passe-t-il dans la lumière des phares ? | What happens when headlights shine on it?", "يَراها السّائِقونَ مِنْ بَعيدٍ. | Les conducteurs la voient de loin. | Drivers see her from far away."]
      - ["يَعْبُرُ عُمَرُ أَمامَ الْحافِلَةِ فَوْرَ نُزولِهِ. | Omar traverse devant le bus dès qu’il en descend. | Omar crosses in front of the bus as soon as he gets off.", "خَطيرٌ | Dangereux | Dangerous", "آمِنٌ | Prudent | Safe", "ماذا قَدْ تُخْفي الْحافِلَةُ؟ | Que peut cacher le bus ? | What could the bus be hiding?", "عَلَيْهِ أَنْ يَنْتَظِرَ ذَهابَها لِيَرى الطَّريقَ. | Il doit attendre que le bus parte pour voir la route. | He should wait for it to leave so he can see the road."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["تَدَحْرَجَتْ كُرَتي إِلى الشّارِعِ. ماذا أَفْعَلُ؟ | Ton ballon roule sur la route. Que fais-tu ? | Your ball rolls into the road. What do you do?", "أَطْلُبُ مُساعَدَةَ راشِدٍ | Je demande à un adulte | I ask an adult for help", "أَجْري وَراءَها فَوْراً | Je cours vite le chercher | I run after it at once", "أُرْسِلُ أَخي الصَّغيرَ | J’envoie mon petit frère | I send my little brother", "لا تَتَوَقَّفُ السَّيّارَةُ في الْحينِ. | Une voiture ne s’arrête pas tout de suite. | A car cannot stop at once.", "الْكُرَةُ تُعَوَّضُ، وَالْحَياةُ لا تُعَوَّضُ. | Un ballon se remplace, pas une vie. | A ball can be replaced, but a life cannot."]
      - ["أَيْنَ أَمْشي وَحْدي في طَريقٍ قَرَوِيٍّ بِلا رَصيفٍ؟ | Où marcher seul sur une route de campagne sans trottoir ? | Where do you walk alone on a country road with no pavement?", "عَلى الْحافَةِ، وَوَجْهي لِلسَّيّاراتِ | Au bord, face aux voitures | At the edge, facing traffic", "عَلى الْحافَةِ، وَظَهْري لِلسَّيّاراتِ | Au bord, dos aux voitures | At the edge, back to traffic", "عَلى الْخَطِّ الْأَبْيَضِ في الْوَسَطِ | Sur la ligne du milieu | On the line in the middle", "يَجِبُ أَنْ أَرى الْخَطَرَ قادِماً. | Il faut voir le danger arriver. | You need to see danger coming.", "حينَ أَرى السَّيّارَةَ أَسْتَطيعُ الِابْتِعادَ عَنْها. | Si tu vois la voiture, tu peux t’écarter. | If you see a car, you can step aside."]
      - ["لِماذا أَزيدُ حَذَري حينَ تُمْطِرُ؟ | Pourquoi faire plus attention quand il pleut ? | Why take extra care in the rain?", "تَطولُ مَسافَةُ التَّوَقُّفِ | Les voitures freinent moins bien | Cars take longer to stop", "يَرى السّائِقونَ أَبْعَدَ | Les conducteurs voient plus loin | Drivers can see further", "تَتَوَقَّفُ السَّيّاراتُ أَسْرَعَ | Les voitures s’arrêtent plus vite | Cars stop more quickly", "الطَّريقُ الْمُبَلَّلُ زَلِقٌ. | Une route mouillée glisse. | A wet road is slippery.", "تَنْزَلِقُ الْعَجَلاتُ، وَتَضْعُفُ الرُّؤْيَةُ. | Les pneus glissent et on voit moins bien. | Tyres slip and it is harder to see."]
      - ["أَيْنَ يَجْلِسُ طِفْلٌ في الثّامِنَةِ داخِلَ السَّيّارَةِ؟ | Où s’assoit un enfant de huit ans en voiture ? | Where should an eight-year-old sit in a car?", "في الْخَلْفِ مَعَ الْحِزامِ | À l’arrière, attaché | In the back, belted", "في الْأَمامِ مَعَ الْحِزامِ | À l’avant, attaché | In the front, belted", "في الْخَلْفِ دونَ حِزامٍ | À l’arrière, sans ceinture | In the back, unbelted", "أُفَكِّرُ في التَّوَقُّفِ الْمُفاجِئِ. | Pense à un freinage brusque. | Think about a sudden stop.", "الْمَقْعَدُ الْخَلْفِيُّ أَكْثَرُ أَماناً لِلصِّغارِ، وَالْحِزامُ ضَرورِيٌّ. | L’arrière est plus sûr pour les enfants, et la ceinture est indispensable. | The back is safer for children, and a belt is essential."]
      - ["الضَّوْءُ أَخْضَرُ، لَكِنَّ الشُّرْطِيَّ يَأْمُرُ بِالْوُقوفِ. ماذا أَفْعَلُ؟ | Le feu est vert, mais l’agent fait signe d’attendre. Que fais-tu ? | The light is green, but an officer signals to wait. What do you do?", "أُطيعُ الشُّرْطِيَّ | J’obéis à l’agent | I obey the officer", "أَتْبَعُ الضَّوْءَ | J’obéis au feu | I obey the light", "أُقَلِّدُ الْمارَّةَ | J’imite les passants | I copy other people", "مَنْ يَرى ما يَجْري الْآنَ؟ | Qui voit ce qui se passe en ce moment ? | Who can see what is happening now?", "إِشارَةُ الشُّرْطِيِّ مُقَدَّمَةٌ عَلى الْأَضْواءِ. | Les gestes de l’agent passent avant les feux. | An officer’s signals come before the lights."]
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
  - table: signs
    difficulty: 3
    prompt: "ماذا تَعْني هَذِهِ الْإِشارَةُ؟ | Que signifie ce signal ? | What does this signal mean?"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: behaviours
    difficulty: 4
    prompt: "{situation} كَيْفَ أَصِفُ هَذا السُّلوكَ؟ | {situation} Comment juges-tu ce comportement ? | {situation} Is this safe or dangerous?"
    answer: "{answer}"
    distractors: ["{distractor}"]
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
    prompt: "ما رَقْمُ الْوِقايَةِ الْمَدَنِيَّةِ في الْمَغْرِبِ، الْمُكَوَّنُ مِنْ رَقْمَيْنِ؟ | Quel numéro à deux chiffres compose-t-on au Maroc pour appeler la Protection civile ? | Which two-digit number do you call in Morocco for Civil Protection?"
    picture: "ambulance"
    number: 15
    hint: "هُوَ رَقْمُ رِجالِ الْإِطْفاءِ أَيْضاً. | C’est aussi celui des pompiers. | It is also the firefighters’ number."
    explanation: "نَتَّصِلُ بِالرَّقْمِ 15 وَنَذْكُرُ مَكانَ الْحادِثَةِ. | On compose le 15 et on indique le lieu de l’accident. | Call 15 and say where the accident is."
  - difficulty: 5
    prompt: "أُرَتِّبُ خُطُواتِ عُبورِ الشّارِعِ. | Range les étapes pour traverser la rue. | Order the steps for crossing the street."
    sequence: ["أَبْحَثُ عَنِ الْمَمَرِّ | chercher le passage piéton | find the crossing", "أَقِفُ عِنْدَهُ عَلى الرَّصيفِ | s’y arrêter, sur le trottoir | stop there on the pavement", "أَنْظُرُ يَساراً وَيَميناً | regarder à gauche et à droite | look left and right", "أَعْبُرُ مَشْياً | traverser en marchant | walk across"]
    hint: "أَخْتارُ الْمَكانَ الْآمِنَ أَوَّلاً. | Choisis d’abord un endroit sûr. | Choose a safe place first."
    explanation: "أَقِفُ وَأَنْظُرُ دائِماً قَبْلَ أَنْ أَعْبُرَ. | On s’arrête et on regarde toujours avant de traverser. | Always stop and look before crossing."
  - difficulty: 5
    prompt: "أُرَتِّبُ خُطُواتِ رِحْلَةٍ آمِنَةٍ بِالسَّيّارَةِ. | Range les étapes d’un trajet sûr en voiture. | Order the steps of a safe car trip."
    sequence: ["أَجْلِسُ في الْخَلْفِ | je m’assois à l’arrière | I sit in the back", "أَرْبِطُ الْحِزامَ | j’attache ma ceinture | I fasten my belt", "تَنْطَلِقُ السَّيّارَةُ | la voiture démarre | the car sets off", "تَتَوَقَّفُ السَّيّارَةُ | la voiture s’arrête | the car stops", "أَفُكُّ الْحِزامَ | je détache ma ceinture | I undo my belt"]
    hint: "يَبْقى الْحِزامُ مَرْبوطاً ما دامَتِ السَّيّارَةُ تَسيرُ. | La ceinture reste attachée tant que la voiture roule. | The belt stays on while the car moves."
    explanation: "أَرْبِطُهُ قَبْلَ الِانْطِلاقِ، وَأَفُكُّهُ بَعْدَ التَّوَقُّفِ. | On l’attache avant le départ et on la détache après l’arrêt. | Fasten it before leaving and undo it after stopping."
