import { colors } from '@fanous/design-tokens'
import {
  BREATHING_PATTERNS,
  type BreathingPatternId,
  findBreathingPhase,
  getAgeBand,
  getSessionDurationMs,
} from '@fanous/domain'
import { useKeepAwake } from 'expo-keep-awake'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { StarPattern } from '@/components/composites/StarPattern'
import { Button } from '@/components/foundation/Button'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { IconButton } from '@/components/foundation/IconButton'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { ContentColumn } from '@/components/foundation/Screen'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useChildProfile } from '@/hooks/useActiveChild'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useHardwareBack } from '@/hooks/useHardwareBack'
import { useLightStatusBar } from '@/hooks/useLightStatusBar'
import { useAutomaticNarration } from '@/hooks/useNarration'
import { useOnBackground } from '@/hooks/useOnBackground'
import { useRecordAttempt } from '@/hooks/useRecordAttempt'
import { useRuntime } from '@/hooks/useRuntime'
import { useStopwatch } from '@/hooks/useStopwatch'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { type CalmSound, useCalmSound } from '../calmSounds'
import { calmMessages } from '../messages'
import { BreathingFlower } from './BreathingFlower'

/** The session ends by fading out, with no alarm. */
const FADE_OUT_MS = 5_000
/** A child who cannot read hears the instructions for this long, and then follows the flower. */
const SPOKEN_GUIDANCE_MS = 24_000

export interface BreathingSessionProps {
  patternId: BreathingPatternId
  sound: CalmSound
  minutes: number
  onClose: () => void
}

export function BreathingSession({
  patternId,
  sound,
  minutes,
  onClose,
}: BreathingSessionProps): ReactElement {
  const t = useMessages(calmMessages)
  const tCommon = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const insets = useSafeAreaInsets()
  const { contentWidth, height } = useWindowLayout()
  const { clock } = useRuntime()
  const recordAttempt = useRecordAttempt()
  const isEarlyGrade = getAgeBand(useChildProfile().grade) === 'early'
  const phases = BREATHING_PATTERNS[patternId]
  const durationMs = getSessionDurationMs(phases, minutes)
  const [startedAt] = useState(() => clock.getTimestamp())
  const [isPaused, setIsPaused] = useState(false)
  const elapsedMs = useStopwatch(!isPaused, durationMs)
  const isFinished = elapsedMs === durationMs
  const phase = isPaused || isFinished ? null : findBreathingPhase(phases, elapsedMs)
  const label = t(isFinished ? 'finished' : (phase?.action ?? 'paused'))

  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  useLightStatusBar()
  useHardwareBack(onClose)
  useOnBackground(() => setIsPaused(true))
  useCalmSound(sound, isPaused ? 0 : Math.min(1, (durationMs - elapsedMs) / FADE_OUT_MS))
  useAnnouncement(label)
  const isSpoken = isEarlyGrade && sound !== 'silence' && elapsedMs < SPOKEN_GUIDANCE_MS
  useAutomaticNarration(phase && isSpoken ? phase.action : null, [
    { text: label, language, style: { pitch: 1, rate: 0.8 } },
  ])

  const recordSession = useEffectEvent(() =>
    recordAttempt({ activity: { id: patternId, type: 'calm' }, startedAt }),
  )
  useEffect(() => {
    if (isFinished) void recordSession()
  }, [isFinished])

  return (
    <View
      testID="breathing-session"
      className="flex-1 bg-surfaceInverse"
      style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 20 }}
    >
      <StarPattern opacity={0.06} />
      <ContentColumn className="flex-1 justify-between">
        <View className="flex-row items-center gap-4">
          <IconButton
            testID="back"
            icon="xmark"
            accessibilityLabel={tCommon('close')}
            onPress={onClose}
          />
          <View className="flex-1">
            <ProgressBar
              value={elapsedMs / durationMs}
              height={6}
              color={colors.success.edge}
              accessibilityLabel={t('timePassed')}
            />
          </View>
        </View>
        <View className="items-center gap-4">
          <BreathingFlower
            phase={phase}
            isOpen={isFinished}
            size={Math.min(contentWidth, height * 0.5)}
          />
          <LocalizedText
            testID="breathing-phase"
            role="heading"
            variant="numeral"
            align="center"
            color={colors.text.inverse}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </LocalizedText>
        </View>
        {isFinished ? (
          <Button
            testID="finish-breathing"
            variant="accent"
            label={tCommon('continue')}
            onPress={onClose}
          />
        ) : (
          <View className="items-center">
            <IconButton
              testID="pause"
              isRound
              size={56}
              icon={isPaused ? 'play' : 'pause'}
              accessibilityLabel={isPaused ? tCommon('continue') : t('pause')}
              onPress={() => setIsPaused(!isPaused)}
            />
          </View>
        )}
      </ContentColumn>
    </View>
  )
}
