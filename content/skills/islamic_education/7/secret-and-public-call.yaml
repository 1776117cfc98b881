order: 3
title: "الدعوة السرية والجهرية | L’appel secret et l’appel public | The secret and public call"
remedial: islamic_education-6-family-of-yasir
explanation: "دعا النبي صلى الله عليه وسلم من يثق بهم *سرا* نحو ثلاث سنوات، ثم *جهر* بالدعوة من الصفا. واجهته قريش بالسخرية والتعذيب والإغراء والمقاطعة، فثبت هو وأصحابه. | Le Prophète (paix et salut sur lui) appela ses proches *en secret* environ trois ans, puis *publiquement* depuis Safa. Qouraych répondit par la moquerie, la torture, les offres et le boycott, mais il tint bon avec ses compagnons. | The Prophet (peace be upon him) called those he trusted *in secret* for about three years, then *openly* from Safa. Quraysh answered with mockery, torture, offers and a boycott, yet he and his Companions stood firm."
example: "بدأ بتكوين جماعة صغيرة ثابتة قبل مواجهة مكة كلها: هذا هو التدرج. | Il forma un petit groupe solide avant de s’adresser à toute La Mecque : c’est agir par étapes. | He built a small, firm group before addressing all of Mecca: this is working in stages."
picture: mountain
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["دار الأرقم | La maison d’Al-Arqam | The house of Al-Arqam", "مقر تعليم المسلمين الأوائل خفية | le lieu où les premiers musulmans apprenaient en secret | where the first Muslims learned in secret", "تُعد أول مدرسة في الإسلام. | On y voit la première école de l’islam. | It is seen as Islam’s first school.", "يأتي رجال فرادى، بعيدا عن العيون، ليتعلموا ما نزل من القرآن. | Des hommes arrivent un à un, discrètement, pour apprendre le Coran. | Men arrive one by one, unseen, to learn the Quran.", "جبل الصفا | Le mont Safa | Mount Safa", "شعب أبي طالب | Le vallon d’Abou Talib | The valley of Abu Talib", "موضع إعلان الدعوة لقريش | le lieu de l’annonce publique à Qouraych | where the call was announced to Quraysh", "مكان حصار بني هاشم | le lieu où les Banou Hachim furent isolés | where the Banu Hashim were confined"]
      - ["جبل الصفا | Le mont Safa | Mount Safa", "موضع إعلان الدعوة لقريش | le lieu de l’annonce publique à Qouraych | where the call was announced to Quraysh", "منه يبدأ السعي. | Le sa’y y commence. | The sa’y starts there.", "تجتمع بطون قريش على نداء، وتشهد للمنادي بالصدق. | Les clans accourent à un appel et reconnaissent la sincérité de son auteur. | The clans gather at a cry and vouch for the caller’s honesty.", "دار الأرقم | La maison d’Al-Arqam | The house of Al-Arqam", "غار حراء | La grotte de Hira | The cave of Hira", "مقر تعليم المسلمين الأوائل خفية | le lieu où les premiers musulmans apprenaient en secret | where the first Muslims learned in secret", "موضع نزول أول الوحي | le lieu de la première révélation | where the first revelation came"]
      - ["شعب أبي طالب | Le vallon d’Abou Talib | The valley of Abu Talib", "مكان حصار بني هاشم | le lieu où les Banou Hachim furent isolés | where the Banu Hashim were confined", "دامت المحنة فيه نحو ثلاث سنوات. | L’épreuve y dura environ trois ans. | The ordeal there lasted about three years.", "يشتد الجوع بعشيرة كاملة حتى تأكل ورق الشجر. | Un clan entier, affamé, en vient à manger des feuilles. | A whole clan grows so hungry that it eats leaves.", "دار الأرقم | La maison d’Al-Arqam | The house of Al-Arqam", "جبل الصفا | Le mont Safa | Mount Safa", "مقر تعليم المسلمين الأوائل خفية | le lieu où les premiers musulmans apprenaient en secret | where the first Muslims learned in secret", "موضع إعلان الدعوة لقريش | le lieu de l’annonce publique à Qouraych | where the call was announced to Quraysh"]
      - ["غار حراء | La grotte de Hira | The cave of Hira", "موضع نزول أول الوحي | le lieu de la première révélation | where the first revelation came", "يقع في جبل النور. | Ce lieu est sur le mont An-Nour. | It is on Mount An-Nur.", "تنتهي ليالي الخلوة والتعبد بأمر بالقراءة. | Des nuits de retraite s’achèvent sur l’ordre de lire. | Nights of retreat end with a command to read.", "جبل الصفا | Le mont Safa | Mount Safa", "شعب أبي طالب | Le vallon d’Abou Talib | The valley of Abu Talib", "موضع إعلان الدعوة لقريش | le lieu de l’annonce publique à Qouraych | where the call was announced to Quraysh", "مكان حصار بني هاشم | le lieu où les Banou Hachim furent isolés | where the Banu Hashim were confined"]
      - ["السخرية | La moquerie | Mockery", "الاستهزاء بالدعوة وأهلها | tourner en ridicule l’appel et ses fidèles | ridiculing the call and its followers", "سلاحها الكلام والضحك. | Ses armes sont les mots et le rire. | Its weapons are words and laughter.", "يتغامز سادة قريش ضاحكين كلما مر فقراء المسلمين. | Les notables échangent des clins d’œil et rient au passage des musulmans pauvres. | The chiefs wink and laugh whenever poor Muslims pass.", "الإغراء | Les offres intéressées | Inducement", "المقاطعة | Le boycott | The boycott", "عرض المكاسب مقابل ترك الدعوة | promettre des avantages contre l’abandon de l’appel | promising gains for giving up the call", "منع البيع والزواج عن عشيرة كاملة | refuser commerce et mariage à tout un clan | refusing trade and marriage to a whole clan"]
      - ["الإغراء | Les offres intéressées | Inducement", "عرض المكاسب مقابل ترك الدعوة | promettre des avantages contre l’abandon de l’appel | promising gains for giving up the call", "أسلوب ظاهره اللين. | La méthode paraît douce. | The method looks gentle.", "يقترح عتبة بن ربيعة المال والسيادة ثمنا للسكوت. | Outba ibn Rabia propose richesse et pouvoir en échange du silence. | Utba ibn Rabia proposes wealth and power in return for silence.", "المقاطعة | Le boycott | The boycott", "التشويه | La calomnie | Slander", "منع البيع والزواج عن عشيرة كاملة | refuser commerce et mariage à tout un clan | refusing trade and marriage to a whole clan", "نشر تهم كاذبة لتنفير الناس | répandre de fausses accusations pour éloigner les gens | spreading false charges to drive people away"]
      - ["المقاطعة | Le boycott | The boycott", "منع البيع والزواج عن عشيرة كاملة | refuser commerce et mariage à tout un clan | refusing trade and marriage to a whole clan", "غايتها العزل والتجويع. | Le but est d’isoler et d’affamer. | It aims to isolate and starve.", "تعلق قريش صحيفة في الكعبة، فتغلق الأسواق في وجه بني هاشم. | Qouraych affiche un pacte dans la Kaaba, et les marchés se ferment aux Banou Hachim. | Quraysh hang a pact in the Kaaba, and the Banu Hashim are shut out of the markets.", "الإغراء | Les offres intéressées | Inducement", "التشويه | La calomnie | Slander", "عرض المكاسب مقابل ترك الدعوة | promettre des avantages contre l’abandon de l’appel | promising gains for giving up the call", "نشر تهم كاذبة لتنفير الناس | répandre de fausses accusations pour éloigner les gens | spreading false charges to drive people away"]
      - ["التشويه | La calomnie | Slander", "نشر تهم كاذبة لتنفير الناس | répandre de fausses accusations pour éloigner les gens | spreading false charges to drive people away", "يشبه الأخبار الزائفة اليوم. | Cela ressemble aux infox d’aujourd’hui. | It resembles today’s fake news.", "يتفق زعماء مكة على أن يقولوا للحجاج إن القرآن سحر. | Les chefs conviennent de dire aux pèlerins que le Coran est de la magie. | The chiefs agree to tell pilgrims that the Quran is sorcery.", "الإغراء | Les offres intéressées | Inducement", "المقاطعة | Le boycott | The boycott", "عرض المكاسب مقابل ترك الدعوة | promettre des avantages contre l’abandon de l’appel | promising gains for giving up the call", "منع البيع والزواج عن عشيرة كاملة | refuser commerce et mariage à tout un clan | refusing trade and marriage to a whole clan"]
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
    prompt: "أرتب الأحداث زمنيا. | Range ces événements dans le temps. | Put these events in order."
    sequence: ["نزول الوحي | La première révélation | The first revelation", "الدعوة سرا | L’appel secret | The secret call", "النداء من الصفا | L’appel depuis Safa | The call from Safa", "حصار الشعب | Le blocus du vallon | The siege in the valley"]
    hint: "اشتد الأذى بعد الإعلان. | La persécution s’aggrave après l’annonce. | Persecution grew after the announcement."
    explanation: "بعد الوحي ثلاث سنوات من السر، ثم الجهر، ثم الحصار. | Après la révélation viennent trois ans de secret, l’annonce, puis le blocus. | Revelation was followed by three secret years, the announcement and then the siege."
  - difficulty: 3
    prompt: "دامت المرحلة المكية 13 سنة. كم سنة منها كانت الدعوة جهرية؟ | La période mecquoise dura 13 ans. Combien d’années l’appel y fut-il public ? | The Meccan period lasted 13 years. For how many of those years was the call public?"
    number: 10
    hint: "أطرح مدة الدعوة السرية. | Retire la durée de l’appel secret. | Subtract the secret period."
    explanation: "ثلاث سنوات سرا، والعشر الباقية جهرا. | Trois ans en secret, puis dix en public. | Three years were secret, and the other ten public."
  - difficulty: 3
    prompt: "من حمى النبي صلى الله عليه وسلم من قريش في مكة؟ | Qui protégea le Prophète (paix et salut sur lui) contre Qouraych à La Mecque ? | Who protected the Prophet (peace be upon him) from Quraysh in Mecca?"
    answer: "أبو طالب | Abou Talib | Abu Talib"
    distractors: ["أبو لهب | Abou Lahab | Abu Lahab", "أبو جهل | Abou Jahl | Abu Jahl"]
    hint: "هو من كفله صغيرا. | Il l’avait recueilli enfant. | He had raised him as a child."
    explanation: "دافع عنه عمه أبو طالب حتى توفي. | Son oncle Abou Talib le défendit jusqu’à sa mort. | His uncle Abu Talib defended him until he died."
  - difficulty: 3
    prompt: "كيف أنقذ أبو بكر رضي الله عنه بلالا رضي الله عنه من التعذيب؟ | Comment Abou Bakr (qu’Allah l’agrée) sauva-t-il Bilal (qu’Allah l’agrée) de la torture ? | How did Abu Bakr (may Allah be pleased with him) save Bilal (may Allah be pleased with him) from torture?"
    answer: "اشتراه وأعتقه | Il le racheta et l’affranchit | He bought and freed him"
    distractors: ["هرّبه إلى الطائف | Il le fit fuir à Taïf | He smuggled him to Taif", "قاتل من يعذبه | Il combattit son bourreau | He fought his torturer"]
    hint: "استعمل ماله. | Il se servit de sa fortune. | He used his wealth."
    explanation: "أنفق ماله في تحرير المستضعفين. | Il dépensait ses biens pour libérer les opprimés. | He spent his wealth freeing the oppressed."
  - difficulty: 3
    prompt: "بمن أُمر النبي صلى الله عليه وسلم أن يبدأ عند الجهر؟ | Par qui le Prophète (paix et salut sur lui) devait-il commencer l’appel public ? | With whom was the Prophet (peace be upon him) told to begin the public call?"
    answer: "بعشيرته الأقربين | Par ses proches parents | His nearest kin"
    distractors: ["بملوك الأمم | Par les rois étrangers | Foreign kings", "بأهل يثرب | Par les gens de Yathrib | The people of Yathrib"]
    hint: "من أعرف الناس به؟ | Qui le connaissait le mieux ? | Who knew him best?"
    explanation: "الأقربون أولى بالخير وأعرف بصدقه. | Les proches passent d’abord et connaissaient sa sincérité. | Kin come first, and they knew his honesty."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nبأي مكان أو أسلوب يرتبط هذا المشهد؟ | {case}\nÀ quel lieu ou procédé cette scène renvoie-t-elle ? | {case}\nWhich place or tactic does this scene point to?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nبأي مكان أو أسلوب يرتبط هذا المشهد؟ | {case}\nÀ quel lieu ou procédé cette scène renvoie-t-elle ? | {case}\nWhich place or tactic does this scene point to?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "ما الحكمة من بدء الدعوة سرا؟ | Pourquoi l’appel à l’islam a-t-il commencé en secret ? | Why did the call to Islam begin in secret?"
    answer: "حماية الجماعة الناشئة وتربيتها | Pour protéger et former le groupe | To protect and train the new group"
    distractors: ["حصر الإسلام في أسرة واحدة | Pour réserver l’islam à une famille | To keep Islam within one family", "انتظار موافقة زعماء قريش | Pour attendre l’accord des chefs | To wait for the chiefs’ approval"]
    hint: "أقارن عدد المسلمين بقوة خصومهم. | Compare le nombre des musulmans à la force adverse. | Compare the Muslims’ numbers with their opponents’ power."
    explanation: "كانت المواجهة المبكرة ستعرض القلة المؤمنة للخطر. | Un affrontement précoce aurait mis en danger les rares croyants. | An early clash would have endangered the few believers."
  - difficulty: 5
    prompt: "سأل النبي صلى الله عليه وسلم قريشا هل يصدقونه لو أخبرهم بخيل تغير عليهم. لماذا؟ | Le Prophète (paix et salut sur lui) demanda à Qouraych s’ils le croiraient s’il annonçait une attaque. Pourquoi ? | The Prophet (peace be upon him) asked Quraysh whether they would believe him about an attack. Why?"
    answer: "ليقروا بصدقه قبل سماع رسالته | Pour leur faire admettre sa sincérité | To have them affirm his honesty"
    distractors: ["ليجمع جيشا يدافع عن مكة | Pour lever une armée à La Mecque | To raise an army for Mecca", "ليختبر معرفتهم بفنون الحرب | Pour tester leur art de la guerre | To test their skill in warfare"]
    hint: "ماذا قال لهم بعد جوابهم؟ | Qu’a-t-il annoncé après leur réponse ? | What did he announce after their answer?"
    explanation: "من صُدّق في خبر الناس لزم الإصغاء إليه في خبر الوحي. | Ayant reconnu sa sincérité, ils devaient écouter son message. | Having admitted his honesty, they had reason to hear his message."
  - difficulty: 5
    prompt: "كان بين السابقين تاجر وصبي وامرأة ومملوك. علامَ يدل ذلك؟ | Parmi les premiers croyants : un marchand, un enfant, une femme, un esclave. Qu’en conclure ? | The first believers included a merchant, a boy, a woman and a slave. What does this show?"
    answer: "الدعوة لجميع الفئات | L’appel s’adresse à tous | The call is for everyone"
    distractors: ["الدعوة للفقراء وحدهم | L’appel vise les seuls pauvres | The call is only for the poor", "الدعوة لأصحاب النفوذ | L’appel vise les puissants | The call is for the powerful"]
    hint: "هل يجمعهم سن أو مال؟ | Ont-ils le même âge ou la même fortune ? | Do they share an age or a level of wealth?"
    explanation: "جمعهم الإيمان رغم اختلاف السن والمكانة. | La foi les unit malgré l’âge et le rang. | Faith united them across age and rank."
  - difficulty: 5
    prompt: "يسخر زملاء من رفض أيوب للغش. كيف يقتدي بالسابقين؟ | On se moque d’Ayoub parce qu’il refuse de tricher. Comment imiter les premiers croyants ? | Classmates mock Ayoub for refusing to cheat. How can he follow the first believers?"
    answer: "يثبت دون أن يسيء إليهم | Tenir bon sans les offenser | Stand firm without abusing them"
    distractors: ["يغش مرة ليكسب ودهم | Tricher une fois pour leur plaire | Cheat once to win them over", "يرد السخرية بأقسى منها | Se moquer d’eux plus durement | Mock them back more harshly"]
    hint: "كيف واجه المسلمون الاستهزاء؟ | Comment les musulmans ont-ils réagi aux railleries ? | How did the Muslims meet ridicule?"
    explanation: "جمعوا بين التمسك بالمبدأ وحسن الخلق. | Ils ont uni fermeté et bonne conduite. | They joined firm principle with good character."
  - difficulty: 5
    prompt: "سعى رجال من مشركي قريش في نقض صحيفة المقاطعة. ما العبرة؟ | Des polythéistes de Qouraych firent annuler le boycott. Quelle leçon en tirer ? | Some polytheists of Quraysh worked to end the boycott. What is the lesson?"
    answer: "قد ينصفك من يخالفك في الدين | Ceux d’une autre foi peuvent être justes | People of other beliefs can be fair"
    distractors: ["كل المخالفين في الدين على موقف واحد | Ceux d’une autre foi agissent tous de même | People of other beliefs all act the same", "الظلم يزول دون سعي أحد | L’injustice cesse toute seule | Injustice ends by itself"]
    hint: "ما الذي حركهم وهم غير مسلمين؟ | Qu’est-ce qui les poussait, eux qui n’étaient pas musulmans ? | What moved them, though they were not Muslims?"
    explanation: "دفعتهم المروءة وصلة الرحم إلى رفض الظلم. | L’honneur et la parenté leur ont fait refuser l’injustice. | Decency and kinship led them to reject injustice."
