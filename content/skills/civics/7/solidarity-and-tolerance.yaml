order: 3
title: "التضامن والتسامح | Solidarité et tolérance | Solidarity and tolerance"
remedial: civics-4-respect
explanation: "التضامن تعاون لمواجهة الصعوبات معا. والتسامح احترام حق الآخر في الاختلاف، دون قبول الظلم أو العنف. | La solidarité, c’est affronter ensemble les difficultés. La tolérance respecte le droit d’être différent, sans accepter l’injustice ni la violence. | Solidarity means facing difficulties together. Tolerance respects the right to be different, without accepting injustice or violence."
example: "أخالف صديقي الرأي وأنصت إليه: تسامح. وأنقل إليه الدروس حين يمرض: تضامن. | Écouter un ami avec qui tu es en désaccord, c’est la tolérance ; l’aider s’il est malade, la solidarité. | Listening to a friend you disagree with is tolerance; helping when they are ill is solidarity."
picture: handshake
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["التويزة | La touiza | Twiza", "عمل جماعي تقليدي بين القرويين | L’entraide traditionnelle des villageois | Traditional shared work among villagers", "تكثر في موسم الحصاد. | Elle est fréquente à la moisson. | It is common at harvest."]
      - ["التبرع | Le don | A donation", "تقديم مال أو شيء دون مقابل | De l’argent ou un bien offert | Money or goods given freely", "ينتقل فيه الشيء إلى محتاج. | Un objet change de mains. | Something changes hands."]
      - ["التعاونية | La coopérative | A cooperative", "مقاولة يملكها أعضاؤها معا | Une entreprise détenue par ses membres | A business owned by its members", "لكل عضو فيها صوت. | Chaque membre y a une voix. | Each member has one vote."]
      - ["التأمين الصحي | L’assurance maladie | Health insurance", "اشتراكات تغطي مصاريف العلاج | Des cotisations qui paient les soins | Contributions that pay for care", "يساهم السليم لفائدة المريض. | Les bien-portants aident ceux qui souffrent. | The well support the sick."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الصورة النمطية | Le stéréotype | A stereotype", "فكرة معممة عن جماعة كاملة | Une idée toute faite sur un groupe | A fixed idea about a whole group", "تبدأ غالبا بكلمة «كلهم». | Il commence souvent par « tous les ». | It often starts with “they all”."]
      - ["التعصب | Le fanatisme | Fanaticism", "رفض عدواني لكل رأي مخالف | Le rejet agressif de tout autre avis | Aggressive rejection of other views", "لا يحتمل الاختلاف. | Il ne supporte pas le désaccord. | It cannot bear disagreement."]
      - ["الوساطة | La médiation | Mediation", "تدخل طرف محايد لحل خلاف | L’aide d’un tiers dans un conflit | A neutral person’s help in a dispute", "تحتاج إلى شخص ثالث. | Il faut une troisième personne. | It takes a third person."]
      - ["التعايش | La coexistence | Coexistence", "حياة مشتركة سلمية بين مختلفين | La vie paisible entre gens différents | Different people living together in peace", "يحتفظ كل طرف بهويته. | Chacun garde son identité. | Each keeps their identity."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["يصلح سكان دوار ساقيتهم. | Un douar répare sa séguia. | Villagers mend their water channel.", "يتعاون جيران. | Des voisins s’entraident. | Neighbours work together.", "محلي | Locale | Local", "وطني | Nationale | National", "دولي | Internationale | International"]
      - ["تصل مساعدات من كل جهات المغرب إلى الحوز. | Toutes les régions du Maroc aident Al Haouz. | Every region of Morocco sends aid to Al Haouz.", "يتعبأ بلد بكامله. | Tout un pays se mobilise. | A whole country responds.", "وطني | Nationale | National", "محلي | Locale | Local", "دولي | Internationale | International"]
      - ["يرسل المغرب أدوية إلى بلد منكوب. | Le Maroc envoie des médicaments à un pays sinistré. | Morocco sends medicine to a stricken country.", "يعبر العون الحدود. | L’aide passe une frontière. | The aid crosses a border.", "دولي | Internationale | International", "محلي | Locale | Local", "وطني | Nationale | National"]
      - ["ينظم شباب دروس دعم لأطفال حيهم. | Des jeunes aident les écoliers de leur rue. | Young people tutor children on their street.", "يبقى العمل داخل الحي. | L’action reste dans le quartier. | The work stays in the neighbourhood.", "محلي | Locale | Local", "وطني | Nationale | National", "دولي | Internationale | International"]
      - ["تمول الضرائب مدارس المملكة. | Les impôts financent les écoles du Royaume. | Taxes fund the Kingdom’s schools.", "تمر عبر ميزانية الدولة. | Ils passent par le budget de l’État. | They go through the state budget.", "وطني | Nationale | National", "محلي | Locale | Local", "دولي | Internationale | International"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يحصد الجيران حقل كل واحد منهم بالتناوب. | Des voisins moissonnent tour à tour le champ de chacun. | Neighbours harvest each other’s fields in turn.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التويزة | La touiza | Twiza", "عمل جماعي تقليدي بين القرويين | L’entraide traditionnelle des villageois | Traditional shared work among villagers", "تكثر في موسم الحصاد. | Elle est fréquente à la moisson. | It is common at harvest.", "التبرع | Le don | A donation", "التعاونية | La coopérative | A cooperative"]
      - [4, "تنتج نساء زيت الأركان ويقتسمن الأرباح. | Des femmes produisent de l’huile d’argan et partagent les gains. | Women make argan oil and share the earnings.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التعاونية | La coopérative | A cooperative", "مقاولة يملكها أعضاؤها معا | Une entreprise détenue par ses membres | A business owned by its members", "لكل عضو فيها صوت. | Chaque membre y a une voix. | Each member has one vote.", "التأمين الصحي | L’assurance maladie | Health insurance", "التويزة | La touiza | Twiza"]
      - [4, "يسترجع أجير جزءا من ثمن دوائه. | Un salarié se fait rembourser ses médicaments. | An employee is reimbursed for his medicine.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التأمين الصحي | L’assurance maladie | Health insurance", "اشتراكات تغطي مصاريف العلاج | Des cotisations qui paient les soins | Contributions that pay for care", "يساهم السليم لفائدة المريض. | Les bien-portants aident ceux qui souffrent. | The well support the sick.", "التويزة | La touiza | Twiza", "التبرع | Le don | A donation"]
      - [4, "«سكان تلك المدينة كلهم بخلاء.» | « Les gens de cette ville sont tous avares. » | “People from that town are all stingy.”", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الصورة النمطية | Le stéréotype | A stereotype", "فكرة معممة عن جماعة كاملة | Une idée toute faite sur un groupe | A fixed idea about a whole group", "تبدأ غالبا بكلمة «كلهم». | Il commence souvent par « tous les ». | It often starts with “they all”.", "الوساطة | La médiation | Mediation", "التعايش | La coexistence | Coexistence"]
      - [4, "تساعد سارة زميلين متخاصمين على إيجاد اتفاق. | Sara aide deux camarades fâchés à trouver un accord. | Sara helps two quarrelling classmates reach a deal.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الوساطة | La médiation | Mediation", "تدخل طرف محايد لحل خلاف | L’aide d’un tiers dans un conflit | A neutral person’s help in a dispute", "تحتاج إلى شخص ثالث. | Il faut une troisième personne. | It takes a third person.", "الصورة النمطية | Le stéréotype | A stereotype", "التعصب | Le fanatisme | Fanaticism"]
      - [5, "يتبادل جيران مسلمون ويهود التهاني في أعيادهم. | Des voisins musulmans et juifs échangent leurs vœux aux fêtes. | Muslim and Jewish neighbours exchange holiday greetings.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التعايش | La coexistence | Coexistence", "حياة مشتركة سلمية بين مختلفين | La vie paisible entre gens différents | Different people living together in peace", "يحتفظ كل طرف بهويته. | Chacun garde son identité. | Each keeps their identity.", "الصورة النمطية | Le stéréotype | A stereotype", "التعصب | Le fanatisme | Fanaticism"]
items:
  - table: terms
    difficulty: 1
    prompt: "ما الذي يوافق هذا الوصف؟\n{definition} | À quoi correspond cette description ?\n{definition} | What matches this description?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*\n{definition}."
  - table: terms
    rows: [1, 3]
    difficulty: 2
    prompt: "أختار الوصف المناسب:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 3
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - table: relatedTerms
    difficulty: 1
    prompt: "ما الذي يوافق هذا الوصف؟\n{definition} | À quoi correspond cette description ?\n{definition} | What matches this description?\n{definition}"
    answer: "{term}"
    distractors: 2
    hint: "{clue}"
    explanation: "*{term}*\n{definition}."
  - table: relatedTerms
    rows: [1, 3]
    difficulty: 2
    prompt: "أختار الوصف المناسب:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 3
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - table: classifications
    difficulty: 3
    prompt: "ما مستوى هذا التضامن؟\n{statement} | À quelle échelle agit cette solidarité ?\n{statement} | At what level is this solidarity?\n{statement}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{answer}*\n{clue}"
  - table: cases
    difficulty: "{level}"
    prompt: "{situation}\n{question}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*\n{definition}. {clue}"
  - difficulty: 5
    prompt: "ما الذي لا يشمله التسامح؟ | Que ne faut-il pas tolérer ? | What should not be tolerated?"
    answer: "الدعوة إلى العنف | Un appel à la violence | A call to violence"
    distractors: ["رأي يخالف رأيي | Un avis opposé au tien | A view opposed to yours", "عادة لا أعرفها | Une coutume inconnue | An unfamiliar custom"]
    hint: "أيها يهدد حقوق الغير؟ | Lequel menace les droits d’autrui ? | Which threatens others’ rights?"
    explanation: "نحترم الاختلاف ونرفض الاعتداء. | On respecte la différence, on refuse l’agression. | We respect difference and reject aggression."
  - difficulty: 5
    prompt: "يطلب صديق أجوبتي في الامتحان «تضامنا». ما التضامن الحقيقي؟ | Un ami veut copier à l’examen, « par solidarité ». Quelle est la vraie solidarité ? | A friend wants to copy in an exam, “out of solidarity”. What is real solidarity?"
    answer: "مراجعة الدروس معه | Réviser avec lui | Revising with him"
    distractors: ["تمرير الورقة إليه | Lui passer ta copie | Passing him your paper", "إنجاز فروضه بدله | Faire ses devoirs | Doing his homework"]
    hint: "ما الذي ينفعه ولا يظلم غيره؟ | Qu’est-ce qui l’aide sans léser les autres ? | What helps him without wronging others?"
    explanation: "الغش يظلم الآخرين، أما المراجعة فتجعله يتقدم. | Tricher lèse les autres ; réviser le fait progresser. | Cheating wrongs others; revising helps him improve."
  - difficulty: 5
    prompt: "أي رد يعبر عن خلاف متسامح؟ | Quelle réponse exprime un désaccord tolérant ? | Which reply disagrees tolerantly?"
    answer: "«لا أوافقك، وهذه أسبابي.» | « Je pense autrement, voici pourquoi. » | “I disagree, and here is why.”"
    distractors: ["«أمثالك لا يفهمون شيئا.» | « Les gens comme toi n’y comprennent rien. » | “People like you never understand.”", "«غيِّر رأيك أو غادر.» | « Change d’avis ou quitte le groupe. » | “Change your mind or leave.”"]
    hint: "أيها يناقش الفكرة؟ | Laquelle discute l’idée ? | Which discusses the idea?"
    explanation: "التسامح لا يفرض الموافقة، بل احترام الشخص. | Tolérer n’oblige pas à approuver, mais à respecter. | Tolerance requires respect, not agreement."
  - difficulty: 5
    prompt: "أي عون يحقق استقلالا دائما لشاب عاطل؟ | Quelle aide rend un jeune chômeur durablement autonome ? | Which help gives a jobless young person lasting independence?"
    answer: "تكوين في حرفة | Une formation à un métier | Training in a trade"
    distractors: ["قفة مواد غذائية | Un panier de provisions | A basket of groceries", "أداء كراء شهر | Un mois de loyer payé | One month’s rent"]
    hint: "ماذا يبقى بعد سنة؟ | Que restera-t-il dans un an ? | What remains after a year?"
    explanation: "العون العاجل يخفف الحاجة، والمهارة تتيح دخلا. | L’aide d’urgence soulage ; une compétence procure un revenu. | Emergency aid brings relief; a skill brings income."
  - difficulty: 5
    prompt: "أساء إلي شخص من بلد آخر. أي استنتاج سليم؟ | Une personne étrangère a été impolie. Quelle conclusion est correcte ? | Someone from abroad was rude. Which conclusion is sound?"
    answer: "هذا الشخص أساء التصرف | Cette personne s’est mal conduite | This person behaved badly"
    distractors: ["أهل بلده غير مهذبين | Ses compatriotes sont impolis | People from there are rude", "يجب تجنب الأجانب | Il faut éviter les étrangers | Foreigners are best avoided"]
    hint: "كم شخصا لاحظت؟ | Combien de gens as-tu observés ? | How many people did you observe?"
    explanation: "تصرف فرد لا يصف جماعة. | Un individu ne résume pas un groupe. | One individual does not describe a group."
  - difficulty: 5
    prompt: "التحقت بالقسم تلميذة لا تتقن العربية. أي تصرف يدمجها؟ | Une nouvelle élève parle peu l’arabe. Quel geste l’intègre ? | A new pupil speaks little Arabic. Which act includes her?"
    answer: "إشراكها في عمل المجموعة | L’inviter dans un groupe de travail | Inviting her into a work group"
    distractors: ["تركها وحدها حتى تتعلم | La laisser seule le temps d’apprendre | Leaving her alone until she learns", "مطالبتها بنسيان لغتها | Lui demander d’oublier sa langue | Asking her to forget her language"]
    hint: "كيف نتعلم لغة ونكسب أصدقاء؟ | Comment apprend-on une langue et se fait-on des amis ? | How do we learn a language and make friends?"
    explanation: "الإدماج مشاركة لا تفرض التخلي عن الهوية. | Intégrer, c’est faire participer sans effacer l’identité. | Inclusion means taking part without giving up identity."
  - difficulty: 5
    prompt: "أرتب مراحل حملة تضامنية. | Ordonne les étapes d’une action solidaire. | Order the steps of a solidarity drive."
    sequence: ["تحديد الحاجات | Identifier les besoins | Identify needs", "جمع التبرعات | Collecter les dons | Collect donations", "توزيعها | Les distribuer | Hand them out", "تقديم الحصيلة النهائية | Présenter le bilan final | Give the final report"]
    hint: "نسأل المعنيين أولا. | On interroge d’abord les intéressés. | Ask those concerned first."
    explanation: "معرفة الحاجة تجعل العون نافعا، والحصيلة تحفظ الثقة. | Connaître les besoins rend l’aide utile ; le bilan entretient la confiance. | Knowing needs makes help useful; the report keeps trust."
