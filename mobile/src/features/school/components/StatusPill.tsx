import { colors, type ToneName } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'

const NEUTRAL_SCALE = { tint: colors.surfaceMuted, text: colors.text.muted }

export interface StatusPillProps {
  label: string
  tone?: ToneName
  icon?: string
  testID?: string
}

export function StatusPill({ label, tone, icon, testID }: StatusPillProps): ReactElement {
  const scale = tone ? colors[tone] : NEUTRAL_SCALE
  return (
    <View
      testID={testID}
      className="min-h-6 max-w-full flex-row items-center gap-1 rounded-full px-2"
      style={{ backgroundColor: scale.tint }}
    >
      {icon && <Icon name={icon} size={icon === 'circle' ? 7 : 10} color={scale.text} />}
      <LocalizedText
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant="caption"
        weight={700}
        color={scale.text}
        className="shrink"
      >
        {label}
      </LocalizedText>
    </View>
  )
}
