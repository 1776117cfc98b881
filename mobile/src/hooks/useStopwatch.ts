import { useEffect, useState } from 'react'

const TICK_INTERVAL_MS = 200
/** A longer gap between ticks means that the app was suspended or the clock was changed. */
const MAX_TICK_MS = 1_000

/** Returns the milliseconds for which `isRunning` has been true, and stops at `limitMs`. */
export function useStopwatch(isRunning: boolean, limitMs = Infinity): number {
  const [elapsedMs, setElapsedMs] = useState(0)
  const isTicking = isRunning && elapsedMs < limitMs
  useEffect(() => {
    if (!isTicking) return undefined
    let lastTickAt = Date.now()
    const timer = setInterval(() => {
      const tickMs = Math.min(Math.max(Date.now() - lastTickAt, 0), MAX_TICK_MS)
      lastTickAt = Date.now()
      setElapsedMs((total) => total + tickMs)
    }, TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isTicking])
  return Math.min(elapsedMs, limitMs)
}
