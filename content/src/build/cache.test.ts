import { describe, expect, it } from 'vitest'

import { readCacheEntry, writeCacheEntry } from './cache'

const TASK = { id: 'cache-test', cacheKey: 'first' }
const SUMMARY = { activities: [], errors: [] }

describe('the build cache', () => {
  it('returns the files that were written, empty ones included', () => {
    writeCacheEntry(TASK, SUMMARY, ['{"text":"نص\\n"}', ''])
    expect(readCacheEntry(TASK)?.files.map(String)).toEqual(['{"text":"نص\\n"}', ''])
  })

  it('misses when the cache key changes', () => {
    writeCacheEntry(TASK, SUMMARY, [])
    expect(readCacheEntry({ ...TASK, cacheKey: 'second' })).toBeUndefined()
  })
})
