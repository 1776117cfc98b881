order: 3
title: التفكير الفلسفي والقيم | Raisonnement philosophique et valeurs | Philosophical reasoning and values
remedial: philosophy-10-origins-of-philosophy
explanation: يطرح التفكير الفلسفي إشكالا، ويحدد المفاهيم، ويدعم أطروحته بالحجج. وهو يفحص القيم أيضا، كالتسامح والعدل، ويفترض حوارا تُناقش فيه الأفكار لا الأشخاص. | Philosopher, c’est poser un problème, définir des concepts et soutenir une thèse par des arguments. C’est aussi examiner des valeurs, comme la tolérance, dans un dialogue qui discute les idées et non les personnes. | Philosophy poses a problem, defines concepts and supports a thesis with arguments. It also examines values such as tolerance, in a dialogue that discusses ideas rather than people.
example: 'كل إنسان فان، وسقراط إنسان، إذن سقراط فان: تلزم النتيجة عن المقدمتين بالضرورة. | Tout homme est mortel ; or Socrate est un homme ; donc Socrate est mortel. La conclusion découle nécessairement des prémisses. | All humans are mortal; Socrates is human; so Socrates is mortal. The conclusion follows necessarily from the premises.'
picture: thinking-face
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - الأطروحة | thèse | thesis
        - الأطروحة | Thèse | Thesis
        - الموقف الذي يدافع عنه الكاتب | la position que défend un auteur | the position that an author defends
        - هي جوابه عن السؤال. | C’est sa réponse à la question. | It is the author’s answer to the question.
      - - الحجة | argument | argument
        - الحجة | Argument | Argument
        - دليل يُقدَّم لدعم موقف | une raison donnée pour soutenir une position | a reason given to support a position
        - تأتي غالبا بعد «لأن». | Il suit souvent « parce que ». | It often follows “because”.
      - - الإشكال | problème | problem
        - الإشكال | Problème | Problem
        - سؤال تتنازعه أجوبة متعارضة | une question aux réponses rivales | a question with rival answers
        - يُطرح في مقدمة الإنشاء. | On le pose dans l’introduction. | It is set out in the introduction.
      - - المفهوم | concept | concept
        - المفهوم | Concept | Concept
        - فكرة عامة مجردة ومحددة | une idée générale, abstraite et définie | a general, abstract, defined idea
        - مثل «العدالة» في مقابل حكم عادل بعينه. | « La justice » en est un, pas tel jugement. | “Justice” is one; a particular verdict is not.
      - - الاستنباط | déduction | deduction
        - الاستنباط | Déduction | Deduction
        - استخلاص نتيجة ضرورية من مقدمات | le passage de prémisses à une conclusion nécessaire | drawing a necessary result from premises
        - يعتمده الرياضي في براهينه. | Le mathématicien l’emploie dans ses preuves. | Mathematicians use it in proofs.
      - - الاستقراء | induction | induction
        - الاستقراء | Induction | Induction
        - تعميم انطلاقا من حالات خاصة | la généralisation à partir de cas | generalising from particular cases
        - قد تكذبه ملاحظة جديدة. | Une nouvelle observation peut la démentir. | A new observation can overturn it.
      - - المغالطة | sophisme | fallacy
        - المغالطة | Sophisme | Fallacy
        - استدلال فاسد يبدو صحيحا | un raisonnement faux d’apparence correcte | faulty reasoning that looks sound
        - تقنع دون أن تثبت. | Il persuade sans prouver. | It persuades without proving.
      - - التسامح | tolérance | tolerance
        - التسامح | Tolérance | Tolerance
        - احترام حق الغير في الاختلاف | le respect du droit de penser autrement | respect for the right to think differently
        - لا يقتضي الموافقة على الرأي. | Elle n’oblige pas à être d’accord. | It does not require agreement.
