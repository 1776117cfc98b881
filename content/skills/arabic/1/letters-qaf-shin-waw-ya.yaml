order: 7
title: "الْحُروفُ ق ش و ي | Les lettres qaf, shin, waw, ya | The letters qaf, shin, waw, ya"
explanation: "حُروفي الْجَديدَةُ: الْقافُ وَالشّينُ وَالْواوُ وَالْياءُ. أَبْحَثُ عَنِ الْحَرْفِ في أَوَّلِ الْكَلِمَةِ وَوَسَطِها وَآخِرِها. وَأَقْرَؤُهُ مَعَ الْحَرَكاتِ وَالْمَدِّ وَالسُّكونِ وَالتَّنْوينِ."
example: "*قَلَمٌ* تَبْدَأُ بِحَرْفِ الْقافِ. أَقْرَأُ: قَ، قُ، قِ، قا، قو، قي."
picture: pencil
tables:
  letters:
    columns: [case, letter, wrong1, wrong2, clue, term, word, icon]
    rows:
      - ["الْقافِ", "ق", "ف", "و", "لَهُ رَأْسٌ مُسْتَديرٌ فَوْقَهُ نُقْطَتانِ", "الْقافُ", "قَلَمٌ", pencil]
      - ["الشّينِ", "ش", "س", "ث", "لَهُ ثَلاثُ أَسْنانٍ وَثَلاثُ نُقَطٍ", "الشّينُ", "شَمْسٌ", sun]
      - ["الْواوِ", "و", "ر", "ق", "لَهُ رَأْسٌ مُسْتَديرٌ وَذَيْلٌ مُقَوَّسٌ، بِلا نُقَطٍ", "الْواوُ", "وَرْدَةٌ", rose]
      - ["الْياءِ", "ي", "ب", "ت", "يُشْبِهُ الْبَطَّةَ، وَتَحْتَهُ نُقْطَتانِ", "الْياءُ", "يَدٌ", raised-hand]
  shortVowels:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["الْقافِ", "الْفَتْحَةِ", "قَ", "قُ", "قِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الشّينِ", "الضَّمَّةِ", "شُ", "شَ", "شِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الْواوِ", "الْكَسْرَةِ", "وِ", "وَ", "وُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الْياءِ", "الْفَتْحَةِ", "يَ", "يُ", "يِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الْقافِ", "الْكَسْرَةِ", "قِ", "قَ", "قُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["الشّينِ", "الْفَتْحَةِ", "شَ", "شُ", "شِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
  positions:
    columns: [category, word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["آخِرِ", "إِبْريقٌ", "ق", "ش", "و", "الْقافِ", teapot]
      - ["آخِرِ", "كَبْشٌ", "ش", "ق", "و", "الشّينِ", ram]
      - ["آخِرِ", "دَلْوٌ", "و", "ق", "ش", "الْواوِ", bucket]
      - ["آخِرِ", "شايٌ", "ي", "ق", "و", "الْياءِ", teapot]
  middleForms:
    columns: [word, answer, wrong1, wrong2, case, icon, gap]
    rows:
      - ["بَقَرَةٌ", "ـقَـ", "ـفَـ", "ـوَ", "الْقافِ", cow, "بَـ…ـرَةٌ"]
      - ["فَراشَةٌ", "شَـ", "سَـ", "ثَـ", "الشّينِ", butterfly, "فَرا…ـةٌ"]
      - ["مَوْزٌ", "ـوْ", "ـقْـ", "ـشْـ", "الْواوِ", banana, "مَـ…زٌ"]
      - ["بَيْتٌ", "ـيْـ", "ـبْـ", "ـتْـ", "الْياءِ", house, "بَـ…ـتٌ"]
  firstSyllables:
    columns: [word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["قِرْدٌ", "قِ", "قَ", "قُ", "الْقافِ", monkey]
      - ["شَجَرَةٌ", "شَ", "شُ", "شِ", "الشّينِ", deciduous-tree]
      - ["وَلَدٌ", "وَ", "وُ", "وِ", "الْواوِ", boy]
      - ["يَمامَةٌ", "يَ", "يُ", "يِ", "الْياءِ", dove]
  marks:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["الْقافِ", "السُّكونِ", "قْ", "قُ", "قٌ", "دائِرَةٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الشّينِ", "تَنْوينِ الضَّمِّ", "شٌ", "شُ", "شٍ", "ضَمَّتَيْنِ فَوْقَ الْحَرْفِ"]
      - ["الْواوِ", "تَنْوينِ الْكَسْرِ", "وٍ", "وِ", "وٌ", "خَطَّيْنِ صَغيرَيْنِ تَحْتَ الْحَرْفِ"]
      - ["الْياءِ", "الْمَدِّ بِالْأَلِفِ", "يا", "يو", "يَ", "عَصاً واقِفَةٍ بَعْدَ الْحَرْفِ"]
  building:
    columns: [word, variant, case, icon]
    rows:
      - ["قِطارٌ", "قِ / طا / رٌ", "الْقافِ", train]
      - ["شَجَرَةٌ", "شَ / جَ / رَ / ةٌ", "الشّينِ", deciduous-tree]
      - ["وَلَدٌ", "وَ / لَ / دٌ", "الْواوِ", boy]
      - ["يَمامَةٌ", "يَ / ما / مَ / ةٌ", "الْياءِ", dove]
  sentences:
    columns: [case, sentence, sentenceKey, letter]
    rows:
      - ["الْقافِ", "شاهَدَ فَريدٌ <الْقَمَرَ>.", "الْقَمَرَ", "ق"]
      - ["الشّينِ", "سَقى أَبي <الشَّجَرَةَ>.", "الشَّجَرَةَ", "ش"]
      - ["الْواوِ", "قَطَفَتْ مَرْيَمُ <وَرْدَةً>.", "وَرْدَةً", "و"]
      - ["الْياءِ", "غَسَلَ شاكِرٌ <يَدَهُ>.", "يَدَهُ", "ي"]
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
