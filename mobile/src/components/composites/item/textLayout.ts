import { textStyles, type TextVariant } from '@fanous/design-tokens'
import { countLetters, FORMULA_FONT_SIZE, type Picture, type RichText } from '@fanous/domain'

/** The average advance of a character in bold text, in em. */
const CHARACTER_WIDTH_RATIO = 0.56
const DESCENDING_VARIANTS: TextVariant[] = ['numeral', 'title', 'bodyLarge', 'body', 'label']
const MAX_FITTED_LINE_COUNT = 2

/** Estimates the width in dp at `FORMULA_FONT_SIZE`, so that it adds up with the widths of formulas. */
function estimatePlainWidth(text: string, textScale: number): number {
  return countLetters(text) * CHARACTER_WIDTH_RATIO * FORMULA_FONT_SIZE * textScale
}

/** Estimates the width of a text on one line, in dp, to choose a layout before anything is drawn. */
export function estimateTextWidth(
  content: RichText,
  pictures: Record<string, Picture>,
  textScale: number,
): number {
  const spans = content.spans ?? [{ type: 'text', text: content.text }]
  return spans.reduce(
    (width, span) =>
      width +
      (span.type === 'formula'
        ? (pictures[span.pictureId]?.width ?? 0)
        : estimatePlainWidth(span.text, textScale)),
    0,
  )
}

/** Estimates the width of the longest run that cannot wrap, such as a sum held by no-break spaces. */
export function estimateLongestRunWidth(text: string, textScale: number): number {
  return Math.max(...text.split(/[ \n]/).map((run) => estimatePlainWidth(run, textScale)))
}

export function hasFormula({ spans }: RichText): boolean {
  return spans?.some(({ type }) => type === 'formula') ?? false
}

/** Returns the largest column count that leaves no row partly empty and fits the widest option. */
export function selectColumnCount(
  optionCount: number,
  optionWidth: number,
  availableWidth: number,
): number {
  const columnCount = optionCount === 3 ? 3 : 2
  const tileInset = 36
  return optionWidth + tileInset <= availableWidth / columnCount ? columnCount : 1
}

/** Returns the largest text size at which a text of estimated `width` fits, or else one that wraps well. */
export function selectTextVariant(width: number, availableWidth: number): TextVariant {
  const ratio = width / availableWidth
  if (ratio <= 0.45) return 'numeral'
  if (ratio <= 0.8) return 'title'
  if (ratio <= 1) return 'heading'
  return ratio <= 1.2 ? 'bodyLarge' : 'body'
}

/** Returns the largest variant up to `maxVariant` in which `texts` fit a tile that cannot grow, in whole words. */
export function selectFittingVariant(
  texts: string[],
  availableWidth: number,
  textScale: number,
  maxVariant: TextVariant = 'title',
): TextVariant {
  const lineWidth = Math.max(
    ...texts.flatMap((text) => [
      estimatePlainWidth(text, textScale) / MAX_FITTED_LINE_COUNT,
      estimateLongestRunWidth(text, textScale),
    ]),
  )
  const maxFontSize = Math.min(
    textStyles[maxVariant].fontSize,
    (FORMULA_FONT_SIZE * availableWidth) / lineWidth,
  )
  return DESCENDING_VARIANTS.find((name) => textStyles[name].fontSize <= maxFontSize) ?? 'caption'
}
