import { colors, fontFamilies, textStyles } from '@fanous/design-tokens'
import { FORMULA_FONT_SIZE, type RichText, type TextSpan } from '@fanous/domain'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { type TextStyle, View } from 'react-native'

import { DirectionView } from '@/components/primitives/DirectionView'
import {
  InlineText,
  LocalizedText,
  type LocalizedTextProps,
  MONOSPACE_FONT,
  useTextScale,
} from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'

import { PictureView } from './PictureView'
import { splitIntoWords } from './splitIntoWords'
import { hasFormula } from './textLayout'

const CARD_INSET = 40

const SPAN_STYLES: Partial<Record<TextSpan['type'], TextStyle>> = {
  emphasis: { color: colors.brand.text, fontFamily: fontFamilies[800] },
  code: { fontFamily: MONOSPACE_FONT, backgroundColor: colors.surfaceMuted },
}

export interface RichTextViewProps extends Pick<
  LocalizedTextProps,
  'variant' | 'weight' | 'color' | 'align' | 'className' | 'testID'
> {
  content: RichText
  /** A wider formula is scaled down. Defaults to the inside of a full-width card. */
  maxWidth?: number
}

/** Catalog text with emphasis, inline code and typeset formulas. Use it inside `ItemContent`. */
export function RichTextView({ content, maxWidth, ...textProps }: RichTextViewProps): ReactElement {
  const { spans } = content
  if (hasFormula(content))
    return <FormulaText content={content} maxWidth={maxWidth} {...textProps} />
  return (
    <LocalizedText {...textProps}>
      {spans?.map((span, index) => (
        <InlineText key={index} style={SPAN_STYLES[span.type]}>
          {span.text}
        </InlineText>
      )) ?? content.text}
    </LocalizedText>
  )
}

/** Lays words and formulas out as wrapping rows: Android misplaces views inside right-to-left text. */
function FormulaText({
  content,
  maxWidth,
  className,
  testID,
  align,
  ...textProps
}: RichTextViewProps): ReactElement {
  const { contentWidth } = useWindowLayout()
  const { fontSize } = textStyles[textProps.variant ?? 'body']

  function renderSpan(span: TextSpan, index: number): ReactElement {
    if (span.type !== 'formula') {
      return (
        <LocalizedText key={index} {...textProps} className="shrink" style={SPAN_STYLES[span.type]}>
          {span.text}
        </LocalizedText>
      )
    }
    return (
      <PictureView
        key={index}
        pictureId={span.pictureId}
        maxWidth={maxWidth ?? contentWidth - CARD_INSET}
        maxHeight={Infinity}
        maxScale={fontSize / FORMULA_FONT_SIZE}
        color={textProps.color ?? colors.text.default}
      />
    )
  }

  return (
    <View
      testID={testID}
      accessible
      role="img"
      accessibilityLabel={content.spokenText ?? content.text}
      className={clsx('gap-1.5', className)}
    >
      {splitIntoWords(content.spans ?? []).map((words, lineIndex) => (
        <View
          key={lineIndex}
          className={clsx(
            'flex-row flex-wrap items-center',
            align === 'center' && 'justify-center',
          )}
          style={{ columnGap: fontSize * 0.26, rowGap: 3 }}
        >
          {words.map((word, wordIndex) => (
            <View key={wordIndex} className="max-w-full flex-row items-center">
              {word.map(renderSpan)}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

/** A program, monospaced and left to right. Long lines shrink, because wrapping would change Python. */
export function CodeBlock({ code }: { code: string }): ReactElement {
  const { contentWidth } = useWindowLayout()
  const textScale = useTextScale()
  const longestLineLength = Math.max(...code.split('\n').map((line) => line.length))
  const fontSize = Math.max(
    11,
    Math.min(17 * textScale, (contentWidth - CARD_INSET) / (longestLineLength * 0.61)),
  )
  return (
    <DirectionView direction="ltr" className="rounded-medium bg-text-default px-4 py-3">
      <LocalizedText
        color={colors.text.inverse}
        allowFontScaling={false}
        style={{ fontFamily: MONOSPACE_FONT, fontSize, lineHeight: fontSize * 1.5 }}
      >
        {code.trimEnd()}
      </LocalizedText>
    </DirectionView>
  )
}
