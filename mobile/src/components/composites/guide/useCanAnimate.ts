import { NavigationContext } from 'expo-router/react-navigation'
import { useCallback, useContext, useSyncExternalStore } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

/** Unlike `useIsFocused`, this also works outside a navigator, as on the crash screen. */
function useIsScreenVisible(): boolean {
  const navigation = useContext(NavigationContext)
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ]
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.())
    },
    [navigation],
  )
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
}

/** False behind another screen, and when the system asks for reduced motion. */
export function useCanAnimate(): boolean {
  const isVisible = useIsScreenVisible()
  return !useReducedMotion() && isVisible
}
