import { cornerRadius } from '@fanous/design-tokens'
import { getDisplayedStreak } from '@fanous/domain'
import fire from '@iconify-icons/fluent-emoji-flat/fire'
import star from '@iconify-icons/fluent-emoji-flat/star'
import { useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { RaisedSurface, type RaisedSurfaceProps } from '@/components/foundation/RaisedSurface'
import { Emoji, type EmojiData } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useChildProgress } from '@/hooks/useActiveChild'
import { useRuntime } from '@/hooks/useRuntime'
import { formatInteger } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { StreakSheet } from './StreakSheet'

function Counter({
  emoji,
  value,
  ...surfaceProps
}: RaisedSurfaceProps & { emoji: EmojiData; value: number }): ReactElement {
  return (
    <RaisedSurface
      {...surfaceProps}
      radius={cornerRadius.full}
      className="flex-row items-center gap-1 pe-3 ps-2"
    >
      <Emoji icon={emoji} size={24} />
      <LocalizedText
        variant="bodyLarge"
        weight={800}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="pt-0.5"
      >
        {formatInteger(value)}
      </LocalizedText>
    </RaisedSurface>
  )
}

export function RewardCounters(): ReactElement {
  const t = useMessages(commonMessages)
  const router = useRouter()
  const progress = useChildProgress()
  const streak = getDisplayedStreak(progress, useRuntime().clock.getToday())
  const [isStreakOpen, setIsStreakOpen] = useState(false)
  return (
    <View className="flex-row gap-1.5">
      <Counter
        testID="streak"
        emoji={fire}
        value={streak}
        accessibilityLabel={t('dayStreak', { count: streak })}
        onPress={() => setIsStreakOpen(true)}
      />
      <Counter
        testID="points"
        emoji={star}
        value={progress.points}
        accessibilityLabel={t('pointCount', { count: progress.points })}
        onPress={() => router.navigate('/badges')}
      />
      <StreakSheet isVisible={isStreakOpen} onClose={() => setIsStreakOpen(false)} />
    </View>
  )
}
