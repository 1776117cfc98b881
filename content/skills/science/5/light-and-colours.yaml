order: 4
title: "الضوء والألوان | Lumière et couleurs | Light and colours"
explanation: "ينتشر الضوء في خط مستقيم، ونرى الجسم حين يصل ضوء منه إلى العين. الضوء الأبيض مركب من ألوان قوس قزح. الجسم الملون يرسل لونه ويمتص الألوان الأخرى. | La lumière va en ligne droite, et on voit un objet quand sa lumière arrive à l’œil. La lumière blanche contient les couleurs de l’arc-en-ciel. Un objet coloré renvoie sa couleur et absorbe les autres. | Light travels in straight lines, and we see an object when light from it reaches the eye. White light contains the colours of the rainbow. A coloured object reflects its colour and absorbs the rest."
example: "تبدو الطماطم حمراء لأنها ترسل الضوء الأحمر وتمتص الباقي. | Une tomate paraît rouge, car elle renvoie la lumière rouge et absorbe le reste. | A tomato looks red because it reflects red light and absorbs the rest."
picture: rainbow
tables:
  sources:
    columns: [icon, name, kind, clue, nameCapitalized]
    rows:
      - - sun
        - "قرص الشمس | le Soleil | the Sun"
        - "ينتج ضوءه | produit sa lumière | makes its own light"
        - "هو نجم شديد الحرارة. | C’est une étoile très chaude. | It is a very hot star."
        - "قرص الشمس | Le Soleil | The Sun"
      - - full-moon
        - "القمر | la Lune | the Moon"
        - "يعكس ضوءا يصله | renvoie la lumière reçue | reflects light it receives"
        - "هو كرة من الصخر. | C’est une boule de roche. | It is a ball of rock."
        - "القمر | La Lune | The Moon"
      - - candle
        - "لهب الشمعة | une flamme | a flame"
        - "ينتج ضوءه | produit sa lumière | makes its own light"
        - "أراه في غرفة مظلمة. | On la voit dans le noir. | It can be seen in the dark."
        - "لهب الشمعة | Une flamme | A flame"
      - - mirror
        - "سطح المرآة | un miroir | a mirror"
        - "يعكس ضوءا يصله | renvoie la lumière reçue | reflects light it receives"
        - "لا أراه في ظلام تام. | On ne le voit pas dans le noir complet. | It cannot be seen in total darkness."
        - "سطح المرآة | Un miroir | A mirror"
      - - ringed-planet
        - "كوكب زحل | la planète Saturne | the planet Saturn"
        - "يعكس ضوءا يصله | renvoie la lumière reçue | reflects light it receives"
        - "هو ليس نجما. | Ce n’est pas une étoile. | It is not a star."
        - "كوكب زحل | La planète Saturne | The planet Saturn"
  materials:
    columns: [name, kind, fact, nameCapitalized, difficulty1]
    rows:
      - - "زجاج النافذة الصافي | le verre d’une vitre | clear window glass"
        - "شفاف | transparent | transparent"
        - "يمر الضوء ونرى بوضوح. | La lumière passe et on voit nettement. | Light passes and we see clearly."
        - "زجاج النافذة الصافي | Le verre d’une vitre | Clear window glass"
        - 1
      - - "الورق المقوى | le carton | cardboard"
        - "معتم | opaque | opaque"
        - "لا يمر الضوء. | La lumière ne passe pas. | No light gets through."
        - "الورق المقوى | Le carton | Cardboard"
        - 1
      - - "ورق الأنسوخ | le papier calque | tracing paper"
        - "نصف شفاف | translucide | translucent"
        - "يمر الضوء لكن الرؤية غير واضحة. | La lumière passe, mais on voit flou. | Light passes but the view is blurred."
        - "ورق الأنسوخ | Le papier calque | Tracing paper"
        - 1
      - - "ورق الألومنيوم | le papier d’aluminium | aluminium foil"
        - "معتم | opaque | opaque"
        - "لا يمر الضوء. | La lumière ne passe pas. | No light gets through."
        - "ورق الألومنيوم | Le papier d’aluminium | Aluminium foil"
        - 2
      - - "الهواء النقي | l’air pur | clean air"
        - "شفاف | transparent | transparent"
        - "يمر الضوء ونرى بوضوح. | La lumière passe et on voit nettement. | Light passes and we see clearly."
        - "الهواء النقي | L’air pur | Clean air"
        - 2
      - - "الزجاج المصنفر | le verre dépoli | frosted glass"
        - "نصف شفاف | translucide | translucent"
        - "يمر الضوء لكن الرؤية غير واضحة. | La lumière passe, mais on voit flou. | Light passes but the view is blurred."
        - "الزجاج المصنفر | Le verre dépoli | Frosted glass"
        - 2
  paints:
    columns: [first, second, result, wrong1, wrong2, clue, firstCapitalized]
    rows:
      - - "الأزرق | bleue | blue"
        - "الأصفر | jaune | yellow"
        - "الأخضر | du vert | green"
        - "البرتقالي | de l’orange | orange"
        - "البنفسجي | du violet | purple"
        - "هو لون النعناع. | C’est la couleur de la menthe. | It is the colour of mint."
        - "الأزرق | Bleue | Blue"
      - - "الأحمر | rouge | red"
        - "الأصفر | jaune | yellow"
        - "البرتقالي | de l’orange | orange"
        - "الأخضر | du vert | green"
        - "البنفسجي | du violet | purple"
        - "هو لون الجزر. | C’est la couleur de la carotte. | It is the colour of carrots."
        - "الأحمر | Rouge | Red"
      - - "الأحمر | rouge | red"
        - "الأزرق | bleue | blue"
        - "البنفسجي | du violet | purple"
        - "البرتقالي | de l’orange | orange"
        - "الأخضر | du vert | green"
        - "هو لون الباذنجان. | C’est la couleur de l’aubergine. | It is the colour of aubergines."
        - "الأحمر | Rouge | Red"
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "ماذا يلزم لظهور قوس قزح؟ | Que faut-il pour voir un arc-en-ciel ? | What is needed for a rainbow?"
        - "شمس وقطرات ماء | du soleil et des gouttes | sunlight and drops"
        - "ريح وسحب سوداء | du vent et des nuages noirs | wind and dark clouds"
        - "برد وثلج كثيف | du froid et de la neige | cold and thick snow"
        - "نحتاج إلى ضوء وإلى ما يحلله. | Il faut de la lumière et de quoi la décomposer. | We need light and something to split it."
        - "تعمل كل قطرة كموشور صغير. | Chaque goutte agit comme un petit prisme. | Each drop acts like a tiny prism."
        - 4
      - - "أدير بسرعة قرصا عليه ألوان قوس قزح. كيف يبدو؟ | Je fais tourner très vite un disque aux couleurs de l’arc-en-ciel. Il paraît… | I spin a rainbow-coloured disc very fast. It looks…"
        - "أبيض تقريبا | presque blanc | nearly white"
        - "أسود تقريبا | presque noir | nearly black"
        - "أحمر تقريبا | presque rouge | nearly red"
        - "هذا عكس ما يفعله الموشور. | C’est l’inverse du prisme. | This is the reverse of a prism."
        - "تجمع العين الألوان: إنه قرص نيوتن. | L’œil additionne les couleurs : c’est le disque de Newton. | The eye blends the colours: this is Newton’s disc."
        - 4
      - - "أقرّب يدي من المصباح. ماذا يحدث لظلها على الجدار؟ | J’approche ma main de la lampe. Que fait son ombre sur le mur ? | I move my hand towards a lamp. What does its shadow on the wall do?"
        - "يكبر | elle grandit | it grows"
        - "يصغر | elle rétrécit | it shrinks"
        - "يختفي | elle disparaît | it vanishes"
        - "هل تحجب يدي ضوءا أكثر؟ | La main arrête-t-elle plus de lumière ? | Does the hand block more light?"
        - "قرب المصباح تحجب اليد حزمة أوسع. | Près de la lampe, la main bloque un faisceau plus large. | Near the lamp, the hand blocks a wider beam."
        - 4
      - - "لماذا لا أرى شمعة عبر أنبوب ملتوٍ معتم؟ | Pourquoi ne voit-on pas une bougie à travers un tuyau opaque coudé ? | Why can I not see a candle through a bent, opaque tube?"
        - "الضوء يسير مستقيما | la lumière va tout droit | light travels straight"
        - "الضوء بطيء جدا | la lumière est trop lente | light is much too slow"
        - "الهواء يوقف الضوء | l’air arrête la lumière | air stops all the light"
        - "ماذا يتغير حين أقوّم الأنبوب؟ | Que se passe-t-il si on redresse le tuyau ? | What changes if the tube is straightened?"
        - "لا يتبع الضوء انحناء الأنبوب. | La lumière ne suit pas le coude. | Light does not follow the bend."
        - 4
      - - "أي قميص يسخن أكثر تحت الشمس؟ | Quel tee-shirt chauffe le plus au soleil ? | Which T-shirt gets hottest in the sun?"
        - "الأسود | le noir | the black one"
        - "الأبيض | le blanc | the white one"
        - "الأصفر | le jaune | the yellow one"
        - "أيها يرسل ضوءا أقل؟ | Lequel renvoie le moins de lumière ? | Which reflects least light?"
        - "يمتص الأسود كل الألوان تقريبا. | Le noir absorbe presque toutes les couleurs. | Black absorbs nearly all colours."
        - 4
      - - "لماذا تبدو ورقة النعناع خضراء؟ | Pourquoi une feuille de menthe paraît-elle verte ? | Why does a mint leaf look green?"
        - "تعكس الضوء الأخضر | elle renvoie le vert | it reflects green"
        - "تمتص الضوء الأخضر | elle absorbe le vert | it absorbs green"
        - "تنتج الضوء الأخضر | elle produit du vert | it produces green"
        - "أي ضوء يصل إلى عيني؟ | Quelle lumière arrive à l’œil ? | Which light reaches the eye?"
        - "نرى اللون الذي لم تمتصه الورقة. | On voit la couleur qui n’est pas absorbée. | We see the colour that is not absorbed."
        - 5
      - - "الشمس في الشرق. أين يمتد ظل الشجرة؟ | Le soleil est à l’est. Vers où s’étend l’ombre d’un arbre ? | The sun is in the east. Which way does a tree’s shadow point?"
        - "نحو الغرب | vers l’ouest | west"
        - "نحو الشرق | vers l’est | east"
        - "نحو الجنوب | vers le sud | south"
        - "الظل حيث لا يصل الضوء. | L’ombre est là où la lumière n’arrive pas. | A shadow is where light cannot reach."
        - "يقع الظل في الجهة المقابلة لمصدر الضوء. | L’ombre est à l’opposé de la source. | A shadow lies opposite the light source."
        - 5
  lighting:
    columns: [object, light, result, wrong1, wrong2, fact]
    rows:
      - - "أبيض | blanc | white"
        - "أحمر | rouge | red"
        - "أحمر | rouge | red"
        - "أبيض | blanc | white"
        - "أسود | noir | black"
        - "الأبيض يعكس كل ضوء يصله. | Le blanc renvoie toute lumière reçue. | White reflects whatever light it gets."
      - - "أحمر | rouge | red"
        - "أحمر | rouge | red"
        - "أحمر | rouge | red"
        - "أبيض | blanc | white"
        - "أسود | noir | black"
        - "يصله اللون الذي يعكسه. | Il reçoit la couleur qu’il renvoie. | It receives the colour it reflects."
      - - "أحمر | rouge | red"
        - "أزرق | bleue | blue"
        - "أسود | noir | black"
        - "أحمر | rouge | red"
        - "أزرق | bleu | blue"
        - "يمتص الأزرق، ولا أحمر ليعكسه. | Il absorbe le bleu et n’a pas de rouge à renvoyer. | It absorbs blue and has no red to reflect."
      - - "أسود | noir | black"
        - "أخضر | verte | green"
        - "أسود | noir | black"
        - "أخضر | vert | green"
        - "أبيض | blanc | white"
        - "الأسود يمتص كل الألوان. | Le noir absorbe toutes les couleurs. | Black absorbs every colour."
      - - "أبيض | blanc | white"
        - "أزرق | bleue | blue"
        - "أزرق | bleu | blue"
        - "أبيض | blanc | white"
        - "أسود | noir | black"
        - "الأبيض يعكس الأزرق، ولا يصله غيره. | Il renvoie le bleu, seule lumière reçue. | It reflects blue, the only light it gets."
      - - "أخضر | vert | green"
        - "أحمر | rouge | red"
        - "أسود | noir | black"
        - "أخضر | vert | green"
        - "أحمر | rouge | red"
        - "يمتص الأحمر، ولا أخضر ليعكسه. | Il absorbe le rouge et n’a pas de vert à renvoyer. | It absorbs red and has no green to reflect."
