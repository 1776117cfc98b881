import { randomUUID } from 'node:crypto'

import { getBody, type Schemas } from '@fanous/api-client'
import {
  advanceLesson,
  answerItem,
  applyAttempt,
  createLesson,
  findPresentedItem,
  findSkillActivity,
  findSkillProgress,
  formatLocalTimestamp,
  getLocalDate,
  LIMITS,
  selectNextActivity,
  toScoredAttempt,
  type ExerciseFile,
  type Item,
  type Lesson,
  type LessonOptions,
  type Progress,
  type RandomSource,
} from '@fanous/domain'
import seedrandom from 'seedrandom'

import { type SeedApi, type TestChild } from './seedApi'

type Attempt = Schemas['Attempt']

const MINUTE_MS = 60_000
const DAY_MS = 24 * 60 * MINUTE_MS
const LESSON_DURATION_MS = 4 * MINUTE_MS

export interface HistoryOptions {
  /** Consecutive days to play. Default 1. */
  dayCount?: number
  /** How many days ago the last of them is. Default 0, today. */
  endDaysAgo?: number
  /** Default 1. */
  lessonsPerDay?: number
  /** Probability of a correct answer. Default 1. */
  accuracy?: number
  /** Probability of playing on a day. Below 1, the number of lessons a day varies too. Default 1. */
  attendance?: number
  /** Plays only this skill, instead of following `selectNextActivity`. */
  skillId?: string
  /** Limits `selectNextActivity` to these subjects. */
  subjectIds?: string[]
}

/** Returns a well-formed answer that is not the item's. */
export function createWrongAnswer(item: Item): string[] {
  if (item.kind === 'number') return [String(Math.trunc(Math.abs(Number(item.answer[0]))) + 1)]
  if (item.kind === 'order') return [...item.answer].reverse()
  const wrongIndex = item.options.findIndex((_, index) => !item.answer.includes(String(index)))
  return [String(Math.max(wrongIndex, 0))]
}

/** Plays one lesson through the app's own state machine. */
export function playLesson(
  exercise: ExerciseFile,
  settings: Pick<LessonOptions, 'grade' | 'startDifficulty'> & {
    accuracy: number
    finishedAt: Date
  },
  random: RandomSource,
): { lesson: Lesson; attempt: Attempt } {
  const { grade, startDifficulty, accuracy, finishedAt } = settings
  const source = { items: exercise.items, lastSeenAt: {}, random }
  const startedAt = formatLocalTimestamp(new Date(finishedAt.getTime() - LESSON_DURATION_MS))
  const identity = { attemptId: randomUUID(), activityId: exercise.id, skillId: exercise.skillId }
  let lesson = createLesson({ ...identity, startedAt, grade, startDifficulty }, source)
  for (let item; (item = findPresentedItem(lesson, exercise.items));) {
    const answer = random() < accuracy ? item.answer : createWrongAnswer(item)
    lesson = advanceLesson(answerItem(lesson, item, answer), source)
  }
  const attempt = {
    id: lesson.attemptId,
    activityId: exercise.id,
    startedAt,
    finishedAt: formatLocalTimestamp(finishedAt),
    difficultyServed: lesson.difficultyServed,
    responses: lesson.responses.map(({ itemId, answer, usedHint }) => ({
      itemId,
      answer,
      usedHint,
    })),
  }
  return { lesson, attempt }
}

/** Uploads `attempts` in batches, and rejects unless the server accepts every one. */
export async function submitAttempts(
  api: SeedApi,
  session: { token: string },
  attempts: Attempt[],
): Promise<void> {
  for (let start = 0; start < attempts.length; start += LIMITS.attemptsPerBatch) {
    const batch = attempts.slice(start, start + LIMITS.attemptsPerBatch)
    const body = { sentAt: new Date().toISOString(), attempts: batch }
    const { results } = await getBody(api.createClient(session).POST('/attempts/batch', { body }))
    const index = results.findIndex(({ status }) => status !== 'accepted')
    if (index >= 0) {
      throw new Error(`Attempt of ${batch[index]?.activityId}: ${JSON.stringify(results[index])}`)
    }
  }
}

/** Lessons of one day are a second apart, so that they share a local date at any time of day. */
function listFinishTimes(options: HistoryOptions, random: RandomSource): Date[] {
  const { dayCount = 1, endDaysAgo = 0, lessonsPerDay = 1, attendance = 1 } = options
  const now = Date.now()
  return Array.from({ length: dayCount }, (_, index) => endDaysAgo + dayCount - 1 - index)
    .filter(() => random() < attendance)
    .flatMap((daysAgo) => {
      const lessonCount = attendance < 1 ? Math.ceil(random() * lessonsPerDay) : lessonsPerDay
      return Array.from(
        { length: lessonCount },
        (_, index) => new Date(now - daysAgo * DAY_MS - (lessonCount - index) * 1000),
      )
    })
}

/** Plays lessons as the app would choose and adapt them, uploads them, and returns the progress. */
export async function playHistory(
  api: SeedApi,
  child: TestChild,
  options: HistoryOptions = {},
): Promise<Progress> {
  const [session, catalog] = await Promise.all([api.signInChild(child), api.getCatalog()])
  const { grade, contentLanguage } = session.profile
  const random = seedrandom(child.displayName)
  const subjects = catalog.subjects.filter(({ id }) => options.subjectIds?.includes(id) ?? true)
  const attempts: Attempt[] = []
  let progress: Progress = session.progress

  for (const finishedAt of listFinishTimes(options, random)) {
    const currentDate = getLocalDate(finishedAt)
    const skill = options.skillId
      ? catalog.skills.find(({ id }) => id === options.skillId)
      : selectNextActivity({ catalog: { ...catalog, subjects }, grade, progress, currentDate })
          ?.skill
    const choice = skill && findSkillActivity(catalog, skill, contentLanguage)
    if (!skill || !choice) {
      throw new Error(`The catalog has no exercise for ${options.skillId ?? `grade ${grade}`}`)
    }
    const startDifficulty = findSkillProgress(progress, skill.id)?.currentDifficulty ?? 1
    const { lesson, attempt } = playLesson(
      await api.getExercise(choice.activity.id),
      { grade, startDifficulty, accuracy: options.accuracy ?? 1, finishedAt },
      random,
    )
    progress = applyAttempt(progress, toScoredAttempt(lesson, attempt.finishedAt), catalog.badges)
    attempts.push(attempt)
  }
  await submitAttempts(api, session, attempts)
  return progress
}
