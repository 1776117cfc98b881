import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/**
 * Makes Android's back button call `onBack` instead of closing the focused route. Undefined keeps
 * the default action.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined
  const handleBack = useEffectEvent(() => onBack?.())
  useEffect(() => {
    if (!isEnabled) return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
