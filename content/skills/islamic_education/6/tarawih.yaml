order: 4
title: "صلاة التراويح | La prière des tarawih | The Tarawih prayer"
remedial: "islamic_education-5-witr-fajr-and-eid"
explanation: "*التراويح* نافلة تُصلى في ليالي رمضان بعد العشاء، ركعتين ركعتين، وتُختم بالشفع والوتر. صلاها النبي صلى الله عليه وسلم بالناس ليالي، ثم ترك الخروج خشية أن تُفرض. وجمع عمر رضي الله عنه الناس فيها على إمام واحد. | Les *tarawih* sont une prière facultative des nuits du ramadan, après l’icha, par groupes de deux rak’as, suivie du chaf et du witr. Le Prophète (paix et salut sur lui) les a dirigées quelques nuits, puis a cessé, de peur qu’elles ne deviennent obligatoires. Omar (qu’Allah l’agrée) a ensuite réuni les fidèles derrière un seul imam. | *Tarawih* is an optional prayer on Ramadan nights, after Isha, in pairs of rak’as, followed by Shaf and Witr. The Prophet (peace be upon him) led it for a few nights, then stopped for fear it would be made obligatory. Umar (may Allah be pleased with him) later united people behind one imam."
example: "أصلي العشاء مع أسرتي في المسجد، ثم التراويح، وأنصت لتلاوة الإمام. | Je prie l’icha à la mosquée en famille, puis les tarawih, en écoutant l’imam réciter. | I pray Isha at the mosque with my family, then Tarawih, listening to the imam recite."
picture: [mosque, crescent-moon]
tables:
  terms:
    columns: [meaning, term, clue, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["من يقود الصلاة ويتلو جهرا | celui qui dirige et récite à voix haute | the one who leads and recites aloud", "الإمام | L’imam | The imam", "يقف في المحراب. | Il se tient au mihrab. | He stands at the mihrab.", "المأموم | Le ma’moum | The ma’mum", "المؤذن | Le muezzin | The muezzin", "من يقتدي بغيره في الصلاة | celui qui suit quelqu’un dans la prière | the one who follows another in prayer", "من ينادي إلى الصلاة | celui qui lance l’appel à la prière | the one who gives the call to prayer"]
      - ["من يقتدي بغيره في الصلاة | celui qui suit quelqu’un dans la prière | the one who follows another in prayer", "المأموم | Le ma’moum | The ma’mum", "يقف في الصف. | Il se tient dans le rang. | He stands in the row.", "الإمام | L’imam | The imam", "المؤذن | Le muezzin | The muezzin", "من يقود الصلاة ويتلو جهرا | celui qui dirige et récite à voix haute | the one who leads and recites aloud", "من ينادي إلى الصلاة | celui qui lance l’appel à la prière | the one who gives the call to prayer"]
      - ["استراحة قصيرة بين الركعات | une courte pause entre les rak’as | a short rest between rak’as", "الترويحة | La tarwiha | A tarwiha", "منها جاء اسم هذه الصلاة. | Cette prière en tire son nom. | This prayer is named after it.", "التسليمة | La taslima | A taslima", "التكبيرة | La takbira | A takbira", "دعاء قصير بعد الركوع | une courte invocation après l’inclinaison | a short supplication after bowing", "تحية تُختم بها الركعات | le salut qui termine les rak’as | the greeting that ends the rak’as"]
      - ["إتمام تلاوة القرآن كله | la récitation complète du Coran | a complete recitation of the Quran", "الختم | La khatma | A khatma", "ينتهي بسورة الناس. | Elle finit par la sourate An-Nas. | It ends with surah An-Nas.", "التجويد | Le tajwid | Tajwid", "التدبر | Le tadabbour | Tadabbur", "التفكير في معاني الآيات | réfléchir au sens des versets | thinking about what the verses mean", "قسم من ستين من المصحف | un soixantième du Coran | one sixtieth of the Quran"]
      - ["قسم من ستين من المصحف | un soixantième du Coran | one sixtieth of the Quran", "الحزب | Le hizb | A hizb", "ينقسم إلى أرباع وأثمان. | Il se divise en quarts et en huitièmes. | It is split into quarters and eighths.", "الجزء | Le jouz | A juz", "السورة | La sourate | A surah", "قسم من ثلاثين من المصحف | un trentième du Coran | one thirtieth of the Quran", "قسم من عشرة من المصحف | un dixième du Coran | one tenth of the Quran"]
      - ["وقت مبارك يفضل ألف شهر | un moment béni qui vaut plus que mille mois | a blessed time worth more than a thousand months", "ليلة القدر | La nuit d’Al-Qadr | The night of Al-Qadr", "نتحراها في آخر رمضان. | On la recherche à la fin du ramadan. | We seek it late in Ramadan.", "ليلة العيد | La nuit de l’Aïd | The night of Eid", "ليلة الإسراء | La nuit de l’Isra | The night of the Isra", "ملازمة المسجد أياما للعبادة | une retraite de plusieurs jours à la mosquée | staying in the mosque for days to worship", "التفكير في معاني الآيات | réfléchir au sens des versets | thinking about what the verses mean"]
      - ["ملازمة المسجد أياما للعبادة | une retraite de plusieurs jours à la mosquée | staying in the mosque for days to worship", "الاعتكاف | L’i’tikaf | I’tikaf", "صاحبه لا يبيت في داره. | On ne dort pas chez soi. | One does not sleep at home.", "الإمساك | L’imsak | Imsak", "الطواف | Le tawaf | Tawaf", "وقت مبارك يفضل ألف شهر | un moment béni qui vaut plus que mille mois | a blessed time worth more than a thousand months", "التفكير في معاني الآيات | réfléchir au sens des versets | thinking about what the verses mean"]
      - ["التفكير في معاني الآيات | réfléchir au sens des versets | thinking about what the verses mean", "التدبر | Le tadabbour | Tadabbur", "هو أكثر من السماع. | C’est plus qu’entendre. | It is more than hearing.", "التجويد | Le tajwid | Tajwid", "الختم | La khatma | A khatma", "إتمام تلاوة القرآن كله | la récitation complète du Coran | a complete recitation of the Quran", "ملازمة المسجد أياما للعبادة | une retraite de plusieurs jours à la mosquée | staying in the mosque for days to worship"]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nالتراويح فرض مثل العشاء. | Vrai ou faux ?\nLes tarawih sont obligatoires, comme l’icha. | True or false?\nTarawih is obligatory, like Isha."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "كم عدد الصلوات المفروضة؟ | Combien de prières sont obligatoires ? | How many prayers are obligatory?"
    explanation: "هي نافلة مؤكدة عظيمة الأجر. | Elles sont facultatives et très méritoires. | It is optional and richly rewarded."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nتصح التراويح في البيت. | Vrai ou faux ?\nOn peut prier les tarawih à la maison. | True or false?\nTarawih can be prayed at home."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "أين صلاها النبي صلى الله عليه وسلم أغلب الليالي؟ | Où le Prophète (paix et salut sur lui) priait-il la plupart des nuits ? | Where did the Prophet (peace be upon him) pray on most nights?"
    explanation: "تُصلى في المسجد أو البيت، جماعة أو فرادى. | On les prie à la mosquée ou chez soi, en groupe ou seul. | It is prayed in the mosque or at home, together or alone."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nللتراويح أذان وإقامة خاصان بها. | Vrai ou faux ?\nLes tarawih ont leur propre adhan et leur iqama. | True or false?\nTarawih has its own adhan and iqama."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "لأي الصلوات يُؤذن؟ | Pour quelles prières appelle-t-on ? | Which prayers have a call?"
    explanation: "لا أذان ولا إقامة للنوافل. | Les prières facultatives n’en ont pas. | Optional prayers have neither."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nيجهر الإمام بالقراءة في التراويح. | Vrai ou faux ?\nAux tarawih, l’imam récite à voix haute. | True or false?\nIn Tarawih the imam recites aloud."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "هي صلاة ليلية. | C’est une prière de nuit. | It is a night prayer."
    explanation: "يجهر ليسمع الناس القرآن. | Les fidèles entendent ainsi le Coran. | This lets people hear the Quran."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nتُصلى التراويح طوال السنة. | Vrai ou faux ?\nOn prie les tarawih toute l’année. | True or false?\nTarawih is prayed all year round."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "متى تمتلئ المساجد ليلا؟ | Quand les mosquées sont-elles pleines le soir ? | When are mosques full at night?"
    explanation: "التراويح خاصة برمضان. | Elles sont propres au ramadan. | It belongs to Ramadan."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nتصلي النساء التراويح أيضا. | Vrai ou faux ?\nLes femmes prient aussi les tarawih. | True or false?\nWomen pray Tarawih too."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "لمن شُرع قيام رمضان؟ | À qui s’adressent les veillées du ramadan ? | Who are Ramadan night prayers for?"
    explanation: "فضلها للرجال والنساء. | Leur mérite est pour les hommes et les femmes. | Its reward is for men and women."
  - table: terms
    rows: [1, 5]
    difficulty: 3
    prompt: "ما الوصف المناسب؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "أرتب صلوات ليلة رمضان. | Range les prières d’une soirée de ramadan. | Order the prayers of a Ramadan evening."
    sequence: ["المغرب | maghrib | Maghrib", "العشاء | icha | Isha", "التراويح | tarawih | Tarawih", "الوتر | witr | Witr"]
    hint: "الفريضتان أولا، والركعة الواحدة أخيرا. | Les deux obligatoires d’abord, la rak’a unique à la fin. | The two obligatory ones first, the single rak’a last."
    explanation: "التراويح بين العشاء والوتر. | Les tarawih se placent entre l’icha et le witr. | Tarawih falls between Isha and Witr."
  - difficulty: 4
    prompt: "أرتب تاريخ التراويح. | Range l’histoire des tarawih. | Order the history of Tarawih."
    sequence: ["جماعة في الليالي الأولى | Quelques premières nuits en groupe | A few first nights together", "توقف خشية أن تُفرض | Un arrêt, de peur de l’obligation | A halt, lest it become a duty", "جماعات صغيرة متفرقة | De petits groupes dispersés | Small scattered groups", "إمام واحد في عهد الخليفة الثاني | Un seul imam sous le deuxième calife | One imam under the second caliph"]
    hint: "أبدأ بالعهد النبوي. | Commence au temps du Prophète (paix et salut sur lui). | Start in the time of the Prophet (peace be upon him)."
    explanation: "بدأها النبي صلى الله عليه وسلم، ثم نظمها عمر رضي الله عنه. | Le Prophète (paix et salut sur lui) les a instituées, puis Omar (qu’Allah l’agrée) les a organisées. | The Prophet (peace be upon him) began it, then Umar (may Allah be pleased with him) organised it."
  - difficulty: 4
    prompt: "صلى رجل ثماني ركعات من التراويح. كم مرة ختم بالسلام؟ | Un homme prie huit rak’as de tarawih. Combien de fois conclut-il par le salam ? | A man prays eight rak’as of Tarawih. How many times does he close with the salam?"
    number: 4
    hint: "تُصلى ركعتين ركعتين. | On les prie deux par deux. | They are prayed in pairs."
    explanation: "يسلم بعد كل ركعتين: $8 ÷ 2 = 4$ | Il salue toutes les deux rak’as : $8 ÷ 2 = 4$ | He closes after every two rak’as: $8 ÷ 2 = 4$"
  - difficulty: 4
    prompt: "في القرآن 60 حزبا. كم حزبا يقرأ الإمام كل ليلة ليختمه في 30 ليلة؟ | Le Coran a 60 hizbs. Combien l’imam en récite-t-il par nuit pour finir en 30 nuits ? | The Quran has 60 hizbs. How many must the imam recite each night to finish in 30 nights?"
    number: 2
    hint: "أقسم الأحزاب على الليالي. | Partage les hizbs entre les nuits. | Divide the hizbs among the nights."
    explanation: "يقرأ حزبين كل ليلة: $60 ÷ 30 = 2$ | Deux hizbs par nuit : $60 ÷ 30 = 2$ | Two hizbs a night: $60 ÷ 30 = 2$"
  - difficulty: 4
    prompt: "من الخليفة الذي جمع الناس في التراويح على إمام واحد؟ | Quel calife a réuni les fidèles derrière un seul imam aux tarawih ? | Which caliph united people behind one imam for Tarawih?"
    answer: "عمر رضي الله عنه | Omar (qu’Allah l’agrée) | Umar (may Allah be pleased with him)"
    distractors: ["أبو بكر رضي الله عنه | Abou Bakr (qu’Allah l’agrée) | Abu Bakr (may Allah be pleased with him)", "عثمان رضي الله عنه | Othman (qu’Allah l’agrée) | Uthman (may Allah be pleased with him)"]
    hint: "لقبه الفاروق. | On l’appelle Al-Farouq. | He is called Al-Faruq."
    explanation: "جمعهم عمر رضي الله عنه على أُبَيّ بن كعب رضي الله عنه. | Omar (qu’Allah l’agrée) les a réunis derrière Oubay ibn Kaab (qu’Allah l’agrée). | Umar (may Allah be pleased with him) united them behind Ubayy ibn Ka’b (may Allah be pleased with him)."
  - difficulty: 5
    prompt: "لماذا لم يواظب النبي صلى الله عليه وسلم على التراويح جماعة؟ | Pourquoi le Prophète (paix et salut sur lui) n’a-t-il pas continué les tarawih en groupe ? | Why did the Prophet (peace be upon him) not keep leading Tarawih?"
    answer: "خشي أن تُفرض على أمته | Il craignait qu’elles deviennent obligatoires | He feared it would become a duty"
    distractors: ["لم يحضر معه أحد من الناس | Personne ne venait les prier avec lui | Nobody came to pray it with him", "نهى عن الصلاة في الليل | Il avait interdit toute prière de nuit | He had forbidden prayer at night"]
    hint: "كان رحيما بالناس. | Il voulait épargner les gens. | He wished to spare people."
    explanation: "ترك الخروج رحمة بأمته، مع أن المسجد امتلأ. | Il a cessé par bonté, alors que la mosquée était pleine. | He stopped out of mercy, though the mosque was full."
  - difficulty: 5
    prompt: "يسهر رجل في النوافل، فتفوته صلاة الصبح كل يوم. بم أنصحه؟ | Un homme prolonge tant ses prières facultatives de la nuit qu’il manque le sobh chaque jour. Que lui conseiller ? | A man stays up so late for optional prayers that he misses Subh every day. What is the best advice?"
    answer: "يخفف ليدرك الفريضة | Abréger pour assurer le sobh | Shorten them and pray Subh on time"
    distractors: ["يستمر، فالنافلة تعوضها | Continuer, cela compense | Carry on, as they make up for Subh", "يصلي الصبح قبل وقتها | Prier le sobh avant l’heure | Pray Subh before its time"]
    hint: "أيهما أعظم: الفرض أم النفل؟ | Qu’est-ce qui prime : l’obligatoire ou le facultatif ? | Which matters more: duty or extra?"
    explanation: "الفريضة مقدمة على النافلة. | L’obligatoire passe avant le facultatif. | The obligatory comes before the optional."
  - difficulty: 5
    prompt: "لاحظت أن عدد ركعات التراويح يختلف بين مسجدين. ما الصواب؟ | Deux mosquées ne prient pas le même nombre de rak’as de tarawih. Qu’en penser ? | Two mosques pray different numbers of Tarawih rak’as. What is right?"
    answer: "في الأمر سعة | Les deux sont valables | Both are valid"
    distractors: ["صلاة الأقل عددا باطلة | La plus courte est nulle | The shorter one is invalid", "صلاة الأكثر عددا باطلة | La plus longue est nulle | The longer one is invalid"]
    hint: "هي نافلة، وليست كالظهر. | Ce n’est pas une prière fixe comme le dohr. | It is not fixed like Dhuhr."
    explanation: "صلاها المسلمون بأعداد مختلفة، وكلها خير. | Les musulmans les ont priées en nombres variés. | Muslims have prayed it in various numbers."
  - difficulty: 5
    prompt: "متى نتحرى ليلة القدر؟ | Quand recherche-t-on la nuit d’Al-Qadr ? | When do we seek the night of Al-Qadr?"
    answer: "في العشر الأواخر | Les dix dernières nuits | In the last ten nights"
    distractors: ["في العشر الأوائل | Les dix premières nuits | In the first ten nights", "في ليلة العيد | La nuit de l’Aïd | On the night of Eid"]
    hint: "يحتفي المغاربة بالليلة السابعة والعشرين. | Au Maroc, on veille la vingt-septième nuit. | Moroccans keep vigil on the twenty-seventh night."
    explanation: "نتحراها في الليالي الوترية من آخر رمضان. | On la recherche dans les nuits impaires de la fin du ramadan. | We seek it in the odd nights at the end of Ramadan."
  - difficulty: 5
    prompt: "سد رجل بسيارته مرأب جاره ليدرك التراويح. ما رأيي؟ | Pour arriver à temps aux tarawih, un homme bloque le garage d’un voisin. Qu’en penses-tu ? | To reach Tarawih on time, a man blocks a neighbour’s garage. What do you think?"
    picture: automobile
    answer: "أخطأ، فالأذى لا يجوز | Il a tort de gêner autrui | He is wrong to cause harm"
    distractors: ["أصاب، فالصلاة عذر له | Il a raison : la prière l’excuse | He is right, as prayer excuses it", "أصاب إن كان في العشر الأواخر | Il a raison en fin de ramadan | He is right in the last ten nights"]
    hint: "للجار حق واجب. | Le voisin a des droits. | A neighbour has rights."
    explanation: "لا يُتقرب إلى الله بإيذاء الناس. | On ne se rapproche pas d’Allah en nuisant aux gens. | We do not draw near to Allah by harming people."
  - difficulty: 5
    prompt: "تعبت جدتي من الوقوف في التراويح. ماذا يمكنها أن تفعل؟ | Grand-mère est fatiguée de rester debout aux tarawih. Que peut-elle faire ? | Grandma is tired of standing in Tarawih. What can she do?"
    answer: "تصلي جالسة | Prier assise | Pray sitting down"
    distractors: ["تكلف من يصلي عنها | Faire prier quelqu’un à sa place | Have someone pray for her", "تسبق الإمام لتنتهي | Devancer l’imam pour finir | Race ahead of the imam"]
    hint: "الدين يسر. | La religion est facilité. | Religion is meant to be easy."
    explanation: "تجوز النافلة من جلوس. | On peut faire assis une prière facultative. | An optional prayer may be prayed sitting."
  - difficulty: 5
    prompt: "كيف أستفيد أكثر من التراويح؟ | Comment profiter au mieux des tarawih ? | How do you gain most from Tarawih?"
    answer: "أنصت وأفكر في المعاني | Écouter et réfléchir au sens | Listen and think about the meaning"
    distractors: ["أبحث عن أسرع إمام | Chercher l’imam le plus rapide | Look for the fastest imam", "أصور نفسي لأنشر الصور | Se filmer pour publier la vidéo | Film myself to post it online"]
    hint: "لماذا يجهر الإمام بالقرآن؟ | Pourquoi l’imam récite-t-il à voix haute ? | Why does the imam recite aloud?"
    explanation: "روح التراويح الخشوع وتدبر القرآن. | L’essentiel est le recueillement et la méditation du Coran. | Its heart is humility and reflecting on the Quran."
  - difficulty: 5
    prompt: "ما الجزاء الموعود لمن قام رمضان إيمانا واحتسابا؟ | Que promet le hadith à qui prie les nuits du ramadan avec foi et espoir ? | What does the hadith promise whoever prays Ramadan’s nights with faith and hope?"
    answer: "مغفرة ذنوبه السابقة | Le pardon de ses fautes passées | Forgiveness of past sins"
    distractors: ["الإعفاء من الصوم | Une dispense de jeûne | Exemption from fasting", "الإعفاء من صلوات السنة | Une dispense de prière pour l’année | Exemption from the year’s prayers"]
    hint: "هو ما يرجوه التائب. | C’est ce qu’espère celui qui se repent. | It is what a repentant person hopes for."
    explanation: "قيام رمضان بإخلاص سبب للمغفرة. | Prier ces nuits avec sincérité attire le pardon. | Praying these nights sincerely brings forgiveness."
