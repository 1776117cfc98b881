import { type BadgeRule, listUnawardedBadges } from './badges'
import type { ActivityType } from './catalog'
import { addDays, getLocalDate } from './dates'
import { computeFinalDifficulty } from './difficulty'
import { computeMastery, findSkillProgress, isMastered, type SkillProgress } from './mastery'
import { addActiveDate, type StreakState } from './streak'

export const POINTS_PER_CORRECT_ITEM = 10
const POINTS_PER_FINISH = 20
/** Awarded once per story or template per local date. */
const DAILY_REWARD_POINTS: Partial<Record<ActivityType, number>> = { story: 15, coloring: 5 }

/** UTC offsets span 26 hours, so a later attempt's local date is at most 2 days earlier. */
const DAILY_REWARD_RETENTION_DAYS = 2
const RECENT_ATTEMPT_COUNT = 200
const RECENT_LESSON_COUNT = 10

/** A child's progress, as the API returns it. It holds everything that `applyAttempt` reads. */
export interface Progress extends StreakState {
  points: number
  lastFinishedAt: string | null
  skills: SkillProgress[]
  badges: { key: string; earnedAt: string }[]
  storyIds: string[]
  /** `rewardKey` is the story id, or else the activity id. */
  dailyRewards: { date: string; rewardKey: string }[]
  recentAttemptIds: string[]
  /** The last 10 exercises, oldest first. A review is a lesson in an already mastered skill. */
  recentLessons: { skillId: string; date: string; isReview: boolean }[]
}

export interface ScoredAttempt {
  id: string
  type: ActivityType
  activityId: string
  skillId?: string
  storyId?: string
  /** Timestamp with the device's UTC offset; its date part is the local date. */
  finishedAt: string
  difficultyServed: number
  /** Whether the first answer to each item was correct, in the order of play. */
  answerOutcomes: boolean[]
}

export function createEmptyProgress(): Progress {
  return {
    points: 0,
    currentStreak: 0,
    longestStreak: 0,
    lastActiveDate: null,
    lastFinishedAt: null,
    skills: [],
    badges: [],
    storyIds: [],
    activeDates: [],
    dailyRewards: [],
    recentAttemptIds: [],
    recentLessons: [],
  }
}

/** Returns the progress after `attempt`. An id in `recentAttemptIds` changes nothing. */
export function applyAttempt(
  progress: Progress,
  attempt: ScoredAttempt,
  badges: readonly BadgeRule[],
): Progress {
  if (progress.recentAttemptIds.includes(attempt.id)) return progress
  const { finishedAt } = attempt
  const isLatest =
    progress.lastFinishedAt === null ||
    Date.parse(finishedAt) >= Date.parse(progress.lastFinishedAt)
  const updated: Progress = {
    ...progress,
    ...addActiveDate(progress, getLocalDate(finishedAt)),
    ...applyLesson(progress, attempt),
    ...applyDailyReward(progress, attempt),
    points: progress.points + computePoints(progress, attempt),
    lastFinishedAt: isLatest ? finishedAt : progress.lastFinishedAt,
    recentAttemptIds: [...progress.recentAttemptIds, attempt.id].slice(-RECENT_ATTEMPT_COUNT),
  }
  const awarded = listUnawardedBadges(updated, badges)
  return {
    ...updated,
    badges: [...updated.badges, ...awarded.map(({ key }) => ({ key, earnedAt: finishedAt }))],
  }
}

/**
 * Applies `attempts` in the order of the instant of `finishedAt`, then of id. Of attempts with the
 * same id, the first in the array counts.
 */
export function replayAttempts(
  attempts: readonly ScoredAttempt[],
  badges: readonly BadgeRule[],
  initialProgress: Progress = createEmptyProgress(),
): Progress {
  const seenIds = new Set(initialProgress.recentAttemptIds)
  return attempts
    .filter(({ id }) => !seenIds.has(id) && seenIds.add(id))
    .sort((a, b) => Date.parse(a.finishedAt) - Date.parse(b.finishedAt) || (a.id < b.id ? -1 : 1))
    .reduce((progress, attempt) => applyAttempt(progress, attempt, badges), initialProgress)
}

/** Returns the points that `attempt` adds to `progress`. */
function computePoints(progress: Progress, attempt: ScoredAttempt): number {
  if (attempt.type === 'exercise' || attempt.type === 'game') {
    return countCorrect(attempt) * POINTS_PER_CORRECT_ITEM + POINTS_PER_FINISH
  }
  return hasDailyReward(progress, attempt) ? 0 : (DAILY_REWARD_POINTS[attempt.type] ?? 0)
}

function countCorrect(attempt: ScoredAttempt): number {
  return attempt.answerOutcomes.filter(Boolean).length
}

function createDailyReward(attempt: ScoredAttempt): Progress['dailyRewards'][number] {
  return {
    date: getLocalDate(attempt.finishedAt),
    rewardKey: attempt.storyId ?? attempt.activityId,
  }
}

function hasDailyReward(progress: Progress, attempt: ScoredAttempt): boolean {
  const { date, rewardKey } = createDailyReward(attempt)
  return progress.dailyRewards.some((held) => held.date === date && held.rewardKey === rewardKey)
}

function applyDailyReward(progress: Progress, attempt: ScoredAttempt): Partial<Progress> {
  if (!DAILY_REWARD_POINTS[attempt.type] || hasDailyReward(progress, attempt)) return {}
  const reward = createDailyReward(attempt)
  const oldestDate = addDays(reward.date, -DAILY_REWARD_RETENTION_DAYS)
  const isNewStory = attempt.type === 'story' && !progress.storyIds.includes(reward.rewardKey)
  return {
    dailyRewards: [...progress.dailyRewards.filter(({ date }) => date >= oldestDate), reward],
    storyIds: isNewStory ? [...progress.storyIds, reward.rewardKey] : progress.storyIds,
  }
}

function applyLesson(progress: Progress, attempt: ScoredAttempt): Partial<Progress> {
  const { skillId, answerOutcomes } = attempt
  if (attempt.type !== 'exercise' || !skillId || answerOutcomes.length === 0) return {}

  const date = getLocalDate(attempt.finishedAt)
  const previous = findSkillProgress(progress, skillId)
  const isReview = isMastered(previous)
  const isLaterDate = !previous || date > previous.lastPracticedDate
  const score = {
    mastery: computeMastery(previous?.mastery ?? 0, countCorrect(attempt), answerOutcomes.length),
    attempts: (previous?.attempts ?? 0) + 1,
  }
  const reviewCount = (previous?.reviewCount ?? 0) + (isReview && isLaterDate ? 1 : 0)
  const updated: SkillProgress = {
    skillId,
    ...score,
    peakMastery: Math.max(previous?.peakMastery ?? 0, score.mastery),
    currentDifficulty: computeFinalDifficulty(attempt.difficultyServed, answerOutcomes),
    lastPracticedDate: isLaterDate ? date : previous.lastPracticedDate,
    reviewCount: isMastered(score) ? reviewCount : 0,
  }
  return {
    skills: previous
      ? progress.skills.map((row) => (row === previous ? updated : row))
      : [...progress.skills, updated],
    recentLessons: [...progress.recentLessons, { skillId, date, isReview }].slice(
      -RECENT_LESSON_COUNT,
    ),
  }
}
