import type { Skill } from './catalog'

/** Mastery is exposed as 0-1 and computed in integer units, so that TypeScript and Go agree. */
export const MASTERY_SCALE = 10_000
export const MASTERED_THRESHOLD = 0.8
export const UNLOCK_THRESHOLD = 0.6
const SUPPORT_THRESHOLD = 0.5
const MASTERED_MIN_ATTEMPTS = 3
const SUPPORT_MIN_ATTEMPTS = 6
const MAX_AVERAGE_WEIGHT = 5

export interface SkillScore {
  mastery: number
  attempts: number
}

export interface SkillProgress extends SkillScore {
  skillId: string
  peakMastery: number
  currentDifficulty: number
  lastPracticedDate: string
  /** Consecutive reviews, each on a later date, that kept the skill mastered. 0 if not mastered. */
  reviewCount: number
}

export type SkillStatus = 'locked' | 'available' | 'in_progress' | 'mastered'

/** Any holder of skill rows, such as `Progress`. A skill has a row once it has been attempted. */
interface SkillRows {
  skills: SkillProgress[]
}

/** Returns `0.7 × mastery + 0.3 × correctCount / totalCount`, rounded half up to 1/10,000. */
export function computeMastery(mastery: number, correctCount: number, totalCount: number): number {
  const previousUnits = Math.round(mastery * MASTERY_SCALE)
  const numerator = 7 * previousUnits * totalCount + 3 * MASTERY_SCALE * correctCount
  const denominator = 10 * totalCount
  return Math.floor((numerator + denominator / 2) / denominator) / MASTERY_SCALE
}

export function isMastered(score: SkillScore | undefined): boolean {
  return !!score && score.mastery >= MASTERED_THRESHOLD && score.attempts >= MASTERED_MIN_ATTEMPTS
}

export function needsSupport(score: SkillScore | undefined): boolean {
  return !!score && score.mastery < SUPPORT_THRESHOLD && score.attempts >= SUPPORT_MIN_ATTEMPTS
}

export function findSkillProgress(progress: SkillRows, skillId: string): SkillProgress | undefined {
  return progress.skills.find((row) => row.skillId === skillId)
}

/** Prerequisites are judged by their peak mastery, so an open skill never locks again. */
export function getSkillStatus(
  progress: SkillRows,
  skill: Pick<Skill, 'id' | 'prerequisiteIds'>,
): SkillStatus {
  const skillProgress = findSkillProgress(progress, skill.id)
  if (skillProgress) return isMastered(skillProgress) ? 'mastered' : 'in_progress'
  const isUnlocked = skill.prerequisiteIds.every(
    (id) => (findSkillProgress(progress, id)?.peakMastery ?? 0) >= UNLOCK_THRESHOLD,
  )
  return isUnlocked ? 'available' : 'locked'
}

/** Weights each score by its attempts, up to 5. Returns null when nothing was attempted. */
export function computeAverageMastery(scores: readonly SkillScore[]): number | null {
  let weightedSum = 0
  let totalWeight = 0
  for (const { mastery, attempts } of scores) {
    const weight = Math.min(attempts, MAX_AVERAGE_WEIGHT)
    weightedSum += mastery * weight
    totalWeight += weight
  }
  return totalWeight === 0 ? null : weightedSum / totalWeight
}

export interface MasterySummary {
  averageMastery: number | null
  masteredCount: number
  skillCount: number
}

/** Summarizes the progress on `skills`, such as one subject in one grade. */
export function summarizeMastery(
  progress: SkillRows,
  skills: readonly Pick<Skill, 'id'>[],
): MasterySummary {
  const skillIds = new Set(skills.map((skill) => skill.id))
  const rows = progress.skills.filter((row) => skillIds.has(row.skillId))
  return {
    averageMastery: computeAverageMastery(rows),
    masteredCount: rows.filter(isMastered).length,
    skillCount: skillIds.size,
  }
}

/** Rounds down, so that 0.7999 is never shown as the 80% that means mastered. */
export function toMasteryPercent(mastery: number): number {
  return Math.floor(Math.round(mastery * MASTERY_SCALE) / 100)
}
