order: 2
title: الفلسفة الإسلامية والفلسفة الحديثة | Philosophie islamique et philosophie moderne | Islamic and modern philosophy
remedial: philosophy-10-origins-of-philosophy
explanation: ترجم المسلمون التراث اليوناني وطوروه، وناقشوا علاقة الفلسفة بالدين. ومنذ القرن السابع عشر جعلت الفلسفة الحديثة سؤال المنهج ومصدر المعرفة في مركز اهتمامها. | Les penseurs musulmans traduisent et prolongent l’héritage grec, et discutent le rapport entre philosophie et religion. Dès le XVIIe siècle, la philosophie moderne s’interroge surtout sur la méthode et l’origine de la connaissance. | Muslim thinkers translated and extended the Greek heritage, and debated how philosophy relates to religion. From the seventeenth century, modern philosophy focused on method and the source of knowledge.
example: 'يرى ابن رشد أن الحق لا يضاد الحق، ويستنتج أن النظر البرهاني لا يخالف الشرع. | Pour Ibn Rushd, la vérité ne contredit pas la vérité : il en conclut que la démonstration ne s’oppose pas à la Loi révélée. | Ibn Rushd holds that truth does not oppose truth, and concludes that demonstration does not conflict with revealed Law.'
picture: scroll
tables:
  terms:
    columns:
      - name
      - nameCapitalized
      - definition
      - clue
    rows:
      - - بيت الحكمة | Maison de la sagesse | House of Wisdom
        - بيت الحكمة | Maison de la sagesse | House of Wisdom
        - خزانة كتب عباسية ارتبطت بالترجمة | une bibliothèque abbasside liée aux traductions | an Abbasid library linked to translation
        - ازدهر ببغداد في عهد المأمون. | Elle brille à Bagdad sous al-Mamun. | It flourished in Baghdad under al-Mamun.
      - - علم الكلام | kalâm | kalam
        - علم الكلام | Kalâm | Kalam
        - الدفاع عن العقائد بالأدلة العقلية | la défense de la foi par des arguments | the defence of faith by argument
        - من مدارسه المعتزلة والأشاعرة. | Mutazilites et acharites le pratiquent. | Mutazilites and Asharites practised it.
      - - التأويل | interprétation | interpretation
        - التأويل | Interprétation | Interpretation
        - الانتقال من ظاهر النص إلى معناه المجازي | le passage du sens apparent au sens figuré | the move from surface to figurative meaning
        - يتم وفق قواعد اللغة. | Elle respecte les usages de la langue. | It follows the rules of the language.
      - - البرهان | démonstration | demonstration
        - البرهان | Démonstration | Demonstration
        - استدلال ينطلق من مقدمات يقينية | un raisonnement à prémisses certaines | reasoning from certain premises
        - نموذجه الهندسة. | La géométrie en est le modèle. | Geometry is its model.
      - - الشك المنهجي | doute méthodique | methodical doubt
        - الشك المنهجي | Doute méthodique | Methodical doubt
        - تعليق مؤقت للأحكام طلبا لليقين | la suspension provisoire du jugement | the temporary suspension of judgement
        - هو وسيلة لا غاية. | C’est un moyen d’atteindre la certitude. | It is a means of reaching certainty.
      - - العقلانية | rationalisme | rationalism
        - العقلانية | Rationalisme | Rationalism
        - مذهب يجعل الفكر أساس المعرفة | la doctrine fondant le savoir sur la raison | the view that knowledge rests on reason
        - يمثلها ديكارت وسبينوزا. | Descartes et Spinoza le représentent. | Descartes and Spinoza represent it.
      - - النزعة التجريبية | empirisme | empiricism
        - النزعة التجريبية | Empirisme | Empiricism
        - مذهب يرد المعرفة إلى الحواس | la doctrine fondant le savoir sur les sens | the view that knowledge rests on the senses
        - يمثلها لوك وهيوم. | Locke et Hume le représentent. | Locke and Hume represent it.
      - - الأنوار | Lumières | Enlightenment
        - الأنوار | Lumières | Enlightenment
        - حركة تدعو إلى التفكير دون وصاية | le mouvement appelant à penser sans tutelle | the movement for thinking without guardians
        - ميزت أوروبا في القرن الثامن عشر. | Elles marquent l’Europe du XVIIIe siècle. | It marked eighteenth-century Europe.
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
        - distractor3
        - clue
        - fact
      rows:
        - - آراء أهل المدينة الفاضلة | La Cité vertueuse | The Virtuous City
          - الفارابي | al-Farabi | al-Farabi
          - الغزالي | al-Ghazali | al-Ghazali
          - ابن رشد | Ibn Rushd | Ibn Rushd
          - ابن طفيل | Ibn Tufayl | Ibn Tufayl
          - لُقب بالمعلم الثاني. | On l’appelle le Second Maître. | He is called the Second Teacher.
          - يصف الفارابي مدينة يتعاون أهلها على السعادة. | Al-Farabi décrit une cité qui coopère en vue du bonheur. | Al-Farabi describes a city that cooperates for happiness.
        - - تهافت الفلاسفة | L’Incohérence des philosophes | The Incoherence of the Philosophers
          - الغزالي | al-Ghazali | al-Ghazali
          - ابن رشد | Ibn Rushd | Ibn Rushd
          - ابن طفيل | Ibn Tufayl | Ibn Tufayl
          - ديكارت | Descartes | Descartes
          - لُقب بحجة الإسلام. | On l’appelle la Preuve de l’islam. | He is called the Proof of Islam.
          - ينتقد الغزالي فيه عشرين مسألة عند الفلاسفة. | Al-Ghazali y critique vingt thèses des philosophes. | In it al-Ghazali criticises twenty of the philosophers’ claims.
        - - فصل المقال | Le Discours décisif | The Decisive Treatise
          - ابن رشد | Ibn Rushd | Ibn Rushd
          - ابن طفيل | Ibn Tufayl | Ibn Tufayl
          - ديكارت | Descartes | Descartes
          - الفارابي | al-Farabi | al-Farabi
          - هو قاضي قرطبة وشارح أرسطو. | Juge à Cordoue, il a commenté Aristote. | A judge in Cordoba, he commented on Aristotle.
          - يبحث ابن رشد فيه صلة الحكمة بالشريعة. | Ibn Rushd y examine le lien entre sagesse et Loi. | In it Ibn Rushd examines how wisdom relates to the Law.
        - - مقال في المنهج | Le Discours de la méthode | Discourse on Method
          - ديكارت | Descartes | Descartes
          - كانط | Kant | Kant
          - لوك | Locke | Locke
          - سبينوزا | Spinoza | Spinoza
          - صدر بالفرنسية سنة 1637. | Il paraît en français en 1637. | It appeared in French in 1637.
          - يعرض ديكارت فيه أربع قواعد لتوجيه العقل. | Descartes y donne quatre règles pour conduire sa raison. | In it Descartes gives four rules for guiding reason.
    difficulty: 3
    prompt: من مؤلف كتاب «{case}»؟ | Qui a écrit « {case} » ? | Who wrote “{case}”?
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
      - '{distractor3}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 3
    prompt: أرتب الفلاسفة من الأقدم إلى الأحدث. | Range ces philosophes du plus ancien au plus récent. | Order these philosophers from earliest to latest.
    sequence:
      - الكندي | al-Kindi | al-Kindi
      - ابن رشد | Ibn Rushd | Ibn Rushd
      - ديكارت | Descartes | Descartes
      - كانط | Kant | Kant
    hint: بغداد العباسية، ثم الموحدون، ثم أوروبا الحديثة حتى الأنوار. | Bagdad, puis les Almohades, puis l’Europe jusqu’aux Lumières. | Baghdad, then the Almohads, then Europe up to the Enlightenment.
    explanation: عاشوا تباعا في القرون 9 و 12 و 17 و 18. | Ils ont vécu aux IXe, XIIe, XVIIe et XVIIIe siècles. | They lived in the 9th, 12th, 17th and 18th centuries.
  - difficulty: 4
    prompt: أرتب قواعد المنهج كما يعرضها ديكارت. | Range les règles de la méthode dans l’ordre de Descartes. | Order the rules of method as Descartes gives them.
    sequence:
      - البداهة | évidence | self-evidence
      - التحليل | analyse | analysis
      - التركيب | synthèse | synthesis
      - المراجعة | dénombrement | review
    hint: نفكك قبل أن نعيد البناء، ونتحقق في النهاية. | On divise avant de recomposer, et l’on vérifie à la fin. | Divide before rebuilding, and check at the end.
    explanation: لا نقبل إلا الواضح، ثم نقسم، ثم نركب، ثم نراجع. | N’admettre que le clair, diviser, recomposer, puis tout revoir. | Accept only what is clear, divide, rebuild, then review.
  - table:
      columns:
        - case
        - answer
        - distractor1
        - distractor2
        - clue
        - fact
      rows:
        - - الذهن صفحة بيضاء تكتب عليها الحواس | l’esprit est une page blanche que les sens remplissent | the mind is a blank page that the senses fill
          - النزعة التجريبية | l’empirisme | empiricism
          - العقلانية | le rationalisme | rationalism
          - النقدية الكانطية | le criticisme de Kant | Kant’s critical philosophy
          - هل في الذهن شيء قبل الإحساس؟ | Y a-t-il quelque chose avant la sensation ? | Is anything there before sensation?
          - يرفض لوك وجود أفكار فطرية. | Locke refuse les idées innées. | Locke rejects innate ideas.
        - - الأفكار الفطرية الواضحة تكفي لبلوغ اليقين | des idées innées et claires suffisent à la certitude | clear, innate ideas are enough for certainty
          - العقلانية | le rationalisme | rationalism
          - النقدية الكانطية | le criticisme de Kant | Kant’s critical philosophy
          - النزعة التجريبية | l’empirisme | empiricism
          - هل تحتاج هذه الأفكار إلى الحواس؟ | Ces idées ont-elles besoin des sens ? | Do these ideas need the senses?
          - يؤسس ديكارت اليقين على العقل وحده. | Descartes fonde la certitude sur la seule raison. | Descartes grounds certainty in reason alone.
        - - المفاهيم دون حدوس حسية فارغة، والحدوس دون مفاهيم عمياء | sans intuitions, les concepts sont vides ; sans concepts, les intuitions sont aveugles | concepts without intuitions are empty; intuitions without concepts are blind
          - النقدية الكانطية | le criticisme de Kant | Kant’s critical philosophy
          - النزعة التجريبية | l’empirisme | empiricism
          - العقلانية | le rationalisme | rationalism
          - هل يكفي مصدر واحد؟ | Une seule source suffit-elle ? | Is one source enough?
          - تتطلب المعرفة عند كانط الحساسية والفهم معا. | Pour Kant, connaître exige sensibilité et entendement. | For Kant, knowledge needs both sense and understanding.
    difficulty: 4
    prompt: 'أي موقف تعبر عنه هذه الفكرة: «{case}»؟ | Quelle position exprime cette idée : « {case} » ? | Which position does this idea express: “{case}”?'
    answer: '{answer}'
    distractors:
      - '{distractor1}'
      - '{distractor2}'
    hint: '{clue}'
    explanation: '{fact}'
  - difficulty: 4
    prompt: ينشأ حي بن يقظان وحيدا في جزيرة ويبلغ أسمى الحقائق. ماذا يريد ابن طفيل أن يبين؟ | Hayy grandit seul sur une île et atteint les plus hautes vérités. Que veut montrer Ibn Tufayl ? | Hayy grows up alone on an island and reaches the highest truths. What does Ibn Tufayl mean to show?
    answer: قدرة العقل على المعرفة دون معلم | la raison peut connaître sans maître | reason can learn without a teacher
    distractors:
      - استحالة التفكير خارج المجتمع | nul ne peut penser hors de la société | no one can think outside society
      - ضرورة الكتب لكل معرفة | tout savoir nous vient des livres | all knowledge comes from books
    hint: ماذا كان يملك حي في عزلته؟ | De quoi Hayy dispose-t-il ? | What does Hayy have to work with?
    explanation: يرتقي حي من الملاحظة إلى التأمل بقواه الخاصة. | Hayy s’élève de l’observation à la contemplation par ses propres forces. | Hayy rises from observation to contemplation by his own powers.
  - difficulty: 5
    prompt: ما أطروحة ابن رشد؟ | Quelle est la thèse d’Ibn Rushd ? | What is Ibn Rushd’s thesis?
    answer: الشرع يحث على التفلسف | la Loi encourage à philosopher | the Law encourages philosophy
    distractors:
      - الفلسفة تغني عن الشرع | la philosophie remplace la Loi | philosophy replaces the Law
      - الفلسفة واجبة على الجميع | tous sont tenus de philosopher | everyone must do philosophy
    hint: أبحث عن النتيجة وعن شرطها. | Cherche la conclusion et sa condition. | Find the conclusion and its condition.
    explanation: يستنتج مشروعية الفلسفة من الشرع نفسه، لمن هو أهل لها. | Il tire de la Loi même la légitimité de la philosophie, pour qui en est capable. | He derives philosophy’s legitimacy from the Law itself, for those capable of it.
    passage: 'بتصرف عن ابن رشد: الفلسفة نظر في الموجودات من جهة دلالتها على الصانع. والشرع يدعو إلى هذا النظر. فدراستها إذن واجبة أو مندوبة لمن هو أهل لها، ومن منعها لأن قوما ضلوا بها كمن منع العطشان الماء لأن قوما اختنقوا به. | D’après Ibn Rushd : philosopher, c’est examiner les êtres comme signes de leur Artisan. Or la Loi invite à cet examen. Il est donc prescrit ou recommandé à qui en est capable. L’interdire parce que certains s’égarent, c’est refuser l’eau à l’assoiffé parce que certains se sont étouffés. | Adapted from Ibn Rushd: philosophy studies beings as signs of their Maker. The Law calls for this study. So it is required or recommended for those capable of it. Banning it because some went astray is like denying the thirsty water because some have choked.'
  - difficulty: 5
    prompt: ما وظيفة مثال الماء؟ | À quoi sert l’exemple de l’eau ? | What is the water example for?
    answer: بيان أن الضرر العارض لا يبرر المنع | un mal accidentel ne justifie pas l’interdit | accidental harm does not justify a ban
    distractors:
      - بيان أن الفلسفة ضارة بطبيعتها | la philosophie est nuisible par sa nature même | philosophy is harmful by its very nature
      - بيان أن الفلسفة لا يخطئ فيها أحد | personne ne se trompe jamais en philosophant | no one ever goes wrong in philosophy
    hint: هل الاختناق هو الأثر المعتاد للماء؟ | S’étouffer est-il l’effet normal de l’eau ? | Is choking the normal effect of water?
    explanation: يميز ابن رشد بين ما يحدث بالذات وما يحدث بالعرض. | Ibn Rushd distingue l’effet essentiel de l’effet accidentel. | Ibn Rushd separates essential from accidental effects.
    passage: 'بتصرف عن ابن رشد: الفلسفة نظر في الموجودات من جهة دلالتها على الصانع. والشرع يدعو إلى هذا النظر. فدراستها إذن واجبة أو مندوبة لمن هو أهل لها، ومن منعها لأن قوما ضلوا بها كمن منع العطشان الماء لأن قوما اختنقوا به. | D’après Ibn Rushd : philosopher, c’est examiner les êtres comme signes de leur Artisan. Or la Loi invite à cet examen. Il est donc prescrit ou recommandé à qui en est capable. L’interdire parce que certains s’égarent, c’est refuser l’eau à l’assoiffé parce que certains se sont étouffés. | Adapted from Ibn Rushd: philosophy studies beings as signs of their Maker. The Law calls for this study. So it is required or recommended for those capable of it. Banning it because some went astray is like denying the thirsty water because some have choked.'
  - difficulty: 5
    prompt: على أي موقف يرد الكندي؟ | À quelle attitude al-Kindi répond-il ? | Which attitude is al-Kindi answering?
    answer: رفض العلوم لأنها أجنبية | rejeter un savoir parce qu’il est étranger | rejecting knowledge because it is foreign
    distractors:
      - ترجمة كتب الأمم الأخرى | traduire les livres des autres peuples | translating the books of other peoples
      - شكر السابقين على جهدهم | remercier les anciens de leurs efforts | thanking earlier thinkers for their work
    hint: ممَّ قد يستحيي بعضهم؟ | De quoi certains auraient-ils honte ? | What might some be ashamed of?
    explanation: قيمة الحق عنده لا تتعلق بمصدره. | Pour lui, la valeur du vrai ne dépend pas de son origine. | For him, truth’s worth does not depend on its origin.
    passage: 'بتصرف عن الكندي: ينبغي ألا نستحيي من استحسان الحق واقتنائه من أين أتى، ولو من أمم بعيدة عنا. فلم يبلغ الحقَّ كلَّه أحد، لكن القليل الذي ناله كل واحد إذا جُمع صار كثيرا. | D’après al-Kindi : n’ayons pas honte d’accueillir la vérité, même venue de peuples lointains. Nul ne l’a atteinte tout entière, mais le peu que chacun a trouvé, une fois réuni, devient considérable. | Adapted from al-Kindi: we should not be ashamed to welcome truth, even from distant peoples. No one has reached all of it, but the little each has found becomes great when gathered.'
  - difficulty: 5
    prompt: ما تصور المعرفة في هذا النص؟ | Quelle conception du savoir ce texte présente-t-il ? | What view of knowledge does this text present?
    answer: بناء جماعي تراكمي | une œuvre commune et cumulative | a shared, cumulative work
    distractors:
      - إنجاز عبقري واحد | l’œuvre d’un seul homme de génie | the work of a single genius
      - إرث اكتمل قديما | un héritage achevé depuis longtemps | a heritage completed long ago
    hint: أقرأ الجملة الثانية. | Relis la seconde phrase. | Reread the second sentence.
    explanation: يضيف كل جيل نصيبه إلى ما سبقه. | Chaque génération ajoute sa part. | Each generation adds its share.
    passage: 'بتصرف عن الكندي: ينبغي ألا نستحيي من استحسان الحق واقتنائه من أين أتى، ولو من أمم بعيدة عنا. فلم يبلغ الحقَّ كلَّه أحد، لكن القليل الذي ناله كل واحد إذا جُمع صار كثيرا. | D’après al-Kindi : n’ayons pas honte d’accueillir la vérité, même venue de peuples lointains. Nul ne l’a atteinte tout entière, mais le peu que chacun a trouvé, une fois réuni, devient considérable. | Adapted from al-Kindi: we should not be ashamed to welcome truth, even from distant peoples. No one has reached all of it, but the little each has found becomes great when gathered.'
  - difficulty: 5
    prompt: ما الذي يصمد أمام الشك؟ | Qu’est-ce qui résiste au doute ? | What withstands the doubt?
    answer: وجود الذات المفكرة | l’existence de celui qui pense | the thinker’s existence
    distractors:
      - وجود العالم المحسوس | l’existence du monde sensible | the physical world’s existence
      - صدق شهادة الحواس | le témoignage des cinq sens | the evidence of the senses
    hint: من الذي يشك؟ | Qui est en train de douter ? | Who is doing the doubting?
    explanation: 'الشك تفكير، والتفكير يقتضي الوجود: إنه الكوجيطو. | Douter, c’est penser, et penser suppose d’être : c’est le cogito. | Doubting is thinking, and thinking requires existing: the cogito.'
    passage: 'بتصرف عن ديكارت: خدعتني حواسي أحيانا، وقد أكون حالما. سأعتبر إذن كل ما يقبل الشك باطلا. لكن بينما أفكر أن كل شيء باطل، لا بد أن أكون أنا الذي أفكر شيئا ما. | D’après Descartes : mes sens m’ont parfois trompé, et je rêve peut-être. Je tiendrai donc pour faux tout ce qui est douteux. Mais pendant que je pense que tout est faux, il faut bien que moi, qui le pense, je sois quelque chose. | Adapted from Descartes: my senses have sometimes deceived me, and I may be dreaming. So I will treat all that is doubtful as false. But while I think that all is false, I who think it must be something.'
  - difficulty: 5
    prompt: ما دور فرضية الحلم في النص؟ | Quel rôle joue l’hypothèse du rêve ? | What role does the dream hypothesis play?
    answer: توسيع نطاق الشك | étendre le doute | it widens the doubt
    distractors:
      - إنهاء الشك | mettre fin au doute | it ends the doubt
      - رد الثقة للحواس | rétablir les sens | it restores the senses
    hint: أتبدو الأشياء في الحلم حقيقية؟ | En rêve, les choses semblent-elles réelles ? | Do things seem real in a dream?
    explanation: تجعل حتى أوضح الإدراكات الحسية موضع شك. | Elle rend douteuses même les perceptions les plus nettes. | It makes even the clearest perceptions doubtful.
    passage: 'بتصرف عن ديكارت: خدعتني حواسي أحيانا، وقد أكون حالما. سأعتبر إذن كل ما يقبل الشك باطلا. لكن بينما أفكر أن كل شيء باطل، لا بد أن أكون أنا الذي أفكر شيئا ما. | D’après Descartes : mes sens m’ont parfois trompé, et je rêve peut-être. Je tiendrai donc pour faux tout ce qui est douteux. Mais pendant que je pense que tout est faux, il faut bien que moi, qui le pense, je sois quelque chose. | Adapted from Descartes: my senses have sometimes deceived me, and I may be dreaming. So I will treat all that is doubtful as false. But while I think that all is false, I who think it must be something.'
  - difficulty: 5
    prompt: ما سبب القصور حسب كانط؟ | Quelle est la cause de cette minorité selon Kant ? | What causes this immaturity, according to Kant?
    answer: الكسل والجبن | la paresse et la lâcheté | laziness and cowardice
    distractors:
      - ضعف الذكاء | le manque d’intelligence | a lack of intelligence
      - صغر السن | le trop jeune âge | being too young
    hint: ما الذي ينفيه النص وما الذي يثبته؟ | Que nie le texte, et qu’affirme-t-il ? | What does the text deny, and what does it assert?
    explanation: يملك القاصر عقلا، لكنه لا يجرؤ على استعماله. | Le mineur a un entendement, mais n’ose pas s’en servir. | The immature person has understanding but dares not use it.
    passage: 'بتصرف عن كانط: ما أريح أن أبقى قاصرا! كتاب يفهم عني، ومرشد يقرر عني، فلا أتعب نفسي. ليس العيب في الفهم، بل في نقص العزم والشجاعة على استعماله. | D’après Kant : il est si commode de rester mineur ! Un livre comprend pour moi, un guide décide pour moi. Ce n’est pas l’entendement qui manque, mais la résolution et le courage de s’en servir. | Adapted from Kant: it is so easy to stay immature! A book understands for me and a guide decides for me. What is lacking is not understanding, but the resolve and courage to use it.'
  - difficulty: 5
    prompt: أي سلوك يستجيب لدعوة كانط؟ | Quelle conduite répond à l’appel de Kant ? | Which behaviour answers Kant’s call?
    answer: فحص حجج كتاب قبل قبولها | examiner les arguments d’un livre | weighing a book’s arguments
    distractors:
      - رفض كل كتاب دون قراءته | rejeter tout livre sans le lire | rejecting every book unread
      - تبني رأي أشهر مؤلف | adopter l’avis du plus célèbre auteur | adopting the most famous view
    hint: هل المشكل في الكتاب أم في التفويض له؟ | Le problème est-il de lire, ou de déléguer ? | Is the problem reading, or delegating?
    explanation: الاستقلال هو أن أحكم بنفسي، لا أن أمتنع عن التعلم. | Être majeur, c’est juger par soi-même, non refuser d’apprendre. | Maturity means judging for oneself, not refusing to learn.
    passage: 'بتصرف عن كانط: ما أريح أن أبقى قاصرا! كتاب يفهم عني، ومرشد يقرر عني، فلا أتعب نفسي. ليس العيب في الفهم، بل في نقص العزم والشجاعة على استعماله. | D’après Kant : il est si commode de rester mineur ! Un livre comprend pour moi, un guide décide pour moi. Ce n’est pas l’entendement qui manque, mais la résolution et le courage de s’en servir. | Adapted from Kant: it is so easy to stay immature! A book understands for me and a guide decides for me. What is lacking is not understanding, but the resolve and courage to use it.'
