order: 1
title: "معاني سورة النجم | Le sens de la sourate An-Najm | Meanings of surah An-Najm"
remedial: islamic_education-7-surahs-qaf-and-luqman
explanation: "*سورة النجم* مكية، تثبت صدق الوحي وتشير إلى المعراج. وتبطل عبادة الأصنام القائمة على الظن والتقليد، وتقرر أن كل إنسان مسؤول عن عمله ومجزي بسعيه. | Mecquoise, la *sourate An-Najm* affirme la vérité de la révélation et évoque l’Ascension. Elle réfute le culte des idoles, fondé sur la conjecture et l’imitation, et enseigne que chacun répond de ses actes et récolte ses efforts. | *Surah An-Najm* is Meccan. It affirms the truth of revelation and alludes to the Ascension. It refutes idol worship, which rests on guesswork and imitation, and teaches that each person answers for their deeds and reaps their effort."
example: "أخطأ تلميذ فلا يُعاقب أخوه: لا يحمل أحد ذنب غيره. | Un élève commet une faute : on ne punit pas son frère, car nul ne porte le péché d’autrui. | When a pupil does wrong, his brother is not punished: no one bears another’s sin."
picture: night-with-stars
tables:
  terms:
    columns: [term, meaning, clue, case, wrongTerm1, wrongTerm2, wrongMeaning1, wrongMeaning2]
    rows:
      - ["اتباع الظن | Suivre la conjecture | Following guesswork", "بناء الأحكام على تخمين بلا دليل | juger sur des suppositions sans preuve | judging on assumptions without evidence", "ضده اليقين. | C’est le contraire de la certitude. | Its opposite is certainty.", "ضاع قلم رضا، فاتهم جاره في الطاولة دون بينة. | Réda perd son stylo et accuse son voisin sans rien avoir vu. | Reda loses his pen and accuses his neighbour without having seen anything.", "اتباع الهوى | Suivre ses passions | Following desire", "تزكية النفس بالمدح | Se vanter de sa piété | Self-praise", "تقديم رغبة النفس على الحق | préférer ses envies à la vérité | putting one’s wishes before the truth", "ادعاء الصلاح والتفاخر به | se proclamer vertueux devant les autres | claiming virtue and boasting of it"]
      - ["اتباع الهوى | Suivre ses passions | Following desire", "تقديم رغبة النفس على الحق | préférer ses envies à la vérité | putting one’s wishes before the truth", "نفته السورة عن كلام النبي صلى الله عليه وسلم. | La sourate en innocente la parole du Prophète (paix et salut sur lui). | The surah clears the speech of the Prophet (peace be upon him) of it.", "رأى حَكَمُ المباراة الخطأ بوضوح، لكنه تجاهله لأنه يحب الفريق المخطئ. | Un arbitre voit bien la faute, mais l’ignore car il aime cette équipe. | A referee clearly sees a foul but ignores it because he likes the team.", "اتباع الظن | Suivre la conjecture | Following guesswork", "تزكية النفس بالمدح | Se vanter de sa piété | Self-praise", "بناء الأحكام على تخمين بلا دليل | juger sur des suppositions sans preuve | judging on assumptions without evidence", "ادعاء الصلاح والتفاخر به | se proclamer vertueux devant les autres | claiming virtue and boasting of it"]
      - ["تزكية النفس بالمدح | Se vanter de sa piété | Self-praise", "ادعاء الصلاح والتفاخر به | se proclamer vertueux devant les autres | claiming virtue and boasting of it", "الله أعلم بالمتقين. | Allah sait mieux qui est pieux. | Allah knows best who is righteous.", "يردد رجل في كل مجلس أنه أتقى أهل الحي. | Un homme répète partout qu’il est le meilleur croyant du quartier. | A man keeps saying he is the best believer in the area.", "التقليد الأعمى | L’imitation aveugle | Blind imitation", "قطع العطاء | Cesser de donner | Withholding charity", "اتباع الموروث دون تفكير | reprendre des usages hérités sans réfléchir | copying inherited ways without thought", "بذل القليل ثم الإمساك بخلا | offrir un peu puis s’arrêter par avarice | giving a little, then stopping out of greed"]
      - ["التقليد الأعمى | L’imitation aveugle | Blind imitation", "اتباع الموروث دون تفكير | reprendre des usages hérités sans réfléchir | copying inherited ways without thought", "به ورث المشركون أصنامهم. | Les polythéistes ont ainsi reçu leurs idoles. | That is how the polytheists came by their idols.", "يتشاءم شاب من طائر، وحجته الوحيدة أن أجداده فعلوا ذلك. | Un jeune voit un présage dans un oiseau, uniquement parce que ses aïeux le faisaient. | A young man treats a bird as an omen only because his ancestors did.", "تزكية النفس بالمدح | Se vanter de sa piété | Self-praise", "قطع العطاء | Cesser de donner | Withholding charity", "ادعاء الصلاح والتفاخر به | se proclamer vertueux devant les autres | claiming virtue and boasting of it", "بذل القليل ثم الإمساك بخلا | offrir un peu puis s’arrêter par avarice | giving a little, then stopping out of greed"]
      - ["المسؤولية الفردية | La responsabilité personnelle | Personal responsibility", "ألا يحمل أحد ذنب غيره | ne pas porter la faute d’un autre | not bearing another person’s guilt", "هي أساس العدل في العقاب. | Une sanction juste repose sur elle. | Fair punishment rests on it.", "ترفض المديرة معاقبة القسم كله بخطأ تلميذ واحد. | La directrice refuse de punir la classe pour un seul élève. | The head refuses to punish a class for one pupil’s act.", "الجزاء على السعي | La récompense de l’effort | Reward for effort", "سعة المغفرة | L’immensité du pardon | Vast forgiveness", "أن ينال الإنسان ثمرة عمله | recevoir le fruit de son travail | receiving the fruit of one’s work", "عفو الله عن ذنوب من رجع إليه | l’indulgence d’Allah envers qui revient à Lui | Allah’s pardon for those who return to Him"]
      - ["الجزاء على السعي | La récompense de l’effort | Reward for effort", "أن ينال الإنسان ثمرة عمله | recevoir le fruit de son travail | receiving the fruit of one’s work", "من زرع حصد. | On récolte ce qu’on sème. | We reap what we sow.", "تتقن عاملة عملا لا يلاحظه أحد، واثقة بأنه لن يضيع. | Une ouvrière soigne un travail que nul ne remarque, sûre qu’il ne sera pas perdu. | A worker perfects a task nobody notices, sure that it will not be lost.", "سعة المغفرة | L’immensité du pardon | Vast forgiveness", "تزكية النفس بالمدح | Se vanter de sa piété | Self-praise", "عفو الله عن ذنوب من رجع إليه | l’indulgence d’Allah envers qui revient à Lui | Allah’s pardon for those who return to Him", "ادعاء الصلاح والتفاخر به | se proclamer vertueux devant les autres | claiming virtue and boasting of it"]
      - ["سعة المغفرة | L’immensité du pardon | Vast forgiveness", "عفو الله عن ذنوب من رجع إليه | l’indulgence d’Allah envers qui revient à Lui | Allah’s pardon for those who return to Him", "بها يُدفع اليأس. | Elle chasse le désespoir. | It drives away despair.", "زل كريم فندم، ولم ييأس من قبول توبته. | Karim commet une faute, la regrette et garde l’espoir d’être accueilli par Allah. | Karim slips, regrets it and keeps hoping that Allah will accept him.", "المسؤولية الفردية | La responsabilité personnelle | Personal responsibility", "التقليد الأعمى | L’imitation aveugle | Blind imitation", "ألا يحمل أحد ذنب غيره | ne pas porter la faute d’un autre | not bearing another person’s guilt", "اتباع الموروث دون تفكير | reprendre des usages hérités sans réfléchir | copying inherited ways without thought"]
      - ["قطع العطاء | Cesser de donner | Withholding charity", "بذل القليل ثم الإمساك بخلا | offrir un peu puis s’arrêter par avarice | giving a little, then stopping out of greed", "ذمت السورة من بدأ الخير ولم يتمه. | La sourate blâme un bien commencé puis abandonné. | The surah blames a good deed begun and dropped.", "وعد غني بكفالة يتيم، ثم تراجع بعد شهر حرصا على ماله. | Un riche parraine un orphelin, puis renonce au bout d’un mois pour garder son argent. | A rich man sponsors an orphan, then quits after a month to keep his money.", "اتباع الظن | Suivre la conjecture | Following guesswork", "التقليد الأعمى | L’imitation aveugle | Blind imitation", "بناء الأحكام على تخمين بلا دليل | juger sur des suppositions sans preuve | judging on assumptions without evidence", "اتباع الموروث دون تفكير | reprendre des usages hérités sans réfléchir | copying inherited ways without thought"]
