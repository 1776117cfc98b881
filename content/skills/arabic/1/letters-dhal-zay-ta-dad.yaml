order: 3
title: "الْحُروفُ ذ ز ط ض | Les lettres dhal, zay, ta, dad | The letters dhal, zay, ta, dad"
explanation: "حُروفي الْجَديدَةُ: الذّالُ وَالزّايُ وَالطّاءُ وَالضّادُ. أَبْحَثُ عَنِ الْحَرْفِ في أَوَّلِ الْكَلِمَةِ وَوَسَطِها وَآخِرِها. وَأَقْرَؤُهُ مَعَ الْحَرَكاتِ وَالْمَدِّ وَالسُّكونِ وَالتَّنْوينِ."
example: "*ذُرَةٌ* تَبْدَأُ بِحَرْفِ الذّالِ. أَقْرَأُ: ذَ، ذُ، ذِ، ذا، ذو، ذي."
picture: ear-of-corn
tables:
  letters:
    columns: [case, letter, wrong1, wrong2, clue, term, word, icon]
    rows:
      - ["الذّالِ", "ذ", "د", "ز", "حَرْفٌ صَغيرٌ مُنْحَنٍ فَوْقَ السَّطْرِ، عَلَيْهِ نُقْطَةٌ", "الذّالُ", "ذُرَةٌ", ear-of-corn]
      - ["الزّايِ", "ز", "ر", "ذ", "يَنْزِلُ تَحْتَ السَّطْرِ كَالْهِلالِ، وَفَوْقَهُ نُقْطَةٌ", "الزّايُ", "زَرافَةٌ", giraffe]
      - ["الطّاءِ", "ط", "ظ", "ص", "عَلى ظَهْرِهِ عَصاً، وَلَيْسَتْ لَهُ نُقْطَةٌ", "الطّاءُ", "طَبْلٌ", drum]
      - ["الضّادِ", "ض", "ص", "ظ", "لَهُ رَأْسٌ عَريضٌ مُغْلَقٌ وَبَطْنٌ نازِلٌ، وَفَوْقَهُ نُقْطَةٌ", "الضّادُ", "ضِفْدَعٌ", frog]
  shortVowels:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["الذّالِ", "الْكَسْرَةِ", "ذِ", "ذَ", "ذُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الزّايِ", "الْفَتْحَةِ", "زَ", "زُ", "زِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الطّاءِ", "الضَّمَّةِ", "طُ", "طَ", "طِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الضّادِ", "الْكَسْرَةِ", "ضِ", "ضَ", "ضُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الذّالِ", "الضَّمَّةِ", "ذُ", "ذَ", "ذِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الزّايِ", "الْكَسْرَةِ", "زِ", "زَ", "زُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
  positions:
    columns: [category, word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["آخِرِ", "قُنْفُذٌ", "ذ", "ز", "ط", "الذّالِ", hedgehog]
      - ["آخِرِ", "خُبْزٌ", "ز", "ذ", "ط", "الزّايِ", bread]
      - ["آخِرِ", "خَيْطٌ", "ط", "ذ", "ز", "الطّاءِ", thread]
      - ["آخِرِ", "أَرْضٌ", "ض", "ذ", "ز", "الضّادِ", globe-showing-europe-africa]
  middleForms:
    columns: [word, answer, wrong1, wrong2, case, icon, gap]
    rows:
      - ["أُذُنٌ", "ذُ", "دُ", "زُ", "الذّالِ", ear, "أُ…نٌ"]
      - ["جَزَرٌ", "ـزَ", "ـرَ", "ـذَ", "الزّايِ", carrot, "جَـ…رٌ"]
      - ["قِطارٌ", "ـطـ", "ـظـ", "ـصـ", "الطّاءِ", train, "قِـ…ـارٌ"]
      - ["بَيْضَةٌ", "ـضَـ", "ـصَـ", "ـظَـ", "الضّادِ", egg, "بَيْـ…ـةٌ"]
  firstSyllables:
    columns: [word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["ذِئْبٌ", "ذِ", "ذَ", "ذُ", "الذّالِ", wolf]
      - ["زَيْتونٌ", "زَ", "زُ", "زِ", "الزّايِ", olive]
      - ["طائِرَةٌ", "طا", "طو", "طي", "الطّاءِ", airplane]
      - ["ضِرْسٌ", "ضِ", "ضَ", "ضُ", "الضّادِ", tooth]
  marks:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["الذّالِ", "السُّكونِ", "ذْ", "ذُ", "ذٌ", "دائِرَةٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الزّايِ", "تَنْوينِ الضَّمِّ", "زٌ", "زُ", "زٍ", "ضَمَّتَيْنِ فَوْقَ الْحَرْفِ"]
      - ["الطّاءِ", "تَنْوينِ الْكَسْرِ", "طٍ", "طِ", "طٌ", "خَطَّيْنِ صَغيرَيْنِ تَحْتَ الْحَرْفِ"]
      - ["الضّادِ", "الْمَدِّ بِالْأَلِفِ", "ضا", "ضو", "ضَ", "عَصاً واقِفَةٍ بَعْدَ الْحَرْفِ"]
  building:
    columns: [word, variant, case, icon]
    rows:
      - ["مَطَرٌ", "مَ / طَ / رٌ", "الْميمِ", cloud-with-rain]
      - ["ضِرْسٌ", "ضِ / رْ / سٌ", "الضّادِ", tooth]
      - ["مِزْمارٌ", "مِزْ / ما / رٌ", "الْميمِ", flute]
      - ["ذُرَةٌ", "ذُ / رَ / ةٌ", "الذّالِ", ear-of-corn]
  sentences:
    columns: [case, sentence, sentenceKey, letter]
    rows:
      - ["الذّالِ", "طارَ <الذُّبابُ> صَباحاً.", "الذُّبابُ", "ذ"]
      - ["الزّايِ", "<زارَ> رِضا صَديقَهُ.", "زارَ", "ز"]
      - ["الطّاءِ", "سَمِعَ رِضا <الطَّبْلَ>.", "الطَّبْلَ", "ط"]
      - ["الضّادِ", "صَبَرَ <الْمَريضُ> طَويلاً.", "الْمَريضُ", "ض"]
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
