import { describe, expect, it } from 'vitest'

import { createPicture } from './svg'

describe('createPicture', () => {
  it('rejects a nested svg element', () => {
    const drawing = { body: '<g><svg x="1"></svg></g>', width: 10, height: 10 }
    expect(() => createPicture(drawing)).toThrow('nested <svg>')
  })
})
