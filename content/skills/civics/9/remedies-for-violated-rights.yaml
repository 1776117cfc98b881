order: 2
title: "إلى من ألجأ عند خرق حق؟ | Les recours quand un droit est violé | Remedies when a right is violated"
remedial: civics-8-the-courts
explanation: "عند خرق حق، نجمع الأدلة ونقصد الجهة المختصة: الإدارة أو مؤسسة للوساطة والحماية أو القضاء. والطفل في خطر يخبر فورا راشدا يثق به أو الشرطة. | Quand un droit est violé, on réunit des preuves et on saisit l’instance compétente : administration, organisme de protection ou justice. Un enfant en danger prévient aussitôt un adulte de confiance ou la police. | When a right is violated, gather evidence and go to the right body: the office concerned, a protection agency or the courts. A child in danger should tell a trusted adult or the police at once."
example: "أجير لم يتسلم أجره يحتفظ بعقده ويقصد مفتشية الشغل، ثم المحكمة إن لزم. | Un salarié impayé garde son contrat et saisit l’inspection du travail, puis le tribunal au besoin. | An unpaid worker keeps his contract and goes to the labour inspectorate, then to court if needed."
picture: balance-scale
tables:
  terms:
    columns: [term, definition, clue]
    rows:
      - ["مؤسسة الوسيط | Le Médiateur | The Ombudsman", "هيئة تسوي خلافات المرتفقين مع الإدارة | L’instance des différends avec l’administration | The body for disputes with public offices", "تصدر توصيات لا أحكاما. | Il recommande sans juger. | It recommends but does not judge."]
      - ["مفتشية الشغل | L’inspection du travail | The labour inspectorate", "جهاز يراقب احترام حقوق الأجراء | Le service qui veille aux droits des salariés | The service that checks employees’ rights", "تزور المقاولات. | Elle visite les entreprises. | It visits workplaces."]
      - ["جمعية حماية المستهلك | L’association de consommateurs | A consumer association", "هيئة تساند المشترين | Un groupement qui conseille et aide les acheteurs | A group that supports buyers", "تهتم بالأسعار والضمان. | Elle s’occupe de prix et de garanties. | It deals with prices and warranties."]
      - ["الشرطة أو الدرك | La police ou la gendarmerie | The police or gendarmerie", "جهة تتدخل عند الخطر والجريمة | La force qui intervient en cas de danger | The force that responds to danger and crime", "تعمل ليلا ونهارا. | Elle agit jour et nuit. | It works day and night."]
  relatedTerms:
    columns: [term, definition, clue]
    rows:
      - ["التظلم | Le recours gracieux | A request for review", "مطالبة الإدارة بمراجعة قرارها | La demande faite à un service de revoir sa décision | Asking an office to reconsider its decision", "يوجه إلى صاحب القرار. | Il s’adresse à l’auteur de la décision. | It goes to whoever decided."]
      - ["الدعوى | L’action en justice | A lawsuit", "عرض النزاع على قاض | Le fait de porter un litige devant un juge | Taking a dispute to a judge", "تنتهي بحكم ملزم. | Elle aboutit à une décision obligatoire. | It ends in a binding ruling."]
      - ["الصلح | La conciliation | A settlement", "اتفاق ودي بين الطرفين | Un accord amiable entre les parties | A friendly agreement between the parties", "يحتاج إلى رضاهما معا. | Les deux doivent y consentir. | Both must consent."]
      - ["الشهادة | Le témoignage | Testimony", "رواية من حضر الواقعة | Le récit de celui qui a vu les faits | The account of someone who was there", "من وسائل الإثبات. | C’est un moyen de preuve. | It is a form of evidence."]
  classifications:
    columns: [statement, clue, answer, distractor, otherDistractor]
    rows:
      - ["يُمنع ناخب مسجل من التصويت. | Un inscrit est empêché de voter. | A registered voter is stopped from voting.", "يتعلق باختيار من يحكم. | Il s’agit de choisir les gouvernants. | It concerns choosing who governs.", "حق سياسي | Un droit politique | A political right", "حق مدني | Un droit civil | A civil right", "حق اجتماعي | Un droit social | A social right"]
      - ["تُحرم طفلة من المدرسة. | Une fillette est privée d’école. | A girl is kept out of school.", "خدمة أساسية يوفرها المجتمع. | C’est un service essentiel dû par la collectivité. | It is a basic service society provides.", "حق اجتماعي | Un droit social | A social right", "حق مدني | Un droit civil | A civil right", "حق سياسي | Un droit politique | A political right"]
      - ["يُقتحم منزل دون سند قانوني. | Un domicile est fouillé illégalement. | A home is searched unlawfully.", "يمس حرية الفرد وخصوصيته. | La liberté individuelle est en jeu. | Personal liberty is at stake.", "حق مدني | Un droit civil | A civil right", "حق سياسي | Un droit politique | A political right", "حق اجتماعي | Un droit social | A social right"]
      - ["يُحرم أجير من التغطية الصحية. | Un salarié est privé de couverture médicale. | An employee is denied health cover.", "حماية من مخاطر الحياة. | Elle protège des risques de la vie. | It protects against life’s risks.", "حق اجتماعي | Un droit social | A social right", "حق مدني | Un droit civil | A civil right", "حق سياسي | Un droit politique | A political right"]
      - ["يُرفض ترشح مواطنة مستوفية للشروط. | Une candidature valable est rejetée. | An eligible candidate is barred.", "يتعلق بتدبير الشأن العام. | Il s’agit de participer aux affaires publiques. | It concerns taking part in public affairs.", "حق سياسي | Un droit politique | A political right", "حق مدني | Un droit civil | A civil right", "حق اجتماعي | Un droit social | A social right"]
  cases:
    columns: [level, situation, question, term, definition, clue, distractor, otherDistractor]
    rows:
      - [4, "لا يؤدي معمل الساعات الإضافية لعاملاته. | Un atelier ne paie pas les heures supplémentaires. | A workshop does not pay overtime.", "إلى أي جهة نلجأ؟ | À qui s’adresser ? | Who should be contacted?", "مفتشية الشغل | L’inspection du travail | The labour inspectorate", "جهاز يراقب احترام حقوق الأجراء | Le service qui veille aux droits des salariés | The service that checks employees’ rights", "تزور المقاولات. | Elle visite les entreprises. | It visits workplaces.", "جمعية حماية المستهلك | L’association de consommateurs | A consumer association", "الشرطة أو الدرك | La police ou la gendarmerie | The police or gendarmerie"]
      - [4, "يرفض متجر إصلاح ثلاجة ما تزال مضمونة. | Un magasin refuse de réparer un frigo sous garantie. | A shop refuses to fix a fridge under warranty.", "إلى أي جهة نلجأ؟ | À qui s’adresser ? | Who should be contacted?", "جمعية حماية المستهلك | L’association de consommateurs | A consumer association", "هيئة تساند المشترين | Un groupement qui conseille et aide les acheteurs | A group that supports buyers", "تهتم بالأسعار والضمان. | Elle s’occupe de prix et de garanties. | It deals with prices and warranties.", "الشرطة أو الدرك | La police ou la gendarmerie | The police or gendarmerie", "مؤسسة الوسيط | Le Médiateur | The Ombudsman"]
      - [4, "يتعرض شخص الآن لاعتداء في الشارع. | Une personne est agressée en ce moment dans la rue. | Someone is being attacked in the street right now.", "إلى أي جهة نلجأ؟ | À qui s’adresser ? | Who should be contacted?", "الشرطة أو الدرك | La police ou la gendarmerie | The police or gendarmerie", "جهة تتدخل عند الخطر والجريمة | La force qui intervient en cas de danger | The force that responds to danger and crime", "تعمل ليلا ونهارا. | Elle agit jour et nuit. | It works day and night.", "مفتشية الشغل | L’inspection du travail | The labour inspectorate", "جمعية حماية المستهلك | L’association de consommateurs | A consumer association"]
      - [4, "لا تجيب إدارة عن ملف متقاعد رغم رسائله المتكررة. | Une administration ignore le dossier d’un retraité malgré ses relances. | A public office ignores a pensioner’s file despite reminders.", "إلى أي جهة نلجأ؟ | À qui s’adresser ? | Who should be contacted?", "مؤسسة الوسيط | Le Médiateur | The Ombudsman", "هيئة تسوي خلافات المرتفقين مع الإدارة | L’instance des différends avec l’administration | The body for disputes with public offices", "تصدر توصيات لا أحكاما. | Il recommande sans juger. | It recommends but does not judge.", "مفتشية الشغل | L’inspection du travail | The labour inspectorate", "جمعية حماية المستهلك | L’association de consommateurs | A consumer association"]
      - [4, "تكتب طالبة إلى المصلحة التي رفضت منحتها لتعيد دراسة الملف. | Une étudiante écrit au service qui a refusé sa bourse. | A student writes to the office that refused her grant.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "التظلم | Le recours gracieux | A request for review", "مطالبة الإدارة بمراجعة قرارها | La demande faite à un service de revoir sa décision | Asking an office to reconsider its decision", "يوجه إلى صاحب القرار. | Il s’adresse à l’auteur de la décision. | It goes to whoever decided.", "الدعوى | L’action en justice | A lawsuit", "الشهادة | Le témoignage | Testimony"]
      - [5, "يتفق جاران على اقتسام كلفة إصلاح تسرب. | Deux voisins conviennent de partager le coût d’une fuite. | Two neighbours agree to split the cost of a leak.", "أي مفهوم يناسب هذه الحالة؟ | Quelle notion correspond à ce cas ? | Which term fits this case?", "الصلح | La conciliation | A settlement", "اتفاق ودي بين الطرفين | Un accord amiable entre les parties | A friendly agreement between the parties", "يحتاج إلى رضاهما معا. | Les deux doivent y consentir. | Both must consent.", "الشهادة | Le témoignage | Testimony", "التظلم | Le recours gracieux | A request for review"]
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
    prompt: "أي نوع من الحقوق مُس هنا؟\n{statement} | Quel type de droit est atteint ?\n{statement} | Which type of right is affected?\n{statement}"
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
    prompt: "يهدد مجهول تلميذا بنشر صوره. ما التصرف السليم؟ | Un inconnu menace un élève de publier ses photos. Que doit-il faire ? | A stranger threatens to post a pupil’s photos. What should he do?"
    answer: "يحفظ الرسائل ويخبر راشدا | Garder les messages et alerter un adulte | Keep the messages and tell an adult"
    distractors: ["يدفع المال ويلزم الصمت | Payer la somme et garder le silence | Pay the money and keep it quiet", "يمحو الرسائل ويقابله وحده | Tout effacer et le rencontrer seul | Delete everything and meet him alone"]
    hint: "يلزم دليل وحماية. | Il faut des preuves et une protection. | He needs evidence and protection."
    explanation: "الابتزاز جريمة، والضحية غير مذنبة، والرسائل تساعد الشرطة. | Le chantage est un délit : la victime n’est pas fautive, et les messages aident la police. | Blackmail is a crime; the victim is not at fault, and the messages help the police."
  - difficulty: 5
    prompt: "أي جملة تصلح لشكاية؟ | Quelle phrase convient à une réclamation ? | Which sentence suits a complaint?"
    answer: "«أديت يوم 3 ماي ولم أتسلم الطلب.» | « J’ai payé le 3 mai sans être livré. » | “I paid on 3 May and got nothing.”"
    distractors: ["«الجميع يعرف أنكم غير أمناء.» | « Tout le monde vous sait malhonnêtes. » | “Everyone knows you are dishonest.”", "«وقعت لي مشكلة منذ مدة.» | « J’ai eu un souci il y a quelque temps. » | “I had some trouble a while ago.”"]
    hint: "أيها يمكن التحقق منه؟ | Laquelle peut se vérifier ? | Which can be checked?"
    explanation: "تعرض الشكاية وقائع دقيقة ومؤرخة دون سب. | Une réclamation donne des faits précis et datés, sans insulte. | A complaint gives precise, dated facts without insults."
  - difficulty: 5
    prompt: "لماذا أطلب وصلا عند إيداع شكاية؟ | Pourquoi demander un récépissé en déposant une plainte ? | Why ask for a receipt when filing a complaint?"
    answer: "لإثبات الإيداع وتاريخه | Pour prouver le dépôt et sa date | To prove it was filed, and when"
    distractors: ["لضمان كسب القضية | Pour être sûr de gagner l’affaire | To be sure of winning the case", "للاستغناء عن الأدلة | Pour se dispenser de toute preuve | To avoid needing any evidence"]
    hint: "للطعون آجال. | Les recours ont des délais. | Remedies have deadlines."
    explanation: "يثبت الوصل احترام الأجل ويسهل التتبع. | Il atteste le respect du délai et permet le suivi. | It shows the deadline was met and allows follow-up."
  - difficulty: 5
    prompt: "من يستطيع إلزام خصمي بأداء تعويض؟ | Qui peut obliger l’autre partie à payer une indemnité ? | Who can order the other party to pay compensation?"
    answer: "المحكمة | Le tribunal | A court"
    distractors: ["جمعية حقوقية | Une association | A rights group", "الصحافة | La presse | The press"]
    hint: "أميز بين الدعم والإلزام. | Distingue soutenir et contraindre. | Separate supporting from compelling."
    explanation: "تنبه الجمعيات والصحافة وتساند، أما الحكم القضائي فينفذ جبرا. | Associations et presse alertent ; un jugement, lui, s’impose. | Groups and the press raise alarms; a judgment is enforceable."
  - difficulty: 5
    prompt: "ما دور المجلس الوطني لحقوق الإنسان؟ | Quel est le rôle du Conseil national des droits de l’Homme ? | What does the National Human Rights Council do?"
    answer: "رصد الانتهاكات وتقديم توصيات | Enquêter et recommander | It investigates and recommends"
    distractors: ["إصدار أحكام بالسجن | Prononcer des peines de prison | It hands down prison sentences", "التصويت على القوانين | Voter les lois du pays | It votes on the country’s laws"]
    hint: "ليس محكمة ولا برلمانا. | Ce n’est ni un tribunal ni un parlement. | It is neither a court nor a parliament."
    explanation: "مؤسسة مستقلة تتلقى الشكايات وتنشر التقارير. | Cette institution indépendante reçoit des plaintes et publie des rapports. | This independent body receives complaints and publishes reports."
  - difficulty: 5
    prompt: "ينكر مالك أنه تسلم الكراء. ما أقوى دليل للمكتري؟ | Un propriétaire nie avoir reçu le loyer. Quelle est la meilleure preuve du locataire ? | A landlord denies receiving the rent. What is the tenant’s best evidence?"
    answer: "وصل موقع ومؤرخ | Une quittance signée et datée | A signed, dated receipt"
    distractors: ["سمعته الطيبة في الحي | Sa bonne réputation dans le quartier | His good name in the area", "ملاحظة كتبها في مذكرته | Une note dans son propre agenda | A note in his own diary"]
    hint: "أيها صادر عن الطرف الآخر؟ | Laquelle émane de l’autre partie ? | Which comes from the other party?"
    explanation: "يثبت توقيع المالك أنه تسلم المبلغ. | La signature du propriétaire atteste le paiement. | The landlord’s signature proves payment."
  - difficulty: 5
    prompt: "أرتب خطوات استرجاع حق مستهلك. | Ordonne les démarches d’un client lésé. | Order a wronged customer’s steps."
    sequence: ["ملاحظة العيب | Constater le défaut | Notice the fault", "مطالبة البائع | Réclamer auprès du vendeur | Complain to the seller", "رفع دعوى بعد رفضه | Saisir le juge après son refus | Sue after he refuses", "تنفيذ الحكم | Faire exécuter le jugement | Enforce the judgment"]
    hint: "نجرب الحل الودي أولا. | On essaie d’abord l’amiable. | Try a friendly solution first."
    explanation: "المطالبة المباشرة أسرع، ويبقى القضاء ضمانة عند فشلها. | La démarche directe est plus rapide ; la justice reste le recours en cas d’échec. | A direct request is quicker; the court remains if it fails."
