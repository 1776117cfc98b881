order: 6
title: "الْحُروفُ خ غ ك ث | Les lettres kha, ghayn, kaf, tha | The letters kha, ghayn, kaf, tha"
explanation: "حُروفي الْجَديدَةُ: الْخاءُ وَالْغَيْنُ وَالْكافُ وَالثّاءُ. أَبْحَثُ عَنِ الْحَرْفِ في أَوَّلِ الْكَلِمَةِ وَوَسَطِها وَآخِرِها. وَأَقْرَؤُهُ مَعَ الْحَرَكاتِ وَالْمَدِّ وَالسُّكونِ وَالتَّنْوينِ."
example: "*خُبْزٌ* تَبْدَأُ بِحَرْفِ الْخاءِ. أَقْرَأُ: خَ، خُ، خِ، خا، خو، خي."
picture: bread
tables:
  letters:
    columns: [case, letter, wrong1, wrong2, clue, term, word, icon]
    rows:
      - ["الْخاءِ", "خ", "ح", "ج", "لَهُ بَطْنٌ كَبيرٌ، وَفَوْقَ رَأْسِهِ نُقْطَةٌ", "الْخاءُ", "خُبْزٌ", bread]
      - ["الْغَيْنِ", "غ", "ع", "ف", "رَأْسُهُ مَفْتوحٌ كَالْهِلالِ الصَّغيرِ، وَفَوْقَهُ نُقْطَةٌ", "الْغَيْنُ", "غَيْمَةٌ", cloud]
      - ["الْكافِ", "ك", "ل", "ط", "طَويلٌ، وَفي داخِلِهِ عَلامَةٌ صَغيرَةٌ", "الْكافُ", "كُرَةٌ", soccer-ball]
      - ["الثّاءِ", "ث", "ت", "ب", "يُشْبِهُ الصَّحْنَ، وَفَوْقَهُ ثَلاثُ نُقَطٍ", "الثّاءُ", "ثَعْلَبٌ", fox]
  shortVowels:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["الْخاءِ", "الْكَسْرَةِ", "خِ", "خَ", "خُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الْغَيْنِ", "الْفَتْحَةِ", "غَ", "غُ", "غِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الْكافِ", "الضَّمَّةِ", "كُ", "كَ", "كِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الثّاءِ", "الْكَسْرَةِ", "ثِ", "ثَ", "ثُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الْخاءِ", "الضَّمَّةِ", "خُ", "خَ", "خِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الْغَيْنِ", "الْكَسْرَةِ", "غِ", "غَ", "غُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
  positions:
    columns: [category, word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["آخِرِ", "بِطّيخٌ", "خ", "غ", "ك", "الْخاءِ", watermelon]
      - ["آخِرِ", "دِماغٌ", "غ", "خ", "ك", "الْغَيْنِ", brain]
      - ["آخِرِ", "ديكٌ", "ك", "خ", "غ", "الْكافِ", rooster]
      - ["آخِرِ", "مُثَلَّثٌ", "ث", "خ", "غ", "الثّاءِ", red-triangle]
  middleForms:
    columns: [word, answer, wrong1, wrong2, case, icon, gap]
    rows:
      - ["نَخْلَةٌ", "ـخْـ", "ـجْـ", "ـغْـ", "الْخاءِ", palm-tree, "نَـ…ـلَةٌ"]
      - ["بَبَّغاءُ", "ـغـ", "ـعـ", "ـفـ", "الْغَيْنِ", parrot, "بَبَّـ…ـاءُ"]
      - ["سَمَكَةٌ", "ـكَـ", "ـلَـ", "ـطَـ", "الْكافِ", fish, "سَمَـ…ـةٌ"]
      - ["كُمَّثْرى", "ـثْـ", "ـتْـ", "ـبْـ", "الثّاءِ", pear, "كُمَّـ…ـرى"]
  firstSyllables:
    columns: [word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["خاتَمٌ", "خا", "خو", "خي", "الْخاءِ", ring]
      - ["غَزالٌ", "غَ", "غُ", "غِ", "الْغَيْنِ", deer]
      - ["كِتابٌ", "كِ", "كَ", "كُ", "الْكافِ", open-book]
      - ["ثومٌ", "ثو", "ثا", "ثي", "الثّاءِ", garlic]
  marks:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["الْخاءِ", "السُّكونِ", "خْ", "خُ", "خٌ", "دائِرَةٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الْغَيْنِ", "تَنْوينِ الضَّمِّ", "غٌ", "غُ", "غٍ", "ضَمَّتَيْنِ فَوْقَ الْحَرْفِ"]
      - ["الْكافِ", "تَنْوينِ الْكَسْرِ", "كٍ", "كِ", "كٌ", "خَطَّيْنِ صَغيرَيْنِ تَحْتَ الْحَرْفِ"]
      - ["الثّاءِ", "الْمَدِّ بِالْأَلِفِ", "ثا", "ثو", "ثَ", "عَصاً واقِفَةٍ بَعْدَ الْحَرْفِ"]
  building:
    columns: [word, variant, case, icon]
    rows:
      - ["خَروفٌ", "خَ / رو / فٌ", "الْخاءِ", ewe]
      - ["غَزالٌ", "غَ / زا / لٌ", "الْغَيْنِ", deer]
      - ["كِتابٌ", "كِ / تا / بٌ", "الْكافِ", open-book]
      - ["ثُعْبانٌ", "ثُعْ / با / نٌ", "الثّاءِ", snake]
  sentences:
    columns: [case, sentence, sentenceKey, letter]
    rows:
      - ["الْخاءِ", "أَكَلَ حَسَنٌ <الْخُبْزَ>.", "الْخُبْزَ", "خ"]
      - ["الْغَيْنِ", "رَكَضَ <الْغَزالُ> بَعيداً.", "الْغَزالُ", "غ"]
      - ["الْكافِ", "ثامِرٌ <كَتَبَ> الدَّرْسَ.", "كَتَبَ", "ك"]
      - ["الثّاءِ", "غَطّى <الثَّلْجُ> الْبَيْتَ.", "الثَّلْجُ", "ث"]
items:
  - table: letters
    difficulty: 1
    prompt: "أَيْنَ حَرْفُ *{case}*؟"
    answer: "{letter}"
    distractors: ["{wrong1}", "{wrong2}"]
    muteOptions: true
    explanationPicture: "{icon}"
    hint: "أَتَذَكَّرُ شَكْلَهُ: {clue}."
    explanation: "{term} أَوَّلُ حَرْفٍ في *{word}*."
  - table: letters
    difficulty: 1
    prompt: "أَيُّ صورَةٍ يَبْدَأُ اسْمُها بِهَذا الْحَرْفِ؟"
    picture: { type: text, text: "{letter}" }
    answer: ":{icon}: {word}"
    distractors: 2
    hideOptionText: true
    hint: "هَذا حَرْفُ {case}. أَنْطِقُ أَسْماءَ الصُّوَرِ وَأَسْمَعُ أَوَّلَها."
    explanation: "*{word}* تَبْدَأُ بِحَرْفِ {case}."
  - table: shortVowels
    difficulty: 2
    prompt: "أَيْنَ حَرْفُ *{case}* مَعَ *{category}*؟"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    muteOptions: true
    hint: "أَبْحَثُ عَنْ {clue}."
    explanation: "حَرْفُ {case} مَعَ {category} أَقْرَؤُهُ: *{answer}*."
  - table: positions
    difficulty: 3
    prompt: "ما الْحَرْفُ الَّذي في {category} كَلِمَةِ *{word}*؟"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    hint: "أَنْطِقُ *{word}* بِبُطْءٍ، وَأَتَوَقَّفُ عِنْدَ آخِرِها."
    explanation: "في {category} *{word}* حَرْفُ {case}."
  - table: firstSyllables
    difficulty: 3
    prompt: "بِماذا [[يَبْدَأُ اسْمُ الصّورَةِ::تَبْدَأُ كَلِمَةُ {word}]]؟"
    picture: "{icon}"
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    muteOptions: true
    hint: "أَسْمَعُ الصَّوْتَ مَعَ حَرْفِ {case}: ما حَرَكَتُهُ؟ وَهَلْ هُوَ قَصيرٌ أَمْ مَمْدودٌ؟"
    explanation: "أَوَّلُ ما أَنْطِقُهُ في *{word}* هُوَ *{answer}*."
  - table: middleForms
    difficulty: 4
    prompt: "ما الْحَرْفُ النّاقِصُ في [[اسْمِ الصّورَةِ::كَلِمَةِ {word}]]؟"
    picture: ["{icon}", "{gap}"]
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    muteOptions: true
    hint: "أَنْطِقُ [[اسْمَ الصّورَةِ::{word}]] بِبُطْءٍ، وَأَسْمَعُ وَسَطَهُ."
    explanation: "في وَسَطِ *{word}* حَرْفُ {case}."
  - table: marks
    difficulty: 4
    prompt: "أَخْتارُ حَرْفَ *{case}* مَعَ *{category}*."
    answer: "{answer}"
    distractors: ["{wrong1}", "{wrong2}"]
    muteOptions: true
    hint: "أَبْحَثُ عَنْ {clue}."
    explanation: "أَعْرِفُ حَرْفَ {case} مَعَ {category} مِنْ {clue}."
  - table: building
    difficulty: 5
    prompt: "أُرَتِّبُ لِأَكْتُبَ [[اسْمَ الصّورَةِ::كَلِمَةَ {word}]]."
    picture: "{icon}"
    sequence: "{variant}"
    muteOptions: true
    hint: "أَبْدَأُ بِحَرْفِ {case}، وَأَخْتِمُ بِالْحَرْفِ الَّذي عَلَيْهِ تَنْوينٌ."
    explanation: "أَصِلُ الْحُروفَ فَأَقْرَأُ: *{word}*."
  - table: sentences
    difficulty: 5
    prompt: "أَلْمِسُ الْكَلِمَةَ الَّتي فيها حَرْفُ *{case}*."
    picture: { type: text, text: "{letter}" }
    sentence: "{sentence}"
    hint: "أَبْحَثُ عَنْ حَرْفِ {case} في أَوَّلِ كُلِّ كَلِمَةٍ وَوَسَطِها وَآخِرِها."
    explanation: "أَرى حَرْفَ {case} وَأَسْمَعُهُ في *{sentenceKey}*."
