order: 2
title: "الدعوة في مكة وصبر آل ياسر | L’appel à La Mecque et la famille de Yassir | The call in Mecca and the family of Yasir"
remedial: "islamic_education-5-early-call-khadija-and-ali"
explanation: "لما جهر النبي صلى الله عليه وسلم بالدعوة، آذت قريش المستضعفين. ومنهم ياسر وزوجته سمية وابنهما عمار رضي الله عنهم، فثبتوا، وبشرهم النبي صلى الله عليه وسلم بالجنة. وسمية رضي الله عنها أول شهيدة في الإسلام. | Quand le Prophète (paix et salut sur lui) a prêché en public, Qouraych a persécuté les plus faibles. Yassir, son épouse Soumaya et leur fils Ammar (qu’Allah les agrée) ont tenu bon, et le Prophète (paix et salut sur lui) leur a annoncé le paradis. Soumaya (qu’Allah l’agrée) est la première martyre de l’islam. | When the Prophet (peace be upon him) preached openly, Quraysh persecuted the weak. Yasir, his wife Sumayya and their son Ammar (may Allah be pleased with them) stood firm, and the Prophet (peace be upon him) promised them Paradise. Sumayya (may Allah be pleased with her) was the first martyr in Islam."
example: "كان النبي صلى الله عليه وسلم يمر بآل ياسر فيوصيهم بالصبر: الكلمة الطيبة تقوي المظلوم. | Le Prophète (paix et salut sur lui) passait encourager la famille de Yassir : une bonne parole soutient l’opprimé. | The Prophet (peace be upon him) would pass by and urge the family of Yasir to be patient: kind words strengthen the oppressed."
picture: desert
tables:
  people:
    columns: [meaning, term, clue, wrongMeaning1, wrongMeaning2]
    rows:
      - ["أول شهيدة في الإسلام | la première martyre de l’islam | the first woman martyr in Islam", "سمية رضي الله عنها | Soumaya (qu’Allah l’agrée) | Sumayya (may Allah be pleased with her)", "هي أم الأسرة الصابرة. | C’est la mère de cette famille. | She was the mother of the family.", "أول زوجة للنبي صلى الله عليه وسلم | la première épouse du Prophète (paix et salut sur lui) | the first wife of the Prophet (peace be upon him)", "حاملة الطعام إلى غار ثور | celle qui portait à manger à la grotte de Thawr | the woman who took food to the cave of Thawr"]
      - ["زوج أول شهيدة، وقد قدم من اليمن | l’époux de la première martyre, venu du Yémen | the first martyr’s husband, who came from Yemen", "ياسر رضي الله عنه | Yassir (qu’Allah l’agrée) | Yasir (may Allah be pleased with him)", "إليه تُنسب الأسرة. | La famille porte son nom. | The family bears his name.", "المعذَّب الذي صار أول مؤذن | le persécuté devenu premier muezzin | the victim who became the first muezzin", "التاجر الذي حرر بماله عبيدا معذبين | le marchand qui a racheté et libéré des esclaves | the merchant who bought and freed tortured slaves"]
      - ["الابن الذي فقد والديه تحت الأذى ثم هاجر | le fils qui a perdu ses parents sous la persécution | the son who lost both parents to persecution", "عمار رضي الله عنه | Ammar (qu’Allah l’agrée) | Ammar (may Allah be pleased with him)", "هو أصغر الثلاثة. | C’est le plus jeune des trois. | He was the youngest of the three.", "المعذَّب الذي صار أول مؤذن | le persécuté devenu premier muezzin | the victim who became the first muezzin", "التاجر الذي حرر بماله عبيدا معذبين | le marchand qui a racheté et libéré des esclaves | the merchant who bought and freed tortured slaves"]
      - ["المعذَّب الذي صار أول مؤذن | le persécuté devenu premier muezzin | the victim who became the first muezzin", "بلال رضي الله عنه | Bilal (qu’Allah l’agrée) | Bilal (may Allah be pleased with him)", "أصله من الحبشة. | Il était d’origine abyssine. | He was of Abyssinian origin.", "زوج أول شهيدة، وقد قدم من اليمن | l’époux de la première martyre, venu du Yémen | the first martyr’s husband, who came from Yemen", "التاجر الذي حرر بماله عبيدا معذبين | le marchand qui a racheté et libéré des esclaves | the merchant who bought and freed tortured slaves"]
      - ["التاجر الذي حرر بماله عبيدا معذبين | le marchand qui a racheté et libéré des esclaves | the merchant who bought and freed tortured slaves", "أبو بكر رضي الله عنه | Abou Bakr (qu’Allah l’agrée) | Abu Bakr (may Allah be pleased with him)", "لقبه الصديق. | On l’appelle As-Siddiq. | He is called As-Siddiq.", "زوج أول شهيدة، وقد قدم من اليمن | l’époux de la première martyre, venu du Yémen | the first martyr’s husband, who came from Yemen", "المعذَّب الذي صار أول مؤذن | le persécuté devenu premier muezzin | the victim who became the first muezzin"]
