order: 1
title: "المشاركة والانتخابات | Participation et élections | Participation and elections"
remedial: civics-8-king-parliament-and-government
explanation: "المشاركة حق ومسؤولية، تبدأ بانتخاب ممثلي القسم وتستمر في الجمعيات والانتخابات العامة. ويكون الاقتراع ديمقراطيا إذا كان حرا ونزيها وشفافا. | Participer est un droit et une responsabilité, de l’élection des délégués aux associations et aux élections générales. Un scrutin démocratique est libre, sincère et transparent. | Taking part is a right and a responsibility, from class elections to associations and general elections. A democratic vote is free, fair and transparent."
example: "صوت 30 من 40 مسجلا: نسبة المشاركة 75%. | 30 votants sur 40 inscrits : la participation est de 75 %. | 30 voters out of 40 registered gives a 75% turnout."
picture: ballot-box-with-ballot
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["الترشح | La candidature | Standing for election", "التقدم لنيل أصوات الناخبين | Le fait de se présenter aux électeurs | Putting yourself before the voters", "يسجل الاسم قبل الأجل. | On dépose son nom avant une date limite. | A name is filed before a deadline."]
      - ["الحملة الانتخابية | La campagne | The campaign", "فترة عرض البرامج | La période où l’on présente les programmes | The period for presenting programmes", "غايتها الإقناع. | Elle sert à convaincre. | Its purpose is to persuade."]
      - ["الفرز | Le dépouillement | The count", "فتح الصندوق وعدّ الأصوات | L’ouverture de l’urne et le comptage | Opening the box and adding up votes", "يلي إغلاق المكتب. | Il suit la fermeture du bureau. | It follows the close of polls."]
      - ["الولاية الانتدابية | Le mandat | The term of office", "مدة مهمة المنتخَب | La durée de la mission d’un élu | The time an elected person serves", "تبدأ بعد الفوز. | Il commence après la victoire. | It begins after winning."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["الاقتراع السري | Le vote secret | A secret ballot", "لا يعرف أحد اختيار الناخب | Personne ne connaît le choix de l’électeur | Nobody knows a voter’s choice", "يحمي من الضغوط. | Il protège des pressions. | It protects against pressure."]
      - ["الاقتراع العام | Le suffrage universel | Universal suffrage", "التصويت حق لكل المواطنين الراشدين | Tous les citoyens majeurs peuvent voter | All adult citizens may vote", "لا يشترط ثروة أو شهادة. | Il n’exige ni fortune ni diplôme. | It needs no wealth or diploma."]
      - ["الامتناع | L’abstention | Abstention", "عدم ذهاب المسجل إلى التصويت | Un inscrit ne va pas voter | A registered person does not vote", "يخفض نسبة المشاركة. | Elle réduit la participation. | It lowers turnout."]
      - ["العريضة | La pétition | A petition", "طلب موقع يوجه إلى سلطة | Une demande signée adressée à une autorité | A signed request to an authority", "تمكن من المشاركة بين انتخابين. | Elle permet d’agir entre deux élections. | It allows action between elections."]
  classifications:
    columns: [statement, clue, answer, distractor]
    rows:
      - ["تنتقد مرشحة برنامج منافسها. | Une candidate critique le programme adverse. | A candidate criticises a rival’s programme.", "مناقشة الأفكار تنير الناخب. | Débattre des idées éclaire l’électeur. | Debating ideas informs voters.", "نعم، هذه ممارسة مشروعة | Oui, elle est légitime | Yes, it is legitimate", "لا، هذا إخلال بالنزاهة | Non, elle fausse le scrutin | No, it distorts the vote"]
      - ["يعد مرشح بتعبئة هاتف كل من يصوت له. | Un candidat offre une recharge contre chaque voix. | A candidate offers phone credit for each vote.", "الصوت لا يشترى. | Une voix ne s’achète pas. | Votes are not for sale.", "لا، هذا إخلال بالنزاهة | Non, elle fausse le scrutin | No, it distorts the vote", "نعم، هذه ممارسة مشروعة | Oui, elle est légitime | Yes, it is legitimate"]
      - ["يحضر ممثلو المرشحين عد الأصوات. | Les représentants des candidats assistent au comptage. | Candidates’ agents watch the count.", "المراقبة تمنع التزوير. | Le contrôle prévient la fraude. | Observation prevents fraud.", "نعم، هذه ممارسة مشروعة | Oui, elle est légitime | Yes, it is legitimate", "لا، هذا إخلال بالنزاهة | Non, elle fausse le scrutin | No, it distorts the vote"]
      - ["يصوت تلميذ مرة ثانية باسم غائب. | Un élève revote au nom d’un absent. | A pupil votes again in an absentee’s name.", "لكل ناخب صوت واحد. | Chacun n’a qu’une voix. | Each voter has one vote.", "لا، هذا إخلال بالنزاهة | Non, elle fausse le scrutin | No, it distorts the vote", "نعم، هذه ممارسة مشروعة | Oui, elle est légitime | Yes, it is legitimate"]
      - ["تمزق ملصقات إحدى المرشحات. | Les affiches d’une candidate sont arrachées. | One candidate’s posters are torn down.", "يجب تكافؤ الفرص. | Les chances doivent être égales. | Chances must be equal.", "لا، هذا إخلال بالنزاهة | Non, elle fausse le scrutin | No, it distorts the vote", "نعم، هذه ممارسة مشروعة | Oui, elle est légitime | Yes, it is legitimate"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "يشرح ياسين مقترحاته في الساحة قبل يوم التصويت. | Yassine explique ses idées dans la cour avant le scrutin. | Yassine explains his ideas in the yard before polling day.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الحملة الانتخابية | La campagne | The campaign", "فترة عرض البرامج | La période où l’on présente les programmes | The period for presenting programmes", "غايتها الإقناع. | Elle sert à convaincre. | Its purpose is to persuade.", "الفرز | Le dépouillement | The count", "الولاية الانتدابية | Le mandat | The term of office"]
      - [4, "تقرأ تلميذة الأوراق ويسجل زميلها النتائج. | Une élève lit les bulletins, un autre note les voix. | One pupil reads the ballots and another tallies them.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الفرز | Le dépouillement | The count", "فتح الصندوق وعدّ الأصوات | L’ouverture de l’urne et le comptage | Opening the box and adding up votes", "يلي إغلاق المكتب. | Il suit la fermeture du bureau. | It follows the close of polls.", "الولاية الانتدابية | Le mandat | The term of office", "الترشح | La candidature | Standing for election"]
      - [4, "يدخل كل ناخب المعزل وحده. | Chaque électeur entre seul dans l’isoloir. | Each voter enters the booth alone.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الاقتراع السري | Le vote secret | A secret ballot", "لا يعرف أحد اختيار الناخب | Personne ne connaît le choix de l’électeur | Nobody knows a voter’s choice", "يحمي من الضغوط. | Il protège des pressions. | It protects against pressure.", "الاقتراع العام | Le suffrage universel | Universal suffrage", "الامتناع | L’abstention | Abstention"]
      - [4, "يجمع سكان توقيعات لمطالبة الجماعة بملعب. | Des habitants réunissent des signatures pour un terrain de sport. | Residents gather signatures for a sports ground.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "العريضة | La pétition | A petition", "طلب موقع يوجه إلى سلطة | Une demande signée adressée à une autorité | A signed request to an authority", "تمكن من المشاركة بين انتخابين. | Elle permet d’agir entre deux élections. | It allows action between elections.", "الاقتراع السري | Le vote secret | A secret ballot", "الاقتراع العام | Le suffrage universel | Universal suffrage"]
      - [4, "في اللائحة 500 اسم، ولم يحضر 200 منهم. | Sur 500 inscrits, 200 ne se déplacent pas. | Of 500 people on the roll, 200 stay home.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الامتناع | L’abstention | Abstention", "عدم ذهاب المسجل إلى التصويت | Un inscrit ne va pas voter | A registered person does not vote", "يخفض نسبة المشاركة. | Elle réduit la participation. | It lowers turnout.", "العريضة | La pétition | A petition", "الاقتراع السري | Le vote secret | A secret ballot"]
      - [5, "تمثل إيمان قسمها حتى نهاية السنة، ثم يعاد الانتخاب. | Imane représente sa classe jusqu’en juin, puis on revote. | Imane represents her class until June, then there is a new vote.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الولاية الانتدابية | Le mandat | The term of office", "مدة مهمة المنتخَب | La durée de la mission d’un élu | The time an elected person serves", "تبدأ بعد الفوز. | Il commence après la victoire. | It begins after winning.", "الترشح | La candidature | Standing for election", "الفرز | Le dépouillement | The count"]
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
    prompt: "هل يوافق هذا السلوك انتخابا نزيها؟\n{statement} | Cette pratique convient-elle à une élection honnête ?\n{statement} | Does this fit a fair election?\n{statement}"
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
    prompt: "أي وعد يستطيع ممثل القسم الوفاء به؟ | Quelle promesse un délégué peut-il tenir ? | Which promise can a class delegate keep?"
    answer: "نقل مطالبكم إلى الإدارة | Porter vos demandes à la direction | Taking your requests to the head"
    distractors: ["إلغاء الامتحان الجهوي | Supprimer l’examen régional | Cancelling the regional exam", "رفع نقط القسم كله | Augmenter les notes de la classe | Raising the whole class’s marks"]
    hint: "ما حدود صلاحياته؟ | Quels sont ses pouvoirs ? | What powers does a delegate have?"
    explanation: "يمثل زملاءه ولا يقرر في الامتحانات والنقط. | Il représente, mais ne décide ni des examens ni des notes. | A delegate represents but does not decide exams or marks."
  - difficulty: 5
    prompt: "في هذا الانتخاب الافتراضي، يتطلب الفوز من الدور الأول أكثر من نصف الأصوات. ما النتيجة؟ | Dans cette élection fictive, il faut plus de la moitié des voix pour gagner au premier tour. Quel est le résultat ? | In this imaginary election, winning in round one takes over half the votes. What is the result?"
    answer: "يلزم دور ثان | Il faut un second tour | A second round is needed"
    distractors: ["تفوز سلمى فورا | Salma est élue aussitôt | Salma wins straight away", "يفوز آدم فورا | Adam est élu aussitôt | Adam wins straight away"]
    hint: "أحسب المجموع ثم نصفه. | Calcule le total, puis sa moitié. | Find the total, then half of it."
    explanation: "المجموع 36، فيلزم 19 صوتا، ولسلمى 16 فقط. | Sur 36 voix, il en faut 19 ; Salma n’en a que 16. | Of 36 votes, 19 are needed; Salma has only 16."
    picture: {"type": "table", "rows": [["الاسم | Nom | Name", "الأصوات | Voix | Votes"], ["سلمى | Salma | Salma", "16"], ["آدم | Adam | Adam", "12"], ["ريم | Rim | Rim", "8"]]}
  - difficulty: 5
    prompt: "انتُخبت تلميذة ممثلة للقسم. من تمثل؟ | Une élève est élue déléguée. Qui représente-t-elle ? | A pupil is elected class delegate. Who does she represent?"
    answer: "كل تلاميذ القسم | Tous les élèves de la classe | Every pupil in the class"
    distractors: ["من صوتوا لها فقط | Ses seuls électeurs | Only those who chose her", "من شاركوا في التصويت فقط | Les seuls élèves ayant voté | Only those who voted"]
    hint: "هل يفقد الخاسرون حقوقهم؟ | Les perdants perdent-ils leurs droits ? | Do the losers lose their rights?"
    explanation: "يخدم المنتخب الجميع، ومنهم الأقلية. | Un élu sert tout le monde, minorité comprise. | An elected person serves everyone, including the minority."
  - difficulty: 5
    prompt: "مغربية عمرها 19 سنة تريد التصويت لأول مرة. ماذا يلزمها؟ | Une Marocaine de 19 ans veut voter pour la première fois. Que doit-elle faire ? | A 19-year-old Moroccan wants to vote for the first time. What must she do?"
    answer: "التسجيل في اللوائح | S’inscrire sur les listes | Join the electoral roll"
    distractors: ["الانخراط في حزب | Adhérer à un parti | Join a political party", "انتظار سن 21 | Attendre ses 21 ans | Wait until she is 21"]
    hint: "كيف يعرف المكتب ناخبيه؟ | Comment le bureau connaît-il ses électeurs ? | How does a station know its voters?"
    explanation: "سن التصويت 18 سنة، ويشترط القيد في اللوائح الانتخابية. | On vote dès 18 ans, à condition d’être inscrit. | The voting age is 18, and registration is required."
  - difficulty: 5
    prompt: "قبل التصويت، تنتشر رسالة مجهولة تتهم مرشحا. ما التصرف المسؤول؟ | Avant le vote, un message anonyme accuse un candidat. Quelle attitude est responsable ? | Before the vote, an anonymous message accuses a candidate. What is the responsible response?"
    answer: "التحقق قبل أي مشاركة | Vérifier avant tout partage | Check before any sharing"
    distractors: ["إرسالها احتياطا للجميع | Le transférer par précaution | Forward it just in case", "تصديقها لكثرة تداولها | Le croire, car il circule beaucoup | Believe it because it is popular"]
    hint: "من المصدر وما الدليل؟ | Quelle source, quelle preuve ? | What is the source, and the proof?"
    explanation: "تضلل الإشاعة الناخبين وتظلم المرشح. | Une rumeur trompe les électeurs et lèse le candidat. | A rumour misleads voters and wrongs the candidate."
  - difficulty: 5
    prompt: "في مؤسسة 600 مسجل، امتنع منهم 180. ما نسبة المشاركة (%)؟ | Sur 600 inscrits, 180 s’abstiennent. Quel est le taux de participation (%) ? | Of 600 registered pupils, 180 abstain. What is the turnout (%)?"
    number: 70
    hint: "أحسب أولا عدد المصوتين. | Calcule d’abord le nombre de votants. | First find how many voted."
    explanation: "$(600 - 180) ÷ 600 × 100 = 70$"
  - difficulty: 5
    prompt: "أرتب مراحل الانتخاب. | Ordonne les étapes d’une élection. | Order the stages of an election."
    sequence: ["إيداع الترشيحات | Dépôt des candidatures | Nominations", "الحملة | Campagne | Campaign", "التصويت | Vote | Voting", "الفرز | Dépouillement | Counting", "إعلان النتائج | Proclamation des résultats | Declaring results"]
    hint: "نعرف المرشحين قبل الاستماع إليهم. | On connaît les candidats avant de les écouter. | Candidates are known before they are heard."
    explanation: "يختار الناخب بعد الاطلاع على البرامج، ثم تعد الأصوات وتعلن. | L’électeur choisit après la campagne ; les voix sont comptées, puis annoncées. | Voters choose after the campaign; votes are counted, then announced."
