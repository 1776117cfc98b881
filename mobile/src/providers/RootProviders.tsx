import { BalooBhaijaan2_600SemiBold } from '@expo-google-fonts/baloo-bhaijaan-2/600SemiBold'
import { BalooBhaijaan2_700Bold } from '@expo-google-fonts/baloo-bhaijaan-2/700Bold'
import { BalooBhaijaan2_800ExtraBold } from '@expo-google-fonts/baloo-bhaijaan-2/800ExtraBold'
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular'
import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { LocaleProvider, SplashScreen } from 'expo-router'
import { setStatusBarStyle } from 'expo-status-bar'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { ToastHost } from '@/components/composites/ToastHost'
import { DirectionView } from '@/components/primitives/DirectionView'
import { ICON_FONTS } from '@/components/primitives/Icon'
import { useCurrentLanguage } from '@/hooks/useCurrentLanguage'
import { useRuntime } from '@/hooks/useRuntime'
import { LanguageContext } from '@/i18n/useMessages'
import { getDirection } from '@/lib/textDirection'

void SplashScreen.preventAutoHideAsync()
// A `StatusBar` element would override `useLightStatusBar` whenever it renders.
setStatusBarStyle('dark')

const FONTS = {
  BalooBhaijaan2_600SemiBold,
  BalooBhaijaan2_700Bold,
  BalooBhaijaan2_800ExtraBold,
  ScheherazadeNew_400Regular,
  ...ICON_FONTS,
}

/** Holds the splash screen until the fonts and the stored state are loaded. */
export function RootProviders({ children }: { children: ReactNode }): ReactElement | null {
  const runtime = useRuntime()
  const language = useCurrentLanguage()
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const [isRestored, setIsRestored] = useState(false)
  const isReady = isRestored && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    void runtime.load().finally(() => setIsRestored(true))
  }, [runtime])

  useEffect(() => {
    if (!isReady) return undefined
    void SplashScreen.hideAsync()
    return runtime.startBackgroundWork()
  }, [runtime, isReady])

  if (!isReady) return null
  const direction = getDirection(language)
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={runtime.queryClient}>
          <LanguageContext value={language}>
            <LocaleProvider direction={direction}>
              <DirectionView direction={direction} className="flex-1 bg-background">
                {children}
                <ToastHost />
              </DirectionView>
            </LocaleProvider>
          </LanguageContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
