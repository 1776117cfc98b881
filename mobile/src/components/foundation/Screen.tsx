import { colors, sizes, type TextVariant } from '@fanous/design-tokens'
import { clsx } from 'clsx'
import { useRouter } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { RefreshControl, View, type ViewProps } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useHardwareBack } from '@/hooks/useHardwareBack'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { COMPACT_FONT_SCALE } from './fontScale'
import { IconButton } from './IconButton'

/** Keeps a focused field above the keyboard and the footer that rides on it. */
const FOCUSED_FIELD_OFFSET = 120

/** Centers content in a column of readable width, with the screen margin. */
export function ContentColumn({
  isWide = false,
  className,
  style,
  ...viewProps
}: ViewProps & { isWide?: boolean }): ReactElement {
  const maxWidth = isWide ? sizes.wideColumnWidth : sizes.columnWidth
  return (
    <View
      {...viewProps}
      className={clsx('w-full self-center px-4', className)}
      style={[{ maxWidth }, style]}
    />
  )
}

/** Returns a function that goes back, or to the start when the screen was opened by a link. */
export function useGoBack(): () => void {
  const router = useRouter()
  return () => (router.canGoBack() ? router.back() : router.replace('/'))
}

/** Fits a 30-character name in the header. `isNarrow` means a phone's header with actions. */
function selectTitleVariant(title: string, isNarrow: boolean): TextVariant {
  if (isNarrow && title.length > 24) return 'body'
  return title.length > 18 ? 'heading' : 'title'
}

export interface ScreenProps {
  title?: string
  subtitle?: string
  /** The header shows a back button unless this is a tab or a dashboard. */
  isRoot?: boolean
  /** Replaces the default action of the header's and Android's back buttons. */
  onBack?: () => void
  headerActions?: ReactNode
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean
  /** Uses the width of a tablet. */
  isWide?: boolean
  /** Enables pull to refresh. */
  onRefresh?: () => void
  testID?: string
  children: ReactNode
}

export function Screen({
  title,
  subtitle,
  isRoot = false,
  onBack,
  headerActions,
  footer,
  isScrollable = true,
  isWide = false,
  onRefresh,
  testID,
  children,
}: ScreenProps): ReactElement {
  const t = useMessages(commonMessages)
  const insets = useSafeAreaInsets()
  const { isTablet } = useWindowLayout()
  const goBack = useGoBack()
  useHardwareBack(onBack)
  const bottomInset = footer ? 0 : insets.bottom

  return (
    <View
      testID={testID}
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {title !== undefined && (
        <ContentColumn isWide={isWide} className="flex-row items-center gap-3 pb-2 pt-3">
          {!isRoot && (
            <IconButton
              testID="back"
              icon="chevron-left"
              accessibilityLabel={t('back')}
              onPress={onBack ?? goBack}
            />
          )}
          <View className="flex-1">
            <LocalizedText
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              role="heading"
              variant={selectTitleVariant(title, !isTablet && Boolean(headerActions))}
              weight={800}
              numberOfLines={3}
            >
              {title}
            </LocalizedText>
            {subtitle && (
              <LocalizedText
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                variant="label"
                weight={600}
                color={colors.text.muted}
                numberOfLines={2}
              >
                {subtitle}
              </LocalizedText>
            )}
          </View>
          {headerActions && <View className="flex-row gap-2">{headerActions}</View>}
        </ContentColumn>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={FOCUSED_FIELD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingTop: 4, paddingBottom: bottomInset + 16 }}
          refreshControl={onRefresh && <RefreshControl refreshing={false} onRefresh={onRefresh} />}
        >
          <ContentColumn isWide={isWide} className="grow gap-3">
            {children}
          </ContentColumn>
        </KeyboardAwareScrollView>
      ) : (
        <ContentColumn
          isWide={isWide}
          className="flex-1 gap-3 pt-1"
          style={{ paddingBottom: bottomInset }}
        >
          {children}
        </ContentColumn>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </View>
  )
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View
      className="border-t-2 border-border bg-surface pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      <ContentColumn className="gap-2">{children}</ContentColumn>
    </View>
  )
}
