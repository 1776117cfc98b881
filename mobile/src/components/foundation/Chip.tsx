import { colors, type ColorScale } from '@fanous/design-tokens'
import type { ReactElement, ReactNode } from 'react'

import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'

export interface ChipProps {
  label: string
  isSelected: boolean
  onPress: () => void
  leading?: ReactNode
  scale?: ColorScale
  testID?: string
}

/** One choice among several, laid out in a wrapping row. */
export function Chip({
  label,
  isSelected,
  onPress,
  leading,
  scale = colors.brand,
  testID,
}: ChipProps): ReactElement {
  return (
    <TouchTarget
      testID={testID}
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      className="min-h-12 flex-row items-center justify-center gap-2 rounded-full border-2 px-3.5"
      style={{
        backgroundColor: isSelected ? scale.tint : colors.surface,
        borderColor: isSelected ? scale.fill : colors.border,
      }}
    >
      {leading}
      <LocalizedText
        variant="label"
        align="center"
        color={isSelected ? scale.text : colors.text.default}
        className="shrink"
      >
        {label}
      </LocalizedText>
    </TouchTarget>
  )
}
