order: 1
title: "الْحَواسُّ الْخَمْسُ | Les cinq sens | The five senses"
remedial: science-0-five-senses
explanation: "حَواسّي خَمْسٌ: الْبَصَرُ وَالسَّمْعُ وَالشَّمُّ وَالذَّوْقُ وَاللَّمْسُ. لِكُلِّ حاسَّةٍ عُضْوٌ أُحافِظُ عَلَيْهِ. | J’ai cinq sens : la vue, l’ouïe, l’odorat, le goût et le toucher. Chaque sens a un organe que je protège. | I have five senses: sight, hearing, smell, taste and touch. Each has an organ that I look after."
example: "أَعْرِفُ أَنَّ الشّايَ حُلْوٌ بِحاسَّةِ الذَّوْقِ، وَعُضْوُها اللِّسانُ. | Je sais que le thé est sucré grâce au goût. Son organe est la langue. | I know tea is sweet through taste. Its organ is the tongue."
picture: ear
tables:
  senses:
    columns: [icon, sense, organ, clue, organCapitalized]
    rows:
      - - eye
        - "الْبَصَرِ | la vue | sight"
        - "الْعَيْنُ | l’œil | the eye"
        - "بِهَذِهِ الْحاسَّةِ أَعْرِفُ الْأَلْوانَ. | Ce sens reconnaît les couleurs. | This sense tells me about colours."
        - "الْعَيْنُ | L’œil | The eye"
      - - ear
        - "السَّمْعِ | l’ouïe | hearing"
        - "الْأُذُنُ | l’oreille | the ear"
        - "بِهَذِهِ الْحاسَّةِ أَعْرِفُ الْأَصْواتَ. | Ce sens reconnaît les sons. | This sense tells me about sounds."
        - "الْأُذُنُ | L’oreille | The ear"
      - - nose
        - "الشَّمِّ | l’odorat | smell"
        - "الْأَنْفُ | le nez | the nose"
        - "بِهَذِهِ الْحاسَّةِ أَعْرِفُ رائِحَةَ الْعِطْرِ. | Ce sens reconnaît les parfums. | This sense tells me about scents."
        - "الْأَنْفُ | Le nez | The nose"
      - - tongue
        - "الذَّوْقِ | le goût | taste"
        - "اللِّسانُ | la langue | the tongue"
        - "بِهَذِهِ الْحاسَّةِ أَعْرِفُ الْحُلْوَ وَالْمالِحَ. | Ce sens reconnaît le sucré et le salé. | This sense tells sweet from salty."
        - "اللِّسانُ | La langue | The tongue"
      - - raised-hand
        - "اللَّمْسِ | le toucher | touch"
        - "الْجِلْدُ | la peau | the skin"
        - "بِهَذِهِ الْحاسَّةِ أَعْرِفُ النّاعِمَ وَالْخَشِنَ. | Ce sens reconnaît le doux et le rugueux. | This sense tells smooth from rough."
        - "الْجِلْدُ | La peau | The skin"
  uses:
    columns: [objectIcon, action, icon, sense, organ, clue, actionCapitalized, difficulty1]
    rows:
      - - vertical-traffic-light
        - "أَعْرِفُ أَنَّ الضَّوْءَ أَحْمَرُ | je sais que le feu est rouge | I know the light is red"
        - eye
        - "الْبَصَرِ | la vue | sight"
        - "الْعَيْنُ | l’œil | the eye"
        - "أُفَكِّرُ في ما يَحْتاجُ إِلى الضَّوْءِ. | Pour ce sens, il faut de la lumière. | This sense needs light."
        - "أَعْرِفُ أَنَّ الضَّوْءَ أَحْمَرُ | Je sais que le feu est rouge | I know the light is red"
        - 1
      - - alarm-clock
        - "أَعْرِفُ أَنَّ الْمُنَبِّهَ يَرِنُّ | je sais que le réveil sonne | I know the alarm is ringing"
        - ear
        - "السَّمْعِ | l’ouïe | hearing"
        - "الْأُذُنُ | l’oreille | the ear"
        - "أُفَكِّرُ في الْأَصْواتِ. | Pense aux sons. | Think about sounds."
        - "أَعْرِفُ أَنَّ الْمُنَبِّهَ يَرِنُّ | Je sais que le réveil sonne | I know the alarm is ringing"
        - 1
      - - watermelon
        - "أَعْرِفُ أَنَّ الْبِطّيخَ حُلْوٌ | je sais que la pastèque est sucrée | I know the watermelon is sweet"
        - tongue
        - "الذَّوْقِ | le goût | taste"
        - "اللِّسانُ | la langue | the tongue"
        - "أُفَكِّرُ في ما داخِلَ فَمي. | Pense à l’intérieur de ta bouche. | Think of the inside of your mouth."
        - "أَعْرِفُ أَنَّ الْبِطّيخَ حُلْوٌ | Je sais que la pastèque est sucrée | I know the watermelon is sweet"
        - 1
      - - tulip
        - "أَعْرِفُ عِطْرَ الزَّهْرَةِ | je reconnais le parfum de la fleur | I recognise a flower’s perfume"
        - nose
        - "الشَّمِّ | l’odorat | smell"
        - "الْأَنْفُ | le nez | the nose"
        - "أُفَكِّرُ في الرَّوائِحِ. | Pense aux odeurs. | Think about scents."
        - "أَعْرِفُ عِطْرَ الزَّهْرَةِ | Je reconnais le parfum de la fleur | I recognise a flower’s perfume"
        - 2
      - - yarn
        - "أَعْرِفُ أَنَّ الصّوفَ ناعِمٌ | je sais que la laine est douce | I know wool is soft"
        - raised-hand
        - "اللَّمْسِ | le toucher | touch"
        - "الْجِلْدُ | la peau | the skin"
        - "أُفَكِّرُ في أَصابِعي. | Pense à tes doigts. | Think of your fingers."
        - "أَعْرِفُ أَنَّ الصّوفَ ناعِمٌ | Je sais que la laine est douce | I know wool is soft"
        - 2
      - - mosque
        - "أَعْرِفُ صَوْتَ الْمُؤَذِّنِ | je reconnais la voix du muezzin | I recognise the muezzin’s voice"
        - ear
        - "السَّمْعِ | l’ouïe | hearing"
        - "الْأُذُنُ | l’oreille | the ear"
        - "أُفَكِّرُ في الْأَصْواتِ. | Pense aux sons. | Think about sounds."
        - "أَعْرِفُ صَوْتَ الْمُؤَذِّنِ | Je reconnais la voix du muezzin | I recognise the muezzin’s voice"
        - 2
      - - star
        - "أَعُدُّ النُّجومَ | je compte les étoiles | I count the stars"
        - eye
        - "الْبَصَرِ | la vue | sight"
        - "الْعَيْنُ | l’œil | the eye"
        - "أُفَكِّرُ في ما يَحْتاجُ إِلى الضَّوْءِ. | Pour ce sens, il faut de la lumière. | This sense needs light."
        - "أَعُدُّ النُّجومَ | Je compte les étoiles | I count the stars"
        - 2
      - - olive
        - "أَعْرِفُ أَنَّ الزَّيْتونَ مالِحٌ | je sais que l’olive est salée | I know the olive is salty"
        - tongue
        - "الذَّوْقِ | le goût | taste"
        - "اللِّسانُ | la langue | the tongue"
        - "أُفَكِّرُ في ما داخِلَ فَمي. | Pense à l’intérieur de ta bouche. | Think of the inside of your mouth."
        - "أَعْرِفُ أَنَّ الزَّيْتونَ مالِحٌ | Je sais que l’olive est salée | I know the olive is salty"
        - 2
      - - bathtub
        - "أَعْرِفُ أَنَّ ماءَ الْحَمّامِ دافِئٌ | je sais que l’eau du bain est tiède | I know the bath is warm"
        - raised-hand
        - "اللَّمْسِ | le toucher | touch"
        - "الْجِلْدُ | la peau | the skin"
        - "أُفَكِّرُ في أَصابِعي. | Pense à tes doigts. | Think of your fingers."
        - "أَعْرِفُ أَنَّ ماءَ الْحَمّامِ دافِئٌ | Je sais que l’eau du bain est tiède | I know the bath is warm"
        - 2
      - - cooking
        - "أَعْرِفُ رائِحَةَ الطَّبْخِ مِنْ بَعيدٍ | je reconnais de loin l’odeur du repas | I notice the scent of cooking from afar"
        - nose
        - "الشَّمِّ | l’odorat | smell"
        - "الْأَنْفُ | le nez | the nose"
        - "أُفَكِّرُ في الرَّوائِحِ. | Pense aux odeurs. | Think about scents."
        - "أَعْرِفُ رائِحَةَ الطَّبْخِ مِنْ بَعيدٍ | Je reconnais de loin l’odeur du repas | I notice the scent of cooking from afar"
        - 3
      - - backpack
        - "أَجِدُ مِمْحاتي في الْمِحْفَظَةِ دونَ أَنْ أَنْظُرَ | je trouve ma gomme dans le sac sans regarder | I find my rubber in my bag without looking"
        - raised-hand
        - "اللَّمْسِ | le toucher | touch"
        - "الْجِلْدُ | la peau | the skin"
        - "أُفَكِّرُ في أَصابِعي. | Pense à tes doigts. | Think of your fingers."
        - "أَجِدُ مِمْحاتي في الْمِحْفَظَةِ دونَ أَنْ أَنْظُرَ | Je trouve ma gomme dans le sac sans regarder | I find my rubber in my bag without looking"
        - 3
      - - telephone
        - "أَعْرِفُ مَنْ يُكَلِّمُني في الْهاتِفِ | je reconnais qui me parle au téléphone | I know who is talking on the phone"
        - ear
        - "السَّمْعِ | l’ouïe | hearing"
        - "الْأُذُنُ | l’oreille | the ear"
        - "أُفَكِّرُ في الْأَصْواتِ. | Pense aux sons. | Think about sounds."
        - "أَعْرِفُ مَنْ يُكَلِّمُني في الْهاتِفِ | Je reconnais qui me parle au téléphone | I know who is talking on the phone"
        - 3
      - - salt
        - "أُفَرِّقُ بَيْنَ ماءٍ مالِحٍ وَماءٍ حُلْوٍ | je distingue l’eau salée de l’eau sucrée | I tell salty water from sweet water"
        - tongue
        - "الذَّوْقِ | le goût | taste"
        - "اللِّسانُ | la langue | the tongue"
        - "أُفَكِّرُ في ما داخِلَ فَمي. | Pense à l’intérieur de ta bouche. | Think of the inside of your mouth."
        - "أُفَرِّقُ بَيْنَ ماءٍ مالِحٍ وَماءٍ حُلْوٍ | Je distingue l’eau salée de l’eau sucrée | I tell salty water from sweet water"
        - 3
  aids:
    columns: [objectIcon, question, icon, sense, organ, fact, difficulty1]
    rows:
      - - sunglasses
        - "ماذا تَحْمي النَّظّارَةُ الشَّمْسِيَّةُ؟ | Que protègent les lunettes de soleil ? | What do sunglasses protect?"
        - eye
        - "الْبَصَرِ | la vue | sight"
        - "الْعَيْنُ | l’œil | the eye"
        - "الضَّوْءُ الْقَوِيُّ يُؤْذي الْعَيْنَ. | La lumière forte abîme les yeux. | Strong light harms the eyes."
        - 3
      - - loudspeaker
        - "ماذا يُؤْذي الضَّجيجُ الْقَوِيُّ؟ | Qu’est-ce qu’un bruit très fort abîme ? | What does very loud noise harm?"
        - ear
        - "السَّمْعِ | l’ouïe | hearing"
        - "الْأُذُنُ | l’oreille | the ear"
        - "الضَّجيجُ يُضْعِفُ السَّمْعَ. | Le bruit affaiblit l’ouïe. | Noise weakens hearing."
        - 4
      - - gloves
        - "ماذا تَحْمي الْقُفّازاتُ؟ | Que protègent les gants ? | What do gloves protect?"
        - raised-hand
        - "اللَّمْسِ | le toucher | touch"
        - "الْجِلْدُ | la peau | the skin"
        - "الْقُفّازاتُ تَحْمي جِلْدَ الْيَدِ. | Les gants protègent la peau des mains. | Gloves protect the skin of the hands."
        - 4
      - - hot-beverage
        - "شَرِبْتُ شاياً ساخِناً جِدّاً. ماذا يُؤْلِمُني؟ | J’ai bu un thé brûlant. Où ai-je mal ? | I drank very hot tea. What hurts?"
        - tongue
        - "الذَّوْقِ | le goût | taste"
        - "اللِّسانُ | la langue | the tongue"
        - "الشَّرابُ السّاخِنُ جِدّاً يُحْرِقُ اللِّسانَ. | Une boisson trop chaude brûle la langue. | A very hot drink burns the tongue."
        - 4
      - - sneezing-face
        - "لا أَشُمُّ شَيْئاً. أَيُّ عُضْوٍ مَسْدودٌ؟ | Je ne sens plus les odeurs. Quel organe est bouché ? | I cannot smell. Which organ is blocked?"
        - nose
        - "الشَّمِّ | l’odorat | smell"
        - "الْأَنْفُ | le nez | the nose"
        - "الزُّكامُ يَسُدُّ الْأَنْفَ. | Le rhume bouche le nez. | A cold blocks the nose."
        - 4
      - - magnifying-glass-tilted-left
        - "أَيَّ عُضْوٍ تُساعِدُ الْعَدَسَةُ الْمُكَبِّرَةُ؟ | Quel organe la loupe aide-t-elle ? | Which organ does a magnifying glass help?"
        - eye
        - "الْبَصَرِ | la vue | sight"
        - "الْعَيْنُ | l’œil | the eye"
        - "بِالْعَدَسَةِ أَرى الْأَشْياءَ الصَّغيرَةَ. | La loupe aide à voir les petites choses. | It helps me see small things."
        - 4
      - - stethoscope
        - "أَيَّ عُضْوٍ تُساعِدُ سَمّاعَةُ الطَّبيبِ؟ | Le médecin écoute le cœur avec un stéthoscope. Quel organe utilise-t-il ? | A doctor listens through a stethoscope. Which organ is the doctor using?"
        - ear
        - "السَّمْعِ | l’ouïe | hearing"
        - "الْأُذُنُ | l’oreille | the ear"
        - "بِها يَسْمَعُ الطَّبيبُ الْقَلْبَ. | Le médecin écoute le cœur avec. | The doctor listens to the heart with it."
        - 5
      - - open-book
        - "بِماذا يَقْرَأُ الْكَفيفُ الْحُروفَ الْبارِزَةَ؟ | Avec quoi un aveugle lit-il les lettres en relief ? | What does a blind person use to read raised letters?"
        - raised-hand
        - "اللَّمْسِ | le toucher | touch"
        - "الْجِلْدُ | la peau | the skin"
        - "يَلْمَسُ الْحُروفَ بِأَصابِعِهِ. | Il touche les lettres du bout des doigts. | They feel the letters with their fingertips."
        - 5
      - - guide-dog
        - "بِماذا يَتْبَعُ الْكَلْبُ الرّائِحَةَ؟ | Avec quoi le chien suit-il une odeur ? | What does a dog use to follow a scent?"
        - nose
        - "الشَّمِّ | l’odorat | smell"
        - "الْأَنْفُ | le nez | the nose"
        - "حاسَّةُ الشَّمِّ عِنْدَ الْكَلْبِ قَوِيَّةٌ. | Le chien a un très bon odorat. | Dogs have a very good sense of smell."
        - 5
