import { colors } from '@fanous/design-tokens'
import { getAgeBand, type NextActivity } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Guide, GuideAvatar } from '@/components/composites/guide/Guide'
import { SpeechBubble } from '@/components/composites/guide/SpeechBubble'
import { SceneImage } from '@/components/composites/SceneImage'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { ContentColumn } from '@/components/foundation/Screen'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useChildProfile, useChildProgress } from '@/hooks/useActiveChild'
import { useGuideLine } from '@/hooks/useGuideLine'
import { useAutomaticNarration, useHasVoice, useIsBeingSpoken } from '@/hooks/useNarration'
import { useRuntime } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { toGuideSpeech } from '@/i18n/guideLines'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import { selectGreetingEvent } from '@/lib/guides'

import { homeMessages } from '../messages'
import { RewardCounters } from './RewardCounters'

const GREETING_PART_KEY = 'home-greeting'
/** A longer greeting does not fit between the avatar and the counters on a phone. */
const MAX_INLINE_TITLE_LENGTH = 18

export interface HomeHeaderProps {
  nextActivity: NextActivity | null
}

/** Nour welcomes a child back, or gives the reason for the next lesson, or else simply greets. */
function useGreeting(nextActivity: NextActivity | null): { title: string; line: string } {
  const t = useMessages(homeMessages)
  const { clock } = useRuntime()
  const { displayName } = useChildProfile()
  const event = selectGreetingEvent(useChildProgress().lastActiveDate, clock.getToday())
  const guideLine = useGuideLine('nour', event)
  const reason = nextActivity?.reason ?? 'next_skill'
  return {
    title: t('hello', { name: displayName }),
    line: event === 'comeback' || reason === 'next_skill' ? guideLine : t(`${reason}Reason`),
  }
}

export function SceneHeader({ nextActivity }: HomeHeaderProps): ReactElement {
  const language = useInterfaceLanguage()
  const { narrator } = useRuntime()
  const insets = useSafeAreaInsets()
  const { isShort, isTablet } = useWindowLayout()
  const { id, grade } = useChildProfile()
  const { title, line } = useGreeting(nextActivity)
  const spokenParts = [
    { ...toGuideSpeech('nour', `${title} ${line}`, language), key: GREETING_PART_KEY },
  ]
  const isSpeaking = useIsBeingSpoken(GREETING_PART_KEY)
  useAutomaticNarration(
    useHasVoice(language) ? id : null,
    getAgeBand(grade) === 'early' ? spokenParts : [],
  )

  return (
    <View className="-mb-12 pb-12" style={{ paddingTop: insets.top + (isShort ? 8 : 20) }}>
      <SceneImage scene="mountains" focus={0.62} />
      <ContentColumn>
        <View className="z-10 items-end">
          <RewardCounters />
        </View>
        <TouchTarget
          testID="greeting"
          accessibilityLabel={`${title} ${line}`}
          className="-ms-2 -mt-7 flex-row items-end"
          pressedStyle={{ opacity: 0.9 }}
          onPress={() => void narrator.speak(spokenParts)}
        >
          <Guide
            guideId="nour"
            pose={isSpeaking ? 'encourage' : 'idle'}
            size={isTablet ? 240 : isShort ? 148 : 184}
          />
          <View className="flex-1 flex-row self-stretch pb-3 pt-9">
            <SpeechBubble className="px-3 py-2">
              <LocalizedText
                variant={title.length > 18 ? 'body' : 'heading'}
                weight={800}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {title}
              </LocalizedText>
              <LocalizedText
                variant="label"
                weight={600}
                color={colors.text.muted}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {line}
              </LocalizedText>
            </SpeechBubble>
          </View>
        </TouchTarget>
      </ContentColumn>
      <View className="absolute bottom-0 h-6 w-full rounded-t-extraLarge bg-background" />
    </View>
  )
}

export function CompactHeader({ nextActivity }: HomeHeaderProps): ReactElement {
  const insets = useSafeAreaInsets()
  const { title, line } = useGreeting(nextActivity)
  const isTitleInline = useWindowLayout().isTablet || title.length <= MAX_INLINE_TITLE_LENGTH
  const heading = (
    <LocalizedText
      role="heading"
      variant={isTitleInline && title.length > 14 ? 'body' : 'heading'}
      weight={800}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {title}
    </LocalizedText>
  )
  return (
    <ContentColumn className="gap-1 pb-3" style={{ paddingTop: insets.top + 12 }}>
      <View className="flex-row items-center gap-2">
        <GuideAvatar guideId="nour" />
        <View className="flex-1">{isTitleInline && heading}</View>
        <RewardCounters />
      </View>
      {!isTitleInline && heading}
      <LocalizedText testID="greeting" variant="label" weight={600} color={colors.text.muted}>
        {line}
      </LocalizedText>
    </ContentColumn>
  )
}
