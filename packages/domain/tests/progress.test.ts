import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import {
  addActiveDate,
  addDays,
  applyAttempt,
  type BadgeRule,
  computeAverageMastery,
  createEmptyProgress,
  formatLocalTimestamp,
  getBadgeProgress,
  getLocalDate,
  listDatesUpTo,
  replayAttempts,
  type ScoredAttempt,
  shuffleValues,
  toMasteryPercent,
} from '../src'
import { buildLessonAttempts, createRandom } from './fixtures'

const BADGES: BadgeRule[] = [
  { key: 'points_200', criteria: { type: 'points', threshold: 200 } },
  { key: 'streak_3', criteria: { type: 'streak', threshold: 3 } },
]

const timestampArbitrary = fc
  .tuple(fc.nat(12 * 24), fc.integer({ min: -12, max: 14 }))
  .map(([hour, offsetHours]) =>
    formatLocalTimestamp(new Date(Date.UTC(2027, 0, 1, hour)), offsetHours * 60),
  )

const attemptsArbitrary: fc.Arbitrary<ScoredAttempt[]> = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    type: fc.constantFrom('exercise', 'story', 'game', 'coloring', 'calm'),
    activityId: fc.constantFrom('a', 'b'),
    skillId: fc.constantFrom('s1', 's2'),
    finishedAt: timestampArbitrary,
    difficultyServed: fc.integer({ min: 1, max: 5 }),
    answerOutcomes: fc.array(fc.boolean(), { minLength: 1, maxLength: 8 }),
  }),
  { selector: ({ id }) => id, maxLength: 40, size: 'max' },
)

describe('replayAttempts', () => {
  test('ignores the order of arrival and repeated attempts', () => {
    fc.assert(
      fc.property(attemptsArbitrary, fc.nat(), (attempts, seed) => {
        const actual = replayAttempts(
          shuffleValues([...attempts, ...attempts], createRandom(seed)),
          BADGES,
        )
        expect(actual).toEqual(replayAttempts(attempts, BADGES))
      }),
    )
  })

  test('derives both streaks from the set of local dates, whatever the UTC offsets', () => {
    fc.assert(
      fc.property(attemptsArbitrary, (attempts) => {
        const dates = [
          ...new Set(attempts.map(({ finishedAt }) => getLocalDate(finishedAt))),
        ].sort()
        let runLength = 0
        const runLengths = dates.map(
          (date) => (runLength = dates.includes(addDays(date, -1)) ? runLength + 1 : 1),
        )
        const expected = { currentStreak: runLength, longestStreak: Math.max(0, ...runLengths) }
        expect(replayAttempts(attempts, BADGES)).toMatchObject(expected)
      }),
    )
  })

  test('rewards each story once per local date', () => {
    fc.assert(
      fc.property(attemptsArbitrary, (attempts) => {
        const stories = attempts.map((attempt) => ({ ...attempt, type: 'story' as const }))
        const rewards = new Set(
          stories.map((story) => getLocalDate(story.finishedAt) + story.activityId),
        )
        expect(replayAttempts(stories, []).points).toBe(15 * rewards.size)
      }),
    )
  })

  test('skips the queued attempts that a snapshot already lists', () => {
    const attempts = buildLessonAttempts('s1', '2027-01-04', '11111111', 3)
    const snapshot = replayAttempts(attempts.slice(0, 2), BADGES)
    expect(replayAttempts(attempts, BADGES, snapshot)).toEqual(replayAttempts(attempts, BADGES))
  })
})

describe('applyAttempt', () => {
  const masteredProgress = replayAttempts(
    buildLessonAttempts('s1', '2027-01-04', '11111111', 5),
    [],
  )
  const applyLesson = (date: string, outcomes: string) =>
    applyAttempt(masteredProgress, buildLessonAttempts('s1', date, outcomes)[0]!, [])

  test('counts a review on a later date', () => {
    expect(applyLesson('2027-01-07', '11111111').skills[0]?.reviewCount).toBe(1)
  })

  test('does not count a review on the same date', () => {
    expect(applyLesson('2027-01-04', '11111111').skills[0]?.reviewCount).toBe(0)
  })

  test('does not count a failed review', () => {
    expect(applyLesson('2027-01-07', '00000000').skills[0]?.reviewCount).toBe(0)
  })
})

test('a streak grows past the 62 dates that are stored', () => {
  const actual = listDatesUpTo('2027-04-30', 100).reduce(addActiveDate, createEmptyProgress())
  expect(actual.currentStreak).toBe(100)
  expect(actual.activeDates).toHaveLength(62)
})

test('a locked badge reports the progress towards it', () => {
  const progress = replayAttempts(buildLessonAttempts('s1', '2027-01-04', '11111111'), BADGES)
  expect(getBadgeProgress(progress, BADGES[0]!)).toEqual({
    value: 100,
    threshold: 200,
    earnedAt: null,
  })
})

test('an average weights each skill by its attempts, up to 5', () => {
  expect(
    computeAverageMastery([
      { mastery: 0.9, attempts: 20 },
      { mastery: 0.3, attempts: 1 },
    ]),
  ).toBeCloseTo(0.8)
})

test('the average of no attempted skill is null', () => {
  expect(computeAverageMastery([])).toBeNull()
})

test.each([
  [0.7999, 79],
  [0.57, 57],
  [1, 100],
])('mastery %f is shown as %i percent', (mastery, expected) => {
  expect(toMasteryPercent(mastery)).toBe(expected)
})

test('a local timestamp keeps its instant at any UTC offset', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 4e12 }),
      fc.integer({ min: -720, max: 840 }),
      (time, offsetMinutes) => {
        expect(Date.parse(formatLocalTimestamp(new Date(time), offsetMinutes))).toBe(time)
      },
    ),
  )
})
