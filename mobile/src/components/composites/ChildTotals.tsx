import type { Schemas } from '@fanous/api-client'
import fire from '@iconify-icons/fluent-emoji-flat/fire'
import star from '@iconify-icons/fluent-emoji-flat/star'
import trophy from '@iconify-icons/fluent-emoji-flat/trophy'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { StatTile } from '@/components/foundation/StatTile'
import { formatInteger } from '@/i18n/format'
import { useMessages } from '@/i18n/useMessages'

import { childTotalMessages } from './childTotalMessages'

export interface ChildTotalsProps {
  summary: Schemas['Child']['summary']
  /** The prefix of each tile's test id. */
  testID: string
}

/** A child's streak, points and mastered skills, as an adult sees them. */
export function ChildTotals({ summary, testID }: ChildTotalsProps): ReactElement {
  const t = useMessages(childTotalMessages)
  return (
    <View className="flex-row gap-2">
      <StatTile
        testID={`${testID}-streak`}
        emoji={fire}
        value={String(summary.streak)}
        label={t('streak', { count: summary.streak })}
      />
      <StatTile
        testID={`${testID}-points`}
        emoji={star}
        value={formatInteger(summary.points)}
        label={t('points')}
      />
      <StatTile
        testID={`${testID}-mastered`}
        emoji={trophy}
        value={String(summary.masteredSkillCount)}
        label={t('mastered', { count: summary.masteredSkillCount })}
      />
    </View>
  )
}
