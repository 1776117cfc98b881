import { createHash } from 'node:crypto'

import { compareStrings } from '@fanous/domain'
import { ZodError } from 'zod'

export function hashSha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex')
}

/** Returns a hexadecimal digest of the JSON form of `value`. */
export function hashValue(value: unknown, length = 16): string {
  return hashSha256(JSON.stringify(value)).slice(0, length)
}

/** Returns a pseudo-random permutation that depends only on `values` and `seed`. */
export function sortByHash<T>(values: readonly T[], seed: unknown): T[] {
  return values
    .map((value) => ({ value, hash: hashValue([seed, value]) }))
    .sort((first, second) => compareStrings(first.hash, second.hash))
    .map(({ value }) => value)
}

export function memoize<T>(compute: (key: string) => T): (key: string) => T {
  const results = new Map<string, T>()
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key))
    return results.get(key) as T
  }
}

export function createLazy<T>(compute: () => T): () => T {
  const getValue = memoize(compute)
  return () => getValue('')
}

/** Returns `count` consecutive integers from `start`. */
export function createRange(count: number, start = 0): number[] {
  return Array.from({ length: count }, (_, index) => start + index)
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0)
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
}

/** Copies a JSON-like value, replacing each string. `key` is the nearest property name. */
export function mapStrings(
  value: unknown,
  transform: (text: string, key: string) => unknown,
  key = '',
): unknown {
  if (typeof value === 'string') return transform(value, key)
  if (Array.isArray(value)) return value.map((element) => mapStrings(element, transform, key))
  if (!isRecord(value)) return value
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [name, mapStrings(field, transform, name)]),
  )
}

export function describeError(error: unknown): string {
  if (error instanceof ZodError) {
    return error.issues
      .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
      .join('; ')
  }
  return error instanceof Error ? error.message : String(error)
}
