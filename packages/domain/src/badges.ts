import type { Badge, BadgeCriteriaType } from './catalog'
import { isMastered } from './mastery'
import type { Progress } from './progress'

export type BadgeRule = Pick<Badge, 'key' | 'criteria'>

export interface BadgeProgress {
  /** At most `threshold`, and equal to it once earned. */
  value: number
  threshold: number
  earnedAt: string | null
}

const CRITERIA_VALUES: Record<BadgeCriteriaType, (progress: Progress) => number> = {
  points: (progress) => progress.points,
  streak: (progress) => progress.longestStreak,
  mastered_skills: (progress) => progress.skills.filter(isMastered).length,
  stories_read: (progress) => progress.storyIds.length,
}

export function getBadgeProgress(progress: Progress, badge: BadgeRule): BadgeProgress {
  const { type, threshold } = badge.criteria
  const earnedAt = progress.badges.find(({ key }) => key === badge.key)?.earnedAt ?? null
  const value = earnedAt ? threshold : Math.min(CRITERIA_VALUES[type](progress), threshold)
  return { value, threshold, earnedAt }
}

/** Returns the badges whose criteria `progress` meets and that it does not hold yet. */
export function listUnawardedBadges(progress: Progress, badges: readonly BadgeRule[]): BadgeRule[] {
  return badges.filter((badge) => {
    const { value, threshold, earnedAt } = getBadgeProgress(progress, badge)
    return earnedAt === null && value >= threshold
  })
}
