import { addDays } from '@fanous/domain'

const DAYS_PER_WEEK = 7

export function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`
}

/** Returns the weeks that cover the month starting on `monthStart`, each from Monday to Sunday. */
export function listMonthWeeks(monthStart: string): string[][] {
  const daysSinceMonday = (new Date(monthStart).getUTCDay() + 6) % DAYS_PER_WEEK
  const weeks: string[][] = []
  for (
    let monday = addDays(monthStart, -daysSinceMonday);
    getMonthStart(monday) <= monthStart;
    monday = addDays(monday, DAYS_PER_WEEK)
  ) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index)))
  }
  return weeks
}
