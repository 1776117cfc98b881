order: 5
title: "دوران الأرض | La rotation de la Terre | The Earth’s rotation"
remedial: science-5-light-and-colours
explanation: "تدور الأرض حول محورها من الغرب إلى الشرق في نحو 24 ساعة، فيتعاقب الليل والنهار. لذلك تبدو الشمس متحركة من الشرق إلى الغرب. وتدور الأرض حول الشمس في سنة. | La Terre tourne sur son axe d’ouest en est en 24 heures environ : c’est l’alternance du jour et de la nuit. Le Soleil semble donc aller d’est en ouest. La Terre fait aussi le tour du Soleil en un an. | The Earth spins on its axis from west to east in about 24 hours, giving day and night. So the Sun seems to move from east to west. The Earth also orbits the Sun in a year."
example: "تشرق الشمس في وجدة قبل أكادير، لأن وجدة تقع شرقها. | Le soleil se lève à Oujda avant Agadir, car Oujda est plus à l’est. | The sun rises in Oujda before Agadir, because Oujda is further east."
picture: globe-showing-europe-africa
tables:
  points:
    columns: [label, time, fact]
    rows:
      - ["A", "نهار | le jour | day", "تواجه الشمس | est face au Soleil | faces the Sun"]
      - ["B", "ليل | la nuit | night", "لا تصلها أشعة الشمس | ne reçoit pas les rayons du Soleil | gets no sunlight"]
      - ["C", "نهار | le jour | day", "تواجه الشمس | est face au Soleil | faces the Sun"]
      - ["D", "ليل | la nuit | night", "لا تصلها أشعة الشمس | ne reçoit pas les rayons du Soleil | gets no sunlight"]
  bodies:
    columns: [icon, name, kind, clue, nameCapitalized]
    rows:
      - - sun
        - "الشمس | le Soleil | the Sun"
        - "نجم | une étoile | a star"
        - "تنتج ضوءها بنفسها. | Il produit sa lumière. | It makes its own light."
        - "الشمس | Le Soleil | The Sun"
      - - globe-showing-europe-africa
        - "الأرض | la Terre | the Earth"
        - "كوكب | une planète | a planet"
        - "تدور حول الشمس مثل المريخ. | Elle tourne autour du Soleil, comme Mars. | It orbits the Sun, like Mars."
        - "الأرض | La Terre | The Earth"
      - - full-moon
        - "القمر | la Lune | the Moon"
        - "تابع طبيعي | un satellite naturel | a natural satellite"
        - "يدور حول الأرض. | Elle tourne autour de la Terre. | It orbits the Earth."
        - "القمر | La Lune | The Moon"
  terms:
    columns: [name, definition, clue, nameCapitalized, difficulty1]
    rows:
      - - "المحور | l’axe | the axis"
        - "الخط الوهمي الذي تدور حوله الأرض | la ligne imaginaire autour de laquelle tourne la Terre | the imaginary line the Earth spins around"
        - "يمر بالقطبين. | Il passe par les pôles. | It passes through the poles."
        - "المحور | L’axe | The axis"
        - 1
      - - "خط الاستواء | l’équateur | the equator"
        - "الدائرة التي تفصل نصفي الأرض الشمالي والجنوبي | le cercle qui sépare les hémisphères nord et sud | the circle between the northern and southern hemispheres"
        - "هو كالحزام حول الأرض. | C’est comme une ceinture. | It is like a belt."
        - "خط الاستواء | L’équateur | The equator"
        - 2
      - - "المدار | l’orbite | the orbit"
        - "مسار الأرض حول الشمس | le trajet de la Terre autour du Soleil | the Earth’s path around the Sun"
        - "تقطعه في سنة. | Elle le parcourt en un an. | It takes a year to travel."
        - "المدار | L’orbite | The orbit"
        - 2
      - - "الأفق | l’horizon | the horizon"
        - "الخط الذي تبدو السماء عنده ملامسة للأرض | la ligne où le ciel semble toucher la terre | the line where sky seems to meet land"
        - "تختفي الشمس خلفه مساء. | Le soleil disparaît derrière le soir. | The sun sets behind it."
        - "الأفق | L’horizon | The horizon"
        - 2
  motions:
    columns: [name, duration, clue, nameCapitalized]
    rows:
      - - "دورة الأرض حول نفسها | un tour de la Terre sur elle-même | one spin of the Earth"
        - "يوم | un jour | a day"
        - "من شروق إلى الشروق الموالي. | D’un lever de soleil au suivant. | From one sunrise to the next."
        - "دورة الأرض حول نفسها | Un tour de la Terre sur elle-même | One spin of the Earth"
      - - "دورة الأرض حول الشمس | un tour de la Terre autour du Soleil | one orbit of the Earth round the Sun"
        - "سنة | un an | a year"
        - "تمر خلالها الفصول الأربعة. | Les quatre saisons passent. | All four seasons go by."
        - "دورة الأرض حول الشمس | Un tour de la Terre autour du Soleil | One orbit of the Earth round the Sun"
      - - "دورة القمر حول الأرض | un tour de la Lune autour de la Terre | one orbit of the Moon round the Earth"
        - "شهر | un mois | a month"
        - "أفكر في مدة رمضان. | Pense à la durée du ramadan. | Think how long Ramadan lasts."
        - "دورة القمر حول الأرض | Un tour de la Lune autour de la Terre | One orbit of the Moon round the Earth"
  days:
    columns: [day, night]
    rows:
      - [14, 10]
      - [11, 13]
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact, difficulty1]
    rows:
      - - "متى يكون ظل العمود أقصر؟ | Quand l’ombre d’un poteau est-elle la plus courte ? | When is a post’s shadow shortest?"
        - "منتصف النهار | en milieu de journée | in the middle of the day"
        - "بعد الشروق | juste après l’aube | just after the sun rises"
        - "قبل الغروب | juste avant le coucher | just before the sun sets"
        - "متى تكون الشمس أعلى؟ | Quand le soleil est-il le plus haut ? | When is the sun highest?"
        - "كلما علت الشمس قصر الظل. | Plus le soleil est haut, plus l’ombre est courte. | The higher the sun, the shorter the shadow."
        - 4
      - - "في أي منحى تدور الأرض حول نفسها؟ | Dans quel sens la Terre tourne-t-elle ? | Which way does the Earth spin?"
        - "من الغرب إلى الشرق | d’ouest en est | west to east"
        - "من الشرق إلى الغرب | d’est en ouest | east to west"
        - "من الشمال إلى الجنوب | du nord au sud | north to south"
        - "هو عكس الحركة الظاهرية للشمس. | C’est l’inverse du trajet apparent du soleil. | It is opposite to the sun’s apparent path."
        - "ندور نحو الشرق، فتظهر الشمس من تلك الجهة. | Nous tournons vers l’est, où le soleil apparaît. | We turn towards the east, where the sun appears."
        - 4
      - - "الوقت منتصف النهار في المغرب. ما الوقت في الجهة المقابلة من الأرض؟ | Il est midi au Maroc. Quelle heure est-il de l’autre côté de la Terre ? | It is noon in Morocco. What time is it on the opposite side of the Earth?"
        - "نحو منتصف الليل | environ minuit | about midnight"
        - "نحو منتصف النهار | environ midi | about noon"
        - "نحو السادسة صباحا | environ 6 h | about 6 a.m."
        - "بيننا نصف دورة. | Un demi-tour nous sépare. | It is half a turn away."
        - "نصف دورة يساوي 12 ساعة. | Un demi-tour dure 12 heures. | Half a turn takes 12 hours."
        - 4
      - - "أين الشمس حين يكون الليل عندنا؟ | Que fait le Soleil pendant notre nuit ? | What is the Sun doing during our night?"
        - "تضيء الجهة الأخرى | il éclaire l’autre côté | lighting the other side"
        - "تنطفئ حتى الصباح | il s’éteint jusqu’au matin | going out until morning"
        - "تختبئ خلف القمر | il se cache derrière la Lune | hiding behind the Moon"
        - "الأرض كرة معتمة. | La Terre est une boule opaque. | The Earth is an opaque ball."
        - "تضيء الشمس دائما نصف الأرض. | Le Soleil éclaire toujours une moitié de la Terre. | The Sun always lights half of the Earth."
        - 5
      - - "لماذا تبدو النجوم متحركة خلال الليل؟ | Pourquoi les étoiles semblent-elles se déplacer la nuit ? | Why do stars seem to move during the night?"
        - "لأن الأرض تدور | la Terre tourne | the Earth is spinning"
        - "لأن الريح تدفعها | le vent les pousse | the wind pushes them"
        - "لأن القمر يجرها | la Lune les entraîne | the Moon drags them"
        - "من القطار تبدو الأشجار متحركة. | Vus d’un train, les arbres semblent bouger. | From a train, trees seem to move."
        - "حركتها ظاهرية: نحن الذين ندور. | Le mouvement est apparent : c’est nous qui tournons. | The motion is apparent: we are the ones turning."
        - 5
      - - "كيف أمثل الليل والنهار بكرة ومصباح؟ | Comment modéliser le jour et la nuit avec un ballon et une lampe ? | How do I model day and night with a ball and a lamp?"
        - "أدير الكرة حول نفسها | faire tourner le ballon | spin the ball"
        - "أشعل المصباح وأطفئه | allumer et éteindre la lampe | switch the lamp on and off"
        - "أبعد الكرة عن المصباح | éloigner le ballon | move the ball away"
        - "الشمس لا تنطفئ أبدا. | Le Soleil ne s’éteint jamais. | The Sun never switches off."
        - "الكرة هي الأرض، والمصباح الثابت هو الشمس. | Le ballon est la Terre, la lampe fixe est le Soleil. | The ball is the Earth and the fixed lamp is the Sun."
        - 5
      - - "أي أداة تدل على الوقت بفضل دوران الأرض؟ | Quel instrument donne l’heure grâce à la rotation de la Terre ? | Which instrument tells the time using the Earth’s spin?"
        - "المزولة | le cadran solaire | a sundial"
        - "الساعة الرملية | le sablier | an hourglass"
        - "الساعة المائية | l’horloge à eau | a water clock"
        - "لا تعمل ليلا. | Il ne fonctionne pas la nuit. | It does not work at night."
        - "يتحرك ظل ساقها مع دوران الأرض. | L’ombre de sa tige se déplace quand la Terre tourne. | The shadow of its rod moves as the Earth turns."
        - 5
      - - "ما سبب الفصول؟ | Quelle est la cause des saisons ? | What causes the seasons?"
        - "ميل محور الأرض | l’inclinaison de l’axe terrestre | the tilt of the Earth’s axis"
        - "تغير بعد الأرض عن الشمس | la distance entre Terre et Soleil | the distance from the Sun"
        - "أطوار القمر | les phases de la Lune | the phases of the Moon"
        - "صيفنا شتاء في جنوب إفريقيا. | Notre été est l’hiver en Afrique du Sud. | Our summer is South Africa’s winter."
        - "خلال السنة يميل كل نصف نحو الشمس بالتناوب. | Au fil de l’année, chaque hémisphère penche à son tour vers le Soleil. | Through the year, each hemisphere leans towards the Sun in turn."
        - 5
  zones:
    columns: [hour, gap, result]
    rows:
      - [10, 3, 13]
      - [8, 7, 15]
      - [12, 9, 21]
