import type { CatalogIndex, Skill } from './catalog'
import { compareStrings } from './collections'
import { listSkills, listSubjectsForGrade } from './curriculum'
import { countDaysBetween } from './dates'
import {
  findSkillProgress,
  getSkillStatus,
  isMastered,
  needsSupport,
  type SkillProgress,
  UNLOCK_THRESHOLD,
} from './mastery'
import type { Progress } from './progress'

/** Days until a mastered skill is due, by its `reviewCount`. The last interval repeats. */
const REVIEW_INTERVAL_DAYS = [3, 7, 21]
const LESSONS_BETWEEN_REVIEWS = 2

export type NextActivityReason = 'resume' | 'assignment' | 'remedial' | 'review' | 'next_skill'

export interface NextActivity {
  skill: Skill
  reason: NextActivityReason
}

export interface NextActivityInput {
  catalog: Pick<CatalogIndex, 'subjects' | 'skills'>
  grade: number
  progress: Progress
  currentDate: string
  unfinishedSkillId?: string
  /** The child's open assignments. The earliest due date comes first, then the array's order. */
  assignments?: readonly { skillId: string; dueDate?: string | null }[]
  /** False for a skill that cannot start now, such as one not downloaded while offline. */
  isPlayable?: (skill: Skill) => boolean
}

type SelectionInput = Required<Omit<NextActivityInput, 'unfinishedSkillId' | 'assignments'>>

/** Chooses the lesson that the home screen offers. Returns null when no open skill is playable. */
export function selectNextActivity(input: NextActivityInput): NextActivity | null {
  const selection = { ...input, isPlayable: input.isPlayable ?? (() => true) }
  const offerFirst = (reason: NextActivityReason, skillIds: string[]): NextActivity | null => {
    const skill = skillIds
      .map((skillId) => findSkill(selection, skillId))
      .find((candidate) => candidate && selection.isPlayable(candidate))
    return skill ? { skill, reason } : null
  }
  const assignedSkillIds = [...(input.assignments ?? [])]
    .sort((a, b) => compareStrings(a.dueDate ?? '9999', b.dueDate ?? '9999'))
    .map(({ skillId }) => skillId)

  return (
    offerFirst('resume', input.unfinishedSkillId ? [input.unfinishedSkillId] : []) ??
    offerFirst('assignment', assignedSkillIds) ??
    offerFirst('remedial', listRemedialSkillIds(selection)) ??
    offerFirst('review', listDueReviewSkillIds(selection)) ??
    selectInLeastRecentSubject(selection)
  )
}

function findSkill({ catalog }: SelectionInput, skillId: string): Skill | undefined {
  return catalog.skills.find(({ id }) => id === skillId)
}

function listRemedialSkillIds(input: SelectionInput): string[] {
  const { progress, currentDate } = input
  const remedialSkills = progress.skills
    .filter(needsSupport)
    .sort((a, b) => a.mastery - b.mastery)
    .flatMap(({ skillId }) => findSkill(input, skillId)?.remedialSkillId ?? [])
    .map((skillId) => ({ skillId, row: findSkillProgress(progress, skillId) }))
  if (remedialSkills.some(({ row }) => row?.lastPracticedDate === currentDate)) return []
  return remedialSkills
    .filter(({ row }) => (row?.mastery ?? 0) < UNLOCK_THRESHOLD)
    .map(({ skillId }) => skillId)
}

/** Returns the most overdue skill first. */
function listDueReviewSkillIds({ progress, currentDate }: SelectionInput): string[] {
  if (progress.recentLessons.slice(-LESSONS_BETWEEN_REVIEWS).some(({ isReview }) => isReview)) {
    return []
  }
  const countOverdueDays = ({ lastPracticedDate, reviewCount }: SkillProgress): number =>
    countDaysBetween(lastPracticedDate, currentDate) -
    REVIEW_INTERVAL_DAYS[Math.min(reviewCount, REVIEW_INTERVAL_DAYS.length - 1)]!
  return progress.skills
    .filter((row) => isMastered(row) && countOverdueDays(row) >= 0)
    .sort((a, b) => countOverdueDays(b) - countOverdueDays(a))
    .map(({ skillId }) => skillId)
}

function selectInLeastRecentSubject(input: SelectionInput): NextActivity | null {
  const { catalog, grade, progress, isPlayable } = input
  const [openSkills] = listSubjectsForGrade(catalog.subjects, grade)
    .map((subject) => listSkills(catalog.skills, subject.id, grade))
    .sort((a, b) => compareRecency(progress, a, b))
    .map((skills) =>
      skills.filter((skill) => getSkillStatus(progress, skill) !== 'locked' && isPlayable(skill)),
    )
    .filter((skills) => skills.length > 0)
  if (!openSkills) return null

  const findRow = (skill: Skill) => findSkillProgress(progress, skill.id)
  const nextSkill =
    openSkills.find((skill) => (findRow(skill)?.mastery ?? 0) < UNLOCK_THRESHOLD) ??
    openSkills.find((skill) => !isMastered(findRow(skill)))
  if (nextSkill) return { skill: nextSkill, reason: 'next_skill' }
  return {
    skill: openSkills.sort((a, b) => compareRecency(progress, [a], [b]))[0]!,
    reason: 'review',
  }
}

/** Orders two groups of skills by their latest lesson: by date, then by `recentLessons`. */
function compareRecency(progress: Progress, first: Skill[], second: Skill[]): number {
  const recentSkillIds = progress.recentLessons.map(({ skillId }) => skillId)
  const getLatestDate = (skills: Skill[]): string =>
    skills
      .map(({ id }) => findSkillProgress(progress, id)?.lastPracticedDate ?? '')
      .sort()
      .pop() ?? ''
  const getLatestIndex = (skills: Skill[]): number =>
    Math.max(-1, ...skills.map(({ id }) => recentSkillIds.lastIndexOf(id)))
  return (
    compareStrings(getLatestDate(first), getLatestDate(second)) ||
    getLatestIndex(first) - getLatestIndex(second)
  )
}
