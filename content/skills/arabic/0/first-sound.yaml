order: 4
title: "الصَّوْتُ الْأَوَّلُ | Le premier son | The first sound"
explanation: "كُلُّ كَلِمَةٍ تَبْدَأُ بِصَوْتٍ. أَنْطِقُ الْكَلِمَةَ بِبُطْءٍ، وَأَسْمَعُ أَوَّلَها."
example: "*بَقَرَةٌ* تَبْدَأُ بِالصَّوْتِ *بَ*، مِثْلَ *بَطَّةٍ*."
picture: ear
tables:
  sounds:
    columns: [letter, icon, word, wrong1, wrong2, clue, answer, other]
    rows:
      - ["بَ", cow, "بَقَرَةٌ", ":fish: سَمَكَةٌ", ":crescent-moon: قَمَرٌ", "حَيَوانٌ يُعْطينا الْحَليبَ", ":duck: بَطَّةٌ", "بَطَّةٌ"]
      - ["سَ", fish, "سَمَكَةٌ", ":camel: جَمَلٌ", ":rose: وَرْدَةٌ", "حَيَوانٌ يَسْبَحُ", ":automobile: سَيّارَةٌ", "سَيّارَةٌ"]
      - ["قَ", pencil, "قَلَمٌ", ":honeybee: نَحْلَةٌ", ":banana: مَوْزٌ", "شَيْءٌ أَكْتُبُ بِهِ", ":crescent-moon: قَمَرٌ", "قَمَرٌ"]
      - ["جَ", camel, "جَمَلٌ", ":house: بَيْتٌ", ":butterfly: فَراشَةٌ", "حَيَوانٌ لَهُ سَنامٌ", ":carrot: جَزَرٌ", "جَزَرٌ"]
      - ["نَ", honeybee, "نَحْلَةٌ", ":lion: أَسَدٌ", ":sun: شَمْسٌ", "حَشَرَةٌ تَصْنَعُ الْعَسَلَ", ":star: نَجْمَةٌ", "نَجْمَةٌ"]
      - ["شَ", sun, "شَمْسٌ", ":egg: بَيْضَةٌ", ":dog: كَلْبٌ", "شَيْءٌ يُضيءُ في النَّهارِ", ":deciduous-tree: شَجَرَةٌ", "شَجَرَةٌ"]
      - ["فَ", butterfly, "فَراشَةٌ", ":bell: جَرَسٌ", ":eye: عَيْنٌ", "حَشَرَةٌ لَها أَجْنِحَةٌ مُلَوَّنَةٌ", ":mouse: فَأْرٌ", "فَأْرٌ"]
      - ["أَ", lion, "أَسَدٌ", ":giraffe: زَرافَةٌ", ":cow: بَقَرَةٌ", "حَيَوانٌ يَزْأَرُ", ":rabbit: أَرْنَبٌ", "أَرْنَبٌ"]
  missingStart:
    columns: [letter, icon, word, text]
    rows:
      - ["با", door, "بابٌ", "أَفْتَحُهُ لِأَدْخُلَ."]
      - ["في", elephant, "فيلٌ", "حَيَوانٌ لَهُ خُرْطومٌ."]
      - ["دي", rooster, "ديكٌ", "يَصيحُ في الصَّباحِ."]
      - ["حو", whale, "حوتٌ", "حَيَوانٌ ضَخْمٌ في الْبَحْرِ."]
      - ["تا", crown, "تاجٌ", "نَضَعُهُ عَلى الرَّأْسِ."]
      - ["نا", fire, "نارٌ", "ساخِنَةٌ، وَلا أَلْمِسُها."]
  oddOnes:
    columns: [answer, wrong1, wrong2, letter, word, category]
    rows:
      - [":key: مِفْتاحٌ", ":dog: كَلْبٌ", ":birthday-cake: كَعْكَةٌ", "كَ", "مِفْتاحٌ", "مِ"]
      - [":grapes: عِنَبٌ", ":horse: حِصانٌ", ":running-shoe: حِذاءٌ", "حِ", "عِنَبٌ", "عِ"]
      - [":bread: خُبْزٌ", ":soccer-ball: كُرَةٌ", ":chair: كُرْسِيٌّ", "كُ", "خُبْزٌ", "خُ"]
      - [":raised-hand: يَدٌ", ":ant: نَمْلَةٌ", ":palm-tree: نَخْلَةٌ", "نَ", "يَدٌ", "يَ"]
      - [":bear: دُبٌّ", ":monkey: قِرْدٌ", ":train: قِطارٌ", "قِ", "دُبٌّ", "دُ"]
  soundOrder:
    columns: [text, answer, wrong1, wrong2, letter, fact]
    rows:
      - ["بَ، ثُمَّ سَ، ثُمَّ قَ", ":duck: بَطَّةٌ", ":fish: سَمَكَةٌ", ":pencil: قَلَمٌ", "بَ", "بَطَّةٌ، ثُمَّ سَمَكَةٌ، ثُمَّ قَلَمٌ"]
      - ["جَ، ثُمَّ نَ، ثُمَّ فَ", ":camel: جَمَلٌ", ":star: نَجْمَةٌ", ":mouse: فَأْرٌ", "جَ", "جَمَلٌ، ثُمَّ نَجْمَةٌ، ثُمَّ فَأْرٌ"]
      - ["شَ، ثُمَّ أَ، ثُمَّ مَ", ":sun: شَمْسٌ", ":lion: أَسَدٌ", ":banana: مَوْزٌ", "شَ", "شَمْسٌ، ثُمَّ أَسَدٌ، ثُمَّ مَوْزٌ"]
      - ["وَ، ثُمَّ كَ، ثُمَّ زَ", ":rose: وَرْدَةٌ", ":dog: كَلْبٌ", ":giraffe: زَرافَةٌ", "وَ", "وَرْدَةٌ، ثُمَّ كَلْبٌ، ثُمَّ زَرافَةٌ"]
      - ["عَ، ثُمَّ يَ، ثُمَّ بَ", ":eye: عَيْنٌ", ":raised-hand: يَدٌ", ":house: بَيْتٌ", "عَ", "عَيْنٌ، ثُمَّ يَدٌ، ثُمَّ بَيْتٌ"]