items:
  - table: terms
    difficulty: 1
    prompt: "ما الذي يناسب هذا الوصف؟\n{meaning} | À quoi correspond cette description ?\n{meaning} | What matches this description?\n{meaning}"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [3, 8]
    difficulty: 2
    prompt: "أختار الوصف الصحيح.\n*{term}* | Choisis la bonne description.\n*{term}* | Choose the right description.\n*{term}*"
    answer: "{meaning}"
    distractors: ["{wrongMeaning1}", "{wrongMeaning2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 3
    prompt: "ما الذي يؤكده القسم في مطلع سورة النجم؟ | Qu’affirme le serment qui ouvre la sourate An-Najm ? | What does the oath that opens surah An-Najm affirm?"
    answer: "صدق الوحي | La vérité de la révélation | The truth of revelation"
    distractors: ["وجوب الصيام | L’obligation du jeûne | The duty of fasting", "حرمة الربا | L’interdiction de l’usure | The ban on usury"]
    hint: "هو رد على اتهامات قريش. | Il répond aux accusations de Qouraych. | It answers the charges of Quraysh."
    explanation: "يؤكد أن ما يبلغه النبي صلى الله عليه وسلم من عند الله. | Ce que transmet le Prophète (paix et salut sur lui) vient d’Allah. | What the Prophet (peace be upon him) conveys comes from Allah."
  - difficulty: 3
    prompt: "من الملَك الذي تصفه سورة النجم بشدة القوة؟ | Quel ange la sourate An-Najm décrit-elle comme très puissant ? | Which angel does surah An-Najm describe as mighty?"
    answer: "جبريل عليه السلام | Jibril (paix sur lui) | Jibril (peace be upon him)"
    distractors: ["ميكائيل عليه السلام | Mikaïl (paix sur lui) | Mikail (peace be upon him)", "إسرافيل عليه السلام | Israfil (paix sur lui) | Israfil (peace be upon him)"]
    hint: "هو الذي علّم النبي صلى الله عليه وسلم القرآن. | Il a enseigné le Coran au Prophète (paix et salut sur lui). | He taught the Quran to the Prophet (peace be upon him)."
    explanation: "جبريل عليه السلام أمين الوحي. | Jibril (paix sur lui) est chargé de la révélation. | Jibril (peace be upon him) is entrusted with revelation."
  - difficulty: 3
    prompt: "بأي حدث ترتبط سدرة المنتهى؟ | À quel événement le Lotus de la limite est-il lié ? | Which event is the Lote Tree of the boundary linked to?"
    answer: "المعراج | L’Ascension | The Ascension"
    distractors: ["الهجرة | L’Hégire | The Hijra", "البيعة | Le serment | The pledge"]
    hint: "ليست في الأرض. | Il n’est pas sur terre. | It is not on earth."
    explanation: "عندها رأى النبي صلى الله عليه وسلم من آيات ربه ليلة المعراج. | Le Prophète (paix et salut sur lui) y vit de grands signes la nuit de l’Ascension. | There the Prophet (peace be upon him) saw great signs on the night of the Ascension."
  - difficulty: 3
    prompt: "ألمس الصنم الذي لم تذكره سورة النجم. | Touche l’idole que la sourate An-Najm ne cite pas. | Tap the idol that surah An-Najm does not name."
    sentence: "اللات، <هبل>، العزى، مناة | Lat, <Houbal>, Ouzza, Manat | Lat, <Hubal>, Uzza, Manat"
    hint: "الأصنام المذكورة أسماؤها مؤنثة. | Les idoles citées étaient tenues pour féminines. | The idols named were regarded as female."
    explanation: "ذكرت السورة اللات والعزى ومناة، وأبطلت عبادتها. | Elle cite Lat, Ouzza et Manat pour réfuter leur culte. | It names Lat, Uzza and Manat to refute their worship."
  - difficulty: 3
    prompt: "ما المقصود باللمم؟ | Que désigne le mot « lamam » ? | What does the word lamam mean?"
    answer: "صغائر الذنوب | Les fautes légères | Minor faults"
    distractors: ["كبائر الذنوب | Les péchés graves | Major sins", "نوافل الطاعات | Les bonnes œuvres | Extra good deeds"]
    hint: "استثنته السورة مما يجتنبه المحسنون. | La sourate le distingue de ce qu’évitent les vertueux. | The surah sets it apart from what the virtuous avoid."
    explanation: "من اجتنب الكبائر رجا مغفرة الصغائر. | Qui évite les péchés graves espère le pardon des fautes légères. | Whoever avoids major sins may hope for pardon of minor ones."
  - table: terms
    rows: [1, 5]
    difficulty: 4
    prompt: "{case}\nأي معنى من معاني سورة النجم يوافق الموقف؟ | {case}\nQuel thème de la sourate An-Najm correspond à la situation ? | {case}\nWhich theme of surah An-Najm fits this situation?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - table: terms
    rows: [6, 8]
    difficulty: 5
    prompt: "{case}\nأي معنى من معاني سورة النجم يوافق الموقف؟ | {case}\nQuel thème de la sourate An-Najm correspond à la situation ? | {case}\nWhich theme of surah An-Najm fits this situation?"
    answer: "{term}"
    distractors: ["{wrongTerm1}", "{wrongTerm2}"]
    hint: "{clue}"
    explanation: "*{term}*: {meaning}. | *{term}* : {meaning}. | *{term}*: {meaning}."
  - difficulty: 5
    prompt: "أرتب محاور سورة النجم. | Range les thèmes de la sourate An-Najm. | Order the themes of surah An-Najm."
    sequence: ["إثبات الوحي | La révélation affirmée | Revelation affirmed", "إبطال الأصنام | Les idoles réfutées | Idols refuted", "مصير الأمم المكذبة | Le sort des peuples négateurs | The fate of past deniers", "الأمر بالسجود والعبادة | L’ordre de se prosterner et d’adorer | The command to bow and worship"]
    hint: "تبدأ بمصدر الرسالة وتنتهي بالمطلوب من السامع. | Elle va de la source du message à ce qu’il demande. | It moves from the message’s source to what it asks."
    explanation: "تثبت الحق، وتبطل الباطل، وتحذر، ثم تدعو إلى العبادة. | Elle affirme, réfute, avertit, puis appelle à adorer. | It affirms, refutes, warns and then calls to worship."
  - difficulty: 5
    prompt: "يقول شاب لصديقه: غُشّ وأنا أتحمل إثمك. ما الرد الموافق لسورة النجم؟ | Un jeune dit : « Triche, je prends ton péché sur moi. » Que répond la sourate An-Najm ? | A youth says: “Cheat, and I will carry your sin.” What does surah An-Najm imply?"
    answer: "يبقى الغاش محاسبا على فعله | Le tricheur répond de son acte | The cheat still answers for it"
    distractors: ["ينتقل الإثم بالاتفاق بينهما | Leur accord transfère la faute | Their deal transfers the sin", "يسقط الإثم عنهما معا | La faute s’efface pour les deux | The sin lapses for both"]
    hint: "هل يُنقل الذنب كما يُنقل الدَّيْن؟ | Un péché se transfère-t-il comme une dette ? | Can guilt be transferred like a debt?"
    explanation: "لا يُعفى الفاعل، ويأثم المحرض بتحريضه أيضا. | L’auteur reste coupable, et l’instigateur répond de son incitation. | The doer stays guilty, and the instigator answers for inciting."
  - difficulty: 5
    prompt: "تصف سورة النجم الأصنام بأنها مجرد أسماء وضعها الناس. ما قوة هذه الحجة؟ | La sourate An-Najm dit que les idoles ne sont que des noms inventés. Quel est le sens de cet argument ? | Surah An-Najm says that idols are mere names people made up. What is the point?"
    answer: "التسمية لا تصنع حقيقة | Nommer ne crée pas une réalité | Naming does not make a thing real"
    distractors: ["تغيير أسمائها يصحح عبادتها | Il suffirait de les renommer | Renaming them would be enough", "قِدم الاسم دليل على صدقه | Un nom ancien est une preuve | An old name counts as proof"]
    hint: "هل يصير الحجر قادرا إذا سُمي إلها؟ | Une pierre appelée dieu devient-elle puissante ? | Does a stone gain power by being called a god?"
    explanation: "العقيدة تحتاج إلى برهان، لا إلى ألقاب موروثة. | Une croyance demande une preuve, pas des titres hérités. | Belief needs proof, not inherited titles."
  - difficulty: 5
    prompt: "تذكر سورة النجم أن مبدأ المسؤولية ورد في صحف إبراهيم وموسى عليهما السلام. ماذا أستنتج؟ | La responsabilité figurait déjà dans les feuillets d’Ibrahim et de Moussa (paix sur eux). Qu’en déduis-tu ? | Responsibility was already taught in the scrolls of Ibrahim and Musa (peace be upon them). What follows?"
    answer: "أصول الرسالات واحدة | Les messages ont les mêmes bases | The messages share their foundations"
    distractors: ["المبدأ خاص بالأمم السابقة | Ce principe ne vaut que pour le passé | The principle applied only in the past", "تفاصيل الشرائع متطابقة | Toutes leurs lois sont identiques | All their laws are identical"]
    hint: "أميز المبدأ العام من الأحكام الجزئية. | Distingue le principe des règles de détail. | Separate a principle from detailed rules."
    explanation: "تتفق الرسالات في التوحيد والعدل، وإن اختلفت بعض أحكامها. | Elles s’accordent sur l’unicité et la justice, même si des règles varient. | They agree on monotheism and justice, though some rules differ."
  - difficulty: 5
    prompt: "عبد بعض العرب نجم الشعرى، فذكرت سورة النجم أن الله ربه. لماذا؟ | Des Arabes adoraient Sirius. Pourquoi la sourate An-Najm dit-elle qu’Allah en est le Seigneur ? | Some Arabs worshipped Sirius. Why does surah An-Najm say that Allah is its Lord?"
    answer: "لأن المخلوق لا يستحق العبادة | Une créature ne mérite pas de culte | A created thing deserves no worship"
    distractors: ["لأن حركة النجوم تحدد مصير الناس | La course des astres fixe notre destin | The motion of the stars decides our fate", "لأن دراسة النجوم ممنوعة | Étudier les astres est interdit | Studying the stars is forbidden"]
    hint: "أقارن بين المالك والمملوك. | Compare le maître et ce qu’il possède. | Compare an owner with what is owned."
    explanation: "النجم مهما عظم مخلوق، والعبادة لخالقه. | Si brillante soit-elle, l’étoile est créée : le culte revient à son Créateur. | However bright, a star is created, and worship belongs to its Creator."
