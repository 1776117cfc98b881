export const fontFamilies = {
  600: 'BalooBhaijaan2_600SemiBold',
  700: 'BalooBhaijaan2_700Bold',
  800: 'BalooBhaijaan2_800ExtraBold',
  quran: 'ScheherazadeNew_400Regular',
} as const

export type FontWeight = 600 | 700 | 800

export interface TextStyleToken {
  fontSize: number
  weight: FontWeight
  /** Arabic glyphs are taller than Latin ones, and vowel marks are taller again. */
  lineHeight: { latin: number; arabic: number; vocalized: number }
}

function createTextStyle(
  fontSize: number,
  weight: FontWeight,
  [latin, arabic, vocalized]: [number, number, number],
): TextStyleToken {
  return { fontSize, weight, lineHeight: { latin, arabic, vocalized } }
}

export const textStyles = {
  caption: createTextStyle(12, 600, [16, 20, 26]),
  label: createTextStyle(14, 700, [19, 23, 30]),
  body: createTextStyle(16, 600, [22, 26, 34]),
  bodyLarge: createTextStyle(18, 600, [24, 29, 40]),
  heading: createTextStyle(20, 800, [26, 32, 44]),
  title: createTextStyle(24, 800, [30, 39, 53]),
  numeral: createTextStyle(32, 800, [40, 52, 71]),
  display: createTextStyle(40, 800, [50, 64, 88]),
} as const

export type TextVariant = keyof typeof textStyles
