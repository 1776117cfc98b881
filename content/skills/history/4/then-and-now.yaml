order: 4
title: "الْحَياةُ بَيْنَ الْأَمْسِ وَالْيَوْمِ | La vie autrefois et aujourd’hui | Life then and now"
remedial: history-4-evidence
explanation: "تَغَيَّرَتْ وَسائِلُ النَّقْلِ وَالِاتِّصالِ وَأَدَواتُ الْبَيْتِ مَعَ الزَّمَنِ. لَكِنَّ حاجاتِنا وَكَثيراً مِنْ عاداتِنا بَقِيَتْ. | Les transports, les communications et les objets de la maison ont changé. Mais nos besoins et beaucoup de traditions sont restés. | Transport, communication and household objects have changed. But our needs and many traditions remain."
example: "كانَ النّاسُ يُضيئونَ بِالْقِنْديلِ، وَالْيَوْمَ نُضيءُ بِالْكَهْرَباءِ. | Autrefois, on s’éclairait à la lampe à huile. Aujourd’hui, on utilise l’électricité. | People once used oil lamps. Today we use electric light."
picture: { type: flow, steps: ["candle", "light-bulb"] }
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["الرَّحى | La meule | A hand mill", "أَداةٌ لِطَحْنِ الْحُبوبِ | Un outil pour moudre le grain | A tool for grinding grain", "حَجَرانِ يَدورُ أَحَدُهُما فَوْقَ الْآخَرِ. | Une pierre tourne sur une autre. | One stone turns on another.", "الْمِحْراثُ | La charrue | A plough", "الْمِجْمَرُ | Le brasero | A brazier"]
      - ["الْقِنْديلُ | La lampe à huile | An oil lamp", "أَداةٌ لِلْإِنارَةِ | Un objet pour s’éclairer | An object that gives light", "لَهُ فَتيلَةٌ تُشْعَلُ لَيْلاً. | On allume sa mèche le soir. | Its wick is lit at night.", "الرَّحى | La meule | A hand mill", "الْقِرْبَةُ | L’outre | A waterskin"]
      - ["الْقافِلَةُ | La caravane | A caravan", "تُجّارٌ يُسافِرونَ بِالْجِمالِ | Des marchands voyageant à dos de dromadaire | Traders travelling with camels", "كانَتْ تَعْبُرُ الصَّحْراءَ. | Elle traversait le désert. | It crossed the desert.", "الْقَبيلَةُ | La tribu | A tribe", "الْقَصَبَةُ | La kasbah | A kasbah"]
      - ["الْقِرْبَةُ | L’outre | A waterskin", "وِعاءٌ جِلْدِيٌّ لِلْماءِ | Un sac de cuir pour boire | A leather bag to drink from", "يَحْمِلُها السَّقّاءُ. | Le guerrab la porte. | The water seller carries it.", "الْقِنْديلُ | La lampe à huile | An oil lamp", "الْمِجْمَرُ | Le brasero | A brazier"]
      - ["الْمِحْراثُ | La charrue | A plough", "أَداةٌ لِقَلْبِ التُّرْبَةِ | Un outil pour retourner la terre | A tool for turning the soil", "يَجُرُّهُ حَيَوانٌ في الْحَقْلِ. | Un animal la tire dans le champ. | An animal pulls it in the field.", "الرَّحى | La meule | A hand mill", "الْمِجْمَرُ | Le brasero | A brazier"]
      - ["الْمِجْمَرُ | Le brasero | A brazier", "مَوْقِدٌ لِلطَّبْخِ بِالْفَحْمِ | Un foyer pour cuire au charbon | A stove for cooking on charcoal", "يوضَعُ فَوْقَهُ الطّاجينُ. | On pose le tajine dessus. | The tagine sits on top of it.", "الْقِنْديلُ | La lampe à huile | An oil lamp", "الرَّحى | La meule | A hand mill"]
      - ["الْكُتّابُ | Le msid | A Quranic school", "مَكانٌ لِحِفْظِ الْقُرْآنِ وَتَعَلُّمِ الْكِتابَةِ | Un lieu où les enfants apprennent sur des planchettes | A place where children learn on wooden boards", "يُعَلِّمُ فيهِ الْفَقيهُ. | Le fqih y enseigne. | The fqih teaches there.", "الْفُنْدُقُ | Le fondouk | An inn", "الْحَمّامُ | Le hammam | A hammam"]
      - ["الْبَرّاحُ | Le crieur public | A town crier", "رَجُلٌ يُعْلِنُ الْأَخْبارَ في الْأَسْواقِ | Un homme qui annonce les nouvelles | A man who announces the news", "صَوْتُهُ قَوِيٌّ. | Il a une voix forte. | He has a loud voice.", "السَّقّاءُ | Le porteur d’eau | A water seller", "الْخَرّازُ | Le cordonnier | A shoemaker"]
  objects:
    columns: [situation, icon, answer, clue]
    rows:
      - ["الشَّمْعَةُ | La bougie | The candle", "light-bulb", "الْمِصْباحُ الْكَهْرَبائِيُّ | L’ampoule | The light bulb", "الْحاجَةُ هِيَ الْإِنارَةُ. | Le besoin est de s’éclairer. | The need is light."]
      - ["قافِلَةُ الْجِمالِ | La caravane de dromadaires | The camel caravan", "delivery-truck", "الشّاحِنَةُ | Le camion | The lorry", "الْحاجَةُ هِيَ نَقْلُ السِّلَعِ. | Le besoin est de transporter des marchandises. | The need is to carry goods."]
      - ["الْحَمامُ الزّاجِلُ | Le pigeon voyageur | The carrier pigeon", "mobile-phone", "الْهاتِفُ | Le téléphone | The phone", "الْحاجَةُ هِيَ إِرْسالُ الْأَخْبارِ. | Le besoin est d’envoyer des messages. | The need is to send messages."]
      - ["الْبِئْرُ وَالدَّلْوُ | Le puits et le seau | The well and bucket", "potable-water", "الصُّنْبورُ | Le robinet | The tap", "الْحاجَةُ هِيَ الْحُصولُ عَلى الْماءِ. | Le besoin est d’avoir de l’eau. | The need is water."]
      - ["الْمِحْراثُ الْخَشَبِيُّ | La charrue en bois | The wooden plough", "tractor", "الْجَرّارُ | Le tracteur | The tractor", "الْحاجَةُ هِيَ حَرْثُ الْأَرْضِ. | Le besoin est de labourer. | The need is to prepare fields."]
      - ["السّاعَةُ الشَّمْسِيَّةُ | Le cadran solaire | The sundial", "watch", "ساعَةُ الْيَدِ | La montre | The watch", "الْحاجَةُ هِيَ مَعْرِفَةُ الْوَقْتِ. | Le besoin est de connaître l’heure. | The need is to know the time."]
  habits:
    columns: [situation, answer, distractor, clue]
    rows:
      - ["صُنْعُ الزَّرابِيِّ بِالْيَدِ | Tisser des tapis à la main | Weaving carpets by hand", "قَديماً وَالْيَوْمَ | Autrefois et aujourd’hui | Then and now", "الْيَوْمَ فَقَطْ | Aujourd’hui seulement | Only now", "هَذِهِ حِرْفَةٌ وَرِثْناها عَنِ الْأَجْدادِ. | Ce métier nous vient de nos ancêtres. | This craft comes from our ancestors."]
      - ["السَّفَرُ بِالطّائِرَةِ | Voyager en avion | Travelling by plane", "الْيَوْمَ فَقَطْ | Aujourd’hui seulement | Only now", "قَديماً وَالْيَوْمَ | Autrefois et aujourd’hui | Then and now", "ظَهَرَتِ الطّائِرَةُ بَعْدَ سَنَةِ 1900. | L’avion est apparu après 1900. | Planes appeared after 1900."]
      - ["التَّسَوُّقُ في السّوقِ الْأُسْبوعِيِّ | Aller au souk hebdomadaire | Shopping at the weekly souk", "قَديماً وَالْيَوْمَ | Autrefois et aujourd’hui | Then and now", "قَديماً فَقَطْ | Autrefois seulement | Only then", "ما زالَتِ الْقُرى تُقيمُ أَسْواقَها. | Les villages ont encore leur jour de marché. | Villages still have a market day."]
      - ["حِفْظُ الطَّعامِ في ثَلّاجَةٍ كَهْرَبائِيَّةٍ | Garder les aliments au réfrigérateur | Keeping food in an electric fridge", "الْيَوْمَ فَقَطْ | Aujourd’hui seulement | Only now", "قَديماً وَالْيَوْمَ | Autrefois et aujourd’hui | Then and now", "لَمْ تَكُنْ في الْبُيوتِ كَهْرَباءُ. | Les maisons n’avaient pas l’électricité. | Homes had no electricity."]
      - ["الشِّراءُ بِدَنانيرَ مِنْ ذَهَبٍ | Payer en dinars d’or | Paying with gold dinars", "قَديماً فَقَطْ | Autrefois seulement | Only then", "قَديماً وَالْيَوْمَ | Autrefois et aujourd’hui | Then and now", "نَرى هَذِهِ النُّقودَ الْآنَ في الْمَتاحِفِ. | On voit maintenant ces pièces dans les musées. | We now see these coins in museums."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["لِماذا كانوا يُجَفِّفونَ اللَّحْمَ وَالتّينَ؟ | Pourquoi séchait-on la viande et les figues ? | Why did people dry meat and figs?", "لِحِفْظِهِما طَويلاً | Pour les conserver | To make them last", "لِزِيادَةِ وَزْنِهِما | Pour les alourdir | To make them heavier", "لِتَبْريدِهِما | Pour les refroidir | To cool them", "لَمْ تَكُنْ عِنْدَهُمْ ثَلّاجَةٌ. | Il n’y avait pas de réfrigérateur. | There were no fridges.", "الطَّعامُ الْمُجَفَّفُ لا يَفْسُدُ بِسُرْعَةٍ. | Un aliment séché s’abîme moins vite. | Dried food does not spoil quickly."]
      - ["لِماذا أُحيطَتِ الْمُدُنُ الْقَديمَةُ بِالْأَسْوارِ؟ | Pourquoi les villes anciennes avaient-elles des remparts ? | Why did old towns have walls?", "لِصَدِّ الْهَجَماتِ | Pour se défendre | For defence", "لِجَمْعِ الْمَطَرِ | Pour recueillir la pluie | To collect rain", "لِجَلْبِ السُّيّاحِ | Pour attirer les touristes | To attract tourists", "كانَتْ أَبْوابُها تُغْلَقُ لَيْلاً. | On fermait les portes la nuit. | The gates were shut at night.", "كانَتِ الْأَسْوارُ تَحْمي السُّكّانَ. | Les remparts protégeaient les habitants. | Walls protected the people inside."]
      - ["لِماذا كانَتِ الْكُتُبُ نادِرَةً قَبْلَ الْمَطْبَعَةِ؟ | Pourquoi les livres étaient-ils rares avant l’imprimerie ? | Why were books rare before printing?", "كانَتْ تُنْسَخُ بِالْيَدِ | On les copiait à la main | They were copied by hand", "لَمْ تَكُنْ هُناكَ كِتابَةٌ | L’écriture n’existait pas | Writing did not exist", "كانَتْ كُلُّها مِنَ الْحَجَرِ | Ils étaient tous en pierre | They were all made of stone", "كَيْفَ يُصْنَعُ كِتابٌ دونَ آلَةٍ؟ | Comment faire un livre sans machine ? | How do you make a book with no machine?", "كانَ نَسْخُ كِتابٍ يَسْتَغْرِقُ أَسابيعَ أَوْ شُهوراً. | Copier un livre prenait des semaines ou des mois. | Copying a book took weeks or months."]
      - ["ما الْمُشْكِلَةُ الَّتي زادَتْ مَعَ السَّيّاراتِ؟ | Quel problème a augmenté avec les voitures ? | Which problem grew with cars?", "تَلَوُّثُ الْهَواءِ | La pollution de l’air | Air pollution", "بُطْءُ الْبَريدِ | La lenteur du courrier | Slow post", "عُزْلَةُ الْقُرى | L’isolement des villages | Cut-off villages", "أُفَكِّرُ في ما يَخْرُجُ مِنَ الْمُحَرِّكِ. | Pense à ce qui sort du moteur. | Think about what comes out of an engine.", "سَهَّلَتِ السَّيّاراتُ السَّفَرَ، لَكِنَّ دُخانَها مُضِرٌّ. | La voiture facilite les voyages, mais sa fumée est nocive. | Cars make travel easier, but their fumes are harmful."]
      - ["لِماذا بُنِيَتْ قُرىً كَثيرَةٌ قُرْبَ الْعُيونِ وَالْأَنْهارِ؟ | Pourquoi bâtissait-on près des sources et des rivières ? | Why were villages built near springs and rivers?", "لِلشُّرْبِ وَالسَّقْيِ | Pour boire et irriguer | To drink and water crops", "لِإِنْتاجِ الْكَهْرَباءِ | Pour produire de l’électricité | To make electricity", "لِتَجَنُّبِ الْفَيَضاناتِ | Pour éviter les crues | To avoid floods", "لَمْ تَكُنْ في الْبُيوتِ صَنابيرُ. | Les maisons n’avaient pas de robinet. | Homes had no taps.", "كانَ النّاسُ يَحْمِلونَ الْماءَ بِأَنْفُسِهِمْ. | Il fallait porter l’eau soi-même. | People had to carry water themselves."]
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
  - table: objects
    difficulty: 3
    prompt: "ما الَّذي يُؤَدّي الْيَوْمَ الْوَظيفَةَ نَفْسَها؟\n*{situation}* | Quel objet moderne rend le même service ?\n*{situation}* | Which modern object does the same job?\n*{situation}*"
    answer: ":{icon}: {answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{clue} تَغَيَّرَتِ الْأَداةُ وَبَقِيَتِ الْحاجَةُ. | {clue} L’objet a changé, pas le besoin. | {clue} The object changed, but the need did not."
  - table: habits
    difficulty: 4
    prompt: "أُقارِنُ الْمَغْرِبَ قَبْلَ 500 سَنَةٍ بِمَغْرِبِ الْيَوْمِ. مَتى نَجِدُ هَذا؟\n{situation} | Compare le Maroc d’il y a 500 ans et celui d’aujourd’hui. Quand trouve-t-on ceci ?\n{situation} | Compare Morocco 500 years ago with today. When do we find this?\n{situation}"
    answer: "{answer}"
    distractors: ["{distractor}"]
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
    prompt: "أُرَتِّبُ وَسائِلَ النَّقْلِ مِنَ الْأَقْدَمِ إِلى الْأَحْدَثِ. | Range les transports du plus ancien au plus récent. | Order these ways of travelling from oldest to newest."
    sequence: [":camel: الْجَمَلُ | le dromadaire | the camel", ":locomotive: الْقِطارُ الْبُخارِيُّ | le train à vapeur | the steam train", ":high-speed-train: الْقِطارُ فائِقُ السُّرْعَةِ | le train à grande vitesse | the high-speed train"]
    hint: "أَبْدَأُ بِما لا مُحَرِّكَ لَهُ. | Commence par ce qui n’a pas de moteur. | Start with the one that has no engine."
    explanation: "اُسْتُعْمِلَتِ الْحَيَواناتُ، ثُمَّ الْبُخارُ، ثُمَّ الْكَهْرَباءُ. | On a utilisé les animaux, puis la vapeur, puis l’électricité. | People used animals, then steam, then electricity."
  - difficulty: 5
    prompt: "أُرَتِّبُ وَسائِلَ الِاتِّصالِ مِنَ الْأَقْدَمِ إِلى الْأَحْدَثِ. | Range ces moyens de communiquer du plus ancien au plus récent. | Order these ways of communicating from oldest to newest."
    sequence: [":scroll: الرِّسالَةُ | la lettre | the letter", ":telephone: الْهاتِفُ الثّابِتُ | le téléphone fixe | the landline", ":mobile-phone: الْهاتِفُ الذَّكِيُّ | le smartphone | the smartphone"]
    hint: "أَبْدَأُ بِما لا يَحْتاجُ إِلى كَهْرَباءَ. | Commence par ce qui marche sans électricité. | Start with the one that needs no electricity."
    explanation: "الرَّسائِلُ قَديمَةٌ جِدّاً، وَظَهَرَ الْهاتِفُ سَنَةَ 1876. | La lettre est très ancienne, et le téléphone date de 1876. | Letters are very old, and the telephone dates from 1876."
  - difficulty: 5
    prompt: "أُرَتِّبُ وَسائِلَ الْإِنارَةِ مِنَ الْأَقْدَمِ إِلى الْأَحْدَثِ. | Range ces éclairages du plus ancien au plus récent. | Order these lights from oldest to newest."
    sequence: [":fire: نارُ الْحَطَبِ | le feu de bois | the wood fire", ":candle: الشَّمْعَةُ | la bougie | the candle", ":light-bulb: الْمِصْباحُ الْكَهْرَبائِيُّ | l’ampoule | the light bulb"]
    hint: "بِمَ أَضاءَ الْإِنْسانُ الْكُهوفَ أَوَّلاً؟ | Comment a-t-on d’abord éclairé les grottes ? | How did people first light caves?"
    explanation: "عَرَفَ الْإِنْسانُ النّارَ، ثُمَّ صَنَعَ الشَّمْعَ، ثُمَّ الْمِصْباحَ. | On a maîtrisé le feu, puis inventé la bougie, puis l’ampoule. | People tamed fire, then made candles, then bulbs."
