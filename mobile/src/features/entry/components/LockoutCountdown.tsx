import { colors } from '@fanous/design-tokens'
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done'
import type { ReactElement } from 'react'

import { Card } from '@/components/foundation/Card'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { formatCountdown } from '@/i18n/format'
import { useMessages } from '@/i18n/useMessages'

import { entryMessages } from '../messages'

export function LockoutCountdown({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  const t = useMessages(entryMessages)
  return (
    <Card
      testID="lockout"
      accessible
      role="timer"
      tone="accent"
      isFlush
      className="min-h-14 flex-row items-center gap-3 px-4"
    >
      <Emoji icon={hourglass} size={30} />
      <LocalizedText
        weight={700}
        color={colors.accent.text}
        className="flex-1"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('retryIn')}
      </LocalizedText>
      <LocalizedText
        testID="lockout-countdown"
        variant="numeral"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        color={colors.accent.text}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatCountdown(remainingSeconds)}
      </LocalizedText>
    </Card>
  )
}