items:
  - table: sources
    difficulty: 1
    prompt: "{name}: ينتج الضوء أم يعكسه؟ | Complète : {name}… | Complete the sentence: {name}…"
    answer: "{kind}"
    distractors: 1
    hint: "{clue}"
    explanation: "{nameCapitalized} {kind}. {clue}"
    picture: "{icon}"
  - table: materials
    difficulty: "{difficulty1}"
    prompt: "{name} وسط… | {nameCapitalized} est… | {nameCapitalized} is…"
    answer: "{kind}"
    distractors: 2
    hint: "هل يمر الضوء عبر {name}؟ وهل أرى بوضوح؟ | La lumière traverse-t-elle {name} ? Voit-on nettement ? | Does light get through {name}? Can you see clearly?"
    explanation: "{name} {kind}. {fact} | {nameCapitalized} est {kind}. {fact} | {nameCapitalized} is {kind}. {fact}"
  - table: paints
    difficulty: 2
    prompt: "أمزج الطلاء {first} بالطلاء {second}. ما اللون الناتج؟ | Je mélange de la peinture {first} et de la peinture {second}. J’obtiens… | I mix {first} paint and {second} paint. I get…"
    answer: "{result}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "مزج الطلاءين {first} و{second} يعطي {result}. | Les peintures {first} et {second} donnent {result}. | {firstCapitalized} and {second} paints make {result}."
    picture: artist-palette
  - difficulty: 3
    prompt: "كيف أرى الكتاب؟ أرتب مسار الضوء. | Comment voit-on un livre ? Range le trajet de la lumière. | How do I see a book? Order the path of the light."
    sequence: ["المصباح | la lampe | the lamp", "الكتاب | le livre | the book", "العين | l’œil | the eye"]
    hint: "العين لا ترسل ضوءا. | L’œil n’envoie pas de lumière. | Eyes do not send out light."
    explanation: "يضيء المصباح الكتاب، فيرسل الكتاب الضوء إلى العين. | La lampe éclaire le livre, qui renvoie la lumière vers l’œil. | The lamp lights the book, which reflects light to the eye."
  - difficulty: 3
    prompt: "أرتب ألوان قوس قزح بدءا من الأحمر. | Range ces couleurs de l’arc-en-ciel en partant du rouge. | Order these rainbow colours, starting with red."
    sequence: ["أحمر | rouge | red", "برتقالي | orange | orange", "أصفر | jaune | yellow", "أخضر | vert | green", "أزرق | bleu | blue", "بنفسجي | violet | violet"]
    hint: "الألوان الدافئة أولا. | Les couleurs chaudes viennent d’abord. | The warm colours come first."
    explanation: "تتدرج الألوان دائما من الأحمر إلى البنفسجي. | Les couleurs vont toujours du rouge au violet. | The colours always run from red to violet."
    explanationPicture: rainbow
  - difficulty: 3
    prompt: "أرتب من الأكثر تمريرا للضوء إلى الأقل. | Range ces matériaux en commençant par celui qui laisse passer le plus de lumière. | Put these in order, starting with the one that lets the most light through."
    sequence: ["زجاج صاف | verre clair | clear glass", "ورق أنسوخ | papier calque | tracing paper", "لوح خشب | planche de bois | a wooden board"]
    hint: "أتخيلها أمام مصباح. | Imagine-les devant une lampe. | Imagine each in front of a lamp."
    explanation: "شفاف، ثم نصف شفاف، ثم معتم. | Transparent, translucide, puis opaque. | Transparent, translucent, then opaque."
  - difficulty: 3
    prompt: "ألمس ما يحلل الضوء الأبيض إلى ألوان. | Touche ce qui décompose la lumière blanche. | Tap what splits white light into colours."
    sentence: "مغناطيس، <موشور>، محرار، ميزان | aimant, <prisme>, thermomètre, balance | magnet, <prism>, thermometer, scales"
    hint: "هو قطعة زجاج مثلثة. | C’est un bloc de verre triangulaire. | It is a triangular block of glass."
    explanation: "يحرف الموشور كل لون بمقدار مختلف. | Le prisme dévie chaque couleur différemment. | A prism bends each colour by a different amount."
  - difficulty: 3
    prompt: "أقف على بعد مترين من مرآة مستوية. كم مترا يبدو بيني وبين صورتي؟ | Je suis à 2 m d’un miroir plan. À combien de mètres de moi mon image paraît-elle ? | I stand 2 m from a flat mirror. How many metres from me does my image seem to be?"
    number: 4
    hint: "تبدو الصورة خلف المرآة بالمسافة نفسها. | L’image paraît aussi loin derrière le miroir. | The image seems just as far behind the mirror."
    explanation: "$2 + 2 = 4$"
    unit: "m"
    picture: mirror
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: lighting
    difficulty: 5
    prompt: "في غرفة مظلمة، أضيء مكعبا لونه {object} بضوء {light} فقط. بأي لون يبدو؟ | Dans une pièce obscure, j’éclaire un cube {object} en lumière {light} pure. Il paraît… | In a dark room, I shine pure {light} light on a {object} cube. It looks…"
    answer: "{result}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "هل يعكس المكعب هذا الضوء أم يمتصه؟ | Le cube renvoie-t-il cette lumière ou l’absorbe-t-il ? | Does the cube reflect this light or absorb it?"
    explanation: "{fact}"
    picture: flashlight
