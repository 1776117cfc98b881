import type { TextVariant } from '@fanous/design-tokens'
import type { Picture, RichText } from '@fanous/domain'

const INVISIBLE_CHARACTERS = /[\u064B-\u0652\u2066-\u2069]/g
/** The average advance of a character, in dp, at the size that formulas are typeset for. */
const CHARACTER_WIDTH = 11

function estimatePlainWidth(text: string, textScale: number): number {
  return text.replace(INVISIBLE_CHARACTERS, '').length * CHARACTER_WIDTH * textScale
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
export function estimateLongestRunWidth({ text }: RichText, textScale: number): number {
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
