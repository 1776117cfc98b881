import { colors, sizes } from '@fanous/design-tokens'
import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { Icon } from '@/components/primitives/Icon'
import { LocalizedText, useTextScale } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'
import { useRuntime, useSessionStore } from '@/hooks/useRuntime'
import { addFrenchSpacing } from '@/i18n/defineMessages'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

const DURATIONS_MS = { success: 3_000, info: 7_000, warning: 10_000 }
const ICONS = { success: 'circle-check', info: 'circle-info', warning: 'triangle-exclamation' }

const HEADER_CLEARANCE = 68
const FOOTER_CLEARANCE = 96
/** At font scale 1. The retry button wraps below a message that would be narrower. */
const MIN_MESSAGE_WIDTH = 120

/**
 * Shows the current toast, clear of the back and main buttons. It is above the footer in the
 * portals, whose tabs are at the top, and under the header elsewhere, where keypads are at the bottom.
 */
export function ToastHost(): ReactElement | null {
  const t = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const fontScale = useTextScale()
  const insets = useSafeAreaInsets()
  const { toast, dismissToast } = useStore(useRuntime().toastStore)
  const isAdultActive = useSessionStore(({ active }) => active.type === 'adult')
  const bottomInset = Math.max(useKeyboardHeight(), insets.bottom)
  const tone = toast?.tone ?? 'info'
  const message =
    typeof toast?.message === 'object' ? addFrenchSpacing(toast.message[language]) : toast?.message
  useAnnouncement(message)

  useEffect(() => {
    if (!toast) return undefined
    const timer = setTimeout(dismissToast, DURATIONS_MS[tone])
    return () => clearTimeout(timer)
  }, [toast, tone, dismissToast])

  if (!toast) return null
  const retry = (): void => {
    dismissToast()
    toast.onRetry?.()
  }
  return (
    <View
      className="absolute w-full items-center px-4"
      style={
        isAdultActive
          ? { bottom: bottomInset + FOOTER_CLEARANCE }
          : { top: insets.top + HEADER_CLEARANCE }
      }
      pointerEvents="box-none"
    >
      <View
        testID="toast"
        role="alert"
        className="w-full flex-row items-center gap-2.5 rounded-medium bg-text-default ps-4"
        style={{ maxWidth: sizes.columnWidth - 2 * sizes.screenMargin }}
      >
        <Icon
          name={ICONS[tone]}
          color={tone === 'success' ? colors.success.fill : colors.accent.fill}
        />
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2.5">
          <LocalizedText
            variant="label"
            color={colors.text.inverse}
            className="flex-1 py-3"
            style={{ minWidth: MIN_MESSAGE_WIDTH * fontScale }}
          >
            {message}
          </LocalizedText>
          {toast.onRetry && (
            <TouchTarget
              testID="toast-retry"
              accessibilityLabel={t('retry')}
              className="min-h-12 justify-center"
              onPress={retry}
            >
              <LocalizedText variant="label" weight={800} color={colors.accent.fill}>
                {t('retry')}
              </LocalizedText>
            </TouchTarget>
          )}
        </View>
        <TouchTarget
          testID="close-toast"
          accessibilityLabel={t('close')}
          className="h-12 w-12 items-center justify-center"
          onPress={dismissToast}
        >
          <Icon name="xmark" size={16} color={colors.text.inverse} />
        </TouchTarget>
      </View>
    </View>
  )
}
