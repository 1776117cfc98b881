import { CODE_LOCKOUT_SECONDS, MAX_CODE_FAILURES } from '@fanous/domain'
import * as z from 'zod'

import type { RuntimeCore } from './runtimeCore'

const LOCKOUT_MS = CODE_LOCKOUT_SECONDS * 1000

const lockoutSchema = z.object({ failureCount: z.number(), expiresAt: z.number() })

/** The server's lockout rule, for secrets that are checked on the device. Times are `clock` times. */
export interface Lockout {
  getLockedUntil(): Promise<number | null>
  /** Returns the end of the lockout that this failure starts, if any. */
  recordFailure(): Promise<number | null>
  lock(lockedUntil: number): Promise<void>
  clear(): Promise<void>
}

export function createLockout({ storage, clock }: RuntimeCore, name: string): Lockout {
  const key = `lockout/${name}`

  async function readCurrent(): Promise<z.infer<typeof lockoutSchema> | null> {
    const stored = await storage.read(key, lockoutSchema)
    const remainingMs = (stored?.expiresAt ?? 0) - clock.getTime()
    // The upper bound keeps a clock that was set back from locking the device for years.
    return remainingMs > 0 && remainingMs <= 3 * LOCKOUT_MS ? stored : null
  }

  return {
    async getLockedUntil() {
      const current = await readCurrent()
      return current && current.failureCount >= MAX_CODE_FAILURES ? current.expiresAt : null
    },
    async recordFailure() {
      const failureCount = ((await readCurrent())?.failureCount ?? 0) + 1
      const expiresAt = clock.getTime() + LOCKOUT_MS
      await storage.write(key, { failureCount, expiresAt })
      return failureCount >= MAX_CODE_FAILURES ? expiresAt : null
    },
    lock: (expiresAt) => storage.write(key, { failureCount: MAX_CODE_FAILURES, expiresAt }),
    clear: () => storage.write(key, null),
  }
}
