import { useFocusEffect } from 'expo-router'
import { setStatusBarStyle } from 'expo-status-bar'
import { useCallback } from 'react'

/** Turns the status bar white while the calling screen, which has a dark top, is focused. */
export function useLightStatusBar(isDark = true): void {
  useFocusEffect(
    useCallback(() => {
      setStatusBarStyle(isDark ? 'light' : 'dark')
      return () => setStatusBarStyle('dark')
    }, [isDark]),
  )
}
