order: 1
title: "المضارع التام | Le present perfect | The present perfect"
remedial: english-10-present-simple-and-frequency
explanation: "The *present perfect* (*have* or *has* + past participle) links the past to now: an experience, a result, or a situation that continues. Use *for* with a duration and *since* with a starting point. With a finished time, use the past simple."
example: "I *have lived* in Agadir *since* 2020. We *moved* here in June of that year."
items:
  - difficulty: 1
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I have ___ this film twice.", "seen", "saw", "see", "You need the third form of the verb.", "See, saw, *seen*."]
        - ["She ___ finished her project.", "has", "have", "does", "The subject is third person singular.", "She + *has* + past participle."]
        - ["We have ___ three emails.", "written", "wrote", "writing", "This participle ends in -en.", "Write, wrote, *written*."]
        - ["They ___ never visited Fes.", "have", "has", "did", "The subject is plural.", "They + *have* + past participle."]
        - ["Omar has ___ his arm.", "broken", "broke", "breaked", "\"Break\" is irregular.", "Break, broke, *broken*."]
        - ["Have you ever ___ sushi?", "eaten", "ate", "eat", "After \"have\", use the participle.", "Eat, ate, *eaten*."]
        - ["Someone has ___ my pen.", "taken", "took", "take", "It follows the pattern of \"shake\".", "Take, took, *taken*."]
        - ["I haven't ___ my homework.", "done", "did", "do", "The past simple is not the participle.", "Do, did, *done*."]
  - difficulty: 2
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["We have lived here ___ ten years.", "for", "since", "ago", "Is this a duration or a starting point?", "*For* introduces a duration."]
        - ["She has been ill ___ Monday.", "since", "for", "ago", "Monday is when it began.", "*Since* introduces a starting point."]
        - ["The results haven't arrived ___.", "yet", "ever", "just", "We are still waiting.", "*Yet* ends a negative sentence about something expected."]
        - ["Have you ___ ridden a camel?", "ever", "for", "ago", "It means \"at any time in your life\".", "*Ever* asks about life experience."]
        - ["The bread is still hot. I've ___ baked it.", "just", "yet", "ever", "It happened a moment ago.", "*Just* marks a very recent action."]
  - difficulty: 3
    prompt: "Make a sentence or a question."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["How long / have / you / known / her?", "Put the auxiliary before the subject.", "*How long* + have + subject + participle."]
        - ["I / have / never / been / abroad.", "The adverb follows the auxiliary.", "*Never* goes between \"have\" and the participle."]
        - ["Has / the bus / left / yet?", "The time word ends the question.", "*Has* comes first and *yet* comes last."]
        - ["She / has / just / won / a prize.", "The adverb goes inside the verb phrase.", "*Just* goes between \"has\" and \"won\"."]
        - ["How many / countries / has / he / visited?", "Keep the noun with the question words.", "*How many countries* + has + subject + participle."]
  - difficulty: 4
    prompt: "Present perfect or past simple?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["We ___ Chefchaouen last summer.", "visited", "have visited", "has visited", "Is last summer finished?", "A finished time needs the past simple."]
        - ["I ___ Samir since primary school.", "have known", "knew", "know", "The friendship continues today.", "\"Since\" links the past to now: *have known*."]
        - ["When ___ your phone?", "did you lose", "have you lost", "you lost", "The question asks for a precise past time.", "\"When\" asks for a finished time: past simple."]
        - ["So far, our school ___ five matches, and the season isn't over.", "has won", "wins", "was winning", "The total can still change.", "\"So far\" means up to now: *has won*."]
        - ["Ibn Battuta ___ to India in the 14th century.", "travelled", "has travelled", "has been travelling", "Is his life finished?", "A finished life takes the past simple."]
        - ["This is the first time I ___ a plane.", "have taken", "took", "take", "You are counting experiences up to now.", "\"This is the first time\" takes the present perfect."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Khadija joined an argan cooperative in 2015 and has managed it since 2020. Under her leadership, it has doubled its sales and opened a literacy class. It has already found customers in Spain, but it hasn't entered the Asian market yet. Last year, she spent a month at a trade school in Agadir."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["What do we know about Khadija today?", "She is still the manager.", "She has left the cooperative.", "She is studying in Agadir.", "Look at the tense with \"since\".", "\"Has managed it since 2020\" continues now."]
        - ["What has not happened so far?", "selling in Asia", "selling in Spain", "teaching people to read", "Find \"yet\".", "It \"hasn't entered the Asian market yet\"."]
        - ["Why is \"spent\" in the past simple?", "The time is finished.", "The action continues.", "The date is unknown.", "Look at the start of that sentence.", "\"Last year\" is a finished period."]
        - ["How long did she work there before becoming manager?", "about five years", "about ten years", "about one month", "Compare the two dates.", "She joined in 2015 and became manager in 2020."]
  - difficulty: 5
    prompt: "Choose the sentence with the same meaning.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["I last saw him in May.", "I haven't seen him since May.", "I have seen him since May.", "I didn't see him in May.", "May was the final meeting.", "No meeting from May to now: *haven't seen… since*."]
        - ["She started teaching six years ago and still teaches.", "She has taught for six years.", "She taught for six years.", "She has taught six years ago.", "The activity is not finished.", "Present perfect + *for* gives the duration up to now."]
        - ["Ali is in Rabat now; he left this morning.", "Ali has gone to Rabat.", "Ali has never been to Rabat.", "Ali has come back from Rabat.", "Has he returned?", "*Has gone* means that he is still away."]
        - ["I've never read a better novel.", "It's the best novel I've ever read.", "It's the first novel I've ever read.", "It's the worst novel I've ever read.", "Compare it with all the other novels.", "No other was better, so it is *the best*."]
