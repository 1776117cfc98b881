import type { Schemas } from '@fanous/api-client'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ChildTotals } from '@/components/composites/ChildTotals'
import { MasteryBar } from '@/components/composites/MasteryBar'
import { Notice } from '@/components/foundation/Notice'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useMessages } from '@/i18n/useMessages'

import { parentMessages } from '../messages'

/** The figures on the card of a child who has finished at least one activity. */
export function ChildSummary({ summary }: { summary: Schemas['ProgressSummary'] }): ReactElement {
  const t = useMessages(parentMessages)
  const { averageMastery, supportSkillCount } = summary
  return (
    <View className="gap-2.5">
      <ChildTotals testID="child" summary={summary} />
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