items:
  - table: senses
    difficulty: 1
    prompt: "ما عُضْوُ حاسَّةِ *{sense}*؟ | À quel organe correspond *{sense}* ? | Which organ is for *{sense}*?"
    answer: ":{icon}: {organ}"
    distractors: 2
    hint: "{clue}"
    explanation: "{organ} عُضْوُ {sense}. | {organCapitalized} est l’organe de ce sens : {sense}. | {organCapitalized} is the organ of {sense}."
    hideOptionText: true
  - table: uses
    difficulty: "{difficulty1}"
    prompt: "{action}. بِأَيِّ عُضْوٍ؟ | {actionCapitalized}. Avec quel organe ? | {actionCapitalized}. With which organ?"
    answer: ":{icon}: {organ}"
    distractors: 2
    hint: "{clue}"
    explanation: "{action} بِحاسَّةِ {sense}. | {actionCapitalized} : j’utilise {sense}. | {actionCapitalized}: I use my sense of {sense}."
    picture: "{objectIcon}"
    hideOptionText: true
  - table: aids
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: ":{icon}: {organ}"
    distractors: 2
    hint: "أُفَكِّرُ في حاسَّةِ {sense}. | Pense à ce sens : {sense}. | Think about {sense}."
    explanation: "{fact}"
    picture: "{objectIcon}"
    hideOptionText: true
  - difficulty: 5
    prompt: "كَمْ حاسَّةً لي؟ | Combien de sens as-tu ? | How many senses do you have?"
    number: 5
    hint: "أَرْفَعُ إِصْبَعاً لِكُلِّ حاسَّةٍ. | Lève un doigt pour chaque sens. | Raise a finger for each sense."
    explanation: "الْبَصَرُ وَالسَّمْعُ وَالشَّمُّ وَالذَّوْقُ وَاللَّمْسُ. | La vue, l’ouïe, l’odorat, le goût et le toucher. | Sight, hearing, smell, taste and touch."
  - difficulty: 5
    prompt: "أَرى الْبُرْتُقالَةَ وَأَشُمُّها وَأَتَذَوَّقُها. كَمْ حاسَّةً ذَكَرْتُ؟ | Je vois l’orange, je sens son odeur et je la goûte. Combien de sens ai-je cités ? | I see, smell and taste an orange. How many senses did I name?"
    number: 3
    hint: "أَرْفَعُ إِصْبَعاً لِكُلِّ حاسَّةٍ. | Lève un doigt pour chaque sens. | Raise a finger for each sense."
    explanation: "الْبَصَرُ وَالشَّمُّ وَالذَّوْقُ. | La vue, l’odorat et le goût. | Sight, smell and taste."
    picture: tangerine
  - difficulty: 5
    prompt: "أُشاهِدُ الرُّسومَ وَأَسْتَمِعُ إِلَيْها. كَمْ حاسَّةً أَسْتَعْمِلُ؟ | Je regarde et j’écoute un dessin animé. Combien de sens me servent ? | I watch and listen to a cartoon. How many senses do I use?"
    number: 2
    hint: "أَرْفَعُ إِصْبَعاً لِكُلِّ حاسَّةٍ. | Lève un doigt pour chaque sens. | Raise a finger for each sense."
    explanation: "الْبَصَرُ وَالسَّمْعُ. | La vue et l’ouïe. | Sight and hearing."
    picture: television
  - difficulty: 5
    prompt: "أُرَتِّبُ أَعْضاءَ السَّمْعِ، ثُمَّ الشَّمِّ، ثُمَّ الْبَصَرِ. | Range les organes : l’ouïe, puis l’odorat, puis la vue. | Order the organs: hearing, then smell, then sight."
    sequence: [":ear: الْأُذُنُ | l’oreille | the ear", ":nose: الْأَنْفُ | le nez | the nose", ":eye: الْعَيْنُ | l’œil | the eye"]
    hint: "أَبْدَأُ بِعُضْوِ الْأَصْواتِ. | Commence par l’organe des sons. | Start with the organ for sounds."
    explanation: "الْأُذُنُ لِلسَّمْعِ، وَالْأَنْفُ لِلشَّمِّ، وَالْعَيْنُ لِلْبَصَرِ. | L’oreille entend, le nez sent, l’œil voit. | The ear hears, the nose smells, the eye sees."
    hideOptionText: true
  - difficulty: 5
    prompt: "أُرَتِّبُ أَعْضاءَ الْبَصَرِ، ثُمَّ اللَّمْسِ، ثُمَّ الذَّوْقِ. | Range les organes : la vue, puis le toucher, puis le goût. | Order the organs: sight, then touch, then taste."
    sequence: [":eye: الْعَيْنُ | l’œil | the eye", ":raised-hand: الْجِلْدُ | la peau | the skin", ":tongue: اللِّسانُ | la langue | the tongue"]
    hint: "أَبْدَأُ بِعُضْوِ الْأَلْوانِ. | Commence par l’organe des couleurs. | Start with the organ for colours."
    explanation: "الْعَيْنُ لِلْبَصَرِ، وَالْجِلْدُ لِلَّمْسِ، وَاللِّسانُ لِلذَّوْقِ. | L’œil voit, la peau touche, la langue goûte. | The eye sees, the skin feels, the tongue tastes."
    hideOptionText: true
