order: 3
title: "الْهَضْمُ | La digestion | Digestion"
remedial: science-1-food
explanation: "تَقْطَعُ أَسْناني الطَّعامَ وَتَطْحَنُهُ. ثُمَّ يَمُرُّ مِنَ الْمَريءِ إِلى الْمَعِدَةِ، فَالْمَعْيِ الدَّقيقِ، فَالْمَعْيِ الْغَليظِ. | Mes dents coupent et écrasent les aliments. Ils passent ensuite par l’œsophage, l’estomac, l’intestin grêle et le gros intestin. | My teeth cut and crush food. It then goes through the food pipe, stomach, small intestine and large intestine."
example: "أَمْضَغُ الْخُبْزَ وَأَبْلَعُهُ، فَيَنْزِلُ في الْمَريءِ إِلى مَعِدَتي. | Je mâche le pain et je l’avale : il descend par l’œsophage jusqu’à l’estomac. | I chew bread and swallow it. It goes down the food pipe to my stomach."
picture: fork-and-knife-with-plate
tables:
  organs:
    columns: [label, name, role, clue, nameCapitalized, difficulty1]
    rows:
      - - 1
        - "الْفَمُ | la bouche | the mouth"
        - "هُنا يُمْضَغُ الطَّعامُ وَيُبَلَّلُ بِاللُّعابِ. | Ici, les aliments sont mâchés et mouillés de salive. | Here food is chewed and mixed with saliva."
        - "فيهِ الْأَسْنانُ وَاللِّسانُ. | On y trouve les dents et la langue. | It holds the teeth and tongue."
        - "الْفَمُ | La bouche | The mouth"
        - 1
      - - 2
        - "الْمَريءُ | l’œsophage | the food pipe"
        - "هُنا يَنْزِلُ الطَّعامُ مُباشَرَةً بَعْدَ الْبَلْعِ. | Ici descendent les aliments que je viens d’avaler. | Food slides down here just after I swallow."
        - "أُنْبوبٌ مُسْتَقيمٌ يَعْبُرُ الصَّدْرَ. | C’est un tube droit qui traverse la poitrine. | It is a straight tube through the chest."
        - "الْمَريءُ | L’œsophage | The food pipe"
        - 1
      - - 3
        - "الْمَعِدَةُ | l’estomac | the stomach"
        - "هُنا يُخْلَطُ الطَّعامُ في كيسٍ حَتّى يَصيرَ كَالْحَساءِ. | Ici, une poche brasse les aliments et en fait une bouillie. | Here a bag churns food into mush."
        - "تَمْتَلِئُ بَعْدَ الْوَجْبَةِ. | Il est plein après le repas. | It feels full after a meal."
        - "الْمَعِدَةُ | L’estomac | The stomach"
        - 2
      - - 4
        - "الْمَعْيُ الدَّقيقُ | l’intestin grêle | the small intestine"
        - "هُنا يَمُرُّ مُعْظَمُ الْغِذاءِ النّافِعِ إِلى الدَّمِ. | Ici, presque tout ce qui nourrit passe dans le sang. | Here most of the goodness passes into the blood."
        - "أُنْبوبٌ رَفيعٌ وَطَويلٌ جِدّاً. | C’est un tube fin et très long. | It is a thin and very long tube."
        - "الْمَعْيُ الدَّقيقُ | L’intestin grêle | The small intestine"
        - 2
      - - 5
        - "الْمَعْيُ الْغَليظُ | le gros intestin | the large intestine"
        - "هُنا تَتَجَمَّعُ الْفَضَلاتُ قَبْلَ خُروجِها. | Ici, les déchets se rassemblent avant de sortir. | Here waste collects before it leaves."
        - "أُنْبوبٌ عَريضٌ في آخِرِ الطَّريقِ. | C’est un tube large, à la fin du trajet. | It is a wide tube at the end of the journey."
        - "الْمَعْيُ الْغَليظُ | Le gros intestin | The large intestine"
        - 2
  habits:
    columns: [icon, action, verdict, clue, fact]
    rows:
      - - bread
        - "أَمْضَغُ طَعامي طَويلاً. | Je mâche longtemps. | I chew my food for a long time."
        - "نَعَمْ | oui | yes"
        - "هَلْ تَصْغُرُ الْقِطَعُ؟ | Les morceaux deviennent-ils plus petits ? | Do the pieces get smaller?"
        - "الْقِطَعُ الصَّغيرَةُ أَسْهَلُ هَضْماً. | Les petits morceaux se digèrent mieux. | Small pieces are easier to digest."
      - - sandwich
        - "أَبْلَعُ لُقَماً كَبيرَةً بِسُرْعَةٍ. | J’avale vite de grosses bouchées. | I gulp big mouthfuls."
        - "لا | non | no"
        - "هَلْ عَمِلَتِ الْأَسْنانُ؟ | Les dents ont-elles travaillé ? | Did the teeth do their job?"
        - "اللُّقَمُ الْكَبيرَةُ تُتْعِبُ الْمَعِدَةَ. | Les gros morceaux fatiguent l’estomac. | Big pieces make the stomach work harder."
      - - carrot
        - "آكُلُ الْخُضَرَ كُلَّ يَوْمٍ. | Je mange des légumes chaque jour. | I eat vegetables every day."
        - "نَعَمْ | oui | yes"
        - "في الْخُضَرِ أَلْيافٌ. | Les légumes ont des fibres. | Vegetables have fibre."
        - "الْأَلْيافُ تُساعِدُ الْأَمْعاءَ. | Les fibres aident l’intestin. | Fibre helps the intestines."
      - - candy
        - "آكُلُ الْحَلْوى طولَ النَّهارِ. | Je mange des bonbons toute la journée. | I eat sweets all day."
        - "لا | non | no"
        - "هَلْ تَسْتَريحُ الْمَعِدَةُ؟ | L’estomac se repose-t-il ? | Does the stomach get a rest?"
        - "كَثْرَةُ السُّكَّرِ تُؤْذي الْأَسْنانَ وَالْبَطْنَ. | Trop de sucre fait mal aux dents et au ventre. | Too much sugar harms teeth and tummy."
      - - droplet
        - "أَشْرَبُ ما يَكْفي مِنَ الْماءِ. | Je bois assez d’eau. | I drink enough water."
        - "نَعَمْ | oui | yes"
        - "هَلْ يَمُرُّ الطَّعامُ الْجافُّ بِسُهولَةٍ؟ | Les aliments secs glissent-ils bien ? | Does dry food slide easily?"
        - "الْماءُ يُسَهِّلُ مُرورَ الطَّعامِ. | L’eau aide les aliments à avancer. | Water helps food move along."
      - - strawberry
        - "آكُلُ فَواكِهَ غَيْرَ مَغْسولَةٍ. | Je mange des fruits non lavés. | I eat unwashed fruit."
        - "لا | non | no"
        - "ماذا يوجَدُ عَلى قِشْرَتِها؟ | Qu’y a-t-il sur leur peau ? | What is on its skin?"
        - "الْجَراثيمُ تُسَبِّبُ أَلَمَ الْبَطْنِ. | Les microbes donnent mal au ventre. | Germs cause tummy ache."
  teeth:
    columns: [name, job, clue, nameCapitalized]
    rows:
      - - "الْقَواطِعُ | les incisives | the incisors"
        - "تَقْطَعُ الطَّعامَ | coupent les aliments | cut food"
        - "هِيَ في مُقَدِّمَةِ الْفَمِ. | Elles sont tout devant. | They are at the front."
        - "الْقَواطِعُ | Les incisives | The incisors"
      - - "الْأَنْيابُ | les canines | the canines"
        - "تُمَزِّقُ الطَّعامَ | déchirent les aliments | tear food"
        - "هِيَ مُدَبَّبَةٌ. | Elles sont pointues. | They are pointed."
        - "الْأَنْيابُ | Les canines | The canines"
      - - "الْأَضْراسُ | les molaires | the molars"
        - "تَطْحَنُ الطَّعامَ | écrasent les aliments | grind food"
        - "هِيَ عَريضَةٌ في آخِرِ الْفَمِ. | Elles sont larges, au fond de la bouche. | They are wide and at the back."
        - "الْأَضْراسُ | Les molaires | The molars"
  route:
    columns: [start, next, clue, wrong1, wrong2]
    rows:
      - ["الْمَريءِ | l’œsophage | the food pipe", "الْمَعِدَةُ | l’estomac | the stomach", "أَبْحَثُ عَنْ عُضْوٍ كَالْكيسِ. | Cherche une poche. | Look for a bag.", "الْمَعْيُ الدَّقيقُ | l’intestin grêle | the small intestine", "الْفَمُ | la bouche | the mouth"]
      - - "الْمَعِدَةِ | l’estomac | the stomach"
        - "الْمَعْيُ الدَّقيقُ | l’intestin grêle | the small intestine"
        - "أَبْحَثُ عَنْ أَطْوَلِ أُنْبوبٍ. | Cherche le tube le plus long. | Look for the longest tube."
        - "الْمَعْيُ الْغَليظُ | le gros intestin | the large intestine"
        - "الْمَريءُ | l’œsophage | the food pipe"
      - - "الْمَعْيِ الدَّقيقِ | l’intestin grêle | the small intestine"
        - "الْمَعْيُ الْغَليظُ | le gros intestin | the large intestine"
        - "لَمْ تَبْقَ إِلّا الْفَضَلاتُ. | Il ne reste que les déchets. | Only waste is left."
        - "الْمَعِدَةُ | l’estomac | the stomach"
        - "الْمَريءُ | l’œsophage | the food pipe"
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "ما اسْمُ السّائِلِ الَّذي يُبَلِّلُ الطَّعامَ في فَمي؟ | Quel liquide mouille les aliments dans ma bouche ? | Which liquid wets food in my mouth?"
        - "اللُّعابُ | la salive | saliva"
        - "الدَّمُ | le sang | blood"
        - "الْعَرَقُ | la sueur | sweat"
        - "يَسيلُ عِنْدَما أَشُمُّ طَعاماً لَذيذاً. | Il vient quand ça sent bon. | It flows when food smells good."
        - "اللُّعابُ يُلَيِّنُ اللُّقْمَةَ لِأَبْلَعَها. | La salive ramollit la bouchée. | Saliva softens food for swallowing."
        - 4
      - - "أَيُّ عُضْوٍ لا يَمُرُّ مِنْهُ الطَّعامُ؟ | Par quel organe les aliments ne passent-ils pas ? | Which organ does food not go through?"
        - "الْقَلْبُ | le cœur | the heart"
        - "الْمَريءُ | l’œsophage | the food pipe"
        - "الْمَعِدَةُ | l’estomac | the stomach"
        - "أَبْحَثُ عَنْ عُضْوٍ يَنْبِضُ. | Cherche un organe qui bat. | Look for an organ that beats."
        - "الْقَلْبُ يَضُخُّ الدَّمَ، وَلَيْسَ مِنَ الْأُنْبوبِ الْهَضْمِيِّ. | Le cœur pompe le sang. Il n’est pas dans le tube digestif. | The heart pumps blood. It is not part of the gut."
        - 4
      - - "ما الَّذي يَنْقُلُ الْغِذاءَ الْمَهْضومَ إِلى الْجِسْمِ كُلِّهِ؟ | Qu’est-ce qui porte la nourriture digérée dans tout le corps ? | What carries digested food round the body?"
        - "الدَّمُ | le sang | blood"
        - "اللُّعابُ | la salive | saliva"
        - "الْهَواءُ | l’air | air"
        - "هُوَ سائِلٌ أَحْمَرُ. | C’est un liquide rouge. | It is a red liquid."
        - "يَأْخُذُ الدَّمُ الْغِذاءَ مِنَ الْمَعْيِ وَيُوَزِّعُهُ. | Le sang la prend dans l’intestin et la distribue. | Blood picks it up in the intestine and shares it out."
        - 5
      - - "أَيْنَ يَبْدَأُ الْهَضْمُ؟ | Où commence la digestion ? | Where does digestion begin?"
        - "في الْفَمِ | dans la bouche | in the mouth"
        - "في الْمَعِدَةِ | dans l’estomac | in the stomach"
        - "في الْأَمْعاءِ | dans l’intestin | in the intestine"
        - "أَيْنَ يَتَغَيَّرُ الطَّعامُ أَوَّلَ مَرَّةٍ؟ | Où l’aliment change-t-il en premier ? | Where does food first change?"
        - "يَبْدَأُ الْهَضْمُ بِالْمَضْغِ وَاللُّعابِ. | Elle commence avec les dents et la salive. | It begins with chewing and saliva."
        - 5
      - - "مَتى أُنَظِّفُ أَسْناني لِأَحْمِيَها مِنَ التَّسَوُّسِ؟ | Quand me brosser les dents pour éviter les caries ? | When should I brush to prevent tooth decay?"
        - "كُلَّ صَباحٍ وَمَساءٍ | matin et soir | morning and evening"
        - "مَرَّةً في الْأُسْبوعِ | une fois par semaine | once a week"
        - "عِنْدَ الْأَلَمِ فَقَطْ | seulement si j’ai mal | only when they hurt"
        - "يَبْقى الطَّعامُ بَيْنَ الْأَسْنانِ كُلَّ يَوْمٍ. | Des restes se coincent chaque jour. | Bits of food get stuck every day."
        - "الْفُرْشاةُ تُزيلُ بَقايا الطَّعامِ وَالْجَراثيمَ. | Le brossage enlève les restes et les microbes. | Brushing removes leftovers and germs."
        - 5
      - - "لِماذا نَهْضِمُ الطَّعامَ؟ | Pourquoi digère-t-on ? | Why do we digest food?"
        - "لِيَسْتَفيدَ مِنْهُ الْجِسْمُ | pour nourrir le corps | to feed the body"
        - "لِنُنَظِّفَ أَسْنانَنا | pour nettoyer les dents | to clean the teeth"
        - "لِنَمْلَأَ الرِّئَتَيْنِ | pour remplir les poumons | to fill the lungs"
        - "مِنْ أَيْنَ تَأْتي قُوَّتي؟ | D’où viennent tes forces ? | Where does your strength come from?"
        - "الْهَضْمُ يُصَغِّرُ الْغِذاءَ لِيَمُرَّ إِلى الدَّمِ. | La digestion réduit les aliments pour qu’ils passent dans le sang. | Digestion breaks food down so it can enter the blood."
        - 5
