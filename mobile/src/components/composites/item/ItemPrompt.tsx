import { colors } from '@fanous/design-tokens'
import type { AgeBand, Item, RichText } from '@fanous/domain'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/foundation/Card'
import { useTextScale } from '@/components/primitives/LocalizedText'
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
import { PictureView } from './PictureView'
import { CodeBlock, RichTextView } from './RichTextView'
import { splitPrompt } from './splitPrompt'
import {
  estimateLongestRunWidth,
  estimateTextWidth,
  hasFormula,
  selectTextVariant,
} from './textLayout'

/** Estimated widths in dp: up to the first a prompt is set large, and past the second it takes the full width. */
const SHORT_PROMPT_WIDTH = 420
const LONG_PROMPT_WIDTH = 750
/** The margins and padding between the guide and the text of the bubble. */
const BUBBLE_INSET = 36
const PICTURE_LIMITS = {
  short: { maxHeight: 190, maxScale: 1.25 },
  regular: { maxHeight: 240, maxScale: 1.25 },
  tall: { maxHeight: 360, maxScale: 1.9 },
}
/** Below this, the labels of a diagram are too small to read. */
const MIN_PICTURE_SCALE = 0.62

export interface ItemPromptProps {
  item: Item
  ageBand: AgeBand
  /** Null shows an ornament instead. */
  guideId: GuideId | null
  guidePose: GuidePose
  spokenParts: SpokenPart[]
  /** The picture shrinks by this many dp, as far as it stays legible. */
  overflowHeight: number
}

function PromptHeader({
  item,
  lead,
  ageBand,
  guideId,
  guidePose,
  spokenParts,
}: ItemPromptProps & { lead: RichText }): ReactElement {
  const { pictures } = useContentSource()
  const { isShort, isTall, contentWidth } = useWindowLayout()
  const textScale = useTextScale()
  const textWidth = estimateTextWidth(lead, pictures, textScale)
  const isLong = textWidth > LONG_PROMPT_WIDTH
  const hasFigure = Boolean(item.pictureId ?? item.passage ?? item.code)
  const isLarge = isTall || (ageBand === 'early' && !isShort && !hasFigure)
  const guideSize = isTall ? 180 : isLarge ? 136 : isShort ? 84 : 108
  const runRatio =
    estimateLongestRunWidth(lead.text, textScale) / (contentWidth - guideSize - BUBBLE_INSET)
  const listenButton = (
    <ListenButton parts={spokenParts} variant={ageBand === 'secondary' ? 'outline' : 'brand'} />
  )
  const textProps = {
    testID: 'prompt',
    content: lead,
    variant: isTall ? 'title' : isLong ? 'bodyLarge' : 'heading',
    weight: 700,
  } as const

  if (!guideId) {
    return (
      <Card radius="large" isFlush className="flex-row items-center gap-3 p-3.5">
        <StarPattern color={colors.subject.islamic_education.fill} opacity={0.16} />
        <RichTextView {...textProps} maxWidth={contentWidth - 96} className="flex-1" />
        {listenButton}
      </Card>
    )
  }
  const needsFullWidth = isLong || hasFormula(lead) || runRatio > 1 || ageBand === 'secondary'
  const isCrowded = isShort && hasFigure && (needsFullWidth || item.kind === 'number')
  if (isCrowded) {
    return (
      <View className="flex-row items-center gap-2">
        <RichTextView
          {...textProps}
          variant="bodyLarge"
          maxWidth={contentWidth - 66}
          className="flex-1"
        />
        {listenButton}
      </View>
    )
  }
  if (needsFullWidth) {
    return (
      <View className="gap-2">
        <View className="flex-row items-center justify-between">
          <GuideAvatar guideId={guideId} pose={guidePose} />
          {listenButton}
        </View>
        <RichTextView {...textProps} maxWidth={contentWidth - 10} />
      </View>
    )
  }

  const shortVariant = isLarge && runRatio < 0.8 ? 'title' : 'heading'
  return (
    <View className="mb-4 flex-row items-center">
      <View className="-ms-2">
        <Guide guideId={guideId} pose={guidePose} size={guideSize} />
      </View>
      <View className="flex-1 flex-row">
        <SpeechBubble className="pb-7">
          <RichTextView
            {...textProps}
            variant={isTall || textWidth <= SHORT_PROMPT_WIDTH ? shortVariant : 'bodyLarge'}
          />
        </SpeechBubble>
        <View className="absolute -bottom-5 end-3">{listenButton}</View>
      </View>
    </View>
  )
}

/** A sum, a sentence or a reading text. One that fits on a line is centered and set large. */
function TextCard({ content }: { content: RichText }): ReactElement {
  const { pictures } = useContentSource()
  const availableWidth = useWindowLayout().contentWidth - BUBBLE_INSET
  const width = estimateTextWidth(content, pictures, useTextScale())
  const isBrief = width <= 2 * availableWidth
  const wrappingVariant = width <= 8 * availableWidth ? 'bodyLarge' : 'body'
  return (
    <Card radius="large">
      <RichTextView
        content={content}
        variant={
          width <= availableWidth ? selectTextVariant(width, availableWidth) : wrappingVariant
        }
        weight={isBrief ? 700 : 600}
        align={isBrief ? 'center' : 'start'}
      />
    </Card>
  )
}

function PictureCard({
  pictureId,
  overflowHeight,
}: {
  pictureId: string
  overflowHeight: number
}): ReactElement {
  const t = useMessages(compositeMessages)
  const { contentWidth, isShort, isTall } = useWindowLayout()
  const { maxHeight, maxScale } = PICTURE_LIMITS[isShort ? 'short' : isTall ? 'tall' : 'regular']
  const { width = 1, height = 1 } = useContentSource().pictures[pictureId] ?? {}
  const maxWidth = contentWidth - 24
  const fullHeight = Math.min(maxHeight, height * Math.min(maxScale, maxWidth / width))
  return (
    <Card radius="large" isFlush className="items-center p-2">
      <PictureView
        pictureId={pictureId}
        maxWidth={maxWidth}
        maxHeight={Math.max(
          fullHeight - overflowHeight,
          Math.min(fullHeight, height * MIN_PICTURE_SCALE),
        )}
        maxScale={maxScale}
        accessibilityLabel={t('picture')}
      />
    </Card>
  )
}

/** Everything above the answers: the guide and prompt, then any passage, program and picture. */
export const ItemPrompt = memo(function ItemPrompt(props: ItemPromptProps) {
  const { item, overflowHeight } = props
  const { lead, body } = splitPrompt(item.prompt)
  return (
    <View className="gap-3">
      <PromptHeader {...props} lead={lead} />
      {body && <TextCard content={body} />}
      {item.passage && <TextCard content={item.passage} />}
      {item.code && <CodeBlock code={item.code} />}
      {item.pictureId && <PictureCard pictureId={item.pictureId} overflowHeight={overflowHeight} />}
    </View>
  )
})
