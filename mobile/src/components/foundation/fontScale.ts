/** The `maxFontSizeMultiplier` of text whose width is fixed: headers, tabs, tiles and table cells. */
export const COMPACT_FONT_SCALE = 1.2
