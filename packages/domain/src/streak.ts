import { addDays, countDaysBetween } from './dates'

const ACTIVE_DATE_WINDOW_DAYS = 62

export interface StreakState {
  /** Length of the run of dates that ends on `lastActiveDate`. Display `getDisplayedStreak`. */
  currentStreak: number
  longestStreak: number
  lastActiveDate: string | null
  /** Ascending, within the 62 days that end on `lastActiveDate`. */
  activeDates: string[]
}

/** `date` may precede `lastActiveDate`, because the device's UTC offset can change. */
export function addActiveDate(state: StreakState, date: string): StreakState {
  const dates = new Set(state.activeDates).add(date)
  const previousDate = state.lastActiveDate
  const lastActiveDate = previousDate !== null && previousDate > date ? previousDate : date

  // A run can be longer than the window, so the stored length is extended instead of recounted.
  let currentStreak = state.currentStreak
  if (previousDate !== lastActiveDate) {
    currentStreak = previousDate === addDays(date, -1) ? currentStreak + 1 : 1
  }
  while (dates.has(addDays(lastActiveDate, -currentStreak))) currentStreak++

  const windowStart = addDays(lastActiveDate, 1 - ACTIVE_DATE_WINDOW_DAYS)
  return {
    currentStreak,
    longestStreak: Math.max(state.longestStreak, currentStreak, measureRun(dates, date)),
    lastActiveDate,
    activeDates: [...dates].filter((activeDate) => activeDate >= windowStart).sort(),
  }
}

/** Returns the length of the run of consecutive `dates` that contains `date`. */
function measureRun(dates: Set<string>, date: string): number {
  let daysBefore = 0
  let daysAfter = 0
  while (dates.has(addDays(date, -daysBefore - 1))) daysBefore++
  while (dates.has(addDays(date, daysAfter + 1))) daysAfter++
  return daysBefore + 1 + daysAfter
}

/** Returns 0 once a whole date has been missed. */
export function getDisplayedStreak(
  { currentStreak, lastActiveDate }: Pick<StreakState, 'currentStreak' | 'lastActiveDate'>,
  currentDate: string,
): number {
  if (lastActiveDate === null) return 0
  return countDaysBetween(lastActiveDate, currentDate) > 1 ? 0 : currentStreak
}
