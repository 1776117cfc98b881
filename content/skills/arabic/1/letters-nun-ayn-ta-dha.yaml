order: 4
title: "الْحُروفُ ن ع ت ظ | Les lettres nun, ayn, ta, dha | The letters nun, ayn, ta, dha"
explanation: "حُروفي الْجَديدَةُ: النّونُ وَالْعَيْنُ وَالتّاءُ وَالظّاءُ. أَبْحَثُ عَنِ الْحَرْفِ في أَوَّلِ الْكَلِمَةِ وَوَسَطِها وَآخِرِها. وَأَقْرَؤُهُ مَعَ الْحَرَكاتِ وَالْمَدِّ وَالسُّكونِ وَالتَّنْوينِ."
example: "*نَحْلَةٌ* تَبْدَأُ بِحَرْفِ النّونِ. أَقْرَأُ: نَ، نُ، نِ، نا، نو، ني."
picture: honeybee
tables:
  letters:
    columns: [case, letter, wrong1, wrong2, clue, term, word, icon]
    rows:
      - ["النّونِ", "ن", "ب", "ت", "يُشْبِهُ الْكَأْسَ، وَفَوْقَهُ نُقْطَةٌ واحِدَةٌ", "النّونُ", "نَحْلَةٌ", honeybee]
      - ["الْعَيْنِ", "ع", "غ", "ح", "رَأْسُهُ مَفْتوحٌ كَالْهِلالِ الصَّغيرِ، بِلا نُقْطَةٍ", "الْعَيْنُ", "عَسَلٌ", honey-pot]
      - ["التّاءِ", "ت", "ب", "ث", "يُشْبِهُ الصَّحْنَ، وَفَوْقَهُ نُقْطَتانِ", "التّاءُ", "تُفّاحَةٌ", red-apple]
      - ["الظّاءِ", "ظ", "ط", "ض", "عَلى ظَهْرِهِ عَصاً وَنُقْطَةٌ", "الظّاءُ", "ظَرْفٌ", envelope]
  shortVowels:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["النّونِ", "الْفَتْحَةِ", "نَ", "نُ", "نِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الْعَيْنِ", "الضَّمَّةِ", "عُ", "عَ", "عِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["التّاءِ", "الْكَسْرَةِ", "تِ", "تَ", "تُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الظّاءِ", "الْفَتْحَةِ", "ظَ", "ظُ", "ظِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["النّونِ", "الْكَسْرَةِ", "نِ", "نَ", "نُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الْعَيْنِ", "الْفَتْحَةِ", "عَ", "عُ", "عِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
  positions:
    columns: [category, word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["آخِرِ", "حِصانٌ", "ن", "ع", "ت", "النّونِ", horse]
      - ["آخِرِ", "ضِفْدَعٌ", "ع", "ن", "ت", "الْعَيْنِ", frog]
      - ["آخِرِ", "بَيْتٌ", "ت", "ن", "ع", "التّاءِ", house]
      - ["آخِرِ", "اِسْتَيْقَظَ", "ظ", "ن", "ع", "الظّاءِ", alarm-clock]
  middleForms:
    columns: [word, answer, wrong1, wrong2, case, icon, gap]
    rows:
      - ["عِنَبٌ", "ـنَـ", "ـبَـ", "ـتَـ", "النّونِ", grapes, "عِـ…ـبٌ"]
      - ["ثَعْلَبٌ", "ـعْـ", "ـغْـ", "ـحْـ", "الْعَيْنِ", fox, "ثَـ…ـلَبٌ"]
      - ["كِتابٌ", "ـتـ", "ـبـ", "ـثـ", "التّاءِ", open-book, "كِـ…ـابٌ"]
      - ["عَظْمٌ", "ـظْـ", "ـطْـ", "ـضْـ", "الظّاءِ", bone, "عَـ…ـمٌ"]
  firstSyllables:
    columns: [word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["نارٌ", "نا", "نو", "ني", "النّونِ", fire]
      - ["عُصْفورٌ", "عُ", "عَ", "عِ", "الْعَيْنِ", bird]
      - ["تاجٌ", "تا", "تو", "تي", "التّاءِ", crown]
      - ["ظَبْيٌ", "ظَ", "ظُ", "ظِ", "الظّاءِ", deer]
  marks:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["النّونِ", "السُّكونِ", "نْ", "نُ", "نٌ", "دائِرَةٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الْعَيْنِ", "تَنْوينِ الضَّمِّ", "عٌ", "عُ", "عٍ", "ضَمَّتَيْنِ فَوْقَ الْحَرْفِ"]
      - ["التّاءِ", "تَنْوينِ الْكَسْرِ", "تٍ", "تِ", "تٌ", "خَطَّيْنِ صَغيرَيْنِ تَحْتَ الْحَرْفِ"]
      - ["الظّاءِ", "الْمَدِّ بِالْأَلِفِ", "ظا", "ظو", "ظَ", "عَصاً واقِفَةٍ بَعْدَ الْحَرْفِ"]
  building:
    columns: [word, variant, case, icon]
    rows:
      - ["عِنَبٌ", "عِ / نَ / بٌ", "الْعَيْنِ", grapes]
      - ["عَظْمٌ", "عَ / ظْ / مٌ", "الْعَيْنِ", bone]
      - ["نَباتٌ", "نَ / با / تٌ", "النّونِ", seedling]
      - ["عَسَلٌ", "عَ / سَ / لٌ", "الْعَيْنِ", honey-pot]
  sentences:
    columns: [case, sentence, sentenceKey, letter]
    rows:
      - ["النّونِ", "<نامَ> الطِّفْلُ سَعيداً.", "نامَ", "ن"]
      - ["الْعَيْنِ", "نَزَلَ <عُمَرُ> مِنَ الدّارِ.", "عُمَرُ", "ع"]
      - ["التّاءِ", "عِنْدَ نَبيلٍ <تَمْرٌ>.", "تَمْرٌ", "ت"]
      - ["الظّاءِ", "مَلْعَبُنا <نَظيفٌ> واسِعٌ.", "نَظيفٌ", "ظ"]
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
