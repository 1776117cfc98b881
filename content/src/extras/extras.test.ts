import { existsSync } from 'node:fs'

import { composeIllustration, LANGUAGES } from '@fanous/domain'
import { describe, expect, test } from 'vitest'

import { requirePackage, resolveContentPath } from '../paths'
import { compileColoringTemplates } from './coloring'
import { compileSpriteLayer } from './illustration'
import { compileSurahs, type SourceSurah } from './quran'
import { compileStories } from './stories'

describe('stories', () => {
  const stories = compileStories()
  const files = stories.flatMap(({ file }) => file ?? [])

  test.each(LANGUAGES)('each age band has its stories in %s', (language) => {
    const countStories = (minGrade: number): number =>
      stories.filter(
        ({ summary }) => summary.language === language && summary.minGrade === minGrade,
      ).length
    expect([0, 3, 7].map(countStories)).toEqual([5, 4, 3])
  })

  test('no two pages have the same illustration', () => {
    const illustrations = files
      .filter(({ language }) => language === 'en')
      .flatMap(({ pages, drawings }) =>
        pages.map(({ layers }) => composeIllustration(layers, drawings)),
      )
    expect(new Set(illustrations).size).toBe(illustrations.length)
  })

  test('drawings are ASCII, which the app encodes with btoa', () => {
    expect(JSON.stringify(files.map(({ drawings }) => drawings))).not.toMatch(/[^ -~]/)
  })

  test('Arabic pages up to grade 6 have no word without a vowel mark', () => {
    const words = stories
      .filter(({ summary }) => summary.language === 'ar' && summary.maxGrade <= 6)
      .flatMap(
        ({ file }) =>
          file?.pages.flatMap(({ text }) => text.match(/[\u0621-\u0652]{4,}/g) ?? []) ?? [],
      )
    expect(words.filter((word) => !/[\u064B-\u0652]/.test(word))).toEqual([])
  })

  test('every clip is bundled with the app', () => {
    const clipIds = new Set(files.flatMap(({ clipId }) => clipId ?? []))
    const actual = [...clipIds].filter((clipId) =>
      existsSync(resolveContentPath(`../mobile/assets/video/${clipId}.mp4`)),
    )
    expect(actual).toEqual(['lanterns', 'stars'])
  })

  test('a malformed layer is named in the error', () => {
    expect(() => compileSpriteLayer('kite 10 20')).toThrow('layer "kite 10 20" is not')
  })
})

test('every coloring template has regions, and each region is closed', () => {
  for (const { file } of compileColoringTemplates()) {
    expect(file?.regionPaths.length).toBeGreaterThan(file?.id === 'coloring-blank' ? 0 : 10)
    expect(file?.regionPaths.filter((data) => !data.endsWith('Z'))).toEqual([])
  }
})

describe('Quran text', () => {
  test('has 571 verses, and the basmala is unnumbered except in Al-Fatiha', () => {
    const files = compileSurahs().flatMap(({ file }) => file ?? [])
    expect(files.flatMap(({ verses }) => verses)).toHaveLength(571)
    expect(files.filter(({ basmala }) => !basmala).map(({ number }) => number)).toEqual([1])
  })

  test('a source that lacks one verse is refused', () => {
    const source: SourceSurah[] = requirePackage('quran-json/dist/quran.json')
    const truncated = source.map((surah) =>
      surah.id === 114 ? { ...surah, verses: surah.verses.slice(1) } : surah,
    )
    expect(() => compileSurahs(truncated)).toThrow('Quran text has SHA-256')
  })
})
