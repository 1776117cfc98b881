order: 2
title: "الإيمان والغيب والعلم | La foi, l’invisible et la science | Faith, the unseen and science"
remedial: islamic_education-7-pillars-of-faith
explanation: "*الغيب* ما غاب عن الحس: *مطلق* لا يعلمه إلا الله، *ونسبي* يعلمه بعض الناس أو يكشفه البحث. ويرى الإسلام أن *الوحي والعقل يتكاملان*: يدعو الإيمان إلى العلم، ويرسخ العلم الإيمان، وتوجهه الأخلاق إلى عمارة الأرض. | *L’invisible* échappe aux sens : il est *absolu* si Allah seul le connaît, *relatif* si certains le connaissent ou si la recherche le découvre. Pour l’islam, *révélation et raison se complètent* : la foi appelle au savoir, le savoir l’affermit, et l’éthique l’oriente vers le bien. | The *unseen* lies beyond the senses: it is *absolute* if Allah alone knows it, and *relative* if some know it or research can reveal it. In Islam *revelation and reason complete each other*: faith urges learning, learning deepens faith, and ethics directs it to good."
example: "كانت الجراثيم غيبا نسبيا كشفه المجهر، أما موعد الساعة فغيب مطلق. | Les microbes étaient un invisible relatif, révélé par le microscope. La date de l’Heure est un invisible absolu. | Germs were relatively unseen until the microscope. The time of the Hour is absolutely unseen."
picture: telescope
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الغيب المطلق | L’invisible absolu | The absolute unseen", "ما استأثر الله بعلمه | ce dont Allah s’est réservé la connaissance | what Allah alone knows", "لا تبلغه أي آلة. | Aucun instrument ne l’atteint. | No instrument can reach it.", "يُسأل عالم عن موعد القيامة، فيقول: لا سبيل لبشر إلى معرفته. | Interrogé sur la date de la Résurrection, un savant répond que nul humain ne peut la savoir. | Asked when the Resurrection will be, a scholar says no human can know.", "الغيب النسبي | L’invisible relatif | The relative unseen", "عالم الشهادة | Le monde sensible | The observable world", "ما يخفى على بعض الناس ويعلمه غيرهم | ce que certains ignorent et que d’autres savent | what is hidden from some but known to others", "ما تدركه الحواس مباشرة | ce que les sens perçoivent directement | what the senses perceive directly"]
      - ["الغيب النسبي | L’invisible relatif | The relative unseen", "ما يخفى على بعض الناس ويعلمه غيرهم | ce que certains ignorent et que d’autres savent | what is hidden from some but known to others", "يتغير بتغير المكان والوسائل. | Il dépend du lieu et des moyens. | It changes with place and tools.", "أجهل ما يجري الآن في بيت بعيد، ويعرفه سكانه. | J’ignore ce qui se passe dans une maison lointaine, mais ses habitants le savent. | I do not know what is happening in a distant house, but its residents do.", "الغيب المطلق | L’invisible absolu | The absolute unseen", "الخرافة | La superstition | Superstition", "ما استأثر الله بعلمه | ce dont Allah s’est réservé la connaissance | what Allah alone knows", "اعتقاد لا يسنده وحي ولا دليل | une croyance sans révélation ni preuve | a belief backed by neither revelation nor evidence"]
      - ["عالم الشهادة | Le monde sensible | The observable world", "ما تدركه الحواس مباشرة | ce que les sens perçoivent directement | what the senses perceive directly", "هو ميدان الملاحظة. | C’est le domaine de l’observation. | It is the field of observation.", "ترى تلميذة الماء يغلي، وتسمع صوته، وتحس حرارته. | Une élève voit l’eau bouillir, l’entend et sent sa chaleur. | A student sees water boil, hears it and feels its heat.", "الغيب المطلق | L’invisible absolu | The absolute unseen", "الغيب النسبي | L’invisible relatif | The relative unseen", "ما استأثر الله بعلمه | ce dont Allah s’est réservé la connaissance | what Allah alone knows", "ما يخفى على بعض الناس ويعلمه غيرهم | ce que certains ignorent et que d’autres savent | what is hidden from some but known to others"]
      - ["الخرافة | La superstition | Superstition", "اعتقاد لا يسنده وحي ولا دليل | une croyance sans révélation ni preuve | a belief backed by neither revelation nor evidence", "يتاجر بها المشعوذون. | Les charlatans en vivent. | Charlatans trade on it.", "يلغي رجل سفره لأنه رأى قطا أسود. | Un homme annule son voyage parce qu’il a vu un chat noir. | A man cancels a trip because he saw a black cat.", "الغيب النسبي | L’invisible relatif | The relative unseen", "التفكر | La méditation | Reflection", "ما يخفى على بعض الناس ويعلمه غيرهم | ce que certains ignorent et que d’autres savent | what is hidden from some but known to others", "النظر في المخلوقات للاهتداء إلى الخالق | observer la création pour reconnaître le Créateur | studying creation to know the Creator"]
      - ["التفكر | La méditation | Reflection", "النظر في المخلوقات للاهتداء إلى الخالق | observer la création pour reconnaître le Créateur | studying creation to know the Creator", "عبادة أداتها العقل. | C’est une adoration par l’intelligence. | It is worship with the mind.", "تتأمل طالبة دقة الخلية، فيزداد تعظيمها لله. | La précision d’une cellule accroît chez une étudiante l’admiration pour Allah. | A cell’s precision deepens a student’s awe of Allah.", "فرض الكفاية | L’obligation collective | A collective duty", "عمارة الأرض | La mise en valeur de la terre | Cultivating the earth", "واجب يسقط عن الجميع إذا أداه من يكفي | un devoir levé pour tous si assez de gens l’assument | a duty lifted from all once enough people fulfil it", "إصلاح العالم وتنميته دون إفساد | développer le monde sans le dégrader | developing the world without spoiling it"]
      - ["فرض الكفاية | L’obligation collective | A collective duty", "واجب يسقط عن الجميع إذا أداه من يكفي | un devoir levé pour tous si assez de gens l’assument | a duty lifted from all once enough people fulfil it", "المخاطب به هو المجتمع. | C’est la communauté qui en répond. | The community answers for it.", "تحتاج منطقة إلى جراحين، ولا يلزم أن يدرس كل سكانها الجراحة. | Une région a besoin de chirurgiens, sans que chacun doive le devenir. | A region needs surgeons, but not everyone must become one.", "فرض العين | L’obligation individuelle | An individual duty", "التفكر | La méditation | Reflection", "واجب على كل مكلف بنفسه | un devoir qui incombe à chacun en personne | a duty on each accountable person", "النظر في المخلوقات للاهتداء إلى الخالق | observer la création pour reconnaître le Créateur | studying creation to know the Creator"]
      - ["فرض العين | L’obligation individuelle | An individual duty", "واجب على كل مكلف بنفسه | un devoir qui incombe à chacun en personne | a duty on each accountable person", "لا ينوب فيه أحد عن أحد. | Nul ne peut y remplacer un autre. | No one can do it for another.", "يتعلم بالغ ما تصح به صلاته، ولا يكفيه أن أخاه يعرف ذلك. | Un adulte apprend à prier correctement : que son frère le sache ne suffit pas. | An adult learns to pray correctly, since his brother’s knowing is not enough.", "فرض الكفاية | L’obligation collective | A collective duty", "عمارة الأرض | La mise en valeur de la terre | Cultivating the earth", "واجب يسقط عن الجميع إذا أداه من يكفي | un devoir levé pour tous si assez de gens l’assument | a duty lifted from all once enough people fulfil it", "إصلاح العالم وتنميته دون إفساد | développer le monde sans le dégrader | developing the world without spoiling it"]
      - ["عمارة الأرض | La mise en valeur de la terre | Cultivating the earth", "إصلاح العالم وتنميته دون إفساد | développer le monde sans le dégrader | developing the world without spoiling it", "هي مهمة الإنسان المستخلف. | C’est la mission confiée à l’humanité. | It is the task entrusted to humankind.", "يحيي مهندسون واحة بالسقي الموضعي والطاقة الشمسية. | Des ingénieurs font revivre une oasis grâce au goutte-à-goutte et au solaire. | Engineers revive an oasis with drip irrigation and solar power.", "التفكر | La méditation | Reflection", "فرض العين | L’obligation individuelle | An individual duty", "النظر في المخلوقات للاهتداء إلى الخالق | observer la création pour reconnaître le Créateur | studying creation to know the Creator", "واجب على كل مكلف بنفسه | un devoir qui incombe à chacun en personne | a duty on each accountable person"]
