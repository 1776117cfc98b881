import { colors } from '@fanous/design-tokens'
import { MASTERED_THRESHOLD } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ProgressBar } from '@/components/foundation/ProgressBar'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { formatPercent } from '@/i18n/format'
import { useInterfaceLanguage } from '@/i18n/useMessages'

/** Returns a function that formats an average. Nothing attempted gives a dash, never 0%. */
export function useFormatMastery(): (mastery: number | null) => string {
  const language = useInterfaceLanguage()
  return (mastery) => (mastery === null ? '–' : formatPercent(mastery, language))
}

export interface MasteryBarProps {
  mastery: number | null
  color?: string
  height?: number
}

/** A bar with its number beside it. */
export function MasteryBar({ mastery, color, height = 8 }: MasteryBarProps): ReactElement {
  const formatMastery = useFormatMastery()
  const value = mastery ?? 0
  const defaultColor = value >= MASTERED_THRESHOLD ? colors.success.fill : colors.brand.fill
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-1">
        <ProgressBar value={value} color={color ?? defaultColor} height={height} />
      </View>
      <LocalizedText
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant="label"
        weight={800}
        align="end"
        className="min-w-9"
        color={mastery === null ? colors.text.muted : colors.text.default}
      >
        {formatMastery(mastery)}
      </LocalizedText>
    </View>
  )
}
