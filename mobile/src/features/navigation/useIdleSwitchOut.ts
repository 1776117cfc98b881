import { useCallback, useEffect, useRef } from 'react'
import { AppState } from 'react-native'

import { useRuntime } from '@/hooks/useRuntime'
import { STUDENT_IDLE_TIMEOUT_MS } from '@/services/childSessions'

const CHECK_INTERVAL_MS = 15_000

/** Switches a school's student out of a shared tablet after 10 idle minutes. Returns the touch handler. */
export function useIdleSwitchOut(isEnabled: boolean): () => void {
  const { childSessions, sessionStore } = useRuntime()
  const lastTouchAt = useRef(0)

  useEffect(() => {
    if (!isEnabled) return undefined
    lastTouchAt.current = Date.now()
    const checkIdleTime = (): void => {
      const { lastTouchAt: storedTouchAt, updateSessions } = sessionStore.getState()
      if (Date.now() - lastTouchAt.current >= STUDENT_IDLE_TIMEOUT_MS)
        void childSessions.switchOut()
      else if (storedTouchAt !== lastTouchAt.current)
        void updateSessions({ lastTouchAt: lastTouchAt.current })
    }
    const timer = setInterval(checkIdleTime, CHECK_INTERVAL_MS)
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', checkIdleTime)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [isEnabled, childSessions, sessionStore])

  return useCallback(() => {
    lastTouchAt.current = Date.now()
  }, [])
}
