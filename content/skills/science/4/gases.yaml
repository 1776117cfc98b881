order: 1
title: "الْغازاتُ | Les gaz | Gases"
remedial: science-3-respiration
explanation: "الْهَواءُ خَليطٌ مِنَ الْغازاتِ، وَلَهُ كُتْلَةٌ. لَيْسَ لِلْغازِ شَكْلٌ خاصٌّ: يَمْلَأُ الْإِناءَ كُلَّهُ، وَيُمْكِنُ ضَغْطُهُ. | L’air est un mélange de gaz, et il a une masse. Un gaz n’a pas de forme propre : il remplit tout son récipient et on peut le comprimer. | Air is a mixture of gases, and it has mass. A gas has no shape of its own: it fills its whole container and can be squeezed."
example: "أَغْمِسُ قِنّينَةً «فارِغَةً» في الْماءِ فَتَخْرُجُ فُقاعاتٌ: كانَتْ مَمْلوءَةً بِالْهَواءِ. | Je plonge une bouteille « vide » dans l’eau : des bulles sortent. Elle était pleine d’air. | I push an “empty” bottle under water and bubbles come out. It was full of air."
picture: balloon
tables:
  states:
    columns: [icon, name, state, fact, clue]
    rows:
      - - balloon
        - "الْهَواءِ | l’air | air"
        - "غازِيَّةٌ | gazeux | gas"
        - "الْغازُ يَنْتَشِرُ وَيَمْلَأُ الْمَكانَ كُلَّهُ. | Un gaz se répand et occupe tout l’espace. | A gas spreads to fill all the space."
        - "لا أَراهُ وَلا أُمْسِكُهُ. | On ne peut ni le voir ni le saisir. | I cannot see it or hold it."
      - - olive
        - "زَيْتِ الزَّيْتونِ | l’huile d’olive | olive oil"
        - "سائِلَةٌ | liquide | liquid"
        - "السّائِلُ يَجْري وَيَأْخُذُ شَكْلَ قاعِ الْإِناءِ. | Un liquide coule et prend la forme du fond du récipient. | A liquid flows and settles in its container."
        - "أَصُبُّهُ مِنَ الْقِنّينَةِ. | On la verse. | I can pour it."
      - - rock
        - "الْحَجَرِ | une pierre | a stone"
        - "صُلْبَةٌ | solide | solid"
        - "لِلْجِسْمِ الصُّلْبِ شَكْلٌ خاصٌّ. | Un solide a une forme propre. | A solid has its own shape."
        - "أُمْسِكُهُ بِأَصابِعي. | On la prend entre les doigts. | I can pick it up."
      - - lungs
        - "الْأُكْسِجينِ الَّذي نَتَنَفَّسُهُ | l’oxygène que l’on respire | the oxygen we breathe"
        - "غازِيَّةٌ | gazeux | gas"
        - "الْغازُ يَنْتَشِرُ وَيَمْلَأُ الْمَكانَ كُلَّهُ. | Un gaz se répand et occupe tout l’espace. | A gas spreads to fill all the space."
        - "هُوَ جُزْءٌ مِنَ الْهَواءِ. | Il fait partie de l’air. | It is part of the air."
      - - ice
        - "الْجَليدِ | la glace | ice"
        - "صُلْبَةٌ | solide | solid"
        - "لِلْجِسْمِ الصُّلْبِ شَكْلٌ خاصٌّ. | Un solide a une forme propre. | A solid has its own shape."
        - "يُحافِظُ عَلى شَكْلِهِ في الْمُجَمِّدِ. | Elle garde sa forme au congélateur. | It keeps its shape in the freezer."
      - - honey-pot
        - "الْعَسَلِ الْجاري | le miel qui coule | runny honey"
        - "سائِلَةٌ | liquide | liquid"
        - "السّائِلُ يَجْري وَيَأْخُذُ شَكْلَ قاعِ الْإِناءِ. | Un liquide coule et prend la forme du fond du récipient. | A liquid flows and settles in its container."
        - "يَنْزِلُ بِبُطْءٍ مِنَ الْمِلْعَقَةِ. | Il descend lentement de la cuillère. | It drips slowly off a spoon."
      - - teapot
        - "بُخارِ الْماءِ | la vapeur d’eau | water vapour"
        - "غازِيَّةٌ | gazeux | gas"
        - "الْغازُ يَنْتَشِرُ وَيَمْلَأُ الْمَكانَ كُلَّهُ. | Un gaz se répand et occupe tout l’espace. | A gas spreads to fill all the space."
        - "يَخْتَلِطُ بِالْهَواءِ وَلا يُرى. | Elle se mêle à l’air, invisible. | It mixes with air, unseen."
  gases:
    columns: [icon, use, name, clue, nameCapitalized, difficulty1]
    rows:
      - - lungs
        - "يَحْتاجُهُ جِسْمُنا لِلتَّنَفُّسِ | est utilisé par notre corps pour respirer | does our body need for breathing"
        - "الْأُكْسِجينُ | l’oxygène | oxygen"
        - "يُعْطى لِلْمَرْضى في الْمُسْتَشْفى. | On en donne aux malades à l’hôpital. | Hospitals give it to patients."
        - "الْأُكْسِجينُ | L’oxygène | Oxygen"
        - 1
      - - cooking
        - "نُحْرِقُهُ في مَوْقِدِ الْمَطْبَخِ وَنَشْتَريهِ في قِنّينَةٍ | s’achète en bouteille pour la cuisinière | do we buy in bottles for the cooker"
        - "الْبوتانُ | le butane | butane"
        - "تَسَرُّبُهُ خَطيرٌ. | Une fuite est dangereuse. | A leak is dangerous."
        - "الْبوتانُ | Le butane | Butane"
        - 2
      - - cup-with-straw
        - "يُكَوِّنُ فُقاعاتِ الْمَشْروباتِ الْغازِيَّةِ | fait les bulles des sodas | makes the bubbles in fizzy drinks"
        - "ثُنائِيُّ أُكْسيدِ الْكَرْبونِ | le dioxyde de carbone | carbon dioxide"
        - "يَطْرَحُهُ جِسْمُنا في الزَّفيرِ. | Notre corps en rejette en expirant. | Our body gets rid of it when we breathe out."
        - "ثُنائِيُّ أُكْسيدِ الْكَرْبونِ | Le dioxyde de carbone | Carbon dioxide"
        - 2
      - - globe-showing-europe-africa
        - "هُوَ الْأَكْثَرُ في الْهَواءِ | est le plus abondant dans l’air | makes up most of the air"
        - "الْآزوتُ | l’azote | nitrogen"
        - "لَيْسَ هُوَ الْغازَ الَّذي يَسْتَهْلِكُهُ جِسْمُنا. | Ce n’est pas celui que notre corps consomme. | It is not the one our body uses up."
        - "الْآزوتُ | L’azote | Nitrogen"
        - 2
  evidence:
    columns: [icon, situation, property, clue, difficulty1]
    rows:
      - - balance-scale
        - "الْكُرَةُ بَعْدَ نَفْخِها أَثْقَلُ مِمّا كانَتْ. | Un ballon de foot est plus lourd une fois gonflé. | A football is heavier after it is pumped up."
        - "لَهُ كُتْلَةٌ | a une masse | has mass"
        - "ماذا يَقيسُ الْميزانُ؟ | Que mesure une balance ? | What do scales measure?"
        - 2
      - - syringe
        - "أَسُدُّ مِحْقَنَةَ هَواءٍ وَأَدْفَعُ، فَيَتَقَدَّمُ الْمِكْبَسُ. | Je bouche une seringue d’air et je pousse : le piston avance. | I block a syringe of air and push: the plunger moves in."
        - "يَنْضَغِطُ | se comprime | can be squeezed"
        - "صارَ الْمَكانُ أَصْغَرَ. | La place est devenue plus petite. | The space has become smaller."
        - 2
      - - lotion-bottle
        - "أَفْتَحُ عِطْراً، فَتَصِلُ رائِحَتُهُ إِلى آخِرِ الْغُرْفَةِ. | J’ouvre un parfum : on le sent au bout de la pièce. | I open some perfume and it is smelt across the room."
        - "يَنْتَشِرُ في كُلِّ مَكانٍ | se répand partout | spreads everywhere"
        - "هَلْ بَقِيَ الْغازُ في الْقِنّينَةِ؟ | Le gaz est-il resté dans le flacon ? | Did the gas stay in the bottle?"
        - 2
      - - sun
        - "يَكْبُرُ بالونٌ مُغْلَقٌ تَرَكْتُهُ في الشَّمْسِ. | Un ballon fermé grossit au soleil. | A sealed balloon gets bigger in the sun."
        - "يَتَمَدَّدُ بِالْحَرارَةِ | se dilate à la chaleur | expands when heated"
        - "ماذا غَيَّرَتِ الشَّمْسُ؟ | Qu’a changé le soleil ? | What did the sun change?"
        - 3
      - - bicycle
        - "أُدْخِلُ هَواءً كَثيراً في عَجَلَةٍ صَغيرَةٍ بِالْمِنْفاخِ. | Avec une pompe, je fais tenir beaucoup d’air dans un petit pneu. | With a pump, I fit a lot of air into a small tyre."
        - "يَنْضَغِطُ | se comprime | can be squeezed"
        - "الْهَواءُ نَفْسُهُ يَشْغَلُ مَكاناً أَقَلَّ. | Le même air prend moins de place. | The same air takes up less room."
        - 3
  masses:
    columns: [before, after, gap]
    rows:
      - [400, 405, 5]
      - [418, 425, 7]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "أَغْمِسُ كَأْساً مَقْلوبَةً عَمودِيّاً في الْماءِ، في قاعِها وَرَقَةٌ. لِماذا تَبْقى الْوَرَقَةُ جافَّةً؟ | J’enfonce tout droit dans l’eau un verre retourné, un papier collé au fond. Pourquoi le papier reste-t-il sec ? | I push an upside-down glass straight into water, with paper stuck inside. Why does the paper stay dry?"
        - "الْهَواءُ يَمْنَعُ الْماءَ | l’air bloque l’eau | air keeps water out"
        - "الْوَرَقُ لا يَبْتَلُّ | le papier ne se mouille pas | paper never gets wet"
        - "الْكَأْسُ فارِغَةٌ تَماماً | le verre est tout à fait vide | the glass holds nothing"
        - "ماذا كانَ في الْكَأْسِ؟ | Qu’y avait-il dans le verre ? | What was in the glass?"
        - "الْهَواءُ الْمَحْبوسُ يَشْغَلُ مَكاناً. | L’air enfermé occupe de la place. | The trapped air takes up space."
      - - "أَشُمُّ رائِحَةَ غازٍ في الْمَطْبَخِ. ماذا أَفْعَلُ؟ | Je sens une odeur de gaz dans la cuisine. Que faire ? | I smell gas in the kitchen. What do I do?"
        - "أَخْرُجُ وَأُخْبِرُ راشِداً | sortir et prévenir un adulte | go out and tell an adult"
        - "أُشْعِلُ الضَّوْءَ لِأَبْحَثَ | allumer la lampe pour chercher | switch on a light to look"
        - "أُغْلِقُ النَّوافِذَ وَأَنْتَظِرُ | fermer les fenêtres et attendre | shut the windows and wait"
        - "شَرارَةٌ واحِدَةٌ تَكْفي لِلِاشْتِعالِ. | Une étincelle suffit à l’enflammer. | One spark can set it alight."
        - "أَبْتَعِدُ، وَيُغْلِقُ الرّاشِدُ الْغازَ وَيُهَوّي الْمَكانَ. | Je m’éloigne. L’adulte coupe le gaz et aère. | I get away. The adult turns off the gas and airs the room."
      - - "أُغَطّي ثَلاثَ شَمْعاتٍ مُتَماثِلَةٍ بِأَوانٍ. أَيُّها تَنْطَفِئُ أَوَّلاً؟ | Je couvre trois bougies identiques. Laquelle s’éteint en premier ? | I cover three identical candles. Which goes out first?"
        - "تَحْتَ الْإِناءِ الصَّغيرِ | sous le petit bocal | under the small jar"
        - "تَحْتَ الْإِناءِ الْمُتَوَسِّطِ | sous le bocal moyen | under the medium jar"
        - "تَحْتَ الْإِناءِ الْكَبيرِ | sous le grand bocal | under the large jar"
        - "أَيْنَ الْهَواءُ أَقَلُّ؟ | Où y a-t-il le moins d’air ? | Where is there least air?"
        - "هَواءٌ أَقَلُّ يَعْني أُكْسِجيناً أَقَلَّ. | Moins d’air, c’est moins d’oxygène. | Less air means less oxygen."
      - - "أَضْغَطُ الْهَواءَ في مِحْقَنَةٍ مَسْدودَةٍ. ماذا يَحْدُثُ لِكُتْلَتِهِ؟ | Je comprime l’air d’une seringue bouchée. Que fait sa masse ? | I squeeze the air in a blocked syringe. What happens to its mass?"
        - "لا تَتَغَيَّرُ | elle ne change pas | it stays the same"
        - "تَنْقُصُ قَليلاً | elle diminue un peu | it goes down a bit"
        - "تَزيدُ قَليلاً | elle augmente un peu | it goes up a bit"
        - "هَلْ دَخَلَ هَواءٌ أَوْ خَرَجَ؟ | De l’air est-il entré ou sorti ? | Did any air go in or out?"
        - "يَتَغَيَّرُ الْحَجْمُ، وَتَبْقى كَمِّيَّةُ الْهَواءِ نَفْسَها. | Le volume change, mais c’est le même air. | The volume changes, but it is the same air."
      - - "لِماذا يَرْتَفِعُ الْمِنْطادُ حينَ نُسَخِّنُ هَواءَهُ؟ | Pourquoi une montgolfière monte-t-elle quand on chauffe son air ? | Why does a hot-air balloon rise when its air is heated?"
        - "الْهَواءُ السّاخِنُ أَخَفُّ | l’air chaud est plus léger | hot air is lighter"
        - "الْهَواءُ السّاخِنُ يَخْتَفي | l’air chaud disparaît | hot air vanishes"
        - "الْهَواءُ السّاخِنُ أَثْقَلُ | l’air chaud est plus lourd | hot air is heavier"
        - "إِلى أَيْنَ يَتَّجِهُ دُخانُ النّارِ؟ | Où va la fumée d’un feu ? | Where does smoke from a fire go?"
        - "الْهَواءُ السّاخِنُ أَخَفُّ مِنَ الْحَجْمِ نَفْسِهِ مِنَ الْهَواءِ الْبارِدِ. | À volume égal, l’air chaud est plus léger que l’air froid. | Hot air is lighter than the same volume of cold air."
      - - "كَيْفَ أَجِدُ ثَقْباً صَغيراً في عَجَلَةٍ مَنْفوخَةٍ؟ | Comment trouver un petit trou dans une chambre à air ? | How do I find a tiny hole in an inner tube?"
        - "أَغْمِسُها في الْماءِ | je la plonge dans l’eau | I dip it in water"
        - "أَضَعُها في الظِّلِّ | je la mets à l’ombre | I put it in the shade"
        - "أَقيسُ طولَها | je mesure sa longueur | I measure its length"
        - "كَيْفَ أَجْعَلُ الْهَواءَ الْخارِجَ مَرْئِيّاً؟ | Comment rendre visible l’air qui sort ? | How can I see the escaping air?"
        - "يُكَوِّنُ الْهَواءُ فُقاعاتٍ عِنْدَ الثَّقْبِ. | L’air fait des bulles à l’endroit du trou. | The air makes bubbles at the hole."
      - - "لِماذا نُهَوّي غُرْفَةً فيها مِجْمَرُ فَحْمٍ؟ | Pourquoi aérer une pièce où brûle du charbon ? | Why air a room where charcoal is burning?"
        - "لِطَرْدِ غازٍ سامٍّ | pour chasser un gaz toxique | to remove a poisonous gas"
        - "لِطَرْدِ الْأُكْسِجينِ | pour chasser tout l’oxygène | to remove all the oxygen"
        - "لِحِفْظِ الْحَرارَةِ | pour garder la chaleur | to keep the warmth inside"
        - "بَعْضُ الْغازاتِ خَطيرَةٌ وَلا رائِحَةَ لَها. | Certains gaz dangereux n’ont pas d’odeur. | Some dangerous gases have no smell."
        - "قَدْ يُنْتِجُ الْفَحْمُ أُحادِيَّ أُكْسيدِ الْكَرْبونِ، وَهُوَ قاتِلٌ. | Le charbon peut dégager du monoxyde de carbone, qui est mortel. | Charcoal can give off deadly carbon monoxide."
      - - "أَنْقُلُ الْهَواءَ مِنْ بالونٍ إِلى قِنّينَةٍ. أَيَّ شَكْلٍ يَأْخُذُ؟ | Je fais passer de l’air d’un ballon dans une bouteille. Quelle forme prend-il ? | I move air from a balloon into a bottle. What shape does it take?"
        - "شَكْلَ الْقِنّينَةِ | celle de la bouteille | the bottle’s shape"
        - "شَكْلَ الْبالونِ | celle du ballon | the balloon’s shape"
        - "شَكْلَ طَبَقَةٍ في الْقاعِ | une couche au fond | a layer at the bottom"
        - "هَلْ لِلْغازِ شَكْلٌ خاصٌّ؟ | Un gaz a-t-il une forme propre ? | Does a gas have its own shape?"
        - "يَمْلَأُ الْغازُ الْإِناءَ كُلَّهُ. | Un gaz remplit tout son récipient. | A gas fills its whole container."
