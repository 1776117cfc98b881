import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { LocalizedText } from '@/components/primitives/LocalizedText'

export function SectionHeading({
  title,
  description,
}: {
  title: string
  description?: string
}): ReactElement {
  return (
    <View className="px-0.5 pt-1">
      <LocalizedText role="heading" variant="bodyLarge" weight={800}>
        {title}
      </LocalizedText>
      {description && (
        <LocalizedText variant="label" weight={600} color={colors.text.muted}>
          {description}
        </LocalizedText>
      )}
    </View>
  )
}
