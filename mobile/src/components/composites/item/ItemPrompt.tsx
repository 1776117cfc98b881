import { colors } from '@fanous/design-tokens'
import type { AgeBand, Item } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/foundation/Card'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'
import type { GuideId, GuidePose } from '@/lib/guides'
import type { SpokenPart } from '@/services/narrator'

import { Guide, GuideAvatar } from '../guide/Guide'
import { SpeechBubble } from '../guide/SpeechBubble'
import { ListenButton } from '../ListenButton'
import { compositeMessages } from '../messages'
import { StarPattern } from '../StarPattern'
import { useContentSource } from './ItemContent'
import { estimateTextWidth } from './optionLayout'
import { PictureView } from './PictureView'
import { CodeBlock, RichTextView } from './RichTextView'

/** Estimated widths in dp: up to the first a prompt is set large, and past the second it takes the full width. */
const SHORT_PROMPT_WIDTH = 420
const LONG_PROMPT_WIDTH = 750

export interface ItemPromptProps {
  item: Item
  ageBand: AgeBand
  /** Null shows an ornament instead. */
  guideId: GuideId | null
  guidePose: GuidePose
  spokenParts: SpokenPart[]
}

function PromptHeader({
  item,
  ageBand,
  guideId,
  guidePose,
  spokenParts,
}: ItemPromptProps): ReactElement {
  const { pictures } = useContentSource()
  const { isShort, contentWidth } = useWindowLayout()
  const textWidth = estimateTextWidth(item.prompt, pictures)
  const hasFormula = item.prompt.spans?.some(({ type }) => type === 'formula') ?? false
  const isLong = textWidth > LONG_PROMPT_WIDTH
  const listenButton = (
    <ListenButton parts={spokenParts} variant={ageBand === 'secondary' ? 'outline' : 'brand'} />
  )

  if (!guideId) {
    return (
      <Card radius="large" isFlush className="flex-row items-center gap-3 p-3.5">
        <StarPattern color={colors.subject.islamic_education.fill} opacity={0.16} />
        <RichTextView
          testID="prompt"
          content={item.prompt}
          variant={isLong ? 'bodyLarge' : 'heading'}
          weight={700}
          maxWidth={contentWidth - 96}
          className="flex-1"
        />
        {listenButton}
      </Card>
    )
  }
  if (isLong || hasFormula || ageBand === 'secondary') {
    return (
      <View className="gap-2">
        <View className="flex-row items-center justify-between">
          <GuideAvatar guideId={guideId} pose={guidePose} />
          {listenButton}
        </View>
        <RichTextView
          testID="prompt"
          content={item.prompt}
          variant={isLong ? 'bodyLarge' : 'heading'}
          weight={700}
          maxWidth={contentWidth - 10}
        />
      </View>
    )
  }

  const isRoomy = !isShort && !item.pictureId && !item.passage && !item.code
  const isLarge = ageBand === 'early' && isRoomy
  const guideSize = isLarge ? 136 : isShort ? 84 : 108
  const isShortPrompt = textWidth <= SHORT_PROMPT_WIDTH
  return (
    <View className="flex-row items-center">
      <View className="-ms-2">
        <Guide guideId={guideId} pose={guidePose} size={guideSize} />
      </View>
      <SpeechBubble className="pb-6">
        <RichTextView
          testID="prompt"
          content={item.prompt}
          variant={isShortPrompt ? (isLarge ? 'title' : 'heading') : 'bodyLarge'}
          weight={isShortPrompt ? 800 : 700}
        />
      </SpeechBubble>
      <View className="absolute -bottom-5 end-3">{listenButton}</View>
    </View>
  )
}

/** Everything above the answers: the guide and prompt, then any passage, program and picture. */
export function ItemPrompt(props: ItemPromptProps): ReactElement {
  const t = useMessages(compositeMessages)
  const { item } = props
  const { contentWidth, isShort } = useWindowLayout()
  return (
    <View className="gap-3">
      <View className="pb-4">
        <PromptHeader {...props} />
      </View>
      {item.passage && (
        <Card radius="large">
          <RichTextView
            content={item.passage}
            variant={item.passage.text.length > 60 ? 'bodyLarge' : 'heading'}
            weight={600}
            align={item.passage.text.length > 60 ? 'start' : 'center'}
          />
        </Card>
      )}
      {item.code && <CodeBlock code={item.code} />}
      {item.pictureId && (
        <Card radius="large" isFlush className="items-center p-2.5">
          <PictureView
            pictureId={item.pictureId}
            maxWidth={contentWidth - 24}
            maxHeight={isShort ? 170 : 220}
            accessibilityLabel={t('picture')}
          />
        </Card>
      )}
    </View>
  )
}
