order: 1
title: "الْحُروفُ د م ر ب | Les lettres dal, mim, ra, ba | The letters dal, mim, ra, ba"
remedial: arabic-0-first-sound
explanation: "حُروفي الْجَديدَةُ: الدّالُ وَالْميمُ وَالرّاءُ وَالْباءُ. أَبْحَثُ عَنِ الْحَرْفِ في أَوَّلِ الْكَلِمَةِ وَوَسَطِها وَآخِرِها. وَأَقْرَؤُهُ مَعَ الْحَرَكاتِ وَالْمَدِّ وَالسُّكونِ وَالتَّنْوينِ."
example: "*دُبٌّ* تَبْدَأُ بِحَرْفِ الدّالِ. أَقْرَأُ: دَ، دُ، دِ، دا، دو، دي."
picture: bear
tables:
  letters:
    columns: [case, letter, wrong1, wrong2, clue, term, word, icon]
    rows:
      - ["الدّالِ", "د", "ذ", "ر", "حَرْفٌ صَغيرٌ مُنْحَنٍ فَوْقَ السَّطْرِ، بِلا نُقْطَةٍ", "الدّالُ", "دُبٌّ", bear]
      - ["الْميمِ", "م", "و", "ه", "لَهُ رَأْسٌ صَغيرٌ مُسْتَديرٌ وَذَيْلٌ نازِلٌ مُسْتَقيمٌ", "الْميمُ", "مَوْزٌ", banana]
      - ["الرّاءِ", "ر", "ز", "د", "يَنْزِلُ تَحْتَ السَّطْرِ كَالْهِلالِ، بِلا نُقْطَةٍ", "الرّاءُ", "رَجُلٌ", man]
      - ["الْباءِ", "ب", "ت", "ن", "يُشْبِهُ الصَّحْنَ، وَتَحْتَهُ نُقْطَةٌ واحِدَةٌ", "الْباءُ", "بَقَرَةٌ", cow]
  shortVowels:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["الدّالِ", "الْفَتْحَةِ", "دَ", "دُ", "دِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الْميمِ", "الضَّمَّةِ", "مُ", "مَ", "مِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الرّاءِ", "الْكَسْرَةِ", "رِ", "رَ", "رُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الْباءِ", "الْفَتْحَةِ", "بَ", "بُ", "بِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الدّالِ", "الْكَسْرَةِ", "دِ", "دَ", "دُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الْميمِ", "الْفَتْحَةِ", "مَ", "مُ", "مِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
  positions:
    columns: [category, word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["آخِرِ", "أَسَدٌ", "د", "م", "ر", "الدّالِ", lion]
      - ["آخِرِ", "قَلَمٌ", "م", "د", "ر", "الْميمِ", pencil]
      - ["آخِرِ", "قَمَرٌ", "ر", "د", "ب", "الرّاءِ", crescent-moon]
      - ["آخِرِ", "عِنَبٌ", "ب", "د", "م", "الْباءِ", grapes]
  middleForms:
    columns: [word, answer, wrong1, wrong2, case, icon, gap]
    rows:
      - ["مَدْرَسَةٌ", "ـدْ", "ـذْ", "ـرْ", "الدّالِ", school, "مَـ…رَسَةٌ"]
      - ["جَمَلٌ", "ـمَـ", "ـوَ", "ـهَـ", "الْميمِ", camel, "جَـ…ـلٌ"]
      - ["قِرْدٌ", "ـرْ", "ـزْ", "ـدْ", "الرّاءِ", monkey, "قِـ…دٌ"]
      - ["جَبَلٌ", "ـبَـ", "ـتَـ", "ـنَـ", "الْباءِ", mountain, "جَـ…ـلٌ"]
  firstSyllables:
    columns: [word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["ديكٌ", "دي", "دا", "دو", "الدّالِ", rooster]
      - ["مِفْتاحٌ", "مِ", "مَ", "مُ", "الْميمِ", key]
      - ["ريشَةٌ", "ري", "را", "رو", "الرّاءِ", feather]
      - ["بومَةٌ", "بو", "با", "بي", "الْباءِ", owl]
  marks:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["الدّالِ", "السُّكونِ", "دْ", "دُ", "دٌ", "دائِرَةٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الْميمِ", "تَنْوينِ الضَّمِّ", "مٌ", "مُ", "مٍ", "ضَمَّتَيْنِ فَوْقَ الْحَرْفِ"]
      - ["الرّاءِ", "تَنْوينِ الْكَسْرِ", "رٍ", "رِ", "رٌ", "خَطَّيْنِ صَغيرَيْنِ تَحْتَ الْحَرْفِ"]
      - ["الْباءِ", "الْمَدِّ بِالْأَلِفِ", "با", "بو", "بَ", "عَصاً واقِفَةٍ بَعْدَ الْحَرْفِ"]
  building:
    columns: [word, variant, case, icon]
    rows:
      - ["بَرْدٌ", "بَ / رْ / دٌ", "الْباءِ", cold-face]
      - ["بَريدٌ", "بَ / ري / دٌ", "الْباءِ", postbox]
      - ["مُديرٌ", "مُ / دي / رٌ", "الْميمِ", man-office-worker]
      - ["بَدْرٌ", "بَ / دْ / رٌ", "الْباءِ", full-moon]
  sentences:
    columns: [case, sentence, sentenceKey, letter]
    rows:
      - ["الدّالِ", "هَذا <دُبٌّ> كَبيرٌ.", "دُبٌّ", "د"]
      - ["الْميمِ", "رَبابُ <مَعَ> أَبي.", "مَعَ", "م"]
      - ["الرّاءِ", "بابُ <الدّارِ> جَميلٌ.", "الدّارِ", "ر"]
      - ["الْباءِ", "مَرْيَمُ في <الْبَيْتِ>.", "الْبَيْتِ", "ب"]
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
