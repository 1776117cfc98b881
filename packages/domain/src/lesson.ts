/**
 * The lesson state machine. Every function is pure and the state is plain JSON, so that it can be
 * stored after each answer:
 *
 *     createLesson → question ─ answerItem → feedback ─ advanceLesson → question | finished
 */
import { canonicalizeAnswer, isAnswerCorrect } from './answers'
import { type Item, SKIP_TEST_ACTIVITY_ID } from './catalog'
import {
  adaptDifficulty,
  createDifficultyState,
  type DifficultyState,
  MAX_DIFFICULTY,
} from './difficulty'
import {
  createOptionOrder,
  getLessonItemCount,
  type ItemSource,
  selectItem,
  SKIP_TEST_ITEM_COUNT,
} from './itemSelection'
import type { ScoredAttempt } from './progress'

const LESSON_FORMAT_VERSION = 1
const SKIP_TEST_PASS_COUNT = 7

export interface LessonResponse {
  itemId: string
  answer: string[]
  usedHint: boolean
  isCorrect: boolean
}

export interface PresentedItem {
  itemId: string
  /** Option indexes in display order. */
  optionOrder: number[]
  /** A missed item that came back at the end, unscored. */
  isRetry: boolean
  usedHint: boolean
}

export interface LessonFeedback {
  answer: string[]
  isCorrect: boolean
  difficultyChange: 'rose' | 'fell' | null
}

export type LessonStep =
  | { phase: 'question'; presented: PresentedItem }
  | { phase: 'feedback'; presented: PresentedItem; feedback: LessonFeedback }
  | { phase: 'finished' }

export interface LessonIdentity {
  attemptId: string
  /** For a skip test, the locked skill that it opens. */
  skillId: string
  startedAt: string
}

export interface Lesson extends LessonIdentity {
  formatVersion: number
  /** A skip test keeps its difficulty and repeats no item. */
  kind: 'exercise' | 'skip_test'
  activityId: string
  /** The number of scored items. */
  itemCount: number
  difficultyServed: number
  difficultyState: DifficultyState
  /** First answers only. */
  responses: LessonResponse[]
  /** Missed items that have not come back yet. */
  retryItemIds: string[]
  /** Unlike the count in `difficultyState`, only a correct answer resets this one. */
  consecutiveIncorrectCount: number
  step: LessonStep
}

export interface LessonOptions extends LessonIdentity {
  activityId: string
  grade: number
  /** The skill's `currentDifficulty`, or 1 for a new skill. */
  startDifficulty: number
}

/** Returns a lesson with its first item presented. Check `hasEnoughItems` first. */
export function createLesson(options: LessonOptions, source: ItemSource): Lesson {
  const { grade, startDifficulty, ...identity } = options
  const itemCount = getLessonItemCount(grade)
  return startLesson({ ...identity, kind: 'exercise', itemCount }, startDifficulty, source)
}

/** `source.items` is the result of `selectSkipTestItems`. */
export function createSkipTest(identity: LessonIdentity, source: ItemSource): Lesson {
  const settings = { activityId: SKIP_TEST_ACTIVITY_ID, itemCount: SKIP_TEST_ITEM_COUNT }
  return startLesson({ ...identity, ...settings, kind: 'skip_test' }, MAX_DIFFICULTY, source)
}

function startLesson(
  settings: LessonIdentity & Pick<Lesson, 'kind' | 'activityId' | 'itemCount'>,
  startDifficulty: number,
  source: ItemSource,
): Lesson {
  const difficultyState = createDifficultyState(startDifficulty)
  const lesson: Lesson = {
    ...settings,
    formatVersion: LESSON_FORMAT_VERSION,
    difficultyServed: difficultyState.difficulty,
    difficultyState,
    responses: [],
    retryItemIds: [],
    consecutiveIncorrectCount: 0,
    step: { phase: 'finished' },
  }
  return presentNextItem(lesson, source)
}

export function markHintUsed(lesson: Lesson): Lesson {
  const { step } = lesson
  if (step.phase !== 'question') return lesson
  return { ...lesson, step: { ...step, presented: { ...step.presented, usedHint: true } } }
}

