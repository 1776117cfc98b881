import type { ItemOption, Picture } from '@fanous/domain'

const INVISIBLE_CHARACTERS = /[\u064B-\u0652\u2066-\u2069]/g
/** The average advance of a character, in dp, at the size that formulas are typeset for. */
const CHARACTER_WIDTH = 11

/** Estimates the width of an option's text in dp, to choose a layout before anything is drawn. */
export function estimateTextWidth(option: ItemOption, pictures: Record<string, Picture>): number {
  const spans = option.spans ?? [{ type: 'text', text: option.text }]
  return spans.reduce(
    (width, span) =>
      width +
      (span.type === 'formula'
        ? (pictures[span.pictureId]?.width ?? 0)
        : span.text.replace(INVISIBLE_CHARACTERS, '').length * CHARACTER_WIDTH),
    0,
  )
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