items:
  - table: people
    rows: [1, 1]
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{meaning} | Choisis ce qui correspond à cette description :\n{meaning} | Choose what matches this description:\n{meaning}"
    answer: "{term}"
    distractors: ["خديجة رضي الله عنها | Khadija (qu’Allah l’agrée) | Khadija (may Allah be pleased with her)", "أسماء رضي الله عنها | Asma (qu’Allah l’agrée) | Asma (may Allah be pleased with her)"]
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
    prompt: "أين أوذي آل ياسر؟ | Où la famille de Yassir a-t-elle été persécutée ? | Where was the family of Yasir persecuted?"
    answer: "في مكة | À La Mecque | In Mecca"
    distractors: ["في المدينة | À Médine | In Medina", "في الحبشة | En Abyssinie | In Abyssinia"]
    hint: "كان ذلك في بلد قريش. | C’était chez Qouraych. | It was in the city of Quraysh."
    explanation: "أوذوا في مكة في أول الدعوة. | C’était à La Mecque, au début de l’islam. | It was in Mecca, early in Islam."
  - difficulty: 1
    prompt: "بم اشتهر آل ياسر؟ | Pour quoi la famille de Yassir est-elle connue ? | What is the family of Yasir known for?"
    answer: "بالصبر | Sa patience | Patience"
    distractors: ["بالثروة | Sa fortune | Wealth", "بالشعر | Sa poésie | Poetry"]
    hint: "تحملوا أذى شديدا. | Elle a beaucoup enduré. | They endured great harm."
    explanation: "صبروا ولم يتركوا إيمانهم. | Elle a enduré sans renoncer à sa foi. | They endured without giving up their faith."
  - difficulty: 1
    prompt: "بم بشر النبي صلى الله عليه وسلم آل ياسر؟ | Qu’a annoncé le Prophète (paix et salut sur lui) à la famille de Yassir ? | What did the Prophet (peace be upon him) promise the family of Yasir?"
    answer: "بالجنة | Le paradis | Paradise"
    distractors: ["بالمال | La richesse | Riches", "بزعامة مكة | Le pouvoir à La Mecque | Rule over Mecca"]
    hint: "هو جزاء في الآخرة. | C’est une récompense de l’au-delà. | It is a reward in the next life."
    explanation: "أوصاهم بالصبر ووعدهم بالجنة. | Il les a exhortés à la patience et leur a promis le paradis. | He urged patience and promised them Paradise."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nآل ياسر من السابقين إلى الإسلام. | Vrai ou faux ?\nLa famille de Yassir compte parmi les premiers musulmans. | True or false?\nThe family of Yasir were among the first Muslims."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "متى وقعت قصتهم؟ | Quand se passe leur histoire ? | When does their story take place?"
    explanation: "أسلموا في السنوات الأولى للدعوة. | Ils ont cru dès les premières années. | They believed in the earliest years."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nكان ياسر رضي الله عنه من زعماء قريش. | Vrai ou faux ?\nYassir (qu’Allah l’agrée) était un chef de Qouraych. | True or false?\nYasir (may Allah be pleased with him) was a chief of Quraysh."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "من أين جاء؟ | D’où venait-il ? | Where did he come from?"
    explanation: "كان غريبا بمكة، حليفا لبني مخزوم. | C’était un étranger, allié aux Banou Makhzoum. | He was an outsider, allied to the Banu Makhzum."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nشاركت النساء في التضحية من أجل الإسلام. | Vrai ou faux ?\nDes femmes ont fait des sacrifices pour l’islam. | True or false?\nWomen made sacrifices for Islam."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "أتذكر أم عمار رضي الله عنه. | Pense à la mère d’Ammar (qu’Allah l’agrée). | Think of the mother of Ammar (may Allah be pleased with him)."
    explanation: "سمية رضي الله عنها مثال للثبات. | Soumaya (qu’Allah l’agrée) est un modèle de fermeté. | Sumayya (may Allah be pleased with her) is a model of steadfastness."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nأمر النبي صلى الله عليه وسلم أصحابه في مكة بالانتقام. | Vrai ou faux ?\nÀ La Mecque, le Prophète (paix et salut sur lui) a ordonné de se venger. | True or false?\nIn Mecca, the Prophet (peace be upon him) ordered revenge."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "بم أوصى آل ياسر؟ | Qu’a-t-il conseillé à cette famille ? | What did he advise this family?"
    explanation: "أمرهم بالصبر والثبات. | Il a demandé patience et fermeté. | He called for patience and steadfastness."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nتعرض النبي صلى الله عليه وسلم نفسه للأذى في مكة. | Vrai ou faux ?\nLe Prophète (paix et salut sur lui) a lui-même été maltraité à La Mecque. | True or false?\nThe Prophet (peace be upon him) was himself mistreated in Mecca."
    answer: "صحيح | Vrai | True"
    distractors: ["خطأ | Faux | False"]
    hint: "بم وصفه المكذبون؟ | De quoi l’accusait-on ? | What was he accused of?"
    explanation: "سخروا منه وآذوه، فصبر. | Il a enduré moqueries et violences. | He endured mockery and harm."
  - difficulty: 2
    prompt: "صحيح أم خطأ؟\nأوقف أذى قريش انتشار الإسلام. | Vrai ou faux ?\nLa persécution a arrêté l’islam. | True or false?\nThe persecution stopped Islam from spreading."
    answer: "خطأ | Faux | False"
    distractors: ["صحيح | Vrai | True"]
    hint: "هل نقص عدد المسلمين؟ | Le nombre de musulmans a-t-il baissé ? | Did the number of Muslims fall?"
    explanation: "استمر الناس في الدخول فيه. | Les conversions ont continué. | People kept embracing it."
  - table: people
    difficulty: 3
    prompt: "ما الوصف المناسب؟\n*{term}* | Quelle description convient ?\n*{term}* | Which description fits?\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 4
    prompt: "أرتب أحداث قصة آل ياسر. | Range l’histoire de la famille de Yassir. | Order the story of the family of Yasir."
    sequence: ["قدوم الأب إلى مكة | Le père arrive à La Mecque | The father comes to Mecca", "إسلام الأسرة | La famille embrasse l’islam | The family accepts Islam", "أذى قريش لهم | Qouraych la persécute | Quraysh persecute them", "هجرة الابن إلى المدينة | Le fils émigre à Médine | The son moves to Medina"]
    hint: "ما سبب غضب قريش؟ | Qu’est-ce qui a fâché Qouraych ? | What angered Quraysh?"
    explanation: "استقروا بمكة، وأسلموا فأوذوا، ثم هاجر عمار رضي الله عنه. | Installés à La Mecque, ils croient et souffrent, puis Ammar (qu’Allah l’agrée) émigre. | They settled in Mecca, believed and suffered, then Ammar (may Allah be pleased with him) emigrated."
  - difficulty: 4
    prompt: "أرتب مراحل الدعوة. | Range les étapes de l’appel. | Order the stages of the call."
    sequence: ["الدعوة السرية | L’appel secret | The secret call", "الجهر بالدعوة | L’appel public | The open call", "الهجرة إلى الحبشة | L’émigration en Abyssinie | The move to Abyssinia", "الهجرة إلى المدينة | L’hégire à Médine | The Hijra to Medina"]
    hint: "الهجرة الأولى كانت عبر البحر. | La première émigration s’est faite par la mer. | The first emigration was by sea."
    explanation: "اشتد الأذى بعد الجهر، فهاجر بعضهم إلى الحبشة، ثم كانت الهجرة الكبرى. | L’appel public amène la persécution, puis l’Abyssinie, puis Médine. | The open call brought persecution, then Abyssinia, then Medina."
  - difficulty: 4
    prompt: "ألمس البلد الذي لجأ إليه المستضعفون أولا. | Touche le premier pays de refuge des persécutés. | Tap the first land where the persecuted took refuge."
    sentence: "مصر، <الحبشة>، اليمن، فارس | Égypte, <Abyssinie>, Yémen, Perse | Egypt, <Abyssinia>, Yemen, Persia"
    hint: "ملكها النجاشي. | Son roi était le Négus. | Its king was the Negus."
    explanation: "هاجروا إلى الحبشة لأن ملكها عادل. | Ils sont partis en Abyssinie, dont le roi était juste. | They went to Abyssinia, whose king was just."
  - difficulty: 4
    prompt: "من تزعم إيذاء آل ياسر؟ | Qui menait la persécution contre la famille de Yassir ? | Who led the persecution of the family of Yasir?"
    answer: "أبو جهل | Abou Jahl | Abu Jahl"
    distractors: ["أبو طالب | Abou Talib | Abu Talib", "أبرهة | Abraha | Abraha"]
    hint: "هو من زعماء بني مخزوم. | C’était un chef des Banou Makhzoum. | He was a chief of the Banu Makhzum."
    explanation: "كان أبو جهل من أشد أعداء الدعوة. | Abou Jahl était l’un des pires ennemis de l’appel. | Abu Jahl was among the call’s fiercest enemies."
  - difficulty: 4
    prompt: "بُعث النبي صلى الله عليه وسلم في الأربعين، وهاجر في الثالثة والخمسين. كم سنة دعا في مكة؟ | Le Prophète (paix et salut sur lui) a reçu sa mission à 40 ans et a émigré à 53 ans. Combien d’années a-t-il prêché à La Mecque ? | The Prophet (peace be upon him) began his mission at 40 and emigrated at 53. For how many years did he preach in Mecca?"
    number: 13
    hint: "أحسب الفرق بين العمرين. | Calcule la différence. | Work out the difference."
    explanation: "دامت المرحلة المكية ثلاث عشرة سنة. | La période mecquoise a duré treize ans. | The Meccan period lasted thirteen years."
  - difficulty: 5
    prompt: "لماذا اشتد الأذى على آل ياسر أكثر من غيرهم؟ | Pourquoi la famille de Yassir a-t-elle souffert plus que d’autres ? | Why did the family of Yasir suffer more than others?"
    answer: "لم تكن لهم عشيرة تحميهم | Aucun clan ne la protégeait | No clan protected them"
    distractors: ["كانوا ينافسون قريشا في التجارة | Elle concurrençait les marchands | They rivalled Quraysh in trade", "هاجموا قريشا أولا | Elle avait attaqué Qouraych | They had attacked Quraysh first"]
    hint: "من كان يحمي الفرد في مكة؟ | Qui défendait une personne à La Mecque ? | Who defended a person in Mecca?"
    explanation: "استقوى الظالمون على من لا سند له. | Les oppresseurs s’en prenaient aux gens sans appui. | The oppressors picked on those without backing."
  - difficulty: 5
    prompt: "لماذا عارض زعماء قريش الدعوة؟ | Pourquoi les chefs de Qouraych s’opposaient-ils à l’appel ? | Why did the chiefs of Quraysh oppose the call?"
    answer: "خافوا على نفوذهم وأصنامهم | Ils tenaient à leur pouvoir et à leurs idoles | They feared for their power and idols"
    distractors: ["لم يفهموا لغة القرآن | Ils ne comprenaient pas la langue du Coran | They did not understand the Quran’s language", "لم يسمعوا بصاحبها من قبل | Ils ne connaissaient pas le messager | They had never heard of the messenger"]
    hint: "الإسلام يسوي بين السيد والعبد. | L’islam rend égaux maître et esclave. | Islam makes master and slave equal."
    explanation: "تمسكوا بمصالحهم وبدين آبائهم. | Ils défendaient leurs intérêts et leurs coutumes. | They clung to their interests and customs."
  - difficulty: 5
    prompt: "أُكره عمار رضي الله عنه على كلمة لا يعتقدها. ماذا بيّن له النبي صلى الله عليه وسلم؟ | Ammar (qu’Allah l’agrée) a été forcé de dire ce qu’il ne pensait pas. Que lui a expliqué le Prophète (paix et salut sur lui) ? | Ammar (may Allah be pleased with him) was forced to say what he did not believe. What did the Prophet (peace be upon him) explain?"
    answer: "لا إثم على المكرَه | Celui qu’on force n’est pas fautif | Someone forced is not to blame"
    distractors: ["عليه أن يسلم من جديد | Il devait se convertir à nouveau | He had to accept Islam again", "عليه أن يصوم شهرين | Il devait jeûner deux mois | He had to fast for two months"]
    hint: "سأله كيف يجد قلبه. | Il l’a interrogé sur son cœur. | He asked him about his heart."
    explanation: "قلبه مطمئن بالإيمان، فعذره الله. | Son cœur restait croyant : Allah l’a excusé. | His heart held firm in faith, so Allah excused him."
  - difficulty: 5
    prompt: "ما الصبر الذي نتعلمه من آل ياسر؟ | Quelle patience la famille de Yassir enseigne-t-elle ? | What kind of patience does the family of Yasir teach?"
    answer: "الثبات على الحق | Rester fidèle au vrai | Holding to what is right"
    distractors: ["اعتبار الظلم عدلا | Trouver l’injustice normale | Calling injustice fair", "ترك المبادئ لتجنب المتاعب | Lâcher ses principes pour avoir la paix | Dropping principles to avoid trouble"]
    hint: "هل تخلوا عن إيمانهم؟ | Ont-ils renoncé à leur foi ? | Did they give up their faith?"
    explanation: "الصبر قوة وثبات، وليس رضا بالظلم. | La patience est une force, pas un accord avec l’injustice. | Patience is strength, not approval of wrong."
  - difficulty: 5
    prompt: "يتنمر تلاميذ على زميل ضعيف. ماذا أفعل؟ | Des élèves harcèlent un camarade. Que fais-tu ? | Some pupils are bullying a classmate. What do you do?"
    answer: "أسانده وأخبر الأستاذ | Je le soutiens et j’alerte un adulte | I support him and tell a teacher"
    distractors: ["أنصحه بأن يتحمل ويسكت | Je lui dis de supporter en silence | I tell him to bear it in silence", "أبتعد لأن الأمر لا يعنيني | Je m’éloigne : ce n’est pas mon affaire | I walk away, as it is not my business"]
    hint: "ماذا فعل أبو بكر رضي الله عنه للمعذبين؟ | Qu’a fait Abou Bakr (qu’Allah l’agrée) pour les persécutés ? | What did Abu Bakr (may Allah be pleased with him) do for the persecuted?"
    explanation: "نصرة المظلوم واجبة، وطلب المساعدة شجاعة. | Il faut aider la victime, et demander de l’aide est courageux. | We must help the victim, and seeking help is brave."
  - difficulty: 5
    prompt: "لماذا اختار النبي صلى الله عليه وسلم الحبشة لأصحابه؟ | Pourquoi le Prophète (paix et salut sur lui) a-t-il choisi l’Abyssinie pour ses Compagnons ? | Why did the Prophet (peace be upon him) choose Abyssinia for his Companions?"
    answer: "لعدل ملكها | Son roi était juste | Its king was just"
    distractors: ["لكثرة ذهبها | Elle était riche en or | It was rich in gold", "لأن أهلها من قريش | Qouraych y régnait | Quraysh ruled there"]
    hint: "عم كانوا يبحثون؟ | Que cherchaient-ils ? | What were they looking for?"
    explanation: "كان النجاشي لا يُظلم عنده أحد. | Chez le Négus, personne n’était opprimé. | Nobody was wronged under the Negus."
  - difficulty: 5
    prompt: "أي حق انتهكته قريش حين عذبت آل ياسر بسبب دينهم؟ | Quel droit Qouraych violait-il en persécutant cette famille pour sa religion ? | Which right did Quraysh violate by persecuting this family for their religion?"
    answer: "حرية الاعتقاد | La liberté de croire | Freedom of belief"
    distractors: ["حق الملكية | Le droit de propriété | The right to property", "حرية التجارة | La liberté du commerce | Freedom of trade"]
    hint: "ماذا أرادوا أن يغيروا فيهم؟ | Que voulait-on leur faire abandonner ? | What were they being made to give up?"
    explanation: "لا يجوز إكراه أحد في دينه. | Nul ne doit être contraint en religion. | Nobody may be forced in religion."
  - difficulty: 5
    prompt: "رفع الإسلام قدر سمية رضي الله عنها وبلال رضي الله عنه مع فقرهما. ماذا أستنتج؟ | L’islam honore Soumaya (qu’Allah l’agrée) et Bilal (qu’Allah l’agrée), qui étaient pauvres. Qu’en conclure ? | Islam honours Sumayya (may Allah be pleased with her) and Bilal (may Allah be pleased with him), who were poor. What follows?"
    answer: "قيمة الإنسان بتقواه | La valeur vient de la piété | Worth comes from piety"
    distractors: ["قيمة الإنسان بنسبه | La valeur vient de la naissance | Worth comes from birth", "الفقر شرط لدخول الجنة | Il faut être pauvre pour être sauvé | Only the poor can be saved"]
    hint: "كان أبو بكر رضي الله عنه غنيا ومكرما أيضا. | Abou Bakr (qu’Allah l’agrée), riche, est honoré aussi. | Abu Bakr (may Allah be pleased with him) was rich and is honoured too."
    explanation: "يتفاضل الناس بالإيمان والعمل، لا بالمال والنسب. | Ce qui compte, c’est la foi et les actes. | What counts is faith and deeds."