/** Ignores an empty `answer`, a second answer and an `item` that is not the presented one. */
export function answerItem(lesson: Lesson, item: Item, answer: readonly string[]): Lesson {
  const { step } = lesson
  if (step.phase !== 'question' || step.presented.itemId !== item.id || answer.length === 0) {
    return lesson
  }
  const { presented } = step
  const outcome = {
    answer: canonicalizeAnswer(item, answer),
    isCorrect: isAnswerCorrect(item, answer),
  }
  const isAdaptive = lesson.kind === 'exercise' && !presented.isRetry
  const difficultyState = isAdaptive
    ? adaptDifficulty(lesson.difficultyState, outcome.isCorrect)
    : lesson.difficultyState
  const difference = difficultyState.difficulty - lesson.difficultyState.difficulty
  const difficultyChange = difference === 0 ? null : difference > 0 ? 'rose' : 'fell'
  const response = { itemId: item.id, usedHint: presented.usedHint, ...outcome }
  return {
    ...lesson,
    difficultyState,
    responses: presented.isRetry ? lesson.responses : [...lesson.responses, response],
    retryItemIds:
      isAdaptive && !outcome.isCorrect ? [...lesson.retryItemIds, item.id] : lesson.retryItemIds,
    consecutiveIncorrectCount: outcome.isCorrect ? 0 : lesson.consecutiveIncorrectCount + 1,
    step: { phase: 'feedback', presented, feedback: { ...outcome, difficultyChange } },
  }
}

/** Leaves the feedback for the next item, then for each missed item, then finishes. */
export function advanceLesson(lesson: Lesson, source: ItemSource): Lesson {
  return lesson.step.phase === 'feedback' ? presentNextItem(lesson, source) : lesson
}

/** Moves a restored lesson past its presented item if `source` no longer has that item. */
export function resumeLesson(lesson: Lesson, source: ItemSource): Lesson {
  return lesson.step.phase === 'finished' || findPresentedItem(lesson, source.items)
    ? lesson
    : presentNextItem(lesson, source)
}

export function findPresentedItem({ step }: Lesson, items: readonly Item[]): Item | undefined {
  return step.phase === 'finished'
    ? undefined
    : items.find(({ id }) => id === step.presented.itemId)
}

function presentNextItem(lesson: Lesson, source: ItemSource): Lesson {
  const createQuestion = (item: Item, isRetry: boolean): LessonStep => {
    const optionOrder = createOptionOrder(item, source.random)
    return {
      phase: 'question',
      presented: { itemId: item.id, optionOrder, isRetry, usedHint: false },
    }
  }

  if (lesson.responses.length < lesson.itemCount) {
    const answeredIds = lesson.responses.map(({ itemId }) => itemId)
    const item = selectItem(source, lesson.difficultyState.difficulty, answeredIds)
    if (item) return { ...lesson, step: createQuestion(item, false) }
  }
  const [retryItem, ...laterItems] = lesson.retryItemIds.flatMap((itemId) =>
    source.items.filter(({ id }) => id === itemId),
  )
  return {
    ...lesson,
    retryItemIds: laterItems.map(({ id }) => id),
    step: retryItem ? createQuestion(retryItem, true) : { phase: 'finished' },
  }
}

export function countCorrectResponses(lesson: Lesson): number {
  return lesson.responses.filter(({ isCorrect }) => isCorrect).length
}

export function hasPassedSkipTest(lesson: Lesson): boolean {
  return countCorrectResponses(lesson) >= SKIP_TEST_PASS_COUNT
}

/** A skip test is scored as a game, so it earns points and changes no mastery. */
export function getLessonScoring(lesson: Lesson): Pick<ScoredAttempt, 'type' | 'skillId'> {
  return lesson.kind === 'exercise'
    ? { type: 'exercise', skillId: lesson.skillId }
    : { type: 'game' }
}

export function toScoredAttempt(lesson: Lesson, finishedAt: string): ScoredAttempt {
  return {
    id: lesson.attemptId,
    activityId: lesson.activityId,
    ...getLessonScoring(lesson),
    finishedAt,
    difficultyServed: lesson.difficultyServed,
    answerOutcomes: lesson.responses.map(({ isCorrect }) => isCorrect),
  }
}
