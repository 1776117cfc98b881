import { describe, expect, it } from 'vitest'

import { finishText } from '../../../generation/phrases'
import { localizeText } from '../../../text/localize'
import { spellNumber } from './number-words'

describe('spellNumber', () => {
  it.each([
    [215, 'مئتان وخمسة عشر'],
    [2071, 'ألفان وواحد وسبعون'],
    [8300, 'ثمانية آلاف وثلاثمئة'],
    [125_012, 'مئة وخمسة وعشرون ألفا واثنا عشر'],
    [3_040_000, 'ثلاثة ملايين وأربعون ألفا'],
  ])('spells %i in Arabic', (value, expected) => {
    expect(localizeText(finishText(spellNumber(value) ?? '', 5), 'ar')).toBe(expected)
  })

  it('declines a group whose Arabic wording varies', () => {
    expect(spellNumber(102_000)).toBeUndefined()
  })
})
