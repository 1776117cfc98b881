import { colors } from '@fanous/design-tokens'
import type { RichText } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/foundation/Card'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'

import { ListenButton } from '../ListenButton'
import { type ContentSource, ItemContent } from './ItemContent'
import { toSpokenPart } from './itemSpeech'
import { PictureView } from './PictureView'
import { CodeBlock, RichTextView } from './RichTextView'
import { hasFormula } from './textLayout'

export interface ExplanationCardProps {
  source: ContentSource
  content: RichText
  heading?: string
  pictureId?: string
  code?: string
  testID?: string
}

/** A hint, an explanation or a worked example, with its picture and a button to hear it. */
export function ExplanationCard({
  source,
  content,
  heading,
  pictureId,
  code,
  testID,
}: ExplanationCardProps): ReactElement {
  const { contentWidth, isShort } = useWindowLayout()
  const listenButton = (
    <ListenButton
      testID={`listen-${testID}`}
      variant="outline"
      parts={[toSpokenPart(content, source.language)]}
    />
  )
  const isWide = content.text.length > 110 || hasFormula(content)
  const isButtonInHeader = heading !== undefined
  return (
    <Card testID={testID} radius="large" className="gap-2">
      {isButtonInHeader && (
        <View className="flex-row items-center justify-between gap-2">
          <LocalizedText
            role="heading"
            variant="bodyLarge"
            weight={800}
            color={colors.brand.text}
            className="flex-1"
          >
            {heading}
          </LocalizedText>
          {listenButton}
        </View>
      )}
      <ItemContent
        source={source}
        className={isButtonInHeader ? 'flex-col-reverse gap-2' : 'gap-2'}
      >
        {pictureId && (
          <View className="items-center">
            <PictureView
              pictureId={pictureId}
              maxWidth={contentWidth - 36}
              maxHeight={isShort ? 120 : 160}
              maxScale={1}
              isDeferred
            />
          </View>
        )}
        {code && <CodeBlock code={code} />}
        <View className={isWide ? 'items-end' : 'flex-row items-center gap-2'}>
          <RichTextView
            content={content}
            variant={isWide || isShort ? 'body' : 'bodyLarge'}
            className={isWide ? 'self-stretch' : 'flex-1'}
          />
          {!isButtonInHeader && listenButton}
        </View>
      </ItemContent>
    </Card>
  )
}