items:
  - table: states
    difficulty: 1
    prompt: "ما حالَةُ {name}؟ | Dans quel état est {name} ? | What state is {name} in?"
    answer: "{state}"
    distractors: 2
    hint: "{clue}"
    explanation: "حالَتُهُ {state}. {fact} | C’est l’état {state}. {fact} | It is a {state}. {fact}"
    picture: "{icon}"
  - table: gases
    difficulty: "{difficulty1}"
    prompt: "أَيُّ غازٍ {use}؟ | Quel gaz {use} ? | Which gas {use}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} {use}. | {nameCapitalized} {use}. | It is {name}. {clue}"
    picture: "{icon}"
  - table: evidence
    difficulty: "{difficulty1}"
    prompt: "{situation} هَذا يُبَيِّنُ أَنَّ الْغازَ… | {situation} Cela montre qu’un gaz… | {situation} This shows that a gas…"
    answer: "{property}"
    distractors: 2
    hint: "{clue}"
    explanation: "{situation} إِذَنِ الْغازُ {property}. | {situation} Un gaz {property}. | {situation} So a gas {property}."
    picture: "{icon}"
  - table: masses
    difficulty: 3
    prompt: "كُتْلَةُ كُرَةٍ ${before} g$. بَعْدَ نَفْخِها صارَتْ ${after} g$. ما كُتْلَةُ الْهَواءِ الْمُضافِ؟ | Un ballon pèse {before} g. Gonflé, il pèse {after} g. Quelle est la masse de l’air ajouté ? | A ball weighs {before} g. Pumped up, it weighs {after} g. What is the mass of the added air?"
    number: "{gap}"
    hint: "أُقارِنُ {after} بِـ{before}. | Compare {after} et {before}. | Compare {after} and {before}."
    explanation: "${after} - {before} = {gap}$. الزِّيادَةُ هِيَ كُتْلَةُ الْهَواءِ. | ${after} - {before} = {gap}$. L’écart est la masse de l’air. | ${after} - {before} = {gap}$. The increase is the mass of the air."
    unit: "g"
    picture: soccer-ball
  - difficulty: 3
    prompt: "في مِحْقَنَةٍ مَسْدودَةٍ $50 mL$ مِنَ الْهَواءِ. أَضْغَطُ حَتّى $35 mL$. بِكَمْ نَقَصَ الْحَجْمُ؟ | Une seringue bouchée contient 50 mL d’air. Je pousse jusqu’à 35 mL. De combien le volume diminue-t-il ? | A blocked syringe holds 50 mL of air. I push it to 35 mL. By how much does the volume fall?"
    number: 15
    hint: "أَحْسُبُ الْفَرْقَ بَيْنَ الْحَجْمَيْنِ. | Calcule l’écart entre les deux volumes. | Find the difference between the volumes."
    explanation: "$50 - 35 = 15$. نَقَصَ الْحَجْمُ دونَ أَنْ يَخْرُجَ الْهَواءُ. | $50 - 35 = 15$. L’air est comprimé, il n’est pas sorti. | $50 - 35 = 15$. The air is squeezed and none has left."
    unit: mL
    picture: syringe
  - difficulty: 4
    prompt: "خُمُسُ الْهَواءِ تَقْريباً أُكْسِجينٌ. كَمْ لِتْراً مِنْهُ في $20 L$ مِنَ الْهَواءِ؟ | L’air contient environ un cinquième d’oxygène. Combien de litres d’oxygène dans 20 L d’air ? | About one fifth of air is oxygen. How many litres of oxygen are in 20 L of air?"
    number: 4
    hint: "أَقْسِمُ إِلى خَمْسَةِ أَجْزاءٍ مُتَساوِيَةٍ. | Partage en cinq parts égales. | Share into five equal parts."
    explanation: "$20 ÷ 5 = 4$"
    unit: "L"
  - difficulty: 4
    prompt: "أَلْمِسُ اسْمَ الْهَواءِ الْمُتَحَرِّكِ. | Touche le nom de l’air en mouvement. | Tap the name for moving air."
    sentence: "مَطَرٌ، ضَبابٌ، <ريحٌ>، سَحابٌ | pluie, brouillard, <vent>, nuage | rain, fog, <wind>, cloud"
    hint: "تَدْفَعُ الشِّراعَ. | Il pousse les voiles. | It pushes sails."
    explanation: "الرّيحُ هَواءٌ يَنْتَقِلُ مِنْ مَكانٍ إِلى آخَرَ. | Le vent est de l’air qui se déplace. | Wind is air moving from place to place."
    picture: sailboat
  - difficulty: 4
    prompt: "أَلْمِسُ الْغازَيْنِ. | Touche les deux gaz. | Tap the two gases."
    sentence: "حَليبٌ، <أُكْسِجينٌ>، مِلْحٌ، <آزوتٌ>، زَيْتٌ | lait, <oxygène>, sel, <azote>, huile | milk, <oxygen>, salt, <nitrogen>, oil"
    hint: "هُما في الْهَواءِ. | Ils sont dans l’air. | They are in the air."
    explanation: "الْهَواءُ أَساساً آزوتٌ وَأُكْسِجينٌ. | L’air est surtout fait d’azote et d’oxygène. | Air is mostly nitrogen and oxygen."
  - difficulty: 4
    prompt: "غَطَّيْنا شَمْعَةً مُشْتَعِلَةً بِكَأْسٍ. أُرَتِّبُ. | On couvre une bougie allumée d’un verre. Mets dans l’ordre. | A lit candle is covered with a glass. Put in order."
    sequence: ["نَضَعُ الْكَأْسَ | On pose le verre. | The glass goes on.", "يَقِلُّ الْأُكْسِجينُ | L’oxygène diminue. | Oxygen runs low.", "يَنْطَفِئُ اللَّهَبُ | La flamme s’éteint. | The flame goes out."]
    hint: "ماذا يَسْتَهْلِكُ اللَّهَبُ؟ | Que consomme la flamme ? | What does a flame use up?"
    explanation: "لا يَتَجَدَّدُ الْهَواءُ، فَيَنْقُصُ الْأُكْسِجينُ اللّازِمُ لِلِاحْتِراقِ. | L’air n’est plus renouvelé : la flamme manque d’oxygène. | No fresh air gets in, so the flame runs short of oxygen."
    picture: candle
  - difficulty: 4
    prompt: "كَيْفَ أُبَيِّنُ أَنَّ لِلْهَواءِ كُتْلَةً؟ أُرَتِّبُ. | Comment montrer que l’air a une masse ? Mets dans l’ordre. | How can I show that air has mass? Put in order."
    sequence: ["أَزِنُ الْكُرَةَ أَوَّلَ مَرَّةٍ | Je pèse le ballon une première fois. | I weigh the ball a first time.", "أُضيفُ الْهَواءَ | J’ajoute de l’air. | I add air.", "أَزِنُها مِنْ جَديدٍ | Je le pèse de nouveau. | I weigh it again.", "أُقارِنُ الْكُتْلَتَيْنِ | Je compare les masses. | I compare the masses."]
    hint: "أَحْتاجُ إِلى قِياسٍ قَبْلَ التَّغْييرِ وَبَعْدَهُ. | Il faut une mesure avant et une après. | Measure before and after."
    explanation: "الْفَرْقُ بَيْنَ الْقِياسَيْنِ هُوَ كُتْلَةُ الْهَواءِ الْمُضافِ. | L’écart est la masse de l’air ajouté. | The difference is the mass of the added air."
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