items:
  - table: terms
    difficulty: 1
    prompt: "ما الذي يناسب هذا الوصف؟\n{meaning} | À quoi correspond cette description ?\n{meaning} | What matches this description?\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [3, 8]
    difficulty: 2
    prompt: "أختار الوصف الصحيح.\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 3
    prompt: "ما مصدر معرفة أحوال الآخرة في الإسلام؟ | En islam, d’où vient la connaissance de l’au-delà ? | In Islam, what is the source of knowledge about the hereafter?"
    answer: "الوحي | De la révélation | Revelation"
    distractors: ["التجربة | De l’expérience | Experiment", "الحدس | De l’intuition | Intuition"]
    hint: "لا تقع تحت الحس. | Les sens n’y ont pas accès. | The senses cannot reach it."
    explanation: "تُعرف بالخبر الصادق، ودور العقل فهمه. | On la connaît par un message véridique, que la raison comprend. | It is known by truthful report, which reason then understands."
  - difficulty: 3
    prompt: "بأي أمر بدأ نزول القرآن؟ | Par quel ordre la révélation du Coran a-t-elle commencé ? | With which command did the Quran’s revelation begin?"
    answer: "القراءة | Lire | To read"
    distractors: ["الصيام | Jeûner | To fast", "الهجرة | Émigrer | To emigrate"]
    hint: "تذكر السورة نفسها القلم. | La même sourate cite la plume. | The same surah mentions the pen."
    explanation: "بدأت سورة العلق بمفتاح العلم مقرونا باسم الله. | La sourate Al-Alaq lie d’emblée le savoir au nom d’Allah. | Surah Al-Alaq links learning to Allah’s name from the start."
  - difficulty: 3
    prompt: "من ألف «فصل المقال» في اتفاق الحكمة والشريعة؟ | Qui a écrit le « Discours décisif » sur l’accord entre philosophie et religion ? | Who wrote the Decisive Treatise on the harmony of philosophy and religion?"
    answer: "ابن رشد | Ibn Rochd | Ibn Rushd"
    distractors: ["ابن بطوطة | Ibn Battouta | Ibn Battuta", "ابن خلدون | Ibn Khaldoun | Ibn Khaldun"]
    hint: "قاض قرطبي توفي بمراكش. | Ce juge de Cordoue mourut à Marrakech. | This judge from Cordoba died in Marrakesh."
    explanation: "رأى ابن رشد أن الحق لا يضاد الحق. | Pour Ibn Rochd, la vérité ne contredit pas la vérité. | Ibn Rushd held that truth does not oppose truth."
  - difficulty: 3
    prompt: "أي علم نشطت دراسته لتحديد القبلة وأوقات الصلاة؟ | Quelle science fut stimulée par le calcul de la qibla et des heures de prière ? | Which science was spurred by finding the qibla and prayer times?"
    answer: "الفلك | L’astronomie | Astronomy"
    distractors: ["الكيمياء | La chimie | Chemistry", "الصيدلة | La pharmacie | Pharmacy"]
    hint: "من أدواته الأسطرلاب. | Elle utilise l’astrolabe. | It uses the astrolabe."
    explanation: "دفعت حاجات العبادة إلى رصد الشمس والنجوم. | Le culte a poussé à observer le soleil et les étoiles. | The needs of worship encouraged study of the sun and stars."
  - difficulty: 3
    prompt: "ألمس ما ينتمي إلى عالم الغيب. | Touche ce qui appartient au monde invisible de la foi. | Tap what belongs to the unseen world of faith."
    sentence: "المجرات، البكتيريا، <الملائكة>، الذرات | galaxies, bactéries, <anges>, atomes | galaxies, bacteria, <angels>, atoms"
    hint: "أستبعد ما ترصده الأجهزة. | Écarte ce que des appareils détectent. | Rule out what instruments detect."
    explanation: "نعرف الملائكة بالوحي، والباقي بالرصد والتجربة. | Les anges sont connus par la révélation, le reste par l’observation. | Angels are known by revelation, and the rest by observation."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nما المفهوم الذي يوضحه المثال؟ | {case}\nQuelle notion cet exemple illustre-t-il ? | {case}\nWhich concept does this example illustrate?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nما المفهوم الذي يوضحه المثال؟ | {case}\nQuelle notion cet exemple illustre-t-il ? | {case}\nWhich concept does this example illustrate?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "كسفت الشمس يوم وفاة ابن النبي صلى الله عليه وسلم، فنفى أن يكون ذلك لموت أحد. ماذا رسّخ؟ | Une éclipse eut lieu à la mort du fils du Prophète (paix et salut sur lui), qui nia tout lien. Qu’a-t-il enseigné ? | An eclipse came on the day the son of the Prophet (peace be upon him) died, and he denied any link. What did he teach?"
    answer: "التزامن لا يعني السببية | Coïncidence n’est pas causalité | Coincidence is not causation"
    distractors: ["الظواهر الكونية بلا نظام | La nature n’obéit à aucun ordre | Nature follows no order", "الحزن ينافي الإيمان | Le chagrin contredit la foi | Grief contradicts faith"]
    hint: "ماذا استنتج الناس من اجتماع الحدثين؟ | Qu’avaient conclu les gens des deux faits ? | What had people concluded from the two events?"
    explanation: "رد الخرافة ولو كانت تعظمه، فللكون سنن ثابتة. | Il rejeta une superstition même flatteuse : l’univers a ses lois. | He rejected even a flattering superstition: the universe has its laws."
  - difficulty: 5
    prompt: "هل النشرة الجوية ادعاء لعلم الغيب؟ | La météo prétend-elle connaître l’invisible ? | Does a weather forecast claim knowledge of the unseen?"
    answer: "لا، هي تقدير مبني على قياسات | Non, elle estime à partir de mesures | No, it estimates from measurements"
    distractors: ["نعم، لأنها تتحدث عما سيقع في الغد | Oui, puisqu’elle annonce ce qui arrivera | Yes, since it says what will happen tomorrow", "لا، لأنها لا تخطئ أبدا | Non, car elle est infaillible | No, because it is never wrong"]
    hint: "على ماذا تعتمد، وهل تجزم؟ | Sur quoi repose-t-elle, et est-elle certaine ? | What is it based on, and is it certain?"
    explanation: "هي ترجيح من أسباب مشاهدة، يصيب ويخطئ. | C’est une probabilité tirée de causes observées. | It is a probability drawn from observed causes."
  - difficulty: 5
    prompt: "بدا تعارض بين حقيقة علمية قطعية وتفسير ظني لآية. ما المنهج السليم؟ | Un fait scientifique établi semble contredire une interprétation incertaine d’un verset. Que faire ? | An established scientific fact seems to clash with an uncertain reading of a verse. What is the sound approach?"
    answer: "مراجعة التفسير | Réexaminer l’interprétation | Re-examine the reading"
    distractors: ["إنكار الحقيقة العلمية | Nier le fait scientifique | Deny the scientific fact", "وقف البحث في الموضوع | Arrêter toute recherche | Halt all research on it"]
    hint: "أيهما يحتمل الخطأ؟ | Lequel des deux peut être erroné ? | Which of the two could be mistaken?"
    explanation: "يُقدم القطعي على الظني، وفهم المفسر ليس هو النص. | Le certain prime sur le probable, et l’interprétation n’est pas le texte. | The certain outweighs the probable, and a reading is not the text itself."
  - difficulty: 5
    prompt: "يستطيع مختبر تجريب دواء على فقراء دون علمهم. ماذا يضيف الإيمان إلى العلم هنا؟ | Un laboratoire pourrait tester un médicament sur des pauvres à leur insu. Qu’apporte ici la foi à la science ? | A lab could test a drug on poor people without telling them. What does faith add to science here?"
    answer: "ضابطا يصون كرامة الإنسان | Une limite qui protège la dignité | A limit that protects dignity"
    distractors: ["طريقة أدق لحساب الجرعة | Un meilleur calcul des doses | A better way to work out doses", "منعا لكل بحث في الأدوية | L’interdiction de toute recherche | A ban on all drug research"]
    hint: "هل كل ممكن جائز؟ | Tout ce qui est possible est-il permis ? | Is everything possible permissible?"
    explanation: "يبين العلم ما نستطيع فعله، وتبين القيم ما ينبغي. | La science dit ce qu’on peut faire, les valeurs ce qu’on doit faire. | Science says what we can do, and values what we should."
  - difficulty: 5
    prompt: "قال النبي صلى الله عليه وسلم في شأن تلقيح النخل إن الناس أعلم بأمر دنياهم. ماذا أستنتج؟ | À propos de la pollinisation des palmiers, le Prophète (paix et salut sur lui) dit que les gens connaissent mieux leurs affaires d’ici-bas. Qu’en déduis-tu ? | On pollinating palms, the Prophet (peace be upon him) said that people know their worldly affairs best. What follows?"
    answer: "التقنيات مرجعها الخبرة والتجربة | Les techniques relèvent de l’expérience | Techniques are a matter of expertise"
    distractors: ["المعاملات الدنيوية لا تحكمها الأخلاق | Les affaires d’ici-bas échappent à la morale | Worldly dealings are exempt from ethics", "العبادات تتغير بحسب التجربة | Le culte varie selon l’expérience | Worship changes with experiment"]
    hint: "ما نوع المسألة التي قيل فيها ذلك؟ | De quel type de question s’agissait-il ? | What kind of question was it?"
    explanation: "تُركت الوسائل الفنية لأهل الاختصاص في إطار قيم الدين. | Les moyens techniques reviennent aux spécialistes, dans le cadre des valeurs. | Technical means are left to specialists, within religion’s values."
