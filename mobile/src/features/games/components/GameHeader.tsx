import { colors } from '@fanous/design-tokens'
import { CATCH_LIFE_COUNT } from '@fanous/domain'
import whiteHeart from '@iconify-icons/fluent-emoji-flat/white-heart'
import redHeart from '@iconify-icons/fluent-emoji-flat/red-heart'
import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/foundation/IconButton'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { ContentColumn } from '@/components/foundation/Screen'
import { Emoji } from '@/components/primitives/Emoji'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { formatCountdown } from '@/i18n/format'
import { useMessages } from '@/i18n/useMessages'

import { gameMessages } from '../messages'

export interface GameHeaderProps {
  /** From 0 to 1. */
  progress: number
  clockSeconds?: number
  /** Replaces the progress bar. */
  lifeCount?: number
  correctCount: number
  onPause: () => void
}

export function GameHeader({
  progress,
  clockSeconds,
  lifeCount,
  correctCount,
  onPause,
}: GameHeaderProps): ReactElement {
  const t = useMessages(gameMessages)
  return (
    <ContentColumn className="flex-row items-center gap-3 pb-2 pt-3">
      <IconButton testID="pause" icon="pause" accessibilityLabel={t('pause')} onPress={onPause} />
      {lifeCount === undefined ? (
        <View className="flex-1">
          <ProgressBar value={progress} height={16} accessibilityLabel={t('progress')} />
        </View>
      ) : (
        <View
          testID="lives"
          accessible
          role="img"
          accessibilityLabel={t('lives', { value: lifeCount })}
          className="flex-1 flex-row items-center justify-center gap-1.5"
        >
          {Array.from({ length: CATCH_LIFE_COUNT }, (_, index) => (
            <Emoji
              key={index}
              icon={index < lifeCount ? redHeart : whiteHeart}
              size={index < lifeCount ? 32 : 22}
            />
          ))}
        </View>
      )}
      {clockSeconds !== undefined && (
        <View
          accessible
          role="timer"
          accessibilityLabel={t('clock', { time: formatCountdown(clockSeconds) })}
          className="flex-row items-center gap-1"
        >
          <Emoji icon={stopwatch} />
          <LocalizedText testID="game-clock" variant="heading" className="min-w-11 pt-0.5">
            {formatCountdown(clockSeconds)}
          </LocalizedText>
        </View>
      )}
      <View
        accessible
        role="img"
        accessibilityLabel={t('correctCount', { value: correctCount })}
        className="flex-row items-center gap-1.5 rounded-full bg-success-tint px-3 py-1"
      >
        <Icon name="check" size={14} color={colors.success.text} />
        <LocalizedText
          testID="game-score"
          variant="heading"
          color={colors.success.text}
          className="pt-0.5"
        >
          {correctCount}
        </LocalizedText>
      </View>
    </ContentColumn>
  )
}
