import { expect, test } from 'vitest'

import { GRADE_SKILL_COUNT, LEARNER_PROFILES, simulateLearner } from './simulation'

test.each(LEARNER_PROFILES)(
  'a simulated $name learner masters every skill of the grade',
  (profile) => {
    for (const seed of [1, 2, 3]) {
      expect(simulateLearner(profile, seed).lessonsToMastery).toHaveLength(GRADE_SKILL_COUNT)
    }
  },
)

test('a simulated learner who only guesses is always offered a lesson', () => {
  const profile = { name: 'guessing', initialAbility: -20, abilityGainPerAnswer: 0 }
  expect(simulateLearner(profile, 1, 300).lessonCount).toBe(300)
})
