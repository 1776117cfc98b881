order: 1
title: "المضارع البسيط أم المستمر | Présent simple ou continu | Present simple or continuous"
remedial: english-8-present-continuous
explanation: "Use the *present simple* for habits and facts. Use the *present continuous* for actions happening now and for temporary situations. State verbs, such as *know*, *want* and *belong*, usually stay in the simple form."
example: "Hajar usually *walks* to school, but today she *is taking* the bus."
items:
  - difficulty: 1
    prompt: "What is the sentence about?\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, clue, reason]
      rows:
        - ["I play football every Saturday.", "a habit", "an action now", "Look at the time expression.", "\"Every Saturday\" shows a repeated action."]
        - ["Look! The bus is coming.", "an action now", "a habit", "Why does the speaker say \"Look\"?", "We can see it at this moment: *is coming*."]
        - ["She often visits her aunt.", "a habit", "an action now", "Find the adverb.", "\"Often\" shows that she repeats the visit."]
        - ["We are having lunch at the moment.", "an action now", "a habit", "Is lunch finished?", "\"At the moment\" shows an action in progress."]
        - ["Dad drinks tea after dinner.", "a habit", "an action now", "The verb has no -ing.", "The present simple *drinks* describes his routine."]
        - ["Listen! Someone is singing.", "an action now", "a habit", "Can you hear it?", "*Is singing* describes what we hear at this moment."]
        - ["They never eat fast food.", "a habit", "an action now", "Find the frequency adverb.", "\"Never\" tells us about their usual behaviour."]
        - ["I can't talk; I'm driving.", "an action now", "a habit", "Why can't the speaker talk?", "*I'm driving* is in progress."]
  - difficulty: 2
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Karim ___ his room every weekend.", "cleans", "is cleaning", "clean", "Is this a routine?", "A routine with he: *cleans*."]
        - ["Look! The children ___ a tree.", "are climbing", "climb", "is climbing", "You can see them now.", "An action now, with a plural subject: *are climbing*."]
        - ["The sun ___ in the east and sets in the west.", "rises", "is rising", "rise", "This is always true.", "Facts use the present simple: *rises*."]
        - ["Hurry up! The taxi ___ outside.", "is waiting", "waits", "wait", "The taxi is there now.", "The action is in progress: *is waiting*."]
        - ["We usually ___ couscous on Fridays.", "eat", "are eating", "eats", "Look at the adverb.", "\"Usually\" shows a habit: we *eat*."]
  - difficulty: 3
    prompt: "Tap the state verb (the one that is not an action)."
    sentence: "{sentence}"
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [sentence, clue, reason]
      rows:
        - ["I <know> the boys who play here.", "Which verb is about the mind?", "*Know* is a state; we don't say \"I am knowing\"."]
        - ["She runs every day because she <wants> a medal.", "Which verb is about a wish?", "*Wants* is a state; \"runs\" is an action."]
        - ["The bike that he rides <belongs> to his cousin.", "Which verb is about possession?", "*Belongs* is a state; \"rides\" is an action."]
        - ["When you speak slowly, I <understand> you.", "Which verb happens in your head?", "*Understand* is a state; \"speak\" is an action."]
        - ["He cooks fish, but he <prefers> chicken.", "Which verb is about what he likes?", "*Prefers* is a state; \"cooks\" is an action."]
  - difficulty: 4
    prompt: "Complete.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Dad usually ___ to work, but today he ___.", "drives, is walking", "is driving, walks", "drive, is walking", "Find the habit and the exception.", "The habit is simple; today's action is continuous."]
        - ["I ___ for my keys now. I ___ them.", "am looking, need", "look, am needing", "am looking, am needing", "One verb is a state.", "\"Look for\" is an action now; *need* is a state."]
        - ["What ___? I'm a nurse.", "do you do", "are you doing", "does you do", "The answer gives a job.", "*What do you do?* asks about a job."]
        - ["Why ___ a coat today? It's hot!", "are you wearing", "do you wearing", "you are wear", "The coat is on now.", "A question about now: *are you wearing*."]
        - ["She ___ meat. She's a vegetarian.", "doesn't eat", "isn't eat", "don't eat", "This is always true for her.", "A permanent fact with she: *doesn't eat*."]
        - ["This soup ___ delicious.", "tastes", "is tasting", "taste", "Is the soup doing an action?", "Here *tastes* describes a state."]
  - difficulty: 5
    prompt: "Read and answer.\n{question}"
    passage: "Imane lives in Oujda and goes to school by bike. This month she is staying with her aunt in Rabat because she is training with the national junior team. She normally runs twice a week, but these days she is running every morning. She misses her friends."
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["Where is Imane's permanent home?", "in Oujda", "in Rabat", "at her aunt's", "Which verb is in the present simple?", "\"Lives\" is permanent; \"is staying\" is temporary."]
        - ["Why does the writer use \"is staying\"?", "The situation is temporary.", "The situation is finished.", "The situation is permanent.", "Look at the time expression before it.", "\"This month\" limits the stay."]
        - ["What is different these days?", "She runs more often.", "She runs less often.", "She cycles to training.", "Compare \"normally\" and \"these days\".", "Every morning is more than twice a week."]
        - ["Which sentence is true?", "She wants to see her friends.", "Her friends are training with her.", "Her aunt is visiting Oujda.", "Read the last sentence.", "To miss people is to feel sad because they are not with you."]
  - difficulty: 5
    prompt: "Choose the correct sentence.\n{question}"
    answer: "{answer}"
    distractors: ["{distractor}", "{otherDistractor}"]
    hint: "{clue}"
    explanation: "{reason}"
    table:
      columns: [question, answer, distractor, otherDistractor, clue, reason]
      rows:
        - ["You give your opinion.", "I think this film is great.", "I am thinking this film is great.", "I thinks this film is great.", "An opinion is a state.", "When it means \"believe\", *think* is simple."]
        - ["You talk about your family.", "I have two sisters.", "I am having two sisters.", "I has two sisters.", "Is this an action?", "For family and possessions, *have* is simple."]
        - ["Your brother is at the table now.", "He is having dinner.", "He having dinner.", "He is have dinner.", "Here the verb means \"eat\".", "When it is an action, have can be continuous."]
        - ["You ask about a new word.", "What does it mean?", "What is it meaning?", "What it means?", "This state verb needs an auxiliary in questions.", "*Mean* is a state verb, so the question uses *does*."]
