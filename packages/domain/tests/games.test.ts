import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import {
  computeGameScore,
  createEmptyProgress,
  dealGameRounds,
  type ExerciseFile,
  GAME_IDS,
  type GameSettings,
  getCorrectOption,
  getDefaultGameMode,
  isAnswerCorrect,
  isPersonalBest,
  type Item,
  LIMITS,
  listGameSkills,
} from '../src'
import { buildItem, buildSkillChain, createRandom } from './fixtures'

const SPRINT: GameSettings = { gameId: 'game-sprint', mode: 'challenge', grade: 3 }
const PAIRS: GameSettings = { ...SPRINT, gameId: 'game-pairs' }

function buildFile(items: Item[], skillId = 'skill'): ExerciseFile {
  const introduction = { explanation: { text: '' }, example: { text: '' } }
  return {
    formatVersion: 1,
    type: 'exercise',
    id: `${skillId}.fr`,
    skillId,
    language: 'fr',
    introduction,
    items,
    pictures: {},
  }
}

function buildNumberItems(count: number): Item[] {
  return Array.from({ length: count }, (_, index) =>
    buildItem(`number-${index}`, 1 + (index % 5), {
      kind: 'number',
      options: [],
      answer: [`${index % 20}.5`],
    }),
  )
}

function buildChoiceItem(id: string, optionTexts: string[]): Item {
  return buildItem(id, 1, { options: optionTexts.map((text) => ({ text })) })
}

function deal(settings: GameSettings, files: ExerciseFile[], seed = 1) {
  return dealGameRounds(settings, files, createEmptyProgress(), createRandom(seed))
}

describe('dealGameRounds', () => {
  test('every option is scored as the server would score it', () => {
    const choices = Array.from({ length: 20 }, (_, index) =>
      buildChoiceItem(`choice-${index}`, [`right ${index}`, 'b', 'c', 'd']),
    )
    fc.assert(
      fc.property(fc.constantFrom(...GAME_IDS), fc.nat(), (gameId, seed) => {
        const questions = deal(
          { ...SPRINT, gameId },
          [buildFile(buildNumberItems(70)), buildFile(choices, 'other')],
          seed,
        ).flat()
        expect(questions.length).toBeGreaterThan(0)
        expect(questions.length).toBeLessThanOrEqual(LIMITS.responsesPerAttempt)
        expect(new Set(questions.map(({ item }) => item.id)).size).toBe(questions.length)
        for (const { item, options } of questions) {
          expect(options.filter(({ isCorrect }) => isCorrect)).toHaveLength(1)
          for (const { answer, isCorrect } of options)
            expect(isAnswerCorrect(item, answer)).toBe(isCorrect)
        }
      }),
      { numRuns: 20 },
    )
  })

  test('a new skill is played at its easiest difficulties first', () => {
    const actual = deal({ ...SPRINT, mode: 'relaxed' }, [buildFile(buildNumberItems(40))]).flat()
    expect(Math.max(...actual.map(({ item }) => item.difficulty))).toBe(2)
  })

  test('a number is written with the decimal comma of its language', () => {
    const [question] = deal(SPRINT, [buildFile(buildNumberItems(10))]).flat()
    expect(getCorrectOption(question!).content.text).toMatch(/^\d,5$/)
  })

  test('items that need sound or a passage give no game', () => {
    const items = buildNumberItems(20).map((item, index) => ({
      ...item,
      ...(index % 2 ? { audioOnlyText: 'a' } : { passage: { text: 'a' } }),
    }))
    expect(deal(SPRINT, [buildFile(items)])).toEqual([])
  })

  test('a board never holds the same answer twice', () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        for (const board of deal(PAIRS, [buildFile(buildNumberItems(70))], seed)) {
          expect(
            new Set(board.map((question) => getCorrectOption(question).content.text)).size,
          ).toBe(4)
        }
      }),
      { numRuns: 20 },
    )
  })

  test('choices of one skill are not paired unless each answer is a known distractor of the others', () => {
    const items = ['cat', 'dog', 'cow', 'goat', 'camel'].map((answer) =>
      buildChoiceItem(`Which is a mammal, like the ${answer}?`, [answer, 'trout']),
    )
    expect(deal(PAIRS, [buildFile(items)])).toEqual([])
  })
})

test('the relaxed mode is the default in grades 0 and 1 only', () => {
  expect([0, 1, 2].map(getDefaultGameMode)).toEqual(['relaxed', 'relaxed', 'challenge'])
})

test('a missed pair adds five seconds to the time', () => {
  const responses = [true, false].map((isCorrect) => ({
    itemId: 'a',
    answer: ['0'],
    usedHint: false,
    isCorrect,
  }))
  expect(computeGameScore(PAIRS, responses, 20_100)).toBe(26)
})

test.each([
  [SPRINT, 0, undefined, false],
  [SPRINT, 5, 4, true],
  [SPRINT, 5, 5, false],
  [PAIRS, 90, undefined, true],
  [PAIRS, 40, 41, true],
  [PAIRS, 42, 41, false],
])('isPersonalBest(%o, %s, %s) is %s', (settings, score, bestScore, expected) => {
  expect(isPersonalBest(settings, score, bestScore)).toBe(expected)
})

test('games use only the open skills of the grade, and no Islamic education', () => {
  const skills = [
    ...buildSkillChain('mathematics', 2, 3),
    ...buildSkillChain('mathematics', 3, 3),
    ...buildSkillChain('islamic_education', 3, 3),
  ]
  const actual = listGameSkills(skills, createEmptyProgress(), 3).map(({ id }) => id)
  expect(actual).toEqual(['mathematics-3-1'])
})
