import {
  findSkillProgress,
  getSkillStatus,
  isMastered,
  type Lesson,
  type LessonFeedback,
  type Skill,
} from '@fanous/domain'

import type { FeedbackEvent } from '@/components/composites/item/FeedbackPanel'
import type { AttemptOutcome } from '@/hooks/useRecordAttempt'
import type { GuideEvent } from '@/i18n/guideLines'

const STREAK_MILESTONES = [3, 7, 14, 30, 50, 100, 200, 365]
const INCORRECT_COUNT_FOR_EXAMPLE = 2

export function selectFeedbackEvent({
  isCorrect,
  difficultyChange,
}: LessonFeedback): FeedbackEvent {
  if (isCorrect) return difficultyChange === 'rose' ? 'levelUp' : 'correct'
  return difficultyChange === 'fell' ? 'levelDown' : 'incorrect'
}

/** The guide steps in with the worked example at every second incorrect answer in a row. */
export function needsWorkedExample({ consecutiveIncorrectCount }: Lesson): boolean {
  return (
    consecutiveIncorrectCount > 0 && consecutiveIncorrectCount % INCORRECT_COUNT_FOR_EXAMPLE === 0
  )
}

/** Counts the missed items too, since they come back, so the bar is full only at the end. */
export function computeCompletion({ responses, itemCount, retryItemIds, step }: Lesson): number {
  if (step.phase === 'finished') return 1
  const pendingRetryCount =
    retryItemIds.length + (step.phase === 'question' && step.presented.isRetry ? 1 : 0)
  return (responses.length - pendingRetryCount / 2) / itemCount
}

export function selectSummaryEvent(
  { previousProgress, progress }: AttemptOutcome,
  skillId: string,
): GuideEvent {
  const wasMastered = isMastered(findSkillProgress(previousProgress, skillId))
  if (!wasMastered && isMastered(findSkillProgress(progress, skillId))) return 'mastery'
  const isFirstOfDay = progress.lastActiveDate !== previousProgress.lastActiveDate
  return isFirstOfDay && STREAK_MILESTONES.includes(progress.currentStreak)
    ? 'streakMilestone'
    : 'finish'
}

export function findOpenedSkill(
  { previousProgress, progress }: AttemptOutcome,
  skills: Skill[],
): Skill | undefined {
  return skills.find(
    (skill) =>
      getSkillStatus(previousProgress, skill) === 'locked' &&
      getSkillStatus(progress, skill) === 'available',
  )
}
