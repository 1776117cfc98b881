/**
 * A local date is `yyyy-mm-dd`. A timestamp is RFC 3339 with the device's UTC offset, so that its
 * date part is the child's local date and no time zone database is needed.
 */

const MILLISECONDS_PER_MINUTE = 60_000
const MILLISECONDS_PER_DAY = 86_400_000

/** Formats `instant` at `offsetMinutes` east of UTC, by default the device's offset. */
export function formatLocalTimestamp(
  instant: Date,
  offsetMinutes: number = -instant.getTimezoneOffset(),
): string {
  const wallClock = new Date(instant.getTime() + offsetMinutes * MILLISECONDS_PER_MINUTE)
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0')
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0')
  return wallClock.toISOString().replace('Z', `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`)
}

/** Returns the date part of a timestamp, or the device's local date of a `Date`. */
export function getLocalDate(time: string | Date): string {
  return (typeof time === 'string' ? time : formatLocalTimestamp(time)).slice(0, 10)
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10)
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return Math.round((Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY)
}

/** Returns `dayCount` consecutive dates that end with `endDate`, oldest first. */
export function listDatesUpTo(endDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(endDate, index + 1 - dayCount))
}
