import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Emoji, type EmojiData } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'

export interface FormIntroductionProps {
  emoji: EmojiData
  /** Says what submitting the form does. */
  message: string
}

/** The illustration and explanation above the fields of a short form. */
export function FormIntroduction({ emoji, message }: FormIntroductionProps): ReactElement {
  return (
    <View className="items-center gap-3 py-3">
      <View className="h-24 w-24 items-center justify-center rounded-full bg-brand-tint">
        <Emoji icon={emoji} size={56} />
      </View>
      <LocalizedText align="center" color={colors.text.muted} className="max-w-sm">
        {message}
      </LocalizedText>
    </View>
  )
}
