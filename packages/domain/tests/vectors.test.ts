import { readFileSync } from 'node:fs'

import { describe, expect, test } from 'vitest'

import {
  type BadgeRule,
  computeFinalDifficulty,
  computeMastery,
  findSkillProgress,
  getDisplayedStreak,
  getSkillStatus,
  isMastered,
  MASTERY_SCALE,
  needsSupport,
  parseNumberAnswer,
  parseRoster,
  replayAttempts,
  type ScoredAttempt,
} from '../src'
import { parseOutcomes } from './fixtures'

/** The Go tests read the same files. */
function readVectors<Case, Shared = object>(
  name: string,
): Shared & { cases: (Case & { name: string })[] } {
  const url = new URL(`../../../server/testdata/vectors/${name}.json`, import.meta.url)
  return JSON.parse(readFileSync(url, 'utf8'))
}

describe('difficulty.json', () => {
  const { cases } = readVectors<{
    startDifficulty: number
    answerOutcomes: string
    expectedDifficulties: number[]
  }>('difficulty')

  test.each(cases)('$name', ({ startDifficulty, answerOutcomes, expectedDifficulties }) => {
    const outcomes = parseOutcomes(answerOutcomes)
    const actual = Array.from({ length: outcomes.length + 1 }, (_, answerCount) =>
      computeFinalDifficulty(startDifficulty, outcomes.slice(0, answerCount)),
    )
    expect(actual).toEqual(expectedDifficulties)
  })
})

describe('mastery.json', () => {
  const { cases } = readVectors<{
    mastery: number
    attempts: number
    correct: number
    total: number
    expectedMastery: number
    expectedMastered: boolean
  }>('mastery')

  test.each(cases)('$name', (vector) => {
    const actual = computeMastery(vector.mastery / MASTERY_SCALE, vector.correct, vector.total)
    expect(actual).toBe(vector.expectedMastery / MASTERY_SCALE)
    expect(isMastered({ mastery: actual, attempts: vector.attempts + 1 })).toBe(
      vector.expectedMastered,
    )
  })
})

describe('progress.json', () => {
  type VectorAttempt = Omit<ScoredAttempt, 'answerOutcomes'> & { answerOutcomes?: string }
  const { cases, skills, badges } = readVectors<
    { currentDate: string; attempts: VectorAttempt[]; expected: unknown },
    { skills: { id: string; prerequisiteIds: string[] }[]; badges: BadgeRule[] }
  >('progress')

  test.each(cases)('$name', ({ currentDate, attempts, expected }) => {
    const progress = replayAttempts(
      attempts.map((attempt) => ({
        ...attempt,
        answerOutcomes: parseOutcomes(attempt.answerOutcomes),
      })),
      badges,
    )
    const skillEntries = skills.map((skill) => {
      const row = findSkillProgress(progress, skill.id)
      const summary = {
        mastery: Math.round((row?.mastery ?? 0) * MASTERY_SCALE),
        peakMastery: Math.round((row?.peakMastery ?? 0) * MASTERY_SCALE),
        attempts: row?.attempts ?? 0,
        currentDifficulty: row?.currentDifficulty ?? 1,
        status: getSkillStatus(progress, skill),
        needsSupport: needsSupport(row),
      }
      return [skill.id, summary]
    })
    const actual = {
      points: progress.points,
      currentStreak: progress.currentStreak,
      longestStreak: progress.longestStreak,
      displayedStreak: getDisplayedStreak(progress, currentDate),
      lastActiveDate: progress.lastActiveDate,
      badgeKeys: progress.badges.map(({ key }) => key).sort(),
      skills: Object.fromEntries(skillEntries),
    }
    expect(actual).toEqual(expected)
  })
})

describe('number-answer.json', () => {
  const { cases } = readVectors<{ text: string; expectedValue: string | null }>('number-answer')

  test.each(cases)('$name', ({ text, expectedValue }) => {
    expect(parseNumberAnswer(text)).toBe(expectedValue)
  })
})

describe('roster.json', () => {
  const { cases } = readVectors<{
    text: string
    expectedNames: string[]
    expectedDuplicateIndexes: number[]
    expectedTooLongIndexes: number[]
  }>('roster')

  test.each(cases)('$name', (vector) => {
    expect(parseRoster(vector.text)).toEqual({
      names: vector.expectedNames,
      duplicateIndexes: vector.expectedDuplicateIndexes,
      tooLongIndexes: vector.expectedTooLongIndexes,
    })
  })
})
