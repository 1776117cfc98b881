import { colors, motion, sizes } from '@fanous/design-tokens'
import { type ReactElement, type ReactNode, useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import Modal from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { DirectionView, useDirection } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { COMPACT_FONT_SCALE } from './fontScale'
import { IconButton } from './IconButton'

export interface SheetProps {
  isVisible: boolean
  title: string
  onClose: () => void
  /** Runs once the sheet has left the screen. iOS cannot present another modal before that. */
  onHidden?: () => void
  /** Stays visible under the scrolling content. */
  footer?: ReactNode
  testID?: string
  children: ReactNode
}

/** A modal bottom sheet. The backdrop, the close button and Android's back button close it. */
export function Sheet({
  isVisible,
  title,
  onClose,
  onHidden,
  footer,
  testID,
  children,
}: SheetProps): ReactElement | null {
  const t = useMessages(commonMessages)
  const direction = useDirection()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  // The modal's own `avoidKeyboard` works on iOS only.
  const bottomInset = Math.max(useKeyboardHeight(), insets.bottom)
  const isMotionReduced = useReducedMotion()
  const duration = isMotionReduced ? motion.reducedFade : motion.transition

  // Most sheets are never opened, and cost nothing until they are.
  const [hasOpened, setHasOpened] = useState(isVisible)
  if (isVisible && !hasOpened) setHasOpened(true)
  if (!hasOpened) return null

  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      deviceWidth={width}
      deviceHeight={height}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionOutTiming={1}
      backdropColor={colors.text.default}
      backdropOpacity={0.5}
      supportedOrientations={['portrait', 'landscape']}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      style={{ justifyContent: 'flex-end', margin: 0, paddingTop: insets.top + 24 }}
    >
      <DirectionView
        testID={testID}
        direction={direction}
        className="w-full shrink self-center rounded-t-extraLarge bg-background"
        style={{ maxWidth: sizes.columnWidth, paddingBottom: bottomInset + 16 }}
        onAccessibilityEscape={onClose}
      >
        <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
          <LocalizedText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            role="heading"
            variant="heading"
            className="flex-1"
          >
            {title}
          </LocalizedText>
          <IconButton
            testID="close-sheet"
            icon="xmark"
            isRound
            accessibilityLabel={t('close')}
            onPress={onClose}
          />
        </View>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
          <View className="gap-3 px-4 py-1">{children}</View>
        </ScrollView>
        {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
      </DirectionView>
    </Modal>
  )
}
