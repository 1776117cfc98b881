import { colors, type ToneName } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DirectionView } from '@/components/primitives/DirectionView'
import { Emoji, type EmojiData } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'

import { COMPACT_FONT_SCALE } from './fontScale'

export interface StatTileProps {
  value: string
  label: string
  emoji?: EmojiData
  /** Colors the value. A tile without an emoji also takes the tone's tint. */
  tone?: ToneName
  testID?: string
}

/** One figure in a row of two or three. */
export function StatTile({ value, label, emoji, tone, testID }: StatTileProps): ReactElement {
  const tintedScale = tone && !emoji ? colors[tone] : undefined
  return (
    <View
      testID={testID}
      accessible
      className="flex-1 items-center rounded-medium border-2 px-1 py-2"
      style={{
        backgroundColor: tintedScale?.tint ?? colors.surface,
        borderColor: tintedScale?.tint ?? colors.border,
      }}
    >
      <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
        {emoji && <Emoji icon={emoji} size={22} />}
        <DirectionView direction="ltr">
          <LocalizedText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="heading"
            color={tone && colors[tone].text}
          >
            {value}
          </LocalizedText>
        </DirectionView>
      </View>
      <LocalizedText
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant="caption"
        weight={700}
        align="center"
        color={tintedScale?.text ?? colors.text.muted}
      >
        {label}
      </LocalizedText>
    </View>
  )
}
