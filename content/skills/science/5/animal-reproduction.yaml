order: 3
title: "التوالد عند الحيوانات | La reproduction des animaux | Animal reproduction"
remedial: science-3-reproduction
explanation: "الإخصاب هو اتحاد حيوان منوي من الذكر ببويضة من الأنثى، داخل جسمها أو خارجه في الماء. ينمو الجنين في بيضة عند البيوض، وفي رحم الأم عند الولود. وتمر بعض الصغار بتحول قبل البلوغ. | La fécondation est l’union d’un spermatozoïde du mâle et d’un ovule de la femelle, dans son corps ou dans l’eau. L’embryon grandit dans un œuf chez les ovipares, dans l’utérus chez les vivipares. Certains jeunes subissent une métamorphose. | Fertilisation is the joining of a male’s sperm and a female’s egg cell, inside her body or in water. The embryo grows in an egg or in the mother’s womb. Some young go through metamorphosis."
example: "عند الضفدع: إخصاب خارجي في الماء، ثم بيضة، فشرغوف، فضفدع بالغ. | Chez la grenouille : fécondation externe dans l’eau, puis œuf, têtard et adulte. | In frogs: external fertilisation in water, then egg, tadpole and adult."
picture: hatching-chick
tables:
  embryos:
    columns: [icon, name, site, clue, fact]
    rows:
      - - ewe
        - "النعجة | la brebis | sheep"
        - "في رحم الأم | dans l’utérus de la mère | in the mother’s womb"
        - "هي من الثدييات. | C’est un mammifère. | They are mammals."
        - "النعجة ولود. | La brebis est vivipare. | Sheep give birth to live young."
      - - turtle
        - "السلحفاة | la tortue | turtles"
        - "في بيضة خارج جسم الأم | dans un œuf pondu | in a laid egg"
        - "تحفر الأنثى حفرة في الرمل. | La femelle creuse un trou dans le sable. | The female digs a hole in sand."
        - "السلحفاة بيوض. | La tortue est ovipare. | Turtles lay eggs."
      - - bat
        - "الخفاش | la chauve-souris | bats"
        - "في رحم الأم | dans l’utérus de la mère | in the mother’s womb"
        - "له وبر ويرضع صغاره. | Elle a des poils et allaite. | They have fur and make milk."
        - "الخفاش ثديي ولود رغم أنه يطير. | Elle vole, mais c’est un mammifère vivipare. | Bats fly, but they bear live young."
      - - fish
        - "السردين | la sardine | sardines"
        - "في بيضة خارج جسم الأم | dans un œuf pondu | in a laid egg"
        - "تطلق الأنثى آلاف الكريات في البحر. | La femelle libère des milliers de petites billes. | The female releases thousands of tiny balls."
        - "السردين سمك بيوض. | La sardine est ovipare. | Sardines lay eggs."
      - - whale
        - "الحوت الأزرق | la baleine | whales"
        - "في رحم الأم | dans l’utérus de la mère | in the mother’s womb"
        - "يرضع صغيره تحت الماء. | Son petit tète sous l’eau. | Their calves suckle underwater."
        - "الحوت الأزرق ثديي ولود. | La baleine est un mammifère vivipare. | Whales are mammals and bear live young."
      - - honeybee
        - "النحل | l’abeille | bees"
        - "في بيضة خارج جسم الأم | dans un œuf pondu | in a laid egg"
        - "ماذا تضع الملكة في النخاريب؟ | Que dépose la reine dans les alvéoles ? | What does the queen put in each cell?"
        - "تبيض الملكة فتخرج اليرقات. | La reine pond, puis les larves éclosent. | The queen lays, and larvae hatch."
  terms:
    columns: [name, definition, clue, nameCapitalized, difficulty1]
    rows:
      - - "الإخصاب | la fécondation | fertilisation"
        - "اتحاد حيوان منوي ببويضة | l’union d’un spermatozoïde et d’un ovule | the joining of a sperm and an egg cell"
        - "به تبدأ حياة الجنين. | C’est le tout début de l’embryon. | It is the very start of an embryo."
        - "الإخصاب | La fécondation | Fertilisation"
        - 1
      - - "الحمل | la gestation | gestation"
        - "مدة نمو الصغير في رحم أمه | la période où le petit grandit dans l’utérus | the time the young grows in the womb"
        - "يكبر خلاله بطن الأنثى. | Le ventre de la femelle grossit. | The female’s belly grows."
        - "الحمل | La gestation | Gestation"
        - 1
      - - "الحضن | la couvaison | incubation"
        - "تدفئة الطائر لبيضه | le fait de tenir ses œufs au chaud | keeping eggs warm"
        - "ترقد الدجاجة في العش. | La poule reste sur son nid. | The hen stays on her nest."
        - "الحضن | La couvaison | Incubation"
        - 2
      - - "الفقس | l’éclosion | hatching"
        - "خروج الصغير من البيضة | la sortie du petit hors de l’œuf | the young coming out of the egg"
        - "تنكسر القشرة. | La coquille se casse. | The shell breaks."
        - "الفقس | L’éclosion | Hatching"
        - 2
      - - "التحول | la métamorphose | metamorphosis"
        - "تغير شكل اليرقة لتصير بالغة | la transformation d’une larve en adulte | the change from larva to adult"
        - "يصير اليسروع فراشة. | La chenille devient papillon. | A caterpillar becomes a butterfly."
        - "التحول | La métamorphose | Metamorphosis"
        - 2
      - - "الإرضاع | l’allaitement | suckling"
        - "تغذية الصغير بحليب أمه | le fait de nourrir son petit de lait | feeding the young on milk"
        - "هو خاص بالثدييات بعد الولادة. | Les mammifères le font après la naissance. | Mammals do it after birth."
        - "الإرضاع | L’allaitement | Suckling"
        - 2
  fertilisation:
    columns: [icon, name, kind, clue, fact, difficulty1]
    rows:
      - - frog
        - "الضفدع الأخضر | la grenouille verte | the green frog"
        - "خارجي | externe | external"
        - "تُطلق البويضات في البركة. | Les ovules sont libérés dans la mare. | The egg cells are released into a pond."
        - "تلتقي الخلايا التناسلية في الماء. | Les cellules se rencontrent dans l’eau. | The cells meet in the water."
        - 2
      - - horse
        - "الحصان | le cheval | the horse"
        - "داخلي | interne | internal"
        - "هو حيوان ولود. | Il est vivipare. | It bears live young."
        - "تلتقي الخلايا التناسلية في جسم الأنثى. | Les cellules se rencontrent dans le corps de la femelle. | The cells meet inside the female."
        - 2
      - - fish
        - "السردين | la sardine | the sardine"
        - "خارجي | externe | external"
        - "يطلق الذكر والأنثى خلاياهما في البحر. | Mâle et femelle libèrent leurs cellules en mer. | Both sexes release their cells into the sea."
        - "يحدث الإخصاب في ماء البحر. | La fécondation a lieu dans l’eau de mer. | Fertilisation happens in sea water."
        - 3
      - - chicken
        - "الدجاج | la poule | the chicken"
        - "داخلي | interne | internal"
        - "تخرج البيضة بقشرة صلبة. | L’œuf sort avec une coquille dure. | The egg comes out with a hard shell."
        - "يحدث الإخصاب قبل تكوّن القشرة. | La fécondation a lieu avant que la coquille se forme. | Fertilisation happens before the shell forms."
        - 3
  stages:
    columns: [adult, words, clue, fact]
    rows:
      - - "الفراشة | du papillon | a butterfly"
        - "شرغوف، <يسروع>، كتكوت | têtard, <chenille>, poussin | tadpole, <caterpillar>, chick"
        - "يقضم الأوراق. | Elle dévore les feuilles. | It munches leaves."
        - "يصير اليسروع عذراء ثم فراشة. | La chenille devient chrysalide, puis papillon. | A caterpillar becomes a chrysalis, then a butterfly."
      - - "الضفدع | de la grenouille | a frog"
        - "<شرغوف>، يسروع، سحلية | <têtard>, asticot, lézard | <tadpole>, maggot, lizard"
        - "يسبح بذيله. | Il nage avec sa queue. | It swims with its tail."
        - "للشرغوف خياشيم، ثم تنمو له رئتان. | Le têtard a des branchies, puis des poumons. | A tadpole has gills and later grows lungs."
  cases:
    columns: [question, right, wrong1, wrong2, clue, fact]
    rows:
      - - "ما الخلية التناسلية التي تنتجها الأنثى؟ | Quelle cellule reproductrice la femelle produit-elle ? | Which reproductive cell does a female make?"
        - "البويضة | l’ovule | the egg cell"
        - "الحيوان المنوي | le spermatozoïde | the sperm cell"
        - "حبة اللقاح | le grain de pollen | the pollen grain"
        - "تتكوّن في المبيض. | Elle se forme dans l’ovaire. | It forms in the ovary."
        - "تنتج الأنثى البويضات، وينتج الذكر الحيوانات المنوية. | La femelle produit les ovules, le mâle les spermatozoïdes. | Females make egg cells and males make sperm."
      - - "كيف يتغذى جنين البقرة؟ | Comment se nourrit le veau avant sa naissance ? | How is a calf fed before birth?"
        - "عبر الحبل السري | par le cordon ombilical | through the umbilical cord"
        - "من صفار بيضة كبيرة | par un gros jaune d’œuf | from the yolk of a large egg"
        - "بالرضاعة من الضرع | en tétant la mamelle | by sucking on the udder"
        - "هو متصل بأمه. | Il est relié à sa mère. | It is attached to its mother."
        - "ينقل الحبل السري الغذاء والأكسجين من الأم. | Le cordon apporte nourriture et oxygène. | The cord brings food and oxygen from the mother."
      - - "لماذا تضع أنثى السردين كمية كبيرة من البيض؟ | Pourquoi la sardine pond-elle des milliers d’œufs ? | Why does a sardine lay thousands of eggs?"
        - "لأن أكثره يؤكل | la plupart sont mangés | most get eaten"
        - "لأنها تحضنه كله | elle les couve tous | she guards them all"
        - "لأنها ترضع صغارها | elle allaite ses petits | she suckles her young"
        - "هل يحميه أحد في البحر؟ | Qui les protège en mer ? | Who protects them at sea?"
        - "دون حماية لا ينجو إلا القليل. | Sans protection, très peu survivent. | Without protection, very few survive."
      - - "دجاجة تعيش دون ديك. هل يعطي بيضها كتاكيت؟ | Une poule vit sans coq. Ses œufs donneront-ils des poussins ? | A hen lives with no rooster. Will her eggs give chicks?"
        - "لا، لأنه غير مخصب | non, ils ne sont pas fécondés | no, they are not fertilised"
        - "نعم، إذا حضنته طويلا | oui, si elle les couve longtemps | yes, if she sits long enough"
        - "لا، لأنه بلا صفار | non, ils n’ont pas de jaune | no, they have no yolk"
        - "كم خلية تناسلية تلزم لتكوين جنين؟ | Combien de cellules faut-il pour un embryon ? | How many cells are needed to start an embryo?"
        - "يلزم ذكر وأنثى ليتكوّن الجنين. | Il faut un mâle et une femelle pour former l’embryon. | A male and a female are needed to form an embryo."
      - - "لماذا يُمنع الصيد في فترة التوالد؟ | Pourquoi interdit-on la pêche pendant la reproduction ? | Why is fishing banned in the breeding season?"
        - "لتتجدد الأسماك | pour renouveler l’espèce | so fish stocks recover"
        - "ليصفو ماء البحر | pour éclaircir l’eau de mer | so the sea water clears"
        - "لحماية القوارب | pour protéger les bateaux | to keep the boats safe"
        - "من أين تأتي أسماك السنة المقبلة؟ | D’où viendront les poissons de l’an prochain ? | Where will next year’s fish come from?"
        - "الراحة البيولوجية تترك للأسماك وقتا لتبيض. | Le repos biologique laisse aux poissons le temps de pondre. | The break gives fish time to spawn."
      - - "أي صغير يشبه أبويه منذ البداية، دون تحول؟ | Quel jeune ressemble à ses parents dès le début, sans métamorphose ? | Which young looks like its parents from the start, with no metamorphosis?"
        - "صغير السحلية | celui du lézard | a lizard’s"
        - "صغير الذبابة | celui de la mouche | a fly’s"
        - "صغير الضفدع | celui de la grenouille | a frog’s"
        - "أستبعد من له يرقة. | Écarte ceux qui ont une larve. | Rule out those with a larva."
        - "صغير السحلية يكبر فقط: نموه مباشر. | Le petit lézard ne fait que grandir : son développement est direct. | A baby lizard just gets bigger: it develops directly."
      - - "ما دور المسام الدقيقة في قشرة البيضة؟ | À quoi servent les pores de la coquille d’un œuf ? | What are the tiny pores in an eggshell for?"
        - "تنفس الجنين | à respirer | breathing"
        - "دخول الغذاء | à se nourrir | feeding"
        - "دخول الضوء | à recevoir la lumière | letting light in"
        - "ما الذي يحتاجه الجنين من الخارج؟ | Que doit prendre l’embryon à l’extérieur ? | What does the embryo need from outside?"
        - "يعبر الهواء القشرة، أما الغذاء ففي الداخل. | L’air traverse la coquille. La nourriture est déjà dedans. | Air passes through the shell. The food is already inside."
      - - "لماذا يفتح الطاووس ذيله الملون في الربيع؟ | Pourquoi le paon fait-il la roue au printemps ? | Why does a peacock fan its tail in spring?"
        - "ليجذب الأنثى | pour attirer la femelle | to attract a female"
        - "ليحضن البيض | pour couver les œufs | to warm the eggs"
        - "ليطير بعيدا | pour s’envoler loin | to fly far away"
        - "الربيع موسم التوالد. | C’est la saison de la reproduction. | It is the breeding season."
        - "الألوان والتغريد يساعدان الذكر والأنثى على الالتقاء. | Couleurs et chants aident mâle et femelle à se trouver. | Colours and songs help males and females find each other."
