import { describe, expect, it } from 'vitest'

import { measureText } from './outlines'

describe('measureText', () => {
  it('joins a letter whose glyph was first read as a component of another letter', () => {
    const dottedWidth = measureText('ش')
    const isolatedWidths = measureText('س') + measureText('م') + measureText('ك')

    const actual = measureText('سمك')

    expect(actual).toBeLessThan(isolatedWidths - dottedWidth / 5)
  })
})
