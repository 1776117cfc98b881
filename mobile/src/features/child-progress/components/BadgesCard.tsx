import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { BadgeMedal } from '@/components/composites/BadgeMedal'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { progressMessages } from '../messages'
import { SectionCard } from './SectionCard'

export function BadgesCard({ badges }: { badges: Schemas['BadgeReport'][] }): ReactElement {
  const t = useMessages(progressMessages)
  const language = useInterfaceLanguage()
  const widthClass = useWindowLayout().isTablet ? 'w-1/6' : 'w-1/3'
  return (
    <SectionCard testID="progress-badges" title={t('badgesTitle')} note={String(badges.length)}>
      {badges.length === 0 && (
        <LocalizedText variant="label" weight={600} color={colors.text.muted}>
          {t('noBadges')}
        </LocalizedText>
      )}
      <View className="flex-row flex-wrap gap-y-2">
        {badges.map(({ badge }) => (
          <View key={badge.key} accessible className={clsx('items-center px-1', widthClass)}>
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
