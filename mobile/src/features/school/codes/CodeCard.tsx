import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { formatAccessCode } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { childProfileMessages } from '@/components/composites/childProfileMessages'
import { NameAvatar } from '@/components/composites/NameAvatar'
import { Card } from '@/components/foundation/Card'
import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useMessages } from '@/i18n/useMessages'

import { isLongName } from '../isLongName'

export function CodeCard({ childId, displayName, code }: Schemas['IssuedCode']): ReactElement {
  const t = useMessages(childProfileMessages)
  return (
    <Card
      testID="code-card"
      isFlush
      accessible
      role="group"
      accessibilityLabel={`${displayName}, ${t('accessCode', { characters: [...code].join(' ') })}`}
      className="grow flex-row flex-wrap content-center justify-center items-center gap-2.5 border-dashed p-2.5"
    >
      <NameAvatar id={childId} name={displayName} size={36} />
      <View className="min-w-24 flex-1">
        <LocalizedText variant={isLongName(displayName) ? 'label' : 'body'} weight={700}>
          {displayName}
        </LocalizedText>
      </View>
      <DirectionView
        direction="ltr"
        className="min-w-36 rounded-small bg-brand-tint px-2.5 pb-1.5 pt-2"
      >
        <LocalizedText
          testID="student-code"
          variant="heading"
          align="center"
          color={colors.brand.text}
          style={{ letterSpacing: 1.5 }}
        >
          {formatAccessCode(code)}
        </LocalizedText>
      </DirectionView>
    </Card>
  )
}
