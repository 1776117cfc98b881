order: 1
title: "الْحَواسُّ وَالصَّوْتُ | Les sens et le son | Senses and sound"
remedial: science-1-five-senses
explanation: "تُخْبِرُني حَواسّي بِما حَوْلي. يَنْشَأُ الصَّوْتُ عِنْدَما يَهْتَزُّ جِسْمٌ، وَيَكونُ قَوِيّاً أَوْ خافِتاً. | Mes sens me renseignent sur ce qui m’entoure. Un son naît quand un objet vibre. Il peut être fort ou faible. | My senses tell me about the world. A sound is made when something vibrates. It can be loud or quiet."
example: "أَضْرِبُ الطَّبْلَ فَيَهْتَزُّ جِلْدُهُ، وَأَسْمَعُ صَوْتَهُ. | Je frappe le tambour : sa peau vibre et j’entends un son. | I hit a drum: its skin vibrates and I hear a sound."
picture: drum
tables:
  facts:
    columns: [icon, fact, sense, organ]
    rows:
      - [tomato, "الطَّماطِمُ حَمْراءُ. | La tomate est rouge. | The tomato is red.", "الْبَصَرُ | la vue | sight", "الْعَيْنُ | les yeux | my eyes"]
      - [bell, "الْجَرَسُ يَرِنُّ. | La cloche sonne. | The bell is ringing.", "السَّمْعُ | l’ouïe | hearing", "الْأُذُنُ | les oreilles | my ears"]
      - [honey-pot, "الْعَسَلُ حُلْوٌ. | Le miel est sucré. | The honey is sweet.", "الذَّوْقُ | le goût | taste", "اللِّسانُ | la langue | my tongue"]
      - [rose, "الْوَرْدَةُ عَطِرَةٌ. | La rose est parfumée. | The rose is fragrant.", "الشَّمُّ | l’odorat | smell", "الْأَنْفُ | le nez | my nose"]
      - [rabbit, "الْفَرْوُ ناعِمٌ. | La fourrure est douce. | The fur is soft.", "اللَّمْسُ | le toucher | touch", "الْجِلْدُ | la peau | my skin"]
      - [cloud-with-lightning, "الرَّعْدُ يُدَوّي. | Le tonnerre gronde. | The thunder rumbles.", "السَّمْعُ | l’ouïe | hearing", "الْأُذُنُ | les oreilles | my ears"]
  volumes:
    columns: [icon, sound, volume, fact, soundCapitalized, difficulty1]
    rows:
      - - airplane-departure
        - "صَوْتُ الطّائِرَةِ | le bruit d’un avion qui décolle | a plane taking off"
        - "قَوِيٌّ | fort | loud"
        - "نَسْمَعُهُ مِنْ بَعيدٍ. | On l’entend de très loin. | We hear it from far away."
        - "صَوْتُ الطّائِرَةِ | Le bruit d’un avion qui décolle | A plane taking off"
        - 1
      - - shushing-face
        - "صَوْتُ الْهَمْسِ | un chuchotement | a whisper"
        - "خافِتٌ | faible | quiet"
        - "لا نَسْمَعُهُ إِلّا مِنْ قَريبٍ. | On ne l’entend que de près. | We only hear it up close."
        - "صَوْتُ الْهَمْسِ | Un chuchotement | A whisper"
        - 1
      - - ambulance
        - "صَوْتُ صَفّارَةِ الْإِسْعافِ | le son d’une sirène | a siren"
        - "قَوِيٌّ | fort | loud"
        - "يُنَبِّهُ الشّارِعَ كُلَّهُ. | Il avertit toute la rue. | It warns the whole street."
        - "صَوْتُ صَفّارَةِ الْإِسْعافِ | Le son d’une sirène | A siren"
        - 2
      - - watch
        - "صَوْتُ ساعَةِ الْيَدِ | le tic-tac d’une montre | the tick of a watch"
        - "خافِتٌ | faible | quiet"
        - "أُقَرِّبُها مِنْ أُذُني لِأَسْمَعَهُ. | Il faut approcher l’oreille. | I must put my ear close."
        - "صَوْتُ ساعَةِ الْيَدِ | Le tic-tac d’une montre | The tick of a watch"
        - 2
      - - lion
        - "زَئيرُ الْأَسَدِ | le rugissement du lion | a lion’s roar"
        - "قَوِيٌّ | fort | loud"
        - "يَصِلُ إِلى مَسافَةٍ بَعيدَةٍ. | Il porte très loin. | It carries a long way."
        - "زَئيرُ الْأَسَدِ | Le rugissement du lion | A lion’s roar"
        - 2
  instruments:
    columns: [icon, name, gesture, part, clue, gestureCapitalized, difficulty1, difficulty2]
    rows:
      - - drum
        - "الطَّبْلِ | du tambour | the drum"
        - "أَضْرِبُ | je frappe | I strike it"
        - "الْجِلْدُ | la peau | the skin"
        - "أَسْتَعْمِلُ عَصَوَيْنِ. | J’utilise deux baguettes. | I use two sticks."
        - "أَضْرِبُ | Je frappe | I strike it"
        - 2
        - 3
      - - flute
        - "النّايِ | de la flûte | the flute"
        - "أَنْفُخُ | je souffle | I blow into it"
        - "الْهَواءُ داخِلَ الْآلَةِ | l’air à l’intérieur | the air inside"
        - "أُقَرِّبُ الْآلَةَ مِنْ فَمي. | Je l’approche de ma bouche. | I hold it to my mouth."
        - "أَنْفُخُ | Je souffle | I blow into it"
        - 2
        - 3
      - - guitar
        - "الْقيثارَةِ | de la guitare | the guitar"
        - "أَنْقُرُ الْأَوْتارَ | je pince les cordes | I pluck it"
        - "الْأَوْتارُ | les cordes | the strings"
        - "أَنْظُرُ إِلى ما يَمْتَدُّ عَلى طولِها. | Regarde ce qui est tendu le long du manche. | Look at what is stretched along the neck."
        - "أَنْقُرُ الْأَوْتارَ | Je pince les cordes | I pluck it"
        - 2
        - 3
      - - banjo
        - "الْبانْجو | du banjo | the banjo"
        - "أَنْقُرُ الْأَوْتارَ | je pince les cordes | I pluck it"
        - "الْأَوْتارُ | les cordes | the strings"
        - "هُوَ يُشْبِهُ الْعودَ. | Il ressemble au luth. | It is like a lute."
        - "أَنْقُرُ الْأَوْتارَ | Je pince les cordes | I pluck it"
        - 3
        - 3
      - - long-drum
        - "الطَّعْريجَةِ | de la taârija | the taarija"
        - "أَضْرِبُ | je frappe | I strike it"
        - "الْجِلْدُ | la peau | the skin"
        - "يَدي تَنْزِلُ عَلى غِشاءٍ مَشْدودٍ. | Ma main tombe sur le dessus bien tendu. | My hand lands on its tight top."
        - "أَضْرِبُ | Je frappe | I strike it"
        - 3
        - 4
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "أَضْرِبُ الطَّبْلَ بِقُوَّةٍ أَكْبَرَ. ماذا يَحْدُثُ لِلصَّوْتِ؟ | Je frappe le tambour plus fort. Que fait le son ? | I hit the drum harder. What happens to the sound?"
        - "يَقْوى | il augmente | it gets louder"
        - "يَضْعُفُ | il diminue | it gets quieter"
        - "لا يَتَغَيَّرُ | il ne change pas | it stays the same"
        - "يَهْتَزُّ الْجِلْدُ أَكْثَرَ. | La peau bouge davantage. | The skin moves more."
        - "الِاهْتِزازُ الْكَبيرُ يُعْطي صَوْتاً قَوِيّاً. | Une grande vibration donne un son fort. | A big vibration makes a loud sound."
        - 4
      - - "أَبْتَعِدُ عَنِ الْمِذْياعِ. كَيْفَ أَسْمَعُ صَوْتَهُ؟ | Je m’éloigne de la radio. Le son paraît… | I walk away from the radio. It sounds…"
        - "أَضْعَفَ | plus faible | quieter"
        - "أَقْوى | plus fort | louder"
        - "أَسْرَعَ | plus rapide | faster"
        - "أَتَذَكَّرُ مَنْ يُناديني مِنْ بَعيدٍ. | Pense à un ami qui t’appelle de loin. | Think of a friend calling from far away."
        - "يَضْعُفُ الصَّوْتُ مَعَ الْمَسافَةِ. | Le son faiblit avec la distance. | Sound fades with distance."
        - 4
      - - "أُمْسِكُ وَتَراً يَهْتَزُّ. ماذا يَحْدُثُ لِلصَّوْتِ؟ | Je bloque une corde qui vibre. Que fait le son ? | I hold a vibrating string still. What does the sound do?"
        - "يَتَوَقَّفُ | il s’arrête | it stops"
        - "يَقْوى | il augmente | it gets louder"
        - "يَسْتَمِرُّ | il continue | it carries on"
        - "هَلْ ما زالَ الْوَتَرُ يَتَحَرَّكُ؟ | La corde bouge-t-elle encore ? | Is the string still moving?"
        - "لا صَوْتَ دونَ اهْتِزازٍ. | Sans vibration, pas de son. | No vibration means no sound."
        - 4
      - - "أَضَعُ أَرُزّاً عَلى الطَّبْلِ وَأَضْرِبُهُ. ماذا تَفْعَلُ الْحَبّاتُ؟ | Je pose du riz sur un tambour et je frappe. Que font les grains ? | I put rice on a drum and hit it. What do the grains do?"
        - "تَقْفِزُ | ils sautent | they jump"
        - "تَبْقى ساكِنَةً | ils restent immobiles | they stay still"
        - "تَلْتَصِقُ | ils se collent | they stick"
        - "ماذا يَفْعَلُ جِلْدُ الطَّبْلِ؟ | Que fait la peau du tambour ? | What does the drum skin do?"
        - "الْجِلْدُ الْمُهْتَزُّ يَدْفَعُ الْحَبّاتِ. | La peau qui vibre pousse les grains. | The vibrating skin pushes the grains."
        - 5
      - - "كَيْفَ أَحْمي سَمْعي؟ | Comment protéger mon ouïe ? | How do I protect my hearing?"
        - "أَخْفِضُ الصَّوْتَ | je baisse le son | I turn the sound down"
        - "أُدْخِلُ عوداً في أُذُني | je mets un bâton dans l’oreille | I put a stick in my ear"
        - "أَقْتَرِبُ مِنَ الْمُكَبِّرِ | je reste près du haut-parleur | I sit by the loudspeaker"
        - "داخِلُ الْأُذُنِ رَقيقٌ جِدّاً. | L’intérieur de l’oreille est fragile. | The inside of the ear is delicate."
        - "الضَّجيجُ وَالْأَشْياءُ الْحادَّةُ تُؤْذي الْأُذُنَ. | Le bruit et les objets pointus abîment l’oreille. | Noise and pointed things harm the ear."
        - 5
      - - "أَيُّ صَوْتٍ حادٌّ؟ | Quel son est aigu ? | Which sound is high-pitched?"
        - "زَقْزَقَةُ الْعُصْفورِ | le chant du moineau | a sparrow’s chirp"
        - "خُوارُ الْبَقَرَةِ | le cri de la vache | a cow’s moo"
        - "زَئيرُ الْأَسَدِ | le rugissement du lion | a lion’s roar"
        - "أَبْحَثُ عَنْ صَوْتٍ يُشْبِهُ الصَّفّارَةَ. | Cherche un son proche du sifflet. | Look for a sound like a whistle."
        - "صَوْتُ الْعُصْفورِ حادٌّ، وَالْآخَرانِ غَليظانِ. | Le moineau a un son aigu. Les deux autres sont graves. | The chirp is high. The other two are low."
        - 5
      - - "أَلْمِسُ حَنْجَرَتي وَأَنا أَتَكَلَّمُ. بِماذا أُحِسُّ؟ | Je touche ma gorge en parlant. Que sentent mes doigts ? | I touch my throat as I speak. What do I feel?"
        - "بِاهْتِزازٍ | une vibration | a vibration"
        - "بِبُرودَةٍ | du froid | cold"
        - "بِريحٍ | du vent | a breeze"
        - "أُجَرِّبُ وَأَقولُ «آآآ». | Essaie en disant « aaa ». | Try it and say “aaa”."
        - "تَهْتَزُّ الْحِبالُ الصَّوْتِيَّةُ فَيَخْرُجُ صَوْتي. | Mes cordes vocales vibrent et font ma voix. | My vocal cords vibrate to make my voice."
        - 5
      - - "أَيُّ حاسَّةٍ تُنَبِّهُني إِلى سَيّارَةٍ خَلْفي؟ | Quel sens m’avertit d’une voiture derrière moi ? | Which sense warns me of a car behind me?"
        - "السَّمْعُ | l’ouïe | hearing"
        - "الْبَصَرُ | la vue | sight"
        - "الذَّوْقُ | le goût | taste"
        - "الْمُحَرِّكُ يَهْتَزُّ. | Le moteur fait du bruit. | The engine makes a noise."
        - "أَسْمَعُ الْأَصْواتَ مِنْ كُلِّ الْجِهاتِ. | J’entends les sons de tous les côtés. | I hear sounds from every side."
        - 5
