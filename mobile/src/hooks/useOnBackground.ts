import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

/** Calls `onBackground` whenever the app leaves the foreground, as for a call or a locked screen. */
export function useOnBackground(onBackground: () => void): void {
  const notify = useEffectEvent(onBackground)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') notify()
    })
    return () => subscription.remove()
  }, [])
}
