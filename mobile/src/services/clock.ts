import { formatLocalTimestamp, getLocalDate } from '@fanous/domain'
import * as z from 'zod'

import type { ValueStorage } from './valueStorage'

const STORAGE_KEY = 'clock'
/** Smaller differences are network delay and the one-second resolution of the `Date` header. */
const TOLERANCE_MS = 30_000
const MAX_CORRECTION_AGE_MS = 60 * 24 * 3_600_000

const correctionSchema = z.object({ offsetMs: z.number(), measuredAt: z.number() })

/** The device's clock, corrected by the server's whenever a response gives it. */
export interface Clock {
  load(): Promise<void>
  getTime(): number
  /** RFC 3339 with the device's UTC offset. */
  getTimestamp(): string
  /** The local date, `yyyy-mm-dd`. */
  getToday(): string
  correct(dateHeader: string | null): void
}

export function createClock(storage: ValueStorage): Clock {
  let correction = { offsetMs: 0, measuredAt: 0 }

  function getTime(): number {
    // A device clock that has jumped since the measurement has been set again.
    const age = Date.now() - correction.measuredAt
    return Date.now() + (age >= 0 && age < MAX_CORRECTION_AGE_MS ? correction.offsetMs : 0)
  }

  return {
    async load() {
      correction = (await storage.read(STORAGE_KEY, correctionSchema)) ?? correction
    },
    getTime,
    getTimestamp: () => formatLocalTimestamp(new Date(getTime())),
    getToday: () => getLocalDate(new Date(getTime())),
    correct(dateHeader) {
      const serverTime = Date.parse(dateHeader ?? '')
      if (Number.isNaN(serverTime) || Math.abs(serverTime - getTime()) < TOLERANCE_MS) return
      correction = { offsetMs: serverTime - Date.now(), measuredAt: Date.now() }
      void storage.write(STORAGE_KEY, correction)
    },
  }
}
