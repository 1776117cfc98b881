order: 2
title: "بداية الدعوة: خديجة وعلي رضي الله عنهما | Les débuts de l’appel : Khadija et Ali | The early call: Khadija and Ali"
remedial: "islamic_education-4-first-revelation"
explanation: "دعا النبي صلى الله عليه وسلم سرا نحو ثلاث سنوات، وبدأ بأقرب الناس إليه. كانت خديجة رضي الله عنها أول من آمن، وساندته بنفسها ومالها. وكان علي رضي الله عنه أول من أسلم من الصبيان، وقد تربى في بيته. | Le Prophète (paix et salut sur lui) a appelé à l’islam en secret pendant environ trois ans, en commençant par ses proches. Khadija (qu’Allah l’agrée) a cru la première et l’a soutenu de sa personne et de ses biens. Ali (qu’Allah l’agrée), élevé chez lui, fut le premier enfant musulman. | The Prophet (peace be upon him) called people secretly for about three years, starting with those closest to him. Khadija (may Allah be pleased with her) believed first and supported him in person and with her wealth. Ali (may Allah be pleased with him), raised in his home, was the first child to accept Islam."
example: "أسلم علي رضي الله عنه وهو في نحو العاشرة، فصغر السن لا يمنع من اختيار الحق. | Ali (qu’Allah l’agrée) avait environ dix ans : on n’est jamais trop jeune pour choisir le bien. | Ali (may Allah be pleased with him) was about ten, so being young does not stop anyone choosing what is right."
picture: kaaba
tables:
  people:
    columns: [meaning, term, clue, wrongMeaning1, wrongMeaning2]
    rows:
      - ["أول من آمن من النساء | la première femme musulmane | the first woman to believe", "خديجة رضي الله عنها | Khadija (qu’Allah l’agrée) | Khadija (may Allah be pleased with her)", "هي زوجة النبي صلى الله عليه وسلم. | C’est l’épouse du Prophète (paix et salut sur lui). | She was the wife of the Prophet (peace be upon him).", "أول شهيدة في الإسلام | la première martyre de l’islam | the first woman martyr in Islam", "مرضعة النبي صلى الله عليه وسلم | la nourrice du Prophète (paix et salut sur lui) | the nurse of the Prophet (peace be upon him)"]
      - ["أول من أسلم من الصبيان | le premier enfant musulman | the first child to believe", "علي رضي الله عنه | Ali (qu’Allah l’agrée) | Ali (may Allah be pleased with him)", "هو ابن أبي طالب. | C’est le fils d’Abou Talib. | He was the son of Abu Talib.", "أول من أسلم من الرجال الأحرار | le premier homme libre musulman | the first free man to believe", "أول من أسلم من الموالي | le premier affranchi musulman | the first freed slave to believe"]
      - ["أول من أسلم من الرجال الأحرار | le premier homme libre musulman | the first free man to believe", "أبو بكر رضي الله عنه | Abou Bakr (qu’Allah l’agrée) | Abu Bakr (may Allah be pleased with him)", "لقبه الصديق. | On l’appelle As-Siddiq. | He is called As-Siddiq.", "أول من أسلم من الصبيان | le premier enfant musulman | the first child to believe", "أول من أسلم من الموالي | le premier affranchi musulman | the first freed slave to believe"]
      - ["أول من أسلم من الموالي | le premier affranchi musulman | the first freed slave to believe", "زيد رضي الله عنه | Zayd (qu’Allah l’agrée) | Zayd (may Allah be pleased with him)", "هو ابن حارثة. | C’est le fils de Haritha. | He was the son of Haritha.", "أول من أسلم من الصبيان | le premier enfant musulman | the first child to believe", "أول من أسلم من الرجال الأحرار | le premier homme libre musulman | the first free man to believe"]
      - ["صاحب الدار التي اجتمع فيها المسلمون سرا | l’hôte des réunions secrètes | the host of the secret meetings", "الأرقم رضي الله عنه | Al-Arqam (qu’Allah l’agrée) | Al-Arqam (may Allah be pleased with him)", "كانت داره قرب الصفا. | Sa maison était près de Safa. | His house was near Safa.", "أول من أسلم من الصبيان | le premier enfant musulman | the first child to believe", "أول من أسلم من الرجال الأحرار | le premier homme libre musulman | the first free man to believe"]
