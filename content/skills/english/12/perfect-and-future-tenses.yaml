order: 1
title: "الأزمنة التامة وأزمنة المستقبل | Temps composés et futur | Perfect and future tenses"
remedial: english-11-past-perfect-and-used-to
explanation: "Perfect tenses look back from a point in time: *had done* from the past, *have done* from now, *will have done* from the future. Add *been* + -ing to stress duration. *Will be doing* describes an action in progress at a future time."
example: "By next July, I *will have taken* my exams. I *have been revising* since March."
items:
  - difficulty: 1
    prompt: "Name the tense in bold.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["She *has won* a scholarship.", "present perfect", "past perfect", "future perfect", "The auxiliary is in the present.", "Has + participle is the present perfect."]
        - ["They *had left* before noon.", "past perfect", "present perfect", "past simple", "Look at the auxiliary.", "Had + participle is the past perfect."]
        - ["We *will have finished* by June.", "future perfect", "future continuous", "present perfect", "There are two auxiliaries and a participle.", "Will have + participle is the future perfect."]
        - ["At ten, I *will be flying* to Dakar.", "future continuous", "future perfect", "present continuous", "Notice \"will\" and the -ing form.", "Will be + -ing is the future continuous."]
  - difficulty: 1
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["By 2040, the city will have ___ a new tramway.", "built", "build", "building", "After \"have\", use the participle.", "Will have + *built*."]
        - ["I have been ___ for an hour.", "waiting", "waited", "wait", "The action is still in progress.", "Have been + -ing: *waiting*."]
        - ["We are going ___ a club.", "to start", "start", "started", "This form announces a plan.", "Be going + *to start*."]
        - ["I think prices will ___.", "rise", "rises", "to rise", "\"Will\" is a modal.", "Will takes the base form: *rise*."]
  - difficulty: 2
    prompt: "Choose the natural future form.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Look at those clouds! It ___.", "is going to rain", "rains", "will have rained", "You can see the evidence.", "*Going to* predicts from present evidence."]
        - ["The phone is ringing. Don't move, I ___ it.", "will answer", "answer", "will have answered", "You decide as you speak.", "*Will* expresses an instant decision."]
        - ["I ___ the dentist at four tomorrow. It's booked.", "am seeing", "have seen", "had seen", "This is a fixed arrangement.", "The present continuous expresses arrangements."]
        - ["I'll call you as soon as I ___.", "arrive", "will arrive", "arrived", "The blank is in a time clause.", "After \"as soon as\", use the present for the future."]
        - ["This time tomorrow, we ___ our exam.", "will be taking", "have taken", "had taken", "Imagine the action in progress.", "The future continuous shows what will be happening then."]
  - difficulty: 3
    prompt: "Make a question."
    sequence: "{sequence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sequence, clue, reason]
      rows:
        - ["Will / you / have / graduated / by July?", "Only the first auxiliary moves.", "*Will* + subject + have + participle."]
        - ["How long / has / she / been / volunteering?", "The subject follows the first auxiliary.", "How long + *has* + subject + been + -ing."]
        - ["What / will / you / be / doing / in ten years?", "Ask about a future action in progress.", "What + *will* + subject + be + -ing."]
        - ["Had / they / ever / met / before?", "The adverb of experience precedes the participle.", "*Had* + subject + ever + participle."]
        - ["Where / are / you / going / to study?", "Ask about a plan.", "Where + *are* + subject + going to + verb."]
  - difficulty: 4
    prompt: "Put the verb in the correct tense.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["By the end of next year, she ___ her degree.", "will have completed", "has completed", "had completed", "The deadline is in the future.", "\"By\" + a future time takes the future perfect."]
        - ["By the time the firefighters came, the neighbours ___ the fire.", "had put out", "have put out", "will have put out", "Look back from \"came\".", "An action before a past moment takes the past perfect."]
        - ["He ___ since dawn, and he still hasn't stopped.", "has been working", "had been working", "will be working", "The activity reaches the present.", "The present perfect continuous stresses duration up to now."]
        - ["Her eyes were red because she ___.", "had been crying", "has been crying", "will be crying", "The result was visible in the past.", "The past perfect continuous explains a past result."]
        - ["I ___ three essays so far this week.", "have written", "have been writing", "had written", "You are counting finished pieces.", "A number of results takes the present perfect simple."]
        - ["Next month, they ___ married for twenty years.", "will have been", "have been", "had been", "The anniversary is still ahead.", "The future perfect measures duration up to a future point."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Samira had been working in Montreal for eight years when she decided to come home. Since her return, she has been running a solar start-up in Ouarzazate, which has equipped forty villages so far. \"By December, we will have reached sixty,\" she says. \"And this time next year, we will be training technicians in Senegal.\""
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Which activity is still going on?", "running the start-up", "working in Montreal", "training people in Senegal", "Find the present perfect continuous.", "\"Has been running\" continues now."]
        - ["How many more villages does she expect to equip by December?", "twenty", "forty", "sixty", "Compare \"so far\" and \"by December\".", "Sixty is the total; forty are already equipped."]
        - ["What does \"for eight years\" measure?", "her time abroad before deciding", "her time at home since returning", "the age of her solar company", "Which verb does it go with?", "\"Had been working\" lasted up to her decision."]
        - ["Which issue does her story illustrate?", "the return of skilled migrants", "the decline of rural schools", "the cost of mass tourism", "Think about where she was and where she is.", "She brought her experience home, the reverse of brain drain."]
  - difficulty: 5
    prompt: "Choose the sentence with the same meaning.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["First he saved enough money. Then he opened a shop.", "After he had saved enough, he opened a shop.", "After he had opened a shop, he saved enough.", "He had opened a shop before he saved enough.", "The earlier action takes \"had\".", "Saving came first, so it is in the past perfect."]
        - ["The work will end in May at the latest.", "They will have finished by June.", "They will be starting in June.", "They had finished before May.", "Look back from a later month.", "In June, the work will already be complete."]
        - ["I began learning English six years ago, and I haven't stopped.", "I have been learning it for six years.", "I had been learning it for six years.", "I am learning it since six years.", "The activity continues now.", "Use the present perfect continuous with *for*."]
        - ["My class runs from nine to eleven tomorrow.", "At ten, I will be attending it.", "By ten, I will have finished it.", "At ten, I will be about to start it.", "Where is ten o'clock in that period?", "At ten the class will be in progress."]
