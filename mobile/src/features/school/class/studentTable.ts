import type { Schemas } from '@fanous/api-client'
import { countDaysBetween, getLocalDate } from '@fanous/domain'

import { filterByText, sortByName } from '../lists'

type Student = Schemas['Child']

const ACTIVE_NOW_WINDOW_MS = 5 * 60_000
const INACTIVE_DAY_COUNT = 7

export type SortColumn = 'name' | 'mastery' | 'mastered' | 'support' | 'activity'

export interface SortOrder {
  column: SortColumn
  isDescending: boolean
}

const SORT_VALUES: Record<
  Exclude<SortColumn, 'name'>,
  (summary: Student['summary']) => number | null
> = {
  mastery: ({ averageMastery }) => averageMastery,
  mastered: ({ masteredSkillCount }) => masteredSkillCount,
  support: ({ supportSkillCount }) => supportSkillCount,
  activity: ({ lastFinishedAt }) => (lastFinishedAt === null ? null : Date.parse(lastFinishedAt)),
}

/** A new column starts with what a teacher looks for: the weakest first, or the most recent. */
export function toggleSortOrder(order: SortOrder, column: SortColumn): SortOrder {
  if (column === order.column) return { column, isDescending: !order.isDescending }
  return { column, isDescending: column !== 'name' && column !== 'mastery' }
}

/** Ties keep alphabetical order, and students without a value come last in both directions. */
export function sortStudents(
  students: readonly Student[],
  { column, isDescending }: SortOrder,
): Student[] {
  const sorted = sortByName(students)
  if (column === 'name') return isDescending ? sorted.reverse() : sorted
  return sorted.sort((first, second) => {
    const a = SORT_VALUES[column](first.summary)
    const b = SORT_VALUES[column](second.summary)
    if (a === null || b === null) return Number(a === null) - Number(b === null)
    return isDescending ? b - a : a - b
  })
}

export function searchStudents(students: readonly Student[], query: string): Student[] {
  return filterByText(students, query, ({ displayName }) => displayName)
}

export function isActiveNow({ summary }: Student, currentTime: number): boolean {
  return (
    summary.lastFinishedAt !== null &&
    currentTime - Date.parse(summary.lastFinishedAt) < ACTIVE_NOW_WINDOW_MS
  )
}

/** True when the student's last two lessons scored under half and the student has worked today. */
export function isStrugglingToday({ summary }: Student, currentTime: number): boolean {
  return summary.isStruggling && summary.lastActiveDate === getLocalDate(new Date(currentTime))
}

/** Returns the students without activity in the 7 days that end today, longest absence first. */
export function listInactiveStudents(students: readonly Student[], today: string): Student[] {
  return sortStudents(students, { column: 'activity', isDescending: false }).filter(
    ({ summary }) =>
      summary.lastActiveDate === null ||
      countDaysBetween(summary.lastActiveDate, today) >= INACTIVE_DAY_COUNT,
  )
}