items:
  - table: people
    rows: [1, 1]
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["سمية رضي الله عنها | Soumaya (qu’Allah l’agrée) | Sumayya (may Allah be pleased with her)", "عائشة رضي الله عنها | Aïcha (qu’Allah l’agrée) | Aisha (may Allah be pleased with her)"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: people
    rows: [2, 5]
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 1
    prompt: "في أي مدينة بدأت الدعوة؟ | Dans quelle ville l’appel à l’islam a-t-il commencé ? | In which city did the call to Islam begin?"
    answer: "مكة | La Mecque | Mecca"
    distractors: ["المدينة | Médine | Medina", "الطائف | Taïf | Taif"]
    hint: "هي بلد قريش. | C’est la ville de Qouraych. | It is the city of Quraysh."
    explanation: "بدأت في مكة قبل الهجرة بسنوات. | Il a commencé à La Mecque, bien avant l’hégire. | It began in Mecca, years before the Hijra."
  - difficulty: 1
    prompt: "إلام دعا النبي صلى الله عليه وسلم أولا؟ | À quoi le Prophète (paix et salut sur lui) a-t-il d’abord appelé ? | What did the Prophet (peace be upon him) call people to first?"
    answer: "توحيد الله | À l’unicité d’Allah | Allah’s oneness"
    distractors: ["صوم رمضان | Au jeûne du ramadan | Fasting in Ramadan", "بناء المساجد | À bâtir des mosquées | Building mosques"]
    hint: "كانت قريش تعبد الأصنام. | Qouraych adorait des idoles. | Quraysh worshipped idols."
    explanation: "التوحيد أساس الدين، فبدأ به. | L’unicité est la base de la religion. | Oneness is the foundation of the religion."
  - difficulty: 1
    prompt: "ما قرابة علي رضي الله عنه من النبي صلى الله عليه وسلم؟ | Qui était Ali (qu’Allah l’agrée) pour le Prophète (paix et salut sur lui) ? | How was Ali (may Allah be pleased with him) related to the Prophet (peace be upon him)?"
    answer: "ابن عمه | Son cousin | His cousin"
    distractors: ["عمه | Son oncle | His uncle", "حفيده | Son petit-fils | His grandson"]
    hint: "أبوه أبو طالب. | Son père était Abou Talib. | His father was Abu Talib."
    explanation: "أبو طالب عم النبي صلى الله عليه وسلم، وعلي رضي الله عنه ابنه. | Il était le fils de son oncle Abou Talib. | He was the son of his uncle Abu Talib."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nبدأت الدعوة سرا. | Vrai ou faux ?\nL’appel a commencé en secret. | True or false?\nThe call began in secret."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "كان المسلمون قلة. | Les musulmans étaient très peu nombreux. | The Muslims were very few."
    explanation: "دامت الدعوة السرية نحو ثلاث سنوات. | L’appel secret a duré environ trois ans. | The secret call lasted about three years."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nترددت خديجة رضي الله عنها سنوات قبل أن تؤمن. | Vrai ou faux ?\nKhadija (qu’Allah l’agrée) a hésité des années avant de croire. | True or false?\nKhadija (may Allah be pleased with her) hesitated for years before believing."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "ماذا فعلت يوم عاد زوجها من حراء؟ | Qu’a-t-elle fait au retour de Hira ? | What did she do on the return from Hira?"
    explanation: "صدقته من أول يوم. | Elle l’a cru dès le premier jour. | She believed him from the first day."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nتربى علي رضي الله عنه في بيت النبي صلى الله عليه وسلم. | Vrai ou faux ?\nAli (qu’Allah l’agrée) a grandi chez le Prophète (paix et salut sur lui). | True or false?\nAli (may Allah be pleased with him) grew up in the home of the Prophet (peace be upon him)."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "كان أبوه كثير العيال. | Son père avait une grande famille à nourrir. | His father had a large family to feed."
    explanation: "ضمه النبي صلى الله عليه وسلم إليه وهو صغير. | Le Prophète (paix et salut sur lui) l’a accueilli tout jeune. | The Prophet (peace be upon him) took him in when he was young."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nكان المسلمون الأوائل كلهم أغنياء. | Vrai ou faux ?\nLes premiers musulmans étaient tous riches. | True or false?\nThe first Muslims were all rich."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "أتذكر بلالا رضي الله عنه. | Pense à Bilal (qu’Allah l’agrée). | Think of Bilal (may Allah be pleased with him)."
    explanation: "كان فيهم الغني والفقير والحر والعبد. | Il y avait des riches, des pauvres, des hommes libres et des esclaves. | They included rich and poor, free and enslaved."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nكانت خديجة رضي الله عنها تاجرة ناجحة. | Vrai ou faux ?\nKhadija (qu’Allah l’agrée) était une commerçante prospère. | True or false?\nKhadija (may Allah be pleased with her) was a successful merchant."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "لمن سافر النبي صلى الله عليه وسلم بالبضائع؟ | Pour qui le Prophète (paix et salut sur lui) a-t-il voyagé ? | For whom did the Prophet (peace be upon him) carry goods?"
    explanation: "كانت ذات مال، وأنفقته في نصرة الدعوة. | Elle a mis sa fortune au service de l’appel. | She spent her wealth supporting the call."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nأجبر النبي صلى الله عليه وسلم أهل مكة على الإسلام. | Vrai ou faux ?\nLe Prophète (paix et salut sur lui) forçait les Mecquois à croire. | True or false?\nThe Prophet (peace be upon him) forced the Meccans to believe."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "ما معنى الدعوة؟ | Que veut dire « appeler » ? | What does “calling” mean?"
    explanation: "دعاهم بالحكمة والكلمة الطيبة. | Il les invitait avec sagesse et douceur. | He invited them with wisdom and kind words."
  - table: people
    difficulty: 3
    prompt: "ما الوصف المناسب؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "كم سنة تقريبا دامت الدعوة السرية؟ | Combien d’années environ l’appel secret a-t-il duré ? | About how many years did the secret call last?"
    number: 3
    hint: "بدأت والنبي صلى الله عليه وسلم في الأربعين، وانتهت وهو في الثالثة والأربعين. | Le Prophète (paix et salut sur lui) avait quarante ans au début, quarante-trois à la fin. | The Prophet (peace be upon him) was forty at its start and forty-three at its end."
    explanation: "بعد ثلاث سنوات أمره الله بالجهر. | Après trois ans, Allah lui a ordonné de parler en public. | After three years, Allah told him to preach openly."
  - difficulty: 4
    prompt: "أرتب مراحل الدعوة. | Range les étapes de l’appel. | Order the stages of the call."
    sequence: ["نزول الوحي | La première révélation | The first revelation", "إسلام أهل البيت | Sa famille embrasse l’islam | His household believes", "الاجتماع في دار الأرقم | Les réunions secrètes | The secret meetings", "الهجرة إلى المدينة | L’hégire à Médine | The Hijra to Medina"]
    hint: "تتسع الدائرة من البيت إلى الخارج. | Le cercle s’élargit à partir de la maison. | The circle widens from the home outwards."
    explanation: "بدأت الدعوة في البيت، ثم بين الأصحاب، وجاءت الهجرة بعد سنوات. | L’appel va de la maison aux amis, et l’hégire vient des années après. | The call spread from home to friends, and the Hijra came years later."
  - difficulty: 4
    prompt: "من أي مكان جهر النبي صلى الله عليه وسلم بالدعوة؟ | D’où le Prophète (paix et salut sur lui) a-t-il lancé son appel public ? | From where did the Prophet (peace be upon him) first call people openly?"
    answer: "جبل الصفا | Du mont Safa | Mount Safa"
    distractors: ["جبل أحد | Du mont Ouhoud | Mount Uhud", "غار ثور | De la grotte de Thawr | The cave of Thawr"]
    hint: "منه يبدأ السعي. | Le sa’y des pèlerins y commence. | The pilgrims’ sa’y starts there."
    explanation: "صعد الصفا ونادى بطون قريش. | Il est monté sur Safa et a appelé les clans. | He climbed Safa and called the clans."
  - difficulty: 4
    prompt: "ما لقب زوجات النبي صلى الله عليه وسلم، ومنهن خديجة رضي الله عنها؟ | Quel titre portent Khadija (qu’Allah l’agrée) et les autres épouses du Prophète (paix et salut sur lui) ? | What title is given to Khadija (may Allah be pleased with her) and the other wives of the Prophet (peace be upon him)?"
    answer: "أمهات المؤمنين | Mères des croyants | Mothers of the Believers"
    distractors: ["نساء الأنصار | Femmes des Ansar | Women of the Ansar", "بنات المهاجرين | Filles des émigrés | Daughters of the Emigrants"]
    hint: "اللقب يدل على الاحترام والحنان. | Il exprime le respect et la tendresse. | It expresses respect and tenderness."
    explanation: "سماهن القرآن أمهات للمؤمنين تكريما لهن. | Le Coran les honore de ce nom. | The Quran honours them with this name."
  - difficulty: 4
    prompt: "ألمس اسم بنت خديجة رضي الله عنها التي تزوجها علي رضي الله عنه. | Touche le nom de la fille de Khadija (qu’Allah l’agrée) qu’Ali (qu’Allah l’agrée) a épousée. | Tap the name of the daughter of Khadija (may Allah be pleased with her) whom Ali (may Allah be pleased with him) married."
    sentence: "آمنة، حليمة، <فاطمة>، آسية | Amina, Halima, <Fatima>, Assia | Amina, Halima, <Fatima>, Asiya"
    hint: "لقبها الزهراء. | On l’appelle Az-Zahra. | She is called Az-Zahra."
    explanation: "تزوج علي رضي الله عنه فاطمة رضي الله عنها. | Ali (qu’Allah l’agrée) a épousé Fatima (qu’Allah l’agrée). | Ali (may Allah be pleased with him) married Fatima (may Allah be pleased with her)."
  - difficulty: 5
    prompt: "لماذا بدأت الدعوة سرا؟ | Pourquoi l’appel a-t-il commencé en secret ? | Why did the call begin in secret?"
    answer: "لحماية المؤمنين القلائل | Pour protéger les rares croyants | To protect the few believers"
    distractors: ["لأنها خاصة بأسرة واحدة | Il était réservé à une famille | It was meant for one family", "لأن قريشا كانت مسافرة | Qouraych était en voyage | Quraysh were away travelling"]
    hint: "كيف سيتصرف زعماء مكة؟ | Comment les chefs allaient-ils réagir ? | How would the chiefs react?"
    explanation: "كان ذلك حكمة حتى يقوى المسلمون. | Cette prudence a laissé aux musulmans le temps de s’affermir. | This caution gave the Muslims time to grow strong."
  - difficulty: 5
    prompt: "كان أقرب الناس إلى النبي صلى الله عليه وسلم أول من صدقه. علام يدل ذلك؟ | Ses proches ont cru le Prophète (paix et salut sur lui) les premiers. Qu’est-ce que cela montre ? | Those closest to the Prophet (peace be upon him) believed him first. What does this show?"
    answer: "كانوا أعرف الناس بصدقه | Ils connaissaient sa sincérité | They knew his truthfulness best"
    distractors: ["كانوا يطمعون في المال | Ils espéraient de l’argent | They were hoping for money", "كانوا يقلدون زعماء قريش | Ils imitaient les chefs de Qouraych | They copied the chiefs of Quraysh"]
    hint: "من يعرف أخلاق الإنسان حقا؟ | Qui connaît vraiment une personne ? | Who really knows a person?"
    explanation: "عاشوا معه ولم يروا منه كذبا. | Ils vivaient avec lui et ne l’avaient jamais vu mentir. | They lived with him and had never seen him lie."
  - difficulty: 5
    prompt: "لماذا أخذ النبي صلى الله عليه وسلم عليا رضي الله عنه ليربيه؟ | Pourquoi le Prophète (paix et salut sur lui) a-t-il accueilli Ali (qu’Allah l’agrée) chez lui ? | Why did the Prophet (peace be upon him) take Ali (may Allah be pleased with him) into his home?"
    answer: "ليخفف عن عمه | Pour soulager son oncle | To ease his uncle’s burden"
    distractors: ["لأنه كان يتيم الأب | Parce qu’il était orphelin | Because he was an orphan", "ليعمل في تجارته | Pour le faire travailler | To work in his business"]
    hint: "أصابت مكة سنة شديدة. | La Mecque traversait une année de disette. | Mecca was going through a hard year."
    explanation: "رد الجميل لأبي طالب الذي كفله صغيرا. | Il rendait à Abou Talib le bien qu’il avait reçu. | He was repaying Abu Talib’s care for him."
  - difficulty: 5
    prompt: "نام علي رضي الله عنه في فراش النبي صلى الله عليه وسلم ليلة الهجرة. علام يدل ذلك؟ | La nuit de l’hégire, Ali (qu’Allah l’agrée) a dormi dans le lit du Prophète (paix et salut sur lui). Que montre ce geste ? | On the night of the Hijra, Ali (may Allah be pleased with him) slept in the bed of the Prophet (peace be upon him). What does this show?"
    answer: "شجاعته | Son courage | His courage"
    distractors: ["فصاحته | Son éloquence | His eloquence", "مهارته في التجارة | Son sens du commerce | His skill in trade"]
    hint: "كان الأعداء يحيطون بالبيت. | Des ennemis encerclaient la maison. | Enemies surrounded the house."
    explanation: "عرّض نفسه للخطر ليحمي النبي صلى الله عليه وسلم. | Il a risqué sa vie pour protéger le Prophète (paix et salut sur lui). | He risked his life to protect the Prophet (peace be upon him)."
  - difficulty: 5
    prompt: "لماذا عُرف أحد أعوام النبي صلى الله عليه وسلم بمكة بعام الحزن؟ | Pourquoi une année de la vie du Prophète (paix et salut sur lui) s’appelle-t-elle l’année de la Tristesse ? | Why is one year in the life of the Prophet (peace be upon him) called the Year of Sorrow?"
    answer: "فقد فيه أكبر سندين له | Il a perdu ses deux soutiens | He lost his two main supporters"
    distractors: ["توقفت الدعوة فيه نهائيا | L’appel s’est arrêté pour toujours | The call to Islam ended for good", "تهدمت فيه الكعبة بالسيول | Une crue a détruit la Kaaba | A flood destroyed the Kaaba"]
    hint: "أفكر في خديجة رضي الله عنها وأبي طالب. | Pense à Khadija (qu’Allah l’agrée) et à Abou Talib. | Think of Khadija (may Allah be pleased with her) and Abu Talib."
    explanation: "ماتت فيه زوجته التي تواسيه، وعمه الذي يحميه. | Son épouse, qui le réconfortait, et son oncle, qui le protégeait, sont morts cette année-là. | His wife, who comforted him, and his uncle, who protected him, both died that year."
  - difficulty: 5
    prompt: "ظل النبي صلى الله عليه وسلم يكرم صديقات خديجة رضي الله عنها بعد موتها. ما هذا الخلق؟ | Après la mort de Khadija (qu’Allah l’agrée), le Prophète (paix et salut sur lui) honorait encore ses amies. Quelle est cette qualité ? | After Khadija (may Allah be pleased with her) died, the Prophet (peace be upon him) still honoured her friends. What quality is this?"
    answer: "الوفاء | La fidélité | Loyalty"
    distractors: ["الشجاعة | Le courage | Courage", "الحذر | La prudence | Caution"]
    hint: "لم ينس فضلها. | Il n’a pas oublié ses bienfaits. | He did not forget her kindness."
    explanation: "الوفي يحفظ الجميل ولو طال الزمن. | Être fidèle, c’est se souvenir du bien reçu. | A loyal person remembers kindness however long ago."
  - difficulty: 5
    prompt: "بدأت صديقتي عملا نافعا فسخر منها الآخرون. كيف أقتدي بخديجة رضي الله عنها؟ | On se moque du projet utile de ton amie. Comment imiter Khadija (qu’Allah l’agrée) ? | Others mock your friend’s worthwhile project. How can you follow Khadija (may Allah be pleased with her)?"
    answer: "أشجعها وأساعدها | Je l’encourage et je l’aide | I encourage and help her"
    distractors: ["أنتظر نجاحها ثم أؤيدها | J’attends son succès pour la soutenir | I back her once she succeeds", "أنصحها بالتوقف | Je lui conseille d’arrêter | I advise her to stop"]
    hint: "متى ساندت زوجها؟ | Quand a-t-elle soutenu son mari ? | When did she support her husband?"
    explanation: "ساندته حين كذبه الناس. | Elle l’a soutenu quand les autres le rejetaient. | She stood by him when others rejected him."
  - difficulty: 5
    prompt: "يريد زملائي الغش، وأنا أصغرهم. ماذا أتعلم من علي رضي الله عنه؟ | Tes camarades, plus âgés, veulent tricher. Que t’apprend l’exemple d’Ali (qu’Allah l’agrée) ? | Your older classmates want to cheat. What does the example of Ali (may Allah be pleased with him) teach?"
    answer: "أثبت على الحق | À rester du côté du bien | To stand by what is right"
    distractors: ["أتبع الأكبر دائما | À toujours suivre les grands | To always follow older ones", "أتبع رأي الأغلبية | À faire comme la majorité | To go with the majority"]
    hint: "كم كان عدد المسلمين حين أسلم؟ | Combien étaient les musulmans quand il a cru ? | How many Muslims were there when he believed?"
    explanation: "اختار الحق وهو صغير، وأكثر قومه على خلافه. | Tout jeune, il a choisi le vrai contre l’avis général. | While young, he chose the truth against the crowd."