items:
  - table: facts
    difficulty: 1
    prompt: "{fact} بِأَيِّ حاسَّةٍ أَعْرِفُ ذَلِكَ؟ | {fact} Quel sens me le dit ? | {fact} Which sense tells me that?"
    answer: "{sense}"
    distractors: 2
    hint: "الْعُضْوُ الَّذي يُساعِدُني: {organ}. | J’utilise {organ}. | I use {organ}."
    explanation: "الْحاسَّةُ هِيَ {sense}، وَعُضْوُها {organ}. | C’est {sense} : j’utilise {organ}. | It is {sense}: I use {organ}."
    picture: "{icon}"
  - table: volumes
    difficulty: "{difficulty1}"
    prompt: "هَلْ {sound} قَوِيٌّ أَمْ خافِتٌ؟ | {soundCapitalized} est-il fort ou faible ? | Is {sound} loud or quiet?"
    answer: "{volume}"
    distractors: 1
    hint: "هَلْ يُسْمَعُ {sound} مِنْ بَعيدٍ؟ | Entend-on {sound} de loin ? | Can you hear {sound} from far away?"
    explanation: "{soundCapitalized} {volume}. {fact} | Ce son est {volume}. {fact} | This sound is {volume}. {fact}"
    picture: "{icon}"
  - table: instruments
    difficulty: "{difficulty1}"
    prompt: "كَيْفَ أُصْدِرُ صَوْتَ {name}؟ | Comment est-ce que je joue {name} ? | How do I play {name}?"
    answer: "{gesture}"
    distractors: 2
    hint: "{clue}"
    explanation: "{gesture}، فَيَحْدُثُ اهْتِزازٌ يُعْطي الصَّوْتَ. | {gestureCapitalized} : cela crée une vibration, donc un son. | {gestureCapitalized}, and the vibration makes a sound."
    picture: "{icon}"
  - table: instruments
    difficulty: "{difficulty2}"
    prompt: "ما الَّذي يَهْتَزُّ أَوَّلاً لِيُعْطِيَ صَوْتَ {name}؟ | Qu’est-ce qui vibre en premier pour faire le son {name} ? | What vibrates first to make the sound of {name}?"
    answer: "{part}"
    distractors: 2
    hint: "{clue}"
    explanation: "مَصْدَرُ صَوْتِ {name}: {part}. | Ce qui vibre et fait le son {name} : {part}. | The sound of {name} comes from {part}."
    picture: "{icon}"
  - difficulty: 4
    prompt: "أُرَتِّبُ مِنَ الْأَخْفَتِ إِلى الْأَقْوى. | Range du plus faible au plus fort. | Order from quietest to loudest."
    sequence: ["أَهْمِسُ | je chuchote | whispering", "أَتَكَلَّمُ | je parle | talking", "أَصْرُخُ | je crie | shouting"]
    hint: "كَيْفَ أَقولُ سِرّاً؟ | Comment dis-tu un secret ? | How do you tell a secret?"
    explanation: "الْهَمْسُ يُسْمَعُ مِنْ قَريبٍ، وَالصُّراخُ مِنْ بَعيدٍ. | Un chuchotement s’entend de près, un cri de loin. | A whisper is heard up close, a shout from afar."
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "كَيْفَ أَسْمَعُ الْجَرَسَ؟ أُرَتِّبُ. | Comment le son de la cloche m’arrive-t-il ? Mets dans l’ordre. | How do I hear a bell? Put in order."
    sequence: ["أَضْرِبُ الْجَرَسَ | Je frappe la cloche. | I strike the bell.", "يَهْتَزُّ الْجَرَسُ | La cloche vibre. | The bell vibrates.", "يَنْتَقِلُ الصَّوْتُ في الْهَواءِ | Le son traverse l’air. | Sound crosses the air.", "يَصِلُ إِلى أُذُني | Il arrive à mon oreille. | It reaches my ear."]
    hint: "أَبْدَأُ بِحَرَكَةِ يَدي. | Commence par le geste. | Start with the action of your hand."
    explanation: "يَنْشَأُ الصَّوْتُ عَنِ الِاهْتِزازِ، ثُمَّ يَنْتَقِلُ إِلى الْأُذُنِ. | Le son naît d’une vibration, puis voyage jusqu’à l’oreille. | Sound starts with a vibration, then travels to the ear."
  - difficulty: 5
    prompt: "أَلْمِسُ الْكَلِمَةَ الَّتي تَدُلُّ عَلى صَوْتٍ. | Touche le mot qui désigne un son. | Tap the word that names a sound."
    sentence: "أَيْقَظَني <نُباحُ> كَلْبٍ أَسْوَدَ. | Le chien noir me réveille par un <aboiement>. | The black dog gives a <bark>."
    hint: "ما الَّذي يَصِلُ إِلى الْأُذُنِ؟ | Qu’est-ce qui arrive à l’oreille ? | What reaches the ear?"
    explanation: "أَسْمَعُ النُّباحَ، وَأَرى اللَّوْنَ. | J’entends l’aboiement. Je vois la couleur. | I hear the bark. I see the colour."
  - difficulty: 5
    prompt: "أَلْمِسُ الصِّفَةَ الَّتي أَعْرِفُها بِالذَّوْقِ. | Touche la qualité que le goût me fait connaître. | Tap the describing word that I learn by taste."
    sentence: "اللَّيْمونُ أَصْفَرُ <حامِضٌ> أَمْلَسُ. | Le citron est jaune, <acide> et lisse. | The lemon is yellow, <sour> and smooth."
    hint: "ماذا يُخْبِرُني لِساني؟ | Que te dit ta langue ? | What does your tongue tell you?"
    explanation: "اللِّسانُ يَعْرِفُ الْحُموضَةَ، وَالْعَيْنُ تَعْرِفُ اللَّوْنَ. | La langue sent l’acidité, l’œil voit la couleur. | The tongue tastes sourness and the eye sees colour."
