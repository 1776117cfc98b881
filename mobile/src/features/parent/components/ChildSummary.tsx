import type { Schemas } from '@fanous/api-client'
import fire from '@iconify-icons/fluent-emoji-flat/fire'
import star from '@iconify-icons/fluent-emoji-flat/star'
import trophy from '@iconify-icons/fluent-emoji-flat/trophy'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MasteryBar } from '@/components/composites/MasteryBar'
import { Notice } from '@/components/foundation/Notice'
import { StatTile } from '@/components/foundation/StatTile'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { formatInteger } from '@/i18n/format'
import { useMessages } from '@/i18n/useMessages'

import { parentMessages } from '../messages'

/** The figures on the card of a child who has finished at least one activity. */
export function ChildSummary({ summary }: { summary: Schemas['ProgressSummary'] }): ReactElement {
  const t = useMessages(parentMessages)
  const { averageMastery, supportSkillCount } = summary
  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2">
        <StatTile
          testID="child-streak"
          emoji={fire}
          value={String(summary.streak)}
          label={t('streak', { count: summary.streak })}
        />
        <StatTile
          testID="child-points"
          emoji={star}
          value={formatInteger(summary.points)}
          label={t('points')}
        />
        <StatTile
          emoji={trophy}
          value={String(summary.masteredSkillCount)}
          label={t('mastered', { count: summary.masteredSkillCount })}
        />
      </View>
      <View testID="child-mastery" className="flex-row items-center gap-3">
        <LocalizedText variant="label">{t('averageMastery')}</LocalizedText>
        <View className="flex-1">
          <MasteryBar mastery={averageMastery} height={10} />
        </View>
      </View>
      {(supportSkillCount > 0 || summary.isStruggling) && (
        <Notice
          tone="warning"
          icon="hand-holding-heart"
          message={
            supportSkillCount > 0
              ? t('supportSkills', { count: supportSkillCount })
              : t('struggling')
          }
        />
      )}
    </View>
  )
}
