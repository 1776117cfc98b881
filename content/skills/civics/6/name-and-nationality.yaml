order: 4
title: "الحق في الاسم والجنسية | Le droit au nom et à la nationalité | The right to a name and nationality"
remedial: civics-6-rights-of-the-child
explanation: "لكل طفل منذ ولادته الحق في اسم وجنسية. يثبت التسجيل في الحالة المدنية هويته، ويسهل حصوله على باقي حقوقه. ويكون مغربيا كل من ولد لأب مغربي أو لأم مغربية. | Dès sa naissance, chaque enfant a droit à un nom et à une nationalité. L’inscription à l’état civil prouve son identité et facilite l’accès à ses autres droits. Est marocain l’enfant né d’un père marocain ou d’une mère marocaine. | From birth, every child has the right to a name and a nationality. Civil registration proves identity and opens the way to other rights. A child born to a Moroccan father or a Moroccan mother is Moroccan."
example: "صرح والدا ياسمين بولادتها، فصار لها رسم ولادة يثبت هويتها. | Les parents de Yasmine déclarent sa naissance : un acte prouve désormais son identité. | Yasmine’s parents register her birth, so a certificate now proves who she is."
picture: "identification-card"
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["الاسم الشخصي | Le prénom | A first name", "ما يختاره الوالدان لمناداة مولودهما | Ce que les parents choisissent pour appeler leur bébé | What parents choose to call their baby", "مثل سلمى أو آدم. | Comme Salma ou Adam. | Like Salma or Adam.", "الاسم العائلي | Le nom de famille | A surname", "الجنسية | La nationalité | Nationality"]
      - ["الاسم العائلي | Le nom de famille | A surname", "اللقب الذي يرثه الإخوة ويشتركون فيه | L’appellation héritée que partagent frères et sœurs | The inherited name that siblings share", "مثل العلمي أو التازي. | Comme Alami ou Tazi. | Like Alami or Tazi.", "الاسم الشخصي | Le prénom | A first name", "الجنسية | La nationalité | Nationality"]
      - ["الجنسية | La nationalité | Nationality", "رابطة قانونية بين شخص ودولة | Le lien juridique avec un État | The legal tie between a person and a state", "مغربية أو سنغالية مثلا. | Marocaine ou sénégalaise, par exemple. | Moroccan or Senegalese, for example.", "الاسم العائلي | Le nom de famille | A surname", "الإقامة | Le domicile | A home address"]
      - ["جواز السفر | Le passeport | A passport", "وثيقة لعبور الحدود | Le document pour passer les frontières | A document for crossing borders", "يختم في المطار. | On le tamponne à l’aéroport. | It is stamped at the airport.", "رسم الولادة | L’acte de naissance | A birth certificate", "الدفتر الصحي | Le carnet de santé | A health record"]
      - ["رسم الولادة | L’acte de naissance | A birth certificate", "أول وثيقة رسمية تثبت الهوية | Le premier document officiel d’une personne | A person’s first official record", "يحرر للرضيع. | Il est établi pour le bébé. | It is made for a baby.", "جواز السفر | Le passeport | A passport", "رخصة السياقة | Le permis de conduire | A driving licence"]
      - ["ضابط الحالة المدنية | L’officier d’état civil | A registrar", "مسؤول يسجل المواليد | Le responsable qui inscrit les nouveau-nés | The official who records newborns", "يستقبل الوالدين في مكتبه. | Il reçoit les parents à son bureau. | Parents visit this person’s office.", "المحامي | L’avocat | A lawyer", "ساعي البريد | Le facteur | A postman"]
      - ["عديم الجنسية | Un apatride | A stateless person", "شخص لا تعده أي دولة مواطنا | Une personne qu’aucun pays ne reconnaît comme citoyenne | Someone no country counts as a citizen", "يصعب عليه الحصول على وثائق. | Il obtient difficilement des papiers. | This person struggles to get papers.", "المهاجر | Un émigré | An emigrant", "السائح | Un touriste | A tourist"]
      - ["البصمة | L’empreinte digitale | A fingerprint", "خطوط جلدية تميز كل شخص | Un dessin de la peau propre à chacun | A skin pattern unique to each person", "توجد في طرف الإصبع. | Elle est au bout du doigt. | It is at the tip of a finger.", "التوقيع | La signature | A signature", "فصيلة الدم | Le groupe sanguin | A blood group"]
  record:
    columns: [situation, answer, clue]
    rows:
      - ["الاسم الشخصي | le prénom | the first name", "ياسمين | Yasmine | Yasmine", "هو ما تنادى به في البيت. | C’est ainsi qu’on l’appelle à la maison. | It is what she is called at home."]
      - ["الاسم العائلي | le nom de famille | the surname", "العمراني | Amrani | Amrani", "تشترك فيه مع أبيها. | Elle le partage avec son père. | She shares it with her father."]
      - ["مكان الولادة | le lieu de naissance | the birthplace", "تازة | Taza | Taza", "هو المدينة التي جاءت فيها إلى الدنيا. | C’est la ville où elle est venue au monde. | It is the town where her life began."]
      - ["مكان الإقامة | le lieu de résidence | the place of residence", "وجدة | Oujda | Oujda", "هو المدينة التي تعيش فيها الآن. | C’est la ville où elle vit maintenant. | It is where she lives now."]
      - ["الجنسية | la nationalité | the nationality", "مغربية | Marocaine | Moroccan", "تربطها بدولة. | Elle la relie à un État. | It ties her to a state."]
      - ["اسم الأم | le prénom de la mère | the mother’s first name", "نادية | Nadia | Nadia", "أبحث عن الوالدين في النص. | Cherche les parents dans le texte. | Find the parents in the text."]
  documents:
    columns: [situation, answer, clue]
    rows:
      - ["السفر إلى كندا | Voyager au Canada | Travelling to Canada", "جواز السفر | Le passeport | A passport", "تفحصه شرطة الحدود. | La police des frontières le contrôle. | Border police check it."]
      - ["إثبات سن طفل في السادسة ونسبه | Prouver l’âge et la filiation d’un enfant de six ans | Proving a six-year-old’s age and parents", "رسم الولادة | L’acte de naissance | A birth certificate", "فيه تاريخ الازدياد واسما الوالدين. | Il indique une date et les noms des parents. | It gives a date and the parents’ names."]
      - ["إثبات متابعة الدراسة هذه السنة | Prouver que l’on est élève cette année | Proving you are a pupil this year", "الشهادة المدرسية | Le certificat de scolarité | A school certificate", "يوقعها المدير. | Le directeur le signe. | The head teacher signs it."]
      - ["معرفة اللقاحات التي أخذها طفل | Connaître les vaccins d’un enfant | Checking a child’s vaccines", "الدفتر الصحي | Le carnet de santé | A health record", "يملؤه الطبيب أو الممرض. | Le médecin ou l’infirmier le remplit. | A doctor or nurse fills it in."]
      - ["إثبات الحق في قيادة سيارة | Prouver le droit de conduire | Proving the right to drive", "رخصة السياقة | Le permis de conduire | A driving licence", "تسلم للراشد بعد امتحان. | Un adulte l’obtient après un examen. | An adult gets it after a test."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["ولد طفل لأم مغربية وأب أجنبي. هل هو مغربي؟ | Un enfant naît d’une mère marocaine et d’un père étranger. Est-il marocain ? | A child has a Moroccan mother and a foreign father. Is the child Moroccan?", "نعم، منذ ولادته | Oui, dès sa naissance | Yes, from birth", "لا، الأب وحده ينقلها | Non, seul le père compte | No, only the father counts", "نعم، بعد سن 18 فقط | Oui, mais seulement à 18 ans | Yes, but only from age 18", "ساوى تعديل سنة 2007 بين الوالدين في ذلك. | La réforme de 2007 a mis les parents à égalité sur ce point. | A 2007 reform made both parents equal on this point.", "تنقل الأم المغربية جنسيتها إلى أبنائها. | La mère marocaine transmet sa nationalité à ses enfants. | A Moroccan mother passes her nationality to her children."]
      - ["ولدت سارة في فرنسا لأبوين مغربيين. هل هي مغربية؟ | Sara naît en France de parents marocains. Est-elle marocaine ? | Sara is born in France to Moroccan parents. Is she Moroccan?", "نعم، بفضل والديها | Oui, par ses parents | Yes, through her parents", "لا، لأنها ولدت بالخارج | Non, elle est née à l’étranger | No, she was born abroad", "فقط إذا سكنت المغرب | Seulement si elle vit au Maroc | Only if she lives in Morocco", "أيهما يحسم هنا: المكان أم النسب؟ | Qu’est-ce qui compte ici : le lieu ou la filiation ? | What counts here: place or parents?", "تنتقل الجنسية المغربية بالنسب أينما ولد الطفل. | La nationalité marocaine se transmet par filiation, où que naisse l’enfant. | Moroccan nationality passes from parent to child wherever the birth is."]
      - ["كيف يحمي رسم الولادة من تشغيل الأطفال؟ | Comment l’acte de naissance aide-t-il à lutter contre le travail des enfants ? | How does a birth certificate protect against child labour?", "يثبت السن | Il prouve l’âge | It proves age", "يحدد المهنة | Il fixe le métier | It sets a job", "يحدد الأجرة | Il fixe le salaire | It sets a wage", "يحدد القانون متى يجوز بدء العمل. | La loi dit à partir de quand on peut travailler. | The law says when people may start work.", "بإثبات السن نعرف أن الشخص ما زال طفلا. | Prouver l’âge montre que la personne est encore un enfant. | Proof of age shows that a person is still a child."]
      - ["لم يُسجَّل طفل في الثامنة عند ولادته. ما الحل؟ | Un enfant de huit ans n’a jamais été déclaré. Que faire ? | An eight-year-old was never registered. What can be done?", "تسجيله بحكم قضائي | L’inscrire grâce à un jugement | Register through a court ruling", "استعمال وثائق أخيه | Utiliser les papiers de son frère | Use his brother’s documents", "لا حل بعد فوات الأجل | Rien, car le délai est dépassé | Nothing, as it is now too late", "الحق في الهوية لا يسقط. | Le droit à l’identité ne se perd pas. | The right to an identity does not expire.", "يمكن للمحكمة أن تأمر بالتسجيل بعد الأجل. | Le tribunal peut ordonner une inscription tardive. | A court can order late registration."]
      - ["هل لطفل مجهول الأبوين الحق في اسم؟ | Un enfant de parents inconnus a-t-il droit à un nom ? | Does a child of unknown parents have the right to a name?", "نعم، كسائر الأطفال | Oui, comme tout enfant | Yes, like every child", "لا، حتى يعرف والداه | Non, pas sans ses parents | Not until they are found", "نعم، عند الرشد فقط | Oui, mais à sa majorité | Yes, but only as an adult", "أتذكر مبدأ عدم التمييز. | Pense à la non-discrimination. | Remember non-discrimination.", "تسجله الدولة وتمنحه اسما وهوية. | L’État l’inscrit et lui donne un nom et une identité. | The state registers the child and gives a name and identity."]
      - ["لماذا تحتاج الدولة إلى معرفة عدد المواليد؟ | Pourquoi l’État compte-t-il les naissances ? | Why does the state count births?", "لتخطيط المدارس واللقاحات | Pour prévoir écoles et vaccins | To plan schools and vaccines", "لاختيار مهنة كل طفل | Pour choisir le métier de chacun | To choose each child’s career", "لترتيب الأسر حسب أهميتها | Pour classer les familles | To rank families by importance", "ماذا سيحتاج هؤلاء الأطفال قريبا؟ | De quoi ces enfants auront-ils bientôt besoin ? | What will these children soon need?", "يساعد التسجيل على توفير خدمات كافية. | L’état civil aide à prévoir assez de services. | Registration helps to provide enough services."]
items:
  - table: terms
    difficulty: 1
    prompt: "أختار ما يناسب هذا الوصف:\n{definition} | Que décrit-on ici ?\n{definition} | What is described here?\n{definition}"
    answer: "{term}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "*{term}*: {definition}. | *{term}*\n{definition}. | *{term}*\n{definition}."
  - table: terms
    rows: [1, 5]
    difficulty: 2
    prompt: "أختار الوصف الصحيح:\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{definition}"
    distractors: 2
    hint: "{clue}"
    explanation: "{definition}. {clue}"
  - table: record
    difficulty: 3
    prompt: "أملأ استمارة الطفلة. ماذا أكتب في خانة *{situation}*؟ | Tu remplis la fiche de cette enfant. Indique *{situation}*. | You are filling in this girl’s form. What is *{situation}*?"
    passage: "ياسَمينُ الْعَمْرانِيُّ طِفْلَةٌ مَغْرِبِيَّةٌ. وُلِدَتْ في تازَةَ، وَتَعيشُ في وَجْدَةَ مَعَ أَبيها كَريمٍ وَأُمِّها نادِيَةَ. | Yasmine Amrani est marocaine. Née à Taza, elle vit à Oujda avec son père Karim et sa mère Nadia. | Yasmine Amrani is Moroccan. She was born in Taza and lives in Oujda with her father Karim and her mother Nadia."
    answer: "{answer}"
    distractors: 3
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: documents
    difficulty: 4
    prompt: "أي وثيقة تناسب هذه الحاجة؟\n{situation} | Quel document faut-il ?\n{situation} | Which document is needed?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: questions
    difficulty: 5
    prompt: "{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 5
    prompt: "أرتب خطوات تسجيل مولود. | Range les étapes de l’inscription d’un nouveau-né. | Order the steps for registering a baby."
    sequence: ["الولادة | la naissance | the birth", "التصريح بها | la déclaration | declaring it", "تحرير رسم الولادة | la rédaction de l’acte | writing the record", "تسلم نسخة من الرسم | la remise d’une copie de l’acte | receiving a copy of it"]
    hint: "لا يكتب الضابط شيئا قبل أن يخبره أحد. | L’officier n’écrit rien avant d’être informé. | The registrar writes nothing until told."
    explanation: "يصرح الوالدان بالولادة، فتسجل، ثم تسلم نسخ من الرسم. | Les parents déclarent, l’acte est rédigé, puis des copies sont remises. | Parents declare the birth, it is recorded, then copies are issued."
  - difficulty: 5
    prompt: "أرتب الوثائق حسب السن التي نحصل فيها عليها عادة، من الأصغر. | Range ces documents selon l’âge où on les obtient d’habitude, en commençant par le tout premier. | Order these documents by the age people usually get them, youngest first."
    sequence: ["رسم الولادة | l’acte de naissance | birth certificate", "شهادة الدروس الابتدائية | le certificat d’études primaires | primary school certificate", "رخصة سياقة السيارة | le permis de conduire une voiture | car driving licence"]
    hint: "أفكر في رضيع، ثم تلميذ، ثم راشد. | Pense à un bébé, à un élève, puis à un adulte. | Think of a baby, a pupil, then an adult."
    explanation: "رسم الولادة هو الأساس الذي تبنى عليه باقي الوثائق. | L’acte de naissance est la base des autres documents. | The birth certificate is the basis of all other documents."
