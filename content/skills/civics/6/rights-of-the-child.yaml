order: 1
title: "اتفاقية حقوق الطفل | La Convention des droits de l’enfant | The Convention on the Rights of the Child"
remedial: civics-4-needs-and-rights
explanation: "اعتمدت الأمم المتحدة اتفاقية حقوق الطفل في 20 نونبر 1989، وصادق عليها المغرب سنة 1993. وهي تضمن لكل من هو دون 18 سنة حقوق البقاء والنماء والحماية والمشاركة. | L’ONU adopte la Convention des droits de l’enfant le 20 novembre 1989, et le Maroc la ratifie en 1993. Elle garantit aux moins de 18 ans la survie, le développement, la protection et la participation. | The UN adopted the Convention on the Rights of the Child on 20 November 1989, and Morocco ratified it in 1993. It gives everyone under 18 rights to survival, development, protection and participation."
example: "حين يبدي التلاميذ رأيهم في مشروع المدرسة، يمارسون حقهم في المشاركة. | Quand les élèves donnent leur avis sur un projet d’école, ils exercent leur droit à la participation. | When pupils give their views on a school project, they use their right to take part."
picture: ["girl", "globe-showing-europe-africa", "boy"]
tables:
  terms:
    columns: [term, definition, clue, distractor, otherDistractor]
    rows:
      - ["الاتفاقية | Une convention | A convention", "نص تتعهد دول باحترامه | Un texte que des États s’engagent à respecter | A text that states promise to follow", "تشبه عقدا بين البلدان. | Elle ressemble à un contrat entre pays. | It is like a contract between countries.", "الخطاب | Un discours | A speech", "التقرير | Un rapport | A report"]
      - ["القاصر | Un mineur | A minor", "شخص لم يبلغ 18 سنة | Une personne de moins de 18 ans | A person under 18", "لم يصل بعد إلى سن الرشد. | Il n’est pas encore majeur. | This person is not yet an adult.", "الراشد | Un majeur | An adult", "ولي الأمر | Un tuteur | A guardian"]
      - ["اليونيسف | L’UNICEF | UNICEF", "وكالة أممية متخصصة في الطفولة | L’agence de l’ONU pour l’enfance | The UN agency for children", "في شعارها أم ترفع صغيرها. | Son logo montre une mère et son petit. | Its logo shows a mother and baby.", "اليونسكو | L’UNESCO | UNESCO", "منظمة الصحة العالمية | L’OMS | The WHO"]
      - ["المصادقة | La ratification | Ratification", "قبول دولة رسميا الالتزام بمعاهدة | L’acte par lequel un État accepte un traité | A state’s formal acceptance of a treaty", "قام بها المغرب سنة 1993. | Le Maroc l’a faite en 1993. | Morocco did this in 1993.", "التفاوض | La négociation | Negotiation", "الانسحاب | Le retrait | Withdrawal"]
      - ["المادة | Un article | An article", "فقرة مرقمة من نص قانوني | Une partie numérotée d’un texte de loi | A numbered part of a legal text", "في الاتفاقية 54 منها. | La Convention en compte 54. | The Convention has 54 of them.", "العنوان | Un titre | A title", "الديباجة | Un préambule | A preamble"]
      - ["برلمان الطفل | Le Parlement de l’enfant | The Children’s Parliament", "هيئة مغربية يناقش فيها الصغار قضاياهم | Une assemblée où de jeunes Marocains débattent | A body where young Moroccans debate their concerns", "أعضاؤه تلاميذ من كل الجهات. | Ses membres sont des élèves de toutes les régions. | Its members are pupils from every region.", "اليونيسف | L’UNICEF | UNICEF", "مجلس المستشارين | La Chambre des conseillers | The House of Councillors"]
      - ["الاستغلال | L’exploitation | Exploitation", "استعمال شخص ضعيف لتحقيق ربح | Profiter d’une personne plus faible | Using a weaker person for gain", "مثل إجبار طفل على التسول. | Comme forcer un enfant à mendier. | Such as forcing a child to beg.", "الحماية | La protection | Protection", "التضامن | La solidarité | Solidarity"]
      - ["الكرامة | La dignité | Dignity", "قيمة كل إنسان التي توجب احترامه | La valeur de tout être humain | The worth of every human being", "الإهانة تمس بها. | L’humiliation lui porte atteinte. | Humiliation attacks it.", "الشهرة | La célébrité | Fame", "الثروة | La richesse | Wealth"]
  groups:
    columns: [situation, answer, clue]
    rows:
      - ["الحصول على ماء نظيف وغذاء كاف | Avoir de l’eau propre et assez à manger | Having clean water and enough food", "البقاء | La survie | Survival", "لا تستمر الحياة دون ذلك. | Sans cela, on ne peut pas vivre. | Life cannot go on without it."]
      - ["تعلم القراءة والرسم والموسيقى | Apprendre la lecture, le dessin et la musique | Learning reading, art and music", "النماء | Le développement | Development", "به تكبر قدرات الطفل ومواهبه. | Les talents de l’enfant grandissent ainsi. | It helps a child’s talents grow."]
      - ["منع تشغيل الأطفال في أعمال خطرة | Interdire les travaux dangereux aux enfants | Banning dangerous work for children", "الحماية | La protection | Protection", "الهدف إبعاد الطفل عن الاستغلال. | Le but est d’empêcher l’exploitation. | The aim is to prevent exploitation."]
      - ["إبداء الرأي في مجلس المدرسة | Donner son avis au conseil d’école | Giving a view in the school council", "المشاركة | La participation | Participation", "يسمع صوت الطفل عند اتخاذ القرار. | La voix de l’enfant compte dans la décision. | The child has a voice in the decision."]
      - ["منع الضرب والإهانة | Interdire les coups et les humiliations | Banning beating and humiliation", "الحماية | La protection | Protection", "الهدف إبعاد الطفل عن العنف. | Le but est d’empêcher la violence. | The aim is to prevent violence."]
      - ["انتخاب ممثل القسم | Élire le délégué de classe | Electing a class representative", "المشاركة | La participation | Participation", "يساهم الطفل في الاختيار. | L’enfant prend part au choix. | The child helps to choose."]
  violations:
    columns: [situation, answer, clue]
    rows:
      - ["أُخرجت سعاد من المدرسة لتبقى في البيت. | On retire Souad de l’école pour la garder à la maison. | Souad is taken out of school to stay at home.", "التعليم | L’éducation | Education", "لم تعد تحضر الدروس. | Elle ne suit plus de cours. | She no longer has lessons."]
      - ["تُرك طفل مريض دون طبيب. | Un enfant malade reste sans médecin. | A sick child is left without a doctor.", "الصحة | La santé | Health", "هو محتاج إلى العلاج. | Il a besoin de soins. | The child needs treatment."]
      - ["لم يُسجَّل مولود في الحالة المدنية. | Un bébé n’est pas inscrit à l’état civil. | A baby’s birth is not registered.", "الهوية | L’identité | Identity", "لا وثيقة تثبت اسمه. | Aucun papier ne prouve son nom. | No paper proves the baby’s name."]
      - ["نشر زميل يوميات علي دون إذنه. | Un camarade publie le journal intime d’Ali sans son accord. | A classmate posts Ali’s private diary without asking.", "الحياة الخاصة | La vie privée | Privacy", "كشفت أسراره. | Ses secrets sont dévoilés. | His secrets are exposed."]
      - ["لا يُترك لياسين أي وقت فراغ. | Yassine n’a jamais de temps libre. | Yassine is never given any free time.", "الراحة واللعب | Le repos et le jeu | Rest and play", "يحتاج الطفل إلى الترفيه. | Un enfant a besoin de loisirs. | A child needs leisure."]
  questions:
    columns: [question, answer, distractor, otherDistractor, clue, fact]
    rows:
      - ["من اعتمد اتفاقية حقوق الطفل؟ | Qui a adopté la Convention des droits de l’enfant ? | Who adopted the Convention on the Rights of the Child?", "الأمم المتحدة | Les Nations unies | The United Nations", "الاتحاد الإفريقي | L’Union africaine | The African Union", "جامعة الدول العربية | La Ligue arabe | The Arab League", "الاتفاقية تهم أطفال العالم كله. | Elle concerne les enfants du monde entier. | It concerns children all over the world.", "اعتمدتها الجمعية العامة للأمم المتحدة سنة 1989. | L’Assemblée générale de l’ONU l’a adoptée en 1989. | The UN General Assembly adopted it in 1989."]
      - ["لماذا خصصت للأطفال اتفاقية؟ | Pourquoi une convention spéciale pour les enfants ? | Why do children have their own convention?", "يحتاجون إلى رعاية خاصة | Ils ont besoin d’une attention particulière | They need special care", "لا تشملهم حقوق الإنسان | Les droits humains les excluent | Human rights exclude them", "ليست عليهم أي مسؤولية | Ils n’ont aucune responsabilité | They have no responsibilities", "ما زالوا في طور النمو. | Ils sont encore en train de grandir. | They are still growing.", "للأطفال حقوق الإنسان، ويحتاجون فوقها إلى حماية تناسب سنهم. | Ils ont les droits humains, plus une protection adaptée à leur âge. | They have human rights, plus protection suited to their age."]
      - ["بم تلتزم الدولة حين تصادق على الاتفاقية؟ | À quoi s’engage un État qui ratifie la Convention ? | What does a state promise by ratifying the Convention?", "بتطبيقها في قوانينها | À l’appliquer dans ses lois | To apply it in its laws", "بتطبيقها في المدن فقط | À l’appliquer en ville seulement | To apply it only in cities", "بالحلول محل كل الأسر | À remplacer toutes les familles | To replace every family", "المصادقة أكثر من مجرد وعد شفوي. | Ratifier, c’est plus qu’une promesse orale. | Ratifying is more than a spoken promise.", "تلائم الدولة قوانينها وتقدم تقارير عن تقدمها. | L’État adapte ses lois et rend compte de ses progrès. | The state adapts its laws and reports on progress."]
      - ["ارتكب طفل خطأ كبيرا. ماذا يحدث لحقوقه؟ | Un enfant commet une faute grave. Que deviennent ses droits ? | A child does something seriously wrong. What happens to the child’s rights?", "يحتفظ بها | Il les conserve | The child keeps them", "يفقدها سنة | Il les perd un an | They are lost for a year", "يفقدها نهائيا | Il les perd à jamais | They are lost for ever", "هل الحقوق مكافأة على حسن السلوك؟ | Les droits récompensent-ils la bonne conduite ? | Are rights a reward for good behaviour?", "يحاسب الطفل بما يناسب سنه، مع احترام كرامته. | Il répond de ses actes selon son âge, dans le respect de sa dignité. | The child is held to account in a way that respects age and dignity."]
      - ["ماذا يعني حق الطفل في إبداء رأيه؟ | Que signifie le droit de l’enfant à donner son avis ? | What does a child’s right to be heard mean?", "يُؤخذ رأيه بجدية | Son avis est pris au sérieux | Views are taken seriously", "يقرر وحده كل شيء | Il décide de tout à lui seul | The child decides everything", "يجوز له شتم غيره | Il peut insulter les autres | The child may insult others", "الاستماع لا يعني الموافقة دائما. | Écouter ne veut pas dire toujours accepter. | Listening does not always mean agreeing.", "يراعى رأي الطفل حسب سنه ونضجه. | Son avis compte selon son âge et sa maturité. | A child’s view counts according to age and maturity."]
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
  - table: groups
    difficulty: 3
    prompt: "إلى أي مجموعة من الحقوق ينتمي هذا أساسا؟\n{situation} | À quelle famille de droits cela appartient-il surtout ?\n{situation} | Which group of rights does this mainly belong to?\n{situation}"
    answer: "{answer}"
    distractors: 2
    hint: "{clue}"
    explanation: "{answer}. {clue}"
  - table: violations
    difficulty: 4
    prompt: "{situation} أي حق انتهك مباشرة؟ | {situation} Quel droit est directement bafoué ? | {situation} Which right is directly denied?"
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
    prompt: "في أي سن تنتهي الطفولة حسب الاتفاقية؟ | À quel âge finit l’enfance selon la Convention ? | At what age does childhood end under the Convention?"
    number: 18
    hint: "هي سن الرشد في المغرب. | C’est l’âge de la majorité au Maroc. | It is the age of adulthood in Morocco."
    explanation: "الطفل هو كل إنسان لم يبلغ 18 سنة. | Un enfant est un être humain de moins de 18 ans. | A child is any human being under 18."
  - difficulty: 5
    prompt: "صادق المغرب على الاتفاقية بعد أربع سنوات من اعتمادها. في أي سنة؟ | Le Maroc ratifie la Convention quatre ans après son adoption. En quelle année ? | Morocco ratified the Convention four years after it was adopted. In which year?"
    number: 1993
    hint: "اعتمدت الاتفاقية سنة 1989. | La Convention est adoptée en 1989. | The Convention was adopted in 1989."
    explanation: "$1989 + 4 = 1993$"
  - difficulty: 5
    prompt: "أرتب مراحل وصول الحق إلى الطفل. | Range les étapes qui mènent un droit jusqu’à l’enfant. | Order the steps that bring a right to a child."
    sequence: ["صياغة الاتفاقية | rédiger la Convention | draft the Convention", "اعتمادها في الأمم المتحدة | l’adopter à l’ONU | adopt it at the UN", "مصادقة الدولة عليها | la ratifier dans le pays | ratify it in the country", "تطبيقها | l’appliquer | put it into practice"]
    hint: "أنتقل من النص العالمي إلى الحياة اليومية. | Va du texte mondial à la vie quotidienne. | Go from the world text to daily life."
    explanation: "تصير الاتفاقية ملزمة للدولة بعد مصادقتها عليها. | La Convention oblige un État une fois qu’il l’a ratifiée. | The Convention binds a state once the state ratifies it."