items:
  - table: terms
    difficulty: 1
    prompt: 'ما المصطلح الموافق للتعريف: «{definition}»؟ | Quel terme correspond à la définition « {definition} » ? | Which term matches the definition “{definition}”?'
    answer: '{name}'
    distractors: 3
    hint: '{clue}'
    explanation: '{name}: {definition}. {clue} | {nameCapitalized} : {definition}. {clue} | {nameCapitalized}: {definition}. {clue}'
  - table: terms
    rows:
      - 3
      - 8
    difficulty: 2
    prompt: ما المقصود بمصطلح *{name}*؟ | Que signifie le terme *{name}* ? | What does the term *{name}* mean?
    answer: '{definition}'
    distractors: 2
    hint: '{clue}'
    explanation: '{name}: {definition}. {clue} | {nameCapitalized} : {definition}. {clue} | {nameCapitalized}: {definition}. {clue}'
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - كذب ثلاثة شهود أمس | trois témoins ont menti hier | three witnesses lied yesterday
          - حكم واقع | un jugement de fait | a judgement of fact
          - حكم قيمة | un jugement de valeur | a judgement of value
          - تعريف | une définition | a definition
          - هل يكفي تحقيق للتأكد منها؟ | Une enquête peut-elle le vérifier ? | Could an inquiry check it?
          - تصف العبارة ما حدث دون تقويمه. | L’énoncé décrit ce qui a eu lieu, sans l’évaluer. | It describes what happened without evaluating it.
        - - الكذب على صديق فعل مشين | mentir à un ami est honteux | lying to a friend is shameful
          - حكم قيمة | un jugement de valeur | a judgement of value
          - تعريف | une définition | a definition
          - حكم واقع | un jugement de fait | a judgement of fact
          - هل تصف أم تلوم؟ | Décrit-il ou blâme-t-il ? | Does it describe or blame?
          - تقوّم العبارة الفعل بمعيار أخلاقي. | L’énoncé évalue l’acte selon une norme morale. | It assesses the act by a moral standard.
        - - الكذب قول ما نعتقده باطلا بقصد الخداع | mentir, c’est dire ce qu’on croit faux pour tromper | to lie is to say what you believe false in order to deceive
          - تعريف | une définition | a definition
          - حكم واقع | un jugement de fait | a judgement of fact
          - حكم قيمة | un jugement de valeur | a judgement of value
          - عن أي سؤال تجيب؟ | À quelle question répond-il ? | Which question does it answer?
          - تحدد العبارة معنى المفهوم. | L’énoncé fixe le sens du concept. | It fixes the meaning of the concept.
    difficulty: 3
    prompt: 'ما نوع هذه العبارة: «{case}»؟ | Quelle est la nature de cet énoncé : « {case} » ? | What kind of statement is this: “{case}”?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 3
    prompt: ألمس الرابط الذي يعلن النتيجة. | Touche le mot qui annonce la conclusion. | Tap the word that introduces the conclusion.
    sentence: الحواس تخدع أحيانا، وما يخدع لا يوثق به تماما، <إذن> لا يوثق بالحواس تماما. | Les sens trompent parfois ; or ce qui trompe n’est pas sûr ; <donc> les sens ne sont pas sûrs. | The senses sometimes deceive, and what deceives is unreliable; <therefore> the senses are unreliable.
    hint: تأتي النتيجة بعد المقدمتين. | Elle vient après les deux prémisses. | It comes after the two premises.
    explanation: يدل «إذن» على أن ما بعده يلزم عما قبله. | « Donc » indique que la suite découle de ce qui précède. | “Therefore” shows that what follows results from what came before.
  - difficulty: 3
    prompt: أرتب خطوات تحليل نص فلسفي ومناقشته. | Range les étapes de l’étude d’un texte philosophique. | Order the steps in an essay on a philosophical text.
    sequence:
      - طرح الإشكال | poser le problème | pose the problem
      - تحليل الأطروحة | analyser la thèse | analyse the thesis
      - مناقشة الأطروحة | discuter la thèse | discuss the thesis
      - التركيب | conclure | conclude
    hint: الفهم يسبق النقد. | On comprend avant de critiquer. | Understand before criticising.
    explanation: نحدد السؤال، ونفهم الجواب، ثم نقومه ونستخلص. | On cerne la question, on comprend la réponse, on l’évalue, puis on conclut. | Identify the question, understand the answer, assess it, then conclude.
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - distractor3
        - clue
        - fact
      rows:
        - - فكرتك خاطئة لأنك كسول | ton idée est fausse, car tu es paresseux | your idea is wrong because you are lazy
          - مهاجمة الشخص | l’attaque personnelle | personal attack
          - التعميم المتسرع | la généralisation hâtive | hasty generalisation
          - الثنائية الزائفة | le faux dilemme | false dilemma
          - الدور | le cercle vicieux | circular reasoning
          - هل نوقشت الفكرة نفسها؟ | L’idée est-elle examinée ? | Is the idea itself examined?
          - صفات المتكلم لا تثبت خطأ قوله. | Les défauts de quelqu’un ne réfutent pas son idée. | A speaker’s faults do not refute the idea.
        - - قرأت كتابين مملين، فكل الكتب مملة | j’ai lu deux livres ennuyeux, donc tous le sont | I read two dull books, so all books are dull
          - التعميم المتسرع | la généralisation hâtive | hasty generalisation
          - الثنائية الزائفة | le faux dilemme | false dilemma
          - الدور | le cercle vicieux | circular reasoning
          - مهاجمة الشخص | l’attaque personnelle | personal attack
          - كم حالة فُحصت؟ | Combien de cas a-t-on vus ? | How many cases were seen?
          - حالتان لا تكفيان للحكم على الكل. | Deux cas ne suffisent pas pour juger de tous. | Two cases are not enough to judge all.
        - - إما أن توافقني في كل شيء وإما أنك عدوي | soit tu m’approuves en tout, soit tu es mon ennemi | either you agree with me on everything or you are my enemy
          - الثنائية الزائفة | le faux dilemme | false dilemma
          - الدور | le cercle vicieux | circular reasoning
          - مهاجمة الشخص | l’attaque personnelle | personal attack
          - التعميم المتسرع | la généralisation hâtive | hasty generalisation
          - ألا يوجد احتمال ثالث؟ | N’y a-t-il pas une autre possibilité ? | Is there no other possibility?
          - يخفي الاستدلال إمكان الاختلاف بين صديقين. | Il cache qu’on peut être amis sans être d’accord. | It hides the fact that friends can disagree.
        - - هو صادق لأنه يقول ذلك، وقوله صحيح لأنه صادق | il est sincère puisqu’il le dit, et il dit vrai puisqu’il est sincère | he is honest because he says so, and that is true because he is honest
          - الدور | le cercle vicieux | circular reasoning
          - مهاجمة الشخص | l’attaque personnelle | personal attack
          - التعميم المتسرع | la généralisation hâtive | hasty generalisation
          - الثنائية الزائفة | le faux dilemme | false dilemma
          - على ماذا تستند المقدمة؟ | Sur quoi repose la prémisse ? | What does the premise rest on?
          - يفترض الاستدلال ما يريد إثباته. | On suppose ce qu’il fallait prouver. | It assumes what it set out to prove.
    difficulty: 4
    prompt: 'ما عيب هذا الاستدلال: «{case}»؟ | Quel est le défaut de ce raisonnement : « {case} » ? | What is the flaw in this reasoning: “{case}”?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
      - '{distractor3}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: أي سؤال من هذه الأسئلة فلسفي؟ | Laquelle de ces questions est philosophique ? | Which of these questions is philosophical?
    answer: هل كل قانون عادل؟ | toute loi est-elle juste ? | is every law just?
    distractors:
      - متى صدر هذا القانون؟ | de quand date cette loi ? | when was this law passed?
      - من صوّت على هذا القانون؟ | qui a voté cette loi ? | who voted for this law?
    hint: أي سؤال لا تحسمه وثيقة؟ | Laquelle ne se règle pas en consultant un document ? | Which cannot be settled by a record?
    explanation: يتطلب تحليل مفهومي القانون والعدل، لا مجرد معلومة. | Elle demande d’analyser les concepts de loi et de justice. | It calls for analysing the concepts of law and justice.
  - difficulty: 5
    prompt: كل فيلسوف يطرح أسئلة. ليلى تطرح أسئلة. ماذا يلزم منطقيا؟ | Tout philosophe pose des questions. Leïla pose des questions. Que s’ensuit-il ? | All philosophers ask questions. Leila asks questions. What follows?
    answer: لا نعرف هل هي فيلسوفة | on ignore si elle est philosophe | she may or may not be a philosopher
    distractors:
      - هي فيلسوفة بالضرورة | elle est forcément philosophe | she must certainly be a philosopher
      - يستحيل أن تكون فيلسوفة | elle ne peut pas être philosophe | she cannot possibly be a philosopher
    hint: هل الفلاسفة وحدهم يسألون؟ | Seuls les philosophes questionnent-ils ? | Do only philosophers ask questions?
    explanation: لا تقول المقدمة إن كل سائل فيلسوف. | La prémisse ne dit pas que tout questionneur est philosophe. | The premise does not say that every questioner is a philosopher.
  - difficulty: 5
    prompt: كل الطيور تطير، والنعامة طائر، إذن النعامة تطير. أين الخلل؟ | Tous les oiseaux volent ; l’autruche est un oiseau ; donc elle vole. Où est le défaut ? | All birds fly; the ostrich is a bird; so it flies. Where is the fault?
    answer: الصورة سليمة وإحدى المقدمتين كاذبة | forme valide, mais prémisse fausse | valid form, but a false premise
    distractors:
      - الصورة فاسدة والمقدمتان صادقتان | forme invalide, prémisses vraies | invalid form, but true premises
      - الصورة فاسدة والنتيجة صادقة | forme invalide, conclusion vraie | invalid form, but a true conclusion
    hint: لو صدقت المقدمتان، فهل تلزم النتيجة؟ | Si les prémisses étaient vraies, la conclusion suivrait-elle ? | If the premises were true, would the conclusion follow?
    explanation: سلامة الاستدلال لا تضمن صدق مقدماته. | La validité ne garantit pas la vérité des prémisses. | Validity does not guarantee true premises.
  - difficulty: 5
    prompt: 'يقول محاور سقراط: العدل دائما رد الأمانات. أي حالة تعترض على تعريفه؟ | Un interlocuteur de Socrate dit qu’il est toujours juste de rendre un dépôt. Quel cas s’y oppose ? | Someone tells Socrates that returning what you hold is always just. Which case challenges this?'
    answer: رد سلاح لصديق فقد عقله | rendre une arme à un ami devenu fou | returning a weapon to a friend gone mad
    distractors:
      - رد كتاب لجار في موعده | rendre à temps un livre à son voisin | returning a neighbour’s book on time
      - رد مال لتاجر عاد من سفره | rendre son argent à un marchand de retour | returning money to a merchant back home
    hint: أبحث عن رد يسبب ضررا. | Cherche une restitution qui ferait du mal. | Look for a return that would do harm.
    explanation: يكفي مثال مضاد واحد لنقض تعريف عام. | Un seul contre-exemple ruine une définition générale. | One counterexample defeats a general definition.
  - difficulty: 5
    prompt: على ماذا يؤسس فولتير التسامح؟ | Sur quoi Voltaire fonde-t-il la tolérance ? | What does Voltaire base tolerance on?
    answer: قابلية الجميع للخطأ | notre faillibilité commune | our shared fallibility
    distractors:
      - صحة كل الآراء | la vérité de toute opinion | the truth of every opinion
      - الخوف من العقاب | la crainte du châtiment | the fear of punishment
    hint: أقرأ المقدمة. | Relis la prémisse. | Reread the premise.
    explanation: ما دمت قد أخطئ، فلا يحق لي اضطهاد من أراه مخطئا. | Pouvant me tromper, je n’ai pas à persécuter qui se trompe. | Since I may err, I should not persecute those who do.
    passage: 'بتصرف عن فولتير: كلنا ضعفاء معرضون للخطأ. فليغفر بعضنا لبعض حماقاته: هذا أول قوانين الطبيعة. | D’après Voltaire : nous sommes tous faibles et sujets à l’erreur. Pardonnons-nous donc nos sottises : c’est la première loi de la nature. | Adapted from Voltaire: we are all weak and prone to error. So let us forgive each other’s follies: that is the first law of nature.'
  - difficulty: 5
    prompt: ما فائدة الرأي الخاطئ حسب ميل؟ | À quoi sert une opinion fausse, selon Mill ? | What use is a false opinion, according to Mill?
    answer: مناقشته توضح الحقيقة | la discuter éclaire le vrai | debating it clarifies the truth
    distractors:
      - تكراره يجعله حقيقة | la répéter la rend vraie | repeating it makes it true
      - وجوده ينفي كل حقيقة | elle prouve que rien n’est vrai | it proves that nothing is true
    hint: أقرأ الفرضية الثانية. | Relis la seconde hypothèse. | Reread the second case.
    explanation: الرد على الخطأ يجعلنا نفهم أسباب ما نعتقده. | Réfuter l’erreur fait comprendre les raisons de ce qu’on croit. | Answering error makes us grasp why we believe what we do.
    passage: 'بتصرف عن ميل: إسكات رأي خسارة للجميع. فإن كان صوابا حُرمنا فرصة تصحيح خطئنا، وإن كان خطأ حُرمنا فهما أوضح للحقيقة ينشأ من مواجهته. | D’après Mill : faire taire une opinion nuit à tous. Si elle est vraie, nous perdons l’occasion de nous corriger. Si elle est fausse, nous perdons la clarté que la vérité gagne à l’affronter. | Adapted from Mill: silencing an opinion harms everyone. If it is true, we lose the chance to correct ourselves. If it is false, we lose the clarity that truth gains by confronting it.'
  - difficulty: 5
    prompt: كيف يبني ميل حجته؟ | Comment Mill construit-il son argument ? | How does Mill build his argument?
    answer: يفحص حالتين لهما نفس النتيجة | deux cas mènent à la même conclusion | two cases lead to one conclusion
    distractors:
      - يعمم انطلاقا من قصة | il généralise à partir d’une anecdote | he generalises from an anecdote
      - يستشهد بمفكر مشهور | il invoque un penseur très célèbre | he appeals to a famous thinker
    hint: أنتبه إلى تكرار أداة الشرط. | Observe la répétition de « si ». | Notice the repeated “if”.
    explanation: سواء صدق الرأي أو كذب، فإسكاته خسارة. | Vraie ou fausse, l’opinion étouffée est une perte. | True or false, a silenced opinion is a loss.
    passage: 'بتصرف عن ميل: إسكات رأي خسارة للجميع. فإن كان صوابا حُرمنا فرصة تصحيح خطئنا، وإن كان خطأ حُرمنا فهما أوضح للحقيقة ينشأ من مواجهته. | D’après Mill : faire taire une opinion nuit à tous. Si elle est vraie, nous perdons l’occasion de nous corriger. Si elle est fausse, nous perdons la clarté que la vérité gagne à l’affronter. | Adapted from Mill: silencing an opinion harms everyone. If it is true, we lose the chance to correct ourselves. If it is false, we lose the clarity that truth gains by confronting it.'
  - difficulty: 5
    prompt: على أي اعتراض يرد راسل؟ | À quelle objection Russell répond-il ? | Which objection is Russell answering?
    answer: لا تحسم الفلسفة شيئا فلا فائدة منها | elle ne tranche rien, donc ne sert à rien | it settles nothing, so it is useless
    distractors:
      - تقدم الفلسفة يقينيات أكثر من اللازم | elle impose beaucoup trop de certitudes | it imposes far too many certainties
      - لغة الفلسفة صعبة على المبتدئين | son langage rebute tous les débutants | its language puts beginners off
    hint: ماذا يسلّم به في الجملة الأولى؟ | Que concède la première phrase ? | What does the first sentence concede?
    explanation: يقر بغياب الأجوبة النهائية، ويجعل منه مصدر تحرر. | Il admet l’absence de réponses définitives et y voit une libération. | He admits the lack of final answers and sees it as liberating.
    passage: 'بتصرف عن راسل: لا تكمن قيمة الفلسفة في أجوبة نهائية. من لم يتفلسف ظل سجين أحكام عصره وعاداته. أما أسئلتها فتنقص يقيننا، لكنها توسع تصورنا للممكن. | D’après Russell : la philosophie ne vaut pas par des réponses définitives. Sans elle, on reste prisonnier des préjugés de son temps. Ses questions diminuent nos certitudes, mais élargissent notre idée du possible. | Adapted from Russell: philosophy’s value does not lie in final answers. Without it we stay prisoners of our age’s prejudices. Its questions reduce our certainty but widen our sense of what is possible.'
  - difficulty: 5
    prompt: ما قيمة اللايقين في هذا النص؟ | Quelle valeur ce texte donne-t-il à l’incertitude ? | What value does this text give to uncertainty?
    answer: يحرر الفكر | elle libère la pensée | it frees thought
    distractors:
      - يشل الفكر | elle paralyse la pensée | it paralyses thought
      - يرسخ العادات | elle renforce l’habitude | it entrenches habit
    hint: أقرأ ما بعد «لكن». | Lis ce qui suit « mais ». | Read what follows “but”.
    explanation: حين يهتز البديهي نرى إمكانات جديدة. | Quand l’évidence vacille, d’autres possibles apparaissent. | When the obvious is shaken, new possibilities appear.
    passage: 'بتصرف عن راسل: لا تكمن قيمة الفلسفة في أجوبة نهائية. من لم يتفلسف ظل سجين أحكام عصره وعاداته. أما أسئلتها فتنقص يقيننا، لكنها توسع تصورنا للممكن. | D’après Russell : la philosophie ne vaut pas par des réponses définitives. Sans elle, on reste prisonnier des préjugés de son temps. Ses questions diminuent nos certitudes, mais élargissent notre idée du possible. | Adapted from Russell: philosophy’s value does not lie in final answers. Without it we stay prisoners of our age’s prejudices. Its questions reduce our certainty but widen our sense of what is possible.'