items:
  - table: points
    difficulty: 1
    prompt: "في النقطة ${label}$، هل الوقت ليل أم نهار؟ | Au point {label}, est-ce le jour ou la nuit ? | Is it day or night at point {label}?"
    answer: "{time}"
    distractors: 1
    hint: "هل تصل الأشعة إلى ${label}$؟ | Les rayons atteignent-ils {label} ? | Do the rays reach {label}?"
    explanation: "النقطة ${label}$ {fact}. | Le point {label} {fact}. | Point {label} {fact}."
    picture: drawing/science/day-and-night
  - table: bodies
    difficulty: 1
    prompt: "{name}: ما نوع هذا الجرم؟ | {nameCapitalized} est… | {nameCapitalized} is…"
    answer: "{kind}"
    distractors: 2
    hint: "{clue}"
    explanation: "{name} {kind}. {clue} | {nameCapitalized} est {kind}. {clue} | {nameCapitalized} is {kind}. {clue}"
    picture: "{icon}"
  - table: terms
    difficulty: "{difficulty1}"
    prompt: "ماذا نسمي {definition}؟ | Comment appelle-t-on {definition} ? | What do we call {definition}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name} هو {definition}. | {nameCapitalized} est {definition}. | {nameCapitalized} is {definition}."
  - table: motions
    difficulty: 2
    prompt: "كم تدوم {name} تقريبا؟ | Combien de temps dure environ {name} ? | About how long is {name}?"
    answer: "{duration}"
    distractors: 2
    hint: "{clue}"
    explanation: "مدة {name} نحو {duration}. | {nameCapitalized} dure environ {duration}. | {nameCapitalized} takes about {duration}."
  - table: days
    difficulty: 3
    prompt: "دام النهار {day} ساعة. كم ساعة دام الليل؟ | Le jour a duré {day} heures. Combien d’heures a duré la nuit ? | Daylight lasted {day} hours. How many hours did the night last?"
    number: "{night}"
    hint: "النهار والليل معا دورة كاملة. | Le jour et la nuit font un tour complet. | Day and night make one full turn."
    explanation: "$24 - {day} = {night}$"
    unit: "h"
  - difficulty: 3
    prompt: "كم دورة تدور الأرض حول نفسها في أسبوعين تقريبا؟ | Combien de tours environ la Terre fait-elle sur elle-même en deux semaines ? | About how many times does the Earth spin in two weeks?"
    number: 14
    hint: "دورة كل يوم. | Un tour par jour. | One spin each day."
    explanation: "$2 × 7 = 14$"
  - difficulty: 3
    prompt: "في كم ساعة تدور الأرض ربع دورة؟ | En combien d’heures la Terre fait-elle un quart de tour ? | How many hours does the Earth take to make a quarter turn?"
    number: 6
    hint: "أبدأ بمدة الدورة الكاملة. | Pars de la durée d’un tour. | Start from the time for a full turn."
    explanation: "$24 ÷ 4 = 6$"
    unit: "h"
  - difficulty: 3
    prompt: "أرتب المدن حسب الشروق، من الأبكر إلى الأكثر تأخرا. | Range les villes en commençant par celle où le soleil se lève le plus tôt. | Order the cities from earliest sunrise to latest."
    sequence: ["وجدة | Oujda | Oujda", "فاس | Fès | Fez", "الدار البيضاء | Casablanca | Casablanca", "الصويرة | Essaouira | Essaouira"]
    hint: "أبدأ بأقصى الشرق. | Commence par la plus à l’est. | Start furthest east."
    explanation: "تدور الأرض نحو الشرق، فتستقبل مدنه الشمس أولا. | La Terre tourne vers l’est : ces villes voient le soleil en premier. | The Earth turns eastwards, so eastern cities see the sun first."
    picture: sunrise
  - difficulty: 4
    prompt: "أرتب مواقع الشمس في سماء الرباط من الصباح إلى المساء. | Range les positions du soleil à Rabat, du matin au soir. | Order the sun’s positions over Rabat from morning to evening."
    sequence: ["الشرق | à l’est | east", "الجنوب | au sud | south", "الغرب | à l’ouest | west"]
    hint: "أين تشرق؟ | Où se lève-t-il ? | Where does it rise?"
    explanation: "تشرق شرقا، وتعلو جنوبا، وتغرب غربا. | Il se lève à l’est, culmine au sud et se couche à l’ouest. | It rises in the east, is highest in the south and sets in the west."
  - difficulty: 4
    prompt: "ألمس الجرم الذي يسبب دورانه حول نفسه ليلنا ونهارنا. | Touche l’astre dont la rotation cause nos jours et nos nuits. | Tap the body whose spin causes our day and night."
    sentence: "الشمس، القمر، <الأرض>، المريخ | Soleil, Lune, <Terre>, Mars | Sun, Moon, <Earth>, Mars"
    hint: "نحن ندور معه. | Nous tournons avec lui. | We turn with it."
    explanation: "تُعرّض الأرض بدورانها كل جهة للشمس بالتناوب. | En tournant, la Terre présente chaque côté au Soleil. | As it spins, the Earth turns each side to the Sun."
  - table: cases
    difficulty: "{difficulty1}"
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
  - table: zones
    difficulty: 5
    prompt: "تسبق ساعةُ مدينة شرقية ساعتَنا بـ${gap} h$. عندنا الساعة {hour}. كم الساعة هناك، بنظام 24 ساعة؟ | Une ville à l’est a {gap} h d’avance sur nous. Il est {hour} h ici. Quelle heure est-il là-bas ? | A city to the east is {gap} hours ahead of us. It is {hour}:00 here. What hour is it there on the 24-hour clock?"
    number: "{result}"
    hint: "أشرقت الشمس هناك قبلنا. | Le soleil s’y est levé avant. | The sun rose there earlier."
    explanation: "${hour} + {gap} = {result}$"
    unit: "h"
