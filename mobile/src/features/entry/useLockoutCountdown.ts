import { useCallback, useEffect, useState } from 'react'

import type { Lockout } from '@/services/lockout'

import { useRuntime } from '@/hooks/useRuntime'

/** Returns the seconds left of a lockout, 0 when there is none, and the function that starts one. */
export function useLockoutCountdown(lockout: Lockout): [number, (lockedUntil: number) => void] {
  const { clock } = useRuntime()
  const [countdown, setCountdown] = useState({ lockedUntil: 0, currentTime: 0 })
  const remainingSeconds = Math.max(
    0,
    Math.floor((countdown.lockedUntil - countdown.currentTime) / 1000),
  )
  const isRunning = remainingSeconds > 0
  const start = useCallback(
    (lockedUntil: number) => setCountdown({ lockedUntil, currentTime: clock.getTime() }),
    [clock],
  )

  useEffect(() => {
    void lockout.getLockedUntil().then((lockedUntil) => lockedUntil && start(lockedUntil))
  }, [lockout, start])

  useEffect(() => {
    if (!isRunning) return undefined
    const timer = setInterval(() => start(countdown.lockedUntil), 1000)
    return () => clearInterval(timer)
  }, [isRunning, countdown.lockedUntil, start])

  return [remainingSeconds, start]
}
