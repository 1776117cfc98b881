/** Prints the figures of the simulation in docs/learning-rules.md. */
import { GRADE_SKILL_COUNT, LEARNER_PROFILES, simulateLearner } from './simulation'

const LEARNER_COUNT = 50

const computeMean = (values: number[]): number => values.reduce((a, b) => a + b) / values.length

const rows = LEARNER_PROFILES.map((profile) => {
  const results = Array.from({ length: LEARNER_COUNT }, (_, seed) => simulateLearner(profile, seed))
  const lessonCounts = results.flatMap((result) => result.lessonsToMastery).sort((a, b) => a - b)
  return {
    learner: profile.name,
    correctPercent: Math.round(100 * computeMean(results.map((result) => result.successRate))),
    medianLessons: lessonCounts[Math.floor(lessonCounts.length * 0.5)],
    p90Lessons: lessonCounts[Math.floor(lessonCounts.length * 0.9)],
    supportPercent: Math.round(
      (100 * computeMean(results.map((result) => result.supportSkillCount))) / GRADE_SKILL_COUNT,
    ),
    masteredPercent: (100 * lessonCounts.length) / (LEARNER_COUNT * GRADE_SKILL_COUNT),
  }
})
console.table(rows)
