order: 5
title: "الْحُروفُ ح ه ء ج | Les lettres ha, hé, hamza, jim | The letters ha, heh, hamza, jim"
explanation: "حُروفي الْجَديدَةُ: الْحاءُ وَالْهاءُ وَالْهَمْزَةُ وَالْجيمُ. أَبْحَثُ عَنِ الْحَرْفِ في أَوَّلِ الْكَلِمَةِ وَوَسَطِها وَآخِرِها. وَأَقْرَؤُهُ مَعَ الْحَرَكاتِ وَالْمَدِّ وَالسُّكونِ وَالتَّنْوينِ."
example: "*حِصانٌ* تَبْدَأُ بِحَرْفِ الْحاءِ. أَقْرَأُ: حَ، حُ، حِ، حا، حو، حي."
picture: horse
tables:
  letters:
    columns: [case, letter, wrong1, wrong2, clue, term, word, icon]
    rows:
      - ["الْحاءِ", "ح", "ج", "خ", "لَهُ بَطْنٌ كَبيرٌ مُقَوَّسٌ، بِلا نُقْطَةٍ", "الْحاءُ", "حِصانٌ", horse]
      - ["الْهاءِ", "ه", "م", "و", "مُسْتَديرٌ وَمُغْلَقٌ، بِلا ذَيْلٍ نازِلٍ", "الْهاءُ", "هِلالٌ", crescent-moon]
      - ["الْهَمْزَةِ", "ء", "ع", "ح", "صَغيرٌ جِدّاً، وَبِلا بَطْنٍ وَلا نُقْطَةٍ", "الْهَمْزَةُ", "أَسَدٌ", lion]
      - ["الْجيمِ", "ج", "ح", "خ", "لَهُ بَطْنٌ كَبيرٌ في وَسَطِهِ نُقْطَةٌ", "الْجيمُ", "جَمَلٌ", camel]
  shortVowels:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["الْحاءِ", "الضَّمَّةِ", "حُ", "حَ", "حِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الْهاءِ", "الْكَسْرَةِ", "هِ", "هَ", "هُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الْهَمْزَةِ", "الْفَتْحَةِ", "أَ", "أُ", "إِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الْجيمِ", "الضَّمَّةِ", "جُ", "جَ", "جِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الْحاءِ", "الْفَتْحَةِ", "حَ", "حُ", "حِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الْهاءِ", "الضَّمَّةِ", "هُ", "هَ", "هِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
  positions:
    columns: [category, word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["آخِرِ", "مِفْتاحٌ", "ح", "ه", "ء", "الْحاءِ", key]
      - ["آخِرِ", "وَجْهٌ", "ه", "ح", "ء", "الْهاءِ", slightly-smiling-face]
      - ["آخِرِ", "ماءٌ", "ء", "ح", "ه", "الْهَمْزَةِ", droplet]
      - ["آخِرِ", "تاجٌ", "ج", "ح", "ه", "الْجيمِ", crown]
  middleForms:
    columns: [word, answer, wrong1, wrong2, case, icon, gap]
    rows:
      - ["بَحْرٌ", "ـحْـ", "ـخْـ", "ـهْـ", "الْحاءِ", water-wave, "بَـ…ـرٌ"]
      - ["زَهْرَةٌ", "هْـ", "مْـ", "وْ", "الْهاءِ", tulip, "زَ…ـرَةٌ"]
      - ["فَأْرٌ", "ـأْ", "ـعْـ", "ـحْـ", "الْهَمْزَةِ", mouse, "فَـ…رٌ"]
      - ["نَجْمَةٌ", "ـجْـ", "ـحْـ", "ـخْـ", "الْجيمِ", star, "نَـ…ـمَةٌ"]
  firstSyllables:
    columns: [word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["حوتٌ", "حو", "حا", "حي", "الْحاءِ", whale]
      - ["هاتِفٌ", "ها", "هو", "هي", "الْهاءِ", telephone]
      - ["أُذُنٌ", "أُ", "أَ", "إِ", "الْهَمْزَةِ", ear]
      - ["جُبْنٌ", "جُ", "جَ", "جِ", "الْجيمِ", cheese-wedge]
  marks:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["الْحاءِ", "السُّكونِ", "حْ", "حُ", "حٌ", "دائِرَةٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الْهاءِ", "تَنْوينِ الضَّمِّ", "هٌ", "هُ", "هٍ", "ضَمَّتَيْنِ فَوْقَ الْحَرْفِ"]
      - ["الْهَمْزَةِ", "تَنْوينِ الْكَسْرِ", "ءٍ", "ءِ", "ءٌ", "خَطَّيْنِ صَغيرَيْنِ تَحْتَ الْحَرْفِ"]
      - ["الْجيمِ", "الْمَدِّ بِالْأَلِفِ", "جا", "جو", "جَ", "عَصاً واقِفَةٍ بَعْدَ الْحَرْفِ"]
  building:
    columns: [word, variant, case, icon]
    rows:
      - ["جَمَلٌ", "جَ / مَ / لٌ", "الْجيمِ", camel]
      - ["هِلالٌ", "هِ / لا / لٌ", "الْهاءِ", crescent-moon]
      - ["حِصانٌ", "حِ / صا / نٌ", "الْحاءِ", horse]
      - ["حِذاءٌ", "حِ / ذا / ءٌ", "الْحاءِ", running-shoe]
  sentences:
    columns: [case, sentence, sentenceKey, letter]
    rows:
      - ["الْحاءِ", "جَلَسَ جَدّي في <الْحَديقَةِ>.", "الْحَديقَةِ", "ح"]
      - ["الْهاءِ", "<ظَهَرَ> نَجْمٌ جَميلٌ.", "ظَهَرَ", "ه"]
      - ["الْهَمْزَةِ", "حَمَلَ جَمالٌ <الْماءَ>.", "الْماءَ", "ء"]
      - ["الْجيمِ", "صَعِدَ حَسَنٌ <الْجَبَلَ>.", "الْجَبَلَ", "ج"]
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
