import { useEffect, useState } from 'react'

import { useRuntime } from '@/hooks/useRuntime'

const TICK_INTERVAL_MS = 20_000

/** Returns the corrected time, renewed often enough for a five-minute mark to expire on screen. */
export function useCurrentTime(): number {
  const { clock } = useRuntime()
  const [time, setTime] = useState(clock.getTime)
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [clock])
  return time
}