items:
  - table: embryos
    difficulty: 1
    prompt: "أين ينمو الجنين عند {name}؟ | Où se développe l’embryon chez {name} ? | Where does the embryo grow in {name}?"
    answer: "{site}"
    distractors: 1
    hint: "{clue}"
    explanation: "{fact} ينمو الجنين {site}. | {fact} L’embryon grandit {site}. | {fact} The embryo grows {site}."
    picture: "{icon}"
  - table: terms
    difficulty: "{difficulty1}"
    prompt: "ماذا نسمي {definition}؟ | Comment appelle-t-on {definition} ? | What do we call {definition}?"
    answer: "{name}"
    distractors: 3
    hint: "{clue}"
    explanation: "{name} هو {definition}. | {nameCapitalized} est {definition}. | {nameCapitalized} is {definition}."
  - table: fertilisation
    difficulty: "{difficulty1}"
    prompt: "ما نوع الإخصاب عند {name}؟ | Chez {name}, la fécondation est… | In {name}, fertilisation is…"
    answer: "{kind}"
    distractors: 1
    hint: "{clue}"
    explanation: "{fact}"
    picture: "{icon}"
  - table: stages
    difficulty: 3
    prompt: "ألمس يرقة {adult}. | Touche la larve {adult}. | Tap the larva of {adult}."
    sentence: "{words}"
    hint: "{clue}"
    explanation: "{fact}"
  - difficulty: 3
    prompt: "يبين المبيان مدة الحمل بالأشهر. كم شهرا يدوم حمل النعجة؟ | Le graphique donne la gestation en mois. Combien de mois dure celle de la brebis ? | The chart shows gestation in months. How many months does a ewe’s last?"
    number: 5
    hint: "أقرأ عمود النعجة. | Lis la barre de la brebis. | Read the ewe’s bar."
    explanation: "يولد الحمَل بعد نحو 5 أشهر. | L’agneau naît après 5 mois environ. | A lamb is born after about 5 months."
    picture: { type: barChart, bars: [["القطة | Chatte | Cat", 2], ["النعجة | Brebis | Ewe", 5], ["البقرة | Vache | Cow", 9], ["الفرس | Jument | Mare", 11]] }
  - difficulty: 4
    prompt: "بكم شهرا يزيد حمل الفرس على حمل القطة؟ | Combien de mois la gestation de la jument dure-t-elle de plus que celle de la chatte ? | How many months longer is a mare’s gestation than a cat’s?"
    number: 9
    hint: "أحسب الفرق بين العمودين. | Calcule l’écart entre les deux barres. | Find the difference between the two bars."
    explanation: "$11 - 2 = 9$"
    picture: { type: barChart, bars: [["القطة | Chatte | Cat", 2], ["النعجة | Brebis | Ewe", 5], ["البقرة | Vache | Cow", 9], ["الفرس | Jument | Mare", 11]] }
  - difficulty: 4
    prompt: "يفقس بيض الدجاج بعد 21 يوما من الحضن. مر أسبوعان. كم يوما بقي؟ | Un œuf de poule éclot après 21 jours de couvaison. Deux semaines ont passé. Combien de jours reste-t-il ? | A hen’s egg hatches after 21 days. Two weeks have passed. How many days are left?"
    number: 7
    hint: "أحوّل الأسبوعين إلى أيام. | Convertis les semaines en jours. | Change the weeks into days."
    explanation: "$21 - 14 = 7$"
    picture: egg
  - difficulty: 4
    prompt: "أرتب دورة حياة الفراشة بدءا من البيضة. | Range le cycle du papillon en partant de l’œuf. | Order a butterfly’s life cycle, starting with the egg."
    sequence: ["بيضة | œuf | egg", "يسروع | chenille | caterpillar", "عذراء | chrysalide | chrysalis", "فراشة | papillon | butterfly"]
    hint: "تأكل اليرقة قبل أن تسكن. | La larve mange avant de s’immobiliser. | The larva feeds before it rests."
    explanation: "يتحول اليسروع داخل العذراء إلى فراشة. | La chenille se transforme dans la chrysalide. | The caterpillar transforms inside the chrysalis."
    picture: butterfly
  - difficulty: 4
    prompt: "أرتب مراحل التوالد عند البقرة. | Range les étapes de la reproduction de la vache. | Order the stages of reproduction in cattle."
    sequence: ["الإخصاب | fécondation | fertilisation", "الحمل | gestation | gestation", "الولادة | naissance | birth", "الإرضاع | allaitement | suckling"]
    hint: "أبدأ بتكوّن الجنين. | Commence par la formation de l’embryon. | Start with how the embryo forms."
    explanation: "ينمو الجنين في الرحم، ثم يولد ويرضع. | L’embryon grandit dans l’utérus, puis le veau naît et tète. | The embryo grows in the womb, then the calf is born and suckles."
    picture: cow
  - difficulty: 4
    prompt: "أرتب مراحل التوالد عند الحمام. | Range les étapes de la reproduction du pigeon. | Order the stages of reproduction in pigeons."
    sequence: ["الإخصاب | fécondation | fertilisation", "وضع البيض | ponte | laying", "الحضن | couvaison | incubation", "الفقس | éclosion | hatching"]
    hint: "يتكوّن الجنين قبل القشرة. | L’embryon se forme avant la coquille. | The embryo forms before the shell."
    explanation: "توضع البيضة المخصبة وتُدفأ حتى تفقس. | L’œuf fécondé est pondu, puis couvé jusqu’à l’éclosion. | The fertilised egg is laid and warmed until it hatches."
    picture: dove
  - table: cases
    difficulty: 5
    prompt: "{question}"
    answer: "{right}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "{clue}"
    explanation: "{fact}"
