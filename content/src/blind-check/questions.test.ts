import { describe, expect, it } from 'vitest'

import { formatKey, formatQuestion, isResponseCorrect, parseResponses } from './questions'
import { drawSample } from './sample'

const sample = await drawSample({ seed: '1', count: '10', grades: '2', subjects: 'mathematics' })

describe('the blind check', () => {
  it('draws every language and difficulty', () => {
    expect(new Set(sample.map(({ language, item }) => `${language}${item.difficulty}`)).size).toBe(
      15,
    )
  })

  it('prints no hint', () => {
    expect(sample.filter((entry) => formatQuestion(entry).includes(entry.item.hint.text))).toEqual(
      [],
    )
  })

  it('accepts each key as a response', () => {
    expect(sample.filter((entry) => !isResponseCorrect(entry, formatKey(entry)))).toEqual([])
  })

  it('rejects an empty response', () => {
    expect(sample.filter((entry) => isResponseCorrect(entry, ''))).toEqual([])
  })

  it('parses responses and remarks, and skips other lines', () => {
    const actual = [...parseResponses('== heading\na1b2c3 c a b\n0d0d0d: 3,5 # ambiguous\n')]
    expect(actual).toEqual([
      ['a1b2c3', { response: 'c a b', remark: undefined }],
      ['0d0d0d', { response: '3,5', remark: 'ambiguous' }],
    ])
  })
})
