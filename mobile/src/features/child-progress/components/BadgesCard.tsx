import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { BadgeMedal } from '@/components/composites/BadgeMedal'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { progressMessages } from '../messages'
import { SectionCard } from './SectionCard'

export function BadgesCard({ badges }: { badges: Schemas['BadgeReport'][] }): ReactElement {
  const t = useMessages(progressMessages)
  const language = useInterfaceLanguage()
  return (
    <SectionCard testID="progress-badges" title={t('badgesTitle')} note={String(badges.length)}>
      {badges.length === 0 && (
        <LocalizedText variant="label" weight={600} color={colors.text.muted}>
          {t('noBadges')}
        </LocalizedText>
      )}
      <View className="flex-row flex-wrap gap-y-2">
        {badges.map(({ badge }) => (
          <View key={badge.key} accessible className="w-1/3 items-center px-1">
            <BadgeMedal badge={badge} size={60} />
            <LocalizedText variant="caption" weight={700} align="center">
              {badge.names[language]}
            </LocalizedText>
          </View>
        ))}
      </View>
    </SectionCard>
  )
}
