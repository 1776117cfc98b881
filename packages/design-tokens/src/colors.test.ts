import { expect, test } from 'vitest'

import { colors } from './colors'

const MIN_CONTRAST = 4.5

/** WCAG 2 relative luminance of `#RRGGBB`. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

function computeContrast(first: string, second: string): number {
  const luminances = [computeLuminance(first), computeLuminance(second)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const { brand, accent, success, warning, danger } = colors

test.each(Object.entries({ brand, accent, success, warning, danger, ...colors.subject }))(
  'the text colors of %s are readable on its surfaces',
  (_name, scale) => {
    expect(computeContrast(scale.text, scale.tint)).toBeGreaterThanOrEqual(MIN_CONTRAST)
    expect(computeContrast(scale.text, colors.background)).toBeGreaterThanOrEqual(MIN_CONTRAST)
    expect(computeContrast(scale.onFill, scale.fill)).toBeGreaterThanOrEqual(MIN_CONTRAST)
  },
)

test('muted text is readable on the muted surface', () => {
  expect(computeContrast(colors.text.muted, colors.surfaceMuted)).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  )
})
