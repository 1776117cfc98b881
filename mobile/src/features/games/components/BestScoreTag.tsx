import { colors } from '@fanous/design-tokens'
import trophy from '@iconify-icons/fluent-emoji-flat/trophy'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useMessages } from '@/i18n/useMessages'

import { gameMessages } from '../messages'
import type { GameRecords } from '../useGameRecords'

export function BestScoreTag({
  records,
}: {
  records: GameRecords | undefined
}): ReactElement | null {
  const t = useMessages(gameMessages)
  if (records?.bestScore === undefined) return null
  return (
    <View
      testID="best-score"
      className="flex-row items-center gap-1.5 self-center rounded-full bg-accent-tint px-3 py-1"
    >
      <Emoji icon={trophy} size={18} />
      <LocalizedText variant="label" color={colors.accent.text}>
        {t('best', { score: records.formatScore(records.bestScore) })}
      </LocalizedText>
    </View>
  )
}
