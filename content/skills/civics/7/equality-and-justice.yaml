order: 2
title: "المساواة والعدل | Égalité et justice | Equality and justice"
remedial: civics-6-non-discrimination
explanation: "المساواة أن تكون للجميع الحقوق والواجبات نفسها. والعدل أن ينال كل ذي حق حقه، وقد يقتضي الإنصاف دعما إضافيا لمن يواجه عائقا. | L’égalité donne à tous les mêmes droits et devoirs. La justice rend à chacun son dû ; l’équité peut demander une aide en plus pour qui rencontre un obstacle. | Equality gives everyone the same rights and duties. Justice gives each their due, and equity may call for extra help for those facing a barrier."
example: "امتحان واحد للجميع مساواة، وطبعه بطريقة برايل لتلميذ كفيف إنصاف. | Le même examen pour tous, c’est l’égalité ; sa version en braille, c’est l’équité. | One exam for all is equality; a Braille copy is equity."
picture: balance-scale
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["المساواة أمام القانون | L’égalité devant la loi | Equality before the law", "تطبيق القواعد نفسها على الجميع | Les mêmes règles pour tous | The same rules for everyone", "لا استثناء لذوي النفوذ. | Les puissants n’y échappent pas. | The powerful are not exempt."]
      - ["الإنصاف | L’équité | Equity", "دعم يراعي حاجة كل شخص | Une aide adaptée aux besoins | Support that fits each person’s needs", "يعوض عن عائق. | Elle compense un obstacle. | It makes up for a barrier."]
      - ["التمييز | La discrimination | Discrimination", "حرمان شخص بسبب أصله أو جنسه | Un refus fondé sur l’origine ou le sexe | Unfair treatment based on origin or sex", "يُعاقَب المرء على هويته. | Elle pénalise une identité. | It penalises who someone is."]
      - ["المحسوبية | Le favoritisme | Favouritism", "تفضيل الأقارب والمعارف | Un avantage donné à ses proches | Advantages given to friends and family", "تحل العلاقات محل الاستحقاق. | Les relations remplacent le mérite. | Connections replace merit."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["قرينة البراءة | La présomption d’innocence | Presumption of innocence", "لا أحد مذنب قبل ثبوت التهمة | Nul n’est coupable avant d’être jugé | Nobody is guilty until proven so", "الشك لا يكفي. | Un soupçon ne suffit pas. | Suspicion is not enough."]
      - ["حق الدفاع | Le droit à la défense | The right to a defence", "تمكين المتهم من الرد | La possibilité de répondre à une accusation | The chance to answer a charge", "يساعد فيه المحامي. | L’avocat y contribue. | A lawyer helps with it."]
      - ["الحياد | L’impartialité | Impartiality", "عدم الميل إلى أي طرف | Le refus de prendre parti | Not taking sides", "صفة مطلوبة في الحَكَم والقاضي. | On l’attend d’un arbitre. | A referee needs it."]
      - ["التناسب | La proportionnalité | Proportionality", "عقوبة على قدر الخطأ | Une sanction à la mesure de la faute | A penalty that fits the offence", "يراعي خطورة الفعل. | Elle tient compte de la gravité. | It weighs how serious the act is."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["يُعالَج أولا صاحب الإصابة الأخطر. | Le blessé le plus grave est soigné d’abord. | The worst injured patient is treated first.", "المعيار هو الاستعجال. | Le critère est l’urgence. | The test is urgency.", "نعم، هذا فرق مبرر | Oui, elle est justifiée | Yes, it is justified", "لا، هذا تمييز ظالم | Non, elle est discriminatoire | No, it is discriminatory"]
      - ["أجر عاملة أقل من أجر زميلها لأنها امرأة. | Une ouvrière gagne moins parce qu’elle est une femme. | A worker is paid less because she is a woman.", "لا علاقة للجنس بقيمة العمل. | Le sexe ne change pas la valeur du travail. | Sex does not change the value of work.", "لا، هذا تمييز ظالم | Non, elle est discriminatoire | No, it is discriminatory", "نعم، هذا فرق مبرر | Oui, elle est justifiée | Yes, it is justified"]
      - ["تشترط رخصة سياقة لتوظيف سائق. | On exige un permis pour un poste de chauffeur. | A driver’s job requires a licence.", "الشرط ضروري للعمل. | Le travail l’exige. | The work requires it.", "نعم، هذا فرق مبرر | Oui, elle est justifiée | Yes, it is justified", "لا، هذا تمييز ظالم | Non, elle est discriminatoire | No, it is discriminatory"]
      - ["يُرفض كراء شقة لطالب بسبب لونه. | Un logement est refusé à un étudiant à cause de sa couleur de peau. | A student is refused a flat because of his colour.", "لا صلة للسبب بالكراء. | Le motif est sans rapport avec la location. | The reason has nothing to do with renting.", "لا، هذا تمييز ظالم | Non, elle est discriminatoire | No, it is discriminatory", "نعم، هذا فرق مبرر | Oui, elle est justifiée | Yes, it is justified"]
      - ["تخصص مقاعد في الحافلة للمسنين. | Des sièges du bus sont réservés aux aînés. | Bus seats are reserved for older people.", "الوقوف أصعب عليهم. | Rester debout leur est plus pénible. | Standing is harder for them.", "نعم، هذا فرق مبرر | Oui, elle est justifiée | Yes, it is justified", "لا، هذا تمييز ظالم | Non, elle est discriminatoire | No, it is discriminatory"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يؤدي مسؤول كبير غرامة السرعة مثل غيره. | Un haut responsable paie son amende comme tout le monde. | A senior official pays a speeding fine like anyone else.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "المساواة أمام القانون | L’égalité devant la loi | Equality before the law", "تطبيق القواعد نفسها على الجميع | Les mêmes règles pour tous | The same rules for everyone", "لا استثناء لذوي النفوذ. | Les puissants n’y échappent pas. | The powerful are not exempt.", "الإنصاف | L’équité | Equity", "التمييز | La discrimination | Discrimination"]
      - [4, "يُوفَّر نقل مجاني للتلاميذ الساكنين بعيدا. | Un bus gratuit est offert aux élèves éloignés. | Pupils who live far away get a free bus.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الإنصاف | L’équité | Equity", "دعم يراعي حاجة كل شخص | Une aide adaptée aux besoins | Support that fits each person’s needs", "يعوض عن عائق. | Elle compense un obstacle. | It makes up for a barrier.", "التمييز | La discrimination | Discrimination", "المحسوبية | Le favoritisme | Favouritism"]
      - [4, "يختار المدرب ابن أخيه رغم ضعف مستواه. | L’entraîneur choisit son neveu, pourtant moins bon. | The coach picks his nephew, a weaker player.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "المحسوبية | Le favoritisme | Favouritism", "تفضيل الأقارب والمعارف | Un avantage donné à ses proches | Advantages given to friends and family", "تحل العلاقات محل الاستحقاق. | Les relations remplacent le mérite. | Connections replace merit.", "المساواة أمام القانون | L’égalité devant la loi | Equality before the law", "الإنصاف | L’équité | Equity"]
      - [4, "تتنحى قاضية لأن أحد الخصمين قريبها. | Une juge se retire, car un plaignant est son cousin. | A judge steps aside because one party is her cousin.", "أي مبدأ يطبق هنا؟ | Quel principe s’applique ici ? | Which principle is applied here?", "الحياد | L’impartialité | Impartiality", "عدم الميل إلى أي طرف | Le refus de prendre parti | Not taking sides", "صفة مطلوبة في الحَكَم والقاضي. | On l’attend d’un arbitre. | A referee needs it.", "التناسب | La proportionnalité | Proportionality", "قرينة البراءة | La présomption d’innocence | Presumption of innocence"]
      - [4, "يستمع المجلس إلى رواية التلميذ قبل أن يقرر. | Le conseil laisse l’élève s’expliquer avant de décider. | The board lets the pupil explain before deciding.", "أي مبدأ يطبق هنا؟ | Quel principe s’applique ici ? | Which principle is applied here?", "حق الدفاع | Le droit à la défense | The right to a defence", "تمكين المتهم من الرد | La possibilité de répondre à une accusation | The chance to answer a charge", "يساعد فيه المحامي. | L’avocat y contribue. | A lawyer helps with it.", "المساواة أمام القانون | L’égalité devant la loi | Equality before the law", "التناسب | La proportionnalité | Proportionality"]
      - [5, "ينال تأخر واحد تنبيها، لا طردا نهائيا. | Un seul retard vaut un rappel, pas une exclusion. | One late arrival earns a warning, not expulsion.", "أي مبدأ يطبق هنا؟ | Quel principe s’applique ici ? | Which principle is applied here?", "التناسب | La proportionnalité | Proportionality", "عقوبة على قدر الخطأ | Une sanction à la mesure de la faute | A penalty that fits the offence", "يراعي خطورة الفعل. | Elle tient compte de la gravité. | It weighs how serious the act is.", "قرينة البراءة | La présomption d’innocence | Presumption of innocence", "حق الدفاع | Le droit à la défense | The right to a defence"]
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
    prompt: "هل هذا الفرق في المعاملة مبرر؟\n{statement} | Cette différence de traitement est-elle justifiée ?\n{statement} | Is this different treatment justified?\n{statement}"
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
    prompt: "كسر مجهول نافذة فعوقب القسم كله. ما وجه الظلم؟ | Un inconnu casse une vitre et toute la classe est punie. Où est l’injustice ? | Someone breaks a window and the whole class is punished. What is unjust?"
    answer: "عوقب أبرياء | Des innocents sont punis | Innocent people are punished"
    distractors: ["العقوبة خفيفة جدا | La sanction est trop légère | The penalty is too light", "لم تعاقب الأقسام الأخرى | Les autres classes y échappent | Other classes are spared"]
    hint: "من ارتكب الفعل؟ | Qui a commis l’acte ? | Who did it?"
    explanation: "المسؤولية شخصية: لا يعاقب أحد بفعل غيره. | La responsabilité est personnelle. | Responsibility is personal."
  - difficulty: 5
    prompt: "المدرسة مفتوحة للجميع لكن مدخلها درج فقط. ما الذي ينقص؟ | L’école est ouverte à tous, mais on n’y entre que par un escalier. Que manque-t-il ? | A school is open to all, but its only entrance is stairs. What is missing?"
    answer: "المساواة في الواقع | L’égalité dans les faits | Equality in practice"
    distractors: ["المساواة في النص | L’égalité dans les textes | Equality on paper", "حرية إبداء الرأي | La liberté d’opinion | Freedom of opinion"]
    hint: "أفكر في كرسي متحرك. | Pense à un fauteuil roulant. | Think of a wheelchair."
    explanation: "الحق موجود، لكن ممارسته تحتاج إلى ولوجيات. | Le droit existe, mais il faut une rampe pour l’exercer. | The right exists, but using it takes a ramp."
  - difficulty: 5
    prompt: "لماذا تخفى الأسماء عند تصحيح الامتحان؟ | Pourquoi cache-t-on les noms sur les copies d’examen ? | Why are names hidden on exam papers?"
    answer: "ليُقيَّم العمل وحده | Pour ne juger que le travail | So only the work is judged"
    distractors: ["لتتساوى كل النقط | Pour égaliser toutes les notes | So all marks are the same", "لتسهل الأسئلة | Pour faciliter les questions | So questions are easier"]
    hint: "هل قد يؤثر الاسم في المصحح؟ | Un nom peut-il influencer ? | Could a name sway a marker?"
    explanation: "تمنع السرية المحاباة والأحكام المسبقة. | L’anonymat écarte favoritisme et préjugés. | Anonymity prevents favouritism and prejudice."
  - difficulty: 5
    prompt: "يقر الفصل 19 من الدستور المساواة بين الرجل والمرأة. أي قرار يخالفه؟ | L’article 19 de la Constitution pose l’égalité homme-femme. Quelle décision le contredit ? | Article 19 of the Constitution makes men and women equal. Which decision goes against it?"
    answer: "حصر نادي العلوم في الذكور | Réserver le club de sciences aux garçons | Keeping the science club for boys"
    distractors: ["انتخاب تلميذة ممثلة للقسم | Élire une fille déléguée de la classe | Electing a girl as class delegate", "توزيع المهام بالتناوب | Répartir les tâches à tour de rôle | Sharing out the tasks in turns"]
    hint: "من حرم من فرصة؟ | Qui est privé d’une chance ? | Who loses an opportunity?"
    explanation: "إقصاء الفتيات تمييز بسبب الجنس. | Exclure les filles est une discrimination. | Excluding girls is discrimination."
  - difficulty: 5
    prompt: "ألحق جار ضررا بدراجتي ورفض إصلاحها. أي حل عادل؟ | Un voisin abîme ton vélo et refuse de le réparer. Quelle solution est juste ? | A neighbour damages your bike and will not fix it. What is a just solution?"
    answer: "اللجوء إلى طرف محايد | Faire appel à un tiers neutre | Turning to a neutral person"
    distractors: ["إتلاف دراجته بالمثل | Abîmer son vélo en retour | Damaging his bike in return", "أخذ هاتفه تعويضا | Prendre son téléphone en échange | Taking his phone as payment"]
    hint: "هل أكون خصما وحكما؟ | Peut-on être juge et partie ? | Can you judge your own case?"
    explanation: "العدل إصلاح للضرر وفق قواعد، لا انتقام. | La justice répare selon des règles ; elle n’est pas la vengeance. | Justice repairs harm by rules; it is not revenge."
  - difficulty: 5
    prompt: "اتفق عاملان على اقتسام 600 درهم حسب الساعات. عملت أمينة 4 ساعات وسعيد ساعتين. كم درهما لأمينة؟ | Amina et Saïd partagent 600 dirhams selon leurs heures : 4 pour elle, 2 pour lui. Combien reçoit Amina ? | Amina and Said share 600 dirhams by hours worked: 4 for her, 2 for him. How many dirhams does Amina get?"
    number: 400
    hint: "للساعة الأجر نفسه عندهما. | Chaque heure vaut autant pour les deux. | Each hour is worth the same for both."
    explanation: "أجر الساعة 100 درهم للجميع: $4 × 100 = 400$. | L’heure vaut 100 dirhams pour chacun : $4 × 100 = 400$. | An hour pays 100 dirhams for each: $4 × 100 = 400$."
  - difficulty: 5
    prompt: "أرتب مراحل قرار عادل. | Ordonne les étapes d’une décision juste. | Order the steps of a fair decision."
    sequence: ["تلقي الشكاية | Recevoir la plainte | Receive the complaint", "سماع الطرفين | Entendre les deux parties | Hear both sides", "إصدار القرار | Rendre la décision | Give the decision", "تنفيذه | L’appliquer | Carry it out"]
    hint: "لا حكم قبل الاستماع. | On écoute avant de juger. | Listen before judging."
    explanation: "يبنى القرار على أقوال الطرفين، ثم ينفذ. | La décision repose sur les deux versions, puis s’applique. | The decision rests on both accounts and is then applied."
