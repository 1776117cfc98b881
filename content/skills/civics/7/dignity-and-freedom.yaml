order: 1
title: "الكرامة والحرية | Dignité et liberté | Dignity and freedom"
remedial: civics-6-rights-of-the-child
explanation: "الكرامة قيمة لكل إنسان لمجرد أنه إنسان. والحرية حقه في أن يفكر ويختار ويتصرف، في حدود القانون وحقوق الآخرين. | La dignité est la valeur de toute personne, simplement parce qu’elle est humaine. La liberté permet de penser, choisir et agir, dans le respect de la loi et d’autrui. | Dignity is the worth everyone has simply by being human. Freedom is the right to think, choose and act, within the law and others’ rights."
example: "لي أن أنتقد فكرة زميلي، وليس لي أن أهينه. | Tu peux critiquer l’idée d’un camarade, pas l’insulter. | You may criticise a classmate’s idea, but not insult them."
picture: dove
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["حرية التعبير | La liberté d’expression | Freedom of expression", "الحق في إبداء الرأي | Le droit de donner son avis | The right to voice an opinion", "تمارس بالكلام والكتابة والفن. | Elle passe par la parole, l’écrit ou l’art. | It uses speech, writing or art."]
      - ["حرية التنقل | La liberté de circulation | Freedom of movement", "الحق في السفر واختيار مكان الإقامة | Le droit de voyager et de choisir où vivre | The right to travel and choose where to live", "تتعلق بالأمكنة. | Elle concerne les lieux. | It concerns places."]
      - ["حرية تأسيس الجمعيات | La liberté d’association | Freedom of association", "الحق في الانتظام حول هدف مشترك | Le droit de se grouper pour un but commun | The right to organise for a shared goal", "لا يمارسها الفرد وحده. | On ne l’exerce pas seul. | It cannot be used alone."]
      - ["الحياة الخاصة | La vie privée | Privacy", "الحق في حماية الأسرار الشخصية | Le droit de protéger son intimité | The right to keep personal matters to oneself", "تشمل البيت والمراسلات. | Elle couvre le domicile et le courrier. | It covers home and messages."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["التنمر | Le harcèlement | Bullying", "إيذاء متكرر للشخص نفسه | Des attaques répétées contre une personne | Repeated attacks on one person", "يستمر أياما أو شهورا. | Il dure des jours ou des mois. | It goes on for days or months."]
      - ["الاستغلال | L’exploitation | Exploitation", "الربح من ضعف الغير | Le profit tiré de la faiblesse d’autrui | Profiting from another’s weakness", "يعامل الإنسان كأداة. | Elle traite l’humain en outil. | It treats a person as a tool."]
      - ["التشهير | La diffamation | Defamation", "نشر اتهام يمس السمعة | Une accusation publique qui salit une réputation | A public claim that damages a reputation", "يضر بصورة الشخص عند الناس. | Elle atteint l’honneur. | It attacks someone’s good name."]
      - ["الرقابة المسبقة | La censure | Censorship", "منع رأي من النشر | L’interdiction de publier une opinion | Banning an opinion from publication", "تسكت الأصوات. | Elle fait taire. | It silences people."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["تنتقد هدى فيلما في مجلة المؤسسة. | Houda critique un film dans le journal du collège. | Houda criticises a film in the school paper.", "تناقش عملا دون إهانة أحد. | Elle juge une œuvre sans insulter. | She judges a work without insulting anyone.", "نعم، هذه ممارسة مشروعة للحرية | Oui, c’est un usage légitime de la liberté | Yes, it is a fair use of freedom", "لا، هذا تجاوز لحدود الحرية | Non, c’est un abus de la liberté | No, it is an abuse of freedom"]
      - ["يرفع سمير صوت الموسيقى في منتصف الليل. | Samir met la musique à fond à minuit. | Samir plays loud music at midnight.", "للجيران حق في الراحة. | Les voisins ont droit au repos. | Neighbours have a right to rest.", "لا، هذا تجاوز لحدود الحرية | Non, c’est un abus de la liberté | No, it is an abuse of freedom", "نعم، هذه ممارسة مشروعة للحرية | Oui, c’est un usage légitime de la liberté | Yes, it is a fair use of freedom"]
      - ["تنشر ندى صورة صديقتها رغم رفضها. | Nada publie la photo d’une amie qui a refusé. | Nada posts a friend’s photo after she said no.", "يلزم إذن صاحبة الصورة. | Il faut l’accord de la personne. | The person’s consent is needed.", "لا، هذا تجاوز لحدود الحرية | Non, c’est un abus de la liberté | No, it is an abuse of freedom", "نعم، هذه ممارسة مشروعة للحرية | Oui, c’est un usage légitime de la liberté | Yes, it is a fair use of freedom"]
      - ["يجمع تلاميذ توقيعات لطلب مكتبة. | Des élèves font signer une demande de bibliothèque. | Pupils collect signatures asking for a library.", "طلب سلمي لا يضر أحدا. | Cette demande pacifique ne nuit à personne. | A peaceful request harms nobody.", "نعم، هذه ممارسة مشروعة للحرية | Oui, c’est un usage légitime de la liberté | Yes, it is a fair use of freedom", "لا، هذا تجاوز لحدود الحرية | Non, c’est un abus de la liberté | No, it is an abuse of freedom"]
      - ["يكتب عمر رأيه على جدار جاره دون إذن. | Omar écrit son avis sur le mur du voisin sans permission. | Omar paints his opinion on a neighbour’s wall without asking.", "الجدار ملك للغير. | Le mur appartient à autrui. | The wall is someone else’s.", "لا، هذا تجاوز لحدود الحرية | Non, c’est un abus de la liberté | No, it is an abuse of freedom", "نعم، هذه ممارسة مشروعة للحرية | Oui, c’est un usage légitime de la liberté | Yes, it is a fair use of freedom"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يقرأ تلميذ رسائل زميله خفية. | Un élève lit en cachette les messages d’un autre. | A pupil secretly reads another’s messages.", "أي حق هو المعني؟ | Quel droit est en jeu ? | Which right is involved?", "الحياة الخاصة | La vie privée | Privacy", "الحق في حماية الأسرار الشخصية | Le droit de protéger son intimité | The right to keep personal matters to oneself", "تشمل البيت والمراسلات. | Elle couvre le domicile et le courrier. | It covers home and messages.", "حرية التعبير | La liberté d’expression | Freedom of expression", "حرية التنقل | La liberté de circulation | Freedom of movement"]
      - [4, "تقرر أسرة الرحيل من وجدة إلى أكادير. | Une famille décide de quitter Oujda pour Agadir. | A family decides to move from Oujda to Agadir.", "أي حق هو المعني؟ | Quel droit est en jeu ? | Which right is involved?", "حرية التنقل | La liberté de circulation | Freedom of movement", "الحق في السفر واختيار مكان الإقامة | Le droit de voyager et de choisir où vivre | The right to travel and choose where to live", "تتعلق بالأمكنة. | Elle concerne les lieux. | It concerns places.", "حرية تأسيس الجمعيات | La liberté d’association | Freedom of association", "الحياة الخاصة | La vie privée | Privacy"]
      - [4, "ينشئ سكان ناديا لحماية الغابة. | Des habitants créent un club pour protéger la forêt. | Residents form a club to protect the forest.", "أي حق هو المعني؟ | Quel droit est en jeu ? | Which right is involved?", "حرية تأسيس الجمعيات | La liberté d’association | Freedom of association", "الحق في الانتظام حول هدف مشترك | Le droit de se grouper pour un but commun | The right to organise for a shared goal", "لا يمارسها الفرد وحده. | On ne l’exerce pas seul. | It cannot be used alone.", "حرية التنقل | La liberté de circulation | Freedom of movement", "الحياة الخاصة | La vie privée | Privacy"]
      - [4, "تسخر مجموعة من لهجة تلميذ كل يوم. | Un groupe se moque chaque jour de l’accent d’un élève. | A group mocks a pupil’s accent every day.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التنمر | Le harcèlement | Bullying", "إيذاء متكرر للشخص نفسه | Des attaques répétées contre une personne | Repeated attacks on one person", "يستمر أياما أو شهورا. | Il dure des jours ou des mois. | It goes on for days or months.", "الاستغلال | L’exploitation | Exploitation", "الرقابة المسبقة | La censure | Censorship"]
      - [4, "يُشغِّل صاحب ورشة طفلا عشر ساعات بأجر زهيد. | Un patron fait travailler un enfant dix heures pour presque rien. | A boss makes a child work ten hours for almost nothing.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاستغلال | L’exploitation | Exploitation", "الربح من ضعف الغير | Le profit tiré de la faiblesse d’autrui | Profiting from another’s weakness", "يعامل الإنسان كأداة. | Elle traite l’humain en outil. | It treats a person as a tool.", "التشهير | La diffamation | Defamation", "الرقابة المسبقة | La censure | Censorship"]
      - [5, "ينشر شخص كذبا أن البقال يسرق زبائنه. | Quelqu’un publie à tort que l’épicier vole ses clients. | Someone falsely posts that the grocer robs his customers.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التشهير | La diffamation | Defamation", "نشر اتهام يمس السمعة | Une accusation publique qui salit une réputation | A public claim that damages a reputation", "يضر بصورة الشخص عند الناس. | Elle atteint l’honneur. | It attacks someone’s good name.", "الاستغلال | L’exploitation | Exploitation", "الرقابة المسبقة | La censure | Censorship"]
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
    prompt: "هل يحترم هذا التصرف حقوق الآخرين؟\n{statement} | Cet acte respecte-t-il les droits d’autrui ?\n{statement} | Does this act respect others’ rights?\n{statement}"
    answer: "{answer}"
    distractors: ["{distractor}"]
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
    prompt: "هل يفقد السجين كرامته؟ | Un détenu perd-il sa dignité ? | Does a prisoner lose their dignity?"
    answer: "لا، فهي ملازمة لكل إنسان | Non, elle tient à tout être humain | No, every human being has it"
    distractors: ["نعم، حتى تنتهي عقوبته | Oui, jusqu’à la fin de sa peine | Yes, until the sentence ends", "نعم، إذا كان جرمه خطيرا | Oui, si son crime est très grave | Yes, if the crime was serious"]
    hint: "هل تكتسب الكرامة بالسلوك؟ | La dignité se mérite-t-elle ? | Is dignity earned?"
    explanation: "يقيد السجن الحرية، لكن التعذيب والإهانة يبقيان ممنوعين. | La prison limite la liberté ; torture et humiliation restent interdites. | Prison limits freedom; torture and humiliation stay forbidden."
  - difficulty: 5
    prompt: "يتلقى زميلي إهانات يومية في مجموعة القسم. ما التصرف الأنسب؟ | Un camarade est insulté chaque jour dans le groupe de la classe. Que faire ? | A classmate is insulted daily in the class chat. What is best?"
    answer: "أسانده وأخبر راشدا | Le soutenir et prévenir un adulte | Support him and tell an adult"
    distractors: ["أرد بإهانات أقوى | Répondre par de pires insultes | Reply with worse insults", "أنتظر أن يتوقفوا وحدهم | Attendre que cela cesse tout seul | Wait for it to stop by itself"]
    hint: "من يستطيع حمايته؟ | Qui peut le protéger ? | Who can protect him?"
    explanation: "التبليغ يحمي الضحية دون عنف جديد. | Signaler protège la victime sans nouvelle violence. | Reporting protects the victim without more harm."
  - difficulty: 5
    prompt: "لماذا يمنع التدخين في الحافلة؟ | Pourquoi interdire de fumer dans le bus ? | Why is smoking banned on buses?"
    answer: "لحماية صحة الركاب | Pour protéger les passagers | To protect the passengers"
    distractors: ["لأن كل حرية خطيرة | Parce que toute liberté est dangereuse | Because all freedom is risky", "لإرضاء السائق وحده | Pour plaire au seul chauffeur | To please the driver alone"]
    hint: "من يتنفس الدخان؟ | Qui respire la fumée ? | Who breathes the smoke?"
    explanation: "تقف حريتي حيث يبدأ الإضرار بغيري. | La liberté s’arrête là où elle nuit à autrui. | Freedom stops where it harms others."
  - difficulty: 5
    prompt: "ينص إعلان 1948م على أن الناس يولدون أحرارا. ماذا يعني ذلك؟ | Selon la Déclaration de 1948, les humains naissent libres. Qu’est-ce que cela implique ? | The 1948 Declaration says humans are born free. What does this imply?"
    answer: "لا يملك إنسان إنسانا | Nul ne peut posséder autrui | Nobody may own another"
    distractors: ["لا يخضع أحد لأي قانون | Nul n’est soumis aux lois | Nobody is bound by laws", "تبدأ الحقوق في سن الرشد | Les droits commencent à 18 ans | Rights begin at eighteen"]
    hint: "ما نقيض الإنسان الحر؟ | Quel est le contraire d’une personne libre ? | What is the opposite of a free person?"
    explanation: "الحرية حق منذ الولادة، لذلك يحظر الاسترقاق. | La liberté est un droit de naissance : l’esclavage est interdit. | Freedom is a birthright, so slavery is banned."
  - difficulty: 5
    prompt: "كيف أساعد أسرة محتاجة وأصون كرامتها؟ | Comment aider une famille en respectant sa dignité ? | How can you help a family while respecting its dignity?"
    answer: "أساعدها دون تشهير بحاجتها | En l’aidant avec discrétion | By helping discreetly"
    distractors: ["أصورها وهي تتسلم العون | En la filmant pendant le don | By filming the handover", "أطلب منها شكرا علنيا | En exigeant un merci public | By asking for public thanks"]
    hint: "أضع نفسي مكانها. | Mets-toi à sa place. | Put yourself in their place."
    explanation: "العون لا يعطي حقا في عرض حاجة الناس. | Aider ne donne pas le droit d’exposer la pauvreté. | Helping gives no right to display people’s need."
  - difficulty: 5
    prompt: "يقول تلميذ: «كنت أمزح فقط»، وزميله يبكي من اللقب. ما المعيار الأهم؟ | « Je plaisantais », dit un élève, mais le surnom fait pleurer son camarade. Qu’est-ce qui compte le plus ? | “I was only joking,” says a pupil, but the nickname makes a classmate cry. What matters most?"
    answer: "أثر الكلام في الزميل | L’effet sur le camarade | The effect on the classmate"
    distractors: ["عدد الذين ضحكوا | Le nombre de rieurs | How many people laughed", "شعبية صاحب المزحة | La popularité du moqueur | How popular the joker is"]
    hint: "هل يضحك الجميع؟ | Tout le monde rit-il ? | Is everyone laughing?"
    explanation: "المزاح الذي يهين يمس الكرامة ويجب أن يتوقف. | Une plaisanterie qui humilie atteint la dignité et doit cesser. | A joke that humiliates harms dignity and must stop."
  - difficulty: 5
    prompt: "أرتب خطوات الاختيار الحر المسؤول. | Ordonne les étapes d’un choix libre et responsable. | Order the steps of a free, responsible choice."
    sequence: ["أتعرف الخيارات | Découvrir les options | Find out the options", "أقارن عواقبها | Comparer leurs conséquences | Compare their effects", "أقرر | Décider | Decide", "أتحمل نتيجة قراري | Assumer le résultat | Own the outcome"]
    hint: "التفكير يسبق القرار. | On réfléchit avant de trancher. | Thinking comes before deciding."
    explanation: "تقترن الحرية بالمعرفة قبل القرار وبالمسؤولية بعده. | La liberté suppose de s’informer avant et d’assumer après. | Freedom means being informed first and responsible afterwards."
