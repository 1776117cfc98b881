order: 3
title: "القضاء والمحاكم | La justice et les tribunaux | Justice and the courts"
remedial: civics-7-equality-and-justice
explanation: "القضاء سلطة مستقلة تفصل في النزاعات وتحمي الحقوق. تنظر القضية ابتدائيا، ويمكن غالبا استئنافها، وتراقب محكمة النقض تطبيق القانون. | La justice est un pouvoir indépendant qui tranche les litiges et protège les droits. Après un premier jugement, l’appel est souvent possible ; la Cour de cassation contrôle l’application de la loi. | The judiciary is an independent power that settles disputes and protects rights. A first judgment can often be appealed, and the Court of Cassation checks how the law was applied."
example: "خلاف حول كراء قضية مدنية، والسرقة قضية جنائية. | Un loyer impayé relève du civil ; un vol, du pénal. | Unpaid rent is a civil case; theft is a criminal one."
picture: balance-scale
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["قاضي الحكم | Le juge | The judge", "يفصل في القضية | Il tranche l’affaire | Decides the case", "يلتزم الحياد بين الأطراف. | Il reste neutre entre les parties. | This person stays neutral."]
      - ["المحامي | L’avocat | The lawyer", "ينصح موكله ويدافع عنه | Il conseille et défend son client | Advises and defends a client", "يختاره المتقاضي. | Le justiciable le choisit. | A party chooses this person."]
      - ["وكيل النيابة العامة | Le procureur | The prosecutor", "يتابع الجرائم باسم المجتمع | Il poursuit au nom de la société | Brings charges on society’s behalf", "يطلب العقوبة ولا يقررها. | Il demande une peine sans la décider. | This person requests a penalty but does not set it."]
      - ["كاتب الضبط | Le greffier | The clerk", "يدون الجلسات ويحفظ الملفات | Il note les débats et tient les dossiers | Records hearings and keeps files", "عمله التوثيق. | Son travail est l’écrit officiel. | This person handles the paperwork."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["المحكمة التجارية | Le tribunal de commerce | The commercial court", "تنظر في نزاعات الشركات | La juridiction des litiges entre entreprises | It hears disputes between businesses", "موضوعها الأعمال والصفقات. | Il traite de la vie des affaires. | It deals with trade."]
      - ["المحكمة الإدارية | Le tribunal administratif | The administrative court", "تنظر في الطعون ضد السلطات العمومية | La juridiction des recours contre les autorités | It hears claims against public authorities", "أحد الطرفين مرفق عام. | Une partie est un service public. | One party is a public body."]
      - ["محكمة الاستئناف | La cour d’appel | The court of appeal", "تعيد فحص الوقائع والقانون | La juridiction qui rejuge les faits et le droit | It re-examines facts and law", "هي الدرجة الثانية. | C’est le second degré. | It is the second level."]
      - ["محكمة النقض | La Cour de cassation | The Court of Cassation", "تراقب تطبيق القانون فقط | La juridiction qui ne contrôle que le droit | It reviews points of law only", "توجد في قمة الهرم القضائي. | Elle est au sommet des tribunaux. | It tops the court system."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["جاران يختلفان حول حدود حقل. | Deux voisins contestent la limite d’un champ. | Two neighbours dispute a field boundary.", "نزاع خاص دون جريمة. | C’est un litige privé, sans infraction. | It is a private dispute with no offence.", "مدنية | Civile | Civil", "جنائية | Pénale | Criminal"]
      - ["يُتابَع شخص بسرقة هاتف. | Un homme est poursuivi pour vol de téléphone. | A man is prosecuted for stealing a phone.", "فعل يعاقب عليه القانون. | La loi punit cet acte. | The law punishes this act.", "جنائية | Pénale | Criminal", "مدنية | Civile | Civil"]
      - ["يطالب مالك بكراء متأخر. | Un propriétaire réclame des loyers en retard. | A landlord claims overdue rent.", "المطلوب تنفيذ عقد. | Il s’agit d’exécuter un contrat. | The aim is to enforce a contract.", "مدنية | Civile | Civil", "جنائية | Pénale | Criminal"]
      - ["تُحاكَم شبكة زورت أوراقا نقدية. | Un réseau de faux-monnayeurs est jugé. | A gang is tried for forging banknotes.", "الضرر يمس المجتمع كله. | Toute la société est lésée. | All of society is harmed.", "جنائية | Pénale | Criminal", "مدنية | Civile | Civil"]
      - ["يطلب شريكان قسمة منزل. | Deux copropriétaires demandent le partage d’une maison. | Two co-owners ask to divide a house.", "لا أحد يواجه عقوبة. | Personne ne risque de peine. | Nobody faces punishment.", "مدنية | Civile | Civil", "جنائية | Pénale | Criminal"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "«باسم المجتمع، ألتمس إدانة المتهم.» | « Au nom de la société, je requiers une condamnation. » | “On society’s behalf, I ask for a conviction.”", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "وكيل النيابة العامة | Le procureur | The prosecutor", "يتابع الجرائم باسم المجتمع | Il poursuit au nom de la société | Brings charges on society’s behalf", "يطلب العقوبة ولا يقررها. | Il demande une peine sans la décider. | This person requests a penalty but does not set it.", "كاتب الضبط | Le greffier | The clerk", "قاضي الحكم | Le juge | The judge"]
      - [4, "«موكلتي لم تكن في المكان، وهذا الدليل.» | « Ma cliente était ailleurs, en voici la preuve. » | “My client was elsewhere, and here is the proof.”", "من المقصود؟ | De qui s’agit-il ? | Who is this about?", "المحامي | L’avocat | The lawyer", "ينصح موكله ويدافع عنه | Il conseille et défend son client | Advises and defends a client", "يختاره المتقاضي. | Le justiciable le choisit. | A party chooses this person.", "وكيل النيابة العامة | Le procureur | The prosecutor", "كاتب الضبط | Le greffier | The clerk"]
      - [4, "يقاضي مصنع موزعا لم يؤد ثمن البضاعة. | Une usine poursuit un grossiste pour factures impayées. | A factory sues a wholesaler over unpaid bills.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "المحكمة التجارية | Le tribunal de commerce | The commercial court", "تنظر في نزاعات الشركات | La juridiction des litiges entre entreprises | It hears disputes between businesses", "موضوعها الأعمال والصفقات. | Il traite de la vie des affaires. | It deals with trade.", "المحكمة الإدارية | Le tribunal administratif | The administrative court", "محكمة الاستئناف | La cour d’appel | The court of appeal"]
      - [4, "تطعن مواطنة في رفض الجماعة منحها رخصة بناء. | Une citoyenne attaque un refus de permis de construire. | A citizen challenges a refused building permit.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "المحكمة الإدارية | Le tribunal administratif | The administrative court", "تنظر في الطعون ضد السلطات العمومية | La juridiction des recours contre les autorités | It hears claims against public authorities", "أحد الطرفين مرفق عام. | Une partie est un service public. | One party is a public body.", "محكمة الاستئناف | La cour d’appel | The court of appeal", "محكمة النقض | La Cour de cassation | The Court of Cassation"]
      - [4, "يخسر رجل دعواه ابتدائيا ويريد مناقشة الأدلة من جديد. | Ayant perdu en première instance, un homme veut rediscuter les preuves. | Having lost at first instance, a man wants the evidence heard again.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "محكمة الاستئناف | La cour d’appel | The court of appeal", "تعيد فحص الوقائع والقانون | La juridiction qui rejuge les faits et le droit | It re-examines facts and law", "هي الدرجة الثانية. | C’est le second degré. | It is the second level.", "محكمة النقض | La Cour de cassation | The Court of Cassation", "المحكمة التجارية | Le tribunal de commerce | The commercial court"]
      - [5, "بعد درجتين من التقاضي، ترى محامية أن نصا قانونيا فسر خطأ. | Après deux jugements, une avocate estime la loi mal interprétée. | After two rulings, a lawyer believes the law was misread.", "أي جهة هي المعنية؟ | Quelle instance est concernée ? | Which body is involved?", "محكمة النقض | La Cour de cassation | The Court of Cassation", "تراقب تطبيق القانون فقط | La juridiction qui ne contrôle que le droit | It reviews points of law only", "توجد في قمة الهرم القضائي. | Elle est au sommet des tribunaux. | It tops the court system.", "المحكمة التجارية | Le tribunal de commerce | The commercial court", "المحكمة الإدارية | Le tribunal administratif | The administrative court"]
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
    prompt: "ما نوع هذه القضية؟\n{statement} | De quel type est cette affaire ?\n{statement} | What type of case is this?\n{statement}"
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
    prompt: "لماذا تكون الجلسات علنية في الأصل؟ | Pourquoi les audiences sont-elles en principe publiques ? | Why are hearings normally public?"
    answer: "لضمان الشفافية | Pour garantir la transparence | To ensure transparency"
    distractors: ["ليصوت الحاضرون | Pour faire voter le public | So the public can vote", "لإذلال المتهم | Pour humilier l’accusé | To shame the accused"]
    hint: "ما خطر المحاكمة السرية؟ | Quel est le danger d’un procès secret ? | What is the risk of a secret trial?"
    explanation: "يستطيع الجميع التحقق من احترام القواعد. | Chacun peut vérifier que les règles sont respectées. | Anyone can see that the rules are followed."
  - difficulty: 5
    prompt: "لم تثبت الأدلة التهمة وبقي شك جدي. ما الحكم؟ | Les preuves sont insuffisantes et un doute sérieux demeure. Que décide le juge ? | The evidence falls short and serious doubt remains. What is the verdict?"
    answer: "البراءة | L’acquittement | Acquittal"
    distractors: ["نصف العقوبة | Une demi-peine | Half the penalty", "الإدانة احتياطا | Une peine par prudence | Conviction to be safe"]
    hint: "على من يقع عبء الإثبات؟ | Qui doit apporter la preuve ? | Who must provide proof?"
    explanation: "يفسر الشك لفائدة المتهم. | Le doute profite à l’accusé. | The accused gets the benefit of the doubt."
  - difficulty: 5
    prompt: "لا تملك امرأة مالا لرفع دعوى. ماذا يمكنها أن تطلب؟ | Une femme n’a pas les moyens d’aller en justice. Que peut-elle demander ? | A woman cannot afford to go to court. What can she request?"
    answer: "المساعدة القضائية | L’assistance judiciaire | Legal aid"
    distractors: ["حكما دون محاكمة | Un verdict sans procès | A verdict with no trial", "اختيار قاضيها | Le choix de son juge | Her choice of judge"]
    hint: "حق التقاضي للجميع. | L’accès au juge est un droit pour tous. | Everyone has a right to a court."
    explanation: "تعفي المعوزين من المصاريف وتوفر لهم محاميا. | Elle couvre les frais et fournit un avocat aux plus démunis. | It covers costs and provides a lawyer for those in need."
  - difficulty: 5
    prompt: "لماذا تكون محاكمة الأحداث سرية؟ | Pourquoi les mineurs sont-ils jugés à huis clos ? | Why are minors tried in private?"
    answer: "لحماية مستقبلهم | Pour protéger leur avenir | To protect their future"
    distractors: ["لحرمانهم من الدفاع | Pour les priver de défense | To deny them a defence", "لتشديد عقوبتهم | Pour alourdir leur peine | To increase their penalty"]
    hint: "أتذكر المصلحة الفضلى للطفل. | Pense à l’intérêt supérieur de l’enfant. | Recall the child’s best interests."
    explanation: "الهدف إصلاح القاصر وإدماجه دون وصم. | On cherche à éduquer et à réinsérer, sans stigmatiser. | The aim is to educate and reintegrate without stigma."
  - difficulty: 5
    prompt: "لماذا يجب تعليل الحكم القضائي؟ | Pourquoi un jugement doit-il être motivé ? | Why must a judgment give reasons?"
    answer: "لفهمه وإمكان الطعن فيه | Pour le comprendre et le contester | So it can be understood and challenged"
    distractors: ["لمنع أي استئناف بعده | Pour empêcher ensuite tout appel | So that no appeal can ever follow", "لعرض آراء القاضي السياسية | Pour exposer les opinions du juge | So the judge can air political views"]
    hint: "كيف أناقش قرارا أجهل أسبابه؟ | Comment discuter une décision sans ses raisons ? | How can you dispute a decision without reasons?"
    explanation: "يبين التعليل أن الحكم مبني على الوقائع والقانون. | Les motifs montrent qu’il repose sur les faits et le droit. | Reasons show that it rests on facts and law."
  - difficulty: 5
    prompt: "لماذا لا تستطيع الحكومة عزل قاض بسبب حكم لم يعجبها؟ | Pourquoi le gouvernement ne peut-il pas révoquer un juge dont la décision lui déplaît ? | Why can the government not dismiss a judge over a ruling it dislikes?"
    answer: "ليحكم دون ضغط | Pour qu’il juge sans pression | So judges rule without pressure"
    distractors: ["لأن القاضي فوق القانون | Parce qu’il est au-dessus des lois | Because judges are above the law", "لأن القاضي لا يخطئ | Parce qu’il ne se trompe jamais | Because judges are never wrong"]
    hint: "قد تكون الإدارة طرفا في الدعوى. | L’administration peut être partie au procès. | The state may be a party to a case."
    explanation: "يحمي استقلال القضاء المتقاضين، وتصحح الأخطاء بالطعن. | L’indépendance protège les justiciables ; les erreurs se corrigent par les recours. | Independence protects litigants; errors are corrected on appeal."
  - difficulty: 5
    prompt: "أرتب مسار قضية مدنية. | Ordonne le parcours d’une affaire civile. | Order the path of a civil case."
    sequence: ["رفع الدعوى | Dépôt de la demande | Filing the claim", "الحكم الابتدائي | Jugement de première instance | First judgment", "الاستئناف | Appel | Appeal", "الطعن بالنقض | Pourvoi en cassation | Cassation"]
    hint: "نصعد من محكمة إلى أعلى منها. | On monte d’un tribunal à l’autre. | The case moves up the courts."
    explanation: "تفحص الوقائع على درجتين، ثم يراقب تطبيق القانون. | Les faits sont jugés deux fois, puis le droit est contrôlé. | Facts are heard at two levels, then the law is reviewed."
