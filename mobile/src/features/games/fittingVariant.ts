import { textStyles, type TextVariant } from '@fanous/design-tokens'
import { countLetters } from '@fanous/domain'

const DESCENDING_VARIANTS: TextVariant[] = ['numeral', 'title', 'bodyLarge', 'body', 'label']
/** The width of a letter in a bold word, in em. */
const LETTER_WIDTH_RATIO = 0.56
const MAX_LINE_COUNT = 2

/** Returns the largest variant up to `maxVariant` in which `texts` fit `width` in whole words. */
export function selectFittingVariant(
  texts: string[],
  width: number,
  fontScale: number,
  maxVariant: TextVariant = 'title',
): TextVariant {
  const lettersPerLine = Math.max(
    ...texts.flatMap((text) => [
      countLetters(text) / MAX_LINE_COUNT,
      ...text.split(' ').map(countLetters),
    ]),
  )
  const maxFontSize = Math.min(
    textStyles[maxVariant].fontSize,
    width / (lettersPerLine * LETTER_WIDTH_RATIO * fontScale),
  )
  return DESCENDING_VARIANTS.find((name) => textStyles[name].fontSize <= maxFontSize) ?? 'caption'
}
