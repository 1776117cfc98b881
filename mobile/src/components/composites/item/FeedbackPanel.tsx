import { colors } from '@fanous/design-tokens'
import { getAgeBand, type Item } from '@fanous/domain'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/foundation/Button'
import { ContentColumn } from '@/components/foundation/Screen'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useGuideLine } from '@/hooks/useGuideLine'
import { useAutomaticNarration } from '@/hooks/useNarration'
import { useRuntime } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { toGuideSpeech } from '@/i18n/guideLines'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import type { GuideId } from '@/lib/guides'
import type { SpokenPart } from '@/services/narrator'

import { Guide, GuideAvatar } from '../guide/Guide'
import { compositeMessages } from '../messages'
import { ExplanationCard } from './ExplanationCard'
import type { ContentSource } from './ItemContent'
import { toSpokenPart } from './itemSpeech'

export type FeedbackEvent = 'correct' | 'levelUp' | 'incorrect' | 'levelDown'

export interface FeedbackPanelProps {
  item: Item
  source: ContentSource
  event: FeedbackEvent
  grade: number
  guideId: GuideId | null
  onContinue: () => void
  /** Replaces the usual word of praise or comfort. */
  title?: string
  /** More help after the explanation, and how it is read aloud. */
  extraHelp?: { content: ReactNode; spokenParts: SpokenPart[] }
}

/** Takes the footer's position after an answer. An incorrect answer also gets the item's explanation. */
export function FeedbackPanel({
  item,
  source,
  event,
  grade,
  guideId,
  onContinue,
  title,
  extraHelp,
}: FeedbackPanelProps): ReactElement {
  const t = useMessages(compositeMessages)
  const tCommon = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const { playEffect } = useRuntime()
  const insets = useSafeAreaInsets()
  const { height, isShort } = useWindowLayout()
  const line = useGuideLine(guideId, event)

  const ageBand = getAgeBand(grade)
  const isCorrect = event === 'correct' || event === 'levelUp'
  const tone = isCorrect ? 'success' : 'warning'
  const pose = isCorrect ? 'celebrate' : 'encourage'
  const heading = title ?? t(isCorrect ? 'correctTitle' : 'incorrectTitle')
  const explanationParts = isCorrect
    ? []
    : [toSpokenPart(item.simpleExplanation, source.language), ...(extraHelp?.spokenParts ?? [])]

  // The verdict and the explanation are painted first; sound and the extra help follow.
  const isPainted = useAfterPaint(true, false)
  useEffect(() => {
    if (isPainted) playEffect(event === 'levelDown' ? 'incorrect' : event)
  }, [isPainted, playEffect, event])
  useAnnouncement(`${heading} ${line}`)
  useAutomaticNarration(
    isPainted ? item.id : null,
    ageBand === 'early' ? [toGuideSpeech(guideId, line, language), ...explanationParts] : [],
  )

  return (
    <View
      testID={isCorrect ? 'feedback-correct' : 'feedback-incorrect'}
      className="rounded-t-extraLarge pt-2"
      style={{
        backgroundColor: colors[tone].tint,
        maxHeight: height * 0.64,
        paddingBottom: insets.bottom + 12,
      }}
    >
      <ScrollView persistentScrollbar tabIndex={0} style={{ flexGrow: 0 }}>
        <ContentColumn className="gap-2 pb-1">
          <View className="min-h-16 flex-row items-center gap-3">
            {!guideId && (
              <Icon
                name={isCorrect ? 'circle-check' : 'lightbulb'}
                size={36}
                color={colors[tone].text}
              />
            )}
            {guideId && ageBand === 'secondary' && <GuideAvatar guideId={guideId} pose={pose} />}
            {guideId && ageBand !== 'secondary' && (
              <Guide guideId={guideId} pose={pose} size={isShort ? 72 : 104} />
            )}
            <View className="flex-1">
              <LocalizedText variant={isShort ? 'heading' : 'title'} color={colors[tone].text}>
                {heading}
              </LocalizedText>
              <LocalizedText testID="guide-line" weight={700}>
                {line}
              </LocalizedText>
            </View>
          </View>
          {!isCorrect && (
            <ExplanationCard
              testID="explanation"
              source={source}
              content={item.simpleExplanation}
              pictureId={item.explanationPictureId}
            />
          )}
          {isPainted && extraHelp?.content}
        </ContentColumn>
      </ScrollView>
      <ContentColumn className="pt-2">
        <Button
          testID="continue-lesson"
          label={isCorrect ? tCommon('continue') : t('understood')}
          icon={ageBand === 'early' ? 'arrow-right' : undefined}
          variant={tone}
          size={ageBand === 'early' && !isShort ? 'large' : 'medium'}
          onPress={onContinue}
        />
      </ContentColumn>
    </View>
  )
}
