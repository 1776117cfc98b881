import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import {
  addOperation,
  BREATHING_PATTERNS,
  type DrawingOperation,
  findBreathingPhase,
  findSegmentIndex,
  findWordIndex,
  formatVerseMarker,
  getNextSegmentIndex,
  getSessionDurationMs,
  listSymmetricPoints,
  redoOperation,
  splitStoryWords,
  undoOperation,
} from '../src'

describe('story words', () => {
  test('French punctuation stays with its word and is not spoken', () => {
    const [actual] = splitStoryWords('«\u00A0Miaou\u00A0!\u00A0» dit-il.')
    expect(actual).toEqual({
      text: '«\u00A0Miaou\u00A0!\u00A0»',
      spokenText: 'Miaou',
      startIndex: 0,
    })
  })

  test('every character of a word maps back to that word', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom('a', 'بَ', ' ', '،') }), (text) => {
        const words = splitStoryWords(text)
        words.forEach((word, index) => {
          expect(findWordIndex(words, word.startIndex)).toBe(index)
          expect(findWordIndex(words, word.startIndex + word.text.length - 1)).toBe(index)
        })
      }),
    )
  })
})

describe('drawing history', () => {
  const createFill = (color: string): DrawingOperation => ({ type: 'fill', color, point: [0, 0] })
  const history = { operations: [createFill('red'), createFill('blue')], undoneOperations: [] }

  test('redo reverses undo, also past the start', () => {
    const undone = undoOperation(undoOperation(undoOperation(history)))
    expect(redoOperation(redoOperation(redoOperation(undone)))).toEqual(history)
  })

  test('a new operation discards what was undone', () => {
    expect(addOperation(undoOperation(history), createFill('green')).undoneOperations).toEqual([])
  })

  test('eightfold symmetry turns a point about the center in steps of 45 degrees', () => {
    const actual = listSymmetricPoints([400, 300], 8).map((point) => point.map(Math.round))
    expect(actual).toHaveLength(8)
    expect(actual.slice(0, 3)).toEqual([
      [400, 300],
      [371, 371],
      [300, 400],
    ])
  })
})

describe('breathing', () => {
  const phases = BREATHING_PATTERNS['calm-long-exhale']

  test('the phases repeat', () => {
    expect(findBreathingPhase(phases, 14_500)).toEqual({ action: 'exhale', remainingMs: 5_500 })
  })

  test('a session ends with a whole cycle', () => {
    expect(getSessionDurationMs(BREATHING_PATTERNS['calm-even'], 1)).toBe(64_000)
  })
})

describe('recitation segments', () => {
  // A Warsh recitation cut by Hafs verses: verse 1 is two files, and verses 2-3 share one.
  const segments = [
    [0, 0],
    [1, 1],
    [1, 1],
    [2, 3],
  ].map(([firstVerse = 0, lastVerse = 0]) => ({
    firstVerse,
    lastVerse,
    url: '',
    startMs: 0,
    endMs: null,
  }))

  test('a verse starts at the first segment that recites it', () => {
    expect([1, 3, 4].map((verse) => findSegmentIndex(segments, verse))).toEqual([1, 3, -1])
  })

  test('playback ends after the last segment', () => {
    expect([0, 1, 2, 3].map((index) => getNextSegmentIndex(segments, index, false))).toEqual([
      1,
      2,
      3,
      null,
    ])
  })

  test('repeating plays every segment of the verse', () => {
    expect([1, 2, 3].map((index) => getNextSegmentIndex(segments, index, true))).toEqual([2, 1, 3])
  })

  test('the verse marker has Arabic-Indic digits', () => {
    expect(formatVerseMarker(40)).toBe('\u00A0\u06DD٤٠')
  })
})
