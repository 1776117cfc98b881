order: 2
title: "الْحُروفُ س ف ل ص | Les lettres sin, fa, lam, sad | The letters sin, fa, lam, sad"
explanation: "حُروفي الْجَديدَةُ: السّينُ وَالْفاءُ وَاللّامُ وَالصّادُ. أَبْحَثُ عَنِ الْحَرْفِ في أَوَّلِ الْكَلِمَةِ وَوَسَطِها وَآخِرِها. وَأَقْرَؤُهُ مَعَ الْحَرَكاتِ وَالْمَدِّ وَالسُّكونِ وَالتَّنْوينِ."
example: "*سَمَكَةٌ* تَبْدَأُ بِحَرْفِ السّينِ. أَقْرَأُ: سَ، سُ، سِ، سا، سو، سي."
picture: fish
tables:
  letters:
    columns: [case, letter, wrong1, wrong2, clue, term, word, icon]
    rows:
      - ["السّينِ", "س", "ش", "ص", "لَهُ ثَلاثُ أَسْنانٍ، بِلا نُقَطٍ", "السّينُ", "سَمَكَةٌ", fish]
      - ["الْفاءِ", "ف", "ق", "و", "لَهُ رَأْسٌ مُسْتَديرٌ فَوْقَهُ نُقْطَةٌ واحِدَةٌ", "الْفاءُ", "فَراشَةٌ", butterfly]
      - ["اللّامِ", "ل", "ك", "ا", "طَويلٌ، وَيُشْبِهُ الصِّنّارَةَ", "اللّامُ", "لَيْمونٌ", lemon]
      - ["الصّادِ", "ص", "ض", "س", "لَهُ رَأْسٌ عَريضٌ مُغْلَقٌ وَبَطْنٌ نازِلٌ، بِلا نُقْطَةٍ", "الصّادُ", "صَخْرَةٌ", rock]
  shortVowels:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["السّينِ", "الضَّمَّةِ", "سُ", "سَ", "سِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الْفاءِ", "الْكَسْرَةِ", "فِ", "فَ", "فُ", "خَطٍّ صَغيرٍ تَحْتَ الْحَرْفِ"]
      - ["اللّامِ", "الْفَتْحَةِ", "لَ", "لُ", "لِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الصّادِ", "الضَّمَّةِ", "صُ", "صَ", "صِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["السّينِ", "الْفَتْحَةِ", "سَ", "سُ", "سِ", "خَطٍّ صَغيرٍ فَوْقَ الْحَرْفِ"]
      - ["الْفاءِ", "الضَّمَّةِ", "فُ", "فَ", "فِ", "واوٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
  positions:
    columns: [category, word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["آخِرِ", "جَرَسٌ", "س", "ف", "ل", "السّينِ", bell]
      - ["آخِرِ", "خَروفٌ", "ف", "س", "ل", "الْفاءِ", ewe]
      - ["آخِرِ", "بَصَلٌ", "ل", "س", "ف", "اللّامِ", onion]
      - ["آخِرِ", "قَميصٌ", "ص", "س", "ف", "الصّادِ", t-shirt]
  middleForms:
    columns: [word, answer, wrong1, wrong2, case, icon, gap]
    rows:
      - ["عَسَلٌ", "ـسَـ", "ـشَـ", "ـفَـ", "السّينِ", honey-pot, "عَـ…ـلٌ"]
      - ["سَفينَةٌ", "ـفـ", "ـو", "ـسـ", "الْفاءِ", ship, "سَـ…ـينَةٌ"]
      - ["كَلْبٌ", "ـلْـ", "ـكْـ", "ـسْـ", "اللّامِ", dog, "كَـ…ـبٌ"]
      - ["حِصانٌ", "ـصـ", "ـضـ", "ـسـ", "الصّادِ", horse, "حِـ…ـانٌ"]
  firstSyllables:
    columns: [word, answer, wrong1, wrong2, case, icon]
    rows:
      - ["ساعَةٌ", "سا", "سو", "سي", "السّينِ", watch]
      - ["فيلٌ", "في", "فا", "فو", "الْفاءِ", elephant]
      - ["لِسانٌ", "لِ", "لَ", "لُ", "اللّامِ", tongue]
      - ["صابونٌ", "صا", "صو", "صي", "الصّادِ", soap]
  marks:
    columns: [case, category, answer, wrong1, wrong2, clue]
    rows:
      - ["السّينِ", "السُّكونِ", "سْ", "سُ", "سٌ", "دائِرَةٍ صَغيرَةٍ فَوْقَ الْحَرْفِ"]
      - ["الْفاءِ", "تَنْوينِ الضَّمِّ", "فٌ", "فُ", "فٍ", "ضَمَّتَيْنِ فَوْقَ الْحَرْفِ"]
      - ["اللّامِ", "تَنْوينِ الْكَسْرِ", "لٍ", "لِ", "لٌ", "خَطَّيْنِ صَغيرَيْنِ تَحْتَ الْحَرْفِ"]
      - ["الصّادِ", "الْمَدِّ بِالْأَلِفِ", "صا", "صو", "صَ", "عَصاً واقِفَةٍ بَعْدَ الْحَرْفِ"]
  building:
    columns: [word, variant, case, icon]
    rows:
      - ["بَصَلٌ", "بَ / صَ / لٌ", "الْباءِ", onion]
      - ["فَرَسٌ", "فَ / رَ / سٌ", "الْفاءِ", horse]
      - ["صِفْرٌ", "صِ / فْ / رٌ", "الصّادِ", keycap-0]
      - ["سَريرٌ", "سَ / ري / رٌ", "السّينِ", bed]
  sentences:
    columns: [case, sentence, sentenceKey, letter]
    rows:
      - ["السّينِ", "<سارَ> بَدْرٌ صَباحاً.", "سارَ", "س"]
      - ["الْفاءِ", "لَبِسَ مُرادٌ <الصّوفَ>.", "الصّوفَ", "ف"]
      - ["اللّامِ", "سَميرٌ <لَمَسَ> باباً.", "لَمَسَ", "ل"]
      - ["الصّادِ", "رَسَمَ بَدْرٌ <بَصَلاً>.", "بَصَلاً", "ص"]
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