items:
  - table: habits
    difficulty: 1
    prompt: "{action} هَلْ هَذا جَيِّدٌ لِلْهَضْمِ؟ | {action} Est-ce bon pour la digestion ? | {action} Is that good for digestion?"
    answer: "{verdict}"
    distractors: 1
    hint: "{clue}"
    explanation: "{fact}"
    picture: "{icon}"
  - table: organs
    difficulty: "{difficulty1}"
    prompt: "ما اسْمُ الْعُضْوِ رَقْمِ {label}؟ | Comment s’appelle l’organe {label} ? | What is organ {label} called?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{nameCapitalized}. {role}"
    picture: drawing/science/digestive-tract
  - table: teeth
    difficulty: 2
    prompt: "أَيُّ الْأَسْنانِ {job}؟ | Quelles dents {job} ? | Which teeth {job}?"
    answer: "{name}"
    distractors: 2
    hint: "{clue}"
    explanation: "{nameCapitalized} {job}. {clue}"
    picture: tooth
  - table: organs
    difficulty: 3
    prompt: "{role} ما هَذا الْعُضْوُ؟ | {role} Quel est cet organe ? | {role} Which organ is it?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{nameCapitalized}. {clue}"
  - table: route
    difficulty: 4
    prompt: "أَيُّ عُضْوٍ يَأْتي مُباشَرَةً بَعْدَ {start}؟ | Quel organe vient juste après {start} ? | Which organ comes right after {start}?"
    answer: "{next}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "بَعْدَ {start} يَتَقَدَّمُ الطَّعامُ، وَالْمَحَطَّةُ التّالِيَةُ: {next}. | Après {start}, les aliments entrent dans {next}. | After {start}, food enters {next}."
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "آكُلُ تُفّاحَةً. أُرَتِّبُ. | Je mange une pomme. Mets dans l’ordre. | I eat an apple. Put in order."
    sequence: ["أَقْضِمُ | je croque | I bite", "أَمْضَغُ | je mâche | I chew", "أَبْلَعُ | j’avale | I swallow"]
    hint: "أَبْدَأُ بِالْأَسْنانِ الْأَمامِيَّةِ. | Commence par les dents de devant. | Start with the front teeth."
    explanation: "أَقْطَعُ اللُّقْمَةَ وَأَطْحَنُها قَبْلَ بَلْعِها. | Je coupe et j’écrase la bouchée avant de l’avaler. | I cut and crush the mouthful before swallowing."
  - difficulty: 5
    prompt: "أُرَتِّبُ مَسارَ الطَّعامِ. | Remets le trajet des aliments dans l’ordre. | Put the path of food in order."
    sequence: ["الْفَمُ | la bouche | the mouth", "الْمَريءُ | l’œsophage | the food pipe", "الْمَعِدَةُ | l’estomac | the stomach", "الْمَعْيُ الدَّقيقُ | l’intestin grêle | the small intestine", "الْمَعْيُ الْغَليظُ | le gros intestin | the large intestine"]
    hint: "أَبْدَأُ مِنَ الْأَعْلى. | Commence par le haut. | Start at the top."
    explanation: "يَنْزِلُ الطَّعامُ إِلى الْمَعِدَةِ، ثُمَّ يَعْبُرُ الْمَعْيَ الدَّقيقَ فَالْغَليظَ. | Les aliments descendent à l’estomac, puis traversent l’intestin grêle et le gros intestin. | Food goes down to the stomach, then through the small and large intestines."
    explanationPicture: drawing/science/digestive-tract
  - difficulty: 5
    prompt: "ما رَقْمُ الْعُضْوِ الَّذي يَصِلُ الْفَمَ بِالْمَعِدَةِ؟ | Quel numéro porte l’organe qui relie la bouche à l’estomac ? | Which number marks the organ that links the mouth to the stomach?"
    number: 2
    hint: "أَبْحَثُ عَنْ أُنْبوبٍ مُسْتَقيمٍ. | Cherche un tube droit. | Look for a straight tube."
    explanation: "إِنَّهُ الْمَريءُ، وَهُوَ يَعْبُرُ الصَّدْرَ. | C’est l’œsophage, qui traverse la poitrine. | It is the food pipe, which runs through the chest."
    picture: drawing/science/digestive-tract
  - difficulty: 5
    prompt: "أَلْمِسُ الْعُضْوَ الَّذي يَمُرُّ مِنْهُ الطَّعامُ. | Touche l’organe où passent les aliments. | Tap the organ that food goes through."
    sentence: "الْقَلْبُ، <الْمَعِدَةُ>، الرِّئَةُ، الدِّماغُ | cœur, <estomac>, poumon, cerveau | heart, <stomach>, lung, brain"
    hint: "هُوَ في الْبَطْنِ. | Il est dans le ventre. | It is in the belly."
    explanation: "الْمَعِدَةُ جُزْءٌ مِنَ الْأُنْبوبِ الْهَضْمِيِّ. | L’estomac fait partie du tube digestif. | The stomach is part of the digestive tube."
