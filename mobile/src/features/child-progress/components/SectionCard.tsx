import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card, type CardProps } from '@/components/foundation/Card'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'

export interface SectionCardProps extends CardProps {
  title: string
  icon?: string
  /** Shown at the end of the title's line. */
  note?: string
}

export function SectionCard({
  title,
  icon,
  note,
  tone,
  children,
  ...cardProps
}: SectionCardProps): ReactElement {
  const color = tone ? colors[tone].text : colors.text.default
  return (
    <Card {...cardProps} tone={tone} className="gap-1">
      <View className="flex-row items-center gap-2">
        {icon && <Icon name={icon} size={17} color={color} />}
        <LocalizedText
          role="heading"
          variant="bodyLarge"
          weight={800}
          color={color}
          className="flex-1"
        >
          {title}
        </LocalizedText>
        {note && (
          <LocalizedText variant="label" weight={600} color={colors.text.muted}>
            {note}
          </LocalizedText>
        )}
      </View>
      {children}
    </Card>
  )
}
