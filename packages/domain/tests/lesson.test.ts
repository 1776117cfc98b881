import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import {
  advanceLesson,
  answerItem,
  computeFinalDifficulty,
  createLesson,
  createOptionOrder,
  createSkipTest,
  findPresentedItem,
  hasEnoughItems,
  hasPassedSkipTest,
  isAnswerCorrect,
  type Item,
  type ItemSource,
  type Lesson,
  listPlayableItems,
  markHintUsed,
  resumeLesson,
  selectItem,
  selectSkipTestItems,
  toScoredAttempt,
} from '../src'
import { buildItem, buildItemPool, createRandom, parseOutcomes } from './fixtures'

const IDENTITY = { attemptId: 'attempt', skillId: 'skill', startedAt: '2027-01-04T10:00:00+01:00' }

function createSource(items: Item[] = buildItemPool(), seed = 1): ItemSource {
  return { items, lastSeenAt: {}, random: createRandom(seed) }
}

function startLesson(source: ItemSource, startDifficulty = 2, grade = 2): Lesson {
  return createLesson({ ...IDENTITY, activityId: 'skill.fr', grade, startDifficulty }, source)
}

/** Answers one item per outcome and stops on the last feedback. The state goes through JSON. */
function playOutcomes(lesson: Lesson, source: ItemSource, outcomes: boolean[]): Lesson {
  return outcomes.reduce((previous, isCorrect) => {
    const current = advanceLesson(JSON.parse(JSON.stringify(previous)), source)
    return answerItem(current, findPresentedItem(current, source.items)!, [isCorrect ? '0' : '1'])
  }, lesson)
}

describe('a lesson', () => {
  const source = createSource()

  test.each([
    { outcomes: '111', difficultyChange: 'rose', expectedDifficulty: 3 },
    { outcomes: '00', difficultyChange: 'fell', expectedDifficulty: 1 },
  ])(
    'at difficulty 2 serves $expectedDifficulty after $outcomes',
    ({ outcomes, difficultyChange, expectedDifficulty }) => {
      const lesson = playOutcomes(startLesson(source), source, parseOutcomes(outcomes))
      expect(lesson.step).toMatchObject({ feedback: { difficultyChange } })
      expect(findPresentedItem(advanceLesson(lesson, source), source.items)?.difficulty).toBe(
        expectedDifficulty,
      )
    },
  )

  test('keeps counting incorrect answers after the difficulty falls', () => {
    expect(
      playOutcomes(startLesson(source), source, parseOutcomes('1000')).consecutiveIncorrectCount,
    ).toBe(3)
  })

  test('has 6 items in grade 1', () => {
    expect(startLesson(source, 1, 1).itemCount).toBe(6)
  })

  test('scores only the first answer to an item', () => {
    const answered = playOutcomes(startLesson(source), source, [false])
    expect(answerItem(answered, findPresentedItem(answered, source.items)!, ['0'])).toBe(answered)
  })

  test('records a hint without changing the score', () => {
    const lesson = playOutcomes(markHintUsed(startLesson(source)), source, [true])
    expect(lesson.responses).toMatchObject([{ usedHint: true, isCorrect: true }])
  })

  test('resumes with another item when the presented one was retired', () => {
    const lesson = startLesson(source)
    const items = source.items.filter((item) => item !== findPresentedItem(lesson, source.items))
    expect(findPresentedItem(resumeLesson(lesson, createSource(items)), items)).toBeDefined()
  })

  test('serves distinct items, repeats each missed one once, and ends as a replay would', () => {
    const outcomesArbitrary = fc.array(fc.boolean(), { minLength: 8, maxLength: 8 })
    fc.assert(
      fc.property(
        outcomesArbitrary,
        fc.integer({ min: 1, max: 5 }),
        fc.nat(),
        (outcomes, startDifficulty, seed) => {
          const smallSource = createSource(buildItemPool('item', 2), seed)
          const retryOutcomes = outcomes.filter((isCorrect) => !isCorrect)
          const played = playOutcomes(startLesson(smallSource, startDifficulty), smallSource, [
            ...outcomes,
            ...retryOutcomes,
          ])
          const lesson = advanceLesson(played, smallSource)
          expect(lesson.step.phase).toBe('finished')
          expect(new Set(lesson.responses.map(({ itemId }) => itemId)).size).toBe(8)
          expect(toScoredAttempt(lesson, IDENTITY.startedAt).answerOutcomes).toEqual(outcomes)
          expect(lesson.difficultyState.difficulty).toBe(
            computeFinalDifficulty(startDifficulty, outcomes),
          )
        },
      ),
    )
  })
})

describe('item selection', () => {
  test('prefers the least recently seen item', () => {
    const source = createSource([buildItem('a', 2), buildItem('b', 2), buildItem('c', 3)])
    expect(selectItem({ ...source, lastSeenAt: { a: 20, b: 10 } }, 2, [])?.id).toBe('b')
  })

  test('takes the nearest difficulty when one is exhausted', () => {
    const source = createSource([buildItem('a', 1), buildItem('b', 4), buildItem('c', 5)])
    expect(selectItem(source, 5, ['c'])?.id).toBe('b')
  })

  test('never starts an order item solved', () => {
    const item = buildItem('a', 1, { kind: 'order', answer: ['2', '0', '1'] })
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const actual = createOptionOrder(item, createRandom(seed)).map(String)
        expect(actual).not.toEqual(item.answer)
        expect(actual.sort()).toEqual(['0', '1', '2'])
      }),
    )
  })

  test('reports too few items when most need sound and there is none', () => {
    const items = buildItemPool().map((item, index) =>
      index < 7 ? item : { ...item, audioOnlyText: 'ba' },
    )
    expect(hasEnoughItems(listPlayableItems(items, true), 2)).toBe(true)
    expect(hasEnoughItems(listPlayableItems(items, false), 2)).toBe(false)
  })

  test('accepts tapped words in any order', () => {
    expect(isAnswerCorrect({ kind: 'tapword', answer: ['2', '10'] }, ['10', '2'])).toBe(true)
  })
})

describe('the skip test', () => {
  const items = selectSkipTestItems(
    [buildItemPool('first'), buildItemPool('second')],
    createRandom(1),
  )!

  test('draws difficulty 5 evenly from the earlier skills', () => {
    expect(items.map(({ difficulty }) => difficulty)).toEqual(Array(8).fill(5))
    expect(items.filter(({ id }) => id.startsWith('first'))).toHaveLength(4)
  })

  test('is not offered with fewer than 8 items', () => {
    expect(selectSkipTestItems([buildItemPool('first', 7)], createRandom(1))).toBeNull()
  })

  test.each([
    ['11101111', true],
    ['00111111', false],
  ])('with outcomes %s passes: %s', (outcomes, expected) => {
    const source = createSource(items)
    const lesson = advanceLesson(
      playOutcomes(createSkipTest(IDENTITY, source), source, parseOutcomes(outcomes)),
      source,
    )
    expect(lesson.step.phase).toBe('finished')
    expect(hasPassedSkipTest(lesson)).toBe(expected)
  })
})