items:
  - table: sounds
    difficulty: 1
    prompt: "أَيُّ كَلِمَةٍ تَبْدَأُ بِالصَّوْتِ *{letter}*؟"
    answer: ":{icon}: {word}"
    distractors: ["{wrong1}", "{wrong2}"]
    hideOptionText: true
    hint: "الْمَطْلوبُ {clue}."
    explanation: "أَوَّلُ صَوْتٍ في *{word}* هُوَ *{letter}*."
  - table: missingStart
    difficulty: 2
    prompt: "أَسْمَعُ أَوَّلَ الْكَلِمَةِ فَقَطْ: *{letter}*… ما هِيَ؟"
    answer: ":{icon}: {word}"
    distractors: 2
    hideOptionText: true
    hint: "{text}"
    explanation: "أَبْدَأُ بِالصَّوْتِ *{letter}* وَأُكْمِلُ: *{word}*."
  - table: sounds
    rows: [1, 5]
    difficulty: 3
    prompt: "أَيُّ كَلِمَةٍ تَبْدَأُ مِثْلَ *{word}*؟"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hideOptionText: true
    hint: "أَبْحَثُ عَنِ الصَّوْتِ *{letter}* في أَوَّلِ الْكَلِمَةِ."
    explanation: "*{word}*، *{other}*: أَسْمَعُ *{letter}* في أَوَّلِهِما."
  - table: soundOrder
    difficulty: 4
    prompt: "أُرَتِّبُ الصُّوَرَ حَسَبَ صَوْتِها الْأَوَّلِ: {text}."
    sequence: ["{answer}", "{wrong1}", "{wrong2}"]
    hideOptionText: true
    hint: "أَبْحَثُ أَوَّلاً عَنِ اسْمٍ يَبْدَأُ بِالصَّوْتِ *{letter}*."
    explanation: "التَّرْتيبُ هُوَ: {fact}."
  - table: sounds
    rows: [6, 8]
    difficulty: 5
    prompt: "أَيُّ كَلِمَةٍ تَبْدَأُ مِثْلَ *{word}*؟"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hideOptionText: true
    hint: "أَبْحَثُ عَنِ الصَّوْتِ *{letter}* في أَوَّلِ الْكَلِمَةِ."
    explanation: "*{word}*، *{other}*: أَسْمَعُ *{letter}* في أَوَّلِهِما."
  - table: oddOnes
    difficulty: 5
    prompt: "كَلِمَتانِ تَبْدَآنِ بِالصَّوْتِ نَفْسِهِ. أَيْنَ الْكَلِمَةُ الْمُخْتَلِفَةُ؟"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hideOptionText: true
    hint: "أَسْمَعُ *{letter}* في أَوَّلِ كَلِمَتَيْنِ، وَأَخْتارُ الثّالِثَةَ."
    explanation: "*{word}* تَبْدَأُ بِالصَّوْتِ *{category}*، وَالْأُخْرَيانِ تَبْدَآنِ بِالصَّوْتِ *{letter}*."
