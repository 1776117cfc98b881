import { colors } from '@fanous/design-tokens'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Emoji, type EmojiData } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'

export interface StatusPanelProps {
  /** An emoji, or any element such as a guide. */
  illustration: EmojiData | ReactElement
  title: string
  /** Says what to do next. */
  message?: string
  testID?: string
  /** Buttons. */
  children?: ReactNode
}

/** Fills a screen or a section that is empty or could not load. */
export function StatusPanel({
  illustration,
  title,
  message,
  testID,
  children,
}: StatusPanelProps): ReactElement {
  return (
    <View testID={testID} className="grow items-center justify-center gap-2 px-4 py-8">
      {'body' in illustration ? (
        <View className="mb-2 h-32 w-32 items-center justify-center rounded-full bg-brand-tint">
          <Emoji icon={illustration} size={72} />
        </View>
      ) : (
        illustration
      )}
      <LocalizedText role="heading" variant="heading" align="center">
        {title}
      </LocalizedText>
      {message && (
        <LocalizedText align="center" color={colors.text.muted} className="max-w-sm">
          {message}
        </LocalizedText>
      )}
      {children && <View className="mt-3 w-full max-w-xs gap-2">{children}</View>}
    </View>
  )
}
