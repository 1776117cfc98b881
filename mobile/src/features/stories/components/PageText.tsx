import { colors, textStyles, type TextVariant } from '@fanous/design-tokens'
import type { StoryWord } from '@fanous/domain'
import { Fragment, type ReactElement } from 'react'

import { InlineText, LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { containsArabic } from '@/lib/textDirection'

const TEXT_VARIANTS: TextVariant[] = ['bodyLarge', 'heading', 'title', 'numeral']
const LATIN_LINE_SPACING = 1.5
const HIGHLIGHT_STYLE = { backgroundColor: colors.accent.fill, borderRadius: 6 }

export interface PageTextProps {
  words: StoryWord[]
  /** -1 highlights nothing. */
  highlightedIndex: number
  onPressWord: (wordIndex: number) => void
}

/** A short page is set larger, for a beginning reader. */
export function PageText({ words, highlightedIndex, onPressWord }: PageTextProps): ReactElement {
  const { isShort, isTablet } = useWindowLayout()
  const isShortPage = words.length <= 30
  const sizeStep = Number(isShortPage) + Number(isTablet) + Number(!isShort && words.length <= 40)
  const variant = TEXT_VARIANTS[sizeStep] ?? 'bodyLarge'
  const isArabic = words.some(({ text }) => containsArabic(text))
  return (
    <LocalizedText
      testID="page-text"
      variant={variant}
      weight={600}
      align={isShortPage ? 'center' : 'start'}
      style={!isArabic && { lineHeight: textStyles[variant].fontSize * LATIN_LINE_SPACING }}
    >
      {words.map(({ text, startIndex }, index) => (
        <Fragment key={startIndex}>
          <InlineText
            testID={index === highlightedIndex ? 'highlighted-word' : undefined}
            suppressHighlighting
            style={index === highlightedIndex && HIGHLIGHT_STYLE}
            onPress={() => onPressWord(index)}
          >
            {text}
          </InlineText>{' '}
        </Fragment>
      ))}
    </LocalizedText>
  )
}
