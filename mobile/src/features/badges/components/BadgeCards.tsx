import { colors } from '@fanous/design-tokens'
import type { Badge, BadgeProgress } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { BadgeMedal } from '@/components/composites/BadgeMedal'
import { criteriaMessages } from '@/components/composites/messages'
import { StarPattern } from '@/components/composites/StarPattern'
import { Card } from '@/components/foundation/Card'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { formatInteger } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { badgeMessages } from '../messages'

export interface BadgeEntry extends BadgeProgress {
  badge: Badge
}

function useBadgeTexts({ badge, value, threshold }: BadgeEntry): {
  name: string
  criteria: string
  count: string
} {
  const t = useMessages(badgeMessages)
  const tCriteria = useMessages(criteriaMessages)
  return {
    name: badge.names[useInterfaceLanguage()],
    criteria: tCriteria(badge.criteria.type, { count: threshold }),
    count: t('earnedCount', { count: formatInteger(value), total: formatInteger(threshold) }),
  }
}

export function BadgeCard({ entry }: { entry: BadgeEntry }): ReactElement {
  const t = useMessages(badgeMessages)
  const { name, criteria, count } = useBadgeTexts(entry)
  const isEarned = entry.earnedAt !== null
  return (
    <Card
      testID={`badge-${entry.badge.key}`}
      accessible
      tone={isEarned ? 'accent' : undefined}
      isFlush
      className="grow items-center px-1.5 py-2"
    >
      <BadgeMedal badge={entry.badge} isEarned={isEarned} size={72} />
      <LocalizedText variant="label" weight={800} align="center">
        {name}
      </LocalizedText>
      <LocalizedText
        variant="caption"
        align="center"
        color={colors.text.muted}
        className="grow pb-1"
      >
        {criteria}
      </LocalizedText>
      {isEarned ? (
        <View className="flex-row items-center gap-1">
          <Icon name="circle-check" size={12} color={colors.success.text} />
          <LocalizedText
            variant="caption"
            weight={700}
            color={colors.success.text}
            className="shrink"
          >
            {t('earned')}
          </LocalizedText>
        </View>
      ) : (
        <View className="w-full gap-0.5 px-1">
          <ProgressBar value={entry.value / entry.threshold} height={6} />
          <LocalizedText variant="caption" weight={700} align="center" color={colors.text.muted}>
            {count}
          </LocalizedText>
        </View>
      )}
    </Card>
  )
}

export function NextBadgeCard({ entry }: { entry: BadgeEntry }): ReactElement {
  const t = useMessages(badgeMessages)
  const { name, criteria, count } = useBadgeTexts(entry)
  return (
    <View
      testID="next-badge"
      accessible
      className="flex-row items-center gap-3 overflow-hidden rounded-large bg-brand-fill p-4"
    >
      <StarPattern />
      <BadgeMedal badge={entry.badge} size={96} />
      <View className="flex-1">
        <LocalizedText variant="label" color={colors.text.inverse}>
          {t('nextBadge')}
        </LocalizedText>
        <LocalizedText variant="heading" color={colors.text.inverse}>
          {name}
        </LocalizedText>
        <LocalizedText
          variant="label"
          weight={600}
          color={colors.text.inverse}
          className="pb-1.5"
        >{`${criteria} · ${count}`}</LocalizedText>
        <ProgressBar value={entry.value / entry.threshold} />
      </View>
    </View>
  )
}
