order: 1
title: "معاني سورة يس | Le sens de la sourate Ya-Sin | Meanings of surah Ya-Sin"
remedial: islamic_education-11-surah-yusuf
explanation: "*سورة يس* مكية، تدور على ثلاث قضايا: *الرسالة* *والتوحيد* *والبعث*. تضرب مثل أصحاب القرية، وتلفت النظر إلى آيات الأرض والسماء، وتعرض مشاهد الحساب، ثم تحتج بالخلق الأول على الإعادة. | Mecquoise, la *sourate Ya-Sin* traite de *la prophétie*, de *l’unicité* et de *la résurrection*. Elle raconte la parabole de la cité, montre les signes de la terre et du ciel, décrit le Jugement, puis tire de la première création la preuve de la seconde. | Meccan *surah Ya-Sin* deals with *prophethood*, *Allah’s oneness* and *resurrection*. It tells the parable of the town, points to signs in earth and sky, depicts the Judgement, and argues from the first creation to the second."
example: "سأل منكر عمن يحيي العظام البالية، فكان الجواب أن من أنشأها أولا قادر على إعادتها. | Un négateur demande qui ranimera des os en poussière. Réponse : Celui qui les a créés la première fois. | A denier asks who can revive crumbled bones. The answer: the One who first made them."
picture: crescent-moon
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["الإيجابية | L’engagement | Taking initiative", "المبادرة إلى نصرة الحق | se porter de soi-même au secours du vrai | stepping forward to support the truth", "أتذكر من جاء من أقصى المدينة. | Pense à l’homme venu du bout de la ville. | Think of the man from the far end of town.", "ترى طالبة زميلا صادقا يُكذَّب، فتسرع إلى الشهادة له. | Voyant un camarade sincère traité de menteur, une élève accourt témoigner. | Seeing an honest classmate called a liar, a student hurries to speak for him.", "كتابة الآثار | L’inscription des traces | The recording of legacies", "التسخير | La création mise à notre service | Creation made to serve us", "إحصاء ما يخلفه الإنسان بعد موته | le compte de ce qu’on laisse après sa mort | counting what a person leaves behind", "تذليل المخلوقات لمنفعة الإنسان | les animaux et la nature rendus utiles à l’homme | animals and nature placed at people’s disposal"]
      - ["التطير | Le mauvais présage | Belief in bad omens", "نسبة المصائب إلى شؤم أشخاص أو أشياء | attribuer ses malheurs à un porte-malheur | blaming misfortune on unlucky people or things", "واجه به أهل القرية رسلهم. | La cité l’opposa à ses messagers. | The townspeople used it against their messengers.", "يفسر تاجر كساد بضاعته بقدوم جار «منحوس». | Un marchand explique sa mévente par l’arrivée d’un voisin « maudit ». | A trader blames poor sales on an “unlucky” new neighbour.", "الاحتجاج بالمشيئة | Le destin comme prétexte | Using fate as an excuse", "الإعراض | Le refus d’écouter | Turning away", "تبرير ترك الواجب بإرادة الله | justifier un manquement par la volonté d’Allah | excusing a neglected duty by Allah’s will", "إغلاق العقل أمام كل دليل | fermer son esprit à toute preuve | closing the mind to all evidence"]
      - ["كتابة الآثار | L’inscription des traces | The recording of legacies", "إحصاء ما يخلفه الإنسان بعد موته | le compte de ce qu’on laisse après sa mort | counting what a person leaves behind", "لا ينتهي السجل بانتهاء العمر. | Le registre ne se ferme pas avec la vie. | The record does not close with life.", "توفيت معلمة، وما زالت دروسها المنشورة تنفع الناس. | Une enseignante est morte, mais ses cours publiés servent encore. | A teacher has died, yet her published lessons still help people.", "شهادة الجوارح | Le témoignage des membres | The testimony of the limbs", "التسخير | La création mise à notre service | Creation made to serve us", "نطق الأيدي والأرجل بما عمل صاحبها | les mains et les pieds révélant les actes | hands and feet telling what a person did", "تذليل المخلوقات لمنفعة الإنسان | les animaux et la nature rendus utiles à l’homme | animals and nature placed at people’s disposal"]
      - ["نظام الكون | L’ordre de l’univers | The order of the universe", "جريان الأجرام بتقدير دقيق | la course précisément réglée des astres | the precisely measured motion of heavenly bodies", "للقمر منازل. | La lune a ses phases. | The moon has its phases.", "يحسب فلكي موعد كسوف سيقع بعد خمسين سنة. | Un astronome calcule une éclipse cinquante ans à l’avance. | An astronomer calculates an eclipse fifty years ahead.", "كتابة الآثار | L’inscription des traces | The recording of legacies", "التسخير | La création mise à notre service | Creation made to serve us", "إحصاء ما يخلفه الإنسان بعد موته | le compte de ce qu’on laisse après sa mort | counting what a person leaves behind", "تذليل المخلوقات لمنفعة الإنسان | les animaux et la nature rendus utiles à l’homme | animals and nature placed at people’s disposal"]
      - ["شهادة الجوارح | Le témoignage des membres | The testimony of the limbs", "نطق الأيدي والأرجل بما عمل صاحبها | les mains et les pieds révélant les actes | hands and feet telling what a person did", "تقع حين يُختم على الأفواه. | Il survient quand les bouches sont scellées. | It comes when mouths are sealed.", "يمحو مزور كل الأدلة، ناسيا أن أصابعه ستكشفه يوم الحساب. | Un faussaire efface les preuves, oubliant que ses doigts le dénonceront au Jugement. | A forger wipes the evidence, forgetting that his fingers will expose him at the Judgement.", "نظام الكون | L’ordre de l’univers | The order of the universe", "التسخير | La création mise à notre service | Creation made to serve us", "جريان الأجرام بتقدير دقيق | la course précisément réglée des astres | the precisely measured motion of heavenly bodies", "تذليل المخلوقات لمنفعة الإنسان | les animaux et la nature rendus utiles à l’homme | animals and nature placed at people’s disposal"]
      - ["الاحتجاج بالمشيئة | Le destin comme prétexte | Using fate as an excuse", "تبرير ترك الواجب بإرادة الله | justifier un manquement par la volonté d’Allah | excusing a neglected duty by Allah’s will", "به رد الكفار الدعوة إلى الإنفاق. | Les négateurs refusaient ainsi de donner. | The deniers refused to give on this ground.", "يقول ثري: لو أراد الله لأغنى الفقراء، فلماذا أعطيهم؟ | Un riche dit : « Si Allah voulait, Il enrichirait les pauvres. Pourquoi donner ? » | A rich man says: “If Allah wished, He would enrich the poor. Why give?”", "التطير | Le mauvais présage | Belief in bad omens", "الإعراض | Le refus d’écouter | Turning away", "نسبة المصائب إلى شؤم أشخاص أو أشياء | attribuer ses malheurs à un porte-malheur | blaming misfortune on unlucky people or things", "إغلاق العقل أمام كل دليل | fermer son esprit à toute preuve | closing the mind to all evidence"]
      - ["التسخير | La création mise à notre service | Creation made to serve us", "تذليل المخلوقات لمنفعة الإنسان | les animaux et la nature rendus utiles à l’homme | animals and nature placed at people’s disposal", "يستوجب الشكر. | Cela appelle la gratitude. | It calls for gratitude.", "يقود طفل جملا ضخما، وتشرب أسرته من لبن النوق. | Un enfant mène un énorme chameau, et sa famille boit le lait du troupeau. | A child leads a huge camel, and his family drinks the herd’s milk.", "كتابة الآثار | L’inscription des traces | The recording of legacies", "نظام الكون | L’ordre de l’univers | The order of the universe", "إحصاء ما يخلفه الإنسان بعد موته | le compte de ce qu’on laisse après sa mort | counting what a person leaves behind", "جريان الأجرام بتقدير دقيق | la course précisément réglée des astres | the precisely measured motion of heavenly bodies"]
      - ["الإعراض | Le refus d’écouter | Turning away", "إغلاق العقل أمام كل دليل | fermer son esprit à toute preuve | closing the mind to all evidence", "صُور بالأغلال والسدود. | Des carcans et des barrières le figurent. | It is pictured as shackles and barriers.", "يقول مجادل: لن أنظر في حجتك مهما كانت. | Un contradicteur dit : « Je ne regarderai pas ton argument, quel qu’il soit. » | An opponent says: “I will not look at your argument, whatever it is.”", "التطير | Le mauvais présage | Belief in bad omens", "الاحتجاج بالمشيئة | Le destin comme prétexte | Using fate as an excuse", "نسبة المصائب إلى شؤم أشخاص أو أشياء | attribuer ses malheurs à un porte-malheur | blaming misfortune on unlucky people or things", "تبرير ترك الواجب بإرادة الله | justifier un manquement par la volonté d’Allah | excusing a neglected duty by Allah’s will"]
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
    prompt: "كم صار عدد المرسلين إلى القرية في سورة يس بعد تعزيزهم؟ | Dans la sourate Ya-Sin, combien d’envoyés la cité reçoit-elle en tout ? | In surah Ya-Sin, how many messengers are sent to the town in all?"
    number: 3
    hint: "أُرسل اثنان أولا. | Deux furent envoyés d’abord. | Two were sent first."
    explanation: "كُذب الاثنان فعُززا بثالث. | Les deux premiers, démentis, reçurent le renfort d’un troisième. | The first two were rejected, so a third supported them."
  - difficulty: 3
    prompt: "بمَ اعترض أهل القرية على المرسلين في سورة يس؟ | Dans la sourate Ya-Sin, que reprochent les habitants de la cité aux envoyés ? | In surah Ya-Sin, what do the townspeople hold against the messengers?"
    answer: "بأنهم بشر مثلهم | D’être des hommes comme eux | That they are humans like them"
    distractors: ["بأنهم يطلبون أجرا | De réclamer un salaire | That they demand a wage", "بأنهم يجهلون لغتهم | D’ignorer leur langue | That they speak another language"]
    hint: "نظروا إلى الأشخاص لا إلى الرسالة. | Ils jugent les personnes, non le message. | They judge the persons, not the message."
    explanation: "ظنوا أن البشرية تنافي الرسالة، وهي شرط القدوة. | Ils croient qu’un homme ne peut être envoyé, alors que cela le rend imitable. | They think a human cannot be a messenger, though that makes him an example."
  - difficulty: 3
    prompt: "بمَ تشبه سورة يس القمر في آخر منازله؟ | À quoi la sourate Ya-Sin compare-t-elle la lune à sa dernière phase ? | To what does surah Ya-Sin compare the moon in its last phase?"
    answer: "بعود عذق النخل اليابس | À une tige de palmier desséchée | An old, dry date stalk"
    distractors: ["بمصباح في زجاجة | À une lampe dans du verre | A lamp inside a glass", "بسفينة محملة في البحر | À un navire chargé en mer | A laden ship at sea"]
    hint: "يكون دقيقا مقوسا مصفرا. | Elle est alors fine, courbe et jaunie. | It is then thin, curved and yellowish."
    explanation: "هو العرجون: يدق وينحني إذا قدم. | Cette tige s’amincit et se courbe en vieillissant. | The stalk thins and bends with age."
  - difficulty: 3
    prompt: "أرتب مقاطع سورة يس. | Range les parties de la sourate Ya-Sin. | Order the parts of surah Ya-Sin."
    sequence: ["القسم على صدق الرسالة | Le serment sur la prophétie | The oath on prophethood", "مثل أصحاب القرية | La parabole de la cité | The parable of the town", "آيات الشمس والقمر | Les signes du soleil et de la lune | The signs of sun and moon", "الرد على منكر إحياء العظام | La réponse sur les os ranimés | The reply about reviving bones"]
    hint: "من الرسالة إلى التوحيد إلى البعث. | De la prophétie à l’unicité, puis à la résurrection. | From prophethood to oneness to resurrection."
    explanation: "تثبت الرسالة وتمثل لها، ثم تعرض دلائل القدرة، وتختم بالبعث. | Elle affirme et illustre la prophétie, montre les signes, puis conclut sur la résurrection. | It affirms and illustrates prophethood, shows the signs and closes on resurrection."
  - difficulty: 3
    prompt: "أي تهمة تنفيها سورة يس صراحة عن القرآن؟ | Quelle accusation contre le Coran la sourate Ya-Sin rejette-t-elle expressément ? | Which charge against the Quran does surah Ya-Sin expressly reject?"
    answer: "أنه شعر | D’être de la poésie | That it is poetry"
    distractors: ["أنه مترجم | D’être une traduction | That it is a translation", "أنه ناقص | D’être incomplet | That it is incomplete"]
    hint: "فن برع فيه العرب. | Les Arabes excellaient dans cet art. | The Arabs excelled in this art."
    explanation: "تقرر أنه ذكر ووحي، وأن النبي صلى الله عليه وسلم لم يُعلَّم الشعر. | C’est un rappel révélé : le Prophète (paix et salut sur lui) n’était pas poète. | It is a revealed reminder, and the Prophet (peace be upon him) was no poet."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nأي معنى من معاني سورة يس يوافق الموقف؟ | {case}\nQuel thème de la sourate Ya-Sin correspond à la situation ? | {case}\nWhich theme of surah Ya-Sin fits this situation?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nأي معنى من معاني سورة يس يوافق الموقف؟ | {case}\nQuel thème de la sourate Ya-Sin correspond à la situation ? | {case}\nWhich theme of surah Ya-Sin fits this situation?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "احتج مؤمن القرية بأن الرسل لا يطلبون أجرا وأنهم مهتدون. ما معيارا المصداقية عنده؟ | Le croyant de la cité note que les envoyés ne demandent rien et sont bien guidés. Quels sont ses critères ? | The town’s believer notes that the messengers ask no wage and are rightly guided. What are his criteria?"
    answer: "النزاهة والاستقامة | Désintéressement et droiture | Selflessness and uprightness"
    distractors: ["الفقر وكثرة الأتباع | Pauvreté et popularité | Poverty and popularity", "الفصاحة وعلو النسب | Éloquence et noblesse | Eloquence and noble birth"]
    hint: "أترجم كل ملاحظة إلى صفة. | Traduis chaque remarque en une qualité. | Turn each remark into a quality."
    explanation: "من لا يطلب منفعة ويعمل بما يقول أجدر بالثقة. | Qui ne cherche aucun profit et vit ce qu’il dit mérite confiance. | One who seeks no gain and lives his message deserves trust."
  - difficulty: 5
    prompt: "تمنى مؤمن القرية في سورة يس بعد دخوله الجنة أن يعلم قومه بما ناله، وقد آذوه. ماذا يكشف ذلك؟ | Au paradis, le croyant de la sourate Ya-Sin souhaite que son peuple, qui l’a maltraité, connaisse son sort. Qu’est-ce que cela révèle ? | In paradise the believer of surah Ya-Sin wishes that his people, who harmed him, knew his fate. What does this reveal?"
    answer: "حرصه على هدايتهم | Son souci de les voir guidés | His concern for their guidance"
    distractors: ["رغبته في الشماتة بهم | Son envie de les narguer | His wish to gloat over them", "ندمه على نصحهم | Son regret de les avoir avertis | His regret at advising them"]
    hint: "ماذا كانوا سيفعلون لو علموا؟ | Que feraient-ils s’ils savaient ? | What would they do if they knew?"
    explanation: "نصحهم حيا وميتا، فالدعوة رحمة. | Il veut leur bien jusqu’après sa mort. | He wishes them well even after death."
  - difficulty: 5
    prompt: "تذكر سورة يس أن خالق السماوات والأرض قادر على إعادة الإنسان. ما نوع الاستدلال؟ | Celui qui a créé les cieux et la terre peut recréer l’homme, dit la sourate Ya-Sin. Quel est ce raisonnement ? | Surah Ya-Sin says that the Creator of heavens and earth can recreate humans. What kind of argument is this?"
    answer: "من الأعظم إلى الأيسر | Qui peut le plus peut le moins | From the greater to the lesser"
    distractors: ["من شهادة الأغلبية | L’appel à l’avis de la majorité | From the view of the majority", "من عادات السابقين | L’appel à la coutume des anciens | From the custom of ancestors"]
    hint: "أقارن حجم الخلقين في نظر الإنسان. | Compare l’ampleur des deux créations. | Compare the scale of the two creations."
    explanation: "هو قياس الأولى: من أقر بالأكبر لزمه الإقرار بما دونه. | C’est un argument a fortiori : admettre le plus grand oblige à admettre le moindre. | It is an a fortiori argument: granting the greater means granting the lesser."
  - difficulty: 5
    prompt: "ما وجه الاستدلال على البعث بخروج النار من الشجر الأخضر؟ | En quoi le feu tiré de l’arbre vert est-il un argument pour la résurrection ? | How is fire from a green tree an argument for resurrection?"
    answer: "الله يخرج الشيء من ضده | Allah tire une chose de son contraire | Allah brings a thing from its opposite"
    distractors: ["النار هي أصل جميع الأحياء | Le feu est à l’origine de tous les vivants | Fire is the origin of every living creature", "الشجر لا يلحقه الموت | Les arbres ne meurent jamais | Trees are never touched by death"]
    hint: "أقارن الرطوبة بالنار، والموت بالحياة. | Compare l’humide au feu, et la mort à la vie. | Compare moisture with fire, and death with life."
    explanation: "من أخرج الحار من الرطب قادر على إخراج الحي من الميت. | Qui tire le feu de l’humide peut tirer la vie de la mort. | The One who draws fire from the moist can draw life from the dead."
  - difficulty: 5
    prompt: "تصف سورة يس المشركين بأنهم جند لآلهة لا تقدر على نصرهم. أين المفارقة؟ | Les polythéistes servent de soldats à des dieux incapables de les secourir. Où est le paradoxe ? | The polytheists serve as troops for gods unable to help them. Where is the irony?"
    answer: "يحرسون ما ينتظرون منه الحماية | Ils protègent leurs prétendus protecteurs | They guard their supposed guardians"
    distractors: ["يحاربون ما يزعمون عبادته | Ils combattent ce qu’ils disent adorer | They fight what they claim to worship", "يعبدون ما ينفعهم حقا | Ils adorent ce qui les aide vraiment | They worship what really helps them"]
    hint: "من يخدم من؟ | Qui sert qui ? | Who serves whom?"
    explanation: "المعبود المحتاج إلى عابده لا يستحق العبادة. | Un dieu qui dépend de ses fidèles ne mérite pas de culte. | A god that depends on its worshippers deserves no worship."
